releve-correct:
  draw: { a: 23..48, b: 51..69, k: 2..7 }
  let:
    c: 180 - a - b
  where: (a % 10) + (b % 10) + (c % 10) >= 10
  right: $<<a>>°$ ; $<<b>>°$ ; $<<c>>°$
  wrong:
    - choice: $<<a + k>>°$ ; $<<b + 10>>°$ ; $<<c - k>>°$
      mistake: |
        Le total est $190°$ : tu as sans doute oublié une retenue.
    - choice: $<<a + 70>>°$ ; $<<b + 60>>°$ ; $<<c + 50>>°$
      mistake: |
        Tu as cherché un total de $360°$. Dans un triangle, il vaut $180°$.
    - choice: $<<a - 10>>°$ ; $<<b - 30>>°$ ; $<<c - 50>>°$
      mistake: |
        Tu as cherché un total de $90°$. Dans un triangle, il vaut $180°$.
    - choice: $<<a + k>>°$ ; $<<b - 10>>°$ ; $<<c - k>>°$
      mistake: |
        Le total est $170°$ : tu as sans doute compté une retenue de trop.
  explanation: |
    La somme des angles d'un triangle vaut $180°$, et $<<a>>° + <<b>>° + <<c>>° = 180°$.
  check:
    test: X_1 + X_2 + X_3 = 180°
troisieme-planche:
  draw: { a: 0.8..1.6 by 0.1, b: [2.5, 3, 3.5, 4], k: [0.3, 0.4, 0.6] }
  let:
    x: b - a + k
  where: 2 * a < b && !whole(x)
  prompt: |
    Pour border un potager triangulaire, non aplati, Maud a une planche de <<a>> m et une planche de <<b>> m. Quelle longueur peut avoir la troisième ?
  right: <<x>> m
  wrong:
    - choice: <<b - a>> m
      mistake: |
        Tu as calculé la différence. Or $<<a>> + <<b - a>> = <<b>>$ : le triangle serait aplati.
    - choice: <<a>> m
      mistake: |
        Tu as pensé à un triangle isocèle. Or $<<a>> + <<a>> = <<2 * a>>$ : c'est trop court face à la planche de <<b>> m.
    - choice: <<a + b + k>> m
      mistake: |
        Tu as choisi une planche plus longue que les deux autres réunies, qui font <<a + b>> m.
    - choice: <<b - a - 0.2>> m
      mistake: |
        Tu as inversé la règle : $<<a>> + <<b - a - 0.2>> = <<b - 0.2>>$, alors que cette somme doit dépasser <<b>>.
  explanation: |
    Avec <<x>> m, la plus longue planche est celle de <<b>> m. Les deux autres font $<<a>> + <<x>> = <<a + x>>$ m, et $<<b>> < <<a + x>>$. Le triangle existe.
  check:
    test: X + <<a>> > <<b>> \land X < <<a>> + <<b>>
