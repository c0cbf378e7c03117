- id: deux-tableaux
  stars: 1
  statement: |
    Pour chaque magasin, le prix est-il proportionnel à la longueur de tissu ? Si oui, donne le coefficient.
    | Tissu (m) | 2 | 5 | 8 |
    | Prix A (€) | 9 | 22,5 | 36 |
    | Prix B (€) | 10 | 25 | 38 |
  hint: |
    Calcule le prix d'un mètre dans chaque colonne.
  parts:
    q1:
      section: reconnaitre
      ask: Où le prix est-il proportionnel à la longueur ?
      right: Dans le magasin A seulement
      nudge: Divise chaque prix par sa longueur, jusqu'à la dernière colonne.
      wrong:
        Dans le magasin B seulement: Des prix entiers ne prouvent rien. Compare les trois quotients.
        Dans les deux magasins: 'Deux colonnes ne suffisent pas : vérifie le prix de 8 m.'
        Dans aucun des deux: Un coefficient n'est pas forcément entier.
    q2:
      section: coefficient
      ask: Le coefficient qui donne alors le prix à partir de la longueur
      expected: 4,5
      check: 9 \div 2
      nudge: Ce coefficient est le prix d'un seul mètre.
      wrong:
        7: Tu as soustrait. Un coefficient se trouve par une division.
        5: Avec ce nombre, 8 m coûteraient 40 €.
  solution: |
    Pour A : $9 \div 2 = 4,5$, $22,5 \div 5 = 4,5$ et $36 \div 8 = 4,5$. Le prix est proportionnel à la longueur.
    Pour B : $10 \div 2 = 5$, mais $38 \div 8 = 4,75$. Il ne l'est pas.
- id: robinet
  stars: 1
  statement: |
    Un robinet coule régulièrement et verse 42 L en 6 min.
    a. Combien de litres verse-t-il en 11 min ?
    b. Combien de temps lui faut-il pour verser 175 L ?
  hint: |
    Cherche ce qu'il verse en une minute.
  parts:
    a:
      section: coefficient
      expected: 77
      unit: L
      check: 42 \div 6 \times 11
      nudge: Partage les 42 L entre les 6 minutes, puis passe à 11 minutes.
      wrong:
        47: Tu as ajouté 5 L pour 5 min de plus. Il verse plus d'un litre par minute.
    b:
      expected: 25
      unit: min
      check: 175 \div (42 \div 6)
      nudge: Combien de fois le volume d'une minute tient-il dans 175 L ?
      wrong:
        1225: Tu as multiplié par le volume d'une minute, au lieu de diviser.
  solution: |
    Il verse $42 \div 6 = 7$ L par minute.
    a. $11 \times 7 = 77$ L.
    b. $175 \div 7 = 25$ min.
- id: pasteque
  stars: 1
  statement: |
    a. Une pastèque de 4 kg contient 90 % d'eau. Quelle masse d'eau contient-elle ?
    b. Sur 50 graines semées, 41 ont germé. Quel pourcentage cela représente-t-il ?
  hint: |
    Dans une question, tu connais le pourcentage ; dans l'autre, tu le cherches.
  parts:
    a:
      section: appliquer
      expected: 3,6
      unit: kg
      check: 4 \times \frac{90}{100}
      nudge: Commence par calculer 10 % de la masse.
      wrong:
        0,4: C'est la masse de ce qui n'est pas de l'eau.
    b:
      section: calculer-pourcentage
      expected: 82
      unit: '%'
      check: 41 \div 50 \times 100
      nudge: Dans la même proportion, combien de graines germeraient sur 100 ?
      wrong:
        41: Ces 41 graines sont comptées sur 50, et non sur 100.
        18: C'est le pourcentage des graines qui n'ont pas germé.
  solution: |
    a. $4 \times 0,9 = 3,6$ kg d'eau.
    b. $\frac{41}{50} = \frac{82}{100}$, soit 82 %.
