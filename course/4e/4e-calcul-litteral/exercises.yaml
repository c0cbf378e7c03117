- id: nature
  stars: 1
  statement: |
    Indique si chaque expression est une somme ou un produit. Donne ses termes ou ses facteurs.
    a. $9 + 2x$
    b. $6(x - 1)$
    c. $x(x + 8) + 3$
  hint: |
    Si tu connaissais $x$, quelle opération ferais-tu en dernier ?
  answer: |
    Une somme ; un produit ; une somme.
  solution: |
    a. On calcule $2x$, puis on additionne. C'est la somme des termes 9 et $2x$.
    b. On calcule $x - 1$, puis on multiplie. C'est le produit des facteurs 6 et $x - 1$.
    c. On calcule $x + 8$, on multiplie par $x$, puis on ajoute 3. C'est la somme des termes $x(x + 8)$ et 3.
- id: reduire
  stars: 1
  statement: |
    Écris chaque expression le plus simplement possible.
    $$A = 4x - 11x$$
    $$B = 4x \times (-11x)$$
    $$C = 3a + 7 - a - 12$$
  hint: |
    Repère d'abord s'il s'agit d'une somme ou d'un produit. Dans une somme, regroupe les termes par famille.
  answer: |
    $A = -7x$, $B = -44x^2$ et $C = 2a - 5$.
  solution: |
    $A$ a deux termes en $x$.
    $$A = (4 - 11)x = -7x$$
    $B$ est un produit : on change l'ordre des facteurs.
    $$B = 4 \times (-11) \times x \times x = -44x^2$$
    Dans $C$, on regroupe les termes en $a$, puis les nombres seuls.
    $$C = 3a - a + 7 - 12 = 2a - 5$$
- id: developper
  stars: 1
  statement: |
    Développe.
    $$A = 8(x + 3)$$
    $$B = -5(2x - 1)$$
    $$C = y(4 - y)$$
  hint: |
    Multiplie le facteur placé devant par chacun des deux termes, en appliquant la règle des signes.
  answer: |
    $A = 8x + 24$, $B = -10x + 5$ et $C = 4y - y^2$.
  solution: |
    $$A = 8 \times x + 8 \times 3 = 8x + 24$$
    $$B = -5 \times 2x + (-5) \times (-1) = -10x + 5$$
    $$C = y \times 4 - y \times y = 4y - y^2$$
- id: factoriser
  stars: 2
  statement: |
    Factorise le plus possible.
    $$A = 14x - 21$$
    $$B = x^2 + 9x$$
    $$C = 12x^2 - 4x$$
  hint: |
    Écris chaque terme comme un produit. Un terme peut toujours être multiplié par 1.
  answer: |
    $A = 7(2x - 3)$, $B = x(x + 9)$ et $C = 4x(3x - 1)$.
  solution: |
    Les facteurs communs sont 7 pour $A$, $x$ pour $B$ et $4x$ pour $C$.
    $$A = 7 \times 2x - 7 \times 3 = 7(2x - 3)$$
    $$B = x \times x + x \times 9 = x(x + 9)$$
    $$C = 4x \times 3x - 4x \times 1 = 4x(3x - 1)$$
- id: developper-reduire
  stars: 2
  statement: |
    Développe et réduis, puis contrôle avec $x = 1$.
    $$A = 3(x - 4) - (5x - 2)$$
    $$B = 2x(x + 3) - 4(x - 1)$$
  hint: |
    Dans $B$, le deuxième facteur à distribuer est $-4$, avec son signe.
  answer: |
    $A = -2x - 10$ et $B = 2x^2 + 2x + 4$.
  solution: |
    $$A = 3x - 12 - 5x + 2 = -2x - 10$$
    Pour $x = 1$, on trouve $3 \times (-3) - 3 = -12$ au départ et $-2 - 10 = -12$ à l'arrivée.
    $$B = 2x^2 + 6x - 4x + 4 = 2x^2 + 2x + 4$$
    Pour $x = 1$, on trouve $2 \times 4 - 4 \times 0 = 8$ au départ et $2 + 2 + 4 = 8$ à l'arrivée.
