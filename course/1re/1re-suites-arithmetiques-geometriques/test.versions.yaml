terme-lointain:
  draw: { p: 2..5, d: 3..6, r: [ -4, -2, 2, 3, 4, 5 ], u: 4..25, n: [ 15, 18, 20, 25, 30 ] }
  let:
    q: p + d
    v: u + d * r
  prompt: |
    Une suite arithmétique vérifie $u_<<p>> = <<u>>$ et $u_<<q>> = <<v>>$. Que vaut $u_<<n>>$ ?
  right: $<<u + (n - p) * r>>$
  wrong:
    - choice: $<<u + n * r>>$
      mistake: |
        Tu as pris $u_<<p>>$ pour $u_0$ : du rang $<<p>>$ au rang $<<n>>$, il y a $<<n - p>>$ raisons.
    - choice: $<<u - (n - p) * r>>$
      mistake: |
        Tu as inversé le signe de la raison. La suite <<r > 0 ? 'croît' : 'décroît'>> : $r = <<r>>$.
    - choice: $<<u + (n - p) * r * d>>$
      mistake: |
        Tu as pris l'écart $<<d * r>>$ pour raison. Il en contient <<d>>.
    - choice: $<<(n - p) * r>>$
      mistake: |
        C'est l'écart entre $u_<<p>>$ et $u_<<n>>$ : il reste à ajouter $u_<<p>>$.
  explanation: |
    On a $<<d>>r = <<v>> - <<u>>$, donc $r = <<r>>$. Puis $u_<<n>> = u_<<q>> + <<n - q>>r = <<v>> <<signed((n - q) * r)>> = <<u + (n - p) * r>>$.
  check: <<u>> + (<<n>> - <<p>>) \times \frac{<<v>> - <<u>>}{<<q>> - <<p>>}
raison-cachee:
  draw: { a: 2..5, k: 2..3, b: 2..7 }
  let:
    A: a ** k
  where: gcd(a, b) == 1 && A < 30
  prompt: |
    Pour tout $n \in \N$, $u_n = \frac{<<a>>^{<<k>>n+1}}{<<b>>^n}$. Quelle est la raison de cette suite géométrique ?
  right: $<<frac(A, b)>>$
  wrong:
    - choice: $<<frac(a, b)>>$
      mistake: |
        Tu as oublié le coefficient de $n$. Quand $n$ augmente de $1$, l'exposant $<<k>>n + 1$ augmente de $<<k>>$.
    - choice: $<<a>>$
      mistake: |
        C'est le premier terme, $u_0$.
    - choice: $<<frac(A * a, b)>>$
      mistake: |
        C'est $u_1$ : il faut encore le diviser par $u_0$.
    - choice: $<<A>>$
      mistake: |
        Tu as oublié le dénominateur, qui est multiplié par $<<b>>$ à chaque rang.
    - choice: $<<frac(a * k, b)>>$
      when: A != a * k
      mistake: |
        Tu as calculé $<<a>> \times <<k>>$ à la place de $<<a>>^<<k>>$.
  explanation: |
    Comme $<<a>>^{<<k>>n+1} = <<a>> \times <<A>>^n$, on a $u_n = <<a>> \times \left(<<frac(A, b)>>\right)^n$.
  check: \frac{<<a>>^{<<k>> + 1}}{<<b>>^1} \div \frac{<<a>>^1}{<<b>>^0}
