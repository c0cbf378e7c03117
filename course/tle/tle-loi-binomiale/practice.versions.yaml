totales:
  cases:
    - { a: 0.3, b: 0.8, c: 0.4, but: 1 }
    - { a: 0.8, b: 0.3, c: 0.9, but: 0 }
  let:
    x: 'but ? b : 1 - b'
    y: 'but ? c : 1 - c'
    issue: "but ? 'B' : '\\\\overline{B}'"
  prompt: |
    D'après cet arbre, que vaut $P(<<issue>>)$ ?
  drawing: arbres
  right: $<<a * x + (1 - a) * y>>$
  wrong:
    - choice: $<<a * x>>$
      mistake: |
        Tu as oublié le chemin qui passe par $\overline{A}$.
    - choice: $<<x + y>>$
      mistake: |
        Tu as ajouté les probabilités conditionnelles sans les pondérer.
    - choice: $<<(x + y) / 2>>$
      mistake: |
        Tu as fait une moyenne simple, comme si $A$ et $\overline{A}$ étaient équiprobables.
    - choice: $<<(1 - a) * y>>$
      mistake: |
        Tu as oublié le chemin qui passe par $A$.
  explanation: |
    Deux chemins mènent à $<<issue>>$ : $<<a>> \times <<x>> + <<1 - a>> \times <<y>> = <<a * x + (1 - a) * y>>$.
  check:
    value: <<a>> \times <<x>> + (1 - <<a>>) \times <<y>>
modele:
  - prompt: |
      On lance plusieurs fois un dé équilibré à six faces. Quelle variable suit une loi binomiale ?
    right: Le nombre de six en 10 lancers
    wrong:
      - choice: La somme des points en 10 lancers
        mistake: |
          Tu as additionné des résultats. Une loi binomiale compte des succès.
      - choice: Le nombre de lancers avant un six
        mistake: |
          Tu as choisi une expérience dont le nombre d'épreuves n'est pas fixé.
      - choice: La somme des points avant un six
        mistake: |
          Tu as additionné des points, sur un nombre de lancers qui n'est pas fixé.
    explanation: |
      Les 10 lancers sont identiques et indépendants, et l'on compte les succès « obtenir six ».
  - prompt: |
      On tire au hasard des cartes d'un jeu de 32. Quelle variable ne suit **pas** une loi binomiale ?
    right: Le nombre de rois en 3 tirages sans remise
    wrong:
      - choice: Le nombre de rois en 6 tirages avec remise
        mistake: |
          Tu as pensé aux 4 rois du jeu. Avec remise, on peut en obtenir 6.
      - choice: Le nombre de cœurs en un seul tirage
        mistake: |
          Tu as écarté le cas $n = 1$. Une loi de Bernoulli est aussi une loi binomiale.
      - choice: Le nombre de rois ou dames en 3 tirages avec remise
        mistake: |
          Tu as vu trois issues. « Roi ou dame » forme un seul succès.
    explanation: |
      Sans remise, chaque carte tirée change la probabilité d'obtenir ensuite un roi : les épreuves ne sont pas indépendantes.
  - prompt: |
      Une basketteuse tire de façon indépendante. Sa réussite ne dépend que de la distance, et baisse quand elle recule. Quelle variable suit une loi binomiale ?
    right: Le nombre d'échecs en 8 tirs, sans bouger
    wrong:
      - choice: Le nombre de paniers en 8 tirs, en reculant
        mistake: |
          Tu as oublié que la probabilité de succès doit être la même à chaque tir.
      - choice: Le rang du premier panier, sans bouger
        mistake: |
          Tu as pris un temps d'attente pour un nombre de succès.
      - choice: Le rang du premier échec, en reculant
        mistake: |
          Tu as choisi un temps d'attente, avec des épreuves qui ne sont pas identiques.
    explanation: |
      Sans bouger, les 8 tirs sont identiques et indépendants. On peut appeler « succès » un tir manqué.
