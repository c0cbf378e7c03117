reconnaitre:
  cases:
    - { moves: [tilted, mirrored, shrunk, slid], turn: 0, turned: 1 }
    - { moves: [upturned, slid, shrunk, mirrored], turn: 180, turned: 1 }
  let:
    key: moves.indexOf('slid') + 1
  drawing: drapeaux
  right: Le drapeau <<key>>
  wrong:
    - choice: Le drapeau <<turned>>
      mistake: |
        Tu as choisi un drapeau qui a tourné. Une translation le fait seulement glisser.
    - choice: Le drapeau <<moves.indexOf('mirrored') + 1>>
      mistake: |
        Tu as choisi son reflet dans un miroir : c'est une symétrie axiale.
    - choice: Le drapeau <<moves.indexOf('shrunk') + 1>>
      mistake: |
        Tu as choisi un drapeau plus petit, alors qu'une translation conserve les longueurs.
  explanation: |
    Une translation fait glisser sans tourner ni déformer. Seul le drapeau <<key>> garde la taille et l'orientation du drapeau orange.
image-du-point:
  cases:
    - { start: [4, 7], slide: [-2, 1], images: [[-2, 1], [-1, 2], [2, -1], [-2, -1]], key: P, back: S, flipped: T, swapped: R }
    - { start: [-3, 2], slide: [2, 3], images: [[-2, -3], [2, 3], [3, 2], [2, -3]], key: R, back: P, flipped: T, swapped: S }
  let:
    side: "slide[0] > 0 ? 'droite' : 'gauche'"
  drawing: images
  right: Le point <<key>>
  wrong:
    - choice: Le point <<back>>
      mistake: |
        Tu as glissé dans le mauvais sens, de $B$ vers $A$.
    - choice: Le point <<flipped>>
      mistake: |
        Tu as bien compté vers la <<side>>, puis vers le bas au lieu du haut.
    - choice: Le point <<swapped>>
      mistake: |
        Tu as échangé les deux nombres : c'est <<abs(slide[0])>> carreaux vers la <<side>> et <<slide[1]>> vers le haut.
  explanation: |
    De $A$ vers $B$, on compte <<abs(slide[0])>> carreaux vers la <<side>> et <<slide[1]>> vers le haut. Le même trajet mène de $M$ à $<<key>>$.
  check:
    claims:
      point P: <<images[0][0]>> = <<slide[0]>> \land <<images[0][1]>> = <<slide[1]>>
      point R: <<images[1][0]>> = <<slide[0]>> \land <<images[1][1]>> = <<slide[1]>>
      point S: <<images[2][0]>> = <<slide[0]>> \land <<images[2][1]>> = <<slide[1]>>
      point T: <<images[3][0]>> = <<slide[0]>> \land <<images[3][1]>> = <<slide[1]>>
perimetre-image:
  - draw: { a: 6..8, b: [4, 5], t: [3] }
    prompt: |
      Un rectangle de <<a>> cm sur <<b>> cm subit une translation de <<t>> cm. Quelle est l'aire de son image ?
    right: <<a * b>> cm²
    wrong:
      - choice: <<(a + t) * (b + t)>> cm²
        mistake: |
          Tu as allongé chaque côté de <<t>> cm. Le rectangle se déplace sans grandir.
      - choice: <<a * b * t>> cm²
        mistake: |
          Tu as multiplié par <<t>>. Ces <<t>> cm indiquent seulement de combien la figure glisse.
      - choice: <<2 * (a + b)>> cm²
        mistake: |
          Tu as calculé le périmètre, pas l'aire.
      - choice: <<a * b + t>> cm²
        mistake: |
          Tu as ajouté la longueur du glissement à l'aire.
    explanation: |
      Une translation conserve les longueurs. L'image mesure aussi <<a>> cm sur <<b>> cm, donc son aire est de <<a * b>> cm².
    check: <<a>> \times <<b>>
  - draw: { a: [6, 7, 9], t: [4, 5] }
    prompt: |
      Un triangle équilatéral de <<a>> cm de côté subit une translation de <<t>> cm. Quel est le périmètre de son image ?
    right: <<3 * a>> cm
    wrong:
      - choice: <<3 * (a + t)>> cm
        mistake: |
          Tu as allongé chaque côté de <<t>> cm. Le triangle se déplace sans grandir.
      - choice: <<3 * t>> cm
        mistake: |
          Tu as pris la longueur du glissement pour le côté de l'image.
      - choice: <<3 * a + t>> cm
        mistake: |
          Tu as ajouté la longueur du glissement au périmètre.
      - choice: <<3 * a * t>> cm
        mistake: |
          Tu as multiplié par <<t>>, comme dans un agrandissement.
    explanation: |
      Une translation conserve les longueurs. L'image a aussi trois côtés de <<a>> cm, donc son périmètre est de <<3 * a>> cm.
    check: 3 \times <<a>>
