- id: oter-parentheses
  stars: 1
  statement: |
    Supprime les parenthèses, puis réduis si c'est possible.
    a. $A = -(5x - 2)$
    b. $B = 7 - (x + 10)$
    c. $C = 3x(x - 4) - (2x)^2$
  hint: |
    Un signe moins devant une parenthèse agit sur tous ses termes. Pour le carré, écris un produit.
  parts:
    a:
      section: oppose
      expected: -5x + 2
      form: expanded
      check: -(5x - 2)
      nudge: Prends l'opposé de chacun des deux termes.
      wrong:
        -5x - 2: Tu n'as changé que le signe du premier terme.
    b:
      expected: -x - 3
      form: expanded
      check: 7 - (x + 10)
      nudge: Soustraire une somme, c'est soustraire chacun de ses termes.
      wrong:
        -x + 17: Le signe moins agit aussi sur 10.
    c:
      section: distributivite
      expected: -x² - 12x
      form: expanded
      check: 3x \times (x - 4) - (2x)^2
      nudge: Développe le produit d'un côté, calcule $2x \times 2x$ de l'autre, puis soustrais.
      wrong:
        x² - 12x: Dans $(2x)^2$, le 2 aussi est au carré.
        -x² - 12: Tu as multiplié $-4$ par 3, et non par $3x$.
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
  parts:
    a:
      section: double
      expected: x² + 11x + 24
      form: expanded
      check: (x + 3)(x + 8)
      nudge: Écris les quatre produits, puis regroupe les deux termes en $x$.
      wrong:
        x² + 24: Il manque les produits $x \times 8$ et $3 \times x$.
    b:
      expected: 4x² - 7x - 2
      form: expanded
      check: (4x + 1)(x - 2)
      nudge: Distribue $4x$, puis 1, en gardant le signe de $-2$.
      wrong:
        4x² - 9x - 2: Le produit $1 \times x$ s'ajoute à $-8x$.
        4x² - 2: Tu n'as calculé que deux produits sur quatre.
    c:
      section: identite
      expected: x² - 100
      form: expanded
      check: (x - 10)(x + 10)
      nudge: Les deux parenthèses ne diffèrent que par un signe. Quelle identité s'applique ?
      wrong:
        x² - 20: Tu as doublé 10, au lieu de l'élever au carré.
        x² + 100: Le produit de $-10$ par 10 est négatif.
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
  parts:
    a:
      section: facteur-commun
      expected: 4(3x - 5)
      form: factorised
      check: 12x - 20
      nudge: Quel est le plus grand entier qui divise à la fois 12 et 20 ?
      wrong:
        4(3x - 20): Le second terme aussi doit être divisé par 4.
    b:
      expected: x(6x + 1)
      form: factorised
      check: 6x^2 + x
      nudge: Écris chaque terme comme un produit qui contient $x$.
      wrong:
        6x²: Le second terme a disparu. Comme $x = x \times 1$, il laisse un 1 dans la parenthèse.
    c:
      section: factoriser-carres
      expected: (x - 6)(x + 6)
      form: factorised
      check: x^2 - 36
      nudge: De quel nombre 36 est-il le carré ?
      wrong:
        (x - 18)(x + 18): Tu as pris la moitié de 36.
        (x - 6)²: Dans une différence de carrés, l'un des deux facteurs est une somme.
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
  parts:
    a:
      section: prouver
      criteria:
        - On choisit une valeur de $x$ et on calcule les deux membres séparément.
        - 'Les résultats diffèrent, par exemple 16 et 6 pour $x = 1$ : ce contre-exemple suffit.'
      nudge: Une seule valeur pour laquelle l'égalité est fausse suffit à le contredire.
    b:
      section: carre
      expected: 25x² - 10x + 1
      form: expanded
      check: (5x - 1)^2
      nudge: Écris deux fois la parenthèse, puis calcule les quatre produits.
      wrong:
        25x² + 1: Il manque les deux termes en $x$.
        5x² - 10x + 1: Dans $5x \times 5x$, les 5 se multiplient aussi.
    c:
      section: oppose
      expected: 5x² + 10x - 1
      form: expanded
      check: 30x^2 - (5x - 1)^2
      nudge: Reprends ton résultat précédent entre parenthèses, derrière le signe moins.
      wrong:
        5x² - 10x + 1: Tu n'as changé que le signe du premier terme de la parenthèse.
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
  parts:
    a:
      section: facteur-commun
      expected: (x - 5)(3x + 7)
      form: factorised
      check: (x - 5)(2x + 1) + (x - 5)(x + 6)
      nudge: Souligne la parenthèse qui se répète, puis rassemble ce qui reste.
      wrong:
        (x - 5)(2x + 1)(x + 6): Les deux facteurs restants s'additionnent.
        (x - 5)²(3x + 7): Le facteur commun ne s'écrit qu'une fois.
    b:
      expected: (4x + 3)(3x + 5)
      form: factorised
      check: (4x + 3)^2 - (4x + 3)(x - 2)
      nudge: Une fois $(4x + 3)$ mis en facteur, que reste-t-il du carré ?
      wrong:
        (4x + 3)(3x + 1): Soustraire $x - 2$, c'est ajouter $-x + 2$.
    c:
      section: factoriser-carres
      expected: (9 - 7x)(9 + 7x)
      form: factorised
      check: 81 - 49x^2
      nudge: Écris chacun des deux termes comme un carré, sans changer leur ordre.
      wrong:
        (7x - 9)(7x + 9): Ce produit donne $49x^2 - 81$, l'opposé de $C$.
        (9 - 49x)(9 + 49x): $49x^2$ n'est pas le carré de $49x$.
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
  parts:
    a:
      section: identite
      expected: 1591
      unit: sièges
      check: 37 \times 43
      nudge: Écris 37 et 43 à partir de 40.
      wrong:
        1609: Le carré de 3 se soustrait.
        1600: 'Les écarts ne se compensent pas dans un produit : il reste à retirer le carré de 3.'
    b:
      section: factoriser-carres
      expected: 150
      unit: m²
      check: 26,5^2 - 23,5^2
      nudge: La somme et la différence des deux côtés se calculent de tête.
      wrong:
        9: Tu as calculé le carré de la différence, et non la différence des carrés.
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
  parts:
    a:
      section: prouver
      criteria:
        - Le programme A donne $(5 - 3)^2 - 5^2 = -21$.
        - Le programme B donne $(-10 + 3) \times 3 = -21$.
      nudge: Écris le résultat de chaque étape, un programme après l'autre.
    b:
      ask: Le résultat de A, puis celui de B
      expected: 15 ; 15
      check: ((-1 - 3)^2 - (-1)^2 ; (-2 \times (-1) + 3) \times 3)
      nudge: Garde $-1$ entre parenthèses, surtout pour les carrés.
      wrong:
        17 ; 15: Dans A, le carré de $-1$ vaut 1, et on le soustrait.
        15 ; 3: Dans B, le produit de $-1$ par $-2$ est positif.
    c1:
      ask: La preuve
      criteria:
        - On traduit A par $(x - 3)^2 - x^2$ et B par $3(-2x + 3)$.
        - On développe les deux expressions, et on obtient la même forme réduite.
      nudge: 'Des essais ne suffisent pas : fais tourner chaque programme avec $x$.'
    c2:
      ask: Le résultat commun pour un nombre $x$, développé et réduit
      expected: -6x + 9
      form: expanded
      check: (x - 3)^2 - x^2
      nudge: Le programme B est le plus rapide à développer.
      wrong:
        -6x + 3: On triple tout le résultat, donc aussi le 3.
    d:
      right: Non
      wrong:
        Oui: Un seul des deux termes est toujours un multiple de 9. Regarde les résultats déjà trouvés.
      nudge: Tes essais des premières questions sont-ils dans la table de 9 ?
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
  parts:
    a1:
      section: quatre-rectangles
      ask: La plaque de gauche
      expected: 72
      unit: cm²
      check: (2 \times 4 + 1)^2 - 3^2
      nudge: Calcule le côté du grand carré, son aire, puis pense à l'encoche.
      wrong:
        81: Il reste à retirer le petit carré.
        78: Tu as retiré le côté du petit carré, au lieu de son aire.
    a2:
      ask: La plaque de droite
      expected: 72
      unit: cm²
      check: (2 \times 4 + 4)(2 \times 4 - 2)
      nudge: Remplace $x$ dans les deux dimensions lues sur la figure.
      wrong:
        36: C'est le périmètre du rectangle.
    b:
      section: carre
      criteria:
        - L'aire s'écrit $(2x + 1)^2 - 3^2$.
        - On développe le carré en $4x^2 + 4x + 1$, puis on retire 9.
      nudge: Reprends ton calcul de la question a, en laissant la lettre $x$.
    c:
      section: double
      criteria:
        - L'aire du rectangle s'écrit $(2x + 4)(2x - 2)$.
        - On la développe en $4x^2 + 4x - 8$, ou bien on la retrouve en factorisant $(2x + 1)^2 - 3^2$.
      nudge: Exprime l'aire du rectangle, puis compare-la au résultat de la question b.
    d:
      section: prouver
      right: Oui
      wrong:
        Non: L'encoche retire deux segments de 3 cm, mais elle en crée deux autres.
      nudge: Exprime chaque périmètre en fonction de $x$, et réduis.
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
  parts:
    a:
      section: prouver
      ask: Les deux résultats, dans l'ordre
      expected: 36 ; 100
      check: (5 \times 7 + 1 ; 9 \times 11 + 1)
      nudge: Pour chaque paire, fais le produit avant l'addition.
      wrong:
        35 ; 99: Tu as oublié d'ajouter 1.
    b:
      expected: 2n + 3
      check: 2n + 1 + 2
      nudge: De combien avance-t-on pour passer d'un impair au suivant ?
      wrong:
        2n + 2: C'est l'entier suivant, qui est pair.
    c1:
      section: double
      ask: Le résultat du calcul, développé et réduit
      expected: 4n² + 8n + 4
      form: expanded
      check: (2n + 1)(2n + 3) + 1
      nudge: Multiplie les deux impairs écrits avec $n$, par double distributivité.
      wrong:
        4n² + 8n + 3: C'est le produit. Il reste à ajouter 1.
        4n² + 4: Il manque les deux termes en $n$ du produit.
    c2:
      section: prouver
      ask: La preuve
      criteria:
        - 'On met 4 en facteur : $4(n^2 + 2n + 1)$.'
        - On précise que $n^2 + 2n + 1$ est un entier.
      nudge: Fais apparaître un facteur commun aux trois termes.
    d:
      criteria:
        - Le nombre pair situé entre les deux est $2n + 2$.
        - On développe $(2n + 2)^2 = 4n^2 + 8n + 4$, et on reconnaît le résultat.
      nudge: Écris ce nombre pair avec $n$, puis développe son carré.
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
