trois-fois-a:
  - prompt: |
      Comment écrit-on plus simplement $b \times b \times b$ ?
    right: $b^3$
    wrong:
      - choice: $3b$
        mistake: |
          C'est la somme $b + b + b$. Ici, on multiplie.
      - choice: $b + 3$
        mistake: |
          Tu as ajouté le nombre de facteurs. Il s'écrit en exposant.
      - choice: $3b^3$
        mistake: |
          Tu as compté les facteurs deux fois : l'exposant 3 suffit.
    explanation: |
      On multiplie trois facteurs égaux à $b$. Ce produit s'écrit $b^3$.
    check: b \times b \times b
  - prompt: |
      Comment écrit-on plus simplement $x^2 + x^2$ ?
    right: $2x^2$
    wrong:
      - choice: $x^4$
        mistake: |
          C'est le produit $x^2 \times x^2$. Ici, on additionne.
      - choice: $2x^4$
        mistake: |
          Tu as aussi additionné les exposants. Le facteur 2 compte déjà les deux termes.
      - choice: $4x$
        mistake: |
          Tu as pris $x^2$ pour le double de $x$. C'est son carré.
    explanation: |
      On additionne deux termes égaux à $x^2$. Cela s'écrit $2x^2$.
    check: x \times x + x \times x
reconnaitre-produit:
  - prompt: |
      Laquelle de ces expressions est une somme ?
    right: $7 + 4 \times x$
    wrong:
      - choice: $4(x + 7)$
        mistake: |
          Tu as vu un signe plus, mais il est entre parenthèses. On termine par la multiplication : c'est un produit.
      - choice: $(7 + 4) \times x$
        mistake: |
          Tu as regardé la première opération. C'est la dernière qui compte : voilà un produit.
      - choice: $x(x + 7)$
        mistake: |
          Tu n'as pas vu la multiplication cachée devant la parenthèse. Elle se fait en dernier : c'est un produit.
    explanation: |
      On cherche la dernière opération effectuée. Quand on multiplie d'abord 4 par $x$, puis qu'on ajoute 7, on obtient une somme.
  - prompt: |
      Laquelle de ces expressions est une différence ?
    right: $3(x + 2) - 8$
    wrong:
      - choice: $3(x - 8)$
        mistake: |
          Tu as vu un signe moins, mais il est entre parenthèses. On termine par la multiplication : c'est un produit.
      - choice: $3(x - 8) + 2$
        mistake: |
          Tu as regardé la première opération effectuée. La dernière est l'addition : c'est une somme.
      - choice: $(x + 2)(x - 8)$
        mistake: |
          Tu as pris le dernier signe écrit. On termine pourtant par multiplier les deux parenthèses : c'est un produit.
    explanation: |
      On cherche la dernière opération effectuée. Quand on calcule d'abord le produit, puis qu'on soustrait 8, on obtient une différence.
produit-monomes:
  - draw: { a: -6..-3, b: 7..9 }
    prompt: |
      Quel est le produit de $<<a>>x$ par $<<b>>x$ ?
    right: $<<a * b>>x^2$
    wrong:
      - choice: $<<a * b>>x$
        mistake: |
          Tu n'as gardé qu'un facteur $x$. Il y en a deux : leur produit est $x^2$.
      - choice: $<<a + b>>x$
        mistake: |
          C'est la somme de $<<a>>x$ et de $<<b>>x$.
      - choice: $<<a + b>>x^2$
        mistake: |
          Tu as bien multiplié les lettres, mais tu as additionné <<a>> et <<b>>.
    explanation: |
      On multiplie les nombres : <<a>> fois <<b>> font <<a * b>>. Puis $x$ fois $x$ donne $x^2$. Le produit est $<<a * b>>x^2$.
    check: <<a>>x \times <<b>>x
  - draw: { a: 3..5, b: 6..9 }
    prompt: |
      Quel est le produit de $<<a>>x$ par <<b>> ?
    right: $<<a * b>>x$
    wrong:
      - choice: $<<a * b>>x^2$
        mistake: |
          Tu as compté deux facteurs $x$. Il n'y en a qu'un.
      - choice: $<<a + b>>x$
        mistake: |
          Tu as additionné <<a>> et <<b>> au lieu de les multiplier.
      - choice: $<<a + b>>x^2$
        mistake: |
          Tu as additionné <<a>> et <<b>>, et compté un facteur $x$ de trop.
    explanation: |
      On multiplie les nombres : <<a>> fois <<b>> font <<a * b>>. Il n'y a qu'un facteur $x$. Le produit est $<<a * b>>x$.
    check: <<a>>x \times <<b>>
