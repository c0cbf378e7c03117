- id: notations
  kind: definition
  title: Droite, demi-droite et segment
  keywords: [appartient, points alignés, crochets, notations]
  body: |
    Par deux points distincts $A$ et $B$, il passe une seule droite.
    - La **droite** $(AB)$ est illimitée des deux côtés.
    - La **demi-droite** $[AB)$ part de $A$, son **origine**, passe par $B$ et continue sans fin.
    - Le **segment** $[AB]$ s'arrête en $A$ et en $B$, ses **extrémités**.
    Des points sont **alignés** s'ils sont sur une même droite.
    $M \in (AB)$ se lit « $M$ **appartient** à la droite $(AB)$ ». Si $M$ n'est pas sur cette droite, on écrit $M \notin (AB)$.
  figure: trois-traces
  tutor: |
    Le crochet est un mur : le trait s'y arrête. La parenthèse est une porte ouverte : le trait continue, même en dehors de ta feuille !
- id: distance
  kind: definition
  title: La distance entre deux points
  body: |
    La **distance** entre $A$ et $B$ est la longueur du segment $[AB]$. On la note $AB$, sans crochets ni parenthèses.
    Le segment est **le plus court chemin** de $A$ à $B$.
    - Si $M$ est sur le segment $[AB]$, alors $AM + MB = AB$. Par exemple, avec $AB = 9$ cm et $AM = 4$ cm, on trouve $MB = 9 - 4 = 5$ cm.
    - Si $C$ n'est pas sur ce segment, passer par $C$ est un détour : $AC + CB > AB$.
  figure: detour
  mood: warning
  tutor: |
    Ne mélange pas les trois écritures ! $(AB)$ et $[AB]$ sont des dessins : tu les traces. $AB$ est une longueur : tu la mesures. Écris donc $AB = 6$ cm, sans crochets.
- id: milieu
  kind: definition
  title: Le milieu d'un segment
  body: |
    Le **milieu** du segment $[AB]$ est le point $I$ qui remplit deux conditions :
    - il **appartient** au segment $[AB]$ ;
    - il est **à la même distance** de $A$ et de $B$, donc $IA = IB$.
    Pour le placer, on mesure le segment et on prend la moitié. Si $AB = 7$ cm, alors $AI = 3,5$ cm.
    Sur une figure, des petits traits identiques signalent des longueurs égales.
  figure: milieu
  mood: warning
  tutor: |
    Regarde $K$ : il est aussi loin de $A$ que de $B$, mais ce n'est pas le milieu. Le sommet d'une tente n'est pas au milieu du sol ! Le milieu doit être **sur** le segment.
- id: paralleles-perpendiculaires
  kind: definition
  title: Perpendiculaires et parallèles
  keywords: [droites sécantes]
  body: |
    - Deux droites **sécantes** se coupent en un seul point.
    - Deux droites **perpendiculaires** se coupent en formant un angle droit. On note $(d_1) \perp (d)$.
    - Deux droites **parallèles** ne sont pas sécantes. On note $(d_1) \parallel (d_2)$.
    **Propriété 1.** Si deux droites sont perpendiculaires à une même droite, alors elles sont parallèles.
    **Propriété 2.** Si deux droites sont parallèles, toute droite perpendiculaire à l'une est perpendiculaire à l'autre.
    Par exemple, si l'on sait que $(d_1) \parallel (d_2)$ et que $(d) \perp (d_1)$, la propriété 2 donne $(d) \perp (d_2)$.
  figure: echelle
  tutor: |
    Pense à une échelle : chaque barreau fait un angle droit avec le montant, alors les barreaux sont parallèles. Et si deux traits ne se touchent pas, prolonge-les : ils se coupent peut-être plus loin.
- id: equerre
  kind: method
  title: Tracer avec l'équerre
  keywords: [tracer une perpendiculaire, tracer une parallèle]
  body: |
    On a une droite $(d)$ et un point $A$ hors de cette droite. On veut tracer la perpendiculaire, puis la parallèle à $(d)$ qui passent par $A$.
  figure: equerre
  steps:
    - |
      Pose un côté de l'angle droit de l'équerre le long de $(d)$.
    - |
      Fais glisser l'équerre jusqu'à ce que l'autre côté de l'angle droit passe par $A$.
    - |
      Trace le long de ce côté, prolonge à la règle et code l'angle droit. Tu obtiens $(d_1)$, **perpendiculaire** à $(d)$.
    - |
      Trace de même la droite $(d_2)$, perpendiculaire à $(d_1)$ en $A$.
    - |
      Justifie : $(d)$ et $(d_2)$ sont toutes les deux perpendiculaires à $(d_1)$, donc elles sont **parallèles**.
  tutor: |
    Ton équerre est un petit train et la droite est son rail. Elle glisse sans dérailler jusqu'à la gare $A$. Son plus long côté, lui, ne sert à rien ici.
