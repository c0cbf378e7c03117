calcul-irreductible:
  draw: { n: 3..5, a: [ 3, 9, 15, 21 ], p: [ 5, 7, 11 ], b: [ 6, 10 ], c: [ 14, 21, 33, 35, 55 ] }
  let:
    N: 2 ** n * a * p
    D: b * b * c
    g: gcd(N, D)
  where: N / g < 21 && D / g < 26 && D / g > 1 && g % 3 == 0 && c % p == 0
  prompt: |
    Écris $\frac{2^<<n>> \times <<a>> \times <<p>>}{<<b>>^2 \times <<c>>}$ sous forme irréductible.
  right: $<<frac(N, D)>>$
  wrong:
    - choice: $<<frac(N, 2 * b * c)>>$
      mistake: |
        Tu as remplacé $<<b>>^2$ par <<2 * b>> au lieu de <<b * b>>.
    - choice: $\frac{<<3 * N / g>>}{<<3 * D / g>>}$
      mistake: |
        La valeur est juste, mais tu as laissé un facteur commun 3.
    - choice: $<<frac(2 * n * a * p, D)>>$
      mistake: |
        Tu as remplacé $2^<<n>>$ par <<2 * n>> au lieu de <<2 ** n>>.
    - choice: $<<frac(N, b * c)>>$
      mistake: |
        Tu as oublié le carré de <<b>>.
  explanation: |
    Le numérateur vaut $2^<<n>> \times <<primeFactors(a * p).join(' \\times ')>>$ et le dénominateur $2^2 \times <<b / 2>>^2 \times <<primeFactors(c).join(' \\times ')>>$. On barre les facteurs communs : il reste $<<frac(N, D)>>$.
  check:
    value: \frac{2^<<n>> \times <<a>> \times <<p>>}{<<b>>^2 \times <<c>>}
    form: irreducible
produit-impairs:
  draw: { a: [ -3, -1, 1, 3, 5 ], b: [ -1, 3, 5 ] }
  let:
    c: (a * b - 1) / 2
    M: terms([2, 'kp'], [b, 'k'], [a, 'p'], c)
  prompt: |
    Soit $k$ et $p$ deux entiers. On écrit le produit $(2k <<signed(a)>>)(2p <<signed(b)>>)$ sous la forme $2m + 1$. Que vaut $m$ ?
  right: $<<M>>$
  wrong:
    - choice: $<<terms([1, 'kp'], [b, 'k'], [a, 'p'], c)>>$
      mistake: |
        Tu as écrit $2kp$ pour $2k \times 2p$, qui vaut $4kp$.
    - choice: $<<terms([2, 'kp'], c)>>$
      mistake: |
        Tu as oublié les deux produits croisés dans ton développement.
    - choice: $<<terms([1, 'kp'], c)>>$
      mistake: |
        Tu as oublié les produits croisés, et écrit $2kp$ pour $2k \times 2p$.
    - choice: $<<terms([4, 'kp'], [2 * b, 'k'], [2 * a, 'p'], 2 * c)>>$
      mistake: |
        C'est $2m$ : il reste à mettre 2 en facteur.
  explanation: |
    Le produit vaut $<<terms([4, 'kp'], [2 * b, 'k'], [2 * a, 'p'], a * b)>>$, soit $2(<<M>>) + 1$. Il est donc impair.
  check: \frac{(2k <<signed(a)>>)(2p <<signed(b)>>) - 1}{2}
tombola:
  cases:
    - { a: 6, b: 9 }
    - { a: 4, b: 10 }
    - { a: 6, b: 8 }
    - { a: 10, b: 15 }
    - { a: 6, b: 10 }
  draw: { k: 2..6 }
  let:
    m: lcm(a, b)
    n: k * m
    A: n / a
    B: n / b
  where: n > 50 && n <= 150
  prompt: |
    Les billets d'une tombola sont numérotés de 1 à <<n>>. Un billet gagne si son numéro est multiple de <<a>> ou multiple de <<b>>. Combien de billets gagnent ?
  right: $<<A + B - k>>$
  wrong:
    - choice: $<<A + B - 2 * k>>$
      mistake: |
        Tu as écarté les numéros qui vérifient les deux conditions. Ils gagnent aussi.
    - choice: $<<A + B>>$
      mistake: |
        Les multiples de <<m>> sont dans les deux listes : tu les as comptés deux fois.
    - choice: $<<A + B - floor(n / (a * b))>>$
      when: n >= a * b
      mistake: |
        Tu n'as retiré que les doublons multiples de <<a * b>>. Or <<m>> est déjà dans les deux listes.
    - choice: $<<k>>$
      mistake: |
        Tu as exigé les deux conditions à la fois.
    - choice: $<<A>>$
      mistake: |
        Tu n'as compté que les multiples de <<a>>.
  explanation: |
    Il y a <<A>> multiples de <<a>> et <<B>> multiples de <<b>>. Les <<k>> multiples de <<m>> sont communs aux deux listes. On compte donc $<<A>> + <<B>> - <<k>> = <<A + B - k>>$ billets.
  check:
    python: print(sum(n % <<a>> == 0 or n % <<b>> == 0 for n in range(1, <<n>> + 1)))
