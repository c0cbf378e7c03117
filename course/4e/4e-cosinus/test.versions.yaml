deux-ecritures:
  cases:
    - { u: B, v: A, w: C, top: C, other: A, stray: CB, mark: ACB, turn: 147 }
    - { u: S, v: R, w: T, top: R, other: S, stray: ST, mark: SRH, turn: 0 }
  let:
    long: top + other
  prompt: |
    Le triangle $<<v>><<u>><<w>>$ est rectangle en $<<v>>$, et $H$ est le pied de sa hauteur issue de $<<v>>$. Quel quotient est égal à $\cos \widehat{<<mark>>}$ ?
  drawing: hauteurs
  right: $\frac{<<top>>H}{<<long>>}$
  wrong:
    - choice: $\frac{<<long>>}{<<top>>H}$
      mistake: |
        Tu as renversé le quotient : dans $<<long>>H$, l'hypoténuse est $[<<long>>]$.
    - choice: $\frac{<<other>>H}{<<long>>}$
      mistake: |
        Tu as pris $[<<other>>H]$, le côté opposé à l'angle.
    - choice: $\frac{<<long>>}{<<other>>H}$
      mistake: |
        Tu as pris le côté opposé, et mis l'hypoténuse au numérateur.
    - choice: $\frac{<<top>>H}{<<stray>>}$
      mistake: |
        Tu as mélangé le côté adjacent d'un triangle et l'hypoténuse d'un autre.
  explanation: |
    L'angle $\widehat{<<mark>>}$ est un angle du triangle $<<long>>H$, rectangle en $H$. Dans ce triangle, l'hypoténuse est $[<<long>>]$ et le côté adjacent est $[<<top>>H]$.
cosinus-donne:
  cases:
    - { c: 0.6, s: 0.8 }
    - { c: 0.8, s: 0.6 }
    - { c: 0.28, s: 0.96 }
  draw: { h: 4..25 by 0.5 }
  let:
    a: c * h
    b: s * h
  where: whole(a, 1) && h != 12
  prompt: |
    Le triangle $TOP$ est rectangle en $O$. On sait que $\cos \widehat{OTP} = <<c>>$ et que $TO = <<a>>$ cm. Calcule $OP$.
  right: <<b>> cm
  wrong:
    - choice: <<h>> cm
      mistake: |
        C'est l'hypoténuse $TP$. Il reste à calculer le troisième côté.
    - choice: <<a * c>> cm
      mistake: |
        Tu as multiplié <<a>> par <<c>>, comme si $[TO]$ était l'hypoténuse.
    - choice: <<h - a>> cm
      mistake: |
        Tu as calculé $<<h>> - <<a>>$. Le théorème de Pythagore porte sur les carrés.
    - choice: <<b * b>> cm
      mistake: |
        C'est $OP^2$ : tu as oublié la racine carrée.
    - choice: <<round(hypot(h, a), 1)>> cm
      mistake: |
        Tu as additionné les carrés de $TP$ et de $TO$, alors que l'hypoténuse est $[TP]$.
  explanation: |
    On a $\frac{TO}{TP} = <<c>>$, donc $TP = <<a>> \div <<c>> = <<h>>$ cm. D'après le théorème de Pythagore, $OP = \sqrt{<<h>>^2 - <<a>>^2} = <<b>>$ cm.
  check: \sqrt{(<<a>>/<<c>>)^2 - <<a>>^2}
derive:
  draw: { width: [45, 50, 60, 70, 90], angle: 26..34 }
  let:
    c: cos(angle * DEGREE)
    path: round(width / c, 1)
  prompt: |
    Nour veut traverser à la nage un fleuve de <<width>> m de large, de $D$ vers $A$. Le courant la fait dévier de $<<angle>>°$ et elle arrive en $B$. Quelle distance a-t-elle parcourue **en plus**, arrondie au dixième de mètre ?
  drawing: fleuves
  right: <<fixed(path - width, 1)>> m
  wrong:
    - choice: <<fixed(path, 1)>> m
      mistake: |
        C'est la distance totale $DB$. Retire les <<width>> m prévus.
    - choice: <<fixed(width - width * c, 1)>> m
      mistake: |
        Tu as calculé l'écart entre <<width>> et $<<width>> \times \cos(<<angle>>°)$. Or $[DB]$ est l'hypoténuse : il faut diviser par le cosinus.
    - choice: <<fixed(width * tan(angle * DEGREE), 1)>> m
      mistake: |
        C'est la distance $AB$ le long de la rive, et non l'allongement du trajet.
    - choice: <<fixed(width * c, 1)>> m
      mistake: |
        Tu as multiplié par le cosinus au lieu de diviser, puis oublié de calculer l'écart.
  explanation: |
    Dans le triangle $DAB$ rectangle en $A$, $DB = \frac{<<width>>}{\cos(<<angle>>°)} \approx <<fixed(path, 1)>>$ m. Nour a parcouru environ $<<path>> - <<width>> = <<path - width>>$ m de plus.
  check:
    value: <<width>> / \cos(<<angle>>°) - <<width>>
    round: 1
