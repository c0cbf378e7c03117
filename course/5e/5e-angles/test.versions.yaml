somme-opposes:
  draw: { s: 52..308 by 2 }
  let:
    known: 's < 180 ? ''aigu'' : ''obtus'''
    both: 's < 180 ? ''aigus'' : ''obtus'''
    other: 's < 180 ? ''obtus'' : ''aigu'''
  where: abs(s - 180) > 20
  prompt: |
    Deux droites sécantes forment quatre angles. Les deux angles <<both>> mesurent $<<s>>°$ à eux deux. Combien mesure chaque angle <<other>> ?
  right: $<<180 - s / 2>>°$
  wrong:
    - choice: $<<s / 2>>°$
      mistake: |
        C'est la mesure de chaque angle <<known>>.
    - choice: $<<180 - s>>°$
      when: s < 180
      mistake: |
        Tu as pris $<<s>>°$ pour la mesure d'un seul angle aigu.
    - choice: $<<360 - s>>°$
      mistake: |
        C'est la somme des deux angles cherchés.
    - choice: $<<90 - s / 2>>°$
      when: s < 180
      mistake: |
        Tu as compté $180°$ pour les quatre angles. Ils font un tour entier.
    - choice: $90°$
      when: s > 180
      mistake: |
        Tu as partagé le tour en quatre angles égaux, comme pour des perpendiculaires.
  explanation: |
    Les angles <<both>> sont opposés par le sommet : chacun mesure $<<s>>° \div 2 = <<s / 2>>°$. Un angle <<other>> mesure $180° - <<s / 2>>° = <<180 - s / 2>>°$.
  check: 180 - <<s>> \div 2
quadruple:
  - draw: { k: [2, 3, 5, 8, 9] }
    let:
      s: 180 / (k + 1)
    prompt: |
      Deux angles sont supplémentaires. Le grand mesure <<k>> fois le petit. Combien mesure le petit ?
    right: $<<s>>°$
    wrong:
      - choice: $<<180 / k>>°$
        mistake: |
          Tu as partagé en <<k>>. Le petit angle compte aussi pour une part : il y en a <<k + 1>>.
      - choice: $<<s / 2>>°$
        mistake: |
          Tu as partagé $90°$ au lieu de $180°$.
      - choice: $<<k * s>>°$
        mistake: |
          C'est la mesure du grand angle.
      - choice: $<<2 * s>>°$
        when: k > 2
        mistake: |
          Tu as partagé $360°$ au lieu de $180°$.
    explanation: |
      Une part pour le petit et <<k>> pour le grand font <<k + 1>> parts. Le petit mesure $180° \div <<k + 1>> = <<s>>°$.
    check:
      solve: x + <<k>>x = 180
  - draw: { k: [3, 5, 8, 9] }
    let:
      s: 180 / (k + 1)
    prompt: |
      Deux angles sont supplémentaires. Le grand mesure <<k>> fois le petit. Combien mesure le grand ?
    right: $<<k * s>>°$
    wrong:
      - choice: $<<s>>°$
        mistake: |
          C'est la mesure du petit angle.
      - choice: $<<180 - 180 / k>>°$
        mistake: |
          Tu as divisé $180°$ par <<k>> pour trouver le petit. Il y a <<k + 1>> parts en tout.
      - choice: $<<k * s / 2>>°$
        mistake: |
          Tu as partagé $90°$ au lieu de $180°$.
      - choice: $<<2 * k * s>>°$
        mistake: |
          Tu as partagé $360°$ au lieu de $180°$.
    explanation: |
      Il y a <<k + 1>> parts de $180° \div <<k + 1>> = <<s>>°$. Le grand angle en prend <<k>> : il mesure $<<k * s>>°$.
    check:
      solve: x + x \div <<k>> = 180
trois-droites:
  cases:
    - { a: 64, b: 77 }
    - { a: 83, b: 42 }
  drawing: etoiles
  right: $<<180 - a - b>>°$
  wrong:
    - choice: $<<a + b>>°$
      mistake: |
        C'est la somme des deux angles connus.
    - choice: $<<a>>°$
      mistake: |
        Tu as recopié $<<a>>°$, mais l'angle cherché n'est pas opposé par le sommet à celui-là.
    - choice: $<<b>>°$
      mistake: |
        Tu as recopié $<<b>>°$, mais l'angle cherché n'est pas en face de celui-là.
  explanation: |
    L'angle situé entre les deux angles connus mesure $180° - <<a>>° - <<b>>° = <<180 - a - b>>°$. L'angle cherché lui est opposé par le sommet.
  check: 180 - <<a>> - <<b>>
