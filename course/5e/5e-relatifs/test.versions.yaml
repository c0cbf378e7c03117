fonds-marins:
  - draw: { n: 120..480 by 20, g: [0.5, 1.5, 5] }
    prompt: |
      Un robot sous-marin résiste jusqu'à <<n>> m sous la surface. Laquelle de ces altitudes peut-il atteindre ?
    right: $<<g - n>>$ m
    wrong:
      - choice: $<<-g - n>>$ m
        mistake: |
          Tu as placé ce nombre du mauvais côté de <<-n>> : il est <<g>> m plus bas que la limite.
      - choice: $<<-10 * n>>$ m
        mistake: |
          Ce nombre est plus petit que <<-n>>, mais plus petit veut dire plus profond.
      - choice: $<<-n - 55>>$ m
        mistake: |
          Tu as peut-être cru ce nombre plus grand que <<-n>>. C'est sa valeur absolue qui dépasse <<n>>.
    explanation: |
      L'altitude doit être supérieure ou égale à $<<-n>>$ m. C'est le cas de $<<g - n>>$ m, plus proche de la surface.
    check:
      test: X \ge -<<n>>
  - draw: { n: 120..380 by 20, g: [0.5, 2.5, 5] }
    let:
      m: n + 50
    prompt: |
      Un robot sous-marin doit rester entre <<n>> m et <<m>> m sous la surface. Laquelle de ces altitudes convient ?
    right: $<<-n - g>>$ m
    wrong:
      - choice: $<<g - n>>$ m
        mistake: |
          Tu n'as vérifié que la limite de <<m>> m. Ici, il est trop près de la surface.
      - choice: $<<-m - g>>$ m
        mistake: |
          Tu n'as vérifié que la limite de <<n>> m. Ici, il est trop profond.
      - choice: $<<m - g>>$ m
        mistake: |
          Tu as oublié le signe : cette altitude est au-dessus de la mer.
    explanation: |
      Sous la surface, les altitudes sont négatives, et $<<-m>> < <<-n - g>> < <<-n>>$.
    check:
      test: -<<m>> \le X \land X \le -<<n>>
balance:
  draw: { a: 0.05..0.55 by 0.1, s: [-1, 1], b: 1.1..1.6 by 0.1, c: 0.65..0.95 by 0.05 }
  let:
    k: s * a
    o: -s * (a + 0.05)
  right: '$<<s > 0 ? ''+'' : ''''>><<k>>$ kg'
  wrong:
    - choice: $-<<b>>$ kg
      mistake: |
        C'est le plus petit nombre, mais la plus grosse erreur.
    - choice: '$<<s < 0 ? ''+'' : ''''>><<o>>$ kg'
      mistake: |
        Tu as sans doute comparé <<10 * a + 0.5>> et <<100 * a>>. Compare plutôt <<fixed(a + 0.05, 2)>> et <<a>>.
    - choice: $+<<c>>$ kg
      mistake: |
        C'est le plus grand nombre, alors qu'on cherche le plus proche de zéro.
  explanation: |
    La meilleure estimation a l'erreur de plus petite valeur absolue : $<<a>> < <<a + 0.05>> < <<c>> < <<b>>$.
  check:
    test: '|X| = \min(<<a>> ; <<a>> + 0,05 ; <<b>> ; <<c>>)'
zoom:
  cases:
    - { n: 1.7, k: 4 }
    - { n: 5.4, k: 8 }
  let:
    v: n + k / 100
  drawing: points-n
  right: $<<-v>>$
  wrong:
    - choice: $<<-n - 0.2 + k / 100>>$
      mistake: |
        Tu as avancé depuis <<-n - 0.1>> vers la droite en t'éloignant de zéro, alors qu'on s'en rapproche.
    - choice: $<<-n - 0.1 + k / 100>>$
      mistake: |
        Tu as compté les graduations depuis le mauvais bout.
    - choice: $<<-n - k / 10>>$
      mistake: |
        Tu as compté en dixièmes. Ici, une graduation vaut un centième.
  explanation: |
    Un dixième est partagé en 10 : une graduation vaut 0,01. N est à <<k>> graduations à gauche de <<-n>>, donc à la distance <<v>> de zéro.
  check: -(<<n>> + <<k>> \times \frac{0,1}{10})
grande-graduation:
  cases:
    - { year: 500, n: 2, k: 3 }
    - { year: 600, n: 3, k: 4 }
  let:
    step: year / n
  drawing: frises
  right: $<<-k * step>>$
  wrong:
    - choice: $<<-100 * k>>$
      mistake: |
        Tu as compté 100 ans par graduation, alors que <<n>> graduations font <<year>> ans.
    - choice: $<<-k * year>>$
      mistake: |
        Tu as compté <<year>> ans par graduation, mais il y en a <<n>> entre 0 et <<year>>.
    - choice: $<<k * step>>$
      mistake: |
        Tu as oublié le signe. F est à gauche de zéro : c'est une année avant notre ère.
    - choice: $<<-k>>$
      mistake: |
        Tu as compté les graduations, sans chercher ce que vaut chacune.
  explanation: |
    Une graduation vaut $<<year>> \div <<n>> = <<step>>$ ans. F est à <<k>> graduations à gauche de zéro, et $<<k>> \times <<step>> = <<k * step>>$.
  check: -<<k>> \times \frac{<<year>>}{<<n>>}
