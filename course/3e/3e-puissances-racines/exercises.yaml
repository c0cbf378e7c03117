- id: deux-fractions
  stars: 1
  statement: |
    Calcule, et donne une fraction irréductible.
    a. $\frac{2}{3} + \frac{1}{3} \times \frac{9}{4}$
    b. $\left(1 - \frac{3}{5}\right) \div \frac{8}{15}$
  hint: |
    Dans chaque calcul, repère l'opération qui passe en premier.
  parts:
    a:
      section: enchainer-fractions
      expected: 17/12
      form: irreducible
      check: \frac{2}{3} + \frac{1}{3} \times \frac{9}{4}
      nudge: Calcule le produit, puis cherche un dénominateur commun pour la somme.
      wrong:
        9/4: Tu as additionné d'abord, mais la multiplication est prioritaire.
        5/7: Après le produit, tu as additionné les dénominateurs.
    b:
      expected: 3/4
      form: irreducible
      check: (1 - \frac{3}{5}) \div \frac{8}{15}
      nudge: Écris 1 en cinquièmes. Ensuite, diviser revient à multiplier par l'inverse.
      wrong:
        16/75: Tu as multiplié par $\frac{8}{15}$ sans l'inverser.
  solution: |
    a. $\frac{2}{3} + \frac{3}{4} = \frac{8}{12} + \frac{9}{12} = \frac{17}{12}$.
    b. $\frac{2}{5} \times \frac{15}{8} = \frac{30}{40} = \frac{3}{4}$.
- id: sans-exposant
  stars: 1
  statement: |
    Écris sans exposant ni radical : $4^{-2}$ ; $(-2)^5$ ; $9^0$ ; $10^{-3}$ ; $\sqrt{121}$.
  hint: |
    Un exposant négatif demande un inverse.
  parts:
    q1:
      section: exposants
      ask: $4^{-2}$
      expected: 1/16
      check: 4^{-2}
      nudge: Calcule $4^2$, puis demande-toi ce que change le signe de l'exposant.
      wrong:
        -16: Un exposant négatif donne l'inverse, pas l'opposé.
        -8: Tu as multiplié 4 par l'exposant.
    q2:
      ask: $(-2)^5$
      expected: -32
      form: decimal
      check: (-2)^5
      nudge: Écris les cinq facteurs. Leur nombre est-il pair ou impair ?
      wrong:
        -10: Tu as multiplié $-2$ par 5.
    q3:
      section: escalier
      ask: $9^0$
      expected: 1
      form: decimal
      check: 9^0
      nudge: Quand l'exposant baisse d'un cran, on divise par 9. Pars de $9^1$.
      wrong:
        0: Tu as multiplié 9 par l'exposant.
    q4:
      section: exposants
      ask: $10^{-3}$, en écriture décimale
      expected: 0,001
      form: decimal
      check: 10^{-3}
      nudge: C'est l'inverse de $10^3$.
      wrong:
        -1000: Une puissance de 10 est toujours positive.
        0,0001: Le 1 doit être au troisième rang après la virgule.
    q5:
      section: racine
      ask: $\sqrt{121}$
      expected: 11
      form: decimal
      check: \sqrt{121}
      nudge: Récite les carrés parfaits au-delà de 100.
      wrong:
        60,5: Tu as pris la moitié de 121.
  solution: |
    $4^{-2} = \frac{1}{4^2} = \frac{1}{16}$.
    Il y a cinq facteurs négatifs, donc $(-2)^5 = -32$.
    $9^0 = 1$ et $10^{-3} = 0,001$.
    Enfin, $\sqrt{121} = 11$, car $11^2 = 121$.
