decroissante:
  cases:
    - { s: 1, w: croissante }
    - { s: -1, w: décroissante }
  draw: { a: 2..9, b: 2..9, c: 2..9, d: 2..9 }
  where: distinct(a, b, c, d)
  prompt: |
    Quelle fonction est strictement <<w>> sur $\R$ ?
  right: $f(x) = <<terms(-s * b, [s * a, 'x'])>>$
  wrong:
    - choice: $f(x) = <<poly(-s * a, s * b)>>$
      mistake: |
        Tu as regardé le signe de $p$. Seul le coefficient de $x$ compte.
    - choice: $f(x) = <<terms(s * d, [-s * c, 'x'])>>$
      mistake: |
        Tu as pris le premier nombre écrit pour $m$. Ici, $m = <<-s * c>>$.
    - choice: $f(x) = <<poly(-s * c, s * d)>>$
      mistake: |
        Tu as lu le signe du dernier terme. Le coefficient de $x$ est <<-s * c>>.
    - choice: $f(x) = <<terms(-s * b, [-s * c, 'x'])>>$
      mistake: |
        Tu as inversé la règle : avec $m = <<-s * c>>$, la droite <<s > 0 ? 'descend' : 'monte'>>.
  explanation: |
    Dans $<<terms(-s * b, [s * a, 'x'])>>$, le coefficient de $x$ est <<s * a>>, qui est strictement <<s > 0 ? 'positif' : 'négatif'>>.
  check:
    test: <<s>> \times (X(1) - X(0)) > 0
lire-droite:
  cases:
    - { m: -2, p: 3 }
    - { m: 2, p: -3 }
  drawing: droite
  right: $f(x) = <<poly(m, p)>>$
  wrong:
    - choice: $f(x) = <<poly(p, m)>>$
      mistake: |
        Tu as échangé $m$ et $p$.
    - choice: $f(x) = <<poly(frac(1, m), p)>>$
      mistake: |
        Tu as divisé le déplacement horizontal par le déplacement vertical.
    - choice: $f(x) = <<poly(m + p, p)>>$
      mistake: |
        Tu as pris $f(1)$ pour $m$. Il faut mesurer la variation entre $f(0)$ et $f(1)$.
  explanation: |
    La droite coupe l'axe des ordonnées en <<p>>. Quand on avance de 1, elle <<m > 0 ? 'monte' : 'descend'>> de <<abs(m)>>. Donc $p = <<p>>$ et $m = <<m>>$.
  check:
    test: X(0) = <<p>> \land X(1) = <<m + p>>
zero:
  draw: { m: [ -8, -6, -4, -2, 2, 4, 6, 8 ], p: -22..22 }
  let:
    z: -p / m
  where: whole(2 * z, 0) && abs(z) > 1
  prompt: |
    Pour quelle valeur de $x$ l'expression $<<poly(m, p)>>$ s'annule-t-elle ?
  right: $<<z>>$
  wrong:
    - choice: $<<-z>>$
      mistake: |
        Tu as calculé $\frac{p}{m}$ en oubliant le signe moins.
    - choice: $<<frac(m, -p)>>$
      mistake: |
        Tu as divisé <<m>> par <<-p>> au lieu de <<-p>> par <<m>>.
    - choice: $<<p>>$
      mistake: |
        C'est l'image de 0, et non son antécédent.
    - choice: $<<-p>>$
      mistake: |
        C'est la valeur de $<<m>>x$ : il reste à diviser par <<m>>.
    - choice: $<<-p - m>>$
      mistake: |
        Dans $<<m>>x = <<-p>>$, tu as soustrait <<m>> au lieu de diviser.
  explanation: |
    L'équation $<<poly(m, p)>> = 0$ donne $<<m>>x = <<-p>>$, soit $x = <<z>>$.
  check:
    solve: <<poly(m, p)>> = 0
taux:
  draw: { a: 1..5, h: 2..5, m: -6..6, u: 2..15 }
  let:
    b: a + h
    v: u + m * h
  where: abs(m) > 1
  prompt: |
    Une fonction affine vérifie $f(<<a>>) = <<u>>$ et $f(<<b>>) = <<v>>$. Quel est son taux d'accroissement ?
  right: $<<m>>$
  wrong:
    - choice: $<<frac(1, m)>>$
      mistake: |
        Tu as inversé le quotient : la variation des images va au numérateur.
    - choice: $<<v - u>>$
      mistake: |
        C'est la variation des images. Il reste à diviser par celle de $x$, qui vaut <<h>>.
    - choice: $<<decimalOrFrac(u, a)>>$
      mistake: |
        Tu as divisé <<u>> par <<a>>, comme si la fonction était linéaire.
    - choice: $<<-m>>$
      mistake: |
        Tu n'as pas soustrait dans le même ordre en haut et en bas.
    - choice: $<<h>>$
      mistake: |
        C'est seulement la variation de $x$.
  explanation: |
    Le taux vaut $\frac{<<v>> - <<u>>}{<<b>> - <<a>>} = \frac{<<v - u>>}{<<h>>} = <<m>>$.
  check: \frac{<<v>> - <<u>>}{<<b>> - <<a>>}
