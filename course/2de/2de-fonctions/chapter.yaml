title: |
  Fonctions : courbes et variations
theme: functions
order: 7
tools: [equations]
essentials:
  - |
    Si $f(a) = b$, alors $b$ est **l'image** de $a$, et $a$ est **un antécédent** de $b$ : le point $(a ; b)$ est sur la courbe. Pour trouver les antécédents, on résout une équation.
  - |
    L'**ensemble de définition** exclut les divisions par 0 et les racines carrées de nombres strictement négatifs.
  - |
    Les solutions de $f(x) = k$ ou de $f(x) < g(x)$ se lisent sur l'axe des **abscisses**.
  - |
    Sur un intervalle, une fonction **croissante** conserve l'ordre : si $a < b$, alors $f(a) \le f(b)$. Une fonction **décroissante** l'inverse. Croissante ne veut pas dire positive !
  - |
    Pour $a$ dans $I$, $f(a)$ est le **maximum** de $f$ sur $I$ si $f(x) \le f(a)$ pour tout $x$ de $I$ ; il est **atteint en** $a$. Pour un **minimum**, $f(x) \ge f(a)$.
