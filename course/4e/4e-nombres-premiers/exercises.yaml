- id: trier
  stars: 1
  statement: |
    Parmi les nombres 1, 2, 33, 43, 49, 65 et 71, lesquels sont premiers ? Justifie pour chacun.
  hint: |
    Compte les diviseurs des deux plus petits. Pour les autres, teste 2, 3, 5 et 7.
  answer: |
    2, 43 et 71.
  solution: |
    1 n'a qu'un diviseur : il n'est pas premier.
    2 a exactement deux diviseurs : il est premier.
    $33 = 3 \times 11$, $49 = 7 \times 7$ et $65 = 5 \times 13$ : ces trois nombres ne sont pas premiers.
    43 et 71 sont inférieurs à 100 et ne sont divisibles ni par 2, ni par 3, ni par 5, ni par 7 : ils sont premiers.
- id: completer-arbre
  stars: 1
  statement: |
    Dans cet arbre, chaque nombre est le produit des deux nombres reliés juste en dessous de lui.
    Trouve $a$, $b$ et $c$, puis écris 150 comme un produit de facteurs premiers.
  figure: arbre-150
  hint: |
    Commence en haut : par combien faut-il multiplier 10 pour obtenir 150 ?
  answer: |
    $a = 15$, $b = 5$, $c = 5$ et $150 = 2 \times 3 \times 5 \times 5$.
  solution: |
    On trouve $a = 150 \div 10 = 15$, puis $b = 10 \div 2 = 5$ et $c = 15 \div 3 = 5$.
    Les nombres au bout des branches sont tous premiers. On les range dans l'ordre croissant.
    $$150 = 2 \times 3 \times 5 \times 5$$
- id: trois-decompositions
  stars: 1
  statement: |
    Décompose 44, 54 et 175 en produits de facteurs premiers.
  hint: |
    Divise par 2 tant que c'est possible, puis essaie 3, puis 5.
  answer: |
    $2^2 \times 11$ ; $2 \times 3^3$ ; $5^2 \times 7$.
  solution: |
    On continue jusqu'à ce que tous les facteurs soient premiers.
    $$44 = 2 \times 22 = 2 \times 2 \times 11$$
    $$54 = 2 \times 27 = 2 \times 3 \times 3 \times 3$$
    $$175 = 5 \times 35 = 5 \times 5 \times 7$$
- id: copies
  stars: 2
  statement: |
    Trois élèves doivent décomposer 280 en produit de facteurs premiers.
    - Lou écrit $5 \times 7 \times 8$.
    - Sacha écrit $2 \times 2 \times 5 \times 7$.
    - Yanis écrit $1 \times 2 \times 2 \times 2 \times 5 \times 7$.
    Explique l'erreur de chacun, puis donne la bonne décomposition.
  hint: |
    Pour chaque copie, calcule le produit et regarde si tous les facteurs sont premiers.
  answer: |
    $280 = 2 \times 2 \times 2 \times 5 \times 7$
  solution: |
    Le produit de Lou vaut 280, mais 8 n'est pas premier.
    Les facteurs de Sacha sont premiers, mais leur produit vaut 140 : il manque un facteur 2.
    Le produit de Yanis vaut 280, mais 1 n'est pas premier : il faut l'enlever.
    $$280 = 2 \times 2 \times 2 \times 5 \times 7$$
- id: intruse
  stars: 2
  statement: |
    Simplifie le plus possible ces fractions à l'aide de décompositions. Lesquelles sont égales ?
    $\frac{60}{105}$ ; $\frac{78}{130}$ ; $\frac{88}{154}$
  hint: |
    Décompose chaque numérateur et chaque dénominateur, puis repère les facteurs communs.
  answer: |
    $\frac{60}{105} = \frac{88}{154} = \frac{4}{7}$, mais $\frac{78}{130} = \frac{3}{5}$.
  solution: |
    $$\frac{60}{105} = \frac{2 \times 2 \times 3 \times 5}{3 \times 5 \times 7} = \frac{4}{7}$$
    $$\frac{78}{130} = \frac{2 \times 3 \times 13}{2 \times 5 \times 13} = \frac{3}{5}$$
    $$\frac{88}{154} = \frac{2 \times 2 \times 2 \times 11}{2 \times 7 \times 11} = \frac{4}{7}$$
    La première et la troisième sont égales. La deuxième est différente, car $\frac{3}{5} = \frac{21}{35}$ et $\frac{4}{7} = \frac{20}{35}$.
