- id: trois-angles
  stars: 1
  statement: |
    Nomme avec trois lettres chacun des angles 1, 2 et 3. Précise s'il est aigu, droit ou obtus.
  figure: trois-angles
  hint: |
    Suis un côté de l'angle jusqu'au sommet, puis repars sur l'autre côté. Note les trois points rencontrés.
  parts:
    q1:
      section: nommer
      ask: L'angle 1
      right: $\widehat{PLM}$, droit
      nudge: Repère le sommet, puis regarde le codage.
      wrong:
        $\widehat{LPM}$, droit: Le sommet s'écrit au milieu.
        $\widehat{PLM}$, aigu: Que signifie le petit carré ?
    q2:
      section: natures
      ask: L'angle 2
      right: $\widehat{LMN}$, aigu
      nudge: Pose le coin de ton équerre sur cet angle.
      wrong:
        $\widehat{MLN}$, aigu: Ce nom désigne un angle de sommet $L$.
        $\widehat{LMN}$, obtus: Un angle obtus est plus ouvert qu'un angle droit.
    q3:
      ask: L'angle 3
      right: $\widehat{MNP}$, obtus
      nudge: Est-il plus ou moins ouvert qu'un angle droit ?
      wrong:
        $\widehat{NMP}$, obtus: Ce nom désigne un angle de sommet $M$.
        $\widehat{MNP}$, aigu: Un angle aigu tiendrait dans le coin de l'équerre.
  solution: |
    - L'angle 1 a pour sommet $L$ : c'est $\widehat{PLM}$. Le codage indique qu'il est droit.
    - L'angle 2 a pour sommet $M$ : c'est $\widehat{LMN}$. Il est moins ouvert qu'un angle droit, donc aigu.
    - L'angle 3 a pour sommet $N$ : c'est $\widehat{MNP}$. Il est plus ouvert qu'un angle droit, donc obtus.
    Chaque nom peut aussi s'écrire dans l'autre sens, comme $\widehat{MLP}$.
- id: lire-deux-angles
  stars: 1
  statement: |
    Lis sur le rapporteur les mesures des angles $\widehat{AOC}$ et $\widehat{BOD}$.
  figure: lire-deux-angles
  hint: |
    Pour le premier angle, pars du zéro placé sur $[OA)$. Pour le second, pars de l'autre zéro.
  parts:
    q1:
      section: mesurer
      ask: $\widehat{AOC}$
      expected: 30
      unit: °
      unchecked: read on the figure
      nudge: Pars du zéro placé sur $[OA)$.
      wrong:
        150: "Cet angle est aigu : tu as lu l'autre graduation."
    q2:
      ask: $\widehat{BOD}$
      expected: 80
      unit: °
      unchecked: read on the figure
      nudge: Cette fois, le bon zéro est sur $[OB)$.
      wrong:
        100: Tu as compté depuis $[OA)$.
  solution: |
    À partir du zéro placé sur $[OA)$, on lit 30 sur le côté $[OC)$ : $\widehat{AOC} = 30°$.
    À partir du zéro placé sur $[OB)$, on lit 80 sur le côté $[OD)$ : $\widehat{BOD} = 80°$.
    Ces deux angles sont aigus, ce qui s'accorde avec les mesures lues.
- id: tracer-partager
  stars: 1
  statement: |
    Trace un angle $\widehat{EFG}$ de $130°$, puis sa bissectrice $[FH)$. Combien mesure $\widehat{EFH}$ ?
  hint: |
    Repère le sommet et demande-toi si l'angle doit être aigu ou obtus.
  parts:
    q1:
      section: tracer
      ask: Le tracé
      criteria:
        - L'angle de sommet $F$ est obtus et mesure 130°.
        - $[FH)$ le partage en deux angles égaux.
      nudge: Place le centre du rapporteur sur $F$ et un zéro sur $[FE)$.
    q2:
      section: bissectrice
      ask: $\widehat{EFH}$
      expected: 65
      unit: °
      check: 130/2
      nudge: La bissectrice fait deux angles de même mesure.
      wrong:
        260: La bissectrice partage l'angle, elle ne le double pas.
  solution: |
    On trace $[FE)$. On place le centre du rapporteur sur $F$, un zéro sur $[FE)$, et on fait un repère à 130 pour tracer $[FG)$.
    La bissectrice partage l'angle en deux angles égaux : $130° \div 2 = 65°$. On fait un repère à 65 pour tracer $[FH)$.
    ![](tracer-partager)
