- id: mesures
  stars: 1
  statement: |
    $RSTU$ est un parallélogramme tel que $RS = 6,5$ cm, $ST = 4$ cm et $\widehat{RST} = 115°$. Donne $TU$, $RU$ et $\widehat{RUT}$, en justifiant.
  hint: |
    Fais un croquis pour voir ce qui est opposé à quoi.
  parts:
    q1:
      section: proprietes
      ask: $TU$
      expected: 6,5
      unit: cm
      unchecked: direct use of a property, nothing to compute
      nudge: Écris $R$, $S$, $T$ et $U$ en tournant autour d'un croquis. Quel côté fait face à $[TU]$ ?
      wrong:
        4: '$[ST]$ et $[TU]$ se touchent en $T$ : ils sont consécutifs, pas opposés.'
    q2:
      ask: $RU$
      expected: 4
      unit: cm
      unchecked: direct use of a property, nothing to compute
      nudge: Cherche le côté qui n'a aucun sommet commun avec $[RU]$.
      wrong:
        6,5: Tu as recopié $RS$, mais ce côté touche $[RU]$ en $R$.
    q3:
      ask: $\widehat{RUT}$
      expected: 115
      unit: °
      unchecked: direct use of a property, nothing to compute
      nudge: Les sommets $S$ et $U$ sont-ils voisins, ou face à face ?
      wrong:
        65: Tu as calculé un angle consécutif, en $R$ ou en $T$.
    q4:
      ask: Tes justifications
      criteria:
        - 'Pour les longueurs : les côtés opposés d''un parallélogramme sont égaux.'
        - 'Pour l''angle : ses angles opposés ont la même mesure.'
      nudge: Il te faut deux propriétés du parallélogramme, une pour les côtés et une pour les angles.
  solution: |
    Dans un parallélogramme, les côtés opposés ont la même longueur. Donc $TU = RS = 6,5$ cm et $RU = ST = 4$ cm.
    Les angles opposés ont la même mesure. Donc $\widehat{RUT} = \widehat{RST} = 115°$.
- id: quatrieme
  stars: 1
  statement: |
    Reproduis la figure et place le point $H$ tel que $EFGH$ soit un parallélogramme.
  figure: quatrieme
  hint: |
    Le trajet de $E$ à $H$ doit copier celui de $F$ à $G$.
  parts:
    q1:
      section: construire
      ask: Ta figure
      criteria:
        - De $E$ à $H$, le trajet est le même que de $F$ à $G$.
        - Le quadrilatère $EFGH$ n'est pas croisé, et ses côtés opposés sont parallèles.
      nudge: $H$ doit être relié à $G$ et à $E$, en face de $F$.
    q2:
      ask: Le trajet de $E$ à $H$
      right: 2 carreaux à droite, 3 vers le haut
      nudge: Compte les carreaux sur le côté opposé à $[EH]$, en partant de $F$.
      wrong:
        3 carreaux à droite, 2 vers le haut: Tu as échangé le déplacement horizontal et le déplacement vertical.
        2 carreaux à gauche, 3 vers le bas: 'Tu as copié le trajet de $G$ à $F$ : le quadrilatère serait croisé.'
        5 carreaux à droite, 1 vers le bas: C'est le trajet de $E$ à $F$.
  solution: |
    Les côtés $[EH]$ et $[FG]$ doivent être parallèles et de même longueur.
    De $F$ à $G$, on avance de 2 carreaux vers la droite et de 3 vers le haut. On refait ce trajet depuis $E$ pour placer $H$.
- id: aire-perimetre
  stars: 1
  statement: |
    Calcule l'aire et le périmètre de ce parallélogramme.
  figure: aire-perimetre
  hint: |
    La hauteur ne sert que dans un des deux calculs.
  parts:
    q1:
      section: aire
      ask: L'aire
      expected: 30
      unit: cm²
      check: 7,5 \times 4
      nudge: Repère la longueur qui est perpendiculaire à la base.
      wrong:
        37,5: Tu as multiplié les deux côtés. Il faut la hauteur.
        15: Tu as divisé par 2, comme pour un triangle.
    q2:
      section: proprietes
      ask: Le périmètre
      expected: 25
      unit: cm
      check: 2 \times (7,5 + 5)
      nudge: 'Fais le tour de la figure : les côtés sans mesure sont égaux à ceux d''en face.'
      wrong:
        23: Tu as utilisé la hauteur, qui n'est pas sur le contour.
        12,5: Tu n'as compté que deux côtés.
  solution: |
    L'aire est le produit de la base par la hauteur : $7,5 \times 4 = 30$ cm².
    Les côtés opposés sont égaux, donc le périmètre est $2 \times (7,5 + 5) = 25$ cm.