nier-et:
  - cases:
      - { o: \ge, r: <, O: <, R: \ge, c: 1, d: 0, p: "[", q: "[" }
      - { o: ">", r: <, O: \le, R: \ge, c: 0, d: 0, p: "]", q: "[" }
      - { o: \ge, r: \le, O: <, R: ">", c: 1, d: 1, p: "[", q: "]" }
    draw: { a: -8..2, b: 3..9 }
    prompt: |
      Quel est l'ensemble des réels $x$ qui vérifient la **négation** de « $x <<o>> <<a>>$ et $x <<r>> <<b>>$ » ?
    right: '$]-\infty ; <<a>><<!c ? "]" : "[">> \cup <<!d ? "[" : "]">><<b>> ; +\infty[$'
    wrong:
      - choice: '$]-\infty ; <<a>><<c ? "]" : "[">> \cup <<d ? "[" : "]">><<b>> ; +\infty[$'
        mistake: |
          Tu as seulement retourné les symboles. La négation d'une inégalité stricte est large, et inversement.
      - choice: '$<<c ? "[" : "]">><<a>> ; <<b>><<d ? "]" : "[">>$'
        mistake: |
          Tu as donné les réels qui vérifient la proposition, et non sa négation.
      - choice: $\varnothing$
        mistake: |
          Tu as nié les deux inégalités en gardant le « et ». Il doit devenir « ou ».
      - choice: '$<<!c ? "[" : "]">><<a>> ; <<b>><<!d ? "]" : "[">>$'
        mistake: |
          Tu as échangé strict et large, sans changer le sens des inégalités.
    explanation: |
      Il suffit que l'une des deux conditions échoue. La négation est « $x <<O>> <<a>>$ ou $x <<R>> <<b>>$ », ce qui donne une réunion d'intervalles.
    check: \R \setminus (<<p>><<a>> ; +\infty[ \cap ]-\infty ; <<b>><<q>>)
  - cases:
      - { o: \le, r: ">", O: ">", R: \le, c: 1, d: 0, p: "]", q: "]" }
      - { o: <, r: \ge, O: \ge, R: <, c: 0, d: 1, p: "[", q: "[" }
      - { o: <, r: ">", O: \ge, R: \le, c: 0, d: 0, p: "[", q: "]" }
    draw: { a: -8..2, b: 3..9 }
    prompt: |
      Quel est l'ensemble des réels $x$ qui vérifient la **négation** de « $x <<o>> <<a>>$ ou $x <<r>> <<b>>$ » ?
    right: '$<<!c ? "[" : "]">><<a>> ; <<b>><<!d ? "]" : "[">>$'
    wrong:
      - choice: '$<<c ? "[" : "]">><<a>> ; <<b>><<d ? "]" : "[">>$'
        mistake: |
          Tu as seulement retourné les symboles. La négation d'une inégalité stricte est large, et inversement.
      - choice: '$]-\infty ; <<a>><<c ? "]" : "[">> \cup <<d ? "[" : "]">><<b>> ; +\infty[$'
        mistake: |
          Tu as donné les réels qui vérifient la proposition, et non sa négation.
      - choice: $\R$
        mistake: |
          Tu as nié les deux inégalités en gardant le « ou ». Il doit devenir « et ».
    explanation: |
      Il faut que les deux conditions échouent. La négation est « $x <<O>> <<a>>$ et $x <<R>> <<b>>$ ».
    check: \R \setminus (]-\infty ; <<a>><<p>> \cup <<q>><<b>> ; +\infty[)
