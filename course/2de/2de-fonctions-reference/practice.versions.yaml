reconnaitre-courbe:
  cases:
    - { w: inverse, r: 3, u: 1, v: 2, z: 4, A: cube, B: racine carrée, C: carré, e: La fonction inverse n'est pas définie en 0. Sa courbe a deux branches séparées }
    - { w: cube, r: 4, u: 1, v: 2, z: 3, A: carré, B: inverse, C: racine carrée, e: La fonction cube est définie et croissante sur $\R$. Sa courbe monte en traversant l'origine }
  prompt: |
    Quelle courbe représente la fonction <<w>> ?
  drawing: courbes
  right: La courbe <<r>>
  wrong:
    - choice: La courbe <<u>>
      mistake: |
        Tu as choisi la courbe de la fonction <<A>>. Regarde son sens de variation pour $x < 0$.
    - choice: La courbe <<v>>
      mistake: |
        Tu as choisi la courbe de la fonction <<B>>. Regarde si 0 a une image.
    - choice: La courbe <<z>>
      mistake: |
        Tu as choisi la courbe de la fonction <<C>>, qui ne prend aucune valeur strictement négative.
  explanation: |
    <<e>> : c'est la courbe <<r>>.
antecedent-inverse:
  draw: { a: -9..9, b: 2..9 }
  where: abs(a) > 1 && gcd(abs(a), b) == 1
  prompt: |
    Quel est l'antécédent de $<<frac(a, b)>>$ par la fonction inverse ?
  right: $<<frac(b, a)>>$
  wrong:
    - choice: $<<frac(-a, b)>>$
      mistake: |
        Tu as pris l'opposé au lieu de l'inverse.
    - choice: $<<frac(-b, a)>>$
      mistake: |
        Tu as aussi changé le signe. Un nombre et son inverse ont le même signe.
    - choice: $<<frac(a, b)>>$
      mistake: |
        C'est la valeur de $\frac{1}{x}$. Il reste à trouver $x$.
  explanation: |
    On résout $\frac{1}{x} = <<frac(a, b)>>$. Le nombre $x$ est l'inverse de $<<frac(a, b)>>$, c'est-à-dire $<<frac(b, a)>>$.
  check:
    solve: \frac{1}{x} = <<frac(a, b)>>
equation-racine:
  - draw: { k: [ 3, 5, 6, 7, 9, 10, 11, 25, 100 ] }
    prompt: |
      Quel est l'ensemble des solutions de $\sqrt{x} = <<k>>$ ?
    right: $\{<<k * k>>\}$
    wrong:
      - choice: $\{<<root(k)>>\}$
        mistake: |
          Tu as calculé $\sqrt{<<k>>}$. On cherche le nombre dont la racine carrée vaut <<k>>.
      - choice: $\{<<-k * k>> ; <<k * k>>\}$
        mistake: |
          Tu as ajouté une solution négative. Or <<-k * k>> n'a pas de racine carrée.
      - choice: $\{-<<root(k)>> ; <<root(k)>>\}$
        mistake: |
          Tu as résolu $x^2 = <<k>>$.
      - choice: $\{<<2 * k>>\}$
        mistake: |
          Tu as doublé <<k>> au lieu de l'élever au carré.
    explanation: |
      Comme <<k>> est positif, l'équation équivaut à $x = <<k>>^2$, soit $x = <<k * k>>$.
    check:
      solve: \sqrt{x} = <<k>>
  - cases:
      - { k: 4 }
      - { k: 9 }
    prompt: |
      Quel est l'ensemble des solutions de $\sqrt{x} = <<-k>>$ ?
    right: $\varnothing$
    wrong:
      - choice: $\{<<k * k>>\}$
        mistake: |
          Tu as élevé au carré sans regarder le signe : $\sqrt{<<k * k>>} = <<k>>$.
      - choice: $\{<<-k * k>>\}$
        mistake: |
          Tu as fait passer le signe moins sous la racine. Or <<-k * k>> n'a pas de racine carrée.
      - choice: $\{<<-sqrt(k)>>\}$
        mistake: |
          Tu as pris la racine de <<k>> en gardant le signe moins.
    explanation: |
      Une racine carrée est positive ou nulle : elle ne vaut jamais <<-k>>.
    check:
      solve: \sqrt{x} = <<-k>>
equation-cube:
  draw: { r: [ -10, -6, -5, -4, -2, -1, 2, 3, 4, 5, 10 ] }
  let:
    k: r ** 3
  prompt: |
    Quel est l'ensemble des solutions de $x^3 = <<k>>$ ?
  right: $\{<<r>>\}$
  wrong:
    - choice: $\{<<list(sorted([r, -r]))>>\}$
      mistake: |
        Tu as raisonné comme pour un carré. Deux nombres opposés non nuls n'ont pas le même cube.
    - choice: $\{<<frac(k, 3)>>\}$
      mistake: |
        Tu as divisé par 3. Or $x^3$ signifie $x \times x \times x$.
    - choice: $\varnothing$
      when: r < 0
      mistake: |
        Tu as raisonné comme pour un carré. Un cube peut être négatif.
    - choice: $\{<<-r>>\}$
      mistake: |
        Tu as changé le signe. Un nombre et son cube ont le même signe.
  explanation: |
    On a $<<r>>^3 = <<k>>$. La fonction cube est strictement croissante sur $\R$, donc il n'y a pas d'autre solution.
  check:
    solve: x^3 = <<k>>
plus-grand-carre:
  cases:
    - { w: petit, s: 1, p: smallest }
    - { w: grand, s: -1, p: largest }
  draw: { n: 21..89, i: 1..2, j: 3..4, k: 5..9, t: [ -1, 1 ] }
  let:
    a: t * n / 10
    b: -(n + s * i) / 10
    c: (n + s * j) / 10
    d: -t * (n + s * k) / 10
  where: "[a, b, c, d].every((x) => !whole(x, 0))"
  prompt: |
    Sans les calculer, trouve le plus <<w>> de ces quatre nombres.
  right: $<<a>>^2$
  wrong:
    - choice: $<<b>>^2$
      mistake: |
        Tu as choisi d'après le signe moins. Or <<a>> est plus <<s > 0 ? 'près' : 'loin'>> de zéro que <<b>>.
    - choice: $<<c>>^2$
      mistake: |
        Tu as choisi le carré d'un positif, mais seule la distance à zéro compte : compare <<c>> et <<abs(a)>>.
    - choice: $<<d>>^2$
      mistake: |
        Tu as pris le nombre le plus <<s > 0 ? 'éloigné' : 'proche'>> de zéro : son carré est le plus <<s > 0 ? 'grand' : 'petit'>>.
  explanation: |
    Deux opposés ont le même carré : on compare donc les carrés de <<list(sorted([a, b, c, d].map((x) => abs(x))))>>. La fonction carré est strictement croissante sur $[0 ; +\infty[$, donc le plus <<w>> est $<<a>>^2$.
  check:
    pick: <<p>>
inequation-carre:
  cases:
    - { o: ">", g: 1, l: 0 }
    - { o: \le, g: 0, l: 1 }
    - { o: <, g: 0, l: 0 }
    - { o: \ge, g: 1, l: 1 }
  draw: { r: [ 4, 8, 10, 12, 3, 5, 7, 9 ] }
  let:
    k: r * r
    set1: "!g ? '<<l ? \"[\" : \"]\">><<-r>> ; <<r>><<l ? \"]\" : \"[\">>' : ']-\\\\infty ; <<-r>><<l ? \"]\" : \"[\">> \\\\cup <<l ? \"[\" : \"]\">><<r>> ; +\\\\infty['"
    set2: "g ? '<<l ? \"[\" : \"]\">><<r>> ; +\\\\infty[' : ']-\\\\infty ; <<r>><<l ? \"]\" : \"[\">>'"
    set3: "g ? '<<l ? \"[\" : \"]\">><<-r>> ; <<r>><<l ? \"]\" : \"[\">>' : ']-\\\\infty ; <<-r>><<l ? \"]\" : \"[\">> \\\\cup <<l ? \"[\" : \"]\">><<r>> ; +\\\\infty['"
    set4: "!g ? '<<l ? \"[\" : \"]\">><<-k / 2>> ; <<k / 2>><<l ? \"]\" : \"[\">>' : ']-\\\\infty ; <<-k / 2>><<l ? \"]\" : \"[\">> \\\\cup <<l ? \"[\" : \"]\">><<k / 2>> ; +\\\\infty['"
    set5: "g ? '<<l ? \"[\" : \"]\">><<k / 2>> ; +\\\\infty[' : ']-\\\\infty ; <<k / 2>><<l ? \"]\" : \"[\">>'"
  prompt: |
    Quel est l'ensemble des solutions de $x^2 <<o>> <<k>>$ ?
  right: $<<set1>>$
  wrong:
    - choice: $<<set2>>$
      mistake: |
        Tu as pris la racine sans penser aux négatifs. Teste <<-r - 1>> : son carré dépasse <<k>>.
    - choice: $<<set3>>$
      mistake: |
        Tu as gardé la partie de la parabole située <<g ? 'en dessous' : 'au-dessus'>> de la droite.
    - choice: $<<set4>>$
      mistake: |
        Tu as divisé <<k>> par 2 au lieu de prendre sa racine carrée.
    - choice: $<<set5>>$
      mistake: |
        Tu as résolu $2x <<o>> <<k>>$.
  explanation: |
    La parabole coupe la droite d'ordonnée <<k>> aux abscisses <<-r>> et <<r>>. Elle est <<g ? "au-dessus à l'extérieur de" : 'en dessous entre'>> ces deux valeurs, <<l ? 'incluses' : 'exclues'>> car l'inégalité est <<l ? 'large' : 'stricte'>>.
  check:
    solve: x^2 <<o>> <<k>>
inequation-absolue:
  cases:
    - { r: 2, o: \le, g: 0, l: 1 }
    - { r: 4, o: \ge, g: 1, l: 1 }
  let:
    set1: "!g ? '[<<-r>> ; <<r>>]' : ']-\\\\infty ; <<-r>>] \\\\cup [<<r>> ; +\\\\infty['"
    set2: "g ? '[<<-r>> ; <<r>>]' : ']-\\\\infty ; <<-r>>] \\\\cup [<<r>> ; +\\\\infty['"
    set3: "!g ? ']<<-r>> ; <<r>>[' : ']-\\\\infty ; <<-r>>[ \\\\cup ]<<r>> ; +\\\\infty['"
    set4: "g ? ']<<-r>> ; <<r>>[' : ']-\\\\infty ; <<-r>>[ \\\\cup ]<<r>> ; +\\\\infty['"
  prompt: |
    En t'aidant de la courbe de la fonction valeur absolue, résous $|x| <<o>> <<r>>$.
  figure: p-absolue
  right: $<<set1>>$
  wrong:
    - choice: $<<set2>>$
      mistake: |
        Tu as résolu l'inéquation de sens contraire.
    - choice: $<<set3>>$
      mistake: |
        Tu as exclu <<-r>> et <<r>>, alors que l'inégalité est large.
    - choice: $<<set4>>$
      mistake: |
        Tu as gardé exactement les réels qui ne sont pas solutions.
  explanation: |
    On cherche les réels dont la distance à zéro vaut au <<g ? 'moins' : 'plus'>> <<r>>. Ils sont <<g ? "à l'extérieur des bornes" : 'entre les bornes'>> <<-r>> et <<r>>, qui conviennent aussi.
  check:
    solve: "|x| <<o>> <<r>>"
comparer-inverses:
  cases:
    - { o: <, r: ">" }
    - { o: ">", r: < }
  draw: { a: -13..13, b: -13..13, c: 2..9, d: 2..9 }
  let:
    u: -sign(a) * c
    v: -sign(a) * d
    set1: "a > 0 ? ']<<0>> ; +\\\\infty[' : ']-\\\\infty ; <<0>>['"
  where: "a * b > 0 && min(abs(a), abs(b)) > 1 && (o == '<' ? a > b && u < v : a < b && u > v)"
  right: $\frac{1}{<<a>>} <<o>> \frac{1}{<<b>>}$
  wrong:
    - choice: $\frac{1}{<<u>>} <<o>> \frac{1}{<<v>>}$
      mistake: |
        Tu as gardé l'ordre de <<u>> et <<v>>. Entre nombres de même signe, la fonction inverse change l'ordre.
    - choice: $\frac{1}{<<-c>>} > \frac{1}{<<abs(b)>>}$
      mistake: |
        Tu as inversé l'ordre en traversant zéro. Un négatif reste inférieur à un positif.
    - choice: $\frac{1}{<<abs(a)>>} < \frac{1}{<<-d>>}$
      mistake: |
        Tu as appliqué la décroissance à deux nombres de signes contraires. L'inverse d'un positif reste positif.
  explanation: |
    On a $<<a>> <<r>> <<b>>$, et la fonction inverse est strictement décroissante sur $<<set1>>$. Donc $\frac{1}{<<a>>} <<o>> \frac{1}{<<b>>}$.
  check:
    statement: true
inferieur-carre:
  - draw: { a: 2..8, b: 3..9 }
    where: a < b && gcd(a, b) == 1
    right: $\frac{<<a>>}{<<b>>}$
    wrong:
      - choice: $\frac{<<b>>}{<<a>>}$
        mistake: |
          Tu as choisi une fraction qui dépasse 1 : son carré est plus grand qu'elle.
      - choice: $-\frac{<<a>>}{<<b>>}$
        mistake: |
          Tu as seulement vérifié qu'il est inférieur à 1. Il est négatif, donc plus petit que son carré.
      - choice: $-\frac{<<b>>}{<<a>>}$
        mistake: |
          Tu as gardé le signe moins dans le carré. Un carré est positif.
    explanation: |
      On a $x^2 < x$ exactement lorsque $0 < x < 1$. C'est le cas de $\frac{<<a>>}{<<b>>}$.
    check:
      test: X > X^2
  - draw: { a: 2..8, b: 3..9, d: [ 0.3, 0.6, 0.9, 0.95, 0.99 ] }
    where: a < b && gcd(a, b) == 1
    prompt: |
      Lequel de ces nombres est strictement inférieur à son carré ?
    right: $\frac{<<b>>}{<<a>>}$
    wrong:
      - choice: $\frac{<<a>>}{<<b>>}$
        mistake: |
          Tu as choisi une fraction entre 0 et 1 : son carré est plus petit qu'elle.
      - choice: $<<d>>$
        mistake: |
          Tu as pensé qu'un carré agrandit toujours. Or $<<d>>^2 = <<round(d * d, 4)>>$.
      - choice: $1$
        mistake: |
          Tu as accepté l'égalité : le nombre 1 est égal à son carré.
    explanation: |
      Pour un réel positif, $x < x^2$ exactement lorsque $x > 1$. C'est le cas de $\frac{<<b>>}{<<a>>}$.
    check:
      test: X < X^2
image-intervalle:
  - draw: { a: -9..-2, b: 2..9 }
    let:
      m: min(a * a, b * b)
      M: max(a * a, b * b)
    where: a != -b
    prompt: |
      Le réel $x$ parcourt l'intervalle $[<<a>> ; <<b>>]$. Quel intervalle $x^2$ parcourt-il ?
    right: $[0 ; <<M>>]$
    wrong:
      - choice: $[<<m>> ; <<M>>]$
        mistake: |
          Tu as élevé les bornes au carré, mais la fonction n'est pas monotone sur $[<<a>> ; <<b>>]$.
      - choice: $[<<-a * a>> ; <<b * b>>]$
        mistake: |
          Tu as gardé le signe moins en élevant <<a>> au carré.
      - choice: $[0 ; <<m>>]$
        mistake: |
          Tu n'as traité qu'un côté de zéro, et oublié la borne qui en est la plus éloignée.
    explanation: |
      Sur $[<<a>> ; 0]$, le carré décroît de <<a * a>> à 0. Sur $[0 ; <<b>>]$, il croît de 0 à <<b * b>>. Il parcourt donc $[0 ; <<M>>]$.
    check:
      test: X_1 = \min(<<a>>^2 ; 0^2 ; <<b>>^2) \land X_2 = \max(<<a>>^2 ; 0^2 ; <<b>>^2)
  - draw: { a: -9..-4, b: -5..-2 }
    where: a < b
    prompt: |
      Le réel $x$ parcourt l'intervalle $[<<a>> ; <<b>>]$. Quel intervalle $x^2$ parcourt-il ?
    right: $[<<b * b>> ; <<a * a>>]$
    wrong:
      - choice: $[0 ; <<a * a>>]$
        mistake: |
          Tu as pris 0 pour minimum, mais $x$ ne passe pas par 0.
      - choice: $[<<-a * a>> ; <<-b * b>>]$
        mistake: |
          Tu as gardé les signes moins. Un carré est positif.
      - choice: $[0 ; <<b * b>>]$
        mistake: |
          Tu as fait partir le carré de 0 et pris l'image de la borne de droite pour maximum.
      - choice: $[<<-2 * b>> ; <<-2 * a>>]$
        mistake: |
          Tu as doublé les distances à zéro au lieu de les élever au carré.
    explanation: |
      La fonction carré est décroissante sur $[<<a>> ; <<b>>]$ : elle descend de <<a * a>> à <<b * b>>.
    check:
      test: X_1 = \min(<<a>>^2 ; <<b>>^2) \land X_2 = \max(<<a>>^2 ; <<b>>^2)