nom-parallelogramme:
  cases:
    - { a: R, b: T, c: S, d: U }
    - { a: L, b: K, c: M, d: N }
  prompt: |
    $<<a>>$, $<<b>>$ et $<<c>>$ ne sont pas alignés. La translation qui transforme $<<a>>$ en $<<b>>$ transforme $<<c>>$ en $<<d>>$. Quel quadrilatère est un parallélogramme ?
  right: $<<a + b + d + c>>$
  wrong:
    - choice: $<<a + b + c + d>>$
      mistake: |
        Tu as suivi les deux flèches dans le même sens : ce quadrilatère est croisé. Fais un croquis.
    - choice: $<<a + c + b + d>>$
      mistake: |
        Tu as pris les diagonales $[<<c + b>>]$ et $[<<d + a>>]$ pour des côtés.
    - choice: $<<a + d + b + c>>$
      mistake: |
        Tu as écrit $<<d>>$ juste après $<<a>>$, alors que ces sommets sont opposés.
  explanation: |
    On fait le tour : de $<<a>>$ à $<<b>>$ par la première flèche, puis de $<<d>>$ à $<<c>>$ en remontant la seconde. On lit $<<a + b + d + c>>$.
carrelage:
  cases:
    - { from: 11, to: 8, start: 7, dx: 2, dy: -1 }
    - { from: 5, to: 8, start: 9, dx: -2, dy: 1 }
  let:
    side: "dx > 0 ? 'droite' : 'gauche'"
    end: start + to - from
  prompt: |
    Dans ce pavage, une translation transforme le motif <<from>> en motif <<to>>. Quelle est l'image du motif <<start>> ?
  figure: pavage-numerote
  right: Le motif <<end>>
  wrong:
    - choice: Le motif <<start + dx>>
      mistake: |
        Tu as compté les deux colonnes, mais tu as oublié de <<dy > 0 ? 'descendre' : 'monter'>>.
    - choice: Le motif <<start + 5 * dy>>
      mistake: |
        Tu as changé de rangée sans aller vers la <<side>>.
    - choice: Le motif <<start + dx - 5 * dy>>
      mistake: |
        Tu as changé de rangée dans le mauvais sens.
    - choice: Le motif <<end - dx / 2>>
      mistake: |
        Tu n'as compté qu'une colonne au lieu de deux.
  explanation: |
    On va de deux colonnes vers la <<side>> et on <<dy > 0 ? 'descend' : 'monte'>> d'une rangée. Depuis le motif <<start>>, on arrive au motif <<end>>.
  check: <<start>> + (<<to>> - <<from>>)
