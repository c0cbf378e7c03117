case-manquante:
  draw: { a: 11..29, b: 11..35, c: 11..39, d: 11..39 }
  where: distinct(a, b, c, d) && (a + b + c + d) % 5 == 0
  prompt: |
    Combien d'adultes ont choisi le canoë ?
    | | Canoë | Voile | Total |
    | Enfants | <<a>> | | <<a + b>> |
    | Adultes | | | |
    | Total | <<a + c>> | | <<a + b + c + d>> |
  right: $<<c>>$
  wrong:
    - choice: $<<b>>$
      mistake: |
        C'est le nombre d'enfants inscrits à la voile.
    - choice: $<<c + d>>$
      mistake: |
        C'est le nombre total d'adultes, voile comprise.
    - choice: $<<2 * a + c>>$
      mistake: |
        Tu as ajouté <<a>> à <<a + c>>, alors que ce total contient déjà les <<a>> enfants.
    - choice: $<<d>>$
      mistake: |
        C'est le nombre d'adultes inscrits à la voile.
  explanation: |
    Dans la colonne du canoë, on retire les enfants du total : $<<a + c>> - <<a>> = <<c>>$.
  check:
    solve: <<a>> + x = <<a + c>>
marginale:
  cases:
    - { what: livres de poche, col: 0, cell: romans de poche }
    - { what: livres reliés, col: 1, cell: romans reliés }
  draw: { a: 4..30, b: 4..20, c: 2..15 }
  let:
    d: 50 - a - b - c
    x: 'col ? b : a'
    y: 'col ? d : c'
  where: d > 1 && whole(x / (a + b), 2)
  prompt: |
    Quelle est la fréquence marginale des <<what>> ?
    | | Poche | Relié |
    | Romans | <<a>> | <<b>> |
    | Essais | <<c>> | <<d>> |
  right: $<<(x + y) / 50>>$
  wrong:
    - choice: $<<x / (a + b)>>$
      mistake: |
        C'est la fréquence des <<what>> parmi les romans.
    - choice: $<<x / 50>>$
      mistake: |
        Tu n'as compté que les <<cell>>.
    - choice: $<<(a + b) / 50>>$
      mistake: |
        Tu as pris le total de la première ligne : c'est la fréquence des romans.
    - choice: $<<(50 - x - y) / 50>>$
      mistake: |
        Tu as pris le total de l'autre colonne.
  explanation: |
    Il y a $<<x>> + <<y>> = <<x + y>>$ <<what>> sur 50 livres : $\frac{<<x + y>>}{50} = <<(x + y) / 50>>$.
  check:
    python: |
      t = [<<a>> + <<c>>, <<b>> + <<d>>]
      print(t[<<col>>] / sum(t))
parmi:
  draw: { n: [20, 25, 30, 40, 50, 60], r: [10, 20, 25], k: 2..15 }
  where: k < r && 2 * k < n && n != r && whole(100 * k / n)
  prompt: |
    Parmi les trains du soir, quelle est la fréquence des retards ?
    | | Retard | À l'heure | Total |
    | Matin | <<r - k>> | <<100 - n - r + k>> | <<100 - n>> |
    | Soir | <<k>> | <<n - k>> | <<n>> |
    | Total | <<r>> | <<100 - r>> | 100 |
  right: <<100 * k / n>> %
  wrong:
    - choice: <<100 * k / r>> %
      mistake: |
        C'est la fréquence des trains du soir parmi les trains en retard.
    - choice: <<k>> %
      mistake: |
        Tu as divisé par tous les trains, et non par ceux du soir.
    - choice: <<r>> %
      mistake: |
        C'est la fréquence marginale des retards, matin et soir confondus.
    - choice: <<n>> %
      mistake: |
        C'est la fréquence marginale des trains du soir.
  explanation: |
    On reste dans la ligne du soir : $\frac{<<k>>}{<<n>>} = <<k / n>>$.
  check: \frac{<<k>>}{<<k>> + <<n - k>>}
