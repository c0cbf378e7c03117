- id: deux-raccords
  stars: 1
  statement: |
    Une fonction $f$ est définie sur $\R$ par $f(x) = \e^x$ si $x \le 0$, par $f(x) = 1 + 2x$ si $0 < x < 3$, et par $f(x) = x^2 - 1$ si $x \ge 3$.
    Est-elle continue en 0 ? Et en 3 ?
  hint: |
    À chaque raccord, compare la limite à gauche, la limite à droite et l'image.
  answer: |
    Elle est continue en 0, mais pas en 3.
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
  answer: |
    Deux solutions, une solution, aucune solution.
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
  answer: |
    $0,79 < \alpha < 0,80$.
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
  answer: |
    Trois solutions ; la plus grande est entre 2,8 et 2,9.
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
  answer: |
    $\alpha \in [0,5 ; 0,625]$ ; il faut 14 étapes.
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
    Montre qu'il existe un endroit où elle passe exactement à la même heure les deux jours.
  hint: |
    Note $s(t)$ et $d(t)$ ses distances au village, le long du sentier, à l'heure $t$. Étudie leur différence.
  answer: |
    La fonction continue $s - d$ passe de $-9$ à $9$, donc elle s'annule.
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
  answer: |
    $1,27 < \alpha < 1,28$ ; le maximum $f(\alpha)$ est entre 1,08 et 1,12.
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
  answer: |
    $0,71 < t_1 < 0,72$ et $4,30 < t_2 < 4,31$ ; environ 3,6 h.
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
  answer: |
    Les points fixes sont 0 et 1 ; la suite converge vers 1, soit 1 000 poissons.
  solution: |
    a. $f'(x) = (1 - x)\e^{1 - x}$, positif sur $[0 ; 1]$ : $f$ y est croissante.
    b. **Initialisation.** $u_1 = 0,2\e^{0,8} \approx 0,445$, donc $0,2 \le u_0 \le u_1 \le 1$.
    **Hérédité.** Soit $n$ tel que $0,2 \le u_n \le u_{n+1} \le 1$. Par croissance de $f$, $f(0,2) \le u_{n+1} \le u_{n+2} \le f(1)$. Or $f(0,2) \ge 0,2$ et $f(1) = 1$.
    Par récurrence, l'encadrement est vrai pour tout $n$.
    c. L'équation équivaut à $x(\e^{1 - x} - 1) = 0$, donc à $x = 0$ ou $1 - x = 0$. Les solutions sont 0 et 1.
    d. Croissante et majorée, la suite converge vers un réel $\ell$ de $[0,2 ; 1]$. Comme $f$ est continue, $f(\ell) = \ell$. Puisque $\ell \ge 0,2$, on a $\ell = 1$.
    À long terme, la population se stabilise vers 1 000 poissons.
