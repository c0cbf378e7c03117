phrase:
  - cases:
      - { name: carré, factor: 1, power: 2, T: x^2, U: 2x, other: double, kind: somme, op: + }
      - { name: double, factor: 2, power: 1, T: 2x, U: x^2, other: carré, kind: différence, op: '-' }
      - { name: cube, factor: 1, power: 3, T: x^3, U: 3x, other: triple, kind: différence, op: '-' }
    draw: { a: 4..9, b: 1..9 }
    where: a != b
    prompt: |
      Quelle expression est la somme du <<name>> de $x$ et du produit de <<a>> par la <<kind>> $x <<op>> <<b>>$ ?
    right: $<<T>> + <<a>>(x <<op>> <<b>>)$
    wrong:
      - choice: $<<T>> + <<a>>x <<op>> <<b>>$
        mistake: |
          Tu as oublié les parenthèses : <<a>> ne multiplie alors que $x$, et non toute la <<kind>>.
      - choice: $<<U>> + <<a>>(x <<op>> <<b>>)$
        mistake: |
          Tu as écrit le <<other>> de $x$. Son <<name>> est $<<T>>$.
      - choice: $<<U>> + <<a>>x <<op>> <<b>>$
        mistake: |
          Tu as confondu <<name>> et <<other>>, et oublié les parenthèses autour de la <<kind>>.
      - choice: $(<<T>> + <<a>>)(x <<op>> <<b>>)$
        mistake: |
          Cette expression est un produit. La phrase commence par « la somme » : l'addition se fait en dernier.
    explanation: |
      La somme a deux termes. Le premier est $<<T>>$. Le second est le produit $<<a>>(x <<op>> <<b>>)$, où les parenthèses sont indispensables.
    check: <<factor>> \times x^<<power>> + <<a>> \times x <<op>> <<a>> \times <<b>>
  - cases:
      - { name: carré, factor: 1, power: 2, T: x^2, U: 2x, other: double }
      - { name: double, factor: 2, power: 1, T: 2x, U: x^2, other: carré }
      - { name: triple, factor: 3, power: 1, T: 3x, U: x^3, other: cube }
    draw: { a: 4..9, b: 1..9 }
    where: a != b
    prompt: |
      Quelle expression est le produit de <<a>> par la somme du <<name>> de $x$ et de <<b>> ?
    right: $<<a>>(<<T>> + <<b>>)$
    wrong:
      - choice: $<<a>> \times <<T>> + <<b>>$
        mistake: |
          Tu as oublié les parenthèses : <<a>> doit multiplier toute la somme.
      - choice: $<<a>>(<<U>> + <<b>>)$
        mistake: |
          Tu as écrit le <<other>> de $x$. Son <<name>> est $<<T>>$.
      - choice: $<<a>> \times <<U>> + <<b>>$
        mistake: |
          Tu as confondu <<name>> et <<other>>, et oublié les parenthèses autour de la somme.
    explanation: |
      Le produit a deux facteurs. Le premier est <<a>>. Le second est la somme $<<T>> + <<b>>$, à écrire entre parenthèses.
    check: <<a>> \times <<factor>> \times x^<<power>> + <<a>> \times <<b>>
