- id: trier
  stars: 1
  statement: |
    Parmi les nombres 1, 2, 33, 43, 49, 65 et 71, lesquels sont premiers ? Justifie pour chacun.
  hint: |
    Compte les diviseurs des deux plus petits. Pour les autres, teste 2, 3, 5 et 7.
  parts:
    q1:
      section: reconnaitre
      ask: Les nombres premiers
      expected: '{2 ; 43 ; 71}'
      check:
        python: print([n for n in (1,2,33,43,49,65,71) if sum(n%d==0 for d in range(1,n+1))==2])
      nudge: Pour chacun, cherche un diviseur autre que 1 et lui-même.
      wrong:
        '{1 ; 2 ; 43 ; 71}': 1 n'a qu'un seul diviseur.
        '{2 ; 43 ; 49 ; 71}': Pense aussi à la table de 7.
    q2:
      ask: Les justifications
      criteria:
        - 1 n'a qu'un diviseur, et 2 en a exactement deux.
        - 33 est divisible par 3, 49 par 7 et 65 par 5.
        - 43 et 71, inférieurs à 100, ne sont divisibles ni par 2, ni par 3, ni par 5, ni par 7.
      nudge: Un diviseur suffit pour écarter un nombre. Quels essais faut-il pour le garder ?
  solution: |
    1 n'a qu'un diviseur : il n'est pas premier.
    2 a exactement deux diviseurs : il est premier.
    $33 = 3 \times 11$, $49 = 7 \times 7$ et $65 = 5 \times 13$ : ces trois nombres ne sont pas premiers.
    43 et 71 sont inférieurs à 100 et ne sont divisibles ni par 2, ni par 3, ni par 5, ni par 7 : ils sont premiers.
- id: completer-arbre
  stars: 1
  statement: |
    Dans cet arbre, chaque nombre est le produit des deux nombres reliés juste en dessous de lui.
    Trouve $a$, $b$ et $c$, puis écris 150 comme un produit de facteurs premiers.
  figure: arbre-150
  hint: |
    Commence en haut : par combien faut-il multiplier 10 pour obtenir 150 ?
  parts:
    q1:
      section: arbre
      ask: $a$, $b$, puis $c$
      expected: 15 ; 5 ; 5
      check: (150/10 ; 10/2 ; (150/10)/3)
      nudge: "Descends dans l'arbre : une division donne chaque facteur manquant."
      wrong:
        140 ; 8 ; 137: Les deux branches se multiplient, elles ne s'ajoutent pas.
    q2:
      ask: La décomposition de 150
      expected: 2×3×5×5
      form: primes
      check: 10 \times 15
      nudge: Rassemble les nombres situés au bout des branches.
      wrong:
        2×3×5: Un facteur présent sur deux branches s'écrit deux fois.
  solution: |
    On trouve $a = 150 \div 10 = 15$, puis $b = 10 \div 2 = 5$ et $c = 15 \div 3 = 5$.
    Les nombres au bout des branches sont tous premiers. On les range dans l'ordre croissant.
    $$150 = 2 \times 3 \times 5 \times 5$$
- id: trois-decompositions
  stars: 1
  statement: |
    Décompose 44, 54 et 175 en produits de facteurs premiers.
  hint: |
    Divise par 2 tant que c'est possible, puis essaie 3, puis 5.
  parts:
    q1:
      section: decomposer
      ask: '44'
      expected: 2×2×11
      form: primes
      check: '44'
      nudge: Divise par 2 autant de fois que possible.
      wrong:
        2×11: Ce produit ne vaut que 22.
    q2:
      ask: '54'
      expected: 2×3×3×3
      form: primes
      check: '54'
      nudge: Quand le quotient devient impair, essaie le nombre premier suivant.
      wrong:
        2×3×3: 'Ce produit vaut 18 : il manque un facteur.'
    q3:
      ask: '175'
      expected: 5×5×7
      form: primes
      check: '175'
      nudge: Le chiffre des unités te donne un premier diviseur.
      wrong:
        5×7: Tu as décomposé 35 en oubliant ta première division.
  solution: |
    On continue jusqu'à ce que tous les facteurs soient premiers.
    $$44 = 2 \times 22 = 2 \times 2 \times 11$$
    $$54 = 2 \times 27 = 2 \times 3 \times 3 \times 3$$
    $$175 = 5 \times 35 = 5 \times 5 \times 7$$