aire-rectangle:
  draw: { a: [3, 5, 6, 7], b: [3, 4, 6, 7] }
  where: a != b
  prompt: |
    Un rectangle a pour largeur <<a>> et pour longueur $x + <<b>>$. Quelle expression donne son aire ?
  drawing: morceaux
  right: $<<a>>x + <<a * b>>$
  wrong:
    - choice: $<<a>>x + <<b>>$
      mistake: |
        Tu n'as multiplié que $x$ par <<a>>. Le second morceau a pour aire $<<a>> \times <<b>>$.
    - choice: $2x + <<2 * (a + b)>>$
      mistake: |
        C'est le périmètre du rectangle, pas son aire.
    - choice: $<<a * b>>x$
      mistake: |
        Tu as pris $<<b>>x$ pour la longueur, qui est $x + <<b>>$.
    - choice: $x + <<a * b>>$
      mistake: |
        Tu n'as multiplié que <<b>> par <<a>>. Le premier morceau a pour aire $<<a>>x$.
    - choice: $x + <<a + b>>$
      mistake: |
        Tu as additionné la largeur et la longueur au lieu de les multiplier.
  explanation: |
    On multiplie chaque morceau de la longueur par <<a>>. Les deux aires sont $<<a>>x$ et <<a * b>>. L'aire totale est $<<a>>x + <<a * b>>$.
  check: <<a>>(x + <<b>>)
reduire-somme:
  cases:
    - { s: 1 }
    - { s: -1 }
  draw: { a: 2..9, b: 2..9, c: 2..9, d: 2..9 }
  where: s * (a - c) > 1 && distinct(a, b, c, d)
  prompt: |
    Réduis l'expression $<<a>>x + <<b>> - <<c>>x + <<d>>$.
  right: $<<poly(a - c, b + d)>>$
  wrong:
    - choice: $<<poly(a + c, b + d)>>$
      mistake: |
        Tu as ajouté $<<c>>x$. Le terme $-<<c>>x$ garde son signe moins quand on le déplace.
    - choice: $<<a - c + b + d>>x$
      mistake: |
        Tu as regroupé $<<a - c>>x$ et <<b + d>>, qui ne sont pas de la même famille.
    - choice: $<<poly(a - c, b - d)>>$
      mistake: |
        Tu as soustrait <<d>>. Le signe moins ne concerne que $<<c>>x$.
    - choice: $<<poly(a + c, b - d)>>$
      mistake: |
        Tu as donné le signe moins à <<d>>, alors qu'il appartient à $<<c>>x$.
  explanation: |
    Pour les termes en $x$, on a $<<a>>x - <<c>>x = <<a - c>>x$. Les nombres seuls donnent <<b + d>>. On obtient $<<poly(a - c, b + d)>>$.
  check: <<a>>x + <<b>> - <<c>>x + <<d>>
facteur-negatif:
  cases:
    - { s: 1, kind: somme, why: les signes sont contraires }
    - { s: -1, kind: différence, why: les deux facteurs sont négatifs }
  draw: { a: -7..-4, n: 2..9 }
  let:
    b: s * n
  where: n != -a
  prompt: |
    Développe le produit de <<a>> par la <<kind>> $x <<signed(b)>>$.
  right: $<<poly(a, a * b)>>$
  wrong:
    - choice: $<<poly(a, -a * b)>>$
      mistake: |
        Tu as gardé le signe de la parenthèse. Or $<<a>> \times <<b>> = <<a * b>>$.
    - choice: $<<poly(a, b)>>$
      mistake: |
        Tu n'as multiplié que $x$. Il faut aussi multiplier le second terme par <<a>>.
    - choice: $<<poly(a, a + b)>>$
      mistake: |
        Tu as additionné <<a>> et <<b>> au lieu de les multiplier.
    - choice: $<<poly(-a, -a * b)>>$
      mistake: |
        Tu as distribué <<-a>>, en oubliant son signe moins.
  explanation: |
    <<a>> fois $x$ donne $<<a>>x$. Puis <<a>> fois <<b>> donne <<a * b>>, car <<why>>. On obtient $<<poly(a, a * b)>>$.
  check: <<a>>(x <<signed(b)>>)
factoriser-nombre:
  cases:
    - { op: +, kind: somme }
    - { op: '-', kind: différence }
  draw: { k: [2, 5, 7], a: 2..5, b: 2..7 }
  where: gcd(a, b) == 1 && distinct(k, a, b)
  prompt: |
    Quelle est une forme factorisée de $<<k * a>>x <<op>> <<k * b>>$ ?
  right: $<<k>>(<<a>>x <<op>> <<b>>)$
  wrong:
    - choice: $<<k>>(<<a>>x <<op>> <<k * b>>)$
      mistake: |
        Tu n'as pas divisé <<k * b>> par <<k>>. En développant, tu trouverais $<<k * a>>x <<op>> <<k * k * b>>$.
    - choice: $<<k>>(<<k * a - k>>x <<op>> <<k * b - k>>)$
      mistake: |
        Tu as retiré <<k>> à chaque nombre, au lieu de le diviser par <<k>>.
    - choice: $<<k>>x(<<a>> <<op>> <<b>>)$
      mistake: |
        Tu as mis $x$ en facteur, mais cette lettre n'apparaît pas dans <<k * b>>.
    - choice: $<<k>>(<<k * a>>x <<op>> <<k * b>>)$
      mistake: |
        Tu as écrit <<k>> devant la parenthèse sans diviser les termes par <<k>>.
  explanation: |
    $<<k * a>>x$, c'est <<k>> fois $<<a>>x$. Et <<k * b>>, c'est <<k>> fois <<b>>. On met donc <<k>> en facteur, devant la <<kind>> $<<a>>x <<op>> <<b>>$.
  check:
    value: <<k * a>>x <<op>> <<k * b>>
    form: factorised
