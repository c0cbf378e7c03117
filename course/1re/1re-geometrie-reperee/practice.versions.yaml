lire-normal:
  draw: { a: 2..7, b: -7..7, c: -9..9 }
  where: gcd(a, abs(b)) == 1
  prompt: |
    Dans un repère orthonormé, quel vecteur est normal à la droite d'équation $<<terms([a, 'x'], [b, 'y'], c)>> = 0$ ?
  right: $(<<a>> ; <<b>>)$
  wrong:
    - choice: $(<<-b>> ; <<a>>)$
      mistake: |
        Tu as pris un vecteur directeur, au lieu d'un vecteur normal.
    - choice: $(<<a>> ; <<-b>>)$
      mistake: |
        Tu as changé le signe du coefficient de $y$.
    - choice: $(<<b>> ; <<a>>)$
      mistake: |
        Tu as échangé les coefficients de $x$ et de $y$.
  explanation: |
    Dans $ax + by + c = 0$, le vecteur $(a ; b)$ est normal. Ici, $a = <<a>>$ et $b = <<b>>$.
  check:
    test: <<a>> \times X_2 - <<b>> \times X_1 = 0
lire-centre:
  draw: { a: -8..8, b: -8..8, r: [ 3, 5, 10, 11, 13 ] }
  where: abs(a) != abs(b)
  prompt: |
    Dans un repère orthonormé, quel est le centre du cercle d'équation $(x <<signed(-a)>>)^2 + (y <<signed(-b)>>)^2 = <<r>>$ ?
  right: $(<<a>> ; <<b>>)$
  wrong:
    - choice: $(<<-a>> ; <<-b>>)$
      mistake: |
        Tu as recopié les signes. Le centre annule les parenthèses.
    - choice: $(<<-a>> ; <<b>>)$
      mistake: |
        Tu as recopié le signe de la première parenthèse : elle s'annule en <<a>>.
    - choice: $(<<a>> ; <<-b>>)$
      mistake: |
        Tu as recopié le signe de la seconde parenthèse : elle s'annule en <<b>>.
  explanation: |
    Les parenthèses s'annulent pour $x = <<a>>$ et $y = <<b>>$ : le centre est $(<<a>> ; <<b>>)$.
  check:
    test: (X_1 - <<a>>)^2 + (X_2 - <<b>>)^2 = 0
lire-rayon:
  draw: { a: -5..5, b: -5..5, n: [ 9, 16, 25, 49, 64, 81, 100, 6, 10, 14, 22 ] }
  prompt: |
    Dans un repère orthonormé, quel est le rayon du cercle d'équation $(x <<signed(a)>>)^2 + (y <<signed(b)>>)^2 = <<n>>$ ?
  right: $<<root(n)>>$
  wrong:
    - choice: $<<n>>$
      mistake: |
        Tu as donné le second membre, qui est le carré du rayon.
    - choice: $<<n / 2>>$
      mistake: |
        Tu as pris la moitié de <<n>>, au lieu de sa racine carrée.
    - choice: $<<root(4 * n)>>$
      mistake: |
        C'est le diamètre du cercle.
    - choice: $<<root(n, 1, 2)>>$
      mistake: |
        Tu as pris <<n>> pour le carré du diamètre.
  explanation: |
    On lit $r^2 = <<n>>$. Un rayon est positif, donc $r = <<root(n)>>$.
  check:
    test: X^2 = <<n>> \land X > 0
cercle-dessine:
  cases:
    - { a: 1, b: -1, r: 2 }
    - { a: 2, b: 1, r: 4 }
  drawing: cercles
  right: $(x <<signed(-a)>>)^2 + (y <<signed(-b)>>)^2 = <<r * r>>$
  wrong:
    - choice: $(x <<signed(a)>>)^2 + (y <<signed(b)>>)^2 = <<r * r>>$
      mistake: |
        Tu as ajouté les coordonnées du centre, au lieu de les soustraire.
    - choice: $(x <<signed(-a)>>)^2 + (y <<signed(-b)>>)^2 = <<r>>$
      mistake: |
        Tu as oublié d'élever le rayon au carré.
    - choice: $(x <<signed(a)>>)^2 + (y <<signed(b)>>)^2 = <<r>>$
      mistake: |
        Tu as ajouté les coordonnées du centre, et oublié le carré du rayon.
  explanation: |
    On lit le centre $\Omega(<<a>> ; <<b>>)$ et le rayon <<r>>, dont le carré est <<r * r>>.
  check:
    equation: (x - <<a - r>>)(x - <<a + r>>) + (y - <<b>>)^2 = 0
