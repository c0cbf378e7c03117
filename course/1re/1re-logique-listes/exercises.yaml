- id: operations
  stars: 1
  statement: |
    Soit $E$ l'ensemble des entiers de $1$ à $8$, $A = \{1 ; 2 ; 4 ; 8\}$ et $B = \{2 ; 3 ; 4\}$.
    Détermine $A \cap B$, $A \cup B$, le complémentaire de $A$ dans $E$ et le cardinal de $A \times B$.
  hint: |
    Place les huit nombres dans un diagramme à deux ensembles.
  parts:
    q1:
      section: ensembles
      ask: $A \cap B$
      expected: '{2 ; 4}'
      check: \{1 ; 2 ; 4 ; 8\} \cap \{2 ; 3 ; 4\}
      nudge: Pour chaque élément de $B$, regarde s'il est aussi dans $A$.
      wrong:
        '{1 ; 2 ; 3 ; 4 ; 8}': Tu as confondu les symboles $\cap$ et $\cup$.
    q2:
      ask: $A \cup B$
      expected: '{1 ; 2 ; 3 ; 4 ; 8}'
      check: \{1 ; 2 ; 4 ; 8\} \cup \{2 ; 3 ; 4\}
      nudge: Pars de $A$ et ajoute ce que $B$ apporte de nouveau.
      wrong:
        '{1 ; 3 ; 8}': Les éléments communs font aussi partie de la réunion.
    q3:
      ask: Le complémentaire de $A$
      expected: '{3 ; 5 ; 6 ; 7}'
      check:
        python: print([n for n in range(1, 9) if n not in (1, 2, 4, 8)])
      nudge: Écris les éléments de $E$ et barre ceux de $A$.
      wrong:
        '{5 ; 6 ; 7}': Tu as aussi retiré les éléments de $B$.
    q4:
      section: produit-cartesien
      ask: Le cardinal de $A \times B$
      expected: '12'
      check: 4 \times 3
      nudge: Combien de couples commencent par un élément donné de $A$ ?
      wrong:
        '7': Tu as additionné les cardinaux au lieu de compter les couples.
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
  parts:
    a:
      section: negation
      right: Au moins un train n'est pas à l'heure.
      nudge: Que suffit-il d'observer en gare pour contredire la phrase ?
      wrong:
        Aucun des trains n'est à l'heure.: "C'est trop fort : une exception suffit."
        Au moins un train est à l'heure.: Cela reste vrai quand tous le sont.
        Exactement un train n'est pas à l'heure.: Il peut y en avoir plusieurs.
    b:
      right: Pour tout entier naturel $n$, $n^2 \ne 50$.
      nudge: Dis qu'aucun entier ne convient, à l'aide d'un quantificateur.
      wrong:
        Il existe un entier naturel $n$ tel que $n^2 \ne 50$.: Tu as gardé le quantificateur.
        Pour tout entier naturel $n$, $n^2 = 50$.: Il faut aussi nier l'égalité.
        Il existe un entier naturel $n$ tel que $n^2 > 50$.: Cela n'empêche pas un autre carré de valoir 50.
    c:
      right: $x \le 1$ ou $x > 6$
      nudge: Colorie l'intervalle sur un axe, puis décris ce qui reste.
      wrong:
        $x \le 1$ et $x > 6$: Il suffit qu'une des deux conditions échoue.
        $x < 1$ ou $x \ge 6$: Nier une inégalité stricte donne une inégalité large, et inversement.
        $x < 1$ et $x \ge 6$: Tu as seulement retourné les symboles. Revois les bornes et le mot de liaison.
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
  parts:
    q1:
      section: indices
      ask: Les éléments dans l'ordre, sans crochets, séparés par « ; »
      expected: 5 ; 7 ; 15 ; 2
      check:
        python: |-
          L = [5 * k for k in range(1, 4)]
          L.append(2)
          L[1] = L[0] + L[3]
          print(L)
      nudge: Quelles valeurs prend `k` ? Numérote ensuite les cases à partir de 0.
      wrong:
        5 ; 25 ; 15 ; 20 ; 2: La borne 4 est exclue de `range(1, 4)`.
        5 ; 10 ; 15 ; 2: La dernière ligne remplace encore un élément.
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
  parts:
    a1:
      section: implication
      ask: La contraposée
      right: Si $x^2 \le 16$, alors $x \le 4$.
      nudge: Commence la phrase par la négation de la conclusion.
      wrong:
        Si $x \le 4$, alors $x^2 \le 16$.: Tu as nié sans échanger.
        Si $x^2 > 16$, alors $x > 4$.: Tu as échangé sans nier.
    a2:
      ask: La réciproque
      right: Si $x^2 > 16$, alors $x > 4$.
      nudge: L'hypothèse et la conclusion changent de place.
      wrong:
        Si $x \le 4$, alors $x^2 \le 16$.: Tu as nié les deux parties, au lieu de les échanger.
        Si $x^2 \le 16$, alors $x \le 4$.: Pour écrire une réciproque, on ne nie rien.
    a3:
      ask: Lesquelles sont vraies pour tout $x$ ?
      right: La contraposée seulement
      nudge: Teste chaque phrase avec un nombre négatif éloigné de zéro.
      wrong:
        La réciproque seulement: Une contraposée est vraie dès que l'implication l'est.
        Les deux: Essaie $x = -5$ dans la réciproque.
        Aucune des deux: L'implication de départ est vraie. Quelle phrase lui est équivalente ?
    b:
      section: conditions
      right: Suffisante, mais pas nécessaire
      nudge: Associe chacun des deux mots à l'implication ou à sa réciproque.
      wrong:
        Nécessaire, mais pas suffisante: Dans une implication vraie, c'est l'hypothèse qui suffit.
        Nécessaire et suffisante: Il faudrait que la réciproque soit vraie.
        Ni nécessaire ni suffisante: Peut-on avoir $x > 4$ sans avoir $x^2 > 16$ ?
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
  parts:
    q1:
      section: absurde
      ask: Par l'absurde, que suppose-t-on ?
      right: Chaque mois compte au plus deux anniversaires.
      nudge: Nie la phrase « il existe un mois avec au moins trois anniversaires ».
      wrong:
        Chaque mois compte au plus trois anniversaires.: Cela autorise encore trois anniversaires le même mois.
        Un des mois compte au plus deux anniversaires.: Un autre mois pourrait en compter trois.
        Un des mois compte au plus trois anniversaires.: Il faut changer le quantificateur, et exclure la valeur trois.
    q2:
      ask: La démonstration
      criteria:
        - Sous cette hypothèse, la classe compte au plus $12 \times 2 = 24$ élèves.
        - Tu relèves la contradiction avec les 25 élèves, puis tu conclus.
      nudge: Majore l'effectif de la classe en additionnant sur les douze mois.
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
  parts:
    a:
      section: creer-liste
      right: '`[d for d in range(1, n + 1) if n % d == 0]`'
      nudge: 'Vérifie deux choses : le dernier candidat essayé, et le sens de la division.'
      wrong:
        '`[d for d in range(1, n) if n % d == 0]`': Il manque `n`, qui se divise lui-même.
        '`[d for d in range(1, n + 1) if d % n == 0]`': Ce test garde les multiples de `n`.
        '`[d for d in range(1, n) if d % n == 0]`': La division est à l'envers, et `n` n'est pas essayé.
    b1:
      section: indices
      ask: '`len(D)`'
      expected: '6'
      check:
        python: print(len([d for d in range(1, 19) if 18 % d == 0]))
      nudge: Cherche les diviseurs de 18 par paires, puis compte-les.
      wrong:
        '4': N'oublie ni 1 ni 18.
    b2:
      ask: '`D[3]`'
      expected: '6'
      check:
        python: print([d for d in range(1, 19) if 18 % d == 0][3])
      nudge: Range les diviseurs dans l'ordre croissant et écris leurs indices.
      wrong:
        '3': C'est le troisième élément, d'indice 2.
    c:
      section: conditions
      right: '`len(D) == 2`'
      nudge: Combien de diviseurs positifs a un nombre premier ?
      wrong:
        '`len(D) <= 2`': Le nombre 1 vérifie cette condition sans être premier.
        '`len(D) == 1`': La liste contient 1, et aussi `n`.
        '`D[-1] == n`': C'est vrai pour tout entier strictement positif.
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
  parts:
    a:
      section: negation
      right: Vrai
      nudge: Écris le trinôme sous forme canonique.
      wrong:
        Faux: Il te faudrait un contre-exemple. Quel est le minimum du trinôme ?
    b:
      section: conditions
      right: Vrai
      nudge: Étudie le signe du discriminant quand $c$ est négatif.
      wrong:
        Faux: « Il suffit » n'interdit pas d'autres cas. Quel est le signe de $-4c$ ?
    c:
      right: Faux
      nudge: Fabrique un trinôme à deux racines positives, et regarde son terme constant.
      wrong:
        Vrai: « Il faut » dit qu'aucune autre valeur de $c$ ne convient. Essaie $(x - 1)(x - 2)$.
    d1:
      section: absurde
      ask: Vrai ou faux ?
      right: Faux
      nudge: La parabole peut-elle rester sous une droite horizontale ?
      wrong:
        Vrai: 'Le réel $m$ est choisi avant $x$ : il ne peut pas en dépendre.'
    d2:
      ask: Tes quatre justifications
      criteria:
        - En a, tu écris $(x - 2)^2 + 1$, ou tu utilises le signe du discriminant.
        - En b, tu montres que $b^2 - 4c > 0$.
        - En c, tu donnes un contre-exemple, comme $x^2 - 3x + 2 = 0$.
        - En d, tu supposes que $m$ existe et tu trouves un réel dont le carré dépasse $m$.
      nudge: Un exemple ne prouve pas un « pour tout », mais un contre-exemple le réfute.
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
  parts:
    a:
      section: contraposee-cas
      criteria:
        - Tu traites les deux cas $n = 3k + 1$ et $n = 3k + 2$, avec $k$ entier.
        - Dans chacun, tu écris $n^2$ sous la forme $3q + 1$, avec $q$ entier.
      nudge: Développe le carré dans chaque cas, puis mets 3 en facteur autant que possible.
    b:
      ask: D'après a, « si $n$ n'est pas multiple de 3, $n^2$ non plus ». La phrase à prouver en est…
      right: La contraposée
      nudge: Compare les hypothèses et les conclusions des deux phrases.
      wrong:
        La réciproque: Les deux parties sont échangées, mais aussi niées.
        La négation: La négation d'une phrase vraie est fausse.
    c:
      section: absurde
      criteria:
        - Tu supposes $\sqrt{3} = \frac{p}{q}$, fraction irréductible, d'où $p^2 = 3q^2$.
        - Avec b, tu montres que $p$, puis $q$, sont multiples de 3.
        - 'Tu conclus : la fraction se simplifie, ce qui est absurde.'
      nudge: Suppose que c'est une fraction irréductible, et élève au carré.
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
  parts:
    a:
      section: creer-liste
      ask: Que mettre dans `append` ?
      right: '`L[k] + 7 - 2 * k`'
      nudge: Réécris la relation de récurrence au rang `k`.
      wrong:
        '`L[k] + 7 - 2 * n`': "Dans la fonction, `n` est fixe : c'est `k` qui avance."
        '`L[n] + 7 - 2 * k`': Au premier tour, `L[n]` n'existe pas encore.
        '`L[n] + 7 - 2 * n`': Tu as recopié la formule, mais le rang en cours s'appelle `k`.
    b:
      ask: Les éléments dans l'ordre, sans crochets, séparés par « ; »
      expected: 0 ; 7 ; 12 ; 15
      check:
        python: print([sum(7 - 2 * k for k in range(n)) for n in range(4)])
      nudge: Fais les trois tours de boucle à la main, sans oublier le terme de départ.
      wrong:
        0 ; 5 ; 8 ; 9: Au premier tour, `k` vaut 0, et non 1.
    c1:
      section: negation
      ask: La négation
      right: Il existe $n$ tel que $u_{n+1} < u_n$.
      nudge: Change le quantificateur, puis nie l'inégalité.
      wrong:
        Pour tout $n$, $u_{n+1} < u_n$.: Une seule baisse suffit.
        Il existe $n$ tel que $u_{n+1} \le u_n$.: L'égalité ne contredit pas la phrase.
        Pour tout $n$, $u_{n+1} \le u_n$.: Ne pas être croissante, ce n'est pas être décroissante.
    c2:
      ask: La phrase vraie
      right: La négation
      nudge: Étudie le signe de $7 - 2n$ quand $n$ grandit.
      wrong:
        La phrase de départ: "Les premiers termes ne prouvent rien : va jusqu'à $u_5$."
  solution: |
    a. Le terme $u_k$ est `L[k]`. On écrit `L.append(L[k] + 7 - 2 * k)`.
    b. On ajoute successivement $7$, $5$ et $3$ : la fonction renvoie `[0, 7, 12, 15]`.
    c. La négation est : « Il existe $n \in \N$ tel que $u_{n+1} < u_n$. »
    Or $u_{n+1} - u_n = 7 - 2n$ vaut $-1$ pour $n = 4$. La négation est vraie : la suite n'est pas croissante, malgré ses premiers termes.
