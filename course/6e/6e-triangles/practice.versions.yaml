triangle-agrandi:
  - draw: { a: [25, 35, 40] }
    prompt: |
      Un triangle a un angle de $<<a>>°$. On double ses trois côtés. Que vaut alors la somme des deux autres angles ?
    right: $<<180 - a>>°$
    wrong:
      - choice: $<<360 - 2 * a>>°$
        mistake: |
          Tu as doublé les angles. Seuls les côtés doublent.
      - choice: $180°$
        mistake: |
          C'est la somme des trois angles. Il faut enlever celui de $<<a>>°$.
      - choice: $<<180 - 2 * a>>°$
        mistake: |
          Tu as doublé l'angle de $<<a>>°$ avant de l'enlever. Il ne change pas.
      - choice: $<<360 - a>>°$
        mistake: |
          Tu as doublé la somme des trois angles. Elle vaut toujours $180°$.
    explanation: |
      Les angles ne changent pas, et leur somme vaut toujours $180°$. Il reste $<<180 - a>>°$ pour les deux autres.
    check: 180° - <<a>>°
  - prompt: |
      On découpe un triangle en deux petits triangles. Que vaut la somme de leurs six angles ?
    right: $360°$
    wrong:
      - choice: $180°$
        mistake: |
          Tu as gardé la somme du grand triangle. Chaque petit triangle a déjà $180°$.
      - choice: $90°$
        mistake: |
          Tu as partagé $180°$ en deux. La somme ne dépend pas de la taille du triangle.
      - choice: $1 080°$
        mistake: |
          Tu as compté $180°$ pour chaque angle. C'est le total des trois angles d'un triangle.
    explanation: |
      La somme des angles vaut $180°$ dans chaque triangle. Pour les deux, cela fait $360°$.
    check: 2 \times 180°
panneau:
  - draw: { c: [20, 25] }
    prompt: |
      Une équerre est un triangle rectangle isocèle, avec deux côtés de <<c>> cm. Combien mesure chaque angle aigu ?
    right: $45°$
    wrong:
      - choice: $60°$
        mistake: |
          Tu as partagé $180°$ en trois, comme dans un triangle équilatéral.
      - choice: $90°$
        mistake: |
          C'est le total des deux angles aigus. Il reste à le partager.
      - choice: $<<c>>°$
        mistake: |
          Tu as repris la longueur d'un côté. Les angles n'en dépendent pas.
      - choice: $135°$
        mistake: |
          Tu as utilisé un total de $360°$. La somme des angles vaut $180°$.
    explanation: |
      Les deux angles aigus sont égaux et font $90°$ ensemble. Chacun mesure donc $45°$.
    check: (180° - 90°) \div 2
  - prompt: |
      Un fanion est un triangle équilatéral de 25 cm de côté. Que vaut la somme de deux de ses angles ?
    right: $120°$
    wrong:
      - choice: $60°$
        mistake: |
          C'est la mesure d'un seul angle. On en demande deux.
      - choice: $50°$
        mistake: |
          Tu as additionné deux côtés. Les angles ne dépendent pas de leur longueur.
      - choice: $90°$
        mistake: |
          C'est la somme des angles aigus d'un triangle rectangle. Ici, aucun angle n'est droit.
    explanation: |
      Chaque angle mesure $180° \div 3 = 60°$. Deux angles font donc $120°$.
    check: 2 \times 180° \div 3
dernier-angle:
  draw: { a: 50..75 by 5, b: 30..60 by 5 }
  let:
    x: 180 - a - b
  where: a != b && x != 65
  drawing: dernier-angle-variable
  right: $<<x>>°$
  wrong:
    - choice: $<<a + b>>°$
      mistake: |
        C'est la somme des deux angles connus. Il faut l'enlever à $180°$.
    - choice: $<<180 - a>>°$
      mistake: |
        Tu n'as enlevé que l'angle de $<<a>>°$.
    - choice: $<<180 + x>>°$
      mistake: |
        Tu as utilisé un total de $360°$ au lieu de $180°$.
    - choice: $<<b>>°$
      mistake: |
        Tu as recopié un angle connu. Rien ne dit que ce triangle est isocèle.
  explanation: |
    Les deux angles connus font $<<a + b>>°$ ensemble. Il reste $180° - <<a + b>>° = <<x>>°$.
  check: 180° - <<a>>° - <<b>>°