- id: chambre
  stars: 2
  statement: |
    Maëlle dessine le plan de sa chambre à l'échelle $\frac{1}{25}$.
    a. Son lit mesure 2 m de long. Quelle est sa longueur sur le plan ?
    b. Sur le plan, la fenêtre mesure 4,8 cm. Quelle est sa largeur réelle, en mètres ?
  hint: |
    Travaille en centimètres, et demande-toi si le résultat doit être plus petit ou plus grand.
  parts:
    a:
      section: echelle
      expected: 8
      unit: cm
      check: 200 \div 25
      nudge: Convertis la longueur du lit en centimètres. Sur le plan, tout est 25 fois plus petit.
      wrong:
        50: Tu as multiplié 2 par 25. Le plan réduit les longueurs.
        12,5: Tu as divisé 25 par 2. C'est la longueur du lit qu'on divise.
    b:
      expected: 1,2
      unit: m
      check: 4,8 \times 25 \div 100
      nudge: Chaque centimètre du plan représente 25 cm. Convertis à la fin.
      wrong:
        0,192: Tu as divisé par 25. La vraie fenêtre est plus grande que son dessin.
  solution: |
    Les longueurs du plan sont 25 fois plus petites que les longueurs réelles.
    a. Le lit mesure 200 cm, et $200 \div 25 = 8$ cm.
    b. $4,8 \times 25 = 120$ cm, soit 1,2 m.
- id: bougie
  stars: 2
  statement: |
    On mesure la hauteur de cire qu'une bougie a perdue depuis qu'on l'a allumée.
    | Durée (h) | 1 | 2 | 4 | 5 |
    | Perte (cm) | 1,5 | 3 | 6 | 7,5 |
    a. Représente ce tableau dans un repère. Les deux grandeurs sont-elles proportionnelles ?
    b. La bougie mesurait 18 cm. À ce rythme, combien de temps brûlera-t-elle en tout ?
  hint: |
    Mets la durée en abscisse, puis pose ta règle sur les points et regarde par où elle passe.
  parts:
    a1:
      section: graphique
      ask: Le graphique
      criteria:
        - Les deux axes sont gradués régulièrement, avec la durée en abscisse et la perte en ordonnée.
        - Les points $(1 ; 1,5)$, $(2 ; 3)$, $(4 ; 6)$ et $(5 ; 7,5)$ sont placés.
      nudge: Chaque colonne du tableau donne un point. Gradue tes axes à partir de zéro.
    a2:
      ask: Sont-elles proportionnelles ?
      right: Oui
      nudge: Une même droite passe-t-elle par tes points et par l'origine ?
      wrong:
        Non: 'Vérifie ton axe horizontal : de 2 h à 4 h, il faut deux unités.'
    b:
      section: coefficient
      expected: 12
      unit: h
      check: 18 \div 1,5
      nudge: Combien de centimètres perd-elle par heure ? Elle doit en perdre 18.
      wrong:
        27: Tu as multiplié par 1,5, au lieu de diviser.
        7: C'est ce qui reste après la dernière mesure. On demande la durée totale.
  solution: |
    ![](cire)
    a. Les points sont alignés avec l'origine : la perte est proportionnelle à la durée, avec le coefficient 1,5.
    b. $18 \div 1,5 = 12$. La bougie brûlera 12 h.
- id: lessive
  stars: 2
  calculator: true
  statement: |
    Une même lessive est vendue en bidon de 1,5 L à 7,20 €, ou en bidon de 4 L à 20 €. Le grand bidon porte l'étiquette « format économique ». La mérite-t-il ?
  hint: |
    On ne peut comparer deux prix que pour une même quantité.
  parts:
    q1:
      section: reconnaitre
      ask: 'Le prix d''un litre en euros : petit bidon, puis grand bidon'
      expected: 4,8 ; 5
      check: (7,2 \div 1,5 ; 20 \div 4)
      nudge: Divise le prix de chaque bidon par son volume.
      wrong:
        10,8 ; 80: Tu as multiplié les prix par les volumes.
    q2:
      ask: L'étiquette est-elle méritée ?
      right: Non
      nudge: Le format économique est celui dont le litre coûte le moins cher.
      wrong:
        Oui: Un grand format n'est pas toujours avantageux. Compare les prix d'un litre.
  solution: |
    Petit bidon : $7,2 \div 1,5 = 4,8$ € le litre.
    Grand bidon : $20 \div 4 = 5$ € le litre.
    Le grand bidon est le plus cher au litre.
