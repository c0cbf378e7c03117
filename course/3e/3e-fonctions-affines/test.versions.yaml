affine-cachee:
  draw: { u: -9..-2, v: -8..9 }
  where: abs(u) != abs(v) && abs(v) > 1
  prompt: |
    La fonction $f$ définie par $f(x) = (x <<signed(u)>>)(x <<signed(v)>>) - x^2$ est affine. Quels sont les nombres $a$ et $b$ tels que $f(x) = ax + b$ ?
  right: $a = <<u + v>>$ et $b = <<u * v>>$
  wrong:
    - choice: $a = <<u * v>>$ et $b = <<u + v>>$
      mistake: |
        Tu as échangé les rôles : $a$ est le nombre qui multiplie $x$.
    - choice: $a = 0$ et $b = <<u * v>>$
      mistake: |
        En développant, tu as oublié les produits $<<v>>x$ et $<<u>>x$.
    - choice: $a = <<v - u>>$ et $b = <<-u * v>>$
      mistake: |
        Tu as distribué <<-u>> au lieu de <<u>>.
    - choice: $a = <<u + v>>$ et $b = <<-u * v>>$
      mistake: |
        Tu as donné le mauvais signe au produit $<<u>> \times <<v>>$.
  explanation: |
    $f(x) = x^2 <<signed(v, 'x')>> <<signed(u, 'x')>> <<signed(u * v)>> - x^2 = <<poly(u + v, u * v)>>$. Donc $a = <<u + v>>$ et $b = <<u * v>>$.
  check:
    test: X_1 + X_2 = (1 + <<u>>) \times (1 + <<v>>) - 1 \land X_2 = <<u>> \times <<v>>
soldes:
  cases:
    - { verbe: baisse, inverse: hausse, mot: baisse, s: -1 }
    - { verbe: augmente, inverse: baisse, mot: hausse, s: 1 }
  draw: { t: [ 10, 20, 25, 30, 40, 50 ], x: [ 25, 32, 48, 50, 64, 80, 120, 125, 150, 160, 200, 300 ] }
  let:
    k: 1 + s * t / 100
    y: k * x
  where: whole(y, 0) && whole(y * k, 0) && (s < 0 || t <= 25) && y > t
  prompt: |
    Un magasin <<verbe>> tous ses prix de <<t>> %. À chaque prix de départ, en euros, la fonction linéaire $s$ associe le nouveau prix. Quel est l'antécédent de <<y>> par $s$ ?
  right: $<<x>>$
  wrong:
    - choice: $<<y * (2 - k)>>$
      mistake: |
        Tu as appliqué une <<inverse>> de <<t>> %. Elle n'annule pas la <<mot>> : il faut diviser par <<k>>.
    - choice: $<<y * k>>$
      mistake: |
        Tu as calculé l'image de <<y>>. Ici, <<y>> € est déjà le nouveau prix.
    - choice: $<<100 * y / t>>$
      when: whole(100 * y / t, 0)
      mistake: |
        Tu as pris $s(x) = <<t / 100>>x$. C'est le montant de la <<mot>>, pas le nouveau prix.
    - choice: $<<y - s * t>>$
      mistake: |
        Tu as <<s < 0 ? 'ajouté' : 'retiré'>> <<t>> €, alors que la <<mot>> est un pourcentage.
  explanation: |
    Une <<mot>> de <<t>> % multiplie le prix par <<k>> : $s(x) = <<k>>x$. L'équation $<<k>>x = <<y>>$ donne $x = <<x>>$.
  check:
    solve: x + <<s>> \times \frac{<<t>>}{100} \times x = <<y>>
choisir-droite:
  cases:
    - { a: -2, b: 3, bonne: d_1, echange: d_3, signe: d_4, origine: d_2, droites: [ [ -2, 3 ], [ -2, -3 ], [ 3, -2 ], [ 2, 3 ] ] }
    - { a: 3, b: -1, bonne: d_4, echange: d_2, signe: d_1, origine: d_3, droites: [ [ -3, -1 ], [ -1, 3 ], [ 3, 1 ], [ 3, -1 ] ] }
  prompt: |
    Quelle droite représente la fonction $g : x \mapsto <<poly(a, b)>>$ ?
  drawing: droites-au-choix
  right: La droite $(<<bonne>>)$
  wrong:
    - choice: La droite $(<<echange>>)$
      mistake: |
        Elle représente $x \mapsto <<poly(b, a)>>$ : tu as échangé les deux coefficients.
    - choice: La droite $(<<signe>>)$
      mistake: |
        Tu as négligé le signe du coefficient directeur : la droite de $g$ doit <<a > 0 ? 'monter' : 'descendre'>>.
    - choice: La droite $(<<origine>>)$
      mistake: |
        Tu as changé le signe de l'ordonnée à l'origine : elle vaut <<b>>, et non <<-b>>.
  explanation: |
    On a $g(0) = <<b>>$ et $g(1) = <<a + b>>$. La droite qui passe par $(0 ; <<b>>)$ et $(1 ; <<a + b>>)$ est $(<<bonne>>)$.
  check:
    claims:
      d_1: <<droites[0][0]>> \times 2 + <<droites[0][1]>> = <<a>> \times 2 + <<b>>
      d_2: <<droites[1][0]>> \times 2 + <<droites[1][1]>> = <<a>> \times 2 + <<b>>
      d_3: <<droites[2][0]>> \times 2 + <<droites[2][1]>> = <<a>> \times 2 + <<b>>
      d_4: <<droites[3][0]>> \times 2 + <<droites[3][1]>> = <<a>> \times 2 + <<b>>
