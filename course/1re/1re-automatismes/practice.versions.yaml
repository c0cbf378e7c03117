produit-puissances:
  draw: { a: [ 3, 5, 7 ], m: 3..9, n: -6..6 }
  where: abs(n) > 1 && abs(m + n) > 1
  prompt: |
    À quoi est égal $<<a>>^<<m>> \times <<a>>^<<n>>$ ?
  right: $<<a>>^<<m + n>>$
  wrong:
    - choice: $<<a>>^<<m * n>>$
      mistake: |
        Tu as multiplié les exposants au lieu de les ajouter.
    - choice: $<<a * a>>^<<m + n>>$
      mistake: |
        Tu as multiplié les bases. La base reste <<a>>.
    - choice: $<<a * a>>^<<m * n>>$
      mistake: |
        Tu as multiplié les bases et les exposants. On garde la base et on ajoute les exposants.
  explanation: |
    On garde la base et on ajoute les exposants : $<<m>> + <<n>> = <<m + n>>$.
  check:
    value: <<a>>^<<m>> \times <<a>>^<<n>>
difference-fractions:
  draw: { a: 1..7, b: 2..7, c: 1..5, d: 2..7 }
  where: gcd(a, b) == 1 && gcd(c, d) == 1 && gcd(b, d) == 1 && a != c
  prompt: |
    Que vaut $<<frac(a, b)>> - <<frac(c, d)>>$ ?
  right: $<<frac(a * d - b * c, b * d)>>$
  wrong:
    - choice: $<<frac(a - c, b * d)>>$
      mistake: |
        Tu as changé les dénominateurs sans multiplier les numérateurs.
    - choice: $<<frac(a - c, b - d)>>$
      mistake: |
        Tu as soustrait les numérateurs, puis les dénominateurs.
    - choice: $<<frac(a * c, b * d)>>$
      mistake: |
        Tu as multiplié les deux fractions.
    - choice: $<<frac(b * c - a * d, b * d)>>$
      mistake: |
        Tu as soustrait les numérateurs dans le mauvais ordre.
    - choice: $<<frac(a * d + b * c, b * d)>>$
      mistake: |
        Tu as additionné les deux fractions.
  explanation: |
    On réduit au même dénominateur : $\frac{<<a * d>>}{<<b * d>>} - \frac{<<b * c>>}{<<b * d>>} = <<frac(a * d - b * c, b * d)>>$.
  check:
    value: <<frac(a, b)>> - <<frac(c, d)>>
vitesse:
  draw: { d: 2..14, t: [ 10, 12, 15, 20, 30, 40 ] }
  let:
    v: 60 * d / t
  where: whole(v, 0) && v >= 9 && v <= 30
  prompt: |
    À vélo, Lina parcourt <<d>> km en <<t>> minutes. Quelle est sa vitesse moyenne ?
  right: <<v>> km/h
  wrong:
    - choice: <<100 * d / t>> km/h
      mistake: |
        Tu as pris <<t>> minutes pour <<t / 100>> h. Une heure compte 60 minutes, pas 100.
    - choice: <<d / t>> km/h
      mistake: |
        Tu as divisé par des minutes : ce quotient est en kilomètres par minute.
    - choice: <<t / d>> km/h
      mistake: |
        Tu as divisé la durée par la distance.
    - choice: <<d * t / 60>> km/h
      mistake: |
        Tu as multiplié la distance par la durée en heures, au lieu de diviser.
    - choice: <<d * t>> km/h
      mistake: |
        Tu as multiplié la distance par le nombre de minutes.
  explanation: |
    La durée est $<<frac(t, 60)>>$ h. On calcule $<<d>> \div <<frac(t, 60)>> = <<v>>$, soit <<v>> km/h.
  check:
    value: <<d>> \div \frac{<<t>>}{60}
retrouver-tout:
  draw: { t: [ 10, 20, 25, 30, 40, 60, 75, 80 ], n: 100..500 by 20 }
  let:
    a: n * t / 100
  where: whole(a * t / 100, 0) && a != t
  prompt: |
    Maël a lu <<a>> pages, soit <<t>> % de son roman. Combien de pages compte le roman ?
  right: $<<n>>$
  wrong:
    - choice: $<<a * t / 100>>$
      mistake: |
        Tu as appliqué le pourcentage à la partie. Il porte sur le roman entier.
    - choice: $<<a + a * t / 100>>$
      mistake: |
        Tu as augmenté <<a>> de <<t>> %.
    - choice: $<<n - a>>$
      mistake: |
        C'est le nombre de pages qu'il reste à lire.
    - choice: $<<n + a>>$
      mistake: |
        Tu as ajouté les pages lues au total, qui les contient déjà.
    - choice: $<<100 * a / (100 - t)>>$
      when: whole(100 * a / (100 - t), 0)
      mistake: |
        Tu as divisé par <<1 - t / 100>>, la proportion qui reste à lire, au lieu de <<t / 100>>.
  explanation: |
    On divise la partie par sa proportion : $\frac{<<a>>}{<<t / 100>>} = <<n>>$ pages.
  check:
    solve: \frac{<<t>>}{100}x = <<a>>
