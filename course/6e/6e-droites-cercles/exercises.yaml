- id: appartient
  stars: 1
  statement: |
    Les points $E$, $F$, $G$ et $H$ sont alignés. Complète avec $\in$ ou $\notin$.
    a. $F$ … $[EG]$
    b. $H$ … $[EG]$
    c. $H$ … $[FG)$
    d. $E$ … $[FG)$
  figure: quatre-alignes
  hint: |
    Suis chaque tracé avec ton doigt. Où commence-t-il ? Où s'arrête-t-il ?
  parts:
    a:
      section: notations
      right: $\in$
      nudge: Suis le segment du doigt, de $E$ à $G$.
      wrong:
        $\notin$: Un segment contient tous les points entre ses extrémités.
    b:
      right: $\notin$
      nudge: Où s'arrête le segment $[EG]$ ?
      wrong:
        $\in$: $H$ est sur la droite, mais après l'extrémité $G$.
    c:
      right: $\in$
      nudge: Que signifie la parenthèse après $G$ ?
      wrong:
        $\notin$: La demi-droite continue après $G$.
    d:
      right: $\notin$
      nudge: Repère l'origine de la demi-droite et son sens.
      wrong:
        $\in$: Le crochet arrête la demi-droite en $F$.
  solution: |
    a. $F$ est entre $E$ et $G$, donc $F \in [EG]$.
    b. Le segment s'arrête en $G$, donc $H \notin [EG]$.
    c. La demi-droite part de $F$ et continue après $G$, donc $H \in [FG)$.
    d. Elle ne va pas du côté de $E$, donc $E \notin [FG)$.
- id: roue
  stars: 1
  statement: |
    Les points $R$, $S$, $T$ et $U$ sont sur ce cercle de centre $O$, et $[RS]$ passe par $O$. On sait que $RS = 9$ cm.
    a. Que sont les segments $[RS]$, $[OT]$ et $[SU]$ pour ce cercle ?
    b. Combien mesure $[OT]$ ?
  figure: roue
  hint: |
    Pour chaque segment, regarde où sont ses extrémités et s'il passe par le centre.
  parts:
    a:
      section: cercle
      ask: Coche les phrases vraies.
      right:
        - $[RS]$ est un diamètre.
        - $[OT]$ est un rayon.
        - $[SU]$ est une corde.
      nudge: Pour chaque segment, regarde ses extrémités et s'il passe par le centre.
      wrong:
        $[SU]$ est un diamètre.: Un diamètre passe par le centre.
        $[OT]$ est une corde.: Une corde a ses deux extrémités sur le cercle.
        $[RS]$ est un rayon.: Un rayon s'arrête au centre.
    b:
      expected: 4,5
      unit: cm
      check: 9/2
      nudge: Combien de rayons faut-il pour faire un diamètre ?
      wrong:
        18: Le rayon est plus court que le diamètre.
  solution: |
    a. $[RS]$ joint deux points du cercle en passant par le centre : c'est un diamètre. $[OT]$ joint le centre à un point du cercle : c'est un rayon. $[SU]$ joint deux points du cercle : c'est une corde.
    b. Le rayon est la moitié du diamètre : $9 \div 2 = 4,5$. Donc $OT = 4,5$ cm.
- id: placer-milieu
  stars: 1
  statement: |
    Trace un segment $[CD]$ de 8,4 cm. Place son milieu $I$ et code la figure. Quelle est la longueur $CI$ ?
  hint: |
    Tu peux écrire la longueur en millimètres avant de la partager.
  parts:
    q1:
      section: milieu
      ask: La figure
      criteria:
        - $[CD]$ mesure 8,4 cm et $I$ le partage en deux longueurs égales.
        - $[CI]$ et $[ID]$ portent la même marque.
      nudge: Le codage doit montrer que deux longueurs sont égales.
    q2:
      ask: $CI$
      expected: 4,2
      unit: cm
      check: 8,4/2
      nudge: Convertis en millimètres, puis partage en deux.
      wrong:
        16,8: Tu as doublé la longueur.
  solution: |
    8,4 cm font 84 mm, et la moitié de 84 est 42. Donc $CI = 4,2$ cm.
    On place $I$ sur le segment, à 4,2 cm de $C$. On met la même marque sur $[CI]$ et sur $[ID]$.
    ![](placer-milieu)
