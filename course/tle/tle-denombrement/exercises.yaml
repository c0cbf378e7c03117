- id: cantine
  stars: 1
  statement: |
    Une cantine propose 3 entrées, 4 plats et 5 desserts.
    a. Combien de menus « entrée, plat, dessert » peut-on composer ?
    b. La formule rapide comprend un plat et, au choix, une entrée ou un dessert. Combien de formules rapides existe-t-il ?
  hint: |
    Distingue les choix qui se suivent des cas qui s'excluent.
  answer: |
    60 menus et 32 formules rapides.
  solution: |
    a. On fait trois choix successifs. Par le principe multiplicatif, il y a $3 \times 4 \times 5 = 60$ menus.
    b. Il y a $3 \times 4 = 12$ formules avec entrée et $4 \times 5 = 20$ formules avec dessert. Ces deux cas sont disjoints : il y a $12 + 20 = 32$ formules.
- id: cadenas
  stars: 1
  statement: |
    Le code d'un cadenas est une suite de 4 chiffres pris de 1 à 6.
    a. Combien y a-t-il de codes ?
    b. Combien ont leurs chiffres tous distincts ?
    c. Combien ont au moins deux chiffres égaux ?
  hint: |
    Dessine quatre cases. Pour c, pense au complémentaire.
  answer: |
    a. 1 296 ; b. 360 ; c. 936.
  solution: |
    a. Un code est un 4-uplet d'un ensemble à 6 éléments. Il y en a $6^4 = 1296$.
    b. On compte les 4-uplets d'éléments distincts : $6 \times 5 \times 4 \times 3 = 360$.
    c. Ce sont tous les autres codes : $1296 - 360 = 936$.
- id: coefficients
  stars: 1
  statement: |
    a. Calcule $\binom{9}{2}$, $\binom{9}{3}$ et $\binom{9}{7}$.
    b. Déduis-en $\binom{10}{3}$ sans utiliser de factorielle.
  hint: |
    La symétrie donne l'un des trois premiers sans calcul. Pour b, pense au triangle de Pascal.
  answer: |
    a. 36, 84 et 36 ; b. 120.
  solution: |
    a. $\binom{9}{2} = \frac{9 \times 8}{2} = 36$ et $\binom{9}{3} = \frac{9 \times 8 \times 7}{6} = 84$. Par symétrie, $\binom{9}{7} = \binom{9}{2} = 36$.
    b. D'après la relation de Pascal :
    $$\binom{10}{3} = \binom{9}{2} + \binom{9}{3} = 120$$
- id: anagrammes
  stars: 2
  statement: |
    Une anagramme est un mot, ayant un sens ou non, formé des mêmes lettres dans un ordre quelconque. Le mot de départ compte aussi.
    a. Combien CLAVIER a-t-il d'anagrammes ?
    b. Combien d'entre elles commencent et finissent par une voyelle ?
    c. Combien ANANAS a-t-il d'anagrammes ?
  hint: |
    Pour b, remplis d'abord les cases soumises à une contrainte. Pour c, choisis les places des A, puis celles des N.
  answer: |
    a. 5 040 ; b. 720 ; c. 60.
  solution: |
    a. Les 7 lettres sont distinctes : il y a $7! = 5040$ permutations.
    b. Il y a 3 voyelles possibles pour la première place, puis 2 pour la dernière. Les 5 lettres restantes se rangent librement : $3 \times 2 \times 5! = 720$.
    c. On choisit 3 places parmi 6 pour les A, puis 2 parmi les 3 restantes pour les N. Le S prend la dernière.
    $$\binom{6}{3} \times \binom{3}{2} = 20 \times 3 = 60$$
- id: mains-de-cartes
  stars: 2
  calculator: true
  statement: |
    Un jeu de 32 cartes contient 4 as et 8 cœurs. Une main est un ensemble de 5 cartes. Combien y a-t-il de mains :
    a. en tout ?
    b. avec exactement 2 as ?
    c. avec au moins un cœur ?
  hint: |
    Pour b, n'oublie pas de compléter la main avec des cartes qui ne sont pas des as.
  answer: |
    a. 201 376 ; b. 19 656 ; c. 158 872.
  solution: |
    a. Une main est une combinaison de 5 cartes parmi 32 : $\binom{32}{5} = 201376$.
    b. On choisit 2 as parmi 4, puis 3 cartes parmi les 28 autres.
    $$\binom{4}{2} \times \binom{28}{3} = 6 \times 3276 = 19656$$
    c. Les mains sans cœur sont au nombre de $\binom{24}{5} = 42504$. Il en reste $201376 - 42504 = 158872$.
- id: diagonales
  stars: 2
  statement: |
    Une diagonale d'un polygone convexe relie deux sommets non consécutifs.
    a. Combien un octogone convexe a-t-il de diagonales ?
    b. Exprime ce nombre pour un polygone convexe à $n$ sommets, avec $n \ge 4$.
    c. Un polygone convexe a 54 diagonales. Combien a-t-il de sommets ?
  hint: |
    Compte tous les segments qui relient deux sommets, puis retire ceux qui ne conviennent pas.
  answer: |
    a. 20 ; b. $\frac{n(n - 3)}{2}$ ; c. 12 sommets.
  solution: |
    a. Un segment correspond à une combinaison de 2 sommets. Il y en a $\binom{8}{2} = 28$, dont 8 côtés. Il reste 20 diagonales.
    b. De même :
    $$\binom{n}{2} - n = \frac{n(n - 1) - 2n}{2} = \frac{n(n - 3)}{2}$$
    c. On résout $n^2 - 3n - 108 = 0$. Le discriminant vaut $441 = 21^2$, et les solutions sont $-9$ et 12. Le polygone a 12 sommets.
