title: |
  Calcul littéral
theme: algebra
order: 6
tools: []
essentials:
  - |
    Ne confonds pas $x + x = 2x$ et $x \times x = x^2$.
  - |
    La **dernière opération** effectuée dit si une expression est une somme ou un produit.
  - |
    **Réduire**, c'est regrouper les termes en $x^2$, les termes en $x$ et les nombres seuls. $2x + 3$ ne se réduit pas.
  - |
    **Développer** transforme un produit en somme ; **factoriser** fait le contraire.
    $$k(a + b) = ka + kb$$
    $$k(a - b) = ka - kb$$
  - |
    Un **signe moins** devant des parenthèses change le signe de chaque terme : $-(a - b) = -a + b$.
  - |
    Pour **prouver** que deux expressions sont égales, calcule avec la lettre. Pour prouver qu'elles ne le sont pas, un **contre-exemple** suffit.
