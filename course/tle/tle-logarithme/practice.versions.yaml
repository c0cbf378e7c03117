isoler-exposant:
  draw: { b: -5..5, c: 2..11 }
  where: c + b > 1
  prompt: |
    Quelle est la solution de l'équation $\e^{<<poly(1, -b)>>} = <<c>>$ ?
  right: $\ln(<<c>>) <<signed(b)>>$
  wrong:
    - choice: $\ln(<<c + b>>)$
      mistake: |
        Tu as déplacé la constante avant d'appliquer $\ln$. Elle est dans l'exposant : on applique d'abord $\ln$.
    - choice: $\ln(<<c>>) <<signed(-b)>>$
      mistake: |
        Dans $<<poly(1, -b)>> = \ln <<c>>$, tu as changé la constante de membre sans changer son signe.
    - choice: $\e^<<c>> <<signed(b)>>$
      mistake: |
        Tu as appliqué une autre exponentielle. Pour défaire la première, on applique $\ln$.
    - choice: $\ln(<<c - b>>)$
      when: c - b > 1
      mistake: |
        Tu as fait entrer la constante dans le logarithme, et sans changer son signe.
  explanation: |
    Par définition du logarithme, $<<poly(1, -b)>> = \ln <<c>>$. Donc $x = \ln(<<c>>) <<signed(b)>>$.
  check:
    solve: \e^{<<poly(1, -b)>>} = <<c>>

somme-logarithmes:
  - draw: { a: 2..6, b: 5..11 }
    where: a < b && a * b != 28
    prompt: |
      À quoi est égal $\ln <<a>> + \ln <<b>>$ ?
    right: $\ln <<a * b>>$
    wrong:
      - choice: $\ln <<a + b>>$
        mistake: |
          Tu as additionné <<a>> et <<b>>. Une somme de logarithmes est le logarithme du produit.
      - choice: $\ln <<a>> \times \ln <<b>>$
        mistake: |
          Tu as multiplié les logarithmes. Ce sont les nombres <<a>> et <<b>> que l'on multiplie.
      - choice: $<<a>>\ln <<b>>$
        mistake: |
          Tu as sorti le facteur <<a>> du logarithme. Cette écriture vaut $\ln(<<b>>^<<a>>)$.
    explanation: |
      Pour $a$ et $b$ strictement positifs, $\ln a + \ln b = \ln(ab)$. Ici, $\ln(<<a>> \times <<b>>) = \ln <<a * b>>$.
    check: \ln(<<a>>) + \ln(<<b>>)
  - draw: { q: 3..12, b: 2..7 }
    let:
      a: q * b
    prompt: |
      À quoi est égal $\ln <<a>> - \ln <<b>>$ ?
    right: $\ln <<q>>$
    wrong:
      - choice: $\ln <<a - b>>$
        mistake: |
          Tu as soustrait les deux nombres. Une différence de logarithmes est le logarithme du quotient.
      - choice: $\frac{\ln <<a>>}{\ln <<b>>}$
        mistake: |
          Tu as divisé les logarithmes. Ce sont les nombres <<a>> et <<b>> que l'on divise.
      - choice: $\ln <<a * b>>$
        mistake: |
          Tu as multiplié, comme pour une somme de logarithmes.
      - choice: $<<q>>$
        mistake: |
          Tu as bien divisé, mais en perdant le logarithme.
    explanation: |
      Pour $a$ et $b$ strictement positifs, $\ln a - \ln b = \ln\left(\frac{a}{b}\right)$. Ici, $\frac{<<a>>}{<<b>>} = <<q>>$.
    check: \ln(<<a>>) - \ln(<<b>>)

