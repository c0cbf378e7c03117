signe-facteurs-affines:
  cases:
    - { op: \ge, i: 0 }
    - { op: \le, i: 1 }
  draw: { a: 2..5, b: -5..5, q: 3..8 }
  let:
    r: frac(b, a)
    F: '`(${poly(a, -b)})(${q} - x)`'
    sets: '[r, frac(a, b)].map((l) => [`\\left[${l} ; ${q}\\right]`, `\\left]-\\infty ; ${l}\\right] \\cup [${q} ; +\\infty[`])'
  where: abs(b) > 1 && gcd(a, abs(b)) == 1
  prompt: |
    Soit $f(x) = <<F>>$. Quel est l'ensemble des réels $x$ tels que $f(x) <<op>> 0$ ?
  right: $<<sets[0][i]>>$
  wrong:
    - choice: $<<sets[0][1 - i]>>$
      mistake: |
        Tu as supposé $a$ positif. Or le terme en $x^2$ est $<<a>>x \times (-x) = <<-a>>x^2$.
    - choice: $<<sets[1][i]>>$
      mistake: |
        L'équation $<<a>>x = <<b>>$ a pour solution $<<r>>$ : tu as inversé la fraction.
    - choice: $<<sets[1][1 - i]>>$
      mistake: |
        Tu as inversé la fraction $<<r>>$, et supposé $a$ positif alors qu'il vaut $<<-a>>$.
  explanation: |
    Les racines sont $<<r>>$ et $<<q>>$. Comme $a = <<-a>>$ est négatif, $f(x)$ est négatif à l'extérieur des racines et positif entre elles. L'inégalité est large, donc les racines sont incluses.
  check:
    solve: <<F>> <<op>> 0
maximum-factorisee:
  draw: { a: [ -4, -3, -2, 2, 3 ], s: -4..4, d: 2..4 }
  let:
    p: s - d
    q: s + d
    kind: "a > 0 ? 'minimum' : 'maximum'"
  where: p * q != 0
  prompt: |
    Quel est le <<kind>> de la fonction $f$ définie sur $\R$ par $f(x) = <<a>>(<<poly(1, -p)>>)(<<poly(1, -q)>>)$ ?
  right: $<<-a * d * d>>$
  wrong:
    - choice: $<<s>>$
      mistake: |
        C'est l'abscisse du sommet. Le <<kind>> est son image.
    - choice: $<<a * (d - p) * (d - q)>>$
      mistake: |
        Tu as calculé $f(<<d>>)$ en prenant la moitié de l'écart entre les racines. Il faut la moitié de leur somme.
    - choice: $<<a * p * q>>$
      mistake: |
        Tu as calculé $f(0)$, mais le sommet n'est pas sur l'axe des ordonnées.
    - choice: $<<-a * a * d * d>>$
      mistake: |
        Tu as multiplié chacune des deux parenthèses par $<<a>>$. Ce facteur ne compte qu'une fois.
    - choice: $<<-d * d>>$
      mistake: |
        Tu as oublié le facteur $<<a>>$ en calculant $f(<<s>>)$.
  explanation: |
    Comme $<<a>> <<a > 0 ? '>' : '<'>> 0$, $f$ admet un <<kind>>, atteint au milieu des racines : $\frac{<<p>> + <<q>>}{2} = <<s>>$. Il vaut $f(<<s>>) = <<a>> \times <<d>> \times <<-d>> = <<-a * d * d>>$.
  check:
    python: print(dict(minimum=min, maximum=max)['<<kind>>'](<<a>>*(k/10-(<<p>>))*(k/10-(<<q>>)) for k in range(-100, 101)))
canonique-a-negatif:
  draw: { a: [ -4, -3, -2 ], h: [ -4, -3, -2, 2, 3 ], t: -9..12 }
  let:
    c: a * h * h + t
    Q: '`(${poly(1, h)})^2`'
    O: '`(${poly(1, -h)})^2`'
  where: c != 0 && abs(c) < 35
  prompt: |
    Quelle est la forme canonique de $<<poly(a, 2 * a * h, c)>>$ ?
  right: $<<a>><<Q>> <<signed(t)>>$
  wrong:
    - choice: $<<a>><<Q>> <<signed(c - h * h)>>$
      mistake: |
        Tu as sorti $<<-h * h>>$ de la parenthèse sans le multiplier par $<<a>>$.
    - choice: $<<a>><<O>> <<signed(t)>>$
      mistake: |
        Tu as gardé le signe de $<<2 * a * h>>x$. En mettant $<<a>>$ en facteur, ce terme devient $<<2 * h>>x$.
    - choice: $<<a>><<O>> <<signed(c - h * h)>>$
      mistake: |
        Tu as inversé le signe dans le carré, puis sorti $<<-h * h>>$ sans le multiplier par $<<a>>$.
    - choice: $<<a>><<Q>> <<signed(c + a * h * h)>>$
      mistake: |
        Tu as perdu un signe en distribuant : $<<a>> \times <<-h * h>> = <<-a * h * h>>$.
  explanation: |
    On écrit $<<a>>(<<poly(1, 2 * h, 0)>>) <<signed(c)>>$, avec $<<poly(1, 2 * h, 0)>> = <<Q>> - <<h * h>>$. On obtient $<<a>><<Q>> + <<-a * h * h>> <<signed(c)>>$, soit $<<a>><<Q>> <<signed(t)>>$.
  check: <<poly(a, 2 * a * h, c)>>
