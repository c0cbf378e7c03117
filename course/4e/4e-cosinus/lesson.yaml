- id: cote-adjacent
  kind: definition
  title: Hypoténuse et côté adjacent
  body: |
    Un triangle rectangle a deux angles aigus. Chacun est formé par deux côtés :
    - l'**hypoténuse**, qui est en face de l'angle droit ;
    - un autre côté, appelé le **côté adjacent** à cet angle.
    Dans le triangle $ABC$ rectangle en $A$, le côté adjacent à $\widehat{ABC}$ est $[AB]$, et le côté adjacent à $\widehat{ACB}$ est $[AC]$.
    Le troisième côté, qui ne touche pas le sommet de l'angle, est le **côté opposé** à cet angle.
  figure: vocabulaire
  mood: warning
  tutor: |
    Pose ton doigt sur l'angle et glisse tout droit jusqu'à l'angle droit : tu viens de suivre le côté adjacent. Le côté d'en face, lui, ne sert pas pour le cosinus.
- id: meme-quotient
  kind: diagram
  title: Un quotient qui ne dépend que de l'angle
  body: |
    Les triangles rectangles $OAB$ et $OCD$ ont le même angle en $O$. Les droites $(AB)$ et $(CD)$, perpendiculaires à $(OC)$, sont parallèles.
    D'après le théorème de Thalès, $OCD$ est un agrandissement de $OAB$. Le côté adjacent et l'hypoténuse sont multipliés par le même nombre, donc leur quotient ne change pas.
    | Triangle | Côté adjacent | Hypoténuse | Quotient |
    | $OAB$ | 4 | 5 | 0,8 |
    | $OCD$ | 8 | 10 | 0,8 |
  figure: meme-angle
  mood: thinking
  tutor: |
    Sur cette pente, chaque mètre parcouru te fait avancer de 0,8 m à l'horizontale, en bas comme en haut. Ce nombre est la carte d'identité de l'angle.
- id: cosinus
  kind: definition
  title: Le cosinus d'un angle aigu
  keywords: [trigonométrie, trigo, cos, CAH, adjacent sur hypoténuse]
  body: |
    Dans un triangle **rectangle**, le **cosinus** d'un angle aigu est le quotient de la longueur de son côté adjacent par celle de l'hypoténuse.
    Si $ABC$ est rectangle en $A$ :
    $$\cos \widehat{ABC} = \frac{AB}{BC}$$
    Les deux longueurs doivent être dans la même unité. Le cosinus, lui, n'a pas d'unité.
    L'hypoténuse étant le plus long côté, le cosinus d'un angle aigu est **strictement compris entre 0 et 1**.
  mood: warning
  tutor: |
    L'hypoténuse est la plus lourde, alors elle tombe au fond de la fraction. Si ton cosinus dépasse 1, ta fraction a la tête en bas !
- id: calculatrice
  kind: method
  title: Utiliser la calculatrice
  keywords: [arccos, mode degré]
  body: |
    La calculatrice passe de l'angle à son cosinus, et du cosinus à l'angle. Plus l'angle aigu est grand, plus son cosinus est petit, mais ce n'est pas une situation de proportionnalité.
    | Angle | $20°$ | $40°$ | $60°$ | $80°$ |
    | Cosinus au centième | 0,94 | 0,77 | 0,50 | 0,17 |
  steps:
    - |
      Règle la calculatrice en **degrés**. Pour vérifier, tape `cos(60)` : tu dois lire 0,5.
    - |
      **Tu connais l'angle** : utilise la touche `cos`. Par exemple, $\cos(25°) \approx 0,906$.
    - |
      **Tu connais le cosinus** : utilise `arccos`, noté parfois $\cos^{-1}$, souvent avec la touche `seconde`. Par exemple, `arccos(0,3)` donne un angle d'environ $73°$.
  tutor: |
    `cos` est le billet aller, `arccos` le billet retour. Et fais mon test des $60°$ avant chaque contrôle : une calculatrice mal réglée se trompe sans prévenir.
- id: calculer-adjacent
  kind: method
  title: Calculer le côté adjacent
  body: |
    Le triangle $DEF$ est rectangle en $E$, avec $DF = 7$ cm et $\widehat{EDF} = 35°$. On cherche $DE$, arrondie au millimètre.
  figure: methode-adjacent
  steps:
    - |
      Cite l'angle droit et repère les côtés : « Le triangle $DEF$ est rectangle en $E$. Son hypoténuse est $[DF]$ et le côté adjacent à $\widehat{EDF}$ est $[DE]$. »
    - |
      Écris le cosinus avec les lettres, puis avec les valeurs.
      $$\cos \widehat{EDF} = \frac{DE}{DF}$$
      $$\cos(35°) = \frac{DE}{7}$$
    - |
      Multiplie les deux membres par 7.
      $$DE = 7 \times \cos(35°) \approx 5,7$$
    - |
      Conclus : « Le segment $[DE]$ mesure environ 5,7 cm. »
  tutor: |
    Multiplier par un cosinus, ça rétrécit, puisqu'il est plus petit que 1. Parfait : tu pars du plus grand côté pour en trouver un plus court.
