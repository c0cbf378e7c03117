aleatoire:
  - prompt: |
      Laquelle de ces expériences n'est pas aléatoire ?
    right: Compter les faces d'un dé cubique après l'avoir lancé
    wrong:
      - choice: Lancer un dé truqué et lire le numéro obtenu
        mistake: |
          Tu as cru que « truqué » veut dire prévisible. Plusieurs faces peuvent encore sortir.
      - choice: Lancer une pièce et regarder le côté obtenu
        mistake: |
          Il n'y a que deux issues, mais on ne sait pas laquelle sortira.
      - choice: Tirer un nom dans un chapeau, sans regarder
        mistake: |
          On connaît tous les noms, mais pas celui qui sera tiré.
    explanation: |
      Un dé cubique a toujours six faces : on connaît le résultat d'avance.
  - prompt: |
      On tire une boule dans un sac, sans regarder. Dans quel cas sa couleur dépend-elle du hasard ?
    right: Le sac contient 9 rouges et 1 verte
    wrong:
      - choice: Le sac contient 100 boules rouges
        mistake: |
          Il y a beaucoup de boules, mais une seule couleur possible.
      - choice: Le sac contient 5 boules vertes numérotées
        mistake: |
          Le numéro dépend du hasard, mais pas la couleur.
      - choice: Le sac contient 1 boule verte
        mistake: |
          Ne pas regarder ne suffit pas : on connaît le résultat d'avance.
    explanation: |
      Le rouge est très probable, mais le vert peut sortir : on ne peut pas prévoir la couleur.
issues-favorables:
  cases:
    - { words: au moins, op: '>=', up: 1, own: 1 }
    - { words: au plus, op: '<=', up: 0, own: 1 }
    - { words: plus de, op: '>', up: 1, own: 0 }
    - { words: moins de, op: '<', up: 0, own: 0 }
  draw: { n: [6, 8, 10, 12], a: 3..9 }
  let:
    faces: 'up ? range(a + 1 - own, max(n, a + 1)) : range(1, a - 1 + own)'
    t: faces.length
  where: a < n - 1
  prompt: |
    On lance un dé dont les faces sont numérotées de 1 à <<n>>. Combien d'issues réalisent l'évènement « obtenir <<words>> <<a>> » ?
  right: $<<t>>$
  wrong:
    - choice: '$<<own ? t - 1 : t + 1>>$'
      mistake: |
        Tu as <<own ? 'oublié' : 'compté'>> le <<a>> lui-même : « <<words>> <<a>> » <<own ? 'le comprend' : "l'exclut">>.
    - choice: $1$
      when: own
      mistake: |
        Tu n'as compté que le <<a>>. D'autres nombres conviennent.
    - choice: $<<n>>$
      mistake: |
        Ce sont toutes les issues, même celles qui ne réalisent pas l'évènement.
    - choice: $<<n - t>>$
      mistake: |
        Tu as compté les issues qui ne réalisent pas l'évènement.
  explanation: |
    Voici les issues qui conviennent : <<list(faces)>>.
  check:
    python: print(sum(face <<op>> <<a>> for face in range(1, <<n>> + 1)))
pas-une-probabilite:
  cases:
    - { key: '$\frac{<<a + b>>}{<<b>>}$', why: 'le numérateur de $\frac{<<a + b>>}{<<b>>}$ dépasse son dénominateur' }
    - { key: '<<100 + 10 * a>> %', why: '<<100 + 10 * a>> % vaut <<1 + a / 10>>' }
    - { key: '$<<-a / 10>>$', why: '<<-a / 10>> est plus petit que 0' }
    - { key: '$<<1 + a / 100>>$', why: '<<1 + a / 100>> dépasse 1' }
  draw: { a: 2..7, b: 3..9, p: 15..95 by 10 }
  where: a < b && gcd(a, b) == 1
  right: <<key>>
  wrong:
    - choice: <<p>> %
      mistake: |
        Tu as comparé <<p>> à 1. Ce pourcentage vaut <<p / 100>> : il est bien entre 0 et 1.
    - choice: $0$
      mistake: |
        C'est la probabilité d'un évènement impossible.
    - choice: $1$
      mistake: |
        C'est la probabilité d'un évènement certain.
    - choice: $\frac{<<a>>}{<<b>>}$
      mistake: |
        Les nombres <<a>> et <<b>> dépassent 1, mais leur quotient est entre 0 et 1.
    - choice: $<<a / 1000>>$
      mistake: |
        Une probabilité peut être toute petite : l'évènement est alors très rare.
  explanation: |
    Une probabilité est toujours entre 0 et 1. Or <<why>>.
  check:
    test: X > 1 \lor X < 0
