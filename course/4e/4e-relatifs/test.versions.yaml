somme-decimaux:
  draw: { a: -8.5..8.5, b: 3..15, c: 1.5..7.5, d: 2..9 }
  let:
    r: a + b - c - d
  where: r != 0 && distinct(abs(a), b, c, d)
  prompt: |
    Calcule $<<a>> - (-<<b>>) + (-<<c>>) - <<d>>$.
  right: $<<r>>$
  wrong:
    - choice: $<<r - 2 * b>>$
      mistake: |
        Tu as retiré <<b>>. Soustraire <<-b>>, c'est ajouter <<b>>.
    - choice: $<<r + 2 * c>>$
      mistake: |
        Tu as ajouté <<c>>. Ajouter <<-c>>, c'est retirer <<c>>.
    - choice: $<<-r>>$
      mistake: |
        Tu as fait la dernière soustraction à l'envers : ce sont les termes <<r > 0 ? 'positifs' : 'négatifs'>> qui l'emportent.
    - choice: $<<r - 2 * b + 2 * c>>$
      mistake: |
        Tu as effacé les signes moins entre parenthèses et calculé $<<a>> - <<b>> + <<c>> - <<d>>$.
    - choice: $<<r - 2 * a>>$
      when: a < 0
      mistake: |
        Tu as oublié le signe moins du premier terme.
  explanation: |
    Soustraire <<-b>>, c'est ajouter <<b>>. On simplifie l'écriture, puis on regroupe les termes de même signe.
    $$<<a>> + <<b>> - <<c>> - <<d>> = <<max(a, 0) + b>> - <<max(-a, 0) + c + d>> = <<r>>$$
  check: <<a>> - (-<<b>>) + (-<<c>>) - <<d>>
produit-astucieux:
  cases:
    - { a: 0.5, c: 6 }
    - { a: 0.2, c: 5 }
    - { a: 2.5, c: 4 }
    - { a: 0.5, c: 8 }
  draw: { b: -9..9, d: [-10, 10] }
  let:
    r: a * b * c * d
    n: 2 + (b < 0) + (d < 0)
  where: abs(b) > 2
  prompt: |
    Calcule $(-<<a>>) \times <<b>> \times <<c>> \times <<d>> \times (-1)$.
  right: $<<r>>$
  wrong:
    - choice: $<<-r>>$
      mistake: |
        Tu as mal compté les signes moins. Il y a <<n>> facteurs négatifs, avec le facteur $-1$.
    - choice: $<<10 * r>>$
      mistake: |
        Tu as multiplié par <<10 * a>> au lieu de <<a>> : $<<a>> \times <<c>> = <<a * c>>$.
    - choice: $<<-r - 1>>$
      mistake: |
        Tu as soustrait 1 au produit des quatre premiers facteurs, au lieu de le multiplier par $-1$.
    - choice: $<<-10 * r>>$
      mistake: |
        Tu as oublié la virgule de <<a>>, et l'un des <<n>> signes moins.
  explanation: |
    Il y a <<n>> facteurs négatifs : le produit est <<r > 0 ? 'positif' : 'négatif'>>. On calcule sa distance à zéro.
    $$<<a>> \times <<c>> \times <<abs(b)>> \times 10 \times 1 = <<abs(r)>>$$
    Le produit vaut <<r>>.
  check: (-<<a>>) \times <<b>> \times <<c>> \times <<d>> \times (-1)
facteur-cache:
  draw: { a: [-0.5, -0.2, -0.1, -0.25], b: -18..18 }
  where: abs(b) > 2 && whole(a * b, 1)
  prompt: |
    En multipliant un nombre par <<a>>, Noam obtient <<b>>. Quel est ce nombre ?
  right: $<<b / a>>$
  wrong:
    - choice: $<<-b / a>>$
      mistake: |
        Tu as divisé par <<-a>>, sans le signe moins. Or $<<-b / a>> \times <<a>> = <<-b>>$.
    - choice: $<<a * b>>$
      mistake: |
        Tu as multiplié <<b>> par <<a>>. Pour retrouver un facteur, on divise.
    - choice: $<<b - a>>$
      mistake: |
        Tu as soustrait <<a>>, comme si Noam avait fait une addition.
    - choice: $<<10 * b / a>>$
      mistake: |
        Pour diviser par <<a>>, tu as décalé la virgule d'un rang de trop.
  explanation: |
    Le nombre cherché est le quotient $<<b>> \div <<a>> = <<b / a>>$. On vérifie : $<<b / a>> \times <<a>> = <<b>>$.
  check:
    solve: <<a>>x = <<b>>
