prix-des-cerises:
  cases:
    - { a: 3, b: 4, u: 8 }
    - { a: 5, b: 2, u: 4 }
  let:
    t: a * u
  prompt: |
    Des cerises sont vendues au poids, et <<a>> kg coûtent <<t>> €. Combien coûtent <<b>> kg ?
  right: <<b * u>> €
  wrong:
    - choice: <<t + b - a>> €
      mistake: |
        Tu as compté 1 € par kilogramme d'écart. Or un kilogramme coûte <<u>> €.
    - choice: <<t * a / b>> €
      mistake: |
        Tu as multiplié <<t>> par <<a>>, puis divisé par <<b>> : ce n'est pas la bonne diagonale.
    - choice: <<t * b>> €
      mistake: |
        Tu as pris <<t>> € pour le prix d'un kilogramme. Il reste à diviser par <<a>>.
    - choice: <<u>> €
      mistake: |
        C'est le prix d'un kilogramme. Il reste à multiplier par <<b>>.
  explanation: |
    Le prix est proportionnel à la masse. On calcule $\frac{<<t>> \times <<b>>}{<<a>>} = <<b * u>>$. Les <<b>> kg coûtent <<b * u>> €.
  check: \frac{<<t>>}{<<a>>} \times <<b>>
quel-graphique:
  cases:
    - { kinds: [steep, falling, capped, arched], good: 1, line: 2, broken: 3, curve: 4 }
    - { kinds: [arched, bent, raised, gentle], good: 4, line: 3, broken: 2, curve: 1 }
  drawing: graphiques
  right: Le graphique <<good>>
  wrong:
    - choice: Le graphique <<line>>
      mistake: |
        Tu as vu une droite, mais elle ne passe pas par l'origine.
    - choice: Le graphique <<curve>>
      mistake: |
        Tu as vu que ce tracé passe par l'origine, mais il est courbe.
    - choice: Le graphique <<broken>>
      mistake: |
        Tu n'as regardé que le début du tracé. Il change ensuite de direction.
  explanation: |
    Il faut une droite qui passe par l'origine du repère. Seul le graphique <<good>> remplit ces deux conditions.
debit-fontaine:
  cases:
    - { t: 6, q: 4 }
    - { t: 4, q: 12.5 }
  let:
    v: t * q
  prompt: |
    Une fontaine fournit <<v>> litres d'eau en <<t>> minutes. Quel est son débit, en litres par minute ?
  right: $<<q>>$
  wrong:
    - choice: $<<v * t>>$
      mistake: |
        Tu as multiplié. Un débit est un quotient : le volume divisé par la durée.
    - choice: $<<t / v>>$
      mistake: |
        Tu as divisé la durée par le volume : cela donne des minutes par litre.
    - choice: $<<v - t>>$
      mistake: |
        Tu as soustrait des minutes à des litres. Il faut diviser.
    - choice: $<<60 * q>>$
      mistake: |
        C'est le débit en litres par heure.
  explanation: |
    On divise le volume par la durée : $<<v>> \div <<t>> = <<q>>$. Il coule <<q>> litres chaque minute.
  check: \frac{<<v>>}{<<t>>}
part-des-musiciens:
  cases:
    - { t: 25 }
    - { t: 50 }
  draw: { n: [6, 8, 9, 14, 16] }
  prompt: |
    Dans un groupe de <<t>> élèves, <<n>> jouent d'un instrument. Quel pourcentage du groupe représentent-ils ?
  right: <<100 * n / t>> %
  wrong:
    - choice: <<n>> %
      mistake: |
        Tu as recopié l'effectif. <<n>> % signifie <<n>> sur 100. Ici, c'est <<n>> sur <<t>>.
    - choice: <<100 - 100 * n / t>> %
      mistake: |
        C'est le pourcentage des élèves qui ne jouent pas d'un instrument.
    - choice: <<n * t / 100>> %
      mistake: |
        Tu as calculé $\frac{<<n>> \times <<t>>}{100}$ au lieu de $\frac{<<n>> \times 100}{<<t>>}$.
    - choice: <<n / t>> %
      mistake: |
        Tu as divisé <<n>> par <<t>>, sans multiplier ensuite par 100.
  explanation: |
    On ramène le total à 100 : $\frac{<<n>>}{<<t>>} = \frac{<<100 * n / t>>}{100}$. Les musiciens représentent <<100 * n / t>> % du groupe.
  check: \frac{<<n>>}{<<t>>}
