faces-hexagone:
  - draw: { n: [3, 5, 7, 8, 9, 10, 12] }
    prompt: |
      Les bases d'un prisme droit ont <<n>> côtés chacune. Combien ce prisme a-t-il de faces en tout ?
    right: <<n + 2>> faces
    wrong:
      - choice: <<n>> faces
        mistake: |
          Tu n'as compté que les faces latérales.
      - choice: <<n + 1>> faces
        mistake: |
          Tu n'as compté qu'une base. Un prisme en a deux.
      - choice: <<2 * n>> faces
        mistake: |
          C'est le nombre de ses sommets.
      - choice: <<3 * n>> faces
        mistake: |
          C'est le nombre de ses arêtes.
    explanation: |
      Il a une face latérale par côté de la base, plus les deux bases : $<<n>> + 2 = <<n + 2>>$.
    check: <<n>> + 2
  - draw: { n: 3..10 }
    prompt: |
      Les bases d'un prisme droit ont <<n>> côtés chacune. Combien ce prisme a-t-il d'arêtes en tout ?
    right: <<3 * n>> arêtes
    wrong:
      - choice: <<2 * n>> arêtes
        mistake: |
          Tu as compté les sommets, ou oublié les arêtes qui relient les deux bases.
      - choice: <<n>> arêtes
        mistake: |
          Tu n'as compté que les arêtes d'une base, ou que les arêtes latérales.
      - choice: <<n + 2>> arêtes
        mistake: |
          C'est le nombre de ses faces.
    explanation: |
      Il a <<n>> arêtes sur chaque base, et <<n>> autres entre les bases : $3 \times <<n>> = <<3 * n>>$.
    check: <<n>> + <<n>> + <<n>>
trouver-base:
  - cases:
      - { names: ABCDEFGH, base: [[0, 0], [5, 0], [3.6, 3], [1, 3]], floor: ABFE }
    drawing: prismes-couches
    right: $EFGH$
    wrong:
      - choice: $ABFE$
        mistake: |
          Tu as pris la face sur laquelle le prisme est posé. C'est une face latérale.
      - choice: $DCGH$
        mistake: |
          Tu as pris la face du dessus. Elle est parallèle à celle du dessous, mais plus petite.
      - choice: $BCGF$
        mistake: |
          Tu as choisi une face latérale : aucune autre face ne lui est parallèle.
    explanation: |
      Les bases sont les deux faces parallèles et superposables : $ABCD$ à l'avant et $EFGH$ à l'arrière.
  - cases:
      - { names: KLMRST, base: [[0, 0], [5, 0], [1, 3.6]], floor: KLSR }
    prompt: |
      Quelle arête donne la hauteur de ce prisme droit ?
    drawing: prismes-couches
    right: $[LS]$
    wrong:
      - choice: $[KM]$
        mistake: |
          Tu as pris une arête qui monte. Le prisme est couché : celle-ci est un côté d'une base.
      - choice: $[KL]$
        mistake: |
          Tu as pris un côté de la base $KLM$. La hauteur va d'une base à l'autre.
      - choice: $[ST]$
        mistake: |
          Tu as pris un côté de la base arrière, $RST$.
    explanation: |
      Les bases sont les triangles $KLM$ et $RST$. La hauteur est la longueur d'une arête qui les relie, comme $[LS]$.
cube:
  cases:
    - { u: cm }
    - { u: dm }
  draw: { a: [2, 3, 4, 7, 8, 9, 10, 11, 12, 20] }
  where: 'u == ''cm'' ? a > 7 : a <= 7'
  prompt: |
    Quel est le volume d'un cube de <<a>> <<u>> d'arête ?
  right: <<a ** 3>> <<u>>³
  wrong:
    - choice: <<3 * a>> <<u>>³
      when: a != 3
      mistake: |
        Tu as calculé $<<a>> \times 3$ au lieu de $<<a>> \times <<a>> \times <<a>>$.
    - choice: <<a * a>> <<u>>³
      mistake: |
        Tu as calculé $<<a>> \times <<a>>$ : c'est seulement l'aire d'une face.
    - choice: <<6 * a * a>> <<u>>³
      mistake: |
        Tu as additionné les aires des six faces.
    - choice: <<12 * a>> <<u>>³
      when: a > 2
      mistake: |
        Tu as additionné les longueurs des douze arêtes.
  explanation: |
    On multiplie trois arêtes : $<<a>> \times <<a>> \times <<a>> = <<a ** 3>>$ <<u>>³.
  check: <<a>>^3
