puissances-melees:
  draw: { a: 2..5, b: -7..-2, c: [ -4, -3, -2, 2, 3 ] }
  let:
    n: 3 * a + b - 2 * c
  prompt: |
    Écris $\frac{8^<<a>> \times 2^<<b>>}{4^<<c>>}$ comme une puissance de 2.
  right: $2^<<n>>$
  wrong:
    - choice: $2^<<n + 4 * c>>$
      mistake: |
        Tu as ajouté l'exposant <<2 * c>> du dénominateur au lieu de le soustraire.
    - choice: $2^<<3 + a + b - 2 * c>>$
      mistake: |
        Dans $(2^3)^<<a>>$, tu as additionné les exposants au lieu de les multiplier.
    - choice: $2^<<n + c>>$
      mistake: |
        Tu as traité $4^<<c>>$ comme $2^<<c>>$, alors qu'il vaut $2^<<2 * c>>$.
    - choice: $2^<<n + a>>$
      mistake: |
        Tu as remplacé 8 par $2^4$ au lieu de $2^3$.
  explanation: |
    On a $8^<<a>> = 2^<<3 * a>>$ et $4^<<c>> = 2^<<2 * c>>$. L'exposant cherché est $<<3 * a>> + <<b>> - <<2 * c>> = <<n>>$.
  check: \frac{8^<<a>> \times 2^<<b>>}{4^<<c>>}
somme-racines:
  draw: { r: [ 2, 3, 5 ], a: 3..7, b: 2..4, c: 2..5, k: 2..3 }
  let:
    A: a * a * r
    B: b * b * r
    C: c * c * r
    n: a - k * b + c
  where: distinct(a, b, c) && A < 130 && abs(n) > 1
  prompt: |
    Simplifie $\sqrt{<<A>>} - <<k>>\sqrt{<<B>>} + \sqrt{<<C>>}$.
  right: $<<n>>\sqrt{<<r>>}$
  wrong:
    - choice: $<<a - b + c>>\sqrt{<<r>>}$
      mistake: |
        Tu as oublié le facteur <<k>> devant $\sqrt{<<B>>}$.
    - choice: $<<a * a - k * b * b + c * c>>\sqrt{<<r>>}$
      mistake: |
        Tu as sorti <<a * a>>, <<b * b>> et <<c * c>> sans prendre leurs racines carrées.
    - choice: $\sqrt{<<A - k * B + C>>}$
      when: A - k * B + C > 0
      mistake: |
        Tu as tout regroupé sous une racine. C'est impossible pour une somme.
    - choice: $<<n - 2 * c>>\sqrt{<<r>>}$
      mistake: |
        Tu as aussi soustrait le dernier terme.
  explanation: |
    L'expression vaut $<<a>>\sqrt{<<r>>} - <<k * b>>\sqrt{<<r>>} + <<c>>\sqrt{<<r>>} = <<n>>\sqrt{<<r>>}$.
  check: \sqrt{<<A>>} - <<k>>\sqrt{<<B>>} + \sqrt{<<C>>}
racine-carre:
  cases:
    - { s: 1, A: "<<a>> - \\sqrt{<<r>>}", B: "\\sqrt{<<r>>} - <<a>>" }
    - { s: -1, A: "\\sqrt{<<r>>} - <<a>>", B: "<<a>> - \\sqrt{<<r>>}" }
  draw: { a: 2..5, r: [ 3, 5, 6, 10, 11, 13, 15, 17, 19, 23, 29 ] }
  where: s * (a * a - r) > 0 && abs(a * a - r) < 9
  prompt: |
    Que vaut $\sqrt{(<<a>> - \sqrt{<<r>>})^2}$ ?
  right: $<<A>>$
  wrong:
    - choice: $<<B>>$
      mistake: |
        Tu n'as pas comparé <<a>> et $\sqrt{<<r>>}$ : ce nombre est négatif, alors qu'une racine carrée est positive.
    - choice: $<<a>> + \sqrt{<<r>>}$
      mistake: |
        Tu as changé le moins en plus. Une valeur absolue garde le nombre ou prend son opposé.
    - choice: $\sqrt{<<a * a + r>>}$
      mistake: |
        Tu as développé le carré en oubliant le double produit.
  explanation: |
    Le nombre vaut $|<<a>> - \sqrt{<<r>>}|$. Comme $\sqrt{<<r>>} <<s > 0 ? '<' : '>'>> <<a>>$, la différence est <<s > 0 ? 'positive : on la garde' : 'négative : on prend son opposé'>>.
  check: \sqrt{(<<a>> - \sqrt{<<r>>})^2}
