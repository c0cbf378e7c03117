parallelogramme:
  draw: { a1: -4..5, a2: -4..5, a3: -4..5, b1: -3..5, b2: -3..5, b3: -3..5, c1: -3..6, c2: -3..6, c3: -3..6 }
  where: (b1 - a1) * (c2 - a2) != (b2 - a2) * (c1 - a1)
  prompt: |
    On donne $A(<<a1>> ; <<a2>> ; <<a3>>)$, $B(<<b1>> ; <<b2>> ; <<b3>>)$ et $C(<<c1>> ; <<c2>> ; <<c3>>)$. Quelles sont les coordonnées du point $D$ tel que $ABCD$ soit un parallélogramme ?
  right: $(<<a1 + c1 - b1>> ; <<a2 + c2 - b2>> ; <<a3 + c3 - b3>>)$
  wrong:
    - choice: $(<<c1 + b1 - a1>> ; <<c2 + b2 - a2>> ; <<c3 + b3 - a3>>)$
      mistake: |
        Tu as écrit $\vec{CD} = \vec{AB}$ : cela donne le parallélogramme $ABDC$.
    - choice: $(<<c1 - b1>> ; <<c2 - b2>> ; <<c3 - b3>>)$
      mistake: |
        Ce sont les coordonnées de $\vec{AD}$. Il reste à ajouter celles de $A$.
    - choice: $(<<a1 + b1 - c1>> ; <<a2 + b2 - c2>> ; <<a3 + b3 - c3>>)$
      mistake: |
        Tu as écrit $\vec{AD} = \vec{CB}$, dans le mauvais sens.
    - choice: $(<<(a1 + c1) / 2>> ; <<(a2 + c2) / 2>> ; <<(a3 + c3) / 2>>)$
      mistake: |
        C'est le centre du parallélogramme, pas son quatrième sommet.
  explanation: |
    Il faut $\vec{AD} = \vec{BC}$, de coordonnées $(<<c1 - b1>> ; <<c2 - b2>> ; <<c3 - b3>>)$. En ajoutant celles de $A$, on obtient $D(<<a1 + c1 - b1>> ; <<a2 + c2 - b2>> ; <<a3 + c3 - b3>>)$.
  check:
    value: (<<a1>> ; <<a2>> ; <<a3>>) + \vec{BC}
    let:
      - B = (<<b1>> ; <<b2>> ; <<b3>>)
      - C = (<<c1>> ; <<c2>> ; <<c3>>)
decomposer-jk:
  cases:
    - { edgeI: BF, edgeJ: HG, x: -0.5, y: 1, z: 0.5 }
    - { edgeI: EF, edgeJ: BC, x: 0.5, y: 0.5, z: -1 }
  prompt: |
    Dans le cube $ABCDEFGH$, $I$ et $J$ sont les milieux de $[<<edgeI>>]$ et de $[<<edgeJ>>]$. Quelles sont les coordonnées de $\vec{IJ}$ dans la base $(\vec{AB}, \vec{AC}, \vec{AE})$ ?
  drawing: milieux
  right: $(<<x - y>> ; <<y>> ; <<z>>)$
  wrong:
    - choice: $(<<x>> ; <<y>> ; <<z>>)$
      mistake: |
        Ce sont ses coordonnées dans la base $(\vec{AB}, \vec{AD}, \vec{AE})$. Ici, le deuxième vecteur est $\vec{AC}$.
    - choice: $(<<x + y>> ; <<y>> ; <<z>>)$
      mistake: |
        Tu as remplacé $\vec{AD}$ par $\vec{AC} + \vec{AB}$, alors qu'il vaut $\vec{AC} - \vec{AB}$.
    - choice: $(<<y - x>> ; <<-y>> ; <<-z>>)$
      mistake: |
        Tu as décomposé $\vec{JI}$.
  explanation: |
    En suivant les arêtes, $\vec{IJ} = <<terms([x, '\\vec{AB}'], [y, '\\vec{AD}'], [z, '\\vec{AE}'])>>$. Or $\vec{AD} = \vec{AC} - \vec{AB}$, donc $\vec{IJ} = <<terms([x - y, '\\vec{AB}'], [y, '\\vec{AC}'], [z, '\\vec{AE}'])>>$.
  check:
    test: X_1 + X_2 = <<x>> \land X_2 = <<y>> \land X_3 = <<z>>
