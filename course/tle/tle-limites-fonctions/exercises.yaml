- id: lire-un-tableau
  stars: 1
  statement: |
    Voici le tableau de variations d'une fonction $f$.
    a. Donne ses limites aux bornes de son ensemble de définition.
    b. Déduis-en les équations des asymptotes à sa courbe.
  figure: tableau-exercice
  hint: |
    Lis le bout de chaque flèche. Un extremum atteint en un réel ne donne pas d'asymptote.
  answer: |
    Trois asymptotes : $y = 4$, $x = -3$ et $y = 0$.
  solution: |
    a. La limite est 4 en $-\infty$ et 0 en $+\infty$. En $-3$, elle est $+\infty$ à gauche et $-\infty$ à droite.
    b. Les deux limites finies en l'infini donnent deux asymptotes horizontales : $y = 4$ en $-\infty$, et $y = 0$ en $+\infty$.
    Les limites infinies en $-3$ donnent l'asymptote verticale d'équation $x = -3$.
- id: sans-indetermination
  stars: 1
  statement: |
    Détermine la limite de :
    a. $x^3 + \e^x$ en $-\infty$ ;
    b. $\left(\frac{1}{x} - 2\right)\sqrt{x}$ en $+\infty$ ;
    c. $6 + \e^{-2x}$ en $+\infty$.
  hint: |
    Aucune forme n'est indéterminée : pars des limites de référence et nomme l'opération utilisée.
  answer: |
    a. $-\infty$ ; b. $-\infty$ ; c. $6$.
  solution: |
    a. En $-\infty$, $x^3$ tend vers $-\infty$ et $\e^x$ vers 0. Par somme, la limite est $-\infty$.
    b. En $+\infty$, la parenthèse tend vers $-2$ et $\sqrt{x}$ vers $+\infty$. Par produit, la limite est $-\infty$.
    c. En $+\infty$, $-2x$ tend vers $-\infty$, donc $\e^{-2x}$ tend vers 0 par composition. Par somme, la limite est 6.