point-et-normal:
  draw: { a: 2..5, b: -5..5, x: -4..4, y: -4..4 }
  let:
    c: -a * x - b * y
    d: a * y - b * x
    s: sign(b)
  where: gcd(a, abs(b)) == 1 && c * d != 0
  prompt: |
    Dans un repère orthonormé, quelle droite passe par $A(<<x>> ; <<y>>)$ et a pour vecteur normal $\vec{n}\coord{<<a>>}{<<b>>}$ ?
  right: $<<terms([a, 'x'], [b, 'y'], c)>> = 0$
  wrong:
    - choice: $<<terms([s * b, 'x'], [-s * a, 'y'], s * d)>> = 0$
      mistake: |
        Tu as utilisé $\vec{n}$ comme vecteur directeur.
    - choice: $<<terms([a, 'x'], [b, 'y'], -c)>> = 0$
      mistake: |
        Tu as gardé le signe en isolant $c$ dans $<<-c>> + c = 0$.
    - choice: $<<terms([s * b, 'x'], [-s * a, 'y'], -s * d)>> = 0$
      mistake: |
        Tu as pris $\vec{n}$ pour un vecteur directeur, puis inversé le signe de la constante.
  explanation: |
    L'équation est $<<terms([a, 'x'], [b, 'y'])>> + c = 0$. Avec $A$, on obtient $<<a * x>> <<signed(b * y)>> + c = 0$, donc $c = <<c>>$.
  check:
    equation: <<a>> \times (x - <<x>>) + <<b>> \times (y - <<y>>) = 0
normal-dessine:
  cases:
    - { a: 1, b: 4, u: 4, v: -3 }
    - { a: 2, b: 1, u: 1, v: 3 }
  drawing: droites
  right: $(<<-v>> ; <<u>>)$
  wrong:
    - choice: $(<<u>> ; <<v>>)$
      mistake: |
        C'est $\vec{AB}$, un vecteur directeur.
    - choice: $(<<v>> ; <<u>>)$
      mistake: |
        Tu as échangé les coordonnées sans changer un signe.
    - choice: $(<<u>> ; <<-v>>)$
      mistake: |
        Tu as changé un signe sans échanger les coordonnées.
  explanation: |
    On lit $\vec{AB}\coord{<<u>>}{<<v>>}$. Comme $<<u>> \times <<-v>> + <<v>> \times <<u>> = 0$, le vecteur $(<<-v>> ; <<u>>)$ est normal à $d$.
  check:
    test: <<u>> \times X_1 + <<v>> \times X_2 = 0
diametre:
  draw: { a: -4..4, b: -4..4, u: 1..3, v: -3..3 }
  let:
    n: u * u + v * v
  where: a != u && b != v
  prompt: |
    Dans un repère orthonormé, on donne $A(<<a - u>> ; <<b - v>>)$ et $B(<<a + u>> ; <<b + v>>)$. Quelle est une équation du cercle de diamètre $[AB]$ ?
  right: $(x <<signed(-a)>>)^2 + (y <<signed(-b)>>)^2 = <<n>>$
  wrong:
    - choice: $(x <<signed(-a)>>)^2 + (y <<signed(-b)>>)^2 = <<4 * n>>$
      mistake: |
        Tu as pris le carré du diamètre, au lieu de celui du rayon.
    - choice: $(x <<signed(-u)>>)^2 + (y <<signed(-v)>>)^2 = <<n>>$
      mistake: |
        Tu as calculé le milieu avec des demi-différences, au lieu de demi-sommes.
    - choice: $(x <<signed(-u)>>)^2 + (y <<signed(-v)>>)^2 = <<4 * n>>$
      mistake: |
        Tu as calculé le milieu avec des demi-différences, et pris le diamètre pour le rayon.
  explanation: |
    Le centre est le milieu $\Omega(<<a>> ; <<b>>)$, et $\Omega A^2 = <<u * u>> + <<v * v>> = <<n>>$.
  check:
    equation: (x - <<a - u>>)(x - <<a + u>>) + (y - <<b - v>>)(y - <<b + v>>) = 0
