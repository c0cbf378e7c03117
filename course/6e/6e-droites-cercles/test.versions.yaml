appartenance:
  - figure: appartenance
    right: $V \notin [WZ)$
    wrong:
      - choice: $V \notin [ZW)$
        mistake: |
          Tu as arrêté cette demi-droite en $W$. Elle part de $Z$ et continue après $W$ : elle passe par $V$.
      - choice: $U \in [WZ]$
        mistake: |
          Tu as lu ce segment comme une droite. Il s'arrête en $W$ et en $Z$.
      - choice: $U \notin (ZW)$
        mistake: |
          Tu as lu cette droite comme un segment. Elle continue des deux côtés et passe par $U$.
    explanation: |
      La demi-droite $[WZ)$ part de $W$ et va vers $Z$. Le point $V$ est de l'autre côté de $W$ : il ne lui appartient pas.
  - figure: appartenance
    right: $Z \in (UV)$
    wrong:
      - choice: $Z \in [VU)$
        mistake: |
          Tu as inversé le sens : cette demi-droite part de $V$ et va vers $U$, en s'éloignant de $Z$.
      - choice: $W \in [VU]$
        mistake: |
          Tu as lu ce segment comme une droite. Il s'arrête en $V$, avant d'atteindre $W$.
      - choice: $W \notin [UV)$
        mistake: |
          Tu as arrêté cette demi-droite en $V$. Elle continue et passe par $W$.
    explanation: |
      La droite $(UV)$ continue des deux côtés. Elle passe par tous les points alignés avec $U$ et $V$, donc par $Z$.
phrase-correcte:
  - right: Place le milieu de $[RS]$.
    wrong:
      - choice: Place le milieu de $(RS)$.
        mistake: |
          Tu as confondu droite et segment. Une droite est illimitée : elle n'a pas de milieu.
      - choice: Mesure la droite $(RS)$.
        mistake: |
          Tu as pensé au trait dessiné. Une droite continue sans fin : on ne peut pas la mesurer.
      - choice: Trace la demi-droite $[RS]$.
        mistake: |
          Tu as gardé deux crochets : ils désignent un segment, pas une demi-droite.
    explanation: |
      Avec deux crochets, $[RS]$ désigne un segment. Il a deux extrémités, donc il a un milieu.
  - right: Trace $[KL)$, d'origine $K$.
    wrong:
      - choice: Trace $[KL)$, d'origine $L$.
        mistake: |
          Tu as pris la seconde lettre pour l'origine. L'origine est contre le crochet.
      - choice: Trace $(KL)$, de longueur 5 cm.
        mistake: |
          Tu as confondu droite et segment : une droite n'a pas de longueur.
      - choice: Trace $[KL)$, de longueur 7 cm.
        mistake: |
          Tu as confondu demi-droite et segment : une demi-droite continue sans fin.
    explanation: |
      $[KL)$ désigne une demi-droite. Son origine est $K$, la lettre écrite contre le crochet.
