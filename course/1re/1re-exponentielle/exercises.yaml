- id: une-exponentielle
  stars: 1
  statement: |
    Écris chaque expression sous la forme d'une seule exponentielle.
    $$A = \e^7 \times \e^{-3}$$
    $$B = \frac{(\e^2)^4}{\e}$$
    $$C = \frac{\e^{3x}}{\e^{2-x}}$$
  hint: |
    Un produit ajoute les exposants, un quotient les soustrait.
  parts:
    q1:
      section: regles
      ask: $A$
      expected: e^4
      form: power
      check: \e^7 \times \e^{-3}
      nudge: Additionne les exposants, avec leurs signes.
      wrong:
        e^(-21): Tu as multiplié les exposants.
    q2:
      section: simplifier
      ask: $B$
      expected: e^7
      form: power
      check: \frac{(\e^2)^4}{\e}
      nudge: Commence par la puissance, puis écris $\e = \e^1$.
      wrong:
        e^5: Dans $(\e^2)^4$, les exposants se multiplient.
    q3:
      ask: $C$
      expected: e^(4x - 2)
      form: power
      check: \frac{\e^{3x}}{\e^{2-x}}
      nudge: Mets l'exposant du dénominateur entre parenthèses avant de le soustraire.
      wrong:
        e^(2x - 2): Soustraire $-x$ revient à ajouter $x$.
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
  parts:
    a:
      section: resoudre
      expected: '{2}'
      check:
        solve: \e^{5x} = \e^{x+8}
        in: '[-20 ; 20]'
      nudge: Deux exponentielles sont égales quand leurs exposants le sont.
      wrong:
        '{4/3}': Tu as déplacé $x$ sans changer son signe.
    b:
      section: signe
      expected: ∅
      check:
        solve: \e^x + 4 = 0
      nudge: Isole $\e^x$ et pense à son signe.
      wrong:
        '{-4}': C'est $\e^x$ qui devrait valoir $-4$, et non $x$.
    c:
      section: resoudre
      expected: ']-2 ; +∞['
      check:
        solve: \e^{x+2} > 1
      nudge: Écris 1 comme une exponentielle.
      wrong:
        ']-1 ; +∞[': Tu as comparé l'exposant à 1. Or $1 = \e^0$.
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
  parts:
    q1:
      section: derivee
      ask: $f'(t)$
      expected: 3e^(0,5t)
      check: \frac{d}{dt}(6\e^{0,5t})
      nudge: La dérivée de $\e^{at}$ est $a\e^{at}$.
      wrong:
        6e^(0,5t): Tu as oublié le facteur $0,5$ venu de l'exposant.
    q2:
      ask: Sur $\R$, la fonction $f$ est…
      right: Croissante
      nudge: Quel est le signe de chaque facteur de $f'(t)$ ?
      wrong:
        Décroissante: Le coefficient $0,5$ est inférieur à 1, mais c'est son signe qui compte.
        Décroissante, puis croissante: Une exponentielle reste positive, même pour $t < 0$.
    q3:
      ask: $g'(t)$
      expected: -6e^(-3t) - 1
      check: \frac{d}{dt}(2\e^{-3t} - t)
      nudge: Dérive les deux termes l'un après l'autre.
      wrong:
        -6e^(-3t): Le terme $-t$ n'est pas une constante.
    q4:
      ask: Sur $\R$, la fonction $g$ est…
      right: Décroissante
      nudge: Regarde le signe des deux termes de $g'(t)$.
      wrong:
        Croissante: Dans la dérivée, l'exponentielle est multipliée par un nombre négatif.
        Croissante, puis décroissante: Il faudrait que $g'(t)$ change de signe.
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
  parts:
    q1:
      section: simplifier
      ask: L'égalité
      criteria:
        - On multiplie le numérateur et le dénominateur par $\e^{-x}$, qui n'est pas nul.
        - On utilise $\e^x \times \e^{-x} = 1$.
      nudge: Par quoi multiplier $\e^x$ pour obtenir 1 ?
    q2:
      ask: La fonction $f$ est…
      right: Impaire
      nudge: Écris $f(-x)$ et compare-le au second membre de l'égalité.
      wrong:
        Paire: Les numérateurs $\e^{-x} - 1$ et $1 - \e^{-x}$ ne sont pas égaux.
        Ni paire ni impaire: C'est le cas de l'exponentielle, mais l'égalité démontrée relie $f(-x)$ à $f(x)$.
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
  parts:
    q1:
      section: se-ramener
      ask: L'ensemble des solutions
      expected: '{0}'
      check:
        solve: \e^{2x} + 2\e^x - 3 = 0
      nudge: Résous une équation du second degré en $X = \e^x$, puis reviens à $x$.
      wrong:
        '{-3 ; 1}': Ce sont les valeurs de $X$. Il reste à résoudre $\e^x = X$.
        '{1}': C'est la valeur de $\e^x$, pas celle de $x$.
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
  parts:
    q1:
      section: etude
      ask: $d'(x)$
      expected: e^x - 1
      check: \frac{d}{dx}(\e^x - x - 1)
      nudge: L'exponentielle est sa propre dérivée ; le reste est affine.
      wrong:
        e^x - 2: La constante $-1$ a une dérivée nulle.
    q2:
      ask: Les variations de $d$
      right: Décroissante, puis croissante
      nudge: Compare $\e^x$ à $\e^0$ selon le signe de $x$.
      wrong:
        Croissante sur $\R$: "La dérivée est une différence : elle n'est pas toujours positive."
        Croissante, puis décroissante: Pour $x < 0$, on a $\e^x < 1$.
    q3:
      ask: L'équation de la tangente
      expected: y = x + 1
      check:
        equation: y = \e^0 \times (x - 0) + \e^0
      nudge: En 0, l'image et le nombre dérivé valent tous deux $\e^0$.
      wrong:
        y = x: La courbe ne passe pas par l'origine.
    q4:
      ask: Par rapport à cette tangente, la courbe est…
      right: Toujours au-dessus
      nudge: Calcule l'extremum de $d$ pour connaître son signe.
      wrong:
        Toujours en dessous: Il faudrait que $d$ soit négative. Que vaut $d(1)$ ?
        En dessous, puis au-dessus: Tu as utilisé le signe de $d'$. La position dépend de celui de $d$.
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
  parts:
    a1:
      section: modele
      ask: La température initiale, en degrés Celsius
      expected: 90
      check: 20 + 70\e^{-0,1 \times 0}
      nudge: Calcule l'image de l'instant de départ.
      wrong:
        20: Tu as pris $\e^0$ égal à 0. Il vaut 1.
    a2:
      ask: La fonction $T$ est…
      right: Décroissante
      nudge: Dérive $T$ et cherche le signe du résultat.
      wrong:
        Croissante: En dérivant, le facteur $-0,1$ descend avec son signe.
        Décroissante, puis croissante: Une exponentielle ne change jamais de signe.
    b:
      section: signe
      right: Non
      nudge: Quel est le signe de $70\e^{-0,1t}$ ?
      wrong:
        Oui: Le thé refroidit sans cesse, mais il faudrait $70\e^{-0,1t} = -2$.
    c1:
      section: suites
      ask: La démonstration
      criteria: On écrit $d_n = 70 \times (\e^{-0,1})^n$, de la forme $d_0 \times q^n$.
      nudge: Transforme $\e^{-0,1n}$ en une puissance d'exposant $n$.
    c2:
      ask: La raison exacte
      expected: e^(-0,1)
      check: \frac{70\e^{-0,1 \times 2}}{70\e^{-0,1}}
      nudge: Divise $d_1$ par $d_0$.
      wrong:
        -0,1: Ce nombre s'ajoute à l'exposant. Par quoi le terme est-il multiplié ?
    d:
      section: modele
      ask: La température, en degrés Celsius
      expected: 37,5
      check: 20 + 70 \times 0,5^2
      nudge: Écris $\e^{-1,4}$ comme un carré.
      wrong:
        55: C'est la température après 7 minutes.
        17,5: Il reste à ajouter la constante 20.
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
  parts:
    a1:
      section: etude
      ask: $f(0)$, puis $f'(0)$
      expected: 2 ; 2
      check: (2 ; \frac{4 - 2}{1 - 0})
      nudge: L'un est l'ordonnée de $A$, l'autre la pente de $(AB)$.
      wrong:
        2 ; 4: Tu as pris l'ordonnée de $B$ pour la pente.
    a2:
      ask: $a$, puis $b$
      expected: 4 ; 2
      check:
        test: X_2 \times \e^0 = 2 \land X_1 - X_2 = \frac{4 - 2}{1 - 0}
      nudge: Exprime $f(0)$ et $f'(0)$ avec les lettres $a$ et $b$.
      wrong:
        0 ; 2: 'La dérivée de $\e^{-x}$ est $-\e^{-x}$ : tu as perdu ce signe.'
    b1:
      ask: Le réel où $f'$ s'annule
      expected: 0,5
      check:
        solve: 4 - (4x + 2) = 0
      nudge: Mets $\e^{-x}$ en facteur dans la dérivée.
      wrong:
        -0,5: Tu as annulé $f$, et non sa dérivée.
    b2:
      ask: Sur $[0 ; 5]$, la fonction $f$ est…
      right: Croissante, puis décroissante
      nudge: La dérivée a le signe de son facteur affine.
      wrong:
        Décroissante, puis croissante: La tangente en $A$ monte.
        Toujours décroissante: "Le facteur $\\e^{-x}$ décroît, mais l'autre croît : étudie $f'$."
    c:
      expected: 24
      unit: m
      check: 10 \times (4 \times 0,5 + 2) \times 0,6
      nudge: Calcule le maximum de $f$, puis relis l'unité.
      wrong:
        2,4: Ce résultat est en dizaines de mètres.
        5: C'est l'abscisse du sommet, pas sa hauteur.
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
  parts:
    a1:
      section: etude
      ask: $f'(x)$
      expected: (0,5x - 1)e^(0,5x)/x^2
      check: \frac{d}{dx}(\frac{\e^{0,5x}}{x})
      nudge: Applique la formule du quotient avec $u(x) = \e^{0,5x}$ et $v(x) = x$.
      wrong:
        (x - 1)e^(0,5x)/x^2: Tu as oublié le facteur $0,5$ dans $u'(x)$.
    a2:
      ask: Sur $[1 ; 6]$, la fonction $f$ est…
      right: Décroissante, puis croissante
      nudge: "L'exponentielle et $x^2$ sont positifs : quel facteur donne le signe ?"
      wrong:
        Croissante, puis décroissante: Vérifie le signe de $f'(1)$.
        Toujours croissante: C'est vrai du coût total, pas du coût moyen.
    b:
      ask: Le coût d'une tonne, en euros
      expected: 1360
      unit: €
      check: 1000 \times \frac{2,72}{2}
      nudge: Calcule $f$ là où sa dérivée s'annule.
      wrong:
        2720: "C'est le coût total : divise-le par le nombre de tonnes."
        1,36: Ce résultat est en milliers d'euros.
    c:
      section: derivee
      criteria:
        - Avec $C(x) = \e^{0,5x}$, on a $C(2) = \e$ et $C'(2) = 0,5\e$.
        - "La tangente a pour équation $y = 0,5\\e x$ : son ordonnée à l'origine est nulle."
      nudge: Écris l'équation de la tangente pour le coût total, et non pour $f$.
  solution: |
    a. Le numérateur de la dérivée est $0,5\e^{0,5x} \times x - \e^{0,5x}$.
    $$f'(x) = \frac{(0,5x - 1)\e^{0,5x}}{x^2}$$
    Elle a le signe de $0,5x - 1$. Donc $f$ décroît sur $[1 ; 2]$ et croît sur $[2 ; 6]$.
    b. Le minimum est $f(2) = \frac{\e}{2}$, soit environ 1 360 € par tonne.
    c. Avec $C(x) = \e^{0,5x}$, on a $C(2) = \e$ et $C'(2) = 0,5\e$. La tangente a pour équation $y = 0,5\e(x - 2) + \e$, soit $y = 0,5\e x$. Elle passe par l'origine.