rayon-arc:
  cases:
    - { rs: 8, rt: 6, st: 7, centre: R, other: S }
    - { rs: 7, rt: 5, st: 8, centre: S, other: R }
  let:
    x: "centre == 'R' ? rt : st"
  prompt: |
    Pour placer le point $T$ de ce triangle, tu piques ton compas en $<<centre>>$. Quel écartement choisis-tu ?
  drawing: rayon-arc-variable
  right: <<x>> cm
  wrong:
    - choice: <<rt + st - x>> cm
      mistake: |
        C'est l'écartement à prendre quand on pique en $<<other>>$.
    - choice: <<x / 2>> cm
      mistake: |
        Tu as pris la moitié. La longueur $<<centre>>T$ est le rayon de l'arc, pas son diamètre.
    - choice: <<rs>> cm
      mistake: |
        Tu as pris la longueur $RS$ : cet arc passerait par $<<other>>$, et non par $T$.
    - choice: <<2 * x>> cm
      mistake: |
        C'est le diamètre du cercle. L'écartement du compas est son rayon.
  explanation: |
    Le point $T$ est à <<x>> cm de $<<centre>>$. Il est donc sur le cercle de centre $<<centre>>$ et de rayon <<x>> cm.
angle-aigu:
  draw: { a: [24, 28, 32, 56, 62, 67, 71] }
  prompt: |
    Un triangle rectangle a un angle de $<<a>>°$. Combien mesure son autre angle aigu ?
  right: $<<90 - a>>°$
  wrong:
    - choice: $<<180 - a>>°$
      mistake: |
        Tu as oublié d'enlever l'angle droit.
    - choice: $<<a>>°$
      mistake: |
        Tu as recopié l'angle connu. Les deux angles aigus ne sont égaux que si le triangle est aussi isocèle.
    - choice: $<<100 - a>>°$
      mistake: |
        Tu as complété à 100, ou oublié la retenue. Les deux angles aigus font $90°$ ensemble.
  explanation: |
    L'angle droit mesure $90°$. Il reste $90°$ pour les deux angles aigus, et $90° - <<a>>° = <<90 - a>>°$.
  check: 180° - 90° - <<a>>°
baguettes:
  - draw: { a: 5..6, b: 7..8 }
    right: <<a>> cm ; <<b>> cm ; <<a + b - 2>> cm
    wrong:
      - choice: <<a>> cm ; <<b>> cm ; <<a + b>> cm
        mistake: |
          Tu as accepté une égalité : $<<a>> + <<b>> = <<a + b>>$. Les trois points seraient alignés.
      - choice: <<a - 2>> cm ; <<b>> cm ; <<a + b>> cm
        mistake: |
          Tu n'as pas comparé le grand côté aux deux autres réunis : $<<a - 2>> + <<b>> < <<a + b>>$.
      - choice: <<a>> cm ; <<a>> cm ; <<a + b>> cm
        mistake: |
          Tu as pensé que deux côtés égaux suffisent. Or $<<a>> + <<a>> < <<a + b>>$.
    explanation: |
      Le plus long côté doit être plus court que les deux autres réunis. Ici, $<<a>> + <<b>> = <<a + b>>$, et <<a + b - 2>> est plus petit que <<a + b>>.
    check:
      test: X_1 + X_2 > X_3
  - draw: { a: 2..3, b: 4..5 }
    let:
      c: a + b + 1
    prompt: |
      Avec quelles longueurs est-il impossible de construire un triangle ?
    right: <<a>> cm ; <<b>> cm ; <<c>> cm
    wrong:
      - choice: <<a>> cm ; <<c>> cm ; <<c>> cm
        mistake: |
          Tu as cru un côté trop petit. Pourtant $<<a>> + <<c>> > <<c>>$ : ce triangle isocèle existe.
      - choice: <<a + 1>> cm ; <<b + 1>> cm ; <<c>> cm
        mistake: |
          Tu as écarté un triangle presque plat. Il existe, car $<<a + 1>> + <<b + 1>> > <<c>>$.
      - choice: <<a>> cm ; <<b>> cm ; <<b + 1>> cm
        mistake: |
          Tu as inversé la règle. Comme $<<a>> + <<b>> > <<b + 1>>$, ce triangle existe.
    explanation: |
      Les côtés de <<a>> cm et <<b>> cm ne font que <<a + b>> cm ensemble. C'est trop court face au côté de <<c>> cm.
    check:
      test: X_1 + X_2 < X_3
