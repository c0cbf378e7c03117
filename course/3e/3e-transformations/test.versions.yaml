vitrail:
  cases:
    - { p: 9, n: 4, s: 1, sens: horaire, contraire: antihoraire }
    - { p: 3, n: 2, s: -1, sens: antihoraire, contraire: horaire }
  let:
    angle: 36 * n
    petales: range(0, 10).map((saut) => ((p + s * saut + 19) % 10) + 1)
  prompt: |
    Un vitrail est une rosace de 10 pétales régulièrement répartis. Quelle est l'image du pétale <<p>> par la rotation de centre $O$ et d'angle $<<angle>>°$, dans le sens <<sens>> ?
  figure: t-vitrail
  right: Le pétale <<petales[n]>>
  wrong:
    - choice: Le pétale <<petales[10 - n]>>
      mistake: |
        Tu as tourné dans le sens <<contraire>>.
    - choice: Le pétale <<petales[n - 1]>>
      mistake: |
        Tu as compté le pétale de départ comme un premier saut.
    - choice: Le pétale <<petales[2 * n]>>
      mistake: |
        Tu as partagé $180°$ en 10, ce qui donne <<2 * n>> sauts au lieu de <<n>>.
  explanation: |
    Un saut vaut $36°$ et $<<angle>> \div 36 = <<n>>$. Dans le sens <<sens>>, on passe par les pétales <<list(petales.slice(1, n), ', ')>> puis <<petales[n]>>.
  check: (<<p>> + <<s>> \times <<angle>>/36 + 10) \bmod 10
enchainement:
  cases:
    - { t: 1, axe: BD, echange: $A$ et $C$, m: 4, sens: horaire, contraire: antihoraire, verbe: avancer, fin: 6, inverse: 2, court: 5 }
    - { t: 3, axe: AC, echange: $B$ et $D$, m: 6, sens: antihoraire, contraire: horaire, verbe: reculer, fin: 4, inverse: 8, court: 5 }
  prompt: |
    $ABCD$ est un carré de centre $O$. On transforme le triangle <<t>> par la symétrie d'axe $(<<axe>>)$, puis le résultat par la rotation de centre $O$ et d'angle $90°$, dans le sens <<sens>>. Quel triangle obtient-on ?
  figure: carrelage
  right: Le triangle <<fin>>
  wrong:
    - choice: Le triangle <<inverse>>
      mistake: |
        Tu as tourné dans le sens <<contraire>>, ou commencé par la rotation.
    - choice: Le triangle <<m>>
      mistake: |
        Tu as oublié la rotation.
    - choice: Le triangle <<court>>
      mistake: |
        Tu as tourné d'un seul triangle, soit $45°$.
  explanation: |
    La symétrie d'axe $(<<axe>>)$ échange <<echange>> : le triangle <<t>> devient le triangle <<m>>. Un quart de tour <<sens>> fait <<verbe>> de deux triangles : on arrive au triangle <<fin>>.
