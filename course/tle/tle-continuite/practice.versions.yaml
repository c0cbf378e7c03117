reperer-le-saut:
  cases:
    - { j: 1, p: 4, z: 0, left: 1, image: 3, one: [ [ -1, -1 ], [ 1, 1 ] ], two: [ [ 1, 3 ], [ 4, 1 ], [ 6, 3 ] ] }
    - { j: 4, p: 2, z: 5, left: 3, image: -1, one: [ [ -1, 3 ], [ 2, 1 ], [ 4, 3 ] ], two: [ [ 4, -1 ], [ 6, 1 ] ] }
  drawing: sauts-et-pointes
  right: En <<j>> seulement
  wrong:
    - choice: En <<min(j, p)>> et en <<max(j, p)>>
      mistake: |
        Tu as compté la pointe en <<p>>. Elle empêche la dérivabilité, mais pas la continuité.
    - choice: En <<p>> seulement
      mistake: |
        Tu as cherché une pointe. Une discontinuité est un saut, qui oblige à lever le crayon.
    - choice: En <<min(j, z)>> et en <<max(j, z)>>
      mistake: |
        Tu as compté <<z>>, où la fonction s'annule sans faire aucun saut.
    - choice: En aucun réel
      mistake: |
        Tu as seulement vérifié que chaque réel a une image. Il faut aussi que la limite soit égale à cette image.
  explanation: |
    En <<j>>, la limite à gauche vaut <<left>> alors que l'image vaut <<image>>. Partout ailleurs, la courbe se trace sans lever le crayon.

bonne-implication:
  - prompt: |
      Une fonction $f$, définie sur $\R$, n'est pas continue en 2. Que peut-on affirmer ?
    right: Elle n'est pas dérivable en 2
    wrong:
      - choice: Elle peut être dérivable en 2
        mistake: |
          Tu as séparé les deux notions. Si $f$ était dérivable en 2, elle y serait continue.
      - choice: Elle n'a pas d'image en 2
        mistake: |
          Tu as confondu « continue » et « définie » : $f(2)$ existe.
      - choice: Elle n'est dérivable en aucun réel
        mistake: |
          Tu as étendu la conclusion à tous les réels. Un saut en 2 ne dit rien des autres.
    explanation: |
      Une fonction dérivable en 2 y est continue. Par contraposée, une fonction qui n'est pas continue en 2 n'y est pas dérivable.
  - prompt: |
      Quelle fonction prouve que l'implication « si $f$ est continue en 3, alors elle est dérivable en 3 » est fausse ?
    right: $x \mapsto |x - 3|$
    wrong:
      - choice: $x \mapsto |x + 3|$
        mistake: |
          Tu as placé la pointe en 3, alors qu'elle est en $-3$.
      - choice: $x \mapsto (x - 3)^2$
        mistake: |
          Tu as pris le sommet de la parabole pour une pointe. La dérivée y existe, et vaut 0.
      - choice: $x \mapsto \frac{1}{x - 3}$
        mistake: |
          Tu as oublié qu'un contre-exemple doit vérifier l'hypothèse. Cette fonction n'est même pas définie en 3.
    explanation: |
      La fonction $x \mapsto |x - 3|$ est continue en 3. Son taux de variation y vaut $-1$ à gauche et 1 à droite : elle n'y est pas dérivable.
    unchecked: a counterexample to recognise
  - prompt: |
      Une fonction $f$ est dérivable en 5. À quoi sa limite en 5 est-elle toujours égale ?
    right: À l'image de 5
    wrong:
      - choice: Au nombre dérivé en 5
        mistake: |
          C'est la limite du taux de variation, pas celle de $f(x)$.
      - choice: Au réel 5
        mistake: |
          C'est $x$ qui tend vers 5. On demande ce que devient $f(x)$.
      - choice: Au réel 0
        mistake: |
          C'est la limite de l'écart $f(x) - f(5)$, pas celle de $f(x)$.
    explanation: |
      Dérivable en 5, la fonction y est continue. Cela signifie que sa limite en 5 est $f(5)$.

