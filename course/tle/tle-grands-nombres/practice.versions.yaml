esperance:
  draw: { x: 2..9, y: 2..7, a: [ -3, -2, 2, 3, 4, 5 ], b: [ -3, -2, -1, 2 ], c: -9..9 }
  let:
    r: a * x + b * y + c
  prompt: |
    On sait que $E(X) = <<x>>$ et $E(Y) = <<y>>$. Que vaut $E(<<terms([a, 'X'], [b, 'Y'], c)>>)$ ?
  right: $<<r>>$
  wrong:
    - choice: $<<r - c>>$
      mistake: |
        Tu as supprimé la constante, qui compte dans une espérance.
    - choice: $<<r - 2 * b * y>>$
      when: b < 0
      mistake: |
        Tu as ajouté le terme en $Y$ au lieu de le retirer.
    - choice: $<<a * a * x + b * b * y + c>>$
      mistake: |
        Tu as mis les coefficients au carré, comme dans une variance.
    - choice: $<<x + y + c>>$
      mistake: |
        Tu as additionné les espérances sans leurs coefficients.
  explanation: |
    Par linéarité, on obtient $<<a>> \times <<x>> <<signed(b)>> \times <<y>> <<signed(c)>> = <<r>>$.
  check:
    value: <<a>> \times <<x>> + <<b>> \times <<y>> + <<c>>
multiple:
  draw: { v: 2..7, a: [ -5, -4, -3, -2, 2, 3, 5 ], b: -7..7 }
  prompt: |
    Une variable $X$ a pour variance $<<v>>$. Que vaut $V(<<terms([a, 'X'], b)>>)$ ?
  where: v != abs(a)
  right: $<<a * a * v>>$
  wrong:
    - choice: $<<abs(a) * v>>$
      mistake: |
        Tu as multiplié par <<abs(a)>>, sans l'élever au carré.
    - choice: $<<a * a * v + b>>$
      mistake: |
        Tu as gardé la constante, qui ne change pas la dispersion.
    - choice: $<<a * v + b>>$
      mistake: |
        Tu as appliqué la règle de l'espérance.
    - choice: $<<a * a * v * v>>$
      mistake: |
        Tu as aussi mis <<v>> au carré, alors que c'est déjà une variance.
  explanation: |
    La constante disparaît et le coefficient sort au carré : $<<a>>^2 \times <<v>> = <<a * a * v>>$.
  check:
    value: <<a>>^2 \times <<v>>
ecarts-types:
  draw: { a: 2..9, b: 3..12, quoi: [ somme, différence ] }
  let:
    v: a * a + b * b
  where: a < b && (whole(sqrt(v), 0) || v < 62)
  prompt: |
    Deux variables indépendantes ont pour écarts types $<<a>>$ et $<<b>>$. Quel est l'écart type de leur <<quoi>> ?
  right: $<<root(v)>>$
  wrong:
    - choice: $<<b - a>>$
      when: quoi != 'somme'
      mistake: |
        Tu as soustrait les écarts types. Ce sont les variances qui se combinent, et elles s'ajoutent.
    - choice: $<<a + b>>$
      mistake: |
        Tu as ajouté les écarts types au lieu des variances.
    - choice: $<<v>>$
      mistake: |
        C'est la variance : il manque la racine carrée.
    - choice: $<<root(a + b)>>$
      mistake: |
        Tu as pris les écarts types pour des variances.
    - choice: $<<root(b * b - a * a)>>$
      when: quoi != 'somme'
      mistake: |
        Tu as soustrait les variances. Elles s'ajoutent, même pour une différence.
  explanation: |
    Par indépendance, la variance de la <<quoi>> vaut $<<a * a>> + <<b * b>> = <<v>>$. L'écart type est $<<root(v)>>$.
  check:
    value: \sqrt{<<a>>^2 + <<b>>^2}
variance-binomiale:
  draw: { n: [ 50, 100, 200, 300, 400, 500 ], p: [ 0.1, 0.2, 0.3, 0.6, 0.7, 0.8, 0.9 ] }
  let:
    q: 1 - p
    v: n * p * q
  prompt: |
    La variable $X$ suit la loi $\mathcal{B}(<<n>> ; <<p>>)$. Quelle est sa variance ?
  right: $<<v>>$
  wrong:
    - choice: $<<n * p>>$
      mistake: |
        C'est l'espérance $np$.
    - choice: $<<sqrt(v)>>$
      when: whole(sqrt(v), 0)
      mistake: |
        C'est l'écart type.
    - choice: $<<n * p * p>>$
      mistake: |
        Tu as multiplié deux fois par $p$, au lieu de $p$ puis $1 - p$.
    - choice: $<<n * q>>$
      mistake: |
        Tu as oublié le facteur $p$ : c'est le nombre moyen d'échecs.
    - choice: $<<p * q>>$
      mistake: |
        C'est la variance d'une seule épreuve : il manque le facteur $n$.
  explanation: |
    La variance est $np(1 - p)$, soit $<<n>> \times <<p>> \times <<q>> = <<v>>$.
  check:
    value: <<n>> \times <<p>> \times (1 - <<p>>)
