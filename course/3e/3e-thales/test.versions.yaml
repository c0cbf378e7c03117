longueur-totale:
  cases:
    - { a: 2.4, b: 3.2, c: 4.8 }
    - { a: 4.8, b: 3.6, c: 7.2 }
  let:
    m: b * c / a
  prompt: |
    Les segments $[JL]$ et $[KM]$ se coupent en $V$, et $(JK) \parallel (LM)$. On donne $VJ = <<a>>$ cm, $VK = <<b>>$ cm et $VL = <<c>>$ cm. Calcule $KM$.
  drawing: longueur-totale
  right: <<b + m>> cm
  wrong:
    - choice: <<m>> cm
      mistake: |
        C'est $VM$ : tu as oublié d'ajouter $VK$.
    - choice: <<b + a * c / b>> cm
      mistake: |
        Tu as associé $VK$ à $VL$, ce qui donne <<a * c / b>> cm pour $VM$.
    - choice: <<b + a * b / c>> cm
      mistake: |
        Tu as inversé le rapport, ce qui donne <<a * b / c>> cm pour $VM$.
  explanation: |
    D'après le théorème de Thalès, $\frac{VJ}{VL} = \frac{VK}{VM}$, donc $VM = \frac{<<c>> \times <<b>>}{<<a>>} = <<m>>$ cm. Ainsi $KM = <<b>> + <<m>> = <<b + m>>$ cm.
  check: <<b>> + <<c>> \times <<b>>/<<a>>
chambre-noire:
  - cases:
      - { h: 9, d: 18, e: 30 }
    let:
      x: h * e / d
    prompt: |
      Dans une chambre noire, la lumière passe par un petit trou $T$. Un arbre vertical de <<h>> m, situé à <<d>> m du trou, forme une image renversée sur un écran vertical placé <<e>> cm derrière le trou. Quelle est la hauteur de l'image ?
    drawing: chambre
    right: <<x>> cm
    wrong:
      - choice: <<e * d / h>> cm
        mistake: |
          Tu as multiplié <<e>> cm par $\frac{<<d>>}{<<h>>}$ au lieu de $\frac{<<h>>}{<<d>>}$.
      - choice: <<x>> m
        mistake: |
          Tu as calculé avec <<e>> m au lieu de <<e>> cm.
      - choice: <<h * d / e>> cm
        mistake: |
          Tu as calculé $<<h>> \times <<d>> \div <<e>>$ : les produits en croix sont mal posés.
    explanation: |
      L'arbre et l'écran sont parallèles. D'après le théorème de Thalès, l'image mesure $\frac{<<h>> \times <<e / 100>>}{<<d>>} = <<x / 100>>$ m, soit <<x>> cm.
    check:
      value: <<h>> \times <<e>>/<<d>>
      unit: cm
  - cases:
      - { image: 10, d: 30, e: 25 }
    let:
      x: image * d / e
    prompt: |
      Dans une chambre noire, la lumière passe par un petit trou $T$. Un arbre vertical, situé à <<d>> m du trou, forme une image renversée de <<image>> cm sur un écran vertical placé <<e>> cm derrière le trou. Quelle est la hauteur de l'arbre ?
    drawing: chambre
    right: <<x>> m
    wrong:
      - choice: <<e * d / image>> m
        mistake: |
          Tu as multiplié <<d>> m par $\frac{<<e>>}{<<image>>}$ au lieu de $\frac{<<image>>}{<<e>>}$.
      - choice: <<100 * d / e>> m
        mistake: |
          Tu as donné le rapport d'agrandissement, sans le multiplier par la hauteur de l'image.
      - choice: <<d - e + image>> m
        mistake: |
          Tu as conservé l'écart entre <<e>> et <<image>>, au lieu de leur quotient.
    explanation: |
      L'arbre et l'écran sont parallèles. D'après le théorème de Thalès, l'arbre mesure $\frac{<<image / 100>> \times <<d>>}{<<e / 100>>} = <<x>>$ m.
    check:
      value: <<image>> \times <<d>>/<<e>>
      unit: m
