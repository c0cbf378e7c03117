premier-suivant:
  cases:
    - { s: 1, most: petit, side: supérieur }
    - { s: -1, most: grand, side: inférieur }
  draw: { n: [23, 29, 31, 37, 47, 53, 59, 61, 67, 79, 83, 89] }
  let:
    r: n + 6 * s
    a: n + 2 * s
    b: n + 4 * s
    next: range(1, 14).map((i) => r + s * i).find(isPrime)
  where: isPrime(r) && !isPrime(a) && !isPrime(b)
  prompt: |
    Quel est le plus <<most>> nombre premier strictement <<side>> à <<n>> ?
  right: $<<r>>$
  wrong:
    - choice: $<<b>>$
      mistake: |
        Tu as oublié le test par <<divisors(b)[1]>> : $<<b>> = <<divisors(b)[1]>> \times <<b / divisors(b)[1]>>$.
    - choice: $<<a>>$
      mistake: |
        Tu as pris l'impair le plus proche, mais il est divisible par <<divisors(a)[1]>>.
    - choice: $<<next>>$
      mistake: |
        <<next>> est premier, mais tu as sauté <<r>>, qui l'est aussi.
    - choice: $<<n>>$
      mistake: |
        Tu as gardé <<n>>. Il est premier, mais le mot « strictement » l'exclut.
  explanation: |
    On écarte les nombres pairs, puis <<a>>, divisible par <<divisors(a)[1]>>, et <<b>>, divisible par <<divisors(b)[1]>>. Le nombre <<r>>, inférieur à 100, n'est divisible ni par 2, ni par 3, ni par 5, ni par 7 : il est premier.
  check:
    python: print(next(n for n in range(<<n>> + <<s>>, <<n>> + 20 * <<s>>, <<s>>) if all(n % d for d in range(2, n))))
affirmation:
  - right: Un nombre premier peut être un multiple de 7.
    wrong:
      - choice: Un nombre premier peut être un multiple de 9.
        mistake: |
          Tu as pris 9 pour un nombre premier. Un multiple de 9 a au moins trois diviseurs : 1, 3 et 9.
      - choice: Tout nombre terminé par 7 est un nombre premier.
        mistake: |
          Tu as généralisé à partir de 7 et de 17. Or $27 = 3 \times 9$.
      - choice: Aucun nombre premier ne se termine par 5.
        mistake: |
          Tu as oublié 5 lui-même, qui est premier.
    explanation: |
      Le nombre 7 est un multiple de 7, et il est premier : ses seuls diviseurs sont 1 et 7.
  - right: Deux entiers qui se suivent peuvent être tous les deux premiers.
    wrong:
      - choice: Deux nombres impairs qui se suivent sont toujours premiers.
        mistake: |
          Tu as généralisé à partir de 3 et 5. Avec 7 et 9, c'est faux.
      - choice: La somme de deux nombres premiers est toujours paire.
        mistake: |
          Tu as oublié 2 : la somme $2 + 3$ est impaire.
      - choice: Le carré d'un nombre premier est toujours premier.
        mistake: |
          Tu as oublié un diviseur : le carré de 5 est divisible par 1, par 25, mais aussi par 5.
    explanation: |
      Un exemple suffit : 2 et 3 se suivent, et chacun a exactement deux diviseurs.
  - prompt: |
      Laquelle de ces affirmations est **fausse** ?
    right: Aucun multiple de 3 n'est premier.
    wrong:
      - choice: Aucun multiple de 10 n'est premier.
        mistake: |
          Tu as choisi une phrase vraie : un multiple de 10 est divisible par 1, par 2 et par 5.
      - choice: Il existe un nombre premier pair.
        mistake: |
          Tu as oublié 2, qui est pair et premier : cette phrase est vraie.
      - choice: Le nombre 1 n'est pas un nombre premier.
        mistake: |
          Tu as pris 1 pour un nombre premier. Il n'a qu'un diviseur : cette phrase est vraie.
    explanation: |
      Un contre-exemple suffit : 3 est un multiple de 3, et il est premier.
