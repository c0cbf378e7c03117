- id: valeurs
  stars: 1
  statement: |
    Calcule chaque expression pour $a = 6$.
    a. $4a + 1$
    b. $3(a - 2)$
    c. $a^2 - a$
  hint: |
    Réécris d'abord tous les signes de multiplication cachés.
  parts:
    a:
      section: substituer
      expected: 25
      check: 4 \times 6 + 1
      nudge: Quelle opération se cache entre 4 et $a$ ?
      wrong:
        47: Tu as collé le 6 au 4. Il faut les multiplier.
        28: Tu as ajouté 1 avant de multiplier.
    b:
      expected: 12
      check: 3 \times (6 - 2)
      nudge: Remplace $a$ par sa valeur, et commence par la parenthèse.
      wrong:
        16: Tu as multiplié 6 par 3 avant de retirer 2. La parenthèse passe d'abord.
    c:
      expected: 30
      check: 6^2 - 6
      nudge: Écris $a^2$ comme un produit, puis remplace chaque $a$.
      wrong:
        6: Tu as pris le double de 6, au lieu de son carré.
  solution: |
    a. $4 \times 6 + 1 = 25$.
    b. $3 \times (6 - 2) = 12$.
    c. $6 \times 6 - 6 = 30$.
- id: deballer
  stars: 1
  statement: |
    a. Développe $5(x + 6)$ et $8(2x - 1)$.
    b. Factorise $9x + 18$.
  hint: |
    Pour factoriser, écris 18 comme un produit dont un facteur figure déjà dans le premier terme.
  parts:
    a1:
      section: developper
      ask: $5(x + 6)$
      expected: 5x + 30
      form: expanded
      check: 5(x + 6)
      nudge: Multiplie par 5 chacun des termes de la parenthèse.
      wrong:
        5x + 6: Tu as oublié de multiplier 6 par 5.
    a2:
      ask: $8(2x - 1)$
      expected: 16x - 8
      form: expanded
      check: 8(2x - 1)
      nudge: Calcule $8 \times 2x$, puis $8 \times 1$, et garde la soustraction.
      wrong:
        16x - 1: Tu n'as multiplié que le premier terme.
        10x - 8: Tu as additionné 8 et 2, au lieu de les multiplier.
    b:
      expected: 9(x + 2)
      form: factorised
      also:
        - 3(3x + 6)
      check: 9x + 18
      nudge: Cherche une table qui contient 9 et 18, et mets ce facteur devant une parenthèse.
      wrong:
        9(x + 18): Tu as oublié de diviser 18 par le facteur commun.
  solution: |
    a. $5(x + 6) = 5x + 30$ et $8(2x - 1) = 16x - 8$.
    b. $9x + 18 = 9 \times x + 9 \times 2 = 9(x + 2)$.
- id: trois-equations
  stars: 1
  statement: |
    Résous chaque équation.
    a. $x + 3,5 = 10$
    b. $8x = 56$
    c. $x + 9 = 4$
  hint: |
    Quelle opération a-t-on faite sur $x$, et laquelle la défait ? Une solution peut être négative.
  parts:
    a:
      section: equation
      expected: 6,5
      check:
        solve: x + 3,5 = 10
      nudge: On a ajouté 3,5 à $x$. Pars de 10 et reviens en arrière.
      wrong:
        13,5: Tu as ajouté 3,5 une seconde fois, au lieu de le retirer.
    b:
      expected: 7
      check:
        solve: 8x = 56
      nudge: Quelle opération défait une multiplication par 8 ?
      wrong:
        48: Tu as retiré 8, mais $8x$ est un produit.
    c:
      expected: -5
      check:
        solve: x + 9 = 4
      nudge: Pars de 4 et défais l'addition, même s'il faut passer sous zéro.
      wrong:
        13: Tu as ajouté 9 à 4. Pour revenir à $x$, on le retire.
  solution: |
    a. $x = 10 - 3,5 = 6,5$.
    b. $x = 56 \div 8 = 7$.
    c. $x = 4 - 9 = -5$. On vérifie : $-5 + 9 = 4$.
- id: tables-alignees
  stars: 2
  statement: |
    Pour un banquet, on aligne des tables comme sur la figure. Chaque rond est une chaise.
    a. Combien faut-il de chaises pour 3 tables ?
    b. Écris une formule pour $n$ tables.
    c. Combien de personnes peut-on asseoir avec 25 tables ?
  figure: banquet
  hint: |
    Sépare les chaises qui sont le long des tables de celles qui sont aux deux bouts.
  parts:
    a:
      section: formule
      expected: 14
      unit: chaises
      check: 3 \times 4 + 2
      nudge: Dessine une troisième table. Que devient la chaise du bout ?
      wrong:
        18: Tu as compté 6 chaises par table. Il n'y en a pas là où deux tables se touchent.
    b:
      expected: 4n + 2
      form: any
      check: 6 + 4(n - 1)
      nudge: Combien de chaises se répètent à chaque table ? Combien ne comptent qu'une fois ?
      wrong:
        6n: Tu as mis des chaises aux bouts de chaque table.
        4n: Tu as oublié les chaises des deux bouts.
    c:
      section: substituer
      expected: 102
      unit: personnes
      check: 6 + 24 \times 4
      nudge: Remplace $n$ par 25 dans ta formule.
      wrong:
        150: Tu as compté 25 tables séparées.
        100: Il reste une place à chaque bout de la rangée.
  solution: |
    a. Chaque table a 4 chaises sur ses côtés, et il y a 2 chaises aux bouts : $4 \times 3 + 2 = 14$.
    b. Pour $n$ tables, il faut $4n + 2$ chaises.
    c. $4 \times 25 + 2 = 102$ personnes.
