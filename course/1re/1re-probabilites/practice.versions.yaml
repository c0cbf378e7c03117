chemin:
  cases:
    - { a: 0.4, b: 0.7, c: 0.1, X: A, Y: '\overline{B}', u: 0.4, v: 0.3, autre: 0.54 }
    - { a: 0.2, b: 0.5, c: 0.3, X: '\overline{A}', Y: '\overline{B}', u: 0.8, v: 0.7, autre: 0.1 }
  prompt: |
    D'après cet arbre, que vaut $P(<<X>> \cap <<Y>>)$ ?
  drawing: arbres
  right: $<<u * v>>$
  wrong:
    - choice: $<<v>>$
      mistake: |
        C'est $P_{<<X>>}(<<Y>>)$, le poids d'une seule branche.
    - choice: $<<u * (1 - v)>>$
      mistake: |
        Tu as suivi le chemin qui mène à $B$, et non à son contraire.
    - choice: $<<autre>>$
      mistake: |
        Tu as pris la mauvaise branche au premier niveau.
  explanation: |
    On multiplie le long du chemin : $<<u>> \times <<v>> = <<u * v>>$.
  check:
    value: <<u>> \times <<v>>
tableau:
  draw: { a: 4..15, b: 6..20, c: 6..20 }
  cases:
    - { ligne: 0, cherche: interne, sait: musicien, voisine: <<c>> }
    - { ligne: 1, cherche: musicien, sait: interne, voisine: <<b>> }
  let:
    u: 'ligne ? b : c'
    v: 'ligne ? c : b'
  where: a + b + c < 45 && b != c && (a + u) % 5 == 0
  prompt: |
    On choisit un de ces 50 élèves au hasard. Quelle est la probabilité qu'il soit <<cherche>> sachant qu'il est <<sait>> ?
    | Élèves | Musicien | Non musicien |
    | Interne | <<a>> | <<b>> |
    | Externe | <<c>> | <<50 - a - b - c>> |
  right: $<<frac(a, a + u)>>$
  wrong:
    - choice: $<<frac(a, a + v)>>$
      mistake: |
        Tu as divisé par les <<a + v>> <<cherche>>s, ce qui inverse la condition.
    - choice: $<<frac(a, 50)>>$
      mistake: |
        Tu as divisé par 50 : c'est la probabilité d'être interne et musicien.
    - choice: $<<frac(a, u)>>$
      when: a < u
      mistake: |
        Tu as divisé par une seule case, au lieu du total des <<sait>>s.
    - choice: $<<frac(a + v, 50)>>$
      mistake: |
        C'est la probabilité d'être <<cherche>>, sans la condition.
    - choice: $<<frac(a + u, 50)>>$
      mistake: |
        C'est la probabilité de la condition : être <<sait>>.
  explanation: |
    Il y a <<a + u>> <<sait>>s, dont <<a>> <<cherche>>s : la probabilité est $<<a>> \div <<a + u>> = <<frac(a, a + u)>>$.
  check:
    value: \frac{<<a>>}{<<a>> + <<voisine>>}
totale:
  draw: { a: [ 0.2, 0.4, 0.6, 0.8 ], b: [ 0.3, 0.5, 0.7 ], c: [ 0.1, 0.2, 0.4 ] }
  where: b + c < 1 && round(a * b + (1 - a) * c, 2) != a
  drawing: arbres
  right: $<<a * b + (1 - a) * c>>$
  wrong:
    - choice: $<<a * b>>$
      mistake: |
        Tu as oublié le second chemin qui mène à $B$, par $\overline{A}$.
    - choice: $<<b + c>>$
      mistake: |
        Tu as additionné les probabilités conditionnelles sans les pondérer.
    - choice: $<<(b + c) / 2>>$
      mistake: |
        Tu as fait la moyenne simple de <<b>> et <<c>>, comme si $P(A)$ valait 0,5.
    - choice: $<<(1 - a) * c>>$
      mistake: |
        Tu as oublié le chemin qui passe par $A$.
  explanation: |
    On additionne les probabilités des deux chemins : $<<a>> \times <<b>> + <<1 - a>> \times <<c>> = <<a * b + (1 - a) * c>>$.
  check:
    value: <<a>> \times <<b>> + (1 - <<a>>) \times <<c>>
