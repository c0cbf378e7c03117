- id: sauts
  stars: 1
  statement: |
    Voici sept sauts en longueur de Naïm, en centimètres : 405 ; 385 ; 430 ; 395 ; 450 ; 400 ; 405.
    Calcule la moyenne, la médiane et l'étendue.
  hint: |
    Range d'abord les sauts : cela servira pour deux des trois indicateurs.
  parts:
    q1:
      section: moyenne
      ask: La moyenne
      expected: 410
      unit: cm
      check: \mean(405 ; 385 ; 430 ; 395 ; 450 ; 400 ; 405)
      nudge: Additionne tous les sauts, même ceux de même longueur, puis partage le total.
      wrong:
        2870: C'est la somme. Il reste à la diviser par le nombre de sauts.
    q2:
      section: mediane-liste
      ask: La médiane
      expected: 405
      unit: cm
      check: \median(405 ; 385 ; 430 ; 395 ; 450 ; 400 ; 405)
      nudge: Dans la liste rangée, quel saut en laisse autant avant lui qu'après ?
      wrong:
        395: Tu as pris le milieu de la liste sans la ranger.
        410: C'est la moyenne. La médiane se lit dans la liste rangée.
        4: C'est le rang de la médiane. Quelle longueur s'y trouve ?
    q3:
      section: etendue
      ask: L'étendue
      expected: 65
      unit: cm
      check: 450 - 385
      nudge: Repère le meilleur saut de Naïm, et le moins bon.
      wrong:
        0: Tu as comparé le dernier saut au premier. Ce ne sont pas les extrêmes.
  solution: |
    La série rangée est 385 ; 395 ; 400 ; 405 ; 405 ; 430 ; 450.
    La somme vaut 2 870, donc la moyenne est $2 870 \div 7 = 410$ cm. La médiane est la quatrième valeur, 405 cm. L'étendue est $450 - 385 = 65$ cm.
- id: avis
  stars: 1
  statement: |
    Voici les notes données à un restaurant.
    | Étoiles | 1 | 2 | 3 | 4 | 5 |
    | Avis | 2 | 3 | 10 | 20 | 15 |
    Quelle est la fréquence des avis d'au moins 4 étoiles ? Quelle est la note moyenne ?
  hint: |
    Commence par le nombre total d'avis.
  parts:
    q1:
      section: moyenne
      ask: La fréquence, en pourcentage
      expected: 70
      unit: '%'
      check: 100 \times (20 + 15)/(2 + 3 + 10 + 20 + 15)
      nudge: « Au moins 4 » réunit deux colonnes. Compare leur effectif au total.
      wrong:
        40: Les avis à 5 étoiles comptent aussi.
        35: C'est le nombre de ces avis, mais le total n'est pas 100.
    q2:
      ask: La note moyenne
      expected: 3,86
      check: (2 + 2 \times 3 + 3 \times 10 + 4 \times 20 + 5 \times 15)/(2 + 3 + 10 + 20 + 15)
      nudge: Compte toutes les étoiles données, colonne par colonne, avant de diviser.
      wrong:
        3: Tu as fait la moyenne des cinq notes sans leurs effectifs.
        38,6: On divise par le nombre d'avis, pas par le nombre de colonnes.
  solution: |
    Il y a 50 avis, dont 35 d'au moins 4 étoiles : $\frac{35}{50} = 70\%$.
    $$\frac{2 + 6 + 30 + 80 + 75}{50} = 3,86$$
    La note moyenne est 3,86.
- id: formules
  stars: 1
  statement: |
    Dans un tableur, les cellules B2 à H2 contiennent les températures des sept jours d'une semaine. Écris une formule qui donne leur moyenne, puis une formule qui donne leur étendue.
  hint: |
    Les deux-points désignent toute une plage de cellules.
  parts:
    q1:
      section: tableur
      ask: La moyenne
      right: '`=MOYENNE(B2:H2)`'
      nudge: La formule doit prendre les sept cellules, et ne diviser qu'une fois.
      wrong:
        '`=MOYENNE(B2;H2)`': Le point-virgule ne garde que le premier et le dernier jour.
        '`=SOMME(B2:H2)/6`': Compte les colonnes de B à H.
        '`=SOMME(B2;H2)/7`': Cette somme ne contient que deux températures.
    q2:
      ask: L'étendue
      right: '`=MAX(B2:H2)-MIN(B2:H2)`'
      nudge: Fais chercher au tableur les deux températures extrêmes.
      wrong:
        '`=H2-B2`': Les températures sont dans l'ordre des jours, pas dans l'ordre croissant.
        '`=MIN(B2:H2)-MAX(B2:H2)`': Une étendue ne peut pas être négative.
        '`=MAX(B2:H2)`': C'est la température la plus haute, pas un écart.
  solution: |
    Pour la moyenne, on saisit `=MOYENNE(B2:H2)`, ou encore `=SOMME(B2:H2)/7`.
    Pour l'étendue, on retire le minimum du maximum : `=MAX(B2:H2)-MIN(B2:H2)`.
