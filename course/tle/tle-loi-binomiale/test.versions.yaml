branche:
  cases:
    - { a: 0.2, b: 0.9, x: 0.35 }
    - { a: 0.75, b: 0.4, x: 0.8 }
  let:
    t: a * b + (1 - a) * x
  prompt: |
    Dans la situation décrite par cet arbre, $P(B) = <<t>>$. Que vaut $x$ ?
  drawing: arbres-inconnus
  right: $<<x>>$
  wrong:
    - choice: $<<t - a * b>>$
      mistake: |
        C'est $P(\overline{A} \cap B)$ : il reste à diviser par $<<1 - a>>$.
    - choice: $<<1 - b>>$
      mistake: |
        Tu as donné la somme $1$ aux deux branches qui mènent à $B$. Elles ne partent pas du même nœud.
    - choice: $<<t>>$
      mistake: |
        Tu as pris $P(B)$ pour $P_{\overline{A}}(B)$, comme si $A$ et $B$ étaient indépendants.
  explanation: |
    Les probabilités totales donnent $<<a * b>> + <<1 - a>>x = <<t>>$, d'où $x = <<x>>$.
  check:
    solve: <<a>> \times <<b>> + (1 - <<a>>)x = <<t>>
fraude:
  draw: { f: 1..4, b: [ 80, 85, 90, 95 ], c: 2..6 }
  let:
    x: (f * b) / 10000
    y: ((100 - f) * c) / 10000
  prompt: |
    Une banque estime que <<f>> % des paiements sont frauduleux. Elle bloque <<b>> % des paiements frauduleux et <<c>> % des autres. Quelle est, au millième, la probabilité qu'un paiement bloqué soit frauduleux ?
  right: $<<fixed(x / (x + y), 3)>>$
  wrong:
    - choice: $<<fixed(b / 100, 3)>>$
      mistake: |
        C'est la probabilité qu'un paiement soit bloqué sachant qu'il est frauduleux.
    - choice: $<<fixed(x, 3)>>$
      mistake: |
        Tu as arrêté le calcul à l'intersection des deux évènements.
    - choice: $<<fixed(x / y, 3)>>$
      when: x < y
      mistake: |
        Au dénominateur, tu as oublié les paiements bloqués qui sont frauduleux.
    - choice: $<<fixed(y / (x + y), 3)>>$
      mistake: |
        C'est la probabilité qu'un paiement bloqué soit honnête.
    - choice: $<<fixed(x + y, 3)>>$
      mistake: |
        C'est la probabilité qu'un paiement soit bloqué.
  explanation: |
    Un paiement est bloqué avec la probabilité $<<x>> + <<y>> = <<x + y>>$. On obtient $\frac{<<x>>}{<<x + y>>} \approx <<fixed(x / (x + y), 3)>>$.
  check:
    value: \frac{<<f>> \times <<b>>}{<<f>> \times <<b>> + (100 - <<f>>) \times <<c>>}
    round: 3
ateliers:
  draw: { a: [ 60, 70, 75, 80 ], b: [ 4, 5, 8, 10 ], c: [ 12, 15, 20, 25 ], n: 10..20, k: 2..3 }
  let:
    p: (a * b + (100 - a) * c) / 10000
    s: (b + c) / 100
    loi: range(0, n).map((x) => binom(n, x) * p ** x * (1 - p) ** (n - x))
    cumul: range(0, n).map((x) => sum(loi.slice(0, x + 1)))
  where: whole(p, 2) && loi[k] > 0.1
  prompt: |
    Un atelier fournit <<a>> % des vases, dont <<b>> % sont fêlés ; un autre fournit le reste, dont <<c>> % sont fêlés. On prélève $<<n>>$ vases, ce que l'on assimile à un tirage avec remise. Quelle est, au millième, la probabilité qu'exactement <<k>> soient fêlés ?
  right: $<<fixed(loi[k], 3)>>$
  wrong:
    - choice: $<<fixed(binom(n, k) * s ** k * (1 - s) ** (n - k), 3)>>$
      mistake: |
        Tu as ajouté les deux taux sans les pondérer.
    - choice: $<<fixed(loi[k] / binom(n, k), 3)>>$
      when: loi[k] / binom(n, k) > 0.001
      mistake: |
        Tu as oublié les $<<binom(n, k)>>$ façons de placer les vases fêlés.
    - choice: $<<fixed(cumul[k], 3)>>$
      mistake: |
        C'est la probabilité d'au plus <<k>> vases fêlés.
    - choice: $<<fixed(1 - cumul[k - 1], 3)>>$
      mistake: |
        C'est la probabilité d'au moins <<k>> vases fêlés.
  explanation: |
    Un vase est fêlé avec la probabilité $<<a / 100>> \times <<b / 100>> + <<1 - a / 100>> \times <<c / 100>> = <<p>>$. Puis $\binom{<<n>>}{<<k>>} \times <<p>>^<<k>> \times <<1 - p>>^<<n - k>> \approx <<fixed(loi[k], 3)>>$.
  check:
    value: \binom{<<n>>}{<<k>>} \times p^<<k>> \times (1 - p)^{<<n>> - <<k>>}
    let:
      - p = \frac{<<a>> \times <<b>> + (100 - <<a>>) \times <<c>>}{10000}
    round: 3
