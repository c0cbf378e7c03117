hors-reunion:
  draw: { n: 28..36, a: 12..19, b: 9..16, c: 3..8 }
  let:
    u: a + b - c
  where: n > a + b
  prompt: |
    Dans un ensemble $E$ de <<n>> élèves, $A$ est l'ensemble des <<a>> musiciens et $B$ celui des <<b>> sportifs. Il y a <<c>> élèves dans $A \cap B$. Combien sont dans $\overline{A} \cap \overline{B}$ ?
  right: $<<n - u>>$
  wrong:
    - choice: $<<n - c>>$
      mistake: |
        C'est le cardinal du complémentaire de $A \cap B$.
    - choice: $<<n - a - b>>$
      mistake: |
        Tu as retiré deux fois les <<c>> élèves communs.
    - choice: $<<u>>$
      mistake: |
        C'est le cardinal de $A \cup B$. On cherche les autres élèves.
    - choice: $<<n - a>>$
      mistake: |
        Tu n'as retiré que les musiciens.
  explanation: |
    La réunion compte $<<a>> + <<b>> - <<c>> = <<u>>$ élèves. Il en reste $<<n>> - <<u>> = <<n - u>>$, ni musiciens ni sportifs.
  check:
    value: <<n>> - (<<a>> + <<b>> - <<c>>)
couples-des:
  draw: { n: 3..6, k: 1..6, s: 4..9 }
  let:
    m: min(s - 1, 2 * n + 1 - s)
  where: k <= n && s - k >= 1 && s - k <= n && m > 1
  prompt: |
    Soit $A = \{<<list(range(1, n))>>\}$. Combien de couples $(a ; b)$ de $A \times A$ vérifient « $a = <<k>>$ ou $a + b = <<s>>$ » ?
  right: $<<n + m - 1>>$
  wrong:
    - choice: $1$
      mistake: |
        Tu as lu « et » à la place de « ou ».
    - choice: $<<n + m>>$
      mistake: |
        Tu as compté deux fois le couple $(<<k>> ; <<s - k>>)$.
    - choice: $<<n + m - 2>>$
      mistake: |
        Tu as écarté le couple qui vérifie les deux conditions. Le « ou » est inclusif.
    - choice: $<<n>>$
      mistake: |
        Tu n'as compté que les couples où $a = <<k>>$.
  explanation: |
    Il y a <<n>> couples où $a = <<k>>$, et <<m>> de somme <<s>>. Le couple $(<<k>> ; <<s - k>>)$ est dans les deux groupes : $<<n>> + <<m>> - 1 = <<n + m - 1>>$.
  check:
    python: print(sum(a == <<k>> or a + b == <<s>> for a in range(1, <<n>> + 1) for b in range(1, <<n>> + 1)))
nier-encadrement:
  cases:
    - Q: Il existe $n$ tel que
      nonQ: Pour tout $n$,
      lien: et
      autre: ou
      P: $u_n > 1$ et $u_n < 4$
      A: u_n \le 1
      B: u_n \ge 4
    - Q: Pour tout $n$,
      nonQ: Il existe $n$ tel que
      lien: ou
      autre: et
      P: $u_n \le 2$ ou $u_n > 7$
      A: u_n > 2
      B: u_n \le 7
    - Q: Il existe $n$ tel que
      nonQ: Pour tout $n$,
      lien: ou
      autre: et
      P: $u_n < 0$ ou $u_n \ge 5$
      A: u_n \ge 0
      B: u_n < 5
  prompt: |
    Dans cette phrase, $n$ est un entier naturel. Quelle est la négation de « <<Q>> <<P>> » ?
  right: <<nonQ>> $<<A>>$ <<autre>> $<<B>>$.
  wrong:
    - choice: <<Q>> $<<A>>$ <<autre>> $<<B>>$.
      mistake: |
        Tu as nié la propriété sans changer le quantificateur.
    - choice: <<nonQ>> $<<A>>$ <<lien>> $<<B>>$.
      mistake: |
        Tu as gardé le « <<lien>> ». Dans la négation, il devient « <<autre>> ».
    - choice: <<Q>> $<<A>>$ <<lien>> $<<B>>$.
      mistake: |
        Tu n'as nié que les inégalités. Le quantificateur et le « <<lien>> » changent aussi.
  explanation: |
    On change le quantificateur, on nie chaque inégalité et on remplace « <<lien>> » par « <<autre>> ».
