title: |
  Suites arithmétiques et géométriques
theme: sequences
order: 10
tools: [percentages]
essentials:
  - |
    Suite **arithmétique** de raison $r$ : $u_{n+1} = u_n + r$ pour tout $n$. Alors $u_n = u_0 + nr$ et $u_n = u_p + (n - p)r$.
  - |
    Suite **géométrique** de raison $q \ne 0$ : $u_{n+1} = q \times u_n$ pour tout $n$. Alors $u_n = u_0 \times q^n$ et $u_n = u_p \times q^{n-p}$.
  - |
    Un **pourcentage** répété donne une suite géométrique : $q = 1,03$ pour une hausse de 3 %, $q = 0,97$ pour une baisse de 3 %.
  - |
    Le **sens de variation** d'une suite arithmétique dépend du signe de $r$. Une suite géométrique avec $u_0 > 0$ croît si $q > 1$ et décroît si $0 < q < 1$.
  - |
    Deux **sommes**, la seconde pour $q \ne 1$ :
    $$1 + 2 + \dots + n = \frac{n(n + 1)}{2}$$
    $$1 + q + \dots + q^n = \frac{1 - q^{n+1}}{1 - q}$$
  - |
    **Compte les termes** : de $u_0$ à $u_n$, il y en a $n + 1$.