trois-familles:
  draw: { a: 2..7, b: -9..-2, c: 1..9, d: 2..8, f: 1..8, h: 2..9 }
  let:
    A: a - d
    B: b + f
    C: c - h
  where: A * B * C != 0
  prompt: |
    Réduis $<<poly(a, b, c)>> - <<d>>x^2 <<signed(f, 'x')>> - <<h>>$.
  right: $<<poly(A, B, C)>>$
  wrong:
    - choice: $<<poly(A, b - f, C)>>$
      mistake: |
        Pour les termes en $x$, tu as calculé $<<b>> - <<f>>$ au lieu de $<<b>> + <<f>>$.
    - choice: $<<poly(A + B, 0, C)>>$
      when: A + B != 0
      mistake: |
        Tu as regroupé les termes en $x^2$ avec les termes en $x$.
    - choice: $<<poly(a + d, B, C)>>$
      mistake: |
        Tu as oublié le signe moins du terme $-<<d>>x^2$.
    - choice: $<<poly(a + d, b - f, C)>>$
      mistake: |
        Pour les $x^2$ comme pour les $x$, tu as donné au second terme le signe du premier.
  explanation: |
    On réduit famille par famille : $<<a>>x^2 - <<d>>x^2 = <<poly(A, 0, 0)>>$, puis $<<b>>x <<signed(f, 'x')>> = <<poly(B, 0)>>$, et enfin $<<c>> - <<h>> = <<C>>$.
  check: <<poly(a, b, c)>> - <<d>>x^2 <<signed(f, 'x')>> - <<h>>
developper-lettre:
  draw: { k: -7..-2, b: 2..9, c: -6..6 }
  where: abs(c) > 1 && abs(c) != b
  prompt: |
    Développe $<<k>>a(<<b>> <<signed(c, 'a')>>)$.
  right: $<<poly(k * c, k * b, 0, 'a')>>$
  wrong:
    - choice: $<<poly(-k * c, k * b, 0, 'a')>>$
      mistake: |
        Dans le second produit, tu as oublié le signe moins de $<<k>>a$.
    - choice: $<<term(k * b + k * c, 'a')>>$
      mistake: |
        Tu as trouvé $<<k * c>>a$ pour le second produit. Or $a \times a = a^2$.
    - choice: $<<term(k * b + c, 'a')>>$
      mistake: |
        Tu as calculé $<<k * b>>a <<signed(c, 'a')>>$, sans multiplier le second terme par $<<k>>a$.
    - choice: $<<poly(-k * c, -k * b, 0, 'a')>>$
      mistake: |
        Tu as distribué $<<-k>>a$, sans son signe moins.
  explanation: |
    On multiplie $<<k>>a$ par <<b>>, puis par $<<c>>a$.
    $$<<k * b>>a <<signed(k * c)>>a^2 = <<poly(k * c, k * b, 0, 'a')>>$$
  check: <<k>>a \times (<<b>> <<signed(c, 'a')>>)
deux-produits:
  draw: { k: 2..6, a: 2..5, b: -7..7, m: 2..5, c: 2..5, d: -7..7 }
  let:
    A: k * a - m * c
    B: k * b - m * d
  where: k != m && A * B != 0 && a != c
  prompt: |
    Développe et réduis $<<k>>(<<poly(a, b)>>) - <<m>>(<<poly(c, d)>>)$.
  right: $<<poly(A, B)>>$
  wrong:
    - choice: $<<poly(A, k * b + m * d)>>$
      mistake: |
        Tu as multiplié <<d>> par <<m>>. On distribue <<-m>>, avec son signe : $-<<m>> \times <<d>> = <<-m * d>>$.
    - choice: $<<poly(A, b + d)>>$
      mistake: |
        Tu n'as multiplié que le premier terme de chaque parenthèse.
    - choice: $<<poly(k * a + m * c, k * b + m * d)>>$
      mistake: |
        Tu as ajouté le second produit au lieu de le soustraire.
    - choice: $<<poly(k * a + m * c, B)>>$
      mistake: |
        Tu as ajouté $<<m * c>>x$ au lieu de le soustraire.
  explanation: |
    On distribue <<k>>, puis <<-m>>, et on réduit.
    $$<<poly(k * a, k * b)>> - <<m * c>>x <<signed(-m * d)>> = <<poly(A, B)>>$$
  check: <<k>>(<<poly(a, b)>>) - <<m>>(<<poly(c, d)>>)
