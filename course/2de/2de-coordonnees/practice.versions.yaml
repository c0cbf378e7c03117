lire-vecteur:
  cases:
    - { a: -1, b: 3, c: 3, d: 2 }
    - { a: 2, b: 3, c: -1, d: 1 }
  let:
    x: c - a
    y: d - b
  drawing: fleche
  right: $(<<x>> ; <<y>>)$
  wrong:
    - choice: $(<<-x>> ; <<-y>>)$
      mistake: |
        Tu as lu de la pointe vers le début de la flèche.
    - choice: $(<<c>> ; <<d>>)$
      mistake: |
        Ce sont les coordonnées du point d'arrivée, pas celles du déplacement.
    - choice: $(<<y>> ; <<x>>)$
      mistake: |
        Tu as écrit le déplacement vertical en premier.
    - choice: $(<<a>> ; <<b>>)$
      mistake: |
        Tu as lu le point de départ, pas le déplacement.
  explanation: |
    Du début de la flèche à sa pointe, on se déplace de <<abs(x)>> unités vers la <<x > 0 ? 'droite' : 'gauche'>> et de <<-y>> vers le bas : $\vec{u}(<<x>> ; <<y>>)$.
  check: (<<c>> - <<a>> ; <<d>> - <<b>>)
calculer-vecteur:
  draw: { a: -7..7, b: -7..7, c: -7..7, d: -7..7 }
  let:
    x: c - a
    y: d - b
  where: a * b < 0 && x * y != 0
  prompt: |
    Dans un repère, on donne $A(<<a>> ; <<b>>)$ et $B(<<c>> ; <<d>>)$. Quelles sont les coordonnées de $\vec{AB}$ ?
  right: $(<<x>> ; <<y>>)$
  wrong:
    - choice: $(<<-x>> ; <<-y>>)$
      mistake: |
        Tu as calculé départ moins arrivée : c'est le vecteur $\vec{BA}$.
    - choice: $(<<a + c>> ; <<b + d>>)$
      mistake: |
        Tu as additionné les coordonnées au lieu de les soustraire.
    - choice: $(<<c - abs(a)>> ; <<d - abs(b)>>)$
      mistake: |
        Tu as perdu un signe : soustraire <<min(a, b)>> revient à ajouter <<-min(a, b)>>.
    - choice: $(<<y>> ; <<x>>)$
      mistake: |
        Tu as écrit l'écart des ordonnées en premier.
  explanation: |
    On retire les coordonnées de $A$ à celles de $B$ : $<<c>> - <<a>> = <<x>>$ et $<<d>> - <<b>> = <<y>>$.
  check: (<<c>> - <<a>> ; <<d>> - <<b>>)
calculer-milieu:
  draw: { a: -9..9, b: -9..9, c: -9..9, d: -9..9 }
  let:
    x: (a + c) / 2
    y: (b + d) / 2
  where: whole(x) && whole(y) && distinct(a, b, c, d)
  prompt: |
    Dans un repère, quel est le milieu du segment d'extrémités $E(<<a>> ; <<b>>)$ et $F(<<c>> ; <<d>>)$ ?
  right: $(<<x>> ; <<y>>)$
  wrong:
    - choice: $(<<x - a>> ; <<y - b>>)$
      mistake: |
        Tu as pris les demi-différences. Pour un milieu, il faut les demi-sommes.
    - choice: $(<<a + c>> ; <<b + d>>)$
      mistake: |
        Tu as additionné les coordonnées sans diviser par 2. Le milieu demande des demi-sommes.
    - choice: $(<<(a + b) / 2>> ; <<(c + d) / 2>>)$
      mistake: |
        Tu as fait la moyenne des deux coordonnées de chaque point. Regroupe les abscisses ensemble.
    - choice: $(<<c - a>> ; <<d - b>>)$
      mistake: |
        Tu as calculé les coordonnées du vecteur $\vec{EF}$.
  explanation: |
    L'abscisse du milieu est $\frac{<<a>> + <<c>>}{2} = <<x>>$ et son ordonnée est $\frac{<<b>> + <<d>>}{2} = <<y>>$.
  check: ((<<a>> + <<c>>)/2 ; (<<b>> + <<d>>)/2)
