avatar:
  - draw: { a: 3..8, b: 2..6, c: 2..5 }
    where: distinct(a, b, c)
    prompt: |
      Un menu comprend une entrée parmi <<a>>, un plat parmi <<b>> et un dessert parmi <<c>>. Combien de menus peut-on composer ?
    right: $<<a * b * c>>$
    wrong:
      - choice: $<<a + b + c>>$
        mistake: |
          Tu as additionné des choix successifs. Chaque entrée va avec chaque plat : il faut multiplier.
      - choice: $<<binom(a + b + c, 3)>>$
        mistake: |
          Tu as choisi 3 éléments parmi <<a + b + c>>, ce qui autoriserait trois entrées.
      - choice: $<<6 * a * b * c>>$
        mistake: |
          Tu as multiplié en plus par $3!$. L'ordre des décisions ne change pas le menu.
      - choice: $<<a * b>>$
        mistake: |
          Tu as oublié le choix du dessert.
      - choice: $<<(a + b + c) ** 3>>$
        mistake: |
          Tu as choisi trois fois dans toute la carte, sans respecter les catégories.
    explanation: |
      Un menu est un triplet : entrée, plat, dessert. Il y en a $<<a>> \times <<b>> \times <<c>> = <<a * b * c>>$.
    check:
      value: <<a>> \times <<b>> \times <<c>>
  - draw: { a: 3..8, b: 2..6, c: 3..5 }
    where: distinct(a, b, c)
    prompt: |
      Une formule comprend un plat parmi <<a>>, avec soit une entrée parmi <<b>>, soit un dessert parmi <<c>>. Combien de repas permet-elle ?
    right: $<<a * (b + c)>>$
    wrong:
      - choice: $<<a + b + c>>$
        mistake: |
          Tu as tout additionné. Or chaque plat va avec chaque entrée ou dessert.
      - choice: $<<a * b * c>>$
        mistake: |
          Tu as pris à la fois une entrée et un dessert.
      - choice: $<<a * b + c>>$
        mistake: |
          Tu as compté les desserts sans leur associer de plat.
      - choice: $<<a * b>>$
        mistake: |
          Tu n'as compté que les repas avec entrée.
    explanation: |
      Il y a $<<b>> + <<c>> = <<b + c>>$ façons de compléter un plat, donc $<<a>> \times <<b + c>> = <<a * (b + c)>>$ repas.
    check:
      value: <<a>> \times <<b>> + <<a>> \times <<c>>
deux-options:
  - draw: { a: 12..19, b: 8..13, c: 2..7 }
    prompt: |
      Dans une classe, <<a>> élèves font du théâtre et <<b>> de la musique. Parmi eux, <<c>> font les deux. Combien font au moins l'une de ces activités ?
    right: $<<a + b - c>>$
    wrong:
      - choice: $<<a + b - 2 * c>>$
        mistake: |
          Tu as compté ceux qui font une seule activité. « Au moins une » inclut ceux qui font les deux.
      - choice: $<<a + b>>$
        mistake: |
          Tu as compté deux fois les <<c>> élèves qui font les deux.
      - choice: $<<a + b + c>>$
        mistake: |
          Tu as ajouté les <<c>> élèves, qui figurent déjà dans chaque groupe.
    explanation: |
      On additionne, puis on retire les élèves comptés deux fois : $<<a>> + <<b>> - <<c>> = <<a + b - c>>$.
    check:
      value: (<<a>> - <<c>>) + (<<b>> - <<c>>) + <<c>>
  - draw: { a: 12..19, b: 8..13, c: 2..7 }
    prompt: |
      Dans une classe, <<a>> élèves font du théâtre et <<b>> de la musique. Parmi eux, <<c>> font les deux. Combien font une seule de ces activités ?
    right: $<<a + b - 2 * c>>$
    wrong:
      - choice: $<<a + b - c>>$
        mistake: |
          Tu as compté ceux qui font au moins une activité, y compris ceux qui font les deux.
      - choice: $<<a + b>>$
        mistake: |
          Tu as additionné les deux groupes sans retirer ceux qui font les deux.
      - choice: $<<a + b + c>>$
        mistake: |
          Tu as ajouté les <<c>> élèves, qu'il faut retirer de chaque groupe.
    explanation: |
      On retire de chaque groupe ceux qui font les deux : $<<a - c>> + <<b - c>> = <<a + b - 2 * c>>$.
    check:
      value: (<<a>> - <<c>>) + (<<b>> - <<c>>)
