deux-parentheses:
  draw: { a: 2..5, m: 2..3, b: -4..4, c: -9..9, e: 2..6, d: -12..12 }
  let:
    k: a * m - 1 - e
    n: d - a * b + c
  where: k > 2 && k < 10 && abs(n) > 1 && gcd(abs(n), k) == 1
  prompt: |
    Résous l'équation $<<a>>(<<poly(m, b)>>) - (<<poly(1, c)>>) = <<poly(e, d)>>$.
  right: $<<frac(n, k)>>$
  wrong:
    - choice: $<<frac(n - 2 * c, k)>>$
      mistake: |
        Tu n'as changé que le signe de $x$ : l'opposé de $<<poly(1, c)>>$ est $<<poly(-1, -c)>>$.
    - choice: $<<frac(k, n)>>$
      mistake: |
        De $<<k>>x = <<n>>$, on tire <<n>> divisé par <<k>>. Tu as divisé dans l'autre sens.
    - choice: $<<frac(d - b + c, k)>>$
      mistake: |
        Tu as développé le produit en $<<poly(a * m, b)>>$, sans multiplier le second terme.
    - choice: $<<frac(n, k + 2 * e)>>$
      mistake: |
        Tu as ajouté $<<e>>x$ à gauche au lieu de le soustraire.
  explanation: |
    Le membre de gauche vaut $<<poly(a * m, a * b)>> - x <<signed(-c)>> = <<poly(a * m - 1, a * b - c)>>$. L'équation donne $<<k>>x = <<n>>$, donc $x = <<frac(n, k)>>$.
  check:
    solve: <<a>>(<<poly(m, b)>>) - (<<poly(1, c)>>) = <<poly(e, d)>>
racines-exactes:
  draw: { a: 2..5, b: -9..9, n: [ 3, 5, 6, 7, 10, 11, 13, 14 ] }
  let:
    y: a * n + b
  prompt: |
    Quels sont tous les antécédents de <<y>> par la fonction $f : x \mapsto <<poly(a, 0, b)>>$ ?
  right: $-\sqrt{<<n>>}$ et $\sqrt{<<n>>}$
  wrong:
    - choice: $\sqrt{<<n>>}$ seulement
      mistake: |
        Tu as oublié la solution négative de $x^2 = <<n>>$.
    - choice: $-\sqrt{<<a * n - a>>}$ et $\sqrt{<<a * n - a>>}$
      mistake: |
        Dans $<<a>>x^2 = <<a * n>>$, tu as soustrait <<a>> au lieu de diviser par <<a>>.
    - choice: $\sqrt{<<a * n - a>>}$ seulement
      mistake: |
        Tu as soustrait <<a>> au lieu de diviser par <<a>>, puis oublié la solution négative.
    - choice: $<<-n / 2>>$ et $<<n / 2>>$
      mistake: |
        Tu as pris la moitié de <<n>>, et non sa racine carrée.
    - choice: $<<-n>>$ et $<<n>>$
      mistake: |
        Tu as trouvé $x^2 = <<n>>$, puis oublié la racine carrée.
  explanation: |
    On résout $<<poly(a, 0, b)>> = <<y>>$ : $<<a>>x^2 = <<a * n>>$, puis $x^2 = <<n>>$. Comme $<<n>> > 0$, les solutions sont $-\sqrt{<<n>>}$ et $\sqrt{<<n>>}$.
  check:
    solve: <<poly(a, 0, b)>> = <<y>>
lutin-dit-zero:
  cases:
    - { k: 2, m: 7, p: -3 }
    - { k: 5, m: -12, p: -4 }
  let:
    u: -m / k
  drawing: scripts-zero
  right: $<<u>>$ et $<<-p>>$
  wrong:
    - choice: $<<-u>>$ et $<<p>>$
      mistake: |
        Tu as gardé les signes des facteurs. Or $<<poly(1, p)>> = 0$ donne $x = <<-p>>$.
    - choice: $<<-m>>$ et $<<-p>>$
      mistake: |
        Tu as oublié de diviser par <<k>>, ou ajouté <<m>> avant de multiplier : $a$ vaut $<<poly(k, m)>>$.
    - choice: $<<m>>$ et $<<p>>$
      mistake: |
        Tu as recopié les nombres du script, sans chercher ce qui annule $a$ et $b$.
    - choice: $<<m * p>>$ seulement
      mistake: |
        C'est ce que dit le lutin quand on saisit 0. Ici, 0 est le résultat.
  explanation: |
    Si l'on saisit $x$, le lutin dit $(<<poly(k, m)>>)(<<poly(1, p)>>)$. Ce produit est nul lorsque l'un de ses facteurs est nul, donc pour <<u>> et <<-p>>.
  check:
    solve: (<<k>>x + <<m>>)(x + <<p>>) = 0
