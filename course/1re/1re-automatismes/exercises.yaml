- id: calculs-de-tete
  stars: 1
  statement: |
    Donne $A$ sous forme de fraction irréductible et $B$ en écriture scientifique.
    $$A = \frac{5}{6} - \frac{2}{3} \times \frac{1}{2}$$
    $$B = 4 \times 10^5 \times 3 \times 10^{-8}$$
  hint: |
    Le produit est prioritaire dans $A$. Dans $B$, regroupe les puissances de $10$.
  parts:
    q1:
      section: fractions-puissances
      ask: $A$
      expected: 1/2
      form: irreducible
      check: \frac{5}{6} - \frac{2}{3} \times \frac{1}{2}
      nudge: Effectue le produit, puis écris les deux termes en sixièmes.
      wrong:
        1/12: Tu as soustrait d'abord, alors que le produit est prioritaire.
    q2:
      ask: $B$
      expected: 1,2×10^-2
      form: scientific
      check: 4 \times 10^5 \times 3 \times 10^{-8}
      nudge: Multiplie 4 par 3, ajoute les exposants, puis garde un seul chiffre avant la virgule.
      wrong:
        1,2×10^-4: "Tu as divisé 12 par 10 : pour compenser, l'exposant doit augmenter."
  solution: |
    On calcule d'abord le produit.
    $$A = \frac{5}{6} - \frac{2}{6} = \frac{1}{2}$$
    On ajoute les exposants, puis on ajuste l'écriture.
    $$B = 12 \times 10^{-3} = 1,2 \times 10^{-2}$$
- id: chorale
  stars: 1
  statement: |
    Une chorale compte 18 ténors, qui représentent 15 % de ses membres. Les sopranos en représentent 35 %. Combien y a-t-il de membres ? De sopranos ?
  hint: |
    Commence par chercher combien de personnes représentent 5 %.
  parts:
    q1:
      section: proportions
      ask: Le nombre de membres
      expected: '120'
      check:
        solve: 0,15x = 18
      nudge: Divise l'effectif des ténors par leur proportion.
      wrong:
        2,7: Tu as pris 15 % de 18. Le pourcentage porte sur toute la chorale.
    q2:
      ask: Le nombre de sopranos
      expected: '42'
      check: 18 \times \frac{35}{15}
      nudge: Applique les 35 % à l'effectif total.
      wrong:
        6,3: Tu as pris 35 % des ténors, et non des membres.
  solution: |
    On retrouve le tout en divisant la partie par sa proportion : $\frac{18}{0,15} = 120$. La chorale a 120 membres.
    Elle compte $0,35 \times 120 = 42$ sopranos.
- id: conversions
  stars: 1
  statement: |
    a. Convertis 1 h 24 min en heures.
    b. Convertis 90 km/h en m/s.
    c. Convertis 0,3 m² en cm².
  hint: |
    Six minutes font un dixième d'heure, et une heure compte 3 600 secondes.
  parts:
    a:
      section: unites
      expected: 1,4
      unit: h
      form: decimal
      check: 1 + \frac{24}{60}
      nudge: Quelle fraction d'une heure font 24 minutes ?
      wrong:
        1,24: Tu as compté 100 minutes dans une heure, au lieu de 60.
    b:
      expected: '25'
      unit: m/s
      form: decimal
      check: \frac{90 \times 1000}{3600}
      nudge: Écris en mètres la distance parcourue en une heure, puis divise par le nombre de secondes.
      wrong:
        '324': Tu as multiplié par 3,6 au lieu de diviser.
        '1500': C'est la distance parcourue en une minute.
    c:
      expected: '3000'
      unit: cm²
      form: decimal
      check: 0,3 \times 100^2
      nudge: Combien de carrés de 1 cm de côté pavent un carré de 1 m de côté ?
      wrong:
        '30': Tu as converti comme une longueur. Une aire a deux dimensions.
  solution: |
    a. Comme $\frac{24}{60} = 0,4$, la durée est 1,4 h.
    b. On parcourt 90 000 m en 3 600 s : $\frac{90000}{3600} = 25$, soit 25 m/s.
    c. Un mètre carré vaut $100 \times 100$ centimètres carrés. Donc $0,3 \times 10^4 = 3000$, soit 3 000 cm².
