- id: trois-quotients
  stars: 1
  statement: |
    Le triangle $BUS$ est rectangle en $U$, avec $BU = 15$ cm, $US = 8$ cm et $BS = 17$ cm. Écris sous forme de fractions le cosinus, le sinus et la tangente de $\widehat{UBS}$.
  figure: e-bus
  hint: |
    Repère l'hypoténuse, puis le côté qui ne touche pas $B$.
  parts:
    q1:
      section: formules
      ask: Le cosinus
      expected: 15/17
      form: fraction
      check: \cos(\arctan(8/15))
      nudge: Le cosinus utilise les deux côtés qui partent de $B$.
      wrong:
        8/17: Le côté $[US]$ est opposé à l'angle. Il faut le côté adjacent.
    q2:
      ask: Le sinus
      expected: 8/17
      form: fraction
      check: \sin(\arctan(8/15))
      nudge: Compare le côté qui fait face à $B$ au plus long côté.
      wrong:
        15/17: Le côté $[BU]$ touche l'angle. Il faut le côté opposé.
    q3:
      ask: La tangente
      expected: 8/15
      form: fraction
      check: \tan(\arccos(15/17))
      nudge: La tangente se passe de l'hypoténuse. Quel côté va au numérateur ?
      wrong:
        15/8: C'est la tangente de l'angle en $S$.
  solution: |
    L'hypoténuse est $[BS]$. Le côté adjacent à $\widehat{UBS}$ est $[BU]$ et le côté opposé est $[US]$.
    $$\cos \widehat{UBS} = \frac{BU}{BS} = \frac{15}{17}$$
    $$\sin \widehat{UBS} = \frac{US}{BS} = \frac{8}{17}$$
    $$\tan \widehat{UBS} = \frac{US}{BU} = \frac{8}{15}$$
- id: deux-cotes
  stars: 1
  calculator: true
  statement: |
    Le triangle $DEF$ est rectangle en $D$, avec $EF = 12$ cm et $\widehat{DEF} = 52°$. Calcule $DE$ et $DF$, au millimètre près.
  hint: |
    Fais un croquis et nomme les côtés par rapport à l'angle en $E$.
  parts:
    q1:
      section: numerateur
      ask: $DE$
      expected: 7,4
      unit: cm
      round: 1
      check: 12\cos(52°)
      nudge: Le côté $[DE]$ touche l'angle connu, et tu as l'hypoténuse.
      wrong:
        9,5: Le sinus donne le côté opposé à l'angle.
        19,5: Tu as divisé par le cosinus. Ce côté dépasserait l'hypoténuse.
    q2:
      ask: $DF$
      expected: 9,5
      unit: cm
      round: 1
      check: 12\sin(52°)
      nudge: Le côté $[DF]$ fait face à l'angle en $E$. Repars de $EF$, qui est exact.
      wrong:
        15,4: La tangente ne s'utilise pas avec l'hypoténuse.
  solution: |
    Dans le triangle $DEF$ rectangle en $D$, $\cos \widehat{DEF} = \frac{DE}{EF}$ et $\sin \widehat{DEF} = \frac{DF}{EF}$.
    $$DE = 12 \times \cos(52°) \approx 7,4$$
    $$DF = 12 \times \sin(52°) \approx 9,5$$
    Les côtés mesurent environ 7,4 cm et 9,5 cm.
- id: soleil
  stars: 1
  calculator: true
  statement: |
    Un piquet vertical de 1,5 m a une ombre de 2,6 m sur un sol horizontal. Quel angle les rayons du soleil font-ils avec le sol ? Arrondis au degré.
  hint: |
    Tu connais les deux côtés de l'angle droit.
  parts:
    q1:
      section: angle
      expected: 30
      unit: °
      round: 0
      check: \arctan(1,5/2,6) \times 180/\pi
      nudge: L'angle cherché est au bout de l'ombre. Quel quotient relie le piquet et l'ombre ?
      wrong:
        60: "Ton quotient est à l'envers : c'est l'angle avec le piquet."
        35: Tu as utilisé le sinus, mais l'ombre n'est pas l'hypoténuse.
  solution: |
    Le piquet et son ombre sont les côtés de l'angle droit d'un triangle rectangle. Le piquet est opposé à l'angle cherché $a$, et l'ombre lui est adjacente.
    Donc $\tan a = \frac{1,5}{2,6}$. La calculatrice donne $a \approx 30°$.
