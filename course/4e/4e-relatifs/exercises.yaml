- id: sommes
  stars: 1
  statement: |
    Calcule.
    a. $-13 + (-4)$
    b. $-7,5 + 10$
    c. $6 - 15$
    d. $-2 - (-11)$
  hint: |
    Transforme chaque soustraction en addition, puis regarde si les deux termes ont le même signe.
  parts:
    a:
      section: additionner
      expected: -17
      check: -13+(-4)
      nudge: Tu perds 13 points, puis encore 4.
      wrong:
        -9: "Les deux termes sont négatifs : leurs distances à zéro s'ajoutent."
        17: « Moins par moins » ne vaut pas pour une somme.
    b:
      expected: 2,5
      check: -7,5+10
      nudge: Lequel des deux termes est le plus éloigné de zéro ?
      wrong:
        -17,5: Avec des signes contraires, on soustrait les distances à zéro.
    c:
      expected: -9
      check: 6-15
      nudge: Pars de 6 sur une droite graduée et recule de 15.
      wrong:
        -21: Le 6 est positif.
    d:
      expected: 9
      check: -2-(-11)
      nudge: Soustraire un nombre, c'est ajouter son opposé.
      wrong:
        -13: Tu as soustrait 11 au lieu de $-11$.
  solution: |
    a. Les deux termes sont négatifs : $-13 + (-4) = -17$.
    b. Les signes sont contraires et 10 est le plus éloigné de zéro : $-7,5 + 10 = 2,5$.
    c. On ajoute l'opposé de 15 : $6 + (-15) = -9$.
    d. On ajoute l'opposé de $-11$ : $-2 + 11 = 9$.
- id: produits-quotients
  stars: 1
  statement: |
    Calcule.
    a. $(-9) \times 6$
    b. $(-1,5) \times (-8)$
    c. $63 \div (-7)$
    d. $\frac{-30}{-4}$
  hint: |
    Écris d'abord le signe du résultat, puis calcule avec les distances à zéro.
  parts:
    a:
      section: multiplier
      expected: -54
      check: (-9) \times 6
      nudge: Les facteurs ont-ils le même signe ?
      wrong:
        -3: Tu as additionné.
    b:
      expected: 12
      check: (-1,5) \times (-8)
      nudge: Décide du signe, puis prends une fois et demie 8.
      wrong:
        -12: Le produit de deux négatifs est positif.
    c:
      section: diviser
      expected: -9
      check: 63/(-7)
      nudge: Par quoi faut-il multiplier $-7$ pour obtenir 63 ?
      wrong:
        9: Des signes contraires donnent un quotient négatif.
    d:
      expected: 7,5
      check: (-30)/(-4)
      nudge: La barre de fraction est une division, avec la même règle des signes.
      wrong:
        -7,5: Les deux nombres ont le même signe.
  solution: |
    a. Signes contraires, produit négatif : $(-9) \times 6 = -54$.
    b. Même signe, produit positif : $(-1,5) \times (-8) = 12$.
    c. Signes contraires, quotient négatif : $63 \div (-7) = -9$.
    d. Même signe, quotient positif : $\frac{-30}{-4} = 7,5$.
- id: produits-malins
  stars: 1
  statement: |
    Trouve le signe de chaque produit, puis calcule-le sans poser d'opération.
    $$A = (-5) \times (-13) \times (-2)$$
    $$B = (-4) \times 7 \times (-2,5) \times 3$$
  hint: |
    Compte les facteurs négatifs, puis cherche deux distances à zéro dont le produit est 10.
  parts:
    q1:
      section: plusieurs-facteurs
      ask: Les signes
      right: $A$ négatif, $B$ positif
      nudge: Compte les facteurs négatifs de chaque produit.
      wrong:
        $A$ positif, $B$ négatif: C'est un nombre pair de facteurs négatifs qui donne un produit positif.
        $A$ négatif, $B$ négatif: Dans $B$, les facteurs négatifs vont par deux.
        $A$ positif, $B$ positif: Dans $A$, un facteur négatif reste seul.
    q2:
      ask: $A$
      expected: -130
      check: (-5) \times (-13) \times (-2)
      nudge: Deux des facteurs ont un produit très simple.
      wrong:
        -20: Tu as fait la somme des trois nombres.
    q3:
      ask: $B$
      expected: 210
      check: (-4) \times 7 \times (-2,5) \times 3
      nudge: Regroupe 4 et 2,5.
  solution: |
    $A$ a trois facteurs négatifs. Comme 3 est impair, $A$ est négatif.
    $$A = -(5 \times 2 \times 13) = -130$$
    $B$ a deux facteurs négatifs. Comme 2 est pair, $B$ est positif.
    $$B = 4 \times 2,5 \times 7 \times 3 = 210$$