grille-de-reponses:
  draw: { k: 3..8, n: 2..6 }
  where: n != k && n ** k < 800
  prompt: |
    Un questionnaire compte <<k>> questions. Pour chacune, on coche une seule réponse parmi <<n>>. De combien de façons peut-on le remplir en entier ?
  right: $<<n ** k>>$
  wrong:
    - choice: $<<k ** n>>$
      mistake: |
        Tu as calculé $<<k>>^<<n>>$. Il y a <<k>> décisions à <<n>> choix, donc <<k>> facteurs égaux à <<n>>.
    - choice: $<<n * k>>$
      mistake: |
        C'est le nombre de cases, obtenu en additionnant les choix de chaque question.
    - choice: $<<factorial(k)>>$
      mistake: |
        Tu as calculé $<<k>>!$, qui compte les ordres possibles des questions.
    - choice: $<<binom(max(n, k), min(n, k))>>$
      mistake: |
        Tu as calculé un coefficient binomial, alors que l'ordre compte et qu'une réponse peut revenir.
  explanation: |
    Une grille remplie est un <<k>>-uplet d'un ensemble à <<n>> éléments. Il y en a $<<n>>^<<k>> = <<n ** k>>$.
  check:
    python: |
      from itertools import product
      print(len(list(product(range(<<n>>), repeat=<<k>>))))
playlist:
  cases:
    - { f: 0, contrainte: sans autre contrainte }
    - { f: 1, contrainte: si le premier morceau est imposé }
    - { f: 2, contrainte: si le premier et le dernier sont imposés }
  draw: { m: 3..7 }
  let:
    n: m + f
  where: n > 3 && !(f == 0 && m == 5)
  prompt: |
    Une playlist contient <<n>> morceaux différents, joués chacun une seule fois. Combien d'ordres d'écoute y a-t-il, <<contrainte>> ?
  right: $<<factorial(m)>>$
  wrong:
    - choice: $<<factorial(n)>>$
      when: f > 0
      mistake: |
        Tu as permuté les <<n>> morceaux, sans tenir compte de la contrainte.
    - choice: $<<(m * (m + 1)) / 2>>$
      when: m > 3
      mistake: |
        Tu as additionné les entiers de 1 à <<m>> au lieu de les multiplier.
    - choice: $<<m ** m>>$
      mistake: |
        Tu as calculé $<<m>>^<<m>>$, comme si un même morceau pouvait revenir.
    - choice: $<<2 ** m>>$
      mistake: |
        Avec $2^<<m>>$, tu as compté des sélections de morceaux, pas leurs ordres de passage.
    - choice: $<<m * (m - 1)>>$
      when: m > 3
      mistake: |
        Tu n'as rempli que deux des <<m>> places libres.
  explanation: |
    Il y a <<m>> morceaux à ordonner librement, soit $<<m>>! = <<factorial(m)>>$ permutations.
  check:
    value: (<<n>> - <<f>>)!
bureau:
  cases:
    - { k: 3, postes: 'trois postes à trois personnes différentes : présidence, trésorerie et secrétariat' }
    - { k: 2, postes: 'deux postes à deux personnes différentes : présidence et trésorerie' }
  draw: { n: 5..12 }
  let:
    facteurs: range(0, k - 1).map((i) => n - i)
    total: binom(n, k) * factorial(k)
  prompt: |
    Une association de <<n>> membres attribue <<postes>>. Combien de répartitions sont possibles ?
  right: $<<total>>$
  wrong:
    - choice: $<<binom(n, k)>>$
      mistake: |
        Tu as seulement choisi les personnes. Échanger leurs postes donne une autre répartition.
    - choice: $<<n ** k>>$
      mistake: |
        En calculant $<<n>>^<<k>>$, tu laisses une même personne cumuler plusieurs postes.
    - choice: $<<sum(facteurs)>>$
      mistake: |
        Tu as calculé $<<list(facteurs, ' + ')>>$. Des choix successifs se multiplient.
    - choice: $<<n * k>>$
      mistake: |
        Tu as multiplié le nombre de membres par le nombre de postes.
  explanation: |
    Les postes sont distincts, donc l'ordre compte, sans répétition : $<<list(facteurs, ' \\times ')>> = <<total>>$.
  check:
    value: \frac{<<n>>!}{(<<n>> - <<k>>)!}
