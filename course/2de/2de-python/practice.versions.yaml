ardoise:
  draw: { a: 2..12, k: 2..9, c: 1..15 }
  where: distinct(a, k, c)
  prompt: |
    Qu'affiche ce programme ?
    ```python
    a = <<a>>
    b = a + <<k>>
    a = <<c>>
    print(a + b)
    ```
  right: $<<a + k + c>>$
  wrong:
    - choice: $<<2 * c + k>>$
      mistake: |
        Tu as recalculé `b` quand `a` a changé. Une variable garde sa valeur jusqu'à sa prochaine affectation.
    - choice: $<<2 * a + k>>$
      mistake: |
        Tu as gardé la première valeur de `a`, que la troisième ligne efface.
    - choice: $<<2 * a + k + c>>$
      mistake: |
        Tu as ajouté <<c>> à `a`. L'affectation remplace l'ancienne valeur.
    - choice: $<<a + k>>$
      mistake: |
        C'est la valeur de `b` seule. Le programme affiche `a + b`.
    - choice: $<<c + k>>$
      mistake: |
        Tu as pris <<k>> pour la valeur de `b`, en oubliant d'y ajouter `a`.
  explanation: |
    `b` reçoit $<<a>> + <<k>> = <<a + k>>$, puis `a` devient <<c>>. Le programme affiche $<<c>> + <<a + k>> = <<a + k + c>>$.
  check:
    python: ''
type-quotient:
  - prompt: |
      Quel est le type de la valeur de `17 // 5` en Python ?
    right: Un entier
    wrong:
      - choice: Un flottant
        mistake: |
          Tu as confondu `//` et `/`. Seule la barre simple donnerait `3.4`.
      - choice: Un booléen
        mistake: |
          Tu as lu `//` comme un test de divisibilité. C'est un calcul de quotient.
      - choice: Une chaîne de caractères
        mistake: |
          Tu as pris ce calcul pour un texte, mais il n'a pas de guillemets.
    explanation: |
      Entre deux entiers, `//` donne le quotient entier : `17 // 5` vaut `3`.
  - prompt: |
      Quel est le type de la valeur de `9 / 2 > 4` en Python ?
    right: Un booléen
    wrong:
      - choice: Un flottant
        mistake: |
          Tu n'as fait que la division. Son résultat est ensuite comparé à 4.
      - choice: Un entier
        mistake: |
          Tu as regardé les nombres écrits, et non le résultat de la comparaison.
      - choice: Une chaîne de caractères
        mistake: |
          Tu as pris `True` pour un texte. C'est une valeur de vérité, sans guillemets.
    explanation: |
      La dernière opération est une comparaison : l'expression vaut `True`, un booléen.
  - prompt: |
      Quel est le type de la valeur de `"8 / 4"` en Python ?
    right: Une chaîne de caractères
    wrong:
      - choice: Un flottant
        mistake: |
          Tu as effectué la division. Entre guillemets, rien n'est calculé.
      - choice: Un entier
        mistake: |
          Tu as trouvé 2, sans tenir compte des guillemets.
      - choice: Un booléen
        mistake: |
          Tu as lu un test, mais il n'y a aucune comparaison.
    explanation: |
      Ce qui est écrit entre guillemets est un texte, même s'il contient des chiffres.