expression-fraction:
  cases:
    - { n: 3, u: -3, v: 1, noms: AB }
    - { n: 4, u: 5, v: -1, noms: AB }
  let:
    a: (v - u) / (2 * n)
    b: (u + v) / 2
    xs: '[-n, n]'
    pente: frac(v - u, 2 * n)
    envers: frac(2 * n, v - u)
  drawing: droite
  right: $<<poly(pente, b)>>$
  wrong:
    - choice: $<<poly(envers, b)>>$
      mistake: |
        Tu as renversé la fraction : la variation des ordonnées va au numérateur.
    - choice: $<<poly(pente, u)>>$
      mistake: |
        Tu as pris l'ordonnée de $A$ pour ordonnée à l'origine.
    - choice: $<<poly(envers, u)>>$
      mistake: |
        Tu as renversé la fraction, et pris l'ordonnée de $A$ pour ordonnée à l'origine.
  explanation: |
    De $A(<<-n>> ; <<u>>)$ à $B(<<n>> ; <<v>>)$, on avance de <<2 * n>> et on <<v > u ? 'monte' : 'descend'>> de <<abs(v - u)>> : $a = <<pente>>$. La droite coupe l'axe des ordonnées en <<b>>, donc $h(x) = <<poly(pente, b)>>$.
  check:
    test: X(<<-n>>) = <<u>> \land X(<<n>>) = <<v>>
axe-abscisses:
  draw: { a: [ -6, -5, -4, -2, 2, 3, 4, 6 ], s: -5..5 by 0.5 }
  let:
    b: -a * s
  where: whole(b, 0) && abs(s) > 1
  prompt: |
    En quel point la droite qui représente $f : x \mapsto <<poly(a, b)>>$ coupe-t-elle l'axe des abscisses ?
  right: $(<<s>> ; 0)$
  wrong:
    - choice: $(0 ; <<b>>)$
      mistake: |
        C'est le point où elle coupe l'axe des ordonnées : tu as calculé l'image de 0.
    - choice: $(<<-s>> ; 0)$
      mistake: |
        Tu as perdu un signe : le quotient de <<-b>> par <<a>> est <<s > 0 ? 'positif' : 'négatif'>>.
    - choice: $(0 ; <<s>>)$
      mistake: |
        Tu as échangé les coordonnées : un antécédent est une abscisse, il s'écrit en premier.
    - choice: $(<<-b>> ; 0)$
      mistake: |
        Tu as trouvé $<<a>>x = <<-b>>$, puis oublié de diviser par <<a>>.
  explanation: |
    Sur l'axe des abscisses, l'ordonnée est nulle. On résout $<<poly(a, b)>> = 0$ : $<<a>>x = <<-b>>$, donc $x = <<s>>$. Le point est $(<<s>> ; 0)$.
  check:
    test: X_2 = 0 \land <<a>> \times X_1 + <<b>> = 0
facture-plombiere:
  cases:
    - { a: 40, b: 20, F: 300 }
    - { a: 30, b: 60, F: 330 }
  let:
    n: (F - b) / a
  prompt: |
    Le prix d'une intervention de plomberie est une fonction affine de sa durée, représentée ici. Une facture s'élève à <<F>> €. Combien de temps l'intervention a-t-elle duré ?
  drawing: facture
  right: <<n>> h
  wrong:
    - choice: <<duration(120 * F / (2 * a + b))>>
      mistake: |
        Tu as compté <<a + b / 2>> € par heure, comme si le prix était proportionnel à la durée. La droite ne passe pas par l'origine.
    - choice: <<duration(30 * n)>>
      mistake: |
        Tu as compté <<2 * a>> € par heure : c'est l'augmentation du prix en 2 h.
    - choice: <<duration(60 * F / a)>>
      mistake: |
        Tu as divisé <<F>> par <<a>> sans retirer les <<b>> € fixes.
  explanation: |
    On lit <<b>> € pour 0 h et <<2 * a + b>> € pour 2 h : chaque heure coûte <<a>> €.
    On résout $<<a>>x + <<b>> = <<F>>$ : $<<a>>x = <<F - b>>$, donc $x = <<n>>$.
  check:
    value: \frac{<<F>> - <<b>>}{(<<2 * a + b>> - <<b>>) \div 2}
    unit: h