developper-difference:
  draw: { a: 2..5, b: -4..4, c: -6..6 }
  let:
    m: 2 * a * b
    q: a * a
  prompt: |
    Développe et réduis $(<<a>>x <<signed(b)>>)^2 - (x <<signed(c)>>)^2$.
  right: $<<poly(q - 1, m - 2 * c, b * b - c * c)>>$
  wrong:
    - choice: $<<poly(q - 1, m + 2 * c, b * b + c * c)>>$
      mistake: |
        Tu n'as changé que le signe de $x^2$. Le moins porte sur les trois termes du second carré.
    - choice: $<<poly(a - 1, m - 2 * c, b * b - c * c)>>$
      mistake: |
        Tu as écrit $<<a>>x^2$ pour le carré de $<<a>>x$, qui est $<<q>>x^2$.
    - choice: $<<poly(a - 1, m + 2 * c, b * b + c * c)>>$
      mistake: |
        Tu n'as pas élevé <<a>> au carré, et tu n'as appliqué le signe moins qu'à $x^2$.
  explanation: |
    On obtient $<<poly(q, m, b * b)>> - (<<poly(1, 2 * c, c * c)>>)$, puis $<<poly(q - 1, m - 2 * c, b * b - c * c)>>$.
  check: (<<a>>x <<signed(b)>>)^2 - (x <<signed(c)>>)^2
facteur-cache:
  draw: { a: 2..5, b: -3..3, c: -6..6 }
  let:
    F: poly(a, b)
  where: gcd(a, abs(b)) == 1 && abs(b) != abs(c) && abs(c) > 1
  prompt: |
    Factorise $<<poly(a * a, 2 * a * b, b * b)>> - (<<F>>)(x <<signed(c)>>)$.
  right: $(<<F>>)(<<poly(a - 1, b - c)>>)$
  wrong:
    - choice: $(<<F>>)(<<poly(a - 1, b + c)>>)$
      mistake: |
        En soustrayant $x <<signed(c)>>$, tu n'as changé que le signe de $x$.
    - choice: $(<<F>>)(<<poly(-1, 1 - c)>>)$
      mistake: |
        Tu as laissé 1 à la place du carré. Il y reste un facteur $<<F>>$.
    - choice: $(<<F>>)(<<poly(a + 1, b + c)>>)$
      mistake: |
        Tu as additionné $x <<signed(c)>>$ au lieu de le soustraire.
  explanation: |
    Les trois premiers termes forment $(<<F>>)^2$. On obtient $(<<F>>)(<<F>> - x <<signed(-c)>>)$, soit $(<<F>>)(<<poly(a - 1, b - c)>>)$.
  check: <<poly(a * a, 2 * a * b, b * b)>> - (<<F>>)(x <<signed(c)>>)
allee:
  cases:
    - { w: 3 }
    - { w: 1.5 }
  let:
    d: 2 * w
  prompt: |
    Un bassin carré de côté $x$ mètres est entouré d'une allée de <<w>> m de large. Quelle est l'aire de l'allée, en m² ?
  drawing: allee
  right: $<<poly(2 * d, d * d)>>$
  wrong:
    - choice: $<<poly(d, w * w)>>$
      mistake: |
        Tu n'as compté l'allée que d'un côté : le grand carré a pour côté $x + <<d>>$.
    - choice: $<<poly(1, 2 * d, d * d)>>$
      mistake: |
        C'est l'aire totale. Il faut retirer celle du bassin.
    - choice: $<<poly(1, d, w * w)>>$
      mistake: |
        Tu n'as compté l'allée que d'un côté, sans retirer le bassin.
  explanation: |
    L'aire de l'allée est $(x + <<d>>)^2 - x^2$, soit $<<poly(1, 2 * d, d * d)>> - x^2 = <<poly(2 * d, d * d)>>$.
  check: (x + <<w>> + <<w>>)^2 - x^2
difference-quotients:
  draw: { a: 2..9, b: 2..7, c: -6..6 }
  where: a != b
  prompt: |
    Pour $x \ne 0$ et $x \ne <<-c>>$, écris $\frac{<<a>>}{x} - \frac{<<b>>}{x <<signed(c)>>}$ comme un seul quotient.
  right: $\frac{<<poly(a - b, a * c)>>}{x(x <<signed(c)>>)}$
  wrong:
    - choice: $\frac{<<poly(a - b, c)>>}{x(x <<signed(c)>>)}$
      mistake: |
        Dans $<<a>>(x <<signed(c)>>)$, tu n'as multiplié que $x$ par <<a>>.
    - choice: $\frac{<<a - b>>}{x(x <<signed(c)>>)}$
      mistake: |
        Tu as changé les dénominateurs sans multiplier les numérateurs.
    - choice: $\frac{<<poly(a - b, -b * c)>>}{x(x <<signed(c)>>)}$
      mistake: |
        Tu as multiplié chaque numérateur par son propre dénominateur, et non par l'autre.
    - choice: $\frac{<<poly(a + b, a * c)>>}{x(x <<signed(c)>>)}$
      mistake: |
        Tu as additionné les quotients au lieu de les soustraire.
  explanation: |
    Avec le dénominateur commun $x(x <<signed(c)>>)$, le numérateur est $<<a>>(x <<signed(c)>>) - <<b>>x = <<poly(a - b, a * c)>>$.
  check: \frac{<<a>>}{x} - \frac{<<b>>}{x <<signed(c)>>}