intersection:
  draw: { a: 0.2..0.8 by 0.1, b: [ 0.1, 0.2, 0.3, 0.4, 0.6, 0.7 ] }
  cases:
    - { Y: B, non: 0, facteur: <<b>> }
    - { Y: '\overline{B}', non: 1, facteur: 1 - <<b>> }
  let:
    v: 'non ? 1 - b : b'
  prompt: |
    $A$ et $B$ sont indépendants, avec $P(A) = <<a>>$ et $P(B) = <<b>>$. Que vaut $P(A \cap <<Y>>)$ ?
  right: $<<a * v>>$
  wrong:
    - choice: $<<a * b>>$
      when: non
      mistake: |
        C'est $P(A \cap B)$ : tu n'as pas pris le contraire de $B$.
    - choice: $<<a + v>>$
      when: a + v < 1.01
      mistake: |
        Tu as additionné. L'indépendance se traduit par un produit.
    - choice: $0$
      mistake: |
        Tu as confondu « indépendants » et « incompatibles ».
    - choice: $<<a + v - a * v>>$
      mistake: |
        C'est la probabilité de la réunion.
    - choice: $<<v>>$
      mistake: |
        C'est $P_A(<<Y>>)$ : il reste à multiplier par $P(A)$.
  explanation: |
    Par indépendance, $P(A \cap <<Y>>) = P(A) \times P(<<Y>>)$, soit $<<a>> \times <<v>> = <<a * v>>$.
  check:
    value: <<a>> \times (<<facteur>>)
partition:
  cases:
    - bon: $\{1 ; 4\}$, $\{2 ; 5\}$ et $\{3 ; 6\}$
      double: $\{1 ; 4\}$, $\{2 ; 4 ; 5\}$ et $\{3 ; 6\}$
      manque: $\{1 ; 4\}$, $\{2 ; 5\}$ et $\{6\}$
      deux: $\{1 ; 4\}$, $\{2 ; 4 ; 5\}$ et $\{6\}$
      x: 4
      y: 3
    - bon: $\{2 ; 3 ; 5\}$ et $\{1 ; 4 ; 6\}$
      double: $\{2 ; 3 ; 5\}$ et $\{1 ; 2 ; 4 ; 6\}$
      manque: $\{2 ; 3 ; 5\}$ et $\{4 ; 6\}$
      deux: $\{2 ; 3 ; 5\}$ et $\{2 ; 4 ; 6\}$
      x: 2
      y: 1
    - bon: $\{3\}$, $\{6\}$ et $\{1 ; 2 ; 4 ; 5\}$
      double: $\{3 ; 6\}$, $\{6\}$ et $\{1 ; 2 ; 4 ; 5\}$
      manque: $\{3\}$, $\{6\}$ et $\{1 ; 2 ; 4\}$
      deux: $\{3 ; 6\}$, $\{6\}$ et $\{1 ; 2 ; 4\}$
      x: 6
      y: 5
  right: <<bon>>
  wrong:
    - choice: <<double>>
      mistake: |
        Tu as vérifié que toutes les issues y sont, sans voir que <<x>> apparaît deux fois.
    - choice: <<manque>>
      mistake: |
        Tu as vérifié qu'ils sont incompatibles, sans voir qu'il manque l'issue <<y>>.
    - choice: <<deux>>
      mistake: |
        Tu as compté six nombres, mais <<x>> apparaît deux fois et <<y>> manque.
  explanation: |
    Dans une partition, chacune des six issues apparaît une fois et une seule. C'est le cas avec <<bon>>.
