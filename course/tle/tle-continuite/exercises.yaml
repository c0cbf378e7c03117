- id: deux-raccords
  stars: 1
  statement: |
    Une fonction $f$ est définie sur $\R$ par $f(x) = \e^x$ si $x \le 0$, par $f(x) = 1 + 2x$ si $0 < x < 3$, et par $f(x) = x^2 - 1$ si $x \ge 3$.
    Est-elle continue en 0 ? Et en 3 ?
  hint: |
    À chaque raccord, compare la limite à gauche, la limite à droite et l'image.
  parts:
    q1:
      section: raccord
      ask: En 0
      right: Elle est continue
      wrong:
        Elle n'est pas continue: Changer de formule ne crée pas toujours un saut. Que vaut $\e^0$ ?
      nudge: Calcule $f(0)$ avec la première formule, puis la limite à droite avec la deuxième.
    q2:
      ask: En 3
      right: Elle n'est pas continue
      wrong:
        Elle est continue: Chaque formule est continue, mais les deux morceaux arrivent-ils à la même hauteur ?
      nudge: Vers quoi tend $1 + 2x$ quand $x$ s'approche de 3 ? Compare à $f(3)$.
  solution: |
    En 0 : $f(0) = \e^0 = 1$. À gauche, $\e^x$ tend vers 1. À droite, $1 + 2x$ tend vers 1. Donc $f$ est continue en 0.
    En 3 : $f(3) = 3^2 - 1 = 8$. À gauche, $1 + 2x$ tend vers 7. Comme $7 \ne 8$, $f$ n'est pas continue en 3.
- id: compter-sur-un-tableau
  stars: 1
  statement: |
    Voici le tableau de variations d'une fonction $f$ continue sur $[-4 ; 6]$. Donne, en justifiant, le nombre de solutions des équations $f(x) = 0$, $f(x) = 5$ et $f(x) = -3$.
  figure: tableau-exercice
  hint: |
    Pour chaque flèche, demande-toi si le nombre visé est compris entre les deux images.
  parts:
    q1:
      section: tableau
      ask: Le nombre de solutions de $f(x) = 0$
      expected: 2
      check:
        python: print(sum(min(a, b) < 0 < max(a, b) for a, b in [(7, -2), (-2, 3)]))
      nudge: Repère les flèches le long desquelles $f$ change de signe.
      wrong:
        0: "Le nombre visé n'a pas besoin d'être écrit : une flèche passe par toutes les valeurs intermédiaires."
    q2:
      ask: Celui de $f(x) = 5$
      expected: 1
      check:
        python: print(sum(min(a, b) < 5 < max(a, b) for a, b in [(7, -2), (-2, 3)]))
      nudge: Situe 5 par rapport aux extrémités de chaque flèche.
      wrong:
        2: Tu as compté les deux flèches. Jusqu'où la seconde monte-t-elle ?
    q3:
      ask: Celui de $f(x) = -3$
      expected: 0
      check:
        python: print(sum(min(a, b) < -3 < max(a, b) for a, b in [(7, -2), (-2, 3)]))
      nudge: Quel est le minimum de $f$ ?
      wrong:
        1: Tu as cherché $-3$ sur la ligne des $x$. Il faut le comparer aux images.
    q4:
      ask: La justification
      criteria:
        - Sur $[-4 ; 1]$ et sur $[1 ; 6]$, $f$ est continue et strictement monotone.
        - Chaque nombre visé est comparé à $[-2 ; 7]$, puis à $[-2 ; 3]$.
      nudge: Quelles hypothèses permettent de dire qu'une flèche donne une solution, et une seule ?
  solution: |
    Sur $[-4 ; 1]$ et sur $[1 ; 6]$, $f$ est continue et strictement monotone. Elle prend une fois chaque valeur de $[-2 ; 7]$ sur le premier intervalle, et une fois chaque valeur de $[-2 ; 3]$ sur le second.
    - 0 appartient aux deux, et $f(1) \ne 0$ : il y a deux solutions.
    - 5 n'appartient qu'à $[-2 ; 7]$ : il y a une solution.
    - $-3$ est strictement inférieur au minimum $-2$ : il n'y en a aucune.
