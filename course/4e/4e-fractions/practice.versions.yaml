lire-abscisse:
  cases:
    - { n: 7, d: 5, count: cinq, parts: cinquièmes, part: cinquième, rank: deuxième }
    - { n: 7, d: 4, count: quatre, parts: quarts, part: quart, rank: troisième }
  prompt: |
    Sur cette droite, chaque unité est partagée en <<count>> parts égales. Quelle est l'abscisse du point M ?
  drawing: abscisse
  right: $-\frac{<<n>>}{<<d>>}$
  wrong:
    - choice: $-\frac{<<2 * d - n>>}{<<d>>}$
      mistake: |
        Tu as compté les graduations depuis $-2$. Une abscisse se compte depuis zéro.
    - choice: $\frac{-<<n>>}{-<<d>>}$
      mistake: |
        Tu as mis le signe moins en haut et en bas : le quotient devient positif. Or M est à gauche de zéro.
    - choice: $-\frac{<<d>>}{<<n>>}$
      mistake: |
        Ta fraction est à l'envers. L'unité est partagée en <<d>> : ce nombre doit être au dénominateur.
    - choice: $-\frac{<<n + 1>>}{<<d>>}$
      mistake: |
        Tu as compté la graduation du zéro. Ce sont les intervalles qu'il faut compter.
  explanation: |
    Depuis zéro, on recule de <<n>> graduations, qui valent chacune un <<part>>. L'abscisse de M est $-\frac{<<n>>}{<<d>>}$.
  check: -1 - \frac{<<n - d>>}{<<d>>}
inverse-negatif:
  - draw: { a: [2, 3, 4], b: [7, 9] }
    where: gcd(a, b) == 1
    prompt: |
      Quel est l'inverse de $-\frac{<<b>>}{<<a>>}$ ?
    right: $<<frac(-a, b)>>$
    wrong:
      - choice: $<<frac(b, a)>>$
        mistake: |
          Tu as changé le signe : c'est l'opposé, pas l'inverse.
      - choice: $<<frac(a, b)>>$
        mistake: |
          Tu as bien retourné la fraction, mais un nombre et son inverse ont le même signe.
      - choice: $<<frac(-1, b)>>$
        mistake: |
          C'est l'inverse de <<-b>>. Il faut aussi tenir compte du dénominateur <<a>>.
    explanation: |
      On échange le numérateur et le dénominateur en gardant le signe. On obtient $<<frac(-a, b)>>$.
    check:
      solve: -\frac{<<b>>}{<<a>>} x = 1
  - draw: { a: [4, 6] }
    prompt: |
      Quel est l'inverse de <<-a>> ?
    right: $<<frac(-1, a)>>$
    wrong:
      - choice: $<<a>>$
        mistake: |
          Tu as changé le signe : c'est l'opposé, pas l'inverse.
      - choice: $<<frac(1, a)>>$
        mistake: |
          Tu as perdu le signe moins : un nombre et son inverse ont le même signe.
      - choice: $<<-a / 10>>$
        mistake: |
          Tu as confondu $\frac{1}{<<a>>}$ avec <<a / 10>>, qui vaut $\frac{<<a>>}{10}$.
    explanation: |
      On divise 1 par <<-a>>. On obtient $<<frac(-1, a)>>$. Le produit des deux nombres vaut bien 1.
    check:
      solve: -<<a>> x = 1
produit-simple:
  cases:
    - { s: 1, signs: contraires, result: négatif }
    - { s: -1, signs: les mêmes, result: positif }
  draw: { a: 2..5, b: 3..9, c: 2..7, d: 3..9 }
  where: gcd(a * c, b * d) == 1 && distinct(a, b, c, d) && b * d != 35
  prompt: |
    Multiplie $-\frac{<<a>>}{<<b>>}$ par $<<frac(s * c, d)>>$. Quel est le résultat ?
  right: $<<frac(-s * a * c, b * d)>>$
  wrong:
    - choice: $<<frac(s * a * c, b * d)>>$
      mistake: |
        Tu as <<s > 0 ? 'oublié' : 'gardé'>> le signe moins. Les signes sont <<signs>> : le produit est <<result>>.
    - choice: $<<frac(-s * a * d, b * c)>>$
      mistake: |
        Tu as retourné la deuxième fraction. On ne le fait que pour diviser.
    - choice: $<<frac(s * c * b - a * d, b * d)>>$
      mistake: |
        Tu as calculé la somme des fractions, et non leur produit.
  explanation: |
    Les signes sont <<signs>>, donc le produit est <<result>>. En haut, <<a>> fois <<c>> font <<a * c>>. En bas, <<b>> fois <<d>> font <<b * d>>. On obtient $<<frac(-s * a * c, b * d)>>$.
  check: -\frac{<<a>>}{<<b>>} \times <<frac(s * c, d)>>
