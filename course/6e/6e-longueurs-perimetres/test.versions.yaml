plus-longue:
  cases:
    - { size: grande, pick: largest, way: -1, units: [km, cm, hm, dam], metres: [1000, 0.01, 100, 10] }
    - { size: grande, pick: largest, way: -1, units: [dam, km, cm, hm], metres: [10, 1000, 0.01, 100] }
    - { size: petite, pick: smallest, way: 1, units: [cm, km, hm, dam], metres: [0.01, 1000, 100, 10] }
    - { size: petite, pick: smallest, way: 1, units: [hm, km, cm, dam], metres: [100, 1000, 0.01, 10] }
  draw: { a: 240..860 by 10 }
  let:
    b: a + 10 * way
    c: a + 20 * way
    d: a + 40 * way
  prompt: |
    Quelle est la plus <<size>> de ces quatre longueurs ?
  right: <<a / metres[0]>> <<units[0]>>
  wrong:
    - choice: <<b / metres[1]>> <<units[1]>>
      mistake: |
        <<size == 'grande' && units[1] == 'km' ? 'Tu as choisi la plus grande unité' : size == 'grande' ? 'Tu as choisi le plus grand nombre' : 'Tu as choisi le plus petit nombre'>> sans convertir : <<b / metres[1]>> <<units[1]>> = <<b>> m.
    - choice: <<c / metres[2]>> <<units[2]>>
      mistake: |
        Tu as comparé sans convertir, ou décalé la virgule d'un mauvais nombre de rangs : <<c / metres[2]>> <<units[2]>> = <<c>> m.
    - choice: <<d / metres[3]>> <<units[3]>>
      mistake: |
        Tu as sans doute confondu deux préfixes : 1 <<units[3]>> = <<metres[3]>> m, donc <<d / metres[3]>> <<units[3]>> = <<d>> m.
  explanation: |
    On convertit tout en mètres : <<d / metres[3]>> <<units[3]>> = <<d>> m ; <<c / metres[2]>> <<units[2]>> = <<c>> m ; <<b / metres[1]>> <<units[1]>> = <<b>> m ; <<a / metres[0]>> <<units[0]>> = <<a>> m. La plus <<size>> longueur est <<a / metres[0]>> <<units[0]>>.
  check:
    pick: <<pick>>
    unit: m
sac:
  draw: { s: 0.5..0.9 by 0.1, n: 2..4, b: 250..550 by 50, t: 60..90 by 10 }
  let:
    g: 1000 * s + n * b + t
  prompt: |
    Un sac vide pèse <<s>> kg. Romane y met <<n>> livres de <<b>> g chacun et une trousse de <<t>> g. Quelle est la masse du sac rempli ?
  right: <<g / 1000>> kg
  wrong:
    - choice: <<s + (b + t) / 1000>> kg
      mistake: |
        Tu n'as compté qu'un livre, au lieu de <<n>>.
    - choice: <<(g + 9 * t) / 1000>> kg
      mistake: |
        Tu as converti <<t>> g en <<t / 100>> kg, au lieu de <<t / 1000>> kg.
    - choice: <<(g - 900 * s) / 1000>> kg
      mistake: |
        Tu as converti <<s>> kg en <<100 * s>> g. Un kilogramme vaut 1 000 g, donc <<s>> kg = <<1000 * s>> g.
    - choice: <<(n * b + t) / 1000>> kg
      mistake: |
        C'est la masse du contenu. Tu as oublié celle du sac vide.
  explanation: |
    En grammes : le sac pèse <<1000 * s>> g et les livres $<<n>> \times <<b>> = <<n * b>>$ g. Le total est $<<1000 * s>> + <<n * b>> + <<t>> = <<g>>$ g, soit <<g / 1000>> kg.
  check:
    value: <<s>> \times 1000 + <<n>> \times <<b>> + <<t>>
    unit: g
