deux-decimaux:
  draw: { a: -9.75..9.75 by 0.5, b: -9.5..9.5 }
  where: abs(a) > 1 && abs(b) > 1 && min(a, b) < 0
  prompt: |
    Combien vaut $<<a>> - <<b>>$ ?
  right: $<<a - b>>$
  wrong:
    - choice: $<<a + b>>$
      mistake: |
        Tu as ajouté <<b>>, au lieu de son opposé.
    - choice: $<<b - a>>$
      mistake: |
        Tu as pris l'opposé du premier nombre, au lieu de celui du second.
    - choice: $<<-a - b>>$
      mistake: |
        Tu as aussi changé le signe du premier nombre.
  explanation: |
    On ajoute l'opposé de <<b>> : $<<a>> + <<-b>> = <<a - b>>$.
  check: <<a>> - <<b>>
nombre-cache:
  draw: { a: -8.5..8.5, b: -9..9 }
  where: a * b < 0
  prompt: |
    Quel nombre faut-il ajouter à <<a>> pour obtenir <<b>> ?
  right: $<<b - a>>$
  wrong:
    - choice: $<<-b - a>>$
      mistake: |
        Tu as visé <<-b>>, sans traverser zéro. Il faut aller jusqu'à <<b>>.
    - choice: $<<a - b>>$
      mistake: |
        Ton signe est inversé. La distance est bonne, mais pas le sens : il faut <<b > a ? 'avancer' : 'reculer'>>.
    - choice: $<<a + b>>$
      mistake: |
        Tu as additionné les deux nombres de l'énoncé.
  explanation: |
    Le nombre cherché est $<<b>> - <<a>> = <<b - a>>$. On vérifie : $<<a>> + <<b - a>> = <<b>>$.
  check:
    solve: <<a>> + x = <<b>>
cinq-termes:
  draw: { a: 2..9, b: 2..9, c: 11..19, d: 2..9, f: 8..16 }
  let:
    t: -a - b + c + d - f
  where: distinct(a, b, c, d, f)
  prompt: |
    Combien vaut $(-<<a>>) - (-<<d>>) + (-<<f>>) - (+<<b>>) + (+<<c>>)$ ?
  right: $<<t>>$
  wrong:
    - choice: $<<t + 2 * b>>$
      mistake: |
        Tu as ajouté <<b>>, alors qu'il est soustrait.
    - choice: $<<t - 2 * d>>$
      mistake: |
        Tu as retiré <<d>>, alors que soustraire $-<<d>>$ revient à ajouter <<d>>.
    - choice: $<<t + 2 * f>>$
      mistake: |
        Tu as ajouté <<f>>, alors qu'on ajoute $-<<f>>$.
    - choice: $<<t + 2 * a>>$
      mistake: |
        Tu as oublié le signe du premier nombre.
  explanation: |
    $-<<a>> + <<d>> - <<f>> - <<b>> + <<c>> = <<c + d>> - <<a + b + f>> = <<t>>$.
  check: (-<<a>>) - (-<<d>>) + (-<<f>>) - (+<<b>>) + (+<<c>>)
parentheses-utiles:
  draw: { a: 2..9, b: 2..7, c: 6..13, d: 2..9, f: 2..9 }
  let:
    u: b - c
    v: f - d
  where: u < -1 && v != 0
  prompt: |
    Combien vaut $<<a>> - (<<b>> - <<c>>) - (-<<d>> + <<f>>)$ ?
  right: $<<a - u - v>>$
  wrong:
    - choice: $<<a + u - v>>$
      mistake: |
        Tu as retiré <<-u>>. La première parenthèse vaut <<u>>, et la soustraire revient à ajouter <<-u>>.
    - choice: $<<a - u + d + f>>$
      mistake: |
        Tu as trouvé <<-d - f>> dans la seconde parenthèse. Elle vaut <<v>>.
    - choice: $<<a - b - c + d + f>>$
      mistake: |
        Tu as ignoré les parenthèses, et calculé $<<a>> - <<b>> - <<c>> + <<d>> + <<f>>$.
    - choice: $<<a - u + v>>$
      mistake: |
        Tu as ajouté la seconde parenthèse, au lieu de la soustraire.
    - choice: $<<a + u + v>>$
      mistake: |
        Tu as ajouté les deux parenthèses, au lieu de les soustraire.
  explanation: |
    On calcule d'abord les parenthèses : $<<a>> - <<u>> - <<v>> = <<terms(a, -u, -v)>> = <<a - u - v>>$.
  check: <<a>> - (<<b>> - <<c>>) - (-<<d>> + <<f>>)
