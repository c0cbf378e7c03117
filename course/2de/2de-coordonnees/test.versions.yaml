lire-combiner:
  cases:
    - { A: [-4, 1], B: [-2, 3], C: [1, 3], D: [3, 2], m: 3, n: 2 }
    - { A: [-1, 1], B: [-4, 2], C: [2, 1], D: [3, 3], m: 2, n: 4 }
  let:
    a: B[0] - A[0]
    b: B[1] - A[1]
    c: D[0] - C[0]
    d: D[1] - C[1]
  prompt: |
    Quelles sont les coordonnées de $<<m>>\vec{u} - <<n>>\vec{v}$ ?
  drawing: fleches
  right: $(<<m * a - n * c>> ; <<m * b - n * d>>)$
  wrong:
    - choice: $(<<m * a + n * c>> ; <<m * b + n * d>>)$
      mistake: |
        Tu as calculé $<<m>>\vec{u} + <<n>>\vec{v}$, ou lu $\vec{v}$ à l'envers.
    - choice: $(<<m * B[0] - n * D[0]>> ; <<m * B[1] - n * D[1]>>)$
      mistake: |
        Tu as utilisé les coordonnées des pointes des flèches au lieu des déplacements.
    - choice: $(<<m * a - c>> ; <<m * b - d>>)$
      mistake: |
        Tu as oublié de multiplier $\vec{v}$ par <<n>>.
    - choice: $(<<a - n * c>> ; <<b - n * d>>)$
      mistake: |
        Tu as oublié de multiplier $\vec{u}$ par <<m>>.
  explanation: |
    On lit $\vec{u}(<<a>> ; <<b>>)$ et $\vec{v}(<<c>> ; <<d>>)$. On calcule $<<m>> \times <<a>> - <<n>> \times <<c>> = <<m * a - n * c>>$ et $<<m>> \times <<b>> - <<n>> \times <<d>> = <<m * b - n * d>>$.
  check:
    value: <<m>>\vec{AB} - <<n>>\vec{CD}
    let:
      - A = (<<A[0]>> ; <<A[1]>>)
      - B = (<<B[0]>> ; <<B[1]>>)
      - C = (<<C[0]>> ; <<C[1]>>)
      - D = (<<D[0]>> ; <<D[1]>>)
diametre:
  draw: { a: -6..6, b: -6..6, c: -5..5, d: -5..5 }
  where: distinct(a, b, c, d) && (a + c) % 2 == 0 && (b + d) % 2 == 0
  prompt: |
    Dans un repère orthonormé, un cercle a pour centre $K(<<c>> ; <<d>>)$ et passe par $A(<<a>> ; <<b>>)$. Quelles sont les coordonnées du point $B$ tel que $[AB]$ soit un diamètre ?
  right: $(<<2 * c - a>> ; <<2 * d - b>>)$
  wrong:
    - choice: $(<<(a + c) / 2>> ; <<(b + d) / 2>>)$
      mistake: |
        C'est le milieu de $[AK]$. Ici, le milieu est connu et on cherche une extrémité.
    - choice: $(<<2 * c + a>> ; <<2 * d + b>>)$
      mistake: |
        Tu as écrit que les coordonnées de $K$ sont des demi-différences. Ce sont des demi-sommes.
    - choice: $(<<2 * a - c>> ; <<2 * b - d>>)$
      mistake: |
        Tu as pris $A$ pour le milieu de $[KB]$.
    - choice: $(<<c - a>> ; <<d - b>>)$
      mistake: |
        C'est le vecteur $\vec{AK}$. Il reste à le reporter à partir de $K$.
  explanation: |
    $K$ est le milieu de $[AB]$, donc $\frac{<<a>> + x}{2} = <<c>>$ et $\frac{<<b>> + y}{2} = <<d>>$. On obtient $x = <<2 * c - a>>$ et $y = <<2 * d - b>>$.
  check:
    test: (<<a>> + X_1)/2 = <<c>> \land (<<b>> + X_2)/2 = <<d>>
sommet-manquant:
  cases:
    - { a: -2, b: -2, c: 4, d: 1, e: -1, f: 2 }
    - { a: -1, b: 3, c: 2, d: -2, e: 4, f: 2 }
  drawing: sommets
  right: $(<<a + c - e>> ; <<b + d - f>>)$
  wrong:
    - choice: $(<<a + e - c>> ; <<b + f - d>>)$
      mistake: |
        Tu as construit le parallélogramme $EFGH$. Dans $EGFH$, $[EF]$ est une diagonale.
    - choice: $(<<c + e - a>> ; <<d + f - b>>)$
      mistake: |
        Tu as écrit $\vec{EG} = \vec{FH}$, ce qui donne le parallélogramme $EGHF$.
    - choice: $(<<c - e>> ; <<d - f>>)$
      mistake: |
        Ce sont les coordonnées de $\vec{EH}$. Il faut leur ajouter celles de $E$.
  explanation: |
    On lit $E(<<a>> ; <<b>>)$, $F(<<c>> ; <<d>>)$ et $G(<<e>> ; <<f>>)$. Il faut $\vec{EH} = \vec{GF}$. On reporte $\vec{GF}(<<c - e>> ; <<d - f>>)$ à partir de $E$ : $H(<<a + c - e>> ; <<b + d - f>>)$.
  check:
    test: X_1 + <<e>> = <<a>> + <<c>> \land X_2 + <<f>> = <<b>> + <<d>>