ajuster-le-raccord:
  draw: { a: -3..4, m: -4..5, c: -6..6 }
  let:
    F: a * a + c
    L: m * a
  where: abs(m) > 1 && abs(a) > 1
  prompt: |
    On pose $f(x) = <<m>>x + k$ si $x < <<a>>$, et $f(x) = <<poly(1, 0, c)>>$ si $x \ge <<a>>$. Pour quel réel $k$ la fonction $f$ est-elle continue en <<a>> ?
  right: $<<F - L>>$
  wrong:
    - choice: $<<F>>$
      mistake: |
        C'est $f(<<a>>)$. Toute l'expression $<<m>>x + k$ doit tendre vers <<F>>, pas $k$ seul.
    - choice: $<<c>>$
      mistake: |
        Tu as raccordé les deux formules en 0, alors que le raccord est en <<a>>.
    - choice: $<<F + L>>$
      mistake: |
        Dans $<<L>> + k = <<F>>$, tu as changé <<L>> de membre sans changer son signe.
    - choice: $<<F - m>>$
      mistake: |
        À gauche, tu as gardé le coefficient <<m>> sans le multiplier par <<a>>.
    - choice: $<<c - a * a - L>>$
      when: a < 0
      mistake: |
        Tu as pris <<-a * a>> pour le carré de <<a>>.
  explanation: |
    À gauche de <<a>>, la limite est $<<L>> + k$. L'image et la limite à droite valent <<F>>. Il faut $<<L>> + k = <<F>>$, soit $k = <<F - L>>$.
  check:
    solve: <<m>> \times <<a>> + k = <<a>>^2 + <<c>>

au-moins-une:
  - prompt: |
      Une fonction $f$ est continue et strictement croissante sur $[1 ; 4]$, avec $f(1) = -3$ et $f(4) = 9$. Combien l'équation $f(x) = 7$ a-t-elle de solutions sur cet intervalle ?
    right: Exactement une
    wrong:
      - choice: Aucune
        mistake: |
          Tu as comparé 7 aux bornes 1 et 4. Il faut le comparer aux images.
      - choice: Au moins deux
        mistake: |
          Tu as oublié la stricte croissance : $f$ ne prend jamais deux fois la même valeur.
      - choice: On ne peut pas savoir
        mistake: |
          Tu as cru qu'il fallait l'expression de $f$. La continuité et la stricte monotonie suffisent.
    explanation: |
      $f$ est continue et 7 est compris entre $-3$ et 9 : il y a une solution. Elle est unique, car $f$ est strictement croissante.
  - prompt: |
      Une fonction $f$ est continue et strictement décroissante sur $[0 ; 6]$, avec $f(0) = 10$ et $f(6) = 4$. Combien l'équation $f(x) = 2$ a-t-elle de solutions sur cet intervalle ?
    right: Aucune
    wrong:
      - choice: Exactement une
        mistake: |
          Tu as appliqué le théorème sans vérifier que 2 est entre les images, 4 et 10.
      - choice: Au moins deux
        mistake: |
          Tu as imaginé que $f$ descend sous 2 puis remonte à 4. Or elle ne remonte jamais.
      - choice: On ne peut pas savoir
        mistake: |
          Le théorème ne s'applique pas, mais tu as oublié le sens de variation : il donne le minimum de $f$.
    explanation: |
      Comme $f$ décroît, son minimum sur $[0 ; 6]$ est $f(6) = 4$. Elle ne prend donc jamais la valeur 2.
  - prompt: |
      Une fonction $f$ est continue sur $[-2 ; 3]$, avec $f(-2) = 1$ et $f(3) = 5$. Combien l'équation $f(x) = 0$ a-t-elle de solutions sur cet intervalle ?
    right: On ne peut pas savoir
    wrong:
      - choice: Aucune, c'est certain
        mistake: |
          Tu as supposé que $f$ reste entre 1 et 5. Elle peut descendre sous 0, puis remonter.
      - choice: Exactement une
        mistake: |
          Tu as comparé 0 aux bornes $-2$ et 3. Il faut le comparer aux images.
      - choice: Toujours au moins deux
        mistake: |
          Tu as supposé que $f$ passe sous 0 puis remonte. C'est possible, mais rien ne l'impose.
    explanation: |
      0 n'est pas compris entre 1 et 5 : le théorème des valeurs intermédiaires ne dit rien. La fonction peut rester positive, ou s'annuler avant de remonter.