nappe:
  draw: { a: 1.2..1.9 by 0.1, b: [75, 80, 85, 90, 95, 110] }
  let:
    m: b / 100
  prompt: |
    Une nappe rectangulaire mesure <<a>> m sur <<b>> cm. On coud un galon tout autour. Quelle longueur de galon faut-il ?
  right: <<2 * (a + m)>> m
  wrong:
    - choice: <<a + m>> m
      mistake: |
        Tu n'as compté qu'une longueur et une largeur : seule la moitié de la nappe est bordée.
    - choice: <<2 * (a + b)>> m
      mistake: |
        Tu as additionné <<a>> et <<b>> sans les mettre dans la même unité.
    - choice: <<a * m>> m
      mistake: |
        Tu as multiplié les deux dimensions au lieu d'additionner les quatre côtés.
    - choice: <<2 * a + m>> m
      mistake: |
        Tu as doublé la longueur, mais pas la largeur.
  explanation: |
    <<b>> cm = <<m>> m. Le périmètre de la nappe est $2 \times (<<a>> + <<m>>) = <<2 * (a + m)>>$ m.
  check: 2 \times (<<a>> + \frac{<<b>>}{100})
largeur-terrain:
  cases:
    - { known: longueur, asked: largeur }
    - { known: largeur, asked: longueur }
  draw: { a: 12..38 by 2, x: 11..39 }
  let:
    p: 2 * (a + x)
  where: "known == 'longueur' ? a > x + 3 : x > a + 3"
  prompt: |
    Un terrain rectangulaire a un périmètre de <<p>> m et une <<known>> de <<a>> m. Quelle est sa <<asked>> ?
  right: <<x>> m
  wrong:
    - choice: <<p - a>> m
      mistake: |
        Tu n'as retiré qu'une <<known>>. Il reste encore une <<known>> et deux <<asked>>s.
    - choice: <<2 * x>> m
      mistake: |
        Ce sont les deux <<asked>>s réunies. Il reste à diviser par 2.
    - choice: <<(p - a) / 2>> m
      mistake: |
        Tu as retiré une seule <<known>> avant de diviser par 2. Le contour en contient deux.
    - choice: <<p / 4>> m
      when: whole(p / 4)
      mistake: |
        Tu as divisé le périmètre par 4, comme pour un carré.
  explanation: |
    Une longueur et une largeur font la moitié du tour : $<<p>> \div 2 = <<p / 2>>$ m. La <<asked>> est donc $<<p / 2>> - <<a>> = <<x>>$ m.
  check:
    solve: 2(<<a>> + x) = <<p>>
quadrilatere-code:
  draw: { a: 9..11, c: [5, 6] }
  let:
    diagonal: round(sqrt(c * c + a * c), 1)
  drawing: trapeze-variable
  right: <<a + 3 * c>> cm
  wrong:
    - choice: <<a + c>> cm
      mistake: |
        Tu as oublié les deux côtés dont la longueur est donnée par le codage.
    - choice: <<a + 3 * c + diagonal>> cm
      mistake: |
        Tu as compté la diagonale $[EG]$, qui est à l'intérieur.
    - choice: <<a + 30 * c>> cm
      mistake: |
        Tu as additionné des millimètres et des centimètres : <<10 * c>> mm = <<c>> cm.
    - choice: <<a + c + diagonal>> cm
      mistake: |
        Tu as additionné les trois longueurs écrites : c'est le tour du triangle $EFG$.
    - choice: <<a + 2 * c>> cm
      mistake: |
        Tu n'as compté que deux des trois côtés codés.
  explanation: |
    D'après le codage, $[FG]$, $[GH]$ et $[HE]$ mesurent chacun <<10 * c>> mm, soit <<c>> cm. La diagonale ne compte pas. Le périmètre est $<<a>> + <<c>> + <<c>> + <<c>> = <<a + 3 * c>>$ cm.
  check: <<a>> + 3 \times \frac{<<10 * c>>}{10}
