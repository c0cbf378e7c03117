compter-aretes:
  - draw: { n: [5, 7, 8] }
    prompt: |
      La base d'une pyramide est un polygone à <<n>> côtés. Combien cette pyramide a-t-elle d'arêtes ?
    right: $<<2 * n>>$
    wrong:
      - choice: $<<n>>$
        mistake: |
          Tu n'as compté qu'une sorte d'arêtes : il y a celles de la base et celles qui montent au sommet.
      - choice: $<<n + 1>>$
        mistake: |
          C'est le nombre de faces, ou de sommets, de cette pyramide.
      - choice: $<<3 * n>>$
        mistake: |
          C'est le nombre d'arêtes d'un prisme, qui a deux bases.
    explanation: |
      Il y a <<n>> arêtes autour de la base, et <<n>> autres montent jusqu'au sommet. Cela fait <<2 * n>> arêtes.
    check: <<n>> + <<n>>
  - draw: { n: [7, 8, 10] }
    prompt: |
      La base d'une pyramide est un polygone à <<n>> côtés. Combien cette pyramide a-t-elle de sommets en tout ?
    right: $<<n + 1>>$
    wrong:
      - choice: $<<n>>$
        mistake: |
          Tu as compté les sommets de la base, en oubliant celui de la pointe.
      - choice: $1$
        mistake: |
          Tu n'as compté que la pointe. Les coins de la base sont aussi des sommets.
      - choice: $5$
        mistake: |
          Tu as pensé à une pyramide à base carrée. Ici, la base a <<n>> côtés.
      - choice: $<<2 * n>>$
        mistake: |
          Tu as compté les arêtes, ou les sommets d'un prisme.
    explanation: |
      La base a <<n>> sommets. On ajoute celui de la pointe : cela fait <<n + 1>> sommets.
    check: <<n>> + 1
nommer-generatrice:
  - cases:
      - { top: R, centre: K, left: E, right: F, flip: 1 }
    prompt: |
      Sur ce cône de révolution, quel segment est la hauteur ?
    drawing: cones
    right: $[RK]$
    wrong:
      - choice: $[RF]$
        mistake: |
          Tu as suivi la surface du cône : ce segment est une génératrice.
      - choice: $[KF]$
        mistake: |
          C'est un rayon de la base. La hauteur part du sommet.
      - choice: $[EF]$
        mistake: |
          Tu as pris le segment placé en haut : c'est un diamètre de la base.
    explanation: |
      La hauteur joint le sommet du cône au centre de sa base, même pointe en bas. C'est $[RK]$.
  - cases:
      - { top: A, centre: C, left: B, right: D, flip: 0 }
    prompt: |
      Sur ce cône de révolution, quel segment est un rayon de la base ?
    drawing: cones
    right: $[CB]$
    wrong:
      - choice: $[DB]$
        mistake: |
          Tu as traversé toute la base : c'est un diamètre.
      - choice: $[AB]$
        mistake: |
          C'est une génératrice : elle part du sommet, et non du centre de la base.
      - choice: $[CA]$
        mistake: |
          Tu as relié le centre au sommet du cône : c'est la hauteur.
    explanation: |
      Un rayon joint le centre de la base à un point de son cercle. C'est le cas de $[CB]$.
choisir-patron:
  - cases:
      - { nets: [square, openPentagon, cone, openTriangle] }
    drawing: patrons
    right: La figure 1
    wrong:
      - choice: La figure 2
        mistake: |
          Tu as compté quatre triangles, mais cette base a cinq côtés : une face manque.
      - choice: La figure 3
        mistake: |
          Tu as confondu pyramide et cône : ici, la base est un disque.
      - choice: La figure 4
        mistake: |
          Tu as pensé à un tétraèdre, mais il lui faut quatre triangles, et non trois.
    explanation: |
      La figure 1 a une base carrée, avec un triangle sur chacun de ses côtés. Elle se replie en une pyramide.
  - cases:
      - { nets: [flat, openHexagon, openTriangle, pentagon] }
    drawing: patrons
    right: La figure 4
    wrong:
      - choice: La figure 1
        mistake: |
          Tu as bien compté les faces, mais ces triangles sont trop courts pour se rejoindre.
      - choice: La figure 2
        mistake: |
          Tu as compté cinq triangles, mais cette base a six côtés : une face manque.
      - choice: La figure 3
        mistake: |
          Tu as cru qu'une pyramide à base triangulaire avait trois faces. Elle en a quatre.
    explanation: |
      La figure 4 a une base à cinq côtés, et cinq triangles assez longs pour se rejoindre au sommet.
