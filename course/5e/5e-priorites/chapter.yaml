title: Opérations et priorités
theme: numbers
order: 1
tools: []
essentials:
  - |
    L'**ordre des calculs** :
    1. les parenthèses, les plus intérieures d'abord ;
    2. les multiplications et les divisions ;
    3. les additions et les soustractions.
  - |
    À priorité égale, calcule **de gauche à droite** : $30 - 8 + 2 = 24$.
  - |
    La **dernière opération** donne son nom à l'expression. Une somme a des **termes**, un produit a des **facteurs**.
  - |
    **Distributivité** : le facteur multiplie chaque terme.
    $$6 \times (10 + 3) = 60 + 18$$
  - |
    Pour **diviser par un décimal**, rends-le entier en multipliant les deux nombres par 10, 100 ou 1 000 : $4,8 \div 0,15 = 480 \div 15$.
