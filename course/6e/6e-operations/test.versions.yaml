randonnee:
  draw: { a: 7..15, p: 4..9, t: 4..9, q: 3..9, h: 35..85 by 10 }
  let:
    b: p + t / 10
    c: q + h / 100
    v: a + b + c
  where: 10 * t + h > 110
  prompt: |
    Une randonnée compte trois étapes : <<a>> km, puis <<b>> km, puis <<c>> km. Quelle est sa longueur totale ?
  right: <<v>> km
  wrong:
    - choice: <<a + p + q + (t + h) / 100>> km
      mistake: |
        Tu as ajouté <<t>> et <<h>> après la virgule. Or <<t>> dixièmes font <<10 * t>> centièmes.
    - choice: <<v - 1>> km
      mistake: |
        Les <<t + floor(h / 10)>> dixièmes donnent une unité de retenue, que tu as oubliée.
    - choice: <<a / 100 + b / 10 + c>> km
      mistake: |
        Tu as aligné les nombres à droite, comme pour $<<a>> + <<10 * b>> + <<100 * c>>$.
    - choice: <<a + p + q + (10 * t + h) / 1000>> km
      mistake: |
        Tu as écrit <<10 * t + h>> après la virgule. Or <<10 * t + h>> centièmes font plus d'une unité.
  explanation: |
    On aligne les unités et on complète avec des zéros.
    $$<<fixed(a, 2)>> + <<fixed(b, 2)>> + <<c>> = <<v>>$$
    La randonnée mesure <<v>> km.
  check: <<a>> + <<b>> + <<c>>
tailles:
  - draw: { p: 18..26, t: 1..4, q: 2..6, u: 5..8, c: [ 2, 3, 4, 6, 7, 8 ] }
    let:
      a: p + t / 10
      b: q + u / 10 + c / 100
    prompt: |
      Un chêne mesure <<a>> m. Il mesure <<b>> m de plus que le bouleau voisin. Quelle est la hauteur du bouleau ?
    right: <<a - b>> m
    wrong:
      - choice: <<a + b>> m
        mistake: |
          Les mots « de plus » t'ont fait additionner. Pourtant, le bouleau est le plus petit des deux arbres.
      - choice: <<a - b + c / 50>> m
        mistake: |
          Tu as recopié le <<c>> des centièmes sans le soustraire. Écris <<fixed(a, 2)>>.
      - choice: <<p - q + (u - t) / 10 + c / 100>> m
        mistake: |
          Après la virgule, tu as enlevé le petit chiffre du grand. Il faut toujours enlever celui du bas, avec une retenue si besoin.
      - choice: <<a - q - 1>> m
        mistake: |
          Tu as enlevé <<q + 1>> m pour aller plus vite, sans rendre les <<price(q + 1 - b)>> m enlevés en trop.
    explanation: |
      Le bouleau mesure <<b>> m de moins que le chêne : $<<fixed(a, 2)>> - <<b>> = <<a - b>>$.
      On vérifie : $<<a - b>> + <<b>> = <<a>>$. Le bouleau mesure <<a - b>> m.
    check:
      solve: x + <<b>> = <<a>>
  - draw: { p: 12..18, t: 5..9, q: 2..6, h: [ 54, 63, 67, 78 ] }
    let:
      a: p + t / 10
      b: q + h / 100
    prompt: |
      Un bouleau mesure <<a>> m. Il mesure <<b>> m de moins que le chêne voisin. Quelle est la hauteur du chêne ?
    right: <<a + b>> m
    wrong:
      - choice: <<a - b>> m
        mistake: |
          Les mots « de moins » t'ont fait soustraire. Pourtant, le chêne est le plus grand des deux arbres.
      - choice: <<a + b - 1>> m
        mistake: |
          Les <<t + floor(h / 10)>> dixièmes donnent une unité de retenue, que tu as oubliée.
      - choice: <<p + q + (t + h) / 100>> m
        mistake: |
          Tu as ajouté <<t>> et <<h>> après la virgule. Or <<t>> dixièmes font <<10 * t>> centièmes.
      - choice: <<a + 10 * b>> m
        mistake: |
          Tu as aligné les nombres à droite, comme pour $<<10 * a>> + <<100 * b>>$.
    explanation: |
      Le chêne mesure <<b>> m de plus que le bouleau : $<<fixed(a, 2)>> + <<b>> = <<a + b>>$. Il mesure <<a + b>> m.
    check:
      solve: x - <<b>> = <<a>>
