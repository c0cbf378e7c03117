title: |
  Combinatoire et dénombrement
theme: data_probability
order: 5
tools: []
essentials:
  - |
    Des cas **disjoints** s'additionnent ; des choix **successifs** se multiplient.
  - |
    **Avec ordre et répétition possible** : $n^k$ listes de $k$ éléments pris parmi $n$.
  - |
    **Avec ordre, sans répétition** : $\frac{n!}{(n - k)!}$ listes, pour $k \le n$. Il y a $n!$ **permutations** de $n$ éléments.
  - |
    **Sans ordre ni répétition**, ce sont des **combinaisons**. Pour $0 \le k \le n$ :
    $$\binom{n}{k} = \frac{n!}{k! \times (n - k)!} = \binom{n}{n - k}$$
  - |
    **Relation de Pascal**, pour $1 \le k \le n - 1$ :
    $$\binom{n}{k} = \binom{n - 1}{k - 1} + \binom{n - 1}{k}$$
  - |
    Un ensemble à $n$ éléments a $2^n$ **parties**, dont la partie vide.
  - |
    Avant de calculer, demande-toi si l'**ordre** compte et si un élément peut **revenir**. Pour « au moins un », passe par le **complémentaire**.
