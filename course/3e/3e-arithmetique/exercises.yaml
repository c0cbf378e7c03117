- id: sortie-en-car
  stars: 1
  statement: |
    Un collège emmène 317 personnes en sortie, dans des cars de 53 places.
    Écris la division euclidienne de 317 par 53. Combien faut-il de cars, et combien de places resteront libres ?
  hint: |
    Personne ne doit rester sur le trottoir.
  parts:
    q1:
      section: division-euclidienne
      ask: Le quotient, puis le reste
      expected: 5 ; 52
      check:
        python: print(list(divmod(317, 53)))
      nudge: Cherche le plus grand multiple de 53 qui ne dépasse pas 317.
      wrong:
        6 ; 1: '$53 \times 6 = 318$ dépasse 317 : ton quotient est trop grand.'
    q2:
      ask: Le nombre de cars
      expected: 6
      check: \lfloor 317/53 \rfloor + 1
      nudge: Une fois les cars pleins partis, reste-t-il du monde ?
      wrong:
        5: Ce sont les cars pleins. Les personnes qui restent doivent voyager aussi.
    q3:
      ask: Le nombre de places libres
      expected: 1
      check: 53 - (317 \bmod 53)
      nudge: Compare les passagers du dernier car à son nombre de places.
      wrong:
        52: Ce sont les places occupées dans le dernier car.
  solution: |
    On a $317 = 53 \times 5 + 52$, avec $52 < 53$.
    Cinq cars sont pleins, et il en faut un sixième pour les 52 autres personnes. Il reste $53 - 52 = 1$ place libre.
- id: deux-decompositions
  stars: 1
  statement: |
    Décompose 396 et 875 en produits de facteurs premiers.
  hint: |
    Les critères de divisibilité te donnent un premier facteur de chaque nombre.
  parts:
    q1:
      section: decomposer
      ask: 396
      expected: 2^2 × 3^2 × 11
      form: primes
      check: 396
      nudge: Divise par 2 tant que c'est possible, puis passe au nombre premier suivant.
      wrong:
        2 × 3^2 × 11: 'Ce produit vaut 198 : il manque un facteur 2.'
    q2:
      ask: 875
      expected: 5^3 × 7
      form: primes
      check: 875
      nudge: Le chiffre des unités te donne un diviseur. Recommence avec chaque quotient.
      wrong:
        5^2 × 7: "Ce produit vaut 175 : tu as oublié l'une des divisions par 5."
  solution: |
    $396 = 4 \times 99 = 2 \times 2 \times 3 \times 3 \times 11$, donc $396 = 2^2 \times 3^2 \times 11$.
    $875 = 5 \times 175 = 5 \times 5 \times 35$, donc $875 = 5^3 \times 7$.
- id: sans-calcul
  stars: 1
  statement: |
    a. Sans poser de division, explique pourquoi $\frac{135}{225}$ n'est pas irréductible.
    b. Rends cette fraction irréductible.
  hint: |
    Observe les chiffres des unités, puis décompose les deux nombres.
  parts:
    a:
      section: criteres
      criteria: 'On trouve un diviseur commun grâce à un critère : par exemple, 135 et 225 se terminent par 5, donc sont divisibles par 5.'
      nudge: Quel critère de divisibilité s'applique aux deux nombres à la fois ?
    b:
      section: irreductible
      expected: 3/5
      form: irreducible
      check: \frac{135}{225}
      nudge: Décompose le numérateur et le dénominateur, puis barre les facteurs communs un par un.
      wrong:
        1/5: 'Tu as barré un facteur 3 de trop : 135 en a trois, et 225 seulement deux.'
  solution: |
    a. Les deux nombres se terminent par 5 : ils sont divisibles par 5.
    b. $135 = 3^3 \times 5$ et $225 = 3^2 \times 5^2$. On simplifie par $3^2 \times 5 = 45$, et on obtient $\frac{135}{225} = \frac{3}{5}$.
- id: equipes-mixtes
  stars: 2
  statement: |
    Un tournoi réunit 168 filles et 140 garçons. Toutes les équipes doivent avoir la même composition, et tout le monde joue.
    a. Peut-on former 12 équipes ?
    b. Quel est le nombre maximal d'équipes ? Donne alors leur composition.
  hint: |
    Le nombre d'équipes doit convenir à la fois pour les filles et pour les garçons.
  parts:
    a:
      section: partage
      right: Non
      wrong:
        Oui: Cela marche pour les filles. As-tu essayé de répartir les garçons ?
      nudge: Divise chacun des deux effectifs par 12, et regarde les restes.
    b1:
      ask: Le nombre maximal d'équipes
      expected: 28
      check: \gcd(168 ; 140)
      nudge: Décompose 168 et 140, puis multiplie leurs facteurs communs.
      wrong:
        14: 'On peut faire mieux : le facteur 2 est commun deux fois.'
        840: C'est un multiple commun. Le nombre d'équipes doit diviser les effectifs.
    b2:
      ask: Le nombre de filles, puis de garçons, par équipe
      expected: 6 ; 5
      check: (168/\gcd(168 ; 140) ; 140/\gcd(168 ; 140))
      nudge: Partage chaque effectif entre toutes les équipes.
      wrong:
        12 ; 10: Ces équipes peuvent encore être coupées en deux.
  solution: |
    a. Non : $140 = 12 \times 11 + 8$, donc 12 ne divise pas 140.
    b. $168 = 2^3 \times 3 \times 7$ et $140 = 2^2 \times 5 \times 7$. Leur plus grand diviseur commun est $2^2 \times 7 = 28$.
    On forme 28 équipes, de $168 \div 28 = 6$ filles et de $140 \div 28 = 5$ garçons.
