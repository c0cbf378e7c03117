title: Statistiques descriptives
theme: data_probability
order: 11
tools: [mean-median]
essentials:
  - |
    La **moyenne** est pondérée par les effectifs. Si chaque valeur $x$ devient $ax + b$, elle devient $a\overline{x} + b$. Avec des classes, on prend leurs **centres**.
  - |
    La **médiane** partage la série **rangée** en deux moitiés.
  - |
    Pour $N$ valeurs rangées, les **quartiles** $Q_1$ et $Q_3$ ont pour rangs $\frac{N}{4}$ et $\frac{3N}{4}$, arrondis si besoin à l'entier supérieur. L'**écart interquartile** est $Q_3 - Q_1$.
  - |
    La **variance** $V$ est la moyenne des carrés des écarts à la moyenne. L'**écart type** $\sigma = \sqrt{V}$ mesure la dispersion.
  - |
    Chaque morceau d'un **diagramme en boîte** regroupe environ un quart des valeurs, quelle que soit sa longueur.
  - |
    Médiane et écart interquartile **résistent aux valeurs extrêmes** ; moyenne et écart type, non.
