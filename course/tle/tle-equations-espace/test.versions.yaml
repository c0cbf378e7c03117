autre-representation:
  draw: { a1: -3..4, a2: -3..4, a3: -3..4, u1: -3..3, u2: -3..3, u3: -3..3 }
  let:
    b1: a1 + 2 * u1
    b2: a2 + 2 * u2
    b3: a3 + 2 * u3
  where: a1 * u2 != a2 * u1
  prompt: |
    On donne $A(<<a1>> ; <<a2>> ; <<a3>>)$ et $B(<<b1>> ; <<b2>> ; <<b3>>)$. Quels points décrivent la droite $(AB)$ lorsque $t$ décrit $\R$ ?
  right: $(<<terms(a1 + u1, [-u1, 't'])>> ; <<terms(a2 + u2, [-u2, 't'])>> ; <<terms(a3 + u3, [-u3, 't'])>>)$
  wrong:
    - choice: $(<<terms(a1, [b1, 't'])>> ; <<terms(a2, [b2, 't'])>> ; <<terms(a3, [b3, 't'])>>)$
      mistake: |
        Tu as pris les coordonnées de $B$ pour celles d'un vecteur directeur.
    - choice: $(<<terms(2 * u1, [a1, 't'])>> ; <<terms(2 * u2, [a2, 't'])>> ; <<terms(2 * u3, [a3, 't'])>>)$
      mistake: |
        Tu as échangé le point $A$ et le vecteur $\vec{AB}$.
    - choice: $(<<term(u1, 't')>> ; <<term(u2, 't')>> ; <<term(u3, 't')>>)$
      mistake: |
        Tu n'as vérifié que la direction : cette droite ne passe pas par $A$.
    - choice: $(<<terms(a1, [a1 + b1, 't'])>> ; <<terms(a2, [a2 + b2, 't'])>> ; <<terms(a3, [a3 + b3, 't'])>>)$
      mistake: |
        Tu as additionné les coordonnées de $A$ et de $B$, au lieu de les soustraire.
    - choice: $(<<terms(-a1, [u1, 't'])>> ; <<terms(-a2, [u2, 't'])>> ; <<terms(-a3, [u3, 't'])>>)$
      mistake: |
        Tu as retiré les coordonnées de $A$ au lieu de les ajouter.
  explanation: |
    Dans $(<<terms(a1 + u1, [-u1, 't'])>> ; <<terms(a2 + u2, [-u2, 't'])>> ; <<terms(a3 + u3, [-u3, 't'])>>)$, $t = 1$ donne $A$ et $t = -1$ donne $B$. Deux points distincts suffisent à identifier la droite.
  check:
    test: X_1(1) = <<a1>> \land X_2(1) = <<a2>> \land X_3(1) = <<a3>> \land X_1(-1) = <<b1>> \land X_2(-1) = <<b2>> \land X_3(-1) = <<b3>>