examen:
  draw: { n: [ 12, 15, 18, 24, 25, 30 ], p: [ 0.7, 0.75, 0.85, 0.9 ], e: 2..6 }
  let:
    loi: range(0, n).map((x) => binom(n, x) * p ** x * (1 - p) ** (n - x))
    cumul: range(0, n).map((x) => sum(loi.slice(0, x + 1)))
    k: n - e
    r: 1 - cumul[k - 1]
  where: r > 0.2 && r < 0.9
  prompt: |
    Un examen compte $<<n>>$ questions. Yanis réussit chacune avec la probabilité $<<p>>$, de façon indépendante. Il est reçu s'il commet au plus $<<e>>$ erreurs. Quelle est, au millième, la probabilité qu'il soit reçu ?
  right: $<<fixed(r, 3)>>$
  wrong:
    - choice: $<<fixed(1 - cumul[k], 3)>>$
      mistake: |
        Tu as exclu le cas de $<<k>>$ bonnes réponses, où il est encore reçu.
    - choice: $<<fixed(loi[k], 3)>>$
      mistake: |
        Tu as compté exactement <<e>> erreurs. Il est aussi reçu s'il en fait moins.
    - choice: $<<fixed(1 - r, 3)>>$
      mistake: |
        C'est la probabilité qu'il échoue.
    - choice: $<<fixed(cumul[k], 3)>>$
      mistake: |
        Tu as compté au moins <<e>> erreurs, au lieu d'au plus <<e>>.
  explanation: |
    Le nombre $X$ de bonnes réponses suit la loi $\mathcal{B}(<<n>> ; <<p>>)$. On calcule $P(X \ge <<k>>) = 1 - P(X \le <<k - 1>>)$, soit environ $<<fixed(r, 3)>>$.
  check:
    value: \sum_{k=0}^{<<e>>} (\binom{<<n>>}{k} \times (1 - <<p>>)^k \times <<p>>^{<<n>> - k})
    round: 3
sans-remise:
  draw: { n: 7..14, d: 2..5 }
  let:
    b: n - d
    c: (d * b * (b - 1)) / (n * (n - 1) * (n - 2))
  where: b > d && !(n == 10 && d == 3) && !whole(3 * c, 3)
  prompt: |
    Une boîte contient $<<n>>$ ampoules, dont $<<d>>$ grillées. On en tire $3$ sans remise. Quelle est, au millième, la probabilité qu'exactement une soit grillée ?
  right: $<<fixed(3 * c, 3)>>$
  wrong:
    - choice: $<<fixed((3 * d * b * b) / n ** 3, 3)>>$
      mistake: |
        Tu as utilisé la loi binomiale, alors que les tirages sont dépendants.
    - choice: $<<fixed(c, 3)>>$
      mistake: |
        Tu n'as compté qu'un chemin. L'ampoule grillée peut sortir à trois rangs différents.
    - choice: $<<fixed((3 * d * b * (b - 1)) / n ** 3, 3)>>$
      mistake: |
        Tu as gardé $<<n>>$ à chaque dénominateur, alors que la boîte se vide.
    - choice: $<<fixed(1 - binom(b, 3) / binom(n, 3), 3)>>$
      mistake: |
        C'est la probabilité qu'au moins une soit grillée.
  explanation: |
    Trois chemins conviennent, de même probabilité : $3 \times \frac{<<d>>}{<<n>>} \times \frac{<<b>>}{<<n - 1>>} \times \frac{<<b - 1>>}{<<n - 2>>} \approx <<fixed(3 * c, 3)>>$.
  check:
    value: \frac{<<d>> \times \binom{<<n>> - <<d>>}{2}}{\binom{<<n>>}{3}}
    round: 3