- id: premiere-equation
  stars: 1
  calculator: true
  statement: |
    Montre que l'équation $\e^x + x = 3$ a une unique solution $\alpha$ dans $[0 ; 1]$. Donne un encadrement de $\alpha$ d'amplitude 0,01.
  hint: |
    Étudie $f(x) = \e^x + x$ et vérifie les trois hypothèses du corollaire.
  parts:
    q1:
      section: rediger
      ask: L'existence et l'unicité
      criteria:
        - "$f : x \\mapsto \\e^x + x$ est continue, et strictement croissante car $f'(x) = \\e^x + 1 > 0$."
        - 3 est compris entre $f(0) = 1$ et $f(1) = \e + 1$.
        - Tu conclus par le corollaire du théorème des valeurs intermédiaires.
      nudge: Dérive le premier membre, puis calcule ses valeurs aux deux bornes.
    q2:
      ask: Les deux centièmes qui encadrent $\alpha$, dans l'ordre croissant
      expected: 0,79 ; 0,8
      check:
        test: \e^{X_1} + X_1 < 3 \land 3 < \e^{X_2} + X_2 \land X_2 - X_1 < 0,011
      nudge: Balaie l'intervalle de dixième en dixième, puis resserre le pas là où les images franchissent 3.
      wrong:
        0,7 ; 0,8: L'amplitude est encore de 0,1. Refais un balayage entre ces deux bornes.
  solution: |
    La fonction $f$ définie par $f(x) = \e^x + x$ est dérivable, donc continue, sur $[0 ; 1]$. Comme $f'(x) = \e^x + 1 > 0$, elle est strictement croissante.
    De plus, 3 est compris entre $f(0) = 1$ et $f(1) = \e + 1 \approx 3,72$.
    D'après le corollaire du théorème des valeurs intermédiaires, l'équation a une unique solution $\alpha$ dans $[0 ; 1]$.
    Par balayage, $f(0,79) \approx 2,993$ et $f(0,80) \approx 3,026$. Donc $0,79 < \alpha < 0,80$.