- id: par-diagonales
  stars: 2
  statement: |
    Construis un parallélogramme $IJKL$ de centre $O$ tel que $IK = 9$ cm, $JL = 5$ cm et $\widehat{IOJ} = 50°$. Décris ta construction.
  hint: |
    Commence par le triangle $IOJ$.
  parts:
    q1:
      section: proprietes
      ask: 'Les longueurs à reporter : $OI$, puis $OJ$, en cm'
      expected: 4,5 ; 2,5
      check: (9 \div 2 ; 5 \div 2)
      nudge: Où le centre se trouve-t-il sur chaque diagonale ?
      wrong:
        9 ; 5: Ce sont les diagonales entières.
    q2:
      section: construire
      ask: Ta construction
      criteria:
        - Tu traces un angle de $50°$ de sommet $O$, avec $OI = 4,5$ cm et $OJ = 2,5$ cm.
        - Tu places $K$ et $L$, symétriques de $I$ et $J$ par rapport à $O$, puis tu traces $IJKL$.
      nudge: Commence par l'angle en $O$, puis prolonge ses côtés au-delà de $O$.
  solution: |
    Les diagonales se coupent en leur milieu, donc $OI = 9 \div 2 = 4,5$ cm et $OJ = 5 \div 2 = 2,5$ cm.
    On trace un angle de $50°$ de sommet $O$, et on place $I$ et $J$ sur ses côtés.
    On construit $K$ et $L$, symétriques de $I$ et $J$ par rapport à $O$, puis on trace $IJKL$.
- id: diametres
  stars: 2
  statement: |
    $[AC]$ et $[BD]$ sont deux diamètres distincts d'un cercle de centre $O$.
    a. Démontre que $ABCD$ est un rectangle.
    b. Comment choisir ces diamètres pour obtenir un carré ?
  hint: |
    Que représentent les deux diamètres pour le quadrilatère ?
  parts:
    a:
      section: nature
      criteria:
        - 'Les diagonales $[AC]$ et $[BD]$ ont le même milieu $O$ : $ABCD$ est un parallélogramme.'
        - 'Ce sont deux diamètres, donc elles sont égales : c''est un rectangle.'
      nudge: 'Avance en deux temps : prouve d''abord que c''est un parallélogramme.'
    b:
      section: caracteriser
      right: Perpendiculaires
      nudge: Un carré est aussi un losange. Que sais-tu des diagonales d'un losange ?
      wrong:
        De même longueur: Deux diamètres d'un cercle ont toujours la même longueur.
        Formant un angle de $45°$: Dans un carré, c'est l'angle entre une diagonale et un côté.
  solution: |
    a. Les diagonales $[AC]$ et $[BD]$ ont le même milieu $O$, donc $ABCD$ est un parallélogramme.
    Ce sont deux diamètres du même cercle : elles ont la même longueur. Donc $ABCD$ est un rectangle.
    b. Avec des diamètres perpendiculaires, $ABCD$ est aussi un losange : c'est un carré.
- id: verger
  stars: 2
  statement: |
    Un verger a la forme d'un parallélogramme de base 0,3 km et de hauteur associée 80 m. Calcule son aire en m², puis en hectares.
  hint: |
    Écris les deux longueurs en mètres avant de multiplier.
  parts:
    q1:
      section: aire
      ask: L'aire en m²
      expected: 24000
      unit: m²
      check: 0,3 \times 1000 \times 80
      nudge: Convertis la base en mètres, puis multiplie par la hauteur.
      wrong:
        24: Tu as multiplié des kilomètres par des mètres.
        12000: Tu as divisé par 2, mais le verger n'est pas un triangle.
    q2:
      section: conversions
      ask: L'aire en hectares
      expected: 2,4
      unit: ha
      form: decimal
      check: 300 \times 80 \div 10000
      nudge: Un hectare est l'aire d'un carré de 100 m de côté.
      wrong:
        240: Tu as divisé par 100. Un hectare vaut $100 \times 100$ mètres carrés.
  solution: |
    La base mesure 300 m, donc l'aire est $300 \times 80 = 24000$ m².
    Un hectare vaut 10 000 m², et $24000 \div 10000 = 2,4$. Le verger couvre 2,4 ha.
