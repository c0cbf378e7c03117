- id: image-trapeze
  stars: 1
  statement: |
    Reproduis la figure sur un quadrillage. Décris le trajet de $E$ vers $F$, puis construis l'image du quadrilatère $ABCD$ par la translation qui transforme $E$ en $F$.
  figure: ex-trapeze
  hint: |
    Pars de $E$. Compte d'abord les carreaux horizontalement, puis verticalement, en notant le sens.
  parts:
    q1:
      section: quadrillage
      ask: Le trajet de $E$ vers $F$
      right: 4 carreaux à gauche, 2 vers le bas
      nudge: "Pars de $E$ : compte à l'horizontale, puis à la verticale."
      wrong:
        4 carreaux à droite, 2 vers le haut: C'est le trajet de $F$ vers $E$.
        2 carreaux à gauche, 4 vers le bas: Tu as échangé les deux déplacements.
    q2:
      ask: La construction
      criteria:
        - Chaque sommet a glissé de 4 carreaux vers la gauche et de 2 vers le bas.
        - L'image est superposable à $ABCD$, sans être tournée ni retournée.
      nudge: Refais le même trajet depuis chacun des quatre sommets.
  solution: |
    Pour aller de $E$ à $F$, on se déplace de 4 carreaux vers la gauche et de 2 carreaux vers le bas.
    On refait ce trajet depuis chaque sommet, puis on relie les images dans le même ordre.
    ![](ex-trapeze-image)
- id: lire-reseau
  stars: 1
  statement: |
    La figure est formée de parallélogrammes superposables. Quelle est l'image :
    a. de $E$ par la translation qui transforme $A$ en $C$ ?
    b. de $K$ par la translation qui transforme $F$ en $A$ ?
    c. du segment $[BC]$ par la translation qui transforme $E$ en $J$ ?
  figure: reseau
  hint: |
    Décris chaque glissement en cases, le long des deux directions du dessin.
  parts:
    a:
      section: translation
      right: $G$
      nudge: De combien de cases glisse-t-on de $A$ à $C$ ?
      wrong:
        $F$: Tu n'as avancé que d'une case.
        $C$: C'est l'image de $A$. Pars de $E$.
    b:
      right: $F$
      nudge: Décompose le trajet de $F$ à $A$, puis refais-le depuis $K$.
      wrong:
        $G$: Il faut aussi reculer d'une case.
        $A$: Tu as fait le trajet deux fois.
        $J$: Il faut aussi monter d'une rangée.
    c:
      section: conservation
      right: $[GH]$
      nudge: Cherche l'image de chaque extrémité.
      wrong:
        $[FG]$: De $E$ à $J$, on descend, mais on avance aussi.
        $[CD]$: Le segment doit changer de rangée.
        $[KL]$: On ne descend que d'une rangée.
  solution: |
    a. De $A$ à $C$, on avance de deux cases vers la droite. Depuis $E$, on arrive en $G$.
    b. De $F$ à $A$, on recule d'une case vers la gauche et on monte d'une rangée. Depuis $K$, on arrive en $F$.
    c. De $E$ à $J$, on avance d'une case et on descend d'une rangée. $B$ a pour image $G$ et $C$ a pour image $H$, donc $[BC]$ a pour image $[GH]$.
- id: sommets-homologues
  stars: 1
  statement: |
    Dans le triangle $BOL$, on a $BO = 4$ cm, $OL = 6$ cm et $BL = 7$ cm. Dans le triangle $THE$, on a $TH = 7$ cm, $HE = 4$ cm et $TE = 6$ cm.
    Justifie que ces triangles sont égaux. Quel angle a la même mesure que $\widehat{BOL}$ ?
  hint: |
    Entre quelles longueurs l'angle $\widehat{BOL}$ se trouve-t-il ?
  parts:
    q1:
      section: trois-cas
      ask: La justification
      criteria:
        - $BO = HE$, $OL = TE$ et $BL = TH$.
        - Deux triangles dont les côtés sont deux à deux de même longueur sont égaux.
      nudge: Associe les côtés qui ont la même longueur.
    q2:
      section: triangles-egaux
      ask: L'angle de même mesure
      right: $\widehat{HET}$
      nudge: Entre quelles longueurs l'angle en $O$ est-il compris ?
      wrong:
        $\widehat{THE}$: Il est entre les côtés de 7 cm et de 4 cm.
        $\widehat{ETH}$: Il est entre les côtés de 6 cm et de 7 cm.
  solution: |
    On a $BO = HE$, $OL = TE$ et $BL = TH$. Les trois côtés sont deux à deux de même longueur, donc les triangles sont égaux.
    L'angle $\widehat{BOL}$ est compris entre les côtés de 4 cm et de 6 cm. Dans $THE$, ces côtés se rejoignent en $E$. Donc $\widehat{HET} = \widehat{BOL}$.
