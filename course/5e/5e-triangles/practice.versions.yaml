troisieme:
  draw: { a: 21..78, b: 24..112 }
  where: a + b < 160 && a != b && a % 10 != 0 && b % 10 != 0
  prompt: |
    Un triangle a un angle de $<<a>>°$ et un angle de $<<b>>°$. Combien mesure le troisième ?
  right: $<<180 - a - b>>°$
  wrong:
    - choice: $<<a + b>>°$
      mistake: |
        C'est la somme des deux angles connus.
    - choice: $<<360 - a - b>>°$
      mistake: |
        Tu as pris un total de $360°$ au lieu de $180°$.
    - choice: $<<180 - b>>°$
      mistake: |
        Tu n'as retiré que l'angle de $<<b>>°$.
    - choice: $<<abs(a - b)>>°$
      mistake: |
        Tu as calculé l'écart entre les deux angles connus.
  explanation: |
    La somme des angles vaut $180°$. Il reste $180° - <<a>>° - <<b>>° = <<180 - a - b>>°$.
  check: 180 - <<a>> - <<b>>
reconnaitre:
  - drawing: droite-par-sommet
    right: Une hauteur
    wrong:
      - choice: Une médiane
        mistake: |
          Tu as vu qu'elle part d'un sommet, mais aucun milieu n'est codé.
      - choice: Une médiatrice
        mistake: |
          Tu as vu l'angle droit, mais elle ne passe pas par le milieu du côté.
      - choice: Une bissectrice
        mistake: |
          Tu as vu qu'elle partage un angle, mais rien n'indique deux parts égales.
    explanation: |
      La droite passe par un sommet et elle est perpendiculaire au côté opposé : c'est une hauteur.
  - drawing: droite-par-milieu
    right: Une médiatrice
    wrong:
      - choice: Une médiane
        mistake: |
          Tu as vu le milieu, mais une médiane passe aussi par le sommet opposé.
      - choice: Une hauteur
        mistake: |
          Tu as vu l'angle droit, mais une hauteur passe par un sommet.
      - choice: Une bissectrice
        mistake: |
          Tu as confondu les deux mots : une bissectrice partage un angle, et non un côté.
    explanation: |
      La droite est perpendiculaire à un côté, en son milieu : c'est une médiatrice.
aire-directe:
  draw: { b: 6..18 by 2, h: 3..11 }
  where: b != h
  prompt: |
    Un triangle a une base de <<b>> cm et une hauteur associée de <<h>> cm. Quelle est son aire ?
  right: <<b * h / 2>> cm²
  wrong:
    - choice: <<b * h>> cm²
      mistake: |
        Tu as oublié de diviser par 2.
    - choice: <<b + h>> cm²
      mistake: |
        Tu as additionné la base et la hauteur.
    - choice: <<b * h / 4>> cm²
      mistake: |
        Tu as divisé par 2 la base et aussi la hauteur. Une seule division suffit.
    - choice: <<2 * b * h>> cm²
      mistake: |
        Tu as multiplié par 2, au lieu de diviser.
    - choice: <<2 * (b + h)>> cm²
      mistake: |
        Tu as utilisé la formule du périmètre d'un rectangle.
  explanation: |
    On multiplie la base par la hauteur, puis on divise par 2 : $<<b>> \times <<h>> \div 2 = <<b * h / 2>>$ cm².
  check: <<b>> \times <<h>> \div 2
concours:
  - prompt: |
      Quelles droites d'un triangle quelconque se coupent au centre de son cercle circonscrit ?
    right: Les médiatrices
    wrong:
      - choice: Les hauteurs
        mistake: |
          Tu as confondu ce centre avec l'orthocentre.
      - choice: Les médianes
        mistake: |
          Tu as pensé aux milieux des côtés, mais il faut aussi des angles droits.
      - choice: Les bissectrices
        mistake: |
          Tu as partagé les angles. Pour être à égale distance des sommets, on partage les côtés.
    explanation: |
      Ce centre est à égale distance des trois sommets : il est sur la médiatrice de chaque côté.
  - cases:
      - { tri: DEF, P: E, side: DF, Q: D }
      - { tri: RST, P: T, side: RS, Q: S }
    prompt: |
      Le triangle $<<tri>>$ est rectangle en $<<P>>$. Où se trouve son orthocentre ?
    right: Sur le sommet $<<P>>$
    wrong:
      - choice: Au milieu de $[<<side>>]$
        mistake: |
          C'est le centre du cercle circonscrit, où se coupent les médiatrices.
      - choice: Au milieu de $[<<Q + P>>]$
        mistake: |
          Tu as pensé à une médiatrice. Une seule hauteur passe par ce point.
      - choice: Hors du triangle
        mistake: |
          Tu as pensé à un triangle qui a un angle obtus.
      - choice: Sur le sommet $<<Q>>$
        mistake: |
          Tu as pris un sommet par lequel ne passe qu'une seule hauteur.
    explanation: |
      Les deux côtés de l'angle droit sont portés par des hauteurs. Elles se coupent en $<<P>>$ : c'est l'orthocentre.
