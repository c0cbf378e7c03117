title: |
  Primitives et équations différentielles
theme: analysis
order: 12
tools: []
essentials:
  - |
    $F$ est une **primitive** de $f$ sur un intervalle si $F' = f$. Toute fonction continue sur un intervalle en admet, et elles diffèrent d'une **constante**.
  - |
    **Primitives usuelles** : $x^n$ donne $\frac{x^{n+1}}{n + 1}$ pour $n \in \N$, $\e^x$ donne $\e^x$ et, sur $]0 ; +\infty[$, $\frac{1}{x}$ donne $\ln x$.
  - |
    **Formes composées** : $u'\e^u$ donne $\e^u$, $u'u^n$ donne $\frac{u^{n+1}}{n + 1}$ et, si $u > 0$, $\frac{u'}{u}$ donne $\ln u$. Contrôle en dérivant.
  - |
    Les **solutions** de $y' = ay$ sont les fonctions $x \mapsto C\e^{ax}$, avec $C$ réel.
  - |
    Pour $y' = ay + b$, avec $a \ne 0$, ajoute la **solution constante** $-\frac{b}{a}$. Pour $y' = ay + f$, ajoute une **solution particulière**.
  - |
    La **condition initiale** fixe $C$ : utilise-la en dernier, sur la solution complète.
