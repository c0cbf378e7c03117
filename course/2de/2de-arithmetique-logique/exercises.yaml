- id: parite
  stars: 1
  statement: |
    Soit $n$ un entier. Chaque nombre est-il pair ou impair ? Justifie.
    a. $8n + 6$
    b. $4n + 9$
    c. $10n - 1$
  hint: |
    Fais apparaître le double d'un entier, et regarde ce qui reste.
  parts:
    a:
      section: multiples
      right: Pair, car il vaut $2(4n + 3)$
      wrong:
        Impair, car $4n + 3$ est impair: Le double d'un nombre impair est-il impair ?
        Pair, car il vaut 14 pour $n = 1$: Un exemple ne prouve rien pour les autres entiers.
        Cela dépend de la parité de $n$: Le terme $8n$ peut-il être impair ?
      nudge: Cherche un facteur commun à $8n$ et à 6.
    b:
      right: Impair, car il vaut $2(2n + 4) + 1$
      wrong:
        Impair, car il vaut $2(2n + 8) + 1$: 'Développe : retrouves-tu le terme 9 ?'
        Pair, car il vaut $2(2n + 4,5)$: Le nombre entre parenthèses doit être entier.
        Cela dépend de la parité de $n$: Le terme $4n$ est pair pour tout entier $n$.
      nudge: Écris $9 = 8 + 1$ avant de factoriser.
    c:
      right: Impair, car il vaut $2(5n - 1) + 1$
      wrong:
        Impair, car il vaut $2 \times 5n + 1$: Cette écriture donne $10n + 1$.
        Pair, car il vaut $2(5n - 0,5)$: Le nombre $5n - 0,5$ n'est pas entier.
        Cela dépend du signe de $n$: Un entier et son opposé ont la même parité.
      nudge: Remplace $-1$ par $-2 + 1$.
  solution: |
    a. $8n + 6 = 2(4n + 3)$ et $4n + 3$ est entier : le nombre est pair.
    b. $4n + 9 = 2(2n + 4) + 1$ et $2n + 4$ est entier : le nombre est impair.
    c. $10n - 1 = 2(5n - 1) + 1$ et $5n - 1$ est entier : le nombre est impair.
- id: simplifier
  stars: 1
  statement: |
    Décompose 198 et 330 en produits de facteurs premiers, puis rends irréductible $\frac{198}{330}$.
  hint: |
    Les deux nombres sont pairs. Essaie ensuite de diviser par 3.
  parts:
    q1:
      section: irreductible
      ask: La décomposition de 198
      expected: 2×3^2×11
      form: primes
      unchecked: the value is given; the judge checks the form
      nudge: Divise par 2, puis par 3 tant que c'est possible.
      wrong:
        2×3×11: 'Ce produit vaut 66 : un facteur apparaît deux fois.'
    q2:
      ask: La décomposition de 330
      expected: 2×3×5×11
      form: primes
      unchecked: the value is given; the judge checks the form
      nudge: Pars de $33 \times 10$ et décompose chaque facteur.
    q3:
      ask: La fraction irréductible
      expected: 3/5
      form: irreducible
      check: \frac{198}{330}
      nudge: Barre un à un les facteurs communs aux deux décompositions.
      wrong:
        1/5: 'Le numérateur a deux facteurs 3 : un seul se simplifie.'
  solution: |
    $$198 = 2 \times 3^2 \times 11$$
    $$330 = 2 \times 3 \times 5 \times 11$$
    On simplifie par $2 \times 3 \times 11 = 66$.
    $$\frac{198}{330} = \frac{3}{5}$$
    Les nombres 3 et 5 n'ont pas de facteur premier commun : la fraction est irréductible.