nature-triangle:
  - draw: { b: [52, 64, 71] }
    let:
      a: 180 - 2 * b
    prompt: |
      Dans le triangle $JKL$, l'angle en $J$ mesure $<<a>>°$ et l'angle en $K$ mesure $<<b>>°$. Quelle est la nature de ce triangle ?
    right: Isocèle en $J$
    wrong:
      - choice: Isocèle en $K$
        mistake: |
          Tu as nommé l'un des deux angles égaux : il est à la base, pas au sommet principal.
      - choice: Isocèle en $L$
        mistake: |
          Tu as pris le sommet dont l'angle n'est pas donné. Il faudrait que les angles en $J$ et en $K$ soient égaux.
      - choice: Rectangle en $L$
        mistake: |
          Tu as supposé l'angle en $L$ droit. Or les deux angles connus font $<<a + b>>°$, et non $90°$.
      - choice: Quelconque
        mistake: |
          Tu n'as comparé que les deux angles donnés. Calcule le troisième.
    explanation: |
      L'angle en $L$ mesure $180° - (<<a>>° + <<b>>°) = <<b>>°$. Les angles en $K$ et en $L$ sont égaux, donc la base est $[KL]$ et le sommet principal est $J$.
    check:
      claims:
        Isocèle en K: 180 - <<a>> - <<b>> = <<a>>
        Isocèle en J: 180 - <<a>> - <<b>> = <<b>>
        Isocèle en L: <<a>> = <<b>>
        Rectangle en L: 180 - <<a>> - <<b>> = 90
        Quelconque: 180 - <<a>> - <<b>> \ne <<b>>
  - draw: { a: [27, 34, 58] }
    let:
      b: 90 - a
    prompt: |
      Dans le triangle $JKL$, l'angle en $J$ mesure $<<a>>°$ et l'angle en $K$ mesure $<<b>>°$. Quelle est la nature de ce triangle ?
    right: Rectangle en $L$
    wrong:
      - choice: Rectangle en $K$
        mistake: |
          Tu as trouvé un angle droit, mais pas son sommet : l'angle en $K$ mesure $<<b>>°$.
      - choice: Isocèle en $L$
        mistake: |
          Tu as confondu isocèle et rectangle. Il faudrait que les angles en $J$ et en $K$ soient égaux.
      - choice: Isocèle en $K$
        mistake: |
          Tu as supposé l'angle en $L$ égal à l'angle en $J$. Le total ne ferait pas $180°$.
    explanation: |
      L'angle en $L$ mesure $180° - (<<a>>° + <<b>>°) = 90°$. Le triangle est donc rectangle en $L$.
    check:
      claims:
        Isocèle en K: 180 - <<a>> - <<b>> = <<a>>
        Rectangle en K: <<b>> = 90
        Isocèle en L: <<a>> = <<b>>
        Rectangle en L: 180 - <<a>> - <<b>> = 90
  - draw: { a: [38, 47, 66] }
    let:
      b: 180 - 2 * a
    prompt: |
      Dans le triangle $JKL$, l'angle en $K$ mesure $<<a>>°$ et l'angle en $L$ mesure $<<b>>°$. Quelle est la nature de ce triangle ?
    right: Isocèle en $L$
    wrong:
      - choice: Isocèle en $K$
        mistake: |
          Tu as nommé l'un des deux angles égaux : il est à la base, pas au sommet principal.
      - choice: Isocèle en $J$
        mistake: |
          Tu as pris le sommet dont l'angle n'est pas donné. Il faudrait que les angles en $K$ et en $L$ soient égaux.
      - choice: Rectangle en $J$
        mistake: |
          Tu as supposé l'angle en $J$ droit. Or les deux angles connus font $<<a + b>>°$, et non $90°$.
    explanation: |
      L'angle en $J$ mesure $180° - (<<a>>° + <<b>>°) = <<a>>°$. Les angles en $J$ et en $K$ sont égaux, donc la base est $[JK]$ et le sommet principal est $L$.
    check:
      claims:
        Isocèle en L: 180 - <<a>> - <<b>> = <<a>>
        Isocèle en K: 180 - <<a>> - <<b>> = <<b>>
        Isocèle en J: <<a>> = <<b>>
        Rectangle en J: 180 - <<a>> - <<b>> = 90
preparer-construction:
  draw: { c: 5..9, a: 28..67, b: 36..84 }
  let:
    x: 180 - a - b
  prompt: |
    On veut construire un triangle $MNP$ tel que $MN = <<c>>$ cm, $\widehat{NMP} = <<a>>°$ et $\widehat{MPN} = <<b>>°$. On a tracé $[MN]$ et l'angle en $M$. Quel angle faut-il tracer en $N$ ?
  right: $<<x>>°$
  wrong:
    - choice: $<<b>>°$
      mistake: |
        Tu as repris $\widehat{MPN}$. Son sommet est $P$, et non $N$.
    - choice: $<<a + b>>°$
      mistake: |
        C'est la somme des deux angles donnés. Il reste à l'enlever à $180°$.
    - choice: $<<180 - a>>°$
      mistake: |
        Tu n'as enlevé que l'angle en $M$ : il ne resterait rien pour l'angle en $P$.
    - choice: $<<a>>°$
      mistake: |
        Tu as repris l'angle en $M$. Rien ne dit que le triangle est isocèle.
  explanation: |
    On connaît les angles en $M$ et en $P$. On calcule le troisième avant de le tracer.
    $$\widehat{MNP} = 180° - (<<a>>° + <<b>>°) = <<x>>°$$
  check: 180° - <<a>>° - <<b>>°
