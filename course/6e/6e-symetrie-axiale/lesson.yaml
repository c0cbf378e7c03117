- id: mediatrice
  kind: definition
  title: La médiatrice d'un segment
  body: |
    La **médiatrice** d'un segment est la droite **perpendiculaire** à ce segment qui passe par son **milieu**.
    Pour tracer la médiatrice $(d)$ de $[AB]$ avec la règle graduée et l'équerre :
    1. place le milieu $I$ de $[AB]$ ;
    2. trace la perpendiculaire à $(AB)$ qui passe par $I$ ;
    3. code l'angle droit et les deux longueurs égales.
  figure: mediatrice
  tutor: |
    Pour entrer au club des médiatrices, une droite doit montrer deux badges : « milieu » et « angle droit ». Avec un seul, elle reste à la porte !
- id: egale-distance
  kind: definition
  title: À égale distance des extrémités
  keywords: [équidistant, propriété de la médiatrice]
  body: |
    **Propriété 1.** Si un point est sur la médiatrice d'un segment, alors il est à la même distance des deux extrémités.
    Sur la figure, $M$ est sur la médiatrice de $[AB]$, donc $MA = MB$. Si $MA = 4$ cm, on sait sans mesurer que $MB = 4$ cm : dans un périmètre, on peut remplacer une de ces longueurs par l'autre.
    **Propriété 2.** Si un point est à la même distance des deux extrémités d'un segment, alors il est sur sa médiatrice.
    Si l'on sait que $NA = NB$, on en déduit que $N$ est sur la médiatrice de $[AB]$.
    On dit que ces points sont **équidistants** de $A$ et de $B$.
  figure: egale-distance
  mood: thinking
  tutor: |
    Deux joueurs, $A$ et $B$, vont courir vers un ballon. Où le poser pour que ce soit juste ? N'importe où sur la médiatrice, et nulle part ailleurs.
- id: mediatrice-compas
  kind: method
  title: Construire une médiatrice au compas
  body: |
    Deux points équidistants de $A$ et de $B$ suffisent pour tracer la médiatrice de $[AB]$.
  figure: mediatrice-compas
  steps:
    - |
      Ouvre ton compas de **plus de la moitié** de $AB$.
    - |
      Pique en $A$ et trace un arc de chaque côté du segment.
    - |
      **Sans changer l'écartement**, pique en $B$ et trace deux autres arcs. Ils coupent les premiers en $E$ et $F$.
    - |
      Trace $(EF)$. Comme $EA = EB$ et $FA = FB$, les points $E$ et $F$ sont sur la médiatrice : c'est donc la droite $(EF)$.
  tutor: |
    Tes arcs ne se croisent pas ? Ils ont les bras trop courts pour se serrer la main. Ouvre davantage le compas et recommence des deux côtés.
- id: figures-symetriques
  kind: diagram
  title: Deux figures symétriques
  keywords: [miroir, pliage, reflet]
  body: |
    Deux figures sont **symétriques par rapport à une droite** $(d)$ si elles se superposent quand on plie le long de $(d)$. Cette droite est l'**axe** de la symétrie.
    Le **symétrique** d'un point $A$ qui n'est pas sur $(d)$ est le point $A'$ tel que $(d)$ soit la **médiatrice** de $[AA']$. On lit « A prime ».
    Un point situé sur l'axe est son propre symétrique.
  figure: drapeaux
  mood: warning
  tutor: |
    Ne fais pas glisser la figure : retourne-la comme une crêpe ! Le drapeau flotte vers la droite ? Son reflet flotte vers la gauche. Ce qui est près de l'axe reste près de l'axe.