signes-sur-droite:
  - cases:
      - { a: 3, b: -4, c: -1.5, order: 'b, c, zéro, puis a' }
    prompt: |
      Les nombres $a$, $b$ et $c$ sont placés sur cette droite graduée. Lequel de ces calculs donne un résultat négatif ?
    drawing: signes
    right: $a \div c$
    wrong:
      - choice: $b \times c$
        mistake: |
          Tu as gardé le signe moins. Le produit de deux nombres négatifs est positif.
      - choice: $a - b$
        mistake: |
          Tu as retiré la distance à zéro de $b$. Or soustraire un nombre négatif, c'est ajouter un nombre positif.
      - choice: $a \times b \times c$
        mistake: |
          Tu as vu plus de facteurs négatifs que de positifs. Mais il y en a deux, un nombre pair : le produit est positif.
    explanation: |
      $a$ est à droite de zéro, donc positif, et $c$ est à gauche, donc négatif. Leur quotient est négatif.
    check:
      test: X < 0
      let:
        - a = <<a>>
        - b = <<b>>
        - c = <<c>>
  - cases:
      - { a: -1.5, b: 2, c: -4, order: 'c, a, zéro, puis b' }
    drawing: signes
    right: $c \div a$
    wrong:
      - choice: $c + a$
        mistake: |
          Tu as appliqué la règle des signes à une somme. Celle de deux nombres négatifs est négative.
      - choice: $b \times a$
        mistake: |
          Tu as pris le signe du nombre le plus éloigné de zéro, comme pour une somme. Ce produit est négatif.
      - choice: $b + c$
        mistake: |
          Tu as gardé le signe de $b$. Or $c$ est plus éloigné de zéro : la somme est négative.
    explanation: |
      $c$ et $a$ sont à gauche de zéro, donc négatifs. Le quotient de deux nombres de même signe est positif.
    check:
      test: X > 0
      let:
        - a = <<a>>
        - b = <<b>>
        - c = <<c>>
temperature-moyenne:
  draw: { a: -12..-2, b: -12..6, c: 1..7, d: -9..7 }
  let:
    t: a + b + c + d
    all: abs(a) + abs(b) + c + abs(d)
  where: distinct(a, b, c, d) && abs(t) > 5 && abs(a - b) < 10 && abs(c - d) < 10
  prompt: |
    Une station météo du Jura relève la température, en degrés Celsius, cinq matins de suite : $<<a>>$ ; $<<b>>$ ; $0$ ; $<<c>>$ ; $<<d>>$.
    Quelle est la moyenne de ces températures ?
  right: $<<t / 5>>$ °C
  wrong:
    - choice: $<<t / 4>>$ °C
      when: t % 2 == 0
      mistake: |
        Tu as divisé par 4. Le matin à 0 °C compte aussi : il y a cinq relevés.
    - choice: $<<-t / 5>>$ °C
      mistake: |
        Tu as changé le signe de la somme, qui vaut <<t>>. Diviser par 5 ne change pas ce signe.
    - choice: $<<-all / 5>>$ °C
      mistake: |
        Tu as compté tous les relevés comme négatifs. La somme vaut <<t>>, et non <<-all>>.
    - choice: $<<all / 5>>$ °C
      mistake: |
        Tu as additionné les relevés sans leurs signes. La somme vaut <<t>>, et non <<all>>.
    - choice: $<<t>>$ °C
      mistake: |
        C'est la somme des relevés. Il reste à la diviser par 5.
  explanation: |
    On divise la somme des températures par le nombre de relevés.
    $$\frac{<<a>> <<signed(b)>> + 0 + <<c>> <<signed(d)>>}{5} = \frac{<<t>>}{5} = <<t / 5>>$$
  check: \frac{<<a>> + <<b>> + 0 + <<c>> + <<d>>}{5}
parentheses-et-quotient:
  draw: { i: -6..6, j: 1..4, c: 2..7, n: 2..5, m: 2..4 }
  let:
    a: i * n
    b: j * n * m
    q: j * m
    r: a + q * m
  where: b <= 60 && abs(a) != b
  prompt: |
    Calcule $<<a>> - <<b>> \div (<<c>> - <<c + n>>) \times <<m>>$.
  right: $<<r>>$
  wrong:
    - choice: $<<a + j>>$
      mistake: |
        Tu as multiplié <<-n>> par <<m>> avant de diviser. Divisions et multiplications se font de gauche à droite.
    - choice: $<<(q - i) * m>>$
      mistake: |
        Tu as calculé $<<a>> - <<b>>$ avant la division, qui est prioritaire.
    - choice: $<<a - q * m>>$
      mistake: |
        Tu as retiré <<q * m>>. Or $<<b>> \div (-<<n>>) \times <<m>> = <<-q * m>>$, et soustraire <<-q * m>> revient à ajouter <<q * m>>.
    - choice: $<<(a + q) * m>>$
      mistake: |
        Après la division, tu as fait la soustraction avant de multiplier par <<m>>.
  explanation: |
    Les parenthèses d'abord, puis la division et la multiplication, de gauche à droite.
    $$<<a>> - <<b>> \div (-<<n>>) \times <<m>> = <<a>> - (-<<q>>) \times <<m>> = <<a>> + <<q * m>> = <<r>>$$
  check: <<a>> - \frac{<<b>>}{<<c>> - <<c + n>>} \times <<m>>