produit-non-nul:
  draw: { a: 2..9, s: 2..10 }
  let:
    c: s * s - a * a
  where: c != 0 && abs(c) < 70
  prompt: |
    Résous l'équation $(x - <<a>>)(x + <<a>>) = <<c>>$.
  right: $<<-s>>$ et $<<s>>$
  wrong:
    - choice: $<<c - a>>$ et $<<c + a>>$
      mistake: |
        Tu as écrit que l'un des facteurs vaut <<c>>. Cette règle n'existe que pour un produit nul.
    - choice: $<<-a>>$ et $<<a>>$
      mistake: |
        Tu as annulé chaque facteur, alors que le produit doit valoir <<c>>.
    - choice: $<<-s * s>>$ et $<<s * s>>$
      mistake: |
        Tu as trouvé $x^2 = <<s * s>>$, puis oublié la racine carrée.
    - choice: $-<<root(c - a * a)>>$ et $<<root(c - a * a)>>$
      when: c > a * a
      mistake: |
        Dans $x^2 - <<a * a>> = <<c>>$, tu as soustrait <<a * a>> à droite au lieu de l'ajouter.
    - choice: $<<s>>$
      mistake: |
        Tu as oublié la solution négative de $x^2 = <<s * s>>$.
  explanation: |
    Le produit n'est pas nul, donc on développe : $x^2 - <<a * a>> = <<c>>$. On obtient $x^2 = <<s * s>>$ : les solutions sont <<-s>> et <<s>>.
  check:
    solve: (x - <<a>>)(x + <<a>>) = <<c>>
facteur-commun:
  draw: { r: -7..7, a: [ 3, 5, 6 ], c: -9..9, s: -4..4 }
  let:
    k: a - 1
    b: c - k * s
    slip: -(b + c) / k
  where: b != 0 && abs(b) < 13 && distinct(abs(r), abs(s), abs(slip), 0)
  prompt: |
    Factorise le membre de gauche, puis résous l'équation.
    $$(<<poly(1, -r)>>)(<<poly(a, b)>>) - (<<poly(1, -r)>>)(<<poly(1, c)>>) = 0$$
  right: $<<r>>$ et $<<s>>$
  wrong:
    - choice: $<<r>>$ et $<<slip>>$
      mistake: |
        Tu as trouvé $<<poly(k, b + c)>>$ comme second facteur. Soustraire $<<poly(1, c)>>$ revient à ajouter $<<poly(-1, -c)>>$.
    - choice: $<<-r>>$ et $<<-s>>$
      mistake: |
        Tu as gardé les signes écrits dans les facteurs : $<<poly(1, -r)>>$ s'annule pour <<r>>.
    - choice: $<<-r>>$ et $<<-slip>>$
      mistake: |
        Tu n'as pas changé le signe de <<c>> en soustrayant, puis tu as gardé les signes écrits dans les facteurs.
  explanation: |
    Le facteur commun est $(<<poly(1, -r)>>)$. L'autre facteur est $<<poly(a, b)>> - (<<poly(1, c)>>) = <<poly(k, b - c)>>$.
    L'équation $(<<poly(1, -r)>>)(<<poly(k, b - c)>>) = 0$ donne $x = <<r>>$ ou $x = <<s>>$.
  check:
    solve: (<<poly(1, -r)>>)(<<poly(a, b)>>) - (<<poly(1, -r)>>)(<<poly(1, c)>>) = 0
