calculator: true
questions:
  - id: vitrail
    section: rosace
    points: 1.5
    prompt: |
      Un vitrail est une rosace de 10 pétales régulièrement répartis. Quelle est l'image du pétale 2 par la rotation de centre $O$ et d'angle $108°$, dans le sens antihoraire ?
    figure: t-vitrail
    right: Le pétale 9
    wrong:
      - choice: Le pétale 5
        mistake: |
          Tu as tourné dans le sens horaire.
      - choice: Le pétale 10
        mistake: |
          Tu as compté le pétale de départ comme un premier saut.
      - choice: Le pétale 6
        mistake: |
          Tu as partagé $180°$ en 10, ce qui donne 6 sauts au lieu de 3.
    explanation: |
      Un saut vaut $36°$ et $108 \div 36 = 3$. Dans le sens antihoraire, on passe par les pétales 1, 10 puis 9.
    check: '(2 - 108/36 + 10) \bmod 10'
  - id: enchainement
    section: rappels
    points: 2
    prompt: |
      $ABCD$ est un carré de centre $O$. On transforme le triangle 2 par la symétrie d'axe $(AC)$, puis le résultat par la rotation de centre $O$ et d'angle $90°$, dans le sens horaire. Quel triangle obtient-on ?
    figure: carrelage
    right: Le triangle 1
    wrong:
      - choice: Le triangle 5
        mistake: |
          Tu as tourné dans le sens antihoraire, ou commencé par la rotation.
      - choice: Le triangle 7
        mistake: |
          Tu as oublié la rotation.
      - choice: Le triangle 8
        mistake: |
          Tu as tourné d'un seul triangle, soit $45°$.
    explanation: |
      La symétrie d'axe $(AC)$ échange $B$ et $D$ : le triangle 2 devient le triangle 7. Un quart de tour horaire fait avancer de deux triangles : on arrive au triangle 1.
    unchecked: read on the figure
  - id: ecart
    section: construire-homothetie
    points: 2
    prompt: |
      $P'$ est l'image de $P$ par l'homothétie de centre $O$ et de rapport $-2,5$. On sait que $PP' = 14$ cm. Calcule $OP'$.
    right: 10 cm
    wrong:
      - choice: 4 cm
        mistake: |
          C'est $OP$ : il reste à multiplier par 2,5.
      - choice: 35 cm
        mistake: |
          Tu as multiplié $PP'$ par 2,5, alors que le rapport s'applique à $OP$.
      - choice: 5,6 cm
        mistake: |
          Tu as divisé $PP'$ par 2,5, sans voir que $PP'$ est la somme de $OP$ et $OP'$.
    explanation: |
      Le point $O$ est entre $P$ et $P'$, donc $PP' = OP + 2,5 \times OP$. Ainsi $OP = 14 \div 3,5 = 4$ cm et $OP' = 10$ cm.
    check:
      solve: x + x/2,5 = 14
  - id: rapport-par-aires
    section: retrouver
    points: 2
    prompt: |
      Une homothétie de centre $O$ transforme un triangle d'aire 50 cm² en un triangle d'aire 8 cm². Le point $O$ est situé entre chaque sommet et son image. Quel est le rapport ?
    right: $-0,4$
    wrong:
      - choice: $-0,16$
        mistake: |
          Tu as gardé le quotient des aires, qui donne $k^2$. Il reste à prendre une racine carrée.
      - choice: $0,4$
        mistake: |
          Tu as oublié le signe. Le centre est entre un point et son image : le rapport est négatif.
      - choice: $-2,5$
        mistake: |
          C'est le rapport qui ramène le petit triangle sur le grand.
    explanation: |
      On a $k^2 = \frac{8}{50} = 0,16$. Le rapport est négatif et $\sqrt{0,16} = 0,4$, donc $k = -0,4$.
    check:
      test: 50 X^2 = 8 \land X < 0
  - id: autre-centre
    section: construire-homothetie
    points: 2.5
    prompt: |
      Quelles sont les coordonnées de l'image de $A(3 ; 2)$ par l'homothétie de centre $C(1 ; 1)$ et de rapport $-2$ ?
    figure: t-repere
    right: $(-3 ; -1)$
    wrong:
      - choice: $(-6 ; -4)$
        mistake: |
          Tu as pris l'origine du repère pour centre.
      - choice: $(5 ; 3)$
        mistake: |
          Tu as oublié le signe du rapport.
      - choice: $(0 ; 0,5)$
        mistake: |
          Tu as divisé la distance par 2 : le rapport $-2$ agrandit.
    explanation: |
      De $C$ à $A$, on va de 2 à droite et de 1 en haut. Depuis $C$, on va donc de 4 à gauche et de 2 en bas : on arrive en $(-3 ; -1)$.
    check: '(1 - 2(3-1) ; 1 - 2(2-1))'
  - id: triangle-isocele
    section: rotation
    points: 2
    prompt: |
      $B$ est l'image de $A$ par une rotation de centre $O$ et d'angle $50°$. Combien mesure l'angle $\widehat{OAB}$ ?
    right: $65°$
    wrong:
      - choice: $50°$
        mistake: |
          Tu as recopié l'angle de la rotation. Il a pour sommet $O$, et non $A$.
      - choice: $130°$
        mistake: |
          C'est la somme des angles en $A$ et en $B$.
      - choice: $40°$
        mistake: |
          Tu as supposé le triangle rectangle, alors qu'il est isocèle.
    explanation: |
      On a $OA = OB$ : le triangle est isocèle en $O$. Ses angles à la base mesurent $(180° - 50°) \div 2 = 65°$.
    check: '(180-50)/2'
  - id: essuie-glace
    section: construire-rotation
    points: 2
    prompt: |
      Un essuie-glace tourne de $120°$ autour d'un point $O$. Son extrémité $E$ est à 45 cm de $O$. Quelle distance parcourt-elle pendant cette rotation, au centimètre près ?
    right: 94 cm
    wrong:
      - choice: 283 cm
        mistake: |
          C'est la longueur d'un tour complet.
      - choice: 47 cm
        mistake: |
          Tu as pris 45 cm pour le diamètre du cercle.
      - choice: 188 cm
        mistake: |
          Tu as divisé 120 par 180, alors qu'un tour fait $360°$.
    explanation: |
      Le point $E$ décrit un tiers de cercle de rayon 45 cm. Il parcourt $\frac{2 \times \pi \times 45}{3} \approx 94$ cm.
    check:
      value: 2\pi \times 45 \times 120/360
      round: 0
  - id: triangle-image
    section: effets
    points: 1.5
    prompt: |
      Un triangle a un côté de 7,5 cm et un angle de $45°$. Que deviennent-ils par une homothétie de rapport $-1,2$ ?
    right: 9 cm et $45°$
    wrong:
      - choice: 9 cm et $54°$
        mistake: |
          Tu as aussi multiplié l'angle, alors qu'il est conservé.
      - choice: 6,25 cm et $45°$
        mistake: |
          Tu as divisé par 1,2 : ce rapport négatif agrandit.
      - choice: 10,8 cm et $45°$
        mistake: |
          Tu as multiplié la longueur par le carré du rapport.
    explanation: |
      La longueur devient $7,5 \times 1,2 = 9$ cm. L'angle ne change pas.
    check: '(7,5 \times 1,2 ; 45)'
  - id: cadre
    section: effets
    points: 2
    prompt: |
      Un panneau est l'image d'une photo de 240 cm² par une homothétie de rapport 1,5. On colle la photo sur le panneau, sans qu'elle dépasse. Quelle aire du panneau reste visible ?
    right: 300 cm²
    wrong:
      - choice: 540 cm²
        mistake: |
          C'est l'aire du panneau entier : il faut retirer la photo.
      - choice: 120 cm²
        mistake: |
          Tu as multiplié l'aire par 1,5 au lieu de $1,5^2$.
      - choice: 60 cm²
        mistake: |
          Tu as multiplié par $0,5^2$ : il faut calculer les deux aires avant de soustraire.
    explanation: |
      Le panneau a une aire de $240 \times 1,5^2 = 540$ cm². Il reste $540 - 240 = 300$ cm² visibles.
    check: 240 \times 1,5^2 - 240
  - id: statuette
    section: effets
    points: 2.5
    prompt: |
      Un logiciel transforme le modèle d'une statuette par une homothétie. L'aire de son socle passe de 16 cm² à 100 cm². La petite statuette a un volume de 64 cm³. Quel est le volume de la grande ?
    right: 1 000 cm³
    wrong:
      - choice: 400 cm³
        mistake: |
          Tu as multiplié le volume par le quotient des aires.
      - choice: 160 cm³
        mistake: |
          Tu as multiplié par 2,5, comme pour une longueur.
      - choice: 15 625 cm³
        mistake: |
          Tu as élevé 6,25 au cube, alors que 6,25 est déjà le carré du rapport.
    explanation: |
      Les aires sont multipliées par $100 \div 16 = 6,25$, donc les longueurs par $\sqrt{6,25} = 2,5$. Le volume devient $64 \times 2,5^3 = 1000$ cm³.
    check: 64 \times \sqrt{100/16}^3
