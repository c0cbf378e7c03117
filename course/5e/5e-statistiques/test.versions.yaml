frequence-liste:
  cases:
    - { times: [41, 36, 45, 40, 39, 44, 40, 52, 37, 45], side: inférieurs, sign: '<' }
    - { times: [48, 42, 50, 39, 45, 54, 42, 47, 50, 44], side: supérieurs, sign: '>' }
    - { times: [35, 43, 38, 46, 33, 38, 41, 49, 43, 36], side: inférieurs, sign: '<' }
    - { times: [51, 46, 58, 49, 55, 46, 53, 44, 55, 60], side: supérieurs, sign: '>' }
  draw: { limit: 35..55 }
  let:
    kept: 'times.filter((t) => side == ''inférieurs'' ? t < limit : t > limit)'
    n: kept.length
    ties: times.filter((t) => t == limit).length
  where: ties > 0 && n > 1 && n < 8
  prompt: |
    Voici les temps de dix nageurs, en secondes : <<list(times)>>. Quelle est la fréquence des temps strictement <<side>> à <<limit>> s ?
  right: <<10 * n>> %
  wrong:
    - choice: <<10 * (n + ties)>> %
      mistake: |
        Tu as compté aussi <<plural(ties, 'le', 'les')>> temps de <<limit>> s, que le mot « strictement » exclut.
    - choice: <<n>> %
      mistake: |
        Tu as donné l'effectif : <<n>> nageurs, mais sur 10, et non sur 100.
    - choice: <<100 - 10 * n>> %
      mistake: |
        C'est la fréquence de tous les autres temps.
    - choice: <<100 - 10 * (n + ties)>> %
      mistake: |
        Tu as confondu « inférieurs » et « supérieurs ».
  explanation: |
    Il y a <<n>> temps qui conviennent : <<list(kept)>>. Leur fréquence est $\frac{<<n>>}{10}$, soit <<10 * n>> %.
  check:
    python: print(sum(t <<sign>> <<limit>> for t in <<times>>) / 10)
moyenne-hiver:
  draw: { a: 2..11, b: -6..-1, c: 2..11, d: -6..-1, e: 1..9 }
  let:
    s: a + b + c + d + e
    unsigned: a - b + c - d + e
  where: s > 0 && s % 3 == 0 && unsigned % 3 == 0 && distinct(a, b, c, d, e)
  prompt: |
    On relève la température de six matins, en degrés : $<<b>>$ ; $<<d>>$ ; $<<e>>$ ; $0$ ; $<<a>>$ ; $<<c>>$. Quelle est la moyenne ?
  right: $<<s / 6>>$ °C
  wrong:
    - choice: $<<unsigned / 6>>$ °C
      mistake: |
        Tu as additionné sans tenir compte des signes.
    - choice: $<<s / 5>>$ °C
      mistake: |
        Tu as divisé par 5, en oubliant le matin à 0 °C.
    - choice: $<<s>>$ °C
      mistake: |
        C'est la somme. Il reste à la diviser par le nombre de matins.
    - choice: $<<(max(a, c, e) + min(b, d)) / 2>>$ °C
      mistake: |
        Tu as fait la moyenne des deux températures extrêmes, en oubliant les quatre autres.
  explanation: |
    La somme est $<<a + c + e>> - <<-b - d>> = <<s>>$, et $<<s>> \div 6 = <<s / 6>>$.
  check: \mean(<<b>> ; <<d>> ; <<e>> ; 0 ; <<a>> ; <<c>>)
