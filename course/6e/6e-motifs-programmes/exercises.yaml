- id: melons
  stars: 1
  statement: |
    Cette balance est en équilibre. Les deux melons, marqués d'un point d'interrogation, ont la même masse. Combien pèse un melon ?
  figure: balance-melons
  hint: |
    Que peux-tu enlever des deux côtés pour laisser les melons seuls ?
  parts:
    q1:
      section: balance
      expected: 650
      unit: g
      check: (1500-200)/2
      nudge: Enlève la même masse sur les deux plateaux.
      wrong:
        1300: C'est la masse des deux melons.
        750: Retire les 200 g avant de partager.
  solution: |
    On enlève 200 g de chaque côté. Les deux melons pèsent $1500 - 200 = 1300$ g.
    $$1300 \div 2 = 650$$
    Un melon pèse 650 g.
- id: croix
  stars: 1
  statement: |
    Voici les trois premières étapes d'un motif.
    a. Décris comment on passe d'une étape à la suivante.
    b. Combien de carreaux y a-t-il à l'étape 4 ? Et à l'étape 6 ?
  figure: croix
  hint: |
    Regarde ce qui arrive à chacune des branches.
  parts:
    a:
      section: motif
      right: On ajoute un carreau au bout de chaque branche.
      nudge: Cherche la première croix à l'intérieur de la deuxième.
      wrong:
        On double le nombre total de carreaux.: Compte les carreaux des deux premières croix.
        On ajoute un seul carreau à toute la croix.: Les quatre branches grandissent.
    b:
      section: prevoir
      ask: À l'étape 4, puis à l'étape 6
      expected: 17 ; 25
      check: (1+4 \times 4 ; 1+4 \times 6)
      nudge: Compte les carreaux de l'étape 3, puis avance d'étape en étape.
      wrong:
        16 ; 24: N'oublie pas le carreau central.
  solution: |
    a. On ajoute un carreau au bout de chacune des 4 branches, soit 4 carreaux.
    b. Les trois premières étapes comptent 5, 9 et 13 carreaux.
    L'étape 4 en compte $13 + 4 = 17$. Deux étapes plus loin, l'étape 6 en compte $17 + 4 + 4 = 25$.
- id: programme-calcul
  stars: 1
  statement: |
    Voici un programme de calcul :
    1. Choisis un nombre.
    2. Multiplie-le par 5.
    3. Enlève 2 au résultat.
    Quel résultat obtient-on en choisissant 7 ? Quel nombre faut-il choisir pour obtenir 58 ?
  hint: |
    Pour retrouver le nombre choisi, pars de la fin et défais les instructions une par une.
  parts:
    q1:
      section: programme
      ask: Le résultat avec 7
      expected: 33
      check: 7 \times 5-2
      nudge: Suis les instructions dans l'ordre.
      wrong:
        25: On multiplie avant d'enlever 2.
    q2:
      ask: Le nombre qui donne 58
      expected: 12
      check: (58+2)/5
      nudge: Remonte le programme en défaisant chaque étape.
      wrong:
        11,2: Pour défaire « enlève 2 », on ajoute 2.
        288: 58 est le résultat, pas le nombre choisi.
  solution: |
    Avec 7, on calcule $7 \times 5 = 35$, puis $35 - 2 = 33$. On obtient 33.
    Pour obtenir 58, on remonte le programme : $58 + 2 = 60$, puis $60 \div 5 = 12$. Il faut choisir 12.
    On vérifie : $(12 \times 5) - 2 = 58$.
