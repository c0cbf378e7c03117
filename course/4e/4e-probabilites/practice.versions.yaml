evenement-certain:
  - prompt: |
      Un sac contient quatre jetons numérotés : le 3, le 6, le 9 et le 12. On tire un jeton. Quel évènement est impossible ?
    right: Obtenir un multiple de 5
    wrong:
      - choice: Obtenir un multiple de 3
        mistake: |
          Tu as choisi l'évènement certain : tous les jetons le réalisent.
      - choice: Obtenir un multiple de 4
        mistake: |
          Tu as oublié le jeton 12, qui est un multiple de 4.
      - choice: Obtenir un nombre à deux chiffres
        mistake: |
          Tu as confondu peu probable et impossible : le jeton 12 convient.
    explanation: |
      Un évènement impossible n'est réalisé par aucune issue. Or aucun jeton ne porte un multiple de 5.
  - prompt: |
      Un sac contient trois jetons numérotés : le 5, le 10 et le 15. On tire un jeton. Quel évènement est certain ?
    right: Obtenir au moins 5
    wrong:
      - choice: Obtenir plus de 5
        mistake: |
          Tu as compté le jeton 5, mais 5 n'est pas plus grand que 5.
      - choice: Obtenir plus de 15
        mistake: |
          Tu as choisi un évènement impossible : aucun jeton ne convient.
      - choice: Obtenir un nombre impair
        mistake: |
          Tu as confondu probable et certain : le jeton 10 ne convient pas.
    explanation: |
      Un évènement certain est réalisé par toutes les issues. Or les trois numéros valent tous au moins 5.
pas-une-probabilite:
  - right: $-0,2$
    wrong:
      - choice: $\frac{7}{7}$
        mistake: |
          Tu as écarté 1, qui est la probabilité d'un évènement certain.
      - choice: $0,001$
        mistake: |
          Tu l'as trouvé trop petit. Il est entre 0 et 1 : c'est la probabilité d'un évènement rare.
      - choice: 60 %
        mistake: |
          Tu as lu 60. Or 60 % vaut 0,6, qui est entre 0 et 1.
    explanation: |
      Une probabilité est toujours comprise entre 0 et 1. Or $-0,2$ est négatif.
    check:
      test: X > 1 \lor X < 0
  - prompt: |
      Lequel de ces nombres peut être une probabilité ?
    right: $\frac{7}{8}$
    wrong:
      - choice: $\frac{9}{8}$
        mistake: |
          Tu as choisi une fraction dont le numérateur dépasse le dénominateur : elle est plus grande que 1.
      - choice: 120 %
        mistake: |
          Tu as choisi un pourcentage qui dépasse 100 % : il vaut 1,2.
      - choice: $-0,5$
        mistake: |
          Tu as oublié le signe moins : une probabilité n'est jamais négative.
    explanation: |
      Une probabilité est toujours comprise entre 0 et 1. Ici, seul $\frac{7}{8}$ convient.
    check:
      test: 0 < X \land X < 1
bonbon-menthe:
  cases:
    - { mint: 1, asked: à la menthe, other: au citron }
    - { mint: 0, asked: au citron, other: à la menthe }
  draw: { a: [3, 5, 8, 9], b: [2, 4, 5, 8] }
  let:
    n: |
      mint ? a : b
    t: a + b
  where: gcd(a, b) == 1 && t != 11
  prompt: |
    Un sachet contient <<a>> bonbons à la menthe et <<b>> au citron. On en prend un au hasard. Quelle est la probabilité qu'il soit <<asked>> ?
  right: $<<frac(n, t)>>$
  wrong:
    - choice: $<<frac(n, t - n)>>$
      mistake: |
        Tu as divisé par le nombre de bonbons <<other>>, au lieu du total.
    - choice: $\frac{1}{2}$
      mistake: |
        Tu as compté un parfum sur deux, mais il n'y a pas autant de bonbons de chacun.
    - choice: $<<frac(t, n)>>$
      mistake: |
        Ta fraction est à l'envers : une probabilité ne dépasse jamais 1.
    - choice: $<<frac(t - n, t)>>$
      mistake: |
        C'est la probabilité de prendre un bonbon <<other>>.
  explanation: |
    Il y a <<t>> bonbons en tout, dont <<n>> <<asked>>. La probabilité est donc $<<frac(n, t)>>$.
  check: \frac{<<mint>> \times <<a>> + (1 - <<mint>>) \times <<b>>}{<<a>> + <<b>>}
