- id: freres-soeurs
  stars: 1
  statement: |
    On a demandé à 15 élèves combien ils ont de frères et sœurs. Voici leurs réponses :
    1 ; 2 ; 0 ; 1 ; 3 ; 1 ; 2 ; 1 ; 0 ; 2 ; 1 ; 1 ; 3 ; 2 ; 0.
    a. Range ces données dans un tableau d'effectifs.
    b. Combien d'élèves ont au moins 2 frères et sœurs ?
  hint: |
    Barre chaque réponse quand tu la comptes. « Au moins 2 » veut dire « 2 ou plus ».
  parts:
    a:
      section: recueillir
      ask: Les effectifs des réponses 0, 1, 2 et 3, dans cet ordre
      expected: 3 ; 6 ; 4 ; 2
      check:
        python: print([[1,2,0,1,3,1,2,1,0,2,1,1,3,2,0].count(k) for k in range(4)])
      nudge: Barre chaque réponse quand tu la comptes. Le total doit faire 15.
    b:
      section: filtrer
      expected: 6
      unit: élèves
      check:
        python: print(sum(k>=2 for k in [1,2,0,1,3,1,2,1,0,2,1,1,3,2,0]))
      nudge: « Au moins 2 » veut dire 2 ou plus.
      wrong:
        4: Ceux qui ont répondu 3 comptent aussi.
        13: Tu as compté « au plus 2 ».
  solution: |
    a. On compte chaque réponse.
    | Réponse | 0 | 1 | 2 | 3 |
    | Effectif | 3 | 6 | 4 | 2 |
    On vérifie le total : $3 + 6 + 4 + 2 = 15$.
    b. On garde les réponses 2 et 3 : $4 + 2 = 6$. Six élèves ont au moins 2 frères et sœurs.
- id: oiseaux
  stars: 1
  statement: |
    Le club nature a compté les oiseaux venus à sa mangeoire.
    a. Que vaut une graduation de l'axe vertical ?
    b. Combien de mésanges a-t-il comptées ?
    c. Combien d'oiseaux a-t-il comptés en tout ?
  figure: oiseaux
  hint: |
    Compte les intervalles entre 0 et 10.
  parts:
    a:
      section: barres
      expected: 2
      unit: oiseaux
      check: 10/5
      nudge: Compte les intervalles entre 0 et 10.
      wrong:
        1: Avec 1 par graduation, arriverais-tu à 10 au bon endroit ?
    b:
      expected: 14
      unit: mésanges
      check: 7 \times 10/5
      nudge: De combien de graduations leur barre dépasse-t-elle 10 ?
      wrong:
        12: Une graduation vaut plus d'un oiseau.
    c:
      expected: 44
      unit: oiseaux
      check: (9+7+4+2) \times 10/5
      nudge: Lis les quatre barres, puis additionne.
      wrong:
        22: Tu as compté les graduations, pas les oiseaux.
  solution: |
    a. Entre 0 et 10, il y a 5 intervalles. Une graduation vaut $10 \div 5 = 2$ oiseaux.
    b. La barre s'arrête 2 graduations au-dessus de 10 : le club a compté 14 mésanges.
    c. On lit aussi 18 moineaux, 8 merles et 4 pies.
    $$18 + 14 + 8 + 4 = 44$$
    Le club a compté 44 oiseaux.