du-cylindre-au-cone:
  - draw: { v: [12, 18, 30, 42] }
    prompt: |
      Un cône contient <<v>> cL. Quelle est la contenance d'un cylindre de même base et de même hauteur ?
    right: <<3 * v>> cL
    wrong:
      - choice: <<v / 3>> cL
        mistake: |
          Tu as divisé par 3, mais c'est le cylindre qui est le plus grand.
      - choice: <<2 * v>> cL
        mistake: |
          Tu as doublé, comme pour passer d'un triangle à un rectangle. Ici, il faut tripler.
      - choice: <<v>> cL
        mistake: |
          Tu as gardé la même contenance, mais le cône se rétrécit jusqu'à sa pointe.
    explanation: |
      Un cylindre contient trois fois plus que le cône de même base et de même hauteur : $<<v>> \times 3 = <<3 * v>>$ cL.
    check:
      solve: x/3 = <<v>>
  - draw: { v: [48, 54, 84, 96] }
    prompt: |
      Un cylindre contient <<v>> cL. Quelle est la contenance d'un cône de même base et de même hauteur ?
    right: <<v / 3>> cL
    wrong:
      - choice: <<v / 2>> cL
        mistake: |
          Tu as divisé par 2, comme pour l'aire d'un triangle. Pour ce volume, on divise par 3.
      - choice: <<v * 3>> cL
        mistake: |
          Tu as multiplié par 3, mais c'est le cône qui est le plus petit.
      - choice: <<2 * v / 3>> cL
        mistake: |
          Tu as retiré un tiers. Le cône contient seulement un tiers du cylindre.
    explanation: |
      Un cône contient trois fois moins que le cylindre de même base et de même hauteur : $<<v>> \div 3 = <<v / 3>>$ cL.
    check: <<v>>/3
pyramide-carree:
  draw: { h: [6, 9, 15], c: [7, 8, 10] }
  prompt: |
    Une pyramide de <<h>> cm de haut a pour base un carré de <<c>> cm de côté. Quel est son volume ?
  right: <<c * c * h / 3>> cm³
  wrong:
    - choice: <<c * c * h>> cm³
      mistake: |
        Tu as oublié de diviser par 3 : c'est le volume d'un pavé droit.
    - choice: <<c * h / 3>> cm³
      mistake: |
        Tu as utilisé le côté du carré à la place de son aire.
    - choice: <<4 * c * h / 3>> cm³
      mistake: |
        Tu as utilisé le périmètre de la base, <<4 * c>> cm, à la place de son aire.
    - choice: <<c * c * h / 2>> cm³
      mistake: |
        Tu as divisé par 2, comme pour un triangle, au lieu de diviser par 3.
    - choice: <<h * h * c / 3>> cm³
      mistake: |
        Tu as échangé la hauteur et le côté de la base.
  explanation: |
    L'aire de la base vaut <<c * c>> cm². On multiplie par <<h>>, puis on divise par 3 : le volume est <<c * c * h / 3>> cm³.
  check: <<c>>^2 \times <<h>> / 3
lire-sommet:
  - cases:
      - { a: 5, b: 4, c: 3, top: H, under: D }
    prompt: |
      Dans ce repère d'origine $A$, le point $G$ a pour coordonnées $(<<a>> ; <<b>> ; <<c>>)$. Quelles sont celles du point $H$ ?
    drawing: paves
    right: $(0 ; <<b>> ; <<c>>)$
    wrong:
      - choice: $(<<a>> ; 0 ; <<c>>)$
        mistake: |
          Tu as suivi l'axe $x$ au lieu de l'axe $y$ : ce sont les coordonnées de $F$.
      - choice: $(0 ; <<c>> ; <<b>>)$
        mistake: |
          Tu as mis l'altitude en deuxième position. Elle s'écrit en dernier.
      - choice: $(<<b>> ; 0 ; <<c>>)$
        mistake: |
          Tu as échangé l'abscisse et l'ordonnée.
    explanation: |
      Depuis $A$, on ne bouge pas selon l'axe $x$, on avance de <<b>> selon l'axe $y$, puis on monte de <<c>>.
  - cases:
      - { a: 7, b: 4, c: 5, top: F, under: B }
    prompt: |
      Dans ce repère d'origine $A$, le point $G$ a pour coordonnées $(<<a>> ; <<b>> ; <<c>>)$. Quelles sont celles du point $C$ ?
    drawing: paves
    right: $(<<a>> ; <<b>> ; 0)$
    wrong:
      - choice: $(<<a>> ; 0 ; <<b>>)$
        mistake: |
          Tu as pris la profondeur pour une altitude. Le point $C$ est sur la face du dessous.
      - choice: $(<<b>> ; <<a>> ; 0)$
        mistake: |
          Tu as échangé l'abscisse et l'ordonnée.
      - choice: $(<<a>> ; 0 ; <<c>>)$
        mistake: |
          Tu as suivi l'axe $z$ au lieu de l'axe $y$ : ce sont les coordonnées de $F$.
    explanation: |
      Depuis $A$, on avance de <<a>> selon l'axe $x$, puis de <<b>> selon l'axe $y$. On ne monte pas : l'altitude est nulle.
