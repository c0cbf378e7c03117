- id: vocabulaire
  kind: definition
  title: Suite, terme et rang
  keywords: [formule explicite, indice, suite numérique]
  body: |
    Une **suite numérique** $u$ associe un réel à chaque entier naturel $n$, éventuellement à partir d'un entier $n_0$. Ce réel, noté $u_n$, est le **terme de rang** $n$ (ou d'indice $n$). La suite entière se note $(u_n)$.
    Le terme qui suit $u_n$ est $u_{n+1}$ ; celui qui le précède est $u_{n-1}$.
    Une suite est définie de façon **explicite** lorsque $u_n$ est donné en fonction de $n$. Par exemple, avec $u_n = n^2 + 3$ pour tout $n \in \N$ :
    | $n$ | 0 | 1 | 2 | 3 |
    | $u_n$ | 3 | 4 | 7 | 12 |
    On obtient directement n'importe quel terme : $u_{20} = 20^2 + 3 = 403$.
  tutor: |
    Imagine une rangée de casiers. Le rang est écrit sur la porte, le terme est rangé dedans. Si la première porte a le numéro 0, le troisième casier contient $u_2$.
- id: terme-suivant
  kind: example
  title: Exprimer le terme suivant
  body: |
    Soit $u_n = n^2 - 3n$ pour tout $n \in \N$. Exprimons $u_{n+1}$, puis $u_n + 1$, en fonction de $n$.
  steps:
    - |
      Pour obtenir $u_{n+1}$, on remplace **chaque** $n$ par $(n + 1)$, parenthèses comprises.
      $$u_{n+1} = (n + 1)^2 - 3(n + 1)$$
    - |
      On développe : $u_{n+1} = n^2 + 2n + 1 - 3n - 3$, soit $u_{n+1} = n^2 - n - 2$.
    - |
      Pour obtenir $u_n + 1$, on ajoute $1$ à la valeur du terme : $u_n + 1 = n^2 - 3n + 1$.
    - |
      On compare pour $n = 4$ : $u_5 = 10$, alors que $u_4 + 1 = 5$.
  mood: warning
  tutor: |
    Avec $u_{n+1}$, tu ouvres le casier d'à côté. Avec $u_n + 1$, tu restes devant le même et tu y ajoutes une pièce. Sur ta copie, écris l'indice bien bas pour ne pas les confondre.
- id: recurrence
  kind: method
  title: Calculer avec une relation de récurrence
  keywords: [suite récurrente]
  body: |
    Une suite est définie **par récurrence** lorsqu'on donne son premier terme et une relation qui permet de passer de chaque terme au suivant.
    Soit $u_0 = 4$ et, pour tout $n \in \N$, $u_{n+1} = 2u_n - n$. Calculons $u_3$.
  steps:
    - |
      Pour obtenir $u_1$, écris la relation avec $n = 0$.
      $$u_1 = 2u_0 - 0 = 2 \times 4 = 8$$
    - |
      Recommence avec $n = 1$, en utilisant le terme que tu viens de trouver.
      $$u_2 = 2u_1 - 1 = 2 \times 8 - 1 = 15$$
    - |
      Continue jusqu'au rang demandé. Pour $u_3$, on prend $n = 2$ et non $n = 3$.
      $$u_3 = 2u_2 - 2 = 2 \times 15 - 2 = 28$$
    - |
      Dans un problème, écris d'abord la relation. Une ruche de 5 000 abeilles en perd 10 % par semaine, puis en gagne 800 : $a_{n+1} = 0,9a_n + 800$. Donc $a_1 = 5300$ et $a_2 = 5570$.
  mood: warning
  tutor: |
    Ne mets jamais le rang à la place du terme ! Dans $2u_2$, ce n'est pas $2$ que l'on double, c'est $15$. Écris d'abord la ligne avec les indices, et seulement ensuite avec les valeurs.
- id: algorithme
  kind: method
  title: Calculer un terme avec Python
  keywords: [algorithme, boucle for, boucle while]
  body: |
    Une suite peut aussi être définie par un algorithme. Celui-ci correspond à $u_0 = 2$ et $u_{n+1} = 3u_n - 1$.
    ```python
    def terme(n):
        u = 2
        for k in range(n):
            u = 3 * u - 1
        return u

    print(terme(3))
    ```
    ```output
    41
    ```
  steps:
    - |
      Lis le premier terme avant la boucle : `u = 2`.
    - |
      Lis la relation dans la boucle. À droite du signe égal, `u` est l'ancien terme ; à gauche, c'est le nouveau.
    - |
      Compte les tours : `range(3)` en fait trois, avec `k` égal à 0, 1, puis 2.
    - |
      Note la valeur de `u` après chaque tour : $u_1 = 5$, $u_2 = 14$, puis $u_3 = 41$.
    - |
      Une boucle `while` tourne tant que sa condition est vraie. Avec `while u < 100:` à la place de la ligne `for`, `u` vaudrait $5$, $14$, $41$, puis $122$. Quatre tours : $4$ est le premier rang tel que $u_n \ge 100$.
  tutor: |
    La variable `u` est une ardoise : à chaque tour, j'efface le terme et j'écris le suivant. Un tour de boucle, c'est un rang de plus.