- id: carrefour
  stars: 2
  statement: |
    Deux routes droites $(RS)$ et $(TU)$ se croisent en $I$. Calcule $\widehat{SIU}$ et $\widehat{TIS}$, en justifiant.
  figure: carrefour
  hint: |
    Cherche l'angle situé en face de l'angle connu, puis un angle plat.
  parts:
    q1:
      section: opposes
      ask: $\widehat{SIU}$
      expected: 117
      unit: °
      unchecked: equal to the given angle, its vertical opposite
      nudge: Regarde où cet angle est placé par rapport à $\widehat{RIT}$.
      wrong:
        63: Cet angle est en face de $\widehat{RIT}$, pas à côté.
    q2:
      section: calculer
      ask: $\widehat{TIS}$
      expected: 63
      unit: °
      check: 180-117
      nudge: Les points $R$, $I$ et $S$ sont alignés.
      wrong:
        243: Un angle plat mesure 180°, pas 360°.
    q3:
      ask: La justification
      criteria:
        - $\widehat{SIU}$ et $\widehat{RIT}$ sont opposés par le sommet.
        - $\widehat{RIT}$ et $\widehat{TIS}$ forment un angle plat.
      nudge: Pour chaque angle, dis ce qui le relie à l'angle connu.
  solution: |
    $\widehat{SIU}$ et $\widehat{RIT}$ sont opposés par le sommet, donc $\widehat{SIU} = 117°$.
    $\widehat{RIT}$ et $\widehat{TIS}$ forment un angle plat : ils sont supplémentaires.
    $$\widehat{TIS} = 180° - 117° = 63°$$
- id: alignes
  stars: 2
  statement: |
    Les points $K$, $O$ et $N$ sont-ils alignés ? Justifie par un calcul.
  figure: alignes
  hint: |
    Que vaut l'angle marqué d'un carré ? Quelle mesure faut-il pour un angle plat ?
  parts:
    q1:
      section: adjacents
      ask: $\widehat{KON}$
      expected: 177
      unit: °
      check: 49+90+38
      nudge: Additionne les trois angles placés côte à côte.
      wrong:
        87: Tu as oublié l'angle droit du milieu.
    q2:
      section: calculer
      ask: Les points sont-ils alignés ?
      right: Non
      nudge: Compare ta mesure à celle d'un angle plat.
      wrong:
        Oui: Il faudrait exactement 180°. Le dessin peut tromper.
  solution: |
    Les trois angles sont côte à côte, donc leurs mesures s'ajoutent. Celui du milieu est droit.
    $$\widehat{KON} = 49° + 90° + 38° = 177°$$
    L'angle $\widehat{KON}$ n'est pas plat : les points $K$, $O$ et $N$ ne sont pas alignés.
- id: eventail
  stars: 2
  statement: |
    Un éventail est formé de 8 angles égaux, placés côte à côte. Chacun mesure $18°$.
    a. Quel angle forme l'éventail ouvert ? Est-il aigu ou obtus ?
    b. Combien d'angles de $18°$ faudrait-il ajouter pour obtenir un angle plat ?
    c. Un éventail de même forme a des branches deux fois plus longues. Quel angle forme-t-il ?
  figure: eventail
  hint: |
    Les mesures d'angles adjacents s'ajoutent. Pour la fin, demande-toi ce que mesure un angle.
  parts:
    a1:
      section: adjacents
      ask: La mesure
      expected: 144
      unit: °
      check: 8 \times 18
      nudge: Les huit petits angles s'ajoutent.
    a2:
      section: natures
      ask: La nature de l'angle
      right: Obtus
      nudge: Compare l'ouverture de l'éventail à 90°.
      wrong:
        Aigu: Un angle aigu mesure moins de 90°.
    b:
      section: calculer
      expected: 2
      unit: angles
      check: (180-8 \times 18)/18
      nudge: Combien de degrés manque-t-il pour faire un angle plat ?
      wrong:
        36: Ce sont les degrés qui manquent. Combien d'angles cela fait-il ?
        10: C'est le total. Combien faut-il en ajouter ?
    c:
      section: degre
      expected: 144
      unit: °
      check: 8 \times 18
      nudge: Prolonge les côtés d'un angle. Que devient son ouverture ?
      wrong:
        288: La mesure d'un angle ne dépend pas de la longueur des côtés.
  solution: |
    a. $8 \times 18° = 144°$. Cette mesure est entre $90°$ et $180°$ : l'angle est obtus.
    b. Il manque $180° - 144° = 36°$. Comme $2 \times 18° = 36°$, il faut ajouter 2 angles.
    c. La longueur des côtés ne change pas l'ouverture : l'angle mesure toujours $144°$.
