- id: instruments
  stars: 1
  statement: |
    Voici la composition d'un orchestre.
    | Famille | Cordes | Vents | Percussions |
    | Effectif | 28 | 17 | 5 |
    Calcule la fréquence de chaque famille, en pourcentage.
  hint: |
    Commence par compter tous les musiciens.
  answer: |
    Cordes : 56 % ; vents : 34 % ; percussions : 10 %.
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
  answer: |
    La médiane est 336 cm.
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
  answer: |
    3,9 œufs par nid.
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
  answer: |
    Zoo : 144° ; cinéma : 108° ; musée : 72° ; patinoire : 36°.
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
  answer: |
    a. 200 ; b. `=MOYENNE(B2:B5)` affiche 50 ; c. 45.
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
  answer: |
    a. 1,9 personne ; b. 25 %.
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
  answer: |
    a. 2 300 € et 1 700 €. b. C'est faux. c. 2 400 € et 1 700 €.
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
  answer: |
    11 clients.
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
  answer: |
    29 points.
  solution: |
    La somme des scores est $5 \times 13 = 65$. Dans l'ordre croissant, le premier est 6 et le troisième est 11.
    Pour que le cinquième soit le plus grand possible, on choisit les deux autres les plus petits possible. Les scores étant différents, le deuxième vaut 7 et le quatrième 12.
    Le meilleur score vaut alors $65 - (6 + 7 + 11 + 12) = 29$.
    La série 6 ; 7 ; 11 ; 12 ; 29 convient : Yanis a marqué au plus 29 points en un match.
