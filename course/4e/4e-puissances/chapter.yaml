title: |
  Puissances et notation scientifique
theme: numbers
order: 8
tools: []
essentials:
  - |
    L'**exposant** compte les facteurs : $2^5$ est le produit de cinq facteurs 2, soit 32. On pose $a^1 = a$ et, si $a \ne 0$, $a^0 = 1$.
  - |
    Les puissances se calculent juste après les **parenthèses** : $(-2)^4 = 16$, mais $-2^4 = -16$.
  - |
    $10^{-n}$ est **l'inverse** de $10^n$. C'est un nombre positif : $10^{-2} = 0,01$.
  - |
    La **notation scientifique** d'un décimal strictement positif est $a \times 10^n$, avec $1 \le a < 10$ et $n$ entier relatif.
  - |
    Pour **comparer** deux nombres positifs ainsi écrits, regarde d'abord les exposants.
  - |
    **Kilo** vaut $10^3$, **méga** $10^6$ et **giga** $10^9$.
    **Milli** vaut $10^{-3}$, **micro** $10^{-6}$ et **nano** $10^{-9}$.
