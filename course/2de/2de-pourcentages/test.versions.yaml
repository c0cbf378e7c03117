election:
  draw: { n: 2400..9600 by 400, a: [55, 60, 70, 75, 80], b: [52, 54, 56, 58, 65] }
  let:
    v: n * a / 100
    k: v * b / 100
  where: whole(k)
  prompt: |
    Dans une commune de <<n>> inscrits, <<a>> % ont voté, sans bulletin blanc ni nul. La liste gagnante a obtenu <<b>> % des voix. Combien de voix a-t-elle recueillies ?
  right: <<k>>
  wrong:
    - choice: <<n * b / 100>>
      mistake: |
        Tu as pris <<b>> % des inscrits, alors que tous n'ont pas voté.
    - choice: <<v>>
      mistake: |
        C'est le nombre de votants, toutes listes confondues.
    - choice: <<(n - v) * b / 100>>
      mistake: |
        Tu as pris <<b>> % des <<100 - a>> % d'inscrits qui n'ont pas voté.
    - choice: <<n * (a + b) / 200>>
      mistake: |
        Tu as fait la moyenne des deux pourcentages, au lieu de les multiplier.
  explanation: |
    Il y a $<<a / 100>> \times <<n>> = <<v>>$ votants, puis $<<b / 100>> \times <<v>> = <<k>>$ voix pour cette liste.
  check: <<n>> \times <<a>>/100 \times <<b>>/100
hirondelles:
  cases:
    - { a: 130, b: 155, c: 185 }
    - { a: 190, b: 220, c: 165 }
  let:
    s: |-
      c > a ? '+' : '-'
    t: (c - a) / a
  drawing: comptages
  right: $<<s>><<fixed(100 * abs(t), 1)>>$ %
  wrong:
    - choice: $<<s>><<fixed(100 * abs(c - a) / c, 1)>>$ %
      mistake: |
        Tu as divisé par <<c>>, la valeur d'arrivée.
    - choice: $<<s>><<fixed(100 * abs(c - b) / b, 1)>>$ %
      mistake: |
        Tu as pris pour départ le deuxième comptage au lieu du premier.
    - choice: $<<s>><<fixed(100 * c / a, 1)>>$ %
      mistake: |
        Tu as lu le coefficient $\frac{<<c>>}{<<a>>}$ comme le pourcentage de <<t > 0 ? 'hausse' : 'baisse'>>. Pour obtenir le taux, retire-lui 1.
  explanation: |
    $t = \frac{<<c>> - <<a>>}{<<a>>} \approx <<fixed(t, 3)>>$, soit une <<t > 0 ? 'hausse' : 'baisse'>> d'environ <<fixed(100 * abs(t), 1)>> %.
  check:
    value: \frac{<<c>> - <<a>>}{<<a>>}
    round: 1
parc-electrique:
  draw: { a: 20..80 by 5, p: [15, 20, 25, 30, 35, 60, 70, 75, 80] }
  let:
    b: a * p / 100
  where: whole(b) && a != p
  prompt: |
    Les camionnettes forment <<a>> % des véhicules d'une entreprise. Les camionnettes électriques forment <<b>> % de tous ses véhicules. Quelle est la proportion de modèles électriques parmi les camionnettes ?
  right: <<p>> %
  wrong:
    - choice: <<a * b / 100>> %
      mistake: |
        Tu as multiplié, mais les <<b>> % sont déjà rapportés à l'ensemble des véhicules.
    - choice: <<a - b>> %
      mistake: |
        Tu as soustrait les deux pourcentages. Il faut diviser la part des camionnettes électriques par celle des camionnettes.
    - choice: <<b>> %
      mistake: |
        C'est leur part parmi tous les véhicules, pas parmi les camionnettes.
    - choice: <<100 - p>> %
      mistake: |
        C'est la proportion de modèles non électriques parmi les camionnettes.
  explanation: |
    La proportion $p$ cherchée vérifie $<<a / 100>> \times p = <<b / 100>>$, donc $p = \frac{<<b / 100>>}{<<a / 100>>} = <<p / 100>>$.
  check:
    solve: <<a>>x = <<b>>
