nom-angle:
  cases:
    - { A: T, V: R, B: U, C: S }
    - { A: T, V: R, B: S, C: U }
  let:
    corner: A + V + B
  drawing: nom-angle-variable
  right: $\widehat{<<A>><<V>><<B>>}$
  wrong:
    - choice: $\widehat{<<V>><<A>><<B>>}$
      mistake: |
        Tu as écrit le sommet en premier. Il doit être au milieu.
    - choice: $\widehat{<<A>><<V>><<C>>}$
      mistake: |
        Le sommet est le bon, mais tu as pris l'angle voisin : $[<<V>><<C>>)$ n'est pas un côté de l'angle colorié.
    - choice: $\widehat{<<V>><<A>><<C>>}$
      mistake: |
        Tu as écrit le sommet en premier, et pris le point $<<C>>$, qui n'est pas sur un côté de l'angle colorié.
    - choice: $\widehat{<<A>><<B>><<V>>}$
      mistake: |
        Tu as écrit le sommet en dernier. Ce nom désigne un angle de sommet $<<B>>$.
  explanation: |
    Le sommet est $<<V>>$ : on l'écrit au milieu. Un côté passe par $<<A>>$ et l'autre par $<<B>>$.
mesure-obtus:
  - draw: { a: 72..88, b: 93..125 }
    prompt: |
      Quelle mesure est celle d'un angle aigu ?
    right: $<<a>>°$
    wrong:
      - choice: $<<b>>°$
        mistake: |
          Tu as confondu aigu et obtus : cet angle dépasse l'angle droit.
      - choice: $90°$
        mistake: |
          C'est l'angle droit. Un angle aigu est moins ouvert.
      - choice: $180°$
        mistake: |
          C'est l'angle plat, deux fois plus ouvert que l'angle droit.
    explanation: |
      Un angle aigu est plus petit qu'un angle droit. C'est le cas d'un angle de $<<a>>°$.
    check:
      test: 0° < X \land X < 90°
  - draw: { a: 152..174 }
    prompt: |
      Quelle est la nature d'un angle de $<<a>>°$ ?
    right: Il est obtus
    wrong:
      - choice: Il est aigu
        mistake: |
          Tu as confondu aigu et obtus : un angle aigu mesure moins de $90°$.
      - choice: Il est plat
        mistake: |
          Tu as arrondi : un angle plat mesure exactement $180°$.
      - choice: Il est droit
        mistake: |
          Tu as pensé à une ligne presque droite. Un angle droit mesure $90°$.
    explanation: |
      Cette mesure est comprise entre $90°$ et $180°$. L'angle est donc obtus.
    check:
      claims:
        obtus: 90 < <<a>> \land <<a>> < 180
        aigu: <<a>> < 90
        plat: <<a>> = 180
        droit: <<a>> = 90
loupe:
  - draw: { a: [15, 25, 35], k: [2, 4] }
    prompt: |
      On agrandit le dessin d'un angle de $<<a>>°$ : ses traits deviennent <<k>> fois plus longs. Combien mesure le nouvel angle ?
    right: $<<a>>°$
    wrong:
      - choice: $<<a * k>>°$
        mistake: |
          Tu as multiplié l'angle par <<k>>. Les côtés s'allongent, mais l'ouverture ne change pas.
      - choice: $<<a + k>>°$
        mistake: |
          Tu as ajouté <<k>> degrés. Allonger les côtés n'ajoute rien à l'angle.
      - choice: $<<2 * a * k>>°$
        mistake: |
          Tu as multiplié par <<k>> pour chacun des deux côtés. Leur longueur ne compte pas.
    explanation: |
      Les traits s'allongent sans s'écarter davantage. L'angle mesure toujours $<<a>>°$.
  - draw: { a: [48, 64, 80] }
    prompt: |
      Une photocopie rend les traits d'un angle de $<<a>>°$ deux fois plus courts. Combien mesure l'angle sur la copie ?
    right: $<<a>>°$
    wrong:
      - choice: $<<a / 2>>°$
        mistake: |
          Tu as divisé l'angle par 2. Les côtés raccourcissent, mais l'ouverture ne change pas.
      - choice: $<<a - 2>>°$
        mistake: |
          Tu as enlevé 2 degrés. Raccourcir les côtés n'enlève rien à l'angle.
      - choice: $<<a / 4>>°$
        mistake: |
          Tu as divisé par 2 pour chacun des deux côtés. Leur longueur ne compte pas.
      - choice: $<<a * 2>>°$
        mistake: |
          Tu as doublé l'angle en lisant « deux fois ». Seuls les traits changent.
    explanation: |
      Un angle mesure une ouverture, pas une longueur. Sur la copie, il mesure toujours $<<a>>°$.