detecteurs:
  draw: { p: [ 0.4, 0.45, 0.55, 0.65, 0.7, 0.75, 0.8 ], s: [ 0.99, 0.995, 0.999 ] }
  let:
    q: 1 - p
    n: ceil(ln(1 - s) / ln(q))
  prompt: |
    Des détecteurs indépendants repèrent chacun une fuite avec la probabilité $<<p>>$. Combien en faut-il, au minimum, pour que la fuite soit repérée avec une probabilité d'au moins $<<s>>$ ?
  right: $<<n>>$
  wrong:
    - choice: $<<n - 1>>$
      mistake: |
        Tu as arrondi le seuil vers le bas : le risque de tout manquer dépasse encore $<<1 - s>>$.
    - choice: $<<ceil(ln(1 - s) / ln(p))>>$
      mistake: |
        Tu as pris $<<p>>$ pour la probabilité d'échec d'un détecteur, qui vaut $<<q>>$.
    - choice: $<<ceil(s / p)>>$
      mistake: |
        Tu as additionné les probabilités de détection.
    - choice: $1$
      mistake: |
        Tu as comparé le risque de tout manquer à $<<s>>$, au lieu de $<<1 - s>>$.
  explanation: |
    On veut $<<q>>^n \le <<1 - s>>$. Cette suite décroît : elle vaut environ $<<round(q ** (n - 1), 5)>>$ pour $n = <<n - 1>>$ et $<<round(q ** n, 5)>>$ pour $n = <<n>>$.
  check:
    python: print(next(n for n in range(99) if 1 - (1 - <<p>>)**n >= <<s>>))
bornes:
  draw: { n: [ 30, 35, 40, 45, 60 ], p: [ 0.15, 0.2, 0.25, 0.3, 0.4 ], r: [ 0.02, 0.05, 0.1 ] }
  let:
    loi: range(0, n).map((x) => binom(n, x) * p ** x * (1 - p) ** (n - x))
    cumul: range(0, n).map((x) => sum(loi.slice(0, x + 1)))
    k: cumul.findIndex((c) => c > 1 - r)
  where: whole(n * p, 0) && cumul[k] > 1.001 - r && cumul[k - 1] < 0.999 - r
  prompt: |
    Chacun des $<<n>>$ salariés d'une entreprise a besoin d'une borne de recharge avec la probabilité $<<p>>$, indépendamment des autres. Combien de bornes faut-il, au minimum, pour que le risque d'en manquer soit inférieur à $<<r>>$ ?
  right: $<<k>>$
  wrong:
    - choice: $<<n * p>>$
      mistake: |
        C'est <<100 * p>> % de l'effectif, mais la demande dépasse souvent ce nombre.
    - choice: $<<k - 1>>$
      mistake: |
        Tu as pris la dernière valeur avant le seuil : le risque y est encore d'environ $<<fixed(1 - cumul[k - 1], 3)>>$.
    - choice: $<<k + 1>>$
      mistake: |
        Tu as compté un manque dès que la demande égale le nombre de bornes. Il faut qu'elle le dépasse.
    - choice: $<<cumul.findIndex((c) => c > r)>>$
      mistake: |
        Tu as comparé la probabilité cumulée à $<<r>>$, au lieu de $<<1 - r>>$.
  explanation: |
    La demande $X$ suit la loi $\mathcal{B}(<<n>> ; <<p>>)$. On a $P(X \le <<k - 1>>) \approx <<fixed(cumul[k - 1], 3)>>$ et $P(X \le <<k>>) \approx <<fixed(cumul[k], 3)>>$ : le seuil $<<1 - r>>$ est franchi à $<<k>>$.
  check:
    python: |
      from math import comb
      n, p = <<n>>, <<p>>
      print(next(k for k in range(n+1) if sum(comb(n, i) * p**i * (1-p)**(n-i) for i in range(k+1, n+1)) < <<r>>))
programme:
  cases:
    - { sortie: 1 - s, contraire: 1 }
    - { sortie: s, contraire: 0 }
  draw: { n: 3..5, a: 0..2, b: 2..5 }
  let:
    termes: range(0, n).map((k) => binom(n, k))
    s: sum(termes.slice(a, b)) / 2 ** n
    r: 'contraire ? 1 - s : s'
    sens: 'contraire ? -1 : 1'
  where: b <= n && b - a > 1
  prompt: |
    Quel nombre ce programme affiche-t-il ?
    ```python
    from math import comb
    s = 0
    for k in range(<<a ? a + ', ' : ''>><<b>>):
        s = s + comb(<<n>>, k) * 0.5**<<n>>
    print(<<sortie>>)
    ```
  right: $<<r>>$
  wrong:
    - choice: $<<r + (sens * termes[b]) / 2 ** n>>$
      mistake: |
        Tu as inclus $k = <<b>>$, alors que la boucle s'arrête à $k = <<b - 1>>$.
    - choice: $<<1 - r>>$
      mistake: |
        C'est la valeur de `<<contraire ? 's' : '1 - s'>>`, or on affiche `<<sortie>>`.
    - choice: $<<r - (sens * termes[a]) / 2 ** n>>$
      mistake: |
        Tu as commencé à $k = <<a + 1>>$, au lieu de $k = <<a>>$.
    - choice: $<<contraire + (sens * (b - a)) / 2 ** n>>$
      mistake: |
        Tu as oublié les coefficients binomiaux.
  explanation: |
    Pour $X$ de loi $\mathcal{B}(<<n>> ; 0,5)$, la boucle calcule $P(<<a>> \le X \le <<b - 1>>)$. Le programme affiche $<<contraire ? '1 - ' : ''>>\frac{<<list(termes.slice(a, b), ' + ')>>}{<<2 ** n>>} = <<r>>$.
  check:
    python: ''
