title: Arithmétique
theme: numbers
order: 1
tools: [prime-factors, gcd-lcm, fractions]
essentials:
  - |
    **Division euclidienne** : $a = b \times q + r$, avec $0 \le r < b$. Si $r = 0$, $b$ est un diviseur de $a$.
  - |
    Un **nombre premier** a exactement deux diviseurs, 1 et lui-même. Les plus petits nombres premiers sont 2, 3, 5, 7, 11, 13, 17, 19, 23, 29… Le nombre 1 n'est pas premier.
  - |
    **Décompose** jusqu'à n'avoir que des facteurs premiers : $60 = 2^2 \times 3 \times 5$.
  - |
    Une fraction est **irréductible** quand 1 est le seul diviseur commun à son numérateur et à son dénominateur.
  - |
    Faire le plus de lots identiques, sans reste : c'est le **PGCD**, le plus grand diviseur commun.
  - |
    Attendre que deux cycles coïncident de nouveau : c'est le **PPCM**, le plus petit multiple commun non nul.
