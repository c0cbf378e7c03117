- id: sauts
  stars: 1
  statement: |
    Voici sept sauts en longueur de Naïm, en centimètres : 410 ; 385 ; 430 ; 395 ; 440 ; 400 ; 410.
    Calcule la moyenne, la médiane et l'étendue.
  hint: |
    Range d'abord les sauts : cela servira pour deux des trois indicateurs.
  answer: |
    Moyenne : 410 cm ; médiane : 410 cm ; étendue : 55 cm.
  solution: |
    La série rangée est 385 ; 395 ; 400 ; 410 ; 410 ; 430 ; 440.
    La somme vaut 2 870, donc la moyenne est $2 870 \div 7 = 410$ cm. La médiane est la quatrième valeur, 410 cm. L'étendue est $440 - 385 = 55$ cm.
- id: avis
  stars: 1
  statement: |
    Voici les notes données à un restaurant.
    | Étoiles | 1 | 2 | 3 | 4 | 5 |
    | Avis | 2 | 3 | 10 | 20 | 15 |
    Quelle est la fréquence des avis d'au moins 4 étoiles ? Quelle est la note moyenne ?
  hint: |
    Commence par le nombre total d'avis.
  answer: |
    70 % ; 3,86 étoiles.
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
  answer: |
    `=MOYENNE(B2:H2)` et `=MAX(B2:H2)-MIN(B2:H2)`.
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
  answer: |
    Étendue : 4 ; médiane : 6,5.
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
  answer: |
    De 2 à 4 : 2 ; de 4 à 6 : 5 ; de 6 à 8 : 4 ; de 8 à 10 : 1.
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
  answer: |
    12,6 : la classe qui a la moyenne la plus basse est la plus nombreuse.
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
  answer: |
    a. 2 500 € et 2 100 € ; b. 75 % ; c. 2 600 €, 2 100 € et 10 200 €.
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
  answer: |
    9, 10, 12, 15, 19 et 9, 11, 12, 14, 19.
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
  answer: |
    6 matchs ; la médiane est 2.
  solution: |
    Notons $x$ cet effectif. Il y a $16 + 4x$ buts en $14 + x$ matchs.
    $$16 + 4x = 2(14 + x)$$
    Donc $2x = 12$, et $x = 6$.
    Il y a 20 matchs. Les valeurs de rangs 10 à 14 sont des 2 : la médiane est 2.