- id: listes
  stars: 1
  statement: |
    Parmi les entiers de 1 à 12, donne ceux qui sont :
    a. impairs et multiples de 3 ;
    b. impairs ou multiples de 3 ;
    c. ni impairs ni multiples de 3.
  hint: |
    Écris les douze nombres. Entoure les impairs et souligne les multiples de 3.
  parts:
    a:
      section: et-ou
      expected: '{3 ; 9}'
      check:
        python: print([n for n in range(1, 13) if n % 2 == 1 and n % 3 == 0])
      nudge: Écris les multiples de 3, puis barre ceux qui sont pairs.
      wrong:
        '{3 ; 6 ; 9 ; 12}': Tu as oublié la condition « impairs ».
    b:
      expected: '{1 ; 3 ; 5 ; 6 ; 7 ; 9 ; 11 ; 12}'
      check:
        python: print([n for n in range(1, 13) if n % 2 == 1 or n % 3 == 0])
      nudge: Une seule des deux conditions suffit pour garder un nombre.
      wrong:
        '{1 ; 5 ; 6 ; 7 ; 11 ; 12}': Le « ou » accepte aussi les nombres qui vérifient les deux conditions.
    c:
      section: negation
      expected: '{2 ; 4 ; 8 ; 10}'
      check:
        python: print([n for n in range(1, 13) if n % 2 != 1 and n % 3 != 0])
      nudge: Quels entiers n'as-tu pas gardés à la question b ?
      wrong:
        '{2 ; 4 ; 6 ; 8 ; 10 ; 12}': Tu as écarté les impairs, mais il reste des multiples de 3.
  solution: |
    Les impairs sont 1, 3, 5, 7, 9 et 11. Les multiples de 3 sont 3, 6, 9 et 12.
    a. Seuls 3 et 9 sont dans les deux listes.
    b. On garde ceux qui sont dans au moins une liste : 1, 3, 5, 6, 7, 9, 11 et 12.
    c. C'est la négation de la condition précédente. Il reste 2, 4, 8 et 10.
- id: consecutifs
  stars: 2
  statement: |
    a. Démontre que la somme de trois entiers consécutifs est un multiple de 3.
    b. La somme de quatre entiers consécutifs est-elle toujours un multiple de 4 ?
  hint: |
    Appelle $n$ le plus petit entier. Comment s'écrivent les suivants ?
  parts:
    a:
      section: demontrer
      criteria:
        - Les trois entiers sont écrits avec une seule lettre, par exemple $n$, $n + 1$ et $n + 2$.
        - Leur somme est factorisée en $3(n + 1)$, et on précise que $n + 1$ est entier.
      nudge: Additionne les trois écritures, puis cherche un facteur commun.
    b:
      section: negation
      right: Non, un contre-exemple le prouve
      wrong:
        Oui, la même preuve s'applique: 'Écris la somme : peux-tu mettre 4 en facteur avec des entiers ?'
        Oui, quelques exemples le prouvent: Des exemples ne prouvent pas un « toujours ». En as-tu calculé un ?
      nudge: Essaie avec quatre petits entiers qui se suivent.
  solution: |
    a. Les entiers s'écrivent $n$, $n + 1$ et $n + 2$. Leur somme vaut $3n + 3 = 3(n + 1)$. Comme $n + 1$ est entier, c'est un multiple de 3.
    b. Non. Un contre-exemple suffit : $1 + 2 + 3 + 4 = 10$ n'est pas un multiple de 4.
- id: trois-phrases
  stars: 2
  statement: |
    Pour un entier $n$, on considère l'implication : « Si $n$ est multiple de 14, alors $n$ est multiple de 7. »
    a. Démontre-la.
    b. Écris sa contraposée. Est-elle vraie ?
    c. Écris sa réciproque. Est-elle vraie pour tout entier $n$ ?
  hint: |
    La réciproque échange les deux propositions. La contraposée les échange et les nie.
  parts:
    a:
      section: demontrer
      criteria:
        - On écrit $n = 14k$, avec $k$ entier.
        - On en tire $n = 7 \times 2k$, où $2k$ est entier.
      nudge: Traduis « multiple de 14 » par une égalité.
    b1:
      section: implication
      ask: La contraposée
      right: Si $n$ n'est pas multiple de 7, il n'est pas multiple de 14
      wrong:
        Si $n$ n'est pas multiple de 14, il n'est pas multiple de 7: Tu as nié les propositions sans les échanger.
        Si $n$ est multiple de 7, il est multiple de 14: Tu as échangé les propositions sans les nier.
      nudge: Commence ta phrase par la négation de la conclusion.
    b2:
      ask: La contraposée est-elle vraie ?
      right: Oui
      wrong:
        Non: Un contre-exemple contredirait aussi ce que tu as démontré en a.
      nudge: Quel lien y a-t-il entre une implication et sa contraposée ?
    c1:
      ask: La réciproque
      right: Si $n$ est multiple de 7, il est multiple de 14
      wrong:
        Si $n$ n'est pas multiple de 7, il n'est pas multiple de 14: La réciproque ne nie aucune proposition.
        Si $n$ est multiple de 14, il n'est pas multiple de 7: Tu as nié la conclusion au lieu de la déplacer.
      nudge: L'ancienne conclusion devient l'hypothèse.
    c2:
      ask: La réciproque est-elle toujours vraie ?
      right: Non, 21 est un contre-exemple
      wrong:
        Non, 28 est un contre-exemple: 'Ce nombre est multiple de 7 et de 14 : il ne contredit rien.'
        Oui, comme l'implication: Une réciproque peut être fausse même si l'implication est vraie.
      nudge: Passe en revue les premiers multiples de 7.
  solution: |
    a. Si $n = 14k$ avec $k$ entier, alors $n = 7 \times 2k$. Comme $2k$ est entier, $n$ est multiple de 7.
    b. « Si $n$ n'est pas multiple de 7, alors $n$ n'est pas multiple de 14. » Elle est vraie, puisque l'implication l'est.
    c. « Si $n$ est multiple de 7, alors $n$ est multiple de 14. » Elle est fausse : 21 est multiple de 7, mais pas de 14.
