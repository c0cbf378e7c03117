carburant:
  draw: { u: [1.6, 1.75, 1.8, 1.9], a: 20..50, b: 15..50 }
  let:
    p: round(a * u, 2)
    q: round(b * u, 2)
  where: whole(p) && whole(q) && a != b && a + q - p > 0
  prompt: |
    Un automobiliste paie <<p>> € pour <<a>> L d'essence. Combien de litres aurait-il eus pour <<q>> € ?
  right: <<b>> L
  wrong:
    - choice: <<a + q - p>> L
      mistake: |
        Tu as <<q > p ? 'ajouté' : 'retiré'>> <<abs(q - p)>> L pour <<abs(q - p)>> € d'écart, mais un litre ne coûte pas 1 €.
    - choice: <<q * u>> L
      mistake: |
        Tu as multiplié par le prix d'un litre, au lieu de diviser.
    - choice: <<a * p / q>> L
      when: whole(a * p / q, 1)
      mistake: |
        Tu as inversé les rôles de <<p>> € et de <<q>> €.
    - choice: <<u>> L
      mistake: |
        C'est le prix d'un litre, en euros. Il reste à diviser <<q>> par ce prix.
    - choice: <<abs(a - b)>> L
      mistake: |
        C'est l'écart entre les deux quantités d'essence.
  explanation: |
    Un litre coûte $<<p>> \div <<a>> = <<u>>$ €. Avec <<q>> €, on a $<<q>> \div <<u>> = <<b>>$ L.
  check:
    solve: \frac{x}{<<q>>} = \frac{<<a>>}{<<p>>}
lire-prolonger:
  cases:
    - { a: 5, b: 2, n: 35 }
    - { a: 4, b: 5, n: 26 }
  prompt: |
    Le graphique donne la masse d'un câble selon sa longueur. Quelle est la masse de <<n>> m de ce câble ?
  drawing: cables
  right: <<n * b / a>> kg
  wrong:
    - choice: <<n * a / b>> kg
      mistake: |
        Tu as échangé les axes : ce sont <<a>> m qui pèsent <<b>> kg.
    - choice: <<n + b - a>> kg
      mistake: |
        Tu as <<b > a ? 'ajouté' : 'retiré'>> <<abs(b - a)>>, comme de <<a>> à <<b>>. Il faut multiplier par un coefficient.
    - choice: <<n * b>> kg
      mistake: |
        Tu as compté <<b>> kg par mètre, alors que c'est la masse de <<a>> m.
  explanation: |
    La droite passe par l'origine et par le point $(<<a>> ; <<b>>)$. Un mètre pèse $<<b>> \div <<a>> = <<b / a>>$ kg, donc <<n>> m pèsent <<n * b / a>> kg.
  check: <<n>> \times \frac{<<b>>}{<<a>>}
meilleur-prix:
  draw: { a: [4.5, 4.8, 5.2, 5.5], u: 3.2..4.4 by 0.2, v: 3.25..4.25 by 0.25, z: 3.3..4.3 by 0.1 }
  let:
    p: round(5 * u, 2)
    q: 12 * v
    r: round(20 * z, 2)
    t: min(u, v, z)
  where: distinct(u, v, z)
  prompt: |
    Voici les tarifs d'une piscine. Avec le tarif le plus avantageux, à combien revient une entrée ?
    | Entrées | 1 | 5 | 12 | 20 |
    | Prix (€) | <<price(a)>> | <<p>> | <<q>> | <<r>> |
  right: <<price(t)>> €
  wrong:
    - choice: <<price(z)>> €
      when: z > t
      mistake: |
        C'est le prix avec la plus grosse carte, qui n'est pas la plus avantageuse.
    - choice: <<price(u)>> €
      when: u > t
      mistake: |
        Tu n'as comparé que les deux premiers tarifs.
    - choice: <<price(v)>> €
      when: v > t
      mistake: |
        C'est le prix avec la carte de 12 entrées. Une autre fait mieux.
    - choice: <<price(a)>> €
      mistake: |
        C'est le plus petit prix du tableau, mais il ne donne qu'une entrée.
    - choice: <<fixed(1 / a, 2)>> €
      mistake: |
        Tu as divisé les entrées par le prix, au lieu du prix par les entrées.
  explanation: |
    On divise chaque prix par le nombre d'entrées : <<price(a)>> €, <<price(u)>> €, <<price(v)>> € et <<price(z)>> €. Le meilleur prix est <<price(t)>> €.
  check: \min(<<a>> ; \frac{<<p>>}{5} ; \frac{<<q>>}{12} ; \frac{<<r>>}{20})