lecture-rapporteur:
  cases:
    - { zero: 180, direction: 110 }
    - { zero: 0, direction: 130 }
  let:
    a: abs(zero - direction)
    nature: "a < 90 ? 'aigu' : 'obtus'"
  drawing: lecture-rapporteur-variable
  right: $<<a>>°$
  wrong:
    - choice: $<<180 - a>>°$
      mistake: |
        Tu as lu la mauvaise graduation : cet angle est <<nature>>.
    - choice: $180°$
      mistake: |
        Tu as lu le nombre placé sur le premier côté, au lieu de suivre la graduation jusqu'au second.
    - choice: $<<abs(90 - a)>>°$
      mistake: |
        Tu as compté à partir du 90. On part du zéro.
    - choice: $<<a / 10>>°$
      mistake: |
        Tu as compté les grandes graduations. Chacune vaut $10°$.
  explanation: |
    On part du zéro placé sur le côté qui passe par $E$. On arrive à <<a>> sur l'autre côté. L'angle est bien <<nature>>.
moitie-angle:
  draw: { a: 52..156 by 4 }
  where: a != 84
  prompt: |
    On trace la bissectrice d'un angle de $<<a>>°$. Combien mesure chacun des deux angles obtenus ?
  right: $<<a / 2>>°$
  wrong:
    - choice: $<<2 * a>>°$
      mistake: |
        Tu as doublé l'angle, alors que la bissectrice le partage.
    - choice: $45°$
      mistake: |
        Tu as pris la moitié d'un angle droit, mais l'angle de départ mesure $<<a>>°$.
    - choice: $<<180 - a>>°$
      mistake: |
        Tu as calculé l'angle supplémentaire, et non la moitié.
    - choice: $<<a>>°$
      mistake: |
        C'est l'angle entier. La bissectrice le partage en deux.
  explanation: |
    La bissectrice partage l'angle en deux angles égaux. La moitié de $<<a>>°$ est $<<a / 2>>°$.
  check: <<a>>° \div 2
supplementaire:
  draw: { a: [35, 48, 72, 56, 105, 124, 137, 145] }
  prompt: |
    Deux angles sont supplémentaires. L'un mesure $<<a>>°$. Combien mesure l'autre ?
  right: $<<180 - a>>°$
  wrong:
    - choice: $<<90 - a>>°$
      when: a < 90
      mistake: |
        Tu as complété à $90°$. Il faut atteindre un angle plat.
    - choice: $<<360 - a>>°$
      mistake: |
        Tu as complété à $360°$ : c'est l'angle plein, pas l'angle plat.
    - choice: $<<190 - a>>°$
      mistake: |
        Tu as oublié la retenue : $<<190 - a>> + <<a>> = 190$.
    - choice: $<<a>>°$
      mistake: |
        Tu as cru les deux angles égaux. C'est leur somme qui est connue.
  explanation: |
    La somme de deux angles supplémentaires vaut $180°$. On calcule $180° - <<a>>° = <<180 - a>>°$.
  check: 180° - <<a>>°
