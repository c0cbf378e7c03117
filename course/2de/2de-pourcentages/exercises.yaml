- id: ruches
  stars: 1
  statement: |
    Un apiculteur possède 160 ruches.
    a. Il en installe 56 près d'un champ de lavande. Quelle proportion de ses ruches cela représente-t-il, en pourcentage ?
    b. Il en installe 45 % en forêt. Combien de ruches cela fait-il ?
  hint: |
    Dans les deux cas, le tout est le même. Une question demande la proportion, l'autre la partie.
  parts:
    a:
      section: proportion
      expected: 35
      unit: '%'
      check: 56/160 \times 100
      nudge: Divise la partie par le tout, puis convertis en pourcentage.
      wrong:
        89,6: Tu as calculé 56 % de 160. Or 56 est un nombre de ruches.
    b:
      expected: 72
      unit: ruches
      check: 0,45 \times 160
      nudge: Écris 45 % sous forme décimale, puis applique-le à toutes les ruches.
      wrong:
        88: Ce sont les ruches qui ne sont pas en forêt.
  solution: |
    a. La proportion est $\frac{56}{160} = \frac{7}{20} = 0,35$, soit 35 %.
    b. On multiplie le tout par la proportion : $0,45 \times 160 = 72$. Il installe 72 ruches en forêt.
- id: traduire
  stars: 1
  statement: |
    a. Donne le coefficient multiplicateur d'une hausse de 7 %, puis celui d'une baisse de 12,5 %.
    b. Quelle évolution correspond au coefficient 0,96 ? Et au coefficient 3 ?
  hint: |
    Compare chaque coefficient à 1, qui correspond à « rien ne change ».
  parts:
    a1:
      section: coefficient
      ask: Pour la hausse de 7 %
      expected: 1,07
      check: 1 + 7/100
      nudge: On garde le tout, et on lui ajoute 7 centièmes.
      wrong:
        1,7: Ce serait une hausse de 70 %.
        0,07: C'est le taux, pas le coefficient.
    a2:
      ask: Pour la baisse de 12,5 %
      expected: 0,875
      check: 1 - 12,5/100
      nudge: Quelle part de la quantité reste-t-il après la baisse ?
      wrong:
        0,125: C'est la part retirée, pas celle qui reste.
    b1:
      ask: Le taux pour 0,96, avec son signe
      expected: -4
      unit: '%'
      check: (0,96 - 1) \times 100
      nudge: Retire 1 au coefficient, puis lis le résultat en centièmes.
      wrong:
        -96: 96 % est la part qui reste, pas celle qui est perdue.
    b2:
      ask: Le taux pour 3, avec son signe
      expected: 200
      unit: '%'
      check: (3 - 1) \times 100
      nudge: Pars de 100 et triple cette quantité. Combien as-tu gagné ?
      wrong:
        300: Les 100 premiers pour cent étaient déjà là.
  solution: |
    a. On calcule $1 + t$ : $1 + 0,07 = 1,07$ et $1 - 0,125 = 0,875$.
    b. On calcule $C - 1$. D'une part $0,96 - 1 = -0,04$ : c'est une baisse de 4 %. D'autre part $3 - 1 = 2$ : c'est une hausse de 200 %.
- id: cigognes
  stars: 1
  statement: |
    Dans une réserve, on comptait 250 cigognes l'an dernier. On en compte 290 cette année.
    Calcule la variation absolue, puis le taux d'évolution du nombre de cigognes.
  hint: |
    Le taux compare l'écart à l'effectif de la première année.
  parts:
    q1:
      section: taux
      ask: La variation absolue
      expected: 40
      unit: cigognes
      check: 290 - 250
      nudge: Calcule la valeur d'arrivée moins la valeur de départ.
    q2:
      ask: Le taux d'évolution
      expected: 16
      unit: '%'
      check: (290 - 250)/250 \times 100
      nudge: Divise l'écart par l'effectif de l'an dernier.
      wrong:
        116: Tu as trouvé le coefficient, sans lui retirer 1.
  solution: |
    La variation absolue est $290 - 250 = 40$ cigognes.
    Le taux d'évolution est $\frac{40}{250} = 0,16$. Le nombre de cigognes a augmenté de 16 %.
- id: festival
  stars: 2
  statement: |
    Dans un festival, 60 % des spectateurs ont moins de 25 ans. Parmi ces jeunes, 35 % dorment au camping.
    a. Quel pourcentage des spectateurs les campeurs de moins de 25 ans représentent-ils ?
    b. Ces campeurs sont au nombre de 2 520. Combien le festival accueille-t-il de spectateurs ?
  hint: |
    Les 35 % ne portent pas sur tous les spectateurs. Ramène-les d'abord au public entier.
  parts:
    a:
      section: proportion-de-proportion
      expected: 21
      unit: '%'
      check: 0,6 \times 35
      nudge: Il faut prendre 35 % de 60 %.
      wrong:
        25: Tu as soustrait deux pourcentages qui ne portent pas sur le même tout.
    b:
      section: retrouver-le-tout
      expected: 12000
      unit: spectateurs
      check:
        solve: 0,6 \times 0,35x = 2520
      nudge: Tu connais la partie et sa proportion. Écris une équation dont l'inconnue est le tout.
      wrong:
        7200: Ce sont les seuls spectateurs de moins de 25 ans.
  solution: |
    a. C'est une proportion de proportion : $0,6 \times 0,35 = 0,21$, soit 21 % des spectateurs.
    b. Si $n$ est le nombre de spectateurs, $0,21 \times n = 2 520$. Donc $n = \frac{2 520}{0,21} = 12 000$.
