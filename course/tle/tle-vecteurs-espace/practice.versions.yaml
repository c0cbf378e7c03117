coordonnees-vecteur:
  draw: { a1: -5..6, a2: -5..-1, a3: 1..6, b1: -6..6, b2: -6..6, b3: -6..6 }
  prompt: |
    Dans un repère, on donne $A(<<a1>> ; <<a2>> ; <<a3>>)$ et $B(<<b1>> ; <<b2>> ; <<b3>>)$. Quelles sont les coordonnées de $\vec{AB}$ ?
  right: $(<<b1 - a1>> ; <<b2 - a2>> ; <<b3 - a3>>)$
  wrong:
    - choice: $(<<a1 - b1>> ; <<a2 - b2>> ; <<a3 - b3>>)$
      mistake: |
        Tu as calculé $\vec{BA}$. C'est l'extrémité moins l'origine.
    - choice: $(<<(a1 + b1) / 2>> ; <<(a2 + b2) / 2>> ; <<(a3 + b3) / 2>>)$
      mistake: |
        Ce sont les coordonnées du milieu de $[AB]$.
    - choice: $(<<b1 - a1>> ; <<b2 + a2>> ; <<b3 - a3>>)$
      mistake: |
        Pour l'ordonnée, tu as retiré $<<-a2>>$. Soustraire $<<a2>>$ revient à ajouter $<<-a2>>$.
    - choice: $(<<a1 + b1>> ; <<a2 + b2>> ; <<a3 + b3>>)$
      mistake: |
        Tu as additionné les coordonnées des deux points.
  explanation: |
    On retire les coordonnées de $A$ à celles de $B$ : $<<b1>> - <<a1>> = <<b1 - a1>>$, $<<b2>> - <<a2>> = <<b2 - a2>>$ et $<<b3>> - <<a3>> = <<b3 - a3>>$.
  check:
    value: \vec{AB}
    let:
      - A = (<<a1>> ; <<a2>> ; <<a3>>)
      - B = (<<b1>> ; <<b2>> ; <<b3>>)
somme-aretes:
  cases:
    - { u: GH, v: AD, w: CG, r: BH, inverse: FD, court: BD, premier: AG, chemin: '\vec{BA} + \vec{AD} + \vec{DH}' }
    - { u: EF, v: CB, w: AE, r: DF, inverse: HB, court: DB, premier: CE, chemin: '\vec{DC} + \vec{CB} + \vec{BF}' }
  prompt: |
    Dans le cube $ABCDEFGH$, à quel vecteur est égale la somme $\vec{<<u>>} + \vec{<<v>>} + \vec{<<w>>}$ ?
  figure: cube
  right: $\vec{<<r>>}$
  wrong:
    - choice: $\vec{<<inverse>>}$
      mistake: |
        Le vecteur $\vec{<<w>>}$ monte : tu l'as fait descendre.
    - choice: $\vec{<<court>>}$
      mistake: |
        Tu as oublié le troisième déplacement, $\vec{<<w>>}$.
    - choice: $\vec{<<premier>>}$
      mistake: |
        Tu as parcouru $\vec{<<u>>}$ dans le mauvais sens.
  explanation: |
    On met bout à bout des vecteurs égaux à ceux de la somme : $<<chemin>> = \vec{<<r>>}$.
  check:
    value: \vec{<<u>>} + \vec{<<v>>} + \vec{<<w>>}
    let:
      - A = (0 ; 0 ; 0)
      - B = (1 ; 0 ; 0)
      - C = (1 ; 1 ; 0)
      - D = (0 ; 1 ; 0)
      - E = (0 ; 0 ; 1)
      - F = (1 ; 0 ; 1)
      - G = (1 ; 1 ; 1)
      - H = (0 ; 1 ; 1)
