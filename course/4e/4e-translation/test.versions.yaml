image-triangle-reseau:
  cases:
    - { tri: BCF, from: E, to: J, key: GHK, level: CDG, upright: FGJ, turned: JIF, pivot: F, step: avance, rise: descend }
    - { tri: GJK, from: I, to: F, key: DGH, level: HKL, upright: CFG, turned: GDC, pivot: G, step: avance, rise: monte }
    - { tri: CDG, from: F, to: I, key: FGJ, level: BCF, upright: GHK, turned: KJG, pivot: G, step: recule, rise: descend }
  prompt: |
    La figure est formée de parallélogrammes superposables. Quelle est l'image du triangle $<<tri>>$ par la translation qui transforme $<<from>>$ en $<<to>>$ ?
  figure: reseau
  right: $<<key>>$
  wrong:
    - choice: $<<upright>>$
      mistake: |
        Tu as changé de rangée sans <<step>>r d'une case.
    - choice: $<<level>>$
      mistake: |
        Tu as glissé d'une case sans changer de rangée.
    - choice: $<<turned>>$
      mistake: |
        C'est l'image de $<<tri>>$ par le demi-tour de centre $<<pivot>>$, pas par un glissement.
  explanation: |
    De $<<from>>$ à $<<to>>$, on <<step>> d'une case et on <<rise>> d'une rangée. Ainsi $<<tri[0]>>$ a pour image $<<key[0]>>$, $<<tri[1]>>$ a pour image $<<key[1]>>$ et $<<tri[2]>>$ a pour image $<<key[2]>>$.
point-de-depart:
  cases:
    - { ax: 5, ay: 1, bx: 2, by: 3, nx: -2, ny: 4 }
    - { ax: -3, ay: 1, bx: 1, by: 4, nx: 3, ny: 2 }
  let:
    dx: bx - ax
    dy: by - ay
  prompt: |
    Dans un repère, une translation transforme $A(<<ax>> ; <<ay>>)$ en $B(<<bx>> ; <<by>>)$. Elle transforme aussi un point $M$ en $N(<<nx>> ; <<ny>>)$. Quelles sont les coordonnées de $M$ ?
  drawing: reperes
  right: $(<<nx - dx>> ; <<ny - dy>>)$
  wrong:
    - choice: $(<<nx + dx>> ; <<ny + dy>>)$
      mistake: |
        Tu as construit l'image de $N$. Or $N$ est le point d'arrivée : il faut revenir en arrière.
    - choice: $(<<nx - dx>> ; <<ny + dy>>)$
      mistake: |
        Tu as inversé le trajet horizontal, mais pas le trajet vertical.
    - choice: $(<<nx + dx>> ; <<ny - dy>>)$
      mistake: |
        Tu as inversé le trajet vertical, mais pas le trajet horizontal.
    - choice: $(<<nx - bx>> ; <<ny - by>>)$
      mistake: |
        Tu as pris les coordonnées de $B$ pour le trajet, comme si l'on partait de l'origine.
  explanation: |
    De $A$ à $B$, on va de <<abs(dx)>> unités vers la <<dx > 0 ? 'droite' : 'gauche'>> et de <<dy>> vers le haut. Pour retrouver $M$, on fait le trajet contraire depuis $N$ : l'abscisse est $<<nx>> <<signed(-dx)>> = <<nx - dx>>$ et l'ordonnée est $<<ny>> - <<dy>> = <<ny - dy>>$.
  check: (<<nx>> - (<<bx>> - <<ax>>) ; <<ny>> - (<<by>> - <<ay>>))
