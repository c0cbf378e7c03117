camping:
  draw: { n: [150, 200, 240, 300, 400], p: [30, 40, 45, 55, 60], e: 80..260 by 10, i: 35..150 by 5 }
  let:
    o: n * p / 100
    k: n - o - e + i
  where: whole(o) && i < min(o, e) - 5 && k > 9
  prompt: |
    Un camping compte <<n>> emplacements, dont <<p>> % sont ombragés. Parmi les <<e>> emplacements qui ont l'électricité, <<i>> sont ombragés. Combien n'ont ni ombre ni électricité ?
  right: $<<k>>$
  wrong:
    - choice: $<<n - e>>$
      mistake: |
        Ce sont tous les emplacements sans électricité, ombragés ou non.
    - choice: $<<o - i>>$
      mistake: |
        Ce sont les emplacements ombragés sans électricité.
    - choice: $<<n - o>>$
      mistake: |
        Ce sont tous les emplacements sans ombre, avec ou sans électricité.
    - choice: $<<e - i>>$
      mistake: |
        Ce sont les emplacements sans ombre qui ont l'électricité.
  explanation: |
    Il y a <<o>> emplacements ombragés, donc <<n - o>> sans ombre. Parmi ces derniers, $<<e>> - <<i>> = <<e - i>>$ ont l'électricité. Il en reste $<<n - o>> - <<e - i>> = <<k>>$.
  check: <<n>> - (<<p>>/100 \times <<n>> + <<e>> - <<i>>)
donneurs:
  cases:
    - { group: O, col: 0 }
    - { group: A, col: 1 }
  draw: { a: 136..152 by 4, b: 144..156 by 4, x: 20..28 by 2, y: 22..30 by 2, z: [6, 8, 10] }
  let:
    n: x + y + z
    k: 'col ? y : x'
    g: 'k + (col ? b : a)'
  prompt: |
    Le tableau répartit 400 donneurs de sang. Parmi ceux de rhésus négatif, quelle est la fréquence du groupe <<group>> ?
    | Rhésus | O | A | Autre |
    | Positif | <<a>> | <<b>> | <<400 - n - a - b>> |
    | Négatif | <<x>> | <<y>> | <<z>> |
  right: $<<frac(k, n)>>$
  wrong:
    - choice: $<<frac(k, g)>>$
      mistake: |
        Tu as divisé par les <<g>> donneurs du groupe <<group>>.
    - choice: $<<frac(k, 400)>>$
      mistake: |
        Tu as divisé par les 400 donneurs.
    - choice: $<<frac(g, 400)>>$
      mistake: |
        C'est la fréquence marginale du groupe <<group>>.
    - choice: $<<frac(k, n - k)>>$
      mistake: |
        Tu as divisé par le reste de la ligne, au lieu de son total.
  explanation: |
    Il y a $<<x>> + <<y>> + <<z>> = <<n>>$ donneurs de rhésus négatif, dont <<k>> du groupe <<group>>. La fréquence est $<<frac(k, n)>>$.
  check:
    python: |
      row = [<<x>>, <<y>>, <<z>>]
      print(row[<<col>>] / sum(row))
ou-dans-tableau:
  cases:
    - { place: balcon, col: 1 }
    - { place: parterre, col: 0 }
  draw: { a: 40..80 by 2, b: 12..38 by 2, c: 40..80 by 2 }
  let:
    d: 200 - a - b - c
    i: 'col ? b : a'
    j: 'col ? d : c'
    k: a + b + j
  where: d > 15 && d < 60
  prompt: |
    On choisit au hasard l'un de ces 200 spectateurs. Quelle est la probabilité qu'il soit abonné ou placé au <<place>> ?
    | | Parterre | Balcon |
    | Abonné | <<a>> | <<b>> |
    | Non abonné | <<c>> | <<d>> |
  right: $<<k / 200>>$
  wrong:
    - choice: $<<i / 200>>$
      mistake: |
        C'est la probabilité qu'il soit abonné **et** au <<place>>.
    - choice: $<<(k + i) / 200>>$
      mistake: |
        Tu as compté deux fois les <<i>> abonnés du <<place>>.
    - choice: $<<(k - i) / 200>>$
      mistake: |
        Tu as exclu les abonnés du <<place>>, alors que le « ou » les inclut.
    - choice: $<<(a + b) / 200>>$
      mistake: |
        Tu n'as compté que les abonnés.
  explanation: |
    Trois cases conviennent : $\frac{<<a>> + <<b>> + <<j>>}{200} = <<k / 200>>$.
  check:
    python: print((200 - [<<d>>, <<c>>][<<col>>]) / 200)
