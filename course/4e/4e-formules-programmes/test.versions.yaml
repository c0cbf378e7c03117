formule-reservoir:
  - draw: { full: 35..65 by 5, use: [4, 5, 7, 8] }
    let:
      rate: use / 100
    prompt: |
      Le réservoir d'une voiture contient <<full>> L de carburant. Elle consomme <<use>> L pour 100 km. Quelle expression donne le volume restant, en litres, après $d$ kilomètres, tant que le réservoir n'est pas vide ?
    right: $<<full>> - <<rate>>d$
    wrong:
      - choice: $<<full>> - <<use>>d$
        mistake: |
          Tu as retiré <<use>> L à chaque kilomètre. C'est la consommation pour 100 km.
      - choice: $<<full>> + <<rate>>d$
        mistake: |
          Tu as ajouté le volume consommé, alors que le réservoir se vide.
      - choice: $<<full>> + <<use>>d$
        mistake: |
          Tu as compté <<use>> L par kilomètre, et tu les as ajoutés au lieu de les retirer.
      - choice: $<<rate>>d$
        mistake: |
          C'est le volume consommé. Il faut le retirer des <<full>> L.
    explanation: |
      Pour 1 km, la voiture consomme $<<use>> \div 100 = <<rate>>$ L. Pour $d$ km, elle consomme $<<rate>>d$ litres. Il en reste $<<full>> - <<rate>>d$.
    check: <<full>> - \frac{<<use>>}{100} \times d
  - draw: { start: 40..150 by 10, rate: 6..9, minutes: [2, 3, 4, 5] }
    let:
      poured: rate * minutes
    prompt: |
      Une cuve contient déjà <<start>> L d'eau. Un tuyau au débit régulier y verse <<poured>> L en <<minutes>> minutes. Quelle expression donne le volume d'eau, en litres, après $t$ minutes, tant que la cuve n'est pas pleine ?
    right: $<<start>> + <<rate>>t$
    wrong:
      - choice: $<<start>> + <<poured>>t$
        mistake: |
          Tu as ajouté <<poured>> L à chaque minute. Il faut <<minutes>> minutes pour les verser.
      - choice: $<<rate>> + <<start>>t$
        mistake: |
          Tu as échangé le volume de départ et le volume versé par minute.
      - choice: $<<poured>> + <<start>>t$
        mistake: |
          Tu as multiplié le volume de départ par $t$, sans chercher le volume versé par minute.
      - choice: $<<rate>>t$
        mistake: |
          C'est le volume versé. Tu as oublié les <<start>> L du départ.
    explanation: |
      En une minute, le tuyau verse $<<poured>> \div <<minutes>> = <<rate>>$ L. En $t$ minutes, il verse $<<rate>>t$ litres, qui s'ajoutent aux <<start>> L du départ.
    check: <<start>> + \frac{<<poured>>}{<<minutes>>} \times t
duree-maree:
  cases:
    - { peak: 5, swing: 2, level: 5, half: 2 }
    - { peak: 6, swing: 2, level: 3, half: 4 }
  let:
    from: peak - half
    to: peak + half
  prompt: |
    Le graphique donne la hauteur d'eau dans un port, de minuit à midi. Un voilier ne peut sortir que s'il y a au moins <<level>> m d'eau. Pendant combien de temps peut-il sortir, sur cette période ?
  drawing: marees
  right: <<to - from>> h
  wrong:
    - choice: <<from>> h
      mistake: |
        Tu as lu l'heure à partir de laquelle il peut sortir. La durée va de cette heure à l'heure de fin.
    - choice: <<to>> h
      mistake: |
        Tu as donné l'heure de fin. Il faut en retirer l'heure de début.
    - choice: <<half>> h
      mistake: |
        Tu as compté jusqu'à la marée haute seulement<<half == 4 ? ", ou compté les heures où l'eau manque" : ''>>. Il faut toute la durée pendant laquelle il y a au moins <<level>> m d'eau.
    - choice: <<peak>> h
      mistake: |
        C'est l'heure de la marée haute, pas une durée.
  explanation: |
    La courbe atteint <<level>> m à <<from>> h et reste au-dessus jusqu'à <<to>> h. Le voilier peut sortir pendant $<<to>> - <<from>> = <<to - from>>$ heures.
