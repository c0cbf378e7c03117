derivee-produit:
  draw: { T: [ cos, sin ], a: -3..4, k: 2..5 }
  let:
    s: "T == 'cos' ? -1 : 1"
    F: "'\\\\' + T + '(' + k + 'x)'"
    G: "(s > 0 ? '\\\\cos(' : '\\\\sin(') + k + 'x)'"
    E: "'\\\\e^{' + term(a, 'x') + '}'"
  where: abs(a) > 1
  prompt: |
    Soit $f(x) = <<E>><<F>>$ sur $\R$. On écrit $f'(x) = <<E>>g(x)$. Que vaut $g(x)$ ?
  right: $<<terms([a, F], [s * k, G])>>$
  wrong:
    - choice: $<<terms([a, F], [-s * k, G])>>$
      mistake: |
        Tu as inversé un signe : la dérivée de $<<F>>$ est $<<s * k>><<G>>$.
    - choice: $<<terms([a, F], [s, G])>>$
      mistake: |
        Tu as dérivé $<<F>>$ sans le facteur <<k>>.
    - choice: $<<terms([a, F], [-s, G])>>$
      mistake: |
        En dérivant $<<F>>$, tu as oublié le facteur <<k>> et inversé le signe.
    - choice: $<<s * a * k>><<G>>$
      mistake: |
        Tu as multiplié les deux dérivées, au lieu d'appliquer $u'v + uv'$.
  explanation: |
    Les deux facteurs ont pour dérivées $<<a>><<E>>$ et $<<s * k>><<G>>$. On applique $u'v + uv'$, puis on met $<<E>>$ en facteur : il reste $<<terms([a, F], [s * k, G])>>$.
  check:
    value: \frac{\frac{d}{dx}(<<E>><<F>>)}{<<E>>}
    in: '[-3 ; 3]'

limite:
  draw: { a: -9..12, b: 2..6 }
  where: abs(a) > 1 && abs(a) != b && a != 3 * b
  prompt: |
    Quelle est la limite de $\frac{\sin(<<a>>x)}{<<b>>x}$ quand $x$ tend vers 0 ?
  right: $<<frac(a, b)>>$
  wrong:
    - choice: $1$
      mistake: |
        Tu as appliqué la limite de $\frac{\sin t}{t}$ sans avoir le même $t$ en haut et en bas.
    - choice: $0$
      mistake: |
        Tu n'as regardé que le numérateur. Le dénominateur tend aussi vers 0.
    - choice: $\frac{1}{<<b>>}$
      mistake: |
        Tu as fait tendre $\frac{\sin(<<a>>x)}{x}$ vers 1, alors que ce quotient tend vers <<a>>.
    - choice: $<<frac(b, a)>>$
      mistake: |
        En faisant apparaître $<<a>>x$ au dénominateur, tu as inversé le coefficient.
    - choice: $<<a>>$
      mistake: |
        Tu as oublié le facteur <<b>> du dénominateur.
  explanation: |
    On écrit le quotient $<<frac(a, b)>> \times \frac{\sin(<<a>>x)}{<<a>>x}$. Comme $t = <<a>>x$ tend vers 0, $\frac{\sin t}{t}$ tend vers 1. La limite est $<<frac(a, b)>>$.
  check: \lim_{x \to 0} \frac{\sin(<<a>>x)}{<<b>>x}

lire-signal:
  cases:
    - { a: 3, b: 2, c: -1 }
    - { a: 1, b: 4, c: 2 }
  drawing: signaux
  right: $(<<a>> ; <<b>> ; <<c>>)$
  wrong:
    - choice: $(<<a>> ; <<2 * b>> ; <<c>>)$
      mistake: |
        Tu as mesuré la période d'un maximum au minimum suivant : ce n'est qu'une demi-période.
    - choice: $(<<2 * a>> ; <<b>> ; <<c>>)$
      mistake: |
        Tu as pris pour $a$ l'écart entre le minimum et le maximum, qui vaut $2a$.
    - choice: $(<<2 * a>> ; <<2 * b>> ; <<c>>)$
      mistake: |
        Tu as tout mesuré d'un maximum au minimum suivant. Cela donne $2a$ en hauteur, et une demi-période en largeur.
  explanation: |
    On lit $c + a = <<c + a>>$ et $c - a = <<c - a>>$, donc $a = <<a>>$ et $c = <<c>>$. Deux maximums consécutifs sont distants de $<<piFrac(2, b)>>$, qui est la période $\frac{2\pi}{b}$ : $b = <<b>>$.
  check:
    test: X_1 + X_3 = <<c + a>> \land X_3 - X_1 = <<c - a>> \land X_1\cos(X_2 \times \frac{\pi}{<<b>>}) + X_3 = <<c - a>>

