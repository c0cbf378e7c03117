etendue-liste:
  draw: { a: -9..15, b: -9..15, c: -9..15, d: -9..15, e: -9..15 }
  let:
    m: min(a, b, c, d, e)
    M: max(a, b, c, d, e)
  where: distinct(a, b, c, d, e) && m < -1 && M > -m && e > a
  prompt: |
    Quelle est l'étendue de cette série de températures, en degrés ?
    $<<a>>$ ; $<<b>>$ ; $<<c>>$ ; $<<d>>$ ; $<<e>>$
  right: $<<M - m>>$
  wrong:
    - choice: $<<M + m>>$
      mistake: |
        Tu as calculé $<<M>> - <<-m>>$. Or soustraire <<m>> revient à ajouter <<-m>>.
    - choice: $<<e - a>>$
      mistake: |
        Tu as pris la dernière valeur moins la première, sans ranger la liste.
    - choice: $<<M>>$
      mistake: |
        Tu as donné le maximum, sans lui soustraire le minimum.
    - choice: $<<m - M>>$
      mistake: |
        Tu as calculé le minimum moins le maximum. Une étendue n'est jamais négative.
  explanation: |
    Le maximum est <<M>> et le minimum est <<m>> : $<<M>> - <<m>> = <<M - m>>$.
  check: \max(<<a>> ; <<b>> ; <<c>> ; <<d>> ; <<e>>) - \min(<<a>> ; <<b>> ; <<c>> ; <<d>> ; <<e>>)
mediane-sept:
  draw: { a: 2..25, b: 2..25, c: 2..25, d: 2..25, e: 2..25, f: 2..25, g: 2..25 }
  let:
    serie: '[a, b, c, d, e, f, g]'
  where: distinct(...serie) && sum(serie) % 7 == 0
  prompt: |
    Quelle est la médiane de la série <<list(serie)>> ?
  right: $<<median(serie)>>$
  wrong:
    - choice: $<<d>>$
      mistake: |
        Tu as pris le milieu de la liste sans la ranger.
    - choice: $4$
      mistake: |
        Tu as donné le rang de la médiane, pas sa valeur.
    - choice: $<<mean(serie)>>$
      mistake: |
        Tu as calculé la moyenne.
    - choice: $<<max(...serie) - min(...serie)>>$
      mistake: |
        Tu as calculé l'étendue.
  explanation: |
    La série rangée est <<list(sorted(serie))>>. La quatrième valeur est <<median(serie)>>.
  check: \median(<<list(serie)>>)
frequence:
  draw: { N: [ 20, 25, 50 ], a: 2..9, c: 2..14, i: 0..2 }
  let:
    b: N - a - c
    n: '[a, b, c][i]'
    age: 13 + i
  where: b > max(a, c) && a != c
  prompt: |
    Quelle est la fréquence des élèves de <<age>> ans dans ce groupe ?
    | Âge | 13 | 14 | 15 |
    | Effectif | <<a>> | <<b>> | <<c>> |
  right: <<100 * n / N>> %
  wrong:
    - choice: <<n>> %
      mistake: |
        Tu as lu l'effectif comme un pourcentage : ils sont <<n>> sur <<N>>, et non sur 100.
    - choice: <<100 * age / N>> %
      mistake: |
        Tu as divisé la valeur <<age>> par <<N>>, au lieu de son effectif.
    - choice: <<100 - 100 * n / N>> %
      mistake: |
        Tu as calculé la fréquence des autres élèves.
    - choice: <<100 * n / (N - n)>> %
      when: 2 * n < N && whole(100 * n / (N - n), 1)
      mistake: |
        Tu as divisé par le nombre des autres élèves, et non par l'effectif total.
    - choice: <<n / N>> %
      mistake: |
        Tu as trouvé le bon quotient, mais oublié de le convertir en pourcentage.
  explanation: |
    L'effectif total est <<N>>. La fréquence est $\frac{<<n>>}{<<N>>} = <<n / N>>$, soit <<100 * n / N>> %.
  check:
    python: print([<<a>>, <<b>>, <<c>>][<<age>> - 13] / (<<a>> + <<b>> + <<c>>))
