references-de-colis:
  cases:
    - { r: 1, sorte: distinctes }
    - { r: 0, sorte: distinctes ou non }
  draw: { n: [ 8, 10, 12, 15, 20, 23, 24 ], k: [ 2, 3 ] }
  let:
    c: n * (n - r)
    b: 10 ** k - 1
  prompt: |
    La référence d'un colis est formée de 2 lettres <<sorte>>, parmi <<n>>, suivies de <<k>> chiffres. Le bloc formé uniquement de zéros est interdit. Combien de références existe-t-il ?
  right: $<<c * b>>$
  wrong:
    - choice: $<<c * 9 ** k>>$
      mistake: |
        Tu as interdit le chiffre 0 partout. Un seul bloc est exclu.
    - choice: $<<c * 10 ** k - 1>>$
      mistake: |
        Tu n'as retiré qu'une référence. Le bloc de zéros est interdit après chaque couple de lettres.
    - choice: $<<binom(n, 2) * b>>$
      when: r == 1
      mistake: |
        Tu as choisi les lettres sans ordre, alors que AB et BA donnent deux références.
    - choice: $<<n * (n - 1 + r) * b>>$
      mistake: |
        Tu as <<r ? 'autorisé' : 'interdit'>> la répétition d'une lettre.
    - choice: $<<c + b>>$
      mistake: |
        Tu as additionné les couples de lettres et les blocs de chiffres.
  explanation: |
    Il y a $<<n>> \times <<n - r>> = <<c>>$ couples de lettres et $10^<<k>> - 1 = <<b>>$ blocs de chiffres. On obtient $<<c>> \times <<b>> = <<c * b>>$ références.
  check:
    value: <<n>> \times (<<n>> - <<r>>) \times (10^<<k>> - 1)
repartir-en-ateliers:
  draw: { n: 5..9, k: 2..5 }
  where: n > k && k ** n < 100000
  prompt: |
    Dans un groupe de <<n>> élèves, chacun s'inscrit à un seul atelier parmi <<k>>. Combien y a-t-il de répartitions dans lesquelles ils ne sont pas tous au même atelier ?
  right: $<<k ** n - k>>$
  wrong:
    - choice: $<<n ** k - k>>$
      when: k > 3
      mistake: |
        Tu as pris $<<n>>^<<k>>$. Ce sont les élèves qui choisissent : <<n>> facteurs égaux à <<k>>.
    - choice: $<<k ** n - 1>>$
      mistake: |
        Tu n'as retiré qu'un cas. Il y a <<k>> façons d'être tous ensemble, une par atelier.
    - choice: $<<k ** n>>$
      mistake: |
        Tu as gardé les répartitions où tous sont ensemble.
    - choice: $<<k ** n - n>>$
      mistake: |
        Tu as retiré un cas par élève, au lieu d'un cas par atelier.
    - choice: $<<binom(n, k) * factorial(k) - k>>$
      mistake: |
        Avec une liste sans répétition, tu ne places qu'un élève dans chaque atelier.
  explanation: |
    Une répartition est un <<n>>-uplet d'un ensemble de <<k>> ateliers. On retire les <<k>> cas où tous font le même choix : $<<k>>^<<n>> - <<k>> = <<k ** n - k>>$.
  check:
    python: |
      from itertools import product
      print(sum(len(set(t)) > 1 for t in product(range(<<k>>), repeat=<<n>>)))
