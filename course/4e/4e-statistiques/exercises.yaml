- id: instruments
  stars: 1
  statement: |
    Voici la composition d'un orchestre.
    | Famille | Cordes | Vents | Percussions |
    | Effectif | 28 | 17 | 5 |
    Calcule la fréquence de chaque famille, en pourcentage.
  hint: |
    Commence par compter tous les musiciens.
  parts:
    q1:
      section: frequences
      ask: Les cordes
      expected: 56
      unit: '%'
      check: 28/(28+17+5) \times 100
      nudge: Commence par l'effectif total de l'orchestre.
      wrong:
        28: "C'est un effectif : l'orchestre n'a pas 100 musiciens."
    q2:
      ask: Les vents
      expected: 34
      unit: '%'
      check: 17/(28+17+5) \times 100
      nudge: Divise leur effectif par le total, puis passe aux centièmes.
    q3:
      ask: Les percussions
      expected: 10
      unit: '%'
      check: 5/(28+17+5) \times 100
      nudge: Les trois fréquences réunies doivent représenter tout l'orchestre.
      wrong:
        5: Ils sont 5 sur 50, pas sur 100.
  solution: |
    L'effectif total est $28 + 17 + 5 = 50$.
    - Cordes : $\frac{28}{50} = 0,56$, soit 56 %.
    - Vents : $\frac{17}{50} = 0,34$, soit 34 %.
    - Percussions : $\frac{5}{50} = 0,1$, soit 10 %.
    On vérifie : $56 + 34 + 10 = 100$.
- id: sauts-longueur
  stars: 1
  statement: |
    Voici les longueurs des sept sauts de Clara, en centimètres : 342 ; 318 ; 355 ; 301 ; 347 ; 329 ; 336.
    Détermine la médiane et interprète-la.
  hint: |
    Recopie d'abord les longueurs de la plus petite à la plus grande.
  parts:
    q1:
      section: trouver-mediane
      ask: La médiane
      expected: 336
      unit: cm
      check: \median(342 ; 318 ; 355 ; 301 ; 347 ; 329 ; 336)
      nudge: Range d'abord les sept sauts.
      wrong:
        301: C'est le milieu de la liste non rangée.
    q2:
      section: mediane
      ask: L'interprétation
      right: Au moins la moitié des sauts atteignent cette longueur.
      nudge: Combien de sauts y a-t-il de chaque côté de la médiane ?
      wrong:
        C'est la longueur que Clara a sautée le plus souvent.: Chaque longueur n'apparaît qu'une fois.
        C'est le total des longueurs, partagé entre les sept sauts.: Tu décris la moyenne.
  solution: |
    On range la série : 301 ; 318 ; 329 ; **336** ; 342 ; 347 ; 355.
    Il y a 7 données, donc la médiane est la 4e : 336 cm.
    Au moins la moitié des sauts de Clara mesurent 336 cm ou plus.
- id: oeufs-par-nid
  stars: 1
  statement: |
    Une ornithologue compte les œufs dans des nids de merles.
    | Œufs | 2 | 3 | 4 | 5 |
    | Nids | 1 | 2 | 4 | 3 |
    Calcule le nombre moyen d'œufs par nid.
  hint: |
    Combien y a-t-il d'œufs en tout ? Et de nids ?
  parts:
    q1:
      section: moyenne-ponderee
      expected: 3,9
      check: (2 \times 1+3 \times 2+4 \times 4+5 \times 3)/(1+2+4+3)
      nudge: Compte tous les œufs, puis tous les nids.
      wrong:
        3,5: Chaque valeur compte autant de fois qu'il y a de nids.
        9,75: Divise par le nombre de nids, pas de colonnes.
  solution: |
    Il y a $2 \times 1 + 3 \times 2 + 4 \times 4 + 5 \times 3 = 39$ œufs, répartis dans $1 + 2 + 4 + 3 = 10$ nids.
    La moyenne est $\frac{39}{10} = 3,9$ œufs par nid.
- id: vote-sortie
  stars: 2
  statement: |
    Les 30 élèves d'une classe votent pour une sortie : 12 choisissent le zoo, 9 le cinéma, 6 le musée et les autres la patinoire.
    Calcule les angles du diagramme circulaire, puis construis-le.
  hint: |
    Quel angle représente un seul élève ?
  parts:
    q1:
      section: construire-circulaire
      ask: 'Les angles en degrés : zoo, cinéma, musée, patinoire'
      expected: 144 ; 108 ; 72 ; 36
      check: (12 \times 360/30 ; 9 \times 360/30 ; 6 \times 360/30 ; (30-12-9-6) \times 360/30)
      nudge: Combien de degrés une seule voix représente-t-elle ?
      wrong:
        40 ; 30 ; 20 ; 10: Ce sont les pourcentages. Le disque entier mesure 360°.
    q2:
      ask: Le diagramme
      criteria:
        - Quatre secteurs de 144°, 108°, 72° et 36° remplissent le disque.
        - Chacun porte le nom de sa sortie.
      nudge: Mesure chaque angle à partir du dernier rayon tracé.
  solution: |
    La patinoire obtient $30 - 12 - 9 - 6 = 3$ voix. Chaque voix correspond à $360 \div 30 = 12$ degrés.
    On multiplie chaque effectif par 12 : on obtient 144° pour le zoo, 108° pour le cinéma, 72° pour le musée et 36° pour la patinoire.
    On vérifie : $144 + 108 + 72 + 36 = 360$.
    ![](vote-sortie)
