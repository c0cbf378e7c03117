derivee-somme:
  draw: { a: -7..7, b: -7..7 }
  let:
    C: "'\\\\cos x'"
    S: "'\\\\sin x'"
  where: abs(a) != abs(b)
  prompt: |
    Soit $f(x) = <<terms([a, C], [b, S])>>$ sur $\R$. Que vaut $f'(x)$ ?
  right: $<<terms([-a, S], [b, C])>>$
  wrong:
    - choice: $<<terms([a, S], [b, C])>>$
      mistake: |
        Tu as dérivé le cosinus en $\sin$, au lieu de $-\sin$.
    - choice: $<<terms([a, S], [-b, C])>>$
      mistake: |
        Le signe moins est sur la mauvaise dérivée : tu as obtenu une primitive de $f$.
    - choice: $<<terms([-a, S], [-b, C])>>$
      mistake: |
        Tu as dérivé le sinus en $-\cos$, au lieu de $\cos$.
  explanation: |
    Comme $\cos' = -\sin$ et $\sin' = \cos$, on obtient $f'(x) = <<terms([-a, S], [b, C])>>$.
  check: \frac{d}{dx}(<<a>> \times \cos(x) + <<b>> \times \sin(x))

valeur:
  draw: { T: [ cos, sin ], k: [ 2, 4 ], p: [ -5, -2, -1, 1, 2, 5 ], d: [ 3, 6, 12 ] }
  let:
    t: k * p * PI / d
    V: '[cos(t), sin(t)].map((y) => [y, -y].map((z) => root(round(4 * z * z, 0), sign(z), 2)))'
    i: "T == 'cos' ? 0 : 1"
    A: piFrac(k * p, d)
    O: "i ? 'cosinus' : 'sinus'"
    y: 'i ? sin(t) : cos(t)'
  where: gcd(abs(p), d) == 1 && abs(k * p) < 1.5 * d
  prompt: |
    Soit $f(x) = \<<T>>(<<k>>x)$ sur $\R$. Que vaut $f\left(<<piFrac(p, d)>>\right)$ ?
  right: $<<V[i][0]>>$
  wrong:
    - choice: $<<V[i][1]>>$
      mistake: |
        Tu as inversé le signe : le point associé à $<<A>>$ a une <<i ? 'ordonnée' : 'abscisse'>> <<y > 0 ? 'positive' : 'négative'>>.
    - choice: $<<V[1 - i][0]>>$
      mistake: |
        C'est le <<O>> de $<<A>>$. Lis l'autre coordonnée du point du cercle.
    - choice: $<<V[1 - i][1]>>$
      mistake: |
        Tu as lu, au signe près, le <<O>> de $<<A>>$. Place cet angle sur le cercle, puis lis son <<i ? 'ordonnée' : 'abscisse'>>.
  explanation: |
    On multiplie d'abord l'angle par <<k>>, ce qui donne $<<A>>$. Sur le cercle, on lit $\<<T>>\left(<<A>>\right) = <<V[i][0]>>$.
  check: \<<T>>(<<k>> \times (<<piFrac(p, d)>>))

plus-petite-periode:
  draw: { T: [ cos, sin ], a: 2..7, k: [ 2, 3, 5, 6, 8, 10, 12 ] }
  where: a != k
  prompt: |
    Quelle est la plus petite période strictement positive de la fonction $x \mapsto <<a>>\<<T>>(<<k>>x)$ ?
  right: $<<piFrac(2, k)>>$
  wrong:
    - choice: $<<2 * k>>\pi$
      mistake: |
        Tu as multiplié la période par <<k>>. Ce facteur accélère les oscillations : il la divise.
    - choice: $<<piFrac(2, a)>>$
      mistake: |
        Tu as divisé par <<a>>, qui règle la hauteur des oscillations et non leur période.
    - choice: $<<piFrac(1, k)>>$
      mistake: |
        Tu as divisé $\pi$ par <<k>>. Un tour complet mesure $2\pi$.
    - choice: $2\pi$
      mistake: |
        Tu as gardé la période de $\<<T>>$. Le facteur <<k>> en donne une plus petite.
  explanation: |
    L'angle $<<k>>x$ augmente de $2\pi$ quand $x$ augmente de $<<piFrac(2, k)>>$.
  check:
    test: \<<T>>(<<k>>(x + X)) = \<<T>>(<<k>>x) \land <<k>>X < 3\pi
    in: '[0,01 ; 0,1]'

