notation:
  - cases:
      - { say: 70 % de ceux qui ont un chien ont un jardin, a: C, b: J, group: ont un chien }
      - { say: 'parmi ceux qui n''ont pas de jardin, 10 % ont un chien', a: '\overline{J}', b: C, group: n'ont pas de jardin }
      - { say: 25 % des propriétaires de chien n'ont pas de jardin, a: C, b: '\overline{J}', group: ont un chien }
    prompt: |
      On choisit un habitant au hasard. $J$ est l'évènement « il a un jardin » et $C$ l'évènement « il a un chien ». Quelle probabilité la phrase « <<say>> » donne-t-elle ?
    right: $P_<<a>>(<<b>>)$
    wrong:
      - choice: $P_<<b>>(<<a>>)$
        mistake: |
          Tu as inversé la condition. C'est le groupe dans lequel on se place qui va en indice.
      - choice: $P(<<a>> \cap <<b>>)$
        mistake: |
          Tu as lu un pourcentage de tous les habitants, alors qu'il ne porte que sur un groupe.
      - choice: $P(<<b>>)$
        mistake: |
          Tu as oublié que la phrase ne parle que de ceux qui <<group>>.
    explanation: |
      On se place parmi ceux qui <<group>> : c'est la probabilité de $<<b>>$ sachant $<<a>>$.
  - cases:
      - { say: 15 % des habitants ont un jardin et un chien, b: C }
      - { say: 30 % des habitants ont un jardin mais pas de chien, b: '\overline{C}' }
    prompt: |
      On choisit un habitant au hasard. $J$ est l'évènement « il a un jardin » et $C$ l'évènement « il a un chien ». Quelle probabilité la phrase « <<say>> » donne-t-elle ?
    right: $P(J \cap <<b>>)$
    wrong:
      - choice: $P_J(<<b>>)$
        mistake: |
          Tu as rapporté le pourcentage à ceux qui ont un jardin. Il porte sur tous les habitants.
      - choice: $P_<<b>>(J)$
        mistake: |
          Tu as lu une condition, mais on ne sait rien de l'habitant choisi.
      - choice: $P(J \cup <<b>>)$
        mistake: |
          Tu as traduit par un « ou », alors que les deux conditions sont exigées.
    explanation: |
      Le pourcentage porte sur tous les habitants, et les deux conditions sont réunies : c'est une intersection.
de-impair:
  cases:
    - { r: 1, kind: impair, other: pairs }
    - { r: 0, kind: pair, other: impairs }
  draw: { n: 9..20, m: [3, 5] }
  let:
    kept: range(1, n).filter((i) => i % 2 == r)
    good: kept.filter((i) => i % m == 0)
    k: good.length
    all: floor(n / m)
  where: k > 0
  prompt: |
    On tire au hasard un entier de 1 à <<n>>. Sachant qu'il est <<kind>>, quelle est la probabilité qu'il soit un multiple de <<m>> ?
  right: $<<frac(k, kept.length)>>$
  wrong:
    - choice: $<<frac(k, n)>>$
      mistake: |
        Tu as divisé par <<n>>, alors qu'il ne reste que <<kept.length>> nombres possibles.
    - choice: $<<frac(all, n)>>$
      mistake: |
        Tu n'as pas utilisé l'information : les nombres <<other>> sont écartés.
    - choice: $<<frac(k, all)>>$
      mistake: |
        C'est la probabilité d'être <<kind>> sachant qu'on est un multiple de <<m>>.
    - choice: $<<frac(all, kept.length)>>$
      mistake: |
        Au numérateur, tu as aussi compté les multiples de <<m>> qui sont <<other>>.
  explanation: |
    Il reste <<kept.length>> nombres : <<list(kept)>>. Parmi eux, <<plural(k, 'seul', 'seuls')>> <<k > 1 ? good.slice(0, -1).join(', ') + ' et ' + good[k - 1] : good[0]>> <<plural(k, 'convient', 'conviennent')>>. La probabilité est $<<frac(k, kept.length)>>$.
  check:
    python: |
      kept = [i for i in range(1, <<n>> + 1) if i % 2 == <<r>>]
      print(sum(i % <<m>> == 0 for i in kept) / len(kept))
lire-tableau:
  cases:
    - { g: B, h: A, place: colonne }
    - { g: A, h: B, place: ligne }
  draw: { A: [20, 25, 40, 50, 60, 80], B: [20, 25, 40, 50, 60, 80], k: 4..36 }
  let:
    G: |-
      g == 'A' ? A : B
    H: A + B - G
  where: A != B && k < min(A, B) && A + B - k < 100 && whole(k / A, 2) && whole(k / B, 2)
  prompt: |
    On choisit au hasard l'un de ces 100 individus. Que vaut $P_<<g>>(<<h>>)$ ?
    | | $B$ | $\overline{B}$ | Total |
    | $A$ | <<k>> | <<A - k>> | <<A>> |
    | $\overline{A}$ | <<B - k>> | <<100 - A - B + k>> | <<100 - A>> |
    | Total | <<B>> | <<100 - B>> | 100 |
  right: $<<k / G>>$
  wrong:
    - choice: $<<k / H>>$
      mistake: |
        Tu as divisé par le total de $<<h>>$ : c'est $P_<<h>>(<<g>>)$.
    - choice: $<<k / 100>>$
      mistake: |
        Tu as divisé par l'effectif total : c'est $P(A \cap B)$.
    - choice: $<<H / 100>>$
      mistake: |
        C'est $P(<<h>>)$ : tu n'as pas utilisé la condition.
    - choice: $<<1 - k / G>>$
      mistake: |
        Tu as pris l'autre case de la <<place>> : c'est $P_<<g>>(\overline{<<h>>})$.
  explanation: |
    Sachant $<<g>>$, on reste dans sa <<place>> : $\frac{<<k>>}{<<G>>} = <<k / G>>$.
  check:
    python: print(<<k>> / dict(A=<<A>>, B=<<B>>)['<<g>>'])
quotient:
  draw: { a: [0.2, 0.3, 0.4, 0.5, 0.6, 0.8], p: [0.2, 0.25, 0.4, 0.5, 0.6, 0.7, 0.75, 0.8, 0.9] }
  let:
    i: a * p
  where: whole(i, 2) && a != p
  prompt: |
    On sait que $P(A) = <<a>>$ et $P(A \cap B) = <<i>>$. Que vaut $P_A(B)$ ?
  right: $<<p>>$
  wrong:
    - choice: $<<a * i>>$
      mistake: |
        Tu as multiplié. L'intersection est déjà le résultat du produit.
    - choice: $<<a - i>>$
      mistake: |
        Tu as soustrait : la différence donne $P(A \cap \overline{B})$.
    - choice: $<<1 / p>>$
      when: whole(1 / p, 2)
      mistake: |
        Tu as divisé à l'envers : une probabilité ne dépasse pas 1.
    - choice: $<<i>>$
      mistake: |
        Tu as confondu « $B$ sachant $A$ » et « $A$ et $B$ ».
  explanation: |
    $P_A(B) = \frac{<<i>>}{<<a>>} = <<p>>$.
  check:
    solve: <<a>>x = <<i>>
branche-manquante:
  cases:
    - { a: 0.6, b: 0.15, c: 0.7, node: A, other: '\overline{A}', given: 0.15 }
    - { a: 0.3, b: 0.6, c: 0.8, node: '\overline{A}', other: A, given: 0.8 }
  let:
    first: |-
      node == 'A' ? a : 1 - a
  prompt: |
    D'après cet arbre, que vaut $P_<<node>>(\overline{B})$ ?
  drawing: partiel
  right: $<<1 - given>>$
  wrong:
    - choice: $<<1 - b - c + given>>$
      mistake: |
        Tu as complété le nœud $<<other>>$, alors que la condition est $<<node>>$.
    - choice: $<<first>>$
      mistake: |
        C'est $P(<<node>>)$, sur la première branche.
    - choice: $<<first * (1 - given)>>$
      mistake: |
        C'est la probabilité du chemin entier. On ne demande que sa seconde branche.
    - choice: $<<given>>$
      mistake: |
        Tu as lu la branche de $B$, sans voir la barre.
  explanation: |
    Les deux branches issues de $<<node>>$ totalisent 1 : $1 - <<given>> = <<1 - given>>$.
  check:
    solve: <<given>> + x = 1
produit-chemin:
  - cases:
      - { a: 0.4, b: 0.7, c: 0.2 }
    prompt: |
      D'après cet arbre, que vaut $P(\overline{A} \cap B)$ ?
    drawing: partiel
    right: $<<(1 - a) * c>>$
    wrong:
      - choice: $<<1 - a + c>>$
        mistake: |
          Tu as additionné le long du chemin, au lieu de multiplier.
      - choice: $<<c>>$
        mistake: |
          C'est $P_{\overline{A}}(B)$ : il manque la première branche.
      - choice: $<<b * c>>$
        mistake: |
          Tu as multiplié les deux branches qui mènent à $B$, mais elles ne sont pas sur le même chemin.
    explanation: |
      La branche de $\overline{A}$ porte <<1 - a>>. On multiplie le long du chemin : $<<1 - a>> \times <<c>> = <<(1 - a) * c>>$.
    check: (1 - <<a>>) \times <<c>>
  - cases:
      - { a: 0.3, b: 0.1, c: 0.5 }
    prompt: |
      D'après cet arbre, que vaut $P(A \cap \overline{B})$ ?
    drawing: partiel
    right: $<<a * (1 - b)>>$
    wrong:
      - choice: $<<a * b>>$
        mistake: |
          Tu as suivi le chemin de $B$, sans voir la barre.
      - choice: $<<1 - b>>$
        mistake: |
          C'est $P_A(\overline{B})$ : cette probabilité suppose que $A$ est déjà réalisé.
      - choice: $<<a + 1 - b>>$
        mistake: |
          Tu as additionné le long du chemin, et dépassé 1.
    explanation: |
      Après $A$, la branche de $\overline{B}$ porte <<1 - b>>. On multiplie le long du chemin : $<<a>> \times <<1 - b>> = <<a * (1 - b)>>$.
    check: <<a>> - <<a>> \times <<b>>
permis:
  draw: { a: [0.5, 0.6, 0.7, 0.8, 0.9], b: [0.4, 0.6, 0.7, 0.75, 0.8, 0.9] }
  where: a != b && whole(a * b, 2)
  prompt: |
    Un candidat réussit le code avec la probabilité <<a>>. S'il l'a réussi, il réussit la conduite avec la probabilité <<b>>. Quelle est la probabilité qu'il réussisse le code et échoue à la conduite ?
  right: $<<a * (1 - b)>>$
  wrong:
    - choice: $<<1 - b>>$
      mistake: |
        C'est la probabilité d'échouer sachant qu'il a le code. Il manque la première branche.
    - choice: $<<a * b>>$
      mistake: |
        C'est la probabilité de réussir les deux épreuves.
    - choice: $<<a + 1 - b>>$
      mistake: |
        Tu as additionné <<a>> et <<1 - b>> au lieu de les multiplier.
    - choice: $<<1 - a * b>>$
      mistake: |
        Tu as pris le contraire de la double réussite, qui comprend aussi l'échec au code.
    - choice: $<<(1 - a) * (1 - b)>>$
      mistake: |
        Tu as pris la branche de l'échec pour le code aussi.
  explanation: |
    Après le code, la branche de l'échec porte $1 - <<b>> = <<1 - b>>$. Le chemin a pour probabilité $<<a>> \times <<1 - b>> = <<a * (1 - b)>>$.
  check: <<a>> - <<a>> \times <<b>>
deux-cles:
  draw: { n: 4..10, k: 2..5 }
  where: n - k > 1
  prompt: |
    Parmi <<n>> piles, <<k>> sont usées. On en prend une au hasard, puis une autre, sans remise. Quelle est la probabilité que les deux soient usées ?
  right: $<<frac(k * (k - 1), n * (n - 1))>>$
  wrong:
    - choice: $<<frac(k * k, n * n)>>$
      mistake: |
        Tu as raisonné comme si la première pile était remise.
    - choice: $<<frac(k * k, n * (n - 1))>>$
      mistake: |
        Au second tirage, tu as diminué le total, mais pas le nombre de piles usées.
    - choice: $<<frac(k * (k - 1), n * n)>>$
      mistake: |
        Au second tirage, tu as diminué le nombre de piles usées, mais pas le total.
    - choice: $<<frac(k * (n - 1) + n * (k - 1), n * (n - 1))>>$
      mistake: |
        Tu as additionné $\frac{<<k>>}{<<n>>}$ et $\frac{<<k - 1>>}{<<n - 1>>}$ le long du chemin.
  explanation: |
    $\frac{<<k>>}{<<n>>} \times \frac{<<k - 1>>}{<<n - 1>>} = <<frac(k * (k - 1), n * (n - 1))>>$ : après une pile usée, il en reste <<k - 1>> sur <<n - 1>>.
  check: \frac{\binom{<<k>>}{2}}{\binom{<<n>>}{2}}
specificite:
  - draw: { m: [20, 40, 50], a: [70, 80, 85, 90, 95], b: [70, 75, 80, 85, 90, 95, 96] }
    let:
      s: 200 - m
      tp: m * a / 100
      tn: s * b / 100
    where: whole(tp) && whole(tn)
    prompt: |
      Voici les résultats d'un test sur 200 personnes. Quelle est sa spécificité ?
      | | Positif | Négatif |
      | Malades | <<tp>> | <<m - tp>> |
      | Sains | <<s - tn>> | <<tn>> |
    right: <<b>> %
    wrong:
      - choice: <<a>> %
        mistake: |
          C'est la sensibilité, calculée parmi les malades.
      - choice: <<tn / 2>> %
        mistake: |
          Tu as divisé par les 200 personnes, au lieu des seules personnes saines.
      - choice: <<100 - b>> %
        mistake: |
          C'est la proportion de faux positifs parmi les personnes saines.
    explanation: |
      Parmi les <<s>> personnes saines, <<tn>> ont un test négatif : $\frac{<<tn>>}{<<s>>} = <<b / 100>>$.
    check: \frac{<<tn>>}{<<s - tn>> + <<tn>>}
  - draw: { m: [20, 40, 50], a: [60, 70, 75, 80, 85, 92, 95, 98], b: [80, 90, 95] }
    let:
      s: 200 - m
      tp: m * a / 100
      tn: s * b / 100
    where: whole(tp) && whole(tn)
    prompt: |
      Voici les résultats d'un test sur 200 personnes. Quelle est sa sensibilité ?
      | | Positif | Négatif |
      | Malades | <<tp>> | <<m - tp>> |
      | Sains | <<s - tn>> | <<tn>> |
    right: <<a>> %
    wrong:
      - choice: <<b>> %
        mistake: |
          C'est la spécificité, calculée parmi les personnes saines.
      - choice: <<tp / 2>> %
        mistake: |
          Tu as divisé par les 200 personnes, au lieu des seuls malades.
      - choice: <<100 - a>> %
        mistake: |
          C'est la proportion de faux négatifs parmi les malades.
    explanation: |
      Parmi les <<m>> malades, <<tp>> ont un test positif : $\frac{<<tp>>}{<<m>>} = <<a / 100>>$.
    check: \frac{<<tp>>}{<<m - tp>> + <<tp>>}
positif-malade:
  draw: { m: [20, 25, 30, 40, 50, 60], s: [0.7, 0.75, 0.8, 0.9, 0.96], p: [0.1, 0.2, 0.25, 0.35, 0.4, 0.45, 0.6, 0.75, 0.8, 0.9] }
  let:
    k: m * s
    n: k / p
  where: whole(k) && whole(n / 10) && n <= 200
  prompt: |
    Sur 1 000 chats, <<m>> ont une maladie. Un test est positif pour <<k>> de ces malades et pour <<n - k>> chats sains. Un chat est positif : quelle est la probabilité qu'il soit malade ?
  right: $<<p>>$
  wrong:
    - choice: $<<s>>$
      mistake: |
        C'est la probabilité d'être positif sachant qu'on est malade : la condition est inversée.
    - choice: $<<k / 1000>>$
      mistake: |
        C'est la probabilité d'être malade et positif, parmi tous les chats.
    - choice: $<<1 - p>>$
      mistake: |
        C'est la probabilité que ce chat soit un faux positif.
    - choice: $<<m / n>>$
      when: whole(m / n, 3) && m < n
      mistake: |
        Au numérateur, tu as compté tous les malades, même ceux dont le test est négatif.
  explanation: |
    Il y a $<<k>> + <<n - k>> = <<n>>$ chats positifs, dont <<k>> malades : $\frac{<<k>>}{<<n>>} = <<p>>$.
  check: \frac{<<k>>}{<<k>> + <<n - k>>}
