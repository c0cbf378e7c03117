calculator: false
questions:
  - id: hors-reunion
    section: ensembles
    points: 1.5
    prompt: |
      Dans un ensemble $E$ de 32 élèves, $A$ est l'ensemble des 18 musiciens et $B$ celui des 12 sportifs. Sept élèves sont dans $A \cap B$. Combien sont dans $\overline{A} \cap \overline{B}$ ?
    right: $9$
    wrong:
      - choice: $2$
        mistake: |
          Tu as retiré deux fois les sept élèves communs.
      - choice: $25$
        mistake: |
          C'est le cardinal du complémentaire de $A \cap B$.
      - choice: $23$
        mistake: |
          C'est le cardinal de $A \cup B$. On cherche les autres élèves.
    explanation: |
      La réunion compte $18 + 12 - 7 = 23$ élèves. Il en reste $32 - 23 = 9$, ni musiciens ni sportifs.
    check:
      value: |
        32 - (18 + 12 - 7)
  - id: couples-des
    section: produit-cartesien
    points: 2
    prompt: |
      Soit $A = \{1 ; 2 ; 3 ; 4\}$. Combien de couples $(a ; b)$ de $A \times A$ vérifient « $a = 4$ ou $a + b = 5$ » ?
    right: $7$
    wrong:
      - choice: $8$
        mistake: |
          Le couple $(4 ; 1)$ a été compté deux fois.
      - choice: $6$
        mistake: |
          Tu as écarté $(4 ; 1)$. Le « ou » est inclusif : le couple qui vérifie les deux conditions compte aussi.
      - choice: $1$
        mistake: |
          Tu as lu « et » à la place de « ou ».
    explanation: |
      Quatre couples commencent par $4$. On y ajoute $(1 ; 4)$, $(2 ; 3)$ et $(3 ; 2)$, soit sept couples.
    check:
      python: |
        print(sum(a == 4 or a + b == 5 for a in range(1, 5) for b in range(1, 5)))
  - id: nier-encadrement
    section: negation
    points: 2
    prompt: |
      Quelle est la négation de « Pour tout $n \in \N$, $0 \le u_n \le 3$ » ?
    right: |
      Il existe $n$ tel que $u_n < 0$ ou $u_n > 3$.
    wrong:
      - choice: |
          Pour tout $n$, $u_n < 0$ ou $u_n > 3$.
        mistake: |
          Tu as nié « tous » par « aucun ». Un seul terme hors de l'intervalle suffit.
      - choice: |
          Il existe $n$ tel que $u_n < 0$ et $u_n > 3$.
        mistake: |
          Tu as gardé le « et » de l'encadrement. Sa négation est un « ou ».
      - choice: |
          Il existe $n$ tel que $u_n \le 0$ ou $u_n \ge 3$.
        mistake: |
          Tu as conservé les cas d'égalité. La négation d'une inégalité large est stricte.
    explanation: |
      L'encadrement signifie « $u_n \ge 0$ et $u_n \le 3$ ». On change le quantificateur, on nie chaque inégalité et on remplace « et » par « ou ».
  - id: necessaire-suffisante
    section: conditions
    points: 2
    prompt: |
      Soit $m$ un réel. Quelle condition est nécessaire **et** suffisante pour que $x^2 - 6x + m = 0$ ait au moins une solution réelle ?
    right: $m \le 9$
    wrong:
      - choice: $m < 9$
        mistake: |
          Tu as oublié le cas du discriminant nul. Pour $m = 9$, il y a une solution.
      - choice: $m \le 36$
        mistake: |
          Elle est nécessaire, mais ne suffit pas. Le facteur $4$ manque dans ton discriminant.
      - choice: $m \ge 9$
        mistake: |
          Tu as gardé le sens en divisant par $-4$. Un diviseur négatif le change.
    explanation: |
      Il existe une solution si et seulement si $\Delta \ge 0$, soit $36 - 4m \ge 0$, c'est-à-dire $m \le 9$.
    check:
      solve: |
        (-6)^2 - 4m \ge 0
  - id: debut-contraposee
    section: contraposee-cas
    points: 2
    prompt: |
      Soit $a$ et $b$ deux réels. On veut prouver par contraposée : « si $a + b > 10$, alors $a > 5$ ou $b > 5$ ». Que suppose-t-on au départ ?
    right: $a \le 5$ et $b \le 5$
    wrong:
      - choice: $a \le 5$ ou $b \le 5$
        mistake: |
          Tu as nié les inégalités sans toucher au mot qui les relie. La négation d'un « ou » est un « et ».
      - choice: $a > 5$ ou $b > 5$
        mistake: |
          C'est le point de départ de la réciproque.
      - choice: $a + b \le 10$
        mistake: |
          C'est la conclusion à atteindre, pas l'hypothèse.
    explanation: |
      On part de la négation de la conclusion : $a \le 5$ et $b \le 5$. En additionnant, on obtient $a + b \le 10$, la négation de l'hypothèse.
    unchecked: choice of a hypothesis
  - id: tiroirs
    section: absurde
    points: 2
    prompt: |
      On range 43 livres sur 6 étagères. Quel est le plus grand entier $k$ pour lequel on est sûr qu'au moins une étagère porte au moins $k$ livres ?
    right: $8$
    wrong:
      - choice: $7$
        mistake: |
          Tu as négligé le reste de la division : avec au plus 7 livres partout, on n'en range que 42.
      - choice: $9$
        mistake: |
          Tu as confondu « possible » et « certain ». Une étagère de 8 livres et cinq de 7 donnent un contre-exemple.
      - choice: $38$
        mistake: |
          Tu as pris un rangement particulier. La phrase doit valoir pour tous.
    explanation: |
      Par l'absurde, si chaque étagère portait au plus 7 livres, il y en aurait au plus $6 \times 7 = 42$. Une étagère en porte donc au moins 8. La répartition 8, 7, 7, 7, 7, 7 montre qu'on ne peut pas garantir 9.
    check:
      python: |
        print(min(k for k in range(44) if 6*k >= 43))
  - id: filtre-indice
    section: creer-liste
    points: 2
    prompt: |
      Qu'affiche ce programme ?
      ```python
      L = [k**2 for k in range(1, 9)
           if k % 3 != 0]
      print(L[3])
      ```
    right: $25$
    wrong:
      - choice: $16$
        mistake: |
          C'est le troisième élément, dont l'indice est 2.
      - choice: $5$
        mistake: |
          Tu as donné la valeur de `k`. La liste contient son carré.
      - choice: $9$
        mistake: |
          Tu as pris l'indice 3 pour la valeur de `k`. C'est une position, et `k = 3` est d'ailleurs écarté.
    explanation: |
      On garde les entiers de 1 à 8 non multiples de 3. La liste est `[1, 4, 16, 25, 49, 64]`, et l'indice 3 donne 25.
    check:
      python: ''
  - id: cumul-sur-place
    section: indices
    points: 2
    prompt: |
      Une liste contient des ventes journalières. Qu'affiche ce programme ?
      ```python
      L = [2, 5, 1, 4, 3]
      for i in range(1, len(L)):
          L[i] = L[i] + L[i - 1]
      print(L[3])
      ```
    right: $12$
    wrong:
      - choice: $5$
        mistake: |
          Tu as utilisé l'ancienne valeur de `L[2]`, déjà remplacée au tour précédent.
      - choice: $8$
        mistake: |
          C'est le troisième élément, `L[2]`.
      - choice: $15$
        mistake: |
          C'est le cumul total, rangé dans `L[4]`.
    explanation: |
      Chaque élément reçoit le cumul des ventes. La liste devient `[2, 7, 8, 12, 15]`.
    check:
      python: ''
  - id: position-record
    section: parcourir
    points: 2
    prompt: |
      Cette fonction reçoit une liste de scores. Que renvoie `f([3, 9, 4, 9, 6])` ?
      ```python
      def f(L):
          p = 0
          for i in range(len(L)):
              if L[i] > L[p]:
                  p = i
          return p
      ```
    right: $1$
    wrong:
      - choice: $9$
        mistake: |
          Tu as donné le meilleur score. La fonction renvoie son indice.
      - choice: $3$
        mistake: |
          Tu as retenu le dernier maximum. Le test est strict : le second 9 ne remplace pas le premier.
      - choice: $2$
        mistake: |
          Tu as numéroté à partir de 1. Le deuxième élément a pour indice 1.
    explanation: |
      La variable `p` retient l'indice du record. Elle passe à 1, puis aucun score ne dépasse strictement 9.
    check:
      python: |
        print(f([3, 9, 4, 9, 6]))
  - id: ajouts-successifs
    section: creer-liste
    points: 2.5
    prompt: |
      Qu'affiche ce programme ?
      ```python
      L = [1, 2]
      while L[-1] < 30:
          L.append(L[-1] + 2 * L[-2] + 1)
      print(len(L))
      ```
      On rappelle que `L[-1]` est le dernier élément et `L[-2]` l'avant-dernier.
    right: $6$
    wrong:
      - choice: $5$
        mistake: |
          Tu n'as pas compté le dernier élément. La valeur qui dépasse 30 est ajoutée avant l'arrêt de la boucle.
      - choice: $4$
        mistake: |
          C'est le nombre d'ajouts. La liste avait déjà deux éléments.
      - choice: $42$
        mistake: |
          C'est le dernier élément, alors que `len` donne la longueur.
    explanation: |
      On ajoute 5, 10, 21, puis 42. La liste `[1, 2, 5, 10, 21, 42]` a six éléments.
    check:
      python: ''