nombre-pense:
  draw: { b: -7..7, n: 4..12 }
  let:
    u: (n - b) / 2
    v: (-n - b) / 2
  where: whole(u) && u > 0 && v < 0
  prompt: |
    Basile choisit un nombre, le double, <<b > 0 ? 'ajoute' : 'soustrait'>> <<abs(b)>>, puis élève le résultat au carré. Il obtient <<n * n>>. Quels sont tous les nombres qu'il a pu choisir ?
  right: $<<u>>$ et $<<v>>$
  wrong:
    - choice: $<<u>>$ et $<<-u>>$
      mistake: |
        Tu as pris l'opposé de <<u>>. Ce sont les deux valeurs de $<<poly(2, b)>>$ qui sont opposées, pas celles de $x$.
    - choice: $<<u>>$
      mistake: |
        Tu as oublié qu'avant le carré, Basile pouvait aussi avoir <<-n>>.
    - choice: $<<-v>>$ et $<<-u>>$
      mistake: |
        En remontant le calcul, tu as encore <<b > 0 ? 'ajouté' : 'soustrait'>> <<abs(b)>>, au lieu de faire l'opération contraire.
    - choice: $<<2 * u>>$ et $<<2 * v>>$
      mistake: |
        Ce sont les doubles des nombres cherchés : tu as oublié de diviser par 2.
  explanation: |
    On résout $(<<poly(2, b)>>)^2 - <<n * n>> = 0$. On factorise : $(<<poly(2, b)>> - <<n>>)(<<poly(2, b)>> + <<n>>) = 0$.
    Donc $<<poly(2, b - n)>> = 0$ ou $<<poly(2, b + n)>> = 0$. Basile a choisi <<u>> ou <<v>>.
  check:
    solve: (2x + <<b>>)^2 = <<n * n>>
randonnee:
  cases:
    - { a: 2, b: 3, first: la moitié, second: le tiers }
    - { a: 3, b: 5, first: le tiers, second: le cinquième }
    - { a: 4, b: 5, first: le quart, second: le cinquième }
    - { a: 2, b: 5, first: la moitié, second: le cinquième }
    - { a: 4, b: 3, first: le quart, second: le tiers }
  draw: { k: 6..30 }
  let:
    m: a * b
    rest: (m - a - b) * k
    total: m * k
  where: total >= 100 && total <= 240 && rest <= 110 && rest != 70 && (k <= 12 || k % 5 == 0)
  prompt: |
    Une cycliste parcourt <<first>> de son itinéraire le lundi, <<second>> de l'itinéraire le mardi, et les <<rest>> km restants le mercredi. Quelle est la longueur de l'itinéraire ?
  right: <<total>> km
  wrong:
    - choice: <<total - rest>> km
      mistake: |
        C'est la distance parcourue en deux jours seulement. Il manque les <<rest>> km du mercredi.
    - choice: <<rest * m / (a + b)>> km
      when: whole(rest * m / (a + b))
      mistake: |
        Tu as pris les <<rest>> km pour la part déjà parcourue, alors que c'est ce qui reste.
    - choice: <<k>> km
      when: k != rest
      mistake: |
        En multipliant les deux membres par <<m>>, tu as oublié de multiplier <<rest>>.
    - choice: <<rest * m>> km
      when: m - a - b > 1
      mistake: |
        C'est la valeur de $<<m - a - b>>x$ : il reste à diviser.
    - choice: <<rest * m / (a - 1) / (b - 1)>> km
      when: whole(rest * m / (a - 1) / (b - 1))
      mistake: |
        Pour le mardi, tu as pris <<second>> de ce qui restait, et non de tout l'itinéraire.
  explanation: |
    Soit $x$ la longueur en kilomètres : $\frac{x}{<<a>>} + \frac{x}{<<b>>} + <<rest>> = x$.
    On multiplie par <<m>> : $<<b>>x + <<a>>x + <<m * rest>> = <<m>>x$. Donc $x = <<total>>$. On vérifie : $<<b * k>> + <<a * k>> + <<rest>> = <<total>>$.
  check:
    solve: \frac{x}{<<a>>} + \frac{x}{<<b>>} + <<rest>> = x
