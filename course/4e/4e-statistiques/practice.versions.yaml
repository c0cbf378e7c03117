effectif-total:
  draw: { a: 3..9, b: 4..9, c: 2..6, d: 2..4 }
  let:
    n: a + b + c + d
  where: distinct(a, b, c, d)
  drawing: groupes
  right: $<<n>>$
  wrong:
    - choice: $<<n - a>>$
      mistake: |
        Tu as oublié les <<a>> élèves sans animal : ils font aussi partie du groupe.
    - choice: $4$
      mistake: |
        Tu as compté les barres. Chacune représente plusieurs élèves.
    - choice: $<<b + 2 * c + 3 * d>>$
      mistake: |
        Tu as compté les animaux, et non les élèves.
    - choice: $<<max(a, b, c)>>$
      mistake: |
        Tu n'as lu que la plus haute barre.
  explanation: |
    On additionne les effectifs, donnés par les hauteurs des barres : $<<a>> + <<b>> + <<c>> + <<d>> = <<n>>$.
  check: <<a>> + <<b>> + <<c>> + <<d>>
frequence-gauchers:
  draw: { n: [20, 40, 50], k: [3, 4, 6, 7, 12] }
  where: whole(k / n, 2) && k / n < 0.4 && k / n != 0.2
  prompt: |
    Parmi <<n>> escrimeurs, <<k>> sont gauchers. Quelle est la fréquence des gauchers ?
  right: $<<k / n>>$
  wrong:
    - choice: $<<k>>$
      mistake: |
        Tu as donné l'effectif des gauchers. Divise-le par l'effectif total pour avoir la fréquence.
    - choice: $\frac{<<k>>}{<<n - k>>}$
      mistake: |
        Tu as divisé par les <<n - k>> droitiers, et non par l'effectif total.
    - choice: $<<k / 100>>$
      mistake: |
        Tu as divisé par 100, alors qu'il y a <<n>> escrimeurs.
    - choice: $<<1 - k / n>>$
      mistake: |
        C'est la fréquence des droitiers.
  explanation: |
    On divise l'effectif par l'effectif total : $\frac{<<k>>}{<<n>>} = <<k / n>>$. Cela représente <<100 * k / n>> % des escrimeurs.
  check: \frac{<<k>>}{<<n>>}
mediane-cinq-nombres:
  draw: { a: 4..19, b: 2..19, c: 2..25, d: 4..19, e: 4..19 }
  let:
    all: '[a, b, c, d, e]'
    m: median(all)
  where: distinct(all) && whole(mean(all))
  prompt: |
    Quelle est la médiane de la série <<list(all)>> ?
  right: $<<m>>$
  wrong:
    - choice: $<<c>>$
      mistake: |
        Tu as pris le nombre du milieu sans ranger la série.
    - choice: $<<mean(all)>>$
      mistake: |
        Tu as calculé la moyenne. La médiane est la valeur du milieu, une fois la série rangée.
    - choice: $3$
      mistake: |
        Tu as donné le rang de la médiane. Il faut la valeur qui occupe ce rang.
    - choice: $<<(min(...all) + max(...all)) / 2>>$
      mistake: |
        Tu as pris le nombre à mi-chemin entre la plus petite valeur et la plus grande.
  explanation: |
    On range la série : <<list(sorted(all))>>. La valeur du milieu est <<m>>.
  check: \median(<<list(all)>>)
lire-desserts:
  cases:
    - { angle: 72, yoghurt: 180, n: 150, part: cinquième }
    - { angle: 60, yoghurt: 135, n: 240, part: sixième }
  let:
    k: n * angle / 360
  prompt: |
    Ce diagramme représente les desserts choisis par <<n>> élèves. Le secteur des fruits mesure <<angle>>°. Combien d'élèves ont choisi un fruit ?
  drawing: cantines
  right: $<<k>>$
  wrong:
    - choice: $<<angle>>$
      mistake: |
        Tu as recopié la mesure de l'angle. Cherche quelle part du disque il représente.
    - choice: $<<n * angle / 100>>$
      mistake: |
        Tu as pris <<angle>> % des élèves. Le disque entier fait 360°, et non 100°.
    - choice: $<<angle / 3.6>>$
      when: whole(angle / 3.6)
      mistake: |
        C'est le pourcentage. Il reste à l'appliquer aux <<n>> élèves.
    - choice: $<<n - k>>$
      mistake: |
        Tu as compté les élèves qui ont choisi un autre dessert.
  explanation: |
    Un angle de <<angle>>° occupe un <<part>> du disque. Un <<part>> de <<n>> élèves, cela fait <<k>> élèves.
  check: \frac{<<angle>>}{360} \times <<n>>
