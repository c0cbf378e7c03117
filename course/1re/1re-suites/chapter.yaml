title: |
  Généralités sur les suites
theme: sequences
order: 4
tools: []
essentials:
  - |
    $u_n$ est le **terme de rang** $n$. Ne confonds pas $u_{n+1}$, le terme suivant, avec $u_n + 1$.
  - |
    Une formule **explicite** donne $u_n$ directement à partir de $n$. Par **récurrence**, on part du premier terme et on calcule de proche en proche.
  - |
    Une suite est **croissante** si $u_{n+1} \ge u_n$ pour tout $n$, **décroissante** si $u_{n+1} \le u_n$ pour tout $n$.
  - |
    Le réflexe : étudier le **signe de la différence** $u_{n+1} - u_n$. Si tous les termes sont strictement positifs, tu peux aussi comparer $\frac{u_{n+1}}{u_n}$ à $1$.
  - |
    Si $u_n = f(n)$ avec $f$ **monotone** sur $[0 ; +\infty[$, la suite varie comme $f$. Cette règle ne vaut pas pour $u_{n+1} = f(u_n)$.
  - |
    Quelques termes ou un graphique permettent de **conjecturer** un sens de variation ou une limite, jamais de les prouver.
