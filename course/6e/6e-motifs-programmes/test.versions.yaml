remonter:
  - draw: { x: 7..16, b: 3..8, k: [2, 4, 5] }
    let:
      t: (x + b) * k
    where: b != k
    prompt: |
      Iris choisit un nombre. Elle lui ajoute <<b>>, puis multiplie le résultat par <<k>>. Elle obtient <<t>>. Quel nombre a-t-elle choisi ?
    right: $<<x>>$
    wrong:
      - choice: $<<(t - b) / k>>$
        mistake: |
          Tu as enlevé <<b>> avant de diviser. On défait d'abord la dernière instruction.
      - choice: $<<(t + b) * k>>$
        mistake: |
          Tu as appliqué le programme à <<t>>, qui est le résultat et non le nombre choisi.
      - choice: $<<x + 2 * b>>$
        mistake: |
          Après la division, tu as ajouté <<b>>. Pour défaire « ajouter <<b>> », on enlève <<b>>.
      - choice: $<<x + b>>$
        mistake: |
          Tu as défait la multiplication. Il reste à enlever <<b>>.
    explanation: |
      On remonte depuis la fin : $<<t>> \div <<k>> = <<x + b>>$, puis $<<x + b>> - <<b>> = <<x>>$. On vérifie : $(<<x>> + <<b>>) \times <<k>> = <<t>>$.
    check:
      solve: <<k>>(x + <<b>>) = <<t>>
  - draw: { x: 13..24, b: 3..8, k: 2..6 }
    let:
      t: (x - b) * k
    where: b != k && x > 2 * b && whole(b / k, 1)
    prompt: |
      Iris choisit un nombre. Elle lui enlève <<b>>, puis multiplie le résultat par <<k>>. Elle obtient <<t>>. Quel nombre a-t-elle choisi ?
    right: $<<x>>$
    wrong:
      - choice: $<<(t + b) / k>>$
        mistake: |
          Tu as ajouté <<b>> avant de diviser. On défait d'abord la dernière instruction.
      - choice: $<<(t - b) * k>>$
        mistake: |
          Tu as appliqué le programme à <<t>>, qui est le résultat et non le nombre choisi.
      - choice: $<<x - 2 * b>>$
        mistake: |
          Après la division, tu as enlevé <<b>>. Pour défaire « enlever <<b>> », on ajoute <<b>>.
      - choice: $<<x - b>>$
        mistake: |
          Tu as défait la multiplication. Il reste à ajouter <<b>>.
    explanation: |
      On remonte depuis la fin : $<<t>> \div <<k>> = <<x - b>>$, puis $<<x - b>> + <<b>> = <<x>>$. On vérifie : $(<<x>> - <<b>>) \times <<k>> = <<t>>$.
    check:
      solve: <<k>>(x - <<b>>) = <<t>>
planche:
  cases:
    - { asked: long, other: court, way: 1 }
    - { asked: court, other: long, way: -1 }
  draw: { a: 1.6..3.2 by 0.2, e: 30..70 by 10 }
  let:
    t: 100 * a
    short: (t - e) / 2
    x: (t + way * e) / 2
  where: '!whole(a) && t / 2 - e > 20'
  prompt: |
    On scie une planche de <<fixed(a, 2)>> m en deux morceaux. L'un mesure <<e>> cm de plus que l'autre. Combien mesure le plus <<asked>> ?
  right: <<x>> cm
  wrong:
    - choice: <<t - x>> cm
      mistake: |
        C'est la longueur du morceau le plus <<other>>.
    - choice: <<t / 2 + way * e>> cm
      mistake: |
        Tu as coupé en deux, puis <<way > 0 ? 'ajouté' : 'enlevé'>> <<e>> cm. L'écart entre les morceaux serait alors de <<2 * e>> cm.
    - choice: <<t - e>> cm
      mistake: |
        Tu as enlevé l'écart, mais il reste à partager en deux<<way > 0 ? ", puis à rajouter l'écart" : ''>>.
    - choice: <<t / 2>> cm
      mistake: |
        Tu as coupé en deux morceaux égaux, sans tenir compte de l'écart.
  explanation: |
    <<fixed(a, 2)>> m = <<t>> cm. On enlève l'écart : $<<t>> - <<e>> = <<t - e>>$. Le morceau court mesure $<<t - e>> \div 2 = <<short>>$ cm. Le plus long mesure $<<short>> + <<e>> = <<short + e>>$ cm.
  check:
    solve: x + (x - <<way>> \times <<e>>) = 100 \times <<a>>