mediane-six-nombres:
  draw: { a: 2..14, b: 2..14, c: 2..14, d: 2..14, e: 2..14, f: 2..14 }
  let:
    all: '[a, b, c, d, e, f]'
    s: sorted(all)
    m: median(all)
  where:
    - distinct(all) && whole(2 * mean(all))
    - '[(c + d) / 2, mean(all), (s[0] + s[5]) / 2].every((value) => value < s[2] || value > s[3])'
  prompt: |
    Six chiots pèsent <<a>> ; <<b>> ; <<c>> ; <<d>> ; <<e>> et <<f>> kilogrammes. Quelle est leur masse médiane ?
  right: <<m>> kg
  wrong:
    - choice: <<(c + d) / 2>> kg
      mistake: |
        Tu as utilisé <<c>> et <<d>>, au milieu de la liste non rangée.
    - choice: <<mean(all)>> kg
      mistake: |
        Tu as calculé la moyenne des six masses.
    - choice: <<(s[0] + s[5]) / 2>> kg
      mistake: |
        Tu as pris le milieu entre la plus petite masse et la plus grande.
    - choice: <<s[2] + s[3]>> kg
      mistake: |
        Tu as additionné les deux valeurs du milieu, sans diviser par 2.
  explanation: |
    Une fois la série rangée, les deux valeurs du milieu sont <<s[2]>> et <<s[3]>>. La médiane est leur moyenne : <<m>> kg.
  check: \median(<<a>> ; <<b>> ; <<c>> ; <<d>> ; <<e>> ; <<f>>)
moyenne-flechettes:
  cases:
    - { p: 2, q: 3, first: deux, second: trois }
    - { p: 4, q: 2, first: quatre, second: deux }
  draw: { a: [2, 4, 5, 6, 8], b: [14, 15, 18, 20] }
  let:
    n: p + q
    total: p * a + q * b
  where: whole(total / n)
  prompt: |
    Aux fléchettes, Noé marque <<first>> fois <<a>> points et <<second>> fois <<b>> points. Quel est son score moyen par lancer ?
  right: $<<total / n>>$
  wrong:
    - choice: $<<(a + b) / 2>>$
      mistake: |
        Tu as fait la moyenne de <<a>> et de <<b>> sans tenir compte des effectifs.
    - choice: $<<total / 2>>$
      mistake: |
        Tu as divisé le total par 2, alors qu'il y a <<n>> lancers.
    - choice: $<<(a + b) / n>>$
      mistake: |
        Tu as divisé $<<a>> + <<b>>$ par <<n>>. Multiplie d'abord chaque score par son effectif.
    - choice: $<<total>>$
      mistake: |
        C'est le total des points : il reste à le diviser par le nombre de lancers.
  explanation: |
    Noé marque $<<p>> \times <<a>> + <<q>> \times <<b>> = <<total>>$ points. Il a fait <<n>> lancers. Sa moyenne est $<<total>> \div <<n>> = <<total / n>>$.
  check: \frac{<<p>> \times <<a>> + <<q>> \times <<b>>}{<<p>> + <<q>>}
formule-somme:
  - cases:
      - { a: 6, b: 15, c: 8, d: 3 }
    prompt: |
      Dans cette feuille de calcul, quel nombre donne la formule `=SOMME(B3:B5)` ?
    drawing: feuilles-buts
    right: $<<b + c + d>>$
    wrong:
      - choice: $<<b + d>>$
        mistake: |
          Tu as oublié `B4`. Les deux-points signifient « jusqu'à ».
      - choice: $<<a + b + c + d>>$
        mistake: |
          Tu as aussi compté `B2`, alors que la formule commence à `B3`.
      - choice: $<<b / d>>$
        mistake: |
          Tu as divisé `B3` par `B5`. Dans un tableur, la division s'écrit avec `/`.
      - choice: $<<b + c>>$
        mistake: |
          Tu as laissé `B5` de côté, alors que la dernière cellule compte aussi.
    explanation: |
      La formule additionne les cellules de la colonne B, de la ligne 3 à la ligne 5 : $<<b>> + <<c>> + <<d>> = <<b + c + d>>$.
    check: <<b>> + <<c>> + <<d>>
  - cases:
      - { a: 13, b: 3, c: 5, d: 11 }
    prompt: |
      Dans cette feuille de calcul, quel nombre donne la formule `=MOYENNE(B2:B4)` ?
    drawing: feuilles-buts
    right: $<<(a + b + c) / 3>>$
    wrong:
      - choice: $<<(a + c) / 2>>$
        mistake: |
          Tu as oublié `B3`. Les deux-points signifient « jusqu'à ».
      - choice: $<<(a + b + c + d) / 4>>$
        mistake: |
          Tu as aussi compté `B5`, alors que la formule s'arrête à `B4`.
      - choice: $<<a + b + c>>$
        mistake: |
          C'est la somme des trois cellules : il reste à la diviser par 3.
    explanation: |
      De la ligne 2 à la ligne 4, la somme vaut $<<a>> + <<b>> + <<c>> = <<a + b + c>>$. On divise par 3 : la moyenne est <<(a + b + c) / 3>>.
    check: \mean(<<a>> ; <<b>> ; <<c>>)