photo-de-groupe:
  - cases:
      - { k: 2, qui: Jade et Malo }
      - { k: 3, qui: 'Jade, Malo et Sofia' }
    draw: { n: 6..10 }
    let:
      p: n - k + 1
      o: factorial(k)
      a: factorial(n - k)
    prompt: |
      Pour une photo, <<n>> amis s'alignent. Parmi eux, <<qui>> veulent occuper des places consécutives. Combien d'alignements respectent ce souhait ?
    right: $<<p * o * a>>$
    wrong:
      - choice: $<<p * a>>$
        mistake: |
          Tu as oublié d'ordonner <<qui>> : il manque un facteur <<o>>.
      - choice: $<<o * a>>$
        mistake: |
          Tu as fixé les places du petit groupe. Il a <<p>> positions possibles.
      - choice: $<<n * o * a>>$
        mistake: |
          Tu as compté <<n>> positions pour le petit groupe. Sur une ligne, il n'en a que <<p>>.
      - choice: $<<p * o>>$
        mistake: |
          Tu as oublié de ranger les autres amis.
    explanation: |
      On choisit l'une des <<p>> positions du petit groupe, puis son ordre, puis on range les <<n - k>> autres amis : $<<p>> \times <<o>> \times <<n - k>>! = <<p * o * a>>$.
    check:
      value: (<<n>> - <<k>> + 1)! \times <<k>>!
  - draw: { n: 5..9 }
    let:
      a: factorial(n - 1)
    prompt: |
      Pour une photo, <<n>> amis s'alignent. Parmi eux, Jade et Malo ne veulent **pas** être côte à côte. Combien d'alignements respectent ce souhait ?
    right: $<<(n - 2) * a>>$
    wrong:
      - choice: $<<2 * a>>$
        mistake: |
          Tu as compté les alignements où ils sont côte à côte.
      - choice: $<<(n - 1) * a>>$
        mistake: |
          Dans les cas à retirer, tu as oublié que Jade peut être à gauche ou à droite de Malo.
      - choice: $<<((n - 2) * a) / 2>>$
        mistake: |
          Tu as choisi deux places non voisines, sans décider laquelle revient à Jade.
      - choice: $<<(n - 1) * (n - 2)>>$
        mistake: |
          Tu as placé Jade et Malo, mais pas les autres.
    explanation: |
      Ils sont voisins dans $<<n - 1>> \times 2 \times <<n - 2>>! = <<2 * a>>$ alignements. Il en reste $<<n>>! - <<2 * a>> = <<(n - 2) * a>>$.
    check:
      value: <<n>>! - 2 \times (<<n>> - 1)!
controle-qualite:
  draw: { n: 12..25, d: 3..6, k: 3..5 }
  let:
    t: binom(n, k)
    b: binom(n - d, k)
  prompt: |
    Un lot de <<n>> ampoules en contient <<d>> défectueuses. On en prélève <<k>> simultanément. Combien de prélèvements contiennent au moins une ampoule défectueuse ?
  right: $<<t - b>>$
  wrong:
    - choice: $<<d * binom(n - d, k - 1)>>$
      mistake: |
        Tu as compté ceux qui en contiennent exactement une.
    - choice: $<<d * binom(n - 1, k - 1)>>$
      mistake: |
        Tu as choisi une défectueuse, puis <<k - 1>> ampoules parmi <<n - 1>> : certains prélèvements sont ainsi comptés plusieurs fois.
    - choice: $<<b>>$
      mistake: |
        Ce sont les prélèvements sans défaut. Il reste à les retirer du total.
    - choice: $<<binom(n - 1, k - 1)>>$
      mistake: |
        Tu as imposé une ampoule défectueuse précise, alors que n'importe laquelle convient.
  explanation: |
    On retire du total les prélèvements faits parmi les <<n - d>> bonnes ampoules : $\binom{<<n>>}{<<k>>} - \binom{<<n - d>>}{<<k>>} = <<t - b>>$.
  check:
    value: \binom{<<n>>}{<<k>>} - \binom{<<n>> - <<d>>}{<<k>>}
carrefour-ferme:
  cases:
    - { w: 5, h: 4, x: 3, y: 1 }
    - { w: 7, h: 3, x: 3, y: 2 }
  let:
    t: binom(w + h, h)
    a: binom(x + y, y)
    b: binom(w + h - x - y, h - y)
  drawing: quartiers
  right: $<<t - a * b>>$
  wrong:
    - choice: $<<t - a - b>>$
      mistake: |
        Tu as additionné les trajets de A à C et ceux de C à B. Ces choix se suivent : ils se multiplient.
    - choice: $<<a * b>>$
      mistake: |
        Ce sont les trajets qui passent par C, ceux qu'il faut éviter.
    - choice: $<<t - a>>$
      mistake: |
        Tu n'as retiré que les <<a>> trajets de A à C. Chacun se prolonge de plusieurs façons jusqu'à B.
    - choice: $<<t>>$
      mistake: |
        Tu as compté tous les trajets, même ceux qui passent par C.
  explanation: |
    Un trajet compte <<w + h>> pas, dont <<h>> vers le haut : il y en a $\binom{<<w + h>>}{<<h>>} = <<t>>$. Parmi eux, $\binom{<<x + y>>}{<<y>>} \times \binom{<<w + h - x - y>>}{<<h - y>>} = <<a * b>>$ passent par C. Il en reste <<t - a * b>>.
  check:
    python: |
      from itertools import combinations
      print(sum(sum(i < <<x>> + <<y>> for i in c) != <<y>> for c in combinations(range(<<w>> + <<h>>), <<h>>)))