mediateur:
  draw: { a1: -3..4, a2: -3..4, a3: -3..4, n1: 1..3, n2: -3..3, n3: -2..2 }
  let:
    b1: a1 + 2 * n1
    b2: a2 + 2 * n2
    b3: a3 + 2 * n3
    m1: a1 + n1
    m2: a2 + n2
    m3: a3 + n3
    s: m1 * n1 + m2 * n2 + m3 * n3
  where: s != 0 && m1 > 0 && m2 * m3 != 0 && m1 * n2 != m2 * n1
  prompt: |
    Dans un repère orthonormé, on donne $A(<<a1>> ; <<a2>> ; <<a3>>)$ et $B(<<b1>> ; <<b2>> ; <<b3>>)$. Quelle est une équation du plan orthogonal à $(AB)$ passant par le milieu de $[AB]$ ?
  right: $<<terms([n1, 'x'], [n2, 'y'], [n3, 'z'], -s)>> = 0$
  wrong:
    - choice: $<<terms([n1, 'x'], [n2, 'y'], [n3, 'z'], -(a1 * n1 + a2 * n2 + a3 * n3))>> = 0$
      mistake: |
        Tu as fait passer le plan par $A$, et non par le milieu.
    - choice: $<<terms([m1, 'x'], [m2, 'y'], [m3, 'z'], -(m1 ** 2 + m2 ** 2 + m3 ** 2))>> = 0$
      mistake: |
        Tu as pris les coordonnées du milieu pour vecteur normal.
    - choice: $<<terms([n1, 'x'], [n2, 'y'], [n3, 'z'], s)>> = 0$
      mistake: |
        Tu as isolé $d$ sans changer de signe : $<<s>> + d = 0$ donne $d = <<-s>>$.
    - choice: $<<terms([m1, 'x'], [m2, 'y'], [m3, 'z'], -s)>> = 0$
      mistake: |
        Tu as échangé les rôles du milieu et du vecteur normal.
  explanation: |
    Le vecteur $\frac{1}{2}\vec{AB}$, de coordonnées $(<<n1>> ; <<n2>> ; <<n3>>)$, est normal. Le milieu $(<<m1>> ; <<m2>> ; <<m3>>)$ donne $<<m1 * n1>> <<signed(m2 * n2)>> <<signed(m3 * n3)>> + d = 0$, donc $d = <<-s>>$.
  check:
    equation: (<<b1>> - <<a1>>) \times (2x - <<a1>> - <<b1>>) + (<<b2>> - <<a2>>) \times (2y - <<a2>> - <<b2>>) + (<<b3>> - <<a3>>) \times (2z - <<a3>> - <<b3>>) = 0
plan-cube:
  cases:
    - { plan: BEG, hidden: aucune, point: D, n1: 1, n2: -1, n3: 1, a1: 0, a2: 1, a3: 0, s: 1, u: '\vec{BE}(-1 ; 0 ; 1)', v: '\vec{BG}(0 ; 1 ; 1)', f1: 1, f2: 1, f3: 1 }
    - { plan: BDE, hidden: BD DE, point: G, n1: 1, n2: 1, n3: 1, a1: 1, a2: 1, a3: 1, s: 1, u: '\vec{BD}(-1 ; 1 ; 0)', v: '\vec{BE}(-1 ; 0 ; 1)', f1: 1, f2: 1, f3: -1 }
  let:
    d: -(a1 * n1 + a2 * n2 + a3 * n3)
  prompt: |
    Le cube d'arête $1$ est muni du repère $(A ; \vec{AB}, \vec{AD}, \vec{AE})$. Quelle est une équation du plan parallèle à $(<<plan>>)$ passant par $<<point>>$ ?
  drawing: cube-triangle
  right: $<<terms([n1, 'x'], [n2, 'y'], [n3, 'z'], d)>> = 0$
  wrong:
    - choice: $<<terms([n1, 'x'], [n2, 'y'], [n3, 'z'], -s)>> = 0$
      mistake: |
        C'est le plan $(<<plan>>)$ lui-même.
    - choice: $<<terms([f1, 'x'], [f2, 'y'], [f3, 'z'], -(a1 * f1 + a2 * f2 + a3 * f3))>> = 0$
      mistake: |
        Tu as pris un vecteur orthogonal à $<<u>>$, sans le tester avec $<<v>>$.
    - choice: $<<terms([f1, 'x'], [f2, 'y'], [f3, 'z'], a1 * f1 + a2 * f2 + a3 * f3)>> = 0$
      mistake: |
        Ton vecteur n'est pas orthogonal à $<<v>>$, et tu as isolé $d$ sans changer de signe.
  explanation: |
    Le vecteur $(<<n1>> ; <<n2>> ; <<n3>>)$ est orthogonal à $<<u>>$ et à $<<v>>$. Avec $<<point>>(<<a1>> ; <<a2>> ; <<a3>>)$, on obtient $d = <<d>>$.
  check:
    equation: <<n1>> \times (x - <<a1>>) + <<n2>> \times (y - <<a2>>) + <<n3>> \times (z - <<a3>>) = 0