bus-a-l-heure:
  - draw: { a: [0.03, 0.04, 0.06, 0.07] }
    prompt: |
      La probabilité qu'un bus soit en retard est <<a>>. Quelle est la probabilité qu'il ne soit pas en retard ?
    right: $<<1 - a>>$
    wrong:
      - choice: $<<1 - 10 * a>>$
        mistake: |
          Tu as soustrait <<10 * a>> au lieu de <<a>>.
      - choice: $<<-a>>$
        mistake: |
          Tu as pris l'opposé, mais une probabilité n'est jamais négative. Pour l'évènement contraire, retire-la de 1.
      - choice: $<<1 + a>>$
        mistake: |
          Tu as ajouté <<a>> à 1. Il faut le soustraire.
      - choice: $<<a>>$
        mistake: |
          C'est la probabilité du retard. On demande celle du contraire.
    explanation: |
      C'est l'évènement contraire. Sa probabilité est $1 - <<a>> = <<1 - a>>$.
    check: 1 - <<a>>
  - cases:
      - { a: 7, b: 9 }
    prompt: |
      La probabilité qu'un bus soit à l'heure est $\frac{<<a>>}{<<b>>}$. Quelle est la probabilité qu'il ne soit pas à l'heure ?
    right: $<<frac(b - a, b)>>$
    wrong:
      - choice: $<<frac(b, a)>>$
        mistake: |
          Tu as pris l'inverse. Une probabilité ne dépasse jamais 1.
      - choice: $<<frac(-a, b)>>$
        mistake: |
          Tu as pris l'opposé. Une probabilité n'est jamais négative.
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as compté un cas sur deux, mais ces deux cas n'ont pas la même probabilité.
      - choice: $<<frac(b - a, a)>>$
        mistake: |
          Tu as divisé par <<a>>. Le dénominateur reste <<b>>.
    explanation: |
      C'est l'évènement contraire. Sa probabilité est $1 - \frac{<<a>>}{<<b>>} = <<frac(b - a, b)>>$.
    check: 1 - \frac{<<a>>}{<<b>>}
roue-lettres:
  cases:
    - { count: dix, letters: ABCBDABCAC, letter: B, n: 3, t: 10, kinds: 4 }
    - { count: cinq, letters: CBCCB, letter: C, n: 3, t: 5, kinds: 2 }
  prompt: |
    Cette roue équilibrée a <<count>> secteurs identiques. Quelle est la probabilité d'obtenir la lettre <<letter>>, en pourcentage ?
  drawing: lettres
  right: <<100 * n / t>> %
  wrong:
    - choice: <<100 / kinds>> %
      mistake: |
        Tu as compté une lettre sur <<kinds>>, mais les lettres n'occupent pas toutes autant de secteurs.
    - choice: <<n>> %
      mistake: |
        Tu as pris le nombre de secteurs favorables. Il y en a <<n>> sur <<t>>, et non sur 100.
    - choice: <<100 / t>> %
      mistake: |
        C'est la probabilité d'un seul secteur. Trois secteurs portent un <<letter>>.
    - choice: <<100 - 100 * n / t>> %
      mistake: |
        C'est la probabilité de ne pas obtenir <<letter>>.
  explanation: |
    Trois secteurs sur <<count>> portent la lettre <<letter>>. La probabilité est $\frac{<<n>>}{<<t>>} = <<n / t>>$, soit <<100 * n / t>> %.
  check: \frac{<<n>>}{<<t>>}
dire-le-contraire:
  - prompt: |
      On tire un nombre entier de 1 à 10. Quel est le contraire de l'évènement « obtenir au moins 8 » ?
    right: Obtenir moins de 8
    wrong:
      - choice: Obtenir 8 ou moins
        mistake: |
          Tu as gardé l'issue 8. Elle réalise « au moins 8 », donc pas son contraire.
      - choice: Obtenir plus de 8
        mistake: |
          Tu as remplacé « moins » par « plus ». Or 9 et 10 réaliseraient les deux évènements.
      - choice: Obtenir 8 ou plus
        mistake: |
          C'est le même évènement, dit autrement.
    explanation: |
      « Au moins 8 » est réalisé par 8, 9 et 10. Son contraire regroupe toutes les autres issues, de 1 à 7.
  - prompt: |
      On tire un nombre entier de 1 à 12. Quel est le contraire de l'évènement « obtenir moins de 4 » ?
    right: Obtenir 4 ou plus
    wrong:
      - choice: Obtenir plus de 4
        mistake: |
          Tu oublies l'issue 4 : elle ne réalise pas « moins de 4 », donc elle réalise le contraire.
      - choice: Obtenir au plus 4
        mistake: |
          Tu as lu « au plus 4 » comme « 4 ou plus ». Cela signifie 4 ou moins.
      - choice: Obtenir exactement 4
        mistake: |
          Tu as oublié toutes les issues de 5 à 12.
    explanation: |
      « Moins de 4 » est réalisé par 1, 2 et 3. Son contraire regroupe toutes les autres issues, de 4 à 12.
multiple-de-quatre:
  cases:
    - { k: 6, t: 20, count: vingt, n: 3, all: '6, 12 et 18' }
    - { k: 3, t: 13, count: treize, n: 4, all: '3, 6, 9 et 12' }
  prompt: |
    On tire au hasard une carte parmi <<count>>, numérotées de 1 à <<t>>. Quelle est la probabilité d'obtenir un multiple de <<k>> ?
  right: $<<frac(n, t)>>$
  wrong:
    - choice: $\frac{1}{<<k>>}$
      mistake: |
        Tu as supposé « une sur <<k>> » sans compter. Or <<t>> n'est pas un multiple de <<k>>.
    - choice: $\frac{<<k>>}{<<t>>}$
      mistake: |
        Tu as mis <<k>> au numérateur. Il faut compter les issues favorables : il y en a <<n>>.
    - choice: $\frac{1}{<<t>>}$
      mistake: |
        Tu n'as compté que la carte <<k>>. Les multiples de <<k>> sont <<all>>.
    - choice: $\frac{<<n>>}{<<t - n>>}$
      mistake: |
        Tu as divisé par les <<t - n>> cartes défavorables, au lieu du total.
  explanation: |
    Les issues favorables sont <<all>>. La probabilité est donc $<<frac(n, t)>>$.
  check: \frac{\lfloor <<t>>/<<k>> \rfloor}{<<t>>}
