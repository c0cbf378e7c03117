raccord-indetermine:
  draw: { p: -3..4, q: -6..6, c: -4..5 }
  let:
    L: p - q
    N: poly(1, -p - q, p * q)
    D: poly(1, -p)
  where: p != q
  prompt: |
    On pose $f(x) = a\e^{<<D>>} <<signed(c)>>$ si $x \le <<p>>$, et $f(x) = \frac{<<N>>}{<<D>>}$ si $x > <<p>>$. Pour quel réel $a$ la fonction $f$ est-elle continue sur $\R$ ?
  right: $<<L - c>>$
  wrong:
    - choice: $<<-c>>$
      mistake: |
        Tu as pris 0 pour limite à droite. Le dénominateur s'annule aussi : il faut factoriser.
    - choice: $<<L>>$
      mistake: |
        C'est la limite à droite. Elle doit être égale à $a <<signed(c)>>$, pas à $a$.
    - choice: $<<p + q - c>>$
      mistake: |
        Tu as factorisé le numérateur avec $<<poly(1, q)>>$, au lieu de $<<poly(1, -q)>>$.
    - choice: $<<L + c>>$
      mistake: |
        Dans $a <<signed(c)>> = <<L>>$, tu as changé la constante de membre sans changer son signe.
  explanation: |
    Seul le raccord est en question. Pour $x > <<p>>$, $f(x) = <<poly(1, -q)>>$, qui tend vers <<L>> en <<p>>. La limite à gauche et $f(<<p>>)$ valent $a <<signed(c)>>$. Il faut donc $a = <<L - c>>$.
  check: (\lim_{x \to <<p>>} \frac{<<N>>}{<<D>>}) - <<c>>

continue-ou-derivable:
  - cases:
      - { a: 2 }
      - { a: -3 }
    prompt: |
      On pose $f(x) = x^2$ si $x \le <<a>>$, et $f(x) = <<poly(2 * a, -a * a)>>$ si $x > <<a>>$. Que peut-on dire de $f$ en <<a>> ?
    right: Continue et dérivable
    wrong:
      - choice: Continue, mais pas dérivable
        mistake: |
          Tu as supposé qu'un raccord fait toujours une pointe. Ici, les deux pentes sont égales.
      - choice: Ni continue ni dérivable
        mistake: |
          Tu as supposé qu'un changement de formule crée un saut : les deux donnent <<a * a>>.
      - choice: Dérivable, mais pas continue
        mistake: |
          Tu as oublié qu'une fonction dérivable en un réel y est continue.
    explanation: |
      Les deux limites en <<a>> valent $f(<<a>>) = <<a * a>>$ : $f$ y est continue. Le taux de variation vaut $<<poly(1, a)>>$ à gauche et tend vers <<2 * a>>, qui est aussi sa valeur à droite. Donc $f$ est dérivable en <<a>>.
  - cases:
      - { a: 3, b: -5 }
      - { a: -1, b: 2 }
    prompt: |
      On pose $f(x) = x^2$ si $x \le <<a>>$, et $f(x) = <<poly(2 * a, b)>>$ si $x > <<a>>$. Que peut-on dire de $f$ en <<a>> ?
    right: Ni continue ni dérivable
    wrong:
      - choice: Dérivable, mais pas continue
        mistake: |
          Tu as comparé les pentes. Qu'elles soient égales ne suffit pas : un saut interdit la dérivabilité.
      - choice: Continue et dérivable
        mistake: |
          Tu as étudié chaque formule à part, sans comparer leurs valeurs en <<a>>.
      - choice: Continue, mais pas dérivable
        mistake: |
          Tu as supposé que les deux morceaux se rejoignent. Calcule les deux limites en <<a>>.
    explanation: |
      On a $f(<<a>>) = <<a * a>>$, mais la limite à droite vaut <<2 * a * a + b>>. La fonction n'est pas continue en <<a>>, donc elle n'y est pas dérivable.
  - prompt: |
      On pose $f(x) = x^2$ si $x \le -2$, et $f(x) = x + 6$ si $x > -2$. Que peut-on dire de $f$ en $-2$ ?
    right: Continue, mais pas dérivable
    wrong:
      - choice: Continue et dérivable
        mistake: |
          Tu as comparé les valeurs, mais pas les pentes.
      - choice: Ni continue ni dérivable
        mistake: |
          Tu as vu un saut là où les deux formules donnent 4.
      - choice: Dérivable, mais pas continue
        mistake: |
          Tu as échangé les deux notions : une fonction dérivable en un réel y est continue.
    explanation: |
      Les deux limites valent $f(-2) = 4$ : $f$ est continue en $-2$. Le taux de variation tend vers $-4$ à gauche, mais vaut 1 à droite : elle n'y est pas dérivable.

