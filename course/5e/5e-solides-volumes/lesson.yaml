- id: prisme
  kind: definition
  title: Le prisme droit
  keywords: [faces, arêtes, sommets]
  body: |
    Un **prisme droit** est un solide qui a :
    - deux **bases** : des faces parallèles, en forme de polygones superposables ;
    - des **faces latérales** rectangulaires, une pour chaque côté d'une base.
    Les arêtes qui relient les deux bases ont toutes la même longueur : c'est la **hauteur** du prisme.
    Avec des bases à 7 côtés, on compte $7 + 2 = 9$ faces, $2 \times 7 = 14$ sommets et $3 \times 7 = 21$ arêtes : 7 par base, et 7 entre les deux.
    Le **pavé droit** est un prisme droit à bases rectangulaires. Le **cube** est un pavé dont les six faces sont des carrés.
  figure: prismes
  mood: warning
  tutor: |
    La base n'est pas toujours la face du dessous ! Une tente repose sur un rectangle, mais ses bases sont ses deux triangles. Couché ou debout, c'est le même prisme.
- id: perspective
  kind: diagram
  title: Lire une perspective cavalière
  body: |
    En **perspective cavalière** :
    - les arêtes cachées sont en pointillés ;
    - des arêtes parallèles et de même longueur le restent sur le dessin ;
    - les faces avant et arrière gardent leur forme ;
    - les arêtes qui partent vers l'arrière sont obliques et raccourcies.
    Sur ce pavé, la face $BCGF$ est dessinée comme un parallélogramme. En réalité, c'est un rectangle, et $\widehat{ABC}$ est droit.
  figure: perspective
  mood: thinking
  tutor: |
    Un dessin plat doit tricher pour montrer du relief. Ne mesure pas dessus : imagine plutôt la boîte dans tes mains.
- id: patron
  kind: method
  title: Tracer le patron d'un prisme
  body: |
    Un **patron** est une figure plane, d'un seul morceau, qui donne le solide par pliage. Chaque face y apparaît une fois, en vraie grandeur.
    Prenons un prisme de hauteur 6 cm dont les bases sont des triangles de côtés 3 cm, 4 cm et 5 cm.
  figure: patron
  steps:
    - |
      Trace côte à côte un rectangle par côté de la base : 3 cm, 4 cm et 5 cm de large, sur 6 cm de haut.
    - |
      Construis une base au-dessus de cette bande, et l'autre en dessous.
    - |
      Vérifie que les côtés qui se colleront ensemble ont la même longueur.
    - |
      **Pour lire un patron**, cherche d'abord les deux bases. Deux rectangles de 4 cm sur 3 cm, de part et d'autre d'une bande haute de 6 cm, donnent un pavé de 4 cm sur 3 cm sur 6 cm.
  tutor: |
    Plie dans ta tête : la bande fait les murs. Il faut un plancher d'un côté et un toit de l'autre, pas deux toits !
- id: cylindre
  kind: diagram
  title: Le cylindre et son patron
  body: |
    Un **cylindre de révolution** s'obtient en faisant tourner un rectangle autour d'un de ses côtés. Il a pour bases deux disques parallèles de même rayon $r$. Sa hauteur $h$ est la distance entre leurs centres. En perspective, les disques sont souvent dessinés ovales.
    Son patron est formé des deux disques et d'un rectangle. Un côté du rectangle est la hauteur. L'autre est le **périmètre** d'une base : $2 \times \pi \times r$.
    Pour un rayon de 2 cm, ce côté mesure $2 \times \pi \times 2 \approx 12,6$ cm.
  figure: cylindre
  tutor: |
    Décolle l'étiquette d'une boîte de conserve : c'est un rectangle, juste assez long pour faire le tour du couvercle.
- id: volume-prisme
  kind: definition
  title: Volume du pavé et du prisme droit
  keywords: [volume du cube, parallélépipède rectangle]
  body: |
    Le **volume** mesure la place qu'occupe un solide. Un cube de 1 cm d'arête a un volume de 1 cm³.
    - **Pavé droit** de longueur $L$, de largeur $\ell$ et de hauteur $h$ : $V = L \times \ell \times h$.
    - **Cube** d'arête $c$ : $V = c \times c \times c = c^3$.
    - **Prisme droit** de hauteur $h$, dont une base a pour aire $B$ : $V = B \times h$.
    Par exemple, un pavé de 6 cm sur 2 cm sur 3 cm a un volume de $6 \times 2 \times 3 = 36$ cm³.
  tutor: |
    Pense à des lasagnes. L'aire de la base te dit ce que contient une couche, et la hauteur compte les couches.
