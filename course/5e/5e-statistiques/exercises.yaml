- id: depouiller
  stars: 1
  statement: |
    Voici le nombre d'œufs trouvés dans seize nids : 3 ; 4 ; 2 ; 4 ; 5 ; 3 ; 4 ; 4 ; 2 ; 3 ; 5 ; 4 ; 3 ; 4 ; 4 ; 4.
    Dresse le tableau des effectifs. Quelle est la valeur la plus fréquente ?
  hint: |
    Prévois une colonne par valeur, et vérifie ton total à la fin.
  answer: |
    Les valeurs 2, 3, 4 et 5 ont pour effectifs 2, 4, 8 et 2 ; la plus fréquente est 4.
  solution: |
    | Œufs | 2 | 3 | 4 | 5 |
    | Effectif | 2 | 4 | 8 | 2 |
    On retrouve bien $2 + 4 + 8 + 2 = 16$ nids. La valeur la plus fréquente est 4 œufs.
- id: langues
  stars: 1
  statement: |
    Parmi 40 élèves, 26 étudient l'espagnol, 10 l'allemand et les autres l'italien. Donne la fréquence de chaque langue, en pourcentage.
  hint: |
    Trouve d'abord l'effectif qui manque.
  answer: |
    Espagnol : 65 % ; allemand : 25 % ; italien : 10 %.
  solution: |
    Il y a $40 - 26 - 10 = 4$ élèves en italien.
    $\frac{26}{40} = 0,65$, $\frac{10}{40} = 0,25$ et $\frac{4}{40} = 0,1$.
    On vérifie : $65 + 25 + 10 = 100$.
- id: buts
  stars: 1
  statement: |
    En six matchs de handball, Kenzo a marqué 5, 0, 7, 3, 0 et 6 buts. Combien a-t-il marqué de buts par match, en moyenne ?
  hint: |
    Les matchs sans but ont eux aussi été joués.
  answer: |
    3,5 buts.
  solution: |
    Il a marqué $5 + 7 + 3 + 6 = 21$ buts en 6 matchs.
    $21 \div 6 = 3,5$. Sa moyenne est de 3,5 buts par match.
- id: lire-barres
  stars: 2
  statement: |
    Le diagramme donne le nombre d'animaux que possède chaque élève d'une classe.
    a. Combien y a-t-il d'élèves ?
    b. Quelle est la fréquence de ceux qui ont au moins 2 animaux, en pourcentage ?
    c. Combien d'animaux la classe possède-t-elle en tout ?
  figure: animaux
  hint: |
    Traduis chaque barre par une phrase : « tant d'élèves ont tant d'animaux ».
  answer: |
    a. 25 ; b. 32 % ; c. 29.
  solution: |
    a. $7 + 10 + 5 + 3 = 25$ élèves.
    b. Ils sont $5 + 3 = 8$, et $\frac{8}{25} = \frac{32}{100}$, soit 32 %.
    c. $10 \times 1 + 5 \times 2 + 3 \times 3 = 29$ animaux.
- id: poubelle
  stars: 2
  statement: |
    Une famille pèse ses déchets d'un mois : 18 kg de restes alimentaires, 15 kg de papier, 9 kg de verre et 3 kg de plastique.
    Calcule les angles du diagramme circulaire, puis construis-le.
  hint: |
    Quel angle représente un kilogramme ?
  answer: |
    144°, 120°, 72° et 24°.
  solution: |
    Le total est 45 kg, et $360 \div 45 = 8$ : un kilogramme correspond à 8°.
    On multiplie chaque masse par 8 : 144°, 120°, 72° et 24°. La somme fait bien 360°.
    ![](dechets)
- id: riviere
  stars: 2
  statement: |
    Le graphique donne la hauteur d'une rivière pendant cinq jours.
    a. Entre quels jours consécutifs a-t-elle le plus monté ?
    b. Calcule la moyenne des cinq hauteurs.
    c. Un journal écrit que la hauteur a été multipliée par 5 du lundi au jeudi. Explique son erreur.
  figure: crue
  hint: |
    Regarde à quel nombre commence l'axe vertical.
  answer: |
    a. De mercredi à jeudi ; b. 126 cm ; c. l'axe commence à 100 cm, pas à zéro.
  solution: |
    a. De mercredi à jeudi, elle monte de 30 cm.
    b. $(110 + 110 + 120 + 150 + 140) \div 5 = 126$ cm.
    c. Le point de jeudi paraît cinq fois plus haut, parce que l'axe commence à 100 cm. En réalité, la hauteur passe de 110 cm à 150 cm : elle n'a même pas doublé.
- id: deux-clubs
  stars: 3
  statement: |
    Ces diagrammes montrent la part des filles dans deux clubs. Le club de judo compte 120 membres, celui d'escrime 36.
    Tom affirme : « Il y a plus de filles à l'escrime qu'au judo. » A-t-il raison ?
  figure: clubs
  hint: |
    Transforme chaque angle en fraction du disque, puis en nombre de filles.
  answer: |
    Non : il y a 30 filles au judo et 24 à l'escrime.
  solution: |
    Au judo, les filles représentent $\frac{90}{360} = \frac{1}{4}$ des membres, soit 30 filles.
    À l'escrime, elles en représentent $\frac{240}{360} = \frac{2}{3}$, soit 24 filles.
    Tom a tort : leur fréquence est plus grande à l'escrime, mais leur effectif y est plus petit.
- id: nouveau-joueur
  stars: 3
  statement: |
    Les cinq joueuses d'une équipe mesurent en moyenne 160 cm.
    a. Une sixième joueuse arrive, et la moyenne passe à 162 cm. Combien mesure-t-elle ?
    b. Peut-on affirmer qu'elle est la plus grande de l'équipe ?
  hint: |
    Compare la somme des tailles avant et après. Pour la seconde question, essaie d'inventer cinq tailles.
  answer: |
    a. 172 cm ; b. non.
  solution: |
    a. La somme passe de $5 \times 160 = 800$ cm à $6 \times 162 = 972$ cm. Elle mesure 172 cm.
    b. Non. Les cinq autres pourraient mesurer 155, 155, 155, 155 et 180 cm : leur moyenne est bien 160 cm.
- id: tableau-tache
  stars: 3
  statement: |
    Des cases de ce tableau ont été effacées. Il décrit le moyen de transport de tous les élèves d'un niveau. Retrouve l'effectif total, puis les quatre cases.
    | Moyen | Effectif | Fréquence |
    | Bus | 36 | 30 % |
    | À pied | ? | 45 % |
    | Vélo | 18 | ? |
    | Voiture | ? | ? |
  hint: |
    La ligne complète te dit combien d'élèves représentent 10 %.
  answer: |
    120 élèves ; à pied : 54 ; vélo : 15 % ; voiture : 12 élèves et 10 %.
  solution: |
    Si 30 % font 36 élèves, alors 10 % en font 12, et l'effectif total est 120.
    À pied : $120 \times 0,45 = 54$ élèves. À vélo : $\frac{18}{120} = 0,15$, soit 15 %.
    En voiture, il reste $120 - 36 - 54 - 18 = 12$ élèves, soit 10 %.