nature-triangle:
  cases:
    - { a: -2, b: 3, c: 1, d: 1, e: 5, f: 7 }
    - { a: -3, b: 2, c: 1, d: -1, e: 6, f: -1 }
    - { a: -1, b: 3, c: 2, d: 1, e: 4, f: 4 }
    - { a: -2, b: 1, c: 1, d: -1, e: 4, f: 3 }
  let:
    u: (c - a) ** 2 + (d - b) ** 2
    v: (e - c) ** 2 + (f - d) ** 2
    w: (e - a) ** 2 + (f - b) ** 2
    R: 'u + v == w ? 1 : 0'
    I: 'u == v ? 1 : 0'
    natures: |-
      [["n'est ni rectangle ni isocèle", 'est isocèle, mais pas rectangle'], ['est rectangle, mais pas isocèle', 'est à la fois rectangle et isocèle']]
  prompt: |
    Dans un repère orthonormé, on donne $A(<<a>> ; <<b>>)$, $B(<<c>> ; <<d>>)$ et $C(<<e>> ; <<f>>)$. Que peut-on dire du triangle $ABC$ ?
  right: Il <<natures[R][I]>>.
  wrong:
    - choice: Il <<natures[1 - R][I]>>.
      mistake: |
        Tu as sans doute jugé l'angle en $B$ à vue d'œil. Compare $<<u>> + <<v>>$ à $AC^2 = <<w>>$.
    - choice: Il <<natures[R][1 - I]>>.
      mistake: |
        Tu as mal comparé les côtés issus de $B$ : $AB^2 = <<u>>$ et $BC^2 = <<v>>$.
    - choice: Il <<natures[1 - R][1 - I]>>.
      mistake: |
        Tu as sans doute conclu sur un croquis. Les carrés des côtés valent <<u>>, <<v>> et <<w>>.
  explanation: |
    $AB^2 = <<u>>$, $BC^2 = <<v>>$ et $AC^2 = <<w>>$ : <<u == v ? 'deux côtés sont égaux' : 'les trois longueurs sont différentes'>>. Le plus long côté est $[AC]$ et $<<u>> + <<v>> <<u + v == w ? '=' : '\\ne'>> <<w>>$ : le triangle <<u + v == w ? 'est' : "n'est pas">> rectangle.
  check:
    let:
      - A = (<<a>> ; <<b>>)
      - B = (<<c>> ; <<d>>)
      - C = (<<e>> ; <<f>>)
    claims:
      rectangle et isocèle: (AB)^2 + (BC)^2 = (AC)^2 \land AB = BC
      pas isocèle: (AB)^2 + (BC)^2 = (AC)^2 \land AB \ne BC
      pas rectangle: (AB)^2 + (BC)^2 \ne (AC)^2 \land AB = BC
      ni rectangle ni isocèle: (AB)^2 + (BC)^2 \ne (AC)^2 \land AB \ne BC
refuge:
  cases:
    - { x: 3, y: 4 }
    - { x: 12, y: -5 }
    - { x: -6, y: 8 }
    - { x: -4, y: -3 }
    - { x: 5, y: 12 }
  draw: { a: -5..5, b: -5..5, i: 1..3, j: -3..3, u: [200, 250, 400, 500] }
  let:
    m: a + x
    n: b + y
    h: hypot(x, y)
    k: u / 1000
  prompt: |
    Sur une carte munie d'un repère orthonormé, une unité représente <<u>> m. Un hélicoptère en $H(<<a>> ; <<b>>)$ rejoint en ligne droite un randonneur situé au milieu du segment reliant les refuges $A(<<m - i>> ; <<n - j>>)$ et $B(<<m + i>> ; <<n + j>>)$. Quelle distance parcourt-il ?
  right: <<h * k>> km
  wrong:
    - choice: <<(abs(x) + abs(y)) * k>> km
      mistake: |
        Tu as ajouté les déplacements horizontal et vertical, au lieu d'aller en ligne droite.
    - choice: <<h>> km
      mistake: |
        Tu as trouvé <<h>> unités, mais une unité ne représente que <<k>> km.
    - choice: <<h * h * k>> km
      mistake: |
        Tu as oublié la racine carrée dans la formule de la distance.
    - choice: <<abs(x) * k>> km
      mistake: |
        Tu n'as compté que l'écart des abscisses.
  explanation: |
    Le milieu de $[AB]$ est $M(<<m>> ; <<n>>)$. Alors $\vec{HM}(<<x>> ; <<y>>)$ et $HM = \sqrt{<<x * x>> + <<y * y>>} = <<h>>$ unités, soit <<h * k>> km.
  check:
    value: <<u>>\sqrt{((<<m - i>> + <<m + i>>)/2 - <<a>>)^2 + ((<<n - j>> + <<n + j>>)/2 - <<b>>)^2}
    unit: m