- id: deux-parallelogrammes
  stars: 3
  statement: |
    $ABCD$ et $DCEF$ sont des parallélogrammes. Démontre que le quadrilatère non croisé $ABEF$ en est un aussi.
  figure: accoles
  hint: |
    Compare $[AB]$ et $[FE]$ à un même troisième segment.
  parts:
    q1:
      section: reconnaitre
      ask: Ta démonstration
      criteria:
        - $[AB]$ et $[FE]$ sont chacun parallèles à $[DC]$ et de même longueur que lui.
        - Ils sont donc parallèles et de même longueur. Comme $ABEF$ n'est pas croisé, c'est un parallélogramme.
      nudge: Écris ce que chacun des deux parallélogrammes t'apprend sur $[DC]$.
    q2:
      ask: Quel fait suffit pour conclure ?
      right: Deux côtés opposés sont parallèles et égaux
      nudge: Pour chaque fait, essaie de dessiner un quadrilatère non croisé qui ne soit pas un parallélogramme.
      wrong:
        Deux côtés opposés sont parallèles: Un trapèze aussi a deux côtés parallèles.
        Deux côtés consécutifs ont la même longueur: Cela ne dit rien des côtés opposés.
        Les diagonales sont égales: Il faudrait qu'elles aient le même milieu.
  solution: |
    $ABCD$ est un parallélogramme, donc $(AB) \parallel (DC)$ et $AB = DC$.
    $DCEF$ est un parallélogramme, donc $(FE) \parallel (DC)$ et $FE = DC$.
    Deux droites parallèles à une même troisième sont parallèles, donc $(AB) \parallel (FE)$. De plus, $AB = FE$.
    Or un quadrilatère non croisé qui a deux côtés opposés parallèles et de même longueur est un parallélogramme. Donc $ABEF$ en est un.
- id: pelouse
  stars: 3
  statement: |
    Une allée en forme de parallélogramme traverse ce jardin rectangulaire. On sème du gazon sur tout le reste. Un sac permet de semer 40 m². Combien de sacs faut-il acheter ?
  figure: pelouse
  hint: |
    La hauteur de l'allée est une dimension du jardin.
  parts:
    q1:
      section: composee
      ask: L'aire à semer
      expected: 170,5
      unit: m²
      check: 18 \times 11 - 2,5 \times 11
      nudge: Retire l'aire de l'allée de celle du jardin. La hauteur de ce parallélogramme est la largeur du jardin.
      wrong:
        27,5: C'est l'aire de l'allée, où l'on ne sème pas.
        198: Tu n'as pas retiré l'allée.
    q2:
      ask: Le nombre de sacs
      expected: 5
      unit: sacs
      check:
        python: print(min(n for n in range(20) if 40 * n >= 18 * 11 - 2.5 * 11))
      nudge: Ajoute des sacs un à un, jusqu'à couvrir toute la pelouse.
      wrong:
        4: 'Ces sacs ne couvrent que 160 m² : il en manque.'
        4,2625: On n'achète que des sacs entiers.
  solution: |
    Aire du jardin : $18 \times 11 = 198$ m².
    L'allée a une base de 2,5 m et une hauteur de 11 m. Son aire est $2,5 \times 11 = 27,5$ m².
    Il reste $198 - 27,5 = 170,5$ m² à semer.
    4 sacs couvrent 160 m², ce qui ne suffit pas. 5 sacs couvrent 200 m² : il faut 5 sacs.
- id: losange-aire
  stars: 3
  statement: |
    Le triangle $KLM$ est rectangle en $L$, avec $LK = 6$ cm et $LM = 2,5$ cm. Les points $P$ et $R$ sont les symétriques de $K$ et $M$ par rapport à $L$.
    a. Démontre que $KMPR$ est un losange.
    b. Calcule son aire en cm², puis en mm².
  hint: |
    Étudie les diagonales. En quels triangles découpent-elles la figure ?
  parts:
    a:
      section: nature
      criteria:
        - 'Par symétrie, $L$ est le milieu de $[KP]$ et de $[MR]$ : $KMPR$ est un parallélogramme.'
        - 'Ses diagonales sont perpendiculaires en $L$ : c''est un losange.'
      nudge: Que représente $L$ pour $[KP]$ et pour $[MR]$ ? Utilise ensuite l'angle droit.
    b1:
      section: composee
      ask: L'aire en cm²
      expected: 30
      unit: cm²
      check: 4 \times 6 \times 2,5 \div 2
      nudge: Combien de triangles identiques à $KLM$ le losange contient-il ?
      wrong:
        7,5: C'est l'aire du seul triangle $KLM$.
        60: Tu as oublié de diviser par 2 dans l'aire de chaque triangle.
    b2:
      section: conversions
      ask: L'aire en mm²
      expected: 3000
      unit: mm²
      form: decimal
      check: 4 \times 60 \times 25 \div 2
      nudge: Combien de petits carrés de 1 mm de côté tiennent dans 1 cm² ?
      wrong:
        300: Tu as multiplié par 10, comme pour des longueurs.
  solution: |
    a. Par symétrie, $L$ est le milieu des diagonales $[KP]$ et $[MR]$ : $KMPR$ est un parallélogramme. Ses diagonales sont perpendiculaires, car l'angle en $L$ est droit. C'est donc un losange.
    b. Il est formé de quatre triangles rectangles d'aire $6 \times 2,5 \div 2 = 7,5$ cm².
    Son aire est $4 \times 7,5 = 30$ cm², soit 3000 mm².
