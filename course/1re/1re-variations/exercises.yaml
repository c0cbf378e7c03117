- id: trois-parites
  stars: 1
  statement: |
    Étudie la parité de chaque fonction. Précise la symétrie de sa courbe lorsqu'elle est paire ou impaire.
    a. $f(x) = x^4 - 3x^2$ sur $\R$
    b. $g(x) = 2x + \frac{1}{x}$ sur $\R^*$
    c. $h(x) = x^3 + x^2$ sur $\R$
  hint: |
    Compare d'abord les images de $1$ et de $-1$ pour te faire une idée. Une preuve demande ensuite un calcul avec $-x$ ; une réfutation, un seul exemple.
  answer: |
    $f$ est paire, $g$ est impaire, $h$ n'est ni paire ni impaire.
  solution: |
    Les ensembles $\R$ et $\R^*$ sont symétriques par rapport à $0$.
    a. Pour tout réel $x$, $f(-x) = (-x)^4 - 3(-x)^2 = x^4 - 3x^2$. Donc $f$ est paire : sa courbe est symétrique par rapport à l'axe des ordonnées.
    b. Pour tout $x \ne 0$, $g(-x) = -2x - \frac{1}{x} = -g(x)$. Donc $g$ est impaire : sa courbe est symétrique par rapport à l'origine.
    c. $h(1) = 2$ et $h(-1) = 0$. Ces images ne sont ni égales ni opposées : $h$ n'est ni paire ni impaire.
