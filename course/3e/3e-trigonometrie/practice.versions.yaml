oppose:
  - cases:
      - { noms: ALC, tour: 200 }
    prompt: |
      Le triangle $LAC$ est rectangle en $A$. Quel est le côté adjacent à l'angle $\widehat{ALC}$ ?
    drawing: angle-marque
    right: $[LA]$
    wrong:
      - choice: $[AC]$
        mistake: |
          Tu as pris le côté qui ne touche pas l'angle : c'est le côté opposé.
      - choice: $[LC]$
        mistake: |
          Tu as pris l'hypoténuse. Elle touche l'angle, mais elle fait face à l'angle droit.
      - choice: $[LA]$ ou $[LC]$, au choix
        mistake: |
          Tu as gardé les deux côtés de l'angle. L'hypoténuse n'est jamais appelée côté adjacent.
    explanation: |
      Deux côtés passent par $L$ : l'hypoténuse $[LC]$, et le côté adjacent $[LA]$.
  - cases:
      - { noms: IZR, tour: 70 }
    prompt: |
      Le triangle $RIZ$ est rectangle en $I$. Quels sont, dans cet ordre, le côté opposé et le côté adjacent à l'angle $\widehat{IZR}$ ?
    drawing: angle-marque
    unchecked: sides read on the figure
    right: $[RI]$ et $[IZ]$
    wrong:
      - choice: $[IZ]$ et $[RI]$
        mistake: |
          Tu as échangé les deux mots : le côté opposé ne touche pas l'angle.
      - choice: $[RI]$ et $[RZ]$
        mistake: |
          Tu as pris l'hypoténuse $[RZ]$ pour le côté adjacent.
      - choice: $[IZ]$ et $[RZ]$
        mistake: |
          Tu as cité les deux côtés de l'angle : le côté adjacent et l'hypoténuse.
    explanation: |
      Le côté $[RI]$ ne passe pas par $Z$ : il est opposé à l'angle. Le côté $[IZ]$ relie $Z$ à l'angle droit : il lui est adjacent.
sinus:
  - cases:
      - { a: 21, o: 20, h: 29 }
    prompt: |
      Le triangle $ABC$ est rectangle en $B$, avec $AB = <<a>>$ cm, $BC = <<o>>$ cm et $AC = <<h>>$ cm. Que vaut $\cos \widehat{BAC}$ ?
    drawing: trois-longueurs
    right: $\frac{<<a>>}{<<h>>}$
    wrong:
      - choice: $\frac{<<o>>}{<<h>>}$
        mistake: |
          Tu as pris le côté opposé : c'est le sinus.
      - choice: $\frac{<<o>>}{<<a>>}$
        mistake: |
          Tu as divisé le côté opposé par le côté adjacent : c'est la tangente.
      - choice: $\frac{<<h>>}{<<a>>}$
        mistake: |
          Tu as renversé le quotient : un cosinus ne dépasse jamais 1.
    explanation: |
      Le côté adjacent à l'angle en $A$ est $[AB]$ et l'hypoténuse est $[AC]$. Donc $\cos \widehat{BAC} = \frac{<<a>>}{<<h>>}$.
    check: \cos(\arctan(<<o>>/<<a>>))
  - cases:
      - { a: 15, o: 8, h: 17 }
    prompt: |
      Le triangle $ABC$ est rectangle en $B$, avec $AB = <<a>>$ cm, $BC = <<o>>$ cm et $AC = <<h>>$ cm. Que vaut $\tan \widehat{BAC}$ ?
    drawing: trois-longueurs
    right: $\frac{<<o>>}{<<a>>}$
    wrong:
      - choice: $\frac{<<a>>}{<<o>>}$
        mistake: |
          Tu as échangé le côté opposé et le côté adjacent.
      - choice: $\frac{<<o>>}{<<h>>}$
        mistake: |
          Tu as divisé par l'hypoténuse : c'est le sinus.
      - choice: $\frac{<<a>>}{<<h>>}$
        mistake: |
          Tu as divisé le côté adjacent par l'hypoténuse : c'est le cosinus.
    explanation: |
      Le côté opposé à l'angle en $A$ est $[BC]$ et le côté adjacent est $[AB]$. Donc $\tan \widehat{BAC} = \frac{<<o>>}{<<a>>}$.
    check: \tan(\arccos(<<a>>/<<h>>))
