- id: kayak
  stars: 1
  statement: |
    La location d'un kayak coûte 6 € d'assurance, plus 8 € par heure.
    a. Exprime le prix $p$ en fonction du nombre d'heures $h$.
    b. Calcule ce prix pour 1 h, 3 h et 5 h.
  hint: |
    Qu'est-ce qui se paie une seule fois, et qu'est-ce qui se répète ?
  answer: |
    a. $p = 6 + 8h$ ; b. 14 €, 30 € et 46 €.
  solution: |
    a. On paie une fois 6 €, et $h$ fois 8 € : $p = 6 + 8h$.
    b. On remplace $h$ par chaque valeur.
    | Durée (h) | 1 | 3 | 5 |
    | Prix (€) | 14 | 30 | 46 |
- id: baignoire
  stars: 1
  statement: |
    Le graphique donne le volume d'eau dans une baignoire.
    a. Combien de litres contient-elle au bout de 4 min ?
    b. Combien de temps faut-il pour atteindre 120 L ?
    c. Que se passe-t-il entre 8 min et 16 min ?
  figure: bain
  hint: |
    Pour chaque question, cherche sur quel axe se trouve la donnée.
  answer: |
    a. 60 L ; b. 8 min ; c. le volume ne change pas.
  solution: |
    a. On part de 4 sur l'axe horizontal, et on lit 60 L.
    b. On part de 120 sur l'axe vertical : ce volume est atteint au bout de 8 min.
    c. La courbe est horizontale : le robinet est fermé, et la baignoire garde ses 120 L.
- id: deux-essais
  stars: 1
  statement: |
    Que dit ce programme quand on tape 5 ? Et quand on tape 1,5 ?
  figure: code-essais
  hint: |
    Commence par le bloc vert qui est à l'intérieur de l'autre.
  answer: |
    17, puis 3.
  solution: |
    Le programme multiplie la réponse par 4, puis retire 3.
    $5 \times 4 - 3 = 17$ et $1,5 \times 4 - 3 = 3$.
- id: reservoir
  stars: 2
  statement: |
    Un arrosoir automatique contient 24 L et verse 3 L par jour.
    a. Exprime le volume restant $v$ en fonction du nombre de jours $j$.
    b. Dresse un tableau de valeurs pour 0, 2, 4 et 6 jours, et place les points dans un repère.
    c. Au bout de combien de jours sera-t-il vide ?
  hint: |
    Cette fois, la grandeur diminue. Prolonge ton tracé jusqu'à l'axe horizontal.
  answer: |
    a. $v = 24 - 3j$ ; b. 24, 18, 12 et 6 L ; c. 8 jours.
  solution: |
    a. En $j$ jours, il verse $3j$ litres, donc $v = 24 - 3j$.
    b. Les volumes sont 24 L, 18 L, 12 L et 6 L.
    ![](arrosoir)
    c. Il est vide au bout de $24 \div 3 = 8$ jours.
- id: fahrenheit
  stars: 2
  statement: |
    Pour convertir des degrés Celsius en degrés Fahrenheit, on multiplie par 1,8, puis on ajoute 32. Yanis a écrit ce programme.
    a. Que dit-il quand on tape 10 ? Que devrait-il dire ?
    b. Explique comment le corriger.
  figure: code-fahrenheit
  hint: |
    Quelle opération son programme fait-il en premier ?
  answer: |
    a. 75,6 au lieu de 50 ; b. il faut mettre la multiplication à l'intérieur de l'addition.
  solution: |
    a. Il calcule $(10 + 32) \times 1,8 = 75,6$, au lieu de $10 \times 1,8 + 32 = 50$.
    b. La multiplication doit passer d'abord : son bloc va à l'intérieur.
    ![](code-corrige)
- id: escalier
  stars: 2
  statement: |
    Ce programme trace un escalier. Au départ, le lutin regarde vers la droite.
    a. Quelle longueur totale trace-t-il ?
    b. Comment le modifier pour obtenir 8 marches, hautes chacune de 15 pas ?
  figure: code-escalier
  hint: |
    Dessine un seul passage dans la boucle, et repère le déplacement vertical.
  answer: |
    a. 250 pas ; b. répéter 8 fois, et remplacer 20 par 15.
  solution: |
    a. Un passage trace $30 + 20 = 50$ pas. Il y en a 5, soit 250 pas.
    b. Le nombre de marches est le nombre de répétitions : on remplace 5 par 8. Le lutin monte après avoir tourné à gauche : on remplace 20 par 15.
- id: course
  stars: 3
  statement: |
    Le graphique donne la distance parcourue par un lièvre et par une tortue, sur une course de 600 m.
    a. Combien de temps le lièvre s'arrête-t-il ?
    b. Quand et où la tortue le rattrape-t-elle ?
    c. Qui gagne, et avec combien d'avance ?
    d. Exprime la distance $d$ parcourue par la tortue, en mètres, en fonction du temps $t$, en minutes.
  figure: lievre-tortue
  hint: |
    Être au même endroit au même moment, c'est un point commun aux deux courbes.
  answer: |
    a. 50 min ; b. à 40 min, à 400 m ; c. la tortue, avec 5 min d'avance ; d. $d = 10t$.
  solution: |
    a. Sa courbe est horizontale de 10 min à 60 min : il s'arrête 50 min.
    b. Les courbes se croisent au point $(40 ; 400)$ : la tortue le rattrape au bout de 40 min, à 400 m du départ.
    c. La tortue atteint 600 m à 60 min, et le lièvre à 65 min. Elle gagne avec 5 min d'avance.
    d. Elle parcourt 10 m par minute, donc $d = 10t$.
- id: enclos
  stars: 3
  statement: |
    Avec 12 m de grillage, on fait le tour d'un enclos rectangulaire. L'un de ses côtés mesure $x$ mètres.
    a. Exprime l'autre côté, puis l'aire, en fonction de $x$.
    b. Calcule l'aire pour les valeurs entières de $x$, de 1 à 5, et place les points dans un repère.
    c. Laquelle de ces valeurs donne la plus grande aire ?
  hint: |
    Deux côtés voisins utilisent la moitié du grillage.
  answer: |
    a. $6 - x$ et $x(6 - x)$ ; b. 5, 8, 9, 8 et 5 m² ; c. $x = 3$.
  solution: |
    a. Deux côtés voisins mesurent ensemble 6 m. L'autre côté mesure $6 - x$, et l'aire vaut $x(6 - x)$.
    b. On obtient 5, 8, 9, 8 et 5 m².
    ![](aires)
    c. La plus grande aire, 9 m², est obtenue pour $x = 3$ : l'enclos est alors un carré.
- id: machine-secrete
  stars: 3
  statement: |
    Un programme multiplie le nombre tapé par un nombre secret, puis ajoute un second nombre secret.
    | On tape | 2 | 3 | 4 | 10 |
    | Il dit | 13 | 17 | 21 | ? |
    a. Trouve les deux nombres secrets, et complète le tableau.
    b. Quel nombre faut-il taper pour qu'il dise 105 ?
  hint: |
    De combien le résultat augmente-t-il quand le nombre tapé augmente de 1 ?
  answer: |
    a. 4 et 5 ; il dit 45 ; b. 25.
  solution: |
    a. Quand on tape 1 de plus, il dit 4 de plus : il multiplie par 4. Comme $2 \times 4 = 8$ et qu'il dit 13, il ajoute 5. Pour 10, il dit $10 \times 4 + 5 = 45$.
    b. On défait les opérations, en commençant par la dernière : $105 - 5 = 100$, puis $100 \div 4 = 25$.
