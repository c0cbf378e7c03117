perimetre-agrandi:
  cases:
    - { verb: agrandit, done: agrandi, way: 1 }
    - { verb: réduit, done: réduit, way: -1 }
  draw: { a: 4..9, b: 5..12, c: 7..15, k: [0.6, 0.8, 1.2, 1.4, 2.5] }
  let:
    side: c * k
    p: a + b + c
    gap: side - c
  where: a < b && b < c && c < a + b - 1 && sign(k - 1) == way && a + gap > 0
  prompt: |
    Les côtés d'un triangle mesurent <<a>> cm, <<b>> cm et <<c>> cm. On <<verb>> ce triangle de sorte que son plus grand côté mesure <<side>> cm. Quel est le périmètre du triangle <<done>> ?
  right: <<p * k>> cm
  wrong:
    - choice: <<p + 3 * gap>> cm
      mistake: |
        Tu as <<way > 0 ? 'ajouté' : 'retiré'>> <<abs(gap)>> cm à chaque côté au lieu de multiplier par le rapport.
    - choice: <<p * k * k>> cm
      mistake: |
        Tu as multiplié par le carré du rapport. Un périmètre est une longueur : il est multiplié par <<k>>.
    - choice: <<p + gap>> cm
      mistake: |
        Tu n'as <<done>> qu'un seul des trois côtés.
    - choice: <<3 * side>> cm
      mistake: |
        Tu as compté <<side>> cm pour chaque côté, comme si le triangle était équilatéral.
    - choice: <<(a + b) * k>> cm
      mistake: |
        Tu as additionné les deux côtés calculés, en oubliant celui de <<side>> cm.
  explanation: |
    Le rapport est $<<side>> \div <<c>> = <<k>>$. Le périmètre de départ, <<p>> cm, devient $<<p>> \times <<k>> = <<p * k>>$ cm.
  check: (<<a>> + <<b>> + <<c>>) \times <<side>> / <<c>>
bout-de-cote:
  draw: { pq: 4..7, ij: [7, 8, 9, 10], k: [1.2, 1.3, 1.5, 1.6] }
  let:
    hp: k * pq
    hi: k * ij
  where: pq / ij > 0.38 && pq / ij < 0.72 && 2 * pq != ij && hp != ij - pq && whole(hp * pq / ij, 2)
  prompt: |
    Dans le triangle $HIJ$, $P$ est sur $[HI]$, $Q$ est sur $[HJ]$, et $(PQ)$ est parallèle à $(IJ)$. On donne $HP = <<hp>>$ cm, $PQ = <<pq>>$ cm et $IJ = <<ij>>$ cm. Calcule $PI$.
  drawing: bouts
  right: <<hi - hp>> cm
  wrong:
    - choice: <<hi>> cm
      mistake: |
        C'est la longueur $HI$. Il faut encore lui retirer $HP$.
    - choice: <<hp * pq / ij>> cm
      mistake: |
        Tu as multiplié $HP$ par $\frac{<<pq>>}{<<ij>>}$, comme si $[HP]$ était un côté du grand triangle.
    - choice: <<ij - pq>> cm
      mistake: |
        Tu as reporté l'écart entre $IJ$ et $PQ$. Ce sont les quotients qui sont égaux, pas les écarts.
  explanation: |
    D'après le théorème de Thalès, $\frac{HP}{HI} = \frac{PQ}{IJ}$. Donc $HI = \frac{<<hp>> \times <<ij>>}{<<pq>>} = <<hi>>$ cm, puis $PI = <<hi>> - <<hp>> = <<hi - hp>>$ cm.
  check: <<hp>> \times <<ij>> / <<pq>> - <<hp>>
