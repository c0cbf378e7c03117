produit-repete:
  cases:
    - { n: 5, count: cinq, a: 3, factors: 3 \times 3 \times 3 \times 3 \times 3 }
    - { n: 6, count: six, a: 9, factors: 9 \times 9 \times 9 \times 9 \times 9 \times 9 }
  prompt: |
    Comment écrit-on le produit de <<count>> facteurs tous égaux à <<a>> ?
  right: $<<a>>^<<n>>$
  wrong:
    - choice: $<<n>>^<<a>>$
      mistake: |
        Tu as échangé les deux nombres. L'exposant est le nombre de facteurs.
    - choice: $<<a>> \times <<n>>$
      mistake: |
        C'est la somme de <<count>> termes égaux à <<a>>, pas leur produit.
    - choice: $<<a>>^<<n - 1>>$
      mistake: |
        Tu as compté les signes de multiplication. Il faut compter les facteurs.
  explanation: |
    Le facteur répété est <<a>>. Il apparaît <<count>> fois, donc l'exposant est <<n>>. On écrit $<<a>>^<<n>>$.
  check: <<factors>>
deux-puissance-six:
  cases:
    - { a: 3, n: 4, count: quatre, steps: '3, puis 9, puis 27' }
    - { a: 5, n: 3, count: trois, steps: '5, puis 25' }
  prompt: |
    Combien vaut $<<a>>^<<n>>$ ?
  right: $<<a ** n>>$
  wrong:
    - choice: $<<a * n>>$
      mistake: |
        Tu as multiplié <<a>> par <<n>>. Il faut multiplier <<count>> facteurs égaux à <<a>>.
    - choice: $<<n ** a>>$
      mistake: |
        Tu as calculé $<<n>>^<<a>>$ : le nombre et l'exposant sont échangés.
    - choice: $<<a ** (n + 1)>>$
      mistake: |
        Tu as multiplié une fois de trop. Le <<a>> de départ compte déjà comme un facteur.
    - choice: $<<a ** (n - 1)>>$
      mistake: |
        Tu as calculé $<<a>>^<<n - 1>>$ : il manque un facteur.
  explanation: |
    On multiplie <<count>> facteurs égaux à <<a>>. On obtient <<steps>> et enfin <<a ** n>>.
  check: <<a>>^<<n>>
exposant-negatif:
  cases:
    - { n: 2, name: cent, part: centième, rank: deuxième }
    - { n: 4, name: dix mille, part: dix-millième, rank: quatrième }
  prompt: |
    Quelle est l'écriture décimale de $10^{-<<n>>}$ ?
  right: $<<10 ** -n>>$
  wrong:
    - choice: $<<-(10 ** n)>>$
      mistake: |
        Tu as pris l'opposé de $10^<<n>>$. Le signe moins de l'exposant indique un inverse.
    - choice: $<<-10 * n>>$
      mistake: |
        Tu as multiplié 10 par l'exposant. Une puissance de 10 est toujours positive.
    - choice: $<<10 ** (-n - 1)>>$
      mistake: |
        Tu as mis <<n>> zéros après la virgule. C'est le 1 qui doit être au <<rank>> rang.
    - choice: $<<10 ** n>>$
      mistake: |
        Tu as oublié le signe moins de l'exposant.
  explanation: |
    $10^{-<<n>>}$ est l'inverse de <<name>>, c'est-à-dire un <<part>>. Le 1 est au <<rank>> rang après la virgule.
  check: 10^{-<<n>>}
cube-negatif:
  - draw: { a: [4, 5] }
    prompt: |
      Calcule le cube du nombre <<-a>>.
    right: $<<-(a ** 3)>>$
    wrong:
      - choice: $<<a ** 3>>$
        mistake: |
          Tu as perdu le signe moins : avec trois facteurs négatifs, le produit est négatif.
      - choice: $<<-3 * a>>$
        mistake: |
          Tu as calculé le triple de <<-a>>, et non son cube.
      - choice: $<<a * a>>$
        mistake: |
          C'est le carré de <<-a>>. Pour le cube, il faut un troisième facteur.
      - choice: $<<-(3 ** a)>>$
        mistake: |
          Tu as calculé $(-3)^<<a>>$ au lieu de $(-<<a>>)^3$ : le 3 et le <<a>> sont échangés.
    explanation: |
      On multiplie trois facteurs égaux à <<-a>>. Les deux premiers donnent <<a * a>>. Avec le troisième, on obtient <<-(a ** 3)>>.
    check: (-<<a>>)^3
  - prompt: |
      Élève le nombre $-2$ à la puissance 4.
    right: $16$
    wrong:
      - choice: $-16$
        mistake: |
          Tu as gardé le signe moins. Avec quatre facteurs négatifs, le produit est positif.
      - choice: $-8$
        mistake: |
          Tu as multiplié $-2$ par 4, ou tu n'as pris que trois facteurs.
      - choice: $-32$
        mistake: |
          Tu as multiplié une fois de trop : cela fait cinq facteurs.
    explanation: |
      On multiplie quatre facteurs égaux à $-2$. Quatre est pair, donc le produit est positif. Il vaut 16.
    check: (-2)^4
