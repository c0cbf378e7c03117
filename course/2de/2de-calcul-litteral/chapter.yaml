title: |
  Puissances, racines et calcul littéral
theme: algebra
order: 3
tools: [fractions, prime-factors]
essentials:
  - |
    **Puissances.** Pour $a \ne 0$, $n$ et $p$ entiers : $a^n \times a^p = a^{n + p}$, $\frac{a^n}{a^p} = a^{n - p}$, $(a^n)^p = a^{np}$ et $a^{-n} = \frac{1}{a^n}$.
  - |
    **Racines.** Pour $a$ et $b$ positifs, $\sqrt{ab} = \sqrt{a} \times \sqrt{b}$. Il n'y a **pas de règle semblable pour une somme**. Pour tout réel $a$, $\sqrt{a^2} = |a|$.
  - |
    Les **identités remarquables** se lisent dans les deux sens.
    $$(a + b)^2 = a^2 + 2ab + b^2$$
    $$(a - b)^2 = a^2 - 2ab + b^2$$
    $$(a + b)(a - b) = a^2 - b^2$$
  - |
    Pour **factoriser**, cherche d'abord un facteur commun, puis une identité.
  - |
    Un quotient se simplifie par un **facteur** commun non nul, jamais par un terme d'une somme.
  - |
    Un **signe moins** devant une parenthèse ou une fraction porte sur toute la parenthèse ou tout le numérateur.
