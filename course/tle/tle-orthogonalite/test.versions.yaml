pave:
  cases:
    - { a: 5, b: 3, c: 2, v: DF, s1: 1, s2: -1, s3: 1 }
    - { a: 4, b: 2, c: 3, v: CE, s1: -1, s2: -1, s3: 1 }
  let:
    u1: a
    u2: b
    u3: c
    p: s1 * u1 ** 2 + s2 * u2 ** 2 + s3 * u3 ** 2
  prompt: |
    Dans le pavé droit $ABCDEFGH$, $AB = <<a>>$, $AD = <<b>>$ et $AE = <<c>>$. Que vaut $\vec{AG} \cdot \vec{<<v>>}$ ?
  drawing: paves
  right: $<<p>>$
  wrong:
    - choice: $<<s1 + s2 + s3>>$
      mistake: |
        Tu as calculé dans le repère $(A ; \vec{AB}, \vec{AD}, \vec{AE})$, qui n'est pas orthonormé.
    - choice: $<<a * a + b * b + c * c>>$
      mistake: |
        Tu as pris toutes les coordonnées de $\vec{<<v>>}$ positives.
    - choice: $0$
      mistake: |
        Tu as supposé les diagonales perpendiculaires.
    - choice: $<<-p>>$
      mistake: |
        Tu as parcouru l'une des diagonales dans le mauvais sens.
  explanation: |
    Dans un repère orthonormé porté par les arêtes, les vecteurs ont pour coordonnées $(<<u1>> ; <<u2>> ; <<u3>>)$ et $(<<s1 * u1>> ; <<s2 * u2>> ; <<s3 * u3>>)$. Le produit vaut $<<s1 * u1 ** 2>> <<signed(s2 * u2 ** 2)>> <<signed(s3 * u3 ** 2)>> = <<p>>$.
  check:
    value: \vec{AG} \cdot \vec{<<v>>}
    let:
      - A = (0 ; 0 ; 0)
      - C = (<<a>> ; <<b>> ; 0)
      - D = (0 ; <<b>> ; 0)
      - E = (0 ; 0 ; <<c>>)
      - F = (<<a>> ; 0 ; <<c>>)
      - G = (<<a>> ; <<b>> ; <<c>>)
haubans:
  draw: { x: 1..3, y: 1..3, h: 4..9, u1: 1..4, u2: -4..4, v1: -4..-1, v2: -4..4 }
  let:
    u3: -h
    v3: -h
    p: u1 * v1 + u2 * v2 + u3 * v3
    a: u1 ** 2 + u2 ** 2 + u3 ** 2
    b: v1 ** 2 + v2 ** 2 + v3 ** 2
    r: round(acos(p / sqrt(a * b)) / DEGREE, 0)
  where: p > 5 && u1 * v2 != u2 * v1
  prompt: |
    Dans un repère orthonormé, deux haubans relient le sommet $S(<<x>> ; <<y>> ; <<h>>)$ d'un mât aux points $A(<<x + u1>> ; <<y + u2>> ; 0)$ et $B(<<x + v1>> ; <<y + v2>> ; 0)$. Combien mesure $\widehat{ASB}$, au degré près ?
  right: $<<r>>°$
  wrong:
    - choice: $<<90 - r>>°$
      mistake: |
        Tu as utilisé le sinus à la place du cosinus.
    - choice: $<<180 - r>>°$
      mistake: |
        Un de tes vecteurs arrive en $S$ au lieu d'en partir.
    - choice: $<<round(acos((p - h * h) / sqrt((a - h * h) * (b - h * h))) / DEGREE, 0)>>°$
      mistake: |
        C'est l'angle vu de dessus : tu as oublié les cotes.
    - choice: $<<round(acos(p / (a * b)) / DEGREE, 0)>>°$
      mistake: |
        Tu as divisé par les carrés des normes.
  explanation: |
    Avec $\vec{SA}(<<u1>> ; <<u2>> ; <<u3>>)$ et $\vec{SB}(<<v1>> ; <<v2>> ; <<v3>>)$, le produit vaut $<<p>>$. Le cosinus vaut $\frac{<<p>>}{\sqrt{<<a>>} \times \sqrt{<<b>>}}$, d'où $<<r>>°$ au degré près.
  check:
    value: \frac{180}{\pi} \arccos(\frac{\vec{SA} \cdot \vec{SB}}{SA \times SB})
    let:
      - S = (<<x>> ; <<y>> ; <<h>>)
      - A = (<<x + u1>> ; <<y + u2>> ; 0)
      - B = (<<x + v1>> ; <<y + v2>> ; 0)
    round: 0