parametres:
  cases:
    - { sorte: fausses, autre: justes, contraire: 1 }
    - { sorte: justes, autre: fausses, contraire: 0 }
  draw: { n: 12..40 by 2, k: 3..5 }
  let:
    b: "sorte == 'justes' ? 1 : k - 1"
  prompt: |
    Un élève répond au hasard et indépendamment à $<<n>>$ questions. Chacune a $<<k>>$ réponses, dont une seule est juste. Quels sont les paramètres $(n ; p)$ de la loi du nombre de réponses **<<sorte>>** ?
  right: $(<<n>> ; <<frac(b, k)>>)$
  wrong:
    - choice: $(<<n>> ; <<frac(k - b, k)>>)$
      mistake: |
        Tu as pris pour succès les réponses <<autre>>, alors qu'on compte les <<sorte>>.
    - choice: $(<<k>> ; <<frac(b, k)>>)$
      mistake: |
        Tu as pris pour $n$ le nombre de réponses proposées, et non celui des questions.
    - choice: $(<<n>> ; \frac{1}{2})$
      mistake: |
        Tu as supposé les deux issues équiprobables.
    - choice: $(<<k>> ; <<frac(k - b, k)>>)$
      mistake: |
        Tu as pris pour $n$ le nombre de réponses proposées, et pour succès les réponses <<autre>>.
    - choice: $(<<k>> ; \frac{1}{2})$
      mistake: |
        Tu as pris pour $n$ le nombre de réponses proposées, et supposé les deux issues équiprobables.
  explanation: |
    Il y a $<<n>>$ épreuves. À chacune, la proportion de réponses <<sorte>> est $p = <<frac(b, k)>>$.
  check:
    value: (<<n>> ; |<<contraire>> - 1 \div <<k>>|)
un-chemin:
  cases:
    - { s: 1, e: 2, ordre: réussisse son premier tir et rate les deux suivants }
    - { s: 3, e: 1, ordre: réussisse ses trois premiers tirs et rate le quatrième }
    - { s: 2, e: 1, ordre: rate son premier tir et réussisse les deux suivants }
  draw: { p: [ 0.3, 0.4, 0.6, 0.7, 0.8 ] }
  let:
    q: 1 - p
    r: p ** s * q ** e
  prompt: |
    Une archère touche la cible avec la probabilité $<<p>>$ à chaque tir, de façon indépendante. Quelle est la probabilité qu'elle <<ordre>> ?
  right: $<<r>>$
  wrong:
    - choice: $<<(s + e) * r>>$
      mistake: |
        Tu as compté <<s + e>> chemins. L'ordre est imposé : un seul convient.
    - choice: $<<p ** s>>$
      mistake: |
        Tu n'as tenu compte que de ce qu'elle réussit. Un tir raté apporte un facteur $<<q>>$.
    - choice: $<<p ** e * q ** s>>$
      mistake: |
        Tu as échangé les probabilités du succès et de l'échec.
    - choice: $<<0.5 ** (s + e)>>$
      mistake: |
        Tu as supposé les <<2 ** (s + e)>> chemins équiprobables.
  explanation: |
    On multiplie les probabilités du chemin : $<<pow(tex(p), s)>> \times <<pow(tex(q), e)>> = <<r>>$.
  check:
    value: <<p>>^<<s>> \times (1 - <<p>>)^<<e>>
exactement:
  draw: { n: 5..9, k: 2..5, p: [ 0.2, 0.3, 0.4, 0.6, 0.7 ] }
  let:
    loi: range(0, n).map((x) => binom(n, x) * p ** x * (1 - p) ** (n - x))
    cumul: range(0, n).map((x) => sum(loi.slice(0, x + 1)))
  where: n - k > 1 && n != 2 * k && loi[k] > 0.1
  prompt: |
    La variable $X$ suit la loi $\mathcal{B}(<<n>> ; <<p>>)$. Que vaut $P(X = <<k>>)$, au millième ?
  right: $<<fixed(loi[k], 3)>>$
  wrong:
    - choice: $<<fixed(loi[k] / binom(n, k), 3)>>$
      mistake: |
        Tu as oublié le coefficient binomial, qui vaut $<<binom(n, k)>>$.
    - choice: $<<fixed(loi[n - k], 3)>>$
      mistake: |
        Tu as échangé les exposants : il y a <<k>> succès et <<n - k>> échecs.
    - choice: $<<fixed(cumul[k], 3)>>$
      mistake: |
        C'est la probabilité cumulée $P(X \le <<k>>)$.
    - choice: $<<fixed(p ** k, 3)>>$
      mistake: |
        Tu as seulement calculé $<<p>>^<<k>>$, sans les échecs ni le nombre de chemins.
  explanation: |
    La formule donne $\binom{<<n>>}{<<k>>} \times <<p>>^<<k>> \times <<1 - p>>^<<n - k>> \approx <<fixed(loi[k], 3)>>$.
  check:
    value: \binom{<<n>>}{<<k>>} \times <<p>>^<<k>> \times (1 - <<p>>)^{<<n>> - <<k>>}
    round: 3