reconnaitre:
  cases:
    - { a: 2, k: 1 }
    - { a: 1, k: 2 }
  let:
    F: "a > 1 ? ['2\\\\cos x', '\\\\cos(2x)', '2\\\\sin x', '\\\\sin(2x)'] : ['\\\\cos(2x)', '2\\\\cos x', '\\\\sin(2x)', '2\\\\sin x']"
  drawing: cosinusoides
  right: $<<F[0]>>$
  wrong:
    - choice: $<<F[1]>>$
      mistake: |
        Tu as mal placé le 2 : devant le cosinus, il double la hauteur ; devant $x$, il divise la période par 2.
    - choice: $<<F[2]>>$
      mistake: |
        Tu as confondu sinus et cosinus : cette fonction s'annule en 0.
    - choice: $<<F[3]>>$
      mistake: |
        Tu as pris un sinus, nul en 0, et confondu la hauteur avec la période.
  explanation: |
    La courbe a un sommet en 0, oscille entre <<-a>> et <<a>> et se répète tous les $<<piFrac(2, k)>>$. C'est celle de $x \mapsto <<F[0]>>$.
  check:
    test: X(0) = <<a>> \land X(\frac{\pi}{<<k>>}) = -<<a>>

derivee-composee:
  draw: { T: [ cos, sin ], a: -6..7, b: -5..5 }
  let:
    U: poly(a, b)
    s: "T == 'cos' ? -1 : 1"
    O: "s > 0 ? '\\\\cos' : '\\\\sin'"
    G: O + '(' + U + ')'
  where: abs(a) > 1
  prompt: |
    Soit $f(x) = \<<T>>(<<U>>)$ sur $\R$. Que vaut $f'(x)$ ?
  right: $<<term(s * a, G)>>$
  wrong:
    - choice: $<<term(s, G)>>$
      mistake: |
        Tu as oublié de multiplier par la dérivée de $<<U>>$.
    - choice: $<<term(-s * a, G)>>$
      mistake: |
        Tu as changé un signe : $\<<T>>' = <<term(s, O)>>$, et la dérivée intérieure vaut <<a>>.
    - choice: $<<term(frac(s, a), G)>>$
      mistake: |
        Tu as divisé par <<a>>. Pour dériver, on multiplie.
    - choice: $<<term(frac(-s, a), G)>>$
      mistake: |
        Tu as calculé une primitive de $f$, pas sa dérivée.
  explanation: |
    On applique $(\<<T>> u)' = <<s < 0 ? '-' : ''>>u'<<O>> u$, avec $u(x) = <<U>>$ et $u'(x) = <<a>>$.
  check: \frac{d}{dx}(\<<T>>(<<U>>))