polarisation:
  draw: { b: 4..7, c: 4..7, d: 4..7, e: 4..7, f: 4..7 }
  let:
    x: (b * b + d * d - f * f) / 2
    y: (b * b + c * c - e * e) / 2
  where: whole(x, 0) && whole(y, 0) && x != y
  prompt: |
    Dans un tétraèdre $ABCD$, $AB = <<b>>$, $AC = <<c>>$, $AD = <<d>>$, $BC = <<e>>$ et $BD = <<f>>$. Que vaut $\vec{AB} \cdot \vec{CD}$ ?
  right: $<<x - y>>$
  wrong:
    - choice: $<<y - x>>$
      mistake: |
        Tu as décomposé $\vec{DC}$ au lieu de $\vec{CD}$.
    - choice: $<<x + y>>$
      mistake: |
        Tu as ajouté les deux produits. Or $\vec{CD} = \vec{AD} - \vec{AC}$.
    - choice: $<<2 * (x - y)>>$
      mistake: |
        Tu as oublié la division par $2$ dans la formule de polarisation.
    - choice: $0$
      mistake: |
        Tu as supposé les arêtes opposées orthogonales, comme dans un tétraèdre régulier.
  explanation: |
    Par polarisation, $\vec{AB} \cdot \vec{AD} = \frac{<<b * b>> + <<d * d>> - <<f * f>>}{2} = <<x>>$ et $\vec{AB} \cdot \vec{AC} = \frac{<<b * b>> + <<c * c>> - <<e * e>>}{2} = <<y>>$. Comme $\vec{CD} = \vec{AD} - \vec{AC}$, on obtient $<<x - y>>$.
  check:
    value: \frac{<<b>>^2 + <<d>>^2 - <<f>>^2}{2} - \frac{<<b>>^2 + <<c>>^2 - <<e>>^2}{2}
normal-trois-points:
  draw: { a1: -2..3, a2: -2..3, a3: -2..3, n1: -2..3, n2: -3..3, u1: 1..2, u2: -2..2, v1: -2..2, v2: -2..2 }
  let:
    n3: '1'
    u3: -n1 * u1 - n2 * u2
    v3: -n1 * v1 - n2 * v2
    b1: a1 + u1
    b2: a2 + u2
    b3: a3 + u3
    c1: a1 + v1
    c2: a2 + v2
    c3: a3 + v3
  where: u1 * v2 != u2 * v1 && u3 * v3 != 0 && abs(u3) < 6 && abs(v3) < 6
  prompt: |
    Dans un repère orthonormé, on donne $A(<<a1>> ; <<a2>> ; <<a3>>)$, $B(<<b1>> ; <<b2>> ; <<b3>>)$ et $C(<<c1>> ; <<c2>> ; <<c3>>)$. Quelles coordonnées sont celles d'un vecteur normal au plan $(ABC)$ ?
  right: $(<<n1>> ; <<n2>> ; <<n3>>)$
  wrong:
    - choice: $(<<n1 + u2>> ; <<n2 - u1>> ; 1)$
      mistake: |
        Tu n'as testé que $\vec{AB}$ : ce vecteur n'est pas orthogonal à $\vec{AC}$.
    - choice: $(<<n1 + v2>> ; <<n2 - v1>> ; 1)$
      mistake: |
        Tu n'as testé que $\vec{AC}$ ; il faut deux directions.
    - choice: $(<<u1 + v1>> ; <<u2 + v2>> ; <<u3 + v3>>)$
      mistake: |
        C'est $\vec{AB} + \vec{AC}$, un vecteur du plan.
    - choice: $(<<v1 - u1>> ; <<v2 - u2>> ; <<v3 - u3>>)$
      mistake: |
        C'est $\vec{BC}$, qui dirige une droite du plan.
  explanation: |
    Avec $\vec{AB}(<<u1>> ; <<u2>> ; <<u3>>)$ et $\vec{AC}(<<v1>> ; <<v2>> ; <<v3>>)$, non colinéaires, le vecteur $(<<n1>> ; <<n2>> ; <<n3>>)$ donne $<<u1 * n1>> <<signed(u2 * n2)>> <<signed(u3 * n3)>> = 0$ et $<<v1 * n1>> <<signed(v2 * n2)>> <<signed(v3 * n3)>> = 0$.
  check:
    test: (<<b1>> - <<a1>>) \times X_1 + (<<b2>> - <<a2>>) \times X_2 + (<<b3>> - <<a3>>) \times X_3 = 0 \land (<<c1>> - <<a1>>) \times X_1 + (<<c2>> - <<a2>>) \times X_2 + (<<c3>> - <<a3>>) \times X_3 = 0