- id: rues
  stars: 2
  statement: |
    Dans une ville, les rues sont toutes droites. La rue des Lilas et la rue du Port sont perpendiculaires à l'avenue Centrale. Le chemin Vert est perpendiculaire à la rue des Lilas.
    a. Que peux-tu dire de la rue des Lilas et de la rue du Port ?
    b. Que peux-tu dire du chemin Vert et de la rue du Port ?
    Justifie tes réponses.
  hint: |
    Fais un schéma, code les angles droits, puis cherche la propriété qui convient.
  parts:
    a1:
      section: paralleles-perpendiculaires
      ask: Leur position
      right: Elles sont parallèles.
      nudge: Dessine l'avenue, puis les deux rues.
      wrong:
        Elles sont perpendiculaires.: Chacune fait un angle droit avec l'avenue, pas avec l'autre rue.
    a2:
      ask: La justification
      criteria: Deux droites perpendiculaires à une même droite, ici l'avenue, sont parallèles.
      nudge: Qu'ont en commun ces deux rues ?
    b1:
      ask: Leur position
      right: Ils sont perpendiculaires.
      nudge: Ajoute le chemin à ton dessin et prolonge-le.
      wrong:
        Ils sont parallèles.: Le chemin est parallèle à l'avenue, pas à la rue du Port.
    b2:
      ask: La justification
      criteria: Quand deux droites sont parallèles, une perpendiculaire à l'une est perpendiculaire à l'autre.
      nudge: Sers-toi de ta réponse sur les deux rues.
  solution: |
    ![](rues)
    a. Les deux rues sont perpendiculaires à l'avenue Centrale. Or deux droites perpendiculaires à une même droite sont parallèles. Donc ces deux rues sont parallèles.
    b. Les deux rues sont parallèles et le chemin Vert est perpendiculaire à l'une. Il est donc aussi perpendiculaire à l'autre, la rue du Port.
- id: quatre-points
  stars: 2
  statement: |
    Un cercle de centre $O$ a un diamètre de 7 cm. Voici la distance de quatre points à $O$.
    | Point | $A$ | $B$ | $C$ | $D$ |
    | Distance | 7 cm | 3,5 cm | 3,15 cm | 35 mm |
    a. Quels points sont sur le cercle ?
    b. Quels points appartiennent au disque limité par ce cercle ?
  hint: |
    Commence par calculer le rayon, et écris toutes les distances en centimètres.
  parts:
    a:
      section: cercle
      right:
        - $B$
        - $D$
      nudge: Calcule le rayon et mets toutes les distances en centimètres.
      wrong:
        $A$: 7 cm, c'est le diamètre, pas le rayon.
        $C$: 3,15 et 3,5 ne sont pas égaux.
    b:
      section: disque
      right:
        - $B$
        - $C$
        - $D$
      nudge: Le disque contient son bord et tout l'intérieur.
      wrong:
        $A$: Sa distance au centre dépasse le rayon.
  solution: |
    Le rayon est la moitié de 7 cm, soit 3,5 cm. De plus, 35 mm = 3,5 cm.
    a. $B$ et $D$ sont à 3,5 cm de $O$ : ils sont sur le cercle.
    b. Le disque contient le cercle, donc $B$ et $D$. Il contient aussi $C$, car $3,15 < 3,5$. Il ne contient pas $A$, car $7 > 3,5$.
- id: milieu-ou-pas
  stars: 2
  statement: |
    On sait que $AB = 6$ cm. Un point $P$ est à 5 cm de $A$ et à 5 cm de $B$.
    Tiago affirme : « $P$ est le milieu de $[AB]$. »
    a. A-t-il raison ? Explique.
    b. Construis toutes les positions possibles de $P$.
  hint: |
    À quelle distance de $A$ se trouve le milieu ? Pour la construction, sors ton compas.
  parts:
    a:
      section: milieu
      right: Non, car $P$ n'est pas sur $[AB]$.
      nudge: À quelle distance de $A$ se trouve le milieu ?
      wrong:
        Oui, car $PA = PB$.: 'Cela ne suffit pas : le milieu est aussi sur le segment.'
        Non, car $P$ est plus près de $A$.: $P$ est à 5 cm de chacun des deux points.
    b:
      section: cercle
      criteria:
        - On trace les cercles de centres $A$ et $B$, de rayon 5 cm.
        - Leurs deux points communs sont les positions de $P$.
      nudge: Où sont tous les points situés à 5 cm de $A$ ?
  solution: |
    a. Le milieu de $[AB]$ est à 3 cm de $A$, et non à 5 cm. Tiago a tort : $P$ n'est pas sur le segment.
    b. On trace le cercle de centre $A$ et le cercle de centre $B$, tous les deux de rayon 5 cm. Ils se coupent en deux points : ce sont les positions possibles de $P$.
    ![](deux-positions)
