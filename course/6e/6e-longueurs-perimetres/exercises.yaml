- id: conversions
  stars: 1
  statement: |
    Convertis.
    a. 5,2 m en centimètres.
    b. 730 m en kilomètres.
    c. 0,45 kg en grammes.
    d. 250 mL en litres.
  hint: |
    Écris d'abord le lien entre les deux unités. La nouvelle unité est-elle plus petite ou plus grande ?
  parts:
    a:
      section: convertir
      expected: 520
      unit: cm
      form: decimal
      check: 5,2 \times 100
      nudge: Combien de centimètres y a-t-il dans un mètre ?
      wrong:
        52: Tu as obtenu des décimètres.
    b:
      expected: 0,73
      unit: km
      form: decimal
      check: 730/1000
      nudge: Il faut 1 000 m pour faire un kilomètre.
      wrong:
        7,3: 730 m, c'est moins d'un kilomètre.
    c:
      section: prefixes
      expected: 450
      unit: g
      form: decimal
      check: 0,45 \times 1000
      nudge: « Kilo » veut dire mille.
      wrong:
        45: Tu as multiplié par 100 seulement.
    d:
      expected: 0,25
      unit: L
      form: decimal
      check: 250/1000
      nudge: Un millilitre est un millième de litre.
      wrong:
        2,5: Tu as confondu millilitres et centilitres.
  solution: |
    a. 1 m = 100 cm et $5,2 \times 100 = 520$. Donc 5,2 m = 520 cm.
    b. 1 km = 1 000 m et $730 \div 1000 = 0,73$. Donc 730 m = 0,73 km.
    c. 1 kg = 1 000 g et $0,45 \times 1000 = 450$. Donc 0,45 kg = 450 g.
    d. 1 L = 1 000 mL et $250 \div 1000 = 0,25$. Donc 250 mL = 0,25 L.
- id: deux-cadres
  stars: 1
  statement: |
    Un cadre carré a des côtés de 14,5 cm. Un cadre rectangulaire mesure 18 cm sur 12 cm. Lequel a le plus grand périmètre ?
  hint: |
    Dessine chaque cadre à main levée et écris la longueur de ses quatre côtés.
  parts:
    q1:
      section: carre-rectangle
      ask: Les périmètres du carré, puis du rectangle, en cm
      expected: 58 ; 60
      check: (4 \times 14,5 ; 2 \times (18+12))
      nudge: Additionne les quatre côtés de chaque cadre.
      wrong:
        58 ; 30: Le rectangle a deux longueurs et deux largeurs.
    q2:
      ask: Le plus grand périmètre
      right: Le cadre rectangulaire
      nudge: Compare les deux tours que tu as calculés.
      wrong:
        Le cadre carré: As-tu compté les quatre côtés du rectangle ?
  solution: |
    Périmètre du cadre carré : $4 \times 14,5 = 58$ cm.
    Périmètre du cadre rectangulaire : $2 \times (18 + 12) = 60$ cm.
    Comme $60 > 58$, le cadre rectangulaire a le plus grand périmètre.
- id: tambourin
  stars: 1
  statement: |
    Capucine colle un ruban autour d'un tambourin rond de 30 cm de diamètre. Quelle longueur de ruban lui faut-il ? Prends 3,14 pour $\pi$.
  hint: |
    Le ruban forme un cercle. Quelle formule utilise le diamètre ?
  parts:
    q1:
      section: calculer-disque
      expected: 94,2
      unit: cm
      check: 3,14 \times 30
      nudge: Le tour d'un disque mesure un peu plus de trois diamètres.
      wrong:
        188,4: '30 cm est déjà le diamètre : ne le double pas.'
  solution: |
    La longueur du ruban est le périmètre d'un disque de diamètre 30 cm : $P = \pi \times 30$ cm.
    $$3,14 \times 30 = 94,2$$
    Il faut environ 94,2 cm de ruban.
