cote-du-carre:
  - draw: { c: [14, 16, 18] }
    let:
      area: c * c
    prompt: |
      L'aire d'un carré vaut <<area>> cm². Combien mesure son côté ?
    right: <<c>> cm
    wrong:
      - choice: <<area / 2>> cm
        mistake: |
          Tu as pris la moitié de <<area>>. Il faut un nombre qui, multiplié par lui-même, donne <<area>>.
      - choice: <<area / 4>> cm
        mistake: |
          Tu as divisé par 4, comme si <<area>> était le périmètre du carré.
      - choice: <<area>> cm
        mistake: |
          Tu as gardé l'aire : il reste à prendre sa racine carrée.
    explanation: |
      Le côté est la racine carrée de l'aire. Comme $<<c>> \times <<c>> = <<area>>$, il mesure <<c>> cm.
    check: \sqrt{<<area>>}
  - draw: { c: [0.6, 0.8] }
    let:
      area: c * c
    prompt: |
      L'aire d'un carré vaut <<area>> m². Combien mesure son côté ?
    right: <<fixed(c, 2)>> m
    wrong:
      - choice: <<area / 2>> m
        mistake: |
          Tu as pris la moitié de <<area>> au lieu de sa racine carrée.
      - choice: <<area / 4>> m
        mistake: |
          Tu as divisé par 4, comme si <<area>> était le périmètre du carré.
      - choice: <<area>> m
        mistake: |
          Tu as gardé l'aire : il reste à prendre sa racine carrée.
    explanation: |
      Le côté est la racine carrée de l'aire : $\sqrt{<<area>>} = <<c>>$ m.
    check: \sqrt{<<area>>}
nommer-hypotenuse:
  cases:
    - { top: R, left: S, right: T, end: S, turn: 160 }
    - { top: K, left: L, right: M, end: M, turn: 215 }
  prompt: |
    Sur la figure, quelle est l'hypoténuse du triangle rectangle $<<top>>H<<end>>$ ?
  drawing: hauteurs
  right: $[<<top>><<end>>]$
  wrong:
    - choice: $[<<left>><<right>>]$
      mistake: |
        C'est le plus grand côté du triangle $<<top>><<left>><<right>>$, mais ce n'est pas un côté de $<<top>>H<<end>>$.
    - choice: $[<<top>>H]$
      mistake: |
        Tu as pris la hauteur. Elle touche l'angle droit, alors que l'hypoténuse est en face.
    - choice: $[<<end>>H]$
      mistake: |
        Tu as choisi un côté de l'angle droit : il part de $H$.
  explanation: |
    Ce triangle est rectangle en $H$. Son hypoténuse est le côté opposé à ce sommet : c'est $[<<top>><<end>>]$.
bonne-egalite:
  - cases:
      - { tri: RST, top: R, h: ST, a: RS, b: RT, other: T }
    prompt: |
      Le triangle $<<tri>>$ est rectangle en $<<top>>$. Quelle égalité est vraie ?
    right: $<<h>>^2 = <<a>>^2 + <<b>>^2$
    wrong:
      - choice: $<<h>> = <<a>> + <<b>>$
        mistake: |
          Tu as additionné les longueurs. Le théorème porte sur leurs carrés.
      - choice: $<<a>>^2 = <<h>>^2 + <<b>>^2$
        mistake: |
          Tu as pris un côté de l'angle droit pour l'hypoténuse. Cette égalité est celle d'un triangle rectangle en $<<other>>$.
      - choice: $<<a>> = <<h>> + <<b>>$
        mistake: |
          Tu as pris $[<<a>>]$ pour l'hypoténuse, et tu as oublié les carrés.
    explanation: |
      L'angle droit est en $<<top>>$, donc l'hypoténuse est $[<<h>>]$. Le carré de sa longueur est la somme des deux autres carrés.
  - prompt: |
      Le triangle $EFG$ est rectangle en $G$. Quelle égalité est vraie ?
    right: $EG^2 = EF^2 - FG^2$
    wrong:
      - choice: $EG^2 = EF^2 + FG^2$
        mistake: |
          Tu as pris $[EG]$ pour l'hypoténuse, alors que ce côté touche l'angle droit.
      - choice: $EG = EF - FG$
        mistake: |
          Tu as soustrait les longueurs, au lieu de leurs carrés.
      - choice: $EG = EF + FG$
        mistake: |
          Tu as pris $[EG]$ pour l'hypoténuse, et tu as oublié les carrés.
    explanation: |
      L'hypoténuse est $[EF]$. De son carré, on retire le carré d'un autre côté : il reste le carré du troisième.
