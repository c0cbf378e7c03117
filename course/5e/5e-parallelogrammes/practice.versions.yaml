toujours:
  - prompt: |
      Que peut-on affirmer sur deux angles consécutifs de n'importe quel parallélogramme ?
    right: Leur somme fait $180°$
    wrong:
      - choice: Ils ont la même mesure
        mistake: |
          Tu as pensé aux angles opposés. Deux angles consécutifs ne sont égaux que dans un rectangle.
      - choice: Leur somme fait $360°$
        mistake: |
          C'est la somme des quatre angles.
      - choice: Leur somme fait $90°$
        mistake: |
          Tu as confondu l'angle plat et l'angle droit.
    explanation: |
      Deux angles consécutifs d'un parallélogramme sont supplémentaires : ensemble, ils font $180°$.
  - prompt: |
      Que peut-on affirmer sur les côtés de n'importe quel parallélogramme ?
    right: Deux côtés opposés sont égaux
    wrong:
      - choice: Deux côtés consécutifs sont égaux
        mistake: |
          Tu as pensé au losange, qui est un cas particulier.
      - choice: Deux côtés consécutifs sont perpendiculaires
        mistake: |
          Tu as pensé au rectangle, qui est un cas particulier.
      - choice: Deux côtés consécutifs sont parallèles
        mistake: |
          Tu as confondu « consécutifs » et « opposés » : deux côtés consécutifs se touchent.
    explanation: |
      Deux côtés opposés sont symétriques par rapport au centre du parallélogramme : ils ont la même longueur.
  - prompt: |
      Que possède n'importe quel parallélogramme ?
    right: Un centre de symétrie
    wrong:
      - choice: Un axe de symétrie
        mistake: |
          Tu as sans doute pris une diagonale pour un axe. Ce pliage ne marche que pour un losange.
      - choice: Un angle droit
        mistake: |
          Tu as pensé au rectangle. Un parallélogramme peut être penché.
      - choice: Quatre côtés égaux
        mistake: |
          Tu as pensé au losange. En général, seuls les côtés opposés sont égaux.
    explanation: |
      Un demi-tour autour du point commun aux diagonales ramène tout parallélogramme sur lui-même.
perimetre:
  draw: { a: 5..12, b: 1.5..6.5 by 1 }
  where: a > b
  prompt: |
    Deux côtés consécutifs d'un parallélogramme mesurent <<a>> cm et <<b>> cm. Quel est son périmètre ?
  right: <<2 * (a + b)>> cm
  wrong:
    - choice: <<a + b>> cm
      mistake: |
        Tu n'as compté que deux côtés sur quatre.
    - choice: <<a * b>> cm
      mistake: |
        Tu as multiplié les longueurs au lieu de faire le tour.
    - choice: <<4 * a>> cm
      mistake: |
        Tu as compté quatre côtés de <<a>> cm, comme pour un losange.
    - choice: <<2 * a + b>> cm
      mistake: |
        Tu n'as compté qu'un seul côté de <<b>> cm.
    - choice: <<a + 2 * b>> cm
      mistake: |
        Tu n'as compté qu'un seul côté de <<a>> cm.
  explanation: |
    Les côtés opposés sont égaux : le périmètre vaut $2 \times (<<a>> + <<b>>) = <<2 * (a + b)>>$ cm.
  check: 2 \times (<<a>> + <<b>>)
demi-diagonale:
  cases:
    - { P: A, own: AC, other: BD }
    - { P: D, own: BD, other: AC }
    - { P: C, own: AC, other: BD }
    - { P: B, own: BD, other: AC }
  draw: { a: 5..17, b: 5..17 }
  where: abs(a - b) > 1
  prompt: |
    $ABCD$ est un parallélogramme de centre $O$, avec $AC = <<own == 'AC' ? a : b>>$ cm et $BD = <<own == 'AC' ? b : a>>$ cm. Combien mesure $[O<<P>>]$ ?
  right: <<a / 2>> cm
  wrong:
    - choice: <<b / 2>> cm
      mistake: |
        Tu as pris la moitié de $[<<other>>]$, mais $<<P>>$ est sur l'autre diagonale.
    - choice: <<a>> cm
      mistake: |
        C'est la diagonale entière.
    - choice: <<2 * a>> cm
      mistake: |
        Tu as doublé la diagonale au lieu d'en prendre la moitié.
  explanation: |
    $O$ est le milieu de la diagonale $[<<own>>]$, donc $O<<P>> = <<a>> \div 2 = <<a / 2>>$ cm.
  check: <<a>> \div 2
