- id: quatre-calculs
  stars: 1
  statement: |
    Calcule en écrivant les étapes.
    a. $9 + 7 \times 4$
    b. $25 - 10 + 5$
    c. $36 \div 6 \times 3$
    d. $8 \times 5 - 18 \div 2$
  hint: |
    Dans chaque calcul, souligne d'abord l'opération qui passe en premier.
  parts:
    a:
      section: sans-parentheses
      expected: 37
      check: 9 + 7 \times 4
      nudge: Entre l'addition et la multiplication, laquelle passe d'abord ?
      wrong:
        64: Tu as additionné avant de multiplier.
    b:
      section: gauche-a-droite
      expected: 20
      check: 25 - 10 + 5
      nudge: 'Aucune des deux opérations n''est prioritaire : suis le sens de lecture.'
      wrong:
        10: Tu as commencé par $10 + 5$, comme s'il y avait des parenthèses.
    c:
      expected: 18
      check: (36 \div 6) \times 3
      nudge: Division et multiplication sont à égalité. Commence par celle de gauche.
      wrong:
        2: Tu as multiplié 6 par 3 avant de diviser.
    d:
      section: sans-parentheses
      expected: 31
      check: 8 \times 5 - 18 \div 2
      nudge: Garde la soustraction pour la fin.
      wrong:
        11: Tu as soustrait 18 avant de diviser.
  solution: |
    a. $9 + 7 \times 4 = 9 + 28 = 37$.
    b. De gauche à droite : $25 - 10 + 5 = 15 + 5 = 20$.
    c. De gauche à droite : $36 \div 6 \times 3 = 6 \times 3 = 18$.
    d. $8 \times 5 - 18 \div 2 = 40 - 9 = 31$.
- id: dictee
  stars: 1
  statement: |
    Traduis chaque phrase par une expression, puis calcule-la.
    a. Le produit de 8 par la somme de 2 et de 7.
    b. La différence entre 40 et le quotient de 20 par 5.
  hint: |
    Le premier mot de la phrase annonce la dernière opération.
  parts:
    a1:
      section: nommer
      ask: L'expression
      right: $8 \times (2 + 7)$
      nudge: Quels sont les deux facteurs de ce produit ?
      wrong:
        $8 \times 2 + 7$: Sans parenthèses, 8 ne multiplie que 2.
        $8 + (2 \times 7)$: Tu as échangé les mots « somme » et « produit ».
    a2:
      ask: Sa valeur
      expected: 72
      check: 8 \times (2 + 7)
      nudge: Calcule la somme avant de t'occuper du 8.
      wrong:
        23: Tu n'as multiplié que le 2 par 8.
    b1:
      ask: L'expression
      right: $40 - 20 \div 5$
      nudge: Que retire-t-on de 40 ?
      wrong:
        $(40 - 20) \div 5$: 'Tu as écrit un quotient : la division vient en dernier.'
        $40 \div (20 - 5)$: Tu as échangé les mots « différence » et « quotient ».
    b2:
      ask: Sa valeur
      expected: 36
      check: 40 - 20 \div 5
      nudge: Trouve d'abord le quotient dont parle la phrase.
      wrong:
        4: Tu as soustrait avant de diviser, ou calculé seulement le quotient.
  solution: |
    a. La somme doit être calculée d'abord, il faut donc des parenthèses : $8 \times (2 + 7) = 8 \times 9 = 72$.
    b. La division est déjà prioritaire : $40 - 20 \div 5 = 40 - 4 = 36$.
- id: verres
  stars: 1
  statement: |
    Combien de verres de 0,25 L peut-on remplir avec 4,5 L de citronnade ?
  hint: |
    Transforme la division pour que le diviseur soit entier.
  parts:
    q1:
      section: diviser-decimal
      expected: 18
      unit: verres
      check: 4,5 \div 0,25
      nudge: Cherche combien de fois 0,25 tient dans 4,5. Multiplie les deux nombres par 100.
      wrong:
        1,125: Tu as multiplié les volumes, au lieu de diviser.
        1,8: Tu as multiplié 0,25 par 100, mais 4,5 par 10 seulement.
  solution: |
    On multiplie les deux nombres par 100 : $4,5 \div 0,25 = 450 \div 25 = 18$.
    On peut remplir 18 verres. C'est vraisemblable, puisqu'un litre en remplit 4.
