quel-geste:
  - cases:
      - { geste: pliage }
    drawing: drapeaux
    right: Une symétrie axiale
    wrong:
      - choice: Une symétrie centrale
        mistake: |
          Tu as vu le drapeau tête en bas. Mais après un demi-tour, il pointerait aussi vers la gauche.
      - choice: Une translation
        mistake: |
          Tu as vu qu'il pointe toujours à droite. Mais un glissement ne le met pas tête en bas.
      - choice: Une rotation d'un quart de tour
        mistake: |
          Tu as confondu retourner et tourner : après un quart de tour, le mât serait horizontal.
    explanation: |
      Le haut et le bas sont échangés, mais pas la gauche et la droite. Un pliage le long d'une droite horizontale superpose les drapeaux.
  - cases:
      - { geste: quart }
    drawing: drapeaux
    right: Une rotation de $90°$
    wrong:
      - choice: Une symétrie centrale
        mistake: |
          Tu as vu le drapeau tourner. Mais après un demi-tour, le mât serait encore vertical.
      - choice: Une translation
        mistake: |
          Tu n'as regardé que la taille. Un glissement garderait le mât vertical.
      - choice: Une rotation de $45°$
        mistake: |
          Tu as mal évalué l'angle : après $45°$, le mât suivrait la diagonale des carreaux.
    explanation: |
      Le mât passe de la verticale à l'horizontale : le drapeau a fait un quart de tour, dans le sens horaire.
sens:
  cases:
    - { depart: E, angle: 120, sens: antihoraire, contraire: horaire, image: A, inverse: C, voisin: F, oppose: B }
    - { depart: B, angle: 120, sens: horaire, contraire: antihoraire, image: F, inverse: D, voisin: A, oppose: E }
  prompt: |
    $ABCDEF$ est un hexagone régulier de centre $O$. Quelle est l'image de $<<depart>>$ par la rotation de centre $O$ et d'angle $<<angle>>°$, dans le sens <<sens>> ?
  figure: hexagone
  right: Le point $<<image>>$
  wrong:
    - choice: Le point $<<inverse>>$
      mistake: |
        Tu as tourné dans le sens <<contraire>>.
    - choice: Le point $<<voisin>>$
      mistake: |
        Tu as tourné d'un seul cran, soit $60°$.
    - choice: Le point $<<oppose>>$
      mistake: |
        Tu as fait un demi-tour.
  explanation: |
    Un cran vaut $360° \div 6 = 60°$ : il en faut deux. Dans le sens <<sens>>, $<<depart>>$ passe par $<<voisin>>$ et arrive en $<<image>>$.
distance-centre:
  - draw: { k: [ 0.5, 1.5, 2.5, 3, 4, 5 ], d: 2..12 }
    where: whole(d / k, 1) && d != k
    prompt: |
      $M'$ est l'image de $M$ par l'homothétie de centre $O$ et de rapport <<k>>. On a $OM = <<d>>$ cm. Calcule $OM'$.
    right: <<k * d>> cm
    wrong:
      - choice: <<k + d>> cm
        mistake: |
          Tu as ajouté le rapport au lieu de multiplier.
      - choice: <<d / k>> cm
        mistake: |
          Tu as divisé par le rapport : c'est le chemin de $M'$ vers $M$.
      - choice: <<k * d + d>> cm
        mistake: |
          Tu as reporté <<k * d>> cm depuis $M$, et non depuis le centre.
      - choice: <<k * d - d>> cm
        when: k > 1
        mistake: |
          Tu as calculé $MM'$, et non la distance au centre.
    explanation: |
      La distance au centre est multipliée par le rapport : $OM' = <<k>> \times <<d>> = <<k * d>>$ cm.
    check: <<k>> \times <<d>>
  - draw: { k: 2..5, x: 2..9 }
    let:
      d: k * x
    where: x != k
    prompt: |
      $M'$ est l'image de $M$ par l'homothétie de centre $O$ et de rapport <<k>>. On a $OM' = <<d>>$ cm. Calcule $OM$.
    right: <<x>> cm
    wrong:
      - choice: <<k * d>> cm
        mistake: |
          Tu as multiplié par le rapport, mais <<d>> cm est déjà la distance de l'image au centre.
      - choice: <<d - k>> cm
        mistake: |
          Tu as soustrait le rapport au lieu de diviser.
      - choice: <<d - x>> cm
        mistake: |
          Tu as calculé $MM'$, et non la distance au centre.
      - choice: <<d / (k + 1)>> cm
        when: whole(d / (k + 1), 1)
        mistake: |
          Tu as divisé par <<k + 1>>, comme si le rapport comparait $MM'$ à $OM$.
    explanation: |
      On a $OM' = <<k>> \times OM$, donc $OM = <<d>> \div <<k>> = <<x>>$ cm.
    check:
      solve: <<k>> \times x = <<d>>