deux-carres:
  cases:
    - { s: -1, op: '-' }
    - { s: 1, op: + }
  draw: { a: 3..10, b: 2..8, c: -4..4, d: 2..9 }
  let:
    top: -a * a + s * b * b
    n: c - d
  where: a != b && n < -1 && whole(top / n) && whole(2 * a * a / n, 1)
  prompt: |
    Calcule $\frac{-<<a>>^2 <<op>> (-<<b>>)^2}{<<c>> - <<d>>}$.
  right: $<<top / n>>$
  wrong:
    - choice: $<<(top + 2 * a * a) / n>>$
      mistake: |
        Tu as pris <<a * a>> pour $-<<a>>^2$. Sans parenthèses, ce nombre vaut <<-a * a>>.
    - choice: $<<(top - 2 * s * b * b) / n>>$
      mistake: |
        Tu as compté <<-b * b>> pour $(-<<b>>)^2$. Avec les parenthèses, ce carré vaut <<b * b>>.
    - choice: $<<-top / n>>$
      mistake: |
        Tu as gardé le signe du numérateur. Or le dénominateur, <<n>>, est négatif.
    - choice: $<<(-2 * a - 2 * s * b) / n>>$
      when: whole((2 * a + 2 * s * b) / n, 1)
      mistake: |
        Tu as multiplié par 2 au lieu d'élever au carré.
  explanation: |
    On a $-<<a>>^2 = <<-a * a>>$ et $(-<<b>>)^2 = <<b * b>>$.
    $$\frac{<<-a * a>> <<op>> <<b * b>>}{<<n>>} = \frac{<<top>>}{<<n>>} = <<top / n>>$$
  check: \frac{-<<a>>^2 <<op>> (-<<b>>)^2}{<<c>> - <<d>>}
expression-deux-lettres:
  cases:
    - { s: -1, op: '-' }
    - { s: 1, op: + }
  draw: { a: 2..5, x: -5..-2, y: -9..9 }
  let:
    r: a * x * x + s * x * y
  where: abs(y) > 1 && abs(y) != -x && a * x >= -12
  prompt: |
    Calcule $<<a>>x^2 <<op>> xy$ pour $x = <<x>>$ et $y = <<y>>$.
  right: $<<r>>$
  wrong:
    - choice: $<<r - 2 * a * x * x>>$
      mistake: |
        Tu as pris <<-x * x>> pour le carré de <<x>>. Avec les parenthèses, $<<x>>^2 = <<x * x>>$.
    - choice: $<<r - 2 * s * x * y>>$
      mistake: |
        Tu as compté <<-x * y>> pour le produit $xy$, qui vaut <<x * y>>.
    - choice: $<<a * a * x * x + s * x * y>>$
      mistake: |
        Tu as élevé $<<a>>x$ au carré. Le carré ne porte que sur $x$.
    - choice: $<<2 * a * x + s * x * y>>$
      mistake: |
        Tu as doublé <<x>> au lieu de l'élever au carré.
  explanation: |
    On écrit les valeurs négatives entre parenthèses.
    $$<<a>> \times <<x>>^2 <<op>> <<x>> \times <<y>> = <<a * x * x>> <<signed(s * x * y)>> = <<r>>$$
  check: <<a>> \times <<x>>^2 <<op>> <<x>> \times <<y>>