troisieme-cote:
  - draw: { h: 10..41, a: 5..36 }
    let:
      x: sqrt(abs(h * h - a * a))
    where: a < h && whole(x, 0)
    prompt: |
      L'hypoténuse d'un triangle rectangle mesure <<h>> cm et un autre côté mesure <<a>> cm. Combien mesure le troisième côté ?
    right: <<x>> cm
    wrong:
      - choice: $\sqrt{<<h * h + a * a>>}$ cm
        mistake: |
          Tu as additionné les carrés, alors que tu ne cherches pas l'hypoténuse.
      - choice: <<h - a>> cm
        mistake: |
          Tu as soustrait les longueurs au lieu de leurs carrés.
      - choice: <<x * x>> cm
        mistake: |
          C'est le carré de la longueur : tu as oublié la racine carrée.
      - choice: <<x * x / 2>> cm
        mistake: |
          Tu as pris la moitié de <<x * x>> au lieu de sa racine carrée.
    explanation: |
      D'après le théorème de Pythagore, son carré vaut $<<h>>^2 - <<a>>^2 = <<x * x>>$. Il mesure $\sqrt{<<x * x>>} = <<x>>$ cm.
    check: \sqrt{<<h>>^2 - <<a>>^2}
  - draw: { a: 5..24, b: 8..36 }
    let:
      x: hypot(a, b)
    where: a < b && whole(x, 0)
    prompt: |
      Les côtés de l'angle droit d'un triangle rectangle mesurent <<a>> cm et <<b>> cm. Combien mesure le troisième côté ?
    right: <<x>> cm
    wrong:
      - choice: <<a + b>> cm
        mistake: |
          Tu as additionné les longueurs au lieu de leurs carrés.
      - choice: $\sqrt{<<b * b - a * a>>}$ cm
        mistake: |
          Tu as soustrait les carrés, alors que tu cherches l'hypoténuse.
      - choice: <<x * x>> cm
        mistake: |
          C'est le carré de la longueur : tu as oublié la racine carrée.
      - choice: <<x * x / 2>> cm
        mistake: |
          Tu as pris la moitié de <<x * x>> au lieu de sa racine carrée.
    explanation: |
      C'est l'hypoténuse. D'après le théorème de Pythagore, son carré vaut $<<a>>^2 + <<b>>^2 = <<x * x>>$. Elle mesure <<x>> cm.
    check: \sqrt{<<a>>^2 + <<b>>^2}
quel-outil:
  cases:
    - { angle: OTP, connu: TP, cherche: OP, outil: Le sinus, autre: Le cosinus, role: opposé, confondu: adjacent }
    - { angle: OPT, connu: OP, cherche: TP, outil: Le cosinus, autre: Le sinus, role: adjacent, confondu: opposé }
    - { angle: OTP, connu: TP, cherche: OT, outil: Le cosinus, autre: Le sinus, role: adjacent, confondu: opposé }
  let:
    cote: "connu == 'TP' ? cherche : connu"
  prompt: |
    Le triangle $TOP$ est rectangle en $O$. On connaît $\widehat{<<angle>>}$ et $<<connu>>$. Quel outil donne $<<cherche>>$ en un seul calcul ?
  right: <<outil>>
  wrong:
    - choice: <<autre>>
      mistake: |
        Tu as pris $[<<cote>>]$ pour le côté <<confondu>> à l'angle.
    - choice: La tangente
      mistake: |
        Tu n'as pas repéré l'hypoténuse $[TP]$, que la tangente n'utilise pas.
    - choice: Le théorème de Pythagore
      mistake: |
        Tu as pensé à l'angle droit, mais il faudrait connaître deux longueurs.
  explanation: |
    Le côté $[<<cote>>]$ est <<role>> à l'angle et $[TP]$ est l'hypoténuse. C'est <<outil.toLowerCase()>> qui les relie.
adjacent:
  cases:
    - { h: 11, a: 32, cote: MP, f: sin, nom: sinus, autre: cosinus, role: opposé }
    - { h: 7.5, a: 52, cote: MN, f: cos, nom: cosinus, autre: sinus, role: adjacent }
  let:
    bon: "(f == 'sin' ? sin : cos)(a * DEGREE)"
  prompt: |
    Le triangle $MNP$ est rectangle en $M$, avec $NP = <<h>>$ cm et $\widehat{MNP} = <<a>>°$. Calcule $<<cote>>$, au millimètre près.
  drawing: cote-cherche
  right: <<fixed(h * bon, 1)>> cm
  wrong:
    - choice: <<fixed(h * sqrt(1 - bon ** 2), 1)>> cm
      mistake: |
        Tu as utilisé le <<autre>>, alors que $[<<cote>>]$ est <<role>> à l'angle.
    - choice: <<fixed(h / bon, 1)>> cm
      mistake: |
        Tu as divisé par le <<nom>> : ce côté ne peut pas dépasser l'hypoténuse.
    - choice: <<fixed(h * tan(a * DEGREE), 1)>> cm
      mistake: |
        Tu as utilisé la tangente, qui ne fait pas intervenir l'hypoténuse.
  explanation: |
    On a $\<<f>> <<a>>° = \frac{<<cote>>}{<<h>>}$, donc $<<cote>> = <<h>> \times \<<f>>(<<a>>°) \approx <<fixed(h * bon, 1)>>$ cm.
  check:
    value: <<h>> \<<f>>(<<a>>°)
    round: 1
