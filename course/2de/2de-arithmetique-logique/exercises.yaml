- id: parite
  stars: 1
  statement: |
    Soit $n$ un entier. Chaque nombre est-il pair ou impair ? Justifie.
    a. $8n + 6$
    b. $4n + 9$
    c. $10n - 1$
  hint: |
    Fais apparaître le double d'un entier, et regarde ce qui reste.
  answer: |
    a. Pair ; b. impair ; c. impair.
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
  answer: |
    $\frac{3}{5}$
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
  answer: |
    a. 3 et 9 ; b. 1, 3, 5, 6, 7, 9, 11 et 12 ; c. 2, 4, 8 et 10.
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
  answer: |
    a. La somme vaut $3(n + 1)$. b. Non.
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
  answer: |
    L'implication et sa contraposée sont vraies ; la réciproque est fausse.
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
  answer: |
    On trouve 11, 13, 17 et 23, mais il a tort : $n = 11$ est un contre-exemple.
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
  answer: |
    Avec $n = 2k + 1$, on a $n^2 - 1 = 4k(k + 1)$, où $k(k + 1)$ est pair.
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
  answer: |
    S'il valait $\frac{p}{q}$, alors $\sqrt{2} = \frac{p - 5q}{3q}$ serait rationnel.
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
  answer: |
    Le reste de $n^2$ dans la division par 3 vaut 0 si $n = 3k$, et 1 sinon.
  solution: |
    **Premier sens.** Si $n = 3k$, alors $n^2 = 3 \times 3k^2$ est multiple de 3.
    **Réciproque.** On démontre sa contraposée. Supposons que $n$ n'est pas multiple de 3.
    - Si $n = 3k + 1$, alors $n^2 = 9k^2 + 6k + 1$, soit $3(3k^2 + 2k) + 1$.
    - Si $n = 3k + 2$, alors $n^2 = 9k^2 + 12k + 4$, soit $3(3k^2 + 4k + 1) + 1$.
    Dans les deux cas, le reste de la division par 3 vaut 1 : $n^2$ n'est pas multiple de 3.
    Les deux sens sont vrais, d'où l'équivalence.
