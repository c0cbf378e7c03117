- id: derivees
  stars: 1
  statement: |
    Dérive sur $\R$ les fonctions suivantes.
    a. $f(x) = 2\sin x - 7\cos x$
    b. $g(x) = x^2\cos x$
    c. $h(x) = \sin\left(4x - \frac{\pi}{3}\right)$
  hint: |
    Il y a une somme, un produit et une composée. Une seule des deux dérivées de base porte un signe moins.
  answer: |
    $2\cos x + 7\sin x$ ; $2x\cos x - x^2\sin x$ ; $4\cos\left(4x - \frac{\pi}{3}\right)$.
  solution: |
    a. $f'(x) = 2\cos x - 7 \times (-\sin x) = 2\cos x + 7\sin x$.
    b. Avec la dérivée d'un produit, $g'(x) = 2x\cos x - x^2\sin x$.
    c. La fonction intérieure a pour dérivée 4, donc $h'(x) = 4\cos\left(4x - \frac{\pi}{3}\right)$.
- id: equations
  stars: 1
  statement: |
    Résous dans $[-\pi ; \pi]$.
    a. $2\cos x + \sqrt{2} = 0$
    b. $2\sin x + \sqrt{3} = 0$
    c. $2\cos x = 3$
  hint: |
    Isole le cosinus ou le sinus, puis trace sur un cercle la droite qui correspond.
  answer: |
    a. $-\frac{3\pi}{4}$ et $\frac{3\pi}{4}$ ; b. $-\frac{2\pi}{3}$ et $-\frac{\pi}{3}$ ; c. aucune solution.
  solution: |
    a. L'équation s'écrit $\cos x = -\frac{\sqrt{2}}{2} = \cos\left(\frac{3\pi}{4}\right)$. Les solutions sont $-\frac{3\pi}{4}$ et $\frac{3\pi}{4}$.
    b. Elle s'écrit $\sin x = -\frac{\sqrt{3}}{2} = \sin\left(-\frac{\pi}{3}\right)$. Le second point correspond à $\pi + \frac{\pi}{3} = \frac{4\pi}{3}$, qui sort de l'intervalle : on retranche $2\pi$. Les solutions sont $-\frac{2\pi}{3}$ et $-\frac{\pi}{3}$.
    c. Elle s'écrit $\cos x = 1,5$. Un cosinus ne dépasse jamais 1 : il n'y a pas de solution.
- id: parite-periode
  stars: 1
  statement: |
    Soit $f(x) = \sin x\cos x$ sur $\R$.
    a. Étudie la parité de $f$.
    b. Montre que $\pi$ est une période de $f$.
    c. Sur quel intervalle suffit-il d'étudier $f$ ?
  hint: |
    Après un demi-tour sur le cercle, que deviennent les deux coordonnées du point ?
  answer: |
    $f$ est impaire et de période $\pi$ : on l'étudie sur $\left[0 ; \frac{\pi}{2}\right]$.
  solution: |
    a. Pour tout réel $x$, $f(-x) = -\sin x\cos x = -f(x)$ : $f$ est impaire.
    b. On a $\sin(x + \pi) = -\sin x$ et $\cos(x + \pi) = -\cos x$. Les deux signes se compensent : $f(x + \pi) = f(x)$.
    c. Grâce à la période, on se limite à $\left[-\frac{\pi}{2} ; \frac{\pi}{2}\right]$. Grâce à la symétrie de la courbe par rapport à l'origine, $\left[0 ; \frac{\pi}{2}\right]$ suffit.