distance-ab:
  cases:
    - { a: -1.6, b: 1.2, sub: 5, misread: -2.4 }
    - { a: -2.25, b: -0.5, sub: 4, misread: -3.75 }
  drawing: distances
  right: $<<b - a>>$
  wrong:
    - choice: $<<abs(a + b)>>$
      mistake: |
        Tu as <<b > 0 ? 'soustrait' : 'additionné'>> les valeurs absolues, alors que les points sont <<b > 0 ? "de part et d'autre" : 'du même côté'>> de zéro.
    - choice: $<<b - misread>>$
      mistake: |
        Tu as lu <<misread>> pour A, mais il est entre <<floor(a)>> et <<ceil(a)>>.
    - choice: $<<(b - a) * sub>>$
      mistake: |
        Tu as compté les petites graduations. Chacune vaut <<1 / sub>>.
  explanation: |
    On lit $A(<<a>>)$ et $B(<<b>>)$. La distance est $<<b>> - <<a>> = <<b - a>>$.
  check:
    solve: <<a>> + x = <<b>>
jeu-questions:
  draw: { a: 3..6, b: 2..4, g: 2..6, m: 2..6, s: 2..5 }
  let:
    t: a * g - b * m - s
  where: t != 0 && a > b
  prompt: |
    Dans un jeu, une bonne réponse compte $+<<a>>$, une erreur $-<<b>>$ et un silence $-1$. Noam donne <<g>> bonnes réponses, fait <<m>> erreurs et se tait <<s>> fois. Quel est son score ?
  right: $<<t>>$
  wrong:
    - choice: $<<t + 2 * s>>$
      mistake: |
        Tu as compté les silences comme des gains.
    - choice: $<<-t>>$
      mistake: |
        Tu as retiré les gains des pertes. Il gagne <<a * g>> points et en perd <<b * m + s>>.
    - choice: $<<t + s>>$
      mistake: |
        Tu as oublié les <<s>> silences.
    - choice: $<<a - b - 1>>$
      mistake: |
        Tu as compté chaque sorte de réponse une seule fois.
  explanation: |
    Il gagne <<a * g>> points, en perd <<b * m>>, puis encore <<s>> : $<<a * g>> - <<b * m>> - <<s>> = <<t>>$.
  check: <<g>> \times <<a>> - <<m>> \times <<b>> - <<s>>
plus-forte-chute:
  cases:
    - { a: -7, b: -5, c: 1, d: 3, f: -4, s: 1, word: hausse, day: 2 }
    - { a: 2, b: 1, c: 3, d: -2, f: -6, s: -1, word: baisse, day: 3 }
  let:
    days: '[a, b, c, d, f]'
    steps: '[b - a, c - b, d - c, f - d]'
    next: steps[day]
    t: steps[day - 1]
  prompt: |
    Le graphique donne la température à midi pendant cinq jours. Quelle variation correspond à la plus forte <<word>> d'un jour au suivant ?
  drawing: semaines
  right: $<<t>>$ °C
  wrong:
    - choice: $<<days[day + 1]>>$ °C
      mistake: |
        C'est la température la plus <<s > 0 ? 'haute' : 'basse'>>, pas une variation.
    - choice: $<<t + next>>$ °C
      mistake: |
        Tu as mesuré une <<word>> qui s'étale sur deux jours.
    - choice: $<<next>>$ °C
      mistake: |
        C'est la <<word>> du jour <<day + 1>> au jour <<day + 2>>, mais celle de la veille est plus forte.
  explanation: |
    Les quatre variations sont $<<list(steps)>>$. La plus forte <<word>> a lieu du jour <<day>> au jour <<day + 1>> : $<<days[day]>> - <<days[day - 1]>> = <<t>>$.
  check:
    python: 'print(max([<<b>> - <<a>>, <<c>> - <<b>>, <<d>> - <<c>>, <<f>> - <<d>>], key=lambda v: <<s>> * v))'
sous-marin:
  draw: { a: 35..95 by 10, b: 60..150 by 10, c: 20..60 by 10, z: -260..-150 by 10 }
  let:
    v: b - a - c
  where: a != c
  prompt: |
    Un sous-marin descend de <<a>> m, remonte de <<b>> m, puis descend de <<c>> m. Il est alors à l'altitude $<<z>>$ m. À quelle altitude était-il au départ ?
  right: $<<z - v>>$ m
  wrong:
    - choice: $<<z + v>>$ m
      mistake: |
        Tu as refait les déplacements depuis l'arrivée, au lieu de les annuler.
    - choice: $<<z - a - b - c>>$ m
      mistake: |
        Tu as compté les trois déplacements dans le même sens.
    - choice: $<<-v>>$ m
      when: v > 0
      mistake: |
        Tu n'as annulé que les déplacements, sans partir de l'altitude d'arrivée.
    - choice: $<<z + a - b>>$ m
      mistake: |
        Tu as oublié d'annuler la descente de <<c>> m.
    - choice: $<<z + a + c>>$ m
      when: z + a + c < 0
      mistake: |
        Tu as annulé les descentes, mais pas la remontée.
  explanation: |
    Sa variation totale est $-<<a>> + <<b>> - <<c>> = <<v>>$. Il était donc <<abs(v)>> m plus <<v > 0 ? 'bas' : 'haut'>> : $<<z>> - <<v>> = <<z - v>>$.
  check:
    solve: x - <<a>> + <<b>> - <<c>> = <<z>>
