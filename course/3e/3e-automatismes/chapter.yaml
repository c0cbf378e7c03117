title: |
  Automatismes du brevet
theme: numbers
order: 15
tools: [fractions, percentages, equations, units, mean-median]
essentials:
  - |
    **Priorités** : parenthèses, puissances, produits et quotients, puis sommes et différences. Distingue $(-4)^2 = 16$ et $-4^2 = -16$.
  - |
    **Fractions** : un dénominateur commun pour additionner ; pour diviser, multiplie par l'inverse.
  - |
    **Pourcentages** : 50 %, c'est la moitié ; 25 %, le quart ; 10 %, le dixième.
  - |
    **Unités** : 15 min = 0,25 h ; 1 m² = 100 dm² ; 1 m³ = 1 000 L.
  - |
    **Aires** : $\frac{b \times h}{2}$ pour le triangle, $\pi r^2$ pour le disque, dont le périmètre est $2\pi r$.
  - |
    Un angle droit fait penser à **Pythagore** ou à la trigonométrie ; des parallèles, à **Thalès**.
  - |
    La **moyenne** est la somme divisée par l'effectif. Pour la **médiane**, range d'abord les valeurs.