sapin:
  draw: { d: 8..22, a: 26..58 }
  where: abs(a - 45) > 3 && d * abs(tan(a * DEGREE) - cos(a * DEGREE)) > 0.3
  prompt: |
    L'ombre d'un sapin vertical mesure <<d>> m sur un sol horizontal. Les rayons du soleil font un angle de $<<a>>°$ avec le sol. Quelle est la hauteur du sapin, au dixième de mètre près ?
  right: <<fixed(d * tan(a * DEGREE), 1)>> m
  wrong:
    - choice: <<fixed(d / tan(a * DEGREE), 1)>> m
      mistake: |
        Tu as échangé le côté opposé et le côté adjacent.
    - choice: <<fixed(d * sin(a * DEGREE), 1)>> m
      mistake: |
        Tu as utilisé le sinus, mais l'ombre n'est pas l'hypoténuse.
    - choice: <<fixed(d * cos(a * DEGREE), 1)>> m
      mistake: |
        Tu as multiplié par le cosinus, qui n'utilise pas le côté opposé.
  explanation: |
    Le sapin est opposé à l'angle et l'ombre lui est adjacente. Il mesure $<<d>> \times \tan(<<a>>°) \approx <<fixed(d * tan(a * DEGREE), 1)>>$ m.
  check:
    value: <<d>> \tan(<<a>>°)
    round: 1
hypotenuse:
  cases:
    - { c: 9, a: 37, cote: GH, reste: GI, f: cos, nom: cosinus, autre: sinus, role: adjacent }
    - { c: 7, a: 54, cote: GI, reste: GH, f: sin, nom: sinus, autre: cosinus, role: opposé }
  let:
    bon: "(f == 'sin' ? sin : cos)(a * DEGREE)"
    mauvais: "(f == 'sin' ? cos : sin)(a * DEGREE)"
  prompt: |
    Le triangle $GHI$ est rectangle en $G$, avec $<<cote>> = <<c>>$ cm et $\widehat{GHI} = <<a>>°$. Calcule $HI$, au millimètre près.
  drawing: hypotenuse-cherchee
  right: <<fixed(c / bon, 1)>> cm
  wrong:
    - choice: <<fixed(c * bon, 1)>> cm
      mistake: |
        Tu as multiplié par le <<nom>>, alors que l'inconnue est au dénominateur.
    - choice: <<fixed(c / mauvais, 1)>> cm
      mistake: |
        Tu as utilisé le <<autre>>, mais $[<<cote>>]$ est <<role>> à l'angle.
    - choice: <<fixed(c * mauvais / bon, 1)>> cm
      mistake: |
        Avec la tangente, tu as calculé $<<reste>>$.
  explanation: |
    On a $\<<f>> <<a>>° = \frac{<<c>>}{HI}$, donc $HI = \frac{<<c>>}{\<<f>>(<<a>>°)} \approx <<fixed(c / bon, 1)>>$ cm.
  check:
    value: <<c>>/\<<f>>(<<a>>°)
    round: 1
angle-tangente:
  cases:
    - { angle: XYZ, oppose: XZ, adjacent: XY, autre: Z }
    - { angle: XZY, oppose: XY, adjacent: XZ, autre: Y }
  draw: { a: [ 4, 5, 8, 10, 12, 15, 20 ], o: 3..18 }
  let:
    q: o / a
    x: atan(q) / DEGREE
  where: whole(q, 2) && q > 0.3 && q < 3 && q != 1
  prompt: |
    Le triangle $XYZ$ est rectangle en $X$, avec $<<adjacent>> = <<a>>$ cm et $<<oppose>> = <<o>>$ cm. Calcule $\widehat{<<angle>>}$, au dixième de degré près.
  right: $<<fixed(x, 1)>>°$
  wrong:
    - choice: $<<fixed(90 - x, 1)>>°$
      mistake: |
        Tu as échangé l'opposé et l'adjacent : c'est l'angle en $<<autre>>$.
    - choice: $<<q>>°$
      mistake: |
        Tu as donné la tangente de l'angle, pas sa mesure.
    - choice: $<<fixed(asin(q) / DEGREE, 1)>>°$
      when: q < 1
      mistake: |
        Tu as utilisé le sinus, mais $[<<adjacent>>]$ n'est pas l'hypoténuse.
    - choice: $<<fixed(acos(min(q, 1 / q)) / DEGREE, 1)>>°$
      mistake: |
        Tu as utilisé le cosinus, mais aucun de ces deux côtés n'est l'hypoténuse.
  explanation: |
    On a $\tan \widehat{<<angle>>} = \frac{<<oppose>>}{<<adjacent>>} = <<q>>$. La touche `arctan` donne environ $<<fixed(x, 1)>>°$.
  check:
    value: \arctan(<<o>>/<<a>>) \times 180/\pi
    round: 1