- id: perimetre-triangle
  stars: 2
  statement: |
    Les longueurs de ce triangle sont en centimètres.
    a. Exprime son périmètre en fonction de $x$, et réduis l'expression.
    b. Calcule ce périmètre pour $x = 4,5$.
  figure: triangle-x
  hint: |
    Additionne les trois côtés, puis range d'un côté les $x$, de l'autre les nombres seuls.
  parts:
    a:
      section: reduire
      expected: 4x + 2
      form: expanded
      check: x + (x + 3) + (2x - 1)
      nudge: Écris la somme des trois côtés. Un $x$ tout seul compte pour un.
      wrong:
        4x + 4: Tu as ajouté le 1, alors qu'il est retiré.
        3x + 2: Il manque un $x$. As-tu compté les trois côtés ?
    b:
      section: substituer
      expected: 20
      unit: cm
      check: 4,5 + (4,5 + 3) + (2 \times 4,5 - 1)
      nudge: Utilise ton expression réduite, ou calcule chaque côté.
      wrong:
        26: Tu as ajouté 2 à 4,5 avant de multiplier.
  solution: |
    a. $x + (x + 3) + (2x - 1) = 4x + 2$.
    b. $4 \times 4,5 + 2 = 20$. Le périmètre mesure 20 cm.
- id: deux-enigmes
  stars: 2
  statement: |
    Pour chaque problème, écris une équation, puis résous-la.
    a. Douze yaourts identiques pèsent 1 500 g. Combien pèse un yaourt ?
    b. La température monte de 11 °C et atteint 3 °C. Quelle était-elle avant ?
  hint: |
    Appelle $x$ le nombre cherché, et raconte l'histoire avec lui.
  parts:
    a1:
      section: modeliser
      ask: L'équation, si un yaourt pèse $x$ grammes
      right: $12x = 1 500$
      nudge: Comment écris-tu la masse de douze yaourts avec $x$ ?
      wrong:
        $x + 12 = 1 500$: Tu as ajouté un nombre de yaourts à une masse.
        $1 500x = 12$: Tu as échangé le nombre de yaourts et leur masse.
    a2:
      ask: La masse d'un yaourt
      expected: 125
      unit: g
      check:
        solve: 12x = 1500
      nudge: Partage la masse totale entre tous les yaourts.
      wrong:
        1488: Tu as retiré 12, au lieu de diviser par 12.
    b1:
      ask: L'équation, s'il faisait $x$ degrés
      right: $x + 11 = 3$
      nudge: Pars de la température inconnue, et fais-la monter.
      wrong:
        $x - 11 = 3$: Tu as fait baisser la température.
        $x + 3 = 11$: Tu as échangé la hausse et la température d'arrivée.
    b2:
      ask: La température de départ
      expected: -8
      unit: °C
      check:
        solve: x + 11 = 3
      nudge: Avant la hausse, il faisait plus froid. Redescends depuis 3 °C.
      wrong:
        14: Tu as fait monter la température une seconde fois.
  solution: |
    a. Si un yaourt pèse $x$ grammes, $12x = 1 500$. Donc $x = 1 500 \div 12 = 125$. Il pèse 125 g.
    b. Si la température était de $x$ degrés, $x + 11 = 3$. Donc $x = 3 - 11 = -8$. Il faisait $-8$ °C.