domaine:
  draw: { a: -5..5, r: -7..7 }
  let:
    U: "a > 0 ? poly(a, -a * r) : terms(-a * r, [a, 'x'])"
    I: "[[']-\\\\infty ; ' + r + '[', ']-\\\\infty ; ' + r + ']'], [']' + r + ' ; +\\\\infty[', '[' + r + ' ; +\\\\infty[']]"
    i: 'a > 0 ? 1 : 0'
  where: abs(a) > 1
  prompt: |
    Quel est l'ensemble des réels $x$ pour lesquels $\ln(<<U>>)$ existe ?
  right: $<<I[i][0]>>$
  wrong:
    - choice: $<<I[i][1]>>$
      mistake: |
        Tu as gardé <<r>>. Il faudrait alors calculer $\ln 0$, qui n'existe pas.
    - choice: $<<I[1 - i][0]>>$
      mistake: |
        En divisant par <<a>>, tu as <<a > 0 ? 'changé' : 'gardé'>> le sens de l'inégalité, alors que ce nombre est <<a > 0 ? 'positif' : 'négatif'>>.
    - choice: $<<I[1 - i][1]>>$
      mistake: |
        Tu as résolu $<<U>> \le 0$ : ce sont les valeurs interdites.
    - choice: $]0 ; +\infty[$
      mistake: |
        Tu as imposé $x > 0$. C'est $<<U>>$ qui doit être strictement positif.
  explanation: |
    Le logarithme existe si et seulement si $<<U>> > 0$, c'est-à-dire $x <<a > 0 ? '>' : '<' >> <<r>>$.
  check:
    solve: <<U>> > 0

simplifier-exponentielle:
  draw: { n: 2..5, c: 2..7, s: [ 1, -1 ] }
  let:
    X: pow('x', n)
    K: "s > 0 ? c + X : '\\\\frac{' + X + '}{' + c + '}'"
    S: "s > 0 ? '+' : '-'"
  where: gcd(n, c) == 1 && !(n == 3 && c == 2)
  prompt: |
    Pour $x > 0$, à quoi est égal $\e^{<<n>>\ln x <<S>> \ln <<c>>}$ ?
  right: $<<K>>$
  wrong:
    - choice: $<<n>>x <<S>> <<c>>$
      mistake: |
        Tu as effacé $\exp$ et $\ln$ terme à terme. Regroupe d'abord l'exposant en un seul logarithme.
    - choice: $<<X>> <<S>> <<c>>$
      mistake: |
        Tu as gardé la <<s > 0 ? 'somme' : 'différence'>>. Entre deux logarithmes, elle donne un <<s > 0 ? 'produit' : 'quotient'>>.
    - choice: "$<<s > 0 ? n * c + 'x' : '\\\\frac{' + n + 'x}{' + c + '}'>>$"
      mistake: |
        Tu as laissé <<n>> en facteur. Il devient un exposant : $<<n>>\ln x = \ln(<<X>>)$.
  explanation: |
    L'exposant vaut $\ln(<<X>>) <<S>> \ln <<c>> = \ln\left(<<K>>\right)$. Son exponentielle est donc $<<K>>$.
  check: \e^{<<n>>\ln(x) <<S>> \ln(<<c>>)}

deriver-ln-u:
  draw: { a: 1..5, b: [ -3, -2, -1, 0, 1, 2, 4 ], c: 1..7 }
  let:
    U: poly(a, b, c)
    D: poly(2 * a, b)
  where: b * b < 4 * a * c
  prompt: |
    Soit $f(x) = \ln(<<U>>)$ sur $\R$. Que vaut $f'(x)$ ?
  right: $\frac{<<D>>}{<<U>>}$
  wrong:
    - choice: $\frac{1}{<<U>>}$
      mistake: |
        Tu as oublié la dérivée intérieure : le numérateur doit être $u'(x)$.
    - choice: $\frac{<<U>>}{<<D>>}$
      mistake: |
        Tu as écrit le quotient à l'envers : $(\ln u)' = \frac{u'}{u}$.
    - choice: $\frac{1}{<<D>>}$
      mistake: |
        Tu as pris l'inverse de $u'(x)$. C'est $u(x)$ qui va au dénominateur.
    - choice: "$<<b ? '(' + D + ')' : D>>\\ln(<<U>>)$"
      mistake: |
        Tu as gardé le logarithme, comme on garde une exponentielle. Il n'est pas sa propre dérivée.
  explanation: |
    $f = \ln u$ avec $u(x) = <<U>> > 0$ et $u'(x) = <<D>>$. On applique $(\ln u)' = \frac{u'}{u}$.
  check: \frac{d}{dx}(\ln(<<U>>))

reconnaitre-courbe:
  - cases:
      - { shifts: [ [ 0, -1 ], [ 1, 0 ], [ 0, 1 ], [ -1, 0 ] ] }
    prompt: |
      Laquelle de ces courbes représente la fonction $x \mapsto \ln(x - 1)$ ?
    drawing: courbes-decalees
    right: La courbe 4
    wrong:
      - choice: La courbe 1
        mistake: |
          C'est celle de $x \mapsto \ln x - 1$ : tu as sorti le 1 de la parenthèse.
      - choice: La courbe 2
        mistake: |
          Tu as décalé vers la gauche. La condition $x - 1 > 0$ donne $x > 1$.
      - choice: La courbe 3
        mistake: |
          Tu as décalé vers le haut : c'est la courbe de $x \mapsto \ln x + 1$.
    explanation: |
      La fonction est définie pour $x > 1$ et s'annule quand $x - 1 = 1$, donc en 2. Seule la courbe 4 convient.
  - cases:
      - { shifts: [ [ -1, 0 ], [ 0, -1 ], [ 0, 1 ], [ 1, 0 ] ] }
    prompt: |
      Laquelle de ces courbes représente la fonction $x \mapsto 1 + \ln x$ ?
    drawing: courbes-decalees
    right: La courbe 3
    wrong:
      - choice: La courbe 1
        mistake: |
          Tu as décalé vers la droite : c'est la courbe de $x \mapsto \ln(x - 1)$.
      - choice: La courbe 2
        mistake: |
          Tu as décalé vers le bas : c'est la courbe de $x \mapsto \ln x - 1$.
      - choice: La courbe 4
        mistake: |
          Tu as fait entrer le 1 dans le logarithme : c'est la courbe de $x \mapsto \ln(x + 1)$.
    explanation: |
      La fonction est définie pour $x > 0$ et vaut 1 en 1. Sa courbe est celle de $\ln$, montée d'une unité : c'est la courbe 3.

inequation-simple:
  draw: { a: -8..9, s: [ 1, -1 ] }
  let:
    U: "s > 0 ? poly(1, -a) : terms(a, [-1, 'x'])"
    b: a + s
    H: "[a, b].map((x) => (s > 0 ? ']-\\\\infty ; ' + x + '[' : ']' + x + ' ; +\\\\infty['))"
  where: a != 5
  prompt: |
    Quel est l'ensemble des solutions de l'inéquation $\ln(<<U>>) < 0$ ?
  right: $]<<min(a, b)>> ; <<max(a, b)>>[$
  wrong:
    - choice: $<<H[1]>>$
      mistake: |
        Tu as oublié la condition d'existence $<<U>> > 0$.
    - choice: $\varnothing$
      mistake: |
        Tu as cru qu'un logarithme est toujours positif. Il est négatif entre 0 et 1.
    - choice: $<<H[0]>>$
      mistake: |
        Tu as résolu $<<U>> < 0$. Or $0 = \ln 1$ : il faut comparer $<<U>>$ à 1.
  explanation: |
    Il faut $<<U>> > 0$. L'inéquation s'écrit alors $\ln(<<U>>) < \ln 1$, soit $<<U>> < 1$. Les deux conditions donnent $<<min(a, b)>> < x < <<max(a, b)>>$.
  check:
    solve: \ln(<<U>>) < 0

limite-quotient:
  draw: { a: -8..9, b: -5..6, d: 1..3 }
  let:
    N: terms([a, 'x'], [b, '\\ln(x)'])
    D: term(d, 'x')
  prompt: |
    Quelle est la limite de $\frac{<<N>>}{<<D>>}$ quand $x$ tend vers $+\infty$ ?
  right: $<<frac(a, d)>>$
  wrong:
    - choice: $<<frac(a + b, d)>>$
      mistake: |
        Tu as fait tendre $\frac{\ln x}{x}$ vers 1. Ses deux termes ne grandissent pas à la même vitesse.
    - choice: "$<<b > 0 ? '+' : '-'>>\\infty$"
      mistake: |
        Tu as fait gagner $\ln x$. C'est $x$ qui l'emporte.
    - choice: $0$
      mistake: |
        C'est la limite de $\frac{\ln x}{x}$ seul. Il reste le terme $\frac{<<term(a, 'x')>>}{<<D>>}$.
  explanation: |
    L'expression vaut $<<frac(a, d)>> <<b > 0 ? '+' : '-'>> \frac{<<term(abs(b), '\\ln x')>>}{<<D>>}$. Par croissance comparée, $\frac{\ln x}{x}$ tend vers 0 : la limite est $<<frac(a, d)>>$.
  check: \lim_{x \to +\infty} \frac{<<N>>}{<<D>>}

seuil-puissance:
  draw: { q: [ 0.3, 0.4, 0.7, 0.75, 0.8, 0.85, 0.9 ], S: [ 0.001, 0.003, 0.005, 0.01, 0.02, 0.05 ] }
  let:
    r: ln(S) / ln(q)
    n: ceil(r)
  where: n - r > 0.05 && n - r < 0.95
  prompt: |
    Quels sont les entiers naturels $n$ tels que $<<q>>^n < <<S>>$ ?
  right: $n \ge <<n>>$
  wrong:
    - choice: $n \le <<n - 1>>$
      mistake: |
        Tu as divisé par $\ln <<q>>$, qui est négatif, sans changer le sens de l'inégalité.
    - choice: $n \ge <<n - 1>>$
      mistake: |
        Tu as arrondi <<fixed(r, 2)>> par défaut. Or $<<q>>^<<n - 1>>$ est encore trop grand.
    - choice: $n \le <<n>>$
      mistake: |
        Tu as trouvé le bon seuil, mais gardé le mauvais côté : $<<q>>^n$ diminue quand $n$ augmente.
  explanation: |
    L'inéquation équivaut à $n\ln <<q>> < \ln <<S>>$. Comme $\ln <<q>> < 0$, on obtient $n > \frac{\ln <<S>>}{\ln <<q>>}$, qui vaut environ <<fixed(r, 2)>>. Donc $n \ge <<n>>$.
  check:
    solve: <<q>>^n < <<S>>
    in: \N

fausse-solution:
  draw: { p: 1..8, q: 1..8 }
  let:
    b: q - p
    c: p * q
    U: poly(1, b)
  where: p != q && c != 12 && c > 3
  prompt: |
    Quel est l'ensemble des solutions de l'équation $\ln x + \ln(<<U>>) = \ln <<c>>$ ?
  right: $\{<<p>>\}$
  wrong:
    - choice: $\{<<-q>> ; <<p>>\}$
      mistake: |
        Tu as gardé les deux racines du trinôme, mais $\ln(<<-q>>)$ n'existe pas.
    - choice: $\{<<(c - b) / 2>>\}$
      mistake: |
        Tu as résolu $x + (<<U>>) = <<c>>$. La somme des logarithmes donne le produit $x(<<U>>)$.
    - choice: $\{<<q>>\}$
      mistake: |
        Tu as inversé les signes des racines : $<<poly(1, b, -c)>> = (x + <<q>>)(x - <<p>>)$.
    - choice: $\{<<-p>> ; <<q>>\}$
      mistake: |
        Tu as inversé les signes des racines, puis oublié les conditions d'existence.
  explanation: |
    On résout pour $x > <<max(0, -b)>>$. L'équation équivaut à $x(<<U>>) = <<c>>$, de racines <<-q>> et <<p>>. Seule la racine <<p>> convient.
  check:
    solve: \ln(x) + \ln(<<U>>) = \ln(<<c>>)