- id: copies
  stars: 2
  statement: |
    Trois élèves doivent décomposer 280 en produit de facteurs premiers.
    - Lou écrit $5 \times 7 \times 8$.
    - Sacha écrit $2 \times 2 \times 5 \times 7$.
    - Yanis écrit $1 \times 2 \times 2 \times 2 \times 5 \times 7$.
    Explique l'erreur de chacun, puis donne la bonne décomposition.
  hint: |
    Pour chaque copie, calcule le produit et regarde si tous les facteurs sont premiers.
  parts:
    q1:
      section: decomposer
      ask: L'erreur de Lou
      right: Un de ses facteurs se décompose encore.
      nudge: Examine ses trois facteurs un par un.
      wrong:
        Son produit ne vaut pas 280.: Calcule $35 \times 8$.
        Ses facteurs ne sont pas dans le bon ordre.: L'ordre ne change pas un produit.
    q2:
      ask: L'erreur de Sacha
      right: Son produit ne vaut pas 280.
      nudge: Effectue sa multiplication.
      wrong:
        Un de ses facteurs n'est pas premier.: 2, 5 et 7 sont tous premiers.
        Un facteur ne doit pas se répéter.: Un même nombre premier peut revenir plusieurs fois.
    q3:
      section: nombre-premier
      ask: L'erreur de Yanis
      right: Un de ses facteurs n'est pas premier.
      nudge: Un nombre premier a exactement deux diviseurs.
      wrong:
        Son produit ne vaut pas 280.: 'Recalcule-le : il est juste.'
        Il a écrit un facteur 2 de trop.: Sans ce facteur, on n'obtiendrait que 140.
    q4:
      section: decomposer
      ask: La bonne décomposition
      expected: 2×2×2×5×7
      form: primes
      check: '280'
      nudge: Tu peux terminer le travail de Lou.
      wrong:
        2×2×5×7: C'est le produit de Sacha, qui vaut 140.
  solution: |
    Le produit de Lou vaut 280, mais 8 n'est pas premier.
    Les facteurs de Sacha sont premiers, mais leur produit vaut 140 : il manque un facteur 2.
    Le produit de Yanis vaut 280, mais 1 n'est pas premier : il faut l'enlever.
    $$280 = 2 \times 2 \times 2 \times 5 \times 7$$
- id: intruse
  stars: 2
  statement: |
    Simplifie le plus possible ces fractions à l'aide de décompositions. Lesquelles sont égales ?
    $\frac{60}{105}$ ; $\frac{78}{130}$ ; $\frac{88}{154}$
  hint: |
    Décompose chaque numérateur et chaque dénominateur, puis repère les facteurs communs.
  parts:
    q1:
      section: simplifier
      ask: $\frac{60}{105}$
      expected: 4/7
      form: irreducible
      check: 60/105
      nudge: Décompose 60 et 105, puis barre les facteurs communs.
      wrong:
        2/7: 60 contient deux facteurs 2.
    q2:
      ask: $\frac{78}{130}$
      expected: 3/5
      form: irreducible
      check: 78/130
      nudge: Après le facteur 2, il reste un facteur commun plus grand que 10.
    q3:
      ask: $\frac{88}{154}$
      expected: 4/7
      form: irreducible
      check: 88/154
      nudge: 'Commence par 88 : ses facteurs premiers divisent-ils 154 ?'
      wrong:
        1/7: Un facteur 2 en bas ne barre qu'un seul facteur 2 en haut.
    q4:
      section: fractions-egales
      ask: Les fractions égales
      right: La première et la troisième
      nudge: Compare tes trois fractions simplifiées.
      wrong:
        La première et la deuxième: Elles sont proches, mais leurs formes simplifiées diffèrent.
        La deuxième et la troisième: ''
        Toutes les trois: Il y a une intruse.
  solution: |
    $$\frac{60}{105} = \frac{2 \times 2 \times 3 \times 5}{3 \times 5 \times 7} = \frac{4}{7}$$
    $$\frac{78}{130} = \frac{2 \times 3 \times 13}{2 \times 5 \times 13} = \frac{3}{5}$$
    $$\frac{88}{154} = \frac{2 \times 2 \times 2 \times 11}{2 \times 7 \times 11} = \frac{4}{7}$$
    La première et la troisième sont égales. La deuxième est différente, car $\frac{3}{5} = \frac{21}{35}$ et $\frac{4}{7} = \frac{20}{35}$.
