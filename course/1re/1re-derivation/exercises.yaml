- id: polynomes
  stars: 1
  statement: |
    Dérive ces fonctions définies sur $\R$.
    a. $f(x) = 8 - 3x$
    b. $g(x) = -x^4 + 2x^3 - 6x + 11$
    c. $h(x) = \frac{x^3 - 6x^2}{3}$
  hint: |
    Dérive terme à terme. Diviser par 3, c'est multiplier par $\frac{1}{3}$ : la formule du quotient est inutile.
  answer: |
    $f'(x) = -3$ ; $g'(x) = -4x^3 + 6x^2 - 6$ ; $h'(x) = x^2 - 4x$.
  solution: |
    Ce sont des fonctions polynômes, donc dérivables sur $\R$.
    a. $f$ est affine, de coefficient directeur $-3$. Donc $f'(x) = -3$.
    b. $g'(x) = -4x^3 + 2 \times 3x^2 - 6 + 0$, soit $g'(x) = -4x^3 + 6x^2 - 6$.
    c. $h(x) = \frac{1}{3}(x^3 - 6x^2)$, donc $h'(x) = \frac{1}{3}(3x^2 - 12x) = x^2 - 4x$.
- id: references
  stars: 1
  statement: |
    Dérive ces fonctions sur $]0 ; +\infty[$, puis calcule leur nombre dérivé en $1$.
    a. $f(x) = 4\sqrt{x} + x$
    b. $g(x) = x^2 - \frac{7}{x}$
    c. $h(x) = \frac{3}{x^2}$
  hint: |
    Écris chaque terme comme un nombre multiplié par une fonction de référence ou par une puissance de $x$.
  answer: |
    $f'(1) = 3$, $g'(1) = 9$ et $h'(1) = -6$.
  solution: |
    a. $f'(x) = 4 \times \frac{1}{2\sqrt{x}} + 1 = \frac{2}{\sqrt{x}} + 1$. Donc $f'(1) = 3$.
    b. $g'(x) = 2x - 7 \times \left(-\frac{1}{x^2}\right) = 2x + \frac{7}{x^2}$. Donc $g'(1) = 9$.
    c. $h(x) = 3x^{-2}$, d'où $h'(x) = -6x^{-3} = -\frac{6}{x^3}$. Donc $h'(1) = -6$.
- id: deux-chemins
  stars: 1
  statement: |
    Soit $f(x) = (x^2 - 4)(3x + 1)$.
    a. Calcule $f'(x)$ avec la formule du produit.
    b. Retrouve le résultat en développant d'abord $f(x)$.
    c. Noam a trouvé $f'(x) = 6x$. Quelle est son erreur ?
  hint: |
    Écris $u(x)$, $v(x)$, $u'(x)$ et $v'(x)$ avant d'appliquer la formule.
  answer: |
    $f'(x) = 9x^2 + 2x - 12$ ; Noam a multiplié les deux dérivées.
  solution: |
    a. Avec $u(x) = x^2 - 4$ et $v(x) = 3x + 1$, on a $u'(x) = 2x$ et $v'(x) = 3$.
    $f'(x) = 2x(3x + 1) + 3(x^2 - 4) = 9x^2 + 2x - 12$.
    b. $f(x) = 3x^3 + x^2 - 12x - 4$. En dérivant terme à terme, on retrouve $9x^2 + 2x - 12$.
    c. Noam a calculé $u'(x) \times v'(x) = 2x \times 3$. Or la dérivée de $uv$ est $u'v + uv'$.
- id: trois-quotients
  stars: 2
  statement: |
    Justifie que chaque fonction est dérivable sur l'intervalle donné, puis dérive-la.
    a. $f(x) = \frac{5}{2x + 6}$ sur $]-3 ; +\infty[$
    b. $g(x) = \frac{4 - x}{2x + 1}$ sur $[0 ; +\infty[$
    c. $h(x) = \frac{x + 1}{x^2 + 3}$ sur $\R$
  hint: |
    Vérifie que le dénominateur ne s'annule pas. Quand le numérateur est constant, la formule de l'inverse suffit.
  answer: |
    Les numérateurs sont $-10$, $-9$ et $-x^2 - 2x + 3$, chacun sur le carré du dénominateur.
  solution: |
    Chaque fonction est un quotient de fonctions polynômes, dont le dénominateur est strictement positif sur l'intervalle donné. Elle y est donc dérivable.
    a. $f = 5 \times \frac{1}{v}$, avec $v(x) = 2x + 6$ et $v'(x) = 2$.
    $$f'(x) = \frac{-10}{(2x + 6)^2}$$
    b. Le numérateur de $g'(x)$ est $-(2x + 1) - 2(4 - x) = -9$.
    $$g'(x) = \frac{-9}{(2x + 1)^2}$$
    c. Le numérateur de $h'(x)$ est $(x^2 + 3) - 2x(x + 1) = -x^2 - 2x + 3$.
    $$h'(x) = \frac{-x^2 - 2x + 3}{(x^2 + 3)^2}$$
- id: pentes-imposees
  stars: 2
  statement: |
    Soit $f(x) = x^3 - 6x^2 + 9x$, de courbe $\mathcal{C}$.
    a. En quels points $\mathcal{C}$ a-t-elle une tangente horizontale ?
    b. Détermine les équations des tangentes de pente $9$.
    c. Existe-t-il une tangente de pente $-4$ ?
  hint: |
    Chaque question se traduit par une équation de la forme $f'(x) = m$.
  answer: |
    En $(1 ; 4)$ et $(3 ; 0)$ ; $y = 9x$ et $y = 9x - 32$ ; aucune de pente $-4$.
  solution: |
    La fonction polynôme $f$ est dérivable sur $\R$ et $f'(x) = 3x^2 - 12x + 9$.
    a. $f'(x) = 0$ équivaut à $x^2 - 4x + 3 = 0$, de racines $1$ et $3$. Comme $f(1) = 4$ et $f(3) = 0$, les points ont pour coordonnées $(1 ; 4)$ et $(3 ; 0)$.
    b. $f'(x) = 9$ équivaut à $3x(x - 4) = 0$, soit $x = 0$ ou $x = 4$.
    On a $f(0) = 0$, d'où la tangente $y = 9x$. On a $f(4) = 4$, d'où la tangente $y = 9(x - 4) + 4$, soit $y = 9x - 32$.
    c. $f'(x) = -4$ équivaut à $3x^2 - 12x + 13 = 0$. Son discriminant vaut $144 - 156 = -12$ : il n'y a pas de solution, donc pas de tangente de pente $-4$.
- id: en-zero
  stars: 2
  statement: |
    On considère $f(x) = x|x|$ et $g(x) = |x| + 3x$, définies sur $\R$.
    a. Pour $h \ne 0$, simplifie le taux de variation de $f$ entre $0$ et $h$. La fonction $f$ est-elle dérivable en $0$ ?
    b. Fais de même pour $g$, en distinguant $h > 0$ et $h < 0$.
    c. Vrai ou faux : « Si un facteur n'est pas dérivable en $0$, le produit ne l'est pas non plus » ?
  hint: |
    Les formules ne s'appliquent pas en $0$. Rappelle-toi que $|h| = h$ si $h > 0$ et $|h| = -h$ si $h < 0$.
  answer: |
    $f'(0) = 0$ ; $g$ n'est pas dérivable en $0$ ; l'affirmation est fausse.
  solution: |
    a. Comme $f(0) = 0$, le taux vaut $\frac{h|h|}{h} = |h|$. Il tend vers $0$ quand $h$ tend vers $0$. Donc $f$ est dérivable en $0$ et $f'(0) = 0$.
    b. Comme $g(0) = 0$, le taux vaut $\frac{|h|}{h} + 3$, c'est-à-dire $4$ si $h > 0$ et $2$ si $h < 0$. Il n'a pas de limite en $0$ : $g$ n'est pas dérivable en $0$.
    c. C'est faux, et $f$ fournit un contre-exemple : elle est dérivable en $0$, alors que son facteur $|x|$ ne l'est pas.
- id: rampe
  stars: 3
  statement: |
    Le profil d'une rampe de skate est la courbe de la fonction $f$ définie sur $[0 ; 4]$ par $f(x) = ax^3 + bx^2 + cx + d$, l'unité étant le mètre. La rampe part de $A(0 ; 2)$ et arrive en $B(4 ; 0)$, avec une tangente horizontale en chacun de ces points.
    a. Exprime $f'(x)$, puis détermine $c$ et $d$.
    b. Montre que $b = -6a$, puis calcule $a$ et $b$.
    c. Le club exige qu'en tout point, la pente soit comprise entre $-0,8$ et $0$. La rampe convient-elle ?
  figure: rampe
  hint: |
    Chaque point donne deux informations : une sur $f$, une sur $f'$. Pour finir, remarque que $f'$ est un trinôme dont tu connais les racines.
  answer: |
    $f(x) = \frac{1}{16}x^3 - \frac{3}{8}x^2 + 2$ ; la pente reste entre $-0,75$ et $0$ : la rampe convient.
  solution: |
    a. $f'(x) = 3ax^2 + 2bx + c$. La condition $f(0) = 2$ donne $d = 2$, et $f'(0) = 0$ donne $c = 0$.
    b. $f'(4) = 0$ s'écrit $48a + 8b = 0$, donc $b = -6a$.
    $f(4) = 0$ s'écrit $64a + 16b + 2 = 0$, donc $-32a + 2 = 0$. Ainsi, $a = \frac{1}{16}$ et $b = -\frac{3}{8}$.
    c. On a $f'(x) = \frac{3}{16}x^2 - \frac{3}{4}x = \frac{3}{16}x(x - 4)$.
    Comme $\frac{3}{16} > 0$, ce trinôme est négatif entre ses racines $0$ et $4$. Son minimum est atteint en $2$ et vaut $\frac{3}{16} \times 2 \times (-2) = -0,75$.
    Pour tout $x$ de $[0 ; 4]$, on a donc $-0,75 \le f'(x) \le 0$ : la rampe convient.
- id: truites
  stars: 3
  statement: |
    On introduit des truites dans un lac. Après $t$ années, avec $t \ge 0$, leur nombre, en centaines, est modélisé par :
    $$P(t) = \frac{10t + 2}{t + 2}$$
    a. Combien de truites a-t-on introduites ?
    b. Montre que $P'(t) = \frac{18}{(t + 2)^2}$. Calcule et interprète $P'(1)$.
    c. Avec la tangente à l'abscisse $1$, estime le nombre de truites à $t = 1,1$.
    d. À partir de quand la vitesse de croissance est-elle inférieure ou égale à 50 truites par an ?
  hint: |
    Le nombre $P'(t)$ s'exprime en centaines de truites par an. Convertis 50 truites dans cette unité.
  answer: |
    100 truites ; 200 truites par an à $t = 1$ ; environ 420 truites ; à partir de 4 ans.
  solution: |
    a. $P(0) = 1$ : on a introduit 100 truites.
    b. $P$ est un quotient de fonctions affines dont le dénominateur ne s'annule pas sur $[0 ; +\infty[$. Elle y est donc dérivable.
    Le numérateur de $P'(t)$ est $10(t + 2) - (10t + 2) = 18$, d'où $P'(t) = \frac{18}{(t + 2)^2}$.
    $P'(1) = 2$ : au bout d'un an, la population croît à la vitesse de 200 truites par an.
    c. $P(1) = 4$, donc la tangente a pour équation $y = 2(t - 1) + 4$. Pour $t = 1,1$, on obtient $4,2$, soit environ 420 truites.
    d. On résout $\frac{18}{(t + 2)^2} \le 0,5$. En multipliant par $2(t + 2)^2$, strictement positif, on obtient $(t + 2)^2 \ge 36$.
    Comme $t + 2$ est positif, cela équivaut à $t + 2 \ge 6$, soit $t \ge 4$. C'est le cas à partir de 4 ans.
- id: tangente-commune
  stars: 3
  statement: |
    On note $\mathcal{P}$ la courbe de la fonction carré et $\mathcal{H}$ celle de la fonction inverse. On cherche une droite tangente aux deux courbes, pas forcément au même point.
    a. Écris l'équation réduite de la tangente à $\mathcal{P}$ au point d'abscisse $a$.
    b. Écris celle de la tangente à $\mathcal{H}$ au point d'abscisse $b$, avec $b \ne 0$.
    c. Montre que ces droites sont confondues si et seulement si $2a = -\frac{1}{b^2}$ et $-a^2 = \frac{2}{b}$.
    d. Déduis-en que $b^3 = -\frac{1}{8}$, puis donne l'équation de la tangente commune.
  figure: parabole-hyperbole
  hint: |
    Deux équations réduites décrivent la même droite quand leurs deux coefficients sont égaux. Tire $a$ de la première égalité et reporte-le dans la seconde.
  answer: |
    $a = -2$ et $b = -\frac{1}{2}$ : la tangente commune a pour équation $y = -4x - 4$.
  solution: |
    a. La pente est $2a$, d'où $y = 2a(x - a) + a^2$, soit $y = 2ax - a^2$.
    b. La pente est $-\frac{1}{b^2}$, d'où $y = -\frac{1}{b^2}(x - b) + \frac{1}{b}$, soit $y = -\frac{1}{b^2}x + \frac{2}{b}$.
    c. Les droites sont confondues si et seulement si elles ont la même pente et la même ordonnée à l'origine. Ce sont les deux égalités de l'énoncé.
    d. La première donne $a = -\frac{1}{2b^2}$. La seconde devient $-\frac{1}{4b^4} = \frac{2}{b}$.
    En multipliant par $4b^4$, on obtient $-1 = 8b^3$, soit $b^3 = -\frac{1}{8}$. Donc $b = -\frac{1}{2}$, puis $a = -2$.
    Ces valeurs vérifient bien les deux égalités. L'unique tangente commune a pour équation $y = -4x - 4$.