angle-secteur:
  cases:
    - { k: 5, part: cinquième }
    - { k: 9, part: neuvième }
  draw: { count: [5, 6, 7, 8] }
  let:
    n: k * count
  where: count != k
  prompt: |
    Sur <<n>> arbres d'un verger, <<count>> sont des poiriers. Quel angle les représente dans un diagramme circulaire ?
  right: $<<360 / k>>°$
  wrong:
    - choice: $<<count>>°$
      mistake: |
        Tu as pris l'effectif pour l'angle. Il lui est seulement proportionnel.
    - choice: $<<3.6 * count>>°$
      mistake: |
        Tu as pris <<count>> % du disque. Ici, c'est <<count>> sur <<n>>, et non sur 100.
    - choice: $<<180 / k>>°$
      mistake: |
        Tu as pris 180° pour le total. Un disque entier fait 360°.
    - choice: $<<360 - 360 / k>>°$
      mistake: |
        C'est l'angle qui représente tous les autres arbres.
  explanation: |
    Les poiriers représentent un <<part>> des arbres. Leur secteur mesure donc un <<part>> de 360°, soit <<360 / k>>°.
  check: \frac{<<count>>}{<<n>>} \times 360
sens-mediane:
  - prompt: |
      Dans un club, l'âge médian est de 15 ans. Que peut-on affirmer à coup sûr ?
    right: Au moins la moitié ont 15 ans ou plus
    wrong:
      - choice: Au moins la moitié ont exactement 15 ans
        mistake: |
          Tu as pris la médiane pour un âge très fréquent. Elle est seulement au milieu de la série rangée.
      - choice: L'âge moyen des membres est de 15 ans
        mistake: |
          Tu as confondu la médiane et la moyenne, qui peuvent être très différentes.
      - choice: L'âge le plus fréquent est de 15 ans
        mistake: |
          Tu as confondu la valeur du milieu et celle qui revient le plus souvent.
    explanation: |
      La médiane est au milieu des âges rangés. Au moins la moitié des membres ont donc 15 ans ou plus.
  - prompt: |
      Onze élèves ont des notes toutes différentes. Leur note médiane est 12. Que peut-on affirmer à coup sûr ?
    right: Cinq élèves ont moins de 12
    wrong:
      - choice: Six élèves ont moins de 12
        mistake: |
          Tu as compté l'élève du milieu, qui a exactement 12.
      - choice: Six élèves ont plus de 12
        mistake: |
          Tu as rangé l'élève du milieu avec les meilleures notes, mais sa note est exactement 12.
      - choice: La moyenne des notes est 12
        mistake: |
          Tu as confondu la médiane et la moyenne, qui dépend de toutes les notes.
    explanation: |
      La médiane est la sixième note de la série rangée. Il y a cinq notes en dessous, et cinq au-dessus.
valeur-extreme:
  - prompt: |
      Dans la série 3 ; 5 ; 8 ; 14 ; 20, on remplace 3 par 1 et 20 par 22. Qu'est-ce qui change ?
    right: Ni la moyenne ni la médiane
    wrong:
      - choice: La moyenne seulement
        mistake: |
          Tu as vu changer les valeurs extrêmes, mais leurs écarts se compensent.
      - choice: La médiane seulement
        mistake: |
          Tu as fait dépendre la médiane des extrêmes. La valeur du milieu reste 8.
      - choice: La moyenne et la médiane
        mistake: |
          Tu as conclu sans calculer : la somme reste 50 et la valeur du milieu reste 8.
    explanation: |
      On retire 2 et on ajoute 2 : la somme ne change pas, donc la moyenne non plus. La médiane reste 8.
  - prompt: |
      Dans la série 2 ; 5 ; 7 ; 10 ; 16, on remplace 2 par 22. Qu'est-ce qui change ?
    right: La moyenne et la médiane
    wrong:
      - choice: La moyenne seulement
        mistake: |
          Tu as oublié de ranger la nouvelle série : 22 passe en dernier, et 10 arrive au milieu.
      - choice: La médiane seulement
        mistake: |
          Tu as oublié que la somme augmente de 20 : la moyenne augmente aussi.
      - choice: Ni la moyenne ni la médiane
        mistake: |
          Tu n'as regardé que l'effectif. La somme et la valeur du milieu changent.
    explanation: |
      La moyenne passe de 8 à 12. Une fois la nouvelle série rangée, la médiane est 10, au lieu de 7.