ballon-sonde:
  - draw: { h: 1..3, n: [2, 4, 6], t: -9..8 }
    prompt: |
      Un ballon-sonde est à <<h>> km d'altitude, où il fait <<t>> °C. On admet que la température baisse de 6,5 °C chaque fois qu'il monte de 1 km.
      Quelle température mesure-t-il à <<h + n>> km d'altitude ?
    right: $<<t - 6.5 * n>>$ °C
    wrong:
      - choice: $<<t - 6.5 * (h + n)>>$ °C
        mistake: |
          Tu as compté <<h + n>> km de montée. Le ballon part de <<h>> km : il ne monte que de <<n>> km.
      - choice: $<<-t - 6.5 * n>>$ °C
        mistake: |
          Tu as pris <<-t>> °C comme température de départ, au lieu de <<t>> °C.
      - choice: $<<(t - 6.5) * n>>$ °C
        mistake: |
          Tu as multiplié $<<t>> - 6,5$ par <<n>>. Seule la baisse se répète à chaque kilomètre.
      - choice: $<<-6.5 * n>>$ °C
        mistake: |
          C'est la variation de température. Il reste à l'ajouter à la température de départ.
    explanation: |
      Le ballon monte de $<<h + n>> - <<h>> = <<n>>$ km. La température varie donc <<n>> fois de $-6,5$ °C.
      $$<<t>> + <<n>> \times (-6,5) = <<t>> - <<6.5 * n>> = <<t - 6.5 * n>>$$
    check: <<t>> - (<<h + n>> - <<h>>) \times 6,5
  - draw: { h: 2..5, n: 2..4, t: -40..-15 }
    where: h != n && abs(t + 6.5 * (h + n) - 12) < 9
    prompt: |
      Une sonde redescend en parachute. À <<h + n>> km d'altitude, il fait <<t>> °C. On admet que la température augmente de 6,5 °C à chaque kilomètre de descente.
      Quelle température fait-il à <<h>> km d'altitude ?
    right: $<<t + 6.5 * n>>$ °C
    wrong:
      - choice: $<<t - 6.5 * n>>$ °C
        mistake: |
          Tu as augmenté la distance à zéro de <<t>> : la température aurait alors baissé.
      - choice: $<<t + 6.5 * h>>$ °C
        mistake: |
          Tu as compté <<h>> km de descente. C'est l'altitude d'arrivée : la sonde descend de <<n>> km.
      - choice: $<<t + 6.5>>$ °C
        mistake: |
          Tu n'as compté qu'un kilomètre de descente, au lieu de <<n>>.
      - choice: $<<6.5 * n>>$ °C
        mistake: |
          C'est la hausse de température. Il reste à l'ajouter à <<t>> °C.
    explanation: |
      La sonde descend de $<<h + n>> - <<h>> = <<n>>$ km. La température augmente donc <<n>> fois de 6,5 °C.
      $$<<t>> + <<n>> \times 6,5 = <<t>> + <<6.5 * n>> = <<t + 6.5 * n>>$$
    check: <<t>> + (<<h + n>> - <<h>>) \times 6,5
quarante-cinq-facteurs:
  cases:
    - { a: 1, b: 2, text: deux fois plus de nombres positifs que de nombres négatifs }
    - { a: 4, b: 1, text: quatre fois plus de nombres négatifs que de nombres positifs }
    - { a: 1, b: 4, text: quatre fois plus de nombres positifs que de nombres négatifs }
    - { a: 3, b: 1, text: trois fois plus de nombres négatifs que de nombres positifs }
  draw: { u: 10..19 }
  let:
    n: (a + b) * u
    yes: |
      a * u % 2 ? 'Négatif' : 'Positif'
    no: |
      a * u % 2 ? 'Positif' : 'Négatif'
    parity: |
      a * u % 2 ? 'impair' : 'pair'
  prompt: |
    On multiplie <<n>> nombres non nuls. Parmi eux, il y a <<text>>. Que peut-on dire du produit ?
  right: <<yes>>, car <<a * u>> facteurs sont négatifs
  wrong:
    - choice: <<no>>, car <<a * u>> facteurs sont négatifs
      mistake: |
        Le compte est bon, mais tu as inversé la règle : un nombre <<parity>> de facteurs négatifs donne un produit <<yes.toLowerCase()>>.
    - choice: <<no>>, car <<b * u>> facteurs sont négatifs
      mistake: |
        Tu as échangé les deux groupes : <<b * u>> est le nombre de facteurs positifs. Avec <<a * u>> facteurs négatifs, un nombre <<parity>>, le produit est <<yes.toLowerCase()>>.
    - choice: <<yes>>, car <<b * u>> facteurs sont négatifs
      mistake: |
        Le signe est bon, mais pas la raison : tu as compté les facteurs positifs.
  explanation: |
    Les <<n>> facteurs forment <<a + b>> parts égales de <<u>>. Il y a donc <<a * u>> facteurs négatifs et <<b * u>> positifs. Comme <<a * u>> est <<parity>>, le produit est <<yes.toLowerCase()>>.
  check:
    python: |
      k = next(k for k in range(<<n>>) if k * <<b>> == (<<n>> - k) * <<a>>)
      print(f"{'Négatif' if (-1) ** k < 0 else 'Positif'}, car {k} facteurs sont négatifs")