- id: engrenage
  stars: 2
  statement: |
    Une roue de 24 dents entraîne une roue de 40 dents. Au départ, leurs deux repères se font face.
    Combien de tours chaque roue aura-t-elle faits quand les repères se retrouveront face à face pour la première fois ?
  figure: roues
  hint: |
    Au point de contact, les deux roues font défiler le même nombre de dents.
  parts:
    q1:
      section: rendez-vous
      ask: La roue de 24 dents
      expected: 5
      unit: tours
      check: \lcm(24 ; 40)/24
      nudge: Cherche le plus petit nombre de dents qui donne des tours complets aux deux roues.
      wrong:
        120: C'est le nombre de dents qui ont défilé. Convertis-le en tours.
        8: C'est le plus grand diviseur commun. Il faut ici un multiple commun.
    q2:
      ask: La roue de 40 dents
      expected: 3
      unit: tours
      check: \lcm(24 ; 40)/40
      nudge: Autant de dents ont défilé sur cette roue que sur l'autre. Combien en faut-il pour un tour ?
      wrong:
        24: Tu as fait défiler $24 \times 40$ dents. Les repères se retrouvent bien avant.
  solution: |
    Le nombre de dents qui ont défilé est un multiple de $24 = 2^3 \times 3$ et de $40 = 2^3 \times 5$. Le plus petit non nul est $2^3 \times 3 \times 5 = 120$.
    La petite roue a fait $120 \div 24 = 5$ tours, et la grande $120 \div 40 = 3$ tours.
- id: cadenas
  stars: 2
  statement: |
    Le code d'un cadenas est un nombre de quatre chiffres qui commence par 73. Il est divisible par 5 et par 9, mais pas par 2. Quel est ce code ?
  hint: |
    Deux des trois renseignements suffisent pour trouver le chiffre des unités.
  parts:
    q1:
      section: criteres
      expected: 7335
      check:
        python: print(*[n for n in range(7300, 7400) if n % 5 == 0 and n % 9 == 0 and n % 2])
      nudge: Trouve d'abord le chiffre des unités. La somme des chiffres te donnera celui des dizaines.
      wrong:
        7380: Ce nombre est divisible par 5 et par 9, mais il est pair.
        7395: La somme de ses chiffres, 24, est un multiple de 3, mais pas de 9.
  solution: |
    Le code est divisible par 5 et impair : il se termine par 5.
    Les trois chiffres connus ont pour somme $7 + 3 + 5 = 15$. Le seul multiple de 9 entre 15 et 24 est 18, donc le chiffre des dizaines est 3. Le code est 7 335.
- id: carrelage
  stars: 3
  calculator: true
  statement: |
    On veut couvrir une terrasse rectangulaire de 540 cm sur 315 cm avec des dalles carrées identiques, sans découpe ni joint. Leur côté est un nombre entier de centimètres.
    a. Décompose 540 et 315 en produits de facteurs premiers.
    b. Donne tous les côtés possibles supérieurs à 10 cm.
    c. On choisit les plus grandes dalles. Elles sont vendues 38 € le paquet de 10. Quel est le prix à payer ?
  figure: terrasse
  hint: |
    Les diviseurs communs à deux nombres sont les diviseurs de leur plus grand diviseur commun.
  parts:
    a1:
      section: decomposer
      ask: 540
      expected: 2^2 × 3^3 × 5
      form: primes
      check: 540
      nudge: Pars de $54 \times 10$, et décompose chaque facteur.
      wrong:
        2^2 × 3^2 × 5: 'Ce produit vaut 180 : il manque un facteur 3.'
    a2:
      ask: 315
      expected: 3^2 × 5 × 7
      form: primes
      check: 315
      nudge: Ce nombre est impair. Que t'apprend la somme de ses chiffres ?
      wrong:
        3 × 5 × 7: 'Ce produit vaut 105 : on peut diviser deux fois par 3.'
    b:
      section: diviseur-ou-multiple
      ask: Les côtés, en centimètres
      expected: '{15 ; 45}'
      check:
        python: print([d for d in range(11, 316) if 540 % d == 0 and 315 % d == 0])
      nudge: Le côté divise les deux dimensions. Forme tous les produits possibles de leurs facteurs communs.
      wrong:
        '{45}': C'est le plus grand côté. L'un de ses diviseurs convient aussi.
    c:
      expected: 342
      unit: €
      check:
        python: |-
          import math
          print(38 * math.ceil(540 * 315 / math.gcd(540, 315)**2 / 10))
      nudge: Compte les dalles en longueur et en largeur, puis les paquets à acheter.
      wrong:
        304: Avec 8 paquets, il manquerait 4 dalles.
        319,2: 'Les paquets se vendent entiers : on ne peut pas en acheter 8,4.'
  solution: |
    a. $540 = 2^2 \times 3^3 \times 5$ et $315 = 3^2 \times 5 \times 7$.
    b. Le côté divise 540 et 315. Avec les facteurs communs 3, 3 et 5, on obtient 1, 3, 5, 9, 15 et 45. Seuls 15 cm et 45 cm dépassent 10 cm.
    c. Il faut $540 \div 45 = 12$ dalles en longueur et $315 \div 45 = 7$ en largeur, soit 84 dalles. On achète 9 paquets, pour $9 \times 38 = 342$ €.
