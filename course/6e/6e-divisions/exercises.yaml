- id: deux-divisions
  stars: 1
  statement: |
    Pose ces divisions euclidiennes, puis écris l'égalité qui permet de vérifier chacune.
    a. 587 par 8
    b. 946 par 15
  hint: |
    Écris la table du diviseur au brouillon. Après chaque soustraction, contrôle que le reste est plus petit que le diviseur.
  parts:
    a1:
      section: poser
      ask: Le quotient, puis le reste
      expected: 73 ; 3
      check:
        python: print(list(divmod(587,8)))
      nudge: Dans 58, combien de fois 8 ?
      wrong:
        72 ; 11: Le reste doit être plus petit que 8.
    a2:
      section: division-euclidienne
      ask: L'égalité
      criteria: On écrit $587 = (8 \times 73) + 3$.
      nudge: Retrouve 587 à partir du diviseur, du quotient et du reste.
    b1:
      section: poser
      ask: Le quotient, puis le reste
      expected: 63 ; 1
      check:
        python: print(list(divmod(946,15)))
      nudge: Écris la table de 15, puis commence par 94.
      wrong:
        62 ; 16: Dans ton reste, il y a encore une fois 15.
    b2:
      section: division-euclidienne
      ask: L'égalité
      criteria: On écrit $946 = (15 \times 63) + 1$.
      nudge: Les paquets de 15 et ce qui reste doivent redonner 946.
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
  parts:
    q1:
      section: criteres
      ask: Les nombres divisibles par 2
      right:
        - '354'
        - 1 270
        - 5 556
      nudge: Cherche ceux dont le chiffre des unités est pair.
      wrong:
        '805': 805 se termine par un chiffre impair.
        2 051: Seul le dernier chiffre compte.
    q2:
      ask: Par 5
      right:
        - '805'
        - 1 270
      nudge: Par quels chiffres se terminent les résultats de la table de 5 ?
      wrong:
        '354': ''
        2 051: ''
        5 556: Il contient des 5, mais il se termine par 6.
    q3:
      ask: Par 10
      expected: '{1270}'
      check:
        python: print([n for n in (354,805,1270,2051,5556) if n%10==0])
      nudge: Compte de 10 en 10 et observe le chiffre des unités.
      wrong:
        '{805 ; 1270}': Le zéro de 805 n'est pas son chiffre des unités.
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
  parts:
    a:
      section: diviser-par-dix
      expected: 47,2
      form: decimal
      check: 472/10
      nudge: Chaque chiffre glisse d'un rang vers la droite.
      wrong:
        4720: Tu as multiplié par 10.
    b:
      expected: 0,093
      form: decimal
      check: 9,3/100
      nudge: Les 9 unités deviennent des centièmes.
      wrong:
        0,93: Diviser par 100 fait glisser de deux rangs.
    c:
      expected: 5,06
      form: decimal
      check: 5060/1000
      nudge: Les milliers deviennent des unités.
      wrong:
        5,6: Le zéro entre le 5 et le 6 doit rester.
    d:
      section: division-decimale
      expected: 3,4
      form: decimal
      check: 6,8/2
      nudge: Prends la moitié des unités, puis celle des dixièmes.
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
  parts:
    a:
      section: interpreter
      expected: 27
      unit: pages
      check: \lfloor 500/18 \rfloor
      nudge: Pose la division euclidienne de 500 par 18.
      wrong:
        28: La dernière page n'est pas complète.
    b:
      expected: 28
      unit: pages
      check: \lceil 500/18 \rceil
      nudge: Où vont les cartes qui restent ?
      wrong:
        27: Les dernières cartes ont aussi besoin d'une page.
    c:
      expected: 4
      unit: cartes
      check:
        python: print(18-500%18)
      nudge: Le reste de la division dit combien de cartes sont sur cette page.
      wrong:
        14: Ces cartes sont déjà sur la page. Combien en manque-t-il ?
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
  parts:
    a:
      section: division-decimale
      expected: 7,05
      form: decimal
      check: 56,4/8
      nudge: Écris la virgule au quotient quand tu abaisses le 4.
      wrong:
        7,5: 'Dans 4, il y a 0 fois 8 : écris ce zéro.'
    b:
      expected: 0,65
      form: decimal
      check: 3,9/6
      nudge: Le quotient est plus petit que 1. Continue jusqu'à un reste nul.
      wrong:
        0,6: 'Il reste 3 dixièmes : abaisse un zéro.'
    c:
      expected: 5,7
      round: 1
      check: 40/7
      nudge: Va jusqu'aux centièmes pour savoir comment arrondir.
      wrong:
        5,5: Le reste n'est pas le chiffre des dixièmes.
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
  parts:
    a:
      section: multiples-diviseurs
      expected: '{1 ; 2 ; 3 ; 4 ; 6 ; 9 ; 12 ; 18 ; 36}'
      check:
        python: print([d for d in range(1,37) if 36%d==0])
      nudge: Cherche tous les produits de deux entiers qui donnent ce nombre.
      wrong:
        '{2 ; 3 ; 4 ; 6 ; 9 ; 12 ; 18}': Un nombre est aussi divisible par 1 et par lui-même.
    b:
      ask: Les nombres possibles d'élèves par équipe
      expected: '{4 ; 6 ; 9}'
      check:
        python: print([d for d in range(4,11) if 36%d==0])
      nudge: Garde les diviseurs qui respectent les deux limites.
      wrong:
        '{6 ; 9}': « Au moins 4 » autorise les équipes de 4.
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
  parts:
    a:
      section: interpreter
      expected: 5
      unit: cars
      check: \lceil (187+14)/48 \rceil
      nudge: Compte tous les passagers, adultes compris.
      wrong:
        4: Avec 4 cars, des passagers restent sur le trottoir.
    b:
      expected: 39
      unit: places
      check:
        python: print(48-(187+14)%48)
      nudge: Compare le nombre total de places à celui des passagers.
      wrong:
        9: Ce sont les passagers du dernier car.
    c:
      section: division-decimale
      expected: 240,63
      unit: €
      round: 2
      check: 5 \times 385/8
      nudge: Calcule le prix de tous les cars avant de le partager.
      wrong:
        48,13: Tu as partagé le prix d'un seul car.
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
  parts:
    a:
      section: interpreter
      right: Carrée
      nudge: Divise 200 par 7. Que t'apprend le reste ?
      wrong:
        Ronde: Les rondes sont aux places 1, 2 et 3 du motif.
        Triangulaire: Les triangulaires sont aux places 6 et 7 du motif.
    b:
      expected: 87
      unit: perles
      check:
        python: print(sum(i%7<3 for i in range(200)))
      nudge: Compte les rondes des motifs complets, puis celles du dernier motif.
      wrong:
        84: Le motif commencé contient aussi des rondes.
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
  parts:
    q1:
      section: criteres
      ask: Les pièces du coffre
      expected: 155
      unit: pièces
      check:
        python: print(*[n for n in range(100,171) if n%5==0 and n%2 and n%12==11])
      nudge: Trouve le chiffre des unités, puis divise chaque candidat par 12.
      wrong:
        143: Le reste convient, mais 143 n'est pas divisible par 5.
    q2:
      section: division-euclidienne
      ask: La part de chaque pirate
      expected: 12
      unit: pièces
      check:
        python: print(*[n//12 for n in range(100,171) if n%10==5 and n%12==11])
      nudge: Mets de côté les pièces qui restent, puis partage les autres.
      wrong:
        11: C'est le reste. La part, c'est le quotient.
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