puissance-du-signal:
  draw: { c: 3..9, k: [ 0.5, 1.5, 2, 2.5 ] }
  let:
    a: range(0, 600).findLast((i) => (i / 100 + c) * exp(-i / 100) > k) / 100
    b: round(a + 0.01, 2)
    A: (a + c) * exp(-a)
    B: (b + c) * exp(-b)
    i: floor(100 * (k + c) * exp(-k)) / 100
    j: floor(100 * ln(c / k)) / 100
  where: A - k > 0.001 && k - B > 0.001 && abs(a - k) > 0.05
  prompt: |
    La puissance d'un signal, en watts, est $P(t) = (t + <<c>>)\e^{-t}$ après $t$ secondes, avec $t \ge 0$. Dans quel intervalle se trouve l'instant où elle vaut <<k>> W ?
  right: $[<<fixed(a, 2)>> ; <<fixed(b, 2)>>]$
  wrong:
    - choice: $[<<fixed(i, 2)>> ; <<fixed(i + 0.01, 2)>>]$
      mistake: |
        Tu as encadré $P(<<k>>)$, l'image de <<k>>, au lieu de son antécédent.
    - choice: $[<<fixed(b, 2)>> ; <<fixed(b + 0.01, 2)>>]$
      mistake: |
        Tu as fait un pas de trop : $P(<<b>>)$ est déjà inférieur à <<k>>.
    - choice: $[<<fixed(k - 0.01, 2)>> ; <<fixed(k + 0.01, 2)>>]$
      mistake: |
        Tu as encadré la puissance, et non le temps.
    - choice: $[<<fixed(j, 2)>> ; <<fixed(j + 0.01, 2)>>]$
      mistake: |
        Tu as résolu $<<c>>\e^{-t} = <<k>>$, en oubliant le $t$ de la parenthèse.
  explanation: |
    $P'(t) = -(t + <<c - 1>>)\e^{-t} < 0$ : $P$ est continue et strictement décroissante. Comme $P(<<a>>) \approx <<fixed(A, 3)>>$ et $P(<<b>>) \approx <<fixed(B, 3)>>$, l'unique solution est entre <<a>> et <<b>>.
  check:
    let:
      - f(x) = (x + <<c>>)\e^{-x}
    test: f(X_1) > <<k>> \land f(X_2) < <<k>>

