aire-du-troisieme-carre:
  cases:
    - { large: 289, small: 64 }
    - { large: 400, small: 144 }
    - { large: 225, small: 81 }
  let:
    n: large - small
  prompt: |
    On a construit un carré sur chaque côté d'un triangle rectangle. Le plus grand a une aire de <<large>> cm² et le plus petit une aire de <<small>> cm². Combien mesure le côté du troisième carré ?
  drawing: carres
  right: <<sqrt(n)>> cm
  wrong:
    - choice: <<n>> cm
      mistake: |
        Tu as donné l'aire du troisième carré, en cm². Son côté en est la racine carrée.
    - choice: <<n / 2>> cm
      mistake: |
        Tu as pris la moitié de <<n>> au lieu de sa racine carrée.
    - choice: Environ <<fixed(sqrt(large + small), 1)>> cm
      mistake: |
        Tu as additionné les aires, alors que <<large>> cm² est déjà l'aire du carré construit sur l'hypoténuse.
  explanation: |
    D'après le théorème de Pythagore, l'aire du grand carré est la somme des deux autres. Le troisième a donc une aire de $<<large>> - <<small>> = <<n>>$ cm², et un côté de $\sqrt{<<n>>} = <<sqrt(n)>>$ cm.
  check: \sqrt{<<large>> - <<small>>}
encadrer-diagonale:
  draw: { a: 5..14, b: 3..9 }
  let:
    n: a * a + b * b
    k: floor(sqrt(n))
    low: floor(sqrt(2 * a + 2 * b))
    less: floor(sqrt(abs(a * a - b * b)))
  where: a > b && !whole(sqrt(n)) && n != 136 && n < 225
  prompt: |
    Un rectangle mesure <<a>> cm sur <<b>> cm. Entre quelles valeurs se trouve la longueur de sa diagonale ?
  right: Entre <<k>> cm et <<k + 1>> cm
  wrong:
    - choice: Entre <<a + b - 1>> cm et <<a + b + 1>> cm
      mistake: |
        Tu as additionné <<a>> et <<b>> : c'est le trajet par les bords, pas la diagonale.
    - choice: Entre <<low>> cm et <<low + 1>> cm
      when: low * low != 2 * a + 2 * b
      mistake: |
        Tu as doublé les longueurs au lieu de les élever au carré, ce qui donne $\sqrt{<<2 * a + 2 * b>>}$.
    - choice: Entre <<ceil(n / 2) - 1>> cm et <<floor(n / 2) + 1>> cm
      mistake: |
        Tu as divisé <<n>> par 2 au lieu d'encadrer sa racine carrée.
    - choice: Entre <<less>> cm et <<less + 1>> cm
      when: less * less != a * a - b * b
      mistake: |
        Tu as soustrait les carrés, alors que la diagonale est l'hypoténuse.
  explanation: |
    D'après le théorème de Pythagore, le carré de la diagonale vaut $<<a>>^2 + <<b>>^2 = <<n>>$. Or $<<k * k>> < <<n>> < <<(k + 1) ** 2>>$, donc $<<k>> < \sqrt{<<n>>} < <<k + 1>>$.
  check:
    test: X_1^2 < <<a>>^2 + <<b>>^2 \land <<a>>^2 + <<b>>^2 < X_2^2
rampe:
  draw: { h: 2..3.6 by 0.05, cm: 60..110 by 5 }
  let:
    a: cm / 100
    n: h * h - a * a
  where: h > 2.5 * a && !whole(sqrt(n), 2)
  prompt: |
    Une rampe de chargement rectiligne de <<h>> m relie le sol horizontal au plancher d'un camion, situé à <<cm>> cm de hauteur. À quelle distance horizontale du bord du plancher la rampe touche-t-elle le sol ? Arrondis au centimètre.
  right: <<fixed(sqrt(n), 2)>> m
  wrong:
    - choice: <<fixed(hypot(h, a), 2)>> m
      mistake: |
        Tu as additionné les carrés. La rampe est l'hypoténuse : la distance cherchée est plus courte.
    - choice: <<fixed(h - a, 2)>> m
      mistake: |
        Tu as soustrait les longueurs et non leurs carrés.
    - choice: <<fixed(n / 2, 2)>> m
      mistake: |
        Tu as divisé <<n>> par 2 au lieu de prendre sa racine carrée.
    - choice: <<fixed(n, 2)>> m
      mistake: |
        C'est le carré de la distance : tu as oublié la racine carrée.
  explanation: |
    On convertit : <<cm>> cm font <<a>> m. La rampe est l'hypoténuse d'un triangle rectangle. D'après le théorème de Pythagore, le carré de la distance vaut $<<h>>^2 - <<a>>^2 = <<n>>$. La distance est $\sqrt{<<n>>} \approx <<fixed(sqrt(n), 2)>>$ m.
  check:
    value: \sqrt{<<h>>^2 - (<<cm>>/100)^2}
    round: 2
