- id: oter-parentheses
  stars: 1
  statement: |
    Supprime les parenthèses, puis réduis si c'est possible.
    a. $A = -(5x - 2)$
    b. $B = 7 - (x + 10)$
    c. $C = 3x(x - 4) - (2x)^2$
  hint: |
    Un signe moins devant une parenthèse agit sur tous ses termes. Pour le carré, écris un produit.
  answer: |
    $A = -5x + 2$ ; $B = -x - 3$ ; $C = -x^2 - 12x$.
  solution: |
    a. On prend l'opposé de chaque terme : $A = -5x + 2$.
    b. $B = 7 - x - 10 = -x - 3$.
    c. On a $3x(x - 4) = 3x^2 - 12x$ et $(2x)^2 = 2x \times 2x = 4x^2$.
    $$C = 3x^2 - 12x - 4x^2 = -x^2 - 12x$$
- id: premiers-produits
  stars: 1
  statement: |
    Développe et réduis.
    a. $A = (x + 3)(x + 8)$
    b. $B = (4x + 1)(x - 2)$
    c. $C = (x - 10)(x + 10)$
  hint: |
    Chaque terme de la première parenthèse multiplie chaque terme de la seconde. L'un des trois calculs admet un raccourci.
  answer: |
    $A = x^2 + 11x + 24$ ; $B = 4x^2 - 7x - 2$ ; $C = x^2 - 100$.
  solution: |
    a. $A = x^2 + 8x + 3x + 24 = x^2 + 11x + 24$.
    b. $B = 4x^2 - 8x + x - 2 = 4x^2 - 7x - 2$.
    c. On reconnaît $(a - b)(a + b)$ avec $a = x$ et $b = 10$. Donc $C = x^2 - 10^2 = x^2 - 100$.
- id: premieres-factorisations
  stars: 1
  statement: |
    Factorise le plus possible.
    a. $A = 12x - 20$
    b. $B = 6x^2 + x$
    c. $C = x^2 - 36$
  hint: |
    Cherche d'abord un facteur commun. S'il n'y en a pas, cherche deux carrés.
  answer: |
    $A = 4(3x - 5)$ ; $B = x(6x + 1)$ ; $C = (x - 6)(x + 6)$.
  solution: |
    a. Le facteur commun est 4 : $A = 4 \times 3x - 4 \times 5 = 4(3x - 5)$.
    b. Le facteur commun est $x$ : $B = x \times 6x + x \times 1 = x(6x + 1)$.
    c. C'est une différence de deux carrés : $C = x^2 - 6^2 = (x - 6)(x + 6)$.
- id: copie-de-noe
  stars: 2
  statement: |
    Noé affirme que $(5x - 1)^2 = 5x^2 + 1$ pour tout nombre $x$, car « ça marche avec 0 ».
    a. Prouve qu'il se trompe.
    b. Développe et réduis correctement $(5x - 1)^2$.
    c. Déduis-en la forme réduite de $D = 30x^2 - (5x - 1)^2$.
  hint: |
    Essaie une autre valeur que 0. À la dernière question, garde le développement entre parenthèses.
  answer: |
    a. $x = 1$ est un contre-exemple. b. $25x^2 - 10x + 1$. c. $5x^2 + 10x - 1$.
  solution: |
    a. Pour $x = 1$, le membre de gauche vaut $(5 - 1)^2 = 16$ et celui de droite $5 + 1 = 6$. Ce contre-exemple prouve que Noé se trompe.
    b. On écrit le carré comme un produit.
    $$(5x - 1)(5x - 1) = 25x^2 - 5x - 5x + 1 = 25x^2 - 10x + 1$$
    c. On soustrait tout ce développement.
    $$D = 30x^2 - (25x^2 - 10x + 1)$$
    $$D = 30x^2 - 25x^2 + 10x - 1$$
    $$D = 5x^2 + 10x - 1$$
- id: parenthese-commune
  stars: 2
  statement: |
    Factorise.
    a. $A = (x - 5)(2x + 1) + (x - 5)(x + 6)$
    b. $B = (4x + 3)^2 - (4x + 3)(x - 2)$
    c. $C = 81 - 49x^2$
  hint: |
    Dans $B$, écris le carré comme un produit de deux parenthèses. Dans $C$, respecte l'ordre des deux carrés.
  answer: |
    $A = (x - 5)(3x + 7)$ ; $B = (4x + 3)(3x + 5)$ ; $C = (9 - 7x)(9 + 7x)$.
  solution: |
    a. Le facteur commun est $(x - 5)$.
    $$A = (x - 5)(2x + 1 + x + 6) = (x - 5)(3x + 7)$$
    b. Comme $(4x + 3)^2 = (4x + 3)(4x + 3)$, le facteur commun est $(4x + 3)$.
    $$B = (4x + 3)[(4x + 3) - (x - 2)]$$
    $$B = (4x + 3)(4x + 3 - x + 2)$$
    $$B = (4x + 3)(3x + 5)$$
    c. $C = 9^2 - (7x)^2 = (9 - 7x)(9 + 7x)$.
- id: calcul-de-tete
  stars: 2
  statement: |
    Réponds sans poser de multiplication.
    a. Une salle compte 37 rangées de 43 sièges. Combien a-t-elle de sièges ?
    b. Une cour carrée de 26,5 m de côté contient un bassin carré de 23,5 m de côté. Quelle est l'aire de la partie qui entoure le bassin ?
  hint: |
    Quel nombre rond se trouve au milieu de 37 et 43 ? Pour la cour, écris le calcul, puis factorise-le.
  answer: |
    a. 1591 sièges. b. 150 m².
  solution: |
    a. On utilise l'identité remarquable pour développer.
    $$37 \times 43 = (40 - 3)(40 + 3) = 1600 - 9 = 1591$$
    La salle a 1591 sièges.
    b. L'aire cherchée est une différence de deux carrés, que l'on factorise.
    $$26,5^2 - 23,5^2 = (26,5 - 23,5)(26,5 + 23,5) = 3 \times 50 = 150$$
    Elle vaut 150 m².
