title: |
  Logarithme népérien
theme: analysis
order: 10
tools: [quadratic]
essentials:
  - |
    $\ln$ est la **réciproque de l'exponentielle**, définie sur $]0 ; +\infty[$ : $\ln a = b$ équivaut à $a = \e^b$. Ainsi $\ln 1 = 0$ et $\ln \e = 1$.
  - |
    Pour $a > 0$, $b > 0$ et $n$ entier, un **produit devient une somme** : $\ln(ab) = \ln a + \ln b$, $\ln\left(\frac{a}{b}\right) = \ln a - \ln b$ et $\ln(a^n) = n\ln a$. Il n'y a pas de règle pour $\ln(a + b)$.
  - |
    $\ln$ est **strictement croissante**, de limites $-\infty$ en 0 et $+\infty$ en $+\infty$.
  - |
    **Dérivées** : $\ln'(x) = \frac{1}{x}$ et, pour $u$ dérivable et strictement positive, $(\ln u)' = \frac{u'}{u}$.
  - |
    **Croissances comparées**, pour tout entier $n \ge 1$ : $\frac{\ln x}{x^n}$ tend vers 0 en $+\infty$, et $x^n\ln x$ tend vers 0 en 0.
  - |
    Avant de résoudre, cherche les **conditions d'existence**.
  - |
    Si $0 < q < 1$, $\ln q$ est **négatif** : diviser par ce nombre retourne l'inégalité.