completer:
  draw: { a: -5..5, b: -4..4, r: 2..7 }
  let:
    n: a * a + b * b
    c: n - r * r
  where: c != 0 && abs(c) < 30
  prompt: |
    Dans un repère orthonormé, quel est le rayon du cercle d'équation $x^2 + y^2 <<signed(-2 * a, 'x')>> <<signed(-2 * b, 'y')>> <<signed(c)>> = 0$ ?
  right: $<<r>>$
  wrong:
    - choice: $<<root(n)>>$
      mistake: |
        Tu as complété les carrés, mais oublié la constante <<c>>.
    - choice: $<<r * r>>$
      mistake: |
        C'est le carré du rayon : il reste à prendre sa racine carrée.
    - choice: $<<root(abs(n + c))>>$
      when: n + c > 0
      mistake: |
        Tu as fait passer <<c>> à droite sans changer son signe.
    - choice: $<<root(abs(c))>>$
      mistake: |
        Tu as lu le rayon dans la constante, sans compléter les carrés.
    - choice: $<<2 * r>>$
      mistake: |
        C'est le diamètre du cercle.
  explanation: |
    L'équation s'écrit $(x <<signed(-a)>>)^2 + (y <<signed(-b)>>)^2 = <<a * a>> + <<b * b>> <<signed(-c)>>$. Donc $r^2 = <<r * r>>$ et $r = <<r>>$.
  check:
    value: \sqrt{(\frac{<<2 * a>>}{2})^2 + (\frac{<<2 * b>>}{2})^2 - <<c>>}
axe:
  draw: { a: -5..5, b: -4..4, h: 2..5 }
  cases:
    - { axe: abscisses, x: x, y: y }
    - { axe: ordonnées, x: y, y: x }
  let:
    n: h * h + b * b
  prompt: |
    Dans un repère orthonormé, le cercle d'équation $(x <<signed(x == 'x' ? -a : -b)>>)^2 + (y <<signed(x == 'x' ? -b : -a)>>)^2 = <<n>>$ coupe l'axe des <<axe>> en deux points. Quelles sont leurs <<axe>> ?
  right: $<<a - h>>$ et $<<a + h>>$
  wrong:
    - choice: $<<-a - h>>$ et $<<h - a>>$
      mistake: |
        Tu as fait passer <<-a>> dans l'autre membre sans changer son signe.
    - choice: $<<a - h * h>>$ et $<<a + h * h>>$
      mistake: |
        Tu as oublié de prendre la racine carrée de <<h * h>>.
    - choice: $<<-a - h * h>>$ et $<<h * h - a>>$
      mistake: |
        Tu as oublié la racine carrée de <<h * h>>, puis déplacé <<-a>> sans changer son signe.
  explanation: |
    Avec $<<y>> = 0$, on obtient $(<<x>> <<signed(-a)>>)^2 = <<h * h>>$, donc $<<x>> = <<a - h>>$ ou $<<x>> = <<a + h>>$.
  check:
    solve: (x - <<a>>)^2 + (0 - <<b>>)^2 = <<n>>
projete:
  draw: { x: -4..4, y: -4..4, b: [ -1, 1 ], t: [ -3, -2, 2, 3 ] }
  let:
    c: -x - b * y
    u: x - t
    v: y - b * t
  where: u * v != 0
  prompt: |
    Dans un repère orthonormé, quel est le projeté orthogonal de $A(<<u>> ; <<v>>)$ sur la droite d'équation $<<terms([1, 'x'], [b, 'y'], c)>> = 0$ ?
  right: $(<<x>> ; <<y>>)$
  wrong:
    - choice: $(<<u>> ; <<y + b * t>>)$
      mistake: |
        Tu as rejoint la droite verticalement, et non à angle droit.
    - choice: $(<<u - t>> ; <<v - b * t>>)$
      mistake: |
        Tu as suivi le vecteur normal dans le mauvais sens, en t'éloignant de la droite.
    - choice: $(<<x + t>> ; <<y + b * t>>)$
      mistake: |
        C'est le symétrique de $A$ : deux fois trop loin.
    - choice: $(<<x + t>> ; <<v>>)$
      mistake: |
        Tu as rejoint la droite horizontalement, et non à angle droit.
  explanation: |
    Le projeté est $(<<u>> + t ; <<v>> <<signed(b, 't')>>)$, avec $<<poly(2, -2 * t, 't')>> = 0$. Donc $t = <<t>>$, ce qui donne $(<<x>> ; <<y>>)$.
  check:
    test: X_1 + <<b>> \times X_2 + <<c>> = 0 \land <<b>> \times (X_1 - <<u>>) = X_2 - <<v>>
