title: |
  Fonctions de référence
theme: functions
order: 12
tools: []
essentials:
  - |
    Les fonctions **carré** (une parabole) et **valeur absolue** sont positives, strictement décroissantes sur $]-\infty ; 0]$ et strictement croissantes sur $[0 ; +\infty[$.
  - |
    La fonction **inverse** (une hyperbole) est strictement décroissante sur $]-\infty ; 0[$ et sur $]0 ; +\infty[$, mais **pas sur leur réunion**.
  - |
    La fonction **racine carrée** est définie et strictement croissante sur $[0 ; +\infty[$. La fonction **cube** l'est sur $\R$.
  - |
    Pour $k > 0$, $x^2 < k$ équivaut à $-\sqrt{k} < x < \sqrt{k}$ : **n'oublie pas les négatifs**.
  - |
    Si $0 < x < 1$, alors $x^3 < x^2 < x$. Si $x > 1$, c'est l'ordre inverse.
  - |
    Avant de résoudre ou d'encadrer, fais un **croquis** et regarde si tu traverses 0.