- id: raquette
  stars: 2
  statement: |
    Une raquette et sa housse coûtent 53 € en tout. La raquette coûte 29 € de plus que la housse.
    Fais un schéma en barres, puis trouve le prix de chaque objet.
  hint: |
    Si la raquette coûtait le même prix que la housse, quel serait le total ?
  parts:
    q1:
      section: schema-en-barres
      ask: Le schéma
      criteria:
        - La barre de la raquette est celle de la housse, allongée de 29 €.
        - Les deux barres valent 53 € ensemble.
      nudge: Dessine une barre par objet et montre leur écart.
    q2:
      section: total-et-ecart
      ask: Le prix de la housse
      expected: 12
      unit: €
      check: (53-29)/2
      nudge: Sans l'écart, il reste deux parts égales.
      wrong:
        24: Ces 24 € représentent deux parts.
    q3:
      ask: Le prix de la raquette
      expected: 41
      unit: €
      check: (53+29)/2
      nudge: Repars du prix de la housse.
      wrong:
        29: 29 €, c'est l'écart entre les deux prix.
  solution: |
    ![](raquette)
    On enlève l'écart : $53 - 29 = 24$. Il reste deux parts égales.
    La housse coûte $24 \div 2 = 12$ €. La raquette coûte $12 + 29 = 41$ €.
    On vérifie : $12 + 41 = 53$.
- id: guider-robot
  stars: 2
  statement: |
    Le robot regarde dans la direction de sa pointe. Écris un programme qui lui fait suivre le chemin jusqu'à la case $A$.
    Utilise les instructions « avance de … cases », « tourne à gauche » et « tourne à droite ».
  figure: guider
  hint: |
    À chaque virage, imagine que tu pilotes le robot de l'intérieur.
  parts:
    q1:
      section: deplacer
      ask: Les deux virages, dans l'ordre
      right: À gauche, puis à droite
      nudge: "Mets-toi à la place du robot : tourne l'écran s'il le faut."
      wrong:
        À droite, puis à gauche: Au départ, sa droite est vers le haut de l'écran.
        À gauche, puis à gauche: Quand il descend, sa gauche est à droite de l'écran.
    q2:
      ask: Le programme
      criteria: Avance de 2 cases, tourne à gauche, avance de 3 cases, tourne à droite, avance de 2 cases.
      nudge: Compte les cases de chaque ligne droite, sans celle du départ.
  solution: |
    1. Avance de 2 cases.
    2. Tourne à gauche.
    3. Avance de 3 cases.
    4. Tourne à droite.
    5. Avance de 2 cases.
    Au premier virage, le robot regarde vers la gauche de l'écran : le bas est à sa gauche. Au second, il regarde vers le bas : la gauche de l'écran est à sa droite.
- id: script-rectangle
  stars: 2
  statement: |
    Un lutin exécute ce programme.
    a. Quelle figure trace-t-il ? Quel est son périmètre ?
    b. Quel nombre suffit-il de changer pour qu'il trace un carré de 80 pas de côté ?
  figure: script-rectangle
  hint: |
    Trace à main levée, bloc après bloc. N'oublie pas le second tour de boucle.
  parts:
    a1:
      section: boucle
      ask: La figure
      right: Un rectangle
      nudge: Trace le chemin à main levée, instruction par instruction.
      wrong:
        Un carré: Les côtés n'ont pas tous la même longueur.
        Un escalier: Le lutin tourne toujours du même côté.
    a2:
      ask: Le périmètre
      expected: 220
      unit: pas
      check: 2 \times (80+30)
      nudge: Additionne tous les déplacements du lutin.
      wrong:
        110: La boucle est exécutée deux fois.
    b:
      ask: Le nombre à remplacer
      expected: 30
      unchecked: read on the figure
      nudge: Quel côté n'a pas encore la bonne longueur ?
      wrong:
        2: Deux répétitions tracent déjà quatre côtés.
        90: Un carré a aussi des angles droits.
  solution: |
    a. Le lutin trace des côtés de 80, 30, 80 et 30 pas, en tournant à angle droit toujours du même côté. C'est un rectangle.
    Son périmètre est $2 \times (80 + 30) = 220$ pas.
    b. Les quatre côtés doivent mesurer 80 pas : il suffit de remplacer 30 par 80.
