trois-points:
  draw: { x: -3..3, y: -3..3, a: -4..4, b: -4..4, c: -5..5, d: -4..4 }
  let:
    p: a * c + b * d
  where: a * d != b * c
  prompt: |
    Dans un repère orthonormé, on donne $A(<<x + a>> ; <<y + b>>)$, $B(<<x>> ; <<y>>)$ et $C(<<x + c>> ; <<y + d>>)$. Que vaut $\vec{BA} \cdot \vec{BC}$ ?
  right: $<<p>>$
  wrong:
    - choice: $<<-p>>$
      mistake: |
        Tu as pris un vecteur à l'envers : tous deux partent de $B$.
    - choice: $<<a * d - b * c>>$
      mistake: |
        C'est le déterminant des deux vecteurs.
    - choice: $<<(x + a) * (x + c) + (y + b) * (y + d)>>$
      mistake: |
        Tu as multiplié les coordonnées des points $A$ et $C$, sans calculer les vecteurs.
    - choice: $<<a * c - b * d>>$
      mistake: |
        Tu as soustrait les deux produits, au lieu de les additionner.
  explanation: |
    On a $\vec{BA}\coord{<<a>>}{<<b>>}$ et $\vec{BC}\coord{<<c>>}{<<d>>}$. Le produit vaut $<<a * c>> <<signed(b * d)>> = <<p>>$.
  check:
    value: \vec{BA} \cdot \vec{BC}
    let:
      - A = (<<x + a>> ; <<y + b>>)
      - B = (<<x>> ; <<y>>)
      - C = (<<x + c>> ; <<y + d>>)
equilateral:
  draw: { c: [ 2, 6, 8, 10, 12 ] }
  cases:
    - { U: AC, V: BC, s: 1, egal: '\vec{CA} \cdot \vec{CB}' }
    - { U: CA, V: AB, s: -1, egal: '-\vec{AC} \cdot \vec{AB}' }
    - { U: AB, V: CB, s: 1, egal: '\vec{BA} \cdot \vec{BC}' }
    - { U: BC, V: CA, s: -1, egal: '-\vec{CB} \cdot \vec{CA}' }
  prompt: |
    $ABC$ est un triangle équilatéral de côté $<<c>>$. Que vaut $\vec{<<U>>} \cdot \vec{<<V>>}$ ?
  right: $<<s * c * c / 2>>$
  wrong:
    - choice: $<<-s * c * c / 2>>$
      mistake: |
        Tu as pris un angle de $<<90 + 30 * s>>°$. Ramenés à la même origine, ces vecteurs font un angle de $<<90 - 30 * s>>°$.
    - choice: $<<root(3, s * c * c, 2)>>$
      mistake: |
        Tu as pris $\frac{\sqrt{3}}{2}$ pour le cosinus de $60°$, qui vaut $\frac{1}{2}$.
    - choice: $<<c * c>>$
      mistake: |
        Tu as multiplié les longueurs en oubliant le cosinus.
    - choice: $<<s * c>>$
      mistake: |
        Tu as additionné les longueurs au lieu de les multiplier.
  explanation: |
    On se ramène à la même origine : $\vec{<<U>>} \cdot \vec{<<V>>} = <<egal>>$, soit $<<s * c>> \times <<c>> \times \frac{1}{2} = <<s * c * c / 2>>$.
  check:
    value: \vec{<<U>>} \cdot \vec{<<V>>}
    let:
      - A = (0 ; 0)
      - B = (<<c>> ; 0)
      - C = (\frac{<<c>>}{2} ; \frac{<<c>>\sqrt{3}}{2})