toboggan:
  cases:
    - { h: 3, L: 5, d: 2 }
    - { h: 2.1, L: 4.5, d: 3 }
  let:
    x: h * (L - d) / L
  prompt: |
    Un toboggan rectiligne $[SP]$ descend du sommet $S$ d'un poteau vertical $[SH]$ de <<h>> m jusqu'au sol, en $P$. On a $HP = <<L>>$ m. On place sous le toboggan un renfort vertical, à <<d>> m du poteau. Quelle est la hauteur du renfort ?
  drawing: toboggan
  right: <<x>> m
  wrong:
    - choice: <<h * d / L>> m
      mistake: |
        Tu as utilisé <<d>> m, mais les longueurs se mesurent depuis le sommet commun $P$.
    - choice: <<h * L / (L - d)>> m
      mistake: |
        Tu as inversé le rapport : le renfort est plus court que le poteau.
    - choice: <<h * d / (L - d)>> m
      mistake: |
        Tu as pris $\frac{<<d>>}{<<L - d>>}$ pour rapport : ce sont deux morceaux de $[HP]$.
  explanation: |
    Le renfort est parallèle au poteau et se trouve à $<<L>> - <<d>> = <<L - d>>$ m de $P$. D'après le théorème de Thalès, il mesure $<<h>> \times \frac{<<L - d>>}{<<L>>} = <<x>>$ m.
  check: <<h>> \times (<<L>> - <<d>>)/<<L>>
quatre-reglages:
  draw: { p: 4..13, q: [ 7, 9, 11, 13 ], m: [ 2, 3 ], n: [ 4, 5, 6 ], z: 30..60 }
  let:
    a: m * p
    c: m * q
    b: n * p
    d: n * q
    y: round(z * p / q, 0)
  where: gcd(p, q) == 1 && y * q != z * p && round(y / z, 2) == round(p / q, 2)
  prompt: |
    Deux tiges $[AC]$ et $[BD]$ se croisent en $O$, avec $OA = <<a>>$ cm et $OC = <<c>>$ cm. Quelles longueurs $OB$ et $OD$, dans cet ordre, rendent $(AB)$ et $(CD)$ parallèles ?
  right: <<b>> cm et <<d>> cm
  wrong:
    - choice: <<y>> cm et <<z>> cm
      mistake: |
        Tu as comparé des arrondis. Les deux quotients sont proches de <<fixed(p / q, 2)>>, mais $<<a>> \times <<z>> \ne <<c>> \times <<y>>$.
    - choice: <<z + a - c>> cm et <<z>> cm
      mistake: |
        Tu as conservé l'écart de <<abs(a - c)>> cm, et non le quotient.
    - choice: <<d>> cm et <<b>> cm
      mistake: |
        Tu as inversé un quotient : $OB$ doit être plus <<a < c ? 'petite' : 'grande'>> que $OD$.
    - choice: <<b>> cm et <<b + c - a>> cm
      mistake: |
        Tu as ajouté <<b - a>> cm aux deux longueurs, au lieu de les multiplier par un même nombre.
  explanation: |
    Il faut $\frac{OB}{OD} = \frac{<<a>>}{<<c>>}$. Les produits en croix $<<a>> \times <<d>>$ et $<<c>> \times <<b>>$ valent tous deux <<a * d>>. Les points étant dans le même ordre, la réciproque du théorème de Thalès s'applique.
  check:
    test: X_1/X_2 = <<a>>/<<c>>
perimetre:
  cases:
    - { mot: grand, i: 2 }
    - { mot: petit, i: 0 }
  draw: { a: 3..6 by 0.5, b: 5..9 by 0.5, c: 7..12 by 0.5, k: [ 0.6, 0.8, 1.2, 1.25, 1.5, 1.6, 2.5 ] }
  let:
    p: a + b + c
    P: k * p
    m: '[a, b, c][i]'
  where: a < b && b < c && c < a + b - 1 && whole(P, 0) && whole(k * m, 1) && whole(k * b, 1)
  prompt: |
    Un massif triangulaire a des côtés de <<a>> m, <<b>> m et <<c>> m. Un second massif, semblable au premier, a un périmètre de <<P>> m. Combien mesure son plus <<mot>> côté ?
  right: <<k * m>> m
  wrong:
    - choice: <<m / k>> m
      when: whole(m / k, 2)
      mistake: |
        Tu as inversé le rapport : le second massif est le plus <<k > 1 ? 'grand' : 'petit'>>.
    - choice: <<m + P - p>> m
      when: m + P > p
      mistake: |
        Tu as reporté sur ce côté tout l'écart entre les périmètres.
    - choice: <<k * b>> m
      mistake: |
        Tu as calculé le côté moyen, homologue de celui de <<b>> m.
    - choice: <<P / 3>> m
      when: P % 3 == 0
      mistake: |
        Tu as divisé le périmètre par 3, comme pour un triangle équilatéral.
  explanation: |
    Le premier périmètre est $<<a>> + <<b>> + <<c>> = <<p>>$ m. Il est multiplié par le même rapport que les côtés. Le plus <<mot>> côté mesure $<<m>> \times \frac{<<P>>}{<<p>>} = <<k * m>>$ m.
  check:
    python: print(round(sorted([<<a>>, <<b>>, <<c>>])[<<i>>] * <<P>> / (<<a>> + <<b>> + <<c>>), 9))
