aretes:
  - draw: { n: [5, 6, 7, 9, 10, 12] }
    prompt: |
      Un prisme droit a <<3 * n>> arêtes. Combien a-t-il de faces ?
    right: <<n + 2>> faces
    wrong:
      - choice: <<2 * n>> faces
        mistake: |
          C'est le nombre de ses sommets.
      - choice: <<n>> faces
        mistake: |
          Tu as oublié les deux bases.
      - choice: <<1.5 * n + 2>> faces
        when: n % 2 == 0
        mistake: |
          Tu as partagé les arêtes entre les deux bases, en oubliant celles qui les relient.
      - choice: <<3 * n + 2>> faces
        mistake: |
          Tu as compté une face latérale par arête, au lieu d'une par côté de la base.
    explanation: |
      Il y a autant d'arêtes sur chaque base qu'entre les bases : $<<3 * n>> \div 3 = <<n>>$. Le prisme a <<n>> faces latérales et 2 bases, soit <<n + 2>> faces.
    check: <<3 * n>> \div 3 + 2
  - draw: { f: 7..13 }
    let:
      n: f - 2
    prompt: |
      Un prisme droit a <<f>> faces. Combien a-t-il de sommets ?
    right: <<2 * n>> sommets
    wrong:
      - choice: <<2 * f>> sommets
        mistake: |
          Tu as pris les <<f>> faces pour des faces latérales, sans retirer les deux bases.
      - choice: <<n>> sommets
        mistake: |
          Tu n'as compté que les sommets d'une base.
      - choice: <<3 * n>> sommets
        mistake: |
          C'est le nombre de ses arêtes.
      - choice: <<2 * f - 2>> sommets
        mistake: |
          Tu n'as retiré qu'une base pour compter les faces latérales.
    explanation: |
      Sans les 2 bases, il reste <<n>> faces latérales. Chaque base a donc <<n>> sommets, et le prisme en a $2 \times <<n>> = <<2 * n>>$.
    check: (<<f>> - 2) \times 2
bon-patron:
  cases:
    - key: 2
      same: 3
      extra: 4
      lone: 1
      nets: [[3, [[1, 1]]], [3, [[2, 1], [1, -1]]], [3, [[0, -1], [1, -1]]], [4, [[0, 1], [3, -1]]]]
    - key: 1
      same: 4
      extra: 3
      lone: 2
      nets: [[3, [[0, 1], [0, -1]]], [3, [[2, -1]]], [4, [[1, 1], [1, -1]]], [3, [[1, 1], [2, 1]]]]
  drawing: patrons-a-trier
  right: Figure <<key>>
  wrong:
    - choice: Figure <<same>>
      mistake: |
        Tu as compté les faces sans imaginer le pliage : les deux triangles, du même côté, se superposent.
    - choice: Figure <<extra>>
      mistake: |
        Tu n'as pas compté les rectangles : il y en a quatre, pour un triangle à trois côtés.
    - choice: Figure <<lone>>
      mistake: |
        Tu as oublié la seconde base : un bout du prisme resterait ouvert.
  explanation: |
    Seule la figure <<key>> a trois rectangles, un par côté du triangle, et une base de chaque côté de la bande.
