- id: vecteur-normal
  kind: definition
  title: Vecteur normal à une droite
  keywords: [équation cartésienne, droites perpendiculaires]
  body: |
    Dans tout le chapitre, le repère est **orthonormé**.
    Un **vecteur normal** à une droite est un vecteur non nul orthogonal à un vecteur directeur de cette droite.
    **Propriété.** Soit $a$ et $b$ deux réels non tous deux nuls. Une droite a pour vecteur normal $\vec{n}\coord{a}{b}$ si et seulement si elle a une équation de la forme :
    $$ax + by + c = 0$$
    En effet, si elle passe par $A$, elle est formée des points $M(x ; y)$ tels que $\vec{AM} \cdot \vec{n} = 0$, c'est-à-dire $a(x - x_A) + b(y - y_A) = 0$.
    On admet que deux droites sont perpendiculaires si et seulement si leurs vecteurs normaux sont orthogonaux. Elles sont parallèles si et seulement si ces vecteurs sont colinéaires.
    Ainsi, $3x + y = 0$ et $2x - 6y + 5 = 0$ sont des équations de droites perpendiculaires, car $3 \times 2 + 1 \times (-6) = 0$.
  tutor: |
    « Normal » veut dire ici « à angle droit ». Pense à un mât planté sur un sol plat : la direction du mât et un seul point du sol suffisent à retrouver tout le sol.
- id: normal-directeur
  kind: diagram
  title: Normal ou directeur ?
  body: |
    La droite $d$ a pour équation $x + 2y - 4 = 0$.
    - Le vecteur $\vec{n}\coord{a}{b}$, ici $\coord{1}{2}$, est **normal** à $d$.
    - Le vecteur $\vec{u}\coord{-b}{a}$, ici $\coord{-2}{1}$, **dirige** $d$.
    Leurs multiples non nuls conviennent aussi. Avec une équation réduite, regroupe d'abord les termes : $y = 5x + 1$ devient $5x - y + 1 = 0$, d'où le vecteur normal $\coord{5}{-1}$.
    Sur un dessin, lis d'abord un vecteur directeur : si c'est $(4 ; 1)$, alors $(-1 ; 4)$ est normal.
    Une **perpendiculaire** à $d$ a pour vecteur normal $\vec{u}$, donc une équation $-2x + y + c = 0$. Si elle passe par $(3 ; 1)$, alors $-6 + 1 + c = 0$, soit $c = 5$.
  figure: normal
  mood: warning
  tutor: |
    Ne les échange pas ! Le normal se lit tel quel dans l'équation, et il sort de la droite. Le directeur demande un échange et un changement de signe, et il la longe.
- id: equation-droite
  kind: method
  title: Écrire une équation avec un vecteur normal
  keywords: [hauteur, médiatrice, orthocentre]
  body: |
    On donne $A(1 ; 5)$, $B(-1 ; 1)$ et $C(5 ; -1)$. Cherchons une équation de la hauteur $h$ issue de $A$ dans le triangle $ABC$.
  figure: hauteur
  steps:
    - |
      Trouve un vecteur normal. La droite $h$ est perpendiculaire à $(BC)$, donc $\vec{BC}\coord{6}{-2}$ convient.
    - |
      Écris le début de l'équation : $6x - 2y + c = 0$.
    - |
      Utilise un point de la droite. Avec $A$ : $6 - 10 + c = 0$, donc $c = 4$.
    - |
      Simplifie et conclus : « Une équation de $h$ est $3x - y + 2 = 0$. »
    - |
      Pour trouver où les hauteurs se coupent, écris-en une deuxième. Celle issue de $C$ a pour vecteur normal $\vec{BA}(2 ; 4)$ et pour équation $x + 2y - 3 = 0$. En y remplaçant $y$ par $3x + 2$, tu obtiens $7x + 1 = 0$, puis le point $(-\frac{1}{7} ; \frac{11}{7})$.
    - |
      La **médiatrice** de $[AB]$ a aussi pour vecteur normal $\vec{AB}$, mais elle passe par le milieu $(0 ; 3)$ : une équation en est $x + 2y - 6 = 0$.
  tutor: |
    Le vecteur fixe l'inclinaison, le point fixe la position. Pour la médiatrice de $[BC]$, je garde le même vecteur et je prends le milieu de $[BC]$ à la place de $A$.
