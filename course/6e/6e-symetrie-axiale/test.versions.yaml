total-axes:
  - cases:
      - { shapes: 'un carré, un losange non carré et un triangle isocèle non équilatéral', counts: [4, 2, 1], facts: 'Le carré a 4 axes, le losange en a 2 et le triangle isocèle en a un', extra: 2, added: deux droites du losange autres que ses diagonales, missing: 2, forgotten: deux des quatre axes du carré }
      - { shapes: deux carrés et un rectangle non carré, counts: [4, 4, 2], facts: Chaque carré a 4 axes et le rectangle en a 2, extra: 2, added: les diagonales du rectangle, missing: 4, forgotten: deux des quatre axes de chaque carré }
      - { shapes: un rectangle non carré et deux triangles équilatéraux, counts: [2, 3, 3], facts: Le rectangle a 2 axes et chaque triangle équilatéral en a 3, extra: 2, added: les diagonales du rectangle, missing: 4, forgotten: deux des trois axes de chaque triangle }
      - { shapes: 'un rectangle non carré, un triangle équilatéral et un triangle isocèle non équilatéral', counts: [2, 3, 1], facts: 'Le rectangle a 2 axes, le triangle équilatéral en a 3 et le triangle isocèle en a un', extra: 4, added: les diagonales du rectangle et deux autres droites du triangle isocèle, missing: 2, forgotten: deux des trois axes du triangle équilatéral }
    let:
      n: sum(counts)
    prompt: |
      Lou dessine séparément <<shapes>>. Elle trace tous leurs axes de symétrie. Combien en trace-t-elle en tout ?
    right: <<n>> axes
    wrong:
      - choice: 3 axes
        mistake: |
          Tu n'as compté qu'un axe par figure. Un axe n'est pas toujours vertical.
      - choice: <<n + extra>> axes
        mistake: |
          Tu as compté des droites en trop, par exemple <<added>>.
      - choice: <<n - missing>> axes
        mistake: |
          Tu as sans doute oublié <<forgotten>>.
      - choice: <<n - counts[2]>> axes
        mistake: |
          C'est le total de deux figures seulement. Lou en dessine trois.
    explanation: |
      <<facts>> : $<<list(counts, ' + ')>> = <<n>>$.
    check:
      python: print(sum(<<counts>>))
  - cases:
      - { first: carré, firsts: carrés, k: 4, kept: 2, second: rectangle, added: diagonales }
      - { first: triangle équilatéral, firsts: triangles équilatéraux, k: 3, kept: 1, second: losange, added: droites joignant les milieux des côtés opposés }
    draw: { a: 2..4, b: 2..4 }
    let:
      n: k * a + 2 * b
    prompt: |
      Lou dessine séparément <<a>> <<firsts>> et <<b>> <<second>>s non carrés. Elle trace tous leurs axes de symétrie. Combien en trace-t-elle en tout ?
    right: <<n>> axes
    wrong:
      - choice: <<n + 2 * b>> axes
        mistake: |
          Tu as compté 4 axes par <<second>>. Les <<added>> n'en sont pas.
      - choice: <<kept * a + 2 * b>> axes
        mistake: |
          Tu as compté seulement <<counted(kept, 'axe')>> par <<first>>. Il y en a <<k>>.
      - choice: <<a + b>> axes
        mistake: |
          Tu n'as compté qu'un axe par figure. Un axe n'est pas toujours vertical.
      - choice: <<k + 2>> axes
        mistake: |
          Tu n'as compté qu'une figure de chaque sorte.
    explanation: |
      Un <<first>> a <<k>> axes et un <<second>> non carré en a 2 : $(<<a>> \times <<k>>) + (<<b>> \times 2) = <<n>>$.
    check: <<a>> \times <<k>> + <<b>> \times 2
