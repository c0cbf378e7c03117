nommer-adjacent:
  cases:
    - { u: S, v: R, w: T, top: R, other: S, mark: SRH, turn: 147 }
    - { u: M, v: L, w: N, top: N, other: L, mark: LNH, turn: 0 }
  prompt: |
    Dans le triangle $<<top>><<other>>H$, rectangle en $H$, quel est le côté adjacent à l'angle $\widehat{<<mark>>}$ ?
  drawing: hauteurs
  right: $[<<top>>H]$
  wrong:
    - choice: $[<<top>><<other>>]$
      mistake: |
        Tu as pris l'autre côté de l'angle : c'est l'hypoténuse de ce triangle.
    - choice: $[<<other>>H]$
      mistake: |
        Ce côté ne touche pas $<<top>>$ : c'est le côté opposé à l'angle.
    - choice: $[<<u>><<w>>]$
      mistake: |
        Tu as regardé le grand triangle : ce côté est son hypoténuse.
  explanation: |
    Le côté adjacent relie le sommet de l'angle, $<<top>>$, au sommet de l'angle droit, $H$. C'est donc $[<<top>>H]$.
lire-cosinus:
  cases:
    - { a: 15, b: 8, c: 17, mark: VWU, turn: 0 }
    - { a: 20, b: 21, c: 29, mark: VUW, turn: 90 }
  let:
    near: "mark == 'VUW' ? a : b"
    far: a + b - near
  prompt: |
    Le triangle $UVW$ est rectangle en $V$. D'après la figure, combien vaut le cosinus de l'angle $\widehat{<<mark>>}$ ?
  drawing: trois-cotes
  right: $\frac{<<near>>}{<<c>>}$
  wrong:
    - choice: $\frac{<<c>>}{<<near>>}$
      mistake: |
        Ta fraction est renversée : l'hypoténuse va au dénominateur.
    - choice: $\frac{<<far>>}{<<c>>}$
      mistake: |
        Tu as pris le côté opposé. Ce quotient est le cosinus de l'autre angle aigu.
    - choice: $\frac{<<near>>}{<<far>>}$
      mistake: |
        Tu as divisé par le côté opposé, au lieu de l'hypoténuse.
    - choice: $\frac{<<far>>}{<<near>>}$
      mistake: |
        Tu as utilisé les deux côtés de l'angle droit, sans l'hypoténuse.
  explanation: |
    Le côté adjacent $[<<mark[1]>>V]$ mesure <<near>> cm et l'hypoténuse mesure <<c>> cm. On divise <<near>> par <<c>>.
  check: '<<mark == ''VWU'' ? b : a>> / \sqrt{<<a>>^2 + <<b>>^2}'
valeur-impossible:
  - draw: { big: 1.1..1.6 by 0.1, a: 11..16, small: [0.03, 0.05, 0.08] }
    right: $<<big>>$
    wrong:
      - choice: $\frac{<<a>>}{<<a + 1>>}$
        mistake: |
          Tu as regardé la taille des deux entiers. Leur quotient est pourtant inférieur à 1.
      - choice: $<<small>>$
        mistake: |
          Tu as écarté ce nombre très petit. C'est le cosinus d'un angle proche de $90°$.
      - choice: $<<1 - small>>$
        mistake: |
          Tu as écarté ce nombre proche de 1. C'est le cosinus d'un angle assez fermé.
    explanation: |
      Le côté adjacent est plus court que l'hypoténuse, donc le cosinus est inférieur à 1. Or <<big>> dépasse 1.
    check:
      test: X > 1
  - draw: { a: 3..8, b: [11, 13], big: [1.05, 1.25], angle: [30, 45, 60] }
    prompt: |
      Lequel de ces nombres peut être le cosinus d'un angle aigu ?
    right: $\frac{<<a>>}{<<b>>}$
    wrong:
      - choice: $\frac{<<b>>}{<<a>>}$
        mistake: |
          Tu as mis le plus grand nombre en haut. Or l'hypoténuse est au dénominateur.
      - choice: $<<big>>$
        mistake: |
          Tu as accepté un nombre proche de 1, mais le côté adjacent dépasserait l'hypoténuse.
      - choice: $<<angle>>$
        mistake: |
          Tu as confondu la mesure de l'angle et son cosinus.
    explanation: |
      Le cosinus d'un angle aigu est compris entre 0 et 1. Seul le nombre $\frac{<<a>>}{<<b>>}$ convient.
    check:
      test: 0 < X \land X < 1
