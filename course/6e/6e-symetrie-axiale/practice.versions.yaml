reconnaitre-mediatrice:
  - prompt: |
      Sur quelle figure la droite passe-t-elle par le milieu du segment, sans être sa médiatrice ?
    figure: candidates-penchees
    right: Figure 2
    wrong:
      - choice: Figure 1
        mistake: |
          Tu as choisi la médiatrice : cette droite passe par le milieu à angle droit.
      - choice: Figure 3
        mistake: |
          Tu as pris l'angle droit pour le codage du milieu. Les deux morceaux sont inégaux.
      - choice: Figure 4
        mistake: |
          Tu as vu que ce n'est pas la médiatrice, mais cette droite ne passe pas par le milieu.
    explanation: |
      Sur la figure 2, les deux longueurs sont égales, mais il manque l'angle droit.
  - figure: candidates-decalees
    right: Figure 4
    wrong:
      - choice: Figure 1
        mistake: |
          Tu n'as vérifié que l'angle droit. Les deux morceaux sont inégaux.
      - choice: Figure 3
        mistake: |
          Tu n'as vérifié que le milieu. La droite n'est pas perpendiculaire au segment.
      - choice: Figure 2
        mistake: |
          Tu as vu l'angle droit, mais il est à une extrémité, pas au milieu.
    explanation: |
      Il faut à la fois un angle droit et deux longueurs égales. Seule la figure 4 porte ces deux codages.
reconnaitre-reflet:
  - figure: reflets-horizontaux
    right: Figure 3
    wrong:
      - choice: Figure 2
        mistake: |
          Tu as choisi un triangle qui a glissé sans être retourné.
      - choice: Figure 1
        mistake: |
          Tu as vu le triangle retourné, mais il est trop loin de l'axe.
      - choice: Figure 4
        mistake: |
          Tu as vérifié la distance à l'axe, mais le triangle est décalé vers la droite.
    explanation: |
      Sur la figure 3, chaque sommet a son reflet juste en face, à la même distance de l'axe.
  - figure: reflets-fanions
    right: Figure 1
    wrong:
      - choice: Figure 4
        mistake: |
          Tu as choisi un triangle qui a glissé sans être retourné.
      - choice: Figure 2
        mistake: |
          Tu as vérifié la distance à l'axe, mais le triangle est descendu d'un carreau.
      - choice: Figure 3
        mistake: |
          Tu as confondu un pliage et un demi-tour : la pointe doit rester en bas.
    explanation: |
      Sur la figure 1, le triangle est retourné et reste à la même hauteur. En pliant, les deux triangles se superposent.
distance-au-reflet:
  - draw: { a: [7, 8, 9] }
    prompt: |
      Un point est à <<a>> cm d'un axe. À quelle distance se trouve-t-il de son symétrique par rapport à cet axe ?
    right: <<2 * a>> cm
    wrong:
      - choice: <<a>> cm
        mistake: |
          C'est la distance jusqu'à l'axe. Il faut continuer de l'autre côté.
      - choice: <<a / 2>> cm
        mistake: |
          Tu as pris la moitié, alors que <<a>> cm est déjà la moitié du trajet.
      - choice: 0 cm
        mistake: |
          Tu as confondu le point et son symétrique. Cela n'arrive que sur l'axe.
    explanation: |
      Il y a <<a>> cm du point à l'axe, puis <<a>> cm de l'axe au symétrique. Cela fait <<2 * a>> cm.
    check: 2 \times <<a>>
  - draw: { a: [20, 28, 32] }
    prompt: |
      Un point est à <<a>> cm de son symétrique par rapport à un axe. À quelle distance est-il de cet axe ?
    right: <<a / 2>> cm
    wrong:
      - choice: <<2 * a>> cm
        mistake: |
          Tu as doublé, alors que <<a>> cm est déjà le trajet entier.
      - choice: <<a>> cm
        mistake: |
          C'est la distance jusqu'au symétrique. L'axe est à mi-chemin.
      - choice: <<a / 4>> cm
        mistake: |
          Tu as pris la moitié deux fois. Une seule suffit.
    explanation: |
      L'axe passe à mi-chemin entre les deux points. La moitié de <<a>> cm est <<a / 2>> cm.
    check: <<a>> \div 2