plus-grand:
  cases:
    - { word: grand, pick: largest }
    - { word: petit, pick: smallest }
  draw: { a: 10..90 by 10, b: 12..95, c: 5..95 by 5, d: 6..90 by 4 }
  let:
    litres: '[a, b, c, d]'
    texts: '[tex(a / 1000) + '' m³'', b + '' L'', tex(c * 1000) + '' cm³'', tex(d * 100) + '' cL'']'
    rules: '[''Un m³ fait 1 000 dm³'', ''Un litre fait 1 dm³'', ''Il faut 1 000 cm³ pour 1 dm³'', ''Il faut 100 cL pour 1 dm³'']'
    best: 'word == ''grand'' ? max(a, b, c, d) : min(a, b, c, d)'
    key: litres.indexOf(best)
    i: (key + 1) % 4
    j: (key + 2) % 4
    k: (key + 3) % 4
  where: distinct(a, b, c, d)
  prompt: |
    Quel est le plus <<word>> de ces volumes ?
  right: <<texts[key]>>
  wrong:
    - choice: <<texts[i]>>
      mistake: |
        Tu as sans doute comparé sans tout convertir. <<rules[i]>> : ce volume vaut <<litres[i]>> dm³, contre <<best>> dm³ pour le plus <<word>>.
    - choice: <<texts[j]>>
      mistake: |
        Tu as sans doute comparé sans tout convertir. <<rules[j]>> : ce volume vaut <<litres[j]>> dm³, contre <<best>> dm³ pour le plus <<word>>.
    - choice: <<texts[k]>>
      mistake: |
        Tu as sans doute comparé sans tout convertir. <<rules[k]>> : ce volume vaut <<litres[k]>> dm³, contre <<best>> dm³ pour le plus <<word>>.
  explanation: |
    En litres, <<texts[0]>> vaut <<a>> L, <<texts[2]>> valent <<c>> L et <<texts[3]>> valent <<d>> L. Le dernier volume, <<b>> L, est déjà en litres. Le plus <<word>> est donc <<texts[key]>>.
  check:
    pick: <<pick>>
    unit: L
bassin:
  draw: { r: 2..7, w: [1, 1.5, 2] }
  let:
    R: r + w
    area: fixed(PI * (R * R - r * r), 1)
  prompt: |
    Un bassin circulaire de <<2 * r>> m de diamètre est entouré d'une allée de <<w>> m de large. Quelle est l'aire de l'allée, arrondie au dixième de m² ?
  right: <<area>> m²
  wrong:
    - choice: <<fixed(PI * R * R, 1)>> m²
      mistake: |
        Tu n'as pas retiré l'aire du bassin.
    - choice: <<fixed(2 * PI * w, 1)>> m²
      when: w != 2
      mistake: |
        Tu as soustrait les périmètres au lieu des aires.
    - choice: <<fixed(PI * (4 * r * w + w * w), 1)>> m²
      mistake: |
        Tu as pris <<2 * r>> m pour le rayon du bassin.
    - choice: <<fixed(PI * r * r, 1)>> m²
      mistake: |
        C'est l'aire du bassin, pas celle de l'allée.
  explanation: |
    Le bassin a un rayon de <<r>> m, et le grand disque un rayon de <<R>> m. L'allée couvre $\pi \times <<R>>^2 - \pi \times <<r>>^2 \approx <<area>>$ m².
  check:
    value: \pi \times (<<2 * r>> \div 2 + <<w>>)^2 - \pi \times (<<2 * r>> \div 2)^2
    round: 1
piscine:
  cases:
    - { long: 12, wide: 6, low: 1, deep: 4 }
    - { long: 8, wide: 4, low: 1.5, deep: 2.5 }
  let:
    face: long * (low + deep) / 2
  prompt: |
    Cette piscine est un prisme droit. Son fond descend régulièrement de <<low>> m à <<deep>> m de profondeur. Quel est son volume ?
  drawing: piscines
  right: <<face * wide>> m³
  wrong:
    - choice: <<long * wide * deep>> m³
      mistake: |
        Tu as fait comme si elle avait partout <<deep>> m de profondeur.
    - choice: <<long * wide * low>> m³
      mistake: |
        Tu n'as compté que la couche de <<low>> m de profondeur.
    - choice: <<long * wide * (low + deep / 2)>> m³
      mistake: |
        Tu as donné au triangle une hauteur de <<deep>> m, au lieu de <<deep - low>> m.
  explanation: |
    La base est la face avant : un rectangle de $<<long>> \times <<low>> = <<long * low>>$ m² et un triangle de $<<long>> \times <<deep - low>> \div 2 = <<face - long * low>>$ m². Le volume est $<<face>> \times <<wide>> = <<face * wide>>$ m³.
  check: (<<long>> \times <<low>> + <<long>> \times (<<deep>> - <<low>>) \div 2) \times <<wide>>