parallele-m:
  draw: { a: 1..5, b: -4..4, u: -4..4, w: -5..5, n1: 1..3, n2: [ -3, -2, 2, 3 ], n3: -3..3 }
  let:
    s: u * n1 + w * n3
    m: -s / n2
  where: whole(m, 0) && m != 0 && a * n1 + b * n3 != 0
  prompt: |
    Dans un repère orthonormé, pour quel réel $m$ la droite formée des points $(<<terms(a, [u, 't'])>> ; mt ; <<terms(b, [w, 't'])>>)$ est-elle parallèle au plan d'équation $<<terms([n1, 'x'], [n2, 'y'], [n3, 'z'], 0)>> = 0$ ?
  right: $<<m>>$
  wrong:
    - choice: $<<-m>>$
      mistake: |
        Tu as perdu un signe en résolvant $<<poly(n2, s, 'm')>> = 0$.
    - choice: $<<frac(-u * n1, n2)>>$
      mistake: |
        Tu as oublié le produit des cotes.
    - choice: $<<-s>>$
      mistake: |
        C'est la valeur de $<<n2>>m$ : il reste à diviser.
    - choice: $<<frac(-a * n1 - b * n3, n2)>>$
      mistake: |
        Tu as utilisé les constantes de la droite, au lieu des coefficients de $t$.
  explanation: |
    Le vecteur directeur $(<<u>> ; m ; <<w>>)$ doit être orthogonal à $(<<n1>> ; <<n2>> ; <<n3>>)$ : $<<terms(u * n1, [n2, 'm'], w * n3)>> = 0$, donc $m = <<m>>$.
  check:
    solve: <<u>> \times <<n1>> + <<n2>> \times m + <<w>> \times <<n3>> = 0
ombre:
  draw: { a1: 1..5, a2: 1..5, a3: 7..14, u1: 1..2, u2: -2..2, u3: [ -2, -1 ], n3: [ -2, -3, -4 ], t: 2..5 }
  let:
    n1: '1'
    n2: '0'
    p: u1 + n3 * u3
    d: -a1 - n3 * a3 - p * t
  where: a3 + t * u3 > 0 && a3 + t * u3 < 5
  prompt: |
    Le sommet d'un mât est en $S(<<a1>> ; <<a2>> ; <<a3>>)$. Les rayons du soleil sont dirigés par $\vec{u}(<<u1>> ; <<u2>> ; <<u3>>)$ et le terrain est le plan d'équation $<<terms([n1, 'x'], [n2, 'y'], [n3, 'z'], d)>> = 0$. Où est l'ombre de $S$ ?
  right: $(<<a1 + t * u1>> ; <<a2 + t * u2>> ; <<a3 + t * u3>>)$
  wrong:
    - choice: $(<<a1 - (a3 / u3) * u1>> ; <<a2 - (a3 / u3) * u2>> ; <<a3 - (a3 / u3) * u3>>)$
      mistake: |
        Tu as pris un sol horizontal, d'équation $z = 0$.
    - choice: $(<<a1 - t * u1>> ; <<a2 - t * u2>> ; <<a3 - t * u3>>)$
      mistake: |
        Tu as pris $t = <<-t>>$, ce qui remonte le rayon.
    - choice: $(<<a1>> ; <<a2>> ; <<decimalOrFrac(-d - a1, n3)>>)$
      mistake: |
        C'est le point du terrain à la verticale de $S$. Les rayons suivent $\vec{u}$.
    - choice: $(<<t * u1>> ; <<t * u2>> ; <<t * u3>>)$
      mistake: |
        C'est le déplacement $<<t>>\vec{u}$ : il faut ajouter les coordonnées de $S$.
  explanation: |
    On reporte $(<<terms(a1, [u1, 't'])>> ; <<terms(a2, [u2, 't'])>> ; <<terms(a3, [u3, 't'])>>)$ dans l'équation : $<<poly(p, -p * t, 't')>> = 0$. Donc $t = <<t>>$ et l'ombre est en $(<<a1 + t * u1>> ; <<a2 + t * u2>> ; <<a3 + t * u3>>)$.
  check:
    test: <<n1>> \times X_1 + <<n2>> \times X_2 + <<n3>> \times X_3 + <<d>> = 0 \land (X_1 - <<a1>>) \times <<u2>> = (X_2 - <<a2>>) \times <<u1>> \land (X_1 - <<a1>>) \times <<u3>> = (X_3 - <<a3>>) \times <<u1>>
