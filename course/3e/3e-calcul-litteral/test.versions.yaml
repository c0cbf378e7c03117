reduire-oppose:
  draw: { k: 2..5, a: 1..7, b: -7..7, c: -9..9, d: -3..3 }
  where: a != k && a != k * k && abs(b) != abs(d)
  prompt: |
    Réduis $A = (<<k>>x)^2 - (<<poly(a, b, c)>>) <<signed(d, 'x')>>$.
  right: $<<poly(k * k - a, d - b, -c)>>$
  wrong:
    - choice: $<<poly(k * k - a, d + b, c)>>$
      mistake: |
        Tu n'as changé que le premier signe de la parenthèse. Le signe moins agit sur ses trois termes.
    - choice: $<<poly(k - a, d - b, -c)>>$
      mistake: |
        Tu n'as pas élevé <<k>> au carré : $(<<k>>x)^2 = <<k * k>>x^2$.
    - choice: $<<poly(k - a, d + b, c)>>$
      mistake: |
        Tu n'as pas élevé <<k>> au carré, et tu n'as changé que le premier signe de la parenthèse.
  explanation: |
    $A = <<terms([k * k, 'x^2'], [-a, 'x^2'], [-b, 'x'], -c, [d, 'x'])>> = <<poly(k * k - a, d - b, -c)>>$.
  check: (<<k>>x)^2 - (<<poly(a, b, c)>>) <<signed(d, 'x')>>
carre-difference:
  draw: { a: 2..7, b: -7..5 }
  where: abs(b) > 1 && a != abs(b)
  prompt: |
    Développe et réduis $(<<poly(a, b)>>)^2$.
  right: $<<poly(a * a, 2 * a * b, b * b)>>$
  wrong:
    - choice: $<<poly(a * a, 0, b * abs(b))>>$
      mistake: |
        Tu as élevé $<<a>>x$ et <<abs(b)>> au carré séparément. Il faut développer $(<<poly(a, b)>>)(<<poly(a, b)>>)$.
    - choice: $<<poly(a, 2 * a * b, b * b)>>$
      mistake: |
        Tu n'as pas élevé <<a>> au carré : $<<a>>x \times <<a>>x = <<a * a>>x^2$.
    - choice: $<<poly(a * a, 2 * a * b, -b * b)>>$
      when: b < 0
      mistake: |
        Tu as gardé un signe moins au dernier terme, mais $(<<b>>) \times <<b>>$ est positif.
    - choice: $<<poly(a, 0, b * abs(b))>>$
      mistake: |
        Tu as oublié les termes en $x$, et tu n'as pas élevé <<a>> au carré.
    - choice: $<<poly(a * a, a * b, b * b)>>$
      mistake: |
        Tu n'as compté qu'une fois le produit $<<a * b>>x$, qui apparaît deux fois.
  explanation: |
    $(<<poly(a, b)>>)(<<poly(a, b)>>) = <<terms([a * a, 'x^2'], [a * b, 'x'], [a * b, 'x'], b * b)>> = <<poly(a * a, 2 * a * b, b * b)>>$.
  check: (<<poly(a, b)>>)^2
moins-un-produit:
  draw: { k: 3..8, a: 2..4, b: -5..5, c: -6..6 }
  let:
    m: a * b + c
  where: k != a && m != 0 && min(b, c) < 0
  prompt: |
    Quelle est la forme développée et réduite de $B = <<k>>x^2 - (<<poly(1, b)>>)(<<poly(a, c)>>)$ ?
  right: $<<poly(k - a, -m, -b * c)>>$
  wrong:
    - choice: $<<poly(k - a, m, b * c)>>$
      mistake: |
        Tu n'as soustrait que $<<a>>x^2$. Le signe moins porte sur tout le produit développé.
    - choice: $<<poly(k - a, 0, -b * c)>>$
      mistake: |
        Dans le produit, tu as oublié $x \times <<c>>$ et $<<b>> \times <<a>>x$.
    - choice: $<<poly(k - a, 0, b * c)>>$
      mistake: |
        Tu as oublié les deux termes en $x$ du produit, puis gardé le signe de <<b * c>> en soustrayant.
    - choice: $<<poly(k + a, m, b * c)>>$
      mistake: |
        Tu as ajouté le produit à $<<k>>x^2$, au lieu de le soustraire.
  explanation: |
    D'abord, $(<<poly(1, b)>>)(<<poly(a, c)>>) = <<terms([a, 'x^2'], [c, 'x'], [a * b, 'x'], b * c)>> = <<poly(a, m, b * c)>>$.
    Ensuite, $B = <<k>>x^2 - (<<poly(a, m, b * c)>>) = <<poly(k - a, -m, -b * c)>>$.
  check: <<k>>x^2 - (<<poly(1, b)>>)(<<poly(a, c)>>)