traduire:
  cases:
    - { signe: '>', decalage: 0, contraire: 1 }
    - { signe: <, decalage: 1, contraire: 0 }
    - { signe: \ge, decalage: 1, contraire: 1 }
  draw: { k: 4..16, n: [ 25, 30, 40 ], p: [ 0.3, 0.4 ] }
  let:
    b: k - decalage
    faux: k - 1 + decalage
    debut: "contraire ? '1 - ' : ''"
    oppose: "contraire ? '' : '1 - '"
  where: abs(k - n * p) < 4
  prompt: |
    La variable $X$ suit une loi binomiale, avec $n = <<n>>$ et $p = <<p>>$. Quel calcul donne $P(X <<signe>> <<k>>)$ ?
  right: $<<debut>>P(X \le <<b>>)$
  wrong:
    - choice: $<<debut>>P(X \le <<faux>>)$
      mistake: |
        Tu as <<decalage && contraire ? 'exclu' : 'gardé'>> la valeur $<<k>>$, alors que l'inégalité est <<decalage && contraire ? 'large' : 'stricte'>>.
    - choice: $<<oppose>>P(X \le <<b>>)$
      mistake: |
        C'est la probabilité de l'évènement contraire.
    - choice: $<<oppose>>P(X \le <<faux>>)$
      mistake: |
        Tu as lu l'inégalité dans le mauvais sens.
  explanation: |
    Comme $X$ est entier, $X <<signe>> <<k>>$ <<contraire ? 'a pour contraire' : 'équivaut à'>> $X \le <<b>>$.
au-moins:
  draw: { n: 3..12, p: [ 0.05, 0.08, 0.12, 0.15, 0.2, 0.25 ] }
  where: n * p < 1
  prompt: |
    Chacun de $<<n>>$ tickets est gagnant avec la probabilité $<<p>>$, indépendamment des autres. Quelle est, au millième, la probabilité qu'au moins un soit gagnant ?
  right: $<<fixed(1 - (1 - p) ** n, 3)>>$
  wrong:
    - choice: $<<fixed(n * p, 3)>>$
      mistake: |
        Tu as ajouté les <<n>> probabilités, alors que plusieurs tickets peuvent gagner ensemble.
    - choice: $<<fixed((1 - p) ** n, 3)>>$
      mistake: |
        C'est la probabilité qu'aucun ne gagne.
    - choice: $<<fixed(n * p * (1 - p) ** (n - 1), 3)>>$
      mistake: |
        C'est la probabilité qu'exactement un ticket gagne.
    - choice: $<<fixed(1 - p ** n, 3)>>$
      when: p ** n > 0.0006
      mistake: |
        Tu as pris « tous gagnants » pour contraire, au lieu de « aucun gagnant ».
  explanation: |
    On passe par le contraire, « aucun gagnant » : $1 - <<1 - p>>^<<n>> \approx <<fixed(1 - (1 - p) ** n, 3)>>$.
  check:
    value: 1 - (1 - <<p>>)^<<n>>
    round: 3
sachant:
  cases:
    - { a: 0.2, b: 0.7, c: 0.4, but: 1 }
    - { a: 0.7, b: 0.6, c: 0.1, but: 0 }
  let:
    x: 'but ? b : 1 - b'
    y: 'but ? c : 1 - c'
    issue: "but ? 'B' : '\\\\overline{B}'"
    t: a * x + (1 - a) * y
  prompt: |
    D'après cet arbre, que vaut $P_{<<issue>>}(A)$, au millième ?
  drawing: arbres
  right: $<<fixed((a * x) / t, 3)>>$
  wrong:
    - choice: $<<fixed(x, 3)>>$
      mistake: |
        Tu as lu $P_A(<<issue>>)$ : la condition est inversée.
    - choice: $<<fixed(a * x, 3)>>$
      mistake: |
        C'est l'intersection : il reste à diviser par $P(<<issue>>)$.
    - choice: $<<fixed((a * x) / (1 - t), 3)>>$
      mistake: |
        Tu as divisé par $1 - P(<<issue>>)$ au lieu de $P(<<issue>>)$.
    - choice: $<<fixed(a, 3)>>$
      mistake: |
        Tu as lu $P(A)$, sans tenir compte de la condition.
  explanation: |
    On a $P(<<issue>>) = <<a * x>> + <<(1 - a) * y>> = <<t>>$, donc $P_{<<issue>>}(A) = \frac{<<a * x>>}{<<t>>} \approx <<fixed((a * x) / t, 3)>>$.
  check:
    value: \frac{<<a>> \times <<x>>}{<<a>> \times <<x>> + (1 - <<a>>) \times <<y>>}
    round: 3