traduire:
  cases:
    - { say: c'est un roi qui n'est pas un cœur, a: R, b: '\overline{C}', c: '\overline{R}', d: C, op: '\cap', no: '\cup' }
    - { say: ce n'est ni un roi ni un cœur, a: '\overline{R}', b: '\overline{C}', c: '\overline{R}', d: C, op: '\cap', no: '\cup' }
    - { say: c'est un cœur ou ce n'est pas un roi, a: C, b: '\overline{R}', c: '\overline{C}', d: R, op: '\cup', no: '\cap' }
  let:
    why: |-
      op == '\\cap' ? 'les deux conditions sont exigées' : 'une seule des deux conditions suffit'
  prompt: |
    On tire une carte. $R$ est l'évènement « c'est un roi » et $C$ l'évènement « c'est un cœur ». Comment s'écrit « <<say>> » ?
  right: $<<a>> <<op>> <<b>>$
  wrong:
    - choice: $<<a>> <<no>> <<b>>$
      mistake: |
        Tu as confondu réunion et intersection : ici, <<why>>.
    - choice: $<<c>> <<op>> <<d>>$
      mistake: |
        Tu as mal placé les négations. Chaque évènement nié dans la phrase porte une barre.
    - choice: $<<c>> <<no>> <<d>>$
      mistake: |
        Tu as mal placé les négations, et confondu « et » avec « ou ».
  explanation: |
    La phrase relie $<<a>>$ et $<<b>>$, et <<why>> : c'est une <<op == '\\cap' ? 'intersection' : 'réunion'>>.
cardinal-venn:
  - cases:
      - { a: 7, i: 3, b: 12, o: 5 }
    prompt: |
      Le diagramme donne le nombre d'issues de chaque zone. Que vaut $\mathrm{Card}(\overline{A})$ ?
    drawing: issues
    right: $<<b + o>>$
    wrong:
      - choice: $<<b>>$
        mistake: |
          Tu as oublié les <<o>> issues extérieures, qui ne sont pas non plus dans $A$.
      - choice: $<<o>>$
        mistake: |
          Tu as oublié les <<b>> issues qui sont seulement dans $B$.
      - choice: $<<a + i>>$
        mistake: |
          C'est le cardinal de $A$ : tu n'as pas vu la barre.
    explanation: |
      On compte tout ce qui est hors de $A$ : $<<b>> + <<o>> = <<b + o>>$.
    check: (<<a>> + <<i>> + <<b>> + <<o>>) - (<<a>> + <<i>>)
  - cases:
      - { a: 8, i: 5, b: 11, o: 6 }
    drawing: issues
    right: $<<a + i + b>>$
    wrong:
      - choice: $<<a + 2 * i + b>>$
        mistake: |
          Tu as compté deux fois les <<i>> issues communes.
      - choice: $<<a + b>>$
        mistake: |
          Tu as écarté les issues communes, qui font pourtant partie de la réunion.
      - choice: $<<i>>$
        mistake: |
          C'est le cardinal de l'intersection.
    explanation: |
      La réunion regroupe les trois zones intérieures : $<<a>> + <<i>> + <<b>> = <<a + i + b>>$.
    check: (<<a>> + <<i>>) + (<<i>> + <<b>>) - <<i>>
filtre-playlist:
  cases:
    - { link: ET, other: OU, py: and }
    - { link: OU, other: ET, py: or }
  draw: { style: [rap, rock, jazz], s: [4, 5], a: [2, 3, 6], b: [3, 6, 7], c: [2, 3, 7], d: [2, 3, 6], e: [2, 3, 6], f: [3, 6, 7] }
  let:
    rows: |-
      [['A', 'rap', a], ['B', 'rock', b], ['C', 'jazz', c], ['D', 'rap', d], ['E', 'rock', e], ['F', 'rap', f]]
    both: rows.filter(([, kind, time]) => kind != style && time < s)
    either: rows.filter(([, kind, time]) => kind != style || time < s)
    kept: |-
      (link == 'ET' ? both : either).map(([name]) => name)
  where: kept.length > 0
  prompt: |
    Combien de titres le filtre « (NON <<style>>) <<link>> (durée inférieure à <<s>> min) » garde-t-il ?
    | Titre | Style | Durée (min) |
    | A | rap | <<a>> |
    | B | rock | <<b>> |
    | C | jazz | <<c>> |
    | D | rap | <<d>> |
    | E | rock | <<e>> |
    | F | rap | <<f>> |
  right: $<<kept.length>>$
  wrong:
    - choice: |-
        $<<(link == 'ET' ? either : both).length>>$
      mistake: |
        Tu as appliqué un <<other>> à la place du <<link>>.
    - choice: |-
        $<<rows.filter(([, kind, time]) => (link == 'ET' ? kind == style && time < s : kind == style || time < s)).length>>$
      mistake: |
        Tu as oublié le NON devant le style.
    - choice: $<<rows.filter(([, kind]) => kind != style).length>>$
      mistake: |
        Tu n'as appliqué que le critère du style.
    - choice: $<<rows.filter(([, , time]) => time < s).length>>$
      mistake: |
        Tu n'as appliqué que le critère de la durée.
  explanation: |
    Avec <<link>>, un titre doit remplir <<link == 'ET' ? 'les deux critères' : 'au moins un des deux critères'>>. Le filtre garde donc : <<kept.join(', ')>>.
  check:
    python: print(sum(s != '<<style>>' <<py>> d < <<s>> for s, d in [('rap', <<a>>), ('rock', <<b>>), ('jazz', <<c>>), ('rap', <<d>>), ('rock', <<e>>), ('rap', <<f>>)]))
roue-inegale:
  cases:
    - { side: moins, other: plus, op: '>=', i: 2 }
    - { side: plus, other: moins, op: '<=', i: 1 }
    - { side: moins, other: plus, op: '>=', i: 1 }
    - { side: plus, other: moins, op: '<=', i: 2 }
  draw: { b: [0.2, 0.25, 0.3, 0.35], c: [0.1, 0.12, 0.15, 0.18], d: [0.02, 0.04, 0.05] }
  let:
    a: round(1 - b - c - d, 2)
    law: '[a, b, c, d]'
    g: 'i == 1 ? 2 : 5'
    kept: |-
      op == '>=' ? law.slice(i) : law.slice(0, i + 1)
    p: sum(kept)
  prompt: |
    Voici la loi d'une roue de loterie. Quelle est la probabilité de gagner au <<side>> <<g>> € ?
    | Gain (€) | 0 | 2 | 5 | 20 |
    | Probabilité | <<a>> | <<b>> | <<c>> | <<d>> |
  right: $<<p>>$
  wrong:
    - choice: $<<p - law[i]>>$
      mistake: |
        Tu as écarté le gain de <<g>> €, que « au <<side>> <<g>> € » comprend.
    - choice: $<<kept.length / 4>>$
      mistake: |
        Tu as compté <<kept.length>> gains sur 4, mais ils ne sont pas équiprobables.
    - choice: $<<1 - p + law[i]>>$
      mistake: |
        C'est la probabilité de gagner au <<other>> <<g>> €.
    - choice: $<<law[i]>>$
      mistake: |
        C'est la probabilité de gagner exactement <<g>> €.
  explanation: |
    On additionne les probabilités des gains qui conviennent : $<<list(kept, ' + ')>> = <<p>>$.
  check:
    python: print(round(sum(p for g, p in zip([0, 2, 5, 20], [<<a>>, <<b>>, <<c>>, <<d>>]) if g <<op>> <<g>>), 6))
reunion:
  - draw: { a: 0.3..0.7 by 0.05, b: 0.2..0.6 by 0.1, i: 0.05..0.3 by 0.05 }
    let:
      u: a + b - i
    where: i < min(a, b) && u < 1
    prompt: |
      On sait que $P(A) = <<a>>$, $P(B) = <<b>>$ et $P(A \cap B) = <<i>>$. Que vaut $P(A \cup B)$ ?
    right: $<<u>>$
    wrong:
      - choice: $<<a + b>>$
        mistake: |
          Tu as seulement additionné : l'intersection est comptée deux fois.
      - choice: $<<a + b + i>>$
        mistake: |
          Tu as ajouté l'intersection au lieu de la retirer.
      - choice: $<<a * b>>$
        mistake: |
          Tu as multiplié les deux probabilités.
      - choice: $<<u - i>>$
        mistake: |
          Tu as retiré deux fois l'intersection, qui fait pourtant partie de la réunion.
    explanation: |
      $P(A \cup B) = <<a>> + <<b>> - <<i>> = <<u>>$.
    check: <<a>> + <<b>> - <<i>>
  - draw: { a: 0.3..0.7 by 0.05, b: 0.2..0.6 by 0.1, i: 0.05..0.3 by 0.05 }
    let:
      u: a + b - i
    where: i < min(a, b) && u < 1
    prompt: |
      On sait que $P(A) = <<a>>$, $P(B) = <<b>>$ et $P(A \cup B) = <<u>>$. Que vaut $P(A \cap B)$ ?
    right: $<<i>>$
    wrong:
      - choice: $<<a * b>>$
        mistake: |
          Tu as multiplié les deux probabilités, sans utiliser la réunion.
      - choice: $<<u - a>>$
        mistake: |
          Tu as calculé $P(A \cup B) - P(A)$ : c'est la probabilité de $B$ sans $A$.
      - choice: $<<1 - u>>$
        mistake: |
          Tu as pris le contraire de la réunion : c'est « ni $A$ ni $B$ ».
    explanation: |
      $P(A \cap B) = <<a>> + <<b>> - <<u>> = <<i>>$.
    check:
      solve: <<a>> + <<b>> - x = <<u>>
somme-dix:
  cases:
    - { n: 6, faces: six }
    - { n: 4, faces: quatre }
    - { n: 8, faces: huit }
  draw: { s: 3..14 }
  let:
    firsts: range(1, n).filter((a) => s - a >= 1 && s - a <= n)
    k: firsts.length
  where: k > 1 && k < 7
  prompt: |
    On lance deux dés équilibrés à <<faces>> faces, numérotées à partir de 1. Quelle est la probabilité que la somme vaille <<s>> ?
  right: $<<frac(k, n * n)>>$
  wrong:
    - choice: $<<frac(1, 2 * n - 1)>>$
      mistake: |
        Tu as compté <<2 * n - 1>> sommes possibles, mais elles ne sont pas équiprobables.
    - choice: $<<frac(ceil(k / 2), n * n)>>$
      mistake: |
        Tu as compté une seule fois les couples qui s'obtiennent dans deux ordres.
    - choice: $<<frac(k + 1, n * n)>>$
      when: s % 2 == 0
      mistake: |
        Tu as compté deux fois le double <<s / 2>>, qui n'occupe qu'une case.
    - choice: $<<frac(k, 2 * n)>>$
      mistake: |
        Tu as compté $<<n>> + <<n>>$ issues, au lieu de $<<n>> \times <<n>>$.
  explanation: |
    Le premier dé doit donner un nombre de <<firsts[0]>> à <<firsts.at(-1)>>, et le second est alors imposé. Cela fait <<k>> couples sur <<n * n>> : la probabilité est $<<frac(k, n * n)>>$.
  check:
    python: print(sum(a + b == <<s>> for a in range(1, <<n>> + 1) for b in range(1, <<n>> + 1)) / <<n>> ** 2)
punaise:
  draw: { k: [2, 3, 4, 7, 8, 9], n: [2000, 3000, 4000, 5000], p: 0.32..0.68 by 0.02 }
  where: '!whole(p, 1)'
  prompt: |
    On lance une punaise. Elle tombe pointe en l'air <<k>> fois sur les 10 premiers lancers, et <<n * p>> fois sur l'ensemble des <<n>> lancers. Quelle est la meilleure estimation de la probabilité de cette position ?
  right: $<<p>>$
  wrong:
    - choice: $<<k / 10>>$
      mistake: |
        Tu as gardé les dix premiers lancers : leur fréquence fluctue trop pour être fiable.
    - choice: $0,5$
      mistake: |
        Tu as supposé les deux positions équiprobables, mais rien ne le garantit.
    - choice: $<<(p + k / 10) / 2>>$
      mistake: |
        Tu as donné autant de poids à 10 lancers qu'à <<n>>.
    - choice: $<<1 - p>>$
      mistake: |
        C'est la fréquence de l'autre position.
  explanation: |
    On retient la fréquence sur le plus grand nombre de lancers : $\frac{<<n * p>>}{<<n>>} = <<p>>$.
  check: \frac{<<n * p>>}{<<n>>}