alarme:
  cases:
    - { s: "Dans une gare, cette règle est toujours vraie : « Si le train roule, alors ses portes sont fermées. »", A: train en marche, B: portes fermées, N: train à l'arrêt, M: portes ouvertes }
    - { s: "Sur une plage, cette règle est toujours vraie : « Si le poste de secours est fermé, alors la baignade est interdite. »", A: poste fermé, B: baignade interdite, N: poste ouvert, M: baignade permise }
    - { s: "Dans un entrepôt, cette règle est toujours vraie : « Si un colis est fragile, alors il est assuré. »", A: colis fragile, B: colis assuré, N: colis non fragile, M: colis non assuré }
  prompt: |
    <<s>> Quelle déduction est certaine ?
  right: "Constat : <<M>>, donc <<N>>."
  wrong:
    - choice: "Constat : <<B>>, donc <<A>>."
      mistake: |
        Tu utilises la réciproque, que la règle ne garantit pas.
    - choice: "Constat : <<N>>, donc <<M>>."
      mistake: |
        Tu as nié les deux propositions sans les échanger. La règle ne dit rien de ce cas.
    - choice: "Constat : <<N>>, donc <<B>>."
      mistake: |
        Tu as appliqué la règle alors que son hypothèse est fausse.
  explanation: |
    La contraposée d'une implication vraie est vraie. On part de la négation de la conclusion, « <<M>> », pour déduire celle de l'hypothèse, « <<N>> ».
refuter:
  cases:
    - { a: 2, b: 3 }
    - { a: 2, b: -1 }
    - { a: 4, b: 1 }
    - { a: 4, b: -1 }
    - { a: 2, b: 5 }
    - { a: 4, b: 3 }
  draw: { n: [ 3, 5, 7, 11, 13 ], u: [ 2, 3, 5, 7, 11, 13 ], v: [ 4, 6, 8, 9, 10, 12 ], w: [ 4, 6, 8, 9, 10, 12 ] }
  let:
    N: a * n + b
    d: primeFactors(N)[0]
  where: "!isPrime(N) && isPrime(a * u + b) && !isPrime(a * v + b) && isPrime(a * w + b)"
  prompt: |
    Capucine affirme : « Pour tout entier naturel $n$, si $n$ est premier, alors $<<a>>n <<signed(b)>>$ est premier. » Quelle valeur de $n$ prouve qu'elle a tort ?
  right: $<<n>>$
  wrong:
    - choice: $<<v>>$
      mistake: |
        On obtient <<a * v + b>>, qui n'est pas premier, mais tu as oublié l'hypothèse : <<v>> n'est pas premier.
    - choice: $<<u>>$
      mistake: |
        Tu as choisi un cas qui lui donne raison : <<a * u + b>> est premier.
    - choice: $<<w>>$
      mistake: |
        Tu as échangé l'hypothèse et la conclusion. Ici, <<a * w + b>> est premier et <<w>> ne l'est pas : c'est un contre-exemple à la réciproque.
  explanation: |
    Le nombre <<n>> est premier, mais $<<a>> \times <<n>> <<signed(b)>> = <<N>>$ est divisible par <<d>>. L'hypothèse est vraie et la conclusion fausse.
  check:
    test: \isprime(X) \land <<a>>X <<signed(b)>> > 7 \land \gcd(<<a>>X <<signed(b)>> ; 210) > 1
quatre-impairs:
  cases:
    - { n: 3, w: trois, t: entiers pairs, a: 2, b: 0 }
    - { n: 4, w: quatre, t: entiers pairs, a: 2, b: 0 }
    - { n: 5, w: cinq, t: entiers pairs, a: 2, b: 0 }
    - { n: 5, w: cinq, t: entiers impairs, a: 2, b: 1 }
    - { n: 6, w: six, t: entiers impairs, a: 2, b: 1 }
    - { n: 3, w: trois, t: entiers impairs, a: 2, b: 1 }
    - { n: 4, w: quatre, t: entiers, a: 1, b: 0 }
    - { n: 6, w: six, t: entiers, a: 1, b: 0 }
    - { n: 3, w: trois, t: multiples de 3, a: 3, b: 0 }
  let:
    A: n * a
    B: n * b + a * n * (n - 1) / 2
    g: gcd(A, B)
    e: "b ? B : A + B"
    d: primeFactors(g)[0]
  prompt: |
    Quel est le plus grand entier qui divise **toutes** les sommes de <<w>> <<t>> consécutifs ?
  right: $<<g>>$
  wrong:
    - choice: $<<e>>$
      mistake: |
        Tu as conclu sur la somme qui commence à <<b || a>>. La suivante vaut <<e + A>>.
    - choice: $<<A>>$
      when: A != g
      mistake: |
        Tu n'as regardé que le coefficient de $k$ dans la somme $<<A>>k + <<B>>$.
    - choice: $<<d>>$
      when: d != g
      mistake: |
        Il les divise toutes, mais ta factorisation n'est pas terminée.
    - choice: $1$
      mistake: |
        Tu n'as pas vu de facteur commun dans la somme $<<A>>k + <<B>>$.
    - choice: $2$
      when: e % 2 == 1
      mistake: |
        Tu as cru la somme toujours paire. Or elle peut valoir <<e>>.
  explanation: |
    Les entiers vont de $<<poly(a, b, 'k')>>$ à $<<poly(a, b + a * (n - 1), 'k')>>$, avec $k$ entier. Leur somme vaut $<<A>>k + <<B>> = <<g>>(<<poly(A / g, B / g, 'k')>>)$, un multiple de <<g>>. Aucun entier plus grand ne divise à la fois les sommes <<e>> et <<e + A>>.
  check:
    python: |-
      from math import gcd
      print(gcd(*[sum(<<a>> * (k + i) + <<b>> for i in range(<<n>>)) for k in range(50)]))
restes:
  draw: { a: [ 1, 3 ], c: 1..11 }
  let:
    u: c % 4
    v: (a + c) % 4
    F: terms([a, 'n^2'], c)
  where: u != 0 && !(a == 1 && c == 2)
  prompt: |
    En distinguant les cas où l'entier $n$ est pair ou impair, trouve l'ensemble des restes possibles dans la division euclidienne de $<<F>>$ par 4.
  right: $\{<<list(sorted([u, v]))>>\}$
  wrong:
    - choice: $\{0 ; <<a>>\}$
      mistake: |
        Ce sont les restes de $<<term(a, 'n^2')>>$. Il faut encore ajouter <<c>>.
    - choice: $\{<<u>>\}$
      mistake: |
        Tu n'as traité que le cas où $n$ est pair.
    - choice: $\{<<v>>\}$
      mistake: |
        Tu n'as traité que le cas où $n$ est impair.
    - choice: $\{0 ; 1 ; 2 ; 3\}$
      mistake: |
        Ce sont les restes d'un entier quelconque. Ici, certains ne sont jamais atteints.
  explanation: |
    Si $n = 2k$, alors $<<F>> = <<4 * a>>k^2 + <<c>>$ : le reste est <<u>>. Si $n = 2k + 1$, alors $<<F>> = <<4 * a>>(k^2 + k) + <<a + c>>$ : le reste est <<v>>.
  check: \{(<<a>> \times 0^2 + <<c>>) \bmod 4 ; (<<a>> \times 1^2 + <<c>>) \bmod 4 ; (<<a>> \times 2^2 + <<c>>) \bmod 4 ; (<<a>> \times 3^2 + <<c>>) \bmod 4\}
cartes:
  cases:
    - { faces: AR83, r: "Si la lettre est une consonne, alors l'entier est pair.", A: R, N: A, B: 8, M: 3, e: une consonne et un entier impair }
    - { faces: UT65, r: "Si l'entier est impair, alors la lettre est une consonne.", A: 5, N: 6, B: T, M: U, e: un entier impair et une voyelle }
  prompt: |
    Chaque carte porte une lettre sur une face et un entier sur l'autre. On veut contrôler la règle : « <<r>> » Quelles cartes faut-il retourner, sans en retourner d'inutile ?
  drawing: cartes
  right: <<A>> et <<M>>
  wrong:
    - choice: <<A>> et <<B>>
      mistake: |
        En retournant <<B>>, tu testes la réciproque. Cette carte ne peut pas contredire la règle.
    - choice: <<N>> et <<M>>
      mistake: |
        Tu as retourné <<N>>, qui ne vérifie pas l'hypothèse, à la place de <<A>>.
    - choice: <<N>> et <<B>>
      mistake: |
        Tu as cherché les contre-exemples de la réciproque.
  explanation: |
    Un contre-exemple serait une carte portant <<e>>. Seules les cartes <<A>> et <<M>> peuvent en être un.
  unchecked: reasoning on the cards of the figure
racine-six:
  cases:
    - { a: 2, w: pair }
    - { a: 3, w: multiple de 3 }
    - { a: 5, w: multiple de 5 }
    - { a: 7, w: multiple de 7 }
  draw: { b: [ 2, 3, 5, 7, 11 ] }
  let:
    n: a * b
  where: a != b && n != 6 && n < 40
  prompt: |
    Pour prouver par l'absurde que $\sqrt{<<n>>}$ est irrationnel, on suppose que $\sqrt{<<n>>} = \frac{p}{q}$, fraction irréductible. On montre que $p$ est <<w>> et on écrit $p = <<a>>k$. À quoi est alors égal $<<b>>q^2$ ?
  right: $<<a>>k^2$
  wrong:
    - choice: $k^2$
      mistake: |
        Tu as écrit $<<a>>k^2$ pour le carré de $<<a>>k$, qui est $<<a * a>>k^2$.
    - choice: $<<a * a>>k^2$
      mistake: |
        C'est la valeur de $<<n>>q^2$ : il reste à diviser par <<a>>.
    - choice: $k$
      mistake: |
        Tu as oublié d'élever $p$ au carré.
    - choice: $<<a>>k$
      mistake: |
        Dans $(<<a>>k)^2$, tu as élevé <<a>> au carré, mais pas $k$.
  explanation: |
    En élevant au carré, $<<n>>q^2 = p^2 = <<a * a>>k^2$, donc $<<b>>q^2 = <<a>>k^2$. Ainsi $<<b>>q^2$ est <<w>>, ce qui oblige $q$ à l'être aussi. La fraction se simplifierait par <<a>> : c'est la contradiction.
  check: <<b>> \times (\frac{<<a>>k}{\sqrt{<<n>>}})^2
