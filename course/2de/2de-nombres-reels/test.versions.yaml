nature-somme:
  - prompt: |
      Quel est le plus petit des ensembles proposés qui contient $\frac{1}{4} + \frac{1}{6}$ ?
    right: $\Q$
    wrong:
      - choice: $\D$
        mistake: |
          Tu n'as pas vu le facteur 3 qui reste au dénominateur de $\frac{5}{12}$.
      - choice: $\Z$
        mistake: |
          Tu as confondu entier et quotient d'entiers : la somme est entre 0 et 1.
      - choice: $\R$
        mistake: |
          Tu as pris un ensemble trop grand : un quotient d'entiers est rationnel.
    explanation: |
      La somme vaut $\frac{3}{12} + \frac{2}{12} = \frac{5}{12}$. Cette fraction est irréductible et 3 divise 12 : c'est un rationnel non décimal.
  - prompt: |
      Quel est le plus petit des ensembles proposés qui contient $\frac{1}{3} - \frac{14}{6}$ ?
    right: $\Z$
    wrong:
      - choice: $\Q$
        mistake: |
          Tu as conclu sans simplifier : $-12$ est un multiple de 6.
      - choice: $\D$
        mistake: |
          Tu as pris un ensemble trop grand : ce décimal est même entier.
      - choice: $\N$
        mistake: |
          Tu as perdu le signe : la différence est négative.
    explanation: |
      On calcule $\frac{2}{6} - \frac{14}{6} = -\frac{12}{6} = -2$. C'est un entier strictement négatif.
  - prompt: |
      Quel est le plus petit des ensembles proposés qui contient $\frac{3}{7} + \frac{1}{14}$ ?
    right: $\D$
    wrong:
      - choice: $\Q$
        mistake: |
          Tu as conclu sans simplifier : le facteur 7 du dénominateur disparaît.
      - choice: $\N$
        mistake: |
          Tu as divisé 14 par 7, au lieu de 7 par 14.
      - choice: $\R$
        mistake: |
          Tu as pris un ensemble trop grand : on cherche le plus petit.
    explanation: |
      On calcule $\frac{6}{14} + \frac{1}{14} = \frac{7}{14} = 0,5$. C'est un décimal non entier.
irrationnel:
  cases:
    - { R: "\\sqrt{25 - 4}", A: "\\sqrt{25 - 9}", a: 4, B: "\\frac{\\sqrt{49}}{3}", b: "\\frac{7}{3}", C: "\\frac{13}{11}", e: "On a $\\sqrt{25 - 4} = \\sqrt{21}$. Comme 21 n'est pas le carré d'un entier, sa racine carrée est irrationnelle." }
    - { R: "\\frac{4\\pi}{2}", A: "\\frac{4\\pi}{\\pi}", a: 4, B: "\\sqrt{0,25}", b: "0,5", C: "\\frac{1}{7}", e: "On a $\\frac{4\\pi}{2} = 2\\pi$. Si ce nombre était rationnel, sa moitié $\\pi$ le serait aussi." }
    - { R: "\\sqrt{8}", A: "(\\sqrt{7})^2", a: 7, B: "\\sqrt{36 + 64}", b: 10, C: "\\frac{17}{9}", e: "Comme 8 est strictement compris entre $2^2$ et $3^2$, ce n'est pas le carré d'un entier : sa racine carrée est irrationnelle." }
  right: $<<R>>$
  wrong:
    - choice: $<<A>>$
      mistake: |
        Tu as jugé sur l'écriture, sans calculer : $<<A>> = <<a>>$.
    - choice: $<<B>>$
      mistake: |
        Tu as cru toute racine carrée irrationnelle. Or $<<B>> = <<b>>$.
    - choice: $<<C>>$
      mistake: |
        Tu as confondu « non décimal » et « irrationnel » : c'est un quotient d'entiers.
  explanation: |
    <<e>>
