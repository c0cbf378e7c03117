calculator: true
questions:
  - id: compter-aretes
    section: pyramide
    prompt: |
      La base d'une pyramide est un hexagone, c'est-à-dire un polygone à six côtés. Combien cette pyramide a-t-elle d'arêtes ?
    right: $12$
    wrong:
      - choice: $6$
        mistake: |
          Tu n'as compté qu'une sorte d'arêtes : il y a celles de la base et celles qui montent au sommet.
      - choice: $7$
        mistake: |
          C'est le nombre de faces, ou de sommets, de cette pyramide.
      - choice: $18$
        mistake: |
          C'est le nombre d'arêtes d'un prisme, qui a deux bases.
    explanation: |
      Six arêtes forment le tour de la base, et six autres montent jusqu'au sommet. Cela fait douze arêtes.
    check: 6 + 6
  - id: nommer-generatrice
    section: cone
    prompt: |
      Sur ce cône de révolution, quel segment est une génératrice ?
    figure: q-cone
    right: $[TN]$
    wrong:
      - choice: $[TI]$
        mistake: |
          Ce segment joint le sommet au centre de la base : c'est la hauteur.
      - choice: $[IN]$
        mistake: |
          C'est un rayon de la base. Une génératrice part du sommet.
      - choice: $[MN]$
        mistake: |
          Ce segment traverse la base en passant par son centre : c'est un diamètre.
    explanation: |
      Une génératrice joint le sommet du cône à un point du cercle de base. C'est le cas de $[TN]$.
    unchecked: read on the figure
  - id: choisir-patron
    section: patron-pyramide
    prompt: |
      Laquelle de ces figures est un patron de pyramide ?
    figure: q-patrons
    right: La figure 3
    wrong:
      - choice: La figure 1
        mistake: |
          Tu as choisi le patron d'un prisme droit : ses faces latérales sont des rectangles.
      - choice: La figure 2
        mistake: |
          Tu as reconnu une base carrée, mais il n'y a que trois triangles : une face manque.
      - choice: La figure 4
        mistake: |
          Tu as confondu pyramide et cône : ici, la base est un disque.
    explanation: |
      La figure 3 a une base triangulaire, avec un triangle sur chacun de ses côtés. Elle se replie en un tétraèdre, qui est une pyramide.
    unchecked: read on the figure
  - id: du-cylindre-au-cone
    section: volume
    prompt: |
      Un cylindre contient 72 cL. Quelle est la contenance d'un cône de même base et de même hauteur ?
    right: 24 cL
    wrong:
      - choice: 36 cL
        mistake: |
          Tu as divisé par 2, comme pour l'aire d'un triangle. Pour ce volume, on divise par 3.
      - choice: 216 cL
        mistake: |
          Tu as multiplié par 3, mais c'est le cône qui est le plus petit.
      - choice: 48 cL
        mistake: |
          Tu as retiré un tiers. Le cône contient seulement un tiers du cylindre.
    explanation: |
      Un cône contient trois fois moins que le cylindre de même base et de même hauteur : $72 \div 3 = 24$ cL.
    check: 72/3
  - id: pyramide-carree
    section: volume-pyramide
    prompt: |
      Une pyramide de 12 cm de haut a pour base un carré de 5 cm de côté. Quel est son volume ?
    right: 100 cm³
    wrong:
      - choice: 300 cm³
        mistake: |
          Tu as oublié de diviser par 3 : c'est le volume d'un pavé droit.
      - choice: 20 cm³
        mistake: |
          Tu as utilisé le côté du carré à la place de son aire.
      - choice: 80 cm³
        mistake: |
          Tu as utilisé le périmètre de la base, 20 cm, à la place de son aire.
    explanation: |
      L'aire de la base vaut 25 cm². On multiplie par 12, puis on divise par 3 : le volume est 100 cm³.
    check: 5^2 \times 12 / 3
  - id: lire-sommet
    section: reperage
    prompt: |
      Dans ce repère d'origine $A$, le point $G$ a pour coordonnées $(6 ; 3 ; 4)$. Quelles sont celles du point $F$ ?
    figure: q-pave
    right: $(6 ; 0 ; 4)$
    wrong:
      - choice: $(6 ; 4 ; 0)$
        mistake: |
          Tu as mis l'altitude en deuxième position. Elle s'écrit en dernier.
      - choice: $(0 ; 3 ; 4)$
        mistake: |
          Tu as suivi l'axe $y$ au lieu de l'axe $x$ : ce sont les coordonnées de $H$.
      - choice: $(6 ; 3 ; 0)$
        mistake: |
          Ce point a une altitude nulle : c'est $C$, sur la face du dessous.
    explanation: |
      Depuis $A$, on avance de 6 selon l'axe $x$, on ne bouge pas selon l'axe $y$, puis on monte de 4. Les coordonnées de $F$ sont $(6 ; 0 ; 4)$.
    unchecked: read on the figure
  - id: cone-diametre
    section: volume-cone
    prompt: |
      Un cône a un diamètre de 6 cm et une hauteur de 7 cm. Quel est son volume exact ?
    right: $21\pi$ cm³
    wrong:
      - choice: $84\pi$ cm³
        mistake: |
          Tu as mis le diamètre à la place du rayon.
      - choice: $63\pi$ cm³
        mistake: |
          Sans la division par 3, tu obtiens le volume d'un cylindre.
      - choice: $14\pi$ cm³
        mistake: |
          Tu as pris $2 \times 3$ au lieu de $3^2$ dans l'aire de la base.
    explanation: |
      Le rayon mesure 3 cm, donc l'aire de la base, en cm², vaut $9 \times \pi$. On multiplie par 7, puis on divise par 3. Le volume, en cm³, vaut $21 \times \pi$.
    check: \pi \times (6/2)^2 \times 7 / 3
  - id: angle-secteur
    section: patron-cone
    prompt: |
      Un cône a un rayon de 3 cm et des génératrices de 12 cm. Sur son patron, quel est l'angle du secteur de disque ?
    right: $90°$
    wrong:
      - choice: $180°$
        mistake: |
          Tu as comparé le diamètre de la base au rayon du secteur. Il faut comparer les deux rayons.
      - choice: $45°$
        mistake: |
          Tu as pris le quart de $180°$, alors qu'un tour complet mesure $360°$.
      - choice: $270°$
        mistake: |
          C'est l'angle de la partie du disque que l'on enlève.
    explanation: |
      Le cercle de base est quatre fois plus court qu'un cercle de rayon 12 cm. Le secteur est donc un quart de disque : son angle mesure $90°$.
    check: 360 \times 3 / 12
  - id: hauteur-ou-arete
    section: trouver-hauteur
    prompt: |
      La base de cette pyramide est un rectangle de 8 cm sur 6 cm. On a $SA = 13$ cm et $SO = 12$ cm. Calcule son volume.
    figure: q-arete
    right: 192 cm³
    wrong:
      - choice: 208 cm³
        mistake: |
          Tu as pris l'arête latérale $[SA]$ pour la hauteur.
      - choice: 576 cm³
        mistake: |
          La hauteur est la bonne, mais il manque la division par 3.
      - choice: 96 cm³
        mistake: |
          Tu as divisé l'aire de la base par 2, alors que c'est un rectangle.
    explanation: |
      La hauteur est $[SO]$, perpendiculaire à la base. L'aire de la base vaut 48 cm². On calcule $48 \times 12 \div 3$ : le volume vaut 192 cm³.
    check: 8 \times 6 \times 12 / 3
  - id: retrouver-hauteur
    section: volume-pyramide
    prompt: |
      Une pyramide a un volume de 90 cm³ et une base de 15 cm². Quelle est sa hauteur ?
    right: 18 cm
    wrong:
      - choice: 6 cm
        mistake: |
          Tu as calculé la hauteur d'un prisme. Pour le même volume, une pyramide doit être trois fois plus haute.
      - choice: 2 cm
        mistake: |
          Tu as divisé par 3, alors qu'il faut multiplier pour remonter à la hauteur.
      - choice: 450 cm
        mistake: |
          Tu as appliqué la formule en mettant le volume à la place de la hauteur.
    explanation: |
      L'aire de la base multipliée par la hauteur donne le triple du volume, soit 270. La hauteur est donc $270 \div 15 = 18$ cm.
    check:
      solve: 15x/3 = 90