- id: de-tete
  stars: 2
  statement: |
    Calcule sans poser d'opération, en montrant ta méthode.
    a. $45 \times 102$
    b. $8 \times 19,5$
    c. $2,7 \times 13 - 2,7 \times 3$
  hint: |
    Fais apparaître 100, 20 ou 10 grâce à la distributivité.
  parts:
    a:
      section: calcul-malin
      expected: 4590
      check: 45 \times 102
      nudge: Écris 102 comme une somme dont un terme est 100.
      wrong:
        4502: Tu as oublié de multiplier 2 par 45.
    b:
      expected: 156
      check: 8 \times 19,5
      nudge: Multiplie par 20, puis retire ce que tu as compté en trop.
      wrong:
        159,5: Tu n'as retiré 0,5 qu'une fois, au lieu de huit.
    c:
      expected: 27
      check: 2,7 \times 13 - 2,7 \times 3
      nudge: Les deux produits ont un facteur commun. Combien de fois reste-t-il ?
      wrong:
        43,2: Tu as additionné 13 et 3, au lieu de les soustraire.
  solution: |
    a. $45 \times (100 + 2) = 4 500 + 90 = 4 590$.
    b. $8 \times (20 - 0,5) = 160 - 4 = 156$.
    c. $2,7 \times (13 - 3) = 2,7 \times 10 = 27$.
- id: parentheses-perdues
  stars: 2
  statement: |
    Voici un calcul : $5 + 3 \times 8 - 2$.
    a. Ajoute une paire de parenthèses pour obtenir 62.
    b. Place-la autrement pour obtenir 23.
    c. Que vaut ce calcul sans parenthèses ?
  hint: |
    Des parenthèses autour de la multiplication ne changeraient rien. Essaie ailleurs.
  parts:
    a:
      section: parentheses
      right: $(5 + 3) \times 8 - 2$
      nudge: Pour un grand résultat, il faut agrandir un facteur du produit.
      wrong:
        $5 + (3 \times 8 - 2)$: 'Ces parenthèses ne changent pas le résultat : on multiplie toujours 3 par 8.'
        $5 + 3 \times (8 - 2)$: Ces parenthèses diminuent le produit.
        $(5 + 3 \times 8) - 2$: Dans cette parenthèse, la multiplication reste prioritaire.
    b:
      right: $5 + 3 \times (8 - 2)$
      nudge: Cette fois, cherche à rendre un facteur plus petit.
      wrong:
        $5 + (3 \times 8 - 2)$: Ici, tu retires 2 après avoir multiplié.
        $(5 + 3) \times 8 - 2$: Ici, le produit vaut déjà 64.
        $(5 + 3 \times 8) - 2$: Cette parenthèse vaut 29, et tu n'en retires que 2.
    c:
      section: sans-parentheses
      expected: 27
      check: 5 + 3 \times 8 - 2
      nudge: Effectue le produit, puis termine de gauche à droite.
      wrong:
        62: Tu as commencé par l'addition, qui n'est plus entre parenthèses.
  solution: |
    a. $(5 + 3) \times 8 - 2 = 64 - 2 = 62$.
    b. $5 + 3 \times (8 - 2) = 5 + 18 = 23$.
    c. Sans parenthèses : $5 + 24 - 2 = 27$.
- id: programme
  stars: 2
  statement: |
    Voici un programme de calcul.
    - Choisir un nombre.
    - Lui retirer 1,5.
    - Multiplier le résultat par 6.
    - Ajouter 4.
    On choisit 9. Écris une seule expression qui donne le résultat, puis calcule-la. Est-ce une somme ou un produit ?
  hint: |
    Quelle étape doit passer avant la multiplication, alors qu'elle n'est pas prioritaire ?
  parts:
    q1:
      section: une-expression
      ask: L'expression
      right: $(9 - 1,5) \times 6 + 4$
      nudge: Écris les étapes dans l'ordre, puis vérifie que les priorités le respectent.
      wrong:
        $9 - 1,5 \times 6 + 4$: Sans parenthèses, seul 1,5 est multiplié par 6.
        $(9 - 1,5) \times (6 + 4)$: Tu as ajouté 4 avant de multiplier.
        $9 - 1,5 \times (6 + 4)$: Tes parenthèses font passer la dernière étape en premier.
    q2:
      ask: Le résultat
      expected: 49
      check: (9 - 1,5) \times 6 + 4
      nudge: Suis le programme ligne par ligne, en partant de 9.
      wrong:
        4: Tu as multiplié 1,5 par 6 avant de soustraire.
    q3:
      section: nommer
      ask: Somme ou produit ?
      right: Une somme
      nudge: Quelle opération fais-tu en dernier ?
      wrong:
        Un produit: Il y a une multiplication, mais le calcul ne s'arrête pas là.
  solution: |
    La soustraction vient en premier : elle a besoin de parenthèses.
    $$(9 - 1,5) \times 6 + 4 = 45 + 4 = 49$$
    La dernière opération est une addition : l'expression est une somme.
