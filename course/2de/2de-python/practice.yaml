calculator: false
questions:
  - id: ardoise
    section: variables
    prompt: |
      Qu'affiche ce programme ?
      ```python
      a = 3
      b = a + 4
      a = 10
      print(a + b)
      ```
    right: $17$
    wrong:
      - choice: $24$
        mistake: |
          Tu as recalculé `b` quand `a` a changé. Une variable garde sa valeur jusqu'à sa prochaine affectation.
      - choice: $10$
        mistake: |
          Tu as gardé la première valeur de `a`, que la troisième ligne efface.
      - choice: $20$
        mistake: |
          Tu as ajouté 10 à `a`. L'affectation remplace l'ancienne valeur.
    explanation: |
      `b` reçoit $3 + 4 = 7$, puis `a` devient 10. Le programme affiche $10 + 7 = 17$.
    check:
      python: ''
  - id: type-quotient
    section: types
    prompt: |
      Quel est le type de la valeur de `10 / 2` en Python ?
    right: Un flottant
    wrong:
      - choice: Un entier
        mistake: |
          Tu as conclu d'après le résultat, qui tombe juste. C'est `//` qui aurait donné un entier.
      - choice: Un booléen
        mistake: |
          Un booléen vient d'une comparaison, et il n'y en a pas ici.
      - choice: Une chaîne de caractères
        mistake: |
          Une chaîne s'écrit entre guillemets. Sans eux, Python fait le calcul.
    explanation: |
      L'opérateur `/` donne toujours un flottant : `10 / 2` vaut `5.0`.
  - id: reste
    section: types
    prompt: |
      Qu'affiche l'instruction `print(38 % 5)` ?
    right: '`3`'
    wrong:
      - choice: '`7`'
        mistake: |
          C'est le quotient, que donne `38 // 5`.
      - choice: '`7.6`'
        mistake: |
          C'est le résultat de la division décimale `38 / 5`.
      - choice: '`1.9`'
        mistake: |
          Tu as calculé 38 % de 5. En Python, ce symbole ne désigne pas un pourcentage.
    explanation: |
      Le symbole `%` donne le reste de la division euclidienne : $38 = 5 \times 7 + 3$.
    check:
      python: print(38 % 5)
  - id: tester-egalite
    section: conditions
    prompt: |
      Quelle ligne permet d'exécuter un bloc seulement si l'entier `n` est un multiple de 3 ?
    right: '`if n % 3 == 0:`'
    wrong:
      - choice: '`if n % 3 = 0:`'
        mistake: |
          Tu as écrit `=` pour `==`. Un seul signe égal est une affectation : Python signale une erreur.
      - choice: '`if n // 3 == 0:`'
        mistake: |
          Tu as testé le quotient. C'est le reste qui doit être nul.
      - choice: '`if 3 % n == 0:`'
        mistake: |
          Tu as échangé les deux nombres. Cette ligne teste si `n` est un diviseur de 3.
    explanation: |
      `n` est un multiple de 3 quand le reste `n % 3` est nul, et une égalité se teste avec `==`.
  - id: premier-bloc
    section: conditions
    prompt: |
      Qu'affiche ce programme ?
      ```python
      x = 12
      if x > 5:
          x = x - 4
      elif x > 2:
          x = x * 3
      else:
          x = 0
      print(x)
      ```
    right: $8$
    wrong:
      - choice: $24$
        mistake: |
          Tu as exécuté deux blocs. Quand le `if` réussit, le `elif` n'est même pas testé.
      - choice: $36$
        mistake: |
          Tu as exécuté le `elif`. Sa condition est vraie aussi, mais la première passe avant.
      - choice: $0$
        mistake: |
          Tu as exécuté le bloc `else`, qui ne sert que si aucune condition n'est vraie.
    explanation: |
      Comme $12 > 5$, seul le premier bloc est exécuté : `x` devient $12 - 4 = 8$.
    check:
      python: ''
  - id: somme-range
    section: boucle-for
    prompt: |
      Qu'affiche ce programme ?
      ```python
      s = 0
      for i in range(5):
          s = s + i
      print(s)
      ```
    right: $10$
    wrong:
      - choice: $15$
        mistake: |
          Tu as continué jusqu'à 5, que `range(5)` n'atteint pas.
      - choice: $5$
        mistake: |
          Tu as compté les tours. À chaque tour, on ajoute `i`, et non 1.
      - choice: $4$
        mistake: |
          C'est la dernière valeur de `i`. La variable `s` les additionne toutes.
    explanation: |
      `i` va de 0 à 4, donc `s` vaut $0 + 1 + 2 + 3 + 4 = 10$.
    check:
      python: ''
  - id: ordre-arguments
    section: fonctions
    prompt: |
      Que renvoie `f(3, 5)` ?
      ```python
      def f(a, b):
          return a ** 2 - b
      ```
    right: $4$
    wrong:
      - choice: $22$
        mistake: |
          Tu as échangé les arguments : le premier nombre va dans `a`.
      - choice: $1$
        mistake: |
          Tu as multiplié par 2. Deux étoiles désignent une puissance.
      - choice: $-9$
        mistake: |
          Tu as calculé $3 \times (2 - 5)$. Or deux étoiles désignent une puissance, qui passe avant la soustraction.
    explanation: |
      `a` reçoit 3 et `b` reçoit 5 : la fonction renvoie $3^2 - 5 = 4$.
    check:
      python: print(f(3, 5))
  - id: sortie-while
    section: tableau-de-suivi
    prompt: |
      Qu'affiche ce programme ?
      ```python
      u = 2
      while u < 50:
          u = 3 * u
      print(u)
      ```
    right: $54$
    wrong:
      - choice: $18$
        mistake: |
          Tu as arrêté la boucle trop tôt. Avec 18, la condition est encore vraie : il reste un tour à faire.
      - choice: $2$
        mistake: |
          Tu as pris la condition pour une condition d'arrêt. Quand elle est vraie, la boucle tourne.
      - choice: $162$
        mistake: |
          Tu as fait un tour de trop : avec 54, la condition est déjà fausse.
    explanation: |
      `u` vaut 2, 6, 18, puis 54. Cette valeur n'est plus inférieure à 50 : la boucle s'arrête.
    check:
      python: ''
  - id: condition-seuil
    section: seuil
    prompt: |
      Une citerne contient `v` litres et se vide un peu chaque jour. Une boucle doit s'arrêter dès qu'il reste strictement moins de 200 L. Quelle est sa première ligne ?
    right: '`while v >= 200:`'
    wrong:
      - choice: '`while v < 200:`'
        mistake: |
          C'est la condition d'arrêt. Après `while`, on écrit son contraire.
      - choice: '`while v > 200:`'
        mistake: |
          Tu as oublié le cas d'égalité. Cette boucle s'arrêterait à 200 L exactement, alors qu'il faut passer en dessous.
      - choice: '`while v != 200:`'
        mistake: |
          Tu attends que le volume vaille exactement 200 L. Il peut sauter cette valeur, et la boucle ne s'arrêterait pas.
    explanation: |
      On continue tant que l'objectif $v < 200$ n'est pas atteint, c'est-à-dire tant que $v \ge 200$.
  - id: piece-truquee
    section: simulation
    prompt: |
      Quelle est la probabilité que cette fonction renvoie `True` ?
      ```python
      from random import randint

      def gagne():
          return randint(1, 8) > 5
      ```
    right: $\frac{3}{8}$
    wrong:
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as compté le 5, mais l'inégalité est stricte.
      - choice: $\frac{2}{7}$
        mistake: |
          Tu as exclu le 8, comme dans un `range`. Avec `randint`, les deux bornes sont comprises.
      - choice: $\frac{5}{8}$
        mistake: |
          C'est la probabilité qu'elle renvoie `False`.
    explanation: |
      Les entiers de 1 à 8 sont équiprobables, et trois d'entre eux dépassent 5 : ce sont 6, 7 et 8.
    check:
      python: print(sum(k > 5 for k in range(1, 9)) / 8)