prolonger-ressort:
  cases:
    - { rest: 15, step: 5, mass: 10 }
    - { rest: 12, step: 4, mass: 7 }
  let:
    rate: step / 2
    four: rest + 2 * step
  prompt: |
    Le graphique donne la longueur d'un ressort en fonction de la masse suspendue. On admet que le tracé reste une droite jusqu'à 10 kg. Quelle est la longueur du ressort pour <<mass>> kg ?
  drawing: ressorts
  right: <<rest + rate * mass>> cm
  wrong:
    - choice: <<four * mass / 4>> cm
      mistake: |
        Tu as fait un produit en croix avec la longueur lue pour 4 kg. La droite ne passe pas par l'origine : il n'y a pas proportionnalité.
    - choice: <<rate * mass>> cm
      mistake: |
        C'est l'allongement du ressort. Il faut y ajouter sa longueur à vide.
    - choice: <<rest + step * mass>> cm
      mistake: |
        Tu as compté <<step>> cm par kilogramme. C'est l'allongement pour 2 kg.
    - choice: <<four + rate * mass>> cm
      mistake: |
        Tu as ajouté tout l'allongement à la longueur lue pour 4 kg, au lieu de la longueur à vide.
  explanation: |
    À vide, le ressort mesure <<rest>> cm. Pour 4 kg, il mesure <<four>> cm : il s'allonge de <<rate>> cm par kilogramme.
    Pour une masse de $m$ kg, sa longueur est $<<rest>> + <<rate>>m$. Pour <<mass>> kg : $<<rest>> + <<rate>> \times <<mass>> = <<rest + rate * mass>>$ cm.
  check: <<rest>> + \frac{<<four>> - <<rest>>}{4} \times <<mass>>
variables-croisees:
  cases:
    - { k: 2, step: 5 }
    - { k: 11, step: -3 }
  drawing: totaux
  right: $<<3 * k + 3 * step>>$
  wrong:
    - choice: $<<3 * k>>$
      mistake: |
        Tu as ajouté <<k>> à chaque tour, mais la variable $k$ change.
    - choice: $<<3 * k + 6 * step>>$
      mistake: |
        Tu as modifié $k$ avant de l'ajouter au total. Respecte l'ordre des blocs.
    - choice: $<<k + 2 * step>>$
      mistake: |
        Tu as lu « mettre total à $k$ ». « Ajouter » conserve ce qui est déjà dans le total.
    - choice: $<<k + 3 * step>>$
      mistake: |
        C'est la valeur finale de $k$. Le lutin dit celle du total.
  explanation: |
    Au premier tour, le total vaut <<k>>, puis $k$ passe à <<k + step>>. Au deuxième, le total vaut <<2 * k + step>>, puis $k$ passe à <<k + 2 * step>>. Au troisième, le total vaut $<<2 * k + step>> + <<k + 2 * step>> = <<3 * k + 3 * step>>$.
  check:
    python: |
      total, k = 0, <<k>>
      for _ in range(3):
          total += k
          k += <<step>>
      print(total)