parking:
  cases:
    - { a: 64, given: nw, sought: sw }
    - { a: 108, given: nw, sought: ne }
  drawing: croisements
  right: $<<180 - a>>°$
  wrong:
    - choice: $<<a>>°$
      mistake: |
        Tu as pris ces deux angles pour des correspondants, mais ils n'ont pas la même place aux deux croisements.
    - choice: $<<abs(a - 90)>>°$
      mistake: |
        Tu as calculé l'écart avec $90°$, mais il n'y a pas d'angle droit.
    - choice: $<<360 - a>>°$
      mistake: |
        Tu as complété à un tour entier, au lieu d'un angle plat.
  explanation: |
    Les lignes sont parallèles : au croisement du bas, le correspondant de l'angle donné mesure $<<a>>°$. L'angle cherché est son supplémentaire : $180° - <<a>>° = <<180 - a>>°$.
  check: 180 - <<a>>
quelles-paralleles:
  cases:
    - { a: 68, b: 67, c: 113, key: $(d_2)$ et $(d_3)$, other: $(d_1)$ et $(d_2)$, u: 68, v: 67 }
    - { a: 76, b: 76, c: 105, key: $(d_1)$ et $(d_2)$, other: $(d_2)$ et $(d_3)$, u: 76, v: 75 }
  drawing: lignes-a-comparer
  right: <<key>> seulement
  wrong:
    - choice: <<other>> seulement
      mistake: |
        Tu as négligé un degré d'écart : leurs angles correspondants mesurent $<<u>>°$ et $<<v>>°$.
    - choice: $(d_1)$ et $(d_3)$ seulement
      mistake: |
        Tu as pris $<<a>>°$ pour le supplémentaire de $<<c>>°$, qui est $<<180 - c>>°$.
    - choice: Les trois droites
      mistake: |
        Tu as jugé à l'œil. Les angles correspondants ne sont pas tous égaux.
  explanation: |
    Sur $(d_3)$, l'angle en haut à droite mesure $180° - <<c>>° = <<180 - c>>°$. Ses correspondants mesurent $<<a>>°$ sur $(d_1)$ et $<<b>>°$ sur $(d_2)$. Seules <<key>> ont le même angle.