zone-coloree:
  cases:
    - { shade: [A], told: Seule la partie de A extérieure à B est colorée., a: A, b: B }
    - { shade: [B], told: Seule la partie de B extérieure à A est colorée., a: B, b: A }
  drawing: coloriage
  right: $<<a>> \cap \overline{<<b>>}$
  wrong:
    - choice: $<<a>> \cup \overline{<<b>>}$
      mistake: |
        Tu as pris une réunion : elle contiendrait aussi la zone commune et l'extérieur.
    - choice: $\overline{<<a>>} \cap <<b>>$
      mistake: |
        Tu as mis la barre sur la mauvaise lettre : c'est la partie de $<<b>>$ hors de $<<a>>$.
    - choice: $\overline{<<a>>} \cup <<b>>$
      mistake: |
        C'est la zone restée blanche.
  explanation: |
    Les issues colorées sont dans $<<a>>$ **et** ne sont pas dans $<<b>>$.
six-favorise:
  cases:
    - { kind: pair, r: 0 }
    - { kind: impair, r: 1 }
  draw: { f: [1, 2, 5, 6], k: [2, 3, 4, 5, 6] }
  let:
    n: 5 + k
    good: 'f % 2 == r ? 2 + k : 3'
  prompt: |
    Sur un dé truqué à six faces, le <<f>> est <<['deux', 'trois', 'quatre', 'cinq', 'six'][k - 2]>> fois plus probable que chacune des cinq autres faces. Quelle est la probabilité d'obtenir un nombre <<kind>> ?
  right: $<<frac(good, n)>>$
  wrong:
    - choice: $\frac{1}{2}$
      mistake: |
        Tu as compté trois faces sur six, comme pour un dé équilibré.
    - choice: $<<frac(n - good, n)>>$
      mistake: |
        C'est la probabilité d'obtenir un nombre <<r ? 'pair' : 'impair'>>.
    - choice: $<<frac(k, n)>>$
      mistake: |
        C'est la probabilité du <<f>> seul.
    - choice: $<<frac(good, n + 1)>>$
      mistake: |
        Tu as écrit $6p + <<k>>p = 1$, mais il n'y a que cinq faces ordinaires.
  explanation: |
    Si $p$ est la probabilité d'une face ordinaire, alors $5p + <<k>>p = 1$, donc $p = \frac{1}{<<n>>}$. Les trois nombres <<kind>>s totalisent $<<good>>p = <<frac(good, n)>>$.
  check:
    python: |
      w = {i: <<k>> if i == <<f>> else 1 for i in range(1, 7)}
      print(sum(w[i] for i in w if i % 2 == <<r>>) / sum(w.values()))
deux-ascenseurs:
  draw: { a: 0.08..0.18 by 0.01, b: 0.05..0.12 by 0.01, i: 0.01..0.07 by 0.01 }
  let:
    u: round(a + b - i, 2)
    w: 1 - u
  where: a != b && i < b
  prompt: |
    Un immeuble a deux ascenseurs. Le premier est en panne avec la probabilité <<a>>, le second avec la probabilité <<b>>. Les deux fonctionnent avec la probabilité <<w>>. Quelle est la probabilité qu'au moins l'un des deux fonctionne ?
  right: $<<1 - i>>$
  wrong:
    - choice: $<<i>>$
      mistake: |
        C'est la probabilité que les deux soient en panne. Il reste à passer au contraire.
    - choice: $<<1 - a - b>>$
      mistake: |
        Tu as retiré <<a>> et <<b>>, comme si les pannes étaient incompatibles et que l'on cherchait « aucune panne ».
    - choice: $<<u>>$
      mistake: |
        C'est la probabilité qu'au moins un ascenseur soit en panne.
    - choice: $<<1 - a * b>>$
      mistake: |
        Tu as multiplié <<a>> par <<b>> pour la double panne. Il faut la déduire de la réunion.
  explanation: |
    Au moins un est en panne avec la probabilité $1 - <<w>> = <<u>>$. Les deux le sont avec la probabilité $<<a>> + <<b>> - <<u>> = <<i>>$. Le contraire a pour probabilité <<1 - i>>.
  check: (1 - <<a>>) + (1 - <<b>>) - <<w>>
chaussettes:
  draw: { a: 2..7, b: 2..5 }
  let:
    n: a + b
    all: n * (n - 1)
    k: a * (a - 1) + b * (b - 1)
  where: n < 11 && n != 5
  prompt: |
    Un tiroir contient <<a>> chaussettes noires et <<b>> blanches. On en prend une au hasard, puis une autre sans remettre la première. Quelle est la probabilité qu'elles soient de la même couleur ?
  right: $<<frac(k, all)>>$
  wrong:
    - choice: $<<frac(a * a + b * b, n * n)>>$
      mistake: |
        Tu as compté comme si l'on pouvait tirer deux fois la même chaussette.
    - choice: $\frac{1}{2}$
      mistake: |
        Tu as supposé les quatre couples de couleurs équiprobables : il faut distinguer les <<n>> chaussettes.
    - choice: $<<frac(a * (a - 1), all)>>$
      mistake: |
        Tu as oublié les paires blanches.
    - choice: $<<frac(all - k, all)>>$
      mistake: |
        C'est la probabilité d'obtenir deux couleurs différentes.
  explanation: |
    Il y a $<<n>> \times <<n - 1>> = <<all>>$ tirages équiprobables. Parmi eux, <<a * (a - 1)>> donnent deux noires et <<b * (b - 1)>> donnent deux blanches : $\frac{<<k>>}{<<all>>} = <<frac(k, all)>>$.
  check: \frac{\binom{<<a>>}{2} + \binom{<<b>>}{2}}{\binom{<<a>> + <<b>>}{2}}