- id: gousses
  stars: 2
  statement: |
    Le diagramme donne le nombre de petits pois trouvés dans chaque gousse d'une récolte. Détermine l'étendue et la médiane, puis interprète la médiane par une phrase.
  figure: petits-pois
  hint: |
    Cumule les hauteurs des barres pour trouver les deux gousses du milieu.
  parts:
    q1:
      section: etendue
      ask: L'étendue
      expected: 4
      check:
        python: print(max([4, 5, 6, 7, 8]) - min([4, 5, 6, 7, 8]))
      nudge: Les valeurs de la série se lisent sous les barres.
      wrong:
        7: Tu as soustrait des hauteurs de barres, qui sont des nombres de gousses.
    q2:
      section: mediane-tableau
      ask: La médiane
      expected: 6,5
      check:
        python: print(sum(([4] * 3 + [5] * 5 + [6] * 7 + [7] * 10 + [8] * 5)[14:16]) / 2)
      nudge: Le nombre de gousses est pair. Dans quelles barres tombent les deux du milieu ?
      wrong:
        6: C'est la quinzième valeur. Regarde aussi la seizième.
        15,5: Tu as donné un rang, et non un nombre de petits pois.
    q3:
      section: comparer
      ask: L'interprétation
      right: La moitié des gousses a moins de petits pois que la médiane
      nudge: Imagine les gousses alignées, de la moins remplie à la plus remplie. Où coupe la médiane ?
      wrong:
        La médiane est le nombre de petits pois le plus fréquent: Ce nombre-là se lit sous la plus haute barre.
        Un partage égal donnerait à chaque gousse ce nombre de petits pois: Tu décris la moyenne.
  solution: |
    Les valeurs vont de 4 à 8 : l'étendue est 4.
    Les effectifs cumulés sont 3, 8, 15, 25 et 30. La quinzième valeur est 6 et la seizième est 7 : la médiane est 6,5.
    La moitié des gousses contient au plus 6 petits pois, et l'autre moitié au moins 7.
- id: cartables
  stars: 2
  statement: |
    Voici la masse de douze cartables, en kilogrammes : 3,2 ; 5,8 ; 6 ; 4,5 ; 7,4 ; 4 ; 5,1 ; 8,3 ; 6,9 ; 2,7 ; 5,5 ; 6,2.
    Regroupe-les en classes d'amplitude 2 kg, à partir de 2 kg, la borne de droite étant exclue. Trace l'histogramme.
  hint: |
    Fais attention aux deux masses qui tombent juste sur une borne.
  parts:
    q1:
      section: histogramme
      ask: Les effectifs des classes, de la plus légère à la plus lourde
      expected: 2 ; 5 ; 4 ; 1
      check:
        python: print([sum(a <= m < a + 2 for m in [3.2, 5.8, 6, 4.5, 7.4, 4, 5.1, 8.3, 6.9, 2.7, 5.5, 6.2]) for a in (2, 4, 6, 8)])
      nudge: Barre chaque masse en la rangeant. Celle qui tombe sur une borne va dans la classe qui y commence.
      wrong:
        3 ; 5 ; 3 ; 1: Tu as inclus la borne de droite. Replace les cartables de 4 kg et de 6 kg.
    q2:
      ask: L'histogramme
      criteria:
        - L'axe horizontal porte les masses, de 2 à 10 kg, et l'axe vertical les effectifs.
        - Quatre rectangles de même largeur se touchent, de hauteurs 2, 5, 4 et 1.
      nudge: Place les bornes des classes sur l'axe horizontal, puis élève un rectangle sur chacune.
  solution: |
    La masse 4 kg va dans la deuxième classe, et la masse 6 kg dans la troisième. Les effectifs sont 2, 5, 4 et 1, ce qui fait bien 12.
    ![](masses)