bonne-preuve:
  - prompt: |
      Une sécante coupe deux droites $(d)$ et $(d')$. Quelle information prouve qu'elles ne sont pas parallèles ?
    right: Deux angles alternes-internes sont inégaux
    wrong:
      - choice: Deux angles alternes-internes sont égaux
        mistake: |
          Tu as choisi ce qui prouve qu'elles sont parallèles.
      - choice: Deux angles de même sommet sont inégaux
        mistake: |
          Tu n'as regardé qu'un croisement. Il ne dit rien de l'autre droite.
      - choice: Deux angles opposés par le sommet sont égaux
        mistake: |
          Tu as choisi une propriété toujours vraie, que les droites soient parallèles ou non.
    explanation: |
      Avec des parallèles, les angles alternes-internes seraient égaux. S'ils ne le sont pas, les droites se coupent.
  - cases:
      - { a: 50, pair: alternes-internes, other: correspondants }
      - { a: 115, pair: correspondants, other: alternes-internes }
    prompt: |
      Une sécante coupe deux droites $(d)$ et $(d')$. Quelles mesures prouvent qu'elles sont parallèles ?
    right: Deux angles <<pair>> de $<<a>>°$ et $<<a>>°$
    wrong:
      - choice: Deux angles <<other>> de $<<a>>°$ et $<<180 - a>>°$
        mistake: |
          Tu as cherché une somme de $180°$, alors que ces angles doivent être égaux.
      - choice: Deux angles opposés par le sommet de $<<a>>°$ et $<<a>>°$
        mistake: |
          Tu as choisi des angles qui sont toujours égaux, même sans parallèles.
      - choice: Deux angles adjacents de $<<a>>°$ et $<<180 - a>>°$
        mistake: |
          Tu as choisi deux angles du même croisement. Il faut comparer les deux croisements.
    explanation: |
      Deux droites qui forment avec une sécante des angles <<pair>> de même mesure sont parallèles.
charpente:
  cases:
    - { b: 52, c: 39, a: 52, sought: BMN, via: AMN, base: ABC, other: MNC, side: AB }
    - { b: 41, c: 62, a: 62, sought: MNC, via: ANM, base: ACB, other: BMN, side: AC }
  prompt: |
    Dans cette charpente, $M$ est sur $[AB]$, $N$ est sur $[AC]$ et $(MN) \parallel (BC)$. Combien mesure $\widehat{<<sought>>}$ ?
  drawing: charpentes
  right: $<<180 - a>>°$
  wrong:
    - choice: $<<a>>°$
      mistake: |
        C'est $\widehat{<<via>>}$, le correspondant de $\widehat{<<base>>}$.
    - choice: $<<180 - b - c + a>>°$
      mistake: |
        C'est $\widehat{<<other>>}$ : tu as utilisé la mauvaise sécante.
    - choice: $<<180 - b - c>>°$
      mistake: |
        Tu as calculé l'angle en $A$.
  explanation: |
    Avec la sécante $(<<side>>)$ et les deux parallèles, les angles correspondants $\widehat{<<via>>}$ et $\widehat{<<base>>}$ mesurent $<<a>>°$. Donc $\widehat{<<sought>>} = 180° - <<a>>° = <<180 - a>>°$.
  check: 180 - <<a>>
rayon:
  draw: { s: 50..310 by 10 }
  let:
    other: 's < 180 ? ''obtus'' : ''aigu'''
  where: abs(s - 180) > 10 && s != 130
  prompt: |
    Un rayon lumineux relie deux miroirs parallèles. Il forme avec eux deux angles alternes-internes dont la somme est $<<s>>°$. Quelle est la mesure de l'angle <<other>> entre le rayon et un miroir ?
  right: $<<180 - s / 2>>°$
  wrong:
    - choice: $<<s / 2>>°$
      mistake: |
        C'est la mesure de chacun des deux angles <<s < 180 ? 'aigus' : 'obtus'>>.
    - choice: $<<180 - s>>°$
      when: s < 180
      mistake: |
        Tu as cherché le supplémentaire de la somme, et non d'un seul angle.
    - choice: $<<s - 180>>°$
      when: s > 180
      mistake: |
        Tu as retiré $180°$ de la somme, au lieu de la partager d'abord en deux.
    - choice: $<<s>>°$
      when: s < 180
      mistake: |
        C'est la somme des deux angles alternes-internes.
    - choice: $<<360 - s>>°$
      mistake: |
        Tu as complété la somme à $360°$ : cela fait deux fois l'angle cherché.
  explanation: |
    Les miroirs sont parallèles : les deux angles sont égaux à $<<s>>° \div 2 = <<s / 2>>°$. L'angle <<other>> mesure $180° - <<s / 2>>° = <<180 - s / 2>>°$.
  check: 180 - <<s>> \div 2
riviere:
  - cases:
      - { a: 47, b: 36, m: 83, sought: DCM }
    drawing: rivieres
    right: $<<b>>°$
    wrong:
      - choice: $<<a>>°$
        mistake: |
          Tu as pris les deux angles aux rives pour des alternes-internes, mais ils n'ont pas la même sécante.
      - choice: $<<180 - a - m>>°$
        mistake: |
          Tu as complété à $180°$, comme si les trois angles étaient ceux d'un triangle.
      - choice: $<<a + m>>°$
        mistake: |
          Tu as ajouté $<<a>>°$. C'est la mesure d'une partie de l'angle en $M$ : il faut la retirer.
    explanation: |
      La parallèle aux rives passant par $M$ partage l'angle de $<<m>>°$. Grâce aux angles alternes-internes, une part vaut $<<a>>°$ et l'autre est égale à $\widehat{DCM}$. Donc $\widehat{DCM} = <<m>>° - <<a>>° = <<b>>°$.
    check:
      solve: <<a>> + x = <<m>>
  - cases:
      - { a: 34, b: 44, sought: AMC }
    prompt: |
      Les rives $(AB)$ et $(CD)$ sont parallèles. Un kayak va de $A$ à la bouée $M$, puis à $C$. Combien mesure $\widehat{AMC}$ ?
    drawing: rivieres
    right: $<<a + b>>°$
    wrong:
      - choice: $<<180 - a - b>>°$
        mistake: |
          Tu as complété à $180°$, comme si les trois angles étaient ceux d'un triangle.
      - choice: $<<b - a>>°$
        mistake: |
          Tu as soustrait les deux mesures. Les deux parties de l'angle en $M$ s'ajoutent.
      - choice: $<<a>>°$
        mistake: |
          Tu as pris $\widehat{BAM}$ et $\widehat{AMC}$ pour des angles égaux, mais $(MC)$ n'est pas parallèle à $(AB)$.
    explanation: |
      La parallèle aux rives passant par $M$ partage l'angle cherché. Grâce aux angles alternes-internes, ses parts valent $<<a>>°$ et $<<b>>°$. Donc $\widehat{AMC} = <<a + b>>°$.
    check: <<a>> + <<b>>
trapeze:
  cases:
    - { a: 42, b: 106 }
    - { a: 28, b: 126 }
  prompt: |
    Les droites $(AB)$ et $(DC)$ sont parallèles. L'angle $\widehat{ABC}$ mesure $<<b>>°$. Combien mesure $\widehat{DBC}$ ?
  drawing: trapezes
  right: $<<b - a>>°$
  wrong:
    - choice: $<<a>>°$
      mistake: |
        C'est $\widehat{ABD}$, alterne-interne avec l'angle donné en $D$.
    - choice: $<<180 - b>>°$
      mistake: |
        C'est le supplémentaire de $<<b>>°$, c'est-à-dire l'angle en $C$.
    - choice: $<<b / 2>>°$
      mistake: |
        Tu as partagé $<<b>>°$ en deux, mais rien ne dit que $[BD)$ est la bissectrice de cet angle.
    - choice: $<<a + b>>°$
      mistake: |
        Tu as ajouté les deux mesures, alors que $\widehat{DBC}$ est une partie de $\widehat{ABC}$.
  explanation: |
    $\widehat{ABD}$ et $\widehat{BDC}$ sont alternes-internes entre deux parallèles : ils mesurent $<<a>>°$. Donc $\widehat{DBC} = <<b>>° - <<a>>° = <<b - a>>°$.
  check: <<b>> - <<a>>