drone:
  draw: { a1: -4..5, a2: -4..5, u1: -3..4, u2: -3..4, h: 2..5, t: 3..6 }
  let:
    a3: h * t
    u3: -h
    b1: a1 + u1
    b2: a2 + u2
    b3: a3 + u3
  prompt: |
    Un drone vole en ligne droite de $A(<<a1>> ; <<a2>> ; <<a3>>)$ vers $B(<<b1>> ; <<b2>> ; <<b3>>)$, puis continue jusqu'au sol, où la cote est nulle. En quel point se pose-t-il ?
  right: $(<<a1 + t * u1>> ; <<a2 + t * u2>> ; <<a3 + t * u3>>)$
  wrong:
    - choice: $(<<t * u1>> ; <<t * u2>> ; 0)$
      mistake: |
        Tu as oublié d'ajouter l'abscisse et l'ordonnée du point de départ.
    - choice: $(<<b1>> ; <<b2>> ; 0)$
      mistake: |
        Tu as fait tomber le drone à la verticale de $B$. Il continue d'avancer en descendant.
    - choice: $(<<a1 + (t - 1) * u1>> ; <<a2 + (t - 1) * u2>> ; 0)$
      mistake: |
        Tu as pris le coefficient $<<t - 1>>$, qui vaut à partir de $B$. À partir de $A$, il faut $<<t>>\vec{AB}$.
    - choice: $(<<a1 - t * u1>> ; <<a2 - t * u2>> ; 0)$
      mistake: |
        Tu as pris le coefficient $<<-t>>$, qui fait reculer le drone.
  explanation: |
    On a $\vec{AB}\coord{<<u1>>}{<<u2>>}{<<u3>>}$. Avec $\vec{AM} = t\vec{AB}$, la cote $<<a3>> - <<h>>t$ s'annule pour $t = <<t>>$. Alors $M(<<a1 + t * u1>> ; <<a2 + t * u2>> ; <<a3 + t * u3>>)$.
  check:
    value: (<<a1>> ; <<a2>> ; <<a3>>) + \frac{<<a3>>}{<<a3>> - <<b3>>}\vec{AB}
    let:
      - A = (<<a1>> ; <<a2>> ; <<a3>>)
      - B = (<<b1>> ; <<b2>> ; <<b3>>)
quatrieme-point:
  draw: { p1: 1..4, p2: 1..4, p3: 1..4, u2: 1..3, u3: 1..3, v1: 1..3, v2: -2..-1, v3: -1..3, a: 1..3, b: [ -1, 1, 2 ] }
  let:
    u1: '1'
    w1: a * u1 + b * v1
    w2: a * u2 + b * v2
    w3: a * u3 + b * v3
  where: p3 + w3 > 1
  prompt: |
    Une verrière plane passe par $A(<<p1>> ; <<p2>> ; <<p3>>)$, $B(<<p1 + u1>> ; <<p2 + u2>> ; <<p3 + u3>>)$ et $C(<<p1 + v1>> ; <<p2 + v2>> ; <<p3 + v3>>)$. Pour quelle valeur de $h$ passe-t-elle par $D(<<p1 + w1>> ; <<p2 + w2>> ; h)$ ?
  right: $<<p3 + w3>>$
  wrong:
    - choice: $<<p3 + b * u3 + a * v3>>$
      mistake: |
        Tu as échangé les coefficients de $\vec{AB}$ et de $\vec{AC}$.
    - choice: $<<w3>>$
      mistake: |
        C'est la cote de $\vec{AD}$. Il faut encore ajouter celle de $A$.
    - choice: $<<w3 + (a + b) * p3>>$
      mistake: |
        Tu as combiné les cotes des points $B$ et $C$, au lieu de celles des vecteurs.
    - choice: $<<w3 - p3>>$
      mistake: |
        Dans $h - <<p3>> = <<w3>>$, tu as retiré <<p3>> au lieu de l'ajouter.
  explanation: |
    L'égalité $\vec{AD} = a\vec{AB} + b\vec{AC}$ donne $<<terms([u1, 'a'], [v1, 'b'])>> = <<w1>>$, $<<terms([u2, 'a'], [v2, 'b'])>> = <<w2>>$ et $<<terms([u3, 'a'], [v3, 'b'])>> = h - <<p3>>$. Les deux premières équations donnent $a = <<a>>$ et $b = <<b>>$, donc $h = <<p3 + w3>>$.
  check:
    python: print(next(<<p3>> + <<u3>>*a + <<v3>>*b for a in range(-9, 10) for b in range(-9, 10) if (<<p1>> + a + <<v1>>*b, <<p2>> + <<u2>>*a + <<v2>>*b) == (<<p1 + w1>>, <<p2 + w2>>)))