livres-de-vacances:
  draw: { n: 6..12, k: [ 3, 4 ] }
  let:
    listes: binom(n, k) * factorial(k)
  where: n + k <= 15 && listes < 6000
  prompt: |
    Yanis emporte <<k>> romans choisis parmi les <<n>> de son étagère. Combien de choix a-t-il ?
  right: $<<binom(n, k)>>$
  wrong:
    - choice: $<<listes>>$
      mistake: |
        Tu as compté l'ordre, qui ne joue aucun rôle dans une valise.
    - choice: $<<listes / k>>$
      mistake: |
        Tu as divisé par <<k>>, alors que les romans emportés s'ordonnent de $<<k>>! = <<factorial(k)>>$ façons.
    - choice: $<<n ** k>>$
      mistake: |
        Ton calcul, $<<n>>^<<k>>$, tient compte de l'ordre et permet de reprendre le même roman.
    - choice: $<<n * k>>$
      mistake: |
        Tu as multiplié <<n>> par <<k>>, au lieu de compter des groupes de romans.
  explanation: |
    Un choix est une combinaison : $\binom{<<n>>}{<<k>>} = \frac{<<list( range(0, k - 1).map((i) => n - i), ' \\times ', )>>}{<<factorial(k)>>} = <<binom(n, k)>>$.
  check:
    value: \binom{<<n>>}{<<k>>}