miroir:
  cases:
    - { h: 1.5, a: 2.4, D: 26.4 }
    - { h: 1.6, a: 2.5, D: 42.5 }
  let:
    k: (D - a) / a
  prompt: |
    Nour voit le sommet $S$ d'une tour verticale dans un miroir $M$ posé sur le sol horizontal. Elle se tient droite, l'œil $O$ à <<h>> m du sol, les pieds $P$ à <<a>> m du miroir et à <<D>> m du pied $T$ de la tour. Les angles $\widehat{OMP}$ et $\widehat{SMT}$ sont égaux. Le dessin n'est pas à l'échelle. Quelle est la hauteur de la tour ?
  drawing: miroir
  right: <<h * k>> m
  wrong:
    - choice: <<h * D / a>> m
      mistake: |
        Tu as utilisé $PT$ au lieu de $MT$.
    - choice: <<a * (D - a) / h>> m
      mistake: |
        Tu as associé $[OP]$ à $[MT]$ : ces côtés ne sont pas homologues.
    - choice: <<k>> m
      mistake: |
        Tu as donné le rapport d'agrandissement, sans le multiplier par $OP$.
    - choice: <<h * (D - a)>> m
      mistake: |
        Dans le produit en croix, tu as oublié de diviser par $PM$.
  explanation: |
    Les triangles $OPM$ et $STM$ ont un angle droit et un autre angle égal : ils sont semblables. Comme $MT = <<D - a>>$ m, le rapport est $<<D - a>> \div <<a>> = <<k>>$, et $ST = <<h>> \times <<k>> = <<h * k>>$ m.
  check: <<h>> \times (<<D>> - <<a>>)/<<a>>
ordre-points:
  - prompt: |
      Deux droites $(EF)$ et $(GH)$ sont sécantes en $S$. Le point $S$ est entre $E$ et $F$, et aussi entre $G$ et $H$. On donne $SE = 4,2$ cm, $SF = 7$ cm, $SG = 3,3$ cm et $SH = 5,5$ cm. Les droites $(EG)$ et $(FH)$ sont-elles parallèles ?
    right: Oui, d'après la réciproque de Thalès
    wrong:
      - choice: Non, à cause de l'ordre des points
        mistake: |
          Tu as écarté la figure en papillon. Or $E$, $S$, $F$ et $G$, $S$, $H$ sont bien dans le même ordre.
      - choice: Non, car les quotients sont différents
        mistake: |
          Tu as mal associé les longueurs : $\frac{SE}{SF}$ et $\frac{SG}{SH}$ valent tous deux 0,6.
      - choice: Non, car les écarts sont différents
        mistake: |
          Tu as comparé $SF - SE$ et $SH - SG$. Seuls les quotients comptent.
    explanation: |
      On a $\frac{4,2}{7} = \frac{3,3}{5,5} = 0,6$, et les points sont alignés dans le même ordre. La réciproque du théorème de Thalès s'applique.
  - prompt: |
      Deux droites $(EF)$ et $(GH)$ sont sécantes en $S$. Le point $E$ est entre $S$ et $F$, et le point $G$ est entre $S$ et $H$. On donne $SE = 3$ cm, $EF = 5$ cm, $SG = 4,5$ cm et $SH = 7,5$ cm. Les droites $(EG)$ et $(FH)$ sont-elles parallèles ?
    right: Non, car les quotients diffèrent
    wrong:
      - choice: Oui, d'après la réciproque de Thalès
        mistake: |
          Tu as divisé $SE$ par $EF$, au lieu de le diviser par $SF$, qui vaut 8 cm.
      - choice: Non, à cause de l'ordre des points
        mistake: |
          Tu as mal placé un point : $S$, $E$, $F$ et $S$, $G$, $H$ sont dans le même ordre.
      - choice: Oui, d'après le théorème de Thalès
        mistake: |
          Tu as pris l'hypothèse du théorème pour sa conclusion : il suppose les droites parallèles.
    explanation: |
      On a $SF = 8$ cm. Les quotients $\frac{3}{8} = 0,375$ et $\frac{4,5}{7,5} = 0,6$ sont différents : les droites ne sont pas parallèles.