position:
  - draw: { a: [52, 64], b: [47, 71] }
    prompt: |
      Un triangle a un angle de $<<a>>°$ et un angle de $<<b>>°$. Où est le centre de son cercle circonscrit ?
    right: À l'intérieur du triangle
    wrong:
      - choice: À l'extérieur du triangle
        mistake: |
          Tu as pris la somme, $<<a + b>>°$, pour le troisième angle. Il faut l'enlever à $180°$.
      - choice: Au milieu du plus long côté
        mistake: |
          Tu as utilisé la règle du triangle rectangle, mais aucun angle n'est droit.
      - choice: Sur l'un des sommets
        mistake: |
          Tu as confondu le centre et un point du cercle : les sommets sont sur le cercle.
      - choice: Au milieu du plus petit côté
        mistake: |
          Tu as pris un point à égale distance de deux sommets seulement.
    explanation: |
      Le troisième angle mesure $180° - (<<a>>° + <<b>>°) = <<180 - a - b>>°$. Les trois angles sont aigus, donc le centre est à l'intérieur.
  - draw: { a: [26, 38, 57] }
    prompt: |
      Un triangle a un angle de $<<a>>°$ et un angle de $<<90 - a>>°$. Où est le centre de son cercle circonscrit ?
    right: Au milieu du plus long côté
    wrong:
      - choice: À l'intérieur du triangle
        mistake: |
          Tu n'as regardé que les deux angles donnés. Le troisième n'est pas aigu.
      - choice: À l'extérieur du triangle
        mistake: |
          Tu as utilisé la règle de l'angle obtus, mais le troisième angle est droit.
      - choice: Au sommet du plus grand angle
        mistake: |
          Tu as placé le centre sur l'angle droit. Ce sommet est sur le cercle.
    explanation: |
      Le troisième angle mesure $180° - (<<a>>° + <<90 - a>>°) = 90°$. Le triangle est rectangle, donc le centre est au milieu du plus long côté.
  - draw: { a: [19, 28] }
    prompt: |
      Un triangle a un angle de $<<a>>°$ et un angle de $54°$. Où est le centre de son cercle circonscrit ?
    right: À l'extérieur du triangle
    wrong:
      - choice: À l'intérieur du triangle
        mistake: |
          Tu n'as regardé que les deux angles donnés. Le troisième n'est pas aigu.
      - choice: Au milieu du plus long côté
        mistake: |
          Tu as utilisé la règle du triangle rectangle, mais aucun angle n'est droit.
      - choice: Sur l'un des sommets
        mistake: |
          Tu as confondu le centre et un point du cercle : les sommets sont sur le cercle.
      - choice: Au milieu du plus petit côté
        mistake: |
          Tu as pris un point à égale distance de deux sommets seulement.
    explanation: |
      Le troisième angle mesure $180° - (<<a>>° + 54°) = <<126 - a>>°$. Il est obtus, donc le centre est à l'extérieur.
tente:
  draw: { b: [52, 54, 56, 64, 66] }
  drawing: tente-variable
  right: $<<180 - 2 * b>>°$
  wrong:
    - choice: $<<b>>°$
      mistake: |
        C'est la mesure d'un angle à la base, pas celle de l'angle au sommet principal.
    - choice: $<<90 - b / 2>>°$
      mistake: |
        Tu as pris l'angle de $<<b>>°$ pour l'angle au sommet principal.
    - choice: $<<2 * b>>°$
      mistake: |
        C'est le total des deux angles à la base. Il reste à l'enlever à $180°$.
  explanation: |
    $\widehat{BCD}$ est plat, donc $\widehat{ACB} = 180° - <<180 - b>>° = <<b>>°$. L'autre angle à la base mesure aussi $<<b>>°$.
    $$\widehat{BAC} = 180° - (2 \times <<b>>°) = <<180 - 2 * b>>°$$
  check: 180° - 2 \times (180° - <<180 - b>>°)
puits:
  draw: { r: 150..450 by 50, c: 160..640 by 40 }
  where: c < 1.8 * r && c > 0.7 * r
  prompt: |
    Trois fermes $E$, $F$ et $G$ partagent un puits $P$, situé à l'intersection des médiatrices du triangle $EFG$. On sait que $PE = <<r>>$ m et $FG = <<c>>$ m. Quelle est la longueur du circuit qui va en ligne droite de $P$ à $F$, puis à $G$, puis revient en $P$ ?
  right: <<2 * r + c>> m
  wrong:
    - choice: <<r + c>> m
      mistake: |
        Tu as oublié le retour de $G$ à $P$.
    - choice: <<2 * c>> m
      mistake: |
        Tu as pris la moitié de $FG$ pour $PF$ et $PG$. Le puits n'est pas le milieu de $[FG]$.
    - choice: <<3 * r>> m
      mistake: |
        Tu as compté trois rayons, mais $[FG]$ n'est pas un rayon.
    - choice: <<3 * r + c>> m
      mistake: |
        Tu as aussi compté $PE$, mais le circuit ne passe pas par $E$.
  explanation: |
    $P$ est le centre du cercle circonscrit, donc $PF = PG = PE = <<r>>$ m.
    $$<<r>> + <<c>> + <<r>> = <<2 * r + c>>$$
  check: 2 \times <<r>> + <<c>>