combinaison:
  draw: { u1: -4..4, u2: -4..4, u3: -4..4, v1: -3..3, v2: 1..4, v3: -3..-1, a: 2..4, b: [ -3, -2, 2, 3 ] }
  let:
    w1: a * u1 + b * v1
    w2: a * u2 + b * v2
    w3: a * u3 + b * v3
  prompt: |
    Dans une base, on donne $\vec{u}\coord{<<u1>>}{<<u2>>}{<<u3>>}$ et $\vec{v}\coord{<<v1>>}{<<v2>>}{<<v3>>}$. Quelles sont les coordonnées de $<<a>>\vec{u} <<signed(b)>>\vec{v}$ ?
  right: $(<<w1>> ; <<w2>> ; <<w3>>)$
  wrong:
    - choice: $(<<w1>> ; <<w2>> ; <<a * u3 - b * v3>>)$
      mistake: |
        Tu as perdu un signe dans la cote : $<<b>> \times <<v3>> = <<b * v3>>$.
    - choice: $(<<a * u1 - b * v1>> ; <<a * u2 - b * v2>> ; <<a * u3 - b * v3>>)$
      mistake: |
        C'est $<<a>>\vec{u} <<signed(-b)>>\vec{v}$ : tu as changé l'opération.
    - choice: $(<<a * u1 + sign(b) * v1>> ; <<a * u2 + sign(b) * v2>> ; <<a * u3 + sign(b) * v3>>)$
      mistake: |
        Tu as oublié de multiplier $\vec{v}$ par $<<abs(b)>>$.
    - choice: $(<<u1 + b * v1>> ; <<u2 + b * v2>> ; <<u3 + b * v3>>)$
      mistake: |
        Tu as oublié de multiplier $\vec{u}$ par $<<a>>$.
  explanation: |
    Ligne par ligne : $<<a * u1>> <<signed(b * v1)>> = <<w1>>$, $<<a * u2>> <<signed(b * v2)>> = <<w2>>$ et $<<a * u3>> <<signed(b * v3)>> = <<w3>>$.
  check:
    value: <<a>> \times (<<u1>> ; <<u2>> ; <<u3>>) + <<b>> \times (<<v1>> ; <<v2>> ; <<v3>>)
lire-milieu:
  cases:
    - { edgeI: BF, edgeJ: HG, depart: H, a1: 0, a2: 1, a3: 1, k1: 0.5, k2: 1, k3: 1 }
    - { edgeI: EF, edgeJ: BC, depart: B, a1: 1, a2: 0, a3: 0, k1: 1, k2: 0.5, k3: 0 }
  prompt: |
    Dans le cube $ABCDEFGH$, $J$ est le milieu de $[<<edgeJ>>]$. Quelles sont ses coordonnées dans le repère $(A ; \vec{AB}, \vec{AD}, \vec{AE})$ ?
  drawing: milieux
  right: $(<<k1>> ; <<k2>> ; <<k3>>)$
  wrong:
    - choice: $(<<k2>> ; <<k1>> ; <<k3>>)$
      mistake: |
        Tu as échangé deux coordonnées : $\vec{AB}$ vient avant $\vec{AD}$.
    - choice: $(<<k1 - a1>> ; <<k2 - a2>> ; <<k3 - a3>>)$
      mistake: |
        Ce sont les coordonnées de $\vec{<<depart>>J}$. Il faut partir de l'origine $A$.
    - choice: $(<<k1 - a1 / 2>> ; <<k2 - a2 / 2>> ; <<k3 - a3 / 2>>)$
      mistake: |
        Tu as divisé par 2 les coordonnées de $<<edgeJ[1]>>$ : c'est le milieu de $[A<<edgeJ[1]>>]$.
    - choice: $(<<2 * k1>> ; <<2 * k2>> ; <<2 * k3>>)$
      mistake: |
        Tu as additionné les coordonnées des extrémités, sans diviser par 2.
  explanation: |
    $\vec{AJ} = \vec{A<<depart>>} + 0,5\vec{<<edgeJ>>}$, donc $\vec{AJ} = <<terms([k1, '\\vec{AB}'], [k2, '\\vec{AD}'], [k3, '\\vec{AE}'])>>$.
  check:
    value: \vec{A<<depart>>} + 0,5\vec{<<edgeJ>>}
    let:
      - A = (0 ; 0 ; 0)
      - B = (1 ; 0 ; 0)
      - C = (1 ; 1 ; 0)
      - D = (0 ; 1 ; 0)
      - E = (0 ; 0 ; 1)
      - F = (1 ; 0 ; 1)
      - G = (1 ; 1 ; 1)
      - H = (0 ; 1 ; 1)
