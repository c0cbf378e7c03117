- id: tracer-mediatrice
  stars: 1
  statement: |
    Trace un segment $[KL]$ de 7,4 cm, puis sa médiatrice. Elle coupe $[KL]$ en $I$.
    Place sur cette médiatrice un point $P$ situé à 5 cm de $K$. Sans mesurer, donne $KI$ et $PL$.
  hint: |
    Utilise la définition de la médiatrice pour la première longueur, et une propriété pour la seconde.
  parts:
    q1:
      section: mediatrice
      ask: La figure
      criteria:
        - La médiatrice est perpendiculaire à $[KL]$ en son milieu $I$.
        - $P$ est sur cette droite, à 5 cm de $K$.
      nudge: Utilise l'équerre pour la droite, puis le compas pour $P$.
    q2:
      ask: $KI$
      expected: 3,7
      unit: cm
      check: 7,4/2
      nudge: En quel point la médiatrice coupe-t-elle le segment ?
    q3:
      section: egale-distance
      ask: $PL$
      expected: 5
      unit: cm
      unchecked: equal to the given PK by a property
      nudge: Plie la figure en pensée le long de la médiatrice. Où arrive $K$ ?
      wrong:
        2,4: "$P$ n'est pas sur $[KL]$ : on ne soustrait pas."
  solution: |
    La médiatrice passe par le milieu du segment. Comme $7,4 \div 2 = 3,7$, on a $KI = 3,7$ cm.
    $P$ est sur la médiatrice de $[KL]$, donc il est à la même distance de $K$ et de $L$ : $PL = 5$ cm.
    ![](tracer-mediatrice)
- id: reflet-voile
  stars: 1
  statement: |
    Reproduis la figure sur un quadrillage. Construis le symétrique $A'B'C'$ du triangle $ABC$ par rapport à $(d)$. À combien de carreaux de l'axe se trouve chaque nouveau sommet ?
  figure: voile
  hint: |
    Pour chaque sommet, compte les carreaux jusqu'à l'axe en suivant une ligne horizontale.
  parts:
    q1:
      section: quadrillage
      ask: La construction
      criteria:
        - Chaque sommet reste sur sa ligne horizontale, de l'autre côté de $(d)$.
        - Il est aussi loin de l'axe que le sommet de départ.
      nudge: Fais traverser l'axe aux sommets, un par un.
    q2:
      ask: Les distances de $A'$, $B'$ et $C'$ à l'axe, en carreaux
      expected: 4 ; 1 ; 2
      check: (4 ; 4-3 ; 4-2)
      nudge: Compte les carreaux entre l'axe et chaque sommet de départ.
  solution: |
    L'axe est vertical, donc chaque sommet reste sur sa ligne horizontale.
    $A$ est à 4 carreaux de l'axe, $B$ à 1 carreau et $C$ à 2 carreaux. On reporte ces distances de l'autre côté, puis on relie les points.
    ![](voile-solution)
- id: lettres
  stars: 1
  statement: |
    Combien d'axes de symétrie possède chacune de ces lettres ?
  figure: lettres
  hint: |
    Imagine un pli vertical, puis un pli horizontal, puis un pli en biais.
  parts:
    q1:
      section: axes
      ask: Pour T, H, N, puis E
      expected: 1 ; 2 ; 0 ; 1
      unchecked: read on the figure
      nudge: Pour chaque lettre, essaie un pli vertical, puis un pli horizontal.
      wrong:
        1 ; 2 ; 1 ; 1: 'Plie le N : sa barre penchée ne se superpose pas.'
        1 ; 1 ; 0 ; 0: Un axe peut aussi être horizontal.
  solution: |
    Le T a un axe vertical. Le H a un axe vertical et un axe horizontal. Le E a un axe horizontal.
    Le N n'en a aucun : aucun pliage ne superpose ses deux moitiés.
    ![](lettres-solution)