cirque:
  draw: { k: 2..3, a: 2..3, b: 2..5, x: 5..10 }
  let:
    parts: k * a + b
    t: parts * x
  where: whole(t / (a + b), 1)
  prompt: |
    Au cirque, une place d'adulte coûte <<k>> fois plus cher qu'une place d'enfant. Pour <<a>> adultes et <<b>> enfants, on paie <<t>> €. Combien coûte une place d'adulte ?
  right: <<k * x>> €
  wrong:
    - choice: <<x>> €
      mistake: |
        C'est le prix d'une part, donc d'une place d'enfant.
    - choice: <<price(t / (a + b))>> €
      mistake: |
        Tu as partagé entre <<a + b>> personnes, comme si toutes payaient le même prix.
    - choice: <<price((k * t) / (a + b))>> €
      mistake: |
        Tu as partagé en <<a + b>> parts, puis multiplié par <<k>>. Or chaque adulte compte pour <<k>> parts : il y en a <<parts>> en tout.
    - choice: <<a * k * x>> €
      mistake: |
        C'est le prix des <<a>> places d'adulte ensemble.
    - choice: <<x + k>> €
      mistake: |
        Tu as ajouté <<k>> € au prix d'une place d'enfant, au lieu de le multiplier par <<k>>.
  explanation: |
    Un enfant compte pour une part et un adulte pour <<k>> parts. Il y a $(<<a>> \times <<k>>) + <<b>> = <<parts>>$ parts. Une part vaut $<<t>> \div <<parts>> = <<x>>$ €. Une place d'adulte coûte $<<k>> \times <<x>> = <<k * x>>$ €.
  check:
    solve: <<a>>x + <<b>> \times \frac{x}{<<k>>} = <<t>>
balance-deux-cotes:
  cases:
    - { n: 3, m: 1, removed: un cube }
    - { n: 4, m: 2, removed: deux cubes }
  draw: { x: [60, 90, 120], b: [40, 50, 70] }
  let:
    rest: (n - m) * x
    t: rest + b
  drawing: balance-cubes-variable
  right: <<x>> g
  wrong:
    - choice: <<rest / n>> g
      mistake: |
        Tu as partagé <<rest>> g entre <<n>> cubes. Il faut d'abord enlever <<removed>> de chaque côté.
    - choice: <<rest / (n + m)>> g
      mistake: |
        Tu as partagé <<rest>> g entre les <<n + m>> cubes, alors qu'ils ne sont pas sur le même plateau.
    - choice: <<t / (n - m)>> g
      mistake: |
        Tu as enlevé les <<b>> g à gauche, mais pas à droite.
    - choice: <<rest>> g
      mistake: |
        C'est la masse de <<n - m>> cubes. Il reste à partager.
  explanation: |
    On enlève <<removed>> et <<b>> g de chaque côté. Il reste <<n - m>> cubes à gauche et $<<t>> - <<b>> = <<rest>>$ g à droite. Un cube pèse $<<rest>> \div <<n - m>> = <<x>>$ g.
  check:
    solve: <<n>>x + <<b>> = <<m>> \times x + <<t>>
deux-commandes:
  draw: { n: 2..3, a: 2..4, more: 2..3, j: 2.5..4.5 by 0.25, c: [1.2, 1.5, 2] }
  let:
    b: a + more
    s: n * j + a * c
    t: n * j + b * c
  where: whole(s, 1)
  prompt: |
    Au café, <<n>> jus et <<a>> cookies coûtent <<price(s)>> €. Aux mêmes tarifs, <<n>> jus et <<b>> cookies coûtent <<price(t)>> €. Combien coûte un jus ?
  right: <<price(j)>> €
  wrong:
    - choice: <<price(c)>> €
      mistake: |
        C'est le prix d'un cookie. Il sert à trouver celui d'un jus.
    - choice: <<price(n * j)>> €
      mistake: |
        C'est le prix des <<n>> jus ensemble.
    - choice: <<price(s / (n + a))>> €
      when: whole(s / (n + a), 2)
      mistake: |
        Tu as partagé <<price(s)>> € entre <<n + a>> articles, comme si un jus et un cookie avaient le même prix.
    - choice: <<price(s / n)>> €
      when: whole(s / n, 2)
      mistake: |
        Tu as partagé <<price(s)>> € entre les <<n>> jus, sans enlever le prix des cookies.
    - choice: <<price((s - a * more * c) / n)>> €
      when: s - a * more * c >= n && whole((s - a * more * c) / n, 2)
      mistake: |
        Tu as compté <<price(more * c)>> € par cookie. C'est le prix de <<more>> cookies.
  explanation: |
    La seconde commande contient <<more>> cookies de plus et coûte <<price(more * c)>> € de plus. Un cookie coûte donc <<price(c)>> €.
    Dans la première, les <<n>> jus coûtent $<<price(s)>> - (<<a>> \times <<price(c)>>) = <<price(n * j)>>$ €. Un jus coûte $<<price(n * j)>> \div <<n>> = <<price(j)>>$ €.
  check:
    solve: <<n>>x + <<a>> \times \frac{<<t>> - <<s>>}{<<b>> - <<a>>} = <<s>>