parametre:
  draw: { u: -6..-1, v: 1..6, a: 2..4 }
  let:
    b: u * v / a
    s: u + v
  where: whole(b, 0) && s != 0
  prompt: |
    Dans un repère orthonormé, pour quels réels $m$ les vecteurs $\vec{u}\coord{m}{<<a>>}$ et $\vec{v}\coord{m <<signed(-s)>>}{<<b>>}$ sont-ils orthogonaux ?
  right: $<<u>>$ et $<<v>>$
  wrong:
    - choice: $<<-v>>$ et $<<-u>>$
      mistake: |
        Tu as inversé les signes des racines : leur somme doit valoir <<s>>.
    - choice: $<<min(0, s)>>$ et $<<max(0, s)>>$
      mistake: |
        Tu n'as annulé que le produit des abscisses.
    - choice: $<<2 * u>>$ et $<<2 * v>>$
      mistake: |
        Tu as oublié de diviser par 2 dans la formule des racines.
    - choice: $<<frac(a * s, a - b)>>$
      mistake: |
        Tu as annulé le déterminant : pour cette valeur, les vecteurs sont colinéaires.
  explanation: |
    Le produit scalaire vaut $<<poly(1, -s, u * v, 'm')>>$. Ce trinôme a pour discriminant <<(v - u) ** 2>> et pour racines <<u>> et <<v>>.
  check:
    solve: m \times (m <<signed(-s)>>) + <<a>> \times <<b>> = 0
rectangle:
  cases:
    - { a: 6, b: 5 }
    - { a: 10, b: 4 }
  let:
    p: a * a / 2
  prompt: |
    $ABCD$ est un rectangle avec $AB = <<a>>$ et $AD = <<b>>$. Le point $E$ est le milieu de $[AB]$. Que vaut $\vec{AC} \cdot \vec{DE}$ ?
  drawing: rectangles
  right: $<<p - b * b>>$
  wrong:
    - choice: $<<p + b * b>>$
      mistake: |
        Tu as perdu un signe : $\vec{DE}$ descend, donc son ordonnée est négative.
    - choice: $<<p>>$
      mistake: |
        Tu as projeté les deux vecteurs sur $(AB)$, en oubliant leurs parties verticales.
    - choice: $<<a * a - b * b>>$
      mistake: |
        Tu as utilisé $\vec{DB}$. Le point $E$ n'est qu'à <<a / 2>> unités de $A$.
  explanation: |
    Dans le repère orthonormé où $A(0 ; 0)$, $B(<<a>> ; 0)$ et $D(0 ; <<b>>)$, on a $\vec{AC}\coord{<<a>>}{<<b>>}$ et $\vec{DE}\coord{<<a / 2>>}{<<-b>>}$. Le produit vaut $<<p>> - <<b * b>> = <<p - b * b>>$.
  check:
    value: \vec{AC} \cdot \vec{DE}
    let:
      - A = (0 ; 0)
      - C = (<<a>> ; <<b>>)
      - D = (0 ; <<b>>)
      - E = (<<a / 2>> ; 0)
norme-difference:
  draw: { a: 1..3, b: 2..6, p: -6..6, k: 2..3, s: [ -1, 1 ] }
  let:
    n: k * k * a * a + b * b
    d: 2 * k * s * p
    op: "s > 0 ? '+' : '-'"
  where: abs(p) < a * b && n + d < 100
  prompt: |
    On donne $\lVert \vec{u} \rVert = <<a>>$, $\lVert \vec{v} \rVert = <<b>>$ et $\vec{u} \cdot \vec{v} = <<p>>$. Que vaut $\lVert <<k>>\vec{u} <<op>> \vec{v} \rVert$ ?
  right: $<<root(n + d)>>$
  wrong:
    - choice: $<<root(n)>>$
      mistake: |
        Tu as oublié le double produit dans le développement.
    - choice: $<<root(n - d)>>$
      mistake: |
        Tu as inversé le signe du terme du milieu, qui vaut <<d>>.
    - choice: $<<n + d>>$
      mistake: |
        C'est le carré de la norme.
    - choice: $<<root(n + d / 2)>>$
      mistake: |
        Tu as oublié de doubler le produit dans le terme du milieu.
  explanation: |
    Le carré de la norme vaut $<<k * k>>\lVert \vec{u} \rVert^2 <<op>> <<2 * k>>\vec{u} \cdot \vec{v} + \lVert \vec{v} \rVert^2$, soit $<<k * k * a * a>> <<signed(d)>> + <<b * b>> = <<n + d>>$. La norme vaut $<<root(n + d)>>$.
  check:
    value: \sqrt{(<<k>> \times <<a>>)^2 <<op>> 2 \times <<k>> \times <<p>> + <<b>>^2}
