lire-directeur:
  draw: { a: -6..6, b: -6..6, c: -7..7, u: -4..4, v: -5..5 }
  where: distinct(a, b, c, u, v) && a * v != b * u
  prompt: |
    Une droite a pour représentation $x = <<terms(a, [u, 't'])>>$, $y = <<c>>$, $z = <<poly(v, b, 't')>>$, où $t \in \R$. Quelles coordonnées sont celles d'un vecteur directeur ?
  right: $(<<u>> ; 0 ; <<v>>)$
  wrong:
    - choice: $(<<u>> ; <<c>> ; <<v>>)$
      mistake: |
        Tu as gardé la constante <<c>>. L'ordonnée ne dépend pas de $t$ : son coefficient est $0$.
    - choice: $(<<a>> ; <<c>> ; <<b>>)$
      mistake: |
        Ce sont les coordonnées d'un point, obtenu pour $t = 0$.
    - choice: $(<<u>> ; 0 ; <<b>>)$
      mistake: |
        Pour la cote, tu as lu le second terme. Ici, le terme en $t$ est écrit en premier.
    - choice: $(<<u>> ; <<c>> ; <<b>>)$
      mistake: |
        Tu as lu le dernier terme de chaque ligne, qu'il contienne $t$ ou non.
    - choice: $(<<a>> ; <<c>> ; <<v>>)$
      mistake: |
        Tu as lu le premier terme de chaque ligne, qu'il contienne $t$ ou non.
  explanation: |
    On lit les coefficients de $t$ : $<<u>>$, $0$ et $<<v>>$.
  check:
    value: (<<a>> + <<u>> ; <<c>> ; <<v>> + <<b>>) - (<<a>> ; <<c>> ; <<b>>)
lire-normal:
  cases:
    - { absente: x }
    - { absente: y }
    - { absente: z }
  draw: { a: 2..7, b: -6..-1, d: -9..9 }
  let:
    n1: "absente == 'x' ? 0 : a"
    n2: "absente == 'y' ? 0 : absente == 'x' ? a : b"
    n3: "absente == 'z' ? 0 : b"
  prompt: |
    Dans un repère orthonormé, quelles coordonnées sont celles d'un vecteur normal au plan d'équation $<<terms([n1, 'x'], [n2, 'y'], [n3, 'z'], d)>> = 0$ ?
  right: $(<<n1>> ; <<n2>> ; <<n3>>)$
  wrong:
    - choice: $(<<a>> ; <<b>> ; <<d>>)$
      mistake: |
        Tu as recopié les trois nombres écrits. La constante ne compte pas, et $<<absente>>$ a pour coefficient $0$.
    - choice: $(<<abs(n1)>> ; <<abs(n2)>> ; <<abs(n3)>>)$
      mistake: |
        Tu as perdu le signe moins, qui fait partie du coefficient.
    - choice: $(<<n1 || 1>> ; <<n2 || 1>> ; <<n3 || 1>>)$
      mistake: |
        Tu as donné le coefficient $1$ à la lettre absente, au lieu de $0$.
    - choice: $(<<a>> ; <<-b>> ; <<abs(d)>>)$
      mistake: |
        Tu as recopié sans signe les trois nombres écrits, constante comprise.
  explanation: |
    On lit les coefficients de $x$, $y$ et $z$, avec leurs signes. La lettre $<<absente>>$ est absente : le sien vaut $0$.
  check:
    value: (f(1 ; 0 ; 0) - <<d>> ; f(0 ; 1 ; 0) - <<d>> ; f(0 ; 0 ; 1) - <<d>>)
    let:
      - f(x ; y ; z) = <<terms([n1, 'x'], [n2, 'y'], [n3, 'z'], d)>>
