reconnaitre-lineaire:
  - draw: { a: [ -8, -6, -5, -3, 0.4, 1.5, 2.5, 12 ], b: 2..9 }
    where: abs(a) != b
    right: $<<a>>x$
    wrong:
      - choice: $<<poly(a, b)>>$
        mistake: |
          Tu as choisi une fonction affine qui n'est pas linéaire : l'image de 0 est <<b>>.
      - choice: $x <<signed(a)>>$
        mistake: |
          Tu as confondu <<a > 0 ? 'ajouter' : 'soustraire'>> toujours le même nombre et multiplier toujours par le même nombre.
      - choice: $<<b>>x^2$
        mistake: |
          Tu as seulement vérifié que l'image de 0 est 0. Quand $x$ double, $<<b>>x^2$ est multiplié par 4.
      - choice: $<<b>>$
        mistake: |
          Tu as confondu fonction constante et coefficient constant : ici, l'image ne double pas quand $x$ double.
    explanation: |
      La proportionnalité se modélise par une fonction linéaire, de la forme $x \mapsto ax$. Ici, $a = <<a>>$.
    check:
      test: X(2) = 2 \times X(1) \land X(5) = 5 \times X(1)
  - draw: { a: [ 3, 4, 6, 7, 8, 9 ], b: 1..5 }
    right: $\frac{x}{<<a>>}$
    wrong:
      - choice: $\frac{<<a>>}{x}$
        mistake: |
          Tu as confondu diviser $x$ et diviser par $x$ : ici, quand $x$ double, l'image est divisée par 2.
      - choice: $\frac{x}{<<a>>} + <<b>>$
        mistake: |
          Tu as choisi une fonction affine qui n'est pas linéaire : l'image de 0 est <<b>>.
      - choice: $x - <<a>>$
        mistake: |
          Tu as choisi un écart constant, alors qu'il faut un quotient constant.
      - choice: $x + <<b>>$
        mistake: |
          Tu as confondu ajouter un même nombre et multiplier par un même nombre.
      - choice: $x^2$
        mistake: |
          Tu as seulement vérifié que l'image de 0 est 0. Quand $x$ double, son carré est multiplié par 4.
    explanation: |
      Diviser par <<a>>, c'est multiplier par $\frac{1}{<<a>>}$ : cette fonction est linéaire.
    check:
      test: X(2) = 2 \times X(1) \land X(5) = 5 \times X(1)
  - draw: { a: 2..6, b: 2..5 }
    right: $<<a>>(x + <<b>>) - <<a * b>>$
    wrong:
      - choice: $<<a>>(x + <<b>>) - <<b>>$
        mistake: |
          Tu n'as multiplié que $x$ par <<a>>. Développée, l'expression vaut $<<poly(a, a * b - b)>>$.
      - choice: $<<a>>(x + <<b>>)$
        mistake: |
          Tu as vu une multiplication par <<a>>, mais elle porte sur $x + <<b>>$ : l'image de 0 est <<a * b>>.
      - choice: $<<a>>(x - <<b>>) - <<a * b>>$
        mistake: |
          Tu as cru que les nombres s'annulaient. Or $-<<a * b>> - <<a * b>> = <<-2 * a * b>>$.
      - choice: $x(x + <<b>>) - <<b>>x$
        mistake: |
          Tu as seulement vérifié que l'image de 0 est 0. Cette expression vaut $x^2$.
    explanation: |
      On développe : $<<a>>x + <<a * b>> - <<a * b>> = <<a>>x$. C'est une fonction linéaire, de coefficient <<a>>.
    check:
      test: X(2) = 2 \times X(1) \land X(5) = 5 \times X(1)
