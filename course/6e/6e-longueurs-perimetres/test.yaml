calculator: false
questions:
  - id: plus-longue
    section: prefixes
    points: 1
    prompt: |
      Quelle est la plus grande de ces quatre longueurs ?
    right: 4,2 hm
    wrong:
      - choice: 0,39 km
        mistake: |
          Tu as choisi la plus grande unité. Convertis avant de comparer : 0,39 km = 390 m.
      - choice: 41 000 cm
        mistake: |
          Tu as choisi le plus grand nombre sans convertir : 41 000 cm = 410 m.
      - choice: 40 dam
        mistake: |
          Un décamètre vaut 10 m et non 100 m : 40 dam = 400 m.
    explanation: |
      On convertit tout en mètres : 0,39 km = 390 m ; 40 dam = 400 m ; 41 000 cm = 410 m ; 4,2 hm = 420 m. La plus grande longueur est 4,2 hm.
    check:
      value: \max(4,2 \times 100 ; 0,39 \times 1000 ; \frac{41000}{100} ; 40 \times 10)
      unit: m
  - id: sac
    section: convertir
    points: 1.5
    prompt: |
      Un sac vide pèse 0,8 kg. Romane y met 3 livres de 450 g chacun et une trousse de 90 g. Quelle est la masse du sac rempli ?
    right: 2,24 kg
    wrong:
      - choice: 1,34 kg
        mistake: |
          Tu n'as compté qu'un livre sur les trois.
      - choice: 3,05 kg
        mistake: |
          Tu as converti 90 g en 0,9 kg, au lieu de 0,09 kg.
      - choice: 1,52 kg
        mistake: |
          Tu as converti 0,8 kg en 80 g. Un kilogramme vaut 1 000 g, donc 0,8 kg = 800 g.
    explanation: |
      En grammes : le sac pèse 800 g et les livres $3 \times 450 = 1350$ g. Le total est $800 + 1350 + 90 = 2240$ g, soit 2,24 kg.
    check:
      value: 0,8 \times 1000 + 3 \times 450 + 90
      unit: g
  - id: nappe
    section: carre-rectangle
    points: 1.5
    prompt: |
      Une nappe rectangulaire mesure 1,8 m sur 95 cm. On coud un galon tout autour. Quelle longueur de galon faut-il ?
    right: 5,5 m
    wrong:
      - choice: 193,6 m
        mistake: |
          Tu as additionné 1,8 et 95 sans les mettre dans la même unité.
      - choice: 2,75 m
        mistake: |
          Tu n'as bordé qu'une longueur et une largeur. Le galon suit les quatre côtés.
      - choice: 1,71 m
        mistake: |
          Tu as multiplié les deux dimensions au lieu d'additionner les quatre côtés.
    explanation: |
      95 cm = 0,95 m. Le périmètre de la nappe est $2 \times (1,8 + 0,95) = 5,5$ m.
    check: 2 \times (1,8 + \frac{95}{100})
  - id: largeur-terrain
    section: carre-rectangle
    points: 2
    prompt: |
      Un terrain rectangulaire a un périmètre de 86 m et une longueur de 28 m. Quelle est sa largeur ?
    right: 15 m
    wrong:
      - choice: 58 m
        mistake: |
          Tu n'as retiré qu'une longueur. Il reste encore une longueur et deux largeurs.
      - choice: 30 m
        mistake: |
          Ce sont les deux largeurs réunies. Il reste à diviser par 2.
      - choice: 29 m
        mistake: |
          Tu as retiré une seule longueur avant de diviser par 2. Le contour en contient deux.
    explanation: |
      Une longueur et une largeur font la moitié du tour : $86 \div 2 = 43$ m. La largeur est donc $43 - 28 = 15$ m.
    check:
      solve: 2(28 + x) = 86
  - id: quadrilatere-code
    section: polygone
    points: 2
    prompt: |
      Quel est le périmètre du quadrilatère $EFGH$ ?
    figure: trapeze
    right: 20 cm
    wrong:
      - choice: 26,9 cm
        mistake: |
          Tu as compté la diagonale $[EG]$, qui est à l'intérieur.
      - choice: 12 cm
        mistake: |
          Tu as oublié les deux côtés dont la longueur est donnée par le codage.
      - choice: 128 cm
        mistake: |
          Tu as additionné des millimètres et des centimètres : 40 mm = 4 cm.
    explanation: |
      D'après le codage, $[FG]$, $[GH]$ et $[HE]$ mesurent chacun 40 mm, soit 4 cm. La diagonale ne compte pas. Le périmètre est $8 + 4 + 4 + 4 = 20$ cm.
    check: 8 + 3 \times \frac{40}{10}
  - id: roue-velo
    section: calculer-disque
    points: 2
    prompt: |
      Une roue de vélo a un rayon de 35 cm. De combien le vélo avance-t-il quand la roue fait 100 tours ? Prends 3,14 pour $\pi$.
    right: Environ 219,8 m
    wrong:
      - choice: Environ 109,9 m
        mistake: |
          Tu as multiplié $\pi$ par le rayon au lieu du diamètre.
      - choice: Environ 2 198 m
        mistake: |
          Tu as divisé par 10 pour passer des centimètres aux mètres. Il faut diviser par 100.
      - choice: Environ 70 m
        mistake: |
          Tu as oublié de multiplier par $\pi$. À chaque tour, le vélo avance du périmètre de la roue, pas de son diamètre.
    explanation: |
      Le diamètre mesure 70 cm. En un tour, le vélo avance d'environ $3,14 \times 70 = 219,8$ cm. En 100 tours, il avance d'environ 21 980 cm, soit 219,8 m.
    check:
      value: 2 \times 3,14 \times 35 \times 100
      unit: cm
  - id: deux-cerceaux
    section: disque
    points: 2
    prompt: |
      Un anneau de 14 cm de **diamètre** a un tour d'environ 44 cm. Quel est le tour d'un cerceau de 42 cm de **rayon** ?
    right: Environ 264 cm
    wrong:
      - choice: Environ 132 cm
        mistake: |
          Tu as comparé le rayon du cerceau au diamètre de l'anneau. Il faut comparer les deux diamètres.
      - choice: Environ 114 cm
        mistake: |
          Tu as ajouté au tour les 70 cm que gagne le diamètre. Cherche par combien le diamètre est multiplié.
      - choice: Environ 84 cm
        mistake: |
          C'est le diamètre du cerceau, pas son tour.
    explanation: |
      Le diamètre du cerceau est 84 cm, soit 6 fois celui de l'anneau : $14 \times 6 = 84$. Le tour est proportionnel au diamètre. Il mesure environ $44 \times 6 = 264$ cm.
    check: 44 \times \frac{2 \times 42}{14}
  - id: escalier
    section: figure-composee
    points: 2.5
    prompt: |
      Tous les côtés de cette figure se rencontrent à angle droit. Quel est son périmètre ?
    figure: podium
    right: 32 cm
    wrong:
      - choice: 23 cm
        mistake: |
          Tu n'as additionné que les longueurs écrites. Les autres côtés font aussi partie du contour.
      - choice: 29 cm
        mistake: |
          Il te manque le côté horizontal de la marche du milieu, qui mesure $10 - (4 + 3) = 3$ cm.
      - choice: 60 cm
        mistake: |
          Tu as multiplié 10 par 6. Un périmètre s'obtient en additionnant les côtés.
    explanation: |
      Mis bout à bout, les trois côtés horizontaux des marches mesurent 10 cm, comme le bas. Leurs trois côtés verticaux mesurent ensemble 6 cm, comme le côté gauche.
      $$10 + 6 + 10 + 6 = 32$$
      Le périmètre est 32 cm.
    check: 2 \times (10 + 6)
  - id: tables
    section: figure-composee
    points: 2.5
    prompt: |
      Trois tables carrées identiques ont chacune un périmètre de 3,2 m. On les colle en ligne pour former une grande table rectangulaire. Quel est le périmètre de cette grande table ?
    figure: tables
    right: 6,4 m
    wrong:
      - choice: 9,6 m
        mistake: |
          Tu as additionné les trois périmètres. Les côtés collés ne sont plus sur le contour.
      - choice: 8 m
        mistake: |
          Tu as compté les deux traits intérieurs en plus du contour.
      - choice: 25,6 m
        mistake: |
          Tu as pris 3,2 m pour le côté d'une table. C'est son périmètre : divise-le d'abord par 4.
    explanation: |
      Le côté d'une table mesure $3,2 \div 4 = 0,8$ m. Le contour de la grande table suit 8 de ces côtés. Il mesure $8 \times 0,8 = 6,4$ m.
    check: 2 \times (3 + 1) \times \frac{3,2}{4}
  - id: plaque-creusee
    section: avec-demi-cercle
    points: 3
    prompt: |
      Dans une plaque carrée de 20 cm de côté, on a découpé un quart de disque de rayon 10 cm, centré sur un sommet. Quel est le périmètre de la partie colorée qui reste ? Prends 3,14 pour $\pi$.
    figure: plaque
    right: Environ 75,7 cm
    wrong:
      - choice: Environ 67,85 cm
        mistake: |
          Pour le cercle entier, tu as multiplié $\pi$ par le rayon au lieu du diamètre.
      - choice: Environ 95,7 cm
        mistake: |
          Tu as gardé les quatre côtés entiers du carré. Deux morceaux de 10 cm ont été enlevés.
      - choice: Environ 64,3 cm
        mistake: |
          Tu as retiré l'arc au périmètre du carré. Même creusé, cet arc fait partie du contour.
    explanation: |
      Les segments mesurent ensemble $20 + 20 + 10 + 10 = 60$ cm.
      Le cercle de rayon 10 cm mesure environ $3,14 \times 20 = 62,8$ cm, donc son quart mesure environ $62,8 \div 4 = 15,7$ cm.
      Le périmètre est d'environ $60 + 15,7 = 75,7$ cm.
    check: 2 \times 20 + 2 \times (20 - 10) + \frac{2 \times 3,14 \times 10}{4}
