- id: variables
  kind: definition
  title: Variables et affectation
  body: |
    Une **variable** porte un nom et contient une valeur. L'**affectation** `a = 5` range la valeur 5 dans `a` ; en langage naturel, on l'écrit $a \leftarrow 5$.
    Python exécute les lignes dans l'ordre. Il calcule d'abord ce qui est à droite du signe `=`, puis range le résultat à gauche : l'ancienne valeur est perdue. L'instruction `print` affiche des valeurs.
    ```python
    a = 5
    b = a + 2
    a = a * b
    print(a, b)
    ```
    ```output
    35 7
    ```
  tutor: |
    Une variable est une ardoise, pas une formule de tableur. Quand `a` change à la troisième ligne, `b` ne se met pas à jour : il garde ce qu'on y avait écrit.
- id: types
  kind: definition
  title: Quatre types de valeurs
  keywords: [int, float, booléen, chaîne de caractères, modulo]
  body: |
    | Type | Nom | Exemple |
    | Entier | `int` | `-12` |
    | Flottant | `float` | `3.5` |
    | Booléen | `bool` | `True` |
    | Chaîne | `str` | `"oui"` |
    Un **flottant** s'écrit avec un point, et n'est souvent qu'une valeur approchée. Un **booléen** vaut `True` (vrai) ou `False` (faux). Une **chaîne de caractères** est un texte entre guillemets ; `+` met deux chaînes bout à bout.
    La division `/` donne toujours un flottant. Pour deux entiers positifs, `//` et `%` donnent le quotient et le reste de la division euclidienne. La puissance s'écrit `**`.
    ```python
    print(17 / 5, 17 // 5, 17 % 5)
    print(2 ** 3, "2" + "3")
    ```
    ```output
    3.4 3 2
    8 23
    ```
  tutor: |
    Python ne devine aucune multiplication : pour $3x$, écris `3 * x`. Et des guillemets changent tout : `"2"` est un caractère, pas un nombre.
- id: conditions
  kind: definition
  title: Choisir avec if, elif et else
  keywords: [instruction conditionnelle, si alors sinon]
  body: |
    Une comparaison donne un booléen. Elle s'écrit avec `==` (égal), `!=` (différent), `<`, `>`, `<=` (inférieur ou égal) ou `>=` (supérieur ou égal). On combine des conditions avec `and` (et), `or` (ou) et `not` (non).
    Python exécute **seulement le premier bloc** dont la condition est vraie, ou le bloc `else` si aucune ne l'est. Un bloc est annoncé par deux-points, puis décalé vers la droite : c'est l'**indentation**.
    ```python
    age = 15
    if age < 12:
        prix = 4
    elif age < 18:
        prix = 6
    else:
        prix = 9
    print(prix)
    ```
    ```output
    6
    ```
    Un reste nul signale un multiple : `age % 5 == 0` vaut ici `True`. Mais `age % 5 == 0 and not age > 12` vaut `False`, car 15 dépasse 12.
  mood: warning
  tutor: |
    Un seul signe égal donne un ordre, deux posent une question. `n = 0` met `n` à zéro ; `n == 0` demande si `n` vaut zéro. Après `if`, il te faut la question.
- id: boucle-for
  kind: diagram
  title: Répéter avec for
  keywords: [boucle pour, boucle bornée, range]
  body: |
    Une **boucle bornée** sert quand on connaît d'avance le nombre de tours. Avec `for i in range(n)`, la variable `i` prend les $n$ valeurs entières de 0 à $n - 1$. Avec `range(a, b)`, elle va de $a$ à $b - 1$.
    Pour accumuler une **somme**, on part de 0 ; pour un **produit**, on part de 1.
    ```python
    s = 0
    p = 1
    for i in range(2, 6):
        s = s + i
        p = p * i
        print(i, s, p)
    ```
    ```output
    2 2 2
    3 5 6
    4 9 24
    5 14 120
    ```
  figure: valeurs-range
  mood: warning
  tutor: |
    `range` s'arrête toujours sur le pas de la porte : il n'atteint jamais sa borne de droite. Pour aller de 1 à 10, écris `range(1, 11)`.