- id: fahrenheit
  stars: 2
  statement: |
    Une température $C$ en degrés Celsius s'exprime en degrés Fahrenheit par $F = \frac{9}{5}C + 32$.
    a. Exprime $C$ en fonction de $F$, puis calcule $C$ pour $F = 77$.
    b. Pour quelle température les deux nombres sont-ils égaux ?
  hint: |
    Défais d'abord l'addition, puis la multiplication.
  parts:
    a1:
      section: algebre
      ask: $C$ en fonction de $F$
      expected: 5(F - 32)/9
      form: any
      check: (F - 32) \div \frac{9}{5}
      nudge: Retire 32 aux deux membres, puis multiplie par l'inverse du coefficient de $C$.
      wrong:
        5F/9 - 32: La multiplication porte sur tout le membre, 32 compris.
    a2:
      ask: $C$ pour $F = 77$
      expected: '25'
      unit: °C
      check:
        solve: \frac{9}{5}x + 32 = 77
      nudge: Remplace $F$ dans ta formule et commence par la parenthèse.
      wrong:
        '81': Tu as multiplié par $\frac{9}{5}$ au lieu de diviser.
    b:
      expected: '-40'
      unit: °C
      check:
        solve: x = \frac{9}{5}x + 32
      nudge: Remplace $F$ par $C$ dans la formule, puis regroupe les termes en $C$.
  solution: |
    a. On a $F - 32 = \frac{9}{5}C$, donc $C = \frac{5}{9}(F - 32)$. Pour $F = 77$, $C = \frac{5}{9} \times 45 = 25$.
    b. L'équation $C = \frac{9}{5}C + 32$ équivaut à $-\frac{4}{5}C = 32$, soit $C = -40$.
- id: deux-lignes
  stars: 2
  statement: |
    Voici les temps de trajet, en minutes, relevés sur deux lignes de bus.
    a. Lis la médiane et calcule l'écart interquartile de chaque série.
    b. Quelle ligne est la plus régulière ?
    c. Pour laquelle peux-tu affirmer qu'au moins 75 % des trajets durent 30 minutes ou moins ?
  figure: bus
  hint: |
    Les bords de la boîte sont les quartiles.
  parts:
    a1:
      section: statistiques
      ask: Les médianes de A, puis de B, en minutes
      expected: 25 ; 20
      unchecked: read on the figure
      nudge: Repère le trait tracé à l'intérieur de chaque boîte.
      wrong:
        25 ; 25: "La médiane n'est pas toujours au milieu de la boîte : regarde celle de B."
    a2:
      ask: Les écarts interquartiles de A, puis de B, en minutes
      expected: 10 ; 20
      check: (30 - 20 ; 35 - 15)
      nudge: Mesure la largeur de chaque boîte, sans les moustaches.
      wrong:
        25 ; 35: Ce sont les étendues, d'une extrémité à l'autre.
    b:
      right: La ligne A
      nudge: Une ligne est régulière quand ses durées sont peu dispersées.
      wrong:
        La ligne B: Sa médiane est plus basse, mais la régularité se lit sur la dispersion.
    c:
      right: La ligne A
      nudge: Quel indicateur est lié aux trois quarts des valeurs ?
      wrong:
        La ligne B: Son troisième quartile dépasse 30 minutes.
        Les deux lignes: Une médiane sous 30 minutes ne renseigne que sur la moitié des trajets.
  solution: |
    a. Pour A, la médiane est 25 min et l'écart interquartile vaut $30 - 20 = 10$ minutes. Pour B, la médiane est 20 min et l'écart vaut $35 - 15 = 20$ minutes.
    b. La ligne A est la plus régulière : son écart interquartile et son étendue sont plus petits.
    c. C'est la ligne A, car son troisième quartile vaut $30$.
