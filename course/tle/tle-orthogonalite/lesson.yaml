- id: produit
  kind: definition
  title: Le produit scalaire dans l'espace
  keywords: [formules de polarisation, bilinéarité]
  body: |
    Deux vecteurs tracés depuis un même point tiennent dans un plan : leur **produit scalaire** est celui de ce plan. Si $B$ et $C$ sont distincts de $A$ :
    $$\vec{AB} \cdot \vec{AC} = AB \times AC \times \cos \widehat{BAC}$$
    Si l'un des vecteurs est nul, le produit est nul. On admet que le produit scalaire est **symétrique** et **bilinéaire** : on développe comme avec des nombres, et $\vec{u} \cdot \vec{u} = \lVert \vec{u} \rVert^2$.
    $$\lVert \vec{u} + \vec{v} \rVert^2 = \lVert \vec{u} \rVert^2 + 2\vec{u} \cdot \vec{v} + \lVert \vec{v} \rVert^2$$
    En développant de même $\lVert \vec{u} - \vec{v} \rVert^2$, on obtient les **formules de polarisation**, qui n'utilisent que des longueurs :
    $$\vec{u} \cdot \vec{v} = \frac{\lVert \vec{u} + \vec{v} \rVert^2 - \lVert \vec{u} \rVert^2 - \lVert \vec{v} \rVert^2}{2}$$
    $$\vec{u} \cdot \vec{v} = \frac{\lVert \vec{u} + \vec{v} \rVert^2 - \lVert \vec{u} - \vec{v} \rVert^2}{4}$$
    $$\vec{AB} \cdot \vec{AC} = \frac{AB^2 + AC^2 - BC^2}{2}$$
    Deux vecteurs sont **orthogonaux** lorsque leur produit scalaire est nul.
  tutor: |
    Pose une feuille sur les deux flèches : te voilà de retour en première. Le signe raconte l'angle : plus pour aigu, zéro pour droit, moins pour obtus.
- id: sans-coordonnees
  kind: example
  title: Calculer sans coordonnées
  body: |
    Dans un tétraèdre $ABCD$, $AB = 3$, $AC = 4$, $BC = 3$, et l'angle $\widehat{BAD}$ est droit. Calculons $\vec{AB} \cdot \vec{CD}$, puis la norme de $\vec{AB} + \vec{AC}$.
  steps:
    - |
      Les trois longueurs donnent un premier produit.
      $$\vec{AB} \cdot \vec{AC} = \frac{9 + 16 - 9}{2} = 8$$
    - |
      La relation de Chasles donne $\vec{CD} = \vec{AD} - \vec{AC}$. On développe, sachant que $\vec{AB} \cdot \vec{AD} = 0$.
      $$\vec{AB} \cdot \vec{CD} = 0 - 8 = -8$$
    - |
      Le carré de la norme de $\vec{AB} + \vec{AC}$ vaut $9 + 2 \times 8 + 16 = 41$. Cette norme est $\sqrt{41}$.
  tutor: |
    Quand deux flèches sont loin l'une de l'autre, je les ramène au même sommet avec Chasles. Chaque angle droit rencontré efface un terme.