galeries:
  draw: { a1: -3..4, a2: -3..4, a3: -3..4, u2: [ 2, 3 ], u3: -2..2, v2: [ -1, 1, -2 ], v3: -3..3, t: -2..3, s: -2..3 }
  let:
    u1: '1'
    b1: a1 + t - s
    b2: a2 + u2 * t - v2 * s
    z: a3 + u3 * t
  where: t != s && b1 * b2 != 0
  prompt: |
    Deux galeries suivent les droites formées des points $(<<terms(a1, [u1, 't'])>> ; <<terms(a2, [u2, 't'])>> ; <<terms(a3, [u3, 't'])>>)$ et $(<<b1>> + t ; <<b2>> <<signed(v2, 't')>> ; m <<signed(v3, 't')>>)$, où $t \in \R$. Pour quel réel $m$ sont-elles sécantes ?
  right: $<<z - v3 * s>>$
  wrong:
    - choice: $<<a3 + u3 * s - v3 * t>>$
      mistake: |
        Tu as échangé les valeurs des deux paramètres dans la dernière équation.
    - choice: Aucune valeur
      mistake: |
        Tu as gardé un même paramètre : les abscisses ne sont alors jamais égales. Il en faut deux.
    - choice: $<<z + v3 * s>>$
      mistake: |
        Dans $<<z>> = m <<signed(v3 * s)>>$, tu as isolé $m$ sans changer de signe.
    - choice: $<<z>>$
      mistake: |
        C'est la cote du point de rencontre, pas la valeur de $m$.
  explanation: |
    Les équations $<<a1>> + t = <<b1>> + s$ et $<<terms(a2, [u2, 't'])>> = <<terms(b2, [v2, 's'])>>$ donnent $t = <<t>>$ et $s = <<s>>$. Les cotes sont égales si $<<z>> = m <<signed(v3 * s)>>$, soit $m = <<z - v3 * s>>$.
  check:
    python: print(next(<<a3>> + <<u3>>*t - <<v3>>*s for t in range(-9, 9) for s in range(-9, 9) if (<<a1>> + t, <<a2>> + <<u2>>*t) == (<<b1>> + s, <<b2>> + <<v2>>*s)))
deux-plans:
  draw: { k: 2..3, u: -3..3, v: -4..4, a: -3..4, b: -3..5 }
  let:
    n3: -u - v
    c: -k * u - v
  where: n3 * c != 0
  prompt: |
    Les plans d'équations $x + y <<signed(n3, 'z')>> = <<a + b>>$ et $<<k>>x + y <<signed(c, 'z')>> = <<k * a + b>>$ se coupent suivant une droite. Quelles coordonnées sont celles d'un de ses vecteurs directeurs ?
  right: $(<<u>> ; <<v>> ; 1)$
  wrong:
    - choice: $(<<-u>> ; <<-v>> ; 1)$
      mistake: |
        Tu as changé de membre les termes en $z$ sans changer leur signe.
    - choice: $(<<a>> ; <<b>> ; 0)$
      mistake: |
        C'est un point de la droite, pas un vecteur directeur.
    - choice: $(1 ; -1 ; 0)$
      mistake: |
        Tu n'as testé que le premier plan : cette direction n'est pas parallèle au second.
    - choice: $(<<k + 1>> ; 2 ; <<n3 + c>>)$
      mistake: |
        Tu as additionné les deux triplets de coefficients, au lieu de résoudre le système.
  explanation: |
    On pose $z = t$. Par différence, on trouve $x = <<terms(a, [u, 't'])>>$, puis $y = <<terms(b, [v, 't'])>>$. Les coefficients de $t$ sont $<<u>>$, $<<v>>$ et $1$.
  check:
    test: X_1 + X_2 + <<n3>> \times X_3 = 0 \land <<k>>X_1 + X_2 + <<c>> \times X_3 = 0
