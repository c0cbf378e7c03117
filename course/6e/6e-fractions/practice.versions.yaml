bande-coloriee:
  draw: { n: 2..7, d: [ 5, 8, 9, 10 ] }
  where: d - n > 1 && gcd(n, d) == 1
  drawing: bandes
  right: $\frac{<<n>>}{<<d>>}$
  wrong:
    - choice: $\frac{<<n>>}{<<d - n>>}$
      mistake: |
        Tu as mis les parts non coloriées au dénominateur. Il faut y compter toutes les parts.
    - choice: $\frac{<<d - n>>}{<<d>>}$
      mistake: |
        C'est la fraction de la bande qui n'est pas coloriée.
    - choice: $\frac{<<d>>}{<<n>>}$
      mistake: |
        Les deux nombres sont échangés : le nombre total de parts s'écrit en bas.
  explanation: |
    La bande a <<d>> parts égales. Comme <<n>> parts sont coloriées, la fraction est $\frac{<<n>>}{<<d>>}$.
brioches:
  draw: { n: 3..5, d: 4..8 }
  where: n < d && gcd(n, d) == 1
  prompt: |
    On partage équitablement <<n>> brioches identiques entre <<d>> enfants. Quelle fraction de brioche reçoit chaque enfant ?
  right: $\frac{<<n>>}{<<d>>}$
  wrong:
    - choice: $\frac{<<d>>}{<<n>>}$
      mistake: |
        Tu as partagé <<d>> brioches entre <<n>> enfants. Ce que l'on partage va au numérateur.
    - choice: $\frac{1}{<<d>>}$
      mistake: |
        Tu n'as partagé qu'une seule des <<n>> brioches.
    - choice: $\frac{<<n>>}{<<n + d>>}$
      mistake: |
        Tu as additionné les brioches et les enfants. Chaque brioche est coupée en <<d>>, pas en <<n + d>>.
    - choice: $\frac{1}{<<n>>}$
      mistake: |
        Tu as pris une brioche sur <<n>>, sans tenir compte du nombre d'enfants.
  explanation: |
    On partage <<n>> brioches en <<d>>. La part d'un enfant est le quotient de <<n>> par <<d>>, soit $\frac{<<n>>}{<<d>>}$.
  check: <<n>> \div <<d>>
ecriture-decimale:
  draw: { n: 6..13, d: [ 4, 5 ] }
  let:
    q: floor(n / d)
    r: n % d
  where: r > 0
  prompt: |
    Quelle est l'écriture décimale de la fraction $\frac{<<n>>}{<<d>>}$ ?
  right: $<<n / d>>$
  wrong:
    - choice: $<<n + d / 10>>$
      mistake: |
        Tu as remplacé le trait de fraction par une virgule. Ce trait indique une division.
    - choice: $<<q + r / 10>>$
      mistake: |
        Tu as écrit le reste après la virgule. Ce reste, <<r>>, doit encore être partagé en <<d>>.
    - choice: $<<n * d>>$
      mistake: |
        Tu as multiplié <<n>> par <<d>> au lieu de diviser.
    - choice: $<<n - d>>$
      mistake: |
        Tu as calculé $<<n>> - <<d>>$. Le trait de fraction indique une division.
  explanation: |
    Cette fraction est le quotient de <<n>> par <<d>>. La division donne <<n / d>>.
  check: <<n>> \div <<d>>
nombre-manquant:
  draw: { d: [ 3, 6, 7 ], n: 8..20 }
  let:
    t: floor(10 * n / d) / 10
  where: gcd(n, d) == 1 && n - d > 1
  prompt: |
    Par quel nombre faut-il multiplier <<d>> pour obtenir <<n>> ?
  right: $\frac{<<n>>}{<<d>>}$
  wrong:
    - choice: $\frac{<<d>>}{<<n>>}$
      mistake: |
        Tu as écrit la fraction à l'envers. Le résultat à atteindre doit être au numérateur.
    - choice: $<<n - d>>$
      mistake: |
        Tu as cherché ce qu'il faut ajouter à <<d>>. Ici, on multiplie : $<<d>> \times <<n - d>> = <<d * (n - d)>>$.
    - choice: $<<t>>$
      mistake: |
        Tu as arrêté la division en route : $<<d>> \times <<t>> = <<d * t>>$. Seule la fraction est exacte.
    - choice: $<<n * d>>$
      mistake: |
        Tu as multiplié <<d>> par <<n>>. Or <<n>> est le résultat à atteindre.
  explanation: |
    Le nombre cherché est le quotient de <<n>> par <<d>>. On a bien $<<d>> \times \frac{<<n>>}{<<d>>} = <<n>>$.
  check:
    solve: <<d>>x = <<n>>