angle-conserve:
  - cases:
      - { a: 36, k: 0.5 }
    prompt: |
      Un triangle a un angle de $<<a>>°$. Combien mesure l'angle correspondant de son image par une homothétie de rapport <<k>> ?
    right: $<<a>>°$
    wrong:
      - choice: $<<a * k>>°$
        mistake: |
          Tu as multiplié l'angle par le rapport, qui n'agit que sur les longueurs.
      - choice: $<<a * k * k>>°$
        mistake: |
          Tu as multiplié par $<<k>>^2$, comme pour une aire.
      - choice: $<<a / k>>°$
        mistake: |
          Tu as divisé par le rapport, alors que l'angle ne change pas.
    explanation: |
      Même quand elle réduit une figure, une homothétie conserve ses angles : l'image a aussi un angle de $<<a>>°$.
  - cases:
      - { a: 35, k: 2 }
      - { a: 50, k: -2 }
      - { a: 40, k: 3 }
    prompt: |
      Le triangle $ABC$ est rectangle en $A$, et son angle en $B$ mesure $<<a>>°$. Une homothétie de rapport <<k>> le transforme en $A'B'C'$. Combien mesure l'angle en $C'$ ?
    right: $<<90 - a>>°$
    wrong:
      - choice: $<<(90 - a) * abs(k)>>°$
        mistake: |
          Tu as multiplié l'angle en $C$ par <<abs(k)>>, comme une longueur.
      - choice: $<<a>>°$
        mistake: |
          Tu as donné l'angle en $B'$.
      - choice: $<<a * abs(k)>>°$
        mistake: |
          Tu as pris l'angle en $B$, et tu l'as multiplié par <<abs(k)>>.
      - choice: $<<180 - a>>°$
        mistake: |
          Dans la somme des angles, tu as oublié l'angle droit.
    explanation: |
      L'angle en $C$ mesure $90° - <<a>>° = <<90 - a>>°$. Une homothétie conserve les angles : celui en $C'$ a la même mesure.
    check: 180 - 90 - <<a>>
helice:
  - draw: { n: [ 5, 6, 8, 10, 12, 15, 18, 20 ] }
    prompt: |
      Une rosace est formée de <<n>> motifs identiques, régulièrement répartis autour de son centre. De quel angle tourne-t-on pour passer d'un motif au suivant ?
    right: $<<360 / n>>°$
    wrong:
      - choice: $<<180 / n>>°$
        mistake: |
          Tu as partagé un demi-tour au lieu d'un tour complet.
      - choice: $<<360 / (n - 1)>>°$
        when: 360 % (n - 1) == 0
        mistake: |
          Tu as compté <<n - 1>> intervalles, mais il y en a <<n>> autour du centre.
      - choice: $<<90 / n>>°$
        mistake: |
          Tu as partagé un angle droit au lieu d'un tour complet.
      - choice: $<<n>>°$
        mistake: |
          Tu as pris le nombre de motifs pour l'angle.
    explanation: |
      Le tour complet est partagé en <<n>> angles égaux : $360° \div <<n>> = <<360 / n>>°$.
    check: 360/<<n>>
  - draw: { a: [ 18, 20, 30, 36, 45, 60 ] }
    prompt: |
      Dans une rosace, on passe d'un motif au suivant par une rotation de $<<a>>°$ autour du centre. Combien de motifs la rosace complète compte-t-elle ?
    right: $<<360 / a>>$
    wrong:
      - choice: $<<180 / a>>$
        mistake: |
          Tu n'as rempli qu'un demi-tour.
      - choice: $<<360 / a + 1>>$
        mistake: |
          Tu as compté deux fois le premier motif : la dernière rotation ramène sur lui.
      - choice: $<<360 / a - 1>>$
        mistake: |
          Tu as compté les copies, sans le motif de départ.
    explanation: |
      Chaque motif occupe $<<a>>°$ du tour complet : il y en a $360 \div <<a>> = <<360 / a>>$.
    check: 360/<<a>>
