fraction-etagee:
  draw: { m: 1..4, n: 2..5, p: [ -3, -2, -1 ], q: 2..5 }
  let:
    s: m * q + p * n
  where: gcd(m, n) == 1 && gcd(-p, q) == 1 && n != q
  prompt: |
    On pose $F = \frac{a + b}{ab}$. Que vaut $F$ pour $a = <<frac(m, n)>>$ et $b = <<frac(p, q)>>$ ?
  right: $<<frac(s, m * p)>>$
  wrong:
    - choice: $<<frac(s * m * p, (n * q) ** 2)>>$
      mistake: |
        Tu as multiplié par $ab$ au lieu de diviser.
    - choice: $<<frac(-s, m * p)>>$
      mistake: |
        Tu as perdu un signe : le produit $ab$ est négatif.
    - choice: $<<frac(m * q - p * n, m * p)>>$
      mistake: |
        Au numérateur, tu as oublié que $b$ est négatif.
    - choice: $<<frac(s, n * q)>>$
      mistake: |
        C'est $a + b$ : il reste à diviser par $ab$.
    - choice: $<<frac(m * p, s)>>$
      mistake: |
        Tu as divisé le produit par la somme.
  explanation: |
    On a $a + b = <<frac(s, n * q)>>$ et $ab = <<frac(m * p, n * q)>>$. Donc $F = <<frac(s, n * q)>> \times \left(<<frac(n * q, m * p)>>\right) = <<frac(s, m * p)>>$.
  check:
    let:
      - a = <<frac(m, n)>>
      - b = <<frac(p, q)>>
    value: \frac{a + b}{a \times b}
feuilles:
  draw: { a: [ 6, 8, 9 ], b: [ 1.5, 2, 3, 3.5, 4, 5 ], n: 3..4 }
  let:
    h: a * b * 10 ** (n - 2)
  prompt: |
    Une feuille a une épaisseur de $<<a>> \times 10^{-2}$ mm. Quelle est la hauteur d'une pile de $<<b>> \times 10^<<n>>$ feuilles ?
  right: <<h / 1000>> m
  wrong:
    - choice: <<h / 100>> m
      mistake: |
        Tu as divisé par 100 pour convertir, alors qu'un mètre compte 1 000 mm.
    - choice: <<h / 10000>> m
      mistake: |
        Tu as écrit <<a * b / 10>> à la place de <<a * b>> sans augmenter l'exposant.
    - choice: <<h>> m
      mistake: |
        Tu n'as pas converti : ce produit est en millimètres.
    - choice: <<(a + b) * 10 ** (n - 2) / 1000>> m
      mistake: |
        Tu as additionné <<a>> et <<b>> au lieu de les multiplier.
  explanation: |
    On calcule $<<a>> \times <<b>> \times 10^{-2+<<n>>} = <<h>>$. La pile mesure <<h>> mm, soit <<h / 1000>> m.
  check:
    value: <<a>> \times 10^{-2} \times <<b>> \times 10^<<n>>
    unit: mm
part-de-part:
  draw: { a: [ 20, 25, 30, 40, 50, 60, 80 ], t: [ 10, 20, 25, 30, 40, 60, 75, 80 ] }
  let:
    b: a * t / 100
  where: whole(b, 0) && a != t
  prompt: |
    Dans une forêt, <<a>> % des arbres sont des conifères. Les sapins, qui sont des conifères, représentent <<b>> % des arbres de la forêt. Quel pourcentage des conifères représentent-ils ?
  right: <<t>> %
  wrong:
    - choice: <<a * b / 100>> %
      mistake: |
        Tu as appliqué les <<b>> % aux conifères, alors qu'ils portent sur toute la forêt.
    - choice: <<a - b>> %
      mistake: |
        Tu as soustrait : c'est la part des autres conifères dans la forêt.
    - choice: <<100 - t>> %
      mistake: |
        C'est la part des conifères qui ne sont pas des sapins.
    - choice: <<a + b>> %
      when: a + b < 100
      mistake: |
        Tu as additionné les deux pourcentages.
  explanation: |
    Sur 100 arbres, il y a <<a>> conifères, dont <<b>> sapins : $\frac{<<b>>}{<<a>>} = <<t / 100>>$, soit <<t>> %.
  check:
    solve: <<a>>x = <<b>>
