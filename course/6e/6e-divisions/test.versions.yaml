dossard:
  draw: { d: [ 3, 7, 9 ], k: 5..19 by 2, j: 2..9, h: 1..6, m: 16..49 }
  let:
    n: 5 * d * k
    fake: 100 * h + 10 * d + 5
  where: fake % d > 0 && m % 5 > 0 && n > 100 && d * m > 100 && d * j > 10
  prompt: |
    Le numéro de dossard d'Anaïs est un multiple de 5 et de <<d>>, mais il n'est pas divisible par 10. Quel peut être ce numéro ?
  right: $<<n>>$
  wrong:
    - choice: $<<10 * d * j>>$
      mistake: |
        C'est un multiple de 5 et de <<d>>, mais il se termine par 0 : il est divisible par 10.
    - choice: $<<fake>>$
      mistake: |
        Tu as repéré un chiffre au lieu de diviser. Contenir le chiffre <<d>> ne suffit pas : $<<fake>> = (<<d>> \times <<floor(fake / d)>>) + <<fake % d>>$.
    - choice: $<<d * m>>$
      mistake: |
        C'est un multiple de <<d>>, mais il ne se termine ni par 0 ni par 5.
  explanation: |
    Un multiple de 5 qui n'est pas divisible par 10 se termine par 5. Il reste à diviser par <<d>> : $<<n>> = <<d>> \times <<5 * k>>$, avec un reste nul.
  check:
    test: (X \bmod 5) = 0 \land (X \bmod <<d>>) = 0 \land (X \bmod 10) > 0
punaises:
  cases:
    - { n: 1000, item: punaise, shift: trois, other: 100 }
    - { n: 100, item: bille, shift: deux, other: 10 }
    - { n: 100, item: perle, shift: deux, other: 1000 }
  draw: { m: 240..680 by 20, b: [ 25, 35, 45, 55 ] }
  where: m % 100 > 0
  prompt: |
    Une boîte de <<n>> <<item>>s pèse <<m + b>> g. La boîte vide pèse <<b>> g. Combien pèse une <<item>> ?
  right: <<m / n>> g
  wrong:
    - choice: <<(m + b) / n>> g
      mistake: |
        Tu as oublié d'enlever la masse de la boîte.
    - choice: <<m / other>> g
      mistake: |
        Tu as divisé par <<other>>. Pour <<n>>, les chiffres glissent de <<shift>> rangs.
    - choice: <<m / n / 10>> g
      when: other < n
      mistake: |
        Les chiffres ont glissé d'un rang de trop : il en faut seulement <<shift>>.
    - choice: <<(m + 2 * b) / n>> g
      mistake: |
        Tu as ajouté la masse de la boîte, au lieu de l'enlever.
  explanation: |
    Les <<item>>s seules pèsent <<m>> g, car $<<m + b>> - <<b>> = <<m>>$.
    Puis $<<m>> \div <<n>> = <<m / n>>$. Une <<item>> pèse <<m / n>> g.
  check: (<<m + b>> - <<b>>) \div <<n>>
egalite-piege:
  - draw: { d: 12..19, q: 21..38, r: 1..11 }
    let:
      n: d * q + d + r
    where: d + r < q
    prompt: |
      On sait que $<<n>> = (<<d>> \times <<q>>) + <<d + r>>$. Quels sont le quotient et le reste de la division euclidienne de <<n>> par <<d>> ?
    right: Quotient <<q + 1>>, reste <<r>>
    wrong:
      - choice: Quotient <<q>>, reste <<d + r>>
        mistake: |
          Tu as recopié l'égalité. Or le reste doit être plus petit que le diviseur, <<d>>.
      - choice: Quotient <<q>>, reste <<r>>
        mistake: |
          Tu as enlevé <<d>> au reste sans ajouter 1 au quotient.
      - choice: Quotient <<q + 1>>, reste <<d + r>>
        mistake: |
          Tu as ajouté 1 au quotient sans enlever <<d>> au reste.
      - choice: Quotient <<d>>, reste <<d + r>>
        mistake: |
          C'est le résultat de la division de <<n>> par <<q>>.
    explanation: |
      Dans <<d + r>>, il y a encore une fois <<d>>, et il reste <<r>>. Le quotient augmente donc de 1.
      On obtient $<<n>> = (<<d>> \times <<q + 1>>) + <<r>>$, avec $<<r>> < <<d>>$.
    check: (\lfloor <<n>> \div <<d>> \rfloor ; <<n>> \bmod <<d>>)
  - draw: { d: 23..34, q: 12..18, r: 19..29 }
    let:
      n: d * q + r
    where: r < d && r < 2 * q
    prompt: |
      On sait que $<<n>> = (<<q>> \times <<d>>) + <<r>>$. Quels sont le quotient et le reste de la division euclidienne de <<n>> par <<d>> ?
    right: Quotient <<q>>, reste <<r>>
    wrong:
      - choice: Quotient <<q + 1>>, reste <<r - q>>
        mistake: |
          Tu as comparé le reste au quotient. Il doit seulement être plus petit que le diviseur, <<d>>.
      - choice: Quotient <<d + 1>>, reste <<r - q>>
        mistake: |
          C'est le résultat de la division de <<n>> par <<q>>.
      - choice: Quotient <<d>>, reste <<r>>
        mistake: |
          Tu as pris le diviseur, <<d>>, pour le quotient.
    explanation: |
      On compare le reste au diviseur : $<<r>> < <<d>>$. L'égalité est donc bien celle de la division par <<d>>. Le quotient est <<q>> et le reste est <<r>>.
    check: (\lfloor <<n>> \div <<d>> \rfloor ; <<n>> \bmod <<d>>)
