maximum:
  draw: { k: 1..6 }
  cases:
    - { mot: grand, f: max, large: \le, strict: < }
    - { mot: petit, f: min, large: \ge, strict: '>' }
  let:
    j: "f == 'max' ? k : 7 - k"
  where: j > 1
  prompt: |
    On lance deux dés équilibrés à six faces. On note $X$ le plus <<mot>> des deux résultats, ou leur valeur commune. Que vaut $P(X = <<k>>)$ ?
  right: $<<frac(2 * j - 1, 36)>>$
  wrong:
    - choice: $<<frac(2 * j, 36)>>$
      mistake: |
        Tu as compté deux fois le double <<k>>.
    - choice: $<<frac(j * j, 36)>>$
      when: j < 6
      mistake: |
        C'est $P(X <<large>> <<k>>)$.
    - choice: $\frac{1}{6}$
      mistake: |
        Tu as supposé équiprobables les six valeurs de $X$.
    - choice: $<<frac(j, 36)>>$
      mistake: |
        Tu n'as compté que les couples où le premier dé donne <<k>>.
    - choice: $<<frac(2 * j - 2, 36)>>$
      mistake: |
        Tu as oublié le double <<k>>.
    - choice: $\frac{1}{36}$
      mistake: |
        Tu n'as compté que le double <<k>>.
    - choice: $\frac{11}{36}$
      when: j < 6
      mistake: |
        Tu as compté tous les couples qui contiennent un <<k>>.
  explanation: |
    Parmi les 36 couples, on en compte <<j * j>> pour $X <<large>> <<k>>$, dont <<(j - 1) ** 2>> pour $X <<strict>> <<k>>$. Il en reste <<2 * j - 1>> pour $X = <<k>>$, d'où $<<frac(2 * j - 1, 36)>>$.
  check:
    python: print(sum(<<f>>(a, b) == <<k>> for a in range(1, 7) for b in range(1, 7)) / 6**2)
location:
  cases:
    - { a: 4, b: 3, c: 2, d: 1, fixe: 6, t: 8, mode: 1 }
    - { a: 1, b: 1, c: 3, d: 5, fixe: 4, t: 5, mode: 4 }
  let:
    m: (a + 2 * b + 3 * c + 4 * d) / 10
  prompt: |
    Ce diagramme donne la loi de la durée $X$, en heures, d'une location de kayak. Le tarif est de <<fixe>> €, plus <<t>> € par heure. Quelle est l'espérance du prix payé ?
  drawing: lois
  right: <<t * m + fixe>> €
  wrong:
    - choice: <<price(t * 2.5 + fixe)>> €
      mistake: |
        Tu as pris la moyenne simple des durées, 2,5 h.
    - choice: <<t * m>> €
      mistake: |
        Tu as oublié la part fixe de <<fixe>> €.
    - choice: <<t * mode + fixe>> €
      mistake: |
        Tu as utilisé la durée la plus probable, et non l'espérance.
  explanation: |
    $E(X) = <<list([a / 10, b / 5, 3 * c / 10, 4 * d / 10], ' + ')>> = <<m>>$. Par linéarité, $E(<<t>>X + <<fixe>>) = <<t * m>> + <<fixe>> = <<t * m + fixe>>$.
  check:
    value: <<fixe>> + <<t>> \times (<<a / 10>> + 2 \times <<b / 10>> + 3 \times <<c / 10>> + 4 \times <<d / 10>>)
kermesse:
  cases:
    - { a: 5, b: 10, m: 4, n: 200 }
    - { a: 3, b: 8, m: 2, n: 600 }
  let:
    lot: (2 * a + b) / 8
  prompt: |
    On paie <<m>> € pour faire tourner cette roue à huit secteurs égaux, et on reçoit la somme indiquée. Quelle est l'espérance du bénéfice de l'organisateur pour <<n>> parties ?
  drawing: roues
  right: <<n * (m - lot)>> €
  wrong:
    - choice: <<n * m>> €
      mistake: |
        C'est le total des mises, avant de payer les lots.
    - choice: <<n * lot>> €
      mistake: |
        C'est la somme qu'il peut s'attendre à verser en lots.
    - choice: <<n * (m - (a + b) / 8)>> €
      mistake: |
        Tu n'as compté qu'un secteur à <<a>> €, alors qu'il y en a deux.
  explanation: |
    Le lot moyen, en euros, vaut $\frac{2}{8} \times <<a>> + \frac{1}{8} \times <<b>> = <<lot>>$. L'organisateur garde en moyenne <<price(m - lot)>> € par partie, soit <<n * (m - lot)>> € pour <<n>> parties.
  check:
    value: <<n>> \times (<<m>> - \frac{2 \times <<a>> + <<b>>}{8})