roue-velo:
  draw: { r: [15, 20, 25, 30, 35], n: [10, 100, 200, 1000] }
  let:
    x: (6.28 * r * n) / 100
  prompt: |
    Une roue de vélo a un rayon de <<r>> cm. De combien le vélo avance-t-il quand la roue fait <<n>> tours ? Prends 3,14 pour $\pi$.
  right: Environ <<x>> m
  wrong:
    - choice: Environ <<x / 2>> m
      mistake: |
        Tu as multiplié $\pi$ par le rayon au lieu du diamètre.
    - choice: Environ <<10 * x>> m
      mistake: |
        Tu as divisé par 10 pour passer des centimètres aux mètres. Il faut diviser par 100.
    - choice: Environ <<(r * n) / 50>> m
      mistake: |
        Tu as compté un diamètre par tour. À chaque tour, le vélo avance du périmètre de la roue.
    - choice: Environ <<x / n>> m
      mistake: |
        C'est la distance parcourue en un seul tour.
  explanation: |
    Le diamètre mesure <<2 * r>> cm. En un tour, le vélo avance d'environ $3,14 \times <<2 * r>> = <<6.28 * r>>$ cm. En <<n>> tours, il avance d'environ <<100 * x>> cm, soit <<x>> m.
  check:
    value: 2 \times 3,14 \times <<r>> \times <<n>>
    unit: cm
deux-cerceaux:
  draw: { d: [7, 8, 13, 14, 15, 20, 21], k: 2..6 }
  let:
    t: round(PI * d, 0)
    r: k * d
  where: r >= 26 && r <= 48 && !(d == 14 && k == 3)
  prompt: |
    Un anneau de <<d>> cm de **diamètre** a un tour d'environ <<t>> cm. Déduis-en le tour d'un cerceau de <<r>> cm de **rayon**.
  right: Environ <<2 * k * t>> cm
  wrong:
    - choice: Environ <<k * t>> cm
      mistake: |
        Tu as comparé le rayon du cerceau au diamètre de l'anneau. Il faut comparer les deux diamètres.
    - choice: Environ <<t + 2 * r - d>> cm
      mistake: |
        Tu as ajouté au tour les <<2 * r - d>> cm gagnés par le diamètre. Cherche par combien le diamètre est multiplié.
    - choice: Environ <<2 * r>> cm
      mistake: |
        C'est le diamètre du cerceau, pas son tour.
    - choice: Environ <<4 * k * t>> cm
      mistake: |
        Tu as comparé le diamètre du cerceau au rayon de l'anneau. Il faut comparer les deux diamètres.
  explanation: |
    Le diamètre du cerceau est <<2 * r>> cm, soit <<2 * k>> fois celui de l'anneau : $<<d>> \times <<2 * k>> = <<2 * r>>$. Le tour est proportionnel au diamètre. Il mesure environ $<<t>> \times <<2 * k>> = <<2 * k * t>>$ cm.
  check: <<t>> \times \frac{2 \times <<r>>}{<<d>>}
escalier:
  draw: { a: 11..14, h: 7..8, top: 3..5, low: 3..4 }
  let:
    mid: a - top - low
  where: top != low
  drawing: podium-variable
  right: <<2 * (a + h)>> cm
  wrong:
    - choice: <<a + h + top + low>> cm
      mistake: |
        Tu n'as additionné que les longueurs écrites. Les autres côtés font aussi partie du contour.
    - choice: <<2 * (a + h) - mid>> cm
      mistake: |
        Il te manque le côté horizontal de la marche du milieu, qui mesure $<<a>> - (<<top>> + <<low>>) = <<mid>>$ cm.
    - choice: <<a * h>> cm
      mistake: |
        Tu as multiplié <<a>> par <<h>>. Un périmètre s'obtient en additionnant les côtés.
    - choice: <<2 * a + h>> cm
      mistake: |
        Tu as oublié les trois côtés verticaux des marches.
  explanation: |
    Mis bout à bout, les trois côtés horizontaux des marches mesurent <<a>> cm, comme le bas. Leurs trois côtés verticaux mesurent ensemble <<h>> cm, comme le côté gauche.
    $$<<a>> + <<h>> + <<a>> + <<h>> = <<2 * (a + h)>>$$
    Le périmètre est <<2 * (a + h)>> cm.
  check: 2 \times (<<a>> + <<h>>)
