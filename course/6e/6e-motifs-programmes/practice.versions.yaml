suivre-programme:
  - draw: { a: 5..9, b: 2..4, k: 3..5 }
    where: b != k
    prompt: |
      Choisis le nombre <<a>>. Ajoute <<b>>, puis multiplie le résultat par <<k>>. Quel nombre obtiens-tu ?
    right: $<<(a + b) * k>>$
    wrong:
      - choice: $<<a * k + b>>$
        mistake: |
          Tu as multiplié avant d'ajouter <<b>>. Les instructions se suivent dans l'ordre.
      - choice: $<<a + b * k>>$
        mistake: |
          Tu as multiplié <<b>> par <<k>>. C'est le résultat de l'addition qu'il faut multiplier.
      - choice: $<<a + b + k>>$
        mistake: |
          À la fin, tu as ajouté <<k>> au lieu de multiplier par <<k>>.
    explanation: |
      On suit l'ordre des instructions : $<<a>> + <<b>> = <<a + b>>$, puis $<<a + b>> \times <<k>> = <<(a + b) * k>>$.
    check: (<<a>> + <<b>>) \times <<k>>
  - draw: { a: [24, 27, 30, 33], b: [6] }
    prompt: |
      Choisis le nombre <<a>>. Enlève <<b>>, puis divise le résultat par 3. Quel nombre obtiens-tu ?
    right: $<<(a - b) / 3>>$
    wrong:
      - choice: $<<a - b / 3>>$
        mistake: |
          Tu as divisé <<b>> par 3. C'est le résultat de la soustraction qu'il faut diviser.
      - choice: $<<a / 3 - b>>$
        mistake: |
          Tu as divisé avant d'enlever <<b>>. Les instructions se suivent dans l'ordre.
      - choice: $<<a - b - 3>>$
        mistake: |
          À la fin, tu as enlevé 3 au lieu de diviser par 3.
      - choice: $<<a - b>>$
        mistake: |
          Tu as oublié la dernière instruction : diviser par 3.
    explanation: |
      On suit l'ordre des instructions : $<<a>> - <<b>> = <<a - b>>$, puis $<<a - b>> \div 3 = <<(a - b) / 3>>$.
    check: (<<a>> - <<b>>) \div 3
lire-schema:
  cases:
    - { count: quatre, n: 4, b: 8 }
    - { count: deux, n: 2, b: 10 }
  draw: { x: [7, 11, 12, 13] }
  let:
    t: n * x + b
  prompt: |
    Sur ce schéma, les <<count>> parts marquées d'un point d'interrogation sont égales. Combien vaut une de ces parts ?
  drawing: trois-parts-variable
  right: $<<x>>$
  wrong:
    - choice: $<<t / n>>$
      mistake: |
        Tu as partagé <<t>> en <<count>> sans enlever d'abord le morceau qui vaut <<b>>.
    - choice: $<<n * x>>$
      mistake: |
        C'est la valeur des <<count>> parts réunies. Il reste à partager.
    - choice: $<<(t + b) / n>>$
      mistake: |
        Tu as ajouté <<b>> au total, alors qu'il en fait déjà partie.
    - choice: $<<t / n - b>>$
      when: t / n - b > 1
      mistake: |
        Tu as partagé avant d'enlever <<b>>. Il faut l'enlever d'abord.
  explanation: |
    On enlève <<b>> au total de <<t>> : il reste <<n * x>> pour les <<count>> parts. Une part vaut $<<n * x>> \div <<n>> = <<x>>$.
  check:
    solve: <<n>>x + <<b>> = <<t>>
