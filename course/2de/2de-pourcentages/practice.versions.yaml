chorale:
  draw: { n: [20, 25, 30, 50, 60, 80], p: [10, 12, 15, 16, 20, 24, 25, 30, 35, 40] }
  let:
    k: n * p / 100
  where: whole(k)
  prompt: |
    Une chorale de <<n>> personnes compte <<k>> ténors. Quelle est la proportion de ténors dans la chorale ?
  right: <<p>> %
  wrong:
    - choice: <<k>> %
      mistake: |
        Tu as pris l'effectif pour un pourcentage. Il faut le diviser par l'effectif total.
    - choice: <<n / k>> %
      when: whole(n / k, 2)
      mistake: |
        Tu as divisé <<n>> par <<k>>. C'est la partie que l'on divise par le tout.
    - choice: <<100 - p>> %
      mistake: |
        C'est la proportion des choristes qui ne sont pas ténors.
    - choice: <<p / 100>> %
      mistake: |
        Tu as bien divisé, mais sans convertir le quotient en pourcentage.
    - choice: <<k * n / 100>> %
      mistake: |
        Tu as calculé <<k>> % de <<n>>, au lieu de diviser <<k>> par <<n>>.
  explanation: |
    On divise la partie par le tout : $\frac{<<k>>}{<<n>>} = <<p / 100>>$, soit <<p>> %.
  check: \frac{<<k>>}{<<n>>}