impaire:
  cases:
    - s: -1
      K: x^2\sin x
      O: x^2\cos x
      M: x^2 + \sin x
      N: x^3 + \cos x
      why: le carré ne change pas et le sinus change de signe
    - s: 1
      K: x\sin x
      O: x\cos x
      M: x + \cos x
      N: x^2 + \sin x
      why: les deux facteurs changent de signe
    - s: -1
      K: x + \sin x
      O: x\sin x
      M: x + \cos x
      N: 2 + \sin x
      why: les deux termes changent de signe
    - s: 1
      K: x^2 + \cos x
      O: x^3 + \sin x
      M: x^2 + \sin x
      N: x^3 + \cos x
      why: aucun des deux termes ne change
    - s: -1
      K: \sin(x)\cos(x)
      O: \sin(x^2)
      M: \sin x + \cos x
      N: \sin x - \cos x
      why: seul le sinus change de signe
    - s: 1
      K: \sin(x^2)
      O: \sin(2x)
      M: \sin(x + 2)
      N: \cos(x + 2)
      why: le carré ne change pas
    - s: -1
      K: x^3\cos x
      O: x^3\sin x
      M: x^3 - \cos x
      N: x^2 - \sin x
      why: le cube change de signe, mais pas le cosinus
    - s: 1
      K: 3 - \cos x
      O: x - \sin x
      M: 3 - \sin x
      N: x - \cos x
      why: ni la constante ni le cosinus ne changent
    - s: 1
      K: x^3\sin(2x)
      O: x^2\sin x
      M: x + \cos(2x)
      N: 1 + \sin(2x)
      why: le cube et le sinus changent tous deux de signe
  prompt: |
    Laquelle de ces expressions définit une fonction <<s > 0 ? 'paire' : 'impaire'>> sur $\R$ ?
  right: $<<K>>$
  wrong:
    - choice: $<<O>>$
      mistake: |
        Tu as choisi une fonction <<s > 0 ? 'impaire : elle change de signe' : 'paire : elle ne change pas'>> quand on remplace $x$ par $-x$.
    - choice: $<<M>>$
      mistake: |
        Tu n'as regardé qu'une partie de l'expression. Cette fonction n'est ni paire ni impaire.
    - choice: $<<N>>$
      mistake: |
        Tu as conclu sans calculer $f(-x)$ en entier : les images de 1 et de $-1$ ne sont ni égales ni opposées.
  explanation: |
    Quand on remplace $x$ par $-x$ dans $<<K>>$, <<why>>. Donc $f(-x) = <<s > 0 ? '' : '-'>>f(x)$ pour tout réel $x$.
  check:
    test: X(-x) = <<s>> \times X(x)

equation-sinus:
  - draw: { d: [ 3, 4, 6 ], s: [ 1, -1 ] }
    let:
      R: 'root({ 3: 3, 4: 2, 6: 1 }[d], s)'
      S: "[[1, d - 1], [1, -1], [1, 1 - d], [-1, 1 - d]].map((v) => sorted(v.map((j) => s * j)).map((j) => piFrac(j, d)).join(' ; '))"
    where: d != 4 || s < 0
    prompt: |
      Quel est l'ensemble des solutions de $2\sin x = <<R>>$ dans $[-\pi ; \pi]$ ?
    right: $\{<<S[0]>>\}$
    wrong:
      - choice: $\{<<S[1]>>\}$
        mistake: |
          Tu as pris deux angles opposés. Ils ont le même cosinus, mais des sinus opposés.
      - choice: $\{<<piFrac(s, d)>>\}$
        mistake: |
          Tu as oublié le second point où la droite horizontale coupe le cercle.
      - choice: $\{<<S[2]>>\}$
        mistake: |
          Tu as pris deux points diamétralement opposés : leurs sinus sont opposés.
      - choice: $\{<<S[3]>>\}$
        mistake: |
          Tu as tracé la droite horizontale du mauvais côté : le sinus cherché est <<s > 0 ? 'positif' : 'négatif'>>.
    explanation: |
      L'équation s'écrit $\sin x = <<s < 0 ? '-' : ''>>\frac{<<String(R).replace('-', '')>>}{2}$. Deux points du cercle ont cette ordonnée : ceux associés à $<<piFrac(s, d)>>$ et à $<<piFrac(s * (d - 1), d)>>$.
    check:
      solve: 2\sin(x) = <<R>>
      in: '[-\pi ; \pi]'
  - draw: { d: [ 3, 4, 6 ], s: [ 1, -1 ] }
    let:
      R: 'root({ 3: 1, 4: 2, 6: 3 }[d], s)'
      p: 's > 0 ? 1 : d - 1'
      S: "[[p, -p], [p, d - p], [p, p - d], [d - p, p - d]].map((v) => sorted(v).map((j) => piFrac(j, d)).join(' ; '))"
    prompt: |
      Quel est l'ensemble des solutions de $2\cos x = <<R>>$ dans $[-\pi ; \pi]$ ?
    right: $\{<<S[0]>>\}$
    wrong:
      - choice: $\{<<S[1]>>\}$
        mistake: |
          Tu as pris $a$ et $\pi - a$. Ces angles ont le même sinus, mais des cosinus opposés.
      - choice: $\{<<piFrac(p, d)>>\}$
        mistake: |
          Tu as oublié le second point où la droite verticale coupe le cercle.
      - choice: $\{<<S[2]>>\}$
        mistake: |
          Tu as pris deux points diamétralement opposés : leurs cosinus sont opposés.
      - choice: $\{<<S[3]>>\}$
        mistake: |
          Tu as tracé la droite verticale du mauvais côté : le cosinus cherché est <<s > 0 ? 'positif' : 'négatif'>>.
    explanation: |
      L'équation s'écrit $\cos x = <<s < 0 ? '-' : ''>>\frac{<<String(R).replace('-', '')>>}{2}$. Deux points du cercle ont cette abscisse : ceux associés à $<<piFrac(p, d)>>$ et à son opposé.
    check:
      solve: 2\cos(x) = <<R>>
      in: '[-\pi ; \pi]'