- id: trinome-sinus
  stars: 2
  statement: |
    a. Factorise $2t^2 - 3t - 2$.
    b. Résous dans $[0 ; 2\pi]$ l'inéquation $2\sin^2 x - 3\sin x - 2 \ge 0$.
  hint: |
    Après factorisation, l'un des deux facteurs garde toujours le même signe.
  answer: |
    $(2t + 1)(t - 2)$ ; $S = \left[\frac{7\pi}{6} ; \frac{11\pi}{6}\right]$.
  solution: |
    a. Le discriminant vaut 25 et les racines sont $-\frac{1}{2}$ et 2. Le trinôme s'écrit $(2t + 1)(t - 2)$.
    b. L'inéquation devient $(2\sin x + 1)(\sin x - 2) \ge 0$.
    Comme $\sin x \le 1$, le second facteur est strictement négatif. Elle équivaut donc à $\sin x \le -\frac{1}{2}$.
    On garde l'arc situé sous la droite horizontale d'ordonnée $-\frac{1}{2}$ : $S = \left[\frac{7\pi}{6} ; \frac{11\pi}{6}\right]$.
    ![](arc-sinus)
- id: maree
  stars: 2
  statement: |
    Dans un port, la hauteur d'eau en mètres, $t$ heures après minuit, est modélisée sur $[0 ; 12]$ par :
    $$h(t) = 5 + 3\cos\left(\frac{\pi t}{6}\right)$$
    a. Donne les hauteurs maximale et minimale.
    b. Un voilier a besoin d'au moins 3,5 m d'eau. Entre quelles heures ne peut-il pas sortir ?
    c. À quelle heure l'eau monte-t-elle le plus vite ? À quelle vitesse ?
  hint: |
    Pose $x = \frac{\pi t}{6}$ : cet angle fait exactement un tour. La vitesse de montée est $h'(t)$.
  answer: |
    8 m et 2 m ; entre 4 h et 8 h ; à 9 h, à la vitesse de $\frac{\pi}{2}$ m par heure.
  solution: |
    Posons $x = \frac{\pi t}{6}$, qui parcourt $[0 ; 2\pi]$.
    a. Le cosinus prend toutes les valeurs de $-1$ à 1. La hauteur maximale est 8 m, et la hauteur minimale 2 m.
    b. $h(t) < 3,5$ équivaut à $\cos x < -\frac{1}{2}$, soit $\frac{2\pi}{3} < x < \frac{4\pi}{3}$. En multipliant par $\frac{6}{\pi}$, on obtient $4 < t < 8$. Le voilier ne peut pas sortir entre 4 h et 8 h.
    c. On dérive.
    $$h'(t) = -\frac{\pi}{2}\sin\left(\frac{\pi t}{6}\right)$$
    Cette vitesse est maximale quand le sinus vaut $-1$, soit $x = \frac{3\pi}{2}$ et $t = 9$. À 9 h, l'eau monte à la vitesse de $\frac{\pi}{2} \approx 1,57$ m par heure.
- id: quotient
  stars: 2
  statement: |
    Soit $f(x) = \frac{\sin x}{2 + \cos x}$.
    a. Justifie que $f$ est définie sur $\R$ et qu'il suffit de l'étudier sur $[0 ; \pi]$.
    b. Montre que $f'(x) = \frac{2\cos x + 1}{(2 + \cos x)^2}$.
    c. Déduis-en le maximum de $f$ sur $\R$.
  hint: |
    Au numérateur de la dérivée, fais apparaître $\cos^2 x + \sin^2 x$.
  answer: |
    Le maximum est $\frac{\sqrt{3}}{3}$, atteint en $\frac{2\pi}{3}$.
  solution: |
    a. Comme $\cos x \ge -1$, le dénominateur vaut au moins 1 : il ne s'annule pas. De plus, $f(x + 2\pi) = f(x)$ et $f(-x) = -f(x)$. La fonction est de période $2\pi$ et impaire : $[0 ; \pi]$ suffit.
    b. Le numérateur de la dérivée du quotient est :
    $$\cos x \times (2 + \cos x) + \sin^2 x = 2\cos x + 1$$
    c. Sur $[0 ; \pi]$, $f'(x) \ge 0$ équivaut à $\cos x \ge -\frac{1}{2}$, soit $x \le \frac{2\pi}{3}$. La fonction croît puis décroît, et :
    $$f\left(\frac{2\pi}{3}\right) = \frac{\sqrt{3}}{2} \times \frac{2}{3} = \frac{\sqrt{3}}{3}$$
    Sur $[-\pi ; 0]$, $f$ est négative, comme le sinus. Par périodicité, $\frac{\sqrt{3}}{3}$ est donc son maximum sur $\R$.