journal:
  cases:
    - { s: 1, verb: augmentent, step: hausse }
    - { s: -1, verb: baissent, step: baisse }
  draw: { N: [ 2000, 3000, 4000, 6000, 8000 ], t: [ 2, 3, 4, 5, 6, 7, 12, 15 ] }
  let:
    q: 1 + s * t / 100
  prompt: |
    Un magazine vend <<N>> exemplaires de son numéro 1. Les ventes <<verb>> ensuite de <<t>> % à chaque numéro. Quelle expression modélise les ventes du numéro $n$ ?
  right: $<<N>> \times <<q>>^{n-1}$
  wrong:
    - choice: $<<N>> \times <<q>>^n$
      mistake: |
        Tu as compté une <<step>> de trop : pour $n = 1$, il faut retrouver <<N>>.
    - choice: $<<N>> \times <<t / 100>>^{n-1}$
      mistake: |
        Tu as pris le pourcentage pour raison. Il faut le coefficient multiplicateur.
    - choice: $<<N>> \times <<t / 100>>^n$
      mistake: |
        Tu as pris le pourcentage pour raison, et commencé au numéro 0.
    - choice: $<<N>> <<signed(s * N * t / 100)>>(n - 1)$
      mistake: |
        Tu as répété la première <<step>>. Or le pourcentage porte chaque fois sur les ventes précédentes.
  explanation: |
    La suite est géométrique de raison $1 <<signed(s * t / 100)>> = <<q>>$. Du numéro 1 au numéro $n$, il y a $n - 1$ <<step>>s.
  check: <<N>> \times (1 + \frac{<<s>> \times <<t>>}{100})^{n-1}
laquelle-croissante:
  - prompt: |
      Lequel de ces termes généraux définit sur $\N$ une suite décroissante ?
    right: $-3 \times 2^n$
    wrong:
      - choice: $-3 \times 0,2^n$
        mistake: |
          Tu as vu une raison entre $0$ et $1$, mais le facteur $-3$ inverse l'ordre : la suite croît.
      - choice: $0,3 \times 2^n$
        mistake: |
          Tu as pris $0,3$ pour la raison. La raison est $2$ : la suite croît.
      - choice: $3 \times (-0,2)^n$
        mistake: |
          Tu as associé raison négative et décroissance. Ici, les signes alternent.
    explanation: |
      La suite de terme général $2^n$ croît. Multiplier par $-3$ inverse l'ordre : on obtient $-3$, $-6$, $-12$, etc.
  - prompt: |
      Lequel de ces termes généraux définit sur $\N$ une suite qui n'est **pas** monotone ?
    right: $2 \times (-3)^n$
    wrong:
      - choice: $-2 \times 3^n$
        mistake: |
          Tu as cru que les signes alternent. La raison $3$ est positive : la suite décroît.
      - choice: $-2 \times 0,3^n$
        mistake: |
          Tu as pris le facteur $-2$ pour la raison. La raison est $0,3$ : cette suite croît vers $0$.
      - choice: $2 \times 0,3^n$
        mistake: |
          Tu as confondu « pas monotone » et « pas croissante ». Cette suite décroît, donc elle est monotone.
    explanation: |
      Avec la raison $-3$, les signes alternent : $2$, $-6$, $18$, etc. La suite descend puis monte : elle n'est pas monotone.
raison-positive:
  cases:
    - { a: 2, b: 1 }
    - { a: 3, b: 1 }
    - { a: 1, b: 2 }
    - { a: 2, b: 3 }
    - { a: 3, b: 2 }
    - { a: 1, b: 3 }
  draw: { k: 1..6 }
  let:
    u: k * b ** 4
    v: k * a * a * b * b
    w: k * a ** 4
  where: u < 170 && w < 170
  prompt: |
    Une suite géométrique à termes strictement positifs vérifie $u_2 = <<v>>$ et $u_4 = <<w>>$. Que vaut $u_0$ ?
  right: $<<u>>$
  wrong:
    - choice: $<<v * b / a>>$
      mistake: |
        C'est $u_1$ : il faut diviser une seconde fois par la raison.
    - choice: $<<2 * v - w>>$
      mistake: |
        Tu as raisonné comme pour une suite arithmétique, en reportant l'écart $<<abs(w - v)>>$.
    - choice: $<<frac(u * b * b, a * a)>>$
      mistake: |
        Tu as pris $\frac{<<w>>}{<<v>>}$ pour raison. Ce quotient est le carré de la raison.
    - choice: $<<frac(a, b)>>$
      mistake: |
        C'est la raison de la suite, pas son premier terme.
  explanation: |
    On a $q^2 = \frac{u_4}{u_2} = <<frac(w, v)>>$. Comme $u_2 = u_0 \times q^2$, on trouve $u_0 = <<v>> \times <<frac(v, w)>> = <<u>>$.
  check:
    solve: x \times \frac{<<w>>}{<<v>>} = <<v>>