moyenne-barres:
  cases:
    - { counts: [110, 0, 100, 170, 120], days: 'Le mercredi, le samedi et le dimanche la dépassent' }
    - { counts: [90, 0, 60, 370, 130], days: Seul le samedi la dépasse }
  let:
    m: mean(counts)
    n: counts.filter((count) => count > m).length
  drawing: frequentations
  right: $<<n>>$
  wrong:
    - choice: $<<n + 1>>$
      mistake: |
        Tu as compté le jour où le nombre de visiteurs est exactement égal à la moyenne.
    - choice: $<<4 - n>>$
      mistake: |
        Tu as compté les jours situés sous la moyenne<<n > 1 ? ', ou divisé le total par 4 au lieu de 5' : ''>>.
    - choice: $<<m>>$
      mistake: |
        C'est la moyenne. Il reste à lui comparer chaque jour.
  explanation: |
    La moyenne est $(<<list(counts, ' + ')>>) \div 5 = <<m>>$. <<days>>.
  check:
    python: v = <<counts>>; print(sum(x > sum(v) / len(v) for x in v))
total-animaux:
  draw: { a: 8..25, b: 6..22, c: 3..9, d: 2..6, top: 4..5 }
  let:
    cars: a + b + c + d
    all: a + 2 * b + 3 * c + top * d
  prompt: |
    On compte les passagers des voitures qui entrent dans un parc, conducteur compris. Combien de personnes sont entrées ?
    | Passagers | 1 | 2 | 3 | <<top>> |
    | Voitures | <<a>> | <<b>> | <<c>> | <<d>> |
  right: $<<all>>$
  wrong:
    - choice: $<<cars>>$
      mistake: |
        C'est le nombre de voitures.
    - choice: $<<6 + top>>$
      mistake: |
        Tu as compté une seule voiture de chaque sorte.
    - choice: $<<cars + 6 + top>>$
      mistake: |
        Tu as additionné les deux lignes, qui ne comptent pas la même chose.
    - choice: $<<all + cars>>$
      mistake: |
        Tu as ajouté les conducteurs, qui étaient déjà comptés.
  explanation: |
    $<<a>> \times 1 + <<b>> \times 2 + <<c>> \times 3 + <<d>> \times <<top>> = <<all>>$.
  check: <<a>> + <<b>> \times 2 + <<c>> \times 3 + <<d>> \times <<top>>
angle-sommeil:
  cases:
    - { does: dort, part: du sommeil, least: 8, most: 11 }
    - { does: reste au collège, part: du collège, least: 4, most: 7 }
    - { does: fait du sport, part: du sport, least: 1.5, most: 3 }
  draw: { h: [1.5, 2, 3, 4, 5, 6, 7, 8, 10, 11] }
  where: h >= least && h <= most
  prompt: |
    Lina représente sa journée de 24 h par un diagramme circulaire. Elle <<does>> pendant <<h>> h. Quel est l'angle du secteur <<part>> ?
  right: <<15 * h>>°
  wrong:
    - choice: <<round(100 * h / 24, 2)>>°
      when: whole(100 * h / 24, 2)
      mistake: |
        C'est la fréquence en pourcentage, pas l'angle.
    - choice: <<360 / h>>°
      when: whole(360 / h)
      mistake: |
        Tu as divisé 360 par <<h>>. C'est par le total, 24, qu'il faut diviser.
    - choice: <<360 - 15 * h>>°
      mistake: |
        C'est l'angle du reste de la journée.
    - choice: <<30 * h>>°
      mistake: |
        Tu as compté 12 h pour un tour, comme sur une horloge.
    - choice: 15°
      mistake: |
        C'est l'angle d'une seule heure.
  explanation: |
    Une heure correspond à $360 \div 24 = 15$ degrés, et $<<h>> \times 15 = <<15 * h>>$.
  check: \frac{<<h>>}{24} \times 360