etape-suivante:
  - figure: motif-en-t
    right: 13 carreaux
    wrong:
      - choice: 11 carreaux
        mistake: |
          Tu n'as allongé qu'une branche. Les trois grandissent à chaque étape.
      - choice: 14 carreaux
        mistake: |
          Tu as doublé l'étape 2 : le carreau central est alors compté deux fois.
      - choice: 16 carreaux
        mistake: |
          Tu as pris 4 fois l'étape 1, ou compté une étape de trop.
    explanation: |
      On compte 4 carreaux, puis 7, puis 10. On en ajoute 3 à chaque fois : à l'étape 4, il y en a 13.
    check: 4 + 3 \times 3
  - figure: motif-en-u
    right: 11 carreaux
    wrong:
      - choice: 10 carreaux
        mistake: |
          Tu n'as allongé qu'une branche. Les deux grandissent à chaque étape.
      - choice: 14 carreaux
        mistake: |
          Tu as doublé l'étape 2 : la base est alors comptée deux fois.
      - choice: 20 carreaux
        mistake: |
          Tu as pris 4 fois l'étape 1. Or on n'ajoute que 2 carreaux par étape.
    explanation: |
      On compte 5 carreaux, puis 7, puis 9. On en ajoute 2 à chaque fois : à l'étape 4, il y en a 11.
    check: 5 + 3 \times 2
balance-billes:
  cases:
    - { count: trois, n: 3, b: 15 }
    - { count: deux, n: 2, b: 10 }
  draw: { x: [12, 20, 25] }
  let:
    t: n * x + b
  prompt: |
    Cette balance est en équilibre et les <<count>> billes sont identiques. Combien pèse une bille ?
  drawing: balance-billes-variable
  right: <<x>> g
  wrong:
    - choice: <<t / n>> g
      mistake: |
        Tu as partagé <<t>> g en <<count>>, en oubliant la masse de <<b>> g posée avec les billes.
    - choice: <<n * x>> g
      mistake: |
        C'est la masse des <<count>> billes ensemble.
    - choice: <<(t + b) / n>> g
      mistake: |
        Tu as ajouté <<b>> g à droite, au lieu de les enlever des deux côtés.
    - choice: <<t / n - b>> g
      mistake: |
        Tu as partagé avant d'enlever <<b>> g. Il faut les enlever d'abord.
  explanation: |
    On enlève <<b>> g de chaque côté : les <<count>> billes pèsent <<n * x>> g. On divise par <<n>> : une bille pèse <<x>> g.
  check:
    solve: <<n>>x + <<b>> = <<t>>
fois-plus:
  - draw: { k: [3, 5], x: [6, 9, 10, 15] }
    let:
      t: (k + 1) * x
    where: whole(t / k) && t != 60
    prompt: |
      Un verger a <<t>> arbres, pommiers et poiriers. Il y a <<k>> fois plus de pommiers que de poiriers. Combien y a-t-il de poiriers ?
    right: <<x>> poiriers
    wrong:
      - choice: <<t / k>> poiriers
        mistake: |
          Tu as partagé en <<k>>. Avec la part des poiriers, il y a <<k + 1>> parts.
      - choice: <<k * x>> poiriers
        mistake: |
          C'est le nombre de pommiers.
      - choice: <<t / 2>> poiriers
        mistake: |
          Tu as partagé en deux, comme s'il y avait autant de pommiers que de poiriers.
    explanation: |
      Les poiriers font une part et les pommiers en font <<k>>. Cela fait <<k + 1>> parts égales : $<<t>> \div <<k + 1>> = <<x>>$.
    check:
      solve: x + <<k>>x = <<t>>
  - draw: { x: [6, 9, 12] }
    let:
      t: 4 * x
    prompt: |
      Une ferme a <<t>> volailles, poules et canards. Il y a 3 fois plus de poules que de canards. Combien y a-t-il de poules ?
    right: <<3 * x>> poules
    wrong:
      - choice: <<x>> poules
        mistake: |
          C'est le nombre de canards. Les poules font 3 parts.
      - choice: <<t / 3>> poules
        mistake: |
          Tu as partagé en 3. Il y a 4 parts, dont 3 pour les poules.
      - choice: <<3 * t>> poules
        mistake: |
          Tu as multiplié le total par 3. C'est le nombre de canards qu'il faut tripler.
      - choice: <<t / 2 + 3>> poules
        mistake: |
          Tu as ajouté 3 à la moitié. « 3 fois plus » demande de multiplier.
    explanation: |
      Il y a 4 parts égales : $<<t>> \div 4 = <<x>>$. Les poules font 3 parts, soit <<3 * x>> poules.
    check:
      solve: x + \frac{x}{3} = <<t>>