- id: droite-deux-points
  stars: 2
  statement: |
    Détermine l'équation réduite de la droite passant par $A(-2 ; 7)$ et $B(4 ; -2)$. Le point $C(10 ; -11)$ lui appartient-il ?
  hint: |
    Calcule le coefficient directeur, puis utilise les coordonnées d'un point.
  parts:
    q1:
      section: courbes
      ask: L'équation réduite
      expected: y = -1,5x + 4
      form: reduced
      check:
        equation: (y - 7)(4 + 2) = (-2 - 7)(x + 2)
      nudge: Divise l'écart des ordonnées par celui des abscisses, puis trouve $p$ avec $A$.
      wrong:
        y = -1,5x + 7: L'ordonnée de $A$ n'est pas l'ordonnée à l'origine, car son abscisse n'est pas nulle.
    q2:
      ask: $C$ est-il sur la droite ?
      right: Oui
      nudge: Remplace $x$ par l'abscisse de $C$ dans ton équation.
      wrong:
        Non: Recalcule l'ordonnée pour $x = 10$, en surveillant les signes.
  solution: |
    Le coefficient directeur est $m = \frac{-2 - 7}{4 - (-2)} = -1,5$.
    Avec $A$, on obtient $7 = 3 + p$, donc $p = 4$. L'équation est $y = -1,5x + 4$.
    Comme $-1,5 \times 10 + 4 = -11$, le point $C$ est sur la droite.
- id: festival
  stars: 3
  statement: |
    La fréquentation d'un festival a augmenté de 25 %, puis baissé de 40 %. Elle est maintenant de 9 000 personnes.
    a. Calcule le taux global et la fréquentation initiale.
    b. Quelle hausse, arrondie à un nombre entier de pour cent, ramènerait à la fréquentation initiale ?
    c. Deux hausses successives de 15 % suffiraient-elles ?
  hint: |
    Travaille avec les coefficients multiplicateurs, écrits en fractions si cela t'aide.
  parts:
    a1:
      section: evolutions
      ask: Le taux global, avec son signe
      expected: '-25'
      unit: '%'
      check: (1,25 \times 0,6 - 1) \times 100
      nudge: Multiplie les deux coefficients, puis retire 1.
      wrong:
        '-15': Tu as additionné les taux. La baisse porte sur une fréquentation déjà augmentée.
    a2:
      ask: La fréquentation initiale
      expected: '12000'
      unit: personnes
      check:
        solve: 1,25 \times 0,6x = 9000
      nudge: Pour remonter le temps, divise par le coefficient global.
      wrong:
        '11250': Une hausse du même taux n'annule pas une baisse.
    b:
      expected: '33'
      unit: '%'
      round: 0
      check: (\frac{1}{1,25 \times 0,6} - 1) \times 100
      nudge: Prends l'inverse du coefficient global et traduis-le en taux.
      wrong:
        '25': "La hausse part d'un nombre plus petit : son taux doit dépasser celui de la baisse."
    c:
      right: Non
      nudge: Compare le carré de 1,15 au coefficient réciproque.
      wrong:
        Oui: "C'est serré : calcule $1,15^2$ sans arrondir."
  solution: |
    a. Le coefficient global est $1,25 \times 0,6 = 0,75$ : c'est une baisse de 25 %. Il y avait $\frac{9000}{0,75} = 12000$ personnes.
    b. Le coefficient réciproque est $\frac{4}{3} \approx 1,33$, soit une hausse d'environ 33 %.
    c. Deux hausses de 15 % multiplient par $1,15^2 = 1,3225$. Comme $1,3225 < \frac{4}{3}$, elles ne suffisent pas.