calculer-norme:
  draw: { a: -8..8, b: -8..8 }
  let:
    n: a * a + b * b
  where: a * b < 0 && a + b > 0 && min(a, b) < -1
  prompt: |
    Dans une base orthonormée, quelle est la norme de $\vec{u}(<<a>> ; <<b>>)$ ?
  right: $<<root(n)>>$
  wrong:
    - choice: $<<root(abs(a * a - b * b))>>$
      mistake: |
        Tu as compté un carré négatif. Celui de <<min(a, b)>> vaut <<min(a, b) ** 2>>.
    - choice: $<<abs(a) + abs(b)>>$
      mistake: |
        Tu as ajouté <<abs(a)>> et <<abs(b)>>. La racine d'une somme n'est pas la somme des racines.
    - choice: $<<n>>$
      mistake: |
        C'est le carré de la norme : il manque la racine carrée.
    - choice: $<<root(a + b)>>$
      mistake: |
        Sous la racine, tu as oublié d'élever les coordonnées au carré.
    - choice: $<<a + b>>$
      mistake: |
        Tu as simplement additionné les deux coordonnées.
  explanation: |
    $\lVert \vec{u} \rVert = \sqrt{<<par(a)>>^2 + <<par(b)>>^2} = <<root(n)>>$.
  check: \sqrt{(<<a>>)^2 + (<<b>>)^2}
combinaison:
  draw: { a: -5..5, b: -5..5, c: -6..6, d: -6..6, k: 2..5 }
  prompt: |
    On donne $\vec{u}(<<a>> ; <<b>>)$ et $\vec{v}(<<c>> ; <<d>>)$. Quelles sont les coordonnées de $<<k>>\vec{u} - \vec{v}$ ?
  right: $(<<k * a - c>> ; <<k * b - d>>)$
  wrong:
    - choice: $(<<k * a + c>> ; <<k * b + d>>)$
      mistake: |
        Tu as ajouté $\vec{v}$ au lieu de le soustraire.
    - choice: $(<<k * a - c>> ; <<b - d>>)$
      mistake: |
        Tu n'as multiplié par <<k>> que la première coordonnée de $\vec{u}$.
    - choice: $(<<k * (a - c)>> ; <<k * (b - d)>>)$
      mistake: |
        Tu as calculé $<<k>>(\vec{u} - \vec{v})$. Le facteur <<k>> ne porte que sur $\vec{u}$.
    - choice: $(<<a - c>> ; <<b - d>>)$
      mistake: |
        Tu as calculé $\vec{u} - \vec{v}$, sans le facteur <<k>>.
  explanation: |
    Première coordonnée : $<<k>> \times <<a>> - <<c>> = <<k * a - c>>$. Seconde coordonnée : $<<k>> \times <<b>> - <<d>> = <<k * b - d>>$.
  check: (<<k>> \times <<a>> - <<c>> ; <<k>> \times <<b>> - <<d>>)
calculer-determinant:
  draw: { a: -6..7, b: -6..7, c: -6..7, d: 2..7 }
  where: distinct(a, b, c, d)
  prompt: |
    Que vaut $\det(\vec{u} ; \vec{v})$ pour $\vec{u}\coord{<<a>>}{<<b>>}$ et $\vec{v}\coord{<<c>>}{<<d>>}$ ?
  right: $<<a * d - b * c>>$
  wrong:
    - choice: $<<a * d + b * c>>$
      mistake: |
        Tu as additionné les produits en croix, <<a * d>> et <<b * c>>. Il faut les soustraire.
    - choice: $<<b * c - a * d>>$
      mistake: |
        Tu as soustrait dans le mauvais ordre : on commence par $xy'$.
    - choice: $<<a * c - b * d>>$
      mistake: |
        Tu as multiplié ligne par ligne, et non en croix.
    - choice: $<<a * b - c * d>>$
      mistake: |
        Tu as multiplié entre elles les coordonnées de chaque vecteur, au lieu de croiser.
  explanation: |
    Le déterminant vaut $<<a>> \times <<d>> - <<b>> \times <<c>> = <<a * d - b * c>>$.
  check: <<a>> \times <<d>> - <<b>> \times <<c>>
distance-figure:
  cases:
    - { a: -1, b: 2, c: 4, d: -1 }
    - { a: -2, b: 2, c: 4, d: 1 }
  let:
    x: c - a
    y: d - b
  drawing: longueur
  right: $<<root(x * x + y * y)>>$
  wrong:
    - choice: $<<x - y>>$
      mistake: |
        Tu as suivi le quadrillage, alors que la distance se mesure en ligne droite.
    - choice: $<<root((a + c) ** 2 + (b + d) ** 2)>>$
      mistake: |
        Tu as additionné les coordonnées des points avant d'élever au carré. Il faut leurs différences.
    - choice: $<<root(x * x - y * y)>>$
      mistake: |
        Tu as calculé $<<x * x>> - <<y * y>>$ sous la racine. Le carré de <<y>> est positif.
    - choice: $<<x * x + y * y>>$
      mistake: |
        C'est $CD^2$ : tu as oublié la racine carrée.
  explanation: |
    On lit $C(<<a>> ; <<b>>)$ et $D(<<c>> ; <<d>>)$, d'où $\vec{CD}(<<x>> ; <<y>>)$. Ainsi $CD = \sqrt{<<x * x>> + <<y * y>>} = <<root(x * x + y * y)>>$.
  check: \sqrt{(<<c>> - <<a>>)^2 + (<<d>> - <<b>>)^2}