lot-equitable:
  draw: { m: 2..6 }
  cases:
    - { jeu: deux dés équilibrés à six faces, condition: on obtient un double, k: 6, n: 36 }
    - { jeu: quatre pièces équilibrées, condition: elles tombent toutes du même côté, k: 2, n: 16 }
    - { jeu: deux dés équilibrés à six faces, condition: leur somme vaut 5, k: 4, n: 36 }
  let:
    x: m * n / k
  where: x != n
  prompt: |
    On mise <<m>> € et on lance <<jeu>>. On reçoit un lot si <<condition>>, et rien sinon. Quel lot rend le jeu équitable ?
  right: <<x>> €
  wrong:
    - choice: <<x - m>> €
      mistake: |
        C'est le gain algébrique du gagnant. Le lot doit aussi couvrir sa mise.
    - choice: <<m * n>> €
      mistake: |
        Tu n'as compté qu'une issue gagnante, alors qu'il y en a <<k>>.
    - choice: <<2 * m>> €
      mistake: |
        Tu as doublé la mise, ce qui ne suffit que si l'on gagne une fois sur deux.
    - choice: <<m>> €
      mistake: |
        Tu as seulement remboursé la mise : les parties perdues ne sont pas compensées.
  explanation: |
    On gagne avec la probabilité $\frac{<<k>>}{<<n>>} = <<frac(k, n)>>$. Pour un lot de $x$ euros, l'espérance du gain est $\frac{x}{<<n / k>>} - <<m>>$. Elle s'annule pour $x = <<x>>$.
  check:
    solve: \frac{<<k>>}{<<n>>} \times (x - <<m>>) - (1 - \frac{<<k>>}{<<n>>}) \times <<m>> = 0
ecart-type:
  draw: { x: -4..-1, y: 0..2, z: 3..5, a: 1..7, b: 1..5 }
  let:
    c: 10 - a - b
    m: (a * x + b * y + c * z) / 10
    q: (a * x * x + b * y * y + c * z * z) / 10
    v: q - m * m
  where: c > 0 && whole(m, 0) && m != 0 && !whole(q, 0)
  prompt: |
    Voici la loi de $X$. Quel est son écart type ?
    | $x_i$ | $<<x>>$ | $<<y>>$ | $<<z>>$ |
    | $P(X = x_i)$ | $<<a / 10>>$ | $<<b / 10>>$ | $<<c / 10>>$ |
  right: $\sqrt{<<v>>}$
  wrong:
    - choice: $\sqrt{<<q>>}$
      mistake: |
        Tu as oublié de retirer $E(X)^2$.
    - choice: $<<v>>$
      mistake: |
        C'est la variance, dont il faut prendre la racine carrée.
    - choice: $\sqrt{<<v - a * x * x / 5>>}$
      when: v - a * x * x / 5 > 0.05
      mistake: |
        Tu as pris <<-x * x>> pour le carré de <<x>>.
    - choice: $<<q>>$
      mistake: |
        C'est $E(X^2)$ : il reste à retirer $E(X)^2$, puis à prendre la racine carrée.
  explanation: |
    $E(X) = <<list([a * x / 10, b * y / 10, c * z / 10], ' + ')>> = <<m>>$ et $E(X^2) = <<list([a * x * x / 10, b * y * y / 10, c * z * z / 10], ' + ')>> = <<q>>$. La variance vaut $<<q>> - <<m * m>> = <<v>>$, et l'écart type est sa racine carrée.
  check:
    value: \sqrt{<<a / 10>> \times <<x>>^2 + <<b / 10>> \times <<y>>^2 + <<c / 10>> \times <<z>>^2 - (<<a / 10>> \times <<x>> + <<b / 10>> \times <<y>> + <<c / 10>> \times <<z>>)^2}