issue-manquante:
  draw: { a: [0.15, 0.25, 0.35, 0.55, 0.65], b: [0.1, 0.2] }
  prompt: |
    Une équipe gagne avec la probabilité <<a>> et fait match nul avec la probabilité <<b>>. Quelle est la probabilité qu'elle perde ?
  right: $<<1 - a - b>>$
  wrong:
    - choice: $<<1 - a>>$
      mistake: |
        C'est la probabilité de ne pas gagner : elle comprend aussi le match nul.
    - choice: $<<a + b>>$
      mistake: |
        C'est la probabilité de ne pas perdre. Il reste à la soustraire de 1.
    - choice: $<<1 - a - b / 10>>$
      mistake: |
        Tu as ajouté <<b / 10>> au lieu de <<b>> : la somme vaut <<a + b>>, et non <<a + b / 10>>.
    - choice: $<<1 - b>>$
      mistake: |
        Tu n'as retiré que la probabilité du match nul.
  explanation: |
    La somme des trois probabilités vaut 1. Il reste donc $1 - <<a>> - <<b>> = <<1 - a - b>>$ pour la défaite.
  check:
    solve: <<a>> + <<b>> + x = 1
meilleure-loterie:
  - right: 9 gagnants sur 20 billets
    wrong:
      - choice: 35 gagnants sur 100 billets
        mistake: |
          Tu as choisi le plus grand nombre de gagnants, mais ils ne font que 35 % des billets.
      - choice: 2 gagnants sur 5 billets
        mistake: |
          Tu as choisi le plus petit nombre de perdants, mais la probabilité de gagner n'est que de 40 %.
      - choice: 21 gagnants sur 50 billets
        mistake: |
          Tu as vu presque une chance sur deux. Cela fait 42 % : une autre loterie fait mieux.
    explanation: |
      On compare les proportions. Neuf billets sur vingt, cela fait 45 %. Les autres loteries donnent 35 %, 40 % et 42 %.
    check:
      test: \frac{X_1}{X_2} = \max(9/20 ; 35/100 ; 2/5 ; 21/50)
  - prompt: |
      On tire un billet au hasard. Quelle loterie offre la plus petite probabilité de gagner ?
    right: 6 gagnants sur 50 billets
    wrong:
      - choice: 1 gagnant sur 5 billets
        mistake: |
          Tu as choisi le plus petit nombre de gagnants, mais cela fait tout de même 20 %.
      - choice: 18 gagnants sur 100 billets
        mistake: |
          Tu as choisi le plus grand nombre de perdants. Avec 18 %, ce n'est pas la plus petite probabilité.
      - choice: 3 gagnants sur 20 billets
        mistake: |
          Tu as comparé 3 et 6 sans ramener au même total : 3 sur 20, c'est 15 sur 100.
    explanation: |
      On compare les proportions. Six billets sur cinquante, cela fait 12 %. Les autres loteries donnent 15 %, 18 % et 20 %.
    check:
      test: \frac{X_1}{X_2} = \min(6/50 ; 1/5 ; 18/100 ; 3/20)
retrouver-effectif:
  cases:
    - { a: 2, b: 5, k: 6, words: Trois cinquièmes }
    - { a: 7, b: 9, k: 4, words: Deux neuvièmes }
  let:
    t: b * k
  prompt: |
    Une boîte contient <<t>> billes. La probabilité de tirer au hasard une bille rouge est $\frac{<<a>>}{<<b>>}$. Combien de billes ne sont pas rouges ?
  right: $<<t - a * k>>$
  wrong:
    - choice: $<<a * k>>$
      mistake: |
        C'est le nombre de billes rouges. On demande les autres.
    - choice: $<<t - a>>$
      mistake: |
        Tu as retiré <<a>> billes rouges en tout. Il y en a <<a>> pour chaque groupe de <<b>>.
    - choice: $<<b - a>>$
      mistake: |
        Tu as calculé $<<b>> - <<a>>$, comme s'il n'y avait que <<b>> billes. La boîte en contient <<k>> fois plus.
    - choice: $<<k>>$
      mistake: |
        C'est $\frac{1}{<<b>>}$ des billes. Il reste à multiplier par <<b - a>>.
  explanation: |
    La probabilité de ne pas tirer une bille rouge est $<<frac(b - a, b)>>$. <<words>> de <<t>> billes, cela fait <<t - a * k>> billes.
  check: <<t>> \times (1 - \frac{<<a>>}{<<b>>})
