title: |
  Dérivation et convexité
theme: analysis
order: 6
tools: [quadratic]
essentials:
  - |
    **Composée.** Si $u$ est dérivable sur $I$, à valeurs dans un intervalle où $v$ est dérivable :
    $$(v \circ u)'(x) = u'(x) \times v'(u(x))$$
  - |
    N'oublie pas le **facteur** $u'$ : $(\e^u)' = u'\e^u$, $(u^n)' = nu'u^{n-1}$ et, si $u > 0$, $(\sqrt{u})' = \frac{u'}{2\sqrt{u}}$.
  - |
    Une fonction est **convexe** sur un intervalle si sa courbe y est en dessous de ses cordes. Convexe ne veut pas dire croissante.
  - |
    Pour $f$ deux fois dérivable sur un intervalle, être convexe **équivaut** à chacune de ces conditions : $f'' \ge 0$ ; $f'$ est croissante ; la courbe est au-dessus de ses tangentes. Pour **concave**, tout s'inverse.
  - |
    En un **point d'inflexion**, la courbe traverse sa tangente. C'est le cas si $f''$ s'annule **en changeant de signe**.
  - |
    Devant un graphique, lis d'abord le **nom de la courbe** : $f$, $f'$ ou $f''$.