entre-huit-et-neuf:
  draw: { n: [20, 28, 32, 40, 44, 54, 58, 90, 94] }
  let:
    k: floor(sqrt(n))
  prompt: |
    Cherche de tête. Entre quels entiers se trouve le nombre $\sqrt{<<n>>}$ ?
  right: Entre <<k>> et <<k + 1>>
  wrong:
    - choice: Entre <<n / 2 - 1>> et <<n / 2 + 1>>
      mistake: |
        Tu as encadré la moitié de <<n>>. La racine carrée n'est pas la moitié.
    - choice: Entre <<k - 1>> et <<k>>
      mistake: |
        Tu as arrêté ta recherche trop tôt : le carré de <<k>> vaut <<k * k>>, encore plus petit que <<n>>.
    - choice: Entre <<k + 1>> et <<k + 2>>
      mistake: |
        Tu as commencé l'encadrement à <<k + 1>>, dont le carré, <<(k + 1) ** 2>>, dépasse déjà <<n>>.
    - choice: Entre <<n - 1>> et <<n + 1>>
      mistake: |
        Tu as encadré <<n>>, et non sa racine carrée.
  explanation: |
    <<n>> est compris entre <<k * k>>, le carré de <<k>>, et <<(k + 1) ** 2>>, le carré de <<k + 1>>. Sa racine carrée est donc entre <<k>> et <<k + 1>>.
  check:
    test: X_1 < \sqrt{<<n>>} \land \sqrt{<<n>>} < X_2
hypotenuse-entiere:
  cases:
    - { a: 15, b: 8 }
    - { a: 12, b: 5 }
  let:
    h: hypot(a, b)
  prompt: |
    Le triangle $ABC$ est rectangle en $B$, avec $AB = <<a>>$ cm et $BC = <<b>>$ cm. Combien mesure $[AC]$ ?
  drawing: deux-cotes
  right: <<h>> cm
  wrong:
    - choice: <<a + b>> cm
      mistake: |
        Tu as additionné les longueurs au lieu de leurs carrés.
    - choice: <<h * h>> cm
      mistake: |
        Tu as trouvé $AC^2$. Il reste à prendre la racine carrée.
    - choice: <<h * h / 2>> cm
      mistake: |
        Tu as divisé <<h * h>> par 2 au lieu de prendre sa racine carrée.
  explanation: |
    D'après le théorème de Pythagore, $AC^2 = <<a * a>> + <<b * b>> = <<h * h>>$. Donc $[AC]$ mesure $\sqrt{<<h * h>>} = <<h>>$ cm.
  check: \sqrt{<<a>>^2 + <<b>>^2}
