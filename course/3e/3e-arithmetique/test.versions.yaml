album:
  draw: { n: 500..1200 by 50, d: [ 24, 28, 32, 35, 42, 45, 48 ] }
  let:
    q: floor(n / d)
    r: n % d
  where: r > 1 && d - r > 1
  prompt: |
    Maud colle <<n>> timbres dans un album, en remplissant les pages dans l'ordre, à raison de <<d>> timbres par page. Combien de timbres lui manque-t-il pour remplir la dernière page commencée ?
  right: $<<d - r>>$
  wrong:
    - choice: $<<r>>$
      mistake: |
        C'est le nombre de timbres déjà collés sur cette page.
    - choice: $<<q>>$
      mistake: |
        C'est le nombre de pages pleines.
    - choice: $<<q + 1>>$
      mistake: |
        C'est le nombre de pages utilisées, et non un nombre de timbres.
    - choice: $<<100 - round(100 * r / d)>>$
      mistake: |
        Tu as lu <<fixed(n / d, 2)>> sur la calculatrice et complété les centièmes à 100. La partie décimale n'est pas le reste.
  explanation: |
    $<<n>> = <<d>> \times <<q>> + <<r>>$. Il manque $<<d>> - <<r>> = <<d - r>>$ timbres.
  check: <<d>> - (<<n>> \bmod <<d>>)
chiffre-efface:
  draw: { a: 1..9, b: 0..9, u: 1..8, x: [ 1, 2, 4, 5, 7, 8 ] }
  let:
    known: a + b + u
    nine: 9 - known % 9
  where: (known + x) % 3 == 0 && x != nine
  prompt: |
    Un nombre de quatre chiffres commence par <<10 * a + b>> et se termine par <<u>>. Il est divisible par 3, mais pas par 9. Lequel de ces chiffres peut être son chiffre des dizaines ?
  right: $<<x>>$
  wrong:
    - choice: $<<nine>>$
      mistake: |
        Tu as oublié la seconde condition : la somme des chiffres serait <<known + nine>>, un multiple de 9.
    - choice: $3$
      mistake: |
        Tu as pensé qu'un chiffre 3 suffisait. C'est la somme des chiffres qui compte, et elle vaudrait <<known + 3>>.
    - choice: $6$
      mistake: |
        Tu as appliqué les conditions à ce seul chiffre. La somme des chiffres serait <<known + 6>>, qui n'est pas un multiple de 3.
  explanation: |
    Avec <<x>>, la somme des chiffres est $<<a>> + <<b>> + <<x>> + <<u>> = <<known + x>>$ : c'est un multiple de 3, mais pas de 9.
  check:
    test: (100 \times <<10 * a + b>> + 10X + <<u>>) \bmod 3 = 0 \land (100 \times <<10 * a + b>> + 10X + <<u>>) \bmod 9 > 0
plus-grand-facteur:
  draw: { k: [ 6, 10, 12, 15 ], q: [ 3, 7 ], p: [ 11, 13, 19, 23, 29, 31, 37 ] }
  let:
    n: k * q * q * p
  where: n > 1500 && n < 12000
  prompt: |
    Quel est le plus grand nombre premier qui divise <<n>> ?
  right: $<<p>>$
  wrong:
    - choice: $<<q * p>>$
      mistake: |
        Tu as arrêté la décomposition trop tôt : $<<q * p>> = <<q>> \times <<p>>$.
    - choice: $<<q * q * p>>$
      mistake: |
        Tu as divisé par <<k>>, sans continuer : <<q * q * p>> est divisible par <<q>>.
    - choice: $<<q * q>>$
      mistake: |
        Tu as pris un diviseur qui n'est pas premier : $<<q * q>> = <<q>>^2$.
    - choice: $<<primeFactors(n).at(-2)>>$
      mistake: |
        Tu as oublié le dernier quotient de la décomposition, qui est premier lui aussi.
  explanation: |
    $<<n>> = <<list(primeFactors(n), ' \\times ')>>$. Le plus grand facteur premier est <<p>>.
  check:
    python: print(max(p for p in range(2, <<n>> + 1) if <<n>> % p == 0 and all(p % d for d in range(2, p))))
format-ecran:
  draw: { a: [ 3, 4, 5, 7, 8, 9, 16 ], b: [ 2, 3, 4, 5, 7, 9 ], q: [ 5, 7, 11 ], k: [ 12, 24, 36 ] }
  let:
    g: k * q
    width: a * g
    height: b * g
  where: gcd(a, b) == 1 && a < 2 * b && b < 2 * a && min(width, height) > 600 && max(width, height) < 2600
  prompt: |
    Une image mesure <<width>> pixels de large et <<height>> pixels de haut. Quelle fraction irréductible est égale à sa largeur divisée par sa hauteur ?
  right: $\frac{<<a>>}{<<b>>}$
  wrong:
    - choice: $\frac{<<a * q>>}{<<b * q>>}$
      mistake: |
        Tu as simplifié par <<k>>, mais il reste le facteur commun <<q>>.
    - choice: $\frac{<<b>>}{<<a>>}$
      mistake: |
        Tu as divisé la hauteur par la largeur.
    - choice: $\frac{<<b * q>>}{<<a * q>>}$
      mistake: |
        Tu as divisé la hauteur par la largeur, et laissé le facteur commun <<q>>.
  explanation: |
    Les facteurs communs aux deux nombres donnent $<<list(primeFactors(g), ' \\times ')>> = <<g>>$.
    $$\frac{<<width>>}{<<height>>} = \frac{<<g>> \times <<a>>}{<<g>> \times <<b>>} = \frac{<<a>>}{<<b>>}$$
  check:
    value: \frac{<<width>>}{<<height>>}
    form: irreducible