localiser:
  draw: { m: 1..4, a: [ -4, -3, 2, 3, 4 ], k: -70..130 by 5 }
  let:
    b: a + 1
    A: a ** 3 + m * a
    B: b ** 3 + m * b
    t: floor(k / (3 + m))
    P: poly(1, 0, m, 0)
    q: floor((sqrt(m * m + 4 * abs(k)) - m) / 2)
  where: A < k && k < B
  prompt: |
    Dans quel intervalle l'équation $<<P>> = <<k>>$ a-t-elle une solution ?
  right: $[<<a>> ; <<b>>]$
  wrong:
    - choice: $[<<A>> ; <<B>>]$
      mistake: |
        Tu as pris les images pour bornes. La solution est une valeur de $x$.
    - choice: $[<<t>> ; <<t + 1>>]$
      mistake: |
        Tu as calculé $3x$ à la place de $x^3$.
    - choice: $[-1 ; 1]$
      mistake: |
        Tu as cherché où $<<P>>$ s'annule, et non où il vaut <<k>>.
    - choice: $[<<q>> ; <<q + 1>>]$
      when: k > 0
      mistake: |
        Tu as calculé un carré à la place du cube.
    - choice: $[<<-b>> ; <<-a>>]$
      when: k < 0
      mistake: |
        Tu as perdu le signe du second membre : ici, les images sont positives.
  explanation: |
    La fonction $x \mapsto <<P>>$ est continue. Elle vaut <<A>> en <<a>> et <<B>> en <<b>>. Comme <<k>> est entre ces deux images, l'équation a une solution dans $[<<a>> ; <<b>>]$.
  check:
    test: X_1^3 + <<m>> \times X_1 \le <<k>> \land <<k>> \le X_2^3 + <<m>> \times X_2

nombre-de-solutions:
  cases:
    - { k: 2, v: [ 7, -2, 5, 0 ], n: 3 }
    - { k: -1, v: [ 2, 6, -4, -3 ], n: 1 }
  prompt: |
    D'après ce tableau de variations, combien de solutions l'équation $f(x) = <<k>>$ a-t-elle sur $[-5 ; 8]$ ?
  drawing: tableaux-quiz
  right: $<<n>>$
  wrong:
    - choice: $0$
      mistake: |
        Tu as cherché <<k>> parmi les images écrites. Une flèche passe aussi par toutes les valeurs intermédiaires.
    - choice: $2$
      mistake: |
        <<n == 3 ? "Tu as oublié une flèche : qu'elle monte ou qu'elle descende, compare ses deux extrémités à la valeur cherchée." : "Tu as supposé que la fonction repasse par cette valeur en remontant, mais la dernière flèche s'arrête avant.">>
    - choice: $1$
      when: n == 3
      mistake: |
        Tu n'as gardé que la première solution. La fonction n'est pas monotone : examine chaque flèche.
    - choice: $3$
      when: n == 1
      mistake: |
        Tu as compté une solution par flèche, sans regarder leurs extrémités.
  explanation: |
    Les flèches vont de <<v[0]>> à <<v[1]>>, puis à <<v[2]>>, puis à <<v[3]>>. <<n == 3 ? 'Chacune' : 'Seule la deuxième'>> passe par <<k>>, et une seule fois.
  check:
    python: v = <<v>>; print(sum(min(a, b) < <<k>> < max(a, b) for a, b in zip(v, v[1:])))