lire-rapport:
  cases:
    - { a: -6, b: 4 }
    - { a: -2, b: -5 }
  let:
    k: frac(b, a)
  drawing: graduations
  right: $<<k>>$
  wrong:
    - choice: $<<frac(a, b)>>$
      mistake: |
        Tu as calculé le rapport de l'homothétie qui transforme $B$ en $A$.
    - choice: $<<frac(-b, a)>>$
      mistake: |
        <<a * b < 0 ? "Tu as oublié le signe : le centre est entre le point et son image." : "Tu as mis un signe moins parce que l'image est à gauche. Mais les deux points sont du même côté du centre.">>
    - choice: $<<frac(sign(a * b) * abs(b - a), abs(a))>>$
      mistake: |
        Tu as utilisé $AB$ au lieu de $OB$.
  explanation: |
    Le point $A$ est à <<abs(a)>> graduations de $O$ et $B$ à <<abs(b)>> graduations, <<a * b < 0 ? "de l'autre" : 'du même'>> côté. Le rapport est $<<k>>$.
  check: (<<b>> - 0)/(<<a>> - 0)
agrandit:
  - draw: { k: [ -4, -3, -2.5, -2, -1.2, 1.1, 1.25 ], p: [ 0.25, 0.5, 0.75, 0.8, 0.99 ], q: [ 0.2, 0.45, 0.6, 0.95 ] }
    right: $<<k>>$
    wrong:
      - choice: $<<p>>$
        mistake: |
          Tu as choisi un rapport positif, mais il est inférieur à 1 : il réduit.
      - choice: $-1$
        mistake: |
          Tu as choisi la symétrie centrale : elle retourne la figure sans changer sa taille.
      - choice: $<<-q>>$
        mistake: |
          Tu as regardé le signe, et non la distance à zéro : les longueurs sont multipliées par <<q>>.
    explanation: |
      La taille dépend de la distance à zéro du rapport. Avec <<k>>, les longueurs sont multipliées par <<abs(k)>>.
    check:
      test: X^2 > 1
  - draw: { k: [ -0.9, -0.75, -0.5, -0.4, 0.6, 0.95 ], p: [ 1.05, 1.1, 1.2 ], q: [ 1.25, 1.5, 2, 4 ] }
    prompt: |
      Parmi ces rapports d'homothétie, lequel réduit une figure ?
    right: $<<k>>$
    wrong:
      - choice: $<<-q>>$
        mistake: |
          Tu as cru qu'un rapport négatif réduit toujours. Ici, les longueurs sont multipliées par <<q>>.
      - choice: $-1$
        mistake: |
          Tu as choisi la symétrie centrale : elle retourne la figure sans changer sa taille.
      - choice: $<<p>>$
        mistake: |
          Tu as choisi un petit nombre décimal, mais il dépasse 1 : il agrandit.
    explanation: |
      Il faut une distance à zéro inférieure à 1. Avec <<k>>, les longueurs sont multipliées par <<abs(k)>>.
    check:
      test: X^2 < 1
