- id: base
  kind: diagram
  title: Lire les coordonnées d'un vecteur
  keywords: [repère orthonormé, base orthonormée]
  body: |
    Une **base orthonormée** $(\vec{i} ; \vec{j})$ est formée de deux vecteurs de norme 1 dont les directions sont perpendiculaires. Avec une origine $O$, on obtient un **repère orthonormé**. Dans ce chapitre, tous les repères sont orthonormés.
    On admet que tout vecteur $\vec{u}$ s'écrit d'une seule façon :
    $$\vec{u} = x\vec{i} + y\vec{j}$$
    Les réels $x$ et $y$ sont ses **coordonnées**. On note $\vec{u}\coord{x}{y}$ ou $\vec{u}(x ; y)$. Les coordonnées d'un point $M$ sont celles du vecteur $\vec{OM}$.
    Sur la figure, $\vec{u} = 4\vec{i} - 3\vec{j}$, donc $\vec{u}$ a pour coordonnées $(4 ; -3)$.
  figure: base
  tutor: |
    Pose ton doigt au départ de la flèche et rejoins la pointe en deux temps : d'abord à l'horizontale, puis à la verticale. Vers la gauche ou vers le bas, tu comptes en négatif.
- id: vecteur-ab
  kind: definition
  title: Le vecteur qui relie deux points
  keywords: [coordonnées du vecteur AB]
  body: |
    **Propriété.** Soit $A(x_A ; y_A)$ et $B(x_B ; y_B)$. Les coordonnées de $\vec{AB}$ sont :
    $$\coord{x_B - x_A}{y_B - y_A}$$
    Cela vient de la relation de Chasles, qui donne $\vec{AB} = \vec{OB} - \vec{OA}$.
    Avec $A(-2 ; 1)$ et $B(3 ; 4)$, on calcule $3 - (-2) = 5$ et $4 - 1 = 3$. Donc $\vec{AB}$ a pour coordonnées $(5 ; 3)$.
  figure: vecteur-ab
  mood: warning
  tutor: |
    Arrivée moins départ, comme pour la durée d'un trajet ! On lit $A$ en premier, mais le calcul commence par $B$. Dans l'autre ordre, tu obtiens le vecteur opposé.
- id: operations
  kind: definition
  title: Égalité, somme et multiple
  body: |
    Soit $\vec{u}(x ; y)$ et $\vec{v}(x' ; y')$ deux vecteurs, et $k$ un réel.
    - $\vec{u} = \vec{v}$ si et seulement si $x = x'$ et $y = y'$.
    - $\vec{u} + \vec{v}$ a pour coordonnées $(x + x' ; y + y')$.
    - $k\vec{u}$ a pour coordonnées $(kx ; ky)$.
    En effet, l'écriture $x\vec{i} + y\vec{j}$ est unique, et il suffit de regrouper les termes en $\vec{i}$ et en $\vec{j}$ dans $\vec{u} + \vec{v}$ ou dans $k\vec{u}$.
    Par exemple, avec $\vec{u}(2 ; -1)$ et $\vec{v}(-3 ; 4)$, le vecteur $3\vec{u}$ a pour coordonnées $(6 ; -3)$ et $-2\vec{v}$ a pour coordonnées $(6 ; -8)$. Celles de $3\vec{u} - 2\vec{v}$ sont donc $(12 ; -11)$.
  tutor: |
    Écris les coordonnées en colonne : tu as deux étages qui ne se mélangent jamais. Tout ce que tu fais à l'étage des $x$, refais-le à l'étage des $y$.
- id: trouver-point
  kind: method
  title: Trouver un point défini par des vecteurs
  keywords: [quatrième sommet, parallélogramme]
  body: |
    On donne $A(-3 ; 1)$, $B(1 ; 3)$ et $C(4 ; 0)$. Cherchons le point $D$ tel que $ABCD$ soit un parallélogramme.
  figure: quatrieme-sommet
  steps:
    - |
      Nomme $(x ; y)$ les coordonnées de $D$ et écris une égalité de vecteurs : « $ABCD$ est un parallélogramme si et seulement si $\vec{AD} = \vec{BC}$. »
    - |
      Calcule les coordonnées de chaque membre : $\vec{AD}(x + 3 ; y - 1)$ et $\vec{BC}(3 ; -3)$.
    - |
      Égale les coordonnées : $x + 3 = 3$ et $y - 1 = -3$.
    - |
      Résous et conclus : « $D$ a pour coordonnées $(0 ; -2)$. » Contrôle sur la figure.
    - |
      Fais de même si le point inconnu apparaît deux fois. Pour $M(x ; y)$, l'égalité $3\vec{AM} + \vec{BM} = \vec{0}$ donne $3(x + 3) + (x - 1) = 0$ et $3(y - 1) + (y - 3) = 0$, d'où $M(-2 ; 1,5)$.
  mood: thinking
  tutor: |
    Arrange-toi pour que le point inconnu soit à l'arrivée du vecteur. Tu obtiens $x + 3$ plutôt qu'une expression en $-x$ : un signe moins en moins, un risque en moins.
