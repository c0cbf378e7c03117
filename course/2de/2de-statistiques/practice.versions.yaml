fratries:
  draw: { a: 1..4, b: 1..5, c: 1..4, v: 3..6 }
  let:
    d: 10 - a - b - c
    s: b + 2 * c + v * d
  where: d > 0 && d < 4
  prompt: |
    On a demandé à 10 élèves combien ils ont de frères et sœurs. Quelle est la moyenne de cette série ?
    | Réponse | 0 | 1 | 2 | <<v>> |
    | Effectif | <<a>> | <<b>> | <<c>> | <<d>> |
  right: $<<s / 10>>$
  wrong:
    - choice: $<<(3 + v) / 4>>$
      mistake: |
        Tu as fait la moyenne des quatre réponses possibles, sans leurs effectifs.
    - choice: $<<s / 4>>$
      mistake: |
        Tu as divisé la somme par le nombre de colonnes, au lieu du nombre d'élèves.
    - choice: $2,5$
      mistake: |
        Tu as fait la moyenne des effectifs.
    - choice: $<<(3 + v) / 10>>$
      mistake: |
        Tu as divisé par 10 sans multiplier chaque réponse par son effectif.
  explanation: |
    La somme des réponses est $0 + <<b>> + <<2 * c>> + <<v * d>> = <<s>>$, pour 10 élèves : la moyenne est <<s / 10>>.
  check: \frac{<<b>> + 2 \times <<c>> + <<v>> \times <<d>>}{10}
mediane-six:
  draw: { a: 2..25, b: 2..12, c: 10..28, d: 2..20, e: 2..20, f: 2..20 }
  let:
    all: '[a, b, c, d, e, f]'
    s: sorted(all)
  where:
    - distinct(...all) && sum(all) % 3 == 0
    # Any number between the two middle values also halves the series, so no wrong choice may lie there.
    - '[(c + d) / 2, mean(all), 3.5, (s[0] + s[5]) / 2].every((x) => x < s[2] || x > s[3])'
  prompt: |
    Quelle est la médiane de la série <<list(all)>> ?
  right: $<<median(all)>>$
  wrong:
    - choice: $<<(c + d) / 2>>$
      mistake: |
        Tu as pris le milieu de la liste sans la ranger.
    - choice: $<<mean(all)>>$
      mistake: |
        C'est la moyenne de la série.
    - choice: $3,5$
      mistake: |
        Tu as donné un rang. Il faut lire les valeurs des rangs 3 et 4.
    - choice: $<<(s[0] + s[5]) / 2>>$
      mistake: |
        Tu as pris le milieu entre le minimum et le maximum.
  explanation: |
    La série rangée est <<list(s)>>. La médiane est $\frac{<<s[2]>> + <<s[3]>>}{2} = <<median(all)>>$.
  check: \median(<<list(all)>>)
troisieme-quartile:
  cases:
    - { q: 3, name: troisième, part: les trois quarts }
    - { q: 1, name: premier, part: le quart }
  draw: { n: [7, 9, 10, 11], a: 1..9, u: 1..4, v: 2..5 }
  let:
    s: range(0, n - 1).map((i) => a + ceil(i / 2) * u + floor(i / 2) * v + floor(i / 3))
    r: ceil(q * n / 4)
  prompt: |
    Quel est le <<name>> quartile de la série <<list(s)>> ?
  right: $<<s[r - 1]>>$
  wrong:
    - choice: $<<s[r - 2]>>$
      mistake: |
        Tu as arrondi le rang en dessous. Il faut atteindre au moins <<25 * q>> % des valeurs.
    - choice: $<<r>>$
      mistake: |
        C'est le rang du quartile, pas sa valeur.
    - choice: $<<q * s.at(-1) / 4>>$
      mistake: |
        Tu as pris <<part>> du maximum. Un quartile se repère par son rang.
    - choice: $<<s[ceil((4 - q) * n / 4) - 1]>>$
      mistake: |
        C'est l'autre quartile, $Q_<<4 - q>>$.
  explanation: |
    Il y a <<n>> valeurs, et $\frac{<<q>>}{4} \times <<n>> = <<q * n / 4>>$. Le <<name>> quartile est la valeur de rang <<r>>, soit <<s[r - 1]>>.
  check:
    python: |
      s = <<s>>
      print(min(v for v in s if sum(w <= v for w in s) >= <<q>> / 4 * len(s)))
lire-ecart:
  cases:
    - { values: [2, 8, 10, 14, 20] }
    - { values: [2, 4, 6, 16, 18] }
  let:
    a: values[1]
    m: values[2]
    b: values[3]
  drawing: boite
  right: $<<b - a>>$
  wrong:
    - choice: $<<values[4] - values[0]>>$
      mistake: |
        C'est l'étendue, d'un bout à l'autre des moustaches.
    - choice: $<<m>>$
      mistake: |
        C'est la médiane, qui ne mesure pas une dispersion.
    - choice: $<<m - a>>$
      mistake: |
        Tu as arrêté ta lecture à la médiane. La boîte continue jusqu'au troisième quartile.
    - choice: $<<a + b>>$
      mistake: |
        Tu as additionné les quartiles au lieu de les soustraire.
  explanation: |
    La boîte va de $Q_1 = <<a>>$ à $Q_3 = <<b>>$. L'écart interquartile est $<<b>> - <<a>> = <<b - a>>$.
  check: <<b>> - <<a>>
