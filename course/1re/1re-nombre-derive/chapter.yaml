title: |
  Nombre dérivé et tangente
theme: analysis
order: 7
tools: []
essentials:
  - |
    Le **taux de variation** de $f$ entre deux réels distincts $a$ et $b$ est $\frac{f(b) - f(a)}{b - a}$ : c'est la pente d'une sécante.
  - |
    $f$ est **dérivable** en $a$ si le taux entre $a$ et $a + h$ tend vers un réel quand $h$ tend vers $0$. C'est le **nombre dérivé** :
    $$f'(a) = \lim_{h \to 0} \frac{f(a + h) - f(a)}{h}$$
    Simplifie par $h$ avant de le faire tendre vers $0$.
  - |
    La **tangente** à l'abscisse $a$ a alors pour équation :
    $$y = f'(a)(x - a) + f(a)$$
  - |
    $f(a)$ est une **ordonnée**, $f'(a)$ une **pente**. Lis cette pente avec deux points de la tangente, en regardant les graduations.
  - |
    Pour $h$ proche de $0$, l'**approximation linéaire** donne $f(a + h) \approx f(a) + f'(a) \times h$.
  - |
    Une **vitesse instantanée** et un **coût marginal** sont des nombres dérivés.