- id: chorale
  stars: 2
  statement: |
    Les 102 choristes d'un festival se placent en rangées de même longueur.
    a. Décompose 102 en produit de facteurs premiers, puis donne tous ses diviseurs.
    b. Chaque rangée doit compter entre 10 et 20 choristes. Combien y a-t-il de rangées ?
  hint: |
    Pour obtenir les diviseurs, prends les facteurs premiers seuls, puis par deux, puis par trois. N'oublie pas 1.
  parts:
    a1:
      section: decomposer
      ask: La décomposition
      expected: 2×3×17
      form: primes
      check: '102'
      nudge: Divise par 2, puis additionne les chiffres du quotient.
    a2:
      section: diviseurs
      ask: Les diviseurs
      expected: '{1 ; 2 ; 3 ; 6 ; 17 ; 34 ; 51 ; 102}'
      check:
        python: print([d for d in range(1,103) if 102%d==0])
      nudge: Prends les facteurs premiers seuls, puis par deux, puis tous ensemble.
      wrong:
        '{1 ; 2 ; 3 ; 17 ; 102}': Les produits de deux facteurs premiers sont aussi des diviseurs.
    b:
      section: partage
      expected: 6
      unit: rangées
      check:
        python: print(*[102//d for d in range(10,21) if 102%d==0])
      nudge: La longueur d'une rangée doit figurer dans ta liste de diviseurs.
      wrong:
        17: C'est le nombre de choristes par rangée.
  solution: |
    a. $102 = 2 \times 51 = 2 \times 3 \times 17$.
    Les diviseurs de 102 sont 1, 2, 3, 17, puis $2 \times 3 = 6$, $2 \times 17 = 34$, $3 \times 17 = 51$, et enfin 102.
    b. Le nombre de choristes par rangée divise 102. Le seul diviseur entre 10 et 20 est 17. Il y a donc $102 \div 17 = 6$ rangées.
- id: patchwork
  stars: 3
  statement: |
    Inès découpe un tissu rectangulaire de 198 cm sur 126 cm en carrés identiques, sans aucune chute. Le côté des carrés est un nombre entier de centimètres.
    a. Décompose 198 et 126 en produits de facteurs premiers.
    b. Peut-elle découper des carrés de 14 cm de côté ?
    c. Quel est le plus grand côté possible ? Combien de carrés obtient-elle alors ?
  hint: |
    Le côté d'un carré doit diviser à la fois la longueur et la largeur du tissu.
  parts:
    a1:
      section: decomposer
      ask: '198'
      expected: 2×3×3×11
      form: primes
      check: '198'
      nudge: 198 est pair. Décompose ensuite sa moitié.
      wrong:
        2×3×11: 99 se divise deux fois par 3.
    a2:
      ask: '126'
      expected: 2×3×3×7
      form: primes
      check: '126'
      nudge: La moitié de 126 est dans la table de 9.
      wrong:
        2×3×7: "Vérifie en multipliant : tu n'obtiens que 42."
    b:
      section: partage
      right: Non
      nudge: Le côté doit diviser les deux dimensions du tissu.
      wrong:
        Oui: 14 divise 126. Divise-t-il aussi 198 ?
    c1:
      ask: Le plus grand côté
      expected: 18
      unit: cm
      check: \gcd(198 ; 126)
      nudge: Repère tous les facteurs communs aux deux décompositions.
      wrong:
        6: Le facteur 3 est commun deux fois.
        9: Le facteur 2 est commun, lui aussi.
    c2:
      ask: Le nombre de carrés
      expected: 77
      unit: carrés
      check: 198 \times 126/(\gcd(198 ; 126))^2
      nudge: Compte les carrés dans la longueur, puis dans la largeur.
      wrong:
        18: 'Les deux nombres se multiplient : les carrés remplissent le rectangle.'
  solution: |
    a. $198 = 2 \times 3 \times 3 \times 11$ et $126 = 2 \times 3 \times 3 \times 7$.
    b. $14 = 2 \times 7$, et 7 n'est pas dans la décomposition de 198. Donc 14 ne divise pas 198 : il y aurait une chute.
    c. On multiplie tous les facteurs communs : le plus grand côté est $2 \times 3 \times 3 = 18$ cm.
    Il y a $198 \div 18 = 11$ carrés dans la longueur et $126 \div 18 = 7$ dans la largeur, soit $11 \times 7 = 77$ carrés.
- id: engrenage
  stars: 3
  statement: |
    Une roue de 24 dents entraîne une roue de 40 dents. On trace un repère sur chaque roue, à l'endroit où elles se touchent.
    Combien de tours chaque roue aura-t-elle faits quand les deux repères se retrouveront face à face pour la première fois ?
  hint: |
    Les deux roues avancent du même nombre de dents. Chacune doit avoir fait un nombre entier de tours.
  parts:
    q1:
      section: rendez-vous
      ask: Les tours de la petite roue, puis ceux de la grande
      expected: 5 ; 3
      check: (\lcm(24 ; 40)/24 ; \lcm(24 ; 40)/40)
      nudge: Le nombre de dents passées doit être un multiple de 24 et de 40.
      wrong:
        40 ; 24: Les repères se sont déjà retrouvés avant.
        3 ; 5: La petite roue tourne plus vite que la grande.
  solution: |
    Le nombre de dents passées au point de contact doit être un multiple non nul de 24 et de 40.
    $$24 = 2 \times 2 \times 2 \times 3$$
    $$40 = 2 \times 2 \times 2 \times 5$$
    Le plus petit contient trois facteurs 2, un facteur 3 et un facteur 5.
    $$2 \times 2 \times 2 \times 3 \times 5 = 120$$
    La petite roue aura fait $120 \div 24 = 5$ tours, et la grande $120 \div 40 = 3$ tours.
- id: ages
  stars: 3
  statement: |
    Trois cousins ont chacun entre 10 et 19 ans. Le produit de leurs âges, en années entières, est 2 730.
    Quel âge ont-ils ? Explique pourquoi il n'y a qu'une possibilité.
  hint: |
    Décompose 2 730, puis répartis ses facteurs premiers entre les trois âges, en commençant par le plus grand facteur.
  parts:
    q1:
      section: decomposer
      ask: Les trois âges
      expected: '{13 ; 14 ; 15}'
      check:
        python: print(*[[a,b,c] for a in range(10,20) for b in range(a,20) for c in range(b,20) if a*b*c==2730])
      nudge: Décompose 2 730, puis répartis ses facteurs en trois groupes.
      wrong:
        '{10 ; 13 ; 21}': Le produit est bon, mais un cousin a plus de 19 ans.
    q2:
      ask: Pourquoi une seule possibilité ?
      criteria:
        - $2730 = 2 \times 3 \times 5 \times 7 \times 13$.
        - Entre 10 et 19, le seul multiple de 13 est 13, et le seul multiple de 7 est 14.
        - Il reste $3 \times 5$ pour le troisième âge.
      nudge: Place d'abord les deux plus grands facteurs premiers. As-tu le choix ?
  solution: |
    $$2730 = 273 \times 10 = 2 \times 3 \times 5 \times 7 \times 13$$
    L'un des âges contient le facteur 13. Le seul multiple de 13 entre 10 et 19 est 13.
    Un autre contient le facteur 7. Le seul multiple de 7 entre 10 et 19 est $2 \times 7 = 14$.
    Il reste les facteurs 3 et 5 pour le dernier : $3 \times 5 = 15$.
    Les cousins ont 13, 14 et 15 ans.
