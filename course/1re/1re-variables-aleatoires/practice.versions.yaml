probabilite-manquante:
  draw: { a: 0.1..0.6 by 0.05, b: 0.1..0.5 by 0.05, x: -4..-1, y: 3..8 }
  where: a + b < 0.92 && a != b
  prompt: |
    Voici la loi de $X$. Que vaut $p$ ?
    | $x_i$ | $<<x>>$ | $2$ | $<<y>>$ |
    | $P(X = x_i)$ | $<<a>>$ | $p$ | $<<b>>$ |
  right: $<<1 - a - b>>$
  wrong:
    - choice: $<<a + b>>$
      mistake: |
        C'est la somme des deux autres probabilités : retire-la de 1.
    - choice: $<<(a + b) / 2>>$
      mistake: |
        Tu as fait la moyenne des deux probabilités voisines.
    - choice: $\frac{1}{3}$
      mistake: |
        Tu as supposé les trois valeurs équiprobables.
    - choice: $<<1 - a>>$
      mistake: |
        Tu as oublié de retirer <<b>>.
  explanation: |
    La somme des probabilités vaut 1, donc $p = 1 - <<a>> - <<b>> = <<1 - a - b>>$.
  check:
    solve: <<a>> + p + <<b>> = 1
cumul:
  cases:
    - { a: 2, b: 3, c: 1, d: 4, op: \ge, bon: 0.8, bord: 0.5, termes: '0,3 + 0,1 + 0,4', valeurs: '2, 3 et 4' }
    - { a: 4, b: 3, c: 2, d: 1, op: '>', bon: 0.3, bord: 0.6, termes: '0,2 + 0,1', valeurs: 3 et 4 }
  prompt: |
    Ce diagramme donne la loi de $X$. Que vaut $P(X <<op>> 2)$ ?
  drawing: lois
  right: $<<bon>>$
  wrong:
    - choice: $<<bord>>$
      mistake: |
        <<op == '>' ? "Tu as compté la valeur 2, alors que l'inégalité est stricte." : "Tu as écarté la valeur 2, alors que l'inégalité est large.">>
    - choice: $<<1 - bon>>$
      mistake: |
        C'est la probabilité de l'évènement contraire.
    - choice: "$<<op == '>' ? 0.5 : 0.75>>$"
      mistake: |
        Tu as compté les valeurs qui conviennent, mais elles ne sont pas équiprobables.
  explanation: |
    On additionne les bâtons de <<valeurs>> : $<<termes>> = <<bon>>$.
  check:
    value: <<termes>>
valeurs-gain:
  draw: { m: 1..5, a: [ 2, 4, 6, 8, 10 ], b: [ 15, 25, 30, 50 ] }
  where: a != m
  prompt: |
    Un ticket coûte <<m>> €. Il rapporte 0 €, <<a>> € ou <<b>> €. Quelles sont les valeurs du gain algébrique ?
  right: $\{<<list([-m, a - m, b - m])>>\}$
  wrong:
    - choice: $\{<<list([0, a, b])>>\}$
      mistake: |
        Ce sont les sommes reçues, avant de retirer le prix du ticket.
    - choice: $\{<<list([-m, a, b])>>\}$
      mistake: |
        Tu n'as retiré le prix qu'au ticket perdant. Il se paie dans tous les cas.
    - choice: $\{<<list([0, a - m, b - m])>>\}$
      mistake: |
        Tu as compté un gain nul sans lot, alors qu'on perd <<m>> €.
  explanation: |
    On retire <<m>> à chaque somme reçue, ce qui donne <<-m>>, <<a - m>> et <<b - m>>.
  check:
    value: \{0 - <<m>> ; <<a>> - <<m>> ; <<b>> - <<m>>\}
esperance:
  draw: { x: -5..-1, y: 1..3, z: 4..10, a: 2..6, b: 1..4 }
  let:
    c: 10 - a - b
    s: a * x + b * y + c * z
  where: c > 0 && s != 0 && (x + y + z) % 3 == 0
  prompt: |
    Voici la loi de $X$. Quelle est son espérance ?
    | $x_i$ | $<<x>>$ | $<<y>>$ | $<<z>>$ |
    | $P(X = x_i)$ | $<<a / 10>>$ | $<<b / 10>>$ | $<<c / 10>>$ |
  right: $<<s / 10>>$
  wrong:
    - choice: $<<(x + y + z) / 3>>$
      mistake: |
        C'est la moyenne simple des valeurs, sans leurs probabilités.
    - choice: $<<(s - 2 * a * x) / 10>>$
      mistake: |
        Tu as perdu le signe du premier produit, qui est négatif.
    - choice: $<<decimalOrFrac(s, 30)>>$
      mistake: |
        Tu as divisé par 3, alors que les probabilités ont déjà pour somme 1.
    - choice: $<<x + y + z>>$
      mistake: |
        Tu as additionné les valeurs sans les pondérer.
  explanation: |
    $E(X) = <<x>> \times <<a / 10>> + <<y>> \times <<b / 10>> + <<z>> \times <<c / 10>> = <<s / 10>>$.
  check:
    value: <<x>> \times <<a / 10>> + <<y>> \times <<b / 10>> + <<z>> \times <<c / 10>>