dans-un-repere:
  cases:
    - { side: droite, sx: 1 }
    - { side: gauche, sx: -1 }
  draw: { a: 2..6, b: 2..6, x: -4..4, y: -3..4 }
  let:
    dx: sx * a
  where: a != b
  prompt: |
    Une translation déplace les points de <<a>> unités vers la <<side>> et de <<b>> vers le bas. Quelle est l'image du point $K(<<x>> ; <<y>>)$ ?
  right: $(<<x + dx>> ; <<y - b>>)$
  wrong:
    - choice: $(<<x - dx>> ; <<y + b>>)$
      mistake: |
        Tu as fait le glissement contraire, sur les deux axes.
    - choice: $(<<x + dx>> ; <<y + b>>)$
      mistake: |
        Tu as ajouté <<b>> à l'ordonnée. Vers le bas, elle diminue.
    - choice: $(<<x - dx>> ; <<y - b>>)$
      mistake: |
        Tu as confondu la gauche et la droite : l'abscisse doit <<sx > 0 ? 'augmenter' : 'diminuer'>>.
    - choice: $(<<x - b>> ; <<y + dx>>)$
      mistake: |
        Tu as échangé les axes. Le déplacement horizontal modifie la première coordonnée.
  explanation: |
    Vers la <<side>>, l'abscisse <<sx > 0 ? 'augmente' : 'diminue'>> : $<<x>> <<signed(dx)>> = <<x + dx>>$. Vers le bas, l'ordonnée diminue : $<<y>> - <<b>> = <<y - b>>$.
  check: (<<x>> + <<sx>> \times <<a>> ; <<y>> - <<b>>)
ne-suffit-pas:
  - prompt: |
      Quelle information commune à deux triangles suffit pour affirmer qu'ils sont égaux ?
    right: Des côtés de 4 cm, 7 cm et 9 cm
    wrong:
      - choice: Des angles de $30°$, $70°$ et $80°$
        mistake: |
          Tu as choisi les trois angles. Ils fixent la forme du triangle, mais pas sa taille.
      - choice: Un côté de 4 cm et un côté de 9 cm
        mistake: |
          Tu as oublié l'angle entre ces deux côtés : il peut être plus ou moins ouvert.
      - choice: Un périmètre de 20 cm
        mistake: |
          Tu as choisi la somme des côtés, mais elle peut se partager de bien des façons.
    explanation: |
      Deux triangles dont les trois côtés sont deux à deux de même longueur sont superposables. C'est un cas d'égalité.
  - right: Un angle de $40°$ et un côté de 8 cm
    wrong:
      - choice: Un angle de $40°$ entre deux côtés de 8 cm
        mistake: |
          Tu as écarté un cas d'égalité : un angle compris entre deux côtés connus.
      - choice: Un côté de 8 cm entre deux angles de $40°$
        mistake: |
          Tu as cru qu'une seule longueur était trop peu. Entre deux angles connus, elle suffit.
      - choice: Trois côtés de 8 cm
        mistake: |
          Tu as cru qu'il fallait connaître un angle. Les trois côtés suffisent.
    explanation: |
      Avec un angle et un côté seulement, les autres côtés peuvent encore varier. Chaque cas d'égalité demande trois mesures.
cinq-glissements:
  cases:
    - { from: 3, to: 10, first: troisième, last: dixième }
    - { from: 5, to: 9, first: cinquième, last: neuvième }
  draw: { t: [3, 5, 8, 9] }
  let:
    n: to - from
  prompt: |
    Dans une frise, chaque motif est l'image du précédent par une translation de <<t>> cm. Quelle longueur de glissement mène du <<first>> motif au <<last>> ?
  right: <<n * t>> cm
  wrong:
    - choice: <<(n + 1) * t>> cm
      mistake: |
        Tu as compté les <<n + 1>> motifs, mais il n'y a que <<n>> glissements entre eux.
    - choice: <<to * t>> cm
      mistake: |
        Tu as multiplié par <<to>>, sans tenir compte du motif de départ.
    - choice: <<(n - 1) * t>> cm
      mistake: |
        Tu n'as compté que les <<n - 1>> motifs situés entre les deux.
    - choice: <<(to - 1) * t>> cm
      mistake: |
        Tu as compté les glissements depuis le premier motif, et non depuis le <<first>>.
  explanation: |
    Du <<first>> motif au <<last>>, on effectue $<<to>> - <<from>> = <<n>>$ glissements. Cela fait $<<n>> \times <<t>> = <<n * t>>$ cm.
  check: (<<to>> - <<from>>) \times <<t>>
