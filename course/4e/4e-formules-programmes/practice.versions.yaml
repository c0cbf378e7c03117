formule-taxi:
  - draw: { a: 6..9, b: 3..5 }
    prompt: |
      Louer un kayak coûte <<a>> € par heure, plus <<b>> € d'assurance. Quel est le prix, en euros, pour $t$ heures ?
    right: $<<a>>t + <<b>>$
    wrong:
      - choice: $<<a + b>>t$
        mistake: |
          Tu as compté les <<b>> € à chaque heure. Ils ne sont payés qu'une fois.
      - choice: $<<b>>t + <<a>>$
        mistake: |
          Tu as échangé la somme fixe et le prix de l'heure.
      - choice: $<<a>>(t + <<b>>)$
        mistake: |
          Tu as ajouté les <<b>> € au nombre d'heures, avant de multiplier.
      - choice: $t + <<a + b>>$
        mistake: |
          Tu as tout additionné. Chaque heure coûte <<a>> € : il faut multiplier $t$ par <<a>>.
    explanation: |
      Les heures coûtent $<<a>>t$ euros. On ajoute une seule fois les <<b>> € d'assurance, ce qui donne $<<a>>t + <<b>>$.
    check: t \times <<a>> + <<b>>
  - draw: { a: [20, 30, 40], b: 2..4 }
    prompt: |
      Inès a <<a>> €. Elle achète $n$ cahiers à <<b>> € l'un. Combien d'euros lui reste-t-il ?
    right: $<<a>> - <<b>>n$
    wrong:
      - choice: $<<a - b>>n$
        mistake: |
          Tu as calculé $<<a>> - <<b>>$ avant de multiplier. Seul le prix d'un cahier est multiplié par $n$.
      - choice: $<<a>> + <<b>>n$
        mistake: |
          Tu as ajouté la dépense, au lieu de la retirer.
      - choice: $<<a - b>> - n$
        mistake: |
          Tu as retiré <<b>>, puis $n$. La dépense est le produit de ces deux nombres.
      - choice: $<<b>>n - <<a>>$
        mistake: |
          Tu as soustrait à l'envers : on part des <<a>> €.
    explanation: |
      Les cahiers coûtent $<<b>>n$ euros. On retire cette dépense des <<a>> €, ce qui donne $<<a>> - <<b>>n$.
    check: <<a>> - n \times <<b>>
lire-altitude:
  cases:
    - { stops: [[3, 5], [5, 10], [7, 20]], step: 5, t: 5, h: 10, swapped: 3 }
    - { stops: [[2, 4], [4, 12], [6, 16]], step: 4, t: 4, h: 12, swapped: 2 }
  prompt: |
    Ce graphique donne la hauteur d'un drone en fonction du temps. À quelle hauteur est-il après <<t>> secondes ?
  drawing: drones
  right: <<h>> m
  wrong:
    - choice: <<h / step>> m
      mistake: |
        Tu as compté les carreaux. En hauteur, chacun représente <<step>> m.
    - choice: <<swapped>> m
      mistake: |
        Tu as cherché <<t>> sur l'axe vertical. Le temps se lit sur l'axe horizontal.
    - choice: <<stops[2][1]>> m
      mistake: |
        C'est la hauteur maximale, atteinte après <<stops[2][0]>> secondes.
    - choice: <<t>> m
      mistake: |
        Tu as recopié le temps. La hauteur se lit sur l'axe vertical.
  explanation: |
    On part de <<t>> sur l'axe du temps et on monte jusqu'à la courbe. Sur l'axe vertical, on lit <<h>> mètres.
