- id: polynomes
  stars: 1
  statement: |
    Dérive ces fonctions définies sur $\R$.
    a. $f(x) = 8 - 3x$
    b. $g(x) = -x^4 + 2x^3 - 6x + 11$
    c. $h(x) = \frac{x^3 - 6x^2}{3}$
  hint: |
    Dérive terme à terme. Diviser par 3, c'est multiplier par $\frac{1}{3}$ : la formule du quotient est inutile.
  parts:
    a:
      section: somme
      ask: $f'(x)$
      expected: -3
      keys: x
      check: \frac{d}{dx}(8 - 3x)
      nudge: Cette fonction est affine. Quelle est la pente de sa droite ?
      wrong:
        5: Tu as gardé la constante 8, dont la dérivée est nulle.
    b:
      ask: $g'(x)$
      expected: -4x^3 + 6x^2 - 6
      check: \frac{d}{dx}(-x^4 + 2x^3 - 6x + 11)
      nudge: Dans chaque terme, fais passer l'exposant devant, puis diminue-le de 1.
      wrong:
        -4x^3 + 6x^2 + 5: 'Tu as conservé la constante 11 : elle disparaît en dérivant.'
    c:
      ask: $h'(x)$
      expected: x^2 - 4x
      check: \frac{d}{dx}(\frac{x^3 - 6x^2}{3})
      nudge: Dérive le numérateur, et garde le coefficient $\frac{1}{3}$.
      wrong:
        3x^2 - 12x: Tu as dérivé le numérateur, mais perdu la division par 3.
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
  let:
    - f(x) = 4\sqrt{x} + x
    - g(x) = x^2 - \frac{7}{x}
    - h(x) = \frac{3}{x^2}
  parts:
    a1:
      section: usuelles
      ask: $f'(x)$
      expected: 2/√x + 1
      check: f'(x)
      nudge: Multiplie par 4 la dérivée de la racine carrée, puis dérive le second terme.
      wrong:
        4/√x + 1: Tu as oublié le 2 du dénominateur dans la dérivée de $\sqrt{x}$.
    a2:
      ask: $f'(1)$
      expected: 3
      check: f'(1)
      nudge: Remplace $x$ par 1 dans l'expression de $f'$.
      wrong:
        5: Tu as calculé $f(1)$, ou oublié le 2 dans la dérivée de $\sqrt{x}$.
    b1:
      ask: $g'(x)$
      expected: 2x + 7/x^2
      check: g'(x)
      nudge: Écris le second terme $-7 \times \frac{1}{x}$.
      wrong:
        2x - 7/x^2: La dérivée de $\frac{1}{x}$ porte un signe moins, qui se combine avec celui de $-7$.
    b2:
      ask: $g'(1)$
      expected: 9
      check: g'(1)
      nudge: Calcule en 1 chacun des deux termes de ta dérivée.
      wrong:
        -6: C'est l'image $g(1)$, pas le nombre dérivé.
    c1:
      section: puissances
      ask: $h'(x)$
      expected: -6/x^3
      check: h'(x)
      nudge: Écris $h(x)$ avec un exposant négatif.
      wrong:
        -6/x: En diminuant de 1, l'exposant $-2$ s'éloigne de zéro.
    c2:
      ask: $h'(1)$
      expected: -6
      check: h'(1)
      nudge: "Toute puissance de 1 vaut 1 : que reste-t-il de $h'(x)$ ?"
      wrong:
        3: Tu as remplacé $x$ dans $h$, et non dans sa dérivée.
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
  parts:
    a:
      section: produit
      ask: $f'(x)$
      expected: 9x^2 + 2x - 12
      check: \frac{d}{dx}((x^2 - 4)(3x + 1))
      nudge: Dérive chaque facteur à part, puis forme $u'v + uv'$.
      wrong:
        3x^2 + 2x + 12: Tu as soustrait $uv'$. Pour un produit, on additionne.
    b1:
      section: somme
      ask: La forme développée de $f(x)$
      expected: 3x^3 + x^2 - 12x - 4
      form: expanded
      check: (x^2 - 4)(3x + 1)
      nudge: La double distributivité donne quatre termes.
      wrong:
        3x^3 - 4: Il manque les deux produits croisés.
    b2:
      ask: La vérification
      criteria: On dérive la forme développée terme à terme, et on retrouve $9x^2 + 2x - 12$.
      nudge: Dérive ce polynôme, puis compare avec la question a.
    c:
      section: produit
      right: Il a multiplié les deux dérivées
      nudge: "Écris $u'(x)$ et $v'(x)$ : comment obtenir $6x$ avec eux ?"
      wrong:
        Il a additionné les deux dérivées: Il aurait alors trouvé $2x + 3$.
        Il n'a dérivé que le premier facteur: Il aurait alors trouvé $2x(3x + 1)$.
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
  parts:
    a1:
      section: inverse
      ask: Pourquoi $f$ est dérivable
      criteria: Le dénominateur $2x + 6$ est dérivable, et il ne s'annule pas pour $x > -3$.
      nudge: Où $2x + 6$ s'annule-t-il ?
    a2:
      ask: $f'(x)$
      expected: -10/(2x + 6)^2
      check: \frac{d}{dx}(\frac{5}{2x + 6})
      nudge: Applique $-\frac{v'}{v^2}$, puis multiplie par 5.
      wrong:
        -5/(2x + 6)^2: Tu as oublié le facteur $v'(x)$.
    b1:
      section: quotient
      ask: Pourquoi $g$ est dérivable
      criteria: C'est un quotient de fonctions affines, et $2x + 1 > 0$ pour $x \ge 0$.
      nudge: Quel est le signe de $2x + 1$ sur cet intervalle ?
    b2:
      ask: $g'(x)$
      expected: -9/(2x + 1)^2
      check: \frac{d}{dx}(\frac{4 - x}{2x + 1})
      nudge: La dérivée de $4 - x$ est $-1$. Garde des parenthèses dans $u'v - uv'$.
      wrong:
        -1/2: Tu as divisé $u'$ par $v'$.
        (7 - 4x)/(2x + 1)^2: Tu as additionné $u'v$ et $uv'$.
    c1:
      ask: Pourquoi $h$ est dérivable
      criteria: C'est un quotient de polynômes, et $x^2 + 3 > 0$ pour tout réel $x$.
      nudge: Un carré augmenté de 3 peut-il être nul ?
    c2:
      ask: $h'(x)$
      expected: (-x^2 - 2x + 3)/(x^2 + 3)^2
      check: \frac{d}{dx}(\frac{x + 1}{x^2 + 3})
      nudge: Développe le numérateur $u'v - uv'$ et laisse le dénominateur au carré.
      wrong:
        (-x^2 + 2x + 3)/(x^2 + 3)^2: Le signe moins porte sur tout le produit $2x(x + 1)$.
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
  let:
    - f(x) = x^3 - 6x^2 + 9x
  parts:
    a1:
      section: tangentes
      ask: Le point le plus à gauche
      expected: (1 ; 4)
      check:
        test: f'(X_1) = 0 \land f(X_1) = X_2 \land X_1 < 2
      nudge: Résous $f'(x) = 0$, puis calcule l'image de la plus petite solution.
      wrong:
        (1 ; 0): C'est la pente qui est nulle. L'ordonnée se calcule avec $f$.
    a2:
      ask: Le point le plus à droite
      expected: (3 ; 0)
      check:
        test: f'(X_1) = 0 \land f(X_1) = X_2 \land X_1 > 2
      nudge: Reporte dans $f$ l'autre racine de la dérivée.
    b1:
      ask: La tangente dont le point de contact est le plus à gauche
      expected: y = 9x
      check:
        equation: y = f'(0) \times x + f(0)
      nudge: Résous $f'(x) = 9$ en mettant $x$ en facteur.
    b2:
      ask: L'autre tangente
      expected: y = 9x - 32
      check:
        equation: y = f'(4) \times (x - 4) + f(4)
      nudge: Applique $y = f'(a)(x - a) + f(a)$ à la seconde abscisse trouvée.
      wrong:
        y = 9x + 4: La pente doit multiplier $x - a$, et non $x$.
    c:
      right: Non
      nudge: Calcule le discriminant de l'équation $f'(x) = -4$.
      wrong:
        Oui: Il faudrait que $3x^2 - 12x + 13$ ait une racine.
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
  parts:
    a1:
      section: non-derivable
      ask: Le taux simplifié
      expected: '|h|'
      check: \frac{h \times |h| - 0}{h}
      nudge: Écris $\frac{f(h) - f(0)}{h}$ et simplifie le facteur commun.
      wrong:
        h: Cela n'est vrai que pour $h > 0$.
    a2:
      ask: $f$ est-elle dérivable en $0$ ?
      right: Oui
      nudge: Ce taux se rapproche-t-il d'un même réel des deux côtés ?
      wrong:
        Non: "La présence d'une valeur absolue ne suffit pas : regarde la limite du taux."
    b1:
      ask: Le taux pour $h > 0$, puis pour $h < 0$
      expected: 4 ; 2
      check: (\frac{|5| + 3 \times 5}{5} ; \frac{|-5| + 3 \times (-5)}{-5})
      nudge: Remplace $|h|$ par $h$, puis par $-h$.
      wrong:
        1 ; -1: Tu as oublié le terme $3x$.
    b2:
      ask: $g$ est-elle dérivable en $0$ ?
      right: Non
      nudge: Compare le taux à droite et le taux à gauche.
      wrong:
        Oui: Il faudrait une même limite des deux côtés.
    c:
      right: Faux
      nudge: "L'une des deux fonctions étudiées est un produit : teste la phrase sur elle."
      wrong:
        Vrai: Regarde $f$, dont un facteur est $|x|$.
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
  parts:
    a1:
      section: coefficients
      ask: $f'(x)$, avec les lettres de l'énoncé
      expected: 3ax^2 + 2bx + c
      check: \frac{d}{dx}(a \times x^3 + b \times x^2 + c \times x + 2)
      nudge: Traite $a$, $b$, $c$ et $d$ comme des nombres fixés.
      wrong:
        3ax^2 + 2bx: Le terme $cx$ n'est pas une constante.
    a2:
      ask: $c$, puis $d$
      expected: 0 ; 2
      unchecked: read from the point A and its horizontal tangent
      nudge: Le point $A$ donne $f(0)$, et sa tangente donne $f'(0)$.
    b1:
      ask: La preuve de $b = -6a$
      criteria:
        - La tangente en $B$ est horizontale, donc $f'(4) = 0$.
        - Cela s'écrit $48a + 8b = 0$, d'où $b = -6a$.
      nudge: Traduis avec $f'$ ce que l'on sait de la tangente en $B$.
    b2:
      ask: $a$, puis $b$
      expected: 1/16 ; -3/8
      check:
        test: 48 \times X_1 + 8 \times X_2 = 0 \land 64 \times X_1 + 16 \times X_2 + 2 = 0
      nudge: Écris $f(4) = 0$, et remplaces-y $b$ par $-6a$.
    c:
      section: tangentes
      right: Oui
      nudge: Le trinôme $f'$ atteint son minimum au milieu de ses racines.
      wrong:
        Non: Calcule $f'(2)$ et compare-le à $-0,8$, en faisant attention aux signes.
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
  let:
    - f(x) = \frac{10x + 2}{x + 2}
  parts:
    a:
      section: quotient
      expected: 100
      unit: truites
      unchecked: P(0) is 1, so any check reads as the conversion factor 100 alone
      nudge: L'introduction a lieu à l'instant $t = 0$.
      wrong:
        1: Le modèle compte en centaines de truites.
    b1:
      ask: Le calcul de $P'(t)$
      criteria:
        - Le dénominateur $t + 2$ ne s'annule pas pour $t \ge 0$.
        - Le numérateur $u'v - uv'$ vaut $10(t + 2) - (10t + 2) = 18$.
      nudge: Pose $u(t) = 10t + 2$ et $v(t) = t + 2$.
    b2:
      ask: $P'(1)$
      expected: 2
      check: f'(1)
      nudge: Remplace $t$ par 1 dans la dérivée donnée.
      wrong:
        6: Tu as oublié le carré au dénominateur.
    b3:
      ask: Que mesure $P'(1)$ ?
      right: La vitesse de croissance au bout d'un an
      nudge: Un nombre dérivé décrit ce qui se passe à un instant précis.
      wrong:
        Le nombre de truites au bout d'un an: Cet effectif est donné par $P(1)$.
        La hausse totale pendant la première année: Cette hausse est $P(1) - P(0)$.
    c:
      section: tangentes
      expected: 420
      unit: truites
      check: 100 \times (f(1) + f'(1) \times 0,1)
      nudge: Calcule $P(1) + P'(1) \times 0,1$, puis convertis.
      wrong:
        620: Tu as multiplié la pente par $1,1$, au lieu de l'écart $0,1$.
    d:
      ask: Au bout de
      expected: 4
      unit: ans
      check:
        solve: \frac{18}{(x + 2)^2} = \frac{50}{100}
        in: '[0 ; 100]'
      nudge: Résous $P'(t) \le 0,5$ en isolant le carré.
      wrong:
        6: C'est la valeur de $t + 2$.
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
  parts:
    a:
      section: tangentes
      ask: Le membre de droite de $y = \dots$
      expected: 2ax - a^2
      check: 2 \times a \times (x - a) + a^2
      nudge: Le point de contact a pour ordonnée $a^2$. Quelle est la pente en ce point ?
      wrong:
        2ax + a^2: Tu as multiplié la pente par $x$, au lieu de $x - a$.
    b:
      ask: Le membre de droite de $y = \dots$
      expected: -x/b^2 + 2/b
      check: -\frac{1}{b^2} \times (x - b) + \frac{1}{b}
      nudge: Utilise l'image de $b$ par la fonction inverse et par sa dérivée.
      wrong:
        x/b^2: Tu as oublié le signe moins de la dérivée de l'inverse.
    c:
      criteria:
        - Deux droites sont confondues si et seulement si elles ont même pente et même ordonnée à l'origine.
        - Les pentes donnent la première égalité, les ordonnées à l'origine la seconde.
      nudge: Compare les deux équations réduites, coefficient par coefficient.
    d1:
      ask: La valeur de $b^3$
      criteria:
        - 'On reporte $a = -\frac{1}{2b^2}$ dans la seconde égalité : $-\frac{1}{4b^4} = \frac{2}{b}$.'
        - En multipliant par $4b^4$, on obtient $8b^3 = -1$.
      nudge: Isole $a$ dans la première égalité, puis élève-le au carré.
    d2:
      ask: L'équation de la tangente commune
      expected: y = -4x - 4
      check:
        equation: y = -\frac{1}{(-0,5)^2} \times (x + 0,5) + \frac{1}{-0,5}
      nudge: Quel réel a pour cube $-\frac{1}{8}$ ? Reporte-le dans l'équation de la question b.
      wrong:
        y = -4x + 4: Le cube de $b$ est négatif, donc $b$ l'est aussi.
  solution: |
    a. La pente est $2a$, d'où $y = 2a(x - a) + a^2$, soit $y = 2ax - a^2$.
    b. La pente est $-\frac{1}{b^2}$, d'où $y = -\frac{1}{b^2}(x - b) + \frac{1}{b}$, soit $y = -\frac{1}{b^2}x + \frac{2}{b}$.
    c. Les droites sont confondues si et seulement si elles ont la même pente et la même ordonnée à l'origine. Ce sont les deux égalités de l'énoncé.
    d. La première donne $a = -\frac{1}{2b^2}$. La seconde devient $-\frac{1}{4b^4} = \frac{2}{b}$.
    En multipliant par $4b^4$, on obtient $-1 = 8b^3$, soit $b^3 = -\frac{1}{8}$. Donc $b = -\frac{1}{2}$, puis $a = -2$.
    Ces valeurs vérifient bien les deux égalités. L'unique tangente commune a pour équation $y = -4x - 4$.
