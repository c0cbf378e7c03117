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
  answer: |
    a. 6 ; b. $-2$ ; c. 4.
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
  answer: |
    $A = \frac{2}{3}$ ; $B = 4$ ; $C = 6$.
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
  answer: |
    22 °C.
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
  answer: |
    $I = \frac{2\e^3 + 1}{9}$ ; $J = -2$.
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
  answer: |
    $I = \ln\left(\frac{4}{3}\right)$ ; $I + 2J = \ln 2$ ; $J = \frac{1}{2}\ln\left(\frac{3}{2}\right)$.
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
  answer: |
    $7,5 - 8\ln 2$ u.a., soit environ 0,49 cm².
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
  answer: |
    $I_1 = 1$, $I_2 = \e - 2$, $I_3 = 6 - 2\e$ ; la limite est 0.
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
  answer: |
    $F$ est croissante et $F(x) \le 1 - (x + 1)\e^{-x}$ ; $(u_n)$ converge, avec $\frac{1}{2} \le \ell \le 1$.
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
  answer: |
    $\frac{6}{\e}$ m ; environ 545 m³ et 1,36 m ; $3 < \alpha < 3,1$.
  solution: |
    a. $f'(x) = (3 - 1,5x)\e^{-0,5x}$ est positif avant 2 et négatif après. La hauteur maximale est $f(2) = \frac{6}{\e} \approx 2,21$ m.
    b. $f$ est continue et positive, donc $S(a)$ est son intégrale de 0 à $a$. On pose $u(x) = 3x$ et $v(x) = -2\e^{-0,5x}$, de dérivées continues.
    $$S(a) = -6a\e^{-0,5a} + \int_0^a 6\e^{-0,5x} \dd x$$
    La dernière intégrale vaut $12 - 12\e^{-0,5a}$, d'où le résultat.
    c. L'aire de la section est $S(8) = 12 - 60\e^{-4} \approx 10,90$ m². Le volume est $50 \times S(8)$, soit environ 545 m³. La hauteur moyenne est $\frac{S(8)}{8}$, soit environ 1,36 m.
    d. On a $S' = f$, strictement positive sur $]0 ; 8]$. La fonction $S$ est continue et strictement croissante, de 0 à $S(8)$. Elle prend donc une seule fois la valeur $\frac{S(8)}{2} \approx 5,45$.
    Comme $S(3) \approx 5,31$ et $S(3,1) \approx 5,51$, on a $3 < \alpha < 3,1$.