enchainer-droites:
  - prompt: |
      Quatre droites distinctes vérifient : $(d_1) \parallel (d_2)$, $(d_2) \perp (d_3)$ et $(d_3) \perp (d_4)$. Quelle affirmation est vraie ? Aide-toi d'un schéma.
    right: $(d_1) \parallel (d_4)$
    wrong:
      - choice: $(d_2) \perp (d_4)$
        mistake: |
          Tu as enchaîné les deux $\perp$. Ces droites sont perpendiculaires à la même droite $(d_3)$ : elles sont parallèles.
      - choice: $(d_1) \parallel (d_3)$
        mistake: |
          Tu as oublié que $(d_3)$, qui coupe $(d_2)$ à angle droit, coupe aussi sa parallèle $(d_1)$.
      - choice: $(d_2) \parallel (d_3)$
        mistake: |
          Tu as confondu les symboles : $\perp$ signifie « est perpendiculaire à ».
    explanation: |
      $(d_3)$ est perpendiculaire à $(d_2)$, donc aussi à sa parallèle $(d_1)$. Ainsi, $(d_1)$ et $(d_4)$ sont perpendiculaires à la même droite $(d_3)$ : elles sont parallèles.
  - prompt: |
      Quatre droites distinctes vérifient : $(d_1) \perp (d_2)$, $(d_2) \parallel (d_3)$ et $(d_3) \perp (d_4)$. Quelle affirmation est vraie ? Aide-toi d'un schéma.
    right: $(d_1) \perp (d_3)$
    wrong:
      - choice: $(d_1) \perp (d_4)$
        mistake: |
          Tu as enchaîné les deux $\perp$. Ces droites sont toutes deux perpendiculaires à $(d_3)$ : elles sont parallèles.
      - choice: $(d_2) \parallel (d_4)$
        mistake: |
          Tu as oublié que $(d_4)$, qui coupe $(d_3)$ à angle droit, coupe aussi sa parallèle $(d_2)$.
      - choice: $(d_2) \perp (d_3)$
        mistake: |
          Tu as confondu les symboles : $\parallel$ signifie « est parallèle à ».
    explanation: |
      $(d_2)$ et $(d_3)$ sont parallèles, et $(d_1)$ est perpendiculaire à $(d_2)$. Donc $(d_1)$ est aussi perpendiculaire à $(d_3)$.
plus-longue-corde:
  draw: { n: 1..7, t: 5..9 }
  let:
    r: n + t / 10
  prompt: |
    Un bassin circulaire a un rayon de <<r>> m. On tend un fil entre deux points de son bord. Quelle est la plus grande longueur possible de ce fil tendu ?
  right: <<2 * r>> m
  wrong:
    - choice: <<r>> m
      mistake: |
        C'est la distance du centre au bord. Le fil peut traverser tout le bassin.
    - choice: <<r / 2>> m
      mistake: |
        Tu as pris la moitié du rayon au lieu de son double.
    - choice: <<fixed(2 * n + t / 50, 2)>> m
      mistake: |
        Tu as doublé séparément <<n>> et <<t>>. Or deux fois <<t>> dixièmes font <<t / 5>>.
    - choice: <<4 * r>> m
      mistake: |
        Tu as doublé deux fois. Un diamètre ne contient que deux rayons.
  explanation: |
    Le fil tendu est une corde. Les plus longues cordes sont les diamètres : $2 \times <<r>> = <<2 * r>>$.
  check: 2 \times <<r>>
est-ce-le-milieu:
  draw: { a: 7..30, k: 1..3 }
  let:
    h: a / 2
  where: h - k > 1
  prompt: |
    Un segment $[ST]$ mesure <<a>> cm. Dans quel cas le point $M$ est-il son milieu ?
  right: $MS = <<h>>$ cm et $MT = <<h>>$ cm
  wrong:
    - choice: $MS = <<h + k>>$ cm et $MT = <<h + k>>$ cm
      mistake: |
        Tu as vu deux distances égales, mais $<<h + k>> + <<h + k>> > <<a>>$ : le point n'est pas sur le segment.
    - choice: $MS = <<h - k>>$ cm et $MT = <<h + k>>$ cm
      mistake: |
        Tu as vérifié que la somme vaut <<a>> cm. Mais ce point est plus près de $S$ que de $T$.
    - choice: $MS = <<h>>$ cm et $MT = <<3 * h>>$ cm
      mistake: |
        Tu n'as vérifié que $MS$. Ce point est du mauvais côté de $S$, hors du segment.
    - choice: $MS = <<a>>$ cm et $MT = <<a>>$ cm
      mistake: |
        Tu as gardé la longueur entière. Chaque distance doit en être la moitié.
  explanation: |
    Comme $<<h>> + <<h>> = <<a>>$, il n'y a pas de détour : $M$ est sur le segment. De plus, $MS = MT$. C'est donc le milieu.
  check:
    test: X_1 = X_2 \land X_1 + X_2 = <<a>>