parcelle:
  draw: { a: 2..7, b: 3..8, c: 4..9 }
  let:
    n: a * a + b * b - c * c
  where: a < b && b < c && c < a + b && n != 0
  prompt: |
    Une parcelle triangulaire a des côtés de <<10 * a>> m, <<10 * b>> m et <<10 * c>> m. Quel est le cosinus de son plus grand angle ?
  right: $<<frac(n, 2 * a * b)>>$
  wrong:
    - choice: $<<frac(-n, 2 * a * b)>>$
      mistake: |
        Tu as perdu un signe en isolant le cosinus. Comme $<<10 * c>>^2 <<n > 0 ? '<' : '>'>> <<10 * a>>^2 + <<10 * b>>^2$, l'angle est <<n > 0 ? 'aigu' : 'obtus'>>.
    - choice: $<<frac(n, a * b)>>$
      mistake: |
        Tu as divisé par $<<10 * a>> \times <<10 * b>>$, en oubliant le facteur 2.
    - choice: $<<frac(b * b + c * c - a * a, 2 * b * c)>>$
      mistake: |
        C'est le cosinus du plus petit angle. Le plus grand fait face au côté de <<10 * c>> m.
    - choice: $<<frac(a * a + c * c - b * b, 2 * a * c)>>$
      mistake: |
        C'est le cosinus de l'angle opposé au côté de <<10 * b>> m.
  explanation: |
    Le plus grand angle $\alpha$ est opposé au plus grand côté. En dizaines de mètres, $<<c * c>> = <<a * a>> + <<b * b>> - <<2 * a * b>>\cos\alpha$, donc $\cos\alpha = <<frac(n, 2 * a * b)>>$.
  check:
    solve: <<10 * c>>^2 = <<10 * a>>^2 + <<10 * b>>^2 - 2 \times <<10 * a>> \times <<10 * b>> \times c
diagonale:
  cases:
    - { a: 8, b: 3, t: 120, s: -1 }
    - { a: 5, b: 2, t: 60, s: 1 }
  let:
    n: a * a + b * b
    p: s * a * b
  prompt: |
    $ABCD$ est un parallélogramme avec $AB = <<a>>$, $AD = <<b>>$ et $\widehat{BAD} = <<t>>°$. Quelle est la longueur $AC$ ?
  drawing: parallelogrammes
  right: $<<root(n + p)>>$
  wrong:
    - choice: $<<root(n - p)>>$
      mistake: |
        C'est la longueur $BD$. La diagonale $[AC]$ fait face à un angle de $<<180 - t>>°$.
    - choice: $<<root(n)>>$
      mistake: |
        Ce serait la diagonale d'un rectangle : il manque le terme avec le cosinus.
    - choice: $<<root(n + p / 2)>>$
      when: s > 0
      mistake: |
        Tu as ajouté le produit scalaire une seule fois, au lieu de deux.
    - choice: $<<a + b>>$
      mistake: |
        Tu as additionné les longueurs, alors que ce sont les vecteurs qui s'ajoutent.
  explanation: |
    $\vec{AC} = \vec{AB} + \vec{AD}$ et $\vec{AB} \cdot \vec{AD} = <<p / 2>>$. Donc $AC^2 = <<a * a>> <<signed(p)>> + <<b * b>> = <<n + p>>$ et $AC = <<root(n + p)>>$.
  check:
    value: \sqrt{(<<a>> + <<b>>\cos(<<t>>°))^2 + (<<b>>\sin(<<t>>°))^2}
rayon:
  draw: { h: 2..6, k: -24..40 }
  let:
    n: h * h + k
  where: n > 1 && (whole(sqrt(n), 0) || k % 10 == 0)
  prompt: |
    On donne $AB = <<2 * h>>$. Les points $M$ tels que $\vec{MA} \cdot \vec{MB} = <<k>>$ forment un cercle. Quel est son rayon ?
  right: $<<root(n)>>$
  wrong:
    - choice: $<<h>>$
      mistake: |
        Tu as pris le cercle de diamètre $[AB]$, qui correspond à un produit scalaire nul.
    - choice: $<<root(4 * h * h + k)>>$
      mistake: |
        Tu as utilisé $AB^2$ sans le diviser par 4.
    - choice: $<<n>>$
      mistake: |
        C'est le carré du rayon.
    - choice: $<<root(abs(k - h * h))>>$
      when: k > h * h
      mistake: |
        Tu as retranché <<h * h>> à <<k>>, au lieu de l'ajouter.
    - choice: $<<root(abs(k))>>$
      when: k > 0
      mistake: |
        Tu as pris <<k>> pour le carré du rayon.
  explanation: |
    Avec $I$ milieu de $[AB]$, l'égalité s'écrit $MI^2 - <<h * h>> = <<k>>$, soit $MI = <<root(n)>>$.
  check:
    test: (X + <<h>>)(X - <<h>>) = <<k>>
