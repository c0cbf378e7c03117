- id: frequences
  kind: definition
  title: Effectifs et fréquences
  body: |
    On demande à 20 élèves combien de livres ils ont lus cet été. Leurs réponses forment une **série statistique**.
    | Livres lus | 0 | 1 | 2 | 5 |
    | Effectif | 3 | 8 | 7 | 2 |
    L'**effectif** d'une valeur est le nombre de fois où elle apparaît. L'**effectif total** est le nombre de données : ici, 20.
    La **fréquence** d'une valeur est le quotient de son effectif par l'effectif total. La fréquence de la valeur 2 est $\frac{7}{20} = 0,35$, soit 35 %. Pour « au moins 2 livres », on réunit deux effectifs : $\frac{7 + 2}{20} = 0,45$, soit 45 %.
    Une fréquence est comprise entre 0 et 1. La somme de toutes les fréquences vaut 1, soit 100 %.
  tutor: |
    Je lis chaque colonne comme une phrase : « 8 élèves ont lu 1 livre. » Ainsi, je ne mélange jamais ce qu'on a répondu et combien de personnes l'ont répondu.
- id: moyenne-ponderee
  kind: method
  title: Calculer une moyenne avec des effectifs
  keywords: [moyenne pondérée, coefficients]
  body: |
    La **moyenne** d'une série est la somme de toutes les données divisée par l'effectif total. Quand on la calcule à l'aide des effectifs, on parle de **moyenne pondérée**.
    Reprenons la série des livres lus.
    | Livres lus | 0 | 1 | 2 | 5 |
    | Effectif | 3 | 8 | 7 | 2 |
  steps:
    - |
      Multiplie chaque valeur par son effectif, puis additionne.
      $$0 \times 3 + 1 \times 8 + 2 \times 7 + 5 \times 2 = 32$$
    - |
      Calcule l'effectif total : $3 + 8 + 7 + 2 = 20$.
    - |
      Divise : $\frac{32}{20} = 1,6$.
    - |
      Conclus : « Ces élèves ont lu en moyenne 1,6 livre. » Contrôle que le résultat est entre la plus petite et la plus grande valeur.
    - |
      Une moyenne redonne le total : $1,6 \times 20 = 32$ livres. Si 5 autres élèves ont lu en moyenne 3,6 livres, soit 18 livres, la moyenne des 25 élèves est $\frac{32 + 18}{25} = 2$.
  mood: warning
  tutor: |
    Additionner 0, 1, 2 et 5, puis diviser par 4 ? Ce serait n'écouter que quatre élèves. Ils sont vingt ! Chaque valeur compte autant de fois que son effectif.
- id: moyenne-diagramme
  kind: example
  title: Une moyenne à partir d'un diagramme
  keywords: [diagramme en bâtons, diagramme en barres]
  body: |
    Le diagramme donne les âges des membres d'un club de théâtre. Quel est leur âge moyen ?
  figure: ages-theatre
  steps:
    - |
      La hauteur des barres donne les effectifs : 5 membres ont 12 ans, 9 ont 13 ans, 7 ont 14 ans et 4 ont 15 ans.
    - |
      L'effectif total est $5 + 9 + 7 + 4 = 25$.
    - |
      La somme des âges est $12 \times 5 + 13 \times 9 + 14 \times 7 + 15 \times 4 = 335$.
    - |
      L'âge moyen est $\frac{335}{25} = 13,4$ ans.
    - |
      Le professeur se joint au groupe, et l'âge moyen passe à 14 ans. La somme des 26 âges vaut alors $14 \times 26 = 364$ : il a $364 - 335 = 29$ ans.
  tutor: |
    Personne n'a répondu « 13,4 ans », et ce n'est pas grave. La moyenne, c'est la part de chacun si l'on met tout en commun avant de partager équitablement.
- id: mediane
  kind: definition
  title: La médiane
  body: |
    Quand les données sont **rangées dans l'ordre croissant**, la **médiane** partage la série en deux groupes de même effectif.
    - Si l'effectif total est impair, c'est la donnée du milieu.
    - S'il est pair, on prend la moyenne des deux données du milieu.
    **Interprétation.** Au moins la moitié des données sont inférieures ou égales à la médiane, et au moins la moitié lui sont supérieures ou égales.
    La série de sept nombres ci-dessous a pour médiane 9.
  figure: rang-du-milieu
  tutor: |
    Imagine ta classe en file, du plus petit au plus grand. La taille médiane est celle de l'élève qui a autant de monde devant lui que derrière lui.