trois-mois:
  draw: { a: [5, 10, 12, 20, 25], b: [-15, -10, -5, 4, 5, 10, 15], c: [10, 20, 25, 30] }
  let:
    u: a + b + a * b / 100
    t: round((100 + u) * (100 - c) / 100 - 100, 6)
    v: round((100 + a + b) * (100 - c) / 100 - 100, 6)
    added: a + b - c
  where: whole(t, 2) && t != 0
  prompt: |
    Le prix du cacao augmente de <<a>> % en janvier, <<b > 0 ? 'augmente' : 'baisse'>> de <<abs(b)>> % en février, puis baisse de <<c>> % en mars. Quel est son taux d'évolution sur le trimestre ?
  right: |-
    $<<t > 0 ? '+' : ''>><<t>>$ %
  wrong:
    - choice: |-
        $<<added > 0 ? '+' : ''>><<added>>$ %
      mistake: |
        Tu as additionné les trois taux, qui portent sur trois prix différents.
    - choice: |-
        $<<u > c ? '+' : ''>><<round(u - c, 4)>>$ %
      mistake: |
        Tu as bien enchaîné les deux premiers mois, puis tu as soustrait <<c>> au lieu de multiplier par <<1 - c / 100>>.
    - choice: |-
        $<<v > 0 ? '+' : ''>><<v>>$ %
      mistake: |
        Tu as additionné les deux premiers taux avant d'appliquer la baisse de mars.
    - choice: |-
        $<<t < 0 ? '+' : ''>><<-t>>$ %
      mistake: |
        Tu as calculé $1 - C$. Le taux est $C - 1$, où $C$ est le coefficient global.
  explanation: |
    Le coefficient global est $<<1 + a / 100>> \times <<1 + b / 100>> \times <<1 - c / 100>> = <<1 + t / 100>>$. On lui retire 1 : le taux vaut <<t / 100>>, soit une <<t > 0 ? 'hausse' : 'baisse'>> de <<abs(t)>> %.
  check: (1 + <<a>>/100)(1 + <<b>>/100)(1 - <<c>>/100) - 1
tarif-gaz:
  cases:
    - { s: 1, did: augmenté, back: baisse }
    - { s: -1, did: baissé, back: hausse }
  draw: { p: 11..38 }
  let:
    c: 1 + s * p / 100
    t: fixed(p / c, 1)
  where: '!whole(1 / c, 3)'
  prompt: |
    Un fournisseur a <<did>> son tarif de <<p>> %. Quelle <<back>>, arrondie à 0,1 %, le ramènerait à son niveau initial ?
  right: <<t>> %
  wrong:
    - choice: <<p>> %
      mistake: |
        Tu as repris le même taux, mais il ne porterait plus sur le même tarif.
    - choice: <<fixed(100 / c, 1)>> %
      mistake: |
        C'est le coefficient réciproque. La <<back>> est son écart avec 1.
    - choice: <<fixed(p / (2 - c), 1)>> %
      mistake: |
        Tu as inversé <<2 - c>>, comme si le tarif avait d'abord subi une <<back>> de <<p>> %.
    - choice: <<fixed(100 / p, 1)>> %
      mistake: |
        Tu as inversé le taux <<p / 100>>. C'est le coefficient qu'il faut inverser.
  explanation: |
    Le coefficient réciproque est $\frac{1}{<<c>>} \approx <<fixed(1 / c, 3)>>$, ce qui correspond à une <<back>> d'environ <<t>> %.
  check:
    value: '|1 - \frac{1}{1 + <<s>> \times <<p>>/100}|'
    round: 1