- id: suites-celebres
  kind: example
  title: Factorielle, Fibonacci et Syracuse
  keywords: [Python, liste de termes]
  body: |
    Programmons trois suites célèbres.
  steps:
    - |
      La **factorielle** de $n$ est le produit $1 \times 2 \times \dots \times n$. Chaque tour apporte un facteur.
      ```python
      def factorielle(n):
          p = 1
          for k in range(1, n + 1):
              p = p * k
          return p

      print(factorielle(6))
      ```
      ```output
      720
      ```
    - |
      Dans la suite de **Fibonacci**, chaque terme est la somme des deux précédents. On les range dans une liste : `F[k]` est le terme de rang `k`, et `append` ajoute un terme à la fin.
      ```python
      F = [0, 1]
      for k in range(6):
          F.append(F[k] + F[k + 1])
      print(F)
      ```
      ```output
      [0, 1, 1, 2, 3, 5, 8, 13]
      ```
    - |
      Dans une suite de **Syracuse**, un terme pair est divisé par $2$ ; un terme impair est triplé, puis augmenté de $1$. On s'arrête en arrivant à $1$.
      ```python
      u = 6
      L = [u]
      while u != 1:
          if u % 2 == 0:
              u = u // 2
          else:
              u = 3 * u + 1
          L.append(u)
      print(L)
      ```
      ```output
      [6, 3, 10, 5, 16, 8, 4, 2, 1]
      ```
  tutor: |
    Syracuse arrive-t-elle à $1$ depuis n'importe quel entier strictement positif ? Des milliards d'essais le suggèrent, mais des essais ne font pas une preuve.
- id: motif
  kind: example
  title: Modéliser un motif
  body: |
    On empile des jetons en triangle. Pour $n \ge 1$, on note $t_n$ le nombre de jetons d'un triangle à $n$ rangées. Cherchons $t_6$.
  figure: triangles
  steps:
    - |
      On compte les premiers termes : $t_1 = 1$, $t_2 = 3$, $t_3 = 6$ et $t_4 = 10$.
    - |
      Pour passer de $n$ rangées à $n + 1$ rangées, on ajoute à la base une rangée de $n + 1$ jetons.
      $$t_{n+1} = t_n + n + 1$$
    - |
      On avance de proche en proche : $t_5 = 10 + 5 = 15$, puis $t_6 = 15 + 6 = 21$.
    - |
      On peut aussi chercher une formule explicite. Deux triangles identiques, placés tête-bêche, forment $n$ rangées de $n + 1$ jetons.
      $$t_n = \frac{n(n + 1)}{2}$$
  mood: thinking
  tutor: |
    Devant un motif, je ne recompte pas tout. Je colorie ce qui est nouveau d'une étape à l'autre : la relation de récurrence est là, en couleur.
