- id: operations
  stars: 1
  statement: |
    Soit $E$ l'ensemble des entiers de $1$ à $8$, $A = \{1 ; 2 ; 4 ; 8\}$ et $B = \{2 ; 3 ; 4\}$.
    Détermine $A \cap B$, $A \cup B$, le complémentaire de $A$ dans $E$ et le cardinal de $A \times B$.
  hint: |
    Place les huit nombres dans un diagramme à deux ensembles.
  answer: |
    $\{2 ; 4\}$ ; $\{1 ; 2 ; 3 ; 4 ; 8\}$ ; $\{3 ; 5 ; 6 ; 7\}$ ; $12$.
  solution: |
    Les éléments communs donnent $A \cap B = \{2 ; 4\}$.
    En réunissant sans répéter, $A \cup B = \{1 ; 2 ; 3 ; 4 ; 8\}$.
    Les éléments de $E$ absents de $A$ forment $\overline{A} = \{3 ; 5 ; 6 ; 7\}$.
    Enfin, $A \times B$ compte $4 \times 3 = 12$ couples.
- id: trois-negations
  stars: 1
  statement: |
    Écris la négation de chaque phrase.
    a. Tous les trains sont à l'heure.
    b. Il existe un entier naturel $n$ tel que $n^2 = 50$.
    c. $x > 1$ et $x \le 6$.
  hint: |
    Change le quantificateur ou le mot de liaison, puis nie chaque propriété.
  answer: |
    Au moins un train n'est pas à l'heure ; pour tout $n \in \N$, $n^2 \ne 50$ ; $x \le 1$ ou $x > 6$.
  solution: |
    a. Une exception suffit : « Au moins un train n'est pas à l'heure. »
    b. Aucun entier ne doit convenir : « Pour tout entier naturel $n$, $n^2 \ne 50$. »
    c. L'une au moins des deux conditions doit échouer : « $x \le 1$ ou $x > 6$. »
- id: suivre-liste
  stars: 1
  statement: |
    Que contient `L` à la fin de ce programme ?
    ```python
    L = [5 * k for k in range(1, 4)]
    L.append(2)
    L[1] = L[0] + L[3]
    ```
  hint: |
    Réécris la liste après chaque ligne, avec les indices en dessous.
  answer: |
    `[5, 7, 15, 2]`
  solution: |
    La variable `k` vaut 1, 2, puis 3 : la liste est `[5, 10, 15]`.
    L'ajout donne `[5, 10, 15, 2]`.
    L'élément d'indice 1, le deuxième, est remplacé par $5 + 2 = 7$. On obtient `[5, 7, 15, 2]`.
- id: reciproque-contraposee
  stars: 2
  statement: |
    Pour un réel $x$, on considère l'implication : « si $x > 4$, alors $x^2 > 16$ ».
    a. Écris sa contraposée et sa réciproque. Sont-elles vraies pour tout $x$ ?
    b. La condition $x > 4$ est-elle nécessaire pour que $x^2 > 16$ ? Est-elle suffisante ?
  hint: |
    N'oublie pas les nombres négatifs.
  answer: |
    Contraposée vraie, réciproque fausse ; condition suffisante, non nécessaire.
  solution: |
    a. L'implication est vraie, car la fonction carré est strictement croissante sur $[0 ; +\infty[$. Sa contraposée, « si $x^2 \le 16$, alors $x \le 4$ », est donc vraie.
    Sa réciproque, « si $x^2 > 16$, alors $x > 4$ », est fausse : $-5$ est un contre-exemple.
    b. La condition est suffisante, car l'implication est vraie. Elle n'est pas nécessaire, car la réciproque est fausse.
- id: anniversaires
  stars: 2
  statement: |
    Une classe compte 25 élèves. Démontre qu'au moins trois d'entre eux fêtent leur anniversaire le même mois.
  hint: |
    Suppose le contraire. Combien d'élèves la classe pourrait-elle compter au plus ?
  answer: |
    Par l'absurde : sinon, la classe aurait au plus 24 élèves.
  solution: |
    Raisonnons par l'absurde. Supposons que chaque mois compte au plus deux anniversaires.
    La classe a alors au plus $12 \times 2 = 24$ élèves, ce qui contredit l'énoncé.
    Il existe donc un mois qui compte au moins trois anniversaires.