difference:
  draw: { x: 5..14, y: 2..7, k: [ 1, 1, 2 ] }
  where: x > k * k * y
  prompt: |
    Les variables $X$ et $Y$ sont indépendantes, de variances $<<x>>$ et $<<y>>$. Que vaut $V(X - <<term(k, 'Y')>>)$ ?
  right: $<<x + k * k * y>>$
  wrong:
    - choice: $<<x - k * k * y>>$
      mistake: |
        Tu as soustrait les variances. Retirer une quantité aléatoire indépendante ajoute de la dispersion.
    - choice: $<<x * x - y * y>>$
      when: k == 1
      mistake: |
        Tu as élevé les variances au carré, puis tu les as soustraites.
    - choice: $<<x * x + k * k * y * y>>$
      mistake: |
        Tu as mis au carré les nombres donnés, qui sont déjà des variances.
    - choice: $<<x + k * y>>$
      when: k == 2
      mistake: |
        Tu n'as pas élevé le coefficient 2 au carré.
    - choice: $<<x - k * y>>$
      when: k == 2
      mistake: |
        Tu as appliqué la règle de l'espérance.
  explanation: |
    On a $V(<<term(-k, 'Y')>>) = <<term(k * k, 'V(Y)')>>$. Par indépendance, la variance vaut $<<x>> + <<k * k * y>> = <<x + k * k * y>>$.
  check:
    value: <<x>> + (-<<k>>)^2 \times <<y>>
moyenne:
  cases:
    - { quoi: moyenne, autre: somme, m: 1 }
    - { quoi: somme, autre: moyenne, m: 0 }
  draw: { s: [ 3, 6, 8, 12, 15, 20, 30 ], r: [ 2, 3, 4, 5, 10 ] }
  let:
    n: r * r
  where: whole(s / r, 1) && s != r
  prompt: |
    Une loi a pour écart type $<<s>>$. Quel est l'écart type de la <<quoi>> d'un échantillon de taille $<<n>>$ ?
  right: '$<<m ? s / r : s * r>>$'
  wrong:
    - choice: '$<<m ? decimalOrFrac(s, n) : s * n>>$'
      mistake: |
        Tu as <<m ? 'divisé' : 'multiplié'>> l'écart type par $n$, au lieu de $\sqrt{n}$.
    - choice: '$<<m ? s * r : s / r>>$'
      mistake: |
        C'est l'écart type de la <<autre>>.
    - choice: $<<s>>$
      mistake: |
        Tu as gardé l'écart type d'une seule valeur.
    - choice: '$<<m ? (s * s) / n : s * s * n>>$'
      mistake: |
        C'est la variance de la <<quoi>> : il manque la racine carrée.
  explanation: |
    L'écart type de la <<quoi>> vaut $<<s>> <<m ? '\\div' : '\\times'>> \sqrt{<<n>>} = <<m ? s / r : s * r>>$.
  check:
    value: \frac{\sqrt{<<n>> \times <<s>>^2}}{<<n>>^<<m>>}
majorant:
  draw: { m: 20..80 by 5, s: 2..9, d: [ 4, 5, 10, 20 ] }
  let:
    v: s * s
    r: v / d / d
  where: s < d && v != d
  prompt: |
    Une variable $X$ a pour espérance $<<m>>$ et pour variance $<<v>>$. Quel majorant de $P(|X - <<m>>| \ge <<d>>)$ l'inégalité de Bienaymé-Tchebychev donne-t-elle ?
  right: $<<r>>$
  wrong:
    - choice: $<<v / d>>$
      mistake: |
        Tu as divisé par l'écart, et non par son carré.
    - choice: $<<s / d / d>>$
      mistake: |
        Tu as mis l'écart type au numérateur, à la place de la variance.
    - choice: $<<1 - r>>$
      mistake: |
        Tu as retranché le majorant de 1. Ce nombre minore la probabilité de l'évènement contraire.
    - choice: $<<s / d>>$
      mistake: |
        Tu as divisé l'écart type par l'écart, sans élever au carré.
  explanation: |
    Le majorant est $\frac{V}{\delta^2}$, soit $\frac{<<v>>}{<<d * d>>} = <<r>>$.
  check:
    value: \frac{<<v>>}{<<d>>^2}
