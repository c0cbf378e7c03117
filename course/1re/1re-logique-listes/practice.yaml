calculator: false
questions:
  - id: intersection
    section: ensembles
    prompt: |
      Soit $A = \{1 ; 3 ; 5 ; 7\}$ et $B = \{5 ; 7 ; 9\}$. Quel est l'ensemble $A \cap B$ ?
    right: $\{5 ; 7\}$
    wrong:
      - choice: $\{1 ; 3 ; 5 ; 7 ; 9\}$
        mistake: |
          C'est la réunion des deux ensembles.
      - choice: $\{1 ; 3\}$
        mistake: |
          Tu as gardé les éléments de $A$ qui ne sont pas dans $B$. L'intersection contient les éléments communs.
      - choice: $\{1 ; 3 ; 9\}$
        mistake: |
          Tu as retiré les éléments communs au lieu de les garder.
    explanation: |
      L'intersection contient les éléments présents dans les deux ensembles : $5$ et $7$.
    check:
      value: |
        \{1 ; 3 ; 5 ; 7\} \cap \{5 ; 7 ; 9\}
  - id: indice-deux
    section: indices
    prompt: |
      Qu'affiche ce programme ?
      ```python
      L = [6, 9, 4, 2, 7]
      print(L[2])
      ```
    right: $4$
    wrong:
      - choice: $9$
        mistake: |
          Tu as compté à partir de 1. Les indices commencent à 0 : le deuxième élément est `L[1]`.
      - choice: $3$
        mistake: |
          Tu as donné l'indice de la valeur 2.
      - choice: $2$
        mistake: |
          Tu as recopié le nombre entre crochets. C'est une position, pas la valeur cherchée.
    explanation: |
      Les indices 0, 1 et 2 correspondent aux valeurs 6, 9 et 4.
    check:
      python: ''
  - id: nombre-couples
    section: produit-cartesien
    prompt: |
      Soit $A = \{0 ; 1 ; 2 ; 3 ; 4\}$ et $B = \{7 ; 8 ; 9\}$. Combien d'éléments compte $A \times B$ ?
    right: $15$
    wrong:
      - choice: $8$
        mistake: |
          Tu as compté les éléments de la réunion.
      - choice: $12$
        mistake: |
          Tu n'as pas compté $0$. L'ensemble $A$ a cinq éléments.
      - choice: $30$
        mistake: |
          Tu as compté chaque couple dans les deux sens. Les couples écrits dans l'autre ordre appartiennent à $B \times A$.
    explanation: |
      Chacun des cinq éléments de $A$ forme un couple avec chacun des trois de $B$ : $5 \times 3 = 15$.
    check:
      python: |
        print(len([(a, b) for a in range(5) for b in (7, 8, 9)]))
  - id: nier-tous
    section: negation
    prompt: |
      Quelle est la négation de « Toutes les boules de l'urne sont rouges » ?
    right: |
      Au moins une boule n'est pas rouge.
    wrong:
      - choice: |
          Aucune boule de l'urne n'est rouge.
        mistake: |
          C'est trop fort : une seule exception suffit pour nier « toutes ».
      - choice: |
          Au moins une boule est rouge.
        mistake: |
          Tu as changé « toutes » en « au moins une » sans nier la couleur. Les deux phrases peuvent alors être vraies ensemble.
      - choice: |
          Exactement une boule n'est pas rouge.
        mistake: |
          Tu as imposé une seule exception. Il peut y en avoir plusieurs.
    explanation: |
      On remplace « toutes » par « au moins une », et on nie la propriété « être rouge ».
  - id: complementaire
    section: ensembles
    prompt: |
      Quel est le complémentaire de $[-1 ; 5[$ dans $\R$ ?
    right: $]-\infty ; -1[ \cup [5 ; +\infty[$
    wrong:
      - choice: $]-\infty ; -1] \cup ]5 ; +\infty[$
        mistake: |
          Une borne incluse dans l'intervalle est exclue de son complémentaire, et inversement.
      - choice: $[5 ; +\infty[$
        mistake: |
          Il manque les réels strictement inférieurs à $-1$.
      - choice: $]-5 ; 1]$
        mistake: |
          Tu as pris les opposés des éléments de l'intervalle.
    explanation: |
      La négation de « $x \ge -1$ et $x < 5$ » est « $x < -1$ ou $x \ge 5$ ».
    check:
      value: |
        \R \setminus [-1 ; 5[
  - id: contraposee-gel
    section: implication
    prompt: |
      Quelle est la contraposée de « S'il gèle, alors le stade est fermé » ?
    right: |
      Si le stade n'est pas fermé, alors il ne gèle pas.
    wrong:
      - choice: |
          Si le stade est fermé, alors il gèle.
        mistake: |
          C'est la réciproque : tu as échangé sans nier.
      - choice: |
          S'il ne gèle pas, alors le stade n'est pas fermé.
        mistake: |
          Tu as nié les deux parties sans les échanger.
      - choice: |
          Il gèle et le stade n'est pas fermé.
        mistake: |
          Tu as donné la négation de l'implication. La contraposée, elle, lui est équivalente.
    explanation: |
      La contraposée de « si $P$, alors $Q$ » est « si non $Q$, alors non $P$ ».
  - id: comprehension
    section: creer-liste
    prompt: |
      Qu'affiche ce programme ?
      ```python
      L = [3*k + 1 for k in range(2, 6)]
      print(L[-1])
      ```
    right: $16$
    wrong:
      - choice: $19$
        mistake: |
          Tu as fait aller `k` jusqu'à 6. La valeur 6 est exclue de `range(2, 6)`.
      - choice: $7$
        mistake: |
          C'est le premier élément. L'indice `-1` désigne le dernier.
      - choice: $5$
        mistake: |
          C'est la dernière valeur de `k`, avant le calcul.
    explanation: |
      La variable `k` va de 2 à 5. La liste est `[7, 10, 13, 16]`, et son dernier élément est 16.
    check:
      python: ''
  - id: condition-suffisante
    section: conditions
    prompt: |
      Pour un réel $x$, laquelle de ces conditions est **suffisante** pour que $x > 5$ ?
    right: $x > 8$
    wrong:
      - choice: $x > 2$
        mistake: |
          Tu as choisi une condition nécessaire. Elle ne suffit pas : essaie $x = 3$.
      - choice: $x \ge 5$
        mistake: |
          Tu as négligé le cas d'égalité. Le réel $5$ vérifie cette condition sans dépasser $5$.
      - choice: $x^2 > 25$
        mistake: |
          Tu as oublié les négatifs : $-6$ la vérifie aussi.
    explanation: |
      Si $x > 8$, alors $x > 5$ : l'implication est vraie, donc $x > 8$ est une condition suffisante.
    unchecked: an implication between conditions
  - id: contre-exemple
    section: negation
    prompt: |
      Quelle valeur de $n$ réfute la phrase « Pour tout entier naturel $n$, si $n$ est impair, alors $n$ est premier » ?
    right: $21$
    wrong:
      - choice: $13$
        mistake: |
          Tu as choisi un exemple qui confirme la phrase. Ce nombre est impair et premier : il ne contredit rien.
      - choice: $2$
        mistake: |
          Tu as réfuté la réciproque : $2$ est premier sans être impair.
      - choice: $10$
        mistake: |
          Tu n'as regardé que la conclusion. Un contre-exemple doit aussi vérifier l'hypothèse, donc être impair.
    explanation: |
      Un contre-exemple vérifie l'hypothèse et pas la conclusion. Le nombre $21 = 3 \times 7$ est impair et n'est pas premier.
    check:
      python: |
        print([n for n in (21, 13, 2, 10) if n % 2 and any(n % d == 0 for d in range(2, n))][0])
  - id: somme-filtree
    section: parcourir
    prompt: |
      Qu'affiche ce programme ?
      ```python
      s = 0
      for x in [4, 9, 5, 8, 1]:
          if x > 5:
              s = s + x
      print(s)
      ```
    right: $17$
    wrong:
      - choice: $22$
        mistake: |
          Tu as aussi ajouté 5. L'inégalité est stricte : 5 n'est pas retenu.
      - choice: $2$
        mistake: |
          Tu as compté les valeurs retenues. Le programme les additionne.
      - choice: $27$
        mistake: |
          Tu as tout additionné sans tenir compte du test.
    explanation: |
      Seuls 9 et 8 passent le test : la somme vaut $9 + 8 = 17$.
    check:
      python: ''