sans-barres:
  - draw: { a: 1..3, b: 4..9 }
    prompt: |
      Quelle est la valeur exacte de $|<<a>> - \pi| + |<<b>> - \pi|$ ?
    right: $<<b - a>>$
    wrong:
      - choice: $<<a + b>> - 2\pi$
        mistake: |
          Tu as retiré les barres sans voir que $<<a>> - \pi$ est négatif.
      - choice: $<<a + b>> + 2\pi$
        mistake: |
          Tu as changé chaque moins en plus. Une valeur absolue garde le nombre ou prend son opposé.
      - choice: $2\pi - <<a + b>>$
        mistake: |
          Tu as pris l'opposé des deux différences, mais $<<b>> - \pi$ est déjà positif.
      - choice: $<<a - b>>$
        mistake: |
          Tu as pris l'opposé de la différence positive, et gardé la négative.
    explanation: |
      Comme $<<a>> < \pi < <<b>>$, on a $|<<a>> - \pi| = \pi - <<a>>$ et $|<<b>> - \pi| = <<b>> - \pi$. La somme vaut $\pi - <<a>> + <<b>> - \pi = <<b - a>>$.
    check: "|<<a>> - \\pi| + |<<b>> - \\pi|"
  - draw: { a: 1..3, b: 4..9 }
    prompt: |
      Quelle est la valeur exacte de $|<<a>> - \pi| - |<<b>> - \pi|$ ?
    right: $2\pi - <<a + b>>$
    wrong:
      - choice: $<<a - b>>$
        mistake: |
          Tu as remplacé les barres par des parenthèses, sans voir que $<<a>> - \pi$ est négatif.
      - choice: $<<b - a>>$
        mistake: |
          Tu as pris l'opposé des deux différences, mais $<<b>> - \pi$ est déjà positif.
      - choice: $<<a + b>> - 2\pi$
        mistake: |
          Tu as pris l'opposé de la différence positive, et gardé la négative.
    explanation: |
      Comme $<<a>> < \pi < <<b>>$, on a $|<<a>> - \pi| = \pi - <<a>>$ et $|<<b>> - \pi| = <<b>> - \pi$. On obtient $\pi - <<a>> - <<b>> + \pi = 2\pi - <<a + b>>$.
    check: "|<<a>> - \\pi| - |<<b>> - \\pi|"
figure-distance:
  cases:
    - { a: -1, b: 5, c: 1, d: 1, o: \le }
    - { a: -7, b: -1, c: 0, d: 0, o: < }
  let:
    m: (a + b) / 2
    r: b - m
  drawing: lecture
  right: $|x <<signed(-m)>>| <<o>> <<r>>$
  wrong:
    - choice: $|x <<signed(m)>>| <<o>> <<r>>$
      mistake: |
        Tu as écrit la distance à <<-m>>. La distance à <<m>> s'écrit $|x - <<m>>|$.
    - choice: $|x <<signed(-m)>>| <<o>> <<2 * r>>$
      mistake: |
        Tu as pris la longueur de l'intervalle. Le rayon en est la moitié.
    - choice: $|x <<signed(m)>>| <<o>> <<2 * r>>$
      mistake: |
        Tu as pris l'opposé du centre, et la longueur à la place du rayon.
  explanation: |
    On lit $<<c ? "[" : "]">><<a>> ; <<b>><<d ? "]" : "[">>$. Le centre est $\frac{<<a>> + <<b>>}{2} = <<m>>$ et le rayon est $<<b>> - <<m>> = <<r>>$. La condition est $|x <<signed(-m)>>| <<o>> <<r>>$.