droite-orthogonale:
  cases:
    - { plan: ABG, r: DE, cr: (0 ; -1 ; 1), u: AB, cu: (1 ; 0 ; 0), v: BG, cv: (0 ; 1 ; 1), x: DH, y: CE, z: EF }
    - { plan: BCH, r: DG, cr: (1 ; 0 ; 1), u: BC, cu: (0 ; 1 ; 0), v: CH, cv: (-1 ; 0 ; 1), x: AE, y: DF, z: FG }
  prompt: |
    Dans le cube $ABCDEFGH$, quelle droite est orthogonale au plan $(<<plan>>)$ ?
  figure: cube
  right: $(<<r>>)$
  wrong:
    - choice: $(<<x>>)$
      mistake: |
        Tu n'as testé que $(<<u>>)$ : cette arête n'est pas orthogonale à $(<<v>>)$.
    - choice: $(<<y>>)$
      mistake: |
        Tu n'as testé que $(<<v>>)$ : cette diagonale n'est pas orthogonale à $(<<u>>)$.
    - choice: $(<<z>>)$
      mistake: |
        Tu as choisi une parallèle à $(<<u>>)$ : elle est parallèle au plan.
  explanation: |
    Dans le repère $(A ; \vec{AB}, \vec{AD}, \vec{AE})$, l'arête servant d'unité, $\vec{<<r>>}<<cr>>$ est orthogonal à $\vec{<<u>>}<<cu>>$ et à $\vec{<<v>>}<<cv>>$, deux vecteurs non colinéaires du plan.
  unchecked: the choices are lines of the figure
rectangle-mobile:
  draw: { a1: 1..3, a2: -3..3, a3: -3..4, b1: -3..3, b2: -3..3, b3: 1..7 }
  let:
    s: (a3 + b3) / 2
    p: a1 * b1 + a2 * b2 + a3 * b3
    d: s * s - p
  where: whole(s, 0) && s != 0 && a3 < b3 && d > 1 && d < 16 && !whole(sqrt(d), 0)
  prompt: |
    Dans un repère orthonormé, on donne $A(<<a1>> ; <<a2>> ; <<a3>>)$, $B(<<b1>> ; <<b2>> ; <<b3>>)$ et $M(0 ; 0 ; t)$. Pour quelles valeurs de $t$ le triangle $AMB$ est-il rectangle en $M$ ?
  right: $<<s>> - <<root(d)>>$ et $<<s>> + <<root(d)>>$
  wrong:
    - choice: $<<-s>> - <<root(d)>>$ et $<<-s>> + <<root(d)>>$
      mistake: |
        Tu as pris $b$ au lieu de $-b$ dans la formule des racines.
    - choice: $<<a3>>$ et $<<b3>>$
      mistake: |
        Tu n'as annulé que le produit des cotes.
    - choice: $<<2 * s>> - <<root(4 * d)>>$ et $<<2 * s>> + <<root(4 * d)>>$
      mistake: |
        Tu as oublié de diviser par $2a$ dans la formule des racines.
    - choice: $<<-2 * s>> - <<root(4 * d)>>$ et $<<-2 * s>> + <<root(4 * d)>>$
      mistake: |
        Tu as pris $b$ au lieu de $-b$, et oublié de diviser par $2a$.
  explanation: |
    $\vec{MA} \cdot \vec{MB} = <<a1 * b1>> <<signed(a2 * b2)>> + (<<a3>> - t)(<<b3>> - t)$, soit $<<poly(1, -2 * s, p, 't')>>$. Le discriminant vaut $<<4 * d>>$ et les racines sont $<<s>> - <<root(d)>>$ et $<<s>> + <<root(d)>>$.
  check:
    solve: <<a1>> \times <<b1>> + <<a2>> \times <<b2>> + (<<a3>> - t)(<<b3>> - t) = 0