- id: projete
  kind: method
  title: Calculer un projeté orthogonal
  keywords: [distance d'un point à une droite, projection orthogonale, symétrique]
  body: |
    Le **projeté orthogonal** de $A$ sur une droite $d$ est le point $H$ où $d$ coupe sa perpendiculaire passant par $A$. La longueur $AH$ est la **distance** de $A$ à $d$.
    Prenons $A(5 ; 1)$ et la droite $d$ d'équation $2x - y - 4 = 0$.
  figure: projete
  steps:
    - |
      Lis un vecteur normal à $d$ : $\vec{n}\coord{2}{-1}$.
    - |
      Le vecteur $\vec{AH}$ est colinéaire à $\vec{n}$. Il existe donc un réel $t$ tel que $\vec{AH} = t\vec{n}$, d'où $H(5 + 2t ; 1 - t)$.
    - |
      Écris que $H$ est sur $d$ : $2(5 + 2t) - (1 - t) - 4 = 0$. Cela donne $5t + 5 = 0$, donc $t = -1$.
    - |
      Conclus : $H(3 ; 2)$. La distance de $A$ à $d$ est $AH = \sqrt{4 + 1} = \sqrt{5}$.
    - |
      Pour le **symétrique** $A'$ de $A$ par rapport à $d$, va deux fois plus loin : $\vec{AA'} = 2\vec{AH}$. Avec $t = -2$, tu trouves $A'(1 ; 3)$.
  mood: thinking
  tutor: |
    Je pars de $A$, je marche dans la direction du vecteur normal et je m'arrête en touchant la droite. Tu peux aussi écrire l'équation de la perpendiculaire et résoudre un système : même point d'arrivée.
- id: equation-cercle
  kind: definition
  title: Équation d'un cercle
  body: |
    Le cercle de centre $\Omega(a ; b)$ et de rayon $r > 0$ a pour équation :
    $$(x - a)^2 + (y - b)^2 = r^2$$
    **Preuve.** Un point $M(x ; y)$ est sur ce cercle si et seulement si $\Omega M^2 = r^2$. Or le premier membre est justement $\Omega M^2$.
    Ainsi, $(x - 4)^2 + (y + 1)^2 = 9$ est une équation du cercle de centre $(4 ; -1)$ et de rayon $3$.
    Un point est à l'intérieur du cercle si le premier membre est strictement inférieur à $r^2$, à l'extérieur s'il est strictement supérieur.
  figure: cercle
  mood: warning
  tutor: |
    Les signes sont trompeurs : $(y + 1)^2$ annonce l'ordonnée $-1$. Pour trouver le centre, cherche les valeurs qui annulent les parenthèses.
- id: diametre
  kind: example
  title: Un cercle donné par un diamètre
  body: |
    Cherchons une équation du cercle de diamètre $[AB]$, avec $A(-1 ; 2)$ et $B(5 ; 4)$.
  figure: diametre
  steps:
    - |
      Son centre est le milieu de $[AB]$ : $\Omega(2 ; 3)$.
    - |
      Le carré de son rayon est $\Omega A^2 = (-3)^2 + (-1)^2 = 10$.
    - |
      Une équation est donc $(x - 2)^2 + (y - 3)^2 = 10$.
    - |
      Autre chemin : $\vec{AM} \cdot \vec{BM} = 0$ s'écrit $(x + 1)(x - 5) + (y - 2)(y - 4) = 0$. Une fois développées, les deux équations donnent :
      $$x^2 + y^2 - 4x - 6y + 3 = 0$$
  tutor: |
    Inutile de calculer une racine carrée, l'équation n'a besoin que de $r^2$. Pour contrôler, je teste $A$ et $B$ dedans.
