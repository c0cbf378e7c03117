- id: tirages-photo
  stars: 1
  statement: |
    Un site facture 0,20 € par photo imprimée, plus 3 € de livraison.
    a. Exprime le prix $P$, en euros, en fonction du nombre $n$ de photos.
    b. Calcule $P$ pour 10 photos, puis pour 20 photos.
    c. Le prix est-il proportionnel au nombre de photos ?
  hint: |
    La livraison n'est payée qu'une fois, quel que soit le nombre de photos.
  answer: |
    a. $P = 0,2n + 3$ ; b. 5 € et 7 € ; c. non.
  solution: |
    a. Les photos coûtent $0,2n$ euros. Avec la livraison, $P = 0,2n + 3$.
    b. Pour 10 photos : $0,2 \times 10 + 3 = 5$ euros. Pour 20 photos : $0,2 \times 20 + 3 = 7$ euros.
    c. Le nombre de photos double, mais le prix ne double pas : il n'y a pas proportionnalité.
- id: deux-variables
  stars: 1
  statement: |
    Donne les valeurs des variables $a$ et $b$ à la fin de ce script.
  figure: deux-variables
  hint: |
    Fais deux colonnes, une par variable, et remplis une ligne après chaque bloc.
  answer: |
    $a = 10$ et $b = 2$.
  solution: |
    | Après le bloc | $a$ | $b$ |
    | mettre $a$ à 4 | 4 | ? |
    | mettre $b$ à $a \times 3$ | 4 | 12 |
    | ajouter 6 à $a$ | 10 | 12 |
    | mettre $b$ à $b - a$ | 10 | 2 |
    À la fin, $a$ vaut 10 et $b$ vaut 2. Modifier $a$ au troisième bloc ne change pas $b$.
- id: the-qui-refroidit
  stars: 1
  statement: |
    Le graphique donne la température d'un thé en fonction du temps.
    a. Quelle est sa température au départ ?
    b. Quelle est sa température après 20 min ?
    c. Au bout de combien de temps est-il à 60 °C ?
  figure: the
  hint: |
    Pour une durée, pars de l'axe horizontal. Pour une température, pars de l'axe vertical.
  answer: |
    a. 100 °C ; b. 40 °C ; c. 10 min.
  solution: |
    a. Le point de la courbe d'abscisse 0 a pour ordonnée 100 : le thé est à 100 °C.
    b. Le point d'abscisse 20 a pour ordonnée 40 : il est à 40 °C.
    c. Le point d'ordonnée 60 a pour abscisse 10 : il faut attendre 10 min.
- id: rectangles-aire-douze
  stars: 2
  statement: |
    Un rectangle a une aire de 12 cm². Ses côtés mesurent $x$ cm et $y$ cm.
    a. Exprime $y$ en fonction de $x$.
    b. Calcule $y$ pour $x$ égal à 1, 2, 3, 4 et 6.
    c. Trace le graphique. Est-ce une situation de proportionnalité ?
  hint: |
    Écris l'aire du rectangle avec $x$ et $y$, puis cherche comment retrouver $y$.
  answer: |
    a. $y = \frac{12}{x}$ ; b. 12, 6, 4, 3 et 2 ; c. non.
  solution: |
    a. On a $x \times y = 12$, donc $y = \frac{12}{x}$.
    b. On divise 12 par chaque valeur de $x$.
    | $x$ | 1 | 2 | 3 | 4 | 6 |
    | $y$ | 12 | 6 | 4 | 3 | 2 |
    c. Les points ne sont pas alignés : ce n'est pas une situation de proportionnalité.
    ![](aire-douze)
- id: tarif-groupe
  stars: 2
  statement: |
    Ce script calcule le prix d'entrée d'un groupe au musée, en euros.
    a. Que dit le lutin pour 8 personnes ? Pour 10 ? Pour 12 ?
    b. Que remarques-tu en comparant 10 et 12 personnes ?
  figure: tarif-groupe
  hint: |
    Pour chaque nombre, décide d'abord si la condition est vraie. Le signe $>$ est strict.
  answer: |
    a. 56, 70 et 68. b. Un groupe de 12 paie moins qu'un groupe de 10.
  solution: |
    a. Pour 8, la condition est fausse : le lutin dit $8 \times 7 = 56$.
    Pour 10, elle est encore fausse, car 10 n'est pas strictement supérieur à 10 : il dit $10 \times 7 = 70$.
    Pour 12, elle est vraie : il dit $12 \times 5 + 8 = 68$.
    b. Un groupe de 12 personnes paie 2 € de moins qu'un groupe de 10.