valeur-finale:
  draw: { a: 2..6, b: 2..5, c: 7..12, d: 2..8 }
  let:
    blocks: "[['mettre', a], ['ajouter', b], ['mettre', c], ['ajouter', d]]"
  where: distinct(a, b, c, d, a + b, c + d)
  drawing: affectations
  right: $<<c + d>>$
  wrong:
    - choice: $<<d>>$
      mistake: |
        Tu as gardé le dernier nombre. « Ajouter <<d>> » augmente la valeur, sans la remplacer.
    - choice: $<<a + b + c + d>>$
      mistake: |
        Tu as tout additionné. « Mettre à <<c>> » efface l'ancienne valeur.
    - choice: $<<a + b + d>>$
      mistake: |
        Tu as sauté le bloc qui remplace <<a + b>> par <<c>>.
    - choice: $<<c>>$
      mistake: |
        Tu as oublié le dernier bloc, qui ajoute <<d>>.
  explanation: |
    La variable vaut <<a>>, puis <<a + b>>. Cette valeur est remplacée par <<c>>. Enfin, on ajoute <<d>> : elle vaut <<c + d>>.
  check:
    python: p = <<a>>; p += <<b>>; p = <<c>>; p += <<d>>; print(p)
point-du-graphique:
  draw: { a: [2, 4, 5], b: -5..5, x: 3..5 }
  let:
    y: a * x + b
  where: abs(b) > 1 && x + b > 0
  prompt: |
    On représente $y = <<poly(a, b)>>$, avec $x$ en abscisse. Quel point appartient au graphique ?
  right: $(<<x>> ; <<y>>)$
  wrong:
    - choice: $(<<y>> ; <<x>>)$
      mistake: |
        Tu as échangé les coordonnées : on écrit $x$ en premier.
    - choice: $(<<x>> ; <<a * (x + b)>>)$
      mistake: |
        Tu as <<b > 0 ? 'ajouté' : 'soustrait'>> <<abs(b)>> avant de multiplier par <<a>>.
    - choice: $(<<a * x>> ; <<x>>)$
      mistake: |
        Tu as oublié <<b > 0 ? "d'ajouter" : 'de soustraire'>> <<abs(b)>>, et échangé les coordonnées.
    - choice: $(<<x>> ; <<a * x>>)$
      mistake: |
        Tu as multiplié par <<a>>, sans <<b > 0 ? 'ajouter' : 'soustraire'>> <<abs(b)>>.
  explanation: |
    Pour $x = <<x>>$, on calcule $<<a>> \times <<x>> <<signed(b)>> = <<y>>$. Le point d'abscisse <<x>> et d'ordonnée <<y>> appartient au graphique.
  check:
    test: X_2 = <<a>> X_1 + <<b>>
formule-proportionnelle:
  - draw: { a: [3, 4, 5] }
    right: $y = \frac{x}{<<a>>}$
    wrong:
      - choice: $y = \frac{<<a>>}{x}$
        mistake: |
          Tu as choisi une division par $x$ : quand $x$ double, $y$ est divisé par 2.
      - choice: $y = x - <<a>>$
        mistake: |
          Tu as pris un écart constant pour une proportionnalité. Il faut un quotient constant.
      - choice: $y = \frac{x}{<<a>>} + 1$
        mistake: |
          Tu as négligé le terme 1, qui empêche la droite de passer par l'origine.
    explanation: |
      Diviser par <<a>> revient à multiplier par $\frac{1}{<<a>>}$. On multiplie $x$ par un nombre fixe, sans rien ajouter : c'est une proportionnalité.
    check:
      test: X(2) = 2 \times X(1) \land X(3) = 3 \times X(1)
  - draw: { a: 5..9, b: [0.25, 0.75], c: 2..4 }
    prompt: |
      Avec quelle formule la grandeur $y$ n'est-elle pas proportionnelle à $x$ ?
    right: $y = x + <<a>>$
    wrong:
      - choice: $y = x + <<a>>x$
        mistake: |
          Tu as vu une addition, mais elle se réduit : $y = <<a + 1>>x$.
      - choice: $y = <<b>>x$
        mistake: |
          Tu as écarté un coefficient inférieur à 1. C'est pourtant un nombre fixe qui multiplie $x$.
      - choice: $y = \frac{x}{<<c>>}$
        mistake: |
          Tu as écarté la division, mais elle revient à multiplier par $\frac{1}{<<c>>}$.
    explanation: |
      Avec $y = x + <<a>>$, on ajoute un nombre fixe au lieu de multiplier. Quand $x$ double, $y$ ne double pas.
    check:
      test: X(2) \ne 2 \times X(1)