- id: calculer
  kind: method
  title: Calculer le volume d'un prisme
  body: |
    Cette cale de porte est un prisme droit. Avant de calculer, on vérifie que toutes les longueurs sont dans la même unité.
  figure: cale
  steps:
    - |
      Repère les bases : ce sont les deux triangles rectangles.
    - |
      Calcule l'aire d'une base : $8 \times 3 \div 2 = 12$ cm².
    - |
      Repère la hauteur du prisme, c'est-à-dire la distance entre les bases : 5 cm.
    - |
      Multiplie, puis conclus avec l'unité : $V = 12 \times 5 = 60$ cm³.
    - |
      **Si la base est composée**, découpe-la. Avec un rectangle de 8 cm sur 2 cm sous chaque triangle, son aire serait $16 + 12 = 28$ cm², et le volume $28 \times 5 = 140$ cm³.
  tutor: |
    Il y a deux « hauteurs » ici : celle du triangle et celle du prisme. Calcule l'aire sur une ligne à part, et tu ne les mélangeras pas.
- id: disque
  kind: definition
  title: L'aire d'un disque
  keywords: [aire d'un cercle, pi]
  body: |
    L'aire d'un disque de rayon $r$ est :
    $$\pi \times r \times r = \pi \times r^2$$
    Pour un rayon de 3 cm, elle vaut $\pi \times 3^2 = 9\pi$ cm². C'est la **valeur exacte**. La touche $\pi$ de la calculatrice donne une valeur approchée : $9\pi \approx 28,3$.
    Si l'on y perce un trou de 2 cm de rayon, il reste $9\pi - 4\pi = 5\pi$ cm², soit environ 15,7 cm².
    Un disque entier couvre un peu plus de trois fois le carré construit sur son rayon.
  figure: disque
  mood: warning
  tutor: |
    Attention : $2 \times \pi \times r$ mesure le tour de la pizza, pas sa surface. Pour des centimètres **carrés**, il faut le rayon **au carré**.
- id: volume-cylindre
  kind: example
  title: Le volume d'un cylindre
  body: |
    Comme pour un prisme, on multiplie l'aire de la base par la hauteur.
    $$V = \pi \times r^2 \times h$$
    Calculons, au cm³ près, le volume d'une boîte cylindrique de 8 cm de diamètre et de 11 cm de hauteur.
  figure: boite
  steps:
    - |
      Le rayon est la moitié du diamètre : $8 \div 2 = 4$ cm.
    - |
      L'aire de la base est $\pi \times 4^2 = 16\pi$ cm².
    - |
      Le volume exact est $16\pi \times 11 = 176\pi$ cm³.
    - |
      On arrondit seulement à la fin : $176\pi \approx 553$. La boîte a un volume d'environ 553 cm³.
  tutor: |
    Rayon ou diamètre ? Vérifie toujours. Avec le diamètre dans la formule, ta boîte deviendrait quatre fois trop grosse.
- id: unites
  kind: definition
  title: Volumes et contenances
  keywords: [convertir des volumes, litre, mètre cube, capacité]
  body: |
    Un cube de 1 dm d'arête contient $10 \times 10 \times 10 = 1000$ cubes de 1 cm d'arête. D'une unité de volume à la suivante, plus petite, on multiplie donc par **1000**.
    | Volume | Équivaut à | Contenance |
    | 1 m³ | 1000 dm³ | 1000 L |
    | 1 dm³ | 1000 cm³ | 1 L |
    | 1 cm³ | 1000 mm³ | 1 mL |
    Les unités de contenance vont de 10 en 10 : 1 L = 10 dL = 100 cL = 1000 mL.
    **Exemples.** 0,35 m³ font $0,35 \times 1000 = 350$ dm³, donc 350 L. Et 620 cm³ font $620 \div 1000 = 0,62$ dm³, donc 0,62 L, ou 62 cL.
  mood: warning
  tutor: |
    Ni 10, ni 100 ! Un cube grandit dans trois directions à la fois. Le petit 3 de « cm³ » te rappelle les trois zéros de 1000.
- id: litres
  kind: example
  title: Combien de litres ?
  body: |
    Un bac a la forme d'un pavé droit de 1,2 m de long, 50 cm de large et 40 cm de haut. Combien de litres peut-il contenir ?
  steps:
    - |
      Un litre vaut 1 dm³ : on convertit les longueurs en décimètres.
    - |
      Le bac mesure 12 dm sur 5 dm sur 4 dm.
    - |
      Son volume est $12 \times 5 \times 4 = 240$ dm³.
    - |
      Il peut contenir 240 L.
    - |
      **Et si l'on verse 150 L ?** La hauteur d'eau est le volume divisé par l'aire du fond, $12 \times 5 = 60$ dm². L'eau monte à $150 \div 60 = 2,5$ dm, soit 25 cm.
  tutor: |
    On te demande des litres ? Passe en décimètres dès le départ : le résultat sortira tout prêt.
