- id: valeurs
  stars: 1
  statement: |
    Calcule chaque expression pour $a = 6$.
    a. $4a + 1$
    b. $3(a - 2)$
    c. $a^2 - a$
  hint: |
    Réécris d'abord tous les signes de multiplication cachés.
  answer: |
    a. 25 ; b. 12 ; c. 30.
  solution: |
    a. $4 \times 6 + 1 = 25$.
    b. $3 \times (6 - 2) = 12$.
    c. $6 \times 6 - 6 = 30$.
- id: deballer
  stars: 1
  statement: |
    a. Développe $5(x + 6)$ et $8(2x - 1)$.
    b. Factorise $9x + 18$.
  hint: |
    Pour factoriser, écris 18 comme un produit dont un facteur figure déjà dans le premier terme.
  answer: |
    a. $5x + 30$ et $16x - 8$ ; b. $9(x + 2)$.
  solution: |
    a. $5(x + 6) = 5x + 30$ et $8(2x - 1) = 16x - 8$.
    b. $9x + 18 = 9 \times x + 9 \times 2 = 9(x + 2)$.
- id: trois-equations
  stars: 1
  statement: |
    Résous chaque équation.
    a. $x + 3,5 = 10$
    b. $8x = 56$
    c. $x + 9 = 4$
  hint: |
    Quelle opération a-t-on faite sur $x$, et laquelle la défait ? Une solution peut être négative.
  answer: |
    a. 6,5 ; b. 7 ; c. $-5$.
  solution: |
    a. $x = 10 - 3,5 = 6,5$.
    b. $x = 56 \div 8 = 7$.
    c. $x = 4 - 9 = -5$. On vérifie : $-5 + 9 = 4$.
- id: tables-alignees
  stars: 2
  statement: |
    Pour un banquet, on aligne des tables comme sur la figure. Chaque rond est une chaise.
    a. Combien faut-il de chaises pour 3 tables ?
    b. Écris une formule pour $n$ tables.
    c. Combien de personnes peut-on asseoir avec 25 tables ?
  figure: banquet
  hint: |
    Sépare les chaises qui sont le long des tables de celles qui sont aux deux bouts.
  answer: |
    a. 14 ; b. $4n + 2$ ; c. 102.
  solution: |
    a. Chaque table a 4 chaises sur ses côtés, et il y a 2 chaises aux bouts : $4 \times 3 + 2 = 14$.
    b. Pour $n$ tables, il faut $4n + 2$ chaises.
    c. $4 \times 25 + 2 = 102$ personnes.
- id: perimetre-triangle
  stars: 2
  statement: |
    Les longueurs de ce triangle sont en centimètres.
    a. Exprime son périmètre en fonction de $x$, et réduis l'expression.
    b. Calcule ce périmètre pour $x = 4,5$.
  figure: triangle-x
  hint: |
    Additionne les trois côtés, puis range d'un côté les $x$, de l'autre les nombres seuls.
  answer: |
    a. $4x + 2$ ; b. 20 cm.
  solution: |
    a. $x + (x + 3) + (2x - 1) = 4x + 2$.
    b. $4 \times 4,5 + 2 = 20$. Le périmètre mesure 20 cm.
- id: deux-enigmes
  stars: 2
  statement: |
    Pour chaque problème, écris une équation, puis résous-la.
    a. Douze yaourts identiques pèsent 1 500 g. Combien pèse un yaourt ?
    b. La température monte de 11 °C et atteint 3 °C. Quelle était-elle avant ?
  hint: |
    Appelle $x$ le nombre cherché, et raconte l'histoire avec lui.
  answer: |
    a. $12x = 1 500$ : 125 g ; b. $x + 11 = 3$ : $-8$ °C.
  solution: |
    a. Si un yaourt pèse $x$ grammes, $12x = 1 500$. Donc $x = 1 500 \div 12 = 125$. Il pèse 125 g.
    b. Si la température était de $x$ degrés, $x + 11 = 3$. Donc $x = 3 - 11 = -8$. Il faisait $-8$ °C.
- id: tour-de-magie
  stars: 3
  statement: |
    Voici un programme de calcul : choisir un nombre, ajouter 2, multiplier le résultat par 6, retirer le nombre choisi, puis retirer 12.
    a. Essaie-le avec 4, puis avec 10. Que remarques-tu ?
    b. Prouve ta remarque.
    c. Quel nombre faut-il choisir pour obtenir 37 ?
  hint: |
    Refais le programme avec $x$, sans oublier les parenthèses.
  answer: |
    a. 20 et 50 ; b. le résultat est $5x$ ; c. 7,4.
  solution: |
    a. Avec 4 : $6 \times 6 - 4 - 12 = 20$. Avec 10 : $12 \times 6 - 10 - 12 = 50$. On semble multiplier par 5.
    b. Avec $x$ : $6(x + 2) - x - 12 = 6x + 12 - x - 12 = 5x$.
    c. On résout $5x = 37$ : $x = 37 \div 5 = 7,4$.
- id: bordure
  stars: 3
  statement: |
    Un bassin carré de $n$ dalles de côté est entouré d'une rangée de dalles. Sur la figure, $n = 3$. Pour compter les dalles de la bordure, trois élèves proposent une formule.
    - Ana : $4n + 4$
    - Ben : $4(n + 2)$
    - Cléo : $2(n + 2) + 2n$
    Qui a raison pour toutes les valeurs de $n$ ? Justifie.
  figure: bassin
  hint: |
    Un essai peut éliminer une formule. Pour garder les autres, il faut un raisonnement.
  answer: |
    Ana et Cléo.
  solution: |
    La bordure compte $n$ dalles le long de chaque côté, plus 4 coins : $4n + 4$. Ana a raison.
    On développe la formule de Cléo : $2n + 4 + 2n = 4n + 4$. Elle a raison aussi.
    Pour $n = 3$, Ben trouve 20 dalles au lieu de 16. Il compte les coins deux fois.
- id: impairs-voisins
  stars: 3
  statement: |
    Ces affirmations sont-elles vraies pour tous les entiers ? Prouve tes réponses.
    a. La somme de cinq entiers consécutifs est un multiple de 5.
    b. La somme de quatre entiers consécutifs est un multiple de 4.
  hint: |
    Fais des essais. Si l'affirmation résiste, appelle $n$ le plus petit entier et exprime les suivants.
  answer: |
    a. Vraie, car la somme est $5(n + 2)$ ; b. fausse, car $1 + 2 + 3 + 4 = 10$.
  solution: |
    a. Les entiers sont $n$, $n + 1$, $n + 2$, $n + 3$ et $n + 4$. Leur somme est $5n + 10 = 5(n + 2)$ : c'est un multiple de 5.
    b. Un contre-exemple suffit : $1 + 2 + 3 + 4 = 10$, qui n'est pas un multiple de 4.