parametre-trois-solutions:
  draw: { p: -3..1, q: -1..3, c: -5..6 }
  let:
    b: -3 * (p + q)
    m: 6 * p * q
    H: 2 * p ** 3 + b * p * p + m * p + c
    L: 2 * q ** 3 + b * q * q + m * q + c
  where: q - p > 1 && !(p == -1 && q == 2)
  prompt: |
    Quel est l'ensemble des réels $k$ pour lesquels l'équation $<<poly(2, b, m, c)>> = k$ a exactement trois solutions réelles distinctes ?
  right: $]<<L>> ; <<H>>[$
  wrong:
    - choice: $[<<L>> ; <<H>>]$
      mistake: |
        Tu as inclus les extremums locaux. Pour ces valeurs, deux flèches partagent la même solution : il n'y en a que deux.
    - choice: $]<<p>> ; <<q>>[$
      mistake: |
        Ce sont les abscisses des extremums. Le réel $k$ se compare aux images.
    - choice: $[<<p>> ; <<q>>]$
      mistake: |
        C'est l'intervalle où la fonction décroît. Le réel $k$ se compare aux images.
    - choice: $]<<L - c>> ; <<H - c>>[$
      mistake: |
        Tu as oublié le terme constant dans le calcul des extremums.
  explanation: |
    Le premier membre $f(x)$ a pour dérivée $6(<<poly(1, -p)>>)(<<poly(1, -q)>>)$. La fonction continue $f$ croît de $-\infty$ à $f(<<p>>) = <<H>>$, décroît jusqu'à $f(<<q>>) = <<L>>$, puis croît vers $+\infty$. Les trois flèches donnent trois solutions distinctes lorsque $<<L>> < k < <<H>>$.
  check:
    let:
      - f(x) = <<poly(2, b, m, c)>>
    solve: (f(<<p>>) - k)(f(<<q>>) - k) < 0

compter-avec-exponentielle:
  cases:
    - py: x
      f: x\e^x
      D: (x + 1)\e^x
      k: -0.3
      n: 2
      V: décroît de sa limite 0 à $-\e^{-1} \approx -0,37$, puis croît vers $+\infty$
      W: une fois en descendant et une fois en montant
    - py: x*x
      f: x^2\e^x
      D: x(x + 2)\e^x
      k: 0.6
      n: 1
      V: croît de sa limite 0 à $4\e^{-2} \approx 0,54$, décroît jusqu'à 0, puis croît vers $+\infty$
      W: sur le dernier intervalle seulement
    - py: (x - 2)
      f: (x - 2)\e^x
      D: (x - 1)\e^x
      k: -3
      n: 0
      V: décroît de sa limite 0 à $-\e \approx -2,72$, puis croît vers $+\infty$
      W: sur aucun des deux intervalles
    - py: (x*x - 3)
      f: (x^2 - 3)\e^x
      D: (x + 3)(x - 1)\e^x
      k: 0.2
      n: 3
      V: croît de sa limite 0 à $6\e^{-3} \approx 0,30$, décroît jusqu'à $-2\e$, puis croît vers $+\infty$
      W: une fois sur chacun des trois intervalles
    - py: (3 - x)
      f: (3 - x)\e^x
      D: (2 - x)\e^x
      k: 8
      n: 0
      V: croît de sa limite 0 à $\e^2 \approx 7,39$, puis décroît vers $-\infty$
      W: sur aucun des deux intervalles
    - py: (x - 1)
      f: (x - 1)\e^x
      D: x\e^x
      k: 2
      n: 1
      V: décroît de sa limite 0 à $-1$, puis croît vers $+\infty$
      W: sur le second intervalle seulement
    - py: (x - 1)**2
      f: (x - 1)^2\e^x
      D: (x + 1)(x - 1)\e^x
      k: 1.4
      n: 3
      V: croît de sa limite 0 à $4\e^{-1} \approx 1,47$, décroît jusqu'à 0, puis croît vers $+\infty$
      W: une fois sur chacun des trois intervalles
    - py: (x*x - 8)
      f: (x^2 - 8)\e^x
      D: (x + 4)(x - 2)\e^x
      k: -5
      n: 2
      V: croît de sa limite 0 à $8\e^{-4}$, décroît jusqu'à $-4\e^2 \approx -29,6$, puis croît vers $+\infty$
      W: une fois sur chacun des deux derniers intervalles
    - py: (x + 1)
      f: (x + 1)\e^x
      D: (x + 2)\e^x
      k: -0.2
      n: 0
      V: décroît de sa limite 0 à $-\e^{-2} \approx -0,14$, puis croît vers $+\infty$
      W: sur aucun des deux intervalles
  prompt: |
    Combien de solutions réelles l'équation $<<f>> = <<k>>$ a-t-elle ?
  right: $<<n>>$
  wrong:
    - choice: $0$
      when: n != 0
      mistake: |
        Tu as conclu sans étudier les variations. Ne pas savoir isoler $x$ ne signifie pas qu'il n'y a pas de solution.
    - choice: $1$
      when: n > 1
      mistake: |
        Tu as raisonné comme si la fonction était monotone sur $\R$. Sa dérivée change de signe.
    - choice: $1$
      when: n == 0
      mistake: |
        Tu as supposé que la fonction atteint <<k>>. Calcule son extremum, sans trop l'arrondir.
    - choice: $2$
      when: n < 2
      mistake: |
        Tu as compté une flèche qui n'atteint pas <<k>>. Compare ce nombre aux extremums et aux limites.
    - choice: $2$
      when: n == 3
      mistake: |
        Tu as oublié une flèche. Le maximum local dépasse <<k>> : il y a une solution de chaque côté.
    - choice: $3$
      when: n != 3
      mistake: |
        Tu as compté des solutions sans vérifier, flèche par flèche, que <<k>> est entre les deux extrémités.
  explanation: |
    La fonction continue $x \mapsto <<f>>$ a pour dérivée $<<D>>$. Elle <<V>>. Elle <<n ? 'prend' : 'ne prend'>> la valeur <<k>> <<W>>.
  check:
    python: from math import exp; v = [<<py>> * exp(x) > <<k>> for x in [i / 100 for i in range(-2000, 900)]]; print(sum(a != b for a, b in zip(v, v[1:])))

variations-par-auxiliaire:
  cases:
    - { limit: 2, peak: 5, at: 1, factor: '-\e^{-x}', factorSign: négatif }
    - { limit: -2, peak: -4, at: -1, factor: (x^2 + 1), factorSign: positif }
  prompt: |
    La fonction $g$ a ce tableau de variations, et on note $\alpha$ l'unique réel où elle s'annule. Une fonction $f$ vérifie $f'(x) = <<factor>> g(x)$ sur $\R$. Quel est le plus grand intervalle sur lequel $f$ est <<limit > 0 ? 'croissante' : 'décroissante'>> ?
  let:
    after: "'[\\\\alpha ; +\\\\infty['"
    before: "']-\\\\infty ; \\\\alpha]'"
    K: 'limit > 0 ? after : before'
  drawing: tableaux-auxiliaires
  right: $<<K>>$
  wrong:
    - choice: '$<<limit > 0 ? before : after>>$'
      mistake: |
        Tu as inversé le signe de $f'(x)$. Le facteur $<<factor>>$ est toujours <<factorSign>>.
    - choice: $]-\infty ; <<at>>]$
      mistake: |
        Tu as lu les variations de $g$. C'est son signe qui donne celles de $f$.
    - choice: $[<<at>> ; +\infty[$
      mistake: |
        Tu as coupé à l'extremum de $g$, alors qu'elle change de signe en $\alpha$.
  explanation: |
    D'après le tableau, $g$ est <<limit > 0 ? 'positive' : 'négative'>> avant $\alpha$ et <<limit > 0 ? 'négative' : 'positive'>> après, avec $\alpha > <<at>>$. Comme $<<factor>>$ est <<factorSign>>, $f'(x) <<limit > 0 ? '\\ge' : '\\le'>> 0$ exactement sur $<<K>>$.

programme-de-dichotomie:
  draw: { s: 1..3, c: 1..59, side: [ 0, 1 ] }
  let:
    r: range(0, 4096).findLast((i) => (i / 1024) ** 3 - i / 1024 <= c) / 1024
    A: '[2, 4, 8, 16].map((d) => floor(r * d) / d)'
    K: A[2] + side / 8
    N: "side ? 'b' : 'a'"
  where: s < r && r < s + 1
  prompt: |
    Que renvoie l'appel `borne(0.2)` ?
    ```python
    def borne(p):
        a = <<s>>
        b = <<s + 1>>
        while b - a > p:
            m = (a + b) / 2
            if m**3 - m > <<c>>:
                b = m
            else:
                a = m
        return <<N>>
    ```
  right: $<<K>>$
  wrong:
    - choice: $<<A[2] + (1 - side) / 8>>$
      mistake: |
        C'est la dernière valeur de l'autre borne. La fonction renvoie `<<N>>`.
    - choice: $<<A[1] + side / 4>>$
      when: A[1] + side / 4 != K
      mistake: |
        Tu n'as fait que deux tours. L'amplitude 0,25 dépasse encore 0,2 : la boucle continue.
    - choice: $<<A[3] + side / 16>>$
      when: A[3] + side / 16 != K
      mistake: |
        Tu as fait un tour de trop : la boucle s'arrête dès que l'amplitude vaut 0,125.
    - choice: $<<A[2] + 1 / 16>>$
      when: A[3] + side / 16 == K
      mistake: |
        C'est le milieu du dernier intervalle. La fonction en renvoie une borne.
    - choice: $0,125$
      mistake: |
        C'est l'amplitude du dernier intervalle, pas l'une de ses bornes.
  explanation: |
    Selon que $m^3 - m$ dépasse <<c>> ou non, on garde la moitié gauche ou droite : $[<<A[0]>> ; <<A[0] + 0.5>>]$, puis $[<<A[1]>> ; <<A[1] + 0.25>>]$, puis $[<<A[2]>> ; <<A[2] + 0.125>>]$. L'amplitude vaut alors 0,125 : la boucle s'arrête, et `<<N>>` vaut <<K>>.
  check:
    python: print(borne(0.2))

minimum-sans-exponentielle:
  draw: { k: 1..3, c: -7..9 }
  where: abs(c) > 1 && !(k == 1 && c == 6)
  prompt: |
    Soit $f(x) = \e^x + <<poly(k, -c, 0)>>$ sur $\R$. Sa dérivée s'annule en un unique réel $a$, où $f$ atteint son minimum. À quoi ce minimum est-il égal ?
  right: $<<poly(k, -c - 2 * k, c, 'a')>>$
  wrong:
    - choice: $<<poly(k, 2 * k - c, -c, 'a')>>$
      mistake: |
        Tu as isolé $\e^a$ sans changer les signes. $f'(a) = 0$ donne $\e^a = <<poly(-2 * k, c, 'a')>>$.
    - choice: $<<poly(k, -c - k, c, 'a')>>$
      mistake: |
        Tu as dérivé $x^2$ en $x$, au lieu de $2x$.
    - choice: $<<poly(k, k - c, -c, 'a')>>$
      mistake: |
        Tu as dérivé $x^2$ en $x$, puis isolé $\e^a$ sans changer les signes.
    - choice: $<<poly(k, -c, 0, 'a')>>$
      mistake: |
        Tu as remplacé $\e^a$ par 0. C'est $f'(a)$ qui est nul.
  explanation: |
    On a $f'(x) = \e^x + <<poly(2 * k, -c)>>$, donc $\e^a = <<poly(-2 * k, c, 'a')>>$. On remplace $\e^a$ dans $f(a)$, et on réduit :
    $$f(a) = <<poly(k, -c - 2 * k, c, 'a')>>$$
  check: (<<c>> - 2 \times <<k>> \times a) + <<k>> \times a^2 - <<c>> \times a

choisir-le-point-fixe:
  - draw: { p: 1..3, q: 5..9, e: 1..3 }
    let:
      S: p + q
      P: p * q
      u: p + 1
      M: q + e
    prompt: |
      On pose $u_0 = <<u>>$ et $u_{n+1} = \sqrt{<<S>>u_n - <<P>>}$. On a démontré que $<<p>> \le u_n \le u_{n+1} \le <<M>>$ pour tout $n$. Quelle est la limite de la suite ?
    right: $<<q>>$
    wrong:
      - choice: $<<p>>$
        mistake: |
          C'est le point fixe le plus proche de $u_0$, mais la suite s'en éloigne en croissant.
      - choice: $<<M>>$
        mistake: |
          Tu as pris le majorant pour la limite. Ce n'est pas un point fixe.
      - choice: $<<frac(P, S)>>$
        mistake: |
          Tu as résolu $\sqrt{<<S>>x - <<P>>} = 0$ au lieu de $\sqrt{<<S>>x - <<P>>} = x$.
      - choice: $<<frac(P, S - 1)>>$
        when: p > 1
        mistake: |
          Tu as résolu $\ell = <<S>>\ell - <<P>>$, sans élever le premier membre au carré.
    explanation: |
      Croissante et majorée, la suite converge vers un réel $\ell$ de $[<<u>> ; <<M>>]$. Par continuité, $\ell = \sqrt{<<S>>\ell - <<P>>}$, d'où $\ell^2 - <<S>>\ell + <<P>> = 0$. Des deux solutions <<p>> et <<q>>, seule <<q>> convient.
    check:
      solve: x = \sqrt{<<S>>x - <<P>>}
      in: '[<<u>> ; <<M>>]'
  - draw: { p: 1..4, q: 5..9 }
    let:
      S: p + q
      P: p * q
      u: q - 1
    where: q - p > 2
    prompt: |
      On pose $u_0 = <<u>>$ et $u_{n+1} = \frac{<<P>>}{<<S>> - u_n}$. On a démontré que $0 \le u_{n+1} \le u_n \le <<u>>$ pour tout $n$. Quelle est la limite de la suite ?
    right: $<<p>>$
    wrong:
      - choice: $<<q>>$
        mistake: |
          C'est le point fixe le plus proche de $u_0$, mais la suite s'en éloigne en décroissant.
      - choice: $0$
        mistake: |
          Tu as pris le minorant pour la limite. Ce n'est pas un point fixe.
      - choice: $<<S>>$
        mistake: |
          C'est la valeur interdite du quotient, pas un point fixe.
      - choice: $<<u>>$
        mistake: |
          Tu as pris le majorant pour la limite, alors que la suite décroît à partir de lui.
    explanation: |
      Décroissante et minorée, la suite converge vers un réel $\ell$ de $[0 ; <<u>>]$. Par continuité, $\ell(<<S>> - \ell) = <<P>>$, d'où $\ell^2 - <<S>>\ell + <<P>> = 0$. Des deux solutions <<p>> et <<q>>, seule <<p>> convient.
    check:
      solve: x = \frac{<<P>>}{<<S>> - x}
      in: '[0 ; <<u>>]'

point-fixe-inaccessible:
  - prompt: |
      On pose $u_0 = 3$ et $u_{n+1} = u_n\e^{-u_n}$. On admet que les termes sont strictement positifs. Quel est le comportement de la suite ?
    right: Elle converge vers 0
    wrong:
      - choice: Elle converge vers 1
        mistake: |
          Tu as résolu $\e^{-x} = 1$ en $x = 1$. Sa solution est 0.
      - choice: Elle tend vers $-\infty$
        mistake: |
          Tu as vu qu'elle décroît, mais oublié qu'elle est minorée par 0.
      - choice: Elle tend vers $+\infty$
        mistake: |
          Tu l'as crue croissante parce que $\e^{-u_n}$ est positif. Ce facteur est inférieur à 1.
    explanation: |
      Comme $u_n > 0$, on a $\e^{-u_n} < 1$ : la suite décroît. Minorée par 0, elle converge vers un réel $\ell$ qui vérifie, par continuité, $\ell\e^{-\ell} = \ell$. La seule solution est 0.
  - prompt: |
      On pose $u_0 = 1$ et $u_{n+1} = u_n - (u_n - 2)^2$. Quel est le comportement de la suite ?
    right: Elle tend vers $-\infty$
    wrong:
      - choice: Elle converge vers 2
        mistake: |
          Tu as pris le seul point fixe pour la limite. La suite part de 1 et s'en éloigne en décroissant.
      - choice: Elle converge vers 0
        mistake: |
          Tu as cru qu'elle s'arrête à $u_1 = 0$. Ce n'est pas un point fixe : $u_2 = -4$.
      - choice: Elle tend vers $+\infty$
        mistake: |
          Tu as suivi le carré, qui grandit, en oubliant qu'on le retranche.
    explanation: |
      On retranche un carré : la suite décroît. Si elle était minorée, elle convergerait vers un réel $\ell \le 1$ vérifiant, par continuité, $(\ell - 2)^2 = 0$. C'est impossible. Décroissante et non minorée, elle tend vers $-\infty$.
