deux-negatifs:
  draw: { a: 3..15, b: 3..15 }
  where: a != b
  prompt: |
    Combien vaut $-<<a>> + (-<<b>>)$ ?
  right: $<<-a - b>>$
  wrong:
    - choice: $<<a + b>>$
      mistake: |
        Tu as enlevé le signe moins. Deux pertes ne font pas un gain.
    - choice: $<<a - b>>$
      mistake: |
        Tu as calculé $<<a>> - <<b>>$, alors que les deux nombres sont négatifs.
    - choice: $<<b - a>>$
      mistake: |
        Tu as ajouté <<b>>, et non $-<<b>>$.
  explanation: |
    On part de $-<<a>>$ et on recule encore de <<b>> : on arrive à <<-a - b>>.
  check: -<<a>> + (-<<b>>)
negatif-plus-positif:
  draw: { a: 4..16, b: 2..15 }
  where: abs(a - b) > 1
  prompt: |
    Combien vaut $-<<a>> + <<b>>$ ?
  right: $<<b - a>>$
  wrong:
    - choice: $<<-a - b>>$
      mistake: |
        Tu as reculé de <<b>>, au lieu d'avancer. Le signe moins ne porte que sur <<a>>.
    - choice: $<<a - b>>$
      mistake: |
        Tu as pris le mauvais signe : c'est le nombre <<a > b ? 'négatif' : 'positif'>> qui a la plus grande valeur absolue.
    - choice: $<<a + b>>$
      mistake: |
        Tu as oublié le signe du premier nombre.
  explanation: |
    Le <<a > b ? 'négatif' : 'positif'>> l'emporte, de $<<max(a, b)>> - <<min(a, b)>> = <<abs(a - b)>>$. La somme est <<b - a>>.
  check: -<<a>> + <<b>>
lire-saut:
  cases:
    - { a: -4, b: 6 }
    - { a: 3, b: -7 }
  drawing: sauts
  right: $<<a>> + <<b>>$
  wrong:
    - choice: $<<a>> + <<-b>>$
      mistake: |
        Tu as sauté dans l'autre sens. La flèche va vers la <<b > 0 ? 'droite' : 'gauche'>>.
    - choice: $<<a>> + <<a + b>>$
      mistake: |
        Tu as pris le point d'arrivée, <<a + b>>, pour le déplacement.
    - choice: $<<a + b>> + <<-b>>$
      mistake: |
        Ce serait le saut du retour, de <<a + b>> vers <<a>>.
  explanation: |
    On part de <<a>> et on <<b > 0 ? 'avance' : 'recule'>> de <<abs(b)>> unités : $<<a>> + <<b>> = <<a + b>>$.
  check:
    test: X - <<a>> = <<b>>
petit-moins-grand:
  draw: { a: -9..12, b: 8..19 }
  where: b > abs(a) + 1
  prompt: |
    Combien vaut $<<a>> - <<b>>$ ?
  right: $<<a - b>>$
  wrong:
    - choice: $<<b - a>>$
      mistake: |
        Tu as perdu le signe du résultat. En reculant de <<b>> depuis <<a>>, on arrive sous zéro.
    - choice: $<<-a - b>>$
      mistake: |
        Tu as reculé depuis <<-a>>, alors qu'on part de <<a>>.
    - choice: $<<a + b>>$
      mistake: |
        Tu as ajouté <<b>>, au lieu d'ajouter son opposé.
  explanation: |
    $<<a>> - <<b>> = <<a>> + (-<<b>>) = <<a - b>>$.
  check: <<a>> - <<b>>
moins-moins:
  draw: { a: -6..14, b: 2..12 }
  where: abs(a) != b
  prompt: |
    Combien vaut $<<a>> - (-<<b>>)$ ?
  right: $<<a + b>>$
  wrong:
    - choice: $<<a - b>>$
      mistake: |
        Tu as retiré <<b>>. Retirer $-<<b>>$, c'est ajouter <<b>>.
    - choice: $<<-a - b>>$
      mistake: |
        Tu as changé le signe du premier nombre, et gardé celui du second.
    - choice: $<<b - a>>$
      mistake: |
        Tu as changé les deux signes. Le premier nombre doit rester <<a>>.
  explanation: |
    On ajoute l'opposé de $-<<b>>$ : $<<a>> + <<b>> = <<a + b>>$.
  check: <<a>> - (-<<b>>)
decimaux:
  draw: { u: 12..48, v: 51..95, s: [-1, 1] }
  let:
    a: -s * u / 10
    b: s * v / 10
  where: u % 10 > v % 10 && v % 10 > 0
  prompt: |
    Combien vaut $<<a>> + <<b>>$ ?
  right: $<<a + b>>$
  wrong:
    - choice: $<<-a - b>>$
      mistake: |
        Tu as pris le signe du premier nombre, au lieu du signe du nombre le plus éloigné de zéro.
    - choice: $<<s * (floor(v / 10) - floor(u / 10) + (u % 10 - v % 10) / 10)>>$
      mistake: |
        Dans $<<v / 10>> - <<u / 10>>$, tu as calculé $<<u % 10>> - <<v % 10>>$ aux dixièmes, en oubliant la retenue.
    - choice: $<<b - a>>$
      mistake: |
        Tu as additionné les valeurs absolues. Les signes sont contraires : elles se soustraient.
    - choice: $<<a - b>>$
      mistake: |
        Tu as additionné les valeurs absolues, et gardé le signe du premier nombre.
  explanation: |
    $<<v / 10>> - <<u / 10>> = <<(v - u) / 10>>$, et le <<s > 0 ? 'positif' : 'négatif'>> l'emporte : la somme est <<a + b>>.
  check: <<a>> + <<b>>