cadre-porte:
  - cases:
      - { a: 60, b: 80, h: 100 }
      - { a: 48, b: 90, h: 102 }
      - { a: 65, b: 72, h: 97 }
    prompt: |
      Un menuisier assemble un cadre de <<a>> cm sur <<b>> cm. Pour contrôler un coin, il mesure la diagonale qui lui fait face et trouve <<h>> cm. Quelle conclusion est correctement justifiée ?
    right: Coin droit, car $<<h>>^2 = <<a>>^2 + <<b>>^2$
    wrong:
      - choice: Coin non droit, car $<<h>> \ne <<a>> + <<b>>$
        mistake: |
          Tu as comparé les longueurs. Il faut comparer leurs carrés.
      - choice: Coin non droit, car $<<b>>^2 \ne <<a>>^2 + <<h>>^2$
        mistake: |
          Tu as isolé le mauvais côté : c'est le plus grand qui doit être seul dans l'égalité.
      - choice: Coin droit, car $<<h>> < <<a>> + <<b>>$
        mistake: |
          Tu as vérifié que le triangle existe, pas qu'il est rectangle.
    explanation: |
      D'une part, $<<h>>^2 = <<h * h>>$. D'autre part, $<<a>>^2 + <<b>>^2 = <<h * h>>$. D'après la réciproque du théorème de Pythagore, le coin est droit.
  - cases:
      - { a: 50, b: 120, h: 131 }
      - { a: 40, b: 75, h: 83 }
    prompt: |
      Un menuisier assemble un cadre de <<a>> cm sur <<b>> cm. Pour contrôler un coin, il mesure la diagonale qui lui fait face et trouve <<h>> cm. Quelle conclusion est correctement justifiée ?
    right: Coin non droit, car $<<h>>^2 \ne <<a>>^2 + <<b>>^2$
    wrong:
      - choice: Coin non droit, car $<<h>> \ne <<a>> + <<b>>$
        mistake: |
          Tu as comparé les longueurs. Même avec un angle droit, la diagonale ne vaudrait pas $<<a>> + <<b>>$.
      - choice: Coin droit, car $<<h>>^2 \approx <<a>>^2 + <<b>>^2$
        mistake: |
          Tu as accepté deux résultats proches. La réciproque demande une égalité exacte.
      - choice: Coin droit, car $<<h>> < <<a>> + <<b>>$
        mistake: |
          Tu as vérifié que le triangle existe, pas qu'il est rectangle.
    explanation: |
      D'une part, $<<h>>^2 = <<h * h>>$. D'autre part, $<<a>>^2 + <<b>>^2 = <<a * a + b * b>>$. L'égalité de Pythagore n'est pas vérifiée, donc le coin n'est pas droit. Il faudrait une diagonale de <<hypot(a, b)>> cm.
raccourci:
  cases:
    - { p: 4, q: 3 }
    - { p: 12, q: 5 }
    - { p: 15, q: 8 }
    - { p: 21, q: 20 }
  draw: { k: 5..100 by 5 }
  let:
    a: p * k
    b: q * k
    h: hypot(a, b)
  where: a >= 100 && a <= 450
  prompt: |
    Un parc rectangulaire mesure <<a>> m sur <<b>> m. Pour rejoindre le coin opposé, Tom longe deux côtés tandis que Lila suit la diagonale. Quelle distance Lila parcourt-elle de moins que Tom ?
  right: <<a + b - h>> m
  wrong:
    - choice: <<h>> m
      mistake: |
        C'est la longueur du trajet de Lila. Il faut encore la comparer à celle du trajet de Tom.
    - choice: <<h - a>> m
      mistake: |
        Tu as comparé la diagonale à un seul côté. Tom en parcourt deux.
    - choice: <<2 * (a + b) - h>> m
      mistake: |
        Tu as compté le tour complet du parc pour Tom, qui n'en fait que la moitié.
    - choice: <<a + b>> m
      mistake: |
        C'est le trajet de Tom. Il reste à en retirer celui de Lila.
  explanation: |
    Tom parcourt $<<a>> + <<b>> = <<a + b>>$ m. D'après le théorème de Pythagore, Lila parcourt $\sqrt{<<a>>^2 + <<b>>^2} = <<h>>$ m. L'écart est de $<<a + b>> - <<h>> = <<a + b - h>>$ m.
  check: <<a>> + <<b>> - \sqrt{<<a>>^2 + <<b>>^2}
