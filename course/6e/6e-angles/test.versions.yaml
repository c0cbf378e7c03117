plus-ouvert:
  - cases:
      - { sizes: [65, 25, 125, 90], lengths: [1.5, 5, 2, 3] }
    prompt: |
      Lequel de ces angles a la plus petite mesure ?
    drawing: quatre-angles
    right: L'angle 2
    wrong:
      - choice: L'angle 1
        mistake: |
          Tu as choisi les côtés les plus courts. Seule l'ouverture compte.
      - choice: L'angle 3
        mistake: |
          Tu as choisi l'angle le plus ouvert : c'est le plus grand.
      - choice: L'angle 4
        mistake: |
          C'est un angle droit. Un angle aigu est plus petit.
    explanation: |
      Seuls les angles 1 et 2 sont aigus. Malgré ses longs côtés, l'angle 2 est le moins ouvert.
  - cases:
      - { sizes: [110, 90, 45, 155], lengths: [3.4, 3, 4.6, 1.5] }
    drawing: quatre-angles
    right: L'angle 4
    wrong:
      - choice: L'angle 3
        mistake: |
          Tu as choisi les côtés les plus longs, mais cet angle est aigu.
      - choice: L'angle 1
        mistake: |
          Tu as repéré un angle obtus, mais un autre est encore plus ouvert.
      - choice: L'angle 2
        mistake: |
          C'est un angle droit. Un angle obtus est plus grand.
    explanation: |
      Les angles 1 et 4 sont obtus. Malgré ses côtés courts, l'angle 4 est le plus proche d'un angle plat : c'est le plus grand.
paire-adjacente:
  - prompt: |
      Les droites $(AD)$ et $(BE)$ se coupent en $O$. Quels angles sont opposés par le sommet ?
    figure: paire-adjacente
    right: $\widehat{AOE}$ et $\widehat{BOD}$
    wrong:
      - choice: $\widehat{AOE}$ et $\widehat{COD}$
        mistake: |
          Tu les as vus face à face, mais $[OC)$ ne prolonge pas $[OE)$.
      - choice: $\widehat{AOB}$ et $\widehat{BOD}$
        mistake: |
          Tu as choisi deux angles adjacents : ils ont le côté $[OB)$ en commun.
      - choice: $\widehat{AOB}$ et $\widehat{COD}$
        mistake: |
          Tu n'as vérifié qu'un côté : $[OD)$ prolonge $[OA)$, mais $[OC)$ ne prolonge pas $[OB)$.
    explanation: |
      $[OD)$ prolonge $[OA)$ et $[OB)$ prolonge $[OE)$. Les angles $\widehat{AOE}$ et $\widehat{BOD}$ sont donc opposés par le sommet.
  - figure: paire-adjacente
    right: $\widehat{BOC}$ et $\widehat{COE}$
    wrong:
      - choice: $\widehat{BOC}$ et $\widehat{COD}$
        mistake: |
          Tu as vérifié qu'ils sont adjacents, mais $\widehat{BOD}$ n'est pas plat.
      - choice: $\widehat{BOD}$ et $\widehat{COD}$
        mistake: |
          Tu as vu un côté commun, mais l'un de ces angles est à l'intérieur de l'autre.
      - choice: $\widehat{BOD}$ et $\widehat{AOE}$
        mistake: |
          Tu as choisi des angles opposés par le sommet. Ils n'ont pas de côté commun.
    explanation: |
      $\widehat{BOC}$ et $\widehat{COE}$ sont de part et d'autre de leur côté commun $[OC)$. Ensemble, ils forment l'angle plat $\widehat{BOE}$.