tables:
  cases:
    - { count: Quatre, n: 4 }
    - { count: Cinq, n: 5 }
  draw: { p: [2.4, 2.8, 3.6] }
  let:
    c: p / 4
    k: 2 * n + 2
  prompt: |
    <<count>> tables carrées identiques ont chacune un périmètre de <<p>> m. On les colle en ligne pour former une grande table rectangulaire. Quel est le périmètre de cette grande table ?
  drawing: tables-variable
  right: <<k * c>> m
  wrong:
    - choice: <<n * p>> m
      mistake: |
        Tu as additionné les <<n>> périmètres. Les côtés collés ne sont plus sur le contour.
    - choice: <<(k + n - 1) * c>> m
      mistake: |
        Tu as compté les <<n - 1>> traits intérieurs en plus du contour.
    - choice: <<k * p>> m
      mistake: |
        Tu as pris <<p>> m pour le côté d'une table. C'est son périmètre.
    - choice: <<2 * n * c>> m
      mistake: |
        Tu as oublié les deux bouts de la grande table.
  explanation: |
    Le côté d'une table mesure $<<p>> \div 4 = <<c>>$ m. Le contour de la grande table suit <<k>> de ces côtés. Il mesure $<<k>> \times <<c>> = <<k * c>>$ m.
  check: 2 \times (<<n>> + 1) \times \frac{<<p>>}{4}
plaque-creusee:
  cases:
    - { c: 30, r: 20 }
    - { c: 25, r: 10 }
  let:
    arc: 1.57 * r
    straight: 4 * c - 2 * r
  prompt: |
    Dans une plaque carrée de <<c>> cm de côté, on a découpé un quart de disque de rayon <<r>> cm, centré sur un sommet. Quel est le périmètre de la partie colorée qui reste ? Prends 3,14 pour $\pi$.
  drawing: plaque-variable
  right: Environ <<straight + arc>> cm
  wrong:
    - choice: Environ <<4 * c + arc>> cm
      mistake: |
        Tu as gardé les quatre côtés entiers du carré. Deux morceaux de <<r>> cm ont été enlevés.
    - choice: Environ <<straight + arc / 2>> cm
      mistake: |
        Pour le cercle entier, tu as multiplié $\pi$ par le rayon au lieu du diamètre.
    - choice: Environ <<4 * c - arc>> cm
      mistake: |
        Tu as retiré l'arc au périmètre du carré. Même creusé, cet arc fait partie du contour.
    - choice: Environ <<straight + 4 * arc>> cm
      mistake: |
        Tu as ajouté le cercle entier. L'arc n'en est qu'un quart.
    - choice: Environ <<straight + 2 * arc>> cm
      mistake: |
        Tu as ajouté un demi-cercle. L'arc n'est qu'un quart de cercle.
  explanation: |
    Les segments mesurent ensemble $<<c>> + <<c>> + <<c - r>> + <<c - r>> = <<straight>>$ cm.
    Le cercle de rayon <<r>> cm mesure environ $3,14 \times <<2 * r>> = <<4 * arc>>$ cm, donc son quart mesure environ $<<4 * arc>> \div 4 = <<arc>>$ cm.
    Le périmètre est d'environ $<<straight>> + <<arc>> = <<straight + arc>>$ cm.
  check: 2 \times <<c>> + 2 \times (<<c>> - <<r>>) + \frac{2 \times 3,14 \times <<r>>}{4}