bissectrice-triangle:
  draw: { a: [32, 38, 42, 46] }
  let:
    h: 45 - a / 2
  drawing: bissectrice-triangle-variable
  right: $<<90 + h>>°$
  wrong:
    - choice: $<<90 - h>>°$
      mistake: |
        C'est la mesure de l'angle voisin, $\widehat{SUR}$.
    - choice: $90°$
      mistake: |
        Tu as utilisé tout l'angle en $S$. Le triangle $SUT$ n'en contient que la moitié.
    - choice: $<<h>>°$
      mistake: |
        C'est la mesure de $\widehat{UST}$. Il reste une étape.
    - choice: $<<180 - a>>°$
      mistake: |
        Tu n'as enlevé que l'angle en $T$. Il faut aussi enlever $\widehat{UST}$.
  explanation: |
    Dans le triangle rectangle, $\widehat{RST} = 90° - <<a>>° = <<2 * h>>°$. Sa moitié est $\widehat{UST} = <<h>>°$.
    Dans le triangle $SUT$ :
    $$\widehat{SUT} = 180° - (<<h>>° + <<a>>°) = <<90 + h>>°$$
  check: 180° - <<a>>° - (90° - <<a>>°)/2
vitrail:
  - prompt: |
      Ce vitrail est formé de deux triangles. À l'aide du codage, calcule $\widehat{ACD}$.
    figure: vitrail
    right: $150°$
    wrong:
      - choice: $135°$
        mistake: |
          Tu as pris $45°$ pour $\widehat{ACB}$. Or le triangle $ABC$ est équilatéral.
      - choice: $105°$
        mistake: |
          C'est la mesure de $\widehat{ABD}$. Le sommet de l'angle cherché est $C$.
      - choice: $60°$
        mistake: |
          C'est la mesure de $\widehat{ACB}$. Il faut lui ajouter l'angle droit.
    explanation: |
      $ABC$ est équilatéral, donc $\widehat{ACB} = 60°$. L'angle $\widehat{BCD}$ est droit.
      $$\widehat{ACD} = 60° + 90° = 150°$$
    check: 180°/3 + 90°
  - figure: vitrail-isocele
    right: $125°$
    wrong:
      - choice: $110°$
        mistake: |
          Tu as ajouté l'angle de $50°$, mais il est en $C$, pas en $B$.
      - choice: $120°$
        mistake: |
          Tu as compté deux angles de $60°$. Seul $ABC$ est équilatéral.
      - choice: $65°$
        mistake: |
          C'est la mesure de $\widehat{CBD}$. Il faut lui ajouter $\widehat{ABC}$.
      - choice: $140°$
        mistake: |
          Tu as pris $50°$ pour un angle à la base de $BCD$. Son sommet principal est $C$.
    explanation: |
      $ABC$ est équilatéral, donc $\widehat{ABC} = 60°$.
      $BCD$ est isocèle en $C$, donc $\widehat{CBD} = (180° - 50°) \div 2 = 65°$.
      $$\widehat{ABD} = 60° + 65° = 125°$$
    check: 180°/3 + (180° - 50°)/2
charpente:
  draw: { a: [27, 32, 34] }
  drawing: charpente-variable
  right: $<<180 - 4 * a>>°$
  wrong:
    - choice: $<<2 * a>>°$
      mistake: |
        C'est la mesure des angles à la base du triangle $DBC$.
    - choice: $<<90 - a>>°$
      mistake: |
        Tu as pris $D$ pour le sommet principal de $DBC$. Les côtés égaux partent de $B$.
    - choice: $<<180 - 2 * a>>°$
      mistake: |
        C'est la mesure de $\widehat{ADB}$. Les deux triangles isocèles n'ont pas les mêmes angles.
  explanation: |
    $ADB$ est isocèle en $D$, donc $\widehat{ADB} = 180° - (2 \times <<a>>°) = <<180 - 2 * a>>°$.
    $\widehat{ADC}$ est plat, donc $\widehat{BDC} = 180° - <<180 - 2 * a>>° = <<2 * a>>°$.
    $DBC$ est isocèle en $B$, donc $\widehat{DBC} = 180° - (2 \times <<2 * a>>°) = <<180 - 4 * a>>°$.
  check: 180° - 2 \times (180° - (180° - 2 \times <<a>>°))
