- id: pyramide
  kind: definition
  title: La pyramide
  keywords: [tétraèdre, arêtes, faces, perspective cavalière]
  body: |
    Une **pyramide** est un solide dont une face, la **base**, est un polygone. Ses autres faces, les **faces latérales**, sont des triangles qui ont un point commun : le **sommet** de la pyramide.
    Sa **hauteur** est le segment qui joint le sommet au plan de la base, perpendiculairement à ce plan. Le mot désigne aussi la longueur de ce segment.
    Une pyramide est **régulière** si sa base a tous ses côtés égaux et tous ses angles égaux, comme un carré, et si sa hauteur passe par le centre de la base. Ses **arêtes latérales** ont alors la même longueur.
    Une pyramide à base triangulaire s'appelle un **tétraèdre**.
    Avec une base à 7 côtés, il y a 7 arêtes de base et 7 arêtes latérales, soit 14 arêtes, et $7 + 1 = 8$ faces.
    En perspective cavalière, les arêtes cachées sont en pointillés et une base carrée posée à plat est dessinée comme un parallélogramme.
  figure: pyramide
  tutor: |
    Accroche un fil à plomb sous la pointe et laisse-le pendre jusqu'au sol : voilà la hauteur. Les arêtes latérales, ici, sont les toboggans qui descendent vers les coins.
- id: cone
  kind: definition
  title: Le cône de révolution
  keywords: [génératrice]
  body: |
    Un **cône de révolution** est le solide obtenu en faisant tourner un triangle rectangle autour d'un côté de son angle droit.
    - Sa **base** est un disque, dessiné comme un ovale en perspective.
    - Sa **hauteur** $[SO]$ joint le sommet au centre de la base. Elle est perpendiculaire à la base.
    - Un segment comme $[SA]$, qui joint le sommet à un point du cercle de base, est une **génératrice**.
  figure: cone
  mood: thinking
  tutor: |
    Pose ton équerre debout et fais-la tourner comme une toupie. Le côté qui reste en place est la hauteur, celui qui balaie la table est le rayon.
- id: patron-pyramide
  kind: diagram
  title: Un patron de pyramide
  body: |
    Un **patron** est un dessin à plat, en vraie grandeur, qui permet de fabriquer un solide par pliage.
    Le patron d'une pyramide comprend sa base et **un triangle pour chaque côté de la base**. Deux segments qui se collent l'un à l'autre ont la même longueur.
    Pour la pyramide régulière ci-dessous, on trace un carré de 4 cm de côté. Sur chaque côté, on construit au compas un triangle isocèle dont les deux autres côtés mesurent 5 cm.
  figure: patron-pyramide
  tutor: |
    C'est une fleur qui s'ouvre : un cœur, et un pétale par côté. Si tu vois plusieurs rectangles côte à côte, méfie-toi, tu tiens sans doute un prisme.
- id: patron-cone
  kind: method
  title: Construire un patron de cône
  body: |
    Le patron d'un cône est formé du disque de base et d'un **secteur de disque**, dont le rayon est la longueur d'une génératrice.
    Construisons celui d'un cône de rayon 2 cm, dont les génératrices mesurent 6 cm.
  figure: patron-cone
  steps:
    - |
      L'arc du secteur s'enroule autour de la base. Sa longueur est donc $2 \times \pi \times 2 = 4\pi$ cm.
    - |
      Un cercle complet de rayon 6 cm mesure $2 \times \pi \times 6 = 12\pi$ cm. L'arc en représente le tiers.
    - |
      L'angle du secteur est proportionnel à la longueur de l'arc : il mesure $360° \div 3 = 120°$.
    - |
      Trace un secteur de rayon 6 cm et d'angle $120°$, puis un disque de rayon 2 cm qui touche son arc.
    - |
      Dans l'autre sens, l'angle donne le rayon de la base. Un secteur de rayon 10 cm et d'angle $144°$ a un arc de $\frac{144}{360} \times 20\pi = 8\pi$ cm. C'est le tour d'un disque de rayon 4 cm.
  mood: thinking
  tutor: |
    Découpe un chapeau pointu du bord jusqu'à la pointe et aplatis-le. Surprise : tu n'obtiens pas un triangle, mais un éventail !
- id: volume
  kind: diagram
  title: Le volume, un tiers de prisme ou de cylindre
  body: |
    On note $B$ l'aire de la base et $h$ la hauteur. Le volume d'un prisme droit ou d'un cylindre est $B \times h$.
    Celui d'une **pyramide** ou d'un **cône** de même base et de même hauteur est trois fois plus petit :
    $$V = \frac{B \times h}{3}$$
    Pour un cône de rayon $r$, la base a pour aire $\pi \times r^2$, donc :
    $$V = \frac{\pi \times r^2 \times h}{3}$$
    Avec des longueurs en cm, le volume est en cm³. Rappel : 1 dm³ = 1 L et 1 cm³ = 1 mL.
    Pour un solide composé, on additionne les volumes. Une tour de 10 m est un pavé de 6 m de haut, coiffé d'une pyramide de même base, d'aire 9 m². La pyramide a une hauteur de $10 - 6 = 4$ m, d'où $V = 9 \times 6 + \frac{9 \times 4}{3} = 66$ m³.
  figure: un-tiers
  mood: warning
  tutor: |
    Remplis le cône d'eau et vide-le dans le cylindre : il faut trois voyages pour arriver à ras bord. Alors, dès que c'est pointu, n'oublie pas de diviser par 3 !
