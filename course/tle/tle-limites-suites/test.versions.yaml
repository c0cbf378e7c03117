quotient-factorise:
  draw: { a: 2..5, b: -3..3, c: [ 1, 3, 5, 7 ], d: [ -10, -8, -6, -2, 2, 6, 10 ] }
  prompt: |
    Quelle est la limite de la suite définie par $u_n = \frac{(<<poly(a, b, 'n')>>)^2}{<<c>> <<signed(d)>>n^2}$ ?
  right: $<<frac(a * a, d)>>$
  wrong:
    - choice: $<<frac(a, d)>>$
      mistake: |
        Tu n'as pas élevé <<a>> au carré : le terme dominant du numérateur est $<<a * a>>n^2$.
    - choice: $<<frac(a * a, c)>>$
      mistake: |
        Tu as divisé par le premier terme écrit. Le terme dominant du dénominateur est $<<d>>n^2$.
    - choice: $<<frac(b * b, c)>>$
      mistake: |
        Tu as gardé les constantes, ce qui donne $u_0$.
    - choice: $0$
      mistake: |
        Tu as cru le numérateur de degré 1. Avec le carré, il est de degré 2.
  explanation: |
    Le numérateur vaut $<<poly(a * a, 2 * a * b, b * b, 'n')>>$. Après simplification par $n^2$, il tend vers <<a * a>>, et le dénominateur vers <<d>>. La limite est $<<frac(a * a, d)>>$.
  check: \lim_{n \to +\infty} \frac{(<<poly(a, b, 'n')>>)^2}{<<c>> <<signed(d)>>n^2}

quotient-de-puissances:
  draw: { a: 2..4, b: 2..4, q: 5..9, k: [ 2, 4, 5 ], s: [ 1, -1 ] }
  where: a != b && k != q
  prompt: |
    Détermine la limite de la suite définie par $u_n = \frac{<<a>>^n <<s > 0 ? '+' : '-'>> <<q>>^{n+1}}{<<b>>^n + <<k>> \times <<q>>^n}$.
  right: $<<frac(s * q, k)>>$
  wrong:
    - choice: $<<frac(s, k)>>$
      mistake: |
        Tu as perdu un facteur <<q>> : $<<q>>^{n+1} = <<q>> \times <<q>>^n$.
    - choice: "$<<a < b ? 0 : '+\\\\infty'>>$"
      when: a < b || s < 0
      mistake: |
        Tu as gardé $<<a>>^n$ et $<<b>>^n$. Les termes dominants sont les puissances de <<q>>.
    - choice: "$<<s > 0 ? '+' : '-'>>\\infty$"
      mistake: |
        Tu as fait gagner le numérateur. L'exposant $n + 1$ n'apporte qu'un facteur constant.
    - choice: $<<s * q>>$
      mistake: |
        Tu as oublié le coefficient <<k>> du dénominateur.
  explanation: |
    On divise le numérateur et le dénominateur par $<<q>>^n$. Comme $\left(<<frac(a, q)>>\right)^n$ et $\left(<<frac(b, q)>>\right)^n$ tendent vers 0, le numérateur tend vers <<s * q>> et le dénominateur vers <<k>>. La limite est $<<frac(s * q, k)>>$.
  check:
    python: print(round((<<a>>**300 + (<<s>>) * <<q>>**301) / (<<b>>**300 + <<k>> * <<q>>**300), 9))

difference-de-fractions:
  draw: { a: -6..9, b: 1..7 }
  where: a != b
  prompt: |
    On pose $u_n = \frac{<<poly(1, a, 0, 'n')>>}{n + <<b>>} - n$. Quelle est la limite de cette suite ?
  right: $<<a - b>>$
  wrong:
    - choice: $0$
      mistake: |
        Tu as compensé deux termes qui tendent vers $+\infty$. Leur différence est une forme indéterminée.
    - choice: $<<a>>$
      mistake: |
        Tu as négligé le <<b>> du dénominateur. Dans une différence indéterminée, il compte.
    - choice: $<<a + b>>$
      mistake: |
        Tu n'as pas distribué le signe moins : $-n(n + <<b>>) = <<poly(-1, -b, 0, 'n')>>$.
  explanation: |
    On réduit au même dénominateur, et les termes en $n^2$ s'éliminent :
    $$u_n = \frac{<<term(a - b, 'n')>>}{n + <<b>>}$$
    Pour $n \ge 1$, ce quotient vaut $\frac{<<a - b>>}{1 + \frac{<<b>>}{n}}$, qui tend vers <<a - b>>.
  check: \lim_{n \to +\infty} (\frac{<<poly(1, a, 0, 'n')>>}{n + <<b>>} - n)

