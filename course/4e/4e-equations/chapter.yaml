title: |
  Équations du premier degré
theme: algebra
order: 9
tools: [equations]
essentials:
  - |
    Une **solution** est une valeur de l'inconnue qui rend l'égalité vraie. Pour tester un nombre, calcule les deux membres **séparément**.
  - |
    Tu peux **ajouter ou soustraire** un même nombre aux deux membres, et les **multiplier ou diviser** par un même nombre **non nul**.
  - |
    Pour **résoudre** : développe, regroupe les termes en $x$ dans un membre et les nombres dans l'autre, puis divise. Vérifie dans l'équation de départ.
  - |
    Le nombre qui multiplie $x$ va au **dénominateur** : $5x = 2$ donne $x = \frac{2}{5}$.
  - |
    Dans un **problème** : choisis l'inconnue, traduis l'énoncé, résous, puis regarde si la solution a un sens.
