- id: image-trapeze
  stars: 1
  statement: |
    Reproduis la figure sur un quadrillage. Décris le trajet de $E$ vers $F$, puis construis l'image du quadrilatère $ABCD$ par la translation qui transforme $E$ en $F$.
  figure: ex-trapeze
  hint: |
    Pars de $E$. Compte d'abord les carreaux horizontalement, puis verticalement, en notant le sens.
  answer: |
    Chaque sommet glisse de 4 carreaux vers la gauche et de 2 vers le bas.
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
  answer: |
    a. $G$ ; b. $F$ ; c. $[GH]$.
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
  answer: |
    Leurs côtés sont deux à deux de même longueur, et $\widehat{HET} = \widehat{BOL}$.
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
  answer: |
    $ABDC$ est un losange.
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
  answer: |
    a. 120 cm ; b. 21 motifs.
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
  answer: |
    Ils ont leurs trois côtés deux à deux égaux, et $\widehat{ADC} = 105°$.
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
  answer: |
    a. $C$ ; b. $D$, $C$, $E$ sont alignés dans cet ordre et $DC = CE$ ; c. 27 cm².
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
  answer: |
    $AB = 26$ m.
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
  answer: |
    a. Un angle droit entre deux côtés deux à deux égaux ; b. $\widehat{AIE} = 90°$.
  solution: |
    a. Comme $ABCD$ est un carré, $DA = AB$ et $\widehat{DAE} = \widehat{ABF} = 90°$. De plus, $AE = BF$.
    Les triangles ont un angle de même mesure compris entre deux côtés deux à deux de même longueur : ils sont égaux.
    b. Leurs angles homologues sont égaux, donc $\widehat{BAF} = \widehat{ADE}$.
    Dans le triangle $DAE$ rectangle en $A$, on a $\widehat{ADE} + \widehat{AED} = 90°$. Donc $\widehat{BAF} + \widehat{AED} = 90°$.
    Or ce sont deux angles du triangle $AIE$. Le troisième mesure $180° - 90° = 90°$ : les droites $(DE)$ et $(AF)$ sont perpendiculaires.