image-hors-cadre:
  cases:
    - { a: 0.5, p: -1, q: 3, x: 7 }
    - { a: -2, p: 1, q: 3, x: 8 }
  let:
    s: (p + q) / 2
    d: (q - p) / 2
    t: -a * d * d
    n: (x - p) * (x - q)
  prompt: |
    Cette parabole de sommet $S$ représente une fonction polynôme du second degré $f$. Les trois points marqués ont des coordonnées entières. Combien vaut $f(<<x>>)$ ?
  drawing: hors-cadres
  right: $<<a * n>>$
  wrong:
    - choice: $<<sign(a) * n>>$
      mistake: |
        Tu as supposé $a = <<sign(a)>>$. Le sommet permet de calculer $a$.
    - choice: $<<t * n>>$
      mistake: |
        Tu as pris l'ordonnée du sommet pour le coefficient $a$.
    - choice: $<<a * (x + p) * (x + q)>>$
      mistake: |
        Tu as écrit les facteurs $<<poly(1, p)>>$ et $<<poly(1, q)>>$, qui s'annulent en $<<-p>>$ et en $<<-q>>$.
  explanation: |
    Les racines sont $<<p>>$ et $<<q>>$, donc $f(x) = a(<<poly(1, -p)>>)(<<poly(1, -q)>>)$. Le sommet $S(<<s>> ; <<t>>)$ donne $<<term(-d * d, 'a')>> = <<t>>$, d'où $a = <<a>>$.
    Ainsi, $f(<<x>>) = <<a>> \times <<x - p>> \times <<x - q>> = <<a * n>>$.
  check: \frac{<<t>>}{(<<s>> - <<p>>)(<<s>> - <<q>>)} \times (<<x>> - <<p>>)(<<x>> - <<q>>)
tableau-vers-expression:
  cases:
    - { a: 3, s: 1, t: -4 }
    - { a: -2, s: 3, t: 7 }
  let:
    c: a * s * s + t
    u: sign(a)
  prompt: |
    Voici le tableau de variations d'une fonction polynôme du second degré $f$. On sait de plus que $f(0) = <<c>>$. Quelle est la forme développée de $f(x)$ ?
  drawing: tableaux-donnes
  right: $<<poly(a, -2 * a * s, c)>>$
  wrong:
    - choice: $<<poly(a, 2 * a * s, c)>>$
      mistake: |
        Tu as utilisé $(<<poly(1, s)>>)^2$, ce qui place le sommet en $<<-s>>$ au lieu de $<<s>>$.
    - choice: $<<poly(u, -2 * u * s, u * s * s + t)>>$
      mistake: |
        Tu as choisi $a = <<u>>$ sans utiliser la condition $f(0) = <<c>>$.
    - choice: $<<poly(u, 2 * u * s, u * s * s + t)>>$
      mistake: |
        Tu as choisi $a = <<u>>$ sans calcul, et placé le sommet en $<<-s>>$.
  explanation: |
    Le sommet a pour coordonnées $(<<s>> ; <<t>>)$, donc $f(x) = a(<<poly(1, -s)>>)^2 <<signed(t)>>$. La condition $f(0) = <<c>>$ donne $<<poly(s * s, t, 'a')>> = <<c>>$, soit $a = <<a>>$.
    On développe : $f(x) = <<a>>(<<poly(1, -2 * s, s * s)>>) <<signed(t)>> = <<poly(a, -2 * a * s, c)>>$.
  check:
    test: X(<<s>>) = <<t>> \land X(0) = <<c>> \land X(<<2 * s>>) = <<c>>
