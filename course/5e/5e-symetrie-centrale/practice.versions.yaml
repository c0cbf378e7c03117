angle-tour:
  draw: { a: 20..160 by 5 }
  where: a != 90
  prompt: |
    Pour obtenir le symétrique d'une figure par rapport à $O$, on fait tourner un calque autour de $O$. Il a déjà tourné de $<<a>>°$. De quel angle doit-il encore tourner, dans le même sens ?
  right: $<<180 - a>>°$
  wrong:
    - choice: $<<360 - a>>°$
      mistake: |
        Tu as visé un tour complet : la figure reviendrait à sa place.
    - choice: $<<90 - a>>°$
      when: a < 90
      mistake: |
        Tu as visé $90°$ : c'est seulement un quart de tour.
    - choice: $180°$
      mistake: |
        C'est le demi-tour entier. Tu as oublié les $<<a>>°$ déjà faits.
    - choice: $<<a>>°$
      mistake: |
        Tu as refait le même angle, mais $<<a>>° + <<a>>°$ ne fait pas un demi-tour.
  explanation: |
    Une symétrie centrale est un demi-tour, soit $180°$. Il reste $180° - <<a>>° = <<180 - a>>°$.
  check: 360 \div 2 - <<a>>
qui-milieu:
  - cases:
      - { A: E, O: G, B: F, fact: La symétrie de centre $G$ transforme $E$ en $F$ }
      - { A: L, O: K, B: M, fact: $L$ et $M$ sont symétriques par rapport à $K$ }
      - { A: U, O: W, B: V, fact: Le symétrique de $U$ par rapport à $W$ est $V$ }
    prompt: |
      <<fact>>. Quelle phrase est vraie ?
    right: $<<O>>$ est le milieu de $[<<A + B>>]$
    wrong:
      - choice: $<<B>>$ est le milieu de $[<<A + O>>]$
        mistake: |
          Tu as échangé le centre et l'image : $<<B>>$ est à une extrémité du segment.
      - choice: $<<A>>$ est le milieu de $[<<O + B>>]$
        mistake: |
          Tu as pris $<<A>>$ pour centre, alors que le demi-tour se fait autour de $<<O>>$.
      - choice: $<<A + O>>$ est le double de $<<O + B>>$
        mistake: |
          Tu as doublé la mauvaise longueur : le point et son image sont à la même distance du centre.
    explanation: |
      Le centre est $<<O>>$. C'est le milieu du segment qui joint le point $<<A>>$ à son image $<<B>>$.
  - cases:
      - { A: C, O: A, B: B }
      - { A: N, O: P, B: I }
    prompt: |
      $<<B>>$ est le symétrique de $<<A>>$ par rapport à un autre point $<<O>>$. Quelle égalité est vraie ?
    right: $<<A + B>> = 2 \times <<A + O>>$
    wrong:
      - choice: $<<A + O>> = 2 \times <<A + B>>$
        mistake: |
          Tu as placé $<<B>>$ au milieu, alors que le milieu est le centre $<<O>>$.
      - choice: $<<A + B>> = <<A + O>>$
        mistake: |
          Tu as placé $<<A>>$ au milieu. Le centre est nommé après « par rapport à ».
      - choice: $<<A + O>> = 2 \times <<O + B>>$
        mistake: |
          Tu n'as reporté que la moitié de $<<A + O>>$ après le centre. Il faut toute cette longueur.
    explanation: |
      Le centre $<<O>>$ est le milieu de $[<<A + B>>]$. La longueur $<<A + B>>$ est donc le double de $<<A + O>>$.
    unchecked: the choices are relations between unmeasured lengths
