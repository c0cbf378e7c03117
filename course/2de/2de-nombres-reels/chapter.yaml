title: |
  Nombres réels et intervalles
theme: numbers
order: 1
tools: [fractions]
essentials:
  - |
    Les **entiers naturels**, les **entiers relatifs**, les **décimaux**, les **rationnels** et les **réels** s'emboîtent.
    $$\N \subset \Z \subset \D \subset \Q \subset \R$$
  - |
    **Simplifie** un nombre avant de le classer. Le rationnel $\frac{1}{3}$ n'est pas décimal ; $\sqrt{2}$ et $\pi$ sont **irrationnels**.
  - |
    L'**intervalle** $[a ; b[$ contient les réels $x$ tels que $a \le x < b$. Du côté de l'infini, le crochet est **toujours ouvert**.
  - |
    L'**intersection** $I \cap J$ contient ce qui est dans $I$ **et** dans $J$ ; la **réunion** $I \cup J$, ce qui est dans $I$ **ou** dans $J$.
  - |
    La **valeur absolue** $|x|$ vaut $x$ si $x \ge 0$, et $-x$ sinon. La **distance** entre $a$ et $b$ est $|a - b|$.
  - |
    Pour $r > 0$, $|x - a| \le r$ équivaut à $x \in [a - r ; a + r]$ : **centre** $a$, **rayon** $r$.