ombre-chinoise:
  draw: { h: [12, 14, 16, 22], near: [30, 40, 50, 80], far: [1.2, 1.5, 1.6, 1.8] }
  let:
    all: near + 100 * far
  where: whole(all / near)
  prompt: |
    Une lampe $L$ posée au sol éclaire une figurine verticale de <<h>> cm, placée à <<near>> cm d'elle. Un mur vertical se trouve <<fixed(far, 2)>> m **derrière la figurine**. Quelle est la hauteur de l'ombre sur le mur ?
  drawing: ombres
  right: <<h * all / near>> cm
  wrong:
    - choice: <<h * 100 * far / near>> cm
      mistake: |
        Tu as pris <<fixed(far, 2)>> m pour la distance entre la lampe et le mur. Il faut ajouter <<near>> cm.
    - choice: <<h * near / all>> cm
      mistake: |
        Tu as inversé le rapport : l'ombre est plus grande que la figurine.
    - choice: <<h * (near + far) / near>> cm
      mistake: |
        Tu as additionné <<near>> et <<fixed(far, 2)>> sans les convertir dans la même unité.
    - choice: <<h + 100 * far>> cm
      mistake: |
        Tu as ajouté <<100 * far>> cm à la hauteur, comme à la distance. Il faut multiplier par le rapport.
  explanation: |
    La figurine et le mur sont verticaux, donc parallèles. Le mur est à $<<near>> + <<100 * far>> = <<all>>$ cm de la lampe. D'après le théorème de Thalès, l'ombre mesure $\frac{<<h>> \times <<all>>}{<<near>>} = <<h * all / near>>$ cm.
  check: <<h>> \times (<<near>> + 100 \times <<far>>) / <<near>>
conclusion-paralleles:
  - cases:
      - { a: 4, b: 6, c: 6, d: 9 }
      - { a: 6, b: 2, c: 9, d: 3 }
      - { a: 6, b: 8, c: 9, d: 12 }
    prompt: |
      Dans un triangle $ABC$, $E$ est sur $[AB]$ et $F$ est sur $[AC]$. On donne $AE = <<a>>$ cm, $EB = <<b>>$ cm, $AF = <<c>>$ cm et $FC = <<d>>$ cm. Les droites $(EF)$ et $(BC)$ sont-elles parallèles ? Choisis la réponse correctement justifiée.
    right: Oui, car $\frac{<<a>>}{<<a + b>>} = \frac{<<c>>}{<<c + d>>}$
    wrong:
      - choice: Non, car $\frac{<<a>>}{<<a + b>>} \ne \frac{<<d>>}{<<c + d>>}$
        mistake: |
          Tu as pris $FC$ à la place de $AF$. Les longueurs doivent partir de $A$.
      - choice: Non, car $EB \ne FC$
        mistake: |
          Tu as comparé les deux morceaux restants. Ce sont les quotients qui comptent.
      - choice: Oui, car $AE < AB$ et $AF < AC$
        mistake: |
          Tu as seulement vérifié la place des points. Il faut aussi comparer deux quotients.
    explanation: |
      On a $AB = <<a + b>>$ cm et $AC = <<c + d>>$ cm, donc $\frac{AE}{AB} = \frac{<<a>>}{<<a + b>>}$ et $\frac{AF}{AC} = \frac{<<c>>}{<<c + d>>}$.
      Ces deux quotients valent $<<frac(a, a + b)>>$. D'après la réciproque du théorème de Thalès, les droites sont parallèles.
  - cases:
      - { a: 7, b: 3, c: 9, d: 4 }
      - { a: 4, b: 7, c: 5, d: 9 }
    prompt: |
      Dans un triangle $ABC$, $E$ est sur $[AB]$ et $F$ est sur $[AC]$. On donne $AE = <<a>>$ cm, $EB = <<b>>$ cm, $AF = <<c>>$ cm et $FC = <<d>>$ cm. Les droites $(EF)$ et $(BC)$ sont-elles parallèles ? Choisis la réponse correctement justifiée.
    right: Non, car $\frac{<<a>>}{<<a + b>>} \ne \frac{<<c>>}{<<c + d>>}$
    wrong:
      - choice: Oui, car $\frac{<<a>>}{<<a + b>>}$ est proche de $\frac{<<c>>}{<<c + d>>}$
        mistake: |
          Tu as comparé des arrondis. Les quotients doivent être exactement égaux.
      - choice: Non, car $EB \ne FC$
        mistake: |
          Tu as comparé deux morceaux, qui peuvent être différents avec des droites parallèles.
      - choice: Oui, car $AE < AB$ et $AF < AC$
        mistake: |
          Tu as seulement vérifié la place des points. Il faut aussi comparer deux quotients.
    explanation: |
      On a $AB = <<a + b>>$ cm et $AC = <<c + d>>$ cm, donc $\frac{AE}{AB} = \frac{<<a>>}{<<a + b>>}$ et $\frac{AF}{AC} = \frac{<<c>>}{<<c + d>>}$.
      Les produits en croix, $<<a>> \times <<c + d>> = <<a * (c + d)>>$ et $<<a + b>> \times <<c>> = <<c * (a + b)>>$, sont différents. Les quotients aussi : les droites ne sont pas parallèles.