quatrieme-sommet:
  cases:
    - { rx: 5, ry: 1, sx: 3, sy: 4, tx: -3, ty: 2 }
    - { rx: -2, ry: 3, sx: -4, sy: 1, tx: 3, ty: 2 }
  let:
    dx: tx - sx
    dy: ty - sy
  prompt: |
    Dans un repère, on donne $R(<<rx>> ; <<ry>>)$, $S(<<sx>> ; <<sy>>)$ et $T(<<tx>> ; <<ty>>)$. Quelles sont les coordonnées du point $U$ tel que $RSTU$ soit un parallélogramme ?
  drawing: sommets
  right: $(<<rx + dx>> ; <<ry + dy>>)$
  wrong:
    - choice: $(<<tx + sx - rx>> ; <<ty + sy - ry>>)$
      mistake: |
        Tu as appliqué à $T$ le trajet de $R$ vers $S$. Tu obtiens le parallélogramme $RSUT$.
    - choice: $(<<rx - dx>> ; <<ry - dy>>)$
      mistake: |
        Tu as appliqué à $R$ le trajet de $T$ vers $S$, donc dans le mauvais sens.
    - choice: $(<<rx + dx>> ; <<ry - dy>>)$
      mistake: |
        Tu as inversé le trajet vertical : de $S$ à $T$, on <<dy > 0 ? 'monte' : 'descend'>>.
    - choice: $(<<dx>> ; <<dy>>)$
      mistake: |
        C'est le trajet de $S$ à $T$. Il reste à le faire depuis $R$.
  explanation: |
    $U$ est l'image de $R$ par la translation qui transforme $S$ en $T$ : <<abs(dx)>> unités vers la <<dx > 0 ? 'droite' : 'gauche'>> et <<abs(dy)>> vers le <<dy > 0 ? 'haut' : 'bas'>>. Son abscisse est $<<rx>> <<signed(dx)>> = <<rx + dx>>$ et son ordonnée est $<<ry>> <<signed(dy)>> = <<ry + dy>>$.
  check: (<<rx>> + <<tx>> - <<sx>> ; <<ry>> + <<ty>> - <<sy>>)
perimetre-quadrilatere:
  cases:
    - { moved: A, from: B, to: C, name: ABCD, diagonal: AC, first: AB, second: BC }
    - { moved: C, from: A, to: B, name: ABDC, diagonal: BC, first: AB, second: AC }
    - { moved: B, from: C, to: A, name: ACBD, diagonal: AB, first: AC, second: BC }
  draw: { ab: 5..11, ac: 4..9, bc: 4..10 }
  let:
    cut: '({ AB: ab, AC: ac, BC: bc })[diagonal]'
    one: "first == 'AB' ? ab : ac"
    two: "second == 'AC' ? ac : bc"
    all: ab + ac + bc
  where: distinct(ab, ac, bc) && 2 * max(ab, ac, bc) < all - 1
  prompt: |
    Un triangle $ABC$ est tel que $AB = <<ab>>$ cm, $AC = <<ac>>$ cm et $BC = <<bc>>$ cm. Le point $D$ est l'image de $<<moved>>$ par la translation qui transforme $<<from>>$ en $<<to>>$. Quel est le périmètre du quadrilatère $<<name>>$ ?
  right: <<2 * (one + two)>> cm
  wrong:
    - choice: <<2 * (one + cut)>> cm
      mistake: |
        Tu as compté $[<<diagonal>>]$ comme un côté à la place de $[<<second>>]$. C'est une diagonale de $<<name>>$.
    - choice: <<2 * all>> cm
      mistake: |
        Tu as doublé le périmètre du triangle, mais $[<<diagonal>>]$ est à l'intérieur du quadrilatère.
    - choice: <<all>> cm
      mistake: |
        C'est le périmètre du triangle $ABC$.
    - choice: <<one + two>> cm
      mistake: |
        Tu n'as additionné que deux des quatre côtés.
    - choice: <<one * two>> cm
      mistake: |
        Tu as multiplié deux côtés. Un périmètre est une somme de longueurs.
  explanation: |
    La translation transforme $<<from>>$ en $<<to>>$ et $<<moved>>$ en $D$, donc $<<name>>$ est un parallélogramme. Ses côtés opposés ont la même longueur, avec $<<first>> = <<one>>$ cm et $<<second>> = <<two>>$ cm. Son périmètre vaut $2 \times (<<one>> + <<two>>) = <<2 * (one + two)>>$ cm.
  check:
    python: |
      AB, AC, BC = <<ab>>, <<ac>>, <<bc>>
      print(2 * (AB + AC + BC - <<diagonal>>))