grands-carres:
  draw: { m: [ 50, 100, 200, 250, 500, 1000 ], d: 2..6 }
  let:
    a: m + d
    b: m - d
  prompt: |
    Sans poser de multiplication, calcule $<<a>>^2 - <<b>>^2$.
  right: $<<4 * m * d>>$
  wrong:
    - choice: $<<4 * d * d>>$
      mistake: |
        Tu as calculé $(<<a>> - <<b>>)^2$. Ce n'est pas la différence des carrés.
    - choice: $<<4 * d>>$
      mistake: |
        Tu as doublé les deux nombres au lieu de les élever au carré.
    - choice: $<<2 * m + 2 * d>>$
      mistake: |
        Tu as additionné <<2 * d>> et <<2 * m>>, alors que ce sont les deux facteurs d'un produit.
    - choice: $<<4 * m * m>>$
      mistake: |
        Tu as pris la somme, <<2 * m>>, pour les deux facteurs. L'un des deux est la différence.
  explanation: |
    $<<a>>^2 - <<b>>^2 = (<<a>> - <<b>>)(<<a>> + <<b>>) = <<2 * d>> \times <<2 * m>> = <<4 * m * d>>$.
  check: <<a>>^2 - <<b>>^2
parenthese-en-facteur:
  draw: { p: 2..4, q: -5..5, a: 3..8, b: -7..7, c: -9..9 }
  let:
    common: poly(p, q)
  where: abs(b) != abs(c) && gcd(p, abs(q)) == 1 && a != p && a - 1 != p
  prompt: |
    Factorise $C = (<<common>>)(<<poly(a, b)>>) - (<<common>>)(<<poly(1, c)>>)$.
  right: $(<<common>>)(<<poly(a - 1, b - c)>>)$
  wrong:
    - choice: $(<<common>>)(<<poly(a - 1, b + c)>>)$
      mistake: |
        Tu n'as pas changé le signe de <<c>>. Soustraire $<<poly(1, c)>>$, c'est ajouter $<<poly(-1, -c)>>$.
    - choice: $(<<common>>)(<<poly(a + 1, b + c)>>)$
      mistake: |
        Tu as additionné les deux facteurs restants au lieu de les soustraire.
    - choice: $(<<common>>)^2(<<poly(a - 1, b - c)>>)$
      mistake: |
        Tu as compté deux fois le facteur commun. Il ne s'écrit qu'une fois, comme $k$ dans $ka - kb = k(a - b)$.
  explanation: |
    Le facteur commun est $(<<common>>)$. L'autre facteur est $(<<poly(a, b)>>) - (<<poly(1, c)>>) = <<poly(a, b)>> - x <<signed(-c)>> = <<poly(a - 1, b - c)>>$.
    Donc $C = (<<common>>)(<<poly(a - 1, b - c)>>)$.
  check: (<<common>>)(<<poly(a, b)>>) - (<<common>>)(<<poly(1, c)>>)
programme-produit:
  cases:
    - { a: 2, verb: double }
    - { a: 3, verb: triple }
    - { a: 5, verb: multiplie par 5 }
  draw: { b: -5..5, n: 3..9 }
  where: n != abs(b) && n != abs(a * b)
  prompt: |
    On choisit un nombre $x$. On le <<verb>>, on <<b > 0 ? 'ajoute' : 'soustrait'>> <<abs(b)>>, on élève le résultat au carré, puis on soustrait <<n * n>>. Quel produit est toujours égal au nombre obtenu ?
  right: $(<<poly(a, b - n)>>)(<<poly(a, b + n)>>)$
  wrong:
    - choice: $(<<poly(a, b - n * n)>>)(<<poly(a, b + n * n)>>)$
      mistake: |
        Tu as pris $b = <<n * n>>$ dans $a^2 - b^2$. C'est $b^2$ qui vaut <<n * n>>, donc il faut $b = <<n>>$.
    - choice: $(<<poly(a, b - n)>>)(<<poly(a, n - b)>>)$
      mistake: |
        Tu as seulement changé le signe dans $<<poly(a, b - n)>>$. Le second facteur s'obtient en ajoutant <<n>> à $<<poly(a, b)>>$.
    - choice: $(<<poly(a, a * b - n)>>)(<<poly(a, a * b + n)>>)$
      mistake: |
        Tu as échangé les deux premières opérations, ce qui donne $(<<poly(a, a * b)>>)^2 - <<n * n>>$.
    - choice: $(<<poly(a, b - n)>>)^2$
      mistake: |
        Tu as remplacé la différence des carrés par le carré de la différence.
  explanation: |
    Le nombre obtenu est $(<<poly(a, b)>>)^2 - <<n>>^2$. C'est une différence de deux carrés.
    $$(<<poly(a, b)>> - <<n>>)(<<poly(a, b)>> + <<n>>) = (<<poly(a, b - n)>>)(<<poly(a, b + n)>>)$$
  check: (<<a>>x + <<b>>)^2 - <<n * n>>
