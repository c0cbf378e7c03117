identite:
  draw: { m: 1..4, k: 1..4, c: 2..6 }
  let:
    E: "[m + k, m, k].map((j) => '\\\\e^{' + term(j, 'x') + '}')"
    M: term(m, 'x')
  prompt: |
    Pour tout réel $x$, à quoi est égal $\ln(<<E[0]>> + <<c>><<E[1]>>) - <<M>>$ ?
  right: $\ln(<<E[2]>> + <<c>>)$
  wrong:
    - choice: $<<m + k>>x + \ln <<c>>$
      mistake: |
        Tu as coupé le logarithme d'une somme en deux logarithmes, ce qui est impossible.
    - choice: $<<term(k, 'x')>> + \ln <<c>>$
      mistake: |
        Tu as bien factorisé, puis coupé $\ln(<<E[2]>> + <<c>>)$ en deux. Cela ne vaut que pour un produit.
    - choice: $\ln(<<E[0]>> + <<c>>)$
      mistake: |
        Tu n'as divisé que le second terme par $<<E[1]>>$.
    - choice: $<<M>>\ln(<<E[2]>> + <<c>>) - <<M>>$
      mistake: |
        Après la factorisation, tu as multiplié les logarithmes. Le logarithme d'un produit est une somme.
  explanation: |
    La parenthèse se factorise en $<<E[1]>>(<<E[2]>> + <<c>>)$. Son logarithme vaut $<<M>> + \ln(<<E[2]>> + <<c>>)$, auquel on retranche $<<M>>$.
  check:
    value: \ln(<<E[0]>> + <<c>><<E[1]>>) - <<M>>
    in: '[-3 ; 3]'

changement-inconnue:
  draw: { p: -7..-2, q: 1..4 }
  let:
    n: -p - q
    c: -p * q
    E: "[p, q, -q, -p].map((j) => (j == 1 ? '\\\\e' : '\\\\e^{' + j + '}'))"
  where: n > 1 && c != 3
  prompt: |
    Quel est l'ensemble des solutions de l'équation $(\ln x)^2 + \ln(x^<<n>>) = <<c>>$ ?
  right: $\{<<E[0]>> ; <<E[1]>>\}$
  wrong:
    - choice: $\{<<E[1]>>\}$
      mistake: |
        Tu as rejeté $\ln x = <<p>>$. C'est $x$ qui doit être positif, pas son logarithme.
    - choice: $\{<<p>> ; <<q>>\}$
      mistake: |
        Ce sont les valeurs de $\ln x$. Il reste à revenir à $x$.
    - choice: $\{<<q>>\}$
      mistake: |
        Tu as pris les valeurs de $\ln x$ pour celles de $x$, puis rejeté la négative.
    - choice: $\{<<E[2]>> ; <<E[3]>>\}$
      mistake: |
        Tu as inversé les signes des racines de $t^2 + <<n>>t - <<c>>$.
  explanation: |
    Pour $x > 0$, posons $t = \ln x$. L'équation devient $t^2 + <<n>>t - <<c>> = 0$, de racines <<p>> et <<q>>. Donc $x = <<E[0]>>$ ou $x = <<E[1]>>$.
  check:
    solve: (\ln(x))^2 + \ln(x^<<n>>) = <<c>>

