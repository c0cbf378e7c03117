diviseur-de-trente-six:
  draw: { t: [20, 25, 40], n: [24, 28, 30, 32, 42, 45, 48, 54, 56, 60] }
  let:
    D: divisors(n).filter((d) => d <= t)
    k: D.length
  where: n > t
  prompt: |
    On tire au hasard un jeton parmi <<t>> jetons numérotés de 1 à <<t>>. Quelle est la probabilité que son numéro soit un diviseur de <<n>> ?
  right: $<<k / t>>$
  wrong:
    - choice: $<<(k - 1) / t>>$
      mistake: |
        Il te manque un diviseur : n'oublie ni 1 ni <<D.at(-1)>>.
    - choice: $<<divisors(n).length / t>>$
      mistake: |
        Tu as compté les <<divisors(n).length>> diviseurs de <<n>>, mais les numéros s'arrêtent à <<t>>.
    - choice: $<<k / 100>>$
      mistake: |
        Tu as divisé par 100. Il y a <<k>> issues favorables sur <<t>>.
    - choice: $<<1 - k / t>>$
      mistake: |
        C'est la probabilité que le numéro ne soit pas un diviseur de <<n>>.
    - choice: $<<1 / t>>$
      mistake: |
        C'est la probabilité d'un seul jeton. Il y en a <<k>> qui conviennent.
  explanation: |
    Les issues favorables sont <<D.slice(0, -1).join(', ')>> et <<D.at(-1)>>. La probabilité est $\frac{<<k>>}{<<t>>} = <<k / t>>$.
  check:
    python: print(sum(<<n>> % n == 0 for n in range(1, <<t>> + 1)) / <<t>>)
contraire-douze-faces:
  cases:
    - { words: plus de, up: 1, kept: 0, rel: '>' }
    - { words: au moins, up: 1, kept: 1, rel: '>=' }
    - { words: moins de, up: 0, kept: 0, rel: '<' }
    - { words: au plus, up: 0, kept: 1, rel: '<=' }
  draw: { t: [8, 10, 12, 20], n: 3..16 }
  let:
    low: |
      up ? n + 1 - kept : 1
    high: |
      up ? t : n - 1 + kept
    k: high - low + 1
  where: k > 2 && k < t - 1
  prompt: |
    On lance un dé équilibré à <<t>> faces, numérotées de 1 à <<t>>. On note $A$ l'évènement « obtenir <<words>> <<n>> ». Que vaut $P(\overline{A})$ ?
  right: $<<frac(t - k, t)>>$
  wrong:
    - choice: $<<frac(t - k + 2 * kept - 1, t)>>$
      mistake: |
        Tu as <<kept ? 'compté' : 'oublié'>> l'issue <<n>> dans le contraire. Or elle <<kept ? 'réalise' : 'ne réalise pas'>> « <<words>> <<n>> ».
    - choice: $<<frac(k, t)>>$
      mistake: |
        C'est $P(A)$. La barre désigne l'évènement contraire.
    - choice: $<<frac(t, k)>>$
      mistake: |
        Tu as pris l'inverse de $P(A)$. Ce nombre dépasse 1 : ce n'est pas une probabilité.
    - choice: $\frac{1}{<<t>>}$
      mistake: |
        C'est la probabilité d'une seule face. Le contraire de $A$ en regroupe <<t - k>>.
  explanation: |
    $A$ est réalisé par les <<k>> issues de <<low>> à <<high>>. Donc $P(\overline{A}) = 1 - \frac{<<k>>}{<<t>>} = <<frac(t - k, t)>>$.
  check:
    python: print(sum(not face <<rel>> <<n>> for face in range(1, <<t>> + 1)) / <<t>>)
roue-angles:
  cases:
    - { a: 108, b: 54 }
    - { a: 126, b: 72 }
  let:
    t: a + b
  drawing: lots
  right: <<t / 3.6>> %
  wrong:
    - choice: <<100 - t / 3.6>> %
      mistake: |
        C'est la probabilité de ne rien gagner.
    - choice: <<t>> %
      mistake: |
        Tu as donné l'angle sans le diviser par 360. Une probabilité ne dépasse pas 100 %.
    - choice: <<a / 3.6>> %
      mistake: |
        Tu n'as compté que le stylo. Le livre est aussi un lot.
    - choice: <<b / 3.6>> %
      mistake: |
        Tu n'as compté que le livre. Le stylo est aussi un lot.
  explanation: |
    Les secteurs gagnants couvrent $<<a>> + <<b>> = <<t>>$ degrés sur 360. La probabilité est $\frac{<<t>>}{360} = <<t / 360>>$, soit <<t / 3.6>> %.
  check: \frac{<<a>> + <<b>>}{360}