pied-hauteur:
  draw: { x: -3..3, y: -3..3, a: [ 3, 4 ], s: [ -1, 1 ], c: -6..8, d: -8..8 }
  let:
    b: s * (7 - a)
    p: a * c + b * d
  where: p > 5 && p % 5 == 0 && p != 25 && a * d != b * c
  prompt: |
    Dans un repère orthonormé, on donne $A(<<x>> ; <<y>>)$, $B(<<x + a>> ; <<y + b>>)$ et $C(<<x + c>> ; <<y + d>>)$. On note $H$ le projeté orthogonal de $C$ sur $(AB)$. Que vaut $AH$ ?
  right: $<<p / 5>>$
  wrong:
    - choice: $<<p>>$
      mistake: |
        C'est le produit $AB \times AH$ : il reste à diviser par $AB$.
    - choice: $<<p / 25>>$
      mistake: |
        Tu as divisé par $AB^2$ au lieu de $AB$.
    - choice: $<<abs(a * d - b * c) / 5>>$
      mistake: |
        Tu as utilisé le déterminant, ce qui donne la hauteur $CH$.
    - choice: $<<root(c * c + d * d)>>$
      mistake: |
        C'est la longueur $AC$, avant de projeter.
  explanation: |
    Avec $\vec{AB}\coord{<<a>>}{<<b>>}$ et $\vec{AC}\coord{<<c>>}{<<d>>}$, le produit scalaire vaut <<p>>. Il est positif, donc égal à $AB \times AH$. Comme $AB = 5$, on obtient $AH = <<p / 5>>$.
  check:
    value: \frac{\vec{AB} \cdot \vec{AC}}{AB}
    let:
      - A = (<<x>> ; <<y>>)
      - B = (<<x + a>> ; <<y + b>>)
      - C = (<<x + c>> ; <<y + d>>)
angle-du-carre:
  cases:
    - { c: 3, i: 1, j: 2 }
    - { c: 4, i: 1, j: 3 }
  let:
    n: c * c + i * i
    p: 2 * c * i
  prompt: |
    $ABCD$ est un carré de côté $<<c>>$. Les points $I$ de $[AB]$ et $J$ de $[BC]$ vérifient $AI = <<i>>$ et $BJ = <<j>>$. Que vaut $\cos\widehat{IDJ}$ ?
  drawing: carres
  right: $<<frac(p, n)>>$
  wrong:
    - choice: $<<frac(c * c - i * i, n)>>$
      mistake: |
        Tu as mis le déterminant au numérateur, à la place du produit scalaire.
    - choice: $<<frac(p, n * n)>>$
      mistake: |
        Tu as divisé par les carrés des longueurs. Chacune vaut $\sqrt{<<n>>}$.
    - choice: $0$
      mistake: |
        Tu as compté négativement le produit des deux ordonnées, qui sont négatives.
    - choice: $\frac{\sqrt{2}}{2}$
      mistake: |
        Tu as supposé que l'angle est la moitié de l'angle droit.
  explanation: |
    Dans le repère orthonormé où $A(0 ; 0)$, $B(<<c>> ; 0)$ et $D(0 ; <<c>>)$, on a $\vec{DI}\coord{<<i>>}{<<-c>>}$ et $\vec{DJ}\coord{<<c>>}{<<-i>>}$. Leur produit scalaire vaut <<p>> et $DI = DJ = \sqrt{<<n>>}$, donc le cosinus vaut $<<frac(p, n)>>$.
  check:
    value: \frac{\vec{DI} \cdot \vec{DJ}}{DI \times DJ}
    let:
      - D = (0 ; <<c>>)
      - I = (<<i>> ; 0)
      - J = (<<c>> ; <<j>>)
