- id: deux-ordres
  stars: 1
  statement: |
    Les fonctions $u$ et $v$ sont définies sur $\R$ par $u(x) = 3 - x^2$ et $v(x) = \e^x$.
    a. Exprime $f(x) = (v \circ u)(x)$ et $g(x) = (u \circ v)(x)$.
    b. Calcule $f'(x)$ et $g'(x)$.
  hint: |
    Pour obtenir $v(u(x))$, remplace $x$ par $u(x)$ dans l'expression de $v$.
  answer: |
    $f(x) = \e^{3 - x^2}$, $g(x) = 3 - \e^{2x}$ ; $f'(x) = -2x\e^{3 - x^2}$, $g'(x) = -2\e^{2x}$.
  solution: |
    a. On a $f(x) = v(3 - x^2) = \e^{3 - x^2}$ et $g(x) = 3 - (\e^x)^2 = 3 - \e^{2x}$.
    b. Ces fonctions sont dérivables sur $\R$, comme composées de fonctions dérivables sur $\R$.
    $f = \e^u$ avec $u'(x) = -2x$, donc $f'(x) = -2x\e^{3 - x^2}$.
    La dérivée de $x \mapsto \e^{2x}$ est $x \mapsto 2\e^{2x}$, donc $g'(x) = -2\e^{2x}$.