- id: axe-penche
  stars: 2
  statement: |
    Reproduis la figure et construis le symétrique $R'S'T'$ du triangle $RST$ par rapport à $(d)$. Que remarques-tu pour le point $T$ ?
  figure: axe-penche
  hint: |
    Traverse l'axe à angle droit, en suivant les diagonales des carreaux.
  parts:
    q1:
      section: quadrillage
      ask: La construction
      criteria:
        - Depuis le coin en bas à gauche, $R'$ est 3 carreaux à droite et 1 en haut.
        - $S'$ est 6 carreaux à droite et 2 en haut.
      nudge: Pour traverser cet axe à angle droit, suis les diagonales des carreaux.
    q2:
      section: construire-symetrique
      ask: Le point $T$
      right: Il est son propre symétrique.
      nudge: À quelle distance de l'axe se trouve $T$ ?
      wrong:
        Il n'a pas de symétrique.: Tout point en a un, même sur l'axe.
        Son symétrique est $S$.: $S$ et $T$ ne sont pas à la même distance de l'axe.
  solution: |
    $R$ est à 1 diagonale de carreau de l'axe et $S$ à 2 diagonales. On reporte ces distances de l'autre côté, dans la même direction.
    $T$ est sur l'axe, donc $T'$ et $T$ sont confondus.
    ![](axe-penche-solution)
- id: corde
  stars: 2
  statement: |
    $A$ et $B$ sont deux points d'un cercle de centre $O$.
    a. Explique pourquoi la médiatrice de $[AB]$ passe par $O$.
    b. Une archéologue trouve un morceau du bord d'une assiette ronde. Comment peut-elle retrouver le centre de l'assiette ?
  figure: corde
  hint: |
    Que sont les segments $[OA]$ et $[OB]$ pour le cercle ?
  parts:
    a:
      section: egale-distance
      criteria:
        - $OA = OB$, car ce sont deux rayons.
        - Un point équidistant de $A$ et de $B$ est sur la médiatrice de $[AB]$.
      nudge: Compare les longueurs $OA$ et $OB$.
    b:
      right: Croiser les médiatrices de deux cordes non parallèles
      nudge: Tu connais une droite qui passe par le centre. Suffit-elle ?
      wrong:
        Prendre le milieu de la plus longue corde du morceau: Cela ne marche que si cette corde est un diamètre.
        Prendre le point où deux cordes se croisent: Deux cordes peuvent se croiser loin du centre.
  solution: |
    a. $[OA]$ et $[OB]$ sont deux rayons, donc $OA = OB$. Or un point équidistant des extrémités d'un segment est sur sa médiatrice. Donc $O$ est sur la médiatrice de $[AB]$.
    b. Elle décalque le bord et trace deux cordes non parallèles, puis leurs médiatrices. Chacune passe par le centre : il est à leur point d'intersection.
- id: cerf-volant
  stars: 2
  statement: |
    La droite $(AC)$ est un axe de symétrie de ce cerf-volant.
    a. Calcule son périmètre.
    b. Calcule $\widehat{BAD}$.
  figure: cerf-volant
  hint: |
    Cherche le symétrique de chaque sommet, puis celui de chaque côté.
  parts:
    a:
      section: conservation
      expected: 200
      unit: cm
      check: 2 \times (35+65)
      nudge: Chaque côté a un jumeau de l'autre côté de l'axe.
      wrong:
        100: Tu n'as fait que la moitié du tour.
    b:
      expected: 100
      unit: °
      check: 2 \times 50
      nudge: Quel est le symétrique de l'angle $\widehat{BAC}$ ?
      wrong:
        50: Ce n'est que la partie située d'un côté de l'axe.
  solution: |
    $A$ et $C$ sont sur l'axe, et $D$ est le symétrique de $B$.
    a. La symétrie conserve les longueurs, donc $AD = 35$ cm et $CD = 65$ cm.
    $$2 \times (35 + 65) = 200$$
    Le périmètre mesure 200 cm.
    b. Elle conserve aussi les angles, donc $\widehat{DAC} = 50°$. Ainsi $\widehat{BAD} = 2 \times 50° = 100°$.