reconnaitre-colineaire:
  draw: { p: 1..5, q: -5..5, m: [2, 4, -2], n: [3, -3, 5] }
  let:
    a: m * p
    b: m * q
    x: n * p
    y: n * q
  where: gcd(p, abs(q)) == 1 && p != abs(q)
  prompt: |
    Lequel de ces vecteurs est colinéaire à $\vec{u}(<<a>> ; <<b>>)$ ?
  right: $(<<x>> ; <<y>>)$
  wrong:
    - choice: $(<<x>> ; <<-y>>)$
      mistake: |
        Tu as additionné les produits en croix. Leur différence vaut <<-2 * a * y>>.
    - choice: $(<<y>> ; <<x>>)$
      mistake: |
        Tu as comparé les produits $xx'$ et $yy'$, au lieu des produits en croix.
    - choice: $(<<y>> ; <<-x>>)$
      mistake: |
        Tu as annulé $xx' + yy'$. Le déterminant est $xy' - yx'$.
    - choice: $(<<a + 3>> ; <<b + 3>>)$
      mistake: |
        Tu as ajouté 3 à chaque coordonnée : il faut les multiplier par un même réel.
  explanation: |
    Avec $(<<x>> ; <<y>>)$, le déterminant vaut $<<a>> \times <<y>> - <<b>> \times <<x>> = 0$. Ce vecteur est $<<n / m>>\vec{u}$.
  check:
    test: <<a>> X_2 - <<b>> X_1 = 0
retrouver-origine:
  draw: { a: -8..8, b: -8..8, c: -6..6, d: -6..6 }
  prompt: |
    Dans un repère, $\vec{MN}$ a pour coordonnées $(<<a>> ; <<b>>)$ et $N$ a pour coordonnées $(<<c>> ; <<d>>)$. Quelles sont celles de $M$ ?
  right: $(<<c - a>> ; <<d - b>>)$
  wrong:
    - choice: $(<<c + a>> ; <<d + b>>)$
      mistake: |
        Tu as avancé depuis $N$ dans le sens du vecteur. Or $N$ est l'arrivée : il faut reculer.
    - choice: $(<<a - c>> ; <<b - d>>)$
      mistake: |
        Tu as trouvé $-x$ et $-y$ : il reste à changer les signes.
    - choice: $(<<c - a>> ; <<d + b>>)$
      mistake: |
        Tu as reculé pour l'abscisse, mais pas pour l'ordonnée.
    - choice: $(<<c + a>> ; <<d - b>>)$
      mistake: |
        Tu as reculé pour l'ordonnée, mais pas pour l'abscisse.
  explanation: |
    Avec $M(x ; y)$, on a $<<c>> - x = <<a>>$ et $<<d>> - y = <<b>>$. Donc $x = <<c - a>>$ et $y = <<d - b>>$.
  check:
    test: <<c>> - X_1 = <<a>> \land <<d>> - X_2 = <<b>>
point-aligne:
  draw: { a: -3..4, b: -3..4, x: 1..4, y: -4..4, k: [3, 4, -2] }
  let:
    c: a + x
    d: b + y
  where: x != abs(y) && a * y != b * x
  prompt: |
    Dans un repère, on donne $A(<<a>> ; <<b>>)$ et $B(<<c>> ; <<d>>)$. Lequel de ces points est aligné avec $A$ et $B$ ?
  right: $(<<a + k * x>> ; <<b + k * y>>)$
  wrong:
    - choice: $(<<k * x>> ; <<k * y>>)$
      mistake: |
        Ce sont les coordonnées de $<<k>>\vec{AB}$. Il faut encore reporter ce vecteur à partir de $A$.
    - choice: $(<<c + y>> ; <<d + x>>)$
      mistake: |
        Depuis $B$, tu as reporté $\vec{AB}$ en échangeant ses deux coordonnées.
    - choice: $(<<a + k * x>> ; <<b - k * y>>)$
      mistake: |
        Tu as additionné les produits en croix : leur somme est nulle, mais pas leur différence.
    - choice: $(<<2 * c>> ; <<2 * d>>)$
      mistake: |
        Tu as doublé les coordonnées de $B$ : ce point est aligné avec $B$ et l'origine.
  explanation: |
    On a $\vec{AB}(<<x>> ; <<y>>)$. Avec $C(<<a + k * x>> ; <<b + k * y>>)$, on obtient $\vec{AC}(<<k * x>> ; <<k * y>>)$, soit $<<k>>\vec{AB}$. Les vecteurs sont colinéaires, donc les points sont alignés.
  check:
    test: (<<c>> - <<a>>)(X_2 - <<b>>) - (<<d>> - <<b>>)(X_1 - <<a>>) = 0