quel-solide:
  - prompt: |
      Quel solide obtient-on avec ce patron ?
    drawing: patron-rond
    right: Un cylindre de révolution
    wrong:
      - choice: Un cône de révolution
        mistake: |
          Tu as vu une base ronde, mais un cône n'en a qu'une.
      - choice: Un prisme droit à bases rectangulaires
        mistake: |
          Tu as pris le rectangle pour une base. Il s'enroule autour des disques.
      - choice: Une boule
        mistake: |
          Tu n'as regardé que les disques. Une boule n'a pas de patron.
    explanation: |
      Les deux disques sont les bases. Le rectangle s'enroule autour d'eux pour former un cylindre.
  - cases:
      - { a: 3, b: 6, h: 4 }
    drawing: patrons-de-pave
    right: Un pavé droit qui n'est pas un cube
    wrong:
      - choice: Un cube
        mistake: |
          Tu as compté six faces, mais ce ne sont pas des carrés.
      - choice: Un prisme droit à bases hexagonales
        mistake: |
          Tu as pris les six rectangles pour des faces latérales. Deux d'entre eux sont les bases.
      - choice: Une pyramide à base rectangulaire
        mistake: |
          Tu as repéré une base rectangulaire, mais une pyramide a aussi des faces triangulaires.
    explanation: |
      Les six faces sont des rectangles, superposables deux à deux : elles forment un pavé droit. Ce ne sont pas des carrés.
metres-cubes:
  - draw: { a: 0.3..9.5 by 0.1 }
    where: '!whole(a)'
    prompt: |
      Combien de litres contient une cuve de <<a>> m³ ?
    right: <<a * 1000>> L
    wrong:
      - choice: <<a * 10>> L
        mistake: |
          Tu as multiplié par 10, comme pour passer des mètres aux décimètres.
      - choice: <<a * 100>> L
        mistake: |
          Tu as multiplié par 100, comme pour des aires.
      - choice: <<a>> L
        mistake: |
          Tu as pris un litre pour un mètre cube. Il vaut un décimètre cube.
      - choice: <<a * 1000000>> L
        mistake: |
          Tu as converti en cm³, c'est-à-dire en millilitres.
    explanation: |
      1 m³ vaut 1 000 dm³, soit 1 000 L. La cuve contient $<<a>> \times 1 000 = <<a * 1000>>$ L.
    check: <<a>> \times 1000
  - draw: { a: 350..4850 by 100 }
    prompt: |
      Une cuve contient <<a>> L. Quel est ce volume en mètres cubes ?
    right: <<a / 1000>> m³
    wrong:
      - choice: <<a / 10>> m³
        mistake: |
          Tu as divisé par 10, comme pour passer des décimètres aux mètres.
      - choice: <<a / 100>> m³
        mistake: |
          Tu as divisé par 100, comme pour des aires.
      - choice: <<a * 1000>> m³
        mistake: |
          Tu as multiplié par 1 000. Avec une unité plus grande, le nombre diminue.
      - choice: <<a / 1000000>> m³
        mistake: |
          Tu as pris un litre pour un centimètre cube.
    explanation: |
      Il faut 1 000 L pour faire 1 m³. Le volume est $<<a>> \div 1 000 = <<a / 1000>>$ m³.
    check: <<a>> \div 1000
aire-disque:
  cases:
    - { given: rayon, k: 1 }
    - { given: diamètre, k: 2 }
  draw: { r: 3..15 }
  where: r != 7
  prompt: |
    Quelle est l'aire d'un disque de <<k * r>> cm de <<given>>, arrondie au cm² ?
  right: <<round(PI * r * r)>> cm²
  wrong:
    - choice: <<round(2 * PI * r)>> cm²
      mistake: |
        Tu as calculé le périmètre, pas l'aire.
    - choice: <<round(PI * r)>> cm²
      mistake: |
        Tu as oublié de mettre le rayon au carré.
    - choice: <<round(4 * PI * r * r)>> cm²
      mistake: |
        Tu as mis le diamètre au carré.
    - choice: <<r * r>> cm²
      mistake: |
        Tu as oublié de multiplier par $\pi$.
  explanation: |
    Avec un rayon de <<r>> cm, l'aire est $\pi \times <<r>>^2 \approx <<round(PI * r * r)>>$ cm².
  check:
    value: \pi \times (<<k * r>> \div <<k>>)^2
    round: 0