secteur-inconnu:
  cases:
    - { n: 14, a: 40, b: 70, c: 90 }
    - { n: 23, a: 60, b: 105, c: 75 }
  let:
    rest: 360 - a - b - c
    k: rest / a
  prompt: |
    Ce diagramme répartit les arbres d'un parc. Il y a <<n>> bouleaux. Combien y a-t-il de chênes ?
  drawing: parcs
  right: $<<k * n>>$
  wrong:
    - choice: $<<rest>>$
      mistake: |
        C'est l'angle des chênes, en degrés.
    - choice: $<<360 * n / a>>$
      mistake: |
        C'est le nombre total d'arbres.
    - choice: $<<n + rest - a>>$
      mistake: |
        Tu as ajouté <<rest - a>> arbres pour <<rest - a>>° de plus. Les angles et les effectifs sont proportionnels.
    - choice: $<<k>>$
      mistake: |
        Tu as trouvé qu'il y a <<k>> fois plus de chênes que de bouleaux. Il reste à multiplier.
  explanation: |
    L'angle des chênes est $360 - <<a>> - <<b>> - <<c>> = <<rest>>$ degrés, soit <<k>> fois celui des bouleaux. Il y a $<<k>> \times <<n>> = <<k * n>>$ chênes.
  check: <<n>> \times \frac{360 - <<a>> - <<b>> - <<c>>}{<<a>>}
axe-coupe:
  cases:
    - { counts: [200, 220, 260, 300], start: 180, step: 20 }
    - { counts: [800, 820, 840, 880], start: 760, step: 20 }
  let:
    first: counts[0]
    last: counts[3]
  drawing: abonnements
  right: $<<last / first>>$
  wrong:
    - choice: $<<(last - start) / (first - start)>>$
      mistake: |
        Tu as comparé les hauteurs des points, mais l'axe ne commence pas à zéro.
    - choice: $<<last - first>>$
      mistake: |
        C'est le nombre d'abonnés gagnés : une différence, pas un coefficient.
    - choice: $<<(last - first) / first>>$
      mistake: |
        Tu as divisé le gain par <<first>>. C'est le nombre d'avril qu'il faut diviser.
    - choice: $4$
      mistake: |
        Tu as compté les mois.
  explanation: |
    On lit <<first>> abonnés en janvier et <<last>> en avril : $<<last>> \div <<first>> = <<last / first>>$.
  check:
    solve: <<first>>x = <<last>>
comparer-frequences:
  cases:
    - { totals: [200, 50, 100, 80] }
    - { totals: [40, 100, 250, 60] }
    - { totals: [100, 300, 80, 25] }
  draw: { a: 2..24, b: 2..24, c: 2..24, d: 2..12 }
  let:
    bad: '[a, b, c, d]'
    rates: bad.map((n, lot) => round(100 * n / totals[lot], 6))
    best: rates.indexOf(max(...rates))
    most: bad.indexOf(max(...bad))
    small: totals.indexOf(min(...totals))
    other: 6 - best - most - small
  where: distinct(best, most, small) && distinct(...rates) && distinct(...bad) && rates.every((rate) => whole(rate, 1) && rate <= 20)
  prompt: |
    Dans quel lot la fréquence des pommes abîmées est-elle la plus grande ?
    | Lot | A | B | C | D |
    | Abîmées | <<a>> | <<b>> | <<c>> | <<d>> |
    | Total | <<totals[0]>> | <<totals[1]>> | <<totals[2]>> | <<totals[3]>> |
  right: Le lot <<'ABCD'[best]>>
  wrong:
    - choice: Le lot <<'ABCD'[most]>>
      mistake: |
        Tu as pris le plus grand effectif de pommes abîmées, mais cela ne fait que <<rates[most]>> % du lot.
    - choice: Le lot <<'ABCD'[small]>>
      mistake: |
        Tu as choisi le plus petit lot, mais sa fréquence n'est que de <<rates[small]>> %.
    - choice: Le lot <<'ABCD'[other]>>
      mistake: |
        Tu n'as sans doute pas calculé les quatre fréquences : <<bad[best]>> pommes sur <<totals[best]>>, c'est plus que les <<rates[other]>> % de ce lot.
  explanation: |
    Les fréquences sont <<list(rates.map((rate) => round(rate / 100, 3)))>>. La plus grande est $\frac{<<bad[best]>>}{<<totals[best]>>} = <<rates[best] / 100>>$.
  check:
    claims:
      lot A: <<a>>/<<totals[0]>> > \max(<<b>>/<<totals[1]>> ; <<c>>/<<totals[2]>> ; <<d>>/<<totals[3]>>)
      lot B: <<b>>/<<totals[1]>> > \max(<<a>>/<<totals[0]>> ; <<c>>/<<totals[2]>> ; <<d>>/<<totals[3]>>)
      lot C: <<c>>/<<totals[2]>> > \max(<<a>>/<<totals[0]>> ; <<b>>/<<totals[1]>> ; <<d>>/<<totals[3]>>)
      lot D: <<d>>/<<totals[3]>> > \max(<<a>>/<<totals[0]>> ; <<b>>/<<totals[1]>> ; <<c>>/<<totals[2]>>)