- id: hors-taxe
  stars: 2
  statement: |
    Le prix toutes taxes comprises d'un casque s'obtient en augmentant son prix hors taxe de 20 %. Ce casque est affiché 90 €, toutes taxes comprises.
    Inès affirme : « Le prix hors taxe est 72 €, puisque 20 % de 90 € font 18 €. »
    Montre qu'elle se trompe, puis calcule le prix hors taxe.
  hint: |
    Teste sa réponse en lui appliquant la hausse.
  parts:
    q1:
      section: coefficient
      ask: Le prix qui serait affiché si Inès avait raison
      expected: 86,4
      unit: €
      check: 72 \times 1,2
      nudge: Augmente de 20 % le prix qu'elle propose, puis compare à l'étiquette.
      wrong:
        90: 'La taxe se calcule sur 72 € : elle ne fait pas 18 €.'
    q2:
      ask: Le vrai prix hors taxe
      expected: 75
      unit: €
      check:
        solve: 1,2x = 90
      nudge: Ce prix a été multiplié par un coefficient. Fais l'opération inverse.
      wrong:
        72: "C'est l'erreur d'Inès : une baisse de 20 % n'annule pas une hausse de 20 %."
        108: Tu as ajouté la taxe une seconde fois.
  solution: |
    Avec 72 € hors taxe, le prix affiché serait $72 \times 1,2 = 86,4$ €, et non 90 €. Inès a pris 20 % du prix d'arrivée, alors que la taxe porte sur le prix de départ.
    Le prix hors taxe $x$ vérifie $1,2x = 90$, donc $x = \frac{90}{1,2} = 75$. Il est de 75 €.
- id: frequentation
  stars: 2
  calculator: true
  statement: |
    Le diagramme donne le nombre d'entrées dans un cinéma, en milliers, sur trois années.
    a. Calcule le taux d'évolution de l'année 1 à l'année 2, puis celui de l'année 2 à l'année 3.
    b. Calcule de deux façons le taux d'évolution de l'année 1 à l'année 3.
  figure: cinema
  hint: |
    Pour la seconde question, tu peux repartir des effectifs, ou bien utiliser les deux coefficients multiplicateurs.
  parts:
    a1:
      section: taux
      ask: De l'année 1 à l'année 2, avec son signe
      expected: -25
      unit: '%'
      check: (60 - 80)/80 \times 100
      nudge: Lis les deux premières barres, et rapporte leur écart à la première.
      wrong:
        -20: C'est la variation absolue, en milliers d'entrées.
    a2:
      ask: De l'année 2 à l'année 3
      expected: 40
      unit: '%'
      check: (84 - 60)/60 \times 100
      nudge: La valeur de départ est maintenant celle de l'année 2.
      wrong:
        30: Tu as divisé par les entrées de l'année 1.
    b1:
      section: successives
      ask: Le taux global
      expected: 5
      unit: '%'
      check: (84 - 80)/80 \times 100
      nudge: Compare directement la dernière barre à la première.
      wrong:
        15: Des taux successifs ne s'additionnent pas.
    b2:
      ask: Les deux méthodes
      criteria:
        - 'Avec les effectifs : $\frac{84 - 80}{80} = 0,05$.'
        - 'Avec les coefficients : $0,75 \times 1,4 = 1,05$.'
      nudge: Pour la seconde méthode, transforme les deux taux de la question a en coefficients.
  solution: |
    a. $\frac{60 - 80}{80} = -0,25$ : une baisse de 25 %. Puis $\frac{84 - 60}{60} = 0,4$ : une hausse de 40 %.
    b. Avec les effectifs : $\frac{84 - 80}{80} = 0,05$. Avec les coefficients : $0,75 \times 1,4 = 1,05$. Les deux calculs donnent une hausse de 5 %, et non de 15 %.