point-plan:
  draw: { n1: 1..4, n2: -3..3, n3: [ -1, -2 ], a1: -3..4, a2: -3..4, a3: -3..4 }
  let:
    d: -(n1 * a1 + n2 * a2 + n3 * a3)
  where: d != 0 && whole(d / n3, 0) && n1 * n1 + n2 * n2 + n3 * n3 + d != 0
  prompt: |
    Quel point appartient au plan d'équation $<<terms([n1, 'x'], [n2, 'y'], [n3, 'z'], d)>> = 0$ ?
  right: $(<<a1>> ; <<a2>> ; <<a3>>)$
  wrong:
    - choice: $(<<n1>> ; <<n2>> ; <<n3>>)$
      mistake: |
        Tu as lu les coefficients : ils ne donnent pas un point du plan.
    - choice: $(<<a1>> ; <<a2>> ; <<a3 + d / n3>>)$
      mistake: |
        Tu as oublié la constante $<<d>>$.
    - choice: $(<<a1>> ; <<a2>> ; <<-a3>>)$
      mistake: |
        Tu as perdu un signe : pour $z = <<-a3>>$, le terme $<<term(n3, 'z')>>$ vaut $<<-n3 * a3>>$.
    - choice: $(<<-a1>> ; <<-a2>> ; <<-a3>>)$
      mistake: |
        Tu as changé la constante de membre sans changer son signe.
  explanation: |
    On remplace les lettres par les coordonnées : $<<n1 * a1>> <<signed(n2 * a2)>> <<signed(n3 * a3)>> <<signed(d)>> = 0$.
  check:
    test: <<n1>> \times X_1 + <<n2>> \times X_2 + <<n3>> \times X_3 + <<d>> = 0
point-droite:
  draw: { a1: -4..4, a2: -4..4, a3: -4..4, u1: -3..3, u2: -3..3, u3: -3..3, t: [ -2, 2, 3 ] }
  where: a1 * u2 != a2 * u1
  prompt: |
    Quel point appartient à la droite de représentation $x = <<terms(a1, [u1, 't'])>>$, $y = <<terms(a2, [u2, 't'])>>$, $z = <<terms(a3, [u3, 't'])>>$, où $t \in \R$ ?
  right: $(<<a1 + t * u1>> ; <<a2 + t * u2>> ; <<a3 + t * u3>>)$
  wrong:
    - choice: $(<<a1 + u1>> ; <<a2 + u2>> ; <<a3 + t * u3>>)$
      mistake: |
        Tu as changé de paramètre en route : $t = 1$ pour $x$ et $y$, mais $t = <<t>>$ pour $z$.
    - choice: $(<<u1>> ; <<u2>> ; <<u3>>)$
      mistake: |
        Ce sont les coordonnées d'un vecteur directeur.
    - choice: $(<<a1 + u1>> ; <<a2 - u2>> ; <<a3 + u3>>)$
      mistake: |
        Tu as changé un signe : pour $t = 1$, l'ordonnée vaut $<<a2>> <<signed(u2)>>$.
    - choice: $(<<a1 + t * u1>> ; <<a2 + t * u2>> ; <<a3>>)$
      mistake: |
        Tu n'as vérifié que $x$ et $y$. Pour $t = <<t>>$, la cote vaut $<<a3 + t * u3>>$.
  explanation: |
    La même valeur $t = <<t>>$ donne $x = <<a1 + t * u1>>$, $y = <<a2 + t * u2>>$ et $z = <<a3 + t * u3>>$.
  check:
    test: (X_1 - <<a1>>) \times <<u2>> = (X_2 - <<a2>>) \times <<u1>> \land (X_1 - <<a1>>) \times <<u3>> = (X_3 - <<a3>>) \times <<u1>>
equation:
  draw: { a1: -4..4, a2: -4..4, a3: -4..4, n1: 1..4, n2: -4..4, n3: -3..3 }
  let:
    s: a1 * n1 + a2 * n2 + a3 * n3
  where: s != 0 && a1 > 0 && a3 < 0 && a1 * n2 != a2 * n1 && gcd(gcd(n1, abs(n2)), abs(n3)) == 1
  prompt: |
    Dans un repère orthonormé, quelle est une équation du plan passant par $A(<<a1>> ; <<a2>> ; <<a3>>)$, de vecteur normal $\vec{n}(<<n1>> ; <<n2>> ; <<n3>>)$ ?
  right: $<<terms([n1, 'x'], [n2, 'y'], [n3, 'z'], -s)>> = 0$
  wrong:
    - choice: $<<terms([n1, 'x'], [n2, 'y'], [n3, 'z'], s)>> = 0$
      mistake: |
        Tu as gardé le signe en isolant $d$ : de $<<s>> + d = 0$, on tire $d = <<-s>>$.
    - choice: $<<terms([a1, 'x'], [a2, 'y'], [a3, 'z'], -s)>> = 0$
      mistake: |
        Tu as échangé les rôles du point et du vecteur.
    - choice: $<<terms([a1, 'x'], [a2, 'y'], [a3, 'z'], s)>> = 0$
      mistake: |
        Tu as échangé le point et le vecteur, puis isolé $d$ sans changer de signe.
    - choice: $<<terms([n1, 'x'], [n2, 'y'], [n3, 'z'], 2 * a3 * n3 - s)>> = 0$
      mistake: |
        Tu as pris $<<-a3>>$ pour la cote de $A$, au lieu de $<<a3>>$.
  explanation: |
    L'équation s'écrit $<<terms([n1, 'x'], [n2, 'y'], [n3, 'z'], [1, 'd'])>> = 0$. Avec $A$, $<<a1 * n1>> <<signed(a2 * n2)>> <<signed(a3 * n3)>> + d = 0$, donc $d = <<-s>>$.
  check:
    equation: <<n1>> \times (x - <<a1>>) + <<n2>> \times (y - <<a2>>) + <<n3>> \times (z - <<a3>>) = 0
