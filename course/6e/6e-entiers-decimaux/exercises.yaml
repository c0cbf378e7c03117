- id: dictee
  stars: 1
  statement: |
    Écris ces nombres en chiffres.
    a. Sept millions quarante mille six.
    b. Deux milliards trois cents millions cinq mille.
    c. Douze unités et neuf centièmes.
  hint: |
    Pour les entiers, prévois trois cases par classe. Mets un zéro à chaque rang vide.
  answer: |
    a. 7 040 006 ; b. 2 300 005 000 ; c. 12,09.
  solution: |
    a. On écrit 7 dans la classe des millions, 040 dans celle des milliers et 006 dans celle des unités : 7 040 006.
    b. On écrit 2 dans la classe des milliards, puis 300, puis 005, puis 000 : 2 300 005 000.
    c. Le 9 va au rang des centièmes, le deuxième après la virgule. Il n'y a pas de dixième : 12,09.
- id: chiffre-ou-nombre
  stars: 1
  statement: |
    On s'intéresse au nombre 4 718,259.
    a. Quel est son chiffre des dizaines ? Et celui des dixièmes ?
    b. Quel est le rang du chiffre 9 ?
    c. Quel est son nombre de centaines ?
  hint: |
    Repère le chiffre des unités, puis nomme les rangs en t'éloignant de lui.
  answer: |
    a. 1, puis 2 ; b. les millièmes ; c. 47.
  solution: |
    a. Le chiffre des unités est 8. À sa gauche, 1 est le chiffre des dizaines. À sa droite, 2 est le chiffre des dixièmes.
    b. Le 9 est le troisième chiffre après la virgule : c'est le chiffre des millièmes.
    c. Les 4 milliers contiennent 40 centaines. Avec les 7 autres, cela fait 47 centaines.
- id: trois-points
  stars: 1
  statement: |
    Lis l'abscisse des points R, S et T sur ce morceau de demi-droite graduée.
  figure: points-rst
  hint: |
    Compte les petits intervalles entre 7 et 8 pour savoir ce que vaut chacun.
  answer: |
    R : 7,4 ; S : 8,1 ; T : 8,8.
  solution: |
    L'unité est partagée en 10 : chaque petit intervalle vaut un dixième.
    R est 4 dixièmes après 7 : son abscisse est 7,4.
    S est 1 dixième après 8 : son abscisse est 8,1.
    T est 8 dixièmes après 8 : son abscisse est 8,8.
- id: changer-ecriture
  stars: 2
  statement: |
    a. Écris 14,07 sous la forme d'une fraction décimale, puis d'un nombre mixte.
    b. Donne l'écriture décimale de $\frac{3052}{1000}$.
    c. Donne l'écriture décimale de $9 + \frac{4}{10} + \frac{6}{1000}$.
  hint: |
    Dis chaque nombre à voix haute, avec les mots dixièmes, centièmes ou millièmes.
  answer: |
    a. $\frac{1407}{100}$ et $14 + \frac{7}{100}$ ; b. 3,052 ; c. 9,406.
  solution: |
    a. Le dernier chiffre est au rang des centièmes, donc $14,07 = \frac{1407}{100} = 14 + \frac{7}{100}$.
    b. 3 000 millièmes font 3 unités, et il reste 52 millièmes : $\frac{3052}{1000} = 3,052$.
    c. Il n'y a pas de centième, donc on écrit 0 à ce rang : $9 + \frac{4}{10} + \frac{6}{1000} = 9,406$.
- id: saut-en-longueur
  stars: 2
  statement: |
    Voici les résultats d'un concours de saut en longueur.
    | Élève | Saut (m) |
    | Adèle | 3,09 |
    | Bilal | 3,4 |
    | Chloé | 2,95 |
    | Diego | 3,38 |
    | Éva | 3,1 |
    a. Range ces longueurs dans l'ordre décroissant.
    b. Farid saute à son tour et se classe deuxième, sans égalité. Son saut est mesuré au centième de mètre. Quelle est sa longueur ?
  hint: |
    Écris toutes les longueurs avec deux chiffres après la virgule.
  answer: |
    a. $3,4 > 3,38 > 3,1 > 3,09 > 2,95$ ; b. 3,39 m.
  solution: |
    a. On écrit $3,4 = 3,40$ et $3,1 = 3,10$, puis on compare.
    $$3,4 > 3,38 > 3,1 > 3,09 > 2,95$$
    b. Le saut de Farid est entre 3,38 m et 3,40 m. Le seul nombre possible avec deux chiffres après la virgule est 3,39. Farid a sauté 3,39 m.