liquides:
  draw: { n: 8..16, a: 2..8, b: 15..85 by 10, c: 1..9, far: [0, 1] }
  let:
    t: round(-n - a / 10, 2)
    u: round(-n - b / 100, 2)
    v: round(-n - c / 10, 2)
    z: 'far ? -20 : -n'
    all: '[0, -1.9, u, z, v]'
    r: all.filter((x) => t < x).length
  where: a != c
  prompt: |
    Un produit gèle quand la température est inférieure à celle du tableau. Par $<<t>>$ °C, combien de ces produits sont gelés ?
    | Produit | Gèle à (°C) |
    | Eau douce | $0$ |
    | Eau de mer | $-1,9$ |
    | Saumure | $<<u>>$ |
    | Lave-glace | $<<z>>$ |
    | Antigel | $<<v>>$ |
  right: $<<r>>$
  wrong:
    - choice: $<<5 - r>>$
      mistake: |
        Tu as compté les produits qui restent liquides.
    - choice: $<<r - 1>>$
      when: t < u
      mistake: |
        Tu as oublié un produit, sans doute la saumure : on a bien $<<t>> < <<u>>$.
    - choice: $<<r - 1>>$
      when: t > u && t < v
      mistake: |
        Tu as oublié un produit, sans doute l'antigel : on a bien $<<t>> < <<v>>$.
    - choice: $<<r + 1>>$
      when: r < 4
      mistake: |
        Tu as compté un produit de trop : $<<t>>$ est plus grand que $<<max(...all.filter((x) => x < t))>>$.
    - choice: $5$
      when: r < 5
      mistake: |
        Tu as compté tous les produits. Chacun ne gèle que sous son propre seuil.
    - choice: $2$
      when: r > 3
      mistake: |
        Tu n'as compté que les deux eaux, sans comparer les seuils proches de $<<t>>$.
  explanation: |
    $<<list(sorted([t, ...all]), ' < ')>>$. La température est sous <<r>> de ces seuils.
  check:
    python: print(sum(<<t>> < x for x in [0, -1.9, <<u>>, <<z>>, <<v>>]))
intercaler:
  draw: { k: 2..40 }
  let:
    a: -k / 10
    b: (1 - 10 * k) / 100
    t: a + 0.005
  prompt: |
    Quel nombre est strictement compris entre $<<a>>$ et $<<b>>$ ?
  right: $<<t>>$
  wrong:
    - choice: $<<a - 0.005>>$
      mistake: |
        Tu as ajouté des millièmes à <<-a>>. Ce nombre est plus loin de zéro, donc plus petit que les deux.
    - choice: $<<b + 0.005>>$
      mistake: |
        Tu ne l'as comparé qu'à <<a>>. Il est aussi plus grand que <<b>>.
    - choice: $<<-t>>$
      mistake: |
        Tu as oublié le signe : entre deux nombres négatifs, il n'y a que des négatifs.
    - choice: $<<a + 0.05>>$
      mistake: |
        Tu as avancé de cinq centièmes depuis <<a>>. Les deux nombres ne sont qu'à un centième l'un de l'autre.
  explanation: |
    En millièmes, les valeurs absolues sont <<100 * k>> et <<100 * k - 10>>. Entre les deux se trouve <<100 * k - 5>> : $<<a>> < <<t>> < <<b>>$.
  check:
    test: <<a>> < X \land X < <<b>>
axes-differents:
  cases:
    - { i: 3, j: -2, step: 5 }
    - { i: -4, j: 2, step: 20 }
  let:
    a: i / 2
    b: j * step
  drawing: points-t
  right: $(<<a>> ; <<b>>)$
  wrong:
    - choice: $(<<i>> ; <<j>>)$
      mistake: |
        Tu as compté les carreaux, sans regarder ce qu'ils valent sur chaque axe.
    - choice: $(<<b>> ; <<a>>)$
      mistake: |
        Tu as écrit l'ordonnée en premier.
    - choice: $(<<i>> ; <<b>>)$
      mistake: |
        Tu as compté 1 par carreau en abscisse. Il faut deux carreaux pour faire 1.
    - choice: $(<<j>> ; <<i>>)$
      mistake: |
        Tu as seulement compté les carreaux, en commençant par l'axe vertical.
  explanation: |
    Un carreau vaut 0,5 en abscisse et <<step>> en ordonnée. T est à <<abs(i)>> carreaux à <<i > 0 ? 'droite' : 'gauche'>> de l'origine et à <<abs(j)>> carreaux <<j > 0 ? 'au-dessus' : 'en dessous'>>.
  check: (<<i>> \times 0,5 ; <<j>> \times <<step>>)
