epave:
  - draw: { a: 15..60 by 5, b: 6..28 by 2 }
    where: a != b
    prompt: |
      Une épave repose à <<a>> m sous la surface de la mer. Une mouette vole à <<b>> m au-dessus de la surface. Quelles sont leurs altitudes, dans cet ordre ?
    right: $-<<a>>$ m et $<<b>>$ m
    wrong:
      - choice: $<<a>>$ m et $<<b>>$ m
        mistake: |
          Tu as oublié le signe moins : l'épave serait dans les airs !
      - choice: $<<a>>$ m et $-<<b>>$ m
        mistake: |
          Tu as échangé les signes : c'est sous la surface que l'altitude est négative.
      - choice: $-<<a>>$ m et $<<a + b>>$ m
        mistake: |
          Tu as mesuré la hauteur de la mouette depuis l'épave. Le zéro est à la surface.
      - choice: $-<<a>>$ m et $-<<b>>$ m
        mistake: |
          Tu as mis un signe moins partout : la mouette serait sous l'eau.
    explanation: |
      La surface est à l'altitude 0. En dessous, les altitudes sont négatives ; au-dessus, elles sont positives.
    check: (0 - <<a>> ; 0 + <<b>>)
  - draw: { a: 2..12, b: 2..12 }
    where: a != b
    prompt: |
      À midi, il fait <<a>> degrés au-dessus de zéro. À minuit, il fait <<b>> degrés sous zéro. Quelles sont ces températures, dans cet ordre ?
    right: $<<a>>$ °C et $-<<b>>$ °C
    wrong:
      - choice: $<<a>>$ °C et $<<b>>$ °C
        mistake: |
          Tu as oublié le signe moins, qui veut dire « sous zéro ».
      - choice: $-<<a>>$ °C et $<<b>>$ °C
        mistake: |
          Tu as échangé les signes : c'est à minuit que la température est négative.
      - choice: $-<<a>>$ °C et $-<<b>>$ °C
        mistake: |
          Tu as mis un signe moins partout. À midi, on est au-dessus de zéro.
    explanation: |
      Au-dessus de zéro, une température est positive. Sous zéro, elle est négative.
    check: (0 + <<a>> ; 0 - <<b>>)
oppose-absolue:
  draw: { a: -9.9..9.9 by 0.3 }
  let:
    v: abs(a)
  where: '!whole(a) && v > 1'
  prompt: |
    Quels sont, dans cet ordre, l'opposé et la valeur absolue de <<a>> ?
  right: $<<-a>>$ et $<<v>>$
  wrong:
    - choice: $<<-a>>$ et $<<-v>>$
      mistake: |
        Tu as mis un signe moins à la valeur absolue. C'est une distance : elle est positive.
    - choice: $<<a>>$ et $<<v>>$
      mistake: |
        Tu as gardé le nombre tel quel. Son opposé a le signe contraire.
    - choice: $<<a>>$ et $<<-v>>$
      mistake: |
        <<a > 0 ? 'Tu as échangé les deux mots' : 'Tu as gardé le signe moins partout'>>. L'opposé change le signe, et la valeur absolue est positive.
  explanation: |
    L'opposé est de l'autre côté de zéro : c'est <<-a>>. La valeur absolue est la distance à zéro : c'est <<v>>.
  check: (0 - <<a>> ; |<<a>>|)
zero:
  cases:
    - { s: -1, strict: 1 }
    - { s: 1, strict: 1 }
    - { s: -1, strict: 0 }
    - { s: 1, strict: 0 }
  draw: { a: -9..9, b: -4.5..4.5, c: [-0.2, -0.1, 0.1, 0.3], d: -40..40 by 10, f: [-15, -12, 11, 18], g: [-7.2, 6.4] }
  let:
    t: '[a, b, c, d, f, g].filter((n) => n * s > 0).length + 1 - strict'
    kind: 's > 0 ? ''positif'' : ''négatif'''
  where: t > 1 && t < 6
  prompt: |
    Combien de nombres de cette liste sont <<strict ? 'strictement ' + kind + 's' : kind + 's ou nuls'>> ?
    $<<a>>$ ; $<<b>>$ ; $0$ ; $<<c>>$ ; $<<d>>$ ; $<<f>>$ ; $<<g>>$
  right: $<<t>>$
  wrong:
    - choice: $<<t + 1>>$
      when: strict
      mistake: |
        Tu as sans doute compté zéro, mais le mot « strictement » l'exclut.
    - choice: $<<t - 1>>$
      when: '!strict'
      mistake: |
        Tu as sans doute oublié zéro, le nombre nul.
    - choice: $<<t - 1>>$
      when: strict && c * s > 0
      mistake: |
        Tu as sans doute oublié <<c>> : il est tout près de zéro, mais il n'est pas nul.
    - choice: $<<7 - t>>$
      mistake: |
        Tu as compté les nombres qui ne conviennent pas.
    - choice: $6$
      mistake: |
        Tu as compté tous les nombres différents de zéro, sans regarder leur signe.
  explanation: |
    Les nombres qui conviennent sont $<<list([a, b, 0, c, d, f, g].filter((n) => n * s > 0 || (!strict && n == 0)))>>$.
  check:
    python: print(sum(x * <<s>> > 0 or (x == 0 and not <<strict>>) for x in [<<a>>, <<b>>, 0, <<c>>, <<d>>, <<f>>, <<g>>]))
