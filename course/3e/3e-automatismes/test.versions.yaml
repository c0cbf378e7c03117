substitution:
  draw: { a: 2..5, b: -7..7, x: -4..-1 }
  where: abs(b) > 1
  prompt: |
    Calcule $<<poly(a, b, 0)>>$ pour $x = <<x>>$.
  right: $<<a * x * x + b * x>>$
  wrong:
    - choice: $<<-a * x * x + b * x>>$
      mistake: |
        Tu as pris <<-x * x>> pour le carré de <<x>>.
    - choice: $<<a * x * x - b * x>>$
      mistake: |
        Tu as donné le mauvais signe au second terme : $<<b>> \times <<x>> = <<b * x>>$.
    - choice: $<<(a * x) ** 2 + b * x>>$
      mistake: |
        Tu as élevé $<<a>>x$ au carré, alors que seul $x$ l'est.
    - choice: $<<-a * x * x - b * x>>$
      mistake: |
        Tu as inversé deux signes : $<<x>>^2 = <<x * x>>$ et $<<b>> \times <<x>> = <<b * x>>$.
  explanation: |
    On remplace avec des parenthèses : $<<a>> \times <<x>>^2 <<signed(b)>> \times <<x>> = <<a * x * x>> <<signed(b * x)>> = <<a * x * x + b * x>>$.
  check: <<a>> \times <<x>>^2 + <<b>> \times <<x>>
reste:
  cases:
    - { a: 5, first: le cinquième, n: 3, d: 4, second: les trois quarts }
    - { a: 3, first: le tiers, n: 2, d: 5, second: les deux cinquièmes }
    - { a: 4, first: le quart, n: 3, d: 5, second: les trois cinquièmes }
    - { a: 5, first: le cinquième, n: 2, d: 3, second: les deux tiers }
  draw: { total: 60..200 by 10 }
  let:
    left: total - total / a
    spent: left * n / d
  where: whole(left) && whole(spent) && whole(total / d)
  prompt: |
    Idriss a <<total>> €. Il en dépense <<first>>, puis <<second>> de ce qui reste. Combien a-t-il encore ?
  right: <<left - spent>> €
  wrong:
    - choice: <<spent>> €
      mistake: |
        C'est le montant de la seconde dépense.
    - choice: <<left - total * n / d>> €
      mistake: |
        Tu as pris <<second>> de <<total>> €, et non du reste.
    - choice: <<left>> €
      mistake: |
        Tu as oublié la seconde dépense.
    - choice: <<total - left + spent>> €
      mistake: |
        C'est ce qu'il a dépensé en tout, pas ce qui lui reste.
  explanation: |
    Après la première dépense, il reste <<left>> €. Il en dépense <<second>>, soit <<spent>> €. Il a encore $<<left>> - <<spent>> = <<left - spent>>$ €.
  check: <<total>> \times (1 - 1/<<a>>) \times (1 - <<n>>/<<d>>)
deux-remises:
  draw: { cost: 200..600 by 100, a: [ -50, -40, -30, -20, 10, 20 ], b: [ 10, 20, 30 ] }
  let:
    middle: cost * (1 + a / 100)
    last: middle * (1 - b / 100)
  where: b - a <= 70
  prompt: |
    Un vélo coûte <<cost>> €. Son prix <<a > 0 ? 'augmente' : 'baisse'>> de <<abs(a)>> %, puis le nouveau prix baisse de <<b>> %. Quel est le prix final ?
  right: <<last>> €
  wrong:
    - choice: <<cost * (100 + a - b) / 100>> €
      mistake: |
        Tu as calculé les deux pourcentages sur <<cost>> €, mais le second porte sur <<middle>> €.
    - choice: <<cost - last>> €
      when: cost > last
      mistake: |
        C'est l'écart avec le prix de départ, pas le prix à payer.
    - choice: <<cost + a - b>> €
      mistake: |
        Tu as compté <<abs(a)>> € et <<b>> €, au lieu de pourcentages.
    - choice: <<middle>> €
      mistake: |
        Tu as oublié la seconde étape, la baisse de <<b>> %.
  explanation: |
    Le prix <<a > 0 ? 'augmente' : 'baisse'>> d'abord de <<abs(middle - cost)>> € et passe à <<middle>> €. Il baisse ensuite de <<middle - last>> € : on paie $<<middle>> - <<middle - last>> = <<last>>$ €.
  check: <<cost>> \times (1 + \frac{<<a>>}{100}) \times (1 - \frac{<<b>>}{100})
