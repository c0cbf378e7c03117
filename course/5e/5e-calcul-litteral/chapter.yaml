title: Calcul littéral et premières équations
theme: algebra
order: 9
tools: []
essentials:
  - |
    Le signe $\times$ peut être caché : $3x$ veut dire $3 \times x$. Pour **tester une égalité**, calcule ses deux membres à part.
  - |
    **Développer** se lit de gauche à droite, **factoriser** de droite à gauche.
    $$k(a + b) = ka + kb$$
    $$k(a - b) = ka - kb$$
  - |
    Pour **réduire**, regroupe les $x$ entre eux et les nombres entre eux : $7x + 3$ ne se réduit pas.
  - |
    Pour **prouver** qu'une affirmation est vraie pour tous les nombres, utilise une lettre. Pour la réfuter, un **contre-exemple** suffit.
  - |
    Une **équation** se résout par l'opération inverse : $x + 7 = 19$ donne $x = 19 - 7$, et $6x = 15$ donne $x = 15 \div 6$.