plus-petit:
  - right: $-\frac{3}{4}$
    wrong:
      - choice: $-\frac{7}{12}$
        mistake: |
          Tu as comparé $-7$ et $-3$ sans mettre les fractions au même dénominateur.
      - choice: $-\frac{1}{3}$
        mistake: |
          C'est le nombre négatif le plus proche de zéro : c'est donc le plus grand des trois négatifs.
      - choice: $\frac{1}{12}$
        mistake: |
          Tu as pris le plus proche de zéro. Mais il est positif : il dépasse tous les nombres négatifs.
    explanation: |
      On écrit tout en douzièmes. Le plus petit numérateur est alors $-9$, celui de $-\frac{3}{4}$, qui vaut $\frac{-9}{12}$.
    check:
      pick: smallest
  - prompt: |
      Quel est le plus grand de ces quatre nombres ?
    right: $-\frac{3}{8}$
    wrong:
      - choice: $-\frac{1}{2}$
        mistake: |
          Tu as comparé les numérateurs sans mettre les fractions au même dénominateur.
      - choice: $-\frac{5}{4}$
        mistake: |
          Tu as pris le plus éloigné de zéro. Parmi des nombres négatifs, c'est le plus petit.
      - choice: $-\frac{7}{8}$
        mistake: |
          Tu as choisi la fraction écrite avec les plus grands nombres. Or $-7$ est plus petit que $-3$.
    explanation: |
      On écrit tout en huitièmes. Le plus grand numérateur est alors $-3$. Le plus grand nombre est donc $-\frac{3}{8}$.
    check:
      pick: largest
difference:
  cases:
    - { s: 1 }
    - { s: -1 }
  draw: { a: 1..5, b: 2..7, c: 1..5, d: 2..7 }
  let:
    n: a * d - c * b
    m: b * d
  where: gcd(b, d) == 1 && gcd(a, b) == 1 && gcd(c, d) == 1 && a != c && s * n > 1 && m != 15 && m < 30 && a < b && c < d
  prompt: |
    Calcule $\frac{<<a>>}{<<b>>} - \frac{<<c>>}{<<d>>}$.
  right: $<<frac(n, m)>>$
  wrong:
    - choice: $<<frac(a - c, b - d)>>$
      mistake: |
        Tu as soustrait les numérateurs, puis les dénominateurs. Il faut d'abord un dénominateur commun.
    - choice: |
        $<<a < c ? '-' : ''>>\frac{<<abs(a - c)>>}{<<m>>}$
      mistake: |
        Tu as changé les dénominateurs sans multiplier aussi les numérateurs.
    - choice: $<<frac(-n, m)>>$
      mistake: |
        Tu as calculé $<<c * b>> - <<a * d>>$ au lieu de $<<a * d>> - <<c * b>>$.
  explanation: |
    On prend <<m>> comme dénominateur commun. Le calcul devient $\frac{<<a * d>>}{<<m>>} - \frac{<<c * b>>}{<<m>>}$, ce qui donne $<<frac(n, m)>>$.
  check: \frac{<<a>>}{<<b>>} - \frac{<<c>>}{<<d>>}
reste-de-tarte:
  cases:
    - { a: 2, b: 3, n: 4, rest: deux tiers, one: tiers, part: quart, result: sixième }
    - { a: 3, b: 5, n: 3, rest: trois cinquièmes, one: cinquième, part: tiers, result: cinquième }
  prompt: |
    Il reste les <<rest>> d'une tarte. Hugo mange le <<part>> de ce reste. Quelle fraction de la tarte entière mange-t-il ?
  drawing: reste
  right: $<<frac(a, b * n)>>$
  wrong:
    - choice: $<<frac(a * n - b, b * n)>>$
      mistake: |
        Tu as soustrait un <<part>>. Prendre le <<part>> d'un nombre, c'est le multiplier par $\frac{1}{<<n>>}$.
    - choice: $\frac{1}{<<n>>}$
      mistake: |
        C'est sa part du reste, pas sa part de la tarte entière.
    - choice: $\frac{1}{<<b * n>>}$
      mistake: |
        Tu as pris le <<part>> d'un seul <<one>>. Il reste <<rest>> de la tarte.
    - choice: $<<frac(a * (n - 1), b * n)>>$
      mistake: |
        C'est ce qu'il laisse, pas ce qu'il mange.
  explanation: |
    Prendre une fraction d'une fraction, c'est multiplier : $\frac{1}{<<n>>} \times \frac{<<a>>}{<<b>>} = \frac{<<a>>}{<<b * n>>}$. En simplifiant par <<a>>, on trouve un <<result>>.
  check: \frac{1}{<<n>>} \times \frac{<<a>>}{<<b>>}
quotient:
  draw: { a: 2..7, b: 3..8, c: 2..5, d: 3..9 }
  where: gcd(a, b) == 1 && gcd(c, d) == 1 && gcd(a * d, b * c) == 1 && distinct(a, b, c, d) && c < d && a < b
  prompt: |
    Quel est le quotient de $\frac{<<a>>}{<<b>>}$ par $\frac{<<c>>}{<<d>>}$ ?
  right: $<<frac(a * d, b * c)>>$
  wrong:
    - choice: $<<frac(b * c, a * d)>>$
      mistake: |
        Tu as inversé la première fraction. C'est le diviseur que l'on inverse.
    - choice: $<<frac(a * c, b * d)>>$
      mistake: |
        Tu as multiplié sans inverser la deuxième fraction.
    - choice: $<<frac(b * d, a * c)>>$
      mistake: |
        Tu as inversé les deux fractions. La première ne change pas.
    - choice: $<<frac(-a * d, b * c)>>$
      mistake: |
        En prenant l'inverse, tu as aussi changé le signe. Un nombre et son inverse ont le même signe.
  explanation: |
    On multiplie la première fraction par l'inverse de la deuxième. Le calcul devient $\frac{<<a>>}{<<b>>} \times \frac{<<d>>}{<<c>>} = <<frac(a * d, b * c)>>$.
  check: \frac{<<a>>}{<<b>>} \div \frac{<<c>>}{<<d>>}
