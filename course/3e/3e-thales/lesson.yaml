- id: theoreme
  kind: diagram
  title: Un théorème, deux configurations
  keywords: [théorème de Thalès]
  body: |
    **Théorème de Thalès.** Si deux droites $(BM)$ et $(CN)$ sont sécantes en $A$, et si les droites $(MN)$ et $(BC)$ sont **parallèles**, alors :
    $$\frac{AM}{AB} = \frac{AN}{AC} = \frac{MN}{BC}$$
    Les côtés du triangle $AMN$ sont donc proportionnels à ceux du triangle $ABC$.
    - Si $M$ et $B$ sont du même côté de $A$, les triangles sont **emboîtés**.
    - Si $A$ est entre $M$ et $B$, c'est la configuration **papillon**.
  figure: configurations
  tutor: |
    Fais faire un demi-tour à la petite aile du papillon, autour de $A$ : elle vient se ranger dans la grande. Voilà pourquoi les quotients sont les mêmes dans les deux cas.
- id: emboites
  kind: method
  title: Calculer dans des triangles emboîtés
  keywords: [Thalès, produit en croix, calculer une longueur]
  body: |
    Le point $D$ est sur $[RS]$, le point $E$ est sur $[RT]$, et $(DE)$ est parallèle à $(ST)$. On donne $RD = 4$ cm, $DS = 3$ cm et $DE = 4,8$ cm. On cherche $ST$.
  figure: emboites
  steps:
    - |
      Cite les hypothèses : « Les droites $(DS)$ et $(ET)$ sont sécantes en $R$, et $(DE) \parallel (ST)$. »
    - |
      Écris : « D'après le théorème de Thalès : »
      $$\frac{RD}{RS} = \frac{RE}{RT} = \frac{DE}{ST}$$
    - |
      Calcule le côté entier, $RS = 4 + 3 = 7$ cm, puis garde les deux quotients utiles.
      $$\frac{4}{7} = \frac{4,8}{ST}$$
    - |
      Utilise les produits en croix et conclus avec l'unité.
      $$ST = \frac{7 \times 4,8}{4} = 8,4 \text{ cm}$$
  mood: warning
  tutor: |
    Le 3 de la figure est un piège : $[DS]$ n'est le côté d'aucun des deux triangles. Repasse-les en couleur, et n'utilise que leurs côtés entiers.
- id: papillon
  kind: example
  title: Calculer dans un papillon
  keywords: [Thalès, sablier]
  body: |
    Les segments $[EG]$ et $[FH]$ se coupent en $O$, et $(EF)$ est parallèle à $(GH)$. On donne $OE = 3$ cm, $OF = 4$ cm, $OG = 4,5$ cm et $GH = 6,6$ cm. Calculons $OH$ et $EF$.
  figure: papillon
  steps:
    - |
      Les droites $(EG)$ et $(FH)$ sont sécantes en $O$, et $(EF) \parallel (GH)$. D'après le théorème de Thalès :
      $$\frac{OE}{OG} = \frac{OF}{OH} = \frac{EF}{GH}$$
    - |
      On remplace par les longueurs connues.
      $$\frac{3}{4,5} = \frac{4}{OH} = \frac{EF}{6,6}$$
    - |
      Les deux premiers quotients donnent $OH = \frac{4,5 \times 4}{3} = 6$ cm.
    - |
      Le premier et le dernier donnent $EF = \frac{3 \times 6,6}{4,5} = 4,4$ cm.
    - |
      Les **hauteurs** issues de $O$ sont dans le même rapport que les côtés, ici $4,5 \div 3 = 1,5$ : le point $O$ est 1,5 fois plus loin de $(GH)$ que de $(EF)$.
  mood: warning
  tutor: |
    Ne marie pas $OE$ avec $OH$ parce qu'ils sont tous les deux à gauche ! Pars de $E$, traverse $O$ sans tourner : tu arrives en $G$. Le partenaire de $OE$, c'est $OG$.
- id: reciproque
  kind: definition
  title: La réciproque du théorème
  keywords: [réciproque de Thalès]
  body: |
    **Réciproque du théorème de Thalès.** Deux droites $(BM)$ et $(CN)$ sont sécantes en $A$. On suppose que :
    - les points $A$, $M$, $B$ d'une part, et $A$, $N$, $C$ d'autre part, sont alignés **dans le même ordre** ;
    - les quotients $\frac{AM}{AB}$ et $\frac{AN}{AC}$ sont **égaux**.
    Alors les droites $(MN)$ et $(BC)$ sont parallèles.
    Les deux conditions comptent. Sur cette figure, les deux quotients valent $\frac{1}{3}$, mais $M$ est entre $A$ et $B$, alors que $N$ n'est pas entre $A$ et $C$.
  figure: ordre
  mood: warning
  tutor: |
    Les calculs disent oui, et pourtant ces droites vont se couper ! Une longueur ne dit pas de quel côté de $A$ se trouve un point. La phrase sur l'ordre n'est donc pas là pour décorer.
