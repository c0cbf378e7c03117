recurrence-mixte:
  draw: { s: 1..5, a: [ -2, 2, 3 ], b: -4..4 }
  let:
    u: a * s
    v: a * u + b
    w: a * v + 2 * b
  prompt: |
    On pose $u_0 = <<s>>$ et, pour tout $n \in \N$, $u_{n+1} = <<a>>u_n <<signed(b, 'n')>>$. Que vaut $u_3$ ?
  right: $<<w>>$
  wrong:
    - choice: $<<w + b * (a * a + a + 1)>>$
      mistake: |
        Tu as pris $n = 1$ pour calculer $u_1$, puis gardé ce décalage. Il faut commencer par $n = 0$.
    - choice: $<<v>>$
      mistake: |
        C'est $u_2$ : il manque une étape.
    - choice: $<<2 * a + 2 * b>>$
      mistake: |
        Tu as remplacé $u_2$ par son rang $2$ dans le dernier calcul.
    - choice: $<<a * w + 3 * b>>$
      mistake: |
        Tu as continué jusqu'à $n = 3$, ce qui donne $u_4$.
  explanation: |
    Avec $n = 0$, $u_1 = <<u>>$. Avec $n = 1$, $u_2 = <<a * u>> <<signed(b)>> = <<v>>$. Avec $n = 2$, $u_3 = <<a * v>> <<signed(2 * b)>> = <<w>>$.
  check:
    python: |-
      u = <<s>>
      for n in range(3): u = <<a>>*u + <<b>>*n
      print(u)
developper-suivant:
  draw: { a: [ -2, -1, 2, 3 ], b: [ -7, -6, -4, -3, -2, 2, 3, 5 ], c: -6..6 }
  prompt: |
    Pour tout $n \in \N$, $u_n = <<poly(a, b, c, 'n')>>$. Quelle est l'expression de $u_{n+1}$ ?
  right: $<<poly(a, 2 * a + b, a + b + c, 'n')>>$
  wrong:
    - choice: $<<poly(a, b, c + 1, 'n')>>$
      mistake: |
        Tu as calculé $u_n + 1$.
    - choice: $<<poly(a, b, a + b + c, 'n')>>$
      mistake: |
        Tu as oublié le double produit de $(n + 1)^2$.
    - choice: $<<poly(a, 2 * a + b, a - b + c, 'n')>>$
      when: b < 0
      mistake: |
        Tu as perdu un signe : $<<b>>(n + 1) = <<poly(b, b, 'n')>>$.
    - choice: $<<poly(a, 2 * a + b, a + c, 'n')>>$
      mistake: |
        Tu n'as remplacé $n$ par $n + 1$ que dans le carré.
  explanation: |
    On développe $<<terms([a, '(n + 1)^2'], [b, '(n + 1)'], c)>> = <<terms([a, 'n^2'], [2 * a, 'n'], a, [b, 'n'], b, c)>>$, soit $<<poly(a, 2 * a + b, a + b + c, 'n')>>$.
  check: <<a>> \times (n+1)^2 + <<b>> \times (n+1) + <<c>>
lire-escalier:
  cases:
    - { s: 2, f: [ 0, 2, 5, 6, 3, 4, 1 ] }
    - { s: 1, f: [ 3, 6, 4, 1, 0, 1, 2 ] }
  let:
    u: f[s]
    v: f[u]
  prompt: |
    Voici la courbe d'une fonction $f$. On pose $u_0 = <<s>>$ et, pour tout $n \in \N$, $u_{n+1} = f(u_n)$. Que vaut $u_3$ ?
  drawing: courbes-f
  right: $<<f[v]>>$
  wrong:
    - choice: $<<f[3]>>$
      mistake: |
        Tu as lu $f(3)$, en mettant le rang à la place du terme précédent.
    - choice: $<<v>>$
      mistake: |
        Tu as lu deux images seulement : c'est $u_2$.
    - choice: $<<u>>$
      mistake: |
        C'est $u_1$, l'image du premier terme. Il faut encore deux lectures.
  explanation: |
    On lit $u_1 = f(<<s>>) = <<u>>$, puis $u_2 = f(<<u>>) = <<v>>$, et enfin $u_3 = f(<<v>>) = <<f[v]>>$.
  check:
    python: |-
      f = <<f>>
      print(f[f[f[<<s>>]]])