plus-froid:
  - draw: { a: -19..-11, b: -6..-2, c: -10.5..-7.5 }
    right: $<<a>>$ °C
    wrong:
      - choice: $<<b>>$ °C
        mistake: |
          Tu as pris le négatif le plus proche de zéro. Le plus petit est le plus éloigné.
      - choice: $0$ °C
        mistake: |
          Tu as pris zéro pour le minimum. Le thermomètre descend encore en dessous.
      - choice: $<<c>>$ °C
        mistake: |
          La virgule ne rend pas ce nombre plus petit : <<-a>> est plus loin de zéro que <<-c>>.
    explanation: |
      $<<a>> < <<c>> < <<b>> < 0$ : il fait le plus froid à $<<a>>$ °C.
    check:
      pick: smallest
  - draw: { a: -19..-11, b: -6..-2, c: -9..-7 }
    prompt: |
      Laquelle de ces températures est la plus haute ?
    right: $<<b>>$ °C
    wrong:
      - choice: $<<a>>$ °C
        mistake: |
          Tu as pris la plus grande valeur absolue. Sous zéro, c'est la température la plus basse.
      - choice: $<<b - 0.5>>$ °C
        mistake: |
          Tu as comparé <<0.5 - b>> et <<-b>> sans leur signe. Ce demi-degré éloigne de zéro.
      - choice: $<<c>>$ °C
        mistake: |
          Elle est plus haute que $<<a>>$ °C, mais une autre est encore plus proche de zéro.
    explanation: |
      $<<a>> < <<c>> < <<b - 0.5>> < <<b>>$ : il fait le moins froid à $<<b>>$ °C.
    check:
      pick: largest
lire-k:
  cases:
    - { n: 2, k: 1, sub: 4 }
    - { n: 1, k: 4, sub: 5 }
  let:
    v: n + k / sub
  drawing: points-k
  right: $<<-v>>$
  wrong:
    - choice: $<<-n - k / 10>>$
      mistake: |
        Tu as compté 0,1 par graduation. L'unité est partagée en <<sub>> : chacune vaut <<1 / sub>>.
    - choice: $<<-n - 2 + k / sub>>$
      mistake: |
        Tu as compté depuis <<-n - 1>> vers la droite. Mais en allant à droite, on se rapproche de zéro.
    - choice: $<<v>>$
      mistake: |
        Tu as oublié le signe moins. La distance est bonne, mais K est à gauche de zéro.
  explanation: |
    K est à <<counted(k, 'graduation')>> de <<1 / sub>> à gauche de <<-n>>. Sa distance à zéro est <<v>>, et son abscisse est négative.
  check: -(<<n>> + <<k>> \times \frac{1}{<<sub>>})
encadrer:
  draw: { n: 2..12, k: 2..8 }
  let:
    v: -n - k / 10
  right: $<<-n - 1>> < <<v>> < <<-n>>$
  wrong:
    - choice: $<<-n>> < <<v>> < <<-n - 1>>$
      mistake: |
        Ce sont les bons entiers, mais dans le mauvais ordre : <<-n - 1>> est le plus petit.
    - choice: $<<-n>> < <<v>> < <<1 - n>>$
      mistake: |
        Tu as placé <<v>> à droite de <<-n>>. Il est plus loin de zéro, donc à sa gauche.
    - choice: $<<v + 0.1>> < <<v>> < <<v - 0.1>>$
      mistake: |
        Tu as rangé les valeurs absolues. Pour des négatifs, l'ordre s'inverse.
    - choice: $<<n>> < <<v>> < <<n + 1>>$
      mistake: |
        Tu as encadré <<-v>>, en oubliant le signe moins.
  explanation: |
    En allant de zéro vers la gauche, on rencontre <<-n>>, puis <<v>>, puis <<-n - 1>>.
  check:
    statement: true
lire-m:
  cases:
    - { a: 4, b: -2 }
    - { a: -4, b: -3 }
  drawing: points-m
  right: $(<<a>> ; <<b>>)$
  wrong:
    - choice: $(<<b>> ; <<a>>)$
      mistake: |
        Tu as commencé par l'axe vertical. L'abscisse s'écrit en premier.
    - choice: $(<<a>> ; <<-b>>)$
      mistake: |
        Tu as oublié un signe : M est sous l'axe horizontal, donc son ordonnée est négative.
    - choice: $(<<-b>> ; <<a>>)$
      mistake: |
        Tu as écrit l'ordonnée en premier, et sans son signe moins.
    - choice: $(<<-a>> ; <<b>>)$
      mistake: |
        Tu as changé le signe de l'abscisse : M est à <<a > 0 ? 'droite' : 'gauche'>> de l'axe vertical.
  explanation: |
    Depuis l'origine, on se déplace de <<abs(a)>> unités à <<a > 0 ? 'droite' : 'gauche'>>, puis de <<-b>> unités vers le bas.