- id: compas-et-losange
  stars: 2
  statement: |
    Sur une feuille blanche, trace un triangle $ABC$ tel que $AB = AC = 4$ cm et $BC = 3$ cm.
    a. Construis au compas l'image $D$ de $C$ par la translation qui transforme $A$ en $B$.
    b. Quelle est la nature du quadrilatère $ABDC$ ? Justifie.
  hint: |
    Une translation fait apparaître un quadrilatère particulier. Regarde ensuite deux de ses côtés consécutifs.
  parts:
    a:
      section: parallelogramme
      criteria:
        - On trace deux arcs de rayon 4 cm, de centres $B$ et $C$.
        - $D$ est leur point commun situé de l'autre côté de $(BC)$ par rapport à $A$.
      nudge: À quelle distance de $C$ doit être $D$ ? Et de $B$ ?
    b1:
      ask: Sa nature
      right: Un losange
      nudge: Compare ses quatre côtés, puis regarde ses angles.
      wrong:
        Un carré: L'angle en $A$ n'est pas droit.
        Un rectangle: Ses diagonales n'ont pas la même longueur.
    b2:
      ask: La justification
      criteria:
        - Par la translation, $ABDC$ est un parallélogramme.
        - "Il a deux côtés consécutifs de même longueur, $[AB]$ et $[AC]$ : c'est un losange."
      nudge: Que t'apprend la translation ? Qu'ajoute l'égalité $AB = AC$ ?
  solution: |
    a. On trace un arc de centre $C$ et de rayon $AB$, puis un arc de centre $B$ et de rayon $AC$. Ils se coupent en $D$, de l'autre côté de $(BC)$ par rapport à $A$.
    ![](ex-losange)
    b. $D$ est l'image de $C$ par la translation qui transforme $A$ en $B$, donc $ABDC$ est un parallélogramme.
    De plus, $AB = AC$. Un parallélogramme qui a deux côtés consécutifs de même longueur est un losange.
- id: pochoir
  stars: 2
  statement: |
    Maya peint une frise avec un pochoir. Son motif mesure 12 cm de large. Elle passe d'un motif au suivant par une translation horizontale de 15 cm.
    a. Quelle est la longueur de la translation qui mène du premier motif au neuvième ?
    b. Combien de motifs entiers peut-elle peindre sur un mur de 3,12 m, en commençant tout au bord ?
  hint: |
    Dessine trois motifs et compte les glissements. N'oublie pas la largeur du dernier motif.
  parts:
    a:
      section: frises-pavages
      expected: 120
      unit: cm
      check: (9-1) \times 15
      nudge: Compte les glissements, pas les motifs.
      wrong:
        135: Le premier motif est déjà en place, sans glissement.
        216: Les 15 cm comprennent déjà la largeur du motif.
    b:
      expected: 21
      unit: motifs
      check: 1+\lfloor (312-12)/15 \rfloor
      nudge: Place le premier motif, puis regarde la longueur de mur qui reste.
      wrong:
        20: Le dernier motif n'a besoin que de 12 cm.
        26: Les motifs ne se touchent pas.
  solution: |
    a. Du premier motif au neuvième, il y a 8 glissements : $8 \times 15 = 120$ cm.
    b. Le premier motif occupe 12 cm. Chaque nouveau motif allonge la frise de 15 cm.
    Il reste $312 - 12 = 300$ cm, soit la place de $300 \div 15 = 20$ autres motifs.
    Maya peut peindre 21 motifs.
