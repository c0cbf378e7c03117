- id: traduire
  stars: 1
  statement: |
    Traduis chaque renseignement par un nombre relatif, puis donne sa valeur absolue.
    a. Le congélateur est réglé à 18 degrés sous zéro.
    b. Le refuge est à 2 150 m au-dessus du niveau de la mer.
    c. Le compte en banque est à découvert de 35,50 €.
  hint: |
    Dans chaque situation, cherche ce que représente le zéro.
  parts:
    a:
      section: signes
      ask: Le nombre, puis sa valeur absolue
      expected: -18 ; 18
      check: (0 - 18 ; |0 - 18|)
      nudge: Quel signe traduit « sous zéro » ? La valeur absolue est la distance à zéro.
      wrong:
        -18 ; -18: Tu as gardé le signe moins dans la valeur absolue, qui est une distance.
    b:
      ask: Le nombre, puis sa valeur absolue
      expected: 2150 ; 2150
      check: (0 + 2150 ; |2150|)
      nudge: Le niveau de la mer sert de zéro. De quel côté est le refuge, et à quelle distance ?
      wrong:
        2150 ; -2150: Tu as donné l'opposé, au lieu de la valeur absolue.
    c:
      ask: Le nombre, puis sa valeur absolue
      expected: -35,5 ; 35,5
      check: (0 - 35,5 ; |0 - 35,5|)
      nudge: Être à découvert, c'est devoir de l'argent à la banque.
      wrong:
        35,5 ; 35,5: Un nombre positif voudrait dire qu'il reste de l'argent sur le compte.
  solution: |
    a. Sous zéro, la température est négative : $-18$ °C. Sa valeur absolue est 18.
    b. Au-dessus de la mer, l'altitude est positive : 2 150 m. Sa valeur absolue est 2 150.
    c. Un découvert est une somme que l'on doit : $-35,5$ €. Sa valeur absolue est 35,5.
- id: lire-abscisses
  stars: 1
  statement: |
    Donne les abscisses des points R, S et T. Deux d'entre elles sont opposées : lesquelles ?
  figure: rst
  hint: |
    Compte les petites graduations dans une unité, puis lis toujours en partant de zéro.
  parts:
    q1:
      section: placer
      ask: Les abscisses de R, de S et de T, dans cet ordre
      expected: -2,5 ; -1,5 ; 1,5
      check: (-5 \div 2 ; -3 \div 2 ; 3 \div 2)
      nudge: Regarde entre 0 et 1 pour savoir ce que vaut une graduation.
      wrong:
        -5 ; -3 ; 3: Tu as compté 1 par graduation. Il en faut deux pour une unité.
        -3,5 ; -2,5 ; 1,5: À gauche de zéro, les demi-unités se comptent aussi vers la gauche.
    q2:
      section: oppose
      ask: Les points d'abscisses opposées
      right: S et T
      nudge: Cherche deux points à la même distance de zéro.
      wrong:
        R et T: Leurs signes sont contraires, mais R est plus loin de zéro.
        R et S: Ces deux points sont du même côté de zéro.
  solution: |
    L'unité est partagée en deux : une graduation vaut 0,5.
    R est à 5 graduations à gauche de zéro, S à 3 graduations à gauche, T à 3 graduations à droite. Donc $R(-2,5)$, $S(-1,5)$ et $T(1,5)$.
    Les abscisses de S et de T ont la même valeur absolue et des signes contraires : elles sont opposées.
- id: signes-a-mettre
  stars: 1
  statement: |
    Compare les deux nombres.
    a. $-12$ et 3
    b. $-8$ et $-11$
    c. $-0,4$ et 0
    d. $-5,6$ et $-5,59$
  hint: |
    Imagine chaque paire sur une droite graduée : quel nombre est à gauche ?
  parts:
    a:
      section: comparer
      right: $-12 < 3$
      nudge: Regarde d'abord le signe de chaque nombre.
      wrong:
        $\false -12 > 3$: Tu as comparé 12 et 3, en oubliant le signe.
    b:
      right: $-8 > -11$
      nudge: 'Pense à deux températures : laquelle est la plus froide ?'
      wrong:
        $\false -8 < -11$: Tu as rangé les valeurs absolues. Chez les négatifs, l'ordre s'inverse.
    c:
      right: $-0,4 < 0$
      nudge: De quel côté de l'origine places-tu $-0,4$ ?
      wrong:
        $\false -0,4 > 0$: C'est 0,4 qui dépasse zéro. Son opposé est de l'autre côté.
    d:
      right: $-5,6 < -5,59$
      nudge: Écris les deux nombres avec deux décimales. Lequel est le plus loin de zéro ?
      wrong:
        $\false -5,6 > -5,59$: Compare 5,60 et 5,59, puis pense que le signe moins inverse l'ordre.
  solution: |
    a. Le nombre négatif est le plus petit : $-12 < 3$.
    b. Le nombre $-11$ est le plus loin de zéro : $-8 > -11$.
    c. Un nombre strictement négatif est inférieur à zéro : $-0,4 < 0$.
    d. Comme $5,60 > 5,59$, on a $-5,6 < -5,59$.