recuperateur:
  draw: { d: 50..90 by 10, h: [0.8, 0.9, 1.2, 1.3, 1.4, 1.5] }
  let:
    r: d / 20
    v: PI * r * r * h * 10
  prompt: |
    Un récupérateur d'eau cylindrique a un diamètre de <<d>> cm et une hauteur de <<h>> m. Quelle est sa contenance, arrondie au litre ?
  right: <<round(v)>> L
  wrong:
    - choice: <<round(2 * v / r)>> L
      mistake: |
        Tu as utilisé le périmètre de la base à la place de son aire.
    - choice: <<round(4 * v)>> L
      mistake: |
        Tu as pris le diamètre pour le rayon.
    - choice: <<round(v / 100)>> L
      mistake: |
        Tu as multiplié des cm² par <<h>> sans convertir la hauteur.
    - choice: <<round(r * r * h * 10)>> L
      mistake: |
        Tu as oublié de multiplier par $\pi$.
  explanation: |
    Le rayon mesure <<r>> dm et la hauteur <<10 * h>> dm. Le volume est $\pi \times <<r>>^2 \times <<10 * h>> \approx <<round(v)>>$ dm³, soit environ <<round(v)>> L.
  check:
    value: \pi \times (<<d>> \div 2)^2 \times <<h>> \times 100 \div 1000
    round: 0
niveau:
  draw: { a: 40..100 by 10, b: 20..50 by 5, h: 12..40 }
  let:
    v: a * b * h / 1000
    around: a * b * h / (2 * (a + b))
  where: a > b && a <= 3 * b && whole(v) && v != h
  prompt: |
    On verse <<v>> L d'eau dans un aquarium vide, un pavé droit dont le fond mesure <<a>> cm sur <<b>> cm. Quelle hauteur l'eau atteint-elle ?
  right: <<h>> cm
  wrong:
    - choice: <<around>> cm
      when: whole(around, 1)
      mistake: |
        Tu as divisé le volume par le périmètre du fond.
    - choice: <<h / 10>> cm
      mistake: |
        Tu as compté 100 cm³ dans un litre, au lieu de 1 000.
    - choice: <<1000 / h>> cm
      when: whole(1000 / h, 1)
      mistake: |
        Tu as divisé l'aire du fond par <<v>>.
    - choice: <<b * h>> cm
      mistake: |
        Tu as divisé le volume par <<a>> seulement, au lieu de l'aire du fond.
    - choice: <<h / 1000>> cm
      mistake: |
        Tu as divisé des litres par des cm², sans convertir.
  explanation: |
    <<v>> L font <<1000 * v>> cm³. L'aire du fond est $<<a>> \times <<b>> = <<a * b>>$ cm². La hauteur d'eau est $<<1000 * v>> \div <<a * b>> = <<h>>$ cm.
  check:
    solve: <<a>> \times <<b>> \times x = <<v>> \times 1000
patron-volume:
  cases:
    - { a: 3, b: 8, h: 4 }
    - { a: 4, b: 6, h: 7 }
  drawing: patrons-de-pave
  right: <<a * b * h>> cm³
  wrong:
    - choice: <<a * (a + b) * h>> cm³
      mistake: |
        Tu as pris <<a + b>> cm pour une arête. C'est la somme de deux arêtes.
    - choice: <<2 * (a * b + a * h + b * h)>> cm³
      mistake: |
        Tu as calculé l'aire du patron.
    - choice: <<b * h>> cm³
      mistake: |
        Tu as calculé l'aire d'une grande face, sans multiplier par la troisième dimension.
    - choice: <<2 * a * (a + b) * h>> cm³
      mistake: |
        Tu as pris toute la longueur de la bande pour une arête.
  explanation: |
    Les <<a + b>> cm couvrent une arête de <<a>> cm et une autre de $<<a + b>> - <<a>> = <<b>>$ cm. Le volume est $<<b>> \times <<h>> \times <<a>> = <<a * b * h>>$ cm³.
  check: (<<a + b>> - <<a>>) \times <<h>> \times <<a>>