- id: conjecture
  stars: 2
  statement: |
    Ilyès affirme : « Pour tout entier naturel $n$, le nombre $n^2 + n + 11$ est premier. »
    a. Teste son affirmation pour $n$ allant de 0 à 3.
    b. A-t-il raison ?
  hint: |
    Cherche une valeur de $n$ pour laquelle les trois termes ont un diviseur commun.
  parts:
    a:
      section: negation
      ask: Les quatre résultats, de $n = 0$ à $n = 3$
      expected: 11 ; 13 ; 17 ; 23
      check:
        python: print([n*n + n + 11 for n in range(4)])
      nudge: Pour chaque valeur, calcule le carré avant d'additionner.
      wrong:
        11 ; 14 ; 17 ; 20: Tu as calculé $2n$ à la place de $n^2$.
    b:
      right: Non, $n = 11$ est un contre-exemple
      wrong:
        Non, $n = 4$ est un contre-exemple: On obtient 31, qui est premier.
        Oui, les quatre tests le prouvent: Quatre exemples ne disent rien des autres entiers.
      nudge: Pour quelle valeur de $n$ peux-tu factoriser toute la somme ?
  solution: |
    a. On obtient 11, 13, 17 et 23, qui sont premiers. Cela ne prouve rien pour les autres entiers.
    b. Pour $n = 11$ :
    $$11^2 + 11 + 11 = 143 = 11 \times 13$$
    Ce nombre n'est pas premier, donc l'affirmation est fausse. La valeur $n = 10$, qui donne 121, est un autre contre-exemple.
- id: multiple-huit
  stars: 3
  statement: |
    Soit $n$ un entier impair. Démontre que $n^2 - 1$ est un multiple de 8.
  hint: |
    Écris $n$ avec une lettre $k$, développe, puis pense au produit de deux entiers consécutifs.
  parts:
    q1:
      section: carre-impair
      ask: Avec $n = 2k + 1$, développe et réduis $n^2 - 1$
      expected: 4k² + 4k
      form: expanded
      check: (2k + 1)^2 - 1
      nudge: Utilise le carré d'une somme, puis retire 1.
      wrong:
        4k²: Tu as oublié le double produit.
    q2:
      section: cas
      ask: La démonstration
      criteria:
        - On écrit $n = 2k + 1$, avec $k$ entier, et on obtient $n^2 - 1 = 4k(k + 1)$.
        - On justifie que $k(k + 1)$ est pair, que $k$ soit pair ou impair.
        - On conclut que $n^2 - 1 = 8p$, avec $p$ entier.
      nudge: Factorise ton résultat. D'où peut venir le facteur 2 qui manque ?
  solution: |
    Il existe un entier $k$ tel que $n = 2k + 1$. Alors $n^2 = 4k^2 + 4k + 1$, donc :
    $$n^2 - 1 = 4k(k + 1)$$
    Si $k$ est pair, le produit $k(k + 1)$ est pair. Si $k$ est impair, $k + 1$ est pair et le produit aussi.
    Dans les deux cas, $k(k + 1) = 2p$ avec $p$ entier. Ainsi $n^2 - 1 = 8p$ est un multiple de 8.
