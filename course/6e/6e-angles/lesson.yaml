- id: nommer
  kind: definition
  title: Un angle et son nom
  body: |
    Deux demi-droites de même origine forment un **angle**. Cette origine est le **sommet** de l'angle et les demi-droites sont ses **côtés**.
    L'angle colorié a pour sommet $O$ et pour côtés $[OA)$ et $[OB)$. On le note $\widehat{AOB}$ ou $\widehat{BOA}$.
    Le sommet est toujours **la lettre du milieu**.
  figure: nommer
  mood: warning
  tutor: |
    Le sommet se met à l'abri sous la pointe du chapeau. Si tu écris $\widehat{OAB}$, tu parles d'un autre angle, celui de sommet $A$ !
- id: degre
  kind: definition
  title: Mesurer une ouverture
  keywords: [degré]
  body: |
    La **mesure** d'un angle dit à quel point il est ouvert. Son unité est le **degré** : un angle droit mesure $90°$.
    Deux angles que l'on peut superposer ont la même mesure. On les code avec la même marque.
    La mesure **ne dépend pas de la longueur** des traits qui représentent les côtés. Ces deux angles mesurent chacun $35°$.
  figure: meme-ouverture
  mood: warning
  tutor: |
    Des côtés plus longs ne font pas un angle plus grand. À 3 heures, les aiguilles de ta montre forment le même angle que celles de l'énorme horloge de la gare !
