- id: demi-tour
  kind: diagram
  title: Faire un demi-tour
  keywords: [symétrie par rapport à un point]
  body: |
    Décalque le drapeau vert, pique ton compas en $O$, puis fais tourner le calque d'un **demi-tour**, soit $180°$. Le dessin vient se poser sur le drapeau orange.
    Deux figures sont **symétriques par rapport à un point** $O$ lorsqu'elles se superposent par un demi-tour autour de $O$.
    Ce demi-tour s'appelle la **symétrie centrale** de centre $O$. Le drapeau orange est l'**image** du drapeau vert.
  figure: demi-tour
  tutor: |
    Pense à une grande roue : après un demi-tour, la nacelle du haut est en bas et celle de gauche est à droite. Peu importe le sens dans lequel elle tourne !
- id: point
  kind: definition
  title: Le symétrique d'un point
  body: |
    Soit $M$ un point distinct de $O$. Le **symétrique** de $M$ par rapport à $O$ est le point $M'$ tel que $O$ est le **milieu** du segment $[MM']$.
    Les points $M$, $O$ et $M'$ sont donc alignés, et $OM = OM'$. La longueur $MM'$ est le double de $OM$.
    Le symétrique du centre $O$ est $O$ lui-même : c'est le seul point qui ne bouge pas.
    **Sur une demi-droite graduée**, si $M$ a pour abscisse 2 et $O$ pour abscisse 6, on avance de 4 pour aller de $M$ à $O$. On avance encore de 4 : $M'$ a pour abscisse 10.
  figure: point
  mood: warning
  tutor: |
    Passer de l'autre côté ne suffit pas. Si $M$ est à trois pas du centre, $M'$ doit être à trois pas aussi, comme sur une balançoire bien équilibrée.