distance-image:
  - draw: { a: 2.6..8.8 by 0.2 }
    let:
      tenths: round(10 * (a - floor(a)))
    where: tenths > 4 && a != 4.6
    prompt: |
      $B$ est le symétrique de $A$ par rapport à $O$, et $OA = <<a>>$ cm. Combien mesure $[AB]$ ?
    right: <<2 * a>> cm
    wrong:
      - choice: <<a>> cm
        mistake: |
          C'est $OB$. Le segment $[AB]$ comprend aussi $[AO]$.
      - choice: <<a / 2>> cm
        mistake: |
          Tu as divisé par 2, alors que $OA$ est déjà la moitié de $AB$.
      - choice: <<2 * floor(a) + tenths / 50>> cm
        mistake: |
          Tu as doublé séparément <<floor(a)>> et <<tenths>>. Or <<2 * tenths>> dixièmes font <<tenths / 5>>.
    explanation: |
      $O$ est le milieu de $[AB]$, donc $AB = 2 \times <<a>> = <<2 * a>>$ cm.
    check: 2 \times <<a>>
  - draw: { a: 5.2..15.6 by 0.4 }
    prompt: |
      $B$ est le symétrique de $A$ par rapport à $O$, et $AB = <<a>>$ cm. Combien mesure $[OB]$ ?
    right: <<a / 2>> cm
    wrong:
      - choice: <<a>> cm
        mistake: |
          Tu as recopié $AB$. C'est $OA$ qui est égale à $OB$.
      - choice: <<2 * a>> cm
        mistake: |
          Tu as doublé, alors que $[OB]$ est une moitié de $[AB]$.
      - choice: <<a / 4>> cm
        mistake: |
          Tu as trouvé $OA$, puis tu as encore divisé par 2.
    explanation: |
      $O$ est le milieu de $[AB]$, donc $OB = <<a>> \div 2 = <<a / 2>>$ cm.
    check: <<a>> \div 2
bon-point:
  cases:
    - { x: 2, y: 4, key: A, across: D, under: C, near: B }
    - { x: -4, y: -2, key: D, across: B, under: A, near: C }
  drawing: points-candidats
  right: Le point $<<key>>$
  wrong:
    - choice: Le point $<<across>>$
      mistake: |
        C'est le reflet de $M$ par rapport à la verticale passant par $O$.
    - choice: Le point $<<under>>$
      mistake: |
        C'est le reflet de $M$ par rapport à l'horizontale passant par $O$.
    - choice: Le point $<<near>>$
      mistake: |
        Tu as vérifié l'alignement, mais pas la distance : ce point est trop près de $O$.
  explanation: |
    De $M$ à $O$, on va de <<abs(x)>> carreaux à <<x > 0 ? 'gauche' : 'droite'>> et de <<abs(y)>> vers le <<y > 0 ? 'bas' : 'haut'>>. Le même trajet depuis $O$ mène à $<<key>>$.
angle-conserve:
  draw: { a: 32..78, b: 41..104 }
  let:
    key: 'a % 2 ? a : b'
    from: 'a % 2 ? ''A'' : ''B'''
  where: distinct(a, b, 180 - a - b) && a + b < 150
  prompt: |
    Dans un triangle, $\widehat{BAC} = <<a>>°$ et $\widehat{ABC} = <<b>>°$. Une symétrie centrale transforme $A$ en $<<a % 2 ? 'S' : 'R'>>$, $B$ en $<<a % 2 ? 'R' : 'S'>>$ et $C$ en $T$. Combien mesure $\widehat{RST}$ ?
  right: $<<key>>°$
  wrong:
    - choice: $<<a + b - key>>°$
      mistake: |
        C'est l'angle en $R$. Le sommet de $\widehat{RST}$ est $S$, l'image de $<<from>>$.
    - choice: $<<180 - key>>°$
      mistake: |
        Tu as calculé un supplémentaire. L'angle image est superposable à l'angle de départ.
    - choice: $<<180 + key>>°$
      mistake: |
        Tu as ajouté $180°$. L'angle tourne, mais il ne s'ouvre pas davantage.
    - choice: $<<180 - a - b>>°$
      mistake: |
        Tu as calculé le troisième angle, celui de sommet $T$.
  explanation: |
    $S$ est l'image de $<<from>>$, et la symétrie centrale conserve les angles : $\widehat{RST} = <<key>>°$.