- id: dix-cartes
  stars: 1
  statement: |
    On tire au hasard une carte parmi dix cartes numérotées de 1 à 10. Donne la probabilité de chaque évènement.
    a. Obtenir 4.
    b. Obtenir un nombre impair.
    c. Obtenir 12.
    d. Obtenir un nombre entier.
  hint: |
    Écris les dix issues. Pour chaque évènement, compte celles qui conviennent.
  parts:
    a:
      section: calculer
      expected: 1/10
      check:
        python: print(sum(k==4 for k in range(1,11))/10)
      nudge: Combien de cartes portent ce numéro ?
      wrong:
        4/10: 4 est le numéro de la carte, pas un nombre de cartes.
    b:
      expected: 1/2
      check:
        python: print(sum(k%2 for k in range(1,11))/10)
      nudge: Fais la liste des cartes impaires.
      wrong:
        5: C'est le nombre de cartes. Une probabilité ne dépasse pas 1.
    c:
      section: probabilite
      expected: 0
      check:
        python: print(sum(k==12 for k in range(1,11))/10)
      nudge: Cette carte est-elle dans le paquet ?
      wrong:
        1/12: Aucune carte ne porte le 12.
    d:
      expected: 1
      form: any
      check:
        python: print(len(range(1,11))/10)
      nudge: Y a-t-il une carte qui ne convient pas ?
      wrong:
        10: Divise par le nombre total de cartes.
  solution: |
    Les 10 cartes ont la même chance d'être tirées.
    a. Une seule carte convient : la probabilité est $\frac{1}{10} = 0,1$.
    b. Les cartes 1, 3, 5, 7 et 9 conviennent : la probabilité est $\frac{5}{10} = 0,5$.
    c. Aucune carte ne convient. L'évènement est impossible : sa probabilité est 0.
    d. Toutes les cartes conviennent. L'évènement est certain : sa probabilité est 1.
- id: randonnee
  stars: 2
  statement: |
    Cette courbe donne l'altitude d'une randonneuse au cours de sa journée.
    a. À quelle altitude est-elle à 10 h ?
    b. Elle pique-nique au sommet. Combien de temps y reste-t-elle ?
    c. De combien de mètres s'est-elle élevée entre le départ et le sommet ?
  figure: randonnee
  hint: |
    Quand l'altitude ne change pas, la courbe est horizontale. Attention : le départ n'est pas à l'altitude 0.
  parts:
    a:
      section: courbe
      expected: 800
      unit: m
      unchecked: read on the figure
      nudge: Monte de 10 h jusqu'à la courbe, puis lis sur l'axe vertical.
    b:
      expected: 1
      unit: h
      check: 13-12
      nudge: Repère le morceau horizontal, tout en haut.
      wrong:
        12: C'est son heure d'arrivée. On cherche une durée.
    c:
      expected: 1000
      unit: m
      check: 1400-400
      nudge: Lis l'altitude du départ et celle du sommet.
      wrong:
        1400: Elle n'est pas partie de l'altitude 0.
  solution: |
    Une graduation de l'axe vertical vaut 200 m.
    a. À 10 h, on lit 800 m.
    b. La courbe reste à son plus haut niveau de 12 h à 13 h : la randonneuse reste 1 h au sommet.
    c. Elle part de 400 m et atteint 1 400 m. Elle s'est élevée de $1400 - 400 = 1000$ m.
- id: budget
  stars: 2
  statement: |
    Le foyer du collège a dépensé 600 €. Ce diagramme montre la répartition de ses dépenses.
    a. Quel pourcentage correspond aux plantes ?
    b. Calcule la somme dépensée pour chaque catégorie.
  figure: budget
  hint: |
    Le disque entier représente 100 %, c'est-à-dire 600 €.
  parts:
    a:
      section: circulaire
      expected: 15
      unit: '%'
      check: 100-50-25-10
      nudge: Le disque entier représente 100 %.
      wrong:
        85: C'est le total des trois autres catégories.
    b:
      ask: Sorties, jeux, goûters, puis plantes, en euros
      expected: 300 ; 150 ; 60 ; 90
      check: (600 \times 0,5 ; 600 \times 0,25 ; 600 \times 0,1 ; 600 \times (1-0,85))
      nudge: Prends la moitié, le quart et le dixième de la dépense. Les plantes ont le reste.
      wrong:
        50 ; 25 ; 10 ; 15: Ce sont les pourcentages. Applique-les aux 600 €.
  solution: |
    a. $100 - (50 + 25 + 10) = 15$. Les plantes représentent 15 % des dépenses.
    b. Sorties : la moitié, soit $600 \div 2 = 300$ €.
    Jeux : le quart, soit $600 \div 4 = 150$ €.
    Goûters : le dixième, soit $600 \div 10 = 60$ €.
    Plantes : le reste, soit $600 - (300 + 150 + 60) = 90$ €.
