- id: ensembles
  kind: diagram
  title: Le langage des ensembles
  keywords: [union, intersection, complémentaire, inclusion]
  body: |
    Soit $A$ et $B$ deux parties d'un ensemble $E$. On écrit $x \in A$ lorsque $x$ **appartient** à $A$, et $A \subset B$ lorsque $A$ est **inclus** dans $B$ : tout élément de $A$ est dans $B$.
    - L'**intersection** $A \cap B$ contient les éléments qui sont dans $A$ **et** dans $B$.
    - La **réunion** $A \cup B$ contient ceux qui sont dans $A$ **ou** dans $B$, éventuellement dans les deux.
    - Le **complémentaire** $\overline{A}$, aussi noté $E \setminus A$, contient les éléments de $E$ qui ne sont pas dans $A$.
    **Compter.** Sur 20 personnes, 11 parlent anglais, 8 espagnol et 3 les deux. La réunion en compte $11 + 8 - 3 = 16$. Il en reste 4 dans son complémentaire : celles qui ne parlent aucune de ces langues.
    Sur le dessin, $A \cap B = \{6\}$ et $\overline{A} = \{1 ; 3 ; 5\}$. Dans $\R$, le complémentaire de $]2 ; +\infty[$ est $]-\infty ; 2]$.
  figure: deux-parties
  tutor: |
    Au restaurant, « fromage ou dessert » t'oblige à choisir. En maths, le « ou » est plus généreux : tu as aussi le droit de prendre les deux.
- id: produit-cartesien
  kind: definition
  title: Couples et produit cartésien
  keywords: [cardinal]
  body: |
    Le **produit cartésien** $A \times B$ est l'ensemble des **couples** $(a ; b)$ tels que $a \in A$ et $b \in B$.
    Avec $A = \{1 ; 2 ; 3\}$ et $B = \{1 ; 4\}$, on obtient les six couples représentés ci-dessous. Le couple $(2 ; 4)$ en fait partie, mais pas $(4 ; 2)$ : **l'ordre compte**.
    Le nombre d'éléments d'un ensemble fini est son **cardinal**. Si $A$ a $n$ éléments et $B$ en a $p$, alors $A \times B$ en a $n \times p$.
    Ici, deux couples vérifient $a = 1$ et trois vérifient $b = 4$. Comme $(1 ; 4)$ est compté deux fois, $2 + 3 - 1 = 4$ couples vérifient « $a = 1$ ou $b = 4$ ».
  figure: couples
  tutor: |
    C'est une grille de bataille navale : une colonne, puis une ligne. Entre accolades, tu peux mélanger les éléments ; entre parenthèses, chacun garde sa place.
- id: implication
  kind: definition
  title: Implication, réciproque et contraposée
  body: |
    L'**implication** « si $P$, alors $Q$ » signifie que $Q$ est vraie chaque fois que $P$ l'est. On la note $P \Rightarrow Q$. Prenons, pour un réel $x$ : « si $x = 3$, alors $x^2 = 9$ ».
    - Sa **réciproque** est « si $Q$, alors $P$ ». Ici, « si $x^2 = 9$, alors $x = 3$ » est fausse : $-3$ est un contre-exemple.
    - Sa **contraposée** est « si non $Q$, alors non $P$ ». Ici, « si $x^2 \ne 9$, alors $x \ne 3$ » est vraie.
    Une implication et sa contraposée sont toujours vraies ensemble ou fausses ensemble.
    Lorsque l'implication et sa réciproque sont vraies, $P$ et $Q$ sont **équivalentes** : on note $P \Leftrightarrow Q$.
  mood: warning
  tutor: |
    Si j'habite à Lyon, j'habite en France. Contraposée : si je n'habite pas en France, je n'habite pas à Lyon. Imparable ! La réciproque, elle, logerait tout le pays à Lyon. Ne les confonds pas.
