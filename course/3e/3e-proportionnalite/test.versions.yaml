loyer:
  draw: { rent: 480..920 by 40, t: [ 1.5, 2.5, 3.5, 2, 3 ] }
  let:
    next: rent * (1 + t / 100)
  where: whole(next)
  prompt: |
    Un loyer de <<rent>> € par mois augmente de <<t>> %. Combien paie-t-on alors sur douze mois ?
  right: <<12 * next>> €
  wrong:
    - choice: <<12 * (rent + t)>> €
      mistake: |
        Tu as ajouté <<price(t)>> € par mois.
    - choice: <<12 * rent * (1 + t / 10)>> €
      mistake: |
        Tu as multiplié par <<1 + t / 10>>, ce qui correspond à <<10 * t>> %.
    - choice: <<11 * rent + next>> €
      mistake: |
        Tu n'as compté la hausse que sur un seul mois.
    - choice: <<next>> €
      mistake: |
        C'est le nouveau loyer d'un seul mois.
  explanation: |
    Le loyer passe à $<<rent>> \times <<1 + t / 100>> = <<next>>$ €, et $12 \times <<next>> = <<12 * next>>$ €.
  check: 12 \times (<<rent>> + <<rent>> \times \frac{<<t>>}{100})
tortues:
  cases:
    - { before: 120, after: 174, event: sa protection }
    - { before: 160, after: 124, event: une tempête }
  let:
    gap: abs(after - before)
  prompt: |
    Le diagramme donne le nombre de nids de tortues comptés sur une plage, avant et après <<event>>. Quel est le pourcentage <<after > before ? "d'augmentation" : 'de diminution'>> ?
  drawing: comptages
  right: <<100 * gap / before>> %
  wrong:
    - choice: <<round(100 * gap / after, 1)>> %
      mistake: |
        Tu as divisé l'écart par <<after>>, la valeur d'arrivée.
    - choice: <<gap>> %
      mistake: |
        C'est l'écart, en nombre de nids.
    - choice: <<100 * after / before>> %
      mistake: |
        Tu as écrit le coefficient en pourcentage. L'évolution est son écart avec 100 %.
  explanation: |
    $<<after>> \div <<before>> = <<after / before>>$ : c'est une <<after > before ? 'hausse' : 'baisse'>> de <<100 * gap / before>> %.
  check: \frac{|<<after>> - <<before>>|}{<<before>>}
pain:
  draw: { dough: 300..950 by 5, t: [ 12, 15, 16, 20, 24, 25 ] }
  let:
    k: 1 - t / 100
    bread: dough * k
  where: whole(bread / 10) && dough % 100 > 0
  prompt: |
    À la cuisson, une pâte à pain perd <<t>> % de sa masse. Quelle masse de pâte faut-il pour obtenir un pain de <<bread>> g ?
  right: <<dough>> g
  wrong:
    - choice: <<bread * (2 - k)>> g
      mistake: |
        Tu as ajouté <<t>> % de la masse du pain cuit.
    - choice: <<bread * k>> g
      mistake: |
        Tu as appliqué la perte au pain déjà cuit.
    - choice: <<round(100 * bread / t)>> g
      mistake: |
        Tu as divisé par <<t / 100>>, qui est la part perdue.
    - choice: <<bread + t>> g
      mistake: |
        Tu as ajouté <<t>> g, alors que la perte est un pourcentage.
  explanation: |
    La masse est multipliée par <<k>>. Il faut $<<bread>> \div <<k>> = <<dough>>$ g de pâte.
  check:
    solve: x(1 - \frac{<<t>>}{100}) = <<bread>>
deux-baisses:
  draw: { cost: 250..650 by 50, a: [ 15, 20, 25, 30, 40 ], b: [ 5, 10, 20 ] }
  let:
    k: (1 - a / 100) * (1 - b / 100)
    t: 100 - 100 * k
  where: whole(t) && a != 15
  prompt: |
    Un vélo à <<cost>> € est soldé de <<a>> %. À la caisse, on retire encore <<b>> % du prix soldé. Quelle est la remise totale, en pourcentage du prix de départ ?
  right: <<t>> %
  wrong:
    - choice: <<a + b>> %
      mistake: |
        Tu as additionné deux pourcentages qui ne portent pas sur le même prix.
    - choice: <<100 * k>> %
      mistake: |
        C'est la part du prix qui reste à payer.
    - choice: <<a + a * b / 100>> %
      mistake: |
        Tu as pris <<b>> % de la première remise, au lieu de <<b>> % du prix soldé.
    - choice: <<100 - a - b>> %
      mistake: |
        Tu as additionné les remises, puis donné la part qui resterait à payer.
  explanation: |
    Le prix est multiplié par $<<1 - a / 100>> \times <<1 - b / 100>> = <<k>>$. Il a baissé de <<t>> %.
  check: \frac{<<cost>> - <<cost>> \times (1 - <<a>>/100) \times (1 - <<b>>/100)}{<<cost>>}