affine:
  draw: { m: -4..7, a: [ -3, -2, 2, 3, 4, 5 ], b: -9..9 }
  where: abs(m) > 1
  prompt: |
    On sait que $E(X) = <<m>>$. Que vaut $E(<<a>>X <<signed(b)>>)$ ?
  right: $<<a * m + b>>$
  wrong:
    - choice: $<<a * m>>$
      mistake: |
        Tu as oublié la constante <<b>> : elle décale aussi l'espérance.
    - choice: $<<a * (m + b)>>$
      mistake: |
        Tu as <<b < 0 ? 'retiré' : 'ajouté'>> <<abs(b)>> avant de multiplier par <<a>>.
    - choice: $<<a * a * m + b>>$
      mistake: |
        Tu as élevé <<a>> au carré, ce qui ne se fait pas pour une espérance.
    - choice: $<<m + b>>$
      mistake: |
        Tu as oublié de multiplier l'espérance par <<a>>.
  explanation: |
    Par linéarité, $E(<<a>>X <<signed(b)>>) = <<a>> \times <<m>> <<signed(b)>> = <<a * m + b>>$.
  check:
    value: <<a>> \times <<m>> + <<b>>
somme-des:
  draw: { n: [ 4, 6 ], s: 3..11 }
  let:
    k: min(s - 1, 2 * n + 1 - s)
    a: max(1, s - n)
  where: k > 1
  prompt: |
    On lance deux dés équilibrés à <<n == 4 ? 'quatre' : 'six'>> faces, numérotées de 1 à <<n>>. On note $S$ la somme obtenue. Que vaut $P(S = <<s>>)$ ?
  right: $<<frac(k, n * n)>>$
  wrong:
    - choice: $<<frac(1, 2 * n - 1)>>$
      mistake: |
        Tu as supposé équiprobables les <<2 * n - 1>> sommes possibles.
    - choice: $<<frac(ceil(k / 2), n * n)>>$
      mistake: |
        Tu as confondu $(<<a>> ; <<s - a>>)$ et $(<<s - a>> ; <<a>>)$, qui sont deux issues différentes.
    - choice: $<<frac(k, 2 * n)>>$
      mistake: |
        Tu as compté $<<n>> + <<n>>$ couples possibles, au lieu de $<<n>> \times <<n>>$.
    - choice: $<<frac(1, n * n)>>$
      when: k > 2
      mistake: |
        C'est la probabilité d'un seul couple.
  explanation: |
    Parmi les <<n * n>> couples équiprobables, <<k>> ont pour somme <<s>> : le premier dé va de <<a>> à <<s - a>>, et il impose le second. La probabilité est $<<frac(k, n * n)>>$.
  check:
    python: print(sum(a + b == <<s>> for a in range(1, <<n>> + 1) for b in range(1, <<n>> + 1)) / <<n>>**2)
konig:
  draw: { m: [ -4, -3, -2, 2, 3, 4, 5, 6 ], s: 2..7 }
  let:
    q: m * m + s * s
  where: abs(m) != s
  prompt: |
    On donne $E(X) = <<m>>$ et $E(X^2) = <<q>>$. Que vaut l'écart type de $X$ ?
  right: $<<s>>$
  wrong:
    - choice: $<<s * s>>$
      mistake: |
        C'est la variance. L'écart type est sa racine carrée.
    - choice: $<<root(q - m)>>$
      mistake: |
        Tu as retiré l'espérance sans l'élever au carré.
    - choice: $<<root(q + m * m)>>$
      mistake: |
        Tu as ajouté le carré de l'espérance, au lieu de le retirer.
    - choice: $<<q - m>>$
      mistake: |
        Tu as oublié le carré de l'espérance, puis la racine carrée.
  explanation: |
    $V(X) = <<q>> - <<m>>^2 = <<s * s>>$, donc $\sigma(X) = <<s>>$.
  check:
    value: \sqrt{<<q>> - <<m>>^2}
