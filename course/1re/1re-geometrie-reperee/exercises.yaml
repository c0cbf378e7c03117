- id: droite-normale
  stars: 1
  statement: |
    Dans un repère orthonormé, la droite $d$ passe par $A(3 ; -2)$ et a pour vecteur normal $\vec{n}\coord{4}{5}$.
    a. Détermine une équation de $d$.
    b. Donne un vecteur directeur de $d$.
  hint: |
    Le vecteur fournit deux coefficients. Le point fournit le troisième.
  answer: |
    a. $4x + 5y - 2 = 0$ ; b. $(-5 ; 4)$, par exemple.
  solution: |
    a. L'équation est de la forme $4x + 5y + c = 0$. Avec $A$, on obtient $12 - 10 + c = 0$, donc $c = -2$. Une équation de $d$ est $4x + 5y - 2 = 0$.
    b. Le vecteur $\coord{-5}{4}$ dirige $d$ : son produit scalaire avec $\vec{n}$ est $-20 + 20 = 0$.
- id: ecrire-cercle
  stars: 1
  statement: |
    Dans un repère orthonormé, un cercle a pour centre $K(-3 ; 2)$ et pour rayon $5$.
    a. Écris une équation de ce cercle.
    b. Situe $E(1 ; -1)$ et $F(0 ; 5)$ par rapport à lui.
  hint: |
    Compare $KE^2$ et $KF^2$ au carré du rayon.
  answer: |
    $(x + 3)^2 + (y - 2)^2 = 25$ ; $E$ est sur le cercle, $F$ à l'intérieur.
  solution: |
    a. Une équation est $(x + 3)^2 + (y - 2)^2 = 25$.
    b. Pour $E$ : $4^2 + (-3)^2 = 25$, donc $E$ est sur le cercle. Pour $F$ : $3^2 + 3^2 = 18$ et $18 < 25$, donc $F$ est à l'intérieur.
- id: perpendiculaires
  stars: 1
  statement: |
    Dans un repère orthonormé, les droites d'équations $6x - 4y + 1 = 0$ et $2x + 3y - 7 = 0$ sont-elles perpendiculaires ?
  hint: |
    Lis un vecteur normal à chacune.
  answer: |
    Oui : leurs vecteurs normaux sont orthogonaux.
  solution: |
    Les vecteurs $\coord{6}{-4}$ et $\coord{2}{3}$ sont normaux à ces droites. Leur produit scalaire vaut $12 - 12 = 0$, donc les droites sont perpendiculaires.
- id: cercle-ou-non
  stars: 2
  statement: |
    Dans un repère orthonormé, détermine l'ensemble des points vérifiant chaque équation.
    a. $x^2 + y^2 - 10x + 4y + 9 = 0$
    b. $x^2 + y^2 + 2x - 6y + 13 = 0$
  hint: |
    Complète les carrés, puis observe le signe du second membre.
  answer: |
    a. Le cercle de centre $(5 ; -2)$ et de rayon $2\sqrt{5}$ ; b. l'ensemble vide.
  solution: |
    a. L'équation s'écrit $(x - 5)^2 - 25 + (y + 2)^2 - 4 + 9 = 0$, soit $(x - 5)^2 + (y + 2)^2 = 20$. C'est le cercle de centre $(5 ; -2)$ et de rayon $\sqrt{20} = 2\sqrt{5}$.
    b. On obtient de même $(x + 1)^2 + (y - 3)^2 = -3$. Une somme de carrés est positive : aucun point ne convient.
- id: canalisation
  stars: 2
  statement: |
    Sur un plan muni d'un repère orthonormé d'unité 10 m, une canalisation suit la droite d'équation $3x + 4y - 10 = 0$. Yanis veut y relier sa maison $M(5 ; 5)$ par le tuyau le plus court. Où doit-il se raccorder, et quelle longueur de tuyau faut-il ?
  hint: |
    Le plus court chemin d'un point à une droite est perpendiculaire à cette droite.
  answer: |
    En $H(2 ; 1)$, avec 50 m de tuyau.
  solution: |
    Le raccord est le projeté orthogonal $H$ de $M$ sur la droite. Le vecteur $\coord{3}{4}$ est normal à celle-ci, donc $H(5 + 3t ; 5 + 4t)$ pour un réel $t$.
    $H$ est sur la droite : $3(5 + 3t) + 4(5 + 4t) - 10 = 0$, soit $25t + 25 = 0$. Donc $t = -1$ et $H(2 ; 1)$.
    Enfin, $MH = \sqrt{9 + 16} = 5$ unités, soit 50 m.
