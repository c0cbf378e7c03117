- id: sommes-cube
  stars: 1
  statement: |
    Dans le cube $ABCDEFGH$, écris chaque vecteur à l'aide de deux sommets.
    a. $\vec{AB} + \vec{DH}$
    b. $\vec{EF} + \vec{AD} + \vec{GC}$
    c. $\vec{AH} - \vec{BC}$
  figure: cube
  hint: |
    Remplace un vecteur par un vecteur égal qui commence là où le précédent se termine.
  answer: |
    a. $\vec{AF}$ ; b. $\vec{EC}$ ; c. $\vec{AE}$ (ou des vecteurs égaux).
  solution: |
    a. Comme $\vec{DH} = \vec{BF}$, la somme vaut $\vec{AB} + \vec{BF} = \vec{AF}$.
    b. Comme $\vec{AD} = \vec{FG}$, la somme vaut $\vec{EF} + \vec{FG} + \vec{GC} = \vec{EC}$.
    c. On a $-\vec{BC} = \vec{CB} = \vec{HE}$. La différence vaut donc $\vec{AH} + \vec{HE} = \vec{AE}$.
- id: alignement
  stars: 1
  statement: |
    Dans un repère, on donne $A(2 ; -1 ; 3)$, $B(4 ; 0 ; 0)$, $C(-2 ; -3 ; 9)$ et $D(8 ; 2 ; -5)$. Les points $C$ et $D$ appartiennent-ils à la droite $(AB)$ ?
  hint: |
    Compare $\vec{AC}$ puis $\vec{AD}$ à $\vec{AB}$, sur les trois coordonnées.
  answer: |
    $C$ appartient à $(AB)$, mais pas $D$.
  solution: |
    On calcule $\vec{AB}\coord{2}{1}{-3}$, $\vec{AC}\coord{-4}{-2}{6}$ et $\vec{AD}\coord{6}{3}{-8}$.
    On a $\vec{AC} = -2\vec{AB}$, donc $C$ appartient à $(AB)$.
    Pour $\vec{AD}$, les deux premières coordonnées imposent le coefficient $3$, mais $3 \times (-3) \ne -8$. Les vecteurs ne sont pas colinéaires : $D$ n'appartient pas à $(AB)$.
- id: positions-cube
  stars: 1
  statement: |
    Dans le cube $ABCDEFGH$, donne en justifiant la position relative :
    a. des droites $(EH)$ et $(BC)$ ;
    b. des droites $(AE)$ et $(BC)$ ;
    c. des plans $(ABG)$ et $(EFG)$.
  figure: cube
  hint: |
    Pour deux droites, cherche s'il existe un plan qui les contient. Pour deux plans, cherche des points communs.
  answer: |
    a. Parallèles ; b. non coplanaires ; c. sécants suivant $(GH)$.
  solution: |
    a. On a $\vec{EH} = \vec{AD} = \vec{BC}$ : les droites sont parallèles.
    b. Le seul plan qui contient $A$, $B$ et $C$ est celui de la face du bas. Il ne contient pas $E$ : les droites ne sont pas coplanaires.
    c. Comme $\vec{GH} = -\vec{AB}$, le point $H$ est dans le plan $(ABG)$. Les deux plans contiennent $G$ et $H$, et ils sont distincts car $A$ n'est pas dans $(EFG)$. Ils sont sécants suivant la droite $(GH)$.
- id: milieux-tetraedre
  stars: 2
  statement: |
    Dans un tétraèdre $ABCD$, $I$ est le milieu de $[AB]$ et $J$ celui de $[CD]$.
    a. Démontre que $2\vec{IJ} = \vec{AD} + \vec{BC}$.
    b. Que peut-on en déduire pour les vecteurs $\vec{IJ}$, $\vec{AD}$ et $\vec{BC}$ ? Les droites $(AD)$ et $(BC)$ sont-elles coplanaires ?
  figure: tetraedre
  hint: |
    Décompose $\vec{IJ}$ de deux façons, par $A$ et $D$ puis par $B$ et $C$, et additionne.
  answer: |
    Les trois vecteurs sont coplanaires, mais les deux droites ne le sont pas.
  solution: |
    a. D'après la relation de Chasles :
    $$\vec{IJ} = \vec{IA} + \vec{AD} + \vec{DJ}$$
    $$\vec{IJ} = \vec{IB} + \vec{BC} + \vec{CJ}$$
    Or $\vec{IA} + \vec{IB} = \vec{0}$ et $\vec{DJ} + \vec{CJ} = \vec{0}$, car $I$ et $J$ sont des milieux. En additionnant, $2\vec{IJ} = \vec{AD} + \vec{BC}$.
    b. Le vecteur $\vec{IJ}$ est une combinaison linéaire de $\vec{AD}$ et $\vec{BC}$ : les trois vecteurs sont coplanaires.
    Pourtant, $(AD)$ et $(BC)$ ne sont pas coplanaires, car les quatre sommets d'un tétraèdre ne le sont pas. Un vecteur peut être tracé depuis n'importe quel point ; une droite a une position fixe.