etang:
  draw: { N: [ 1000, 1500, 3000, 4000, 5000 ], t: [ 10, 20, 40 ], b: [ 100, 200, 300, 500, 600 ] }
  let:
    q: 1 - t / 100
    u: q * N + b
  prompt: |
    Un étang contient <<N>> truites. Chaque année, on en pêche <<t>> %, puis on en introduit <<b>>. On néglige toute autre variation. Combien y a-t-il de truites après deux ans ?
  right: $<<q * u + b>>$
  wrong:
    - choice: $<<q * (q * (N + b) + b)>>$
      mistake: |
        Tu as introduit les nouvelles truites avant la pêche, et non après.
    - choice: $<<(1 - q) * ((1 - q) * N + b) + b>>$
      mistake: |
        Tu as gardé <<t>> % des truites, alors qu'il en reste <<100 - t>> %.
    - choice: $<<2 * u - N>>$
      mistake: |
        Tu as calculé la deuxième pêche sur <<N>> truites. Elle porte sur <<u>> truites.
    - choice: $<<u>>$
      mistake: |
        C'est l'effectif après un an : il manque la deuxième année.
  explanation: |
    On modélise par $u_0 = <<N>>$ et $u_{n+1} = <<q>>u_n + <<b>>$. Alors $u_1 = <<u>>$ et $u_2 = <<q * u>> + <<b>> = <<q * u + b>>$.
  check: (1 - \frac{<<t>>}{100}) \times ((1 - \frac{<<t>>}{100}) \times <<N>> + <<b>>) + <<b>>
seuil-python:
  draw: { s: 2..6, a: 2..3, b: [ -1, 1 ], S: [ 20, 30, 40, 50, 60, 80, 100, 120 ] }
  let:
    u: range(0, 8).reduce((t, k) => [...t, a * t[k] + b * k], [s])
    n: u.findIndex((x) => x >= S)
  where: n > 2 && n < 7
  prompt: |
    Qu'affiche ce programme ?
    ```python
    u = <<s>>
    n = 0
    while u < <<S>>:
        u = <<a>> * u <<signed(b, 'n')>>
        n = n + 1
    print(n)
    ```
  right: $<<n>>$
  wrong:
    - choice: $<<u[n]>>$
      mistake: |
        C'est la dernière valeur de `u`. Le programme affiche le rang `n`.
    - choice: $<<n - 1>>$
      mistake: |
        Tu as arrêté un tour trop tôt. Au rang $<<n - 1>>$, `u` vaut <<u[n - 1]>> : la boucle continue.
    - choice: $<<n + 1>>$
      mistake: |
        Tu as compté les termes écrits depuis $u_0$. Le rang est le nombre de tours.
    - choice: $<<u[n - 1]>>$
      mistake: |
        C'est la dernière valeur de `u` sous le seuil. Le programme affiche `n`.
  explanation: |
    Ici $u_0 = <<s>>$ et $u_{n+1} = <<a>>u_n <<signed(b, 'n')>>$. On obtient <<list(u.slice(1, n), ', ')>>, puis $u_<<n>> = <<u[n]>>$, premier terme à atteindre $<<S>>$.
  check:
    python: ''
rang-croissance:
  cases:
    - { s: 1, way: croissante }
    - { s: -1, way: décroissante }
  draw: { b: [ 11, 13, 15, 17, 19, 23, 25, 27, 29, 33, 37 ] }
  let:
    x: (b - 2) / 4
    n: ceil(x)
  prompt: |
    Pour tout $n \in \N$, $u_n = <<poly(2 * s, -s * b, 0, 'n')>>$. Quel est le plus petit rang à partir duquel la suite est <<way>> ?
  right: $<<n>>$
  wrong:
    - choice: $<<ceil(b / 2)>>$
      mistake: |
        C'est le rang à partir duquel les termes sont strictement <<s > 0 ? 'positifs' : 'négatifs'>>. Il faut le signe de la différence.
    - choice: $<<n - 1>>$
      mistake: |
        Tu as pris l'entier juste avant $<<x>>$. Pour $n = <<n - 1>>$, la différence vaut $<<s * (4 * n - 2 - b)>>$ : la suite <<s > 0 ? 'descend' : 'monte'>> encore.
    - choice: $<<n + 1>>$
      mistake: |
        Tu as attendu un rang de trop : on a déjà $u_<<n + 1>> <<s > 0 ? '>' : '<'>> u_<<n>>$.
    - choice: $<<b - 2>>$
      mistake: |
        Dans $4n \ge <<b - 2>>$, tu as oublié de diviser par 4.
  explanation: |
    On trouve $u_{n+1} - u_n = <<poly(4 * s, s * (2 - b), 'n')>>$. Cette différence est <<s > 0 ? 'positive' : 'négative'>> pour $n \ge <<x>>$, c'est-à-dire à partir de $n = <<n>>$.
  check:
    python: |-
      u = lambda n: <<2 * s>>*n*n + <<-s * b>>*n
      print(1 + max(n for n in range(200) if <<s>>*(u(n+1) - u(n)) < 0))