abscisse-m:
  draw: { q: 1..2, r: 2..5, d: 4..6 }
  let:
    n: q * d + r
  where: r < d && gcd(r, d) == 1
  drawing: points-m
  right: $\frac{<<n>>}{<<d>>}$
  wrong:
    - choice: $\frac{<<r>>}{<<d>>}$
      mistake: |
        Tu as compté les parts à partir de <<q>>. Il faut partir de 0.
    - choice: $\frac{<<n>>}{<<d + 1>>}$
      mistake: |
        Tu as compté les <<d + 1>> traits de 0 à 1. Compte plutôt les parts : il y en a <<d>>.
    - choice: $\frac{<<n>>}{<<3 * d>>}$
      mistake: |
        Tu as compté les parts de tout le dessin. Le dénominateur est le nombre de parts dans une seule unité.
    - choice: $\frac{<<n + 1>>}{<<d>>}$
      mistake: |
        Tu as compté aussi le trait du 0. Compte les parts, pas les traits.
  explanation: |
    L'unité est partagée en <<d>> parts égales. Le point M est à <<n>> parts de l'origine : son abscisse est $\frac{<<n>>}{<<d>>}$.
la-plus-grande:
  - draw: { n: 2..5, d: 5..7, e: 8..11 }
    where: n < d && e != 2 * d && gcd(n, d) == 1
    right: $\frac{<<n>>}{<<d>>}$
    wrong:
      - choice: $\frac{<<n>>}{<<2 * d>>}$
        mistake: |
          Tu as cru qu'un plus grand dénominateur agrandit la fraction. Il donne au contraire des parts plus petites.
      - choice: $\frac{<<n>>}{<<e>>}$
        mistake: |
          Tu as préféré <<e>> à <<d>>. Or, partager en <<e>> donne de plus petites parts.
      - choice: $\frac{<<n - 1>>}{<<d>>}$
        mistake: |
          Ce sont bien les plus grosses parts, mais tu as oublié de comparer les numérateurs.
    explanation: |
      Partager en <<d>> donne les plus grosses parts. Et <<n>> dépasse <<n - 1>>. La plus grande fraction est $\frac{<<n>>}{<<d>>}$.
    check:
      pick: largest
  - draw: { n: 2..4, d: 5..6, e: 7..8, f: [ 9, 11 ] }
    prompt: |
      Laquelle de ces fractions est la plus petite ?
    right: $\frac{<<n>>}{<<f>>}$
    wrong:
      - choice: $\frac{<<n>>}{<<d>>}$
        mistake: |
          Tu as choisi le plus petit dénominateur. Or, partager en <<d>> donne ici les plus grosses parts.
      - choice: $\frac{<<n>>}{<<e>>}$
        mistake: |
          Tu as préféré <<e>> à <<f>>. Or, partager en <<e>> donne de plus grosses parts.
      - choice: $\frac{<<n + 3>>}{<<f>>}$
        mistake: |
          Ce sont bien les plus petites parts, mais tu as oublié de comparer les numérateurs.
    explanation: |
      Partager en <<f>> donne les plus petites parts. Et <<n>> parts, c'est moins que <<n + 3>>. La plus petite fraction est $\frac{<<n>>}{<<f>>}$.
    check:
      pick: smallest
fraction-egale:
  draw: { n: 3..5, d: 4..9, k: [ 2, 4, 5 ] }
  where: n < d && gcd(n, d) == 1
  prompt: |
    Quelle fraction est égale à $\frac{<<n>>}{<<d>>}$ ?
  right: $\frac{<<n * k>>}{<<d * k>>}$
  wrong:
    - choice: $\frac{<<n + k>>}{<<d + k>>}$
      mistake: |
        Tu as ajouté <<k>> en haut et en bas. Cela change la valeur : il faut multiplier.
    - choice: $\frac{<<n>>}{<<d * k>>}$
      mistake: |
        Seul le dénominateur a été multiplié par <<k>>. Le numérateur doit l'être aussi.
    - choice: $\frac{<<n * k>>}{<<d>>}$
      mistake: |
        Tu prends <<k>> fois plus de parts, sans les rendre plus petites.
    - choice: $\frac{<<d * k>>}{<<n * k>>}$
      mistake: |
        Tu as bien multiplié par <<k>>, mais tu as échangé le numérateur et le dénominateur.
  explanation: |
    On multiplie le numérateur et le dénominateur par le même nombre, ici <<k>>. On obtient $\frac{<<n * k>>}{<<d * k>>}$.
  check: \frac{<<n>>}{<<d>>}
