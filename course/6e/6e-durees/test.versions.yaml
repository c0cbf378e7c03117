horloge-avance:
  draw: { h: [ 1, 3, 4, 5 ], m: [ 40, 45, 55 ], d: [ 20, 25, 35, 40 ] }
  let:
    t: 60 * (h + 12) + m
  where: m + d > 60 && m != d
  prompt: |
    Un après-midi, Sacha regarde cette horloge. Son bus passe dans <<d>> minutes. À quelle heure passe-t-il ?
  drawing: horloges
  right: <<clock(t + d)>>
  wrong:
    - choice: <<clock(t + d + 60)>>
      mistake: |
        Tu as lu <<clock(t + 60)>>, mais la petite aiguille n'a pas encore atteint le <<h + 1>>.
    - choice: <<clock(t - m + m / 5 + d)>>
      mistake: |
        Tu as lu <<clock(t - m + m / 5)>>. La grande aiguille sur le <<m / 5>> indique <<m>> minutes.
    - choice: <<clock(t - d)>>
      mistake: |
        Tu as enlevé les <<d>> minutes au lieu de les ajouter.
    - choice: <<clock(t + d - 60)>>
      mistake: |
        Tu as enlevé 60 minutes sans ajouter l'heure qu'elles forment.
  explanation: |
    L'horloge indique <<clock(t)>>. Dans <<60 - m>> min, il sera <<h + 13>> h. Il reste <<m + d - 60>> min à ajouter : le bus passe à <<clock(t + d)>>.
  check:
    value: (12 + <<h>>) \times 60 + <<m>> + <<d>>
    unit: min
age-dolmen:
  draw: { m: 3..5, s: 11..19 }
  prompt: |
    Un dolmen a été construit il y a <<m>> millénaires et <<s>> siècles. Quel est son âge ?
  right: <<1000 * m + 100 * s>> ans
  wrong:
    - choice: <<1000 * m + 10 * s>> ans
      mistake: |
        Tu as compté 10 ans par siècle au lieu de 100.
    - choice: <<100 * (m + s)>> ans
      mistake: |
        Tu as compté les millénaires comme des siècles.
    - choice: <<1000 * m + s>> ans
      mistake: |
        Tu as ajouté <<s>> ans, et non <<s>> siècles.
    - choice: <<1000 * (m + s)>> ans
      mistake: |
        Tu as compté les siècles comme des millénaires.
  explanation: |
    <<m>> millénaires font <<1000 * m>> ans et <<s>> siècles font <<100 * s>> ans. En tout, $<<1000 * m>> + <<100 * s>> = <<1000 * m + 100 * s>>$.
  check: <<m>> \times 1000 + <<s>> \times 100
course-secondes:
  draw: { h: 1..2, m: 2..9, s: 10..50 by 5 }
  let:
    v: 3600 * h + 60 * m + s
  prompt: |
    Nour termine une course en <<h>> h <<m>> min <<s>> s. Quel est son temps en secondes ?
  right: <<v>> s
  wrong:
    - choice: <<60 * (h + m) + s>> s
      mistake: |
        Tu as compté 60 s pour une heure. Elle dure 60 min, soit 3 600 s.
    - choice: <<10000 * h + 100 * m + s>> s
      mistake: |
        Tu as converti avec 100 au lieu de 60.
    - choice: <<3600 * h + m + s>> s
      mistake: |
        Tu as oublié de convertir les <<m>> minutes en secondes.
    - choice: <<v - s>> s
      mistake: |
        Tu as bien converti, mais tu as oublié d'ajouter les <<s>> secondes.
  explanation: |
    <<h>> h = <<3600 * h>> s et <<m>> min = <<60 * m>> s.
    $$<<3600 * h>> + <<60 * m>> + <<s>> = <<v>>$$
  check: <<h>> \times 3600 + <<m>> \times 60 + <<s>>
