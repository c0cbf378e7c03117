calculator: true
questions:
  - id: aire-du-troisieme-carre
    section: theoreme
    points: 1.5
    prompt: |
      On a construit un carré sur chaque côté d'un triangle rectangle. Le plus grand a une aire de 170 cm² et le plus petit une aire de 49 cm². Combien mesure le côté du troisième carré ?
    figure: aires-carres
    right: 11 cm
    wrong:
      - choice: 121 cm
        mistake: |
          Tu as donné l'aire du troisième carré, en cm². Son côté en est la racine carrée.
      - choice: 60,5 cm
        mistake: |
          Tu as pris la moitié de 121 au lieu de sa racine carrée.
      - choice: Environ 14,8 cm
        mistake: |
          Tu as additionné les aires, alors que 170 cm² est déjà l'aire du carré construit sur l'hypoténuse.
    explanation: |
      D'après le théorème de Pythagore, l'aire du grand carré est la somme des deux autres. Le troisième a donc une aire de $170 - 49 = 121$ cm², et un côté de $\sqrt{121} = 11$ cm.
    check: \sqrt{170 - 49}
  - id: encadrer-diagonale
    section: encadrer
    points: 1.5
    prompt: |
      Un rectangle mesure 10 cm sur 6 cm. Entre quelles valeurs se trouve la longueur de sa diagonale ?
    right: Entre 11 cm et 12 cm
    wrong:
      - choice: Entre 5 cm et 6 cm
        mistake: |
          Tu as doublé les longueurs au lieu de les élever au carré, ce qui donne $\sqrt{32}$.
      - choice: Entre 15 cm et 17 cm
        mistake: |
          Tu as additionné 10 et 6 : c'est le trajet par les bords, pas la diagonale.
      - choice: Entre 67 cm et 69 cm
        mistake: |
          Tu as divisé 136 par 2 au lieu d'encadrer sa racine carrée.
    explanation: |
      D'après le théorème de Pythagore, le carré de la diagonale vaut $10^2 + 6^2 = 136$. Or $121 < 136 < 144$, donc $11 < \sqrt{136} < 12$.
    check:
      test: X_1^2 < 10^2 + 6^2 \land 10^2 + 6^2 < X_2^2
  - id: rampe
    section: echelle
    points: 1.5
    prompt: |
      Une rampe de chargement rectiligne de 2,65 m relie le sol horizontal au plancher d'un camion, situé à 96 cm de hauteur. À quelle distance horizontale du bord du plancher la rampe touche-t-elle le sol ?
    right: 2,47 m
    wrong:
      - choice: 1,69 m
        mistake: |
          Tu as soustrait les longueurs et non leurs carrés.
      - choice: Environ 2,82 m
        mistake: |
          Tu as additionné les carrés. La rampe est l'hypoténuse : la distance cherchée est plus courte.
      - choice: Environ 3,05 m
        mistake: |
          Tu as divisé 6,1009 par 2 au lieu de prendre sa racine carrée.
    explanation: |
      On convertit : 96 cm font 0,96 m. La rampe est l'hypoténuse d'un triangle rectangle. D'après le théorème de Pythagore, le carré de la distance vaut $2,65^2 - 0,96^2 = 6,1009$. La distance est $\sqrt{6,1009} = 2,47$ m.
    check: \sqrt{2,65^2 - 0,96^2}
  - id: cadre-porte
    section: etagere
    points: 1.5
    prompt: |
      Un menuisier assemble un cadre de 90 cm sur 120 cm. Pour contrôler un coin, il mesure la diagonale qui lui fait face et trouve 152 cm. Quelle conclusion est correctement justifiée ?
    right: Coin non droit, car $152^2 \ne 90^2 + 120^2$
    wrong:
      - choice: Coin non droit, car $152 \ne 90 + 120$
        mistake: |
          Tu as comparé les longueurs. Même avec un angle droit, la diagonale ne vaudrait pas $90 + 120$. Il faut comparer des carrés.
      - choice: Coin droit, car $152^2$ est proche de $90^2 + 120^2$
        mistake: |
          Tu as accepté deux résultats proches, mais la réciproque demande une égalité exacte. Ici, la diagonale a 2 cm de trop.
      - choice: Coin droit, car la diagonale est le plus grand côté
        mistake: |
          Tu as seulement repéré le plus long côté. Un triangle peut avoir un plus grand côté sans être rectangle.
    explanation: |
      D'une part, $152^2 = 23104$. D'autre part, $90^2 + 120^2 = 22500$. L'égalité de Pythagore n'est pas vérifiée, donc le coin n'est pas droit. Il faudrait une diagonale de 150 cm.
  - id: raccourci
    section: calculer-hypotenuse
    points: 2
    prompt: |
      Un parc rectangulaire mesure 240 m sur 70 m. Pour rejoindre le coin opposé, Tom longe deux côtés tandis que Lila suit la diagonale. Quelle distance Lila parcourt-elle de moins que Tom ?
    right: 60 m
    wrong:
      - choice: 250 m
        mistake: |
          C'est la longueur du trajet de Lila. Il faut encore la comparer à celle du trajet de Tom.
      - choice: 10 m
        mistake: |
          Tu as comparé la diagonale à un seul côté. Tom en parcourt deux.
      - choice: 370 m
        mistake: |
          Tu as compté le tour complet du parc pour Tom, qui n'en fait que la moitié.
    explanation: |
      Tom parcourt $240 + 70 = 310$ m. D'après le théorème de Pythagore, Lila parcourt $\sqrt{240^2 + 70^2} = 250$ m. L'écart est de $310 - 250 = 60$ m.
    check: 240 + 70 - \sqrt{240^2 + 70^2}
  - id: perimetre-losange
    section: calculer-hypotenuse
    points: 2
    prompt: |
      Les diagonales d'un losange mesurent 32 cm et 24 cm. Quel est son périmètre ?
    right: 80 cm
    wrong:
      - choice: 160 cm
        mistake: |
          Tu as utilisé les diagonales entières. Les côtés de l'angle droit sont des demi-diagonales.
      - choice: 20 cm
        mistake: |
          C'est la longueur d'un seul côté. Le losange en a quatre.
      - choice: 112 cm
        mistake: |
          Tu as pris $16 + 12$ pour un côté, ou calculé le périmètre d'un rectangle de 32 cm sur 24 cm.
    explanation: |
      Les diagonales d'un losange sont perpendiculaires et se coupent en leur milieu. Chaque côté est donc l'hypoténuse d'un triangle rectangle dont les autres côtés mesurent 16 cm et 12 cm.
      Il mesure $\sqrt{16^2 + 12^2} = 20$ cm, et le périmètre vaut $4 \times 20 = 80$ cm.
    check: 4 \times \sqrt{(32/2)^2 + (24/2)^2}
  - id: aire-pignon
    section: calculer-cote
    points: 2.5
    prompt: |
      La façade d'une cabane est un triangle $SAB$ isocèle en $S$, avec $SA = 3,7$ m et $AB = 2,4$ m. Le point $H$ est le milieu de $[AB]$. Quelle est l'aire de cette façade ?
    figure: cabane
    right: 4,2 m²
    wrong:
      - choice: 4,44 m²
        mistake: |
          Tu as pris le côté $[SA]$ pour la hauteur. Il faut d'abord calculer $SH$.
      - choice: 8,4 m²
        mistake: |
          La hauteur est juste, mais tu as oublié de diviser par 2 dans l'aire du triangle.
      - choice: 3 m²
        mistake: |
          Tu as calculé la hauteur par $3,7 - 1,2$, sans les carrés.
    explanation: |
      Le triangle $SAH$ est rectangle en $H$ et $AH = 1,2$ m. D'après le théorème de Pythagore, $SH^2 = 3,7^2 - 1,2^2 = 12,25$, donc $SH = 3,5$ m.
      L'aire vaut $\frac{2,4 \times 3,5}{2} = 4,2$ m².
    check: 2,4 \times \sqrt{3,7^2 - (2,4/2)^2} / 2
  - id: arbre-brise
    section: echelle
    points: 2.5
    prompt: |
      Une tempête a brisé un arbre vertical à 2,8 m du sol. La partie cassée est restée attachée au tronc, et sa cime touche le sol horizontal à 9,6 m du pied. Quelle était la hauteur de l'arbre ?
    figure: arbre
    right: 12,8 m
    wrong:
      - choice: 10 m
        mistake: |
          C'est la longueur de la partie cassée. Ajoute le morceau resté debout.
      - choice: 12,4 m
        mistake: |
          Tu as ajouté la distance au sol, alors que la partie cassée est l'hypoténuse.
      - choice: 15,2 m
        mistake: |
          Tu as pris $2,8 + 9,6$ pour l'hypoténuse, sans passer par les carrés.
    explanation: |
      La partie cassée est l'hypoténuse d'un triangle rectangle. Son carré vaut $2,8^2 + 9,6^2 = 100$, donc elle mesure 10 m. L'arbre mesurait $2,8 + 10 = 12,8$ m.
    check: 2,8 + \sqrt{2,8^2 + 9,6^2}
  - id: deux-etapes
    section: calculer-cote
    points: 2.5
    prompt: |
      Le triangle $ABC$ est rectangle en $B$ et le triangle $ACD$ est rectangle en $C$. On donne $AB = 6$ cm, $BC = 3$ cm et $AD = 9$ cm. Calcule $CD$.
    figure: deux-etapes
    right: 6 cm
    wrong:
      - choice: Environ 11,2 cm
        mistake: |
          Tu as additionné les carrés dans $ACD$, alors que l'hypoténuse de ce triangle est $[AD]$.
      - choice: Environ 7,3 cm
        mistake: |
          Tu as soustrait les carrés dans $ABC$, alors que $[AC]$ est l'hypoténuse de ce triangle.
      - choice: 18 cm
        mistake: |
          Tu as pris la moitié de 36 au lieu de sa racine carrée.
    explanation: |
      On applique deux fois le théorème de Pythagore. Dans $ABC$, l'hypoténuse est $[AC]$ : $AC^2 = 6^2 + 3^2 = 45$.
      Dans $ACD$, l'hypoténuse est $[AD]$ : $CD^2 = AD^2 - AC^2 = 81 - 45 = 36$. Donc $CD = 6$ cm.
    check: \sqrt{9^2 - (6^2 + 3^2)}
  - id: triangle-dans-rectangle
    section: tester
    points: 2.5
    prompt: |
      $ABCD$ est un rectangle avec $AB = 10$ cm et $AD = 4$ cm. Le point $E$ de $[DC]$ est tel que $DE = 2$ cm. Que peut-on dire du triangle $AEB$ ?
    figure: dans-rectangle
    right: Il est rectangle en E
    wrong:
      - choice: Il n'a pas d'angle droit
        mistake: |
          Tu as peut-être arrondi $AE$ et $EB$ avant de les élever au carré. Garde les valeurs exactes de leurs carrés, 20 et 80.
      - choice: Il est rectangle en A
        mistake: |
          C'est l'angle $\widehat{DAB}$ du rectangle qui est droit. L'angle $\widehat{EAB}$ est plus petit.
      - choice: Il est isocèle en B
        mistake: |
          Tu as fait confiance au dessin : $BE^2 = 80$ alors que $BA^2 = 100$.
    explanation: |
      Dans les triangles rectangles $ADE$ et $BCE$, le théorème de Pythagore donne $AE^2 = 4^2 + 2^2 = 20$ et $EB^2 = 4^2 + 8^2 = 80$.
      Ainsi $AE^2 + EB^2 = 100$ et $AB^2 = 100$. D'après la réciproque du théorème de Pythagore, $AEB$ est rectangle en $E$.
    check:
      claims:
        rectangle en E: 4^2 + 2^2 + 4^2 + (10-2)^2 = 10^2
        pas d'angle droit: 4^2 + 2^2 + 4^2 + (10-2)^2 \ne 10^2
        rectangle en A: 4^2 + 2^2 + 10^2 = 4^2 + (10-2)^2
        isocèle en B: 4^2 + (10-2)^2 = 10^2