nombre-saisi:
  draw: { a: [2, 4, 5], b: 5..20, n: 3..9 }
  let:
    k: a + 1
    said: k * n - b
  where: said > 2 && distinct(a, k, b, n, said) && whole(b / k)
  prompt: |
    Le lutin a dit <<said>>. Quel nombre avait-on saisi ?
  drawing: saisies
  right: $<<n>>$
  wrong:
    - choice: $<<k * said - b>>$
      mistake: |
        C'est ce que dit le lutin quand on saisit <<said>>. Ici, <<said>> est le résultat.
    - choice: $<<(said - b) / k>>$
      mistake: |
        Dans $<<k>>n - <<b>> = <<said>>$, tu as soustrait <<b>> à droite au lieu de l'ajouter.
    - choice: $<<said / k + b>>$
      mistake: |
        Tu as divisé par <<k>> avant d'ajouter <<b>>. On défait d'abord la dernière opération.
    - choice: $<<said + b>>$
      mistake: |
        C'est la valeur de $<<k>>n$ : il reste à diviser par <<k>>.
  explanation: |
    Si l'on saisit $n$, la variable vaut $<<a>>n$, puis $<<a>>n - <<b>>$, puis $<<a>>n - <<b>> + n = <<k>>n - <<b>>$.
    On résout $<<k>>n - <<b>> = <<said>>$ : $<<k>>n = <<said + b>>$, donc $n = <<n>>$.
  check:
    solve: <<a>>n - <<b>> + n = <<said>>
tirelire:
  cases:
    - { start: 25, step: 7, goal: 50 }
    - { start: 14, step: 6, goal: 50 }
  let:
    n: floor((goal - start) / step) + 1
    end: start + n * step
  drawing: tirelires
  right: $<<n>>$
  wrong:
    - choice: $<<n - 1>>$
      mistake: |
        Tu as arrêté la boucle à <<end - step>>. Cette somme n'est pas strictement supérieure à <<goal>>.
    - choice: $<<floor(goal / step) + 1>>$
      mistake: |
        Tu as compté à partir de 0, alors que la tirelire contient déjà <<start>>.
    - choice: $<<end>>$
      mistake: |
        C'est la valeur finale de « somme ». Le lutin dit celle de « semaines ».
    - choice: $<<n + 1>>$
      mistake: |
        Tu as compté la somme de départ comme une semaine.
  explanation: |
    La somme prend les valeurs <<list(range(1, n - 1).map((i) => start + i * step), ', ')>>, puis <<end>>. Il faut <<n>> tours pour qu'elle dépasse <<goal>> : le lutin dit <<n>>.
  check:
    python: |
      somme, semaines = <<start>>, 0
      while not somme > <<goal>>:
          somme += <<step>>
          semaines += 1
      print(semaines)
appuis-et-condition:
  draw: { start: 4..9, limit: [10, 12, 15], drop: 3..9 }
  let:
    a: 2 * start
    b: 'a > limit ? a - drop : 2 * a'
    c: 'b > limit ? b - drop : 2 * b'
    d: 'c > limit ? c - drop : 2 * c'
  where: distinct(start, a, b, c, d)
  drawing: barres-espace
  right: $<<d>>$
  wrong:
    - choice: $<<16 * start>>$
      mistake: |
        Tu as doublé quatre fois. La condition est testée de nouveau à chaque appui.
    - choice: $<<a>>$
      mistake: |
        Tu n'as exécuté le script qu'une fois, ou tu as repris la valeur <<start>> à chaque appui.
    - choice: $<<c>>$
      mistake: |
        C'est la valeur après trois appuis. Il en reste un.
  explanation: |
    À chaque appui, on retire <<drop>> si $n$ dépasse <<limit>> ; sinon, on double $n$.
    En partant de <<start>>, on obtient <<a>>, puis <<b>>, puis <<c>>, et enfin <<d>>.
  check:
    python: |
      n = <<start>>
      for _ in range(4):
          n = n - <<drop>> if n > <<limit>> else n * 2
      print(n)