- id: deux-milieux
  stars: 3
  statement: |
    Le point $C$ appartient au segment $[AB]$, qui mesure 14 cm. $I$ est le milieu de $[AC]$ et $J$ est le milieu de $[CB]$.
    a. Calcule $IJ$ lorsque $AC = 4$ cm.
    b. Calcule $IJ$ lorsque $AC = 8$ cm.
    c. Que remarques-tu ? Explique pourquoi.
  figure: deux-milieux
  hint: |
    Calcule $CB$, puis les deux morceaux $IC$ et $CJ$.
  parts:
    a:
      section: calcul-longueur
      expected: 7
      unit: cm
      check: 4/2+(14-4)/2
      nudge: Calcule $CB$, puis $IC$ et $CJ$.
      wrong:
        5: C'est $CJ$. Il manque $IC$.
    b:
      expected: 7
      unit: cm
      check: 8/2+(14-8)/2
      nudge: '$C$ a bougé : recalcule les deux moitiés.'
      wrong:
        11: $IC$ n'est que la moitié de $AC$.
    c:
      criteria:
        - La longueur $IJ$ ne change pas.
        - "Elle réunit la moitié de $AC$ et la moitié de $CB$ : c'est la moitié de $AB$."
      nudge: Compare tes deux résultats à la longueur $AB$.
  solution: |
    a. $CB = 10$ cm, donc $IC = 2$ cm et $CJ = 5$ cm. Ainsi $IJ = 7$ cm.
    b. $CB = 6$ cm, donc $IC = 4$ cm et $CJ = 3$ cm. Ainsi $IJ = 7$ cm.
    c. On trouve la même longueur. En effet, $[IJ]$ est formé de la moitié de $[AC]$ et de la moitié de $[CB]$. Sa longueur est donc toujours la moitié de $AB$.
- id: campement
  stars: 3
  statement: |
    Un puits $P$ et une ruche $R$ sont distants de 60 m. Maëlys veut planter sa tente à moins de 40 m du puits, mais à plus de 30 m de la ruche.
    a. Fais un plan où 1 cm représente 10 m et colorie la zone possible.
    b. Si elle s'installe sur le segment $[PR]$, à quelle distance du puits peut-elle être ?
  hint: |
    Trace deux cercles. Pour chacun, demande-toi s'il faut être dedans ou dehors.
  parts:
    a:
      section: zones
      criteria:
        - $P$ et $R$ sont à 6 cm l'un de l'autre.
        - Le cercle de centre $P$ a 4 cm de rayon, celui de centre $R$ a 3 cm.
        - La zone est dans le premier cercle et hors du second.
      nudge: Chaque condition donne un cercle. Faut-il être dedans ou dehors ?
    b:
      right: À moins de 30 m
      nudge: Regarde où le cercle de la ruche coupe $[PR]$.
      wrong:
        Entre 30 m et 40 m: Elle serait alors trop près de la ruche.
        À plus de 40 m: Elle serait trop loin du puits.
  solution: |
    a. On place $P$ et $R$ à 6 cm l'un de l'autre. On trace le cercle de centre $P$ et de rayon 4 cm, puis le cercle de centre $R$ et de rayon 3 cm. On colorie ce qui est à l'intérieur du premier et à l'extérieur du second.
    ![](campement)
    b. Le cercle de centre $R$ coupe $[PR]$ à 30 m du puits, car $60 - 30 = 30$. Sur ce segment, Maëlys doit donc rester à moins de 30 m du puits.
- id: cercles-jumeaux
  stars: 3
  statement: |
    Le cercle de centre $A$ passe par $B$, et le cercle de centre $B$ passe par $A$. Ils se coupent en $C$ et $D$. La droite $(AB)$ les recoupe en $E$ et $F$, avec $EF = 12$ cm.
    a. Calcule $AB$.
    b. Une fourmi va en ligne droite de $A$ à $C$, puis à $B$, puis à $D$, et revient en $A$. Quelle distance parcourt-elle ?
  figure: cercles-jumeaux
  hint: |
    Repère tous les segments qui sont des rayons de l'un des deux cercles.
  parts:
    a:
      section: calcul-longueur
      expected: 4
      unit: cm
      check: 12/3
      nudge: Combien de rayons se suivent de $E$ à $F$ ?
      wrong:
        6: $[EF]$ contient plus de deux rayons.
        3: "Les deux cercles partagent le rayon $[AB]$ : ne le compte qu'une fois."
    b:
      expected: 16
      unit: cm
      check: 4 \times 12/3
      nudge: Que représente chaque morceau du trajet pour l'un des cercles ?
      wrong:
        12: N'oublie pas le retour en $A$.
  solution: |
    a. Les deux cercles ont le même rayon, $AB$. Les segments $[EA]$, $[AB]$ et $[BF]$ sont donc trois rayons de même longueur. Comme $12 \div 3 = 4$, on a $AB = 4$ cm.
    b. $[AC]$ et $[AD]$ sont des rayons du cercle de centre $A$. $[BC]$ et $[BD]$ sont des rayons du cercle de centre $B$. Chacun mesure 4 cm.
    Comme $4 \times 4 = 16$, la fourmi parcourt 16 cm.