lire-un-balayage:
  draw: { a: 3.1..6.6 by 0.1, k: 1..3, i: 0..2, s: [ -1, 1 ], e: 0.1..0.4 by 0.1, h: 0.6..0.9 by 0.1 }
  let:
    X: range(0, 3).map((j) => fixed(a + j / 10, 1))
    y: 'range(0, 3).map((j) => round(k + s * (h * (j - i) - e + (j > i + 1 ? 0.1 : 0)), 1))'
    o: (i + 1) % 3
    q: (i + 2) % 3
  prompt: |
    La fonction $f$ est continue et strictement <<s > 0 ? 'croissante' : 'décroissante'>>. Dans quel intervalle se trouve la solution de $f(x) = <<k>>$ ?
    | $x$ | $<<X[0]>>$ | $<<X[1]>>$ | $<<X[2]>>$ | $<<X[3]>>$ |
    | $f(x)$ | $<<y[0]>>$ | $<<y[1]>>$ | $<<y[2]>>$ | $<<y[3]>>$ |
  where: a > k + 1
  right: $[<<X[i]>> ; <<X[i + 1]>>]$
  wrong:
    - choice: $[<<min(y[i], y[i + 1])>> ; <<max(y[i], y[i + 1])>>]$
      mistake: |
        Tu as donné les images. La solution se lit sur la ligne des $x$.
    - choice: $[<<X[o]>> ; <<X[o + 1]>>]$
      mistake: |
        Tu as choisi deux images <<y[o] > k ? 'supérieures' : 'inférieures'>> à <<k>> : il en faut une de chaque côté.
    - choice: $[<<X[q]>> ; <<X[q + 1]>>]$
      mistake: |
        Tu as retenu les images <<y[q]>> et <<y[q + 1]>>, mais <<k>> n'est pas entre les deux.
  explanation: |
    On a $f(<<X[i]>>) <<s > 0 ? '<' : '>' >> <<k>>$ et $f(<<X[i + 1]>>) <<s > 0 ? '>' : '<' >> <<k>>$. La solution est donc entre <<X[i]>> et <<X[i + 1]>>.
  check:
    python: y = <<y>>; print(*[[round(<<a>> + j / 10, 1), round(<<a>> + (j + 1) / 10, 1)] for j in range(3) if (y[j] - <<k>>) * (y[j + 1] - <<k>>) < 0])

deux-etapes:
  draw: { a: 0..2, L: [ 4, 8 ], c: 5..200 by 5 }
  let:
    r: c ** (1 / 3)
    b: a + L
    m: a + L / 2
    u: 'r < m ? a : m'
    n: u + L / 4
    v: 'r < n ? u : n'
    o: 'r < n ? n : u'
    w: 'r < v + L / 8 ? v : v + L / 8'
  where: a < r && r < b && c != 125
  prompt: |
    On cherche par dichotomie la solution de $x^3 - <<c>> = 0$ dans $[<<a>> ; <<b>>]$. Quel intervalle obtient-on après deux étapes ?
  right: $[<<v>> ; <<v + L / 4>>]$
  wrong:
    - choice: $[<<u>> ; <<u + L / 2>>]$
      mistake: |
        C'est l'intervalle après une seule étape.
    - choice: $[<<o>> ; <<o + L / 4>>]$
      mistake: |
        À la seconde étape, tu as gardé la moitié où les images ont le même signe.
    - choice: $[<<w>> ; <<w + L / 8>>]$
      mistake: |
        Tu as fait trois étapes. Après deux, l'amplitude est divisée par 4.
    - choice: '$[<<r < m ? b - L / 4 : a>> ; <<r < m ? b : a + L / 4>>]$'
      mistake: |
        Tu as inversé le test aux deux étapes. Ici, une image positive au milieu fait garder la moitié gauche.
  explanation: |
    L'image de <<a>> est négative, celle de <<b>> positive. Celle de <<m>> vaut <<m ** 3 - c>> : on garde $[<<u>> ; <<u + L / 2>>]$. Celle de <<n>> vaut <<n ** 3 - c>> : on garde $[<<v>> ; <<v + L / 4>>]$.
  check:
    test: X_1^3 < <<c>> \land <<c>> < X_2^3 \land X_2 - X_1 = \frac{<<b>> - <<a>>}{2^2}