arrivee:
  cases:
    - { d: 120, v: 80 }
    - { d: 75, v: 50 }
    - { d: 90, v: 75 }
    - { d: 180, v: 80 }
    - { d: 70, v: 50 }
    - { d: 105, v: 70 }
    - { d: 175, v: 70 }
    - { d: 88, v: 80 }
    - { d: 60, v: 50 }
  draw: { h: 7..15, m: 35..55 by 5 }
  let:
    start: 60 * h + m
    t: d / v
    full: floor(t)
    end: start + 60 * t
  prompt: |
    Un car part à <<h>> h <<m>> et parcourt <<d>> km à la vitesse moyenne de <<v>> km/h. À quelle heure arrive-t-il ?
  right: <<clock(end)>>
  wrong:
    - choice: <<clock(start + 60 * full + 100 * (t - full))>>
      mistake: |
        Tu as lu <<t>> h comme <<full>> h <<100 * (t - full)>> min.
    - choice: <<clock(start + 60 * full + d - v * full)>>
      mistake: |
        Tu as compté <<d - v * full>> min pour les <<d - v * full>> derniers kilomètres.
    - choice: <<clock(start + 60 * v / d)>>
      mistake: |
        Tu as divisé la vitesse par la distance, au lieu de la distance par la vitesse.
    - choice: <<clock(start + 100 * t)>>
      mistake: |
        Tu as converti <<t>> h en <<100 * t>> min. Une heure ne compte que 60 min.
    - choice: <<clock(end - 60)>>
      when: end % 60 < m
      mistake: |
        Tu as oublié l'heure de retenue en additionnant les minutes.
  explanation: |
    Le trajet dure $<<d>> \div <<v>> = <<t>>$ h, soit <<duration(60 * t)>>. Parti à <<h>> h <<m>>, le car arrive à <<clock(end)>>.
  check:
    value: <<h>> + <<m>>/60 + <<d>>/<<v>>
    unit: h
perimetre-triangle:
  cases:
    - { a: 9, b: 12, c: 15 }
    - { a: 6, b: 8, c: 10 }
  drawing: t-rectangles
  right: <<a + b + c>> cm
  wrong:
    - choice: <<2 * c>> cm
      mistake: |
        Tu as calculé le troisième côté par $<<c>> - <<a>>$, sans les carrés.
    - choice: <<b>> cm
      mistake: |
        C'est la longueur du troisième côté seulement.
    - choice: <<a + c>> cm
      mistake: |
        Tu n'as additionné que les deux longueurs écrites sur la figure.
    - choice: <<a + c + b * b>> cm
      mistake: |
        Tu as pris <<b * b>> pour le troisième côté, alors que c'est son carré.
  explanation: |
    D'après le théorème de Pythagore, le carré du troisième côté vaut $<<c * c>> - <<a * a>> = <<b * b>>$ : il mesure <<b>> cm. Le périmètre est $<<a>> + <<b>> + <<c>> = <<a + b + c>>$ cm.
  check:
    value: <<a>> + <<c>> + \sqrt{<<c>>^2 - <<a>>^2}
    unit: cm
angle-exterieur:
  draw: { a: [ 50, 70 ] }
  let:
    base: (180 - a) / 2
  drawing: t-angles
  right: $<<180 - base>>°$
  wrong:
    - choice: $<<base>>°$
      mistake: |
        C'est $\widehat{ACB}$ : l'angle cherché est son supplémentaire.
    - choice: $<<180 - a>>°$
      mistake: |
        Tu as pris $<<a>>°$ pour un angle à la base.
    - choice: $<<90 - base>>°$
      mistake: |
        Tu as complété à $90°$, alors qu'un angle plat mesure $180°$.
    - choice: $<<a>>°$
      mistake: |
        Tu as oublié de partager $<<180 - a>>°$ entre les deux angles à la base.
  explanation: |
    Le triangle est isocèle en $A$, donc $\widehat{ACB} = (180° - <<a>>°) \div 2 = <<base>>°$. Ainsi $\widehat{ACD} = 180° - <<base>>° = <<180 - base>>°$.
  check: 180 - (180 - <<a>>)/2
livres:
  cases:
    - { a: 1, b: 3, c: 4, d: 2 }
    - { a: 4, b: 4, c: 1, d: 1 }
  let:
    counts: '[a, b, c, d]'
    total: a + 2 * b + 3 * c + 4 * d
  drawing: t-lectures
  right: $<<total / 10>>$
  wrong:
    - choice: $2,5$
      mistake: |
        Tu as fait la moyenne de 1, 2, 3 et 4, ou celle des hauteurs des barres. Chaque valeur compte autant de fois que son effectif.
    - choice: $<<total / 4>>$
      mistake: |
        Tu as divisé par le nombre de barres au lieu du nombre d'élèves.
    - choice: '$<<a + b > 5 ? 2 : 3>>$'
      mistake: |
        C'est la médiane.
    - choice: $<<total>>$
      mistake: |
        C'est le nombre total de livres lus. Il reste à diviser par le nombre d'élèves.
  explanation: |
    Les 10 élèves ont lu $1 \times <<a>> + 2 \times <<b>> + 3 \times <<c>> + 4 \times <<d>> = <<total>>$ livres. La moyenne est $<<total>> \div 10 = <<total / 10>>$.
  check: (<<a>> + 2 \times <<b>> + 3 \times <<c>> + 4 \times <<d>>)/(<<a>> + <<b>> + <<c>> + <<d>>)
