rangement:
  draw: { m: [12, 18, 20, 24, 30], a: 4..23, i: 1..3, j: 1..3 }
  let:
    b: a - i
    c: b - j
    A: frac(-a, m)
    B: frac(-b, m)
    C: frac(-c, m)
    tops: |
      [a, b, c].toSorted((u, v) => v / gcd(v, m) - u / gcd(u, m)).map((n) => frac(-n, m))
  where: a < m && c > 0 && distinct([a, b, c].map((n) => n / gcd(n, m))) && distinct([a, b, c].map((n) => gcd(n, m))) && gcd(a, b, c, m) == 1
  right: $<<A>> < <<B>> < <<C>>$
  wrong:
    - choice: $<<C>> < <<B>> < <<A>>$
      mistake: |
        Tu as rangé les distances à zéro. Pour des nombres négatifs, l'ordre est inversé.
    - choice: $<<tops.join(' < ')>>$
      mistake: |
        Tu as rangé les numérateurs alors que les dénominateurs sont différents.
    - choice: $<<tops.toReversed().join(' < ')>>$
      mistake: |
        Tu as rangé les numérateurs sans leur signe, et sans mettre les fractions au même dénominateur.
  explanation: |
    Avec le dénominateur commun <<m>>, on range les numérateurs : $-<<a>> < -<<b>> < -<<c>>$.
    $$\frac{-<<a>>}{<<m>>} < \frac{-<<b>>}{<<m>>} < \frac{-<<c>>}{<<m>>}$$
    Donc $<<A>> < <<B>> < <<C>>$.
  check:
    statement: true
trois-termes:
  draw: { a: 1..7, b: [4, 6, 8, 9, 10], c: 1..7, d: [4, 6, 8, 9, 10], n: 1..2 }
  let:
    m: lcm(b, d)
    A: a * m / b
    C: c * m / d
    t: C - A + n * m
  where: gcd(a, b) == 1 && gcd(c, d) == 1 && a < b && c < d && m > max(b, d) && m <= 30
  prompt: |
    Calcule $\frac{-<<a>>}{<<b>>} - \frac{<<c>>}{-<<d>>} + <<n>>$.
  right: $<<frac(t, m)>>$
  wrong:
    - choice: $<<frac(t - 2 * C, m)>>$
      mistake: |
        Tu as retiré $\frac{<<c>>}{<<d>>}$. Soustraire $\frac{<<c>>}{-<<d>>}$, c'est ajouter $\frac{<<c>>}{<<d>>}$.
    - choice: $<<frac(C - A + n, m)>>$
      mistake: |
        Tu as ajouté <<n>> au numérateur. Avec le dénominateur <<m>>, l'entier <<n>> s'écrit $\frac{<<n * m>>}{<<m>>}$.
    - choice: $<<frac(t + 2 * A, m)>>$
      mistake: |
        Tu as oublié le signe moins de la première fraction.
    - choice: $<<frac(C - A - n * m, m)>>$
      mistake: |
        Tu as soustrait <<n>>. Le signe de soustraction ne concerne que la deuxième fraction.
  explanation: |
    Soustraire $\frac{<<c>>}{-<<d>>}$ revient à ajouter $\frac{<<c>>}{<<d>>}$. On prend <<m>> comme dénominateur commun.
    $$\frac{-<<A>>}{<<m>>} + \frac{<<C>>}{<<m>>} + \frac{<<n * m>>}{<<m>>} = <<frac(t, m)>>$$
  check: \frac{-<<a>>}{<<b>>} - \frac{<<c>>}{-<<d>>} + <<n>>
produit-trois-facteurs:
  cases:
    - { s: 1, count: deux, result: positif }
    - { s: -1, count: trois, result: négatif }
  draw: { u: [4, 6, 8, 9], v: [5, 7], a: 1..5, b: 2..5, c: 2..5, d: 1..5 }
  let:
    top: s * a * c
  where: gcd(u * a, v * b) == 1 && gcd(v * c, u * d) == 1 && gcd(a * c, d) == 1 && d > 1 && b != c && distinct(u, v, b)
  prompt: |
    Calcule $\frac{<<s * u * a>>}{<<v * b>>} \times \frac{<<v * c>>}{<<-u * d>>} \times (-<<b>>)$.
  right: $<<frac(top, d)>>$
  wrong:
    - choice: $<<frac(-top, d)>>$
      mistake: |
        Tu as oublié un signe moins. Il y a <<count>> facteurs négatifs, donc le produit est <<result>>.
    - choice: $<<frac(top, d * b * b)>>$
      mistake: |
        Tu as multiplié le dénominateur par <<b>>. L'entier multiplie le numérateur.
    - choice: $<<frac(-top - b * b * d, b * d)>>$
      mistake: |
        Tu as soustrait <<b>> au produit des deux fractions, au lieu de multiplier par <<-b>>.
    - choice: $<<frac(top, b * d)>>$
      mistake: |
        Tu as multiplié par <<b>> en haut et en bas. L'entier ne multiplie que le numérateur.
  explanation: |
    Il y a <<count>> facteurs négatifs : le produit est <<result>>. On simplifie par <<u>>, par <<v>> et par <<b>>.
    $$<<s < 0 ? '-' : ''>>\frac{<<u>> \times <<a>> \times <<v>> \times <<c>> \times <<b>>}{<<v>> \times <<b>> \times <<u>> \times <<d>>} = <<frac(top, d)>>$$
  check: \frac{<<s * u * a>>}{<<v * b>>} \times \frac{<<v * c>>}{<<-u * d>>} \times (-<<b>>)