annuler-hausses:
  cases:
    - { a: 25, b: 100 }
    - { a: -20, b: -50 }
    - { a: 100, b: 100 }
    - { a: -50, b: -60 }
    - { a: 60, b: 150 }
    - { a: -20, b: -75 }
    - { a: 100, b: 150 }
    - { a: -50, b: -50 }
    - { a: 25, b: 300 }
    - { a: -50, b: -80 }
  let:
    k: (100 + a) * (100 + b) / 10000
    t: abs(100 / k - 100)
    nom: "a > 0 ? 'baisse' : 'hausse'"
  prompt: |
    Le prix d'une matière première <<a > 0 ? 'augmente' : 'baisse'>> de <<abs(a)>> %, puis de <<abs(b)>> %. Quel pourcentage de <<nom>> le ramène à sa valeur initiale ?
  right: <<t>> %
  wrong:
    - choice: <<100 / k>> %
      mistake: |
        Tu as lu le coefficient réciproque comme un taux. Le taux est son écart à 1.
    - choice: <<abs(100 * k - 100)>> %
      mistake: |
        C'est le taux de l'évolution globale. Une <<nom>> du même taux ne l'annule pas.
    - choice: <<abs(a + b)>> %
      mistake: |
        Tu as additionné les taux, puis cru que la même <<nom>> les annulait.
    - choice: <<a * b / 100>> %
      mistake: |
        Tu as multiplié les taux au lieu des coefficients.
  explanation: |
    Le prix est multiplié par $<<1 + a / 100>> \times <<1 + b / 100>> = <<k>>$. Il faut donc le multiplier par $\frac{1}{<<k>>} = <<1 / k>>$ : c'est une <<nom>> de <<t>> %.
  check:
    value: '|\frac{100}{100 + <<a>>} \times \frac{100}{100 + <<b>>} - 1|'
isoler-base:
  draw: { k: 2..6, m: -5..5 }
  let:
    A: term(abs(m), 'a')
  prompt: |
    On donne $S = \frac{(b <<signed(m, 'a')>>)h}{<<k>>}$, avec $h > 0$. Quelle expression donne $b$ ?
  right: $\frac{<<k>>S}{h} <<signed(-m, 'a')>>$
  wrong:
    - choice: $\frac{S}{<<k>>h} <<signed(-m, 'a')>>$
      mistake: |
        Tu as divisé par <<k>>. Pour annuler une division, on multiplie.
    - choice: $\frac{<<k>>S}{h} <<signed(m, 'a')>>$
      mistake: |
        Tu as changé $<<A>>$ de membre sans changer son signe.
    - choice: $\frac{S}{<<k>>h} <<signed(m, 'a')>>$
      mistake: |
        Tu as divisé par <<k>> au lieu de multiplier, et gardé le signe devant $<<A>>$.
  explanation: |
    On multiplie par <<k>> et on divise par $h$ : $b <<signed(m, 'a')>> = \frac{<<k>>S}{h}$. Puis on <<m > 0 ? 'soustrait' : 'ajoute'>> $<<A>>$.
  check:
    let:
      - S = \frac{(b <<signed(m, 'a')>>) \times h}{<<k>>}
    value: b
factoriser-signe:
  draw: { a: -5..5, r: 2..7 }
  cases:
    - { op: <, L: ']', M: ;, R: '[', U: ']-\infty ;', V: '[ \cup ]', W: '; +\infty[' }
    - { op: '>', L: ']-\infty ;', M: '[ \cup ]', R: '; +\infty[', U: ']', V: ;, W: '[' }
  where: abs(a) != r
  prompt: |
    Résous dans $\R$ l'inéquation $(<<poly(1, -a)>>)^2 - <<r * r>> <<op>> 0$.
  right: $<<L>><<a - r>><<M>><<a + r>><<R>>$
  wrong:
    - choice: $<<L>><<-a - r>><<M>><<r - a>><<R>>$
      mistake: |
        Tu as recopié les signes des facteurs. Ils s'annulent en <<a - r>> et en <<a + r>>.
    - choice: $<<U>><<a - r>><<V>><<a + r>><<W>>$
      mistake: |
        Tu as gardé les réels où le produit est strictement <<op == '<' ? 'positif' : 'négatif'>>.
    - choice: $<<U>><<-a - r>><<V>><<r - a>><<W>>$
      mistake: |
        Tu as inversé les signes des racines, puis le signe du produit.
  explanation: |
    L'inéquation s'écrit $(<<poly(1, -a - r)>>)(<<poly(1, r - a)>>) <<op>> 0$. Ce produit est négatif entre ses racines <<a - r>> et <<a + r>>, et positif à l'extérieur.
  check:
    solve: (<<poly(1, -a)>>)^2 - <<r * r>> <<op>> 0
