- id: ecrire
  stars: 1
  statement: |
    Dans un repère, on donne $A(2 ; 0 ; -1)$ et $B(1 ; 3 ; 1)$. Écris une représentation paramétrique de $(AB)$. Le point $C(4 ; -6 ; -5)$ est-il sur cette droite ?
  hint: |
    Pars de $A$ et avance de $t$ fois $\vec{AB}$.
  answer: |
    $x = 2 - t$, $y = 3t$, $z = -1 + 2t$ ; oui, pour $t = -2$.
  solution: |
    La droite passe par $A$ et est dirigée par $\vec{AB}(-1 ; 3 ; 2)$. Pour $t \in \R$ :
    $$\begin{cases} x = 2 - t \\ y = 3t \\ z = -1 + 2t \end{cases}$$
    L'équation $2 - t = 4$ donne $t = -2$, puis $y = -6$ et $z = -5$. Donc $C$ est sur $(AB)$.
- id: plan-point
  stars: 1
  statement: |
    Dans un repère orthonormé, trouve une équation du plan passant par $A(2 ; -1 ; 1)$, de vecteur normal $\vec{n}(3 ; 1 ; -2)$. Contient-il $B(1 ; 4 ; 2)$ ?
  hint: |
    Le vecteur donne trois coefficients, le point donne le dernier.
  answer: |
    $3x + y - 2z - 3 = 0$ ; il contient $B$.
  solution: |
    L'équation s'écrit $3x + y - 2z + d = 0$. Avec $A$ : $6 - 1 - 2 + d = 0$, donc $d = -3$.
    Pour $B$, $3 + 4 - 4 - 3 = 0$ : ce point est dans le plan.
- id: traces
  stars: 1
  statement: |
    Dans un repère orthonormé, le plan d'équation $6x + 4y + 3z - 12 = 0$ coupe les trois axes en $A$, $B$ et $C$. Calcule les coordonnées de ces points, puis donne une équation du plan parallèle passant par $D(1 ; 1 ; 1)$.
  figure: trois-axes
  hint: |
    Sur un axe, deux des trois coordonnées sont nulles.
  answer: |
    $A(2 ; 0 ; 0)$, $B(0 ; 3 ; 0)$, $C(0 ; 0 ; 4)$ ; $6x + 4y + 3z - 13 = 0$.
  solution: |
    Avec $y = z = 0$, il reste $6x = 12$, d'où $A(2 ; 0 ; 0)$. De même, $4y = 12$ et $3z = 12$ donnent $B(0 ; 3 ; 0)$ et $C(0 ; 0 ; 4)$.
    Le plan parallèle a le même vecteur normal. Avec $D$ : $6 + 4 + 3 + d = 0$, donc il a pour équation $6x + 4y + 3z - 13 = 0$.
- id: trois-positions
  stars: 2
  statement: |
    Dans un repère, le plan $P$ a pour équation $x - y + 2z - 3 = 0$. Étudie son intersection avec chaque droite, où $t \in \R$.
    a. Les points $(1 + t ; t ; 1)$.
    b. Les points $(2t ; 1 ; 1 - t)$.
    c. Les points $(t ; 1 - t ; t)$.
  hint: |
    Reporte les coordonnées dans l'équation et compte les solutions.
  answer: |
    a. Incluse ; b. strictement parallèle ; c. sécante en $(1 ; 0 ; 1)$.
  solution: |
    a. On obtient $1 + t - t + 2 - 3 = 0$, vrai pour tout $t$ : la droite est incluse dans $P$.
    b. L'expression $2t - 1 + 2 - 2t - 3$ vaut toujours $-2$, jamais $0$ : la droite est strictement parallèle à $P$.
    c. On obtient $4t - 4 = 0$, soit $t = 1$ : la droite coupe $P$ en $(1 ; 0 ; 1)$.
- id: sous-marins
  stars: 2
  statement: |
    L'espace est muni d'un repère. À l'instant $t \ge 0$, en minutes, deux robots sous-marins sont aux points $(2t ; 1 + t ; -t)$ et $(1 + t ; 6 - t ; -5 + t)$.
    a. Leurs trajectoires se coupent-elles ?
    b. Les robots entrent-ils en collision ?
  hint: |
    Pour les trajectoires, les deux instants peuvent différer. Pour une collision, non.
  answer: |
    Elles se coupent en $(4 ; 3 ; -2)$, sans collision.
  solution: |
    a. On note $s$ l'instant du second robot.
    $$\begin{cases} 2t = 1 + s \\ 1 + t = 6 - s \\ -t = -5 + s \end{cases}$$
    La somme des deux premières lignes donne $3t + 1 = 7$, donc $t = 2$ et $s = 3$. La troisième est vérifiée. Les trajectoires se coupent au seul point $(4 ; 3 ; -2)$.
    b. Le premier y passe après 2 min, le second après 3 min : il n'y a pas de collision.
- id: base-systeme
  stars: 2
  statement: |
    Dans un repère, on donne $\vec{u}(1 ; 1 ; 1)$, $\vec{v}(1 ; -1 ; 0)$ et $\vec{w}(0 ; 1 ; 2)$. Montre que ces vecteurs forment une base, puis décompose $\vec{r}(3 ; 0 ; 0)$ dans cette base.
  hint: |
    Résous $a\vec{u} + b\vec{v} + c\vec{w} = \vec{0}$, puis change le second membre.
  answer: |
    $\vec{r} = 2\vec{u} + \vec{v} - \vec{w}$.
  solution: |
    Le vecteur $a\vec{u} + b\vec{v} + c\vec{w}$ a pour coordonnées $(a + b ; a - b + c ; a + 2c)$.
    S'il est nul, $a = -2c$ et $b = 2c$, puis $-3c = 0$. Donc $a = b = c = 0$ : c'est une base.
    S'il vaut $\vec{r}$, $a = -2c$ et $b = 3 + 2c$, puis $-3 - 3c = 0$. Donc $c = -1$, $a = 2$ et $b = 1$.