equation-double:
  draw: { C: [ 0, 1 ], n: 1..3, s: [ 1, -1 ] }
  let:
    T: "C ? 'cos' : 'sin'"
    d: '(C ? [3, 4, 6] : [6, 4, 3])[n - 1]'
    J: 'C ? [[1, 2 * d - 1], [d - 1, d + 1]] : [[1, d - 1], [d + 1, 2 * d - 1]]'
    j: 'J[s > 0 ? 0 : 1]'
    o: 'J[s > 0 ? 1 : 0]'
    R: root(n, s)
  where: '!(C && n == 1 && s < 0)'
  prompt: |
    Quel est l'ensemble des solutions de $2\<<T>>(2x) = <<R>>$ dans $[0 ; \pi]$ ?
  right: $\{<<piFrac(j[0], 2 * d)>> ; <<piFrac(j[1], 2 * d)>>\}$
  wrong:
    - choice: $\{<<piFrac(j[0], 2 * d)>>\}$
      mistake: |
        Tu as oublié une solution. L'angle $2x$ parcourt un tour entier : il peut aussi valoir $<<piFrac(j[1], d)>>$.
    - choice: $\{<<piFrac(j[0], d)>> ; <<piFrac(j[1], d)>>\}$
      mistake: |
        Ce sont les valeurs de $2x$. Il reste à les diviser par 2.
    - choice: $\{<<piFrac(j[0], d)>>\}$
      mistake: |
        Tu n'as gardé qu'une valeur de $2x$, sans la diviser par 2.
    - choice: $\{<<piFrac(o[0], 2 * d)>> ; <<piFrac(o[1], 2 * d)>>\}$
      when: s < 0
      mistake: |
        Tu as perdu le signe moins du second membre.
  explanation: |
    L'angle $t = 2x$ parcourt $[0 ; 2\pi]$. On a $\<<T>> t = <<root(n, s, 2)>>$ pour $t = <<piFrac(j[0], d)>>$ ou $t = <<piFrac(j[1], d)>>$. On divise ces valeurs par 2.
  check:
    solve: 2\<<T>>(2x) = <<R>>
    in: '[0 ; \pi]'

compter-solutions:
  draw: { T: [ cos, sin ], p: [ -2, -1, 0, 1, 2 ], q: [ -6, -4, -2, 0, 2, 4, 6 ] }
  let:
    O: "T == 'cos' ? 'sin' : 'cos'"
    k: 'p % 2 ? 2 : 1'
    b: k * (p + q) / 2
    c: k + k * p * q / 4
    N: '[p, q].map((j) => (abs(j) < 2 ? 2 : abs(j) == 2 ? 1 : 0))'
    n: N[0] + N[1]
    W: "['aucune solution', 'une solution', 'deux solutions']"
    X: "'\\\\' + T + ' x'"
  where: b != 0 && p != q && (p % 2 || p < q) && !(T == 'cos' && p == 1 && q == 2)
  prompt: |
    Combien l'équation $<<terms([k, '\\' + O + '^2 x'], [b, X])>> = <<c>>$ a-t-elle de solutions dans $]-\pi ; \pi]$ ?
  right: $<<n>>$
  wrong:
    - choice: $2$
      when: n != 2
      mistake: |
        Tu as compté les racines du trinôme en $<<X>>$, et non les points du cercle qui leur correspondent.
    - choice: $4$
      when: n != 4
      mistake: |
        Tu as compté deux points par racine. Ce n'est vrai que pour une racine strictement comprise entre $-1$ et 1.
    - choice: $1$
      when: n != 1
      mistake: |
        Tu n'as gardé qu'un point. Une racine strictement comprise entre $-1$ et 1 en donne deux.
    - choice: $3$
      when: n != 3
      mistake: |
        <<n == 4 ? 'Tu as oublié un point : chacune des deux racines en donne deux.' : 'Tu as gardé une racine qui ne correspond à aucun point du cercle.'>>
  explanation: |
    Avec $\<<O>>^2 x = 1 - \<<T>>^2 x$, l'équation devient $<<terms([k, '\\' + T + '^2 x'], [-b, X], c - k)>> = 0$. Donc $<<X>> = <<frac(p, 2)>>$ (<<W[N[0]]>>) ou $<<X>> = <<q / 2>>$ (<<W[N[1]]>>).
  check:
    python: from math import sin, cos, radians; print(sum(abs(<<k>> * <<O>>(radians(d)) ** 2 + (<<b>>) * <<T>>(radians(d)) - (<<c>>)) < 1e-9 for d in range(-179, 181)))

