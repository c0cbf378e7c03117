- id: cantine
  stars: 1
  statement: |
    Une cantine propose 3 entrées, 4 plats et 5 desserts.
    a. Combien de menus « entrée, plat, dessert » peut-on composer ?
    b. La formule rapide comprend un plat et, au choix, une entrée ou un dessert. Combien de formules rapides existe-t-il ?
  hint: |
    Distingue les choix qui se suivent des cas qui s'excluent.
  parts:
    a:
      section: principes
      expected: 60
      check: 3 \times 4 \times 5
      nudge: 'Imagine un arbre : chaque entrée se prolonge par chaque plat, puis par chaque dessert.'
      wrong:
        12: Tu as additionné. Des choix successifs se multiplient.
    b:
      expected: 32
      check: 3 \times 4 + 4 \times 5
      nudge: Compte à part les formules avec entrée et celles avec dessert.
      wrong:
        240: "Tu as multiplié les deux cas. Ils s'excluent : on les additionne."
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
  parts:
    a:
      section: k-uplets
      expected: 1296
      form: any
      check: 6^4
      nudge: Combien de chiffres sont possibles dans chaque case, si les répétitions sont permises ?
      wrong:
        4096: Tu as calculé $4^6$. Il y a quatre cases, à six choix chacune.
    b:
      section: sans-repetition
      expected: 360
      check: \frac{6!}{(6 - 4)!}
      nudge: Un chiffre déjà placé n'est plus disponible pour la case suivante.
      wrong:
        15: Tu as choisi les chiffres sans les ordonner. Dans un code, l'ordre compte.
    c:
      section: contraintes
      expected: 936
      check: 6^4 - \frac{6!}{2!}
      nudge: Quel est le contraire de « au moins deux chiffres égaux » ?
      wrong:
        720: Ce sont les codes avec une seule paire. Un chiffre peut revenir plus souvent, et il peut y avoir deux paires.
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
  parts:
    a1:
      section: calculer
      ask: $\binom{9}{2}$
      expected: 36
      check: \binom{9}{2}
      nudge: Compte les couples d'éléments distincts, puis efface l'ordre.
      wrong:
        72: Tu as compté chaque paire deux fois.
    a2:
      ask: $\binom{9}{3}$
      expected: 84
      check: \binom{9}{3}
      nudge: Écris trois facteurs décroissants à partir de 9, et divise par le nombre d'ordres possibles.
      wrong:
        168: Tu as divisé par 3 au lieu de $3!$.
    a3:
      ask: $\binom{9}{7}$
      expected: 36
      check: \binom{9}{7}
      nudge: Choisir sept éléments revient à choisir ceux que l'on laisse.
    b:
      section: pascal
      expected: 120
      check: \binom{10}{3}
      nudge: Dans le triangle de Pascal, quels voisins de la ligne 9 donnent ce coefficient ?
      wrong:
        210: Tu as ajouté les colonnes 3 et 4. Il faut la colonne 3 et celle qui la précède.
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
  parts:
    a:
      section: sans-repetition
      expected: 5040
      form: any
      check: 7!
      nudge: 'Les lettres sont toutes différentes : compte leurs permutations.'
      wrong:
        823543: Avec $7^7$, une lettre pourrait servir plusieurs fois.
    b:
      section: contraintes
      expected: 720
      check: 3 \times 2 \times 5!
      nudge: Place une voyelle au début, une autre à la fin, puis range le reste.
      wrong:
        1080: La voyelle du début n'est plus disponible pour la fin.
        360: Tu as choisi deux voyelles sans décider laquelle est au début.
    c:
      section: combinaisons
      expected: 60
      check:
        python: |
          from itertools import permutations
          print(len(set(permutations('ANANAS'))))
      nudge: Un mot est fixé dès que tu connais les places des A et celles des N.
      wrong:
        720: Tu as distingué les lettres identiques. Échanger deux A ne change pas le mot.
        120: Les deux N sont identiques, eux aussi.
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
  parts:
    a:
      section: combinaisons
      expected: 201376
      check: \binom{32}{5}
      nudge: Dans une main, l'ordre des cartes compte-t-il ?
      wrong:
        24165120: 'Tu as compté des listes ordonnées : chaque main y figure $5!$ fois.'
    b:
      section: contraintes
      expected: 19656
      check: \binom{4}{2} \times \binom{32 - 4}{3}
      nudge: Choisis les as, puis les autres cartes dans le jeu privé de ses as.
      wrong:
        24360: Tu as complété parmi 30 cartes, ce qui autorise un troisième as.
    c:
      expected: 158872
      check: \binom{32}{5} - \binom{32 - 8}{5}
      nudge: Commence par les mains sans aucun cœur.
      wrong:
        251720: Choisir un cœur, puis quatre cartes quelconques, compte plusieurs fois les mains à plusieurs cœurs.
        42504: 'Ce sont les mains sans cœur : retire-les du total.'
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
  parts:
    a:
      section: combinaisons
      expected: 20
      check: \binom{8}{2} - 8
      nudge: Une paire de sommets donne soit un côté, soit une diagonale.
      wrong:
        28: Tu as aussi compté les côtés.
        40: Chaque diagonale est comptée depuis ses deux extrémités.
    b:
      section: calculer
      expected: n(n - 3)/2
      check: \frac{n(n - 1)}{2} - n
      nudge: Reprends le calcul de l'octogone, avec $n$ sommets et $n$ côtés.
      wrong:
        n(n - 1)/2: C'est le nombre de tous les segments, côtés compris.
    c:
      expected: 12
      check:
        solve: \frac{n(n - 1)}{2} - n = 54
        in: \N
      nudge: 'Égale ta formule à 54 : tu obtiens une équation du second degré.'
      wrong:
        9: C'est $n - 3$, le nombre de diagonales issues d'un sommet.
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
  parts:
    a:
      section: k-uplets
      expected: 2176782336
      form: any
      keys: ^
      check: (26 + 10)^6
      nudge: Compte les caractères disponibles pour une case. Ils peuvent se répéter.
      wrong:
        1402410240: Tu as interdit les répétitions, que l'énoncé permet.
    b:
      section: contraintes
      expected: 1866866560
      form: any
      check: 36^6 - 26^6 - 10^6
      nudge: 'Deux sortes de mots sont à écarter : lesquelles ?'
      wrong:
        1867866560: Il reste à retirer les mots faits seulement de chiffres.
    c:
      expected: 685464000
      form: any
      check: \binom{6}{2} \times 10^2 \times 26^4
      nudge: Décide où vont les chiffres, puis remplis chacune des cases.
      wrong:
        45697600: Tu as fixé les places des chiffres, au lieu de les choisir.
    d:
      section: sans-repetition
      expected: 0,356
      round: 3
      check: 1 - \frac{\binom{36}{6} \times 6!}{36^6}
      nudge: Cherche d'abord la proportion de mots dont tous les caractères diffèrent.
      wrong:
        0,644: C'est la probabilité qu'aucun caractère ne soit répété.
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
  let:
    - p = \frac{5 \times 4 \times 3}{\binom{12}{3}}
    - q = \frac{\binom{5}{3} + \binom{4}{3} + 1}{\binom{12}{3}}
  parts:
    a:
      section: combinaisons
      expected: 220
      check: \binom{12}{3}
      nudge: Un tirage simultané est une partie de l'urne.
      wrong:
        1320: Tu as ordonné les boules, alors qu'elles sont tirées ensemble.
    b1:
      section: contraintes
      ask: Trois couleurs, en valeur exacte
      expected: 3/11
      check: p
      nudge: Choisis une rouge, une verte et une bleue, puis compare au nombre de tirages.
      wrong:
        3/55: 'Tu as additionné les choix des trois couleurs : ils se multiplient.'
    b2:
      ask: Une seule couleur, en valeur exacte
      expected: 3/44
      check: q
      nudge: 'Sépare trois cas : tout rouge, tout vert, tout bleu.'
      wrong:
        2/11: "Tu as multiplié trois cas disjoints : ils s'additionnent."
    c1:
      ask: $P(X = 1)$ ; $P(X = 2)$ ; $P(X = 3)$, dans cet ordre
      expected: 3/44 ; 29/44 ; 3/11
      check: (q ; 1 - p - q ; p)
      nudge: Tu connais déjà deux de ces probabilités, et la somme des trois.
    c2:
      ask: $E(X)$, en valeur exacte
      expected: 97/44
      check: q + 2 \times (1 - p - q) + 3p
      nudge: Pondère chaque nombre de couleurs par sa probabilité.
      wrong:
        2: Tu as fait une moyenne simple. Les trois valeurs ne sont pas équiprobables.
    d1:
      section: choisir-le-modele
      ask: La nouvelle probabilité, en valeur exacte
      expected: 5/24
      check: \frac{3! \times 5 \times 4 \times 3}{12^3}
      nudge: Un tirage est maintenant un triplet. Dans combien d'ordres les couleurs peuvent-elles sortir ?
      wrong:
        5/144: Tu n'as compté qu'un ordre des couleurs.
    d2:
      ask: Par rapport au tirage simultané
      right: Elle diminue
      wrong:
        Elle augmente: Remettre une boule favorise le retour de sa couleur.
        Elle ne change pas: La remise modifie l'urne des deuxième et troisième tirages.
      nudge: Mets tes deux fractions au même dénominateur.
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
  parts:
    a:
      section: combinaisons
      criteria:
        - "L'équipe, puis son capitaine : $\\binom{n}{k} \\times k$ choix."
        - 'Le capitaine, puis ses $k - 1$ équipiers parmi $n - 1$ personnes : $n\binom{n - 1}{k - 1}$ choix.'
        - On a compté les mêmes objets, d'où l'égalité.
      nudge: Si le capitaine est désigné en premier, que reste-t-il à choisir, et parmi qui ?
    b:
      section: calculer
      criteria:
        - On utilise $k! = k \times (k - 1)!$ et $n! = n \times (n - 1)!$.
        - Les deux membres valent $\frac{n!}{(k - 1)! \times (n - k)!}$.
      nudge: Écris chaque membre comme un quotient, puis simplifie le facteur $k$.
    c:
      section: pascal
      expected: n×2^(n - 1)
      check:
        value: \sum_{k=1}^{n} (k \times \binom{n}{k})
        in: \N \cap [1 ; 20]
      nudge: Remplace chaque terme grâce à la question a, puis mets $n$ en facteur.
      wrong:
        n×2^n: La somme qui reste est celle de la ligne $n - 1$, pas de la ligne $n$.
    d:
      expected: 1024
      check: \sum_{k=1}^{8} (k \times \binom{8}{k})
      nudge: Que compte la somme $S_n$ ?
      wrong:
        255: Ce sont les équipes non vides, sans le choix du capitaine.
  solution: |
    a. On choisit l'équipe de $\binom{n}{k}$ façons, puis son capitaine de $k$ façons. Ou bien on choisit le capitaine de $n$ façons, puis ses $k - 1$ équipiers parmi les $n - 1$ autres personnes. On a compté les mêmes objets : les deux produits sont égaux.
    b. Comme $k! = k \times (k - 1)!$ et $n! = n \times (n - 1)!$, les deux membres sont égaux à :
    $$\frac{n!}{(k - 1)! \times (n - k)!}$$
    c. D'après a :
    $$S_n = n \times \sum_{k=1}^{n} \binom{n - 1}{k - 1}$$
    Quand $k$ va de 1 à $n$, $k - 1$ va de 0 à $n - 1$. La somme est celle de la ligne $n - 1$ du triangle de Pascal, donc $S_n = n \times 2^{n-1}$.
    d. On additionne sur toutes les tailles : $S_8 = 8 \times 2^7 = 1024$.
