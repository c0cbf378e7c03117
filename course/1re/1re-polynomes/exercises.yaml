- id: racines-et-signe
  stars: 1
  statement: |
    Soit $f$ la fonction définie sur $\R$ par $f(x) = 3(x - 2)(x + 5)$.
    a. Donne les racines de $f$.
    b. Détermine le signe de $f(x)$ selon les valeurs de $x$.
    c. Écris la forme développée de $f$.
  hint: |
    Cherche la valeur qui annule chaque parenthèse, puis regarde le signe du facteur placé devant.
  answer: |
    Racines $-5$ et $2$ ; $f$ est négative entre elles, positive ailleurs ; $f(x) = 3x^2 + 9x - 30$.
  solution: |
    a. $f(x) = 0$ équivaut à $x - 2 = 0$ ou $x + 5 = 0$. Les racines sont $-5$ et $2$.
    b. Le coefficient $a = 3$ est positif. Donc $f(x) > 0$ si $x < -5$ ou si $x > 2$, et $f(x) < 0$ si $-5 < x < 2$.
    c. On développe d'abord les parenthèses, puis on multiplie par 3.
    $$f(x) = 3(x^2 + 3x - 10)$$
    $$f(x) = 3x^2 + 9x - 30$$
- id: lire-canonique
  stars: 1
  statement: |
    Soit $g$ la fonction définie sur $\R$ par $g(x) = -3(x + 1)^2 + 8$.
    a. Donne le sommet et l'axe de symétrie de sa parabole.
    b. Décris les variations de $g$ et précise son extremum.
    c. Sans les calculer, compare $g(0,7)$ et $g(0,8)$.
  hint: |
    Pour quelle valeur de $x$ le carré est-il nul ? Dans quel sens la parabole est-elle tournée ?
  answer: |
    Sommet $(-1 ; 8)$, axe $x = -1$, maximum $8$ et $g(0,7) > g(0,8)$.
  solution: |
    a. On écrit $g(x) = -3(x - (-1))^2 + 8$. Le sommet est $S(-1 ; 8)$ et l'axe de symétrie a pour équation $x = -1$.
    b. Comme $-3 < 0$, $g$ est strictement croissante sur $]-\infty ; -1]$ et strictement décroissante sur $[-1 ; +\infty[$. Son maximum est $8$, atteint en $-1$.
    c. Les réels $0,7$ et $0,8$ appartiennent à $[-1 ; +\infty[$, où $g$ est strictement décroissante. Comme $0,7 < 0,8$, on a $g(0,7) > g(0,8)$.
- id: seconde-racine
  stars: 1
  statement: |
    Soit $f(x) = 2x^2 + x - 10$.
    a. Vérifie que $2$ est une racine de $f$.
    b. Trouve l'autre racine, puis factorise $f(x)$.
  hint: |
    Le produit des deux racines se calcule avec les coefficients $a$ et $c$.
  answer: |
    L'autre racine est $-\frac{5}{2}$ et $f(x) = (x - 2)(2x + 5)$.
  solution: |
    a. $f(2) = 2 \times 4 + 2 - 10 = 0$, donc $2$ est une racine.
    b. Le produit des racines vaut $\frac{c}{a} = \frac{-10}{2} = -5$. L'autre racine vérifie $2x_2 = -5$, donc $x_2 = -\frac{5}{2}$.
    Avec $a = 2$, on obtient :
    $$f(x) = 2(x - 2)\left(x + \frac{5}{2}\right)$$
    En distribuant le facteur 2 dans la dernière parenthèse, $f(x) = (x - 2)(2x + 5)$.
- id: completer-carres
  stars: 2
  statement: |
    Écris chaque fonction sous forme canonique, puis donne son extremum sur $\R$.
    a. $f(x) = x^2 + 5x + 4$
    b. $g(x) = -3x^2 + 12x - 5$
  hint: |
    Pour $f$, la moitié de 5 est une fraction : garde-la. Pour $g$, mets d'abord $-3$ en facteur dans les deux premiers termes.
  answer: |
    $f$ a pour minimum $-\frac{9}{4}$ en $-\frac{5}{2}$ ; $g$ a pour maximum $7$ en $2$.
  solution: |
    a. $x^2 + 5x$ est le début du développement de $\left(x + \frac{5}{2}\right)^2$.
    $$f(x) = \left(x + \frac{5}{2}\right)^2 - \frac{25}{4} + 4$$
    $$f(x) = \left(x + \frac{5}{2}\right)^2 - \frac{9}{4}$$
    Comme $a = 1$ est positif, $f$ admet un minimum, $-\frac{9}{4}$, atteint en $-\frac{5}{2}$.
    b. On a $g(x) = -3(x^2 - 4x) - 5$ et $x^2 - 4x = (x - 2)^2 - 4$.
    $$g(x) = -3(x - 2)^2 + 12 - 5$$
    $$g(x) = -3(x - 2)^2 + 7$$
    Comme $a = -3$ est négatif, $g$ admet un maximum, $7$, atteint en $2$.
- id: parabole-trois-points
  stars: 2
  statement: |
    La parabole tracée représente une fonction polynôme du second degré $f$. Les points $A$, $B$ et $C$ ont des coordonnées entières.
    a. Détermine la forme factorisée de $f$.
    b. Calcule les coordonnées exactes du sommet, puis écris la forme canonique de $f$.
  figure: trois-points
  hint: |
    Les points $A$ et $B$ donnent les racines ; le point $C$ donne le coefficient $a$.
  answer: |
    $f(x) = \frac{1}{2}(x + 2)(x - 4) = \frac{1}{2}(x - 1)^2 - \frac{9}{2}$.
  solution: |
    a. On lit $A(-2 ; 0)$ et $B(4 ; 0)$, donc $f(x) = a(x + 2)(x - 4)$, où $a$ est un réel non nul.
    La courbe passe par $C(0 ; -4)$, donc $-8a = -4$ et $a = \frac{1}{2}$.
    $$f(x) = \frac{1}{2}(x + 2)(x - 4)$$
    b. L'abscisse du sommet est la moyenne des racines : $\alpha = \frac{-2 + 4}{2} = 1$.
    Son ordonnée est $f(1) = \frac{1}{2} \times 3 \times (-3) = -\frac{9}{2}$.
    Le sommet est $S\left(1 ; -\frac{9}{2}\right)$ et $f(x) = \frac{1}{2}(x - 1)^2 - \frac{9}{2}$.
- id: rectangle-somme-produit
  stars: 2
  statement: |
    Un tapis rectangulaire a un périmètre de 12 m et une aire de 7 m².
    a. Justifie que ses dimensions, en mètres, sont les racines de $f(x) = x^2 - 6x + 7$.
    b. Écris $f$ sous forme canonique et déduis-en ces dimensions.
    c. Un tapis rectangulaire de même périmètre peut-il avoir une aire de 10 m² ?
  hint: |
    Que valent la somme et le produit des deux dimensions ? Avec la forme canonique, l'équation se ramène à « un carré égale un nombre ».
  answer: |
    $(3 - \sqrt{2})$ m et $(3 + \sqrt{2})$ m ; une aire de 10 m² est impossible.
  solution: |
    a. La somme des dimensions est le demi-périmètre, $6$, et leur produit est l'aire, $7$. Ce sont donc les racines de $x^2 - 6x + 7$.
    b. $f(x) = (x - 3)^2 - 9 + 7 = (x - 3)^2 - 2$.
    L'équation $f(x) = 0$ équivaut à $(x - 3)^2 = 2$, soit $x - 3 = -\sqrt{2}$ ou $x - 3 = \sqrt{2}$.
    Le tapis mesure $(3 - \sqrt{2})$ m sur $(3 + \sqrt{2})$ m. Ces deux nombres sont bien positifs.
    c. Ses dimensions seraient les racines de $x^2 - 6x + 10 = (x - 3)^2 + 1$. Ce trinôme est toujours supérieur ou égal à $1$ : il n'a pas de racine. Un tel tapis n'existe pas.
- id: savonnerie
  stars: 3
  statement: |
    Une savonnerie fabrique et vend chaque jour $x$ lots de savons, avec $x \in [0 ; 30]$. Un lot est vendu 60 €. Le coût de fabrication, en euros, est $C(x) = 2x^2 + 4x + 192$.
    a. Montre que le bénéfice, en euros, est $B(x) = -2x^2 + 56x - 192$.
    b. Vérifie que $4$ est une racine de $B$, puis factorise $B(x)$.
    c. Pour quels nombres entiers de lots le bénéfice est-il strictement positif ?
    d. Détermine le bénéfice maximal et écris la forme canonique de $B$.
    e. Pour quels nombres de lots le bénéfice atteint-il au moins 150 € ?
  hint: |
    Le bénéfice est la recette moins le coût. La somme des racines donne la seconde racine. Pour la dernière question, pars de la forme canonique.
  answer: |
    Bénéfice strictement positif de 5 à 23 lots ; maximum de 200 € pour 14 lots ; au moins 150 € de 9 à 19 lots.
  solution: |
    a. La recette est $60x$, donc $B(x) = 60x - (2x^2 + 4x + 192) = -2x^2 + 56x - 192$.
    b. $B(4) = -32 + 224 - 192 = 0$. La somme des racines vaut $-\frac{56}{-2} = 28$, donc l'autre racine est $24$.
    $$B(x) = -2(x - 4)(x - 24)$$
    c. Comme $-2 < 0$, $B(x)$ est strictement positif entre les racines, sur $]4 ; 24[$. Il faut vendre de 5 à 23 lots.
    d. Comme $-2 < 0$, $B$ admet un maximum, atteint en $\frac{4 + 24}{2} = 14$.
    $B(14) = -2 \times 10 \times (-10) = 200$. Le bénéfice maximal est de 200 €, pour 14 lots.
    $$B(x) = -2(x - 14)^2 + 200$$
    e. $B(x) \ge 150$ équivaut à $-2(x - 14)^2 \ge -50$. En divisant par $-2$, on change le sens : $(x - 14)^2 \le 25$.
    Cela équivaut à $-5 \le x - 14 \le 5$, soit $9 \le x \le 19$. Il faut vendre de 9 à 19 lots.
- id: carre-tournant
  stars: 3
  statement: |
    $ABCD$ est un carré de côté 8 cm. On place $M$, $N$, $P$ et $Q$ sur ses côtés de sorte que $AM = BN = CP = DQ = x$ cm, avec $x \in [0 ; 8]$. On note $f(x)$ l'aire de $MNPQ$, en cm².
    a. Montre que $f(x) = 2x^2 - 16x + 64$.
    b. Écris $f$ sous forme canonique.
    c. Sacha affirme : « $MNPQ$ recouvre toujours au moins la moitié de $ABCD$. » A-t-il raison ?
    d. Pour quelles valeurs de $x$ l'aire de $MNPQ$ vaut-elle 50 cm² ?
  figure: carre-tournant
  hint: |
    Retire à l'aire du grand carré celles des quatre triangles rectangles. La forme canonique sert ensuite deux fois.
  answer: |
    $f(x) = 2(x - 4)^2 + 32$ ; Sacha a raison ; l'aire vaut 50 cm² pour $x = 1$ et $x = 7$.
  solution: |
    a. Dans chacun des quatre triangles rectangles, les côtés de l'angle droit mesurent $x$ et $8 - x$.
    $$f(x) = 64 - 4 \times \frac{x(8 - x)}{2}$$
    Donc $f(x) = 64 - 2x(8 - x) = 2x^2 - 16x + 64$.
    b. $f(x) = 2(x^2 - 8x) + 64$ et $x^2 - 8x = (x - 4)^2 - 16$.
    $$f(x) = 2(x - 4)^2 + 32$$
    c. Un carré étant positif, $f(x) \ge 32$ pour tout $x$ de $[0 ; 8]$. Or 32 cm² est la moitié de l'aire de $ABCD$ : Sacha a raison. L'égalité a lieu pour $x = 4$, quand les quatre points sont les milieux des côtés.
    d. $f(x) = 50$ équivaut à $(x - 4)^2 = 9$, soit $x - 4 = -3$ ou $x - 4 = 3$.
    On trouve $x = 1$ ou $x = 7$. Ces deux valeurs appartiennent à $[0 ; 8]$.
- id: jet-fontaine
  stars: 3
  statement: |
    Le jet d'une fontaine part du sol en $O$ et retombe au sol en $B$, 10 m plus loin. À 2 m de $O$, il passe à 3,2 m de hauteur. On modélise sa hauteur, en mètres, par une fonction polynôme du second degré $h$ de la distance horizontale $x$ à $O$.
    a. Détermine l'expression de $h(x)$.
    b. Calcule la hauteur maximale du jet, puis écris la forme canonique de $h$.
    c. On veut construire sous le jet un passage de section rectangulaire, haut de 1,8 m. Quelle largeur ne peut-il pas dépasser ?
  figure: fontaine
  hint: |
    Les points où le jet touche le sol donnent les racines. Pour le passage, cherche où le jet est exactement à 1,8 m de hauteur.
  answer: |
    $h(x) = -0,2x(x - 10)$ ; hauteur maximale 5 m ; largeur maximale 8 m.
  solution: |
    a. Les racines de $h$ sont $0$ et $10$, donc $h(x) = ax(x - 10)$, avec $a \ne 0$.
    La condition $h(2) = 3,2$ donne $-16a = 3,2$, donc $a = -0,2$.
    $$h(x) = -0,2x(x - 10)$$
    b. Comme $a < 0$, $h$ admet un maximum, atteint en $\frac{0 + 10}{2} = 5$.
    $h(5) = -0,2 \times 5 \times (-5) = 5$. Le jet monte à 5 m, et $h(x) = -0,2(x - 5)^2 + 5$.
    c. Le passage doit tenir dans la zone où $h(x) \ge 1,8$, c'est-à-dire $-0,2(x - 5)^2 \ge -3,2$.
    On divise par $-0,2$, en changeant le sens : $(x - 5)^2 \le 16$.
    Cela équivaut à $-4 \le x - 5 \le 4$, soit $1 \le x \le 9$. La largeur ne peut pas dépasser $9 - 1 = 8$ m.
