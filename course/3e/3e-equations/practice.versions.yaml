annuler:
  draw: { a: 2..9, s: -9..9 }
  let:
    b: -a * s
  where: abs(s) > 1
  prompt: |
    Quelle est la solution de l'équation $<<poly(a, b)>> = 0$ ?
  right: $<<s>>$
  wrong:
    - choice: $<<b / a>>$
      mistake: |
        Le terme constant a changé de membre sans changer de signe. On obtient $<<a>>x = <<-b>>$, et non $<<a>>x = <<b>>$.
    - choice: $<<-b - a>>$
      mistake: |
        Dans $<<a>>x = <<-b>>$, tu as soustrait <<a>>. Comme il multiplie $x$, il faut diviser par <<a>>.
    - choice: $<<frac(a, -b)>>$
      mistake: |
        Tu as divisé <<a>> par <<-b>>. C'est <<-b>> qu'il faut diviser par <<a>>.
    - choice: $<<-b>>$
      mistake: |
        C'est la valeur de $<<a>>x$ : tu as oublié de diviser par <<a>>.
  explanation: |
    On <<b > 0 ? 'soustrait' : 'ajoute'>> <<abs(b)>> : $<<a>>x = <<-b>>$. On divise par <<a>> : $x = <<s>>$.
  check:
    solve: <<poly(a, b)>> = 0
carre-parfait:
  draw: { n: [ 3, 4, 5, 6, 7, 9, 10, 11, 12, 20 ] }
  prompt: |
    Donne toutes les solutions de l'équation $x^2 = <<n ** 2>>$.
  right: $<<-n>>$ et $<<n>>$
  wrong:
    - choice: $<<n>>$
      mistake: |
        Tu as oublié la solution négative : $<<-n>>^2 = <<n ** 2>>$ aussi.
    - choice: $<<n ** 2 / 2>>$
      mistake: |
        Tu as résolu $2x = <<n ** 2>>$. Le carré n'est pas le double.
    - choice: $<<-n * n / 2>>$ et $<<n * n / 2>>$
      mistake: |
        Tu as pris la moitié de <<n ** 2>> au lieu de sa racine carrée.
  explanation: |
    Comme $<<n ** 2>> > 0$, il y a deux solutions : $-\sqrt{<<n ** 2>>} = <<-n>>$ et $\sqrt{<<n ** 2>>} = <<n>>$.
  check:
    solve: x^2 = <<n ** 2>>
reconnaitre-produit:
  - cases:
      - { a: 5, b: -2 }
    right: $(x + <<a>>)(x <<signed(b)>>) = 0$
    wrong:
      - choice: $(x + <<a>>)(x <<signed(b)>>) = 1$
        mistake: |
          Tu as repéré un produit, sans vérifier qu'il est égal à 0.
      - choice: $(x + <<a>>) - (x <<signed(b)>>) = 0$
        mistake: |
          Tu as pris les parenthèses pour des facteurs : le signe moins en fait une différence.
      - choice: $(x + <<a>>) - (x <<signed(b)>>) = 1$
        mistake: |
          Tu as pris une différence pour un produit, et le membre de droite n'est pas 0.
    explanation: |
      Il faut un produit d'un côté et 0 de l'autre. Ici, les facteurs sont $x + <<a>>$ et $x <<signed(b)>>$.
  - cases:
      - { a: 4, b: 9 }
    right: $0 = x(<<poly(a, b)>>)$
    wrong:
      - choice: $0 = x + (<<poly(a, b)>>)$
        mistake: |
          Tu as pris une somme pour un produit : regarde le signe devant la parenthèse.
      - choice: $<<b>> = x(<<poly(a, b)>>)$
        mistake: |
          Tu as repéré le produit, mais il vaut <<b>>, et non 0.
      - choice: $0 = <<poly(a, b)>>$
        mistake: |
          Tu n'as vu que le produit $<<a>>x$. La dernière opération est une addition.
    explanation: |
      Le 0 peut être à gauche. L'autre membre est le produit de $x$ par $<<poly(a, b)>>$.
  - cases:
      - { a: 6, b: 5 }
    prompt: |
      Laquelle de ces équations n'est **pas** une équation produit nul ?
    right: $x(x - <<a>>) + <<b>> = 0$
    wrong:
      - choice: $x(x - <<a>>) = 0$
        mistake: |
          Tu n'as pas vu que $x$ tout seul est un facteur : ce produit est bien nul.
      - choice: $0 = x(x + <<b>>)$
        mistake: |
          Le 0 placé à gauche ne change rien : c'est bien un produit égal à 0.
      - choice: $(x - <<a>>)(x + <<b>>) = 0$
        mistake: |
          Tu as regardé les signes dans les parenthèses. La dernière opération est bien une multiplication.
    explanation: |
      Dans $x(x - <<a>>) + <<b>>$, la dernière opération est l'addition de <<b>> : c'est une somme.