- id: fanfare
  stars: 3
  statement: |
    Une fanfare compte entre 100 et 150 musiciens. Qu'ils se rangent par 4, par 6 ou par 10, il en reste toujours un tout seul.
    a. Combien sont-ils ?
    b. Peuvent-ils former un rectangle complet d'au moins deux rangs et deux colonnes ?
  hint: |
    Que peux-tu dire du nombre de musiciens si l'un d'eux s'absente ?
  parts:
    a:
      section: rendez-vous
      expected: 121
      unit: musiciens
      check:
        python: print(*[n for n in range(100, 151) if n % 4 == n % 6 == n % 10 == 1])
      nudge: Mets de côté le musicien isolé, et cherche un multiple commun à 4, 6 et 10.
      wrong:
        120: Tu as oublié de compter le musicien qui reste seul.
        101: Cela marche par 4 et par 10, mais par 6 il en resterait cinq.
    b:
      section: premiers
      right: Oui
      wrong:
        Non: Tu as peut-être arrêté les essais à 7. Essaie le nombre premier suivant.
      nudge: Un tel rectangle existe si l'effectif n'est pas un nombre premier.
  solution: |
    a. Sans ce musicien, l'effectif est un multiple de $4 = 2^2$, de $6 = 2 \times 3$ et de $10 = 2 \times 5$, donc de $2^2 \times 3 \times 5 = 60$. Entre 99 et 149, le seul multiple de 60 est 120. Ils sont 121.
    b. Comme $121 = 11 \times 11$, ils peuvent former 11 rangs de 11. C'est la seule façon, car 11 est premier.
- id: vrai-ou-faux
  stars: 3
  statement: |
    Pour chaque affirmation, dis si elle est vraie ou fausse, et justifie.
    a. La somme de deux nombres premiers n'est jamais un nombre premier.
    b. Le nombre $2^4 \times 3^2 \times 7$ est divisible par 56.
    c. La somme de trois entiers consécutifs est toujours un multiple de 3.
  hint: |
    Un contre-exemple suffit pour réfuter. Pour prouver une affirmation générale, appelle $n$ le premier entier.
  parts:
    a1:
      section: premiers
      ask: L'affirmation est…
      right: Fausse
      wrong:
        Vraie: Tu n'as pensé qu'aux nombres premiers impairs.
      nudge: Fais des essais avec les plus petits nombres premiers.
    a2:
      ask: Ta justification
      criteria: On donne un contre-exemple, comme $2 + 3 = 5$, où les trois nombres sont premiers.
      nudge: Écris une somme précise, et vérifie la nature de chacun de ses trois nombres.
    b1:
      section: decomposer
      ask: L'affirmation est…
      right: Vraie
      wrong:
        Fausse: 56 n'est pas écrit dans le produit, mais on peut regrouper des facteurs.
      nudge: Décompose 56 en facteurs premiers.
    b2:
      ask: Ta justification
      criteria: On écrit $56 = 2^3 \times 7$ et on retrouve ces facteurs dans le nombre, qui vaut $56 \times 18$.
      nudge: Compare les deux décompositions, exposant par exposant.
    c1:
      section: division-euclidienne
      ask: L'affirmation est…
      right: Vraie
      wrong:
        Fausse: As-tu un contre-exemple ? Compare chaque somme à l'entier du milieu.
      nudge: Essaie plusieurs séries de trois entiers qui se suivent.
    c2:
      ask: Ta justification
      criteria:
        - 'On calcule avec une lettre : $n + (n + 1) + (n + 2) = 3n + 3$.'
        - On factorise en $3(n + 1)$. Des exemples seuls ne suffisent pas.
      nudge: Si le premier entier est $n$, comment s'écrivent les deux suivants ?
  solution: |
    a. Fausse : $2 + 3 = 5$, et 2, 3 et 5 sont premiers.
    b. Vraie : $56 = 2^3 \times 7$, donc $2^4 \times 3^2 \times 7 = 56 \times 18$.
    c. Vraie : $n + (n + 1) + (n + 2) = 3n + 3 = 3(n + 1)$, et $n + 1$ est un entier.