perimetre-losange:
  draw: { p: 4..40, q: 3..30 }
  let:
    a: 2 * p
    b: 2 * q
    h: hypot(p, q)
  where: p > q && whole(h) && h != 10 && h != 20
  prompt: |
    Les diagonales d'un losange mesurent <<a>> cm et <<b>> cm. Quel est son périmètre ?
  right: <<4 * h>> cm
  wrong:
    - choice: <<8 * h>> cm
      mistake: |
        Tu as utilisé les diagonales entières. Les côtés de l'angle droit sont des demi-diagonales.
    - choice: <<h>> cm
      mistake: |
        C'est la longueur d'un seul côté. Le losange en a quatre.
    - choice: <<4 * (p + q)>> cm
      mistake: |
        Tu as pris $<<p>> + <<q>>$ pour un côté, ou calculé le périmètre d'un rectangle.
    - choice: <<a * b / 2>> cm
      mistake: |
        Tu as calculé l'aire du losange, pas son périmètre.
  explanation: |
    Les diagonales d'un losange sont perpendiculaires et se coupent en leur milieu. Chaque côté est donc l'hypoténuse d'un triangle rectangle dont les autres côtés mesurent <<p>> cm et <<q>> cm.
    Il mesure $\sqrt{<<p>>^2 + <<q>>^2} = <<h>>$ cm, et le périmètre vaut $4 \times <<h>> = <<4 * h>>$ cm.
  check: 4 \times \sqrt{(<<a>>/2)^2 + (<<b>>/2)^2}
aire-pignon:
  cases:
    - { side: 3.5, base: 4.2 }
    - { side: 3, base: 3.6 }
    - { side: 4, base: 4.8 }
  let:
    half: base / 2
    h: sqrt(side * side - half * half)
  prompt: |
    La façade d'une cabane est un triangle $SAB$ isocèle en $S$, avec $SA = <<side>>$ m et $AB = <<base>>$ m. Le point $H$ est le milieu de $[AB]$. Quelle est l'aire de cette façade ?
  drawing: cabanes
  right: <<half * h>> m²
  wrong:
    - choice: <<half * side>> m²
      mistake: |
        Tu as pris le côté $[SA]$ pour la hauteur. Il faut d'abord calculer $SH$.
    - choice: <<base * h>> m²
      mistake: |
        La hauteur est juste, mais tu as oublié de diviser par 2 dans l'aire du triangle.
    - choice: <<half * h / 2>> m²
      mistake: |
        Tu n'as calculé que l'aire de $SAH$, ou tu as pris $<<side>> - <<half>>$ pour la hauteur.
    - choice: <<base * side>> m²
      mistake: |
        Tu as multiplié les deux longueurs données, comme pour un rectangle.
  explanation: |
    Le triangle $SAH$ est rectangle en $H$ et $AH = <<half>>$ m. D'après le théorème de Pythagore, $SH^2 = <<side>>^2 - <<half>>^2 = <<h * h>>$, donc $SH = <<h>>$ m.
    L'aire vaut $\frac{<<base>> \times <<h>>}{2} = <<half * h>>$ m².
  check: <<base>> \times \sqrt{<<side>>^2 - (<<base>>/2)^2} / 2
arbre-brise:
  cases:
    - { a: 3.5, b: 8.4 }
    - { a: 4, b: 7.5 }
    - { a: 3, b: 7.2 }
  let:
    h: hypot(a, b)
  prompt: |
    Une tempête a brisé un arbre vertical à <<a>> m du sol. La partie cassée est restée attachée au tronc, et sa cime touche le sol horizontal à <<b>> m du pied. Quelle était la hauteur de l'arbre ?
  drawing: arbres
  right: <<a + h>> m
  wrong:
    - choice: <<h>> m
      mistake: |
        C'est la longueur de la partie cassée. Ajoute le morceau resté debout.
    - choice: <<a + b>> m
      mistake: |
        Tu as ajouté la distance au sol, alors que la partie cassée est l'hypoténuse.
    - choice: <<2 * a + b>> m
      mistake: |
        Tu as pris $<<a>> + <<b>>$ pour l'hypoténuse, sans passer par les carrés.
    - choice: <<round(a + sqrt(b * b - a * a), 1)>> m
      mistake: |
        Tu as soustrait les carrés pour la partie cassée, qui est pourtant l'hypoténuse.
  explanation: |
    La partie cassée est l'hypoténuse d'un triangle rectangle. Son carré vaut $<<a>>^2 + <<b>>^2 = <<h * h>>$, donc elle mesure <<h>> m. L'arbre mesurait $<<a>> + <<h>> = <<a + h>>$ m.
  check: <<a>> + \sqrt{<<a>>^2 + <<b>>^2}