factoriser-un-cache:
  cases:
    - { op: + }
    - { op: '-' }
  draw: { k: 3..9, a: 2..7 }
  where: k != a
  prompt: |
    Factorise $<<k * a>>x^2 <<op>> <<k>>x$.
  right: $<<k>>x(<<a>>x <<op>> 1)$
  wrong:
    - choice: $<<k>>x \times <<a>>x$
      mistake: |
        Tu as fait disparaître le second terme. Comme $<<k>>x = <<k>>x \times 1$, il doit rester un 1 dans les parenthèses.
    - choice: $<<k>>x(<<a>>x <<op>> <<k>>)$
      mistake: |
        Tu n'as pas divisé le second terme par <<k>>.
    - choice: $<<k>>x(<<k * a - k>>x <<op>> 1)$
      mistake: |
        Tu as calculé $<<k * a>> - <<k>>$ au lieu de $<<k * a>> \div <<k>>$.
    - choice: $<<k>>x \times <<k * a - k>>x$
      mistake: |
        Tu as retiré <<k>> à chaque coefficient au lieu de le diviser par <<k>> : le second terme a disparu.
  explanation: |
    Le facteur commun est $<<k>>x$.
    $$<<k>>x \times <<a>>x <<op>> <<k>>x \times 1 = <<k>>x(<<a>>x <<op>> 1)$$
  check:
    value: <<k * a>>x^2 <<op>> <<k>>x
    form: factorised
cinema:
  draw: { a: 2..3, n: 2..5, d: 2..4, t: [50, 100] }
  let:
    m: a + n
  where: a != n && (t == 100 || m < 6)
  prompt: |
    Une place de cinéma coûte $x$ euros pour un adulte, et <<d>> € de moins pour un enfant. Une famille achète <<a>> places adulte et <<n>> places enfant. Elle paie avec un billet de <<t>> €.
    Quelle somme, en euros, lui rend-on ?
  right: $<<t + n * d>> - <<m>>x$
  wrong:
    - choice: $<<t - n * d>> - <<m>>x$
      mistake: |
        En soustrayant $<<m>>x - <<n * d>>$, tu n'as pas changé le signe de <<-n * d>>.
    - choice: $<<t + d>> - <<m>>x$
      mistake: |
        Tu n'as compté la réduction qu'une fois. Elle vaut pour chacun des <<n>> enfants.
    - choice: $<<m>>x - <<n * d>>$
      mistake: |
        C'est le prix des places, pas la monnaie rendue.
    - choice: $<<t - d>> - <<m>>x$
      mistake: |
        Tu n'as compté la réduction qu'une fois, et tu l'as retirée de la monnaie au lieu de l'y ajouter.
  explanation: |
    Les places coûtent $<<a>>x + <<n>>(x - <<d>>) = <<m>>x - <<n * d>>$ euros. On soustrait ce prix de <<t>>.
    $$<<t>> - (<<m>>x - <<n * d>>) = <<t>> - <<m>>x + <<n * d>> = <<t + n * d>> - <<m>>x$$
  check: <<t>> - (<<a>>x + <<n>>(x - <<d>>))
aire-coloree:
  cases:
    - { a: 2, b: 7, c: 4, d: 3 }
    - { a: 3, b: 2, c: 5, d: 1 }
  prompt: |
    Dans un rectangle de côtés $x$ et $<<a>>x + <<b>>$, on enlève un rectangle de côtés <<c>> et $x - <<d>>$. Le nombre $x$ est strictement supérieur à <<d>>.
    Quelle expression donne l'aire colorée ?
  drawing: entaille
  right: $<<poly(a, b - c, c * d)>>$
  wrong:
    - choice: $<<poly(a, b - c, -c * d)>>$
      mistake: |
        En soustrayant $<<poly(c, -c * d)>>$, tu n'as pas changé le signe de <<-c * d>>.
    - choice: $<<poly(a, b + c, -c * d)>>$
      mistake: |
        Tu as ajouté l'aire du petit rectangle au lieu de l'enlever.
    - choice: $<<poly(a, -c, b + c * d)>>$
      mistake: |
        Dans $x(<<a>>x + <<b>>)$, tu n'as pas multiplié <<b>> par $x$.
  explanation: |
    On soustrait l'aire du petit rectangle de celle du grand.
    $$x(<<a>>x + <<b>>) - <<c>>(x - <<d>>) = <<poly(a, b, 0)>> - <<c>>x + <<c * d>> = <<poly(a, b - c, c * d)>>$$
  check: x \times (<<a>>x + <<b>>) - <<c>>(x - <<d>>)
