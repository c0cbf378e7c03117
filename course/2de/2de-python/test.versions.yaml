faux-echange:
  - cases:
      - { first: a, second: b }
      - { first: b, second: a }
    draw: { a: 1..9, b: 1..9 }
    let:
      kept: |-
        first == 'a' ? b : a
      lost: a + b - kept
    where: a != b
    prompt: |
      Qu'affiche ce programme ?
      ```python
      a = <<a>>
      b = <<b>>
      <<first>> = <<second>>
      <<second>> = <<first>>
      print(10 * a + b)
      ```
    right: $<<11 * kept>>$
    wrong:
      - choice: $<<10 * b + a>>$
        mistake: |
          Tu as cru à un échange, mais le <<lost>> est perdu dès la troisième ligne.
      - choice: $<<11 * lost>>$
        mistake: |
          Tu as lu `<<first>> = <<second>>` à l'envers : c'est la variable de gauche qui change.
      - choice: $<<10 * a + b>>$
        mistake: |
          Tu as gardé les valeurs de départ, comme si les lignes 3 et 4 étaient des tests.
    explanation: |
      La ligne 3 met <<kept>> dans `<<first>>`, puis la ligne 4 remet <<kept>> dans `<<second>>`. Le programme affiche $10 \times <<kept>> + <<kept>> = <<11 * kept>>$.
    check:
      python: ''
  - draw: { a: 1..9, b: 1..9 }
    where: a != b
    prompt: |
      Qu'affiche ce programme ?
      ```python
      a = <<a>>
      b = <<b>>
      c = a
      a = b
      b = c
      print(10 * a + b)
      ```
    right: $<<10 * b + a>>$
    wrong:
      - choice: $<<11 * b>>$
        mistake: |
          Tu as changé `c` en même temps que `a`. Or `c` garde la valeur <<a>>.
      - choice: $<<11 * a>>$
        mistake: |
          Tu as lu `a = b` à l'envers : c'est la variable de gauche qui change.
      - choice: $<<10 * a + b>>$
        mistake: |
          Tu as gardé les valeurs de départ, que les affectations remplacent.
    explanation: |
      `c` met <<a>> de côté, `a` reçoit <<b>>, puis `b` reçoit <<a>>. Le programme affiche $10 \times <<b>> + <<a>> = <<10 * b + a>>$.
    check:
      python: ''
condition-composee:
  cases:
    - { op: '>', way: 1, side: supérieur, sign: '\le' }
    - { op: '<', way: -1, side: inférieur, sign: '\ge' }
  draw: { m: [3, 4, 5], q: 4..9, i: 0..2, j: 1..7 }
  let:
    s: m * q
  where: j % m != 0
  prompt: |
    Pour quelle valeur de `n` l'expression `n % <<m>> == 0 and not n <<op>> <<s>>` vaut-elle `True` ?
  right: $<<s - way * m * i>>$
  wrong:
    - choice: $<<s + way * m>>$
      mistake: |
        Tu as oublié le `not` : ce multiple de <<m>> est strictement <<side>> à <<s>>.
    - choice: $<<s - way * j>>$
      mistake: |
        Tu n'as vérifié que la seconde condition. Cela suffirait avec `or`, pas avec `and`.
    - choice: $<<s + way>>$
      mistake: |
        Tu as nié les deux conditions : ce nombre n'est pas un multiple de <<m>>, et il est <<side>> à <<s>>.
  explanation: |
    Il faut un multiple de <<m>> qui ne soit pas strictement <<side>> à <<s>>. C'est le cas de <<s - way * m * i>>.
  check:
    test: X \bmod <<m>> = 0 \land X <<sign>> <<s>>
parking:
  draw: { m: 70..350 by 5, p: 2..4, f: 1..3 }
  let:
    q: floor(m / 60)
    h: q + 1
  where: m % 60 > 0
  prompt: |
    Cette fonction donne le prix d'un parking, en euros, pour `m` minutes. Que renvoie `prix(<<m>>)` ?
    ```python
    def prix(m):
        h = m // 60
        if m % 60 > 0:
            h = h + 1
        return <<p>> * h + <<f>>
    ```
  right: $<<p * h + f>>$
  wrong:
    - choice: $<<p * q + f>>$
      mistake: |
        Tu as sauté le bloc du `if`. Le reste vaut <<m % 60>> : l'heure entamée est comptée.
    - choice: $<<p * (h + f)>>$
      mistake: |
        Tu as calculé $<<p>> \times (<<h>> + <<f>>)$, alors que la multiplication est prioritaire.
    - choice: $<<h>>$
      mistake: |
        C'est la valeur finale de `h`, pas celle qui est renvoyée.
    - choice: $<<p * (h + 1) + f>>$
      when: m % 60 >= 30
      mistake: |
        Tu as arrondi `m // 60` au-dessus, avant d'ajouter 1. Ce quotient vaut <<q>>.
    - choice: $<<p * h>>$
      mistake: |
        Tu as oublié d'ajouter <<f>> à la dernière ligne.
  explanation: |
    Comme $<<m>> = 60 \times <<q>> + <<m % 60>>$, `h` vaut <<q>>, puis <<h>> car le reste n'est pas nul. La fonction renvoie $<<p>> \times <<h>> + <<f>> = <<p * h + f>>$.
  check:
    python: print(prix(<<m>>))
