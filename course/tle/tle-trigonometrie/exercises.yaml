- id: derivees
  stars: 1
  statement: |
    Dérive sur $\R$ les fonctions suivantes.
    a. $f(x) = 2\sin x - 7\cos x$
    b. $g(x) = x^2\cos x$
    c. $h(x) = \sin\left(4x - \frac{\pi}{3}\right)$
  hint: |
    Il y a une somme, un produit et une composée. Une seule des deux dérivées de base porte un signe moins.
  parts:
    a:
      section: derivees
      expected: 2cos(x) + 7sin(x)
      check: \frac{d}{dx}(2\sin(x) - 7\cos(x))
      nudge: Dérive chaque terme, en comptant bien les signes moins du second.
      wrong:
        2cos(x) - 7sin(x): 'La dérivée du cosinus est $-\sin$ : deux signes moins se rencontrent.'
    b:
      expected: 2x cos(x) - x^2 sin(x)
      check: \frac{d}{dx}(x^2\cos(x))
      nudge: "C'est un produit : applique $u'v + uv'$."
      wrong:
        -2x sin(x): Tu as multiplié les deux dérivées.
        2x cos(x) + x^2 sin(x): Tu as dérivé le cosinus sans le signe moins.
    c:
      section: composees
      expected: 4cos(4x - π/3)
      check: \frac{d}{dx}(\sin(4x - \frac{\pi}{3}))
      nudge: Applique $(\sin u)' = u'\cos u$.
      wrong:
        cos(4x - π/3): Il manque la dérivée de la fonction intérieure.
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
  parts:
    a:
      section: equations
      expected: '{-3π/4 ; 3π/4}'
      keys: ∅
      check:
        solve: 2\cos(x) + \sqrt{2} = 0
        in: '[-\pi ; \pi]'
      nudge: 'Le cosinus est une abscisse : trace la droite verticale qui convient.'
      wrong:
        '{-π/4 ; π/4}': En changeant de membre, $\sqrt{2}$ change de signe.
    b:
      expected: '{-2π/3 ; -π/3}'
      keys: ∅
      check:
        solve: 2\sin(x) + \sqrt{3} = 0
        in: '[-\pi ; \pi]'
      nudge: 'Le sinus est une ordonnée : cherche les points du cercle à cette hauteur.'
      wrong:
        '{-π/3 ; 4π/3}': "Les points sont les bons, mais une valeur sort de l'intervalle : retire un tour."
        '{-π/3 ; π/3}': Deux angles opposés ont des sinus opposés.
    c:
      expected: ∅
      keys: π
      check:
        solve: 2\cos(x) = 3
        in: '[-\pi ; \pi]'
      nudge: Entre quelles valeurs un cosinus reste-t-il ?
      wrong:
        '{-π/6 ; π/6}': Tu as résolu $2\cos x = \sqrt{3}$. Ici, il n'y a pas de racine carrée.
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
  parts:
    a:
      section: courbes
      right: Impaire
      wrong:
        Paire: Un seul des deux facteurs change de signe avec $x$.
        Ni paire ni impaire: C'est le cas de la somme du sinus et du cosinus. Ici, on les multiplie.
      nudge: Calcule $f(-x)$, facteur par facteur.
    b:
      section: periode
      criteria: $\sin(x + \pi) = -\sin x$ et $\cos(x + \pi) = -\cos x$, donc $f(x + \pi) = f(x)$ pour tout réel $x$.
      nudge: "Exprime $f(x + \\pi)$ : ajouter $\\pi$, c'est faire un demi-tour."
    c:
      ask: Le plus petit de ces intervalles que a et b permettent de choisir
      right: $\left[0 ; \frac{\pi}{2}\right]$
      wrong:
        $[0 ; \pi]$: Il convient, mais tu n'as utilisé que la période. La parité le réduit encore.
        $\left[0 ; \frac{\pi}{4}\right]$: Avec son symétrique par rapport à 0, il ne couvre qu'une demi-période.
        $[0 ; 2\pi]$: C'est une période du sinus. Celle de $f$ est plus courte.
      nudge: Pars d'une période centrée en 0, puis utilise la symétrie.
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
  parts:
    a:
      section: inequations
      expected: (2t + 1)(t - 2)
      form: factorised
      check: 2t^2 - 3t - 2
      nudge: Calcule le discriminant, puis les deux racines.
      wrong:
        (t + 0,5)(t - 2): Tu as oublié le coefficient de $t^2$.
        (2t - 1)(t + 2): 'Dans chaque facteur, on retranche la racine : revois les signes.'
    b:
      expected: '[7π/6 ; 11π/6]'
      check:
        solve: 2(\sin(x))^2 - 3\sin(x) - 2 \ge 0
        in: '[0 ; 2\pi]'
      nudge: Quel est le signe de $\sin x - 2$ ? Déduis-en celui que doit avoir l'autre facteur.
      wrong:
        '[4π/3 ; 5π/3]': En ces deux bornes, le sinus vaut $-\frac{\sqrt{3}}{2}$.
        '[-5π/6 ; -π/6]': C'est le bon arc, mais on résout dans $[0 ; 2\pi]$.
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
  let:
    - h(t) = 5 + 3\cos(\frac{\pi t}{6})
  parts:
    a1:
      section: courbes
      ask: La hauteur maximale
      expected: 8
      unit: m
      check: h(0)
      nudge: Quelle est la plus grande valeur d'un cosinus ?
      wrong:
        5: C'est la hauteur moyenne, quand le cosinus est nul.
    a2:
      ask: La hauteur minimale
      expected: 2
      unit: m
      check: h(6)
      nudge: Donne cette fois au cosinus sa plus petite valeur.
      wrong:
        5: Un cosinus descend plus bas que 0.
    b:
      section: inequations
      ask: L'heure de début, puis l'heure de fin, en nombres entiers
      expected: 4 ; 8
      check:
        test: h(X_1) = 3,5 \land h(X_2) = 3,5 \land X_1 < X_2
      nudge: Isole le cosinus dans $h(t) < 3,5$, lis l'arc sur le cercle, puis reviens à $t$.
      wrong:
        2 ; 10: 'Tu as perdu un signe : $3,5 - 5$ est négatif.'
    c1:
      section: composees
      ask: L'heure, en heures après minuit
      expected: 9
      check:
        python: 'from math import sin, pi; print(max(range(13), key=lambda t: -sin(pi * t / 6)))'
      nudge: Dérive $h$, puis cherche la valeur du sinus qui rend $h'(t)$ maximal.
      wrong:
        3: À cette heure-là, l'eau descend le plus vite.
        12: "C'est la marée haute : la vitesse y est nulle."
    c2:
      ask: La vitesse exacte, en mètres par heure
      expected: π/2
      check: h'(9)
      nudge: Calcule $h'$ à cet instant.
      wrong:
        3: Tu as oublié la dérivée de l'angle.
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
  parts:
    a:
      section: periode
      criteria:
        - Le dénominateur vaut au moins 1, car $\cos x \ge -1$.
        - $f$ est de période $2\pi$ et impaire.
      nudge: Encadre le dénominateur, puis calcule $f(x + 2\pi)$ et $f(-x)$.
    b:
      section: derivees
      criteria: Le numérateur $u'v - uv'$ vaut $2\cos x + \cos^2 x + \sin^2 x$, et $\cos^2 x + \sin^2 x = 1$.
      nudge: 'Applique la formule du quotient : la dérivée du dénominateur porte un signe moins.'
    c:
      section: etude
      ask: La valeur exacte du maximum
      expected: √3/3
      check: \frac{\sin(\frac{2\pi}{3})}{2 + \cos(\frac{2\pi}{3})}
      nudge: Sur $[0 ; \pi]$, cherche où $2\cos x + 1$ change de signe, puis calcule l'image.
      wrong:
        2π/3: C'est le réel où le maximum est atteint.
        1/2: Tu as rendu le sinus maximal, mais le dénominateur varie aussi.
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
  let:
    - f(t) = \e^{-t}\sin(t)
  parts:
    a:
      section: etude
      expected: 0
      keys: + ∞
      check: \lim_{x \to +\infty} \e^{-x}
      nudge: Coince $f(t)$ entre $-\e^{-t}$ et $\e^{-t}$.
    b1:
      section: derivees
      ask: $f'(t)$
      expected: e^(-t)(cos(t) - sin(t))
      check: f'(t)
      nudge: Dérive le produit, puis mets l'exponentielle en facteur.
      wrong:
        e^(-t)(cos(t) + sin(t)): Tu as dérivé $\e^{-t}$ sans le signe moins.
    b2:
      ask: Le calcul de $f''(t)$
      criteria: La dérivée du produit donne $\e^{-t}(-\cos t + \sin t - \sin t - \cos t)$, où les sinus se compensent.
      nudge: Recommence avec $f'$, et regroupe les sinus d'un côté, les cosinus de l'autre.
    c:
      section: etude
      ask: Le plus grand intervalle où $f$ est concave
      expected: '[0 ; π/2]'
      also:
        - '[0 ; π/2['
      check:
        solve: -2\e^{-x}\cos(x) \le 0
        in: '[0 ; \pi]'
      nudge: Dans $f''(t)$, seul le cosinus change de signe.
      wrong:
        '[π/2 ; π]': "C'est là que $f$ est convexe : le facteur $-2$ renverse le signe du cosinus."
    d1:
      ask: $f'\left(\frac{\pi}{4}\right)$
      expected: 0
      check:
        value: f'(\frac{\pi}{4})
        round: 9
      nudge: Compare le cosinus et le sinus de cet angle.
    d2:
      ask: $f'(\pi)$
      expected: -e^(-π)
      check: f'(\pi)
      nudge: Lis les coordonnées du point du cercle atteint après un demi-tour.
    d3:
      ask: La valeur exacte du maximum
      expected: (√2/2)e^(-π/4)
      check: f(\frac{\pi}{4})
      nudge: "Les variations de $f'$ montrent qu'elle ne change de signe qu'une fois : calcule $f$ à cet endroit."
      wrong:
        π/4: "C'est l'instant du maximum : calcule son image."
        e^(-π/2): Tu as rendu le sinus maximal, mais l'exponentielle a déjà trop diminué.
    e1:
      section: periode
      ask: La raison
      expected: -e^(-π)
      check: \frac{f(\frac{\pi}{4} + \pi)}{f(\frac{\pi}{4})}
      nudge: Par combien chacun des deux facteurs est-il multiplié quand $t$ augmente de $\pi$ ?
      wrong:
        e^(-π): Après un demi-tour, le sinus change de signe.
    e2:
      ask: La démonstration
      criteria: Pour tout $t$, $f(t + \pi) = -\e^{-\pi}f(t)$. On l'applique à $t = \frac{\pi}{4} + n\pi$.
      nudge: Relie $u_{n+1}$ à $u_n$ pour un rang quelconque, pas seulement pour les premiers.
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
  parts:
    a:
      section: optimisation
      criteria:
        - $AM = \frac{3}{\cos x}$ et $HM = \frac{3\sin x}{\cos x}$.
        - La durée est $\frac{AM}{3} + \frac{8 - HM}{6}$, que l'on réduit.
      nudge: Pour chaque partie du trajet, divise la distance par la vitesse.
    b:
      criteria: Grâce à $\cos^2 x + \sin^2 x = 1$, $T'(x) = \frac{2\sin x - 1}{2\cos^2 x}$, de dénominateur strictement positif.
      nudge: Dérive le quotient, puis développe son numérateur.
    c1:
      ask: La distance exacte $HM$
      expected: √3
      unit: km
      check: \frac{3\sin(\frac{\pi}{6})}{\cos(\frac{\pi}{6})}
      nudge: Trouve l'angle qui annule $T'$, puis reviens au triangle $AHM$.
      wrong:
        3√3: Tu as pris $\frac{\pi}{3}$, dont c'est le cosinus qui vaut $\frac{1}{2}$.
        2√3: C'est la distance $AM$, parcourue sur l'eau.
    c2:
      ask: La durée, en minutes
      expected: 132
      unit: min
      round: 0
      check: 60 \times (\frac{4}{3} + \frac{2 - \sin(\frac{\pi}{6})}{2\cos(\frac{\pi}{6})})
      nudge: 'Calcule $T$ pour cet angle : le résultat est en heures.'
      wrong:
        140: '2,20 h ne fait pas 2 h 20 min : multiplie par 60.'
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
  parts:
    a:
      section: etude
      criteria:
        - "$f'(x) = 1 - \\cos x \\ge 0$ : $f$ est croissante."
        - Comme $f(0) = 0$, $f$ est positive.
      nudge: Trouve le sens de variation de $f$, puis sa valeur de départ.
    b:
      criteria: "$g'(x) = x - \\sin x$ est positif d'après a, et $g(0) = 0$ : $g$ est positive."
      nudge: 'Dérive $g$ : tu reconnaîtras une fonction déjà étudiée.'
    c:
      criteria:
        - On pose $h(x) = \sin x - x + \frac{x^3}{6}$.
        - $h' = g$ est positive et $h(0) = 0$, donc $h$ est positive.
      nudge: Étudie la différence des deux membres, comme dans les questions précédentes.
    d1:
      ask: L'encadrement
      criteria: 'On applique a et c à $x = \frac{\pi}{n}$, puis on multiplie par $n$ : $\pi - \frac{\pi^3}{6n^2} \le u_n \le \pi$.'
      nudge: Quelle valeur de $x$ fait apparaître le sinus de l'énoncé ?
    d2:
      ask: La limite
      expected: π
      keys: + ∞
      check: \lim_{x \to +\infty} (x\sin(\frac{\pi}{x}))
      nudge: Cherche la limite de chaque borne, puis appelle les gendarmes.
      wrong:
        0: Le sinus tend vers 0, mais il est multiplié par $n$.
        1: C'est la limite de $\frac{\sin x}{x}$. Ici, $n$ n'est pas l'inverse de l'angle.
  solution: |
    a. $f'(x) = 1 - \cos x \ge 0$, donc $f$ est croissante. Comme $f(0) = 0$, elle est positive sur $[0 ; +\infty[$ : $\sin x \le x$.
    b. $g'(x) = -\sin x + x = f(x) \ge 0$. La fonction $g$ est croissante et $g(0) = 0$, donc $g(x) \ge 0$.
    c. Posons $h(x) = \sin x - x + \frac{x^3}{6}$. Alors $h'(x) = g(x) \ge 0$ et $h(0) = 0$, donc $h(x) \ge 0$ : c'est l'inégalité voulue.
    d. On applique a et c à $x = \frac{\pi}{n}$, puis on multiplie par $n > 0$.
    $$\pi - \frac{\pi^3}{6n^2} \le u_n \le \pi$$
    Le membre de gauche tend vers $\pi$. D'après le théorème des gendarmes, $u_n$ tend vers $\pi$, le demi-périmètre du cercle.
