entier-cache:
  - draw: { a: 3..9, k: 2..9, n: 2..15, r: [ 6, 10, 12, 14, 18, 20 ], d: 1.5..9.5 by 1 }
    right: $\frac{<<a * k>>}{<<a>>}$
    wrong:
      - choice: $<<-n>>$
        mistake: |
          Tu as confondu $\N$ et $\Z$ : cet entier est strictement négatif.
      - choice: $\sqrt{<<r>>}$
        mistake: |
          Tu as pris la racine carrée pour la moitié : $\sqrt{<<r>>}$ est strictement compris entre <<floor(sqrt(r))>> et <<ceil(sqrt(r))>>.
      - choice: $\frac{<<2 * d>>}{2}$
        mistake: |
          Tu n'as vérifié que le signe : ce nombre vaut <<d>> et n'est pas entier.
    explanation: |
      On simplifie : $\frac{<<a * k>>}{<<a>>} = <<k>>$. C'est un entier positif, donc un entier naturel.
    check:
      test: X \ge 0 \land \lfloor X \rfloor = X
  - draw: { a: 3..9, k: 3..9, n: 2..9, r: [ 10, 12, 14, 18, 20, 50 ], d: 1.5..9.5 by 1 }
    right: $\sqrt{<<k * k>>}$
    wrong:
      - choice: $-\frac{<<a * n>>}{<<a>>}$
        mistake: |
          Tu as confondu $\N$ et $\Z$ : ce nombre vaut <<-n>>.
      - choice: $\sqrt{<<r>>}$
        mistake: |
          Tu as pris la racine carrée pour la moitié : <<r>> n'est pas le carré d'un entier.
      - choice: $<<d>>$
        mistake: |
          Tu n'as vérifié que le signe : il faut aussi un entier.
    explanation: |
      On simplifie : $\sqrt{<<k * k>>} = <<k>>$. C'est un entier positif, donc un entier naturel.
    check:
      test: X \ge 0 \land \lfloor X \rfloor = X
lire-intervalle:
  cases:
    - { a: -3, b: 2, c: 1, d: 0 }
    - { a: -2, b: 3, c: 0, d: 0 }
  drawing: lecture
  right: '$<<c ? "[" : "]">><<a>> ; <<b>><<d ? "]" : "[">>$'
  wrong:
    - choice: '$<<!c ? "[" : "]">><<a>> ; <<b>><<!d ? "]" : "[">>$'
      mistake: |
        Tu as inversé les rôles : un crochet tourné vers la partie colorée inclut la borne.
    - choice: '$<<!c ? "[" : "]">><<a>> ; <<b>><<d ? "]" : "[">>$'
      mistake: |
        Tu as <<c ? 'exclu' : 'inclus'>> <<a>>, alors que son crochet <<c ? 'est tourné vers' : 'tourne le dos à'>> la partie colorée.
    - choice: '$<<c ? "[" : "]">><<a>> ; <<b>><<!d ? "]" : "[">>$'
      mistake: |
        Tu as inclus <<b>>, alors que son crochet tourne le dos à la partie colorée.
  explanation: |
    La borne <<a>> est <<c ? 'incluse' : 'exclue'>> et la borne <<b>> est exclue. Ce sont les réels $x$ tels que $<<a>> <<c ? '\\le' : '<'>> x < <<b>>$.
demi-droite:
  cases:
    - { o: ">", g: 1, l: 0 }
    - { o: \le, g: 0, l: 1 }
    - { o: <, g: 0, l: 0 }
    - { o: \ge, g: 1, l: 1 }
  draw: { z: -12..12 }
  let:
    set1: "g ? '<<l ? \"[\" : \"]\">><<z>> ; +\\\\infty[' : ']-\\\\infty ; <<z>><<l ? \"]\" : \"[\">>'"
    set2: "g ? '<<!l ? \"[\" : \"]\">><<z>> ; +\\\\infty[' : ']-\\\\infty ; <<z>><<!l ? \"]\" : \"[\">>'"
    set3: "!g ? '<<l ? \"[\" : \"]\">><<z>> ; +\\\\infty[' : ']-\\\\infty ; <<z>><<l ? \"]\" : \"[\">>'"
    set4: "!g ? '<<!l ? \"[\" : \"]\">><<z>> ; +\\\\infty[' : ']-\\\\infty ; <<z>><<!l ? \"]\" : \"[\">>'"
  prompt: |
    Quel est l'ensemble des réels $x$ tels que $x <<o>> <<z>>$ ?
  right: $<<set1>>$
  wrong:
    - choice: $<<set2>>$
      mistake: |
        Tu as <<l ? 'exclu' : 'inclus'>> <<z>>, alors que le symbole $<<o>>$ <<l ? 'accepte' : 'refuse'>> l'égalité.
    - choice: $<<set3>>$
      mistake: |
        Tu as pris les nombres <<g ? 'inférieurs' : 'supérieurs'>> à <<z>>.
    - choice: $<<set4>>$
      mistake: |
        Tu as pris exactement les réels qui ne vérifient pas la condition.
  explanation: |
    On garde les réels situés à <<g ? 'droite' : 'gauche'>> de <<z>>. Le crochet est <<l ? 'fermé' : 'ouvert'>> en <<z>>. Du côté de l'infini, il est toujours ouvert.
  check:
    solve: x <<o>> <<z>>