tableau-velos:
  cases:
    - { i: 3, kind: VTT électrique, opposite: vélos de ville classiques }
    - { i: 2, kind: vélo de ville électrique, opposite: VTT classiques }
    - { i: 1, kind: VTT classique, opposite: vélos de ville électriques }
    - { i: 0, kind: vélo de ville classique, opposite: VTT électriques }
  draw: { a: 10..34 by 2, b: 6..24 by 2, c: 6..28 by 2, t: [50, 80] }
  let:
    d: t - a - b - c
    N: |
      [a, b, c, d]
    n: N[i]
  where: d > 3 && d < 30 && distinct(N)
  prompt: |
    Un loueur choisit au hasard un vélo dans son stock.
    | Vélos | Ville | VTT |
    | Classiques | <<a>> | <<b>> |
    | Électriques | <<c>> | <<d>> |
    Quelle est la probabilité que ce vélo ne soit pas un <<kind>> ?
  right: $<<1 - n / t>>$
  wrong:
    - choice: $<<n / t>>$
      mistake: |
        C'est la probabilité d'obtenir un <<kind>>. Il faut celle du contraire.
    - choice: $<<N[3 - i] / t>>$
      mistake: |
        Tu n'as gardé que les <<opposite>>. Deux autres cases du tableau conviennent aussi.
    - choice: $0,75$
      mistake: |
        Tu as compté 3 cases sur 4, mais elles n'ont pas le même effectif.
    - choice: $<<1 - n / 100>>$
      mistake: |
        Tu as retiré <<n>> %. Il s'agit de <<n>> vélos sur <<t>>, et non sur 100.
  explanation: |
    Il y a $<<a>> + <<b>> + <<c>> + <<d>> = <<t>>$ vélos. La probabilité d'obtenir un <<kind>> est $\frac{<<n>>}{<<t>>}$. Celle du contraire est $1 - \frac{<<n>>}{<<t>>} = <<1 - n / t>>$.
  check:
    python: |
      bikes = [<<a>>, <<b>>, <<c>>, <<d>>]
      print(sum(n for i, n in enumerate(bikes) if i != <<i>>) / sum(bikes))
quatre-urnes:
  cases:
    - { turn: 0 }
    - { turn: 1 }
    - { turn: 2 }
    - { turn: 3 }
  draw: { a: 7..13, b: 2..4, c: 16..26, d: 11..15 }
  let:
    N: |
      [a, b, c, d]
    T: |
      [20, 8, 50, 25]
    P: N.map((n, i) => n / T[i])
    U: range(0, 3).map((i) => 'ABCD'[(i + turn) % 4])
    I: range(0, 3).map((i) => (i + 4 - turn) % 4)
    black: I.map((i) => N[i])
    white: I.map((i) => T[i] - N[i])
  where: P[0] > max(P[1], P[2], P[3]) && d > a
  prompt: |
    On gagne en tirant au hasard une boule noire. Quelle urne faut-il choisir ?
    | Urne | A | B | C | D |
    | Noires | <<black[0]>> | <<black[1]>> | <<black[2]>> | <<black[3]>> |
    | Blanches | <<white[0]>> | <<white[1]>> | <<white[2]>> | <<white[3]>> |
  right: L'urne <<U[0]>>
  wrong:
    - choice: L'urne <<U[1]>>
      mistake: |
        Tu as choisi celle qui a le moins de boules blanches, mais la probabilité d'y gagner n'est que <<P[1]>>.
    - choice: L'urne <<U[2]>>
      mistake: |
        Tu as choisi celle qui a le plus de boules noires, mais leur proportion n'est que <<P[2]>>.
    - choice: L'urne <<U[3]>>
      mistake: |
        Tu as vu plus de boules noires que dans l'urne <<U[0]>>, mais <<d>> sur 25 ne donnent que <<P[3]>>.
  explanation: |
    Les probabilités sont <<I.map((i) => '$\\frac{' + N[i] + '}{' + T[i] + '} = ' + tex(P[i]) + '$ pour ' + U[i]).join(', ')>>. La plus grande est celle de l'urne <<U[0]>>.
  check:
    python: |
      urns = zip([<<black[0]>>, <<black[1]>>, <<black[2]>>, <<black[3]>>], [<<white[0]>>, <<white[1]>>, <<white[2]>>, <<white[3]>>], "ABCD")
      print("L'urne", max(urns, key=lambda u: u[0] / (u[0] + u[1]))[2])