trois-intervalles:
  draw: { a: -8..-4, b: -3..1, c: 2..4, d: 5..7, e: 8..12, u: [ 0, 1 ], v: [ 0, 1 ] }
  prompt: |
    On pose $I = ]-\infty ; <<b>><<u ? "]" : "[">>$, $J = <<v ? "[" : "]">><<c>> ; <<e>>]$ et $K = [<<a>> ; <<d>>[$. Détermine $(I \cup J) \cap K$.
  right: '$[<<a>> ; <<b>><<u ? "]" : "[">> \cup <<v ? "[" : "]">><<c>> ; <<d>>[$'
  wrong:
    - choice: '$[<<a>> ; <<b>><<!u ? "]" : "[">> \cup <<!v ? "[" : "]">><<c>> ; <<d>>[$'
      mistake: |
        Tu as retourné les crochets en <<b>> et en <<c>>. Ils restent ceux de $I$ et de $J$.
    - choice: $[<<a>> ; <<d>>[$
      mistake: |
        Tu as échangé les symboles et calculé $(I \cap J) \cup K$.
    - choice: '$]-\infty ; <<b>><<u ? "]" : "[">> \cup <<v ? "[" : "]">><<c>> ; <<d>>[$'
      mistake: |
        Tu as déplacé les parenthèses et calculé $I \cup (J \cap K)$.
    - choice: '$<<v ? "[" : "]">><<c>> ; <<d>>[$'
      mistake: |
        Tu n'as cherché que $J \cap K$, en oubliant les éléments de $I$.
  explanation: |
    On cherche les éléments de $K$ qui sont dans $I$ ou dans $J$. Ceux de $I$ forment $[<<a>> ; <<b>><<u ? "]" : "[">>$ et ceux de $J$ forment $<<v ? "[" : "]">><<c>> ; <<d>>[$. On réunit ces deux morceaux.
  check: '(]-\infty ; <<b>><<u ? "]" : "[">> \cup <<v ? "[" : "]">><<c>> ; <<e>>]) \cap [<<a>> ; <<d>>['
usinage:
  draw: { c: [ 9, 10, 15, 17, 20 ], k: 2..8, s: [ -1, 1 ], t: [ -1, 1 ] }
  let:
    r: k / 100
    d: round(c + s * (k - 1) / 100, 2)
  prompt: |
    Un axe de vélo est accepté si son diamètre $d$, en millimètres, vérifie $|d - <<c>>| \le <<r>>$. Lequel de ces diamètres est accepté ?
  right: <<d>> mm
  wrong:
    - choice: <<round(c + t * (k - 1) / 10, 1)>> mm
      mistake: |
        Tu as lu <<k>> dixièmes. L'écart permis est de <<k>> centièmes.
    - choice: <<round(c - r - 0.01, 2)>> mm
      mistake: |
        Tu as oublié la valeur absolue : ce diamètre est trop petit, à <<(k + 1) / 100>> mm de la cible.
    - choice: <<round(c + t * (r + 0.001), 3)>> mm
      mistake: |
        Tu as arrondi avant de comparer : l'écart de <<round(r + 0.001, 3)>> mm dépasse <<r>> mm.
  explanation: |
    Les diamètres acceptés forment l'intervalle $[<<round(c - r, 2)>> ; <<round(c + r, 2)>>]$, qui contient <<d>>.
  check:
    test: "|X - <<c>>| \\le <<r>>"
encadrer-negatif:
  draw: { n: [ 7, 14, 15, 18, 19, 20, 21, 30, 31, 33 ], k: 1..3 }
  let:
    x: k - sqrt(n)
    a: floor(100 * x) / 100
    b: ceil(100 * x) / 100
    y: round(x, 4)
  where: x < 0
  prompt: |
    On donne $\sqrt{<<n>>} \approx <<fixed(round(sqrt(n), 4), 4)>>$. Quel est un encadrement d'amplitude $10^{-2}$ du réel $x = <<k>> - \sqrt{<<n>>}$ ?
  right: $<<fixed(a, 2)>> < x < <<fixed(b, 2)>>$
  wrong:
    - choice: $<<fixed(b, 2)>> < x < <<fixed(round(b + 0.01, 2), 2)>>$
      mistake: |
        Tu as pris l'écriture coupée pour borne de gauche. Or <<y>> est plus petit que $<<fixed(b, 2)>>$.
    - choice: $<<floor(10 * x) / 10>> < x < <<ceil(10 * x) / 10>>$
      mistake: |
        Tu as encadré au dixième : l'amplitude est $10^{-1}$.
    - choice: $<<fixed(-b, 2)>> < x < <<fixed(-a, 2)>>$
      mistake: |
        Tu as encadré $\sqrt{<<n>>} - <<k>>$, l'opposé de $x$.
  explanation: |
    On a $<<k>> - \sqrt{<<n>>} \approx <<fixed(y, 4)>>$. Ce nombre est entre $<<fixed(a, 2)>>$ et $<<fixed(b, 2)>>$, dont l'écart est bien 0,01.
  check:
    test: X_1 < <<k>> - \sqrt{<<n>>} \land <<k>> - \sqrt{<<n>>} < X_2 \land X_2 - X_1 < 0,011
compter-entiers:
  cases:
    - { o: \le, l: 1, p: <= }
    - { o: <, l: 0, p: < }
  draw: { c: -5..5, r: 3..9 }
  let:
    n: "2 * r + (l ? 1 : -1)"
    e: "l ? r : r - 1"
  where: abs(c) < e
  prompt: |
    Combien d'entiers relatifs $k$ vérifient $|k <<signed(-c)>>| <<o>> <<r>>$ ?
  right: $<<n>>$
  wrong:
    - choice: $<<4 * r - n>>$
      mistake: |
        Tu as <<l ? 'écarté' : 'compté'>> <<c - r>> et <<c + r>>, alors que l'inégalité est <<l ? 'large' : 'stricte'>>.
    - choice: $<<c + e + 1>>$
      mistake: |
        Tu n'as compté que les entiers naturels, de 0 à <<c + e>>.
    - choice: $<<2 * r>>$
      mistake: |
        C'est la longueur de l'intervalle, pas le nombre d'entiers qu'il contient.
  explanation: |
    La condition signifie $k \in <<l ? "[" : "]">><<c - r>> ; <<c + r>><<l ? "]" : "[">>$. Les entiers vont de <<c - e>> à <<c + e>> : le centre <<c>>, et <<e>> de chaque côté. Il y en a <<n>>.
  check:
    python: print(sum(abs(k - (<<c>>)) <<p>> <<r>> for k in range(-50, 50)))
balance:
  - draw: { n: 81..229 }
    let:
      m: n / 10
      a: round(m - 0.05, 2)
      b: round(m + 0.05, 2)
      u: (n + 1) / 10
    where: n % 10 > 1 && n % 10 < 9
    prompt: |
      Une balance affiche la masse arrondie au dixième de kilogramme, en arrondissant au-dessus à partir du chiffre 5. Pour une valise, elle affiche <<m>> kg. Quel est l'ensemble des masses possibles, en kilogrammes ?
    right: $[<<a>> ; <<b>>[$
    wrong:
      - choice: $[<<m>> ; <<u>>[$
        mistake: |
          Tu as fait comme si la balance coupait les chiffres. Or <<round(m + 0.08, 2)>> s'arrondit à <<u>>.
      - choice: $[<<(n - 1) / 10>> ; <<u>>]$
        mistake: |
          Tu as compté un dixième de chaque côté. L'erreur d'arrondi ne dépasse pas 0,05 kg.
      - choice: $]<<a>> ; <<b>>]$
        mistake: |
          Tu as inversé les crochets : <<a>> s'arrondit à <<m>>, et <<b>> à <<u>>.
    explanation: |
      La masse est à 0,05 kg au plus de <<m>> kg. La borne <<a>> s'arrondit à <<m>> : elle est incluse. La borne <<b>> s'arrondit à <<u>> : elle est exclue.
    check: "[<<m>> - 0,05 ; <<m>> + 0,05["
  - draw: { n: 111..489 }
    let:
      m: n / 100
      a: round(m - 0.005, 3)
      b: round(m + 0.005, 3)
      u: (n + 1) / 100
    where: n % 10 > 1 && n % 10 < 9
    prompt: |
      Une balance affiche la masse arrondie au centième de kilogramme, en arrondissant au-dessus à partir du chiffre 5. Pour un colis, elle affiche <<m>> kg. Quel est l'ensemble des masses possibles, en kilogrammes ?
    right: $[<<a>> ; <<b>>[$
    wrong:
      - choice: $[<<m>> ; <<u>>[$
        mistake: |
          Tu as fait comme si la balance coupait les chiffres. Or <<round(m + 0.008, 3)>> s'arrondit à <<u>>.
      - choice: $[<<(n - 5) / 100>> ; <<(n + 5) / 100>>[$
        mistake: |
          Tu as compté un demi-dixième de chaque côté, au lieu d'un demi-centième.
      - choice: $]<<a>> ; <<b>>]$
        mistake: |
          Tu as inversé les crochets : <<a>> s'arrondit à <<m>>, et <<b>> à <<u>>.
    explanation: |
      La masse est à 0,005 kg au plus de <<m>> kg. La borne <<a>> s'arrondit à <<m>> : elle est incluse. La borne <<b>> s'arrondit à <<u>> : elle est exclue.
    check: "[<<m>> - 0,005 ; <<m>> + 0,005["
aquarium:
  cases:
    - { o: <, p: \le, u: 0, v: 1, w: "]", x: "[", y: "[", z: "]" }
    - { o: \le, p: \le, u: 1, v: 1, w: "[", x: "]", y: "[", z: "]" }
    - { o: <, p: <, u: 0, v: 0, w: "]", x: "[", y: "]", z: "[" }
    - { o: \le, p: <, u: 1, v: 0, w: "[", x: "]", y: "]", z: "[" }
  draw: { c: 21..25, d: 25..28, r: 2..4, s: 2..3 }
  let:
    a: d - s
    b: c + r
  where: a < b && c - r < a && b < d + s && d > c + 1 && (a != c || b != d)
  prompt: |
    Dans un aquarium, une espèce demande une température $t$, en degrés Celsius, telle que $|t - <<c>>| <<o>> <<r>>$. Une autre demande $|t - <<d>>| <<p>> <<s>>$. Quel est l'ensemble des températures qui conviennent aux deux espèces ?
  right: '$<<v ? "[" : "]">><<a>> ; <<b>><<u ? "]" : "[">>$'
  wrong:
    - choice: '$<<u ? "[" : "]">><<c - r>> ; <<d + s>><<v ? "]" : "[">>$'
      mistake: |
        C'est la réunion : ces températures conviennent à au moins une espèce.
    - choice: '$<<!v ? "[" : "]">><<a>> ; <<b>><<!u ? "]" : "[">>$'
      mistake: |
        Tu as inversé les crochets : une inégalité stricte exclut la borne, une inégalité large l'inclut.
    - choice: $[<<c>> ; <<d>>]$
      mistake: |
        Tu as pris les températures entre les deux centres, sans utiliser les rayons.
  explanation: |
    La première condition donne $<<u ? "[" : "]">><<c - r>> ; <<b>><<u ? "]" : "[">>$ et la seconde $<<v ? "[" : "]">><<a>> ; <<d + s>><<v ? "]" : "[">>$. Leur intersection est $<<v ? "[" : "]">><<a>> ; <<b>><<u ? "]" : "[">>$.
  check: <<w>><<c>> - <<r>> ; <<c>> + <<r>><<x>> \cap <<y>><<d>> - <<s>> ; <<d>> + <<s>><<z>>
