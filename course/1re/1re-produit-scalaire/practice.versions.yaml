coordonnees:
  draw: { a: -5..6, b: -5..5, c: -5..6, d: -5..5 }
  prompt: |
    Dans un repère orthonormé, on donne $\vec{u}\coord{<<a>>}{<<b>>}$ et $\vec{v}\coord{<<c>>}{<<d>>}$. Que vaut $\vec{u} \cdot \vec{v}$ ?
  right: $<<a * c + b * d>>$
  wrong:
    - choice: $<<a * d - b * c>>$
      mistake: |
        Tu as croisé les coordonnées : c'est le déterminant.
    - choice: $<<a * c - b * d>>$
      mistake: |
        Tu as changé le signe du second produit.
    - choice: $<<a * b + c * d>>$
      mistake: |
        Tu as multiplié entre elles les coordonnées d'un même vecteur.
    - choice: $<<a + b + c + d>>$
      mistake: |
        Tu as additionné les coordonnées sans les multiplier.
  explanation: |
    On multiplie ligne par ligne, puis on additionne : $<<a>> \times <<c>> + <<b>> \times <<d>> = <<a * c + b * d>>$.
  check:
    value: (<<a>> ; <<b>>) \cdot (<<c>> ; <<d>>)
soixante:
  draw: { a: [ 2, 4, 6, 8 ], b: 3..7 }
  cases:
    - { t: 30, n: 3, s: 1 }
    - { t: 120, n: 1, s: -1 }
    - { t: 60, n: 1, s: 1 }
    - { t: 150, n: 3, s: -1 }
  prompt: |
    On donne $AB = <<a>>$, $AC = <<b>>$ et $\widehat{BAC} = <<t>>°$. Que vaut $\vec{AB} \cdot \vec{AC}$ ?
  right: $<<root(n, s * a * b, 2)>>$
  wrong:
    - choice: $<<root(4 - n, a * b, 2)>>$
      mistake: |
        Tu as pris le sinus de $<<t>>°$ à la place de son cosinus.
    - choice: $<<a * b>>$
      mistake: |
        Tu as multiplié les longueurs en oubliant le cosinus.
    - choice: $<<root(n, s * (a + b), 2)>>$
      mistake: |
        Tu as additionné les longueurs au lieu de les multiplier.
    - choice: $<<root(n, a * b, 2)>>$
      when: s < 0
      mistake: |
        Tu as pris un cosinus positif, alors que l'angle est obtus.
  explanation: |
    On a $\cos(<<t>>°) = <<root(n, s, 2)>>$. On multiplie par $<<a>> \times <<b>>$ : $\vec{AB} \cdot \vec{AC} = <<root(n, s * a * b, 2)>>$.
  check:
    value: <<a>> \times <<b>> \times \cos(<<t>>°)
quadrillage:
  cases:
    - { b: 5, x: 3, y: 2 }
    - { b: 3, x: -3, y: 4 }
  drawing: quadrillages
  right: $<<b * x>>$
  wrong:
    - choice: $<<-b * x>>$
      mistake: |
        Tu as inversé le signe : l'angle est <<x > 0 ? 'aigu' : 'obtus'>>, donc le produit est <<x > 0 ? 'positif' : 'négatif'>>.
    - choice: $<<b * y>>$
      mistake: |
        Tu as utilisé la hauteur de $C$, au lieu de sa projection sur $(AB)$.
    - choice: $<<root(x * x + y * y, sign(x) * b)>>$
      mistake: |
        Tu as gardé la longueur $AC$ : il faut d'abord projeter $C$.
  explanation: |
    Le projeté de $C$ sur $(AB)$ est à <<abs(x)>> carreaux de $A$, du côté <<x > 0 ? 'de' : 'opposé à'>> $B$. Le produit vaut $<<sign(x) * b>> \times <<abs(x)>> = <<b * x>>$.
  check:
    value: (<<b>> ; <<0>>) \cdot (<<x>> ; <<y>>)
orthogonal:
  draw: { a: -5..5, b: -7..7, k: 2..3 }
  where: abs(a) != abs(b)
  prompt: |
    Dans un repère orthonormé, quel vecteur est orthogonal à $\vec{u}(<<a>> ; <<b>>)$ ?
  right: $(<<-k * b>> ; <<k * a>>)$
  wrong:
    - choice: $(<<-k * a>> ; <<-k * b>>)$
      mistake: |
        Tu as annulé le déterminant : ce vecteur est colinéaire à $\vec{u}$.
    - choice: $(<<k * b>> ; <<k * a>>)$
      mistake: |
        Tu as échangé les coordonnées sans changer un signe : le produit scalaire vaut <<2 * k * a * b>>.
    - choice: $(<<k * a>> ; <<-k * b>>)$
      mistake: |
        Tu as changé un signe sans échanger les coordonnées : le produit scalaire vaut <<k * (a * a - b * b)>>.
  explanation: |
    $<<a>> \times <<-k * b>> + <<b>> \times <<k * a>> = 0$ : ce vecteur est orthogonal à $\vec{u}$.
  check:
    test: <<a>> \times X_1 + <<b>> \times X_2 = 0
