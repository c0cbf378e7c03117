calculator: false
questions:
  - id: appartenance
    section: notations
    points: 1.5
    prompt: |
      Les points $U$, $V$, $W$ et $Z$ sont alignés. Quelle affirmation est vraie ?
    figure: appartenance
    right: $U \in [WV)$
    wrong:
      - choice: $U \in [VW)$
        mistake: |
          Cette demi-droite part de $V$ et va vers $W$ : elle s'éloigne de $U$.
      - choice: $Z \in [UW]$
        mistake: |
          Tu as lu ce segment comme une droite. Il s'arrête en $W$, avant d'atteindre $Z$.
      - choice: $Z \notin (UV)$
        mistake: |
          Une droite ne s'arrête pas aux deux points qui la nomment : elle passe aussi par $Z$.
    explanation: |
      La demi-droite $[WV)$ part de $W$, passe par $V$ et continue dans le même sens. Elle passe donc par $U$.
    unchecked: read on the figure
  - id: phrase-correcte
    section: distance
    points: 1
    prompt: |
      Quelle consigne utilise correctement les notations ?
    right: Trace $[GH]$ tel que $GH = 4$ cm.
    wrong:
      - choice: Trace $(GH)$ tel que $[GH] = 4$ cm.
        mistake: |
          $[GH]$ désigne un segment, pas un nombre. Sa longueur s'écrit sans crochets.
      - choice: Place le milieu de $(GH)$.
        mistake: |
          Une droite est illimitée : elle n'a pas de milieu.
      - choice: Mesure la longueur de $[GH)$.
        mistake: |
          Une demi-droite continue sans fin : elle n'a pas de longueur.
    explanation: |
      $[GH]$ est un segment : on peut le tracer. $GH$ est sa longueur : elle peut valoir 4 cm.
    unchecked: a question of notation
  - id: enchainer-droites
    section: paralleles-perpendiculaires
    points: 2
    prompt: |
      Quatre droites distinctes vérifient : $(d_1) \perp (d_2)$, $(d_2) \perp (d_3)$ et $(d_3) \parallel (d_4)$. Quelle affirmation est vraie ? Aide-toi d'un schéma.
    right: $(d_2) \perp (d_4)$
    wrong:
      - choice: $(d_1) \perp (d_3)$
        mistake: |
          Ces deux droites sont perpendiculaires à la même droite $(d_2)$ : elles sont parallèles.
      - choice: $(d_2) \parallel (d_4)$
        mistake: |
          $(d_2)$ coupe $(d_3)$ à angle droit, donc elle coupe aussi sa parallèle $(d_4)$.
      - choice: $(d_1) \parallel (d_2)$
        mistake: |
          Tu as confondu les symboles : $\perp$ signifie « est perpendiculaire à ».
    explanation: |
      $(d_3)$ et $(d_4)$ sont parallèles, et $(d_2)$ est perpendiculaire à $(d_3)$. Donc $(d_2)$ est aussi perpendiculaire à $(d_4)$.
    unchecked: a deduction with no computation
  - id: plus-longue-corde
    section: cercle
    points: 1.5
    prompt: |
      Un bassin circulaire a un rayon de 3,5 m. On tend un fil entre deux points de son bord. Quelle est la plus grande longueur possible de ce fil tendu ?
    right: 7 m
    wrong:
      - choice: 3,5 m
        mistake: |
          C'est la distance du centre au bord. Le fil peut traverser tout le bassin.
      - choice: 1,75 m
        mistake: |
          Tu as pris la moitié du rayon au lieu de son double.
      - choice: 6,10 m
        mistake: |
          Tu as doublé séparément 3 et 5. Or deux fois 5 dixièmes font une unité.
    explanation: |
      Le fil tendu est une corde. Les plus longues cordes sont les diamètres : $2 \times 3,5 = 7$.
    check: 2 \times 3,5
  - id: est-ce-le-milieu
    section: milieu
    points: 2
    prompt: |
      Un segment $[ST]$ mesure 12 cm. Dans quel cas le point $M$ est-il son milieu ?
    right: $MS = 6$ cm et $MT = 6$ cm
    wrong:
      - choice: $MS = 8$ cm et $MT = 8$ cm
        mistake: |
          Les distances sont égales, mais $8 + 8 > 12$ : le point n'est pas sur le segment.
      - choice: $MS = 5$ cm et $MT = 7$ cm
        mistake: |
          Ce point est sur le segment, mais plus près de $S$ que de $T$.
      - choice: $MS = 6$ cm et $MT = 18$ cm
        mistake: |
          Ce point est à 6 cm de $S$, mais du mauvais côté : il est hors du segment.
    explanation: |
      Comme $6 + 6 = 12$, il n'y a pas de détour : $M$ est sur le segment. De plus, $MS = MT$. C'est donc le milieu.
    check:
      test: X_1 = X_2 \land X_1 + X_2 = 12
  - id: milieu-du-milieu
    section: calcul-longueur
    points: 2.5
    prompt: |
      Le point $I$ est le milieu de $[AB]$ et $AB = 28$ cm. Le point $J$ appartient à $[IB]$. À l'aide du codage, calcule $AJ$.
    figure: milieu-du-milieu
    right: 21 cm
    wrong:
      - choice: 7 cm
        mistake: |
          C'est la longueur $IJ$. Il reste à lui ajouter $AI$.
      - choice: 14 cm
        mistake: |
          C'est la longueur $AI$ : le milieu de $[AB]$ est $I$, pas $J$.
      - choice: 35 cm
        mistake: |
          Tu as ajouté $JB$ à $AB$ au lieu de l'enlever.
    explanation: |
      $I$ est le milieu de $[AB]$, donc $AI = IB = 14$ cm. $J$ est le milieu de $[IB]$, donc $IJ = 7$ cm.
      Comme $14 + 7 = 21$, on a $AJ = 21$ cm.
    check: 28/2 + 28/4
  - id: refuge
    section: zones
    points: 2
    prompt: |
      Le cercle de centre $A$ a un rayon de 5 km et celui de centre $B$ a un rayon de 3 km. Un refuge est à plus de 5 km de $A$ et à moins de 3 km de $B$. Quel point peut le représenter ?
    figure: refuge
    right: Le point $G$
    wrong:
      - choice: Le point $E$
        mistake: |
          C'est l'inverse : $E$ est à moins de 5 km de $A$ et à plus de 3 km de $B$.
      - choice: Le point $F$
        mistake: |
          Tu n'as vérifié que la distance à $B$. $F$ est dans le disque de centre $A$, donc trop près de $A$.
      - choice: Le point $H$
        mistake: |
          Tu n'as vérifié que la distance à $A$. $H$ est hors du disque de centre $B$, donc trop loin de $B$.
    explanation: |
      Le refuge est à l'extérieur du cercle de centre $A$ et à l'intérieur du cercle de centre $B$. Seul $G$ convient.
    unchecked: read on the figure
  - id: palets
    section: cercle
    points: 2
    prompt: |
      Trois palets ronds de 4 cm de rayon sont rangés en ligne. Ils se touchent et touchent les bords de leur boîte. Quelle est la longueur de la boîte ?
    figure: palets
    right: 24 cm
    wrong:
      - choice: 12 cm
        mistake: |
          Tu as compté un rayon par palet. Chacun occupe un diamètre.
      - choice: 16 cm
        mistake: |
          C'est la distance entre le premier et le dernier centre. Il manque un rayon à chaque bout.
      - choice: 8 cm
        mistake: |
          C'est le diamètre d'un seul palet, donc la largeur de la boîte.
    explanation: |
      Chaque palet a un diamètre de 8 cm. La boîte en contient trois : $3 \times 8 = 24$.
    check: 3 \times 2 \times 4
  - id: phare
    section: disque
    points: 2.5
    prompt: |
      La lumière d'un phare est visible dans un disque de 30 km de diamètre, centré sur le phare. Un bateau est à 42 km du phare et se dirige droit vers lui. Quelle distance doit-il parcourir pour commencer à voir la lumière ?
    right: 27 km
    wrong:
      - choice: 12 km
        mistake: |
          Tu as enlevé le diamètre. La lumière ne porte qu'à un rayon du phare.
      - choice: 15 km
        mistake: |
          C'est la distance qui le séparera encore du phare, pas celle qu'il aura parcourue.
      - choice: 57 km
        mistake: |
          Tu as ajouté le rayon : c'est là que le bateau sortirait du disque.
    explanation: |
      Le rayon est la moitié de 30 km, soit 15 km. Le bateau doit arriver à 15 km du phare : $42 - 15 = 27$.
    check: 42 - 30/2
  - id: chevauchement
    section: calcul-longueur
    points: 3
    prompt: |
      On a $AB = 12$ cm. Le cercle de centre $A$ et de rayon 9 cm coupe $[AB]$ en $N$. Le cercle de centre $B$ et de rayon 5 cm coupe $[AB]$ en $M$. Quelle est la longueur $MN$ ?
    figure: chevauchement
    right: 2 cm
    wrong:
      - choice: 4 cm
        mistake: |
          Tu as soustrait les deux rayons, mais ils ne partent pas du même centre.
      - choice: 3 cm
        mistake: |
          Tu as calculé la longueur $NB$. Retire-la de $MB$ pour trouver $MN$.
      - choice: 7 cm
        mistake: |
          Ton calcul s'arrête à la longueur $AM$. Il reste à la retirer de $AN$.
    explanation: |
      $BM = 5$ cm, donc $AM = 7$ cm, car $12 - 5 = 7$.
      $AN = 9$ cm, donc $MN = 2$ cm, car $9 - 7 = 2$.
    check: 9 - (12 - 5)