ramettes:
  cases:
    - { p: 10, f: 100, shift: trois }
    - { p: 100, f: 10, shift: trois }
    - { p: 10, f: 10, shift: deux }
    - { p: 100, f: 100, shift: quatre }
  draw: { e: [ 0.085, 0.092, 0.108, 0.115, 0.12, 0.125, 0.14 ] }
  prompt: |
    Une feuille de papier a une épaisseur de <<e>> mm. On empile <<p>> paquets de <<f>> feuilles, sans leur emballage. Quelle est la hauteur de la pile ?
  right: <<e * p * f>> mm
  wrong:
    - choice: <<e * f>> mm
      mistake: |
        C'est la hauteur d'un seul paquet de <<f>> feuilles.
    - choice: <<e * (p + f)>> mm
      mistake: |
        Tu as compté <<p + f>> feuilles. Or <<p>> paquets de <<f>> en contiennent <<p * f>>.
    - choice: <<e>> mm
      mistake: |
        Tu as gardé l'épaisseur d'une feuille : écrire des zéros à la fin ne la change pas. Ses chiffres doivent glisser de <<shift>> rangs.
    - choice: <<10 * e * p * f>> mm
      mistake: |
        Les chiffres ont glissé d'un rang de trop. Pour <<p * f>>, il en faut <<shift>>.
  explanation: |
    Il y a $<<p>> \times <<f>> = <<p * f>>$ feuilles. Les chiffres glissent de <<shift>> rangs vers la gauche : $<<e>> \times <<p * f>> = <<e * p * f>>$.
    La pile mesure <<e * p * f>> mm.
  check: <<e>> \times <<p>> \times <<f>>
