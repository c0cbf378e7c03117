title: |
  Nombres premiers
theme: numbers
order: 3
tools: [prime-factors, fractions]
essentials:
  - |
    Un entier est **divisible par 3** quand la somme de ses chiffres est divisible par 3. La même règle vaut pour 9.
  - |
    Un **nombre premier** est un entier positif qui a exactement deux diviseurs : 1 et lui-même. **1 n'est pas premier**, et 2 est le seul nombre premier pair.
  - |
    À savoir par cœur : **2, 3, 5, 7, 11, 13, 17, 19, 23, 29**.
  - |
    Entre 10 et 100, un entier est premier s'il n'est divisible **ni par 2, ni par 3, ni par 5, ni par 7**. Méfie-toi de $91 = 7 \times 13$.
  - |
    **Décomposer**, c'est continuer jusqu'à n'avoir que des facteurs premiers : $36 = 2^2 \times 3^2$. Pour **simplifier** une fraction, décompose le haut et le bas.
  - |
    Un partage sans reste demande un **diviseur commun** ; un rendez-vous qui se répète, un **multiple commun**.
