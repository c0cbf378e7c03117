produit-simple:
  draw: { u1: -5..5, u2: -5..5, u3: -5..5, v1: -5..6, v2: -5..6, v3: -5..6 }
  let:
    p: u1 * v1 + u2 * v2 + u3 * v3
  prompt: |
    Dans une base orthonormée, que vaut le produit scalaire de $\vec{u}\coord{<<u1>>}{<<u2>>}{<<u3>>}$ et $\vec{v}\coord{<<v1>>}{<<v2>>}{<<v3>>}$ ?
  right: $<<p>>$
  wrong:
    - choice: $<<p - u3 * v3>>$
      mistake: |
        Tu as oublié le produit des cotes.
    - choice: $<<abs(u1 * v1) + abs(u2 * v2) + abs(u3 * v3)>>$
      mistake: |
        Tu as compté tous les produits comme positifs.
    - choice: $<<u1 + v1 + u2 + v2 + u3 + v3>>$
      mistake: |
        Tu as additionné les six coordonnées, sans les multiplier.
    - choice: $<<2 * u1 * v1 - p>>$
      mistake: |
        Tu as soustrait les produits, comme dans un déterminant.
  explanation: |
    On additionne les produits ligne par ligne : $<<u1 * v1>> <<signed(u2 * v2)>> <<signed(u3 * v3)>> = <<p>>$.
  check:
    value: (<<u1>> ; <<u2>> ; <<u3>>) \cdot (<<v1>> ; <<v2>> ; <<v3>>)
longueur:
  draw: { a1: -4..4, a2: -4..4, a3: -4..4, u1: -6..6, u2: -6..6, u3: -6..6 }
  let:
    b1: a1 + u1
    b2: a2 + u2
    b3: a3 + u3
    c: u1 ** 2 + u2 ** 2 + u3 ** 2
  where: whole(sqrt(c), 0) || c == 14
  prompt: |
    Dans un repère orthonormé, quelle est la distance entre $A(<<a1>> ; <<a2>> ; <<a3>>)$ et $B(<<b1>> ; <<b2>> ; <<b3>>)$ ?
  right: $<<root(c)>>$
  wrong:
    - choice: $<<root(c - u3 ** 2)>>$
      mistake: |
        Tu as oublié l'écart entre les cotes.
    - choice: $<<c>>$
      mistake: |
        C'est $AB^2$ : il manque la racine carrée.
    - choice: $<<abs(u1) + abs(u2) + abs(u3)>>$
      mistake: |
        Tu as ajouté les trois écarts, comme si l'on suivait les axes.
    - choice: $<<root((a1 + b1) ** 2 + (a2 + b2) ** 2 + (a3 + b3) ** 2)>>$
      mistake: |
        Tu as additionné les coordonnées des deux points, au lieu de les soustraire.
    - choice: $<<root(abs(u1) + abs(u2) + abs(u3))>>$
      mistake: |
        Tu as oublié les carrés sous la racine.
  explanation: |
    Le vecteur $\vec{AB}$ a pour coordonnées $(<<u1>> ; <<u2>> ; <<u3>>)$, donc $AB = \sqrt{<<u1 ** 2>> <<signed(u2 ** 2)>> <<signed(u3 ** 2)>>} = <<root(c)>>$.
  check:
    value: AB
    let:
      - A = (<<a1>> ; <<a2>> ; <<a3>>)
      - B = (<<b1>> ; <<b2>> ; <<b3>>)
parametre:
  draw: { a: -5..5, c: -4..-1, v1: 1..6, v2: 2..4, v3: 1..6 }
  let:
    s: a * v1 + c * v3
    m: -s / v2
  where: m != 0 && whole(m, 0)
  prompt: |
    Dans une base orthonormée, pour quel réel $m$ les vecteurs $\vec{u}\coord{<<a>>}{m}{<<c>>}$ et $\vec{v}\coord{<<v1>>}{<<v2>>}{<<v3>>}$ sont-ils orthogonaux ?
  right: $<<m>>$
  wrong:
    - choice: $<<-m>>$
      mistake: |
        Tu as gardé le signe en changeant de membre. On obtient $<<v2>>m = <<-s>>$.
    - choice: $<<frac(c * v3 - a * v1, v2)>>$
      mistake: |
        Tu as pris $<<-c * v3>>$ pour le produit des cotes, au lieu de $<<c * v3>>$.
    - choice: $<<frac(1 - s, v2)>>$
      mistake: |
        Tu as cherché un produit scalaire égal à $1$. Il doit être nul.
    - choice: $<<-s>>$
      mistake: |
        C'est la valeur de $<<v2>>m$ : il reste à diviser par $<<v2>>$.
  explanation: |
    Le produit scalaire vaut $<<terms(a * v1, [v2, 'm'], c * v3)>>$. Il est nul pour $m = <<m>>$.
  check:
    solve: <<a>> \times <<v1>> + <<v2>>m + <<c>> \times <<v3>> = 0