- id: ecrire-scientifique
  stars: 1
  statement: |
    Donne la notation scientifique de $52 700 000$, de $0,000 008$ et de $460 \times 10^{-5}$.
  hint: |
    Le premier facteur ne doit avoir qu'un chiffre, non nul, avant la virgule.
  parts:
    q1:
      section: scientifique
      ask: $52 700 000$
      expected: 5,27×10^7
      form: scientific
      check: 52700000
      nudge: Place la virgule après le premier chiffre, puis compte les rangs franchis.
      wrong:
        5,27×10^5: Tu n'as compté que les zéros.
    q2:
      ask: $0,000 008$
      expected: 8×10^-6
      form: scientific
      check: 0,000008
      nudge: À quel rang après la virgule se trouve le 8 ?
      wrong:
        8×10^-5: Tu as compté les zéros après la virgule, au lieu du rang du 8.
        8×10^6: Un nombre entre 0 et 1 a un exposant négatif.
    q3:
      ask: $460 \times 10^{-5}$
      expected: 4,6×10^-3
      form: scientific
      check: 460 \times 10^{-5}
      nudge: Mets d'abord 460 en notation scientifique, puis regroupe les puissances de 10.
      wrong:
        4,6×10^-7: "Le premier facteur devient 100 fois plus petit : l'exposant doit augmenter."
  solution: |
    $52 700 000 = 5,27 \times 10^7$ et $0,000 008 = 8 \times 10^{-6}$.
    $460 \times 10^{-5} = 4,6 \times 10^2 \times 10^{-5} = 4,6 \times 10^{-3}$.
- id: une-puissance
  stars: 2
  statement: |
    Écris sous la forme d'une seule puissance, en comptant les facteurs.
    a. $5^4 \times 5^{-6}$
    b. $(3^2)^4$
    c. $2^3 \times 7^3$
  hint: |
    Remplace chaque puissance par le produit, ou l'inverse de produit, qu'elle abrège.
  parts:
    a:
      section: simplifier
      expected: 5^-2
      form: power
      check: 5^4 \times 5^{-6}
      nudge: Écris ce produit comme une fraction, puis simplifie les facteurs 5.
      wrong:
        5^-24: Tu as multiplié les exposants.
        5^2: Les facteurs qui restent sont au dénominateur.
    b:
      expected: 3^8
      form: power
      check: (3^2)^4
      nudge: Écris quatre fois $3^2$, et compte tous les facteurs 3.
      wrong:
        3^6: Tu as additionné les exposants. Il y a quatre groupes de deux facteurs.
    c:
      expected: 14^3
      form: power
      check: 2^3 \times 7^3
      nudge: Regroupe chaque facteur 2 avec un facteur 7.
      wrong:
        14^6: Six facteurs groupés par deux ne font que trois paires.
        9^3: Tu as additionné 2 et 7, au lieu de les multiplier.
  solution: |
    a. $\frac{5^4}{5^6} = \frac{1}{5^2} = 5^{-2}$.
    b. Il y a quatre groupes de deux facteurs 3 : $(3^2)^4 = 3^8$.
    c. On associe chaque 2 à un 7 : $14 \times 14 \times 14 = 14^3$.
- id: globules
  stars: 2
  statement: |
    Un litre de sang contient environ $5 \times 10^{12}$ globules rouges, larges chacun de $7 \times 10^{-6}$ m. Un adulte a environ 5 L de sang.
    Quelle longueur, en kilomètres, obtiendrait-on en alignant tous ses globules rouges ? Donne-la en notation scientifique.
  hint: |
    Calcule d'abord le nombre de globules, puis la longueur en mètres.
  parts:
    q1:
      section: calcul-scientifique
      expected: 1,75×10^5
      unit: km
      form: scientific
      check: \frac{5 \times 5 \times 10^{12} \times 7 \times 10^{-6}}{1000}
      nudge: Multiplie le nombre total de globules par leur largeur, en regroupant les puissances de 10. Convertis à la fin.
      wrong:
        1,75×10^8: C'est la longueur en mètres.
        3,5×10^4: Tu n'as compté qu'un litre de sang.
  solution: |
    Il y a $5 \times 5 \times 10^{12} = 25 \times 10^{12}$ globules.
    $$25 \times 10^{12} \times 7 \times 10^{-6} = 175 \times 10^6$$
    Cela fait $175 \times 10^6$ m, soit $175 \times 10^3 = 1,75 \times 10^5$ km.
