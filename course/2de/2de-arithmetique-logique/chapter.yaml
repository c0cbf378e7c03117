title: |
  Arithmétique et raisonnement
theme: numbers
order: 2
tools: [prime-factors, gcd-lcm, fractions]
essentials:
  - |
    L'entier $a$ est un **multiple** de l'entier $b$ si $a = kb$, avec $k$ entier. Un entier **pair** s'écrit $2k$, un entier **impair** $2k + 1$.
  - |
    Un nombre **premier** a exactement deux diviseurs positifs. Une fraction est **irréductible** si ses deux termes n'ont aucun facteur premier commun.
  - |
    Des exemples ne prouvent pas un « pour tout », mais un seul **contre-exemple** le réfute.
  - |
    « $P$ **ou** $Q$ » reste vraie quand les deux le sont. La **négation** échange « et » et « ou », « tous » et « au moins un », et nie chaque propriété.
  - |
    « Si $P$, alors $Q$ » équivaut à sa **contraposée** « si non $Q$, alors non $P$ ». Sa **réciproque** « si $Q$, alors $P$ » s'étudie à part.
  - |
    **Par l'absurde**, on suppose le contraire et on aboutit à une contradiction : c'est ainsi qu'on prouve que $\sqrt{2}$ est irrationnel.