aire-carre:
  - draw: { a: [3, 5, 6, 8, 9, 11, 12] }
    prompt: |
      Un carré a <<a>> cm de côté. Quelle est l'aire de son image par une symétrie centrale ?
    right: <<a * a>> cm²
    wrong:
      - choice: <<4 * a>> cm²
        mistake: |
          Tu as calculé $4 \times <<a>>$ : c'est le périmètre, en centimètres.
      - choice: <<2 * a * a>> cm²
        mistake: |
          Tu as compté le carré et son image.
      - choice: <<a * a / 2>> cm²
        mistake: |
          Tu as divisé l'aire par 2, mais un demi-tour ne la change pas.
      - choice: <<2 * a>> cm²
        mistake: |
          Tu as doublé le côté, au lieu de le multiplier par lui-même.
    explanation: |
      Le carré a pour aire $<<a>> \times <<a>> = <<a * a>>$ cm². La symétrie centrale conserve les aires.
    check: <<a>> \times <<a>>
  - draw: { a: 5..12, b: 3..9 }
    where: a > b
    prompt: |
      Un rectangle mesure <<a>> cm sur <<b>> cm. Quelle est l'aire de son image par une symétrie centrale ?
    right: <<a * b>> cm²
    wrong:
      - choice: <<2 * (a + b)>> cm²
        mistake: |
          Tu as calculé le périmètre.
      - choice: <<2 * a * b>> cm²
        mistake: |
          Tu as compté le rectangle et son image.
      - choice: <<a * b / 2>> cm²
        mistake: |
          Tu as divisé l'aire par 2, mais un demi-tour ne la change pas.
      - choice: <<a + b>> cm²
        mistake: |
          Tu as additionné la longueur et la largeur, au lieu de les multiplier.
    explanation: |
      Le rectangle a pour aire $<<a>> \times <<b>> = <<a * b>>$ cm². Son image a la même aire.
    check: <<a>> \times <<b>>
sans-centre:
  - prompt: |
      Laquelle de ces figures a un centre de symétrie ?
    right: Un rectangle allongé
    wrong:
      - choice: Un triangle équilatéral
        mistake: |
          Tu as pensé à ses axes de symétrie. Après un demi-tour, sa pointe change de côté.
      - choice: Un demi-disque
        mistake: |
          Tu as pensé au disque entier. Après un demi-tour, l'arrondi passe de l'autre côté.
      - choice: Un triangle rectangle
        mistake: |
          Tu as pensé au rectangle dont il est la moitié. Aucun triangle n'a de centre de symétrie.
    explanation: |
      Un demi-tour autour du point commun à ses diagonales ramène un rectangle sur lui-même.
  - prompt: |
      Laquelle de ces majuscules d'imprimerie a un centre de symétrie ?
    right: La lettre N
    wrong:
      - choice: La lettre A
        mistake: |
          Tu as vu son axe vertical. Mais après un demi-tour, sa pointe est en bas.
      - choice: La lettre E
        mistake: |
          Tu as vu son axe horizontal. Mais après un demi-tour, elle s'ouvre vers la gauche.
      - choice: La lettre T
        mistake: |
          Tu as pensé à un pliage. Après un demi-tour, sa barre est en bas.
    explanation: |
      Tête en bas, le N se lit encore N : son centre de symétrie est le milieu de sa barre oblique.
  - prompt: |
      Laquelle de ces majuscules d'imprimerie n'a pas de centre de symétrie ?
    right: La lettre U
    wrong:
      - choice: La lettre Z
        mistake: |
          Tu as cherché un axe. Le Z n'en a pas, mais un demi-tour le laisse identique.
      - choice: La lettre X
        mistake: |
          Tu n'as vu que ses axes. Le point où ses barres se croisent est aussi un centre.
      - choice: La lettre O
        mistake: |
          Tu as cherché le centre sur le trait. Il est au milieu de la lettre, dans le vide.
    explanation: |
      Après un demi-tour, le U s'ouvre vers le bas. Il a un axe de symétrie, mais pas de centre.