decomposer-grand:
  draw: { a: 2..3, b: 1..3, q: [5, 7, 11, 13, 17, 19] }
  let:
    n: 2 ** a * 3 ** b * q
    F: |
      [...Array(a).fill(2), ...Array(b).fill(3)]
    Q: F.map((_, i) => F.slice(0, i + 1).reduce((m, f) => m / f, n))
  where: n > 150 && n < 800 && n != 468
  prompt: |
    Décompose <<n>> en produit de facteurs premiers.
  right: $2^<<a>> \times <<pow(3, b)>> \times <<q>>$
  wrong:
    - choice: |
        $2^<<a>> \times <<b > 1 ? pow(3, b - 1) + ' \\times ' : ''>><<3 * q>>$
      mistake: |
        Tu as pris <<3 * q>> pour un nombre premier. Or $<<3 * q>> = 3 \times <<q>>$.
    - choice: $<<2 ** a>> \times <<3 ** b>> \times <<q>>$
      mistake: |
        Tu t'arrêtes trop tôt : <<2 ** a>> n'est pas premier.
    - choice: $<<pow(2, a - 1)>> \times <<pow(3, b)>> \times <<q>>$
      mistake: |
        Tu as oublié l'une des divisions par 2 : ce produit vaut <<n / 2>>.
    - choice: |
        $<<pow(2, a - 1)>> \times <<b > 1 ? pow(3, b - 1) + ' \\times ' : ''>><<3 * q>>$
      mistake: |
        Tu as oublié un facteur 2, et gardé <<3 * q>>, qui n'est pas premier.
    - choice: $2^<<b>> \times 3^<<a>> \times <<q>>$
      when: b > 1 && a != b
      mistake: |
        Tu as échangé les exposants de 2 et de 3.
  explanation: |
    On divise successivement par <<F.join(', puis ')>>. Les quotients sont <<Q.slice(0, -1).join(', ')>> et <<q>>, qui est premier.
    $$<<n>> = 2^<<a>> \times <<pow(3, b)>> \times <<q>>$$
  check:
    value: <<n>>
    form: primes
decomposer-produit:
  draw: { t: [2, 3], u: [3, 5, 7], v: [5, 7, 11, 13], i: 2..3, j: 1..2 }
  let:
    A: t ** i * u
    B: t ** j * v
    rest: u + ' \\times ' + v
  where: t < u && u < v && A < 70 && B < 70 && B > 12
  prompt: |
    Sans calculer le produit $<<A>> \times <<B>>$, trouve sa décomposition en produit de facteurs premiers.
  right: $<<t>>^<<i + j>> \times <<rest>>$
  wrong:
    - choice: $<<t>>^<<i>> \times <<rest>>$
      mistake: |
        Tu n'as compté que les facteurs <<t>> de <<A>>. Il y en a aussi dans <<B>>.
    - choice: $<<pow(t, j)>> \times <<rest>> \times <<t ** i>>$
      mistake: |
        Tu as gardé le facteur <<t ** i>>, qui n'est pas premier.
    - choice: $<<rest>>$
      mistake: |
        Tu as supprimé les facteurs <<t>>, comme dans une fraction. Dans un produit, on garde tous les facteurs.
    - choice: $<<t>> \times <<rest>>$
      mistake: |
        Tu n'as écrit le facteur <<t>> qu'une fois. Il apparaît <<i + j>> fois.
    - choice: $<<t>>^<<i + j>> \times <<u * v>>$
      mistake: |
        Tu as regroupé <<u>> et <<v>> en <<u * v>>, qui n'est pas premier.
  explanation: |
    On a $<<A>> = <<t>>^<<i>> \times <<u>>$ et $<<B>> = <<pow(t, j)>> \times <<v>>$. Le produit réunit tous ces facteurs : <<t>> y apparaît <<i + j>> fois.
    $$<<A>> \times <<B>> = <<t>>^<<i + j>> \times <<rest>>$$
  check:
    value: <<A>> \times <<B>>
    form: primes
demi-pensionnaires:
  draw: { u: [2, 3], v: [3, 5], z: [5, 7, 11], a: 2..11, b: [3, 4, 5, 7, 9, 10, 14, 15] }
  let:
    k: u * v * z
    A: k * a
    B: k * b
    U: primeFactors(A).join(' \\times ')
    V: primeFactors(B).join(' \\times ')
  where: u < v && v < z && gcd(a, b) == 1 && a < b && a / b > 0.35 && B > 200 && B < 760
  prompt: |
    Dans un collège de <<B>> élèves, <<A>> sont demi-pensionnaires. Quelle fraction, simplifiée le plus possible, donne la proportion de demi-pensionnaires ?
  right: $\frac{<<a>>}{<<b>>}$
  wrong:
    - choice: $\frac{<<a * z>>}{<<b * z>>}$
      mistake: |
        Tu as simplifié par <<u>> et par <<v>>, mais il reste le facteur commun <<z>>.
    - choice: $<<frac(b - a, b)>>$
      mistake: |
        C'est la proportion des élèves qui ne sont pas demi-pensionnaires.
    - choice: $<<frac(b, a)>>$
      mistake: |
        Ta fraction est à l'envers : l'effectif total va au dénominateur.
    - choice: $<<frac(a, b - a)>>$
      when: b - a > 1
      mistake: |
        Tu as divisé par le nombre des autres élèves, au lieu de l'effectif total.
    - choice: $<<frac(a, a + b)>>$
      mistake: |
        Tu as ajouté <<A>> à <<B>>. Les demi-pensionnaires sont déjà comptés dans les <<B>> élèves.
  explanation: |
    On décompose, puis on simplifie par <<u>>, par <<v>> et par <<z>>.
    $$\frac{<<A>>}{<<B>>} = \frac{<<U>>}{<<V>>} = \frac{<<a>>}{<<b>>}$$
  check:
    value: \frac{<<A>>}{<<B>>}
    form: irreducible