dividende-cache:
  draw: { d: [ 11, 12, 14, 15, 16, 17, 18 ], q: [ 20, 30, 40, 50 ] }
  prompt: |
    Dans une division euclidienne par <<d>>, le quotient est <<q>> et le reste est le plus grand possible. Quel est le dividende ?
  right: $<<d * q + d - 1>>$
  wrong:
    - choice: $<<d * q + 9>>$
      mistake: |
        Tu as pris 9 pour reste. Un reste peut avoir deux chiffres, tant qu'il est inférieur à <<d>>.
    - choice: $<<d * q + d>>$
      mistake: |
        Tu as pris un reste égal au diviseur : le quotient serait alors <<q + 1>>.
    - choice: $<<d * q + q - 1>>$
      mistake: |
        Tu as pris <<q - 1>> pour reste. C'est au diviseur, et non au quotient, qu'il doit être inférieur.
    - choice: $<<d * q>>$
      mistake: |
        Tu as multiplié le diviseur par le quotient, sans ajouter le reste.
    - choice: $<<q + 2 * d - 1>>$
      mistake: |
        Tu as additionné le diviseur, le quotient et le reste. Il faut multiplier les deux premiers.
  explanation: |
    Le reste est plus petit que <<d>> : il vaut au maximum <<d - 1>>.
    Le dividende est $(<<d>> \times <<q>>) + <<d - 1>> = <<d * q + d - 1>>$.
  check:
    test: \lfloor X \div <<d>> \rfloor = <<q>> \land (X \bmod <<d>>) = <<d>> - 1
bouteilles:
  draw: { d: [ 12, 15, 16, 18, 24 ], a: 2..4, b: 3..8, r: 2..11 }
  let:
    q: 100 * a + b
    n: d * q + r
    tail: d * b + r
  where: tail < 100
  prompt: |
    Une coopérative range <<n>> bouteilles de jus dans des caisses de <<d>>. Combien de caisses remplit-elle entièrement ?
  right: <<q>> caisses
  wrong:
    - choice: <<10 * a + b>> caisses
      mistake: |
        Dans <<floor(tail / 10)>>, il y a 0 fois <<d>> : tu as oublié d'écrire ce zéro au quotient.
    - choice: <<q + 1>> caisses
      mistake: |
        Tu as compté la dernière caisse, mais <<r>> bouteilles ne la remplissent pas.
    - choice: <<q - 1>> caisses
      mistake: |
        Ton dernier chiffre est trop petit : il resterait <<r + d>> bouteilles, assez pour une caisse de plus.
    - choice: <<r>> caisses
      mistake: |
        C'est le reste : il compte les bouteilles en trop.
    - choice: <<100 * a + 10 * b>> caisses
      mistake: |
        Tu as écrit le zéro aux unités du quotient. Il vient des dizaines.
  explanation: |
    Dans <<a * d>>, il y a <<a>> fois <<d>>. On abaisse le <<floor(tail / 10)>> : il y a 0 fois <<d>>, donc on écrit 0. Dans <<tail>>, il y a <<b>> fois <<d>>.
    On a $<<n>> = (<<d>> \times <<q>>) + <<r>>$, avec $<<r>> < <<d>>$. La coopérative remplit <<q>> caisses.
  check: \lfloor <<n>> \div <<d>> \rfloor
