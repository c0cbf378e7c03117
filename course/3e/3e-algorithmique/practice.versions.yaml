trois-blocs:
  cases:
    - { a: 9, b: -4, k: 7 }
    - { a: 7, b: 5, k: 4 }
  drawing: ajout-produit
  right: $<<(a + b) * k>>$
  wrong:
    - choice: $<<a * k>>$
      mistake: |
        Tu as multiplié l'ancienne valeur, <<a>>. À ce moment du script, $n$ vaut déjà <<a + b>>.
    - choice: $<<b * k>>$
      mistake: |
        Tu as mis la variable à <<b>>, alors que le bloc lui ajoute <<b>>.
    - choice: $<<(a + b) * (k + 1)>>$
      mistake: |
        Tu as ajouté <<(a + b) * k>> à <<a + b>>. « Mettre à » remplace la valeur précédente.
    - choice: $<<a * k + b>>$
      mistake: |
        Tu as multiplié avant d'ajouter. Les blocs s'exécutent dans l'ordre, de haut en bas.
  explanation: |
    La variable vaut <<a>>, puis $<<a>> + <<b>> = <<a + b>>$, puis $<<a + b>> \times <<k>> = <<(a + b) * k>>$.
  check: (<<a>> + <<b>>) \times <<k>>
stock:
  cases:
    - { first: 70, n: 5, step: -7 }
    - { first: 15, n: 3, step: 9 }
  drawing: reserves
  right: $<<first + n * step>>$
  wrong:
    - choice: $<<first + step>>$
      mistake: |
        Tu as repris <<first>> à chaque tour. Chaque tour part du résultat du précédent.
    - choice: $<<first + (n + 1) * step>>$
      mistake: |
        Tu as fait un tour de trop : la boucle en compte <<n>> en tout.
    - choice: $<<first + (n - 1) * step>>$
      mistake: |
        Tu as fait un tour de moins : la valeur de départ ne compte pas comme un tour.
    - choice: $<<n * step>>$
      mistake: |
        C'est ce que la boucle ajoute en tout. Tu as oublié le stock de départ, <<first>>.
  explanation: |
    On <<step > 0 ? 'ajoute' : 'retire'>> <<abs(step)>> à chacun des <<n>> tours : le stock vaut <<list(range(1, n).map((i) => first + i * step), ', puis ')>>.
  check: <<first>> + <<n>> \times <<step>>
position:
  cases:
    - { x: 40, y: -10, heading: -90, d: 70, dx: -1, dy: 0, way: la gauche }
    - { x: -20, y: -50, heading: 0, d: 30, dx: 0, dy: 1, way: le haut }
  drawing: deplacements
  right: $(<<x + dx * d>> ; <<y + dy * d>>)$
  wrong:
    - choice: $(<<x + d>> ; <<y>>)$
      mistake: |
        Tu l'as fait avancer vers la droite, qui correspond à l'orientation 90.
    - choice: $(<<x>> ; <<y - d>>)$
      mistake: |
        Tu l'as fait descendre. Le bas correspond à l'orientation 180.
    - choice: $(<<x>> ; <<y + d>>)$
      when: heading != 0
      mistake: |
        Tu l'as fait monter. Le haut correspond à l'orientation 0.
    - choice: $(<<x - d>> ; <<y>>)$
      when: heading != -90
      mistake: |
        Tu l'as fait avancer vers la gauche, qui correspond à l'orientation $-90$.
  explanation: |
    Orienté à <<heading>>, le lutin regarde vers <<way>>. Seule son <<dx ? 'abscisse' : 'ordonnée'>> change : elle devient $<<dx ? x : y>> <<signed((dx + dy) * d)>> = <<(dx ? x : y) + (dx + dy) * d>>$.
  check: (<<x>> + <<dx>> \times <<d>> ; <<y>> + <<dy>> \times <<d>>)
une-branche:
  cases:
    - { n: 7, limit: 7, b: -4, k: 3 }
    - { n: 12, limit: 8, b: -5, k: 4 }
  let:
    yes: n > limit
  drawing: branches
  right: '$<<yes ? n + b : n * k>>$'
  wrong:
    - choice: '$<<yes ? n * k : n + b>>$'
      mistake: |
        Tu as suivi la mauvaise branche : <<n>> <<yes ? 'est bien' : "n'est pas">> strictement supérieur à <<limit>>.
    - choice: $<<(n + b) * k>>$
      mistake: |
        Tu as exécuté les deux branches. Un test n'en exécute qu'une.
    - choice: $<<n>>$
      mistake: |
        C'est la valeur de départ. Tu as sauté le test, qui la modifie.
  explanation: |
    Le nombre <<n>> <<yes ? 'est' : "n'est pas">> strictement supérieur à <<limit>> : seule la <<yes ? 'première branche' : 'branche « sinon »'>> s'exécute. Le lutin dit $<<n>> <<yes ? signed(b) : '\\times ' + k>> = <<yes ? n + b : n * k>>$.
  check:
    python: print(<<n>> + <<b>> if <<n>> > <<limit>> else <<n>> * <<k>>)