- id: cube-projete
  stars: 3
  statement: |
    Le cube $ABCDEFGH$, d'arête $1$, est muni du repère $(A ; \vec{AB}, \vec{AD}, \vec{AE})$. Le point $I$ est le milieu de $[AB]$.
    a. Montre que $\vec{n}(2 ; 1 ; 1)$ est normal à $(IDE)$ et donne une équation de ce plan.
    b. Détermine le projeté orthogonal $L$ de $G$ sur ce plan.
    c. On admet que l'aire de $IDE$ vaut $\frac{\sqrt{6}}{4}$. Calcule le volume de $GIDE$.
  figure: cube-ide
  hint: |
    Coupe le plan par la droite issue de $G$ et dirigée par $\vec{n}$.
  answer: |
    $2x + y + z - 1 = 0$ ; $L(0 ; 0,5 ; 0,5)$ ; volume $\frac{1}{4}$.
  solution: |
    a. Les vecteurs $\vec{ID}(-0,5 ; 1 ; 0)$ et $\vec{IE}(-0,5 ; 0 ; 1)$ ne sont pas colinéaires, et leurs produits scalaires avec $\vec{n}$ valent $-1 + 1 = 0$. Donc $\vec{n}$ est normal. Avec $D(0 ; 1 ; 0)$, on obtient $2x + y + z - 1 = 0$.
    b. On reporte $(1 + 2t ; 1 + t ; 1 + t)$ dans l'équation : $3 + 6t = 0$, donc $t = -0,5$ et $L(0 ; 0,5 ; 0,5)$.
    c. La hauteur est $GL = \frac{\sqrt{6}}{2}$, d'où :
    $$V = \frac{1}{3} \times \frac{\sqrt{6}}{4} \times \frac{\sqrt{6}}{2} = \frac{1}{4}$$
- id: faitage
  stars: 3
  statement: |
    Dans un repère orthonormé d'unité 1 m, deux pans de toit sont dans les plans d'équations $x - y + z = 4$ et $-x + y + z = 6$.
    a. Montre que ces plans sont sécants et donne une représentation paramétrique de leur intersection $d$.
    b. Le sommet d'une antenne est en $M(4 ; 1 ; 3)$. Détermine le point $K$ de $d$ le plus proche de $M$, puis la longueur $MK$.
  hint: |
    Additionne les deux équations. Ensuite, $\vec{MK}$ doit être orthogonal à $d$.
  answer: |
    Les points $(t ; 1 + t ; 5)$ ; $K(2 ; 3 ; 5)$ et $MK = 2\sqrt{3}$ m.
  solution: |
    a. Les vecteurs normaux $(1 ; -1 ; 1)$ et $(-1 ; 1 ; 1)$ ne sont pas colinéaires : les plans sont sécants. La somme des équations donne $z = 5$, puis $y = x + 1$. La droite $d$ est formée des points $(t ; 1 + t ; 5)$, où $t \in \R$.
    b. Le point $K$ est le projeté orthogonal de $M$ sur $d$. Le vecteur $\vec{MK}(t - 4 ; t ; 2)$ est orthogonal à $(1 ; 1 ; 0)$ si et seulement si $2t - 4 = 0$.
    Donc $t = 2$, $K(2 ; 3 ; 5)$ et $MK = \sqrt{12} = 2\sqrt{3}$ m.
- id: perpendiculaire-commune
  stars: 3
  statement: |
    Dans un repère orthonormé d'unité 1 m, deux câbles suivent les droites $d$, formée des points $M(t ; t ; 0)$, et $d'$, formée des points $N(3 ; s ; 3 + s)$.
    a. Montre que ces droites ne sont pas coplanaires.
    b. Trouve $t$ et $s$ pour que $(MN)$ soit perpendiculaire aux deux droites.
    c. On admet que $MN$ est alors la plus courte distance entre les câbles. Dépasse-t-elle 3 m ?
  hint: |
    Écris deux produits scalaires nuls : tu obtiens un système en $t$ et $s$.
  answer: |
    $t = 1$ et $s = -1$ ; oui, car $MN = 2\sqrt{3}$ m.
  solution: |
    a. Les vecteurs directeurs $\vec{u}(1 ; 1 ; 0)$ et $\vec{v}(0 ; 1 ; 1)$ ne sont pas colinéaires. Un point commun imposerait $t = 3$, $s = 3$ et $3 + s = 0$, ce qui est impossible. Ni parallèles ni sécantes, les droites ne sont pas coplanaires.
    b. Avec $\vec{MN}(3 - t ; s - t ; 3 + s)$, les deux produits scalaires donnent :
    $$\begin{cases} 3 + s - 2t = 0 \\ 3 + 2s - t = 0 \end{cases}$$
    On reporte $s = 2t - 3$ dans la seconde ligne : $3t - 3 = 0$. Donc $t = 1$ et $s = -1$.
    c. Alors $\vec{MN}(2 ; -2 ; 2)$ et $MN = \sqrt{12} \approx 3,46$ m, ce qui dépasse 3 m.
