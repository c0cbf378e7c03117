bons-quotients:
  - cases:
      - { noms: OGHEF }
    prompt: |
      Les segments $[EG]$ et $[FH]$ se coupent en $O$, et $(EF) \parallel (GH)$. Quel quotient est égal à $\frac{GH}{EF}$ ?
    drawing: papillon-nomme
    right: $\frac{OH}{OF}$
    wrong:
      - choice: $\frac{OF}{OH}$
        mistake: |
          Tu as renversé le quotient : les côtés de $OGH$ doivent rester au numérateur.
      - choice: $\frac{OH}{OE}$
        mistake: |
          Tu as associé $OH$ et $OE$, qui ne sont pas sur la même droite.
      - choice: $\frac{OE}{OH}$
        mistake: |
          Tu as associé deux longueurs qui ne sont pas sur la même droite, et changé de triangle au numérateur.
    explanation: |
      Les côtés de $OGH$ vont au numérateur, ceux de $OEF$ au dénominateur : $\frac{OG}{OE} = \frac{OH}{OF} = \frac{GH}{EF}$.
  - cases:
      - { noms: ILMJK }
    prompt: |
      Les segments $[JL]$ et $[KM]$ se coupent en $I$, et $(JK) \parallel (LM)$. Quel quotient est égal à $\frac{IK}{IM}$ ?
    drawing: papillon-nomme
    right: $\frac{JK}{LM}$
    wrong:
      - choice: $\frac{IL}{IJ}$
        mistake: |
          Tu as changé de triangle en route : les côtés de $IJK$ restent au numérateur.
      - choice: $\frac{IJ}{JL}$
        mistake: |
          Tu as pris tout le segment $[JL]$, qui n'est le côté d'aucun des deux triangles.
      - choice: $\frac{LM}{JK}$
        mistake: |
          Tu as renversé le quotient : $[JK]$ appartient au même triangle que $[IK]$.
    explanation: |
      Les côtés de $IJK$ vont au numérateur, ceux de $ILM$ au dénominateur : $\frac{IJ}{IL} = \frac{IK}{IM} = \frac{JK}{LM}$.
emboite-simple:
  - draw: { a: 2..8, b: 5..12, c: 6..20 }
    let:
      x: a * c / b
    where: a < b - 1 && whole(x, 0) && b != c && 2 * a != b
    prompt: |
      Dans un triangle $ABC$, $I$ est sur $[AB]$, $J$ est sur $[AC]$ et $(IJ) \parallel (BC)$. On donne $AI = <<a>>$ cm, $AB = <<b>>$ cm et $BC = <<c>>$ cm. Calcule $IJ$.
    right: <<x>> cm
    wrong:
      - choice: <<b * c / a>> cm
        when: whole(b * c / a, 1)
        mistake: |
          Tu as inversé un quotient : $[IJ]$ est un côté du petit triangle.
      - choice: <<c - b + a>> cm
        when: c > b - a
        mistake: |
          Tu as retiré <<b - a>> cm, alors que les longueurs sont proportionnelles.
      - choice: <<a * c / (b - a)>> cm
        when: whole(a * c / (b - a), 1)
        mistake: |
          Tu as divisé $AI$ par $IB$ au lieu de le diviser par $AB$.
      - choice: <<c - x>> cm
        mistake: |
          Tu as pris $\frac{IB}{AB}$ pour rapport, au lieu de $\frac{AI}{AB}$.
    explanation: |
      D'après le théorème de Thalès, $\frac{<<a>>}{<<b>>} = \frac{IJ}{<<c>>}$, donc $IJ = \frac{<<a>> \times <<c>>}{<<b>>} = <<x>>$ cm.
    check:
      solve: <<a>>/<<b>> = x/<<c>>
  - draw: { a: 2..8, b: 5..15, c: 3..10 }
    let:
      x: b * c / a
    where: a < b - 1 && whole(x, 0) && distinct(a, b, c) && x < 26
    prompt: |
      Dans un triangle $ABC$, $I$ est sur $[AB]$, $J$ est sur $[AC]$ et $(IJ) \parallel (BC)$. On donne $AI = <<a>>$ cm, $AB = <<b>>$ cm et $AJ = <<c>>$ cm. Calcule $AC$.
    right: <<x>> cm
    wrong:
      - choice: <<c + b - a>> cm
        mistake: |
          Tu as ajouté <<b - a>> cm, alors que les longueurs sont proportionnelles.
      - choice: <<a * c / b>> cm
        when: whole(a * c / b, 1)
        mistake: |
          Tu as inversé un quotient : $[AC]$ est un côté du grand triangle.
      - choice: <<x - c>> cm
        mistake: |
          Tu as utilisé $IB$ au lieu de $AB$ : cela donne $JC$.
      - choice: <<b * c>> cm
        mistake: |
          Dans le produit en croix, tu as oublié de diviser par <<a>>.
    explanation: |
      D'après le théorème de Thalès, $\frac{<<a>>}{<<b>>} = \frac{<<c>>}{AC}$, donc $AC = \frac{<<b>> \times <<c>>}{<<a>>} = <<x>>$ cm.
    check:
      solve: <<a>>/<<b>> = <<c>>/x
