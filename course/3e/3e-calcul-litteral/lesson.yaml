- id: vocabulaire
  kind: definition
  title: Développer, factoriser, réduire
  body: |
    **Développer**, c'est transformer un produit en somme ou en différence. **Factoriser**, c'est transformer une somme ou une différence en produit.
    **Réduire** une somme, c'est regrouper ses termes de même nature : les $x^2$ ensemble, les $x$ ensemble, les nombres ensemble.
    $$4x^2 + 7x - x^2 - 9x = 3x^2 - 2x$$
    Pour simplifier un **produit**, on multiplie les nombres entre eux et les lettres entre elles.
    $$2x \times 6x = 12x^2$$
    $$(3x)^2 = 3x \times 3x = 9x^2$$
  mood: warning
  tutor: |
    Un carré ne s'occupe que de son voisin de gauche. Dans $3x^2$, ce voisin est $x$. Dans $(3x)^2$, c'est toute la parenthèse : le 3 passe au carré lui aussi, et devient 9.
- id: oppose
  kind: definition
  title: L'opposé d'une expression
  keywords: [supprimer les parenthèses, moins devant une parenthèse]
  body: |
    L'**opposé** d'une somme est la somme des opposés de ses termes. Pour tous nombres $a$ et $b$ :
    $$-(a + b) = -a - b$$
    $$-(a - b) = -a + b$$
    Par exemple, $-(x - 4) = -x + 4$.
    Soustraire une expression, c'est ajouter son opposé. Pour supprimer des parenthèses précédées d'un signe moins, on change donc le signe de **chaque terme** qu'elles contiennent.
    $$6x - (2x - 9) = 6x - 2x + 9 = 4x + 9$$
  mood: warning
  tutor: |
    On oublie souvent le deuxième terme, et on écrit $-x - 4$ pour $-(x - 4)$. Essaie avec $x = 10$ : tu dois trouver $-6$, pas $-14$. Le signe moins visite toute la parenthèse !
- id: distributivite
  kind: example
  title: Développer avec la distributivité simple
  body: |
    Pour tous nombres $k$, $a$ et $b$, on a $k(a + b) = ka + kb$ et $k(a - b) = ka - kb$.
    Développons et réduisons $A = 2x(3x + 1) - 5(x - 3)$.
  steps:
    - |
      On distribue $2x$ dans la première parenthèse.
      $$2x \times 3x + 2x \times 1 = 6x^2 + 2x$$
    - |
      On distribue $-5$, avec son signe, dans la seconde.
      $$-5 \times x + (-5) \times (-3) = -5x + 15$$
    - |
      On rassemble les résultats, puis on réduit.
      $$A = 6x^2 + 2x - 5x + 15$$
      $$A = 6x^2 - 3x + 15$$
  tutor: |
    Pour chaque produit, je me pose trois questions, toujours dans le même ordre : quel signe ? quel nombre ? quelle lettre ?
- id: quatre-rectangles
  kind: diagram
  title: La double distributivité en image
  body: |
    Le grand rectangle a pour côtés $a + b$ et $c + d$. Son aire est le produit $(a + b)(c + d)$. C'est aussi la somme des aires des quatre morceaux.
    $$(a + b)(c + d) = ac + ad + bc + bd$$
    Cette égalité s'appelle la **double distributivité**. Elle est vraie pour tous nombres $a$, $b$, $c$ et $d$, même négatifs.
  figure: quatre-aires
  mood: thinking
  tutor: |
    Deux équipes de deux joueurs se saluent. Chacun serre la main des deux joueurs d'en face : cela fait quatre poignées de main. Compte tes produits, il t'en faut quatre.
- id: double
  kind: method
  title: Développer un produit de deux parenthèses
  keywords: [double distributivité]
  body: |
    Développons et réduisons $B = (3x - 2)(x - 4)$.
  steps:
    - |
      Repère les termes avec leur signe : $3x$ et $-2$ d'un côté, $x$ et $-4$ de l'autre.
    - |
      Multiplie $3x$ par chaque terme de la seconde parenthèse : tu obtiens $3x^2$ et $-12x$. Fais de même avec $-2$ : tu obtiens $-2x$ et $+8$.
    - |
      Ajoute les quatre produits, puis réduis.
      $$B = 3x^2 - 12x - 2x + 8$$
      $$B = 3x^2 - 14x + 8$$
    - |
      Contrôle avec une valeur. Pour $x = 2$, l'énoncé donne $4 \times (-2) = -8$ et ton résultat donne $12 - 28 + 8 = -8$.
    - |
      **Si ce produit est soustrait**, garde son développement entre parenthèses. Pour $5x^2 - (3x - 2)(x - 4)$ :
      $$5x^2 - (3x^2 - 14x + 8) = 5x^2 - 3x^2 + 14x - 8 = 2x^2 + 14x - 8$$
  tutor: |
    Un signe moins devant le produit ? Développe d'abord à l'abri d'une parenthèse, et change les signes ensuite. En faisant les deux à la fois, on en oublie vite un.
- id: carre
  kind: example
  title: Développer un carré
  body: |
    Un carré est un produit de deux facteurs égaux : on le développe par double distributivité. Développons $C = (x + 5)^2$, puis $D = (2x - 3)^2$.
  steps:
    - |
      On écrit le produit : $C = (x + 5)(x + 5)$.
    - |
      On calcule les quatre produits et on réduit.
      $$C = x^2 + 5x + 5x + 25$$
      $$C = x^2 + 10x + 25$$
      ![](carre-somme)
    - |
      De même, $D = (2x - 3)(2x - 3)$.
      $$D = 4x^2 - 6x - 6x + 9$$
      $$D = 4x^2 - 12x + 9$$
  mood: warning
  tutor: |
    Répondre $x^2 + 25$ pour $(x + 5)^2$, c'est carreler une pièce carrée en oubliant deux grands rectangles. Écris toujours la parenthèse deux fois avant de développer.