impossible:
  - cases:
      - { nom: sinus, role: opposé, petit: très fermé, grand: presque droit }
      - { nom: cosinus, role: adjacent, petit: presque droit, grand: très fermé }
    draw: { n: 4..15, e: 1..3, m: 3..13, u: [ 0.003, 0.01, 0.05 ], v: [ 0.98, 0.99, 0.995 ] }
    where: gcd(n, e) == 1
    prompt: |
      Sacha a calculé les <<nom>> de quatre angles aigus. Quel résultat est forcément faux ?
    right: $\frac{<<n + e>>}{<<n>>}$
    wrong:
      - choice: $\frac{<<m>>}{<<m + 1>>}$
        mistake: |
          Tu as écarté une fraction comprise entre 0 et 1 : son numérateur est plus petit que son dénominateur.
      - choice: $<<u>>$
        mistake: |
          Tu l'as trouvé trop petit. C'est pourtant le <<nom>> d'un angle <<petit>>.
      - choice: $<<v>>$
        mistake: |
          Tu l'as trouvé trop proche de 1. C'est pourtant le <<nom>> d'un angle <<grand>>.
    explanation: |
      Le côté <<role>> est plus court que l'hypoténuse, donc le <<nom>> est inférieur à 1. Or $\frac{<<n + e>>}{<<n>>} > 1$.
    check:
      test: X > 1
  - cases:
      - { nom: sinus }
      - { nom: cosinus }
    draw: { n: 5..16, e: 1..3, m: 3..13, u: [ 0.2, 0.5, 0.75 ], v: [ 1.01, 1.2, 1.5 ], a: [ 30, 45, 60 ] }
    where: gcd(n, e) == 1
    prompt: |
      Un seul de ces nombres peut être le <<nom>> d'un angle aigu. Lequel ?
    right: $\frac{<<n - e>>}{<<n>>}$
    wrong:
      - choice: $\frac{<<m + 1>>}{<<m>>}$
        mistake: |
          Tu as choisi un quotient à l'envers : l'hypoténuse, le plus long côté, va au dénominateur.
      - choice: $<<-u>>$
        mistake: |
          Tu as seulement vérifié qu'il est inférieur à 1. Un quotient de longueurs est aussi positif.
      - choice: $<<v>>$
        mistake: |
          Tu as pensé à une tangente, qui peut dépasser 1. Un <<nom>> ne le peut pas.
      - choice: $<<a>>$
        mistake: |
          Tu as confondu la mesure de l'angle et son <<nom>>.
    explanation: |
      Le <<nom>> d'un angle aigu est strictement compris entre 0 et 1. Seul $\frac{<<n - e>>}{<<n>>}$ convient.
    check:
      test: 0 < X \land X < 1
plus-petit-angle:
  draw: { a: 5..33, b: 8..56 }
  let:
    c: hypot(a, b)
    x: asin(a / c) / DEGREE
  where: a < b && whole(c, 0) && gcd(a, b) < 3
  prompt: |
    Les côtés d'un triangle mesurent <<a>> cm, <<b>> cm et <<c>> cm. Combien mesure son plus petit angle, au dixième de degré près ?
  right: $<<fixed(x, 1)>>°$
  wrong:
    - choice: $<<fixed(90 - x, 1)>>°$
      mistake: |
        Tu as calculé l'autre angle aigu : le côté de <<a>> cm est opposé au plus petit angle.
    - choice: $<<fixed(a / c, 1)>>°$
      mistake: |
        Tu as donné le quotient au lieu de l'angle.
    - choice: $<<fixed(asin(a / b) / DEGREE, 1)>>°$
      mistake: |
        Tu as pris <<b>> cm pour hypoténuse dans le sinus.
    - choice: $<<fixed(atan(b / c) / DEGREE, 1)>>°$
      mistake: |
        Tu as pris $\frac{<<b>>}{<<c>>}$ pour la tangente, alors que c'est le cosinus.
  explanation: |
    Comme $<<a>>^2 + <<b>>^2 = <<c>>^2$, le triangle est rectangle. Le plus petit angle fait face au côté de <<a>> cm. Son sinus vaut $\frac{<<a>>}{<<c>>}$ : il mesure environ $<<fixed(x, 1)>>°$.
  check:
    value: \arcsin(<<a>>/<<c>>) \times 180/\pi
    round: 1