morceau-long:
  cases:
    - { values: [2, 8, 10, 14, 18], n: 120, i: 1, j: 3, where: les deux quartiles, part: la moitié }
    - { values: [4, 6, 10, 14, 20], n: 160, i: 1, j: 4, where: le premier quartile et le maximum, part: les trois quarts }
  prompt: |
    Ce diagramme résume <<n>> notes. Environ combien d'entre elles sont comprises entre <<values[i]>> et <<values[j]>> ?
  drawing: boite
  right: $<<n * (j - i) / 4>>$
  wrong:
    - choice: $<<n * (values[j] - values[i]) / 16>>$
      mistake: |
        Tu as compté proportionnellement à la longueur. Chaque morceau contient environ un quart des notes.
    - choice: $<<n / 4>>$
      when: j == 4
      mistake: |
        Tu n'as compté qu'un seul des morceaux concernés.
    - choice: $<<25 * (j - i)>>$
      mistake: |
        C'est le pourcentage des notes concernées, pas leur nombre.
    - choice: $<<n * j / 4>>$
      mistake: |
        Tu as aussi compté les notes inférieures à <<values[i]>>.
  explanation: |
    Entre <<where>>, on trouve environ <<part>> des notes, soit <<n * (j - i) / 4>>.
  check: <<n>> \times (<<j>>/4 - <<i>>/4)
bonus:
  - cases:
      - { way: 1, does: ajoute }
      - { way: -1, does: retire }
    draw: { m: 9..12, s: [2.5, 3.5, 4], k: [2, 3] }
    let:
      d: way * k
    where: s > k
    prompt: |
      Des notes ont pour moyenne <<m>> et pour écart type <<s>>. On <<does>> <<k>> points à chaque note. Que deviennent la moyenne et l'écart type, dans cet ordre ?
    right: <<m + d>> et <<s>>
    wrong:
      - choice: <<m + d>> et <<s + d>>
        mistake: |
          Tu as aussi décalé l'écart type. Toutes les notes bougent ensemble : leurs écarts ne changent pas.
      - choice: <<m>> et <<s + d>>
        mistake: |
          Tu as échangé les rôles : c'est la position de la série qui change, pas sa dispersion.
      - choice: <<m>> et <<s>>
        mistake: |
          Tu as gardé la moyenne, alors qu'elle suit le déplacement des notes.
    explanation: |
      La moyenne passe à $<<m>> <<signed(d)>> = <<m + d>>$. Les écarts à la moyenne sont inchangés, donc l'écart type reste <<s>>.
    check: (<<m>> + <<way>> \times <<k>> ; \sqrt{<<s>>^2})
  - draw: { m: 4..8, s: [1.5, 2, 2.5], k: [1.5, 2] }
    prompt: |
      Des notes ont pour moyenne <<m>> et pour écart type <<s>>. On multiplie chaque note par <<k>>. Que deviennent la moyenne et l'écart type, dans cet ordre ?
    right: <<m * k>> et <<s * k>>
    wrong:
      - choice: <<m * k>> et <<s>>
        mistake: |
          Tu as gardé l'écart type, comme pour une addition. Ici, les écarts grandissent aussi.
      - choice: <<m + k>> et <<s>>
        mistake: |
          Tu as ajouté <<k>> à chaque note au lieu de multiplier.
      - choice: <<m * k>> et <<s * k * k>>
        mistake: |
          Tu as multiplié l'écart type par <<k * k>> : c'est la variance qui évolue ainsi.
    explanation: |
      Les notes et leurs écarts sont tous multipliés par <<k>> : la moyenne devient <<m * k>> et l'écart type <<s * k>>.
    check: (<<m>> \times <<k>> ; <<s>> \times <<k>>)
calcul-ecart-type:
  draw: { a: 1..12, s: [2, 4, 5, 6, 7, 8, 9, 10] }
  let:
    b: a + 2 * s
  prompt: |
    Quel est l'écart type de la série <<a>> ; <<a>> ; <<b>> ; <<b>> ?
  right: $<<s>>$
  wrong:
    - choice: $<<s * s>>$
      mistake: |
        C'est la variance : il reste à prendre sa racine carrée.
    - choice: $<<2 * s>>$
      mistake: |
        Tu as trouvé l'étendue, ou oublié de diviser par 4 avant de prendre la racine.
    - choice: $0$
      mistake: |
        Tu as additionné les écarts sans les élever au carré : ils se compensent toujours.
    - choice: $<<a + s>>$
      mistake: |
        C'est la moyenne. L'écart type mesure de combien les valeurs s'en éloignent.
  explanation: |
    La moyenne est <<a + s>>, et chaque écart a pour carré <<s * s>>. La variance vaut <<s * s>>, donc $\sigma = \sqrt{<<s * s>>} = <<s>>$.
  check: \sqrt{\mean(<<a>>^2 ; <<b>>^2) - \mean(<<a>> ; <<b>>)^2}