- id: facteur-commun
  kind: method
  title: Factoriser avec un facteur commun
  keywords: [factorisation, mettre en facteur]
  body: |
    On lit la distributivité dans l'autre sens : $ka + kb = k(a + b)$ et $ka - kb = k(a - b)$.
    Le facteur commun $k$ peut être un nombre, une lettre, ou un produit : $10x^2 - 5x = 5x(2x - 1)$.
    Ce peut être aussi toute une parenthèse. Factorisons $E = (x + 2)(5x + 1) - (x + 2)(3x - 6)$.
  steps:
    - |
      Repère le facteur présent dans chaque terme : ici, $(x + 2)$.
    - |
      Écris-le une seule fois. Entre crochets, recopie ce qui reste, en gardant les parenthèses.
      $$E = (x + 2)[(5x + 1) - (3x - 6)]$$
    - |
      Supprime les parenthèses dans les crochets, en surveillant le signe moins.
      $$E = (x + 2)(5x + 1 - 3x + 6)$$
    - |
      Réduis le second facteur.
      $$E = (x + 2)(2x + 7)$$
  tutor: |
    Quand un terme est le facteur commun tout entier, il laisse un 1 derrière lui : $5x$, c'est $5x \times 1$. Sans ce 1, tu ne retrouverais pas ton expression en développant.
- id: identite
  kind: definition
  title: La différence de deux carrés
  keywords: [identités remarquables]
  body: |
    Pour tous nombres $a$ et $b$, on a l'**identité remarquable** :
    $$(a - b)(a + b) = a^2 - b^2$$
    En effet, le développement donne $a^2 + ab - ab - b^2$, et les deux termes du milieu s'annulent.
    De gauche à droite, elle sert à **développer** : $(6x - 1)(6x + 1) = (6x)^2 - 1^2 = 36x^2 - 1$.
    Elle aide aussi à calculer de tête : $49 \times 51 = 50^2 - 1^2 = 2499$.
    Sur la figure, on retire un carré de côté $b$ à un carré de côté $a$. En déplaçant le morceau orange, on obtient un rectangle de même aire.
  figure: decoupage
  tutor: |
    Cherche des fausses jumelles : deux parenthèses avec les mêmes termes, l'une avec un plus, l'autre avec un moins. Si tu les vois, tu peux prendre le raccourci.
- id: factoriser-carres
  kind: example
  title: Factoriser une différence de deux carrés
  keywords: [identités remarquables, factorisation]
  body: |
    Sans facteur commun, on cherche la forme $a^2 - b^2$, qui se factorise en $(a - b)(a + b)$.
    Factorisons $F = 9x^2 - 64$, puis $G = (x + 3)^2 - 25$.
  steps:
    - |
      On fait apparaître les deux carrés : $F = (3x)^2 - 8^2$.
    - |
      On applique l'identité avec $a = 3x$ et $b = 8$.
      $$F = (3x - 8)(3x + 8)$$
    - |
      De même, $G = (x + 3)^2 - 5^2$. Cette fois, $a = x + 3$ et $b = 5$.
      $$G = (x + 3 - 5)(x + 3 + 5)$$
    - |
      On réduit chaque facteur.
      $$G = (x - 2)(x + 8)$$
    - |
      **Avec des nombres**, factoriser évite de calculer les carrés.
      $$52^2 - 48^2 = (52 - 48)(52 + 48) = 4 \times 100 = 400$$
  mood: warning
  tutor: |
    Demande-toi « c'est le carré de quoi ? ». Pour 64, c'est 8, et non sa moitié 32. Vérifie aussi le signe moins : avec $9x^2 + 64$, l'identité ne s'applique pas.
- id: prouver
  kind: method
  title: Prouver un résultat général
  keywords: [conjecture, contre-exemple, démontrer]
  body: |
    Pour prouver qu'une affirmation est vraie pour tous les nombres, on calcule avec une lettre. Pour prouver qu'elle est fausse, un seul **contre-exemple** suffit.
    Si $n$ est un entier, le suivant s'écrit $n + 1$. Un nombre pair s'écrit $2n$, un nombre impair $2n + 1$, un multiple de 3 s'écrit $3n$.
    Prouvons que la différence des carrés de deux entiers consécutifs est toujours impaire.
  steps:
    - |
      Fais des essais : $4^2 - 3^2 = 7$ et $10^2 - 9^2 = 19$. Ils permettent une **conjecture**, mais ne prouvent rien.
    - |
      Choisis une lettre : « Soit $n$ le plus petit des deux entiers. La différence s'écrit $(n + 1)^2 - n^2$. »
    - |
      Développe ou factorise pour atteindre la forme voulue.
      $$(n + 1)(n + 1) - n^2 = n^2 + n + n + 1 - n^2 = 2n + 1$$
    - |
      Conclus : « Comme $n$ est entier, $2n + 1$ est impair. L'affirmation est donc toujours vraie. »
    - |
      Pour prouver qu'un résultat est **un multiple** de 4, mets 4 en facteur. Ainsi, la somme de deux impairs consécutifs est $(2n + 1) + (2n + 3) = 4(n + 1)$, et $n + 1$ est entier.
  mood: thinking
  tutor: |
    Même moi, avec un million d'essais par seconde, je n'arriverais jamais au bout des entiers. Ta lettre $n$, elle, les teste tous en une ligne.