- id: centre-rayon
  kind: method
  title: Retrouver le centre et le rayon
  keywords: [compléter le carré, forme canonique, ensemble de points]
  body: |
    Quel est l'ensemble des points tels que $x^2 + y^2 + 6x - 2y - 6 = 0$ ?
  steps:
    - |
      Regroupe les termes en $x$, puis en $y$. Si $x^2$ et $y^2$ ont un même coefficient autre que $1$, divise d'abord par ce nombre.
    - |
      Complète les carrés : $x^2 + 6x = (x + 3)^2 - 9$ et $y^2 - 2y = (y - 1)^2 - 1$.
    - |
      Passe les constantes à droite.
      $$(x + 3)^2 + (y - 1)^2 = 16$$
    - |
      Regarde le second membre. Il est strictement positif : c'est le cercle de centre $(-3 ; 1)$ et de rayon $4$. S'il était nul, on aurait un seul point. S'il était strictement négatif, aucun.
    - |
      Avec un réel $k$ à la place de la constante $-6$, le second membre serait $10 - k$ : on aurait un cercle si et seulement si $k < 10$.
  mood: warning
  tutor: |
    Le rayon n'est pas $16$ ! À droite, tu lis son carré. Il te reste toujours une racine carrée à prendre.
- id: intersection
  kind: example
  title: Intersection d'une droite et d'un cercle
  body: |
    Cherchons les points communs au cercle d'équation $(x - 1)^2 + (y - 1)^2 = 5$ et à la droite $d$ d'équation $y = x + 1$.
  figure: intersection
  steps:
    - |
      On remplace $y$ par $x + 1$ dans l'équation du cercle : $(x - 1)^2 + x^2 = 5$.
    - |
      On développe et on divise par $2$ : $x^2 - x - 2 = 0$.
    - |
      Le discriminant vaut $9$. Les solutions sont $-1$ et $2$.
    - |
      L'équation de $d$ donne les ordonnées. Les points communs sont $E(-1 ; 0)$ et $F(2 ; 3)$.
    - |
      Avec l'axe des abscisses, on remplace $y$ par $0$ : $(x - 1)^2 = 4$, donc $x = -1$ ou $x = 3$.
    - |
      **Un seul point commun ?** Pour la droite d'équation $y = 2x + p$ et le cercle d'équation $x^2 + y^2 = 5$, on obtient $5x^2 + 4px + p^2 - 5 = 0$. Le discriminant $100 - 4p^2$ doit être nul : $p = -5$ ou $p = 5$.
  tutor: |
    Le discriminant raconte le dessin. Strictement positif : la droite traverse le cercle. Nul : elle le frôle en un point. Strictement négatif : elle passe à côté.
- id: tangente
  kind: example
  title: Tangente à un cercle
  body: |
    La **tangente** en un point $T$ d'un cercle de centre $\Omega$ est la perpendiculaire à $(\Omega T)$ passant par $T$. Cherchons la tangente en $T(3 ; 2)$ au cercle d'équation $(x - 1)^2 + (y - 1)^2 = 5$.
  figure: tangente
  steps:
    - |
      Le point $T$ est bien sur le cercle, car $2^2 + 1^2 = 5$.
    - |
      Le centre est $\Omega(1 ; 1)$. Le vecteur $\vec{\Omega T}\coord{2}{1}$ est normal à la tangente.
    - |
      Elle a donc pour équation $2(x - 3) + (y - 2) = 0$, soit $2x + y - 8 = 0$.
  mood: thinking
  tutor: |
    Hauteur, médiatrice, tangente : trois mots, un seul réflexe. Repère l'angle droit, il te donne un vecteur normal.