diagonale:
  cases:
    - { from: C, to: E, a1: 1, a2: 1, a3: 0 }
    - { from: F, to: D, a1: 1, a2: 0, a3: 1 }
  let:
    b1: 1 - a1
    b2: 1 - a2
    b3: 1 - a3
    u1: b1 - a1
    u2: b2 - a2
    u3: b3 - a3
  prompt: |
    Dans le repère $(A ; \vec{AB}, \vec{AD}, \vec{AE})$ du cube, quels points décrivent la droite $(<<from>><<to>>)$ lorsque $t$ décrit $\R$ ?
  drawing: cube-diagonale
  right: $(<<terms(a1, [u1, 't'])>> ; <<terms(a2, [u2, 't'])>> ; <<terms(a3, [u3, 't'])>>)$
  wrong:
    - choice: $(<<terms(u1, [a1, 't'])>> ; <<terms(u2, [a2, 't'])>> ; <<terms(u3, [a3, 't'])>>)$
      mistake: |
        Tu as échangé le point $<<from>>$ et le vecteur $\vec{<<from>><<to>>}$.
    - choice: $(<<terms(a1, [b1, 't'])>> ; <<terms(a2, [b2, 't'])>> ; <<terms(a3, [b3, 't'])>>)$
      mistake: |
        Tu as pris les coordonnées du point $<<to>>$ pour vecteur directeur.
    - choice: $(<<terms(a1, [1, 't'])>> ; <<terms(a2, [1, 't'])>> ; <<terms(a3, [1, 't'])>>)$
      mistake: |
        Tu as additionné les coordonnées des deux points, au lieu de les soustraire.
  explanation: |
    On part de $<<from>>(<<a1>> ; <<a2>> ; <<a3>>)$. Comme $<<to>>(<<b1>> ; <<b2>> ; <<b3>>)$, le vecteur $\vec{<<from>><<to>>}$ a pour coordonnées $(<<u1>> ; <<u2>> ; <<u3>>)$.
  check:
    value: (<<a1>> ; <<a2>> ; <<a3>>) + t \times ((1 ; 1 ; 1) - 2 \times (<<a1>> ; <<a2>> ; <<a3>>))
position:
  cases:
    - { cas: 1 }
    - { cas: 2 }
    - { cas: 3 }
    - { cas: 0 }
  draw: { a1: -2..3, a2: -2..3, a3: -2..3, u1: -3..3, u2: -3..3, u3: -3..3, n1: 1..3, n2: -2..2, n3: -2..2, e: -3..3 }
  let:
    v1: 'cas == 2 ? -2 * n1 : u1'
    v2: 'cas == 2 ? -2 * n2 : u2'
    v3: 'cas == 2 ? -2 * n3 : u3'
    p: v1 * n1 + v2 * n2 + v3 * n3
    d: '(cas == 1 ? 0 : e) - (a1 * n1 + a2 * n2 + a3 * n3)'
  where: 'cas == 2 || (cas == 3 ? p != 0 && u1 * n2 != u2 * n1 : p == 0)'
  prompt: |
    Dans un repère orthonormé, une droite passe par $A(<<a1>> ; <<a2>> ; <<a3>>)$ et est dirigée par $\vec{u}(<<v1>> ; <<v2>> ; <<v3>>)$. Quelle est sa position par rapport au plan d'équation $<<terms([n1, 'x'], [n2, 'y'], [n3, 'z'], d)>> = 0$ ?
  right: <<['Strictement parallèle', 'Incluse dans le plan', 'Orthogonale au plan', 'Sécante, non orthogonale'][cas]>>
  wrong:
    - choice: Strictement parallèle
      when: cas != 0
      mistake: |
        <<cas == 1 ? "Tu n'as pas testé le point $A$ : il vérifie l'équation." : 'Tu as conclu au parallélisme, qui demande un produit scalaire nul avec le vecteur normal.'>>
    - choice: Incluse dans le plan
      when: cas != 1
      mistake: |
        Tu n'as pas testé le point $A$ : il ne vérifie pas l'équation.
    - choice: Orthogonale au plan
      when: cas != 2
      mistake: |
        Tu as conclu d'après le produit scalaire. Il faudrait $\vec{u}$ colinéaire au vecteur normal.
    - choice: Sécante, non orthogonale
      when: cas != 3
      mistake: |
        <<cas == 2 ? "Tu n'as pas vu que le vecteur directeur est un multiple du vecteur normal." : 'Tu as trouvé un produit scalaire non nul : vérifie les signes.'>>
  explanation: |
    Avec $\vec{n}(<<n1>> ; <<n2>> ; <<n3>>)$, $\vec{u} \cdot \vec{n} = <<v1 * n1>> <<signed(v2 * n2)>> <<signed(v3 * n3)>> = <<p>>$. <<["La droite est parallèle au plan, et $A$ ne vérifie pas l'équation : elle n'y est pas incluse.", "La droite est parallèle au plan, et $A$ vérifie l'équation : elle y est incluse.", 'De plus, $\\vec{u} = -2\\vec{n}$ : la droite est orthogonale au plan.', 'La droite coupe le plan. Ces vecteurs ne sont pas colinéaires : elle ne lui est pas orthogonale.'][cas]>>