deux-facteurs:
  draw: { a: -12..12, b: -12..12 }
  where: abs(a) != abs(b)
  prompt: |
    Résous l'équation $(x <<signed(a)>>)(x <<signed(b)>>) = 0$.
  right: $<<-a>>$ et $<<-b>>$
  wrong:
    - choice: $<<a>>$ et $<<b>>$
      mistake: |
        Tu as recopié les nombres des parenthèses. Or $x <<signed(a)>>$ s'annule pour <<-a>>.
    - choice: $<<a>>$ et $<<-b>>$
      mistake: |
        Tu as gardé le signe écrit dans le premier facteur. Pour $x = <<a>>$, il vaut <<2 * a>>, et non 0.
    - choice: $<<-a>>$ et $<<b>>$
      mistake: |
        Tu as gardé le signe écrit dans le second facteur : $x <<signed(b)>> = 0$ donne $x = <<-b>>$.
  explanation: |
    Le produit est nul lorsque $x <<signed(a)>> = 0$ ou $x <<signed(b)>> = 0$. Les solutions sont <<-a>> et <<-b>>.
  check:
    solve: (x <<signed(a)>>)(x <<signed(b)>>) = 0
inconnue-deux-cotes:
  draw: { a: 3..9, c: 2..7, b: -12..12, s: -7..8 }
  let:
    d: (a - c) * s + b
    k: a - c
  where: k > 1 && abs(s) > 1 && d != 0 && abs(d) < 30
  prompt: |
    Quel nombre est solution de $<<poly(a, b)>> = <<poly(c, d)>>$ ?
  right: $<<s>>$
  wrong:
    - choice: $<<decimalOrFrac(d + b, k)>>$
      mistake: |
        Tu as fait passer <<b>> dans l'autre membre sans changer son signe, d'où $<<k>>x = <<d + b>>$.
    - choice: $<<decimalOrFrac(d - b, a + c)>>$
      mistake: |
        Tu as ajouté $<<c>>x$ à gauche au lieu de le soustraire, d'où $<<a + c>>x = <<d - b>>$.
    - choice: $<<d - b - k>>$
      mistake: |
        Dans $<<k>>x = <<d - b>>$, tu as soustrait <<k>> au lieu de diviser par <<k>>.
    - choice: $<<d - b>>$
      mistake: |
        C'est la valeur de $<<k>>x$ : il reste à diviser par <<k>>.
  explanation: |
    On soustrait $<<c>>x$ : $<<poly(k, b)>> = <<d>>$. On <<b < 0 ? 'ajoute' : 'soustrait'>> <<abs(b)>> : $<<k>>x = <<d - b>>$. Donc $x = <<s>>$.
  check:
    solve: <<poly(a, b)>> = <<poly(c, d)>>
