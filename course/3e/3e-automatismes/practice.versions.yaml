priorite:
  draw: { a: -9..12, b: -6..6, c: 3..9 }
  where: abs(b) > 1 && (a < 0 || b < 0) && a + b != 0 && a + b * c != 0
  prompt: |
    Calcule $<<a>> <<signed(b)>> \times <<c>>$.
  right: $<<a + b * c>>$
  wrong:
    - choice: $<<(a + b) * c>>$
      mistake: |
        Tu as calculé de gauche à droite, mais la multiplication est prioritaire.
    - choice: $<<-a - b * c>>$
      mistake: |
        Tu as donné le mauvais signe au résultat de $<<a>> <<signed(b * c)>>$.
    - choice: $<<b * c - a>>$
      mistake: |
        Tu as <<a * b < 0 ? 'ajouté' : 'soustrait'>> les distances à zéro, alors que <<a>> et <<b * c>> sont de <<a * b < 0 ? 'signes contraires' : 'même signe'>>.
    - choice: $<<a - b * c>>$
      when: a > 0 || b < 0
      mistake: |
        Tu as <<b < 0 ? 'ajouté le produit au lieu de le soustraire' : "soustrait le produit au lieu de l'ajouter">>.
  explanation: |
    On commence par le produit : $<<a>> <<signed(b * c)>> = <<a + b * c>>$.
  check: <<a>> <<signed(b)>> \times <<c>>
point:
  cases:
    - { x: 3, y: -2 }
    - { x: -3, y: -2 }
  drawing: q-reperes
  right: $(<<x>> ; <<y>>)$
  wrong:
    - choice: $(<<y>> ; <<x>>)$
      mistake: |
        Tu as commencé par l'ordonnée.
    - choice: $(<<x>> ; <<-y>>)$
      mistake: |
        Tu as oublié le signe de l'ordonnée : au-dessous de l'origine, elle est négative.
    - choice: $(<<-y>> ; <<x>>)$
      mistake: |
        Tu as commencé par l'ordonnée, et oublié son signe moins.
  explanation: |
    On lit <<x>> sur l'axe horizontal, puis <<y>> sur l'axe vertical.
tour-rectangle:
  - draw: { a: 5..12, b: 2..9 }
    where: a > b && a * b != 2 * (a + b)
    prompt: |
      Quel est le périmètre d'un rectangle de <<a>> cm sur <<b>> cm ?
    right: <<2 * (a + b)>> cm
    wrong:
      - choice: <<a * b>> cm²
        mistake: |
          Tu as calculé l'aire.
      - choice: <<2 * (a + b)>> cm²
        mistake: |
          Tu as pris une unité d'aire. Un périmètre est une longueur : il s'exprime en cm.
      - choice: <<a + b>> cm
        mistake: |
          Tu n'as compté que deux côtés sur quatre.
      - choice: <<a * b>> cm
        mistake: |
          Tu as multiplié les côtés, au lieu d'additionner les quatre longueurs.
    explanation: |
      On fait le tour : $2 \times (<<a>> + <<b>>) = <<2 * (a + b)>>$ cm.
    check:
      value: 2(<<a>> + <<b>>)
      unit: cm
  - draw: { a: 5..12, b: 2..9 }
    where: a > b && a * b != 2 * (a + b)
    prompt: |
      Quelle est l'aire d'un rectangle de <<a>> cm sur <<b>> cm ?
    right: <<a * b>> cm²
    wrong:
      - choice: <<2 * (a + b)>> cm
        mistake: |
          Tu as calculé le périmètre.
      - choice: <<a * b>> cm
        mistake: |
          Tu as pris une unité de longueur. Cette aire s'exprime en cm².
      - choice: <<2 * (a + b)>> cm²
        mistake: |
          Tu as additionné les quatre côtés, au lieu de multiplier la longueur par la largeur.
      - choice: <<a * b / 2>> cm²
        mistake: |
          Tu as divisé par 2, comme pour un triangle.
    explanation: |
      On multiplie la longueur par la largeur : $<<a>> \times <<b>> = <<a * b>>$ cm².
    check:
      value: <<a>> \times <<b>>
      unit: cm²