maisons:
  cases:
    - { shape: triangle, a: 3, r: 2, n: 45 }
    - { shape: tour, a: 7, r: 5, n: 21 }
  let:
    x: a + (n - 1) * r
  prompt: |
    On construit une rangée de <<shape>>s en allumettes, toujours de la même façon. Combien d'allumettes faut-il à l'étape <<n>> ?
  figure: <<shape>>s-allumettes
  right: <<x>> allumettes
  wrong:
    - choice: <<a * n>> allumettes
      mistake: |
        Tu as compté <<a>> allumettes par <<shape>>, mais certaines allumettes servent à deux <<shape>>s.
    - choice: <<((a + 2 * r) * n) / 3>> allumettes
      mistake: |
        Tu as pris <<n / 3>> fois l'étape 3. Le nombre d'allumettes n'est pas proportionnel au numéro de l'étape.
    - choice: <<x + r>> allumettes
      mistake: |
        Tu as fait <<n>> ajouts à partir de l'étape 1. Il n'y en a que <<n - 1>>.
    - choice: <<x - a>> allumettes
      mistake: |
        Tu as compté les ajouts, mais oublié les <<a>> allumettes du départ.
  explanation: |
    Les étapes comptent <<a>>, <<a + r>>, puis <<a + 2 * r>> allumettes : on en ajoute <<r>> à chaque fois. Jusqu'à l'étape <<n>>, il y a <<n - 1>> ajouts.
    $$<<a>> + (<<n - 1>> \times <<r>>) = <<x>>$$
  check: <<a>> + (<<n>> - 1) \times <<r>>
retrouver-etape:
  draw: { t: [34, 38, 54, 58, 62, 70] }
  let:
    x: (t - 6) / 2
  prompt: |
    On entoure de dalles grises une rangée de dalles bleues, comme sur le dessin. Avec exactement <<t>> dalles grises, combien de dalles bleues entoure-t-on ?
  figure: bassins
  right: <<x>> dalles bleues
  wrong:
    - choice: <<t / 2>> dalles bleues
      mistake: |
        Tu as divisé par 2 sans enlever les 6 dalles grises des deux bouts.
    - choice: <<x - 1>> dalles bleues
      mistake: |
        Tu as compté les <<x - 1>> ajouts après l'étape 1, mais celle-ci contient déjà une dalle bleue.
    - choice: <<2 * x>> dalles bleues
      mistake: |
        Tu as enlevé les bouts, mais il reste à diviser : chaque dalle bleue a une grise au-dessus et une au-dessous.
    - choice: <<x + 2>> dalles bleues
      mistake: |
        Tu n'as enlevé qu'une dalle grise à chaque bout. Avec les coins, il y en a 3.
  explanation: |
    Il y a toujours 3 dalles grises à chaque bout, soit 6. Les $<<t>> - 6 = <<2 * x>>$ autres vont par deux, au-dessus et au-dessous de chaque dalle bleue. On entoure $<<2 * x>> \div 2 = <<x>>$ dalles bleues.
  check:
    solve: 3(x + 2) - x = <<t>>
