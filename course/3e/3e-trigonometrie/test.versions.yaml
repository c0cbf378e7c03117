cerf-volant:
  draw: { L: 25..60 by 5, a: 32..68, m: [ 1.1, 1.3, 1.4, 1.5 ] }
  where: abs(a - 45) > 3
  prompt: |
    Le fil tendu d'un cerf-volant mesure <<L>> m et fait un angle de $<<a>>°$ avec l'horizontale. Anouk le tient à <<m>> m du sol. À quelle hauteur vole le cerf-volant, au dixième de mètre près ?
  right: <<fixed(L * sin(a * DEGREE) + m, 1)>> m
  wrong:
    - choice: <<fixed(L * sin(a * DEGREE), 1)>> m
      mistake: |
        Tu as oublié la hauteur de la main.
    - choice: <<fixed(L * cos(a * DEGREE) + m, 1)>> m
      mistake: |
        Tu as utilisé le cosinus, alors que la hauteur est opposée à l'angle.
    - choice: <<fixed(L / sin(a * DEGREE) + m, 1)>> m
      mistake: |
        Tu as divisé par le sinus au lieu de multiplier.
    - choice: <<fixed(L * sin(a * DEGREE) - m, 1)>> m
      mistake: |
        Tu as retiré la hauteur de la main au lieu de l'ajouter.
  explanation: |
    Le fil est l'hypoténuse et la hauteur au-dessus de la main est le côté opposé. Au total : $<<L>> \times \sin(<<a>>°) + <<m>> \approx <<fixed(L * sin(a * DEGREE) + m, 1)>>$ m.
  check:
    value: <<L>> \sin(<<a>>°) + <<m>>
    round: 1
haubans:
  cases:
    - { n: 3, mot: trois, lieu: du pied du mât, attache: ancré au sol, f: cos, nom: cosinus, autre: sinus, role: adjacent }
    - { n: 4, mot: quatre, lieu: de haut, attache: fixé, f: sin, nom: sinus, autre: cosinus, role: opposé }
  draw: { d: 4..9, a: 50..68 }
  let:
    bon: "(f == 'sin' ? sin : cos)(a * DEGREE)"
    mauvais: "(f == 'sin' ? cos : sin)(a * DEGREE)"
  prompt: |
    Un mât vertical est tenu par <<mot>> câbles tendus identiques. Chacun est <<attache>> à <<d>> m <<lieu>> et fait un angle de $<<a>>°$ avec le sol horizontal. Quelle est la longueur totale de câble, au dixième de mètre près ?
  where: a != 60
  right: <<fixed(n * d / bon, 1)>> m
  wrong:
    - choice: <<fixed(n * d * bon, 1)>> m
      mistake: |
        Tu as multiplié <<d>> par le <<nom>>, alors que l'inconnue est au dénominateur.
    - choice: <<fixed(n * d / mauvais, 1)>> m
      mistake: |
        Tu as utilisé le <<autre>>, mais le côté de <<d>> m est <<role>> à l'angle.
    - choice: <<fixed(d / bon, 1)>> m
      mistake: |
        Tu as donné la longueur d'un seul câble.
  explanation: |
    Un câble de longueur $L$ vérifie $\<<f>> <<a>>° = \frac{<<d>>}{L}$. Les <<mot>> mesurent $<<n>> \times \frac{<<d>>}{\<<f>>(<<a>>°)} \approx <<fixed(n * d / bon, 1)>>$ m.
  check:
    value: <<n>> \times <<d>>/\<<f>>(<<a>>°)
    round: 1
piste:
  draw: { L: [ 0.8, 1.2, 1.4, 1.5, 1.6, 1.8 ], q: [ 0.2, 0.25, 0.28, 0.3, 0.32, 0.36, 0.4, 0.45 ], H: 2050..2600 by 50 }
  let:
    d: 1000 * L * q
    B: H - d
    x: asin(q) / DEGREE
  where: d % 10 == 0
  prompt: |
    Une piste de ski rectiligne, longue de <<L>> km, descend de <<H>> m à <<B>> m d'altitude. Quel angle fait-elle avec l'horizontale, au dixième de degré près ?
  right: $<<fixed(x, 1)>>°$
  wrong:
    - choice: $<<fixed(atan(q) / DEGREE, 1)>>°$
      mistake: |
        Tu as utilisé la tangente, mais la piste est l'hypoténuse.
    - choice: $<<fixed(90 - x, 1)>>°$
      mistake: |
        Avec le cosinus, tu as trouvé l'angle avec la verticale.
    - choice: $<<q>>°$
      mistake: |
        Tu as donné le sinus de l'angle, pas sa mesure.
    - choice: $<<fixed(90 * q, 1)>>°$
      mistake: |
        Tu as multiplié $90°$ par <<q>> : l'angle n'est pas proportionnel à son sinus.
  explanation: |
    Le dénivelé, $<<H>> - <<B>> = <<d>>$ m, est opposé à l'angle. Le sinus vaut $\frac{<<d>>}{<<1000 * L>>} = <<q>>$, donc l'angle mesure environ $<<fixed(x, 1)>>°$.
  check:
    value: \arcsin((<<H>> - <<B>>)/(1000 \times <<L>>)) \times 180/\pi
    round: 1