- id: feuille-pluie
  stars: 2
  statement: |
    Cette feuille de calcul donne la hauteur de pluie tombée pendant quatre mois.
    a. Qu'affiche la formule `=SOMME(B2:B5)` ?
    b. Écris une formule qui calcule la moyenne de ces quatre hauteurs. Qu'affiche-t-elle ?
    c. Qu'affiche la formule `=MEDIANE(B2:B5)` ?
  figure: feuille-pluie
  hint: |
    L'écriture `B2:B5` désigne quatre cellules, pas deux.
  parts:
    a:
      section: tableur
      expected: 200
      check: 52+30+80+38
      nudge: Les deux-points veulent dire « de B2 jusqu'à B5 ».
      wrong:
        90: Les cellules B3 et B4 comptent aussi.
    b1:
      ask: Coche les formules qui conviennent.
      right:
        - '`=MOYENNE(B2:B5)`'
        - '`=SOMME(B2:B5)/4`'
      nudge: Le tableur respecte les priorités des opérations.
      wrong:
        '`=B2+B3+B4+B5/4`': Seule la cellule B5 serait divisée.
        '`=SOMME(B2:B5)/5`': De B2 à B5, il n'y a que quatre cellules.
    b2:
      ask: Le nombre affiché
      expected: 50
      check: (52+30+80+38)/4
      nudge: Répartis le total de pluie également entre les mois.
    c:
      section: trouver-mediane
      expected: 45
      check: \median(52 ; 30 ; 80 ; 38)
      nudge: "L'effectif est pair : range les valeurs et regarde les deux du milieu."
      wrong:
        55: Il faut ranger les valeurs avant de prendre celles du milieu.
  solution: |
    a. La formule calcule $52 + 30 + 80 + 38 = 200$.
    b. On peut saisir `=MOYENNE(B2:B5)` ou `=SOMME(B2:B5)/4`. On obtient $200 \div 4 = 50$.
    c. Dans l'ordre croissant, les valeurs sont 30 ; 38 ; 52 ; 80. La médiane est $\frac{38 + 52}{2} = 45$.
- id: personnes-par-voiture
  stars: 2
  calculator: true
  statement: |
    À un péage, on a compté les personnes à bord de chaque voiture.
    a. Calcule le nombre moyen de personnes par voiture.
    b. Quel pourcentage des voitures transportent au moins 3 personnes ?
  figure: peage
  hint: |
    Transforme le diagramme en tableau d'effectifs. « Au moins 3 » veut dire 3 ou plus.
  parts:
    a:
      section: moyenne-diagramme
      expected: 1,9
      check: (18+2 \times 12+3 \times 6+4 \times 4)/(18+12+6+4)
      nudge: La hauteur d'une barre est un nombre de voitures. Combien de personnes transportent-elles ?
      wrong:
        10: Tu as fait la moyenne des hauteurs des barres.
        2,5: Les quatre cas ne sont pas aussi fréquents.
    b:
      section: frequences
      expected: 25
      unit: '%'
      check: (6+4)/(18+12+6+4) \times 100
      nudge: Repère toutes les barres concernées, puis compare au total des voitures.
      wrong:
        15: Les voitures de 4 personnes comptent aussi.
        10: C'est un nombre de voitures, à comparer au total.
  solution: |
    a. On a observé $18 + 12 + 6 + 4 = 40$ voitures.
    Elles transportent $1 \times 18 + 2 \times 12 + 3 \times 6 + 4 \times 4 = 76$ personnes.
    La moyenne est $\frac{76}{40} = 1,9$ personne par voiture.
    b. Il y a $6 + 4 = 10$ voitures avec 3 ou 4 personnes. Comme $\frac{10}{40} = 0,25$, cela représente 25 % des voitures.