- id: deux-programmes
  stars: 3
  statement: |
    **Programme A.** Choisir un nombre, lui soustraire 3, élever le résultat au carré, puis soustraire le carré du nombre de départ.
    **Programme B.** Choisir un nombre, le multiplier par $-2$, ajouter 3, puis tripler le résultat.
    a. Vérifie qu'avec 5, les deux programmes donnent $-21$.
    b. Que donnent-ils avec $-1$ ?
    c. Prouve qu'ils donnent toujours le même résultat.
    d. Yasmine affirme : « Si je choisis un entier, j'obtiens toujours un multiple de 9. » A-t-elle raison ?
  hint: |
    Appelle $x$ le nombre choisi, écris une expression pour chaque programme, puis développe-les toutes les deux.
  answer: |
    b. 15. c. Tous deux donnent $-6x + 9$. d. Non.
  solution: |
    a. A donne $(5 - 3)^2 - 5^2 = 4 - 25 = -21$. B donne $(-2 \times 5 + 3) \times 3 = -21$.
    b. A donne $(-1 - 3)^2 - (-1)^2 = 16 - 1 = 15$. B donne $(2 + 3) \times 3 = 15$.
    c. Soit $x$ le nombre choisi. Le programme A donne :
    $$(x - 3)(x - 3) - x^2 = x^2 - 3x - 3x + 9 - x^2 = -6x + 9$$
    Le programme B donne $3(-2x + 3) = -6x + 9$. Les deux résultats sont égaux pour tout nombre $x$.
    d. Avec l'entier $-1$, on obtient 15, qui n'est pas un multiple de 9 : Yasmine a tort. En revanche, la forme $3(-2x + 3)$ prouve qu'on obtient toujours un multiple de 3.
- id: deux-plaques
  stars: 3
  statement: |
    Les longueurs sont en centimètres et $x$ est un nombre strictement supérieur à 1. La plaque de gauche est un carré de côté $2x + 1$ dont on a retiré un carré de côté 3. Celle de droite est un rectangle.
    a. Calcule l'aire de chaque plaque pour $x = 4$.
    b. Montre que l'aire de la plaque de gauche est $4x^2 + 4x - 8$.
    c. Prouve que les deux plaques ont toujours la même aire.
    d. Ont-elles aussi toujours le même périmètre ?
  figure: carre-troue
  hint: |
    L'aire de gauche est une différence de deux carrés. Pour le périmètre, compare les deux bords de l'encoche aux pointillés.
  answer: |
    a. 72 cm² chacune. c. $(2x + 1)^2 - 9 = (2x - 2)(2x + 4)$. d. Oui : $8x + 4$.
  solution: |
    a. À gauche : $9^2 - 3^2 = 72$ cm². À droite : $12 \times 6 = 72$ cm².
    b. On retire l'aire du petit carré à celle du grand.
    $$(2x + 1)^2 - 9 = 4x^2 + 2x + 2x + 1 - 9 = 4x^2 + 4x - 8$$
    c. On factorise l'aire de la plaque de gauche.
    $$(2x + 1)^2 - 3^2 = (2x + 1 - 3)(2x + 1 + 3) = (2x - 2)(2x + 4)$$
    C'est l'aire du rectangle : les deux aires sont toujours égales.
    d. À gauche, l'encoche remplace deux segments de 3 cm par deux autres de 3 cm. Le périmètre est donc celui du grand carré : $4(2x + 1) = 8x + 4$.
    À droite, il vaut $2(2x + 4) + 2(2x - 2) = 8x + 4$. Les périmètres sont toujours égaux.
- id: impairs-consecutifs
  stars: 3
  statement: |
    On multiplie deux nombres impairs consécutifs, comme 5 et 7, puis on ajoute 1.
    a. Effectue ce calcul avec 5 et 7, puis avec 9 et 11.
    b. On note $2n + 1$ le plus petit des deux nombres, où $n$ est un entier positif. Comment s'écrit l'autre ?
    c. Prouve que le résultat est toujours un multiple de 4.
    d. Prouve que c'est toujours le carré du nombre pair situé entre les deux nombres choisis.
  hint: |
    Deux impairs consécutifs diffèrent de 2. Un multiple de 4 s'écrit « 4 fois un entier ».
  answer: |
    a. 36 et 100. b. $2n + 3$. c. et d. Le résultat vaut $4(n^2 + 2n + 1) = (2n + 2)^2$.
  solution: |
    a. $5 \times 7 + 1 = 36$ et $9 \times 11 + 1 = 100$.
    b. L'impair suivant est $2n + 1 + 2 = 2n + 3$.
    c. On développe le résultat $R$, puis on factorise par 4.
    $$R = (2n + 1)(2n + 3) + 1$$
    $$R = 4n^2 + 6n + 2n + 3 + 1$$
    $$R = 4n^2 + 8n + 4 = 4(n^2 + 2n + 1)$$
    Comme $n^2 + 2n + 1$ est un entier, $R$ est un multiple de 4.
    d. Le nombre pair situé entre $2n + 1$ et $2n + 3$ est $2n + 2$.
    $$(2n + 2)^2 = 4n^2 + 4n + 4n + 4 = 4n^2 + 8n + 4$$
    On retrouve $R$ : le résultat est toujours le carré de ce nombre pair.