cosinus-borne:
  draw: { a: -9..9, b: 2..5, d: 2..4, T: [ \cos n, \sin n, (-1)^n ] }
  let:
    A: term(a, 'n^2')
  prompt: |
    Pour $n \ge 1$, on pose $u_n = \frac{<<A>> + <<b>>n<<T>>}{<<d>>n^2 + 1}$. Quelle est la limite de cette suite ?
  right: $<<frac(a, d)>>$
  wrong:
    - choice: $<<frac(a + b, d)>>$
      mistake: |
        Tu as ajouté <<a>> et <<b>>, alors que $<<b>>n<<T>>$ n'est pas un terme en $n^2$.
    - choice: Elle n'existe pas
      mistake: |
        Tu as vu que $<<T>>$ n'a pas de limite. Mais ce facteur est borné, et son effet disparaît face à $n^2$.
    - choice: $0$
      mistake: |
        C'est la limite de $\frac{<<T>>}{n}$, qui n'est qu'un morceau de l'expression.
    - choice: "$<<a > 0 ? '+' : '-'>>\\infty$"
      mistake: |
        C'est la limite du numérateur seul. Le dénominateur a le même degré.
  explanation: |
    Comme $-1 \le <<T>> \le 1$, $u_n$ est compris entre $\frac{<<A>> - <<b>>n}{<<d>>n^2 + 1}$ et $\frac{<<A>> + <<b>>n}{<<d>>n^2 + 1}$. En simplifiant par $n^2$, on voit que les deux bornes tendent vers $<<frac(a, d)>>$. Le théorème des gendarmes conclut.
  check: \lim_{n \to +\infty} \frac{<<A>> + <<b>>n}{<<d>>n^2 + 1}

hypothese-suffisante:
  cases:
    - s: -1
      A: 50 - \sqrt{n}
      B: \frac{1}{n + 1} - 50
      L: -50
    - s: 1
      A: \sqrt{n} - 900
      B: 900 - 0,5^n
      L: 900
    - s: -1
      A: 20 - 1,1^n
      B: 0,9^n - 20
      L: -20
    - s: 1
      A: n^2 - 40n
      B: \frac{40n}{n + 1}
      L: 40
  let:
    G: "s > 0 ? '\\\\ge' : '\\\\le'"
    H: "s > 0 ? '\\\\le' : '\\\\ge'"
  prompt: |
    Laquelle de ces hypothèses, vraie pour tout $n$, garantit que $u_n$ tend vers $<<s > 0 ? '+' : '-'>>\infty$ ?
  right: $u_n <<G>> <<A>>$
  wrong:
    - choice: $u_n <<H>> <<A>>$
      mistake: |
        Tu as pris l'inégalité dans le mauvais sens : une suite constante peut la vérifier.
    - choice: $u_n <<G>> <<B>>$
      mistake: |
        Tu as choisi le bon sens, mais cette borne tend vers <<L>> seulement.
    - choice: $u_n <<H>> <<B>>$
      mistake: |
        Tu as choisi une suite <<s > 0 ? 'majorée' : 'minorée'>> par <<L>> : elle ne peut pas tendre vers $<<s > 0 ? '+' : '-'>>\infty$.
  explanation: |
    $<<A>>$ tend vers $<<s > 0 ? '+' : '-'>>\infty$. Par comparaison, toute suite qui lui est <<s > 0 ? 'supérieure' : 'inférieure'>> tend aussi vers $<<s > 0 ? '+' : '-'>>\infty$.