- id: salaires-atelier
  stars: 3
  calculator: true
  statement: |
    Dans un atelier, cinq personnes gagnent 1 700 € par mois, trois gagnent 2 000 € et la directrice gagne 6 200 €.
    a. Calcule le salaire moyen et le salaire médian.
    b. Une annonce affirme : « Ici, la moitié du personnel gagne au moins 2 300 €. » Qu'en penses-tu ?
    c. Seule la directrice est augmentée, de 900 €. Que deviennent la moyenne et la médiane ?
  hint: |
    Écris la liste complète des neuf salaires.
  parts:
    a1:
      section: moyenne-ponderee
      ask: Le salaire moyen
      expected: 2300
      unit: €
      check: (5 \times 1700+3 \times 2000+6200)/9
      nudge: Calcule tout ce que l'atelier verse en un mois.
      wrong:
        3300: Il y a neuf salaires, pas trois.
    a2:
      section: trouver-mediane
      ask: Le salaire médian
      expected: 1700
      unit: €
      check:
        python: print(sorted([1700]*5+[2000]*3+[6200])[9//2])
      nudge: Écris les neuf salaires dans l'ordre, avec leurs répétitions.
      wrong:
        2000: Chaque salaire compte autant de fois qu'il est versé.
    b:
      section: moyenne-ou-mediane
      right: "C'est faux : une seule personne gagne autant."
      nudge: Compte les personnes qui atteignent ce salaire.
      wrong:
        "C'est vrai : la moyenne partage le groupe en deux.": C'est le rôle de la médiane.
        "C'est faux : personne ne gagne autant.": N'oublie pas la directrice.
    c:
      ask: La nouvelle moyenne, puis la nouvelle médiane, en euros
      expected: 2400 ; 1700
      check:
        python: print([(5*1700+3*2000+6200+900)//9,sorted([1700]*5+[2000]*3+[6200+900])[4]])
      nudge: Le total change-t-il ? Et le salaire du milieu ?
      wrong:
        3200 ; 1700: Dans la moyenne, les 900 € se répartissent entre neuf personnes.
        2400 ; 1800: La personne du milieu n'a pas été augmentée.
  solution: |
    a. La somme des salaires est $5 \times 1 700 + 3 \times 2 000 + 6 200 = 20 700$ euros. La moyenne est $\frac{20 700}{9} = 2 300$ euros.
    Il y a 9 salaires, donc la médiane est le 5e dans l'ordre croissant : 1 700 €.
    b. C'est faux : une seule personne sur neuf gagne au moins 2 300 €. L'annonce confond moyenne et médiane.
    c. La moyenne devient $\frac{21 600}{9} = 2 400$ euros. Le 5e salaire ne change pas : la médiane reste 1 700 €.
- id: effectif-efface
  stars: 3
  calculator: true
  statement: |
    Les clients d'une crêperie lui ont donné de 2 à 5 étoiles. La moyenne est exactement de 4 étoiles, mais un effectif a été effacé.
    | Étoiles | 2 | 3 | 4 | 5 |
    | Effectif | 3 | 5 | 6 | ? |
    Combien de clients ont donné 5 étoiles ?
  hint: |
    Note $n$ l'effectif manquant. La somme des étoiles est égale à la moyenne multipliée par l'effectif total.
  parts:
    q1:
      section: moyenne-ponderee
      expected: 11
      unit: clients
      check:
        solve: 2 \times 3+3 \times 5+4 \times 6+5x=4(3+5+6+x)
      nudge: Appelle $n$ cet effectif. Exprime le total des étoiles et celui des clients.
      wrong:
        25: C'est le nombre total de clients.
  solution: |
    On note $n$ l'effectif manquant. L'effectif total est $14 + n$.
    La somme des étoiles est $2 \times 3 + 3 \times 5 + 4 \times 6 + 5n = 45 + 5n$.
    La moyenne vaut 4, donc $45 + 5n = 4(14 + n)$, soit $45 + 5n = 56 + 4n$. On obtient $n = 11$.
    On vérifie : $\frac{45 + 55}{25} = 4$. Onze clients ont donné 5 étoiles.
- id: scores-mysteres
  stars: 3
  statement: |
    Yanis a joué cinq matchs de basket. Ses cinq scores sont des entiers tous différents. Le plus petit est 6, la médiane est 11 et la moyenne est 13.
    Quelle est la plus grande valeur possible de son meilleur score ?
  hint: |
    La moyenne te donne la somme des scores. Pour que l'un soit très grand, comment choisir les autres ?
  parts:
    q1:
      section: moyenne-ou-mediane
      expected: 29
      unit: points
      check: 5 \times 13-(6+(6+1)+11+(11+1))
      nudge: La moyenne donne le total. Rends les quatre autres scores aussi petits que possible.
      wrong:
        31: Les scores doivent être tous différents.
        30: Vérifie que deux de tes scores ne sont pas égaux.
  solution: |
    La somme des scores est $5 \times 13 = 65$. Dans l'ordre croissant, le premier est 6 et le troisième est 11.
    Pour que le cinquième soit le plus grand possible, on choisit les deux autres les plus petits possible. Les scores étant différents, le deuxième vaut 7 et le quatrième 12.
    Le meilleur score vaut alors $65 - (6 + 7 + 11 + 12) = 29$.
    La série 6 ; 7 ; 11 ; 12 ; 29 convient : Yanis a marqué au plus 29 points en un match.
