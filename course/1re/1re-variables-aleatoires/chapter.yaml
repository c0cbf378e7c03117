title: |
  Variables aléatoires
theme: data_probability
order: 15
tools: [fractions]
essentials:
  - |
    Une **variable aléatoire** $X$ associe un réel à chaque issue. Sa **loi** donne ses valeurs $x_i$ et leurs probabilités $p_i$, de somme $1$.
  - |
    L'**espérance** est la moyenne pondérée des valeurs.
    $$E(X) = p_1 x_1 + \dots + p_r x_r$$
    Pour tous réels $a$ et $b$, $E(aX + b) = aE(X) + b$.
  - |
    Le **gain algébrique** est la somme reçue **moins la mise**. Le jeu est **équitable** si l'espérance de ce gain est nulle.
  - |
    La **variance** est la moyenne pondérée des carrés des écarts à l'espérance. On la calcule par $V(X) = E(X^2) - E(X)^2$.
  - |
    L'**écart type** $\sigma(X) = \sqrt{V(X)}$ mesure la dispersion, dans l'unité de $X$.
  - |
    La moyenne d'un grand **échantillon** fluctue, mais reste en général proche de $E(X)$.
