egale:
  draw: { a: 2..8, b: 3..9, k: 2..6 }
  where: a < b && gcd(a, b) == 1
  prompt: |
    Quelle fraction est égale à $\frac{<<a>>}{<<b>>}$ ?
  right: $\frac{<<a * k>>}{<<b * k>>}$
  wrong:
    - choice: $\frac{<<a + b * k - b>>}{<<b * k>>}$
      mistake: |
        Tu as ajouté <<b * k - b>> en haut et en bas. Il faut multiplier par un même nombre.
    - choice: $\frac{<<a>>}{<<b * k>>}$
      mistake: |
        Tu n'as multiplié que le dénominateur.
    - choice: $\frac{<<a * k>>}{<<b>>}$
      mistake: |
        Tu n'as multiplié que le numérateur : cette fraction est <<k>> fois plus grande.
    - choice: $\frac{<<b * k>>}{<<a * k>>}$
      mistake: |
        Tu as bien multiplié par <<k>>, mais échangé le numérateur et le dénominateur.
  explanation: |
    On multiplie en haut et en bas par <<k>> : $\frac{<<a>>}{<<b>>} = \frac{<<a * k>>}{<<b * k>>}$.
  check: <<a>> \div <<b>>
meme-denominateur:
  draw: { a: 2..9, b: 2..7, n: [5, 7, 9, 11, 13] }
  where: a < n && b < n && gcd(a + b, n) == 1
  prompt: |
    Combien vaut $\frac{<<a>>}{<<n>>} + \frac{<<b>>}{<<n>>}$ ?
  right: $\frac{<<a + b>>}{<<n>>}$
  wrong:
    - choice: $\frac{<<a + b>>}{<<2 * n>>}$
      mistake: |
        Tu as additionné les dénominateurs. La taille des parts ne change pas.
    - choice: $\frac{<<a * b>>}{<<n>>}$
      mistake: |
        Tu as multiplié les numérateurs.
    - choice: $\frac{<<a + b>>}{<<n * n>>}$
      mistake: |
        Tu as multiplié les dénominateurs, alors qu'ils sont déjà égaux.
    - choice: $\frac{<<a * b>>}{<<n * n>>}$
      mistake: |
        Tu as multiplié en haut et en bas, alors que c'est une addition.
  explanation: |
    Les parts ont la même taille. On en compte $<<a>> + <<b>> = <<a + b>>$, et on garde le dénominateur <<n>>.
  check: \frac{<<a>>}{<<n>>} + \frac{<<b>>}{<<n>>}
simplifier-au-maximum:
  draw: { a: 2..7, b: 3..9, k: [6, 12, 18] }
  let:
    u: a * k
    v: b * k
  where: a < b && gcd(a, b) == 1 && v <= 72
  prompt: |
    Simplifie $\frac{<<u>>}{<<v>>}$ le plus possible.
  right: $\frac{<<a>>}{<<b>>}$
  wrong:
    - choice: $\frac{<<3 * a>>}{<<3 * b>>}$
      mistake: |
        Tu as arrêté de simplifier trop tôt. Cette fraction est égale, mais on peut encore la simplifier par 3.
    - choice: $\frac{<<2 * a>>}{<<2 * b>>}$
      mistake: |
        Ta simplification n'est pas finie : les deux nombres sont encore pairs.
    - choice: $\frac{<<1>>}{<<b>>}$
      mistake: |
        Tu as divisé le haut par <<u>> et le bas par <<k>>. Il faut le même diviseur.
    - choice: $\frac{<<a>>}{<<2 * b>>}$
      mistake: |
        Tu as divisé le haut par <<k>>, mais le bas par <<k / 2>> seulement.
  explanation: |
    Les deux nombres sont dans la table de <<k>> : $\frac{<<u>>}{<<v>>} = \frac{<<a>> \times <<k>>}{<<b>> \times <<k>>} = \frac{<<a>>}{<<b>>}$.
  check:
    value: \frac{<<u>>}{<<v>>}
    form: irreducible
