- id: ciseaux
  stars: 1
  statement: |
    Les droites $(KL)$ et $(MN)$ se coupent en $O$. Calcule $\widehat{LON}$ et $\widehat{MOL}$, en justifiant.
  figure: ciseaux
  hint: |
    Cherche l'angle d'en face, puis un angle plat.
  parts:
    q1:
      section: opposes
      ask: $\widehat{LON}$
      expected: 34
      unit: °
      unchecked: direct use of a property, nothing to compute
      nudge: Comment cet angle est-il placé par rapport à $\widehat{KOM}$ ?
      wrong:
        146: Tu as calculé un voisin de $\widehat{KOM}$. L'angle $\widehat{LON}$ est en face de lui.
    q2:
      section: adjacents
      ask: $\widehat{MOL}$
      expected: 146
      unit: °
      check: 180 - 34
      nudge: $K$, $O$ et $L$ sont alignés. Que forment ensemble $\widehat{KOM}$ et $\widehat{MOL}$ ?
      wrong:
        56: Tu as complété à $90°$, mais $\widehat{KOL}$ est un angle plat.
    q3:
      ask: Tes justifications
      criteria:
        - $\widehat{LON}$ et $\widehat{KOM}$ sont opposés par le sommet, donc égaux.
        - $K$, $O$ et $L$ sont alignés, donc $\widehat{KOM}$ et $\widehat{MOL}$ sont supplémentaires.
      nudge: Pour chaque résultat, nomme la paire d'angles que tu as utilisée.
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
  parts:
    a:
      section: alternes
      right:
        - 3 et 5
        - 4 et 6
      nudge: Pars d'un angle situé entre les droites, change de croisement, puis traverse la sécante.
      wrong:
        3 et 6: Ces deux angles sont entre les droites, mais du même côté de la sécante.
        1 et 7: Ils sont de part et d'autre de la sécante, mais à l'extérieur des deux droites.
        4 et 5: 'Tu as oublié de changer de côté : tous deux sont à droite de la sécante.'
    b:
      section: correspondants
      right:
        - 1 et 5
        - 2 et 6
        - 3 et 7
        - 4 et 8
      nudge: Fais glisser le croisement du haut sur celui du bas. Quels numéros se superposent ?
      wrong:
        1 et 3: 'Ces angles sont au même croisement : ils sont opposés par le sommet.'
        2 et 7: Ils sont du même côté de la sécante, mais tous deux à l'extérieur.
        4 et 7: L'un est à droite de la sécante, l'autre à gauche.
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
  parts:
    q1:
      section: calculer
      ask: $\widehat{ABG}$
      expected: 127
      unit: °
      unchecked: direct use of a property, nothing to compute
      nudge: Suis le trajet $F$, $A$, $B$, $G$ avec le doigt. Quelle paire d'angles reconnais-tu ?
      wrong:
        53: 'Tu as pris le supplémentaire : c''est la mesure de $\widehat{ABH}$.'
    q2:
      ask: Ta rédaction
      criteria:
        - Tu dis que $\widehat{FAB}$ et $\widehat{ABG}$ sont alternes-internes, et que les rails sont parallèles.
        - 'Tu cites la propriété : avec deux parallèles, les angles alternes-internes sont égaux.'
      nudge: Écris trois phrases, qui commencent par « On sait que », « Or » et « Donc ».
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
  parts:
    q1:
      section: opposes
      ask: Les angles 2, 3 et 4, dans cet ordre, en degrés
      expected: 117 ; 63 ; 117
      check: (180 - 63 ; 180 - (180 - 63) ; 180 - 63)
      nudge: Un seul de ces angles est en face de l'angle 1. Chacun des deux autres forme avec lui un angle plat.
      wrong:
        27 ; 63 ; 27: Tu as complété à $90°$. Deux angles voisins font ici $180°$.
    q2:
      section: propriete
      ask: Les angles 5, 6, 7 et 8, dans cet ordre, en degrés
      expected: 63 ; 117 ; 63 ; 117
      check: (180 - (180 - 63) ; 180 - 63 ; 180 - (180 - 63) ; 180 - 63)
      nudge: Pour chaque angle du bas, cherche celui qui a la même place en haut.
      wrong:
        117 ; 63 ; 117 ; 63: Tu as échangé les angles aigus et obtus. L'angle 5 correspond à l'angle 1.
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
  parts:
    q1:
      section: demontrer
      ask: Les étagères sont-elles parallèles ?
      right: Oui
      nudge: Trouve, en $A$, l'angle qui a la même place que $\widehat{ABH}$.
      wrong:
        Non: Les deux mesures données diffèrent, mais ces angles ne sont pas correspondants.
        On ne peut pas savoir: Un angle suffit pour connaître les trois autres du même croisement.
    q2:
      ask: Ta démonstration
      criteria:
        - Tu calcules $\widehat{SAF} = 180° - 104° = 76°$.
        - Les angles correspondants $\widehat{SAF}$ et $\widehat{ABH}$ sont égaux, donc les droites sont parallèles.
      nudge: Utilise l'angle plat $\widehat{EAF}$, puis nomme la paire d'angles que tu compares.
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
  parts:
    q1:
      section: adjacents
      ask: La somme des trois angles
      expected: 182
      unit: °
      check: 38 + 90 + 54
      nudge: Les trois angles se suivent autour de $O$. Calcule, sans te fier au dessin.
      wrong:
        180: Tu as supposé les points alignés. C'est justement ce qu'il faut vérifier.
        92: Tu as oublié l'angle droit $\widehat{SOT}$.
    q2:
      ask: Lila a-t-elle raison ?
      right: Non
      nudge: Compare ta somme à la mesure exacte d'un angle plat.
      wrong:
        Oui: Un tout petit écart ne se voit pas sur un dessin, mais il empêche l'alignement.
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
  parts:
    q1:
      section: deux-etapes
      expected: 73
      unit: °
      check: 32 + 41
      nudge: Avec une troisième parallèle passant par $M$, cherche deux paires d'angles alternes-internes.
      wrong:
        107: Tu as complété à $180°$, mais ces trois angles ne sont pas ceux d'un triangle.
        9: Tu as soustrait les deux parties de l'angle en $M$, au lieu de les réunir.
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
  parts:
    a:
      section: calculer
      expected: 28
      unit: °
      check: 56 \div 2
      nudge: Calcule d'abord $\widehat{DBC}$, puis regarde la sécante $(BD)$.
      wrong:
        56: C'est l'angle $\widehat{ABC}$ entier. La bissectrice le partage en deux.
    b:
      expected: 56
      unit: °
      unchecked: direct use of a property, nothing to compute
      nudge: Prends $(AB)$ pour sécante. Quel angle de sommet $B$ a la même place que $\widehat{AED}$ ?
      wrong:
        124: Tu as calculé $\widehat{BED}$, son voisin.
    c:
      right: Isocèle en $E$
      nudge: Compare les angles en $B$ et en $D$ de ce triangle.
      wrong:
        Isocèle en $B$: Le sommet principal est celui qui ne porte pas l'un des deux angles égaux.
        Équilatéral: Il faudrait trois angles de $60°$.
        Rectangle en $E$: 'L''angle $\widehat{BED}$ est le supplémentaire de $\widehat{AED}$ : il est obtus.'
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
  parts:
    q1:
      section: opposes
      ask: Pour commencer, $\widehat{OCD}$
      expected: 44
      unit: °
      check: 180 - 97 - 39
      nudge: Trouve $\widehat{COD}$, puis utilise la somme des angles du triangle $OCD$.
      wrong:
        39: Tu as recopié l'angle en $D$, mais rien ne dit que $OCD$ est isocèle.
        58: Tu as pris $83°$ pour $\widehat{COD}$. Il est opposé par le sommet à $\widehat{AOB}$.
    q2:
      section: demontrer
      ask: $(AB)$ et $(CD)$ sont-elles parallèles ?
      right: Oui
      nudge: Regarde les deux angles que la sécante $(AC)$ forme avec ces droites.
      wrong:
        Non: Tu as sans doute comparé les angles en $A$ et en $D$, qui ne sont pas sur la même sécante.
    q3:
      ask: Ta démonstration
      criteria:
        - $\widehat{COD} = 97°$, car il est opposé par le sommet à $\widehat{AOB}$. Dans le triangle $OCD$, tu en déduis $\widehat{OCD} = 44°$.
        - Les angles alternes-internes $\widehat{BAC}$ et $\widehat{ACD}$ sont égaux, donc les droites sont parallèles.
      nudge: Justifie chaque mesure calculée, et ne parle de parallèles que dans ta conclusion.
  solution: |
    $\widehat{COD}$ et $\widehat{AOB}$ sont opposés par le sommet, donc $\widehat{COD} = 97°$.
    Dans le triangle $OCD$, $\widehat{OCD} = 180° - 97° - 39° = 44°$.
    Les droites $(AB)$ et $(CD)$, coupées par $(AC)$, forment deux angles alternes-internes de même mesure, $44°$. Donc elles sont parallèles.