- id: objectif-dechets
  stars: 3
  calculator: true
  statement: |
    Une commune veut réduire sa masse annuelle de déchets de 30 % en trois ans. Elle obtient une baisse de 8 % la première année, puis de 12 % la deuxième.
    a. Quel est le taux d'évolution global sur ces deux années ?
    b. Quelle baisse doit-elle obtenir la troisième année pour atteindre son objectif ? Arrondis à 0,1 %.
  hint: |
    Appelle $C$ le coefficient de la troisième année, et écris ce que doit valoir le produit des trois coefficients.
  parts:
    a:
      section: successives
      ask: Le taux exact, avec son signe
      expected: -19,04
      unit: '%'
      check: ((1 - 0,08)(1 - 0,12) - 1) \times 100
      nudge: Multiplie les coefficients des deux baisses, puis reviens à un taux.
      wrong:
        -20: "La seconde baisse porte sur une masse déjà réduite : on n'additionne pas les taux."
    b:
      ask: Le pourcentage de baisse, sans signe
      expected: 13,5
      unit: '%'
      round: 1
      check: (1 - 0,7/(0,92 \times 0,88)) \times 100
      nudge: Divise le coefficient visé par celui qui est déjà atteint.
      wrong:
        10: Tu as complété la somme des taux. Ce sont les coefficients qui s'enchaînent.
        86,5: C'est la part qui doit rester, pas la baisse.
  solution: |
    a. Le coefficient global est $0,92 \times 0,88 = 0,8096$. Comme $0,8096 - 1 = -0,1904$, la masse a baissé de 19,04 %.
    b. Le coefficient $C$ de la troisième année doit vérifier $0,8096 \times C = 0,7$.
    $$C = \frac{0,7}{0,8096} \approx 0,865$$
    Il faut une baisse d'environ 13,5 %. Une baisse de 10 %, qui compléterait la somme des taux, ne suffirait pas.
- id: paquet-reduit
  stars: 3
  statement: |
    Un fabricant de céréales réduit de 20 % la masse de son paquet et augmente de 4 % le prix du paquet.
    a. De quel pourcentage le prix au kilogramme augmente-t-il ?
    b. Avec ce paquet réduit, quelle évolution du prix du paquet aurait limité à 10 % la hausse du prix au kilogramme ?
  hint: |
    Note $P$ le prix et $m$ la masse de l'ancien paquet, puis écris le prix au kilogramme avant et après.
  parts:
    a:
      section: reciproque
      expected: 30
      unit: '%'
      check: (1,04/0,8 - 1) \times 100
      nudge: Le prix au kilogramme est un quotient. Par quoi son numérateur et son dénominateur sont-ils multipliés ?
      wrong:
        24: Tu as additionné les taux, au lieu de diviser les coefficients.
        24,8: Diviser par 0,8 ne revient pas à multiplier par 1,2.
    b:
      ask: Le taux, avec son signe
      expected: -12
      unit: '%'
      check:
        solve: (1 + x/100)/0,8 = 1,1
      nudge: Cette fois, le quotient des coefficients est connu, et tu cherches son numérateur.
      wrong:
        -10: Tu as calculé $10 - 20$. Passe par les coefficients.
  solution: |
    a. L'ancien prix au kilogramme est $\frac{P}{m}$. Le nouveau est :
    $$\frac{1,04P}{0,8m} = 1,3 \times \frac{P}{m}$$
    Il augmente de 30 %.
    b. Si le prix du paquet est multiplié par $C$, le prix au kilogramme l'est par $\frac{C}{0,8}$. On veut $\frac{C}{0,8} = 1,1$, soit $C = 0,88$. Il aurait fallu baisser le prix du paquet de 12 %.
- id: hausse-puis-baisse
  stars: 3
  statement: |
    Le cours d'une action augmente d'un taux $t$, avec $0 < t < 1$, puis baisse du même taux.
    a. Démontre que le cours final est toujours strictement inférieur au cours initial.
    b. L'ordre des deux évolutions change-t-il le résultat ?
    c. Le cours a perdu 9 % en tout. Que vaut $t$ ?
  hint: |
    Exprime le coefficient global en fonction de $t$ et reconnais une identité remarquable.
  parts:
    a:
      section: successives
      criteria:
        - Le coefficient global est $(1 + t)(1 - t) = 1 - t^2$.
        - Comme $t^2 > 0$, il est strictement inférieur à 1.
      nudge: Un exemple ne suffit pas. Écris les deux coefficients avec $t$, puis développe leur produit.
    b:
      right: Non
      wrong:
        Oui: Le cours intermédiaire change, mais compare les deux coefficients globaux.
      nudge: Que devient un produit quand on échange ses facteurs ?
    c:
      ask: $t$, en pourcentage
      expected: 30
      unit: '%'
      check: 100\sqrt{9/100}
      nudge: Écris que le coefficient global est celui d'une baisse de 9 %, puis isole $t^2$.
      wrong:
        3: Tu as pris la racine de 9. Or 9 % s'écrit 0,09.
        4,5: La perte vaut $t^2$, et non $2t$.
  solution: |
    a. Le coefficient global est $(1 + t)(1 - t) = 1 - t^2$. Comme $t^2 > 0$, il est strictement inférieur à 1 : le cours a baissé.
    b. Non, car on peut échanger les deux facteurs d'un produit.
    c. On résout $1 - t^2 = 0,91$, soit $t^2 = 0,09$. Comme $t$ est positif, $t = 0,3$. Le cours a augmenté de 30 %, puis baissé de 30 %.