distance:
  draw: { a: -15..-2, b: -12..12 }
  where: abs(a) != abs(b) && a < b
  prompt: |
    Quelle est la distance entre les réels <<a>> et <<b>> ?
  right: $<<b - a>>$
  wrong:
    - choice: $<<abs(a + b)>>$
      mistake: |
        Tu as calculé comme si les deux nombres étaient <<b > 0 ? 'du même côté' : "de part et d'autre">> de 0.
    - choice: $<<a - b>>$
      mistake: |
        Tu as oublié la valeur absolue : une distance n'est jamais négative.
    - choice: $<<a + b>>$
      mistake: |
        Tu as additionné les deux nombres. Une distance est la valeur absolue de leur différence.
    - choice: $<<-a>>$
      mistake: |
        C'est la distance entre <<a>> et 0.
  explanation: |
    La distance est la valeur absolue de la différence : $|<<a>> - <<b>>| = |<<a - b>>| = <<b - a>>$.
  check: "|<<a>> - <<b>>|"
non-decimal:
  cases:
    - { d: 12, p: 3 }
    - { d: 14, p: 7 }
    - { d: 15, p: 3 }
    - { d: 6, p: 3 }
    - { d: 30, p: 3 }
    - { d: 35, p: 7 }
  draw: { a: 1..23, k: [ 1, 3, 7, 9 ], b: [ 3, 7, 9, 11, 13 ], e: [ 4, 8, 20, 25, 40 ], n: 2..15 }
  where: gcd(a, d) == 1 && (k * p) % d != 0
  right: $\frac{<<a>>}{<<d>>}$
  wrong:
    - choice: $\frac{<<k * p>>}{<<d>>}$
      mistake: |
        Tu as regardé le dénominateur avant de simplifier : $\frac{<<k * p>>}{<<d>>} = <<frac(k * p, d)>> = <<k * p / d>>$.
    - choice: $\frac{<<b>>}{<<e>>}$
      mistake: |
        Tu as arrêté la division trop tôt, car elle se termine : $\frac{<<b>>}{<<e>>} = <<b / e>>$.
    - choice: $<<-n>>$
      mistake: |
        Tu as cherché une virgule. Or tout entier est décimal.
  explanation: |
    La fraction $\frac{<<a>>}{<<d>>}$ est irréductible et son dénominateur contient le facteur premier <<p>>. Son écriture décimale ne s'arrête pas.
  check:
    test: \lfloor 1000X \rfloor \ne 1000X
symboles:
  - right: $\N \subset \D$
    wrong:
      - choice: $\D \subset \Z$
        mistake: |
          Tu as lu l'inclusion à l'envers : 0,5 est décimal sans être entier.
      - choice: $\R \subset \Q$
        mistake: |
          Tu as oublié les irrationnels, comme $\sqrt{2}$.
      - choice: $\Q \subset \Z$
        mistake: |
          Tu as confondu entier et quotient d'entiers : $\frac{1}{2}$ n'est pas dans $\Z$.
    explanation: |
      Tout entier naturel est un décimal : par exemple, 7 s'écrit 7,0.
  - right: $-5 \in \Q$
    wrong:
      - choice: $-5 \in \N$
        mistake: |
          Tu as confondu $\N$ et $\Z$ : un entier naturel est positif ou nul.
      - choice: $\sqrt{5} \in \Q$
        mistake: |
          Tu as pris $\sqrt{5}$ pour un quotient d'entiers. Or 5 n'est pas le carré d'un entier : sa racine est irrationnelle.
      - choice: $\sqrt{5} \in \D$
        mistake: |
          Tu as pris une valeur approchée pour la valeur exacte.
    explanation: |
      On peut écrire $-5 = \frac{-5}{1}$ : c'est un quotient d'entiers, donc un rationnel.
  - right: $\frac{2}{3} \notin \D$
    wrong:
      - choice: $\frac{2}{3} \notin \Q$
        mistake: |
          Tu as confondu « non décimal » et « irrationnel » : c'est un quotient d'entiers.
      - choice: $\frac{3}{2} \notin \D$
        mistake: |
          Tu as jugé sur l'écriture en fraction. Or $\frac{3}{2} = 1,5$.
      - choice: $\frac{3}{2} \notin \Q$
        mistake: |
          Tu as oublié qu'un décimal est aussi un rationnel.
    explanation: |
      La fraction $\frac{2}{3}$ est irréductible et son dénominateur est 3 : ce nombre n'est pas décimal.