batterie:
  draw: { a: [ 0.4, 0.5, 0.6, 0.8, 1.5 ], b: 45..80 by 5, t: [ 10, 20 ], d: [ 5, 15, 30 ] }
  let:
    u: b - a * t
    v: u - a * d
    T: t + d
  where: whole(v, 0) && v > 5
  prompt: |
    L'autonomie restante d'un vélo électrique est une fonction affine de la durée d'une montée. Elle est de <<u>> km après <<t>> min, et de <<v>> km après <<T>> min. Quelle était l'autonomie au début de la montée ?
  right: <<b>> km
  wrong:
    - choice: <<2 * u - v>> km
      mistake: |
        Tu as ajouté les <<u - v>> km perdus en <<d>> min. Il faut remonter de <<t>> min en arrière.
    - choice: <<u - a * t>> km
      when: u > a * t
      mistake: |
        Tu as retiré <<a * t>> km. Au départ, l'autonomie était plus grande qu'après <<t>> min.
    - choice: <<u + a>> km
      mistake: |
        Tu n'as ajouté que la perte d'une minute, au lieu de celle de <<t>> min.
    - choice: <<u + t>> km
      mistake: |
        Tu as ajouté 1 km par minute, sans calculer le coefficient directeur.
  explanation: |
    Le coefficient directeur est $\frac{<<v>> - <<u>>}{<<T>> - <<t>>} = <<-a>>$ : on perd <<a>> km d'autonomie par minute.
    On cherche l'ordonnée à l'origine : $<<-a>> \times <<t>> + b = <<u>>$, donc $b = <<b>>$.
  check: <<u>> - <<t>> \times \frac{<<v>> - <<u>>}{<<T>> - <<t>>}
intersection:
  draw: { a: 2..6, c: -5..4, s: -5..6, b: -9..9 }
  let:
    y: a * s + b
    d: y - c * s
    z: 'a + c ? (d - b) / (a + c) : 0'
    m: 'a == c ? 0 : (d + b) / (a - c)'
  where: a - c > 1 && a + c != 0 && abs(c) > 1 && abs(s) > 1 && y != 0 && d != 0 && abs(d) < 21
  prompt: |
    Les droites qui représentent $f : x \mapsto <<poly(a, b)>>$ et $g : x \mapsto <<poly(c, d)>>$ se coupent. Quelles sont les coordonnées de leur point d'intersection ?
  right: $(<<s>> ; <<y>>)$
  wrong:
    - choice: $(<<y>> ; <<s>>)$
      mistake: |
        Tu as échangé les coordonnées : la solution de l'équation est l'abscisse du point.
    - choice: $(<<z>> ; <<a * z + b>>)$
      when: whole(z, 0)
      mistake: |
        Tu as changé $<<c>>x$ de membre sans changer son signe : on doit obtenir $<<a - c>>x$.
    - choice: $(<<s>> ; 0)$
      mistake: |
        L'abscisse est juste, mais tu n'as pas calculé son image pour obtenir l'ordonnée.
    - choice: $(<<m>> ; <<a * m + b>>)$
      when: whole(m, 0)
      mistake: |
        Tu as changé <<b>> de membre sans changer son signe.
  explanation: |
    On résout $<<poly(a, b)>> = <<poly(c, d)>>$ : $<<a - c>>x = <<d - b>>$, donc $x = <<s>>$. Puis $f(<<s>>) = <<a>> \times <<s>> <<signed(b)>> = <<y>>$. Le point est $(<<s>> ; <<y>>)$.
  check:
    test: X_2 = <<a>> \times X_1 + <<b>> \land X_2 = <<c>> \times X_1 + <<d>>