angles-semblables:
  draw: { a: 24..70 by 2, b: 30..80 by 10 }
  let:
    c: 180 - a - b
  where: distinct(a, b, c, a + b, 2 * a, 2 * b)
  prompt: |
    Un triangle a un angle de $<<a>>°$ et un angle de $<<b>>°$. Un second triangle lui est semblable. Quelles mesures peut-on trouver pour deux de ses angles ?
  right: $<<b>>°$ et $<<c>>°$
  wrong:
    - choice: $<<a / 2>>°$ et $<<b / 2>>°$
      mistake: |
        Tu as divisé les angles par 2. Réduire un triangle ne réduit pas ses angles.
    - choice: $<<a>>°$ et $<<a + b>>°$
      when: 2 * a + b < 180
      mistake: |
        Tu as additionné les deux angles, sans retirer cette somme de $180°$.
    - choice: $<<b>>°$ et $<<c + 10>>°$
      mistake: |
        Tu as mal calculé $180 - <<a + b>>$, ou cru qu'un seul angle en commun suffisait.
    - choice: $<<a + 10>>°$ et $<<b + 10>>°$
      when: a + 10 != b && b + 10 != a
      mistake: |
        Tu as ajouté $10°$ à chaque angle. Des triangles semblables ont les mêmes angles.
  explanation: |
    Le troisième angle mesure $180° - <<a>>° - <<b>>° = <<c>>°$. Tout triangle semblable a donc des angles de $<<a>>°$, $<<b>>°$ et $<<c>>°$.
  check:
    test: \min(X_1 ; X_2 ; 180 - X_1 - X_2) = \min(<<a>> ; <<b>> ; 180 - <<a>> - <<b>>) \land \max(X_1 ; X_2 ; 180 - X_1 - X_2) = \max(<<a>> ; <<b>> ; 180 - <<a>> - <<b>>)
trois-cotes:
  draw: { a: 4..10 by 2, b: 6..14 by 2, c: 8..18 by 2, k: [ 0.5, 1.5, 2.5, 3 ], e: 2..6 }
  where: a < b && b < c && c < a + b && 2 * a + c + e > 2 * b
  prompt: |
    Les côtés d'un triangle mesurent <<a>> cm, <<b>> cm et <<c>> cm. Quelles longueurs, en centimètres, donnent un triangle semblable ?
  right: <<k * a>> ; <<k * b>> et <<k * c>>
  wrong:
    - choice: <<a + e>> ; <<b + e>> et <<c + e>>
      mistake: |
        Tu as ajouté <<e>> cm à chaque côté : cela déforme le triangle.
    - choice: <<2 * a>> ; <<2 * b>> et <<2 * c - 2>>
      mistake: |
        Tu n'as vérifié que deux côtés : ils ont doublé, mais pas le troisième.
    - choice: <<a * a>> ; <<b * b>> et <<c * c>>
      mistake: |
        Tu as élevé au carré : les trois côtés ne sont pas multipliés par le même nombre.
    - choice: <<a / 2>> ; <<b / 2 + 1>> et <<c / 2>>
      mistake: |
        Tu as sauté le deuxième côté : lui seul n'est pas divisé par 2.
  explanation: |
    Les trois quotients doivent être égaux : $\frac{<<k * a>>}{<<a>>} = \frac{<<k * b>>}{<<b>>} = \frac{<<k * c>>}{<<c>>} = <<k>>$.
  check:
    test: X_1/<<a>> = X_2/<<b>> \land X_2/<<b>> = X_3/<<c>>