- id: banquet
  stars: 3
  statement: |
    Pour un banquet, on aligne des tables et on place les chaises comme sur le dessin.
    a. Combien de chaises place-t-on autour de 12 tables ?
    b. Combien de tables faut-il aligner pour placer 82 chaises ?
    c. Peut-on placer exactement 100 chaises, sans laisser de place vide ?
  figure: banquet
  hint: |
    Compte à part les chaises des deux bouts. Combien d'autres chaises chaque table apporte-t-elle ?
  parts:
    a:
      section: prevoir
      expected: 50
      unit: chaises
      check: 12 \times 4+2
      nudge: Compte à part les chaises des deux bouts.
      wrong:
        72: On ne met pas de chaise entre deux tables.
        48: Il manque les chaises des bouts.
    b:
      expected: 20
      unit: tables
      check: (82-2)/4
      nudge: Enlève les chaises des bouts, puis répartis les autres.
      wrong:
        21: Les deux chaises des bouts s'enlèvent, elles ne s'ajoutent pas.
    c:
      right: Non
      nudge: Sans les bouts, peux-tu faire des groupes de 4 chaises ?
      wrong:
        Oui: Avec 25 tables, il y a aussi les deux places des bouts.
  solution: |
    Chaque table apporte 4 chaises sur ses longs côtés. Il y a en plus 2 chaises aux bouts de la rangée.
    a. $(12 \times 4) + 2 = 50$. On place 50 chaises.
    b. On enlève les 2 chaises des bouts : $82 - 2 = 80$. Puis $80 \div 4 = 20$. Il faut 20 tables.
    c. $100 - 2 = 98$, et 98 n'est pas un multiple de 4, car $98 = (4 \times 24) + 2$. C'est impossible : 24 tables offrent 98 places et 25 tables en offrent 102.
- id: trois-cousins
  stars: 3
  statement: |
    Trois cousins ont cueilli 95 prunes. Basile en a cueilli deux fois plus qu'Anouk. Chloé en a cueilli 10 de plus que Basile.
    Combien de prunes chacun a-t-il cueillies ?
  hint: |
    Dessine une part pour Anouk, puis la barre de Basile, puis celle de Chloé. Combien de parts égales vois-tu ?
  parts:
    q1:
      section: schema-en-barres
      ask: Les prunes d'Anouk, de Basile, puis de Chloé
      expected: 17 ; 34 ; 44
      check: ((95-10)/5 ; 2 \times (95-10)/5 ; 2 \times (95-10)/5+10)
      nudge: Dessine une part pour Anouk. Combien en faut-il pour les deux autres ?
      wrong:
        19 ; 38 ; 48: Enlève les 10 prunes en plus avant de partager.
  solution: |
    ![](cousins)
    Le total contient 5 parts égales et 10 prunes.
    Les 5 parts valent $95 - 10 = 85$ prunes, donc une part vaut $85 \div 5 = 17$ prunes.
    Anouk a cueilli 17 prunes, Basile $2 \times 17 = 34$ prunes et Chloé $34 + 10 = 44$ prunes.
    On vérifie : $17 + 34 + 44 = 95$.
- id: creneaux
  stars: 3
  statement: |
    Un lutin part du point $D$ en regardant vers le haut. Il doit tracer ces créneaux, dont chaque segment mesure 20 pas.
    a. Écris un programme avec une boucle « répéter ».
    b. Combien de répétitions faudrait-il pour un tracé long de 960 pas ?
  figure: creneaux
  hint: |
    Isole le morceau qui se répète. À la fin de ce morceau, le lutin doit de nouveau regarder vers le haut.
  parts:
    a:
      section: escalier
      criteria:
        - La boucle est répétée 3 fois.
        - Elle contient quatre fois « avancer de 20 pas », chaque fois suivi d'un virage de 90°.
        - 'Les virages sont : à droite, à droite, à gauche, à gauche.'
      nudge: À la fin d'un créneau, le lutin doit de nouveau regarder vers le haut.
    b:
      expected: 12
      check: 960/(4 \times 20)
      nudge: Quelle longueur est tracée en une répétition ?
      wrong:
        48: C'est le nombre de segments. Un créneau en a quatre.
  solution: |
    a. Un créneau comprend 4 segments : on monte, on va à droite, on descend, on va à droite. Le lutin tourne deux fois à sa droite, puis deux fois à sa gauche.
    ![](script-creneaux)
    b. Un créneau mesure $4 \times 20 = 80$ pas.
    $$960 \div 80 = 12$$
    Il faudrait 12 répétitions.