quatrieme-sommet:
  draw: { a: -6..6, b: -6..6, c: -6..6, d: -6..6 }
  where: a * c < 0 && b * d < 0 && distinct(abs(a), abs(b), abs(c), abs(d))
  prompt: |
    Dans un repère aux axes perpendiculaires, on donne $E(<<a>> ; <<b>>)$, $F(<<c>> ; <<b>>)$ et $G(<<c>> ; <<d>>)$. Quelles sont les coordonnées du point H tel que $EFGH$ soit un rectangle ?
  right: $(<<a>> ; <<d>>)$
  wrong:
    - choice: $(<<d>> ; <<a>>)$
      mistake: |
        Tu as échangé l'abscisse et l'ordonnée.
    - choice: $(<<-c>> ; <<d>>)$
      mistake: |
        Tu as pris le symétrique de G par rapport à l'axe vertical, mais le rectangle n'est pas centré sur cet axe.
    - choice: $(<<a>> ; <<-b>>)$
      mistake: |
        Tu as pris le symétrique de E par rapport à l'axe horizontal. H doit être à la même hauteur que G.
    - choice: $(<<-c>> ; <<-b>>)$
      mistake: |
        Tu as pris les opposées des coordonnées de F, mais le rectangle n'est pas centré sur l'origine.
  explanation: |
    H est sur la même verticale que le point E, donc son abscisse est <<a>>. Il est sur l'horizontale de G, donc son ordonnée est <<d>>.
  check: (<<a>> + <<c>> - <<c>> ; <<b>> + <<d>> - <<b>>)
tresor:
  - draw: { a: 1..5, b: 3..9 }
    where: b > a
    right: $(-<<a>> ; -<<b>>)$
    wrong:
      - choice: $(-<<b>> ; -<<a>>)$
        mistake: |
          Tu as rangé les négatifs comme des positifs. Or $-<<b>> < -<<a>>$.
      - choice: $(-<<b>> ; <<a>>)$
        mistake: |
          Tu as comparé les valeurs absolues. Le nombre $-<<b>>$ est plus petit que <<a>>.
      - choice: $(0 ; -<<b>>)$
        mistake: |
          Tu as oublié le mot « strictement » : il exclut zéro.
      - choice: $(<<b>> ; -<<a>>)$
        mistake: |
          Tu as confondu les coordonnées : ici, c'est l'ordonnée qui est négative.
    explanation: |
      L'abscisse $-<<a>>$ est strictement négative, et $-<<a>> > -<<b>>$.
    check:
      test: X_1 < 0 \land X_1 > X_2
  - draw: { a: 1..5, b: 3..9 }
    where: b > a
    prompt: |
      Un trésor est caché en un point dont l'ordonnée est strictement négative et strictement plus grande que l'abscisse. Lequel de ces points peut convenir ?
    right: $(-<<b>> ; -<<a>>)$
    wrong:
      - choice: $(-<<a>> ; -<<b>>)$
        mistake: |
          Ici, c'est l'abscisse qui est la plus grande : $-<<a>> > -<<b>>$.
      - choice: $(<<a>> ; -<<b>>)$
        mistake: |
          Tu as comparé les valeurs absolues. Le nombre $-<<b>>$ est plus petit que <<a>>.
      - choice: $(-<<b>> ; 0)$
        mistake: |
          Tu as oublié le mot « strictement » : il exclut zéro.
      - choice: $(-<<a>> ; <<b>>)$
        mistake: |
          Tu as confondu les coordonnées : ici, c'est l'abscisse qui est négative.
    explanation: |
      L'ordonnée $-<<a>>$ est strictement négative, et $-<<a>> > -<<b>>$.
    check:
      test: X_2 < 0 \land X_2 > X_1
deux-opposes:
  cases:
    - { s: -1, side: gauche }
    - { s: 1, side: droite }
  draw: { n: [3, 5, 7, 11, 13, 15, 17, 21, 25] }
  prompt: |
    Sur une droite graduée, les points A et B ont des abscisses opposées et sont à <<n>> unités l'un de l'autre. A est à <<side>> de B. Quelle est l'abscisse du point A ?
  right: $<<s * n / 2>>$
  wrong:
    - choice: $<<s * n>>$
      mistake: |
        Tu as compté <<n>> unités depuis l'origine, alors qu'elles séparent A de B.
    - choice: $<<-s * n / 2>>$
      mistake: |
        C'est l'abscisse de B, l'autre point.
    - choice: $<<2 * s * n>>$
      mistake: |
        Tu as doublé la distance, au lieu de la partager en deux.
  explanation: |
    L'origine est le milieu de $[AB]$. Chaque point en est à la distance $<<n>> \div 2 = <<n / 2>>$, et A est du côté <<s > 0 ? 'positif' : 'négatif'>>.
  check:
    solve: x - (-x) = <<s>> \times <<n>>
