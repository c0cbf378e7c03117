- id: ecritures
  stars: 1
  statement: |
    Écris $A$ et $B$ sous la forme $k\ln 2$, puis simplifie $C$.
    a. $A = \ln 32 + \ln\left(\frac{1}{4}\right)$
    b. $B = \ln 56 - \ln 7 + \ln(\sqrt{2})$
    c. $C = \e^{-\ln 3} + \ln(\e^2)$
  hint: |
    Fais apparaître des puissances de 2. Pour $C$, écris $-\ln 3$ comme un seul logarithme.
  parts:
    a:
      section: simplifier
      ask: La valeur de $k$
      expected: 3
      check: \frac{\ln(32) + \ln(\frac{1}{4})}{\ln(2)}
      nudge: Écris 32 et 4 comme des puissances de 2.
      wrong:
        7: Le logarithme d'un inverse est l'opposé du logarithme.
        8: Tu as trouvé $\ln 8$. Il reste à l'écrire avec $\ln 2$.
    b:
      ask: La valeur de $k$
      expected: 7/2
      check: \frac{\ln(56) - \ln(7) + \ln(\sqrt{2})}{\ln(2)}
      nudge: Regroupe les deux premiers logarithmes, puis applique la règle de la racine carrée.
      wrong:
        4: $\ln(\sqrt{2})$ ne vaut que la moitié de $\ln 2$.
    c:
      expected: 7/3
      check: \e^{-\ln(3)} + \ln(\e^2)
      nudge: Un exposant opposé donne un inverse.
      wrong:
        -1: 'Une exponentielle est positive : $\e^{-\ln 3}$ ne vaut pas $-3$.'
  solution: |
    a. Comme $32 = 2^5$ et $4 = 2^2$, on a $A = 5\ln 2 - 2\ln 2 = 3\ln 2$.
    b. On a $\ln 56 - \ln 7 = \ln 8$, donc $B = 3\ln 2 + \frac{1}{2}\ln 2 = \frac{7}{2}\ln 2$.
    c. On a $-\ln 3 = \ln\left(\frac{1}{3}\right)$, donc $C = \frac{1}{3} + 2 = \frac{7}{3}$.
- id: premieres-equations
  stars: 1
  statement: |
    Résous chaque équation et donne les valeurs exactes.
    a. $3\e^{2x} - 21 = 0$
    b. $4\ln x + 2 = 0$
    c. $\ln(x + 5) = \ln(1 - x)$
  hint: |
    Isole l'exponentielle ou le logarithme. Dès qu'il y a un logarithme, précise où l'équation a un sens.
  parts:
    a:
      section: equations
      expected: ln(7)/2
      check:
        solve: 3\e^{2x} - 21 = 0
      nudge: Isole $\e^{2x}$ avant d'appliquer le logarithme.
      wrong:
        ln(7): C'est la valeur de $2x$.
        ln(7/2): On divise par 2 après avoir appliqué $\ln$, pas à l'intérieur.
    b:
      expected: e^(-0,5)
      check:
        solve: 4\ln(x) + 2 = 0
      nudge: Isole $\ln x$, puis applique l'exponentielle.
      wrong:
        -0,5: C'est la valeur de $\ln x$, pas celle de $x$.
    c:
      expected: -2
      check:
        solve: \ln(x + 5) = \ln(1 - x)
      nudge: Deux nombres strictement positifs qui ont le même logarithme sont égaux.
      wrong:
        -4: C'est la valeur de $2x$.
  solution: |
    a. L'équation équivaut à $\e^{2x} = 7$, soit $2x = \ln 7$. La solution est $\frac{\ln 7}{2}$.
    b. Pour $x > 0$, elle équivaut à $\ln x = -0,5$. La solution est $\e^{-0,5}$, qui est bien strictement positive.
    c. Il faut $x > -5$ et $x < 1$. Sur $]-5 ; 1[$, l'équation équivaut à $x + 5 = 1 - x$, soit $x = -2$. Cette valeur appartient à l'intervalle : c'est la solution.
- id: derivees
  stars: 1
  statement: |
    Dérive chaque fonction sur l'intervalle indiqué.
    a. $f(x) = 5\ln x - x^2$ sur $]0 ; +\infty[$.
    b. $g(x) = \ln(8 - 3x)$ sur $]-\infty ; 2]$.
    c. $h(x) = (\ln x)^2$ sur $]0 ; +\infty[$.
  hint: |
    Reconnais une somme, puis la forme $\ln u$, puis la forme $u^2$.
  parts:
    a:
      section: derivee
      expected: 5/x - 2x
      check: \frac{d}{dx}(5\ln(x) - x^2)
      nudge: 'Dérive terme à terme : un coefficient reste en facteur.'
      wrong:
        1/x - 2x: Le facteur 5 a disparu.
    b:
      expected: -3/(8 - 3x)
      check: \frac{d}{dx}(\ln(8 - 3x))
      nudge: Applique $(\ln u)' = \frac{u'}{u}$.
      wrong:
        1/(8 - 3x): Il manque la dérivée de $8 - 3x$ au numérateur.
    c:
      expected: 2ln(x)/x
      check: \frac{d}{dx}((\ln(x))^2)
      nudge: "C'est le carré d'une fonction : utilise $2u'u$."
      wrong:
        2/x: Tu as dérivé $\ln(x^2)$. Ici, le carré porte sur le logarithme.
        2ln(x): Il reste à multiplier par la dérivée de $\ln$.
  solution: |
    a. On dérive terme à terme : $f'(x) = \frac{5}{x} - 2x$.
    b. $g = \ln u$ avec $u(x) = 8 - 3x$, strictement positif pour $x \le 2$, et $u'(x) = -3$. Donc $g'(x) = -\frac{3}{8 - 3x}$.
    c. $h = u^2$ avec $u(x) = \ln x$, donc $h' = 2u'u$ et $h'(x) = \frac{2\ln x}{x}$.