- id: cerf-volant
  stars: 2
  statement: |
    Le quadrilatère $ABCD$ est tel que $AB = AD$ et $CB = CD$. On donne $\widehat{BAC} = 48°$ et $\widehat{BCA} = 27°$.
    a. Démontre que les triangles $ABC$ et $ADC$ sont égaux.
    b. Déduis-en la mesure de $\widehat{ADC}$.
  figure: cerf-volant
  hint: |
    L'énoncé donne deux égalités de longueurs. La troisième se voit sur la figure.
  parts:
    a:
      section: demontrer
      criteria:
        - $AB = AD$, $CB = CD$, et le côté $[AC]$ est commun.
        - Les trois côtés sont deux à deux de même longueur, donc les triangles sont égaux.
      nudge: L'énoncé donne deux paires de côtés. Où est la troisième ?
    b:
      section: angle-manquant
      expected: 105
      unit: °
      check: 180-48-27
      nudge: Calcule son angle homologue dans le triangle $ABC$.
      wrong:
        75: C'est la somme des deux angles donnés.
  solution: |
    a. On a $AB = AD$ et $CB = CD$, et le côté $[AC]$ est commun. Les triangles $ABC$ et $ADC$ ont leurs trois côtés deux à deux de même longueur : ils sont égaux.
    b. Dans le triangle $ABC$, $\widehat{ABC} = 180° - 48° - 27° = 105°$.
    Les angles $\widehat{ABC}$ et $\widehat{ADC}$ sont homologues, car ils font face à $[AC]$. Donc $\widehat{ADC} = 105°$.
- id: deux-images
  stars: 3
  statement: |
    $ABCD$ est un parallélogramme. Le point $E$ est l'image de $C$ par la translation qui transforme $A$ en $B$.
    a. Fais une figure. Quelle est l'image de $D$ par cette translation ?
    b. Démontre que $C$ est le milieu de $[DE]$.
    c. L'aire de $ABCD$ est 18 cm². Quelle est celle du quadrilatère $ABED$ ?
  hint: |
    Suis le point $D$ quand on applique deux fois la translation. Pour l'aire, découpe en triangles.
  parts:
    a1:
      section: parallelogramme
      ask: La figure
      criteria:
        - $ABCD$ est un parallélogramme.
        - $E$ prolonge $[DC]$ au-delà de $C$, avec $CE = AB$.
      nudge: Depuis $C$, refais le glissement qui mène de $A$ à $B$.
    a2:
      ask: L'image de $D$
      right: $C$
      nudge: Quel côté du parallélogramme est parallèle à $[AB]$ ?
      wrong:
        $E$: Il faudrait glisser deux fois.
        $A$: Le glissement suit la direction de $(AB)$.
    b:
      section: utiliser-proprietes
      criteria:
        - La même translation mène de $D$ à $C$, puis de $C$ à $E$.
        - Donc $D$, $C$ et $E$ sont alignés dans cet ordre, et $DC = CE$.
      nudge: 'Un milieu demande deux choses : un alignement et des longueurs égales.'
    c:
      section: conservation
      expected: 27
      unit: cm²
      check: 18+18/2
      nudge: De quel triangle $BCE$ est-il l'image ?
      wrong:
        36: On n'ajoute qu'un triangle, pas un parallélogramme entier.
        9: C'est l'aire de $BCE$ seulement.
  solution: |
    ![](ex-deux-images)
    a. $ABCD$ est un parallélogramme, donc la translation qui transforme $A$ en $B$ transforme $D$ en $C$.
    b. On passe de $D$ à $C$, puis de $C$ à $E$, par le même glissement : même direction, même sens, même longueur. Les points $D$, $C$, $E$ sont donc alignés dans cet ordre, avec $DC = CE$. Ainsi $C$ est le milieu de $[DE]$.
    c. Le triangle $ADC$ est la moitié du parallélogramme : son aire est 9 cm². Son image est le triangle $BCE$, qui a la même aire.
    L'aire de $ABED$ vaut $18 + 9 = 27$ cm².