- id: milieu
  kind: definition
  title: Coordonnées d'un milieu
  keywords: [symétrique d'un point]
  body: |
    **Propriété.** Le milieu $M$ du segment $[AB]$ a pour coordonnées :
    $$x_M = \frac{x_A + x_B}{2}$$
    $$y_M = \frac{y_A + y_B}{2}$$
    **Démonstration.** On a $\vec{AM} = \vec{MB}$, donc $x_M - x_A = x_B - x_M$, soit $2x_M = x_A + x_B$. On procède de même pour les ordonnées.
    Avec $A(-1 ; 4)$ et $B(5 ; 2)$, on trouve $x_M = \frac{-1 + 5}{2} = 2$ et $y_M = \frac{4 + 2}{2} = 3$.
    **Retrouver une extrémité.** Si $B$ est le milieu de $[AC]$, alors $\frac{-1 + x_C}{2} = 5$ et $\frac{4 + y_C}{2} = 2$, d'où $C(11 ; 0)$.
  figure: milieu
  mood: warning
  tutor: |
    Un milieu, c'est une moyenne, donc on additionne. À mi-chemin entre 10 et 14, il y a 12. La demi-différence donnerait 2 : c'est le trajet à faire, pas l'endroit où l'on arrive.
- id: distance
  kind: definition
  title: Norme et distance
  keywords: [longueur d'un segment, distance entre deux points, équidistant]
  body: |
    **Propriété.** Dans une base orthonormée, la norme de $\vec{u}(x ; y)$ est :
    $$\lVert \vec{u} \rVert = \sqrt{x^2 + y^2}$$
    C'est le théorème de Pythagore, dans un triangle rectangle dont les côtés de l'angle droit mesurent $|x|$ et $|y|$.
    La distance $AB$ est la norme de $\vec{AB}$. Dans un repère orthonormé :
    $$AB = \sqrt{(x_B - x_A)^2 + (y_B - y_A)^2}$$
    Sur la figure, $\vec{AB}(-4 ; 2)$ donne $AB = \sqrt{(-4)^2 + 2^2} = \sqrt{20} = 2\sqrt{5}$.
    **À égale distance.** Cherchons $M(x ; 0)$ aussi loin de $E(0 ; 1)$ que de $F(4 ; 3)$. L'égalité $EM^2 = FM^2$ s'écrit $x^2 + 1 = (x - 4)^2 + 9$. Les $x^2$ s'éliminent : $8x = 24$, donc $x = 3$.
  figure: distance
  mood: warning
  tutor: |
    Garde les parenthèses autour d'un négatif : $(-4)^2 = 16$. Et additionne les carrés avant de prendre la racine. La diagonale est un raccourci : elle fait moins que $4 + 2$.
- id: nature
  kind: example
  title: Déterminer la nature d'un quadrilatère
  keywords: [nature d'un triangle, rectangle]
  body: |
    On donne $E(-3 ; 0)$, $F(-1 ; 4)$, $G(5 ; 1)$ et $H(3 ; -3)$. Quelle est la nature de $EFGH$ ?
  figure: rectangle
  steps:
    - |
      Le milieu de $[EG]$ a pour coordonnées $\left(\frac{-3 + 5}{2} ; \frac{0 + 1}{2}\right)$, soit $(1 ; 0,5)$. Pour $[FH]$, on trouve aussi $(1 ; 0,5)$. Les diagonales ont le même milieu : $EFGH$ est un parallélogramme.
    - |
      On a $\vec{EG}(8 ; 1)$ et $\vec{FH}(4 ; -7)$.
      $$EG = \sqrt{8^2 + 1^2} = \sqrt{65}$$
      $$FH = \sqrt{4^2 + (-7)^2} = \sqrt{65}$$
      Un parallélogramme dont les diagonales ont la même longueur est un rectangle.
    - |
      Enfin, $EF = \sqrt{2^2 + 4^2} = \sqrt{20}$ et $FG = \sqrt{6^2 + (-3)^2} = \sqrt{45}$. Ces longueurs diffèrent : $EFGH$ est un rectangle qui n'est pas un carré.
    - |
      **Pour un triangle**, on compare les carrés des côtés. Ici, $EF^2 + FG^2 = 20 + 45 = 65$ et $EG^2 = 65$. D'après la réciproque du théorème de Pythagore, $EFG$ est rectangle en $F$.
  tutor: |
    La figure te souffle la réponse, le calcul la prouve. Garde les racines carrées : deux arrondis égaux ne prouvent pas que deux longueurs sont égales.
- id: determinant
  kind: definition
  title: Déterminant et colinéarité
  keywords: [vecteurs colinéaires, produit en croix]
  body: |
    Le **déterminant** de $\vec{u}\coord{x}{y}$ et $\vec{v}\coord{x'}{y'}$ est le nombre :
    $$\det(\vec{u} ; \vec{v}) = xy' - yx'$$
    **Théorème.** Deux vecteurs sont colinéaires si et seulement si leur déterminant est nul.
    Pour $\vec{u}(2 ; -3)$ et $\vec{v}(5 ; 1)$, il vaut $2 \times 1 - (-3) \times 5 = 17$ : ils ne sont pas colinéaires. Pour $\vec{u}(m ; 2)$ et $\vec{v}(8 ; m)$, il vaut $m^2 - 16$ : ils le sont pour $m = 4$ ou $m = -4$.
    **Démonstration.** Si $\vec{u} = \vec{0}$, les vecteurs sont colinéaires et le déterminant est nul. Supposons maintenant $\vec{u} \ne \vec{0}$.
    - S'ils sont colinéaires, il existe un réel $k$ tel que $\vec{v} = k\vec{u}$. Le déterminant vaut $xky - ykx = 0$.
    - Réciproquement, supposons $xy' - yx' = 0$. Si $x \ne 0$, posons $k = \frac{x'}{x}$. Alors $x' = kx$ et $y' = \frac{yx'}{x} = ky$, donc $\vec{v} = k\vec{u}$. Si $x = 0$, alors $y \ne 0$ et on raisonne de même avec $k = \frac{y'}{y}$.
  mood: warning
  tutor: |
    Ce sont les produits en croix d'un tableau de proportionnalité. Pour savoir s'ils sont égaux, on les soustrait. Le signe du milieu est donc un moins, jamais un plus !
- id: alignement
  kind: method
  title: Prouver un alignement ou un parallélisme
  keywords: [points alignés, droites parallèles]
  body: |
    Les points $A$, $B$ et $C$ sont alignés si et seulement si $\det(\vec{AB} ; \vec{AC}) = 0$.
    Les droites $(AB)$ et $(CD)$ sont parallèles si et seulement si $\det(\vec{AB} ; \vec{CD}) = 0$.
    Les points $A(-4 ; -1)$, $B(-1 ; 1)$ et $C(4 ; 4)$ sont-ils alignés ?
  figure: presque-alignes
  steps:
    - |
      Calcule deux vecteurs formés avec ces points : $\vec{AB}\coord{3}{2}$ et $\vec{AC}\coord{8}{5}$.
    - |
      Calcule leur déterminant.
      $$3 \times 5 - 2 \times 8 = -1$$
    - |
      Conclus en deux temps : « Le déterminant n'est pas nul, donc $\vec{AB}$ et $\vec{AC}$ ne sont pas colinéaires. Les points $A$, $B$ et $C$ ne sont pas alignés. »
    - |
      Où $(AB)$ coupe-t-elle l'axe des abscisses ? Prends $M(x ; 0)$, d'où $\vec{AM}(x + 4 ; 1)$. L'alignement impose $3 \times 1 - 2(x + 4) = 0$, soit $x = -2,5$.
  mood: thinking
  tutor: |
    À l'œil, j'aurais parié qu'ils étaient alignés. Perdu ! Un déterminant presque nul n'est pas nul.
- id: parallele-inconnue
  kind: example
  title: Chercher une coordonnée inconnue
  body: |
    On donne $P(-2 ; 3)$, $Q(2 ; 1)$ et $R(-1 ; -1)$. Déterminons le point $S$ d'abscisse 5 tel que $(RS)$ soit parallèle à $(PQ)$.
  steps:
    - |
      On note $S(5 ; y)$. Alors $\vec{PQ}\coord{4}{-2}$ et $\vec{RS}\coord{6}{y + 1}$.
    - |
      Les droites sont parallèles si et seulement si le déterminant est nul.
      $$4(y + 1) - (-2) \times 6 = 0$$
    - |
      Cela équivaut à $4y + 16 = 0$, soit $y = -4$. Le point cherché est $S(5 ; -4)$.
    - |
      Vérification : $\vec{RS}(6 ; -3)$ est bien égal à $1,5\vec{PQ}$.
  tutor: |
    Le déterminant ne sert pas qu'à répondre oui ou non. Mets une lettre dedans, impose zéro, et ta question de géométrie devient une équation.