- id: tapis
  stars: 2
  calculator: true
  statement: |
    Un tapis roulant rectiligne, incliné de $11°$ par rapport à l'horizontale, monte les voyageurs de 4,5 m.
    a. Calcule sa longueur, au dixième de mètre près.
    b. Il avance à 0,5 m/s. Combien de temps dure la montée, à la seconde près ?
  hint: |
    Le tapis est l'hypoténuse : l'inconnue sera au dénominateur.
  parts:
    a:
      section: denominateur
      expected: 23,6
      unit: m
      round: 1
      check: 4,5/\sin(11°)
      nudge: Les 4,5 m sont verticaux, face à l'angle. Écris l'égalité avant d'isoler la longueur.
      wrong:
        0,9: Tu as multiplié par le sinus. Le tapis serait plus court que sa hauteur.
        23,2: Avec la tangente, tu as trouvé la distance au sol.
    b:
      expected: 47
      unit: s
      round: 0
      check: 4,5/(0,5\sin(11°))
      nudge: Chaque seconde, on parcourt un demi-mètre le long du tapis.
      wrong:
        12: Tu as multiplié la longueur par la vitesse au lieu de diviser.
        9: Les voyageurs parcourent toute la longueur du tapis, pas seulement sa hauteur.
  solution: |
    a. Le tapis, de longueur $L$, est l'hypoténuse d'un triangle rectangle dont le côté vertical est opposé à l'angle de $11°$. Donc $\sin 11° = \frac{4,5}{L}$.
    $$L = \frac{4,5}{\sin(11°)} \approx 23,6$$
    Le tapis mesure environ 23,6 m.
    b. La montée dure $23,6 \div 0,5 \approx 47$ s.
- id: equerre
  stars: 2
  calculator: true
  statement: |
    Pour soutenir une étagère, Lila fabrique un triangle $MUR$ tel que $MU = 20$ cm, $UR = 21$ cm et $MR = 29$ cm.
    a. Démontre qu'il est rectangle.
    b. Calcule $\widehat{UMR}$, au degré près.
  hint: |
    Compare le carré du plus grand côté à la somme des carrés des deux autres.
  parts:
    a:
      section: pythagore
      criteria:
        - On calcule séparément $29^2 = 841$ et $20^2 + 21^2 = 841$.
        - Par la réciproque du théorème de Pythagore, $MUR$ est rectangle en $U$.
      nudge: Tu connais trois longueurs et aucun angle. Quelle propriété prouve alors un angle droit ?
    b:
      section: enchainer
      expected: 46
      unit: °
      round: 0
      check: \arctan(21/20) \times 180/\pi
      nudge: Place-toi en $M$ pour nommer les côtés. Les trois formules conviennent.
      wrong:
        44: "C'est l'angle en $R$ : tu as échangé l'opposé et l'adjacent."
  solution: |
    a. Le plus grand côté est $[MR]$, et $29^2 = 841$. Par ailleurs, $20^2 + 21^2 = 841$. D'après la réciproque du théorème de Pythagore, $MUR$ est rectangle en $U$.
    b. Dans ce triangle, $\tan \widehat{UMR} = \frac{UR}{MU} = \frac{21}{20}$, donc $\widehat{UMR} \approx 46°$.