en-pourcentage:
  draw: { a: 2..19, b: [4, 5, 20, 25, 50] }
  let:
    k: 100 / b
  where: a < b && gcd(a, b) == 1
  prompt: |
    À quel pourcentage $\frac{<<a>>}{<<b>>}$ est-il égal ?
  right: <<a * k>> %
  wrong:
    - choice: <<a>> %
      mistake: |
        Tu as remplacé <<b>> par 100 sans changer le numérateur.
    - choice: <<a * b>> %
      when: a * b < 100
      mistake: |
        Tu as multiplié <<a>> par <<b>>, alors qu'on passe de <<b>> à 100 en multipliant par <<k>>.
    - choice: '<<b < 10 ? a + b / 10 : fixed(a + b / 100, 2)>> %'
      mistake: |
        Tu as lu le trait de fraction comme une virgule.
    - choice: <<a + 100 - b>> %
      mistake: |
        Tu as ajouté <<100 - b>> en haut et en bas, au lieu de multiplier par <<k>>.
    - choice: <<k>> %
      mistake: |
        C'est la valeur de $\frac{<<1>>}{<<b>>}$. Il reste à multiplier par <<a>>.
  explanation: |
    $\frac{<<a>>}{<<b>>} = \frac{<<a>> \times <<k>>}{<<b>> \times <<k>>} = \frac{<<a * k>>}{<<100>>}$.
  check: <<a>> \div <<b>>
la-plus-grande:
  - draw: { m: [12, 18, 20, 24, 30], a: 4..27, b: 5..23, c: 3..20, d: 3..25 }
    where: a < m && max(b, c, d) < a && gcd(b, m) == 1 && m % c == 0 && gcd(a, m) > 1 && gcd(d, m) > 1 && m % d > 0 && b > max(a / gcd(a, m), d / gcd(d, m)) && c > max(gcd(a, m), gcd(d, m))
    right: $<<frac(a, m)>>$
    wrong:
      - choice: $<<frac(b, m)>>$
        mistake: |
          Elle a le plus grand numérateur, mais ses parts sont les plus petites.
      - choice: $<<frac(c, m)>>$
        mistake: |
          Sa part est la plus grosse, mais il n'y en a qu'une : cela fait $\frac{<<c>>}{<<m>>}$.
      - choice: $<<frac(d, m)>>$
        mistake: |
          Tu as sans doute comparé sans dénominateur commun. Elle ne fait que $\frac{<<d>>}{<<m>>}$.
    explanation: |
      Avec le dénominateur <<m>>, on compare les numérateurs <<list(sorted([a, b, c, d]))>>. La plus grande est $\frac{<<a>>}{<<m>>} = <<frac(a, m)>>$.
    check:
      pick: largest
  - draw: { m: [18, 20, 24, 30], a: 4..14, b: 5..23, c: 5..15, d: 6..25 }
    where: max(b, d) < m && min(b, c, d) > a && gcd(b, m) == 1 && m % c == 0 && gcd(a, m) > 1 && gcd(d, m) > 1 && m % d > 0 && m % a > 0
    prompt: |
      Quelle est la plus petite de ces fractions ?
    right: $<<frac(a, m)>>$
    wrong:
      - choice: $<<frac(b, m)>>$
        mistake: |
          Ses parts sont les plus petites, mais il y en a <<b>>.
      - choice: $<<frac(c, m)>>$
        mistake: |
          Elle a le plus petit numérateur, mais sa part est grosse : cela fait $\frac{<<c>>}{<<m>>}$.
      - choice: $<<frac(d, m)>>$
        mistake: |
          Tu as sans doute comparé sans dénominateur commun. Elle fait $\frac{<<d>>}{<<m>>}$.
    explanation: |
      Avec le dénominateur <<m>>, on compare les numérateurs <<list(sorted([a, b, c, d]))>>. La plus petite est $\frac{<<a>>}{<<m>>} = <<frac(a, m)>>$.
    check:
      pick: smallest