- id: trois-derivees
  stars: 1
  statement: |
    Calcule la dérivée de chaque fonction sur l'intervalle indiqué.
    a. $f(x) = (x^2 + 3x)^4$ sur $\R$.
    b. $g(x) = \sqrt{10 - 4x}$ sur $]-\infty ; 2,5[$.
    c. $h(x) = \frac{1}{(5x + 1)^2}$ sur $[0 ; +\infty[$.
  hint: |
    Dans chaque cas, écris $u(x)$ et $u'(x)$ avant de choisir la formule.
  answer: |
    $f'(x) = 4(2x + 3)(x^2 + 3x)^3$ ; $g'(x) = -\frac{2}{\sqrt{10 - 4x}}$ ; $h'(x) = -\frac{10}{(5x + 1)^3}$.
  solution: |
    a. $f = u^4$ avec $u(x) = x^2 + 3x$ et $u'(x) = 2x + 3$.
    $$f'(x) = 4(2x + 3)(x^2 + 3x)^3$$
    b. $g = \sqrt{u}$ avec $u(x) = 10 - 4x$, strictement positif sur l'intervalle, et $u'(x) = -4$.
    $$g'(x) = \frac{-4}{2\sqrt{10 - 4x}} = -\frac{2}{\sqrt{10 - 4x}}$$
    c. $h = \frac{1}{u^2}$ avec $u(x) = 5x + 1$, qui ne s'annule pas sur l'intervalle, et $u'(x) = 5$.
    $$h'(x) = -\frac{2 \times 5}{(5x + 1)^3} = -\frac{10}{(5x + 1)^3}$$
- id: cubique
  stars: 1
  statement: |
    Soit $f$ la fonction définie sur $\R$ par $f(x) = -x^3 + 6x^2 - 5x + 1$.
    Étudie la convexité de $f$ et donne les coordonnées du point d'inflexion de sa courbe.
  hint: |
    Dérive deux fois, puis étudie le signe de l'expression obtenue.
  answer: |
    Convexe sur $]-\infty ; 2]$, concave sur $[2 ; +\infty[$ ; inflexion en $(2 ; 7)$.
  solution: |
    La fonction $f$ est un polynôme, donc elle est deux fois dérivable sur $\R$.
    $$f'(x) = -3x^2 + 12x - 5$$
    $$f''(x) = -6x + 12$$
    On a $f''(x) \ge 0$ si et seulement si $x \le 2$. Donc $f$ est convexe sur $]-\infty ; 2]$ et concave sur $[2 ; +\infty[$.
    $f''$ s'annule en 2 en changeant de signe, et $f(2) = -8 + 24 - 10 + 1 = 7$. Le point d'inflexion a pour coordonnées $(2 ; 7)$.
- id: lire-f-prime
  stars: 2
  statement: |
    Une fonction $f$ est deux fois dérivable sur $[-2 ; 5]$. Voici la courbe de sa **dérivée** $f'$.
    a. Donne les variations de $f$.
    b. Étudie la convexité de $f$ et donne les abscisses des points d'inflexion de sa courbe.
    c. On sait que $f(1) = 2$. Justifie que $f(2) \le 3$.
  figure: exercice-derivee
  hint: |
    Le signe de $f'$ et ses variations ne répondent pas à la même question. En c, pense à la tangente au point d'abscisse 1.
  answer: |
    $f$ croît sur $[-2 ; 2]$ puis décroît ; concave sur $[0 ; 4]$, convexe sur $[-2 ; 0]$ et sur $[4 ; 5]$ ; inflexions en 0 et 4.
  solution: |
    a. $f'$ est positive sur $[-2 ; 2]$ et négative sur $[2 ; 5]$. Donc $f$ est croissante sur $[-2 ; 2]$ et décroissante sur $[2 ; 5]$.
    b. $f'$ est croissante sur $[-2 ; 0]$ et sur $[4 ; 5]$ : $f$ est convexe sur chacun de ces intervalles. $f'$ est décroissante sur $[0 ; 4]$ : $f$ y est concave.
    La convexité change en 0 et en 4 : ce sont les abscisses des points d'inflexion.
    c. On lit $f'(1) = 1$. La tangente au point d'abscisse 1 a pour équation $y = 1 \times (x - 1) + 2$, soit $y = x + 1$.
    Sur $[0 ; 4]$, $f$ est concave, donc sa courbe est en dessous de cette tangente : $f(x) \le x + 1$. Pour $x = 2$, on obtient $f(2) \le 3$.
- id: racine-trinome
  stars: 2
  statement: |
    Soit $f$ la fonction définie sur $\R$ par $f(x) = \sqrt{x^2 - 6x + 13}$.
    a. Justifie que $f$ est dérivable sur $\R$ et calcule $f'(x)$.
    b. Détermine les limites de $f$ en $-\infty$ et en $+\infty$, puis dresse son tableau de variations.
  hint: |
    Commence par le signe du trinôme placé sous la racine.
  answer: |
    $f'(x) = \frac{x - 3}{\sqrt{x^2 - 6x + 13}}$ ; limites $+\infty$ ; minimum 2, atteint en 3.
  solution: |
    a. Posons $u(x) = x^2 - 6x + 13 = (x - 3)^2 + 4$. La fonction $u$ est dérivable et strictement positive sur $\R$, donc $f = \sqrt{u}$ est dérivable sur $\R$.
    $$f'(x) = \frac{2x - 6}{2\sqrt{u(x)}} = \frac{x - 3}{\sqrt{u(x)}}$$
    b. En $-\infty$ comme en $+\infty$, $u(x)$ tend vers $+\infty$. Or $\sqrt{t}$ tend vers $+\infty$ quand $t$ tend vers $+\infty$. Par composition, les deux limites de $f$ valent $+\infty$.
    Le dénominateur de $f'(x)$ est strictement positif, donc $f'(x)$ a le signe de $x - 3$. Le minimum est $f(3) = \sqrt{4} = 2$.
    ![](tableau-racine)
- id: bernoulli
  stars: 2
  statement: |
    Soit $n$ un entier supérieur ou égal à 3, et $f$ la fonction définie sur $[-1 ; +\infty[$ par $f(x) = (1 + x)^n$.
    a. Montre que $f$ est convexe.
    b. Déduis-en que $(1 + x)^n \ge 1 + nx$ pour tout $x \ge -1$.
    c. Un capital augmente de 2 % par an. Justifie sans calculatrice qu'il a au moins doublé au bout de 50 ans.
  hint: |
    Détermine l'équation de la tangente au point d'abscisse 0.
  answer: |
    La courbe est au-dessus de sa tangente $y = 1 + nx$, d'où $1,02^{50} \ge 2$.
  solution: |
    a. On a $f'(x) = n(1 + x)^{n-1}$, puis $f''(x) = n(n - 1)(1 + x)^{n-2}$.
    Pour $x \ge -1$, $1 + x \ge 0$, donc $f''(x) \ge 0$ : $f$ est convexe sur $[-1 ; +\infty[$.
    b. Comme $f(0) = 1$ et $f'(0) = n$, la tangente au point d'abscisse 0 a pour équation $y = nx + 1$. La courbe d'une fonction convexe est au-dessus de ses tangentes, donc $(1 + x)^n \ge 1 + nx$.
    c. En 50 ans, le capital est multiplié par $1,02^{50}$. Avec $x = 0,02$ et $n = 50$ :
    $$1,02^{50} \ge 1 + 50 \times 0,02$$
    Le membre de droite vaut 2 : le capital a au moins doublé.
- id: toboggan
  stars: 3
  calculator: true
  statement: |
    Le profil d'un toboggan est la courbe de la fonction $f$ définie sur $[0 ; 6]$ par $f(x) = 3\e^{-\frac{x^2}{8}}$. Les longueurs sont en mètres.
    a. Calcule $f'(x)$. Justifie que le départ est horizontal et que le toboggan descend toujours.
    b. Montre que $f''(x) = \frac{3}{16}(x^2 - 4)\e^{-\frac{x^2}{8}}$.
    c. Étudie la convexité de $f$ et précise le point d'inflexion.
    d. Le cahier des charges impose qu'aucune tangente ne fasse un angle de plus de $45°$ avec l'horizontale. Est-il respecté ?
  figure: toboggan
  hint: |
    Un angle de $45°$ en descente correspond à un coefficient directeur égal à $-1$. Le signe de $f''$ donne les variations de $f'$.
  answer: |
    Inflexion en $(2 ; 3\e^{-0,5})$ ; oui, car la pente la plus raide est $f'(2) \approx -0,91$.
  solution: |
    a. $f = 3\e^u$ avec $u(x) = -\frac{x^2}{8}$ et $u'(x) = -\frac{x}{4}$.
    $$f'(x) = -\frac{3x}{4}\e^{-\frac{x^2}{8}}$$
    On a $f'(0) = 0$ : la tangente au départ est horizontale. Pour $x > 0$, $f'(x) < 0$ : $f$ est strictement décroissante sur $[0 ; 6]$.
    b. On dérive le produit, puis on factorise par $\frac{3}{16}$.
    $$f''(x) = \left(-\frac{3}{4} + \frac{3x^2}{16}\right)\e^{-\frac{x^2}{8}}$$
    $$f''(x) = \frac{3}{16}(x^2 - 4)\e^{-\frac{x^2}{8}}$$
    c. $f''(x)$ a le signe de $x^2 - 4$. Donc $f$ est concave sur $[0 ; 2]$ et convexe sur $[2 ; 6]$. Le point d'inflexion a pour coordonnées $(2 ; 3\e^{-0,5})$.
    d. La fonction $f'$ décroît sur $[0 ; 2]$ puis croît : son minimum est $f'(2) = -1,5\e^{-0,5} \approx -0,91$.
    Tous les coefficients directeurs des tangentes sont donc compris entre $-1$ et 0. L'angle ne dépasse jamais $45°$ : le cahier des charges est respecté.
- id: etude-bac
  stars: 3
  statement: |
    Soit $f$ la fonction définie sur $\R$ par $f(x) = (x^2 + 1)\e^{-x}$, de courbe $\mathcal{C}$.
    a. Détermine les limites de $f$ en $-\infty$ et en $+\infty$.
    b. Montre que $f'(x) = -(x - 1)^2\e^{-x}$. La fonction $f$ admet-elle un extremum ?
    c. Étudie la convexité de $f$ et donne les points d'inflexion de $\mathcal{C}$.
    d. Démontre que, pour tout $x \le 1$, on a $x^2 + 1 \ge (1 - x)\e^x$.
  hint: |
    Pour la dernière question, divise les deux membres par $\e^x$ et cherche une tangente à $\mathcal{C}$.
  answer: |
    Limites $+\infty$ et 0 ; pas d'extremum ; inflexions en $(1 ; 2\e^{-1})$ et $(3 ; 10\e^{-3})$.
  solution: |
    a. En $-\infty$, les deux facteurs tendent vers $+\infty$, donc $f(x)$ aussi.
    En $+\infty$, $f(x) = \frac{x^2}{\e^x} + \e^{-x}$. Par croissance comparée, le premier terme tend vers 0 ; le second aussi. La limite est 0.
    b. On dérive le produit.
    $$f'(x) = (2x - x^2 - 1)\e^{-x} = -(x - 1)^2\e^{-x}$$
    $f'$ est négative et ne s'annule qu'en 1 : $f$ est strictement décroissante sur $\R$ et n'a pas d'extremum.
    c. On dérive à nouveau.
    $$f''(x) = -2(x - 1)\e^{-x} + (x - 1)^2\e^{-x}$$
    $$f''(x) = (x - 1)(x - 3)\e^{-x}$$
    $f$ est donc convexe sur $]-\infty ; 1]$, concave sur $[1 ; 3]$ et convexe sur $[3 ; +\infty[$. Comme $f''$ change de signe en 1 et en 3, les points d'inflexion sont $(1 ; 2\e^{-1})$ et $(3 ; 10\e^{-3})$.
    d. On a $f(0) = 1$ et $f'(0) = -1$ : la tangente au point d'abscisse 0 a pour équation $y = 1 - x$.
    Sur $]-\infty ; 1]$, qui contient 0, $f$ est convexe, donc $(x^2 + 1)\e^{-x} \ge 1 - x$. En multipliant par $\e^x > 0$, on obtient $x^2 + 1 \ge (1 - x)\e^x$.
- id: abonnes
  stars: 3
  calculator: true
  statement: |
    Le nombre d'abonnés d'un podcast, en milliers, $t$ mois après son lancement, est modélisé sur $[0 ; +\infty[$ par :
    $$f(t) = \frac{20}{1 + \e^{3 - 0,5t}}$$
    a. Détermine la limite de $f$ en $+\infty$ et interprète-la.
    b. Calcule $f'(t)$ et donne le sens de variation de $f$.
    c. Montre que $f''(t)$ a le signe de $\e^{3 - 0,5t} - 1$.
    d. À quel moment la croissance commence-t-elle à ralentir ? Donne alors le nombre d'abonnés et la vitesse de croissance.
  hint: |
    Pose $w(t) = \e^{3 - 0,5t}$ et remarque que $w' = -0,5w$ : les calculs seront bien plus courts.
  answer: |
    Au bout de 6 mois, avec 10 000 abonnés et une vitesse de 2 500 abonnés par mois.
  solution: |
    Posons $w(t) = \e^{3 - 0,5t}$. On a $w > 0$ et $w' = -0,5w$.
    a. En $+\infty$, $3 - 0,5t$ tend vers $-\infty$, donc $w(t)$ tend vers 0 et $f(t)$ vers 20. À long terme, le nombre d'abonnés se rapproche de 20 000.
    b. On dérive $f = \frac{20}{1 + w}$.
    $$f' = -\frac{20w'}{(1 + w)^2} = \frac{10w}{(1 + w)^2}$$
    Ainsi $f'(t) = \frac{10\e^{3 - 0,5t}}{(1 + \e^{3 - 0,5t})^2} > 0$ : $f$ est strictement croissante.
    c. La dérivée de $(1 + w)^2$ est $2w'(1 + w)$. On dérive le quotient et on simplifie par $1 + w$.
    $$f'' = \frac{10w'(1 + w) - 20ww'}{(1 + w)^3}$$
    $$f'' = \frac{10w'(1 - w)}{(1 + w)^3} = \frac{5w(w - 1)}{(1 + w)^3}$$
    Comme $w > 0$, $f''(t)$ a le signe de $w(t) - 1$.
    d. $\e^{3 - 0,5t} \ge 1$ équivaut à $3 - 0,5t \ge 0$, soit $t \le 6$. La fonction $f$ est convexe sur $[0 ; 6]$, puis concave : la croissance ralentit à partir de 6 mois.
    Comme $w(6) = 1$, on a $f(6) = 10$ et $f'(6) = 2,5$ : il y a 10 000 abonnés, et leur nombre croît à la vitesse de 2 500 par mois.