- id: ananas
  stars: 2
  statement: |
    On écrit chaque lettre du mot ANANAS sur un jeton, puis on tire un des six jetons au hasard.
    Gabin affirme : « Il y a trois lettres différentes, donc j'ai une chance sur trois de tirer un A. »
    Calcule la probabilité de tirer chaque lettre. Gabin a-t-il raison ?
  hint: |
    Ce sont les jetons qui ont tous la même chance d'être tirés.
  parts:
    q1:
      section: calculer
      ask: Les probabilités de A, de N, puis de S
      expected: 1/2 ; 1/3 ; 1/6
      check: ((1+1+1)/6 ; (1+1)/6 ; 1/6)
      nudge: Compte les jetons qui portent chaque lettre.
      wrong:
        1/3 ; 1/3 ; 1/3: Certaines lettres sont sur plusieurs jetons.
    q2:
      ask: Gabin a-t-il raison ?
      right: Non
      nudge: Compare la probabilité du A à une chance sur trois.
      wrong:
        Oui: Les trois lettres n'ont pas le même nombre de jetons.
  solution: |
    Les 6 jetons ont la même chance d'être tirés.
    - 3 jetons portent un A : la probabilité est $\frac{3}{6} = \frac{1}{2}$.
    - 2 jetons portent un N : la probabilité est $\frac{2}{6} = \frac{1}{3}$.
    - 1 jeton porte un S : la probabilité est $\frac{1}{6}$.
    Gabin a tort : les trois lettres n'ont pas la même chance de sortir. Il a une chance sur deux de tirer un A.
- id: chorale
  stars: 3
  statement: |
    Les 50 élèves de l'atelier musique font chacun soit du chant, soit de la batterie.
    | Niveau | Chant | Batterie | Total |
    | 6e | 18 | ? | 30 |
    | 5e | ? | ? | ? |
    | Total | 33 | ? | 50 |
    a. Recopie et complète le tableau.
    b. On tire au sort un des 50 élèves. Quelle est la probabilité que ce soit un élève de 5e qui fait de la batterie ? Donne-la en pourcentage.
  hint: |
    Commence par une ligne ou une colonne où il ne manque qu'un nombre.
  parts:
    a1:
      section: filtrer
      ask: 'La ligne des 5e : chant, batterie, total'
      expected: 15 ; 5 ; 20
      check: (33-18 ; 50-30-(33-18) ; 50-30)
      nudge: Commence par les colonnes où il ne manque qu'un nombre.
    a2:
      ask: 'La batterie : en 6e, puis au total'
      expected: 12 ; 17
      check: (30-18 ; 50-33)
      nudge: Sur chaque ligne, enlève le chant au total.
    b:
      section: calculer
      expected: 10
      unit: '%'
      check: (50-30-(33-18))/50 \times 100
      nudge: Repère la bonne case, puis compare-la aux 50 élèves.
      wrong:
        25: On tire parmi tous les élèves, pas seulement les 5e.
        5: C'est un effectif sur 50. Ramène-le sur 100.
  solution: |
    a. En 6e, $30 - 18 = 12$ élèves font de la batterie.
    Il y a $50 - 30 = 20$ élèves de 5e. Parmi eux, $33 - 18 = 15$ chantent, donc $20 - 15 = 5$ font de la batterie.
    | Niveau | Chant | Batterie | Total |
    | 6e | 18 | 12 | 30 |
    | 5e | 15 | 5 | 20 |
    | Total | 33 | 17 | 50 |
    b. Il y a 5 issues favorables sur 50.
    $$\frac{5}{50} = \frac{10}{100}$$
    La probabilité est 10 %.