forage:
  draw: { u: [ 40, 60, 70, 80, 100 ], r: [ 4, 6, 10, 20 ], n: [ 10, 12, 16, 20, 30 ] }
  let:
    z: u + (n - 1) * r
    m: (u + z) / 2
  prompt: |
    Pour creuser un puits, le premier mètre coûte <<u>> € et chaque mètre coûte <<r>> € de plus que le précédent. Combien coûte un puits de <<n>> m ?
  right: <<n * m>> €
  wrong:
    - choice: <<z>> €
      mistake: |
        C'est le prix du dernier mètre seulement.
    - choice: <<n * (m + r / 2)>> €
      mistake: |
        Tu as compté <<n>> augmentations. Il n'y en a que <<n - 1>> : le dernier mètre coûte <<z>> €.
    - choice: <<(n - 1) * m>> €
      mistake: |
        Tu as compté <<n - 1>> termes dans la somme au lieu de <<n>>.
    - choice: <<n * u + (n - 1) * r>> €
      mistake: |
        Tu as facturé <<u + r>> € tous les mètres après le premier. Les augmentations se cumulent.
  explanation: |
    Le dernier mètre coûte $<<u>> + <<n - 1>> \times <<r>> = <<z>>$ euros. Le total est $<<n>> \times \frac{<<u>> + <<z>>}{2} = <<n * m>>$ euros.
  check:
    python: print(sum(<<u>> + <<r>>*k for k in range(<<n>>)))
somme-litterale:
  draw: { q: 3..7, k: 2..5 }
  let:
    u: k * (q - 1)
  prompt: |
    Une suite géométrique a pour premier terme $u_0 = <<u>>$ et pour raison $<<q>>$. Que vaut $u_0 + u_1 + \dots + u_n$ ?
  right: $<<k>>(<<q>>^{n+1} - 1)$
  wrong:
    - choice: $<<k>>(<<q>>^n - 1)$
      mistake: |
        Tu as compté $n$ termes. Depuis $u_0$, il y en a $n + 1$.
    - choice: $<<u>>(<<q>>^{n+1} - 1)$
      mistake: |
        Tu as oublié la division par $q - 1 = <<q - 1>>$.
    - choice: $<<u>>(<<q>>^n - 1)$
      mistake: |
        Tu as compté $n$ termes au lieu de $n + 1$, et oublié de diviser par $<<q - 1>>$.
    - choice: $<<k>>(1 - <<q>>^{n+1})$
      mistake: |
        Tu as perdu le signe du dénominateur $1 - <<q>>$. Une somme de termes positifs est positive.
  explanation: |
    La somme vaut $<<u>> \times \frac{1 - <<q>>^{n+1}}{1 - <<q>>} = <<k>>(<<q>>^{n+1} - 1)$.
  check: <<u>> \times \frac{1 - <<q>>^{n+1}}{1 - <<q>>}
cumul-python:
  draw: { a: [ 50, 100, 200, 400, 500 ], q: 2..3, S: [ 2000, 3000, 5000, 6000, 7000, 10000, 12000 ] }
  let:
    s: range(1, 10).map((k) => a * (q ** k - 1) / (q - 1))
    n: s.findIndex((x) => x >= S) + 1
    late: range(1, 12).find((k) => a * q ** (k - 1) >= S)
  where: n > 2 && n < 8 && late > n
  prompt: |
    Une vidéo est vue <<a>> fois le jour 1, puis, chaque jour, <<q == 2 ? 'deux' : 'trois'>> fois plus que la veille. Qu'affiche ce programme ?
    ```python
    u = <<a>>
    s = <<a>>
    n = 1
    while s < <<S>>:
        u = <<q>> * u
        s = s + u
        n = n + 1
    print(n)
    ```
  right: $<<n>>$
  wrong:
    - choice: $<<late>>$
      mistake: |
        Tu as comparé `u` au seuil. La condition porte sur le cumul `s`.
    - choice: $<<n - 1>>$
      mistake: |
        Tu as compté les <<n - 1>> tours de boucle, mais `n` part de 1.
    - choice: $<<s[n - 1]>>$
      mistake: |
        C'est le cumul final. Le programme affiche le numéro du jour.
    - choice: $<<a * q ** (n - 1)>>$
      mistake: |
        C'est le nombre de vues du dernier jour, `u`. Le programme affiche `n`.
  explanation: |
    Le cumul vaut <<list(s.slice(0, n - 1), ', ')>>, puis <<s[n - 1]>> le jour <<n>>. La boucle s'arrête alors.
  check:
    python: ''
