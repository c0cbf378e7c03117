effectif:
  cases:
    - { sizes: [ 37, 34, 35, 37, 36, 35, 34 ], size: 35 }
    - { sizes: [ 38, 37, 37, 36, 37, 38, 37 ], size: 37 }
  let:
    n: sizes.filter((each) => each == size).length
  prompt: |
    Sept enfants donnent leur pointure : <<list(sizes)>>. Quel est l'effectif de la pointure <<size>> ?
  right: $<<n>>$
  wrong:
    - choice: $<<sizes.length>>$
      mistake: |
        C'est l'effectif total. On ne compte ici que les enfants qui chaussent du <<size>>.
    - choice: $<<new Set(sizes).size>>$
      mistake: |
        Tu as compté le nombre de pointures différentes.
    - choice: $<<n * size>>$
      mistake: |
        Tu as additionné les <<size>>. Il faut seulement compter combien de fois ce nombre apparaît.
  explanation: |
    L'effectif est le nombre de fois où la réponse apparaît. La pointure <<size>> apparaît <<n>> fois.
  check:
    python: print(<<sizes>>.count(<<size>>))
certain:
  - draw: { n: [ 4, 6, 8 ] }
    prompt: |
      Un bocal contient seulement <<n>> bonbons, tous à la menthe. On en prend un au hasard. Quelle est la probabilité qu'il soit au citron ?
    right: $0$
    wrong:
      - choice: $1$
        mistake: |
          Tu as confondu impossible et certain. Un évènement impossible a pour probabilité 0.
      - choice: $\frac{1}{<<n>>}$
        mistake: |
          C'est la probabilité de prendre un bonbon précis. Ici, aucun ne convient.
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as compté deux parfums possibles. Mais le bocal ne contient pas de citron.
    explanation: |
      Aucun bonbon n'est au citron. L'évènement est impossible : sa probabilité est 0.
    check: \frac{<<n>> - <<n>>}{<<n>>}
  - draw: { n: [ 7, 8, 10 ] }
    prompt: |
      On lance un dé à six faces, numérotées de 1 à 6. Quelle est la probabilité d'obtenir moins de <<n>> ?
    right: $1$
    wrong:
      - choice: $6$
        mistake: |
          C'est le nombre de faces qui conviennent. Une probabilité ne dépasse jamais 1.
      - choice: $\frac{1}{6}$
        mistake: |
          C'est la probabilité d'une face précise. Ici, les six conviennent.
      - choice: $0$
        mistake: |
          Tu as sauté les mots « moins de ». Toutes les faces portent un nombre plus petit que <<n>>.
    explanation: |
      Les six faces portent un nombre plus petit que <<n>>. L'évènement est certain : sa probabilité est 1.
    check:
      python: print(sum(face < <<n>> for face in range(1, 7)) / 6)
lire-barre:
  cases:
    - { step: 5, heights: [ 3, 6, 8 ], i: 2, day: dimanche }
    - { step: 20, heights: [ 7, 9, 4 ], i: 0, day: vendredi }
  let:
    n: heights[i]
  prompt: |
    D'après ce diagramme, combien de crêpes ont été vendues <<day>> ?
  drawing: ventes-de-crepes
  right: <<n * step>> crêpes
  wrong:
    - choice: <<5 * step + n - 5>> crêpes
      mistake: |
        Tu as compté 1 par graduation au-dessus de <<5 * step>>. Chacune vaut <<step>>.
    - choice: <<n>> crêpes
      mistake: |
        Tu as compté les graduations. Regarde sur l'axe combien de crêpes vaut chacune.
    - choice: <<heights[1] * step>> crêpes
      mistake: |
        Tu as lu la barre du samedi.
    - choice: <<5 * step + 10 * (n - 5)>> crêpes
      mistake: |
        Tu as compté 10 par graduation au-dessus de <<5 * step>>. Chacune vaut <<step>>.
  explanation: |
    Entre 0 et <<5 * step>>, chaque intervalle vaut <<step>>. La barre du <<day>> dépasse <<5 * step>> de <<n - 5>> graduations : on lit <<n * step>> crêpes.
  check: <<n>> \times <<step>>