reconnaitre:
  cases:
    - { a: 0.3, b: 0.4, c: 0 }
    - { a: 0.5, b: 0.4, c: 0.1 }
    - { a: 0.7, b: 0.3, c: 0.21 }
    - { a: 0.6, b: 0.4, c: 0.2 }
    - { a: 0.8, b: 0.5, c: 0.4 }
    - { a: 0.5, b: 0.2, c: 0 }
  let:
    i: 'c == 0 ? 1 : round(a * b, 3) == c ? 0 : 2'
  prompt: |
    On donne $P(A) = <<a>>$ et $P(B) = <<b>>$, avec $<<c ? 'P(A \\cap B) = ' + tex(c) : 'A \\cap B = \\varnothing'>>$. Comment sont les évènements $A$ et $B$ ?
  right: <<['Indépendants', 'Incompatibles, sans être contraires', 'Ni indépendants ni incompatibles'][i]>>
  wrong:
    - choice: Indépendants
      when: i != 0
      mistake: |
        <<c ? 'Tu as conclu sans comparer au produit' : 'Tu as confondu « indépendants » et « incompatibles »'>> : $P(A \cap B)$ devrait valoir <<a * b>>.
    - choice: Incompatibles, sans être contraires
      when: i != 1
      mistake: |
        Tu as oublié l'intersection : sa probabilité n'est pas nulle.
    - choice: Contraires
      mistake: |
        <<c ? "Tu as oublié que deux évènements contraires n'ont aucune issue commune." : "Tu n'as regardé que l'intersection. Il faudrait aussi que la somme des probabilités vaille 1.">>
    - choice: Ni indépendants ni incompatibles
      when: i != 2
      mistake: |
        <<c ? "Tu n'as pas comparé la probabilité de l'intersection au produit : ils sont égaux." : "Tu n'as pas reconnu l'intersection vide, qui définit l'incompatibilité.">>
  explanation: |
    On a $P(A) \times P(B) = <<a * b>>$ et $P(A \cap B) = <<c>>$. <<['Ces nombres sont égaux : les évènements sont indépendants.', "L'intersection est vide, mais la somme des probabilités ne vaut pas 1 : ils sont incompatibles, sans être contraires.", "Ces nombres diffèrent, et l'intersection n'est pas vide : ils ne sont ni indépendants ni incompatibles."][i]>>
  check:
    claims:
      Indépendants: <<a>> \times <<b>> = <<c>>
      Incompatibles, sans être contraires: <<c>> = 0 \land <<a>> + <<b>> < 1
      Contraires: <<c>> = 0 \land <<a>> + <<b>> = 1
      Ni indépendants ni incompatibles: <<c>> > 0 \land <<a>> \times <<b>> \ne <<c>>
remise:
  draw: { a: 2..7, b: 2..7 }
  cases:
    - { couleur: rouges, rouge: 1, favorables: <<a>> }
    - { couleur: bleus, rouge: 0, favorables: <<b>> }
  let:
    n: a + b
    k: 'rouge ? a : b'
  where: a != b && n <= 10
  prompt: |
    Un sac contient <<a>> jetons rouges et <<b>> bleus. On tire au hasard deux jetons, avec remise. Quelle est la probabilité d'obtenir deux <<couleur>> ?
  right: $<<frac(k * k, n * n)>>$
  wrong:
    - choice: $<<frac(k * (k - 1), n * (n - 1))>>$
      mistake: |
        C'est le résultat sans remise. Ici, le sac ne change pas.
    - choice: $<<frac(2 * k, n)>>$
      when: 2 * k < n
      mistake: |
        Tu as additionné les probabilités des deux tirages, au lieu de les multiplier.
    - choice: $\frac{1}{4}$
      mistake: |
        Tu as compté un chemin sur quatre, mais les couleurs ne sont pas équiprobables.
    - choice: $<<frac(k, n)>>$
      mistake: |
        C'est la probabilité pour un seul tirage.
    - choice: $<<frac((n - k) ** 2, n * n)>>$
      mistake: |
        Tu as fait le calcul pour l'autre couleur.
  explanation: |
    Les tirages sont indépendants : $<<frac(k, n)>> \times <<frac(k, n)>> = <<frac(k * k, n * n)>>$.
  check:
    value: (\frac{<<favorables>>}{<<a>> + <<b>>})^2
