plus-petit-premier:
  - prompt: |
      Quel est le plus petit nombre premier impair ?
    right: $3$
    wrong:
      - choice: $1$
        mistake: |
          Tu as pris le plus petit impair. Mais 1 n'a qu'un diviseur, et un nombre premier en a deux.
      - choice: $2$
        mistake: |
          C'est le plus petit nombre premier, mais il est pair.
      - choice: $5$
        mistake: |
          Tu as écarté 3. Il n'est divisible que par 1 et par lui-même : il est premier.
    explanation: |
      1 n'est pas premier, et 2 est pair. Le nombre 3 est impair et a exactement deux diviseurs : c'est lui.
    check:
      python: print(min(n for n in range(1, 20, 2) if sum(n % d == 0 for d in range(1, n + 1)) == 2))
  - prompt: |
      Quel est le plus grand nombre premier à un seul chiffre ?
    right: $7$
    wrong:
      - choice: $9$
        mistake: |
          Tu as pris le plus grand impair. Mais 9 a trois diviseurs : 1, 3 et 9.
      - choice: $5$
        mistake: |
          Tu as écarté 7. Il n'est divisible que par 1 et par lui-même : il est premier.
      - choice: $2$
        mistake: |
          C'est le plus petit nombre premier, pas le plus grand.
    explanation: |
      9 est divisible par 3, et 8 est pair. Le nombre 7 a exactement deux diviseurs, 1 et 7 : il est premier.
    check:
      python: print(max(n for n in range(1, 10) if sum(n % d == 0 for d in range(1, n + 1)) == 2))
divisible-par-trois:
  cases:
    - { k: 3, n: 258, a: 253, b: 269, c: 320, S: [15, 10, 17, 5] }
    - { k: 9, n: 387, a: 389, b: 393, c: 910, S: [18, 20, 15, 10] }
  prompt: |
    Lequel de ces nombres est divisible par <<k>> ?
  right: $<<n>>$
  wrong:
    - choice: $<<a>>$
      mistake: |
        Tu as regardé le dernier chiffre. La somme des chiffres est <<S[1]>>, qui n'est pas un multiple de <<k>>.
    - choice: $<<b>>$
      mistake: |
        <<k == 3 ? 'Tu as vu que le dernier chiffre est un multiple de 3' : 'Tu as utilisé le critère de divisibilité par 3'>>. Mais la somme des chiffres, <<S[2]>>, n'est pas un multiple de <<k>>.
    - choice: $<<c>>$
      mistake: |
        Tu as regardé le premier chiffre. C'est la somme des chiffres qui décide, et elle vaut <<S[3]>>.
  explanation: |
    On additionne les chiffres. Pour <<n>>, on trouve <<S[0]>>, un multiple de <<k>>. Donc <<n>> est divisible par <<k>>.
  check:
    test: X \bmod <<k>> = 0
trouver-premier:
  draw: { n: [43, 61, 71, 83], a: [21, 33, 51, 63], b: [25, 55, 65], c: [49, 77] }
  right: $<<n>>$
  wrong:
    - choice: $<<a>>$
      mistake: |
        Tu as oublié le test par 3 : $<<a>> = 3 \times <<a / 3>>$.
    - choice: $<<b>>$
      mistake: |
        Tu as oublié le test par 5 : <<b>> se termine par 5.
    - choice: $<<c>>$
      mistake: |
        Tu as oublié le test par 7 : $<<c>> = 7 \times <<c / 7>>$.
  explanation: |
    <<n>> n'est divisible ni par 2, ni par 3, ni par 5, ni par 7. Comme il est inférieur à 100, il est premier.
  check:
    test: \isprime(X)
trouver-intrus:
  cases:
    - { n: 87, S: 15, a: 67, b: 73, c: 79 }
    - { n: 51, S: 6, a: 17, b: 43, c: 29 }
  right: $<<n>>$
  wrong:
    - choice: $<<a>>$
      mistake: |
        Tu l'as cru divisible par 7 à cause de son dernier chiffre. Il ne l'est pas : <<a>> est premier.
    - choice: $<<b>>$
      mistake: |
        Tu l'as cru divisible par 3 à cause de son dernier chiffre. Or la somme de ses chiffres est <<floor(b / 10) + 3>>. Le nombre <<b>> est premier.
    - choice: $<<c>>$
      mistake: |
        Tu l'as cru divisible par 9 ou par 3 à cause de son dernier chiffre. Or <<c>> est premier.
  explanation: |
    La somme des chiffres de <<n>> est <<S>>. Il est donc divisible par 3 : $<<n>> = 3 \times <<n / 3>>$.
  check:
    test: \gcd(X ; 210) > 1