diagonale-terrain:
  cases:
    - { side: grand, other: petit }
    - { side: petit, other: grand }
  draw: { a: 24..60 by 2, b: 12..35 }
  let:
    near: "side == 'grand' ? a : b"
    angle: round(acos(near / hypot(a, b)) / DEGREE)
  where: a > 1.3 * b && a < 3 * b
  prompt: |
    Un terrain de jeux est un rectangle de <<a>> m sur <<b>> m. Quel angle sa diagonale fait-elle avec un côté de <<near>> m ? Arrondis au degré.
  right: $<<angle>>°$
  wrong:
    - choice: $<<90 - angle>>°$
      mistake: |
        C'est l'angle avec un <<other>> côté : tu as pris <<a + b - near>> m pour le côté adjacent.
    - choice: $<<round(acos(b / a) / DEGREE)>>°$
      mistake: |
        Tu as pris $\frac{<<b>>}{<<a>>}$ pour cosinus, mais aucun de ces côtés n'est l'hypoténuse.
    - choice: $45°$
      mistake: |
        Tu as partagé l'angle droit en deux angles égaux. Cela ne marche que dans un carré.
    - choice: $<<round(acos(near / (a + b)) / DEGREE)>>°$
      mistake: |
        Tu as pris $<<a>> + <<b>>$ pour la diagonale, sans passer par les carrés.
  explanation: |
    D'après le théorème de Pythagore, la diagonale mesure $\sqrt{<<a>>^2 + <<b>>^2} = \sqrt{<<a * a + b * b>>}$ m. Le cosinus de l'angle vaut $\frac{<<near>>}{\sqrt{<<a * a + b * b>>}}$, ce qui donne environ $<<angle>>°$.
  check:
    value: \arccos(<<near>> / \sqrt{<<a>>^2 + <<b>>^2}) \times 180 / \pi
    round: 0
grande-echelle:
  draw: { h: [18, 20, 22, 27, 30], angle: [55, 57, 58, 62, 64, 65] }
  let:
    s: sin(angle * DEGREE)
    c: cos(angle * DEGREE)
  where: abs(3 + h * s - h) > 0.5
  prompt: |
    La grande échelle des pompiers mesure <<h>> m et fait un angle de $<<angle>>°$ avec l'horizontale. Son pied est sur le camion, à 3 m du sol. À quelle hauteur au-dessus du sol arrive son sommet, au dixième de mètre ?
  drawing: echelles
  right: <<fixed(3 + h * s, 1)>> m
  wrong:
    - choice: <<fixed(h * s, 1)>> m
      mistake: |
        Tu as oublié les 3 m du camion.
    - choice: <<fixed(3 + h * c, 1)>> m
      mistake: |
        Tu as utilisé $\cos(<<angle>>°)$, qui donne le côté horizontal et non le côté vertical.
    - choice: <<fixed(3 + h / s, 1)>> m
      mistake: |
        Tu as divisé <<h>> par $\cos(<<90 - angle>>°)$. L'échelle est l'hypoténuse : il faut multiplier.
    - choice: <<fixed(h * c, 1)>> m
      mistake: |
        C'est la distance entre le pied de l'échelle et le mur.
  explanation: |
    Le côté vertical est adjacent à l'angle du sommet, qui mesure $90° - <<angle>>° = <<90 - angle>>°$. La hauteur atteinte est $3 + <<h>> \times \cos(<<90 - angle>>°) \approx <<fixed(3 + h * s, 1)>>$ m.
  check:
    value: 3 + <<h>> \times \sin(<<angle>>°)
    round: 1