faute-de-frappe:
  - prompt: |
      Dans une série de 15 prix tous différents, le plus bas, 25 €, est saisi par erreur comme 2,50 €. Que deviennent la moyenne et la médiane ?
    right: Seule la moyenne baisse.
    wrong:
      - choice: Seule la médiane baisse.
        mistake: |
          Tu as échangé leurs rôles : c'est la moyenne qui utilise toutes les valeurs.
      - choice: Toutes les deux baissent.
        mistake: |
          Tu as fait baisser la médiane, mais le huitième prix reste le même.
      - choice: Aucune ne change.
        mistake: |
          Tu as négligé cette valeur isolée. Elle compte pourtant dans la somme des prix.
    explanation: |
      La somme des prix diminue, donc la moyenne aussi. Le classement ne change pas : la médiane reste le huitième prix.
  - prompt: |
      Dans une série de 15 prix tous différents, le plus bas baisse de 5 € et le plus élevé monte de 5 €. Quel indicateur change ?
    right: L'écart type
    wrong:
      - choice: La moyenne
        mistake: |
          Tu n'as pas vu que les deux changements se compensent dans la somme.
      - choice: La médiane
        mistake: |
          Tu as fait dépendre la médiane des extrêmes. Elle reste le huitième prix.
      - choice: L'écart interquartile
        mistake: |
          Tu l'as confondu avec l'étendue. Les prix de rangs 4 et 12 ne bougent pas.
    explanation: |
      La somme et les rangs sont inchangés. Mais deux valeurs s'éloignent de la moyenne : l'écart type augmente.
  - prompt: |
      Dans une série de 15 prix tous différents, on supprime le plus bas et le plus élevé. Quel indicateur garde à coup sûr sa valeur ?
    right: La médiane
    wrong:
      - choice: La moyenne
        mistake: |
          Tu as supposé que les deux extrêmes se compensent. L'un peut être bien plus loin de la moyenne que l'autre.
      - choice: L'étendue
        mistake: |
          Tu as oublié qu'elle se calcule avec les extrêmes : elle diminue.
      - choice: L'écart type
        mistake: |
          Tu l'as cru insensible aux extrêmes, alors qu'il tient compte de chaque valeur.
    explanation: |
      Le prix central avait sept prix de chaque côté. Il en a maintenant six : il reste la médiane.
centres:
  cases:
    - { a: 5, b: 3, c: 2 }
    - { a: 2, b: 2, c: 6 }
  let:
    m: a + 3 * b + 5 * c
  drawing: distances
  right: <<m>> km
  wrong:
    - choice: 30 km
      mistake: |
        Tu as fait la moyenne des trois centres, sans leurs effectifs.
    - choice: <<m + 10>> km
      mistake: |
        Tu as utilisé la borne de droite de chaque classe.
    - choice: <<m - 10>> km
      mistake: |
        Tu as utilisé la borne de gauche de chaque classe.
    - choice: '<<a > c ? 10 : 50>> km'
      mistake: |
        C'est le centre de la classe la plus nombreuse, sans les deux autres.
  explanation: |
    Les centres sont 10, 30 et 50.
    $$\frac{<<a>> \times 10 + <<b>> \times 30 + <<c>> \times 50}{10} = <<m>>$$
  check: \frac{<<a>> \times \mean(0 ; 20) + <<b>> \times \mean(20 ; 40) + <<c>> \times \mean(40 ; 60)}{10}
mediane-polygone:
  - cases:
      - { a: 10, b: 30, c: 70 }
    drawing: masses
    right: 5 kg
    wrong:
      - choice: 4 kg
        mistake: |
          C'est le milieu de l'axe horizontal. À 4 kg, le cumul n'est que de 30 %.
      - choice: 6 kg
        mistake: |
          Tu as pris la fin de la classe médiane, où le cumul atteint déjà 70 %.
      - choice: 50 kg
        mistake: |
          C'est le pourcentage dont on part. La médiane se lit sur l'autre axe.
    explanation: |
      Le cumul passe de 30 % à 70 % entre 4 kg et 6 kg. Il atteint 50 % à mi-chemin, soit à 5 kg.
    check:
      solve: <<b>> + \frac{<<c>> - <<b>>}{6 - 4}(x - 4) = 50
  - cases:
      - { a: 10, b: 20, c: 50 }
    drawing: masses
    right: 6 kg
    wrong:
      - choice: 4 kg
        mistake: |
          C'est le milieu de l'axe horizontal. À 4 kg, le cumul n'est que de 20 %.
      - choice: 7 kg
        mistake: |
          C'est le centre de la classe la plus nombreuse. Le cumul y atteint déjà 75 %.
      - choice: 5 kg
        mistake: |
          Tu as pris le centre de la classe de 4 kg à 6 kg. Les 50 % ne sont atteints qu'à sa fin.
    explanation: |
      On part de 50 % sur l'axe vertical. Le polygone atteint cette hauteur à 6 kg.
    check:
      solve: <<b>> + \frac{<<c>> - <<b>>}{2}(x - 4) = 50