simplifier-identites:
  draw: { a: -10..10 }
  where: abs(a) > 1 && a != 6
  prompt: |
    Pour $x \ne <<-a>>$, simplifie $\frac{x^2 - <<a * a>>}{<<poly(1, 2 * a, a * a)>>}$.
  right: $\frac{x <<signed(-a)>>}{x <<signed(a)>>}$
  wrong:
    - choice: $\frac{x <<signed(a)>>}{x <<signed(-a)>>}$
      mistake: |
        Tu as mal lu le signe du double produit : le dénominateur est $(x <<signed(a)>>)^2$.
    - choice: $\frac{<<-a * a>>}{<<poly(2 * a, a * a)>>}$
      mistake: |
        Tu as barré les $x^2$, qui sont des termes et non des facteurs.
    - choice: $x <<signed(-a)>>$
      mistake: |
        Tu as barré les deux facteurs $x <<signed(a)>>$ du dénominateur. Un seul se simplifie.
    - choice: $x <<signed(a)>>$
      mistake: |
        Tu as gardé le facteur commun, alors que c'est lui qui se simplifie.
  explanation: |
    Le numérateur est $(x <<signed(-a)>>)(x <<signed(a)>>)$ et le dénominateur $(x <<signed(a)>>)^2$. On simplifie par $x <<signed(a)>>$.
  check: \frac{x^2 - <<a * a>>}{<<poly(1, 2 * a, a * a)>>}
resistances:
  draw: { m: 1..4, n: 1..4 }
  let:
    N: terms([n, 'a'], [m, 'b'])
    M: terms([m, 'a'], [n, 'b'])
  where: m != n
  prompt: |
    Un montage en dérivation comporte des résistances de valeurs $a$ et $b$, strictement positives. Il équivaut à une résistance $r$ telle que $\frac{1}{r} = \frac{<<m>>}{a} + \frac{<<n>>}{b}$. Exprime $r$.
  right: $\frac{ab}{<<N>>}$
  wrong:
    - choice: $\frac{<<N>>}{ab}$
      mistake: |
        C'est $\frac{1}{r}$ : il reste à prendre l'inverse.
    - choice: $\frac{ab}{<<M>>}$
      mistake: |
        Tu as multiplié chaque numérateur par son propre dénominateur, et non par l'autre.
    - choice: $\frac{<<M>>}{ab}$
      mistake: |
        Tu as multiplié chaque numérateur par son propre dénominateur, puis oublié d'inverser.
    - choice: $\frac{a + b}{<<m + n>>}$
      mistake: |
        Avant d'inverser, tu as additionné les numérateurs et les dénominateurs.
  explanation: |
    On réduit au même dénominateur : $\frac{1}{r} = \frac{<<N>>}{ab}$. Puis on prend l'inverse des deux membres.
  check: \frac{1}{\frac{<<m>>}{a} + \frac{<<n>>}{b}}
forme-adaptee:
  draw: { h: 2..7, k: 1..4, r: [ 2, 3, 5, 6, 7 ] }
  let:
    q: k * k
  where: h > k
  prompt: |
    On pose $A = <<poly(1, -2 * h, h * h - q)>>$. On a aussi $A = (x - <<h>>)^2 - <<q>>$ et $A = (x - <<h - k>>)(x - <<h + k>>)$. Que vaut $A$ pour $x = <<h>> - \sqrt{<<r>>}$ ?
  right: $<<r - q>>$
  wrong:
    - choice: $<<r * r - q>>$
      mistake: |
        Tu as compté <<r * r>> pour le carré de $\sqrt{<<r>>}$, qui est <<r>>.
    - choice: $<<-r - q>>$
      mistake: |
        Tu as compté <<-r>> pour le carré de $-\sqrt{<<r>>}$. Un carré est positif.
    - choice: $<<r - q>> + <<2 * h>>\sqrt{<<r>>}$
      mistake: |
        Dans la forme développée, tu as oublié le double produit de $(<<h>> - \sqrt{<<r>>})^2$.
    - choice: $<<r>>$
      mistake: |
        C'est la valeur du carré : il reste à retirer <<q>>.
  explanation: |
    La forme $(x - <<h>>)^2 - <<q>>$ est la plus rapide : $(-\sqrt{<<r>>})^2 - <<q>> = <<r>> - <<q>> = <<r - q>>$.
  check: (<<h>> - \sqrt{<<r>>})^2 - 2 \times <<h>>(<<h>> - \sqrt{<<r>>}) + <<h>>^2 - <<q>>