moyenne-tableau:
  draw: { x: 1..4, y: 5..7, z: 8..10, a: 1..6, b: 1..6 }
  let:
    c: 10 - a - b
    S: a * x + b * y + c * z
    med: median([...Array(a).fill(x), ...Array(b).fill(y), ...Array(max(c, 0)).fill(z)])
  where: c > 0 && (x + y + z) % 3 == 0
  prompt: |
    Quel est le score moyen de ces dix flèches ?
    | Points | <<x>> | <<y>> | <<z>> |
    | Flèches | <<a>> | <<b>> | <<c>> |
  right: $<<S / 10>>$
  wrong:
    - choice: $<<(x + y + z) / 3>>$
      mistake: |
        Tu as fait la moyenne des trois scores, sans leurs effectifs.
    - choice: $<<(x + y + z) / 10>>$
      mistake: |
        Tu as divisé $<<x>> + <<y>> + <<z>>$ par 10, sans multiplier par les effectifs.
    - choice: $<<med>>$
      mistake: |
        Tu as cherché la médiane.
    - choice: $<<S / 3>>$
      when: S % 3 == 0
      mistake: |
        Tu as divisé le total par le nombre de colonnes, et non par le nombre de flèches.
  explanation: |
    On multiplie chaque score par son effectif : $\frac{<<a * x>> + <<b * y>> + <<c * z>>}{10} = <<S / 10>>$.
  check: \frac{<<x>> \times <<a>> + <<y>> \times <<b>> + <<z>> \times <<c>>}{<<a>> + <<b>> + <<c>>}
etendue-barres:
  cases:
    - { debut: 7, effectifs: [ 3, 9, 7, 4 ] }
    - { debut: 5, effectifs: [ 1, 2, 5, 9, 6, 3 ] }
  let:
    fin: debut + effectifs.length - 1
  prompt: |
    Le diagramme donne le nombre d'heures de sommeil de <<sum(effectifs)>> élèves. Quelle est l'étendue de la série ?
  drawing: nuits
  right: <<fin - debut>> h
  wrong:
    - choice: <<max(...effectifs) - min(...effectifs)>> h
      mistake: |
        Tu as soustrait les hauteurs des barres, qui sont des nombres d'élèves.
    - choice: <<effectifs.length>> h
      mistake: |
        Tu as compté les barres.
    - choice: <<fin>> h
      mistake: |
        Tu as donné le maximum, sans lui retirer le minimum.
  explanation: |
    Les durées vont de <<debut>> h à <<fin>> h : $<<fin>> - <<debut>> = <<fin - debut>>$.
  check: <<fin>> - <<debut>>
