bouquets:
  draw: { d: [ 5, 6, 8, 9 ], q: [ 4, 6, 7, 8 ], r: 2..7 }
  let:
    n: d * q + r
  where: r < d && q != d
  prompt: |
    Un fleuriste a <<n>> roses. Combien de bouquets complets de <<d>> roses peut-il faire ?
  right: <<q>> bouquets
  wrong:
    - choice: <<q + 1>> bouquets
      mistake: |
        Tu as compté le bouquet incomplet. Pour le finir, il faudrait <<d * q + d>> roses en tout.
    - choice: <<r>> bouquets
      mistake: |
        Tu as donné le reste, le nombre de roses en trop. Le nombre de bouquets est le quotient.
    - choice: <<n - d>> bouquets
      mistake: |
        Tu as enlevé <<d>> une seule fois. Cherche combien de fois <<d>> est contenu dans <<n>>.
    - choice: <<d * q>> bouquets
      mistake: |
        C'est le nombre de roses utilisées, pas le nombre de bouquets.
  explanation: |
    Avec <<q>> bouquets, il utilise <<d * q>> roses. Il en reste <<r>> : ce n'est pas assez pour un bouquet de plus.
  check: \lfloor <<n>> \div <<d>> \rfloor
divisible-par-cinq:
  - draw: { a: [ 3, 5, 7, 9 ], b: [ 1, 3, 7 ], c: [ 4, 6, 8 ] }
    where: a != b
    prompt: |
      Lequel de ces nombres est divisible par 2 ?
    right: $<<100 * a + 10 * b + c>>$
    wrong:
      - choice: $<<220 + a>>$
        mistake: |
          Tu as repéré des 2, mais seul le chiffre des unités compte.
      - choice: $<<100 * c + 10 * a + b>>$
        mistake: |
          Tu as regardé le premier chiffre. C'est celui des unités qui doit être pair.
      - choice: $<<100 * b + 5>>$
        mistake: |
          Tu as utilisé le critère de 5. Un nombre qui se termine par 5 est impair.
    explanation: |
      Un nombre entier est divisible par 2 quand son chiffre des unités est pair. C'est le cas de <<100 * a + 10 * b + c>>.
    check:
      test: X \bmod 2 = 0
  - draw: { a: 3..9, b: 2..8, c: [ 2, 4, 8 ] }
    prompt: |
      Lequel de ces nombres est divisible par 10 ?
    right: $<<100 * a + 10 * b>>$
    wrong:
      - choice: $<<100 * b + 10 * a + 5>>$
        mistake: |
          Tu as utilisé le critère de 5. Pour 10, il faut un 0 aux unités.
      - choice: $<<100 + c>>$
        mistake: |
          Tu as vu 10 au début du nombre, mais seul le chiffre des unités compte.
      - choice: $<<100 * a + 10 - a>>$
        mistake: |
          Tu as additionné ses chiffres et trouvé 10, mais ce n'est pas le critère.
    explanation: |
      Un nombre entier est divisible par 10 quand il se termine par 0. C'est le cas de <<100 * a + 10 * b>>.
    check:
      test: X \bmod 10 = 0