angles-ratio:
  cases:
    - { which: grand, pick: max }
    - { which: petit, pick: min }
  draw: { a: 2..5, b: 3..7, c: 4..11 }
  let:
    n: a + b + c
    part: 180 / n
    k: "which == 'grand' ? c : a"
  where: a < b && b < c && whole(part) && gcd(a, b, c) == 1
  prompt: |
    Les trois angles d'un triangle sont dans le ratio <<a>> : <<b>> : <<c>>. Combien mesure le plus <<which>> ?
  right: <<k * part>>°
  wrong:
    - choice: <<part>>°
      mistake: |
        C'est la valeur d'une part, et cet angle en compte <<k>>.
    - choice: <<2 * k * part>>°
      mistake: |
        Tu as partagé 360°. La somme des angles d'un triangle est 180°.
    - choice: <<10 * k>>°
      mistake: |
        Tu as compté 10° par part. La somme ferait alors <<10 * n>>°.
    - choice: <<(a + c - k) * part>>°
      mistake: |
        C'est la mesure du plus <<k == c ? 'petit' : 'grand'>> angle.
  explanation: |
    Il y a <<n>> parts de $180 \div <<n>> = <<part>>$ degrés. Le plus <<which>> angle en compte <<k>>, soit <<k * part>>°.
  check:
    python: print(180 * <<pick>>(<<a>>, <<b>>, <<c>>) / (<<a>> + <<b>> + <<c>>))
sirop:
  draw: { a: 4..7, more: 2..4, part: [ 0.15, 0.2, 0.25, 0.3, 0.4 ] }
  let:
    b: a + more
    volume: (a + 1) * part
  where: whole(volume, 1)
  prompt: |
    Une boisson mélange du sirop et de l'eau dans le ratio 1 : <<a>>. On en a préparé <<volume>> L. Combien d'eau faut-il ajouter pour passer au ratio 1 : <<b>> ?
  right: <<more * part>> L
  wrong:
    - choice: <<more>> L
      mistake: |
        Tu as compté un litre par part. Il faut bien <<more>> parts, mais de <<part>> L.
    - choice: <<b * part>> L
      mistake: |
        C'est toute l'eau de la nouvelle boisson, celle du départ comprise.
    - choice: <<part>> L
      mistake: |
        C'est une seule part, et il faut en ajouter <<more>>.
    - choice: <<(b + 1) * part>> L
      mistake: |
        C'est le volume total de la nouvelle boisson.
  explanation: |
    La boisson compte <<a + 1>> parts de $<<volume>> \div <<a + 1>> = <<part>>$ L. On ajoute <<more>> parts d'eau, soit <<more * part>> L.
  check:
    solve: <<volume>> \times \frac{<<a>>}{<<a>> + 1} + x = <<b>> \times \frac{<<volume>>}{<<a>> + 1}
piscine:
  cases:
    - { a: 6, b: 3, h: 1.5, level: deux tiers, n: 2, d: 3, flow: 40 }
    - { a: 6.5, b: 2.5, h: 1.6, level: trois cinquièmes, n: 3, d: 5, flow: 50 }
  let:
    volume: a * b * h * n / d
    t: 1000 * volume / flow
    hours: floor(t / 60)
  prompt: |
    On remplit aux <<level>> ce bassin, en forme de pavé droit, avec un tuyau qui débite <<flow>> L/min. Combien de temps faut-il ?
  drawing: bassins
  right: <<duration(t)>>
  wrong:
    - choice: <<hours>> h <<100 * (t / 60 - hours)>> min
      mistake: |
        Tu as trouvé <<t / 60>> h, mais <<t / 60 - hours>> h fait <<t % 60>> min.
    - choice: <<duration(t * d / n)>>
      mistake: |
        Tu as rempli le bassin à ras bord.
    - choice: <<floor(t / 100)>> h <<t % 100>> min
      mistake: |
        Tu as trouvé <<t>> min, puis compté 100 min dans une heure.
  explanation: |
    Il faut $<<a>> \times <<b>> \times <<h>> \times \frac{<<n>>}{<<d>>} = <<volume>>$ m³, soit <<1000 * volume>> L. Cela prend $<<1000 * volume>> \div <<flow>> = <<t>>$ min, soit <<duration(t)>>.
  check:
    value: \frac{<<a>> \times <<b>> \times <<h>> \times 1000 \times \frac{<<n>>}{<<d>>}}{<<flow>>}
    unit: min