bond:
  cases:
    - { a: 30, b: 50, extra: 15 }
    - { a: 45, b: 10, extra: 20 }
  drawing: bonds
  right: <<a + b + 2 * extra>> pas
  wrong:
    - choice: <<a + b>> pas
      mistake: |
        Le bloc « bond » contient deux instructions : tu as oublié les <<extra>> pas de la seconde.
    - choice: <<a + b + extra>> pas
      mistake: |
        Tu n'as compté les <<extra>> pas qu'une fois. Toute la définition s'exécute à chaque appel.
    - choice: <<2 * (a + extra)>> pas
      mistake: |
        Tu as gardé <<a>> au second appel, alors que le paramètre y vaut <<b>>.
    - choice: <<a + extra>> pas
      mistake: |
        Tu n'as compté que le premier appel du bloc.
  explanation: |
    Le premier appel fait avancer de $<<a>> + <<extra>> = <<a + extra>>$ pas, le second de $<<b>> + <<extra>> = <<b + extra>>$ pas. Cela fait <<a + b + 2 * extra>> pas.
  check: (<<a>> + <<extra>>) + (<<b>> + <<extra>>)
bonus:
  cases:
    - { first: 5, gain: 4, bonus: 2, n: 3, times: trois }
    - { first: 10, gain: 2, bonus: 3, n: 4, times: quatre }
  prompt: |
    On clique sur le drapeau vert, puis <<times>> fois sur le lutin. Que vaut alors la variable « pièces » ?
  drawing: pieces
  right: $<<first + n * (gain + bonus)>>$
  wrong:
    - choice: $<<first + n * gain>>$
      mistake: |
        Tu as oublié le troisième script, que le message déclenche.
    - choice: $<<first + n * gain + bonus>>$
      mistake: |
        Tu n'as compté le bonus qu'une fois. Le message est envoyé à chaque clic sur le lutin.
    - choice: $<<first + gain + bonus>>$
      mistake: |
        Tu as lu chaque script une seule fois. Il y a <<times>> clics sur le lutin.
    - choice: $<<n * (first + gain + bonus)>>$
      mistake: |
        Tu as recompté les <<first>> pièces du départ à chaque clic. Le drapeau ne sert qu'une fois.
  explanation: |
    Le drapeau donne <<first>> pièces. Chaque clic sur le lutin en ajoute <<gain>>, puis <<bonus>> grâce au message. On obtient $<<first>> + <<n>> \times <<gain + bonus>> = <<first + n * (gain + bonus)>>$.
  check: <<first>> + <<n>> \times (<<gain>> + <<bonus>>)
angle-polygone:
  draw: { n: [ 5, 10 ] }
  prompt: |
    Ce script doit tracer un polygone régulier à <<n>> côtés. De quel angle le lutin doit-il tourner ?
  drawing: polygones
  right: <<360 / n>>°
  wrong:
    - choice: <<180 - 360 / n>>°
      mistake: |
        C'est l'angle intérieur du polygone. Le virage est ce qui lui manque pour faire 180°.
    - choice: <<180 / n>>°
      mistake: |
        Tu as partagé 180° en <<n>>. Le lutin ne ferait qu'un demi-tour.
    - choice: <<360 / (n - 1)>>°
      mistake: |
        Tu as <<n == 5 ? 'gardé le virage du carré, ou compté' : 'compté'>> <<n - 1>> virages. Le polygone a <<n>> sommets, donc <<n>> virages.
    - choice: 90°
      when: n > 5
      mistake: |
        Tu as gardé le virage du carré : le tracé se refermerait après quatre côtés.
  explanation: |
    En <<n>> virages égaux, le lutin fait un tour complet. Chacun mesure $360 \div <<n>> = <<360 / n>>$ degrés.
  check: \frac{360}{<<n>>}