courbe-inequation:
  cases:
    - a: -1
      b: 2
      op: \ge
      bon: '[-3 ; -1] \cup [2 ; 3]'
      autre: '[-1 ; 2]'
      axe: '[-3 ; -2] \cup [2 ; 3]'
      double: '[-2 ; 2]'
      position: au-dessus
    - a: -1
      b: 1
      op: \le
      bon: '[-1 ; 1]'
      autre: '[-3 ; -1] \cup [1 ; 3]'
      axe: '[-2 ; 2]'
      double: '[-3 ; -2] \cup [2 ; 3]'
      position: en dessous
  prompt: |
    Les fonctions $f$ et $g$ sont définies sur $[-3 ; 3]$. Résous graphiquement $f(x) <<op>> g(x)$.
  drawing: courbes
  right: $<<bon>>$
  wrong:
    - choice: $<<autre>>$
      mistake: |
        Tu as échangé les courbes : celle de $f$ doit être <<position>>.
    - choice: $<<axe>>$
      mistake: |
        Tu as résolu $f(x) <<op>> 0$.
    - choice: $<<double>>$
      mistake: |
        Tu as comparé $f(x)$ à 0 au lieu de $g(x)$, et dans le mauvais sens.
  explanation: |
    Les courbes se coupent aux abscisses <<a>> et <<b>>. Celle de $f$ est <<position>> de celle de $g$ sur $<<bon>>$.
  check:
    solve: x^2 - 4 <<op>> <<poly(a + b, -a * b - 4)>>
    in: '[-3 ; 3]'
moyenne-diagramme:
  cases:
    - { a: 2, b: 6, c: 4, d: 8, mode: 4 }
    - { a: 4, b: 10, c: 4, d: 2, mode: 2 }
  let:
    s: a + 2 * b + 3 * c + 4 * d
  drawing: lectures
  right: $<<s / 20>>$
  wrong:
    - choice: $2,5$
      mistake: |
        Tu as fait la moyenne de 1, 2, 3 et 4 sans les effectifs.
    - choice: $5$
      mistake: |
        C'est la moyenne des hauteurs des barres.
    - choice: $<<mode>>$
      mistake: |
        C'est la valeur la plus fréquente, pas la moyenne.
    - choice: $<<s / 4>>$
      mistake: |
        Tu as divisé par le nombre de barres, au lieu du nombre d'élèves.
  explanation: |
    Les 20 élèves ont lu $<<a>> + <<2 * b>> + <<3 * c>> + <<4 * d>> = <<s>>$ livres. La moyenne est $\frac{<<s>>}{20} = <<s / 20>>$.
  check:
    value: \frac{<<a>> + 2 \times <<b>> + 3 \times <<c>> + 4 \times <<d>>}{<<a>> + <<b>> + <<c>> + <<d>>}
arbre-incomplet:
  draw: { a: [ 0.3, 0.4, 0.6 ], b: [ 0.5, 0.9 ], c: [ 0.2, 0.7, 0.8 ] }
  let:
    r: (1 - a) * (1 - c)
  drawing: arbres
  right: $<<r>>$
  wrong:
    - choice: $<<1 - c>>$
      mistake: |
        C'est $P_{\overline{A}}(B)$ : il reste à multiplier par $P(\overline{A})$.
    - choice: $<<(1 - a) * c>>$
      mistake: |
        Tu as suivi le chemin qui mène à $\overline{B}$.
    - choice: $<<r + a * b>>$
      mistake: |
        C'est $P(B)$, qui réunit deux chemins.
    - choice: $<<a * b>>$
      mistake: |
        Tu as suivi le chemin qui passe par $A$.
  explanation: |
    On complète : $P(\overline{A}) = <<1 - a>>$ et $P_{\overline{A}}(B) = <<1 - c>>$. Le chemin a pour probabilité $<<1 - a>> \times <<1 - c>> = <<r>>$.
  check:
    value: (1 - <<a>>)(1 - <<c>>)
bases-differentes:
  draw: { a: [ 2, 3, 5 ], m: 3..5, n: 2..5, p: [ -4, -3, -2, 2, 3, 4 ] }
  where: n != p
  prompt: |
    À quoi est égal $\frac{<<a * a>>^<<m>> \times <<a>>^<<n>>}{<<a>>^<<p>>}$ ?
  right: $<<a>>^<<2 * m + n - p>>$
  wrong:
    - choice: $<<a>>^<<2 * m + n + p>>$
      mistake: |
        Tu as ajouté l'exposant du dénominateur, au lieu de le soustraire.
    - choice: $<<a>>^<<2 * m * n - p>>$
      mistake: |
        Au numérateur, tu as multiplié les exposants <<2 * m>> et <<n>>.
    - choice: $<<a>>^<<m + n - p>>$
      mistake: |
        Tu as gardé l'exposant <<m>> en passant de la base <<a * a>> à la base <<a>>.
    - choice: $<<a>>^<<m + 2 + n - p>>$
      mistake: |
        Dans $(<<a>>^2)^<<m>>$, tu as ajouté les exposants au lieu de les multiplier.
  explanation: |
    Comme $<<a * a>>^<<m>> = <<a>>^<<2 * m>>$, l'exposant final est $<<2 * m>> + <<n>> - <<p>> = <<2 * m + n - p>>$.
  check:
    value: \frac{<<a * a>>^<<m>> \times <<a>>^<<n>>}{<<a>>^<<p>>}