distance-rail:
  cases:
    - { u1: 1, u2: 2, u3: 2 }
    - { u1: 2, u2: -2, u3: 1 }
    - { u1: 2, u2: -1, u3: 2 }
  draw: { a1: 0..3, a2: 0..3, a3: 0..3, v1: -3..6, v2: -3..6, v3: -3..6 }
  let:
    b1: a1 + u1
    b2: a2 + u2
    b3: a3 + u3
    m1: a1 + v1
    m2: a2 + v2
    m3: a3 + v3
    p: u1 * v1 + u2 * v2 + u3 * v3
    c: v1 ** 2 + v2 ** 2 + v3 ** 2
    k: p / 3
    r: c - k * k
  where: p > 0 && whole(k, 0) && r > 1
  prompt: |
    Dans un repère orthonormé, un rail suit la droite $(AB)$, avec $A(<<a1>> ; <<a2>> ; <<a3>>)$ et $B(<<b1>> ; <<b2>> ; <<b3>>)$. Quelle est la distance du capteur $M(<<m1>> ; <<m2>> ; <<m3>>)$ à cette droite ?
  right: $<<root(r)>>$
  wrong:
    - choice: $<<root(c)>>$
      mistake: |
        C'est $AM$, l'hypoténuse. Le point $A$ n'est pas le projeté de $M$.
    - choice: $<<k>>$
      mistake: |
        C'est la distance de $A$ au projeté, mesurée le long du rail.
    - choice: $<<root(c - 2 * p + 9)>>$
      mistake: |
        C'est $BM$, mais $(BM)$ n'est pas orthogonale au rail.
    - choice: $<<root(c + k * k)>>$
      mistake: |
        Tu as ajouté les carrés, alors que l'hypoténuse est $[AM]$.
  explanation: |
    Soit $K$ le projeté de $M$. On a $\vec{AM} \cdot \vec{AB} = <<u1 * v1>> <<signed(u2 * v2)>> <<signed(u3 * v3)>> = <<p>>$ et $AB = 3$, donc $AK = <<k>>$. Par le théorème de Pythagore, $MK^2 = <<c>> - <<k * k>> = <<r>>$, d'où $MK = <<root(r)>>$.
  check:
    value: \sqrt{AM^2 - \frac{(\vec{AM} \cdot \vec{AB})^2}{AB^2}}
    let:
      - A = (<<a1>> ; <<a2>> ; <<a3>>)
      - B = (<<b1>> ; <<b2>> ; <<b3>>)
      - M = (<<m1>> ; <<m2>> ; <<m3>>)
aire-cube:
  cases:
    - { a: 4, sommet: C, base: BC, k: 1 }
    - { a: 6, sommet: J, base: BJ, k: 0.5 }
  let:
    b: a * k
    h: a / 2
  prompt: |
    Le cube $ABCDEFGH$ a pour arête $<<a>>$. Les points $I$ et $J$ sont les milieux de $[EF]$ et de $[BC]$. Quelle est l'aire du triangle $IB<<sommet>>$ ?
  figure: milieux
  right: $<<root(5, b * h, 2)>>$
  wrong:
    - choice: $<<root(5, b * h)>>$
      mistake: |
        Tu as oublié de diviser par $2$ le produit des côtés de l'angle droit.
    - choice: $<<(a * b) / 2>>$
      mistake: |
        Tu as pris $BF$ pour hauteur, alors que la hauteur issue de $I$ est $IB$.
    - choice: $<<root(5 * h * h + b * b, b, 2)>>$
      mistake: |
        Tu as pris l'hypoténuse $[I<<sommet>>]$ pour une hauteur.
  explanation: |
    La droite $(BC)$ est orthogonale au plan $(ABF)$, donc à $(BI)$. Le triangle est rectangle en $B$, avec $<<base>> = <<b>>$ et $BI = <<root(5, h)>>$. Son aire vaut $<<root(5, b * h, 2)>>$.
  check:
    value: \frac{BI \times B<<sommet>>}{2}
    let:
      - B = (<<a>> ; 0 ; 0)
      - I = (<<a>>/2 ; 0 ; <<a>>)
      - J = (<<a>> ; <<a>>/2 ; 0)
      - C = (<<a>> ; <<a>> ; 0)