- id: trois-racines
  stars: 2
  calculator: true
  statement: |
    Soit $f(x) = x^3 - 3x^2 + 1$ sur $\R$.
    a. Étudie les limites et les variations de $f$.
    b. Détermine le nombre de solutions de $f(x) = 0$.
    c. Encadre la plus grande entre deux dixièmes consécutifs.
  hint: |
    Découpe $\R$ en intervalles sur lesquels $f$ est strictement monotone.
  let:
    - f(x) = x^3 - 3x^2 + 1
  parts:
    a1:
      section: tableau
      ask: La limite en $-\infty$
      expected: -∞
      check: \lim_{x \to -\infty} (x^3 - 3x^2 + 1)
      nudge: Quel est le signe du cube d'un nombre très négatif ?
    a2:
      ask: La limite en $+\infty$
      expected: +∞
      check: \lim_{x \to +\infty} (x^3 - 3x^2 + 1)
      nudge: 'La forme est indéterminée : factorise par $x^3$.'
      wrong:
        1: Tu as compensé $x^3$ et $3x^2$, qui ne grandissent pas à la même vitesse.
    a3:
      ask: Les variations
      right: $f$ décroît sur $[0 ; 2]$ seulement
      wrong:
        $f$ croît sur $[0 ; 2]$ seulement: Tu as inversé le signe de la dérivée entre ses racines.
        $f$ décroît sur $[0 ; 3]$ seulement: Tu as cherché les racines de $x^3 - 3x^2$, au lieu de celles de $f'(x)$.
        $f$ croît sur $[0 ; 3]$ seulement: Compare $f(0)$ et $f(1)$, puis reprends les racines de la dérivée.
      nudge: Factorise $f'(x)$ par $3x$ et dresse son tableau de signes.
    b:
      expected: 3
      check:
        python: v = [(i / 10)**3 - 3 * (i / 10)**2 + 1 for i in range(-100, 100)]; print(sum(a * b < 0 for a, b in zip(v, v[1:])))
      nudge: Calcule les extremums locaux, puis regarde quelles flèches passent par 0.
      wrong:
        1: Tu n'as gardé qu'une flèche. Celles qui partent de l'infini ou y vont comptent aussi.
    c:
      section: rediger
      ask: Les deux bornes, dans l'ordre croissant
      expected: 2,8 ; 2,9
      check:
        test: f(X_1) < 0 \land 0 < f(X_2) \land X_1 > 2 \land X_2 - X_1 < 0,11
      nudge: Fais un tableau de valeurs à partir de l'abscisse du minimum local.
      wrong:
        0,6 ; 0,7: Tu as encadré une autre solution. La plus grande est sur la dernière flèche.
  solution: |
    a. Pour $x \ne 0$, $f(x) = x^3\left(1 - \frac{3}{x} + \frac{1}{x^3}\right)$. Donc $f$ tend vers $-\infty$ en $-\infty$ et vers $+\infty$ en $+\infty$.
    On a $f'(x) = 3x(x - 2)$. La fonction croît strictement sur $]-\infty ; 0]$ jusqu'à $f(0) = 1$, décroît strictement sur $[0 ; 2]$ jusqu'à $f(2) = -3$, puis croît strictement.
    b. Sur chacun de ces trois intervalles, $f$ est continue, strictement monotone et change de signe. Elle s'y annule donc exactement une fois, ailleurs qu'en 0 et en 2 : il y a trois solutions.
    c. $f(2,8) = -0,568$ et $f(2,9) = 0,159$. La plus grande solution est entre 2,8 et 2,9.
- id: dichotomie-a-la-main
  stars: 2
  calculator: true
  statement: |
    On admet que $g(x) = \e^{-x} - x$ s'annule une seule fois sur $[0 ; 1]$, en $\alpha$.
    a. Effectue trois étapes de dichotomie à partir de $[0 ; 1]$.
    b. Combien d'étapes faut-il, au total, pour une amplitude inférieure à $10^{-4}$ ?
  hint: |
    La fonction est décroissante : une image positive signifie que $\alpha$ est plus à droite.
  let:
    - g(x) = \e^{-x} - x
  parts:
    a:
      section: dichotomie
      ask: L'intervalle fermé obtenu après la troisième étape
      expected: '[0,5 ; 0,625]'
      check:
        test: g(X_1) > 0 \land g(X_2) < 0 \land X_2 - X_1 = \frac{1}{2^3}
      nudge: À chaque étape, calcule l'image du milieu et garde la moitié où $g$ change de signe.
      wrong:
        '[0,5 ; 0,75]': "C'est l'intervalle après deux étapes : coupe-le encore une fois."
        '[0,625 ; 0,75]': "Ces deux bornes ont des images négatives : garde l'autre moitié."
    b:
      expected: 14
      unit: étapes
      check:
        python: print(next(n for n in range(99) if 1 / 2**n < 10**-4))
      nudge: Exprime l'amplitude après $n$ étapes, puis essaie des puissances de 2.
      wrong:
        13: $2^{13} = 8192$ n'atteint pas encore 10 000.
        4: Une étape divise l'amplitude par 2, et non par 10.
  solution: |
    a. On a $g(0) = 1 > 0$ et $g(1) \approx -0,63$.
    | Milieu | Image | On garde |
    | $0,5$ | positive | $[0,5 ; 1]$ |
    | $0,75$ | négative | $[0,5 ; 0,75]$ |
    | $0,625$ | négative | $[0,5 ; 0,625]$ |
    b. Après $n$ étapes, l'amplitude est $\frac{1}{2^n}$. Il faut donc $2^n > 10000$. Comme $2^{13} = 8192$ et $2^{14} = 16384$, il faut 14 étapes.