position:
  cases:
    - { d: AB, e: BG, ortho: 1, secantes: 1, angle: '$(AB)$ est orthogonale à la face $BCGF$, donc à $(BG)$.', rencontre: Les deux droites passent par $B$. }
    - { d: AC, e: FG, ortho: 0, secantes: 0, angle: '$(FG)$ est parallèle à $(AD)$, qui fait un angle de $45°$ avec $(AC)$.', rencontre: 'Les droites sont dans deux faces opposées : elles ne se coupent pas.' }
    - { d: AF, e: AH, ortho: 0, secantes: 1, angle: 'Le triangle $AFH$ est équilatéral : son angle en $A$ mesure $60°$.', rencontre: Les deux droites passent par $A$. }
    - { d: AC, e: FH, ortho: 1, secantes: 0, angle: '$(FH)$ est parallèle à $(BD)$, qui est perpendiculaire à $(AC)$.', rencontre: 'Les droites sont dans deux faces opposées : elles ne se coupent pas.' }
  let:
    noms: "[ ['Ni orthogonales ni sécantes', 'Sécantes, non orthogonales'], ['Orthogonales, non sécantes', 'Orthogonales et sécantes'], ]"
  prompt: |
    Dans le cube $ABCDEFGH$, que peut-on dire des droites $(<<d>>)$ et $(<<e>>)$ ?
  figure: cube
  right: <<noms[ortho][secantes]>>
  wrong:
    - choice: <<noms[1 - ortho][secantes]>>
      mistake: |
        Tu as jugé l'angle sur le dessin, qui le déforme. <<angle>>
    - choice: <<noms[ortho][1 - secantes]>>
      mistake: |
        Tu as <<secantes ? 'manqué le' : 'supposé un'>> point commun. <<rencontre>>
    - choice: <<noms[1 - ortho][1 - secantes]>>
      mistake: |
        Tu as suivi le dessin pour l'angle comme pour le point commun. <<rencontre>>
  explanation: |
    <<angle>> <<rencontre>>