decomposer-soixante:
  cases:
    - { n: 90, u: 9, v: 10, twice: 3, F: [2, 3, 3, 5], early: [2, 5, 9], once: [2, 3, 5] }
    - { n: 84, u: 4, v: 21, twice: 2, F: [2, 2, 3, 7], early: [3, 4, 7], once: [2, 3, 7] }
  let:
    U: primeFactors(u).join(' \\times ')
    V: primeFactors(v).join(' \\times ')
  prompt: |
    Quelle est la décomposition de <<n>> en produit de facteurs premiers ?
  right: $<<F.join(' \\times ')>>$
  wrong:
    - choice: $<<early.join(' \\times ')>>$
      mistake: |
        Tu t'arrêtes trop tôt : le produit vaut <<n>>, mais <<twice * twice>> n'est pas premier.
    - choice: $<<once.join(' \\times ')>>$
      mistake: |
        Tu n'as écrit le facteur <<twice>> qu'une fois : ce produit vaut <<n / twice>>.
    - choice: $1 \times <<F.join(' \\times ')>>$
      mistake: |
        Tu as compté 1 parmi les facteurs premiers. Il n'est pas premier.
  explanation: |
    <<n>>, c'est <<u>> fois <<v>>. Or $<<u>> = <<U>>$ et $<<v>> = <<V>>$. On réunit ces quatre facteurs premiers.
  check:
    value: <<n>>
    form: primes
sommet-arbre:
  cases:
    - { a: 2, b: 3, c: 5 }
    - { a: 5, b: 2, c: 7 }
  prompt: |
    Les branches de cet arbre de décomposition se terminent par <<a>>, <<b>>, <<c>> et <<c>>. Quel nombre est au sommet ?
  drawing: arbre
  right: $<<a * b * c * c>>$
  wrong:
    - choice: $<<a + b + 2 * c>>$
      mistake: |
        Tu as additionné les facteurs. Une décomposition est un produit.
    - choice: $<<a * b * c>>$
      mistake: |
        Tu n'as compté qu'un facteur <<c>>, alors qu'il y en a deux.
    - choice: $<<a * b * c * 2>>$
      mistake: |
        Tu as remplacé $<<c>> \times <<c>>$ par <<2 * c>>. Ce produit vaut <<c * c>>.
  explanation: |
    On remonte en multipliant. À gauche, on trouve <<a * b>>. À droite, on trouve <<c * c>>. Au sommet, $<<a * b>> \times <<c * c>> = <<a * b * c * c>>$.
  check: <<a>> \times <<b>> \times <<c>> \times <<c>>
lire-diviseur:
  cases:
    - { a: 2, b: 3, c: 5, d: 13, u: 3, v: 13, s: 5 }
    - { a: 2, b: 5, c: 7, d: 11, u: 5, v: 7, s: 7 }
  let:
    n: a * b * c * d
  prompt: |
    On sait que $<<n>> = <<a>> \times <<b>> \times <<c>> \times <<d>>$. Lequel de ces nombres est un diviseur de <<n>> ?
  right: $<<u * v>>$
  wrong:
    - choice: $<<u + v>>$
      mistake: |
        Tu as additionné <<u>> et <<v>>. Pour obtenir un diviseur, on multiplie des facteurs.
    - choice: $<<s * s>>$
      mistake: |
        Tu as utilisé deux fois le facteur <<s>>. Il n'y en a qu'un.
    - choice: $<<2 * n>>$
      mistake: |
        C'est un multiple de <<n>>, pas un diviseur.
    - choice: $20$
      mistake: |
        Tu as vu que <<n>> se termine par 0. Mais pour fabriquer 20, il faudrait deux facteurs 2.
  explanation: |
    Les facteurs <<u>> et <<v>> sont dans la décomposition. Leur produit, <<u * v>>, est donc un diviseur de <<n>>.
  check:
    test: <<n>> \bmod X = 0