reste:
  - draw: { a: 13..59, b: [4, 5, 8] }
    where: a % b != 0
    prompt: |
      Qu'affiche l'instruction `print(<<a>> % <<b>>)` ?
    right: '`<<a % b>>`'
    wrong:
      - choice: '`<<floor(a / b)>>`'
        mistake: |
          C'est le quotient, que donne `<<a>> // <<b>>`.
      - choice: '`<<a / b>>`'
        mistake: |
          C'est le résultat de la division décimale `<<a>> / <<b>>`.
      - choice: '`<<a * b / 100>>`'
        mistake: |
          Tu as calculé <<a>> % de <<b>>. En Python, ce symbole ne désigne pas un pourcentage.
      - choice: '`<<(a % b) / b>>`'
        mistake: |
          Tu as pris la partie décimale du quotient pour le reste.
    explanation: |
      Le symbole `%` donne le reste de la division euclidienne : $<<a>> = <<b>> \times <<floor(a / b)>> + <<a % b>>$.
    check:
      python: print(<<a>> % <<b>>)
  - draw: { a: 13..59, b: [4, 5, 8] }
    where: 2 * (a % b) > b
    prompt: |
      Qu'affiche l'instruction `print(<<a>> // <<b>>)` ?
    right: '`<<floor(a / b)>>`'
    wrong:
      - choice: '`<<a / b>>`'
        mistake: |
          Tu as lu une seule barre : c'est le résultat de `<<a>> / <<b>>`.
      - choice: '`<<a % b>>`'
        mistake: |
          C'est le reste, que donne `<<a>> % <<b>>`.
      - choice: '`<<ceil(a / b)>>`'
        mistake: |
          Tu as arrondi au plus proche. Or $<<b>> \times <<ceil(a / b)>>$ dépasse <<a>>.
    explanation: |
      Le symbole `//` donne le quotient de la division euclidienne : $<<a>> = <<b>> \times <<floor(a / b)>> + <<a % b>>$.
    check:
      python: print(<<a>> // <<b>>)
tester-egalite:
  cases:
    - { say: est un diviseur de 20, a: 20, b: n, op: '==', no: '!=' }
    - { say: n'est pas un multiple de 7, a: n, b: 7, op: '!=', no: '==' }
    - { say: est pair, a: n, b: 2, op: '==', no: '!=' }
    - { say: ne divise pas 45, a: 45, b: n, op: '!=', no: '==' }
  prompt: |
    Quelle ligne teste si l'entier non nul `n` <<say>> ?
  right: '`if <<a>> % <<b>> <<op>> 0:`'
  wrong:
    - choice: '`if <<b>> % <<a>> <<op>> 0:`'
      mistake: |
        Tu as échangé le dividende et le diviseur : il faut diviser `<<a>>` par `<<b>>`.
    - choice: '`if <<a>> % <<b>> <<no>> 0:`'
      mistake: |
        Tu as écrit le test contraire. Un reste nul signifie que la division tombe juste.
    - choice: '`if <<b>> % <<a>> <<no>> 0:`'
      mistake: |
        Tu as posé la division à l'envers, et confondu `==` avec `!=`.
  explanation: |
    Le reste de la division de `<<a>>` par `<<b>>` doit être <<op == '==' ? 'nul' : 'non nul'>>, ce qui se teste avec `<<op>>`.
premier-bloc:
  - draw: { x: 8..19, a: 6..10, b: 1..4, k: 2..5, m: 2..4 }
    where: x > a && x - k > b
    prompt: |
      Qu'affiche ce programme ?
      ```python
      x = <<x>>
      if x > <<a>>:
          x = x - <<k>>
      elif x > <<b>>:
          x = x * <<m>>
      else:
          x = 0
      print(x)
      ```
    right: $<<x - k>>$
    wrong:
      - choice: $<<(x - k) * m>>$
        mistake: |
          Tu as exécuté deux blocs. Quand le `if` réussit, le `elif` n'est même pas testé.
      - choice: $<<x * m>>$
        mistake: |
          Tu as exécuté le `elif`. Sa condition est vraie aussi, mais la première passe avant.
      - choice: $0$
        mistake: |
          Tu as exécuté le `else`, qui ne sert que si aucune condition n'est vraie.
      - choice: $<<x>>$
        mistake: |
          Tu as gardé la valeur de départ, que le premier bloc modifie.
    explanation: |
      Comme $<<x>> > <<a>>$, seul le premier bloc est exécuté : `x` devient $<<x>> - <<k>> = <<x - k>>$.
    check:
      python: ''
  - draw: { x: 6..12, b: 1..4, k: 2..5, m: 2..4 }
    where: x - k > b
    prompt: |
      Qu'affiche ce programme ?
      ```python
      x = <<x>>
      if x > <<x>>:
          x = x - <<k>>
      elif x > <<b>>:
          x = x * <<m>>
      else:
          x = 0
      print(x)
      ```
    right: $<<x * m>>$
    wrong:
      - choice: $<<x - k>>$
        mistake: |
          Tu as exécuté le premier bloc, mais l'inégalité est stricte.
      - choice: $<<(x - k) * m>>$
        mistake: |
          Tu as enchaîné deux blocs, alors qu'un seul est exécuté.
      - choice: $0$
        mistake: |
          Tu as sauté au `else` sans tester la condition du `elif`.
    explanation: |
      `x` ne dépasse pas strictement <<x>>, mais il dépasse <<b>>. Seul le bloc `elif` est exécuté : $<<x>> \times <<m>> = <<x * m>>$.
    check:
      python: ''
somme-range:
  draw: { a: 1..7, b: 4..11 }
  let:
    s: sum(range(a, b - 1))
  where: b - a > 2 && b - a < 6
  prompt: |
    Qu'affiche ce programme ?
    ```python
    s = 0
    for i in range(<<a>>, <<b>>):
        s = s + i
    print(s)
    ```
  right: $<<s>>$
  wrong:
    - choice: $<<b - 1>>$
      mistake: |
        C'est la dernière valeur de `i`. La variable `s` les additionne toutes.
    - choice: $<<s + b>>$
      mistake: |
        Tu as continué jusqu'à <<b>>, que `range(<<a>>, <<b>>)` n'atteint pas.
    - choice: $<<b - a>>$
      mistake: |
        Tu as compté les tours. À chaque tour, on ajoute `i`, et non 1.
    - choice: $<<s - a>>$
      mistake: |
        Tu as exclu les deux bornes. Celle de gauche est comprise.
  explanation: |
    `i` va de <<a>> à <<b - 1>>, donc `s` vaut $<<list(range(a, b - 1), ' + ')>> = <<s>>$.
  check:
    python: ''
ordre-arguments:
  draw: { a: 3..9, b: 2..9 }
  where: a != b
  prompt: |
    Que renvoie `f(<<a>>, <<b>>)` ?
    ```python
    def f(a, b):
        return a ** 2 - b
    ```
  right: $<<a * a - b>>$
  wrong:
    - choice: $<<b * b - a>>$
      mistake: |
        Tu as échangé les arguments : le premier nombre va dans `a`.
    - choice: $<<2 * a - b>>$
      mistake: |
        Tu as multiplié par 2. Deux étoiles désignent une puissance.
    - choice: $<<(a - b) ** 2>>$
      mistake: |
        Tu as soustrait avant d'élever au carré. La puissance est prioritaire.
    - choice: $<<2 ** a - b>>$
      when: a < 8
      mistake: |
        Tu as calculé $2^<<a>>$. L'exposant est le nombre placé après les étoiles.
  explanation: |
    `a` reçoit <<a>> et `b` reçoit <<b>> : la fonction renvoie $<<a>>^2 - <<b>> = <<a * a - b>>$.
  check:
    python: print(f(<<a>>, <<b>>))
sortie-while:
  draw: { u: 1..7, m: 2..4, s: [20, 30, 40, 60, 80, 100] }
  let:
    seen: range(0, 8).map((i) => u * m ** i).filter((v) => v < s)
    end: seen.at(-1) * m
  where: seen.length > 2 && seen.length < 6 && end < 150 && end != s
  prompt: |
    Qu'affiche ce programme ?
    ```python
    u = <<u>>
    while u < <<s>>:
        u = <<m>> * u
    print(u)
    ```
  right: $<<end>>$
  wrong:
    - choice: $<<end / m>>$
      mistake: |
        Tu as arrêté trop tôt : avec <<end / m>>, la condition est encore vraie.
    - choice: $<<u>>$
      mistake: |
        Tu as pris la condition pour une condition d'arrêt. Quand elle est vraie, la boucle tourne.
    - choice: $<<end * m>>$
      mistake: |
        Tu as fait un tour de trop : avec <<end>>, la condition est déjà fausse.
    - choice: $<<seen.length>>$
      mistake: |
        C'est le nombre de tours, mais le programme affiche `u`.
  explanation: |
    `u` vaut <<list(seen, ', ')>>, puis <<end>>. Cette valeur n'est plus inférieure à <<s>> : la boucle s'arrête.
  check:
    python: ''
condition-seuil:
  cases:
    - { does: se remplit, goal: au moins, n: 800, stop: '>=', near: '>', key: '<', edge: '<=' }
    - { does: se remplit, goal: strictement plus de, n: 500, stop: '>', near: '>=', key: '<=', edge: '<' }
    - { does: se vide, goal: au plus, n: 150, stop: '<=', near: '<', key: '>', edge: '>=' }
  prompt: |
    Une citerne contient `v` litres et <<does>> un peu chaque jour. Une boucle doit s'arrêter dès qu'il y a <<goal>> <<n>> L. Quelle est sa première ligne ?
  right: '`while v <<key>> <<n>>:`'
  wrong:
    - choice: '`while v <<stop>> <<n>>:`'
      mistake: |
        C'est la condition d'arrêt. Après `while`, on écrit son contraire.
    - choice: '`while v <<edge>> <<n>>:`'
      mistake: |
        Tu as mal traité l'égalité : à <<n>> L exactement, la boucle doit <<key == '<=' ? 'continuer' : "s'arrêter">>.
    - choice: '`while v <<near>> <<n>>:`'
      mistake: |
        Tu as gardé le sens de la condition d'arrêt. Son contraire renverse l'inégalité.
  explanation: |
    L'objectif s'écrit `v <<stop>> <<n>>`. On continue tant qu'il n'est pas atteint, donc tant que `v <<key>> <<n>>`.
piece-truquee:
  cases:
    - { op: '>', up: 1, wide: 0 }
    - { op: '>=', up: 1, wide: 1 }
    - { op: '<', up: 0, wide: 0 }
    - { op: '<=', up: 0, wide: 1 }
  draw: { n: [6, 8, 9, 10, 12, 20], s: 3..9 }
  let:
    from: 'up ? s + 1 - wide : 1'
    to: 'up ? n : s - 1 + wide'
    k: to - from + 1
  where: k > 1 && s < n - 1
  prompt: |
    Quelle est la probabilité que cette fonction renvoie `True` ?
    ```python
    from random import randint

    def gagne():
        return randint(1, <<n>>) <<op>> <<s>>
    ```
  right: $<<frac(k, n)>>$
  wrong:
    - choice: '$<<frac(wide ? k - 1 : k + 1, n)>>$'
      mistake: |
        Tu as <<wide ? 'oublié' : 'compté'>> le <<s>>, mais l'inégalité est <<wide ? 'large' : 'stricte'>>.
    - choice: $<<frac(k - up, n - 1)>>$
      mistake: |
        Tu as exclu le <<n>>, comme dans un `range`. Avec `randint`, les deux bornes sont comprises.
    - choice: $<<frac(n - k, n)>>$
      mistake: |
        C'est la probabilité qu'elle renvoie `False`.
    - choice: $<<frac(1, n)>>$
      mistake: |
        C'est la probabilité d'un seul entier, alors que plusieurs conviennent.
  explanation: |
    Les entiers de 1 à <<n>> sont équiprobables, et <<k>> d'entre eux conviennent : ceux de <<from>> à <<to>>.
  check:
    python: print(sum(k <<op>> <<s>> for k in range(1, <<n>> + 1)) / <<n>>)
