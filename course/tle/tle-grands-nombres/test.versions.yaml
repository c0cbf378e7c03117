recette:
  draw: { n: 40..160 by 20, e: 5..9, a: 2..4, p: 0.15..0.65 by 0.1 }
  prompt: |
    Un musée reçoit $<<n>>$ visiteurs, qui paient chacun <<e>> €. Chacun loue aussi un audioguide à <<a>> € avec la probabilité $<<p>>$. Quelle est l'espérance de la recette ?
  right: $<<n * (e + a * p)>>$ €
  wrong:
    - choice: $<<n * p * (e + a)>>$ €
      mistake: |
        Tu as aussi multiplié l'entrée par $<<p>>$. Or tous les visiteurs la paient.
    - choice: $<<n * a * p>>$ €
      mistake: |
        Tu as oublié les billets d'entrée.
    - choice: $<<n * (e + p)>>$ €
      mistake: |
        Tu as ajouté le nombre moyen de locations sans le multiplier par leur prix.
    - choice: $<<n * (e + a)>>$ €
      mistake: |
        Tu as compté un audioguide pour chaque visiteur.
  explanation: |
    Le nombre $X$ de locations a pour espérance $<<n>> \times <<p>> = <<n * p>>$. La recette $<<n * e>> + <<a>>X$ a pour espérance $<<n * e>> + <<a>> \times <<n * p>> = <<n * (e + a * p)>>$ €.
  check:
    value: <<n>> \times (<<e>> + <<a>> \times <<p>>)
combinaison:
  draw: { n: [ 25, 50, 75, 100 ], p: [ 0.2, 0.4, 0.6, 0.8 ], m: 8..24 by 4, a: 2..5, b: [ -4, -3, -2, 2, 3 ] }
  let:
    x: n * p * (1 - p)
    y: m / 4
    r: a * a * x + b * b * y
  prompt: |
    Les variables $X$ et $Y$ sont indépendantes, de lois $\mathcal{B}(<<n>> ; <<p>>)$ et $\mathcal{B}(<<m>> ; 0,5)$. Que vaut $V(<<a>>X <<signed(b, 'Y')>>)$ ?
  right: $<<r>>$
  wrong:
    - choice: $<<a * x + abs(b) * y>>$
      mistake: |
        Tu n'as pas élevé les coefficients au carré.
    - choice: $<<a * a * x - b * b * y>>$
      when: b < 0 && a * a * x > b * b * y
      mistake: |
        Tu as soustrait le second terme. Or le carré de $<<b>>$ est positif.
    - choice: $<<a * a * n * p + (b * b * m) / 2>>$
      mistake: |
        Tu as pris les espérances à la place des variances.
    - choice: $<<x + y>>$
      mistake: |
        Tu as calculé $V(X + Y)$, sans les coefficients.
  explanation: |
    On a $V(X) = <<x>>$ et $V(Y) = <<y>>$. Par indépendance, on obtient $<<a * a>> \times <<x>> + <<b * b>> \times <<y>> = <<r>>$.
  check:
    value: <<a>>^2 \times <<n>> \times <<p>> \times (1 - <<p>>) + <<b>>^2 \times <<m>> \times 0,5 \times 0,5
retrouver:
  draw: { s: 2..12, p: [ 0.1, 0.2, 0.25, 0.4, 0.6, 0.75, 0.8, 0.9 ] }
  let:
    q: 1 - p
    m: (s * s) / q
    n: m / p
  where: whole(n, 0) && whole(m, 0) && whole(m / q, 0)
  prompt: |
    Une variable suit une loi binomiale d'espérance $<<m>>$ et d'écart type $<<s>>$. Quels sont ses paramètres $(n ; p)$ ?
  right: $(<<n>> ; <<p>>)$
  wrong:
    - choice: $(<<m / q>> ; <<q>>)$
      mistake: |
        Tu as pris pour $p$ le quotient de la variance par l'espérance, qui donne $1 - p$.
    - choice: $(<<(s * s) / p>> ; <<p>>)$
      mistake: |
        Pour trouver $n$, tu as divisé la variance par $p$. C'est l'espérance qui vaut $np$.
    - choice: $(<<n>> ; <<q>>)$
      mistake: |
        Tu as trouvé $n$, puis donné $1 - p$ à la place de $p$.
    - choice: $(<<m>> ; <<q>>)$
      mistake: |
        Tu as pris l'espérance pour $n$, et $1 - p$ pour $p$.
  explanation: |
    On a $np = <<m>>$ et $np(1 - p) = <<s * s>>$, donc $1 - p = <<q>>$. Ainsi $p = <<p>>$ et $n = <<n>>$.
  check:
    test: X_1 \times X_2 = <<m>> \land X_1 \times X_2 \times (1 - X_2) = <<s>>^2