rayon-image:
  draw: { d: 5..15, e: 3..12 }
  prompt: |
    Un cercle a un diamètre de <<d>> cm. Son centre est à <<e>> cm d'un point $O$. Quel est le rayon de son image par la symétrie de centre $O$ ?
  right: <<d / 2>> cm
  wrong:
    - choice: <<d>> cm
      mistake: |
        C'est le diamètre du cercle image.
    - choice: <<e>> cm
      mistake: |
        C'est la distance entre $O$ et le centre de chaque cercle.
    - choice: <<2 * e>> cm
      mistake: |
        C'est la distance entre les centres des deux cercles.
    - choice: <<e / 2>> cm
      mistake: |
        Tu as pris la moitié de la distance à $O$, au lieu de celle du diamètre.
  explanation: |
    Le cercle a pour rayon $<<d>> \div 2 = <<d / 2>>$ cm. Son image a le même rayon.
  check: <<d>> \div 2
parallele-image:
  cases:
    - { A: K, B: L, C: M, D: N }
    - { A: R, B: S, C: U, D: T }
    - { A: A, B: B, C: D, D: C }
  prompt: |
    $<<A>>$, $<<B>>$ et $O$ ne sont pas alignés. Les symétriques de $<<A>>$ et $<<B>>$ par rapport à $O$ sont, dans l'ordre, $<<C>>$ et $<<D>>$. Quelle droite est parallèle à $(<<A + D>>)$ ?
  right: $(<<B + C>>)$
  wrong:
    - choice: $(<<C + D>>)$
      mistake: |
        C'est l'image de $(<<A + B>>)$. Elle coupe $(<<A + D>>)$ en $<<D>>$.
    - choice: $(<<A + C>>)$
      mistake: |
        Tu as joint $<<A>>$ à son image : cette droite coupe $(<<A + D>>)$ en $<<A>>$.
    - choice: $(<<B + D>>)$
      mistake: |
        Tu as remplacé un seul des deux points : cette droite passe encore par $<<D>>$.
  explanation: |
    $<<A>>$ a pour image $<<C>>$, et $<<D>>$ a pour image $<<B>>$. L'image de $(<<A + D>>)$ est donc $(<<B + C>>)$, qui lui est parallèle.
graduation:
  draw: { a: 2..19, k: 5..14 }
  let:
    gap: abs(k - a)
  where: gap > 2 && gap < 10 && 2 * k - a > 0
  prompt: |
    Sur une demi-droite graduée, $A$ a pour abscisse <<a>> et $K$ a pour abscisse <<k>>. Quelle est l'abscisse du symétrique de $A$ par rapport à $K$ ?
  right: $<<2 * k - a>>$
  wrong:
    - choice: $<<a + k>>$
      mistake: |
        Tu as additionné les abscisses, au lieu de reporter la distance $AK$.
    - choice: $<<(a + k) / 2>>$
      mistake: |
        C'est le milieu de $[AK]$. Or le milieu doit être $K$.
    - choice: $<<2 * k>>$
      mistake: |
        Tu as doublé <<k>> : c'est le symétrique de l'origine.
    - choice: $<<gap>>$
      mistake: |
        C'est la distance $AK$. Il reste à la reporter à partir de $K$.
  explanation: |
    $AK = <<max(a, k)>> - <<min(a, k)>> = <<gap>>$. On reporte cette distance de l'autre côté de $K$ : $<<k>> <<signed(k - a)>> = <<2 * k - a>>$.
  check:
    solve: (<<a>> + x) \div 2 = <<k>>