suite-auxiliaire:
  draw: { q: [ 0.2, 0.5, 0.8, 2, 3 ], l: [ 4, 5, 10, 15, 20 ], v: [ -8, -3, -2, 2, 3, 4, 7, 9 ] }
  let:
    u: l + v
    b: l * (1 - q)
  where: whole(b) && u > 1
  prompt: |
    On pose $u_0 = <<u>>$ et $u_{n+1} = <<q>>u_n <<signed(b)>>$ pour tout $n \in \N$. À l'aide de la suite définie par $v_n = u_n - <<l>>$, détermine $u_n$.
  right: $<<v>> \times <<q>>^n + <<l>>$
  wrong:
    - choice: $<<u>> \times <<q>>^n + <<l>>$
      mistake: |
        Tu as pris $u_0$ pour premier terme de $(v_n)$. Or $v_0 = <<u>> - <<l>>$.
    - choice: $<<v>> \times <<q>>^n - <<l>>$
      mistake: |
        Tu as gardé le signe moins. De $v_n = u_n - <<l>>$, on tire $u_n = v_n + <<l>>$.
    - choice: $<<u>> \times <<q>>^n - <<l>>$
      mistake: |
        Tu as échangé les rôles des deux suites : c'est $(v_n)$ qui est géométrique.
    - choice: $<<v>> \times <<q>>^n$
      mistake: |
        C'est $v_n$ : il reste à ajouter $<<l>>$.
  explanation: |
    On a $v_{n+1} = <<q>>u_n - <<q * l>> = <<q>>v_n$ et $v_0 = <<v>>$. Donc $v_n = <<v>> \times <<q>>^n$, puis on ajoute $<<l>>$.
  check: <<u>> \times <<q>>^n + <<b>> \times \frac{1 - <<q>>^n}{1 - <<q>>}
tuyaux:
  draw: { n: [ 9, 10, 11, 12, 13, 14, 15, 16, 18, 22, 24, 25 ] }
  let:
    S: n * (n + 1) / 2
    d: 2 * n + 1
  prompt: |
    On empile <<S>> tuyaux : un seul au sommet, deux sur la rangée en dessous, puis trois, etc. Toutes les rangées sont complètes. Combien y a-t-il de rangées ? On donne $<<d>>^2 = <<d * d>>$.
  right: $<<n>>$
  wrong:
    - choice: $<<n + 1>>$
      mistake: |
        Tu as utilisé $\frac{n(n - 1)}{2}$, ou pris $b$ pour $-b$ dans la formule des racines.
    - choice: $<<round((sqrt(1 + 4 * S) - 1) / 2, 0)>>$
      mistake: |
        Tu as cherché $n(n + 1)$ proche de <<S>>, sans la division par $2$.
    - choice: $<<2 * n>>$
      mistake: |
        Dans la formule des racines, tu as oublié de diviser $-1 + <<d>>$ par $2$.
    - choice: $<<d>>$
      mistake: |
        C'est $\sqrt{\Delta}$ : il reste à calculer la racine positive.
  explanation: |
    L'équation $\frac{n(n + 1)}{2} = <<S>>$ s'écrit $n^2 + n - <<2 * S>> = 0$. Son discriminant vaut $<<d * d>>$ et sa racine positive est $\frac{-1 + <<d>>}{2} = <<n>>$.
  check:
    python: print(next(n for n in range(300) if sum(range(n + 1)) == <<S>>))