gain-moyen:
  draw: { m: 1..5, g: [ 8, 10, 12, 15, 20, 30 ], p: [ 0.1, 0.2, 0.3, 0.4 ] }
  let:
    r: round(p * g - m, 2)
  where: r != 0 && abs(r) < 3
  prompt: |
    On paie <<m>> € pour jouer. On reçoit <<g>> € avec la probabilité $<<p>>$, et rien sinon. Quelle est l'espérance du gain algébrique, en euros ?
  right: $<<r>>$
  wrong:
    - choice: $<<p * g>>$
      mistake: |
        Tu as oublié de retirer la mise.
    - choice: $<<p * g - (1 - p) * m>>$
      mistake: |
        Tu n'as retiré la mise qu'en cas de perte.
    - choice: $<<g / 2 - m>>$
      mistake: |
        Tu as fait la moyenne de <<g - m>> et de <<-m>> sans les pondérer.
    - choice: $<<-r>>$
      mistake: |
        C'est l'espérance du gain de l'organisateur.
  explanation: |
    L'espérance de la somme reçue est $<<p>> \times <<g>> = <<p * g>>$. Une fois la mise retirée, il reste $<<r>>$ : le jeu est <<r > 0 ? 'favorable' : 'défavorable'>> au joueur.
  check:
    value: <<p>> \times (<<g>> - <<m>>) - (1 - <<p>>) \times <<m>>
variance:
  draw: { n: 3..5, k: 1..4, j: -3..3 }
  let:
    x: n * j
    m: k * j
    q: k * n * j * j
  where: k < n && gcd(k, n) == 1 && abs(x) <= 12
  prompt: |
    $X$ vaut $0$ avec la probabilité $<<frac(n - k, n)>>$ et $<<x>>$ avec la probabilité $<<frac(k, n)>>$. Quelle est sa variance ?
  right: $<<q - m * m>>$
  wrong:
    - choice: $<<q>>$
      mistake: |
        C'est $E(X^2)$ : il reste à retirer $E(X)^2$.
    - choice: $0$
      mistake: |
        Tu as pris $E(X^2)$ égal à $E(X)^2$. Une variance nulle voudrait dire que $X$ ne varie pas.
    - choice: $<<q - m>>$
      mistake: |
        Tu as retiré $E(X)$ sans l'élever au carré.
    - choice: $<<m>>$
      mistake: |
        C'est l'espérance.
    - choice: $<<q + m * m>>$
      mistake: |
        Tu as ajouté $E(X)^2$, au lieu de le retirer.
  explanation: |
    $E(X) = <<m>>$ et $E(X^2) = <<frac(k, n)>> \times <<x * x>> = <<q>>$, donc $V(X) = <<q>> - <<m * m>> = <<q - m * m>>$.
  check:
    value: <<frac(k, n)>> \times <<x>>^2 - (<<frac(k, n)>> \times <<x>>)^2
simulation:
  draw: { p: [ 0.1, 0.2, 0.3, 0.4, 0.6, 0.7, 0.8 ], a: 1..9, b: 1..9 }
  where: abs(a - b) >= 3 && abs(a - b) <= 6
  prompt: |
    On calcule la moyenne des résultats de 100 000 appels à cette fonction. De quel nombre devrait-elle être proche ?
    ```python
    from random import random

    def score():
        if random() < <<p>>:
            return <<a>>
        return <<b>>
    ```
  right: $<<p * a + (1 - p) * b>>$
  wrong:
    - choice: $<<(a + b) / 2>>$
      mistake: |
        Tu as fait la moyenne simple, mais <<a>> et <<b>> ne sortent pas aussi souvent l'un que l'autre.
    - choice: $<<p * b + (1 - p) * a>>$
      mistake: |
        Tu as échangé les probabilités : c'est <<a>> qui a la probabilité <<p>>.
    - choice: $<<p * a>>$
      mistake: |
        Tu as oublié la contribution de la valeur <<b>>.
    - choice: $<<p * a + b>>$
      mistake: |
        Tu n'as pas pondéré <<b>>, qui ne sort que si le test échoue.
  explanation: |
    La moyenne d'un grand échantillon est en général proche de l'espérance : $<<p>> \times <<a>> + <<1 - p>> \times <<b>> = <<p * a + (1 - p) * b>>$.
  check:
    python: print(round(sum(score() for i in range(100000)) / 100000, 1))
