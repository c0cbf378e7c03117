forme-puissance:
  draw: { b: -3..3, c: 2..11, k: [ -1, 1, 3, 5 ] }
  let:
    U: poly(1, 2 * b, c)
    N: poly(k, k * b)
    K: abs(k)
    S: "k > 0 ? '-' : ''"
    O: "k > 0 ? '' : '-'"
  where: c > b * b && !(b == 1 && k == 1)
  prompt: |
    Quelle expression définit une primitive sur $\R$ de $f(x) = \frac{<<N>>}{(<<U>>)^2}$ ?
  right: $<<S>>\frac{<<K>>}{2(<<U>>)}$
  wrong:
    - choice: $<<S>>\frac{<<K>>}{<<U>>}$
      mistake: |
        Tu as oublié de compenser le facteur 2 de $u'(x) = 2(<<poly(1, b)>>)$.
    - choice: $<<O>>\frac{<<K>>}{2(<<U>>)}$
      mistake: |
        Tu as perdu un signe : une primitive de $\frac{u'}{u^2}$ est $-\frac{1}{u}$.
    - choice: $<<O>>\frac{<<K>>}{<<U>>}$
      mistake: |
        Tu as oublié le signe de $-\frac{1}{u}$, ainsi que le facteur 2 de $u'(x)$.
    - choice: $<<frac(k, 2)>>\ln(<<U>>)$
      mistake: |
        Tu as reconnu $\frac{u'}{u}$, mais le dénominateur est au carré.
  explanation: |
    Avec $u(x) = <<U>>$, qui ne s'annule pas, $f = <<frac(k, 2)>> \times \frac{u'}{u^2}$. Une primitive est $<<S>>\frac{<<K>>}{2u}$.
  check:
    test: X'(x) = \frac{<<N>>}{(<<U>>)^2}

valeur-primitive:
  draw: { h: -4..5, v: -5..9, n: 2..4 }
  let:
    C: v - h
    K: h * n * n + C
  where: abs(h) > 1 && C != 0
  prompt: |
    Sur $]0 ; +\infty[$, $F$ est la primitive de $f(x) = \frac{<<2 * h>>\ln x}{x}$ telle que $F(\e) = <<v>>$. Que vaut $F(\e^<<n>>)$ ?
  right: $<<K>>$
  wrong:
    - choice: $<<K + h>>$
      mistake: |
        Tu as pris <<v>> pour constante, alors que $<<h>>(\ln \e)^2$ vaut déjà <<h>>.
    - choice: $<<2 * h * (n * n - 1) + v>>$
      mistake: |
        Une primitive de $u'u$ est $\frac{u^2}{2}$ : tu as oublié de diviser par 2.
    - choice: $<<2 * h * (n - 1) + v>>$
      mistake: |
        Tu as confondu $(\ln x)^2$ et $\ln(x^2)$, qui vaut $2\ln x$.
    - choice: $<<K - v>>$
      mistake: |
        C'est $F(\e^<<n>>) - F(\e)$ : il reste à ajouter $F(\e)$.
  explanation: |
    $f = <<2 * h>>u'u$ avec $u = \ln$, donc $F(x) = <<h>>(\ln x)^2 + C$. Comme $F(\e) = <<h>> + C = <<v>>$, on a $C = <<C>>$. Alors $F(\e^<<n>>) = <<h>> \times <<n * n>> <<signed(C)>> = <<K>>$.
  check: <<v>> + \int_{\e}^{\e^<<n>>} \frac{<<2 * h>>\ln(x)}{x} dx

coefficients-primitive:
  draw: { k: [ -3, -2, 2, 3 ], a: -4..6, b: -5..5 }
  let:
    m: k * a
    p: a + k * b
    E: "'\\\\e^{' + k + 'x}'"
  where: p != 0 && whole(p / k, 1)
  prompt: |
    La fonction $F : x \mapsto (ax + b)<<E>>$ est une primitive de $f : x \mapsto (<<poly(m, p)>>)<<E>>$ sur $\R$. Que vaut le couple $(a ; b)$ ?
  right: $(<<a>> ; <<b>>)$
  wrong:
    - choice: $(<<a>> ; <<p / k>>)$
      mistake: |
        Tu as seulement divisé par <<k>>. La dérivée du produit contient aussi $a<<E>>$.
    - choice: $(<<m>> ; <<p - m>>)$
      mistake: |
        En dérivant $<<E>>$, tu as oublié le facteur <<k>>.
    - choice: $(<<k * m>> ; <<m + k * p>>)$
      mistake: |
        Ce sont les coefficients de $f'$. C'est $F$ qu'il faut dériver.
    - choice: $(<<m>> ; <<p>>)$
      mistake: |
        Tu as identifié $F$ et $f$. C'est $F'$ qui est égale à $f$.
  explanation: |
    $F'(x) = (<<k>>ax + a <<signed(k, 'b')>>)<<E>>$. On identifie : $<<k>>a = <<m>>$ et $a <<signed(k, 'b')>> = <<p>>$. Donc $a = <<a>>$ et $b = <<b>>$.
  check:
    test: X_1 + <<k>> \times (X_1 x + X_2) = <<poly(m, p)>>

lire-equation:
  cases:
    - { L: 2, v: 4, a: -1.5 }
    - { L: 4, v: 2, a: -0.5 }
  let:
    b: -a * L
    m: a * (v - L)
    w: v + m
    z: w / (v - L)
  prompt: |
    Voici la courbe d'une solution $f$ d'une équation $y' = ay + b$, son asymptote horizontale et sa tangente en $A(0 ; <<v>>)$, qui passe par $B(1 ; <<w>>)$.
    Que vaut le couple $(a ; b)$ ?
  drawing: lire-equations
  right: $(<<a>> ; <<b>>)$
  wrong:
    - choice: $(<<m>> ; <<L>>)$
      mistake: |
        Tu as recopié la pente et la hauteur de l'asymptote. Il faut reporter ces lectures dans l'équation.
    - choice: $(<<z>> ; <<-z * L>>)$
      mistake: |
        Tu as pris l'ordonnée de $B$ pour pente. La pente de la tangente est $<<w>> - <<v>> = <<m>>$.
    - choice: $(<<a>> ; <<L>>)$
      mistake: |
        Tu as pris la hauteur de l'asymptote pour $b$. Elle vaut $-\frac{b}{a}$.
  explanation: |
    L'asymptote $y = <<L>>$ donne la solution constante : $<<L>>a + b = 0$. En 0, l'équation s'écrit $f'(0) = af(0) + b$, soit $<<m>> = <<v>>a + b$. Par différence, $<<v - L>>a = <<m>>$ : $a = <<a>>$ et $b = <<b>>$.
  check:
    test: <<L>>X_1 + X_2 = 0 \land \frac{<<w>> - <<v>>}{1 - 0} = <<v>>X_1 + X_2

condition-ailleurs:
  draw: { d: 2..4, a: 2..3, r: 2..3, k: -5..5, C: -2..3 }
  let:
    P: r ** a
    v: C * P + k
    B: -a * k * d
  where: P < 10
  prompt: |
    La fonction $f$ est la solution de $<<d>>y' - <<a * d>>y = <<B>>$ telle que $f(\ln <<r>>) = <<v>>$. Que vaut $f(0)$ ?
  right: $<<C + k>>$
  wrong:
    - choice: $<<C>>$
      mistake: |
        C'est la constante $C$. Pour obtenir $f(0)$, il faut lui ajouter <<k>>.
    - choice: $<<decimalOrFrac(v + k - k * P, P)>>$
      mistake: |
        Tu as pris <<-k>> pour solution constante. L'équation $0 = <<poly(a, -a * k, 'k')>>$ donne $k = <<k>>$.
    - choice: $<<C * P / r + k>>$
      mistake: |
        Tu as remplacé $\e^{<<a>>\ln <<r>>}$ par <<r>>, alors qu'il vaut $<<r>>^<<a>> = <<P>>$.
    - choice: $<<k>>$
      mistake: |
        Dans $f(0)$, tu as remplacé $\e^0$ par 0, au lieu de 1.
  explanation: |
    L'équation s'écrit $y' = <<poly(a, -a * k, 'y')>>$, donc $f(x) = C\e^{<<a>>x} <<signed(k)>>$. Comme $\e^{<<a>>\ln <<r>>} = <<P>>$, on a $<<P>>C <<signed(k)>> = <<v>>$, soit $C = <<C>>$. Ainsi $f(0) = <<C>> <<signed(k)>> = <<C + k>>$.
  check:
    test: \left|(X + \frac{<<B>>}{<<a * d>>})\e^{\frac{<<a * d>>}{<<d>>}\ln(<<r>>)} - \frac{<<B>>}{<<a * d>>} - <<v>>\right| < 0,0001

ventilation:
  draw: { a: [ 0.04, 0.05, 0.06, 0.08, 0.1 ], L: [ 400, 420, 450 ], v: 1400..2200 by 100, S: 600..1000 by 100 }
  let:
    b: round(a * L, 4)
    C: v - L
    t: ln(C / (S - L)) / a
  where: whole(b, 0) && abs(t - round(t, 0)) < 0.4
  prompt: |
    On ventile une salle de classe. Le taux de dioxyde de carbone $f(t)$, en ppm (parties par million) au bout de $t$ minutes, vérifie $y' + <<a>>y = <<b>>$ et $f(0) = <<v>>$.
    Au bout de combien de temps atteint-il <<S>> ppm ? Arrondis à la minute.
  right: <<round(t, 0)>> min
  wrong:
    - choice: <<round(ln(v / S) / a, 0)>> min
      mistake: |
        Tu as résolu $y' = -<<a>>y$, en oubliant le second membre <<b>>.
    - choice: <<round(ln((v + L) / (S + L)) / a, 0)>> min
      mistake: |
        Tu as pris <<-L>> pour solution constante. Un taux ne peut pas tendre vers un nombre négatif.
    - choice: <<round(ln(v / (S - L)) / a, 0)>> min
      mistake: |
        Tu as pris $C = <<v>>$, au lieu de résoudre $C + <<L>> = <<v>>$.
    - choice: <<round(ln(C / S) / a, 0)>> min
      when: C > S + 200
      mistake: |
        Dans l'équation $f(t) = <<S>>$, tu as oublié de retrancher <<L>>.
  explanation: |
    La solution constante est $\frac{<<b>>}{<<a>>} = <<L>>$, donc $f(t) = <<C>>\e^{-<<a>>t} + <<L>>$. L'équation $f(t) = <<S>>$ donne $\e^{-<<a>>t} = \frac{<<S - L>>}{<<C>>}$, puis $t = \frac{1}{<<a>>}\ln\left(\frac{<<C>>}{<<S - L>>}\right) \approx <<fixed(t, 1)>>$.
  check:
    value: \int_{<<S>>}^{<<v>>} \frac{1}{<<a>>x - <<b>>} dx
    round: 0

particuliere-affine:
  draw: { k: -4..4, m: -4..4, p: -4..4 }
  let:
    A: k * m
    B: m + k * p
  where: abs(k) > 1 && m % k == 0
  prompt: |
    L'équation $y' <<signed(k, 'y')>> = <<poly(A, B)>>$ admet une solution affine. Laquelle ?
  right: $<<poly(m, p)>>$
  wrong:
    - choice: $<<poly(m, B / k)>>$
      mistake: |
        Tu as remplacé $y'$ par 0. La dérivée de $mx + p$ est $m$.
    - choice: $<<poly(-m, -(B + m) / k)>>$
      mistake: |
        Tu as changé le signe devant $y$ : cette fonction est solution de $y' <<signed(-k, 'y')>> = <<poly(A, B)>>$.
    - choice: $<<poly(m, (B + m) / k)>>$
      mistake: |
        Dans $<<m>> <<signed(k, 'p')>> = <<B>>$, tu as changé <<m>> de membre sans changer son signe.
    - choice: $<<poly(A, B - A)>>$
      mistake: |
        Tu as oublié le coefficient <<k>> devant $y$.
  explanation: |
    Avec $y = mx + p$, le membre de gauche vaut $<<k>>mx + m <<signed(k, 'p')>>$. On identifie : $<<k>>m = <<A>>$ et $m <<signed(k, 'p')>> = <<B>>$. Donc $m = <<m>>$ et $p = <<p>>$.
  check:
    test: X'(x) + <<k>> \times X(x) = <<poly(A, B)>>

tangente-horizontale:
  draw: { k: -4..5, q: 1..5 }
  let:
    c: q * abs(k)
    C: c / k
    E: "'\\\\e^{' + -k + 'x}'"
  where: abs(k) > 1 && !(k == 2 && q == 3)
  prompt: |
    La fonction $p : x \mapsto <<c>>x<<E>>$ est une solution de l'équation $y' <<signed(k, 'y')>> = <<c>><<E>>$.
    Quelle solution a une courbe dont la tangente au point d'abscisse 0 est horizontale ?
  right: $(<<poly(c, C)>>)<<E>>$
  wrong:
    - choice: $<<c>>x<<E>>$
      mistake: |
        Tu as imposé $f(0) = 0$. Une tangente horizontale se traduit par $f'(0) = 0$.
    - choice: $(<<poly(c, -c)>>)<<E>>$
      mistake: |
        Tu as dérivé $<<E>>$ sans le facteur <<-k>>, ce qui donne à tort $<<c>> + C = 0$.
    - choice: $<<terms([c, 'x' + E], [-C, '\\e^{' + k + 'x}'])>>$
      mistake: |
        Tu as changé le signe de l'exposant : les solutions de $y' = <<-k>>y$ sont en $<<E>>$.
    - choice: $<<c>>x<<E>> <<signed(C)>>$
      mistake: |
        Tu as ajouté une constante à $p$. Il faut lui ajouter $C<<E>>$.
  explanation: |
    Les solutions s'écrivent $f(x) = (<<c>>x + C)<<E>>$. En 0, l'équation donne $f'(0) <<signed(k)>>f(0) = <<c>>$. Avec $f'(0) = 0$, on obtient $f(0) = <<C>>$, donc $C = <<C>>$.
  check:
    test: X'(x) + <<k>> \times X(x) = <<c>><<E>> \land X'(0) = 0
    in: '[-1 ; 1]'

levures:
  draw: { m: 2..8, q: [ 2, 3 ], T: 2..5, n: [ 1, 3, 5 ] }
  let:
    M: m * q * q
    t: n * T
    P: q ** n
  where: P < 40 && m != 5
  prompt: |
    La masse d'une culture de levures, en grammes au bout de $t$ heures, est solution d'une équation $y' = ay$. Elle vaut <<m>> g au départ et <<M>> g au bout de <<2 * T>> heures.
    Que vaut-elle au bout de <<t>> heures ?
  right: <<m * P>> g
  wrong:
    - choice: <<m + (M - m) * n / 2>> g
      mistake: |
        Tu as ajouté la même masse chaque heure. La vitesse de croissance est proportionnelle à la masse.
    - choice: <<M * n / 2>> g
      mistake: |
        Tu as multiplié <<M>> par $\frac{<<t>>}{<<2 * T>>}$, comme si la masse était proportionnelle au temps.
    - choice: <<M * P>> g
      mistake: |
        Tu as appliqué le facteur $\e^{<<t>>a} = <<P>>$ à <<M>> g, au lieu de la masse de départ.
    - choice: <<P>> g
      mistake: |
        C'est le facteur $\e^{<<t>>a}$. Il reste à le multiplier par la masse de départ.
  explanation: |
    La masse est $<<m>>\e^{at}$, avec $\e^{<<2 * T>>a} = <<q * q>>$. Donc $a = \frac{\ln <<q>>}{<<T>>}$ et $\e^{<<t>>a} = <<P>>$. Au bout de <<t>> heures, elle vaut $<<m>> \times <<P>> = <<m * P>>$ g.
  check: <<m>>\e^{<<t>> \times \frac{\ln(<<M>>/<<m>>)}{<<2 * T>>}}

freinage:
  draw: { v: 3..9, A: [ 4, 5, 8, 10, 20 ], B: 2..5 }
  let:
    a: B / A
    D: v * A / B
  where: B < A && gcd(A, B) == 1 && whole(D, 1) && D != 15
  prompt: |
    Un bateau coupe son moteur à l'instant $t = 0$, à la vitesse de <<v>> m/s. Sa vitesse $v$ est ensuite solution de $<<A>>y' + <<B>>y = 0$, avec $t$ en secondes. La distance parcourue $d$, en mètres, est la primitive de $v$ nulle en 0.
    Quelle est la limite de $d(t)$ en $+\infty$ ?
  right: $<<D>>$
  wrong:
    - choice: $<<v * a>>$
      mistake: |
        Tu as multiplié <<v>> par <<a>>. Pour une primitive de $\e^{at}$, on divise par $a$.
    - choice: $0$
      mistake: |
        C'est la limite de la vitesse, ou d'une primitive sans sa constante. Il faut $d(0) = 0$.
    - choice: $<<decimalOrFrac(v, B)>>$
      mistake: |
        Tu as pris $a = -<<B>>$, sans diviser l'équation par <<A>>.
    - choice: $+\infty$
      mistake: |
        Tu as pensé qu'une vitesse jamais nulle mène infiniment loin. Ici, la distance reste majorée.
  explanation: |
    On a $y' = -<<a>>y$, donc $v(t) = <<v>>\e^{-<<a>>t}$. Ses primitives s'écrivent $-<<D>>\e^{-<<a>>t} + K$, et $d(0) = 0$ impose $K = <<D>>$. Ainsi $d(t)$ tend vers <<D>>.
  check:
    value: \int_0^{150} <<v>>\e^{-\frac{<<B>>}{<<A>>}t} dt
    round: 3