directeur:
  draw: { u1: -4..4, u2: -4..4, u3: -4..4, a: [ 2, 3 ], b: [ -3, -2, -1, 4, 5 ] }
  where: distinct(u1, u2, u3) && a != -b && whole(b / a, 1)
  prompt: |
    Une droite est dirigée par $\vec{u}\coord{<<a * u1>>}{<<a * u2>>}{<<a * u3>>}$. Quelles coordonnées sont celles d'un autre vecteur directeur ?
  right: $(<<b * u1>> ; <<b * u2>> ; <<b * u3>>)$
  wrong:
    - choice: $(<<u1>> ; <<u2>> ; <<-u3>>)$
      mistake: |
        Tu n'as testé que deux coordonnées : le coefficient $<<frac(1, a)>>$ ne convient pas à la troisième.
    - choice: $(<<a * u1 + 1>> ; <<a * u2 + 1>> ; <<a * u3 + 1>>)$
      mistake: |
        Tu as ajouté $1$ à chaque coordonnée, ce qui change la direction. Il faut multiplier.
    - choice: $(0 ; 0 ; 0)$
      mistake: |
        Tu as choisi le vecteur nul : il est colinéaire à $\vec{u}$, mais ne dirige aucune droite.
    - choice: $(<<-b * u1>> ; <<b * u2>> ; <<b * u3>>)$
      mistake: |
        Tu as négligé les signes : le coefficient de l'abscisse est l'opposé des deux autres.
  explanation: |
    Il faut un multiple non nul de $\vec{u}$. Or $<<term(b / a, '\\vec{u}')>>$ a pour coordonnées $(<<b * u1>> ; <<b * u2>> ; <<b * u3>>)$.
  check:
    test: X_1 \times <<a * u2>> = X_2 \times <<a * u1>> \land X_1 \times <<a * u3>> = X_3 \times <<a * u1>> \land X_1 \ne 0
croisement:
  - prompt: |
      Dans le cube $ABCDEFGH$, quelle est la position relative des droites $(AG)$ et $(CE)$ ?
    figure: cube
    right: Sécantes
    wrong:
      - choice: Non coplanaires
        mistake: |
          Tu as cherché une face commune. Le plan qui contient les deux droites est celui du rectangle $ACGE$.
      - choice: Strictement parallèles
        mistake: |
          Tu as pris ces droites pour deux côtés du rectangle $ACGE$. Ce sont ses diagonales.
      - choice: Confondues
        mistake: |
          Tu as confondu « dans un même plan » et « confondues ». Le point $C$ n'est pas sur $(AG)$.
    explanation: |
      Comme $\vec{AE} = \vec{CG}$, $ACGE$ est un parallélogramme. Ses diagonales $[AG]$ et $[CE]$ se coupent en leur milieu.
  - prompt: |
      Dans le cube $ABCDEFGH$, quelle est la position relative des droites $(BE)$ et $(CH)$ ?
    figure: cube
    right: Strictement parallèles
    wrong:
      - choice: Non coplanaires
        mistake: |
          Tu as vu deux faces différentes, mais le plan $(BCE)$ contient les deux droites.
      - choice: Sécantes
        mistake: |
          Tu as pris ces droites pour les diagonales de $BCHE$. Ce sont deux côtés opposés.
      - choice: Confondues
        mistake: |
          Tu as conclu de l'égalité des vecteurs à celle des droites. Or $C$ n'est pas sur $(BE)$.
    explanation: |
      On a $\vec{BE} = \vec{CH}$ : les droites sont parallèles. Elles sont dans deux faces opposées, donc distinctes.
