- id: lire-aires
  stars: 1
  statement: |
    La courbe de $f$ est formée de segments. Détermine graphiquement :
    a. $\int_0^4 f(x) \dd x$ ;
    b. $\int_4^6 f(x) \dd x$ ;
    c. $\int_0^6 f(x) \dd x$.
  figure: ligne-brisee
  hint: |
    Découpe en rectangles et en triangles, en repérant ce qui se trouve sous l'axe.
  parts:
    a:
      section: aire
      expected: 6
      check: 2 \times 2 + 2 \times 2 / 2
      nudge: Découpe le domaine en un carré et un triangle.
    b:
      section: signe
      expected: -2
      unchecked: read on the figure
      nudge: Calcule l'aire du triangle, puis regarde de quel côté de l'axe il se trouve.
      wrong:
        2: C'est l'aire. Sous l'axe, l'intégrale en est l'opposé.
    c:
      section: proprietes
      expected: 4
      check: 6 + (-2)
      nudge: Utilise la relation de Chasles.
      wrong:
        8: Tu as additionné les aires. Celle qui est sous l'axe se retranche.
  solution: |
    a. Sur $[0 ; 4]$, $f$ est positive. Le domaine se compose d'un carré d'aire 4 et d'un triangle d'aire 2 : l'intégrale vaut 6.
    b. Sur $[4 ; 6]$, $f$ est négative. Le triangle a pour aire 2, donc l'intégrale vaut $-2$.
    c. D'après la relation de Chasles, l'intégrale de 0 à 6 vaut $6 + (-2) = 4$.
- id: trois-calculs
  stars: 1
  statement: |
    Calcule les valeurs exactes.
    a. $A = \int_1^3 (x^2 - 2x) \dd x$
    b. $B = \int_0^{\ln 3} \e^{2x} \dd x$
    c. $C = \int_0^{\pi} 3\sin x \dd x$
  hint: |
    Trouve une primitive, puis calcule séparément ses valeurs aux deux bornes.
  parts:
    a:
      section: calculer
      expected: 2/3
      check: \int_1^3 (x^2 - 2x) dx
      nudge: Cherche une primitive $F$ terme à terme, puis calcule $F(3) - F(1)$.
    b:
      expected: 4
      check: \int_0^{\ln 3} \e^{2x} dx
      nudge: Dérive ta primitive pour la contrôler, et écris $2\ln 3$ comme un seul logarithme.
      wrong:
        8: La dérivée de $\e^{2x}$ est $2\e^{2x}$. Il manque un facteur à ta primitive.
        9/2: La primitive ne s'annule pas en 0, car $\e^0 = 1$.
    c:
      expected: 6
      check: \int_0^{\pi} 3\sin(x) dx
      nudge: Quelle fonction a pour dérivée $\sin$ ? Attention à son signe.
  solution: |
    a. Une primitive est $F(x) = \frac{x^3}{3} - x^2$, avec $F(3) = 0$ et $F(1) = -\frac{2}{3}$. Donc $A = \frac{2}{3}$.
    b. Une primitive est $x \mapsto \frac{1}{2}\e^{2x}$, et $\e^{2\ln 3} = 9$. Donc $B = \frac{9}{2} - \frac{1}{2} = 4$.
    c. Une primitive est $x \mapsto -3\cos x$. Donc $C = 3 - (-3) = 6$.