triangle-oblique:
  cases:
    - { name: reflets-couches, key: 2, slid: 1, upright: 3, level: 4 }
    - { name: reflets-descendants, key: 1, slid: 3, upright: 4, level: 2 }
  figure: <<name>>
  right: Figure <<key>>
  wrong:
    - choice: Figure <<upright>>
      mistake: |
        Tu as retourné le triangle comme si l'axe était vertical.
    - choice: Figure <<slid>>
      mistake: |
        Tu as fait glisser le triangle de l'autre côté de l'axe sans le retourner.
    - choice: Figure <<level>>
      mistake: |
        Tu as retourné le triangle comme si l'axe était horizontal.
  explanation: |
    Sur la figure <<key>>, chaque sommet traverse l'axe à angle droit et arrive à la même distance de l'autre côté. Avec cet axe, un côté vertical devient horizontal.
fontaine:
  draw: { n: 2..9, t: 2..8 }
  let:
    a: n + t / 10
  prompt: |
    Une fontaine $F$ est sur la médiatrice du segment qui joint deux bancs $A$ et $B$. On sait que $FA = <<a>>$ m. Quelle est la distance $FB$ ?
  right: <<100 * a>> cm
  wrong:
    - choice: <<50 * a>> cm
      mistake: |
        Tu as pris la moitié de $FA$, alors que les deux distances sont égales.
    - choice: <<200 * a>> cm
      mistake: |
        Tu as doublé $FA$, alors que les deux distances sont égales.
    - choice: <<10 * a>> cm
      mistake: |
        Tu as multiplié par 10 pour convertir. Un mètre vaut 100 cm.
    - choice: <<100 * n + t>> cm
      mistake: |
        Tu as lu les <<t>> dixièmes de mètre comme <<t>> cm. Ils font <<10 * t>> cm.
  explanation: |
    Un point de la médiatrice est équidistant des extrémités, donc $FB = FA$. Or <<a>> m = <<100 * a>> cm.
  check:
    value: <<a>>
    unit: m
colorier:
  cases:
    - { rows: [[2, 5], [1, 3], [3, 4, 6], [2]], left: 3, right: 1 }
    - { rows: [[1, 3, 6], [2, 4], [1, 2, 5], [5]], left: 3, right: 2 }
  let:
    n: rows.flat().length
  drawing: cases-coloriees
  right: <<left + right>> cases
  wrong:
    - choice: <<left>> cases
      mistake: |
        Tu n'as complété que le côté droit. Il faut aussi compléter le côté gauche.
    - choice: <<n>> cases
      mistake: |
        Tu as compté toutes les cases coloriées. Quatre d'entre elles ont déjà leur symétrique.
    - choice: <<counted(left - right, 'case')>>
      mistake: |
        Tu as seulement égalisé le nombre de cases de chaque côté. Elles doivent aussi se faire face.
    - choice: <<counted(right, 'case')>>
      mistake: |
        Tu n'as complété que le côté gauche. Il faut aussi compléter le côté droit.
  explanation: |
    Deux paires de cases sont déjà symétriques. Il reste <<left>> cases de gauche et <<counted(right, 'case')>> de droite sans symétrique : il faut colorier <<left + right>> cases.
  check:
    python: print(sum(7 - x not in row for row in <<rows>> for x in row))
perimetre-isocele:
  draw: { a: [3.5, 4.5], b: [8, 10, 11] }
  prompt: |
    La médiatrice de $[GH]$ coupe ce segment en $I$ et passe par $K$. On sait que $GI = <<a>>$ cm et $KG = <<b>>$ cm. Quel est le périmètre du triangle $GHK$ ?
  drawing: perimetre-isocele-variable
  right: <<2 * (a + b)>> cm
  wrong:
    - choice: <<a + 2 * b>> cm
      mistake: |
        Tu as pris <<a>> cm pour $GH$. Ce n'est que sa moitié.
    - choice: <<a + b>> cm
      mistake: |
        Tu as seulement ajouté les deux longueurs données : c'est la moitié du tour.
    - choice: <<2 * a + b>> cm
      mistake: |
        Tu as oublié le côté $[KH]$.
    - choice: <<3 * b>> cm
      mistake: |
        Tu as compté trois côtés de <<b>> cm, mais ce triangle n'est pas équilatéral.
  explanation: |
    $I$ est le milieu de $[GH]$, donc $GH = <<2 * a>>$ cm. $K$ est sur la médiatrice, donc $KH = <<b>>$ cm.
    $$<<2 * a>> + <<b>> + <<b>> = <<2 * (a + b)>>$$
  check: 2 \times <<a>> + 2 \times <<b>>