completer-base:
  draw: { p: -3..3, q: -3..3, a: 1..3, b: -2..2, e: -2..2 }
  let:
    y: a * p + b
  prompt: |
    On donne $\vec{u}\coord{1}{<<p>>}{0}$ et $\vec{v}\coord{0}{1}{<<q>>}$. Avec quelles coordonnées de $\vec{w}$ le triplet $(\vec{u}, \vec{v}, \vec{w})$ est-il une base de l'espace ?
  right: $(<<a>> ; <<y + e>> ; <<b * q>>)$
  wrong:
    - choice: $(1 ; <<p + 1>> ; <<q>>)$
      mistake: |
        Tu n'as testé que la colinéarité : ce vecteur vaut $\vec{u} + \vec{v}$.
    - choice: $(2 ; <<2 * p - 3>> ; <<-3 * q>>)$
      mistake: |
        Tu as manqué la combinaison $2\vec{u} - 3\vec{v}$ : les trois vecteurs sont coplanaires.
    - choice: $(1 ; 0 ; <<-p * q>>)$
      mistake: |
        Tu as cru qu'un zéro à une autre place suffisait : ce vecteur vaut $\vec{u} <<signed(-p, '\\vec{v}')>>$.
    - choice: $(3 ; <<3 * p - 1>> ; <<-q>>)$
      mistake: |
        Tu as manqué la combinaison $3\vec{u} - \vec{v}$, qui donne ce vecteur.
  explanation: |
    Le vecteur $a\vec{u} + b\vec{v}$ a pour coordonnées $(a ; <<term(p, 'a')>> + b ; <<term(q, 'b')>>)$. Pour $(<<a>> ; <<y + e>> ; <<b * q>>)$, il faudrait $a = <<a>>$ et $b = <<b>>$, mais l'ordonnée vaudrait $<<y>>$. Ce vecteur n'est donc pas coplanaire avec $\vec{u}$ et $\vec{v}$.
  check:
    test: X_2 \ne <<p>> \times X_1 + \frac{X_3}{<<q>>}
nouvelle-base:
  draw: { k: 2..4, a: -3..4, b: -2..3, c: -3..3 }
  let:
    x: a + b
    y: k * b + c
    z: a - c
  prompt: |
    Les vecteurs $\vec{u}\coord{1}{0}{1}$, $\vec{v}\coord{1}{<<k>>}{0}$ et $\vec{w}\coord{0}{1}{-1}$ forment une base. Quelles sont les coordonnées de $\vec{t}\coord{<<x>>}{<<y>>}{<<z>>}$ dans la base $(\vec{u}, \vec{v}, \vec{w})$ ?
  right: $(<<a>> ; <<b>> ; <<c>>)$
  wrong:
    - choice: $(<<a - 1>> ; <<b + 1>> ; <<c - k>>)$
      mistake: |
        Tu n'as vérifié que les deux premières équations : la troisième est fausse.
    - choice: $(<<x + y>> ; <<k * y + z>> ; <<x - z>>)$
      mistake: |
        Tu as pris les coordonnées données pour coefficients de $\vec{u}$, $\vec{v}$ et $\vec{w}$. Ces coefficients sont les inconnues.
    - choice: $(<<x>> ; <<y>> ; <<z>>)$
      mistake: |
        Tu as gardé les coordonnées de départ. Elles changent avec la base.
    - choice: $(<<b>> ; <<a>> ; <<c>>)$
      mistake: |
        Tu as écrit le coefficient de $\vec{v}$ avant celui de $\vec{u}$.
  explanation: |
    L'égalité $\vec{t} = a\vec{u} + b\vec{v} + c\vec{w}$ donne $a + b = <<x>>$, $<<k>>b + c = <<y>>$ et $a - c = <<z>>$. Avec $a = <<terms(x, [-1, 'b'])>>$ et $c = <<terms(y, [-k, 'b'])>>$, il vient $<<terms(x - y, [k - 1, 'b'])>> = <<z>>$. Donc $b = <<b>>$, $a = <<a>>$ et $c = <<c>>$.
  check:
    test: X_1 + X_2 = <<x>> \land <<k>>X_2 + X_3 = <<y>> \land X_1 - X_3 = <<z>>