boucle-et-test:
  cases:
    - { r: 0, kind: paires, other: impaires }
    - { r: 1, kind: impaires, other: paires }
  draw: { n: 5..8, c: 1..3 }
  let:
    yes: range(1, n - 1).filter((k) => k % 2 == r)
    no: range(1, n - 1).filter((k) => k % 2 != r)
    squares: yes.map((k) => k * k)
    s: sum(squares) - c * no.length
  prompt: |
    Qu'affiche ce programme ?
    ```python
    s = 0
    for k in range(1, <<n>>):
        if k % 2 == <<r>>:
            s = s + k * k
        else:
            s = s - <<c>>
    print(s)
    ```
  right: $<<s>>$
  wrong:
    - choice: '$<<n % 2 == r ? s + n * n : s - c>>$'
      mistake: |
        Tu as fait un tour avec `k` égal à <<n>>, que `range(1, <<n>>)` n'atteint pas.
    - choice: $<<sum(squares)>>$
      mistake: |
        Tu as oublié le bloc `else`, exécuté <<no.length>> fois.
    - choice: $<<sum(no.map((k) => k * k)) - c * yes.length>>$
      mistake: |
        Tu as échangé les deux blocs, en ajoutant les carrés des valeurs <<other>>.
    - choice: $<<sum(squares) - c * (n - 1)>>$
      mistake: |
        Tu as exécuté le bloc `else` à tous les tours.
  explanation: |
    `k` va de 1 à <<n - 1>>. Les valeurs <<kind>> ajoutent $<<list(squares, ' + ')>> = <<sum(squares)>>$, et les <<no.length>> autres retirent <<c>> chacune : il reste <<s>>.
  check:
    python: ''
appels-emboites:
  draw: { a: 2..4, b: -3..3, x: 2..5 }
  let:
    y: a * x + b
    z: a * y + b
  where: y != x
  prompt: |
    Que renvoie `g(f(<<x>>))` ?
    ```python
    def f(x):
        return <<a>> * x <<signed(b)>>

    def g(x):
        return f(x) + x
    ```
  right: $<<z + y>>$
  wrong:
    - choice: $<<z + x>>$
      mistake: |
        Dans `g`, tu as ajouté <<x>>, mais son argument `x` vaut <<y>>.
    - choice: $<<a * (y + x) + b>>$
      mistake: |
        Tu as calculé `f(g(<<x>>))`. On commence par l'appel le plus intérieur.
    - choice: $<<y + x>>$
      mistake: |
        Tu as calculé `g(<<x>>)`, sans passer d'abord par `f`.
    - choice: $<<y * (y + x)>>$
      mistake: |
        Tu as multiplié `g(<<x>>)` par `f(<<x>>)`. Le résultat de `f` sert d'argument à `g`.
  explanation: |
    `f(<<x>>)` renvoie <<y>>. Puis `g(<<y>>)` renvoie `f(<<y>>) + <<y>>`, c'est-à-dire $<<z>> + <<y>> = <<z + y>>$.
  check:
    python: print(g(f(<<x>>)))
abonnes:
  cases:
    - { op: '>=', extra: 1 }
    - { op: '>', extra: 0 }
  draw: { g: [50, 100, 150, 200], e: [25, 50, 100], k: 3..5 }
  let:
    a: 2 * g + e * 2 ** k
    s: 2 * g + e
    n: k + extra
    seen: range(1, n).map((i) => 2 * g + e * 2 ** (k - i))
  where: whole(seen.at(-1))
  prompt: |
    Chaque année, un journal perd la moitié de ses abonnés, puis en gagne <<g>>. Qu'affiche ce programme ?
    ```python
    a = <<a>>
    n = 0
    while a <<op>> <<s>>:
        a = a / 2 + <<g>>
        n = n + 1
    print(n)
    ```
  right: $<<n>>$
  wrong:
    - choice: $<<k + 1 - extra>>$
      mistake: |
        Tu as fait un tour de <<extra ? 'moins' : 'trop'>>. Quand `a` vaut <<s>>, la condition est <<extra ? 'encore vraie' : 'déjà fausse'>>.
    - choice: $<<seen.at(-1)>>$
      mistake: |
        C'est la valeur finale de `a`, mais le programme affiche `n`.
    - choice: '$<<range(1, 9).find((i) => (extra ? a / 2 ** i < s : a / 2 ** i <= s))>>$'
      mistake: |
        Tu as oublié d'ajouter les <<g>> nouveaux abonnés à chaque tour.
    - choice: $1$
      mistake: |
        Tu as lu `while` comme un `if`, en n'exécutant le bloc qu'une fois.
  explanation: |
    `a` vaut successivement <<list(seen)>>. La condition ne devient fausse qu'après ces <<n>> tours.
  check:
    python: ''
