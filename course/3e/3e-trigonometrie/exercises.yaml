- id: trois-quotients
  stars: 1
  statement: |
    Le triangle $BUS$ est rectangle en $U$, avec $BU = 15$ cm, $US = 8$ cm et $BS = 17$ cm. Écris sous forme de fractions le cosinus, le sinus et la tangente de $\widehat{UBS}$.
  figure: e-bus
  hint: |
    Repère l'hypoténuse, puis le côté qui ne touche pas $B$.
  answer: |
    Dans l'ordre : $\frac{15}{17}$, $\frac{8}{17}$ et $\frac{8}{15}$.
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
  answer: |
    $DE \approx 7,4$ cm et $DF \approx 9,5$ cm.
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
  answer: |
    Environ $30°$.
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
  answer: |
    Environ 23,6 m ; environ 47 s.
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
  answer: |
    Il est rectangle en $U$ ; $\widehat{UMR} \approx 46°$.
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
  answer: |
    $SH \approx 3,52$ m ; environ 16 m².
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
  answer: |
    Non, l'angle vaut environ $3,4°$ ; environ 6,87 m ; environ 7,01 m.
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
  answer: |
    $PA \approx 66,6$ m et $PB \approx 164,8$ m ; environ 7 km/h.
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
  answer: |
    Environ $28°$ ; $DH = 1500$ m ; 1 350 m d'altitude.
  solution: |
    a. On a $AH = 1750 - 950 = 800$ m. Dans $DHA$ rectangle en $H$, $\sin \widehat{HDA} = \frac{800}{1700}$, donc $\widehat{HDA} \approx 28°$.
    b. D'après le théorème de Pythagore, $DH^2 = 1700^2 - 800^2 = 2250000$, donc $DH = 1500$ m.
    c. En 170 s, la cabine parcourt $5 \times 170 = 850$ m. L'angle est le même, donc le sinus aussi : elle s'est élevée de $850 \times \frac{800}{1700} = 400$ m. Elle est à $950 + 400 = 1350$ m d'altitude.