carton:
  draw: { r: 2..6, a: 3..9, b: 7..20 }
  let:
    n: r * r
    v: n * a * a + b * b
  prompt: |
    Un carton contient $<<n>>$ bocaux. La masse de chaque bocal a pour écart type <<a>> g, celle du carton vide <<b>> g. Toutes ces masses sont indépendantes. Quel est l'écart type de la masse totale, au gramme près ?
  right: $<<round(sqrt(v), 0)>>$ g
  wrong:
    - choice: $<<n * a + b>>$ g
      mistake: |
        Tu as additionné les <<n + 1>> écarts types.
    - choice: $<<r * a + b>>$ g
      mistake: |
        Tu as ajouté l'écart type des bocaux, <<r * a>> g, à celui du carton.
    - choice: $<<round(hypot(n * a, b), 0)>>$ g
      mistake: |
        Tu as multiplié la masse d'un bocal par $<<n>>$, au lieu d'additionner <<n>> masses indépendantes.
    - choice: $<<r * a>>$ g
      mistake: |
        Tu as oublié le carton vide.
  explanation: |
    Les variances s'ajoutent : $<<n>> \times <<a * a>> + <<b * b>> = <<v>>$. La racine carrée donne <<round(sqrt(v), 0)>> g, au gramme près.
  check:
    value: \sqrt{<<n>> \times <<a>>^2 + <<b>>^2}
    round: 0
score-moyen:
  draw: { a: [ 2, 4, 5 ], p: 0.1..0.5 by 0.1, q: 0.1..0.4 by 0.1, n: [ 10, 20, 25, 50 ] }
  let:
    m: a * p + 10 * q
    c: a * a * p + 100 * q
    v: c - m * m
  where: whole(v / n, 3)
  prompt: |
    Un score vaut $0$, $<<a>>$ ou $10$, avec les probabilités respectives $<<1 - p - q>>$, $<<p>>$ et $<<q>>$. Quelle est la variance de la moyenne d'un échantillon de $<<n>>$ scores ?
  right: $<<v / n>>$
  wrong:
    - choice: $<<c / n>>$
      mistake: |
        Tu as oublié de retirer le carré de l'espérance à la moyenne des carrés.
    - choice: $<<v * n>>$
      mistake: |
        C'est la variance de la somme.
    - choice: $<<v / n / n>>$
      mistake: |
        Tu as divisé par $<<n>>^2$ la variance d'un seul score, et non celle de la somme.
    - choice: $<<v>>$
      mistake: |
        C'est la variance d'un seul score.
  explanation: |
    Un score a pour espérance $<<m>>$ et pour variance $<<c>> - <<m>>^2 = <<v>>$. La moyenne a pour variance $\frac{<<v>>}{<<n>>} = <<v / n>>$.
  check:
    value: \frac{<<1 - p - q>> \times m^2 + <<p>> \times (<<a>> - m)^2 + <<q>> \times (10 - m)^2}{<<n>>}
    let:
      - m = <<p>> \times <<a>> + <<q>> \times 10