velos-partages:
  draw: { t: [ 8, 10, 15, 20, 25 ], L: 400..900 by 50, u: 300..1000 by 100 }
  let:
    b: L * t / 100
    q: 1 - t / 100
    up: L > u
    M: 'up ? 1200 : 200'
  where: whole(b, 0) && abs(L - u) > 100
  prompt: |
    Une ville lance un service de <<u>> vélos. Chaque année, elle en retire <<t>> %, puis en ajoute <<b>>. La suite qui modélise le nombre de vélos est <<up ? 'croissante et majorée' : 'décroissante et minorée'>> par <<M>>. Quelle est sa limite ?
  right: $<<L>>$
  wrong:
    - choice: $<<M>>$
      mistake: |
        Tu as pris le <<up ? 'majorant' : 'minorant'>> pour la limite. Il prouve seulement la convergence.
    - choice: $<<L - b>>$
      mistake: |
        Tu as appliqué la baisse après l'ajout, en résolvant $\ell = <<q>>(\ell + <<b>>)$.
    - choice: $<<b>>$
      mistake: |
        Tu as fait tendre $<<q>>u_n$ vers 0, comme si c'était $<<q>>^n$.
    - choice: $+\infty$
      when: up
      mistake: |
        Tu as oublié le majorant : une suite majorée ne tend pas vers $+\infty$, même si elle croît.
  explanation: |
    La suite est <<up ? 'croissante et majorée' : 'décroissante et minorée'>>, donc converge vers un réel $\ell$. De $u_{n+1} = <<q>>u_n + <<b>>$, on tire $\ell = <<q>>\ell + <<b>>$, puis $\ell = \frac{<<b>>}{<<t / 100>>} = <<L>>$.
  check:
    solve: x = (1 - \frac{<<t>>}{100})x + <<b>>

seuil-temperature:
  draw: { T: 160..220 by 20, q: [ 0.7, 0.75, 0.8, 0.85 ], S: 40..90 by 5 }
  let:
    b: round(20 * (1 - q), 2)
    n: ceil(ln((S - 20) / (T - 20)) / ln(q))
    v: range(1, n).map((k) => round(20 + (T - 20) * q ** k, 1))
    m: ceil(ln(S / T) / ln(q))
  where: n > 3 && n < 10 && v[n - 1] < S && v[n - 2] > S
  prompt: |
    Un plat sort du four à <<T>> °C. Ce programme calcule sa température minute après minute. Que renvoie `attente(<<S>>)` ?
    ```python
    def attente(s):
        n = 0
        t = <<T>>
        while t > s:
            t = <<q>> * t + <<b>>
            n = n + 1
        return n
    ```
  right: $<<n>>$
  wrong:
    - choice: $<<n - 1>>$
      mistake: |
        Il te manque un tour : après <<n - 1>> tours, `t` vaut environ <<v[n - 2]>> et la condition est encore vraie.
    - choice: $<<m>>$
      when: m < n - 1
      mistake: |
        Tu as oublié d'ajouter <<b>> à chaque tour.
    - choice: $<<n + 1>>$
      mistake: |
        Tu as compté la température de départ comme un tour. Le compteur part de 0.
    - choice: Environ $<<v[n - 1]>>$
      mistake: |
        C'est la dernière valeur de `t`. La fonction renvoie le compteur `n`.
    - choice: $0$
      mistake: |
        Tu as lu `t > s` comme une condition d'arrêt. La boucle tourne tant qu'elle est vraie.
  explanation: |
    Arrondies au dixième, les valeurs de `t` sont <<list(v)>>. La boucle s'arrête après <<n>> tours, et la fonction renvoie <<n>>.
  check:
    python: print(attente(<<S>>))

rebonds:
  draw: { h: [ 1, 1.5, 2, 3, 4, 6 ], t: [ 20, 25, 40, 50, 70, 75, 80 ] }
  let:
    q: t / 100
    D: round(h / (1 - q), 6)
  where: whole(D, 1)
  prompt: |
    Une balle est lâchée de <<h>> m de haut. À chaque rebond, elle remonte à <<t>> % de la hauteur précédente, puis retombe. Vers quelle valeur tend la distance totale parcourue, montées et descentes comprises ?
  right: <<2 * D - h>> m
  wrong:
    - choice: <<D>> m
      mistake: |
        Tu n'as compté que les descentes.
    - choice: <<2 * D>> m
      mistake: |
        Tu as doublé aussi la première chute, qui n'est précédée d'aucune montée.
    - choice: <<2 * D - 2 * h>> m
      mistake: |
        Tu as oublié la première chute, de <<h>> m.
    - choice: <<D - h>> m
      mistake: |
        Tu n'as compté que les montées.
  explanation: |
    La première chute mesure <<h>> m. Le premier aller-retour mesure <<2 * h * q>> m, et chacun des suivants <<q>> fois le précédent. Après $n$ allers-retours :
    $$D_n = <<h>> + <<2 * h * q>> \times \frac{1 - <<q>>^n}{<<1 - q>>}$$
    Comme $<<q>>^n$ tend vers 0, la limite est $<<h>> + <<2 * D - 2 * h>> = <<2 * D - h>>$, en mètres.
  check: <<h>> + \sum_{k=1}^{160} 2 \times <<h>> \times (\frac{<<t>>}{100})^k