piece-percee:
  draw: { a: 8..16, r: 3..6 }
  let:
    hole: round(PI * r * r * a)
  where: 2 * r <= a - 2
  prompt: |
    Un cube de bois de <<a>> cm d'arête est percé de part en part, perpendiculairement à une face. Le trou est un cylindre de <<2 * r>> cm de diamètre. Quel volume de bois reste-t-il, arrondi au cm³ ?
  right: <<a ** 3 - hole>> cm³
  wrong:
    - choice: <<round(a ** 3 - 2 * PI * r * a)>> cm³
      mistake: |
        Pour le trou, tu as utilisé le périmètre du disque au lieu de son aire.
    - choice: <<round(a ** 3 - PI * r * r)>> cm³
      mistake: |
        Tu as retiré l'aire du disque sans la multiplier par <<a>> cm.
    - choice: <<a ** 3 + hole>> cm³
      mistake: |
        Tu as ajouté le volume du trou au lieu de le retirer.
    - choice: <<hole>> cm³
      mistake: |
        C'est le volume du trou, pas celui du bois qui reste.
  explanation: |
    Le trou a un rayon de <<r>> cm et une hauteur de <<a>> cm. Il reste $<<a>>^3 - \pi \times <<r>>^2 \times <<a>> \approx <<a ** 3 - hole>>$ cm³.
  check:
    value: <<a>>^3 - \pi \times (<<2 * r>> \div 2)^2 \times <<a>>
    round: 0
casseroles:
  - cases:
      - { k: 2, times: deux }
      - { k: 3, times: trois }
    draw: { v: [0.5, 0.6, 0.8, 1.2, 1.4] }
    prompt: |
      Une petite casserole cylindrique contient <<v>> L. Une grande a la même hauteur, mais un rayon <<times>> fois plus grand. Combien contient-elle ?
    right: <<v * k * k>> L
    wrong:
      - choice: <<v * k>> L
        mistake: |
          Tu n'as multiplié qu'une fois par <<k>>. Le rayon intervient deux fois dans la formule.
      - choice: <<v * k ** 3>> L
        mistake: |
          Tu as aussi multiplié la hauteur par <<k>>.
      - choice: <<v * v>> L
        mistake: |
          Tu as mis la contenance au carré, au lieu du rayon.
    explanation: |
      Dans $\pi \times r \times r \times h$, deux facteurs sont multipliés par <<k>>. Le volume est multiplié par <<k * k>> : $<<v>> \times <<k * k>> = <<v * k * k>>$ L.
    check: <<v>> \times <<k>>^2
  - cases:
      - { k: 2, times: deux }
      - { k: 3, times: trois }
    draw: { v: [0.5, 0.8, 1.2, 1.5] }
    prompt: |
      Une casserole cylindrique contient <<v>> L. Une marmite cylindrique a un rayon deux fois plus grand et une hauteur <<times>> fois plus grande. Combien contient-elle ?
    right: <<4 * k * v>> L
    wrong:
      - choice: <<2 * k * v>> L
        mistake: |
          Tu as oublié un facteur 2 : le rayon compte deux fois dans la formule, et la hauteur une fois.
      - choice: <<k * v>> L
        mistake: |
          Tu n'as agrandi qu'une seule dimension.
      - choice: <<4 * v>> L
        when: k > 2
        mistake: |
          Tu as oublié que la hauteur change aussi.
      - choice: <<4 * k * k * v>> L
        mistake: |
          Tu as mis aussi la hauteur au carré.
    explanation: |
      Dans $\pi \times r \times r \times h$, les trois longueurs grandissent. Le volume est multiplié par $2 \times 2 \times <<k>> = <<4 * k>>$ : $<<v>> \times <<4 * k>> = <<4 * k * v>>$ L.
    check: <<v>> \times 2^2 \times <<k>>