difference-fraction:
  draw: { a: -4..8, b: 1..4 }
  let:
    D: '`(n + ${b})(n + ${b + 1})`'
  where: a != b && a != -1
  prompt: |
    Pour tout $n \in \N$, $u_n = \frac{n <<signed(a)>>}{n + <<b>>}$. Pour étudier le sens de variation, on calcule $u_{n+1} - u_n$. Que trouve-t-on ?
  right: $\frac{<<b - a>>}{<<D>>}$
  wrong:
    - choice: $\frac{<<a - b>>}{<<D>>}$
      mistake: |
        Tu as calculé $u_n - u_{n+1}$.
    - choice: $\frac{1}{n + <<b>>}$
      mistake: |
        Tu n'as changé le rang qu'au numérateur. Le dénominateur devient $n + <<b + 1>>$.
    - choice: $\frac{<<poly(-1, -a, 'n')>>}{<<D>>}$
      mistake: |
        Tu n'as changé le rang qu'au dénominateur. Le numérateur devient $n <<signed(a + 1)>>$.
    - choice: $\frac{1}{<<D>>}$
      mistake: |
        Tu as pris le dénominateur commun sans multiplier les numérateurs.
  explanation: |
    Sur le dénominateur $<<D>>$, le numérateur est $(n <<signed(a + 1)>>)(n + <<b>>) - (n <<signed(a)>>)(n + <<b + 1>>) = <<b - a>>$. La suite est strictement <<b > a ? 'croissante' : 'décroissante'>>.
  check: \frac{n + 1 + <<a>>}{n + 1 + <<b>>} - \frac{n + <<a>>}{n + <<b>>}
tournoi:
  - prompt: |
      Dans un tournoi, chaque équipe rencontre une seule fois chacune des autres. On note $m_n$ le nombre de matchs pour $n$ équipes, avec $n \ge 2$. Que vaut $m_{n+1} - m_n$ ?
    right: $n$
    wrong:
      - choice: $n + 1$
        mistake: |
          Tu as compté $n + 1$ adversaires. La nouvelle équipe ne joue pas contre elle-même.
      - choice: $n - 1$
        mistake: |
          Tu as compté $n - 1$ adversaires. La nouvelle équipe en a $n$.
      - choice: $2n$
        mistake: |
          Tu as compté chaque rencontre deux fois, une par adversaire.
      - choice: $1$
        mistake: |
          Tu n'as fait jouer la nouvelle équipe que contre une seule adversaire.
    explanation: |
      Une équipe de plus joue une fois contre chacune des $n$ équipes déjà inscrites : $m_{n+1} = m_n + n$.
    check: \frac{(n+1)n}{2} - \frac{n(n-1)}{2}
  - draw: { a: 1..3, b: 1..5 }
    prompt: |
      Le motif $n$ d'une mosaïque est un rectangle de $<<term(a, 'n')>>$ carreaux sur $n + <<b>>$. On note $m_n$ son nombre de carreaux, avec $n \ge 2$. Que vaut $m_{n+1} - m_n$ ?
    right: $<<poly(2 * a, a * (b + 1), 'n')>>$
    wrong:
      - choice: $<<poly(a, a * b, 'n')>>$
        mistake: |
          Tu n'as agrandi que le premier côté. Le second passe à $n + <<b + 1>>$.
      - choice: $<<poly(2 * a, a * b, 'n')>>$
        mistake: |
          Tu as ajouté une bande le long de chaque côté, mais oublié le coin qui les relie.
      - choice: $<<poly(2 * a, a * (b + 2), 'n')>>$
        mistake: |
          Tu as compté deux fois le coin commun aux deux bandes ajoutées.
      - choice: $<<term(a, 'n')>>$
        mistake: |
          Tu n'as agrandi que le second côté. Le premier passe à $<<poly(a, a, 'n')>>$.
    explanation: |
      On a $m_n = <<poly(a, a * b, 0, 'n')>>$ et $m_{n+1} = (<<poly(a, a, 'n')>>)(n + <<b + 1>>) = <<poly(a, a * (b + 2), a * (b + 1), 'n')>>$. La différence vaut $<<poly(2 * a, a * (b + 1), 'n')>>$.
    check: <<a>> \times (n + 1)(n + 1 + <<b>>) - <<a>> \times n \times (n + <<b>>)
