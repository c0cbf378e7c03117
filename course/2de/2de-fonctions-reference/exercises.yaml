- id: images
  stars: 1
  statement: |
    Calcule, quand elle existe, l'image de $-4$ puis celle de $\frac{1}{9}$ par chacune des fonctions carré, inverse, valeur absolue et racine carrée.
  hint: |
    Avant chaque calcul, vérifie que le nombre est dans l'ensemble de définition.
  answer: |
    $16$, $-\frac{1}{4}$, $4$, pas d'image ; puis $\frac{1}{81}$, $9$, $\frac{1}{9}$, $\frac{1}{3}$.
  solution: |
    - Carré : $(-4)^2 = 16$ et $\left(\frac{1}{9}\right)^2 = \frac{1}{81}$.
    - Inverse : celui de $-4$ est $-\frac{1}{4}$, et celui de $\frac{1}{9}$ est 9.
    - Valeur absolue : $|-4| = 4$ et $\left|\frac{1}{9}\right| = \frac{1}{9}$.
    - Racine carrée : $-4$ est strictement négatif, donc il n'a pas d'image. Enfin, $\sqrt{\frac{1}{9}} = \frac{1}{3}$.
- id: equations
  stars: 1
  statement: |
    Résous chaque équation.
    a. $x^2 = 11$
    b. $\frac{1}{x} = -5$
    c. $\sqrt{x} = 6$
    d. $x^3 = -125$
    e. $|x| = -2$
  hint: |
    Imagine la courbe et une droite horizontale pour savoir combien de solutions chercher.
  answer: |
    a. $-\sqrt{11}$ et $\sqrt{11}$ ; b. $-\frac{1}{5}$ ; c. $36$ ; d. $-5$ ; e. aucune.
  solution: |
    a. Comme $11 > 0$, il y a deux solutions : $-\sqrt{11}$ et $\sqrt{11}$.
    b. $x$ est l'inverse de $-5$, soit $-\frac{1}{5}$.
    c. Comme 6 est positif, $x = 6^2 = 36$.
    d. $(-5)^3 = -125$, et cette équation n'a qu'une solution : $-5$.
    e. Une valeur absolue est positive : il n'y a aucune solution.