bilineaire:
  draw: { n: 2..5, p: -6..6, a: 2..3, b: -3..3 }
  prompt: |
    On sait que $\lVert \vec{u} \rVert = <<n>>$ et $\vec{u} \cdot \vec{v} = <<p>>$. Que vaut $\vec{u} \cdot (<<a>>\vec{u} <<signed(b, '\\vec{v}')>>)$ ?
  right: $<<a * n * n + b * p>>$
  wrong:
    - choice: $<<a * n + b * p>>$
      mistake: |
        Tu as pris <<n>> pour $\vec{u} \cdot \vec{u}$. C'est le carré de la norme, <<n * n>>.
    - choice: $<<a * a * n * n + b * p>>$
      mistake: |
        Tu as élevé au carré le facteur <<a>> placé devant $\vec{u}$.
    - choice: $<<a * (n * n + b * p)>>$
      mistake: |
        Tu as aussi multiplié le second terme par <<a>>.
    - choice: $<<a * n * n - b * p>>$
      mistake: |
        Tu as inversé le signe du second terme, qui vaut <<b * p>>.
  explanation: |
    On développe : $<<a>>\lVert \vec{u} \rVert^2 <<signed(b, '\\vec{u}')>> \cdot \vec{v} = <<a * n * n>> <<signed(b * p)>> = <<a * n * n + b * p>>$.
  check:
    value: <<a>> \times <<n>>^2 + <<b>> \times <<p>>
isocele:
  cases:
    - { b: 10, c: 13, h: 12 }
    - { b: 8, c: 5, h: 3 }
  prompt: |
    Dans le triangle $ABC$, $AB = <<b>>$ et $AC = BC = <<c>>$. Que vaut $\vec{AB} \cdot \vec{AC}$ ?
  drawing: isoceles
  right: $<<b * b / 2>>$
  wrong:
    - choice: $<<b * c>>$
      mistake: |
        Tu as multiplié $AB$ par $AC$, sans projeter.
    - choice: $<<b * b>>$
      mistake: |
        Tu as projeté $C$ en $B$, au lieu du milieu de $[AB]$.
    - choice: $<<b * h>>$
      mistake: |
        Tu as multiplié $AB$ par la hauteur du triangle.
  explanation: |
    Le triangle est isocèle en $C$, donc $C$ se projette au milieu de $[AB]$. Le produit vaut $<<b>> \times <<b / 2>> = <<b * b / 2>>$.
  check:
    value: \frac{<<b>>^2 + <<c>>^2 - <<c>>^2}{2}
troisieme-cote:
  draw: { a: 2..8, b: 2..6 }
  cases:
    - { t: 120, s: -1 }
    - { t: 60, s: 1 }
  let:
    n: a * a + b * b
    p: s * a * b
  where: a > b
  prompt: |
    Dans un triangle $RST$, $RS = <<a>>$, $RT = <<b>>$ et $\widehat{SRT} = <<t>>°$. Que vaut $ST$ ?
  right: $<<root(n - p)>>$
  wrong:
    - choice: $<<root(n + p)>>$
      mistake: |
        Tu as inversé le signe du terme qui contient le cosinus.
    - choice: $<<root(n)>>$
      mistake: |
        Tu as appliqué le théorème de Pythagore, mais l'angle en $R$ n'est pas droit.
    - choice: $<<root(4 * n - 2 * p, 1, 2)>>$
      when: p % 2 == 0
      mistake: |
        Tu as oublié le facteur 2 devant le produit des longueurs.
    - choice: $<<n - p>>$
      mistake: |
        C'est $ST^2$ : il reste à prendre la racine carrée.
  explanation: |
    D'après la formule d'Al-Kashi, $ST^2 = <<a * a>> + <<b * b>> - 2 \times <<a>> \times <<b>> \times <<s / 2>> = <<n - p>>$. Donc $ST = <<root(n - p)>>$.
  check:
    value: \sqrt{<<a>>^2 + <<b>>^2 - 2 \times <<a>> \times <<b>> \times \cos(<<t>>°)}