- id: bonne-forme
  stars: 3
  statement: |
    Pour tout réel $x$, on pose $f(x) = (x - 2)^2 - (2x + 1)^2$.
    a. Développe, puis factorise $f(x)$.
    b. Résous $f(x) = 3$.
    c. Résous $f(x) \ge 0$.
  hint: |
    Pour chaque question, choisis la forme qui simplifie le plus le travail.
  parts:
    a1:
      section: algebre
      ask: La forme développée
      expected: -3x^2 - 8x + 3
      form: expanded
      check: (x - 2)^2 - (2x + 1)^2
      nudge: Développe chaque carré, en gardant le second entre parenthèses.
      wrong:
        -3x^2 + 5: Le signe moins porte sur les trois termes du second carré.
    a2:
      ask: La forme factorisée
      expected: (-x - 3)(3x - 1)
      form: factorised
      check: (x - 2)^2 - (2x + 1)^2
      nudge: "Repars de l'énoncé : c'est une différence de deux carrés."
      wrong:
        (-x - 1)(3x - 1): Soustraire $2x + 1$, c'est aussi soustraire 1.
    b:
      expected: '{-8/3 ; 0}'
      check:
        solve: (x - 2)^2 - (2x + 1)^2 = 3
      nudge: Avec la forme développée, les constantes s'éliminent. Factorise ce qui reste.
      wrong:
        '{-3 ; 1/3}': Tu as résolu $f(x) = 0$.
    c:
      section: signes
      expected: '[-3 ; 1/3]'
      keys: ∞ ∪
      check:
        solve: (x - 2)^2 - (2x + 1)^2 \ge 0
      nudge: Dresse le tableau de signes des deux facteurs.
      wrong:
        ']-∞ ; -3] ∪ [1/3 ; +∞[': "Dans l'un des facteurs, le coefficient de $x$ est négatif : reprends sa ligne."
  solution: |
    a. On développe : $f(x) = x^2 - 4x + 4 - (4x^2 + 4x + 1) = -3x^2 - 8x + 3$.
    Avec la différence de deux carrés, $f(x) = (-x - 3)(3x - 1)$.
    b. Avec la forme développée, l'équation devient $-x(3x + 8) = 0$. Ses solutions sont $0$ et $-\frac{8}{3}$.
    c. Le facteur $-x - 3$ est positif pour $x \le -3$, et $3x - 1$ pour $x \ge \frac{1}{3}$. Entre ces deux valeurs, ils sont tous deux négatifs ; ailleurs, ils sont de signes contraires. Donc $S = \left[-3 ; \frac{1}{3}\right]$.
- id: reparateur
  stars: 3
  statement: |
    Un atelier reçoit 200 téléphones, dont 30 % sont sous garantie. Il répare 90 % de ceux-ci et la moitié des autres. On choisit un téléphone au hasard. On note $G$ « il est sous garantie » et $R$ « il est réparé ».
    a. Dresse le tableau croisé des effectifs.
    b. Calcule $P(G \cap R)$ et $P(R)$.
    c. Un téléphone réparé a-t-il plus d'une chance sur deux d'être sous garantie ?
  hint: |
    Les 90 % portent sur les téléphones sous garantie seulement.
  parts:
    a:
      section: probabilites
      ask: Les effectifs de $G \cap R$, $G \cap \overline{R}$, $\overline{G} \cap R$, puis $\overline{G} \cap \overline{R}$
      expected: 54 ; 6 ; 70 ; 70
      check: (200 \times 0,3 \times 0,9 ; 200 \times 0,3 \times 0,1 ; 200 \times 0,7 \times 0,5 ; 200 \times 0,7 \times 0,5)
      nudge: Compte d'abord les téléphones sous garantie, puis partage chaque groupe.
    b1:
      ask: $P(G \cap R)$
      expected: 0,27
      check: 0,3 \times 0,9
      nudge: Divise l'effectif de la bonne case par l'effectif total.
      wrong:
        0,9: C'est $P_G(R)$, calculée parmi les seuls téléphones sous garantie.
    b2:
      ask: $P(R)$
      expected: 0,62
      check: 0,3 \times 0,9 + 0,7 \times 0,5
      nudge: Réunis tous les téléphones réparés, garantis ou non.
      wrong:
        0,7: Tu as fait la moyenne des deux taux, mais les groupes n'ont pas la même taille.
    c:
      right: Non
      nudge: 'Place-toi parmi les téléphones réparés : quel groupe est le plus nombreux ?'
      wrong:
        Oui: Ne confonds pas $P_R(G)$ avec $P_G(R)$.
  solution: |
    a. Il y a $0,3 \times 200 = 60$ téléphones sous garantie, dont $0,9 \times 60 = 54$ sont réparés.
    | Effectifs | $R$ | $\overline{R}$ | Total |
    | $G$ | 54 | 6 | 60 |
    | $\overline{G}$ | 70 | 70 | 140 |
    | Total | 124 | 76 | 200 |
    b. On a $P(G \cap R) = \frac{54}{200} = 0,27$ et $P(R) = \frac{124}{200} = 0,62$.
    c. Non : $P_R(G) = \frac{54}{124} = \frac{27}{62}$, et $27$ est inférieur à la moitié de $62$.