- id: meme-aire
  stars: 2
  calculator: true
  statement: |
    Un champ carré a la même aire qu'un champ rectangulaire de 80 m sur 30 m.
    a. Donne la valeur exacte de son côté, puis l'arrondi au décimètre.
    b. Lequel des deux champs demande le moins de clôture ?
  hint: |
    Quel nombre positif, multiplié par lui-même, donne cette aire ?
  parts:
    a1:
      section: racine
      ask: La valeur exacte
      expected: √2400
      unit: m
      check: \sqrt{80 \times 30}
      nudge: "Calcule l'aire du rectangle : c'est le carré du côté cherché."
      wrong:
        1200: Tu as pris la moitié de l'aire, au lieu de sa racine carrée.
        55: Ce carré aurait le même périmètre, pas la même aire.
    a2:
      ask: L'arrondi au décimètre, en mètres
      expected: 49,0
      unit: m
      round: 1
      check: \sqrt{80 \times 30}
      nudge: Un décimètre est un dixième de mètre. Regarde le chiffre des centièmes pour arrondir.
    b:
      right: Le champ carré
      wrong:
        Le champ rectangulaire: Compte bien ses quatre côtés, et pas seulement deux.
        Il en faut autant pour les deux: Deux figures de même aire n'ont pas toujours le même périmètre.
      nudge: Calcule le périmètre de chaque champ.
  solution: |
    a. L'aire est $80 \times 30 = 2 400$ m². Le côté mesure $\sqrt{2 400} \approx 49,0$ m.
    b. Le périmètre du carré est $4 \times \sqrt{2 400} \approx 196$ m, contre 220 m pour le rectangle.
- id: heritage
  stars: 3
  statement: |
    Un propriétaire vend le quart de son terrain, puis les $\frac{4}{9}$ de ce qui reste. Il partage la partie non vendue à parts égales entre ses deux enfants, qui reçoivent chacun 15 ha.
    a. Quelle fraction du terrain de départ chaque enfant reçoit-il ?
    b. Quelle était l'aire de ce terrain ?
  hint: |
    Après chaque vente, cherche la fraction qui est gardée.
  parts:
    a:
      section: enchainer-fractions
      expected: 5/24
      check: (1 - \frac{1}{4}) \times (1 - \frac{4}{9}) \div 2
      nudge: Prendre une fraction d'un reste, c'est multiplier. Garde le partage entre les enfants pour la fin.
      wrong:
        5/12: C'est la part des deux enfants réunis.
        11/72: Tu as retiré les $\frac{4}{9}$ du terrain entier, et non du reste.
    b:
      expected: 72
      unit: ha
      check:
        solve: x \times (1 - \frac{1}{4}) \times (1 - \frac{4}{9}) = 2 \times 15
      nudge: Les 15 ha correspondent à la fraction que tu viens de trouver. Remonte au terrain entier.
      wrong:
        3,125: Tu as multiplié 15 par la fraction, au lieu de diviser.
        36: Les 15 ha sont la part d'un seul enfant.
  solution: |
    a. Il garde les $\frac{5}{9}$ des $\frac{3}{4}$ du terrain, soit $\frac{5}{9} \times \frac{3}{4} = \frac{5}{12}$. Chaque enfant en reçoit la moitié, soit $\frac{5}{24}$.
    b. L'aire du terrain était $15 \div \frac{5}{24} = 15 \times \frac{24}{5} = 72$ ha.
