- id: diviseurs
  kind: definition
  title: Diviseurs et critères de divisibilité
  body: |
    Dans ce chapitre, on travaille avec des nombres entiers positifs.
    Un entier non nul $b$ est un **diviseur** d'un entier $a$ lorsque le reste de la division euclidienne de $a$ par $b$ est nul. On dit aussi que $a$ est **divisible** par $b$, ou que $a$ est un **multiple** de $b$.
    Par exemple, $56 = 7 \times 8$ : les nombres 7 et 8 sont des diviseurs de 56.
    Un entier est divisible :
    - **par 2** si son chiffre des unités est 0, 2, 4, 6 ou 8 ;
    - **par 5** si son chiffre des unités est 0 ou 5 ;
    - **par 3** si la somme de ses chiffres est divisible par 3 ;
    - **par 9** si la somme de ses chiffres est divisible par 9.
    Si la condition n'est pas remplie, l'entier n'est pas divisible par ce nombre. Pour 258, on calcule $2 + 5 + 8 = 15$ : il est divisible par 3, mais pas par 9.
  tutor: |
    Je cherche toujours les diviseurs par deux, comme les chaussettes. Pour 20 : 1 va avec 20, 2 avec 10, et 4 avec 5. Ainsi, je n'en perds aucun !
- id: nombre-premier
  kind: definition
  title: Qu'est-ce qu'un nombre premier ?
  body: |
    Un **nombre premier** est un entier positif qui a **exactement deux diviseurs** : 1 et lui-même.
    - 7 est premier : ses seuls diviseurs sont 1 et 7. Avec 7 jetons, le seul rectangle plein possible est une simple rangée.
    - 6 n'est pas premier : il a quatre diviseurs, 1, 2, 3 et 6.
    - 1 n'est pas premier : il n'a qu'un diviseur.
    - 0 n'est pas premier : tous les entiers non nuls le divisent.
    Le nombre 2 est le **seul nombre premier pair**, car les autres nombres pairs ont le diviseur 2 en plus de 1 et d'eux-mêmes.
  figure: jetons
  mood: warning
  tutor: |
    Le nombre 1 essaie souvent d'entrer dans le club des nombres premiers. Mais à l'entrée, il faut montrer deux diviseurs différents. Il n'en a qu'un : il reste dehors !
