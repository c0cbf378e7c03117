title: |
  Continuité et valeurs intermédiaires
theme: analysis
order: 7
tools: []
essentials:
  - |
    $f$ est **continue** en $a$ si $f(x)$ tend vers $f(a)$ quand $x$ tend vers $a$. Une fonction **dérivable** est continue ; la réciproque est fausse.
  - |
    **Valeurs intermédiaires.** Si $f$ est continue sur $[a ; b]$ et si $k$ est compris entre $f(a)$ et $f(b)$, l'équation $f(x) = k$ a **au moins une** solution dans $[a ; b]$.
  - |
    Si $f$ est en plus **strictement monotone**, cette solution est **unique**. À une borne ouverte, la limite remplace l'image.
  - |
    On encadre la solution par **balayage** ou par **dichotomie**, qui divise l'amplitude par 2 à chaque étape.
  - |
    **Point fixe.** Soit $u_{n+1} = f(u_n)$, avec $f$ continue sur un intervalle $I$ qui contient les termes. Si la suite converge vers $\ell \in I$, alors $f(\ell) = \ell$. Prouve **d'abord la convergence**.