- id: representation
  kind: diagram
  title: Représenter une suite
  keywords: [nuage de points, escalier, toile d'araignée]
  body: |
    Dans un repère, on représente $(u_n)$ par les points de coordonnées $(n ; u_n)$. Voici la suite définie par $u_n = n^2 - 4n + 5$. On lit par exemple $u_3 = 2$.
    ![](nuage)
    Lorsque $u_{n+1} = f(u_n)$, on peut aussi construire les termes **sur l'axe des abscisses**, avec la courbe de $f$ et la droite d'équation $y = x$.
    1. Place $u_0$ sur l'axe des abscisses.
    2. Rejoins verticalement la courbe : l'ordonnée obtenue est $u_1$.
    3. Rejoins horizontalement la droite : l'abscisse obtenue est $u_1$. Recommence.
    Ci-dessous, $u_0 = 1$ et $f(x) = 0,5x + 4$ : on obtient $u_1 = 4,5$, puis $u_2 = 6,25$.
  figure: escalier
  tutor: |
    Ne relie pas les points d'une suite : entre le rang 2 et le rang 3, il n'y a rien. Quant à la droite $y = x$, elle sert de miroir : elle renvoie chaque ordonnée sur l'axe des abscisses.
- id: variations
  kind: definition
  title: Sens de variation
  keywords: [monotonie, suite croissante, suite décroissante]
  body: |
    Soit $(u_n)$ une suite définie sur $\N$.
    - Elle est **croissante** lorsque $u_{n+1} \ge u_n$ pour tout $n$.
    - Elle est **décroissante** lorsque $u_{n+1} \le u_n$ pour tout $n$.
    - Elle est **constante** lorsque $u_{n+1} = u_n$ pour tout $n$.
    Avec des inégalités strictes, elle est **strictement** croissante ou décroissante. Si l'inégalité est vraie pour tout $n \ge p$, on précise « à partir du rang $p$ ».
    Une suite croissante ou décroissante est dite **monotone**. La suite de terme général $(-1)^n$, qui vaut $1$, $-1$, $1$, $-1$, etc., n'est pas monotone.
  mood: warning
  tutor: |
    Avec $u_n = 10n - n^2$, je trouve $0$, $9$, $16$. Croissante ? Non : $u_5 = 25$ et $u_6 = 24$ ! Trois termes peuvent prouver qu'une suite n'est pas monotone, jamais qu'elle l'est.
- id: difference
  kind: method
  title: Étudier le signe de la différence
  body: |
    Étudions le sens de variation de la suite définie sur $\N$ par $u_n = n^2 - 6n$.
  steps:
    - |
      Exprime le terme suivant : $u_{n+1} = (n + 1)^2 - 6(n + 1) = n^2 - 4n - 5$.
    - |
      Soustrais $u_n$, entre parenthèses : $u_{n+1} - u_n = n^2 - 4n - 5 - (n^2 - 6n) = 2n - 5$.
    - |
      Étudie le signe, sachant que $n$ est un entier naturel : $2n - 5 > 0$ équivaut à $n > 2,5$, soit $n \ge 3$.
    - |
      Conclus : « Pour tout $n \ge 3$, $u_{n+1} - u_n > 0$, donc $(u_n)$ est strictement croissante à partir du rang $3$. »
  tutor: |
    La différence, c'est la hauteur de la marche. Positive, tu montes ; négative, tu descends. En gardant la lettre $n$, tu contrôles toutes les marches d'un seul coup.
- id: autres-differences
  kind: example
  title: La différence avec une fraction ou une récurrence
  body: |
    Étudions le sens de variation de deux suites définies sur $\N$ : $v_n = \frac{n}{n + 3}$, puis $w_0 = 1$ et $w_{n+1} = w_n^2 + 5w_n + 4$.
  steps:
    - |
      On a $v_{n+1} = \frac{n + 1}{n + 4}$. Au même dénominateur, la différence a pour numérateur $(n + 1)(n + 3) - n(n + 4) = 3$.
      $$v_{n+1} - v_n = \frac{3}{(n + 3)(n + 4)}$$
    - |
      Ce quotient est strictement positif, car $n \ge 0$ : $(v_n)$ est strictement croissante.
    - |
      Pour $(w_n)$, on retranche $w_n$ dans la relation. Il reste $w_n^2 + 4w_n + 4$, une identité remarquable.
      $$w_{n+1} - w_n = (w_n + 2)^2$$
      Un carré est positif ou nul : $(w_n)$ est croissante.
  tutor: |
    Je ne connais pas $w_n$, et cela ne me gêne pas. Je cherche le signe de la différence, pas sa valeur.
- id: quotient-fonction
  kind: definition
  title: Deux autres outils pour les variations
  body: |
    **Le quotient.** Soit $(u_n)$ une suite à termes **strictement positifs**. Si $\frac{u_{n+1}}{u_n} \ge 1$ pour tout $n$, elle est croissante. Si $\frac{u_{n+1}}{u_n} \le 1$ pour tout $n$, elle est décroissante. Il suffit en effet de multiplier l'inégalité par $u_n > 0$.
    Avec $u_n = \frac{7}{3^n}$, les termes sont strictement positifs et le quotient vaut $\frac{7}{3^{n+1}} \times \frac{3^n}{7} = \frac{1}{3}$ : la suite est décroissante.
    **La fonction.** Si $u_n = f(n)$ et si $f$ est monotone sur $[0 ; +\infty[$, alors $(u_n)$ a le même sens de variation que $f$. En effet, $u_n$ et $u_{n+1}$ sont les images de $n$ et de $n + 1$, avec $n < n + 1$.
    Avec $u_n = \sqrt{n}$, la suite est croissante, comme la fonction racine carrée.
    Cette règle **ne s'applique pas** à une suite définie par $u_{n+1} = f(u_n)$.
  mood: thinking
  tutor: |
    Des sommes ? Je tente la différence. Des produits ou des puissances ? Je tente le quotient, après avoir vérifié que les termes sont strictement positifs.
- id: limite
  kind: diagram
  title: Conjecturer une limite
  body: |
    On observe les termes lorsque $n$ devient très grand.
    - S'ils deviennent et restent aussi proches que l'on veut d'un réel $\ell$, la suite a pour **limite** $\ell$. On note $\lim_{n \to +\infty} u_n = \ell$. Ainsi, $a_n = 2 + \frac{4}{n + 1}$ semble tendre vers $2$ : $a_9 = 2,4$, $a_{99} = 2,04$ et $a_{999} = 2,004$.
    - S'ils finissent par rester au-dessus de n'importe quel réel fixé, la limite est $+\infty$, comme pour $b_n = \frac{n^2}{10}$. On décrit de même une limite égale à $-\infty$.
    - Une suite peut **ne pas avoir de limite** : $c_n = 3 + 2 \times (-1)^n$ vaut tour à tour $5$ et $1$.
    Un graphique ou un tableau de valeurs permet seulement une **conjecture**.
  figure: limites
  tutor: |
    Monter toujours ne veut pas dire monter jusqu'à l'infini. Regarde $0,9$, puis $0,99$, puis $0,999$ : ces nombres grandissent sans cesse et ne dépassent jamais $1$.