location-car:
  draw: { a: 8..14, gap: 2..4, n: 20..50 by 5, short: 20..80 by 10 }
  let:
    b: a + gap
    extra: gap * n - short
    cost: a * n + short
  where: extra >= 10 && extra <= 80 && extra != short
  prompt: |
    Un club loue un car. Si chaque participant verse <<a>> €, il manque <<short>> € pour le payer. Si chacun verse <<b>> €, il y a <<extra>> € de trop. Quel est le prix de la location ?
  right: <<cost>> €
  wrong:
    - choice: <<a * n - short>> €
      mistake: |
        Tu as retiré les <<short>> € de la somme récoltée. S'ils manquent, le car coûte <<short>> € de plus.
    - choice: <<n>> €
      mistake: |
        C'est la solution de l'équation, c'est-à-dire le nombre de participants.
    - choice: <<b * n>> €
      mistake: |
        C'est la somme récoltée à <<b>> € par personne. Elle dépasse de <<extra>> € le prix de la location.
    - choice: <<a * n>> €
      mistake: |
        C'est la somme récoltée à <<a>> € par personne. Il y manque <<short>> €.
  explanation: |
    Soit $x$ le nombre de participants. L'équation $<<a>>x + <<short>> = <<b>>x - <<extra>>$ donne $<<gap>>x = <<gap * n>>$, donc $x = <<n>>$.
    La location coûte $<<a>> \times <<n>> + <<short>> = <<cost>>$ €.
  check:
    test: \frac{X - <<short>>}{<<a>>} = \frac{X + <<extra>>}{<<b>>}
aires-egales:
  cases:
    - { length: 15, low: 2, high: 6 }
    - { length: 18, low: 4, high: 10 }
  let:
    h: high / 2
    x: h * length / (low + h)
  drawing: aires-a-egaler
  right: <<x>> cm
  wrong:
    - choice: <<length - x>> cm
      mistake: |
        C'est la longueur $MB$ quand les aires sont égales. On demande $AM$.
    - choice: <<length / 2>> cm
      mistake: |
        Tu as placé $M$ au milieu. Les bases sont alors égales, mais pas les aires.
    - choice: <<low * x>> cm
      mistake: |
        Tu as donné la valeur commune des deux aires, et non la longueur $AM$.
    - choice: <<high * length / (low + high)>> cm
      mistake: |
        Tu as oublié de diviser par 2 dans l'aire du triangle.
  explanation: |
    On pose $AM = x$. Le rectangle a pour aire $<<low>>x$ et le triangle $\frac{<<high>>(<<length>> - x)}{2} = <<h * length>> - <<h>>x$.
    L'égalité des aires donne $<<low + h>>x = <<h * length>>$, donc $x = <<x>>$. Elles valent alors <<low * x>> cm².
  check:
    solve: <<low>>x = \frac{<<high>>(<<length>> - x)}{2}
ecran:
  cases:
    - { a: 4, b: 3, c: 5 }
    - { a: 12, b: 5, c: 13 }
  draw: { x: 3..15 }
  let:
    diagonal: c * x
  where: diagonal >= 40 && diagonal % 10 == 0 && diagonal != 60
  prompt: |
    Un écran rectangulaire a pour longueur $<<a>>x$ et pour largeur $<<b>>x$, en centimètres. Sa diagonale mesure <<diagonal>> cm. Quel est son périmètre ?
  drawing: ecrans
  right: <<2 * (a + b) * x>> cm
  wrong:
    - choice: <<2 * diagonal>> cm
      mistake: |
        Tu as écrit $<<a>>x + <<b>>x = <<diagonal>>$. Le théorème de Pythagore porte sur les carrés des longueurs.
    - choice: <<(a + b) * x>> cm
      mistake: |
        Tu n'as additionné que deux des quatre côtés.
    - choice: <<x>> cm
      mistake: |
        C'est la valeur de $x$. Il reste à calculer le périmètre.
    - choice: <<2 * (a + b) * x ** 2>> cm
      mistake: |
        Tu as pris <<x ** 2>> pour la valeur de $x$, alors que c'est celle de $x^2$.
  explanation: |
    D'après le théorème de Pythagore, $(<<a>>x)^2 + (<<b>>x)^2 = <<diagonal>>^2$, soit $<<c ** 2>>x^2 = <<diagonal ** 2>>$ et $x^2 = <<x ** 2>>$.
    Une longueur est positive : on garde $x = <<x>>$. Le périmètre vaut $2 \times (<<a * x>> + <<b * x>>) = <<2 * (a + b) * x>>$ cm.
  check: 2 \times (<<a>> + <<b>>) \times \sqrt{\frac{<<diagonal>>^2}{<<a>>^2 + <<b>>^2}}