reconnaitre:
  cases:
    - { m: 4, z: -3 }
    - { m: -2, z: 5 }
  drawing: signes-affine
  right: $f(x) = <<poly(m, -m * z)>>$
  wrong:
    - choice: $f(x) = <<poly(-m, m * z)>>$
      mistake: |
        Tu as vérifié le zéro, mais pas l'ordre des signes, qui dépend de $m$.
    - choice: $f(x) = <<poly(m, m * z)>>$
      mistake: |
        Tu as placé le zéro en $\frac{p}{m}$ : cette fonction s'annule en <<-z>>.
    - choice: $f(x) = <<poly(-m, -m * z)>>$
      mistake: |
        Tu as inversé l'ordre des signes et pris l'opposé du zéro.
  explanation: |
    Il faut $f(<<z>>) = 0$ et $m <<m > 0 ? '>' : '<'>> 0$. Or $<<m>> \times <<z>> <<signed(-m * z)>> = 0$, et <<m>> a le bon signe.
  check:
    test: X(<<z>>) = 0 \land X(0) > 0
positive:
  cases:
    - { g: 0, w: négatif, o: < }
    - { g: 1, w: positif, o: ">" }
  draw: { m: -7..7, z: -9..9 }
  let:
    u: (m > 0) == (g == 1)
    p: -m * z
    set1: "u ? ']<<z>> ; +\\\\infty[' : ']-\\\\infty ; <<z>>['"
    set2: "!u ? ']<<z>> ; +\\\\infty[' : ']-\\\\infty ; <<z>>['"
    set3: "u ? ']<<-z>> ; +\\\\infty[' : ']-\\\\infty ; <<-z>>['"
    set4: "!u ? ']<<-z>> ; +\\\\infty[' : ']-\\\\infty ; <<-z>>['"
  where: abs(m) > 1
  prompt: |
    Quel est l'ensemble des réels $x$ pour lesquels $<<poly(m, p)>>$ est strictement <<w>> ?
  right: $<<set1>>$
  wrong:
    - choice: $<<set2>>$
      mistake: |
        Tu as inversé l'ordre des signes : ici, $m$ est <<m > 0 ? 'positif' : 'négatif'>>.
    - choice: $<<set3>>$
      mistake: |
        Tu as oublié le signe moins de $-\frac{p}{m}$ : le zéro est <<z>>.
    - choice: $<<set4>>$
      mistake: |
        Tu as pris l'opposé du zéro, et inversé l'ordre des signes.
  explanation: |
    L'expression s'annule en <<z>>. Comme $m <<m > 0 ? '>' : '<'>> 0$, elle est strictement <<g ? 'positive' : 'négative'>> <<u ? 'après' : 'avant'>> cette valeur.
  check:
    solve: <<poly(m, p)>> <<o>> 0