diagonale-image:
  - cases:
      - { a: 12, b: 5 }
      - { a: 12, b: 9 }
      - { a: 16, b: 12 }
      - { a: 4, b: 3 }
      - { a: 15, b: 8 }
    draw: { t: 2..12 }
    let:
      h: hypot(a, b)
    prompt: |
      $MNPQ$ est un rectangle tel que $MN = <<a>>$ cm et $NP = <<b>>$ cm. Une translation de longueur <<t>> cm transforme $M$ en $M'$, $P$ en $P'$ et le centre $O$ du rectangle en $O'$. Combien mesure $[M'O']$ ?
    right: <<h / 2>> cm
    wrong:
      - choice: <<t>> cm
        mistake: |
          C'est la distance entre un point et son image, comme $MM'$ ou $OO'$.
      - choice: <<h>> cm
        mistake: |
          C'est la diagonale entière $M'P'$. Le point $O'$ en est le milieu.
      - choice: <<h / 2 + t>> cm
        mistake: |
          Tu as ajouté les <<t>> cm du glissement à $MO$, alors que les deux extrémités glissent ensemble.
      - choice: <<(a + b) / 2>> cm
        mistake: |
          Tu as pris $<<a>> + <<b>>$ pour la diagonale, sans passer par les carrés.
      - choice: <<a / 2>> cm
        mistake: |
          Tu as pris la moitié du côté $[MN]$, au lieu de la moitié de la diagonale.
    explanation: |
      D'après le théorème de Pythagore, $MP = \sqrt{<<a>>^2 + <<b>>^2} = <<h>>$ cm, donc $MO = <<h / 2>>$ cm. Une translation conserve les longueurs : $M'O' = MO = <<h / 2>>$ cm.
    check: \sqrt{<<a>>^2 + <<b>>^2} / 2
  - cases:
      - { half: 5, a: 6 }
      - { half: 6.5, a: 5 }
      - { half: 7.5, a: 12 }
      - { half: 2.5, a: 3 }
    draw: { t: 2..11 }
    let:
      h: 2 * half
      b: sqrt(h * h - a * a)
    prompt: |
      $MNPQ$ est un rectangle de centre $O$ tel que $MN = <<a>>$ cm et $MO = <<half>>$ cm. Une translation de longueur <<t>> cm transforme $N$ en $N'$ et $P$ en $P'$. Combien mesure $[N'P']$ ?
    right: <<b>> cm
    wrong:
      - choice: <<t>> cm
        mistake: |
          C'est la distance entre un point et son image, comme $NN'$ ou $PP'$.
      - choice: <<h>> cm
        mistake: |
          C'est la diagonale $MP$. Il reste à calculer le côté $NP$.
      - choice: <<b + t>> cm
        mistake: |
          Tu as ajouté les <<t>> cm du glissement à $NP$, alors que les deux extrémités glissent ensemble.
      - choice: <<h - a>> cm
        mistake: |
          Tu as calculé $<<h>> - <<a>>$, sans passer par les carrés.
    explanation: |
      La diagonale $[MP]$ mesure $2 \times <<half>> = <<h>>$ cm. D'après le théorème de Pythagore, $NP = \sqrt{<<h>>^2 - <<a>>^2} = <<b>>$ cm. Une translation conserve les longueurs : $N'P' = NP = <<b>>$ cm.
    check: \sqrt{(2 \times <<half>>)^2 - <<a>>^2}
frise-anneaux:
  cases:
    - { n: 21, d: 12, t: 9 }
    - { n: 31, d: 11, t: 8 }
  prompt: |
    Une grille en fer forgé est une frise de <<n>> anneaux de <<d>> cm de diamètre. Chaque anneau est l'image du précédent par la même translation de <<t>> cm. La figure en montre le début. Quelle est la longueur totale de la frise ?
  drawing: anneaux
  right: <<d + (n - 1) * t>> cm
  wrong:
    - choice: <<n * t>> cm
      mistake: |
        Tu as compté <<t>> cm par anneau, mais le premier en occupe <<d>>.
    - choice: <<d + n * t>> cm
      mistake: |
        Tu as compté <<n>> glissements. Du premier anneau au dernier, il y en a <<n - 1>>.
    - choice: <<n * d>> cm
      mistake: |
        Tu as mis les anneaux bout à bout, alors qu'ils se chevauchent.
    - choice: <<(n - 1) * t>> cm
      mistake: |
        Tu as compté les <<n - 1>> glissements, sans le diamètre du premier anneau.
    - choice: <<(n - 1) * t + d / 2>> cm
      mistake: |
        Tu as ajouté un seul rayon aux glissements. Il en faut un à chaque bout.
  explanation: |
    Le premier anneau occupe <<d>> cm. Chacun des <<n - 1>> suivants allonge la frise de <<t>> cm. Elle mesure $<<d>> + <<n - 1>> \times <<t>> = <<d + (n - 1) * t>>$ cm.
  check: <<d>> + (<<n>> - 1) \times <<t>>