trier-les-candidats:
  draw: { p: 1..5, q: 4..9, up: [ 0, 1 ] }
  let:
    S: p + q
    P: p * q
    u: 'up ? 0 : q - 1'
    M: q - 1
  where: q - p > 1 && S != 7
  prompt: |
    On pose $u_0 = <<u>>$ et $u_{n+1} = \frac{u_n^2 + <<P>>}{<<S>>}$. On a démontré que $<<up ? 'u_n \\le u_{n+1} \\le ' + M : '0 \\le u_{n+1} \\le u_n'>>$ pour tout $n$. Quelle est la limite de la suite ?
  right: $<<p>>$
  wrong:
    - choice: $<<q>>$
      mistake: |
        Tu as gardé l'autre solution de l'équation, mais les termes ne dépassent jamais <<M>>.
    - choice: '$<<up ? M : 0>>$'
      mistake: |
        Tu as pris le <<up ? 'majorant' : 'minorant'>> pour la limite. Il ne vérifie pas $<<S>>\ell = \ell^2 + <<P>>$.
    - choice: "$<<up > 0 ? '+' : '-'>>\\infty$"
      mistake: |
        Tu n'as retenu que le sens de variation. Une suite <<up ? 'croissante et majorée' : 'décroissante et minorée'>> converge.
    - choice: $<<frac(P, S)>>$
      mistake: |
        Tu as fait tendre $u_n^2$ vers 0. Il tend vers $\ell^2$.
  explanation: |
    <<up ? 'Croissante et majorée' : 'Décroissante et minorée'>>, la suite converge vers un réel $\ell \le <<M>>$. En passant à la limite, $<<S>>\ell = \ell^2 + <<P>>$. Les solutions sont <<p>> et <<q>>, donc $\ell = <<p>>$.
  check:
    solve: x = \frac{x^2 + <<P>>}{<<S>>}
    in: '[0 ; <<M>>]'

valeurs-de-la-raison:
  draw: { k: [ -2, -1, 1, 2, 4 ], c: -7..7 }
  let:
    U: "k > 0 ? poly(k, c, 'a') : terms(c, [k, 'a'])"
    one: frac(1 - c, k)
    minus: frac(-1 - c, k)
    A: 'k > 0 ? minus : one'
    B: 'k > 0 ? one : minus'
    R: "k > 0 ? ']' : '['"
    W: "k > 0 ? '[' : ']'"
  where: '!(k == 2 && c == -3)'
  prompt: |
    Soit $a$ un réel. Pour $n \ge 1$, on pose $u_n = (<<U>>)^n$. Quel est l'ensemble des valeurs de $a$ pour lesquelles cette suite converge ?
  right: $<<R>><<A>> ; <<B>><<R>>$
  wrong:
    - choice: $]<<A>> ; <<B>>[$
      mistake: |
        Tu as exclu $a = <<one>>$. La suite est alors constante, égale à 1 : elle converge aussi.
    - choice: $[<<A>> ; <<B>>]$
      mistake: |
        Tu as gardé $a = <<minus>>$. On obtient alors $(-1)^n$, qui n'a pas de limite.
    - choice: $<<W>><<A>> ; <<B>><<W>>$
      mistake: |
        Tu as échangé les crochets : la raison 1 convient, mais pas la raison $-1$.
  explanation: |
    La suite de terme $q^n$ converge si et seulement si $-1 < q \le 1$. Or $-1 < <<U>> \le 1$ équivaut à $<<A>> <<k > 0 ? '< a \\le' : '\\le a <' >> <<B>>$.
  check:
    solve: -1 < <<U>> \land <<U>> \le 1
