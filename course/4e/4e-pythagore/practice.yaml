calculator: true
questions:
  - id: cote-du-carre
    section: racine-carree
    prompt: |
      L'aire d'un carré vaut 144 cm². Combien mesure son côté ?
    right: 12 cm
    wrong:
      - choice: 72 cm
        mistake: |
          Tu as pris la moitié de 144. Il faut un nombre qui, multiplié par lui-même, donne 144.
      - choice: 36 cm
        mistake: |
          Tu as divisé par 4, comme si 144 était le périmètre du carré.
      - choice: 144 cm
        mistake: |
          Tu as gardé l'aire : il reste à prendre sa racine carrée.
    explanation: |
      Le côté est la racine carrée de l'aire. Comme $12 \times 12 = 144$, il mesure 12 cm.
    check: \sqrt{144}
  - id: nommer-hypotenuse
    section: hypotenuse
    prompt: |
      Sur la figure, quelle est l'hypoténuse du triangle rectangle $DHF$ ?
    figure: quelle-hypotenuse
    right: $[DF]$
    wrong:
      - choice: $[EF]$
        mistake: |
          C'est le plus grand côté du triangle $DEF$, mais ce n'est pas un côté de $DHF$.
      - choice: $[DH]$
        mistake: |
          Ce côté touche l'angle droit, alors que l'hypoténuse est en face.
      - choice: $[HF]$
        mistake: |
          Tu as choisi le côté horizontal, mais c'est un côté de l'angle droit.
    explanation: |
      Le triangle $DHF$ est rectangle en $H$. Son hypoténuse est le côté opposé à ce sommet : c'est $[DF]$.
    unchecked: read on the figure
  - id: bonne-egalite
    section: theoreme
    prompt: |
      Le triangle $MNP$ est rectangle en $N$. Quelle égalité est vraie ?
    right: $MP^2 = MN^2 + NP^2$
    wrong:
      - choice: $MP = MN + NP$
        mistake: |
          Tu as additionné les longueurs. Le théorème porte sur leurs carrés.
      - choice: $MN^2 = MP^2 + NP^2$
        mistake: |
          Tu as pris un côté de l'angle droit pour l'hypoténuse. Cette égalité est celle d'un triangle rectangle en $P$.
      - choice: $MP^2 = MN^2 - NP^2$
        mistake: |
          Tu as soustrait, alors que le carré de l'hypoténuse est la somme des deux autres carrés.
    explanation: |
      L'angle droit est en $N$, donc l'hypoténuse est $[MP]$. Le carré de sa longueur est la somme des deux autres carrés.
    unchecked: the letters name lengths, with no values
  - id: entre-huit-et-neuf
    section: encadrer
    prompt: |
      Cherche de tête. Entre quels entiers se trouve le nombre $\sqrt{70}$ ?
    right: Entre 8 et 9
    wrong:
      - choice: Entre 7 et 8
        mistake: |
          Tu as arrêté ta recherche trop tôt : le carré de 8 vaut 64, encore plus petit que 70.
      - choice: Entre 69 et 71
        mistake: |
          Tu as encadré 70, et non sa racine carrée.
      - choice: Entre 34 et 36
        mistake: |
          Tu as encadré la moitié de 70. La racine carrée n'est pas la moitié.
    explanation: |
      70 est compris entre 64, le carré de 8, et 81, le carré de 9. Sa racine carrée est donc entre 8 et 9.
    check:
      test: X_1 < \sqrt{70} \land \sqrt{70} < X_2
  - id: hypotenuse-entiere
    section: calculer-hypotenuse
    prompt: |
      Le triangle $ABC$ est rectangle en $B$, avec $AB = 12$ cm et $BC = 9$ cm. Combien mesure $[AC]$ ?
    figure: douze-neuf
    right: 15 cm
    wrong:
      - choice: 21 cm
        mistake: |
          Tu as additionné les longueurs au lieu de leurs carrés.
      - choice: 225 cm
        mistake: |
          Tu as trouvé $AC^2$. Il reste à prendre la racine carrée.
      - choice: 112,5 cm
        mistake: |
          Tu as divisé 225 par 2 au lieu de prendre sa racine carrée.
    explanation: |
      D'après le théorème de Pythagore, $AC^2 = 144 + 81 = 225$. Donc $[AC]$ mesure $\sqrt{225} = 15$ cm.
    check: \sqrt{12^2 + 9^2}
  - id: cote-entier
    section: calculer-cote
    prompt: |
      L'hypoténuse d'un triangle rectangle mesure 25 cm et un autre côté mesure 24 cm. Combien mesure le troisième côté ?
    right: 7 cm
    wrong:
      - choice: 1 cm
        mistake: |
          Tu as soustrait les longueurs. Ce sont leurs carrés qu'il faut soustraire.
      - choice: 49 cm
        mistake: |
          49 est le carré de la longueur cherchée : la racine carrée manque.
      - choice: Environ 34,7 cm
        mistake: |
          Tu as additionné les carrés. Un côté de l'angle droit ne peut pas dépasser l'hypoténuse.
    explanation: |
      On soustrait les carrés : $625 - 576 = 49$. Le troisième côté mesure donc $\sqrt{49} = 7$ cm.
    check: \sqrt{25^2 - 24^2}
  - id: diagonale-potager
    section: calculer-hypotenuse
    prompt: |
      Un potager rectangulaire mesure 7 m sur 4 m. Quelle est la longueur de sa diagonale, arrondie au dixième de mètre ?
    right: 8,1 m
    wrong:
      - choice: 5,7 m
        mistake: |
          Tu as soustrait les carrés. La diagonale est l'hypoténuse, il faut les additionner.
      - choice: 4,7 m
        mistake: |
          Tu as doublé 7 et 4 au lieu de les élever au carré.
      - choice: 11 m
        mistake: |
          C'est la longueur du trajet par les bords. La diagonale est plus courte.
    explanation: |
      La diagonale est l'hypoténuse d'un triangle rectangle. Son carré vaut $49 + 16 = 65$. Elle mesure $\sqrt{65} \approx 8,1$ m.
    check:
      value: \sqrt{7^2 + 4^2}
      round: 1
  - id: sommet-angle-droit
    section: tester
    prompt: |
      Dans un triangle $RIZ$, on a $RI = 29$ cm, $IZ = 20$ cm et $RZ = 21$ cm. Que peut-on affirmer ?
    right: Il est rectangle en Z
    wrong:
      - choice: Il est rectangle en R
        mistake: |
          Tu as pris une extrémité du plus grand côté. L'angle droit est en face de ce côté.
      - choice: Il est rectangle en I
        mistake: |
          Tu as pris la lettre du milieu. Cherche plutôt le sommet opposé à $[RI]$.
      - choice: Il n'a pas d'angle droit
        mistake: |
          Tu as peut-être comparé 29 à $20 + 21$. Il faut comparer les carrés.
    explanation: |
      D'une part, $29^2 = 841$. D'autre part, $400 + 441 = 841$. D'après la réciproque du théorème de Pythagore, le triangle est rectangle en $Z$.
    check:
      claims:
        rectangle en Z: 20^2 + 21^2 = 29^2
        rectangle en R: 29^2 + 21^2 = 20^2
        rectangle en I: 29^2 + 20^2 = 21^2
        pas d'angle droit: 20^2 + 21^2 \ne 29^2
  - id: toboggan
    section: echelle
    prompt: |
      Un toboggan rectiligne mesure 3 m. Son départ est à 180 cm au-dessus du sol horizontal. Quelle longueur occupe-t-il au sol ?
    figure: toboggan
    right: 2,4 m
    wrong:
      - choice: 1,2 m
        mistake: |
          Tu as calculé $3 - 1,8$ sans passer par les carrés.
      - choice: Environ 3,5 m
        mistake: |
          Tu as additionné les carrés, alors que l'hypoténuse est le toboggan lui-même.
      - choice: 5,76 m
        mistake: |
          Tu as obtenu le carré de la longueur. Prends sa racine carrée.
    explanation: |
      La hauteur vaut 1,8 m et le toboggan est l'hypoténuse. On calcule $9 - 3,24 = 5,76$, puis $\sqrt{5,76} = 2,4$. Il occupe 2,4 m.
    check: \sqrt{3^2 - 1,8^2}
  - id: trois-baguettes
    section: reciproque
    prompt: |
      Salomé veut former un triangle rectangle avec trois baguettes. Quelles longueurs, en centimètres, conviennent ?
    right: 10 ; 24 ; 26
    wrong:
      - choice: 10 ; 14 ; 24
        mistake: |
          Tu as additionné les longueurs. Avec $10 + 14 = 24$, les baguettes restent alignées.
      - choice: 12 ; 12 ; 17
        mistake: |
          Tu as accepté deux résultats proches, 288 et 289. Il faut qu'ils soient égaux.
      - choice: 13 ; 14 ; 15
        mistake: |
          Tu as pris trois entiers qui se suivent, comme 3, 4 et 5. Mais $169 + 196 = 365$, et non 225.
    explanation: |
      D'une part, $26^2 = 676$. D'autre part, $10^2 + 24^2 = 676$. L'égalité de Pythagore est vérifiée, donc ce triangle est rectangle.
    check:
      test: X_1^2 + X_2^2 = X_3^2