intersection:
  draw: { a: -9..-3, b: -2..2, c: 3..6, d: 7..10, u: [ 0, 1 ], v: [ 0, 1 ] }
  prompt: |
    Détermine $[<<a>> ; <<c>><<v ? "]" : "[">> \cap <<u ? "[" : "]">><<b>> ; <<d>>]$.
  right: '$<<u ? "[" : "]">><<b>> ; <<c>><<v ? "]" : "[">>$'
  wrong:
    - choice: $[<<a>> ; <<d>>]$
      mistake: |
        C'est la réunion. Le symbole $\cap$ demande la partie commune.
    - choice: '$<<u ? "[" : "]">><<b>> ; <<c>><<!v ? "]" : "[">>$'
      mistake: |
        Tu as <<v ? 'exclu' : 'inclus'>> <<c>>, qui <<v ? 'est dans les deux intervalles' : "n'est pas dans le premier intervalle">>.
    - choice: '$<<!u ? "[" : "]">><<b>> ; <<c>><<!v ? "]" : "[">>$'
      mistake: |
        Tu as trouvé les bornes, mais lu leurs deux crochets à l'envers.
    - choice: '$[<<a>> ; <<b>><<!u ? "]" : "[">>$'
      mistake: |
        Tu as gardé les réels qui ne sont que dans le premier intervalle.
  explanation: |
    Il faut appartenir aux deux intervalles à la fois, ce qui donne $<<b>> <<u ? '\\le' : '<'>> x <<v ? '\\le' : '<'>> <<c>>$.
  check: '[<<a>> ; <<c>><<v ? "]" : "[">> \cap <<u ? "[" : "]">><<b>> ; <<d>>]'
