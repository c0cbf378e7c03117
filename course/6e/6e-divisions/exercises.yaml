- id: deux-divisions
  stars: 1
  statement: |
    Pose ces divisions euclidiennes, puis écris l'égalité qui permet de vérifier chacune.
    a. 587 par 8
    b. 946 par 15
  hint: |
    Écris la table du diviseur au brouillon. Après chaque soustraction, contrôle que le reste est plus petit que le diviseur.
  answer: |
    a. Quotient 73, reste 3 ; b. quotient 63, reste 1.
  solution: |
    a. Dans 58, il y a 7 fois 8, et il reste 2. On abaisse le 7. Dans 27, il y a 3 fois 8, et il reste 3.
    Le quotient est 73 et le reste est 3 : $587 = (8 \times 73) + 3$, avec $3 < 8$.
    b. Dans 94, il y a 6 fois 15, et il reste 4. On abaisse le 6. Dans 46, il y a 3 fois 15, et il reste 1.
    Le quotient est 63 et le reste est 1 : $946 = (15 \times 63) + 1$, avec $1 < 15$.
- id: trier
  stars: 1
  statement: |
    Voici cinq nombres : 354 ; 805 ; 1 270 ; 2 051 et 5 556.
    Lesquels sont divisibles par 2 ? Par 5 ? Par 10 ?
  hint: |
    Aucune division n'est nécessaire : un seul chiffre de chaque nombre suffit.
  answer: |
    Par 2 : 354 ; 1 270 ; 5 556. Par 5 : 805 ; 1 270. Par 10 : 1 270.
  solution: |
    On regarde le chiffre des unités.
    - 354, 1 270 et 5 556 se terminent par un chiffre pair : ils sont divisibles par 2.
    - 805 et 1 270 se terminent par 5 ou par 0 : ils sont divisibles par 5.
    - Seul 1 270 se termine par 0 : il est divisible par 10.
    Le nombre 2 051 se termine par 1 : il n'est divisible ni par 2, ni par 5, ni par 10.
- id: de-tete
  stars: 1
  statement: |
    Calcule sans poser d'opération.
    a. $472 \div 10$
    b. $9,3 \div 100$
    c. $5060 \div 1000$
    d. $6,8 \div 2$
  hint: |
    Pour les trois premiers calculs, cherche à quel rang arrive le chiffre des unités. Pour le dernier, partage les unités, puis les dixièmes.
  answer: |
    a. 47,2 ; b. 0,093 ; c. 5,06 ; d. 3,4.
  solution: |
    a. Les chiffres glissent d'un rang vers la droite : $472 \div 10 = 47,2$.
    b. Ils glissent de deux rangs : $9,3 \div 100 = 0,093$.
    c. Ils glissent de trois rangs : $5060 \div 1000 = 5,06$.
    d. La moitié de 6 unités et 8 dixièmes est 3 unités et 4 dixièmes : $6,8 \div 2 = 3,4$.
- id: album
  stars: 2
  statement: |
    Mathis range ses 500 cartes dans un album, en remplissant les pages une à une. Chaque page peut contenir 18 cartes.
    a. Combien de pages sont complètes ?
    b. Combien de pages utilise-t-il ?
    c. Combien de cartes lui manque-t-il pour compléter la dernière page ?
  hint: |
    Une seule division euclidienne permet de répondre aux trois questions. Que représente son reste ?
  answer: |
    a. 27 pages ; b. 28 pages ; c. 4 cartes.
  solution: |
    On effectue la division euclidienne de 500 par 18.
    $$500 = (18 \times 27) + 14$$
    a. Le quotient est 27 : il y a 27 pages complètes.
    b. Les 14 cartes restantes occupent une page de plus. Mathis utilise 28 pages.
    c. Comme $18 - 14 = 4$, il lui manque 4 cartes.
- id: quotients-decimaux
  stars: 2
  statement: |
    a. Pose et calcule $56,4 \div 8$.
    b. Pose et calcule $3,9 \div 6$.
    c. Donne l'arrondi au dixième de $40 \div 7$.
  hint: |
    Chaque chiffre abaissé donne un chiffre au quotient. Pour arrondir au dixième, calcule jusqu'aux centièmes.
  answer: |
    a. 7,05 ; b. 0,65 ; c. 5,7.
  solution: |
    a. Dans 56, il y a 7 fois 8, et il reste 0. On écrit la virgule et on abaisse le 4 : il y a 0 fois 8. On abaisse un zéro : dans 40, il y a 5 fois 8. Donc $56,4 \div 8 = 7,05$.
    b. Dans 3, il y a 0 fois 6 : on écrit 0, puis la virgule. Dans 39, il y a 6 fois 6, et il reste 3. Dans 30, il y a 5 fois 6. Donc $3,9 \div 6 = 0,65$.
    c. Le quotient commence par 5,71. Le chiffre des centièmes est 1, donc $40 \div 7 \approx 5,7$.