paralleles:
  draw: { a: -4..4, b: -4..4, u: [2, 4, 6], v: [-6, -4, -2, 2, 4], c: -5..5, d: -5..5, k: [1.5, -1.5, 2, -0.5, 2.5] }
  where: u != abs(v) && u * (d - b) != v * (c - a)
  prompt: |
    Dans un repère, on donne $A(<<a>> ; <<b>>)$, $B(<<a + u>> ; <<b + v>>)$, $C(<<c>> ; <<d>>)$ et $D(x ; <<d + k * v>>)$. Pour quelle valeur de $x$ les droites $(AB)$ et $(CD)$ sont-elles parallèles ?
  right: $<<c + k * u>>$
  wrong:
    - choice: $<<c - k * u>>$
      mistake: |
        Tu as mis un signe plus entre les produits en croix.
    - choice: $<<k * u>>$
      mistake: |
        C'est la première coordonnée de $\vec{CD}$, c'est-à-dire $<<poly(1, -c)>>$.
    - choice: $<<decimalOrFrac(c * u + k * v * v, u)>>$
      mistake: |
        Tu as multiplié les coordonnées ligne par ligne, et non en croix.
    - choice: $<<k * u - c>>$
      mistake: |
        Tu as écrit $<<poly(1, c)>>$ pour la première coordonnée de $\vec{CD}$.
  explanation: |
    On a $\vec{AB}(<<u>> ; <<v>>)$ et $\vec{CD}(<<poly(1, -c)>> ; <<k * v>>)$. Le déterminant vaut $<<u>> \times <<k * v>> - <<v>>(<<poly(1, -c)>>) = <<poly(-v, v * (c + k * u))>>$. Il est nul pour $x = <<c + k * u>>$.
  check:
    solve: (<<a + u>> - <<a>>)(<<d + k * v>> - <<d>>) - (<<b + v>> - <<b>>)(x - <<c>>) = 0
billard:
  cases:
    - { a: -1, b: 5, c: 3, d: 2 }
    - { a: 7, b: 4, c: 2, d: 1 }
  let:
    u: c - a
    v: d - b
  drawing: bille
  right: $<<frac(a * v - b * u, v)>>$
  wrong:
    - choice: $<<frac(-b * u, v)>>$
      mistake: |
        C'est le déplacement horizontal depuis $A$. Or l'abscisse de $A$ est <<a>>.
    - choice: $<<frac(a * v + b * u, v)>>$
      mistake: |
        Tu as additionné les produits en croix. La bille va pourtant vers la <<u > 0 ? 'droite' : 'gauche'>>.
    - choice: $<<round(a - b * u / v)>>$
      mistake: |
        Tu as lu sur le dessin, ce qui ne donne qu'une valeur approchée.
  explanation: |
    On lit $A(<<a>> ; <<b>>)$ et $B(<<c>> ; <<d>>)$. Avec $M(x ; 0)$, on a $\vec{AB}(<<u>> ; <<v>>)$ et $\vec{AM}(<<poly(1, -a)>> ; <<-b>>)$. L'alignement donne $<<-b * u>> + <<-v>>(<<poly(1, -a)>>) = 0$, soit $x = <<frac(a * v - b * u, v)>>$.
  check:
    solve: (<<c>> - <<a>>)(0 - <<b>>) - (<<d>> - <<b>>)(x - <<a>>) = 0