primitive:
  draw: { T: [ cos, sin ], k: 2..5, q: -5..5 }
  let:
    c: k * q
    s: "T == 'cos' ? 1 : -1"
    G: "(s > 0 ? '\\\\sin(' : '\\\\cos(') + k + 'x)'"
  where: abs(q) > 1 && c != 6
  prompt: |
    Quelle expression définit une primitive sur $\R$ de $f(x) = <<c>>\<<T>>(<<k>>x)$ ?
  right: $<<s * q>><<G>>$
  wrong:
    - choice: $<<-s * q>><<G>>$
      mistake: |
        Tu as inversé le signe : la dérivée de cette fonction est $<<-c>>\<<T>>(<<k>>x)$.
    - choice: $<<-s * c * k>><<G>>$
      mistake: |
        Tu as calculé la dérivée de $f$.
    - choice: $<<s * c>><<G>>$
      mistake: |
        Tu as oublié de diviser par <<k>>, le facteur qui apparaît en dérivant.
    - choice: $<<-s * c>><<G>>$
      mistake: |
        Tu as pris le signe de la dérivée, et oublié de diviser par <<k>>.
  explanation: |
    La dérivée de $<<G>>$ est $<<s * k>>\<<T>>(<<k>>x)$. En multipliant par <<s * q>>, on retrouve $<<c>>\<<T>>(<<k>>x)$.
  check:
    test: X'(x) = <<c>>\<<T>>(<<k>>x)

inequation-cosinus:
  draw: { d: [ 3, 4, 6 ], s: [ 1, -1 ], g: [ 0, 1 ] }
  let:
    R: 'root({ 3: 1, 4: 2, 6: 3 }[d], s, 2)'
    p: 's > 0 ? 1 : d - 1'
    G: "g ? '\\\\ge' : '\\\\le'"
    D: "g ? '[-\\\\pi ; \\\\pi]' : '[0 ; 2\\\\pi]'"
    e: 9 - d
    I: "[[p, d], [d - p, d], [s > 0 ? 1 : e - 1, e]].map(([j, n]) => (g ? piFrac(-j, n) + ' ; ' + piFrac(j, n) : piFrac(j, n) + ' ; ' + piFrac(2 * n - j, n)))"
    A: piFrac(p, d)
  where: '!(d == 3 && s < 0 && g)'
  prompt: |
    Quel est l'ensemble des solutions de $\cos x <<G>> <<R>>$ dans $<<D>>$ ?
  right: $[<<I[0]>>]$
  wrong:
    - choice: "$[<<g ? A + ' ; \\\\pi' : '0 ; ' + A>>]$"
      mistake: |
        Tu as écrit $x <<G>> <<A>>$, comme si le cosinus était croissant.
    - choice: $[<<I[1]>>]$
      mistake: |
        Tu as changé le signe du second membre : la droite verticale doit être à <<s > 0 ? 'droite' : 'gauche'>> de l'origine.
    - choice: $[<<I[2]>>]$
      when: d != 4
      mistake: |
        Tu as échangé les cosinus de $\frac{\pi}{3}$ et de $\frac{\pi}{6}$.
    - choice: "$[<<g ? '0 ; ' + A : A + ' ; \\\\pi'>>]$"
      mistake: |
        Tu n'as gardé que la moitié de l'arc située au-dessus de l'axe des abscisses.
    - choice: "$[<<g ? '0 ; ' + piFrac(d - p, d) : piFrac(d - p, d) + ' ; \\\\pi'>>]$"
      mistake: |
        Tu as changé le signe du second membre, et oublié la partie de l'arc sous l'axe des abscisses.
    - choice: "$[<<g ? piFrac(d - p, d) + ' ; \\\\pi' : '0 ; ' + piFrac(d - p, d)>>]$"
      mistake: |
        Tu as changé le signe du second membre, puis raisonné comme si le cosinus était croissant.
  explanation: |
    L'égalité a lieu en $<<A>>$ et en $<<piFrac(g ? -p : 2 * d - p, d)>>$. On garde l'arc situé à <<g ? 'droite' : 'gauche'>> de ces deux points, celui qui contient le point associé à $<<g ? 0 : '\\pi'>>$.
  check:
    solve: \cos(x) <<G>> <<R>>
    in: <<D>>