carreau:
  draw: { m: [ 8, 9, 11, 12, 15, 20, 30 ], s: [ 0.5, 2, 3 ] }
  where: m >= 5 * s
  prompt: |
    On prend au hasard un carré de tissu dans un lot. Son côté $X$, en cm, a pour espérance $<<m>>$ et pour écart type $<<s>>$. Quelle est l'espérance de son aire, en cm² ?
  right: $<<m * m + s * s>>$
  wrong:
    - choice: $<<m * m>>$
      mistake: |
        Tu as confondu $E(X^2)$ et $E(X)^2$ : il manque la variance.
    - choice: $<<m * m + s>>$
      mistake: |
        Tu as ajouté l'écart type, au lieu de son carré.
    - choice: $<<m * m - s * s>>$
      mistake: |
        Tu as retiré la variance. Pour isoler $E(X^2)$, on l'ajoute à $E(X)^2$.
    - choice: $<<(m + s) ** 2>>$
      mistake: |
        Tu as ajouté l'écart type à l'espérance avant d'élever au carré.
  explanation: |
    L'aire est $X^2$. D'après la formule de König-Huygens, $E(X^2) = V(X) + E(X)^2 = <<s * s>> + <<m * m>> = <<m * m + s * s>>$.
  check:
    solve: x - <<m>>^2 = <<s>>^2
marge:
  draw: { m: 40..90 by 10, s: [ 3, 4, 5, 6, 10 ], r: [ 5, 8, 10, 20 ] }
  let:
    h: 2 * s / r
  where: whole(h, 1)
  prompt: |
    Une variable $X$ a pour espérance $\mu = <<m>>$ et pour variance $<<s * s>>$. On simule des échantillons de taille $n = <<r * r>>$ et on retient ceux dont la moyenne $m$ vérifie $|m - \mu| \le \frac{2\sigma}{\sqrt{n}}$, où $\sigma$ est l'écart type de $X$. À quel intervalle cela correspond-il pour $m$ ?
  right: $[<<m - h>> ; <<m + h>>]$
  wrong:
    - choice: $[<<m - h * s>> ; <<m + h * s>>]$
      mistake: |
        Tu as utilisé la variance à la place de l'écart type.
    - choice: $[<<m - 2 * s>> ; <<m + 2 * s>>]$
      mistake: |
        Tu as oublié de diviser $2\sigma$ par $\sqrt{n}$.
    - choice: $[<<m - h / 2>> ; <<m + h / 2>>]$
      mistake: |
        Tu as oublié le facteur 2.
    - choice: $[<<m - h / r>> ; <<m + h / r>>]$
      when: whole(h / r, 2)
      mistake: |
        Tu as divisé par $n$, au lieu de $\sqrt{n}$.
  explanation: |
    On a $\sigma = <<s>>$ et $\sqrt{<<r * r>>} = <<r>>$. La marge vaut $\frac{<<2 * s>>}{<<r>>} = <<h>>$, de part et d'autre de $<<m>>$.
  check:
    test: X_1 + X_2 = 2 \times <<m>> \land X_2 = <<m>> + \frac{2\sqrt{<<s * s>>}}{\sqrt{<<r * r>>}}
retrouver-loi:
  draw: { z: [ 3, 4, 5 ], p: [ 0.1, 0.2, 0.3, 0.4 ], b: 0.1..0.7 by 0.05 }
  let:
    a: 1 - p - b
    m: round(2 * p + z * b - a, 3)
  where: a > 0.06 && z * b - a > 0.01
  prompt: |
    Voici la loi de $X$, dont l'espérance vaut $<<m>>$. Que vaut $b$ ?
    | $x_i$ | $-1$ | $2$ | $<<z>>$ |
    | $P(X = x_i)$ | $a$ | $<<p>>$ | $b$ |
  right: $<<b>>$
  wrong:
    - choice: $<<a>>$
      mistake: |
        C'est la valeur de $a$.
    - choice: $<<(m - 2 * p) / z>>$
      when: whole((m - 2 * p) / z, 3)
      mistake: |
        Tu as oublié le terme $-a$ dans l'espérance.
    - choice: $<<(m - 1 - p) / (z - 1)>>$
      when: m - 1 - p > 0.01 && whole((m - 1 - p) / (z - 1), 3)
      mistake: |
        Tu as compté $+a$ dans l'espérance, alors que la valeur est $-1$.
    - choice: $<<(1 - p) / 2>>$
      mistake: |
        Tu as supposé $a$ et $b$ égaux, sans utiliser l'espérance.
  explanation: |
    La somme des probabilités donne $a = <<1 - p>> - b$. L'espérance donne $-(<<1 - p>> - b) + <<2 * p>> + <<z>>b = <<m>>$, soit $<<z + 1>>b = <<(z + 1) * b>>$. Donc $b = <<b>>$.
  check:
    solve: -(1 - <<p>> - b) + 2 \times <<p>> + <<z>>b = <<m>>