- id: pentagone
  stars: 2
  statement: |
    Calcule le périmètre du polygone $ABCDE$, en centimètres.
  figure: maison
  hint: |
    Le codage donne les longueurs qui ne sont pas écrites. Regarde bien les unités et ne suis que le contour.
  parts:
    q1:
      section: polygone
      expected: 23
      unit: cm
      check: 6+2 \times 35/10+2 \times 0,5 \times 10
      nudge: Mets tout en centimètres, puis lis le codage.
      wrong:
        29: "$[EC]$ est à l'intérieur : il ne fait pas partie du tour."
        14,5: Il manque les deux côtés donnés par le codage.
  solution: |
    On convertit : 35 mm = 3,5 cm et 0,5 dm = 5 cm.
    D'après le codage, $AE = BC = 3,5$ cm et $DE = CD = 5$ cm.
    Le segment $[EC]$ est à l'intérieur : il ne compte pas.
    $$6 + 3,5 + 5 + 5 + 3,5 = 23$$
    Le périmètre de $ABCDE$ est 23 cm.
- id: fil-de-fer
  stars: 2
  statement: |
    Avec un fil de fer, Noé forme un carré de 9 cm de côté. Il le déplie, puis forme avec tout ce fil un rectangle de 11,5 cm de longueur.
    Quelle est la largeur de ce rectangle ?
  hint: |
    Les deux figures ont le même périmètre. Que mesurent ensemble une longueur et une largeur ?
  parts:
    q1:
      section: carre-rectangle
      expected: 6,5
      unit: cm
      check: 4 \times 9/2-11,5
      nudge: Le carré et le rectangle ont le même périmètre.
      wrong:
        13: Ce sont les deux largeurs ensemble.
  solution: |
    Le fil mesure $4 \times 9 = 36$ cm. C'est aussi le périmètre du rectangle.
    Une longueur et une largeur font la moitié du tour, soit $36 \div 2 = 18$ cm.
    $$18 - 11,5 = 6,5$$
    La largeur du rectangle est 6,5 cm.
- id: grande-roue
  stars: 2
  statement: |
    Les cabines d'une grande roue sont accrochées à 25 m de son centre. Prends 3,14 pour $\pi$.
    a. Quelle distance une cabine parcourt-elle en un tour ?
    b. Un billet donne droit à 7 tours. La cabine parcourt-elle alors plus d'un kilomètre ?
  hint: |
    25 m, est-ce le rayon ou le diamètre du cercle ?
  parts:
    a:
      section: calculer-disque
      expected: 157
      unit: m
      check: 3,14 \times 2 \times 25
      nudge: Les 25 m sont-ils un rayon ou un diamètre ?
      wrong:
        78,5: C'est le diamètre qu'on multiplie par 3,14.
    b:
      section: convertir
      right: Oui
      nudge: Calcule la longueur des 7 tours, en mètres.
      wrong:
        Non: Compare ton total à 1 000 m.
  solution: |
    a. La cabine décrit un cercle de rayon 25 m, donc de diamètre 50 m.
    $$3,14 \times 50 = 157$$
    Elle parcourt environ 157 m en un tour.
    b. $157 \times 7 = 1099$. La cabine parcourt environ 1 099 m. C'est plus que 1 000 m, donc plus d'un kilomètre.
- id: piste
  stars: 3
  statement: |
    Une piste est formée de deux lignes droites et de deux demi-cercles. Prends 3,14 pour $\pi$.
    a. Calcule la longueur d'un tour de piste.
    b. Combien de tours complets Aya doit-elle faire pour courir au moins 2 km ?
  figure: piste
  hint: |
    Réunis les deux demi-cercles : quelle figure obtiens-tu ?
  parts:
    a:
      section: avec-demi-cercle
      expected: 245,6
      unit: m
      check: 2 \times 60+3,14 \times 40
      nudge: Les deux virages réunis forment un cercle.
      wrong:
        182,8: Il y a deux demi-cercles.
        325,6: On ne court pas sur les diamètres.
    b:
      expected: 9
      unit: tours
      check: \lceil 2000/(120+3,14 \times 40) \rceil
      nudge: Écris 2 km en mètres, puis essaie plusieurs nombres de tours.
      wrong:
        8: Il manque encore quelques mètres.
  solution: |
    a. Les deux demi-cercles forment un cercle de diamètre 40 m, qui mesure environ $3,14 \times 40 = 125,6$ m.
    Les deux lignes droites mesurent ensemble $2 \times 60 = 120$ m.
    Un tour mesure environ $125,6 + 120 = 245,6$ m.
    b. 2 km = 2 000 m.
    8 tours ne suffisent pas : $245,6 \times 8 = 1964,8$.
    9 tours suffisent : $245,6 \times 9 = 2210,4$.
    Aya doit faire 9 tours.