heures-decimales:
  - draw: { h: [3, 4], m: [18, 24, 36, 48] }
    prompt: |
      Comment s'écrit en heures une durée de <<h>> h <<m>> min ?
    right: <<h + m / 60>> h
    wrong:
      - choice: <<h + m / 100>> h
        mistake: |
          Tu as pris les minutes pour des centièmes d'heure. Il faut diviser <<m>> par 60.
      - choice: <<(60 * h + m) / 100>> h
        mistake: |
          Tu as divisé <<60 * h + m>> minutes par 100. Une heure compte 60 minutes.
      - choice: <<h + m / 600>> h
        mistake: |
          Tu as trouvé <<m / 600>> pour $<<m>> \div 60$, qui vaut <<m / 60>>.
    explanation: |
      Une heure compte 60 minutes, et $<<m>> \div 60 = <<m / 60>>$. La durée est donc de <<h + m / 60>> heures.
    check: <<h>> + \frac{<<m>>}{60}
  - cases:
      - { h: 2, d: 7 }
    prompt: |
      Comment s'écrit en heures et minutes une durée de <<h + d / 10>> heures ?
    right: <<h>> h <<6 * d>> min
    wrong:
      - choice: <<h>> h 0<<d>> min
        mistake: |
          Tu as lu le chiffre des dixièmes comme des minutes. Un dixième d'heure fait 6 minutes.
      - choice: <<h + 1>> h <<10 * d - 60>> min
        mistake: |
          Tu as compté <<10 * d>> minutes, comme si une heure en avait 100.
      - choice: <<floor((100 * h + 10 * d) / 60)>> h <<(100 * h + 10 * d) % 60>> min
        mistake: |
          Tu as converti toute la durée en <<100 * h + 10 * d>> minutes. Il faut multiplier par 60, et non par 100.
    explanation: |
      Une heure compte 60 minutes, et $<<d / 10>> \times 60 = <<6 * d>>$. La durée est donc de <<h>> h <<6 * d>> min.
    check:
      value: <<h + d / 10>> \times 60
      unit: min
distance-sur-carte:
  cases:
    - { s: 20000, d: 8 }
    - { s: 200000, d: 7 }
  let:
    r: s * d / 100000
  prompt: |
    Sur une carte à l'échelle $\frac{1}{<<s>>}$, deux villages sont séparés de <<d>> cm. Quelle distance les sépare en réalité ?
  right: <<r>> km
  wrong:
    - choice: <<10 * r>> km
      mistake: |
        Tu as compté 10 000 cm dans un kilomètre. Il y en a 100 000.
    - choice: <<100 * r>> km
      mistake: |
        Tu as lu le produit <<s * d>> en mètres. Il est en centimètres.
    - choice: <<s / 100000>> km
      mistake: |
        C'est ce que représente 1 cm. Il reste à multiplier par <<d>>.
    - choice: <<1000 * r>> km
      mistake: |
        C'est la distance en mètres. Il reste à la convertir en kilomètres.
  explanation: |
    Un centimètre représente <<s>> cm, soit <<s / 100>> m. Donc <<d>> cm représentent <<1000 * r>> m, soit <<r>> km.
  check:
    value: <<d>> \times <<s>>
    unit: cm
perles-ratio:
  cases:
    - { a: 3, b: 2, k: 6, n: 2, asked: noires, other: blanches }
    - { a: 2, b: 7, k: 7, n: 2, asked: blanches, other: noires }
  let:
    t: k * (a + b)
    m: a + b - n
  prompt: |
    Un collier compte <<t>> perles, blanches ou noires. Les blanches et les noires sont dans le ratio <<a>> pour <<b>>. Combien de perles sont <<asked>> ?
  right: $<<n * k>>$
  wrong:
    - choice: $<<t * n / m>>$
      mistake: |
        Tu as pris $\frac{<<n>>}{<<m>>}$ du total. Il y a $<<a>> + <<b>> = <<a + b>>$ parts en tout.
    - choice: $<<m * k>>$
      mistake: |
        C'est le nombre de perles <<other>>, qui correspondent à <<m>> parts.
    - choice: $<<k>>$
      mistake: |
        C'est la valeur d'une seule part. Les perles <<asked>> en font <<n>>.
  explanation: |
    Il y a <<a + b>> parts en tout, de <<k>> perles chacune. Les perles <<asked>> font <<n>> parts, soit <<n * k>> perles.
  check: <<t>> \times \frac{<<n>>}{<<a>> + <<b>>}