- id: amortisseur
  stars: 3
  statement: |
    Après un choc, le déplacement d'un amortisseur est modélisé sur $[0 ; +\infty[$ par $f(t) = \e^{-t}\sin t$.
    a. Détermine la limite de $f$ en $+\infty$.
    b. Calcule $f'(t)$ et montre que $f''(t) = -2\e^{-t}\cos t$.
    c. Étudie la convexité de $f$ sur $[0 ; \pi]$.
    d. Calcule $f'\left(\frac{\pi}{4}\right)$ et $f'(\pi)$. Déduis-en le maximum de $f$ sur $[0 ; \pi]$.
    e. Pour tout entier naturel $n$, on pose $u_n = f\left(\frac{\pi}{4} + n\pi\right)$. Montre que $(u_n)$ est géométrique.
  hint: |
    En a, encadre le sinus. En d, les variations de $f'$ et deux de ses valeurs suffisent à connaître son signe.
  answer: |
    Limite 0 ; inflexion en $\frac{\pi}{2}$ ; maximum $\frac{\sqrt{2}}{2}\e^{-\frac{\pi}{4}}$ ; raison $-\e^{-\pi}$.
  solution: |
    a. Comme $-1 \le \sin t \le 1$, on a $-\e^{-t} \le f(t) \le \e^{-t}$. D'après le théorème des gendarmes, $f(t)$ tend vers 0.
    b. On dérive deux fois un produit.
    $$f'(t) = \e^{-t}(\cos t - \sin t)$$
    $$f''(t) = -f'(t) + \e^{-t}(-\sin t - \cos t)$$
    Les sinus se compensent, et il reste $f''(t) = -2\e^{-t}\cos t$.
    c. $f''$ a le signe de $-\cos t$ : $f$ est concave sur $\left[0 ; \frac{\pi}{2}\right]$ et convexe sur $\left[\frac{\pi}{2} ; \pi\right]$.
    d. On trouve $f'\left(\frac{\pi}{4}\right) = 0$ et $f'(\pi) = -\e^{-\pi}$.
    Sur $\left[0 ; \frac{\pi}{2}\right]$, $f'$ décroît : elle est positive avant $\frac{\pi}{4}$, négative après. Elle croît ensuite jusqu'à $f'(\pi) < 0$, donc elle reste négative.
    Le maximum est $f\left(\frac{\pi}{4}\right) = \frac{\sqrt{2}}{2}\e^{-\frac{\pi}{4}}$.
    e. Pour tout $t \ge 0$, $\sin(t + \pi) = -\sin t$, donc $f(t + \pi) = -\e^{-\pi}f(t)$. Ainsi $u_{n+1} = -\e^{-\pi}u_n$ : la suite est géométrique de raison $-\e^{-\pi}$.