- id: etagere
  stars: 3
  statement: |
    Sur une étagère de 1,2 m, Gaspard range 6 classeurs épais de 0,08 m. Il remplit toute la place restante avec des bandes dessinées épaisses de 0,012 m.
    Écris une seule expression qui donne le nombre de bandes dessinées, puis calcule-la.
  hint: |
    Exprime d'abord la longueur encore libre. C'est elle tout entière que tu divises.
  parts:
    q1:
      section: une-expression
      ask: L'expression
      right: $(1,2 - 6 \times 0,08) \div 0,012$
      nudge: Retire la place des classeurs, puis partage ce qui reste.
      wrong:
        $1,2 - 6 \times 0,08 \div 0,012$: Tu ne divises que la place des classeurs.
        $(1,2 - 6 \times 0,08) \times 0,012$: Pour savoir combien de fois une épaisseur tient dans une longueur, on divise.
        $(1,2 - 0,08) \div 0,012$: Tu n'as retiré qu'un classeur.
    q2:
      section: diviser-decimal
      ask: Le nombre de bandes dessinées
      expected: 60
      check:
        solve: 6 \times 0,08 + 0,012x = 1,2
      nudge: Pour rendre le diviseur entier, multiplie les deux nombres par 1 000.
      wrong:
        100: Tu as rempli toute l'étagère, en oubliant les classeurs.
  solution: |
    La place libre est $1,2 - 6 \times 0,08 = 1,2 - 0,48 = 0,72$ m.
    $$(1,2 - 6 \times 0,08) \div 0,012 = 720 \div 12 = 60$$
    Il range 60 bandes dessinées.
- id: jardin-en-l
  stars: 3
  statement: |
    Ce jardin n'a que des angles droits. Écris deux expressions de son aire : une somme de deux produits, puis une différence de deux produits. Vérifie qu'elles donnent le même résultat.
  figure: jardin
  hint: |
    Tu peux découper le jardin en deux rectangles, ou bien le compléter en un grand rectangle.
  parts:
    q1:
      section: une-expression
      ask: La somme de deux produits
      criteria: 'On découpe le jardin en deux rectangles : $7 \times 8 + 5 \times 5$, ou bien $12 \times 5 + 7 \times 3$.'
      nudge: Prolonge un côté du creux, et cherche les dimensions des deux morceaux.
    q2:
      ask: La différence de deux produits
      criteria: 'On retire le coin manquant du grand rectangle : $12 \times 8 - 5 \times 3$.'
      nudge: Quelles sont les dimensions du coin qui manque pour faire un rectangle ?
    q3:
      section: sans-parentheses
      ask: L'aire que donnent tes deux expressions
      expected: 81
      unit: m²
      check: 12 \times 8 - (12 - 7) \times (8 - 5)
      nudge: Dans chaque expression, calcule les deux produits en premier.
      wrong:
        96: Tu as compté aussi le coin manquant.
        116: 'Tes deux rectangles se chevauchent : une partie est comptée deux fois.'
  solution: |
    Le coin manquant mesure $12 - 7 = 5$ m sur $8 - 5 = 3$ m.
    En découpant verticalement : $7 \times 8 + 5 \times 5 = 56 + 25 = 81$.
    En complétant : $12 \times 8 - 5 \times 3 = 96 - 15 = 81$.
    L'aire du jardin est 81 m².
- id: touche-cassee
  stars: 3
  statement: |
    On sait que $368 \times 47 = 17 296$. Sans poser de nouvelle multiplication, calcule :
    a. $368 \times 48$ ;
    b. $358 \times 47$ ;
    c. $172,96 \div 4,7$.
  hint: |
    Combien de fois 368 faut-il ajouter ? Combien de fois 47 faut-il retirer ? Pour finir, rends le diviseur entier.
  parts:
    a:
      section: distributivite
      expected: 17664
      check: 368 \times 48
      nudge: Tu connais 47 paquets de 368. Que faut-il ajouter pour en avoir 48 ?
      wrong:
        17297: Tu as ajouté 1, au lieu d'un paquet entier.
        17343: Tu as ajouté 47. Le paquet en plus vaut 368.
    b:
      expected: 16826
      check: 358 \times 47
      nudge: Écris 358 comme une différence qui commence par 368.
      wrong:
        17286: Tu as retiré 10, au lieu de 10 fois 47.
    c:
      section: diviser-decimal
      expected: 36,8
      check: 172,96 \div 4,7
      nudge: Fais apparaître une division par 47, puis compare le dividende à 17 296.
      wrong:
        3,68: Tu as multiplié le diviseur par 10, mais pas le dividende.
  solution: |
    a. $368 \times (47 + 1) = 17 296 + 368 = 17 664$.
    b. $(368 - 10) \times 47 = 17 296 - 470 = 16 826$.
    c. $172,96 \div 4,7 = 1 729,6 \div 47$. Le dividende est dix fois plus petit que 17 296, donc le quotient est dix fois plus petit que 368 : c'est 36,8.