trois-ecritures:
  draw: { n: [4, 5, 8, 20, 25], b: 15..65 by 5 }
  let:
    a: 1 / n
    c: b / 100
  prompt: |
    Un distributeur donne une figurine : un dragon, un chevalier ou une fée. La probabilité d'obtenir un dragon est $\frac{1}{<<n>>}$, celle d'obtenir un chevalier est de <<b>> %. Quelle est celle d'obtenir une fée ?
  right: $<<1 - a - c>>$
  wrong:
    - choice: $<<a + c>>$
      mistake: |
        C'est la probabilité de ne pas obtenir une fée.
    - choice: $<<1 - n / 100 - c>>$
      mistake: |
        Tu as remplacé $\frac{1}{<<n>>}$ par <<n>> %. Or $1 \div <<n>> = <<a>>$.
    - choice: $<<1 - c>>$
      mistake: |
        Tu n'as retiré que la probabilité du chevalier.
    - choice: $<<1 - a>>$
      mistake: |
        Tu n'as retiré que la probabilité du dragon.
  explanation: |
    On écrit tout sous forme décimale : $\frac{1}{<<n>>} = <<a>>$ et <<b>> % vaut <<c>>.
    La probabilité d'obtenir une fée est $1 - <<a>> - <<c>> = <<1 - a - c>>$.
  check:
    solve: \frac{1}{<<n>>} + \frac{<<b>>}{100} + x = 1
chocolats-restants:
  cases:
    - { T: 25, t: 20 }
    - { T: 30, t: 25 }
    - { T: 50, t: 40 }
  draw: { a: 6..22, b: 5..16, i: 2..7 }
  let:
    c: T - a - b
    j: T - t - i
  where: j > 1 && c > j + 1 && c < 20 && whole(100 * a / T) && whole(100 * (a - i) / T) && whole(100 * (a - i) / t) && whole(100 * a / t)
  prompt: |
    Une boîte contenait <<a>> chocolats noirs, <<b>> au lait et <<c>> blancs. Avec ses amis, Gabin a mangé <<i>> chocolats noirs et <<j>> chocolats blancs. Sa sœur prend alors un chocolat au hasard. Quelle est la probabilité qu'il soit noir ?
  right: <<100 * (a - i) / t>> %
  wrong:
    - choice: <<100 * a / T>> %
      mistake: |
        Tu as oublié les chocolats mangés. Recompte les chocolats noirs et le total après le passage de Gabin.
    - choice: <<100 * (a - i) / T>> %
      mistake: |
        Tu as divisé par <<T>>. Il reste bien <<a - i>> chocolats noirs, mais le total a lui aussi diminué.
    - choice: <<100 * a / t>> %
      mistake: |
        Tu as gardé <<a>> chocolats noirs. Le total est bien <<t>>, mais il ne reste que <<a - i>> noirs.
    - choice: <<100 - 100 * (a - i) / t>> %
      mistake: |
        C'est la probabilité que le chocolat ne soit pas noir.
  explanation: |
    Il reste $<<a>> - <<i>> = <<a - i>>$ chocolats noirs sur $<<T>> - <<i + j>> = <<t>>$ chocolats. La probabilité est $\frac{<<a - i>>}{<<t>>} = <<(a - i) / t>>$, soit <<100 * (a - i) / t>> %.
  check: \frac{<<a>> - <<i>>}{<<a>> + <<b>> + <<c>> - <<i>> - <<j>>}
prevoir-les-lots:
  cases:
    - { words: au plus, kept: 1 }
    - { words: moins de, kept: 0 }
  draw: { t: [8, 10, 12, 20], n: 3..16, N: [600, 800, 1500, 1800, 2400] }
  let:
    k: t - n + 1 - kept
  where: k > 1 && k < 0.7 * t && whole(N / t)
  prompt: |
    À un jeu, on lance un dé équilibré à <<t>> faces, numérotées de 1 à <<t>>. On perd si l'on obtient <<words>> <<n>> ; sinon, on gagne un lot. Combien de lots environ seront gagnés en <<N>> parties ?
  right: $<<N * k / t>>$
  wrong:
    - choice: $<<N - N * k / t>>$
      mistake: |
        C'est environ le nombre de parties perdues.
    - choice: $<<N / 2>>$
      mistake: |
        Tu as compté une partie sur deux. Gagner et perdre n'ont pas la même probabilité.
    - choice: $<<N / t>>$
      mistake: |
        Tu n'as compté qu'une face gagnante. Il y en a <<k>>.
    - choice: $<<N * (k + 2 * kept - 1) / t>>$
      mistake: |
        Tu as compté le <<n>> parmi les faces <<kept ? 'gagnantes' : 'perdantes'>>. Or il fait <<kept ? 'perdre' : 'gagner'>>.
  explanation: |
    On gagne avec les faces de <<n + kept>> à <<t>>, donc avec la probabilité $\frac{<<k>>}{<<t>>}$. Sur un grand nombre de parties, la fréquence en est proche : environ $\frac{<<k>>}{<<t>>} \times <<N>> = <<N * k / t>>$ lots seront gagnés.
  check: <<N>> \times (1 - \frac{<<n>> - 1 + <<kept>>}{<<t>>})