- id: pyramide
  stars: 2
  statement: |
    Dans cette pyramide, chaque brique contient le **produit** des deux briques sur lesquelles elle repose. Trouve les nombres $a$, $b$ et $c$.
  figure: pyramide
  hint: |
    Commence par $a$ : par quel nombre faut-il multiplier $-3$ pour obtenir 12 ?
  parts:
    q1:
      section: diviser
      ask: $a$
      expected: -4
      check:
        solve: -3x=12
      nudge: La brique 12 repose sur $-3$ et sur $a$.
      wrong:
        15: Les briques se multiplient, elles ne s'ajoutent pas.
        -36: Pour descendre dans la pyramide, on divise.
    q2:
      section: multiplier
      ask: $b$
      expected: -10
      check: 12/(-3) \times 2,5
      nudge: Tu connais maintenant les deux briques sous $b$.
      wrong:
        -1,5: C'est leur somme. Il faut leur produit.
    q3:
      ask: $c$
      expected: -120
      check: 12 \times (12/(-3) \times 2,5)
      nudge: Termine avec les deux briques du milieu.
      wrong:
        120: Ces deux briques sont de signes contraires.
  solution: |
    On sait que $-3 \times a = 12$, donc $a = 12 \div (-3) = -4$.
    La brique $b$ repose sur $a$ et sur 2,5.
    $$b = -4 \times 2,5 = -10$$
    Le sommet repose sur 12 et sur $b$.
    $$c = 12 \times (-10) = -120$$
- id: enchainements
  stars: 2
  statement: |
    Calcule en écrivant les étapes.
    $$A = -6 + 4 \times (-7)$$
    $$B = (3 - 11) \times (-2 - 3)$$
    $$C = \frac{-5^2 + 1}{2 - 8}$$
  hint: |
    Dans $C$, calcule séparément le numérateur et le dénominateur. Sur quel nombre porte le carré ?
  parts:
    q1:
      section: priorites
      ask: $A$
      expected: -34
      check: -6+4 \times (-7)
      nudge: Souligne l'opération prioritaire avant de calculer.
      wrong:
        14: La multiplication passe avant l'addition.
    q2:
      ask: $B$
      expected: 40
      check: (3-11) \times (-2-3)
      nudge: Remplace chaque parenthèse par sa valeur.
      wrong:
        8: Dans $-2 - 3$, on recule encore de 3.
        -48: $-2 - 3$ est une différence, pas un produit.
    q3:
      section: carres
      ask: $C$
      expected: 4
      check: (-(5^2)+1)/(2-8)
      nudge: Calcule à part le haut et le bas. Sur quoi porte le carré ?
      wrong:
        -13/3: Sans parenthèses, seul le 5 est au carré.
  solution: |
    Dans $A$, la multiplication est prioritaire.
    $$A = -6 + (-28) = -34$$
    Dans $B$, on commence par les parenthèses.
    $$B = (-8) \times (-5) = 40$$
    Dans $C$, le carré ne porte que sur 5.
    $$C = \frac{-25 + 1}{-6} = \frac{-24}{-6} = 4$$
- id: trois-lettres
  stars: 2
  statement: |
    On donne $a = -6$, $b = 2$ et $c = -5$. Calcule :
    a. $a - bc$
    b. $a^2 + 3c$
    c. $\frac{a - b}{c + 1}$
  hint: |
    Remets les signes $\times$, puis écris chaque valeur négative entre parenthèses.
  parts:
    a:
      section: substituer
      expected: 4
      check: -6-2 \times (-5)
      nudge: '$bc$ est un produit : calcule-le en premier.'
      wrong:
        -16: Tu soustrais un produit négatif.
        40: La soustraction se fait après le produit.
    b:
      expected: 21
      check: (-6)^2+3 \times (-5)
      nudge: Mets les valeurs négatives entre parenthèses.
      wrong:
        -51: C'est $-6$ tout entier qui est au carré.
    c:
      expected: 2
      check: (-6-2)/(-5+1)
      nudge: Calcule le numérateur, puis le dénominateur, avant de diviser.
      wrong:
        1: $-6 - 2$ s'éloigne de zéro.
        4/3: $-5 + 1$ se rapproche de zéro.
  solution: |
    a. $-6 - 2 \times (-5) = -6 + 10 = 4$
    b. $(-6)^2 + 3 \times (-5) = 36 - 15 = 21$
    c. $\frac{-6 - 2}{-5 + 1} = \frac{-8}{-4} = 2$