cote-entier:
  cases:
    - { h: 29, a: 21 }
    - { h: 37, a: 35 }
    - { h: 20, a: 12 }
  let:
    b: sqrt(h * h - a * a)
  prompt: |
    L'hypoténuse d'un triangle rectangle mesure <<h>> cm et un autre côté mesure <<a>> cm. Combien mesure le troisième côté ?
  right: <<b>> cm
  wrong:
    - choice: <<b * b>> cm
      mistake: |
        <<b * b>> est le carré de la longueur cherchée : la racine carrée manque.
    - choice: Environ <<round(hypot(h, a), 1)>> cm
      mistake: |
        Tu as additionné les carrés. Un côté de l'angle droit ne peut pas dépasser l'hypoténuse.
    - choice: <<h - a>> cm
      mistake: |
        Tu as soustrait les longueurs. Ce sont leurs carrés qu'il faut soustraire.
    - choice: <<b * b / 2>> cm
      mistake: |
        Tu as pris la moitié de <<b * b>> au lieu de sa racine carrée.
  explanation: |
    On soustrait les carrés : $<<h * h>> - <<a * a>> = <<b * b>>$. Le troisième côté mesure donc $\sqrt{<<b * b>>} = <<b>>$ cm.
  check: \sqrt{<<h>>^2 - <<a>>^2}
diagonale-potager:
  draw: { a: 6..13, b: 3..8 }
  let:
    n: a * a + b * b
  where: a > b + 1 && !whole(round(sqrt(n), 1)) && n != 65
  prompt: |
    Un potager rectangulaire mesure <<a>> m sur <<b>> m. Quelle est la longueur de sa diagonale, arrondie au dixième de mètre ?
  right: <<fixed(sqrt(n), 1)>> m
  wrong:
    - choice: <<fixed(sqrt(a * a - b * b), 1)>> m
      mistake: |
        Tu as soustrait les carrés. La diagonale est l'hypoténuse, il faut les additionner.
    - choice: <<fixed(sqrt(2 * a + 2 * b), 1)>> m
      mistake: |
        Tu as doublé <<a>> et <<b>> au lieu de les élever au carré.
    - choice: <<a + b>> m
      mistake: |
        C'est la longueur du trajet par les bords. La diagonale est plus courte.
    - choice: <<fixed(sqrt(a * a + b), 1)>> m
      mistake: |
        Tu as élevé <<a>> au carré, mais pas <<b>>.
  explanation: |
    La diagonale est l'hypoténuse d'un triangle rectangle. Son carré vaut $<<a * a>> + <<b * b>> = <<n>>$. Elle mesure environ <<fixed(sqrt(n), 1)>> m.
  check:
    value: \sqrt{<<a>>^2 + <<b>>^2}
    round: 1
sommet-angle-droit:
  - cases:
      - { a: 16, b: 30, h: 34 }
    prompt: |
      Dans un triangle $BUS$, on a $BU = <<a>>$ cm, $US = <<h>>$ cm et $BS = <<b>>$ cm. Que peut-on affirmer ?
    right: Il est rectangle en B
    wrong:
      - choice: Il est rectangle en U
        mistake: |
          Tu as pris la lettre du milieu. Cherche plutôt le sommet opposé à $[US]$.
      - choice: Il est rectangle en S
        mistake: |
          Tu as pris une extrémité du plus grand côté. L'angle droit est en face de ce côté.
      - choice: Il n'a pas d'angle droit
        mistake: |
          Tu as peut-être comparé <<h>> à $<<a>> + <<b>>$. Il faut comparer les carrés.
    explanation: |
      D'une part, $<<h>>^2 = <<h * h>>$. D'autre part, $<<a * a>> + <<b * b>> = <<h * h>>$. D'après la réciproque du théorème de Pythagore, l'angle en $B$ est droit.
    check:
      claims:
        rectangle en B: <<a>>^2 + <<b>>^2 = <<h>>^2
        rectangle en U: <<a>>^2 + <<h>>^2 = <<b>>^2
        rectangle en S: <<h>>^2 + <<b>>^2 = <<a>>^2
        pas d'angle droit: <<a>>^2 + <<b>>^2 \ne <<h>>^2
  - cases:
      - { a: 8, b: 9, h: 12 }
    prompt: |
      Dans un triangle $LAC$, on a $LA = <<a>>$ cm, $AC = <<b>>$ cm et $LC = <<h>>$ cm. Que peut-on affirmer ?
    right: Il n'a pas d'angle droit
    wrong:
      - choice: Il est rectangle en A
        mistake: |
          Tu as pris le sommet opposé au plus grand côté, mais l'égalité de Pythagore n'est pas exacte.
      - choice: Il est rectangle en L
        mistake: |
          Tu as pris $[AC]$ pour une hypoténuse, alors que ce n'est pas le plus grand côté.
      - choice: Il est rectangle en C
        mistake: |
          Tu as placé l'angle droit en face du plus petit côté.
    explanation: |
      D'une part, $<<h>>^2 = <<h * h>>$. D'autre part, $<<a * a>> + <<b * b>> = <<a * a + b * b>>$. Ces résultats sont différents : le triangle n'est pas rectangle.
    check:
      claims:
        rectangle en A: <<a>>^2 + <<b>>^2 = <<h>>^2
        rectangle en L: <<a>>^2 + <<h>>^2 = <<b>>^2
        rectangle en C: <<h>>^2 + <<b>>^2 = <<a>>^2
        pas d'angle droit: <<a>>^2 + <<b>>^2 \ne <<h>>^2