double-barre:
  cases:
    - { z: 3, v: -2, s: -1, o: \le, n: Q }
    - { z: 6, v: 2, s: 1, o: \ge, n: Q }
  prompt: |
    D'après ce tableau, quel est l'ensemble des solutions de $Q(x) <<o>> 0$ ?
  drawing: signes-quotient
  right: $]<<v>> ; <<z>>]$
  wrong:
    - choice: $[<<v>> ; <<z>>]$
      mistake: |
        Tu as inclus <<v>>. La double barre indique que $Q(<<v>>)$ n'existe pas.
    - choice: $]<<v>> ; <<z>>[$
      mistake: |
        Tu as exclu <<z>>. Or l'inégalité est large et $Q(<<z>>) = 0$.
    - choice: $[<<v>> ; <<z>>[$
      mistake: |
        Tu as échangé les rôles du zéro et de la double barre.
  explanation: |
    Le signe <<s > 0 ? 'plus' : 'moins'>> est entre <<v>> et <<z>>. On inclut le zéro et on exclut la valeur interdite.
produit-negatif:
  cases:
    - { o: ">", g: 1, l: 0 }
    - { o: \le, g: 0, l: 1 }
    - { o: <, g: 0, l: 0 }
    - { o: \ge, g: 1, l: 1 }
  draw: { a: -9..7, b: -6..9 }
  let:
    set1: "!g ? '<<l ? \"[\" : \"]\">><<a>> ; <<b>><<l ? \"]\" : \"[\">>' : ']-\\\\infty ; <<a>><<l ? \"]\" : \"[\">> \\\\cup <<l ? \"[\" : \"]\">><<b>> ; +\\\\infty['"
    set2: "!g ? '<<l ? \"[\" : \"]\">><<-b>> ; <<-a>><<l ? \"]\" : \"[\">>' : ']-\\\\infty ; <<-b>><<l ? \"]\" : \"[\">> \\\\cup <<l ? \"[\" : \"]\">><<-a>> ; +\\\\infty['"
    set3: "g ? '<<l ? \"[\" : \"]\">><<a>> ; <<b>><<l ? \"]\" : \"[\">>' : ']-\\\\infty ; <<a>><<l ? \"]\" : \"[\">> \\\\cup <<l ? \"[\" : \"]\">><<b>> ; +\\\\infty['"
    set4: "g ? '<<l ? \"[\" : \"]\">><<-b>> ; <<-a>><<l ? \"]\" : \"[\">>' : ']-\\\\infty ; <<-b>><<l ? \"]\" : \"[\">> \\\\cup <<l ? \"[\" : \"]\">><<-a>> ; +\\\\infty['"
  where: a < b && a != -b
  prompt: |
    Résous dans $\R$ l'inéquation $(x <<signed(-b)>>)(x <<signed(-a)>>) <<o>> 0$.
  right: $<<set1>>$
  wrong:
    - choice: $<<set2>>$
      mistake: |
        Les facteurs s'annulent en <<b>> et en <<a>> : tu as pris les opposés.
    - choice: $<<set3>>$
      mistake: |
        Tu as gardé les réels pour lesquels le produit est <<g ? 'négatif' : 'positif'>>.
    - choice: $<<set4>>$
      mistake: |
        Tu as pris les opposés des zéros, puis gardé le mauvais signe du produit.
  explanation: |
    Le produit s'annule en <<a>> et en <<b>>. Ses signes sont plus, moins, plus. On garde le signe <<g ? 'plus' : 'moins'>>, <<l ? 'avec' : 'sans'>> les zéros.
  check:
    solve: (x <<signed(-b)>>)(x <<signed(-a)>>) <<o>> 0
produit-positif:
  cases:
    - { o: ">", g: 1, l: 0 }
    - { o: \le, g: 0, l: 1 }
    - { o: <, g: 0, l: 0 }
    - { o: \ge, g: 1, l: 1 }
  draw: { b: 2..12 }
  let:
    set1: "g ? '<<l ? \"[\" : \"]\">><<0>> ; <<b>><<l ? \"]\" : \"[\">>' : ']-\\\\infty ; <<0>><<l ? \"]\" : \"[\">> \\\\cup <<l ? \"[\" : \"]\">><<b>> ; +\\\\infty['"
    set2: "!g ? '<<l ? \"[\" : \"]\">><<0>> ; <<b>><<l ? \"]\" : \"[\">>' : ']-\\\\infty ; <<0>><<l ? \"]\" : \"[\">> \\\\cup <<l ? \"[\" : \"]\">><<b>> ; +\\\\infty['"
    set3: "g ? '<<!l ? \"[\" : \"]\">><<0>> ; <<b>><<!l ? \"]\" : \"[\">>' : ']-\\\\infty ; <<0>><<!l ? \"]\" : \"[\">> \\\\cup <<!l ? \"[\" : \"]\">><<b>> ; +\\\\infty['"
    set4: "!g ? '<<!l ? \"[\" : \"]\">><<0>> ; <<b>><<!l ? \"]\" : \"[\">>' : ']-\\\\infty ; <<0>><<!l ? \"]\" : \"[\">> \\\\cup <<!l ? \"[\" : \"]\">><<b>> ; +\\\\infty['"
  prompt: |
    Résous dans $\R$ l'inéquation $x(<<b>> - x) <<o>> 0$.
  right: $<<set1>>$
  wrong:
    - choice: $<<set2>>$
      mistake: |
        Tu as donné à $<<b>> - x$ les signes de $x - <<b>>$.
    - choice: $<<set3>>$
      mistake: |
        Tu as <<l ? 'exclu' : 'inclus'>> les zéros, alors que l'inégalité est <<l ? 'large' : 'stricte'>>.
    - choice: $<<set4>>$
      mistake: |
        Tu as gardé exactement les réels qui ne sont pas solutions.
  explanation: |
    Le facteur $x$ est positif après 0, et $<<b>> - x$ avant <<b>>. Les signes du produit sont moins, plus, moins. On garde le signe <<g ? 'plus' : 'moins'>>, <<l ? 'avec' : 'sans'>> les zéros.
  check:
    solve: x(<<b>> - x) <<o>> 0
quotient:
  draw: { z: -9..9, v: -9..9 }
  let:
    a: min(z, v)
    b: max(z, v)
    c: z < v
  where: abs(z) != abs(v)
  prompt: |
    Résous dans $\R$ l'inéquation $\frac{x <<signed(-z)>>}{x <<signed(-v)>>} \le 0$.
  right: '$<<c ? "[" : "]">><<a>> ; <<b>><<!c ? "]" : "[">>$'
  wrong:
    - choice: $[<<a>> ; <<b>>]$
      mistake: |
        Tu as inclus <<v>>, qui annule le dénominateur.
    - choice: '$<<!c ? "[" : "]">><<a>> ; <<b>><<c ? "]" : "[">>$'
      mistake: |
        Tu as cherché la valeur interdite au numérateur. Elle vient du dénominateur.
    - choice: $]<<a>> ; <<b>>[$
      mistake: |
        Tu as exclu <<z>>. Le quotient y est nul, et l'inégalité est large.
  explanation: |
    Le numérateur et le dénominateur sont de signes contraires entre <<a>> et <<b>>. Le quotient est nul en <<z>> et n'existe pas en <<v>>.
  check:
    solve: \frac{x <<signed(-z)>>}{x <<signed(-v)>>} \le 0