vers-decimal:
  cases:
    - { a: 3.6, n: 4, verb: multiplie, by: dix mille, rank: dizaines de milliers }
    - { a: 8.2, n: -2, verb: divise, by: cent, rank: centièmes }
  prompt: |
    À quel nombre est égal $<<a>> \times 10^<<n>>$ ?
  right: $<<a * 10 ** n>>$
  wrong:
    - choice: $<<a * 10 ** (n + sign(n))>>$
      mistake: |
        Tu as écrit <<abs(n)>> zéros <<n > 0 ? 'après' : 'entre la virgule et'>> <<10 * a>>. Le <<floor(a)>> doit devenir le chiffre des <<rank>>.
    - choice: $<<a * 10 * n>>$
      mistake: |
        Tu as multiplié par <<10 * n>>. Or $10^<<n>>$ vaut <<10 ** n>>.
    - choice: $<<a * 10 ** -n>>$
      mistake: |
        Tu as décalé les chiffres dans le mauvais sens. Avec cet exposant, on <<verb>> par <<by>>.
    - choice: $<<a * n>>$
      mistake: |
        Tu as multiplié <<a>> par l'exposant, au lieu de le multiplier par $10^<<n>>$.
  explanation: |
    On <<verb>> par <<by>>. Le <<floor(a)>>, chiffre des unités, devient le chiffre des <<rank>>. On obtient <<a * 10 ** n>>.
  check: <<a>> \times 10^<<n>>
prefixe-mega:
  - cases:
      - { a: 2 }
    prompt: |
      Une centrale a une puissance de <<a>> gigawatts. Combien cela fait-il de watts ?
    right: $<<a>> \times 10^9$
    wrong:
      - choice: $<<a>> \times 10^6$
        mistake: |
          Tu as confondu giga, un milliard, avec méga, un million.
      - choice: $<<a>> \times 10^3$
        mistake: |
          Ce sont <<a>> kilowatts. Giga correspond à un milliard.
      - choice: $<<a>> \times 10^{-9}$
        mistake: |
          Tu as confondu giga, un milliard, avec nano, un milliardième.
    explanation: |
      Le préfixe giga multiplie l'unité par un milliard. Cela fait donc deux milliards de watts, soit $<<a>> \times 10^9$ watts.
    check: <<a>> \times 1000000000
  - cases:
      - { a: 5 }
    prompt: |
      Une bactérie mesure <<a>> micromètres. Combien cela fait-il en mètres ?
    right: $<<a>> \times 10^{-6}$
    wrong:
      - choice: $<<a>> \times 10^{-3}$
        mistake: |
          Tu as confondu micro, un millionième, avec milli, un millième.
      - choice: $<<a>> \times 10^{-9}$
        mistake: |
          Ce sont <<a>> nanomètres : nano correspond à un milliardième.
      - choice: $<<a>> \times 10^6$
        mistake: |
          Tu as confondu micro, un millionième, avec méga, un million.
    explanation: |
      Le préfixe micro divise l'unité par un million. La bactérie mesure donc cinq millionièmes de mètre, soit $<<a>> \times 10^{-6}$ mètre.
    check: <<a>> \div 1000000
grand-nombre:
  cases:
    - { a: 4.3, n: 5, start: Une ville compte, who: habitants, rank: centaines de milliers }
    - { a: 7.5, n: 3, start: Un concert réunit, who: personnes, rank: milliers }
  prompt: |
    <<start>> <<a * 10 ** n>> <<who>>. Quelle est la notation scientifique de ce nombre ?
  right: $<<a>> \times 10^<<n>>$
  wrong:
    - choice: $<<10 * a>> \times 10^<<n - 1>>$
      mistake: |
        Tu as gardé deux chiffres avant la virgule. La valeur est bonne, mais il n'en faut qu'un.
    - choice: $<<a / 10>> \times 10^<<n + 1>>$
      mistake: |
        La valeur est bonne, mais le chiffre avant la virgule ne doit pas être 0.
    - choice: $<<a>> \times 10^<<n - 1>>$
      mistake: |
        Tu as compté les zéros. Ce nombre vaut seulement <<a * 10 ** (n - 1)>>.
    - choice: $<<a>> \times 10^<<n + 1>>$
      mistake: |
        Tu as compté tous les chiffres. Ce nombre est dix fois trop grand.
  explanation: |
    On place la virgule après le <<floor(a)>>. C'est le chiffre des <<rank>>, donc l'exposant est <<n>>. On écrit $<<a>> \times 10^<<n>>$.
  check:
    value: <<a * 10 ** n>>
    form: scientific
