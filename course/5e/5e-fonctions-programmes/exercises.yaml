- id: kayak
  stars: 1
  statement: |
    La location d'un kayak coûte 6 € d'assurance, plus 8 € par heure.
    a. Exprime le prix $p$ en fonction du nombre d'heures $h$.
    b. Calcule ce prix pour 1 h, 3 h et 5 h.
  hint: |
    Qu'est-ce qui se paie une seule fois, et qu'est-ce qui se répète ?
  parts:
    a:
      section: en-fonction-de
      expected: 6 + 8h
      check: h \times 8 + 6
      nudge: Écris le calcul pour 2 heures, puis remplace ce 2 par la lettre.
      wrong:
        14h: Tu as compté l'assurance à chaque heure. On ne la paie qu'une fois.
        8 + 6h: 'Tu as échangé les deux prix : ce sont les 8 € qui se répètent.'
    b:
      section: tableau
      ask: Les trois prix, dans l'ordre, en euros
      expected: 14 ; 30 ; 46
      check: (6 + 8 \times 1 ; 6 + 8 \times 3 ; 6 + 8 \times 5)
      nudge: Remplace $h$ par chaque durée. La multiplication passe avant l'addition.
      wrong:
        14 ; 42 ; 70: Tu as multiplié le prix d'une heure, assurance comprise.
        8 ; 24 ; 40: Tu as oublié l'assurance.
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
  parts:
    a:
      section: lire
      expected: 60
      unit: L
      check: 120 \times 4 \div 8
      nudge: Pars de 4 sur l'axe du temps, monte jusqu'à la courbe, puis lis à gauche.
      wrong:
        3: Tu as compté les carreaux. Chacun vaut 20 L.
    b:
      expected: 8
      unit: min
      unchecked: read on the figure
      nudge: Pars de 120 sur l'axe vertical, et cherche le premier point de la courbe à cette hauteur.
      wrong:
        16: C'est la fin de la partie horizontale. Ce volume était déjà atteint avant.
    c:
      section: interpreter
      right: Le volume d'eau ne change pas
      nudge: Lis le volume à 8 min, à 12 min, puis à 16 min.
      wrong:
        La baignoire se remplit régulièrement: Si elle se remplissait, la courbe monterait.
        La baignoire reste vide: La courbe serait alors sur l'axe horizontal.
        Le volume d'eau diminue: La courbe ne descend qu'après 16 min.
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
  parts:
    q1:
      section: prevoir
      ask: Quand on tape 5
      expected: 17
      check: 5 \times 4 - 3
      nudge: Remplace « réponse » par 5, et calcule d'abord le bloc intérieur.
      wrong:
        5: Tu as commencé par $4 - 3$, alors que le bloc intérieur est la multiplication.
        20: Il reste la soustraction.
    q2:
      ask: Quand on tape 1,5
      expected: 3
      check:
        python: print(1.5 * 4 - 3)
      nudge: Les blocs n'ont pas changé. Combien font quatre fois 1,5 ?
      wrong:
        6: Tu n'as calculé que le bloc intérieur.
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
  parts:
    a:
      section: en-fonction-de
      expected: 24 - 3j
      check: 24 - j \times 3
      nudge: Combien de litres sont versés en $j$ jours ? Ils quittent la réserve.
      wrong:
        3j: C'est le volume versé, pas celui qui reste.
        24 + 3j: Tu as ajouté l'eau versée, alors que l'arrosoir se vide.
    b1:
      section: tableau
      ask: Les quatre volumes, dans l'ordre, en litres
      expected: 24 ; 18 ; 12 ; 6
      check: (24 - 3 \times 0 ; 24 - 3 \times 2 ; 24 - 3 \times 4 ; 24 - 3 \times 6)
      nudge: Applique ta formule à chaque nombre de jours, sans oublier le jour 0.
      wrong:
        24 ; 21 ; 18 ; 15: Tu as avancé d'un jour à la fois. Le tableau avance de deux en deux.
    b2:
      section: tracer
      ask: Ton graphique
      criteria:
        - Les jours sont en abscisse et les volumes en ordonnée, sur des axes gradués régulièrement.
        - Les points $(0 ; 24)$, $(2 ; 18)$, $(4 ; 12)$ et $(6 ; 6)$ sont alignés.
      nudge: Chaque colonne du tableau donne un point. Un carreau peut valoir 3 L.
    c:
      section: lire
      expected: 8
      unit: jours
      check:
        solve: 24 - 3x = 0
      nudge: Combien de fois peut-on verser 3 L avec la réserve du départ ?
      wrong:
        21: 'Tu as calculé $24 - 3$ : c''est le volume qui reste après un jour.'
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
  parts:
    a1:
      section: prevoir
      ask: Ce que dit le programme
      expected: 75,6
      check: (10 + 32) \times 1,8
      nudge: Suis les blocs de Yanis, en partant de celui qui est à l'intérieur.
      wrong:
        67,6: Tu as multiplié seulement 32. C'est toute la somme qui est multipliée.
        50: Tu as suivi la règle de conversion, et non les blocs de Yanis.
    a2:
      ask: Ce qu'il devrait dire
      expected: 50
      check: 10 \times 1,8 + 32
      nudge: Cette fois, suis la première phrase de l'énoncé, dans l'ordre.
      wrong:
        18: Il reste à ajouter 32.
    b:
      section: coder
      right: Mettre le bloc « réponse fois 1,8 » dans l'addition de 32
      nudge: Le bloc intérieur est calculé d'abord. Par quelle opération la conversion commence-t-elle ?
      wrong:
        Mettre le bloc « réponse fois 32 » dans l'addition de 1,8: 'Tu as échangé les deux nombres : c''est par 1,8 qu''on multiplie.'
        Mettre le bloc « réponse plus 1,8 » dans la multiplication par 32: L'addition passerait encore en premier.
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
  parts:
    a:
      section: repeter
      expected: 250
      unit: pas
      check: 5 \times (30 + 20)
      nudge: Calcule la longueur tracée pour une marche, puis compte les marches.
      wrong:
        50: Tu n'as fait qu'un passage dans la boucle.
        170: Tu n'as répété que le premier déplacement. Les deux sont dans la boucle.
    b:
      right: Remplacer 5 par 8, et 20 par 15
      nudge: Quel déplacement le lutin fait-il juste après avoir tourné à gauche ?
      wrong:
        Remplacer 5 par 8, et 30 par 15: 'Les 30 pas sont faits vers la droite : c''est la profondeur d''une marche.'
        Remplacer 5 par 15, et 20 par 8: Tu obtiendrais 15 marches, hautes de 8 pas.
        Remplacer 5 par 15, et 30 par 8: Le nombre de répétitions est le nombre de marches, pas leur hauteur.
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
  parts:
    a:
      section: interpreter
      expected: 50
      unit: min
      check: 60 - 10
      nudge: Repère le début et la fin de la partie horizontale de sa courbe.
      wrong:
        60: C'est l'instant où il repart, pas la durée de l'arrêt.
    b1:
      section: lire
      ask: Au bout de combien de temps ?
      expected: 40
      unit: min
      check:
        solve: 600x \div 60 = 400
      nudge: Trouve le point où les deux courbes se croisent, puis descends jusqu'à l'axe du temps.
    b2:
      ask: À quelle distance du départ ?
      expected: 400
      unit: m
      unchecked: read on the figure
      nudge: Depuis le croisement des courbes, va lire l'axe vertical.
      wrong:
        200: C'est la distance qui reste jusqu'à l'arrivée.
    c1:
      section: interpreter
      ask: Qui gagne ?
      right: La tortue
      nudge: Quelle courbe atteint la première la hauteur de l'arrivée ?
      wrong:
        Le lièvre: Il part plus vite, mais sa courbe atteint 600 m plus à droite, donc plus tard.
    c2:
      ask: L'avance, en minutes
      expected: 5
      unit: min
      check: 65 - 60
      nudge: Lis les deux instants d'arrivée, et calcule leur écart.
      wrong:
        1: Tu as compté un carreau. Regarde combien de minutes il représente.
    d:
      section: en-fonction-de
      expected: 10t
      check: \frac{600}{60} \times t
      nudge: La tortue avance régulièrement. Combien de mètres fait-elle en une minute ?
      wrong:
        600t: Les 600 m sont parcourus en une heure, et $t$ est en minutes.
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
  parts:
    a1:
      section: en-fonction-de
      ask: L'autre côté
      expected: 6 - x
      check: (12 - 2x) \div 2
      nudge: Quelle longueur de grillage faut-il pour deux côtés voisins ? L'un d'eux mesure $x$.
      wrong:
        12 - x: Les 12 m font le tour des quatre côtés, et non de deux.
        12 - 2x: C'est la longueur des deux autres côtés réunis.
    a2:
      ask: L'aire
      expected: x(6 - x)
      check: x \times (12 - 2x) \div 2
      nudge: Multiplie les deux côtés, en pensant aux parenthèses.
      wrong:
        x²: Tu as supposé que l'enclos est un carré.
    b1:
      section: tableau
      ask: Les cinq aires, dans l'ordre, en m²
      expected: 5 ; 8 ; 9 ; 8 ; 5
      check:
        python: print([x * (12 // 2 - x) for x in range(1, 6)])
      nudge: Pour chaque valeur de $x$, cherche d'abord l'autre côté.
      wrong:
        5 ; 4 ; 3 ; 2 ; 1: Ce sont les longueurs de l'autre côté. Multiplie chacune par $x$.
    b2:
      section: tracer
      ask: Ton graphique
      criteria:
        - $x$ est en abscisse et l'aire en ordonnée.
        - 'Tu as placé $(1 ; 5)$, $(2 ; 8)$, $(3 ; 9)$, $(4 ; 8)$ et $(5 ; 5)$ : ces points ne sont pas alignés.'
      nudge: On représente l'aire en fonction de $x$. Quelle grandeur va sur l'axe horizontal ?
    c:
      section: lire
      ask: La valeur de $x$
      expected: 3
      unit: m
      check:
        python: 'print(max(range(1, 6), key=lambda x: x * (12 / 2 - x)))'
      nudge: Cherche le point le plus haut de ton graphique, et lis son abscisse.
      wrong:
        9: C'est la plus grande aire. On demande le côté qui la donne.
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
  parts:
    a1:
      section: tableau
      ask: Le nombre qui multiplie
      expected: 4
      check: (17 - 13) \div (3 - 2)
      nudge: Compare les résultats de deux colonnes voisines, au début du tableau.
      wrong:
        6,5: Tu as divisé 13 par 2, en oubliant que le programme ajoute aussi un nombre.
    a2:
      ask: Le nombre ajouté
      expected: 5
      check: 13 - 2 \times (17 - 13)
      nudge: Multiplie 2 par le premier nombre secret. Que manque-t-il pour arriver à 13 ?
      wrong:
        11: Tu as calculé $13 - 2$, sans faire d'abord la multiplication.
    a3:
      ask: Ce qu'il dit pour 10
      expected: 45
      check: 21 + (10 - 4) \times (17 - 13)
      nudge: Applique à 10 les deux opérations que tu as trouvées.
      wrong:
        25: Tu as avancé d'un seul cran, mais le tableau saute de 4 à 10.
        65: Tu as multiplié 13 par 5, mais ce n'est pas un tableau de proportionnalité.
    b:
      section: prevoir
      expected: 25
      check:
        solve: 13 + (x - 2)(17 - 13) = 105
      nudge: Pars de 105 et défais les opérations, en commençant par la dernière.
      wrong:
        425: C'est ce qu'il dit quand on tape 105.
        100: Tu as défait l'addition. Il reste à défaire la multiplication.
  solution: |
    a. Quand on tape 1 de plus, il dit 4 de plus : il multiplie par 4. Comme $2 \times 4 = 8$ et qu'il dit 13, il ajoute 5. Pour 10, il dit $10 \times 4 + 5 = 45$.
    b. On défait les opérations, en commençant par la dernière : $105 - 5 = 100$, puis $100 \div 4 = 25$.