multiples:
  draw: { n: [60, 90, 120, 150, 180, 200], a: [4, 6, 8, 10], b: [6, 9, 10, 15, 25] }
  let:
    m: lcm(a, b)
    u: n / a + n / b - n / m
  where: a < b && gcd(a, b) > 1 && n % m == 0
  prompt: |
    Un fichier contient les entiers de 1 à <<n>>. Combien de lignes le filtre « NON (multiple de <<a>> OU multiple de <<b>>) » garde-t-il ?
  right: $<<n - u>>$
  wrong:
    - choice: $<<n - n / a - n / b>>$
      mistake: |
        Tu as retiré deux fois les multiples de <<m>>.
    - choice: $<<u>>$
      mistake: |
        C'est le nombre de lignes que le filtre écarte : tu as oublié le NON.
    - choice: $<<n - n / a - n / b + floor(n / (a * b))>>$
      mistake: |
        Tu as pris les multiples de <<a * b>> comme multiples communs. Or <<m>> en est déjà un.
    - choice: $<<n - n / m>>$
      mistake: |
        Tu n'as écarté que les multiples communs, comme avec un ET.
  explanation: |
    Il y a <<n / a>> multiples de <<a>>, <<n / b>> multiples de <<b>>, et <<n / m>> nombres qui sont les deux. La réunion en compte $<<n / a>> + <<n / b>> - <<n / m>> = <<u>>$, et il reste <<n - u>> lignes.
  check:
    python: print(sum(not (i % <<a>> == 0 or i % <<b>> == 0) for i in range(1, <<n>> + 1)))
urne-opaque:
  cases:
    - { n: 60, p: 0.2 }
    - { n: 50, p: 0.7 }
  prompt: |
    Un sac contient <<n>> billes. On tire une bille au hasard, on note sa couleur et on la remet, 1 000 fois de suite. La courbe suit la fréquence des billes vertes. À combien peut-on estimer leur nombre dans le sac ?
  drawing: tirages
  right: $<<n * p>>$
  wrong:
    - choice: $<<n - n * p>>$
      mistake: |
        C'est l'estimation du nombre de billes qui ne sont pas vertes.
    - choice: $<<n / 2>>$
      mistake: |
        Tu as supposé qu'une bille sur deux est verte : il faut lire la fin de la courbe.
    - choice: $<<1000 * p>>$
      mistake: |
        C'est à peu près le nombre de tirages verts, pas le nombre de billes du sac.
  explanation: |
    La fréquence se stabilise près de <<p>>, qui estime la proportion de billes vertes : $<<p>> \times <<n>> = <<n * p>>$.
  check: <<p>> \times <<n>>
teletravail:
  draw: { a: 40..200 by 20, n: [200, 400, 500], p: 40..80 by 5, q: 10..35 by 5 }
  let:
    b: n - a
    x: a * p / 100
    y: b * q / 100
  where: b > a && whole(100 * x / (x + y))
  prompt: |
    Une entreprise compte <<a>> cadres et <<b>> employés. Le télétravail concerne <<p>> % des cadres et <<q>> % des employés. Quelle est la fréquence des cadres parmi les personnes en télétravail ?
  right: <<100 * x / (x + y)>> %
  wrong:
    - choice: <<p>> %
      mistake: |
        C'est la fréquence du télétravail parmi les cadres : le groupe de référence n'est pas le même.
    - choice: <<100 * x / n>> %
      mistake: |
        Tu as divisé par les <<n>> salariés.
    - choice: <<100 * a / n>> %
      mistake: |
        C'est la fréquence marginale des cadres.
    - choice: <<100 * (x + y) / n>> %
      mistake: |
        C'est la fréquence marginale du télétravail.
  explanation: |
    Le télétravail concerne <<x>> cadres et <<y>> employés, soit <<x + y>> personnes. Parmi elles, $\frac{<<x>>}{<<x + y>>} = <<x / (x + y)>>$.
  check: \frac{<<p>> \times <<a>>}{<<p>> \times <<a>> + <<q>> \times <<b>>}