filtrer-scores:
  - cases:
      - { scores: [ 14, 8, 12, 5, 9, 11 ], limit: 12 }
    let:
      kept: scores.filter((each) => each <= limit)
    prompt: |
      Six élèves ont marqué <<list(scores.slice(0, 5), ', ')>> et <<scores[5]>> points. Combien d'élèves ont marqué au plus <<limit>> points ?
    right: <<counted(kept.length, 'élève')>>
    wrong:
      - choice: <<counted(kept.length - 1, 'élève')>>
        mistake: |
          Tu as écarté l'élève qui a <<limit>> points. « Au plus <<limit>> » veut dire « <<limit>> ou moins ».
      - choice: <<counted(7 - kept.length, 'élève')>>
        mistake: |
          Tu as lu « au moins <<limit>> » à la place de « au plus <<limit>> ».
      - choice: <<counted(6 - kept.length, 'élève')>>
        mistake: |
          Tu as compris « plus de <<limit>> », ou bien « exactement <<limit>> ». « Au plus <<limit>> » veut dire « <<limit>> ou moins ».
    explanation: |
      « Au plus <<limit>> » veut dire « <<limit>> ou moins ». On écarte seulement le score <<max(...scores)>>. Il reste <<kept.length>> élèves.
    check:
      python: print(sum(p <= <<limit>> for p in <<scores>>))
  - cases:
      - { scores: [ 13, 6, 8, 16, 5, 9 ], limit: 8 }
    let:
      kept: scores.filter((each) => each < limit)
    prompt: |
      Six élèves ont marqué <<list(scores.slice(0, 5), ', ')>> et <<scores[5]>> points. Combien d'élèves ont marqué moins de <<limit>> points ?
    right: <<counted(kept.length, 'élève')>>
    wrong:
      - choice: <<counted(kept.length + 1, 'élève')>>
        mistake: |
          Tu as compté l'élève qui a <<limit>> points, ou bien ceux qui ont plus de <<limit>> points.
      - choice: <<counted(6 - kept.length, 'élève')>>
        mistake: |
          Tu as lu « au moins <<limit>> » à la place de « moins de <<limit>> ».
      - choice: 1 élève
        mistake: |
          Tu n'as gardé que celui qui a exactement <<limit>> points.
    explanation: |
      Pour « moins de <<limit>> », le score <<limit>> ne compte pas. On garde <<list(kept, ' et ')>>. Cela fait <<kept.length>> élèves.
    check:
      python: print(sum(p < <<limit>> for p in <<scores>>))
lire-courbe:
  cases:
    - { heights: [ 0, 2, 6, 12, 16, 18 ], h: 6 }
    - { heights: [ 0, 2, 4, 6, 10, 16 ], h: 10 }
  let:
    i: heights.indexOf(h)
  prompt: |
    Cette courbe montre la croissance d'un plant de haricot. Au bout de combien de jours mesure-t-il <<h>> cm ?
  drawing: haricots
  right: <<2 * i>> jours
  wrong:
    - choice: <<heights[h / 2]>> jours
      mistake: |
        Tu as pris <<h>> sur l'axe des jours et tu as lu une hauteur. Les <<h>> cm se cherchent sur l'axe vertical.
    - choice: <<i>> jours
      mistake: |
        Tu as compté <<i>> graduations sur l'axe horizontal, mais chacune vaut 2 jours.
    - choice: 10 jours
      mistake: |
        C'est le dernier jour de l'expérience<<h == 10 ? ", ou la hauteur de l'énoncé" : ''>>. Au bout de 10 jours, le plant mesure <<heights[5]>> cm.
  explanation: |
    On part de <<h>> sur l'axe vertical. On rejoint la courbe, puis on descend. On lit <<2 * i>> jours.
lire-secteur:
  cases:
    - { total: 120, shares: [ 50, 20, 30 ], i: 1, sport: la natation, part: cinquième }
    - { total: 90, shares: [ 60, 30, 10 ], i: 2, sport: le judo, part: dixième }
  let:
    t: shares[i]
    v: total * t / 100
  prompt: |
    On a demandé à <<total>> élèves leur sport préféré. D'après ce diagramme, combien ont choisi <<sport>> ?
  drawing: sports-preferes
  right: <<v>> élèves
  wrong:
    - choice: <<t>> élèves
      mistake: |
        Tu as donné le pourcentage au lieu du nombre d'élèves. Applique-le au total des élèves interrogés.
    - choice: <<total / 3>> élèves
      mistake: |
        Tu as divisé par 3 parce qu'il y a trois sports. Mais les secteurs ne sont pas égaux.
    - choice: <<total - t>> élèves
      mistake: |
        Tu as enlevé <<t>> à <<total>>, au lieu de prendre <<t>> % de <<total>>.
    - choice: <<total - v>> élèves
      mistake: |
        Tu as compté les élèves qui ont choisi un autre sport.
  explanation: |
    Ce sport occupe <<t>> % du disque, c'est-à-dire un <<part>>. On calcule $<<total>> \div <<100 / t>> = <<v>>$. Cela fait <<v>> élèves.
  check: \frac{<<t>>}{100} \times <<total>>
trousse:
  cases:
    - { colour: vert, other: noir }
    - { colour: noir, other: vert }
  draw: { a: 3..5, b: 4..8 }
  let:
    n: "colour == 'vert' ? a : b"
    m: a + b - n
  where: gcd(a, b) == 1
  prompt: |
    Une trousse contient <<a>> feutres verts et <<b>> feutres noirs. On en prend un au hasard. Quelle est la probabilité qu'il soit <<colour>> ?
  right: $\frac{<<n>>}{<<a + b>>}$
  wrong:
    - choice: $\frac{<<n>>}{<<m>>}$
      mistake: |
        Tu as mis seulement les <<other>>s au dénominateur. Il y faut tous les feutres.
    - choice: $\frac{1}{2}$
      mistake: |
        Tu as donné la même chance aux deux couleurs. Compte les feutres, pas les couleurs.
    - choice: $\frac{<<m>>}{<<a + b>>}$
      mistake: |
        C'est la probabilité de prendre un feutre <<other>>.
    - choice: $\frac{1}{<<a + b>>}$
      mistake: |
        C'est la probabilité de prendre un feutre précis. Ici, <<n>> feutres conviennent.
  explanation: |
    En tout, la trousse contient <<a + b>> feutres, et <<n>> sont <<colour>>s. La probabilité est $\frac{<<n>>}{<<a + b>>}$.
  check:
    python: print((['vert'] * <<a>> + ['noir'] * <<b>>).count('<<colour>>') / (<<a>> + <<b>>))