- id: chorale
  stars: 2
  statement: |
    Les 102 choristes d'un festival se placent en rangées de même longueur.
    a. Décompose 102 en produit de facteurs premiers, puis donne tous ses diviseurs.
    b. Chaque rangée doit compter entre 10 et 20 choristes. Combien y a-t-il de rangées ?
  hint: |
    Pour obtenir les diviseurs, prends les facteurs premiers seuls, puis par deux, puis par trois. N'oublie pas 1.
  answer: |
    Diviseurs : 1, 2, 3, 6, 17, 34, 51 et 102. Il y a 6 rangées.
  solution: |
    a. $102 = 2 \times 51 = 2 \times 3 \times 17$.
    Les diviseurs de 102 sont 1, 2, 3, 17, puis $2 \times 3 = 6$, $2 \times 17 = 34$, $3 \times 17 = 51$, et enfin 102.
    b. Le nombre de choristes par rangée divise 102. Le seul diviseur entre 10 et 20 est 17. Il y a donc $102 \div 17 = 6$ rangées.
- id: patchwork
  stars: 3
  statement: |
    Inès découpe un tissu rectangulaire de 198 cm sur 126 cm en carrés identiques, sans aucune chute. Le côté des carrés est un nombre entier de centimètres.
    a. Décompose 198 et 126 en produits de facteurs premiers.
    b. Peut-elle découper des carrés de 14 cm de côté ?
    c. Quel est le plus grand côté possible ? Combien de carrés obtient-elle alors ?
  hint: |
    Le côté d'un carré doit diviser à la fois la longueur et la largeur du tissu.
  answer: |
    14 cm ne convient pas. Elle obtient 77 carrés de 18 cm de côté.
  solution: |
    a. $198 = 2 \times 3 \times 3 \times 11$ et $126 = 2 \times 3 \times 3 \times 7$.
    b. $14 = 2 \times 7$, et 7 n'est pas dans la décomposition de 198. Donc 14 ne divise pas 198 : il y aurait une chute.
    c. On multiplie tous les facteurs communs : le plus grand côté est $2 \times 3 \times 3 = 18$ cm.
    Il y a $198 \div 18 = 11$ carrés dans la longueur et $126 \div 18 = 7$ dans la largeur, soit $11 \times 7 = 77$ carrés.
- id: engrenage
  stars: 3
  statement: |
    Une roue de 24 dents entraîne une roue de 40 dents. On trace un repère sur chaque roue, à l'endroit où elles se touchent.
    Combien de tours chaque roue aura-t-elle faits quand les deux repères se retrouveront face à face pour la première fois ?
  hint: |
    Les deux roues avancent du même nombre de dents. Chacune doit avoir fait un nombre entier de tours.
  answer: |
    5 tours pour la petite roue et 3 tours pour la grande.
  solution: |
    Le nombre de dents passées au point de contact doit être un multiple non nul de 24 et de 40.
    $$24 = 2 \times 2 \times 2 \times 3$$
    $$40 = 2 \times 2 \times 2 \times 5$$
    Le plus petit contient trois facteurs 2, un facteur 3 et un facteur 5.
    $$2 \times 2 \times 2 \times 3 \times 5 = 120$$
    La petite roue aura fait $120 \div 24 = 5$ tours, et la grande $120 \div 40 = 3$ tours.
- id: ages
  stars: 3
  statement: |
    Trois cousins ont chacun entre 10 et 19 ans. Le produit de leurs âges, en années entières, est 2 730.
    Quel âge ont-ils ? Explique pourquoi il n'y a qu'une possibilité.
  hint: |
    Décompose 2 730, puis répartis ses facteurs premiers entre les trois âges, en commençant par le plus grand facteur.
  answer: |
    13 ans, 14 ans et 15 ans.
  solution: |
    $$2730 = 273 \times 10 = 2 \times 3 \times 5 \times 7 \times 13$$
    L'un des âges contient le facteur 13. Le seul multiple de 13 entre 10 et 19 est 13.
    Un autre contient le facteur 7. Le seul multiple de 7 entre 10 et 19 est $2 \times 7 = 14$.
    Il reste les facteurs 3 et 5 pour le dernier : $3 \times 5 = 15$.
    Les cousins ont 13, 14 et 15 ans.