virages:
  - figure: virages-montee
    right: Gauche, gauche, droite
    wrong:
      - choice: Droite, droite, gauche
        mistake: |
          Tu as inversé les trois virages. Tourne l'écran pour regarder dans le même sens que le robot.
      - choice: Gauche, gauche, gauche
        mistake: |
          Tu as cru que monter, c'est toujours tourner à gauche. Au dernier virage, le haut est à la droite du robot.
      - choice: Droite, gauche, gauche
        mistake: |
          Tu as inversé les deux virages vers le haut. Au premier, le haut est à la gauche du robot.
    explanation: |
      Le robot va vers la droite de l'écran, puis monte : il tourne à sa gauche. Il part vers la gauche de l'écran : il tourne encore à sa gauche. Enfin, il remonte : il tourne à sa droite.
  - figure: virages-creux
    right: Droite, gauche, gauche
    wrong:
      - choice: Droite, droite, gauche
        mistake: |
          Quand le robot descend, tu as utilisé la droite de l'écran. Pour lui, c'est la gauche.
      - choice: Gauche, droite, droite
        mistake: |
          Tu as inversé les trois virages. Tourne l'écran pour regarder dans le même sens que le robot.
      - choice: Droite, droite, droite
        mistake: |
          Tu as suivi l'avancée du chemin vers la droite de l'écran. À chaque virage, mets-toi à la place du robot.
    explanation: |
      Le robot va vers la droite de l'écran, puis descend : il tourne à sa droite. Il repart vers la droite de l'écran : il tourne à sa gauche. Enfin, il monte : il tourne encore à sa gauche.
quel-trace:
  - prompt: |
      Le lutin part du point $D$ en regardant vers la droite de l'écran. Il exécute ce programme.
      ![](script-marches-basses)
      Quel tracé obtient-il ?
    figure: traces
    right: Le tracé 4
    wrong:
      - choice: Le tracé 2
        mistake: |
          Tu as échangé les longueurs. Le premier segment, horizontal, est le plus long.
      - choice: Le tracé 1
        mistake: |
          Tu as échangé les longueurs et inversé les virages. Au départ, la droite du lutin est vers le bas.
      - choice: Le tracé 3
        mistake: |
          Tu as pensé à un rectangle, mais le lutin ne tourne pas toujours du même côté.
    explanation: |
      À chaque tour, le lutin trace 40 pas vers la droite de l'écran, puis 20 pas vers le bas, et reprend sa direction de départ. Il descend deux marches basses et larges : c'est le tracé 4.
  - prompt: |
      Le lutin part du point $D$ en regardant vers la droite de l'écran. Il exécute ce programme.
      ![](script-tour-complet)
      Quel tracé obtient-il ?
    figure: traces
    right: Le tracé 3
    wrong:
      - choice: Le tracé 2
        mistake: |
          Tu as tourné à gauche au second virage. Ici, les deux virages de la boucle sont à droite.
      - choice: Le tracé 1
        mistake: |
          Tu as tourné à gauche au premier virage. Au départ, la droite du lutin est vers le bas.
      - choice: Le tracé 4
        mistake: |
          Tu as échangé les longueurs et alterné les virages. Ici, ils sont tous à droite.
    explanation: |
      Le lutin tourne toujours à droite. Il va vers la droite de l'écran, descend, va vers la gauche, puis remonte jusqu'à $D$. Il trace un rectangle : c'est le tracé 3.
completer-boucle:
  cases:
    - { s: 80, a: 30, b: 10, t: 440 }
    - { s: 100, a: 30, b: 20, t: 700 }
  let:
    x: (t - s) / (a + b)
  prompt: |
    Avec ce programme, le lutin doit parcourir <<t>> pas en tout. Quel nombre faut-il écrire à la place du point d'interrogation ?
  drawing: script-a-completer-variable
  right: $<<x>>$
  wrong:
    - choice: $<<t / (a + b)>>$
      mistake: |
        Tu as oublié les <<s>> pas parcourus avant la boucle.
    - choice: $<<(t - s) / a>>$
      mistake: |
        Tu n'as compté que <<a>> pas par tour. La boucle contient deux blocs « avancer ».
    - choice: $<<(t + s) / (a + b)>>$
      mistake: |
        Tu as ajouté les <<s>> premiers pas au total, au lieu de les enlever.
    - choice: $<<t - s>>$
      mistake: |
        C'est le nombre de pas à faire dans la boucle, pas le nombre de tours.
  explanation: |
    Après les <<s>> premiers pas, il reste $<<t>> - <<s>> = <<t - s>>$ pas. Chaque tour de boucle fait parcourir $<<a>> + <<b>> = <<a + b>>$ pas, car tourner ne fait pas avancer. Il faut $<<t - s>> \div <<a + b>> = <<x>>$ tours.
  check:
    solve: <<s>> + x(<<a>> + <<b>>) = <<t>>