axes-rectangle:
  - prompt: |
      Combien un triangle équilatéral a-t-il d'axes de symétrie ?
    right: 3 axes
    wrong:
      - choice: 1 axe
        mistake: |
          Tu n'as compté que l'axe vertical. Il en passe un par chaque sommet.
      - choice: 6 axes
        mistake: |
          Tu as compté un axe par côté et par sommet. Un même axe passe par un sommet et coupe le côté opposé.
      - choice: 0 axe
        mistake: |
          Tu as pensé à un triangle quelconque. Celui-ci a trois côtés égaux.
    explanation: |
      La médiatrice de chacun de ses trois côtés est un axe de symétrie.
  - prompt: |
      Un carré mesure 6 cm de côté. Combien a-t-il d'axes de symétrie ?
    right: 4 axes
    wrong:
      - choice: 2 axes
        mistake: |
          Tu as oublié soit les diagonales, soit les médiatrices des côtés.
      - choice: 1 axe
        mistake: |
          Tu n'as compté qu'un pli. Un axe peut être vertical, horizontal ou oblique.
      - choice: 8 axes
        mistake: |
          Tu as compté un axe par côté et par sommet : chaque axe est alors compté deux fois.
    explanation: |
      Un carré a quatre axes de symétrie : les deux médiatrices de ses côtés et ses deux diagonales.
point-sur-mediatrice:
  cases:
    - { a: 5, b: 9 }
    - { a: 8, b: 11 }
  drawing: point-sur-mediatrice-variable
  right: <<b>> cm
  wrong:
    - choice: <<a>> cm
      mistake: |
        C'est la longueur $IF$, la moitié du segment $[EF]$.
    - choice: <<2 * a>> cm
      mistake: |
        C'est la longueur $EF$. Rien ne dit que les trois côtés sont égaux.
    - choice: <<2 * b>> cm
      mistake: |
        Tu as doublé $CE$, alors que les deux distances sont égales.
    - choice: <<a + b>> cm
      mistake: |
        Tu as additionné les deux longueurs écrites. Il n'y a rien à calculer.
  explanation: |
    Le point $C$ est sur la médiatrice du segment $[EF]$. Il est donc à la même distance de $E$ et de $F$ : <<b>> cm.
ecartement:
  - draw: { a: [8, 12, 14, 16], k: 1..2 }
    where: a / 2 + k != 6
    prompt: |
      Tu construis au compas la médiatrice d'un segment de <<a>> cm. Avec quel écartement les arcs se coupent-ils en deux points ?
    right: <<a / 2 + k>> cm
    wrong:
      - choice: <<a / 2>> cm
        mistake: |
          Tu as pris la moitié exacte : les arcs se touchent en un seul point, le milieu.
      - choice: <<a / 2 - 0.5>> cm
        mistake: |
          C'est un peu moins que la moitié du segment : les arcs ne se rencontrent pas.
      - choice: <<a / 4>> cm
        mistake: |
          Tu as pris la moitié de la moitié. Les arcs restent loin l'un de l'autre.
    explanation: |
      L'écartement doit dépasser la moitié du segment, donc dépasser <<a / 2>> cm. Un écartement de <<a / 2 + k>> cm convient.
    check:
      test: 2X > <<a>>
  - draw: { a: [12, 18] }
    prompt: |
      Tu construis au compas la médiatrice d'un segment de <<a>> cm. Quel écartement ne convient pas ?
    right: <<a / 2 - 1>> cm
    wrong:
      - choice: <<a / 2 + 1>> cm
        mistake: |
          Tu as comparé avec le segment entier. Il suffit de dépasser sa moitié.
      - choice: <<a>> cm
        mistake: |
          Tu as cru qu'il fallait éviter la longueur du segment. Elle convient, car elle dépasse la moitié.
      - choice: <<a + 1>> cm
        mistake: |
          Tu as cru cet écartement trop grand. Les arcs se coupent, plus loin du segment.
    explanation: |
      L'écartement doit dépasser la moitié du segment, soit <<a / 2>> cm. Avec <<a / 2 - 1>> cm, les arcs ne se rencontrent pas.
    check:
      test: 2X < <<a>>
point-oblique:
  cases:
    - { name: point-axe-montant, key: E, level: G, upright: H, near: F, gap: loin, first: Une diagonale mène, then: une autre mène }
    - { name: point-sous-axe, key: H, level: G, upright: E, near: F, gap: près, first: Deux diagonales mènent, then: deux autres mènent }
  figure: <<name>>
  right: Le point $<<key>>$
  wrong:
    - choice: Le point $<<level>>$
      mistake: |
        Tu as traversé à l'horizontale. Il faut traverser l'axe à angle droit.
    - choice: Le point $<<upright>>$
      mistake: |
        Tu as traversé à la verticale, alors que l'axe est oblique.
    - choice: Le point $<<near>>$
      mistake: |
        Tu as suivi la bonne direction, mais ce point est plus <<gap>> de l'axe que $A$.
  explanation: |
    On suit la diagonale des carreaux, perpendiculaire à l'axe. <<first>> de $A$ à l'axe, et <<then>> à $<<key>>$.