coefficient-directeur:
  draw: { a: -9..9, b: -9..12 }
  where: abs(a) != abs(b) && (a < 0 || b < 0)
  prompt: |
    Quel est le coefficient directeur de la droite qui représente $f : x \mapsto <<b>> <<signed(a, 'x')>>$ ?
  right: $<<a>>$
  wrong:
    - choice: $<<b>>$
      mistake: |
        Tu as pris le nombre écrit en premier. Il ne multiplie pas $x$ : c'est l'ordonnée à l'origine.
    - choice: $<<-a>>$
      mistake: |
        <<a < 0 ? 'Tu as oublié le signe moins, qui fait partie du coefficient.' : 'Tu as donné au coefficient le signe moins du premier terme.'>>
    - choice: $<<a + b>>$
      mistake: |
        Tu as calculé $<<b>> <<signed(a)>>$. On ne peut pas regrouper <<b>> et $<<term(a, 'x')>>$.
    - choice: $<<term(a, 'x')>>$
      mistake: |
        Tu as gardé la lettre $x$. Le coefficient est seulement le nombre qui la multiplie.
  explanation: |
    On écrit $f(x) = <<poly(a, b)>>$. Le coefficient directeur est le nombre qui multiplie $x$ : c'est <<a>>.
  check:
    python: |-
      f = lambda x: <<b>> + <<a>> * x
      print(f(1) - f(0))
lire-ordonnee-origine:
  cases:
    - { a: 0.5, b: -2, xs: [ 0, 4 ] }
    - { a: -3, b: 3, xs: [ 0, 1, 2 ] }
  drawing: droite
  right: $<<b>>$
  wrong:
    - choice: $<<-b / a>>$
      mistake: |
        Tu as lu l'endroit où la droite coupe l'axe des abscisses.
    - choice: $<<a>>$
      mistake: |
        Tu as lu le coefficient directeur : la droite <<a > 0 ? 'monte' : 'descend'>> de <<abs(a)>> quand on avance de 1.
    - choice: $0$
      mistake: |
        Tu as donné l'ordonnée de l'origine du repère, mais la droite ne passe pas par ce point.
  explanation: |
    La droite coupe l'axe des ordonnées au point $(0 ; <<b>>)$. Son ordonnée à l'origine est donc <<b>>.
trouver-lineaire:
  draw: { a: -9..9, n: -6..8 }
  let:
    y: a * n
  where: abs(a) > 1 && abs(n) > 1 && abs(a) != abs(n)
  prompt: |
    La fonction $g$ est linéaire et $g(<<n>>) = <<y>>$. Quelle est l'expression de $g(x)$ ?
  right: $<<a>>x$
  wrong:
    - choice: $x <<signed(y - n)>>$
      mistake: |
        Tu as cherché l'écart entre les deux nombres. L'image de <<n>> est bien <<y>>, mais cette fonction n'est pas linéaire.
    - choice: $<<frac(1, a)>>x$
      mistake: |
        Tu as divisé <<n>> par <<y>>. Il faut diviser l'image par le nombre de départ.
    - choice: $<<y>>x$
      mistake: |
        Tu as pris l'image de <<n>> pour coefficient. Le coefficient est l'image de 1.
    - choice: $<<y - n>>x$
      mistake: |
        Tu as calculé $<<y>> - <<n>>$ au lieu de $<<y>> \div <<n>>$.
    - choice: $<<n>>x$
      mistake: |
        Tu as pris le nombre de départ pour coefficient.
  explanation: |
    On a $g(x) = ax$ avec $a \times <<n>> = <<y>>$. Donc $a = <<a>>$ et $g(x) = <<a>>x$.
  check: \frac{<<y>>}{<<n>>} \times x
location-kayak:
  - draw: { a: 5..14, b: 3..12 }
    where: a != b
    prompt: |
      Louer un kayak coûte <<b>> € d'assurance, plus <<a>> € par heure. Quelle expression donne le prix, en euros, pour $x$ heures ?
    right: $<<a>>x + <<b>>$
    wrong:
      - choice: $<<b>>x + <<a>>$
        mistake: |
          Tu as échangé les rôles : c'est le prix d'une heure que l'on multiplie par $x$.
      - choice: $<<a + b>>x$
        mistake: |
          Tu as compté l'assurance à chaque heure. Elle ne se paie qu'une fois.
      - choice: $<<a>>(x + <<b>>)$
        mistake: |
          Avec ces parenthèses, tu multiplies aussi l'assurance par <<a>>.
      - choice: $x + <<a + b>>$
        mistake: |
          Tu as ajouté le nombre d'heures, au lieu de le multiplier par <<a>>.
    explanation: |
      Les $x$ heures coûtent $<<a>>x$ euros. On ajoute une seule fois les <<b>> € d'assurance : $<<a>>x + <<b>>$.
    check:
      test: X(0) = <<b>> \land X(3) = <<b>> + 3 \times <<a>>
  - draw: { a: 4..9, b: 40..90 by 10 }
    prompt: |
      Une carte de location de kayak est chargée de <<b>> €. Chaque heure coûte <<a>> €. Quelle expression donne la somme qui reste sur la carte, en euros, après $x$ heures ?
    right: $<<b>> - <<a>>x$
    wrong:
      - choice: $<<a>>x - <<b>>$
        mistake: |
          Tu as soustrait dans le mauvais sens : on retire la dépense des <<b>> €.
      - choice: $<<a>>x + <<b>>$
        mistake: |
          Tu as ajouté la dépense, alors que la somme restante diminue.
      - choice: $<<b - a>>x$
        mistake: |
          Tu as calculé $<<b>> - <<a>>$ avant de multiplier : seul le prix d'une heure est multiplié par $x$.
      - choice: $<<b>>x - <<a>>$
        mistake: |
          Tu as multiplié par $x$ la somme de départ, au lieu du prix d'une heure.
    explanation: |
      Les $x$ heures coûtent $<<a>>x$ euros, que l'on retire des <<b>> € du départ : il reste $<<b>> - <<a>>x$.
    check:
      test: X(0) = <<b>> \land X(3) = <<b>> - 3 \times <<a>>
