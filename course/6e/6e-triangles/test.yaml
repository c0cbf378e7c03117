calculator: false
questions:
  - id: releve-correct
    section: somme
    points: 1
    prompt: |
      Quatre élèves ont noté les trois angles d'un triangle. Quel relevé est possible ?
    right: $18°$ ; $49°$ ; $113°$
    wrong:
      - choice: $57°$ ; $64°$ ; $69°$
        mistake: |
          Le total est $190°$ : vérifie ta retenue.
      - choice: $105°$ ; $120°$ ; $135°$
        mistake: |
          Le total est $360°$. Même dans un très grand triangle, il doit valoir $180°$.
      - choice: $22°$ ; $31°$ ; $37°$
        mistake: |
          Le total est $90°$. Même dans un tout petit triangle, il doit valoir $180°$.
    explanation: |
      La somme des angles d'un triangle vaut $180°$, et $18° + 49° + 113° = 180°$.
    check:
      test: X_1 + X_2 + X_3 = 180°
  - id: troisieme-planche
    section: triangle-impossible
    points: 2
    prompt: |
      Pour border un potager triangulaire, non aplati, Maud a une planche de 1,2 m et une planche de 3 m. Quelle longueur peut avoir la troisième ?
    right: 2,1 m
    wrong:
      - choice: 1,2 m
        mistake: |
          $1,2 + 1,2 = 2,4$ : ces deux planches sont trop courtes face à celle de 3 m.
      - choice: 1,8 m
        mistake: |
          $1,2 + 1,8 = 3$ : le triangle serait aplati.
      - choice: 4,5 m
        mistake: |
          Cette planche serait plus longue que les deux autres réunies, qui font 4,2 m.
    explanation: |
      Avec 2,1 m, la plus longue planche est celle de 3 m. Les deux autres font $1,2 + 2,1 = 3,3$ m, et $3 < 3,3$. Le triangle existe.
    check:
      test: X + 1,2 > 3 \land X < 1,2 + 3
  - id: nature-triangle
    section: particuliers
    points: 1.5
    prompt: |
      Dans le triangle $JKL$, l'angle en $J$ mesure $54°$ et l'angle en $K$ mesure $72°$. Quelle est la nature de ce triangle ?
    right: Isocèle en $K$
    wrong:
      - choice: Isocèle en $J$
        mistake: |
          Tu as pris un sommet de la base pour le sommet principal. L'angle en $J$ est l'un des deux angles égaux.
      - choice: Isocèle en $L$
        mistake: |
          Tu as pris le sommet dont l'angle n'est pas donné. Il faudrait que les angles en $J$ et en $K$ soient égaux.
      - choice: Rectangle en $L$
        mistake: |
          Tu as supposé l'angle en $L$ droit. Il faudrait que les deux angles connus fassent $90°$. Ils font $126°$.
    explanation: |
      L'angle en $L$ mesure $180° - (54° + 72°) = 54°$. Les angles en $J$ et en $L$ sont égaux, donc la base est $[JL]$ et le sommet principal est $K$.
    check:
      claims:
        Isocèle en K: 180 - 54 - 72 = 54
        Isocèle en J: 180 - 54 - 72 = 72
        Isocèle en L: 54 = 72
        Rectangle en L: 180 - 54 - 72 = 90
  - id: preparer-construction
    section: avec-angles
    points: 1.5
    prompt: |
      On veut construire un triangle $MNP$ tel que $MN = 7$ cm, $\widehat{NMP} = 48°$ et $\widehat{MPN} = 75°$. On a tracé $[MN]$ et l'angle en $M$. Quel angle faut-il tracer en $N$ ?
    right: $57°$
    wrong:
      - choice: $75°$
        mistake: |
          Tu as recopié la mesure de $\widehat{MPN}$. Son sommet est $P$, et non $N$.
      - choice: $123°$
        mistake: |
          C'est la somme des deux angles donnés.
      - choice: $132°$
        mistake: |
          Tu n'as enlevé que l'angle en $M$ : il ne resterait rien pour l'angle en $P$.
    explanation: |
      On connaît les angles en $M$ et en $P$. On calcule le troisième avant de le tracer.
      $$\widehat{MNP} = 180° - (48° + 75°) = 57°$$
    check: 180° - 48° - 75°
  - id: position
    section: position-centre
    points: 1.5
    prompt: |
      Un triangle a un angle de $33°$ et un angle de $46°$. Où est le centre de son cercle circonscrit ?
    right: À l'extérieur du triangle
    wrong:
      - choice: À l'intérieur du triangle
        mistake: |
          Tu n'as regardé que les deux angles donnés. Ils sont aigus, mais le troisième est obtus.
      - choice: Au milieu du plus long côté
        mistake: |
          Tu as utilisé la règle du triangle rectangle, mais aucun angle n'est droit.
      - choice: Sur l'un des sommets
        mistake: |
          Les sommets sont sur le cercle : aucun ne peut en être le centre.
    explanation: |
      Le troisième angle mesure $180° - (33° + 46°) = 101°$. Il est obtus, donc le centre est à l'extérieur.
  - id: tente
    section: angles-isocele
    points: 2.5
    prompt: |
      L'entrée d'une tente est un triangle $ABC$ isocèle en $A$. Les points $B$, $C$ et $D$ sont alignés sur le sol. Calcule $\widehat{BAC}$.
    figure: tente
    right: $56°$
    wrong:
      - choice: $62°$
        mistake: |
          C'est la mesure d'un angle à la base, pas celle de l'angle au sommet principal.
      - choice: $59°$
        mistake: |
          Tu as pris l'angle de $62°$ pour l'angle au sommet principal.
      - choice: $124°$
        mistake: |
          C'est le total des deux angles à la base. Il reste à l'enlever à $180°$.
    explanation: |
      $\widehat{BCD}$ est plat, donc $\widehat{ACB} = 180° - 118° = 62°$. L'autre angle à la base mesure aussi $62°$.
      $$\widehat{BAC} = 180° - (2 \times 62°) = 56°$$
    check: 180° - 2 \times (180° - 118°)
  - id: puits
    section: circonscrit
    points: 2
    prompt: |
      Trois fermes $E$, $F$ et $G$ partagent un puits $P$, situé à l'intersection des médiatrices du triangle $EFG$. On sait que $PE = 250$ m et $FG = 400$ m. Quelle est la longueur du circuit qui va en ligne droite de $P$ à $F$, puis à $G$, puis revient en $P$ ?
    right: 900 m
    wrong:
      - choice: 650 m
        mistake: |
          Tu as oublié le retour de $G$ à $P$.
      - choice: 800 m
        mistake: |
          Tu as pris la moitié de $FG$ pour $PF$ et $PG$. Le puits n'est pas le milieu de $[FG]$.
      - choice: 750 m
        mistake: |
          Tu as compté trois rayons, mais $[FG]$ n'est pas un rayon.
    explanation: |
      $P$ est le centre du cercle circonscrit, donc $PF = PG = PE = 250$ m.
      $$250 + 400 + 250 = 900$$
    check: 2 \times 250 + 400
  - id: bissectrice-triangle
    section: troisieme-angle
    points: 2.5
    prompt: |
      Le triangle $RST$ est rectangle en $R$. La bissectrice de $\widehat{RST}$ coupe $[RT]$ en $U$. Calcule $\widehat{SUT}$.
    figure: bissectrice-triangle
    right: $118°$
    wrong:
      - choice: $62°$
        mistake: |
          C'est la mesure de l'angle voisin, $\widehat{SUR}$.
      - choice: $90°$
        mistake: |
          Tu as utilisé tout l'angle en $S$. Le triangle $SUT$ n'en contient que la moitié.
      - choice: $28°$
        mistake: |
          C'est la mesure de $\widehat{UST}$. Il reste une étape.
    explanation: |
      Dans le triangle rectangle, $\widehat{RST} = 90° - 34° = 56°$. Sa moitié est $\widehat{UST} = 28°$.
      Dans le triangle $SUT$ :
      $$\widehat{SUT} = 180° - (28° + 34°) = 118°$$
    check: 180° - 34° - (90° - 34°)/2
  - id: vitrail
    section: particuliers
    points: 2.5
    prompt: |
      Ce vitrail est formé de deux triangles. À l'aide du codage, calcule $\widehat{ABD}$.
    figure: vitrail
    right: $105°$
    wrong:
      - choice: $120°$
        mistake: |
          Tu as compté $60°$ pour $\widehat{CBD}$ aussi. Seul $ABC$ est équilatéral.
      - choice: $150°$
        mistake: |
          Tu as ajouté l'angle droit, mais il est en $C$, pas en $B$.
      - choice: $45°$
        mistake: |
          C'est la mesure de $\widehat{CBD}$. Il faut lui ajouter $\widehat{ABC}$.
    explanation: |
      $ABC$ est équilatéral, donc $\widehat{ABC} = 60°$.
      $BCD$ est rectangle et isocèle en $C$, donc $\widehat{CBD} = 90° \div 2 = 45°$.
      $$\widehat{ABD} = 60° + 45° = 105°$$
    check: 180°/3 + (180° - 90°)/2
  - id: charpente
    section: angles-isocele
    points: 3
    prompt: |
      Dans cette charpente, les points $A$, $D$ et $C$ sont alignés et $AD = DB = BC$. Calcule $\widehat{DBC}$.
    figure: charpente
    right: $68°$
    wrong:
      - choice: $56°$
        mistake: |
          C'est la mesure des angles à la base du triangle $DBC$.
      - choice: $62°$
        mistake: |
          Tu as pris $D$ pour le sommet principal de $DBC$. Les côtés égaux partent de $B$.
      - choice: $124°$
        mistake: |
          C'est la mesure de $\widehat{ADB}$. Les deux triangles isocèles n'ont pas les mêmes angles.
    explanation: |
      $ADB$ est isocèle en $D$, donc $\widehat{ADB} = 180° - (2 \times 28°) = 124°$.
      $\widehat{ADC}$ est plat, donc $\widehat{BDC} = 180° - 124° = 56°$.
      $DBC$ est isocèle en $B$, donc $\widehat{DBC} = 180° - (2 \times 56°) = 68°$.
    check: 180° - 2 \times (180° - (180° - 2 \times 28°))