sans-zero:
  draw: { a: 20..60 by 10, b: 100..160 by 10 }
  where: a + b != 180
  drawing: deux-lectures
  right: $<<b - a>>°$
  wrong:
    - choice: $<<b>>°$
      mistake: |
        Tu as lu le nombre sur $[OM)$ comme si l'autre côté passait par zéro.
    - choice: $<<a>>°$
      mistake: |
        Tu as lu le nombre sur $[ON)$ comme si l'autre côté passait par zéro.
    - choice: $<<abs(180 - b - a)>>°$
      mistake: |
        Tu as calculé l'écart entre <<a>> et <<180 - b>>, en mélangeant les deux graduations.
    - choice: $<<a + b>>°$
      mistake: |
        Tu as ajouté <<a>> et <<b>>. On cherche l'écart entre ces deux nombres.
    - choice: $<<180 - a>>°$
      mistake: |
        Tu as lu la graduation intérieure sur $[ON)$, comme si $[OM)$ passait par zéro.
  explanation: |
    Sur la graduation extérieure, les côtés passent par <<a>> et par <<b>>. L'angle mesure $<<b>>° - <<a>>° = <<b - a>>°$.
  check: <<b>>° - <<a>>°
mauvaise-graduation:
  draw: { a: 24..157 }
  where: a % 10 != 0 && abs(a - 90) > 10
  prompt: |
    Robin veut tracer un angle de $<<a>>°$. Il place bien son rapporteur, mais fait son repère sur le <<a>> de la mauvaise graduation. Combien mesure l'angle qu'il trace ?
  right: $<<180 - a>>°$
  wrong:
    - choice: $<<a>>°$
      mistake: |
        C'est l'angle qu'il voulait. Son repère est à $<<a>>°$ de l'autre zéro, pas du côté déjà tracé.
    - choice: $<<abs(90 - a)>>°$
      mistake: |
        Tu as calculé l'écart avec $90°$. Les graduations vont jusqu'à 180.
    - choice: $<<190 - a>>°$
      mistake: |
        Tu as oublié la retenue : $<<190 - a>> + <<a>> = 190$.
    - choice: $<<360 - a>>°$
      mistake: |
        Tu as complété à $360°$. Le rapporteur ne fait qu'un demi-tour.
  explanation: |
    Le repère est à $<<a>>°$ du zéro opposé au côté tracé. Robin obtient donc l'angle supplémentaire : $180° - <<a>>° = <<180 - a>>°$.
  check: 180° - <<a>>°
tarte:
  draw: { n: 2..5, a: 25..70 by 5 }
  let:
    eaten: n * a + 90
    x: 360 - eaten
  where: x > 20 && x < 180
  prompt: |
    On découpe une tarte ronde à partir de son centre. On mange <<n>> parts de $<<a>>°$ et une part en angle droit. Quel est l'angle du morceau restant ?
  right: $<<x>>°$
  wrong:
    - choice: $<<eaten>>°$
      mistake: |
        C'est l'angle de tout ce qui a été mangé.
    - choice: $<<eaten - 180>>°$
      mistake: |
        Tu as calculé $<<eaten>>° - 180°$. La tarte entière est un angle plein : $360°$.
    - choice: $<<x - 10>>°$
      mistake: |
        Tu as compté $100°$ pour l'angle droit au lieu de $90°$.
    - choice: $<<x + 90>>°$
      mistake: |
        Tu as oublié d'enlever la part en angle droit.
    - choice: $<<270 - a>>°$
      mistake: |
        Tu n'as compté qu'une part de $<<a>>°$, au lieu de <<n>>.
  explanation: |
    On a mangé $(<<n>> \times <<a>>°) + 90° = <<eaten>>°$. La tarte entière forme un angle plein, donc il reste $360° - <<eaten>>° = <<x>>°$.
  check: 360° - <<n>> \times <<a>>° - 90°