lequel-est-egal:
  - cases:
      - { side: 7, a: 35, c: 85 }
      - { side: 9, a: 70, c: 60 }
      - { side: 5, a: 40, c: 30 }
    let:
      b: 180 - a - c
    prompt: |
      Dans un triangle $ABC$, on a $AB = <<side>>$ cm, $\widehat{BAC} = <<a>>°$ et $\widehat{ACB} = <<c>>°$. Quelle description garantit un triangle égal à $ABC$ ?
    right: Un côté de <<side>> cm entre des angles de $<<a>>°$ et $<<b>>°$
    wrong:
      - choice: Un côté de <<side>> cm entre des angles de $<<a>>°$ et $<<c>>°$
        mistake: |
          Tu as repris les deux angles donnés, mais celui de $<<c>>°$ est en face de $[AB]$.
      - choice: Un côté de <<side>> cm entre des angles de $<<b>>°$ et $<<c>>°$
        mistake: |
          Tu as pris les angles en $B$ et en $C$ : ils bordent $[BC]$, et non $[AB]$.
      - choice: Trois angles qui mesurent $<<a>>°$, $<<b>>°$ et $<<c>>°$
        mistake: |
          Tu n'as gardé que les angles. Ils fixent la forme, mais pas la taille.
    explanation: |
      On calcule $\widehat{ABC} = 180° - <<a>>° - <<c>>° = <<b>>°$. Le côté $[AB]$ de <<side>> cm est donc compris entre des angles de $<<a>>°$ et de $<<b>>°$ : on reconnaît un cas d'égalité.
  - cases:
      - { side: 8, b: 65 }
      - { side: 5, b: 50 }
    let:
      a: 180 - 2 * b
    prompt: |
      Un triangle $ABC$ est isocèle en $A$, avec $AB = <<side>>$ cm et $\widehat{ABC} = <<b>>°$. Quelle description garantit un triangle égal à $ABC$ ?
    right: Un angle de $<<a>>°$ entre deux côtés de <<side>> cm
    wrong:
      - choice: Un angle de $<<b>>°$ entre deux côtés de <<side>> cm
        mistake: |
          Tu as placé l'angle donné entre les côtés égaux. C'est un angle à la base.
      - choice: Un côté de <<side>> cm entre deux angles de $<<b>>°$
        mistake: |
          Tu as pris $[AB]$ pour la base, alors que la base est $[BC]$.
      - choice: Un côté de <<side>> cm entre deux angles de $<<a>>°$
        mistake: |
          Tu as mis l'angle en $A$ aux deux bouts de $[AB]$. En $B$, l'angle mesure $<<b>>°$.
    explanation: |
      Les deux angles à la base mesurent $<<b>>°$, donc $\widehat{BAC} = 180° - 2 \times <<b>>° = <<a>>°$. Cet angle est compris entre $[AB]$ et $[AC]$, qui mesurent <<side>> cm : on reconnaît un cas d'égalité.
aire-recouverte:
  cases:
    - { c: 10, a: 4, b: 3 }
    - { c: 7, a: 3, b: 2 }
  let:
    both: 2 * c * c
    shared: (c - a) * (c - b)
  prompt: |
    $ABCD$ est un carré de <<c>> cm de côté. Le point $E$, à l'intérieur, est à <<a>> cm de $(AD)$ et à <<b>> cm de $(AB)$. On trace l'image du carré par la translation qui transforme $A$ en $E$. Quelle est l'aire totale de la surface coloriée ?
  drawing: carres
  right: <<both - shared>> cm²
  wrong:
    - choice: <<both>> cm²
      mistake: |
        Tu as compté deux fois la partie commune aux deux carrés.
    - choice: <<(c + a) * (c + b)>> cm²
      mistake: |
        C'est l'aire du rectangle de <<c + a>> cm sur <<c + b>> cm qui entoure la figure. Deux de ses coins sont vides.
    - choice: <<both - a * b>> cm²
      mistake: |
        Tu as retiré $<<a>> \times <<b>>$, mais la partie commune mesure <<c - a>> cm sur <<c - b>> cm.
    - choice: <<both - 2 * shared>> cm²
      mistake: |
        Tu as retiré la partie commune de chacun des deux carrés. Il faut la compter une fois.
  explanation: |
    Une translation conserve les aires : chaque carré a une aire de <<c * c>> cm². Leur partie commune est un rectangle d'aire $(<<c>> - <<a>>) \times (<<c>> - <<b>>) = <<shared>>$ cm². L'aire coloriée vaut $<<c * c>> + <<c * c>> - <<shared>> = <<both - shared>>$ cm².
  check: 2 \times <<c>>^2 - (<<c>> - <<a>>) \times (<<c>> - <<b>>)
