- id: tirages-photo
  stars: 1
  statement: |
    Un site facture 0,20 € par photo imprimée, plus 3 € de livraison.
    a. Exprime le prix $P$, en euros, en fonction du nombre $n$ de photos.
    b. Calcule $P$ pour 10 photos, puis pour 20 photos.
    c. Le prix est-il proportionnel au nombre de photos ?
  hint: |
    La livraison n'est payée qu'une fois, quel que soit le nombre de photos.
  parts:
    a:
      section: formule
      expected: 0,2n + 3
      check: 20/100 \times n+3
      nudge: Distingue ce qui se paie pour chaque photo de ce qui se paie une fois.
      wrong:
        3,2n: La livraison n'est payée qu'une fois.
    b:
      ask: Les deux prix, dans l'ordre, en euros
      expected: 5 ; 7
      check: (0,2 \times 10+3 ; 0,2 \times 20+3)
      nudge: Utilise ta formule deux fois.
      wrong:
        5 ; 10: Les frais de livraison ne doublent pas.
        2 ; 4: Il manque la livraison.
    c:
      right: Non
      nudge: Quand le nombre de photos double, que fait le prix ?
      wrong:
        Oui: Ce serait vrai sans les frais de livraison.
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
  parts:
    q1:
      section: suivre
      ask: La valeur de a, puis celle de b
      expected: 10 ; 2
      check: (4+6 ; 4 \times 3-(4+6))
      nudge: Fais un tableau, avec une ligne par bloc.
      wrong:
        10 ; 8: Au dernier bloc, a ne vaut plus 4.
        10 ; 20: Modifier a ne recalcule pas b.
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
  parts:
    a:
      section: lire
      expected: 100
      unit: °C
      within: 1
      unchecked: read on the figure
      nudge: Regarde où la courbe touche l'axe vertical.
      wrong:
        0: C'est le temps du départ. Lis l'ordonnée.
    b:
      expected: 40
      unit: °C
      within: 1
      unchecked: read on the figure
      nudge: Pars de 20 sur l'axe du temps et monte jusqu'à la courbe.
    c:
      expected: 10
      unit: min
      within: '0.5'
      unchecked: read on the figure
      nudge: Cette fois, pars de l'axe des températures.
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
  parts:
    a:
      section: formule
      expected: 12/x
      unchecked: the formula only rearranges the given area
      nudge: Écris l'aire avec $x$ et $y$, puis isole $y$.
      wrong:
        12 - x: L'aire est un produit, pas une somme.
        12x: C'est le produit des deux côtés qui vaut 12.
    b:
      ask: Les cinq valeurs, dans l'ordre
      expected: 12 ; 6 ; 4 ; 3 ; 2
      check:
        python: print([12//x for x in (1,2,3,4,6)])
      nudge: Pour chaque largeur, cherche le côté qui redonne l'aire.
      wrong:
        11 ; 10 ; 9 ; 8 ; 6: Tu as soustrait au lieu de diviser.
    c1:
      section: tracer
      ask: Le graphique
      criteria:
        - $x$ est en abscisse, $y$ en ordonnée, et les cinq points du tableau sont placés.
        - Ils sont reliés par une courbe qui descend de moins en moins vite.
      nudge: Chaque colonne de ton tableau donne un point.
    c2:
      ask: Y a-t-il proportionnalité ?
      right: Non
      nudge: À quoi reconnaît-on la proportionnalité sur un graphique ?
      wrong:
        Oui: Les points devraient être alignés avec l'origine.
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
  parts:
    a:
      section: conditions
      ask: Les trois réponses, dans l'ordre
      expected: 56 ; 70 ; 68
      check:
        python: print([n*5+8 if n>10 else n*7 for n in (8,10,12)])
      nudge: Pour chaque nombre, décide d'abord si la condition est vraie.
      wrong:
        56 ; 58 ; 68: 10 n'est pas strictement supérieur à 10.
    b:
      right: Le groupe de 12 paie moins.
      nudge: Compare les deux derniers prix.
      wrong:
        Le groupe de 12 paie plus.: Les deux groupes n'ont pas le même tarif.
        Les deux groupes paient autant.: Les prix sont proches, mais pas égaux.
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
  parts:
    q1:
      section: boucles
      ask: A
      expected: 2
      check: 4/(1+1)
      nudge: Combien de côtés un seul passage dans la boucle trace-t-il ?
      wrong:
        4: Le lutin ferait deux fois le tour.
    q2:
      section: angle-exterieur
      ask: B, puis C
      expected: 50 ; 130
      check: (180-130 ; 180-(180-130))
      nudge: "Prolonge le côté parcouru : le lutin tourne de l'angle extérieur."
      wrong:
        130 ; 50: Ce sont les angles du losange, pas ceux dont le lutin tourne.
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
  parts:
    a:
      section: suivre
      expected: 9
      check: (-1+3) \times 4-(-1)
      nudge: Note la valeur de la variable après chaque bloc.
      wrong:
        7: Soustraire $-1$ revient à ajouter 1.
    b:
      section: variables
      expected: 3n + 12
      form: expanded
      check: 4(n+3)-n
      nudge: Le bloc « réponse » garde la valeur $n$ jusqu'à la fin.
      wrong:
        3n + 3: Toute la somme est multipliée par 4.
        4n + 12: Il reste un bloc à exécuter.
    c:
      expected: -4
      check:
        solve: 4(x+3)-x=0
      nudge: Écris une équation avec ton expression.
      wrong:
        12: C'est ce que dit le lutin quand on saisit 0.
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
  parts:
    a1:
      section: formule
      ask: La hauteur de A
      expected: 24 - 4t
      check: 24-4 \times t
      nudge: Combien de centimètres A a-t-elle perdus après $t$ heures ?
      wrong:
        4t: C'est la hauteur fondue, pas celle qui reste.
        24 + 4t: Une bougie allumée raccourcit.
    a2:
      ask: La hauteur de B
      expected: 15 - 1,5t
      check: 15-1,5 \times t
      nudge: Pars de la hauteur de B au moment où on l'allume.
      wrong:
        13,5t: Seule la perte par heure est multipliée par $t$.
    b1:
      section: tracer
      ask: Le graphique
      criteria:
        - Pour A, un segment joint $(0 ; 24)$ à $(6 ; 0)$.
        - Pour B, un segment joint $(0 ; 15)$ à $(10 ; 0)$.
      nudge: Place le point où chaque bougie s'allume, et celui où elle s'éteint.
    b2:
      section: lire
      ask: La durée lue
      expected: 3,5
      unit: h
      within: '0.5'
      unchecked: read on the pupil's own graph
      nudge: Lis l'abscisse du point où les tracés se croisent.
      wrong:
        9,6: C'est la hauteur commune. Lis l'autre axe.
    c:
      section: formule
      expected: 3 h 36 min
      form: same
      check:
        value: 60 \times (24-15)/(4-1,5)
        unit: min
      nudge: Écris que les hauteurs sont égales, puis convertis la partie décimale.
      wrong:
        3 h 06 min: Un dixième d'heure dure 6 minutes.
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
  parts:
    a:
      section: completer
      ask: A, B, puis C
      expected: 20 ; 7 ; 10
      unchecked: read on the figure
      nudge: Relève la longueur de chaque segment, en pas.
      wrong:
        2 ; 7 ; 1: Le script compte en pas, pas en carreaux.
    b:
      expected: 350
      unit: pas
      check:
        python: print(sum(20+10*k for k in range(7)))
      nudge: Additionne les longueurs de tous les segments.
      wrong:
        140: Les segments s'allongent à chaque tour.
    c:
      section: boucles
      right: Un carré de 20 pas de côté
      nudge: La variable change-t-elle encore pendant les répétitions ?
      wrong:
        La même spirale qu'avant: La longueur n'augmenterait qu'une fois le dessin fini.
        Un carré de 30 pas de côté: L'ajout a lieu après le tracé, pas avant.
  solution: |
    a. Les segments mesurent 20, 30, 40, 50, 60, 70 et 80 pas. Le premier mesure 20 pas, donc A vaut 20. Il y en a sept, donc B vaut 7. Chacun mesure 10 pas de plus que le précédent, donc C vaut 10.
    b. Le tracé mesure $20 + 30 + 40 + 50 + 60 + 70 + 80 = 350$ pas.
    c. La variable reste égale à 20 pendant toute la boucle. Le lutin trace un carré de 20 pas de côté, puis repasse sur trois de ses côtés.
