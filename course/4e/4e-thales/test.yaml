calculator: true
questions:
  - id: perimetre-agrandi
    section: construire
    points: 1.5
    prompt: |
      Les côtés d'un triangle mesurent 4 cm, 5 cm et 7 cm. On l'agrandit de sorte que son plus grand côté mesure 10,5 cm. Quel est le périmètre du triangle agrandi ?
    right: 24 cm
    wrong:
      - choice: 26,5 cm
        mistake: |
          Tu as ajouté 3,5 cm à chaque côté au lieu de multiplier par le rapport.
      - choice: 36 cm
        mistake: |
          Tu as multiplié par $k^2$. Un périmètre est une longueur : il est multiplié par $k$.
      - choice: 19,5 cm
        mistake: |
          Tu n'as agrandi qu'un seul des trois côtés.
    explanation: |
      Le rapport est $10,5 \div 7 = 1,5$. Le périmètre de départ, 16 cm, devient $16 \times 1,5 = 24$ cm.
    check: (4 + 5 + 7) \times 10,5 / 7
  - id: bout-de-cote
    section: morceau-de-cote
    points: 2
    prompt: |
      Dans le triangle $HIJ$, $P$ est sur $[HI]$, $Q$ est sur $[HJ]$, et $(PQ)$ est parallèle à $(IJ)$. On donne $HP = 4,2$ cm, $PQ = 3$ cm et $IJ = 5$ cm. Calcule $PI$.
    figure: t-bout
    right: 2,8 cm
    wrong:
      - choice: 7 cm
        mistake: |
          C'est la longueur $HI$. Il faut encore lui retirer $HP$.
      - choice: 2,52 cm
        mistake: |
          Tu as multiplié $HP$ par $\frac{3}{5}$, comme si $[HP]$ était un côté du grand triangle.
      - choice: 2 cm
        mistake: |
          Tu as reporté l'écart entre $IJ$ et $PQ$. Ce sont les quotients qui sont égaux, pas les écarts.
    explanation: |
      D'après le théorème de Thalès, $\frac{HP}{HI} = \frac{PQ}{IJ}$. Donc $HI = \frac{4,2 \times 5}{3} = 7$ cm, puis $PI = 7 - 4,2 = 2,8$ cm.
    check: 4,2 \times 5 / 3 - 4,2
  - id: ombre-chinoise
    section: hauteur-arbre
    points: 2
    prompt: |
      Une lampe $L$ posée au sol éclaire une figurine verticale de 18 cm, placée à 60 cm d'elle. Un mur vertical se trouve 2,40 m **derrière la figurine**. Quelle est la hauteur de l'ombre sur le mur ?
    figure: t-ombre
    right: 90 cm
    wrong:
      - choice: 72 cm
        mistake: |
          Tu as pris 2,40 m pour la distance entre la lampe et le mur. Il faut ajouter 60 cm.
      - choice: 3,6 cm
        mistake: |
          Tu as inversé le rapport : l'ombre est plus grande que la figurine.
      - choice: 18,72 cm
        mistake: |
          Tu as additionné 60 et 2,40 sans les convertir dans la même unité.
    explanation: |
      La figurine et le mur sont verticaux, donc parallèles. Le mur est à $60 + 240 = 300$ cm de la lampe. D'après le théorème de Thalès, l'ombre mesure $\frac{18 \times 300}{60} = 90$ cm.
    check: 18 \times (60 + 240) / 60
  - id: conclusion-paralleles
    section: tester-paralleles
    points: 2
    prompt: |
      Dans un triangle $ABC$, $E$ est sur $[AB]$ et $F$ est sur $[AC]$. On donne $AE = 5$ cm, $EB = 3$ cm, $AF = 8$ cm et $FC = 5$ cm. Les droites $(EF)$ et $(BC)$ sont-elles parallèles ? Choisis la réponse correctement justifiée.
    right: Non, car $\frac{5}{8} \ne \frac{8}{13}$
    wrong:
      - choice: Oui, car les quotients valent environ 0,6
        mistake: |
          Tu as comparé des arrondis. Deux nombres qui ont le même arrondi ne sont pas forcément égaux.
      - choice: Oui, car $AE = FC$
        mistake: |
          Tu as repéré deux longueurs égales, ce qui ne prouve pas un parallélisme. Il faut comparer deux quotients.
      - choice: Non, car $AE \ne AF$
        mistake: |
          Tu as comparé deux longueurs, qui peuvent être différentes avec des droites parallèles. Ce sont les quotients qui comptent.
    explanation: |
      On a $AB = 8$ cm et $AC = 13$ cm, donc $\frac{AE}{AB} = \frac{5}{8}$ et $\frac{AF}{AC} = \frac{8}{13}$.
      Les produits en croix, $5 \times 13 = 65$ et $8 \times 8 = 64$, sont différents. Les quotients aussi : les droites ne sont pas parallèles.
  - id: peinture-statue
    section: aires-volumes
    points: 1.5
    prompt: |
      Il faut 40 mL de peinture pour couvrir une statuette de 30 cm de haut. Combien en faut-il pour couvrir, d'une couche de même épaisseur, un agrandissement de 1,80 m de haut ?
    right: 1,44 L
    wrong:
      - choice: 0,24 L
        mistake: |
          Tu as multiplié par le rapport 6. La peinture couvre une aire, qui est multipliée par $6^2$.
      - choice: 8,64 L
        mistake: |
          Tu as multiplié par $6^3$. On peint la surface de la statue, on ne la remplit pas.
      - choice: 0,48 L
        mistake: |
          Tu as multiplié par 12, alors que $6^2 = 36$.
    explanation: |
      Le rapport est $180 \div 30 = 6$. L'aire à peindre est multipliée par 36. Il faut $40 \times 36 = 1440$ mL, soit 1,44 L.
    check:
      value: 40 \times (180/30)^2
      unit: mL
  - id: citerne-maquette
    section: maquette
    points: 2
    prompt: |
      La citerne d'un camion contient 24 000 L. On construit une maquette fidèle de ce camion à l'échelle $\frac{1}{20}$. Quelle est la contenance de la citerne de la maquette ?
    right: 3 L
    wrong:
      - choice: 1200 L
        mistake: |
          Tu as divisé par 20, comme pour une longueur.
      - choice: 60 L
        mistake: |
          Tu as divisé par $20^2$, comme pour une aire.
      - choice: 400 L
        mistake: |
          Tu as divisé par $3 \times 20$ au lieu de $20^3$.
    explanation: |
      La maquette est une réduction de rapport $\frac{1}{20}$. Les volumes sont divisés par $20^3 = 8000$. Sa citerne contient $24000 \div 8000 = 3$ L.
    check: 24000 \times (1/20)^3
  - id: quelles-longueurs
    section: reciproque
    points: 2
    prompt: |
      Dans un triangle $RST$, $U$ est sur $[RS]$ et $V$ est sur $[RT]$, avec $RU = 4,5$ cm et $US = 3$ cm. Dans quel cas $(UV)$ et $(ST)$ sont-elles parallèles ?
    right: $RV = 6$ cm et $RT = 10$ cm
    wrong:
      - choice: $RV = 6$ cm et $RT = 9$ cm
        mistake: |
          Tu as choisi $VT = US$. Des morceaux de même longueur ne garantissent pas des quotients égaux.
      - choice: $RV = 4$ cm et $RT = 10$ cm
        mistake: |
          Tu as comparé $\frac{RV}{RT}$ à $\frac{US}{RS}$. Les longueurs doivent partir de $R$.
      - choice: $RV = 4,5$ cm et $RT = 8$ cm
        mistake: |
          Tu as choisi $RV = RU$. Cela ne suffit pas, car $RT$ et $RS$ sont différentes.
    explanation: |
      On a $RS = 7,5$ cm, donc $\frac{RU}{RS} = \frac{4,5}{7,5} = 0,6$. Avec $\frac{RV}{RT} = \frac{6}{10} = 0,6$, les quotients sont égaux et la réciproque du théorème de Thalès s'applique.
    check:
      test: X_1 / X_2 = 4,5 / (4,5 + 3)
  - id: funiculaire
    section: calculer-longueur
    points: 2.5
    prompt: |
      Un funiculaire monte en ligne droite de $D$ à $S$. La distance horizontale $DH$ vaut 360 m et le dénivelé $HS$ vaut 150 m. La cabine $C$ a parcouru 260 m depuis $D$. De quelle hauteur $KC$ s'est-elle élevée ?
    figure: t-funiculaire
    right: 100 m
    wrong:
      - choice: Environ 108 m
        mistake: |
          Tu as divisé 260 par 360. Or $[DC]$ correspond à $[DS]$, qu'il faut d'abord calculer.
      - choice: 240 m
        mistake: |
          C'est la distance horizontale $DK$, pas la hauteur.
      - choice: 50 m
        mistake: |
          C'est la hauteur qu'il reste à gravir.
    explanation: |
      D'après le théorème de Pythagore, $DS = \sqrt{360^2 + 150^2} = 390$ m.
      Les droites $(KC)$ et $(HS)$, perpendiculaires à $(DH)$, sont parallèles. D'après le théorème de Thalès, $\frac{KC}{150} = \frac{260}{390}$, donc $KC = \frac{150 \times 260}{390} = 100$ m.
    check: 150 \times 260 / \sqrt{360^2 + 150^2}
  - id: aire-trapeze
    section: aires-volumes
    points: 2
    prompt: |
      Dans le triangle $ABC$, $M$ est sur $[AB]$, $N$ est sur $[AC]$, et $(MN)$ est parallèle à $(BC)$. On donne $AM = 4$ cm et $MB = 6$ cm. L'aire de $AMN$ est 8 cm². Quelle est l'aire du quadrilatère $MNCB$ ?
    figure: t-trapeze
    right: 42 cm²
    wrong:
      - choice: 50 cm²
        mistake: |
          C'est l'aire du triangle $ABC$ tout entier. Retire celle de $AMN$.
      - choice: 12 cm²
        mistake: |
          Tu as multiplié l'aire par un rapport de longueurs, sans l'élever au carré.
      - choice: 10 cm²
        mistake: |
          Tu as pris $\frac{6}{4}$ pour rapport, alors que le côté entier $[AB]$ mesure 10 cm.
    explanation: |
      $ABC$ est un agrandissement de $AMN$ de rapport $\frac{10}{4} = 2,5$. Son aire vaut $8 \times 2,5^2 = 50$ cm². Celle de $MNCB$ vaut donc $50 - 8 = 42$ cm².
    check: 8 \times ((4 + 6)/4)^2 - 8
  - id: longueur-inconnue
    section: morceau-de-cote
    points: 2.5
    prompt: |
      Dans le triangle $OCD$, $A$ est sur $[OC]$, $B$ est sur $[OD]$, et $(AB)$ est parallèle à $(CD)$. On donne $AC = 3$ cm, $AB = 4$ cm et $CD = 5,5$ cm. Calcule la longueur $OA$, notée $x$.
    figure: t-inconnue
    right: 8 cm
    wrong:
      - choice: 11 cm
        mistake: |
          C'est la longueur du côté entier $[OC]$.
      - choice: Environ 2,2 cm
        mistake: |
          Tu as écrit $\frac{x}{3} = \frac{4}{5,5}$. Le côté entier mesure $x + 3$, pas 3.
      - choice: 2 cm
        mistake: |
          Tu as développé $4(x + 3)$ en $4x + 3$ au lieu de $4x + 12$.
    explanation: |
      D'après le théorème de Thalès, $\frac{x}{x + 3} = \frac{4}{5,5}$. Les produits en croix donnent $5,5x = 4x + 12$, donc $1,5x = 12$ et $x = 8$. Ainsi $OA = 8$ cm.
    check:
      solve: 5,5x = 4(x + 3)