en-face:
  - cases:
      - { a: 118 }
    drawing: en-face-variable
    right: $<<a>>°$
    wrong:
      - choice: $<<180 - a>>°$
        mistake: |
          C'est la mesure de l'angle voisin. L'angle cherché est en face.
      - choice: $<<abs(90 - a)>>°$
        mistake: |
          Tu as calculé l'écart avec $90°$, mais il n'y a pas d'angle droit ici.
      - choice: $<<2 * a>>°$
        mistake: |
          C'est la somme des deux angles marqués. On n'en demande qu'un.
      - choice: $<<360 - a>>°$
        mistake: |
          Tu as complété à $360°$ : c'est le total des trois autres angles.
    explanation: |
      Les deux angles marqués sont opposés par le sommet. Ils ont donc la même mesure : $<<a>>°$.
    check: 180° - (180° - <<a>>°)
  - figure: angle-voisin
    right: $113°$
    wrong:
      - choice: $67°$
        mistake: |
          C'est la mesure de l'angle d'en face. L'angle cherché est à côté.
      - choice: $23°$
        mistake: |
          Tu as complété à $90°$. Ces deux angles forment un angle plat.
      - choice: $293°$
        mistake: |
          Tu as complété à $360°$ : c'est le total des trois autres angles.
    explanation: |
      Les deux angles marqués sont adjacents et forment un angle plat. On calcule $180° - 67° = 113°$.
    check: 180° - 67°
dans-angle-droit:
  draw: { a: [36, 57] }
  drawing: dans-angle-droit-variable
  right: $<<90 - a>>°$
  wrong:
    - choice: $<<180 - a>>°$
      mistake: |
        Tu as complété à $180°$. Ces deux angles forment un angle droit, pas un angle plat.
    - choice: $<<90 + a>>°$
      mistake: |
        Tu as ajouté $<<a>>°$, alors que l'angle cherché est une partie de l'angle droit.
    - choice: $<<100 - a>>°$
      mistake: |
        Tu as complété à 100, ou oublié la retenue. Le total doit faire $90°$.
    - choice: $45°$
      mistake: |
        Tu as partagé l'angle droit en deux angles égaux, mais $[OB)$ n'est pas sa bissectrice.
  explanation: |
    Les deux angles adjacents forment un angle droit. On calcule $90° - <<a>>° = <<90 - a>>°$.
  check: 90° - <<a>>°
angle-entier:
  draw: { a: [42, 68] }
  drawing: angle-entier-variable
  right: $<<2 * a>>°$
  wrong:
    - choice: $<<a / 2>>°$
      mistake: |
        Tu as partagé en deux un angle qui est déjà une moitié.
    - choice: $<<a>>°$
      mistake: |
        C'est la mesure d'une seule moitié de l'angle.
    - choice: $<<180 - a>>°$
      mistake: |
        Tu as calculé $180° - <<a>>°$, mais il n'y a pas d'angle plat ici.
  explanation: |
    La bissectrice forme deux angles de $<<a>>°$. L'angle entier mesure le double, soit $<<2 * a>>°$.
  check: 2 \times <<a>>°
trois-dans-plat:
  draw: { a: 35..70 by 5, b: 30..75 by 5 }
  let:
    x: 180 - a - b
  where: a != b && x != 85
  drawing: trois-dans-plat-variable
  right: $<<x>>°$
  wrong:
    - choice: $<<a + b>>°$
      mistake: |
        C'est la somme des deux angles connus. Il faut encore l'enlever à $180°$.
    - choice: $90°$
      when: abs(x - 90) <= 10
      mistake: |
        Tu as jugé à l'œil. L'angle ressemble à un angle droit, mais aucun codage ne le dit.
    - choice: $<<180 - a>>°$
      mistake: |
        Tu n'as enlevé que l'angle de $<<a>>°$.
    - choice: $<<180 + x>>°$
      mistake: |
        Tu as complété à $360°$. Un angle plat mesure $180°$.
  explanation: |
    Les trois angles forment un angle plat. Les deux angles connus font $<<a + b>>°$. On calcule $180° - <<a + b>>° = <<x>>°$.
  check: 180° - <<a>>° - <<b>>°