- id: mots-de-passe
  stars: 3
  calculator: true
  statement: |
    Un mot de passe est une suite de 6 caractères pris parmi les 26 lettres minuscules et les 10 chiffres.
    a. Combien y a-t-il de mots de passe ?
    b. Combien contiennent au moins une lettre et au moins un chiffre ?
    c. Combien contiennent exactement deux chiffres ?
    d. On tire un mot de passe au hasard. Quelle est la probabilité, arrondie au millième, qu'un caractère au moins y soit répété ?
  hint: |
    Pour b, le complémentaire se sépare en deux cas disjoints. Pour c, choisis d'abord les places des chiffres.
  answer: |
    a. $36^6$ ; b. 1 866 866 560 ; c. 685 464 000 ; d. environ 0,356.
  solution: |
    a. Ce sont les 6-uplets d'un ensemble à 36 éléments : $36^6 = 2176782336$.
    b. On retire les mots faits seulement de lettres et ceux faits seulement de chiffres, deux ensembles disjoints.
    $$36^6 - 26^6 - 10^6 = 1866866560$$
    c. On choisit les 2 places des chiffres, on les remplit, puis on remplit les 4 autres avec des lettres.
    $$\binom{6}{2} \times 10^2 \times 26^4 = 685464000$$
    d. Il y a $36 \times 35 \times 34 \times 33 \times 32 \times 31$ mots sans répétition, soit 1 402 410 240. Par équiprobabilité, la probabilité cherchée vaut :
    $$1 - \frac{1402410240}{36^6} \approx 0,356$$
- id: tirage-tricolore
  stars: 3
  calculator: true
  statement: |
    Une urne contient 12 boules numérotées : 5 rouges, 4 vertes et 3 bleues. On en tire simultanément 3, au hasard.
    a. Combien y a-t-il de tirages ?
    b. Calcule la probabilité d'obtenir trois couleurs différentes, puis celle d'obtenir une seule couleur.
    c. Soit $X$ le nombre de couleurs obtenues. Donne la loi de $X$ et son espérance.
    d. On tire maintenant les 3 boules une à une, avec remise. La probabilité d'obtenir trois couleurs augmente-t-elle ?
  hint: |
    Le cas de deux couleurs s'obtient par différence. Dans d, les trois couleurs peuvent sortir dans plusieurs ordres.
  answer: |
    220 tirages ; $\frac{3}{11}$ et $\frac{3}{44}$ ; $E(X) = \frac{97}{44}$ ; non, elle tombe à $\frac{5}{24}$.
  solution: |
    a. Il y a $\binom{12}{3} = 220$ tirages, équiprobables.
    b. Pour trois couleurs, on choisit une boule de chacune : $5 \times 4 \times 3 = 60$ tirages. La probabilité est $\frac{60}{220} = \frac{3}{11}$.
    Pour une seule couleur, on additionne trois cas disjoints : $\binom{5}{3} + \binom{4}{3} + \binom{3}{3} = 15$. La probabilité est $\frac{15}{220} = \frac{3}{44}$.
    c. Il reste $220 - 60 - 15 = 145$ tirages à deux couleurs.
    | $k$ | 1 | 2 | 3 |
    | $P(X = k)$ | $\frac{3}{44}$ | $\frac{29}{44}$ | $\frac{12}{44}$ |
    $$E(X) = \frac{3 + 58 + 36}{44} = \frac{97}{44}$$
    d. Il y a $12^3 = 1728$ tirages équiprobables. Chacun des 60 trios tricolores peut sortir dans $3! = 6$ ordres. La probabilité devient $\frac{360}{1728} = \frac{5}{24}$. Elle diminue, car $\frac{5}{24} < \frac{3}{11}$.
- id: equipe-et-capitaine
  stars: 3
  statement: |
    Dans un groupe de $n$ personnes, on forme une équipe de $k$ membres, dont l'un est désigné capitaine, avec $1 \le k \le n$.
    a. En comptant ces choix de deux façons, démontre que $k\binom{n}{k} = n\binom{n - 1}{k - 1}$.
    b. Retrouve cette égalité avec les factorielles.
    c. Déduis-en une expression simple de $S_n = \sum_{k=1}^{n} k\binom{n}{k}$.
    d. Avec 8 personnes, combien y a-t-il d'équipes avec capitaine, toutes tailles confondues ?
  hint: |
    Tu peux choisir l'équipe puis son capitaine, ou le capitaine puis ses équipiers. Pour c, reconnais la somme d'une ligne du triangle de Pascal.
  answer: |
    $S_n = n \times 2^{n-1}$ ; 1 024 équipes avec capitaine.
  solution: |
    a. On choisit l'équipe de $\binom{n}{k}$ façons, puis son capitaine de $k$ façons. Ou bien on choisit le capitaine de $n$ façons, puis ses $k - 1$ équipiers parmi les $n - 1$ autres personnes. On a compté les mêmes objets : les deux produits sont égaux.
    b. Comme $k! = k \times (k - 1)!$ et $n! = n \times (n - 1)!$, les deux membres sont égaux à :
    $$\frac{n!}{(k - 1)! \times (n - k)!}$$
    c. D'après a :
    $$S_n = n \times \sum_{k=1}^{n} \binom{n - 1}{k - 1}$$
    Quand $k$ va de 1 à $n$, $k - 1$ va de 0 à $n - 1$. La somme est celle de la ligne $n - 1$ du triangle de Pascal, donc $S_n = n \times 2^{n-1}$.
    d. On additionne sur toutes les tailles : $S_8 = 8 \times 2^7 = 1024$.