- id: potager
  stars: 3
  statement: |
    Voici le plan d'un potager. Tous ses côtés se rencontrent à angle droit. On veut l'entourer de grillage, en laissant une ouverture de 150 cm pour le portillon.
    Le grillage est vendu par rouleaux de 8 m, à 24 € le rouleau. Combien faut-il dépenser ?
  figure: potager
  hint: |
    Trouve d'abord la longueur du fond du creux. Le contour a huit côtés, et on ne peut acheter que des rouleaux entiers.
  parts:
    q1:
      section: figure-composee
      expected: 144
      unit: €
      check: 24 \times \lceil (2 \times (12+7)+2 \times 3-1,5)/8 \rceil
      nudge: Additionne les huit côtés, enlève l'ouverture, puis compte les rouleaux.
      wrong:
        120: Cinq rouleaux ne donnent que 40 m. As-tu compté les côtés du creux ?
        127,5: Les rouleaux se vendent entiers.
  solution: |
    Le fond du creux mesure $12 - (4 + 3) = 5$ m.
    On additionne les huit côtés.
    $$12 + 7 + 3 + 3 + 5 + 3 + 4 + 7 = 44$$
    Le périmètre est 44 m. On enlève l'ouverture de 150 cm, soit 1,5 m : il faut $44 - 1,5 = 42,5$ m de grillage.
    5 rouleaux ne donnent que 40 m. Il faut donc 6 rouleaux.
    $$6 \times 24 = 144$$
    Il faut dépenser 144 €.
- id: deux-chemins
  stars: 3
  statement: |
    Deux fourmis vont de $A$ à $B$. La première suit le grand demi-cercle. La seconde suit les deux petits demi-cercles, en passant par $C$.
    Laquelle fait le trajet le plus court ? Prends 3,14 pour $\pi$.
  figure: deux-chemins
  hint: |
    Trouve le diamètre de chacun des trois demi-cercles. Ne te fie pas à tes yeux : calcule !
  parts:
    q1:
      section: avec-demi-cercle
      ask: Le trajet de la première fourmi
      expected: 15,7
      unit: cm
      check: 3,14 \times (6+4)/2
      nudge: Trouve d'abord le diamètre $AB$.
      wrong:
        31,4: Elle ne suit que la moitié du cercle.
    q2:
      ask: Le trajet le plus court
      right: Aucun, ils sont égaux
      nudge: Calcule les deux petits demi-cercles et additionne-les.
      wrong:
        Celui de la première: Un seul virage ne veut pas dire moins de chemin. Calcule l'autre trajet.
        Celui de la seconde: As-tu ajouté ses deux demi-cercles ?
  solution: |
    Le grand demi-cercle a pour diamètre $6 + 4 = 10$ cm. Il mesure environ $(3,14 \times 10) \div 2 = 15,7$ cm.
    Les petits demi-cercles mesurent environ $(3,14 \times 6) \div 2 = 9,42$ cm et $(3,14 \times 4) \div 2 = 6,28$ cm.
    $$9,42 + 6,28 = 15,7$$
    Les deux trajets ont la même longueur. Ce n'est pas un hasard : la longueur d'un demi-cercle est proportionnelle à son diamètre, et les deux petits diamètres mis bout à bout font le grand.