- id: calculer-hypotenuse
  kind: method
  title: Calculer l'hypoténuse
  body: |
    Le triangle $RST$ est rectangle en $S$, avec $RS = 4$ cm et $\widehat{SRT} = 52°$. On cherche $RT$, arrondie au millimètre.
  figure: methode-hypotenuse
  steps:
    - |
      Cite l'angle droit, puis écris le cosinus : « Dans le triangle $RST$ rectangle en $S$ : »
      $$\cos \widehat{SRT} = \frac{RS}{RT}$$
    - |
      Remplace par les valeurs. Écris le cosinus sur 1 pour voir le produit en croix.
      $$\frac{\cos(52°)}{1} = \frac{4}{RT}$$
    - |
      Tape tout le calcul d'un coup, sans arrondir le cosinus.
      $$RT = \frac{4}{\cos(52°)} \approx 6,5$$
    - |
      Conclus et contrôle : $[RT]$ mesure environ 6,5 cm, ce qui est bien plus long que $[RS]$.
  mood: thinking
  tutor: |
    Multiplier ou diviser ? Pense à $2 = \frac{6}{3}$. Pour retrouver le 6 du haut, tu multiplies 2 par 3. Pour retrouver le 3 du bas, tu divises 6 par 2.
- id: calculer-angle
  kind: method
  title: Calculer un angle
  body: |
    Le triangle $KLM$ est rectangle en $L$, avec $KL = 5$ cm et $KM = 8$ cm. On cherche la mesure de $\widehat{LKM}$, arrondie au degré.
  figure: methode-angle
  steps:
    - |
      Cite l'angle droit : « Le triangle $KLM$ est rectangle en $L$. »
    - |
      Écris le cosinus de l'angle cherché.
      $$\cos \widehat{LKM} = \frac{KL}{KM} = \frac{5}{8}$$
    - |
      Tape `arccos(5 ÷ 8)`. La calculatrice affiche 51,317…
    - |
      Conclus : $\widehat{LKM} \approx 51°$.
    - |
      Si l'hypoténuse manque, commence par le théorème de Pythagore. Avec des côtés de l'angle droit de 24 cm et 7 cm, elle mesure $\sqrt{24^2 + 7^2} = 25$ cm. L'angle aigu dont le côté adjacent mesure 24 cm a pour cosinus $\frac{24}{25}$ : il mesure environ $16°$.
  mood: warning
  tutor: |
    $\frac{5}{8}$ donne 0,625, mais l'angle ne mesure pas $0,625°$ : tu ne le verrais même pas ! Ce nombre est son cosinus. Il reste une touche à presser.
- id: tyrolienne
  kind: example
  title: Quand le côté cherché est en face de l'angle
  body: |
    Le câble tendu $[DA]$ d'une tyrolienne mesure 60 m et fait un angle de $12°$ avec le sol horizontal $(AP)$. Quelle est la hauteur $DP$ du poteau vertical de départ, au dixième de mètre ?
  figure: tyrolienne
  steps:
    - |
      Le triangle $DPA$ est rectangle en $P$. Le côté $[DP]$ n'est pas adjacent à l'angle de $12°$, mais il est adjacent à $\widehat{PDA}$.
    - |
      Les deux angles aigus d'un triangle rectangle ont pour somme $90°$, donc $\widehat{PDA} = 90° - 12° = 78°$.
    - |
      On a $\cos \widehat{PDA} = \frac{DP}{DA}$, d'où :
      $$DP = 60 \times \cos(78°) \approx 12,5$$
    - |
      Le poteau mesure environ 12,5 m.
  tutor: |
    Ton côté est en face de l'angle ? Change de coin ! Vu depuis l'autre angle aigu, il devient adjacent.
- id: toit
  kind: example
  title: Quand il manque l'angle droit
  body: |
    La coupe d'un toit est un triangle $SAB$ isocèle en $S$, avec $SA = 5$ m et $AB = 9$ m. Calculons l'inclinaison $\widehat{SAB}$ du toit, arrondie au degré.
  figure: toit
  steps:
    - |
      Le triangle $SAB$ n'est pas rectangle. On trace sa hauteur $[SH]$ pour obtenir le triangle $SAH$, rectangle en $H$.
    - |
      Comme $SAB$ est isocèle en $S$, le point $H$ est le milieu de $[AB]$. Donc $AH = 4,5$ m.
    - |
      Dans le triangle $SAH$ rectangle en $H$ :
      $$\cos \widehat{SAH} = \frac{AH}{AS} = \frac{4,5}{5} = 0,9$$
    - |
      La calculatrice donne $\widehat{SAH} \approx 26°$. Le toit est incliné d'environ $26°$.
    - |
      Les angles à la base étant égaux, on en déduit l'angle au sommet. On reprend une valeur plus précise, $25,84°$, pour n'arrondir qu'à la fin : $\widehat{ASB} \approx 180° - 2 \times 25,84° \approx 128°$.
  mood: warning
  tutor: |
    Sans angle droit, il n'y a pas d'hypoténuse, donc pas de formule. Diviser 5 par 9 ne donnerait rien de bon ici. Cherche un triangle rectangle, ou fabrique-le.
