- id: primitives-simples
  stars: 1
  statement: |
    Donne une primitive de chaque fonction sur $]0 ; +\infty[$.
    a. $f(x) = 9x^2 - 4x + 1$
    b. $g(x) = \frac{3}{x} + \frac{2}{x^2}$
    c. $h(x) = 6\e^{2x} - \frac{1}{\sqrt{x}}$
  hint: |
    Travaille terme par terme, puis dérive ton résultat pour le contrôler.
  answer: |
    $F(x) = 3x^3 - 2x^2 + x$ ; $G(x) = 3\ln x - \frac{2}{x}$ ; $H(x) = 3\e^{2x} - 2\sqrt{x}$.
  solution: |
    a. On augmente chaque exposant de 1 et on divise par le nouvel exposant : $F(x) = 3x^3 - 2x^2 + x$.
    b. Une primitive de $\frac{1}{x}$ est $\ln x$, et une primitive de $\frac{1}{x^2}$ est $-\frac{1}{x}$. Donc $G(x) = 3\ln x - \frac{2}{x}$.
    c. Une primitive de $\e^{2x}$ est $\frac{1}{2}\e^{2x}$, et une primitive de $\frac{1}{\sqrt{x}}$ est $2\sqrt{x}$. Donc $H(x) = 3\e^{2x} - 2\sqrt{x}$.
    On peut ajouter n'importe quelle constante à chacune de ces réponses.
- id: primitive-fournie
  stars: 1
  statement: |
    Sur $\R$, on pose $f(x) = (2x + 3)\e^x$ et $F(x) = (2x + 1)\e^x$.
    a. Vérifie que $F$ est une primitive de $f$.
    b. Détermine la primitive $G$ de $f$ telle que $G(0) = 5$.
  hint: |
    Dérive $F$ comme un produit. Deux primitives diffèrent d'une constante.
  answer: |
    $G(x) = (2x + 1)\e^x + 4$.
  solution: |
    a. $F$ est dérivable sur $\R$ et $F'(x) = 2\e^x + (2x + 1)\e^x = (2x + 3)\e^x$. Donc $F' = f$.
    b. Il existe un réel $C$ tel que $G(x) = (2x + 1)\e^x + C$. Or $G(0) = 1 + C = 5$, donc $C = 4$.
    $$G(x) = (2x + 1)\e^x + 4$$
- id: deux-equations
  stars: 1
  statement: |
    a. Détermine la solution $f$ de $4y' + y = 0$ telle que $f(0) = 3$.
    b. Détermine la solution $g$ de $y' = 5y - 10$ telle que $g(0) = -1$.
  hint: |
    Mets chaque équation sous la forme $y' = ay$ ou $y' = ay + b$ avant d'utiliser la condition.
  answer: |
    $f(x) = 3\e^{-0,25x}$ ; $g(x) = 2 - 3\e^{5x}$.
  solution: |
    a. L'équation s'écrit $y' = -0,25y$, donc $f(x) = C\e^{-0,25x}$. Comme $f(0) = C = 3$, on obtient $f(x) = 3\e^{-0,25x}$.
    b. La solution constante vérifie $0 = 5k - 10$, soit $k = 2$. Donc $g(x) = C\e^{5x} + 2$.
    La condition $g(0) = -1$ donne $C + 2 = -1$, soit $C = -3$. Ainsi $g(x) = 2 - 3\e^{5x}$.
- id: formes
  stars: 2
  statement: |
    Détermine une primitive de chaque fonction.
    a. $f(x) = x^2\e^{x^3 + 1}$ sur $\R$.
    b. $g(x) = \frac{\e^{2x}}{\e^{2x} + 3}$ sur $\R$.
    c. $h(x) = \frac{6x}{\sqrt{x^2 + 5}}$ sur $\R$.
    d. $k(x) = \frac{(\ln x)^2}{x}$ sur $]0 ; +\infty[$.
  hint: |
    Cherche à chaque fois une fonction $u$ dont la dérivée figure en facteur, à une constante près.
  answer: |
    $\frac{1}{3}\e^{x^3 + 1}$ ; $\frac{1}{2}\ln(\e^{2x} + 3)$ ; $6\sqrt{x^2 + 5}$ ; $\frac{1}{3}(\ln x)^3$.
  solution: |
    a. Avec $u(x) = x^3 + 1$, on a $u'(x) = 3x^2$ et $f = \frac{1}{3}u'\e^u$. Donc $F(x) = \frac{1}{3}\e^{x^3 + 1}$.
    b. Avec $u(x) = \e^{2x} + 3 > 0$, on a $u'(x) = 2\e^{2x}$ et $g = \frac{1}{2} \times \frac{u'}{u}$. Donc $G(x) = \frac{1}{2}\ln(\e^{2x} + 3)$.
    c. Avec $u(x) = x^2 + 5 > 0$, on a $h = 3 \times \frac{u'}{\sqrt{u}}$. Donc $H(x) = 6\sqrt{x^2 + 5}$.
    d. Avec $u(x) = \ln x$, on a $u'(x) = \frac{1}{x}$ et $k = u'u^2$. Donc $K(x) = \frac{1}{3}(\ln x)^3$.
- id: identifier
  stars: 2
  statement: |
    Soit $f(x) = (3x - 1)\e^{-x}$ sur $\R$.
    a. Détermine deux réels $a$ et $b$ pour que $F(x) = (ax + b)\e^{-x}$ définisse une primitive de $f$.
    b. Déduis-en la primitive de $f$ qui s'annule en 0, puis sa limite en $+\infty$.
  hint: |
    Dérive $F$, factorise par $\e^{-x}$ et compare les coefficients avec ceux de $f$.
  answer: |
    $a = -3$, $b = -2$ ; $G(x) = 2 - (3x + 2)\e^{-x}$, de limite 2.
  solution: |
    a. On dérive le produit.
    $$F'(x) = (-ax + a - b)\e^{-x}$$
    Pour avoir $F' = f$, il suffit que $-a = 3$ et $a - b = -1$. On trouve $a = -3$ et $b = -2$, soit $F(x) = -(3x + 2)\e^{-x}$.
    b. Comme $F(0) = -2$, la primitive cherchée est $G = F + 2$.
    $$G(x) = 2 - \frac{3x}{\e^x} - 2\e^{-x}$$
    Par croissance comparée, $\frac{3x}{\e^x}$ tend vers 0 en $+\infty$, tout comme $\e^{-x}$. La limite est 2.
- id: bille
  stars: 2
  calculator: true
  statement: |
    Une bille est lâchée sans vitesse initiale dans un tube d'huile. Sa vitesse $v(t)$, en cm/s au bout de $t$ secondes, est solution de $y' + 20y = 600$.
    a. Détermine $v(t)$, puis la vitesse limite de la bille.
    b. Au bout de combien de temps atteint-elle 95 % de cette vitesse ? Arrondis au centième de seconde.
    c. La distance parcourue $d$ est la primitive de $v$ nulle en 0. Exprime $d(t)$.
  hint: |
    « Sans vitesse initiale » se traduit par une condition sur $v(0)$.
  answer: |
    $v(t) = 30 - 30\e^{-20t}$ ; 30 cm/s ; environ 0,15 s ; $d(t) = 30t + 1,5\e^{-20t} - 1,5$.
  solution: |
    a. L'équation s'écrit $y' = -20y + 600$, de solution constante 30. Donc $v(t) = C\e^{-20t} + 30$, et $v(0) = 0$ donne $C = -30$.
    Comme $\e^{-20t}$ tend vers 0 en $+\infty$, la vitesse limite est 30 cm/s.
    b. $30(1 - \e^{-20t}) = 0,95 \times 30$ équivaut à $\e^{-20t} = 0,05$.
    $$t = -\frac{\ln 0,05}{20} \approx 0,15$$
    Il faut environ 0,15 s.
    c. Les primitives de $v$ s'écrivent $30t + 1,5\e^{-20t} + K$. La condition $d(0) = 0$ donne $K = -1,5$.
    $$d(t) = 30t + 1,5\e^{-20t} - 1,5$$
- id: medicament
  stars: 3
  calculator: true
  statement: |
    Après la prise d'un comprimé, la masse $f(t)$ de principe actif dans le sang, en mg au bout de $t$ heures, vérifie $f(0) = 0$ et l'équation $(E)$ :
    $$y' + 0,5y = 20\e^{-t}$$
    a. Détermine le réel $k$ pour que $p(t) = k\e^{-t}$ définisse une solution de $(E)$.
    b. Démontre qu'une fonction dérivable $g$ est solution de $(E)$ si et seulement si $g - p$ est solution de $y' + 0,5y = 0$.
    c. Déduis-en $f(t)$.
    d. Quand la masse est-elle maximale, à la minute près ? Que vaut-elle alors ?
  hint: |
    En d, factorise $f'(t)$ par $\e^{-t}$ pour étudier son signe.
  answer: |
    $f(t) = 40(\e^{-0,5t} - \e^{-t})$ ; maximum de 10 mg, au bout d'environ 1 h 23 min.
  solution: |
    a. On a $p'(t) + 0,5p(t) = -0,5k\e^{-t}$. Il faut $-0,5k = 20$, soit $k = -40$.
    b. Comme $p' + 0,5p$ est le second membre de $(E)$, $g$ est solution si et seulement si $g' + 0,5g = p' + 0,5p$. Cela équivaut à :
    $$(g - p)' + 0,5(g - p) = 0$$
    c. Il existe donc un réel $C$ tel que $f(t) = C\e^{-0,5t} - 40\e^{-t}$. La condition $f(0) = 0$ donne $C = 40$.
    $$f(t) = 40(\e^{-0,5t} - \e^{-t})$$
    d. On dérive, puis on factorise.
    $$f'(t) = 20\e^{-t}(2 - \e^{0,5t})$$
    $f'(t) > 0$ équivaut à $\e^{0,5t} < 2$, soit $t < 2\ln 2$. Le maximum est atteint pour $t = 2\ln 2 \approx 1,386$, soit environ 1 h 23 min.
    Alors $\e^{-0,5t} = \frac{1}{2}$ et $\e^{-t} = \frac{1}{4}$ : la masse vaut $40 \times \frac{1}{4} = 10$ mg.
    ![](medicament)
- id: logistique
  stars: 3
  calculator: true
  statement: |
    On introduit 100 truites dans un lac. Leur nombre, en milliers au bout de $t$ années, est modélisé sur $[0 ; +\infty[$ par une fonction $f$ dérivable et strictement positive, solution de :
    $$y' = 0,4y(2 - y)$$
    a. On pose $g = \frac{1}{f}$. Montre que $g$ est solution de $y' = -0,8y + 0,4$.
    b. Détermine $g(t)$, puis montre que $f(t) = \frac{2}{1 + 19\e^{-0,8t}}$.
    c. Détermine la limite de $f$ en $+\infty$ et interprète-la.
    d. Au bout de combien d'années entières le lac compte-t-il plus de 1 800 truites ?
  hint: |
    Écris $g' = -\frac{f'}{f^2}$ et remplace $f'$ grâce à l'équation. Attention à l'unité dans $f(0)$.
  answer: |
    $g(t) = 9,5\e^{-0,8t} + 0,5$ ; la population tend vers 2 000 truites ; 7 ans.
  solution: |
    a. $f$ est dérivable et ne s'annule pas, donc $g$ est dérivable.
    $$g' = -\frac{f'}{f^2} = -\frac{0,4(2 - f)}{f}$$
    $$g' = -\frac{0,8}{f} + 0,4 = -0,8g + 0,4$$
    b. La solution constante vaut $0,5$, donc $g(t) = C\e^{-0,8t} + 0,5$. Or $f(0) = 0,1$, donc $g(0) = 10$ et $C = 9,5$.
    On prend l'inverse, puis on multiplie le numérateur et le dénominateur par 2.
    $$f(t) = \frac{2}{1 + 19\e^{-0,8t}}$$
    c. $\e^{-0,8t}$ tend vers 0, donc $f(t)$ tend vers 2. La population se stabilise vers 2 000 truites.
    d. $f(t) > 1,8$ équivaut à $1 + 19\e^{-0,8t} < \frac{10}{9}$, soit $\e^{-0,8t} < \frac{1}{171}$.
    On obtient $t > \frac{\ln 171}{0,8}$, avec $\frac{\ln 171}{0,8} \approx 6,4$. Le seuil est dépassé au bout de 7 années entières.
- id: famille
  stars: 3
  statement: |
    On considère sur $\R$ l'équation $(E)$ : $y' + y = \e^{-x}$. La figure montre les courbes de trois solutions.
    a. Vérifie que $p(x) = x\e^{-x}$ définit une solution, puis résous $(E)$.
    b. On note $f_k$ la solution telle que $f_k(0) = k$. Montre qu'elle admet un maximum, et que le point correspondant est sur la courbe d'équation $y = \e^{-x}$.
    c. En utilisant $(E)$, trouve une primitive de $f_k$.
  figure: famille-solutions
  hint: |
    Pour la dernière question, isole $y$ dans l'équation : tu connais une primitive de chacun des autres termes.
  answer: |
    $f_k(x) = (x + k)\e^{-x}$ ; maximum en $1 - k$ ; primitive $x \mapsto -(x + k + 1)\e^{-x}$.
  solution: |
    a. On a $p'(x) = \e^{-x} - x\e^{-x}$, donc $p'(x) + p(x) = \e^{-x}$ : $p$ est solution.
    On lui ajoute les solutions de $y' = -y$. Les solutions de $(E)$ sont les fonctions $x \mapsto (x + C)\e^{-x}$, avec $C$ réel.
    b. La condition donne $C = k$, donc $f_k(x) = (x + k)\e^{-x}$.
    $$f_k'(x) = (1 - k - x)\e^{-x}$$
    Cette dérivée est positive avant $1 - k$ et négative après : $f_k$ a un maximum en $1 - k$.
    Il vaut $f_k(1 - k) = \e^{-(1 - k)}$. Le point correspondant est bien sur la courbe d'équation $y = \e^{-x}$.
    c. D'après $(E)$, $f_k(x) = \e^{-x} - f_k'(x)$. Une primitive de $f_k$ est donc donnée par :
    $$F_k(x) = -\e^{-x} - f_k(x)$$
    $$F_k(x) = -(x + k + 1)\e^{-x}$$