cercle-symetrique:
  - draw: { d: [14, 22, 26] }
    prompt: |
      Un cercle a un diamètre de <<d>> cm. Quel est le rayon de son symétrique par rapport à une droite ?
    right: <<d / 2>> cm
    wrong:
      - choice: <<d>> cm
        mistake: |
          C'est le diamètre du cercle symétrique. On demande son rayon.
      - choice: <<2 * d>> cm
        mistake: |
          Tu as doublé. Le rayon est la moitié du diamètre.
      - choice: <<d / 4>> cm
        mistake: |
          Tu as pris deux fois la moitié. La symétrie ne réduit pas le cercle.
      - choice: <<d - 2>> cm
        mistake: |
          Tu as enlevé 2 au lieu de diviser par 2.
    explanation: |
      La symétrie conserve les longueurs, donc le diamètre reste <<d>> cm. Le rayon est la moitié : <<d / 2>> cm.
    check: <<d>> \div 2
  - draw: { c: [6, 7, 9] }
    prompt: |
      Un carré a un côté de <<c>> cm. Quel est le périmètre de son symétrique par rapport à une droite ?
    right: <<4 * c>> cm
    wrong:
      - choice: <<c>> cm
        mistake: |
          C'est le côté du carré symétrique. On demande son périmètre.
      - choice: <<8 * c>> cm
        mistake: |
          Tu as doublé le périmètre. La symétrie n'agrandit pas le carré.
      - choice: <<2 * c>> cm
        mistake: |
          Tu as doublé le côté. Le tour du carré symétrique compte quatre côtés.
      - choice: <<c + 4>> cm
        mistake: |
          Tu as ajouté 4 au lieu de multiplier par 4.
    explanation: |
      La symétrie conserve les longueurs, donc le côté reste <<c>> cm. Les quatre côtés font <<4 * c>> cm.
    check: 4 \times <<c>>
angle-ailes:
  draw: { a: [62, 68, 74] }
  drawing: angle-ailes-variable
  right: $<<2 * a>>°$
  wrong:
    - choice: $<<a>>°$
      mistake: |
        C'est l'angle entre l'axe et un seul côté.
    - choice: $<<a / 2>>°$
      mistake: |
        Tu as pris la moitié de $<<a>>°$, qui est déjà une moitié de l'angle.
    - choice: $<<180 - a>>°$
      mistake: |
        Tu as calculé $180° - <<a>>°$. Deux angles symétriques sont égaux.
  explanation: |
    La symétrie conserve les angles : il y a $<<a>>°$ de chaque côté de l'axe. En tout, cela fait $<<2 * a>>°$.
  check: 2 \times <<a>>°
quelle-mediatrice:
  - prompt: |
      Trois points distincts $E$, $F$ et $G$ vérifient $EG = FG$. Quelle phrase est forcément vraie ?
    right: $G$ est sur la médiatrice de $[EF]$.
    wrong:
      - choice: $G$ est le milieu de $[EF]$.
        mistake: |
          Tu as pensé que deux distances égales suffisent. Rien ne dit que $G$ est sur $[EF]$.
      - choice: $E$ est sur la médiatrice de $[FG]$.
        mistake: |
          Tu as pris la première lettre. Cherche la lettre commune aux deux longueurs égales.
      - choice: $E$ est le milieu de $[FG]$.
        mistake: |
          Tu as pris la première lettre, et supposé les points alignés.
    explanation: |
      Le point $G$ est à la même distance de $E$ et de $F$. Il est donc sur la médiatrice du segment qui les joint.
  - prompt: |
      Le point $K$ est sur la médiatrice du segment $[LM]$. Quelle phrase est forcément vraie ?
    right: On a $KL = KM$.
    wrong:
      - choice: $K$ est le milieu de $[LM]$.
        mistake: |
          Tu as confondu médiatrice et milieu. Le point $K$ peut être hors du segment.
      - choice: On a $KL = LM$.
        mistake: |
          Tu as mesuré les distances depuis $L$. C'est $K$ qui est sur la médiatrice.
      - choice: $KL$ est la moitié de $LM$.
        mistake: |
          Tu as placé $K$ sur le segment. Il peut être ailleurs sur la médiatrice.
    explanation: |
      Un point de la médiatrice est à la même distance des deux extrémités du segment. Donc $KL = KM$.