essais:
  draw: { p: [ 0.1, 0.2, 0.3, 0.4, 0.7, 0.8, 0.9 ] }
  cases:
    - { verbe: réussit, reussit: 1 }
    - { verbe: échoue, reussit: 0 }
  let:
    q: 1 - p
    m: 1 + q + q * q
  prompt: |
    Une perchiste a droit à trois essais et s'arrête dès qu'elle réussit. À chaque essai tenté, elle <<verbe>> avec la probabilité $<<reussit ? p : q>>$. Quelle est l'espérance du nombre d'essais tentés ?
  right: $<<m>>$
  wrong:
    - choice: $<<m - 3 * q ** 3>>$
      mistake: |
        Tu as oublié le cas de trois échecs, qui compte aussi trois essais.
    - choice: $2$
      mistake: |
        Tu as fait la moyenne de 1, 2 et 3 sans les pondérer.
    - choice: $<<3 * p>>$
      mistake: |
        Ce serait le nombre moyen de réussites si elle sautait toujours trois fois.
    - choice: $<<1 + p + p * p>>$
      mistake: |
        Tu as échangé les probabilités de la réussite et de l'échec.
  explanation: |
    Elle tente un essai avec la probabilité $<<p>>$, deux avec $<<q>> \times <<p>> = <<p * q>>$ et trois avec $<<q>>^2 = <<q * q>>$. L'espérance vaut $<<p>> + <<2 * p * q>> + <<3 * q * q>> = <<m>>$.
  check:
    value: <<p>> + 2 \times <<q>> \times <<p>> + 3 \times <<q>>^2
boulanger:
  draw: { a: 1..3, b: 1..4, d: 1..3, cout: 4..8, prix: [ 10, 15, 20 ] }
  let:
    c: 10 - a - b - d
    v: (b + 2 * c + 2 * d) / 10
    r: prix * v - 2 * cout
  where: c > 0 && r > 1
  prompt: |
    Une pâtissière prépare 2 gâteaux, qui lui coûtent <<cout>> € chacun. Elle les vend <<prix>> € pièce, et les invendus sont perdus. Voici la loi du nombre $D$ de gâteaux demandés. Quelle est l'espérance de son bénéfice ?
    | $d$ | $0$ | $1$ | $2$ | $3$ |
    | $P(D = d)$ | $<<a / 10>>$ | $<<b / 10>>$ | $<<c / 10>>$ | $<<d / 10>>$ |
  right: <<price(r)>> €
  wrong:
    - choice: <<price(r + prix * d / 10)>> €
      mistake: |
        Tu as compté trois ventes quand trois gâteaux sont demandés, mais elle n'en a que deux.
    - choice: <<price(prix * v)>> €
      mistake: |
        C'est la recette moyenne, avant de retirer les coûts.
    - choice: <<price((prix - cout) * v)>> €
      mistake: |
        Tu n'as retiré que le coût des gâteaux vendus.
    - choice: <<price(r - prix * d / 5)>> €
      when: r - prix * d / 5 > 0.1
      mistake: |
        Tu n'as compté aucune vente quand trois gâteaux sont demandés. Elle en vend deux.
  explanation: |
    Elle vend 0, 1 ou 2 gâteaux, avec les probabilités $<<a / 10>>$, $<<b / 10>>$ et $<<(c + d) / 10>>$, soit $<<v>>$ en moyenne. L'espérance du bénéfice, en euros, est $<<prix>> \times <<v>> - <<2 * cout>> = <<r>>$.
  check:
    value: <<b / 10>> \times <<prix>> + (<<c / 10>> + <<d / 10>>) \times 2 \times <<prix>> - 2 \times <<cout>>