- id: tour-de-magie
  stars: 3
  statement: |
    Voici un programme de calcul : choisir un nombre, ajouter 2, multiplier le résultat par 6, retirer le nombre choisi, puis retirer 12.
    a. Essaie-le avec 4, puis avec 10. Que remarques-tu ?
    b. Prouve ta remarque.
    c. Quel nombre faut-il choisir pour obtenir 37 ?
  hint: |
    Refais le programme avec $x$, sans oublier les parenthèses.
  parts:
    a1:
      section: substituer
      ask: Le résultat avec 4, puis avec 10
      expected: 20 ; 50
      check: ((4 + 2) \times 6 - 4 - 12 ; (10 + 2) \times 6 - 10 - 12)
      nudge: Fais une étape à la fois, en repartant du dernier résultat.
      wrong:
        24 ; 60: Tu as oublié de retirer le nombre choisi.
    a2:
      ask: Ta remarque
      criteria: Le résultat semble toujours être 5 fois le nombre choisi.
      nudge: Cherche une seule opération qui mène de chaque nombre choisi à son résultat.
    b1:
      section: prouver
      ask: La preuve
      criteria:
        - On appelle $x$ le nombre choisi, et on écrit $6(x + 2) - x - 12$.
        - On développe, puis on réduit.
      nudge: Des exemples ne suffisent pas. Une lettre représente tous les nombres à la fois.
    b2:
      ask: Le résultat réduit, si on choisit $x$
      expected: 5x
      form: expanded
      keys: + −
      check: (x + 2) \times 6 - x - 12
      nudge: Développe le produit, puis regroupe les termes en $x$.
      wrong:
        5x - 10: Tu n'as pas multiplié le 2 par 6.
    c:
      section: equation
      expected: 7,4
      check:
        solve: (x + 2) \times 6 - x - 12 = 37
      nudge: Écris que ton expression réduite vaut 37. La solution n'est pas entière.
      wrong:
        185: C'est le résultat quand on choisit 37. Ici, 37 est à l'arrivée.
  solution: |
    a. Avec 4 : $6 \times 6 - 4 - 12 = 20$. Avec 10 : $12 \times 6 - 10 - 12 = 50$. On semble multiplier par 5.
    b. Avec $x$ : $6(x + 2) - x - 12 = 6x + 12 - x - 12 = 5x$.
    c. On résout $5x = 37$ : $x = 37 \div 5 = 7,4$.
- id: bordure
  stars: 3
  statement: |
    Un bassin carré de $n$ dalles de côté est entouré d'une rangée de dalles. Sur la figure, $n = 3$. Pour compter les dalles de la bordure, trois élèves proposent une formule.
    - Ana : $4n + 4$
    - Ben : $4(n + 2)$
    - Cléo : $2(n + 2) + 2n$
    Qui a raison pour toutes les valeurs de $n$ ? Justifie.
  figure: bassin
  hint: |
    Un essai peut éliminer une formule. Pour garder les autres, il faut un raisonnement.
  parts:
    q1:
      section: prouver
      ask: Qui a raison ?
      right:
        - Ana
        - Cléo
      nudge: Compte les dalles de la figure, puis teste les trois formules.
      wrong:
        Ben: Sa formule compte deux fois chaque coin. Teste-la sur la figure.
    q2:
      ask: Ta justification
      criteria:
        - Il y a $n$ dalles par côté et 4 coins, soit $4n + 4$.
        - Une fois développée, la formule de Cléo donne aussi $4n + 4$.
        - 'Un contre-exemple élimine Ben : pour $n = 3$, il trouve 20 au lieu de 16.'
      nudge: Compte à part les coins, puis développe les formules pour les comparer.
  solution: |
    La bordure compte $n$ dalles le long de chaque côté, plus 4 coins : $4n + 4$. Ana a raison.
    On développe la formule de Cléo : $2n + 4 + 2n = 4n + 4$. Elle a raison aussi.
    Pour $n = 3$, Ben trouve 20 dalles au lieu de 16. Il compte les coins deux fois.
- id: impairs-voisins
  stars: 3
  statement: |
    Ces affirmations sont-elles vraies pour tous les entiers ? Prouve tes réponses.
    a. La somme de cinq entiers consécutifs est un multiple de 5.
    b. La somme de quatre entiers consécutifs est un multiple de 4.
  hint: |
    Fais des essais. Si l'affirmation résiste, appelle $n$ le plus petit entier et exprime les suivants.
  parts:
    a1:
      section: prouver
      ask: Vraie ou fausse ?
      right: Vraie
      nudge: Essaie avec plusieurs suites de cinq entiers.
      wrong:
        Fausse: 'Il te faudrait un contre-exemple. Recompte : tes cinq entiers se suivent-ils bien ?'
    a2:
      ask: Ta preuve
      criteria:
        - On écrit les cinq entiers de $n$ à $n + 4$.
        - Leur somme, $5n + 10$, se factorise en $5(n + 2)$.
      nudge: Si le premier entier est $n$, comment s'écrit le suivant ? Additionne-les tous.
    b1:
      section: contre-exemple
      ask: Vraie ou fausse ?
      right: Fausse
      nudge: Calcule une somme de quatre entiers qui se suivent, et divise-la par 4.
      wrong:
        Vraie: As-tu fait un essai ? Commence par les plus petits entiers.
    b2:
      ask: Ta preuve
      criteria: Un contre-exemple suffit, comme $1 + 2 + 3 + 4 = 10$, qui n'est pas un multiple de 4.
      nudge: Dans quel cas un seul essai suffit-il pour conclure ?
  solution: |
    a. Les entiers sont $n$, $n + 1$, $n + 2$, $n + 3$ et $n + 4$. Leur somme est $5n + 10 = 5(n + 2)$ : c'est un multiple de 5.
    b. Un contre-exemple suffit : $1 + 2 + 3 + 4 = 10$, qui n'est pas un multiple de 4.