grande-roue:
  draw: { P: [ 12, 24, 30, 36 ], R: [ 16, 24, 30, 40 ], s: [ 1, -1 ], up: [ 1, -1 ] }
  let:
    c: R + 2
    H: c + s * R / 2
    a: 's > 0 ? P / 3 : P / 6'
    D: 'up > 0 ? P - 2 * a : 2 * a'
  prompt: |
    Une grande roue fait un tour en <<P>> minutes. La hauteur d'une nacelle, en mètres au bout de $t$ minutes, est :
    $$h(t) = <<c>> - <<R>>\cos\left(\frac{\pi t}{<<P / 2>>}\right)$$
    Pendant combien de temps, sur un tour, la nacelle est-elle à <<H>> m de haut ou <<up > 0 ? 'plus' : 'moins'>> ?
  right: <<D>> min
  wrong:
    - choice: <<D / 2>> min
      when: s != up
      mistake: |
        Tu as compté seulement la montée, ou bien le reste du tour. Vérifie le sens de l'inégalité, et garde tout l'arc.
    - choice: <<P - D>> min
      when: s == up
      mistake: |
        En divisant par <<-R>>, tu as gardé le sens de l'inégalité : c'est la durée du reste du tour.
    - choice: <<D / 2>> min
      when: s == up
      mistake: |
        Tu n'as compté que la montée, sans la descente.
    - choice: '<<(s == up ? 1 : 3) * P / 4>> min'
      mistake: |
        Tu as pris <<s == up ? 'le quart' : 'les trois quarts'>> du tour, comme si le temps était proportionnel à la hauteur.
    - choice: <<P / 2>> min
      mistake: |
        Tu as compté un demi-tour. Ce serait juste pour la hauteur de l'axe, <<c>> m.
  explanation: |
    Avec $x = \frac{\pi t}{<<P / 2>>}$ dans $[0 ; 2\pi]$, $h(t) \ge <<H>>$ équivaut à $\cos x \le <<frac(-s, 2)>>$, soit $<<piFrac(2 * a, P)>> \le x \le <<piFrac(2 * (P - a), P)>>$. Cela donne $<<a>> \le t \le <<P - a>>$, donc <<P - 2 * a>> minutes.<<up > 0 ? '' : ' Le reste du tour dure ' + D + ' minutes.'>>
  check:
    python: from math import cos, pi; print(round(sum((<<up>>) * (<<c>> - <<R>> * cos(2 * pi * k / (1000 * <<P>>)) - <<H>>) >= 0 for k in range(1000 * <<P>>)) / 1000, 1))