voiture:
  draw: { n: 15000..36000 by 100, a: [20, 25, 30], b: [10, 12, 15, 16] }
  let:
    c: (100 - a) * (100 - b) / 10000
    v: n * c
  where: whole(v) && whole(v / (100 - a - b) * 10)
  prompt: |
    Une voiture perd <<a>> % de sa valeur la première année, puis <<b>> % la deuxième. Elle vaut alors <<v>> €. Quel était son prix neuf ?
  right: <<n>> €
  wrong:
    - choice: <<100 * v / (100 - a - b)>> €
      mistake: |
        Tu as remplacé les deux baisses par une seule baisse de <<a + b>> %.
    - choice: <<round(v * (100 + a) * (100 + b) / 10000)>> €
      mistake: |
        Tu as appliqué des hausses de <<a>> % et de <<b>> %, qui n'annulent pas ces baisses.
    - choice: <<n * (100 - a) / 100>> €
      mistake: |
        Tu n'as reculé que d'un an : c'est sa valeur à la fin de la première année.
    - choice: <<n * (100 - b) / 100>> €
      mistake: |
        Tu n'as annulé que la baisse de <<a>> %.
  explanation: |
    Le coefficient global est $<<1 - a / 100>> \times <<1 - b / 100>> = <<c>>$. Le prix neuf était $\frac{<<v>>}{<<c>>} = <<n>>$ €.
  check:
    solve: x(1 - <<a>>/100)(1 - <<b>>/100) = <<v>>
seconde-demarque:
  draw: { a: [10, 20, 25, 30, 40, 50], b: [10, 15, 20, 25, 30, 40, 60] }
  let:
    t: a + b - a * b / 100
  where: whole(t) && a != b
  prompt: |
    Un article soldé à <<-a>> % subit une seconde démarque. Au total, son prix a baissé de <<t>> %. Quel est le taux de la seconde démarque ?
  right: $<<-b>>$ %
  wrong:
    - choice: $<<a - t>>$ %
      mistake: |
        Tu as soustrait les taux. La seconde démarque porte sur le prix déjà soldé.
    - choice: $<<b - 100>>$ %
      mistake: |
        Tu as pris le coefficient <<1 - b / 100>> pour le taux. Il reste à lui retirer 1.
    - choice: $<<-round(100 * b / (100 - b))>>$ %
      when: b < 50
      mistake: |
        Tu as divisé <<1 - a / 100>> par <<1 - t / 100>>, puis lu l'écart avec 1 comme une baisse. Le quotient est dans le mauvais sens.
    - choice: $<<(100 - a) * (100 - t) / 100 - 100>>$ %
      mistake: |
        Tu as multiplié <<1 - t / 100>> par <<1 - a / 100>>, au lieu de diviser.
    - choice: $+<<b>>$ %
      mistake: |
        Tu as calculé $1 - C$ au lieu de $C - 1$. Le taux d'une baisse est négatif.
  explanation: |
    Son coefficient $C$ vérifie $<<1 - a / 100>> \times C = <<1 - t / 100>>$, donc $C = <<1 - b / 100>>$. C'est une baisse de <<b>> %.
  check:
    solve: (1 - <<a>>/100)(1 + x) = 1 - <<t>>/100
cantine-bio:
  draw: { a: [10, 20, 25, 30, 40], g: [2, 3, 4, 5, 6, 8, 10], h: [5, 10, 15, 20] }
  let:
    c: (a + g) / a
    t: c * (100 + h) - 100
  where: whole(c, 2) && whole(t, 1) && c < 2
  prompt: |
    L'an dernier, <<a>> % des repas d'une cantine étaient végétariens. Cette année, cette part a gagné <<g>> points, et le nombre total de repas a augmenté de <<h>> %. De quel pourcentage le nombre de repas végétariens a-t-il augmenté ?
  right: <<t>> %
  wrong:
    - choice: <<g + h + g * h / 100>> %
      mistake: |
        Tu as pris les <<g>> points pour une hausse de <<g>> %. Passer de <<a>> % à <<a + g>> %, c'est multiplier la part par <<c>>.
    - choice: <<100 * g / a>> %
      mistake: |
        C'est la hausse de la part. Le nombre total de repas a lui aussi augmenté.
    - choice: <<100 * g / a + h>> %
      mistake: |
        Tu as additionné la hausse de la part, <<100 * g / a>> %, et celle du total. Ce sont les coefficients qui se multiplient.
    - choice: <<100 + t>> %
      mistake: |
        Tu as trouvé le coefficient <<1 + t / 100>>, sans lui retirer 1.
  explanation: |
    La part est multipliée par $\frac{<<a + g>>}{<<a>>} = <<c>>$ et le total par <<1 + h / 100>>. Le nombre de repas végétariens est donc multiplié par $<<c>> \times <<1 + h / 100>> = <<1 + t / 100>>$, soit une hausse de <<t>> %.
  check: \frac{(<<a>> + <<g>>)(1 + <<h>>/100)}{<<a>>} - 1