- id: temperature
  stars: 1
  statement: |
    Dans une serre, la température en degrés Celsius, $t$ heures après l'ouverture, est $f(t) = -0,3t^2 + 4t + 12$, pour $t \in [0 ; 10]$.
    Calcule la température moyenne sur ces dix heures.
  hint: |
    Calcule l'intégrale de $f$, puis tiens compte de la longueur de l'intervalle.
  parts:
    q1:
      section: moyenne
      expected: 22
      unit: °C
      check: \frac{1}{10} \int_0^{10} (-0,3t^2 + 4t + 12) dt
      nudge: La valeur moyenne sur $[a ; b]$ est l'intégrale divisée par $b - a$.
      wrong:
        220: C'est l'intégrale. Il reste à diviser par la longueur de l'intervalle.
        17: C'est la moyenne de $f(0)$ et de $f(10)$, qui ignore tout le reste de l'intervalle.
  solution: |
    Une primitive de $f$ est $F(t) = -0,1t^3 + 2t^2 + 12t$.
    On a $F(0) = 0$ et $F(10) = -100 + 200 + 120 = 220$.
    $$\mu = \frac{220 - 0}{10 - 0} = 22$$
    La température moyenne est de 22 °C.
- id: deux-parties
  stars: 2
  statement: |
    Calcule à l'aide d'une intégration par parties.
    a. $I = \int_1^{\e} x^2\ln x \dd x$
    b. $J = \int_0^{\pi} (x + 1)\cos x \dd x$
  hint: |
    Dans chaque produit, choisis de dériver le facteur qui rendra la nouvelle intégrale plus simple.
  parts:
    a:
      section: parties
      expected: (2e^3 + 1)/9
      check: \int_1^{\e} x^2\ln(x) dx
      nudge: Dérive $\ln x$ et prends une primitive de $x^2$.
      wrong:
        (2e^3 - 1)/9: Le signe moins porte sur toute la seconde intégrale, borne 1 comprise.
    b:
      expected: -2
      check: \int_0^{\pi} (x + 1)\cos(x) dx
      nudge: Dérive $x + 1$ et prends une primitive de $\cos x$.
  solution: |
    a. Posons $u(x) = \ln x$ et $v(x) = \frac{x^3}{3}$. Leurs dérivées $u'(x) = \frac{1}{x}$ et $v'(x) = x^2$ sont continues sur $[1 ; \e]$.
    $$I = \left[\frac{x^3}{3}\ln x\right]_1^{\e} - \int_1^{\e} \frac{x^2}{3} \dd x$$
    $$I = \frac{\e^3}{3} - \frac{\e^3 - 1}{9} = \frac{2\e^3 + 1}{9}$$
    b. Posons $u(x) = x + 1$ et $v(x) = \sin x$. Leurs dérivées $u'(x) = 1$ et $v'(x) = \cos x$ sont continues.
    $$J = \left[(x + 1)\sin x\right]_0^{\pi} - \int_0^{\pi} \sin x \dd x$$
    Le crochet est nul, et la dernière intégrale vaut $-\cos \pi + \cos 0 = 2$. Donc $J = -2$.