garnitures:
  cases:
    - { e: 1, regle: mais au moins une, bilan: On retire la partie vide }
    - { e: 0, regle: éventuellement aucune, bilan: Toutes conviennent }
    - { e: 2, regle: à condition d'en prendre au moins une et de ne pas les prendre toutes, bilan: On retire la partie vide et la partie complète }
  draw: { n: [ 3, 5, 7, 8 ] }
  prompt: |
    Une crêperie propose <<n>> garnitures différentes. On en choisit autant que l'on veut, <<regle>>. Combien de crêpes différentes peut-on commander ?
  right: $<<2 ** n - e>>$
  wrong:
    - choice: '$<<2 ** n - (e == 1 ? 0 : 1)>>$'
      mistake: |
        Tu as <<e ? 'compté' : 'retiré'>> la crêpe <<e == 2 ? 'qui réunit toutes les garnitures' : 'sans garniture'>>, alors qu'elle est <<e ? 'exclue' : 'permise'>>.
    - choice: $<<n * n - e>>$
      mistake: |
        Tu as pris $<<n>>^2$ au lieu de $2^<<n>>$ : il y a <<n>> décisions, à 2 issues chacune.
    - choice: $<<factorial(n)>>$
      mistake: |
        Avec $<<n>>!$, tu as ordonné toutes les garnitures au lieu de les sélectionner.
    - choice: $<<2 * n - e>>$
      mistake: |
        Tu as additionné les 2 issues de chaque garniture, au lieu de les multiplier.
  explanation: |
    Un ensemble à <<n>> éléments a $2^<<n>> = <<2 ** n>>$ parties. <<bilan>> : il y a <<2 ** n - e>> crêpes.
  check:
    value: (\sum_{k=0}^{<<n>>} \binom{<<n>>}{k}) - <<e>>
symetrie:
  - draw: { n: [ 9, 12, 14, 15, 16, 20, 21, 25, 40, 50 ] }
    prompt: |
      Que vaut $\binom{<<n>>}{<<n - 2>>}$ ?
    right: $<<binom(n, 2)>>$
    wrong:
      - choice: $<<(n * (n - 2)) / 2>>$
        when: n % 2 == 0
        mistake: |
          Tu as calculé $\frac{<<n>> \times <<n - 2>>}{2}$. Les facteurs du numérateur sont consécutifs.
      - choice: $<<n * (n - 1)>>$
        mistake: |
          Tu as oublié de diviser $<<n>> \times <<n - 1>>$ par 2.
      - choice: $<<(n * (n + 1)) / 2>>$
        mistake: |
          Tu as pris <<n + 1>> pour second facteur. Les facteurs vont en décroissant.
      - choice: $<<n * (n - 2)>>$
        mistake: |
          Tu as multiplié les deux nombres du coefficient binomial.
    explanation: |
      Par symétrie, $\binom{<<n>>}{<<n - 2>>} = \binom{<<n>>}{2} = \frac{<<n>> \times <<n - 1>>}{2} = <<binom(n, 2)>>$.
    check:
      value: \binom{<<n>>}{<<n - 2>>}
  - draw: { n: 7..12 }
    prompt: |
      Que vaut $\binom{<<n>>}{<<n - 3>>}$ ?
    right: $<<binom(n, 3)>>$
    wrong:
      - choice: $<<binom(n, 2)>>$
        mistake: |
          Tu as calculé $\binom{<<n>>}{2}$, alors que $<<n>> - <<n - 3>> = 3$.
      - choice: $<<2 * binom(n, 3)>>$
        mistake: |
          Tu as divisé par 3 au lieu de $3!$.
      - choice: $<<frac(n, n - 3)>>$
        mistake: |
          Tu as lu une fraction. Un coefficient binomial compte des parties.
      - choice: $<<binom(n - 1, 3)>>$
        mistake: |
          Tu as commencé le produit à <<n - 1>> au lieu de <<n>>.
    explanation: |
      Par symétrie, c'est $\binom{<<n>>}{3} = \frac{<<n>> \times <<n - 1>> \times <<n - 2>>}{6} = <<binom(n, 3)>>$.
    check:
      value: \binom{<<n>>}{<<n - 3>>}
relation-de-pascal:
  - draw: { n: 11..22, k: 2..7 }
    where: n > 2 * k + 3
    prompt: |
      À quel coefficient binomial la somme $\binom{<<n>>}{<<k>>} + \binom{<<n>>}{<<k + 1>>}$ est-elle égale ?
    right: $\binom{<<n + 1>>}{<<k + 1>>}$
    wrong:
      - choice: $\binom{<<n + 1>>}{<<k>>}$
        mistake: |
          Tu as gardé la colonne de gauche. La somme s'écrit sous le nombre de droite.
      - choice: $\binom{<<2 * n>>}{<<2 * k + 1>>}$
        mistake: |
          Tu as additionné les nombres du haut entre eux et ceux du bas entre eux.
      - choice: $\binom{<<n>>}{<<2 * k + 1>>}$
        mistake: |
          Tu as additionné les nombres du bas, sans changer de ligne.
      - choice: $\binom{<<n + 1>>}{<<k + 2>>}$
        mistake: |
          Tu as avancé d'une ligne, mais aussi d'une colonne de trop.
    explanation: |
      D'après la relation de Pascal, les coefficients de la ligne <<n>>, en colonnes <<k>> et <<k + 1>>, ont pour somme celui de la ligne <<n + 1>>, en colonne <<k + 1>>.
    check:
      value: \binom{<<n>>}{<<k>>} + \binom{<<n>>}{<<k + 1>>}
  - draw: { n: 11..22, k: 3..7 }
    where: n > 2 * k + 3
    prompt: |
      À quel coefficient binomial la différence $\binom{<<n + 1>>}{<<k>>} - \binom{<<n>>}{<<k>>}$ est-elle égale ?
    right: $\binom{<<n>>}{<<k - 1>>}$
    wrong:
      - choice: $\binom{<<n>>}{<<k + 1>>}$
        mistake: |
          Sur la ligne <<n>>, tu as pris le voisin de droite au lieu de celui de gauche.
      - choice: $\binom{<<n + 1>>}{<<k - 1>>}$
        mistake: |
          Tu as gardé la ligne de la somme. Ses deux termes sont sur la ligne précédente.
      - choice: $\binom{<<n + 1>>}{<<k + 1>>}$
        mistake: |
          Tu as avancé d'une ligne et d'une colonne, comme pour calculer une somme.
    explanation: |
      La relation de Pascal donne $\binom{<<n>>}{<<k - 1>>} + \binom{<<n>>}{<<k>>} = \binom{<<n + 1>>}{<<k>>}$. On isole le premier terme.
    check:
      value: \binom{<<n + 1>>}{<<k>>} - \binom{<<n>>}{<<k>>}
jury:
  draw: { a: 4..6, b: 5..8, k: [ 2, 3 ] }
  let:
    p: binom(a, 2)
    e: binom(b, k)
  prompt: |
    Un jury réunit 2 professeurs choisis parmi <<a>>, et <<k>> élèves choisis parmi <<b>>. Combien de jurys peut-on former ?
  right: $<<p * e>>$
  wrong:
    - choice: $<<p + e>>$
      mistake: |
        Tu as additionné. Or chaque paire de professeurs va avec chaque groupe d'élèves.
    - choice: $<<binom(a + b, k + 2)>>$
      mistake: |
        Tu as choisi <<k + 2>> personnes parmi <<a + b>>, sans imposer la composition du jury.
    - choice: $<<p * e * 2 * factorial(k)>>$
      mistake: |
        Tu as ordonné les professeurs, puis les élèves.
    - choice: $<<a * b>>$
      mistake: |
        Tu n'as choisi qu'un professeur et un élève.
    - choice: $<<e>>$
      mistake: |
        Tu n'as choisi que les élèves.
  explanation: |
    On choisit les professeurs, puis les élèves : $\binom{<<a>>}{2} \times \binom{<<b>>}{<<k>>} = <<p>> \times <<e>> = <<p * e>>$.
  check:
    value: \binom{<<a>>}{2} \times \binom{<<b>>}{<<k>>}