cables:
  - draw: { k: 1..3 }
    let:
      h: k
      p: 1 + (k % 2)
    prompt: |
      Deux câbles suivent les droites $(AB)$ et $(CD)$, avec $A(0 ; 0 ; <<h>>)$, $B(<<2 * k>> ; 4 ; <<h + 2 * p>>)$, $C(<<2 * k>> ; 0 ; <<h + p + 2>>)$ et $D(0 ; 4 ; <<h + p - 2>>)$. Quelle est la position relative de ces droites ?
    right: Sécantes en $(<<k>> ; 2 ; <<h + p>>)$
    wrong:
      - choice: Non coplanaires
        mistake: |
          Tu as conclu dès que les vecteurs n'étaient pas colinéaires. Il restait à chercher un point commun.
      - choice: Strictement parallèles
        mistake: |
          Tu n'as comparé que les ordonnées de $\vec{AB}$ et $\vec{CD}$. Leurs abscisses sont opposées.
      - choice: Sécantes en $(<<k>> ; 2 ; <<p>>)$
        mistake: |
          Ce sont les coordonnées de $\frac{1}{2}\vec{AB}$ : il reste à ajouter celles de $A$.
    explanation: |
      Les vecteurs $\vec{AB}$ et $\vec{CD}$ ne sont pas colinéaires. Les segments $[AB]$ et $[CD]$ ont le même milieu, $(<<k>> ; 2 ; <<h + p>>)$ : les droites s'y coupent.
  - draw: { k: [ -2, 2, 3 ] }
    let:
      p: abs(k + 1)
    prompt: |
      Deux câbles suivent les droites $(AB)$ et $(CD)$, avec $A(0 ; 1 ; 2)$, $B(<<p>> ; 3 ; 3)$, $C(2 ; 1 ; 5)$ et $D(<<2 + k * p>> ; <<1 + 2 * k>> ; <<5 + k>>)$. Quelle est la position relative de ces droites ?
    right: Strictement parallèles
    wrong:
      - choice: Non coplanaires
        mistake: |
          Tu as conclu faute de point commun. Deux droites parallèles sont pourtant coplanaires.
      - choice: Parallèles et confondues
        mistake: |
          Tu n'as vérifié que la direction. Le point $C$ n'est pas sur $(AB)$.
      - choice: Sécantes en un seul point
        mistake: |
          Tu as pris des vecteurs différents pour des directions différentes. Or $\vec{CD} = <<k>>\vec{AB}$.
    explanation: |
      On a $\vec{AB}(<<p>> ; 2 ; 1)$ et $\vec{CD} = <<k>>\vec{AB}$ : les droites sont parallèles. Comme $\vec{AC}(2 ; 0 ; 3)$ n'est pas colinéaire à $\vec{AB}$, elles sont distinctes.
  - draw: { k: 2..4 }
    prompt: |
      Deux câbles suivent les droites $(AB)$ et $(CD)$, avec $A(0 ; 0 ; 2)$, $B(<<2 * k>> ; 4 ; 4)$, $C(<<2 * k>> ; 0 ; <<k + 4>>)$ et $D(0 ; 4 ; <<k>>)$. Quelle est la position relative de ces droites ?
    right: Non coplanaires
    wrong:
      - choice: Sécantes en $(<<k>> ; 2 ; 3)$
        mistake: |
          Tu n'as vérifié que l'abscisse et l'ordonnée : $(CD)$ passe là à la cote $<<k + 2>>$.
      - choice: Strictement parallèles
        mistake: |
          Tu as conclu faute de point commun, mais $\vec{AB}$ et $\vec{CD}$ ne sont pas colinéaires.
      - choice: Sécantes en $(<<k>> ; 2 ; <<k + 2>>)$
        mistake: |
          C'est le milieu de $[CD]$, mais il n'est pas sur $(AB)$.
    explanation: |
      Les droites ne sont pas parallèles. Un point commun aurait pour abscisse $<<k>>$ et pour ordonnée $2$. Or les cotes y valent $3$ et $<<k + 2>>$ : les droites ne sont pas sécantes non plus.