encadrement:
  cases:
    - { gauche: \le, droite: \le, i: 1, j: 0 }
    - { gauche: <, droite: \le, i: 0, j: 0 }
    - { gauche: \le, droite: <, i: 1, j: 1 }
  draw: { n: 10..20, p: [ 0.3, 0.4, 0.5, 0.6 ], a: 3..9, l: 3..4 }
  let:
    b: a + l
    loi: range(0, n).map((x) => binom(n, x) * p ** x * (1 - p) ** (n - x))
    cumul: range(0, n).map((x) => sum(loi.slice(0, x + 1)))
    r: 'b < n ? cumul[b - j] - cumul[a - i] : 0'
  where: b < n && a < n * p && n * p < b
  prompt: |
    La variable $X$ suit la loi $\mathcal{B}(<<n>> ; <<p>>)$. Que vaut $P(<<a>> <<gauche>> X <<droite>> <<b>>)$, au millième ?
  right: $<<fixed(r, 3)>>$
  wrong:
    - choice: $<<fixed(cumul[b - j] - cumul[a - 1 + i], 3)>>$
      mistake: |
        En retirant $P(X \le <<a - 1 + i>>)$, tu <<i ? 'perds' : 'gardes à tort'>> la valeur $<<a>>$.
    - choice: $<<fixed(cumul[b - j], 3)>>$
      mistake: |
        Tu as oublié d'enlever les valeurs de $0$ à $<<a - i>>$.
    - choice: $<<fixed(cumul[b - 1 + j] - cumul[a - i], 3)>>$
      mistake: |
        En partant de $P(X \le <<b - 1 + j>>)$, tu <<j ? 'gardes à tort' : 'perds'>> la valeur $<<b>>$.
    - choice: $<<fixed(cumul[b - 1] - cumul[a], 3)>>$
      when: i == 1 && j == 0
      mistake: |
        Tu as exclu $<<a>>$ et $<<b>>$, alors que les inégalités sont larges.
  explanation: |
    Les valeurs vont de $<<a - i + 1>>$ à $<<b - j>>$. On calcule $P(X \le <<b - j>>) - P(X \le <<a - i>>)$, soit environ $<<fixed(r, 3)>>$.
  check:
    value: \sum_{k=<<a>> + 1 - <<i>>}^{<<b>> - <<j>>} (\binom{<<n>>}{k} \times <<p>>^k \times (1 - <<p>>)^{<<n>> - k})
    round: 3
combien:
  draw: { f: [ 4, 6, 8, 10, 12 ], s: [ 0.6, 0.7, 0.75, 0.9, 0.95 ] }
  let:
    n: ceil(ln(1 - s) / ln(1 - 1 / f))
  prompt: |
    Un dé équilibré a ses faces numérotées de 1 à <<f>>. Combien de fois, au minimum, faut-il le lancer pour obtenir au moins un <<f>> avec une probabilité supérieure à $<<s>>$ ?
  right: $<<n>>$
  wrong:
    - choice: $<<n - 1>>$
      mistake: |
        Tu as arrondi le seuil vers le bas : la probabilité n'est alors que d'environ $<<fixed(1 - (1 - 1 / f) ** (n - 1), 3)>>$.
    - choice: $<<floor(s * f) + 1>>$
      mistake: |
        Tu as ajouté $\frac{1}{<<f>>}$ à chaque lancer, comme si les succès étaient incompatibles.
    - choice: $<<floor(ln(s) / ln(1 - 1 / f)) + 1>>$
      mistake: |
        Tu as fait passer la probabilité de tout rater sous $<<s>>$, au lieu de $<<1 - s>>$.
    - choice: $<<n + 1>>$
      mistake: |
        Tu as compté un lancer de trop : ce nombre convient, mais ce n'est pas le minimum.
  explanation: |
    On veut $\left(\frac{<<f - 1>>}{<<f>>}\right)^n < <<1 - s>>$. Cette puissance vaut environ $<<fixed((1 - 1 / f) ** (n - 1), 4)>>$ pour $n = <<n - 1>>$ et $<<fixed((1 - 1 / f) ** n, 4)>>$ pour $n = <<n>>$.
  check:
    python: print(next(n for n in range(99) if 1 - (1 - 1/<<f>>)**n > <<s>>))