voilier:
  draw: { n: 75..235 }
  let:
    q: floor(n / 24)
    r: n % 24
  where: n % 12 > 1 && n % 10 > 1 && n % 60 < 24
  prompt: |
    Un voilier a navigué pendant <<n>> heures. Quelle est cette durée en jours et heures ?
  right: <<counted(floor(n / 24), 'jour')>> et <<n % 24>> heures
  wrong:
    - choice: <<counted(floor(n / 60), 'jour')>> et <<n % 60>> heures
      mistake: |
        Tu as divisé par 60, alors qu'un jour compte 24 heures.
    - choice: <<counted(floor(n / 12), 'jour')>> et <<n % 12>> heures
      mistake: |
        Tu as divisé par 12. En un jour, la petite aiguille fait deux tours : 24 heures.
    - choice: <<counted(floor(n / 10), 'jour')>> et <<n % 10>> heures
      mistake: |
        Tu as fait des paquets de 10 heures au lieu de 24.
    - choice: <<q + 1>> jours et <<24 - r>> heures
      mistake: |
        Tu as compté un jour de trop : <<24 - r>> heures, c'est ce qui manque pour faire <<q + 1>> jours.
    - choice: <<r>> jours et <<q>> heures
      mistake: |
        Tu as échangé le quotient et le reste. Le quotient compte les jours.
  explanation: |
    On fait la division euclidienne par 24.
    $$<<n>> = (24 \times <<q>>) + <<r>>$$
    Le voilier a navigué <<q>> jours et <<r>> heures.
  check: (\lfloor <<n>>/24 \rfloor ; <<n>> \bmod 24)
lave-linge:
  draw: { h: 8..17, m: 10..30 by 5, k: 1..2, t: [ 2, 3, 4, 6, 7, 8 ] }
  let:
    base: 60 * (h + k) + m
  where: m + 6 * t < 60 && (m + 10 * t) % 60 > 0
  prompt: |
    Un lave-linge démarre à <<h>> h <<m>>. Son programme dure <<k + t / 10>> h. À quelle heure s'arrête-t-il ?
  right: <<clock(base + 6 * t)>>
  wrong:
    - choice: <<clock(base + t)>>
      mistake: |
        Tu as pris le <<t>> après la virgule pour des minutes. Il compte des dixièmes d'heure.
    - choice: <<clock(base + 10 * t)>>
      mistake: |
        Tu as compté <<10 * t>> min pour <<t>> dixièmes d'heure. Un dixième d'heure dure 6 min, pas 10.
    - choice: <<clock(base + round(60 / t, 0))>>
      when: t < 7
      mistake: |
        Tu as confondu <<t>> dixièmes d'heure avec une heure partagée en <<t>>.
    - choice: <<clock(base)>>
      mistake: |
        Tu as ajouté <<k>> h, en oubliant les <<t>> dixièmes d'heure.
    - choice: <<clock(base - 60 * k + 6 * t)>>
      mistake: |
        Tu as ajouté les <<6 * t>> min, mais il reste <<k>> h à ajouter.
  explanation: |
    <<t>> dixièmes d'heure font <<6 * t>> min, car $<<t>> \times 6 = <<6 * t>>$.
    <<h>> h <<m>> min + <<k>> h <<6 * t>> min = <<duration(base + 6 * t)>>
  check:
    value: <<h>> \times 60 + <<m>> + <<k + t / 10>> \times 60
    unit: min