- id: pignon
  stars: 2
  calculator: true
  statement: |
    Le pignon d'un chalet est un triangle $SAB$ isocèle en $S$, avec $AB = 9$ m et $\widehat{SAB} = 38°$. Calcule sa hauteur $SH$ au centimètre près, puis son aire au mètre carré près.
  figure: e-pignon
  hint: |
    Dans un triangle isocèle, la hauteur issue du sommet principal coupe la base en son milieu.
  parts:
    q1:
      section: numerateur
      ask: La hauteur $SH$
      expected: 3,52
      unit: m
      round: 2
      check: (9/2) \times \tan(38°)
      nudge: Travaille dans le triangle rectangle $SAH$. Que vaut $AH$ ?
      wrong:
        7,03: Tu as pris toute la base pour côté adjacent.
        2,77: Tu as utilisé le sinus, mais $[AH]$ n'est pas l'hypoténuse.
    q2:
      ask: L'aire du pignon
      expected: 16
      unit: m²
      round: 0
      check: 9 \times (9/2) \times \tan(38°)/2
      nudge: Reviens au grand triangle. Tu en as maintenant la base et la hauteur.
      wrong:
        32: Tu as oublié de diviser par 2.
        8: C'est l'aire de $SAH$, la moitié du pignon.
  solution: |
    Le triangle est isocèle en $S$, donc $H$ est le milieu de $[AB]$ et $AH = 4,5$ m.
    Dans $SAH$ rectangle en $H$, $\tan 38° = \frac{SH}{4,5}$, donc $SH = 4,5 \times \tan(38°) \approx 3,52$ m.
    L'aire vaut environ $\frac{9 \times 3,52}{2} \approx 16$ m².
- id: rampe
  stars: 3
  calculator: true
  statement: |
    L'entrée d'une mairie est à 36 cm au-dessus du sol horizontal. On prévoit une rampe rectiligne qui commence à 6 m du mur. Le cahier des charges impose un angle d'au plus $3°$ avec le sol.
    a. Ce projet convient-il ?
    b. À quelle distance minimale du mur la rampe doit-elle commencer ? Arrondis au centimètre.
    c. On la fait finalement commencer à 7 m du mur. Calcule sa longueur, au centimètre près.
  hint: |
    Mets toutes les longueurs dans la même unité. L'hypoténuse ne sert qu'à la dernière question.
  parts:
    a:
      section: angle
      right: Non
      nudge: Calcule l'angle au dixième de degré, avec la hauteur et la distance au sol.
      wrong:
        Oui: Ne confonds pas l'angle et sa tangente, et ne l'arrondis pas au degré avant de comparer.
    b:
      section: denominateur
      expected: 6,87
      unit: m
      round: 2
      check: 0,36/\tan(3°)
      nudge: Prends l'angle le plus grand permis. L'inconnue est son côté adjacent.
      wrong:
        6,88: Avec le sinus, tu as trouvé la longueur de la rampe.
        0,02: Tu as multiplié par la tangente, alors que l'inconnue est au dénominateur.
    c:
      section: pythagore
      expected: 7,01
      unit: m
      round: 2
      check: \sqrt{7^2 + 0,36^2}
      nudge: L'angle a changé, mais tu connais les deux côtés de l'angle droit.
      wrong:
        6,99: Tu as soustrait les carrés. La rampe est l'hypoténuse.
        7,36: Tu as additionné les longueurs au lieu de leurs carrés.
  solution: |
    a. Le sol, le mur et la rampe forment un triangle rectangle. Si $a$ est l'angle avec le sol, $\tan a = \frac{0,36}{6}$, donc $a \approx 3,4°$. Le projet ne convient pas.
    b. Pour un angle de $3°$, la distance $d$ vérifie $\tan 3° = \frac{0,36}{d}$. Donc $d = \frac{0,36}{\tan(3°)} \approx 6,87$ m.
    c. D'après le théorème de Pythagore, la rampe mesure $\sqrt{7^2 + 0,36^2} \approx 7,01$ m.