- id: prouver
  kind: method
  title: Prouver que deux droites sont parallèles
  body: |
    Les segments $[KM]$ et $[LN]$ se coupent en $I$. On donne $IK = 2,4$ cm, $IM = 4$ cm, $IL = 3,3$ cm et $IN = 5,5$ cm. Les droites $(KL)$ et $(MN)$ sont-elles parallèles ?
  figure: prouver
  steps:
    - |
      Calcule **séparément** les deux quotients qui partent du point commun.
      $$\frac{IK}{IM} = \frac{2,4}{4} = 0,6$$
      $$\frac{IL}{IN} = \frac{3,3}{5,5} = 0,6$$
    - |
      Constate l'égalité : « On a donc $\frac{IK}{IM} = \frac{IL}{IN}$. »
    - |
      Précise l'ordre : « Les points $K$, $I$, $M$ et les points $L$, $I$, $N$ sont alignés dans le même ordre. »
    - |
      Conclus : « D'après la réciproque du théorème de Thalès, $(KL)$ et $(MN)$ sont parallèles. »
    - |
      **S'il manque une longueur** pour obtenir des parallèles, impose l'égalité des quotients. Sans connaître $IL$, tu écrirais $\frac{IL}{5,5} = 0,6$, d'où $IL = 0,6 \times 5,5 = 3,3$ cm.
  tutor: |
    Tu es l'arbitre : chaque quotient passe son épreuve tout seul. Tu n'écris le signe égal entre les deux qu'après avoir vu les résultats.
- id: non-paralleles
  kind: example
  title: Prouver que deux droites ne sont pas parallèles
  keywords: [contraposée de Thalès]
  body: |
    Dans un triangle $PQR$, $U$ est sur $[PQ]$ et $V$ est sur $[PR]$. On donne $PU = 5$ cm, $PQ = 8$ cm, $PV = 7$ cm et $PR = 11$ cm. Les droites $(UV)$ et $(QR)$ sont-elles parallèles ?
  figure: presque
  steps:
    - |
      On compare $\frac{PU}{PQ} = \frac{5}{8}$ et $\frac{PV}{PR} = \frac{7}{11}$.
    - |
      Le second quotient ne tombe pas juste. On calcule donc les produits en croix : $5 \times 11 = 55$ et $8 \times 7 = 56$.
    - |
      Ces produits sont différents, donc les quotients aussi.
    - |
      Si les droites étaient parallèles, le théorème de Thalès donnerait des quotients égaux. Donc $(UV)$ et $(QR)$ **ne sont pas parallèles**. On dit qu'on a utilisé la **contraposée** du théorème.
  mood: warning
  tutor: |
    Arrondis au dixième, les deux quotients donnent 0,6. Tentant, non ? Mais des arrondis égaux ne prouvent rien. Fais confiance aux produits en croix : eux sont exacts.
- id: semblables
  kind: definition
  title: Triangles semblables
  body: |
    Deux triangles sont **semblables** lorsque leurs angles sont deux à deux de même mesure.
    Il suffit de vérifier **deux** angles : comme la somme fait $180°$, les troisièmes sont alors égaux aussi.
    Les sommets de deux angles égaux sont dits **homologues**, tout comme les côtés opposés à ces angles.
    Ici, l'angle en $C$ mesure $180° - 70° - 45° = 65°$, et l'angle en $D$ mesure $180° - 45° - 65° = 70°$. Les triangles sont semblables : $A$ correspond à $D$, $B$ à $E$ et $C$ à $F$.
  figure: semblables
  tutor: |
    Même forme, mais pas forcément même taille : l'un peut être zoomé, tourné ou retourné comme une crêpe. Les deux triangles d'une figure de Thalès sont toujours semblables.
- id: cotes
  kind: method
  title: Reconnaître des triangles semblables par leurs côtés
  body: |
    **Propriété.** Si deux triangles sont semblables, les longueurs de leurs côtés homologues sont proportionnelles. Réciproquement, si les longueurs des côtés de deux triangles sont proportionnelles, ces triangles sont semblables.
    Un triangle a pour côtés 6 cm, 4 cm et 7 cm. Un autre a pour côtés 10 cm, 17,5 cm et 15 cm. Sont-ils semblables ?
  steps:
    - |
      Range les longueurs de chaque triangle dans l'ordre croissant.
      | Triangle | Petit | Moyen | Grand |
      | Premier | 4 | 6 | 7 |
      | Second | 10 | 15 | 17,5 |
    - |
      Calcule les **trois** quotients : $\frac{10}{4} = 2,5$, puis $\frac{15}{6} = 2,5$ et $\frac{17,5}{7} = 2,5$.
    - |
      Conclus : les longueurs sont proportionnelles, donc les triangles sont semblables. Le second est un agrandissement du premier, de **rapport** 2,5.
    - |
      Entre deux triangles semblables, les **périmètres** donnent aussi le rapport : $42,5 \div 17 = 2,5$.
  mood: thinking
  tutor: |
    Comme pour une photo de classe, range d'abord tout le monde par taille. Le plus petit va avec le plus petit, le plus grand avec le plus grand.
- id: rapport
  kind: example
  title: Utiliser le rapport
  keywords: [agrandissement, réduction, côtés homologues]
  body: |
    Quand on passe d'un triangle à un triangle semblable avec un rapport $k$, les longueurs sont multipliées par $k$ et l'aire par $k^2$.
    On sait que $\widehat{GHI} = \widehat{KLJ}$ et $\widehat{HGI} = \widehat{LKJ}$. De plus, $GH = 5$ cm, $GI = 3$ cm et $KL = 8$ cm. Calculons $KJ$.
  figure: rapport
  steps:
    - |
      Les deux triangles ont deux angles deux à deux égaux : ils sont semblables.
    - |
      Les sommets homologues sont $G$ et $K$, $H$ et $L$, $I$ et $J$. Donc $[GH]$ correspond à $[KL]$, et $[GI]$ à $[KJ]$.
    - |
      Le rapport est $k = \frac{KL}{GH} = \frac{8}{5} = 1,6$.
    - |
      Donc $KJ = 3 \times 1,6 = 4,8$ cm. L'aire de $KLJ$ est celle de $GHI$ multipliée par $1,6^2 = 2,56$.
  tutor: |
    Écris G, H, I sur une ligne et K, L, J juste en dessous. Tu lis alors les côtés homologues colonne par colonne, sans te tordre le cou.