mediane-barres:
  cases:
    - { debut: 6, effectifs: [ 5, 8, 4, 3, 1 ], m: 7 }
    - { debut: 5, effectifs: [ 2, 3, 4, 5, 9 ], m: 8 }
  let:
    N: sum(effectifs)
    rang: (N + 1) / 2
  prompt: |
    Quelle est la durée médiane de sommeil de ces <<N>> élèves ?
  drawing: nuits
  right: <<m>> h
  wrong:
    - choice: <<rang>> h
      mistake: |
        Tu as donné le rang de la médiane. Personne ne dort <<rang>> h.
    - choice: <<debut + 2>> h
      mistake: |
        Tu as pris la barre du milieu, sans tenir compte des effectifs.
    - choice: <<median(effectifs)>> h
      mistake: |
        Tu as pris la médiane des cinq hauteurs.
  explanation: |
    Les effectifs cumulés sont <<list(effectifs.map((n, i) => sum(effectifs.slice(0, i + 1))))>>. La valeur de rang <<rang>> est <<m>> h.
  check:
    python: print([<<debut>> + i for i, n in enumerate(<<effectifs>>) for _ in range(n)][<<N>> // 2])
lire-histogramme:
  - cases:
      - { a: 4, b: 14, c: 18, d: 10 }
    prompt: |
      D'après cet histogramme, combien de trajets durent au moins 20 min ?
    drawing: durees
    right: $<<c + d>>$
    wrong:
      - choice: $<<d>>$
        mistake: |
          Tu as laissé de côté la classe qui commence à 20 min.
      - choice: $<<b + c + d>>$
        mistake: |
          Tu as aussi compté la classe qui s'arrête à 20 min.
      - choice: $<<c>>$
        mistake: |
          Tu n'as lu que la classe de 20 à 30 min, ou tu as compté les trajets de moins de 20 min.
    explanation: |
      On additionne les deux dernières classes : $<<c>> + <<d>> = <<c + d>>$.
    check: <<c>> + <<d>>
  - cases:
      - { a: 6, b: 14, c: 16, d: 8 }
    prompt: |
      D'après cet histogramme, combien de trajets durent strictement moins de 20 min ?
    drawing: durees
    right: $<<a + b>>$
    wrong:
      - choice: $<<b>>$
        mistake: |
          Tu n'as lu que la classe de 10 à 20 min.
      - choice: $<<a + b + c>>$
        mistake: |
          Tu as aussi compté la classe qui commence à 20 min.
      - choice: $<<c + d>>$
        mistake: |
          Tu as compté les trajets d'au moins 20 min.
    explanation: |
      On additionne les deux premières classes : $<<a>> + <<b>> = <<a + b>>$.
    check: <<a>> + <<b>>
formule-moyenne:
  - prompt: |
      Les cellules A1 à A6 contiennent six tailles, dans le désordre. Quelle formule donne leur étendue ?
    right: '`=MAX(A1:A6)-MIN(A1:A6)`'
    wrong:
      - choice: '`=MAX(A1;A6)-MIN(A1;A6)`'
        mistake: |
          Tu as mis des points-virgules : le tableur ne compare que A1 et A6.
      - choice: '`=MIN(A1:A6)-MAX(A1:A6)`'
        mistake: |
          Tu as soustrait dans le mauvais sens : le résultat serait négatif.
      - choice: '`=A6-A1`'
        mistake: |
          Tu as pris la dernière valeur moins la première, mais elles ne sont pas rangées.
    explanation: |
      L'étendue est le maximum moins le minimum. Les deux-points désignent toute la plage.
  - prompt: |
      Les cellules C3 à C7 contiennent chacune une note. Quelle formule donne leur moyenne ?
    right: '`=MOYENNE(C3:C7)`'
    wrong:
      - choice: '`=SOMME(C3:C7)/4`'
        mistake: |
          Tu as calculé $7 - 3$, mais de C3 à C7 il y a cinq cellules.
      - choice: '`=SOMME(C3:C7)/7`'
        mistake: |
          Tu as divisé par le numéro de la dernière ligne, et non par le nombre de notes.
      - choice: '`=SOMME(C3;C7)/5`'
        mistake: |
          Tu as mis un point-virgule : le tableur n'additionne que C3 et C7.
    explanation: |
      La fonction MOYENNE additionne les cinq notes de la plage, puis divise par 5.
  - prompt: |
      Les cellules B1 à F1 contiennent cinq prix, dans le désordre. Quelle formule donne le prix médian ?
    right: '`=MEDIANE(B1:F1)`'
    wrong:
      - choice: '`=MEDIANE(B1;F1)`'
        mistake: |
          Tu as mis un point-virgule : le tableur ne prend que B1 et F1.
      - choice: '`=MOYENNE(B1:F1)`'
        mistake: |
          Tu as confondu le prix médian et le prix moyen.
      - choice: '`=MOYENNE(B1;F1)`'
        mistake: |
          Tu as pris le milieu entre le premier et le dernier prix de la ligne.
    explanation: |
      La fonction MEDIANE range elle-même les valeurs de la plage, puis donne celle du milieu.
interpreter:
  - prompt: |
      L'étendue des prix des casques d'un magasin est de 60 €. Que peut-on affirmer ?
    right: Les prix extrêmes diffèrent de 60 €.
    wrong:
      - choice: Le casque le plus cher coûte 60 €.
        mistake: |
          Tu as confondu l'étendue et le maximum.
      - choice: Un casque coûte 60 € en moyenne.
        mistake: |
          Tu as confondu l'étendue et la moyenne.
      - choice: La moitié des casques coûte 60 € ou moins.
        mistake: |
          Tu as interprété l'étendue comme une médiane.
    explanation: |
      L'étendue est l'écart entre le prix le plus haut et le prix le plus bas.
  - prompt: |
      Le prix moyen des 10 trottinettes d'un magasin est 200 €. Que peut-on affirmer ?
    right: Elles valent 2 000 € en tout.
    wrong:
      - choice: Cinq d'entre elles coûtent 200 € ou plus.
        mistake: |
          Tu as interprété la moyenne comme une médiane. Une seule trottinette très chère peut tirer la moyenne vers le haut.
      - choice: L'une d'entre elles coûte 200 €.
        mistake: |
          Tu as pris la moyenne pour une valeur de la série. Elle n'en est pas toujours une.
      - choice: Aucune ne coûte plus de 400 €.
        mistake: |
          Tu as placé la moyenne à mi-chemin du maximum. Neuf prix de 100 € et un de 1 100 € donnent aussi cette moyenne.
    explanation: |
      La moyenne est le total divisé par l'effectif. Le total vaut donc $10 \times 200 = 2000$ €.
  - prompt: |
      Deux clubs ont le même âge moyen. L'étendue des âges est de 4 ans au club A, et de 30 ans au club B. Que peut-on affirmer ?
    right: Les âges sont plus étalés au club B.
    wrong:
      - choice: Les âges sont plus étalés au club A.
        mistake: |
          Tu as lu l'étendue à l'envers : plus elle est petite, plus les âges sont proches.
      - choice: Il y a plus de membres au club B.
        mistake: |
          Tu as confondu l'étendue et l'effectif.
      - choice: Les membres sont plus jeunes au club A.
        mistake: |
          Tu as pris l'étendue pour un âge. Les deux clubs ont le même âge moyen.
    explanation: |
      L'étendue mesure la dispersion : au club B, 30 ans séparent le plus jeune du plus âgé.
deux-caisses:
  cases:
    - { n: 3, mot: Trois, total: quatre }
    - { n: 4, mot: Quatre, total: cinq }
    - { n: 9, mot: Neuf, total: dix }
  draw: { m: 700..1200 by 100, p: 500..1500 by 100 }
  let:
    S: n * m + p
  where: abs(m - p) >= 200 && S / (n + 1) % 10 == 0
  prompt: |
    <<mot>> melons pèsent en moyenne <<m>> g. On ajoute un melon de <<p>> g. Quelle est la masse moyenne des <<total>> melons ?
  right: <<S / (n + 1)>> g
  wrong:
    - choice: <<(m + p) / 2>> g
      mistake: |
        Tu as fait la moyenne de <<m>> et de <<p>>, comme s'il n'y avait que deux melons.
    - choice: <<(m + p) / (n + 1)>> g
      mistake: |
        Tu as divisé $<<m>> + <<p>>$ par <<n + 1>>, comme si les premiers melons pesaient <<m>> g en tout.
    - choice: <<S / n>> g
      when: S % n == 0
      mistake: |
        Tu as divisé la masse totale par <<n>>, alors qu'il y a <<total>> melons.
    - choice: <<S>> g
      mistake: |
        Tu as calculé la masse totale, sans la diviser par <<n + 1>>.
    - choice: <<m>> g
      mistake: |
        Tu as gardé l'ancienne moyenne. Un melon plus <<p > m ? 'lourd la fait monter' : 'léger la fait baisser'>>.
  explanation: |
    On divise la masse totale par <<n + 1>> : $\frac{<<n>> \times <<m>> + <<p>>}{<<n + 1>>} = <<S / (n + 1)>>$.
  check: \frac{<<n>> \times <<m>> + <<p>>}{<<n>> + 1}