jetons:
  draw: { n: [ 10, 20, 25, 50 ], k: [ 3, 4, 6, 7, 8, 9 ] }
  let:
    m: floor(n / k)
  where: n % k > 0 && m > 1 && m < 9
  prompt: |
    Un sac contient <<n>> jetons numérotés de 1 à <<n>>. On en tire un au hasard. Quelle est la probabilité que son numéro ne soit **pas** un multiple de <<k>> ?
  right: $<<1 - m / n>>$
  wrong:
    - choice: $<<m / n>>$
      mistake: |
        C'est la probabilité d'obtenir un multiple de <<k>>.
    - choice: $<<1 - 1 / n>>$
      mistake: |
        Tu n'as écarté que le numéro <<k>>.
    - choice: $<<frac(k - 1, k)>>$
      mistake: |
        Tu as écarté un numéro sur <<k>>. Ce n'est qu'une approximation, car <<n>> n'est pas un multiple de <<k>>.
    - choice: $<<1 - (m + 1) / n>>$
      mistake: |
        Tu as écarté un multiple de trop : ni 0 ni <<k * (m + 1)>> ne sont dans le sac.
  explanation: |
    Il y a <<m>> multiples de <<k>> : <<list(range(1, m - 1).map((i) => i * k), ', ')>> et <<m * k>>. Il reste <<n - m>> jetons, et $\frac{<<n - m>>}{<<n>>} = <<1 - m / n>>$.
  check: 1 - \lfloor <<n>>/<<k>> \rfloor/<<n>>
deux-membres:
  draw: { a: 4..7, c: 2..4, b: -4..4, s: -8..9 }
  let:
    k: a - c
    d: k * s + a * b
  where: k > 1 && abs(s) > 1 && d != 0 && abs(d) < 20 && whole((d - b) / k, 1)
  prompt: |
    Quelle est la solution de l'équation $<<a>>(x <<signed(b)>>) = <<poly(c, d)>>$ ?
  right: $<<s>>$
  wrong:
    - choice: $<<(d - b) / k>>$
      mistake: |
        Tu as oublié de multiplier <<abs(b)>> par <<a>> en développant.
    - choice: $<<(d + a * b) / k>>$
      mistake: |
        Tu as fait passer <<a * b>> à droite en gardant son signe.
    - choice: $<<k * s / (a + c)>>$
      mistake: |
        Tu as ajouté $<<c>>x$ à $<<a>>x$ au lieu de le soustraire.
    - choice: $<<k * s>>$
      mistake: |
        Tu as trouvé $<<k>>x = <<k * s>>$, sans diviser ensuite par <<k>>.
  explanation: |
    On développe : $<<poly(a, a * b)>> = <<poly(c, d)>>$. Donc $<<k>>x = <<k * s>>$ et $x = <<s>>$.
  check:
    solve: <<a>>(x <<signed(b)>>) = <<poly(c, d)>>
boucle:
  cases:
    - { first: 2, k: 3, m: 2 }
    - { first: 3, k: 2, m: 5 }
  let:
    one: first * k - m
    two: one * k - m
    three: two * k - m
  drawing: t-scripts
  right: $<<three>>$
  wrong:
    - choice: $<<first * k ** 3 - m>>$
      mistake: |
        Tu n'as soustrait <<m>> qu'une fois, alors que ce bloc est dans la boucle.
    - choice: $<<two>>$
      mistake: |
        Tu n'as fait que deux tours de boucle.
    - choice: $<<three * k - m>>$
      mistake: |
        Tu as fait un tour de trop.
    - choice: $<<one>>$
      mistake: |
        Tu as repris <<first>> à chaque tour, au lieu du résultat précédent.
  explanation: |
    À chaque tour, on multiplie par <<k>> puis on retire <<m>>. En partant de <<first>>, on obtient <<one>>, puis <<two>>, puis <<three>>.
  check: ((<<first>> \times <<k>> - <<m>>) \times <<k>> - <<m>>) \times <<k>> - <<m>>