retrouver-l-effectif:
  - draw: { k: [ 2, 3, 4, 6, 7, 8, 9, 10 ] }
    prompt: |
      Dans un club de $n$ membres, avec $n \ge 3$, on peut former <<k>> fois plus de groupes de trois personnes que de groupes de deux. Que vaut $n$ ?
    right: $<<3 * k + 2>>$
    wrong:
      - choice: $<<k + 2>>$
        mistake: |
          Tu as compté des listes ordonnées, sans diviser par $3!$ ni par $2!$.
      - choice: $<<3 * k>>$
        mistake: |
          C'est la valeur de $n - 2$ : il reste à ajouter 2.
      - choice: $<<6 * k + 2>>$
        mistake: |
          Pour les groupes de deux, tu as oublié de diviser $n(n - 1)$ par 2.
      - choice: $<<3 * k - 2>>$
        mistake: |
          Dans $n - 2 = <<3 * k>>$, tu as retiré 2 au lieu de l'ajouter.
    explanation: |
      $$\frac{n(n - 1)(n - 2)}{6} = <<k>> \times \frac{n(n - 1)}{2}$$
      On simplifie par $n(n - 1)$, non nul. Il reste $n - 2 = <<3 * k>>$, donc $n = <<3 * k + 2>>$.
    check:
      test: \binom{X}{3} = <<k>>\binom{X}{2}
  - draw: { n: 8..24 }
    let:
      m: binom(n, 2)
    where: m % 2 == 0
    prompt: |
      Dans un tournoi, chacune des $n$ équipes rencontre une fois chacune des autres. Il y a <<m>> matchs. Que vaut $n$ ?
    right: $<<n>>$
    wrong:
      - choice: $<<m / 2>>$
        mistake: |
          Tu as divisé le nombre de matchs par 2. Or un match est une paire d'équipes parmi $n$.
      - choice: $<<n - 1>>$
        mistake: |
          C'est le nombre d'adversaires de chaque équipe, soit $n - 1$.
      - choice: $<<2 * m>>$
        mistake: |
          Tu as compté deux équipes par match, comme si chacune ne jouait qu'une fois.
      - choice: $<<m + 1>>$
        mistake: |
          Tu as résolu $n - 1 = <<m>>$, en ne comptant que les matchs d'une équipe.
    explanation: |
      Il y a $\binom{n}{2}$ matchs, donc $n(n - 1) = <<2 * m>>$. La seule solution positive est $n = <<n>>$.
    check:
      test: \binom{X}{2} = <<m>>
au-moins-deux-options:
  cases:
    - { h: 0, souhait: au moins 2, exclus: aucune option ou une seule }
    - { h: 1, souhait: 'au moins 2, mais ne les veut pas toutes', exclus: 'aucune option, une seule, ou toutes' }
  draw: { n: 6..12 }
  let:
    r: 2 ** n - 1 - n - h
  prompt: |
    Un vélo est vendu avec <<n>> options indépendantes. Une cliente en veut <<souhait>>. Combien de configurations lui conviennent ?
  right: $<<r>>$
  wrong:
    - choice: $<<r - binom(n, 2)>>$
      mistake: |
        Tu as aussi retiré les <<binom(n, 2)>> configurations à 2 options, alors qu'elles conviennent.
    - choice: '$<<h ? r + 1 : r - 1>>$'
      mistake: |
        Tu as <<h ? 'gardé' : 'retiré'>> la configuration qui réunit les <<n>> options.
    - choice: $<<r + n - 1>>$
      mistake: |
        Tu n'as retiré qu'une configuration à une seule option : il y en a <<n>>.
    - choice: $<<binom(n, 2)>>$
      mistake: |
        Tu as compté les configurations à exactement 2 options.
  explanation: |
    Il y a $2^<<n>> = <<2 ** n>>$ parties. On retire les cas exclus (<<exclus>>) : $<<2 ** n>> - 1 - <<n>><<h ? ' - 1' : ''>> = <<r>>$.
  check:
    value: \sum_{k=2}^{<<n>> - <<h>>} \binom{<<n>>}{k}