- id: deux-classes
  stars: 2
  calculator: true
  statement: |
    Au brevet blanc, les 28 élèves de 3e A ont 11,5 de moyenne, et les 22 élèves de 3e B ont 14 de moyenne.
    Calcule la moyenne des 50 élèves. Pourquoi est-elle inférieure à 12,75 ?
  hint: |
    Retrouve le total des points de chaque classe.
  parts:
    q1:
      section: reunir
      ask: La moyenne des 50 élèves
      expected: 12,6
      check: (28 \times 11,5 + 22 \times 14)/50
      nudge: Moyenne fois effectif donne les points d'une classe. Réunis ensuite tous les points.
      wrong:
        12,75: Tu as fait la moyenne des deux moyennes, mais les effectifs diffèrent.
        12,9: Tu as échangé les effectifs des deux classes.
    q2:
      ask: La raison
      right: La classe la plus nombreuse a la moyenne la plus basse
      nudge: Dans quel cas trouverait-on exactement le milieu de 11,5 et 14 ?
      wrong:
        Les notes de la 3e A ont une plus grande étendue: On ne connaît pas les étendues, et le calcul ne les utilise pas.
        Réunir deux classes donne toujours moins que le milieu des moyennes: Échange les deux effectifs et recalcule.
  solution: |
    $$\frac{28 \times 11,5 + 22 \times 14}{50} = \frac{630}{50} = 12,6$$
    On trouverait 12,75 si les deux classes avaient le même effectif. La 3e A est plus nombreuse : elle pèse davantage.
- id: salaires
  stars: 3
  calculator: true
  statement: |
    Voici les salaires mensuels d'une petite entreprise.
    | Salaire (€) | Effectif |
    | 1 800 | 9 |
    | 2 100 | 6 |
    | 2 800 | 4 |
    | 10 000 | 1 |
    a. Calcule le salaire moyen et le salaire médian.
    b. Quel pourcentage du personnel gagne moins que la moyenne ?
    c. Le plus haut salaire augmente de 2 000 €. Que deviennent la moyenne, la médiane et l'étendue ?
  hint: |
    Pour la dernière question, inutile de tout refaire : regarde ce qui arrive à la somme, puis au classement.
  parts:
    a1:
      section: moyenne
      ask: Le salaire moyen
      expected: 2500
      unit: €
      check: (9 \times 1800 + 6 \times 2100 + 4 \times 2800 + 10000)/20
      nudge: Calcule ce que l'entreprise verse en tout, et compte les personnes.
      wrong:
        4175: Tu as compté chaque salaire une seule fois.
    a2:
      section: mediane-tableau
      ask: Le salaire médian
      expected: 2100
      unit: €
      check:
        python: print(sum(([1800] * 9 + [2100] * 6 + [2800] * 4 + [10000])[9:11]) / 2)
      nudge: Cumule les effectifs jusqu'à dépasser la moitié du personnel.
      wrong:
        2450: Tu as pris le milieu des quatre lignes, sans leurs effectifs.
    b:
      section: moyenne
      expected: 75
      unit: '%'
      check: 100 \times (9 + 6)/20
      nudge: Quelles lignes du tableau sont sous le salaire moyen ?
      wrong:
        50: La moyenne ne partage pas toujours le personnel en deux moitiés.
        15: C'est un nombre de personnes. Rapporte-le à l'effectif total.
    c1:
      section: comparer
      ask: La nouvelle moyenne
      expected: 2600
      unit: €
      check: (9 \times 1800 + 6 \times 2100 + 4 \times 2800 + 10000 + 2000)/20
      nudge: La somme des salaires augmente, mais pas le nombre de personnes.
      wrong:
        4500: Une seule personne est augmentée.
    c2:
      ask: La médiane après l'augmentation
      expected: 2100
      unit: €
      check:
        python: print(sum(([1800] * 9 + [2100] * 6 + [2800] * 4 + [12000])[9:11]) / 2)
      nudge: Qui occupe maintenant les deux rangs du milieu ?
      wrong:
        2200: La médiane ne suit pas la moyenne. Elle dépend du classement.
    c3:
      section: etendue
      ask: La nouvelle étendue
      expected: 10200
      unit: €
      check: 10000 + 2000 - 1800
      nudge: Mets à jour le plus haut salaire, puis compare-le au plus bas.
      wrong:
        8200: C'est l'étendue avant l'augmentation.
  solution: |
    a. La somme est $16 200 + 12 600 + 11 200 + 10 000 = 50 000$ € pour 20 personnes : la moyenne est 2 500 €. Les salaires de rangs 10 et 11 valent 2 100 € : c'est la médiane.
    b. Ils sont 15 sur 20, soit 75 %.
    c. La moyenne gagne $2 000 \div 20 = 100$ € et passe à 2 600 €. La médiane ne change pas. L'étendue devient $12 000 - 1 800 = 10 200$ €.