longueur-boucle:
  draw: { n: [3, 4, 6], a: [30, 40, 50], b: [10, 20, 25] }
  drawing: script-ligne-variable
  right: <<n * a + b>> pas
  wrong:
    - choice: <<a + b>> pas
      mistake: |
        Tu n'as exécuté qu'une fois le bloc placé dans la boucle.
    - choice: <<n * (a + b)>> pas
      mistake: |
        Tu as répété aussi le dernier bloc, qui est en dehors de la boucle.
    - choice: <<n * a>> pas
      mistake: |
        Tu as oublié le bloc placé après la boucle.
    - choice: <<n + a + b>> pas
      mistake: |
        Tu as additionné tous les nombres. Le <<n>> indique combien de fois on répète.
  explanation: |
    Dans la boucle, le lutin avance <<n>> fois de <<a>> pas, soit <<n * a>> pas. Avec les <<b>> pas du dernier bloc, cela fait <<n * a + b>> pas.
  check: <<n>> \times <<a>> + <<b>>
filles-garcons:
  - draw: { x: 9..13, e: [6, 8] }
    let:
      t: 2 * x + e
    where: t < 31
    prompt: |
      Une classe compte <<t>> élèves. Il y a <<e>> garçons de plus que de filles. Combien y a-t-il de filles ?
    right: <<x>> filles
    wrong:
      - choice: <<x + e>> filles
        mistake: |
          C'est le nombre de garçons, qui sont les plus nombreux.
      - choice: <<t / 2 - e>> filles
        mistake: |
          Tu as pris la moitié de <<t>> avant d'enlever <<e>>. L'écart serait alors de <<2 * e>>.
      - choice: <<2 * x>> filles
        mistake: |
          Tu as enlevé l'écart, mais il reste à partager en deux.
      - choice: <<t / 2>> filles
        mistake: |
          Tu as partagé en deux sans tenir compte de l'écart.
    explanation: |
      On enlève d'abord l'écart : $<<t>> - <<e>> = <<2 * x>>$. Puis on partage en deux. Il y a <<x>> filles et <<x + e>> garçons.
    check:
      solve: x + (x + <<e>>) = <<t>>
  - draw: { x: 14..19, e: [4, 6] }
    let:
      t: 2 * x + e
    where: x + e != 21
    prompt: |
      Une chorale compte <<t>> élèves. Il y a <<e>> filles de plus que de garçons. Combien y a-t-il de filles ?
    right: <<x + e>> filles
    wrong:
      - choice: <<x>> filles
        mistake: |
          C'est le nombre de garçons. Il reste à ajouter l'écart.
      - choice: <<t / 2 + e>> filles
        mistake: |
          Tu as ajouté <<e>> à la moitié de <<t>>. L'écart serait alors de <<2 * e>>.
      - choice: <<2 * x>> filles
        mistake: |
          Tu as enlevé l'écart. Il reste à partager en deux, puis à rajouter l'écart pour les filles.
      - choice: <<t / 2>> filles
        mistake: |
          Tu as partagé en deux sans tenir compte de l'écart.
    explanation: |
      On enlève l'écart : $<<t>> - <<e>> = <<2 * x>>$. La moitié donne <<x>> garçons. Avec <<e>> de plus, il y a <<x + e>> filles.
    check:
      solve: x + (x - <<e>>) = <<t>>