programme-equivalent:
  - cases:
      - { a: 5, k: 2, b: 2, n: 4, verb: Ajouter, slip: ajouter 7 }
    let:
      m: k + 1
    drawing: programme
    right: <<verb>> <<abs(n)>>, puis multiplier par <<m>>
    wrong:
      - choice: Multiplier par <<m>>, puis <<verb.toLowerCase()>> <<abs(n)>>
        mistake: |
          Tu as échangé les étapes : ce programme donne $<<poly(m, n)>>$, et non $<<m>>(x <<signed(n)>>)$.
      - choice: Multiplier par <<m>>, puis <<slip>>
        mistake: |
          Tu as développé $<<k>>(x <<signed(a)>>)$ en $<<poly(k, a)>>$. Le second terme aussi est multiplié par <<k>>.
      - choice: Multiplier par <<k>>, puis <<verb.toLowerCase()>> <<abs(m * n)>>
        mistake: |
          Tu as oublié d'ajouter le nombre de départ. Les résultats ne sont égaux que si l'on choisit 0.
    explanation: |
      On appelle $x$ le nombre choisi. On développe, on réduit, puis on factorise.
      $$<<k>>(x <<signed(a)>>) + x + <<b>> = <<poly(m, m * n)>> = <<m>>(x <<signed(n)>>)$$
      Cela revient à <<verb.toLowerCase()>> <<abs(n)>>, puis à multiplier par <<m>>.
    check:
      python: |
        f = lambda x: (x + <<a>>) * <<k>> + x + <<b>>
        m = f(1) - f(0)
        print(f"{'Ajouter' if f(0) > 0 else 'Soustraire'} {abs(f(0)) / m:g}, puis multiplier par {m}")
  - cases:
      - { a: -5, k: 3, b: 2 }
    let:
      m: k + 1
      n: -k * a - b
    drawing: programme
    right: Multiplier par <<m>>, puis soustraire <<n>>
    wrong:
      - choice: Soustraire <<n>>, puis multiplier par <<m>>
        mistake: |
          Tu as échangé les étapes : ce programme donne $<<m>>(x - <<n>>)$, et non $<<m>>x - <<n>>$.
      - choice: Multiplier par <<m>>, puis soustraire <<-a - b>>
        mistake: |
          Tu as développé $<<k>>(x <<signed(a)>>)$ en $<<poly(k, a)>>$. Le second terme aussi est multiplié par <<k>>.
      - choice: Multiplier par <<k>>, puis soustraire <<n>>
        mistake: |
          Tu as oublié d'ajouter le nombre de départ. Les résultats ne sont égaux que si l'on choisit 0.
    explanation: |
      On appelle $x$ le nombre choisi. On développe, puis on réduit.
      $$<<k>>(x <<signed(a)>>) + x + <<b>> = <<m>>x - <<n>>$$
      Cela revient à multiplier par <<m>>, puis à soustraire <<n>>.
    check:
      python: |
        f = lambda x: (x + <<a>>) * <<k>> + x + <<b>>
        print(f"Multiplier par {f(1) - f(0)}, puis soustraire {-f(0)}")
