- id: deux-tableaux
  stars: 1
  statement: |
    Pour chaque magasin, le prix est-il proportionnel à la longueur de tissu ? Si oui, donne le coefficient.
    | Tissu (m) | 2 | 5 | 8 |
    | Prix A (€) | 9 | 22,5 | 36 |
    | Prix B (€) | 10 | 25 | 38 |
  hint: |
    Calcule le prix d'un mètre dans chaque colonne.
  answer: |
    Oui pour A, avec le coefficient 4,5 ; non pour B.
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
  answer: |
    a. 77 L ; b. 25 min.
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
  answer: |
    a. 3,6 kg ; b. 82 %.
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
  answer: |
    a. 8 cm ; b. 1,2 m.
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
  answer: |
    a. Oui, les points sont alignés avec l'origine ; b. 12 h.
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
  answer: |
    Non : il revient à 5 € le litre, contre 4,80 € pour le petit.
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
  answer: |
    À 12 h 05.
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
  answer: |
    40 %.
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
  answer: |
    a. Oui pour le périmètre, non pour l'aire ; b. 24 L.
  solution: |
    | Côté (cm) | 1 | 2 | 3 | 5 |
    | Périmètre (cm) | 4 | 8 | 12 | 20 |
    | Aire (cm²) | 1 | 4 | 9 | 25 |
    a. Le périmètre vaut toujours 4 fois le côté. Pour l'aire, les quotients valent 1, 2, 3 et 5 : elle n'est pas proportionnelle au côté.
    b. L'aire passe de 9 m² à 36 m² : elle est multipliée par 4. Il faut $4 \times 6 = 24$ L.