- id: falaise
  stars: 3
  calculator: true
  statement: |
    Du sommet $S$ d'une falaise verticale $[SP]$ de 60 m, on observe un voilier qui s'éloigne en ligne droite du pied $P$. Il passe en $A$, puis 50 s plus tard en $B$. On mesure $\widehat{PSA} = 48°$ et $\widehat{ASB} = 22°$.
    a. Calcule $PA$ et $PB$, au dixième de mètre près.
    b. Calcule la vitesse moyenne du voilier en km/h, à l'unité près.
  figure: e-falaise
  hint: |
    Le triangle $SAB$ n'est pas rectangle. Travaille dans les deux triangles rectangles en $P$.
  parts:
    a1:
      section: phare
      ask: $PA$
      expected: 66,6
      unit: m
      round: 1
      check: 60\tan(48°)
      nudge: L'angle connu est en haut, en $S$. La falaise lui est donc adjacente.
      wrong:
        54: Tu as échangé le côté opposé et le côté adjacent.
    a2:
      ask: $PB$
      expected: 164,8
      unit: m
      round: 1
      check: 60\tan(70°)
      nudge: Dans le triangle $SPB$, combien mesure tout l'angle en $S$ ?
      wrong:
        24,2: L'angle de $22°$ n'est qu'une partie de $\widehat{PSB}$.
        90,9: Ce sont les angles qui s'additionnent, pas leurs tangentes.
    b:
      expected: 7
      unit: km/h
      round: 0
      check: 3,6 \times (60\tan(70°) - 60\tan(48°))/50
      nudge: Cherche la distance $AB$, puis celle que le voilier ferait en une heure.
      wrong:
        2: C'est sa vitesse en mètres par seconde.
        12: En 50 s, il parcourt $AB$, et non $PB$.
  solution: |
    a. Dans $SPA$ rectangle en $P$, $\tan 48° = \frac{PA}{60}$, donc $PA = 60 \times \tan(48°) \approx 66,6$ m.
    Dans $SPB$ rectangle en $P$, l'angle en $S$ mesure $48° + 22° = 70°$. Donc $PB = 60 \times \tan(70°) \approx 164,8$ m.
    b. Le voilier parcourt environ $164,8 - 66,6 = 98,2$ m en 50 s, soit 1,964 m/s. En une heure, il ferait environ $1,964 \times 3600 \approx 7070$ m : sa vitesse est d'environ 7 km/h.
- id: telepherique
  stars: 3
  calculator: true
  statement: |
    Le câble rectiligne $[DA]$ d'un téléphérique mesure 1 700 m. Le départ $D$ est à 950 m d'altitude et l'arrivée $A$ à 1 750 m.
    a. Calcule l'angle du câble avec l'horizontale, au degré près.
    b. Calcule la distance horizontale $DH$.
    c. La cabine avance à 5 m/s. À quelle altitude est-elle après 2 min 50 s ?
  figure: e-cable
  hint: |
    Le côté vertical est une différence d'altitudes. À la fin, cherche quelle fraction du câble a été parcourue.
  parts:
    a:
      section: angle
      expected: 28
      unit: °
      round: 0
      check: \arcsin((1750 - 950)/1700) \times 180/\pi
      nudge: Calcule le dénivelé $AH$, puis compare-le au câble.
      wrong:
        25: Tu as utilisé la tangente, mais le câble est l'hypoténuse.
        62: C'est l'angle avec la verticale.
    b:
      section: pythagore
      expected: 1500
      unit: m
      check: \sqrt{1700^2 - (1750 - 950)^2}
      nudge: Tu connais deux côtés exactement. Évite de réutiliser l'angle arrondi.
      wrong:
        1501: Tu as repris l'angle arrondi. Le théorème de Pythagore donne la valeur exacte.
        900: Tu as soustrait les longueurs au lieu de leurs carrés.
    c:
      section: enchainer
      expected: 1350
      unit: m
      check: 950 + (1750 - 950) \times 5 \times (2 \times 60 + 50)/1700
      nudge: Convertis la durée en secondes pour trouver la longueur de câble parcourue.
      wrong:
        400: C'est la hauteur gagnée. La cabine n'est pas partie du niveau de la mer.
        1800: La cabine suit le câble. Elle ne monte pas à la verticale.
  solution: |
    a. On a $AH = 1750 - 950 = 800$ m. Dans $DHA$ rectangle en $H$, $\sin \widehat{HDA} = \frac{800}{1700}$, donc $\widehat{HDA} \approx 28°$.
    b. D'après le théorème de Pythagore, $DH^2 = 1700^2 - 800^2 = 2250000$, donc $DH = 1500$ m.
    c. En 170 s, la cabine parcourt $5 \times 170 = 850$ m. L'angle est le même, donc le sinus aussi : elle s'est élevée de $850 \times \frac{800}{1700} = 400$ m. Elle est à $950 + 400 = 1350$ m d'altitude.