famille:
  cases:
    - { small: carré, big: losange, third: rectangle, has: quatre côtés égaux, lacks: ses angles droits }
    - { small: losange, big: parallélogramme, third: rectangle, has: ses côtés opposés parallèles, lacks: quatre côtés égaux }
    - { small: rectangle, big: parallélogramme, third: losange, has: ses côtés opposés parallèles, lacks: ses angles droits }
  prompt: |
    Laquelle de ces phrases sur les quadrilatères est vraie ?
  right: Tout <<small>> est un <<big>>
  wrong:
    - choice: Tout <<big>> est un <<small>>
      mistake: |
        Tu as retourné la propriété : un <<big>> n'a pas toujours <<lacks>>.
    - choice: Aucun <<small>> n'est un <<big>>
      mistake: |
        Tu as cru qu'une figure n'avait qu'un nom. Un <<small>> a <<has>> : c'est aussi un <<big>>.
    - choice: Tout <<big>> est un <<third>>
      mistake: |
        Tu as pensé à un cas particulier. Il faudrait <<third == 'losange' ? 'quatre côtés égaux' : 'des angles droits'>>.
    - choice: Aucun <<big>> n'est un <<small>>
      mistake: |
        Tu as oublié les cas particuliers : un <<big>> peut avoir <<lacks>>.
  explanation: |
    Un <<big>> est un quadrilatère qui a <<has>>. C'est le cas de tout <<small>>.
angle-voisin:
  - cases:
      - { a: 122, sought: EHG }
    prompt: |
      $EFGH$ est un parallélogramme. Combien mesure $\widehat{<<sought>>}$ ?
    drawing: angles-cherches
    right: $<<180 - a>>°$
    wrong:
      - choice: $<<a>>°$
        mistake: |
          C'est l'angle opposé, en $G$, qui mesure $<<a>>°$.
      - choice: $<<360 - a>>°$
        mistake: |
          Tu as complété à $360°$ au lieu de $180°$.
      - choice: $<<360 - 2 * a>>°$
        mistake: |
          C'est la somme des deux angles en $F$ et en $H$.
    explanation: |
      Deux angles consécutifs d'un parallélogramme sont supplémentaires : $180° - <<a>>° = <<180 - a>>°$.
    check: 180 - <<a>>
  - cases:
      - { a: 53, sought: FGH }
    prompt: |
      $EFGH$ est un parallélogramme. Combien mesure $\widehat{<<sought>>}$ ?
    drawing: angles-cherches
    right: $<<a>>°$
    wrong:
      - choice: $<<180 - a>>°$
        mistake: |
          Tu as calculé un angle consécutif, en $F$ ou en $H$.
      - choice: $<<90 - a>>°$
        mistake: |
          Tu as complété à $90°$, alors que deux angles opposés sont égaux.
      - choice: $<<360 - a>>°$
        mistake: |
          C'est la somme des trois angles en $F$, $G$ et $H$.
      - choice: $<<2 * a>>°$
        mistake: |
          C'est la somme des deux angles en $E$ et en $G$.
    explanation: |
      Les angles en $E$ et en $G$ sont opposés dans le parallélogramme : ils mesurent tous les deux $<<a>>°$.
    check: 180 - (180 - <<a>>)
aire-lue:
  cases:
    - { b: 8, s: 6, h: 5 }
    - { b: 11, s: 5, h: 4 }
  drawing: aires-lues
  right: <<b * h>> cm²
  wrong:
    - choice: <<b * h / 2>> cm²
      mistake: |
        Tu as divisé par 2, comme pour un triangle.
    - choice: <<b * s>> cm²
      mistake: |
        Tu as multiplié les deux côtés. Il faut la hauteur.
    - choice: <<2 * (b + s)>> cm²
      mistake: |
        Tu as calculé le périmètre.
    - choice: <<s * h>> cm²
      mistake: |
        Tu as multiplié la hauteur par le côté penché, qui ne lui est pas perpendiculaire.
  explanation: |
    La base mesure <<b>> cm et la hauteur associée <<h>> cm. L'aire est $<<b>> \times <<h>> = <<b * h>>$ cm².
  check: <<b>> \times <<h>>
convertir:
  - cases:
      - { big: m², small: cm², k: 100 }
      - { big: dm², small: cm², k: 10 }
      - { big: cm², small: mm², k: 10 }
    draw: { a: 1.2..9.8 by 0.1 }
    where: '!whole(a)'
    prompt: |
      Convertis <<a>> <<big>> en <<small>>.
    right: <<a * k * k>> <<small>>
    wrong:
      - choice: <<a * k>> <<small>>
        mistake: |
          Tu as converti comme des longueurs.
      - choice: <<a * 1000>> <<small>>
        mistake: |
          Tu as multiplié par 1 000, au lieu de <<k * k>>.
      - choice: <<a / k / k>> <<small>>
        mistake: |
          Tu as divisé. Avec une unité plus petite, le nombre grandit.
    explanation: |
      Dans 1 <<big>>, il y a <<k * k>> <<small>>, et $<<a>> \times <<k * k>> = <<a * k * k>>$.
    check: <<a>> \times <<k>> \times <<k>>
  - cases:
      - { big: m², small: cm², k: 100 }
      - { big: m², small: dm², k: 10 }
    draw: { a: 1500..9500 by 500 }
    prompt: |
      Convertis <<a>> <<small>> en <<big>>.
    right: <<a / k / k>> <<big>>
    wrong:
      - choice: <<a / k>> <<big>>
        mistake: |
          Tu as converti comme des longueurs.
      - choice: <<a / 1000>> <<big>>
        mistake: |
          Tu as divisé par 1 000, au lieu de <<k * k>>.
      - choice: <<a * k * k>> <<big>>
        mistake: |
          Tu as multiplié. Avec une unité plus grande, le nombre diminue.
    explanation: |
      Il faut <<k * k>> <<small>> pour faire 1 <<big>>, et $<<a>> \div <<k * k>> = <<a / k / k>>$.
    check: <<a>> \div (<<k>> \times <<k>>)