deux-baisses:
  draw: { a: 10..60 by 10, b: 10..50 by 10 }
  cases:
    - { s: -1, verbe: baisse, nom: baisse }
    - { s: 1, verbe: augmente, nom: hausse }
  let:
    k: (100 + s * a) * (100 + s * b) / 100
  prompt: |
    Un prix <<verbe>> de <<a>> %, puis de <<b>> %. Quel est le pourcentage de <<nom>> global ?
  right: <<abs(k - 100)>> %
  wrong:
    - choice: <<a + b>> %
      mistake: |
        Tu as additionné les taux, alors que la seconde <<nom>> porte sur un prix déjà modifié.
    - choice: <<k>> %
      mistake: |
        Tu as lu le coefficient global comme un taux. Le taux est son écart à 1.
    - choice: <<a * b / 100>> %
      mistake: |
        Tu as multiplié les taux au lieu des coefficients.
    - choice: <<(a + b) / 2>> %
      when: a != b
      mistake: |
        Tu as fait la moyenne des taux, alors que leurs effets se cumulent.
  explanation: |
    Le coefficient global est $<<1 + s * a / 100>> \times <<1 + s * b / 100>> = <<k / 100>>$ : c'est une <<nom>> de <<abs(k - 100)>> %.
  check:
    value: '|(1 + <<s>> \times \frac{<<a>>}{100})(1 + <<s>> \times \frac{<<b>>}{100}) - 1|'
developper:
  draw: { a: 2..6, b: -7..7 }
  where: gcd(a, abs(b)) == 1
  prompt: |
    Quelle est la forme développée de $(<<poly(a, b)>>)^2$ ?
  right: $<<poly(a * a, 2 * a * b, b * b)>>$
  wrong:
    - choice: $<<poly(a * a, a * b, b * b)>>$
      mistake: |
        Tu as oublié de doubler le produit dans le terme du milieu.
    - choice: $<<poly(a, 2 * a * b, b * b)>>$
      mistake: |
        Tu n'as pas élevé <<a>> au carré : $(<<a>>x)^2 = <<a * a>>x^2$.
    - choice: $<<poly(a, a * b, b * b)>>$
      mistake: |
        Tu as oublié d'élever <<a>> au carré, et de doubler le produit.
  explanation: |
    On calcule $(<<a>>x)^2 <<b < 0 ? '-' : '+'>> 2 \times <<a>>x \times <<abs(b)>> + <<abs(b)>>^2 = <<poly(a * a, 2 * a * b, b * b)>>$.
  check:
    value: (<<poly(a, b)>>)^2
inequation:
  draw: { a: [ -5, -4, -3, -2, 3, 4 ], b: 1..9, s: -6..6, t: [ -1, 1 ] }
  let:
    op: "t > 0 ? '\\\\ge' : '\\\\le'"
    up: a * t > 0
  prompt: |
    Résous dans $\R$ l'inéquation $<<terms(b, [a, 'x'])>> <<op>> <<a * s + b>>$.
  right: "$<<up ? '[' : ']-\\\\infty ; '>><<s>><<up ? ' ; +\\\\infty[' : ']'>>$"
  wrong:
    - choice: "$<<!up ? '[' : ']-\\\\infty ; '>><<s>><<!up ? ' ; +\\\\infty[' : ']'>>$"
      mistake: |
        Tu as <<a < 0 ? 'gardé' : 'changé'>> le sens de l'inégalité en divisant par <<a>>, qui est <<a < 0 ? 'négatif' : 'positif'>>.
    - choice: "$<<up ? '[' : ']-\\\\infty ; '>><<-s>><<up ? ' ; +\\\\infty[' : ']'>>$"
      mistake: |
        Tu as fait une erreur de signe : le quotient de <<a * s>> par <<a>> est <<s>>.
    - choice: "$<<!up ? '[' : ']-\\\\infty ; '>><<-s>><<!up ? ' ; +\\\\infty[' : ']'>>$"
      mistake: |
        Tu as divisé par <<-a>>, alors que le coefficient de $x$ est <<a>>.
  explanation: |
    On obtient $<<a>>x <<op>> <<a * s>>$. Diviser par <<a>> <<a < 0 ? 'change' : 'conserve'>> le sens : $x <<up ? '\\ge' : '\\le'>> <<s>>$.
  check:
    solve: <<terms(b, [a, 'x'])>> <<op>> <<a * s + b>>