point-de-la-droite:
  draw: { a: -5..5, b: -9..9, n: -3..5 }
  let:
    y: a * n + b
  where: abs(a) > 1 && abs(n) > 1 && a * y + b != n
  prompt: |
    Pour tracer la droite qui représente $f : x \mapsto <<poly(a, b)>>$, on a placé le point $(0 ; <<b>>)$. Quel autre point peut-on placer ?
  right: $(<<n>> ; <<y>>)$
  wrong:
    - choice: $(<<y>> ; <<n>>)$
      mistake: |
        Tu as échangé les coordonnées : l'image se met en second.
    - choice: $(<<a>> ; <<b>>)$
      mistake: |
        Tu as pris les deux coefficients pour des coordonnées. Or $f(<<a>>) = <<a * a + b>>$.
    - choice: $(1 ; <<a>>)$
      mistake: |
        Ce point est sur la droite de $x \mapsto <<a>>x$. Tu as oublié <<b > 0 ? "d'ajouter" : 'de soustraire'>> <<abs(b)>>.
    - choice: $(<<n>> ; <<a + n + b>>)$
      mistake: |
        Tu as calculé $<<a>> + <<n>>$ au lieu de $<<a>> \times <<n>>$.
  explanation: |
    $f(<<n>>) = <<a>> \times <<n>> <<signed(b)>> = <<y>>$, donc la droite passe par le point $(<<n>> ; <<y>>)$.
  check:
    test: X_2 = <<a>> \times X_1 + <<b>>
antecedent:
  draw: { a: [ -5, -4, -2, 2, 4, 5 ], b: -11..11, s: -7..9 }
  let:
    y: a * s + b
  where: abs(s) > 1 && y != 0 && abs(y) < 26
  prompt: |
    Calcule l'antécédent de <<y>> par la fonction $h : x \mapsto <<poly(a, b)>>$.
  right: $<<s>>$
  wrong:
    - choice: $<<a * y + b>>$
      mistake: |
        Tu as calculé l'image de <<y>>. Pour un antécédent, on résout une équation.
    - choice: $<<(y + b) / a>>$
      mistake: |
        Tu as <<b > 0 ? 'ajouté' : 'soustrait'>> <<abs(b)>> à <<y>>, alors qu'il faut <<b > 0 ? 'le soustraire' : "l'ajouter">>.
    - choice: $<<y / a - b>>$
      mistake: |
        Tu as divisé <<y>> par <<a>> avant <<b > 0 ? 'de soustraire' : "d'ajouter">> <<abs(b)>> : l'ordre est inversé.
    - choice: $<<y - b - a>>$
      mistake: |
        Dans $<<a>>x = <<y - b>>$, tu as <<a > 0 ? 'soustrait' : 'ajouté'>> <<abs(a)>> au lieu de diviser par <<a>>.
  explanation: |
    On résout $<<poly(a, b)>> = <<y>>$ : $<<a>>x = <<y - b>>$, donc $x = <<s>>$.
  check:
    solve: <<poly(a, b)>> = <<y>>