moins-parenthese:
  cases:
    - { s: 1 }
    - { s: -1 }
  draw: { a: 7..15, n: 2..6 }
  let:
    b: s * n
  prompt: |
    Supprime les parenthèses dans la différence $<<a>> - (x <<signed(b)>>)$, puis réduis.
  right: $<<a - b>> - x$
  wrong:
    - choice: $<<a + b>> - x$
      mistake: |
        Tu n'as pas changé le signe de <<b>>. On soustrait les deux termes de la parenthèse.
    - choice: $<<a - b>> + x$
      mistake: |
        Tu n'as pas changé le signe de $x$ : on le soustrait aussi.
    - choice: $<<a + b>> + x$
      mistake: |
        Tu as ajouté la parenthèse au lieu de la soustraire.
  explanation: |
    Le moins devant les parenthèses change le signe des deux termes. On obtient $<<a>> - x <<signed(-b)>>$, c'est-à-dire $<<a - b>> - x$.
  check: <<a>> - (x <<signed(b)>>)
contre-exemple:
  - cases:
      - { left: x^2, other: 2x, u: 2, v: 0, same: 4, also: 0, t: 3, L: 9, R: 6 }
    prompt: |
      Léon affirme que $<<left>>$ est toujours égal à $<<other>>$. Quelle remarque est juste ?
    right: Il a tort, comme le montre $x = <<t>>$.
    wrong:
      - choice: Il a raison, comme le montre $x = <<u>>$.
        mistake: |
          Tu as conclu sur un exemple. Les deux expressions valent bien <<same>>, mais cela ne prouve rien pour les autres nombres.
      - choice: |
          Il a raison : essaie <<v>> et <<u>>.
        mistake: |
          Tu as pris deux exemples pour une preuve. Il faudrait que cela marche pour tous les nombres.
      - choice: Il a tort, comme le montre $x = <<v>>$.
        mistake: |
          Tu as choisi un nombre pour lequel les deux expressions valent <<also>> : ce n'est pas un contre-exemple.
    explanation: |
      Quand $x$ vaut <<t>>, la première expression vaut <<L>> et la seconde vaut <<R>>. Ce seul contre-exemple prouve que Léon a tort.
  - prompt: |
      Léon affirme que $5x - x$ est toujours égal à $4x$. Quelle remarque est juste ?
    right: |
      Il a raison : réduire suffit à le prouver.
    wrong:
      - choice: |
          Il a raison : tester 2 suffit à le prouver.
        mistake: |
          Tu as conclu sur un exemple. Les deux expressions valent bien 8, mais cela ne prouve rien pour les autres nombres.
      - choice: |
          Il a tort : en réduisant, on trouve 5.
        mistake: |
          Tu as effacé la lettre $x$. Cinq fois $x$ moins une fois $x$, cela fait quatre fois $x$.
      - choice: |
          Il a tort : le nombre 0 est un contre-exemple.
        mistake: |
          Tu as choisi un nombre pour lequel les deux expressions valent 0 : ce n'est pas un contre-exemple.
    explanation: |
      Cinq fois $x$ moins une fois $x$, cela fait quatre fois $x$. Ce calcul vaut pour tous les nombres : Léon a raison.
traduire-programme:
  cases:
    - { k: 3, s: -1, t: -1, first: retire, last: retire, verb: triple, kind: différence, then: retirant }
    - { k: 2, s: 1, t: 1, first: ajoute, last: ajoute, verb: double, kind: somme, then: ajoutant }
  draw: { n: [4, 5, 6, 8] }
  let:
    b: s * n
  prompt: |
    On choisit un nombre $x$. On <<first>> <<n>>, on <<verb>> le résultat, puis on <<last>> $x$. Quelle expression obtient-on ?
  right: $<<poly(k + t, k * b)>>$
  wrong:
    - choice: $<<poly(k + t, b)>>$
      mistake: |
        Tu n'as multiplié que $x$ par <<k>>. Il faut multiplier toute la <<kind>> $x <<signed(b)>>$.
    - choice: $<<poly(k, k * b)>>$
      mistake: |
        Tu as oublié la dernière étape : on <<last>> encore $x$.
    - choice: $<<poly(k, b)>>$
      mistake: |
        Tu n'as multiplié que $x$ par <<k>>, et tu as oublié la dernière étape.
  explanation: |
    Le <<verb>> de la <<kind>> $x <<signed(b)>>$ vaut $<<poly(k, k * b)>>$. En <<then>> $x$, on obtient $<<poly(k + t, k * b)>>$.
  check: <<k>>(x + <<s>> \times <<n>>) + <<t>> \times x