aire-cadre:
  cases:
    - { a: 5, w: 3 }
    - { a: 3, w: 4 }
  let:
    c: 2 * w * (a + 2 * w)
  prompt: |
    Une photo rectangulaire mesure $x$ cm sur $(x + <<a>>)$ cm. Elle est entourée d'un cadre de <<w>> cm de large. Quelle est l'aire du cadre seul, en cm² ?
  drawing: cadres
  right: $<<poly(4 * w, c)>>$
  wrong:
    - choice: $<<poly(2 * w, w * (a + w))>>$
      mistake: |
        Tu n'as ajouté le cadre que d'un côté. Chaque dimension augmente de <<2 * w>> cm, pas de <<w>> cm.
    - choice: $<<poly(1, a + 4 * w, c)>>$
      mistake: |
        C'est l'aire totale. Il reste à retirer celle de la photo.
    - choice: $<<poly(4 * w + 2 * a, c)>>$
      mistake: |
        En soustrayant $x^2 + <<a>>x$, tu as gardé $+<<a>>x$ au lieu d'écrire $-<<a>>x$.
    - choice: $<<poly(1, a + 2 * w, w * (a + w))>>$
      mistake: |
        Tu n'as ajouté le cadre que d'un côté, et tu n'as pas retiré l'aire de la photo.
  explanation: |
    L'ensemble a pour aire $(x + <<2 * w>>)(x + <<a + 2 * w>>) = <<poly(1, a + 4 * w, c)>>$.
    Celle de la photo est $x(x + <<a>>) = x^2 + <<a>>x$. En la soustrayant, il reste $<<poly(4 * w, c)>>$.
  check: (x + <<w>> + <<w>>)(x + <<a>> + <<w>> + <<w>>) - x \times (x + <<a>>)
echange-terrain:
  - draw: { a: [ 3, 5, 6, 9, 12 ] }
    prompt: |
      Un maraîcher possède un champ carré de plus de <<a>> m de côté. On lui propose de l'échanger contre un champ rectangulaire, dont un côté mesure <<a>> m de plus et l'autre <<a>> m de moins. Que devient l'aire de son champ ?
    right: Elle diminue de <<a * a>> m²
    wrong:
      - choice: Elle reste la même
        mistake: |
          Tu as raisonné comme pour le périmètre. Dans un produit, « plus <<a>> » et « moins <<a>> » ne se compensent pas.
      - choice: Elle augmente de <<a * a>> m²
        mistake: |
          Tu as ajouté <<a * a>>, mais le produit de <<a>> par <<-a>> est négatif.
      - choice: Elle diminue de <<2 * a>> m²
        mistake: |
          Tu as pris le double de <<a>> au lieu de son carré.
      - choice: Elle augmente de <<2 * a>> m²
        mistake: |
          Tu as ajouté le double de <<a>>, alors qu'il faut soustraire son carré.
    explanation: |
      Soit $x$ le côté du carré, en mètres. Son aire est $x^2$. Celle du rectangle est $(x + <<a>>)(x - <<a>>) = x^2 - <<a * a>>$ : il y a <<a * a>> m² de moins, quelle que soit la valeur de $x$.
    check:
      claims:
        diminue: (30 + <<a>>)(30 - <<a>>) = 30^2 - X
        augmente: (30 + <<a>>)(30 - <<a>>) = 30^2 + X
        la même: (30 + <<a>>)(30 - <<a>>) = 30^2
  - draw: { a: [ 4, 7, 10, 11 ] }
    prompt: |
      Une maraîchère possède un champ rectangulaire. En retirant <<a>> m à sa longueur et en ajoutant <<a>> m à sa largeur, elle obtient un champ carré. Que devient l'aire de son champ ?
    right: Elle augmente de <<a * a>> m²
    wrong:
      - choice: Elle reste toujours la même
        mistake: |
          Tu as raisonné comme pour le périmètre. Dans un produit, « plus <<a>> » et « moins <<a>> » ne se compensent pas.
      - choice: Elle diminue de <<a * a>> m²
        mistake: |
          Tu as comparé dans le mauvais sens : on passe du rectangle au carré.
      - choice: Elle augmente de <<2 * a>> m²
        mistake: |
          Tu as pris le double de <<a>> au lieu de son carré.
      - choice: Elle diminue de <<2 * a>> m²
        mistake: |
          Tu as comparé dans le mauvais sens, et doublé <<a>> au lieu de l'élever au carré.
    explanation: |
      Soit $x$ le côté du carré, en mètres. Le rectangle avait pour aire $(x + <<a>>)(x - <<a>>) = x^2 - <<a * a>>$. Le carré a pour aire $x^2$, soit <<a * a>> m² de plus.
    check:
      claims:
        diminue: 30^2 = (30 + <<a>>)(30 - <<a>>) - X
        augmente: 30^2 = (30 + <<a>>)(30 - <<a>>) + X
        la même: (30 + <<a>>)(30 - <<a>>) = 30^2