coefficient-baisse:
  cases:
    - { s: -1, verb: la diminuer }
    - { s: 1, verb: l'augmenter }
  draw: { p: [2, 3, 4, 5, 7, 8, 9, 1.5, 2.5] }
  prompt: |
    Par quel nombre multiplie-t-on une quantité pour <<verb>> de <<p>> % ?
  right: $<<1 + s * p / 100>>$
  wrong:
    - choice: $<<1 + s * p / 10>>$
      mistake: |
        Tu as utilisé <<p / 10>>, c'est-à-dire <<10 * p>> %. Or <<p>> % s'écrit <<p / 100>>.
    - choice: $<<p / 100>>$
      mistake: |
        Tu as donné seulement la part que l'on <<s < 0 ? 'retire' : 'ajoute'>>. Le coefficient doit donner la nouvelle quantité.
    - choice: $<<1 - s * p / 100>>$
      mistake: |
        C'est le coefficient d'une <<s < 0 ? 'hausse' : 'baisse'>> de <<p>> %.
    - choice: $<<-p / 100>>$
      when: s < 0
      mistake: |
        C'est le taux d'évolution. Il reste à lui ajouter 1.
  explanation: |
    Le taux est $t = <<s * p / 100>>$, donc le coefficient vaut $1 <<signed(s * p / 100)>> = <<1 + s * p / 100>>$.
  check: 1 + <<s>> \times \frac{<<p>>}{100}
lire-coefficient:
  - draw: { c: 2.1..4.8 by 0.1 }
    where: '!whole(c)'
    prompt: |
      Le nombre d'abonnés d'une chaîne a été multiplié par <<c>>. De quel pourcentage a-t-il augmenté ?
    right: <<100 * c - 100>> %
    wrong:
      - choice: <<100 * c>> %
        mistake: |
          Tu as oublié de retirer 1 au coefficient : les 100 premiers pour cent étaient déjà là.
      - choice: <<round(100 * (c - floor(c)))>> %
        mistake: |
          Tu n'as lu que la partie décimale. Cette hausse correspond au coefficient <<c - floor(c) + 1>>.
      - choice: <<c>> %
        mistake: |
          Tu as pris le coefficient pour un pourcentage. Ici, le nombre d'abonnés a plus que doublé.
      - choice: <<c - 1>> %
        mistake: |
          Tu as bien retiré 1, mais sans convertir le taux en pourcentage.
    explanation: |
      Le taux est $t = <<c>> - 1 = <<c - 1>>$, soit une hausse de <<100 * c - 100>> %.
    check: <<c>> - 1
  - draw: { c: [0.15, 0.2, 0.28, 0.3, 0.35, 0.42, 0.45, 0.7, 0.85] }
    prompt: |
      Le nombre d'abonnés d'une chaîne a été multiplié par <<c>>. De quel pourcentage a-t-il baissé ?
    right: <<100 - 100 * c>> %
    wrong:
      - choice: <<100 * c>> %
        mistake: |
          C'est la part qui reste, pas celle qui a été perdue.
      - choice: <<c>> %
        mistake: |
          Tu as pris le coefficient pour un pourcentage.
      - choice: <<1 - c>> %
        mistake: |
          Tu as trouvé l'écart avec 1, mais sans le convertir en pourcentage.
    explanation: |
      Le taux est $t = <<c>> - 1 = <<c - 1>>$, soit une baisse de <<100 - 100 * c>> %.
    check: 1 - <<c>>
billet:
  draw: { a: [20, 25, 30, 40, 60, 75, 80, 120], t: [-60, -50, -20, 25, 60, -25, 20, 50, -40] }
  let:
    b: a + a * t / 100
    s: |-
      t > 0 ? '+' : '-'
    gap: abs(b - a)
  where: whole(b)
  prompt: |
    Un billet de train passe de <<a>> € à <<b>> €. Quel est le taux d'évolution de son prix ?
  right: $<<s>><<abs(t)>>$ %
  wrong:
    - choice: $<<s>><<100 * gap / b>>$ %
      when: whole(100 * gap / b, 1)
      mistake: |
        Tu as divisé l'écart par le prix d'arrivée. La référence est le prix de départ.
    - choice: $<<s>><<gap>>$ %
      mistake: |
        Tu as pris l'écart de <<gap>> € pour un taux. Divise la variation par le prix de départ.
    - choice: $<<s>><<100 + t>>$ %
      mistake: |
        Tu as pris le coefficient $\frac{<<b>>}{<<a>>} = <<b / a>>$ pour le taux. Il faut encore lui retirer 1.
    - choice: |-
        $<<t > 0 ? '-' : '+'>><<abs(t)>>$ %
      mistake: |
        Tu as calculé départ moins arrivée. Le prix <<t > 0 ? 'monte' : 'baisse'>>, pourtant.
  explanation: |
    $t = \frac{<<b>> - <<a>>}{<<a>>} = <<t / 100>>$ : le prix a <<t > 0 ? 'augmenté' : 'baissé'>> de <<abs(t)>> %.
  check: \frac{<<b>> - <<a>>}{<<a>>}
randonnee:
  draw: { n: [8, 10, 12, 15, 16, 24, 25, 28, 30], p: [20, 25, 30, 40, 60, 75, 80] }
  let:
    k: n * p / 100
  where: whole(k)
  prompt: |
    Une randonneuse a parcouru <<k>> km, soit <<p>> % de son itinéraire. Quelle est la longueur de l'itinéraire ?
  right: <<n>> km
  wrong:
    - choice: <<k * p / 100>> km
      mistake: |
        Tu as pris <<p>> % de <<k>> km, alors que les <<k>> km sont la partie et non le tout.
    - choice: <<k + k * p / 100>> km
      mistake: |
        Tu as augmenté <<k>> km de <<p>> %. Ici, <<p>> % est une proportion, pas une évolution.
    - choice: <<n - k>> km
      mistake: |
        C'est la distance qu'il lui reste à parcourir.
    - choice: <<100 * k / (100 - p)>> km
      when: whole(100 * k / (100 - p), 1)
      mistake: |
        Tu as divisé par <<1 - p / 100>>, la part qui reste à parcourir.
  explanation: |
    La longueur $L$ vérifie $<<p / 100>> \times L = <<k>>$, donc $L = \frac{<<k>>}{<<p / 100>>} = <<n>>$ km.
  check:
    solve: \frac{<<p>>}{100}x = <<k>>
verger:
  draw: { a: 30..90 by 10, b: [5, 10, 20, 25, 30, 40] }
  where: a > b && whole(a * b / 100)
  prompt: |
    Les pommiers forment <<a>> % des arbres d'un verger, et <<b>> % de ces pommiers donnent des reinettes. Quel pourcentage des arbres du verger donne des reinettes ?
  right: <<a * b / 100>> %
  wrong:
    - choice: <<b>> %
      mistake: |
        C'est leur proportion parmi les pommiers, pas parmi tous les arbres.
    - choice: <<a - b>> %
      mistake: |
        Tu as soustrait deux pourcentages qui ne portent pas sur le même tout.
    - choice: <<a + b>> %
      when: a + b < 100
      mistake: |
        Tu as additionné. Les arbres à reinettes font partie des pommiers : ils ne peuvent pas être plus nombreux.
    - choice: <<a / b>> %
      when: whole(a / b, 1)
      mistake: |
        Tu as divisé <<a>> par <<b>>. Une proportion de proportion se calcule par un produit.
  explanation: |
    On prend <<b>> % de <<a>> % : $<<b / 100>> \times <<a / 100>> = <<a * b / 10000>>$, soit <<a * b / 100>> %.
  check: \frac{<<a>>}{100} \times \frac{<<b>>}{100}
deux-hausses:
  draw: { a: [-50, -30, -20, -10, 10, 20, 30, 50], b: [-40, -20, -10, 10, 30, 40] }
  let:
    t: a + b + a * b / 100
  where: a + b != 0
  prompt: |
    Le prix des tomates <<a > 0 ? 'augmente' : 'baisse'>> de <<abs(a)>> %, puis il <<b > 0 ? 'augmente' : 'baisse'>> <<a * b > 0 ? 'encore de' : 'de'>> <<abs(b)>> %. Quel est le taux d'évolution global ?
  right: |-
    $<<t > 0 ? '+' : ''>><<t>>$ %
  wrong:
    - choice: |-
        $<<a + b > 0 ? '+' : ''>><<a + b>>$ %
      mistake: |
        Tu as additionné les taux. La seconde évolution porte sur un prix déjà modifié.
    - choice: |-
        $<<a * b > 0 ? '+' : ''>><<a * b / 100>>$ %
      mistake: |
        Tu as multiplié les taux, alors que ce sont les coefficients qui se multiplient.
    - choice: |-
        $<<a + b > 0 ? '+' : ''>><<(a + b) / 2>>$ %
      mistake: |
        Tu as fait la moyenne des taux, alors que les deux évolutions s'enchaînent.
    - choice: |-
        $<<t > 0 ? '+' : '-'>><<100 + t>>$ %
      mistake: |
        Tu as lu le coefficient global comme un taux, sans lui retirer 1.
  explanation: |
    Le coefficient global est $<<1 + a / 100>> \times <<1 + b / 100>> = <<1 + t / 100>>$ : le prix <<t > 0 ? 'augmente' : 'baisse'>> de <<abs(t)>> %.
  check: (1 + <<a>>/100)(1 + <<b>>/100) - 1
manteau:
  draw: { n: [60, 70, 80, 90, 110, 150, 160, 200], p: [10, 20, 25, 30, 40, 60] }
  let:
    c: 1 - p / 100
    k: n * c
  where: whole(k)
  prompt: |
    Après une remise de <<p>> %, un manteau coûte <<k>> €. Quel était son prix avant la remise ?
  right: <<n>> €
  wrong:
    - choice: <<price(k + k * p / 100)>> €
      mistake: |
        Tu as ajouté <<p>> % de <<k>> €, mais la remise était calculée sur l'ancien prix.
    - choice: <<100 * k / p>> €
      when: whole(100 * k / p)
      mistake: |
        Tu as divisé par <<p / 100>>. Les <<k>> € sont les <<100 - p>> % qui restent à payer.
    - choice: <<price(k * c)>> €
      mistake: |
        Tu as appliqué la remise une seconde fois.
    - choice: <<k + p>> €
      mistake: |
        Tu as ajouté <<p>> €, alors que la remise est un pourcentage.
  explanation: |
    L'ancien prix a été multiplié par <<c>>. Il valait donc $\frac{<<k>>}{<<c>>} = <<n>>$ €.
  check:
    solve: x(1 - <<p>>/100) = <<k>>
part-de-marche:
  draw: { a: [10, 20, 25, 30, 40, 50], g: -9..9 }
  let:
    b: a + g
    t: 100 * g / a
    s: |-
      g > 0 ? '+' : '-'
  where: abs(g) > 1 && whole(t) && abs(t) < 50
  prompt: |
    La part de marché d'une marque passe de <<a>> % à <<b>> %. Quel est le taux d'évolution de cette part ?
  right: $<<s>><<abs(t)>>$ %
  wrong:
    - choice: $<<s>><<abs(g)>>$ %
      mistake: |
        Tu as donné l'écart de <<abs(g)>> points. Il reste à le comparer aux <<a>> % du départ.
    - choice: $<<s>><<100 + t>>$ %
      mistake: |
        Tu as trouvé le coefficient <<b / a>>, sans lui retirer 1.
    - choice: $<<s>><<abs(g) * a / 100>>$ %
      mistake: |
        Tu as multiplié l'écart par <<a>> % au lieu de le diviser.
    - choice: |-
        $<<g > 0 ? '-' : '+'>><<abs(t)>>$ %
      mistake: |
        Tu as soustrait à l'envers : on calcule arrivée moins départ.
  explanation: |
    $t = \frac{<<b>> - <<a>>}{<<a>>} = <<t / 100>>$. <<g > 0 ? 'Gagner' : 'Perdre'>> <<abs(g)>> points à partir de <<a>>, c'est <<g > 0 ? 'augmenter' : 'baisser'>> de <<abs(t)>> %.
  check: \frac{<<b>> - <<a>>}{<<a>>}
recolte:
  - cases:
      - { p: 20 }
      - { p: 50 }
      - { p: 60 }
      - { p: 80 }
      - { p: 90 }
    let:
      c: 1 - p / 100
      r: 1 / c
    prompt: |
      À cause du gel, une récolte d'abricots chute de <<p>> %. Quelle hausse permettrait de retrouver la récolte d'avant ?
    right: <<100 * r - 100>> %
    wrong:
      - choice: <<p>> %
        mistake: |
          Tu as repris le même taux. Il porterait sur la petite récolte, et ne suffirait pas.
      - choice: <<100 * r>> %
        mistake: |
          Tu as trouvé le coefficient <<r>>, sans lui retirer 1.
      - choice: <<100 - p>> %
        when: p != 50
        mistake: |
          C'est la part de la récolte qui a résisté au gel.
      - choice: <<r>> %
        mistake: |
          Tu as lu le coefficient réciproque comme un pourcentage.
    explanation: |
      La récolte a été multipliée par <<c>>. Le coefficient réciproque est $\frac{1}{<<c>>} = <<r>>$, et $<<r>> - 1 = <<r - 1>>$ : il faut une hausse de <<100 * r - 100>> %.
    check:
      solve: (1 - <<p>>/100)(1 + x) = 1
  - cases:
      - { p: 25 }
      - { p: 60 }
      - { p: 100 }
      - { p: 150 }
      - { p: 300 }
      - { p: 400 }
    let:
      c: 1 + p / 100
      r: 1 / c
    prompt: |
      Après une année de gel, une récolte d'abricots augmente de <<p>> %. Quelle baisse la ramènerait à son niveau précédent ?
    right: <<100 - 100 * r>> %
    wrong:
      - choice: <<p>> %
        mistake: |
          Tu as repris le même taux. Il porterait sur la grande récolte, et retirerait trop.
      - choice: <<100 * r>> %
        when: p != 100
        mistake: |
          C'est la part qui resterait, pas celle qu'il faut retirer.
      - choice: <<r>> %
        mistake: |
          Tu as lu le coefficient réciproque comme un pourcentage.
      - choice: <<c>> %
        mistake: |
          Tu as pris le coefficient <<c>> pour un taux. Calcule son inverse, puis ce qui manque pour faire 1.
    explanation: |
      La récolte a été multipliée par <<c>>. Le coefficient réciproque est $\frac{1}{<<c>>} = <<r>>$, et $<<r>> - 1 = <<r - 1>>$ : il faut une baisse de <<100 - 100 * r>> %.
    check:
      solve: (1 + <<p>>/100)(1 - x) = 1