nouveau-numerateur:
  - draw: { n: 2..7, d: 3..9, k: [ 3, 5, 6, 7 ] }
    where: n < d && gcd(n, d) == 1 && distinct(n, d, k)
    prompt: |
      On écrit une fraction égale à $\frac{<<n>>}{<<d>>}$, avec <<d * k>> pour dénominateur. Quel est son numérateur ?
    right: $<<n * k>>$
    wrong:
      - choice: $<<n + d * k - d>>$
        mistake: |
          Tu as ajouté <<d * k - d>> en haut et en bas. Cherche plutôt par combien <<d>> a été multiplié.
      - choice: $<<k>>$
        mistake: |
          Tu as donné le nombre par lequel on multiplie. Il reste à multiplier <<n>> par <<k>>.
      - choice: $<<n + k>>$
        mistake: |
          Tu as bien trouvé le nombre <<k>>, mais tu l'as ajouté à <<n>> au lieu de multiplier.
    explanation: |
      Pour passer de <<d>> à <<d * k>>, on multiplie par <<k>>. On fait de même au numérateur : $<<n>> \times <<k>> = <<n * k>>$.
    check:
      solve: \frac{x}{<<d * k>>} = \frac{<<n>>}{<<d>>}
  - draw: { n: 2..7, d: 3..9, k: 3..6 }
    where: n < d && gcd(n, d) == 1 && distinct(n, d, k)
    prompt: |
      On écrit une fraction égale à $\frac{<<n>>}{<<d>>}$, avec <<n * k>> pour numérateur. Quel est son dénominateur ?
    right: $<<d * k>>$
    wrong:
      - choice: $<<d + n * k - n>>$
        mistake: |
          Tu as ajouté <<n * k - n>> en haut et en bas. Cherche plutôt par combien <<n>> a été multiplié.
      - choice: $<<k>>$
        mistake: |
          Tu as donné le nombre par lequel on multiplie. Il reste à multiplier <<d>> par <<k>>.
      - choice: $<<d + k>>$
        mistake: |
          Tu as bien trouvé le nombre <<k>>, mais tu l'as ajouté à <<d>> au lieu de multiplier.
    explanation: |
      Pour passer de <<n>> à <<n * k>>, on multiplie par <<k>>. On fait de même au dénominateur : $<<d>> \times <<k>> = <<d * k>>$.
    check: <<d>> \times \frac{<<n * k>>}{<<n>>}
vers-nombre-mixte:
  draw: { q: 2..7, r: 2..4, d: [ 3, 5, 6, 7 ] }
  let:
    n: q * d + r
  where: r < d && gcd(r, d) == 1 && distinct(q, r, d) && n > 10 && n % 10 > 0
  prompt: |
    Quel nombre mixte est égal à $\frac{<<n>>}{<<d>>}$ ?
  right: $<<q>> + \frac{<<r>>}{<<d>>}$
  wrong:
    - choice: $<<floor(n / 10)>> + \frac{<<n % 10>>}{<<d>>}$
      mistake: |
        Tu as séparé les chiffres de <<n>>. Il faut <<d>> parts pour faire une unité, pas 10.
    - choice: $<<r>> + \frac{<<q>>}{<<d>>}$
      mistake: |
        Le quotient et le reste sont échangés : c'est le quotient qui donne les unités.
    - choice: $<<q>> + \frac{<<r>>}{<<n>>}$
      mistake: |
        Tu as mis <<n>> au dénominateur. Les parts qui restent gardent leur taille : le dénominateur reste <<d>>.
    - choice: $<<q * d>> + \frac{<<r>>}{<<d>>}$
      mistake: |
        Tu as pris les <<q * d>> parts pour des unités. Il faut les grouper par <<d>>.
  explanation: |
    Avec $\frac{<<q * d>>}{<<d>>}$, on forme <<q>> unités, et il reste $\frac{<<r>>}{<<d>>}$. On obtient $<<q>> + \frac{<<r>>}{<<d>>}$.
  check: \frac{<<n>>}{<<d>>}
entre-deux-et-trois:
  draw: { q: 3..5, d: 4..6, r: 1..3 }
  let:
    n: q * d + r
  where: gcd(n, d) == 1
  prompt: |
    Quelle fraction est comprise entre <<q>> et <<q + 1>> ?
  right: $\frac{<<n>>}{<<d>>}$
  wrong:
    - choice: $\frac{<<q>>}{<<q + 1>>}$
      mistake: |
        Tu as retrouvé les deux entiers dans l'écriture de la fraction. Pourtant, elle est inférieure à 1.
    - choice: $\frac{<<10 * q + 7>>}{<<d>>}$
      mistake: |
        Tu as lu <<q + 0.7>>, comme pour des dixièmes. Il suffit de <<(q + 1) * d>> parts pour faire <<q + 1>> unités.
    - choice: $\frac{<<d>>}{<<n>>}$
      mistake: |
        Tu as divisé <<n>> par <<d>>. Cette fraction est le quotient de <<d>> par <<n>>, inférieur à 1.
    - choice: $\frac{<<q + r>>}{<<d>>}$
      mistake: |
        Pour écrire $<<q>> + \frac{<<r>>}{<<d>>}$, tu as ajouté <<q>> et <<r>>. Mais <<q>> unités font <<q * d>> parts, pas <<q>>.
  explanation: |
    <<q>> unités font $\frac{<<q * d>>}{<<d>>}$, et <<q + 1>> unités font $\frac{<<q * d + d>>}{<<d>>}$. Comme <<n>> est entre <<q * d>> et <<q * d + d>>, $\frac{<<n>>}{<<d>>}$ convient.
  check:
    test: <<q>> < X \land X < <<q + 1>>