facteur-efface:
  cases:
    - { k: 0.1, shift: d'un rang, rank: unités }
    - { k: 0.01, shift: de deux rangs, rank: dixièmes }
    - { k: 0.001, shift: de trois rangs, rank: centièmes }
    - { k: 100, shift: de deux rangs, rank: milliers }
  draw: { a: 2..9, b: [ 0.3, 0.8, 1.5, 6.2 ] }
  let:
    n: 10 * a + b
  prompt: |
    En multipliant <<n>> par un nombre, Timéo a obtenu <<n * k>>. Par quel nombre a-t-il multiplié ?
  right: $<<k>>$
  wrong:
    - choice: $<<1 / k>>$
      mistake: |
        Tu as inversé le sens : multiplier par <<1 / k>> rendrait le nombre plus <<k < 1 ? 'grand' : 'petit'>>.
    - choice: $<<k / 10>>$
      mistake: |
        Tu as compté un rang <<k < 1 ? 'de trop' : 'de moins'>> : $<<n>> \times <<k / 10>> = <<n * k / 10>>$.
    - choice: $<<k * 10>>$
      when: k != 0.1
      mistake: |
        Tu as compté un rang <<k < 1 ? 'de moins' : 'de trop'>> : $<<n>> \times <<k * 10>> = <<n * k * 10>>$.
    - choice: $<<abs(n - n * k)>>$
      mistake: |
        Tu as calculé l'écart entre les deux nombres. Or Timéo a fait une multiplication.
  explanation: |
    Le <<a>> des dizaines passe aux <<rank>> : il glisse <<shift>> vers la <<k < 1 ? 'droite' : 'gauche'>>. Timéo a donc multiplié par <<k>> : $<<n>> \times <<k>> = <<n * k>>$.
  check:
    solve: <<n>>x = <<n * k>>
produit-connu:
  cases:
    - { p: 125, q: 48 }
    - { p: 225, q: 16 }
    - { p: 175, q: 24 }
    - { p: 145, q: 32 }
    - { p: 375, q: 12 }
  draw: { i: 1..3, j: 1..2 }
  let:
    a: p / 10 ** i
    b: q / 10 ** j
    n: p * q
    zeros: 'n % 1000 == 0 ? 3 : n % 100 == 0 ? 2 : 1'
  where: i + j < 5
  prompt: |
    On sait que $<<p>> \times <<q>> = <<n>>$. Combien vaut $<<a>> \times <<b>>$ ?
  right: $<<a * b>>$
  wrong:
    - choice: $<<n / 10 ** max(i, j)>>$
      when: max(i, j) > 1
      mistake: |
        Tu n'as gardé que <<counted(max(i, j), 'chiffre')>> après la virgule, comme dans une addition. Il en faut <<i + j>>.
    - choice: $<<a * b / 10 ** zeros>>$
      mistake: |
        Tu as enlevé <<zeros > 1 ? 'les zéros' : 'le zéro'>> de <<n>> avant de placer la virgule. Il faut la placer d'abord.
    - choice: $<<n>>$
      mistake: |
        Tu as recopié le produit des entiers. Il reste à placer la virgule.
    - choice: $<<n / 10 ** min(i, j)>>$
      when: i != j || i == 1
      mistake: |
        Tu n'as compté les chiffres après la virgule que dans un seul facteur.
  explanation: |
    Les deux facteurs ont en tout <<i + j>> chiffres après la virgule. On place la virgule, puis on enlève les zéros inutiles.
    $$<<a>> \times <<b>> = <<fixed(a * b, i + j)>> = <<a * b>>$$
  check: <<a>> \times <<b>>
voyage:
  draw: { N: [ 100, 200, 300 ], P: [ 8, 10, 12, 15 ], T: [ 400, 500, 600 ], i: 2..4, e: [ 0.05, 0.1, 0.15 ] }
  let:
    n: N - i
    p: P - e
    t: T - 5
  where: N * P <= 2400
  prompt: |
    Un collège achète <<n>> places de théâtre à <<price(p)>> € et paie <<t>> € de transport. À l'aide d'un ordre de grandeur, retrouve le coût total de la sortie.
  right: <<price(n * p + t)>> €
  wrong:
    - choice: <<price(n * p)>> €
      mistake: |
        C'est le prix des places, proche de <<N * P>> €. Il manque le transport.
    - choice: <<price(n + p + t)>> €
      mistake: |
        Tu as additionné les trois nombres, alors que le prix d'une place se répète <<n>> fois.
    - choice: <<price(10 * n * p + t)>> €
      mistake: |
        Le prix des places a été compté dix fois trop grand : $<<N>> \times <<P>> = <<N * P>>$, et non <<10 * N * P>>.
    - choice: <<price(n * p - t)>> €
      mistake: |
        Tu as enlevé le transport. C'est une dépense de plus.
  explanation: |
    Il y a environ <<N>> places à environ <<P>> €, et près de <<T>> € de transport.
    $$(<<N>> \times <<P>>) + <<T>> = <<N * P + T>>$$
    Le seul coût proche de <<N * P + T>> € est <<price(n * p + t)>> €.
  check: <<n>> \times <<p>> + <<t>>
saumon:
  draw: { p: 18.5..29.5, t: 3..8, u: [ 2, 4, 6, 8 ] }
  let:
    k: 10 * t + u
    m: k / 100
    n: 10 * p
  prompt: |
    Le saumon coûte <<price(p)>> € le kilogramme. Combien coûte un morceau de <<m>> kg ?
  right: <<price(p * m)>> €
  wrong:
    - choice: <<price(10 * p * m)>> €
      mistake: |
        Tu as mal placé la virgule : pour moins d'un kilogramme, on paie moins de <<price(p)>> €.
    - choice: <<price(p - m)>> €
      mistake: |
        Tu as soustrait la masse du prix. Il faut multiplier le prix d'un kilogramme par la masse.
    - choice: <<price(n * (t + u) / 1000)>> €
      when: t % 2 == 0
      mistake: |
        Tu as ajouté <<n * u>> et <<n * t>> sans décaler la deuxième ligne. Elle vaut <<10 * n * t>>.
    - choice: <<price(p + m)>> €
      mistake: |
        Tu as additionné un prix et une masse. Il faut les multiplier.
  explanation: |
    On calcule $<<p>> \times <<m>>$. Sans les virgules : $<<n>> \times <<k>> = <<n * u>> + <<10 * n * t>> = <<n * k>>$.
    Avec trois chiffres après la virgule, on obtient <<fixed(p * m, 3)>>. Le morceau coûte <<price(p * m)>> €.
  check: <<p>> \times <<m>>
deux-parentheses:
  draw: { a: [ 2.7, 3.8, 4.9, 5.6 ], s: [ 5.5, 6.5, 7.5, 8.5 ], c: 3..6, d: [ 1.2, 1.4, 1.6, 2.2, 2.4 ] }
  let:
    b: s - a
    e: c - d
  where: b > 1
  prompt: |
    Calcule le produit de la somme de <<a>> et <<b>> par la différence entre <<c>> et <<e>>.
  right: $<<s * d>>$
  wrong:
    - choice: $<<s + d>>$
      mistake: |
        Tu as bien trouvé <<s>> et <<d>>, mais tu les as additionnés au lieu de les multiplier.
    - choice: $<<s * c - e>>$
      mistake: |
        Tu as multiplié <<s>> par <<c>>, puis enlevé <<e>>. La différence doit être calculée d'abord.
    - choice: $<<floor(s) * floor(d) + (d - floor(d)) / 2>>$
      mistake: |
        Tu as multiplié les parties entières entre elles, et les parties décimales entre elles. Calcule plutôt $<<10 * s>> \times <<10 * d>>$, puis place la virgule.
    - choice: $<<a + b * d>>$
      mistake: |
        Tu n'as multiplié que <<b>> par la différence. La somme doit être calculée d'abord.
  explanation: |
    La somme et la différence sont les deux facteurs : on les écrit entre parenthèses.
    $$(<<a>> + <<b>>) \times (<<c>> - <<e>>) = <<s>> \times <<d>> = <<s * d>>$$
  check: (<<a>> + <<b>>) \times (<<c>> - <<e>>)
cagette:
  draw: { a: 3.1..6.4 by 0.3, b: [ 0.35, 0.55, 0.65 ], p: [ 2.4, 2.8, 3.2, 3.8, 4.2 ] }
  prompt: |
    Une cagette pleine d'abricots pèse <<a>> kg. Vide, elle pèse <<b>> kg. Les abricots coûtent <<price(p)>> € le kilogramme, et la cagette est offerte. Quel est le prix à payer ?
  right: <<price((a - b) * p)>> €
  wrong:
    - choice: <<price(a * p)>> €
      mistake: |
        Tu as fait payer la cagette au prix des abricots : il faut d'abord retirer sa masse.
    - choice: <<price(a * p - b)>> €
      mistake: |
        Tu as enlevé <<b>> au prix. Ce sont des kilogrammes : il faut les enlever à la masse.
    - choice: <<price((a + b) * p)>> €
      mistake: |
        Tu as ajouté la masse de la cagette, déjà comptée dans les <<a>> kg.
    - choice: <<price(a - b + p)>> €
      mistake: |
        Tu as bien trouvé <<a - b>> kg, mais tu as ajouté le prix au lieu de multiplier.
  explanation: |
    On cherche la masse des abricots seuls, puis on la multiplie par le prix d'un kilogramme.
    $$(<<a>> - <<b>>) \times <<price(p)>> = <<a - b>> \times <<price(p)>> = <<price((a - b) * p)>>$$
    Le prix est <<price((a - b) * p)>> €.
  check: (<<a>> - <<b>>) \times <<p>>
ruban:
  draw: { all: [ 8, 10, 12, 15 ], n: 3..8, a: [ 0.35, 0.45, 0.65, 0.85 ], b: [ 1.6, 1.9, 2.4, 2.7, 3.2 ] }
  let:
    cut: n * a + b
    v: all - cut
  where: v > 0.5
  prompt: |
    Dans un ruban de <<all>> m, Zoé coupe <<n>> morceaux de <<a>> m et un morceau de <<b>> m. Quelle longueur de ruban reste-t-il ?
  right: <<v>> m
  wrong:
    - choice: <<cut>> m
      mistake: |
        C'est la longueur coupée. Il faut encore l'enlever des <<all>> m.
    - choice: <<all - a - b>> m
      mistake: |
        Tu n'as enlevé qu'un seul des <<n>> morceaux de <<a>> m.
    - choice: <<v + 2 * b>> m
      when: v + 2 * b < all
      mistake: |
        Tu as calculé $(<<all>> - <<n * a>>) + <<b>>$. Le morceau de <<b>> m doit être enlevé, lui aussi.
    - choice: <<v + b>> m
      mistake: |
        Tu as oublié d'enlever le morceau de <<b>> m.
  explanation: |
    Les <<n>> petits morceaux mesurent ensemble <<n * a>> m, car $<<n>> \times <<a>> = <<n * a>>$.
    $$<<all>> - (<<n * a>> + <<b>>) = <<all>> - <<cut>> = <<v>>$$
    Il reste <<v>> m de ruban.
  check: <<all>> - (<<n>> \times <<a>> + <<b>>)