feutres:
  cases:
    - { i: 0, asked: marche }
    - { i: 1, asked: soit sec }
  draw: { a: 2..9, b: 2..9 }
  let:
    f: 'i ? b : a'
    n: a + b
  where: gcd(a, b) == 1
  prompt: |
    Une trousse contient <<a>> feutres qui marchent et <<b>> feutres secs. On en prend un au hasard. Quelle est la probabilité qu'il <<asked>> ?
  right: $\frac{<<f>>}{<<n>>}$
  wrong:
    - choice: $\frac{<<f>>}{<<n - f>>}$
      mistake: |
        Tu as divisé par le nombre des autres feutres, au lieu du nombre total.
    - choice: $\frac{1}{2}$
      mistake: |
        Tu as donné la même chance aux deux sortes de feutres. Or il n'y en a pas autant de chaque sorte.
    - choice: $\frac{<<1>>}{<<n>>}$
      mistake: |
        C'est la probabilité de prendre un feutre précis. Ici, <<f>> feutres conviennent.
    - choice: $\frac{<<n - f>>}{<<n>>}$
      mistake: |
        Tu as compté les feutres <<i ? 'qui marchent' : 'secs'>>.
  explanation: |
    Il y a <<f>> feutres favorables sur $<<a>> + <<b>> = <<n>>$.
  check:
    python: print([<<a>>, <<b>>][<<i>>] / (<<a>> + <<b>>))
boule-bleue:
  cases:
    - { red: 3, green: 1, blue: 4, f: 3, colour: rouge }
    - { red: 4, green: 2, blue: 1, f: 2, colour: verte }
  let:
    n: red + green + blue
  prompt: |
    On tire une boule au hasard dans ce sac. Quelle est la probabilité qu'elle soit <<colour>> ?
  drawing: sacs
  right: $\frac{<<f>>}{<<n>>}$
  wrong:
    - choice: $\frac{1}{3}$
      mistake: |
        Tu as compté les couleurs, qui n'ont pas le même nombre de boules.
    - choice: $\frac{<<f>>}{<<n - f>>}$
      mistake: |
        Tu as oublié les boules <<colour>>s dans le total.
    - choice: $\frac{<<n - f>>}{<<n>>}$
      mistake: |
        C'est la probabilité qu'elle ne soit pas <<colour>>.
    - choice: $\frac{<<1>>}{<<n>>}$
      mistake: |
        Tu n'as compté qu'une des <<f>> boules <<colour>>s.
  explanation: |
    Il y a <<f>> boules <<colour>>s parmi <<n>> boules.
  check: \frac{<<f>>}{<<red>> + <<green>> + <<blue>>}
ananas:
  cases:
    - { word: BANANES, letter: A }
    - { word: CHOCOLAT, letter: C }
    - { word: ABRACADABRA, letter: A }
    - { word: CACAO, letter: C }
    - { word: CARAVANE, letter: A }
    - { word: SAUCISSES, letter: S }
    - { word: CROCODILE, letter: O }
    - { word: TROTTINETTE, letter: E }
    - { word: MISSISSIPPI, letter: S }
    - { word: ANANAS, letter: A }
  let:
    n: word.length
    f: word.split(letter).length - 1
  prompt: |
    On écrit chaque lettre du mot <<word>> sur un papier, et on tire un papier au hasard. Quelle est la probabilité d'obtenir un <<letter>> ?
  right: $<<frac(f, n)>>$
  wrong:
    - choice: $<<frac(f, n - f)>>$
      mistake: |
        Tu as divisé les <<f>> papiers favorables par les <<n - f>> autres, et non par le total.
    - choice: $\frac{<<1>>}{<<n>>}$
      mistake: |
        Tu n'as compté qu'un <<letter>>. Cette lettre est écrite sur <<f>> papiers.
    - choice: $\frac{1}{26}$
      mistake: |
        Tu as compté les 26 lettres de l'alphabet. On ne tire que parmi les lettres du mot.
    - choice: $<<frac(n - f, n)>>$
      when: n != 2 * f
      mistake: |
        C'est la probabilité d'obtenir une autre lettre.
    - choice: $\frac{<<1>>}{<<f>>}$
      mistake: |
        Tu as choisi un papier parmi ceux qui portent un <<letter>>. On tire parmi les <<n>>.
  explanation: |
    Il y a <<n>> papiers, dont <<f>> portent un <<letter>> : la probabilité est $\frac{<<f>>}{<<n>>}<<gcd(f, n) > 1 ? ' = ' + frac(f, n) : ''>>$.
  check:
    python: print('<<word>>'.count('<<letter>>') / len('<<word>>'))