pythagore-litteral:
  cases:
    - { a: -2, b: 5 }
    - { a: 3, b: 8 }
  prompt: |
    Le nombre $x$ est strictement supérieur à <<max(0, -a)>>. Le triangle $ABC$ est rectangle en $A$, avec $AC = <<poly(1, a)>>$ et $BC = x + <<b>>$. Quelle expression est égale à $AB^2$ ?
  drawing: triangles-litteraux
  right: $<<poly(2 * (b - a), b * b - a * a)>>$
  wrong:
    - choice: $<<poly(2 * (b + a), b * b + a * a)>>$
      mistake: |
        En soustrayant $<<poly(1, 2 * a, a * a)>>$, tu n'as changé que le signe du premier terme.
    - choice: $<<poly(2, 2 * (b + a), b * b + a * a)>>$
      mistake: |
        Tu as additionné les carrés. L'hypoténuse est $[BC]$ : il faut soustraire.
    - choice: $<<(b - a) ** 2>>$
      mistake: |
        Tu as calculé $(BC - AC)^2$ au lieu de $BC^2 - AC^2$.
  explanation: |
    D'après le théorème de Pythagore, $AB^2 = BC^2 - AC^2 = (x + <<b>>)^2 - (<<poly(1, a)>>)^2$.
    $$AB^2 = <<poly(1, 2 * b, b * b)>> - (<<poly(1, 2 * a, a * a)>>) = <<poly(2 * (b - a), b * b - a * a)>>$$
  check: (x + <<b>>)^2 - (<<poly(1, a)>>)^2
toujours-multiple:
  draw: { k: 1..5, a: [ 3, 4, 5, 7 ] }
  let:
    m: 4 * k * a
  where: m % (2 * a * a) > 0 && k != a
  prompt: |
    Pour tout entier positif $n$, on calcule $(<<poly(k, a, 'n')>>)^2 - (<<poly(k, -a, 'n')>>)^2$. De quel nombre le résultat est-il toujours un multiple ?
  right: $<<m>>$
  wrong:
    - choice: $<<2 * a * a>>$
      mistake: |
        Tu as remplacé les deux carrés par $<<poly(k * k, 0, a * a, 'n')>>$ et $<<poly(k * k, 0, -a * a, 'n')>>$. Il manque les termes en $n$.
    - choice: $<<2 * m>>$
      mistake: |
        Cela marche pour $n = 2$ ou $n = 4$, mais des exemples ne prouvent rien : $n = 1$ donne <<m>>.
    - choice: $<<4 * a * a>>$
      mistake: |
        Tu as élevé au carré la différence des deux nombres, qui vaut <<2 * a>>, au lieu de soustraire leurs carrés.
  explanation: |
    On développe : $<<poly(k * k, m / 2, a * a, 'n')>> - (<<poly(k * k, -m / 2, a * a, 'n')>>) = <<m>>n$. Comme $n$ est entier, le résultat est toujours un multiple de <<m>>.
  check:
    python: print(max(d for d in range(1, 200) if all(((<<k>> * n + <<a>>)**2 - (<<k>> * n - <<a>>)**2) % d == 0 for n in range(60))))