lire-droite:
  cases:
    - { p: 1, a: 3, b: 3 }
    - { p: 4, a: 4, b: 1 }
  let:
    h: b - p
  drawing: droites
  right: $y = <<poly(frac(h, a), p)>>$
  wrong:
    - choice: $y = <<poly(frac(a, h), p)>>$
      mistake: |
        Tu as divisé l'écart des abscisses par celui des ordonnées.
    - choice: $y = <<poly(frac(-h, a), p)>>$
      mistake: |
        Tu as inversé le signe du coefficient directeur : la droite <<h > 0 ? 'monte' : 'descend'>>.
    - choice: $y = <<poly(frac(-a, h), p)>>$
      mistake: |
        Tu as renversé le quotient et changé son signe : la droite <<h > 0 ? 'monte' : 'descend'>> de <<abs(h)>> quand on avance de <<a>>.
  explanation: |
    De $A(0 ; <<p>>)$ à $B(<<a>> ; <<b>>)$, on avance de <<a>> et on <<h > 0 ? 'monte' : 'descend'>> de <<abs(h)>>. Donc $m = <<frac(h, a)>>$, et $p = <<p>>$.
  check:
    equation: (y - <<p>>)(<<a>> - 0) = (<<b>> - <<p>>)(x - 0)
ecart-interquartile:
  cases:
    - { lo: 2, q: 10, m: 14, r: 16, hi: 20 }
    - { lo: 2, q: 4, m: 6, r: 16, hi: 20 }
  drawing: boites
  right: $<<r - q>>$
  wrong:
    - choice: $<<m>>$
      mistake: |
        C'est la médiane, le trait à l'intérieur de la boîte.
    - choice: $<<hi - lo>>$
      mistake: |
        C'est l'étendue, d'une extrémité à l'autre.
    - choice: $<<q>>$
      mistake: |
        C'est le premier quartile : il faut le soustraire du troisième.
    - choice: $<<r - m>>$
      mistake: |
        Tu as soustrait la médiane, au lieu du premier quartile.
  explanation: |
    Les bords de la boîte donnent $Q_1 = <<q>>$ et $Q_3 = <<r>>$. L'écart vaut $<<r>> - <<q>> = <<r - q>>$.
  check:
    value: <<r>> - <<q>>
tableau-sachant:
  draw: { a: 10..40 by 5, b: 10..60 by 10, c: 10..60 by 10, d: 10..50 by 5 }
  cases:
    - { col: 1, groupe: abonnés, trait: mineur, voisine: <<c>> }
    - { col: 0, groupe: mineurs, trait: abonné, voisine: <<b>> }
  let:
    u: 'col ? c : b'
    v: 'col ? b : c'
  where: b != c && (a + b + c + d) % 50 == 0
  prompt: |
    On choisit au hasard un spectateur parmi les <<groupe>>. Quelle est la probabilité qu'il soit <<trait>> ?
    | Public | Abonné | Non abonné |
    | Mineur | <<a>> | <<b>> |
    | Majeur | <<c>> | <<d>> |
  right: $<<frac(a, a + u)>>$
  wrong:
    - choice: $<<frac(a, a + v)>>$
      mistake: |
        Tu as inversé la condition : il faut diviser par le nombre total des <<groupe>>.
    - choice: $<<frac(a, a + b + c + d)>>$
      mistake: |
        Tu as divisé par tout le public, et non par les seuls <<groupe>>.
    - choice: $<<frac(a, u)>>$
      when: a < u
      mistake: |
        Tu as divisé par une seule case, au lieu du total des <<groupe>>.
    - choice: $<<frac(u, a + u)>>$
      mistake: |
        Tu as pris la mauvaise case : c'est la probabilité de l'évènement contraire.
    - choice: $<<frac(a + u, a + b + c + d)>>$
      mistake: |
        C'est la part des <<groupe>> dans tout le public.
  explanation: |
    Il y a $<<a>> + <<u>> = <<a + u>>$ <<groupe>>, dont <<a>> <<trait>>s : $\frac{<<a>>}{<<a + u>>} = <<frac(a, a + u)>>$.
  check:
    value: \frac{<<a>>}{<<a>> + <<voisine>>}
