- id: trois-cas
  stars: 1
  statement: |
    Résous dans $\R$ chaque équation.
    a. $x^2 - 3x - 10 = 0$
    b. $4x^2 + 12x + 9 = 0$
    c. $3x^2 - 2x + 1 = 0$
  hint: |
    Relève $a$, $b$ et $c$ avec leurs signes, puis calcule $\Delta$. Son signe t'indique la suite.
  answer: |
    Dans l'ordre : $\{-2 ; 5\}$, $\left\{-\frac{3}{2}\right\}$ et $\varnothing$.
  solution: |
    a. $\Delta = (-3)^2 - 4 \times 1 \times (-10) = 49$. Il y a deux solutions : $\frac{3 - 7}{2} = -2$ et $\frac{3 + 7}{2} = 5$.
    b. $\Delta = 12^2 - 4 \times 4 \times 9 = 0$. Il y a une seule solution : $\frac{-12}{2 \times 4} = -\frac{3}{2}$.
    c. $\Delta = (-2)^2 - 4 \times 3 \times 1 = -8$. Comme $\Delta < 0$, il n'y a aucune solution réelle.
- id: sans-delta
  stars: 1
  statement: |
    Factorise chaque trinôme sans calculer son discriminant.
    a. $A(x) = 6x^2 + 15x$
    b. $B(x) = 25x^2 - 4$
    c. $C(x) = 2x^2 + 9x + 7$
  hint: |
    Cherche un facteur commun, une identité remarquable, puis une racine parmi $1$ et $-1$.
  answer: |
    $A(x) = 3x(2x + 5)$, $B(x) = (5x - 2)(5x + 2)$ et $C(x) = (x + 1)(2x + 7)$.
  solution: |
    a. Le facteur $3x$ est commun aux deux termes : $A(x) = 3x(2x + 5)$.
    b. C'est une différence de deux carrés : $B(x) = (5x)^2 - 2^2 = (5x - 2)(5x + 2)$.
    c. $C(-1) = 2 - 9 + 7 = 0$, donc $-1$ est une racine. Le produit des racines vaut $\frac{7}{2}$, donc l'autre racine est $-\frac{7}{2}$.
    Ainsi, $C(x) = 2(x + 1)\left(x + \frac{7}{2}\right) = (x + 1)(2x + 7)$.
- id: deux-signes
  stars: 1
  statement: |
    Étudie le signe de chaque trinôme selon les valeurs du réel $x$.
    a. $f(x) = -2x^2 + 2x + 4$
    b. $g(x) = 2x^2 - 3x + 5$
  hint: |
    Le discriminant dit s'il y a des racines. Le coefficient $a$ donne ensuite le signe.
  answer: |
    $f$ est positive sur $[-1 ; 2]$ et négative ailleurs ; $g$ est strictement positive sur $\R$.
  solution: |
    a. $\Delta = 2^2 - 4 \times (-2) \times 4 = 36$. Les racines sont $\frac{-2 - 6}{-4} = 2$ et $\frac{-2 + 6}{-4} = -1$.
    Comme $a = -2$ est négatif, $f(x) < 0$ si $x < -1$ ou si $x > 2$, et $f(x) > 0$ si $-1 < x < 2$.
    b. $\Delta = (-3)^2 - 4 \times 2 \times 5 = -31$. Le trinôme n'a pas de racine et garde le signe de $a = 2$. Donc $g(x) > 0$ pour tout réel $x$.
