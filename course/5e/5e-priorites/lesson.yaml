- id: sans-parentheses
  kind: definition
  title: La multiplication passe devant
  keywords: [priorités opératoires, ordre des opérations, PEMDAS]
  body: |
    Dans un calcul sans parenthèses, on effectue **les multiplications et les divisions avant les additions et les soustractions**. On dit qu'elles sont **prioritaires**.
    $$2 + 6 \times 3 = 2 + 18 = 20$$
    $$15 - 12 \div 4 = 15 - 3 = 12$$
  figure: billes-en-sacs
  mood: warning
  tutor: |
    Deux billes seules et six sachets de trois : tu ouvres d'abord les sachets, puis tu comptes tout. En calculant de gauche à droite, tu trouverais 24 billes au lieu de 20.
- id: gauche-a-droite
  kind: definition
  title: À égalité, de gauche à droite
  body: |
    S'il n'y a que des additions et des soustractions, on calcule **de gauche à droite**.
    $$30 - 8 + 2 = 22 + 2 = 24$$
    S'il n'y a que des multiplications et des divisions, on fait de même.
    $$48 \div 4 \times 2 = 12 \times 2 = 24$$
  mood: warning
  tutor: |
    L'addition n'a aucun passe-droit sur la soustraction. Un bus a 30 passagers, 8 descendent, 2 montent : il en reste 24. Commencer par $8 + 2$ ferait descendre ceux qui voulaient monter !
- id: parentheses
  kind: method
  title: Mener un calcul avec des parenthèses
  body: |
    Les calculs entre **parenthèses** passent avant tous les autres. Calculons :
    $$A = 50 - 2 \times (3 + (9 - 4) \times 3)$$
  steps:
    - |
      Commence par les parenthèses les plus intérieures. Recopie tout le reste, sans rien déplacer.
      $$A = 50 - 2 \times (3 + 5 \times 3)$$
    - |
      Dans les parenthèses qui restent, respecte les priorités.
      $$A = 50 - 2 \times (3 + 15)$$
      $$A = 50 - 2 \times 18$$
    - |
      Termine par la multiplication, puis par la soustraction.
      $$A = 50 - 36 = 14$$
  tutor: |
    Avant chaque ligne, souligne le seul calcul que tu vas faire. Les autres nombres patientent dans la salle d'attente, chacun à sa place.
- id: nommer
  kind: diagram
  title: Somme ou produit ?
  keywords: [terme, facteur, différence, quotient]
  body: |
    On ajoute ou on soustrait des **termes** : le résultat est une **somme** ou une **différence**. On multiplie des **facteurs** : le résultat est un **produit**. Une division donne un **quotient**.
    Une expression porte le nom de **la dernière opération** effectuée.
    - $7 + 3 \times 5$ est la somme de 7 et du produit de 3 par 5.
    - $(7 + 3) \times 5$ est le produit de la somme de 7 et 3 par 5.
    Dans l'autre sens, « le quotient de 40 par la différence entre 9 et 4 » s'écrit $40 \div (9 - 4)$, et vaut 8.
  figure: deux-arbres
  tutor: |
    C'est une course où le dernier arrivé gagne ! L'opération que tu fais à la toute fin, en bas de l'arbre, donne son nom à l'expression entière.
- id: une-expression
  kind: example
  title: Écrire une seule expression
  keywords: [programme de calcul]
  body: |
    Trois amis achètent 2 pizzas à 9,50 € et une bouteille à 2 €. Ils partagent la dépense. Écrivons une seule expression qui donne la part de chacun.
  steps:
    - |
      La dépense totale est $2 \times 9,5 + 2$. Pas besoin de parenthèses : la multiplication est déjà prioritaire.
    - |
      C'est **toute** cette dépense que l'on divise par 3. On l'entoure de parenthèses : $(2 \times 9,5 + 2) \div 3$.
    - |
      On calcule : $(19 + 2) \div 3 = 21 \div 3 = 7$. Chacun paie 7 €.
    - |
      **Avec un programme de calcul.** « Choisis 5, ajoute 2, multiplie le résultat par 4, puis retire 1 » s'écrit $(5 + 2) \times 4 - 1$, et donne 27.
  mood: thinking
  tutor: |
    Sans les parenthèses, seule la bouteille serait partagée, et chacun paierait les deux pizzas. Un programme de calcul se traduit de la même façon : emballe ce qui doit être fini d'abord.
- id: distributivite
  kind: diagram
  title: La distributivité
  body: |
    Pour multiplier une somme par un nombre, on peut **multiplier chaque terme** par ce nombre, puis additionner.
    $$6 \times (10 + 3) = 6 \times 10 + 6 \times 3$$
    Les deux calculs donnent l'aire du même rectangle, 78. La règle marche aussi avec une différence.
    $$6 \times (10 - 1) = 6 \times 10 - 6 \times 1$$
  figure: deux-rectangles
  tutor: |
    Le facteur fait sa tournée : il passe chez chaque habitant de la parenthèse, sans en oublier un seul.
- id: calcul-malin
  kind: example
  title: Calculer de tête grâce à la distributivité
  keywords: [calcul mental, calcul astucieux]
  body: |
    Calculons de tête $B = 34 \times 99$ et $C = 17 \times 6,5 + 17 \times 3,5$.
  steps:
    - |
      Pour $B$, on remarque que $99 = 100 - 1$.
      $$B = 34 \times 100 - 34 \times 1 = 3 366$$
    - |
      Pour $C$, le facteur 17 est dans les deux produits. On lit la règle dans l'autre sens.
      $$C = 17 \times (6,5 + 3,5) = 170$$
  tutor: |
    Quatre-vingt-dix-neuf paquets, c'est cent paquets moins un **paquet**. On retire donc 34, et pas 1.
- id: diviser-decimal
  kind: method
  title: Diviser par un nombre décimal
  body: |
    Un quotient ne change pas quand on multiplie **ses deux nombres** par 10, par 100 ou par 1 000. Un sachet de 0,15 kg de thé coûte 4,80 €. Pour connaître le prix d'un kilogramme, calculons $4,8 \div 0,15$.
  steps:
    - |
      Regarde le diviseur. Pour rendre 0,15 entier, il faut le multiplier par 100.
    - |
      Multiplie aussi le dividende par 100 : $4,8 \div 0,15 = 480 \div 15$.
    - |
      Effectue cette division : $480 \div 15 = 32$. Le kilogramme coûte 32 €.
    - |
      Vérifie que c'est vraisemblable. Le diviseur est entre 0 et 1, donc le quotient doit dépasser 4,8. Et on a bien $32 \times 0,15 = 4,8$.
  mood: warning
  tutor: |
    Diviser ne rend pas toujours plus petit ! Combien de pièces de 0,10 € dans 3 € ? Trente. Plus les parts sont petites, plus il y en a.