canards-gagnants:
  draw: { a: [0.1, 0.2, 0.25, 0.3, 0.4, 0.6], t: 30..100 by 5 }
  let:
    n: a * t
    m: t - n
  where: whole(n)
  prompt: |
    À la pêche aux canards, on attrape un canard au hasard. La probabilité qu'il soit gagnant est <<a>>. Le bassin contient <<m>> canards perdants. Combien contient-il de canards gagnants ?
  right: $<<n>>$
  wrong:
    - choice: $<<t>>$
      mistake: |
        C'est le nombre total de canards. Il reste à retirer les perdants.
    - choice: $<<m / a - m>>$
      when: whole(m / a)
      mistake: |
        Tu as associé les <<m>> perdants à la probabilité <<a>>, qui est celle des gagnants.
    - choice: $<<a * m>>$
      when: whole(a * m)
      mistake: |
        Tu as multiplié <<m>> par <<a>>, comme si <<m>> était le nombre total de canards.
    - choice: $<<100 * a>>$
      mistake: |
        Tu as lu <<100 * a>> % comme <<100 * a>> canards. Il faudrait pour cela 100 canards en tout.
  explanation: |
    La probabilité de perdre est $1 - <<a>> = <<1 - a>>$. Les <<m>> perdants représentent <<100 - 100 * a>> % des canards : il y en a $<<m>> \div <<1 - a>> = <<t>>$ en tout.
    Le bassin contient $<<t>> - <<m>> = <<n>>$ canards gagnants.
  check:
    solve: x = <<a>> \times (x + <<m>>)
de-pipe:
  cases:
    - { event: un nombre pair, faces: '2, 4 ou 6', n: 2, six: 1 }
    - { event: un nombre impair, faces: '1, 3 ou 5', n: 3, six: 0 }
    - { event: un multiple de 3, faces: 3 ou 6, n: 1, six: 1 }
    - { event: au plus 4, faces: '1, 2, 3 ou 4', n: 4, six: 0 }
  draw: { k: 2..4 }
  let:
    t: 5 + k
    top: n + six * k
    times: |
      ['deux', 'trois', 'quatre', 'cinq'][k - 2]
  prompt: |
    Un dé à six faces, numérotées de 1 à 6, est truqué. Les faces 1 à 5 ont toutes la même probabilité, et celle du 6 est <<times>> fois plus grande. Quelle est la probabilité d'obtenir <<event>> ?
  right: $<<frac(top, t)>>$
  wrong:
    - choice: $<<frac(n + six, 6)>>$
      mistake: |
        Tu as compté <<n + six>> faces sur 6, mais il n'y a pas équiprobabilité.
    - choice: $<<frac(top, 6)>>$
      when: six && top < 6
      mistake: |
        Tu as gardé $\frac{1}{6}$ pour les faces 1 à 5 : la somme des probabilités dépasserait 1.
    - choice: $<<frac(k, t)>>$
      when: six
      mistake: |
        C'est la probabilité du 6 seul. On demande celle d'obtenir <<faces>>.
    - choice: $<<frac(1, t)>>$
      mistake: |
        C'est la probabilité d'une seule des faces 1 à 5.
    - choice: $<<frac(top, t + 1)>>$
      mistake: |
        Tu as compté $6 + <<k>>$ parts. Il y en a $5 + <<k>>$ : cinq pour les faces 1 à 5, et <<times>> pour le 6.
    - choice: $<<frac(t - top, t)>>$
      mistake: |
        C'est la probabilité de l'évènement contraire.
  explanation: |
    On note $p$ la probabilité de la face 1. La somme des probabilités vaut 1, donc $5p + <<k>>p = 1$ et $p = \frac{1}{<<t>>}$.
    La probabilité d'obtenir <<faces>> est $<<[...Array(n).fill(1), ...Array(six).fill(k)].map((m) => '\\frac{' + m + '}{' + t + '}').join(' + ')>> = <<frac(top, t)>>$.
  check: \frac{<<n>> + <<six>> \times <<k>>}{1 + 1 + 1 + 1 + 1 + <<k>>}