rampe:
  cases:
    - { a: 8, b: 5, h: 6 }
    - { a: 5, b: 3, h: 10 }
  drawing: rampes
  right: <<a * b * h / 2>> cm³
  wrong:
    - choice: <<a * b * h>> cm³
      mistake: |
        Tu as oublié de diviser par 2 dans l'aire du triangle.
    - choice: <<a * b / 2>> cm³
      mistake: |
        Tu as calculé l'aire de la base, sans multiplier par la hauteur.
    - choice: <<a + b + h>> cm³
      mistake: |
        Tu as additionné les trois longueurs.
  explanation: |
    La base est un triangle rectangle d'aire $<<a>> \times <<b>> \div 2 = <<a * b / 2>>$ cm². Le volume est $<<a * b / 2>> \times <<h>> = <<a * b * h / 2>>$ cm³.
  check: <<a>> \times <<b>> \div 2 \times <<h>>
etiquette:
  cases:
    - { r: 3 }
    - { r: 6 }
  prompt: |
    Voici le patron d'un cylindre de <<r>> cm de rayon. Quelle est la longueur du rectangle, arrondie au dixième de centimètre ?
  drawing: etiquettes
  right: <<round(2 * PI * r, 1)>> cm
  wrong:
    - choice: <<round(PI * r, 1)>> cm
      mistake: |
        Tu as calculé $\pi \times <<r>>$, qui ne fait que la moitié du tour.
    - choice: <<round(PI * r * r, 1)>> cm
      mistake: |
        Tu as calculé l'aire du disque.
    - choice: <<2 * r>> cm
      mistake: |
        C'est le diamètre. Le rectangle doit faire tout le tour du disque.
  explanation: |
    Cette longueur est le périmètre d'une base : $2 \times \pi \times <<r>> \approx <<round(2 * PI * r, 1)>>$ cm.
  check:
    value: 2 \times \pi \times <<r>>
    round: 1
brique:
  draw: { a: 6..10, b: 4..7, h: 10..22 }
  let:
    v: a * b * h
  where: a > b && v % 10 == 0 && h > a
  prompt: |
    Une brique de jus est un pavé droit de <<a>> cm sur <<b>> cm sur <<h>> cm. Quelle est sa contenance ?
  right: <<v / 1000>> L
  wrong:
    - choice: <<v / 100>> L
      mistake: |
        Tu as divisé par 100. Il y a 1 000 cm³ dans un litre.
    - choice: <<v / 10>> L
      mistake: |
        Tu as divisé par 10, comme pour des longueurs.
    - choice: <<v>> L
      mistake: |
        Ton résultat est en cm³, donc en millilitres.
    - choice: <<(a + b + h) / 1000>> L
      mistake: |
        Tu as additionné les trois dimensions, au lieu de les multiplier.
  explanation: |
    Le volume est $<<a>> \times <<b>> \times <<h>> = <<v>>$ cm³. Cela fait <<v / 1000>> dm³, soit <<v / 1000>> L.
  check: <<a>> \times <<b>> \times <<h>> \div 1000
verre:
  draw: { d: 5..8, h: 7..15 }
  let:
    r: d / 2
    v: round(PI * r * r * h)
  where: v <= 500
  prompt: |
    Un verre cylindrique a un diamètre de <<d>> cm et une hauteur de <<h>> cm. Quel est son volume, arrondi au cm³ ?
  right: <<v>> cm³
  wrong:
    - choice: <<round(PI * d * h)>> cm³
      mistake: |
        Tu as multiplié la hauteur par le périmètre de la base.
    - choice: <<round(PI * d * d * h)>> cm³
      mistake: |
        Tu as utilisé le diamètre à la place du rayon.
    - choice: <<round(r * r * h)>> cm³
      mistake: |
        Tu as oublié de multiplier par $\pi$.
    - choice: <<round(PI * r * h)>> cm³
      mistake: |
        Tu as oublié de mettre le rayon au carré.
  explanation: |
    Le rayon mesure <<r>> cm. Le volume est $\pi \times <<r>>^2 \times <<h>> \approx <<v>>$ cm³.
  check:
    value: \pi \times (<<d>> \div 2)^2 \times <<h>>
    round: 0