taux-constant:
  draw: { a: [200, 300, 400, 500, 800], t: [-40, -30, -25, -20, -10, 5, 10, 15, 25, 30, 40, 50] }
  let:
    c: 1 + t / 100
    b: a * c * c
    g: abs(2 * t + t * t / 100)
  where: whole(b)
  prompt: |
    Le nombre d'adhérents d'un club <<t > 0 ? 'augmente' : 'diminue'>> deux années de suite du même pourcentage. Il passe ainsi de <<a>> à <<b>>. Quel est ce pourcentage annuel ?
  right: <<abs(t)>> %
  wrong:
    - choice: <<g / 2>> %
      mistake: |
        Tu as partagé en deux le taux global. Or les taux ne s'additionnent pas : les coefficients se multiplient.
    - choice: <<g>> %
      mistake: |
        C'est l'évolution globale sur les deux années.
    - choice: <<100 + t>> %
      mistake: |
        C'est le coefficient annuel, <<c>>. Le pourcentage cherché est son écart avec 1.
    - choice: <<round(sqrt(g))>> %
      mistake: |
        Tu as pris la racine carrée du pourcentage global, <<g>>, au lieu de celle du coefficient.
  explanation: |
    Le coefficient annuel $C$ est positif et vérifie $C^2 = \frac{<<b>>}{<<a>>} = <<c * c>>$. Donc $C = <<c>>$ : la <<t > 0 ? 'hausse' : 'baisse'>> est de <<abs(t)>> % par an.
  check: '|\sqrt{<<b>>/<<a>>} - 1|'
pouvoir-achat:
  draw: { a: 2..35, b: [4, 5, 8, 10, 12, 20, 25] }
  let:
    t: round(100 * (a - b) / (100 + b), 6)
    u: a - b - a * b / 100
  where: whole(t, 1) && abs(t) > 2
  prompt: |
    Le budget essence de Malik augmente de <<a>> %, tandis que le prix du litre augmente de <<b>> %. Quel est le taux d'évolution du nombre de litres qu'il peut acheter ?
  right: |-
    $<<t > 0 ? '+' : ''>><<t>>$ %
  wrong:
    - choice: |-
        $<<a > b ? '+' : ''>><<a - b>>$ %
      mistake: |
        Tu as soustrait les taux, au lieu de diviser les coefficients.
    - choice: |-
        $<<u > 0 ? '+' : ''>><<round(u, 2)>>$ %
      mistake: |
        Tu as multiplié par <<1 - b / 100>>, ce qui ne revient pas à diviser par <<1 + b / 100>>.
    - choice: $+<<a + b + a * b / 100>>$ %
      mistake: |
        Tu as multiplié les deux coefficients. Un litre plus cher fait baisser la quantité achetée.
    - choice: $+<<a>>$ %
      mistake: |
        Tu as oublié la hausse du prix du litre.
  explanation: |
    Le nombre de litres est le budget divisé par le prix du litre. Il est donc multiplié par $\frac{<<1 + a / 100>>}{<<1 + b / 100>>} = <<1 + t / 100>>$ : il <<t > 0 ? 'augmente' : 'baisse'>> de <<abs(t)>> %.
  check: \frac{100 + <<a>>}{100 + <<b>>} - 1