coureuse:
  draw: { v: 8..16, m: [15, 20, 24, 30, 36, 40, 45, 48, 50] }
  let:
    d: v * m / 60
  where: whole(d, 1)
  prompt: |
    Une coureuse parcourt <<d>> km en <<m>> min. Quelle est sa vitesse moyenne ?
  right: <<v>> km/h
  wrong:
    - choice: <<100 * d / m>> km/h
      mistake: |
        Tu as écrit <<m / 100>> h pour <<m>> min. Une heure compte 60 minutes, et non 100.
    - choice: <<60 / v>> km/h
      mistake: |
        Tu as trouvé qu'elle met <<60 / v>> min par kilomètre : ce n'est pas une vitesse en km/h.
    - choice: <<round(v / 60, 2)>> km/h
      mistake: |
        Tu as divisé par <<m>> : cela donne la distance parcourue en une minute, et non en une heure.
    - choice: <<d * m>> km/h
      mistake: |
        Tu as multiplié la distance par la durée.
    - choice: <<d>> km/h
      mistake: |
        C'est la distance parcourue en <<m>> min, et non en une heure.
  explanation: |
    Une heure dure 60 min. À ce rythme, elle parcourt $<<d>> \times 60 \div <<m>> = <<v>>$ km en une heure.
  check: <<d>> \div \frac{<<m>>}{60}
trouver-echelle:
  draw: { k: [20, 25, 30, 50, 60, 75, 80], c: [15, 20, 24, 25, 30, 40, 60] }
  let:
    m: k * c / 100
  where: whole(m) && m >= 6 && m <= 24
  prompt: |
    Un voilier de <<m>> m est reproduit par une maquette de <<c>> cm. Quelle est l'échelle de la maquette ?
  right: $\frac{<<1>>}{<<k>>}$
  wrong:
    - choice: $\frac{<<m>>}{<<c>>}$
      mistake: |
        Tu as divisé des mètres par des centimètres. Il faut d'abord la même unité.
    - choice: $\frac{<<1>>}{<<10 * k>>}$
      mistake: |
        Tu as converti <<m>> m en <<1000 * m>> cm, au lieu de <<100 * m>> cm.
    - choice: $<<k>>$
      mistake: |
        Tu as écrit le quotient à l'envers. La longueur de la maquette va au numérateur.
    - choice: $<<frac(10, k)>>$
      mistake: |
        Tu as converti <<m>> m en <<10 * m>> cm. Un mètre contient 100 cm.
  explanation: |
    Le voilier mesure <<100 * m>> cm. L'échelle est $\frac{<<c>>}{<<100 * m>>} = \frac{<<1>>}{<<k>>}$.
  check: \frac{<<c>>}{<<m>> \times 100}
terrain-plan:
  cases:
    - { a: 9, b: 6, s: 200 }
    - { a: 7, b: 4, s: 400 }
  let:
    k: s / 100
  prompt: |
    Voici les dimensions d'un terrain rectangulaire sur un plan à l'échelle $\frac{<<1>>}{<<s>>}$. Quelle est son aire réelle ?
  drawing: plans
  right: <<a * b * k * k>> m²
  wrong:
    - choice: <<a * b * k>> m²
      mistake: |
        Tu as multiplié l'aire du plan par <<k>> une seule fois. Les deux dimensions sont agrandies.
    - choice: <<2 * (a + b) * k>> m²
      mistake: |
        Tu as calculé le périmètre réel, en mètres.
    - choice: <<a * b * s>> m²
      mistake: |
        Tu as multiplié l'aire du plan par <<s>>, sans convertir. L'échelle s'applique aux longueurs.
    - choice: <<a * b>> m²
      mistake: |
        C'est l'aire sur le plan, en centimètres carrés.
  explanation: |
    Un centimètre représente <<k>> m. Le terrain mesure <<a * k>> m sur <<b * k>> m, et son aire est $<<a * k>> \times <<b * k>> = <<a * b * k * k>>$ m².
  check: \frac{<<a>> \times <<s>>}{100} \times \frac{<<b>> \times <<s>>}{100}