nombre-de-diviseurs:
  draw: { n: [ 24, 30, 32, 36, 40, 42, 45, 50, 54, 60, 64, 72, 80 ] }
  let:
    all: divisors(n)
    k: all.length
    products: all.filter((d) => d * d <= n).map((d) => '$' + d + ' \\times ' + n / d + '$').join(', ')
  prompt: |
    Combien le nombre <<n>> a-t-il de diviseurs ?
  right: $<<k>>$
  wrong:
    - choice: $<<k - 2>>$
      mistake: |
        Il en manque deux. As-tu pensé à 1 et à <<n>>, ou à <<all[1]>> et à <<n / all[1]>> ?
    - choice: $<<ceil(k / 2)>>$
      mistake: |
        Tu as compté les produits égaux à <<n>>. Il faut compter les nombres qui les forment.
    - choice: $<<k - 1>>$
      mistake: |
        Il en manque un. As-tu compté 1, et <<n>> lui-même ?
    - choice: $<<k + 1>>$
      when: k % 2 == 0
      mistake: |
        Tu as sans doute compté 0, qui n'est pas un diviseur de <<n>>.
    - choice: $<<k + 1>>$
      when: k % 2 == 1
      mistake: |
        Tu as compté deux fois le diviseur <<round(sqrt(n), 0)>>.
  explanation: |
    On cherche tous les produits : <<products>>.
    Le nombre <<n>> a donc <<k>> diviseurs : <<list(all)>>.
  check:
    python: print(sum(1 for d in range(1, <<n>> + 1) if <<n>> % d == 0))
arrondi-quotient:
  draw: { d: [ 3, 6, 7, 9 ], p: 7.1..19.9 by 0.1 }
  let:
    v: round(p / d, 2)
    cut: floor(100 * p / d) / 100
    digit: floor(1000 * p / d) % 10
    q: floor(p / d)
    left: round(10 * (p - q * d), 0)
  where: '!whole(p / d, 3) && p / d > 1 && p / d < 4 && digit > 0 && left > 10'
  prompt: |
    Un lot de <<d>> cahiers identiques coûte <<price(p)>> €. À combien revient un cahier ? Arrondis au centième d'euro.
  right: <<price(v)>> €
  wrong:
    - choice: <<price(cut)>> €
      when: digit > 4
      mistake: |
        Tu as arrêté la division aux centièmes. Pour arrondir, il faut connaître le chiffre des millièmes.
    - choice: <<price(cut + 0.01)>> €
      when: digit < 5
      mistake: |
        Tu as arrondi au-dessus, alors que le chiffre des millièmes n'est que <<digit>>.
    - choice: <<price(q + left / 100)>> €
      mistake: |
        Tu as écrit le reste, <<left>> dixièmes, après la virgule. Il faut continuer à le partager.
    - choice: <<price(round(p / d, 1))>> €
      mistake: |
        C'est l'arrondi au dixième d'euro.
    - choice: <<price(round(p / d, 0))>> €
      mistake: |
        C'est l'arrondi à l'euro.
  explanation: |
    On pose la division jusqu'aux millièmes : le quotient commence par <<cut + digit / 1000>>.
    Le chiffre des millièmes est <<digit>>, donc $<<p>> \div <<d>> \approx <<fixed(v, 2)>>$. Un cahier revient à environ <<fixed(v, 2)>> €.
  check:
    value: <<p>> \div <<d>>
    round: 2
jour-de-la-semaine:
  draw: { s: 0..6, n: 60..200 }
  let:
    days: "['lundi', 'mardi', 'mercredi', 'jeudi', 'vendredi', 'samedi', 'dimanche']"
    r: n % 7
    q: floor(n / 7)
    t: floor(10 * r / 7)
  where: r > 1
  prompt: |
    Un navigateur part un <<days[s]>> à midi. Il arrive exactement <<n>> jours plus tard. Quel jour de la semaine arrive-t-il ?
  right: Un <<days[(s + r) % 7]>>
  wrong:
    - choice: Un <<days[(s + r - 1) % 7]>>
      mistake: |
        Tu as compté le <<days[s]>> parmi les <<r>> jours restants. Un jour après <<days[s]>>, on est déjà <<days[(s + 1) % 7]>>.
    - choice: Un <<days[s]>>
      mistake: |
        Tu n'as compté que les <<q>> semaines entières. Ici, c'est le reste qui donne la réponse.
    - choice: Un <<days[(s + t) % 7]>>
      when: t != r && t < 7
      mistake: |
        Tu as lu le <<t>> du quotient décimal <<q + t / 10>>… comme un reste. Le reste est <<r>>.
    - choice: Un <<days[(s + 7 - r) % 7]>>
      mistake: |
        Tu as reculé de <<r>> jours au lieu d'avancer.
  explanation: |
    On a $<<n>> = (7 \times <<q>>) + <<r>>$. Après <<q>> semaines entières, on est de nouveau <<days[s]>>.
    On avance encore de <<r>> jours : <<range(1, r).map((i) => days[(s + i) % 7]).join(', ')>>.
  check:
    claims:
      lundi: (<<s>> + <<n>>) \bmod 7 = 0
      mardi: (<<s>> + <<n>>) \bmod 7 = 1
      mercredi: (<<s>> + <<n>>) \bmod 7 = 2
      jeudi: (<<s>> + <<n>>) \bmod 7 = 3
      vendredi: (<<s>> + <<n>>) \bmod 7 = 4
      samedi: (<<s>> + <<n>>) \bmod 7 = 5
      dimanche: (<<s>> + <<n>>) \bmod 7 = 6