solde:
  cases:
    - { s: -1, verb: baisse, change: remise }
    - { s: 1, verb: augmente, change: hausse }
  draw: { cost: 20..90 by 10, rate: [ 5, 10, 20, 25, 30, 40 ] }
  let:
    part: cost * rate / 100
  where: whole(part) && rate < cost
  prompt: |
    Un jeu coûte <<cost>> €. Son prix <<verb>> de <<rate>> %. Quel est son nouveau prix ?
  right: <<cost + s * part>> €
  wrong:
    - choice: <<cost + s * rate>> €
      mistake: |
        Tu as <<s > 0 ? 'ajouté' : 'retiré'>> <<rate>> € au lieu de <<rate>> %.
    - choice: <<part>> €
      mistake: |
        C'est le montant de la <<change>>, pas le nouveau prix.
    - choice: <<cost - s * part>> €
      mistake: |
        Tu as <<s > 0 ? 'retiré' : 'ajouté'>> <<part>> €, alors que le prix <<verb>>.
  explanation: |
    La <<change>> vaut <<rate>> % de <<cost>> €, soit <<part>> €. Le jeu coûte maintenant $<<cost>> <<signed(s * part)>> = <<cost + s * part>>$ €.
  check: <<cost>> \times (1 + <<s>> \times <<rate>>/100)
minutes:
  draw: { h: 1..3, t: [ 1, 2, 3, 4, 5, 7, 8 ] }
  let:
    hours: h + t / 10
  prompt: |
    Combien de minutes y a-t-il dans <<hours>> h ?
  right: <<60 * hours>> min
  wrong:
    - choice: <<60 * h + 10 * t>> min
      mistake: |
        Tu as compté <<10 * t>> min pour <<t / 10>> h. Un dixième d'heure ne vaut que 6 min.
    - choice: <<100 * hours>> min
      mistake: |
        Tu as compté 100 minutes dans une heure.
    - choice: <<60 * h + t>> min
      mistake: |
        Tu as lu <<h>> h <<t>> min. Le chiffre <<t>> désigne des dixièmes d'heure.
    - choice: <<600 * hours>> min
      mistake: |
        Tu as calculé $<<10 * hours>> \times 60$, sans replacer la virgule.
  explanation: |
    Une heure vaut 60 min, et un dixième d'heure 6 min. Donc $<<hours>> \times 60 = <<60 * hours>>$ min.
  check: <<hours>> \times 60
somme-fractions:
  cases:
    - { s: 1, op: +, done: additionné }
    - { s: -1, op: '-', done: soustrait }
  draw: { a: 1..5, b: 2..7, c: 1..4, d: 2..5 }
  let:
    top: a * d + s * c * b
  where:
    - a < b && c < d && gcd(a, b) * gcd(c, d) * gcd(b, d) == 1
    - top > 0 && a + s * c > 0 && b + s * d > 1
  prompt: |
    Calcule $\frac{<<a>>}{<<b>>} <<op>> \frac{<<c>>}{<<d>>}$.
  right: $\frac{<<top>>}{<<b * d>>}$
  wrong:
    - choice: $\frac{<<a + s * c>>}{<<b + s * d>>}$
      mistake: |
        Tu as <<done>> les numérateurs entre eux, et les dénominateurs entre eux.
    - choice: $\frac{<<a + s * c>>}{<<b * d>>}$
      mistake: |
        Tu as changé les dénominateurs sans changer les numérateurs.
    - choice: $\frac{<<a * c>>}{<<b * d>>}$
      mistake: |
        Tu as multiplié les deux fractions.
    - choice: $\frac{<<a * d + s * c>>}{<<b * d>>}$
      mistake: |
        Tu as oublié de multiplier le second numérateur par <<b>>.
  explanation: |
    On prend <<b * d>> pour dénominateur commun : $\frac{<<a * d>>}{<<b * d>>} <<op>> \frac{<<c * b>>}{<<b * d>>} = \frac{<<top>>}{<<b * d>>}$.
  check: \frac{<<a>>}{<<b>>} <<op>> \frac{<<c>>}{<<d>>}