numerateur-manquant:
  draw: { a: 2..7, b: [2, 3, 5, 7], u: [7, 11, 13, 17, 19], v: [7, 11, 13, 17, 19] }
  let:
    A: a * u
    B: b * u
    D: b * v
  where: gcd(a, b) == 1 && distinct(a, b, u, v) && max(A, B, D, a * v) < 100 && A + D > B
  prompt: |
    Pour quel entier $n$ les fractions $\frac{<<A>>}{<<B>>}$ et $\frac{n}{<<D>>}$ sont-elles égales ?
  right: $<<a * v>>$
  wrong:
    - choice: $<<A + D - B>>$
      mistake: |
        Tu as <<D > B ? 'ajouté' : 'retiré'>> <<abs(D - B)>> au numérateur et au dénominateur, ce qui change la valeur de la fraction.
    - choice: $<<v>>$
      mistake: |
        Tu as donné le nombre par lequel on multiplie le dénominateur simplifié. Il reste à multiplier <<a>> par <<v>>.
    - choice: $<<A>>$
      mistake: |
        Tu as gardé le numérateur. Si le dénominateur change, il doit changer aussi.
    - choice: $<<a>>$
      mistake: |
        C'est le numérateur de la fraction simplifiée, dont le dénominateur est <<b>>, et non <<D>>.
  explanation: |
    On simplifie par <<u>>, puis on utilise $<<D>> = <<b>> \times <<v>>$.
    $$\frac{<<A>>}{<<B>>} = \frac{<<a>>}{<<b>>} = \frac{<<a>> \times <<v>>}{<<b>> \times <<v>>} = \frac{<<a * v>>}{<<D>>}$$
  check:
    solve: \frac{<<A>>}{<<B>>} = \frac{n}{<<D>>}
compter-diviseurs:
  - draw: { a: [2, 3], b: [3, 5, 7], c: [7, 11, 13, 17, 19] }
    let:
      n: a * b * c
    where: a < b && b < c && n > 100 && n < 240
    prompt: |
      Décompose <<n>> en produit de facteurs premiers. Combien ce nombre a-t-il de diviseurs ?
    right: $8$
    wrong:
      - choice: $3$
        mistake: |
          Tu n'as compté que les diviseurs premiers. Leurs produits et 1 divisent aussi <<n>>.
      - choice: $4$
        mistake: |
          C'est ce que donne $<<a>> \times <<b * c>>$ si l'on s'arrête là. Or <<b * c>> n'est pas premier.
      - choice: $6$
        mistake: |
          Tu as oublié deux diviseurs : pense à 1 et à <<n>>.
    explanation: |
      $<<n>> = <<a>> \times <<b>> \times <<c>>$. Ses diviseurs sont 1, <<a>>, <<b>>, <<c>>, puis les produits <<a * b>>, <<a * c>>, <<b * c>> et <<n>>. Il y en a 8.
    check:
      python: print(sum(<<n>> % d == 0 for d in range(1, <<n>> + 1)))
  - draw: { n: [81, 98, 100, 117, 135, 147, 162, 175, 189, 196, 225, 112, 125, 64] }
    let:
      D: divisors(n)
      F: primeFactors(n).join(' \\times ')
      k: F.split('times').length
    prompt: |
      Décompose <<n>> en produit de facteurs premiers. Combien ce nombre a-t-il de diviseurs ?
    right: $<<D.length>>$
    wrong:
      - choice: $<<k>>$
        mistake: |
          Tu as compté les facteurs de la décomposition. Il faut compter 1, puis tous les nombres différents qu'ils permettent de former.
      - choice: $<<D.length - 2>>$
        mistake: |
          Tu as oublié deux diviseurs : pense à 1 et à <<n>>.
      - choice: $<<D.length - 1>>$
        mistake: |
          Tu as oublié un diviseur : as-tu compté 1 ?
      - choice: $<<2 ** k>>$
        mistake: |
          Tu as compté plusieurs fois les mêmes diviseurs, car un facteur se répète.
    explanation: |
      $<<n>> = <<F>>$. Avec 1, ces facteurs et leurs produits, on obtient les diviseurs <<D.slice(0, -1).join(', ')>> et <<n>>. Il y en a <<D.length>>.
    check:
      python: print(sum(<<n>> % d == 0 for d in range(1, <<n>> + 1)))