- id: sans-calcul
  stars: 1
  statement: |
    Compare sans les calculer, en justifiant :
    a. $(-2,7)^2$ et $(-2,65)^2$ ;
    b. $\frac{1}{0,98}$ et $\frac{1}{0,89}$ ;
    c. $(-1,1)^3$ et $(-1,2)^3$.
  hint: |
    Range les deux nombres de départ, puis cite le sens de variation sur un intervalle qui les contient.
  answer: |
    a. $(-2,7)^2 > (-2,65)^2$ ; b. $\frac{1}{0,98} < \frac{1}{0,89}$ ; c. $(-1,1)^3 > (-1,2)^3$.
  solution: |
    a. $-2,7 < -2,65$ et la fonction carré est strictement décroissante sur $]-\infty ; 0]$, donc $(-2,7)^2 > (-2,65)^2$.
    b. $0,98 > 0,89$ et la fonction inverse est strictement décroissante sur $]0 ; +\infty[$, donc $\frac{1}{0,98} < \frac{1}{0,89}$.
    c. $-1,1 > -1,2$ et la fonction cube est strictement croissante sur $\R$, donc $(-1,1)^3 > (-1,2)^3$.
- id: inequations
  stars: 2
  statement: |
    Résous chaque inéquation, en t'aidant d'un croquis.
    a. $2x^2 - 3 > 7$
    b. $5 - \sqrt{x} \ge 2$
    c. $\frac{1}{x} \le -\frac{1}{2}$
  hint: |
    Isole d'abord la fonction de référence, en surveillant le sens de l'inégalité.
  answer: |
    a. $]-\infty ; -\sqrt{5}[ \cup ]\sqrt{5} ; +\infty[$ ; b. $[0 ; 9]$ ; c. $[-2 ; 0[$.
  solution: |
    a. L'inéquation équivaut à $x^2 > 5$. On garde les deux parties extérieures de la parabole : $S = ]-\infty ; -\sqrt{5}[ \cup ]\sqrt{5} ; +\infty[$.
    b. Pour $x \ge 0$, elle équivaut à $\sqrt{x} \le 3$, donc $S = [0 ; 9]$.
    c. Aucun réel positif ne convient. La branche de gauche coupe la droite d'ordonnée $-\frac{1}{2}$ à l'abscisse $-2$, puis passe en dessous : $S = [-2 ; 0[$.
    ![](e-inverse)
- id: encadrements
  stars: 2
  statement: |
    Donne le meilleur encadrement possible :
    a. de $x^2$, lorsque $-6 \le x \le -1$ ;
    b. de $|x|$, lorsque $-2 \le x \le 7$ ;
    c. de $\frac{1}{x}$, lorsque $0,1 \le x \le 4$.
  hint: |
    La fonction est-elle monotone sur l'intervalle donné ? Sinon, coupe-le en deux.
  answer: |
    a. $1 \le x^2 \le 36$ ; b. $0 \le |x| \le 7$ ; c. $0,25 \le \frac{1}{x} \le 10$.
  solution: |
    a. La fonction carré est décroissante sur $[-6 ; -1]$, donc $1 \le x^2 \le 36$.
    b. Sur $[-2 ; 0]$, $|x|$ décroît de 2 à 0. Sur $[0 ; 7]$, elle croît de 0 à 7. Donc $0 \le |x| \le 7$.
    c. La fonction inverse est décroissante sur $[0,1 ; 4]$, donc $\frac{1}{4} \le \frac{1}{x} \le \frac{1}{0,1}$, soit $0,25 \le \frac{1}{x} \le 10$.
- id: horizon
  stars: 2
  statement: |
    Depuis une hauteur de $h$ mètres au-dessus de la mer, on voit l'horizon à une distance, en km, modélisée par $d = 3,6\sqrt{h}$.
    a. Jusqu'où voit-on depuis un phare de 25 m ?
    b. À quelle hauteur faut-il être pour voir à au moins 36 km ?
  hint: |
    Pour la seconde question, écris une inéquation et isole $\sqrt{h}$.
  answer: |
    a. 18 km ; b. à 100 m au moins.
  solution: |
    a. $d = 3,6 \times \sqrt{25} = 18$ : on voit jusqu'à 18 km.
    b. $3,6\sqrt{h} \ge 36$ équivaut à $\sqrt{h} \ge 10$. Ces deux nombres sont positifs et la fonction carré est strictement croissante sur $[0 ; +\infty[$, donc cela équivaut à $h \ge 100$.
    Il faut être à au moins 100 m : pour voir deux fois plus loin, il faut monter quatre fois plus haut.
- id: enchainer
  stars: 3
  statement: |
    Soit $f$ définie sur $\R$ par $f(x) = \frac{10}{x^2 + 1}$.
    a. Démontre que $f$ est strictement croissante sur $]-\infty ; 0]$.
    b. Démontre que $f$ admet un maximum sur $\R$.
    c. Résous $f(x) \ge 2$.
  hint: |
    Pars de $a < b \le 0$ et construis $f(a)$ et $f(b)$ une opération à la fois.
  answer: |
    b. Le maximum est 10, atteint en 0. c. $S = [-2 ; 2]$.
  solution: |
    a. Soit $a < b \le 0$. La fonction carré est strictement décroissante sur $]-\infty ; 0]$, donc $a^2 > b^2$, puis $a^2 + 1 > b^2 + 1 > 0$.
    La fonction inverse est strictement décroissante sur $]0 ; +\infty[$, donc :
    $$\frac{1}{a^2 + 1} < \frac{1}{b^2 + 1}$$
    En multipliant par 10, $f(a) < f(b)$ : l'ordre est conservé.
    b. Pour tout réel $x$, $x^2 + 1 \ge 1$, donc $f(x) \le 10$. Comme $f(0) = 10$, le maximum est 10.
    c. On peut multiplier par $x^2 + 1$, qui est strictement positif : $10 \ge 2(x^2 + 1)$, soit $x^2 \le 4$. Donc $S = [-2 ; 2]$.
- id: ranger-cinq
  stars: 3
  statement: |
    Soit $x$ un réel tel que $0 < x < 1$.
    a. Range dans l'ordre croissant $x$, $x^2$, $\sqrt{x}$ et $\frac{1}{x}$, en justifiant.
    b. Déduis-en lequel est le plus grand : $\pi - 3$ ou $\sqrt{\pi - 3}$.
  hint: |
    Applique la fonction racine carrée à une inégalité du cours. Compare aussi les nombres à 1.
  answer: |
    a. $x^2 < x < \sqrt{x} < \frac{1}{x}$. b. $\sqrt{\pi - 3}$.
  solution: |
    a. Comme $0 < x < 1$, on a $0 < x^2 < x < 1$.
    La fonction racine carrée est strictement croissante, donc $\sqrt{x^2} < \sqrt{x} < 1$. Or $\sqrt{x^2} = x$, car $x$ est positif. Ainsi $x < \sqrt{x} < 1$.
    La fonction inverse est strictement décroissante sur $]0 ; +\infty[$, donc $x < 1$ donne $\frac{1}{x} > 1$. Finalement :
    $$x^2 < x < \sqrt{x} < \frac{1}{x}$$
    b. Comme $3 < \pi < 4$, le nombre $\pi - 3$ est dans $]0 ; 1[$. Donc $\sqrt{\pi - 3} > \pi - 3$.
- id: hyperbole-droite
  stars: 3
  statement: |
    On a tracé l'hyperbole d'équation $y = \frac{1}{x}$ et la courbe de la fonction $x \mapsto x$.
    a. Conjecture les réels strictement supérieurs à leur inverse.
    b. Démontre ta conjecture à l'aide d'un tableau de signes.
  figure: e-hyperbole-droite
  hint: |
    Écris $x - \frac{1}{x}$ sous la forme d'un seul quotient, puis factorise son numérateur.
  answer: |
    $S = ]-1 ; 0[ \cup ]1 ; +\infty[$.
  solution: |
    a. La droite semble strictement au-dessus de l'hyperbole entre $-1$ et 0, puis après 1.
    b. Pour $x \ne 0$, on note $q(x)$ la différence $x - \frac{1}{x}$.
    $$q(x) = \frac{x^2 - 1}{x} = \frac{(x - 1)(x + 1)}{x}$$
    ![](e-signes)
    La différence est strictement positive sur $]-1 ; 0[ \cup ]1 ; +\infty[$, ce qui démontre la conjecture.