case-arrivee:
  - prompt: |
      Le robot regarde vers la gauche. Il avance de 2 cases, tourne à sa gauche, puis avance d'une case. Où arrive-t-il ?
    figure: cases-vers-gauche
    right: La case M
    wrong:
      - choice: La case R
        mistake: |
          Tu l'as fait tourner à sa droite. Tourne l'écran pour regarder dans le même sens que lui.
      - choice: La case P
        mistake: |
          Tu as continué vers la gauche de l'écran, sans faire tourner le robot.
      - choice: La case S
        mistake: |
          Tu as fait tourner le robot tout de suite. Il avance d'abord de 2 cases.
    explanation: |
      Le robot avance de 2 cases. Sa gauche est le bas de l'écran. Il descend d'une case et arrive sur la case M.
  - prompt: |
      Le robot regarde vers la droite. Il avance de 3 cases, tourne à sa droite, puis avance de 2 cases. Où arrive-t-il ?
    figure: cases-vers-droite
    right: La case S
    wrong:
      - choice: La case M
        mistake: |
          Tu l'as fait tourner à sa gauche. Tourne l'écran pour regarder dans le même sens que lui.
      - choice: La case R
        mistake: |
          Tu as continué vers la droite de l'écran, sans faire tourner le robot.
      - choice: La case P
        mistake: |
          Tu as fait tourner le robot tout de suite. Il avance d'abord de 3 cases.
    explanation: |
      Le robot avance de 3 cases. Sa droite est le bas de l'écran. Il descend de 2 cases et arrive sur la case S.
etape-dix:
  draw: { a: 5..9, r: [3, 4, 6], n: [8, 10, 12] }
  let:
    x: a + (n - 1) * r
  prompt: |
    Un motif compte <<a>> jetons à l'étape 1. On ajoute <<r>> jetons à chaque nouvelle étape. Combien de jetons compte l'étape <<n>> ?
  right: <<x>> jetons
  wrong:
    - choice: <<x + r>> jetons
      mistake: |
        Tu as fait <<n>> ajouts. De l'étape 1 à l'étape <<n>>, il n'y en a que <<n - 1>>.
    - choice: <<2 * a + (n - 2) * r>> jetons
      mistake: |
        Tu as doublé les <<a + (n / 2 - 1) * r>> jetons de l'étape <<n / 2>>. Leur nombre n'est pas proportionnel au numéro de l'étape.
    - choice: <<a * n>> jetons
      mistake: |
        Tu as pris <<n>> fois l'étape 1, alors qu'on ajoute <<r>> jetons par étape et non <<a>>.
    - choice: <<x - a>> jetons
      mistake: |
        Tu as compté les ajouts, mais oublié les <<a>> jetons du départ.
  explanation: |
    De l'étape 1 à l'étape <<n>>, on ajoute <<n - 1>> fois <<r>> jetons, soit <<x - a>> jetons. Avec les <<a>> du départ, cela fait <<x>> jetons.
  check: <<a>> + (<<n>> - 1) \times <<r>>
nombre-repetitions:
  draw: { n: [4, 6, 7] }
  prompt: |
    À chaque tour de boucle, un lutin trace le motif orange. Combien de tours faut-il pour tracer toute cette frise ?
  drawing: frise-creneaux
  right: <<n>> tours
  wrong:
    - choice: <<4 * n>> tours
      mistake: |
        Tu as compté les segments. Chaque tour de boucle en trace quatre.
    - choice: <<n - 1>> tours
      mistake: |
        Tu as oublié le motif orange, que la boucle trace aussi.
    - choice: <<2 * n>> tours
      mistake: |
        Tu as compté séparément les bosses et les creux. Un motif contient une bosse et un creux.
  explanation: |
    La frise compte <<4 * n>> segments, et un motif en utilise 4. Il apparaît donc <<n>> fois : il faut <<n>> tours de boucle.
  check: <<4 * n>> \div 4
