- id: rappels
  kind: diagram
  title: Symétries et translation
  keywords: [symétrie axiale, symétrie centrale]
  body: |
    Une transformation associe à chaque point un point, parfois le même : son **image**. Notons $M'$ l'image de $M$.
    - **Symétrie axiale** d'axe $(d)$ : on plie. Si $M$ n'est pas sur l'axe, $(d)$ est la médiatrice de $[MM']$.
    - **Symétrie centrale** de centre $O$ : on fait un demi-tour. Le point $O$ est le milieu de $[MM']$.
    - **Translation** : on fait glisser. Tous les points se déplacent dans la même direction, dans le même sens et de la même longueur.
    Pour **enchaîner** deux transformations, on applique la seconde à l'image obtenue. Dans un repère aux axes perpendiculaires, le pliage le long de l'axe des abscisses envoie $(2 ; 1)$ en $(2 ; -1)$, que le demi-tour autour de l'origine envoie en $(-2 ; 1)$.
  figure: rappels
  tutor: |
    Imagine la figure en carton. Dois-tu la retourner pour la poser sur son image ? La mettre tête en bas ? Ou seulement la pousser ? Ton geste te donne la transformation.
- id: rotation
  kind: definition
  title: La rotation
  keywords: [sens horaire, sens antihoraire]
  body: |
    Une **rotation** fait tourner une figure autour d'un point. Elle est définie par un **centre**, un **angle** et un **sens** : horaire (celui des aiguilles d'une montre) ou antihoraire.
    Par une rotation de centre $O$ et d'angle $a$, l'image d'un point $M$ distinct de $O$ est le point $M'$ tel que $OM' = OM$ et $\widehat{MOM'} = a$, en tournant dans le sens indiqué.
    Le centre ne bouge pas. Une rotation de $180°$ est une symétrie centrale.
    Sur la figure, l'angle est de $60°$. Comme $OM' = OM$, le triangle $OMM'$ est **isocèle** en $O$. Avec un angle de $40°$, on aurait donc $\widehat{OMM'} = (180° - 40°) \div 2 = 70°$.
  figure: rotation
  mood: warning
  tutor: |
    Même centre, même angle, mais deux arrivées possibles ! Avant de tracer, dessine une petite flèche courbe dans le bon sens. Depuis midi, le sens horaire part vers la droite.
- id: construire-rotation
  kind: method
  title: Construire une image par rotation
  keywords: [quart de tour]
  body: |
    On veut l'image du segment $[AB]$ par la rotation de centre $O$ et d'angle $80°$, dans le sens antihoraire.
  figure: construire-rotation
  steps:
    - |
      Trace la demi-droite $[OA)$.
    - |
      Avec le rapporteur centré en $O$, trace une demi-droite à $80°$ de $[OA)$, dans le sens antihoraire.
    - |
      Pique le compas en $O$ et reporte la longueur $OA$ sur cette demi-droite : tu obtiens $A'$.
    - |
      Recommence pour $B$, puis trace $[A'B']$. Vérifie que $A'B' = AB$.
    - |
      Le point $A$ a suivi un **arc de cercle**. Si $OA = 9$ cm, cet arc mesure $\frac{80}{360} \times 2\pi \times 9 \approx 12,6$ cm.
    - |
      **Pour un quart de tour sur quadrillage**, fais tourner le trajet qui part du centre. Dans le sens horaire, « 4 à droite, 2 en haut » devient « 4 en bas, 2 à droite ». Autour de l'origine, $(4 ; 2)$ a donc pour image $(2 ; -4)$.
  tutor: |
    Sur un manège, chaque cheval reste sur son cercle, et tous tournent du même angle. Pour un quart de tour sur quadrillage, les déplacements horizontaux deviennent verticaux.
- id: homothetie
  kind: definition
  title: L'homothétie de rapport positif
  body: |
    Une **homothétie** est définie par un **centre** $O$ et un **rapport** $k$ non nul.
    Lorsque $k$ est positif, l'image d'un point $M$ distinct de $O$ est le point $M'$ de la demi-droite $[OM)$ tel que :
    $$OM' = k \times OM$$
    Si $k > 1$, la figure est agrandie. Si $0 < k < 1$, elle est réduite. Le centre est sa propre image.
    Ici, $A'B'C'$ est l'image de $ABC$ par l'homothétie de centre $O$ et de rapport 2.
  figure: homothetie
  tutor: |
    Le centre est une lampe, et l'image est l'ombre sur le mur. Pour retrouver la lampe, relie chaque point à son image : toutes ces droites passent par elle.
- id: negatif
  kind: diagram
  title: L'homothétie de rapport négatif
  body: |
    Lorsque $k$ est négatif, $M'$ est sur la droite $(OM)$, mais **de l'autre côté** de $O$. On multiplie $OM$ par la distance à zéro de $k$ : pour $k = -2$, on a $OM' = 2 \times OM$.
    | Rapport | Effet sur la taille |
    | $k < -1$ | Agrandissement |
    | $k = -1$ | Aucun : symétrie centrale |
    | $-1 < k < 0$ | Réduction |
  figure: negatif
  mood: warning
  tutor: |
    Négatif ne veut pas dire plus petit ! Dans $-2$, le signe moins dit « passe de l'autre côté » et le 2 dit « deux fois plus grand ». Lis les deux messages séparément.
