- id: primitives-simples
  stars: 1
  statement: |
    Donne une primitive de chaque fonction sur $]0 ; +\infty[$.
    a. $f(x) = 9x^2 - 4x + 1$
    b. $g(x) = \frac{3}{x} + \frac{2}{x^2}$
    c. $h(x) = 6\e^{2x} - \frac{1}{\sqrt{x}}$
  hint: |
    Travaille terme par terme, puis dérive ton résultat pour le contrôler.
  parts:
    a:
      section: usuelles
      expected: 3x^3 - 2x^2 + x
      form: primitive
      check:
        test: X'(x) = 9x^2 - 4x + 1
      nudge: Augmente chaque exposant de 1, puis divise par le nouvel exposant.
      wrong:
        18x - 4: Tu as dérivé $f$.
        3x^3 - 2x^2: La constante 1 a elle aussi une primitive.
    b:
      expected: 3ln(x) - 2/x
      form: primitive
      check:
        test: X'(x) = \frac{3}{x} + \frac{2}{x^2}
        in: '[1 ; 9]'
      nudge: Quelle fonction a pour dérivée $\frac{1}{x}$ ? Et $-\frac{1}{x^2}$ ?
      wrong:
        3ln(x) + 2/x: La dérivée de $\frac{1}{x}$ porte un signe moins, qu'il faut compenser.
    c:
      expected: 3e^(2x) - 2√x
      form: primitive
      check:
        test: X'(x) = 6\e^{2x} - \frac{1}{\sqrt{x}}
        in: '[1 ; 4]'
      nudge: Dérive $\e^{2x}$ et $\sqrt{x}$, puis ajuste les deux coefficients.
      wrong:
        6e^(2x) - 2√x: 'En dérivant $\e^{2x}$, un facteur 2 apparaît : compense-le.'
        3e^(2x) - √x: La dérivée de $\sqrt{x}$ n'est que la moitié de $\frac{1}{\sqrt{x}}$.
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
  parts:
    a:
      section: verifier
      criteria: $F'(x) = 2\e^x + (2x + 1)\e^x$, qui se factorise en $f(x)$.
      nudge: C'est $F$ qu'il faut dériver, avec la formule du produit.
    b:
      section: constante
      expected: (2x + 1)e^x + 4
      check:
        test: X'(x) = (2x + 3)\e^x \land X(0) = 5
      nudge: Écris $G = F + C$, puis calcule $F(0)$.
      wrong:
        (2x + 1)e^x + 5: "$F(0)$ n'est pas nul : cette fonction vaut 6 en 0."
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
  parts:
    a:
      section: homogene
      expected: 3e^(-0,25x)
      check:
        test: 4X'(x) = -X(x) \land X(0) = 3
      nudge: Isole $y'$ pour lire le coefficient $a$.
      wrong:
        3e^(-4x): Pour isoler $y'$, on divise par 4.
        3e^(0,25x): Le terme $y$ a changé de membre sans changer de signe.
    b:
      section: condition-initiale
      expected: 2 - 3e^(5x)
      check:
        test: X'(x) = 5X(x) - 10 \land X(0) = -1
        in: '[-1 ; 1]'
      nudge: Cherche la solution constante, ajoute $C\e^{5x}$, et utilise la condition en dernier.
      wrong:
        2 - e^(5x): Tu as pris $C = g(0)$, sans tenir compte de la solution constante.
        e^(5x) - 2: 'La solution constante vérifie $0 = 5k - 10$ : revois son signe.'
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
  parts:
    a:
      section: composees
      expected: e^(x^3 + 1)/3
      form: primitive
      check:
        test: X'(x) = x^2\e^{x^3 + 1}
        in: '[-1 ; 1]'
      nudge: Compare $x^2$ à la dérivée de l'exposant.
      wrong:
        e^(x^3 + 1): Sa dérivée est trois fois trop grande.
    b:
      expected: ln(e^(2x) + 3)/2
      form: primitive
      check:
        test: X'(x) = \frac{\e^{2x}}{\e^{2x} + 3}
        in: '[-2 ; 2]'
      nudge: Le numérateur est presque la dérivée du dénominateur.
      wrong:
        ln(e^(2x) + 3): 'La dérivée du dénominateur est $2\e^{2x}$ : compense ce facteur.'
    c:
      expected: 6√(x^2 + 5)
      form: primitive
      check:
        test: X'(x) = \frac{6x}{\sqrt{x^2 + 5}}
      nudge: Fais apparaître $\frac{u'}{\sqrt{u}}$.
      wrong:
        3√(x^2 + 5): "Une primitive de $\\frac{u'}{\\sqrt{u}}$ est $2\\sqrt{u}$ : il manque le 2."
    d:
      expected: (ln(x))^3/3
      form: primitive
      check:
        test: X'(x) = \frac{(\ln(x))^2}{x}
        in: '[2 ; 9]'
      nudge: Lis ce quotient comme un produit par $\frac{1}{x}$, qui est une dérivée connue.
      wrong:
        (ln(x))^3: Il reste à diviser par le nouvel exposant.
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
  parts:
    a:
      section: identifier
      ask: $a$, puis $b$
      expected: -3 ; -2
      check:
        test: X_1 - (X_1 x + X_2) = 3x - 1
      nudge: Dans $F'(x)$, compare le coefficient de $x$, puis le terme constant, à ceux de $f(x)$.
      wrong:
        3 ; -4: Tu as dérivé $\e^{-x}$ sans le signe moins.
        -3 ; 1: La dérivée du produit contient aussi le terme $a\e^{-x}$.
    b1:
      section: constante
      ask: La primitive nulle en 0
      expected: 2 - (3x + 2)e^(-x)
      check:
        test: X'(x) = (3x - 1)\e^{-x} \land X(0) = 0
      nudge: Calcule $F(0)$, puis ajoute la constante qui le compense.
      wrong:
        -(3x + 2)e^(-x): C'est $F$, qui ne s'annule pas en 0.
    b2:
      ask: Sa limite en $+\infty$
      expected: 2
      keys: + ∞
      check:
        value: \int_0^{40} (3x - 1)\e^{-x} dx
        round: 4
      nudge: Utilise la croissance comparée pour $\frac{x}{\e^x}$.
      wrong:
        0: "C'est la limite de $F$ : il reste la constante ajoutée."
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
  parts:
    a1:
      section: condition-initiale
      ask: $v(t)$
      expected: 30 - 30e^(-20t)
      check:
        test: X'(t) + 20X(t) = 600 \land X(0) = 0
        in: '[0 ; 1]'
      nudge: Isole $y'$, cherche la solution constante, puis utilise $v(0) = 0$.
      wrong:
        600 - 600e^(-20t): La solution constante vérifie $20k = 600$.
    a2:
      ask: La vitesse limite, en cm/s
      expected: 30
      keys: + ∞
      check:
        solve: 20x = 600
      nudge: Que devient l'exponentielle quand $t$ grandit ?
      wrong:
        0: Seule l'exponentielle tend vers 0.
    b:
      section: refroidissement
      expected: 0,15
      unit: s
      round: 2
      check: -\frac{\ln(1 - 0,95)}{20}
      nudge: Écris l'équation, isole l'exponentielle, puis applique $\ln$.
      wrong:
        3: C'est environ la valeur de $20t$.
    c:
      section: constante
      expected: 30t + 1,5e^(-20t) - 1,5
      check:
        test: X'(t) = 30 - 30\e^{-20t} \land X(0) = 0
        in: '[0,01 ; 1]'
      nudge: Cherche une primitive terme à terme, puis règle la constante.
      wrong:
        30t + 1,5e^(-20t): Cette primitive ne s'annule pas en 0, car $\e^0 = 1$.
        30t - 1,5e^(-20t) + 1,5: 'On divise $-30$ par $-20$ : revois le signe.'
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
  let:
    - f(t) = 40(\e^{-0,5t} - \e^{-t})
  parts:
    a:
      section: second-membre
      expected: -40
      check:
        solve: -x + 0,5x = 20
      nudge: Reporte $p$ et $p'$ dans $(E)$, puis simplifie par $\e^{-t}$.
      wrong:
        40/3: Tu as dérivé $\e^{-t}$ sans le signe moins.
    b:
      criteria:
        - Le second membre de $(E)$ est égal à $p' + 0,5p$.
        - "$g' + 0,5g = p' + 0,5p$ équivaut à $(g - p)' + 0,5(g - p) = 0$ : les deux sens sont traités."
      nudge: Remplace le second membre de $(E)$ en utilisant que $p$ est solution.
    c:
      expected: 40(e^(-0,5t) - e^(-t))
      check:
        test: X'(t) + 0,5X(t) = 20\e^{-t} \land X(0) = 0
        in: '[0 ; 5]'
      nudge: Ajoute à $p$ les solutions de l'équation sans second membre, puis utilise $f(0)$.
      wrong:
        -40e^(-t): C'est $p$, qui ne s'annule pas en 0.
    d1:
      ask: L'instant du maximum, en minutes
      expected: 83
      unit: min
      round: 0
      check:
        python: 'from math import exp; print(max(range(600), key=lambda m: exp(-0.5 * m / 60) - exp(-m / 60)))'
      nudge: Résous $f'(t) = 0$, puis convertis les heures en minutes.
      wrong:
        99: '1,39 h ne fait pas 1 h 39 min : multiplie par 60.'
    d2:
      ask: La masse maximale
      expected: 10
      unit: mg
      check: f(2\ln(2))
      nudge: 'Reporte dans $f$ la valeur exacte de $t$ : les exponentielles se simplifient.'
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
  parts:
    a:
      section: affine
      criteria:
        - On écrit $g' = -\frac{f'}{f^2}$, puis on remplace $f'$ par $0,4f(2 - f)$.
        - Après simplification, $g' = -\frac{0,8}{f} + 0,4$, où l'on reconnaît $g$.
      nudge: Dérive l'inverse de $f$, puis sers-toi de l'équation que vérifie $f$.
    b1:
      section: condition-initiale
      ask: $g(t)$
      expected: 9,5e^(-0,8t) + 0,5
      check:
        test: X'(t) = -0,8X(t) + 0,4 \land X(0) = \frac{1}{0,1}
        in: '[0 ; 5]'
      nudge: Convertis 100 truites en milliers, puis déduis-en $g(0)$.
      wrong:
        10e^(-0,8t) + 0,5: Tu as pris $C = g(0)$, sans retirer la solution constante.
        -0,4e^(-0,8t) + 0,5: C'est $f(0)$ qui vaut 0,1. $g(0)$ est son inverse.
    b2:
      ask: L'expression de $f(t)$
      criteria: On prend l'inverse de $g(t)$, puis on multiplie le numérateur et le dénominateur par 2.
      nudge: Reviens à la définition de $g$.
    c1:
      section: refroidissement
      ask: La limite de $f$
      expected: 2
      keys: + ∞
      check: \lim_{x \to +\infty} \frac{2}{1 + 19\e^{-0,8x}}
      nudge: Cherche d'abord la limite du dénominateur.
      wrong:
        0,1: Tu as fait tendre l'exponentielle vers 1, ce qui redonne $f(0)$.
        0,5: C'est la limite de $g$.
    c2:
      ask: L'interprétation
      criteria: À long terme, la population se stabilise vers 2 000 truites.
      nudge: Traduis la limite en nombre de truites.
    d:
      expected: 7
      unit: ans
      check:
        python: from math import exp; print(next(t for t in range(99) if 2000 / (1 + 19 * exp(-0.8 * t)) > 1800))
      nudge: Résous $f(t) > 1,8$ en isolant l'exponentielle.
      wrong:
        6: "Tu as arrondi par défaut : le seuil n'est pas encore dépassé."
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
  let:
    - f(x) = (x + k)\e^{-x}
  parts:
    a1:
      section: second-membre
      ask: La vérification
      criteria: $p'(x) = \e^{-x} - x\e^{-x}$, donc $p'(x) + p(x) = \e^{-x}$.
      nudge: Dérive le produit, puis ajoute $p(x)$.
    a2:
      ask: Les solutions de $(E)$, avec $C$ réel
      right: $(x + C)\e^{-x}$
      wrong:
        $x\e^{-x} + C$: On ajoute à $p$ une solution de $y' + y = 0$, pas une constante.
        $Cx\e^{-x}$: Multiplier $p$ par $C$ multiplie aussi le second membre.
        $x\e^{-x} + C\e^x$: L'équation sans second membre s'écrit $y' = -y$.
      nudge: Résous d'abord l'équation sans second membre.
    b1:
      section: condition-initiale
      ask: L'abscisse du maximum, en fonction de $k$
      expected: 1 - k
      check:
        test: f(X) \ge f(X - 0,01) \land f(X) \ge f(X + 0,01)
        in: '[-3 ; 3]'
      nudge: Trouve $C$ grâce à la condition, puis étudie le signe de la dérivée.
      wrong:
        -1 - k: Tu as dérivé $\e^{-x}$ sans le signe moins.
        -k: C'est là que $f_k$ s'annule, et non sa dérivée.
    b2:
      ask: La démonstration
      criteria:
        - $f_k'(x) = (1 - k - x)\e^{-x}$ est positif, puis négatif.
        - "Le maximum vaut $\\e^{-(1 - k)}$ : c'est bien $\\e^{-x}$ pour $x = 1 - k$."
      nudge: Justifie le changement de signe, puis calcule l'ordonnée du sommet.
    c:
      section: verifier
      right: $-(x + k + 1)\e^{-x}$
      wrong:
        $-(x + k - 1)\e^{-x}$: 'Une primitive de $\e^{-x}$ est $-\e^{-x}$ : tu as perdu ce signe.'
        $(x + k - 1)\e^{-x}$: En isolant $y$, le terme $y'$ change de signe.
        $(x + k + 1)\e^{-x}$: La dérivée de cette fonction est $-f_k$.
      nudge: Écris $f_k(x) = \e^{-x} - f_k'(x)$, et prends une primitive de chaque terme.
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