touche-arccos:
  draw: { c: [0.15, 0.2, 0.3, 0.35, 0.75, 0.8, 0.9] }
  let:
    angle: round(acos(c) / DEGREE)
  prompt: |
    Le cosinus d'un angle aigu vaut <<c>>. Quelle est la mesure de cet angle, arrondie au degré ?
  right: $<<angle>>°$
  wrong:
    - choice: $<<round(90 * c)>>°$
      mistake: |
        Tu as multiplié $90°$ par <<c>>. L'angle et son cosinus ne sont pas proportionnels.
    - choice: $1°$
      when: round(acos(c)) == 1
      mistake: |
        Tu as appuyé sur `cos` au lieu de `arccos`, ou ta calculatrice n'est pas en degrés.
    - choice: $<<100 * c>>°$
      mistake: |
        Tu as lu l'angle dans les chiffres du cosinus : il faut la touche `arccos`.
    - choice: $<<90 - angle>>°$
      mistake: |
        Tu as donné l'autre angle aigu du triangle rectangle, ou pris la touche voisine de `arccos`.
  explanation: |
    On cherche l'angle : on utilise la touche arc cosinus, en mode degrés. On obtient environ $<<angle>>°$.
  check:
    value: \arccos(<<c>>) \times 180 / \pi
    round: 0
sans-angle-droit:
  cases:
    - { tri: RST, top: S, square: T, other: R }
    - { tri: DEF, top: F, square: D, other: E }
  prompt: |
    Dans un triangle $<<tri>>$, Léa écrit $\cos \widehat{<<other>><<top>><<square>>} = \frac{<<top>><<square>>}{<<top>><<other>>}$. Quelle information lui en donne le droit ?
  right: $<<tri>>$ est rectangle en $<<square>>$
  wrong:
    - choice: $<<tri>>$ est rectangle en $<<other>>$
      mistake: |
        Tu as pris le numérateur pour l'hypoténuse : elle est au dénominateur.
    - choice: $<<tri>>$ est rectangle en $<<top>>$
      mistake: |
        Tu as pris le sommet de l'angle dont on écrit le cosinus. Cet angle est aigu.
    - choice: $<<tri>>$ est isocèle en $<<top>>$
      mistake: |
        Tu as choisi deux côtés égaux, mais ils ne remplacent pas un angle droit.
    - choice: $[<<top>><<other>>]$ est le plus grand côté
      mistake: |
        Tu as pris le plus grand côté pour une hypoténuse. Il faut aussi un angle droit.
  explanation: |
    L'hypoténuse, au dénominateur, est $[<<top>><<other>>]$. Le triangle doit donc être rectangle en $<<square>>$.
adjacent-dix:
  draw: { h: [6, 7, 8, 9, 12, 14], angle: [28, 34, 37, 39, 52, 56] }
  let:
    c: cos(angle * DEGREE)
  prompt: |
    Le triangle $PIN$ est rectangle en $I$, avec $PN = <<h>>$ cm et $\widehat{IPN} = <<angle>>°$. Calcule $PI$, arrondie au millimètre.
  drawing: adjacents
  right: <<fixed(h * c, 1)>> cm
  wrong:
    - choice: <<fixed(h / c, 1)>> cm
      mistake: |
        Tu as divisé par le cosinus. Ton résultat dépasse l'hypoténuse, ce qui est impossible.
    - choice: <<fixed(h * sin(angle * DEGREE), 1)>> cm
      mistake: |
        C'est la longueur $IN$, celle du côté opposé à l'angle de $<<angle>>°$.
    - choice: <<fixed(c, 1)>> cm
      mistake: |
        Tu as donné le cosinus seul, sans le multiplier par l'hypoténuse.
    - choice: <<fixed(angle * cos(h * DEGREE), 1)>> cm
      mistake: |
        Tu as échangé l'angle et la longueur en tapant le calcul.
  explanation: |
    $[PI]$ est le côté adjacent. On multiplie l'hypoténuse par le cosinus : $<<h>> \times \cos(<<angle>>°) \approx <<fixed(h * c, 1)>>$ cm.
  check:
    value: <<h>> \times \cos(<<angle>>°)
    round: 1
hypotenuse-cinq:
  draw: { a: [4, 6, 7, 8, 9], angle: [35, 38, 41, 51, 54, 58] }
  let:
    c: cos(angle * DEGREE)
  prompt: |
    Le triangle $BEC$ est rectangle en $E$, avec $BE = <<a>>$ cm et $\widehat{EBC} = <<angle>>°$. Calcule $BC$, arrondie au millimètre.
  drawing: hypotenuses
  right: <<fixed(a / c, 1)>> cm
  wrong:
    - choice: <<fixed(a * c, 1)>> cm
      mistake: |
        Tu as multiplié par le cosinus. L'hypoténuse doit pourtant dépasser <<a>> cm.
    - choice: <<fixed(a / sin(angle * DEGREE), 1)>> cm
      mistake: |
        Tu as utilisé l'angle de $<<90 - angle>>°$, auquel $[BE]$ n'est pas adjacent.
    - choice: <<fixed(c / a, 1)>> cm
      mistake: |
        Tu as divisé le cosinus par <<a>>, au lieu de diviser <<a>> par le cosinus.
    - choice: <<fixed(a * tan(angle * DEGREE), 1)>> cm
      mistake: |
        C'est la longueur $EC$, celle du côté opposé à l'angle.
  explanation: |
    On cherche l'hypoténuse. On divise le côté adjacent par le cosinus : $<<a>> \div \cos(<<angle>>°) \approx <<fixed(a / c, 1)>>$ cm.
  check:
    value: <<a>> / \cos(<<angle>>°)
    round: 1