navettes:
  draw: { a: [12, 14, 15, 18, 20, 24, 28], b: [20, 21, 25, 27, 30, 35, 40, 42, 45, 50] }
  let:
    m: lcm(a, b)
    U: primeFactors(a).join(' \\times ')
    V: primeFactors(b).join(' \\times ')
    M: primeFactors(m).join(' \\times ')
  where: a < b && gcd(a, b) > 2 && m > b && m <= 210
  prompt: |
    Deux navettes quittent un port ensemble à 8 h. L'une repart ensuite toutes les <<a>> minutes, l'autre toutes les <<b>> minutes.
    Combien de minutes après 8 h repartent-elles ensemble pour la première fois ?
  right: <<m>> min
  wrong:
    - choice: <<gcd(a, b)>> min
      mistake: |
        C'est un diviseur commun. Les départs se répètent : il faut un multiple commun.
    - choice: <<a + b>> min
      mistake: |
        Tu as additionné les durées. <<a + b>> n'est un multiple ni de <<a>> ni de <<b>>.
    - choice: <<a * b>> min
      mistake: |
        Tu as calculé $<<a>> \times <<b>>$. C'est un multiple commun, mais pas le plus petit.
    - choice: <<b>> min
      mistake: |
        Tu as pris la plus longue durée. Mais <<b>> n'est pas un multiple de <<a>> : une seule navette repart alors.
  explanation: |
    $<<a>> = <<U>>$ et $<<b>> = <<V>>$. Le plus petit multiple commun non nul contient ces deux décompositions, sans facteur de trop.
    $$<<M>> = <<m>>$$
  check: \lcm(<<a>> ; <<b>>)
equipes:
  cases:
    - { u: 2, v: 7 }
    - { u: 3, v: 5 }
    - { u: 3, v: 7 }
    - { u: 2, v: 11 }
  draw: { a: 3..8, b: 3..8 }
  let:
    k: u * v
    A: k * a
    B: k * b
    U: primeFactors(A).join(' \\times ')
    V: primeFactors(B).join(' \\times ')
  where: gcd(a, b) == 1 && max(A, B) < 150
  prompt: |
    Un tournoi réunit <<A>> filles et <<B>> garçons. On forme le plus grand nombre possible d'équipes mixtes, toutes de même composition. Tout le monde joue.
    Combien y a-t-il de personnes dans une équipe ?
  right: $<<a + b>>$
  wrong:
    - choice: $<<k>>$
      mistake: |
        C'est le nombre d'équipes. Il reste à trouver leur composition.
    - choice: $<<u * (a + b)>>$
      mistake: |
        Tu as formé <<v>> équipes. On peut en former davantage, car <<u>> est aussi un facteur commun.
    - choice: $<<a>>$
      mistake: |
        Tu n'as compté que les filles d'une équipe.
    - choice: $<<v * (a + b)>>$
      mistake: |
        Tu as formé <<u>> équipes, sans voir le facteur commun <<v>>.
  explanation: |
    $<<A>> = <<U>>$ et $<<B>> = <<V>>$. On forme au plus $<<u>> \times <<v>> = <<k>>$ équipes.
    Chacune compte $<<A>> \div <<k>> = <<a>>$ filles et $<<B>> \div <<k>> = <<b>>$ garçons, soit <<a + b>> personnes.
  check: \frac{<<A>> + <<B>>}{\gcd(<<A>> ; <<B>>)}
terrasse:
  cases:
    - { k: 35, a: 9, b: 8, f: 7 }
    - { k: 42, a: 7, b: 5, f: 3 }
  let:
    L: k * a
    W: k * b
    U: primeFactors(L).join(' \\times ')
    V: primeFactors(W).join(' \\times ')
    K: primeFactors(k).join(' \\times ')
  drawing: dalles
  right: $<<a * b>>$
  wrong:
    - choice: $<<k>>$
      mistake: |
        Tu as donné le côté d'une dalle, en centimètres. Il reste à compter les dalles.
    - choice: $<<a + b>>$
      mistake: |
        Tu as additionné <<a>> et <<b>>. Il y a <<b>> rangées de <<a>> dalles : il faut multiplier.
    - choice: $<<a * b * f * f>>$
      mistake: |
        Tu as pris des dalles de <<k / f>> cm. Le facteur <<f>> est lui aussi commun aux deux dimensions.
    - choice: $<<a>>$
      mistake: |
        Tu n'as compté que les dalles d'une rangée.
  explanation: |
    $<<L>> = <<U>>$ et $<<W>> = <<V>>$. Le plus grand côté possible est $<<K>> = <<k>>$ cm.
    On pose <<a>> dalles dans la longueur et <<b>> dans la largeur, soit $<<a>> \times <<b>> = <<a * b>>$ dalles.
  check: \frac{<<L>> \times <<W>>}{\gcd(<<L>> ; <<W>>) \times \gcd(<<L>> ; <<W>>)}
