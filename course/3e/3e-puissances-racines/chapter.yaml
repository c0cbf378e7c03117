title: Fractions, puissances et racines carrées
theme: numbers
order: 2
tools: [fractions]
essentials:
  - |
    Avec des **fractions**, les priorités ne changent pas. Diviser par un nombre non nul, c'est multiplier par son inverse.
  - |
    Pour $a \ne 0$, $a^0 = 1$ et $a^{-n} = \frac{1}{a^n}$. Un **exposant négatif** donne l'inverse, pas l'opposé.
  - |
    Pour simplifier, **compte les facteurs** : $7^2 \times 7^3 = 7^5$, $\frac{7^5}{7^8} = 7^{-3}$ et $(7^4)^2 = 7^8$.
  - |
    Les **parenthèses** changent le résultat : $(-3)^2 = 9$, mais $-3^2 = -9$.
  - |
    La **notation scientifique** d'un décimal strictement positif est $a \times 10^n$, avec $1 \le a < 10$ et $n$ entier relatif.
  - |
    Pour $a$ positif, la **racine carrée** $\sqrt{a}$ est le nombre positif dont le carré vaut $a$ : $\sqrt{16} = 4$, et non 8.