petit-nombre:
  cases:
    - { m: 54, places: 4, n: 3, parts: dix-millièmes, rank: troisième }
    - { m: 73, places: 2, n: 1, parts: centièmes, rank: premier }
  let:
    a: m / 10
    x: m / 10 ** places
  prompt: |
    Écris $<<x>>$ en notation scientifique.
  right: $<<a>> \times 10^{-<<n>>}$
  wrong:
    - choice: $<<a>> \times 10^{-<<places>>}$
      mistake: |
        Tu as compté tous les chiffres après la virgule. Seul le rang du <<floor(a)>> donne l'exposant.
    - choice: $<<m>> \times 10^{-<<places>>}$
      mistake: |
        C'est bien <<m>> <<parts>>, mais le premier facteur doit être inférieur à 10.
    - choice: $<<a>> \times 10^<<n>>$
      mistake: |
        Tu as oublié le signe moins de l'exposant : ce nombre vaut <<a * 10 ** n>>.
  explanation: |
    Le premier chiffre non nul est <<floor(a)>>, au <<rank>> rang après la virgule. L'exposant est donc <<-n>>. On écrit $<<a>> \times 10^{-<<n>>}$.
  check:
    value: <<x>>
    form: scientific
plus-grand:
  - right: $3,4 \times 10^{-2}$
    wrong:
      - choice: $8,7 \times 10^{-3}$
        mistake: |
          Tu as choisi le plus grand premier facteur. Il faut d'abord comparer les exposants.
      - choice: $1,5 \times 10^{-6}$
        mistake: |
          Tu as comparé les exposants sans leur signe. Or $-6$ est plus petit que $-2$.
      - choice: $3,25 \times 10^{-2}$
        mistake: |
          Tu as comparé 25 et 4 après la virgule. Or 3,25 est plus petit que 3,40.
    explanation: |
      On cherche le plus grand exposant : c'est $-2$. Il reste deux nombres, et 3,4 dépasse 3,25.
    check:
      pick: largest
  - prompt: |
      Ces quatre nombres sont en notation scientifique. Lequel est le plus petit ?
    right: $6,15 \times 10^{-5}$
    wrong:
      - choice: $1,25 \times 10^{3}$
        mistake: |
          Tu as choisi le plus petit premier facteur. Il faut d'abord comparer les exposants.
      - choice: $4,3 \times 10^{-2}$
        mistake: |
          Tu as comparé les exposants sans leur signe. Or $-5$ est plus petit que $-2$.
      - choice: $6,3 \times 10^{-5}$
        mistake: |
          Tu as comparé 3 et 15 après la virgule. Or 6,30 est plus grand que 6,15.
    explanation: |
      On cherche le plus petit exposant : c'est $-5$. Il reste deux nombres, et 6,15 est plus petit que 6,3.
    check:
      pick: smallest
ordre-population:
  cases:
    - { x: 9700, n: 4, name: dix mille, count: quatre, zeros: 2 }
    - { x: 982000, n: 6, name: un million, count: six, zeros: 3 }
  prompt: |
    Une ville compte <<x>> habitants. Quelle puissance de 10 est la plus proche de ce nombre ?
  right: $10^<<n>>$
  wrong:
    - choice: $10^<<n - 1>>$
      mistake: |
        Tu as gardé l'exposant de $<<x / 10 ** (n - 1)>> \times 10^<<n - 1>>$. Or <<x / 10 ** (n - 1)>> est presque égal à 10.
    - choice: $10^<<n + 1>>$
      mistake: |
        Tu as compté les chiffres de <<10 ** n>>. L'exposant est son nombre de zéros.
    - choice: $10^<<zeros>>$
      mistake: |
        Tu as compté les zéros de <<x>>. Or $10^<<zeros>>$ ne vaut que <<10 ** zeros>>.
  explanation: |
    <<x>> vaut presque <<name>>, qui s'écrit avec un 1 suivi de <<count>> zéros. L'ordre de grandeur est $10^<<n>>$.
  check:
    test: <<x>> \div 2 < X \land X < <<x>> \times 2