roue-lots:
  cases:
    - { letters: ABCBDABCDA, letter: B, part: dixième }
    - { letters: CACBCDCACC, letter: C, part: dixième }
  let:
    d: letters.length
    n: '[...letters].filter((each) => each == letter).length'
  prompt: |
    Cette roue équilibrée a des secteurs identiques. Quelle est la probabilité qu'elle s'arrête sur la lettre <<letter>> ?
  drawing: roues-lettres
  right: <<100 * n / d>> %
  wrong:
    - choice: <<n>> %
      mistake: |
        Tu as pris le nombre de secteurs pour un pourcentage. Il y a <<n>> secteurs favorables sur <<d>>, et non <<n>> sur 100.
    - choice: 25 %
      mistake: |
        Tu as compté quatre lettres différentes. Mais le <<letter>> occupe <<n>> secteurs sur <<d>>.
    - choice: <<100 / d>> %
      mistake: |
        C'est la probabilité d'un seul secteur. Or <<n>> secteurs portent un <<letter>>.
    - choice: <<100 - 100 * n / d>> %
      mistake: |
        C'est la probabilité de s'arrêter sur une autre lettre.
  explanation: |
    <<n>> secteurs sur <<d>> portent la lettre <<letter>>. Chacun représente un <<part>>, soit <<100 / d>> %. La probabilité est donc <<100 * n / d>> %.
  check: \frac{<<n>>}{<<d>>}
sans-memoire:
  - draw: { n: [ 4 ] }
    prompt: |
      Avec une pièce équilibrée, Lina vient d'obtenir <<n>> fois de suite face. Quelle est la probabilité d'obtenir pile au lancer suivant ?
    right: $\frac{1}{2}$
    wrong:
      - choice: $1$
        mistake: |
          Tu as pensé que c'était le tour de pile. La pièce ne compense pas les lancers passés.
      - choice: $0$
        mistake: |
          Tu as pensé que la série allait continuer. Pile reste toujours possible.
      - choice: $\frac{1}{<<n + 1>>}$
        mistake: |
          Tu as compté un lancer sur <<n + 1>>. Il faut compter les côtés de la pièce.
    explanation: |
      La pièce ne se souvient pas des lancers précédents. Pile a toujours une chance sur deux de sortir.
    check:
      python: print(['pile', 'face'].count('pile') / 2)
  - draw: { d: [ 8, 10 ], n: [ 5 ] }
    prompt: |
      Lina a lancé <<n>> fois un dé équilibré à <<d>> faces, sans obtenir le 3. Quelle est la probabilité d'obtenir 3 au lancer suivant ?
    right: $\frac{1}{<<d>>}$
    wrong:
      - choice: $\frac{1}{<<d - n>>}$
        mistake: |
          Tu as enlevé <<n>> faces pour les <<n>> lancers. Le dé a toujours <<d>> faces.
      - choice: $0$
        mistake: |
          Tu as pensé que le 3 ne sortirait jamais. Il est toujours sur une face du dé.
      - choice: $1$
        mistake: |
          Tu as pensé que c'était le tour du 3. Le dé ne compense pas les lancers passés.
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as compté deux cas : 3 ou autre chose. Mais « autre chose » occupe <<d - 1>> faces sur <<d>>.
    explanation: |
      Le dé ne se souvient pas des lancers précédents. Une face sur <<d>> porte le 3 : la probabilité reste $\frac{1}{<<d>>}$.
    check:
      python: print(sum(face == 3 for face in range(1, <<d>> + 1)) / <<d>>)
prevoir:
  cases:
    - { d: 6, n: 300, f: 4 }
    - { d: 8, n: 240, f: 3 }
  prompt: |
    On lance <<n>> fois un dé équilibré à <<d>> faces. Environ combien de fois peut-on s'attendre à obtenir <<f>> ?
  right: Environ <<n / d>> fois
  wrong:
    - choice: Environ <<n / 2>> fois
      mistake: |
        Tu as pris une chance sur deux. Or le <<f>> n'occupe qu'une face sur <<d>>.
    - choice: Environ <<n / f>> fois
      mistake: |
        Tu as divisé par <<f>>, le numéro de la face, au lieu de diviser par le nombre de faces.
    - choice: Environ <<n * f / d>> fois
      mistake: |
        Tu as pris <<f>> chances sur <<d>>. Une seule face porte le <<f>>.
  explanation: |
    Pour obtenir <<f>>, on a une chance sur <<d>>. On divise <<n>> par <<d>> : on s'attend à l'obtenir environ <<n / d>> fois.
  check: <<n>> \times \frac{1}{<<d>>}
