- id: ecritures
  kind: definition
  title: Écrire avec des lettres
  keywords: [expression littérale, simplifier une écriture]
  body: |
    Une **expression littérale** contient des lettres qui désignent des nombres. On peut supprimer le signe $\times$ devant une lettre ou une parenthèse.
    | On calcule | On écrit |
    | $x \times 5$ | $5x$ |
    | $1 \times x$ | $x$ |
    | $-1 \times x$ | $-x$ |
    | $x + x$ | $2x$ |
    | $x \times x$ | $x^2$ |
    Dans un produit, on peut changer l'ordre des facteurs.
    $$3x \times 4x = 3 \times 4 \times x \times x = 12x^2$$
  mood: warning
  tutor: |
    $x + x$ n'est pas $x^2$ ! Essaie avec 10. Deux billets de 10 €, cela fait 20 €, pas 100 €. Dommage pour ma tirelire.
- id: somme-ou-produit
  kind: definition
  title: Somme ou produit ?
  body: |
    La nature d'une expression est donnée par **la dernière opération** que l'on effectue en respectant les priorités.
    - Dans $4x + 7$, on termine par l'addition. C'est une **somme**, dont les **termes** sont $4x$ et 7.
    - Dans $4(x + 7)$, on termine par la multiplication. C'est un **produit**, dont les **facteurs** sont 4 et $x + 7$.
    Une différence peut se voir comme une somme : $4x - 7 = 4x + (-7)$.
    Dans l'autre sens, le premier mot d'une phrase annonce la dernière opération. « La somme de 8 et du produit de 2 par $x + 5$ » s'écrit $8 + 2(x + 5)$.
  mood: thinking
  tutor: |
    Imagine que $x$ vaut 10 et fais le calcul dans ta tête. Quelle opération arrive en dernier ? C'est elle qui donne son nom à toute l'expression.
- id: reduire
  kind: method
  title: Réduire une expression
  body: |
    **Réduire** une somme, c'est l'écrire avec le moins de termes possible. Par exemple, $6x + 2x = (6 + 2)x = 8x$.
    Réduisons $A = 5x^2 - 3x + 4 - x^2 + 8x - 9$.
  steps:
    - |
      Repère les trois familles : les termes en $x^2$, les termes en $x$ et les nombres seuls.
    - |
      Regroupe chaque famille. Chaque terme garde le signe écrit devant lui.
      $$A = 5x^2 - x^2 - 3x + 8x + 4 - 9$$
    - |
      Calcule dans chaque famille, sans oublier que $x^2$ signifie $1x^2$.
      $$A = 4x^2 + 5x - 5$$
  mood: warning
  tutor: |
    Dans mon atelier, les vis vont avec les vis et les écrous avec les écrous. Ici, c'est pareil : $2x + 3$ ne fait pas $5x$. Il n'y a plus rien à regrouper !
- id: distributivite
  kind: diagram
  title: La distributivité
  keywords: [simple distributivité]
  body: |
    Le grand rectangle a pour côtés 3 et $x + 2$. Son aire est $3(x + 2)$. C'est aussi la somme des aires des deux morceaux, $3x + 6$.
    Plus généralement, pour tous les nombres relatifs $k$, $a$ et $b$ :
    $$k(a + b) = ka + kb$$
    $$k(a - b) = ka - kb$$
    **Développer**, c'est transformer un produit en somme. **Factoriser**, c'est transformer une somme en produit.
  figure: aire-distributivite
  mood: warning
  tutor: |
    Trois menus « sandwich et jus », cela fait trois sandwichs et trois jus. Si tu écris $3x + 2$ pour $3(x + 2)$, deux personnes restent sans boisson !
- id: developper
  kind: method
  title: Développer un produit
  body: |
    Développons $B = -2x(3x - 5)$.
  steps:
    - |
      Repère le facteur à distribuer, avec son signe : $-2x$. Les termes entre parenthèses sont $3x$ et $-5$.
    - |
      Multiplie ce facteur par chacun des termes.
      $$B = (-2x) \times 3x + (-2x) \times (-5)$$
    - |
      Calcule chaque produit : le signe, les nombres, puis les lettres.
      $$B = -6x^2 + 10x$$
    - |
      Contrôle avec une valeur. Pour $x = 2$, on trouve $-4 \times 1 = -4$ au départ et $-24 + 20 = -4$ à l'arrivée.
  tutor: |
    Au brouillon, trace une flèche du facteur vers chaque terme. Deux termes, deux flèches, deux produits : personne n'est oublié.
