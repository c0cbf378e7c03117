deuxieme-terme:
  draw: { u: -4..6, a: [ -2, 2, 3 ], b: -3..3 }
  let:
    v: a * u
    w: a * v + b
  prompt: |
    On pose $u_0 = <<u>>$ et, pour tout $n \in \N$, $u_{n+1} = <<a>>u_n <<signed(b, 'n')>>$. Que vaut $u_2$ ?
  right: $<<w>>$
  wrong:
    - choice: $<<a * (v + b) + 2 * b>>$
      mistake: |
        Tu as pris $n = 1$, puis $n = 2$. Pour calculer $u_1$, il faut prendre $n = 0$.
    - choice: $<<v>>$
      mistake: |
        C'est $u_1$ : il reste une étape.
    - choice: $<<a * w + 2 * b>>$
      mistake: |
        Une étape de trop : ce nombre est $u_3$.
    - choice: $<<v + 2 * b>>$
      mistake: |
        Tu as appliqué la relation une seule fois à $u_0$, avec $n = 2$.
  explanation: |
    Avec $n = 0$ : $u_1 = <<a>> \times <<u>> = <<v>>$. Avec $n = 1$ : $u_2 = <<a>> \times <<v>> <<signed(b)>> = <<w>>$.
  check:
    python: |
      u = <<u>>
      for n in range(2): u = <<a>>*u + <<b>>*n
      print(u)
debut-heredite:
  - prompt: |
      On démontre par récurrence que $P(n)$ est vraie pour tout entier $n \ge 4$. Que fait-on dans l'initialisation ?
    right: On vérifie que $P(4)$ est vraie
    wrong:
      - choice: On suppose que $P(4)$ est vraie
        mistake: |
          Tu as confondu avec l'hérédité. Dans l'initialisation, on ne suppose rien.
      - choice: On vérifie que $P(0)$ est vraie
        mistake: |
          Tu as commencé à 0 par habitude. Ici, le premier rang est 4.
      - choice: On suppose que $P(0)$ est vraie
        mistake: |
          Tu as pris le rang 0 au lieu de 4, et remplacé une vérification par une hypothèse.
    explanation: |
      L'initialisation vérifie la propriété au premier rang annoncé, ici 4.
  - prompt: |
      Dans une hérédité, on a fixé un entier $k \ge 1$ et supposé $P(k - 1)$ vraie. Que reste-t-il à faire dans cette étape ?
    right: Démontrer $P(k)$
    wrong:
      - choice: Démontrer $P(k + 1)$
        mistake: |
          Tu as sauté un rang : celui qui suit $k - 1$ est $k$.
      - choice: Supposer $P(k)$
        mistake: |
          Tu as pris le but de l'hérédité pour une seconde hypothèse.
      - choice: Supposer $P(k + 1)$
        mistake: |
          Tu as sauté un rang, et ajouté une hypothèse là où il faut une preuve.
    explanation: |
      L'hérédité fait passer d'un rang au suivant. De $P(k - 1)$, on doit déduire $P(k)$.
  - prompt: |
      On a vérifié $P(2)$. Quelle implication suffit pour conclure que $P(n)$ est vraie pour tout $n \ge 2$ ?
    right: $P(n)$ entraîne $P(n + 1)$, pour tout $n \ge 2$
    wrong:
      - choice: $P(n)$ entraîne $P(n + 1)$, pour tout $n \ge 3$
        mistake: |
          Tu as commencé l'hérédité trop tard : rien ne fait passer du rang 2 au rang 3.
      - choice: $P(n + 1)$ entraîne $P(n)$, pour tout $n \ge 2$
        mistake: |
          Tu as renversé l'implication : elle descend les rangs au lieu de les monter.
      - choice: $P(n + 1)$ entraîne $P(n)$, pour tout $n \ge 3$
        mistake: |
          Tu as renversé l'implication, et laissé de côté le rang 2.
    explanation: |
      L'hérédité doit mener de chaque rang au suivant, dès le rang de l'initialisation.