cone-diametre:
  draw: { r: [4, 5, 6, 9], h: 5..15 }
  let:
    d: 2 * r
    v: r * r * h / 3
  where: whole(r * h / 3) && distinct(d, h, r)
  prompt: |
    Un cône a un diamètre de <<d>> cm et une hauteur de <<h>> cm. Quel est son volume exact ?
  right: $<<v>>\pi$ cm³
  wrong:
    - choice: $<<4 * v>>\pi$ cm³
      mistake: |
        Tu as mis le diamètre à la place du rayon.
    - choice: $<<3 * v>>\pi$ cm³
      mistake: |
        Sans la division par 3, tu obtiens le volume d'un cylindre.
    - choice: $<<d * h / 3>>\pi$ cm³
      mistake: |
        Tu as pris $2 \times <<r>>$ au lieu de $<<r>>^2$ dans l'aire de la base.
    - choice: $<<1.5 * v>>\pi$ cm³
      when: whole(1.5 * v)
      mistake: |
        Tu as divisé par 2 au lieu de diviser par 3.
  explanation: |
    Le rayon mesure <<r>> cm, donc l'aire de la base, en cm², vaut $<<r * r>> \times \pi$. On multiplie par <<h>>, puis on divise par 3. Le volume, en cm³, vaut $<<v>> \times \pi$.
  check: \pi \times (<<d>>/2)^2 \times <<h>> / 3
angle-secteur:
  cases:
    - { k: 5, part: cinquième }
    - { k: 6, part: sixième }
  draw: { r: [2, 3, 4] }
  let:
    slant: k * r
  prompt: |
    Un cône a un rayon de <<r>> cm et des génératrices de <<slant>> cm. Sur son patron, quel est l'angle du secteur de disque ?
  right: $<<360 / k>>°$
  wrong:
    - choice: $<<720 / k>>°$
      mistake: |
        Tu as comparé le diamètre de la base au rayon du secteur. Il faut comparer les deux rayons.
    - choice: $<<180 / k>>°$
      mistake: |
        Tu as pris le <<part>> de $180°$, alors qu'un tour complet mesure $360°$.
    - choice: $<<360 - 360 / k>>°$
      mistake: |
        C'est l'angle de la partie du disque que l'on enlève.
    - choice: $360°$
      mistake: |
        Tu as pris un disque entier : il resterait à plat, sans former de pointe.
  explanation: |
    Le cercle de base est <<k>> fois plus court qu'un cercle de rayon <<slant>> cm. Le secteur est donc un <<part>> de disque, soit $<<360 / k>>°$.
  check: 360 \times <<r>> / <<slant>>
hauteur-ou-arete:
  cases:
    - { a: 18, b: 16, edge: 17, h: 12 }
    - { a: 24, b: 18, edge: 25, h: 20 }
  prompt: |
    La base de cette pyramide est un rectangle de <<a>> cm sur <<b>> cm. On a $SA = <<edge>>$ cm et $SO = <<h>>$ cm. Calcule son volume.
  drawing: aretes
  right: <<a * b * h / 3>> cm³
  wrong:
    - choice: <<a * b * edge / 3>> cm³
      mistake: |
        Tu as pris l'arête latérale $[SA]$ pour la hauteur.
    - choice: <<a * b * h>> cm³
      mistake: |
        La hauteur est la bonne, mais il manque la division par 3.
    - choice: <<a * b * h / 6>> cm³
      mistake: |
        Tu as divisé l'aire de la base par 2, alors que c'est un rectangle.
    - choice: <<a * b * h / 2>> cm³
      mistake: |
        Tu as divisé par 2 au lieu de diviser par 3.
  explanation: |
    La hauteur est $[SO]$. L'aire de la base vaut <<a * b>> cm². On calcule $<<a * b>> \times <<h>> \div 3$ : le volume vaut <<a * b * h / 3>> cm³.
  check: <<a>> \times <<b>> \times <<h>> / 3
retrouver-hauteur:
  draw: { base: [12, 14, 16, 20, 25], k: [3, 4, 8, 9] }
  let:
    v: base * k
  prompt: |
    Une pyramide a un volume de <<v>> cm³ et une base de <<base>> cm². Quelle est sa hauteur ?
  right: <<3 * k>> cm
  wrong:
    - choice: <<k>> cm
      mistake: |
        Tu as divisé le volume par l'aire de la base, comme pour un prisme. Il faut d'abord le tripler.
    - choice: <<k / 3>> cm
      when: whole(k / 3)
      mistake: |
        Tu as divisé par 3, alors qu'il faut multiplier pour remonter à la hauteur.
    - choice: <<base * v / 3>> cm
      when: whole(base * v / 3)
      mistake: |
        Tu as appliqué la formule en mettant le volume à la place de la hauteur.
    - choice: <<2 * k>> cm
      mistake: |
        Tu as doublé, comme pour la hauteur d'un triangle. Ici, il faut tripler.
  explanation: |
    L'aire de la base multipliée par la hauteur donne le triple du volume, soit <<3 * v>>. La hauteur est donc $<<3 * v>> \div <<base>> = <<3 * k>>$ cm.
  check:
    solve: <<base>>x/3 = <<v>>
