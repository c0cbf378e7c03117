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
  answer: |
    a. 37 ; b. 20 ; c. 18 ; d. 31.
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
  answer: |
    a. $8 \times (2 + 7) = 72$ ; b. $40 - 20 \div 5 = 36$.
  solution: |
    a. La somme doit être calculée d'abord, il faut donc des parenthèses : $8 \times (2 + 7) = 8 \times 9 = 72$.
    b. La division est déjà prioritaire : $40 - 20 \div 5 = 40 - 4 = 36$.
- id: verres
  stars: 1
  statement: |
    Combien de verres de 0,25 L peut-on remplir avec 4,5 L de citronnade ?
  hint: |
    Transforme la division pour que le diviseur soit entier.
  answer: |
    18 verres.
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
  answer: |
    a. 4 590 ; b. 156 ; c. 27.
  solution: |
    a. $45 \times (100 + 2) = 4 500 + 90 = 4 590$.
    b. $8 \times (20 - 0,5) = 160 - 4 = 156$.
    c. $2,7 \times (13 - 3) = 2,7 \times 10 = 27$.
- id: parentheses-perdues
  stars: 2
  statement: |
    Ajoute une paire de parenthèses au calcul $5 + 3 \times 8 - 2$ pour obtenir :
    a. 62 ;
    b. 23.
    Que vaut ce calcul sans parenthèses ?
  hint: |
    Des parenthèses autour de la multiplication ne changeraient rien. Essaie ailleurs.
  answer: |
    a. $(5 + 3) \times 8 - 2$ ; b. $5 + 3 \times (8 - 2)$ ; sans parenthèses : 27.
  solution: |
    a. $(5 + 3) \times 8 - 2 = 64 - 2 = 62$.
    b. $5 + 3 \times (8 - 2) = 5 + 18 = 23$.
    Sans parenthèses : $5 + 24 - 2 = 27$.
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
  answer: |
    $(9 - 1,5) \times 6 + 4 = 49$ ; c'est une somme.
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
  answer: |
    $(1,2 - 6 \times 0,08) \div 0,012 = 60$ bandes dessinées.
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
  answer: |
    Par exemple $7 \times 8 + 5 \times 5$ et $12 \times 8 - 5 \times 3$ : 81 m².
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
  answer: |
    a. 17 664 ; b. 16 826 ; c. 36,8.
  solution: |
    a. $368 \times (47 + 1) = 17 296 + 368 = 17 664$.
    b. $(368 - 10) \times 47 = 17 296 - 470 = 16 826$.
    c. $172,96 \div 4,7 = 1 729,6 \div 47$. Le dividende est dix fois plus petit que 17 296, donc le quotient est dix fois plus petit que 368 : c'est 36,8.
