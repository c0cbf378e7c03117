- id: moyenne
  kind: definition
  title: Effectifs, fréquences et moyenne
  keywords: [moyenne pondérée]
  body: |
    Voici le nombre de films vus en un mois par 25 élèves. La **fréquence** d'une valeur est son effectif divisé par l'effectif total : celle de « 2 films » est $\frac{8}{25} = 32\%$.
    | Films | 0 | 1 | 2 | 3 | 9 |
    | Effectif | 4 | 6 | 8 | 6 | 1 |
    Pour la **moyenne**, on multiplie chaque valeur par son effectif, on additionne, puis on divise par l'effectif total.
    $$\frac{0 + 6 + 16 + 18 + 9}{25} = 1,96$$
    **Avec des fréquences**, il n'y a plus à diviser. Si 70 % des élèves ont 14 ans et les autres 15 ans, l'âge moyen est $0,7 \times 14 + 0,3 \times 15 = 14,3$ ans.
  tutor: |
    Un tableau est une liste pliée. Déplie-la dans ta tête : 0, 0, 0, 0, 1, 1… Il y a 25 nombres, et non 5.
- id: mediane-liste
  kind: method
  title: La médiane d'une liste
  body: |
    La **médiane** est un nombre tel qu'au moins la moitié des valeurs lui sont inférieures ou égales, et au moins la moitié supérieures ou égales. Cherchons celle de 17 ; 9 ; 30 ; 12 ; 14 ; 11.
  steps:
    - |
      Range les valeurs : 9 ; 11 ; 12 ; 14 ; 17 ; 30.
    - |
      Si l'effectif est impair, prends la valeur du milieu. S'il est pair, comme ici, tout nombre entre les deux valeurs du milieu convient : par convention, prends leur moyenne.
    - |
      Conclus : la médiane est $\frac{12 + 14}{2} = 13$.
  tutor: |
    Mets tout le monde en rang par taille, puis barre le plus petit et le plus grand, encore et encore. Il ne reste que le milieu.
- id: mediane-tableau
  kind: example
  title: La médiane d'un tableau ou d'un diagramme
  keywords: [effectifs cumulés, diagramme en barres, diagramme en bâtons]
  body: |
    Cherchons le nombre médian de films vus par les 25 élèves.
  steps:
    - |
      Comme $25 = 12 + 1 + 12$, la médiane est la treizième valeur de la liste rangée.
    - |
      On cumule les effectifs, de gauche à droite.
      | Films | 0 | 1 | 2 | 3 | 9 |
      | Cumul | 4 | 10 | 18 | 24 | 25 |
    - |
      Les valeurs de rangs 11 à 18 sont des 2. La médiane est 2 : au moins la moitié des élèves ont vu 2 films ou moins.
    - |
      **Sur un diagramme en barres**, les effectifs sont les hauteurs. Celui-ci décrit $3 + 7 + 6 + 4 = 20$ matchs.
      ![](buts-mediane)
    - |
      L'effectif est **pair** : on cherche les valeurs de rangs 10 et 11. Les cumuls sont 3, 10, 16 et 20, donc la dixième est 1 et la onzième est 2. La médiane est $\frac{1 + 2}{2} = 1,5$ but.
  mood: warning
  tutor: |
    Pour les films, la médiane n'est pas 13 ! Treize, c'est le numéro de l'élève à interroger. Ce qu'on veut, c'est sa réponse.
- id: etendue
  kind: definition
  title: L'étendue
  keywords: [dispersion]
  body: |
    L'**étendue** d'une série est la différence entre sa plus grande et sa plus petite **valeur**. Elle mesure la dispersion.
    Pour les films, elle vaut $9 - 0 = 9$. Elle ne dépend que des deux extrêmes : sans l'élève qui a vu 9 films, elle tomberait à 3.
    Avec des températures allant de $-5$ °C à 8 °C, elle vaut $8 - (-5) = 13$ °C. À l'inverse, le maximum et l'étendue redonnent le minimum : $8 - 13 = -5$.
  mood: warning
  tutor: |
    Dans un tableau, reste sur la ligne des valeurs. Dans un diagramme en barres, mesure la largeur occupée sur l'axe horizontal, pas l'écart entre les hauteurs.