peinture-statue:
  draw: { ml: [20, 30, 50, 60], cm: [20, 25, 30, 40], k: [3, 4, 5, 7, 8] }
  let:
    m: cm * k / 100
    litres: ml / 1000
  prompt: |
    Il faut <<ml>> mL de peinture pour couvrir une statuette de <<cm>> cm de haut. Combien en faut-il pour couvrir, d'une couche de même épaisseur, un agrandissement de <<price(m)>> m de haut ?
  right: <<litres * k * k>> L
  wrong:
    - choice: <<litres * k>> L
      mistake: |
        Tu as multiplié par le rapport <<k>>. La peinture couvre une aire, qui est multipliée par $<<k>>^2$.
    - choice: <<litres * k ** 3>> L
      mistake: |
        Tu as multiplié par $<<k>>^3$. On peint la surface de la statue, on ne la remplit pas.
    - choice: <<litres * k * 2>> L
      mistake: |
        Tu as multiplié par <<2 * k>>, alors que $<<k>>^2 = <<k * k>>$.
    - choice: <<10 * litres * k * k>> L
      mistake: |
        Tu as divisé les millilitres par 100. Un litre en contient <<1000>>.
  explanation: |
    Le rapport est $<<cm * k>> \div <<cm>> = <<k>>$. L'aire à peindre est multipliée par <<k * k>>. Il faut $<<ml>> \times <<k * k>> = <<ml * k * k>>$ mL, soit <<litres * k * k>> L.
  check:
    value: <<ml>> \times (100 \times <<m>>/<<cm>>)^2
    unit: mL
citerne-maquette:
  - draw: { k: [10, 20, 25], v: 8000..36000 by 1000 }
    where: whole(v / k ** 3, 1) && v != 24000
    prompt: |
      La citerne d'un camion contient <<v>> L. On construit une maquette fidèle de ce camion à l'échelle $\frac{1}{<<k>>}$. Quelle est la contenance de la citerne de la maquette ?
    right: <<v / k ** 3>> L
    wrong:
      - choice: <<v / k>> L
        mistake: |
          Tu as divisé par <<k>>, comme pour une longueur.
      - choice: <<v / k / k>> L
        mistake: |
          Tu as divisé par $<<k>>^2$, comme pour une aire.
      - choice: <<v / k / 3>> L
        mistake: |
          Tu as divisé par $3 \times <<k>>$ au lieu de $<<k>>^3$.
    explanation: |
      La maquette est une réduction de rapport $\frac{1}{<<k>>}$. Les volumes sont divisés par $<<k>>^3 = <<k ** 3>>$. Sa citerne contient $<<v>> \div <<k ** 3>> = <<v / k ** 3>>$ L.
    check: <<v>> \times (1/<<k>>)^3
  - draw: { k: [15, 20, 25, 30, 40], v: [0.4, 0.5, 0.8, 1.2, 2, 2.5, 4] }
    where: v * k ** 3 > 9000 && v * k ** 3 < 36000
    prompt: |
      La citerne d'une maquette fidèle de camion, à l'échelle $\frac{1}{<<k>>}$, contient <<v>> L. Quelle est la contenance de la citerne du vrai camion ?
    right: <<v * k ** 3>> L
    wrong:
      - choice: <<v * k>> L
        mistake: |
          Tu as multiplié par <<k>>, comme pour une longueur.
      - choice: <<v * k * k>> L
        mistake: |
          Tu as multiplié par $<<k>>^2$, comme pour une aire.
      - choice: <<v * k * 3>> L
        mistake: |
          Tu as multiplié par $3 \times <<k>>$ au lieu de $<<k>>^3$.
      - choice: <<(v * k) ** 3>> L
        mistake: |
          Tu as élevé $<<v>> \times <<k>>$ au cube. Seul le rapport doit l'être.
    explanation: |
      Le vrai camion est un agrandissement de rapport <<k>>. Les volumes sont multipliés par $<<k>>^3 = <<k ** 3>>$. Sa citerne contient $<<v>> \times <<k ** 3>> = <<v * k ** 3>>$ L.
    check: <<v>> \times <<k>>^3
