title: Probabilités conditionnelles et arbres
theme: data_probability
order: 15
tools: [fractions, percentages]
essentials:
  - |
    Si $P(A) \ne 0$, la probabilité de $B$ **sachant** $A$ est :
    $$P_A(B) = \frac{P(A \cap B)}{P(A)}$$
  - |
    Le groupe sur lequel porte le pourcentage va **en indice**. Dans un tableau, on divise par le total de sa ligne ou de sa colonne.
  - |
    Dans un **arbre pondéré**, le second niveau porte des probabilités conditionnelles. Les probabilités issues d'un même nœud ont pour **somme 1**.
  - |
    Le long d'un chemin, on **multiplie** :
    $$P(A \cap B) = P(A) \times P_A(B)$$
  - |
    Ne confonds pas $P_A(B)$, $P_B(A)$ et $P(A \cap B)$.
  - |
    La **sensibilité** d'un test est la probabilité qu'un malade soit positif ; sa **spécificité**, celle qu'une personne saine soit négative.