- id: comparer
  kind: example
  title: Comparer deux séries
  body: |
    Voici cinq temps de trajet, en minutes, en bus et à vélo. Quel moyen choisir ?
    | Bus | 10 | 11 | 12 | 14 | 33 |
    | Vélo | 14 | 15 | 16 | 17 | 18 |
  steps:
    - |
      Les deux sommes valent 80 : la moyenne est de 16 min dans les deux cas.
    - |
      La médiane est 12 min en bus, contre 16 min à vélo. Le bus est le plus souvent plus rapide.
    - |
      L'étendue est 23 min en bus, contre 4 min à vélo. Le vélo est bien plus régulier : c'est lui qu'il faut prendre un jour d'examen.
  mood: thinking
  tutor: |
    Un seul embouteillage a tiré la moyenne du bus vers le haut, sans déranger sa médiane. Un indicateur ne raconte jamais toute l'histoire.
- id: reunir
  kind: method
  title: Réunir deux groupes
  keywords: [moyenne de moyennes]
  body: |
    Dans un club, 10 adultes ont 40 ans en moyenne, et 30 jeunes ont 12 ans en moyenne. Quel est l'âge moyen du club ?
  steps:
    - |
      Retrouve la somme de chaque groupe : $10 \times 40 = 400$ et $30 \times 12 = 360$.
    - |
      Additionne les sommes, puis les effectifs : 760 ans pour 40 personnes.
    - |
      Divise : $760 \div 40 = 19$. L'âge moyen est 19 ans.
    - |
      **Pour retrouver la moyenne d'un groupe**, soustrais les sommes. Le club totalise $40 \times 19 = 760$ ans et les adultes 400 ans : les jeunes ont $(760 - 400) \div 30 = 12$ ans en moyenne.
  mood: warning
  tutor: |
    La moyenne de 40 et de 12 donnerait 26 ans. Mais les jeunes sont trois fois plus nombreux sur la balançoire : elle penche de leur côté.
- id: histogramme
  kind: diagram
  title: Classes et histogramme
  keywords: [amplitude, classe médiane]
  body: |
    Quand les valeurs sont très variées, on les regroupe en **classes** de même amplitude. Ici, la classe « de 150 à 160 » contient les tailles d'au moins 150 cm et strictement inférieures à 160 cm.
    Pour tracer l'**histogramme**, on gradue l'axe horizontal avec les bornes, puis on élève sur chaque classe un rectangle dont la hauteur est proportionnelle à l'effectif.
    On lit que $9 + 3 = 12$ élèves sur 30 mesurent au moins 170 cm.
    Les effectifs cumulés sont 2, 7, 18, 27 et 30. Les tailles de rangs 15 et 16 sont donc dans la classe « de 160 à 170 » : elle contient la **médiane**.
  figure: tailles
  tutor: |
    Les rectangles se touchent, car il n'y a pas de trou entre les tailles. En échange de cette vue d'ensemble, tu perds le détail : impossible de retrouver la taille du plus grand.
- id: tableur
  kind: definition
  title: Avec un tableur
  keywords: [Excel, Calc, formule, cellule]
  body: |
    Une formule commence par `=`. L'écriture `B2:E2` désigne toutes les cellules de B2 à E2.
    - `=SOMME(B2:E2)` les additionne.
    - `=MOYENNE(B2:E2)` et `=MEDIANE(B2:E2)` donnent leur moyenne et leur médiane.
    - `=MAX(B2:E2)-MIN(B2:E2)` donne leur étendue.
    Quand on recopie une formule vers la droite, ses lettres de colonne avancent : `=B1*B2` devient `=C1*C2`.
    **Avec des effectifs.** Les nombres de films sont de B1 à F1, et leurs effectifs de B2 à F2. On calcule leurs produits en ligne 3. La moyenne est alors `=SOMME(B3:F3)/SOMME(B2:F2)`, soit $49 \div 25 = 1,96$.
  tutor: |
    Le tableur obéit sans réfléchir. Si tu lui demandes la moyenne d'une ligne d'effectifs, il te la donnera, même si elle ne veut rien dire.