inequation-trinome:
  draw: { a: -3..4, k: 2..5, s: [ 1, -1 ] }
  let:
    c: k * (k - 1) - a
    p: a + 1 - k
    q: a + k
    U: poly(1, -a)
    V: poly(1, c)
    G: "s > 0 ? '\\\\ge' : '\\\\le'"
    I: "[']' + a + ' ; ' + q + ']', '[' + q + ' ; +\\\\infty[']"
    z: c + 2 * a
  where: c != 0 && !(a == 1 && k == 3)
  prompt: |
    Quel est l'ensemble des solutions de l'inéquation $2\ln(<<U>>) <<G>> \ln(<<V>>)$ ?
  right: '$<<I[s > 0 ? 1 : 0]>>$'
  wrong:
    - choice: '$<<I[s > 0 ? 0 : 1]>>$'
      mistake: |
        Tu as inversé la règle du signe : le trinôme est négatif entre ses racines, positif à l'extérieur.
    - choice: $[<<p>> ; <<q>>]$
      when: s < 0
      mistake: |
        Tu as oublié que $\ln(<<U>>)$ n'existe que pour $x > <<a>>$.
    - choice: $]<<a>> ; +\infty[$
      mistake: |
        C'est l'ensemble où les deux logarithmes existent. Il reste à résoudre l'inéquation.
    - choice: "$<<s > 0 ? '[' + z + ' ; +\\\\infty[' : ']' + a + ' ; ' + z + ']'>>$"
      when: z != q
      mistake: |
        Tu as pris le logarithme de $2(<<U>>)$. Le facteur 2 donne celui de $(<<U>>)^2$.
  explanation: |
    Il faut $x > <<a>>$. L'inéquation équivaut alors à $(<<U>>)^2 <<G>> <<V>>$, soit $<<poly(1, -p - q, p * q)>> <<G>> 0$. Les racines sont <<p>> et <<q>>. Avec $x > <<a>>$, il reste $<<I[s > 0 ? 1 : 0]>>$.
  check:
    solve: 2\ln(<<U>>) <<G>> \ln(<<V>>)

reserve-oiseaux:
  draw: { L: 700..1200 by 100, A: [ 400, 500, 600 ], q: [ 0.8, 0.85, 0.9, 0.92 ], g: [ 15, 30, 45, 60 ] }
  let:
    t: g / A
    r: ln(t) / ln(q)
    n: ceil(r)
  where: n - r > 0.1 && n - r < 0.9
  prompt: |
    Dans une réserve, le nombre de couples de sternes au bout de $n$ années est modélisé par $u_n = <<L>> - <<A>> \times <<q>>^n$.
    Quel est le plus petit entier $n$ tel que $u_n > <<L - g>>$ ?
  right: $<<n>>$
  wrong:
    - choice: $<<n - 1>>$
      mistake: |
        Tu as arrondi <<fixed(r, 1)>> par défaut, mais $u_<<n - 1>>$ vaut environ <<fixed(L - A * q ** (n - 1), 1)>> : le seuil n'est pas franchi.
    - choice: $<<ceil(ln(t) / ln(1 - q) + 1e-9)>>$
      mistake: |
        Tu as pris <<1 - q>> pour raison. Le nombre élevé à la puissance $n$ est <<q>>.
    - choice: $<<n + 1>>$
      mistake: |
        Tu as arrondi <<fixed(r, 1)>> à <<n>>, puis résolu $n > <<n>>$. Or <<n>> dépasse déjà <<fixed(r, 1)>>.
    - choice: $<<ceil(ln(g / L) / ln(q))>>$
      mistake: |
        Tu as divisé l'écart <<g>> par <<L>>, au lieu de <<A>>.
  explanation: |
    $u_n > <<L - g>>$ équivaut à $<<q>>^n < \frac{<<g>>}{<<A>>}$, soit $n\ln <<q>> < \ln <<t>>$. Comme $\ln <<q>> < 0$, on obtient $n > \frac{\ln <<t>>}{\ln <<q>>}$, soit environ <<fixed(r, 1)>>. Le premier entier est <<n>>.
  check:
    python: print(next(n for n in range(200) if <<L>> - <<A>> * <<q>> ** n > <<L - g>>))

deriver-quotient:
  draw: { a: 2..5, b: 1..7, s: [ 1, -1 ] }
  let:
    A: a + 'x'
    B: "'x + ' + b"
    N: 's > 0 ? A : B'
    D: 's > 0 ? B : A'
  where: '!(a == 2 && b == 3)'
  prompt: |
    Soit $f(x) = \ln\left(\frac{<<N>>}{<<D>>}\right)$ sur $]0 ; +\infty[$. Que vaut $f'(x)$ ?
  right: $\frac{<<s * b>>}{x(<<B>>)}$
  wrong:
    - choice: $\frac{<<D>>}{<<N>>}$
      mistake: |
        C'est $\frac{1}{u(x)}$, où $u(x)$ est le quotient entre parenthèses : il faut multiplier par $u'(x)$.
    - choice: "$<<s > 0 ? '\\\\frac{' + a * b + '}{(' + B + ')^2}' : '\\\\frac{-' + b + '}{' + a + 'x^2}'>>$"
      mistake: |
        C'est la dérivée du quotient entre parenthèses : il reste à la diviser par ce quotient.
    - choice: $\frac{<<poly(s * (a - 1), s * a * b)>>}{x(<<B>>)}$
      mistake: |
        Tu as dérivé $\ln(<<A>>)$ en $\frac{<<a>>}{x}$. Sa dérivée est $\frac{<<a>>}{<<A>>} = \frac{1}{x}$.
    - choice: "$<<s > 0 ? '\\\\frac{' + B + '}{x}' : '\\\\frac{x}{' + B + '}'>>$"
      mistake: |
        Pour dériver le quotient entre parenthèses, tu as divisé les deux dérivées entre elles.
  explanation: |
    Pour $x > 0$, $f(x) = \ln(<<N>>) - \ln(<<D>>)$. Donc $f'(x) = \frac{1}{<<s > 0 ? 'x' : B>>} - \frac{1}{<<s > 0 ? B : 'x'>>} = \frac{<<s * b>>}{x(<<B>>)}$.
  check: \frac{d}{dx}(\ln(\frac{<<N>>}{<<D>>}))

limite-zero:
  - draw: { c: -6..7, k: 2..7, s: [ 1, -1 ], X: [ x, x^2 ] }
    let:
      S: "s > 0 ? '+' : '-'"
    prompt: |
      Soit $f(x) = <<c>> <<S>> <<X>>\ln(<<k>>x)$ sur $]0 ; +\infty[$. Quelle est la limite de $f$ en 0 ?
    right: $<<c>>$
    wrong:
      - choice: "$<<-s > 0 ? '+' : '-'>>\\infty$"
        mistake: |
          Tu as suivi le logarithme, qui tend vers $-\infty$. Le facteur $<<X>>$ l'emporte et ramène le produit vers 0.
      - choice: $<<c>> <<S>> \ln <<k>>$
        mistake: |
          En développant, tu as oublié que $<<X>>$ multiplie aussi $\ln <<k>>$ : ce terme tend vers 0.
      - choice: $0$
        mistake: |
          C'est la limite de $<<X>>\ln(<<k>>x)$ seul. N'oublie pas le terme constant.
    explanation: |
      $f(x) = <<c>> <<S>> <<X>>\ln <<k>> <<S>> <<X>>\ln x$. Quand $x$ tend vers 0, $<<X>>\ln <<k>>$ tend vers 0, et $<<X>>\ln x$ aussi par croissance comparée. La limite est <<c>>.
    check: \lim_{x \to 0^+} (<<c>> <<S>> <<X>>\ln(<<k>>x))
  - draw: { c: 1..7, k: 2..7, s: [ 1, -1 ] }
    let:
      S: "s > 0 ? '+' : '-'"
    prompt: |
      Soit $f(x) = <<c>> <<S>> \frac{\ln(<<k>>x)}{x}$ sur $]0 ; +\infty[$. Quelle est la limite de $f$ en 0 ?
    right: "$<<-s > 0 ? '+' : '-'>>\\infty$"
    wrong:
      - choice: $<<c>>$
        mistake: |
          Tu as utilisé la croissance comparée en $+\infty$. En 0, ce quotient n'est pas indéterminé.
      - choice: "$<<s > 0 ? '+' : '-'>>\\infty$"
        mistake: |
          Tu as perdu un signe : près de 0, le logarithme est négatif, donc la fraction aussi.
      - choice: $<<c + s * k>>$
        mistake: |
          Tu as simplifié $\frac{\ln(<<k>>x)}{x}$ en <<k>>, comme si le logarithme n'était pas là.
    explanation: |
      $\ln(<<k>>x)$ tend vers $-\infty$, et $x$ tend vers 0 en restant positif : le quotient tend vers $-\infty$. Par <<s > 0 ? 'somme' : 'différence'>>, la limite est $<<-s > 0 ? '+' : '-'>>\infty$.
    check: \lim_{x \to 0^+} (<<c>> <<S>> \frac{\ln(<<k>>x)}{x})

benefice:
  draw: { A: 6..20, k: [ 2, 4, 5 ], m: [ 2, 4, 5 ] }
  let:
    r: A / m - 1 / k
    w: (A / m - 1) / k
    B: '[r, w, 6].map((x) => round(1000 * (A * ln(k * x + 1) - m * x), 0))'
  where: r > 1 && r < 5 && B[2] > 0 && whole(w, 3) && r != 2
  prompt: |
    Le bénéfice d'un atelier, en milliers d'euros, pour $x$ centaines de lampes vendues, est $B(x) = <<A>>\ln(<<k>>x + 1) - <<m>>x$, avec $x \in [0 ; 6]$.
    Quel est le bénéfice maximal, arrondi à l'euro ?
  right: <<B[0]>> €
  wrong:
    - choice: <<B[1]>> €
      mistake: |
        Tu as dérivé $\ln(<<k>>x + 1)$ sans le facteur <<k>>, ce qui place le maximum en <<w>>.
    - choice: <<round(1000 * r, 0)>> €
      mistake: |
        Tu as converti en euros la valeur de $x$ où le maximum est atteint. Le bénéfice est $B(<<r>>)$.
    - choice: <<B[2]>> €
      mistake: |
        Tu as calculé $B(6)$. Le bénéfice diminue après $x = <<r>>$.
    - choice: <<round(1000 * A * ln(k * r + 1), 0)>> €
      mistake: |
        Dans $B(<<r>>)$, tu as oublié de retrancher $<<m>> \times <<r>>$.
  explanation: |
    $B'(x) = \frac{<<A * k>>}{<<k>>x + 1} - <<m>>$ a le signe de $<<A * k - m>> - <<m * k>>x$ : positif avant <<r>>, négatif après. Le maximum est $B(<<r>>) \approx <<fixed(B[0] / 1000, 3)>>$, soit environ <<B[0]>> €.
  check:
    python: from math import log; print(round(1000 * max(<<A>> * log(<<k>> * j / 100 + 1) - <<m>> * j / 100 for j in range(601))))

coefficients:
  cases:
    - { a: 1, m: 3 }
    - { a: 3, m: -1 }
  let:
    b: a + m
  prompt: |
    La courbe ci-dessous représente $f(x) = \frac{a + b\ln x}{x}$ sur $]0 ; +\infty[$. Sa tangente au point $A(1 ; <<a>>)$ passe par $B(3 ; <<a + 2 * m>>)$.
    Que vaut le couple $(a ; b)$ ?
  drawing: autres-coefficients
  right: $(<<a>> ; <<b>>)$
  wrong:
    - choice: $(<<a>> ; <<m>>)$
      mistake: |
        Tu as divisé les dérivées entre elles, ce qui donne à tort $f'(1) = b$.
    - choice: $(<<a>> ; <<a + 2 * m>>)$
      mistake: |
        Pour la pente de $(AB)$, tu as oublié de diviser par l'écart des abscisses, qui vaut 2.
    - choice: $(<<a>> ; <<m - a>>)$
      mistake: |
        Le numérateur de la dérivée d'un quotient est $u'v - uv'$ : tu as mis un signe plus.
  explanation: |
    $f(1) = a$, donc $a = <<a>>$. Ensuite, $f'(x) = \frac{b - a - b\ln x}{x^2}$, donc $f'(1) = b - a$. La pente de $(AB)$ vaut <<m>>, d'où $b = <<b>>$.
  check:
    test: X_1 + X_2\ln(1) = <<a>> \land \left|\frac{\frac{X_1 + X_2\ln(1,0001)}{1,0001} - <<a>>}{0,0001} - \frac{<<a + 2 * m>> - <<a>>}{3 - 1}\right| < 0,01

convexite:
  draw: { a: [ 1, 2 ], c: -9..5 }
  let:
    t: -c / a - 1.5
    F: terms([a, 'x^2\\ln(x)'], [c, 'x^2'])
    E: "[0, 1, 1.5].map((j) => (t + j == 1 ? '\\\\e' : t + j == 0 ? '1' : '\\\\e^{' + tex(t + j) + '}'))"
  where: t != 0 && abs(t) <= 4 && t != 0.5
  prompt: |
    Soit $f(x) = <<F>>$ sur $]0 ; +\infty[$. Quelle est l'abscisse du point d'inflexion de sa courbe ?
  right: $<<E[0]>>$
  wrong:
    - choice: $<<E[1]>>$
      mistake: |
        Tu as résolu $f'(x) = 0$ : c'est l'abscisse du minimum.
    - choice: $<<E[2]>>$
      mistake: |
        Tu as résolu $f(x) = 0$ : la courbe y coupe l'axe des abscisses.
    - choice: $<<t>>$
      mistake: |
        Tu as trouvé $\ln x = <<t>>$. Il reste à appliquer l'exponentielle.
    - choice: $\e^{<<-t>>}$
      when: t != -1
      mistake: |
        Tu as perdu un signe en isolant $\ln x$ dans $f''(x) = 0$.
  explanation: |
    $f'(x) = <<terms([2 * a, 'x\\ln x'], [a + 2 * c, 'x'])>>$, puis $f''(x) = <<terms([2 * a, '\\ln x'], 3 * a + 2 * c)>>$. La dérivée seconde s'annule en changeant de signe quand $\ln x = <<t>>$, soit $x = <<E[0]>>$.
  check:
    solve: \frac{d}{dx}(\frac{d}{dx}(<<F>>)) = 0
    in: '[0,01 ; 100]'

datation:
  draw: { p: [ 5, 8, 10, 15, 20, 35, 40, 60, 65, 70, 80, 85 ] }
  let:
    q: p / 100
    t: -5730 * ln(q) / ln(2)
    R: '[t, 11460 * (1 - q), -5730 * ln(1 - q) / ln(2), -5730 * ln(q), 2865 / q].map((x) => 100 * round(x / 100, 0))'
  prompt: |
    La proportion de carbone 14 restant dans un os au bout de $t$ années est $\e^{-kt}$, où $k$ est une constante. Elle vaut 50 % au bout de 5 730 ans.
    Un os n'en contient plus que <<p>> %. Quel est son âge, arrondi à la centaine d'années ?
  right: <<R[0]>> ans
  wrong:
    - choice: <<R[1]>> ans
      mistake: |
        Tu as supposé la perte proportionnelle au temps. La décroissance est exponentielle.
    - choice: <<R[2]>> ans
      mistake: |
        Tu as résolu $\e^{-kt} = <<1 - q>>$. La formule donne la proportion restante, soit <<q>>.
    - choice: <<R[3]>> ans
      mistake: |
        Tu as pris $k = \frac{1}{5730}$, en oubliant le facteur $\ln 2$.
    - choice: <<R[4]>> ans
      mistake: |
        Tu as multiplié 5 730 par $\frac{50}{<<p>>}$, comme si l'âge était inversement proportionnel à ce qui reste.
  explanation: |
    $\e^{-5730k} = 0,5$ donne $k = \frac{\ln 2}{5730}$. Puis $\e^{-kt} = <<q>>$ donne $t = -\frac{5730\ln <<q>>}{\ln 2} \approx <<round(t, 0)>>$, soit <<R[0]>> ans à la centaine près.
  check:
    value: \frac{5730\ln(\frac{<<p>>}{100})}{\ln(0,5)}
    round: -2