- id: concours
  stars: 3
  statement: |
    Un concours compte 20 questions. Une bonne réponse vaut 3 points, une mauvaise $-2$ points et une absence de réponse $-1$ point.
    a. Maëlle donne 7 bonnes réponses et 11 mauvaises. Calcule son score.
    b. Quel est le plus petit score possible ?
    c. Idriss répond à toutes les questions et obtient $-10$ points. Combien a-t-il de bonnes réponses ?
  hint: |
    Pour Idriss, pars du plus petit score. Combien gagne-t-on en remplaçant une mauvaise réponse par une bonne ?
  parts:
    a:
      section: priorites
      expected: -3
      unit: points
      check: 7 \times 3+11 \times (-2)+(20-7-11) \times (-1)
      nudge: A-t-elle répondu à toutes les questions ?
      wrong:
        -1: Les questions sans réponse coûtent aussi des points.
    b:
      section: multiplier
      expected: -40
      unit: points
      check: 20 \times (-2)
      nudge: Qu'est-ce qui coûte le plus cher à chaque question ?
      wrong:
        -20: Se tromper coûte plus que ne pas répondre.
        0: Un score peut être négatif.
    c:
      section: priorites
      expected: 6
      check:
        solve: 3x-2(20-x)=-10
      nudge: Pars du pire score. Que gagne-t-on en remplaçant une erreur par une bonne réponse ?
      wrong:
        10: Chaque bonne réponse rapporte 3 points et évite d'en perdre 2.
        14: C'est le nombre de ses erreurs.
  solution: |
    a. Maëlle laisse $20 - 7 - 11 = 2$ questions sans réponse. Son score est de $-3$ points, car :
    $$7 \times 3 + 11 \times (-2) + 2 \times (-1) = 21 - 22 - 2 = -3$$
    b. Avec 20 mauvaises réponses, on obtient $20 \times (-2) = -40$ points.
    c. Remplacer une mauvaise réponse par une bonne fait gagner $3 - (-2) = 5$ points. Idriss a $-10 - (-40) = 30$ points de plus que le plus petit score. Il a donc $30 \div 5 = 6$ bonnes réponses.
    On vérifie : $6 \times 3 + 14 \times (-2) = -10$.
- id: programme
  stars: 3
  statement: |
    Voici un programme de calcul.
    - Choisir un nombre.
    - Lui soustraire 5.
    - Multiplier le résultat par $-4$.
    - Ajouter $-6$.
    a. Écris en une seule expression le calcul obtenu en choisissant $-2$, puis effectue-le.
    b. Quel nombre faut-il choisir pour obtenir 50 ?
  hint: |
    Pour retrouver le nombre de départ, remonte le programme depuis la fin, en annulant chaque opération.
  parts:
    a1:
      section: priorites
      ask: L'expression
      right: $(-2 - 5) \times (-4) + (-6)$
      nudge: Quelle étape doit être protégée par des parenthèses ?
      wrong:
        $-2 - 5 \times (-4) + (-6)$: Ici, seul le 5 serait multiplié.
        $(-2 - 5) \times (-4 + (-6))$: Ici, on ajouterait $-6$ avant de multiplier.
    a2:
      ask: Le résultat
      expected: 22
      check: (-2-5) \times (-4)+(-6)
      nudge: Suis les étapes en surveillant le signe du produit.
      wrong:
        34: Ajouter $-6$ fait diminuer.
        12: La soustraction se fait en premier.
    b:
      section: diviser
      expected: -9
      check:
        solve: (x-5) \times (-4)-6=50
      nudge: Pars de 50 et défais les étapes, de la dernière à la première.
      wrong:
        -6: Pour défaire « ajouter $-6$ », on ajoute 6.
        -19: Pour défaire « soustraire 5 », on ajoute 5.
  solution: |
    a. La soustraction se fait en premier : il faut des parenthèses.
    $$(-2 - 5) \times (-4) + (-6) = 28 - 6 = 22$$
    b. On remonte le programme. On soustrait $-6$, on divise par $-4$, puis on ajoute 5.
    $$50 - (-6) = 56$$
    $$56 \div (-4) = -14$$
    $$-14 + 5 = -9$$
    Il faut choisir $-9$. On vérifie : $(-9 - 5) \times (-4) - 6 = 50$.
- id: enquete-signes
  stars: 3
  statement: |
    Les nombres $a$, $b$ et $c$ sont non nuls. On sait que :
    - le produit $ab$ est négatif ;
    - le produit $abc$ est positif ;
    - le quotient $\frac{a}{c}$ est positif.
    Trouve le signe de chacun de ces trois nombres, en justifiant.
  hint: |
    Regarde $abc$ comme le produit de deux facteurs : $ab$ et $c$.
  parts:
    q1:
      section: plusieurs-facteurs
      ask: Coche un signe pour chaque nombre.
      right:
        - $a$ est négatif.
        - $b$ est positif.
        - $c$ est négatif.
      nudge: Vois $abc$ comme le produit de $ab$ par $c$.
      wrong:
        $a$ est positif.: Le quotient dit que $a$ a le signe de $c$.
        $b$ est négatif.: $a$ et $b$ sont de signes contraires.
        $c$ est positif.: Alors $abc$ aurait le même signe que $ab$.
    q2:
      ask: La justification
      criteria:
        - $ab$ est négatif et $abc$ positif, donc $c$ est négatif.
        - Le quotient est positif, donc $a$ a le signe de $c$.
        - $ab$ est négatif, donc $b$ a le signe contraire de $a$.
      nudge: Pour chaque signe trouvé, cite l'indice qui le donne.
  solution: |
    Le produit de $ab$ par $c$ est positif, donc $ab$ et $c$ ont le même signe. Or $ab$ est négatif, donc **$c$ est négatif**.
    Le quotient de $a$ par $c$ est positif, donc $a$ et $c$ ont le même signe : **$a$ est négatif**.
    Enfin, $ab$ est négatif, donc $a$ et $b$ sont de signes contraires : **$b$ est positif**.