ecart:
  draw: { m: [ 1.5, 2, 2.5, 3, 4 ], x: 2..9, s: [ -1, -1, 1 ] }
  let:
    k: s * m
    D: x * (m - s)
  where: whole(D, 0) && m - s != 1 && D < 31
  prompt: |
    $P'$ est l'image de $P$ par l'homothétie de centre $O$ et de rapport <<k>>. On sait que $PP' = <<D>>$ cm. Calcule $OP'$.
  right: <<m * x>> cm
  wrong:
    - choice: <<x>> cm
      mistake: |
        C'est $OP$ : tu as oublié de multiplier par <<m>>.
    - choice: <<m * D>> cm
      mistake: |
        Tu as multiplié $PP'$ par <<m>>, alors que le rapport s'applique à $OP$.
    - choice: <<D / m>> cm
      when: whole(D / m, 2)
      mistake: |
        Tu as divisé $PP'$ par <<m>>, sans voir que $PP'$ est la <<s < 0 ? 'somme' : 'différence'>> de $OP'$ et $OP$.
    - choice: <<m * D / (m + s)>> cm
      when: whole(m * D / (m + s), 1)
      mistake: |
        Tu as placé $P'$ du mauvais côté de $O$ : regarde le signe du rapport.
    - choice: <<D / 2>> cm
      when: s < 0
      mistake: |
        Tu as placé $O$ au milieu de $[PP']$, comme pour une symétrie centrale.
  explanation: |
    Le point $<<s < 0 ? 'O' : 'P'>>$ est entre $<<s < 0 ? 'P' : 'O'>>$ et $P'$, donc $PP' = <<m>> \times OP <<s < 0 ? '+' : '-'>> OP$. Ainsi $OP = <<D>> \div <<m - s>> = <<x>>$ cm et $OP' = <<m * x>>$ cm.
  check:
    solve: x - x/(<<k>>) = <<D>>
rapport-par-aires:
  cases:
    - { s: -1, place: Le point $O$ est situé entre chaque sommet et son image }
    - { s: 1, place: Chaque sommet et son image sont du même côté de $O$ }
  draw: { m: [ 0.2, 0.25, 0.5, 0.8, 1.25, 2, 2.5, 4 ], S: [ 12, 16, 20, 32, 48, 50, 75, 80 ] }
  let:
    T: S * m * m
  where: whole(T, 0) && T < 400 && T > 1
  prompt: |
    Une homothétie de centre $O$ transforme un triangle d'aire <<S>> cm² en un triangle d'aire <<T>> cm². <<place>>. Quel est le rapport ?
  right: $<<s * m>>$
  wrong:
    - choice: $<<s * m * m>>$
      mistake: |
        Tu as gardé le quotient des aires, qui donne $k^2$ : il reste à prendre une racine carrée.
    - choice: $<<-s * m>>$
      mistake: |
        Tu as choisi le mauvais signe : le rapport est négatif exactement quand le centre est entre un point et son image.
    - choice: $<<s / m>>$
      mistake: |
        Tu as inversé le quotient : ce rapport ramène l'image sur le triangle de départ.
  explanation: |
    On a $k^2 = \frac{<<T>>}{<<S>>} = <<m * m>>$. Le rapport est <<s < 0 ? 'négatif' : 'positif'>> et $\sqrt{<<m * m>>} = <<m>>$, donc $k = <<s * m>>$.
  check:
    test: <<S>> \times X^2 = <<T>> \land <<s>> \times X > 0
autre-centre:
  cases:
    - { a: -2, b: 3, c: -1, d: 2, k: -3 }
    - { a: 4, b: -1, c: 2, d: 1, k: -0.5 }
  let:
    u: a - c
    v: b - d
  prompt: |
    Quelles sont les coordonnées de l'image de $A(<<a>> ; <<b>>)$ par l'homothétie de centre $C(<<c>> ; <<d>>)$ et de rapport $<<k>>$ ?
  drawing: centre-repere
  right: $(<<c + k * u>> ; <<d + k * v>>)$
  wrong:
    - choice: $(<<k * a>> ; <<k * b>>)$
      mistake: |
        Tu as pris l'origine du repère pour centre.
    - choice: $(<<c - k * u>> ; <<d - k * v>>)$
      mistake: |
        Tu as oublié le signe du rapport.
    - choice: $(<<k * u>> ; <<k * v>>)$
      mistake: |
        Tu as trouvé le bon déplacement, mais tu l'as fait depuis l'origine, et non depuis $C$.
    - choice: $(<<a + k * u>> ; <<b + k * v>>)$
      when: k < -1
      mistake: |
        Tu as fait le déplacement depuis $A$, et non depuis $C$.
  explanation: |
    De $C$ à $A$, on va de <<abs(u)>> à <<u > 0 ? 'droite' : 'gauche'>> et de <<abs(v)>> en <<v > 0 ? 'haut' : 'bas'>>. Depuis $C$, on va donc de <<abs(k * u)>> à <<u < 0 ? 'droite' : 'gauche'>> et de <<abs(k * v)>> en <<v < 0 ? 'haut' : 'bas'>> : on arrive en $(<<c + k * u>> ; <<d + k * v>>)$.
  check: (<<c>> + <<k>> \times (<<a>> - <<c>>) ; <<d>> + <<k>> \times (<<b>> - <<d>>))
triangle-isocele:
  - draw: { a: 20..140 by 4 }
    prompt: |
      $B$ est l'image de $A$ par une rotation de centre $O$ et d'angle $<<a>>°$. Combien mesure l'angle $\widehat{OAB}$ ?
    right: $<<90 - a / 2>>°$
    wrong:
      - choice: $<<a>>°$
        mistake: |
          Tu as donné l'angle de la rotation, qui a pour sommet $O$, et non $A$.
      - choice: $<<180 - a>>°$
        mistake: |
          C'est la somme des angles en $A$ et en $B$ : tu as oublié de la diviser par 2.
      - choice: $<<90 - a>>°$
        when: a < 90
        mistake: |
          Tu as supposé le triangle rectangle, alors qu'il est isocèle.
      - choice: $<<a / 2>>°$
        mistake: |
          Tu as divisé par 2 l'angle en $O$, sans le retirer d'abord de $180°$.
      - choice: $60°$
        mistake: |
          Tu as supposé le triangle équilatéral. On sait seulement que $OA = OB$.
    explanation: |
      On a $OA = OB$ : le triangle est isocèle en $O$. Ses angles à la base mesurent $(180° - <<a>>°) \div 2 = <<90 - a / 2>>°$.
    check: (180 - <<a>>)/2
  - draw: { a: 22..78 by 4 }
    prompt: |
      $B$ est l'image de $A$ par une rotation de centre $O$, et $\widehat{OAB} = <<a>>°$. Combien mesure l'angle $\widehat{AOB}$ de cette rotation ?
    right: $<<180 - 2 * a>>°$
    wrong:
      - choice: $<<180 - a>>°$
        mistake: |
          Tu n'as retiré qu'un des deux angles à la base.
      - choice: $<<a>>°$
        mistake: |
          Tu as pris l'angle en $O$ pour un angle à la base. C'est l'angle en $B$ qui mesure aussi $<<a>>°$.
      - choice: $<<90 - a>>°$
        mistake: |
          Tu as supposé le triangle rectangle, alors qu'il est isocèle.
      - choice: $<<90 - a / 2>>°$
        mistake: |
          Tu as supposé le triangle isocèle en $A$, alors que $OA = OB$.
    explanation: |
      Le triangle est isocèle en $O$ : ses angles en $A$ et en $B$ sont égaux. Il reste $180° - 2 \times <<a>>° = <<180 - 2 * a>>°$.
    check: 180 - 2 \times <<a>>
essuie-glace:
  draw: { a: [ 80, 90, 100, 105, 110, 135, 140 ], r: 35..70 by 5 }
  let:
    L: PI * r * a / 180
  prompt: |
    Un essuie-glace tourne de $<<a>>°$ autour d'un point $O$. Son extrémité $E$ est à <<r>> cm de $O$. Quelle distance parcourt-elle pendant cette rotation, au centimètre près ?
  right: <<round(L, 0)>> cm
  wrong:
    - choice: <<round(2 * PI * r, 0)>> cm
      mistake: |
        Tu as calculé la longueur d'un tour complet.
    - choice: <<round(L / 2, 0)>> cm
      mistake: |
        Tu as pris <<r>> cm pour le diamètre du cercle.
    - choice: <<round(2 * L, 0)>> cm
      mistake: |
        Tu as divisé <<a>> par 180, alors qu'un tour fait $360°$.
    - choice: <<round(L * r / 2, 0)>> cm
      mistake: |
        Tu as utilisé $\pi r^2$, qui donne une aire, au lieu de $2\pi r$.
  explanation: |
    Le point $E$ décrit un arc de cercle de rayon <<r>> cm. Il parcourt $2 \times \pi \times <<r>> \times \frac{<<a>>}{360} \approx <<round(L, 0)>>$ cm.
  check:
    value: 2\pi \times <<r>> \times <<a>>/360
    round: 0
triangle-image:
  draw: { c: 3..12 by 0.5, a: 20..70 by 5, m: [ 0.4, 0.6, 0.8, 1.4, 1.5, 1.6, 2.5 ] }
  where: whole(c / m, 2) && whole(a * m, 0) && whole(c * m, 1) && a * m < 130
  prompt: |
    Un triangle a un côté de <<c>> cm et un angle de $<<a>>°$. Que deviennent-ils par une homothétie de rapport $<<-m>>$ ?
  right: <<c * m>> cm et $<<a>>°$
  wrong:
    - choice: <<c * m>> cm et $<<a * m>>°$
      mistake: |
        Tu as aussi multiplié l'angle, alors qu'il est conservé.
    - choice: <<c / m>> cm et $<<a>>°$
      mistake: |
        Tu as divisé par <<m>> à cause du signe moins. Ce signe n'agit pas sur la taille.
    - choice: <<c / m>> cm et $<<a / m>>°$
      when: whole(a / m, 0) && a / m < 150
      mistake: |
        Tu as tout divisé par <<m>>. La longueur est multipliée, et l'angle conservé.
    - choice: <<c>> cm et $<<a * m>>°$
      mistake: |
        Tu as échangé les effets : c'est l'angle qui est conservé, pas la longueur.
    - choice: <<c>> cm et $<<a>>°$
      mistake: |
        Tu as tout conservé, comme pour une symétrie centrale, dont le rapport est $-1$.
  explanation: |
    La longueur devient $<<c>> \times <<m>> = <<c * m>>$ cm. L'angle ne change pas.
  check: (<<c>> \times <<m>> ; <<a>>)
cadre:
  draw: { S: [ 96, 120, 150, 200, 300, 400 ], k: [ 1.2, 1.25, 1.4, 1.5, 1.6, 2.5, 3 ] }
  let:
    T: S * k * k
  where: whole(T, 0)
  prompt: |
    Un panneau est l'image d'une photo de <<S>> cm² par une homothétie de rapport <<k>>. On colle la photo sur le panneau, sans qu'elle dépasse. Quelle aire du panneau reste visible ?
  right: <<T - S>> cm²
  wrong:
    - choice: <<S * k - S>> cm²
      mistake: |
        Tu as multiplié l'aire par <<k>> au lieu de $<<k>>^2$.
    - choice: <<T>> cm²
      mistake: |
        C'est l'aire du panneau entier : tu as oublié de retirer la photo.
    - choice: <<S * (k - 1) ** 2>> cm²
      mistake: |
        Tu as multiplié par $<<k - 1>>^2$ : il faut calculer les deux aires avant de soustraire.
    - choice: <<S * k>> cm²
      mistake: |
        Tu as seulement multiplié par <<k>>, sans élever au carré ni retirer la photo.
  explanation: |
    Le panneau a une aire de $<<S>> \times <<k>>^2 = <<T>>$ cm². Il reste $<<T>> - <<S>> = <<T - S>>$ cm² visibles.
  check: <<S>> \times <<k>>^2 - <<S>>
statuette:
  draw: { S: [ 8, 12, 16, 20, 25 ], k: [ 1.2, 1.5, 2, 2.5, 3 ], V: [ 24, 40, 48, 56, 80, 125 ] }
  let:
    q: k * k
    T: S * q
  where: whole(T, 0) && whole(V * k ** 3, 0) && V > 2 * S && V < 7 * S
  prompt: |
    Un logiciel transforme le modèle d'une statuette par une homothétie. L'aire de son socle passe de <<S>> cm² à <<T>> cm². La petite statuette a un volume de <<V>> cm³. Quel est le volume de la grande ?
  right: <<V * k ** 3>> cm³
  wrong:
    - choice: <<V * q>> cm³
      mistake: |
        Tu as multiplié le volume par le quotient des aires.
    - choice: <<V * k>> cm³
      mistake: |
        Tu as multiplié par <<k>>, comme pour une longueur.
    - choice: <<V * q ** 3>> cm³
      when: whole(V * q ** 3, 2)
      mistake: |
        Tu as élevé <<q>> au cube, alors que <<q>> est déjà le carré du rapport.
    - choice: <<3 * V * k>> cm³
      when: k != 3
      mistake: |
        Tu as calculé $<<k>> \times 3$ au lieu de $<<k>>^3$.
  explanation: |
    Les aires sont multipliées par $<<T>> \div <<S>> = <<q>>$, donc les longueurs par $\sqrt{<<q>>} = <<k>>$. Le volume devient $<<V>> \times <<k>>^3 = <<V * k ** 3>>$ cm³.
  check: <<V>> \times \sqrt{<<T>>/<<S>>}^3