produit-a-completer:
  cases:
    - { what: la somme des entiers de 1 à `n`, op: '+', start: 0, bad: 1, span: '1, n + 1', off: '1, n', why: "Tu as oublié que la borne de droite est exclue : il manquerait `n`.", need: "de 1 à `n`" }
    - { what: le produit des entiers de `n` à `2 * n`, op: '*', start: 1, bad: 0, span: 'n, 2 * n + 1', off: 'n, 2 * n', why: "Tu as oublié que la borne de droite est exclue : il manquerait le dernier facteur.", need: "de `n` à `2 * n`" }
    - { what: la somme des entiers de 1 à `n - 1`, op: '+', start: 0, bad: 1, span: '1, n', off: '1, n - 1', why: "Tu as recopié le dernier terme comme borne : `k` s'arrêterait à `n - 2`.", need: "de 1 à `n - 1`" }
  let:
    rule: |-
      op == '+' ? 'Une somme part de 0' : 'Un produit part de 1'
  prompt: |
    Cette fonction doit renvoyer <<what>>. Par quoi compléter, dans l'ordre, les deux lignes ?
    ```python
    def calcul(n):
        r = ...
        for k in ...:
            r = r <<op>> k
        return r
    ```
  right: '`<<start>>` et `range(<<span>>)`'
  wrong:
    - choice: '`<<bad>>` et `range(<<span>>)`'
      mistake: |
        Tu as confondu le départ d'une somme et celui d'un produit. <<rule>>.
    - choice: '`<<start>>` et `range(<<off>>)`'
      mistake: |
        <<why>>
    - choice: '`<<bad>>` et `range(<<off>>)`'
      mistake: |
        Tu as arrêté la boucle un tour trop tôt, et mal initialisé `r`. <<rule>>.
  explanation: |
    <<rule>>. Pour que `k` aille <<need>>, on écrit `range(<<span>>)`, car la borne de droite est exclue.
  unchecked: the choices are pieces of code
chiffres:
  - draw: { a: 1..9, b: 0..9, c: 0..9, d: 1..9 }
    let:
      n: 1000 * a + 100 * b + 10 * c + d
      t: 100 * d + 10 * c + b
    where: distinct(a, b, c, d)
    prompt: |
      Que renvoie `mystere(<<n>>)` ?
      ```python
      def mystere(n):
          r = 0
          while n > 9:
              r = 10 * r + n % 10
              n = n // 10
          return r
      ```
    right: $<<t>>$
    wrong:
      - choice: $<<10 * t + a>>$
        mistake: |
          Tu as fait un tour de trop : quand `n` vaut <<a>>, la condition est fausse.
      - choice: $<<b + c + d>>$
        mistake: |
          Tu as additionné les restes, en oubliant de multiplier `r` par 10.
      - choice: $<<a>>$
        mistake: |
          C'est la valeur finale de `n`, mais la fonction renvoie `r`.
      - choice: $<<n % 1000>>$
        mistake: |
          Tu as gardé l'ordre des chiffres. Or `n % 10` lit d'abord celui des unités.
    explanation: |
      Chaque tour retire le dernier chiffre de `n` et l'écrit à droite de `r`, tant que `n` dépasse 9.
      | `n` | <<floor(n / 10)>> | <<10 * a + b>> | <<a>> |
      | `r` | <<d>> | <<10 * d + c>> | <<t>> |
    check:
      python: print(mystere(<<n>>))
  - draw: { a: 2..9, b: 1..9, c: 1..9, m: [2, 3] }
    let:
      n: 100 * a + 10 * b + c
      t: m * c + b
    where: distinct(a, b, c)
    prompt: |
      Que renvoie `mystere(<<n>>)` ?
      ```python
      def mystere(n):
          r = 0
          while n > 0:
              r = <<m>> * r + n % 10
              n = n // 10
          return r
      ```
    right: $<<m * t + a>>$
    wrong:
      - choice: $<<t>>$
        mistake: |
          Tu as arrêté la boucle un tour trop tôt : quand `n` vaut <<a>>, la condition est encore vraie.
      - choice: $<<a + b + c>>$
        mistake: |
          Tu as additionné les chiffres, en oubliant de multiplier `r` par <<m>>.
      - choice: $<<m * (m * a + b) + c>>$
        mistake: |
          Tu as lu les chiffres de gauche à droite. Or `n % 10` donne celui des unités.
      - choice: $<<m * (m * t + a)>>$
        mistake: |
          Tu as multiplié après avoir ajouté le reste, ou fait un tour de trop.
    explanation: |
      Chaque tour multiplie `r` par <<m>>, lui ajoute le dernier chiffre de `n`, puis retire ce chiffre de `n`.
      | `n` | <<10 * a + b>> | <<a>> | 0 |
      | `r` | <<c>> | <<t>> | <<m * t + a>> |
    check:
      python: print(mystere(<<n>>))