position-maximum:
  draw: { C: [ 0, 1 ], n: 1..3, s: [ 1, -1 ] }
  let:
    T: "C ? 'cos' : 'sin'"
    d: '(C ? [6, 4, 3] : [3, 4, 6])[n - 1]'
    p: 's > 0 ? 1 : d - 1'
    m: 'C ? 1 : -s'
    R: root(n)
    F: "'2\\\\' + T + '(x) ' + (m > 0 ? '+ ' : '- ') + 'x' + (n > 1 ? R : '')"
    A: "C && s < 0 ? '\\\\frac{\\\\pi}{2}' : '0'"
    B: "C && s > 0 ? '\\\\frac{\\\\pi}{2}' : '\\\\pi'"
    W: "C && s < 0 ? 'minimum' : 'maximum'"
    Q: "C ? '\\\\sin x = ' + root(n, 1, 2) : '\\\\cos x = ' + root(n, s, 2)"
  where: '!(C && n == 1 && s > 0)'
  prompt: |
    Soit $f(x) = <<F>>$ sur $\left[<<A>> ; <<B>>\right]$. En quelle valeur de $x$ la fonction $f$ atteint-elle son <<W>> ?
  right: $<<piFrac(p, d)>>$
  wrong:
    - choice: '$<<piFrac(s > 0 ? 1 : 8 - d, 9 - d)>>$'
      when: d != 4
      mistake: |
        Tu as échangé les valeurs du sinus et du cosinus. Ici, on résout $<<Q>>$.
    - choice: $<<piFrac(d - p, d)>>$
      mistake: |
        <<C ? "Tu as pris l'autre angle de même sinus, qui n'est pas dans l'intervalle." : 'Tu as perdu un signe en isolant le cosinus dans la dérivée.'>>
    - choice: "$<<C ? (s > 0 ? 0 : '\\\\pi') : '\\\\frac{\\\\pi}{2}'>>$"
      mistake: |
        Tu as cherché le <<W>> de $\<<T>> x$ seul. Il faut aussi tenir compte du terme en $x$.
    - choice: "$<<C ? '\\\\frac{\\\\pi}{2}' : s > 0 ? 0 : '\\\\pi'>>$"
      mistake: |
        Tu as pris une borne, comme si $f$ était monotone. Sa dérivée change de signe.
  explanation: |
    $f'(x) = <<C ? '-2\\sin x' : '2\\cos x'>> <<m > 0 ? '+' : '-'>> <<R>>$ s'annule quand $<<Q>>$, donc en $<<piFrac(p, d)>>$. La dérivée est <<W == 'maximum' ? 'positive avant, négative' : 'négative avant, positive'>> après : c'est là que $f$ atteint son <<W>>.
  check:
    solve: \frac{d}{dx}(<<F>>) = 0
    in: '[<<A>> ; <<B>>]'