inverse-somme:
  cases:
    - { s: 1, op: +, kind: somme }
    - { s: -1, op: '-', kind: différence }
  draw: { a: 2..9, b: 2..9 }
  let:
    n: b + s * a
    m: a * b
  where: gcd(a, b) == 1 && abs(n) > 1 && m < 46
  prompt: |
    Quel est l'inverse de la <<kind>> $\frac{1}{<<a>>} <<op>> \frac{1}{<<b>>}$ ?
  right: $<<frac(m, n)>>$
  wrong:
    - choice: $<<a + s * b>>$
      mistake: |
        Tu as inversé chaque terme et calculé $<<a>> <<op>> <<b>>$. Il faut calculer la <<kind>> avant de l'inverser.
    - choice: $<<frac(-n, m)>>$
      mistake: |
        C'est l'opposé de la <<kind>>. Son inverse a le même signe qu'elle.
    - choice: $<<frac(a + b, 2)>>$
      when: s > 0
      mistake: |
        Tu as trouvé $\frac{2}{<<a + b>>}$ pour la somme, en additionnant les dénominateurs.
    - choice: $<<frac(n, m)>>$
      mistake: |
        C'est la <<kind>>. Il reste à prendre son inverse.
    - choice: $<<frac(-m, n)>>$
      mistake: |
        En retournant la fraction, tu as aussi changé son signe. Un nombre et son inverse ont le même signe.
  explanation: |
    La <<kind>> vaut $\frac{<<b>>}{<<m>>} <<op>> \frac{<<a>>}{<<m>>} = <<frac(n, m)>>$. Son inverse est $<<frac(m, n)>>$.
  check: \frac{1}{\frac{1}{<<a>>} <<op>> \frac{1}{<<b>>}}
facteur-inconnu:
  draw: { a: 2..15, b: 3..16, c: -12..12, d: 3..15 }
  where: gcd(a, b) == 1 && gcd(abs(c), d) == 1 && gcd(a, abs(c)) > 1 && gcd(b, d) > 1 && a != abs(c) && b != d && b * d < 100 && abs(a * c) < 100
  prompt: |
    Par quel nombre faut-il multiplier $-\frac{<<a>>}{<<b>>}$ pour obtenir $<<frac(c, d)>>$ ?
  right: $<<frac(-c * b, d * a)>>$
  wrong:
    - choice: $<<frac(-d * a, c * b)>>$
      mistake: |
        Tu as divisé dans le mauvais sens, ou inversé la mauvaise fraction. C'est $<<frac(c, d)>>$ que l'on divise.
    - choice: $<<frac(c * b, d * a)>>$
      mistake: |
        En prenant l'inverse, tu as aussi changé le signe. L'inverse d'un nombre négatif est négatif.
    - choice: $<<frac(-a * c, b * d)>>$
      mistake: |
        Tu as multiplié les deux fractions. Un facteur manquant se trouve par une division.
    - choice: $<<frac(c * b + a * d, b * d)>>$
      mistake: |
        Tu as cherché le nombre à ajouter. Un facteur manquant se trouve par une division.
  explanation: |
    On divise $<<frac(c, d)>>$ par $-\frac{<<a>>}{<<b>>}$, puis on simplifie par <<gcd(a, abs(c))>> et par <<gcd(b, d)>>.
    $$<<frac(c, d)>> \times \left(-\frac{<<b>>}{<<a>>}\right) = <<c > 0 ? '-' : ''>>\frac{<<abs(c)>> \times <<b>>}{<<d>> \times <<a>>} = <<frac(-c * b, d * a)>>$$
  check:
    solve: -\frac{<<a>>}{<<b>>} x = <<frac(c, d)>>