- id: construire-symetrique
  kind: method
  title: Construire le symétrique d'un point
  body: |
    Construisons le symétrique $M'$ du point $M$ par rapport à $(d)$.
    Pour un polygone, on répète la construction avec **chaque sommet**, puis on relie les points obtenus dans le même ordre.
  figure: construire-symetrique
  steps:
    - |
      Avec l'équerre, trace la perpendiculaire à $(d)$ qui passe par $M$. Elle coupe $(d)$ en $H$.
    - |
      Prolonge cette droite de l'autre côté de l'axe.
    - |
      Avec le compas, reporte la longueur $MH$ à partir de $H$, de l'autre côté. Tu obtiens $M'$.
    - |
      Code l'angle droit et les longueurs égales $MH$ et $HM'$.
    - |
      Contrôle : $H$ est le milieu de $[MM']$. Si $M$ est à 2,5 cm de l'axe, alors $MM' = 2 \times 2,5 = 5$ cm.
  tutor: |
    Le point traverse l'axe comme un piéton prudent : tout droit, par le plus court chemin. Puis il fait autant de pas de l'autre côté.
- id: quadrillage
  kind: example
  title: Sur un quadrillage, avec un axe oblique
  body: |
    Si l'axe suit une ligne du quadrillage, on compte les carreaux le long des lignes qui lui sont perpendiculaires.
    Ici, l'axe $(d)$ suit les **diagonales** des carreaux. Cherchons le symétrique de $P$.
  figure: oblique-depart
  steps:
    - |
      Il faut traverser l'axe à angle droit. On suit donc les autres diagonales des carreaux.
    - |
      De $P$ jusqu'à l'axe, on compte 2 diagonales de carreau.
    - |
      On continue dans la même direction sur 2 diagonales, et on place $P'$.
      ![](oblique-arrivee)
  mood: warning
  tutor: |
    Quand l'axe est penché, ne pars pas à l'horizontale ! Tourne ton cahier pour voir l'axe bien debout devant toi. Le bon chemin saute alors aux yeux.
- id: conservation
  kind: definition
  title: Ce que la symétrie conserve
  keywords: [propriétés de la symétrie, conservation]
  body: |
    La symétrie axiale ne déforme pas les figures. Elle **conserve** :
    - les **longueurs**, donc aussi les périmètres et les milieux ;
    - les **mesures des angles** ;
    - l'**alignement** des points.
    Le symétrique d'un cercle est un cercle **de même rayon**. Leurs centres sont symétriques.
    Un pliage est une symétrie dont l'axe est le pli. Un bord qui fait $30°$ avec le pli fait encore $30°$ avec lui une fois rabattu.
  figure: conservation
  tutor: |
    Dans le miroir, mon antenne n'est ni plus longue ni plus tordue. Pour connaître une mesure du reflet, il suffit donc de la lire sur l'original.
- id: justifier
  kind: example
  title: Trouver une mesure et la justifier
  body: |
    Les points $E$, $F$ et $G$ ont pour symétriques $R$, $S$ et $T$ par rapport à $(d)$. Trouvons la longueur $ST$ et la mesure de $\widehat{RST}$.
  figure: justifier
  steps:
    - |
      $S$ et $T$ sont les symétriques de $F$ et $G$. Le segment $[ST]$ est donc le symétrique de $[FG]$.
    - |
      Or la symétrie axiale conserve les longueurs. Donc $ST = FG = 4$ cm.
    - |
      L'angle $\widehat{RST}$ est le symétrique de l'angle $\widehat{EFG}$.
    - |
      Or la symétrie axiale conserve les mesures des angles. Donc $\widehat{RST} = 55°$.
    - |
      Cas particulier : un angle de $25°$ a un côté sur l'axe. Son symétrique mesure aussi $25°$ et se colle à lui, de l'autre côté de l'axe. Ensemble, ils forment un angle de $50°$.
  mood: thinking
  tutor: |
    Je note d'abord les paires : $E$ avec $R$, $F$ avec $S$, $G$ avec $T$. Ensuite, je remplace lettre par lettre, comme dans un message codé.
- id: axes
  kind: diagram
  title: Les axes de symétrie d'une figure
  body: |
    Une droite est un **axe de symétrie** d'une figure si, en pliant le long de cette droite, les deux parties se superposent. Pour compléter un dessin, on donne donc à chaque case coloriée sa jumelle : la deuxième case à gauche d'un axe vertical va avec la deuxième à droite, sur la même ligne.
    - Un **rectangle** non carré en a 2 : les médiatrices de ses côtés.
    - Un **losange** non carré en a 2 : les droites qui portent ses diagonales.
    - Un **carré** en a 4.
    - Un **triangle équilatéral** en a 3. Un **triangle isocèle** non équilatéral en a un seul.
    - Un **cercle** en a une infinité : toutes les droites qui passent par son centre.
    La médiatrice d'un segment est un axe de symétrie de ce segment. La bissectrice d'un angle est l'axe de symétrie de cet angle.
  figure: axes
  mood: warning
  tutor: |
    Plie une feuille de cahier le long de sa diagonale : les coins dépassent ! Les deux moitiés sont pareilles, mais le pli ne les superpose pas. Cette diagonale n'est pas un axe.
