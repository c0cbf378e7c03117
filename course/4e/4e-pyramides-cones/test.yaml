calculator: true
questions:
  - id: faces-depuis-aretes
    section: pyramide
    points: 1
    prompt: |
      Une pyramide possède 18 arêtes. Combien a-t-elle de faces en tout ?
    right: $10$
    wrong:
      - choice: $9$
        mistake: |
          Tu as compté les faces latérales sans ajouter la base.
      - choice: $19$
        mistake: |
          Tu as supposé que la base avait 18 côtés. La moitié des arêtes sont latérales.
      - choice: $8$
        mistake: |
          C'est le nombre de faces d'un prisme à 18 arêtes.
    explanation: |
      Il y a autant d'arêtes latérales que de côtés à la base, donc la base a $18 \div 2 = 9$ côtés. La pyramide a 9 faces latérales et une base, soit 10 faces.
    check: 18/2 + 1
  - id: centre-de-face
    section: lire-coordonnees
    points: 1.5
    prompt: |
      Une salle est un pavé droit $ABCDEFGH$. Dans le repère d'origine $A$, en mètres, on a $B(8 ; 0 ; 0)$, $D(0 ; 6 ; 0)$ et $E(0 ; 0 ; 3)$. On accroche une horloge au centre du mur $BCGF$. Quelles sont ses coordonnées ?
    figure: t-salle
    right: $(8 ; 3 ; 1,5)$
    wrong:
      - choice: $(4 ; 3 ; 1,5)$
        mistake: |
          C'est le centre de la salle. Tous les points du mur $BCGF$ ont pour abscisse 8.
      - choice: $(8 ; 1,5 ; 3)$
        mistake: |
          Tu as échangé l'ordonnée et l'altitude.
      - choice: $(4 ; 6 ; 1,5)$
        mistake: |
          C'est le centre du mur du fond, $DCGH$.
    explanation: |
      Le mur $BCGF$ est à l'abscisse 8. Son centre est à mi-profondeur, $6 \div 2 = 3$, et à mi-hauteur, $3 \div 2 = 1,5$.
    check: ((8 + 8)/2 ; (0 + 6)/2 ; (0 + 3)/2)
  - id: tas-de-sel
    section: volume-cone
    points: 2
    prompt: |
      Dans un marais salant, un tas de sel forme un cône de 5 m de diamètre et de 180 cm de haut. Un mètre cube de ce sel pèse 1,2 tonne. Quelle est la masse du tas, arrondie à la tonne ?
    right: 14 tonnes
    wrong:
      - choice: 57 tonnes
        mistake: |
          Tu as pris 5 m pour le rayon, alors que c'est le diamètre.
      - choice: 42 tonnes
        mistake: |
          Tu as calculé le volume d'un cylindre : il manque la division par 3.
      - choice: 12 tonnes
        mistake: |
          C'est le volume en m³. Il reste à le multiplier par 1,2.
    explanation: |
      Le rayon mesure 2,5 m et la hauteur 1,8 m. Le volume est $\frac{\pi \times 2,5^2 \times 1,8}{3} \approx 11,78$ m³. La masse est d'environ $11,78 \times 1,2 \approx 14$ tonnes.
    check:
      value: \pi \times (5/2)^2 \times 1,8 / 3 \times 1,2
      round: 0
  - id: barnum
    section: volume
    points: 2
    prompt: |
      Une tente de réception est formée d'un pavé droit de 2 m de haut, à base carrée de 4 m de côté, surmonté d'une pyramide de même base. Sa hauteur **totale** est de 3,5 m. Quel est son volume ?
    figure: t-tente
    right: 40 m³
    wrong:
      - choice: 56 m³
        mistake: |
          Tu as oublié de diviser par 3 le volume du toit.
      - choice: Environ 50,7 m³
        mistake: |
          Tu as pris 3,5 m pour la hauteur de la pyramide, qui ne mesure que 1,5 m.
      - choice: Environ 18,7 m³
        mistake: |
          Tu as tout divisé par 3, alors que seul le toit est une pyramide.
    explanation: |
      Le pavé a un volume de $4^2 \times 2 = 32$ m³. La pyramide a une hauteur de $3,5 - 2 = 1,5$ m et un volume de $\frac{4^2 \times 1,5}{3} = 8$ m³. Le total est de 40 m³.
    check: 4^2 \times 2 + 4^2 \times (3,5 - 2) / 3
  - id: tipi
    section: trouver-hauteur
    points: 2.5
    prompt: |
      Un tipi est un cône de 4,2 m de diamètre. Ses perches mesurent 3,5 m du sol au sommet, le long de la toile. Quel est son volume, arrondi au dixième de m³ ?
    figure: t-tipi
    right: 12,9 m³
    wrong:
      - choice: 16,2 m³
        mistake: |
          Tu as pris la longueur d'une perche pour la hauteur. Une perche est une génératrice.
      - choice: 38,8 m³
        mistake: |
          La hauteur est juste, mais tu n'as pas divisé par 3.
      - choice: 18,8 m³
        mistake: |
          Tu as additionné les carrés pour trouver la hauteur, alors que la perche est l'hypoténuse.
    explanation: |
      Le rayon mesure 2,1 m. D'après le théorème de Pythagore, la hauteur vaut $\sqrt{3,5^2 - 2,1^2} = 2,8$ m.
      Le volume est $\frac{\pi \times 2,1^2 \times 2,8}{3} \approx 12,9$ m³.
    check:
      value: \pi \times (4,2/2)^2 \times \sqrt{3,5^2 - (4,2/2)^2} / 3
      round: 1
  - id: du-patron-au-volume
    section: patron-pyramide
    points: 2
    prompt: |
      Ce carré de 12 cm de côté est le patron d'un tétraèdre : on le plie le long des pointillés, $I$ et $J$ étant les milieux de $[AB]$ et $[BC]$. Les points $A$, $B$ et $C$ se rejoignent. La base est alors $IBJ$ et la hauteur est $[AD]$. Quel est le volume du tétraèdre ?
    figure: t-carre-plie
    right: 72 cm³
    wrong:
      - choice: 144 cm³
        mistake: |
          Tu as pris $6 \times 6$ pour l'aire de la base, qui est un triangle et non un carré.
      - choice: 216 cm³
        mistake: |
          Tu as calculé le volume d'un prisme, sans diviser par 3.
      - choice: 576 cm³
        mistake: |
          Tu as pris tout le carré pour base. Il représente les quatre faces réunies.
    explanation: |
      La base $IBJ$ est un triangle rectangle d'aire $\frac{6 \times 6}{2} = 18$ cm². La hauteur mesure 12 cm. Le volume est $\frac{18 \times 12}{3} = 72$ cm³.
    check: ((12/2)^2 / 2) \times 12 / 3
  - id: rayon-depuis-patron
    section: patron-cone
    points: 2
    prompt: |
      On enroule ce secteur de disque, de rayon 18 cm et d'angle $140°$, pour former un cône, bord contre bord. Quel est le rayon de la base du cône ?
    figure: t-secteur
    right: 7 cm
    wrong:
      - choice: 14 cm
        mistake: |
          Tu as divisé la longueur de l'arc par $\pi$ : cela donne le diamètre de la base.
      - choice: 18 cm
        mistake: |
          Tu as gardé le rayon du secteur. Il devient la génératrice du cône, pas le rayon de sa base.
      - choice: 11 cm
        mistake: |
          Tu as utilisé l'angle de $220°$, celui de la partie manquante du disque.
    explanation: |
      L'arc mesure $\frac{140}{360} \times 2 \times \pi \times 18 = 14\pi$ cm. Il devient le cercle de base, de longueur $2 \times \pi \times r$. Donc $r = 7$ cm.
    check: 18 \times 140 / 360
  - id: coupes-de-jus
    section: volume-cone
    points: 2
    prompt: |
      Une carafe cylindrique de 12 cm de diamètre contient du jus sur 20 cm de hauteur. On remplit à ras bord des verres coniques de 8 cm de diamètre et de 9 cm de hauteur. Combien de verres peut-on remplir ?
    right: 15 verres
    wrong:
      - choice: 5 verres
        mistake: |
          Tu as utilisé la même formule pour les deux récipients. Seul le volume du cône se divise par 3.
      - choice: 10 verres
        mistake: |
          Tu as oublié d'élever les rayons au carré.
      - choice: 60 verres
        mistake: |
          Tu as pris le diamètre de la carafe pour son rayon.
    explanation: |
      Le volume de jus est $\pi \times 6^2 \times 20 = 720\pi$ cm³. Celui d'un verre est $\frac{\pi \times 4^2 \times 9}{3} = 48\pi$ cm³. On remplit $720 \div 48 = 15$ verres.
    check: (\pi \times (12/2)^2 \times 20) / (\pi \times (8/2)^2 \times 9 / 3)
  - id: presse-papier
    section: trouver-hauteur
    points: 2.5
    prompt: |
      Un presse-papiers est une pyramide $SABCD$ dont la base est un rectangle de centre $O$, avec $AB = 9,6$ cm et $BC = 7,2$ cm. Sa hauteur est $[SO]$ et l'arête $[SA]$ mesure 10 cm. Quel est son volume, arrondi au cm³ ?
    figure: t-presse-papiers
    right: 184 cm³
    wrong:
      - choice: 230 cm³
        mistake: |
          Tu as utilisé l'arête $[SA]$ comme hauteur.
      - choice: 202 cm³
        mistake: |
          Tu as pris la moitié de $AB$ pour $OA$. Or $[OA]$ est une demi-diagonale.
      - choice: 553 cm³
        mistake: |
          Tu as trouvé la bonne hauteur, puis oublié le tiers.
    explanation: |
      D'après le théorème de Pythagore, $AC = \sqrt{9,6^2 + 7,2^2} = 12$ cm, donc $OA = 6$ cm. Dans $SOA$ rectangle en $O$, $SO = \sqrt{10^2 - 6^2} = 8$ cm.
      Le volume est $\frac{9,6 \times 7,2 \times 8}{3} \approx 184$ cm³.
    check:
      value: 9,6 \times 7,2 \times \sqrt{10^2 - (9,6^2 + 7,2^2)/4} / 3
      round: 0
  - id: volume-par-coordonnees
    section: lire-coordonnees
    points: 2.5
    prompt: |
      Dans un pavé droit muni d'un repère d'unité 1 cm, une pyramide a pour base le rectangle de sommets $K(1 ; 0 ; 2)$, $L(7 ; 0 ; 2)$, $M(7 ; 5 ; 2)$ et $N(1 ; 5 ; 2)$. Son sommet est $S(4 ; 3 ; 9)$. Quel est son volume ?
    right: 70 cm³
    wrong:
      - choice: 90 cm³
        mistake: |
          Tu as pris l'altitude de $S$ pour hauteur, mais la base est déjà à l'altitude 2.
      - choice: 210 cm³
        mistake: |
          Tu as multiplié l'aire de la base par la hauteur sans diviser par 3.
      - choice: 105 cm³
        mistake: |
          Tu as lu les dimensions 7, 5 et 9 directement. Il faut calculer des écarts entre coordonnées.
    explanation: |
      Les côtés de la base mesurent $KL = 7 - 1 = 6$ cm et $LM = 5$ cm. La base est horizontale, à l'altitude 2, donc la hauteur vaut $9 - 2 = 7$ cm.
      Le volume est $\frac{6 \times 5 \times 7}{3} = 70$ cm³.
    check: (7 - 1) \times (5 - 0) \times (9 - 2) / 3