- id: randonneuse
  stars: 2
  statement: |
    Samedi, Nour part du village à 8 h et atteint à 12 h un refuge situé à 9 km. Dimanche, elle redescend par le même sentier, de 8 h à 12 h. Son allure est irrégulière, et elle fait des pauses.
    On note $s(t)$ et $d(t)$ ses distances au village, en km le long du sentier, à l'heure $t$ du samedi et du dimanche. Montre qu'il existe un endroit où elle passe exactement à la même heure les deux jours.
  hint: |
    Que vaut la différence des deux distances quand Nour est au même endroit à la même heure ?
  parts:
    q1:
      section: valeurs-intermediaires
      ask: Les valeurs de $s(t) - d(t)$ à 8 h, puis à 12 h
      expected: -9 ; 9
      check: (0 - 9 ; 9 - 0)
      nudge: Où se trouve Nour à 8 h le samedi ? Et à 8 h le dimanche ?
      wrong:
        0 ; 0: Tu as compté la distance parcourue. Le dimanche aussi, on mesure à partir du village.
    q2:
      ask: La démonstration
      criteria:
        - Les fonctions $s$ et $d$ sont continues, donc $s - d$ aussi.
        - "$s - d$ change de signe entre 8 h et 12 h : d'après le théorème des valeurs intermédiaires, elle s'annule."
        - À cette heure-là, Nour est au même endroit les deux jours.
      nudge: Quel théorème donne l'existence d'une solution sans demander de monotonie ?
  solution: |
    Pour $t \in [8 ; 12]$, notons $s(t)$ et $d(t)$ les distances au village, en km le long du sentier, le samedi et le dimanche. Ces fonctions sont continues, car Nour ne saute pas d'un endroit à un autre.
    Leur différence $h = s - d$ est continue sur $[8 ; 12]$, avec $h(8) = -9$ et $h(12) = 9$.
    D'après le théorème des valeurs intermédiaires, il existe $c \in [8 ; 12]$ tel que $h(c) = 0$, c'est-à-dire $s(c) = d(c)$. À l'heure $c$, Nour est au même endroit les deux jours.