- id: trouver-mediane
  kind: method
  title: Déterminer une médiane
  body: |
    Voici les durées, en minutes, de huit trajets : 18 ; 7 ; 25 ; 30 ; 10 ; 12 ; 15 ; 10.
  steps:
    - |
      Range toutes les données dans l'ordre croissant, en gardant les répétitions : 7 ; 10 ; 10 ; **12** ; **15** ; 18 ; 25 ; 30.
    - |
      Compte-les. Il y en a 8, soit deux groupes de 4 : les données du milieu sont la 4e et la 5e. Avec 9 données, tu prendrais simplement la 5e.
    - |
      Calcule leur moyenne : $\frac{12 + 15}{2} = 13,5$.
    - |
      Interprète : « La durée médiane est de 13,5 min. Au moins la moitié des trajets durent 13,5 min ou moins. »
    - |
      Avec un tableau, additionne les effectifs jusqu'à atteindre le rang du milieu.
      | Durée (min) | 5 | 10 | 20 | 30 |
      | Effectif | 6 | 4 | 3 | 2 |
      Sur 15 données, la médiane est la 8e. Les 6 premières valent 5 et les 4 suivantes valent 10 : la médiane est 10 min.
  mood: warning
  tutor: |
    Range d'abord ! Dans la liste de départ, 30 et 10 sont au milieu par pur hasard. Barre chaque nombre quand tu le recopies, pour n'en perdre aucun.
- id: moyenne-ou-mediane
  kind: example
  title: Moyenne ou médiane ?
  body: |
    Cinq amis comptent leurs économies : 10 €, 15 €, 20 €, 25 € et 130 €. Quel nombre résume le mieux cette série ?
  figure: economies
  steps:
    - |
      La moyenne est $\frac{10 + 15 + 20 + 25 + 130}{5} = 40$ euros. Pourtant, quatre amis sur cinq ont moins de 40 €.
    - |
      La série est déjà rangée. La médiane est la 3e donnée : 20 €. Elle décrit mieux ce que possèdent la plupart d'entre eux.
    - |
      Remplaçons 130 € par 30 €. La moyenne tombe à 20 €, alors que la médiane ne bouge pas.
    - |
      La moyenne est sensible aux valeurs extrêmes. La médiane l'est très peu.
  mood: warning
  tutor: |
    Leurs noms se ressemblent, mais pas leurs métiers. La moyenne répond à « combien chacun, si l'on partage ? ». La médiane répond à « combien pour celui du milieu ? ».
- id: lire-circulaire
  kind: diagram
  title: Lire un diagramme circulaire
  keywords: [camembert]
  body: |
    Dans un **diagramme circulaire**, les angles des secteurs sont **proportionnels** aux effectifs. Le disque entier, 360°, représente l'effectif total.
    Ce diagramme montre comment 240 élèves viennent au collège. Le secteur « Vélo » mesure 54°.
    Sa fréquence est $\frac{54}{360} = 0,15$, soit 15 %. Son effectif est donc $0,15 \times 240 = 36$ élèves.
    Un seul secteur permet de retrouver le total : si 54° représentent 36 élèves, alors 360° en représentent $\frac{36 \times 360}{54} = 240$.
  figure: transports
  mood: thinking
  tutor: |
    Pense à une tarte : la moitié fait 180°, le quart 90° et le dixième 36°. Une part de 25 % mesure donc 90°, pas 25° !
- id: construire-circulaire
  kind: method
  title: Construire un diagramme circulaire
  keywords: [camembert]
  body: |
    Un refuge accueille 20 chats, 14 chiens et 6 lapins. Représentons cette répartition.
  steps:
    - |
      Calcule l'effectif total : $20 + 14 + 6 = 40$.
    - |
      Multiplie chaque fréquence par 360°. Pour les chiens : $\frac{14}{40} \times 360 = 126$ degrés.
      | Animal | Chats | Chiens | Lapins |
      | Effectif | 20 | 14 | 6 |
      | Angle | 180° | 126° | 54° |
    - |
      Vérifie la somme des angles : $180 + 126 + 54 = 360$.
    - |
      Trace un cercle et un rayon. Reporte les angles au rapporteur, chacun à partir du dernier rayon tracé. Ajoute un titre et une légende.
      ![](refuge)
  tutor: |
    Mon raccourci : je cherche l'angle d'un seul animal. Ici, $360 \div 40 = 9$, donc chaque pensionnaire a droit à 9°. Il ne reste qu'à multiplier.
- id: tableur
  kind: definition
  title: Lire une formule de tableur
  keywords: [Excel, cellule, feuille de calcul]
  body: |
    Dans un tableur, une **cellule** est repérée par sa colonne et sa ligne : `B2` est dans la colonne B, à la ligne 2. Une **formule** commence toujours par `=`. On multiplie avec `*` et on divise avec `/`.
    L'écriture `B2:B5` désigne **toutes** les cellules de `B2` à `B5`. Dans la feuille ci-dessous :
    - `=SOMME(B2:B5)` additionne les quatre nombres et affiche 60 ;
    - `=MOYENNE(B2:B5)` affiche 15 ;
    - `=MEDIANE(B2:B5)` affiche 13 ;
    - `=B2/B6` affiche 0,2 : c'est la part des entrées du lundi dans le total.
  figure: feuille-entrees
  tutor: |
    Ici, les deux-points ne divisent rien : lis-les « jusqu'à ». Et le tableur respecte les priorités, comme toi : `=B2+B3/2` ne divise que `B3`.