milieu-du-milieu:
  - draw: { a: [36, 48, 60] }
    prompt: |
      Le point $I$ est le milieu de $[AB]$ et $AB = <<a>>$ cm. Le point $J$ appartient à $[IB]$. À l'aide du codage, calcule $JB$.
    figure: milieu-du-milieu
    right: <<a / 4>> cm
    wrong:
      - choice: <<a / 2>> cm
        mistake: |
          C'est la longueur $IB$. Il faut encore la partager en deux.
      - choice: <<a / 3>> cm
        mistake: |
          Tu as divisé par 3, mais les trois morceaux ne sont pas égaux.
      - choice: <<(3 * a) / 4>> cm
        mistake: |
          C'est la longueur $AJ$, pas $JB$.
    explanation: |
      $I$ est le milieu de $[AB]$, donc $IB = <<a / 2>>$ cm. $J$ est le milieu de $[IB]$, donc $JB = <<a / 4>>$ cm.
    check: <<a>> \div 2 \div 2
  - draw: { a: [4.5, 6, 8] }
    prompt: |
      Le point $I$ est le milieu de $[AB]$. Le point $J$ appartient à $[IB]$ et $IJ = <<a>>$ cm. À l'aide du codage, calcule $AB$.
    figure: milieu-du-milieu
    right: <<4 * a>> cm
    wrong:
      - choice: <<2 * a>> cm
        mistake: |
          C'est la longueur $IB$ : ce n'est que la moitié de $AB$.
      - choice: <<3 * a>> cm
        mistake: |
          Tu as compté trois morceaux de <<a>> cm. Or $[AI]$ est deux fois plus long que $[IJ]$.
      - choice: <<a / 4>> cm
        when: whole(a)
        mistake: |
          Tu as pris deux fois la moitié, au lieu de doubler deux fois.
    explanation: |
      $J$ est le milieu de $[IB]$, donc $IB = <<2 * a>>$ cm. $I$ est le milieu de $[AB]$, donc $AB = <<4 * a>>$ cm.
    check: 2 \times 2 \times <<a>>
refuge:
  - prompt: |
      Le cercle de centre $A$ a un rayon de 5 km et celui de centre $B$ a un rayon de 3 km. Une source est à moins de 5 km de $A$ et à moins de 3 km de $B$. Quel point peut la représenter ?
    figure: refuge
    right: Le point $F$
    wrong:
      - choice: Le point $E$
        mistake: |
          Tu n'as vérifié que la distance à $A$. Ce point est à plus de 3 km de $B$.
      - choice: Le point $G$
        mistake: |
          Tu n'as vérifié que la distance à $B$. Ce point est à plus de 5 km de $A$.
      - choice: Le point $H$
        mistake: |
          Tu as confondu « à moins de » et « à plus de » : ce point est hors des deux disques.
    explanation: |
      La source est à l'intérieur des deux cercles à la fois. Seul $F$ convient.
  - prompt: |
      Le cercle de centre $A$ a un rayon de 5 km et celui de centre $B$ a un rayon de 3 km. Une grotte est à plus de 3 km de $B$ et à plus de 5 km de $A$. Quel point peut la représenter ?
    figure: refuge
    right: Le point $H$
    wrong:
      - choice: Le point $E$
        mistake: |
          Tu n'as vérifié que la distance à $B$. Ce point est à moins de 5 km de $A$.
      - choice: Le point $G$
        mistake: |
          Tu n'as vérifié que la distance à $A$. Ce point est à moins de 3 km de $B$.
      - choice: Le point $F$
        mistake: |
          Tu as confondu « à plus de » et « à moins de » : ce point est dans les deux disques.
    explanation: |
      La grotte est à l'extérieur des deux cercles à la fois. Seul $H$ convient.