interpreter:
  cases:
    - { dedans: 1 }
    - { dedans: 0 }
  draw: { m: 10..30, d: 2..5, r: [ 0.1, 0.2, 0.3, 0.4 ] }
  let:
    v: r * d * d
    b: 'dedans ? 1 - r : r'
    sens: "dedans ? 'moins' : 'plus'"
    inverse: "dedans ? 'plus' : 'moins'"
  prompt: |
    Une variable $X$ a pour espérance $<<m>>$ et pour variance $<<v>>$. Quel renseignement l'inégalité de Bienaymé-Tchebychev donne-t-elle sur $P(<<dedans ? `${m - d} < X < ${m + d}` : `|X - ${m}| \\ge ${d}`>>)$ ?
  right: Au <<sens>> $<<b>>$
  wrong:
    - choice: Au <<inverse>> $<<b>>$
      mistake: |
        Tu as trouvé la borne, mais renversé le sens de l'inégalité.
    - choice: Au <<inverse>> $<<1 - b>>$
      mistake: |
        Tu as donné le renseignement qui concerne l'évènement contraire.
    - choice: Exactement $<<b>>$
      mistake: |
        Tu as pris une borne pour la valeur exacte.
    - choice: Exactement $<<1 - b>>$
      mistake: |
        Tu as pris la borne de l'évènement contraire pour une valeur exacte.
  explanation: |
    On majore $P(|X - <<m>>| \ge <<d>>)$ par $\frac{<<v>>}{<<d * d>>} = <<r>>$. <<dedans ? 'La probabilité du contraire' : 'Cette probabilité'>> vaut donc au <<sens>> $<<b>>$.
sens-loi:
  cases:
    - { jeu: 'une pièce équilibrée, qui rapporte 6 points sur pile et rien sur face', m: 3, faux: 0.5, erreur: Tu as pris la probabilité de pile pour le gain moyen., calcul: '0,5 \times 6' }
    - { jeu: 'un dé équilibré dont les faces portent 1, 1, 1, 1, 4 et 4', m: 2, faux: 1, erreur: Tu as pris le résultat le plus fréquent pour l'espérance., calcul: '\frac{4 \times 1 + 2 \times 4}{6}' }
    - { jeu: 'une roue qui donne 10 points avec la probabilité 0,4, et rien sinon', m: 4, faux: 5, erreur: Tu as fait la moyenne de 0 et de 10 sans leurs probabilités., calcul: '0,4 \times 10' }
    - { jeu: 'un dé équilibré dont les faces portent 0, 6, 6, 6, 6 et 6', m: 5, faux: 3, erreur: Tu as fait la moyenne de 0 et de 6 sans leurs probabilités., calcul: '\frac{5 \times 6}{6}' }
  prompt: |
    On joue un très grand nombre de fois avec <<jeu>>. D'après la loi des grands nombres, que devient la moyenne des résultats ?
  right: Elle est très probablement proche de $<<m>>$
  wrong:
    - choice: Elle finit par valoir exactement $<<m>>$
      mistake: |
        Tu as pris une tendance pour une certitude : la moyenne continue de fluctuer.
    - choice: Elle est très probablement proche de $<<faux>>$
      mistake: |
        <<erreur>>
    - choice: Elle finit par valoir exactement $<<faux>>$
      mistake: |
        <<erreur>> De plus, la moyenne continue de fluctuer.
  explanation: |
    L'espérance vaut $<<calcul>> = <<m>>$. Pour tout écart fixé, la probabilité que la moyenne s'en éloigne d'au moins cet écart tend vers $0$.
taille:
  draw: { v: 2..9, d: [ 0.1, 0.2, 0.5, 2 ], r: [ 0.01, 0.05, 0.1 ] }
  let:
    n: v / d / d / r
  where: whole(n, 0) && n <= 10000 && whole(v / d / d, 0)
  prompt: |
    Une loi a pour espérance $\mu$ et pour variance $<<v>>$. À partir de quelle taille $n$ l'inégalité de concentration garantit-elle $P(|M_n - \mu| \ge <<d>>) \le <<r>>$, où $M_n$ est la moyenne de l'échantillon ?
  right: $<<n>>$
  wrong:
    - choice: $<<n * d>>$
      mistake: |
        Tu as oublié d'élever $<<d>>$ au carré.
    - choice: $<<n * v>>$
      mistake: |
        Tu as élevé $<<v>>$ au carré, alors que c'est déjà la variance.
    - choice: $<<n * r>>$
      mistake: |
        Tu as oublié de diviser par le risque $<<r>>$.
    - choice: $<<ceil(round(n / sqrt(v), 6))>>$
      when: whole(sqrt(v), 0)
      mistake: |
        Tu as utilisé l'écart type à la place de la variance.
  explanation: |
    Il suffit que $\frac{<<v>>}{<<d * d>>n} \le <<r>>$, soit $n \ge <<n>>$.
  check:
    solve: \frac{<<v>>}{n \times <<d>>^2} = <<r>>
