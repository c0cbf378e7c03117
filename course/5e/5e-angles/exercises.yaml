- id: ciseaux
  stars: 1
  statement: |
    Les droites $(KL)$ et $(MN)$ se coupent en $O$. Calcule $\widehat{LON}$ et $\widehat{MOL}$, en justifiant.
  figure: ciseaux
  hint: |
    Cherche l'angle d'en face, puis un angle plat.
  answer: |
    $\widehat{LON} = 34°$ et $\widehat{MOL} = 146°$.
  solution: |
    $\widehat{LON}$ et $\widehat{KOM}$ sont opposés par le sommet, donc $\widehat{LON} = 34°$.
    $K$, $O$ et $L$ sont alignés, donc $\widehat{MOL} = 180° - 34° = 146°$.
- id: paires
  stars: 1
  statement: |
    a. Cite les deux paires d'angles alternes-internes.
    b. Cite les quatre paires d'angles correspondants.
  figure: numeros
  hint: |
    Commence par repérer les quatre angles situés entre les deux droites.
  answer: |
    a. 3 et 5 ; 4 et 6. b. 1 et 5 ; 2 et 6 ; 3 et 7 ; 4 et 8.
  solution: |
    a. Les angles 3, 4, 5 et 6 sont entre les droites. On en prend un à chaque croisement, en changeant de côté de la sécante : 3 et 5, puis 4 et 6.
    b. On associe les angles qui ont la même place aux deux croisements : 1 et 5, 2 et 6, 3 et 7, 4 et 8.
- id: voie-ferree
  stars: 1
  statement: |
    Un chemin $(AB)$ traverse deux rails parallèles $(EF)$ et $(GH)$. Détermine $\widehat{ABG}$ en rédigeant ta réponse.
  figure: voie
  hint: |
    Les deux angles sont-ils du même côté de la sécante ?
  answer: |
    $\widehat{ABG} = 127°$.
  solution: |
    On sait que $\widehat{FAB}$ et $\widehat{ABG}$ sont alternes-internes et que $(EF) \parallel (GH)$.
    Or deux parallèles coupées par une sécante forment des angles alternes-internes de même mesure.
    Donc $\widehat{ABG} = 127°$.