- id: depuis-la-derivee
  stars: 1
  statement: |
    Une fonction $f$ est dérivable sur $[-4 ; 4]$. Voici la courbe de sa **dérivée** $f'$.
    a. Lis le signe de $f'(x)$, puis donne les variations de $f$.
    b. En quels réels de $]-4 ; 4[$ la fonction $f$ admet-elle un extremum local ?
    c. Compare $f(1)$ et $f(2)$.
  figure: derivee-exercice
  hint: |
    Ne regarde pas si cette courbe monte ou descend, mais de quel côté de l'axe des abscisses elle se trouve.
  answer: |
    Maximum local en $-2$, minimum local en $3$, et $f(1) > f(2)$.
  solution: |
    a. $f'$ est strictement positive sur $[-4 ; -2[$ et sur $]3 ; 4]$, strictement négative sur $]-2 ; 3[$, et nulle en $-2$ et en $3$.
    Donc $f$ est strictement croissante sur $[-4 ; -2]$, strictement décroissante sur $[-2 ; 3]$ et strictement croissante sur $[3 ; 4]$.
    b. En $-2$, $f'$ passe du positif au négatif : $f$ admet un maximum local. En $3$, $f'$ passe du négatif au positif : $f$ admet un minimum local.
    c. Les réels $1$ et $2$ sont dans $[-2 ; 3]$, où $f$ est strictement décroissante. Donc $f(1) > f(2)$.
- id: cubique-bornee
  stars: 1
  statement: |
    Soit $f(x) = -x^3 + 12x + 1$ sur $[-3 ; 5]$.
    Dresse le tableau de variations de $f$, puis donne son maximum et son minimum sur cet intervalle.
  hint: |
    Factorise la dérivée. Calcule aussi les images des bornes avant de conclure.
  answer: |
    Maximum $17$, atteint en $2$ ; minimum $-64$, atteint en $5$.
  solution: |
    La fonction polynôme $f$ est dérivable, et $f'(x) = -3x^2 + 12 = -3(x - 2)(x + 2)$.
    Comme $-3 < 0$, ce trinôme est positif entre ses racines $-2$ et $2$, et négatif ailleurs.
    On calcule $f(-3) = -8$, $f(-2) = -15$, $f(2) = 17$ et $f(5) = -64$.
    ![](tableau-borne)
    Le maximum est $17$, atteint en $2$. Le minimum est $-64$, atteint à la borne $5$ : la valeur $-15$ n'est qu'un minimum local.
- id: fausse-alerte
  stars: 2
  statement: |
    Soit $f(x) = 3x^4 - 4x^3 + 2$ sur $\R$.
    a. Calcule et factorise $f'(x)$, puis dresse le tableau de variations de $f$.
    b. Inès affirme : « La dérivée s'annule deux fois, donc $f$ a deux extremums locaux. » Qu'en penses-tu ?
    c. L'équation $f(x) = 0$ a-t-elle des solutions ?
  hint: |
    Un facteur au carré s'annule sans changer de signe. Pour l'équation, regarde la plus petite valeur de $f$.
  answer: |
    Un seul extremum, le minimum $f(1) = 1$ ; l'équation n'a pas de solution.
  solution: |
    a. $f'(x) = 12x^3 - 12x^2 = 12x^2(x - 1)$. La dérivée s'annule en $0$ et en $1$. Ailleurs, elle a le signe de $x - 1$.
    ![](tableau-palier)
    b. Inès se trompe. En $0$, $f'$ s'annule sans changer de signe : $f$ est strictement décroissante sur tout l'intervalle $]-\infty ; 1]$. Le seul extremum est le minimum $f(1) = 1$.
    c. Pour tout réel $x$, $f(x) \ge 1$. L'équation $f(x) = 0$ n'a donc aucune solution.
- id: impaire-bornee
  stars: 2
  statement: |
    Soit $f(x) = \frac{4x}{x^2 + 1}$ sur $\R$.
    a. Montre que $f$ est impaire.
    b. Étudie ses variations sur $[0 ; +\infty[$.
    c. Déduis-en que $-2 \le f(x) \le 2$ pour tout réel $x$.
  hint: |
    Sur $[0 ; +\infty[$, trouve le maximum de $f$ et son signe. La symétrie s'occupe des réels négatifs.
  answer: |
    $f$ croît sur $[0 ; 1]$ puis décroît, avec $f(1) = 2$ ; l'imparité donne l'encadrement.
  solution: |
    a. Pour tout réel $x$, $f(-x) = \frac{-4x}{(-x)^2 + 1} = -f(x)$. Donc $f$ est impaire.
    b. $f$ est dérivable sur $\R$, comme quotient de polynômes dont le dénominateur ne s'annule pas. Le numérateur de $f'(x)$ est $4(x^2 + 1) - 8x^2 = 4 - 4x^2$.
    $$f'(x) = \frac{4(1 - x)(1 + x)}{(x^2 + 1)^2}$$
    Pour $x \ge 0$, $f'(x)$ a le signe de $1 - x$. Donc $f$ est croissante sur $[0 ; 1]$ et décroissante sur $[1 ; +\infty[$, avec $f(1) = 2$.
    c. Si $x \ge 0$, le quotient $f(x)$ est positif et ne dépasse pas son maximum : $0 \le f(x) \le 2$.
    Si $x \le 0$, alors $f(x) = -f(-x)$ avec $-x \ge 0$, donc $-2 \le f(x) \le 0$. L'encadrement est vrai dans les deux cas.
- id: racine-sous-droite
  stars: 2
  statement: |
    Démontre que, pour tout réel $x > 0$ :
    $$\sqrt{x} \le \frac{x}{4} + 1$$
    Précise le cas d'égalité et interprète le résultat graphiquement.
  hint: |
    Étudie les variations de la différence des deux membres. Mets sa dérivée au dénominateur $4\sqrt{x}$.
  answer: |
    La différence a pour minimum $0$ : l'égalité n'a lieu que pour $x = 4$.
  solution: |
    On pose $d(x) = \frac{x}{4} + 1 - \sqrt{x}$. Cette fonction est dérivable sur $]0 ; +\infty[$.
    $$d'(x) = \frac{1}{4} - \frac{1}{2\sqrt{x}} = \frac{\sqrt{x} - 2}{4\sqrt{x}}$$
    Le dénominateur est positif, et $\sqrt{x} > 2$ équivaut à $x > 4$. Donc $d$ est strictement décroissante sur $]0 ; 4]$ et strictement croissante sur $[4 ; +\infty[$.
    Son minimum est $d(4) = 1 + 1 - 2 = 0$. Ainsi, $d(x) \ge 0$ pour tout $x > 0$, avec égalité seulement pour $x = 4$.
    La courbe de la racine carrée est donc en dessous de la droite d'équation $y = \frac{x}{4} + 1$, qui est sa tangente au point d'abscisse $4$.
- id: citerne
  stars: 3
  statement: |
    Une citerne sans couvercle a la forme d'un pavé droit à base carrée, de côté $x$ mètres et de hauteur $h$ mètres. Elle doit contenir 32 m³. On recouvre le fond et les quatre parois d'un enduit à 25 € le mètre carré.
    a. Exprime $h$ en fonction de $x$. Montre que l'aire à enduire est $S(x) = x^2 + \frac{128}{x}$, pour $x > 0$.
    b. Montre que $S'(x) = \frac{2(x^3 - 64)}{x^2}$, puis étudie les variations de $S$.
    c. Quelles dimensions rendent le coût minimal ? Un budget de 1 150 € peut-il suffire ?
  figure: citerne
  hint: |
    Le volume imposé permet d'éliminer $h$. Pour le signe de $x^3 - 64$, utilise la croissance de la fonction cube.
  answer: |
    Base de 4 m de côté, hauteur 2 m ; le coût minimal est 1 200 €, donc le budget ne suffit pas.
  solution: |
    a. $x^2 h = 32$, donc $h = \frac{32}{x^2}$. Le fond a pour aire $x^2$ et chaque paroi $xh = \frac{32}{x}$. D'où $S(x) = x^2 + \frac{128}{x}$.
    b. $S$ est dérivable sur $]0 ; +\infty[$, et $S'(x) = 2x - \frac{128}{x^2} = \frac{2(x^3 - 64)}{x^2}$.
    Comme $x^2 > 0$, $S'(x)$ a le signe de $x^3 - 64$. La fonction cube est strictement croissante et $4^3 = 64$ : cette différence est négative pour $x < 4$ et positive pour $x > 4$.
    Donc $S$ est décroissante sur $]0 ; 4]$ et croissante sur $[4 ; +\infty[$.
    c. L'aire est minimale pour $x = 4$, et alors $h = 2$. Elle vaut $S(4) = 16 + 32 = 48$ m².
    Le coût minimal est $48 \times 25 = 1200$ euros. Quelles que soient les dimensions, 1 150 € ne suffisent pas.
- id: baie-vitree
  stars: 3
  statement: |
    La façade d'un hangar est limitée par le sol et par la courbe de $f : x \mapsto 12 - x^2$, l'unité étant le mètre. On y perce une baie rectangulaire $MNPQ$ : $M$ et $Q$ sont au sol, $N$ et $P$ sur la courbe. On note $x$ l'abscisse de $M$, avec $0 < x < 2\sqrt{3}$.
    a. Étudie la parité de $f$ et justifie que $MQ = 2x$.
    b. Exprime l'aire $A(x)$ de la baie et étudie ses variations.
    c. Donne les dimensions de la baie d'aire maximale.
    d. Cette baie a-t-elle aussi le plus grand périmètre ?
  figure: baie
  hint: |
    La hauteur de la baie est l'ordonnée de $N$. Le périmètre est une autre fonction de $x$, à étudier à part.
  answer: |
    4 m de large sur 8 m de haut, soit 32 m² ; le périmètre, lui, est maximal pour $x = 1$.
  solution: |
    a. Pour tout réel $x$, $f(-x) = 12 - x^2 = f(x)$ : $f$ est paire. Le point $P$, seul autre point de la parabole à la hauteur de $N$, est donc son symétrique par rapport à l'axe des ordonnées. Ainsi, $Q$ a pour abscisse $-x$ et $MQ = 2x$.
    b. $A(x) = 2x(12 - x^2) = 24x - 2x^3$, donc $A'(x) = 24 - 6x^2 = 6(2 - x)(2 + x)$.
    Comme $x > 0$, $A'(x)$ a le signe de $2 - x$. La fonction $A$ est croissante sur $]0 ; 2]$ et décroissante sur $[2 ; 2\sqrt{3}[$.
    c. L'aire est maximale pour $x = 2$. La baie mesure alors 4 m de large et $f(2) = 8$ m de haut, soit 32 m².
    d. Le périmètre est $p(x) = 4x + 2(12 - x^2)$. Sa dérivée $p'(x) = 4 - 4x$ est positive avant $1$ et négative après.
    Le périmètre maximal est $p(1) = 26$ m, alors que $p(2) = 24$ m. La réponse est non.
- id: fonction-auxiliaire
  stars: 3
  statement: |
    Sur $]0 ; +\infty[$, on considère $f(x) = x^2$ et $g(x) = 3 - \frac{2}{x}$. On pose aussi $p(x) = x^3 - 3x + 2$.
    a. Étudie les variations de $p$ sur $]0 ; +\infty[$ et déduis-en son signe.
    b. Montre que $f(x) - g(x) = \frac{p(x)}{x}$, puis compare les positions des deux courbes.
    c. Montre qu'en leur point commun, elles ont la même tangente $T$.
    d. Montre que $T$ reste entre les deux courbes sur $]0 ; +\infty[$.
  hint: |
    Un minimum nul donne un signe. À la dernière question, calcule deux différences et cherche une identité remarquable dans chacune.
  answer: |
    Pour $x > 0$, $g(x) \le 2x - 1 \le f(x)$, avec égalité seulement en $1$.
  solution: |
    a. $p'(x) = 3(x - 1)(x + 1)$ a le signe de $x - 1$ pour $x > 0$. Donc $p$ est strictement décroissante sur $]0 ; 1]$ et strictement croissante sur $[1 ; +\infty[$.
    Son minimum est $p(1) = 0$ : $p$ est positive et ne s'annule qu'en $1$.
    b. $f(x) - g(x) = x^2 - 3 + \frac{2}{x} = \frac{p(x)}{x}$. Comme $x > 0$, cette différence est positive.
    La courbe de $f$ est au-dessus de celle de $g$. Leur seul point commun a pour coordonnées $(1 ; 1)$.
    c. $f'(x) = 2x$ et $g'(x) = \frac{2}{x^2}$, donc $f'(1) = g'(1) = 2$. Les deux tangentes ont pour équation $y = 2(x - 1) + 1$, soit $y = 2x - 1$.
    d. D'une part, $f(x) - (2x - 1) = (x - 1)^2$, qui est positif. D'autre part :
    $$2x - 1 - g(x) = \frac{2(x - 1)^2}{x}$$
    Ce quotient est positif pour $x > 0$. Donc $g(x) \le 2x - 1 \le f(x)$.
    ![](tangente-entre)