- id: deux-asymptotes
  stars: 1
  statement: |
    Soit $f$ définie sur $]4 ; +\infty[$ par $f(x) = \frac{3x - 14}{x - 4}$. Détermine ses limites en 4 et en $+\infty$, puis interprète-les graphiquement.
  hint: |
    En 4, regarde le signe du numérateur et celui du dénominateur. En $+\infty$, simplifie par $x$.
  answer: |
    $-\infty$ en 4 et $3$ en $+\infty$ ; asymptotes $x = 4$ et $y = 3$.
  solution: |
    En 4, le numérateur tend vers $-2$. Le dénominateur tend vers 0 en restant positif, car $x > 4$. Par quotient, $f(x)$ tend vers $-\infty$ : la droite d'équation $x = 4$ est asymptote verticale.
    Pour $x > 4$ :
    $$f(x) = \frac{3 - \frac{14}{x}}{1 - \frac{4}{x}}$$
    En $+\infty$, $f(x)$ tend donc vers 3 : la droite d'équation $y = 3$ est asymptote horizontale.
- id: deux-valeurs-interdites
  stars: 2
  statement: |
    Soit $f(x) = \frac{2x^2 - 2}{x^2 - 4x + 3}$, pour $x$ différent de 1 et de 3.
    Étudie les limites de $f$ en 1, en 3 et en l'infini. Combien sa courbe a-t-elle d'asymptotes verticales ?
  hint: |
    Factorise le numérateur et le dénominateur avant tout calcul de limite.
  answer: |
    $-2$ en 1 ; $-\infty$ en $3^-$, $+\infty$ en $3^+$ ; $2$ en l'infini. Une seule : $x = 3$.
  solution: |
    Pour $x$ différent de 1 et de 3 :
    $$f(x) = \frac{2(x - 1)(x + 1)}{(x - 1)(x - 3)} = \frac{2x + 2}{x - 3}$$
    En 1, $f(x)$ tend vers $\frac{4}{-2} = -2$. La limite est finie : il n'y a pas d'asymptote.
    En 3, le numérateur tend vers 8, et $x - 3$ tend vers 0, négatif à gauche et positif à droite. La limite est $-\infty$ à gauche et $+\infty$ à droite. La droite d'équation $x = 3$ est la seule asymptote verticale.
    En $+\infty$ et en $-\infty$, $f(x) = \frac{2 + \frac{2}{x}}{1 - \frac{3}{x}}$ tend vers 2.
- id: exponentielle-et-puissances
  stars: 2
  statement: |
    Détermine la limite de :
    a. $4x^2 - \e^x$ en $+\infty$ ;
    b. $(x^2 - 3x)\e^x$ en $-\infty$ ;
    c. $\frac{\e^x + x}{3\e^x - 1}$ en $+\infty$.
  hint: |
    Factorise ou développe pour faire apparaître exactement $\frac{x^n}{\e^x}$ ou $x^n \e^x$.
  answer: |
    a. $-\infty$ ; b. $0$ ; c. $\frac{1}{3}$.
  solution: |
    a. $4x^2 - \e^x = \e^x\left(4 \times \frac{x^2}{\e^x} - 1\right)$. Par croissances comparées, la parenthèse tend vers $-1$. Par produit, la limite est $-\infty$.
    b. On développe : $x^2\e^x - 3x\e^x$. Par croissances comparées, chaque terme tend vers 0 en $-\infty$. La limite est 0.
    c. On simplifie par $\e^x$ et on obtient $\frac{1 + x\e^{-x}}{3 - \e^{-x}}$. En $+\infty$, $\e^{-x}$ tend vers 0, et $x\e^{-x}$ aussi par croissances comparées. La limite est $\frac{1}{3}$.
- id: oscillations
  stars: 2
  statement: |
    Détermine la limite en $+\infty$ de :
    a. $f(x) = 1 + \e^{-x}\sin x$ ;
    b. $g(x) = \frac{x}{3 + \cos x}$.
  hint: |
    Encadre le sinus et le cosinus. Passer à l'inverse renverse l'ordre de nombres strictement positifs.
  answer: |
    a. $1$ ; b. $+\infty$.
  solution: |
    a. On multiplie $-1 \le \sin x \le 1$ par $\e^{-x}$, strictement positif, puis on ajoute 1 :
    $$1 - \e^{-x} \le f(x) \le 1 + \e^{-x}$$
    Les deux bornes tendent vers 1. D'après le théorème des gendarmes, $f(x)$ tend vers 1.
    b. On a $2 \le 3 + \cos x \le 4$, donc $\frac{1}{3 + \cos x} \ge \frac{1}{4}$. Pour $x > 0$, on en déduit $g(x) \ge \frac{x}{4}$. Par comparaison, $g(x)$ tend vers $+\infty$.
- id: etude-exponentielle
  stars: 3
  statement: |
    Soit $f$ définie sur $\R$ par $f(x) = (2x - 1)\e^{-x} + 3$, de courbe $\mathcal{C}$.
    a. Détermine la limite de $f$ en $-\infty$.
    b. Montre que $\mathcal{C}$ a une asymptote $(d)$ en $+\infty$.
    c. Étudie la position de $\mathcal{C}$ par rapport à $(d)$.
    d. Étudie les variations de $f$ et donne son maximum.
  hint: |
    Une seule des deux limites est indéterminée : développe pour la lever. La position se lit sur le signe d'une différence.
  answer: |
    $-\infty$ en $-\infty$ ; asymptote $y = 3$, traversée en $x = 0,5$ ; maximum $3 + 2\e^{-1,5}$.
  solution: |
    a. En $-\infty$, $2x - 1$ tend vers $-\infty$ et $\e^{-x}$ vers $+\infty$. Par produit et somme, $f(x)$ tend vers $-\infty$.
    b. On développe : $f(x) = 2x\e^{-x} - \e^{-x} + 3$. En $+\infty$, $x\e^{-x}$ tend vers 0 par croissances comparées, et $\e^{-x}$ tend vers 0. La limite est 3 : la droite $(d)$ d'équation $y = 3$ est asymptote.
    c. $f(x) - 3 = (2x - 1)\e^{-x}$ a le signe de $2x - 1$. La courbe est sous $(d)$ pour $x < 0,5$, la coupe en 0,5, et passe au-dessus pour $x > 0,5$.
    d. On dérive le produit :
    $$f'(x) = 2\e^{-x} - (2x - 1)\e^{-x} = (3 - 2x)\e^{-x}$$
    $f'(x)$ a le signe de $3 - 2x$. Donc $f$ est croissante sur $]-\infty ; 1,5]$ et décroissante sur $[1,5 ; +\infty[$. Son maximum est $f(1,5) = 3 + 2\e^{-1,5}$.
- id: bambou
  stars: 3
  statement: |
    La hauteur d'un bambou, en mètres, après $t$ semaines est modélisée pour $t \ge 0$ par :
    $$h(t) = \frac{a\e^{0,5t}}{\e^{0,5t} + b}$$
    Les réels $a$ et $b$ sont strictement positifs. Le bambou mesure 0,5 m au départ, et sa hauteur tend vers 12 m.
    a. Détermine $a$ et $b$.
    b. Montre que $h$ est strictement croissante. Le bambou atteint-il 12 m ?
    c. Détermine la limite en $+\infty$ de la vitesse de croissance $h'(t)$.
  hint: |
    Simplifie d'abord la fraction par $\e^{0,5t}$ : cette écriture sert dans toutes les questions.
  answer: |
    $a = 12$ et $b = 23$ ; il n'atteint jamais 12 m ; la vitesse tend vers 0.
  solution: |
    a. En simplifiant par $\e^{0,5t}$ :
    $$h(t) = \frac{a}{1 + b\e^{-0,5t}}$$
    En $+\infty$, $\e^{-0,5t}$ tend vers 0, donc $h(t)$ tend vers $a$ : ainsi $a = 12$. Puis $h(0) = 0,5$ donne $1 + b = 24$, soit $b = 23$.
    b. Le dénominateur a pour dérivée $-11,5\e^{-0,5t}$, donc :
    $$h'(t) = \frac{138\e^{-0,5t}}{(1 + 23\e^{-0,5t})^2}$$
    Cette dérivée est strictement positive : $h$ est strictement croissante. Comme $1 + 23\e^{-0,5t} > 1$, on a toujours $h(t) < 12$.
    c. Le numérateur de $h'(t)$ tend vers 0 et son dénominateur vers 1. La vitesse de croissance tend vers 0.
- id: quotient-exponentiel
  stars: 3
  statement: |
    Soit $f$ définie pour $x \ne 2$ par $f(x) = \frac{\e^x}{x - 2}$.
    a. Détermine les quatre limites aux bornes de l'ensemble de définition, et précise les asymptotes.
    b. Étudie les variations de $f$.
    c. Déduis-en que $\e^x \ge \e^3(x - 2)$ pour tout $x > 2$.
  hint: |
    En $+\infty$, factorise le dénominateur par $x$. Pour c, utilise le minimum de $f$ sur $]2 ; +\infty[$.
  answer: |
    Limites $0$, $-\infty$, $+\infty$, $+\infty$ ; asymptotes $y = 0$ et $x = 2$ ; minimum local $\e^3$.
  solution: |
    a. En $-\infty$, $\e^x$ tend vers 0 et $x - 2$ vers $-\infty$, donc $f(x)$ tend vers 0. L'axe des abscisses est asymptote en $-\infty$.
    En 2, $\e^x$ tend vers $\e^2 > 0$, et $x - 2$ tend vers 0, négatif à gauche et positif à droite. La limite est $-\infty$ à gauche et $+\infty$ à droite. La droite d'équation $x = 2$ est asymptote.
    Pour $x > 2$, $f(x) = \frac{\e^x}{x} \times \frac{1}{1 - \frac{2}{x}}$. Par croissances comparées et produit, $f(x)$ tend vers $+\infty$ en $+\infty$.
    b. Pour $x \ne 2$ :
    $$f'(x) = \frac{(x - 3)\e^x}{(x - 2)^2}$$
    $f'(x)$ a le signe de $x - 3$. Donc $f$ est décroissante sur $]-\infty ; 2[$ et sur $]2 ; 3]$, puis croissante sur $[3 ; +\infty[$.
    c. Sur $]2 ; +\infty[$, le minimum de $f$ est $f(3) = \e^3$. On multiplie $f(x) \ge \e^3$ par $x - 2$, strictement positif : $\e^x \ge \e^3(x - 2)$.