mediane:
  draw: { a: 2..20, b: 2..20, c: 2..20, d: 2..20, e: 2..20 }
  let:
    values: '[a, b, c, d, e]'
    ranked: sorted(values)
  where: distinct(values) && whole(mean(values))
  prompt: |
    Quelle est la médiane de la série <<list(values)>> ?
  right: $<<median(values)>>$
  wrong:
    - choice: $<<c>>$
      mistake: |
        Tu as pris la valeur du milieu sans ranger la série.
    - choice: $<<mean(values)>>$
      mistake: |
        C'est la moyenne.
    - choice: $<<ranked[4] - ranked[0]>>$
      mistake: |
        C'est l'étendue.
    - choice: $3$
      mistake: |
        C'est le rang de la médiane dans la série rangée, pas sa valeur.
  explanation: |
    La série rangée est <<list(ranked)>>. La troisième valeur est <<ranked[2]>>.
  check: \median(<<list(values)>>)
equation:
  draw: { a: 2..6, b: -12..12, s: -7..9 }
  let:
    c: a * s + b
  where: abs(s) > 1 && c != 0 && whole((c + b) / a)
  prompt: |
    Quelle est la solution de l'équation $<<poly(a, b)>> = <<c>>$ ?
  right: $<<s>>$
  wrong:
    - choice: $<<(c + b) / a>>$
      mistake: |
        Tu as fait passer <<b>> dans l'autre membre sans changer son signe.
    - choice: $<<a * s - a>>$
      mistake: |
        Depuis $<<a>>x = <<a * s>>$, tu as soustrait <<a>> au lieu de diviser.
    - choice: $<<a * a * s>>$
      mistake: |
        Depuis $<<a>>x = <<a * s>>$, tu as multiplié par <<a>> au lieu de diviser.
    - choice: $<<a * s>>$
      mistake: |
        C'est la valeur de $<<a>>x$ : il reste à diviser par <<a>>.
  explanation: |
    On <<b < 0 ? 'ajoute' : 'soustrait'>> <<abs(b)>> aux deux membres : $<<a>>x = <<a * s>>$. On divise par <<a>> : $x = <<s>>$.
  check:
    solve: <<poly(a, b)>> = <<c>>
image:
  - cases:
      - { a: 2, b: -1, x: 3, through: '(0 ; −1), (0,5 ; 0), (1 ; 1), (2 ; 3) et (3 ; 5)' }
    prompt: |
      Cette droite représente une fonction $g$. Quelle est l'image de <<x>> par $g$ ?
    drawing: q-droites
    right: $<<a * x + b>>$
    wrong:
      - choice: $<<(x - b) / a>>$
        mistake: |
          Tu as lu l'antécédent de <<x>>, en partant de l'axe vertical.
      - choice: $<<b>>$
        mistake: |
          C'est l'image de 0.
      - choice: $<<-b / a>>$
        mistake: |
          C'est l'abscisse du point où la droite coupe l'axe horizontal.
    explanation: |
      On part de <<x>> sur l'axe horizontal et on monte jusqu'à la droite. On lit l'ordonnée <<a * x + b>>.
  - cases:
      - { a: -0.5, b: 4, y: 3, through: '(0 ; 4), (2 ; 3), (3 ; 2,5) et (4 ; 2)' }
    prompt: |
      Cette droite représente une fonction $g$. Quel est l'antécédent de <<y>> par $g$ ?
    drawing: q-droites
    right: $<<(y - b) / a>>$
    wrong:
      - choice: $<<a * y + b>>$
        mistake: |
          Tu as lu l'image de <<y>>, en partant de l'axe horizontal.
      - choice: $<<b>>$
        mistake: |
          C'est l'ordonnée du point où la droite coupe l'axe vertical.
      - choice: $<<y>>$
        mistake: |
          Tu as redonné l'ordonnée du point. L'antécédent est son abscisse.
    explanation: |
      On part de <<y>> sur l'axe vertical et on rejoint la droite à l'horizontale. On lit l'abscisse <<(y - b) / a>>.