reciproque-puis-longueur:
  draw: { k: [ 0.3, 0.4, 0.6, 0.7, 0.75, 0.8 ], B: 6..12, C: 6..14, x: 6..15 }
  let:
    a: k * B
    b: B - a
    c: k * C
    d: C - c
    e: k * x
    S: b + d + e
  where: distinct(B, C, x) && 2 * max(B, C, x) < B + C + x - 2 && [a, c, e].every((n) => whole(n, 1))
  prompt: |
    Dans un triangle $ABC$, $D$ est sur $[AB]$ et $E$ est sur $[AC]$. On donne $AD = <<a>>$ cm, $DB = <<b>>$ cm, $AE = <<c>>$ cm, $EC = <<d>>$ cm et $DE = <<e>>$ cm. Quel est le périmètre du quadrilatère $DBCE$ ?
  right: <<S + x>> cm
  wrong:
    - choice: <<S + e * b / a>> cm
      mistake: |
        Tu as oublié le côté $[DE]$, ou pris $\frac{DB}{AD}$ pour rapport, ce qui donne <<e * b / a>> cm pour $BC$.
    - choice: <<B + C + x>> cm
      mistake: |
        Tu as calculé le périmètre du triangle $ABC$.
    - choice: <<S + e * k>> cm
      when: whole(e * k, 1)
      mistake: |
        Tu as multiplié $DE$ par <<k>> au lieu de diviser, ce qui donne <<e * k>> cm pour $BC$.
    - choice: <<S + e * a / b>> cm
      when: whole(e * a / b, 1)
      mistake: |
        Tu as pris $\frac{AD}{DB}$ pour rapport, ce qui donne <<e * a / b>> cm pour $BC$.
  explanation: |
    On a $\frac{<<a>>}{<<B>>} = \frac{<<c>>}{<<C>>} = <<k>>$, avec des points dans le même ordre, donc $(DE) \parallel (BC)$. Le théorème de Thalès donne alors $BC = <<e>> \div <<k>> = <<x>>$ cm. Le périmètre est $<<b>> + <<x>> + <<d>> + <<e>> = <<S + x>>$ cm.
  check: <<b>> + <<d>> + <<e>> + <<e>> \times (<<a>> + <<b>>)/<<a>>
aire-aile:
  draw: { a: 3..8, k: [ 0.5, 1.5, 2, 2.5, 3 ], S: 4..24 by 2 }
  let:
    c: k * a
    L: a + c
    T: S * k * k
  where: whole(c, 0) && whole(T, 0) && S < a * a && S > a && L < 22
  prompt: |
    Un logo est formé de deux triangles $OAB$ et $OCD$ : les segments $[AC]$ et $[BD]$ se coupent en $O$, et $(AB) \parallel (CD)$. On donne $OA = <<a>>$ cm et $AC = <<L>>$ cm. L'aire de $OAB$ est de <<S>> cm². Quelle est l'aire totale du logo ?
  right: <<S + T>> cm²
  wrong:
    - choice: <<S + S * k>> cm²
      mistake: |
        Tu as multiplié l'aire par le rapport <<k>>, et non par son carré.
    - choice: <<S + S * (k + 1) ** 2>> cm²
      mistake: |
        Tu as pris $\frac{AC}{OA}$ pour rapport, alors que le côté homologue de $[OA]$ est $[OC]$.
    - choice: <<T>> cm²
      mistake: |
        Tu as donné l'aire du seul triangle $OCD$.
    - choice: <<2 * S>> cm²
      mistake: |
        Tu as doublé l'aire, comme si les deux triangles avaient la même taille.
  explanation: |
    Les triangles sont semblables et $OC = <<c>>$ cm : le rapport est $<<c>> \div <<a>> = <<k>>$. L'aire de $OCD$ est $<<S>> \times <<k>>^2 = <<T>>$ cm², et celle du logo $<<S>> + <<T>> = <<S + T>>$ cm².
  check: <<S>> + <<S>> \times ((<<L>> - <<a>>)/<<a>>)^2
angle-commun:
  cases:
    - { m: 4.8, b: 12, c: 9 }
    - { m: 6, b: 10, c: 12 }
  let:
    x: m * b / c
  prompt: |
    Dans le triangle $ABC$, $M$ est sur $[AB]$ et $N$ est sur $[AC]$, de sorte que $\widehat{AMN} = \widehat{ACB}$. On donne $AM = <<m>>$ cm, $AB = <<b>>$ cm et $AC = <<c>>$ cm. Calcule $AN$.
  drawing: angle-commun
  right: <<x>> cm
  wrong:
    - choice: <<m * c / b>> cm
      mistake: |
        Tu as appliqué le théorème de Thalès, mais $(MN)$ et $(BC)$ ne sont pas parallèles.
    - choice: <<b - c + m>> cm
      mistake: |
        Tu as retiré <<c - m>> cm à $AB$ au lieu d'utiliser un rapport.
    - choice: <<b * c / m>> cm
      mistake: |
        Tu as inversé le rapport : $AMN$ est le petit triangle.
  explanation: |
    Les triangles ont l'angle en $A$ en commun et un autre angle égal : ils sont semblables. Le sommet $M$ correspond à $C$, et $N$ à $B$. Donc $\frac{AN}{AB} = \frac{AM}{AC}$ et $AN = \frac{<<b>> \times <<m>>}{<<c>>} = <<x>>$ cm.
  check:
    solve: x/<<b>> = <<m>>/<<c>>