angle-deux-longueurs:
  draw: { a: 3..12, h: [7, 9, 13, 14, 15] }
  let:
    angle: round(acos(min(1, a / h)) / DEGREE)
  where: a < h - 1 && gcd(a, h) == 1
  prompt: |
    Le triangle $JAZ$ est rectangle en $A$, avec $ZA = <<a>>$ cm et $JZ = <<h>>$ cm. Combien mesure $\widehat{AZJ}$, au degré près ?
  right: $<<angle>>°$
  wrong:
    - choice: $<<90 - angle>>°$
      mistake: |
        C'est l'autre angle aigu. Le côté $[ZA]$ est adjacent à l'angle de sommet $Z$.
    - choice: $<<round(a / h, 2)>>°$
      mistake: |
        Tu n'as calculé que le cosinus. Il reste à retrouver l'angle avec `arccos`.
    - choice: $<<round(90 * a / h)>>°$
      mistake: |
        Tu as multiplié le cosinus par $90°$, comme s'il y avait proportionnalité.
  explanation: |
    Le cosinus de l'angle vaut $\frac{ZA}{JZ}$, soit $\frac{<<a>>}{<<h>>}$. La touche arc cosinus donne environ $<<angle>>°$.
  check:
    value: \arccos(<<a>>/<<h>>) \times 180 / \pi
    round: 0
planche:
  cases:
    - { h: 3, gap: 90 }
    - { h: 2, gap: 80 }
  let:
    c: gap / 100 / h
    angle: round(acos(c) / DEGREE)
  prompt: |
    Une planche de <<h>> m est appuyée contre un mur, son pied à <<gap>> cm du mur. Quel angle fait-elle avec le sol, au degré près ?
  drawing: planches
  right: $<<angle>>°$
  wrong:
    - choice: $<<90 - angle>>°$
      mistake: |
        C'est l'angle entre la planche et le mur.
    - choice: $<<round(acos(h / gap) / DEGREE)>>°$
      mistake: |
        Tu as divisé <<h>> par <<gap>>, sans convertir et dans le mauvais sens.
    - choice: $<<round(acos(gap / 100) / DEGREE)>>°$
      mistake: |
        Tu as pris <<gap / 100>> pour le cosinus, sans diviser par la longueur de la planche.
    - choice: $<<c>>°$
      mistake: |
        C'est le cosinus de l'angle : il reste à utiliser `arccos`.
  explanation: |
    Le côté adjacent mesure <<gap / 100>> m et l'hypoténuse <<h>> m. Le cosinus vaut <<c>>, donc l'angle mesure environ $<<angle>>°$.
  check:
    value: \arccos(<<gap>> / 100 / <<h>>) \times 180 / \pi
    round: 0
escalator:
  draw: { h: [8, 9, 10, 12, 16], angle: [27, 28, 32, 35] }
  let:
    s: sin(angle * DEGREE)
    c: cos(angle * DEGREE)
  prompt: |
    Un escalator de <<h>> m fait un angle de $<<angle>>°$ avec l'horizontale. De quelle hauteur fait-il monter ?
  drawing: escalators
  right: Environ <<fixed(h * s, 1)>> m
  wrong:
    - choice: Environ <<fixed(h * c, 1)>> m
      mistake: |
        Tu as calculé le côté horizontal. La hauteur n'est pas adjacente à l'angle de $<<angle>>°$.
    - choice: Environ <<fixed(h / s, 1)>> m
      mistake: |
        L'angle de $<<90 - angle>>°$ est le bon, mais tu as divisé par son cosinus au lieu de multiplier.
    - choice: Environ <<fixed(h / c, 1)>> m
      mistake: |
        Tu as traité l'escalator comme le côté adjacent, alors que c'est l'hypoténuse.
    - choice: Environ <<fixed(s, 1)>> m
      mistake: |
        Tu as oublié de multiplier $\cos(<<90 - angle>>°)$ par la longueur de l'escalator.
  explanation: |
    Le côté vertical est adjacent à l'autre angle aigu, de $<<90 - angle>>°$. Il mesure $<<h>> \times \cos(<<90 - angle>>°) \approx <<fixed(h * s, 1)>>$ m.
  check:
    value: <<h>> \times \sin(<<angle>>°)
    round: 1