egalite-toujours-vraie:
  - draw: { a: 4..9, b: 2..6 }
    let:
      E: |
        'x(x + ' + a + ') - ' + b + 'x'
      n: a - b
    where: n > 1
    right: $<<E>> = x^2 + <<n>>x$
    wrong:
      - choice: $<<E>> = <<n + 1>>x^2$
        mistake: |
          Tu as regroupé $x^2$ et $<<n>>x$. Pour $x = 2$, on trouve <<4 + 2 * n>> à gauche et <<4 * n + 4>> à droite.
      - choice: $<<E>> = x^2 - <<b>>x + <<a>>$
        mistake: |
          Tu n'as pas multiplié <<a>> par $x$. Pour $x = 0$, on trouve 0 à gauche et <<a>> à droite.
      - choice: $<<E>> = x^2 + <<n>>$
        mistake: |
          Tu as réduit $<<a>>x - <<b>>x$ en <<n>>, au lieu de $<<n>>x$. La valeur 0 est un contre-exemple.
      - choice: $<<E>> = <<n + 1>>x$
        mistake: |
          Tu as remplacé $x \times x$ par $x$. Pour $x = 2$, on trouve <<4 + 2 * n>> à gauche et <<2 * n + 2>> à droite.
    explanation: |
      Un test ne suffit pas : on développe et on réduit.
      $$<<E>> = x^2 + <<a>>x - <<b>>x = x^2 + <<n>>x$$
    check:
      statement: true
  - draw: { a: 3..9, b: 2..6 }
    let:
      E: |
        'x(' + b + 'x + ' + a + ') - ' + a + 'x'
    where: a != b
    right: $<<E>> = <<b>>x^2$
    wrong:
      - choice: $<<E>> = <<b>>x$
        mistake: |
          Tu as remplacé $x \times x$ par $x$. Pour $x = 2$, on trouve <<4 * b>> à gauche et <<2 * b>> à droite.
      - choice: $<<E>> = <<poly(b, -a, a)>>$
        mistake: |
          Tu n'as pas multiplié <<a>> par $x$. Pour $x = 0$, on trouve 0 à gauche et <<a>> à droite.
      - choice: $<<E>> = <<poly(b - a, a)>>$
        mistake: |
          Tu as retiré les parenthèses sans distribuer $x$. La valeur 0 est un contre-exemple.
    explanation: |
      Un test ne suffit pas : on développe et on réduit.
      $$<<E>> = <<b>>x^2 + <<a>>x - <<a>>x = <<b>>x^2$$
    check:
      statement: true
toujours-multiple:
  draw: { p: [3, 5, 7, 11], b: 2..6, q: 2..6 }
  let:
    a: p + b
    c: p * q - a
  where: c > 0 && c < 16 && a < 14 && b % p != 0
  prompt: |
    On choisit un entier positif $n$. On multiplie l'entier qui le suit par <<a>>, puis on soustrait $<<b>>n - <<c>>$ au résultat.
    Le nombre obtenu est **toujours** un multiple de l'un de ces nombres. Lequel ?
  right: $<<p>>$
  wrong:
    - choice: $<<a>>$
      mistake: |
        Tu n'as regardé que le premier terme, $<<a>>(n + 1)$. Après la soustraction, le résultat n'est plus toujours un multiple de <<a>>.
    - choice: $<<q + 1>>$
      mistake: |
        Tu as conclu sur un exemple : cela marche pour $n = 1$, mais pour $n = 2$, on obtient <<p * (q + 2)>>.
    - choice: $<<q>>$
      mistake: |
        Tu as conclu sur un exemple : cela marche pour $n = <<q>>$, mais pour $n = 1$, on obtient <<p * (q + 1)>>.
    - choice: $<<p * (q + 1)>>$
      mistake: |
        C'est le résultat pour $n = 1$ seulement. Pour $n = 2$, on obtient <<p * (q + 2)>>.
  explanation: |
    L'entier qui suit $n$ est $n + 1$.
    $$<<a>>(n + 1) - (<<b>>n - <<c>>) = <<p>>n + <<p * q>> = <<p>>(n + <<q>>)$$
    Comme $n + <<q>>$ est un entier, le résultat est toujours un multiple de <<p>>.
  check:
    python: print(*[d for d in range(2, 99) if all((<<a>> * (n + 1) - (<<b>> * n - <<c>>)) % d == 0 for n in range(50))])