moitie-de-moitie:
  - draw: { q: [26, 28, 34, 36, 38] }
    prompt: |
      $[OC)$ est la bissectrice de $\widehat{AOB}$ et $[OD)$ est la bissectrice de $\widehat{COB}$. Sachant que $\widehat{AOB} = <<4 * q>>°$, calcule $\widehat{AOD}$.
    drawing: moitie-de-moitie-variable
    right: $<<3 * q>>°$
    wrong:
      - choice: $<<q>>°$
        mistake: |
          C'est la mesure de $\widehat{COD}$. Il faut lui ajouter $\widehat{AOC}$.
      - choice: $<<2 * q>>°$
        mistake: |
          C'est la mesure de $\widehat{AOC}$. Il manque $\widehat{COD}$.
      - choice: $<<5 * q>>°$
        mistake: |
          Tu as ajouté $<<q>>°$ à l'angle entier au lieu de les enlever.
    explanation: |
      $\widehat{AOC}$ et $\widehat{COB}$ mesurent chacun $<<4 * q>>° \div 2 = <<2 * q>>°$. Puis $\widehat{COD} = <<2 * q>>° \div 2 = <<q>>°$.
      $$\widehat{AOD} = <<2 * q>>° + <<q>>° = <<3 * q>>°$$
    check: <<4 * q>>°/2 + <<4 * q>>°/4
  - draw: { q: [23, 24, 29, 35, 37] }
    prompt: |
      $[OC)$ est la bissectrice de $\widehat{AOB}$ et $[OD)$ est la bissectrice de $\widehat{COB}$. Sachant que $\widehat{COD} = <<q>>°$, calcule $\widehat{AOB}$.
    drawing: moitie-de-moitie-variable
    right: $<<4 * q>>°$
    wrong:
      - choice: $<<2 * q>>°$
        mistake: |
          C'est la mesure de $\widehat{COB}$. Il faut doubler une seconde fois.
      - choice: $<<3 * q>>°$
        mistake: |
          Tu as compté trois angles de $<<q>>°$. Or $\widehat{AOC}$ en vaut deux à lui seul.
      - choice: $<<180 - q>>°$
        mistake: |
          Tu as complété à $180°$, mais il n'y a pas d'angle plat ici.
    explanation: |
      $\widehat{COB}$ est le double de $\widehat{COD}$ : il mesure $<<2 * q>>°$. C'est la moitié de l'angle cherché.
      $$\widehat{AOB} = 2 \times <<2 * q>>° = <<4 * q>>°$$
    check: 2 \times 2 \times <<q>>°
quel-alignement:
  cases:
    - { kind: plat, total: 180, other: 90, otherKind: droit }
    - { kind: droit, total: 90, other: 180, otherKind: plat }
    - { kind: plein, total: 360, other: 180, otherKind: plat }
  draw: { u: 3..14, v: 2..9 }
  let:
    a: total / 3 - u
    b: total / 3 - v
    c: total - a - b
  where: u > v && (a % 10) + (b % 10) + (c % 10) >= 10
  prompt: |
    Trois angles de même sommet sont placés côte à côte. Avec quelles mesures forment-ils un angle <<kind>> ?
  right: $<<a>>°$ ; $<<b>>°$ ; $<<c>>°$
  wrong:
    - choice: $<<other / 3 - u - 2>>°$ ; $<<other / 3 + v>>°$ ; $<<other / 3 + u + 2 - v>>°$
      mistake: |
        Leur somme vaut $<<other>>°$ : tu as confondu angle <<kind>> et angle <<otherKind>>.
    - choice: $<<a + 1>>°$ ; $<<b + 10>>°$ ; $<<c - 1>>°$
      mistake: |
        Leur somme vaut $<<total + 10>>°$. Tu as sans doute oublié une retenue.
    - choice: $<<a + 1>>°$ ; $<<b - 10>>°$ ; $<<c - 1>>°$
      mistake: |
        Leur somme vaut $<<total - 10>>°$. Tu as sans doute compté une retenue de trop.
    - choice: $<<a - 2>>°$ ; $<<b + 3>>°$ ; $<<c + 1>>°$
      mistake: |
        Leur somme vaut $<<total + 2>>°$. Un ordre de grandeur ne suffit pas : il faut $<<total>>°$ exactement.
  explanation: |
    Un angle <<kind>> mesure $<<total>>°$, et $<<a>>° + <<b>>° + <<c>>° = <<total>>°$.
  check:
    test: X_1 + X_2 + X_3 = <<total>>°