rang-suivant:
  draw: { a: 2..6, b: -5..5 }
  where: gcd(a, abs(b)) == 1 && b != -1
  prompt: |
    La propriété $P(n)$ s'écrit $u_n = n(<<poly(a, b, 'n')>>)$. D'après $P(n + 1)$, à quoi $u_{n+1}$ est-il égal ?
  right: $(n + 1)(<<poly(a, a + b, 'n')>>)$
  wrong:
    - choice: $(n + 1)(<<poly(a, b + 1, 'n')>>)$
      mistake: |
        Tu as oublié des parenthèses : $<<a>>n$ devient $<<a>>(n + 1)$, et non $<<a>>n + 1$.
    - choice: $n(<<poly(a, b, 'n')>>) + 1$
      mistake: |
        Tu as ajouté 1 au terme. C'est le rang qui augmente de 1.
    - choice: $(n + 1)(<<poly(a, b, 'n')>>)$
      mistake: |
        Tu n'as remplacé que le premier $n$. Il faut les remplacer tous.
    - choice: $n(<<poly(a, a + b, 'n')>>)$
      mistake: |
        Tu n'as remplacé $n$ que dans la parenthèse.
  explanation: |
    On remplace chaque $n$ par $n + 1$. Le second facteur devient $<<a>>(n + 1) <<signed(b)>> = <<poly(a, a + b, 'n')>>$, et le premier $n + 1$.
  check:
    value: f(n + 1)
    let:
      - f(x) = x(<<a>>x + <<b>>)
heredite-seule:
  - draw: { a: 2..5 }
    prompt: |
      Une propriété $P(n)$ est héréditaire à partir du rang 0, et $P(<<b>>)$ est fausse. Quelle affirmation est certaine ?
    let:
      b: 2 * a + 1
    right: $P(<<a>>)$ est fausse
    wrong:
      - choice: $P(<<b + 2>>)$ est fausse
        mistake: |
          Tu as transmis « fausse » aux rangs suivants. Une propriété héréditaire peut devenir vraie en route.
      - choice: $P(<<a>>)$ est vraie
        mistake: |
          Tu as supposé la propriété initialisée. Elle se serait alors transmise jusqu'au rang <<b>>.
      - choice: $P(<<b + 2>>)$ est vraie
        mistake: |
          Tu as conclu sans initialisation. La propriété peut n'être vraie à aucun rang.
    explanation: |
      Si $P(<<a>>)$ était vraie, l'hérédité rendrait $P(<<b>>)$ vraie. Donc $P(<<a>>)$ est fausse.
  - draw: { a: 4..6 }
    prompt: |
      Une propriété $P(n)$ est héréditaire à partir du rang <<a>>. On a vérifié $P(1)$ et $P(<<a + 2>>)$. Quelle affirmation est certaine ?
    right: $P(<<a + 3>>)$ est vraie
    wrong:
      - choice: $P(2)$ est vraie
        mistake: |
          Tu as utilisé l'hérédité au rang 1, alors qu'elle ne commence qu'au rang <<a>>.
      - choice: $P(<<a>>)$ est vraie
        mistake: |
          Tu as pris le début de l'hérédité pour une initialisation.
      - choice: $P(<<a + 1>>)$ est vraie
        mistake: |
          Tu as transmis la propriété au rang précédent. Elle ne passe qu'aux suivants.
    explanation: |
      La propriété est vraie au rang <<a + 2>>, où elle est héréditaire. Elle est donc vraie à tous les rangs suivants.
adherents:
  cases:
    - { avant: 0 }
    - { avant: 1 }
  draw: { t: [ 5, 8, 10, 12, 20, 25, 30, 35 ], b: 20..90 by 10 }
  let:
    q: 1 - t / 100
    bon: 'avant ? `(u_n + ${b})` : `u_n + ${b}`'
    inverse: 'avant ? `u_n + ${b}` : `(u_n + ${b})`'
  prompt: |
    Chaque année, un club <<avant ? `accueille ${b} nouveaux adhérents, puis perd ${t} % de son effectif` : `perd ${t} % de ses adhérents, puis en accueille ${b} nouveaux`>>. On modélise par $u_n$ son effectif l'année $n$. À quoi $u_{n+1}$ est-il égal ?
  right: $<<q>><<bon>>$
  wrong:
    - choice: $<<q>><<inverse>>$
      mistake: |
        Tu as inversé l'ordre : les nouveaux arrivent <<avant ? 'avant' : 'après'>> les départs.
    - choice: $<<t / 100>><<bon>>$
      mistake: |
        En multipliant par <<t / 100>>, tu comptes ceux qui partent, et non ceux qui restent.
    - choice: $<<t / 100>><<inverse>>$
      mistake: |
        Tu as compté ceux qui partent, et inversé l'ordre des arrivées et des départs.
    - choice: $<<1 + t / 100>><<bon>>$
      mistake: |
        Tu as traduit une hausse de <<t>> %.
  explanation: |
    Une baisse de <<t>> % revient à multiplier par <<q>>. On ajoute les <<b>> nouveaux <<avant ? 'avant' : 'après'>> cette multiplication.
  check:
    value: (1 - \frac{<<t>>}{100}) \times (u_n + <<avant>> \times <<b>>) + (1 - <<avant>>) \times <<b>>
    let:
      - u_n = 100 + 7n