- id: losange
  stars: 2
  statement: |
    Ce script doit tracer le losange ci-dessous, sans repasser sur un côté. Le lutin part de D, tourné vers la droite. Par quels nombres faut-il remplacer A, B et C ?
    ![](losange)
  figure: script-losange
  hint: |
    Marche sur le losange : quel est le premier sommet rencontré ? Prolonge le côté pour voir le virage.
  answer: |
    A vaut 2, B vaut 50 et C vaut 130.
  solution: |
    La boucle trace deux côtés. Il en faut quatre, donc A vaut 2.
    Au premier sommet rencontré, l'angle du losange mesure 130°. Le lutin tourne de $180 - 130 = 50$ degrés : B vaut 50.
    Au suivant, l'angle mesure 50°, car les angles opposés d'un losange sont égaux. Il tourne de $180 - 50 = 130$ degrés : C vaut 130.
    On vérifie qu'il fait un tour complet : $2 \times (50 + 130) = 360$.
- id: retrouver-le-depart
  stars: 3
  statement: |
    a. Que dit le lutin si l'on saisit $-1$ ?
    b. On saisit un nombre $n$. Exprime le résultat en fonction de $n$, sous forme réduite.
    c. Quel nombre faut-il saisir pour que le lutin dise 0 ?
  figure: retrouver-depart
  hint: |
    Suis la variable avec une lettre. Le bloc « réponse » garde toujours le nombre saisi.
  answer: |
    a. 9 ; b. $3n + 12$ ; c. $-4$.
  solution: |
    a. La variable vaut $-1 + 3 = 2$, puis $2 \times 4 = 8$, puis $8 - (-1) = 9$. Le lutin dit 9.
    b. Elle vaut $n + 3$, puis $4(n + 3)$, puis :
    $$4(n + 3) - n = 4n + 12 - n = 3n + 12$$
    c. On résout $3n + 12 = 0$ : $3n = -12$, donc $n = -4$. Il faut saisir $-4$.
- id: deux-bougies
  stars: 3
  statement: |
    On allume deux bougies en même temps. La bougie A mesure 24 cm et perd 4 cm par heure. La bougie B mesure 15 cm et perd 1,5 cm par heure.
    a. Exprime leurs hauteurs, en cm, en fonction de la durée $t$, en heures.
    b. Représente-les dans un même repère. Lis à peu près quand elles ont la même hauteur, avant de s'éteindre.
    c. Calcule cette durée exactement, en heures et minutes.
  hint: |
    Deux hauteurs égales, c'est un point commun sur le graphique, et une équation dans le calcul.
  answer: |
    a. $24 - 4t$ et $15 - 1,5t$ ; b. environ 3,5 h ; c. 3 h 36 min.
  solution: |
    a. La hauteur de A est $24 - 4t$, jusqu'à $t = 6$. Celle de B est $15 - 1,5t$, jusqu'à $t = 10$.
    b. Les tracés se coupent pour $t$ voisin de 3,5.
    ![](bougies)
    c. On résout $24 - 4t = 15 - 1,5t$. On obtient $9 = 2,5t$, donc $t = 3,6$.
    Comme $0,6 \times 60 = 36$, les bougies ont la même hauteur après 3 h 36 min.
- id: spirale
  stars: 3
  statement: |
    Ce script doit tracer la spirale ci-dessous, en partant de D vers la droite. Le côté d'un carreau mesure 10 pas.
    ![](spirale)
    a. Par quels nombres faut-il remplacer A, B et C ?
    b. Quelle est la longueur totale du tracé ?
    c. Qu'obtient-on si le bloc « ajouter » est placé après la boucle ?
  figure: script-spirale
  hint: |
    Compte les segments et relève leurs longueurs, en pas, dans l'ordre du tracé.
  answer: |
    a. A vaut 20, B vaut 7, C vaut 10. b. 350 pas. c. Un carré de 20 pas de côté.
  solution: |
    a. Les segments mesurent 20, 30, 40, 50, 60, 70 et 80 pas. Le premier mesure 20 pas, donc A vaut 20. Il y en a sept, donc B vaut 7. Chacun mesure 10 pas de plus que le précédent, donc C vaut 10.
    b. Le tracé mesure $20 + 30 + 40 + 50 + 60 + 70 + 80 = 350$ pas.
    c. La variable reste égale à 20 pendant toute la boucle. Le lutin trace un carré de 20 pas de côté, puis repasse sur trois de ses côtés.