banquet:
  draw: { a: 124..268, b: 43..98, d: [ 8, 12, 14 ] }
  let:
    n: a + b
    r: n % d
    q: floor(n / d)
  where: r > 1 && a % d > 0 && b % d > 0
  prompt: |
    Un repas de fête réunit <<a>> adultes et <<b>> enfants. On installe le moins possible de tables de <<d>> places. Combien de places restent libres ?
  right: <<counted(d - r, 'place')>>
  wrong:
    - choice: <<counted(r, 'place')>>
      mistake: |
        Tu as donné le reste : ce sont les personnes assises à la dernière table. Cherche combien de places y sont libres.
    - choice: <<counted(2 * d - r, 'place')>>
      when: a % d + b % d < d
      mistake: |
        Tu as séparé les adultes et les enfants, ce qui demande une table de trop.
    - choice: <<counted(d - a % d, 'place')>>
      mistake: |
        Tu n'as installé que les <<a>> adultes.
    - choice: <<counted(q + 1, 'place')>>
      mistake: |
        C'est le nombre de tables, pas celui des places libres.
  explanation: |
    Il y a $<<a>> + <<b>> = <<n>>$ personnes, et $<<n>> = (<<d>> \times <<q>>) + <<r>>$.
    On remplit <<q>> tables, et <<r>> personnes s'installent à une table de plus. Comme $<<d>> - <<r>> = <<d - r>>$, il reste <<counted(d - r, 'place')>>.
  check: <<d>> - ((<<a>> + <<b>>) \bmod <<d>>)
armoires:
  - draw: { d: 3..8, c: 2..9, door: 0.73..0.96 by 0.01 }
    let:
      w: 1 + c / 100
      all: d * w
      wall: all + door
    where: whole(wall, 1) && d * c >= 20 && d * c % 10 > 0
    prompt: |
      La longueur d'un mur, <<wall>> m, est entièrement occupée par une porte large de <<door>> m et par <<d>> armoires identiques, côte à côte. Quelle est la largeur d'une armoire ?
    right: <<w>> m
    wrong:
      - choice: <<1 + c / 10>> m
        mistake: |
          Dans <<floor(d * c / 10)>> dixièmes, il y a 0 fois <<d>> : ce zéro manque à ton quotient.
      - choice: <<all>> m
        mistake: |
          C'est la largeur des <<d>> armoires ensemble. Il reste à la partager.
      - choice: <<1 + d * c / 100>> m
        mistake: |
          Tu as divisé les <<d>> unités de <<all>>, puis recopié les <<d * c>> centièmes sans les partager.
      - choice: <<wall / d>> m
        when: whole(wall / d, 2)
        mistake: |
          Tu as partagé tout le mur, sans enlever la porte.
      - choice: <<wall / d - door>> m
        when: whole(wall / d, 2)
        mistake: |
          Tu as partagé le mur, puis enlevé la porte à chaque part. Il faut l'enlever avant de partager.
    explanation: |
      On enlève la largeur de la porte, puis on partage en <<d>>.
      $$(<<wall>> - <<door>>) \div <<d>> = <<all>> \div <<d>> = <<w>>$$
      Une armoire mesure <<w>> m de large.
    check: (<<wall>> - <<door>>) \div <<d>>
  - draw: { d: 4..8, c: 55..95, door: 0.73..0.96 by 0.01 }
    let:
      w: c / 100
      all: d * w
      wall: all + door
    where: whole(wall, 1) && c % 10 > 0 && w != door
    prompt: |
      La longueur d'un mur, <<wall>> m, est entièrement occupée par une porte large de <<door>> m et par <<d>> armoires identiques, côte à côte. Quelle est la largeur d'une armoire ?
    right: <<w>> m
    wrong:
      - choice: <<10 * w>> m
        mistake: |
          Dans <<floor(all)>> unités, il y a 0 fois <<d>> : ce zéro manque au début de ton quotient.
      - choice: <<all>> m
        mistake: |
          C'est la largeur des <<d>> armoires ensemble. Il reste à la partager.
      - choice: <<wall / d>> m
        when: whole(wall / d, 2)
        mistake: |
          Tu as partagé tout le mur, sans enlever la porte.
      - choice: <<all / (d + 1)>> m
        when: whole(all / (d + 1), 2)
        mistake: |
          Tu as partagé en <<d + 1>>, en comptant la porte, déjà enlevée.
    explanation: |
      On enlève la largeur de la porte, puis on partage en <<d>>.
      $$(<<wall>> - <<door>>) \div <<d>> = <<all>> \div <<d>> = <<w>>$$
      Une armoire mesure <<w>> m de large.
    check: (<<wall>> - <<door>>) \div <<d>>