- id: randonnee-carte
  stars: 3
  statement: |
    Sur une carte à l'échelle $\frac{1}{25 000}$, un circuit mesure 36 cm. Des marcheurs partent à 9 h 30, avancent à 4 km/h de moyenne, et font en plus une pause de 20 min.
    À quelle heure arrivent-ils ?
  hint: |
    Trouve la distance réelle, puis le temps qu'il faut pour un kilomètre.
  parts:
    q1:
      section: echelle
      ask: La longueur réelle du circuit
      expected: 9
      unit: km
      check: 36 \times 25000 \div 100000
      nudge: Cherche combien de mètres représente un centimètre de la carte.
      wrong:
        900: Tu as pris des centimètres pour des mètres.
    q2:
      section: vitesse
      ask: L'heure d'arrivée
      expected: 12 h 05
      check: 9,5 + 36 \times 0,25 \div 4 + \frac{20}{60}
      nudge: Calcule la durée de la marche en minutes, puis ajoute la pause.
      wrong:
        11 h 45: Tu as oublié la pause.
        12 h 15: Tu as lu 2,25 h comme 2 h 25 min. Or 0,25 h est un quart d'heure.
  solution: |
    Le circuit mesure $36 \times 25 000 = 900 000$ cm, soit 9 km.
    À 4 km/h, un kilomètre demande 15 min. La marche dure $9 \times 15 = 135$ min, soit 2 h 15 min.
    Avec la pause, il faut 2 h 35 min : ils arrivent à 12 h 05.
- id: melange
  stars: 3
  statement: |
    On mélange 2 L d'une boisson à 10 % de jus de fruits avec 3 L d'une boisson à 60 % de jus de fruits.
    Quel est le pourcentage de jus de fruits dans le mélange ?
  hint: |
    Les pourcentages ne s'additionnent pas, mais les litres de jus, si.
  parts:
    q1:
      section: calculer-pourcentage
      expected: 40
      unit: '%'
      check: \frac{2 \times 10 + 3 \times 60}{2 + 3}
      nudge: Calcule les litres de jus de chaque boisson, puis compare leur total au volume du mélange.
      wrong:
        70: Tu as additionné les pourcentages.
        35: Tu as pris le milieu des pourcentages, mais les volumes sont différents.
  solution: |
    La première boisson apporte $2 \times 0,1 = 0,2$ L de jus, et la seconde $3 \times 0,6 = 1,8$ L.
    Il y a 2 L de jus dans 5 L de mélange : $\frac{2}{5} = \frac{40}{100}$, soit 40 %.
- id: carres
  stars: 3
  statement: |
    On considère des carrés de côtés 1 cm, 2 cm, 3 cm et 5 cm.
    a. Leur périmètre est-il proportionnel à leur côté ? Et leur aire ?
    b. Il faut 6 L de peinture pour un mur carré de 3 m de côté. Combien en faut-il pour un mur carré de 6 m de côté ?
  hint: |
    Dresse un tableau à trois lignes. La peinture, elle, est proportionnelle à l'aire.
  parts:
    a1:
      section: reconnaitre
      ask: Le périmètre
      right: Oui
      nudge: Calcule les quatre périmètres, et divise chacun par le côté.
      wrong:
        Non: 'Ne compare pas les écarts : cherche si l''on multiplie toujours par le même nombre.'
    a2:
      ask: L'aire
      right: Non
      nudge: Quand le côté passe de 1 cm à 2 cm, l'aire double-t-elle ?
      wrong:
        Oui: L'aire est bien un produit, mais on ne multiplie pas toujours le côté par le même nombre.
    b:
      section: coefficient
      expected: 24
      unit: L
      check: 6 \times \frac{6^2}{3^2}
      nudge: Calcule l'aire de chaque mur. Combien de fois le petit tient-il dans le grand ?
      wrong:
        12: Tu as doublé la peinture. Le mur est deux fois plus large, et aussi deux fois plus haut.
  solution: |
    | Côté (cm) | 1 | 2 | 3 | 5 |
    | Périmètre (cm) | 4 | 8 | 12 | 20 |
    | Aire (cm²) | 1 | 4 | 9 | 25 |
    a. Le périmètre vaut toujours 4 fois le côté. Pour l'aire, les quotients valent 1, 2, 3 et 5 : elle n'est pas proportionnelle au côté.
    b. L'aire passe de 9 m² à 36 m² : elle est multipliée par 4. Il faut $4 \times 6 = 24$ L.
