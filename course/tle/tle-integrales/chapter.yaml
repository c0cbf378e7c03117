title: |
  Calcul intégral
theme: analysis
order: 14
tools: []
essentials:
  - |
    Pour $f$ continue et positive sur $[a ; b]$, l'intégrale est l'**aire sous la courbe**. Sous l'axe, une aire compte négativement.
  - |
    Si $F$ est une **primitive** de $f$, continue sur $[a ; b]$ :
    $$\int_a^b f(x) \dd x = F(b) - F(a)$$
  - |
    Si $f$ est continue sur un intervalle contenant $a$, $x \mapsto \int_a^x f(t) \dd t$ est sa primitive qui **s'annule en** $a$.
  - |
    L'intégrale est **linéaire**, vérifie la relation de **Chasles** et, si $a \le b$, conserve l'**ordre**.
  - |
    **Par parties**, pour $u$ et $v$ dérivables, de dérivées continues :
    $$\int_a^b uv' = \left[uv\right]_a^b - \int_a^b u'v$$
  - |
    Si $f \ge g$ sur $[a ; b]$, l'**aire entre les courbes** est l'intégrale de $f - g$.
  - |
    La **valeur moyenne** de $f$ sur $[a ; b]$, avec $a < b$, est son intégrale divisée par $b - a$.