- id: crible
  kind: diagram
  title: Les nombres premiers jusqu'à 100
  keywords: [crible d'Ératosthène, liste des nombres premiers]
  body: |
    Le **crible d'Ératosthène** permet de tous les trouver. On écarte 1. On garde 2 et on écarte ses autres multiples. On fait de même avec 3, puis 5, puis 7.
    Il reste **25 nombres premiers**, entourés dans la grille.
    Apprends les dix premiers : **2, 3, 5, 7, 11, 13, 17, 19, 23 et 29**.
    Les suivants sont 31, 37, 41, 43, 47, 53, 59, 61, 67, 71, 73, 79, 83, 89 et 97.
  figure: crible
  mood: thinking
  tutor: |
    Un crible, c'est une passoire : les multiples tombent, les nombres premiers restent. Observe les colonnes. Après la première ligne, ils se terminent tous par 1, 3, 7 ou 9. Vois-tu pourquoi ?
- id: reconnaitre
  kind: method
  title: Savoir si un nombre est premier
  body: |
    Pour un entier compris entre 10 et 100, il suffit de tester la divisibilité par **2, 3, 5 et 7**. En effet, un produit de deux facteurs au moins égaux à 11 dépasse 100.
    Les nombres 91 et 83 sont-ils premiers ?
  steps:
    - |
      Regarde le chiffre des unités : 91 et 83 ne sont divisibles ni par 2 ni par 5.
    - |
      Additionne les chiffres : on trouve 10 et 11. Aucun des deux nombres n'est divisible par 3.
    - |
      Divise par 7 : $91 = 7 \times 13$, alors que $83 = 7 \times 11 + 6$.
    - |
      Conclus : « 91 est divisible par 7, donc il n'est pas premier. 83 est inférieur à 100 et n'est divisible ni par 2, ni par 3, ni par 5, ni par 7, donc il est premier. »
  mood: warning
  tutor: |
    Impair ne veut pas dire premier ! Pense à 9, 15 ou 21. Et 91 est le champion du déguisement : seul le test par 7 le démasque.
- id: arbre
  kind: diagram
  title: Un produit de facteurs premiers
  body: |
    Tout entier supérieur ou égal à 2 est premier ou s'écrit comme un **produit de nombres premiers**. Cette écriture est sa **décomposition en produit de facteurs premiers**. Elle est **unique**, à l'ordre des facteurs près.
    Pour décomposer 36, on peut partir de $4 \times 9$, puis décomposer 4 et 9.
    $$36 = 2 \times 2 \times 3 \times 3$$
    On peut aussi écrire $36 = 2^2 \times 3^2$. En partant de $6 \times 6$, on trouverait les mêmes facteurs premiers.
    Pour décomposer un produit, inutile de l'effectuer. Comme $10 = 2 \times 5$ et $35 = 5 \times 7$, on a $10 \times 35 = 2 \times 5^2 \times 7$.
  figure: arbre-36
  mood: warning
  tutor: |
    Ne t'arrête pas à $4 \times 9$ ! Les nombres premiers sont des briques qu'on ne peut plus casser. 4 et 9 se cassent encore : le travail n'est pas fini.
- id: decomposer
  kind: method
  title: Décomposer par divisions successives
  keywords: [décomposition en facteurs premiers]
  body: |
    Décomposons 924 en produit de facteurs premiers.
  steps:
    - |
      Divise par 2 autant de fois que possible : $924 \div 2 = 462$, puis $462 \div 2 = 231$.
    - |
      Passe au nombre premier suivant, 3 : $231 \div 3 = 77$. Le quotient 77 n'est pas divisible par 3.
    - |
      Continue avec 5, 7, 11… jusqu'à obtenir un quotient premier. 77 n'est pas divisible par 5, mais $77 \div 7 = 11$, et 11 est premier.
    - |
      Écris le produit de tous les diviseurs utilisés et du dernier quotient.
      $$924 = 2 \times 2 \times 3 \times 7 \times 11$$
  tutor: |
    Avant de poser mon crayon, je me pose deux questions. Chaque facteur est-il premier ? Leur produit redonne-t-il mon nombre ? Deux oui, et c'est gagné.
- id: simplifier
  kind: method
  title: Simplifier une fraction
  keywords: [fraction irréductible]
  body: |
    On ne change pas la valeur d'une fraction en divisant son numérateur et son dénominateur par un même nombre non nul. Les décompositions montrent **tous les facteurs communs**.
    Simplifions le plus possible $\frac{84}{126}$.
  steps:
    - |
      Décompose le numérateur et le dénominateur.
      $$\frac{84}{126} = \frac{2 \times 2 \times 3 \times 7}{2 \times 3 \times 3 \times 7}$$
    - |
      Repère les facteurs présents en haut et en bas : un 2, un 3 et un 7.
    - |
      Simplifie par ces facteurs, puis écris ceux qui restent.
      $$\frac{84}{126} = \frac{2}{3}$$
  mood: warning
  tutor: |
    Un facteur du haut part avec un seul facteur du bas. Et si tout s'en va en haut ? Il reste 1, pas 0, car tu as divisé : $\frac{7}{2 \times 7} = \frac{1}{2}$.
- id: fractions-egales
  kind: example
  title: Reconnaître des fractions égales
  body: |
    Les fractions $\frac{39}{65}$ et $\frac{66}{110}$ sont-elles égales ?
  steps:
    - |
      On décompose, puis on simplifie la première par 13.
      $$\frac{39}{65} = \frac{3 \times 13}{5 \times 13} = \frac{3}{5}$$
    - |
      On simplifie la seconde par 2 et par 11.
      $$\frac{66}{110} = \frac{2 \times 3 \times 11}{2 \times 5 \times 11} = \frac{3}{5}$$
    - |
      Les deux fractions sont égales à $\frac{3}{5}$, donc elles sont égales entre elles.
    - |
      La forme simplifiée permet aussi de compléter une égalité. Pour avoir $\frac{39}{65} = \frac{n}{35}$, on écrit $\frac{3}{5} = \frac{3 \times 7}{5 \times 7} = \frac{21}{35}$ : donc $n = 21$.
  tutor: |
    Une fraction a des tas de costumes. Simplifie-la jusqu'au bout et tu verras son vrai visage. Il devient alors facile de la reconnaître !
- id: partage
  kind: example
  title: Résoudre un problème de partage
  keywords: [diviseur commun, PGCD]
  body: |
    Une fleuriste a 42 roses et 70 tulipes. Elle veut composer le plus grand nombre possible de bouquets identiques, en utilisant toutes les fleurs. Combien en fera-t-elle ?
  steps:
    - |
      Il ne doit rester aucune fleur : le nombre de bouquets est un **diviseur** de 42 et de 70.
    - |
      On décompose les deux nombres.
      $$42 = 2 \times 3 \times 7$$
      $$70 = 2 \times 5 \times 7$$
    - |
      À part 1, les diviseurs d'un nombre sont ses facteurs premiers et les produits que l'on peut former avec eux, sans prendre un facteur plus de fois qu'il n'apparaît. Ainsi, 42 a huit diviseurs : 1, puis 2, 3 et 7, puis 6, 14 et 21, et enfin 42. Ceux qui divisent aussi 70 sont 1, 2, 7 et $2 \times 7 = 14$.
    - |
      Elle fera **14 bouquets**. Chacun aura $42 \div 14 = 3$ roses et $70 \div 14 = 5$ tulipes.
  tutor: |
    Une décomposition, c'est une liste d'ingrédients. Pour savoir si 14 divise un nombre, je regarde si j'y trouve de quoi le fabriquer : un 2 et un 7.
- id: rendez-vous
  kind: example
  title: Résoudre un problème de rendez-vous
  keywords: [multiple commun, PPCM, engrenages]
  body: |
    Un phare lance un éclat toutes les 10 secondes, un autre toutes les 14 secondes. Ils viennent de briller ensemble. Dans combien de temps cela se reproduira-t-il pour la première fois ?
  steps:
    - |
      La durée cherchée est un **multiple** de 10 et de 14, non nul et le plus petit possible.
    - |
      On décompose : $10 = 2 \times 5$ et $14 = 2 \times 7$.
    - |
      La décomposition de ce multiple doit contenir $2 \times 5$ et $2 \times 7$. Le même facteur 2 peut servir aux deux.
      $$2 \times 5 \times 7 = 70$$
    - |
      Les phares brilleront ensemble dans **70 secondes**. On vérifie : $70 = 7 \times 10 = 5 \times 14$.
  mood: thinking
  tutor: |
    Diviseur ou multiple ? Si l'on partage ou si l'on découpe, je pense aux diviseurs. Si quelque chose se répète, je pense aux multiples.