par-cent:
  cases:
    - { d: 10, shift: d'un rang, rank: dixièmes, other: 100 }
    - { d: 1000, shift: de trois rangs, rank: millièmes, other: 100 }
  draw: { a: [ 2, 4, 5, 8 ], b: 3..9, c: 1..6 }
  let:
    n: 10 * a + b + c / 10
  where: distinct(a, b, c)
  prompt: |
    Combien font $<<n>> \div <<d>>$ ?
  right: $<<n / d>>$
  wrong:
    - choice: $<<n * d>>$
      mistake: |
        Les chiffres ont glissé dans le mauvais sens : tu as multiplié par <<d>>.
    - choice: $<<n / other>>$
      mistake: |
        Tu as divisé par <<other>>. Pour <<d>>, il faut glisser <<shift>>.
    - choice: $<<n / d / 10>>$
      when: d == 1000
      mistake: |
        Tu as fait glisser les chiffres d'un rang de trop. Compte les zéros du diviseur, pas tous ses chiffres.
    - choice: $<<n / 10>>$
      when: d == 1000
      mistake: |
        Tu as divisé par 10 : les chiffres n'ont glissé que d'un rang.
    - choice: $<<n - d>>$
      when: d == 10
      mistake: |
        Tu as enlevé <<d>> au lieu de diviser par <<d>>.
  explanation: |
    Chaque chiffre glisse <<shift>> vers la droite. Les <<b>> unités deviennent <<b>> <<rank>> : on obtient <<n / d>>.
  check: <<n>> \div <<d>>
quotient-et-reste:
  draw: { d: [ 6, 7, 9 ], q: 5..9, r: 2..7 }
  let:
    n: d * q + r
  where: r < d && distinct(q, d, r)
  prompt: |
    Quels sont le quotient et le reste de la division euclidienne de <<n>> par <<d>> ?
  right: Quotient <<q>>, reste <<r>>
  wrong:
    - choice: Quotient <<q - 1>>, reste <<r + d>>
      mistake: |
        Tu as arrêté la division trop tôt. Le reste dépasse le diviseur : dans <<r + d>>, il y a encore une fois <<d>>.
    - choice: Quotient <<q + 1>>, reste <<d - r>>
      mistake: |
        Tu as dépassé <<n>> avec $<<d>> \times <<q + 1>> = <<d * q + d>>$. Le nombre <<d - r>> est ce qui manque, pas ce qui reste.
    - choice: Quotient <<r>>, reste <<q>>
      mistake: |
        Les deux mots sont échangés. Le quotient dit combien de fois <<d>> est contenu dans <<n>>.
  explanation: |
    Dans <<n>>, il y a <<q>> fois <<d>>, ce qui fait <<q * d>>. Il reste <<r>>, qui est bien plus petit que <<d>>.
  check: (\lfloor <<n>> \div <<d>> \rfloor ; <<n>> \bmod <<d>>)
un-diviseur:
  - cases:
      - { n: 54, d: 9, e: 8 }
    prompt: |
      Lequel de ces nombres est un diviseur de <<n>> ?
    right: $<<d>>$
    wrong:
      - choice: $<<n % 10>>$
        mistake: |
          <<n>> se termine par <<n % 10>>, mais il n'est pas dans la table de <<n % 10>> : il reste <<n % (n % 10)>>.
      - choice: $<<2 * n>>$
        mistake: |
          <<2 * n>> est un multiple de <<n>> : tu as confondu les deux mots.
      - choice: $<<e>>$
        mistake: |
          Il ne suffit pas que les deux nombres soient pairs. La table de <<e>> passe de <<n - n % e>> à <<n - n % e + e>>.
      - choice: $<<floor(n / 10)>>$
        mistake: |
          Tu as pris le premier chiffre de <<n>>. La division ne tombe pas juste : il reste <<n % floor(n / 10)>>.
    explanation: |
      On a $<<d>> \times <<n / d>> = <<n>>$. Le reste est zéro, donc <<d>> est un diviseur de <<n>>.
    check:
      test: <<n>> \bmod X = 0
  - draw: { n: [ 12, 14 ], k: [ 3, 4 ] }
    prompt: |
      Lequel de ces nombres est un multiple de <<n>> ?
    right: $<<n * k>>$
    wrong:
      - choice: $<<n / 2>>$
        mistake: |
          <<n / 2>> est un diviseur de <<n>> : tu as confondu les deux mots.
      - choice: $<<n + 20>>$
        mistake: |
          Il se termine comme <<n>>, mais la table de <<n>> passe de <<2 * n>> à <<3 * n>>.
      - choice: $<<10 * n + 1>>$
        mistake: |
          Il commence par <<n>>, mais la division par <<n>> ne tombe pas juste : il reste 1.
    explanation: |
      On a $<<n>> \times <<k>> = <<n * k>>$. Donc <<n * k>> est un multiple de <<n>>.
    check:
      test: X \bmod <<n>> = 0
partage-euros:
  cases:
    - { d: 4, friends: Quatre }
    - { d: 5, friends: Cinq }
  draw: { q: [ 3, 7, 8, 9 ], r: 3..4 }
  let:
    n: d * q + r
  where: r < d
  prompt: |
    <<friends>> amis se partagent équitablement <<n>> €, sans rien laisser. Combien reçoit chacun ?
  right: <<price(n / d)>> €
  wrong:
    - choice: <<price(q + r / 10)>> €
      mistake: |
        Tu as écrit le reste, <<r>>, après la virgule. Ces <<r>> € doivent être partagés en <<d>>.
    - choice: <<price(q)>> €
      mistake: |
        Tu as arrêté la division aux unités. Il reste <<r>> €, que l'on peut encore partager.
    - choice: <<price(q + r / d / 10)>> €
      when: d == 5
      mistake: |
        Tu as mis un zéro de trop après la virgule : <<10 * r>> dixièmes partagés en 5 donnent <<2 * r>> dixièmes, et non <<2 * r>> centièmes.
    - choice: <<price(q + r)>> €
      mistake: |
        Tu as donné le reste, <<r>> €, à chaque ami. Il faut le partager en <<d>>.
  explanation: |
    Chacun reçoit <<q>> €, et il reste <<r>> €. Partagés en <<d>>, ils donnent <<100 * r / d>> centimes de plus : chacun a <<price(n / d)>> €.
  check: <<n>> \div <<d>>
zero-au-milieu:
  draw: { d: [ 3, 6, 7 ], a: [ 2, 4, 5, 6 ], b: 4..9 }
  let:
    q: 100 * a + b
    n: d * q
    last: d * b % 10
  where: last >= d && a != b
  prompt: |
    Calcule $<<n>> \div <<d>>$.
  right: $<<q>>$
  wrong:
    - choice: $<<10 * a + b>>$
      mistake: |
        Quand tu abaisses le <<floor(d * b / 10)>> des dizaines, il y a 0 fois <<d>> : ce zéro s'écrit au quotient.
    - choice: $<<100 * a + 10 * b>>$
      mistake: |
        Le zéro est mal placé. Il vient des dizaines, pas des unités.
    - choice: $<<100 * a + floor(last / d)>>$
      mistake: |
        Tu as perdu le chiffre des dizaines. Avec le <<last>>, il forme <<d * b>> unités à partager.
    - choice: $<<100 * a>>$
      mistake: |
        Tu as partagé <<100 * a * d>>, mais pas les <<d * b>> unités qui restent.
  explanation: |
    On partage <<100 * a * d>> en <<d>> : cela donne <<100 * a>>. On partage <<d * b>> en <<d>> : cela donne <<b>>. Le quotient est <<q>>.
  check: <<n>> \div <<d>>
tentes:
  draw: { d: [ 4, 5, 6 ], q: 7..9, r: 2..4 }
  let:
    n: d * q + r
  where: r < d && whole(n / d, 2)
  prompt: |
    Un camp accueille <<n>> enfants. Chaque tente a <<d>> places. Combien faut-il de tentes, au minimum ?
  right: <<q + 1>> tentes
  wrong:
    - choice: <<q>> tentes
      mistake: |
        Tu as oublié le reste : avec <<d * q>> places, <<r>> enfants dormiraient dehors.
    - choice: <<n / d>> tentes
      mistake: |
        Tu as continué la division après la virgule. On ne monte pas un morceau de tente : la réponse est un nombre entier.
    - choice: <<q + r>> tentes
      mistake: |
        Tu as ajouté le reste au quotient. Les <<r>> derniers enfants tiennent dans une seule tente.
    - choice: <<r>> tentes
      mistake: |
        C'est le reste : il compte les enfants de la dernière tente.
  explanation: |
    On remplit <<q>> tentes, et il reste <<r>> enfants. Ils ont besoin d'une tente de plus : il en faut <<q + 1>>.
  check: \lfloor (<<n>> + <<d>> - 1) \div <<d>> \rfloor
reste-par-quatorze:
  draw: { d: [ 12, 13, 15, 16 ], a: 2..4, b: 2..8, r: 2..10 }
  let:
    q: 10 * a + b
    n: d * q + r
    head: floor(n / 10)
    first: head % d
  where: first > 1
  prompt: |
    Pose la division euclidienne de <<n>> par <<d>>. Quel est son reste ?
  right: $<<r>>$
  wrong:
    - choice: $<<q>>$
      mistake: |
        Tu as donné le quotient. Le reste se lit tout en bas, sous le dividende.
    - choice: $<<r + d>>$
      mistake: |
        Dans <<r + d>>, il y a encore une fois <<d>> : ton quotient est trop petit.
    - choice: $<<first>>$
      mistake: |
        C'est le reste de la première étape. Il faut encore abaisser le <<n % 10>>.
  explanation: |
    Dans <<head>>, il y a <<a>> fois <<d>>, reste <<first>>. On abaisse le <<n % 10>>. Dans <<d * b + r>>, il y a <<b>> fois <<d>>, et il reste <<r>>.
  check: <<n>> \bmod <<d>>
corde:
  cases:
    - { d: 4, c: 5 }
    - { d: 8, c: 5 }
    - { d: 5, c: 4 }
    - { d: 5, c: 6 }
    - { d: 5, c: 8 }
  draw: { q: [ 2, 4, 6, 7 ] }
  let:
    t: d * c / 10
    n: d * q + t / 10
  prompt: |
    On coupe une corde de <<n>> mètres en <<d>> morceaux de même longueur. Combien mesure un morceau ?
  right: <<q + c / 100>> m
  wrong:
    - choice: <<q + c / 10>> m
      mistake: |
        Il manque un zéro : dans <<t>> dixièmes, il y a 0 fois <<d>>.
    - choice: <<q + t / 10>> m
      mistake: |
        Tu as divisé <<d * q>>, puis recopié les <<t>> dixièmes sans les partager.
    - choice: <<10 * q + c / 10>> m
      mistake: |
        La virgule est mal placée : un morceau ne peut pas être plus long que la corde.
  explanation: |
    <<d * q>> divisé par <<d>> donne <<q>>. Les <<t>> dixièmes font <<10 * t>> centièmes, soit <<c>> centièmes par morceau. Un morceau mesure <<q + c / 100>> mètres.
  check: <<n>> \div <<d>>
