- id: dedans-dehors
  stars: 1
  statement: |
    On considère la sphère et la boule de centre $O$ et de diamètre 14 cm. On a $OA = 7$ cm, $OB = 4$ cm et $OC = 10$ cm. Quels points appartiennent à la sphère ? À la boule ?
  hint: |
    Compare chaque distance au rayon.
  answer: |
    Sphère : $A$. Boule : $A$ et $B$ (ainsi que le centre $O$).
  solution: |
    Le rayon mesure 7 cm.
    Comme $OA = 7$ cm, $A$ est sur la sphère, donc aussi dans la boule.
    Comme $4 < 7$, $B$ appartient à la boule, mais pas à la sphère. Il en est de même pour $O$.
    Comme $10 > 7$, $C$ n'appartient ni à l'une ni à l'autre.
- id: ballon
  stars: 1
  calculator: true
  statement: |
    Un ballon est assimilé à une boule de 22 cm de diamètre. Calcule son volume au centimètre cube près, puis en litres au dixième près.
  hint: |
    La formule utilise le rayon.
  answer: |
    Environ 5 575 cm³, soit 5,6 L.
  solution: |
    Le rayon mesure 11 cm.
    $$V = \frac{4}{3} \times \pi \times 11^3 \approx 5575$$
    Le volume est d'environ 5 575 cm³. Un litre vaut 1 000 cm³ : cela fait environ 5,6 L.
- id: lire-carte
  stars: 1
  statement: |
    Sur ce planisphère simplifié, donne la latitude et la longitude des points $A$, $B$ et $C$.
  figure: carte
  hint: |
    L'équateur est la ligne horizontale marquée $0°$.
  answer: |
    $A$ : $60°$ N, $30°$ E ; $B$ : $30°$ S, $60°$ O ; $C$ : $0°$, $60°$ E.
  solution: |
    La latitude se lit sur le bord gauche et la longitude sur le bord inférieur.
    Le point $A$ est à $60°$ au nord de l'équateur et à $30°$ à l'est de Greenwich.
    Le point $B$ est à $30°$ au sud et à $60°$ à l'ouest.
    Le point $C$ est sur l'équateur : sa latitude est $0°$. Sa longitude est $60°$ E.
- id: pave-coupe
  stars: 2
  statement: |
    Le pavé droit $ABCDEFGH$ est tel que $AB = 8$ cm, $BC = 6$ cm et $AE = 5$ cm. On le coupe par le plan qui contient $[AE]$ et $[CG]$. Donne la nature de la section, puis calcule son aire.
  figure: pave
  hint: |
    Calcule $AC$ dans la face du dessous.
  answer: |
    Un rectangle d'aire 50 cm².
  solution: |
    Le plan est parallèle à l'arête $[BF]$ : la section $ACGE$ est un rectangle.
    Dans $ABC$ rectangle en $B$, le théorème de Pythagore donne $AC^2 = 8^2 + 6^2 = 100$, donc $AC = 10$ cm.
    L'aire de la section est $10 \times 5 = 50$ cm².
- id: toupie
  stars: 2
  calculator: true
  statement: |
    Une toupie est formée d'un cône de rayon 3 cm et de hauteur 7 cm, surmonté d'une demi-boule de même rayon. Son bois pèse 0,7 g par centimètre cube. Calcule son volume exact, puis sa masse au gramme près.
  figure: toupie
  hint: |
    Calcule chaque volume en gardant $\pi$.
  answer: |
    $39\pi$ cm³ ; environ 86 g.
  solution: |
    Le cône a pour volume $\frac{\pi \times 3^2 \times 7}{3} = 21\pi$ cm³.
    La demi-boule a pour volume $\frac{2}{3} \times \pi \times 3^3 = 18\pi$ cm³.
    Le volume total est $39\pi$ cm³, et la masse $0,7 \times 39\pi \approx 86$ g.