aire-image:
  draw: { S: [ 2, 4, 5, 6, 8, 9, 12, 20 ], k: [ -10, -6, -4, -3, -0.5, 0.5, 3, 4 ] }
  let:
    m: abs(k)
  where: whole(S * k * k, 0) && S * k * k <= 500
  prompt: |
    Une figure a une aire de <<S>> cm². Quelle est l'aire de son image par une homothétie de rapport <<k>> ?
  right: <<S * k * k>> cm²
  wrong:
    - choice: <<S * m>> cm²
      mistake: |
        Tu as multiplié par <<m>>, comme pour une longueur.
    - choice: <<S / k / k>> cm²
      when: k < -1 && whole(S / k / k, 2)
      mistake: |
        Tu as divisé par <<k * k>> : un rapport négatif ne réduit pas toujours.
    - choice: <<2 * S * m>> cm²
      mistake: |
        Tu as pris le double de <<m>> au lieu de son carré.
    - choice: <<S * m ** 3>> cm²
      mistake: |
        Tu as multiplié par $<<m>>^3$, comme pour un volume.
  explanation: |
    L'aire est multipliée par $<<k>>^2 = <<k * k>>$. Elle vaut $<<S>> \times <<k * k>> = <<S * k * k>>$ cm².
  check: <<S>> \times <<k>>^2
quart-repere:
  cases:
    - { x: 2, y: 3, s: 1, sens: antihoraire, contraire: horaire, trajet: '« 2 à droite » devient « 2 en haut », et « 3 en haut » devient « 3 à gauche »' }
    - { x: -3, y: 2, s: -1, sens: horaire, contraire: antihoraire, trajet: '« 3 à gauche » devient « 3 en haut », et « 2 en haut » devient « 2 à droite »' }
  prompt: |
    Quelles sont les coordonnées de l'image de $A(<<x>> ; <<y>>)$ par la rotation de centre $O$ et d'angle $90°$, dans le sens <<sens>> ?
  drawing: point-repere
  right: $(<<-s * y>> ; <<s * x>>)$
  wrong:
    - choice: $(<<s * y>> ; <<-s * x>>)$
      mistake: |
        Tu as tourné dans le sens <<contraire>>.
    - choice: $(<<-x>> ; <<y>>)$
      mistake: |
        Tu as pris le symétrique de $A$ par rapport à l'axe des ordonnées.
    - choice: $(<<-x>> ; <<-y>>)$
      mistake: |
        Tu as fait un demi-tour.
  explanation: |
    Dans ce quart de tour, <<trajet>>. L'image a pour coordonnées $(<<-s * y>> ; <<s * x>>)$.
  check: (<<x>> \times \cos(90°) - <<s>> \times <<y>> \times \sin(90°) ; <<y>> \times \cos(90°) + <<s>> \times <<x>> \times \sin(90°))
volume-image:
  draw: { V: [ 2, 3, 4, 6, 7, 8, 10, 24, 40 ], k: [ 0.5, 2, 3, 5, 10 ] }
  where: whole(V * k ** 3, 0) && (V <= 10 || k < 3) && V != k
  prompt: |
    Un solide a un volume de <<V>> cm³. Quel est le volume de son image par une homothétie de rapport <<k>> ?
  right: <<V * k ** 3>> cm³
  wrong:
    - choice: <<V * k>> cm³
      mistake: |
        Tu as multiplié par <<k>>, comme pour une longueur.
    - choice: <<V * k * k>> cm³
      mistake: |
        Tu as multiplié par $<<k>>^2$, comme pour une aire.
    - choice: <<3 * V * k>> cm³
      mistake: |
        Tu as calculé $<<k>> \times 3$ au lieu de $<<k>>^3$.
    - choice: <<(V * k) ** 3>> cm³
      when: V * k <= 30
      mistake: |
        Tu as élevé au cube tout le produit $<<V>> \times <<k>>$, et pas seulement le rapport.
  explanation: |
    Les volumes sont multipliés par $<<k>>^3 = <<k ** 3>>$. On obtient $<<V>> \times <<k ** 3>> = <<V * k ** 3>>$ cm³.
  check: <<V>> \times <<k>>^3
