cable-electrique:
  draw: { a: [5, 6, 8, 12, 15], u: [40, 50, 60, 75, 80], x: 18..60 }
  let:
    m: a * u
    M: x * u / 1000
  where: m < 1000 && M > 1 && whole(M, 1) && whole(a * a / x, 2)
  prompt: |
    Un câble de <<a>> m pèse <<m>> g. Un rouleau du même câble pèse <<M>> kg, sans son support. Quelle longueur de câble contient-il ?
  right: <<x>> m
  wrong:
    - choice: <<a * a / x>> m
      mistake: |
        Tu as calculé $\frac{<<a>> \times <<m>>}{<<1000 * M>>}$ : mauvaise diagonale. Un câble plus lourd est plus long.
    - choice: <<x / 1000>> m
      mistake: |
        Tu as mélangé grammes et kilogrammes dans le même calcul.
    - choice: <<a * M>> m
      mistake: |
        Tu as multiplié <<a>> par <<M>>, comme si <<a>> m pesaient 1 kg.
    - choice: <<u>> m
      mistake: |
        C'est la masse d'un mètre de câble, en grammes. Il reste à diviser <<1000 * M>> par <<u>>.
  explanation: |
    La masse est proportionnelle à la longueur, et le rouleau pèse <<1000 * M>> g. Il contient $\frac{<<a>> \times <<1000 * M>>}{<<m>>} = <<x>>$ mètres de câble.
  check: \frac{<<a>>}{<<m>>} \times <<M>> \times 1000
pompe-graphique:
  cases:
    - { t: 4, v: 10, m: 20 }
    - { t: 5, v: 30, m: 25 }
  let:
    q: v / t
  prompt: |
    Le graphique donne le volume d'eau fourni par une pompe en fonction de la durée. Son débit reste constant. Quel volume fournit-elle en 1 h <<m>> min ?
  drawing: debit
  right: <<q * (60 + m)>> L
  wrong:
    - choice: <<q * (100 + m)>> L
      mistake: |
        Tu as compté <<100 + m>> min. Or 1 h <<m>> min font <<60 + m>> min.
    - choice: <<v * (60 + m)>> L
      mistake: |
        Tu as compté <<v>> L par minute. La pompe fournit <<v>> L en <<t>> min.
    - choice: <<60 * q * (1 + m / 100)>> L
      mistake: |
        Tu as multiplié <<60 * q>> L/h par <<fixed(1 + m / 100, 2)>> h. Or <<m>> min ne font pas <<fixed(m / 100, 2)>> h.
  explanation: |
    Le tracé est une droite passant par l'origine : le volume est proportionnel à la durée. On lit <<v>> L pour <<t>> min.
    En <<60 + m>> min, la pompe fournit $\frac{<<v>> \times <<60 + m>>}{<<t>>} = <<q * (60 + m)>>$ litres.
  check: \frac{<<v>>}{<<t>>} \times (60 + <<m>>)
prix-avant-remise:
  draw: { t: [15, 20, 25, 30, 35, 40, 60], P: 48..128 by 2 }
  let:
    d: P * t / 100
  where: whole(d * t / 100, 2) && P != 100
  prompt: |
    Grâce à une remise de <<t>> %, Élias économise <<price(d)>> € sur une paire de rollers. Combien la paie-t-il ?
  right: <<price(P - d)>> €
  wrong:
    - choice: <<P>> €
      mistake: |
        C'est le prix avant la remise. Il reste à retirer les <<price(d)>> €.
    - choice: <<price(d - d * t / 100)>> €
      mistake: |
        Tu as appliqué la remise à <<price(d)>> €. Ce montant est la remise elle-même.
    - choice: <<price(P + d)>> €
      mistake: |
        Tu as ajouté la remise au prix de départ au lieu de la retirer.
    - choice: <<price(P - t / 100)>> €
      mistake: |
        Tu as retiré <<price(t / 100)>> € au prix de départ, au lieu de <<t>> % de ce prix.
  explanation: |
    <<t>> % du prix de départ font <<price(d)>> €. Ce prix est donc $\frac{<<price(d)>> \times 100}{<<t>>} = <<P>>$ euros.
    Élias paie $<<P>> - <<price(d)>> = <<price(P - d)>>$ euros.
  check: \frac{<<d>> \times 100}{<<t>>} - <<d>>