toboggan:
  cases:
    - { h: 3.9, cm: 150 }
    - { h: 3.5, cm: 210 }
    - { h: 3.7, cm: 120 }
  let:
    a: cm / 100
    b: sqrt(h * h - a * a)
  prompt: |
    Un toboggan rectiligne mesure <<h>> m. Son départ est à <<cm>> cm au-dessus du sol horizontal. Quelle longueur occupe-t-il au sol ?
  drawing: toboggans
  right: <<b>> m
  wrong:
    - choice: Environ <<fixed(hypot(h, a), 1)>> m
      mistake: |
        Tu as additionné les carrés, alors que l'hypoténuse est le toboggan lui-même.
    - choice: <<b * b>> m
      mistake: |
        Tu as obtenu le carré de la longueur. Prends sa racine carrée.
    - choice: <<h - a>> m
      mistake: |
        Tu as calculé $<<h>> - <<a>>$ sans passer par les carrés.
    - choice: <<b * b / 2>> m
      mistake: |
        Tu as divisé <<b * b>> par 2 au lieu de prendre sa racine carrée.
  explanation: |
    Le toboggan est l'hypoténuse. En mètres, on calcule $<<h>>^2 - <<a>>^2 = <<b * b>>$. La racine carrée de ce nombre donne <<b>> m.
  check: \sqrt{<<h>>^2 - (<<cm>>/100)^2}
trois-baguettes:
  cases:
    - { a: 9, b: 40, h: 41, near: [7, 11, 13], n: 9 }
    - { a: 15, b: 20, h: 25, near: [10, 15, 18], n: 6 }
  prompt: |
    Salomé veut former un triangle rectangle avec trois baguettes. Quelles longueurs, en centimètres, conviennent ?
  right: <<a>> ; <<b>> ; <<h>>
  wrong:
    - choice: <<a>> ; <<b>> ; <<a + b>>
      mistake: |
        Tu as additionné les longueurs. Avec $<<a>> + <<b>> = <<a + b>>$, les baguettes restent alignées.
    - choice: <<list(near)>>
      mistake: |
        Tu as accepté deux résultats proches, <<near[0] ** 2 + near[1] ** 2>> et <<near[2] ** 2>>. Il faut qu'ils soient égaux.
    - choice: <<n>> ; <<n + 1>> ; <<n + 2>>
      mistake: |
        Tu as pris trois entiers qui se suivent, comme 3, 4 et 5. Mais $<<n>>^2 + <<n + 1>>^2 \ne <<n + 2>>^2$.
  explanation: |
    D'une part, $<<h>>^2 = <<h * h>>$. D'autre part, $<<a>>^2 + <<b>>^2 = <<h * h>>$. L'égalité de Pythagore est vérifiée.
  check:
    test: X_1^2 + X_2^2 = X_3^2