- id: distance-bouee
  stars: 3
  statement: |
    Depuis le point $A$ d'une plage, Éloi veut connaître sa distance à une bouée $B$. Il marche perpendiculairement à $(AB)$, plante un bâton en $P$ après 20 m, puis continue tout droit sur 20 m jusqu'en $C$.
    Il tourne alors à angle droit, dos à la mer, et s'arrête au point $D$ aligné avec $P$ et $B$. Il mesure $CD = 26$ m.
    Quelle est la distance $AB$ ? Démontre-le.
  figure: bouee
  hint: |
    Compare les triangles $PAB$ et $PCD$. Que dire de leurs angles de sommet $P$ ?
  parts:
    q1:
      section: triangles-egaux
      ask: La distance $AB$
      expected: 26
      unit: m
      unchecked: equal to the given CD, by congruent triangles
      nudge: Compare les triangles $PAB$ et $PCD$.
      wrong:
        20: $[AB]$ n'est pas homologue à $[PC]$.
    q2:
      section: demontrer
      ask: La démonstration
      criteria:
        - $PA = PC$, les angles en $A$ et en $C$ sont droits, et les angles en $P$ sont opposés par le sommet.
        - Avec un côté de même longueur entre deux angles de même mesure, $PAB$ et $PCD$ sont égaux.
        - Leurs côtés homologues $[AB]$ et $[CD]$ ont la même longueur.
      nudge: Tu connais une paire de côtés égaux. Regarde les angles à leurs extrémités.
  solution: |
    Dans les triangles $PAB$ et $PCD$ :
    - $PA = PC = 20$ m ;
    - $\widehat{PAB} = \widehat{PCD} = 90°$ ;
    - $\widehat{APB} = \widehat{CPD}$, car ces angles sont opposés par le sommet.
    Ces triangles ont un côté de même longueur compris entre deux angles deux à deux de même mesure. Ils sont donc égaux.
    Les côtés $[AB]$ et $[CD]$ sont homologues, donc $AB = CD = 26$ m.
- id: carre-perpendiculaires
  stars: 3
  statement: |
    $ABCD$ est un carré. On place $E$ sur $[AB]$ et $F$ sur $[BC]$ de sorte que $AE = BF$. Les segments $[DE]$ et $[AF]$ se coupent en $I$.
    a. Démontre que les triangles $DAE$ et $ABF$ sont égaux.
    b. Déduis-en que $(DE)$ et $(AF)$ sont perpendiculaires.
  figure: carre
  hint: |
    Pour la question b, cherche la somme des deux angles de sommets $A$ et $E$ dans le triangle $AIE$.
  parts:
    a1:
      section: trois-cas
      ask: Le cas d'égalité que les données permettent d'utiliser
      right: Un angle entre deux côtés
      nudge: Code sur la figure tout ce que le carré t'apprend.
      wrong:
        Les trois côtés: Tu ne sais pas encore que $DE = AF$.
        Un côté entre deux angles: Tu ne connais qu'un angle de chaque triangle.
    a2:
      section: demontrer
      ask: La démonstration
      criteria:
        - Dans le carré, $DA = AB$ et les angles $\widehat{DAE}$ et $\widehat{ABF}$ sont droits.
        - Avec $AE = BF$, on a un angle de même mesure entre deux côtés deux à deux de même longueur.
      nudge: Écris trois égalités, chacune avec sa raison.
    b:
      section: angle-manquant
      criteria:
        - Les angles homologues $\widehat{BAF}$ et $\widehat{ADE}$ sont égaux.
        - $\widehat{ADE}$ et $\widehat{AED}$ font 90° ensemble, donc $\widehat{BAF}$ et $\widehat{AED}$ aussi.
        - Dans le triangle $AIE$, il reste 90° pour l'angle en $I$.
      nudge: Cherche la somme des angles en $A$ et en $E$ du triangle $AIE$.
  solution: |
    a. Comme $ABCD$ est un carré, $DA = AB$ et $\widehat{DAE} = \widehat{ABF} = 90°$. De plus, $AE = BF$.
    Les triangles ont un angle de même mesure compris entre deux côtés deux à deux de même longueur : ils sont égaux.
    b. Leurs angles homologues sont égaux, donc $\widehat{BAF} = \widehat{ADE}$.
    Dans le triangle $DAE$ rectangle en $A$, on a $\widehat{ADE} + \widehat{AED} = 90°$. Donc $\widehat{BAF} + \widehat{AED} = 90°$.
    Or ce sont deux angles du triangle $AIE$. Le troisième mesure $180° - 90° = 90°$ : les droites $(DE)$ et $(AF)$ sont perpendiculaires.