percer:
  draw: { a1: -3..4, a2: -3..4, a3: -3..4, u1: -2..3, u2: -2..3, u3: -2..3, n1: 1..2, n2: [ 1, -1 ], n3: [ 1, -1 ], t: [ -2, -1, 2, 3 ] }
  let:
    p: u1 * n1 + u2 * n2 + u3 * n3
    s: a1 * n1 + a2 * n2 + a3 * n3
    d: -s - p * t
  where: abs(p) > 1 && s != 0 && d != 0 && whole(s / p, 0)
  prompt: |
    Où la droite formée des points $(<<terms(a1, [u1, 't'])>> ; <<terms(a2, [u2, 't'])>> ; <<terms(a3, [u3, 't'])>>)$ coupe-t-elle le plan d'équation $<<terms([n1, 'x'], [n2, 'y'], [n3, 'z'], d)>> = 0$ ?
  right: $(<<a1 + t * u1>> ; <<a2 + t * u2>> ; <<a3 + t * u3>>)$
  wrong:
    - choice: $(<<a1 - t * u1>> ; <<a2 - t * u2>> ; <<a3 - t * u3>>)$
      mistake: |
        Tu as pris $t = <<-t>>$. L'équation $<<poly(p, -p * t, 't')>> = 0$ donne $t = <<t>>$.
    - choice: $(<<a1 - (d / p) * u1>> ; <<a2 - (d / p) * u2>> ; <<a3 - (d / p) * u3>>)$
      mistake: |
        Tu as résolu $<<p>>t = <<-d>>$, sans les constantes de la droite.
    - choice: $(<<t * u1>> ; <<t * u2>> ; <<t * u3>>)$
      mistake: |
        Tu n'as gardé que les termes en $t$ : il faut ajouter le point de départ.
    - choice: $(<<a1>> ; <<a2>> ; <<a3>>)$
      mistake: |
        C'est le point de la droite obtenu pour $t = 0$. Il n'est pas dans le plan.
  explanation: |
    En reportant, $<<poly(p, -p * t, 't')>> = 0$, donc $t = <<t>>$. Le point est $(<<a1 + t * u1>> ; <<a2 + t * u2>> ; <<a3 + t * u3>>)$.
  check:
    test: <<n1>> \times X_1 + <<n2>> \times X_2 + <<n3>> \times X_3 + <<d>> = 0 \land (X_1 - <<a1>>) \times <<u2>> = (X_2 - <<a2>>) \times <<u1>> \land (X_1 - <<a1>>) \times <<u3>> = (X_3 - <<a3>>) \times <<u1>>