- id: trois-inequations
  stars: 2
  statement: |
    Résous dans $\R$ chaque inéquation.
    a. $3x^2 < 10x - 3$
    b. $x(x - 2) \ge 2$
    c. $x^2 + 25 \le 10x$
  hint: |
    Ramène-toi chaque fois à un trinôme comparé à zéro. Un produit comparé à 2 ne donne aucun renseignement direct.
  answer: |
    Dans l'ordre : $\left]\frac{1}{3} ; 3\right[$, puis $]-\infty ; 1 - \sqrt{3}] \cup [1 + \sqrt{3} ; +\infty[$, puis $\{5\}$.
  solution: |
    a. L'inéquation équivaut à $3x^2 - 10x + 3 < 0$. On a $\Delta = 100 - 36 = 64$, et les racines sont $\frac{10 - 8}{6} = \frac{1}{3}$ et $\frac{10 + 8}{6} = 3$.
    Comme $a > 0$, le trinôme est strictement négatif entre ses racines : $S = \left]\frac{1}{3} ; 3\right[$.
    b. L'inéquation équivaut à $x^2 - 2x - 2 \ge 0$. On a $\Delta = 12$ et $\sqrt{12} = 2\sqrt{3}$. Les racines sont $1 - \sqrt{3}$ et $1 + \sqrt{3}$.
    Comme $a > 0$, le trinôme est positif à l'extérieur des racines : $S = ]-\infty ; 1 - \sqrt{3}] \cup [1 + \sqrt{3} ; +\infty[$.
    c. L'inéquation équivaut à $x^2 - 10x + 25 \le 0$, soit $(x - 5)^2 \le 0$. Un carré est positif : il doit donc être nul. Ainsi, $S = \{5\}$.
- id: tournoi
  stars: 2
  statement: |
    Dans un tournoi d'échecs à $n$ participants, chacun rencontre une seule fois chacun des autres.
    a. Explique pourquoi il y a $\frac{n(n - 1)}{2}$ parties.
    b. On a joué 66 parties. Combien y avait-il de participants ? On donne $23^2 = 529$.
    c. Un tel tournoi peut-il compter exactement 25 parties ?
  hint: |
    Combien de parties chaque personne joue-t-elle ? Combien de fois comptes-tu ainsi chaque partie ? N'oublie pas que $n$ est un entier.
  answer: |
    Il y avait 12 participants ; un tournoi de 25 parties est impossible.
  solution: |
    a. Chacun des $n$ participants joue $n - 1$ parties. Le produit $n(n - 1)$ compte chaque partie deux fois, une fois par adversaire : on le divise par 2.
    b. On résout $n(n - 1) = 132$, soit $n^2 - n - 132 = 0$. On a $\Delta = 1 + 528 = 529$.
    Les racines sont $\frac{1 - 23}{2} = -11$ et $\frac{1 + 23}{2} = 12$. Comme $n$ est un entier naturel, il y avait 12 participants.
    c. L'équation $n^2 - n - 50 = 0$ a pour discriminant $201$. Sa seule solution positive est $\frac{1 + \sqrt{201}}{2}$.
    Or $14^2 < 201 < 15^2$, donc cette solution est strictement comprise entre $7,5$ et $8$. Elle n'est pas entière : c'est impossible.
- id: inequation-quotient
  stars: 2
  statement: |
    On veut résoudre l'inéquation $\frac{6}{x - 2} \le x + 3$.
    a. Montre que, pour $x \ne 2$, elle équivaut à $\frac{x^2 + x - 12}{x - 2} \ge 0$.
    b. Résous-la à l'aide d'un tableau de signes.
  hint: |
    Ne multiplie pas par $x - 2$, dont le signe varie. Calcule la différence des deux membres en les mettant au même dénominateur.
  answer: |
    $S = [-4 ; 2[ \cup [3 ; +\infty[$.
  solution: |
    a. Pour $x \ne 2$, l'inéquation équivaut à $x + 3 - \frac{6}{x - 2} \ge 0$. Au dénominateur $x - 2$, le numérateur est $(x + 3)(x - 2) - 6 = x^2 + x - 12$.
    b. Notons $N(x)$ ce numérateur et $Q(x)$ le quotient. On a $\Delta = 49$, donc $N$ a pour racines $-4$ et $3$. Comme $a = 1$, $N(x)$ est positif à l'extérieur des racines.
    ![](signe-quotient)
    On garde les racines du numérateur et on exclut la valeur interdite : $S = [-4 ; 2[ \cup [3 ; +\infty[$.
- id: drapeau
  stars: 3
  statement: |
    Un club dessine un drapeau rectangulaire de 8 dm sur 6 dm. Il porte une croix formée de deux bandes de même largeur $x$ dm, parallèles aux bords, avec $0 < x < 6$.
    a. Montre que l'aire de la croix, en dm², est $A(x) = 14x - x^2$.
    b. Pour quelle largeur la croix couvre-t-elle exactement la moitié du drapeau ?
    c. Le club veut que l'aire de la croix soit comprise entre 13 dm² et 33 dm², bornes incluses. Quelles largeurs conviennent ?
  figure: drapeau
  hint: |
    En additionnant les aires des deux bandes, tu comptes deux fois leur carré commun. La dernière question demande deux inéquations.
  answer: |
    La moitié pour $x = 2$ ; les largeurs de 1 dm à 3 dm conviennent.
  solution: |
    a. Les bandes ont pour aires $8x$ et $6x$. Leur carré commun, d'aire $x^2$, ne doit compter qu'une fois : $A(x) = 14x - x^2$.
    b. Le drapeau a une aire de 48 dm². L'équation $A(x) = 24$ équivaut à $x^2 - 14x + 24 = 0$.
    On a $\Delta = 196 - 96 = 100$, d'où les racines $2$ et $12$. Comme $0 < x < 6$, la largeur est de 2 dm.
    c. $A(x) \ge 13$ équivaut à $x^2 - 14x + 13 \le 0$. Ce trinôme a pour racine évidente $1$, et pour autre racine $13$. Il est négatif entre ses racines, donc sur $]0 ; 6[$ la condition s'écrit $x \ge 1$.
    $A(x) \le 33$ équivaut à $x^2 - 14x + 33 \ge 0$. On a $\Delta = 196 - 132 = 64$, d'où les racines $3$ et $11$. Ce trinôme est positif à l'extérieur de ses racines, donc sur $]0 ; 6[$ la condition s'écrit $x \le 3$.
    Les deux conditions sont réunies pour $x \in [1 ; 3]$.
- id: droite-pivotante
  stars: 3
  statement: |
    On considère la parabole $\mathcal{P}$ d'équation $y = x^2 - x + 3$. Pour tout réel $m$, on note $d_m$ la droite d'équation $y = mx - 1$.
    a. Calcule les coordonnées des points communs à $\mathcal{P}$ et à $d_4$.
    b. Montre que l'équation donnant les abscisses des points communs à $\mathcal{P}$ et à $d_m$ a pour discriminant $m^2 + 2m - 15$.
    c. Donne, selon les valeurs de $m$, le nombre de points communs.
    d. Lorsqu'il y a un seul point commun, calcule ses coordonnées.
  figure: droite-pivotante
  hint: |
    Dans l'équation, l'inconnue est $x$ et $m$ fait partie du coefficient $b$. Le discriminant est lui-même un trinôme en $m$ : étudie son signe.
  answer: |
    Deux points si $m < -5$ ou $m > 3$ ; un seul si $m = -5$ ou $m = 3$ ; aucun sinon.
  solution: |
    a. $x^2 - x + 3 = 4x - 1$ équivaut à $x^2 - 5x + 4 = 0$, de racines $1$ et $4$. Les points communs ont pour coordonnées $(1 ; 3)$ et $(4 ; 15)$.
    b. $x^2 - x + 3 = mx - 1$ équivaut à $x^2 - (m + 1)x + 4 = 0$.
    Son discriminant est $\Delta = (m + 1)^2 - 16 = m^2 + 2m - 15$.
    c. On factorise la différence de deux carrés : $\Delta = (m - 3)(m + 5)$. Ce trinôme en $m$ est positif à l'extérieur de ses racines.
    - Si $m < -5$ ou $m > 3$, alors $\Delta > 0$ : deux points communs.
    - Si $m = -5$ ou $m = 3$, alors $\Delta = 0$ : un seul point commun.
    - Si $-5 < m < 3$, alors $\Delta < 0$ : aucun point commun.
    d. La racine double est $\frac{m + 1}{2}$. Pour $m = 3$, on obtient le point de coordonnées $(2 ; 5)$. Pour $m = -5$, on obtient celui de coordonnées $(-2 ; 9)$.
- id: deux-baisses
  stars: 3
  statement: |
    Un vélo coûte 500 €. Son prix baisse d'un taux $t$, écrit sous forme décimale, puis d'un taux double. On suppose $0 < t < 0,5$.
    a. Montre que le prix final, en euros, est $P(t) = 1000t^2 - 1500t + 500$.
    b. Le prix final est 360 €. Montre que $50t^2 - 75t + 7 = 0$, puis trouve les deux baisses en pourcentage. On donne $75^2 = 5625$ et $65^2 = 4225$.
    c. Pour quels taux $t$ le prix final serait-il inférieur ou égal à 240 € ? On donne $55^2 = 3025$.
  hint: |
    Baisser d'un taux $t$, c'est multiplier par $1 - t$. Divise tes équations par 20 pour alléger les calculs.
  answer: |
    Des baisses de 10 % puis de 20 % ; le prix est au plus 240 € pour $0,2 \le t < 0,5$.
  solution: |
    a. Les coefficients multiplicateurs se multiplient : $P(t) = 500(1 - t)(1 - 2t)$.
    Or $(1 - t)(1 - 2t) = 2t^2 - 3t + 1$, donc $P(t) = 1000t^2 - 1500t + 500$.
    b. $P(t) = 360$ équivaut à $1000t^2 - 1500t + 140 = 0$, soit $50t^2 - 75t + 7 = 0$ après division par 20.
    On a $\Delta = 5625 - 1400 = 4225$. Les racines sont $\frac{75 - 65}{100} = 0,1$ et $\frac{75 + 65}{100} = 1,4$.
    Seule $0,1$ est inférieure à $0,5$ : le prix a baissé de 10 %, puis de 20 %.
    c. $P(t) \le 240$ équivaut à $50t^2 - 75t + 13 \le 0$. On a $\Delta = 5625 - 2600 = 3025$, d'où les racines $\frac{75 - 55}{100} = 0,2$ et $\frac{75 + 55}{100} = 1,3$.
    Comme $50 > 0$, le trinôme est négatif entre ses racines. Avec la contrainte de l'énoncé, on obtient $0,2 \le t < 0,5$ : la première baisse doit être d'au moins 20 %.