recul-miroir:
  cases:
    - { verb: recule, way: 1, op: + }
    - { verb: avance, way: -1, op: '-' }
  draw: { a: 3..7, b: [30, 40, 60, 70, 90] }
  let:
    m: b / 100
    h: a / 2 + way * m
  prompt: |
    Le reflet d'une danseuse est son symétrique par rapport à un miroir. Elle est à <<a>> m de son reflet, puis <<verb>> de <<b>> cm, perpendiculairement au miroir. À quelle distance de son reflet est-elle maintenant ?
  right: <<2 * h>> m
  wrong:
    - choice: <<a + way * m>> m
      mistake: |
        Tu n'as déplacé que la danseuse. Son reflet <<verb>> lui aussi de <<b>> cm.
    - choice: <<h>> m
      mistake: |
        C'est sa distance au miroir. Son reflet est deux fois plus loin.
    - choice: <<2 * (a + way * m)>> m
      mistake: |
        Tu as pris <<a>> m pour sa distance au miroir. Au départ, elle n'en est qu'à <<a / 2>> m.
    - choice: <<a>> m
      mistake: |
        Tu as fait glisser le reflet dans le même sens que la danseuse. Il bouge en sens contraire.
    - choice: <<a - 2 * way * m>> m
      mistake: |
        Tu as inversé le sens : quand elle <<verb>>, la distance <<way > 0 ? 'augmente' : 'diminue'>>.
  explanation: |
    Au départ, elle est à <<a / 2>> m du miroir. Elle <<verb>> de <<m>> m : $<<a / 2>> <<op>> <<m>> = <<h>>$.
    Son reflet est aussi à <<h>> m du miroir : $2 \times <<h>> = <<2 * h>>$.
  check: 2 \times (<<a>>/2 <<op>> <<b>>/100)
cote-manquant:
  draw: { a: 3..8, b: 4.5..8.5, x: 3.5..9.5 }
  let:
    p: a + b + x
  where: 2 * max(a, b, x) < p - 1
  prompt: |
    Les points $A$, $B$ et $C$ ont pour symétriques $U$, $V$ et $W$, dans cet ordre, par rapport à une droite. On sait que $AB = <<a>>$ cm, que $VW = <<b>>$ cm et que le triangle $UVW$ a un périmètre de <<p>> cm. Combien mesure $[AC]$ ?
  right: <<x>> cm
  wrong:
    - choice: <<b>> cm
      mistake: |
        Tu as repris $VW$. Or $[VW]$ est le symétrique de $[BC]$, pas de $[AC]$.
    - choice: <<a + b>> cm
      mistake: |
        C'est la somme des deux côtés connus. Il reste à l'enlever du périmètre.
    - choice: <<p - b>> cm
      mistake: |
        Tu n'as enlevé au périmètre que le côté de <<b>> cm.
    - choice: <<p - a>> cm
      mistake: |
        Tu n'as enlevé au périmètre que le côté de <<a>> cm.
  explanation: |
    La symétrie conserve les longueurs. Donc $BC = <<b>>$ cm et le périmètre de $ABC$ est <<p>> cm.
    $$<<p>> - (<<a>> + <<b>>) = <<x>>$$
  check: <<p>> - <<a>> - <<b>>
