- id: translation
  kind: definition
  title: Faire glisser une figure
  keywords: [image, glissement]
  body: |
    Transformer une figure par **translation**, c'est la faire glisser en ligne droite, sans la tourner ni la déformer.
    La **translation qui transforme $A$ en $B$** déplace tous les points de la même façon :
    - dans la **direction** de la droite $(AB)$ ;
    - dans le **sens** de $A$ vers $B$ ;
    - de la **longueur** $AB$.
    La figure obtenue est l'**image** de la figure de départ. On représente le glissement par une flèche.
  figure: glissement
  tutor: |
    Regarde une valise sur un tapis roulant tout droit. La poignée, les roues, l'étiquette : tout fait le même trajet. Il suffit de suivre un point pour connaître tous les autres.
- id: quadrillage
  kind: method
  title: Construire une image sur un quadrillage
  keywords: [coordonnées, repère]
  body: |
    On veut construire l'image du triangle $RST$ par la translation qui transforme $A$ en $B$.
  figure: methode-quadrillage
  steps:
    - |
      Décris le trajet **de $A$ vers $B$** en suivant les lignes : 5 carreaux vers la droite, puis 2 vers le haut.
    - |
      Refais ce trajet en partant de $R$ : tu obtiens son image $R'$.
    - |
      Recommence à partir de $S$ et de $T$, puis relie $R'$, $S'$ et $T'$.
    - |
      Dans un repère, c'est pareil : ce trajet ajoute 5 à chaque abscisse et 2 à chaque ordonnée. Un trajet vers la gauche ou vers le bas donnerait une soustraction.
    - |
      Par exemple, l'image de $(-3 ; 4)$ est $(2 ; 6)$. Ces deux points redonnent le trajet : $2 - (-3) = 5$ et $6 - 4 = 2$. Pour revenir d'une image à son point de départ, fais le trajet à l'envers : $(9 ; 1)$ est l'image de $(4 ; -1)$.
  mood: warning
  tutor: |
    « Qui transforme $A$ en $B$ » : le départ, c'est $A$ ! Dessine la flèche avant de compter, sinon tu risques de prendre le bon train dans le mauvais sens.
- id: parallelogramme
  kind: method
  title: Construire une image avec un parallélogramme
  body: |
    **Propriété.** Soit $M$ un point qui n'est pas sur la droite $(AB)$. Dire que $M'$ est l'image de $M$ par la translation qui transforme $A$ en $B$ revient à dire que $ABM'M$ est un **parallélogramme**.
    Cela permet de construire $M'$ au compas, sur une feuille blanche.
    Si $M$ est sur $(AB)$, son image y est aussi : on reporte la longueur $AB$ à partir de $M$, dans le sens de $A$ vers $B$.
  figure: methode-compas
  steps:
    - |
      Repère à main levée la zone où $M$ doit arriver.
    - |
      Trace un arc de cercle de centre $M$ et de rayon $AB$.
    - |
      Trace un arc de cercle de centre $B$ et de rayon $AM$.
    - |
      Place $M'$ à l'intersection des arcs, dans la zone prévue. Vérifie que $ABM'M$ n'est pas croisé.
    - |
      Dans un repère, la propriété donne le quatrième sommet. De $A(1 ; 1)$ à $B(4 ; 2)$, on ajoute 3 à l'abscisse et 1 à l'ordonnée. Avec $M(0 ; 5)$, $ABM'M$ est un parallélogramme pour $M'(3 ; 6)$.
  mood: thinking
  tutor: |
    Pour nommer le parallélogramme, fais-en le tour : tu suis la première flèche à l'aller, puis tu remontes la seconde au retour. Voilà pourquoi $M'$ vient avant $M$.
- id: conservation
  kind: diagram
  title: Ce que conserve une translation
  body: |
    Une figure et son image par une translation sont superposables. La translation **conserve** :
    - les longueurs, donc les périmètres et les milieux ;
    - les mesures des angles et les aires ;
    - l'alignement et le parallélisme.
    De plus, l'image d'une droite est une droite qui lui est **parallèle**.
    Un demi-tour (une symétrie centrale) conserve aussi tout cela, mais il met la figure la tête en bas.
  figure: glisser-ou-tourner
  mood: warning
  tutor: |
    Tu hésites entre translation et demi-tour ? Relie chaque point à son image. Des traits parallèles et de même longueur : ça glisse. Des traits qui se croisent tous au même point : ça tourne.
- id: utiliser-proprietes
  kind: example
  title: Raisonner sans construire l'image
  body: |
    Le triangle $EFG$ est rectangle en $E$, avec $EF = 6$ cm et $EG = 2,5$ cm. Une translation transforme $E$ en $K$, $F$ en $L$ et $G$ en $M$. Quelle est la nature du triangle $KLM$ ? Quelle est son aire ?
  steps:
    - |
      L'angle $\widehat{LKM}$ est l'image de l'angle droit $\widehat{FEG}$. Or une translation conserve les angles. Donc $KLM$ est rectangle en $K$.
    - |
      L'aire du triangle $EFG$ vaut $\frac{6 \times 2,5}{2} = 7,5$ cm².
    - |
      Or une translation conserve les aires. Donc l'aire de $KLM$ est aussi de 7,5 cm².
  tutor: |
    Une question sur l'image ? Va chercher la réponse sur la figure de départ. Peu importe qu'elle ait glissé de 2 cm ou de 2 km.