pente:
  draw: { p: 12..30 }
  let:
    q: p / 100
    x: atan(q) / DEGREE
  prompt: |
    Une route rectiligne a une pente de <<p>> % : elle s'élève de <<p>> m pour 100 m parcourus à l'horizontale. Quel angle fait-elle avec l'horizontale, au dixième de degré près ?
  right: $<<fixed(x, 1)>>°$
  wrong:
    - choice: $<<fixed(asin(q) / DEGREE, 1)>>°$
      mistake: |
        Tu as utilisé le sinus : les 100 m sont mesurés à l'horizontale, pas sur la route.
    - choice: $<<fixed(90 * q, 1)>>°$
      mistake: |
        Tu as pris <<p>> % de $90°$ : l'angle n'est pas proportionnel à la pente.
    - choice: $<<fixed(90 - x, 1)>>°$
      mistake: |
        Tu as échangé le côté opposé et le côté adjacent.
    - choice: $<<q>>°$
      mistake: |
        Tu as donné la tangente de l'angle, pas sa mesure.
  explanation: |
    On connaît le côté opposé et le côté adjacent. La tangente vaut $\frac{<<p>>}{100}$, donc l'angle mesure environ $<<fixed(x, 1)>>°$.
  check:
    value: \arctan(<<p>>/100) \times 180/\pi
    round: 1
terrain:
  - cases:
      - { c: 26, a: 38, cote: AB }
    prompt: |
      Un terrain $ABC$ est un triangle rectangle en $A$, avec $AB = <<c>>$ m et $\widehat{ABC} = <<a>>°$. Quelle est son aire, au mètre carré près ?
    drawing: terrain
    right: <<round(c * c * tan(a * DEGREE) / 2, 0)>> m²
    wrong:
      - choice: <<round(c * c / tan(a * DEGREE) / 2, 0)>> m²
        mistake: |
          Tu as divisé <<c>> par la tangente, alors que $AC$ est au numérateur.
      - choice: <<round(c * c * tan(a * DEGREE), 0)>> m²
        mistake: |
          Tu as oublié de diviser par 2.
      - choice: <<round(c * c / cos(a * DEGREE) / 2, 0)>> m²
        mistake: |
          Tu as pris l'hypoténuse $BC$ pour hauteur.
    explanation: |
      On a $\tan <<a>>° = \frac{AC}{<<c>>}$, donc $AC = <<c>> \times \tan(<<a>>°) \approx <<fixed(c * tan(a * DEGREE), 2)>>$ m. L'aire vaut $\frac{AB \times AC}{2}$, soit environ <<round(c * c * tan(a * DEGREE) / 2, 0)>> m².
    check:
      value: <<c>> \times <<c>> \tan(<<a>>°)/2
      round: 0
  - cases:
      - { c: 22, a: 35, cote: AC }
    prompt: |
      Un terrain $ABC$ est un triangle rectangle en $A$, avec $AC = <<c>>$ m et $\widehat{ABC} = <<a>>°$. Quelle est son aire, au mètre carré près ?
    drawing: terrain
    right: <<round(c * c / tan(a * DEGREE) / 2, 0)>> m²
    wrong:
      - choice: <<round(c * c * tan(a * DEGREE) / 2, 0)>> m²
        mistake: |
          Tu as multiplié <<c>> par la tangente, alors que $AB$ est au dénominateur.
      - choice: <<round(c * c / tan(a * DEGREE), 0)>> m²
        mistake: |
          Tu as oublié de diviser par 2.
      - choice: <<round(c * c / sin(a * DEGREE) / 2, 0)>> m²
        mistake: |
          Tu as pris l'hypoténuse $BC$ pour base.
    explanation: |
      On a $\tan <<a>>° = \frac{<<c>>}{AB}$, donc $AB = \frac{<<c>>}{\tan(<<a>>°)} \approx <<fixed(c / tan(a * DEGREE), 2)>>$ m. L'aire vaut $\frac{AB \times AC}{2}$, soit environ <<round(c * c / tan(a * DEGREE) / 2, 0)>> m².
    check:
      value: <<c>> \times <<c>>/(2\tan(<<a>>°))
      round: 0
