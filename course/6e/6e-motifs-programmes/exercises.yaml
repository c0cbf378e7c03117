- id: melons
  stars: 1
  statement: |
    Cette balance est en équilibre. Les deux melons, marqués d'un point d'interrogation, ont la même masse. Combien pèse un melon ?
  figure: balance-melons
  hint: |
    Que peux-tu enlever des deux côtés pour laisser les melons seuls ?
  answer: |
    650 g.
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
  answer: |
    On ajoute 4 carreaux ; 17 carreaux à l'étape 4 et 25 à l'étape 6.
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
  answer: |
    On obtient 33 ; il faut choisir 12.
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
  answer: |
    La housse coûte 12 € et la raquette 41 €.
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
  answer: |
    Avance de 2, tourne à gauche, avance de 3, tourne à droite, avance de 2.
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
  answer: |
    a. Un rectangle de périmètre 220 pas ; b. remplacer 30 par 80.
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
  answer: |
    a. 50 chaises ; b. 20 tables ; c. non.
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
  answer: |
    Anouk 17, Basile 34 et Chloé 44.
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
  answer: |
    a. Répéter 3 fois un créneau de 4 segments ; b. 12 répétitions.
  solution: |
    a. Un créneau comprend 4 segments : on monte, on va à droite, on descend, on va à droite. Le lutin tourne deux fois à sa droite, puis deux fois à sa gauche.
    ![](script-creneaux)
    b. Un créneau mesure $4 \times 20 = 80$ pas.
    $$960 \div 80 = 12$$
    Il faudrait 12 répétitions.
