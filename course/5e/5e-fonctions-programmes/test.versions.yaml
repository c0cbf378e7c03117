carte-cantine:
  - draw: { t: 40..95 by 5, a: 4..7, b: 1..2 }
    prompt: |
      Une carte de cantine contient <<t>> €. Chaque repas en retire <<a>> €, et chaque fois on prend aussi un goûter à <<b>> €. Quelle formule donne la somme $s$ qui reste après $n$ repas ?
    right: $s = <<t>> - <<a + b>>n$
    wrong:
      - choice: $s = <<t - b>> - <<a>>n$
        mistake: |
          Tu n'as retiré le goûter qu'une seule fois.
      - choice: $s = <<t - a - b>>n$
        mistake: |
          Tu as multiplié par $n$ ce qui reste après un seul repas.
      - choice: $s = <<t>> - <<a - b>>n$
        mistake: |
          Tu as ajouté le prix du goûter à la carte, au lieu de le retirer.
      - choice: $s = <<a + b>>n$
        mistake: |
          C'est la somme dépensée, pas celle qui reste.
    explanation: |
      Chaque passage coûte $<<a>> + <<b>> = <<a + b>>$ €. On retire donc $<<a + b>>n$ de <<t>>.
    check: <<t>> - <<a>> \times n - <<b>> \times n
  - draw: { t: 40..95 by 5, a: 3..6, b: 2..5 }
    where: a != b
    prompt: |
      Une carte de cantine contient <<t>> €. On en retire une seule fois <<b>> € de frais d'inscription, puis <<a>> € à chaque repas. Quelle formule donne la somme $s$ qui reste après $n$ repas ?
    right: $s = <<t - b>> - <<a>>n$
    wrong:
      - choice: $s = <<t>> - <<a + b>>n$
        mistake: |
          Tu as retiré les frais à chaque repas.
      - choice: $s = <<t>> - <<a>>n$
        mistake: |
          Tu as oublié les frais d'inscription.
      - choice: $s = <<t - a - b>>n$
        mistake: |
          Tu as multiplié par $n$ ce qui reste après un seul repas.
      - choice: $s = <<b>> + <<a>>n$
        mistake: |
          C'est la somme dépensée, pas celle qui reste.
    explanation: |
      Après l'inscription, il reste $<<t>> - <<b>> = <<t - b>>$ €. Les repas en retirent ensuite $<<a>>n$.
    check: <<t>> - <<b>> - <<a>> \times n
formule-du-tableau:
  draw: { a: 2..6, b: 1..7, t: 4..8 }
  prompt: |
    Quelle formule convient pour toutes les colonnes de ce tableau ?
    | $x$ | 1 | 2 | <<t>> |
    | $y$ | <<a + b>> | <<2 * a + b>> | <<t * a + b>> |
  right: $y = <<a>>x + <<b>>$
  wrong:
    - choice: $y = <<a + b>>x$
      mistake: |
        Tu n'as testé que la première colonne : pour la deuxième, cette formule donne <<2 * (a + b)>>.
    - choice: $y = x + <<a + b - 1>>$
      mistake: |
        Tu as gardé l'écart de la première colonne. Pour la deuxième, cela donne <<a + b + 1>>.
    - choice: $y = x + <<a>>$
      mistake: |
        Tu as vu que $y$ augmente de <<a>> quand $x$ augmente de 1. Ce nombre doit multiplier $x$.
    - choice: $y = x^2 + <<a + b - 1>>$
      when: t + 1 != a
      mistake: |
        Tu n'as pas testé toutes les colonnes : pour la dernière, cette formule donne <<t * t + a + b - 1>>.
  explanation: |
    $<<a>> \times 1 + <<b>> = <<a + b>>$, $<<a>> \times 2 + <<b>> = <<2 * a + b>>$ et $<<a>> \times <<t>> + <<b>> = <<t * a + b>>$.
  check:
    test: X(1) = <<a + b>> \land X(2) = <<2 * a + b>> \land X(<<t>>) = <<t * a + b>>