aile:
  - cases:
      - { a: 5, b: 4, c: 10, inconnue: KC }
    let:
      d: b * c / a
    prompt: |
      Les segments $[AC]$ et $[BD]$ se coupent en $K$, et $(AB) \parallel (CD)$. On donne $KA = <<a>>$ cm, $KB = <<b>>$ cm et $KD = <<d>>$ cm. Calcule $KC$.
    drawing: aile
    right: <<c>> cm
    wrong:
      - choice: <<b * d / a>> cm
        mistake: |
          Tu as associé $KB$ et $KC$, qui ne sont pas sur la même droite.
      - choice: <<a + d - b>> cm
        mistake: |
          Tu as ajouté <<d - b>> cm au lieu de multiplier par le rapport.
      - choice: <<a * b / d>> cm
        mistake: |
          Tu as inversé un quotient : $[KC]$ est un côté de la grande aile.
    explanation: |
      D'après le théorème de Thalès, $\frac{KA}{KC} = \frac{KB}{KD}$. Donc $KC = \frac{<<a>> \times <<d>>}{<<b>>} = <<c>>$ cm.
    check:
      solve: <<a>>/x = <<b>>/<<d>>
  - cases:
      - { a: 6, b: 7.2, c: 10, inconnue: KB }
    let:
      d: b * c / a
    prompt: |
      Les segments $[AC]$ et $[BD]$ se coupent en $K$, et $(AB) \parallel (CD)$. On donne $KA = <<a>>$ cm, $KC = <<c>>$ cm et $KD = <<d>>$ cm. Calcule $KB$.
    drawing: aile
    right: <<b>> cm
    wrong:
      - choice: <<a * c / d>> cm
        mistake: |
          Tu as associé $KB$ et $KC$, qui ne sont pas sur la même droite.
      - choice: <<d - c + a>> cm
        mistake: |
          Tu as retiré <<c - a>> cm au lieu de multiplier par le rapport.
      - choice: <<c * d / a>> cm
        mistake: |
          Tu as inversé un quotient : $[KB]$ est un côté de la petite aile.
    explanation: |
      D'après le théorème de Thalès, $\frac{KA}{KC} = \frac{KB}{KD}$. Donc $KB = \frac{<<a>> \times <<d>>}{<<c>>} = <<b>>$ cm.
    check:
      solve: <<a>>/<<c>> = x/<<d>>
cote-entier:
  cases:
    - { a: 5, b: 4, c: 6 }
    - { a: 4, b: 6, c: 3 }
  let:
    x: c * (a + b) / a
  prompt: |
    Dans le triangle $FGH$, $M$ est sur $[FG]$, $N$ est sur $[FH]$ et $(MN) \parallel (GH)$. On donne $FM = <<a>>$ cm, $MG = <<b>>$ cm et $MN = <<c>>$ cm. Calcule $GH$.
  drawing: cote-entier
  right: <<x>> cm
  wrong:
    - choice: <<c * b / a>> cm
      mistake: |
        Tu as utilisé $MG$ à la place du côté entier $FG$.
    - choice: <<c + b>> cm
      mistake: |
        Tu as ajouté <<b>> cm à $MN$ : ce sont les quotients qui sont égaux, pas les écarts.
    - choice: <<c * (a + b) / b>> cm
      mistake: |
        Tu as pris $\frac{FG}{MG}$ pour rapport, au lieu de $\frac{FG}{FM}$.
    - choice: <<c * a / (a + b)>> cm
      when: whole(c * a / (a + b), 1)
      mistake: |
        Tu as inversé le rapport : $[GH]$ est plus long que $[MN]$.
    - choice: <<c * a / b>> cm
      mistake: |
        Tu as pris $\frac{FM}{MG}$ pour rapport : ce sont deux morceaux de $[FG]$.
  explanation: |
    On a $FG = <<a>> + <<b>> = <<a + b>>$ cm. D'après le théorème de Thalès, $\frac{<<a>>}{<<a + b>>} = \frac{<<c>>}{GH}$, donc $GH = \frac{<<a + b>> \times <<c>>}{<<a>>} = <<x>>$ cm.
  check:
    solve: <<a>>/(<<a>> + <<b>>) = <<c>>/x