- id: perimetres
  stars: 2
  statement: |
    Les longueurs sont en centimètres et $x$ est strictement positif.
    Prouve que ce triangle équilatéral et ce rectangle ont toujours le même périmètre.
  figure: deux-perimetres
  hint: |
    Exprime chaque périmètre en fonction de $x$, puis développe et réduis.
  answer: |
    Les deux périmètres valent $6x + 12$, en centimètres.
  solution: |
    Le triangle a trois côtés de longueur $2x + 4$.
    $$3(2x + 4) = 6x + 12$$
    Le rectangle a deux côtés de longueur $2x + 5$ et deux de longueur $x + 1$.
    $$2(2x + 5) + 2(x + 1) = 4x + 10 + 2x + 2 = 6x + 12$$
    Les deux périmètres sont donc égaux pour toutes les valeurs de $x$.
- id: magie
  stars: 3
  statement: |
    Un magicien annonce : « Pense à un nombre. Soustrais 3. Multiplie par 6. Ajoute 20. Divise par 2. Enfin, retire le triple de ton nombre de départ. »
    a. Essaie avec 7, puis avec $-2$. Que peut-on conjecturer ?
    b. Prouve ta conjecture.
  hint: |
    Appelle $x$ le nombre de départ. Réduis l'expression après chaque étape, et factorise par 2 avant de diviser.
  answer: |
    Le résultat est toujours 1.
  solution: |
    a. Avec 7, on obtient 4, 24, 44, 22, puis $22 - 21 = 1$.
    Avec $-2$, on obtient $-5$, $-30$, $-10$, $-5$, puis $-5 - (-6) = 1$. Le résultat semble toujours être 1.
    b. On appelle $x$ le nombre de départ. Avant la division, on a :
    $$6(x - 3) + 20 = 6x + 2 = 2(3x + 1)$$
    En divisant par 2, on obtient $3x + 1$. Enfin, $3x + 1 - 3x = 1$.
    Le résultat est 1, quel que soit le nombre choisi.
- id: consecutifs
  stars: 3
  statement: |
    Vrai ou faux ? Justifie.
    a. La somme de cinq entiers consécutifs est toujours un multiple de 5.
    b. La somme de quatre entiers consécutifs est toujours un multiple de 4.
  hint: |
    Si le premier entier est $n$, le suivant est $n + 1$. Pour montrer qu'une phrase est fausse, un contre-exemple suffit.
  answer: |
    La première phrase est vraie, la seconde est fausse.
  solution: |
    a. On appelle $n$ le plus petit entier. Les autres sont $n + 1$, $n + 2$, $n + 3$ et $n + 4$. Leur somme se réduit, puis se factorise.
    $$5n + 10 = 5(n + 2)$$
    Comme $n + 2$ est un entier, la somme est un multiple de 5. La phrase est vraie.
    b. $1 + 2 + 3 + 4 = 10$, et 10 n'est pas un multiple de 4. Ce contre-exemple prouve que la phrase est fausse.
- id: mosaique
  stars: 3
  statement: |
    On borde un carré de $n$ carreaux de côté avec une rangée de carreaux colorés. Le dessin montre le cas $n = 3$.
    Pour compter les carreaux colorés, Adèle propose $4n + 4$, Bilal $2(n + 2) + 2n$ et Chloé $n^2 + 7$.
    a. Teste les trois formules pour $n = 3$.
    b. Explique la formule d'Adèle à l'aide du dessin.
    c. Les formules de Bilal et de Chloé sont-elles correctes pour tout $n$ ?
  figure: bordure
  hint: |
    Compte à part les carreaux des coins. Compare ensuite chaque formule à celle d'Adèle, en développant ou en testant une autre valeur.
  answer: |
    Les trois donnent 16 pour $n = 3$. Celle de Bilal est correcte, pas celle de Chloé.
  solution: |
    a. $4 \times 3 + 4 = 16$, $2 \times 5 + 6 = 16$ et $3^2 + 7 = 16$.
    b. Il y a $n$ carreaux le long de chacun des 4 côtés, plus 4 carreaux aux coins : $4n + 4$ en tout.
    c. La formule de Bilal est correcte, car pour tout $n$ :
    $$2(n + 2) + 2n = 2n + 4 + 2n = 4n + 4$$
    Pour $n = 2$, il y a 12 carreaux colorés, mais Chloé en trouve $2^2 + 7 = 11$. Sa formule est fausse.