- id: canoe
  stars: 3
  calculator: true
  statement: |
    Maëlle est en canoë en $A$, à 3 km d'une rive rectiligne dont le point le plus proche est $H$. Elle veut rejoindre le point $B$ de la rive, à 8 km de $H$. Elle pagaie à 3 km/h jusqu'à un point $M$ de la rive, puis marche à 6 km/h.
    On note $x$ la mesure de $\widehat{HAM}$, avec $0 \le x \le \frac{\pi}{3}$.
    a. Montre que la durée du trajet, en heures, est :
    $$T(x) = \frac{4}{3} + \frac{2 - \sin x}{2\cos x}$$
    b. Montre que $T'(x)$ a le signe de $2\sin x - 1$.
    c. Où doit-elle accoster pour arriver au plus tôt ? Donne la durée à la minute près.
  figure: canoe
  hint: |
    Dans le triangle rectangle $AHM$, exprime $AM$ puis $HM$ à l'aide de $\cos x$ et de $\sin x$.
  answer: |
    À $\sqrt{3}$ km de $H$, pour $x = \frac{\pi}{6}$ ; le trajet dure environ 2 h 12 min.
  solution: |
    a. Dans $AHM$ rectangle en $H$, $AM = \frac{3}{\cos x}$ et $HM = \frac{3\sin x}{\cos x}$. La durée est $\frac{AM}{3} + \frac{8 - HM}{6}$.
    $$T(x) = \frac{1}{\cos x} + \frac{4}{3} - \frac{\sin x}{2\cos x}$$
    En réduisant les deux quotients au même dénominateur, on obtient l'expression annoncée.
    b. Le cosinus ne s'annule pas sur l'intervalle. On dérive le quotient.
    $$T'(x) = \frac{-\cos^2 x + (2 - \sin x)\sin x}{2\cos^2 x}$$
    $$T'(x) = \frac{2\sin x - 1}{2\cos^2 x}$$
    Le dénominateur est strictement positif, d'où le résultat.
    c. Le sinus est strictement croissant sur l'intervalle et vaut $\frac{1}{2}$ en $\frac{\pi}{6}$. Donc $T$ décroît jusqu'à $\frac{\pi}{6}$, puis croît.
    Pour cet angle, $HM = \sqrt{3} \approx 1,73$ km et :
    $$T\left(\frac{\pi}{6}\right) = \frac{4}{3} + \frac{\sqrt{3}}{2} \approx 2,2$$
    Le trajet le plus rapide dure environ 2 h 12 min.
- id: encadrer-sinus
  stars: 3
  statement: |
    Dans tout l'exercice, $x \ge 0$.
    a. En étudiant $f(x) = x - \sin x$, montre que $\sin x \le x$.
    b. En étudiant $g(x) = \cos x - 1 + \frac{x^2}{2}$, montre que $\cos x \ge 1 - \frac{x^2}{2}$.
    c. Démontre que $\sin x \ge x - \frac{x^3}{6}$.
    d. Pour $n \ge 1$, on pose $u_n = n\sin\left(\frac{\pi}{n}\right)$ ; dès que $n \ge 3$, c'est le demi-périmètre d'un polygone régulier à $n$ côtés inscrit dans un cercle de rayon 1. Encadre $u_n$ et déduis-en sa limite.
  hint: |
    Chaque question donne le signe de la dérivée dont tu as besoin à la question suivante.
  answer: |
    $\pi - \frac{\pi^3}{6n^2} \le u_n \le \pi$, donc $u_n$ tend vers $\pi$.
  solution: |
    a. $f'(x) = 1 - \cos x \ge 0$, donc $f$ est croissante. Comme $f(0) = 0$, elle est positive sur $[0 ; +\infty[$ : $\sin x \le x$.
    b. $g'(x) = -\sin x + x = f(x) \ge 0$. La fonction $g$ est croissante et $g(0) = 0$, donc $g(x) \ge 0$.
    c. Posons $h(x) = \sin x - x + \frac{x^3}{6}$. Alors $h'(x) = g(x) \ge 0$ et $h(0) = 0$, donc $h(x) \ge 0$ : c'est l'inégalité voulue.
    d. On applique a et c à $x = \frac{\pi}{n}$, puis on multiplie par $n > 0$.
    $$\pi - \frac{\pi^3}{6n^2} \le u_n \le \pi$$
    Le membre de gauche tend vers $\pi$. D'après le théorème des gendarmes, $u_n$ tend vers $\pi$, le demi-périmètre du cercle.