conditionnelle:
  draw: { n: 5..14, p: [ 0.05, 0.08, 0.1, 0.12, 0.2 ] }
  let:
    q: 1 - p
    a: 1 - q ** n
    b: a - n * p * q ** (n - 1)
  prompt: |
    Un lot contient $<<n>>$ clés USB, chacune défectueuse avec la probabilité $<<p>>$, indépendamment des autres. Sachant qu'au moins une est défectueuse, quelle est, au millième, la probabilité qu'au moins deux le soient ?
  where: round(round(b, 4) / round(a, 4), 3) == round(b / a, 3)
  right: $<<fixed(b / a, 3)>>$
  wrong:
    - choice: $<<fixed(b, 3)>>$
      mistake: |
        Tu n'as pas tenu compte de la condition.
    - choice: $<<fixed(1 - q ** (n - 1), 3)>>$
      mistake: |
        Tu as mis une clé de côté, mais on ne sait pas laquelle est défectueuse.
    - choice: $<<fixed((binom(n, 2) * p * p * q ** (n - 2)) / a, 3)>>$
      mistake: |
        Au numérateur, tu as pris exactement deux clés défectueuses.
    - choice: $<<fixed(a * b, 3)>>$
      mistake: |
        Tu as multiplié par la probabilité de la condition, au lieu de diviser.
  explanation: |
    Le nombre $X$ de clés défectueuses suit la loi $\mathcal{B}(<<n>> ; <<p>>)$. Comme $X \ge 2$ entraîne $X \ge 1$, on divise $P(X \ge 2) \approx <<fixed(b, 4)>>$ par $P(X \ge 1) \approx <<fixed(a, 4)>>$. On obtient environ $<<fixed(b / a, 3)>>$.
  check:
    value: \frac{1 - (1 - <<p>>)^<<n>> - <<n>> \times <<p>> \times (1 - <<p>>)^{<<n>> - 1}}{1 - (1 - <<p>>)^<<n>>}
    round: 3
match:
  cases:
    - { g: 2, n: 3 }
    - { g: 3, n: 5 }
    - { g: 3, n: 4 }
  draw: { p: [ 0.3, 0.4, 0.7, 0.8 ] }
  let:
    c: p ** g * (1 - p) ** (n - g)
    k: binom(n - 1, g - 1)
  prompt: |
    Inès gagne chaque manche avec la probabilité $<<p>>$, de façon indépendante. Le match s'arrête dès qu'une des deux joueuses a gagné <<g>> manches. Quelle est la probabilité qu'Inès gagne en exactement <<n>> manches ?
  right: $<<k * c>>$
  wrong:
    - choice: $<<binom(n, g) * c>>$
      mistake: |
        Tu as placé librement ses <<g>> victoires. Or elle doit gagner la dernière manche, sinon le match s'arrête plus tôt.
    - choice: $<<c>>$
      mistake: |
        Tu n'as compté qu'un chemin, alors que <<k>> conviennent.
    - choice: $<<(k * c) / p>>$
      mistake: |
        Tu as oublié qu'il lui reste à gagner la dernière manche.
    - choice: $<<p ** g>>$
      mistake: |
        C'est la probabilité qu'elle gagne sans perdre une manche.
  explanation: |
    Elle gagne <<g == 2 ? 'une' : 'deux'>> des <<n - 1>> premières manches, puis la dernière : $\binom{<<n - 1>>}{<<g - 1>>} \times <<pow(tex(p), g - 1)>> \times <<pow(tex(round(1 - p, 1)), n - g)>> \times <<p>> = <<k * c>>$.
  check:
    value: (\binom{<<n>>}{<<g>>} - \binom{<<n>> - 1}{<<g>>}) \times <<p>>^<<g>> \times (1 - <<p>>)^{<<n>> - <<g>>}
