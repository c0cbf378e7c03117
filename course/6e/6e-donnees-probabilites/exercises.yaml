- id: freres-soeurs
  stars: 1
  statement: |
    On a demandé à 15 élèves combien ils ont de frères et sœurs. Voici leurs réponses :
    1 ; 2 ; 0 ; 1 ; 3 ; 1 ; 2 ; 1 ; 0 ; 2 ; 1 ; 1 ; 3 ; 2 ; 0.
    a. Range ces données dans un tableau d'effectifs.
    b. Combien d'élèves ont au moins 2 frères et sœurs ?
  hint: |
    Barre chaque réponse quand tu la comptes. « Au moins 2 » veut dire « 2 ou plus ».
  answer: |
    a. Effectifs : 3, 6, 4 et 2 ; b. 6 élèves.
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
  answer: |
    a. 2 oiseaux ; b. 14 mésanges ; c. 44 oiseaux.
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
  answer: |
    a. 0,1 ; b. 0,5 ; c. 0 ; d. 1.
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
  answer: |
    a. 800 m ; b. 1 h ; c. 1 000 m.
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
  answer: |
    a. 15 % ; b. sorties 300 €, jeux 150 €, plantes 90 €, goûters 60 €.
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
  answer: |
    Non : $\frac{1}{2}$ pour A, $\frac{1}{3}$ pour N et $\frac{1}{6}$ pour S.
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
  answer: |
    a. Ligne par ligne : 12, puis 15, 5 et 20, puis 17 ; b. 10 %.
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
  answer: |
    a. Pile-pile, pile-face, face-pile, face-face ; b. $\frac{1}{4}$ ; c. non, 108 est proche de 100.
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
  answer: |
    a. Celle de Lise ; b. 10 tickets dorés.
  solution: |
    a. Chez Lise, la probabilité de gagner est $\frac{3}{5} = \frac{12}{20}$. Chez Omar, elle est $\frac{8}{20}$.
    Il vaut mieux choisir la boîte de Lise, même si elle contient moins de tickets dorés.
    b. Lise a 3 dorés pour 2 blancs. Omar a 6 fois plus de blancs : il lui faut $3 \times 6 = 18$ dorés. Il doit en ajouter $18 - 8 = 10$.
    On vérifie : sa boîte contient alors 30 tickets, et $\frac{18}{30} = \frac{3}{5}$.
