title: |
  Fonctions dérivées
theme: analysis
order: 9
tools: []
essentials:
  - |
    **Puissances.** Pour $n$ entier non nul, $x^n$ a pour dérivée $nx^{n - 1}$ (avec $x \ne 0$ si $n < 0$). Une constante a une dérivée nulle.
  - |
    **Inverse et racine.** $\frac{1}{x}$ a pour dérivée $-\frac{1}{x^2}$, pour $x \ne 0$ ; $\sqrt{x}$ a pour dérivée $\frac{1}{2\sqrt{x}}$, pour $x > 0$.
  - |
    Pour $u$ et $v$ dérivables sur un intervalle et $k$ réel, on dérive **terme à terme** : $(u + v)' = u' + v'$ et $(ku)' = ku'$.
  - |
    **Produit** : $(uv)' = u'v + uv'$, et non $u'v'$.
  - |
    **Quotient**, si $v$ ne s'annule pas. L'ordre compte au numérateur.
    $$\left(\frac{u}{v}\right)' = \frac{u'v - uv'}{v^2}$$
    En particulier, $\left(\frac{1}{v}\right)' = -\frac{v'}{v^2}$.
  - |
    La racine carrée et la valeur absolue sont définies en $0$, mais n'y sont **pas dérivables**.
  - |
    Pour trouver les **tangentes de pente** $m$, résous $f'(x) = m$.