- id: construire
  kind: method
  title: Construire à la règle et au compas
  body: |
    On veut construire le symétrique $A'$ du point $A$ par rapport à $O$, sur une feuille blanche.
  figure: construire
  steps:
    - |
      Trace la demi-droite $[AO)$, en la prolongeant bien au-delà de $O$.
    - |
      Pique le compas en $O$ et écarte-le jusqu'à $A$.
    - |
      Sans changer l'écartement, trace un arc qui coupe la demi-droite de l'autre côté de $O$. Nomme ce point $A'$.
    - |
      Code les longueurs égales $OA$ et $OA'$.
    - |
      **Pour retrouver le centre**, prends le milieu de $[AA']$. Si $A$ et $A'$ ont pour abscisses 3 et 10, alors $AA' = 7$, et le centre a pour abscisse $3 + 7 \div 2 = 6,5$.
  tutor: |
    La pointe du compas reste toujours sur le centre. C'est la mine qui fait le demi-tour, de $A$ jusqu'à $A'$.
- id: figure
  kind: method
  title: Construire l'image d'une figure
  keywords: [quadrillage, symétrique d'un triangle]
  body: |
    Pour un polygone, on construit l'image de chaque sommet. Sur un quadrillage, on peut compter les carreaux. Sur une feuille blanche, on utilise le compas.
  figure: triangle
  steps:
    - |
      Décris le trajet de $A$ à $O$ : 4 carreaux vers la droite et 1 vers le bas.
    - |
      Refais **le même trajet** à partir de $O$ : tu arrives en $A'$.
    - |
      Recommence pour $B$, puis pour $C$.
    - |
      Relie les images dans le même ordre. Vérifie que $[AA']$, $[BB']$ et $[CC']$ passent par $O$.
  mood: warning
  tutor: |
    Ne plie pas la feuille dans ta tête : ce serait une symétrie par rapport à une droite. Ici, la gauche passe à droite **et** le haut passe en bas.
- id: conservation
  kind: definition
  title: Ce que le demi-tour conserve
  keywords: [propriétés de la symétrie centrale, conservation]
  body: |
    Une figure et son image sont superposables. La symétrie centrale **conserve** donc :
    - les **longueurs**, et par suite les périmètres ;
    - les mesures des **angles** ;
    - les **aires** ;
    - l'**alignement** des points et les milieux.
    L'image d'un cercle est un cercle **de même rayon**. Les centres des deux cercles sont symétriques.
    **Exemple.** Un cercle de rayon 1 cm a son centre à 4 cm du centre de la symétrie. Son image a aussi 1 cm de rayon. Leurs centres sont à $2 \times 4 = 8$ cm l'un de l'autre, et il reste $8 - 1 - 1 = 6$ cm entre les deux cercles.
  tutor: |
    Tourne ton cahier tête en bas. Tes dessins ont-ils grandi ? Non ! Tu connais donc les mesures de l'image sans sortir ta règle.
- id: droite
  kind: diagram
  title: L'image d'une droite
  body: |
    L'image d'une droite par une symétrie centrale est une droite qui lui est **parallèle**. Pour la tracer, il suffit de construire les images de deux de ses points.
    L'image d'un segment est un segment parallèle et de même longueur.
    Si une droite passe par le centre, elle est sa propre image. Si elle passe à 2 cm du centre, son image passe à 2 cm de l'autre côté : elles sont écartées de 4 cm.
  figure: droite
  mood: thinking
  tutor: |
    Pose un crayon sur une feuille et fais faire un demi-tour à la feuille. La mine pointe dans l'autre sens, mais le crayon est penché exactement comme avant.
- id: justifier
  kind: example
  title: Justifier sans mesurer
  body: |
    Le triangle $RST$ est rectangle en $R$, avec $RS = 4$ cm et $RT = 3$ cm. Les points $R'$, $S'$ et $T'$ sont les symétriques de $R$, $S$ et $T$ par rapport à $O$.
    Que peut-on dire de $R'S'$, de $\widehat{S'R'T'}$ et de la droite $(S'T')$ ?
  figure: justifier
  steps:
    - |
      **On sait que** $[R'S']$ est le symétrique de $[RS]$ par rapport à $O$. **Or** la symétrie centrale conserve les longueurs. **Donc** $R'S' = RS = 4$ cm.
    - |
      L'angle $\widehat{S'R'T'}$ est le symétrique de $\widehat{SRT}$. Or la symétrie centrale conserve les angles. Donc $\widehat{S'R'T'} = 90°$.
    - |
      La droite $(S'T')$ est l'image de $(ST)$. Or une symétrie centrale transforme une droite en une droite parallèle. Donc $(S'T') \parallel (ST)$.
  tutor: |
    Quand les lettres n'ont pas de « prime », note d'abord qui va avec qui. Ensuite, remplace chaque lettre par sa partenaire.
- id: centre
  kind: definition
  title: Centre ou axe de symétrie ?
  body: |
    Un point est un **centre de symétrie** d'une figure lorsque le demi-tour autour de ce point la fait retomber exactement sur elle-même. Pour un **axe** de symétrie, on plie le long d'une droite.
    | Figure | Centre | Axes |
    | Cercle | oui | une infinité |
    | Carré | oui | 4 |
    | Rectangle non carré | oui | 2 |
    | Losange non carré | oui | 2 |
    | Triangle équilatéral | non | 3 |
    | Lettre Z | oui | 0 |
    Le centre d'un carré, d'un rectangle ou d'un losange est le point d'intersection de ses diagonales.
  figure: centres
  mood: warning
  tutor: |
    Le triangle équilatéral est un farceur. Il a l'air parfait, mais après un demi-tour, sa pointe est en bas ! Aucun triangle n'a de centre de symétrie.
- id: trouver-centre
  kind: example
  title: Trouver un centre de symétrie
  body: |
    Ce logo a-t-il un centre de symétrie ?
  figure: trouver
  steps:
    - |
      On cherche deux sommets qui semblent s'échanger par un demi-tour : $A$ et $E$.
    - |
      Le centre, s'il existe, est alors le milieu de $[AE]$. On le nomme $O$.
    - |
      On vérifie les autres sommets en comptant les carreaux : $O$ est aussi le milieu de $[BF]$, de $[CG]$ et de $[DH]$.
    - |
      Chaque côté a pour image un autre côté du logo. Donc $O$ est son centre de symétrie.
    - |
      **Pour compléter un motif**, on donne à chaque case sa partenaire. Une case à 2 carreaux à droite du centre et 1 au-dessus en réclame une à 2 carreaux à gauche et 1 en dessous.
  tutor: |
    Mon test express : je regarde la figure tête en bas. Si je vois le même dessin, je cherche son centre. Sinon, inutile de chercher.
