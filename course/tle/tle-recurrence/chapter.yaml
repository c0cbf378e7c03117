title: |
  Suites et raisonnement par récurrence
theme: sequences
order: 1
tools: []
essentials:
  - |
    Une **récurrence** prouve $P(n)$ pour tout $n \ge n_0$ en trois temps : initialisation, hérédité, conclusion.
  - |
    **Initialisation** : vérifie $P(n_0)$. Sans elle, l'hérédité ne prouve rien.
  - |
    **Hérédité** : suppose $P(n)$ vraie pour **un** entier $n \ge n_0$ fixé, jamais « pour tout $n$ », et démontre $P(n + 1)$.
  - |
    Une suite est **majorée** s'il existe un réel $M$ tel que $u_n \le M$ pour tout $n$. On définit de même **minorée** ; **bornée** signifie les deux.
  - |
    Si $u_{n+1} = f(u_n)$ avec $f$ croissante sur un intervalle contenant les termes, c'est l'**ordre de** $u_0$ **et** $u_1$ qui fixe le sens de variation.
  - |
    Pour montrer qu'une **suite auxiliaire** est géométrique, exprime $v_{n+1}$ en fonction de $v_n$.
  - |
    **Inégalité de Bernoulli** : pour $a > 0$ et $n \in \N$, $(1 + a)^n \ge 1 + na$.