tirages-photo:
  - draw: { q: [ 10, 15, 20, 25 ], e: [ 5, 10, 20 ], u: 1..4, v: 5..9 }
    let:
      p: q + e
      n: 100 * (v - u) / e
    prompt: |
      Le site A vend ses tirages photo <<price(p / 100)>> € pièce, plus <<u>> € de port. Le site B les vend <<price(q / 100)>> € pièce, plus <<v>> € de port. À partir de combien de tirages le site B est-il strictement moins cher ?
    right: <<n + 1>> tirages
    wrong:
      - choice: <<n>> tirages
        mistake: |
          Tu as donné le cas d'égalité : les deux sites demandent <<price(n * p / 100 + u)>> €, et B n'est pas encore moins cher.
      - choice: <<100 * v / e + 1>> tirages
        mistake: |
          Tu as oublié les frais de port du site A.
      - choice: <<floor(100 * (v - u) / (p + q)) + 1>> tirages
        mistake: |
          Tu as additionné les prix d'un tirage. C'est leur différence qui rattrape l'écart de port.
      - choice: <<100 * (v + u) / e + 1>> tirages
        mistake: |
          Tu as additionné les frais de port au lieu de les soustraire.
    explanation: |
      Les prix sont égaux quand $<<p / 100>>x + <<u>> = <<q / 100>>x + <<v>>$, soit $<<e / 100>>x = <<v - u>>$ et $x = <<n>>$.
      Chaque tirage de plus coûte moins chez B, qui est donc moins cher à partir de <<n + 1>> tirages.
    check:
      python: print(next(n for n in range(500) if <<q>> * n + 100 * <<v>> < <<p>> * n + 100 * <<u>>))
  - draw: { q: [ 10, 15, 20, 25 ], e: [ 5, 10, 20 ], u: 1..3, v: 5..9 }
    let:
      p: q + e
      n: 100 * (v - u) / e
    prompt: |
      Le site A vend ses tirages photo <<price(p / 100)>> € pièce, plus <<u>> € de port. Le site B les vend <<price(q / 100)>> € pièce, plus <<v>> € de port. Jusqu'à combien de tirages le site A est-il strictement moins cher ?
    right: <<n - 1>> tirages
    wrong:
      - choice: <<n>> tirages
        mistake: |
          Tu as donné le cas d'égalité : les deux sites demandent <<price(n * p / 100 + u)>> €, et A n'est plus moins cher.
      - choice: <<100 * v / e - 1>> tirages
        mistake: |
          Tu as oublié les frais de port du site A.
      - choice: <<n + 1>> tirages
        mistake: |
          Tu as cherché à partir de quand le site B devient moins cher.
      - choice: <<100 * (v + u) / e - 1>> tirages
        mistake: |
          Tu as additionné les frais de port au lieu de les soustraire.
    explanation: |
      Les prix sont égaux quand $<<p / 100>>x + <<u>> = <<q / 100>>x + <<v>>$, soit $<<e / 100>>x = <<v - u>>$ et $x = <<n>>$.
      Avant, A profite de son port plus bas : il est moins cher jusqu'à <<n - 1>> tirages.
    check:
      python: print(max(n for n in range(500) if <<p>> * n + 100 * <<u>> < <<q>> * n + 100 * <<v>>))
salaire:
  draw: { b: 1500..1800 by 100, t: [ 2, 3, 4, 5, 6, 8 ], e: 200..800 by 100 }
  let:
    S: b + e
    x: 100 * e / t
  where: x % 500 == 0
  prompt: |
    Une vendeuse reçoit chaque mois <<b>> €, plus <<t>> % du montant de ses ventes. Quel montant de ventes lui permet de gagner <<S>> € dans le mois ?
  right: <<x>> €
  wrong:
    - choice: <<x / 10>> €
      mistake: |
        Tu as traduit <<t>> % par <<t / 10>>, au lieu de <<t / 100>>.
    - choice: <<100 * S / t>> €
      when: whole(100 * S / t, 0)
      mistake: |
        Tu as oublié la part fixe : son salaire n'est pas proportionnel à ses ventes.
    - choice: <<b + S * t / 100>> €
      mistake: |
        C'est son salaire pour <<S>> € de ventes : tu as calculé une image.
    - choice: <<e>> €
      mistake: |
        Tu as trouvé ce que ses ventes doivent lui rapporter. Il reste à diviser par <<t / 100>>.
    - choice: <<100 * (S + b) / t>> €
      when: whole(100 * (S + b) / t, 0)
      mistake: |
        Tu as ajouté la part fixe à <<S>> au lieu de la soustraire.
  explanation: |
    Pour $x$ euros de ventes, son salaire est $<<t / 100>>x + <<b>>$. On résout $<<t / 100>>x + <<b>> = <<S>>$ : $<<t / 100>>x = <<e>>$, donc $x = <<x>>$.
  check:
    solve: <<b>> + \frac{<<t>>}{100} \times x = <<S>>