pas-imbriques:
  cases:
    - { n: 4, m: 3, a: 20, b: 10 }
    - { n: 2, m: 5, a: 8, b: 15 }
  drawing: marches-imbriquees
  right: <<n * (m * a + b)>> pas
  wrong:
    - choice: <<n * m * a + b>> pas
      mistake: |
        Tu n'as compté les <<b>> pas qu'une fois. Ce bloc agit à chaque tour de la grande boucle.
    - choice: <<n * m * (a + b)>> pas
      mistake: |
        Tu as mis le bloc « avancer de <<b>> pas » dans la petite boucle. Il n'agit que <<n>> fois.
    - choice: <<(n + m) * a + n * b>> pas
      mistake: |
        Tu as compté $<<n>> + <<m>>$ passages dans la petite boucle, au lieu de $<<n>> \times <<m>>$.
    - choice: <<m * a + b>> pas
      mistake: |
        Tu n'as fait qu'un tour de la grande boucle.
  explanation: |
    Un tour de la grande boucle fait avancer de $<<m>> \times <<a>> + <<b>> = <<m * a + b>>$ pas. Les <<n>> tours font $<<n>> \times <<m * a + b>> = <<n * (m * a + b)>>$ pas.
  check: <<n>> \times (<<m>> \times <<a>> + <<b>>)
triples:
  cases:
    - { first: 3, k: 2, limit: 24, turns: 4 }
    - { first: 2, k: 5, limit: 60, turns: 3 }
  let:
    last: first * k ** turns
  drawing: seuils
  right: $<<last>>$
  wrong:
    - choice: $<<last / k>>$
      mistake: |
        Tu as quitté la boucle trop tôt : <<last / k>> n'est pas strictement supérieur à <<limit>>.
    - choice: $<<last * k>>$
      mistake: |
        Tu as fait un tour de trop : dès que $n$ dépasse <<limit>>, on sort.
    - choice: $<<turns>>$
      mistake: |
        C'est le nombre de tours. Le lutin dit la valeur de $n$.
    - choice: $<<limit + 1>>$
      mistake: |
        Tu as pris l'entier qui suit <<limit>>, mais $n$ n'avance pas de 1 en 1.
  explanation: |
    La variable vaut <<first>>, puis <<list(range(1, turns - 1).map((i) => first * k ** i), ', ')>> et <<last>>. C'est la première valeur strictement supérieure à <<limit>> : la boucle s'arrête sur <<last>>.
  check:
    python: |-
      n = <<first>>
      while not n > <<limit>>:
          n *= <<k>>
      print(n)
petite-expression:
  - cases:
      - { b: 3, factor: a }
    drawing: petites-expressions
    right: $(x + <<b>>)^2$
    wrong:
      - choice: $x(x + <<b>>)$
        mistake: |
          Tu as gardé l'ancienne valeur de $a$ pour l'un des facteurs. Les deux valent $x + <<b>>$.
      - choice: $x^2 + <<b>>$
        mistake: |
          Tu as multiplié avant d'ajouter <<b>>. Les blocs s'exécutent de haut en bas.
      - choice: $2(x + <<b>>)$
        mistake: |
          Tu as doublé $a$, alors que le script le multiplie par lui-même.
    explanation: |
      La variable $a$ vaut $x$, puis $x + <<b>>$. On la multiplie par elle-même : le lutin dit $(x + <<b>>)^2$.
    check:
      test: X(7) = (7 + <<b>>) \times (7 + <<b>>) \land X(2) = (2 + <<b>>) \times (2 + <<b>>)
  - cases:
      - { b: -2, factor: 5 }
    drawing: petites-expressions
    right: $<<factor>>(<<poly(1, b)>>)$
    wrong:
      - choice: $<<poly(factor, b)>>$
        mistake: |
          Tu n'as multiplié que $x$ : c'est tout le contenu de $a$ qui est multiplié par <<factor>>.
      - choice: $<<factor>>(<<poly(1, -b)>>)$
        mistake: |
          Tu as ajouté <<-b>>, alors que le bloc ajoute <<b>>.
      - choice: $<<poly(factor, -b)>>$
        mistake: |
          Tu as perdu le signe de <<b>>, et tu n'as multiplié que $x$ par <<factor>>.
    explanation: |
      La variable $a$ vaut $x$, puis $<<poly(1, b)>>$. On la multiplie par <<factor>> : le lutin dit $<<factor>>(<<poly(1, b)>>)$.
    check:
      test: X(7) = (7 + <<b>>) \times <<factor>> \land X(3) = (3 + <<b>>) \times <<factor>>
