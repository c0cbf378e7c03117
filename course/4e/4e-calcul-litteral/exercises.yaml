- id: nature
  stars: 1
  statement: |
    Indique si chaque expression est une somme ou un produit. Donne ses termes ou ses facteurs.
    a. $9 + 2x$
    b. $6(x - 1)$
    c. $x(x + 8) + 3$
  hint: |
    Si tu connaissais $x$, quelle opération ferais-tu en dernier ?
  parts:
    a:
      section: somme-ou-produit
      right: La somme de 9 et de $2x$
      nudge: Remplace $x$ par un nombre. Quelle opération fais-tu en dernier ?
      wrong:
        Le produit de $9 + 2$ par $x$: Sans parenthèses, seul le 2 est multiplié par $x$.
        La somme de 9, de 2 et de $x$: $2x$ cache un signe de multiplication.
    b:
      right: Le produit de 6 par $x - 1$
      nudge: La parenthèse se calcule d'abord. Que reste-t-il à faire ensuite ?
      wrong:
        La somme de $6x$ et de $-1$: Le 6 agit sur toute la parenthèse.
        La somme de 6 et de $x - 1$: Devant une parenthèse, le signe sous-entendu est $\times$.
    c:
      right: La somme de $x(x + 8)$ et de 3
      nudge: Numérote les trois opérations dans l'ordre des priorités.
      wrong:
        Le produit de $x$ par $(x + 8) + 3$: Le 3 n'est pas multiplié par $x$.
        La somme de $x$, de 8 et de 3: L'addition de la parenthèse se fait en premier, pas en dernier.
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
  parts:
    q1:
      section: reduire
      ask: $A$
      expected: -7x
      form: expanded
      check: 4x-11x
      nudge: 'Les deux termes sont en $x$ : calcule avec leurs coefficients.'
      wrong:
        -15x: 'Le premier terme est positif : calcule $4 - 11$.'
    q2:
      section: ecritures
      ask: $B$
      expected: -44x^2
      form: expanded
      check: 4x \times (-11x)
      nudge: Multiplie les nombres entre eux, puis les lettres entre elles.
      wrong:
        -44x: La lettre $x$ est présente dans les deux facteurs.
        -7x: "Ici, on multiplie : ce n'est plus une somme."
    q3:
      section: reduire
      ask: $C$
      expected: 2a - 5
      form: expanded
      check: 3a+7-a-12
      nudge: Regroupe les termes en $a$, puis les nombres seuls, chacun avec son signe.
      wrong:
        4a - 5: Le terme $a$ est soustrait.
        -3a: Un terme en $a$ et un nombre seul ne se regroupent pas.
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
  parts:
    q1:
      section: distributivite
      ask: $A$
      expected: 8x + 24
      form: expanded
      check: 8(x+3)
      nudge: Trace une flèche du 8 vers chaque terme de la parenthèse.
      wrong:
        8x + 3: Le 8 multiplie aussi le 3.
    q2:
      section: developper
      ask: $B$
      expected: -10x + 5
      form: expanded
      check: -5(2x-1)
      nudge: Distribue $-5$ avec son signe.
      wrong:
        -10x - 5: Le produit de deux nombres négatifs est positif.
    q3:
      ask: $C$
      expected: 4y - y^2
      form: expanded
      check: y \times (4-y)
      nudge: Une lettre se distribue comme un nombre.
      wrong:
        2y: $y \times y$ est un carré, pas un double.
        3y: Le second terme doit lui aussi être multiplié par $y$.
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
  parts:
    q1:
      section: factoriser
      ask: $A$
      expected: 7(2x - 3)
      form: factorised
      check: 14x-21
      nudge: Dans quelle table trouves-tu à la fois 14 et 21 ?
      wrong:
        7(2x - 21): Le facteur commun sort des deux termes.
    q2:
      ask: $B$
      expected: x(x + 9)
      form: factorised
      check: x^2+9x
      nudge: Écris le carré comme un produit pour voir le facteur commun.
      wrong:
        x(x + 9x): 'Redéveloppe : tu as laissé un $x$ de trop dans le second terme.'
    q3:
      ask: $C$
      expected: 4x(3x - 1)
      form: factorised
      check: 12x^2-4x
      nudge: Les deux termes ont en commun un nombre et une lettre.
      wrong:
        4x(3x): Quand un terme sort tout entier, il laisse 1 à sa place.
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
  parts:
    q1:
      section: parentheses
      ask: $A$
      expected: -2x - 10
      form: expanded
      check: 3(x-4)-(5x-2)
      nudge: Le signe moins devant la seconde parenthèse agit sur ses deux termes.
      wrong:
        -2x - 14: Soustraire $-2$, c'est ajouter 2.
    q2:
      ask: $B$
      expected: 2x^2 + 2x + 4
      form: expanded
      check: 2x \times (x+3)-4(x-1)
      nudge: Distribue $2x$, puis $-4$, avant de regrouper.
      wrong:
        2x^2 + 2x - 4: Revois le signe de $(-4) \times (-1)$.
    q3:
      ask: 'Le contrôle : les valeurs de $A$, puis de $B$, pour $x = 1$'
      expected: -12 ; 8
      check: (3 \times (1-4)-(5-2) ; 2 \times (1+3)-4 \times (1-1))
      nudge: "Calcule avec l'expression de départ, puis avec la tienne : elles doivent s'accorder."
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
  parts:
    q1:
      section: developper
      ask: Le périmètre du triangle
      expected: 6x + 12
      form: any
      check: 3(2x+4)
      nudge: Ses trois côtés ont la même longueur.
      wrong:
        6x + 4: C'est toute la longueur $2x + 4$ qui est triplée.
    q2:
      section: prouver
      ask: La preuve
      criteria:
        - Le périmètre du rectangle est $2(2x + 5) + 2(x + 1)$.
        - Développés et réduits, les deux périmètres valent $6x + 12$, pour tout $x$.
      nudge: 'Un exemple ne suffit pas : réduis les deux expressions avec la lettre.'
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
  parts:
    a1:
      section: programmes
      ask: Le résultat avec 7, puis avec $-2$
      expected: 1 ; 1
      check: (((7-3) \times 6+20)/2-3 \times 7 ; ((-2-3) \times 6+20)/2-3 \times (-2))
      nudge: Note le résultat de chaque étape avant de passer à la suivante.
      wrong:
        1 ; -11: Retirer $-6$, c'est ajouter 6.
    a2:
      ask: La conjecture
      right: Le résultat semble toujours le même.
      nudge: Compare tes deux essais.
      wrong:
        Le résultat semble grandir avec le nombre choisi.: 7 est plus grand que $-2$. Son résultat l'est-il ?
        Le résultat semble avoir le signe du nombre choisi.: Regarde le signe obtenu avec $-2$.
    b:
      section: prouver
      criteria:
        - Avec $x$, on obtient $6(x - 3) + 20 = 6x + 2$, puis $3x + 1$ en divisant par 2.
        - Enfin, $3x + 1 - 3x = 1$, quel que soit $x$.
      nudge: Refais le tour de magie avec une lettre, en réduisant à chaque étape.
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
  parts:
    a1:
      section: prouver
      ask: Vrai ou faux ?
      right: Vrai
      nudge: Fais quelques essais, et compare chaque somme au nombre du milieu.
      wrong:
        Faux: As-tu un contre-exemple ? Recalcule sa somme.
    a2:
      ask: La justification
      criteria:
        - De $n$ à $n + 4$, la somme vaut $5n + 10$.
        - Elle s'écrit $5(n + 2)$, et $n + 2$ est un entier.
      nudge: Appelle $n$ le plus petit entier, puis écris les quatre suivants.
    b1:
      ask: Vrai ou faux ?
      right: Faux
      nudge: Commence par un essai avec de petits entiers.
      wrong:
        Vrai: Calcule $1 + 2 + 3 + 4$.
    b2:
      ask: La justification
      criteria: "Un contre-exemple suffit : $1 + 2 + 3 + 4 = 10$, qui n'est pas un multiple de 4."
      nudge: Que suffit-il de trouver pour contredire un « toujours » ?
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
  parts:
    a:
      section: ecritures
      ask: Les résultats d'Adèle, de Bilal, puis de Chloé
      expected: 16 ; 16 ; 16
      check: (4 \times 3+4 ; 2 \times (3+2)+2 \times 3 ; 3^2+7)
      nudge: Remplace $n$ par 3 et rétablis les signes $\times$.
      wrong:
        16 ; 16 ; 13: $3^2$ vaut $3 \times 3$, pas $3 \times 2$.
    b:
      section: prouver
      criteria:
        - Il y a $n$ carreaux le long de chacun des 4 côtés, soit $4n$.
        - On ajoute les 4 carreaux des coins.
      nudge: Compte les coins à part.
    c1:
      ask: La formule de Bilal
      right: "Correcte : réduite, elle donne celle d'Adèle."
      nudge: Développe-la, puis réduis-la.
      wrong:
        'Correcte : le test avec 3 suffit à le prouver.': Un seul essai ne prouve rien pour les autres valeurs.
        'Fausse : réduite, elle donne $4n + 2$.': Le 2 multiplie les deux termes de la parenthèse.
    c2:
      ask: La formule de Chloé
      right: Fausse
      nudge: Essaie un carré d'une autre taille.
      wrong:
        Correcte: Dessine le cas $n = 2$ et compte les carreaux.
  solution: |
    a. $4 \times 3 + 4 = 16$, $2 \times 5 + 6 = 16$ et $3^2 + 7 = 16$.
    b. Il y a $n$ carreaux le long de chacun des 4 côtés, plus 4 carreaux aux coins : $4n + 4$ en tout.
    c. La formule de Bilal est correcte, car pour tout $n$ :
    $$2(n + 2) + 2n = 2n + 4 + 2n = 4n + 4$$
    Pour $n = 2$, il y a 12 carreaux colorés, mais Chloé en trouve $2^2 + 7 = 11$. Sa formule est fausse.