un-multiple:
  draw: { a: 1..4, b: 2..7, k: 2..4, c: 1..7 }
  let:
    m: b * k
    t: a * k + c
  where: a < b && c < m && gcd(a, b) == 1 && gcd(c, m) == 1 && gcd(t, m) == 1 && m < 22
  prompt: |
    Combien vaut $\frac{<<a>>}{<<b>>} + \frac{<<c>>}{<<m>>}$ ?
  right: $\frac{<<t>>}{<<m>>}$
  wrong:
    - choice: $\frac{<<a + c>>}{<<b + m>>}$
      mistake: |
        Tu as additionné les numérateurs, puis les dénominateurs.
    - choice: $\frac{<<a + c>>}{<<m>>}$
      mistake: |
        Tu as changé le <<b>> en <<m>> sans multiplier le numérateur par <<k>>.
    - choice: $\frac{<<t>>}{<<2 * m>>}$
      mistake: |
        La transformation est bonne, mais tu as ensuite additionné les dénominateurs.
    - choice: $\frac{<<a + m - b + c>>}{<<m>>}$
      mistake: |
        Pour transformer $\frac{<<a>>}{<<b>>}$, tu as ajouté <<m - b>> en haut et en bas, au lieu de multiplier par <<k>>.
    - choice: $\frac{<<(a + c) * k>>}{<<m>>}$
      mistake: |
        Tu as multiplié les deux numérateurs par <<k>>. La seconde fraction ne change pas.
  explanation: |
    $\frac{<<a>>}{<<b>>} + \frac{<<c>>}{<<m>>} = \frac{<<a * k>>}{<<m>>} + \frac{<<c>>}{<<m>>} = \frac{<<t>>}{<<m>>}$.
  check: \frac{<<a>>}{<<b>>} + \frac{<<c>>}{<<m>>}
fraction-quantite:
  draw: { a: 2..7, b: 3..9, k: 4..12 }
  let:
    n: b * k
  where: a < b && gcd(a, b) == 1
  prompt: |
    Dans un troupeau de <<n>> chèvres, les $\frac{<<a>>}{<<b>>}$ sont blanches. Combien y a-t-il de chèvres blanches ?
  right: $<<a * k>>$
  wrong:
    - choice: $<<k>>$
      mistake: |
        C'est $\frac{<<1>>}{<<b>>}$ du troupeau : il reste à multiplier par <<a>>.
    - choice: $<<n - a * k>>$
      mistake: |
        Ce sont les chèvres qui ne sont pas blanches.
    - choice: $<<a * b>>$
      mistake: |
        Tu as multiplié <<a>> par <<b>>, sans utiliser la taille du troupeau.
    - choice: $<<n / a * b>>$
      when: n % a == 0
      mistake: |
        Tu as divisé par <<a>> et multiplié par <<b>> : c'est le contraire.
  explanation: |
    On partage le troupeau en <<b>> : $<<n>> \div <<b>> = <<k>>$ chèvres. On prend <<a>> parts : $<<a>> \times <<k>> = <<a * k>>$.
  check: \frac{<<a>>}{<<b>>} \times <<n>>
entier-moins:
  draw: { n: 2..6, a: 1..5, b: 3..8 }
  where: a < b && gcd(a, b) == 1 && n > a
  prompt: |
    Combien vaut $<<n>> - \frac{<<a>>}{<<b>>}$ ?
  right: $\frac{<<n * b - a>>}{<<b>>}$
  wrong:
    - choice: $\frac{<<n - a>>}{<<b>>}$
      mistake: |
        Tu as traité <<n>> comme $\frac{<<n>>}{<<b>>}$. Or <<n>> unités font $\frac{<<n * b>>}{<<b>>}$.
    - choice: $\frac{<<n * b + a>>}{<<b>>}$
      mistake: |
        Tu as ajouté la fraction, au lieu de la retirer.
    - choice: $\frac{<<n + b - a>>}{<<b>>}$
      mistake: |
        Pour changer <<n>> en fraction, tu as calculé $<<n>> + <<b>>$ au lieu de $<<n>> \times <<b>>$.
    - choice: $\frac{<<b - a>>}{<<b>>}$
      mistake: |
        Tu as retiré la fraction d'une seule unité, et non de <<n>>.
  explanation: |
    $<<n>> - \frac{<<a>>}{<<b>>} = \frac{<<n * b>>}{<<b>>} - \frac{<<a>>}{<<b>>} = \frac{<<n * b - a>>}{<<b>>}$.
  check: <<n>> - \frac{<<a>>}{<<b>>}