fuseaux:
  cases:
    - { here: en Guyane, a: -4, there: à Mayotte, b: 2 }
    - { here: à Tokyo, a: 8, there: à Dakar, b: -1 }
    - { here: à Montréal, a: -6, there: à Athènes, b: 1 }
    - { here: à La Réunion, a: 3, there: en Guyane, b: -4 }
  draw: { h: 7..17 }
  let:
    t: h - b + a
  where: min(t, h + b - a) > 0 && max(t, h + b - a) < 24
  prompt: |
    En janvier, le décalage horaire avec Paris est de $<<signed(a)>>$ h <<here>> et de $<<signed(b)>>$ h <<there>>. Quelle heure est-il <<here>> quand il est <<h>> h <<there>> ?
  right: <<t>> h
  wrong:
    - choice: <<h + sign(a) * abs(a + b)>> h
      mistake: |
        Tu as trouvé <<abs(a + b)>> h d'écart. Entre <<a>> et <<b>>, il y en a <<abs(a - b)>>.
    - choice: <<h + b - a>> h
      mistake: |
        L'écart est bon, mais tu l'as compté à l'envers : il est plus <<a < 0 ? 'tôt' : 'tard'>> <<here>>.
    - choice: <<h + a>> h
      mistake: |
        Tu as fait comme s'il était <<h>> h à Paris.
    - choice: <<h - b>> h
      mistake: |
        C'est l'heure de Paris : il reste une étape.
  explanation: |
    À Paris, il est $<<h>> - <<b>> = <<h - b>>$ h. Il est donc $<<h - b>> + <<a>> = <<t>>$ h <<here>>.
  check: <<h>> - (<<b>> - <<a>>)
plus-grand-resultat:
  - draw: { a: -12..-7, b: -6..-2, c: 1..4, d: 5..11 }
    prompt: |
      On choisit deux cartes parmi $<<a>>$ ; $<<b>>$ ; $<<c>>$ ; $<<d>>$, et on soustrait l'une de l'autre. Quel est le plus grand résultat possible ?
    right: $<<d - a>>$
    wrong:
      - choice: $<<d - c>>$
        mistake: |
          Tu as pris les deux cartes positives. Soustraire un nombre négatif fait monter.
      - choice: $<<d + c>>$
        mistake: |
          C'est la plus grande somme. Ici, on soustrait.
      - choice: $<<d - b>>$
        mistake: |
          Tu as soustrait <<b>>. Soustraire <<a>> fait monter davantage.
      - choice: $<<a - d>>$
        mistake: |
          Tu as soustrait dans l'autre sens : c'est le plus petit résultat.
    explanation: |
      On part de la plus grande carte et on retire la plus petite : $<<d>> - <<a>> = <<d - a>>$.
    check:
      python: cards = [<<a>>, <<b>>, <<c>>, <<d>>]; print(max(x - y for x in cards for y in cards if x != y))
  - draw: { a: -12..-7, b: -6..-2, c: 1..4, d: 5..11 }
    prompt: |
      On choisit deux cartes parmi $<<a>>$ ; $<<b>>$ ; $<<c>>$ ; $<<d>>$, et on soustrait l'une de l'autre. Quel est le plus petit résultat possible ?
    right: $<<a - d>>$
    wrong:
      - choice: $<<a + b>>$
        mistake: |
          C'est la plus petite somme. Soustraire <<b>> ferait au contraire remonter.
      - choice: $<<a - b>>$
        mistake: |
          Tu as pris les deux cartes négatives. Soustraire un nombre positif fait descendre davantage.
      - choice: $<<min(b - a, c - b, d - c)>>$
        mistake: |
          C'est le plus petit écart. Une différence peut être négative.
    explanation: |
      On part de la plus petite carte et on retire la plus grande : $<<a>> - <<d>> = <<a - d>>$.
    check:
      python: cards = [<<a>>, <<b>>, <<c>>, <<d>>]; print(min(x - y for x in cards for y in cards if x != y))