- id: inequation-somme
  stars: 2
  statement: |
    Résous les inéquations suivantes.
    a. $\ln(x - 1) + \ln(x + 2) \le 2\ln 2$
    b. $(\ln x)^2 - \ln x - 2 < 0$
  hint: |
    Commence par les conditions d'existence. En b, pose $t = \ln x$.
  parts:
    a:
      section: inequations
      expected: ']1 ; 2]'
      check:
        solve: \ln(x - 1) + \ln(x + 2) \le 2\ln(2)
      nudge: Note les conditions d'existence, puis écris chaque membre comme un seul logarithme.
      wrong:
        '[-3 ; 2]': Le trinôme est bien étudié, mais tu as oublié les conditions d'existence.
    b:
      expected: ']e^(-1) ; e^2['
      check:
        solve: (\ln(x))^2 - \ln(x) - 2 < 0
      nudge: Pose $t = \ln x$, étudie le signe du trinôme obtenu, puis reviens à $x$.
      wrong:
        ']-1 ; 2[': Ce sont les valeurs de $\ln x$.
        ']1 ; e^2[': Tu as imposé $\ln x > 0$. C'est $x$ qui doit être positif.
  solution: |
    a. Il faut $x > 1$ et $x > -2$ : on résout dans $]1 ; +\infty[$.
    L'inéquation s'écrit $\ln((x - 1)(x + 2)) \le \ln 4$. Par stricte croissance de $\ln$, elle équivaut à $x^2 + x - 6 \le 0$.
    Ce trinôme est négatif entre ses racines $-3$ et 2. Avec la condition $x > 1$, on obtient $S = ]1 ; 2]$.
    b. Pour $x > 0$, posons $t = \ln x$. Le trinôme $t^2 - t - 2$ est strictement négatif pour $-1 < t < 2$.
    Or $-1 < \ln x < 2$ équivaut à $\e^{-1} < x < \e^2$. Donc $S = ]\e^{-1} ; \e^2[$.
- id: batterie
  stars: 2
  calculator: true
  statement: |
    L'autonomie d'un vélo électrique neuf est de 120 km. Elle diminue de 1,5 % chaque mois.
    a. Exprime l'autonomie $u_n$, en kilomètres, au bout de $n$ mois.
    b. Inès changera de batterie dès que l'autonomie passera sous 70 km. Au bout de combien de mois ? Résous une inéquation.
  hint: |
    Divise par 120 avant d'appliquer le logarithme, puis surveille le signe du nombre par lequel tu divises.
  parts:
    a:
      section: seuil
      expected: 120×0,985^n
      check: 120 \times (1 - \frac{1,5}{100})^n
      nudge: Par quel nombre l'autonomie est-elle multipliée chaque mois ?
      wrong:
        120×0,85^n: Ce coefficient correspond à une baisse de 15 %.
        120 - 1,8n: La baisse porte sur l'autonomie du mois précédent, pas sur celle du départ.
    b:
      expected: 36
      unit: mois
      check:
        python: print(next(n for n in range(999) if 120 * 0.985**n < 70))
      nudge: Isole la puissance, puis applique $\ln$ pour faire descendre l'exposant.
      wrong:
        35: "Tu as arrondi par défaut : l'autonomie dépasse alors encore 70 km."
  solution: |
    a. Chaque mois, l'autonomie est multipliée par 0,985, et $u_0 = 120$. Donc $u_n = 120 \times 0,985^n$.
    b. $u_n < 70$ équivaut à $0,985^n < \frac{7}{12}$. La fonction $\ln$ étant strictement croissante :
    $$n\ln 0,985 < \ln\left(\frac{7}{12}\right)$$
    Comme $\ln 0,985 < 0$, l'inégalité change de sens quand on divise.
    $$n > \frac{\ln 7 - \ln 12}{\ln 0,985}$$
    Or $\frac{\ln 7 - \ln 12}{\ln 0,985} \approx 35,7$. Inès changera de batterie au bout de 36 mois.
- id: quatre-limites
  stars: 2
  statement: |
    Détermine les limites suivantes.
    a. $\ln x - x^2$ en $+\infty$.
    b. $\frac{1}{x} + \ln x$ quand $x$ tend vers 0, avec $x > 0$.
    c. $\ln(3x + 1) - \ln(x + 4)$ en $+\infty$.
  hint: |
    Les trois formes sont indéterminées. Factorise dans les deux premières, regroupe les logarithmes dans la dernière.
  parts:
    a:
      section: limites
      expected: -∞
      check: \lim_{x \to +\infty} (\ln(x) - x^2)
      nudge: Mets $x^2$ en facteur.
      wrong:
        -1: C'est la limite de la parenthèse. Il reste le facteur $x^2$.
    b:
      expected: +∞
      check: \lim_{x \to 0^+} (\frac{1}{x} + \ln(x))
      nudge: Réduis au même dénominateur pour faire apparaître $x\ln x$.
      wrong:
        -∞: Tu as suivi le logarithme, mais $\frac{1}{x}$ l'emporte.
    c:
      expected: ln(3)
      keys: + ∞
      check: \lim_{x \to +\infty} (\ln(3x + 1) - \ln(x + 4))
      nudge: Écris la différence comme le logarithme d'un quotient.
      wrong:
        3: "C'est la limite du quotient : il reste à en prendre le logarithme."
        0: Tu as compensé deux infinis.
  solution: |
    a. On écrit $\ln x - x^2 = x^2\left(\frac{\ln x}{x^2} - 1\right)$. Par croissance comparée, la parenthèse tend vers $-1$. Par produit, la limite est $-\infty$.
    b. On écrit $\frac{1}{x} + \ln x = \frac{1}{x}(1 + x\ln x)$. Par croissance comparée, la parenthèse tend vers 1, et $\frac{1}{x}$ tend vers $+\infty$. La limite est $+\infty$.
    c. Pour $x > 0$, l'expression est le logarithme du quotient suivant.
    $$\frac{3x + 1}{x + 4} = \frac{3 + \frac{1}{x}}{1 + \frac{4}{x}}$$
    Ce quotient tend vers 3. La fonction $\ln$ étant continue en 3, la limite est $\ln 3$.
- id: fonction-auxiliaire
  stars: 3
  calculator: true
  statement: |
    Sur $]0 ; +\infty[$, on pose $g(x) = x^2 - 2 + \ln x$ et $f(x) = x + \frac{1 - \ln x}{x}$.
    a. Montre que l'équation $g(x) = 0$ a une unique solution $\alpha$. Encadre-la à $10^{-2}$ près et donne le signe de $g$.
    b. Détermine les limites de $f$ en 0 et en $+\infty$.
    c. Montre que $f'(x) = \frac{g(x)}{x^2}$ et déduis-en les variations de $f$.
    d. Démontre que le minimum de $f$ vaut $2\alpha - \frac{1}{\alpha}$.
  hint: |
    Étudie les variations et les limites de $g$. En d, l'égalité $g(\alpha) = 0$ permet de remplacer $\ln \alpha$.
  let:
    - g(x) = x^2 - 2 + \ln(x)
  parts:
    a1:
      section: etude
      ask: L'existence et l'unicité de $\alpha$
      criteria:
        - "$g'(x) = 2x + \\frac{1}{x} > 0$ : $g$ est continue et strictement croissante."
        - Ses limites sont $-\infty$ en 0 et $+\infty$ en $+\infty$.
        - Tu conclus par le corollaire du théorème des valeurs intermédiaires.
      nudge: Dresse le tableau de variations de $g$, limites comprises.
    a2:
      ask: Les deux centièmes qui encadrent $\alpha$, dans l'ordre croissant
      expected: 1,31 ; 1,32
      check:
        test: g(X_1) < 0 \land g(X_2) > 0 \land X_2 - X_1 < 0,011
      nudge: Tabule $g$ et resserre le pas autour du changement de signe.
      wrong:
        1,3 ; 1,4: "C'est un encadrement au dixième : affine encore."
    a3:
      ask: Le signe de $g$
      right: Négative avant $\alpha$, positive après
      wrong:
        Positive avant $\alpha$, négative après: Calcule $g(1)$.
        Positive sur tout l'intervalle: C'est le signe de $g'$, pas celui de $g$.
      nudge: Place $\alpha$ et son image sur la flèche du tableau.
    b1:
      section: limites
      ask: La limite en 0
      expected: +∞
      check: \lim_{x \to 0^+} (x + \frac{1 - \ln(x)}{x})
      nudge: "Cherche la limite de $1 - \\ln x$ : le quotient n'est pas indéterminé."
      wrong:
        -∞: Le logarithme est précédé d'un signe moins.
    b2:
      ask: La limite en $+\infty$
      expected: +∞
      check: \lim_{x \to +\infty} (x + \frac{1 - \ln(x)}{x})
      nudge: Coupe la fraction en deux pour isoler $\frac{\ln x}{x}$.
      wrong:
        0: C'est la limite de la fraction. Il reste le terme $x$.
    c1:
      section: derivee
      ask: Le calcul de $f'(x)$
      criteria: La fraction a pour dérivée $\frac{\ln x - 2}{x^2}$. On lui ajoute 1, écrit $\frac{x^2}{x^2}$.
      nudge: Dérive la fraction à part, puis réduis au même dénominateur.
    c2:
      section: etude
      ask: Les variations de $f$
      right: Elle décroît jusqu'à $\alpha$, puis croît
      wrong:
        Elle croît jusqu'à $\alpha$, puis décroît: Reprends le signe de $g$ avant $\alpha$.
        Elle croît sur tout l'intervalle: C'est le sens de variation de $g$. Seul son signe compte ici.
      nudge: 'Le dénominateur $x^2$ est positif : utilise la question a.'
    d:
      criteria:
        - $g(\alpha) = 0$ donne $\ln \alpha = 2 - \alpha^2$.
        - Alors $f(\alpha) = \alpha + \frac{\alpha^2 - 1}{\alpha}$, que l'on simplifie.
      nudge: Isole $\ln \alpha$ dans l'équation qui définit $\alpha$.
  solution: |
    a. Pour $x > 0$, $g'(x) = 2x + \frac{1}{x} > 0$. La fonction $g$ est continue et strictement croissante, de limites $-\infty$ en 0 et $+\infty$ en $+\infty$. D'après le corollaire du théorème des valeurs intermédiaires, elle s'annule une seule fois.
    Comme $g(1,31) \approx -0,014$ et $g(1,32) \approx 0,020$, on a $1,31 < \alpha < 1,32$. La fonction $g$ est négative avant $\alpha$ et positive après.
    b. En 0, $1 - \ln x$ et $\frac{1}{x}$ tendent vers $+\infty$, donc leur produit aussi, et $f(x)$ tend vers $+\infty$.
    En $+\infty$, $f(x) = x + \frac{1}{x} - \frac{\ln x}{x}$. Par croissance comparée, le dernier terme tend vers 0, donc $f(x)$ tend vers $+\infty$.
    c. On dérive le quotient.
    $$f'(x) = 1 + \frac{-1 - (1 - \ln x)}{x^2}$$
    $$f'(x) = \frac{x^2 - 2 + \ln x}{x^2}$$
    $f'$ a le signe de $g$ : $f$ décroît sur $]0 ; \alpha]$ et croît sur $[\alpha ; +\infty[$.
    d. De $g(\alpha) = 0$, on tire $\ln \alpha = 2 - \alpha^2$, donc $1 - \ln \alpha = \alpha^2 - 1$.
    $$f(\alpha) = \alpha + \frac{\alpha^2 - 1}{\alpha} = 2\alpha - \frac{1}{\alpha}$$
- id: suite-racine
  stars: 3
  calculator: true
  statement: |
    La suite $(u_n)$ est définie par $u_0 = 1$ et, pour tout entier naturel $n$, $u_{n+1} = 3\sqrt{u_n}$.
    a. Démontre par récurrence que $u_n > 0$ pour tout $n$.
    b. On pose $v_n = \ln(u_n) - \ln 9$. Montre que $(v_n)$ est géométrique.
    c. Exprime $u_n$ en fonction de $n$ et détermine sa limite.
    d. Détermine par le calcul le plus petit entier $n$ tel que $u_n \ge 8,99$.
  hint: |
    Écris $\ln(u_{n+1})$ à l'aide de $\ln(u_n)$, et remarque que $\ln 9 = 2\ln 3$.
  parts:
    a:
      section: definition
      criteria:
        - 'Initialisation : $u_0 = 1 > 0$.'
        - 'Hérédité : si $u_n > 0$, sa racine carrée existe et $3\sqrt{u_n} > 0$.'
      nudge: Quel est le signe de la racine carrée d'un nombre strictement positif ?
    b1:
      section: proprietes
      ask: La raison
      expected: 0,5
      check: \frac{\ln(3) - \ln(9)}{\ln(1) - \ln(9)}
      nudge: Développe $\ln(3\sqrt{u_n})$ avec les règles du produit et de la racine.
      wrong:
        3: Par le logarithme, le facteur 3 devient un terme $\ln 3$. La raison vient de la racine.
    b2:
      ask: La démonstration
      criteria: Pour tout $n$, $v_{n+1} = \frac{1}{2}\ln(u_n) - \ln 3$, qui se factorise en $\frac{1}{2}v_n$.
      nudge: 'Deux termes ne suffisent pas : exprime $v_{n+1}$ pour un rang quelconque, puis factorise.'
    c1:
      section: simplifier
      ask: $u_n$
      right: $9\e^{-0,5^n \ln 9}$
      wrong:
        $9\e^{0,5^n \ln 9}$: Revois le signe de $v_0 = \ln 1 - \ln 9$.
        $9 + \e^{-0,5^n \ln 9}$: L'exponentielle d'une somme est un produit.
        $9 + \e^{0,5^n \ln 9}$: 'Teste cette formule au rang 0 : elle doit donner 1.'
      nudge: Écris d'abord $v_n$, puis applique l'exponentielle à $\ln(u_n) = v_n + \ln 9$.
    c2:
      section: limites
      ask: La limite
      expected: 9
      keys: + ∞
      check:
        solve: x = 3\sqrt{x}
        in: '[1 ; 100]'
      nudge: Vers quoi l'exposant tend-il ?
      wrong:
        0: C'est la limite de $v_n$. Or $\e^0 = 1$.
    d:
      section: seuil
      expected: 11
      check:
        python: print(next(n for n in range(99) if 9 ** (1 - 0.5**n) >= 8.99))
      nudge: Applique $\ln$ une première fois pour isoler $0,5^n$, puis une seconde pour isoler $n$.
      wrong:
        10: "Tu as arrondi par défaut : le seuil n'est pas encore atteint."
  solution: |
    a. On a $u_0 = 1 > 0$. Si $u_n > 0$ pour un entier $n$, alors $3\sqrt{u_n} > 0$, soit $u_{n+1} > 0$. Par récurrence, tous les termes sont strictement positifs.
    b. On utilise les règles du produit et de la racine.
    $$v_{n+1} = \ln 3 + \frac{1}{2}\ln(u_n) - 2\ln 3$$
    $$v_{n+1} = \frac{1}{2}(\ln(u_n) - \ln 9) = \frac{1}{2}v_n$$
    La suite $(v_n)$ est géométrique de raison $0,5$ et de premier terme $v_0 = -\ln 9$.
    c. Ainsi $v_n = -0,5^n \ln 9$, et $u_n = 9\e^{v_n} = 9\e^{-0,5^n \ln 9}$.
    Comme $0 < 0,5 < 1$, $v_n$ tend vers 0. Par continuité de l'exponentielle, $u_n$ tend vers 9.
    d. $u_n \ge 8,99$ équivaut à $v_n \ge \ln 8,99 - \ln 9$, soit $0,5^n \le k$, avec :
    $$k = \frac{\ln 9 - \ln 8,99}{\ln 9} \approx 0,000506$$
    Comme $\ln 0,5 < 0$, cela équivaut à $n \ge \frac{\ln k}{\ln 0,5}$, quotient qui vaut environ 10,95. Le plus petit entier est 11.
- id: paraboles
  stars: 3
  statement: |
    Pour un réel $k > 0$, on cherche le nombre de points communs à la courbe de $\ln$ et à la parabole d'équation $y = kx^2$. La figure montre deux de ces paraboles.
    On pose $f(x) = \frac{\ln x}{x^2}$ pour $x > 0$.
    a. Dresse le tableau de variations de $f$, limites comprises.
    b. Déduis-en le nombre de points communs selon la valeur de $k$.
    c. Lorsqu'il y a un seul point commun, montre que les deux courbes y ont la même tangente.
  figure: paraboles
  hint: |
    Les abscisses des points communs sont les solutions de $f(x) = k$. Compare $k$ au maximum de $f$.
  let:
    - f(x) = \frac{\ln(x)}{x^2}
  parts:
    a1:
      section: limites
      ask: La limite en 0
      expected: -∞
      check: \lim_{x \to 0^+} \frac{\ln(x)}{x^2}
      nudge: Écris $f(x)$ comme le produit de $\ln x$ et de $\frac{1}{x^2}$.
      wrong:
        0: La croissance comparée en 0 concerne le produit $x^2\ln x$, pas ce quotient.
    a2:
      ask: La limite en $+\infty$
      expected: 0
      keys: + ∞
      check: \lim_{x \to +\infty} \frac{\ln(x)}{x^2}
      nudge: Du logarithme et du carré, lequel grandit le plus vite ?
    a3:
      section: etude
      ask: La valeur exacte du maximum
      expected: 1/(2e)
      check: f(\e^{0,5})
      nudge: Dérive le quotient, simplifie par $x$, puis cherche où le numérateur s'annule.
      wrong:
        e^(0,5): "C'est l'abscisse du maximum : calcule son image."
    a4:
      ask: Le tableau
      criteria:
        - $f'(x) = \frac{1 - 2\ln x}{x^3}$ est positif avant $\sqrt{\e}$, négatif après.
        - Il y a une double barre en 0. Les flèches portent les deux limites et le maximum.
      nudge: Réunis le signe de la dérivée et les trois résultats précédents.
    b:
      ask: Le nombre de points quand $k$ est inférieur, égal, puis supérieur au maximum de $f$
      expected: 2 ; 1 ; 0
      unchecked: read on the table of variations
      nudge: Dans chaque cas, compte les flèches qui passent par la valeur $k$, qui est strictement positive.
      wrong:
        2 ; 2 ; 0: Au maximum, les deux flèches partagent la même solution.
    c:
      section: derivee
      criteria:
        - Le point commun a pour abscisse $\sqrt{\e}$, avec $k = \frac{1}{2\e}$.
        - Les deux pentes, $\frac{1}{x}$ et $2kx$, y valent $\frac{1}{\sqrt{\e}}$.
      nudge: 'Les deux tangentes passent déjà par le même point : compare leurs coefficients directeurs.'
  solution: |
    a. En 0, $\ln x$ tend vers $-\infty$ et $\frac{1}{x^2}$ vers $+\infty$ : $f(x)$ tend vers $-\infty$. En $+\infty$, $f(x)$ tend vers 0 par croissance comparée.
    $$f'(x) = \frac{x - 2x\ln x}{x^4} = \frac{1 - 2\ln x}{x^3}$$
    $f'(x) > 0$ équivaut à $\ln x < \frac{1}{2}$, soit $x < \sqrt{\e}$. Le maximum est $f(\sqrt{\e}) = \frac{1}{2\e}$.
    ![](tableau-paraboles)
    b. Pour $x > 0$, $\ln x = kx^2$ équivaut à $f(x) = k$.
    - Si $k > \frac{1}{2\e}$, $k$ dépasse le maximum : aucun point commun.
    - Si $k = \frac{1}{2\e}$, il y a un seul point, d'abscisse $\sqrt{\e}$.
    - Si $0 < k < \frac{1}{2\e}$, $f$ étant continue et strictement monotone de chaque côté de $\sqrt{\e}$, le corollaire du théorème des valeurs intermédiaires donne une solution de chaque côté : deux points.
    c. En $\sqrt{\e}$, la tangente à la courbe de $\ln$ a pour pente $\frac{1}{\sqrt{\e}}$. Celle de la parabole a pour pente $2k\sqrt{\e} = \frac{\sqrt{\e}}{\e} = \frac{1}{\sqrt{\e}}$. Elles passent par le même point avec la même pente : elles sont confondues.