pas-une-base:
  draw: { u2: 1..3, u3: -3..3, v1: 1..2, v2: -2..2, v3: -3..-1, a: -2..3, b: -2..3 }
  let:
    u1: '1'
    w1: a * u1 + b * v1
    w2: a * u2 + b * v2
    w3: a * u3 + b * v3
  where: v2 != u2 * v1
  prompt: |
    Pour quel réel $m$ les vecteurs $\vec{u}(<<u1>> ; <<u2>> ; <<u3>>)$, $\vec{v}(<<v1>> ; <<v2>> ; <<v3>>)$ et $\vec{w}(<<w1>> ; <<w2>> ; m)$ ne forment-ils **pas** une base ?
  right: $<<w3>>$
  wrong:
    - choice: $<<b * u3 + a * v3>>$
      mistake: |
        Tu as échangé les coefficients de $\vec{u}$ et de $\vec{v}$.
    - choice: $<<a * u3 - b * v3>>$
      mistake: |
        Tu as pris $<<-v3>>$ pour la cote de $\vec{v}$, au lieu de $<<v3>>$.
    - choice: $<<u3 + v3>>$
      mistake: |
        Tu as ajouté les cotes sans leurs coefficients.
    - choice: $<<a * u3>>$
      mistake: |
        Tu as oublié la part de $\vec{v}$ dans la cote.
  explanation: |
    Comme $\vec{u}$ et $\vec{v}$ ne sont pas colinéaires, il faut $\vec{w} = a\vec{u} + b\vec{v}$. Les équations $<<terms([u1, 'a'], [v1, 'b'])>> = <<w1>>$ et $<<terms([u2, 'a'], [v2, 'b'])>> = <<w2>>$ donnent $a = <<a>>$ et $b = <<b>>$. Alors $m = <<terms([u3, 'a'], [v3, 'b'])>> = <<w3>>$.
  check:
    python: print(next(<<u3>>*a + <<v3>>*b for a in range(-9, 9) for b in range(-9, 9) if (a + <<v1>>*b, <<u2>>*a + <<v2>>*b) == (<<w1>>, <<w2>>)))
miroir:
  draw: { a1: -3..5, a2: -3..5, a3: -3..5, n1: 1..2, n2: -2..2, n3: [ 1, -1 ], t: -2..2 }
  let:
    p: n1 ** 2 + n2 ** 2 + n3 ** 2
    d: -(a1 * n1 + a2 * n2 + a3 * n3) - p * t
  prompt: |
    Dans un repère orthonormé, un miroir est dans le plan d'équation $<<terms([n1, 'x'], [n2, 'y'], [n3, 'z'], d)>> = 0$. Quel est le symétrique de $M(<<a1>> ; <<a2>> ; <<a3>>)$ par rapport à ce plan ?
  right: $(<<a1 + 2 * t * n1>> ; <<a2 + 2 * t * n2>> ; <<a3 + 2 * t * n3>>)$
  wrong:
    - choice: $(<<a1 + t * n1>> ; <<a2 + t * n2>> ; <<a3 + t * n3>>)$
      mistake: |
        C'est le projeté de $M$ : tu n'as fait que la moitié du chemin.
    - choice: $(<<a1 - 2 * t * n1>> ; <<a2 - 2 * t * n2>> ; <<a3 - 2 * t * n3>>)$
      mistake: |
        Le paramètre est <<t < 0 ? 'négatif' : 'positif'>> : tu as avancé du mauvais côté.
    - choice: $(<<-a1>> ; <<-a2>> ; <<-a3>>)$
      mistake: |
        C'est le symétrique par rapport à l'origine.
    - choice: $(<<2 * t * n1>> ; <<2 * t * n2>> ; <<2 * t * n3>>)$
      mistake: |
        C'est le vecteur qui mène de $M$ à son symétrique, pas le point d'arrivée.
  explanation: |
    On reporte $(<<terms(a1, [n1, 't'])>> ; <<terms(a2, [n2, 't'])>> ; <<terms(a3, [n3, 't'])>>)$ dans l'équation : $<<poly(p, -p * t, 't')>> = 0$. Le projeté correspond à $t = <<t>>$ et le symétrique à $t = <<2 * t>>$, soit $(<<a1 + 2 * t * n1>> ; <<a2 + 2 * t * n2>> ; <<a3 + 2 * t * n3>>)$.
  check:
    test: <<n1>> \times (X_1 + <<a1>>) + <<n2>> \times (X_2 + <<a2>>) + <<n3>> \times (X_3 + <<a3>>) + 2 \times <<d>> = 0 \land (X_1 - <<a1>>) \times <<n2>> = (X_2 - <<a2>>) \times <<n1>> \land (X_1 - <<a1>>) \times <<n3>> = (X_3 - <<a3>>) \times <<n1>>
