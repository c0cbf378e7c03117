calculator: false
questions:
  - id: faux-echange
    section: variables
    points: 1.5
    prompt: |
      Qu'affiche ce programme ?
      ```python
      a = 2
      b = 7
      a = b
      b = a
      print(10 * a + b)
      ```
    right: $77$
    wrong:
      - choice: $72$
        mistake: |
          Tu as cru à un échange, mais le 2 est perdu dès la troisième ligne.
      - choice: $22$
        mistake: |
          Tu as lu `a = b` à l'envers : c'est la variable de gauche qui change.
      - choice: $27$
        mistake: |
          Tu as gardé les valeurs de départ, comme si les lignes 3 et 4 étaient des tests.
    explanation: |
      `a = b` met 7 dans `a`, puis `b = a` remet 7 dans `b`. Le programme affiche $10 \times 7 + 7 = 77$.
    check:
      python: ''
  - id: condition-composee
    section: conditions
    points: 1.5
    prompt: |
      Pour quelle valeur de `n` l'expression `n % 2 == 0 and not n > 10` vaut-elle `True` ?
    right: $10$
    wrong:
      - choice: $12$
        mistake: |
          Tu as sauté la négation. Ce nombre est pair, mais `not` exige qu'il ne dépasse pas 10.
      - choice: $7$
        mistake: |
          Tu n'as vérifié que la seconde condition. Cela suffirait avec `or`, pas avec `and`.
      - choice: $11$
        mistake: |
          Tu as nié les deux conditions : ce nombre est impair et dépasse 10.
    explanation: |
      Il faut un entier pair qui ne soit pas strictement supérieur à 10. C'est le cas de 10.
    check:
      test: X \bmod 2 = 0 \land X \le 10
  - id: parking
    section: fonctions
    points: 1.5
    prompt: |
      Cette fonction donne le prix d'un parking, en euros, pour `m` minutes. Que renvoie `prix(200)` ?
      ```python
      def prix(m):
          h = m // 60
          if m % 60 > 0:
              h = h + 1
          return 2 * h + 1
      ```
    right: $9$
    wrong:
      - choice: $7$
        mistake: |
          Tu as sauté le bloc du `if`. Le reste vaut 20 : l'heure entamée est comptée.
      - choice: $10$
        mistake: |
          Tu as calculé $2 \times (4 + 1)$, alors que la multiplication est prioritaire.
      - choice: $4$
        mistake: |
          C'est la valeur finale de `h`, pas celle qui est renvoyée.
    explanation: |
      Comme $200 = 60 \times 3 + 20$, `h` vaut 3, puis 4 car le reste n'est pas nul. La fonction renvoie $2 \times 4 + 1 = 9$.
    check:
      python: print(prix(200))
  - id: boucle-et-test
    section: tableau-de-suivi
    points: 2
    prompt: |
      Qu'affiche ce programme ?
      ```python
      s = 0
      for k in range(1, 7):
          if k % 2 == 0:
              s = s + k * k
          else:
              s = s - 1
      print(s)
      ```
    right: $53$
    wrong:
      - choice: $52$
        mistake: |
          Tu as fait un tour avec `k` égal à 7, que `range(1, 7)` n'atteint pas.
      - choice: $56$
        mistake: |
          Tu as oublié le bloc `else`, exécuté pour 1, 3 et 5.
      - choice: $32$
        mistake: |
          Tu as ajouté les carrés des nombres impairs. Un reste nul signifie que `k` est pair.
    explanation: |
      `k` va de 1 à 6. Les trois valeurs paires ajoutent $4 + 16 + 36 = 56$, et les trois impaires retirent 1 chacune : $56 - 3 = 53$.
    check:
      python: ''
  - id: appels-emboites
    section: fonctions
    points: 2
    prompt: |
      Que renvoie `g(f(2))` ?
      ```python
      def f(x):
          return 3 * x - 1

      def g(x):
          return f(x) + x
      ```
    right: $19$
    wrong:
      - choice: $20$
        mistake: |
          Tu as calculé `f(g(2))`. On commence par l'appel le plus intérieur.
      - choice: $16$
        mistake: |
          Dans `g`, tu as ajouté 2, mais son argument `x` vaut 5.
      - choice: $7$
        mistake: |
          Tu as calculé `g(2)`, sans passer d'abord par `f`.
    explanation: |
      `f(2)` renvoie 5. Puis `g(5)` renvoie `f(5) + 5`, c'est-à-dire $14 + 5 = 19$.
    check:
      python: print(g(f(2)))
  - id: abonnes
    section: seuil
    points: 2
    prompt: |
      Chaque année, un journal perd la moitié de ses abonnés, puis en gagne 100. Qu'affiche ce programme ?
      ```python
      a = 1000
      n = 0
      while a >= 250:
          a = a / 2 + 100
          n = n + 1
      print(n)
      ```
    right: $5$
    wrong:
      - choice: $4$
        mistake: |
          Tu as arrêté la boucle quand `a` vaut 250. L'inégalité est large : elle fait un tour de plus.
      - choice: $225$
        mistake: |
          C'est la valeur finale de `a`, mais le programme affiche `n`.
      - choice: $3$
        mistake: |
          Tu as oublié d'ajouter les 100 nouveaux abonnés à chaque tour.
    explanation: |
      `a` vaut successivement 600, 400, 300, 250, puis 225. La condition ne devient fausse qu'après le cinquième tour.
    check:
      python: ''
  - id: produit-a-completer
    section: boucle-for
    points: 2
    prompt: |
      Cette fonction doit renvoyer le produit des entiers de 1 à `n`. Par quoi compléter, dans l'ordre, les deux lignes ?
      ```python
      def produit(n):
          p = ...
          for k in ...:
              p = p * k
          return p
      ```
    right: '`1` et `range(1, n + 1)`'
    wrong:
      - choice: '`0` et `range(1, n + 1)`'
        mistake: |
          C'est une somme qui part de 0. Un produit qui part de 0 reste nul.
      - choice: '`1` et `range(1, n)`'
        mistake: |
          Il manquerait le dernier facteur, `n`.
      - choice: '`1` et `range(n + 1)`'
        mistake: |
          Tu as oublié que `range(n + 1)` commence à 0. Le produit serait nul.
    explanation: |
      Un produit s'initialise à 1. Pour que `k` aille de 1 à `n`, la borne de droite doit être `n + 1`.
  - id: chiffres
    section: tableau-de-suivi
    points: 2.5
    prompt: |
      Que renvoie `mystere(4072)` ?
      ```python
      def mystere(n):
          r = 0
          while n > 0:
              r = 10 * r + n % 10
              n = n // 10
          return r
      ```
    right: $2 704$
    wrong:
      - choice: $13$
        mistake: |
          Tu as additionné les chiffres, en oubliant de multiplier `r` par 10 à chaque tour.
      - choice: $274$
        mistake: |
          Tu as sauté le tour où le reste vaut 0. Il multiplie quand même `r` par 10.
      - choice: $270$
        mistake: |
          Tu as arrêté la boucle un tour trop tôt : quand `n` vaut 4, la condition est encore vraie.
    explanation: |
      Chaque tour retire le dernier chiffre de `n` et l'écrit à droite de `r`.
      | `n` | 407 | 40 | 4 | 0 |
      | `r` | 2 | 27 | 270 | 2 704 |
    check:
      python: print(mystere(4072))
  - id: return-trop-tot
    section: fonctions
    points: 2.5
    prompt: |
      Que renvoie `cherche(91)` ?
      ```python
      def cherche(n):
          for d in range(2, n + 1):
              if n % d == 0:
                  return n // d
          return 0
      ```
    right: $13$
    wrong:
      - choice: $7$
        mistake: |
          C'est la valeur de `d` à ce moment-là, mais la fonction renvoie le quotient.
      - choice: $1$
        mistake: |
          Tu as poursuivi la boucle jusqu'à 91. Le premier `return` exécuté termine la fonction.
      - choice: $0$
        mistake: |
          Tu as continué jusqu'à la dernière ligne. Le premier `return` exécuté arrête la fonction, et 91 a bien un diviseur.
    explanation: |
      Le premier diviseur rencontré est 7, car $91 = 7 \times 13$. La fonction renvoie aussitôt `91 // 7`, soit 13.
    check:
      python: print(cherche(91))
  - id: frequence-attendue
    section: simulation
    points: 2.5
    prompt: |
      De quel nombre le résultat de `simule(100000)` sera-t-il très probablement proche ?
      ```python
      from random import randint

      def simule(n):
          c = 0
          for i in range(n):
              a = randint(1, 4)
              b = randint(1, 4)
              if a + b >= 7:
                  c = c + 1
          return c / n
      ```
    right: $\frac{3}{16}$
    wrong:
      - choice: $\frac{2}{7}$
        mistake: |
          Tu as compté les sommes au lieu des couples. Les sept sommes possibles, de 2 à 8, ne sont pas équiprobables.
      - choice: $\frac{1}{8}$
        mistake: |
          Tu n'as compté que deux couples. Il y en a deux pour la somme 7 et un pour la somme 8.
      - choice: $\frac{1}{16}$
        mistake: |
          Tu n'as gardé que la somme 8, alors que l'inégalité est large.
    explanation: |
      La fonction renvoie une fréquence, proche de la probabilité. Parmi les 16 couples équiprobables, trois conviennent : $(3 ; 4)$, $(4 ; 3)$ et $(4 ; 4)$.
    check:
      python: print(sum(a + b >= 7 for a in range(1, 5) for b in range(1, 5)) / 16)