quelles-longueurs:
  draw: { k: [0.3, 0.4, 0.6, 0.7, 0.75, 0.8], rs: [5, 6, 8, 9], rt: 10..16 }
  let:
    ru: k * rs
    us: rs - ru
    rv: k * rt
  where: whole(ru, 1) && whole(rv, 1)
  prompt: |
    Dans un triangle $RST$, $U$ est sur $[RS]$ et $V$ est sur $[RT]$, avec $RU = <<ru>>$ cm et $US = <<us>>$ cm. Dans quel cas $(UV)$ et $(ST)$ sont-elles parallèles ?
  right: $RV = <<rv>>$ cm et $RT = <<rt>>$ cm
  wrong:
    - choice: $RV = <<rv>>$ cm et $RT = <<rv + us>>$ cm
      mistake: |
        Tu as choisi $VT = US$. Des morceaux de même longueur ne garantissent pas des quotients égaux.
    - choice: $RV = <<rt - rv>>$ cm et $RT = <<rt>>$ cm
      mistake: |
        Tu as comparé $\frac{RV}{RT}$ à $\frac{US}{RS}$. Les longueurs doivent partir de $R$.
    - choice: $RV = <<ru>>$ cm et $RT = <<rv + us>>$ cm
      mistake: |
        Tu as choisi $RV = RU$. Cela ne suffit pas, car $RT$ et $RS$ sont différentes.
    - choice: $RV = <<2 * ru>>$ cm et $RT = <<2 * us>>$ cm
      when: ru < us
      mistake: |
        Tu as comparé $\frac{RV}{RT}$ à $\frac{RU}{US}$. Le côté entier est $[RS]$.
  explanation: |
    On a $RS = <<rs>>$ cm, donc $\frac{RU}{RS} = \frac{<<ru>>}{<<rs>>} = <<k>>$. Avec $\frac{RV}{RT} = \frac{<<rv>>}{<<rt>>} = <<k>>$, les quotients sont égaux et la réciproque du théorème de Thalès s'applique.
  check:
    test: X_1 / X_2 = <<ru>> / (<<ru>> + <<us>>)
funiculaire:
  cases:
    - { run: 450, rise: 240, done: 340 }
    - { run: 400, rise: 300, done: 200 }
  let:
    track: hypot(run, rise)
    up: rise * done / track
  prompt: |
    Un funiculaire monte en ligne droite de $D$ à $S$. La distance horizontale $DH$ vaut <<run>> m et le dénivelé $HS$ vaut <<rise>> m. La cabine $C$ a parcouru <<done>> m depuis $D$. De quelle hauteur $KC$ s'est-elle élevée ?
  drawing: funiculaires
  right: <<up>> m
  wrong:
    - choice: <<round(rise * done / run)>> m
      mistake: |
        Tu as divisé <<done>> par <<run>>. Or $[DC]$ correspond à $[DS]$, qu'il faut d'abord calculer.
    - choice: <<run * done / track>> m
      mistake: |
        C'est la distance horizontale $DK$, pas la hauteur.
    - choice: <<rise - up>> m
      mistake: |
        C'est la hauteur qu'il reste à gravir.
  explanation: |
    D'après le théorème de Pythagore, $DS = \sqrt{<<run>>^2 + <<rise>>^2} = <<track>>$ m.
    Les droites $(KC)$ et $(HS)$, perpendiculaires à $(DH)$, sont parallèles. D'après le théorème de Thalès, $\frac{KC}{<<rise>>} = \frac{<<done>>}{<<track>>}$, donc $KC = \frac{<<rise>> \times <<done>>}{<<track>>} = <<up>>$ m.
  check: <<rise>> \times <<done>> / \sqrt{<<run>>^2 + <<rise>>^2}