racine-par-symetrie:
  draw: { s: -4..5, d: 2..5, r: -9..12 }
  let:
    p: s - d
    q: s + d
  where: distinct(r, p, q, s)
  prompt: |
    Une fonction polynôme du second degré $f$ vérifie $f(<<p>>) = f(<<q>>)$ et $f(<<r>>) = 0$. Quelle est son autre racine ?
  right: $<<2 * s - r>>$
  wrong:
    - choice: $<<-r>>$
      mistake: |
        Tu as pris l'opposé de $<<r>>$, comme si l'axe de symétrie était l'axe des ordonnées.
    - choice: $<<s>>$
      mistake: |
        Tu as trouvé l'abscisse du sommet. Il reste à prendre le symétrique de $<<r>>$ par rapport à $<<s>>$.
    - choice: $<<2 * d - r>>$
      mistake: |
        Tu as placé l'axe en $<<d>>$, moitié de l'écart entre $<<p>>$ et $<<q>>$. Il est en $<<s>>$, leur moyenne.
    - choice: $<<s - r>>$
      mistake: |
        Tu as pris $<<s>>$ pour la somme des racines. C'est leur moyenne.
  explanation: |
    Les réels $<<p>>$ et $<<q>>$ ont la même image, donc $\alpha = \frac{<<p>> + <<q>>}{2} = <<s>>$. Les racines ont aussi pour moyenne $<<s>>$ : leur somme vaut $<<2 * s>>$. L'autre racine est $<<2 * s>> - <<r>> = <<2 * s - r>>$.
  check:
    solve: \frac{x + <<r>>}{2} = \frac{<<p>> + <<q>>}{2}
somme-des-carres:
  draw: { a: [ 2, 3, 4 ], s: [ -5, -4, -3, -2, 2, 4, 5 ], c: -9..9 }
  let:
    n: 2 * c / a
  where: whole(n) && s * s > 2 * n
  prompt: |
    Le trinôme $<<poly(a, -a * s, c)>>$ a deux racines $x_1$ et $x_2$. En développant $(x_1 + x_2)^2$, calcule $x_1^2 + x_2^2$.
  right: $<<s * s - n>>$
  wrong:
    - choice: $<<s * s>>$
      mistake: |
        C'est le carré de la somme. Il contient en plus le double produit $2x_1 x_2$.
    - choice: $<<a * a * s * s - 2 * c>>$
      mistake: |
        Tu as pris $<<a * s>>$ pour somme et $<<c>>$ pour produit, sans diviser par $a = <<a>>$.
    - choice: $<<s * s + n>>$
      mistake: |
        Tu as ajouté le double produit au carré de la somme, alors qu'il faut le retirer.
    - choice: $<<s * s - n / 2>>$
      mistake: |
        Tu n'as retiré le produit des racines qu'une fois, au lieu de deux.
  explanation: |
    La somme des racines vaut $<<s>>$ et leur produit $<<frac(c, a)>>$. Or $(x_1 + x_2)^2 = x_1^2 + x_2^2 + 2x_1 x_2$.
    Donc $x_1^2 + x_2^2 = <<s>>^2 - 2 \times <<frac(c, a)>> = <<s * s - n>>$.
  check:
    let:
      - d = (<<a>> \times <<s>>)^2 - 4 \times <<a>> \times <<c>>
    value: (\frac{<<a>> \times <<s>> - \sqrt{d}}{2 \times <<a>>})^2 + (\frac{<<a>> \times <<s>> + \sqrt{d}}{2 \times <<a>>})^2
valeurs-prises:
  draw: { s: -3..3, c: -5..6, l: 1..3, r: 1..3 }
  let:
    t: c - s * s
    p: s - l
    q: s + r
    low: t + min(l, r) ** 2
    top: t + max(l, r) ** 2
  where: l != r
  prompt: |
    Soit $f(x) = <<poly(1, -2 * s, c)>>$. Quel intervalle $f(x)$ décrit-il lorsque $x$ parcourt $[<<p>> ; <<q>>]$ ?
  right: $[<<t>> ; <<top>>]$
  wrong:
    - choice: $[<<low>> ; <<top>>]$
      mistake: |
        Tu n'as calculé que les images des bornes. Entre elles, $f$ passe par son minimum.
    - choice: $[<<t>> ; <<low>>]$
      mistake: |
        Tu as pris $f(<<l < r ? p : q>>)$ pour plus grande valeur. L'autre borne, plus loin de l'axe de symétrie, a une image plus grande.
    - choice: $[<<c>> ; <<top + s * s>>]$
      mistake: |
        Tu as utilisé $(<<poly(1, -s)>>)^2 <<signed(c)>>$ : il fallait retirer <<s * s>> en complétant le carré.
    - choice: $[<<low + s * s>> ; <<top + s * s>>]$
      mistake: |
        Tu as oublié de retirer <<s * s>> en complétant le carré, et tu n'as regardé que les bornes.
  explanation: |
    On a $f(x) = (<<poly(1, -s)>>)^2 <<signed(t)>>$. Sur $[<<p>> ; <<s>>]$, $f$ décroît de $<<t + l * l>>$ à $<<t>>$. Sur $[<<s>> ; <<q>>]$, elle croît jusqu'à $<<t + r * r>>$. Ses valeurs vont donc de $<<t>>$ à $<<top>>$.
  check:
    let:
      - f(x) = <<poly(1, -2 * s, c)>>
    test: X_1 = \min(f(<<p>>) ; f(<<s>>) ; f(<<q>>)) \land X_2 = \max(f(<<p>>) ; f(<<s>>) ; f(<<q>>))