- id: conditions
  kind: diagram
  title: Condition nécessaire, condition suffisante
  keywords: [il faut, il suffit, si et seulement si, CNS]
  body: |
    Lorsque « si $P$, alors $Q$ » est vraie :
    - $P$ est une condition **suffisante** pour $Q$ : il suffit que $P$ soit vraie pour que $Q$ le soit ;
    - $Q$ est une condition **nécessaire** pour $P$ : il faut que $Q$ soit vraie pour que $P$ le soit.
    Pour qu'un entier soit pair, il suffit qu'il soit multiple de $4$, mais ce n'est pas nécessaire : pense à $6$. Pour qu'il soit multiple de $4$, il faut qu'il soit pair, mais cela ne suffit pas.
    Une condition **nécessaire et suffisante** correspond à une équivalence : « si et seulement si ». Ainsi, pour que $x^2 + 2x + m = 0$ ait deux solutions distinctes, il faut et il suffit que son discriminant $4 - 4m$ soit strictement positif, soit $m < 1$. La condition $m < 0$ est seulement suffisante.
  figure: inclusion
  mood: thinking
  tutor: |
    Être dans le petit enclos suffit pour être dans le grand. Et il faut entrer dans le grand pour atteindre le petit. Quand j'hésite, je dessine les deux enclos.
- id: negation
  kind: method
  title: Nier une proposition quantifiée
  keywords: [quantificateurs, pour tout, il existe, contre-exemple, négation]
  body: |
    « Pour tout » et « il existe » sont des **quantificateurs**. « Il existe » signifie « il existe au moins un ». Nions la proposition : « Pour tout réel $x$, $x^2 > x$. »
  steps:
    - |
      Échange « pour tout » et « il existe », sans changer l'ensemble concerné.
    - |
      Nie la propriété. Le contraire de $>$ est $\le$. La négation de « $P$ et $Q$ » est « non $P$ ou non $Q$ » ; celle de « $P$ ou $Q$ » est « non $P$ et non $Q$ ».
    - |
      Écris la phrase obtenue : « Il existe un réel $x$ tel que $x^2 \le x$. »
    - |
      Contrôle : une seule des deux phrases est vraie. Ici, c'est la négation, car $0,5^2 \le 0,5$. Le réel $0,5$ est un **contre-exemple** à la phrase de départ.
  mood: warning
  tutor: |
    Le contraire de « tous » n'est pas « aucun » ! Pour démentir « tous mes boulons sont serrés », un seul boulon desserré suffit. Inutile de me démonter en entier.
- id: contraposee-cas
  kind: example
  title: Prouver par contraposée ou par cas
  keywords: [disjonction des cas]
  body: |
    Soit $n$ un entier. Démontrons deux résultats : si $n^2$ est pair, alors $n$ est pair ; le produit $n(n + 1)$ est toujours pair.
  steps:
    - |
      **Par contraposée.** Il revient au même de prouver : « si $n$ est impair, alors $n^2$ est impair ».
    - |
      Supposons $n = 2k + 1$, avec $k$ entier. Alors $n^2 = 2(2k^2 + 2k) + 1$ est impair. La contraposée est vraie, donc le premier résultat aussi.
    - |
      **Par disjonction des cas.** Si $n$ est pair, $n = 2k$, donc $n(n + 1) = 2k(2k + 1)$ est pair.
    - |
      Si $n$ est impair, $n = 2k + 1$, donc $n(n + 1) = 2(2k + 1)(k + 1)$ est pair. Tous les cas sont couverts : le second résultat est démontré.
    - |
      **Avec un « ou ».** Pour deux réels positifs, prouvons : « si $ab > 9$, alors $a > 3$ ou $b > 3$ ». La contraposée part de $a \le 3$ **et** $b \le 3$. Alors $ab \le 3b \le 9$ : c'est démontré.
  tutor: |
    Partir de $n^2$ est malcommode ; partir de $n$ est facile. La contraposée me laisse entrer par l'autre porte. Et quand je sépare des cas, je vérifie qu'il n'en manque aucun.
- id: absurde
  kind: method
  title: Raisonner par l'absurde
  keywords: [principe des tiroirs]
  body: |
    On sait que $\sqrt{2}$ est irrationnel. Démontrons que $5 + \sqrt{2}$ l'est aussi.
  steps:
    - |
      Suppose vraie la **négation** de ce que tu veux prouver : « Supposons que $5 + \sqrt{2}$ soit rationnel. »
    - |
      Traduis cette hypothèse : il existe des entiers $p$ et $q$, avec $q \ne 0$, tels que $5 + \sqrt{2} = \frac{p}{q}$.
    - |
      Déduis-en une contradiction. Ici, $\sqrt{2} = \frac{p - 5q}{q}$ serait un quotient d'entiers, ce qui est faux.
    - |
      Conclus : « L'hypothèse est absurde, donc $5 + \sqrt{2}$ est irrationnel. »
    - |
      **Pour un rangement.** On répartit 13 billes dans 4 boîtes. Si chacune en avait au plus 3, il y en aurait au plus 12 : c'est absurde. Une boîte en contient donc au moins 4. On ne peut pas garantir 5, comme le montre la répartition 4, 3, 3, 3.
  tutor: |
    Je fais comme un détective : j'accepte l'alibi du suspect et je le suis jusqu'au bout. S'il le place à deux endroits à la fois, c'est que l'alibi était faux.