piano:
  cases:
    - { q: 3, words: trois quarts d'heure }
    - { q: 2, words: une demi-heure }
    - { q: 1, words: un quart d'heure }
  draw: { j: [ 3, 6, 7, 9, 10, 11, 13, 14, 15 ] }
  let:
    v: 15 * q * j
  where: v > 100 && v % 60 > 0 && v < 500
  prompt: |
    Élias joue du piano <<words>> par jour, pendant <<j>> jours. Combien de temps joue-t-il en tout ?
  right: <<duration(v)>>
  wrong:
    - choice: <<duration(25 * q * j)>>
      mistake: |
        Tu as compté <<25 * q>> min par jour, comme si une heure durait 100 min.
    - choice: <<duration(60 * floor(v / 100) + v % 100)>>
      when: v % 100 < 60
      mistake: |
        Tu as fait des heures de 100 min. Une heure n'en contient que 60.
    - choice: <<duration(15 * j)>>
      when: q > 1
      mistake: |
        Tu n'as compté qu'un quart d'heure par jour.
    - choice: <<duration(v - v % 60 + v % 60 / 0.6)>>
      when: v % 60 < 45
      mistake: |
        Tu as lu les chiffres après la virgule de <<v / 60>> h comme des minutes. Multiplie la partie décimale par 60.
    - choice: <<duration(30 * j)>>
      when: q == 1
      mistake: |
        Tu as compté une demi-heure par jour. Un quart d'heure dure 15 min.
    - choice: <<duration(v - v % 60)>>
      mistake: |
        Tu as gardé les heures entières et oublié le reste de la division par 60.
  explanation: |
    Chaque jour, il joue <<15 * q>> min, et $<<j>> \times <<15 * q>> = <<v>>$.
    Comme $<<v>> = (60 \times <<floor(v / 60)>>) + <<v % 60>>$, il joue <<duration(v)>>.
  check:
    value: <<j>> \times \frac{<<q>>}{4}
    unit: h
relais:
  draw: { m: 1..3, a: 41..58, b: 2..5, c: 43..59 }
  let:
    s: a + b + c
    k: 3 * m + 1
    v: 60 * k + s
  where: s > 100 && s < 120 && a != c
  prompt: |
    Trois nageuses se relaient. Elles mettent <<m>> min <<a>> s, <<m + 1>> min <<b>> s et <<m>> min <<c>> s. Quel est le temps total de l'équipe ?
  right: <<k + 1>> min <<s - 60>> s
  wrong:
    - choice: <<k + 1>> min <<s - 100>> s
      mistake: |
        Dans <<s>> s, tu as échangé 100 s contre une minute. La retenue se fait à 60.
    - choice: <<k>> min <<s - 60>> s
      mistake: |
        Tu as enlevé 60 s sans ajouter la minute qu'elles forment.
    - choice: <<floor((v + 9 * b) / 60)>> min <<(v + 9 * b) % 60>> s
      when: (v + 9 * b) % 60 > 0
      mistake: |
        Tu as lu <<m + 1>> min <<10 * b>> s à la place de <<m + 1>> min <<b>> s.
    - choice: <<k + 1>> min <<s - 70>> s
      when: floor((a % 10 + b + c % 10) / 10) == 1
      mistake: |
        En additionnant les secondes, tu as oublié une retenue : on trouve <<s>> s, et non <<s - 10>> s.
  explanation: |
    Pour les minutes : $<<m>> + <<m + 1>> + <<m>> = <<k>>$. Pour les secondes : $<<a>> + <<b>> + <<c>> = <<s>>$.
    Or <<s>> s = 1 min <<s - 60>> s. Le temps total est <<k + 1>> min <<s - 60>> s.
  check:
    value: (<<m>> + <<m + 1>> + <<m>>) \times 60 + <<a>> + <<b>> + <<c>>
    unit: s
correspondance:
  draw: { h: 6..15, a: 42..57, b: 11..24, c: 32..48, e: 12..29, k: 4..5 }
  let:
    one: 120 + b - a
    two: 60 * (k - 2) + e - c
    v: one + two
    m: one % 60 + two % 60
  where: m > 60
  prompt: |
    Jade prend deux trains pour aller chez sa tante.
    | Train | Départ | Arrivée |
    | Premier | <<h>> h <<a>> | <<h + 2>> h <<b>> |
    | Second | <<h + 2>> h <<c>> | <<h + k>> h <<e>> |
    Combien de temps roule-t-elle, sans compter l'attente entre les deux trains ?
  right: <<duration(v)>>
  wrong:
    - choice: <<duration(v + c - b)>>
      mistake: |
        C'est la durée de tout le voyage : il faut enlever les <<c - b>> min d'attente.
    - choice: <<duration(60 * k + a - b + c - e)>>
      mistake: |
        Tu as soustrait les minutes à l'envers, avec $<<a>> - <<b>>$ et $<<c>> - <<e>>$.
    - choice: <<duration(v - 60)>>
      mistake: |
        Dans <<k - 2>> h <<m>> min, tu as enlevé 60 min sans ajouter l'heure qu'elles forment.
    - choice: <<duration(v + 120)>>
      mistake: |
        Tu as compté une heure de trop par train. De <<h>> h <<a>> à <<h + 2>> h <<b>>, il y a moins de 2 h.
  explanation: |
    Premier train : <<60 - a>> min + 1 h + <<b>> min = <<duration(one)>>.
    Second train : <<60 - c>> min + <<k - 3>> h + <<e>> min = <<duration(two)>>.
    En tout, elle roule <<k - 2>> h <<m>> min, soit <<duration(v)>>.
  check:
    value: (<<h + 2>> \times 60 + <<b>>) - (<<h>> \times 60 + <<a>>) + (<<h + k>> \times 60 + <<e>>) - (<<h + 2>> \times 60 + <<c>>)
    unit: min
boulanger:
  draw: { h: 6..8, m: [ 10, 15, 20 ], k: 1..3, c: [ 30, 35, 40, 45, 50 ] }
  let:
    all: 60 * k + 45 + c
    v: 60 * h + m - all
    r: all % 60
  where: r > m
  prompt: |
    Une boulangère veut sortir ses pains du four à <<h>> h <<m>>. Il faut, à la suite, un quart d'heure de pétrissage, <<k + 0.5>> h de repos et <<c>> min de cuisson. À quelle heure doit-elle commencer ?
  right: <<clock(v)>>
  wrong:
    - choice: <<clock(60 * (h - k - 1) + r - m)>>
      mistake: |
        Pour enlever <<duration(all)>>, tu as calculé $<<r>> - <<m>>$ : c'est à l'envers.
    - choice: <<clock(v - 20)>>
      mistake: |
        Tu as lu <<k + 0.5>> h comme <<k>> h 50 min. C'est <<k>> h 30 min.
    - choice: <<clock(v - 10)>>
      mistake: |
        Tu as compté 25 min pour le quart d'heure au lieu de 15.
    - choice: <<clock(v + 25)>>
      mistake: |
        Tu as lu <<k + 0.5>> h comme <<k>> h 5 min. C'est <<k>> h 30 min.
    - choice: <<clock(v + 15)>>
      mistake: |
        Tu as oublié le quart d'heure de pétrissage.
  explanation: |
    15 min + <<k>> h 30 min + <<c>> min = <<k>> h <<45 + c>> min, soit <<duration(all)>>.
    À partir de <<h>> h <<m>>, on recule de <<k + 1>> h, ce qui donne <<h - k - 1>> h <<m>>, puis de <<r>> min, ce qui donne <<clock(v)>>.
  check:
    value: <<h>> \times 60 + <<m>> - (60/4 + <<k + 0.5>> \times 60 + <<c>>)
    unit: min
nuit-des-etoiles:
  draw: { n: 3..5, d: 35..55 by 5, h: 21..22, m: 10..50 by 10 }
  let:
    all: n * d + 15 * (n - 1)
    v: 60 * h + m + all
  where: v - 15 * (n - 1) > 1440 && v % 60 > 0
  prompt: |
    Un club d'astronomie organise <<n>> observations de <<d>> min chacune, avec une pause d'un quart d'heure entre deux observations. La première commence à <<h>> h <<m>>. À quelle heure la dernière se termine-t-elle, dans la nuit ?
  right: <<clock(v)>>
  wrong:
    - choice: <<clock(v + 15)>>
      mistake: |
        Tu as compté <<n>> pauses. Entre <<n>> observations, il n'y en a que <<n - 1>>.
    - choice: <<clock(v - 15 * (n - 1))>>
      mistake: |
        Tu as oublié les pauses.
    - choice: <<clock(v + 10 * (n - 1))>>
      mistake: |
        Tu as compté 25 min par pause. Un quart d'heure dure 15 min.
    - choice: <<clock(v - 15 * (n - 2))>>
      mistake: |
        Tu n'as compté qu'une pause. Entre <<n>> observations, il y en a <<n - 1>>.
    - choice: <<clock(v + 10 * n + 15)>>
      mistake: |
        Tu as compté <<n>> pauses de 25 min. Il y en a <<n - 1>>, et un quart d'heure dure 15 min.
  explanation: |
    Il y a <<n>> observations et <<n - 1>> pauses.
    $$(<<n>> \times <<d>>) + (<<n - 1>> \times 15) = <<all>>$$
    Or <<all>> min = <<duration(all)>>. On arrive à <<duration(v)>>, c'est-à-dire à <<clock(v)>> le lendemain.
  check:
    value: <<h>> \times 60 + <<m>> + <<n>> \times <<d>> + (<<n>> - 1) \times 15 - 24 \times 60
    unit: min