convexite:
  draw: { T: [ cos, sin ], a: -3..3, s: [ 1, -1 ] }
  let:
    b: 4 * a * s
    C: T == 'cos'
    D: "C && s > 0 ? '[-\\\\pi ; \\\\pi]' : '[0 ; 2\\\\pi]'"
    m: 'C ? (s > 0 ? 0 : 6) : s > 0 ? 3 : 9'
    I: "[[m - 2, m + 2], [m - 1, m + 1], [m - 3, m + 3], [m - 2, m], [10 - m, 14 - m], [m - 1, m], [11 - m, 13 - m]].map((v) => v.map((j) => piFrac(j, 6)).join(' ; '))"
    F: terms([a, 'x^2'], [b, '\\' + T + '(x)'])
    G: "a > 0 ? '\\\\le' : '\\\\ge'"
  where: C || s < 0 || a < 0
  prompt: |
    Soit $f(x) = <<F>>$ sur $<<D>>$. Quel est le plus grand intervalle sur lequel $f$ est <<a > 0 ? 'concave' : 'convexe'>> ?
  right: $[<<I[0]>>]$
  wrong:
    - choice: $[<<I[1]>>]$
      mistake: |
        Tu as pris les angles pour lesquels $\<<T>> x = <<root(3, s, 2)>>$, au lieu de $<<frac(s, 2)>>$.
    - choice: $[<<I[2]>>]$
      mistake: |
        Tu as oublié la constante <<2 * a>> dans $f''(x)$, et étudié seulement le signe de $\<<T>> x$.
    - choice: $[<<I[3]>>]$
      mistake: |
        Tu as arrêté l'intervalle à l'extremum de $\<<T>> x$. La dérivée seconde garde son signe au-delà.
    - choice: $[<<I[4]>>]$
      when: '!C'
      mistake: |
        Tu as perdu un signe moins : la dérivée seconde de $\sin$ est $-\sin$.
    - choice: $[<<I[5]>>]$
      mistake: |
        Tu as échangé les valeurs en $\frac{\pi}{6}$ et en $\frac{\pi}{3}$, puis gardé seulement la moitié de l'arc.
    - choice: $[<<I[6]>>]$
      when: '!C'
      mistake: |
        Tu as perdu un signe dans $f''$, puis échangé les sinus de $\frac{\pi}{6}$ et de $\frac{\pi}{3}$.
  explanation: |
    En dérivant deux fois, $f''(x) = <<terms(2 * a, [-b, '\\' + T + ' x'])>>$. On a $f''(x) <<G>> 0$ si et seulement si $\<<T>> x <<s > 0 ? '\\ge' : '\\le'>> <<frac(s, 2)>>$, c'est-à-dire sur $[<<I[0]>>]$.
  check:
    solve: \frac{d}{dx}(\frac{d}{dx}(<<F>>)) \times <<a>> \le 0
    in: <<D>>

equation-differentielle:
  draw: { k: [ -3, -2, 2, 3 ], m: [ 1, 2, 3, 4 ], T: [ cos, sin ] }
  let:
    c: m * (k * k + 1)
    C: T == 'cos'
    a: 'C ? m * k : -m'
    b: 'C ? m : m * k'
  where: '!(C && k == 2 && m == 1)'
  prompt: |
    La fonction $x \mapsto a\cos x + b\sin x$ est solution de l'équation $y' <<signed(k, 'y')>> = <<c>>\<<T>> x$. Que vaut le couple $(a ; b)$ ?
  right: $(<<a>> ; <<b>>)$
  wrong:
    - choice: '$(<<C ? a : -a>> ; <<C ? -b : b>>)$'
      mistake: |
        Tu as mis le signe moins sur la dérivée du sinus, au lieu de celle du cosinus.
    - choice: '$(<<C ? frac(c, k) : 0>> ; <<C ? 0 : frac(c, k)>>)$'
      mistake: |
        Tu as résolu $<<k>>y = <<c>>\<<T>> x$, en oubliant le terme $y'$.
    - choice: '$(<<C ? -m : m * k>> ; <<C ? m * k : m>>)$'
      mistake: |
        En identifiant, tu as échangé le coefficient du cosinus et celui du sinus.
    - choice: '$(<<C ? m : m * k>> ; <<C ? m * k : -m>>)$'
      mistake: |
        Tu as échangé $a$ et $b$ : $a$ est le coefficient du cosinus.
  explanation: |
    Dans $y' <<signed(k, 'y')>>$, le coefficient de $\cos x$ est $<<k>>a + b$, et celui de $\sin x$ est $<<k>>b - a$. Il faut $<<k>>a + b = <<C ? c : 0>>$ et $<<k>>b - a = <<C ? 0 : c>>$, d'où $a = <<a>>$ et $b = <<b>>$.
  check:
    test: -X_1\sin(x) + X_2\cos(x) + <<k>> \times (X_1\cos(x) + X_2\sin(x)) = <<c>>\<<T>>(x)