deux-etapes:
  draw: { a: 5..9, b: 3..6, h: 8..14 }
  let:
    m: a * a + b * b
    n: h * h - m
  where: a > b && n > m / 3 && n < 1.2 * m && !whole(sqrt(n))
  prompt: |
    Le triangle $ABC$ est rectangle en $B$ et le triangle $ACD$ est rectangle en $C$. On donne $AB = <<a>>$ cm, $BC = <<b>>$ cm et $AD = <<h>>$ cm. Calcule $CD$, arrondie au millimètre.
  drawing: triangles-accoles
  right: <<fixed(sqrt(n), 1)>> cm
  wrong:
    - choice: <<fixed(sqrt(h * h + m), 1)>> cm
      mistake: |
        Tu as additionné les carrés dans $ACD$, alors que l'hypoténuse de ce triangle est $[AD]$.
    - choice: <<fixed(sqrt(n + 2 * b * b), 1)>> cm
      mistake: |
        Tu as soustrait les carrés dans $ABC$, alors que $[AC]$ est l'hypoténuse de ce triangle.
    - choice: <<fixed(n / 2, 1)>> cm
      mistake: |
        Tu as pris la moitié de <<n>> au lieu de sa racine carrée.
    - choice: <<fixed(h - sqrt(m), 1)>> cm
      mistake: |
        Tu as calculé $AD - AC$, sans passer par les carrés.
  explanation: |
    On applique deux fois le théorème de Pythagore. Dans $ABC$, l'hypoténuse est $[AC]$ : $AC^2 = <<a>>^2 + <<b>>^2 = <<m>>$.
    Dans $ACD$, l'hypoténuse est $[AD]$ : $CD^2 = AD^2 - AC^2 = <<h * h>> - <<m>> = <<n>>$. Donc $CD = \sqrt{<<n>>} \approx <<fixed(sqrt(n), 1)>>$ cm.
  check:
    value: \sqrt{<<h>>^2 - (<<a>>^2 + <<b>>^2)}
    round: 1
triangle-dans-rectangle:
  cases:
    - { a: 12, b: 5, e: 3, key: Il n'a pas d'angle droit }
    - { a: 15, b: 9, e: 3, key: Il est isocèle en B }
  let:
    m: b * b + e * e
    n: b * b + (a - e) ** 2
  prompt: |
    $ABCD$ est un rectangle avec $AB = <<a>>$ cm et $AD = <<b>>$ cm. Le point $E$ de $[DC]$ est tel que $DE = <<e>>$ cm. Que peut-on dire du triangle $AEB$ ?
  drawing: rectangles
  right: <<key>>
  wrong:
    - choice: Il est rectangle en E
      mistake: |
        Tu as fait confiance au dessin : $AE^2 + EB^2 = <<m + n>>$, alors que $AB^2 = <<a * a>>$.
    - choice: Il est rectangle en A
      mistake: |
        C'est l'angle $\widehat{DAB}$ du rectangle qui est droit. L'angle $\widehat{EAB}$ est plus petit.
    - choice: Il est isocèle en B
      when: n != a * a
      mistake: |
        Tu as comparé les côtés à l'œil : $BE^2 = <<n>>$ alors que $BA^2 = <<a * a>>$.
    - choice: Il est isocèle en A
      when: n == a * a
      mistake: |
        Tu as confondu les sommets : les deux côtés égaux partent de $B$.
  explanation: |
    Dans les triangles rectangles $ADE$ et $BCE$, le théorème de Pythagore donne $AE^2 = <<b>>^2 + <<e>>^2 = <<m>>$ et $EB^2 = <<b>>^2 + <<a - e>>^2 = <<n>>$.
    Ainsi $AE^2 + EB^2 = <<m + n>>$, alors que $AB^2 = <<a * a>>$. <<n == a * a ? "L'angle en $E$ n'est pas droit, mais $EB = AB$ : le triangle est isocèle en $B$." : "Comme $[AB]$ est son plus grand côté, le triangle n'est pas rectangle.">>
  check:
    claims:
      rectangle en E: 2 \times <<b>>^2 + <<e>>^2 + (<<a>> - <<e>>)^2 = <<a>>^2
      rectangle en A: <<e>>^2 + <<a>>^2 = (<<a>> - <<e>>)^2
      isocèle en B: <<b>>^2 + (<<a>> - <<e>>)^2 = <<a>>^2
      isocèle en A: <<b>>^2 + <<e>>^2 = <<a>>^2
      pas d'angle droit: 2 \times <<b>>^2 + <<e>>^2 + (<<a>> - <<e>>)^2 \ne <<a>>^2