polygone-inconnu:
  draw: { n: [6, 10, 12, 18, 20, 24, 30, 36, 40] }
  let:
    turn: 360 / n
    inner: 180 - turn
  prompt: |
    Un lutin trace un polygone régulier en répétant « avancer, puis tourner ». Chaque angle intérieur du polygone mesure <<inner>>°. Combien de répétitions faut-il, au minimum, et de quel angle doit-il tourner ?
  right: <<n>> fois, de <<turn>>°
  wrong:
    - choice: <<n>> fois, de <<inner>>°
      mistake: |
        Tu fais tourner le lutin de l'angle intérieur. Il tourne de ce qui manque pour faire 180°.
    - choice: <<n / 2>> fois, de <<turn>>°
      mistake: |
        Tu as partagé 180° : avec un demi-tour seulement, la figure reste ouverte.
    - choice: <<n / 2>> fois, de <<inner>>°
      mistake: |
        Tu as partagé 180° au lieu de 360°, puis fait tourner le lutin de l'angle intérieur.
    - choice: <<turn>> fois, de <<n>>°
      mistake: |
        Tu as échangé le nombre de répétitions et l'angle du virage.
  explanation: |
    À chaque sommet, le lutin tourne de $180 - <<inner>> = <<turn>>$ degrés. Pour faire un tour complet, il faut $360 \div <<turn>> = <<n>>$ répétitions.
  check:
    test: X_2 = 180 - <<inner>> \land X_1 \times X_2 = 360
frise-de-triangles:
  cases:
    - { sides: 4, side: 50, gap: 25, shapes: carrés, shape: carré, picture: frise-carres, slip: 45 }
    - { sides: 3, side: 45, gap: 35, shapes: triangles équilatéraux, shape: triangle, picture: frise-espacee, slip: 60 }
  let:
    turn: 360 / sides
  prompt: |
    Le script doit tracer cette frise de <<shapes>>. Le lutin part de D, tourné vers la droite. Que valent A et B ?
    ![](<<picture>>)
  drawing: scripts-frise
  right: A vaut <<turn>> et B vaut <<side + gap>>
  wrong:
    - choice: A vaut <<turn>> et B vaut <<gap>>
      mistake: |
        Tu n'as compté que l'écart. Revenu à son sommet de départ, le lutin doit aussi parcourir la base.
    - choice: A vaut <<slip>> et B vaut <<side + gap>>
      mistake: |
        Tu as <<sides == 3 ? "pris l'angle intérieur" : 'partagé 180°'>>, alors que les virages doivent totaliser 360°.
    - choice: A vaut <<slip>> et B vaut <<gap>>
      mistake: |
        Tu as <<sides == 3 ? "pris l'angle intérieur" : 'partagé 180° au lieu de 360°'>>, et oublié de parcourir la base avant l'écart.
  explanation: |
    Pour tracer un <<shape>> de la frise, le lutin tourne de $360 \div <<sides>> = <<turn>>$ degrés.
    Il se retrouve en bas à gauche, tourné vers la droite. Il doit avancer de $<<side>> + <<gap>> = <<side + gap>>$ pas pour atteindre le <<shape>> suivant.
  check: (\frac{360}{<<sides>>} ; <<side>> + <<gap>>)
longueur-du-trace:
  draw: { start: [15, 20, 35, 40], turns: [3, 5], step: [10, 25, 30] }
  let:
    last: start + (turns - 1) * step
  drawing: scripts-carres
  right: <<4 * last>> pas
  wrong:
    - choice: <<last>> pas
      mistake: |
        C'est le côté du dernier carré. Son périmètre est quatre fois plus grand.
    - choice: <<4 * (last + step)>> pas
      mistake: |
        Tu as pris la valeur finale, <<last + step>>, mais ce dernier ajout a lieu après le dernier tracé.
    - choice: <<4 * step>> pas
      mistake: |
        Tu as pris un côté de <<step>> pas : « ajouter <<step>> » augmente le côté, sans le remplacer.
    - choice: <<4 * start>> pas
      mistake: |
        C'est le périmètre du premier carré : le côté grandit ensuite.
  explanation: |
    Les carrés ont pour côtés <<list(range(0, turns - 2).map((i) => start + i * step), ', ')>> et <<last>> pas. Le dernier a pour périmètre $4 \times <<last>> = <<4 * last>>$ pas.
  check:
    python: |
      cote = <<start>>
      for _ in range(<<turns>>):
          perimetre = 4 * cote
          cote += <<step>>
      print(perimetre)