- id: frise
  stars: 2
  statement: |
    Voici, à peu près, l'année de naissance de quatre savants. Range-les du plus ancien au plus récent.
    | Savant | Naissance |
    | Archimède | $-287$ |
    | Hypatie | 360 |
    | Thalès | $-625$ |
    | Ératosthène | $-276$ |
  hint: |
    Le plus ancien a la plus petite année. Attention aux deux dates qui se ressemblent.
  parts:
    q1:
      section: ranger
      order:
        - Thalès
        - Archimède
        - Ératosthène
        - Hypatie
      nudge: Avant notre ère, plus une année est loin de zéro, plus elle est ancienne.
  solution: |
    Parmi les années négatives, la plus ancienne a la plus grande valeur absolue.
    $$-625 < -287 < -276 < 360$$
    L'ordre est donc : Thalès, Archimède, Ératosthène, Hypatie.
- id: constellation
  stars: 2
  statement: |
    a. Donne les coordonnées des quatre points.
    b. Lesquels ont une abscisse strictement négative ?
    c. Lequel a deux coordonnées opposées ?
  figure: etoiles
  hint: |
    Lis d'abord sur l'axe horizontal. L'un des points a une coordonnée nulle.
  parts:
    a1:
      section: coordonnees
      ask: Le point A
      expected: (3 ; 2)
      unchecked: read on the figure
      nudge: 'Descends de ce point jusqu''à l''axe horizontal : tu lis sa première coordonnée.'
    a2:
      ask: Le point B
      expected: (-2 ; 2)
      unchecked: read on the figure
      nudge: De quel côté de l'axe vertical se trouve B ?
      wrong:
        (2 ; 2): 'Tu as oublié un signe : B est à gauche de l''axe vertical.'
    a3:
      ask: Le point C
      expected: (-4 ; -1)
      unchecked: read on the figure
      nudge: 'Va de l''origine à C : d''abord de côté, puis verticalement.'
      wrong:
        (-4 ; 1): 'C est sous l''axe horizontal : il manque un signe à son ordonnée.'
    a4:
      ask: Le point D
      expected: (0 ; -3)
      unchecked: read on the figure
      nudge: Pour aller de l'origine à D, combien de pas fais-tu de côté ?
      wrong:
        (-3 ; 0): L'abscisse s'écrit en premier, même quand elle est nulle.
    b:
      right:
        - B
        - C
      nudge: Le signe de l'abscisse dit de quel côté de l'axe vertical on est.
      wrong:
        A: Ce point est à droite de l'axe vertical.
        D: Son ordonnée est négative, mais son abscisse est nulle.
    c:
      section: oppose
      right: B
      nudge: Cherche deux coordonnées qui ne diffèrent que par le signe.
      wrong:
        A: Ses deux coordonnées sont positives.
        C: Ses coordonnées sont négatives toutes les deux, pas opposées.
        D: L'opposé de zéro est zéro.
  solution: |
    a. On lit $A(3 ; 2)$, $B(-2 ; 2)$, $C(-4 ; -1)$ et $D(0 ; -3)$.
    b. Ce sont les points situés à gauche de l'axe vertical : B et C. L'abscisse de D est nulle.
    c. Les coordonnées de B, $-2$ et 2, sont opposées.
- id: entiers-entre
  stars: 2
  statement: |
    a. Écris tous les entiers relatifs compris entre $-3,7$ et 1,2.
    b. Encadre $-6,08$ par deux entiers consécutifs.
    c. Trouve un nombre strictement compris entre $-1,3$ et $-1,2$.
  hint: |
    Trace une droite graduée à main levée. Pour la dernière question, pense aux centièmes.
  parts:
    a:
      section: droite
      expected: '{-3 ; -2 ; -1 ; 0 ; 1}'
      check:
        python: print([n for n in range(-9, 9) if -3.7 < n < 1.2])
      nudge: Place $-3,7$ sur une droite, puis avance vers la droite d'entier en entier.
      wrong:
        '{-3 ; -2 ; -1 ; 1}': Tu as oublié zéro, qui est un entier.
        '{-4 ; -3 ; -2 ; -1 ; 0 ; 1}': Tu as compté $-4$, qui est à gauche de $-3,7$.
    b:
      section: placer
      ask: Le plus petit entier, puis le plus grand
      expected: -7 ; -6
      check: (\lfloor -6,08 \rfloor ; \lfloor -6,08 \rfloor + 1)
      nudge: Encadre d'abord 6,08, puis passe de l'autre côté de zéro.
      wrong:
        -6 ; -5: 'Le nombre $-6,08$ est plus loin de zéro que $-6$ : il est à sa gauche.'
    c:
      section: comparer
      criteria: Ton nombre commence par $-1,2$ et continue par des décimales qui ne sont pas toutes nulles, comme $-1,25$.
      nudge: Écris les deux nombres avec un chiffre de plus après la virgule.
  solution: |
    a. Le premier entier à droite de $-3,7$ est $-3$. On obtient $-3$, $-2$, $-1$, 0 et 1.
    b. Le nombre $-6,08$ est un peu plus loin de zéro que $-6$ : $-7 < -6,08 < -6$.
    c. On écrit $-1,30$ et $-1,20$. Par exemple, $-1,3 < -1,25 < -1,2$.