- id: deux-pieces
  stars: 3
  statement: |
    On lance ensemble une pièce de 1 € et une pièce de 2 €, toutes deux équilibrées.
    a. Écris les quatre issues possibles.
    b. Quelle est la probabilité d'obtenir deux fois pile ?
    c. En 400 essais, une classe a obtenu 108 fois deux « pile ». Ce résultat est-il surprenant ?
  hint: |
    Pour chaque côté de la pièce de 1 €, la pièce de 2 € peut tomber de deux façons.
  parts:
    a:
      section: calculer
      ask: Coche les issues. La pièce de 1 € est citée en premier.
      right:
        - Pile-pile
        - Pile-face
        - Face-pile
        - Face-face
      nudge: Pour chaque côté de la première pièce, la seconde a deux possibilités.
      wrong:
        Pile: Une issue donne le résultat des deux pièces.
        Face: Il manque le résultat de la seconde pièce.
    b:
      expected: 1/4
      check: 1/(2 \times 2)
      nudge: Parmi tes issues, combien conviennent ?
      wrong:
        1/3: Pile-face et face-pile sont deux issues différentes.
    c:
      section: repeter
      right: Non
      nudge: À combien de réussites peut-on s'attendre en 400 essais ?
      wrong:
        Oui: Le hasard donne rarement le nombre attendu exactement. En est-on loin ?
  solution: |
    a. En citant d'abord la pièce de 1 € : pile-pile, pile-face, face-pile et face-face.
    b. Ces 4 issues ont la même chance, et une seule convient. La probabilité est $\frac{1}{4} = 0,25$.
    c. On s'attend à réussir environ un quart des essais, soit environ $400 \div 4 = 100$ fois.
    La proportion observée est $\frac{108}{400} = \frac{27}{100} = 0,27$. Elle est proche de 0,25 : le résultat n'est pas surprenant.
- id: deux-stands
  stars: 3
  statement: |
    À la kermesse, on tire un ticket au hasard dans une boîte. On gagne s'il est doré.
    - La boîte de Lise contient 3 tickets dorés et 2 tickets blancs.
    - La boîte d'Omar contient 8 tickets dorés et 12 tickets blancs.
    a. Quelle boîte vaut-il mieux choisir ?
    b. Combien de tickets dorés Omar doit-il ajouter pour que les chances soient les mêmes dans les deux boîtes ?
  hint: |
    Écris les deux probabilités avec le même dénominateur. Pour la suite, regarde combien il y a de dorés pour 2 blancs chez Lise.
  parts:
    a:
      section: calculer
      right: Celle de Lise
      nudge: Écris les deux probabilités en vingtièmes.
      wrong:
        Celle d'Omar: Il a plus de tickets dorés, mais aussi bien plus de blancs.
        Peu importe: Dans une seule boîte, plus de la moitié des tickets sont dorés.
    b:
      expected: 10
      unit: tickets
      check: 12/2 \times 3-8
      nudge: Chez Lise, il y a 3 dorés pour 2 blancs. Et pour 12 blancs ?
      wrong:
        18: Omar a déjà 8 tickets dorés.
        4: En ajoutant des tickets, tu changes aussi le total.
  solution: |
    a. Chez Lise, la probabilité de gagner est $\frac{3}{5} = \frac{12}{20}$. Chez Omar, elle est $\frac{8}{20}$.
    Il vaut mieux choisir la boîte de Lise, même si elle contient moins de tickets dorés.
    b. Lise a 3 dorés pour 2 blancs. Omar a 6 fois plus de blancs : il lui faut $3 \times 6 = 18$ dorés. Il doit en ajouter $18 - 8 = 10$.
    On vérifie : sa boîte contient alors 30 tickets, et $\frac{18}{30} = \frac{3}{5}$.