- id: tableau-de-suivi
  kind: method
  title: Suivre un programme à la main
  keywords: [tableau de suivi, dérouler un algorithme]
  body: |
    Que va afficher ce programme ?
    ```python
    s = 1
    for k in range(1, 4):
        s = 2 * s + k
    print(s)
    ```
  steps:
    - |
      Note les valeurs de départ, puis celles que prendra le compteur : `s` vaut 1, et `k` vaudra 1, 2, puis 3.
    - |
      Dresse un tableau, avec une colonne par tour. Chaque calcul utilise la dernière valeur écrite.
      | `k` | avant | 1 | 2 | 3 |
      | `s` | 1 | 3 | 8 | 19 |
    - |
      Regarde l'indentation de `print`. Il est hors de la boucle : le programme affiche une seule valeur, 19.
    - |
      Avec `if` ou `while`, refais le test à chaque tour. Ici, `n % 10` est le dernier chiffre de `n`, et `n // 10` l'efface.
      ```python
      n = 358
      s = 0
      while n > 0:
          s = s + n % 10
          n = n // 10
      ```
      | `n` | 358 | 35 | 3 | 0 |
      | `s` | 0 | 8 | 13 | 16 |
      Quand `n` vaut 0, le test est faux : on sort de la boucle, et `s` vaut 16.
  tutor: |
    Joue l'ordinateur, sans chercher à ruser : une ligne à la fois, un doigt sur le programme, un crayon sur le tableau.
- id: fonctions
  kind: example
  title: Définir et appeler une fonction
  keywords: [def, return, argument]
  body: |
    Une **fonction** est définie par `def`. Elle reçoit des **arguments** et renvoie un résultat avec `return`, ce qui termine son exécution.
    Un taxi facture 4 € de prise en charge, 2 € par kilomètre et 3 € par valise. Écrivons une fonction qui renvoie le prix d'une course, puis utilisons-la pour 10 km avec une valise.
  steps:
    - |
      Le prix dépend de deux nombres : la fonction aura deux arguments, `km` et `valises`.
    - |
      On écrit la définition. À elle seule, elle n'affiche rien.
      ```python
      def prix(km, valises):
          p = 4 + 2 * km
          return p + 3 * valises
      ```
    - |
      On appelle la fonction en respectant l'ordre des arguments : `prix(10, 1)` renvoie $4 + 2 \times 10 + 3 \times 1 = 27$. La course coûte 27 €.
    - |
      Quand des appels sont emboîtés, on commence par l'intérieur. Si `double(x)` renvoie `2 * x`, l'appel `double(prix(10, 1))` devient `double(27)` et renvoie 54.
  tutor: |
    `def` écrit la recette, l'appel la cuisine. Et `return` te tend le plat : tu peux le ranger dans une variable ou l'utiliser dans un autre calcul.
- id: seuil
  kind: method
  title: Chercher un seuil avec while
  keywords: [boucle tant que, boucle non bornée, algorithme de seuil]
  body: |
    Une **boucle non bornée** `while` se répète **tant que** sa condition est vraie. Elle sert quand le nombre de tours est justement ce que l'on cherche.
    Un nénuphar couvre 5 m², et sa surface double chaque semaine. Au bout de combien de semaines atteint-elle au moins 100 m² ?
  steps:
    - |
      Initialise la quantité et un compteur : `s = 5` et `n = 0`.
    - |
      Écris l'objectif, $s \ge 100$, puis son **contraire** : c'est la condition du `while`.
    - |
      Dans la boucle, mets à jour la quantité et le compteur. Affiche le compteur après la boucle.
      ```python
      s = 5
      n = 0
      while s < 100:
          s = 2 * s
          n = n + 1
      print(n)
      ```
      ```output
      5
      ```
    - |
      Conclus : la surface vaut 10, 20, 40, 80, puis 160 m². Il faut 5 semaines.
  mood: warning
  tutor: |
    Après `while`, on écrit la raison de continuer, pas celle de s'arrêter. Avec `while s >= 100`, la condition serait fausse dès le départ : zéro tour.
- id: simulation
  kind: example
  title: Simuler le hasard
  keywords: [random, randint, simulation]
  body: |
    Dans le module `random`, `randint(a, b)` renvoie un entier au hasard de $a$ à $b$, **bornes comprises**, et `random()` un flottant au hasard dans $[0 ; 1[$.
    Écrivons une fonction qui lance $n$ fois un dé et renvoie la fréquence du 6.
  steps:
    - |
      Un lancer se simule par `randint(1, 6)`. On le répète $n$ fois avec une boucle `for`.
    - |
      Un compteur, mis à 0 **avant** la boucle, augmente de 1 à chaque 6.
    - |
      **Après** la boucle, on divise le compteur par $n$.
      ```python
      from random import randint

      def frequence(n):
          c = 0
          for i in range(n):
              if randint(1, 6) == 6:
                  c = c + 1
          return c / n
      ```
      Le résultat change à chaque appel. Pour $n$ grand, il est en général proche de $\frac{1}{6}$.
    - |
      Pour prévoir le résultat avec un autre test, on compte les cas. Ainsi, `randint(1, 6) > 4` est vrai pour 5 et 6 : la fréquence serait proche de $\frac{2}{6}$. Avec deux dés, une somme de 3 vient de 2 couples sur 36.
  mood: thinking
  tutor: |
    Décale `return` d'un cran vers la droite, et la fonction s'arrête dès le premier lancer. En Python, les espaces en début de ligne font partie du raisonnement.