- id: arret-de-bus
  stars: 3
  statement: |
    On veut placer un arrêt de bus sur la route $(r)$, à la même distance des maisons $A$ et $B$.
    a. Reproduis la figure et construis son emplacement $S$. Justifie.
    b. Pour quelle direction de route ce problème pourrait-il n'avoir aucune solution ?
  figure: arret
  hint: |
    Oublie d'abord la route : où sont tous les points équidistants de $A$ et de $B$ ?
  parts:
    a:
      section: egale-distance
      criteria:
        - $SA = SB$, donc $S$ est sur la médiatrice de $[AB]$.
        - $S$ est placé là où cette médiatrice coupe $(r)$.
      nudge: Où sont tous les points aussi loin de $A$ que de $B$ ?
    b:
      right: Une route perpendiculaire à $(AB)$
      nudge: Quand deux droites ne se coupent-elles jamais ?
      wrong:
        Une route parallèle à $(AB)$: La médiatrice couperait cette route à angle droit.
  solution: |
    a. On veut $SA = SB$, donc $S$ est sur la médiatrice de $[AB]$. Il est aussi sur la route : c'est le point d'intersection de ces deux droites.
    ![](arret-solution)
    b. Si la route est perpendiculaire à $(AB)$ sans passer par le milieu de $[AB]$, elle est parallèle à la médiatrice. Elle ne la coupe jamais : il n'y a pas de solution.
- id: deux-miroirs
  stars: 3
  statement: |
    L'angle $\widehat{AOB}$ mesure $50°$, $\widehat{AOM} = 20°$ et $OM = 4$ cm. Le point $E$ est le symétrique de $M$ par rapport à $(OA)$, et $F$ est le symétrique de $M$ par rapport à $(OB)$.
    a. Montre que $O$ est sur la médiatrice de $[EF]$.
    b. Calcule $\widehat{EOF}$.
  figure: deux-miroirs
  hint: |
    Le point $O$ est sur les deux axes. Quels sont les symétriques du segment $[OM]$ ?
  parts:
    a:
      section: justifier
      criteria:
        - 'La symétrie conserve les longueurs : $OE = OM$ et $OF = OM$.'
        - $O$ est équidistant de $E$ et de $F$, donc il est sur la médiatrice de $[EF]$.
      nudge: Quels sont les deux symétriques du segment $[OM]$ ?
    b:
      section: conservation
      expected: 100
      unit: °
      check: 2 \times 20+2 \times (50-20)
      nudge: Calcule $\widehat{MOB}$, puis reporte chaque angle derrière son axe.
      wrong:
        90: $\widehat{BOF}$ est égal à $\widehat{MOB}$, pas à $\widehat{AOM}$.
  solution: |
    a. $O$ est sur les deux axes, donc $[OE]$ et $[OF]$ sont des symétriques de $[OM]$. La symétrie conserve les longueurs : $OE = OF = 4$ cm. Ainsi, $O$ est équidistant de $E$ et de $F$, donc il est sur la médiatrice de $[EF]$.
    b. D'abord, $\widehat{MOB} = 50° - 20° = 30°$. La symétrie conserve les angles, donc $\widehat{EOA} = 20°$ et $\widehat{BOF} = 30°$.
    $$\widehat{EOF} = 20° + 50° + 30° = 100°$$
- id: riviere
  stars: 3
  statement: |
    Une cavalière part de $A$, fait boire son cheval en un point $M$ de la rivière $(d)$, puis va en $B$. On appelle $B'$ le symétrique de $B$ par rapport à $(d)$.
    a. Explique pourquoi $MB = MB'$.
    b. Où placer $M$ pour que le trajet soit le plus court possible ?
  figure: riviere
  hint: |
    Remplace le trajet vers $B$ par un trajet vers $B'$. Quel est le plus court chemin entre deux points ?
  parts:
    a:
      section: justifier
      criteria:
        - $(d)$ est la médiatrice de $[BB']$.
        - $M$ est sur $(d)$, donc à la même distance de $B$ et de $B'$.
      nudge: Que représente la rivière pour le segment $[BB']$ ?
    b:
      right: Là où $[AB']$ coupe $(d)$
      nudge: Remplace $B$ par $B'$. Quel est alors le plus court chemin ?
      wrong:
        Au point de $(d)$ le plus proche de $A$: Le début est court, mais la suite s'allonge.
        Là où $[BB']$ coupe $(d)$: Le chemin de $A$ à $B'$ ferait un coude.
  solution: |
    a. $B'$ est le symétrique de $B$, donc $(d)$ est la médiatrice de $[BB']$. Comme $M$ est sur $(d)$, on a $MB = MB'$.
    b. Le trajet a donc la même longueur que le chemin qui va de $A$ à $B'$ en passant par $M$. Ce chemin est le plus court quand il est en ligne droite.
    On place $M$ là où le segment $[AB']$ coupe $(d)$.
    ![](riviere-solution)