sucre:
  draw: { t: [1500, 2000, 2500, 3000], p: 24..46 }
  let:
    s: t * p / 100
    f: (t - s) / 1000
  where: s % 50 == 0 && s < 1000
  prompt: |
    Pour une confiture, on mélange <<f>> kg de fruits et <<s>> g de sucre. Quel pourcentage du mélange le sucre représente-t-il, avant cuisson ?
  right: <<p>> %
  wrong:
    - choice: <<round(100 * p / (100 - p), 0)>> %
      mistake: |
        Tu as comparé le sucre aux fruits, et non au mélange entier.
    - choice: <<100 - p>> %
      mistake: |
        C'est le pourcentage de fruits.
    - choice: <<s / 10>> %
      mistake: |
        Ce serait vrai si le mélange pesait 1 kg.
    - choice: <<p / 100>> %
      mistake: |
        Le quotient est juste, mais tu ne l'as pas converti en centièmes.
  explanation: |
    Le mélange pèse <<t>> g, et $\frac{<<s>>}{<<t>>} = \frac{<<p>>}{<<100>>}$.
  check: \frac{<<s>>}{1000 \times <<f>> + <<s>>}
gratuit:
  draw: { m: [250, 350, 400, 450, 500, 600], p: [8, 12, 15, 18, 20, 30] }
  let:
    r: m * p / 100
  where: whole(r)
  prompt: |
    Un paquet de <<m>> g de céréales annonce « <<p>> % en plus, offerts ». Quelle masse contient-il pendant cette offre ?
  right: <<m + r>> g
  wrong:
    - choice: <<m + p>> g
      mistake: |
        Tu as ajouté <<p>> g, et non <<p>> % de la masse.
    - choice: <<r>> g
      mistake: |
        C'est seulement la masse offerte.
    - choice: <<m - r>> g
      mistake: |
        Tu as retiré les <<p>> %, comme pour une remise.
    - choice: <<m + 10 * r>> g
      when: p < 10
      mistake: |
        Tu as écrit <<p / 10>> pour <<p>> %, au lieu de <<p / 100>>.
  explanation: |
    On offre $<<m>> \times <<p / 100>> = <<r>>$ g. Le paquet contient $<<m>> + <<r>> = <<m + r>>$ g.
  check: <<m>> \times \frac{100 + <<p>>}{100}
deux-colleges:
  draw: { a: 200..700 by 100, b: 200..700 by 100, p: 30..90 by 10, q: 20..80 by 10 }
  let:
    n: a + b
    t: (a * p + b * q) / n
  where: a != b && abs(p - q) > 10 && whole(t)
  prompt: |
    Dans un collège de <<a>> élèves, <<p>> % mangent à la cantine. Dans un autre, de <<b>> élèves, ils sont <<q>> %. Quel pourcentage des <<n>> élèves mange à la cantine ?
  right: <<t>> %
  wrong:
    - choice: <<(p + q) / 2>> %
      mistake: |
        Tu as pris le milieu des deux pourcentages, mais les collèges n'ont pas la même taille.
    - choice: <<p + q>> %
      mistake: |
        Tu as additionné les pourcentages. Ce sont les nombres d'élèves qui s'additionnent.
    - choice: <<100 * (p + q) / n>> %
      mistake: |
        Tu as divisé $<<p>> + <<q>>$ par <<n>>, comme si c'étaient des nombres d'élèves.
    - choice: <<100 - t>> %
      mistake: |
        C'est le pourcentage des élèves qui ne mangent pas à la cantine.
  explanation: |
    Ils sont $<<a * p / 100>> + <<b * q / 100>> = <<t * n / 100>>$ à la cantine, et $\frac{<<t * n / 100>>}{<<n>>} = \frac{<<t>>}{<<100>>}$.
  check: \frac{<<a>> \times <<p>> + <<b>> \times <<q>>}{100 \times <<n>>}
retrouver-total:
  draw: { p: [15, 20, 30, 35, 40, 45, 60, 70], k: [1, 2, 3, 4] }
  let:
    m: k * p / 5
    r: 100 - p
  where: m < 30
  prompt: |
    Un téléchargement avance régulièrement. Au bout de <<m>> min, il en est à <<p>> %. Combien de temps faut-il encore attendre ?
  right: <<k * r / 5>> min
  wrong:
    - choice: <<20 * k>> min
      mistake: |
        C'est la durée totale, mais <<m>> min sont déjà passées.
    - choice: <<r>> min
      mistake: |
        Tu as donné le pourcentage restant, mais 1 % ne prend pas une minute.
    - choice: <<m * r / 100>> min
      mistake: |
        Tu as pris <<r>> % de <<m>> min, comme si <<m>> min étaient la durée totale.
    - choice: <<100 - m>> min
      mistake: |
        Tu as retiré <<m>> de 100, comme si le téléchargement durait 100 min.
  explanation: |
    Il faut <<k>> min pour 5 %. Il reste <<r>> %, soit <<r / 5>> fois 5 % : $<<r / 5>> \times <<k>> = <<k * r / 5>>$ min.
  check:
    solve: \frac{x}{100 - <<p>>} = \frac{<<m>>}{<<p>>}