radar:
  draw: { a1: -3..4, a2: -3..4, a3: 3..6, u1: 1..2, u2: -2..2, u3: 1..2, b1: 2..12, b2: -9..9 }
  let:
    b3: '0'
    p: u1 ** 2 + u2 ** 2 + u3 ** 2
    t: ((b1 - a1) * u1 + (b2 - a2) * u2 + (b3 - a3) * u3) / p
  where: whole(t, 0) && t > 0
  prompt: |
    Dans un repère orthonormé, un avion suit la droite formée des points $(<<terms(a1, [u1, 't'])>> ; <<terms(a2, [u2, 't'])>> ; <<terms(a3, [u3, 't'])>>)$. En quel point passe-t-il au plus près de la balise $B(<<b1>> ; <<b2>> ; <<b3>>)$ ?
  right: $(<<a1 + t * u1>> ; <<a2 + t * u2>> ; <<a3 + t * u3>>)$
  wrong:
    - choice: $(<<a1 - t * u1>> ; <<a2 - t * u2>> ; <<a3 - t * u3>>)$
      mistake: |
        Tu as pris $t = <<-t>>$, alors que $<<poly(p, -p * t, 't')>> = 0$ donne $t = <<t>>$.
    - choice: $(<<a1 + ((b1 - a1) / u1) * u1>> ; <<a2 + ((b1 - a1) / u1) * u2>> ; <<a3 + ((b1 - a1) / u1) * u3>>)$
      mistake: |
        Tu as cherché la même abscisse que la balise, ce qui ne rend pas la distance minimale.
    - choice: $(<<t * u1>> ; <<t * u2>> ; <<t * u3>>)$
      mistake: |
        Tu as oublié d'ajouter le point de départ.
    - choice: $(<<a1 + t * u1 - b1>> ; <<a2 + t * u2 - b2>> ; <<a3 + t * u3 - b3>>)$
      mistake: |
        Ce sont les coordonnées du vecteur qui va de la balise à l'avion.
  explanation: |
    Pour le point $K$ cherché, $\vec{BK}(<<poly(u1, a1 - b1, 't')>> ; <<poly(u2, a2 - b2, 't')>> ; <<poly(u3, a3 - b3, 't')>>)$ doit être orthogonal à $(<<u1>> ; <<u2>> ; <<u3>>)$ : $<<poly(p, -p * t, 't')>> = 0$. Donc $t = <<t>>$ et $K(<<a1 + t * u1>> ; <<a2 + t * u2>> ; <<a3 + t * u3>>)$.
  check:
    test: <<u1>> \times (X_1 - <<b1>>) + <<u2>> \times (X_2 - <<b2>>) + <<u3>> \times (X_3 - <<b3>>) = 0 \land (X_1 - <<a1>>) \times <<u2>> = (X_2 - <<a2>>) \times <<u1>> \land (X_1 - <<a1>>) \times <<u3>> = (X_3 - <<a3>>) \times <<u1>>