sommet-isocele:
  - draw: { a: 26..82 by 2 }
    prompt: |
      Le triangle $LMN$ est isocèle en $L$, et son angle en $M$ mesure $<<a>>°$. Combien mesure son angle en $L$ ?
    right: $<<180 - 2 * a>>°$
    wrong:
      - choice: $<<90 - a / 2>>°$
        mistake: |
          Tu as fait comme si le triangle était isocèle en $M$.
      - choice: $<<180 - a>>°$
        mistake: |
          Tu n'as retiré qu'un des deux angles à la base.
      - choice: $<<a>>°$
        mistake: |
          C'est l'angle en $N$ qui est égal à l'angle en $M$.
    explanation: |
      Les angles en $M$ et en $N$ mesurent $<<a>>°$. Il reste $180° - 2 \times <<a>>° = <<180 - 2 * a>>°$.
    check: 180 - 2 \times <<a>>
  - draw: { a: 24..128 by 2 }
    prompt: |
      Le triangle $LMN$ est isocèle en $L$, et son angle en $L$ mesure $<<a>>°$. Combien mesure son angle en $M$ ?
    right: $<<90 - a / 2>>°$
    wrong:
      - choice: $<<180 - a>>°$
        mistake: |
          C'est la somme des deux angles à la base : il reste à la partager.
      - choice: $<<a>>°$
        mistake: |
          Tu as cru les angles en $L$ et en $M$ égaux. Ce sont ceux en $M$ et en $N$ qui le sont.
      - choice: $<<180 - 2 * a>>°$
        when: a < 90
        mistake: |
          Tu as fait comme si le triangle était isocèle en $M$.
      - choice: $<<180 - a / 2>>°$
        mistake: |
          Tu as divisé <<a>> par 2 avant de soustraire : il manquait des parenthèses.
    explanation: |
      Les angles en $M$ et en $N$ sont égaux. Chacun mesure $(180° - <<a>>°) \div 2 = <<90 - a / 2>>°$.
    check:
      solve: <<a>> + 2x = 180
rayon:
  cases:
    - { a: 3, b: 5, c: 4 }
    - { a: 13, b: 5, c: 12 }
    - { a: 7, b: 24, c: 25 }
    - { a: 21, b: 29, c: 20 }
  draw: { k: 1..7 }
  let:
    sides: sorted([k * a, k * b, k * c])
  where: sides[2] < 40
  prompt: |
    Un triangle rectangle a pour côtés <<k * a>> cm, <<k * b>> cm et <<k * c>> cm. Quel est le rayon de son cercle circonscrit ?
  right: <<sides[2] / 2>> cm
  wrong:
    - choice: <<sides[2]>> cm
      mistake: |
        Tu as donné l'hypoténuse : c'est un diamètre, et non un rayon.
    - choice: <<sides[1] / 2>> cm
      mistake: |
        Tu as pris la moitié d'un côté de l'angle droit.
    - choice: <<sides[0] / 2>> cm
      mistake: |
        Tu as pris la moitié du plus petit côté, au lieu de celle de l'hypoténuse.
    - choice: <<2 * sides[2]>> cm
      mistake: |
        Tu as doublé le diamètre, au lieu d'en prendre la moitié.
    - choice: <<sum(sides) / 2>> cm
      mistake: |
        Tu as pris la moitié du périmètre, au lieu de celle de l'hypoténuse.
  explanation: |
    Le centre est le milieu de l'hypoténuse, le plus long côté. Le rayon vaut $<<sides[2]>> \div 2 = <<sides[2] / 2>>$ cm.
  check: \max(<<k * a>> ; <<k * b>> ; <<k * c>>) \div 2