palets:
  cases:
    - { count: Quatre, n: 4, r: 5 }
    - { count: Trois, n: 3, r: 6 }
  prompt: |
    <<count>> palets ronds de <<r>> cm de rayon sont rangés en ligne. Ils se touchent et touchent les bords de leur boîte. Quelle est la longueur de la boîte ?
  drawing: palets-variable
  right: <<2 * n * r>> cm
  wrong:
    - choice: <<n * r>> cm
      mistake: |
        Tu as compté un rayon par palet. Chacun occupe un diamètre.
    - choice: <<2 * (n - 1) * r>> cm
      mistake: |
        C'est la distance entre le premier et le dernier centre. Il manque un rayon à chaque bout.
    - choice: <<2 * r>> cm
      mistake: |
        C'est le diamètre d'un seul palet, donc la largeur de la boîte.
    - choice: <<(2 * n - 1) * r>> cm
      mistake: |
        Tu as compté à partir du premier centre. Il manque un rayon à gauche.
    - choice: <<4 * (n + 1) * r>> cm
      mistake: |
        C'est le périmètre de la boîte, pas sa longueur.
  explanation: |
    Chaque palet a un diamètre de <<2 * r>> cm. La boîte en contient <<count.toLowerCase()>> : $<<n>> \times <<2 * r>> = <<2 * n * r>>$.
  check: <<n>> \times 2 \times <<r>>
phare:
  draw: { d: 24..56 by 4, a: 31..65 }
  let:
    r: d / 2
  where: a > r + 5
  prompt: |
    La lumière d'un phare est visible dans un disque de <<d>> km de diamètre, centré sur le phare. Un bateau est à <<a>> km du phare et se dirige droit vers lui. Quelle distance doit-il parcourir pour commencer à voir la lumière ?
  right: <<a - r>> km
  wrong:
    - choice: <<a - d>> km
      when: a > d
      mistake: |
        Tu as enlevé le diamètre. La lumière ne porte qu'à un rayon du phare.
    - choice: <<r>> km
      mistake: |
        C'est la distance qui le séparera encore du phare, pas celle qu'il aura parcourue.
    - choice: <<a + r>> km
      mistake: |
        Tu as ajouté le rayon : c'est là que le bateau sortirait du disque.
    - choice: <<a>> km
      mistake: |
        Tu as conduit le bateau jusqu'au phare. Il voit la lumière bien avant.
  explanation: |
    Le rayon est la moitié de <<d>> km, soit <<r>> km. Le bateau doit arriver à <<r>> km du phare : $<<a>> - <<r>> = <<a - r>>$.
  check: <<a>> - <<d>>/2
chevauchement:
  draw: { d: 13..16, a: 10..12, b: 6..9 }
  let:
    x: a + b - d
  where: x > 2 && d - a > 2
  prompt: |
    On a $AB = <<d>>$ cm. Le cercle de centre $A$ et de rayon <<a>> cm coupe $[AB]$ en $N$. Le cercle de centre $B$ et de rayon <<b>> cm coupe $[AB]$ en $M$. Quelle est la longueur $MN$ ?
  drawing: chevauchement-variable
  right: <<x>> cm
  wrong:
    - choice: <<a - b>> cm
      mistake: |
        Tu as soustrait les deux rayons, mais ils ne partent pas du même centre.
    - choice: <<d - a>> cm
      mistake: |
        Tu as calculé la longueur $NB$. Retire-la de $MB$ pour trouver $MN$.
    - choice: <<d - b>> cm
      mistake: |
        Ton calcul s'arrête à la longueur $AM$. Il reste à la retirer de $AN$.
    - choice: <<a + b>> cm
      mistake: |
        Tu as ajouté les deux rayons. Il reste à enlever $AB$.
  explanation: |
    $BM = <<b>>$ cm, donc $AM = <<d - b>>$ cm, car $<<d>> - <<b>> = <<d - b>>$.
    $AN = <<a>>$ cm, donc $MN = <<x>>$ cm, car $<<a>> - <<d - b>> = <<x>>$.
  check: <<a>> - (<<d>> - <<b>>)