condition:
  - prompt: |
      Deux droites $(BM)$ et $(CN)$ sont sécantes en $A$. Les points $A$, $M$, $B$ et $A$, $N$, $C$ sont alignés dans cet ordre. Quelle égalité prouve que $(MN)$ et $(BC)$ sont parallèles ?
    right: $\frac{AM}{AB} = \frac{AN}{AC}$
    wrong:
      - choice: $\frac{AM}{AB} = \frac{MN}{BC}$
        mistake: |
          Tu as utilisé le troisième quotient du théorème. La réciproque compare seulement des longueurs mesurées depuis $A$.
      - choice: $\frac{AM}{AB} = \frac{AC}{AN}$
        mistake: |
          Tu as renversé le second quotient : les côtés de $AMN$ restent au numérateur.
      - choice: $\frac{AM}{AB} = \frac{NC}{AC}$
        mistake: |
          Tu as pris le morceau $[NC]$, qui n'est le côté d'aucun des deux triangles.
    explanation: |
      La réciproque compare un quotient sur chaque droite : les longueurs partent de $A$, et le même triangle reste au numérateur.
    unchecked: a property to recall
  - prompt: |
      Dans un triangle $ABC$, $M$ est sur $[AB]$ et $N$ est sur $[AC]$. On connaît $AM$, $AB$, $AN$ et $AC$. Quel outil peut prouver que $(MN)$ et $(BC)$ sont parallèles ?
    right: La réciproque du théorème de Thalès
    wrong:
      - choice: Le théorème de Thalès
        mistake: |
          Tu as confondu l'hypothèse et la conclusion : ce théorème suppose déjà les droites parallèles.
      - choice: La réciproque du théorème de Pythagore
        mistake: |
          Tu as choisi l'outil qui prouve un angle droit.
      - choice: Le théorème de Pythagore
        mistake: |
          Tu as choisi l'outil qui calcule une longueur dans un triangle rectangle.
    explanation: |
      Les points sont dans le même ordre. Si $\frac{AM}{AB} = \frac{AN}{AC}$, la réciproque du théorème de Thalès prouve que les droites sont parallèles.
  - prompt: |
      Deux droites $(BM)$ et $(CN)$ sont sécantes en $A$. On connaît $AM$, $AB$ et $AC$. Que faut-il savoir de plus pour calculer $AN$ avec le théorème de Thalès ?
    right: Que $(MN)$ et $(BC)$ sont parallèles
    wrong:
      - choice: Que $(MB)$ et $(NC)$ sont parallèles
        mistake: |
          Tu as choisi les deux droites qui se coupent en $A$.
      - choice: Que $(MB)$ et $(NC)$ sont perpendiculaires
        mistake: |
          Tu as pensé au théorème de Pythagore. Celui de Thalès ne demande aucun angle droit.
      - choice: Que $M$ est le milieu de $[AB]$
        mistake: |
          Tu as retenu un cas particulier. Cela ne dit rien de la place de $N$.
    explanation: |
      Le théorème de Thalès demande deux droites sécantes, coupées par deux parallèles : ici, $(MN)$ et $(BC)$.
rendre-paralleles:
  draw: { a: 2..15, b: 3..15, c: 4..20 }
  let:
    x: a * c / b
  where: whole(x, 0) && distinct(a, b, c, x) && x < 21 && x > 1
  prompt: |
    Les segments $[EG]$ et $[FH]$ se coupent en $I$, avec $IE = <<a>>$ cm, $IG = <<b>>$ cm et $IH = <<c>>$ cm. Pour quelle longueur $IF$ les droites $(EF)$ et $(GH)$ sont-elles parallèles ?
  right: <<x>> cm
  wrong:
    - choice: <<a * b / c>> cm
      when: whole(a * b / c, 1)
      mistake: |
        Tu as associé $IE$ à $IH$, alors que $E$, $I$ et $H$ ne sont pas alignés.
    - choice: <<c + a - b>> cm
      when: c + a > b
      mistake: |
        Tu as conservé l'écart de <<abs(a - b)>> cm au lieu de conserver le quotient.
    - choice: <<b * c / a>> cm
      when: whole(b * c / a, 1)
      mistake: |
        Tu as inversé l'un des deux quotients.
  explanation: |
    Les points sont dans le même ordre. Il faut $\frac{IF}{<<c>>} = \frac{<<a>>}{<<b>>}$, donc $IF = \frac{<<c>> \times <<a>>}{<<b>>} = <<x>>$ cm.
  check:
    solve: x/<<c>> = <<a>>/<<b>>