- id: creer-liste
  kind: method
  title: Construire une liste
  keywords: [append, liste en compréhension, Python]
  body: |
    En Python, une **liste** est une collection ordonnée de valeurs, qui peuvent se répéter. Voici trois façons de construire la même liste.
    ```python
    A = [0, 1, 4, 9]
    B = []
    for k in range(4):
        B.append(k**2)
    C = [k**2 for k in range(4)]
    print(A == B == C)
    ```
    ```output
    True
    ```
  steps:
    - |
      Pour quelques valeurs connues, écris la liste **en extension**, entre crochets, comme `A`.
    - |
      Pour des valeurs calculées de proche en proche, procède **par ajouts successifs**, comme `B`. Pars de la liste vide ; `append` ajoute à la fin.
    - |
      Si tu as une formule, écris la liste **en compréhension**, comme `C`. Rappel : `range(a, b)` va de `a` à `b - 1`.
    - |
      Pour filtrer, ajoute une condition. Ainsi, `[x for x in A if x > 2]` donne `[4, 9]`.
    - |
      Si tu ne connais pas la longueur à l'avance, ajoute dans une boucle `while`. Ici, `L[-1]` désigne le dernier élément.
      ```python
      L = [3]
      while L[-1] < 15:
          L.append(2 * L[-1] - 1)
      print(L)
      ```
      ```output
      [3, 5, 9, 17]
      ```
  tutor: |
    Je lis une compréhension en commençant par le milieu. D'abord `for` : qui défile ? Puis `if` : qui est retenu ? Enfin le début : qu'est-ce que j'écris pour chacun ?
- id: indices
  kind: diagram
  title: Lire et modifier une liste
  keywords: [indice, index, len]
  body: |
    Chaque élément est repéré par son **indice**, qui commence à **0**. Prenons `L = [8, 3, 5, 12]`.
    - `len(L)` donne la longueur de la liste : 4.
    - `L[0]` vaut 8 et `L[3]` vaut 12. Demander `L[4]` provoque une erreur.
    - `L[-1]` désigne le dernier élément.
    - `L[1] = 7` remplace le 3 par un 7.
    - `del L[0]` supprime le premier élément ; les suivants reculent d'un indice.
    Une modification compte aussitôt. Sur la liste de départ, `L[1] = L[1] + L[0]` range 11 à l'indice 1. Ensuite, `L[2] = L[2] + L[1]` utilise ce 11 et donne 16.
  figure: cases
  mood: warning
  tutor: |
    Une liste est un immeuble avec un rez-de-chaussée. Le premier élément habite au niveau 0, donc `L[1]` est déjà le deuxième. Et le dernier est au niveau `len(L) - 1`.
- id: parcourir
  kind: example
  title: Parcourir une liste
  body: |
    Ce programme calcule la somme de quatre températures, puis compte les hausses d'un jour au suivant.
    ```python
    T = [11, 14, 12, 15]
    s = 0
    for x in T:
        s = s + x
    h = 0
    for i in range(len(T) - 1):
        if T[i + 1] > T[i]:
            h = h + 1
    print(s, h)
    ```
    ```output
    52 2
    ```
  steps:
    - |
      La première boucle parcourt les **éléments** : `x` vaut 11, 14, 12, puis 15. La somme `s` vaut 11, 25, 37, puis 52.
    - |
      La seconde parcourt les **indices** : `i` vaut 0, 1, puis 2. Elle s'arrête là pour que `T[i + 1]` existe.
    - |
      Le test réussit de 11 à 14 et de 12 à 15 : `h` finit à 2.
    - |
      Pour trouver **où** est la plus basse température d'une liste, on garde le meilleur indice rencontré. Avec un test strict, une égalité ne le déloge pas.
      ```python
      T = [9, 8, 6, 7, 6]
      p = 0
      for i in range(len(T)):
          if T[i] < T[p]:
              p = i
      print(p, T[p])
      ```
      ```output
      2 6
      ```
  tutor: |
    Seules les valeurs m'intéressent ? Je parcours les éléments. J'ai besoin d'une position ou d'un voisin ? Je parcours les indices.