- id: huit-angles
  stars: 2
  statement: |
    On suppose que les droites $(d)$ et $(d')$ sont parallèles et que l'angle 1 mesure $63°$. Trouve les mesures des sept autres angles.
  figure: numeros
  hint: |
    Termine le croisement du haut avant de passer à celui du bas.
  answer: |
    Angles 3, 5 et 7 : $63°$. Angles 2, 4, 6 et 8 : $117°$.
  solution: |
    L'angle 3 est opposé par le sommet à l'angle 1 : il mesure $63°$.
    Les angles 2 et 4 sont supplémentaires à l'angle 1 : ils mesurent $180° - 63° = 117°$.
    Comme $(d) \parallel (d')$, les angles correspondants sont égaux. Les angles 5 et 7 mesurent donc $63°$, et les angles 6 et 8 mesurent $117°$.
- id: etageres
  stars: 2
  statement: |
    Yanis a fixé deux étagères $(EF)$ et $(GH)$ sur un montant incliné $(AB)$. Sont-elles parallèles ? Démontre-le.
  figure: etageres
  hint: |
    Calcule d'abord $\widehat{SAF}$.
  answer: |
    Oui : les angles correspondants $\widehat{SAF}$ et $\widehat{ABH}$ mesurent $76°$.
  solution: |
    $E$, $A$ et $F$ sont alignés, donc $\widehat{SAF} = 180° - 104° = 76°$.
    Les droites $(EF)$ et $(GH)$, coupées par $(AB)$, forment deux angles correspondants de même mesure : $\widehat{SAF}$ et $\widehat{ABH}$.
    Donc les étagères sont parallèles.
- id: alignes
  stars: 2
  statement: |
    Les angles $\widehat{ROS}$ et $\widehat{SOT}$ sont adjacents, ainsi que $\widehat{SOT}$ et $\widehat{TOU}$. On sait que $\widehat{ROS} = 38°$, $\widehat{SOT} = 90°$ et $\widehat{TOU} = 54°$.
    Sur son dessin, Lila trouve que $R$, $O$ et $U$ sont alignés. A-t-elle raison ?
  hint: |
    Quelle serait la somme des trois angles si les points étaient alignés ?
  answer: |
    Non : la somme des trois angles est $182°$.
  solution: |
    Les angles se suivent autour de $O$, donc on ajoute leurs mesures.
    $$38° + 90° + 54° = 182°$$
    Un angle plat mesure exactement $180°$. Les points $R$, $O$ et $U$ ne sont donc pas alignés, même s'ils en ont l'air.
- id: zigzag
  stars: 3
  statement: |
    Les droites $(AB)$ et $(CD)$ sont parallèles. Calcule $\widehat{AMC}$.
  figure: zigzag
  hint: |
    Trace la parallèle à $(AB)$ passant par $M$ : elle partage l'angle cherché.
  answer: |
    $\widehat{AMC} = 73°$.
  solution: |
    On trace la parallèle à $(AB)$ passant par $M$, et on y place $N$, à gauche de $M$. Elle est aussi parallèle à $(CD)$.
    $\widehat{BAM}$ et $\widehat{AMN}$ sont alternes-internes, et $(AB) \parallel (MN)$. Donc $\widehat{AMN} = 32°$.
    De même, avec $(CD) \parallel (MN)$, on obtient $\widehat{NMC} = \widehat{DCM} = 41°$.
    Ces deux angles sont adjacents : $\widehat{AMC} = 32° + 41° = 73°$.
- id: bissectrice
  stars: 3
  statement: |
    $[BD)$ est la bissectrice de $\widehat{ABC}$, qui mesure $56°$. Le point $E$ est sur $[AB]$ et $(ED) \parallel (BC)$.
    a. Calcule $\widehat{EDB}$.
    b. Calcule $\widehat{AED}$.
    c. Quelle est la nature du triangle $EBD$ ?
  figure: bissectrice
  hint: |
    Utilise une sécante différente pour chacune des deux premières questions.
  answer: |
    a. $28°$. b. $56°$. c. Il est isocèle en $E$.
  solution: |
    a. La bissectrice donne $\widehat{EBD} = \widehat{DBC} = 56° \div 2 = 28°$.
    Avec la sécante $(BD)$, $\widehat{EDB}$ et $\widehat{DBC}$ sont alternes-internes. Comme $(ED) \parallel (BC)$, on a $\widehat{EDB} = 28°$.
    b. Avec la sécante $(AB)$, $\widehat{AED}$ et $\widehat{ABC}$ sont correspondants. Les droites étant parallèles, $\widehat{AED} = 56°$.
    c. Les angles en $B$ et en $D$ du triangle $EBD$ sont égaux : il est isocèle en $E$.
- id: sablier
  stars: 3
  statement: |
    Les segments $[AC]$ et $[BD]$ se coupent en $O$. Les droites $(AB)$ et $(CD)$ sont-elles parallèles ? Démontre-le.
  figure: sablier
  hint: |
    Dans un triangle, la somme des angles vaut $180°$. Que sais-tu des deux angles en $O$ ?
  answer: |
    Oui : les angles alternes-internes $\widehat{BAC}$ et $\widehat{ACD}$ mesurent $44°$.
  solution: |
    $\widehat{COD}$ et $\widehat{AOB}$ sont opposés par le sommet, donc $\widehat{COD} = 97°$.
    Dans le triangle $OCD$, $\widehat{OCD} = 180° - 97° - 39° = 44°$.
    Les droites $(AB)$ et $(CD)$, coupées par $(AC)$, forment deux angles alternes-internes de même mesure, $44°$. Donc elles sont parallèles.
