title: |
  Probabilités totales et indépendance
theme: data_probability
order: 6
tools: [fractions]
essentials:
  - |
    Si $P(A) \ne 0$, la probabilité de $B$ **sachant** $A$ est $P_A(B) = \frac{P(A \cap B)}{P(A)}$. Dans un arbre, on **multiplie** le long d'un chemin.
  - |
    **Probabilités totales** : avec une partition de l'univers, on additionne les probabilités des chemins qui mènent à $B$. Par exemple :
    $$P(B) = P(A \cap B) + P(\overline{A} \cap B)$$
  - |
    $A$ et $B$ sont **indépendants** lorsque $P(A \cap B) = P(A) \times P(B)$. Ne confonds pas avec **incompatibles**.
  - |
    Si on répète une **épreuve de Bernoulli** de façon identique et indépendante, les chemins qui ont autant de succès ont la même probabilité : **compte-les tous**.
  - |
    Pour « **au moins un** succès », passe par le contraire, « aucun succès ».