somme-au-numerateur:
  draw: { a: [2, 3, 5], b: 3..10, c: 7..15 }
  let:
    k: gcd(a + b, a + c)
  where: k > 2 && b < c && b % a != 0 && c % a != 0 && gcd(b, c) == 1
  prompt: |
    Une fraction a pour numérateur $<<a>> + <<b>>$ et pour dénominateur $<<a>> + <<c>>$. Combien vaut cette fraction ?
  right: $<<frac(a + b, a + c)>>$
  wrong:
    - choice: $<<frac(b, c)>>$
      mistake: |
        Tu as barré les <<a>>. Ce sont des termes, pas des facteurs : on ne peut pas les supprimer.
    - choice: $<<frac(b + 1, c + 1)>>$
      mistake: |
        Tu as divisé les <<a>> par <<a>>, mais pas les autres termes. Calcule d'abord les sommes.
    - choice: $<<frac(b + c, c)>>$
      mistake: |
        Tu as calculé $\frac{<<a>>}{<<a>>} + \frac{<<b>>}{<<c>>}$. On ne peut pas couper ainsi un dénominateur.
  explanation: |
    On calcule d'abord les deux sommes : la fraction vaut $\frac{<<a + b>>}{<<a + c>>}$. On simplifie ensuite par <<k>>, ce qui donne $<<frac(a + b, a + c)>>$.
  check: \frac{<<a>> + <<b>>}{<<a>> + <<c>>}
gourdes:
  cases:
    - { a: 3, b: 4, size: trois quarts, inverse: quatre tiers, parts: quarts, v: 12 }
    - { a: 2, b: 5, size: deux cinquièmes, inverse: cinq demis, parts: cinquièmes, v: 10 }
  prompt: |
    Combien de gourdes de <<size>> de litre peut-on remplir avec <<v>> litres d'eau ?
  right: $<<v * b / a>>$
  wrong:
    - choice: $<<v * a / b>>$
      mistake: |
        Tu as pris les <<size>> de <<v>>. Chaque gourde contient moins d'un litre : on en remplit plus de <<v>>.
    - choice: $<<v * b>>$
      mistake: |
        Tu as compté les <<parts>> de litre, mais il en faut <<a>> par gourde.
    - choice: $<<v / a>>$
      mistake: |
        Tu as divisé par <<a>>, comme si chaque gourde contenait <<a>> litres.
    - choice: $<<v>>$
      mistake: |
        Tu as compté une gourde par litre. Chacune contient moins d'un litre.
  explanation: |
    On divise <<v>> par <<size>>. Cela revient à multiplier <<v>> par <<inverse>>. On peut remplir <<v * b / a>> gourdes.
  check: <<v>> \div \frac{<<a>>}{<<b>>}
priorite:
  cases:
    - { s: 1, op: +, name: l'addition }
    - { s: -1, op: '-', name: la soustraction }
  draw: { a: 2..6, b: [3, 5, 7], c: 2..4, n: 2..4 }
  let:
    top: a * n + s * c
  where: a < b && c < a && gcd(top, b * n) == 1 && n != b
  prompt: |
    Que vaut $\frac{<<a>>}{<<b>>} <<op>> \frac{<<c>>}{<<b>>} \times \frac{1}{<<n>>}$ ?
  right: $<<frac(top, b * n)>>$
  wrong:
    - choice: $<<frac(a + s * c, b * n)>>$
      mistake: |
        Tu as commencé par <<name>>, alors que la multiplication est prioritaire.
    - choice: $<<frac(a + s * c, b + s * b * n)>>$
      mistake: |
        Après le produit, tu as fait <<name>> des numérateurs et celle des dénominateurs.
    - choice: $<<frac(a + s * c * n, b)>>$
      mistake: |
        Tu as multiplié par <<n>> au lieu de multiplier par $\frac{1}{<<n>>}$.
    - choice: $<<frac(c, b * n)>>$
      mistake: |
        C'est le produit seul. Il reste à faire <<name>>.
  explanation: |
    Le produit passe en premier : il vaut $\frac{<<c>>}{<<b * n>>}$. Avec le même dénominateur, on obtient $\frac{<<a * n>>}{<<b * n>>} <<op>> \frac{<<c>>}{<<b * n>>} = <<frac(top, b * n)>>$.
  check: \frac{<<a>>}{<<b>>} <<op>> \frac{<<c>>}{<<b>>} \times \frac{1}{<<n>>}