grand-angle:
  draw: { a: 2..8 by 0.1, o: 2..8 by 0.1 }
  let:
    h: hypot(a, o)
    x: acos(a / h) / DEGREE
  where: whole(h, 1)
  prompt: |
    Un triangle $RST$ est tel que $RS = <<h>>$ cm, $ST = <<a>>$ cm et $RT = <<o>>$ cm. Calcule $\widehat{RST}$, au dixième de degré près.
  right: $<<fixed(x, 1)>>°$
  wrong:
    - choice: $<<fixed(90 - x, 1)>>°$
      mistake: |
        C'est l'angle en $R$ : tu as échangé l'opposé et l'adjacent.
    - choice: $90,0°$
      mistake: |
        Tu as placé l'angle droit en $S$. Il est en face du plus grand côté, donc en $T$.
    - choice: $<<fixed(atan(o / h) / DEGREE, 1)>>°$
      mistake: |
        Tu as pris $\frac{RT}{RS}$ pour la tangente, alors que c'est le sinus.
    - choice: $<<fixed(a / h, 1)>>°$
      mistake: |
        Tu as donné le cosinus de l'angle, pas sa mesure.
  explanation: |
    Comme $<<a>>^2 + <<o>>^2 = <<h>>^2$, le triangle est rectangle en $T$, d'après la réciproque du théorème de Pythagore. Alors $\cos \widehat{RST} = \frac{<<a>>}{<<h>>}$ et $\widehat{RST} \approx <<fixed(x, 1)>>°$.
  check:
    value: \arccos(<<a>>/<<h>>) \times 180/\pi
    round: 1
escabeau:
  cases:
    - { m: 1.8, e: 1.4 }
    - { m: 2.4, e: 1.4 }
  let:
    x: asin(e / 2 / m) / DEGREE
  prompt: |
    Les deux montants d'un escabeau mesurent <<m>> m chacun. Une fois l'escabeau ouvert, leurs pieds sont écartés de <<e>> m. Quel angle les montants forment-ils entre eux, au degré près ?
  drawing: escabeau
  right: $<<round(2 * x, 0)>>°$
  wrong:
    - choice: $<<round(asin(e / m) / DEGREE, 0)>>°$
      mistake: |
        Tu as pris $\frac{<<e>>}{<<m>>}$ pour sinus, dans un triangle qui n'est pas rectangle.
    - choice: $<<round(x, 0)>>°$
      mistake: |
        C'est l'angle entre un montant et la hauteur : tu as oublié de le doubler.
    - choice: $<<round(90 - x, 0)>>°$
      mistake: |
        Tu as calculé l'angle entre un montant et le sol.
    - choice: $<<round(180 - 2 * x, 0)>>°$
      mistake: |
        Pour le demi-angle, tu as utilisé le cosinus au lieu du sinus.
  explanation: |
    La hauteur partage le triangle isocèle en deux triangles rectangles. Le demi-angle a pour sinus $\frac{<<e / 2>>}{<<m>>}$ et mesure environ $<<fixed(x, 1)>>°$. L'angle cherché mesure environ $<<round(2 * x, 0)>>°$.
  check:
    value: 2 \arcsin(<<e>>/(2 \times <<m>>)) \times 180/\pi
    round: 0