base-isocele:
  draw: { h: [5, 6, 7, 9, 11], angle: [34, 36, 38, 54, 57] }
  let:
    c: cos(angle * DEGREE)
  prompt: |
    Le triangle $ISO$ est isocèle en $I$, avec $IS = <<h>>$ cm et $\widehat{ISO} = <<angle>>°$. Calcule $SO$, arrondie au millimètre.
  drawing: isoceles
  right: <<fixed(2 * h * c, 1)>> cm
  wrong:
    - choice: <<fixed(h / c, 1)>> cm
      mistake: |
        Tu as pris $[SO]$ pour une hypoténuse, mais le triangle $ISO$ n'est pas rectangle.
    - choice: <<fixed(h * c, 1)>> cm
      mistake: |
        Tu n'as calculé que la moitié de la base.
    - choice: <<fixed(2 * h * sin(angle * DEGREE), 1)>> cm
      mistake: |
        Tu as utilisé l'angle de $<<90 - angle>>°$, qui donne la hauteur et non la demi-base.
  explanation: |
    La hauteur issue de $I$ coupe $[SO]$ en son milieu $H$. Dans le triangle $ISH$ rectangle en $H$, $SH = <<h>> \times \cos(<<angle>>°)$. Donc $SO = 2 \times <<h>> \times \cos(<<angle>>°) \approx <<fixed(2 * h * c, 1)>>$ cm.
  check:
    value: 2 \times <<h>> \times \cos(<<angle>>°)
    round: 1
panneau-solaire:
  draw: { roof: 12..24, h: [1.6, 1.8, 1.9], angle: [30, 32, 38, 40], gap: [50, 60, 70] }
  let:
    c: cos(angle * DEGREE)
    way: gap / 100
    each: round(h * c + way, 2)
    n: floor(roof / each)
  where: roof / each - n > 0.15 && roof / each - n < 0.85
  prompt: |
    Sur un toit plat de <<roof>> m de long, on aligne l'un derrière l'autre des panneaux solaires de <<fixed(h, 2)>> m, inclinés de $<<angle>>°$ sur l'horizontale. Chaque panneau occupe au sol la longueur située sous lui, plus <<gap>> cm de passage. Combien de panneaux, avec leur passage, peut-on installer au maximum ?
  drawing: panneaux
  right: <<n>> panneaux
  wrong:
    - choice: <<floor(roof / (h + way))>> panneaux
      mistake: |
        Tu as compté <<fixed(h, 2)>> m au sol, comme si le panneau était posé à plat.
    - choice: <<floor(roof / (h * c))>> panneaux
      mistake: |
        Tu as oublié les <<gap>> cm de passage.
    - choice: <<floor(roof / (h / c + way))>> panneaux
      mistake: |
        Tu as divisé <<fixed(h, 2)>> par le cosinus. La longueur au sol est plus courte que le panneau.
  explanation: |
    Un panneau et son passage occupent $<<h>> \times \cos(<<angle>>°) + <<way>> \approx <<fixed(each, 2)>>$ m. Comme $<<roof>> \div <<each>> \approx <<fixed(roof / each, 1)>>$, on peut en installer <<n>>.
  check: \lfloor <<roof>> / (<<h>> \times \cos(<<angle>>°) + <<gap>>/100) \rfloor
compas:
  draw: { h: 9..15, r: 4..16 }
  let:
    base: acos(r / 2 / h) / DEGREE
    angle: round(180 - 2 * base)
  where: r != h && r < 1.3 * h && round(180 - 2 * round(base, 1)) == angle
  prompt: |
    Les deux branches d'un compas mesurent <<h>> cm. On l'ouvre pour tracer un cercle de <<r>> cm de rayon. Quel est l'angle entre les deux branches, arrondi au degré ?
  right: $<<angle>>°$
  wrong:
    - choice: $<<round(base)>>°$
      mistake: |
        C'est l'angle entre une branche et la feuille.
    - choice: $<<round(acos(r / h) / DEGREE)>>°$
      when: r < h
      mistake: |
        Tu as pris $\frac{<<r>>}{<<h>>}$ pour cosinus dans un triangle qui n'est pas rectangle.
    - choice: $<<round(90 - base)>>°$
      mistake: |
        C'est l'angle entre une branche et la hauteur du triangle. Il faut le doubler.
    - choice: $<<round(180 - base)>>°$
      mistake: |
        Tu n'as retiré de $180°$ qu'un seul des deux angles à la base.
    - choice: $<<round(2 * base)>>°$
      mistake: |
        C'est la somme des deux angles à la base. Il reste à la retirer de $180°$.
  explanation: |
    Le compas forme un triangle isocèle de base <<r>> cm. Sa hauteur le partage en deux triangles rectangles.
    Un angle à la base a pour cosinus $\frac{<<r / 2>>}{<<h>>}$ et mesure environ $<<round(base, 1)>>°$. Pour l'angle entre les branches, on calcule $180° - 2 \times <<round(base, 1)>>°$, soit environ $<<angle>>°$.
  check:
    value: 180 - 2 \times \arccos(<<r>>/2/<<h>>) \times 180 / \pi
    round: 0