difference-quotient:
  cases:
    - { s: 1, op: +, name: l'addition }
    - { s: -1, op: '-', name: la soustraction }
  draw: { a: 1..9, b: 3..8, c: 2..7, u: 2..5, v: 2..5 }
  let:
    m: b * u
    t: a * u + s * c * v
  where: gcd(a, b) == 1 && gcd(c, b) == 1 && gcd(u, v) == 1 && a != c && c != u && b != v && m <= 24 && c < b && a < 2 * b && b * c * v <= 90 && t != 0
  prompt: |
    Calcule $\frac{<<a>>}{<<b>>} <<op>> \frac{<<c>>}{<<b>>} \div \frac{<<u>>}{<<v>>}$.
  right: $<<frac(t, m)>>$
  wrong:
    - choice: $<<frac((a + s * c) * v, m)>>$
      mistake: |
        Tu as effectué <<name>> en premier. La division est prioritaire.
    - choice: $<<frac(a * v + s * c * u, b * v)>>$
      mistake: |
        Tu as multiplié par $\frac{<<u>>}{<<v>>}$ au lieu de multiplier par son inverse.
    - choice: $<<frac(a * c * v + s * b * b * u, b * c * v)>>$
      mistake: |
        Tu as inversé $\frac{<<c>>}{<<b>>}$. Il faut inverser le diviseur, $\frac{<<u>>}{<<v>>}$.
    - choice: $<<frac(c * v, m)>>$
      mistake: |
        C'est le quotient seul. Il reste à effectuer <<name>>.
  explanation: |
    On commence par la division.
    $$\frac{<<a>>}{<<b>>} <<op>> \frac{<<c>>}{<<b>>} \times \frac{<<v>>}{<<u>>} = \frac{<<a * u>>}{<<m>>} <<op>> \frac{<<c * v>>}{<<m>>} = <<frac(t, m)>>$$
  check: \frac{<<a>>}{<<b>>} <<op>> \frac{\frac{<<c>>}{<<b>>}}{\frac{<<u>>}{<<v>>}}
quotient-de-sommes:
  draw: { n: 2..3, a: 1..4, b: 2..5, c: 1..9, d: [4, 6, 8, 9, 10], s: [1, -1] }
  let:
    A: n * b + s * a
    C: n * d - s * c
    U: n + ' ' + signed(frac(s * a, b))
    V: n + ' ' + signed(frac(-s * c, d))
  where: a < b && c < d && gcd(a, b) == 1 && gcd(c, d) == 1 && d % b == 0 && d > b && gcd(A, C) > 1
  prompt: |
    Calcule le quotient de $<<U>>$ par $<<V>>$.
  right: $<<frac(A * d, b * C)>>$
  wrong:
    - choice: $<<frac(-a * d, b * c)>>$
      mistake: |
        Tu as supprimé les deux <<n>>. Ce sont des termes : on ne peut pas simplifier par eux.
    - choice: $<<frac(b * C, A * d)>>$
      mistake: |
        Tu as inversé le premier nombre au lieu du second.
    - choice: $<<frac(A * C, b * d)>>$
      mistake: |
        Tu as multiplié $<<frac(A, b)>>$ par $<<frac(C, d)>>$, sans prendre l'inverse.
    - choice: $<<frac(b * d, A * C)>>$
      mistake: |
        Tu as inversé les deux nombres. Seul le diviseur s'inverse.
  explanation: |
    On calcule d'abord $<<U>> = <<frac(A, b)>>$ et $<<V>> = <<frac(C, d)>>$.
    $$<<frac(A, b)>> \div <<frac(C, d)>> = <<frac(A, b)>> \times <<frac(d, C)>> = <<frac(A * d, b * C)>>$$
  check: \frac{<<U>>}{<<V>>}
aire-fanion:
  cases:
    - { a: 2, b: 3, c: 3, d: 5, sides: deux tiers et trois cinquièmes }
    - { a: 4, b: 5, c: 7, d: 8, sides: quatre cinquièmes et sept huitièmes }
  let:
    m: 2 * b * d
    T: frac(a * c, m)
  drawing: fanion
  right: $<<frac(m - a * c, m)>>$ m²
  wrong:
    - choice: $<<T>>$ m²
      mistake: |
        C'est l'aire du triangle. Il reste à la soustraire de celle du carré.
    - choice: $<<frac(m - a * d - b * c, m)>>$ m²
      mistake: |
        Tu as additionné la base et la hauteur du triangle avant de diviser par 2. Il faut les multiplier.
    - choice: $<<frac((b - a) * (d - c), b * d)>>$ m²
      mistake: |
        Tu as multiplié les longueurs restantes, $<<frac(b - a, b)>>$ et $<<frac(d - c, d)>>$. La partie restante n'est pas un rectangle.
    - choice: $<<frac(b * d - a * c, b * d)>>$ m²
      mistake: |
        Tu as oublié de diviser par 2 dans l'aire du triangle.
  explanation: |
    L'aire du triangle, en m², est la moitié du produit de sa base par sa hauteur.
    $$\frac{1}{2} \times \frac{<<a>>}{<<b>>} \times \frac{<<c>>}{<<d>>} = <<T>>$$
    Le carré a une aire de 1 m². Il reste $1 - <<T>> = <<frac(m - a * c, m)>>$ m².
  check: 1 - \frac{1}{2} \times \frac{<<a>>}{<<b>>} \times \frac{<<c>>}{<<d>>}
voyage:
  cases:
    - { n: 3, part: tiers, others: deux tiers }
    - { n: 4, part: quart, others: trois quarts }
    - { n: 5, part: cinquième, others: quatre cinquièmes }
  draw: { a: 2..5, b: [5, 7, 8, 9, 10] }
  where: gcd(a, b) == 1 && a / b < 0.63
  prompt: |
    Pour un voyage scolaire, la mairie paie les $\frac{<<a>>}{<<b>>}$ du coût. Une tombola finance le <<part>> du reste. Les familles paient ce qui manque.
    Quelle fraction du coût total les familles paient-elles ?
  right: $<<frac((b - a) * (n - 1), b * n)>>$
  wrong:
    - choice: $<<frac((b - a) * n - b, b * n)>>$
      mistake: |
        Tu as retiré le <<part>> du coût total, au lieu du <<part>> du reste.
    - choice: $<<frac(b - a, b * n)>>$
      mistake: |
        C'est la part financée par la tombola.
    - choice: $<<frac((b - a) * n - a, b * n)>>$
      mistake: |
        Tu as retiré le <<part>> de la part de la mairie, au lieu du <<part>> du reste.
    - choice: $<<frac(n - 1, n)>>$
      mistake: |
        C'est la part des familles dans le reste, pas dans le coût total.
  explanation: |
    Après la part de la mairie, il reste $<<frac(b - a, b)>>$ du coût. La tombola en finance un <<part>>, donc les familles en paient les <<others>>.
    $$<<frac(n - 1, n)>> \times <<frac(b - a, b)>> = <<frac((b - a) * (n - 1), b * n)>>$$
  check: (1 - \frac{<<a>>}{<<b>>}) \times (1 - \frac{1}{<<n>>})
roman:
  cases:
    - { n: 3, part: tiers, others: deux tiers }
    - { n: 4, part: quart, others: trois quarts }
    - { n: 5, part: cinquième, others: quatre cinquièmes }
  draw: { a: 2..5, b: [3, 4, 5, 7, 8], t: 120..360 by 10 }
  let:
    S: t * (n - 1) / n
    left: S * (b - a) / b
    k: gcd((n - 1) * (b - a), n * b)
    top: (n - 1) * (b - a) / k
    bottom: n * b / k
    slip: left * n * b / ((n - 1) * b - a * n || 0.7)
  where: a < b && gcd(a, b) == 1 && whole(S) && whole(left) && top > 1 && left < 130 && left / top <= 30
  prompt: |
    Samedi, Éléa lit le <<part>> d'un roman. Dimanche, elle lit les $\frac{<<a>>}{<<b>>}$ des pages restantes. Il lui reste alors <<left>> pages à lire.
    Combien de pages le roman compte-t-il ?
  right: <<t>> pages
  wrong:
    - choice: <<slip>> pages
      when: whole(slip) && slip < 1000 && (n - 1) * b > a * n
      mistake: |
        Tu as compté les $\frac{<<a>>}{<<b>>}$ du roman entier pour dimanche, au lieu des $\frac{<<a>>}{<<b>>}$ du reste.
    - choice: <<S>> pages
      mistake: |
        C'est ce qu'il restait à lire samedi soir, soit les <<others>> du roman.
    - choice: <<S * n>> pages
      mistake: |
        Tu as pris les <<S>> pages qui restaient samedi soir pour le <<part>> du roman. Elles en sont les <<others>>.
    - choice: <<t - left>> pages
      mistake: |
        C'est le nombre de pages déjà lues. Il manque les <<left>> dernières.
    - choice: <<left * b / a * n / (n - 1)>> pages
      when: whole(left * b / a * n / (n - 1))
      mistake: |
        Tu as pris les <<left>> pages pour les $\frac{<<a>>}{<<b>>}$ du reste. Cette fraction est celle des pages lues dimanche.
  explanation: |
    Dimanche soir, il reste $<<frac(b - a, b)>>$ des $<<frac(n - 1, n)>>$ du roman, soit $<<frac(b - a, b)>> \times <<frac(n - 1, n)>> = \frac{<<top>>}{<<bottom>>}$ du roman.
    Donc $\frac{1}{<<bottom>>}$ du roman représente $<<left>> \div <<top>> = <<left / top>>$ pages. Le roman en compte $<<bottom>> \times <<left / top>> = <<t>>$.
  check:
    solve: x - \frac{x}{<<n>>} - \frac{<<a>>}{<<b>>} \times (x - \frac{x}{<<n>>}) = <<left>>