point-deux-vecteurs:
  draw: { a: -5..5, b: -5..5, i: -2..2, j: -2..2, k: [2, 3] }
  let:
    c: a + (k + 1) * i
    d: b + (k + 1) * j
  where: c * d != 0 && abs(c) < 10 && abs(d) < 10
  prompt: |
    Dans un repère, on donne $A(<<a>> ; <<b>>)$ et $B(<<c>> ; <<d>>)$. Quelles sont les coordonnées du point $M$ tel que $\vec{MA} + <<k>>\vec{MB} = \vec{0}$ ?
  right: $(<<c - i>> ; <<d - j>>)$
  wrong:
    - choice: $(<<a + i>> ; <<b + j>>)$
      mistake: |
        Tu as placé le coefficient <<k>> devant $\vec{MA}$.
    - choice: $(<<(a + k * c) / 2>> ; <<(b + k * d) / 2>>)$
      mistake: |
        En développant $<<k>>(<<c>> - x)$, tu n'as pas multiplié $x$ par <<k>>. De même pour $y$.
    - choice: $(<<(k * c - a) / (k - 1)>> ; <<(k * d - b) / (k - 1)>>)$
      mistake: |
        Tu as calculé l'un des deux vecteurs à l'envers. Ici, tous deux partent de $M$.
    - choice: $(<<(a + c) / 2>> ; <<(b + d) / 2>>)$
      mistake: |
        C'est le milieu de $[AB]$ : tu as oublié le coefficient <<k>>.
  explanation: |
    Avec $M(x ; y)$, les abscisses donnent $(<<a>> - x) + <<k>>(<<c>> - x) = 0$, soit $x = <<c - i>>$. Les ordonnées donnent $(<<b>> - y) + <<k>>(<<d>> - y) = 0$, soit $y = <<d - j>>$.
  check:
    test: (<<a>> - X_1) + <<k>>(<<c>> - X_1) = 0 \land (<<b>> - X_2) + <<k>>(<<d>> - X_2) = 0
colineaires-parametre:
  draw: { a: 1..6, b: 2..9, c: 3..12 }
  let:
    n: a * a + b * c
    s: sqrt(n)
    t: b * c - a * a
  where: whole(s) && t > 0 && b < c
  prompt: |
    Quel est l'ensemble des réels $m$ pour lesquels $\vec{u}(m - <<a>> ; <<b>>)$ et $\vec{v}(<<c>> ; m + <<a>>)$ sont colinéaires ?
  right: $\{<<-s>> ; <<s>>\}$
  wrong:
    - choice: $\{<<s>>\}$
      mistake: |
        Tu as oublié la solution négative de $m^2 = <<n>>$.
    - choice: $\{-<<root(t)>> ; <<root(t)>>\}$
      mistake: |
        Tu as développé $(m - <<a>>)(m + <<a>>)$ en $m^2 + <<a * a>>$, au lieu de $m^2 - <<a * a>>$.
    - choice: $\{<<root(t)>>\}$
      mistake: |
        Tu as obtenu $m^2 = <<t>>$ par une erreur de signe sur <<a * a>>, puis oublié la solution négative.
    - choice: $\varnothing$
      mistake: |
        Tu as mis un signe plus dans le déterminant, d'où $m^2 = <<-t>>$.
    - choice: $\{<<-a>> ; <<a>>\}$
      mistake: |
        Tu as annulé le premier produit en croix, en oubliant le second.
  explanation: |
    Le déterminant vaut $(m - <<a>>)(m + <<a>>) - <<b>> \times <<c>> = m^2 - <<n>>$. Il est nul si et seulement si $m = <<-s>>$ ou $m = <<s>>$.
  check:
    solve: (m - <<a>>)(m + <<a>>) - <<b>> \times <<c>> = 0
equidistant:
  draw: { a: -4..-1, b: 1..4, c: 1..6, d: 2..7 }
  let:
    p: a * a + b * b
    q: c * c + d * d
    k: 2 * (d - b)
  where: '[2, 4, 8, 10].includes(k) && c != -a && whole(2 * (q - p) / k)'
  prompt: |
    Dans un repère orthonormé, on donne $A(<<a>> ; <<b>>)$ et $B(<<c>> ; <<d>>)$. Quelle est l'ordonnée du point $M$ de l'axe des ordonnées tel que $MA = MB$ ?
  right: $<<(q - p) / k>>$
  wrong:
    - choice: $<<(b + d) / 2>>$
      mistake: |
        C'est l'ordonnée du milieu de $[AB]$, qui n'est pas sur l'axe des ordonnées.
    - choice: $<<(q - p + 2 * a * a) / k>>$
      mistake: |
        Tu as compté <<-a * a>> pour le carré de <<a>>.
    - choice: $<<2 * (q - p) / k>>$
      mistake: |
        Dans les doubles produits, tu as oublié le facteur 2.
    - choice: $<<(p - q) / k>>$
      mistake: |
        Tu as mis un signe plus devant les doubles produits.
  explanation: |
    Avec $M(0 ; y)$, l'égalité $MA^2 = MB^2$ s'écrit $<<a * a>> + (y - <<b>>)^2 = <<c * c>> + (y - <<d>>)^2$. En développant, $<<p>> - <<2 * b>>y = <<q>> - <<2 * d>>y$, donc $<<k>>y = <<q - p>>$ et $y = <<(q - p) / k>>$.
  check:
    solve: (0 - <<a>>)^2 + (y - <<b>>)^2 = (0 - <<c>>)^2 + (y - <<d>>)^2