energie-radiateur:
  cases:
    - { P: 800, h: 5 }
    - { P: 750, h: 3 }
  let:
    k: P / 1000
  prompt: |
    La puissance d'un radiateur vaut <<P>> watts. Il fonctionne pendant <<h>> heures. Quelle énergie consomme-t-il, en kilowattheures ?
  right: $<<k * h>>$
  wrong:
    - choice: $<<P * h>>$
      mistake: |
        Tu as laissé le résultat en wattheures. Un kilowattheure en vaut 1 000.
    - choice: $<<k / h>>$
      mistake: |
        Tu as divisé la puissance par la durée. L'énergie est leur produit.
    - choice: $<<60 * k * h>>$
      mistake: |
        Tu as mis la durée en minutes. Pour des kilowattheures, elle reste en heures.
    - choice: $<<10 * k * h>>$
      mistake: |
        Tu as divisé les watts par 100. Un kilowatt en vaut 1 000.
  explanation: |
    La puissance vaut <<k>> kilowatt. On la multiplie par la durée : $<<k>> \times <<h>> = <<k * h>>$. Le radiateur consomme <<k * h>> kilowattheures.
  check: \frac{<<P>>}{1000} \times <<h>>
distance-ferry:
  cases:
    - { v: 20, m: 15, part: un quart }
    - { v: 36, m: 20, part: un tiers }
  let:
    r: v + v * m / 60
  prompt: |
    Un ferry navigue à <<v>> km/h pendant 1 h <<m>> min. Quelle distance parcourt-il ?
  right: <<r>> km
  wrong:
    - choice: <<v + v * m / 100>> km
      mistake: |
        Tu as multiplié par <<fixed(1 + m / 100, 2)>>. Or <<m>> minutes font <<part>> d'heure, et non <<fixed(m / 100, 2)>> h.
    - choice: <<v * 60 / (60 + m)>> km
      mistake: |
        Tu as divisé la vitesse par la durée au lieu de les multiplier.
    - choice: <<v * (60 + m)>> km
      mistake: |
        Tu as multiplié par <<60 + m>> minutes, alors que la vitesse est en kilomètres par heure.
    - choice: <<v>> km
      mistake: |
        Tu n'as compté que la première heure.
  explanation: |
    Le ferry parcourt <<v>> km en 60 minutes, donc <<r - v>> km en <<m>> minutes. Au total, cela fait <<r>> km.
  check: <<v>> \times (1 + \frac{<<m>>}{60})
vitesse-trottinette:
  - cases:
      - { v: 7 }
    prompt: |
      Un cycliste roule à <<v>> mètres par seconde. Quelle est sa vitesse en kilomètres par heure ?
    right: $<<3.6 * v>>$
    wrong:
      - choice: $<<0.06 * v>>$
        mistake: |
          Tu as multiplié par 60 seulement. Une heure compte 3 600 secondes.
      - choice: $<<3600 * v>>$
        mistake: |
          Ce sont des mètres par heure : il reste à convertir en kilomètres.
      - choice: $<<v / 1000>>$
        mistake: |
          Tu as converti les mètres en kilomètres, mais pas les secondes en heures.
      - choice: $<<60 * v>>$
        mistake: |
          Ce sont des mètres par minute, pas des kilomètres par heure.
    explanation: |
      Une heure compte 3 600 secondes. En une heure, le cycliste parcourt donc <<3600 * v>> mètres, soit <<3.6 * v>> kilomètres.
    check: \frac{<<v>> \times 3600}{1000}
  - cases:
      - { v: 72 }
    prompt: |
      Un train roule à <<v>> kilomètres par heure. Quelle est sa vitesse en mètres par seconde ?
    right: $<<v / 3.6>>$
    wrong:
      - choice: $<<1000 * v / 60>>$
        mistake: |
          Tu as divisé par 60 seulement. Une heure compte 3 600 secondes.
      - choice: $<<v * 3.6>>$
        mistake: |
          Tu as multiplié par 3,6. Dans ce sens, il faut diviser.
      - choice: $<<v / 3600>>$
        mistake: |
          Ce sont des kilomètres par seconde : il reste à convertir en mètres.
      - choice: $<<1000 * v>>$
        mistake: |
          Tu as converti les kilomètres en mètres, mais pas l'heure en secondes.
    explanation: |
      Le train parcourt <<1000 * v>> mètres en 3 600 secondes. On divise : cela fait <<v / 3.6>> mètres par seconde.
    check: \frac{<<v>> \times 1000}{3600}