base-isocele:
  draw: { a: [30, 50, 70, 80] }
  drawing: base-isocele-variable
  right: $<<90 - a / 2>>°$
  wrong:
    - choice: $<<180 - a>>°$
      mistake: |
        C'est le total des deux angles à la base. Il faut le partager en deux.
    - choice: $<<a>>°$
      mistake: |
        Tu as recopié l'angle au sommet principal. Ce sont les deux autres qui sont égaux.
    - choice: $<<180 - 2 * a>>°$
      mistake: |
        Tu as enlevé deux fois $<<a>>°$, comme si c'était un angle à la base.
    - choice: $<<180 - a / 2>>°$
      mistake: |
        Tu as utilisé un total de $360°$ au lieu de $180°$.
  explanation: |
    Il reste $<<180 - a>>°$ pour les deux angles à la base. Ils sont égaux, donc chacun mesure $<<90 - a / 2>>°$.
  check: (180° - <<a>>°)/2
sommet-isocele:
  draw: { a: [32, 34, 38, 52, 64, 70] }
  prompt: |
    Dans un triangle isocèle, un angle à la base mesure $<<a>>°$. Combien mesure l'angle au sommet principal ?
  right: $<<180 - 2 * a>>°$
  wrong:
    - choice: $<<90 - a / 2>>°$
      mistake: |
        Tu as calculé comme si l'angle de $<<a>>°$ était au sommet principal.
    - choice: $<<180 - a>>°$
      mistake: |
        Tu n'as enlevé qu'une fois $<<a>>°$. Il y a deux angles à la base.
    - choice: $<<2 * a>>°$
      mistake: |
        C'est le total des deux angles à la base.
    - choice: $<<a>>°$
      mistake: |
        C'est la mesure de l'autre angle à la base.
  explanation: |
    Les deux angles à la base font $<<2 * a>>°$ ensemble. Il reste $180° - <<2 * a>>° = <<180 - 2 * a>>°$.
  check: 180° - 2 \times <<a>>°
diametre-circonscrit:
  - draw: { r: [6, 8, 9] }
    prompt: |
      Les médiatrices d'un triangle se coupent à <<r>> cm d'un sommet. Quel est le diamètre du cercle circonscrit ?
    right: <<2 * r>> cm
    wrong:
      - choice: <<r>> cm
        mistake: |
          C'est la distance du centre à un sommet, donc le rayon.
      - choice: <<r / 2>> cm
        mistake: |
          Tu as pris la moitié du rayon au lieu de son double.
      - choice: <<3 * r>> cm
        mistake: |
          Tu as ajouté les distances aux trois sommets. Un diamètre ne vaut que deux rayons.
    explanation: |
      Les médiatrices se coupent au centre du cercle. Le rayon mesure <<r>> cm, donc le diamètre mesure <<2 * r>> cm.
    check: 2 \times <<r>>
  - draw: { d: [24, 30, 36] }
    prompt: |
      Le cercle circonscrit à un triangle a un diamètre de <<d>> cm. À quelle distance des sommets les médiatrices se coupent-elles ?
    right: <<d / 2>> cm
    wrong:
      - choice: <<d>> cm
        mistake: |
          C'est le diamètre. La distance du centre à un sommet est le rayon.
      - choice: <<2 * d>> cm
        mistake: |
          Tu as doublé le diamètre au lieu d'en prendre la moitié.
      - choice: <<d / 3>> cm
        mistake: |
          Tu as partagé le diamètre entre les trois sommets. Il vaut deux rayons.
      - choice: <<1.5 * d>> cm
        mistake: |
          Tu as ajouté les distances aux trois sommets. On n'en demande qu'une.
    explanation: |
      Les médiatrices se coupent au centre du cercle. Chaque sommet est à un rayon du centre, soit <<d / 2>> cm.
    check: <<d>> \div 2
centre-dehors:
  - figure: centre-rectangle
    right: Le point $N$
    wrong:
      - choice: Le point $M$
        mistake: |
          Tu as cherché le centre à l'intérieur. Ce point est bien plus près de $C$ que de $B$.
      - choice: Le point $P$
        mistake: |
          Tu as cherché le centre dehors, mais ce triangle n'a pas d'angle obtus.
      - choice: Le point $R$
        mistake: |
          Tu as pris le milieu d'un côté de l'angle droit. Il faut celui du plus long côté.
    explanation: |
      Le triangle est rectangle. Le centre est donc le milieu de son plus long côté : c'est le point $N$.
  - figure: centre-dedans
    right: Le point $R$
    wrong:
      - choice: Le point $M$
        mistake: |
          Tu as pris le milieu de $[AB]$, mais le triangle n'est pas rectangle en $C$.
      - choice: Le point $N$
        mistake: |
          Tu as cherché le centre dehors, mais ce triangle n'a pas d'angle obtus.
      - choice: Le point $P$
        mistake: |
          Tu as vérifié les distances à $B$ et à $C$, mais ce point est plus loin de $A$.
    explanation: |
      Seul le point $R$ est à la même distance des trois sommets. Il est à l'intérieur, car les trois angles sont aigus.