aligner:
  draw: { a1: -3..4, a2: -3..4, a3: -3..4, u1: -3..3, u2: -3..3, u3: -3..3, k: [ -2, 2, 3, 4 ] }
  let:
    b1: a1 + u1
    b2: a2 + u2
    b3: a3 + u3
    c1: a1 + k * u1
    c2: a2 + k * u2
    c3: a3 + k * u3
  prompt: |
    Pour quelle valeur de $m$ les points $A(<<a1>> ; <<a2>> ; <<a3>>)$, $B(<<b1>> ; <<b2>> ; <<b3>>)$ et $C(<<c1>> ; <<c2>> ; m)$ sont-ils alignés ?
  right: $<<c3>>$
  wrong:
    - choice: $<<k * u3>>$
      mistake: |
        C'est la cote de $\vec{AC}$, qui vaut $m <<signed(-a3)>>$, et non celle de $C$.
    - choice: $<<k * u3 - a3>>$
      mistake: |
        Tu as pris $m <<signed(a3)>>$ pour la cote de $\vec{AC}$, au lieu de $m <<signed(-a3)>>$.
    - choice: $<<k * b3>>$
      mistake: |
        Tu as multiplié par $<<k>>$ la cote du point $B$, au lieu de celle de $\vec{AB}$.
    - choice: $<<b3 + k * u3>>$
      mistake: |
        Tu as reporté $<<k>>\vec{AB}$ à partir de $B$, au lieu de $A$.
  explanation: |
    On a $\vec{AB}\coord{<<u1>>}{<<u2>>}{<<u3>>}$ et $\vec{AC}\coord{<<k * u1>>}{<<k * u2>>}{m <<signed(-a3)>>}$. Le coefficient est $<<k>>$, donc $m <<signed(-a3)>> = <<k * u3>>$ et $m = <<c3>>$.
  check:
    solve: \frac{m - <<a3>>}{<<b3>> - <<a3>>} = \frac{<<c1>> - <<a1>>}{<<b1>> - <<a1>>}
base-cube:
  - prompt: |
      Dans le cube $ABCDEFGH$, quel vecteur forme une base de l'espace avec $\vec{AB}$ et $\vec{AH}$ ?
    figure: cube
    right: $\vec{CF}$
    wrong:
      - choice: $\vec{AG}$
        mistake: |
          Tu n'as testé que la colinéarité. Or $\vec{AG} = \vec{AB} + \vec{AH}$.
      - choice: $\vec{CD}$
        mistake: |
          Tu as regardé les points, et non la direction : $\vec{CD} = -\vec{AB}$.
      - choice: $\vec{BG}$
        mistake: |
          Tu as changé de face, mais pas de vecteur : $\vec{BG} = \vec{AH}$.
    explanation: |
      Les vecteurs $\vec{AB}$ et $\vec{AH}$ dirigent le plan du rectangle $ABGH$. La droite $(CF)$ le coupe en un seul point, le milieu de $[BG]$ : les trois vecteurs ne sont pas coplanaires.
    unchecked: read on the figure
  - prompt: |
      Dans le cube $ABCDEFGH$, quel triplet n'est **pas** une base de l'espace ?
    figure: cube
    right: $(\vec{AB}, \vec{AD}, \vec{EG})$
    wrong:
      - choice: $(\vec{AB}, \vec{AD}, \vec{CG})$
        mistake: |
          Tu as exigé une origine commune. Or $\vec{CG} = \vec{AE}$ : c'est la base habituelle.
      - choice: $(\vec{AB}, \vec{AC}, \vec{CG})$
        mistake: |
          Tu as exigé trois arêtes. Les deux premiers vecteurs dirigent la face du bas, et $\vec{CG}$ en sort.
      - choice: $(\vec{AB}, \vec{AC}, \vec{AG})$
        mistake: |
          Tu as exigé des angles droits. Il suffit que $G$ soit hors du plan $(ABC)$.
    explanation: |
      On a $\vec{EG} = \vec{AC} = \vec{AB} + \vec{AD}$ : ces trois vecteurs sont coplanaires, même si $E$ et $G$ sont sur la face du haut.
    unchecked: read on the figure