antenne:
  cases:
    - { d: 25, b: 38, c: 51 }
    - { d: 40, b: 30, c: 42 }
  let:
    B: d * tan(b * DEGREE)
    C: d * tan(c * DEGREE)
  prompt: |
    Une antenne $[BC]$ prolonge le mur vertical $[AB]$ d'un immeuble. Depuis un point $O$ du sol horizontal, à <<d>> m de $A$, on mesure $\widehat{AOB} = <<b>>°$ et $\widehat{AOC} = <<c>>°$. Quelle est la hauteur de l'antenne, au dixième de mètre près ?
  drawing: antenne
  right: <<fixed(C - B, 1)>> m
  wrong:
    - choice: <<fixed(d * tan((c - b) * DEGREE), 1)>> m
      mistake: |
        Tu as utilisé $\tan <<c - b>>°$, mais le triangle $OBC$ n'est pas rectangle.
    - choice: <<fixed(C, 1)>> m
      mistake: |
        C'est $AC$ : tu as oublié de retirer la hauteur de l'immeuble.
    - choice: <<fixed(d * (sin(c * DEGREE) - sin(b * DEGREE)), 1)>> m
      mistake: |
        Tu as utilisé des sinus, mais $[OA]$ n'est pas une hypoténuse.
    - choice: <<fixed(hypot(d, C) - hypot(d, B), 1)>> m
      mistake: |
        Tu as calculé $OC - OB$ au lieu de $AC - AB$.
  explanation: |
    Dans les triangles rectangles en $A$, $AC = <<d>> \times \tan <<c>>°$ et $AB = <<d>> \times \tan <<b>>°$. Donc $BC = AC - AB$, soit environ <<fixed(C - B, 1)>> m.
  check:
    value: <<d>> \tan(<<c>>°) - <<d>> \tan(<<b>>°)
    round: 1
deux-triangles:
  cases:
    - { c: 15, b: 9, h: 12, a: 41 }
    - { c: 17, b: 8, h: 15, a: 52 }
  prompt: |
    Dans le triangle $EFG$, la hauteur issue de $E$ coupe $[FG]$ en $H$. On donne $EF = <<c>>$ cm, $FH = <<b>>$ cm et $\widehat{EGH} = <<a>>°$. Calcule $EG$, au millimètre près.
  drawing: deux-triangles
  right: <<fixed(h / sin(a * DEGREE), 1)>> cm
  wrong:
    - choice: <<fixed(h / cos(a * DEGREE), 1)>> cm
      mistake: |
        Tu as utilisé le cosinus, mais $[EH]$ est opposé à l'angle en $G$.
    - choice: <<fixed(h * sin(a * DEGREE), 1)>> cm
      mistake: |
        Tu as multiplié $EH$ par le sinus, alors que $EG$ est au dénominateur.
    - choice: <<fixed(c / sin(a * DEGREE), 1)>> cm
      mistake: |
        Tu as travaillé dans $EFG$, qui n'est pas rectangle.
    - choice: <<fixed(hypot(b, c) / sin(a * DEGREE), 1)>> cm
      mistake: |
        Pour $EH$, tu as additionné les carrés, alors que l'hypoténuse est $[EF]$.
  explanation: |
    Dans $EFH$, le théorème de Pythagore donne $EH = \sqrt{<<c>>^2 - <<b>>^2} = <<h>>$ cm. Dans $EGH$, $\sin <<a>>° = \frac{<<h>>}{EG}$, donc $EG \approx <<fixed(h / sin(a * DEGREE), 1)>>$ cm.
  check:
    value: \sqrt{<<c>>^2 - <<b>>^2}/\sin(<<a>>°)
    round: 1
avion:
  draw: { v: 70..110 by 5, a: 9..18, h: 900..2400 by 100 }
  let:
    D: round(h / sin(a * DEGREE), 0)
    t: round(h / sin(a * DEGREE) / v, 0)
  where: abs(D / v - t) < 0.45 && t - round(h / tan(a * DEGREE) / v, 0) > 1
  prompt: |
    Un avion monte en ligne droite à <<v>> m/s, sur une trajectoire qui fait un angle de $<<a>>°$ avec l'horizontale. Combien de temps met-il pour s'élever de <<h>> m, à la seconde près ?
  right: <<t>> s
  wrong:
    - choice: <<round(h / tan(a * DEGREE) / v, 0)>> s
      mistake: |
        Avec la tangente, tu as calculé la distance au sol, et non celle que parcourt l'avion.
    - choice: <<round(h / v, 0)>> s
      mistake: |
        Tu as divisé <<h>> par <<v>>, comme si l'avion montait à la verticale.
    - choice: <<round(h * sin(a * DEGREE) / v, 0)>> s
      mistake: |
        Tu as multiplié <<h>> par le sinus au lieu de diviser.
    - choice: <<D>> s
      mistake: |
        Tu as donné la distance parcourue, en mètres, sans la diviser par la vitesse.
  explanation: |
    La trajectoire est l'hypoténuse : elle mesure $\frac{<<h>>}{\sin(<<a>>°)} \approx <<D>>$ m. La montée dure environ $<<D>> \div <<v>> \approx <<t>>$ s.
  check:
    value: <<h>>/(<<v>> \sin(<<a>>°))
    round: 0