deux-triangles:
  draw: { a: [4, 5, 7, 8], angle: 28..38, h: 7..13 }
  let:
    c: cos(angle * DEGREE)
    sought: round(acos(min(1, a / c / h)) / DEGREE)
  where: sought > 29 && sought < 53
  prompt: |
    Le triangle $ABC$ est rectangle en $B$ et le triangle $ACD$ est rectangle en $C$. On donne $AB = <<a>>$ cm, $\widehat{BAC} = <<angle>>°$ et $AD = <<h>>$ cm. Calcule la mesure de $\widehat{CAD}$, arrondie au degré.
  drawing: triangles-accoles
  right: $<<sought>>°$
  wrong:
    - choice: $<<round(acos(a / h) / DEGREE)>>°$
      mistake: |
        Tu as pris $\frac{AB}{AD}$ pour cosinus. Le côté adjacent à $\widehat{CAD}$ est $[AC]$.
    - choice: $<<round(acos(a * c / h) / DEGREE)>>°$
      mistake: |
        Tu as multiplié <<a>> par $\cos(<<angle>>°)$, alors que $[AC]$ est l'hypoténuse de $ABC$.
    - choice: $<<sought + angle>>°$
      mistake: |
        C'est l'angle $\widehat{BAD}$ tout entier.
    - choice: $<<90 - sought>>°$
      mistake: |
        C'est l'autre angle aigu du triangle $ACD$, celui de sommet $D$.
  explanation: |
    Dans $ABC$, $[AC]$ est l'hypoténuse : $AC = \frac{<<a>>}{\cos(<<angle>>°)} \approx <<fixed(a / c, 3)>>$ cm.
    Dans $ACD$, $[AC]$ est le côté adjacent : $\cos \widehat{CAD} = \frac{AC}{<<h>>}$. La calculatrice donne $\widehat{CAD} \approx <<sought>>°$.
  check:
    value: \arccos(<<a>> / \cos(<<angle>>°) / <<h>>) \times 180 / \pi
    round: 0
duree-montee:
  draw: { angle: 20..38, km: 0.6..1.8 by 0.1, v: [4, 5, 6, 8] }
  let:
    m: 1000 * km
    c: cos(angle * DEGREE)
    cable: round(m / c)
    time: round(m / c / v)
  where: round(cable / v) == time && !whole(2 * cable / v)
  prompt: |
    Le câble rectiligne d'un téléphérique fait un angle de $<<angle>>°$ avec l'horizontale. D'après la carte, la distance horizontale entre les deux gares est de <<km>> km. La cabine avance à <<v>> m/s. Combien dure la montée, à la seconde près ?
  right: <<time>> s
  wrong:
    - choice: <<round(m / v)>> s
      mistake: |
        Tu as utilisé la distance horizontale. La cabine suit le câble, qui est plus long.
    - choice: <<round(m * c / v)>> s
      mistake: |
        Tu as multiplié par le cosinus, alors que le câble est l'hypoténuse.
    - choice: <<round(m / sin(angle * DEGREE) / v)>> s
      mistake: |
        Tu as utilisé l'angle de $<<90 - angle>>°$. Le côté horizontal est adjacent à l'angle de $<<angle>>°$.
    - choice: <<round(m * tan(angle * DEGREE) / v)>> s
      mistake: |
        Tu as utilisé le dénivelé, au lieu de la longueur du câble.
    - choice: <<cable>> s
      mistake: |
        C'est la longueur du câble, en mètres. Il reste à la diviser par la vitesse.
  explanation: |
    Le câble mesure $\frac{<<m>>}{\cos(<<angle>>°)} \approx <<cable>>$ m. À <<v>> m/s, la montée dure environ $<<cable>> \div <<v>> \approx <<time>>$ s.
  check:
    value: 1000 \times <<km>> / \cos(<<angle>>°) / <<v>>
    round: 0