- id: coordonnees
  kind: definition
  title: Calculer dans un repère orthonormé
  keywords: [norme, distance entre deux points, vecteurs orthogonaux]
  body: |
    Une base est **orthonormée** si ses trois vecteurs sont de norme $1$ et deux à deux orthogonaux. Dans une telle base, pour $\vec{u}\coord{x}{y}{z}$ et $\vec{v}\coord{x'}{y'}{z'}$ :
    $$\vec{u} \cdot \vec{v} = xx' + yy' + zz'$$
    $$\lVert \vec{u} \rVert = \sqrt{x^2 + y^2 + z^2}$$
    En effet, quand on développe, deux vecteurs distincts de la base ont un produit nul, et chacun a pour carré scalaire $1$.
    **Exemple.** Le produit scalaire de $\vec{u}(1 ; -2 ; 4)$ et $\vec{v}(6 ; m ; 1)$ vaut $6 - 2m + 4$. Ces vecteurs sont orthogonaux pour $m = 5$.
    La distance $AB$ est la norme de $\vec{AB}$. Dans un cube d'arête $1$, le repère $(A ; \vec{AB}, \vec{AD}, \vec{AE})$ est orthonormé et $AG = \sqrt{3}$.
    Dans toute la suite du cours, les coordonnées sont données dans un repère orthonormé.
  figure: cube
  tutor: |
    La norme, c'est Pythagore deux fois : une fois au sol pour $AC$, une fois debout pour $AG$. Dans un repère penché, ces formules ne valent plus.
- id: angle
  kind: method
  title: Calculer un angle
  body: |
    On donne $A(1 ; 0 ; 1)$, $B(2 ; 2 ; 3)$ et $C(1 ; 3 ; 5)$. On cherche $\widehat{BAC}$ au degré près.
  steps:
    - |
      Pars du sommet de l'angle : $\vec{AB}\coord{1}{2}{2}$ et $\vec{AC}\coord{0}{3}{4}$.
    - |
      Calcule le produit scalaire, $0 + 6 + 8 = 14$, puis les longueurs $AB = 3$ et $AC = 5$.
    - |
      Isole le cosinus.
      $$\cos \widehat{BAC} = \frac{14}{3 \times 5}$$
    - |
      Conclus à la calculatrice, en mode degré : $\widehat{BAC} \approx 21°$.
  tutor: |
    Les deux flèches doivent quitter le sommet. Si tu en retournes une seule, tu obtiens l'angle supplémentaire.
- id: droites
  kind: diagram
  title: Droites orthogonales, droites perpendiculaires
  body: |
    Deux droites sont **orthogonales** lorsque leurs vecteurs directeurs sont orthogonaux. Elles sont **perpendiculaires** lorsqu'elles sont orthogonales **et sécantes**.
    Dans le cube, $(AB)$ et $(BF)$ sont perpendiculaires en $B$. Comme $\vec{CG} = \vec{BF}$, on a aussi $\vec{AB} \cdot \vec{CG} = 0$ : les droites $(AB)$ et $(CG)$ sont orthogonales, sans avoir de point commun.
    Deux droites orthogonales à une même troisième ne sont pas forcément parallèles : c'est le cas de $(AB)$ et de $(AD)$, orthogonales à $(AE)$.
  figure: aretes
  mood: warning
  tutor: |
    Un lampadaire est orthogonal à la ligne blanche de la route, et il ne la touche pas. Un produit scalaire nul ne prouve jamais que deux droites se coupent.
- id: normal
  kind: definition
  title: Droite orthogonale à un plan, vecteur normal
  keywords: [plans perpendiculaires]
  body: |
    Une droite est **orthogonale à un plan** lorsqu'elle est orthogonale à toutes les droites de ce plan. Ses vecteurs directeurs sont alors des **vecteurs normaux** au plan.
    **Théorème.** Un vecteur non nul $\vec{n}$ est normal à un plan si et seulement s'il est orthogonal à **deux vecteurs non colinéaires** $\vec{u}$ et $\vec{v}$ de ce plan.
    En effet, tout vecteur du plan s'écrit $a\vec{u} + b\vec{v}$, et son produit scalaire avec $\vec{n}$ vaut $a \times 0 + b \times 0 = 0$.
    On admet que le plan passant par $A$ et de vecteur normal $\vec{n}$ est l'ensemble des points $M$ tels que $\vec{AM} \cdot \vec{n} = 0$.
    On admet aussi que deux plans sont **parallèles** si et seulement si leurs vecteurs normaux sont colinéaires. Ils sont dits **perpendiculaires** si ces vecteurs sont orthogonaux.
  figure: normal
  mood: warning
  tutor: |
    Une seule direction ne suffit pas : un poteau peut sembler droit de face et pencher de profil. Il faut deux équerres, dans deux directions différentes.
- id: prouver-normal
  kind: method
  title: Montrer qu'un vecteur est normal à un plan
  body: |
    On donne $A(1 ; 1 ; 0)$, $B(3 ; 0 ; 0)$ et $C(1 ; 2 ; -1)$. Montrons que $\vec{n}\coord{1}{2}{2}$ est normal au plan $(ABC)$.
  steps:
    - |
      Calcule deux vecteurs du plan, $\vec{AB}\coord{2}{-1}{0}$ et $\vec{AC}\coord{0}{1}{-1}$. Précise qu'ils ne sont pas colinéaires : leurs coordonnées ne sont pas proportionnelles.
    - |
      Calcule les deux produits scalaires.
      $$\vec{n} \cdot \vec{AB} = 2 - 2 + 0 = 0$$
      $$\vec{n} \cdot \vec{AC} = 0 + 2 - 2 = 0$$
    - |
      Rédige : « $\vec{n}$ est orthogonal à deux vecteurs non colinéaires du plan $(ABC)$, donc il est normal à ce plan. »
    - |
      Pour **trouver** un vecteur normal $(a ; b ; c)$, annule les deux produits : $2a - b = 0$ et $b - c = 0$. En choisissant $a = 1$, tu obtiens $b = 2$, puis $c = 2$.
  tutor: |
    Tu trouves $(-2 ; -4 ; -4)$ et le corrigé $(1 ; 2 ; 2)$ ? Les deux conviennent : seule la direction compte. Voilà pourquoi tu peux fixer une coordonnée non nulle.
- id: projete
  kind: diagram
  title: Projeté orthogonal et distance
  keywords: [distance d'un point à un plan]
  body: |
    Le **projeté orthogonal** de $M$ sur un plan $P$ est le point $H$ où la droite passant par $M$ et orthogonale à $P$ coupe $P$.
    **Propriété.** $H$ est le point de $P$ le plus proche de $M$. La longueur $MH$ est la **distance** de $M$ au plan.
    **Démonstration.** Pour tout point $A$ de $P$, $\vec{MH} \cdot \vec{HA} = 0$, donc $MA^2 = MH^2 + HA^2$. Ainsi $MA \ge MH$, avec égalité seulement si $A = H$.
    Si $\vec{n}$ est normal à $P$, alors $\vec{AM} \cdot \vec{n} = \vec{HM} \cdot \vec{n}$, avec $\vec{HM}$ colinéaire à $\vec{n}$. D'où :
    $$MH = \frac{|\vec{AM} \cdot \vec{n}|}{\lVert \vec{n} \rVert}$$
    De même, le projeté de $M$ sur une **droite** de vecteur directeur $\vec{u}$ est le point $K$ de cette droite tel que $\vec{MK} \cdot \vec{u} = 0$. La distance de $M$ à la droite est $MK$.
  figure: projete
  tutor: |
    Lâche une bille au-dessus d'un sol horizontal : elle tombe sur son projeté. Tout autre trajet vers le sol est une hypoténuse, donc plus long.
- id: distance-droite
  kind: example
  title: Distance d'un point à une droite
  body: |
    On donne $A(0 ; 1 ; 0)$, $B(3 ; 4 ; 3)$ et $M(3 ; 0 ; 1)$. Montrer que $K(1 ; 2 ; 1)$ est le projeté orthogonal de $M$ sur $(AB)$, puis calculer l'aire du triangle $ABM$.
  steps:
    - |
      On a $\vec{AK}\coord{1}{1}{1}$ et $\vec{AB} = 3\vec{AK}$ : le point $K$ est sur $(AB)$.
    - |
      Avec $\vec{KM}\coord{2}{-2}{0}$, on obtient $\vec{KM} \cdot \vec{AB} = 6 - 6 + 0 = 0$. Donc $K$ est le projeté cherché.
    - |
      La distance de $M$ à la droite est $MK = \sqrt{8} = 2\sqrt{2}$, et $AB = 3\sqrt{3}$.
    - |
      Le segment $[MK]$ est une hauteur du triangle, dont l'aire vaut :
      $$\frac{3\sqrt{3} \times 2\sqrt{2}}{2} = 3\sqrt{6}$$
    - |
      Si $K$ n'est pas donné, on écrit $\vec{AK} = t\vec{AB}$. La condition $\vec{KM} \cdot \vec{AB} = 0$ devient $\vec{AM} \cdot \vec{AB} = t \times AB^2$, soit $9 = 27t$. On retrouve $K$ avec $t = \frac{1}{3}$.
  mood: thinking
  tutor: |
    Un projeté passe deux contrôles : il est au bon endroit, et on y arrive à angle droit. N'en saute aucun.
- id: volume
  kind: example
  title: Volume d'un tétraèdre
  keywords: [pyramide, hauteur]
  body: |
    Le volume d'un tétraèdre ou d'une pyramide est $V = \frac{1}{3} \times \text{aire de la base} \times h$, où $h$ est la distance du sommet au plan de la base.
    Calculer le volume de $SABC$, avec $A(0 ; 0 ; 0)$, $B(2 ; 1 ; -2)$, $C(2 ; -2 ; 1)$ et $S(3 ; 3 ; 3)$.
  figure: hauteur
  steps:
    - |
      On a $\vec{AB} \cdot \vec{AC} = 4 - 2 - 2 = 0$ et $AB = AC = 3$. La base est un triangle rectangle, d'aire $4,5$.
    - |
      Le vecteur $\vec{n}\coord{1}{2}{2}$, de norme $3$, est normal à $(ABC)$, car $2 + 2 - 4 = 0$ et $2 - 4 + 2 = 0$.
    - |
      Comme $\vec{AS} \cdot \vec{n} = 15$, la hauteur vaut $h = \frac{15}{3} = 5$.
    - |
      Le volume est $V = \frac{1}{3} \times 4,5 \times 5 = 7,5$.
    - |
      En changeant de base, le volume donne une **distance**. On admet que l'aire de $SAB$ vaut $1,5\sqrt{26}$. La distance $d$ de $C$ au plan $(SAB)$ vérifie $\frac{1}{3} \times 1,5\sqrt{26} \times d = 7,5$, donc $d = \frac{15}{\sqrt{26}}$.
  mood: warning
  tutor: |
    Ici, l'arête $[SA]$ mesure $\sqrt{27}$ et la hauteur $5$. Une arête ne sert de hauteur que si tu as prouvé qu'elle est orthogonale à la base.