derniere-etape:
  draw: { m: 15..22, a: 12..26, b: 12..26, c: 12..26, d: 12..26 }
  let:
    s: a + b + c + d
    gap: m - s / 4
  where: distinct(a, b, c, d) && [1, 2].includes(abs(gap))
  prompt: |
    Des randonneurs veulent marcher <<m>> km par jour en moyenne pendant cinq jours. Ils ont fait <<a>> km, <<b>> km, <<c>> km et <<d>> km. Combien doivent-ils faire le dernier jour ?
  right: <<5 * m - s>> km
  wrong:
    - choice: <<m>> km
      mistake: |
        Tu as recopié la moyenne visée, sans tenir compte des <<4 * abs(gap)>> km <<gap > 0 ? 'de retard' : "d'avance">>.
    - choice: <<m + gap>> km
      mistake: |
        Tu n'as compté qu'une fois l'écart moyen de <<abs(gap)>> km, alors qu'il vaut pour quatre jours.
    - choice: <<s / 4>> km
      mistake: |
        C'est la moyenne des quatre premiers jours.
    - choice: <<5 * m>> km
      mistake: |
        C'est la distance à faire en cinq jours. Retire ce qui est déjà parcouru.
  explanation: |
    Il faut $5 \times <<m>> = <<5 * m>>$ km en tout. Ils en ont fait <<s>>, donc il en reste <<5 * m - s>>.
  check:
    solve: \frac{<<a>> + <<b>> + <<c>> + <<d>> + x}{5} = <<m>>
erreur-de-pesee:
  draw: { n: [4, 5, 8, 10], m: 4..9, noted: 2..9, real: 2..9 }
  let:
    gap: real - noted
  where: abs(gap) > 1 && m + gap > 0 && whole(gap / n, 2) && whole(real / n, 2) && real != m
  prompt: |
    Les <<n>> colis d'une livraison pèsent en moyenne <<m>> kg. On découvre que l'un d'eux a été noté <<noted>> kg alors qu'il pèse <<real>> kg. Quelle est la vraie moyenne ?
  right: <<m + gap / n>> kg
  wrong:
    - choice: <<m + gap>> kg
      mistake: |
        Tu as corrigé la moyenne de <<abs(gap)>> kg. Cet écart porte sur le total, et se partage entre les <<n>> colis.
    - choice: <<m + real / n>> kg
      mistake: |
        Tu as ajouté <<real>> kg au total, sans retirer les <<noted>> kg déjà comptés.
    - choice: <<(m + real) / 2>> kg
      mistake: |
        Tu as fait la moyenne de <<m>> et de <<real>>, comme s'il n'y avait que deux colis.
    - choice: <<m - gap / n>> kg
      mistake: |
        Tu as corrigé le total dans le mauvais sens : le colis est plus <<gap > 0 ? 'lourd' : 'léger'>> que prévu.
  explanation: |
    Le total passe de <<n * m>> kg à <<n * m + gap>> kg, et $<<n * m + gap>> \div <<n>> = <<m + gap / n>>$.
  check: \frac{<<n>> \times <<m>> - <<noted>> + <<real>>}{<<n>>}