- id: natures
  kind: diagram
  title: Les familles d'angles
  keywords: [angle aigu, angle obtus, angle droit, angle plat, nature d'un angle]
  body: |
    | Angle | Mesure |
    | nul | $0°$ |
    | aigu | entre $0°$ et $90°$ |
    | droit | $90°$ |
    | obtus | entre $90°$ et $180°$ |
    | plat | $180°$ |
    | plein | $360°$ |
    Un angle plat est un demi-tour, un angle plein est un tour complet. Si l'on retire deux parts de $100°$ d'une pizza ronde, il reste $360° - 200° = 160°$.
    Si $\widehat{AOB}$ est plat, les points $A$, $O$ et $B$ sont **alignés** dans cet ordre.
    Un angle plus petit qu'un angle plat est dit **saillant**. Sans autre précision, c'est lui que l'on mesure.
  figure: familles
  tutor: |
    « Aigu » commence comme « aiguille » : il est pointu, il pique ! L'angle obtus s'ouvre comme une chaise longue. En cas d'hésitation, compare avec le coin de ton équerre.
- id: mesurer
  kind: method
  title: Mesurer avec le rapporteur
  body: |
    Un rapporteur porte souvent **deux graduations**, qui vont de 0 à 180 en sens contraires. Mesurons l'angle $\widehat{AOB}$.
  figure: mesurer
  steps:
    - |
      Observe l'angle : ici, il est aigu. Sa mesure sera plus petite que $90°$.
    - |
      Place le **centre** du rapporteur sur le sommet $O$.
    - |
      Tourne le rapporteur pour mettre un **zéro** sur le côté $[OA)$.
    - |
      Pars de ce zéro et suis sa graduation jusqu'au côté $[OB)$. Prolonge ce côté s'il est trop court.
    - |
      Écris $\widehat{AOB} = 60°$. C'est bien la mesure d'un angle aigu.
    - |
      Et si aucun côté ne passe par un zéro ? Lis les deux nombres sur la **même graduation**, puis soustrais. Des côtés sur 25 et sur 70 forment un angle de $70° - 25° = 45°$.
  mood: warning
  tutor: |
    Deux nombres te tendent un piège : 60 et 120. Pose ton doigt sur le zéro du premier côté et reste sur sa piste. Un angle aigu de $120°$, ça n'existe pas !
- id: tracer
  kind: method
  title: Tracer un angle de mesure donnée
  keywords: [construire un angle, rapporteur]
  body: |
    Traçons un angle $\widehat{RST}$ de $110°$.
  figure: tracer
  steps:
    - |
      Repère le sommet : c'est $S$. Trace un premier côté, $[SR)$.
    - |
      Place le centre du rapporteur sur $S$ et un zéro sur $[SR)$.
    - |
      Suis la graduation qui part de ce zéro et fais un repère à 110.
    - |
      Trace la demi-droite qui part de $S$ et passe par le repère. Place $T$ dessus.
    - |
      Contrôle : $110°$ dépasse $90°$, donc ton angle doit être obtus. Avec la mauvaise graduation, tu aurais tracé $180° - 110° = 70°$.
  tutor: |
    Avant de tracer, mime l'angle avec tes bras. Les miens grincent un peu, mais ça marche : pour $110°$, ouvre un peu plus qu'un coin de cahier.
- id: adjacents
  kind: definition
  title: Angles adjacents, angles supplémentaires
  body: |
    Deux angles sont **adjacents** s'ils ont le même sommet, un côté commun, et s'ils sont de part et d'autre de ce côté.
    Leurs mesures s'ajoutent. Sur la figure 1, le grand angle mesure $25° + 45° = 70°$. Quand on connaît le grand angle et un des deux petits, on soustrait : $70° - 25° = 45°$.
    Deux angles sont **supplémentaires** si la somme de leurs mesures est $180°$.
    Deux angles adjacents qui forment un angle plat sont supplémentaires. Sur la figure 2, $120° + 60° = 180°$.
  figure: adjacents
  tutor: |
    Des angles adjacents sont deux parts de tarte voisines. Si, à elles deux, elles font pile une demi-tarte, elles sont en plus supplémentaires.
- id: opposes
  kind: definition
  title: Angles opposés par le sommet
  body: |
    Deux angles sont **opposés par le sommet** s'ils ont le même sommet et si les côtés de l'un prolongent les côtés de l'autre.
    **Propriété.** Deux angles opposés par le sommet ont la même mesure.
    Ici, les droites $(AB)$ et $(CD)$ se coupent en $O$, donc $\widehat{AOC} = \widehat{BOD}$.
    Pourquoi ? Chacun de ces deux angles forme un angle plat avec le même voisin, $\widehat{COB}$.
  figure: opposes
  mood: thinking
  tutor: |
    Prends des ciseaux bien droits. Quand tu écartes les poignées, les lames s'écartent exactement autant. Tu as deux angles opposés par le sommet dans ta trousse !
- id: calculer
  kind: example
  title: Calculer un angle sans rapporteur
  body: |
    Les droites $(EF)$ et $(GH)$ se coupent en $K$, et $\widehat{EKG} = 42°$. Calculons $\widehat{GKF}$ et $\widehat{FKH}$.
  figure: calculer
  steps:
    - |
      Les points $E$, $K$ et $F$ sont alignés dans cet ordre, donc $\widehat{EKF}$ est plat. Les angles $\widehat{EKG}$ et $\widehat{GKF}$ sont supplémentaires.
    - |
      On calcule ce qui manque pour atteindre $180°$.
      $$\widehat{GKF} = 180° - 42° = 138°$$
    - |
      Les angles $\widehat{FKH}$ et $\widehat{EKG}$ sont opposés par le sommet. Ils ont donc la même mesure : $\widehat{FKH} = 42°$.
    - |
      On raisonne de même avec un angle plat partagé en trois. Si l'un des angles mesure $80°$, il reste $180° - 80° = 100°$ pour les deux autres. S'ils sont égaux, chacun mesure $50°$.
  tutor: |
    À ce carrefour, un seul angle te donne les trois autres. Celui d'en face est son jumeau. Celui d'à côté complète le demi-tour.
- id: bissectrice
  kind: method
  title: Tracer la bissectrice d'un angle
  body: |
    La **bissectrice** d'un angle est la droite qui le partage en deux angles adjacents **de même mesure**. On n'en trace souvent que la demi-droite qui part du sommet, à l'intérieur de l'angle.
    Traçons la bissectrice de $\widehat{MON}$.
  figure: bissectrice
  steps:
    - |
      Mesure l'angle : $\widehat{MON} = 76°$.
    - |
      Calcule la moitié : $76° \div 2 = 38°$.
    - |
      À partir de $[OM)$, trace un angle $\widehat{MOP}$ de $38°$, à l'intérieur de $\widehat{MON}$.
    - |
      Code les deux angles égaux. $[OP)$ est la bissectrice de $\widehat{MON}$.
  tutor: |
    Plie ta feuille pour poser un côté de l'angle sur l'autre. Déplie : le pli, c'est la bissectrice ! Tu fais ce geste pour le nez d'un avion en papier.
- id: utiliser-bissectrice
  kind: example
  title: Utiliser une bissectrice
  body: |
    $[OC)$ est la bissectrice de $\widehat{BOD}$. On sait que $\widehat{BOC} = 32°$ et $\widehat{DOA} = 114°$. Les points $A$, $O$ et $B$ sont-ils alignés ?
  figure: presque-plat
  steps:
    - |
      La bissectrice partage $\widehat{BOD}$ en deux angles égaux.
      $$\widehat{BOD} = 2 \times 32° = 64°$$
    - |
      Les angles $\widehat{BOD}$ et $\widehat{DOA}$ sont adjacents, donc on ajoute leurs mesures.
      $$\widehat{BOA} = 64° + 114° = 178°$$
    - |
      L'angle $\widehat{BOA}$ ne mesure pas $180°$ : il n'est pas plat. Les points $A$, $O$ et $B$ **ne sont pas alignés**.
  mood: thinking
  tutor: |
    Même mes caméras s'y sont trompées ! Deux degrés d'écart se voient à peine. Seul le calcul permet de trancher.