deux-clubs:
  draw: { a: 40..180 by 10, b: 40..180 by 10, s: 15..60 by 5, t: 15..65 by 5 }
  let:
    A: a * s / 100
    B: b * t / 100
    r: 100 * (A + B) / (a + b)
  where: whole(A) && whole(B) && whole(r) && s + t < 100 && abs(s - t) > 10
  prompt: |
    Un club de judo compte <<a>> membres, dont <<s>> % de filles. Un club de karaté compte <<b>> membres, dont <<t>> % de filles. Les deux clubs, sans membre commun, fusionnent. Quel est le pourcentage de filles dans le nouveau club ?
  right: <<r>> %
  wrong:
    - choice: <<(s + t) / 2>> %
      mistake: |
        Tu as fait la moyenne des pourcentages, alors que les clubs n'ont pas le même effectif.
    - choice: <<s + t>> %
      mistake: |
        Tu as additionné deux pourcentages qui portent sur des groupes différents.
    - choice: <<A + B>> %
      when: A + B < 100
      mistake: |
        Tu as donné le nombre de filles. Il faut le rapporter aux <<a + b>> membres.
    - choice: <<100 * A / (a + b)>> %
      when: whole(100 * A / (a + b), 1)
      mistake: |
        Tu n'as compté que les filles du judo parmi les <<a + b>> membres.
  explanation: |
    Il y a $<<a>> \times <<s / 100>> = <<A>>$ filles au judo et $<<b>> \times <<t / 100>> = <<B>>$ filles au karaté.
    Cela fait <<A + B>> filles sur <<a + b>> membres, et $\frac{<<A + B>>}{<<a + b>>} = <<r / 100>>$, soit <<r>> %.
  check: \frac{<<a>> \times <<s>> + <<b>> \times <<t>>}{100 \times (<<a>> + <<b>>)}
aire-sur-plan:
  draw: { s: [50, 200, 250, 300, 400, 500], a: 3..16, b: 2.5..12 by 0.5 }
  let:
    k: s / 100
    L: a * k
    W: b * k
  where: a > b && L <= 25 && W >= 4 && L < 2.5 * W && whole(L * W)
  prompt: |
    Sur un plan à l'échelle $\frac{1}{<<s>>}$, une salle est un rectangle de <<a>> cm sur <<b>> cm. Quelle est son aire réelle ?
  right: <<L * W>> m²
  wrong:
    - choice: <<a * b * k>> m²
      mistake: |
        Tu as multiplié l'aire du plan par <<k>>. Ce sont les deux longueurs qu'il faut convertir, avant de les multiplier.
    - choice: <<2 * (L + W)>> m²
      mistake: |
        Tu as calculé le périmètre réel, qui vaut <<2 * (L + W)>> m.
    - choice: <<100 * L * W>> m²
      mistake: |
        Tu as converti <<s>> cm en <<10 * k>> m. Cela fait <<k>> m.
    - choice: <<a * b>> m²
      mistake: |
        C'est l'aire sur le plan, en cm² : tu n'as pas utilisé l'échelle.
  explanation: |
    1 cm sur le plan représente <<s>> cm, soit <<k>> m. La salle mesure donc <<L>> m sur <<W>> m.
    Son aire est $<<L>> \times <<W>> = <<L * W>>$ m².
  check: \frac{<<a>> \times <<s>>}{100} \times \frac{<<b>> \times <<s>>}{100}