homologue:
  cases:
    - { cherche: RS, modele: CA, autre: RT, sien: CB, i: 0 }
    - { cherche: RT, modele: CB, autre: RS, sien: CA, i: 1 }
  draw: { a: 3..8, b: 4..9, c: 4..9, k: [ 1.5, 2, 3, 4 ] }
  let:
    s: k * a
    m: '[c, b][i]'
  where: distinct(a, b, c) && 2 * max(a, b, c) < a + b + c - 1 && whole(s, 0)
  prompt: |
    Les triangles $ABC$ et $RST$ sont semblables : les angles en $A$ et en $S$ sont égaux, ainsi que les angles en $B$ et en $T$. On donne $AB = <<a>>$ cm, $BC = <<b>>$ cm, $AC = <<c>>$ cm et $ST = <<s>>$ cm. Calcule $<<cherche>>$.
  right: <<k * m>> cm
  wrong:
    - choice: <<k * (b + c - m)>> cm
      mistake: |
        Tu as calculé $<<autre>>$, homologue de $<<sien>>$.
    - choice: <<[a, c][i] * s / b>> cm
      when: whole([a, c][i] * s / b, 1)
      mistake: |
        Tu as suivi l'ordre des lettres, en associant $[ST]$ à $[BC]$.
    - choice: <<m + s - a>> cm
      mistake: |
        Tu as ajouté <<s - a>> cm à $<<modele>>$ au lieu de multiplier par le rapport.
    - choice: <<m / k>> cm
      when: whole(m / k, 1)
      mistake: |
        Tu as divisé par le rapport, alors que $RST$ est le grand triangle.
  explanation: |
    Le côté $[ST]$ correspond à $[AB]$ : le rapport est $<<s>> \div <<a>> = <<k>>$. Comme $R$ correspond à $C$, on a $<<cherche>> = <<k>> \times <<modele>> = <<k * m>>$ cm.
  check:
    python: print([<<c>>, <<b>>][<<i>>] * <<s>> / <<a>>)
arrondis:
  - cases:
      - { a: 5, b: 6, c: 8.3, d: 10 }
      - { a: 3, b: 7, c: 4.3, d: 10 }
    prompt: |
      Dans un triangle $OAB$, $C$ est sur $[OA]$ et $D$ est sur $[OB]$. On donne $OC = <<a>>$ cm, $OA = <<b>>$ cm, $OD = <<c>>$ cm et $OB = <<d>>$ cm. Les droites $(CD)$ et $(AB)$ sont-elles parallèles ? Choisis la réponse correctement justifiée.
    right: Non, car $<<a>> \times <<d>> \ne <<b>> \times <<c>>$
    wrong:
      - choice: Oui, car $\frac{<<a>>}{<<b>>} \approx <<c / d>>$
        mistake: |
          Tu as comparé des arrondis : cela ne prouve pas que les quotients sont égaux.
      - choice: Oui, car $<<a>> < <<b>>$ et $<<c>> < <<d>>$
        mistake: |
          Tu n'as vérifié que l'ordre des points : il faut aussi des quotients égaux.
      - choice: Non, car $<<b>> - <<a>> \ne <<d>> - <<c>>$
        mistake: |
          Tu as comparé des différences, alors qu'on compare des quotients.
    explanation: |
      Les produits en croix valent <<a * d>> et <<b * c>>. Donc $\frac{OC}{OA} \ne \frac{OD}{OB}$ et les droites ne sont pas parallèles.
  - cases:
      - { a: 4, b: 6, c: 5, d: 7.5 }
      - { a: 2, b: 7, c: 3, d: 10.5 }
      - { a: 3, b: 9, c: 2.5, d: 7.5 }
    prompt: |
      Dans un triangle $OAB$, $C$ est sur $[OA]$ et $D$ est sur $[OB]$. On donne $OC = <<a>>$ cm, $OA = <<b>>$ cm, $OD = <<c>>$ cm et $OB = <<d>>$ cm. Les droites $(CD)$ et $(AB)$ sont-elles parallèles ? Choisis la réponse correctement justifiée.
    right: Oui, car $<<a>> \times <<d>> = <<b>> \times <<c>>$
    wrong:
      - choice: Oui, car les quotients sont proches de <<round(a / b, 1)>>
        mistake: |
          Tu as comparé des arrondis : cela ne prouve pas que les quotients sont égaux.
      - choice: Non, car $<<b>> - <<a>> \ne <<d>> - <<c>>$
        mistake: |
          Tu as comparé des différences, alors qu'on compare des quotients.
      - choice: Non, car $<<a>> \times <<c>> \ne <<b>> \times <<d>>$
        mistake: |
          Tu as multiplié les numérateurs entre eux, au lieu de faire les produits en croix.
    explanation: |
      Les produits en croix valent tous deux <<a * d>>, donc $\frac{OC}{OA} = \frac{OD}{OB}$. Les points sont dans le même ordre : la réciproque du théorème de Thalès s'applique.