sans-limite:
  - right: $2 + 3 \times (-1)^n$
    wrong:
      - choice: $2 + \frac{(-1)^n}{n^2}$
        mistake: |
          Tu as vu l'alternance, mais elle s'amortit : les termes se resserrent autour de $2$.
      - choice: $2 + 3 \times (-0,5)^n$
        mistake: |
          Tu as vu le signe alterner, mais $(-0,5)^n$ se rapproche de $0$ : la limite est $2$.
      - choice: $2 - 3n$
        mistake: |
          Tu as confondu « sans limite » et « sans limite finie ». Cette suite tend vers $-\infty$.
    explanation: |
      Le terme $2 + 3 \times (-1)^n$ vaut $5$ aux rangs pairs et $-1$ aux rangs impairs. Il ne se rapproche d'aucun réel et ne tend pas vers l'infini.
  - right: $(-2)^n$
    wrong:
      - choice: $(-0,2)^n$
        mistake: |
          Tu as vu le signe alterner, mais les termes se resserrent autour de $0$.
      - choice: $-2^n$
        mistake: |
          Tu as cru que le signe alterne. Sans parenthèses, tous les termes sont négatifs et tendent vers $-\infty$.
      - choice: $2n + (-1)^n$
        mistake: |
          Tu n'as regardé que $(-1)^n$. Chaque terme vaut au moins $2n - 1$ : la suite tend vers $+\infty$.
    explanation: |
      Le terme $(-2)^n$ vaut $1024$ au rang $10$, puis $-2048$. Il s'éloigne de $0$ en changeant sans cesse de signe : la suite n'a pas de limite.
monotonie-recurrente:
  - prompt: |
      On pose $u_0 = 1$ et, pour tout $n \in \N$, $u_{n+1} = u_n^2 - 5u_n + 9$. Quelle affirmation est vraie ?
    right: La suite est croissante.
    wrong:
      - choice: La suite est décroissante.
        mistake: |
          Tu as regardé le signe de $-5u_n$, ou calculé $u_n - u_{n+1}$. Il faut le signe de $u_{n+1} - u_n$.
      - choice: La suite est constante.
        mistake: |
          Tu as confondu un discriminant nul et une différence nulle. Ici, $u_1 = 5$.
      - choice: La suite n'est pas monotone.
        mistake: |
          Tu as étudié les variations du trinôme. Ce ne sont pas celles de la suite.
    explanation: |
      Pour tout $n$, $u_{n+1} - u_n = u_n^2 - 6u_n + 9 = (u_n - 3)^2$, qui est positif ou nul. La suite est croissante.
  - prompt: |
      On pose $u_0 = 4$ et, pour tout $n \in \N$, $u_{n+1} = u_n + 2n - 5$. Quelle affirmation est vraie ?
    right: La suite n'est pas monotone.
    wrong:
      - choice: La suite est décroissante.
        mistake: |
          Tu as conclu sur les premiers termes. À partir de $n = 3$, la différence $2n - 5$ est positive.
      - choice: La suite est croissante.
        mistake: |
          Tu as regardé le sens de variation de $2n - 5$. C'est son signe qui compte.
      - choice: La suite n'est jamais négative.
        mistake: |
          Tu as gardé le signe de $u_0$. Or $u_1 = 4 - 5 = -1$.
    explanation: |
      On a $u_{n+1} - u_n = 2n - 5$. Cette différence est négative pour $n \le 2$ et positive pour $n \ge 3$ : la suite descend, puis monte.