colis-solidaires:
  draw: { p: [ 5, 7, 11, 13 ], u: 3..9, v: 2..8 }
  let:
    g: 6 * p
    a: g * u
    b: g * v
  where: gcd(u, v) == 1 && min(a, b) > 140
  prompt: |
    Une association répartit <<a>> cahiers et <<b>> stylos dans le plus grand nombre possible de colis identiques, sans reste. Combien d'objets chaque colis contient-il en tout ?
  right: $<<u + v>>$
  wrong:
    - choice: $<<g>>$
      mistake: |
        C'est le nombre de colis.
    - choice: $<<2 * (u + v)>>$
      mistake: |
        Tu as fait <<3 * p>> colis, en oubliant le facteur commun 2.
    - choice: $<<p * (u + v)>>$
      mistake: |
        Tu as fait 6 colis, en oubliant le facteur commun <<p>>.
    - choice: $<<u>>$
      mistake: |
        Tu n'as compté que les cahiers d'un colis.
  explanation: |
    $<<a>> = <<list(primeFactors(a), ' \\times ')>>$ et $<<b>> = <<list(primeFactors(b), ' \\times ')>>$. On fait <<g>> colis de <<u>> cahiers et <<v>> stylos, soit <<u + v>> objets.
  check: \frac{<<a>> + <<b>>}{\gcd(<<a>> ; <<b>>)}
navettes:
  draw: { a: [ 20, 24, 25, 30, 35, 36, 40, 42, 50 ], b: [ 35, 40, 45, 48, 50, 54, 56, 70, 75 ], h: 7..10 }
  let:
    m: lcm(a, b)
    g: gcd(a, b)
  where: a < b && m > 100 && m < 360 && m % 60 > 0 && m % 100 < 60 && g > 3
  prompt: |
    Un bateau quitte le port toutes les <<a>> min, un autre toutes les <<b>> min. Ils partent ensemble à <<h>> h. À quelle heure partiront-ils de nouveau ensemble pour la première fois ?
  right: <<clock(60 * h + m)>>
  wrong:
    - choice: <<clock(60 * (h + floor(m / 100)) + m % 100)>>
      mistake: |
        La durée est bien <<m>> min, mais tu as compté 100 min dans une heure.
    - choice: <<clock(60 * h + g)>>
      mistake: |
        Tu as pris le plus grand diviseur commun. À cette heure-là, aucun bateau ne part.
    - choice: <<clock(60 * h + a + b)>>
      mistake: |
        Tu as additionné les deux durées.
    - choice: <<clock(60 * h + 2 * m)>>
      mistake: |
        Tu as pris <<2 * m>>, un multiple commun qui n'est pas le plus petit.
  explanation: |
    $<<a>> = <<list(primeFactors(a), ' \\times ')>>$ et $<<b>> = <<list(primeFactors(b), ' \\times ')>>$. Le plus petit multiple commun est $<<list(primeFactors(m), ' \\times ')>> = <<m>>$. Or <<m>> min font <<duration(m)>> : il sera <<clock(60 * h + m)>>.
  check:
    value: <<h>> \times 60 + \lcm(<<a>> ; <<b>>)
    unit: min