secteur-b:
  cases:
    - { a: 144, b: 72, c: 90, d: 54 }
    - { a: 108, b: 144, c: 54, d: 54 }
  drawing: roues
  right: <<b / 3.6>> %
  wrong:
    - choice: 25 %
      mistake: |
        Tu as donné la même chance à chaque secteur. Or ils n'ont pas tous le même angle.
    - choice: <<b>> %
      when: b < 100
      mistake: |
        Tu as pris l'angle pour un pourcentage. Le secteur mesure <<b>>°, mais sur 360°, et non sur 100.
    - choice: <<a / 3.6>> %
      mistake: |
        C'est la probabilité de A.
    - choice: <<100 - b / 3.6>> %
      mistake: |
        C'est la probabilité de ne pas s'arrêter sur B.
  explanation: |
    Le secteur B mesure <<b>>° sur 360° : $\frac{<<b>>}{<<360>>} = <<frac(b, 360)>> = <<b / 3.6>>\%$.
  check: \frac{<<b>>}{360}
frequence-pile:
  draw: { n: [10, 20, 25, 50], a: 3..32 }
  where: a / n > 0.27 && a / n < 0.73
  prompt: |
    On lance une pièce équilibrée <<n>> fois, et on obtient <<a>> fois pile. Quelle est la fréquence de pile ?
  right: $<<a / n>>$
  wrong:
    - choice: $0,5$
      mistake: |
        C'est la probabilité. La fréquence décrit ce qui est vraiment arrivé.
    - choice: $<<a>>$
      mistake: |
        C'est l'effectif. Il reste à le diviser par le nombre de lancers.
    - choice: $<<1 - a / n>>$
      mistake: |
        C'est la fréquence de face.
    - choice: $<<a / 100>>$
      mistake: |
        Tu as divisé par 100, alors qu'il y a <<n>> lancers.
  explanation: |
    $\frac{<<a>>}{<<n>>} = \frac{<<100 * a / n>>}{<<100>>} = <<a / n>>$.
  check: <<a>> \div <<n>>
six-en-retard:
  draw: { n: [4, 8, 10, 12, 20], k: 3..9 }
  where: k < n
  prompt: |
    Un dé équilibré à <<n>> faces, numérotées de 1 à <<n>>, vient d'être lancé <<k>> fois sans donner de <<n>>. Quelle est la probabilité d'obtenir <<n>> au lancer suivant ?
  right: $\frac{<<1>>}{<<n>>}$
  wrong:
    - choice: $\frac{<<k>>}{<<n>>}$
      mistake: |
        Tu as compté les <<k>> échecs. Ils ne s'accumulent pas pour aider le lancer suivant.
    - choice: $<<frac(1, n - k)>>$
      mistake: |
        Tu as retiré une face à chaque lancer. Le dé garde ses <<n>> faces.
    - choice: $0$
      mistake: |
        C'est la fréquence du <<n>> jusqu'ici. Il figure pourtant toujours sur une face du dé.
    - choice: $\frac{1}{2}$
      mistake: |
        Tu as compté deux issues, gagner ou perdre. Elles n'ont pas la même chance.
  explanation: |
    Le dé n'a pas changé : il a toujours une face <<n>> parmi <<n>> faces équiprobables.
  check:
    solve: <<n>>x = 1
meilleure-tombola:
  draw: { a: 2..9, k: 3..5, b: [10, 12, 20], u: 4..8, v: 4..9, c: 2..8, z: 5..10 }
  where: min(u, v, z) > k && distinct(u, v, z) && a != c && v - 1 < min(a * k - a, c * z - c)
  right: <<a>> gagnants sur <<a * k>> tickets
  wrong:
    - choice: <<b>> gagnants sur <<b * u>> tickets
      mistake: |
        C'est là qu'il y a le plus de gagnants, mais cela ne fait qu'une chance sur <<u>>.
    - choice: 1 gagnant sur <<v>> tickets
      mistake: |
        C'est là qu'il y a le moins de perdants, mais cela ne fait qu'une chance sur <<v>>.
    - choice: <<c>> gagnants sur <<c * z>> tickets
      mistake: |
        Il fallait comparer les gagnants au total : cela ne fait qu'une chance sur <<z>>.
  explanation: |
    $\frac{<<a>>}{<<a * k>>} = \frac{<<1>>}{<<k>>}$, qui dépasse $\frac{<<1>>}{<<u>>}$, $\frac{<<1>>}{<<v>>}$ et $\frac{<<1>>}{<<z>>}$.
  check:
    test: \frac{X_2}{X_1} = \min(<<k>> ; <<u>> ; <<v>> ; <<z>>)