sur-un-axe:
  - draw: { a: -9..9 }
    where: abs(a) > 1
    right: $(0 ; <<a>>)$
    wrong:
      - choice: $(<<a>> ; 0)$
        mistake: |
          Tu as confondu les deux axes. Ce point ne monte ni ne descend : il est sur l'axe des abscisses.
      - choice: $(<<a>> ; <<a>>)$
        mistake: |
          Avoir deux coordonnées égales ne met pas sur un axe.
      - choice: $(1 ; <<a>>)$
        mistake: |
          L'axe vertical passe par l'abscisse 0, et non 1 : ce point est une unité à sa droite.
      - choice: $(<<a>> ; <<-a>>)$
        mistake: |
          Deux coordonnées opposées ne s'annulent pas : ce point n'est sur aucun axe.
    explanation: |
      Pour rester sur l'axe vertical, on ne fait aucun pas de côté : l'abscisse est nulle.
    check:
      test: X_1 = 0
  - draw: { a: -9..9 }
    where: abs(a) > 1
    prompt: |
      Lequel de ces points est sur l'axe des abscisses ?
    right: $(<<a>> ; 0)$
    wrong:
      - choice: $(0 ; <<a>>)$
        mistake: |
          Tu as pris une abscisse nulle : ce point est sur l'axe des ordonnées.
      - choice: $(<<a>> ; <<a>>)$
        mistake: |
          Avoir deux coordonnées égales ne met pas sur un axe.
      - choice: $(<<a>> ; 1)$
        mistake: |
          L'axe horizontal passe par l'ordonnée 0, et non 1 : ce point est une unité au-dessus.
      - choice: $(<<-a>> ; <<a>>)$
        mistake: |
          Deux coordonnées opposées ne s'annulent pas : ce point n'est sur aucun axe.
    explanation: |
      Pour rester sur l'axe horizontal, on ne monte ni ne descend : l'ordonnée est nulle.
    check:
      test: X_2 = 0
ordre-croissant:
  draw: { n: 1..9, t: 3..8, u: 12..78, z: 2..9 }
  let:
    a: -n - t / 10
    b: -n - u / 100
    c: -n - z / 100
  where: u < 10 * t && u % 10 > 0
  right: $<<a>> < <<b>> < <<c>>$
  wrong:
    - choice: $<<c>> < <<b>> < <<a>>$
      mistake: |
        C'est l'ordre des valeurs absolues : il faut l'inverser.
    - choice: $<<b>> < <<a>> < <<c>>$
      mistake: |
        Tu as comparé <<u>> et <<t>>. Écris <<fixed(-a, 2)>> : il est plus loin de zéro que <<-b>>.
    - choice: $<<a>> < <<c>> < <<b>>$
      mistake: |
        Tu as rangé les deux derniers comme des positifs. Le nombre <<c>> est le plus proche de zéro, donc le plus grand.
    - choice: $<<c>> < <<a>> < <<b>>$
      mistake: |
        Tu as rangé sans tenir compte des signes, et comparé <<t>> à <<u>> au lieu de <<10 * t>> à <<u>>.
  explanation: |
    Les valeurs absolues vérifient $<<fixed(-a, 2)>> > <<-b>> > <<-c>>$. Les nombres négatifs sont dans l'ordre contraire.
  check:
    statement: true
combien-entiers:
  draw: { a: -7.5..-1.5, b: 1.5..5.5 }
  let:
    t: b - a
  where: t < 11
  prompt: |
    Combien y a-t-il d'entiers relatifs compris entre $<<a>>$ et $<<b>>$ ?
  right: $<<t>>$
  wrong:
    - choice: $<<t - 1>>$
      mistake: |
        Tu as sans doute oublié zéro, qui est un entier.
    - choice: $<<t + 1>>$
      mistake: |
        Tu as compté un entier de trop : <<floor(a)>> et <<ceil(b)>> sont en dehors.
    - choice: $<<abs(a + b)>>$
      when: a + b != 0
      mistake: |
        Tu as compté entre <<min(-a, b)>> et <<max(-a, b)>>, sans tenir compte du signe.
    - choice: $<<ceil(b)>>$
      mistake: |
        Tu as compté à partir de zéro, en oubliant les entiers à sa gauche.
  explanation: |
    Ce sont les entiers de <<ceil(a)>> à <<floor(b)>> : <<-ceil(a)>> à gauche de zéro, <<floor(b)>> à droite, et zéro lui-même.
  check:
    python: print(sum(<<a>> < n < <<b>> for n in range(-20, 20)))