moitie:
  - draw: { a: 12..48 by 2 }
    prompt: |
      $I$ est le milieu du côté $[FG]$ d'un triangle $EFG$. L'aire de $EIG$ est <<a>> cm². Quelle est l'aire de $EFG$ ?
    right: <<2 * a>> cm²
    wrong:
      - choice: <<a / 2>> cm²
        mistake: |
          Tu as divisé par 2, mais $EIG$ est déjà la moitié de $EFG$.
      - choice: <<a>> cm²
        mistake: |
          C'est l'aire de l'autre morceau, $EFI$.
      - choice: <<4 * a>> cm²
        mistake: |
          Tu as doublé la base et la hauteur. Seule la base double.
    explanation: |
      La médiane $(EI)$ partage $EFG$ en deux triangles de même aire : $2 \times <<a>> = <<2 * a>>$ cm².
    check:
      solve: x \div 2 = <<a>>
  - draw: { a: 28..96 by 4 }
    prompt: |
      $I$ est le milieu du côté $[FG]$ d'un triangle $EFG$. L'aire de $EFG$ est <<a>> cm². Quelle est l'aire de $EFI$ ?
    right: <<a / 2>> cm²
    wrong:
      - choice: <<2 * a>> cm²
        mistake: |
          Tu as doublé, alors que $EFI$ est un morceau de $EFG$.
      - choice: <<a>> cm²
        mistake: |
          Tu as gardé la même aire. La hauteur est la même, mais la base est deux fois plus courte.
      - choice: <<a / 4>> cm²
        mistake: |
          Tu as divisé par 2 la base et la hauteur. La hauteur ne change pas.
    explanation: |
      La médiane $(EI)$ partage $EFG$ en deux triangles de même aire : $<<a>> \div 2 = <<a / 2>>$ cm² chacun.
    check:
      solve: x + x = <<a>>
  - draw: { b: 4..9, h: 4..12 by 2 }
    where: b != h
    prompt: |
      $I$ est le milieu du côté $[FG]$ d'un triangle $EFG$. On sait que $FI = <<b>>$ cm et que la hauteur issue de $E$ mesure <<h>> cm. Quelle est l'aire de $EFG$ ?
    right: <<b * h>> cm²
    wrong:
      - choice: <<b * h / 2>> cm²
        mistake: |
          C'est l'aire de $EFI$, l'un des deux morceaux.
      - choice: <<b * h / 4>> cm²
        mistake: |
          Tu as pris la moitié de l'aire de $EFI$, au lieu de son double.
      - choice: <<2 * b + h>> cm²
        mistake: |
          Tu as additionné la base $FG$ et la hauteur.
      - choice: <<2 * b * h>> cm²
        mistake: |
          Tu as multiplié $FG$ par la hauteur, sans diviser par 2.
    explanation: |
      L'aire de $EFI$ est $<<b>> \times <<h>> \div 2 = <<b * h / 2>>$ cm². Comme $(EI)$ est une médiane, celle de $EFG$ en est le double : <<b * h>> cm².
    check: (<<b>> + <<b>>) \times <<h>> \div 2
angle-a-tracer:
  draw: { a: 18..72 by 2, side: 5..11 }
  where: a != 24
  prompt: |
    On veut construire $UVW$, rectangle en $W$, avec $UV = <<side>>$ cm et un angle de $<<a>>°$ en $U$. On a tracé $[UV]$. Quel angle faut-il tracer en $V$ ?
  right: $<<90 - a>>°$
  wrong:
    - choice: $<<180 - a>>°$
      mistake: |
        Tu as oublié de retirer l'angle droit.
    - choice: $90°$
      mistake: |
        Tu as placé l'angle droit en $V$, alors qu'il est en $W$.
    - choice: $<<90 - a / 2>>°$
      mistake: |
        Tu as partagé le reste en deux, comme pour un triangle isocèle en $U$.
    - choice: $<<a>>°$
      mistake: |
        Tu as reporté l'angle en $U$, comme pour un triangle isocèle en $W$.
  explanation: |
    La somme des angles vaut $180°$. L'angle en $V$ mesure $180° - 90° - <<a>>° = <<90 - a>>°$.
  check: 180 - 90 - <<a>>
aire-obtus:
  cases:
    - { gap: 2, b: 7, h: 4 }
    - { gap: 5, b: 4, h: 8 }
  drawing: triangles-obtus
  right: <<b * h / 2>> cm²
  wrong:
    - choice: <<b * h>> cm²
      mistake: |
        Tu as oublié de diviser par 2.
    - choice: <<(b + gap) * h / 2>> cm²
      mistake: |
        Tu as pris $HT$ pour base. Le côté du triangle est $[ST]$.
    - choice: <<gap * h / 2>> cm²
      mistake: |
        C'est l'aire du triangle $RHS$.
  explanation: |
    La base $[ST]$ mesure <<b>> cm. La hauteur associée, à l'extérieur, mesure <<h>> cm. L'aire est $<<b>> \times <<h>> \div 2 = <<b * h / 2>>$ cm².
  check: <<b>> \times <<h>> \div 2
hauteur-inconnue:
  draw: { b: 3..12, h: 4..16 by 2 }
  let:
    area: b * h / 2
  where: b != h && area <= 72
  prompt: |
    Un triangle a une aire de <<area>> cm² et un côté de <<b>> cm. Combien mesure la hauteur associée à ce côté ?
  right: <<h>> cm
  wrong:
    - choice: <<2 * area>> cm
      mistake: |
        Tu as doublé l'aire, mais il reste à diviser par la base.
    - choice: <<h / 2>> cm
      mistake: |
        Tu as divisé l'aire par la base, comme pour un rectangle. Il faut d'abord la doubler.
    - choice: <<h / 4>> cm
      mistake: |
        Tu as divisé l'aire par 2, alors qu'il faut la doubler.
    - choice: <<area - b>> cm
      mistake: |
        Tu as soustrait la base de l'aire.
    - choice: <<area * b / 2>> cm
      mistake: |
        Tu as appliqué la formule en prenant <<area>> pour la hauteur. C'est l'aire.
  explanation: |
    Le produit de la base par la hauteur est le double de l'aire, soit <<2 * area>>. La hauteur mesure $<<2 * area>> \div <<b>> = <<h>>$ cm.
  check:
    solve: <<b>>x \div 2 = <<area>>