maree:
  cases:
    - { level: 6, top: 7, from: 5, to: 9, first: 1, last: 2 }
    - { level: 3, top: 7, from: 1, to: 11, first: 2, last: 2 }
  prompt: |
    Un voilier ne peut entrer au port que s'il y a au moins <<level>> m d'eau. Entre 0 h et 12 h, pendant combien de temps peut-il entrer ?
  drawing: marees
  right: <<to - from>> h
  wrong:
    - choice: <<to>> h
      mistake: |
        C'est l'heure après laquelle il ne peut plus entrer, pas la durée.
    - choice: <<(to - from) / 2>> h
      mistake: |
        Tu n'as compté que jusqu'à la marée haute. Il reste assez d'eau pendant une partie de la descente.
    - choice: <<12 - to + from>> h
      mistake: |
        Tu as compté le temps où il manque de l'eau.
    - choice: <<level>> h
      mistake: |
        Tu as lu la hauteur d'eau comme une durée.
  explanation: |
    De <<from>> h à <<to>> h, il y a au moins <<level>> m d'eau. Cela dure $<<to>> - <<from>> = <<to - from>>$ h.
  check: <<to>> - <<from>>
aller-retour:
  cases:
    - { out: 3, back: 0, end: 5 }
    - { out: 4, back: 1, end: 6 }
  let:
    all: 2 * (out - back) + end
  drawing: trajets
  right: <<all>> km
  wrong:
    - choice: <<end>> km
      mistake: |
        C'est sa distance finale à la maison. Elle a aussi fait un aller-retour.
    - choice: <<out + end - back>> km
      mistake: |
        Tu as oublié le retour : quand la courbe descend, Lucie roule aussi.
    - choice: 50 km
      mistake: |
        Tu as lu la durée du trajet, sur l'axe horizontal.
    - choice: <<2 * out - back>> km
      mistake: |
        Tu n'as compté que les kilomètres faits avant la pause.
  explanation: |
    Elle s'éloigne de <<out>> km, revient de <<out - back>> km, attend, puis s'éloigne de <<end - back>> km : $<<out>> + <<out - back>> + <<end - back>> = <<all>>$.
  check: <<out>> + (<<out>> - <<back>>) + (<<end>> - <<back>>)
point-sur-courbe:
  draw: { t: 3..9, b: -4..6 }
  let:
    y: t * t + b
  where: t != b && t + b > 0 && t + b < 13
  prompt: |
    On représente $y$ en fonction de $x$, avec $y = x^2 <<signed(b)>>$. Lequel de ces points est sur la courbe ?
  right: $(<<t>> ; <<y>>)$
  wrong:
    - choice: $(<<t>> ; <<2 * t + b>>)$
      mistake: |
        Tu as doublé <<t>>, au lieu de l'élever au carré.
    - choice: $(<<y>> ; <<t>>)$
      mistake: |
        Tu as échangé l'abscisse et l'ordonnée.
    - choice: $(<<2 * t + b>> ; <<t>>)$
      mistake: |
        Tu as doublé <<t>> au lieu de l'élever au carré, puis échangé les coordonnées.
    - choice: $(<<t>> ; <<(t + b) ** 2>>)$
      mistake: |
        Tu as <<b > 0 ? 'ajouté' : 'retiré'>> <<abs(b)>> avant d'élever au carré.
  explanation: |
    Pour $x = <<t>>$, on trouve $y = <<t>>^2 <<signed(b)>> = <<y>>$.
  check:
    test: X_2 = X_1^2 + <<b>>
trois-blocs:
  cases:
    - { a: 3, b: 1, t: 5 }
    - { a: 4, b: 5, t: 8 }
  prompt: |
    Que dit ce programme quand on tape <<t>> ?
  drawing: codes-trois-blocs
  right: $<<(t + a) * (t - b)>>$
  wrong:
    - choice: $<<t + a * t - b>>$
      mistake: |
        Tu as calculé $<<t>> + <<a>> \times <<t>> - <<b>>$, sans tenir compte des deux blocs intérieurs.
    - choice: $<<(t + a) * t - b>>$
      mistake: |
        Tu as retiré <<b>> après la multiplication. Cette soustraction est dans un bloc intérieur.
    - choice: $<<2 * t + a - b>>$
      mistake: |
        Tu as additionné les deux blocs, au lieu de les multiplier.
    - choice: $<<t + a * (t - b)>>$
      mistake: |
        Tu as gardé l'addition pour la fin, alors qu'elle est dans un bloc intérieur.
  explanation: |
    $(<<t>> + <<a>>) \times (<<t>> - <<b>>) = <<t + a>> \times <<t - b>> = <<(t + a) * (t - b)>>$.
  check: (<<t>> + <<a>>) \times (<<t>> - <<b>>)