- id: jumelles
  stars: 2
  statement: |
    On pose :
    $$I = \int_0^{\ln 2} \frac{\e^x}{\e^x + 2} \dd x$$
    $$J = \int_0^{\ln 2} \frac{1}{\e^x + 2} \dd x$$
    a. Calcule $I$.
    b. Calcule $I + 2J$, puis déduis-en $J$.
  hint: |
    Reconnais $\frac{u'}{u}$ dans $I$. Ensuite, regroupe les deux fonctions sous une seule intégrale.
  parts:
    a:
      section: forme-composee
      expected: ln(4/3)
      check: \int_0^{\ln 2} \frac{\e^x}{\e^x + 2} dx
      nudge: Le numérateur est la dérivée du dénominateur, qui est strictement positif.
      wrong:
        ln(2): En 0, le dénominateur vaut $\e^0 + 2 = 3$.
    b1:
      section: proprietes
      ask: $I + 2J$
      expected: ln(2)
      check: \int_0^{\ln 2} \frac{\e^x + 2 \times 1}{\e^x + 2} dx
      nudge: Par linéarité, regroupe tout sous une seule intégrale, puis simplifie le quotient.
      wrong:
        1: C'est la fonction intégrée. Il reste à l'intégrer entre les deux bornes.
    b2:
      ask: $J$
      expected: ln(3/2)/2
      check: \int_0^{\ln 2} \frac{1}{\e^x + 2} dx
      nudge: Tu connais $I$ et $I + 2J$. Isole $J$.
      wrong:
        ln(3/2): C'est la valeur de $2J$.
  solution: |
    a. Avec $u(x) = \e^x + 2 > 0$, la fonction intégrée est $\frac{u'}{u}$, de primitive $\ln u$.
    $$I = \ln 4 - \ln 3 = \ln\left(\frac{4}{3}\right)$$
    b. Par linéarité, $I + 2J$ est l'intégrale de $\frac{\e^x + 2}{\e^x + 2}$, c'est-à-dire de la constante 1, sur un intervalle de longueur $\ln 2$. Donc $I + 2J = \ln 2$.
    $$2J = \ln 2 - \ln\left(\frac{4}{3}\right) = \ln\left(\frac{3}{2}\right)$$
    Ainsi $J = \frac{1}{2}\ln\left(\frac{3}{2}\right)$.
- id: pendentif
  stars: 2
  calculator: true
  statement: |
    Un pendentif a la forme du domaine compris entre les courbes de $f(x) = \frac{4}{x}$ et de $g(x) = 5 - x$, pour $x > 0$. L'unité vaut 0,5 cm sur chaque axe.
    a. Étudie la position relative des deux courbes.
    b. Calcule l'aire exacte du pendentif en unités d'aire, puis en cm², arrondie au centième.
  figure: pendentif
  hint: |
    Réduis $g(x) - f(x)$ au même dénominateur. Que vaut une unité d'aire en cm² ?
  parts:
    a:
      section: entre-courbes
      ask: Sur quel ensemble a-t-on $g(x) \ge f(x)$ ?
      expected: '[1 ; 4]'
      check: {solve: 5 - x \ge 4/x, in: ']0 ; +\infty['}
      nudge: Réduis $g(x) - f(x)$ au même dénominateur, puis étudie le signe du trinôme.
    b1:
      ask: L'aire exacte, en unités d'aire
      expected: 7,5 - 8ln(2)
      check: \int_1^4 (5 - x - 4/x) dx
      nudge: Intègre la fonction du dessus moins celle du dessous, entre les points d'intersection.
    b2:
      ask: L'aire en cm², au centième
      expected: 0,49
      unit: cm²
      round: 2
      check: 0,5^2 \int_1^4 (5 - x - 4/x) dx
      nudge: Une unité d'aire est un carré de 0,5 cm de côté.
      wrong:
        0,98: Tu as multiplié par 0,5. Une unité d'aire vaut $0,5 \times 0,5$ cm².
  solution: |
    a. Pour $x > 0$ :
    $$g(x) - f(x) = \frac{-x^2 + 5x - 4}{x}$$
    Le numérateur a pour racines 1 et 4. La droite est au-dessus de la courbe de $f$ sur $[1 ; 4]$, en dessous ailleurs.
    b. On intègre $g - f$ de 1 à 4.
    $$\mathcal{A} = \left[5x - \frac{x^2}{2} - 4\ln x\right]_1^4$$
    $$\mathcal{A} = 12 - 4\ln 4 - 4,5 = 7,5 - 8\ln 2$$
    Une unité d'aire vaut $0,5 \times 0,5 = 0,25$ cm². L'aire est donc $0,25 \times (7,5 - 8\ln 2) \approx 0,49$ cm².
- id: suite-logarithme
  stars: 3
  statement: |
    Pour tout entier $n \ge 1$, on pose :
    $$I_n = \int_1^{\e} (\ln x)^n \dd x$$
    a. Vérifie que $x \mapsto x\ln x - x$ est une primitive de $\ln$, puis calcule $I_1$.
    b. Montre que $(I_n)$ est positive et décroissante.
    c. En intégrant par parties, montre que $I_{n+1} = \e - (n + 1)I_n$. Calcule $I_2$ et $I_3$.
    d. Déduis-en que $I_n \le \frac{\e}{n + 1}$, puis la limite de $(I_n)$.
  hint: |
    Sur $[1 ; \e]$, encadre $\ln x$. Pour l'intégration par parties, prends $v'(x) = 1$.
  parts:
    a1:
      section: calculer
      ask: La primitive
      criteria: La dérivée de $x\ln x$ est $\ln x + 1$, donc celle de $x\ln x - x$ est $\ln x$.
      nudge: Dérive la fonction proposée. Elle contient un produit.
    a2:
      ask: $I_1$
      expected: 1
      check: \int_1^{\e} \ln(x) dx
      nudge: Évalue cette primitive aux deux bornes.
    b:
      section: suites
      criteria:
        - Sur $[1 ; \e]$, $0 \le \ln x \le 1$, donc $0 \le (\ln x)^{n+1} \le (\ln x)^n$.
        - En intégrant de 1 à $\e$, on obtient $0 \le I_{n+1} \le I_n$.
      nudge: Encadre $\ln x$ sur l'intervalle, puis multiplie par $(\ln x)^n$.
    c1:
      section: parties
      ask: La relation de récurrence
      criteria:
        - On pose $u(x) = (\ln x)^{n+1}$ et $v(x) = x$, d'où $u'(x)v(x) = (n + 1)(\ln x)^n$.
        - Le crochet vaut $\e$ et l'intégrale restante $(n + 1)I_n$.
      nudge: Vois $(\ln x)^{n+1}$ comme son produit par 1.
    c2:
      ask: $I_2$, puis $I_3$
      expected: e - 2 ; 6 - 2e
      check: (\int_1^{\e} (\ln x)^2 dx ; \int_1^{\e} (\ln x)^3 dx)
      nudge: Applique la relation avec $n = 1$, puis avec $n = 2$.
    d1:
      section: suites
      ask: La majoration
      criteria: Comme $I_{n+1} \ge 0$, la relation donne $(n + 1)I_n \le \e$.
      nudge: Que sais-tu du signe de $I_{n+1}$ ?
    d2:
      ask: La limite
      expected: 0
      keys: + ∞
      check: \lim_{n \to +\infty} \frac{\e}{n + 1}
      nudge: Encadre $I_n$ par deux suites de même limite.
  solution: |
    a. La dérivée de $x\ln x - x$ est $\ln x + 1 - 1 = \ln x$. Donc $I_1 = (\e - \e) - (0 - 1) = 1$.
    b. Sur $[1 ; \e]$, $0 \le \ln x \le 1$. En multipliant par $(\ln x)^n \ge 0$ :
    $$0 \le (\ln x)^{n+1} \le (\ln x)^n$$
    On intègre de 1 à $\e$ : $0 \le I_{n+1} \le I_n$.
    c. Posons $u(x) = (\ln x)^{n+1}$ et $v(x) = x$. Les dérivées $u'(x) = \frac{n + 1}{x}(\ln x)^n$ et $v'(x) = 1$ sont continues, et $u'(x)v(x) = (n + 1)(\ln x)^n$.
    $$I_{n+1} = \left[x(\ln x)^{n+1}\right]_1^{\e} - (n + 1)I_n$$
    Le crochet vaut $\e$, d'où la relation. Ainsi $I_2 = \e - 2$ et $I_3 = \e - 3(\e - 2) = 6 - 2\e$.
    d. Comme $I_{n+1} \ge 0$, on a $(n + 1)I_n \le \e$.
    $$0 \le I_n \le \frac{\e}{n + 1}$$
    D'après le théorème des gendarmes, $I_n$ tend vers 0.
- id: fonction-bornee
  stars: 3
  statement: |
    Pour $x \ge 0$, on pose :
    $$F(x) = \int_0^x \frac{t}{\e^t + 1} \dd t$$
    On ne cherchera pas à calculer $F(x)$.
    a. Détermine le sens de variation de $F$.
    b. Justifie que $F(x) \le \int_0^x t\e^{-t} \dd t$.
    c. Calcule cette dernière intégrale et déduis-en que $F(x) \le 1$.
    d. Montre que la suite définie par $u_n = F(n)$ converge vers un réel $\ell$ tel que $\frac{1}{2} \le \ell \le 1$.
  hint: |
    Pour $t \ge 0$, le dénominateur est compris entre $\e^t$ et $2\e^t$.
  parts:
    a:
      section: fonction-integrale
      right: $F$ est croissante.
      wrong:
        $F$ est décroissante.: Le sens de variation de $F$ vient du signe de la fonction intégrée.
        $F$ croît, puis décroît.: Ce sont les variations de la fonction intégrée. Pour $F$, seul son signe compte.
      nudge: Quelle est la dérivée de $F$ ?
    b:
      section: sans-primitive
      criteria:
        - Pour $t \ge 0$, $\e^t + 1 \ge \e^t$, donc $\frac{t}{\e^t + 1} \le t\e^{-t}$.
        - On intègre cette inégalité de 0 à $x$, avec $0 \le x$.
      nudge: Compare d'abord les deux fonctions intégrées.
    c1:
      section: parties
      ask: L'intégrale, en fonction de $x$
      expected: 1 - (x + 1)e^(-x)
      check:
        test: X'(x) = x\e^{-x} \land X(0) = 0
      nudge: Intègre par parties en dérivant le facteur $t$.
      wrong:
        -(x + 1)e^(-x): C'est une primitive. Il reste à retrancher sa valeur en 0.
    c2:
      ask: La majoration
      criteria: Comme $(x + 1)\e^{-x} > 0$, cette intégrale est inférieure à 1, et $F(x)$ aussi.
      nudge: Quel est le signe du terme que l'on retranche ?
    d:
      section: suites
      criteria:
        - La suite est croissante et majorée par 1, donc elle converge vers $\ell \le 1$.
        - Comme $\e^t + 1 \le 2\e^t$, on a $u_n \ge \frac{1}{2}(1 - (n + 1)\e^{-n})$.
        - Par croissance comparée, ce minorant tend vers $\frac{1}{2}$.
      nudge: Pense à la convergence monotone. Pour minorer, majore le dénominateur.
  solution: |
    a. La fonction intégrée est continue, donc $F$ est dérivable et $F'(x) = \frac{x}{\e^x + 1} \ge 0$ : $F$ est croissante.
    b. Pour $t \ge 0$, $\e^t + 1 \ge \e^t$, donc $\frac{t}{\e^t + 1} \le t\e^{-t}$. On intègre de 0 à $x$, avec $0 \le x$.
    c. Notons $G(x)$ cette intégrale. On intègre par parties avec $u(t) = t$ et $v(t) = -\e^{-t}$, de dérivées continues.
    $$G(x) = \left[-t\e^{-t}\right]_0^x + \int_0^x \e^{-t} \dd t$$
    $$G(x) = 1 - (x + 1)\e^{-x}$$
    Comme $(x + 1)\e^{-x} > 0$, on a $F(x) \le G(x) \le 1$.
    d. La suite $(u_n)$ est croissante, comme $F$, et majorée par 1. Elle converge donc vers un réel $\ell \le 1$.
    Pour $t \ge 0$, $\e^t + 1 \le 2\e^t$, donc $\frac{t}{\e^t + 1} \ge \frac{1}{2}t\e^{-t}$. En intégrant, $u_n \ge \frac{1}{2}G(n)$.
    Par croissance comparée, $G(n)$ tend vers 1. En passant à la limite, $\ell \ge \frac{1}{2}$.
- id: digue
  stars: 3
  calculator: true
  statement: |
    La section d'une digue est le domaine situé sous la courbe de $f(x) = 3x\e^{-0,5x}$ sur $[0 ; 8]$, l'unité étant le mètre. La digue mesure 50 m de long.
    a. Détermine sa hauteur maximale.
    b. Pour $a \in [0 ; 8]$, on note $S(a)$ l'aire sous la courbe entre 0 et $a$. Montre que :
    $$S(a) = 12 - (6a + 12)\e^{-0,5a}$$
    c. Déduis-en le volume de la digue au mètre cube près, et sa hauteur moyenne au centimètre près.
    d. Une cloison verticale d'abscisse $\alpha$ doit partager la section en deux parts de même aire. Justifie que $\alpha$ existe et est unique, puis encadre-le à 0,1 près.
  figure: digue
  hint: |
    Intègre par parties en dérivant le facteur $3x$. En d, tu connais déjà la dérivée de $S$.
  let:
    - f(x) = 3x\e^{-0,5x}
    - S(x) = 12 - (6x + 12)\e^{-0,5x}
  parts:
    a:
      section: aire
      ask: La valeur exacte
      expected: 6/e
      unit: m
      check:
        test: f'(2) = 0 \land X = f(2)
      nudge: Dérive le produit, puis factorise par l'exponentielle pour étudier le signe.
      wrong:
        2: C'est l'abscisse du maximum. La hauteur est son image.
    b:
      section: parties
      criteria:
        - $f$ est continue et positive, donc $S(a)$ est son intégrale de 0 à $a$.
        - On intègre par parties avec $u(x) = 3x$ et $v(x) = -2\e^{-0,5x}$.
        - Le crochet vaut $-6a\e^{-0,5a}$, et il s'y ajoute $12 - 12\e^{-0,5a}$.
      nudge: Écris l'aire comme une intégrale, puis dérive le facteur $3x$.
    c1:
      section: aire
      ask: Le volume
      expected: 545
      unit: m³
      round: 0
      check: 50 \int_0^8 f(x) dx
      nudge: Multiplie l'aire de toute la section par la longueur de la digue.
    c2:
      section: moyenne
      ask: La hauteur moyenne
      expected: 1,36
      unit: m
      round: 2
      check: \frac{1}{8} \int_0^8 f(x) dx
      nudge: C'est la valeur moyenne de $f$ sur $[0 ; 8]$.
    d1:
      section: fonction-integrale
      ask: L'existence et l'unicité
      criteria:
        - $S$ est continue et strictement croissante, car $S' = f$ est strictement positive sur $]0 ; 8]$.
        - Elle va de 0 à $S(8)$, donc elle prend une seule fois la valeur $\frac{S(8)}{2}$.
      nudge: Applique à $S$ le corollaire du théorème des valeurs intermédiaires.
    d2:
      ask: Les deux bornes, la plus petite d'abord
      expected: 3 ; 3,1
      check:
        test: S(X_1) < S(8)/2 \land S(8)/2 < S(X_2)
      nudge: Dresse une table de $S$ avec un pas de 0,1, et compare à la moitié de $S(8)$.
  solution: |
    a. $f'(x) = (3 - 1,5x)\e^{-0,5x}$ est positif avant 2 et négatif après. La hauteur maximale est $f(2) = \frac{6}{\e} \approx 2,21$ m.
    b. $f$ est continue et positive, donc $S(a)$ est son intégrale de 0 à $a$. On pose $u(x) = 3x$ et $v(x) = -2\e^{-0,5x}$, de dérivées continues.
    $$S(a) = -6a\e^{-0,5a} + \int_0^a 6\e^{-0,5x} \dd x$$
    La dernière intégrale vaut $12 - 12\e^{-0,5a}$, d'où le résultat.
    c. L'aire de la section est $S(8) = 12 - 60\e^{-4} \approx 10,90$ m². Le volume est $50 \times S(8)$, soit environ 545 m³. La hauteur moyenne est $\frac{S(8)}{8}$, soit environ 1,36 m.
    d. On a $S' = f$, strictement positive sur $]0 ; 8]$. La fonction $S$ est continue et strictement croissante, de 0 à $S(8)$. Elle prend donc une seule fois la valeur $\frac{S(8)}{2} \approx 5,45$.
    Comme $S(3) \approx 5,31$ et $S(3,1) \approx 5,51$, on a $3 < \alpha < 3,1$.