- id: maquette
  stars: 2
  calculator: true
  statement: |
    Un château d'eau haut de 30 m contient 750 m³. Sa maquette mesure 60 cm de haut. Combien de litres contient-elle ?
  hint: |
    Calcule le rapport avec deux hauteurs dans la même unité.
  answer: |
    6 L.
  solution: |
    Le rapport de réduction est $k = \frac{0,6}{30} = 0,02$.
    Les volumes sont multipliés par $k^3$ : $750 \times 0,02^3 = 0,006$ m³.
    Comme un mètre cube vaut 1 000 L, la maquette contient 6 L.
- id: verre
  stars: 3
  calculator: true
  statement: |
    Un verre a la forme d'un cône, pointe en bas, de hauteur 12 cm et de diamètre 8 cm.
    a. Calcule sa contenance, au centilitre près.
    b. Yanis le remplit jusqu'à mi-hauteur et le croit à moitié plein. A-t-il raison ?
    c. On remplit des verres jusqu'à 9 cm de hauteur. Combien peut-on en servir avec 1,5 L de jus ?
  hint: |
    Le liquide forme un petit cône, réduction du verre.
  answer: |
    Environ 20 cL ; non, il est plein au huitième ; 17 verres.
  solution: |
    a. Le rayon mesure 4 cm : $V = \frac{\pi \times 4^2 \times 12}{3} = 64\pi \approx 201$ cm³, soit environ 20 cL.
    b. Le liquide est une réduction du verre de rapport $\frac{1}{2}$. Le volume est multiplié par $\left(\frac{1}{2}\right)^3 = \frac{1}{8}$ : Yanis a tort.
    c. Le rapport est $9 \div 12 = 0,75$. Un verre reçoit $0,75^3 \times 64\pi = 27\pi$ cm³. Or $\frac{1500}{27\pi} \approx 17,7$ : on peut servir 17 verres.
- id: parallele
  stars: 3
  calculator: true
  statement: |
    On assimile la Terre à une boule de centre $O$ et de rayon 6 370 km. Deux stations sont sur le parallèle de latitude $60°$ N, aux longitudes $10°$ E et $30°$ E. Le point $M$ est sur ce parallèle, de centre $H$.
    a. Justifie que $\widehat{HOM} = 30°$, puis calcule $HM$.
    b. Calcule la longueur du parallèle, au kilomètre près.
    c. Quelle distance sépare les stations le long de ce parallèle, au kilomètre près ?
  figure: parallele
  hint: |
    L'axe des pôles est perpendiculaire au plan de l'équateur. Un tour complet correspond à $360°$ de longitude.
  answer: |
    $HM = 3185$ km ; environ 20 012 km ; environ 1 112 km.
  solution: |
    a. L'axe $(OH)$ est perpendiculaire au plan de l'équateur, donc $\widehat{HOM} = 90° - 60° = 30°$. Dans $OHM$ rectangle en $H$, $HM = 6370 \times \sin(30°) = 3185$ km.
    b. Le parallèle mesure $2 \times \pi \times 3185 \approx 20012$ km.
    c. L'écart de longitude est de $20°$. La distance est d'environ $20012 \times \frac{20}{360} \approx 1112$ km.
- id: billes
  stars: 3
  calculator: true
  statement: |
    Un vase est un pavé droit de dimensions intérieures 10 cm, 10 cm et 20 cm de haut. On y dépose 120 billes de 2 cm de diamètre.
    a. Calcule le volume des billes, au centimètre cube près.
    b. Peut-on ajouter 1,5 L d'eau sans déborder ?
    c. On verse 1 L d'eau, qui recouvre les billes. Quelle hauteur atteint-elle, au millimètre près ?
  hint: |
    L'eau et les billes occupent ensemble un pavé droit de même base que le vase.
  answer: |
    Environ 503 cm³ ; non, de justesse ; environ 15,0 cm.
  solution: |
    a. Le rayon d'une bille est de 1 cm. Leur volume total est $120 \times \frac{4}{3} \times \pi \times 1^3 = 160\pi \approx 503$ cm³.
    b. Le vase contient $10 \times 10 \times 20 = 2000$ cm³. Il reste environ 1 497 cm³, soit un peu moins de 1,5 L : l'eau déborderait.
    c. L'eau et les billes occupent environ 1 503 cm³, sur une base de 100 cm². La hauteur est d'environ $1503 \div 100 \approx 15,0$ cm.