theoreme:
  - prompt: |
      On connaît deux côtés d'un triangle rectangle et on veut calculer le troisième. Qu'utilise-t-on ?
    right: Le théorème de Pythagore
    wrong:
      - choice: La réciproque de Pythagore
        mistake: |
          Tu as confondu le théorème et sa réciproque, qui sert à prouver qu'un triangle est rectangle.
      - choice: Le théorème de Thalès
        mistake: |
          Tu as pris l'autre théorème qui calcule des longueurs. Il demande des droites parallèles.
      - choice: La réciproque de Thalès
        mistake: |
          Tu as pris la propriété qui prouve un parallélisme. Ici, on cherche une longueur.
    explanation: |
      Le triangle est rectangle : le carré de l'hypoténuse est la somme des deux autres carrés. Cette égalité donne le côté qui manque.
  - prompt: |
      Dans un triangle $ABC$, $M$ est sur $[AB]$ et $N$ sur $[AC]$. On connaît $AM$, $AB$, $AN$ et $AC$, et on veut prouver que $(MN)$ et $(BC)$ sont parallèles. Qu'utilise-t-on ?
    right: La réciproque de Thalès
    wrong:
      - choice: Le théorème de Thalès
        mistake: |
          Tu as confondu la réciproque et le théorème, qui suppose les droites déjà parallèles.
      - choice: La réciproque de Pythagore
        mistake: |
          Tu as pris la réciproque qui prouve un angle droit, et non un parallélisme.
      - choice: Le théorème de Pythagore
        mistake: |
          Tu as pris le théorème qui calcule un côté d'un triangle rectangle.
    explanation: |
      On compare $\frac{AM}{AB}$ et $\frac{AN}{AC}$. S'ils sont égaux, les points étant dans le même ordre, la réciproque du théorème de Thalès permet de conclure.
  - prompt: |
      Dans un triangle $ABC$, une parallèle à $(BC)$ coupe $[AB]$ en $M$ et $[AC]$ en $N$. On connaît $AM$, $AB$ et $BC$, et on veut calculer $MN$. Qu'utilise-t-on ?
    right: Le théorème de Thalès
    wrong:
      - choice: La réciproque de Thalès
        mistake: |
          Tu as confondu le théorème et sa réciproque. Ici, on sait déjà que les droites sont parallèles.
      - choice: Le théorème de Pythagore
        mistake: |
          Tu as supposé un angle droit, que l'énoncé ne donne pas.
      - choice: Le cosinus d'un angle
        mistake: |
          Tu as pris une formule du triangle rectangle, alors qu'aucun angle droit n'est donné.
    explanation: |
      Les droites sont parallèles, donc $\frac{AM}{AB} = \frac{MN}{BC}$ d'après le théorème de Thalès. On en tire $MN$.
  - prompt: |
      Dans un triangle rectangle, on connaît seulement l'hypoténuse et un angle aigu. On veut calculer le côté adjacent à cet angle. Qu'utilise-t-on ?
    right: Le cosinus de cet angle
    wrong:
      - choice: Le théorème de Pythagore
        mistake: |
          Tu as pensé au triangle rectangle, mais ce théorème demande deux longueurs connues.
      - choice: Le sinus de cet angle
        mistake: |
          Tu as confondu les côtés : le sinus relie l'hypoténuse au côté opposé.
      - choice: La tangente de cet angle
        mistake: |
          Tu as pris le rapport des deux côtés de l'angle droit, qui n'utilise pas l'hypoténuse.
    explanation: |
      Le cosinus est le quotient du côté adjacent par l'hypoténuse. On multiplie donc l'hypoténuse par le cosinus de l'angle.
