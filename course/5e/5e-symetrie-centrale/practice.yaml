calculator: false
questions:
  - id: angle-tour
    section: demi-tour
    prompt: |
      De quel angle une symétrie centrale fait-elle tourner une figure autour du centre ?
    right: $180°$
    wrong:
      - choice: $90°$
        mistake: |
          C'est seulement un quart de tour.
      - choice: $360°$
        mistake: |
          C'est un tour complet : la figure reviendrait à sa place.
      - choice: $50°$
        mistake: |
          Tu as pris la moitié de 100. Un tour complet mesure $360°$.
    explanation: |
      Une symétrie centrale est un demi-tour : $360° \div 2 = 180°$.
    check:
      value: 360 \div 2
  - id: qui-milieu
    section: point
    prompt: |
      $T$ est le symétrique de $R$ par rapport à $S$. Quelle phrase est vraie ?
    right: $S$ est le milieu de $[RT]$
    wrong:
      - choice: $T$ est le milieu de $[RS]$
        mistake: |
          Tu as échangé l'image et le centre. $T$ est l'image : il est à une extrémité du segment.
      - choice: $R$ est le milieu de $[ST]$
        mistake: |
          Tu as pris $R$ pour centre. Le centre est nommé après « par rapport à ».
      - choice: $RS$ est le double de $ST$
        mistake: |
          Tu as confondu $RS$ et $RT$. Le point et son image sont à la même distance du centre.
    explanation: |
      Le centre est $S$. C'est le milieu du segment qui joint le point $R$ à son image $T$.
  - id: distance-image
    section: point
    prompt: |
      $B$ est le symétrique de $A$ par rapport à $O$, et $OA = 4,6$ cm. Combien mesure $[AB]$ ?
    right: 9,2 cm
    wrong:
      - choice: 4,6 cm
        mistake: |
          C'est $OB$. Le segment $[AB]$ comprend aussi $[AO]$.
      - choice: 2,3 cm
        mistake: |
          Tu as divisé par 2, alors que $OA$ est déjà la moitié de $AB$.
      - choice: 8,12 cm
        mistake: |
          Tu as doublé séparément 4 et 6. Or 12 dixièmes font 1,2.
    explanation: |
      $O$ est le milieu de $[AB]$, donc $AB = 2 \times 4,6 = 9,2$ cm.
    check:
      value: 2 \times 4,6
  - id: bon-point
    section: figure
    prompt: |
      Quel est le symétrique du point $M$ par rapport à $O$ ?
    figure: candidats
    right: Le point $C$
    wrong:
      - choice: Le point $A$
        mistake: |
          C'est le reflet de $M$ par rapport à la verticale passant par $O$.
      - choice: Le point $B$
        mistake: |
          C'est le reflet de $M$ par rapport à l'horizontale passant par $O$.
      - choice: Le point $D$
        mistake: |
          Il est bien aligné avec $M$ et $O$, mais trop près de $O$.
    explanation: |
      De $M$ à $O$, on va de 4 carreaux à droite et de 2 vers le bas. Le même trajet depuis $O$ mène à $C$.
  - id: angle-conserve
    section: conservation
    prompt: |
      Un angle mesure $35°$. Combien mesure son image par une symétrie centrale ?
    right: $35°$
    wrong:
      - choice: $145°$
        mistake: |
          Tu as calculé son supplémentaire. L'angle image est superposable à l'angle de départ.
      - choice: $215°$
        mistake: |
          Tu as ajouté $180°$. L'angle tourne, mais il ne s'ouvre pas davantage.
      - choice: $70°$
        mistake: |
          Tu as doublé la mesure, alors que le demi-tour ne la change pas.
    explanation: |
      La symétrie centrale conserve les angles : l'image mesure aussi $35°$.
    unchecked: direct use of a property, nothing to compute
  - id: aire-carre
    section: conservation
    prompt: |
      Un carré a 7 cm de côté. Quelle est l'aire de son image par une symétrie centrale ?
    right: 49 cm²
    wrong:
      - choice: 28 cm²
        mistake: |
          Tu as calculé le périmètre, $4 \times 7$. L'aire est $7 \times 7$.
      - choice: 98 cm²
        mistake: |
          Tu as compté le carré et son image.
      - choice: 24,5 cm²
        mistake: |
          Tu as divisé l'aire par 2, mais un demi-tour ne la change pas.
    explanation: |
      Le carré a pour aire $7 \times 7 = 49$ cm². La symétrie centrale conserve les aires.
    check:
      value: 7 \times 7
  - id: sans-centre
    section: centre
    prompt: |
      Laquelle de ces figures n'a pas de centre de symétrie ?
    right: Un triangle équilatéral
    wrong:
      - choice: Un rectangle non carré
        mistake: |
          Il en a un : le point d'intersection de ses diagonales.
      - choice: Un losange non carré
        mistake: |
          Un demi-tour autour du point commun à ses diagonales le ramène sur lui-même.
      - choice: Un segment de 5 cm
        mistake: |
          Son milieu est un centre de symétrie.
    explanation: |
      Un triangle équilatéral posé sur un côté se retrouve pointe en bas après un demi-tour. Il a trois axes, mais pas de centre.
  - id: rayon-image
    section: conservation
    prompt: |
      Un cercle a un diamètre de 9 cm. Son centre est à 6 cm d'un point $O$. Quel est le rayon de son image par la symétrie de centre $O$ ?
    right: 4,5 cm
    wrong:
      - choice: 9 cm
        mistake: |
          C'est le diamètre du cercle image.
      - choice: 6 cm
        mistake: |
          C'est la distance entre $O$ et le centre de chaque cercle.
      - choice: 12 cm
        mistake: |
          C'est la distance entre les centres des deux cercles.
    explanation: |
      Le cercle a pour rayon $9 \div 2 = 4,5$ cm. Son image a le même rayon.
    check:
      value: 9 \div 2
  - id: parallele-image
    section: droite
    prompt: |
      $E$, $F$ et $O$ ne sont pas alignés. Les symétriques de $E$ et $F$ par rapport à $O$ sont, dans l'ordre, $G$ et $H$. Quelle droite est parallèle à $(EF)$ ?
    right: $(GH)$
    wrong:
      - choice: $(EG)$
        mistake: |
          Elle joint un point à son image et coupe $(EF)$ en $E$.
      - choice: $(FH)$
        mistake: |
          Elle passe par le centre et coupe $(EF)$ en $F$.
      - choice: $(OG)$
        mistake: |
          Prolonge-la : elle passe par $E$, donc elle coupe $(EF)$.
    explanation: |
      L'image de $(EF)$ est $(GH)$. Or l'image d'une droite par une symétrie centrale lui est parallèle.
    unchecked: the choices are names of lines
  - id: graduation
    section: point
    prompt: |
      Sur une demi-droite graduée, $A$ a pour abscisse 3 et $K$ a pour abscisse 8. Quelle est l'abscisse du symétrique de $A$ par rapport à $K$ ?
    right: $13$
    wrong:
      - choice: $11$
        mistake: |
          Tu as ajouté l'abscisse de $A$, au lieu de la distance $AK$.
      - choice: $5,5$
        mistake: |
          C'est le milieu de $[AK]$. Or le milieu doit être $K$.
      - choice: $16$
        mistake: |
          Tu as doublé 8 : c'est le symétrique de l'origine.
    explanation: |
      $AK = 8 - 3 = 5$. On reporte cette distance après $K$ : $8 + 5 = 13$.
    check:
      solve: (3 + x) \div 2 = 8
