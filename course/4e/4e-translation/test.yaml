calculator: false
questions:
  - id: image-triangle-reseau
    section: frises-pavages
    points: 1.5
    prompt: |
      La figure est formée de parallélogrammes superposables. Quelle est l'image du triangle $FGK$ par la translation qui transforme $H$ en $C$ ?
    figure: reseau
    right: $ABF$
    wrong:
      - choice: $BCG$
        mistake: |
          Tu as monté d'une rangée sans reculer d'une case vers la gauche.
      - choice: $EFJ$
        mistake: |
          Tu as reculé d'une case sans monter d'une rangée.
      - choice: $FEA$
        mistake: |
          Ce triangle est l'image de $FGK$ par le demi-tour de centre $F$.
    explanation: |
      De $H$ à $C$, on recule d'une case et on monte d'une rangée. Ainsi $F$ a pour image $A$, $G$ a pour image $B$ et $K$ a pour image $F$.
    unchecked: read on the figure
  - id: point-de-depart
    section: quadrillage
    points: 2
    prompt: |
      Dans un repère, une translation transforme $A(-2 ; 1)$ en $B(3 ; -1)$. Elle transforme aussi un point $M$ en $N(1 ; 2)$. Quelles sont les coordonnées de $M$ ?
    figure: t-repere
    right: $(-4 ; 4)$
    wrong:
      - choice: $(6 ; 0)$
        mistake: |
          Tu as construit l'image de $N$. Or $N$ est le point d'arrivée : il faut revenir en arrière.
      - choice: $(-4 ; 0)$
        mistake: |
          Tu as inversé le trajet horizontal, mais pas le trajet vertical.
      - choice: $(-2 ; 3)$
        mistake: |
          Tu as pris les coordonnées de $B$ pour le trajet, comme si l'on partait de l'origine.
    explanation: |
      De $A$ à $B$, on va de 5 unités vers la droite et de 2 vers le bas. Pour retrouver $M$, on fait le trajet contraire depuis $N$ : l'abscisse est $1 - 5 = -4$ et l'ordonnée est $2 + 2 = 4$.
    check: (1 - (3 - (-2)) ; 2 - (-1 - 1))
  - id: quatrieme-sommet
    section: parallelogramme
    points: 2
    prompt: |
      Dans un repère, on donne $R(-3 ; 0)$, $S(-1 ; 3)$ et $T(4 ; 2)$. Quelles sont les coordonnées du point $U$ tel que $RSTU$ soit un parallélogramme ?
    figure: t-sommet
    right: $(2 ; -1)$
    wrong:
      - choice: $(6 ; 5)$
        mistake: |
          Tu as appliqué à $T$ le trajet de $R$ vers $S$. Tu obtiens le parallélogramme $RSUT$.
      - choice: $(-8 ; 1)$
        mistake: |
          Tu as appliqué à $R$ le trajet de $T$ vers $S$, donc dans le mauvais sens.
      - choice: $(2 ; 1)$
        mistake: |
          Tu as ajouté 1 à l'ordonnée, alors que de $S$ à $T$ on descend d'une unité.
    explanation: |
      $U$ est l'image de $R$ par la translation qui transforme $S$ en $T$ : 5 unités vers la droite et 1 vers le bas. Son abscisse est $-3 + 5 = 2$ et son ordonnée est $0 - 1 = -1$.
    check: (-3 + 4 - (-1) ; 0 + 2 - 3)
  - id: perimetre-quadrilatere
    section: parallelogramme
    points: 1.5
    prompt: |
      Un triangle $ABC$ est tel que $AB = 7$ cm, $AC = 4$ cm et $BC = 5$ cm. Le point $D$ est l'image de $A$ par la translation qui transforme $B$ en $C$. Quel est le périmètre du quadrilatère $ABCD$ ?
    right: 24 cm
    wrong:
      - choice: 22 cm
        mistake: |
          Tu as compté $[AC]$ comme un côté à la place de $[BC]$. C'est une diagonale de $ABCD$.
      - choice: 32 cm
        mistake: |
          Tu as doublé le périmètre du triangle, mais $[AC]$ est à l'intérieur du quadrilatère.
      - choice: 16 cm
        mistake: |
          C'est le périmètre du triangle $ABC$.
    explanation: |
      La translation transforme $B$ en $C$ et $A$ en $D$, donc $ABCD$ est un parallélogramme. Ainsi $AD = BC = 5$ cm et $DC = AB = 7$ cm. Son périmètre vaut $2 \times (7 + 5) = 24$ cm.
    check: 2 \times (7 + 5)
  - id: diagonale-image
    section: utiliser-proprietes
    points: 2
    prompt: |
      $MNPQ$ est un rectangle tel que $MN = 8$ cm et $NP = 6$ cm. Une translation de longueur 3 cm transforme $M$ en $M'$, $P$ en $P'$ et le centre $O$ du rectangle en $O'$. Combien mesure $[M'O']$ ?
    right: 5 cm
    wrong:
      - choice: 3 cm
        mistake: |
          C'est la distance entre un point et son image, comme $MM'$ ou $OO'$.
      - choice: 10 cm
        mistake: |
          C'est la diagonale entière $M'P'$. Le point $O'$ en est le milieu.
      - choice: 8 cm
        mistake: |
          Tu as recopié $MN$, ou ajouté les 3 cm du glissement à $MO$. Or les deux extrémités glissent ensemble.
    explanation: |
      D'après le théorème de Pythagore, $MP = \sqrt{8^2 + 6^2} = 10$ cm, donc $MO = 5$ cm. Une translation conserve les longueurs : $M'O' = MO = 5$ cm.
    check: \sqrt{8^2 + 6^2} / 2
  - id: frise-anneaux
    section: frises-pavages
    points: 2
    prompt: |
      Une grille en fer forgé est une frise de 25 anneaux de 14 cm de diamètre. Chaque anneau est l'image du précédent par la même translation de 10 cm. La figure en montre le début. Quelle est la longueur totale de la frise ?
    figure: t-anneaux
    right: 254 cm
    wrong:
      - choice: 250 cm
        mistake: |
          Tu as compté 10 cm par anneau, mais le premier en occupe 14.
      - choice: 264 cm
        mistake: |
          Tu as compté 25 glissements. Du premier anneau au dernier, il y en a 24.
      - choice: 350 cm
        mistake: |
          Tu as mis les anneaux bout à bout, alors qu'ils se chevauchent.
    explanation: |
      Le premier anneau occupe 14 cm. Chacun des 24 suivants allonge la frise de 10 cm. Elle mesure $14 + 24 \times 10 = 254$ cm.
    check: 14 + (25 - 1) \times 10
  - id: lequel-est-egal
    section: angle-manquant
    points: 2
    prompt: |
      Dans un triangle $ABC$, on a $AB = 6$ cm, $\widehat{BAC} = 45°$ et $\widehat{ACB} = 80°$. Quelle description garantit un triangle égal à $ABC$ ?
    right: Un côté de 6 cm entre des angles de $45°$ et $55°$
    wrong:
      - choice: Un côté de 6 cm entre des angles de $45°$ et $80°$
        mistake: |
          Dans $ABC$, l'angle de $80°$ est en face du côté de 6 cm, et non à l'une de ses extrémités.
      - choice: Trois angles de $45°$, $55°$ et $80°$
        mistake: |
          Ce triangle a la même forme que $ABC$, mais il peut avoir une autre taille.
      - choice: Un angle de $45°$ entre deux côtés qui mesurent 6 cm
        mistake: |
          Ce triangle est isocèle. Or $ABC$ ne l'est pas, car ses trois angles sont différents.
    explanation: |
      On calcule $\widehat{ABC} = 180° - 45° - 80° = 55°$. Le côté $[AB]$ de 6 cm est donc compris entre des angles de $45°$ et de $55°$ : on reconnaît un cas d'égalité.
  - id: aire-recouverte
    section: conservation
    points: 2.5
    prompt: |
      $ABCD$ est un carré de 9 cm de côté. Le point $E$, à l'intérieur, est à 3 cm de $(AD)$ et à 2 cm de $(AB)$. On trace l'image du carré par la translation qui transforme $A$ en $E$. Quelle est l'aire totale de la surface coloriée ?
    figure: t-carres
    right: 120 cm²
    wrong:
      - choice: 162 cm²
        mistake: |
          Tu as compté deux fois la partie commune aux deux carrés.
      - choice: 132 cm²
        mistake: |
          C'est l'aire du rectangle de 12 cm sur 11 cm qui entoure la figure. Deux de ses coins sont vides.
      - choice: 156 cm²
        mistake: |
          Tu as retiré $3 \times 2$, mais la partie commune mesure 6 cm sur 7 cm.
    explanation: |
      Une translation conserve les aires : chaque carré a une aire de 81 cm². Leur partie commune est un rectangle d'aire $(9 - 3) \times (9 - 2) = 42$ cm². L'aire coloriée vaut $81 + 81 - 42 = 120$ cm².
    check: 2 \times 9^2 - (9 - 3) \times (9 - 2)
  - id: etang
    section: demontrer
    points: 2
    prompt: |
      Un étang sépare les points $A$ et $B$. Une géomètre place un piquet $O$, puis les points $C$ et $D$ tels que $O$ soit le milieu de $[AC]$ et de $[BD]$. Elle mesure $OA = 31$ m et $OD = 42$ m. Le tour du triangle $OCD$ fait 121 m. Quelle est la distance $AB$ ?
    figure: t-etang
    right: 48 m
    wrong:
      - choice: 73 m
        mistake: |
          C'est la longueur du détour par $O$, soit $AO + OB$.
      - choice: 42 m
        mistake: |
          Tu as recopié $OD$, mais $[OD]$ est homologue à $[OB]$. Le côté homologue à $[AB]$ est $[CD]$.
      - choice: 96 m
        mistake: |
          Tu as doublé $CD$. Les triangles sont égaux, donc $AB = CD$.
    explanation: |
      On a $OA = OC$, $OB = OD$, et les angles $\widehat{AOB}$ et $\widehat{COD}$ sont égaux car opposés par le sommet. Les triangles $OAB$ et $OCD$ sont donc égaux.
      Ainsi $AB = CD = 121 - 31 - 42 = 48$ m.
    check: 121 - 31 - 42
  - id: equilateral-angles
    section: demontrer
    points: 2.5
    prompt: |
      $ABC$ est un triangle équilatéral. On place $M$ sur $[AB]$ et $N$ sur $[BC]$ de sorte que $AM = BN$. On mesure $\widehat{ACM} = 22°$. Combien mesure $\widehat{ANB}$ ?
    figure: t-equilateral
    right: $98°$
    wrong:
      - choice: $22°$
        mistake: |
          Tu as recopié l'angle donné. L'homologue de $\widehat{ACM}$ est $\widehat{BAN}$, et non $\widehat{ANB}$.
      - choice: $82°$
        mistake: |
          Tu as additionné $60°$ et $22°$ sans retirer le résultat de $180°$.
      - choice: $68°$
        mistake: |
          Tu as calculé $90° - 22°$, mais ces triangles ne sont pas rectangles.
    explanation: |
      On a $CA = AB$, $AM = BN$ et $\widehat{CAM} = \widehat{ABN} = 60°$. Les triangles $CAM$ et $ABN$ sont donc égaux, et $\widehat{BAN} = \widehat{ACM} = 22°$.
      Dans $ABN$, on obtient $\widehat{ANB} = 180° - 60° - 22° = 98°$.
    check: 180 - 60 - 22