boucle-simple:
  cases:
    - { start: 5, turns: 3, step: 7 }
    - { start: 30, turns: 3, step: -4 }
  let:
    end: start + turns * step
  drawing: boucles
  right: $<<end>>$
  wrong:
    - choice: $<<start + step>>$
      mistake: |
        Tu n'as ajouté <<step>> qu'une fois. La boucle fait <<turns>> tours.
    - choice: $<<turns * step>>$
      mistake: |
        Tu as oublié la valeur de départ, <<start>>.
    - choice: $<<turns * (start + step)>>$
      mistake: |
        Tu as compté <<turns>> fois le <<start>> du départ, alors que ce bloc est hors de la boucle.
    - choice: $<<end - step>>$
      mistake: |
        Tu as compté la valeur de départ comme un tour : il en manque un.
  explanation: |
    La variable part de <<start>> et <<step > 0 ? 'augmente' : 'diminue'>> de <<abs(step)>> à chaque tour. Elle vaut <<start + step>>, puis <<start + 2 * step>>, et enfin <<end>>.
  check: <<start>> + <<turns>> \times <<step>>
condition-limite:
  cases:
    - { side: supérieur, limit: 6, n: 7, add: 9, times: 2 }
    - { side: supérieur, limit: 5, n: 5, add: 3, times: 4 }
  let:
    holds: n > limit
  prompt: |
    On lance ce script et on saisit le nombre <<n>>. Que dit le lutin ?
  drawing: conditions
  right: '$<<holds ? n + add : n * times>>$'
  wrong:
    - choice: '$<<holds ? n * times : n + add>>$'
      mistake: |
        Tu as exécuté la partie « <<holds ? 'sinon' : 'alors'>> ». Or <<n>> <<holds ? 'est' : "n'est pas">> strictement supérieur à <<limit>>.
    - choice: $<<(n + add) * times>>$
      mistake: |
        Tu as exécuté les deux parties. Une seule s'exécute.
    - choice: $<<n>>$
      mistake: |
        Tu n'as exécuté aucune des deux parties. Avec « sinon », l'une des deux s'exécute toujours.
    - choice: $<<add>>$
      when: holds
      mistake: |
        Tu as remplacé la valeur par <<add>>, au lieu de lui ajouter <<add>>.
  explanation: |
    Le nombre <<n>> <<holds ? 'est' : "n'est pas">> strictement supérieur à <<limit>>. On exécute donc la partie « <<holds ? 'alors' : 'sinon'>> » : $<<n>> <<holds ? '+' : '\\times'>> <<holds ? add : times>> = <<holds ? n + add : n * times>>$.
  check:
    python: n = <<n>>; print(n + <<add>> if n > <<limit>> else n * <<times>>)
hexagone:
  draw: { sides: [9, 10, 12] }
  prompt: |
    Quel nombre manque dans ce script pour tracer un polygone régulier à <<sides>> côtés ?
  drawing: polygones
  right: $<<360 / sides>>$
  wrong:
    - choice: $<<180 - 360 / sides>>$
      mistake: |
        C'est l'angle intérieur du polygone, pas celui dont le lutin tourne.
    - choice: $<<180 / sides>>$
      mistake: |
        Tu as partagé 180°. Le lutin fait un tour complet, soit 360°.
    - choice: $90$
      mistake: |
        Tu as repris le quart de tour, qui fait tracer un carré.
    - choice: $360$
      mistake: |
        C'est le total de tous les virages : il reste à le partager.
  explanation: |
    Le lutin fait un tour complet en <<sides>> virages identiques. Chacun mesure $360 \div <<sides>> = <<360 / sides>>$ degrés.
  check: \frac{360}{<<sides>>}