pedalier:
  cases:
    - { asked: plateau, other: pignon }
    - { asked: pignon, other: plateau }
  draw: { a: [ 36, 40, 42, 44, 50, 52 ], b: [ 12, 14, 15, 16, 20, 24, 28 ] }
  let:
    m: lcm(a, b)
    teeth: "asked == 'plateau' ? a : b"
  where: gcd(a, b) > 2 && a % b > 0
  prompt: |
    Sur un vélo, la chaîne relie un plateau de <<a>> dents à un pignon de <<b>> dents. Combien de tours le <<asked>> fait-il avant que tous deux retrouvent ensemble, pour la première fois, leur position de départ ?
  right: $<<m / teeth>>$
  wrong:
    - choice: $<<m / (a + b - teeth)>>$
      mistake: |
        C'est le nombre de tours du <<other>>. Le pignon, plus petit, tourne plus vite que le plateau.
    - choice: $<<gcd(a, b)>>$
      mistake: |
        C'est le plus grand diviseur commun à <<a>> et <<b>>.
    - choice: $<<m>>$
      mistake: |
        C'est le nombre de dents qui ont défilé. Il reste à le convertir en tours.
    - choice: $<<a + b - teeth>>$
      mistake: |
        Tu as fait défiler $<<a>> \times <<b>>$ dents. Il existe un multiple commun plus petit.
  explanation: |
    Le plus petit multiple commun à <<a>> et <<b>> est $<<list(primeFactors(m), ' \\times ')>> = <<m>>$. Le <<asked>> fait $<<m>> \div <<teeth>> = <<m / teeth>>$ tours.
  check:
    python: |-
      import math
      print(math.lcm(<<a>>, <<b>>) // {'plateau': <<a>>, 'pignon': <<b>>}['<<asked>>'])
piquets:
  cases:
    - { a: 72, b: 40 }
    - { a: 66, b: 42 }
  let:
    g: gcd(a, b)
    n: 2 * (a + b) / g
  drawing: terrains
  right: $<<n>>$
  wrong:
    - choice: $<<n + 4>>$
      mistake: |
        Tu as compté deux fois chacun des quatre coins.
    - choice: $<<a * b / g / g>>$
      mistake: |
        Tu as calculé $<<a / g>> \times <<b / g>>$, comme pour carreler le terrain. Les piquets ne sont que sur le bord.
    - choice: $<<2 * n>>$
      mistake: |
        Tu as espacé les piquets de <<g / 2>> m, alors que <<g>> m conviennent.
    - choice: $<<n / 2>>$
      mistake: |
        Tu n'as clôturé que deux côtés sur quatre.
  explanation: |
    Le plus grand diviseur commun à <<a>> et <<b>> est <<g>>. Le périmètre mesure <<n * g>> m, et une boucle a autant de piquets que d'espaces : $<<n * g>> \div <<g>> = <<n>>$.
  check: \frac{2 \times (<<a>> + <<b>>)}{\gcd(<<a>> ; <<b>>)}
carre-de-briques:
  draw: { a: 8..21, b: 6..15 }
  let:
    m: lcm(a, b)
    n: m * m / a / b
  where: a > b && a < 2.5 * b && gcd(a, b) > 1 && a % b > 0 && m <= 90
  prompt: |
    On assemble des cartes rectangulaires de <<a>> cm sur <<b>> cm, toutes dans le même sens, pour former un carré plein. Combien faut-il de cartes au minimum ?
  right: $<<n>>$
  wrong:
    - choice: $<<m>>$
      mistake: |
        C'est le côté du carré, en centimètres.
    - choice: $<<a * b>>$
      mistake: |
        Tu as calculé $<<a>> \times <<b>>$. Ces cartes forment bien un carré, mais il en existe un plus petit.
    - choice: $<<m / a + m / b>>$
      mistake: |
        Il faut <<m / b>> rangées de <<m / a>> cartes : tu as additionné au lieu de multiplier.
    - choice: $<<m * m>>$
      mistake: |
        C'est l'aire du carré, en cm². Il reste à la diviser par celle d'une carte.
  explanation: |
    Le côté du carré est un multiple de <<a>> et de <<b>>, donc au moins <<m>> cm. Il faut $<<m / a>> \times <<m / b>> = <<n>>$ cartes.
  check: \frac{\lcm(<<a>> ; <<b>>)^2}{<<a>> \times <<b>>}
groupes-de-visite:
  draw: { g: [ 18, 20, 24, 28, 30, 32, 40, 42 ], u: 2..5, v: 2..5, guides: 7..17 }
  let:
    a: g * u
    b: g * v
    fit: divisors(g).filter((d) => d <= guides)
    n: fit.at(-1)
  where: gcd(u, v) == 1 && n < guides && fit.length > 2 && (a + b) / n <= 28
  prompt: |
    Pour visiter un musée, on répartit <<a>> collégiens et <<b>> écoliers en groupes de même composition, sans oublier personne. Il n'y a que <<guides>> guides, un par groupe. Combien de groupes peut-on former au maximum ?
  right: $<<n>>$
  wrong:
    - choice: $<<g>>$
      mistake: |
        C'est le plus grand diviseur commun, mais il n'y aurait pas assez de guides.
    - choice: $<<guides>>$
      mistake: |
        Tu as fait un groupe par guide, mais <<guides>> n'est pas un diviseur commun à <<a>> et <<b>>.
    - choice: $<<fit.at(-2)>>$
      mistake: |
        Tu as oublié un diviseur commun plus grand, qui ne dépasse pas <<guides>>.
    - choice: $<<(a + b) / n>>$
      mistake: |
        C'est le nombre d'élèves par groupe, et non le nombre de groupes.
  explanation: |
    Les diviseurs communs à <<a>> et <<b>> sont ceux de <<g>> : <<list(divisors(g).slice(0, -1), ', ')>> et <<g>>. Le plus grand qui ne dépasse pas <<guides>> est <<n>>.
  check:
    python: print(max(n for n in range(1, <<guides>> + 1) if <<a>> % n == 0 and <<b>> % n == 0))
