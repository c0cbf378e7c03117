title: |
  Épreuves successives et loi binomiale
theme: data_probability
order: 8
tools: []
essentials:
  - |
    Dans un **arbre**, on multiplie le long d'un chemin, puis on additionne les chemins qui conviennent. Si $P(A) \ne 0$, $P_A(B) = \frac{P(A \cap B)}{P(A)}$.
  - |
    $X$ suit la **loi binomiale** $\mathcal{B}(n ; p)$ si elle compte les succès de $n$ épreuves de Bernoulli **identiques et indépendantes**, de probabilité de succès $p$.
  - |
    Pour **exactement** $k$ succès, n'oublie pas le coefficient binomial :
    $$P(X = k) = \binom{n}{k} p^k (1 - p)^{n - k}$$
  - |
    La calculatrice donne $P(X \le k)$. Pour **au moins** $k$ succès, calcule $1 - P(X \le k - 1)$.
  - |
    De $a$ à $b$ succès, **bornes comprises** : $P(X \le b) - P(X \le a - 1)$.
  - |
    **Au moins un succès** est le contraire d'aucun : $P(X \ge 1) = 1 - (1 - p)^n$.