- id: panneau
  stars: 2
  statement: |
    Dans un repère, un panneau solaire plan repose sur trois supports $A(0 ; 0 ; 1)$, $B(4 ; 1 ; 2)$ et $C(1 ; 3 ; 4)$. On ajoute un quatrième support $D(7 ; -1 ; h)$.
    a. Justifie que $A$, $B$ et $C$ définissent un plan.
    b. Pour quelle valeur de $h$ le point $D$ est-il dans ce plan ?
  hint: |
    Écris $\vec{AD} = a\vec{AB} + b\vec{AC}$. Les deux premières coordonnées suffisent à trouver $a$ et $b$.
  answer: |
    $h = 0$
  solution: |
    a. Les vecteurs $\vec{AB}\coord{4}{1}{1}$ et $\vec{AC}\coord{1}{3}{3}$ n'ont pas des coordonnées proportionnelles. Les points ne sont pas alignés : ils définissent un plan.
    b. Le point $D$ est dans $(ABC)$ si et seulement s'il existe $a$ et $b$ tels que :
    $$\begin{cases} 4a + b = 7 \\ a + 3b = -1 \\ a + 3b = h - 1 \end{cases}$$
    Les deux premières lignes donnent $a = 2$ et $b = -1$. La troisième devient $-1 = h - 1$, soit $h = 0$.
- id: base-ou-non
  stars: 2
  statement: |
    Dans une base, on donne $\vec{u}\coord{1}{0}{2}$, $\vec{v}\coord{0}{1}{-1}$, $\vec{w}\coord{2}{3}{1}$ et $\vec{s}\coord{1}{1}{2}$.
    a. Le triplet $(\vec{u}, \vec{v}, \vec{w})$ est-il une base ?
    b. Montre que $(\vec{u}, \vec{v}, \vec{s})$ est une base, puis décompose $\vec{t}\coord{3}{0}{8}$ dans cette base.
  hint: |
    Écris les coordonnées de $a\vec{u} + b\vec{v}$, puis compare-les à celles du troisième vecteur.
  answer: |
    a. Non ; b. $\vec{t} = \vec{u} - 2\vec{v} + 2\vec{s}$.
  solution: |
    Les vecteurs $\vec{u}$ et $\vec{v}$ ne sont pas colinéaires, et $a\vec{u} + b\vec{v}$ a pour coordonnées $(a ; b ; 2a - b)$.
    a. Avec $a = 2$ et $b = 3$, on obtient $\vec{w}$. Les trois vecteurs sont coplanaires : ce n'est pas une base.
    b. Pour $\vec{s}$, il faudrait $a = 1$ et $b = 1$, mais alors $2a - b = 1$ et non $2$. Les trois vecteurs ne sont pas coplanaires : ils forment une base.
    L'égalité $\vec{t} = a\vec{u} + b\vec{v} + c\vec{s}$ équivaut à :
    $$\begin{cases} a + c = 3 \\ b + c = 0 \\ 2a - b + 2c = 8 \end{cases}$$
    Avec $a = 3 - c$ et $b = -c$, la dernière ligne donne $6 + c = 8$. Donc $c = 2$, $a = 1$ et $b = -2$.
- id: diagonale
  stars: 3
  statement: |
    Dans le cube $ABCDEFGH$, muni du repère $(A ; \vec{AB}, \vec{AD}, \vec{AE})$, on définit $K$ par $\vec{KB} + \vec{KD} + \vec{KE} = \vec{0}$.
    a. Calcule les coordonnées de $K$ et montre que $A$, $K$ et $G$ sont alignés.
    b. Détermine l'intersection de la droite $(AG)$ et du plan $(BDE)$.
    c. Démontre que les plans $(BDE)$ et $(CFH)$ sont parallèles.
  figure: triangle-bde
  hint: |
    Introduis le point $A$ dans chacun des trois vecteurs. Pour b, recommence avec le point $B$.
  answer: |
    $(AG)$ coupe $(BDE)$ en $K\left(\frac{1}{3} ; \frac{1}{3} ; \frac{1}{3}\right)$, et les deux plans ont la même direction.
  solution: |
    a. Par la relation de Chasles, $3\vec{KA} + \vec{AB} + \vec{AD} + \vec{AE} = \vec{0}$. Donc $\vec{AK} = \frac{1}{3}(\vec{AB} + \vec{AD} + \vec{AE})$ : les trois coordonnées de $K$ valent $\frac{1}{3}$.
    Ainsi $\vec{AK} = \frac{1}{3}\vec{AG}$, et les trois points sont alignés.
    b. De même, $3\vec{KB} + \vec{BD} + \vec{BE} = \vec{0}$, donc $\vec{BK} = \frac{1}{3}\vec{BD} + \frac{1}{3}\vec{BE}$ : le point $K$ est dans $(BDE)$.
    La droite $(AG)$ n'est pas incluse dans ce plan, car $A$, $B$, $D$ et $E$ ne sont pas coplanaires. Elle le coupe donc au seul point $K$.
    c. Les vecteurs $\vec{BD}$ et $\vec{FH}$ ont pour coordonnées $(-1 ; 1 ; 0)$ ; $\vec{BE}$ et $\vec{CH}$ ont pour coordonnées $(-1 ; 0 ; 1)$. Les deux plans sont dirigés par les deux mêmes vecteurs non colinéaires : ils sont parallèles.