reunion:
  - draw: { a: -9..-3, b: -2..2, c: 3..8, u: [ 0, 1 ] }
    prompt: |
      Détermine $<<u ? "[" : "]">><<a>> ; <<c>>] \cup [<<b>> ; +\infty[$.
    right: '$<<u ? "[" : "]">><<a>> ; +\infty[$'
    wrong:
      - choice: $[<<b>> ; <<c>>]$
        mistake: |
          Tu as trouvé l'intersection. La réunion garde tout ce qui est dans au moins un intervalle.
      - choice: '$<<!u ? "[" : "]">><<a>> ; +\infty[$'
        mistake: |
          Tu as <<u ? 'exclu' : 'inclus'>> <<a>>, qui <<u ? 'est dans le premier intervalle' : "n'est dans aucun des deux intervalles">>.
      - choice: '$<<u ? "[" : "]">><<a>> ; <<b>>[ \cup ]<<c>> ; +\infty[$'
        mistake: |
          Tu as retiré la partie commune, alors qu'elle fait partie de la réunion.
      - choice: $]<<c>> ; +\infty[$
        mistake: |
          Tu n'as gardé que ce que le second intervalle ajoute au premier.
    explanation: |
      Les intervalles se chevauchent. Ensemble, ils couvrent tous les réels <<u ? 'supérieurs ou égaux' : 'strictement supérieurs'>> à <<a>>.
    check: '<<u ? "[" : "]">><<a>> ; <<c>>] \cup [<<b>> ; +\infty['
  - draw: { a: -9..-3, b: -2..2, c: 3..8, u: [ 0, 1 ] }
    prompt: |
      Détermine $]-\infty ; <<b>>] \cup [<<a>> ; <<c>><<u ? "]" : "[">>$.
    right: '$]-\infty ; <<c>><<u ? "]" : "[">>$'
    wrong:
      - choice: $[<<a>> ; <<b>>]$
        mistake: |
          Tu as trouvé l'intersection. La réunion garde tout ce qui est dans au moins un intervalle.
      - choice: '$]-\infty ; <<c>><<!u ? "]" : "[">>$'
        mistake: |
          Tu as <<u ? 'exclu' : 'inclus'>> <<c>>, qui <<u ? 'est dans le second intervalle' : "n'est dans aucun des deux intervalles">>.
      - choice: '$]-\infty ; <<a>>[ \cup ]<<b>> ; <<c>><<u ? "]" : "[">>$'
        mistake: |
          Tu as retiré la partie commune, alors qu'elle fait partie de la réunion.
      - choice: $]-\infty ; <<a>>[$
        mistake: |
          Tu n'as gardé que ce que le premier intervalle ajoute au second.
    explanation: |
      Les intervalles se chevauchent. Ensemble, ils couvrent tous les réels <<u ? 'inférieurs ou égaux' : 'strictement inférieurs'>> à <<c>>.
    check: ']-\infty ; <<b>>] \cup [<<a>> ; <<c>><<u ? "]" : "[">>'
arrondi:
  draw: { n: [ 3, 6, 7, 13, 14, 21, 22, 23, 29, 31, 43, 47 ], p: 2..3 }
  let:
    x: sqrt(n)
    r: round(x, p)
    a: floor(x * 10 ** p) / 10 ** p
    b: ceil(x * 10 ** p) / 10 ** p
    d: floor(x * 10 ** (p + 1)) % 10
  prompt: |
    La calculatrice donne $\sqrt{<<n>>} \approx <<fixed(round(x, 6), 6)>>$. Quel est l'arrondi de $\sqrt{<<n>>}$ à $10^<<-p>>$ ?
  right: $<<fixed(r, p)>>$
  wrong:
    - choice: "$<<fixed(d < 5 ? b : a, p)>>$"
      mistake: |
        Tu as <<d < 5 ? 'arrondi au-dessus' : "coupé l'écriture">> sans regarder le chiffre suivant, qui est un <<d>>.
    - choice: $<<fixed(round(x, p - 1), p - 1)>>$
      mistake: |
        C'est l'arrondi à $10^<<1 - p>>$. Il faut <<p>> chiffres après la virgule.
    - choice: $<<fixed(round(x, p + 1), p + 1)>>$
      mistake: |
        Tu as gardé une décimale de trop : c'est l'arrondi à $10^<<-1 - p>>$.
  explanation: |
    On a $<<fixed(a, p)>> < \sqrt{<<n>>} < <<fixed(b, p)>>$. La décimale suivante est <<d>>, donc la borne la plus proche est <<fixed(r, p)>>.
  check:
    value: \sqrt{<<n>>}
    round: <<p>>
rayon:
  cases:
    - { o: <, l: 0 }
    - { o: \le, l: 1 }
  draw: { c: -9..9, r: 1..7 }
  where: abs(c) != r
  prompt: |
    Quel est l'ensemble des réels $x$ tels que $|x <<signed(-c)>>| <<o>> <<r>>$ ?
  right: '$<<l ? "[" : "]">><<c - r>> ; <<c + r>><<l ? "]" : "[">>$'
  wrong:
    - choice: '$<<l ? "[" : "]">><<-c - r>> ; <<r - c>><<l ? "]" : "[">>$'
      mistake: |
        Tu as pris <<-c>> pour centre. Or $|x <<signed(-c)>>|$ est la distance entre $x$ et <<c>>.
    - choice: '$<<!l ? "[" : "]">><<c - r>> ; <<c + r>><<!l ? "]" : "[">>$'
      mistake: |
        Tu as <<l ? 'exclu' : 'inclus'>> les bornes, alors que l'inégalité est <<l ? 'large' : 'stricte'>>.
    - choice: '$<<!l ? "[" : "]">><<-c - r>> ; <<r - c>><<!l ? "]" : "[">>$'
      mistake: |
        Tu as pris l'opposé du centre, et confondu inégalité stricte et inégalité large.
    - choice: '$]-\infty ; <<c + r>><<l ? "]" : "[">>$'
      mistake: |
        Tu as ignoré les barres. Un nombre trop petit est lui aussi trop loin de <<c>>.
  explanation: |
    Le centre est <<c>> et le rayon <<r>>. Les bornes, <<l ? 'incluses' : 'exclues'>>, sont $<<c>> - <<r>> = <<c - r>>$ et $<<c>> + <<r>> = <<c + r>>$.
  check:
    solve: "|x <<signed(-c)>>| <<o>> <<r>>"