- id: parentheses
  kind: example
  title: Un signe moins devant des parenthèses
  keywords: [supprimer les parenthèses, développer et réduire]
  body: |
    Prendre l'opposé, c'est multiplier par $-1$. Pour soustraire une somme, on change donc **le signe de chacun de ses termes**.
    $$-(a + b) = -a - b$$
    $$-(a - b) = -a + b$$
    Pour ajouter une somme, on garde les signes de ses termes.
    Développons et réduisons $C = 4(2x + 1) - (3x - 6)$.
  steps:
    - |
      On développe le premier produit.
      $$C = 8x + 4 - (3x - 6)$$
    - |
      On soustrait $3x$, puis $-6$. Soustraire $-6$, c'est ajouter 6.
      $$C = 8x + 4 - 3x + 6$$
    - |
      On réduit.
      $$C = 5x + 10$$
    - |
      Avec un facteur devant les parenthèses, on le distribue **avec son signe**. Ici, c'est $-3$.
      $$7x - 3(x - 4) = 7x - 3x + 12 = 4x + 12$$
  mood: warning
  tutor: |
    Ce moins est un courant d'air : il retourne tous les signes de la parenthèse. Le piège, c'est de changer le premier et d'oublier le suivant.
- id: factoriser
  kind: method
  title: Factoriser par un facteur commun
  keywords: [factorisation, mettre en facteur]
  body: |
    On lit la distributivité dans l'autre sens : $ka + kb = k(a + b)$. Le **facteur commun** $k$ peut être un nombre, une lettre ou un produit des deux.
    Factorisons $D = 10x^2 - 15x$.
  steps:
    - |
      Cherche ce qui est commun aux deux termes : 10 et 15 sont des multiples de 5, et $x$ est un facteur de chacun.
    - |
      Fais apparaître le facteur commun $5x$.
      $$D = 5x \times 2x - 5x \times 3$$
    - |
      Écris-le une seule fois, et place les autres facteurs entre parenthèses.
      $$D = 5x(2x - 3)$$
    - |
      Développe de tête : tu dois retrouver l'expression de départ.
    - |
      Factoriser sert aussi à démontrer. Trois entiers consécutifs s'écrivent $n$, $n + 1$ et $n + 2$. Leur somme vaut $3n + 3 = 3(n + 1)$. Comme $n + 1$ est entier, c'est toujours un **multiple** de 3.
  tutor: |
    Parfois, un 1 joue à cache-cache. Dans $7x + 7$, le dernier terme est $7 \times 1$. On obtient donc $7(x + 1)$ : le 1 garde la place.
- id: prouver
  kind: definition
  title: Tester n'est pas prouver
  keywords: [contre-exemple]
  body: |
    Deux expressions sont **égales** lorsqu'elles donnent le même résultat pour **toutes** les valeurs de la lettre.
    - Pour prouver qu'elles sont égales, on les transforme par le calcul littéral jusqu'à obtenir la même écriture.
    - Pour prouver qu'elles ne le sont pas, il suffit d'un **contre-exemple** : une valeur qui donne deux résultats différents.
    | $x$ | $2x$ | $x^2$ |
    | 0 | 0 | 0 |
    | 2 | 4 | 4 |
    | 3 | 6 | 9 |
    La valeur 3 est un contre-exemple : $2x$ et $x^2$ ne sont pas des expressions égales.
  mood: warning
  tutor: |
    Une montre arrêtée donne l'heure juste deux fois par jour. Elle ne marche pas pour autant ! Un exemple qui fonctionne, ou même dix, ce n'est pas une preuve.
- id: programmes
  kind: example
  title: Prouver que deux programmes sont équivalents
  keywords: [programme de calcul]
  body: |
    Deux programmes de calcul sont **équivalents** s'ils donnent le même résultat quel que soit le nombre choisi. Est-ce le cas de ces deux-là ?
  figure: deux-programmes
  steps:
    - |
      On essaie avec 5. A donne $(5 + 3) \times 4 - 2 = 30$ et B donne $(5 \times 2 + 5) \times 2 = 30$. C'est encourageant, mais cela ne prouve rien.
    - |
      On appelle $x$ le nombre choisi. Le programme A donne :
      $$4(x + 3) - 2 = 4x + 12 - 2 = 4x + 10$$
    - |
      Le programme B donne :
      $$2(2x + 5) = 4x + 10$$
    - |
      Pour tout nombre $x$, les deux programmes donnent $4x + 10$ : ils sont équivalents.
  tutor: |
    Même moi, je ne peux pas essayer tous les nombres. La lettre, elle, les essaie tous d'un coup ! Pense seulement aux parenthèses quand on multiplie tout un résultat.
