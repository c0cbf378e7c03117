title: |
  Automatismes de l'épreuve anticipée
theme: numbers
order: 1
tools: [fractions, percentages, units]
essentials:
  - |
    **Puissances** : $a^m \times a^n = a^{m+n}$, mais $(a^m)^n = a^{mn}$. Diviser par une **fraction** non nulle, c'est multiplier par son inverse.
  - |
    Une évolution de taux $t$ multiplie par $1 + t$. On **multiplie les coefficients** pour enchaîner, on prend l'**inverse** pour annuler.
  - |
    **Identités** : $(a + b)^2 = a^2 + 2ab + b^2$, $(a - b)^2 = a^2 - 2ab + b^2$ et $(a + b)(a - b) = a^2 - b^2$.
  - |
    Diviser une inégalité par un nombre strictement négatif **change son sens**. Pour un produit, dresse un **tableau de signes**.
  - |
    Si $x_A \ne x_B$, le **coefficient directeur** de $(AB)$ est $\frac{y_B - y_A}{x_B - x_A}$.
  - |
    La **médiane** partage en deux la série ordonnée ; l'**écart interquartile** est $Q_3 - Q_1$.
  - |
    « **Sachant** » ou « **parmi** » donne le dénominateur. Dans un arbre, on multiplie le long d'un chemin et on additionne les chemins.