produit-cube:
  cases:
    - { a: 3, u: AB, v: AG, k: 1, nu: 1, nv: 3, detail: 'Le point $G$ se projette en $B$ sur $(AB)$ : le produit vaut $AB^2$', faux: 0, erreur: Tu as cru ces vecteurs orthogonaux. L'angle droit du triangle $ABG$ est en $B$. }
    - { a: 4, u: AF, v: HA, k: -1, nu: 2, nv: 2, detail: 'On développe $(\vec{AB} + \vec{AE}) \cdot (-\vec{AD} - \vec{AE})$ : il reste $-AE^2$', faux: 16, erreur: 'Tu as pris $\vec{AH}$ au lieu de $\vec{HA}$, ce qui change le signe.' }
  prompt: |
    Le cube $ABCDEFGH$ a pour arête $<<a>>$. Que vaut $\vec{<<u>>} \cdot \vec{<<v>>}$ ?
  figure: cube
  right: $<<k * a * a>>$
  wrong:
    - choice: $<<root(nu * nv, a * a)>>$
      mistake: |
        C'est $<<u>> \times <<v>>$ : tu as oublié le cosinus.
    - choice: $<<faux>>$
      mistake: |
        <<erreur>>
    - choice: $<<nv * a * a>>$
      when: nu != nv
      mistake: |
        C'est $<<v>>^2$ : tu as oublié de projeter.
    - choice: $0$
      when: nu == nv
      mistake: |
        Tu as cru orthogonales deux diagonales, parce que leurs faces sont perpendiculaires.
  explanation: |
    <<detail>>, soit $<<k * a * a>>$.
  check:
    value: \vec{<<u>>} \cdot \vec{<<v>>}
    let:
      - A = (0 ; 0 ; 0)
      - B = (<<a>> ; 0 ; 0)
      - F = (<<a>> ; 0 ; <<a>>)
      - G = (<<a>> ; <<a>> ; <<a>>)
      - H = (0 ; <<a>> ; <<a>>)
choisir-normal:
  draw: { a: -5..5, b: -5..5, c: 1..3 }
  where: abs(a) != abs(b) && gcd(abs(b), c) == 1
  prompt: |
    Dans un repère orthonormé, un plan est dirigé par $\vec{u}\coord{1}{<<a>>}{0}$ et $\vec{v}\coord{0}{<<b>>}{<<c>>}$. Quelles coordonnées sont celles d'un vecteur normal ?
  right: $(<<-a * c>> ; <<c>> ; <<-b>>)$
  wrong:
    - choice: $(<<-a>> ; 1 ; <<b>>)$
      mistake: |
        Tu n'as testé que $\vec{u}$. Avec $\vec{v}$, le produit vaut $<<b + b * c>>$.
    - choice: $(0 ; <<c>> ; <<-b>>)$
      mistake: |
        Tu n'as testé que $\vec{v}$. Avec $\vec{u}$, le produit vaut $<<a * c>>$.
    - choice: $(1 ; <<a + b>> ; <<c>>)$
      mistake: |
        C'est $\vec{u} + \vec{v}$, un vecteur du plan.
    - choice: $(1 ; <<a - b>> ; <<-c>>)$
      mistake: |
        C'est $\vec{u} - \vec{v}$ : il dirige une droite du plan.
  explanation: |
    Pour $(<<-a * c>> ; <<c>> ; <<-b>>)$, les deux produits sont nuls : $<<-a * c>> <<signed(a * c)>> = 0$ et $<<b * c>> <<signed(-b * c)>> = 0$.
  check:
    test: X_1 + <<a>> \times X_2 = 0 \land <<b>> \times X_2 + <<c>> \times X_3 = 0
angle-vecteurs:
  draw: { a1: [ -1, 0, 1, 2 ], a2: [ -1, 0, 1, 2 ], a3: [ -1, 0, 1, 2 ], b1: [ -2, -1, 0, 1, 2 ], b2: [ -2, -1, 0, 1, 2 ], b3: [ -2, -1, 0, 1, 2 ] }
  let:
    p: a1 * b1 + a2 * b2 + a3 * b3
    x: a1 ** 2 + a2 ** 2 + a3 ** 2
    y: b1 ** 2 + b2 ** 2 + b3 ** 2
    r: 'x * y > p * p ? round(acos(p / sqrt(x * y)) / DEGREE, 4) : 0'
  where: '[30, 45, 60, 120, 135, 150].includes(r)'
  prompt: |
    Dans un repère orthonormé d'origine $O$, on donne $A(<<a1>> ; <<a2>> ; <<a3>>)$ et $B(<<b1>> ; <<b2>> ; <<b3>>)$. Combien mesure $\widehat{AOB}$ ?
  right: $<<r>>°$
  wrong:
    - choice: $<<180 - r>>°$
      mistake: |
        Tu as changé le signe du produit scalaire. Il est <<p < 0 ? "négatif : l'angle est obtus" : "positif : l'angle est aigu">>.
    - choice: '$<<p > 0 ? 90 - r : 270 - r>>°$'
      when: r % 45 != 0
      mistake: |
        Tu as confondu les valeurs remarquables du sinus et du cosinus.
    - choice: '$<<p > 0 ? 60 : 120>>°$'
      when: r % 45 == 0
      mistake: |
        Tu as confondu les cosinus de $<<r>>°$ et de $<<p > 0 ? 60 : 120>>°$.
    - choice: '$<<p > 0 ? 45 : 135>>°$'
      when: r % 45 != 0
      mistake: |
        Tu as confondu les cosinus de $<<r>>°$ et de $<<p > 0 ? 45 : 135>>°$.
    - choice: $90°$
      mistake: |
        Tu as supposé les vecteurs orthogonaux, mais leur produit scalaire vaut $<<p>>$.
  explanation: |
    Le produit scalaire vaut $<<p>>$, et les normes $<<root(x)>>$ et $<<root(y)>>$. Le cosinus vaut $<<root((4 * p * p) / (x * y), sign(p), 2)>>$, donc l'angle mesure $<<r>>°$.
  check:
    test: \cos(X°) = \frac{\vec{OA} \cdot \vec{OB}}{OA \times OB}
    let:
      - O = (0 ; 0 ; 0)
      - A = (<<a1>> ; <<a2>> ; <<a3>>)
      - B = (<<b1>> ; <<b2>> ; <<b3>>)
norme-somme:
  cases:
    - { op: +, s: 1 }
    - { op: '-', s: -1 }
  draw: { a: 2..6, b: 3..7, p: -12..12 }
  let:
    c: a * a + b * b
    r: c + 2 * s * p
  where: abs(p) < a * b && a < b && (whole(sqrt(r), 0) || whole(sqrt(c + s * p), 0))
  prompt: |
    On sait que $\lVert \vec{u} \rVert = <<a>>$, $\lVert \vec{v} \rVert = <<b>>$ et $\vec{u} \cdot \vec{v} = <<p>>$. Que vaut $\lVert \vec{u} <<op>> \vec{v} \rVert$ ?
  right: $<<root(r)>>$
  wrong:
    - choice: $<<root(c + s * p)>>$
      mistake: |
        Tu n'as compté le produit scalaire qu'une fois dans le développement.
    - choice: $<<b + s * a>>$
      mistake: |
        Tu as <<s > 0 ? 'ajouté' : 'soustrait'>> les normes, comme pour des vecteurs colinéaires de même sens.
    - choice: $<<root(c)>>$
      mistake: |
        Tu as appliqué le théorème de Pythagore, qui demande un produit scalaire nul.
    - choice: $<<r>>$
      mistake: |
        C'est le carré de la norme.
  explanation: |
    Le carré de la norme vaut $<<a * a>> <<op>> 2 \times <<p>> + <<b * b>> = <<r>>$, donc la norme vaut $<<root(r)>>$.
  check:
    value: \sqrt{<<a>>^2 <<op>> 2 \times <<p>> + <<b>>^2}
bonne-hauteur:
  cases:
    - { aire: 45, s: 10, a: 6, h: 8 }
    - { aire: 60, s: 13, a: 5, h: 12 }
  prompt: |
    Dans un tétraèdre $SABC$, la base $ABC$ a pour aire <<aire>> cm². Le point $H$ est le projeté orthogonal de $S$ sur $(ABC)$, avec $SA = <<s>>$ cm et $AH = <<a>>$ cm. Quel est le volume ?
  figure: hauteur
  right: $<<(aire * h) / 3>>$ cm³
  wrong:
    - choice: $<<aire * h>>$ cm³
      mistake: |
        Tu as oublié le facteur $\frac{1}{3}$.
    - choice: $<<frac(aire * s, 3)>>$ cm³
      mistake: |
        Tu as pris pour hauteur l'arête $[SA]$, qui est oblique.
    - choice: $<<frac(aire * a, 3)>>$ cm³
      mistake: |
        Tu as pris pour hauteur $[AH]$, qui est dans la base.
    - choice: $<<(aire * h) / 2>>$ cm³
      mistake: |
        Tu as divisé par 2, comme pour l'aire d'un triangle.
  explanation: |
    Le triangle $SHA$ est rectangle en $H$, donc $SH = \sqrt{<<s * s>> - <<a * a>>} = <<h>>$ cm. Le volume vaut $\frac{<<aire>> \times <<h>>}{3} = <<(aire * h) / 3>>$ cm³.
  check:
    value: \frac{<<aire>> \times \sqrt{<<s>>^2 - <<a>>^2}}{3}
distance-plan:
  cases:
    - { n1: 1, n2: 2, n3: -2 }
    - { n1: 2, n2: -2, n3: 1 }
    - { n1: 2, n2: 3, n3: 6 }
  draw: { a1: -2..3, a2: -2..3, a3: -2..3, u1: -4..5, u2: -4..5, u3: -4..5 }
  let:
    m1: a1 + u1
    m2: a2 + u2
    m3: a3 + u3
    p: u1 * n1 + u2 * n2 + u3 * n3
    n: sqrt(n1 ** 2 + n2 ** 2 + n3 ** 2)
  where: abs(p) > n && p % n == 0
  prompt: |
    Dans un repère orthonormé, un plan passe par $A(<<a1>> ; <<a2>> ; <<a3>>)$ et a pour vecteur normal $\vec{n}\coord{<<n1>>}{<<n2>>}{<<n3>>}$. Quelle est la distance de $M(<<m1>> ; <<m2>> ; <<m3>>)$ à ce plan ?
  right: $<<abs(p) / n>>$
  wrong:
    - choice: $<<abs(p)>>$
      mistake: |
        Tu as oublié de diviser par la norme de $\vec{n}$.
    - choice: $<<root(u1 ** 2 + u2 ** 2 + u3 ** 2)>>$
      mistake: |
        C'est $AM$, mais $A$ n'est pas le projeté de $M$.
    - choice: $<<frac(abs(p), n * n)>>$
      mistake: |
        Tu as divisé par le carré de la norme.
    - choice: $<<frac(abs(m1 * n1 + m2 * n2 + m3 * n3), n)>>$
      mistake: |
        Tu as utilisé les coordonnées de $M$ à la place de celles de $\vec{AM}$.
  explanation: |
    On a $\vec{AM} \cdot \vec{n} = <<u1 * n1>> <<signed(u2 * n2)>> <<signed(u3 * n3)>> = <<p>>$ et $\lVert \vec{n} \rVert = <<n>>$. La distance vaut $\frac{<<abs(p)>>}{<<n>>} = <<abs(p) / n>>$.
  check:
    value: \frac{|<<n1>> \times (<<m1>> - <<a1>>) + <<n2>> \times (<<m2>> - <<a2>>) + <<n3>> \times (<<m3>> - <<a3>>)|}{\sqrt{<<n1>>^2 + <<n2>>^2 + <<n3>>^2}}