code-a-deux-sept:
  draw: { n: 4..7, k: 2..4, m: [ 7, 8, 9 ] }
  let:
    c: binom(n, k)
    a: m ** (n - k)
  where: n - k >= 2 && n - k < 5
  prompt: |
    Un code est une suite de <<n>> chiffres, de 0 à <<m>>. Combien de codes contiennent exactement <<k>> fois le chiffre 5 ?
  right: $<<c * a>>$
  wrong:
    - choice: $<<a>>$
      mistake: |
        Tu as oublié de choisir les places des 5.
    - choice: $<<c * (m + 1) ** (n - k)>>$
      mistake: |
        Tu as autorisé le 5 aux autres places : il n'y reste que <<m>> choix.
    - choice: $<<c * a * factorial(k)>>$
      mistake: |
        Tu as ordonné les places des 5. Les échanger ne change pas le code.
    - choice: $<<c * (m - 1) ** (n - k)>>$
      mistake: |
        Tu as oublié le chiffre 0 parmi les choix des autres places.
    - choice: $<<c + a>>$
      mistake: |
        Tu as additionné les choix des places et ceux des autres chiffres.
  explanation: |
    On choisit les <<k>> places des 5, puis un autre chiffre pour chacune des <<n - k>> places restantes : $\binom{<<n>>}{<<k>>} \times <<m>>^<<n - k>> = <<c * a>>$.
  check:
    value: \binom{<<n>>}{<<k>>} \times <<m>>^{<<n>> - <<k>>}
loterie:
  draw: { n: 10..18, k: 3..5 }
  let:
    t: binom(n, k)
    e: k * (n - k)
  prompt: |
    À une loterie, on coche <<k>> numéros parmi <<n>>. Puis <<k>> numéros gagnants sont tirés simultanément, au hasard. Quelle est la probabilité d'avoir au moins <<k - 1>> bons numéros ?
  right: $<<frac(e + 1, t)>>$
  wrong:
    - choice: $<<frac(e, t)>>$
      mistake: |
        C'est la probabilité d'en avoir exactement <<k - 1>>. Il manque le tirage parfait.
    - choice: $<<frac(e + k, t)>>$
      mistake: |
        En complétant <<k - 1>> bons numéros par un des <<n - k + 1>> autres, tu comptes <<k>> fois le tirage parfait.
    - choice: $<<frac(k + 1, t)>>$
      mistake: |
        Tu as oublié de choisir le dernier numéro parmi les <<n - k>> non cochés.
    - choice: $<<frac(n - k + 1, t)>>$
      mistake: |
        Tu as oublié de choisir les <<k - 1>> bons numéros parmi les <<k>> cochés.
  explanation: |
    Il y a $\binom{<<n>>}{<<k>>} = <<t>>$ tirages équiprobables. Parmi eux, $\binom{<<k>>}{<<k - 1>>} \times <<n - k>> = <<e>>$ donnent exactement <<k - 1>> bons numéros, et un seul en donne <<k>>. Cela fait <<e + 1>> tirages, d'où la probabilité $<<frac(e + 1, t)>>$.
  check:
    value: \frac{\binom{<<k>>}{<<k - 1>>} \times (<<n>> - <<k>>) + 1}{\binom{<<n>>}{<<k>>}}
deux-equipes:
  cases:
    - { d: 2, regle: "Les équipes n'ont ni nom ni couleur : seul compte qui joue avec qui" }
    - { d: 1, regle: "L'une joue en bleu, l'autre en rouge, et échanger les couleurs donne un autre partage" }
  draw: { k: 3..8 }
  let:
    n: 2 * k
    c: binom(n, k)
  prompt: |
    Un groupe de <<n>> amis se sépare en deux équipes de <<k>>. <<regle>>. Combien de partages sont possibles ?
  right: $<<c / d>>$
  wrong:
    - choice: $<<c>>$
      when: d == 2
      mistake: |
        Tu as compté chaque partage deux fois : choisir <<k>> amis ou les <<k>> autres donne les mêmes équipes.
    - choice: $<<2 * c>>$
      when: d == 1
      mistake: |
        Tu as doublé pour les couleurs, alors que choisir les bleus fixe déjà les rouges.
    - choice: $<<c / 2>>$
      when: d == 1
      mistake: |
        Tu as divisé par 2, comme si rien ne distinguait les équipes.
    - choice: $<<c * factorial(k)>>$
      mistake: |
        Tu as choisi <<k>> joueurs dans un ordre, qui ne joue ici aucun rôle.
    - choice: $<<2 ** n>>$
      mistake: |
        Avec $2^<<n>>$, tu as compté toutes les parties du groupe, sans imposer <<k>> joueurs par équipe.
  explanation: |
    Il y a $\binom{<<n>>}{<<k>>} = <<c>>$ façons de choisir <<d == 1 ? 'les bleus, et les autres sont les rouges' : 'une équipe, mais chaque partage est alors obtenu deux fois'>>. Cela fait <<c / d>> partages.
  check:
    value: \frac{<<n>>!}{<<k>>! \times <<k>>! \times <<d>>}