- id: irrationnel
  stars: 3
  statement: |
    On sait que $\sqrt{2}$ est irrationnel. Démontre que $5 + 3\sqrt{2}$ l'est aussi.
  hint: |
    Suppose que ce nombre est un quotient d'entiers, puis isole la racine carrée.
  parts:
    q1:
      section: absurde
      ask: Si ce nombre valait $\frac{p}{q}$, que vaudrait $\sqrt{2}$ ?
      right: $\frac{p - 5q}{3q}$
      wrong:
        $\frac{p - 5}{3q}$: Pour soustraire 5, écris-le d'abord avec le dénominateur $q$.
        $\frac{3(p - 5q)}{q}$: Tu as multiplié par 3 au lieu de diviser.
        $\frac{3(p - 5)}{q}$: Tu as retiré 5 au seul numérateur, puis multiplié par 3 au lieu de diviser.
      check: \frac{\frac{p}{q} - 5}{3}
      nudge: Défais l'addition de 5, puis la multiplication par 3.
    q2:
      ask: La démonstration
      criteria:
        - On suppose que $5 + 3\sqrt{2} = \frac{p}{q}$, avec $p$ et $q$ entiers et $q \ne 0$.
        - On isole $\sqrt{2} = \frac{p - 5q}{3q}$, qui est un quotient d'entiers.
        - On relève la contradiction avec l'irrationalité de $\sqrt{2}$, et on conclut.
      nudge: Le numérateur et le dénominateur obtenus sont-ils entiers ? Qu'en déduirais-tu pour $\sqrt{2}$ ?
  solution: |
    Raisonnons par l'absurde. Supposons que $5 + 3\sqrt{2} = \frac{p}{q}$, avec $p$ et $q$ entiers et $q \ne 0$.
    On soustrait 5 :
    $$3\sqrt{2} = \frac{p - 5q}{q}$$
    On divise par 3 :
    $$\sqrt{2} = \frac{p - 5q}{3q}$$
    Or $p - 5q$ et $3q$ sont entiers, et $3q \ne 0$. Donc $\sqrt{2}$ serait rationnel : c'est une contradiction.
    Le nombre $5 + 3\sqrt{2}$ est donc irrationnel.
- id: carre-trois
  stars: 3
  statement: |
    Tout entier $n$ s'écrit $3k$, $3k + 1$ ou $3k + 2$, avec $k$ entier.
    Démontre que $n$ est multiple de 3 si et seulement si $n^2$ est multiple de 3.
  hint: |
    Il y a deux sens à prouver. Pour le plus difficile, passe par la contraposée et distingue deux cas.
  parts:
    q1:
      section: equivalence
      ask: Le sens direct
      criteria: On écrit $n = 3k$, puis $n^2 = 3 \times 3k^2$, où $3k^2$ est entier.
      nudge: Suppose que $n$ est multiple de 3 et élève son écriture au carré.
    q2:
      section: cas
      ask: Le reste de $(3k + 2)^2$ dans la division par 3
      expected: '1'
      check:
        python: print(*{(3*k + 2)**2 % 3 for k in range(30)})
      nudge: Développe, puis mets 3 en facteur partout où c'est possible.
      wrong:
        '2': C'est le reste de $3k + 2$, pas celui de son carré.
        '4': Un reste doit être strictement inférieur au diviseur.
    q3:
      ask: La réciproque
      criteria:
        - 'On passe par la contraposée : on suppose que $n$ vaut $3k + 1$ ou $3k + 2$.'
        - Le carré vaut $3(3k^2 + 2k) + 1$ ou $3(3k^2 + 4k + 1) + 1$.
        - Le reste est 1 dans les deux cas, donc $n^2$ n'est pas multiple de 3.
      nudge: Développe le carré des deux autres écritures et cherche son reste dans la division par 3.
  solution: |
    **Premier sens.** Si $n = 3k$, alors $n^2 = 3 \times 3k^2$ est multiple de 3.
    **Réciproque.** On démontre sa contraposée. Supposons que $n$ n'est pas multiple de 3.
    - Si $n = 3k + 1$, alors $n^2 = 9k^2 + 6k + 1$, soit $3(3k^2 + 2k) + 1$.
    - Si $n = 3k + 2$, alors $n^2 = 9k^2 + 12k + 4$, soit $3(3k^2 + 4k + 1) + 1$.
    Dans les deux cas, le reste de la division par 3 vaut 1 : $n^2$ n'est pas multiple de 3.
    Les deux sens sont vrais, d'où l'équivalence.