- id: equipes
  stars: 2
  statement: |
    a. Trouve tous les diviseurs de 36.
    b. Une professeure veut répartir ses 36 élèves en équipes de même taille, avec au moins 4 élèves et au plus 10 élèves par équipe. Quelles sont les possibilités ?
  hint: |
    Cherche les produits égaux à 36, en essayant 1, puis 2, puis 3, et ainsi de suite.
  answer: |
    a. 1, 2, 3, 4, 6, 9, 12, 18, 36 ; b. des équipes de 4, de 6 ou de 9.
  solution: |
    a. On a $36 = 1 \times 36 = 2 \times 18 = 3 \times 12 = 4 \times 9 = 6 \times 6$. Le nombre 5 ne convient pas et, après 6, on retrouve les mêmes facteurs.
    Les diviseurs de 36 sont 1, 2, 3, 4, 6, 9, 12, 18 et 36.
    b. La taille d'une équipe doit être un diviseur de 36 compris entre 4 et 10. La professeure peut former 9 équipes de 4, ou 6 équipes de 6, ou 4 équipes de 9.
- id: sortie
  stars: 3
  statement: |
    Un collège emmène 187 élèves et 14 adultes au musée. Chaque car a 48 places pour les passagers et coûte 385 €.
    a. Combien faut-il de cars, au minimum ?
    b. Combien de places restent libres ?
    c. Les 8 classes se partagent équitablement le prix des cars. Combien paie chaque classe ? Arrondis au centime.
  hint: |
    Compte tous les passagers. Pour chaque division, demande-toi si le reste peut se partager.
  answer: |
    a. 5 cars ; b. 39 places ; c. environ 240,63 €.
  solution: |
    a. Il y a $187 + 14 = 201$ passagers, et $201 = (48 \times 4) + 9$. Avec 4 cars, 9 personnes n'ont pas de place. Il faut 5 cars.
    b. On calcule $(5 \times 48) - 201 = 240 - 201 = 39$. Il reste 39 places libres.
    c. Les cars coûtent 1 925 €, car $5 \times 385 = 1925$.
    $$1925 \div 8 = 240,625$$
    On arrondit au centième : chaque classe paie environ 240,63 €.
- id: collier
  stars: 3
  statement: |
    Capucine enfile des perles en répétant toujours le même motif de 7 perles : 3 rondes, puis 2 carrées, puis 2 triangulaires.
    a. Quelle est la forme de la perle numéro 200 ?
    b. Combien y a-t-il de perles rondes parmi les 200 premières ?
  figure: collier
  hint: |
    Cherche combien de motifs complets tiennent dans 200 perles, puis observe le motif commencé.
  answer: |
    a. Elle est carrée ; b. 87 perles rondes.
  solution: |
    a. On a $200 = (7 \times 28) + 4$. Il y a 28 motifs complets, puis 4 perles.
    La perle numéro 200 est la quatrième d'un motif : elle est carrée.
    b. Chaque motif complet contient 3 perles rondes. Le motif commencé en contient aussi 3.
    $$(28 \times 3) + 3 = 87$$
    Il y a 87 perles rondes.
- id: pirates
  stars: 3
  statement: |
    Un coffre contient entre 100 et 170 pièces d'or. Ce nombre est divisible par 5, mais pas par 2. Si 12 pirates se partagent équitablement le plus de pièces possible, il en reste 11.
    Combien de pièces le coffre contient-il ? Combien chaque pirate en reçoit-il ?
  hint: |
    Trouve d'abord le chiffre des unités. Il ne reste alors que quelques nombres à tester.
  answer: |
    155 pièces, soit 12 par pirate.
  solution: |
    Le nombre est divisible par 5 et il est impair : il se termine par 5. On divise chaque candidat par 12.
    | Nombre | Quotient | Reste |
    | 105 | 8 | 9 |
    | 115 | 9 | 7 |
    | 125 | 10 | 5 |
    | 135 | 11 | 3 |
    | 145 | 12 | 1 |
    | 155 | 12 | 11 |
    | 165 | 13 | 9 |
    Seul 155 convient : $155 = (12 \times 12) + 11$. Le coffre contient 155 pièces, et chaque pirate en reçoit 12.