- id: codage
  kind: diagram
  title: Lire le codage d'une figure
  body: |
    Le **codage** indique ce dont on est sûr : un petit carré pour un angle droit, des marques identiques pour des longueurs égales.
    Sur cette figure, on lit que :
    - $(AB) \perp (AD)$ ;
    - $BC = CD$ ;
    - $AE = EB$, et comme $E$ est sur $[AB]$, c'est le milieu de $[AB]$.
    Rien n'indique que l'angle en $C$ est droit. On ne peut donc pas l'affirmer.
  figure: codage
  mood: thinking
  tutor: |
    Joue au détective : « on dirait que » n'est pas une preuve. Tes seuls indices sont le codage et les phrases de l'énoncé.
- id: cercle
  kind: definition
  title: Le cercle et son vocabulaire
  keywords: [rayon, diamètre, corde, compas]
  body: |
    Le **cercle** de centre $O$ et de rayon 3 cm est l'ensemble de tous les points situés à 3 cm de $O$.
    - Un **rayon** joint le centre à un point du cercle, comme $[OM]$.
    - Une **corde** joint deux points du cercle, comme $[EF]$.
    - Un **diamètre** est une corde qui passe par le centre, comme $[AB]$. Le centre est son milieu.
    Les mots « rayon » et « diamètre » désignent aussi les longueurs de ces segments. **Le diamètre est le double du rayon.** Aucune corde n'est plus longue qu'un diamètre.
  figure: vocabulaire-cercle
  mood: warning
  tutor: |
    L'écartement du compas, c'est toujours le rayon. Pour un cercle de 10 cm de diamètre, ouvre-le de 5 cm. Sinon, ton cercle sera deux fois trop large !
- id: disque
  kind: method
  title: Situer un point par rapport à un disque
  body: |
    Le **disque** de centre $O$ et de rayon 3 cm est l'ensemble des points situés à 3 cm **ou moins** de $O$. Il contient le cercle et tout son intérieur.
    Pour situer un point, compare sa distance au centre avec le rayon.
  figure: disque
  steps:
    - |
      Si la distance est **plus petite** que le rayon, le point est dans le disque, mais pas sur le cercle. C'est le cas de $P$, car $OP = 2$ cm.
    - |
      Si elle est **égale** au rayon, le point est sur le cercle. Il appartient aussi au disque. C'est le cas de $R$, car $OR = 3$ cm.
    - |
      Si elle est **plus grande** que le rayon, le point est hors du disque. C'est le cas de $S$, car $OS = 4,5$ cm.
  tutor: |
    Le disque, c'est toute la pizza. Le cercle, c'est seulement le tour de la croûte. L'olive du centre est donc dans le disque, mais pas sur le cercle.
- id: calcul-longueur
  kind: example
  title: Calculer une longueur sans mesurer
  body: |
    Le point $S$ appartient au segment $[RT]$, avec $RT = 11$ cm et $RS = 3$ cm. Le point $M$ est le milieu de $[ST]$. Calculons $RM$.
  figure: calcul-longueur
  steps:
    - |
      $S$ appartient à $[RT]$, donc $ST = RT - RS$. Comme $11 - 3 = 8$, on a $ST = 8$ cm.
    - |
      $M$ est le milieu de $[ST]$, donc $SM$ est la moitié de $ST$ : $SM = 4$ cm.
    - |
      $S$ appartient à $[RM]$, donc $RM = RS + SM$. Comme $3 + 4 = 7$, on a $RM = 7$ cm.
    - |
      Avec des cercles, pense aux **rayons**. Deux roues de diamètres 8 cm et 14 cm se touchent, côte à côte. Le segment qui joint leurs centres est fait d'un rayon de chacune : il mesure $4 + 7 = 11$ cm.
  tutor: |
    Écris chaque longueur sur ton schéma dès que tu la trouves. C'est comme un puzzle : chaque pièce posée t'aide à placer la suivante.
- id: zones
  kind: example
  title: Résoudre un problème de distances
  body: |
    Deux arroseurs $A$ et $B$ sont à 5 m l'un de l'autre. $A$ arrose jusqu'à 4 m et $B$ jusqu'à 3 m. Quelle partie de la pelouse reçoit l'eau des deux ?
  steps:
    - |
      On fait un plan où 1 cm représente 1 m. On place $A$ et $B$ à 5 cm l'un de l'autre.
    - |
      Les points arrosés par $A$ forment le disque de centre $A$ et de rayon 4 m. Ceux arrosés par $B$ forment le disque de centre $B$ et de rayon 3 m.
    - |
      La zone cherchée est la **partie commune** aux deux disques.
      ![](arroseurs)
    - |
      Les cercles se coupent en $E$ et $F$. Ce sont les deux seuls points situés exactement à 4 m de $A$ et à 3 m de $B$.
    - |
      Et les points à moins de 4 m de $A$, mais à plus de 3 m de $B$ ? Ils sont à l'intérieur du cercle de centre $A$ et à l'extérieur de l'autre : seul $A$ les arrose.
  mood: thinking
  tutor: |
    Voici mon traducteur. « À 4 m de $A$ » : sur le cercle. « À moins de 4 m » : dedans. « À plus de 4 m » : dehors.