- id: deux-bissectrices
  stars: 3
  statement: |
    Les points $A$, $O$ et $B$ sont alignés et $\widehat{AOC} = 56°$. $[OM)$ est la bissectrice de $\widehat{AOC}$ et $[ON)$ est celle de $\widehat{COB}$.
    a. Calcule $\widehat{MON}$.
    b. Trouverait-on le même résultat avec une autre mesure de $\widehat{AOC}$ ? Explique.
  figure: deux-bissectrices
  hint: |
    Calcule $\widehat{COB}$, puis les deux angles qui composent $\widehat{MON}$.
  parts:
    a:
      section: utiliser-bissectrice
      expected: 90
      unit: °
      check: 56/2+(180-56)/2
      nudge: Calcule $\widehat{COB}$, puis la moitié de chacun des deux angles.
      wrong:
        62: C'est $\widehat{CON}$. Il manque $\widehat{MOC}$.
    b1:
      ask: Le même résultat ?
      right: Oui, toujours
      nudge: Recommence avec un angle de 40°.
      wrong:
        Non, il change: Quand un des deux angles grandit, l'autre diminue d'autant.
    b2:
      ask: L'explication
      criteria:
        - Les deux angles de départ forment un angle plat.
        - Leurs moitiés font donc toujours la moitié de 180°.
      nudge: Que font ensemble $\widehat{AOC}$ et $\widehat{COB}$ ?
  solution: |
    a. $\widehat{AOB}$ est plat, donc $\widehat{COB} = 180° - 56° = 124°$.
    Grâce aux bissectrices, $\widehat{MOC} = 56° \div 2 = 28°$ et $\widehat{CON} = 124° \div 2 = 62°$.
    $$\widehat{MON} = 28° + 62° = 90°$$
    b. Oui. On prend la moitié de chacun des deux angles qui forment l'angle plat. On obtient donc toujours la moitié de $180°$ : un angle droit.
- id: aiguilles
  stars: 3
  statement: |
    Sur une horloge, les 12 nombres partagent un angle plein en 12 angles égaux.
    a. Quel angle saillant forment les aiguilles à 5 h ?
    b. Quel angle saillant forment-elles à 3 h 30, comme sur la figure ?
  figure: aiguilles
  hint: |
    Cherche l'angle entre deux nombres voisins. À 3 h 30, où se trouve exactement la petite aiguille ?
  parts:
    a:
      section: calculer
      expected: 150
      unit: °
      check: 5 \times 360/12
      nudge: Cherche l'angle entre deux nombres voisins du cadran.
      wrong:
        210: Un angle saillant mesure moins de 180°.
    b:
      expected: 75
      unit: °
      check: (6-3,5) \times 360/12
      nudge: À la demie, où se trouve exactement la petite aiguille ?
      wrong:
        90: La petite aiguille a déjà quitté le 3.
  solution: |
    Comme $12 \times 30° = 360°$, il y a $30°$ entre deux nombres voisins.
    a. À 5 h, les aiguilles sont sur le 12 et le 5 : $5 \times 30° = 150°$.
    b. À 3 h 30, la grande aiguille est sur le 6. La petite est à mi-chemin entre le 3 et le 4, donc à $15°$ du 4. Du 4 au 6, il y a $60°$.
    L'angle mesure $15° + 60° = 75°$.
- id: trois-droites
  stars: 3
  statement: |
    Les droites $(AD)$, $(BE)$ et $(CF)$ se coupent en $O$.
    a. Calcule $\widehat{BOC}$, puis $\widehat{COD}$.
    b. $[OC)$ est-elle la bissectrice de $\widehat{BOD}$ ?
  figure: trois-droites
  hint: |
    Quel angle est opposé par le sommet à $\widehat{EOF}$ ? Utilise ensuite l'angle plat $\widehat{AOD}$.
  parts:
    a1:
      section: opposes
      ask: $\widehat{BOC}$
      expected: 67
      unit: °
      unchecked: equal to the given angle, its vertical opposite
      nudge: Quel angle lui est opposé par le sommet ?
      wrong:
        46: $\widehat{AOB}$ est son voisin. Cherche l'angle d'en face.
    a2:
      section: calculer
      ask: $\widehat{COD}$
      expected: 67
      unit: °
      check: 180-46-67
      nudge: Trois angles côte à côte forment l'angle plat $\widehat{AOD}$.
      wrong:
        134: C'est $\widehat{BOD}$. Enlève encore $\widehat{BOC}$.
    b:
      section: bissectrice
      right: Oui
      nudge: Compare les deux mesures que tu viens de trouver.
      wrong:
        Non: Regarde si les angles de part et d'autre de $[OC)$ sont égaux.
  solution: |
    a. $\widehat{BOC}$ et $\widehat{EOF}$ sont opposés par le sommet, donc $\widehat{BOC} = 67°$.
    L'angle $\widehat{AOD}$ est plat.
    $$\widehat{COD} = 180° - (46° + 67°) = 67°$$
    b. $[OC)$ partage $\widehat{BOD}$ en deux angles adjacents de même mesure. C'est donc sa bissectrice.