aire-trapeze:
  cases:
    - { am: 6, mb: 3, area: 16 }
    - { am: 6, mb: 8, area: 18 }
  let:
    ab: am + mb
    all: area * ab * ab / am / am
  prompt: |
    Dans le triangle $ABC$, $M$ est sur $[AB]$, $N$ est sur $[AC]$, et $(MN)$ est parallèle à $(BC)$. On donne $AM = <<am>>$ cm et $MB = <<mb>>$ cm. L'aire de $AMN$ est <<area>> cm². Quelle est l'aire du quadrilatère $MNCB$ ?
  drawing: trapezes
  right: <<all - area>> cm²
  wrong:
    - choice: <<area * mb / am>> cm²
      mistake: |
        Tu as multiplié l'aire par un rapport de longueurs, sans l'élever au carré.
    - choice: <<all>> cm²
      mistake: |
        C'est l'aire du triangle $ABC$ tout entier. Retire celle de $AMN$.
    - choice: <<area * mb * mb / am / am>> cm²
      mistake: |
        Tu as pris $MNCB$ pour une copie de $AMN$ de rapport $\frac{<<mb>>}{<<am>>}$. Il faut passer par le triangle $ABC$.
    - choice: <<area * ab / am>> cm²
      mistake: |
        Tu as multiplié par le rapport et non par son carré, sans retirer ensuite l'aire de $AMN$.
  explanation: |
    $ABC$ est un agrandissement de $AMN$ de rapport $\frac{<<ab>>}{<<am>>} = <<frac(ab, am)>>$. Son aire vaut $<<area>> \times \left(<<frac(ab, am)>>\right)^2 = <<all>>$ cm². Celle de $MNCB$ vaut donc $<<all>> - <<area>> = <<all - area>>$ cm².
  check: <<area>> \times ((<<am>> + <<mb>>)/<<am>>)^2 - <<area>>
longueur-inconnue:
  cases:
    - { ac: 4, ab: 3, cd: 5 }
    - { ac: 3, ab: 6, cd: 8 }
  let:
    x: ac * ab / (cd - ab)
  prompt: |
    Dans le triangle $OCD$, $A$ est sur $[OC]$, $B$ est sur $[OD]$, et $(AB)$ est parallèle à $(CD)$. On donne $AC = <<ac>>$ cm, $AB = <<ab>>$ cm et $CD = <<cd>>$ cm. Calcule la longueur $OA$, notée $x$.
  drawing: inconnues
  right: <<x>> cm
  wrong:
    - choice: <<ac * ab / cd>> cm
      mistake: |
        Tu as écrit $\frac{x}{<<ac>>} = \frac{<<ab>>}{<<cd>>}$. Le côté entier mesure $x + <<ac>>$, pas <<ac>>.
    - choice: <<x + ac>> cm
      mistake: |
        C'est la longueur du côté entier $[OC]$.
    - choice: <<ac / (cd - ab)>> cm
      mistake: |
        Tu as développé $<<ab>>(x + <<ac>>)$ en $<<ab>>x + <<ac>>$ au lieu de $<<ab>>x + <<ab * ac>>$.
    - choice: <<ac * ab / (cd + ab)>> cm
      mistake: |
        En regroupant les $x$, tu as ajouté $<<ab>>x$ à $<<cd>>x$ au lieu de le soustraire.
  explanation: |
    D'après le théorème de Thalès, $\frac{x}{x + <<ac>>} = \frac{<<ab>>}{<<cd>>}$. Les produits en croix donnent $<<cd>>x = <<ab>>x + <<ab * ac>>$, donc $<<cd - ab>>x = <<ab * ac>>$ et $x = <<x>>$. Ainsi $OA = <<x>>$ cm.
  check:
    solve: <<cd>>x = <<ab>>(x + <<ac>>)