carre-negatif:
  - draw: { n: [ 3, 4, 6, 7, 8, 9, 10 ] }
    prompt: |
      Quelles sont les solutions de l'équation $x^2 + <<n * n>> = 0$ ?
    right: Aucune solution
    wrong:
      - choice: $<<-n>>$ et $<<n>>$
        mistake: |
          Tu as résolu $x^2 = <<n * n>>$. Ici, on obtient $x^2 = <<-n * n>>$.
      - choice: $<<-n>>$ seulement
        mistake: |
          Tu as pris <<-n * n>> pour le carré de <<-n>>. Or $<<-n>>^2 = <<n * n>>$.
      - choice: $<<-n * n / 2>>$ seulement
        mistake: |
          Tu as pris la moitié de <<-n * n>>, comme si $x^2$ signifiait $2x$.
    explanation: |
      L'équation s'écrit $x^2 = <<-n * n>>$. Un carré est toujours positif ou nul : aucun nombre ne convient.
    check:
      solve: x^2 + <<n * n>> = 0
  - draw: { n: 3..10, c: 1..9 }
    prompt: |
      Quelles sont les solutions de l'équation $x^2 - <<n * n + c>> = <<-c>>$ ?
    right: $<<-n>>$ et $<<n>>$
    wrong:
      - choice: Aucune solution
        mistake: |
          Tu as conclu en voyant <<-c>>, avant d'isoler le carré. Or $x^2 = <<n * n>>$.
      - choice: $<<n>>$
        mistake: |
          Tu as oublié la solution négative de $x^2 = <<n * n>>$.
      - choice: $<<-n * n / 2>>$ et $<<n * n / 2>>$
        mistake: |
          Tu as pris la moitié de <<n * n>>, et non sa racine carrée.
    explanation: |
      On ajoute <<n * n + c>> : $x^2 = <<n * n>>$. Ce nombre est strictement positif : les solutions sont <<-n>> et <<n>>.
    check:
      solve: x^2 - <<n * n + c>> = <<-c>>
developper-dabord:
  draw: { a: 4..8, c: 2..5, b: -5..5, s: -8..9 }
  let:
    k: a - c
    d: k * s + a * b
  where: k > 1 && abs(s) > 1 && d != 0 && abs(d) < 25
  prompt: |
    Résous l'équation $<<a>>(x <<signed(b)>>) = <<poly(c, d)>>$.
  right: $<<s>>$
  wrong:
    - choice: $<<decimalOrFrac(d - b, k)>>$
      mistake: |
        Tu n'as multiplié que $x$ par <<a>>. Le membre de gauche est $<<poly(a, a * b)>>$.
    - choice: $<<decimalOrFrac(d + a * b, k)>>$
      mistake: |
        Tu as fait passer <<a * b>> dans l'autre membre sans changer son signe.
    - choice: $<<decimalOrFrac(k * s, a + c)>>$
      mistake: |
        Tu as ajouté $<<c>>x$ à gauche au lieu de le soustraire, d'où $<<a + c>>x = <<k * s>>$.
    - choice: $<<k * s>>$
      mistake: |
        C'est la valeur de $<<k>>x$ : tu as oublié la division finale.
  explanation: |
    On développe : $<<poly(a, a * b)>> = <<poly(c, d)>>$. On obtient $<<k>>x = <<k * s>>$, donc $x = <<s>>$.
  check:
    solve: <<a>>(x <<signed(b)>>) = <<poly(c, d)>>