croiser:
  draw: { a1: -3..3, a2: -3..3, a3: -3..3, u1: -2..2, u2: -2..2, u3: -2..2, v1: -2..2, v3: -2..2, t: -2..3, s: -2..3 }
  let:
    v2: '0'
    m1: a1 + t * u1
    m2: a2 + t * u2
    m3: a3 + t * u3
    b1: m1 - s * v1
    b2: m2 - s * v2
    b3: m3 - s * v3
  where: s != t
  prompt: |
    Une droite est formée des points $(<<terms(a1, [u1, 't'])>> ; <<terms(a2, [u2, 't'])>> ; <<terms(a3, [u3, 't'])>>)$, une autre des points $(<<terms(b1, [v1, 't'])>> ; <<terms(b2, [v2, 't'])>> ; <<terms(b3, [v3, 't'])>>)$, où $t \in \R$. Quelle est leur intersection ?
  right: $(<<m1>> ; <<m2>> ; <<m3>>)$
  wrong:
    - choice: $(<<a1 + s * u1>> ; <<a2 + s * u2>> ; <<a3 + s * u3>>)$
      mistake: |
        Tu as reporté le paramètre de la seconde droite dans la première.
    - choice: L'ensemble vide
      mistake: |
        Tu as gardé le même paramètre pour les deux droites.
    - choice: $(<<b1 + t * v1>> ; <<b2 + t * v2>> ; <<b3 + t * v3>>)$
      mistake: |
        Tu as reporté dans la seconde droite le paramètre $<<t>>$ de la première.
    - choice: $(<<a1 - t * u1>> ; <<a2 - t * u2>> ; <<a3 - t * u3>>)$
      mistake: |
        Tu as tiré $t = <<-t>>$ de l'égalité des ordonnées : le signe est faux.
  explanation: |
    On nomme $s$ le second paramètre. Les ordonnées donnent $t = <<t>>$, puis les abscisses $s = <<s>>$. Les deux cotes valent alors $<<m3>>$ : les droites se coupent en $(<<m1>> ; <<m2>> ; <<m3>>)$.
  check:
    test: X_2 = <<terms(b2, [v2, 't'])>> \land (X_1 - <<a1>>) \times <<u2>> = (X_2 - <<a2>>) \times <<u1>> \land (X_1 - <<a1>>) \times <<u3>> = (X_3 - <<a3>>) \times <<u1>>
projeter:
  draw: { a1: -3..5, a2: -3..5, a3: -3..5, n1: 1..2, n2: -2..2, n3: [ 1, -1 ], t: -2..2 }
  let:
    p: n1 ** 2 + n2 ** 2 + n3 ** 2
    d: -(a1 * n1 + a2 * n2 + a3 * n3) - p * t
  prompt: |
    Dans un repère orthonormé, quel est le projeté orthogonal de $M(<<a1>> ; <<a2>> ; <<a3>>)$ sur le plan d'équation $<<terms([n1, 'x'], [n2, 'y'], [n3, 'z'], d)>> = 0$ ?
  right: $(<<a1 + t * n1>> ; <<a2 + t * n2>> ; <<a3 + t * n3>>)$
  wrong:
    - choice: $(<<a1>> ; <<a2>> ; <<a3 + (p * t) / n3>>)$
      mistake: |
        Ce point est dans le plan, mais tu as suivi la verticale, pas le vecteur normal.
    - choice: $(<<a1 - t * n1>> ; <<a2 - t * n2>> ; <<a3 - t * n3>>)$
      mistake: |
        Tu as pris $t = <<-t>>$, ce qui t'éloigne du plan.
    - choice: $(<<a1 + 2 * t * n1>> ; <<a2 + 2 * t * n2>> ; <<a3 + 2 * t * n3>>)$
      mistake: |
        C'est le symétrique de $M$ : tu as fait deux fois le trajet.
    - choice: $(<<t * n1>> ; <<t * n2>> ; <<t * n3>>)$
      mistake: |
        C'est le déplacement : il reste à ajouter les coordonnées de $M$.
  explanation: |
    On reporte $(<<terms(a1, [n1, 't'])>> ; <<terms(a2, [n2, 't'])>> ; <<terms(a3, [n3, 't'])>>)$ dans l'équation : $<<poly(p, -p * t, 't')>> = 0$, donc $t = <<t>>$. Le projeté est $(<<a1 + t * n1>> ; <<a2 + t * n2>> ; <<a3 + t * n3>>)$.
  check:
    test: <<n1>> \times X_1 + <<n2>> \times X_2 + <<n3>> \times X_3 + <<d>> = 0 \land (X_1 - <<a1>>) \times <<n2>> = (X_2 - <<a2>>) \times <<n1>> \land (X_1 - <<a1>>) \times <<n3>> = (X_3 - <<a3>>) \times <<n1>>