beton:
  cases:
    - { i: 0, what: ciment }
    - { i: 1, what: sable }
    - { i: 2, what: gravier }
  draw: { a: 2..3, b: 3..6, c: 5..9, u: 10..40 by 5 }
  let:
    n: |
      [a, b, c][i]
    t: a + b + c
    m: n * u
  where: a < b && b < c && gcd(a, b, c) == 1
  prompt: |
    Dans un mélange pour béton, les masses de ciment, de sable et de gravier sont dans le ratio $<<a>> : <<b>> : <<c>>$. On utilise <<m>> kg de <<what>>. Quelle est la masse totale de ce mélange ?
  right: <<t * u>> kg
  wrong:
    - choice: <<t * u - m>> kg
      mistake: |
        Tu as additionné les deux autres masses, en oubliant le <<what>>.
    - choice: <<t * m>> kg
      mistake: |
        Tu as pris <<m>> kg pour une part. Le <<what>> représente <<n>> parts.
    - choice: <<m * n / t>> kg
      when: whole(m * n / t, 1)
      mistake: |
        Tu as pris $\frac{<<n>>}{<<t>>}$ de <<m>> kg, comme si c'était la masse totale.
    - choice: <<u>> kg
      mistake: |
        C'est la masse d'une seule part. Le mélange en compte <<t>>.
    - choice: <<3 * m>> kg
      mistake: |
        Tu as compté <<m>> kg pour chacun des trois matériaux, sans utiliser le ratio.
  explanation: |
    Le <<what>> fait <<n>> parts, donc une part pèse $<<m>> \div <<n>> = <<u>>$ kg.
    Le mélange compte $<<a>> + <<b>> + <<c>> = <<t>>$ parts : il pèse <<t * u>> kg.
  check:
    python: |
      parts = [<<a>>, <<b>>, <<c>>]
      print(<<m>> * sum(parts) // parts[<<i>>])
heure-arrivee:
  draw: { H: 6..14, M: 35..55 by 5, v: [70, 72, 75, 80, 90], h: 1..3, f: 0.15..0.55 by 0.05 }
  let:
    t: 60 * H + M
    d: v * (h + f)
    m: 60 * f
    end: t + 60 * h + m
  where: M + m > 60 && whole(d)
  prompt: |
    Un car part à <<clock(t)>>. Il parcourt <<d>> km à la vitesse moyenne de <<v>> km/h. À quelle heure arrive-t-il ?
  right: <<clock(end)>>
  wrong:
    - choice: <<clock(round(end + 40 * f))>>
      mistake: |
        Tu as lu <<h + f>> h comme <<h>> h <<100 * f>> min. Il faut multiplier <<f>> par 60.
    - choice: <<clock(end - 60)>>
      mistake: |
        <<M>> min et <<m>> min font plus d'une heure : tu as oublié cette heure de retenue.
    - choice: <<clock(round(end - m + v * f))>>
      mistake: |
        Tu as pris le reste de la division de <<d>> par <<v>> pour des minutes. Ce reste, <<v * f>>, est en kilomètres.
    - choice: <<clock(end - m)>>
      mistake: |
        Tu n'as gardé que la partie entière de <<h + f>> h. Il manque <<m>> min.
    - choice: <<clock(t + d)>>
      mistake: |
        Tu as compté une minute par kilomètre, comme si le car roulait à 60 km/h.
  explanation: |
    Le trajet dure $\frac{<<d>>}{<<v>>} = <<h + f>>$ h. Comme $<<f>> \times 60 = <<m>>$, cela fait <<duration(60 * h + m)>>.
    Parti à <<clock(t)>>, le car arrive à <<clock(end)>>.
  check:
    value: <<H>> + \frac{<<M>>}{60} + \frac{<<d>>}{<<v>>}
    unit: h
temps-de-reaction:
  draw: { v: [36, 45, 54, 72, 81, 90, 108, 117], t: 2..4 }
  let:
    u: v / 3.6
  prompt: |
    Une voiture roule à <<v>> km/h. Son conducteur quitte la route des yeux pendant <<t>> s. Quelle distance parcourt-elle pendant ce temps ?
  right: <<u * t>> m
  wrong:
    - choice: <<v * t>> m
      mistake: |
        Tu as multiplié des km/h par des secondes, sans convertir la vitesse en m/s.
    - choice: <<u>> m
      mistake: |
        C'est la distance parcourue en une seule seconde.
    - choice: <<60 * u * t>> m
      mistake: |
        Tu as divisé par 60 : c'est la distance parcourue en <<t>> minutes.
    - choice: <<3.6 * v * t>> m
      mistake: |
        Tu as multiplié la vitesse par 3,6. Pour obtenir des m/s, il faut la diviser par 3,6.
  explanation: |
    La voiture parcourt <<1000 * v>> m en 3 600 s, et $\frac{<<1000 * v>>}{3 600} = <<u>>$. Elle roule à <<u>> m/s.
    En <<t>> s, elle parcourt $<<u>> \times <<t>> = <<u * t>>$ mètres.
  check: \frac{<<v>> \times 1000}{3600} \times <<t>>
poutre-chene:
  draw: { L: 2..6, a: [15, 20, 25, 30], b: [10, 12, 15, 20], q: [450, 500, 600, 700, 800] }
  let:
    V: L * a * b / 10000
  where: a > b && whole(q * V)
  prompt: |
    Une poutre est un pavé droit de <<L>> m de long, <<a>> cm de large et <<b>> cm de haut. Son bois a une masse volumique de <<q>> kg/m³. Quelle est sa masse ?
  right: <<q * V>> kg
  wrong:
    - choice: <<10 * q * V>> kg
      mistake: |
        Tu as divisé une dimension par 10 au lieu de 100 : <<a>> cm font <<a / 100>> m et <<b>> cm font <<b / 100>> m.
    - choice: <<q / V>> kg
      when: whole(q / V)
      mistake: |
        Tu as divisé <<q>> par le volume. Chaque mètre cube pèse <<q>> kg : il faut multiplier.
    - choice: <<q * V / L>> kg
      mistake: |
        Tu as oublié la longueur : $<<a / 100>> \times <<b / 100>>$ est une aire, pas un volume.
    - choice: <<q * L>> kg
      mistake: |
        Tu as multiplié <<q>> par la longueur seule. Il faut multiplier par le volume.
  explanation: |
    Le volume de la poutre est $<<L>> \times <<a / 100>> \times <<b / 100>> = <<V>>$ m³.
    Sa masse est $<<q>> \times <<V>> = <<q * V>>$ kg.
  check: <<q>> \times <<L>> \times \frac{<<a>>}{100} \times \frac{<<b>>}{100}
vider-citerne:
  draw: { a: 20..75 by 5, b: 20..70 by 10, t: 102..158 }
  let:
    V: (a + b) * t / 1000
    q: 0.06 * b
    A: 1000 * V / a
    B: 1000 * V / b
  where: a != b && whole(V, 1) && whole(A) && whole(B) && t != 120
  prompt: |
    On vide une citerne contenant <<V>> m³ d'eau avec deux pompes qui fonctionnent en même temps. L'une débite <<a>> L/min, l'autre <<q>> m³/h. Combien de temps faut-il ?
  right: <<duration(t)>>
  wrong:
    - choice: <<duration(A + B)>>
      mistake: |
        Tu as additionné les durées que mettrait chaque pompe seule. Ce sont les débits qui s'ajoutent.
    - choice: <<duration(t - 40)>>
      mistake: |
        Tu as lu <<t>> min comme <<duration(t - 40)>>. Une heure compte 60 minutes, et non 100.
    - choice: <<duration((A + B) / 2)>>
      when: whole((A + B) / 2)
      mistake: |
        Tu as fait la moyenne des durées de chaque pompe seule. Ensemble, elles vont plus vite que chacune d'elles.
    - choice: <<duration(A)>>
      mistake: |
        Tu n'as compté que la première pompe. Les deux débits s'ajoutent.
  explanation: |
    <<q>> m³/h, c'est <<60 * b>> L en 60 min, soit <<b>> L/min. Le débit total est de $<<a>> + <<b>> = <<a + b>>$ L/min.
    Pour <<1000 * V>> L, il faut $<<1000 * V>> \div <<a + b>> = <<t>>$ minutes, soit <<duration(t)>>.
  check:
    value: \frac{<<V>> \times 1000}{<<a>> + \frac{<<q>> \times 1000}{60}}
    unit: min
