- id: formule
  kind: diagram
  title: Une lettre pour tous les cas
  keywords: [expression littérale, formule, motif]
  body: |
    Une **expression littérale** contient une lettre, qui représente un nombre.
    Pour former ces rangées de carrés, il faut une allumette au départ, puis 3 allumettes par carré. Pour $n$ carrés, il en faut donc $3 \times n + 1$.
    On peut **supprimer le signe $\times$** devant une lettre ou une parenthèse : cette formule s'écrit $3n + 1$. De même, $1 \times n$ s'écrit $n$, et $n \times n$ s'écrit $n^2$.
    Pour 50 carrés, on remplace $n$ par 50 : il faut $3 \times 50 + 1 = 151$ allumettes.
  figure: allumettes
  tutor: |
    La lettre est une case vide, où tu glisses le nombre que tu veux. Une seule formule, et tu n'as plus besoin de dessiner cent carrés.
- id: substituer
  kind: method
  title: Remplacer la lettre et tester une égalité
  keywords: [substituer, valeur d'une expression]
  body: |
    Pour calculer une expression, on remplace la lettre par sa valeur, partout. Pour $x = 3$, l'expression $4x^2 - x$ vaut $4 \times 3^2 - 3 = 36 - 3 = 33$.
    Une égalité peut être vraie pour une valeur de la lettre, et fausse pour une autre. Testons $5x - 3 = 2x + 9$ pour $x = 4$.
  steps:
    - |
      Calcule le membre de gauche, en remettant le signe $\times$ : $5 \times 4 - 3 = 17$.
    - |
      Calcule **à part** le membre de droite : $2 \times 4 + 9 = 17$.
    - |
      Compare, puis conclus : on trouve le même nombre, donc l'égalité est vraie pour $x = 4$.
  mood: warning
  tutor: |
    Le signe fois est caché, mais il travaille toujours ! Quand $x$ vaut 4, $5x$ vaut 20, et surtout pas 54.
- id: developper
  kind: definition
  title: Développer et factoriser
  keywords: [distributivité, facteur commun]
  body: |
    L'expression $k(a + b)$ est un **produit**, car on multiplie en dernier. L'expression $ka + kb$ est une **somme**. Pour tous nombres $k$, $a$ et $b$ :
    $$k(a + b) = ka + kb$$
    $$k(a - b) = ka - kb$$
    **Développer**, c'est transformer un produit en somme ou en différence : $4(x + 3) = 4x + 12$.
    **Factoriser**, c'est faire le chemin inverse. On fait apparaître un **facteur commun** aux deux termes.
    $$7x - 14 = 7 \times x - 7 \times 2 = 7(x - 2)$$
    $$10x + 5 = 5 \times 2x + 5 \times 1 = 5(2x + 1)$$
  figure: aire-partagee
  tutor: |
    Quatre menus « sandwich et jus », c'est quatre sandwichs et quatre jus. Développer, c'est déballer les menus ; factoriser, c'est les remballer.
- id: reduire
  kind: method
  title: Réduire une expression
  keywords: [simplifier une expression]
  body: |
    **Réduire**, c'est écrire une expression avec le moins de termes possible. Ainsi, un triangle de côtés $x$, $x$ et 5 a pour périmètre $x + x + 5 = 2x + 5$. Réduisons :
    $$A = 2(3x + 4) + x - 5$$
  steps:
    - |
      Développe s'il y a des parenthèses : $A = 6x + 8 + x - 5$.
    - |
      Regroupe les termes en $x$, puis les nombres seuls : $A = 6x + x + 8 - 5$.
    - |
      Compte les $x$, sans oublier que $x$ veut dire $1x$ : $A = 7x + 3$.
  mood: warning
  tutor: |
    Arrête-toi là : $7x + 3$ ne fait pas $10x$. Sept boîtes de billes et trois billes, ce ne sont pas dix boîtes.
- id: prouver
  kind: example
  title: Prouver avec une lettre
  body: |
    Un magicien dit : « Choisis un nombre, ajoute 5, double le résultat, puis retire 10. Tu obtiens toujours le double de ton nombre. » A-t-il raison ?
  steps:
    - |
      On essaie avec 3 : on obtient 8, puis 16, puis 6. Cela marche, mais un exemple ne prouve rien.
    - |
      On appelle $x$ le nombre choisi. Le résultat s'écrit $2(x + 5) - 10$.
    - |
      On développe et on réduit : $2x + 10 - 10 = 2x$. Le magicien a raison, quel que soit le nombre choisi.
    - |
      **Des entiers consécutifs** s'écrivent $n$, $n + 1$, $n + 2$. La somme de ces trois-là vaut $3n + 3 = 3(n + 1)$ : c'est toujours un multiple de 3.
  tutor: |
    Tu ne pourras jamais essayer tous les nombres. La lettre, elle, les essaie tous d'un coup.
- id: contre-exemple
  kind: example
  title: Réfuter avec un contre-exemple
  body: |
    Tim affirme que $x^2 = 2x$ pour tout nombre $x$. Qu'en penser ?
  steps:
    - |
      Pour $x = 2$, les deux membres valent 4. Pour $x = 0$, ils valent 0. Tim a l'air d'avoir raison.
    - |
      Pour $x = 5$, on trouve $5^2 = 25$ et $2 \times 5 = 10$.
    - |
      C'est un **contre-exemple** : il suffit à prouver que l'affirmation est fausse.
  mood: thinking
  tutor: |
    Mille moutons blancs ne prouvent pas que tous les moutons sont blancs. Un seul mouton noir prouve le contraire.
- id: equation
  kind: method
  title: Résoudre une équation
  keywords: [trouver x, inconnue]
  body: |
    Une **équation** est une égalité où figure un nombre inconnu. La **résoudre**, c'est trouver les valeurs qui la rendent vraie. Résolvons $x + 7 = 19$, puis $6x = 15$.
  figure: defaire
  steps:
    - |
      Demande-toi quelle opération a été faite sur $x$. Dans la première, on a ajouté 7 ; dans la seconde, on a multiplié par 6.
    - |
      Fais **l'opération inverse**. Pour la première : $x = 19 - 7 = 12$. Pour la seconde : $x = 15 \div 6 = 2,5$.
    - |
      Vérifie : $12 + 7 = 19$ et $6 \times 2,5 = 15$.
    - |
      Garde la valeur exacte, même si elle est négative ou ne tombe pas juste : $x + 6 = 1$ donne $x = 1 - 6 = -5$, et $7x = 4$ donne $x = \frac{4}{7}$.
  mood: warning
  tutor: |
    Dans $6x = 15$, ne retire pas 6 ! Personne n'a ajouté 6 : on a multiplié. Pour défaire une multiplication, il faut une division.
- id: modeliser
  kind: example
  title: Mettre un problème en équation
  body: |
    Un enclos a la forme d'un pentagone dont les cinq côtés ont la même longueur. Sa clôture mesure 42 m. Combien mesure un côté ?
  steps:
    - |
      On choisit l'inconnue : $c$ est la longueur d'un côté, en mètres.
    - |
      On traduit l'énoncé par une équation : $5c = 42$.
    - |
      On la résout : $c = 42 \div 5 = 8,4$.
    - |
      On répond par une phrase : un côté mesure 8,4 m.
    - |
      **S'il faut d'abord réduire.** Un livre coûte le triple d'un magazine, et les deux coûtent 18 € ensemble. Avec $m$ le prix du magazine : $m + 3m = 18$, donc $4m = 18$ et $m = 4,5$. Le livre coûte $3 \times 4,5 = 13,50$ €.
  tutor: |
    Fais comme si tu connaissais déjà la réponse, et écris le calcul qui servirait à la vérifier. Ce calcul, c'est ton équation.
