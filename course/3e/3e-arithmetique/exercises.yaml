- id: sortie-en-car
  stars: 1
  statement: |
    Un collège emmène 317 personnes en sortie, dans des cars de 53 places.
    Écris la division euclidienne de 317 par 53. Combien faut-il de cars, et combien de places resteront libres ?
  hint: |
    Personne ne doit rester sur le trottoir.
  answer: |
    $317 = 53 \times 5 + 52$ ; 6 cars et une place libre.
  solution: |
    On a $317 = 53 \times 5 + 52$, avec $52 < 53$.
    Cinq cars sont pleins, et il en faut un sixième pour les 52 autres personnes. Il reste $53 - 52 = 1$ place libre.
- id: deux-decompositions
  stars: 1
  statement: |
    Décompose 396 et 875 en produits de facteurs premiers.
  hint: |
    Les critères de divisibilité te donnent un premier facteur de chaque nombre.
  answer: |
    $396 = 2^2 \times 3^2 \times 11$ et $875 = 5^3 \times 7$.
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
  answer: |
    a. Les deux nombres sont divisibles par 5 ; b. $\frac{3}{5}$.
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
  answer: |
    a. Non ; b. 28 équipes de 6 filles et 5 garçons.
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
  answer: |
    5 tours pour la petite roue et 3 tours pour la grande.
  solution: |
    Le nombre de dents qui ont défilé est un multiple de $24 = 2^3 \times 3$ et de $40 = 2^3 \times 5$. Le plus petit non nul est $2^3 \times 3 \times 5 = 120$.
    La petite roue a fait $120 \div 24 = 5$ tours, et la grande $120 \div 40 = 3$ tours.
- id: cadenas
  stars: 2
  statement: |
    Le code d'un cadenas est un nombre de quatre chiffres qui commence par 73. Il est divisible par 5 et par 9, mais pas par 2. Quel est ce code ?
  hint: |
    Deux des trois renseignements suffisent pour trouver le chiffre des unités.
  answer: |
    7 335.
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
  answer: |
    a. $2^2 \times 3^3 \times 5$ et $3^2 \times 5 \times 7$ ; b. 15 cm et 45 cm ; c. 342 €.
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
  answer: |
    a. 121 ; b. oui, un carré de 11 sur 11.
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
  answer: |
    a. Fausse ; b. vraie ; c. vraie.
  solution: |
    a. Fausse : $2 + 3 = 5$, et 2, 3 et 5 sont premiers.
    b. Vraie : $56 = 2^3 \times 7$, donc $2^4 \times 3^2 \times 7 = 56 \times 18$.
    c. Vraie : $n + (n + 1) + (n + 2) = 3n + 3 = 3(n + 1)$, et $n + 1$ est un entier.