deux-transformations:
  draw: { a: 2..8, b: 3..9, c: 1..3, d: 2..5 }
  let:
    m: b * d
    t: a * d - c * b
  where: a < b && c < d && a > c && b > d + 1 && t > 0 && gcd(a, b) * gcd(c, d) * gcd(b, d) == 1
  prompt: |
    Combien vaut $\frac{<<a>>}{<<b>>} - \frac{<<c>>}{<<d>>}$ ?
  right: $\frac{<<t>>}{<<m>>}$
  wrong:
    - choice: $\frac{<<a - c>>}{<<b - d>>}$
      mistake: |
        Tu as soustrait en haut et en bas. Il faut d'abord des parts de même taille.
    - choice: $\frac{<<a - c>>}{<<m>>}$
      mistake: |
        Le dénominateur est bon, mais tu as oublié de transformer les numérateurs.
    - choice: $\frac{<<a * d + c * b>>}{<<m>>}$
      mistake: |
        Tu as additionné <<a * d>> et <<c * b>>, au lieu de les soustraire.
    - choice: $\frac{<<a * d - c>>}{<<m>>}$
      mistake: |
        Tu as oublié de multiplier le second numérateur par <<b>>.
  explanation: |
    $\frac{<<a>>}{<<b>>} - \frac{<<c>>}{<<d>>} = \frac{<<a * d>>}{<<m>>} - \frac{<<c * b>>}{<<m>>} = \frac{<<t>>}{<<m>>}$.
  check: \frac{<<a>>}{<<b>>} - \frac{<<c>>}{<<d>>}
tarte:
  draw: { a: 1..3, b: 3..8, d: 3..10 }
  let:
    m: lcm(b, d)
    t: a * m / b + m / d
  where: m > max(b, d) && m <= 30 && 2 * a < b && gcd(a, b) == 1 && gcd(t, m) == 1
  prompt: |
    Jade mange $\frac{<<a>>}{<<b>>}$ d'une tarte, et son frère $\frac{<<1>>}{<<d>>}$ de la même tarte. Quelle fraction de la tarte reste-t-il ?
  right: $\frac{<<m - t>>}{<<m>>}$
  wrong:
    - choice: $\frac{<<t>>}{<<m>>}$
      mistake: |
        C'est la part mangée. Il reste à la retirer de la tarte entière.
    - choice: $\frac{<<b + d - a - 1>>}{<<b + d>>}$
      mistake: |
        Tu as trouvé $\frac{<<a + 1>>}{<<b + d>>}$ pour la part mangée, en additionnant les dénominateurs.
    - choice: $\frac{<<m - a - 1>>}{<<m>>}$
      mistake: |
        Tu as mis <<m>> au dénominateur, sans changer les numérateurs.
    - choice: $\frac{<<b - a>>}{<<b>>}$
      mistake: |
        Tu n'as retiré que la part de Jade.
  explanation: |
    Ils mangent $\frac{<<a * m / b>>}{<<m>>} + \frac{<<m / d>>}{<<m>>} = \frac{<<t>>}{<<m>>}$ de la tarte. Il reste $\frac{<<m>>}{<<m>>} - \frac{<<t>>}{<<m>>} = \frac{<<m - t>>}{<<m>>}$.
  check: 1 - \frac{<<a>>}{<<b>>} - \frac{<<1>>}{<<d>>}