recette-theatre:
  draw: { p: 12..24, k: [ 10, 20, 25 ], x: 2..6 }
  let:
    r: p - 2 * x
    n: k * r
    best: p - x
  where: r > 3 && best < 17 && n >= 60
  prompt: |
    Quand la place coûte <<p>> €, un théâtre accueille <<n>> spectateurs. Chaque baisse de 1 € attire <<k>> spectateurs de plus, et la salle est assez grande pour tous. Quelle recette maximale le théâtre peut-il obtenir ?
  right: <<k * best * best>> €
  wrong:
    - choice: <<p * n>> €
      mistake: |
        C'est la recette au prix de départ. Le prix le plus élevé ne donne pas forcément la meilleure recette.
    - choice: <<p * k * best>> €
      mistake: |
        Tu as bien trouvé <<k * best>> spectateurs, mais ils paient <<best>> €, et non <<p>> €.
    - choice: <<best * n>> €
      mistake: |
        Tu as gardé <<n>> spectateurs. Le prix de <<best>> € en attire <<k * best>>.
    - choice: <<x * (n + k * best)>> €
      mistake: |
        Tu as baissé le prix de <<best>> €, comme si les racines étaient $<<r>>$ et $<<p>>$. Or $<<n>> + <<k>>x$ s'annule en $<<-r>>$.
  explanation: |
    Pour une baisse de $x$ euros, la recette est $R(x) = (<<p>> - x)(<<n>> + <<k>>x)$. Ce trinôme a pour racines $<<p>>$ et $<<-r>>$, et $a = <<-k>>$ est négatif.
    Le maximum est atteint en $\frac{<<p>> - <<r>>}{2} = <<x>>$. Il vaut $<<best>> \times <<k * best>> = <<k * best * best>>$ euros.
  check:
    python: print(max((<<p>>-x)*(<<n>>+<<k>>*x) for x in range(<<p>>)))
tunnel:
  cases:
    - { r: 5, H: 6, w: 2 }
    - { r: 5, H: 5, w: 3 }
  let:
    lost: H * w * w / r / r
  prompt: |
    L'entrée d'un tunnel est un arc de parabole, large de <<2 * r>> m au sol et haut de <<H>> m en son milieu. Un convoi de section rectangulaire, large de <<2 * w>> m, roule au centre. Pour quelle hauteur $h$ ses coins supérieurs touchent-ils la voûte ?
  drawing: tunnels
  right: <<H - lost>> m
  wrong:
    - choice: <<H - H * w / r>> m
      mistake: |
        Tu as raisonné comme si la voûte descendait en ligne droite du sommet jusqu'au sol.
    - choice: <<H - lost / 4>> m
      mistake: |
        Tu as placé le pied de la voûte à <<2 * r>> m du centre. C'est la largeur totale : il est à <<r>> m.
    - choice: <<lost>> m
      mistake: |
        C'est la hauteur perdue depuis le sommet. Il faut la retirer de <<H>> m.
  explanation: |
    On place l'origine au sol, au centre. La voûte a pour équation $y = ax^2 + <<H>>$ et passe par le point $(<<r>> ; 0)$, donc $<<r * r>>a + <<H>> = 0$ et $a = <<-H / r / r>>$.
    Les coins du convoi sont à <<w>> m du centre : $h = <<-H / r / r>> \times <<w>>^2 + <<H>> = <<H - lost>>$.
  check: \frac{<<H>>}{(0 + <<r>>)(0 - <<r>>)} \times (<<w>> + <<r>>)(<<w>> - <<r>>)