angle-homologue:
  - cases:
      - { a: 95, b: 35, names: RTS }
    let:
      c: 180 - a - b
    drawing: triangles-egaux
    right: $<<c>>°$
    wrong:
      - choice: $<<b>>°$
        mistake: |
          Tu as associé $S$ à $B$ d'après l'ordre des lettres. Les codages associent $B$ à $T$.
      - choice: $<<a>>°$
        mistake: |
          Tu as associé $S$ à $A$. Les codages associent $A$ à $R$.
      - choice: $<<a + b>>°$
        mistake: |
          Tu as additionné les deux angles connus sans retirer le résultat de $180°$.
    explanation: |
      L'angle en $S$ fait face au côté codé de deux traits, comme l'angle en $C$. Il mesure donc $180 - <<a>> - <<b>> = <<c>>$ degrés.
    check: 180 - <<a>> - <<b>>
  - cases:
      - { a: 75, b: 45, names: STR }
    let:
      c: 180 - a - b
    drawing: triangles-egaux
    right: $<<a>>°$
    wrong:
      - choice: $<<b>>°$
        mistake: |
          Tu as associé $S$ à $B$ d'après l'ordre des lettres. Les codages associent $B$ à $T$.
      - choice: $<<c>>°$
        mistake: |
          Tu as calculé l'angle en $C$, dont l'homologue est en $R$.
      - choice: $<<a + b>>°$
        mistake: |
          Tu as additionné les deux angles connus. Cherche plutôt le sommet homologue à $S$.
    explanation: |
      L'angle en $S$ fait face au côté codé de trois traits, comme l'angle en $A$. Il mesure donc <<a>> degrés.
    check:
      python: |
        angles = [<<a>>, <<b>>, 180 - <<a>> - <<b>>]
        print(angles['<<names>>'.index('S')])
egalite-manquante:
  - prompt: |
      On sait que $AB = DE$ et $\widehat{BAC} = \widehat{EDF}$. Quelle égalité permet de conclure que les triangles $ABC$ et $DEF$ sont égaux ?
    right: $AC = DF$
    wrong:
      - choice: $BC = EF$
        mistake: |
          Tu as pris les côtés opposés aux angles connus. Il faut ceux qui les bordent.
      - choice: $AC = EF$
        mistake: |
          Tu as bien choisi $[AC]$, mais $[EF]$ ne borde pas l'angle en $D$.
      - choice: $BC = DF$
        mistake: |
          Tu as bien choisi $[DF]$, mais $[BC]$ ne borde pas l'angle en $A$.
    explanation: |
      L'angle connu doit être compris entre deux côtés connus. Il manque donc $[AC]$ dans un triangle, et $[DF]$ dans l'autre.
  - prompt: |
      On sait que $RS = KL$ et $RT = LM$. Quelle égalité permet de conclure que les triangles $RST$ et $KLM$ sont égaux ?
    right: $\widehat{SRT} = \widehat{KLM}$
    wrong:
      - choice: $\widehat{RST} = \widehat{KLM}$
        mistake: |
          Tu as suivi l'ordre des lettres, mais l'angle en $S$ n'est pas entre $[RS]$ et $[RT]$.
      - choice: $\widehat{SRT} = \widehat{LKM}$
        mistake: |
          Tu as associé $R$ à $K$, mais l'angle en $K$ n'est pas entre $[KL]$ et $[LM]$.
      - choice: $\widehat{RST} = \widehat{LKM}$
        mistake: |
          Tu as pris deux angles qui ne sont pas compris entre les côtés connus.
    explanation: |
      Il faut l'angle compris entre les deux côtés connus. Ces côtés se rejoignent en $R$ dans un triangle, et en $L$ dans l'autre.
