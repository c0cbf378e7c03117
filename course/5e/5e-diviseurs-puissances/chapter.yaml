title: Multiples, diviseurs, carrés et cubes
theme: numbers
order: 2
tools: []
essentials:
  - |
    $84 = 7 \times 12$ : 84 est un **multiple** de 7, et 7 est un **diviseur** de 84. Le reste de la division euclidienne est nul.
  - |
    Un entier est divisible **par 2** s'il finit par 0, 2, 4, 6 ou 8, **par 5** s'il finit par 0 ou 5, **par 10** s'il finit par 0.
  - |
    Il est divisible **par 3** si la somme de ses chiffres est divisible par 3, et **par 9** si elle est divisible par 9.
  - |
    **Carré** : $5^2 = 5 \times 5 = 25$, et non 10. **Cube** : $10^3 = 10 \times 10 \times 10 = 1 000$.
  - |
    Les carrés de 1 à 12, **par cœur** : 1, 4, 9, 16, 25, 36, 49, 64, 81, 100, 121, 144.
  - |
    Carrés et cubes se calculent après les parenthèses, **avant les multiplications**.