nombre-tape:
  cases:
    - { a: 8, k: 4, y: 52 }
    - { a: 3, k: 6, y: 66 }
  prompt: |
    Ce programme a dit <<y>>. Quel nombre avait-on tapé ?
  drawing: codes-somme-produit
  right: $<<y / k - a>>$
  wrong:
    - choice: $<<y / k>>$
      mistake: |
        Tu as défait la multiplication, mais pas l'addition.
    - choice: $<<(y + a) * k>>$
      mistake: |
        C'est ce qu'il dit quand on tape <<y>>.
    - choice: $<<y / k + a>>$
      mistake: |
        Après la division, tu as ajouté <<a>> au lieu de le retirer.
    - choice: $<<(y - a) / k>>$
      mistake: |
        Tu as retiré <<a>> avant de diviser. On défait d'abord la dernière opération.
  explanation: |
    On remonte le calcul : $<<y>> \div <<k>> = <<y / k>>$, puis $<<y / k>> - <<a>> = <<y / k - a>>$.
  check:
    solve: (x + <<a>>) \times <<k>> = <<y>>
rectangle-code:
  cases:
    - { first: 35, n: 3, a: 50, b: 20 }
    - { first: 15, n: 4, a: 30, b: 10 }
  drawing: codes-contour
  right: <<first + n * (a + b)>> pas
  wrong:
    - choice: <<first + a + b>> pas
      mistake: |
        Tu n'as fait qu'un passage dans la boucle.
    - choice: <<n * (first + a + b)>> pas
      mistake: |
        Tu as répété le premier déplacement, qui est avant la boucle.
    - choice: <<n * (a + b)>> pas
      mistake: |
        Tu as oublié le déplacement placé avant la boucle.
    - choice: <<first + n * a + b>> pas
      mistake: |
        Tu n'as répété que le premier bloc de la boucle.
  explanation: |
    Le lutin avance une fois de <<first>> pas, puis <<n>> fois de $<<a>> + <<b>>$ pas : $<<first>> + <<n>> \times <<a + b>> = <<first + n * (a + b)>>$.
  check:
    python: print(<<first>> + sum(<<a>> + <<b>> for turn in range(<<n>>)))
combien-de-fois:
  cases:
    - { a: 20, b: 10, last: 90, total: 210 }
    - { a: 15, b: 5, last: 40, total: 220 }
  let:
    rest: total - last
  prompt: |
    Quel nombre faut-il écrire dans la case vide pour que le lutin avance de <<total>> pas en tout ?
  drawing: codes-a-regler
  right: $<<rest / (a + b)>>$
  wrong:
    - choice: $<<total / (a + b)>>$
      mistake: |
        Tu as oublié les <<last>> pas faits après la boucle.
    - choice: $<<rest / a>>$
      mistake: |
        Tu as compté <<a>> pas par passage, en oubliant le second déplacement.
    - choice: $<<rest>>$
      mistake: |
        C'est le nombre de pas à faire dans la boucle, pas le nombre de passages.
  explanation: |
    La boucle doit faire $<<total>> - <<last>> = <<rest>>$ pas, à raison de <<a + b>> par passage : $<<rest>> \div <<a + b>> = <<rest / (a + b)>>$.
  check:
    solve: x(<<a>> + <<b>>) + <<last>> = <<total>>
deux-tarifs:
  draw: { a: 5..9, gap: 2..3, n: 3..9 }
  let:
    b: a - gap
    card: gap * n
  where: b > 2 && card < 25
  prompt: |
    Au bowling, le tarif A est de <<a>> € par partie. Le tarif B est de <<card>> € pour la carte, puis <<b>> € par partie. À partir de combien de parties le tarif B est-il strictement moins cher ?
  right: $<<n + 1>>$
  wrong:
    - choice: $<<n>>$
      mistake: |
        Tu as trouvé le moment de l'égalité. Pour <<n>> parties, les deux tarifs coûtent <<a * n>> € : B n'est pas encore moins cher.
    - choice: $1$
      mistake: |
        Tu as comparé <<b>> € et <<a>> €, en oubliant la carte.
    - choice: $<<floor(card / a) + 1>>$
      mistake: |
        Tu as comparé le tarif A au seul prix de la carte, en oubliant les <<b>> € par partie.
    - choice: $<<card + b * (n + 1)>>$
      mistake: |
        C'est le prix payé au tarif B, pas le nombre de parties.
  explanation: |
    On dresse un tableau de valeurs.
    | Parties | <<n - 1>> | <<n>> | <<n + 1>> |
    | A (€) | <<a * n - a>> | <<a * n>> | <<a * n + a>> |
    | B (€) | <<a * n - b>> | <<a * n>> | <<a * n + b>> |
  check:
    python: print(min(n for n in range(50) if <<card>> + <<b>> * n < <<a>> * n))