return-trop-tot:
  draw: { d: [3, 5, 7], q: [7, 11, 13, 17, 19, 23, 25, 29, 35] }
  let:
    n: d * q
  where: d < q && primeFactors(n)[0] == d && n < 150
  prompt: |
    Que renvoie `cherche(<<n>>)` ?
    ```python
    def cherche(n):
        for d in range(2, n + 1):
            if n % d == 0:
                return n // d
        return 0
    ```
  right: $<<q>>$
  wrong:
    - choice: $1$
      mistake: |
        Tu as poursuivi la boucle jusqu'à <<n>>. Le premier `return` exécuté termine la fonction.
    - choice: $<<d>>$
      mistake: |
        C'est la valeur de `d` à ce moment-là, mais la fonction renvoie le quotient.
    - choice: $<<n>>$
      mistake: |
        Tu as fait partir `d` de 1, alors que la boucle commence à 2.
    - choice: $0$
      mistake: |
        Tu as exécuté la dernière ligne, qui ne serait atteinte que si aucun `d` ne divisait <<n>>.
  explanation: |
    Le premier diviseur rencontré est <<d>>, car $<<n>> = <<d>> \times <<q>>$. La fonction renvoie aussitôt `<<n>> // <<d>>`, soit <<q>>.
  check:
    python: print(cherche(<<n>>))
frequence-attendue:
  cases:
    - { op: '>=' }
    - { op: '<=' }
  draw: { m: 3..6, s: 3..11 }
  let:
    good: |-
      range(1, m).flatMap((a) => range(1, m).map((b) => [a, b])).filter(([a, b]) => (op == '>=' ? a + b >= s : a + b <= s))
    k: good.length
    sums: |-
      op == '>=' ? 2 * m - s + 1 : s - 1
  where: k > 2 && k <= 10 && sums <= m
  prompt: |
    De quel nombre le résultat de `simule(100000)` sera-t-il très probablement le plus proche ?
    ```python
    from random import randint

    def simule(n):
        c = 0
        for i in range(n):
            a = randint(1, <<m>>)
            b = randint(1, <<m>>)
            if a + b <<op>> <<s>>:
                c = c + 1
        return c / n
    ```
  right: $<<frac(k, m * m)>>$
  wrong:
    - choice: $<<frac(sums, 2 * m - 1)>>$
      mistake: |
        Tu as compté les sommes, de 2 à <<2 * m>>, mais elles ne sont pas équiprobables.
    - choice: $<<frac(good.filter(([a, b]) => a <= b).length, m * m)>>$
      mistake: |
        Tu as compté une seule fois les couples qui s'obtiennent dans deux ordres.
    - choice: $<<frac(k - sums, m * m)>>$
      mistake: |
        Tu as écarté la somme <<s>>, alors que l'inégalité est large.
    - choice: $<<frac(sums, m * m)>>$
      mistake: |
        Tu n'as compté qu'un couple par somme, ou que ceux de somme <<s>>.
    - choice: $<<frac(m * m - k, m * m)>>$
      mistake: |
        Tu as compté les couples pour lesquels la condition est fausse.
  explanation: |
    La fonction renvoie une fréquence, proche de la probabilité. Parmi les <<m * m>> couples équiprobables, ceux dont la somme va de <<op == '>=' ? s : 2>> à <<op == '>=' ? 2 * m : s>> sont au nombre de $<<list(op == '>=' ? range(1, sums).reverse() : range(1, sums), ' + ')>> = <<k>>$.
  check:
    python: print(sum(a + b <<op>> <<s>> for a in range(1, <<m>> + 1) for b in range(1, <<m>> + 1)) / <<m>> ** 2)