points-fixes:
  draw: { b: -9..9 }
  let:
    r: 1 - b
  where: abs(b) > 1 && b != -2
  prompt: |
    Quel est l'ensemble des points fixes de la fonction $f$ définie sur $\R$ par $f(x) = <<poly(1, b, 0)>>$ ?
  right: $\{<<list(sorted([0, r]))>>\}$
  wrong:
    - choice: $\{<<list(sorted([0, -b]))>>\}$
      mistake: |
        Tu as résolu $f(x) = 0$ au lieu de $f(x) = x$.
    - choice: $\{<<r>>\}$
      mistake: |
        En divisant par $x$, tu as perdu la solution 0.
    - choice: $\{<<-b>>\}$
      mistake: |
        Tu as résolu $f(x) = 0$ au lieu de $f(x) = x$, et perdu la solution 0 en divisant par $x$.
    - choice: $\{<<list(sorted([0, -b - 1]))>>\}$
      mistake: |
        Tu as changé $x$ de membre sans changer son signe. On obtient $<<poly(1, b - 1, 0)>> = 0$.
  explanation: |
    $<<poly(1, b, 0)>> = x$ équivaut à $x(<<poly(1, -r)>>) = 0$. Les points fixes sont 0 et <<r>>.
  check:
    solve: <<poly(1, b, 0)>> = x

limite-admise:
  draw: { r: 2..8, b: 1..5, s: [ 1, -1 ] }
  let:
    c: r * (r + b)
    B: s * b
  prompt: |
    Une suite à termes <<s > 0 ? 'positifs' : 'négatifs'>> vérifie $u_{n+1} = \frac{<<c>>}{u_n <<signed(B)>>}$. On admet qu'elle converge. Quelle est sa limite ?
  right: $<<s * r>>$
  wrong:
    - choice: $<<-s * (r + b)>>$
      mistake: |
        Tu as gardé l'autre point fixe, sans tenir compte du signe des termes.
    - choice: $0$
      mistake: |
        Tu as calculé la limite de $\frac{<<c>>}{n <<signed(B)>>}$. Le dénominateur contient $u_n$, pas $n$.
    - choice: $<<s * (r + b)>>$
      mistake: |
        Tu as changé le signe des racines de $\ell^2 <<signed(B, '\\ell')>> - <<c>>$.
    - choice: $<<frac(c, B)>>$
      mistake: |
        Tu as remplacé $u_n$ par 0. Il tend vers $\ell$, comme $u_{n+1}$.
    - choice: $<<-B>>$
      mistake: |
        C'est la valeur interdite du quotient, pas un point fixe.
  explanation: |
    La fonction $x \mapsto \frac{<<c>>}{x <<signed(B)>>}$ est continue sur $<<s > 0 ? '[0 ; +\\infty[' : ']-\\infty ; 0]'>>$, donc $\ell(\ell <<signed(B)>>) = <<c>>$. Les solutions sont <<-s * (r + b)>> et <<s * r>>. Comme $\ell <<s > 0 ? '\\ge' : '\\le'>> 0$, la limite est <<s * r>>.
  check:
    test: X \times (X <<signed(B)>>) = <<c>> \land <<s>> \times X \ge 0
