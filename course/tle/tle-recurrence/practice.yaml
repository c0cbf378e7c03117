calculator: false
questions:
  - id: deuxieme-terme
    section: rediger
    prompt: |
      On pose $u_0 = 3$ et, pour tout $n \in \N$, $u_{n+1} = 2u_n - n$. Que vaut $u_2$ ?
    right: $11$
    wrong:
      - choice: $8$
        mistake: |
          Tu as retiré 1, puis 2. Pour calculer $u_1$, il faut prendre $n = 0$ dans la relation.
      - choice: $6$
        mistake: |
          C'est $u_1$ : il reste une étape.
      - choice: $20$
        mistake: |
          Une étape de trop : ce nombre est $u_3$.
    explanation: |
      Avec $n = 0$ : $u_1 = 2 \times 3 - 0 = 6$. Avec $n = 1$ : $u_2 = 2 \times 6 - 1 = 11$.
    check:
      python: |
        u = 3
        for n in range(2): u = 2*u - n
        print(u)
  - id: debut-heredite
    section: rediger
    prompt: |
      On démontre par récurrence qu'une propriété $P(n)$ est vraie pour tout $n \in \N$. Que suppose-t-on au début de l'hérédité ?
    right: $P(n)$ vraie pour un entier $n$ fixé
    wrong:
      - choice: $P(n)$ vraie pour tout entier $n$
        mistake: |
          C'est la conclusion de toute la démonstration. Si tu la supposes, tu ne prouves rien.
      - choice: $P(n + 1)$ vraie pour un entier $n$ fixé
        mistake: |
          Tu as supposé ce qu'il faut démontrer : $P(n + 1)$ est le but de l'hérédité.
      - choice: Seulement que $P(0)$ est vraie
        mistake: |
          Tu as confondu l'hérédité et l'initialisation. D'ailleurs, $P(0)$ ne se suppose pas : elle se vérifie.
    explanation: |
      On fixe un entier $n$ quelconque, on suppose $P(n)$ vraie pour cet entier, et on en déduit $P(n + 1)$.
  - id: rang-suivant
    section: somme
    prompt: |
      La propriété $P(n)$ s'écrit $u_n = n(2n - 1)$. D'après $P(n + 1)$, à quoi $u_{n+1}$ est-il égal ?
    right: $(n + 1)(2n + 1)$
    wrong:
      - choice: $2n(n + 1)$
        mistake: |
          Des parenthèses manquent : $2n - 1$ devient $2(n + 1) - 1$, et non $2n + 1 - 1$.
      - choice: $n(2n - 1) + 1$
        mistake: |
          Tu as ajouté 1 au terme. C'est le rang qui augmente de 1.
      - choice: $(n + 1)(2n - 1)$
        mistake: |
          Seul le premier $n$ a été remplacé. Il faut les remplacer tous.
    explanation: |
      On remplace chaque $n$ par $n + 1$. Le second facteur devient $2(n + 1) - 1 = 2n + 1$, donc $u_{n+1} = (n + 1)(2n + 1)$.
    check:
      let:
        - f(x) = x(2x - 1)
      value: f(n + 1)
  - id: heredite-seule
    section: initialisation
    prompt: |
      Maël a seulement démontré que, pour tout $n \in \N$, si $P(n)$ est vraie, alors $P(n + 1)$ est vraie. Quelle affirmation est certaine ?
    right: Si $P(3)$ est vraie, $P(8)$ aussi
    wrong:
      - choice: $P(n)$ est vraie pour tout $n$
        mistake: |
          Il manque l'initialisation. Une propriété héréditaire peut n'être vraie à aucun rang.
      - choice: Si $P(8)$ est vraie, $P(3)$ aussi
        mistake: |
          Tu as utilisé l'hérédité à rebours. Elle transmet la propriété aux rangs suivants, pas aux précédents.
      - choice: Si $P(3)$ est fausse, $P(8)$ aussi
        mistake: |
          Tu as supposé que le faux se transmet aussi. Une propriété héréditaire peut devenir vraie en route, comme « $n \ge 5$ ».
    explanation: |
      Sans initialisation, on ne sait pas si la propriété est vraie quelque part. Mais si elle l'est au rang 3, elle se transmet aux rangs 4, 5, 6, 7 et 8.
  - id: adherents
    section: auxiliaire
    prompt: |
      Chaque année, un club perd 15 % de ses adhérents, puis en accueille 40 nouveaux. On modélise par $u_n$ son effectif l'année $n$. À quoi $u_{n+1}$ est-il égal ?
    right: $0,85u_n + 40$
    wrong:
      - choice: $0,15u_n + 40$
        mistake: |
          Avec $0,15u_n$, tu as compté ceux qui partent. Il faut garder ceux qui restent.
      - choice: $0,85(u_n + 40)$
        mistake: |
          Tu as appliqué la baisse aux 40 nouveaux. Ils arrivent après les départs.
      - choice: $1,15u_n + 40$
        mistake: |
          Tu as traduit une hausse de 15 %. Pour une baisse, on multiplie par $1 - 0,15$.
    explanation: |
      Il reste 85 % des adhérents, soit $0,85u_n$. On ajoute ensuite les 40 nouveaux.
    check:
      let:
        - u_n = 100 + 7n
      value: u_n - \frac{15}{100} u_n + 40
  - id: lire-un-terme
    section: escalier
    prompt: |
      On pose $u_0 = 1$ et $u_{n+1} = f(u_n)$, où $f$ est la fonction représentée. Que vaut $u_2$, par lecture graphique ?
    figure: lecture-termes
    right: $5$
    wrong:
      - choice: $4,2$
        mistake: |
          Tu as lu $f(2)$. Or $u_2$ est l'image de $u_1$, pas celle du rang 2.
      - choice: $3$
        mistake: |
          Tu as lu $u_1$. Il faut encore prendre son image par $f$.
      - choice: $6$
        mistake: |
          Tu as appliqué $f$ trois fois, ce qui donne $u_3$.
    explanation: |
      On lit $u_1 = f(1) = 3$. On reporte 3 en abscisse, puis on lit $u_2 = f(3) = 5$.
    unchecked: read on the figure
  - id: appel-python
    section: python
    prompt: |
      Que renvoie l'appel `terme(3)` ?
      ```python
      def terme(n):
          u = 2
          for k in range(n):
              u = 3 * u - k
          return u
      ```
    right: $49$
    wrong:
      - choice: $17$
        mistake: |
          Tu n'as fait que deux tours. Avec `range(3)`, il y en a trois.
      - choice: $36$
        mistake: |
          Tu as fait varier `k` de 1 à 3, alors qu'il va de 0 à 2.
      - choice: $15$
        mistake: |
          Tu as retiré 3 à chaque tour. C'est `k` que l'on retire, pas `n`.
    explanation: |
      La variable `k` vaut 0, 1, puis 2. La variable `u` devient $3 \times 2 - 0 = 6$, puis $3 \times 6 - 1 = 17$, puis $3 \times 17 - 2 = 49$.
    check:
      python: print(terme(3))
  - id: image-encadrement
    section: monotonie
    prompt: |
      Une suite vérifie $u_{n+1} = 7 - 2u_n$. Pour un entier $n$, on suppose que $1 \le u_n \le 3$. À quel intervalle $u_{n+1}$ appartient-il à coup sûr ?
    right: $[1 ; 5]$
    wrong:
      - choice: $[9 ; 13]$
        mistake: |
          Tu as multiplié par 2 au lieu de $-2$.
      - choice: $[4 ; 6]$
        mistake: |
          Le facteur 2 a disparu : tu as encadré $7 - u_n$.
      - choice: $[-6 ; -2]$
        mistake: |
          C'est l'encadrement de $-2u_n$. Il reste à ajouter 7.
    explanation: |
      Multiplier par $-2$ renverse l'ordre : $-6 \le -2u_n \le -2$. En ajoutant 7, on obtient $1 \le u_{n+1} \le 5$.
    check:
      test: X_1 \le 7 - 2 \times 3 \land 7 - 2 \times 1 \le X_2
  - id: minorer-une-puissance
    section: bernoulli
    prompt: |
      Quel minorant de $1,02^{50}$ l'inégalité de Bernoulli $(1 + a)^n \ge 1 + na$ donne-t-elle ?
    right: $2$
    wrong:
      - choice: $52$
        mistake: |
          Tu as pris $a = 1,02$. C'est $1 + a$ qui vaut 1,02.
      - choice: $11$
        mistake: |
          Tu as pris $a = 0,2$ au lieu de $0,02$.
      - choice: $51$
        mistake: |
          Tu as calculé $n(1 + a)$ au lieu de $1 + na$.
    explanation: |
      Avec $a = 0,02$ et $n = 50$, on obtient $1,02^{50} \ge 1 + 50 \times 0,02 = 2$.
    check: 1 + 50 \times (1,02 - 1)
  - id: retour-a-la-suite
    section: auxiliaire
    prompt: |
      On pose $u_0 = 10$ et $u_{n+1} = 0,5u_n + 3$. La suite définie par $v_n = u_n - 6$ est géométrique de raison 0,5. Quelle est l'expression de $u_n$ ?
    right: $4 \times 0,5^n + 6$
    wrong:
      - choice: $10 \times 0,5^n + 6$
        mistake: |
          Tu as pris $u_0$ pour premier terme de $(v_n)$, au lieu de $u_0 - 6$.
      - choice: $4 \times 0,5^n - 6$
        mistake: |
          Tu as retranché 6 une seconde fois. De $v_n = u_n - 6$, on tire $u_n = v_n + 6$.
      - choice: $4 \times 0,5^n$
        mistake: |
          C'est l'expression de $v_n$. Il faut revenir à $u_n$.
    explanation: |
      On a $v_0 = 10 - 6 = 4$, donc $v_n = 4 \times 0,5^n$. Puis $u_n = v_n + 6 = 4 \times 0,5^n + 6$.
    check: (10 - 6) \times 0,5^n + 6