etang:
  draw: { ab: 41..59, oa: 28..38, od: 40..52 }
  let:
    tour: ab + oa + od
  where: distinct(ab, oa, od) && ab != 48
  prompt: |
    Un étang sépare les points $A$ et $B$. Une géomètre place un piquet $O$, puis les points $C$ et $D$ tels que $O$ soit le milieu de $[AC]$ et de $[BD]$. Elle mesure $OA = <<oa>>$ m et $OD = <<od>>$ m. Le tour du triangle $OCD$ fait <<tour>> m. Quelle est la distance $AB$ ?
  drawing: etangs
  right: <<ab>> m
  wrong:
    - choice: <<oa + od>> m
      mistake: |
        C'est la longueur du détour par $O$, soit $AO + OB$.
    - choice: <<od>> m
      mistake: |
        Tu as associé $[AB]$ à $[OD]$. Son côté homologue est $[CD]$.
    - choice: <<2 * ab>> m
      mistake: |
        Tu as doublé $CD$. Les triangles sont égaux, donc $AB = CD$.
    - choice: <<tour - od>> m
      mistake: |
        Tu n'as retiré que $OD$ du tour du triangle. Il faut aussi retirer $OC$.
  explanation: |
    On a $OA = OC$, $OB = OD$, et les angles $\widehat{AOB}$ et $\widehat{COD}$ sont égaux car opposés par le sommet. Les triangles $OAB$ et $OCD$ sont donc égaux.
    Ainsi $AB = CD = <<tour>> - <<oa>> - <<od>> = <<ab>>$ m.
  check: <<tour>> - <<oa>> - <<od>>
equilateral-angles:
  cases:
    - { angle: 37, end: B }
    - { angle: 24, end: C }
  let:
    key: "end == 'B' ? 120 - angle : 60 + angle"
  prompt: |
    $ABC$ est un triangle équilatéral. On place $M$ sur $[AB]$ et $N$ sur $[BC]$ de sorte que $AM = BN$. On mesure $\widehat{ACM} = <<angle>>°$. Combien mesure $\widehat{AN<<end>>}$ ?
  drawing: equilateraux
  right: $<<key>>°$
  wrong:
    - choice: $<<angle>>°$
      mistake: |
        Tu as pris $\widehat{AN<<end>>}$ pour l'homologue de $\widehat{ACM}$. Cet homologue est $\widehat{BAN}$.
    - choice: $<<180 - key>>°$
      mistake: |
        C'est la mesure de l'angle voisin, $\widehat{AN<<end == 'B' ? 'C' : 'B'>>}$. Il reste à la retirer de $180°$.
    - choice: $<<90 - angle>>°$
      mistake: |
        Tu as calculé $90° - <<angle>>°$, mais ces triangles ne sont pas rectangles.
    - choice: $60°$
      mistake: |
        Tu as pris un angle du triangle équilatéral, mais $N$ n'en est pas un sommet.
  explanation: |
    On a $CA = AB$, $AM = BN$ et $\widehat{CAM} = \widehat{ABN} = 60°$. Les triangles $CAM$ et $ABN$ sont donc égaux, et $\widehat{BAN} = \widehat{ACM} = <<angle>>°$.
    Dans $ABN$, on obtient $\widehat{ANB} = 180° - 60° - <<angle>>° = <<120 - angle>>°$<<end == 'C' ? ', donc $\\widehat{ANC} = 180° - ' + (120 - angle) + '° = ' + key + '°$' : ''>>.
  check: "180 - 60 - <<end == 'B' ? angle : 60 - angle>>"