- id: volume-pyramide
  kind: method
  title: Calculer le volume d'une pyramide
  body: |
    La pyramide $SABC$ a pour base le triangle $ABC$, rectangle en $B$, avec $AB = 6$ cm et $BC = 5$ cm. Sa hauteur $[SA]$ mesure 7 cm.
  figure: methode-pyramide
  steps:
    - |
      Repère la base et la hauteur, et vérifie que les longueurs sont dans la même unité.
    - |
      Calcule l'aire de la base. Ici, c'est un triangle rectangle : $\frac{6 \times 5}{2} = 15$ cm².
    - |
      Multiplie par la hauteur et divise par 3.
      $$V = \frac{15 \times 7}{3} = 35$$
    - |
      Conclus avec une unité de volume : « Le volume de la pyramide est 35 cm³. »
    - |
      Pour retrouver une hauteur, remonte la formule. Avec un volume de 56 cm³ et une base de 21 cm², on a $21 \times h = 3 \times 56 = 168$, donc $h = 8$ cm.
  tutor: |
    Deux divisions, deux raisons : par 2 parce que la base est un triangle, par 3 parce que le solide est une pyramide. L'une ne remplace pas l'autre.
- id: volume-cone
  kind: example
  title: La contenance d'un cornet
  keywords: [volume d'un cône]
  body: |
    Un cornet de frites est un cône de 10 cm de diamètre et de 18 cm de hauteur. Calculons son volume exact, puis son arrondi au cm³.
  figure: cornet
  steps:
    - |
      Le rayon est la moitié du diamètre : $r = 10 \div 2 = 5$ cm.
    - |
      L'aire de la base est $\pi \times 5^2 = 25\pi$ cm².
    - |
      On en déduit le volume exact, en cm³ :
      $$V = \frac{25\pi \times 18}{3} = 150\pi$$
    - |
      La calculatrice donne $150\pi \approx 471$. Le cornet a un volume d'environ 471 cm³, soit un peu moins d'un demi-litre.
  mood: warning
  tutor: |
    Entoure le mot « diamètre » dès que tu le lis. Si tu le mets à la place du rayon, tu sers quatre fois trop de frites !
- id: trouver-hauteur
  kind: example
  title: Quand la hauteur n'est pas donnée
  body: |
    Un cône de sommet $S$ a pour base un disque de centre $O$ et de rayon $OA = 8$ cm. Sa génératrice $[SA]$ mesure 17 cm. Calculons son volume, arrondi au cm³.
  figure: generatrice
  steps:
    - |
      La hauteur est $[SO]$. Elle est perpendiculaire à la base, donc le triangle $SOA$ est rectangle en $O$.
    - |
      D'après le théorème de Pythagore, $SO^2 = 17^2 - 8^2 = 225$. Donc $SO = 15$ cm.
    - |
      $$V = \frac{\pi \times 8^2 \times 15}{3} = 320\pi \approx 1005$$
      Le volume est d'environ 1005 cm³.
    - |
      Dans une pyramide régulière à base carrée, on fait de même avec le triangle formé par la hauteur, une arête latérale et une **demi-diagonale** de la base. Si la diagonale mesure 14 cm et l'arête latérale 25 cm, alors $h^2 = 25^2 - 7^2 = 576$, donc $h = 24$ cm.
  mood: warning
  tutor: |
    Pour te mesurer, tu gardes le dos droit, sans te pencher. C'est pareil ici : une génératrice ou une arête en pente est plus longue que la hauteur. C'est la hauteur qui entre dans la formule du volume.
- id: reperage
  kind: definition
  title: Se repérer dans un pavé droit
  keywords: [abscisse, ordonnée, altitude, coordonnées dans l'espace]
  body: |
    On choisit un sommet du pavé comme **origine**, et les trois arêtes qui en partent portent trois axes gradués.
    Tout point est alors repéré par trois **coordonnées**, toujours dans cet ordre :
    - son **abscisse**, lue sur l'axe $x$ ;
    - son **ordonnée**, lue sur l'axe $y$ ;
    - son **altitude**, lue sur l'axe $z$.
    Sur la figure, l'origine est $A(0 ; 0 ; 0)$. On lit $B(5 ; 0 ; 0)$, $D(0 ; 4 ; 0)$, $E(0 ; 0 ; 3)$ et $G(5 ; 4 ; 3)$.
    Parallèlement à un axe, une longueur s'obtient par une soustraction. Du point $(2 ; 1 ; 1)$ au point $(2 ; 1 ; 3)$, on monte de $3 - 1 = 2$ unités.
  figure: repere
  tutor: |
    Pense à un drone dans une salle. Deux nombres disent au-dessus de quel carreau il vole, le troisième dit à quelle hauteur. Posé au sol, son altitude vaut 0.
- id: lire-coordonnees
  kind: method
  title: Lire les coordonnées d'un point
  body: |
    Dans le même pavé, cherchons les coordonnées du milieu $M$ de l'arête $[FG]$. On va de l'origine jusqu'à $M$ en suivant les directions des axes.
  figure: trajet
  steps:
    - |
      Avance le long de l'axe $x$, de $A$ à $B$ : l'abscisse est 5.
    - |
      Avance parallèlement à l'axe $y$, jusque sous le point $M$ : l'ordonnée est la moitié de 4, soit 2.
    - |
      Monte parallèlement à l'axe $z$ : l'altitude est 3.
    - |
      Écris les trois nombres dans l'ordre : $M(5 ; 2 ; 3)$. Pour placer un point, suis le même trajet.
    - |
      Pour le centre d'une face, arrête-toi à mi-chemin dans deux directions. Celui de la face du dessus est $(2,5 ; 2 ; 3)$.
  mood: warning
  tutor: |
    D'abord le couloir, ensuite l'allée, et l'ascenseur en dernier. Regarde bien le nom des axes avant de partir : ils ne sont pas disposés pareil dans tous les livres.