deux-cercles:
  - prompt: |
      Ces deux cercles, de centres $E$ et $F$, ont le même rayon. Ils se coupent en $R$ et $S$. Quelle affirmation est vraie ?
    figure: cercles-egaux
    right: $(RS)$ est la médiatrice de $[EF]$.
    wrong:
      - choice: $R$ est le milieu de $[EF]$.
        mistake: |
          Tu as vu que $RE = RF$, mais $R$ n'est pas sur le segment $[EF]$.
      - choice: $(ER)$ est la médiatrice de $[FS]$.
        mistake: |
          Tu as pris $[EF]$ pour un rayon. Or $F$ n'est pas sur le cercle de centre $E$.
      - choice: $(FR)$ est la médiatrice de $[ES]$.
        mistake: |
          Tu as pris $[FE]$ pour un rayon. Or $E$ n'est pas sur le cercle de centre $F$.
    explanation: |
      Les deux cercles ont le même rayon, donc $RE = RF$ et $SE = SF$. Les points $R$ et $S$ sont tous les deux sur la médiatrice de $[EF]$.
  - prompt: |
      Le grand cercle, de centre $K$, passe par le centre $L$ du petit cercle. Ils se coupent en $U$ et $V$. Quelle affirmation est vraie ?
    figure: cercle-par-centre
    right: $K$ est sur la médiatrice de $[LU]$.
    wrong:
      - choice: $U$ est sur la médiatrice de $[KL]$.
        mistake: |
          Tu as pensé à la construction au compas. Il faudrait $UK = UL$, donc deux cercles de même rayon.
      - choice: $L$ est sur la médiatrice de $[KU]$.
        mistake: |
          Tu as échangé les centres : $[LK]$ est un rayon du grand cercle et $[LU]$ un rayon du petit.
      - choice: $L$ est le milieu du segment $[UV]$.
        mistake: |
          Tu as vu que $LU = LV$, mais $L$ n'est pas sur le segment $[UV]$.
    explanation: |
      $KL = KU$, car ce sont deux rayons du grand cercle. Le point $K$ est donc sur la médiatrice de $[LU]$.
pliage:
  draw: { a: [19, 21, 26, 27, 28] }
  drawing: pliage-variable
  right: $<<90 - 2 * a>>°$
  wrong:
    - choice: $<<90 - a>>°$
      mistake: |
        Tu n'as enlevé qu'un angle de $<<a>>°$ : c'est la mesure de $\widehat{EAD}$.
    - choice: $<<2 * a>>°$
      mistake: |
        C'est la mesure de $\widehat{BAF}$. Il reste à l'enlever de l'angle droit.
    - choice: $<<180 - 2 * a>>°$
      mistake: |
        Tu as utilisé $180°$. Le coin d'un rectangle mesure $90°$.
    - choice: $<<a>>°$
      mistake: |
        C'est la mesure de $\widehat{EAF}$, le symétrique de $\widehat{BAE}$.
  explanation: |
    La symétrie conserve les angles, donc $\widehat{EAF} = <<a>>°$. L'angle $\widehat{BAD}$ est droit.
    $$\widehat{FAD} = 90° - (2 \times <<a>>°) = <<90 - 2 * a>>°$$
  check: 90° - 2 \times <<a>>°
enclos:
  cases:
    - { ab: 40, ac: 70, bc: 80 }
    - { ab: 55, ac: 85, bc: 100 }
  prompt: |
    Dans ce pré triangulaire, $AB = <<ab>>$ m, $AC = <<ac>>$ m et $BC = <<bc>>$ m. La médiatrice de $[BC]$ coupe $[AC]$ en $M$. Quel est le périmètre de l'enclos $ABM$ ?
  drawing: enclos-variable
  right: <<ab + ac>> m
  wrong:
    - choice: <<ac>> m
      mistake: |
        C'est la somme $AM + MB$. Il manque le côté $[AB]$.
    - choice: <<ab + ac + bc>> m
      mistake: |
        C'est le périmètre du pré $ABC$ tout entier.
    - choice: <<(ab + ac + bc) / 2>> m
      mistake: |
        Tu as pris la moitié du périmètre du pré, mais $[BM]$ ne le partage pas ainsi.
    - choice: <<ab + (ac + bc) / 2>> m
      mistake: |
        Tu as pris la moitié de $AC$ pour $AM$ et la moitié de $BC$ pour $BM$. Or $M$ n'est le milieu d'aucun côté.
  explanation: |
    $M$ est sur la médiatrice de $[BC]$, donc $MB = MC$.
    Ainsi, $AM + MB = AM + MC = <<ac>>$ m. On ajoute $AB$ : $<<ac>> + <<ab>> = <<ab + ac>>$.
  check: <<ab>> + <<ac>>
