calculator: false
questions:
  - id: quel-geste
    section: rappels
    prompt: |
      Quelle transformation envoie le drapeau orange sur le drapeau bleu ?
    figure: q-geste
    right: Une symétrie centrale
    wrong:
      - choice: Une translation
        mistake: |
          Tu n'as regardé que la taille. Une translation ne met pas le drapeau tête en bas.
      - choice: Une symétrie axiale
        mistake: |
          Ici, le haut et le bas sont échangés, mais aussi la gauche et la droite : un seul pliage ne suffit pas.
      - choice: Une rotation d'un quart de tour
        mistake: |
          Tu as vu le drapeau tourner, mais après un quart de tour, le mât serait horizontal.
    explanation: |
      Le drapeau garde sa taille et fait un demi-tour : c'est une symétrie centrale.
  - id: sens
    section: rotation
    prompt: |
      $ABCDEF$ est un hexagone régulier de centre $O$. Quelle est l'image de $C$ par la rotation de centre $O$ et d'angle $60°$, dans le sens horaire ?
    figure: hexagone
    right: Le point $B$
    wrong:
      - choice: Le point $D$
        mistake: |
          Tu as tourné dans le sens antihoraire.
      - choice: Le point $A$
        mistake: |
          Tu as tourné de deux crans, soit $120°$.
      - choice: Le point $F$
        mistake: |
          Tu as fait un demi-tour.
    explanation: |
      Un cran vaut $360° \div 6 = 60°$. En haut de la figure, le sens horaire va vers la droite : $C$ arrive en $B$.
    unchecked: read on the figure
  - id: distance-centre
    section: homothetie
    prompt: |
      $M'$ est l'image de $M$ par l'homothétie de centre $O$ et de rapport 4. On a $OM = 6$ cm. Calcule $OM'$.
    right: 24 cm
    wrong:
      - choice: 10 cm
        mistake: |
          Tu as ajouté le rapport au lieu de multiplier.
      - choice: 1,5 cm
        mistake: |
          Tu as divisé par le rapport : c'est le chemin de $M'$ vers $M$.
      - choice: 30 cm
        mistake: |
          Tu as reporté 24 cm depuis $M$, et non depuis le centre.
    explanation: |
      La distance au centre est multipliée par le rapport : $OM' = 4 \times 6 = 24$ cm.
    check: 4 \times 6
  - id: angle-conserve
    section: effets
    prompt: |
      Un triangle a un angle de $20°$. Combien mesure l'angle correspondant de son image par une homothétie de rapport 3 ?
    right: $20°$
    wrong:
      - choice: $60°$
        mistake: |
          Tu as multiplié l'angle par 3, comme une longueur.
      - choice: $180°$
        mistake: |
          Tu as multiplié par $3^2$, comme pour une aire.
      - choice: $23°$
        mistake: |
          Tu as ajouté le rapport, alors que l'angle ne change pas.
    explanation: |
      Une homothétie conserve la forme, donc les angles : l'image a aussi un angle de $20°$.
    unchecked: a property to recall
  - id: helice
    section: rosace
    prompt: |
      Une rosace est formée de 9 motifs identiques, régulièrement répartis autour de son centre. De quel angle tourne-t-on pour passer d'un motif au suivant ?
    right: $40°$
    wrong:
      - choice: $20°$
        mistake: |
          Tu as partagé un demi-tour au lieu d'un tour complet.
      - choice: $45°$
        mistake: |
          Tu as compté 8 intervalles, mais il y en a 9 autour du centre.
      - choice: $10°$
        mistake: |
          Tu as partagé un angle droit au lieu d'un tour complet.
    explanation: |
      Le tour complet est partagé en 9 angles égaux : $360° \div 9 = 40°$.
    check: 360/9
  - id: lire-rapport
    section: retrouver
    prompt: |
      Les graduations sont régulières. Quel est le rapport de l'homothétie de centre $O$ qui transforme $A$ en $B$ ?
    figure: q-rapport
    right: $-3$
    wrong:
      - choice: $3$
        mistake: |
          Tu as oublié le signe. Les points $A$ et $B$ sont de part et d'autre de $O$ : le rapport est négatif.
      - choice: $-\frac{1}{3}$
        mistake: |
          C'est le rapport de l'homothétie qui transforme $B$ en $A$.
      - choice: $-4$
        mistake: |
          Tu as utilisé $AB$ au lieu de $OB$.
    explanation: |
      Le point $A$ est à 2 graduations de $O$ et $B$ à 6 graduations, de l'autre côté. Le rapport est $-\frac{6}{2} = -3$.
    check: '-6/2'
  - id: agrandit
    section: negatif
    prompt: |
      Parmi ces rapports d'homothétie, lequel agrandit une figure ?
    right: $-1,5$
    wrong:
      - choice: $0,9$
        mistake: |
          Ce rapport est positif, mais inférieur à 1 : il réduit.
      - choice: $-1$
        mistake: |
          Ce rapport donne une symétrie centrale : la taille ne change pas.
      - choice: $-0,8$
        mistake: |
          Les longueurs sont multipliées par 0,8 : la figure est réduite.
    explanation: |
      La taille dépend de la distance à zéro du rapport. Avec $-1,5$, les longueurs sont multipliées par 1,5.
    check:
      test: X^2 > 1
  - id: aire-image
    section: effets
    prompt: |
      Une figure a une aire de 3 cm². Quelle est l'aire de son image par une homothétie de rapport $-5$ ?
    right: 75 cm²
    wrong:
      - choice: 15 cm²
        mistake: |
          Tu as multiplié par 5, comme pour une longueur.
      - choice: 0,12 cm²
        mistake: |
          Tu as divisé par 25 : un rapport négatif ne réduit pas toujours.
      - choice: 30 cm²
        mistake: |
          Tu as pris le double de 5 au lieu de son carré.
    explanation: |
      L'aire est multipliée par $(-5)^2 = 25$. Elle vaut $3 \times 25 = 75$ cm².
    check: 3 \times (-5)^2
  - id: quart-repere
    section: construire-rotation
    prompt: |
      Quelles sont les coordonnées de l'image de $A(3 ; 1)$ par la rotation de centre $O$ et d'angle $90°$, dans le sens horaire ?
    figure: q-repere
    right: $(1 ; -3)$
    wrong:
      - choice: $(-1 ; 3)$
        mistake: |
          Tu as tourné dans le sens antihoraire.
      - choice: $(3 ; -1)$
        mistake: |
          C'est le symétrique de $A$ par rapport à l'axe des abscisses.
      - choice: $(-3 ; -1)$
        mistake: |
          Tu as fait un demi-tour.
    explanation: |
      Dans ce quart de tour, « 3 à droite » devient « 3 en bas », et « 1 en haut » devient « 1 à droite ». L'image a pour coordonnées $(1 ; -3)$.
    check: '(3\cos(90°) + \sin(90°) ; \cos(90°) - 3\sin(90°))'
  - id: volume-image
    section: effets
    prompt: |
      Un solide a un volume de 5 cm³. Quel est le volume de son image par une homothétie de rapport 4 ?
    right: 320 cm³
    wrong:
      - choice: 20 cm³
        mistake: |
          Tu as multiplié par 4, comme pour une longueur.
      - choice: 80 cm³
        mistake: |
          Tu as multiplié par $4^2$, comme pour une aire.
      - choice: 60 cm³
        mistake: |
          Tu as calculé $4 \times 3$ au lieu de $4^3$.
    explanation: |
      Les volumes sont multipliés par $4^3 = 64$. On obtient $5 \times 64 = 320$ cm³.
    check: 5 \times 4^3
