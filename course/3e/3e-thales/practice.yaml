calculator: false
questions:
  - id: bons-quotients
    section: papillon
    prompt: |
      Les segments $[RT]$ et $[SU]$ se coupent en $P$, et $(RS) \parallel (TU)$. Quel quotient est égal à $\frac{PR}{PT}$ ?
    figure: q-lettres
    right: $\frac{PS}{PU}$
    wrong:
      - choice: $\frac{PU}{PS}$
        mistake: |
          Tu as changé de triangle en route : les côtés de $PRS$ doivent rester au numérateur.
      - choice: $\frac{PS}{SU}$
        mistake: |
          Tu as pris tout le segment $[SU]$, qui n'est le côté d'aucun des deux triangles.
      - choice: $\frac{TU}{RS}$
        mistake: |
          Ce quotient est à l'envers : $[RS]$ appartient au même triangle que $[PR]$.
    explanation: |
      Les côtés de $PRS$ vont au numérateur, ceux de $PTU$ au dénominateur : $\frac{PR}{PT} = \frac{PS}{PU} = \frac{RS}{TU}$.
    unchecked: letters read on the figure
  - id: emboite-simple
    section: emboites
    prompt: |
      Dans un triangle $ABC$, $I$ est sur $[AB]$, $J$ est sur $[AC]$ et $(IJ) \parallel (BC)$. On donne $AI = 2$ cm, $AB = 6$ cm et $BC = 9$ cm. Calcule $IJ$.
    right: 3 cm
    wrong:
      - choice: 27 cm
        mistake: |
          Tu as inversé un quotient : $[IJ]$ est un côté du petit triangle.
      - choice: 5 cm
        mistake: |
          Tu as retiré 4 cm, alors que les longueurs sont proportionnelles.
      - choice: 4,5 cm
        mistake: |
          Tu as divisé $AI$ par $IB$ au lieu de le diviser par $AB$.
    explanation: |
      D'après le théorème de Thalès, $\frac{2}{6} = \frac{IJ}{9}$, donc $IJ = \frac{2 \times 9}{6} = 3$ cm.
    check:
      solve: 2/6 = x/9
  - id: angles-semblables
    section: semblables
    prompt: |
      Un triangle a un angle de $50°$ et un angle de $60°$. Un second triangle lui est semblable. Quelles mesures peut-on trouver pour deux de ses angles ?
    right: $60°$ et $70°$
    wrong:
      - choice: $25°$ et $30°$
        mistake: |
          Tu as divisé les angles par 2. Réduire un triangle ne réduit pas ses angles.
      - choice: $50°$ et $110°$
        mistake: |
          Tu as additionné les deux angles, sans retirer cette somme de $180°$.
      - choice: $60°$ et $80°$
        mistake: |
          Un seul angle en commun ne suffit pas : ici, le troisième mesurerait $40°$.
    explanation: |
      Le troisième angle mesure $180° - 50° - 60° = 70°$. Tout triangle semblable a donc des angles de $50°$, $60°$ et $70°$.
    check:
      test: X_1 = 60 \land X_2 = 180 - 50 - 60
  - id: aile
    section: papillon
    prompt: |
      Les segments $[AC]$ et $[BD]$ se coupent en $K$, et $(AB) \parallel (CD)$. On donne $KA = 4$ cm, $KB = 5$ cm et $KC = 10$ cm. Calcule $KD$.
    figure: q-aile
    right: 12,5 cm
    wrong:
      - choice: 8 cm
        mistake: |
          Tu as associé $KB$ et $KC$, qui ne sont pas sur la même droite.
      - choice: 11 cm
        mistake: |
          Tu as ajouté 6 cm au lieu de multiplier par le rapport.
      - choice: 2 cm
        mistake: |
          Un de tes quotients est à l'envers : $[KD]$ est un côté de la grande aile.
    explanation: |
      D'après le théorème de Thalès, $\frac{KA}{KC} = \frac{KB}{KD}$. Donc $KD = \frac{10 \times 5}{4} = 12,5$ cm.
    check:
      solve: 4/10 = 5/x
  - id: trois-cotes
    section: cotes
    prompt: |
      Les côtés d'un triangle mesurent 4 cm, 6 cm et 8 cm. Quelles longueurs, en centimètres, donnent un triangle semblable ?
    right: 6 ; 9 et 12
    wrong:
      - choice: 6 ; 8 et 10
        mistake: |
          Tu as ajouté 2 cm à chaque côté, ce qui déforme le triangle. Il faut les multiplier par un même nombre.
      - choice: 8 ; 12 et 14
        mistake: |
          Deux côtés ont doublé, mais pas le troisième.
      - choice: 16 ; 36 et 64
        mistake: |
          Tu as élevé les longueurs au carré. Cela ne les multiplie pas toutes par le même nombre.
    explanation: |
      Les trois quotients doivent être égaux : $\frac{6}{4} = \frac{9}{6} = \frac{12}{8} = 1,5$.
    check:
      test: X_1/4 = X_2/6 \land X_2/6 = X_3/8
  - id: cote-entier
    section: emboites
    prompt: |
      Dans le triangle $FGH$, $M$ est sur $[FG]$, $N$ est sur $[FH]$ et $(MN) \parallel (GH)$. On donne $FM = 6$ cm, $MG = 3$ cm et $MN = 8$ cm. Calcule $GH$.
    figure: q-entier
    right: 12 cm
    wrong:
      - choice: 4 cm
        mistake: |
          Tu as utilisé $MG$ à la place du côté entier $FG$.
      - choice: 11 cm
        mistake: |
          Tu as ajouté 3 cm à $MN$ : ce sont les quotients qui sont égaux, pas les écarts.
      - choice: 24 cm
        mistake: |
          Tu as pris $\frac{FG}{MG}$ pour rapport, au lieu de $\frac{FG}{FM}$.
    explanation: |
      On a $FG = 6 + 3 = 9$ cm. D'après le théorème de Thalès, $\frac{6}{9} = \frac{8}{GH}$, donc $GH = \frac{9 \times 8}{6} = 12$ cm.
    check:
      solve: 6/(6+3) = 8/x
  - id: condition
    section: reciproque
    prompt: |
      Deux droites $(BM)$ et $(CN)$ sont sécantes en $A$, et $\frac{AM}{AB} = \frac{AN}{AC}$. Que reste-t-il à vérifier pour appliquer la réciproque du théorème de Thalès ?
    right: L'ordre des points
    wrong:
      - choice: Qu'il y a un angle droit
        mistake: |
          Tu as pensé à Pythagore. La réciproque du théorème de Thalès ne demande aucun angle droit.
      - choice: Que $AM = AN$
        mistake: |
          Tu as confondu quotients égaux et longueurs égales : les triangles n'ont pas besoin d'être isocèles.
      - choice: Que $(MN) \parallel (BC)$
        mistake: |
          C'est la conclusion de la réciproque, pas une de ses hypothèses.
    explanation: |
      Les points $A$, $M$, $B$ et $A$, $N$, $C$ doivent être alignés dans le même ordre. Sans cela, l'égalité des quotients ne suffit pas.
  - id: rendre-paralleles
    section: prouver
    prompt: |
      Les segments $[EG]$ et $[FH]$ se coupent en $I$, avec $IE = 6$ cm, $IG = 15$ cm et $IH = 10$ cm. Pour quelle longueur $IF$ les droites $(EF)$ et $(GH)$ sont-elles parallèles ?
    right: 4 cm
    wrong:
      - choice: 9 cm
        mistake: |
          Tu as associé $IE$ à $IH$, alors que $E$, $I$ et $H$ ne sont pas alignés.
      - choice: 1 cm
        mistake: |
          Tu as conservé l'écart de 9 cm au lieu de conserver le quotient.
      - choice: 25 cm
        mistake: |
          Tu as inversé l'un des deux quotients.
    explanation: |
      Les points sont dans le même ordre. Il faut $\frac{IF}{10} = \frac{6}{15}$, donc $IF = \frac{10 \times 6}{15} = 4$ cm.
    check:
      solve: x/10 = 6/15
  - id: homologue
    section: rapport
    prompt: |
      Les triangles $ABC$ et $RST$ sont semblables : les angles en $A$ et en $S$ sont égaux, ainsi que les angles en $B$ et en $T$. On donne $AB = 4$ cm, $BC = 6$ cm, $AC = 5$ cm et $ST = 12$ cm. Calcule $RS$.
    right: 15 cm
    wrong:
      - choice: 18 cm
        mistake: |
          C'est la longueur $RT$, homologue de $BC$.
      - choice: 8 cm
        mistake: |
          Tu as suivi l'ordre des lettres, en associant $[ST]$ à $[BC]$ et $[RS]$ à $[AB]$.
      - choice: 13 cm
        mistake: |
          Tu as ajouté 8 cm à $AC$ au lieu de multiplier par le rapport.
    explanation: |
      Le côté $[ST]$ correspond à $[AB]$ : le rapport est $12 \div 4 = 3$. Comme $R$ correspond à $C$, on a $RS = 3 \times CA = 15$ cm.
    check: 5 \times 12/4
  - id: arrondis
    section: non-paralleles
    prompt: |
      Dans un triangle $OAB$, $C$ est sur $[OA]$ et $D$ est sur $[OB]$. On donne $OC = 2$ cm, $OA = 3$ cm, $OD = 6,7$ cm et $OB = 10$ cm. Les droites $(CD)$ et $(AB)$ sont-elles parallèles ? Choisis la réponse correctement justifiée.
    right: Non, car $2 \times 10 \ne 3 \times 6,7$
    wrong:
      - choice: Oui, car $\frac{2}{3} \approx 0,67$
        mistake: |
          Tu as comparé des arrondis. Qu'ils soient égaux ne prouve pas que les quotients le sont.
      - choice: Oui, car les points sont dans le même ordre
        mistake: |
          L'ordre ne suffit pas : il faut aussi des quotients égaux.
      - choice: Non, car $3 - 2 \ne 10 - 6,7$
        mistake: |
          Tu as comparé des différences. Ce sont les quotients qui décident.
    explanation: |
      Les produits en croix valent 20 et 20,1. Donc $\frac{OC}{OA} \ne \frac{OD}{OB}$ et les droites ne sont pas parallèles.
    unchecked: the choices are arguments