un-panier:
  draw: { p: [ 0.2, 0.3, 0.4, 0.7, 0.8, 0.9 ], k: 1..2 }
  let:
    q: 1 - p
    c: p ** k * q ** (3 - k)
  prompt: |
    Lina réussit chaque lancer franc avec la probabilité $<<p>>$. Elle en tente trois, indépendants. Quelle est la probabilité qu'elle en réussisse exactement <<k == 1 ? 'un' : 'deux'>> ?
  right: $<<3 * c>>$
  wrong:
    - choice: $<<c>>$
      mistake: |
        Tu n'as compté qu'un chemin. <<k == 1 ? 'Le succès' : "L'échec">> peut arriver à trois moments.
    - choice: $<<3 * q ** k * p ** (3 - k)>>$
      mistake: |
        Tu as échangé les probabilités du succès et de l'échec.
    - choice: '$<<k == 1 ? 1 - q ** 3 : 3 * c + p ** 3>>$'
      mistake: |
        C'est la probabilité d'au moins <<k == 1 ? 'un' : 'deux'>> succès.
    - choice: $<<2 * c>>$
      mistake: |
        Tu n'as compté que deux chemins, alors qu'il y en a trois.
  explanation: |
    Trois chemins ont <<k == 1 ? 'un succès et deux échecs' : 'deux succès et un échec'>> : $3 \times <<pow(tex(p), k)>> \times <<pow(tex(q), 3 - k)>> = <<3 * c>>$.
  check:
    value: \binom{3}{<<k>>} \times <<p>>^<<k>> \times (1 - <<p>>)^{3 - <<k>>}
au-moins-un-pile:
  draw: { n: 3..4, m: 3..5, k: 1..4 }
  where: k < m && gcd(k, m) == 1
  prompt: |
    Une roue a <<m>> secteurs égaux, dont <<counted(k, 'gagnant')>>. On la fait tourner <<n>> fois, de façon indépendante. Quelle est la probabilité de gagner au moins une fois ?
  right: $<<frac(m ** n - (m - k) ** n, m ** n)>>$
  wrong:
    - choice: $<<frac((m - k) ** n, m ** n)>>$
      mistake: |
        C'est la probabilité de ne jamais gagner : il reste à la retirer de 1.
    - choice: $<<frac(n * k * (m - k) ** (n - 1), m ** n)>>$
      mistake: |
        Tu as compté les chemins avec exactement un succès.
    - choice: $<<frac(m ** n - k ** n, m ** n)>>$
      mistake: |
        Tu as pris le contraire de « toujours gagner », au lieu de « toujours perdre ».
    - choice: $<<frac(k ** n, m ** n)>>$
      mistake: |
        C'est la probabilité de gagner à chaque fois.
  explanation: |
    Le contraire est de perdre <<n>> fois : $1 - \left(<<frac(m - k, m)>>\right)^<<n>> = <<frac(m ** n - (m - k) ** n, m ** n)>>$.
  check:
    value: 1 - (1 - \frac{<<k>>}{<<m>>})^<<n>>
remonter:
  draw: { a: [ 0.2, 0.4, 0.5, 0.6, 0.8 ], b: 0.1..0.9 by 0.1, c: 0.1..0.9 by 0.1 }
  let:
    t: a * b + (1 - a) * c
    r: a * b / t
  where: whole(r, 2) && b != c && round(r, 2) != round(c, 2)
  prompt: |
    On donne $P(A) = <<a>>$, $P_A(B) = <<b>>$ et $P_{\overline{A}}(B) = <<c>>$. Que vaut $P_B(A)$ ?
  right: $<<r>>$
  wrong:
    - choice: $<<b>>$
      mistake: |
        C'est $P_A(B)$ : on ne peut pas échanger les deux évènements.
    - choice: $<<a * b>>$
      mistake: |
        C'est $P(A \cap B)$, qu'il faut encore diviser par $P(B)$.
    - choice: $<<t>>$
      mistake: |
        C'est $P(B)$, le dénominateur du quotient cherché.
    - choice: $<<1 - r>>$
      mistake: |
        C'est $P_B(\overline{A})$ : tu as mis l'autre chemin au numérateur.
  explanation: |
    $P(A \cap B) = <<a * b>>$ et $P(B) = <<a * b>> + <<(1 - a) * c>> = <<t>>$. Donc $P_B(A) = \frac{<<a * b>>}{<<t>>} = <<r>>$.
  check:
    value: \frac{<<a>> \times <<b>>}{<<a>> \times <<b>> + (1 - <<a>>) \times <<c>>}