maximum:
  draw: { k: [ -3, -2, -1, 1, 2, 3 ], s: [ 1, -1 ], c: -5..5 }
  let:
    a: 4 * k
    W: "k > 0 ? 'maximum' : 'minimum'"
    A: 'piFrac(s > 0 ? 1 : 2, 3)'
  prompt: |
    Soit $f(x) = <<a>>\sin^2 x <<signed(a * s)>>\cos x <<signed(c)>>$ sur $\R$. Quel est le <<W>> de $f$ ?
  right: $<<5 * k + c>>$
  wrong:
    - choice: $<<4 * k + c>>$
      mistake: |
        C'est $f(<<s > 0 ? 0 : '\\pi'>>)$. La dérivée s'y annule, mais il faut aussi étudier son second facteur.
    - choice: $<<c - 4 * k>>$
      mistake: |
        C'est le <<k > 0 ? 'minimum' : 'maximum'>> de $f$ : tu as inversé le signe de la dérivée.
    - choice: $<<k + c>>$
      mistake: |
        Tu as résolu $\cos x = <<frac(-s, 2)>>$, au lieu de $\cos x = <<frac(s, 2)>>$.
    - choice: $<<8 * k + c>>$
      mistake: |
        Tu as donné la valeur <<a>> aux deux premiers termes. Ils ne la prennent pas pour le même $x$.
  explanation: |
    $f$ est paire et de période $2\pi$. Sur $[0 ; \pi]$, $f'(x) = <<a>>\sin x \times (2\cos x <<signed(-s)>>)$ est <<k > 0 ? 'positif' : 'négatif'>> avant $<<A>>$, <<-k > 0 ? 'positif' : 'négatif'>> après. Le <<W>> est $f\left(<<A>>\right) = <<3 * k>> <<signed(2 * k)>> <<signed(c)>> = <<5 * k + c>>$.
  check:
    python: from math import sin, cos, radians; print(round((max if <<k>> > 0 else min)(<<a>> * sin(radians(d)) ** 2 + (<<a * s>>) * cos(radians(d)) + (<<c>>) for d in range(360)), 6))

rectangle-demi-cercle:
  cases:
    - { r: 4 }
    - { r: 1.5 }
  let:
    A: r * r
  prompt: |
    Une vitre rectangulaire $MNPQ$ est inscrite dans un demi-cercle de centre $O$ et de rayon <<r>> m. On note $x$ la mesure de $\widehat{QOM}$, avec $0 < x < \frac{\pi}{2}$.
    Quelle est l'aire maximale de la vitre, en m² ?
  drawing: vitres
  right: $<<A>>$
  wrong:
    - choice: $<<A / 2>>$
      mistake: |
        La largeur $PQ$ vaut deux fois $OQ$ : tu n'as compté que la moitié de la vitre.
    - choice: $<<2 * A>>$
      mistake: |
        Tu as remplacé le sinus et le cosinus par 1. Ils ne valent pas 1 en même temps.
    - choice: $<<r>>$
      mistake: |
        Tu n'as compté le rayon qu'une fois. Il multiplie les deux dimensions.
  explanation: |
    L'aire est $A(x) = <<2 * r>>\cos x \times <<r>>\sin x$. Sa dérivée $<<2 * A>>(2\cos^2 x - 1)$ est positive avant $\frac{\pi}{4}$, négative après. Le maximum est $<<2 * A>> \times \frac{\sqrt{2}}{2} \times \frac{\sqrt{2}}{2} = <<A>>$.
  check:
    python: from math import sin, cos, radians; print(round(max(2 * <<r>> * cos(radians(d)) * <<r>> * sin(radians(d)) for d in range(1, 90)), 6))