- id: origine-effacee
  stars: 3
  statement: |
    L'origine de cette droite graduée a été effacée. On sait que les abscisses de A et de B sont opposées, et que celle de C est 10.
    Trouve les abscisses de A, de B et de D.
  figure: sans-origine
  hint: |
    Où se trouve l'origine par rapport à deux points d'abscisses opposées ?
  parts:
    q1:
      section: oppose
      ask: Les abscisses des points A, B et D, dans cet ordre
      expected: -6 ; 6 ; -8
      check: (-3 \times 10 \div 5 ; 3 \times 10 \div 5 ; -4 \times 10 \div 5)
      nudge: Place l'origine au milieu de $[AB]$, puis sers-toi de C pour trouver la valeur d'une graduation.
      wrong:
        -3 ; 3 ; -4: L'origine est bien placée, mais tu as compté 1 par graduation. C serait alors à 5.
  solution: |
    L'origine est le milieu de $[AB]$. Il y a 6 graduations de A à B : elle est à 3 graduations de chacun.
    C est à 5 graduations à droite de l'origine, et son abscisse est 10. Une graduation vaut donc 2.
    On obtient $A(-6)$ et $B(6)$. Le point D est à 4 graduations à gauche de l'origine : $D(-8)$.
- id: rectangle
  stars: 3
  statement: |
    Dans un repère aux axes perpendiculaires, place $A(-4 ; 3)$, $B(2 ; 3)$ et $C(2 ; -1)$.
    a. Place le point D pour que $ABCD$ soit un rectangle, et donne ses coordonnées.
    b. Lis les coordonnées du point K où se coupent les diagonales.
    c. Donne les coordonnées du symétrique de A par rapport à l'origine.
  hint: |
    Le point D est sur la même verticale qu'un sommet, et sur la même horizontale qu'un autre.
  parts:
    a:
      section: placer-points
      expected: (-4 ; -1)
      check: (-4 + 2 - 2 ; 3 + (-1) - 3)
      nudge: Trace la verticale qui passe par A et l'horizontale qui passe par C.
      wrong:
        (-2 ; -1): Tu as pris le symétrique de C par rapport à l'axe vertical. D doit être juste sous A.
    b:
      section: coordonnees
      expected: (-1 ; 1)
      check: ((-4 + 2) \div 2 ; (3 - 1) \div 2)
      nudge: Trace $[AC]$ et $[BD]$ à la règle, puis lis sur les deux axes.
      wrong:
        (0 ; 0): Tu as pris l'origine, mais le rectangle n'est pas centré sur elle.
    c:
      section: placer-points
      expected: (4 ; -3)
      check: (0 - (-4) ; 0 - 3)
      nudge: Va du point A à l'origine, puis refais le même déplacement.
      wrong:
        (4 ; 3): C'est le symétrique par rapport à l'axe vertical.
        (-4 ; -3): C'est le symétrique par rapport à l'axe horizontal.
  solution: |
    ![](rectangle-abcd)
    a. D a la même abscisse que A et la même ordonnée que C : $D(-4 ; -1)$.
    b. Les diagonales se coupent en $K(-1 ; 1)$.
    c. De A à l'origine, on fait 4 pas à droite et 3 vers le bas. En recommençant, on arrive à $(4 ; -3)$ : les coordonnées sont les opposées de celles de A.
- id: qui-suis-je
  stars: 3
  statement: |
    Je suis un nombre négatif, avec deux chiffres après la virgule.
    - Je suis plus grand que $-4,3$.
    - Mon opposé est plus grand que 4,2.
    - La somme de mes trois chiffres est 13.
    Qui suis-je ?
  hint: |
    Utilise les deux premiers indices pour encadrer ma valeur absolue.
  parts:
    q1:
      section: comparer
      expected: -4,27
      check:
        python: print(*[-n / 100 for n in range(421, 430) if sum(map(int, str(n))) == 13])
      nudge: Entre quels dixièmes se trouve la distance à zéro de ce nombre ? Cela te donne deux chiffres sur trois.
      wrong:
        -4,36: La somme des chiffres est bonne, mais ce nombre est plus petit que $-4,3$.
        -4,18: Son opposé ne dépasse pas 4,2.
  solution: |
    Le nombre est négatif et plus grand que $-4,3$ : sa valeur absolue est plus petite que 4,3.
    Son opposé, qui est aussi sa valeur absolue, est plus grand que 4,2. Cette valeur absolue commence donc par 4,2.
    Le dernier chiffre vaut $13 - 4 - 2 = 7$. Le nombre est $-4,27$.
