sept-pour-cent:
  cases:
    - { s: 1, verb: l'augmenter, same: hausse, opposite: baisse }
    - { s: -1, verb: le diminuer, same: baisse, opposite: hausse }
  draw: { t: 2..9 }
  prompt: |
    Par quel nombre multiplie-t-on un prix pour <<verb>> de <<t>> % ?
  right: $<<1 + s * t / 100>>$
  wrong:
    - choice: $<<1 + s * t / 10>>$
      mistake: |
        Tu as écrit <<t / 10>> pour <<t>> %. Ce coefficient correspond à une <<same>> de <<10 * t>> %.
    - choice: $<<t / 100>>$
      mistake: |
        Tu obtiendrais seulement le montant de la <<same>>.
    - choice: $<<1 - s * t / 100>>$
      mistake: |
        Tu as pris le coefficient d'une <<opposite>> de <<t>> %.
    - choice: $<<t / 10>>$
      mistake: |
        Tu as écrit <<t / 10>> pour <<t>> %, et oublié de partir des 100 % du prix.
  explanation: |
    Le nouveau prix vaut <<100 + s * t>> % de l'ancien : on multiplie par <<1 + s * t / 100>>.
  check: 1 + <<s>> \times \frac{<<t>>}{100}
lire-baisse:
  draw: { left: 23..89 }
  let:
    t: 100 - left
  where: left % 10 > 0
  prompt: |
    La surface d'un glacier a été multipliée par <<left / 100>>. De quel pourcentage a-t-elle diminué ?
  right: <<t>> %
  wrong:
    - choice: <<left>> %
      mistake: |
        C'est la part qui reste, pas celle qui a fondu.
    - choice: <<t / 100>> %
      mistake: |
        Tu as calculé $1 - <<left / 100>>$ sans convertir : <<t>> centièmes font <<t>> %.
    - choice: <<t + 10>> %
      mistake: |
        Tu as oublié la retenue : <<left>> et <<t + 10>> font 110.
    - choice: <<left / 100>> %
      mistake: |
        Tu as recopié le coefficient, qui n'est pas un pourcentage de baisse.
  explanation: |
    Il reste <<left>> % de la surface. Elle a donc perdu $100 - <<left>> = <<t>>$ %.
  check: 1 - <<left / 100>>
deux-soeurs:
  draw: { a: 2..7, b: 2..7, k: 4..12 }
  let:
    total: k * (a + b)
  where: gcd(a, b) == 1 && a + b < 11
  prompt: |
    Deux sœurs partagent <<total>> € dans le ratio <<min(a, b)>> : <<max(a, b)>>. Quelle somme revient à celle qui reçoit le <<a < b ? 'moins' : 'plus'>> ?
  right: <<a * k>> €
  wrong:
    - choice: <<total * a / b>> €
      when: a < b && whole(total / b)
      mistake: |
        Tu as pris $\frac{<<a>>}{<<b>>}$ du total. Il y a <<a + b>> parts, et non <<b>>.
    - choice: <<b * k>> €
      mistake: |
        C'est ce que reçoit l'autre sœur.
    - choice: <<k>> €
      mistake: |
        C'est la valeur d'une seule part, et elle en reçoit <<a>>.
    - choice: <<price(total / 2)>> €
      mistake: |
        Tu as partagé en deux moitiés, sans tenir compte du ratio.
  explanation: |
    Une part vaut $<<total>> \div <<a + b>> = <<k>>$ €. Elle reçoit $<<a>> \times <<k>> = <<a * k>>$ €.
  check:
    solve: \frac{x}{<<a>>} = \frac{<<total>> - x}{<<b>>}
peinture:
  draw: { a: 2..5, b: 2..7, k: 2..8 }
  let:
    yellow: b * k
  where: gcd(a, b) == 1 && whole(yellow * b / a)
  prompt: |
    Un vert s'obtient en mélangeant du bleu et du jaune dans le ratio <<a>> : <<b>>. On a <<yellow>> L de jaune. Combien faut-il de bleu ?
  right: <<a * k>> L
  wrong:
    - choice: <<yellow * b / a>> L
      mistake: |
        Tu as échangé les couleurs : c'est le bleu qui compte <<a>> parts.
    - choice: <<yellow + a - b>> L
      mistake: |
        Tu as gardé un écart de <<abs(a - b)>>, alors qu'il faut garder la proportion.
    - choice: <<(a + b) * k>> L
      mistake: |
        C'est le volume total du mélange.
    - choice: <<k>> L
      mistake: |
        C'est le volume d'une seule part.
  explanation: |
    Les <<yellow>> L de jaune font <<b>> parts de <<k>> L. Il faut <<a>> parts de bleu, soit <<a * k>> L.
  check:
    solve: \frac{x}{<<a>>} = \frac{<<yellow>>}{<<b>>}
adherents:
  cases:
    - { a: 50, b: 40 }
    - { a: 20, b: 32 }
    - { a: 50, b: 80 }
    - { a: 80, b: 50 }
    - { a: 60, b: 75 }
    - { a: 60, b: 30 }
    - { a: 40, b: 60 }
    - { a: 80, b: 60 }
    - { a: 50, b: 60 }
    - { a: 20, b: 28 }
    - { a: 50, b: 35 }
  let:
    gap: abs(b - a)
    t: 100 * gap / a
  where: whole(t)
  prompt: |
    Un club passe de <<a>> à <<b>> adhérents. De quel pourcentage son effectif a-t-il <<b > a ? 'augmenté' : 'diminué'>> ?
  right: <<t>> %
  wrong:
    - choice: <<round(100 * gap / b)>> %
      mistake: |
        Tu as divisé l'écart par la valeur d'arrivée.
    - choice: <<gap>> %
      mistake: |
        C'est l'écart : <<gap>> adhérents, mais sur <<a>>, et non sur 100.
    - choice: <<100 * b / a>> %
      mistake: |
        Tu as écrit le coefficient <<b / a>> en pourcentage. L'évolution est son écart avec 100 %.
    - choice: <<t / 100>> %
      mistake: |
        Tu as calculé $<<gap>> \div <<a>>$, sans convertir en pourcentage.
  explanation: |
    $<<b>> \div <<a>> = <<b / a>>$ : c'est une <<b > a ? 'hausse' : 'baisse'>> de <<t>> %.
  check: \frac{|<<b>> - <<a>>|}{<<a>>}
douche:
  draw: { flow: [ 8, 10, 12, 15 ], m: 4..9, f: [ 0.2, 0.25, 0.4, 0.5 ] }
  let:
    t: m + f
    volume: flow * t
  where: whole(volume)
  prompt: |
    Une douche débite <<flow>> L/min. Combien de temps faut-il pour utiliser <<volume>> L ?
  right: <<m>> min <<60 * f>> s
  wrong:
    - choice: <<m>> min <<100 * f>> s
      mistake: |
        Tu as bien trouvé <<t>> min, puis compté 100 s dans une minute.
    - choice: <<m>> min <<flow * f>> s
      mistake: |
        Tu as pris le reste de la division, <<flow * f>>, pour des secondes. C'est un nombre de litres.
    - choice: <<duration(volume * flow)>>
      mistake: |
        Tu as multiplié le volume par le débit, au lieu de le diviser.
    - choice: <<m>> min
      mistake: |
        Tu as négligé le reste de la division : en <<m>> min, il ne coule que <<flow * m>> L.
  explanation: |
    $<<volume>> \div <<flow>> = <<t>>$ min. Comme $<<f>> \times 60 = <<60 * f>>$, cela fait <<m>> min <<60 * f>> s.
  check:
    value: \frac{<<volume>>}{<<flow>>}
    unit: min
vent:
  - draw: { v: [ 5, 10, 20, 25, 30 ] }
    prompt: |
      Le vent souffle à <<v>> m/s. Quelle est sa vitesse en km/h ?
    right: <<3.6 * v>> km/h
    wrong:
      - choice: <<round(v / 3.6, 1)>> km/h
        mistake: |
          Tu as divisé par 3,6. Le nombre en km/h doit être le plus grand.
      - choice: <<0.06 * v>> km/h
        mistake: |
          Tu as compté 60 secondes dans une heure, au lieu de 3 600.
      - choice: <<v / 1000>> km/h
        mistake: |
          Tu as converti les mètres, mais pas les secondes.
      - choice: <<36 * v>> km/h
        mistake: |
          Tu as multiplié par 36, comme s'il y avait 100 m dans un kilomètre.
      - choice: <<v>> km/h
        mistake: |
          Tu as changé l'unité sans convertir le nombre.
    explanation: |
      En une heure, l'air parcourt $<<v>> \times 3 600 = <<3600 * v>>$ m, soit <<3.6 * v>> km.
    check: \frac{<<v>> \times 60 \times 60}{1000}
  - draw: { v: [ 18, 36, 90, 108 ] }
    prompt: |
      Le vent souffle à <<v>> km/h. Quelle est sa vitesse en m/s ?
    right: <<v / 3.6>> m/s
    wrong:
      - choice: <<v * 3.6>> m/s
        mistake: |
          Tu as multiplié par 3,6. Le nombre en m/s doit être le plus petit.
      - choice: <<v * 1000 / 60>> m/s
        mistake: |
          Tu as compté 60 secondes dans une heure, au lieu de 3 600.
      - choice: <<v / 3600>> m/s
        mistake: |
          Tu as converti l'heure, mais pas les kilomètres.
      - choice: <<v>> m/s
        mistake: |
          Tu as changé l'unité sans convertir le nombre.
    explanation: |
      L'air parcourt <<1000 * v>> m en 3 600 s, soit $<<1000 * v>> \div 3 600 = <<v / 3.6>>$ m par seconde.
    check: \frac{<<v>> \times 1000}{60 \times 60}
chene:
  - draw: { rho: 400..900 by 100, v: [ 0.05, 0.1, 0.2, 0.4, 0.5 ] }
    prompt: |
      Un bois a une masse volumique de <<rho>> kg/m³. Quelle est la masse d'une poutre de <<v>> m³ ?
    right: <<rho * v>> kg
    wrong:
      - choice: <<rho / v>> kg
        mistake: |
          Tu as divisé. Cette poutre pèse moins qu'un mètre cube du même bois.
      - choice: <<rho * v / 10>> kg
        mistake: |
          La virgule a glissé : tu as multiplié par <<v / 10>>.
      - choice: <<rho * v * 10>> kg
        mistake: |
          La virgule a glissé : tu as multiplié par <<v * 10>>.
      - choice: <<rho>> kg
        mistake: |
          C'est la masse d'un mètre cube entier.
    explanation: |
      Un mètre cube pèse <<rho>> kg, donc la poutre pèse $<<rho>> \times <<v>> = <<rho * v>>$ kg.
    check:
      solve: \frac{x}{<<v>>} = <<rho>>
  - draw: { mass: 80..360 by 20, v: [ 0.2, 0.25, 0.4, 0.5 ] }
    let:
      rho: mass / v
    where: rho >= 400 && rho <= 900 && whole(rho / 100)
    prompt: |
      Une poutre de <<v>> m³ pèse <<mass>> kg. Quelle est la masse volumique de son bois ?
    right: <<rho>> kg/m³
    wrong:
      - choice: <<mass * v>> kg/m³
        mistake: |
          Tu as multiplié la masse par le volume, au lieu de la diviser.
      - choice: <<rho / 10>> kg/m³
        mistake: |
          La virgule a glissé : tu as divisé par <<v * 10>>.
      - choice: <<rho * 10>> kg/m³
        mistake: |
          La virgule a glissé : tu as divisé par <<v / 10>>.
      - choice: <<mass>> kg/m³
        mistake: |
          C'est la masse de la poutre, qui fait moins d'un mètre cube.
    explanation: |
      On divise la masse par le volume : $<<mass>> \div <<v>> = <<rho>>$ kg/m³.
    check:
      solve: <<v>> \times x = <<mass>>
avant-soldes:
  draw: { old: 24..90, t: [ 10, 20, 25, 30, 40, 50 ] }
  let:
    k: 1 - t / 100
    paid: old * k
  where: whole(paid) && (old != 56 || t != 25)
  prompt: |
    Après une remise de <<t>> %, un jean coûte <<paid>> €. Quel était son prix avant la remise ?
  right: <<old>> €
  wrong:
    - choice: <<price(paid * (2 - k))>> €
      mistake: |
        Tu as ajouté <<t>> % du prix soldé. La remise portait sur l'ancien prix.
    - choice: <<paid + t>> €
      mistake: |
        Tu as ajouté <<t>> €.
    - choice: <<price(paid / (2 - k))>> €
      mistake: |
        Tu as divisé par <<2 - k>>, comme après une hausse.
    - choice: <<price(paid * k)>> €
      mistake: |
        Tu as appliqué la remise une seconde fois.
    - choice: <<old - paid>> €
      mistake: |
        C'est le montant de la remise, pas l'ancien prix.
  explanation: |
    Le prix a été multiplié par <<k>>. Il valait $<<paid>> \div <<k>> = <<old>>$ €.
  check:
    solve: x - \frac{<<t>>}{100}x = <<paid>>
scooter:
  draw: { t: [ 10, 12, 15, 20, 30 ], d: 4..22 }
  let:
    k: 60 / t
    v: k * d
  where: v >= 24 && v <= 45 && whole(d / t, 2)
  prompt: |
    Un scooter parcourt <<d>> km en <<t>> min. Quelle est sa vitesse moyenne ?
  right: <<v>> km/h
  wrong:
    - choice: <<100 * d / t>> km/h
      mistake: |
        Tu as écrit <<t / 100>> h pour <<t>> min. Une heure compte 60 min, et non 100.
    - choice: <<d / t>> km/h
      mistake: |
        Tu as divisé par <<t>> : ce sont des kilomètres par minute.
    - choice: <<d * t>> km/h
      mistake: |
        Tu as multiplié la distance par la durée.
    - choice: <<60 * d>> km/h
      mistake: |
        Tu as multiplié par 60, sans diviser par <<t>>.
  explanation: |
    Une heure contient <<k>> fois <<t>> min : il parcourrait $<<k>> \times <<d>> = <<v>>$ km.
  check: <<d>> \div \frac{<<t>>}{60}