necessaire-suffisante:
  draw: { h: [ -6, -5, -4, -2, -1, 1, 2, 4, 5 ] }
  cases:
    - { but: ait deux solutions réelles distinctes, delta: '>', op: <, bord: \le, sens: '>', deux: \ge }
    - { but: n'ait aucune solution réelle, delta: <, op: '>', bord: \ge, sens: <, deux: \le }
    - { but: ait au moins une solution réelle, delta: \ge, op: \le, bord: <, sens: \ge, deux: '>' }
  prompt: |
    Soit $m$ un réel. Quelle condition est nécessaire **et** suffisante pour que $<<poly(1, 2 * h, 0)>> + m = 0$ <<but>> ?
  right: $m <<op>> <<h * h>>$
  wrong:
    - choice: $m <<bord>> <<h * h>>$
      mistake: |
        Tu as mal classé le cas $m = <<h * h>>$ : l'équation a alors exactement une solution.
    - choice: $m <<sens>> <<h * h>>$
      mistake: |
        Tu as divisé par $-4$ sans changer le sens de l'inégalité.
    - choice: $m <<deux>> <<h * h>>$
      mistake: |
        C'est la négation de la condition cherchée.
  explanation: |
    Cela équivaut à $\Delta <<delta>> 0$, soit $<<4 * h * h>> - 4m <<delta>> 0$, c'est-à-dire $m <<op>> <<h * h>>$.
  check:
    solve: <<2 * h>>^2 - 4m <<delta>> 0
debut-contraposee:
  cases:
    - H: ab \ne 0
      nonH: ab = 0
      A: a \ne 0
      B: b \ne 0
      nonA: a = 0
      nonB: b = 0
      lien: et
      autre: ou
    - H: a + b \le 8
      nonH: a + b > 8
      A: a \le 3
      B: b \le 5
      nonA: a > 3
      nonB: b > 5
      lien: ou
      autre: et
    - H: a^2 + b^2 < 4
      nonH: a^2 + b^2 \ge 4
      A: a < 2
      B: b < 2
      nonA: a \ge 2
      nonB: b \ge 2
      lien: et
      autre: ou
  prompt: |
    Soit $a$ et $b$ deux réels. On veut prouver par contraposée : « si $<<H>>$, alors $<<A>>$ <<lien>> $<<B>>$ ». Que suppose-t-on au départ ?
  right: $<<nonA>>$ <<autre>> $<<nonB>>$
  wrong:
    - choice: $<<nonA>>$ <<lien>> $<<nonB>>$
      mistake: |
        Tu as gardé le « <<lien>> ». Dans la négation, il devient « <<autre>> ».
    - choice: $<<A>>$ <<lien>> $<<B>>$
      mistake: |
        C'est le point de départ de la réciproque.
    - choice: $<<A>>$ <<autre>> $<<B>>$
      mistake: |
        Tu as changé le mot de liaison sans nier les deux conditions.
  explanation: |
    On part de la négation de la conclusion : $<<nonA>>$ <<autre>> $<<nonB>>$. On en déduit $<<nonH>>$, la négation de l'hypothèse.
tiroirs:
  draw: { m: 4..9, q: 4..9, r: 1..3 }
  let:
    n: m * q + r
  prompt: |
    On range <<n>> livres sur <<m>> étagères. Quel est le plus grand entier $k$ pour lequel on est sûr qu'au moins une étagère porte au moins $k$ livres ?
  right: $<<q + 1>>$
  wrong:
    - choice: $<<q>>$
      mistake: |
        Tu as négligé le reste : avec au plus <<q>> livres partout, on n'en range que <<m * q>>.
    - choice: $<<q + r>>$
      when: r > 1
      mistake: |
        Tu as mis tout le reste sur la même étagère, alors qu'on peut le répartir.
    - choice: $<<n - m + 1>>$
      mistake: |
        Tu as rempli une étagère en ne laissant qu'un livre sur chacune des autres. La phrase doit valoir pour tous les rangements.
    - choice: $<<r>>$
      mistake: |
        C'est le reste de la division de <<n>> par <<m>>.
    - choice: $<<n>>$
      mistake: |
        Tu as mis tous les livres sur une étagère : c'est possible, mais pas certain.
  explanation: |
    Par l'absurde, si chaque étagère portait au plus <<q>> livres, il y en aurait au plus $<<m>> \times <<q>> = <<m * q>>$. L'une en porte donc au moins <<q + 1>>. Avec <<counted(r, 'étagère')>> de <<q + 1>> livres et <<m - r>> de <<q>>, on voit qu'on ne peut pas garantir <<q + 2>>.
  check:
    python: print(min(k for k in range(<<n>>) if <<m>>*k >= <<n>>))
filtre-indice:
  draw: { m: 2..4, i: 2..5, a: 1..2 }
  let:
    K: range(a, 12).filter((k) => k % m != 0)
  where: i < K.length
  prompt: |
    Qu'affiche ce programme ?
    ```python
    L = [k**2 for k in range(<<a>>, 13)
         if k % <<m>> != 0]
    print(L[<<i>>])
    ```
  right: $<<K[i] ** 2>>$
  wrong:
    - choice: $<<K[i - 1] ** 2>>$
      mistake: |
        C'est l'élément d'indice <<i - 1>> de la liste filtrée : les indices commencent à 0.
    - choice: $<<K[i]>>$
      mistake: |
        C'est la valeur de `k`. La liste contient les carrés.
    - choice: $<<i * i>>$
      mistake: |
        Tu as pris l'indice <<i>> pour la valeur de `k`.
    - choice: $<<(m * (i + 1)) ** 2>>$
      when: m * (i + 1) < 13
      mistake: |
        Tu as gardé les multiples de <<m>>, alors que le test les écarte.
  explanation: |
    On écarte les multiples de <<m>>. La liste commence par les carrés de <<list(K.slice(0, i), ', ')>> et <<K[i]>> : l'indice <<i>> donne <<K[i] ** 2>>.
  check:
    python: ''
cumul-sur-place:
  draw: { a: 1..7, b: 1..7, c: 1..7, d: 1..7, f: 1..7, i: 2..4 }
  let:
    L: '[a, b, c, d, f]'
    S: '[a, a + b, a + b + c, a + b + c + d, sum(L)]'
  where: distinct(a, b, c, d, f)
  prompt: |
    Une liste contient des ventes journalières. Qu'affiche ce programme ?
    ```python
    L = <<L>>
    for i in range(1, len(L)):
        L[i] = L[i] + L[i - 1]
    print(L[<<i>>])
    ```
  right: $<<S[i]>>$
  wrong:
    - choice: $<<L[i] + L[i - 1]>>$
      mistake: |
        Tu as utilisé l'ancienne valeur de `L[<<i - 1>>]`, déjà remplacée au tour précédent.
    - choice: $<<S[i - 1]>>$
      mistake: |
        Tu as compté les indices à partir de 1 : c'est `L[<<i - 1>>]`.
    - choice: $<<S[4]>>$
      when: i < 4
      mistake: |
        C'est le cumul total, rangé dans `L[4]`.
    - choice: $<<L[i]>>$
      mistake: |
        C'est la valeur de départ, que la boucle a remplacée.
  explanation: |
    Chaque élément reçoit le cumul des ventes. La liste devient `<<S>>`.
  check:
    python: ''
position-record:
  draw: { i: 0..2, j: 3..4, t: 1..4 }
  cases:
    - { op: '>=', s: 1, strict: 0 }
    - { op: <, s: -1, strict: 1 }
    - { op: <=, s: -1, strict: 0 }
    - { op: '>', s: 1, strict: 1 }
  let:
    v: 12 + s * (2 + t)
    L: '[11, 14, 10, 13, 12].map((x, k) => k == i || k == j ? v : x)'
    r: 'strict ? i : j'
  prompt: |
    Cette fonction reçoit une liste de scores. Que renvoie `f(<<L>>)` ?
    ```python
    def f(L):
        p = 0
        for i in range(len(L)):
            if L[i] <<op>> L[p]:
                p = i
        return p
    ```
  right: $<<r>>$
  wrong:
    - choice: $<<i + j - r>>$
      mistake: |
        Tu as lu un test <<strict ? 'large' : 'strict'>>. Ici, le second <<v>> <<strict ? 'ne remplace pas' : 'remplace'>> le premier.
    - choice: $<<v>>$
      mistake: |
        Tu as donné le score, alors que la fonction renvoie un indice.
    - choice: $<<r + 1>>$
      mistake: |
        Tu as compté les positions à partir de 1, et non de 0.
  explanation: |
    La variable `p` retient l'indice du plus <<s > 0 ? 'grand' : 'petit'>> score, <<v>>. Le test est <<strict ? 'strict' : 'large'>> : on garde sa <<strict ? 'première' : 'dernière'>> apparition, d'indice <<r>>.
  check:
    python: print(f(<<L>>))
ajouts-successifs:
  draw: { a: 1..3, b: 2..5, k: 1..3, t: [ 15, 20, 25, 30, 40, 50 ] }
  let:
    U: range(1, 9).reduce((L) => [...L, L.at(-1) + k * L.at(-2)], [a, b])
    n: U.findIndex((x) => x >= t) + 1
  where: a < b && n >= 5 && n <= 8 && U[n - 1] > t
  prompt: |
    Qu'affiche ce programme ?
    ```python
    L = <<[a, b]>>
    while L[-1] < <<t>>:
        L.append(L[-1] + <<k > 1 ? k + ' * ' : ''>>L[-2])
    print(len(L))
    ```
    On rappelle que `L[-1]` est le dernier élément et `L[-2]` l'avant-dernier.
  right: $<<n>>$
  wrong:
    - choice: $<<n - 1>>$
      mistake: |
        Tu as oublié la valeur qui dépasse <<t>> : elle est ajoutée avant l'arrêt de la boucle.
    - choice: $<<n - 2>>$
      mistake: |
        C'est le nombre d'ajouts. La liste avait déjà deux éléments.
    - choice: $<<U[n - 1]>>$
      mistake: |
        C'est le dernier élément, alors que `len` donne la longueur.
    - choice: $3$
      mistake: |
        Tu n'as fait qu'un tour, comme avec `if`. La boucle `while` recommence.
  explanation: |
    On ajoute <<list(U.slice(2, n - 1), ', ')>>, puis <<U[n - 1]>>. La liste `<<U.slice(0, n)>>` a <<n>> éléments.
  check:
    python: ''