ensemble-nul:
  - cases:
      - { A: E, B: F }
      - { A: F, B: E }
    prompt: |
      $E$ et $F$ sont deux points distincts. Quel est l'ensemble des points $M$ tels que $\vec{<<A>>M} \cdot \vec{EF} = 0$ ?
    right: La perpendiculaire à $(EF)$ en $<<A>>$
    wrong:
      - choice: Le cercle de diamètre $[EF]$
        mistake: |
          Tu as placé l'angle droit en $M$. Il est en $<<A>>$.
      - choice: La perpendiculaire à $(EF)$ en $<<B>>$
        mistake: |
          Tu as placé l'angle droit en $<<B>>$. Il est en $<<A>>$.
      - choice: La médiatrice du segment $[EF]$
        mistake: |
          Tu as fait passer la perpendiculaire par le milieu de $[EF]$, au lieu de $<<A>>$.
    explanation: |
      Le vecteur $\vec{<<A>>M}$ est orthogonal au vecteur fixe $\vec{EF}$ : $M$ décrit la perpendiculaire à $(EF)$ qui passe par $<<A>>$.
  - cases:
      - { A: R, B: S }
    prompt: |
      $<<A>>$ et $<<B>>$ sont deux points distincts. Quelle égalité caractérise les points $M$ du cercle de diamètre $[<<A>><<B>>]$ ?
    right: $\vec{MR} \cdot \vec{MS} = 0$
    wrong:
      - choice: $\vec{RM} \cdot \vec{RS} = 0$
        mistake: |
          Tu as placé l'angle droit en $R$ : c'est la tangente au cercle en $R$.
      - choice: $\vec{SM} \cdot \vec{SR} = 0$
        mistake: |
          Tu as placé l'angle droit en $S$ : c'est la tangente au cercle en $S$.
      - choice: $\vec{MR} + \vec{MS} = \vec{0}$
        mistake: |
          Tu as caractérisé le centre du cercle, milieu de $[RS]$.
    explanation: |
      Un point $M$ est sur ce cercle si et seulement si $\vec{MR}$ et $\vec{MS}$ sont orthogonaux.
    unchecked: a property of the lesson
angle:
  draw: { a: [ 2, 4, 6 ], b: 3..7 }
  cases:
    - { t: 45, n: 2, s: 1, autre: 30 }
    - { t: 150, n: 3, s: -1, autre: 120 }
    - { t: 60, n: 1, s: 1, autre: 30 }
    - { t: 135, n: 2, s: -1, autre: 150 }
    - { t: 30, n: 3, s: 1, autre: 60 }
    - { t: 120, n: 1, s: -1, autre: 150 }
  prompt: |
    On donne $AB = <<a>>$, $AC = <<b>>$ et $\vec{AB} \cdot \vec{AC} = <<root(n, s * a * b, 2)>>$. Combien mesure $\widehat{BAC}$ ?
  right: $<<t>>°$
  wrong:
    - choice: $<<180 - t>>°$
      mistake: |
        Tu as inversé le signe du cosinus : le produit est <<s > 0 ? 'positif' : 'négatif'>>, donc l'angle est <<s > 0 ? 'aigu' : 'obtus'>>.
    - choice: $<<autre>>°$
      mistake: |
        Tu as confondu deux valeurs remarquables : le cosinus de cet angle est $<<root(n == 3 ? 1 : 3, s, 2)>>$.
    - choice: $<<180 - autre>>°$
      mistake: |
        Tu as confondu deux valeurs remarquables, et inversé le signe du cosinus.
  explanation: |
    $\cos\widehat{BAC} = \frac{<<root(n, s * a * b, 2)>>}{<<a>> \times <<b>>} = <<root(n, s, 2)>>$, donc l'angle mesure $<<t>>°$.
  check:
    test: <<a>> \times <<b>> \times \cos(X°) = <<root(n, s * a * b, 2)>>
trois-longueurs:
  draw: { a: 2..7, b: 3..8, c: 3..9 }
  let:
    p: (a * a + b * b - c * c) / 2
  where: distinct(a, b, c) && 2 * max(a, b, c) < a + b + c && whole(p, 0) && p != 0
  prompt: |
    Un triangle $ABC$ vérifie $AB = <<a>>$, $AC = <<b>>$ et $BC = <<c>>$. Que vaut $\vec{AB} \cdot \vec{AC}$ ?
  right: $<<p>>$
  wrong:
    - choice: $<<-p>>$
      mistake: |
        Tu as fait la soustraction à l'envers : c'est $BC^2$ que l'on retranche.
    - choice: $<<2 * p>>$
      mistake: |
        Tu as trouvé le double du produit scalaire : divise par 2.
    - choice: $<<a * a - p>>$
      mistake: |
        Tu as retranché $AC^2$. Le côté opposé au sommet $A$ est $[BC]$.
    - choice: $<<a * b>>$
      mistake: |
        Tu as multiplié $AB$ par $AC$, comme si les vecteurs étaient colinéaires et de même sens.
  explanation: |
    Avec les trois longueurs : $\frac{<<a * a>> + <<b * b>> - <<c * c>>}{2} = <<p>>$. L'angle en $A$ est <<p > 0 ? 'aigu' : 'obtus'>>.
  check:
    solve: <<c>>^2 = <<a>>^2 + <<b>>^2 - 2p
