title: Algorithmique et Python
theme: algebra
order: 4
tools: []
essentials:
  - |
    `a = 5` est une **affectation** : l'ancienne valeur de `a` est perdue. Pour **tester** une égalité, on écrit `==`.
  - |
    Quatre **types** : `int`, `float`, `bool` et `str`. La division `/` donne un flottant, `//` le quotient et `%` le reste.
  - |
    Avec `if`, `elif` et `else`, **seul le premier bloc** dont la condition est vraie s'exécute. L'**indentation** délimite les blocs.
  - |
    `for i in range(a, b)` fait aller `i` de $a$ à $b - 1$ : **la borne de droite est exclue**. Et `range(n)` part de 0.
  - |
    `while` répète **tant que** sa condition est vraie. Pour un seuil, écris le **contraire** de l'objectif.
  - |
    `def` définit une **fonction** ; `return` renvoie son résultat et l'arrête aussitôt.