touches:
  - draw: { add: [5, 7], times: [3, 4] }
    prompt: |
      On clique sur le drapeau vert. On appuie sur la touche A, puis sur B, puis encore sur A. Que vaut le score ?
    drawing: deux-touches
    right: $<<add * times + add>>$
    wrong:
      - choice: $<<2 * add * times>>$
        mistake: |
          Tu as regroupé les deux appuis sur A avant de multiplier. L'ordre compte.
      - choice: $<<2 * add + times>>$
        mistake: |
          Tu as ajouté <<times>>, alors que la touche B multiplie le score par <<times>>.
      - choice: $<<add * times>>$
        mistake: |
          Tu n'as compté qu'un appui sur A. Son script s'exécute à chaque appui.
    explanation: |
      La touche A fait passer le score de zéro à <<add>>. La touche B le porte à <<add * times>>. On ajoute encore <<add>> : il vaut <<add * times + add>>.
    check: (0 + <<add>>) \times <<times>> + <<add>>
  - draw: { add: [4, 5], times: [3] }
    prompt: |
      On clique sur le drapeau vert. On appuie une fois sur la touche A, puis deux fois sur la touche B. Que vaut le score ?
    drawing: deux-touches
    right: $<<add * times * times>>$
    wrong:
      - choice: $<<add * times>>$
        mistake: |
          Tu n'as compté qu'un appui sur B. Son script s'exécute à chaque appui.
      - choice: $<<add + 2 * times>>$
        mistake: |
          Tu as ajouté <<times>> à chaque appui sur B, au lieu de multiplier.
      - choice: $<<add * times * 2>>$
        mistake: |
          Tu as multiplié par <<2 * times>>. Multiplier deux fois par <<times>>, c'est multiplier par <<times * times>>.
    explanation: |
      La touche A fait passer le score de zéro à <<add>>. Chaque appui sur B le multiplie par <<times>> : il vaut <<add * times>>, puis <<add * times * times>>.
    check: (0 + <<add>>) \times <<times>> \times <<times>>
expression-du-script:
  - cases:
      - { first: produit, add: 4, times: 5 }
    drawing: expressions
    right: $<<times>>n + <<add>>$
    wrong:
      - choice: $<<times>>(n + <<add>>)$
        mistake: |
          Tu as ajouté <<add>> avant de multiplier. Suis les blocs de haut en bas.
      - choice: $n + <<add>>$
        mistake: |
          Tu as ajouté <<add>> au nombre saisi, alors que la variable vaut déjà $<<times>>n$.
      - choice: $n + <<add + times>>$
        mistake: |
          Tu as lu l'étoile comme une addition. Elle désigne une multiplication.
    explanation: |
      Au départ, la variable vaut $n$. Elle devient $<<times>>n$. On ajoute ensuite <<add>> : il ne faut pas de parenthèses.
    check: n \times <<times>> + <<add>>
  - cases:
      - { first: somme, add: -6, times: 3 }
    drawing: expressions
    right: $<<times>>(n - <<-add>>)$
    wrong:
      - choice: $<<times>>n - <<-add>>$
        mistake: |
          Tu n'as multiplié que $n$. La multiplication porte sur toute la différence.
      - choice: $<<times>>(n + <<-add>>)$
        mistake: |
          Tu as oublié le signe moins : ajouter <<add>>, c'est soustraire <<-add>>.
      - choice: $<<times>>n + <<-add>>$
        mistake: |
          Tu as oublié le signe moins, et tu n'as multiplié que $n$.
    explanation: |
      La variable vaut $n$, puis $n - <<-add>>$. Toute cette différence est multipliée par <<times>> : il faut donc des parenthèses.
    check: <<times>> \times n + <<times>> \times <<add>>