- id: construire-homothetie
  kind: method
  title: Construire une image par homothétie
  body: |
    On veut l'image du segment $[EF]$ par l'homothétie de centre $O$ et de rapport $-0,5$. On a $OE = 6$ cm et $OF = 5$ cm.
  figure: construire-homothetie
  steps:
    - |
      Trace la droite $(OE)$, en la prolongeant au-delà de $O$.
    - |
      Calcule la distance au centre : $OE' = 0,5 \times 6 = 3$ cm.
    - |
      Le rapport est négatif : place $E'$ de sorte que $O$ soit entre $E$ et $E'$.
    - |
      Fais de même pour $F$, avec $OF' = 2,5$ cm. Trace $[E'F']$ et vérifie qu'il est parallèle à $[EF]$.
    - |
      Comme $O$ est entre les deux, $EE' = 6 + 3 = 9$ cm, soit $1,5 \times OE$. Si tu ne connais que $EE'$, tu retrouves $OE = 9 \div 1,5 = 6$ cm.
    - |
      **Dans un repère**, transforme le trajet qui part du centre. Du centre $(2 ; 1)$ au point $(6 ; 3)$, on fait 4 à droite et 2 en haut. Avec le rapport $-0,5$, on fait 2 à gauche et 1 en bas : l'image est $(0 ; 0)$.
  tutor: |
    Tu reconnais ce dessin ? C'est le papillon de Thalès ! Un rapport positif aurait donné des triangles emboîtés. Et n'oublie pas : on mesure toujours depuis le centre.
- id: effets
  kind: definition
  title: Longueurs, angles, aires et volumes
  keywords: [agrandissement, réduction, conservation]
  body: |
    Les symétries, les translations et les rotations **conservent** les longueurs, les angles, les aires et l'alignement.
    Une homothétie de rapport $k$ positif conserve les angles et l'alignement. Elle multiplie :
    - les **longueurs** par $k$ ;
    - les **aires** par $k^2$ ;
    - les **volumes** par $k^3$.
    Si le rapport est négatif, on utilise sa distance à zéro.
    **Exemple.** Avec le rapport $-3$, une aire de 2 cm² devient $2 \times 3^2 = 18$ cm², et un volume de 10 cm³ devient $10 \times 3^3 = 270$ cm³.
    À l'inverse, si les aires sont multipliées par 9, les longueurs le sont par $\sqrt{9} = 3$, et les volumes par 27.
  figure: aires
  mood: warning
  tutor: |
    Regarde le carré agrandi : ses côtés ont triplé, mais ses coins ne mesurent pas $270°$ ! Un angle droit reste droit. Ne multiplie jamais un angle par le rapport.
- id: retrouver
  kind: example
  title: Retrouver un rapport et s'en servir
  body: |
    Une homothétie de centre $O$ transforme $ABC$ en $A'B'C'$. Le point $O$ est entre $A$ et $A'$, avec $OA = 2$ cm et $OA' = 7$ cm. On sait que $BC = 4$ cm, que $\widehat{ABC} = 50°$ et que l'aire de $ABC$ est de 8 cm². Que dire de l'image ?
  steps:
    - |
      On divise la distance d'arrivée par celle de départ : $7 \div 2 = 3,5$.
    - |
      Les points $A$ et $A'$ sont de part et d'autre de $O$ : le rapport est $-3,5$.
    - |
      Les longueurs sont multipliées par 3,5 : $B'C' = 3,5 \times 4 = 14$ cm.
    - |
      L'angle en $B'$ mesure toujours $50°$. L'aire de l'image est $8 \times 3,5^2 = 98$ cm².
    - |
      **Si l'on ne connaît que les aires**, leur quotient donne $k^2 = 98 \div 8 = 12,25$. On calcule $\sqrt{12,25} = 3,5$, puis la position de $O$ donne le signe.
  tutor: |
    Le signe moins sert à placer la figure, puis il prend sa retraite. Une longueur ou une aire négative, ça n'existe pas.
- id: rosace
  kind: example
  title: Frises, pavages et rosaces
  body: |
    Une **frise** répète un motif par une translation, le long d'une bande. Un **pavage** recouvre le plan sans trou ni chevauchement, souvent grâce à deux translations de directions différentes.
    ![](frise)
    Une **rosace** répète un motif par une rotation. Dans celle-ci, quelle rotation envoie le pétale 1 sur le pétale 3 ?
  figure: rosace
  steps:
    - |
      Les 5 pétales sont régulièrement répartis autour de $O$. D'un pétale au suivant, on tourne de $360° \div 5 = 72°$.
    - |
      Du pétale 1 au pétale 3, il y a 2 pas, dans le sens horaire.
    - |
      C'est la rotation de centre $O$ et d'angle $2 \times 72° = 144°$, dans le sens horaire.
    - |
      **À l'inverse**, une rotation de $216°$ fait $216 \div 72 = 3$ pas. Dans le sens antihoraire, le pétale 1 passe par les places 5 et 4, et arrive là encore sur le pétale 3.
  mood: thinking
  tutor: |
    Compte les sauts, pas les pétales : de 1 à 3, il n'y a que deux sauts. Et une rotation se décrit toujours avec ses trois ingrédients.