simplifier-fraction:
  cases:
    - { u: 2, v: 7, a: 3, b: 5 }
    - { u: 3, v: 5, a: 2, b: 7 }
  let:
    A: u * v * a
    B: u * v * b
    U: primeFactors(A).join(' \\times ')
    V: primeFactors(B).join(' \\times ')
  prompt: |
    Simplifie le plus possible la fraction $\frac{<<A>>}{<<B>>}$.
  right: $\frac{<<a>>}{<<b>>}$
  wrong:
    - choice: $\frac{<<v * a>>}{<<v * b>>}$
      mistake: |
        Tu as simplifié par <<u>>, mais il reste un facteur commun : <<v>>.
    - choice: $\frac{<<u * a>>}{<<u * b>>}$
      mistake: |
        Tu as simplifié par <<v>>. On peut encore simplifier par <<u>>.
    - choice: $\frac{<<a>>}{<<v>>}$
      mistake: |
        Tu as divisé <<A>> par <<u * v>> et <<B>> par <<u * b>>. Il faut diviser par le même nombre.
    - choice: $\frac{<<u>>}{<<b>>}$
      mistake: |
        Tu as divisé <<A>> par <<a * v>> et <<B>> par <<u * v>>. Il faut diviser par le même nombre.
  explanation: |
    $<<A>> = <<U>>$. De même, $<<B>> = <<V>>$. On simplifie par <<u>> et par <<v>> : il reste $\frac{<<a>>}{<<b>>}$.
  check:
    value: \frac{<<A>>}{<<B>>}
    form: irreducible
fraction-egale:
  cases:
    - { a: 3, b: 7, u: 11, v: 5, n: 2 }
    - { a: 2, b: 3, u: 13, v: 7, n: 4 }
  prompt: |
    Laquelle de ces fractions est égale à $\frac{<<a * u>>}{<<b * u>>}$ ?
  right: $\frac{<<a * v>>}{<<b * v>>}$
  wrong:
    - choice: $\frac{<<a * u + n>>}{<<b * u + n>>}$
      mistake: |
        Tu as ajouté <<n>> en haut et en bas, ce qui change la valeur de la fraction.
    - choice: $\frac{<<u>>}{<<b * u>>}$
      mistake: |
        Tu n'as divisé que le numérateur par <<a>>.
    - choice: $\frac{<<b * v>>}{<<a * v>>}$
      mistake: |
        Tu as échangé le numérateur et le dénominateur : cette fraction vaut $\frac{<<b>>}{<<a>>}$.
    - choice: $\frac{<<a * u>>}{<<u>>}$
      mistake: |
        Tu n'as divisé que le dénominateur par <<b>>.
  explanation: |
    En simplifiant par <<u>>, on obtient $\frac{<<a>>}{<<b>>}$. En simplifiant $\frac{<<a * v>>}{<<b * v>>}$ par <<v>>, on obtient aussi $\frac{<<a>>}{<<b>>}$.
  check: \frac{<<a * u>>}{<<b * u>>}
sachets:
  cases:
    - { u: 2, v: 5, a: 3, b: 5 }
    - { u: 3, v: 5, a: 2, b: 3 }
  let:
    k: u * v
    A: k * a
    B: k * b
  prompt: |
    Nina répartit <<A>> caramels et <<B>> nougats dans des sachets identiques, sans aucun reste. Combien de sachets peut-elle faire au maximum ?
  right: $<<k>>$
  wrong:
    - choice: $<<v>>$
      mistake: |
        Tu n'as pris que le facteur <<v>>. Les deux nombres ont aussi le facteur <<u>> en commun.
    - choice: $<<A>>$
      mistake: |
        Tu as mis un caramel par sachet. Mais <<A>> ne divise pas <<B>> : il resterait des nougats.
    - choice: $<<k * a * b>>$
      mistake: |
        C'est un multiple des deux nombres. Pour partager, on cherche un diviseur.
    - choice: $<<u>>$
      mistake: |
        Tu n'as pris que le facteur <<u>>. Les deux nombres sont aussi divisibles par <<v>>.
  explanation: |
    Le nombre de sachets divise <<A>> et <<B>>. Leurs facteurs premiers communs sont <<u>> et <<v>>. Nina peut faire $<<u>> \times <<v>> = <<k>>$ sachets.
  check: \gcd(<<A>> ; <<B>>)