lire-pente:
  cases:
    - { b: 4, n: 5, y: 1, noms: AB }
    - { b: -1, n: 2, y: 4, noms: AB }
  let:
    a: (y - b) / n
    xs: '[0, n]'
  drawing: droite
  right: $<<frac(y - b, n)>>$
  wrong:
    - choice: $<<frac(n, y - b)>>$
      mistake: |
        Tu as divisé le déplacement horizontal par le déplacement vertical. C'est l'inverse.
    - choice: $<<b>>$
      mistake: |
        Tu as lu l'ordonnée à l'origine.
    - choice: $<<frac(y, n)>>$
      mistake: |
        Tu as divisé l'ordonnée de $B$ par son abscisse, mais la droite ne passe pas par l'origine.
  explanation: |
    De $A(0 ; <<b>>)$ à $B(<<n>> ; <<y>>)$, on avance de <<n>> et on <<y > b ? 'monte' : 'descend'>> de <<abs(y - b)>>. Le coefficient directeur est $<<frac(y - b, n)>>$.
  check: \frac{<<y>> - <<b>>}{<<n>> - 0}
lire-expression:
  cases:
    - { a: 4, b: -3, xs: [ 0, 1 ], marques: oui }
    - { a: -2, b: -1, xs: [ 0, 1 ], marques: oui }
  drawing: droite
  right: $<<poly(a, b)>>$
  wrong:
    - choice: $<<poly(b, a)>>$
      mistake: |
        Tu as échangé les deux coefficients : <<b>> se lit sur l'axe des ordonnées, c'est $b$.
    - choice: $<<poly(frac(1, a), b)>>$
      mistake: |
        Tu as divisé le déplacement horizontal, 1, par le déplacement vertical, <<a>>.
    - choice: $<<poly(a + b, b)>>$
      mistake: |
        Tu as pris l'image de 1 pour coefficient directeur, comme si la droite passait par l'origine.
    - choice: $<<poly(-a, b)>>$
      when: a < 0
      mistake: |
        Tu as oublié le signe : la droite descend, son coefficient directeur est négatif.
  explanation: |
    La droite coupe l'axe des ordonnées en <<b>>. Quand $x$ augmente de 1, elle <<a > 0 ? 'monte' : 'descend'>> de <<abs(a)>>. Donc $f(x) = <<poly(a, b)>>$.
  check:
    test: X(0) = <<b>> \land X(1) = <<a + b>>
tarifs-egaux:
  draw: { p: 7..12, q: 3..7, n: 4..12 }
  let:
    c: (p - q) * n
  where: p - q > 1 && c <= 60 && c >= 12 && distinct(n, p, q)
  prompt: |
    Au cinéma, une place coûte <<p>> €. Avec une carte à <<c>> €, elle ne coûte plus que <<q>> €. Pour combien de places la dépense totale est-elle la même avec ou sans carte ?
  right: <<n>> places
  wrong:
    - choice: <<p * n>> places
      mistake: |
        Tu as donné la dépense commune, en euros, et non le nombre de places.
    - choice: <<c / (p + q)>> places
      when: c % (p + q) == 0
      mistake: |
        Tu as additionné $<<p>>x$ et $<<q>>x$. Il faut soustraire $<<q>>x$ aux deux membres.
    - choice: <<(c + q) / p>> places
      when: (c + q) % p == 0
      mistake: |
        Tu as résolu $<<p>>x = <<c + q>>$. Avec la carte, les <<q>> € se paient à chaque place.
    - choice: <<c / p>> places
      when: c % p == 0
      mistake: |
        Tu as résolu $<<p>>x = <<c>>$, comme si les places étaient gratuites avec la carte.
    - choice: <<c / q>> places
      when: c % q == 0
      mistake: |
        Tu as divisé le prix de la carte par le tarif réduit, et non par l'économie faite sur une place.
    - choice: <<c - p + q>> places
      mistake: |
        Dans $<<p - q>>x = <<c>>$, tu as soustrait <<p - q>> au lieu de diviser.
  explanation: |
    Pour $x$ places, on paie $<<p>>x$ euros sans carte et $<<q>>x + <<c>>$ euros avec. L'équation $<<p>>x = <<q>>x + <<c>>$ donne $<<p - q>>x = <<c>>$, donc $x = <<n>>$.
  check:
    solve: <<p>>x = <<c>> + <<q>>x
