- id: traduire
  stars: 1
  statement: |
    Traduis chaque renseignement par un nombre relatif, puis donne sa valeur absolue.
    a. Le congélateur est réglé à 18 degrés sous zéro.
    b. Le refuge est à 2 150 m au-dessus du niveau de la mer.
    c. Le compte en banque est à découvert de 35,50 €.
  hint: |
    Dans chaque situation, cherche ce que représente le zéro.
  answer: |
    a. $-18$ et 18 ; b. 2 150 et 2 150 ; c. $-35,5$ et 35,5.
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
  answer: |
    $R(-2,5)$, $S(-1,5)$ et $T(1,5)$ ; celles de S et de T sont opposées.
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
  answer: |
    $-12 < 3$ ; $-8 > -11$ ; $-0,4 < 0$ ; $-5,6 < -5,59$.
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
  answer: |
    Thalès, Archimède, Ératosthène, Hypatie.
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
  answer: |
    a. $A(3 ; 2)$, $B(-2 ; 2)$, $C(-4 ; -1)$, $D(0 ; -3)$ ; b. B et C ; c. B.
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
  answer: |
    a. $-3$, $-2$, $-1$, 0 et 1 ; b. $-7 < -6,08 < -6$ ; c. par exemple $-1,25$.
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
  answer: |
    $A(-6)$, $B(6)$ et $D(-8)$.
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
  answer: |
    a. $D(-4 ; -1)$ ; b. $K(-1 ; 1)$ ; c. $(4 ; -3)$.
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
  answer: |
    $-4,27$.
  solution: |
    Le nombre est négatif et plus grand que $-4,3$ : sa valeur absolue est plus petite que 4,3.
    Son opposé, qui est aussi sa valeur absolue, est plus grand que 4,2. Cette valeur absolue commence donc par 4,2.
    Le dernier chiffre vaut $13 - 4 - 2 = 7$. Le nombre est $-4,27$.