codage:
  - cases:
      - { ticks: [1, 2] }
    drawing: codages
    right: Un losange
    wrong:
      - choice: Un rectangle
        mistake: |
          Tu as vu un angle droit, mais il est entre les diagonales, pas entre deux côtés.
      - choice: Un carré
        mistake: |
          Tu as cru les diagonales égales, mais leurs codages sont différents.
      - choice: Un parallélogramme quelconque
        mistake: |
          Tu as oublié l'angle droit entre les diagonales.
    explanation: |
      Les diagonales ont le même milieu : c'est un parallélogramme. Elles sont aussi perpendiculaires : c'est un losange.
  - cases:
      - { ticks: [1, 1] }
    drawing: codages
    right: Un carré
    wrong:
      - choice: Un rectangle non carré
        mistake: |
          Tu as oublié l'angle droit entre les diagonales.
      - choice: Un losange non carré
        mistake: |
          Tu n'as pas vu que les quatre demi-diagonales sont égales.
      - choice: Un parallélogramme quelconque
        mistake: |
          Tu n'as utilisé que le milieu commun des diagonales.
    explanation: |
      Les diagonales ont le même milieu, la même longueur, et elles sont perpendiculaires : c'est un carré.
sommet-repere:
  cases:
    - { A: [3, 1], B: [8, 1], C: [6, 5] }
    - { A: [1, 2], B: [5, 1], C: [7, 4] }
  let:
    dx: C[0] - B[0]
    dy: C[1] - B[1]
    x: A[0] + dx
    y: A[1] + dy
  drawing: reperes
  right: $(<<x>> ; <<y>>)$
  wrong:
    - choice: $(<<2 * C[0] - x>> ; <<2 * C[1] - y>>)$
      mistake: |
        Tu as construit $ABDC$ : l'ordre des sommets n'est pas respecté.
    - choice: $(<<y>> ; <<x>>)$
      mistake: |
        Tu as échangé l'abscisse et l'ordonnée.
    - choice: $(<<A[0]>> ; <<y>>)$
      mistake: |
        Tu as placé $D$ à la verticale de $A$, alors que $[BC]$ est penché.
    - choice: $(<<A[0] - dx>> ; <<y>>)$
      when: dx < 0
      mistake: |
        Depuis $A$, tu as fait le déplacement horizontal dans le mauvais sens.
  explanation: |
    De $B$ à $C$, on va de <<abs(dx)>> vers la <<dx > 0 ? 'droite' : 'gauche'>> et de <<dy>> vers le haut. Depuis $A(<<A[0]>> ; <<A[1]>>)$, ce trajet mène à $D(<<x>> ; <<y>>)$.
  check: (<<A[0]>> + <<C[0]>> - <<B[0]>> ; <<A[1]>> + <<C[1]>> - <<B[1]>>)
base-inconnue:
  cases:
    - { given: hauteur, sought: base }
    - { given: base, sought: hauteur }
  draw: { a: 3..9, x: 4..12 }
  where: a != x
  prompt: |
    Un parallélogramme a une aire de <<a * x>> cm² et une <<given>> de <<a>> cm. Combien mesure la <<sought>> associée ?
  right: <<x>> cm
  wrong:
    - choice: <<2 * x>> cm
      mistake: |
        Tu as doublé l'aire, comme pour un triangle.
    - choice: <<a * x - a>> cm
      mistake: |
        Tu as soustrait la <<given>> au lieu de diviser.
    - choice: <<a * a * x>> cm
      mistake: |
        Tu as multiplié l'aire par la <<given>>.
    - choice: <<x / 2>> cm
      mistake: |
        Tu as aussi divisé par 2. Il n'y a pas de moitié dans l'aire d'un parallélogramme.
  explanation: |
    La <<sought>> multipliée par <<a>> donne <<a * x>>. Elle mesure $<<a * x>> \div <<a>> = <<x>>$ cm.
  check:
    solve: <<a>>x = <<a * x>>