- id: fonction-auxiliaire
  stars: 3
  calculator: true
  statement: |
    Sur $[0 ; +\infty[$, on pose $g(x) = (1 - x)\e^x + 1$ et $f(x) = \frac{4x}{\e^x + 1}$.
    a. Étudie les variations de $g$ et sa limite en $+\infty$.
    b. Montre que $g$ s'annule en un unique réel $\alpha$, et encadre-le avec une amplitude de 0,01.
    c. Montre que $f'(x)$ a le signe de $g(x)$. Déduis-en les variations de $f$.
    d. Montre que $f(\alpha) = 4(\alpha - 1)$, puis encadre le maximum de $f$.
  hint: |
    Pour d, l'égalité $g(\alpha) = 0$ permet d'exprimer $\e^{\alpha}$ sans exponentielle.
  let:
    - g(x) = (1 - x)\e^x + 1
  parts:
    a1:
      section: unicite
      ask: Le sens de variation de $g$
      right: Strictement décroissante
      wrong:
        Strictement croissante: En dérivant le produit, n'oublie pas que $1 - x$ a pour dérivée $-1$.
        Croissante, puis décroissante: Tu as peut-être étudié le signe de $1 - x$. Réduis $g'(x)$, et rappelle-toi que $x \ge 0$.
      nudge: Dérive le produit, puis mets $\e^x$ en facteur.
    a2:
      ask: La limite de $g$ en $+\infty$
      expected: -∞
      check: \lim_{x \to +\infty} ((1 - x)\e^x + 1)
      nudge: Cherche la limite de chacun des deux facteurs, avec son signe.
      wrong:
        +∞: L'exponentielle n'efface pas le signe de $1 - x$.
    b1:
      section: rediger
      ask: L'existence et l'unicité de $\alpha$
      criteria: "$g$ est continue et strictement monotone, et 0 est compris entre sa limite et $g(0) = 2$ : le corollaire s'applique."
      nudge: Calcule $g(0)$, puis rassemble les résultats de la question a.
    b2:
      ask: Les deux centièmes qui encadrent $\alpha$, dans l'ordre croissant
      expected: 1,27 ; 1,28
      check:
        test: g(X_1) > 0 \land g(X_2) < 0 \land X_2 - X_1 < 0,011
      nudge: Cherche d'abord entre quels entiers $g$ change de signe, puis affine deux fois.
    c1:
      section: tableau
      ask: Le signe de $f'(x)$
      criteria: La dérivée du quotient s'écrit $\frac{4g(x)}{(\e^x + 1)^2}$, et son dénominateur est strictement positif.
      nudge: Dérive le quotient et mets 4 en facteur au numérateur.
    c2:
      ask: Les variations de $f$
      right: Elle croît jusqu'à $\alpha$, puis décroît
      wrong:
        Elle décroît jusqu'à $\alpha$, puis croît: 'Tu as inversé le signe de $g$ : que vaut $g(0)$ ?'
        Elle décroît sur tout l'intervalle: C'est le sens de variation de $g$. Celui de $f$ dépend du signe de $g$.
      nudge: Place $\alpha$ dans le tableau de $g$ pour y lire son signe.
    d1:
      section: rediger
      ask: L'égalité
      criteria:
        - $g(\alpha) = 0$ donne $\e^{\alpha} = \frac{1}{\alpha - 1}$.
        - Le dénominateur de $f(\alpha)$ vaut alors $\frac{\alpha}{\alpha - 1}$, et on simplifie par $\alpha$.
      nudge: Isole $\e^{\alpha}$ dans l'équation qui définit $\alpha$.
    d2:
      ask: Les bornes du maximum déduites de b, dans l'ordre croissant
      expected: 1,08 ; 1,12
      check: (4 \times (1,27 - 1) ; 4 \times (1,28 - 1))
      nudge: Applique la formule de $f(\alpha)$ aux deux bornes de $\alpha$.
      wrong:
        4,08 ; 4,12: 'Tu as calculé $4\alpha - 1$ : le facteur 4 porte sur toute la parenthèse.'
  solution: |
    a. $g'(x) = -x\e^x$, strictement négatif pour $x > 0$ : $g$ est strictement décroissante. Par produit et somme, elle tend vers $-\infty$ en $+\infty$.
    b. $g$ est continue et strictement décroissante, $g(0) = 2$, et $0 \in ]-\infty ; 2]$. Elle s'annule donc en un unique réel $\alpha$. Comme $g(1,27) \approx 0,039$ et $g(1,28) \approx -0,007$, on a $1,27 < \alpha < 1,28$.
    c. On dérive le quotient :
    $$f'(x) = \frac{4(\e^x + 1) - 4x\e^x}{(\e^x + 1)^2} = \frac{4g(x)}{(\e^x + 1)^2}$$
    Or $g$ est positive avant $\alpha$ et négative après. Donc $f$ est croissante sur $[0 ; \alpha]$ et décroissante sur $[\alpha ; +\infty[$.
    d. $g(\alpha) = 0$ donne $\e^{\alpha} = \frac{1}{\alpha - 1}$, puis $\e^{\alpha} + 1 = \frac{\alpha}{\alpha - 1}$. Ainsi :
    $$f(\alpha) = 4\alpha \times \frac{\alpha - 1}{\alpha} = 4(\alpha - 1)$$
    D'après b, $1,08 < f(\alpha) < 1,12$.
- id: duree-d-efficacite
  stars: 3
  calculator: true
  statement: |
    La concentration d'un antalgique dans le sang, en mg/L, est modélisée par $C(t) = 20t\e^{-0,5t}$, où $t \ge 0$ est le temps en heures. Il est efficace lorsque $C(t) \ge 10$.
    a. Étudie les variations de $C$ et sa limite en $+\infty$.
    b. Montre que l'équation $C(t) = 10$ a exactement deux solutions.
    c. Encadre-les avec une amplitude de 0,01. Déduis-en la durée d'efficacité, arrondie au dixième d'heure.
  hint: |
    Pour la limite, pose $X = 0,5t$. Applique ensuite le corollaire de chaque côté du maximum.
  let:
    - f(t) = 20t\e^{-0,5t}
  parts:
    a1:
      section: tableau
      ask: Les variations de $C$
      right: Elle croît sur $[0 ; 2]$, puis décroît
      wrong:
        Elle croît sur $[0 ; 1]$, puis décroît: Tu as dérivé l'exponentielle sans le facteur 0,5.
        Elle décroît sur $[0 ; +\infty[$: Tu as multiplié les deux dérivées, au lieu d'appliquer $u'v + uv'$.
      nudge: Dérive le produit, puis factorise par $\e^{-0,5t}$.
    a2:
      ask: La limite en $+\infty$
      expected: 0
      keys: + ∞
      check: \lim_{x \to +\infty} (20x\e^{-0,5x})
      nudge: Entre $t$ et l'exponentielle, qui l'emporte ?
      wrong:
        +∞: 'Tu as suivi le facteur $20t$. La forme est indéterminée : pense aux croissances comparées.'
    b:
      criteria:
        - Le maximum $40\e^{-1}$ dépasse 10, alors que $C(0)$ et la limite sont inférieurs à 10.
        - 'De chaque côté du maximum, $C$ est continue et strictement monotone : on obtient une solution par intervalle.'
      nudge: Compare 10 aux trois valeurs de ton tableau de variations.
    c1:
      section: rediger
      ask: Les centièmes qui encadrent la première solution, dans l'ordre croissant
      expected: 0,71 ; 0,72
      check:
        test: f(X_1) < 10 \land f(X_2) > 10 \land X_2 - X_1 < 0,011
      nudge: Balaie l'intervalle où la concentration monte.
    c2:
      ask: Ceux qui encadrent la seconde, dans l'ordre croissant
      expected: 4,3 ; 4,31
      check:
        test: f(X_1) > 10 \land f(X_2) < 10 \land X_2 - X_1 < 0,011
      nudge: Après le maximum, cherche quand les images repassent sous 10.
    c3:
      ask: La durée d'efficacité
      expected: 3,6
      unit: h
      round: 1
      check:
        python: from math import exp; print(round(sum(20 * k / 1000 * exp(-0.5 * k / 1000) >= 10 for k in range(20000)) / 1000, 1))
      nudge: L'antalgique agit entre les deux instants que tu viens d'encadrer.
      wrong:
        4,3: C'est l'instant où l'effet cesse. Il ne commence pas dès la prise.
  solution: |
    a. $C'(t) = (20 - 10t)\e^{-0,5t}$ a le signe de $2 - t$. Donc $C$ croît strictement sur $[0 ; 2]$, de 0 à $40\e^{-1} \approx 14,7$, puis décroît strictement.
    Avec $X = 0,5t$, $C(t) = 40X\e^{-X}$. Par croissances comparées, la limite en $+\infty$ est 0.
    b. Sur $[0 ; 2]$, $C$ est continue et strictement croissante, et 10 est entre $C(0)$ et $C(2)$ : il y a une unique solution $t_1$.
    Sur $]2 ; +\infty[$, $C$ est continue et strictement décroissante, et 10 est strictement entre la limite 0 et $C(2)$ : il y a une unique solution $t_2$.
    c. $C(0,71) \approx 9,96$ et $C(0,72) \approx 10,05$, donc $0,71 < t_1 < 0,72$.
    $C(4,30) \approx 10,02$ et $C(4,31) \approx 9,99$, donc $4,30 < t_2 < 4,31$.
    L'antalgique est efficace entre $t_1$ et $t_2$, et $3,58 < t_2 - t_1 < 3,60$. La durée est d'environ 3,6 h.
- id: population-de-poissons
  stars: 3
  calculator: true
  statement: |
    Le nombre de poissons d'un étang, en milliers, est modélisé l'année $n$ par $u_0 = 0,2$ et $u_{n+1} = f(u_n)$, avec $f(x) = x\e^{1 - x}$.
    a. Montre que $f$ est croissante sur $[0 ; 1]$.
    b. Démontre que $0,2 \le u_n \le u_{n+1} \le 1$ pour tout $n$.
    c. Résous $f(x) = x$.
    d. Montre que la suite converge, détermine sa limite et interprète.
  hint: |
    Pour c, factorise au lieu de diviser par $x$. L'encadrement de b permet d'écarter un des points fixes.
  parts:
    a:
      section: point-fixe
      criteria: $f'(x) = (1 - x)\e^{1 - x}$, et ses deux facteurs sont positifs sur $[0 ; 1]$.
      nudge: "Dérive le produit : l'exposant $1 - x$ a pour dérivée $-1$."
    b:
      section: limite-de-suite
      criteria:
        - L'initialisation utilise $u_1 \approx 0,445$.
        - Pour l'hérédité, on applique $f$, croissante sur $[0 ; 1]$, à tous les membres.
        - On termine avec $f(0,2) \ge 0,2$ et $f(1) = 1$.
      nudge: "Raisonne par récurrence : une fonction croissante conserve l'ordre."
    c:
      section: point-fixe
      expected: '{0 ; 1}'
      check:
        solve: x\e^{1 - x} = x
      nudge: Ramène tout dans un membre pour obtenir un produit nul.
      wrong:
        '{1}': En divisant par $x$, tu as perdu une solution.
    d1:
      section: limite-de-suite
      ask: La limite de la suite
      expected: 1
      check:
        solve: x\e^{1 - x} = x
        in: '[0,2 ; 5]'
      nudge: Quel point fixe est compatible avec l'encadrement des termes ?
      wrong:
        0: "Ce point fixe est hors d'atteinte : tous les termes valent au moins 0,2."
        1000: C'est le nombre de poissons. La suite les compte en milliers.
    d2:
      ask: La justification et l'interprétation
      criteria:
        - La suite est croissante et majorée, donc converge.
        - Par continuité de $f$, sa limite est un point fixe, au moins égal à 0,2.
        - La population se stabilise vers 1 000 poissons.
      nudge: Cite le théorème qui donne la convergence avant de passer à la limite, puis reviens aux poissons.
  solution: |
    a. $f'(x) = (1 - x)\e^{1 - x}$, positif sur $[0 ; 1]$ : $f$ y est croissante.
    b. **Initialisation.** $u_1 = 0,2\e^{0,8} \approx 0,445$, donc $0,2 \le u_0 \le u_1 \le 1$.
    **Hérédité.** Soit $n$ tel que $0,2 \le u_n \le u_{n+1} \le 1$. Par croissance de $f$, $f(0,2) \le u_{n+1} \le u_{n+2} \le f(1)$. Or $f(0,2) \ge 0,2$ et $f(1) = 1$.
    Par récurrence, l'encadrement est vrai pour tout $n$.
    c. L'équation équivaut à $x(\e^{1 - x} - 1) = 0$, donc à $x = 0$ ou $1 - x = 0$. Les solutions sont 0 et 1.
    d. Croissante et majorée, la suite converge vers un réel $\ell$ de $[0,2 ; 1]$. Comme $f$ est continue, $f(\ell) = \ell$. Puisque $\ell \ge 0,2$, on a $\ell = 1$.
    À long terme, la population se stabilise vers 1 000 poissons.