rendre-coplanaires:
  draw: { p: -4..5, q: -3..4, k: 2..3, a: [ -2, 2, 3, 4 ], b: -3..3 }
  prompt: |
    Pour quel réel $m$ les vecteurs $\vec{u}\coord{1}{0}{<<p>>}$, $\vec{v}\coord{0}{<<k>>}{<<q>>}$ et $\vec{w}\coord{<<a>>}{<<k * b>>}{m}$ sont-ils coplanaires ?
  right: $<<a * p + b * q>>$
  wrong:
    - choice: $<<a * p + k * b * q>>$
      mistake: |
        Tu as pris $b = <<k * b>>$, sans diviser par l'ordonnée $<<k>>$ de $\vec{v}$.
    - choice: $<<a * p - b * q>>$
      mistake: |
        Tu as pris $b = <<-b>>$. L'équation $<<k>>b = <<k * b>>$ donne $b = <<b>>$.
    - choice: $<<a * p>>$
      mistake: |
        Tu n'as compté que la cote de $<<a>>\vec{u}$.
    - choice: $<<p + q>>$
      mistake: |
        Tu as additionné les deux cotes, sans coefficients.
    - choice: $<<b * p + a * q>>$
      mistake: |
        Tu as échangé les coefficients de $\vec{u}$ et de $\vec{v}$.
  explanation: |
    L'égalité $\vec{w} = a\vec{u} + b\vec{v}$ impose $a = <<a>>$ et $b = <<b>>$. Alors $m = <<a>> \times <<p>> <<signed(b)>> \times <<q>> = <<a * p + b * q>>$.
  check:
    solve: m = <<a>> \times <<p>> + <<q>> \times \frac{<<k * b>>}{<<k>>}
plans-cube:
  - prompt: |
      Dans le cube $ABCDEFGH$, quelle est l'intersection des plans $(ABG)$ et $(ADE)$ ?
    figure: cube
    right: La droite $(AH)$
    wrong:
      - choice: Le seul point $A$
        mistake: |
          Tu as gardé la lettre commune. Deux plans qui ont un point commun partagent au moins une droite.
      - choice: Le segment $[AH]$
        mistake: |
          Tu as arrêté les plans aux bords du cube : leur intersection est illimitée.
      - choice: La droite $(BG)$
        mistake: |
          C'est l'intersection de $(ABG)$ avec le plan de la face opposée.
    explanation: |
      Comme $\vec{AH} = \vec{BG}$, le point $H$ est dans $(ABG)$. Les deux plans sont distincts et contiennent $A$ et $H$ : ils se coupent suivant $(AH)$.
  - prompt: |
      Dans le cube $ABCDEFGH$, quelle est l'intersection des plans $(BDE)$ et $(CFH)$ ?
    figure: cube
    right: L'ensemble vide
    wrong:
      - choice: La droite $(BD)$
        mistake: |
          Tu as confondu parallèle et incluse : $(BD)$ est parallèle à $(FH)$, mais hors de $(CFH)$.
      - choice: La droite $(AG)$
        mistake: |
          Tu as pris une droite qui traverse les deux plans, sans y être incluse.
      - choice: Le centre du cube
        mistake: |
          Tu as suivi le dessin, où les triangles se recouvrent. Deux plans ne se coupent jamais en un seul point.
    explanation: |
      On a $\vec{BD} = \vec{FH}$ et $\vec{BE} = \vec{CH}$ : les plans sont parallèles. Comme $C$ n'est pas dans $(BDE)$, ils n'ont aucun point commun.