parallele-parametre:
  draw: { p1: 0..2, p2: 0..2, p3: 0..2, e1: 1..4, e2: 1..4, e3: 1..4, u2: 1..2, u3: -3..3, v1: -2..-1, v2: 1..2, v3: 1..4, a: -2..3, b: 1..2 }
  let:
    u1: '1'
    w1: a * u1 + b * v1
    w2: a * u2 + b * v2
    w3: a * u3 + b * v3
  prompt: |
    On donne $A(<<p1>> ; <<p2>> ; <<p3>>)$, $B(<<p1 + u1>> ; <<p2 + u2>> ; <<p3 + u3>>)$, $C(<<p1 + v1>> ; <<p2 + v2>> ; <<p3 + v3>>)$, $E(<<e1>> ; <<e2>> ; <<e3>>)$ et $F(<<e1 + w1>> ; <<e2 + w2>> ; m)$. Pour quel réel $m$ la droite $(EF)$ est-elle parallèle au plan $(ABC)$ ?
  where: (e1 - p1) * (u2 * v3 - u3 * v2) + (e2 - p2) * (u3 * v1 - v3) + (e3 - p3) * (v2 - u2 * v1) != 0
  right: $<<e3 + w3>>$
  wrong:
    - choice: $<<w3>>$
      mistake: |
        C'est la cote de $\vec{EF}$, égale à $m - <<e3>>$.
    - choice: $<<e3>>$
      mistake: |
        Tu as rendu la droite horizontale, mais le plan $(ABC)$ ne l'est pas.
    - choice: $<<w3 - e3>>$
      mistake: |
        Tu as résolu $m + <<e3>> = <<w3>>$. La cote de $\vec{EF}$ est $m - <<e3>>$.
    - choice: $<<e3 + b * u3 + a * v3>>$
      mistake: |
        Tu as échangé les coefficients de $\vec{AB}$ et de $\vec{AC}$.
  explanation: |
    Il faut $\vec{EF} = a\vec{AB} + b\vec{AC}$, soit $<<terms([u1, 'a'], [v1, 'b'])>> = <<w1>>$, $<<terms([u2, 'a'], [v2, 'b'])>> = <<w2>>$ et $<<terms([u3, 'a'], [v3, 'b'])>> = m - <<e3>>$. On trouve $a = <<a>>$ et $b = <<b>>$, puis $m = <<e3 + w3>>$.
  check:
    python: print(next(<<e3>> + <<u3>>*a + <<v3>>*b for a in range(-9, 10) for b in range(-9, 10) if (<<e1>> + a + <<v1>>*b, <<e2>> + <<u2>>*a + <<v2>>*b) == (<<e1 + w1>>, <<e2 + w2>>)))