- id: antenne
  stars: 2
  statement: |
    Dans un repère orthonormé d'unité 1 km, une antenne placée en $A(2 ; 1)$ émet jusqu'à $\sqrt{13}$ km. Une route suit la droite d'équation $y = 4 - x$. Quelle longueur de route est couverte ?
  figure: antenne
  hint: |
    Cherche les points où la route traverse le bord de la zone couverte.
  answer: |
    $5\sqrt{2}$ km.
  solution: |
    Le bord de la zone a pour équation $(x - 2)^2 + (y - 1)^2 = 13$.
    Avec $y = 4 - x$, on obtient $(x - 2)^2 + (3 - x)^2 = 13$, soit $2x^2 - 10x = 0$. Donc $x = 0$ ou $x = 5$.
    La route est couverte entre les points $(0 ; 4)$ et $(5 ; -1)$, sur $\sqrt{25 + 25} = 5\sqrt{2}$ km.
- id: circonscrit
  stars: 3
  statement: |
    Dans un repère orthonormé, on donne $A(-1 ; 1)$, $B(5 ; 1)$ et $C(6 ; 8)$.
    a. Détermine une équation de la médiatrice de $[AB]$, puis de celle de $[AC]$.
    b. Déduis-en une équation du cercle circonscrit au triangle $ABC$.
    c. Montre que ce cercle est tangent à l'axe des abscisses.
  figure: villages
  hint: |
    Le centre du cercle est à la même distance des trois sommets.
  answer: |
    a. $x = 2$ et $x + y - 7 = 0$ ; b. $(x - 2)^2 + (y - 5)^2 = 25$.
  solution: |
    a. La médiatrice de $[AB]$ passe par $(2 ; 1)$ et a pour vecteur normal $\vec{AB}\coord{6}{0}$ : son équation est $x = 2$. Celle de $[AC]$ passe par $(2,5 ; 4,5)$ et a pour vecteur normal $\vec{AC}\coord{7}{7}$ : une équation est $x + y - 7 = 0$.
    b. Elles se coupent en $\Omega(2 ; 5)$, et $\Omega A^2 = 9 + 16 = 25$. Le cercle a pour équation $(x - 2)^2 + (y - 5)^2 = 25$.
    c. Avec $y = 0$, on obtient $(x - 2)^2 = 0$. L'axe et le cercle ont un seul point commun, $(2 ; 0)$ : ils sont tangents.
- id: aire-symetrique
  stars: 3
  statement: |
    Dans un repère orthonormé, on donne $A(-2 ; 0)$, $B(4 ; 3)$ et $C(0 ; 6)$.
    a. Vérifie que $(AB)$ a pour équation $x - 2y + 2 = 0$.
    b. Calcule les coordonnées du projeté orthogonal $H$ de $C$ sur $(AB)$.
    c. Déduis-en l'aire du triangle $ABC$.
    d. Donne une équation du cercle de centre $C$ tangent à $(AB)$.
  hint: |
    La longueur $CH$ sert deux fois : comme hauteur, puis comme rayon.
  answer: |
    b. $H(2 ; 2)$ ; c. $15$ ; d. $x^2 + (y - 6)^2 = 20$.
  solution: |
    a. On a $-2 - 0 + 2 = 0$ et $4 - 6 + 2 = 0$ : les points distincts $A$ et $B$ vérifient cette équation de droite.
    b. Le vecteur $\coord{1}{-2}$ est normal à $(AB)$, donc $H(t ; 6 - 2t)$ pour un réel $t$. Alors $t - 2(6 - 2t) + 2 = 0$, d'où $t = 2$ et $H(2 ; 2)$.
    c. $AB = \sqrt{45} = 3\sqrt{5}$ et $CH = \sqrt{20} = 2\sqrt{5}$. L'aire vaut $\frac{3\sqrt{5} \times 2\sqrt{5}}{2} = 15$.
    d. Ce cercle touche $(AB)$ en $H$, donc son rayon est $CH$. Une équation est $x^2 + (y - 6)^2 = 20$.
- id: deux-fois-plus-loin
  stars: 3
  statement: |
    Dans un repère orthonormé, on donne $A(-3 ; 0)$ et $B(3 ; 0)$. On étudie les points $M(x ; y)$ tels que $MA = 2MB$.
    a. Montre que cette condition équivaut à $x^2 + y^2 - 10x + 9 = 0$.
    b. Précise la nature de cet ensemble.
    c. Quelle est la plus grande aire possible du triangle $MAB$ ?
  hint: |
    Compare les carrés des distances. Pour l'aire, prends $[AB]$ comme base.
  answer: |
    b. Le cercle de centre $(5 ; 0)$ et de rayon $4$ ; c. $12$.
  solution: |
    a. Les distances sont positives, donc la condition équivaut à $MA^2 = 4MB^2$, soit $(x + 3)^2 + y^2 = 4(x - 3)^2 + 4y^2$. On développe : $3x^2 + 3y^2 - 30x + 27 = 0$. Il reste à diviser par $3$.
    b. L'équation s'écrit $(x - 5)^2 + y^2 = 16$ : c'est le cercle de centre $(5 ; 0)$ et de rayon $4$.
    c. La base $AB$ vaut $6$ et la hauteur vaut $|y|$. Sur le cercle, $|y| \le 4$, avec égalité en $(5 ; 4)$ et en $(5 ; -4)$. L'aire maximale est $\frac{6 \times 4}{2} = 12$.