- id: diviseurs
  stars: 2
  statement: |
    a. Écris en compréhension la liste `D` des diviseurs positifs d'un entier `n` strictement positif. On rappelle que `n % d` est le reste de la division de `n` par `d`.
    b. Pour `n = 18`, que valent `len(D)` et `D[3]` ?
    c. Donne une condition nécessaire et suffisante sur `D` pour que `n` soit premier.
  hint: |
    Fais défiler tous les candidats, `n` compris, et filtre avec `if`.
  answer: |
    `len(D)` vaut 6 et `D[3]` vaut 6 ; la condition est `len(D) == 2`.
  solution: |
    a. On garde les entiers qui donnent un reste nul.
    ```python
    n = 18
    D = [d for d in range(1, n + 1)
         if n % d == 0]
    print(D)
    ```
    ```output
    [1, 2, 3, 6, 9, 18]
    ```
    b. La liste a 6 éléments. Celui d'indice 3 est le quatrième : 6.
    c. Un entier est premier si et seulement s'il a exactement deux diviseurs positifs : `len(D) == 2`.
- id: vrai-faux
  stars: 3
  statement: |
    Vrai ou faux ? Justifie chaque réponse.
    a. Pour tout réel $x$, $x^2 - 4x + 5 > 0$.
    b. Pour que $x^2 + bx + c = 0$ ait deux solutions réelles distinctes, il suffit que $c < 0$.
    c. Pour que cette équation ait deux solutions réelles distinctes, il faut que $c < 0$.
    d. Il existe un réel $m$ tel que, pour tout réel $x$, $x^2 \le m$.
  hint: |
    Une phrase en « pour tout » se prouve avec des lettres et se réfute avec un exemple. Pour d, essaie l'absurde.
  answer: |
    a. Vrai ; b. vrai ; c. faux ; d. faux.
  solution: |
    a. Vrai : $x^2 - 4x + 5 = (x - 2)^2 + 1$, qui vaut au moins $1$.
    b. Vrai : si $c < 0$, alors $-4c > 0$, donc $\Delta = b^2 - 4c > 0$.
    c. Faux : $x^2 - 3x + 2 = 0$ a pour solutions $1$ et $2$, alors que $c = 2$.
    d. Faux. Supposons qu'un tel $m$ existe. Avec $x = 0$, on obtient $m \ge 0$. Avec $x = \sqrt{m + 1}$, on obtient alors $m + 1 \le m$, ce qui est absurde.
- id: multiples-de-trois
  stars: 3
  statement: |
    Soit $n$ un entier.
    a. Démontre que, si $n$ n'est pas multiple de $3$, le reste de la division de $n^2$ par $3$ est $1$.
    b. Déduis-en que, si $n^2$ est multiple de $3$, alors $n$ l'est aussi.
    c. Démontre que $\sqrt{3}$ est irrationnel.
  hint: |
    Distingue $n = 3k + 1$ et $n = 3k + 2$. Pour c, pars d'une fraction irréductible.
  answer: |
    On raisonne par cas, puis par contraposée, puis par l'absurde.
  solution: |
    a. Si $n = 3k + 1$, avec $k$ entier, alors $n^2 = 3(3k^2 + 2k) + 1$. Si $n = 3k + 2$, alors $n^2 = 3(3k^2 + 4k + 1) + 1$. Dans les deux cas, le reste est $1$.
    b. D'après a, si $n$ n'est pas multiple de $3$, $n^2$ ne l'est pas. L'énoncé demandé en est la contraposée.
    c. Supposons $\sqrt{3} = \frac{p}{q}$, fraction irréductible. Alors $p^2 = 3q^2$, donc $p$ est multiple de $3$ d'après b : $p = 3k$.
    Il vient $q^2 = 3k^2$, donc $q$ est aussi multiple de $3$. La fraction se simplifie : c'est absurde. Ainsi $\sqrt{3}$ est irrationnel.
- id: liste-de-termes
  stars: 3
  statement: |
    On pose $u_0 = 0$ et $u_{n+1} = u_n + 7 - 2n$ pour tout $n \in \N$.
    a. Complète la fonction pour qu'elle renvoie la liste des termes de $u_0$ à $u_n$.
    ```python
    def termes(n):
        L = [0]
        for k in range(n):
            L.append(...)
        return L
    ```
    b. Que renvoie `termes(3)` ?
    c. Écris la négation de « pour tout $n \in \N$, $u_{n+1} \ge u_n$ ». Laquelle des deux phrases est vraie ?
  hint: |
    Au tour `k`, le terme $u_k$ est déjà rangé dans la liste. Pour c, étudie la différence.
  answer: |
    `L[k] + 7 - 2 * k` ; `[0, 7, 12, 15]` ; la négation est vraie.
  solution: |
    a. Le terme $u_k$ est `L[k]`. On écrit `L.append(L[k] + 7 - 2 * k)`.
    b. On ajoute successivement $7$, $5$ et $3$ : la fonction renvoie `[0, 7, 12, 15]`.
    c. La négation est : « Il existe $n \in \N$ tel que $u_{n+1} < u_n$. »
    Or $u_{n+1} - u_n = 7 - 2n$ vaut $-1$ pour $n = 4$. La négation est vraie : la suite n'est pas croissante, malgré ses premiers termes.