facteurs-a-resoudre:
  draw: { a: [ 2, 4, 5 ], b: -11..11, c: 2..6, v: -5..5 }
  let:
    u: -b / a
    d: -c * v
  where: a != c && whole(u, 1) && abs(u) != abs(v) && abs(b) != abs(d)
  prompt: |
    Pour quelles valeurs de $x$ le produit $(<<poly(a, b)>>)(<<poly(c, d)>>)$ est-il nul ?
  right: $<<u>>$ et $<<v>>$
  wrong:
    - choice: $<<-b>>$ et $<<-d>>$
      mistake: |
        Tu as trouvé $<<a>>x = <<-b>>$ et $<<c>>x = <<-d>>$, mais il reste à diviser.
    - choice: $<<-u>>$ et $<<-v>>$
      mistake: |
        Tu as changé les nombres de membre sans changer leur signe : $<<poly(a, b)>> = 0$ donne $<<a>>x = <<-b>>$.
    - choice: $<<b>>$ et $<<d>>$
      mistake: |
        Tu as recopié les nombres des parenthèses, sans résoudre les deux équations.
    - choice: $<<-b - a>>$ et $<<-d - c>>$
      when: b + a != d + c
      mistake: |
        Tu as soustrait <<a>> et <<c>>, alors qu'ils multiplient $x$.
  explanation: |
    Il faut $<<poly(a, b)>> = 0$ ou $<<poly(c, d)>> = 0$, c'est-à-dire $<<a>>x = <<-b>>$ ou $<<c>>x = <<-d>>$. On trouve <<u>> et <<v>>.
  check:
    solve: (<<poly(a, b)>>)(<<poly(c, d)>>) = 0
ne-pas-diviser:
  draw: { a: 1..3, s: -12..12 }
  where: abs(s) > 1
  prompt: |
    Trouve tous les nombres $x$ tels que $<<poly(a, 0, 0)>> = <<a * s>>x$.
  right: $0$ et $<<s>>$
  wrong:
    - choice: $<<s>>$ seulement
      mistake: |
        En divisant par $x$, tu as perdu la solution 0.
    - choice: $0$ et $<<-s>>$
      mistake: |
        Tu as gardé le signe écrit dans le facteur $x <<signed(-s)>>$, qui s'annule pour <<s>>.
    - choice: $<<-s>>$ seulement
      mistake: |
        Tu as oublié le facteur $x$, et gardé le signe écrit dans $x <<signed(-s)>>$.
  explanation: |
    On écrit $<<poly(a, -a * s, 0)>> = 0$, puis $<<term(a, 'x')>>(x <<signed(-s)>>) = 0$. Donc $x = 0$ ou $x = <<s>>$.
  check:
    solve: <<poly(a, 0, 0)>> = <<a * s>>x
ages:
  cases:
    - { k: 2, multiple: double }
    - { k: 3, multiple: triple }
  draw: { name: [ Nora, Lina, Maya ], child: 5..15, gap: 22..38 }
  let:
    father: child + gap
    years: gap / (k - 1) - child
  where: whole(years) && years > 1
  prompt: |
    <<name>> a <<child>> ans et son père <<father>> ans. Dans combien d'années l'âge du père sera-t-il le <<multiple>> de celui de <<name>> ?
  right: <<years>> ans
  wrong:
    - choice: <<father / k - child>> ans
      when: whole(father / k)
      mistake: |
        Tu as gardé <<father>> ans pour le père. Mais il aura vieilli lui aussi.
    - choice: <<child + years>> ans
      mistake: |
        C'est l'âge qu'aura <<name>> ce jour-là, pas le nombre d'années à attendre.
    - choice: <<father + years>> ans
      mistake: |
        C'est l'âge qu'aura alors le père. Relis ce que désigne l'inconnue.
    - choice: <<(father - k * child) / (k + 1)>> ans
      when: whole((father - k * child) / (k + 1))
      mistake: |
        En regroupant les $x$, tu as ajouté $x$ à $<<k>>x$ au lieu de le soustraire.
  explanation: |
    Dans $x$ années, on veut $<<father>> + x = <<k>>(<<child>> + x)$, soit $<<father>> + x = <<k * child>> + <<k>>x$. Donc $x = <<years>>$. Ils auront alors <<child + years>> ans et <<father + years>> ans.
  check:
    solve: <<father>> + x = <<k>>(<<child>> + x)