- id: serie-mystere
  stars: 3
  statement: |
    Une série compte cinq entiers, tous différents. Sa médiane est 12, sa moyenne est 13, son étendue est 10, et sa plus petite valeur est 9.
    Trouve toutes les séries possibles.
  hint: |
    Trois valeurs se trouvent tout de suite. La moyenne te donne la somme des deux autres.
  parts:
    q1:
      section: etendue
      ask: La plus grande valeur
      expected: 19
      check:
        solve: x - 9 = 10
      nudge: Quel indicateur relie la plus petite valeur à la plus grande ?
      wrong:
        22: L'étendue se compte depuis le minimum, pas depuis la médiane.
    q2:
      section: moyenne
      ask: La série qui a la plus petite deuxième valeur, dans l'ordre croissant
      expected: 9 ; 10 ; 12 ; 15 ; 19
      check: (9 ; 9 + 1 ; 12 ; 5 \times 13 - 9 - (9 + 1) - 12 - (9 + 10) ; 9 + 10)
      nudge: Choisis la deuxième valeur aussi petite que possible. La somme des cinq fixe alors la quatrième.
      wrong:
        9 ; 9 ; 12 ; 16 ; 19: Les cinq entiers doivent être différents.
    q3:
      ask: La série qui a la plus grande deuxième valeur, dans l'ordre croissant
      expected: 9 ; 11 ; 12 ; 14 ; 19
      check: (9 ; 12 - 1 ; 12 ; 5 \times 13 - 9 - (12 - 1) - 12 - (9 + 10) ; 9 + 10)
      nudge: Augmente la deuxième valeur sans atteindre la médiane. La somme ne doit pas bouger.
      wrong:
        9 ; 12 ; 12 ; 13 ; 19: Le nombre 12 apparaît deux fois.
  solution: |
    La série rangée commence par 9, a 12 au milieu et finit par $9 + 10 = 19$.
    Sa somme est $5 \times 13 = 65$. Les deux autres valeurs ont donc pour somme $65 - 40 = 25$.
    La deuxième valeur est 10 ou 11. La quatrième est alors 15 ou 14, ce qui convient dans les deux cas.
- id: effectif-efface
  stars: 3
  statement: |
    Un effectif de ce tableau a été effacé. On sait que la moyenne est de 2 buts par match.
    | Buts | 0 | 1 | 2 | 4 |
    | Matchs | 3 | 6 | 5 | ? |
    Retrouve cet effectif à l'aide d'une équation, puis détermine la médiane.
  hint: |
    L'effectif inconnu intervient à la fois dans le nombre de buts et dans le nombre de matchs.
  parts:
    q1:
      section: moyenne
      ask: L'effectif effacé
      expected: 6
      check:
        solve: 6 + 2 \times 5 + 4x = 2(3 + 6 + 5 + x)
      nudge: Appelle-le $x$. Exprime le total des buts, puis celui des matchs.
      wrong:
        3: 'Vérifie ton nombre de matchs : il compte les $x$ matchs effacés, et aussi ceux sans but.'
    q2:
      section: mediane-tableau
      ask: La médiane
      expected: 2
      check:
        python: print(sum(([0] * 3 + [1] * 6 + [2] * 5 + [4] * 6)[9:11]) / 2)
      nudge: Complète le tableau, puis cumule les effectifs jusqu'aux matchs du milieu.
      wrong:
        1,5: Tu as pris le milieu de la ligne des buts, sans les effectifs.
  solution: |
    Notons $x$ cet effectif. Il y a $16 + 4x$ buts en $14 + x$ matchs.
    $$16 + 4x = 2(14 + x)$$
    Donc $2x = 12$, et $x = 6$.
    Il y a 20 matchs. Les valeurs de rangs 10 à 14 sont des 2 : la médiane est 2.