colis:
  draw: { n: 400..1600 by 100, p: [ 0.1, 0.2, 0.25 ], d: [ 20, 25, 30, 40, 50 ] }
  let:
    m: n * p
    v: m * (1 - p)
    r: v / d / d
  where: d < m && r < 0.4 && whole(r, 3)
  prompt: |
    Sur $<<n>>$ colis, chacun arrive en retard avec la probabilité $<<p>>$, indépendamment des autres. On note $X$ le nombre de retards. Quel minorant de $P(<<m - d>> < X < <<m + d>>)$ l'inégalité de Bienaymé-Tchebychev donne-t-elle ?
  right: $<<1 - r>>$
  wrong:
    - choice: $<<r>>$
      mistake: |
        Tu as majoré la probabilité de l'évènement contraire. Il reste à retrancher ce nombre de 1.
    - choice: $<<1 - r / 4>>$
      mistake: |
        Tu as pris pour $\delta$ la longueur de l'intervalle, au lieu de sa moitié.
    - choice: $<<1 - m / d / d>>$
      mistake: |
        Tu as utilisé l'espérance $<<m>>$ à la place de la variance.
    - choice: $<<1 - 2 * r>>$
      mistake: |
        Tu as retiré la borne deux fois. Elle couvre déjà les écarts des deux côtés.
  explanation: |
    On a $E(X) = <<m>>$ et $V(X) = <<v>>$. Avec $\delta = <<d>>$, le minorant est $1 - \frac{<<v>>}{<<d * d>>} = <<1 - r>>$.
  check:
    value: 1 - \frac{<<n>> \times <<p>> \times (1 - <<p>>)}{(<<m + d>> - <<n>> \times <<p>>)^2}
precision:
  draw: { s: [ 2, 3, 4, 6, 9 ], n: [ 100, 250, 400, 500, 1000, 2000, 2500 ], r: [ 0.01, 0.04, 0.05, 0.1 ] }
  let:
    d: s / sqrt(n * r)
  where: whole(d, 2) && d != 1 && d < s
  prompt: |
    On fait la moyenne de $<<n>>$ mesures indépendantes, de même loi, d'espérance $\mu$ et d'écart type $<<s>>$. Quel est le plus petit $\delta$ pour lequel l'inégalité de concentration garantit que cette moyenne est à moins de $\delta$ de $\mu$, avec une probabilité d'au moins $<<1 - r>>$ ?
  right: $<<d>>$
  wrong:
    - choice: $<<d * d>>$
      mistake: |
        C'est $\delta^2$ : il manque la racine carrée.
    - choice: $<<d / sqrt(s)>>$
      when: whole(sqrt(s), 0)
      mistake: |
        Tu as utilisé l'écart type à la place de la variance $<<s * s>>$.
    - choice: $<<(s * s) / n>>$
      mistake: |
        C'est la variance de la moyenne : le risque n'a pas été pris en compte.
    - choice: $<<2 * d>>$
      mistake: |
        C'est la longueur de l'intervalle autour de $\mu$, soit $2\delta$.
    - choice: $<<s / n / r>>$
      mistake: |
        Tu as écrit l'inégalité sans mettre au carré l'écart type ni $\delta$.
  explanation: |
    Il suffit que $\frac{<<s * s>>}{<<n>>\delta^2} \le <<r>>$, soit $\delta^2 \ge <<d * d>>$. Le plus petit $\delta$ est $<<d>>$.
  check:
    value: \sqrt{\frac{<<s>>^2}{<<n>> \times (1 - <<1 - r>>)}}
enquete:
  draw: { d: [ 0.01, 0.02, 0.025, 0.05, 0.1 ], r: [ 0.02, 0.04, 0.05, 0.1, 0.2 ] }
  let:
    n: 0.25 / d / d / r
  where: whole(n, 0) && n <= 25000
  prompt: |
    On veut estimer une proportion inconnue $p$ à moins de $<<d>>$ près, avec une probabilité d'au moins $<<1 - r>>$. À partir de quelle taille d'échantillon l'inégalité de concentration le garantit-elle, quel que soit $p$ ?
  right: $<<n>>$
  wrong:
    - choice: $<<ceil(round(n * d, 6))>>$
      mistake: |
        Tu n'as pas élevé la précision au carré.
    - choice: $<<ceil(round((n * r) / (1 - r), 6))>>$
      mistake: |
        Tu as pris $<<1 - r>>$ pour le risque, qui vaut $<<r>>$.
    - choice: $<<2 * n>>$
      mistake: |
        Tu as majoré $p(1 - p)$ par $0,5$. Son maximum est $0,25$.
    - choice: $<<ceil(n / 4)>>$
      mistake: |
        Tu as élevé $0,25$ au carré, alors que c'est déjà une variance.
  explanation: |
    La variance est au plus $0,25$. Il suffit que $\frac{0,25}{n \times <<d>>^2} \le <<r>>$, soit $n \ge <<n>>$.
  check:
    value: \frac{0,5 \times (1 - 0,5)}{<<d>>^2 \times (1 - <<1 - r>>)}