- id: bacteries
  stars: 3
  calculator: true
  statement: |
    Dans une culture, le nombre de bactéries double toutes les 20 min. À midi, il y en a $4,8 \times 10^4$.
    a. Combien y en aura-t-il à 15 h ? Réponds en notation scientifique.
    b. Combien y en avait-il à 11 h ?
    c. Les comptages ont lieu toutes les 20 min. À quelle heure compte-t-on pour la première fois plus d'un million de bactéries ?
  hint: |
    Compte les doublements. Remonter le temps correspond à un exposant négatif.
  parts:
    a:
      section: calcul-scientifique
      ask: Le nombre de bactéries, sans arrondir
      expected: 2,4576×10^7
      form: scientific
      check: 4,8 \times 10^4 \times 2^{180/20}
      nudge: Combien de fois 20 min s'écoulent de midi à 15 h ? Chacune apporte un facteur 2.
      wrong:
        3,84×10^5: Tu n'as compté qu'un doublement par heure.
        8,64×10^5: Tu as multiplié par $2 \times 9$, au lieu de $2^9$.
    b:
      section: escalier
      expected: 6000
      check: 4,8 \times 10^4 \times 2^{-60/20}
      nudge: Reculer de 20 min, c'est diviser par 2.
      wrong:
        24000: Tu n'as reculé que de 20 min.
        8000: Tu as divisé par $2 \times 3$, au lieu de $2^3$.
    c:
      section: calcul-scientifique
      expected: 13 h 40
      check:
        python: print(12 + next(k for k in range(30) if 48000 * 2**k > 10**6) / 3)
      nudge: Double le nombre de midi jusqu'à dépasser le million, en notant l'heure à chaque fois.
      wrong:
        13 h 20: Il n'y en a alors que 768 000.
        17 h: Un doublement prend 20 min, et non une heure.
  solution: |
    a. En 3 h, il y a 9 doublements : $4,8 \times 10^4 \times 2^9 = 2,4576 \times 10^7$.
    b. Trois doublements plus tôt : $4,8 \times 10^4 \times 2^{-3} = 6 000$.
    c. Après 4 doublements, il y en a 768 000 ; après 5, il y en a 1 536 000. Cinq doublements prennent 1 h 40 min : il est 13 h 40.
- id: carre-incline
  stars: 3
  statement: |
    Le grand carré a 7 cm de côté. On découpe à ses coins quatre triangles rectangles identiques, ce qui laisse un carré coloré.
    a. Calcule l'aire du carré coloré par soustraction.
    b. Donne la valeur exacte de son côté, et encadre-la par deux entiers consécutifs.
    c. Son périmètre dépasse-t-il 22 cm ? Réponds sans calculatrice.
  figure: carre-penche
  hint: |
    Pour la dernière question, cherche l'aire d'un carré dont le périmètre est 22 cm.
  parts:
    a:
      section: racine
      expected: 29
      unit: cm²
      check: 7^2 - 4 \times \frac{2 \times 5}{2}
      nudge: Calcule l'aire d'un triangle de coin, et retire les quatre au grand carré.
      wrong:
        9: Tu as oublié de diviser par 2 dans l'aire des triangles.
        20: C'est l'aire des quatre triangles découpés.
    b1:
      ask: La valeur exacte du côté
      expected: √29
      unit: cm
      check: \sqrt{2^2 + 5^2}
      nudge: Quelle opération fait passer de l'aire d'un carré à son côté ?
      wrong:
        7,25: Tu as divisé par 4, comme pour un périmètre.
        14,5: Tu as pris la moitié de l'aire.
    b2:
      ask: Les deux entiers, le plus petit d'abord
      expected: 5 ; 6
      check: (\lfloor \sqrt{2^2 + 5^2} \rfloor ; \lfloor \sqrt{2^2 + 5^2} \rfloor + 1)
      nudge: Entre quels carrés parfaits l'aire se trouve-t-elle ?
      wrong:
        25 ; 36: Ces carrés encadrent l'aire. Prends leurs racines.
    c:
      right: Non
      wrong:
        Oui: Tu as peut-être arrondi le côté à 6 cm. Compare plutôt des aires.
      nudge: Quel serait le côté pour un périmètre de 22 cm ? Élève-le au carré.
  solution: |
    a. Chaque triangle a une aire de $2 \times 5 \div 2 = 5$ cm². Il reste $49 - 4 \times 5 = 29$ cm².
    b. Le côté mesure $\sqrt{29}$ cm. Comme $25 < 29 < 36$, on a $5 < \sqrt{29} < 6$.
    c. Un carré de périmètre 22 cm a un côté de 5,5 cm et une aire de 30,25 cm². Le carré coloré est plus petit : son périmètre est inférieur à 22 cm.