toit:
  - prompt: |
      La base $ABCD$ de la pyramide $SABCD$ est un parallélogramme, et $I$ est le milieu de $[SC]$. Quelle est l'intersection des plans $(ADI)$ et $(SBC)$ ?
    figure: pyramide
    right: La parallèle à $(BC)$ passant par $I$
    wrong:
      - choice: La parallèle à $(BC)$ passant par $S$
        mistake: |
          Tu as la bonne direction, mais $S$ n'est pas dans $(ADI)$ : c'est l'intersection de $(SAD)$ et $(SBC)$.
      - choice: La parallèle à $(AB)$ passant par $I$
        mistake: |
          Tu as pris l'autre direction de la base : c'est l'intersection de $(ABI)$ et $(SCD)$.
      - choice: La parallèle à $(AB)$ passant par $S$
        mistake: |
          C'est l'intersection des plans $(SAB)$ et $(SCD)$.
    explanation: |
      Les deux plans sont distincts et contiennent $I$. Ils contiennent les droites parallèles $(AD)$ et $(BC)$. D'après le théorème du toit, leur intersection est parallèle à $(BC)$.
  - prompt: |
      La base $ABCD$ de la pyramide $SABCD$ est un parallélogramme, et $I$ est le milieu de $[SC]$. Quelle est l'intersection des plans $(SAC)$ et $(IBD)$ ?
    figure: pyramide
    right: La droite joignant $I$ au centre de $ABCD$
    wrong:
      - choice: La droite joignant $S$ au centre de $ABCD$
        mistake: |
          C'est l'intersection de $(SAC)$ et $(SBD)$. Le point $S$ n'est pas dans $(IBD)$.
      - choice: La parallèle à $(AC)$ passant par $I$
        mistake: |
          Tu as appliqué le théorème du toit, mais $(AC)$ et $(BD)$ ne sont pas parallèles.
      - choice: La parallèle à $(AC)$ passant par $S$
        mistake: |
          Tu as appliqué le théorème du toit sans droites parallèles, et $S$ n'est pas dans $(IBD)$.
    explanation: |
      Le point $I$ est sur $(SC)$, donc dans les deux plans. Le centre de $ABCD$ aussi, car il est sur $(AC)$ et sur $(BD)$. Les plans, distincts, se coupent suivant la droite qui joint ces points.
section-cube:
  - cases:
      - { edgeI: AB, edgeJ: FG }
    prompt: |
      Dans le cube $ABCDEFGH$, $I$ est le milieu de $[AB]$ et $J$ celui de $[FG]$. Le plan $(EIJ)$ coupe $(BC)$ au point $M$ tel que $\vec{BM} = k\vec{BC}$. Que vaut $k$ ?
    drawing: milieux
    right: $\frac{1}{4}$
    wrong:
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as supposé que le plan passait par un troisième milieu d'arête.
      - choice: $\frac{3}{4}$
        mistake: |
          C'est le rapport de $CM$ à $CB$ : tu as mesuré à partir de $C$.
      - choice: $1$
        mistake: |
          Tu as échangé l'abscisse et l'ordonnée de $\vec{EJ}$.
    explanation: |
      Le plan coupe les faces du haut et du bas suivant deux parallèles. Dans le repère $(A ; \vec{AB}, \vec{AD}, \vec{AE})$, $\vec{IM}(0,5 ; k ; 0)$ est donc colinéaire à $\vec{EJ}(1 ; 0,5 ; 0)$. Le coefficient est $0,5$, d'où $k = \frac{1}{4}$.
    check:
      solve: \frac{k}{0,5} = \frac{1 - 0,5}{1}
  - cases:
      - { edgeI: BC, edgeJ: HG }
    prompt: |
      Dans le cube $ABCDEFGH$, $I$ est le milieu de $[BC]$ et $J$ celui de $[HG]$. Le plan $(AIJ)$ coupe $(EH)$ au point $M$ tel que $\vec{EM} = k\vec{EH}$. Que vaut $k$ ?
    drawing: milieux
    right: $\frac{3}{4}$
    wrong:
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as supposé que le plan passait par un troisième milieu d'arête.
      - choice: $\frac{1}{4}$
        mistake: |
          C'est le rapport de $HM$ à $HE$ : tu as mesuré à partir de $H$.
      - choice: $\frac{5}{4}$
        mistake: |
          Tu as pris $k - 1$ pour l'ordonnée de $\vec{MJ}$, au lieu de $1 - k$.
    explanation: |
      Le plan coupe les faces du haut et du bas suivant deux parallèles. Dans le repère $(A ; \vec{AB}, \vec{AD}, \vec{AE})$, $\vec{MJ}(0,5 ; 1 - k ; 0)$ est donc colinéaire à $\vec{AI}(1 ; 0,5 ; 0)$. Ainsi $1 - k = 0,25$, d'où $k = \frac{3}{4}$.
    check:
      solve: \frac{1 - k}{0,5} = \frac{0,5}{1}