monte-charge:
  draw: { n: [ 10, 16, 20, 30, 36, 40 ], m: [ 25, 30, 35, 50 ], s: [ 2, 3 ], d: [ 20, 30, 40, 50, 60 ] }
  let:
    v: n * s * s
    r: v / d / d
  where: r < 0.4 && whole(r, 3)
  prompt: |
    On charge $<<n>>$ sacs de masses indépendantes, chacune d'espérance <<m>> kg et d'écart type <<s>> kg. Quel majorant l'inégalité de Bienaymé-Tchebychev donne-t-elle pour la probabilité que la charge atteigne ou dépasse <<n * m + d>> kg ?
  right: $<<r>>$
  wrong:
    - choice: $<<r / 2>>$
      mistake: |
        Tu as divisé la borne par deux, mais rien ne dit que la loi est symétrique.
    - choice: $<<r / n>>$
      mistake: |
        Tu as pris la variance d'un seul sac.
    - choice: $<<r / s>>$
      mistake: |
        Tu as pris l'écart type d'un sac pour sa variance.
    - choice: $<<1 - r>>$
      mistake: |
        Tu as donné le complément à 1 du majorant. Il minore la probabilité de l'évènement contraire.
    - choice: $<<r * d>>$
      mistake: |
        Tu as divisé la variance par l'écart, et non par son carré.
  explanation: |
    La charge $S$ a pour espérance $<<n * m>>$ et pour variance $<<v>>$. Si $S \ge <<n * m + d>>$, alors $|S - <<n * m>>| \ge <<d>>$. La probabilité est au plus $\frac{<<v>>}{<<d>>^2} = <<r>>$.
  check:
    value: \frac{<<n>> \times <<s>>^2}{(<<n * m + d>> - <<n>> \times <<m>>)^2}
limite:
  cases:
    - { positif: 1, r: 1 }
    - { positif: 0, r: 0 }
    - { positif: 0, r: 1 }
    - { positif: 1, r: 0 }
  draw: { g: 3..12, l: 1..4, p: [ 0.1, 0.2, 0.3, 0.4 ] }
  let:
    m: round(g * p - l * (1 - p), 6)
  where: m != 0 && m > 0 == (positif == r)
  prompt: |
    À un jeu, le gain algébrique vaut <<g>> € avec la probabilité $<<p>>$ et $<<-l>>$ € sinon. On note $M_n$ le gain moyen sur $n$ parties indépendantes. Quelle est la limite de $P(M_n <<positif ? '\\ge' : '\\le'>> 0)$ quand $n$ tend vers $+\infty$ ?
  right: $<<r>>$
  wrong:
    - choice: $<<1 - r>>$
      mistake: |
        Tu as jugé le jeu <<m > 0 ? 'perdant' : 'gagnant'>> à long terme. Or son espérance vaut $<<m>>$.
    - choice: '$<<positif ? p : 1 - p>>$'
      mistake: |
        C'est la probabilité de <<positif ? 'gagner' : 'perdre'>> une seule partie.
    - choice: $0,5$
      mistake: |
        Tu as centré la moyenne sur $0$. Elle se concentre autour de son espérance, qui n'est pas nulle.
  explanation: |
    L'espérance d'un gain vaut $<<g * p>> - <<l * (1 - p)>> = <<m>>$. D'après la loi des grands nombres, $M_n$ se concentre autour de ce nombre : la probabilité qu'il soit <<m > 0 ? 'négatif' : 'positif'>> ou nul tend vers $0$. La limite cherchée est $<<r>>$.