- id: section-pyramide
  stars: 3
  statement: |
    La base $ABCD$ de la pyramide $SABCD$ est un parallélogramme, et $I$ est le milieu de $[SC]$. On se place dans le repère $(A ; \vec{AB}, \vec{AD}, \vec{AS})$.
    a. Donne les coordonnées de $C$ et de $I$.
    b. Soit $L$ le point tel que $\vec{SL} = \frac{3}{4}\vec{SB}$. Calcule ses coordonnées.
    c. Le plan $(AIL)$ coupe l'arête $[SD]$ en un point $M$. Trouve le réel $k$ tel que $\vec{SM} = k\vec{SD}$.
  figure: pyramide
  hint: |
    Exprime les coordonnées de $M$ en fonction de $k$, puis écris que $\vec{AM}$ est une combinaison linéaire de $\vec{AI}$ et $\vec{AL}$.
  answer: |
    $k = \frac{3}{5}$
  solution: |
    a. Comme $\vec{AC} = \vec{AB} + \vec{AD}$, on a $C(1 ; 1 ; 0)$. Avec $S(0 ; 0 ; 1)$, on obtient $I(0,5 ; 0,5 ; 0,5)$.
    b. Le vecteur $\vec{SB}$ a pour coordonnées $(1 ; 0 ; -1)$, d'où $L(0,75 ; 0 ; 0,25)$.
    c. De même, $M(0 ; k ; 1 - k)$. Le plan $(AIL)$ est dirigé par $2\vec{AI}$ et $4\vec{AL}$, non colinéaires, de coordonnées $(1 ; 1 ; 1)$ et $(3 ; 0 ; 1)$. Il contient $M$ si et seulement s'il existe $a$ et $b$ tels que :
    $$\begin{cases} a + 3b = 0 \\ a = k \\ a + b = 1 - k \end{cases}$$
    On a $a = k$ et $b = -\frac{k}{3}$. La dernière ligne donne $\frac{2k}{3} = 1 - k$, soit $k = \frac{3}{5}$.
- id: percer-base
  stars: 3
  statement: |
    Dans un tétraèdre $ABCD$, $M$ est le milieu de $[AB]$ et $\vec{AN} = \frac{3}{4}\vec{AC}$. On utilise le repère $(A ; \vec{AB}, \vec{AC}, \vec{AD})$.
    a. Justifie que les droites $(MN)$ et $(BC)$ sont sécantes.
    b. Montre que leur point commun est le point $P$ tel que $\vec{BP} = \frac{3}{2}\vec{BC}$.
    c. Détermine l'intersection des plans $(MND)$ et $(BCD)$.
    d. Les droites $(MN)$ et $(CD)$ sont-elles sécantes ?
  figure: tetraedre-secante
  hint: |
    Deux droites coplanaires et non parallèles sont sécantes. Pour deux plans distincts, il suffit de trouver deux points communs.
  answer: |
    Les plans se coupent suivant $(DP)$ ; $(MN)$ et $(CD)$ ne sont pas coplanaires.
  solution: |
    a. Les deux droites sont dans le plan $(ABC)$. Les vecteurs $\vec{MN}\coord{-0,5}{0,75}{0}$ et $\vec{BC}\coord{-1}{1}{0}$ ne sont pas colinéaires : elles sont sécantes.
    b. Le point $P$ est sur $(BC)$ et a pour coordonnées $(-0,5 ; 1,5 ; 0)$. Le vecteur $\vec{MP}$ a pour coordonnées $(-1 ; 1,5 ; 0)$, donc $\vec{MP} = 2\vec{MN}$ : $P$ est aussi sur $(MN)$.
    c. Les deux plans sont distincts, car $M$ n'est pas dans $(BCD)$. Ils contiennent $D$ et $P$, donc ils se coupent suivant $(DP)$.
    d. Les points $M$, $N$ et $C$ ne sont pas alignés : le seul plan qui les contient est $(ABC)$, et il ne contient pas $D$. Les droites $(MN)$ et $(CD)$ ne sont pas coplanaires, donc pas sécantes.