lire-un-terme:
  cases:
    - { u: 6, images: [ 0.5, 0.7, 1, 1.4, 2, 2.9, 4, 5.5 ] }
    - { u: 0, images: [ 4, 4.7, 5.2, 5.6, 6, 6.3, 6.5, 6.7 ] }
  let:
    v: images[u]
    w: images[v]
  prompt: |
    On pose $u_0 = <<u>>$ et $u_{n+1} = f(u_n)$, où $f$ est la fonction représentée. Que vaut $u_2$, par lecture graphique ?
  drawing: lectures
  right: $<<w>>$
  wrong:
    - choice: $<<v>>$
      mistake: |
        Tu as lu $u_1$. Il faut encore prendre son image par $f$.
    - choice: $<<images[2]>>$
      mistake: |
        Tu as lu $f(2)$. Or $u_2$ est l'image de $u_1$.
    - choice: $<<images[w]>>$
      when: w != 2
      mistake: |
        Tu as appliqué $f$ trois fois, ce qui donne $u_3$.
    - choice: $<<images[1]>>$
      when: w == 2
      mistake: |
        Tu as lu $f(1)$ : c'est l'image du rang 1, et non celle de $u_1$.
  explanation: |
    On lit $u_1 = f(<<u>>) = <<v>>$. On reporte <<v>> en abscisse, puis on lit $u_2 = f(<<v>>) = <<w>>$.
appel-python:
  draw: { u: 2..6, a: 2..3, s: [ -1, 1 ] }
  let:
    v: a * u
    w: a * v + s
    r: a * w + 2 * s
    op: "s > 0 ? '+' : '-'"
  prompt: |
    Que renvoie l'appel `terme(3)` ?
    ```python
    def terme(n):
        u = <<u>>
        for k in range(n):
            u = <<a>> * u <<op>> k
        return u
    ```
  right: $<<r>>$
  wrong:
    - choice: $<<a * (a * (v + s) + 2 * s) + 3 * s>>$
      mistake: |
        Tu as fait varier `k` de 1 à 3, alors qu'il va de 0 à 2.
    - choice: $<<w>>$
      mistake: |
        Tu n'as fait que deux tours. Avec `range(3)`, il y en a trois.
    - choice: $<<a * (a * (v + 3 * s) + 3 * s) + 3 * s>>$
      mistake: |
        Tu as <<s > 0 ? 'ajouté' : 'retiré'>> 3 à chaque tour, en prenant `n` pour `k`.
    - choice: $<<a * r + 3 * s>>$
      mistake: |
        Tu as fait un quatrième tour. Avec `range(3)`, la valeur 3 est exclue.
  explanation: |
    La variable `k` vaut 0, 1, puis 2. La variable `u` devient $<<a>> \times <<u>> = <<v>>$, puis $<<a>> \times <<v>> <<signed(s)>> = <<w>>$, puis $<<a>> \times <<w>> <<signed(2 * s)>> = <<r>>$.
  check:
    python: print(terme(3))
