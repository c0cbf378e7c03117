- id: une-exponentielle
  stars: 1
  statement: |
    Écris chaque expression sous la forme d'une seule exponentielle.
    $$A = \e^7 \times \e^{-3}$$
    $$B = \frac{(\e^2)^4}{\e}$$
    $$C = \frac{\e^{3x}}{\e^{2-x}}$$
  hint: |
    Un produit ajoute les exposants, un quotient les soustrait.
  answer: |
    $A = \e^4$, $B = \e^7$ et $C = \e^{4x-2}$.
  solution: |
    Pour le produit, $A = \e^{7-3} = \e^4$.
    Comme $(\e^2)^4 = \e^8$ et $\e = \e^1$, on a $B = \e^7$.
    Enfin, $C = \e^{3x - (2 - x)} = \e^{4x-2}$.
- id: trois-equations
  stars: 1
  statement: |
    Résous dans $\R$.
    a. $\e^{5x} = \e^{x+8}$
    b. $\e^x + 4 = 0$
    c. $\e^{x+2} > 1$
  hint: |
    Compare les exposants quand c'est possible. Sinon, pense au signe.
  answer: |
    a. $\{2\}$ ; b. $\varnothing$ ; c. $]-2 ; +\infty[$.
  solution: |
    a. L'équation équivaut à $5x = x + 8$, soit $x = 2$.
    b. Pour tout réel $x$, $\e^x + 4 > 4$ : il n'y a aucune solution.
    c. L'inéquation s'écrit $\e^{x+2} > \e^0$. Par stricte croissance de l'exponentielle, elle équivaut à $x + 2 > 0$, soit $x > -2$.
- id: deux-derivees
  stars: 1
  statement: |
    Dérive les fonctions définies sur $\R$ par $f(t) = 6\e^{0,5t}$ et $g(t) = 2\e^{-3t} - t$. Donne leur sens de variation.
  hint: |
    Le coefficient de $t$ dans l'exposant devient un facteur.
  answer: |
    $f'(t) = 3\e^{0,5t}$ : $f$ croît ; $g'(t) = -6\e^{-3t} - 1$ : $g$ décroît.
  solution: |
    On a $f'(t) = 6 \times 0,5\e^{0,5t} = 3\e^{0,5t}$. Une exponentielle est strictement positive, donc $f$ est strictement croissante sur $\R$.
    On a $g'(t) = -6\e^{-3t} - 1$, somme de deux termes strictement négatifs. Donc $g$ est strictement décroissante sur $\R$.
- id: identite
  stars: 2
  statement: |
    Démontre que, pour tout réel $x$ :
    $$\frac{\e^x - 1}{\e^x + 1} = \frac{1 - \e^{-x}}{1 + \e^{-x}}$$
    Déduis-en la parité de la fonction définie sur $\R$ par $f(x) = \frac{\e^x - 1}{\e^x + 1}$.
  hint: |
    Multiplie le numérateur et le dénominateur par une même exponentielle.
  answer: |
    On multiplie les deux termes du quotient par $\e^{-x}$ ; $f$ est impaire.
  solution: |
    Le réel $\e^{-x}$ est non nul et $\e^x \times \e^{-x} = 1$. En multipliant par $\e^{-x}$, le numérateur devient $1 - \e^{-x}$ et le dénominateur $1 + \e^{-x}$, d'où l'égalité.
    $$f(-x) = \frac{\e^{-x} - 1}{\e^{-x} + 1}$$
    On reconnaît l'opposé du second membre. Pour tout réel $x$, $f(-x) = -f(x)$ : la fonction est impaire.
- id: changement-variable
  stars: 2
  statement: |
    Résous dans $\R$ l'équation $\e^{2x} + 2\e^x - 3 = 0$.
  hint: |
    Pose $X = \e^x$. Que devient $\e^{2x}$ ?
  answer: |
    $S = \{0\}$
  solution: |
    Avec $X = \e^x$, l'équation s'écrit $X^2 + 2X - 3 = 0$. Ce trinôme a pour racines $1$ et $-3$.
    L'équation $\e^x = 1$ équivaut à $x = 0$. L'équation $\e^x = -3$ n'a pas de solution, car $\e^x > 0$.
    La seule solution est $0$.
- id: au-dessus-tangente
  stars: 2
  statement: |
    Étudie les variations de $d(x) = \e^x - x - 1$ sur $\R$. Déduis-en la position de la courbe de l'exponentielle par rapport à sa tangente au point d'abscisse $0$.
  hint: |
    Résous $d'(x) > 0$, puis calcule l'extremum de $d$.
  answer: |
    Pour tout réel $x$, $\e^x \ge x + 1$ : la courbe est au-dessus de la tangente.
  solution: |
    On a $d'(x) = \e^x - 1$, strictement négatif pour $x < 0$ et strictement positif pour $x > 0$.
    La fonction $d$ décroît sur $]-\infty ; 0]$, puis croît sur $[0 ; +\infty[$. Son minimum est $d(0) = 0$.
    Ainsi $\e^x \ge x + 1$ pour tout réel $x$. La courbe est au-dessus de sa tangente d'équation $y = x + 1$, et ne la touche qu'au point $(0 ; 1)$.
- id: the-chaud
  stars: 3
  statement: |
    La température d'un thé, en degrés Celsius, est modélisée par $T(t) = 20 + 70\e^{-0,1t}$, où $t \ge 0$ est en minutes.
    a. Calcule la température initiale et étudie les variations de $T$.
    b. Le thé peut-il atteindre 18 °C ?
    c. Démontre que la suite définie par $d_n = T(n) - 20$ est géométrique.
    d. En prenant $\e^{-0,7} \approx 0,5$, estime la température après 14 minutes.
  hint: |
    Pour d, remarque que $14 = 2 \times 7$.
  answer: |
    90 °C, décroissante ; non ; raison $\e^{-0,1}$ ; environ 37,5 °C.
  solution: |
    a. On a $T(0) = 20 + 70 = 90$. La dérivée $T'(t) = -7\e^{-0,1t}$ est strictement négative : $T$ est strictement décroissante.
    b. Non : $70\e^{-0,1t} > 0$, donc $T(t) > 20$ pour tout $t$.
    c. On a $d_n = 70 \times (\e^{-0,1})^n$. La suite est géométrique, de premier terme $70$ et de raison $\e^{-0,1}$.
    d. On écrit $T(14) = 20 + 70 \times (\e^{-0,7})^2$, proche de $20 + 70 \times 0,25 = 37,5$. Le thé est à environ 37,5 °C.
- id: dune
  stars: 3
  statement: |
    Le profil d'une dune est la courbe de $f(x) = (ax + b)\e^{-x}$ sur $[0 ; 5]$, en dizaines de mètres. La tangente en $A(0 ; 2)$ passe par $B(1 ; 4)$.
    a. Détermine $f(0)$ et $f'(0)$, puis les réels $a$ et $b$.
    b. Étudie les variations de $f$.
    c. Estime la hauteur de la dune, en prenant $\e^{-0,5} \approx 0,6$.
  figure: dune
  hint: |
    Dérive le produit en gardant les lettres $a$ et $b$, puis remplace $x$ par $0$.
  answer: |
    $a = 4$ et $b = 2$ ; maximum en $0,5$ ; environ 24 m.
  solution: |
    a. On a $f(0) = 2$, donc $b = 2$. Le coefficient directeur de $(AB)$ donne $f'(0) = 2$.
    Or $f'(x) = a\e^{-x} - (ax + b)\e^{-x}$, donc $f'(0) = a - b$. Ainsi $a = 4$.
    b. On obtient $f'(x) = (2 - 4x)\e^{-x}$, du signe de $2 - 4x$. La fonction croît sur $[0 ; 0,5]$ et décroît sur $[0,5 ; 5]$.
    c. Le maximum est $f(0,5) = 4\e^{-0,5}$, proche de $2,4$. La dune mesure environ 24 m de haut.
- id: cout-moyen
  stars: 3
  statement: |
    Produire $x$ tonnes de savon coûte $\e^{0,5x}$ milliers d'euros, pour $x \in [1 ; 6]$. Le coût moyen par tonne est $f(x) = \frac{\e^{0,5x}}{x}$.
    a. Calcule $f'(x)$ et étudie les variations de $f$.
    b. Quel est le coût moyen minimal ? Prends $\e \approx 2,72$.
    c. Démontre que la tangente à la courbe du coût total au point d'abscisse $2$ passe par l'origine.
  hint: |
    Dérive le quotient, puis mets l'exponentielle en facteur au numérateur.
  answer: |
    Minimum pour 2 tonnes : environ 1 360 € par tonne.
  solution: |
    a. Le numérateur de la dérivée est $0,5\e^{0,5x} \times x - \e^{0,5x}$.
    $$f'(x) = \frac{(0,5x - 1)\e^{0,5x}}{x^2}$$
    Elle a le signe de $0,5x - 1$. Donc $f$ décroît sur $[1 ; 2]$ et croît sur $[2 ; 6]$.
    b. Le minimum est $f(2) = \frac{\e}{2}$, soit environ 1 360 € par tonne.
    c. Avec $C(x) = \e^{0,5x}$, on a $C(2) = \e$ et $C'(2) = 0,5\e$. La tangente a pour équation $y = 0,5\e(x - 2) + \e$, soit $y = 0,5\e x$. Elle passe par l'origine.