volume-tetraedre:
  cases:
    - { n1: 1, n2: 2, n3: 2 }
    - { n1: 2, n2: -1, n3: 2 }
    - { n1: 6, n2: 2, n3: 3 }
  draw: { a1: -2..3, a2: -2..3, a3: -2..3, u1: -3..7, u2: -3..7, u3: -3..7, aire: [ 6, 9, 12, 15 ] }
  let:
    m1: a1 + u1
    m2: a2 + u2
    m3: a3 + u3
    p: u1 * n1 + u2 * n2 + u3 * n3
    n: sqrt(n1 ** 2 + n2 ** 2 + n3 ** 2)
    h: p / n
  where: h > 1 && whole(h, 0)
  prompt: |
    Dans un repère orthonormé, le triangle $ABC$ a pour aire $<<aire>>$, avec $A(<<a1>> ; <<a2>> ; <<a3>>)$. Le vecteur $\vec{n}\coord{<<n1>>}{<<n2>>}{<<n3>>}$ est normal à $(ABC)$. Quel est le volume du tétraèdre $SABC$, avec $S(<<m1>> ; <<m2>> ; <<m3>>)$ ?
  right: $<<(aire * h) / 3>>$
  wrong:
    - choice: $<<aire * h>>$
      mistake: |
        <<n == 3 ? 'Il manque une division par 3 : celle du volume, ou celle par la norme du vecteur normal.' : "C'est le volume d'un prisme : il manque le tiers.">>
    - choice: $<<root(u1 ** 2 + u2 ** 2 + u3 ** 2, aire / 3)>>$
      mistake: |
        Tu as pris l'arête $[SA]$ pour hauteur ; $\vec{AS}$ n'est pas colinéaire à $\vec{n}$.
    - choice: $<<frac(aire * h, 3 * n)>>$
      mistake: |
        Pour la hauteur, tu as divisé par le carré de la norme de $\vec{n}$.
    - choice: $<<(aire * h) / 2>>$
      mistake: |
        Tu as divisé par 2 au lieu de 3.
  explanation: |
    On a $\vec{AS} \cdot \vec{n} = <<u1 * n1>> <<signed(u2 * n2)>> <<signed(u3 * n3)>> = <<p>>$ et $\lVert \vec{n} \rVert = <<n>>$, donc la hauteur vaut $<<h>>$. Le volume est $\frac{<<aire>> \times <<h>>}{3} = <<(aire * h) / 3>>$.
  check:
    value: \frac{<<aire>>}{3} \times \frac{|<<n1>> \times (<<m1>> - <<a1>>) + <<n2>> \times (<<m2>> - <<a2>>) + <<n3>> \times (<<m3>> - <<a3>>)|}{\sqrt{<<n1>>^2 + <<n2>>^2 + <<n3>>^2}}
deux-bases:
  draw: { a: 1..8, b: 1..9, c: 1..8 }
  let:
    s: sqrt((a * b) ** 2 + (a * c) ** 2 + (b * c) ** 2)
    p: a * b * c
  where: whole(s, 0)
  prompt: |
    Dans un repère orthonormé d'origine $O$, on donne $A(<<a>> ; 0 ; 0)$, $B(0 ; <<b>> ; 0)$ et $C(0 ; 0 ; <<c>>)$. L'aire de $ABC$ vaut $<<s / 2>>$. Quelle est la distance de $O$ au plan $(ABC)$ ?
  right: $<<frac(p, s)>>$
  wrong:
    - choice: $<<frac(2 * p, s)>>$
      mistake: |
        Tu as pris $<<a * b>>$ pour l'aire de $OAB$, sans diviser par $2$.
    - choice: $<<frac(p, 3 * s)>>$
      mistake: |
        Tu as divisé le volume par l'aire, sans multiplier par $3$.
    - choice: $<<c>>$
      mistake: |
        C'est $OC$, la hauteur relative à $OAB$, pas à $ABC$.
    - choice: $<<frac(3 * p, s)>>$
      mistake: |
        Tu as oublié le tiers dans le premier calcul du volume.
  explanation: |
    Avec la base $OAB$, le volume de $OABC$ vaut $\frac{1}{3} \times <<(a * b) / 2>> \times <<c>> = <<frac(p, 6)>>$. Avec la base $ABC$, $\frac{1}{3} \times <<s / 2>> \times h = <<frac(p, 6)>>$, d'où $h = <<frac(p, s)>>$.
  check:
    value: \frac{1}{\sqrt{\frac{1}{<<a>>^2} + \frac{1}{<<b>>^2} + \frac{1}{<<c>>^2}}}