miroir:
  - draw: { a: [68, 76, 82, 96, 112, 116] }
    let:
      x: 90 - a / 2
    drawing: miroir-variable
    right: $<<x>>°$
    wrong:
      - choice: $<<2 * x>>°$
        mistake: |
          C'est la somme des deux angles codés. Il reste à la partager en deux.
      - choice: $<<a / 2>>°$
        mistake: |
          Tu as pris la moitié de $<<a>>°$, au lieu de la moitié de ce qui reste.
      - choice: $<<x + 90>>°$
        mistake: |
          Tu as utilisé $360°$. Le miroir forme un angle plat, de $180°$.
    explanation: |
      L'angle $\widehat{MIN}$ est plat. Pour les deux angles codés, il reste $180° - <<a>>° = <<2 * x>>°$.
      Ils sont égaux, donc $\widehat{MIS} = <<2 * x>>° \div 2 = <<x>>°$.
    check: (180° - <<a>>°)/2
  - draw: { a: [64, 86, 98, 114] }
    let:
      x: 90 - a / 2
      unknown: 'true'
    prompt: |
      Un rayon de lumière rebondit en $I$ sur un miroir plat $[MN]$. Les deux angles codés mesurent chacun $<<x>>°$. Calcule $\widehat{SIT}$.
    drawing: miroir-variable
    right: $<<a>>°$
    wrong:
      - choice: $<<180 - x>>°$
        mistake: |
          Tu n'as enlevé qu'un seul des deux angles codés.
      - choice: $<<2 * x>>°$
        mistake: |
          C'est la somme des deux angles codés. Il reste à l'enlever à $180°$.
      - choice: $<<a + 180>>°$
        mistake: |
          Tu as utilisé $360°$. Le miroir forme un angle plat, de $180°$.
    explanation: |
      L'angle $\widehat{MIN}$ est plat. Les deux angles codés font $<<2 * x>>°$ ensemble, donc $\widehat{SIT} = 180° - <<2 * x>>° = <<a>>°$.
    check: 180° - 2 \times <<x>>°
oppose-et-droit:
  draw: { a: [29, 38, 41, 52, 57] }
  drawing: oppose-et-droit-variable
  right: $<<90 + a>>°$
  wrong:
    - choice: $<<90 - a>>°$
      mistake: |
        Tu as enlevé $<<a>>°$ à l'angle droit : c'est la mesure de $\widehat{COE}$.
    - choice: $<<180 - a>>°$
      mistake: |
        Tu as calculé $180° - <<a>>°$ : c'est la mesure de $\widehat{AOD}$, pas celle de $\widehat{DOE}$.
    - choice: $<<a>>°$
      mistake: |
        C'est la mesure de $\widehat{DOB}$. Il reste à ajouter l'angle droit.
  explanation: |
    $\widehat{DOB}$ et $\widehat{AOC}$ sont opposés par le sommet, donc $\widehat{DOB} = <<a>>°$.
    $\widehat{DOB}$ et $\widehat{BOE}$ sont adjacents, donc $\widehat{DOE} = <<a>>° + 90° = <<90 + a>>°$.
  check: 180° - (90° - <<a>>°)
allee:
  draw: { a: [36, 42, 54, 64, 72] }
  let:
    h: 90 - a / 2
  drawing: allee-variable
  right: $<<h + a>>°$
  wrong:
    - choice: $<<h>>°$
      mistake: |
        C'est la mesure de $\widehat{VKR}$. Il faut encore ajouter $\widehat{RKT}$.
    - choice: $<<2 * h>>°$
      mistake: |
        C'est la mesure de $\widehat{SKR}$, l'angle que la bissectrice partage.
    - choice: $<<1.5 * a>>°$
      mistake: |
        Tu as ajouté à $<<a>>°$ sa propre moitié. La bissectrice partage $\widehat{SKR}$, pas $\widehat{PKS}$.
  explanation: |
    $\widehat{PKR}$ est plat, donc $\widehat{SKR} = 180° - <<a>>° = <<2 * h>>°$. Sa moitié est $\widehat{VKR} = <<h>>°$.
    $\widehat{RKT}$ est opposé par le sommet à $\widehat{PKS}$ : il mesure $<<a>>°$.
    $$\widehat{VKT} = <<h>>° + <<a>>° = <<h + a>>°$$
  check: 180° - (180° - <<a>>°)/2