image-encadrement:
  draw: { a: [ -4, -3, -2, 2, 3 ], b: -9..12, m: 1..3, l: 1..3 }
  let:
    M: m + l
    bas: min(a * m, a * M)
    haut: max(a * m, a * M)
  where: a * b < 0
  prompt: |
    Une suite vérifie $u_{n+1} = <<a>>u_n <<signed(b)>>$. Pour un entier $n$, on suppose que $<<m>> \le u_n \le <<M>>$. À quel intervalle $u_{n+1}$ appartient-il à coup sûr ?
  right: $[<<bas + b>> ; <<haut + b>>]$
  wrong:
    - choice: $[<<bas>> ; <<haut>>]$
      mistake: |
        C'est l'encadrement de $<<a>>u_n$. Il reste à <<b > 0 ? 'ajouter' : 'retirer'>> <<abs(b)>>.
    - choice: $[<<b - haut>> ; <<b - bas>>]$
      when: a < 0
      mistake: |
        Tu as multiplié par <<-a>> au lieu de <<a>>.
    - choice: '$[<<a < 0 ? b - M : b + m>> ; <<a < 0 ? b - m : b + M>>]$'
      mistake: |
        Tu as oublié le facteur <<abs(a)>>.
    - choice: $[<<bas - b>> ; <<haut - b>>]$
      mistake: |
        Tu as changé le signe de la constante <<b>>, comme si elle changeait de membre.
  explanation: |
    Multiplier par <<a>> <<a < 0 ? 'renverse' : 'conserve'>> l'ordre : $<<bas>> \le <<a>>u_n \le <<haut>>$. En <<b > 0 ? 'ajoutant' : 'retirant'>> <<abs(b)>>, on obtient $<<bas + b>> \le u_{n+1} \le <<haut + b>>$.
  check:
    test: X_1 \le \min(<<a>> \times <<m>> ; <<a>> \times <<M>>) + <<b>> \land \max(<<a>> \times <<m>> ; <<a>> \times <<M>>) + <<b>> \le X_2
minorer-une-puissance:
  draw: { a: 0.01..0.09 by 0.01, n: [ 20, 30, 40, 60, 100, 200 ] }
  prompt: |
    Quel minorant de $<<1 + a>>^<<n>>$ l'inégalité de Bernoulli $(1 + a)^n \ge 1 + na$ donne-t-elle ?
  right: $<<1 + n * a>>$
  wrong:
    - choice: $<<1 + n * (1 + a)>>$
      mistake: |
        Tu as pris $a = <<1 + a>>$. C'est $1 + a$ qui vaut <<1 + a>>.
    - choice: $<<1 + 10 * n * a>>$
      mistake: |
        Tu as pris $a = <<10 * a>>$ au lieu de $<<a>>$.
    - choice: $<<n * (1 + a)>>$
      mistake: |
        Tu as calculé $n(1 + a)$ au lieu de $1 + na$.
    - choice: $<<n * a>>$
      mistake: |
        Tu as calculé $na$, sans ajouter 1.
    - choice: $<<(1 + n) * a>>$
      mistake: |
        Tu as calculé $(1 + n)a$ : le produit passe avant la somme.
  explanation: |
    Avec $a = <<a>>$ et $n = <<n>>$, on obtient $<<1 + a>>^<<n>> \ge 1 + <<n>> \times <<a>> = <<1 + n * a>>$.
  check:
    value: 1 + <<n>> \times (<<1 + a>> - 1)
retour-a-la-suite:
  draw: { u: 2..15, q: [ 0.2, 0.5, 0.8, 2, 3 ], l: -10..10 }
  let:
    b: l * (1 - q)
    v: u - l
  where: whole(b, 0) && abs(v) > 1
  prompt: |
    On pose $u_0 = <<u>>$ et $u_{n+1} = <<q>>u_n <<signed(b)>>$. La suite définie par $v_n = u_n <<signed(-l)>>$ est géométrique de raison <<q>>. Quelle est l'expression de $u_n$ ?
  right: $<<v>> \times <<q>>^n <<signed(l)>>$
  wrong:
    - choice: $<<u>> \times <<q>>^n <<signed(l)>>$
      mistake: |
        Tu as pris $u_0$ pour premier terme de $(v_n)$, au lieu de $u_0 <<signed(-l)>>$.
    - choice: $<<v>> \times <<q>>^n <<signed(-l)>>$
      mistake: |
        Tu as gardé le signe en isolant $u_n$. On a $u_n = v_n <<signed(l)>>$.
    - choice: $<<u>> \times <<q>>^n <<signed(-l)>>$
      mistake: |
        Tu as échangé les rôles des deux suites : c'est $(v_n)$ qui est géométrique.
    - choice: $<<v>> \times <<q>>^n$
      mistake: |
        C'est l'expression de $v_n$. Il faut revenir à $u_n$.
  explanation: |
    On a $v_0 = <<u>> <<signed(-l)>> = <<v>>$, donc $v_n = <<v>> \times <<q>>^n$. Puis $u_n = v_n <<signed(l)>>$.
  check:
    value: (<<u>> <<signed(-l)>>) \times <<q>>^n + \frac{<<b>>}{1 - <<q>>}