sans-parentheses:
  draw: { a: -9..-2, b: -9..9, c: -9..-2 }
  where: distinct(-a, abs(b), -c)
  prompt: |
    Comment s'écrit $(<<a>>) + (<<c>>) - (<<signed(b)>>)$ sans parenthèses ?
  right: $<<terms(a, c, -b)>>$
  wrong:
    - choice: $<<terms(a, c, b)>>$
      mistake: |
        Tu as gardé le signe du dernier nombre. Soustraire <<b>>, c'est ajouter <<-b>>.
    - choice: $<<terms(a, -c, -b)>>$
      mistake: |
        Tu as ajouté <<-c>>. Ajouter <<c>>, c'est retirer <<-c>>.
    - choice: $<<terms(a, -c, b)>>$
      mistake: |
        Tu as changé le signe du nombre ajouté, au lieu de celui du nombre soustrait.
  explanation: |
    L'expression devient $(<<a>>) + (<<c>>) + (<<signed(-b)>>)$, c'est-à-dire $<<terms(a, c, -b)>>$.
  check: (<<a>>) + (<<c>>) - (<<b>>)
quatre-termes:
  draw: { a: 2..8, b: 5..13, c: 2..14, d: 2..9 }
  let:
    t: a - b + c - d
  where: b > a && distinct(a, b, c, d) && t != 0
  prompt: |
    Combien vaut $<<a>> - <<b>> + <<c>> - <<d>>$ ?
  right: $<<t>>$
  wrong:
    - choice: $<<t - 2 * c>>$
      mistake: |
        Tu as retiré $<<b>> + <<c>>$, alors que le <<c>> est ajouté.
    - choice: $<<b - a + c - d>>$
      mistake: |
        Tu as remplacé $<<a>> - <<b>>$ par <<b - a>>, au lieu de <<a - b>>.
    - choice: $<<-t>>$
      mistake: |
        Tu as retiré les gains des pertes. Il faut calculer $<<a + c>> - <<b + d>>$.
    - choice: $<<t + 2 * d>>$
      mistake: |
        Tu as ajouté <<d>>, au lieu de le retirer.
  explanation: |
    On regroupe par signe : $<<a>> + <<c>> - <<b>> - <<d>> = <<a + c>> - <<b + d>> = <<t>>$.
  check: <<a>> - <<b>> + <<c>> - <<d>>
falaise:
  - draw: { a: 15..45, b: 4..19 }
    where: a > b
    prompt: |
      Un goéland vole à l'altitude <<a>> m, à la verticale d'un plongeur situé à $-<<b>>$ m. Quelle distance les sépare ?
    right: $<<a + b>>$ m
    wrong:
      - choice: $<<a - b>>$ m
        mistake: |
          Tu as retiré <<b>>, comme si le plongeur était au-dessus de l'eau.
      - choice: $<<-a - b>>$ m
        mistake: |
          Tu as soustrait dans le mauvais ordre : une distance est positive.
      - choice: $<<a>>$ m
        mistake: |
          Tu n'as compté que jusqu'à la surface de l'eau.
    explanation: |
      $<<a>> - (-<<b>>) = <<a>> + <<b>> = <<a + b>>$.
    check: <<a>> - (-<<b>>)
  - draw: { a: 4..18, b: 25..48 }
    prompt: |
      Une plongeuse nage à l'altitude $-<<a>>$ m, à la verticale d'une épave située à $-<<b>>$ m. Quelle distance les sépare ?
    right: $<<b - a>>$ m
    wrong:
      - choice: $<<a + b>>$ m
        mistake: |
          Tu as additionné les profondeurs, alors que les deux sont du même côté de la surface.
      - choice: $<<a - b>>$ m
        mistake: |
          Tu as soustrait dans le mauvais ordre : une distance est positive.
      - choice: $<<b>>$ m
        mistake: |
          Tu as compté depuis la surface, et non depuis la plongeuse.
    explanation: |
      $-<<a>> - (-<<b>>) = -<<a>> + <<b>> = <<b - a>>$.
    check: -<<a>> - (-<<b>>)
degel:
  draw: { a: -15..9, b: -15..9 }
  where: abs(a) != abs(b) && min(a, b) < 0
  prompt: |
    La température passe de $<<a>>$ °C à $<<b>>$ °C. Quelle est sa variation ?
  right: '$<<b > a ? ''+'' : ''''>><<b - a>>$ °C'
  wrong:
    - choice: '$<<a > b ? ''+'' : ''''>><<a - b>>$ °C'
      mistake: |
        Tu as soustrait dans le mauvais ordre. La température <<b > a ? 'monte' : 'baisse'>> : la variation est <<b > a ? 'positive' : 'négative'>>.
    - choice: '$<<a + b > 0 ? ''+'' : ''''>><<a + b>>$ °C'
      mistake: |
        Tu as additionné les deux températures.
    - choice: '$<<a + b < 0 ? ''+'' : ''''>><<-a - b>>$ °C'
      mistake: |
        Tu as <<a * b > 0 ? 'additionné' : 'soustrait'>> les distances à zéro, alors que la température <<a * b > 0 ? 'ne traverse pas' : 'traverse'>> zéro.
  explanation: |
    On calcule la valeur finale moins la valeur initiale : $<<b>> - <<a>> = <<b - a>>$.
  check:
    solve: <<a>> + x = <<b>>