- id: citerne
  stars: 2
  statement: |
    Une citerne contient 27,964 L d'eau de pluie.
    a. Encadre ce nombre à l'unité, au dixième, puis au centième.
    b. Donne ses arrondis à l'unité, au dixième, puis au centième.
  hint: |
    Pour choisir entre les deux nombres d'un encadrement, regarde le chiffre du rang suivant. Quel nombre vient un dixième après 27,9 ?
  answer: |
    a. Entre 27 et 28 ; 27,9 et 28 ; 27,96 et 27,97. b. 28 ; 28,0 ; 27,96.
  solution: |
    **À l'unité** : $27 < 27,964 < 28$. Le chiffre des dixièmes est 9, donc l'arrondi est 28.
    **Au dixième** : $27,9 < 27,964 < 28,0$. Le chiffre des centièmes est 6, donc l'arrondi est 28,0, c'est-à-dire 28.
    **Au centième** : $27,96 < 27,964 < 27,97$. Le chiffre des millièmes est 4, donc l'arrondi est 27,96.
- id: coffre
  stars: 3
  statement: |
    Le code d'un coffre est un nombre qui a trois chiffres après la virgule.
    - Son nombre de dixièmes est 364.
    - Son chiffre des millièmes est égal à son chiffre des dizaines.
    - Son arrondi au centième est 36,48.
    Quel est ce code ?
  hint: |
    Le premier indice donne tous les chiffres jusqu'aux dixièmes. Utilise l'arrondi en dernier.
  answer: |
    36,483
  solution: |
    364 dixièmes font 36,4 : le code commence par 36,4.
    Son chiffre des dizaines est 3, donc son chiffre des millièmes est 3.
    Avec un 3 aux millièmes, arrondir au centième ne modifie pas le chiffre des centièmes. Ce chiffre est donc 8.
    Le code est 36,483.
- id: quatre-cartes
  stars: 3
  statement: |
    Tu as quatre cartes chiffres, 0, 4, 5 et 9, et une carte virgule. Tu dois utiliser chaque carte une fois, avec un seul chiffre avant la virgule.
    a. Quel est le plus petit nombre que tu peux former ?
    b. Trouve tous les nombres possibles entre 4,5 et 5,1, et range-les dans l'ordre croissant.
    c. Lequel est le plus proche de 5 ?
  hint: |
    Fais la liste des nombres qui commencent par 4, puis de ceux qui commencent par 5. Mesure les écarts en millièmes.
  answer: |
    a. 0,459 ; b. 4,509 ; 4,590 ; 4,905 ; 4,950 ; 5,049 ; 5,094 ; c. 5,049.
  solution: |
    a. On place les plus petits chiffres aux rangs qui valent le plus : 0,459.
    b. Avec 4 unités, le chiffre des dixièmes doit être 5 ou 9. Avec 5 unités, il doit être 0. On trouve six nombres.
    $4,509 < 4,590 < 4,905 < 4,950 < 5,049 < 5,094$
    c. Les deux voisins de 5 sont 4,950 et 5,049. Le premier est à 50 millièmes de 5, le second à 49 millièmes. Le plus proche est 5,049.
- id: balance
  stars: 3
  statement: |
    Une balance affiche les masses arrondies au dixième de kilogramme. Pour la valise de Sacha, elle affiche 18,0 kg. On suppose que sa masse exacte, en kilogrammes, s'écrit avec deux chiffres après la virgule.
    a. Quelle est la plus petite masse possible ? Et la plus grande ?
    b. Sacha affirme : « Ma valise ne dépasse pas 18 kg, c'est sûr. » A-t-il raison ?
  hint: |
    Dessine une graduation de 17,9 à 18,1, de centième en centième. Quels nombres s'arrondissent à 18,0 ?
  answer: |
    a. 17,95 kg et 18,04 kg ; b. non.
  solution: |
    a. L'arrondi au dixième de 17,94 est 17,9, mais celui de 17,95 est 18,0. La plus petite masse est 17,95 kg.
    L'arrondi au dixième de 18,04 est 18,0, mais celui de 18,05 est 18,1. La plus grande masse est 18,04 kg.
    b. Sacha a tort : sa valise peut peser 18,03 kg, par exemple, et $18,03 > 18$.