- id: frises-pavages
  kind: diagram
  title: Frises et pavages
  body: |
    Une **frise** est une bande dans laquelle un motif se répète, toujours par la même translation. Avec un glissement de 4 cm, on va du premier motif au dixième en 9 glissements, soit 36 cm. Si un motif est large de 3 cm, les dix occupent $36 + 3 = 39$ cm.
    Un **pavage** recouvre le plan sans trou ni chevauchement. On en obtient un, par exemple, en répétant un motif bien choisi par deux translations de directions différentes.
    Dans le pavage ci-dessous, les flèches représentent deux translations : l'une transforme le motif 1 en motif 2, et l'autre transforme le motif 1 en motif 3.
  figure: frise-et-pavage
  mood: thinking
  tutor: |
    Pour trouver la flèche, choisis un détail, comme une pointe, et relie-le au même détail du motif suivant. Ne mesure pas le vide entre deux motifs : ce serait trop court.
- id: triangles-egaux
  kind: definition
  title: Triangles égaux
  keywords: [triangles isométriques, superposables, homologues]
  body: |
    Deux triangles sont **égaux** lorsqu'ils sont superposables, quitte à tourner ou à retourner l'un d'eux. Leurs côtés sont alors deux à deux de même longueur, et leurs angles deux à deux de même mesure.
    Les sommets, côtés ou angles qui se superposent sont dits **homologues**. Sur la figure, $A$ et $D$ sont homologues, ainsi que $B$ et $E$, puis $C$ et $F$. On en déduit, par exemple, que $EF = BC$ et que $\widehat{DEF} = \widehat{ABC}$.
    Un triangle et son image par une translation ou par une symétrie sont toujours égaux.
  figure: homologues
  tutor: |
    Ne te fie ni à la position sur la feuille, ni à l'ordre alphabétique. Deux angles homologues font face à des côtés de même longueur : c'est ton meilleur indice.
- id: trois-cas
  kind: diagram
  title: Les trois cas d'égalité
  body: |
    Deux triangles sont égaux dans chacun des cas suivants.
    1. Leurs **trois côtés** sont deux à deux de même longueur.
    2. Ils ont un angle de même mesure, **compris entre deux côtés** deux à deux de même longueur.
    3. Ils ont un côté de même longueur, **compris entre deux angles** deux à deux de même mesure.
    La place des éléments compte : deux côtés et un angle qui n'est pas entre eux ne suffisent pas en général.
  figure: trois-cas
  mood: warning
  tutor: |
    Trois angles égaux, ça ne suffit pas ! Ta petite équerre et celle du tableau peuvent avoir les mêmes angles, mais essaie donc de les superposer. Il faut au moins une longueur.
- id: demontrer
  kind: method
  title: Démontrer que deux triangles sont égaux
  body: |
    Le triangle $ABC$ est isocèle en $A$. On place $M$ sur $[AB]$ et $N$ sur $[AC]$ de sorte que $AM = AN$. On veut démontrer que $BN = CM$.
  figure: methode-demontrer
  steps:
    - |
      Choisis deux triangles qui contiennent les longueurs à comparer : $ABN$ et $ACM$.
    - |
      Écris trois égalités justifiées : $AB = AC$ car $ABC$ est isocèle en $A$ ; $AN = AM$ d'après l'énoncé ; $\widehat{BAN} = \widehat{CAM}$ car c'est le même angle.
    - |
      Cite le cas d'égalité : « Ces triangles ont un angle de même mesure compris entre deux côtés deux à deux de même longueur. Ils sont donc égaux. »
    - |
      Conclus : « Les côtés $[BN]$ et $[CM]$ sont homologues, donc $BN = CM$. »
  mood: thinking
  tutor: |
    Trois égalités prouvées, trois autres offertes ! Et pense à celles que l'énoncé ne dit pas : un côté commun, un angle commun, des angles opposés par le sommet.
- id: angle-manquant
  kind: example
  title: Calculer un angle avant de conclure
  body: |
    Dans le triangle $IJK$, on a $IJ = 5$ cm, $\widehat{KIJ} = 40°$ et $\widehat{IJK} = 65°$.
    Dans le triangle $UVW$, on a $UV = 5$ cm, $\widehat{WUV} = 40°$ et $\widehat{UWV} = 75°$.
    Ces deux triangles sont-ils égaux ?
  figure: angle-manquant
  steps:
    - |
      Le côté $[IJ]$ est compris entre des angles de $40°$ et de $65°$. Pour $[UV]$, il manque l'angle de sommet $V$.
    - |
      La somme des angles d'un triangle vaut $180°$, donc $\widehat{UVW} = 180° - 40° - 75° = 65°$.
    - |
      Les deux triangles ont un côté de 5 cm compris entre un angle de $40°$ et un angle de $65°$. Ils sont donc égaux.
  tutor: |
    Des données différentes ne veulent pas dire des triangles différents. Dès que tu connais deux angles, calcule le troisième : c'est peut-être la pièce qui manquait.