aluminium:
  - cases:
      - { metal: fer, rho: 7.9 }
      - { metal: plomb, rho: 11.3 }
      - { metal: titane, rho: 4.5 }
      - { metal: zinc, rho: 7.1 }
      - { metal: magnésium, rho: 1.7 }
    prompt: |
      La masse volumique du <<metal>> est <<rho>> g/cm³. Quelle est la masse d'un mètre cube de <<metal>> ?
    right: <<1000 * rho>> kg
    wrong:
      - choice: <<rho>> kg
        mistake: |
          C'est la masse de 1 000 cm³, donc d'un seul décimètre cube.
      - choice: <<rho / 10>> kg
        mistake: |
          Tu as compté 100 cm³ dans un mètre cube, comme pour des longueurs.
      - choice: <<10 * rho>> kg
        mistake: |
          Tu as compté 10 000 cm³ dans un mètre cube, comme pour des aires.
      - choice: <<1000000 * rho>> kg
        mistake: |
          C'est le nombre de grammes : tu as oublié de convertir en kilogrammes.
    explanation: |
      Un mètre cube contient 1 000 000 cm³. Il pèse <<1000000 * rho>> g, soit <<1000 * rho>> kg.
    check:
      value: <<rho>> \times 100^3
      unit: g
  - cases:
      - { matter: cuivre, rho: 8900 }
      - { matter: verre, rho: 2500 }
      - { matter: béton, rho: 2300 }
      - { matter: chrome, rho: 7200 }
    prompt: |
      La masse volumique du <<matter>> est <<rho>> kg/m³. Quelle est la masse d'un centimètre cube de <<matter>> ?
    right: <<rho / 1000>> g
    wrong:
      - choice: <<rho>> g
        mistake: |
          C'est la masse d'un décimètre cube : tu as compté 1 000 cm³ dans un mètre cube.
      - choice: <<rho * 10>> g
        mistake: |
          Tu as compté 100 cm³ dans un mètre cube, comme pour des longueurs.
      - choice: <<rho / 10>> g
        mistake: |
          Tu as compté 10 000 cm³ dans un mètre cube, comme pour des aires.
      - choice: <<rho / 1000000>> g
        mistake: |
          C'est la masse en kilogrammes : tu as oublié de convertir en grammes.
    explanation: |
      Un mètre cube pèse <<1000 * rho>> g et contient 1 000 000 cm³. Un centimètre cube pèse donc <<rho / 1000>> g.
    check:
      value: \frac{<<rho>>}{100^3}
      unit: kg
reaction:
  draw: { v: [ 45, 54, 63, 72, 81, 90, 108, 117 ], t: 2..4 }
  prompt: |
    Un automobiliste roule à <<v>> km/h et regarde son téléphone pendant <<t>> s. Quelle distance parcourt-il pendant ce temps ?
  right: <<v * t / 3.6>> m
  wrong:
    - choice: <<v * t>> m
      mistake: |
        Tu as pris les km/h pour des m/s.
    - choice: <<v * t * 3.6>> m
      mistake: |
        Tu as multiplié par 3,6, au lieu de diviser.
    - choice: <<v / 3.6>> m
      mistake: |
        C'est la distance parcourue en une seule seconde.
    - choice: <<v * t * 1000 / 60>> m
      mistake: |
        Tu as compté 60 s dans une heure : c'est la distance parcourue en <<t>> min.
  explanation: |
    $<<v>> \div 3,6 = <<v / 3.6>>$ m/s. En <<t>> s, il parcourt <<v * t / 3.6>> m.
  check: \frac{<<v>> \times 1000}{3600} \times <<t>>
col:
  draw: { d: 6..24, up: 8..18, down: 24..60 }
  let:
    t: d / up + d / down
    minutes: 60 * t
    v: 2 * d / t
  where: whole(20 * d / up) && whole(20 * d / down) && whole(v, 1) && !whole(t) && down > 2 * up
  prompt: |
    Une cycliste monte un col de <<d>> km à <<up>> km/h, puis le redescend aussitôt à <<down>> km/h. Quelle est sa vitesse moyenne sur l'aller-retour ?
  right: <<v>> km/h
  wrong:
    - choice: <<(up + down) / 2>> km/h
      mistake: |
        Tu as fait la moyenne des deux vitesses, mais elle monte bien plus longtemps qu'elle ne descend.
    - choice: <<v / 2>> km/h
      mistake: |
        Tu as divisé <<d>> km par la durée totale. L'aller-retour fait <<2 * d>> km.
    - choice: <<round(2 * d / (floor(t) + minutes % 60 / 100), 1)>> km/h
      mistake: |
        Tu as écrit <<floor(t) + minutes % 60 / 100>> h pour <<duration(minutes)>>.
    - choice: <<up + down>> km/h
      mistake: |
        Tu as additionné les deux vitesses. Ce sont les distances et les durées qui s'ajoutent.
  explanation: |
    La montée dure <<d / up>> h et la descente <<d / down>> h. Sa vitesse moyenne est $<<2 * d>> \div <<t>> = <<v>>$ km/h.
  check: \frac{<<d>> + <<d>>}{\frac{<<d>>}{<<up>>} + \frac{<<d>>}{<<down>>}}
