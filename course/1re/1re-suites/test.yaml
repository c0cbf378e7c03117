calculator: false
questions:
  - id: recurrence-mixte
    section: recurrence
    points: 1.5
    prompt: |
      On pose $u_0 = 2$ et, pour tout $n \in \N$, $u_{n+1} = 3u_n - 2n$. Que vaut $u_3$ ?
    right: $44$
    wrong:
      - choice: $18$
        mistake: |
          Tu as pris $n = 1$ pour calculer $u_1$, puis gardé ce décalage. Il faut commencer par $n = 0$.
      - choice: $16$
        mistake: |
          C'est $u_2$ : il manque une étape.
      - choice: $2$
        mistake: |
          Tu as remplacé $u_2$ par son rang $2$ dans le dernier calcul.
    explanation: |
      Avec $n = 0$, $u_1 = 6$. Avec $n = 1$, $u_2 = 18 - 2 = 16$. Avec $n = 2$, $u_3 = 48 - 4 = 44$.
    check:
      python: |
        u = 2
        for n in range(3): u = 3*u - 2*n
        print(u)
  - id: developper-suivant
    section: terme-suivant
    points: 1.5
    prompt: |
      Pour tout $n \in \N$, $u_n = 2n^2 - 5n + 4$. Quelle est l'expression de $u_{n+1}$ ?
    right: $2n^2 - n + 1$
    wrong:
      - choice: $2n^2 - 5n + 5$
        mistake: |
          Tu as calculé $u_n + 1$.
      - choice: $2n^2 - 5n + 1$
        mistake: |
          Tu as oublié le double produit de $(n + 1)^2$.
      - choice: $2n^2 - n + 11$
        mistake: |
          Tu as écrit $-5n + 5$. En développant $-5(n + 1)$, on obtient $-5n - 5$.
    explanation: |
      On développe $2(n + 1)^2 - 5(n + 1) + 4 = 2n^2 + 4n + 2 - 5n - 5 + 4$, soit $2n^2 - n + 1$.
    check:
      value: |
        2(n+1)^2 - 5(n+1) + 4
  - id: lire-escalier
    section: representation
    points: 2
    prompt: |
      Voici la courbe d'une fonction $f$. On pose $u_0 = 1$ et, pour tout $n \in \N$, $u_{n+1} = f(u_n)$. Que vaut $u_3$ ?
    figure: courbe-f
    right: $2$
    wrong:
      - choice: $6$
        mistake: |
          Tu as lu $f(3)$, en mettant le rang à la place du terme précédent.
      - choice: $5$
        mistake: |
          Tu as lu deux images seulement : c'est $u_2$.
      - choice: $4$
        mistake: |
          C'est $u_1$, l'image du premier terme. Il faut encore deux lectures.
    explanation: |
      On lit $u_1 = f(1) = 4$, puis $u_2 = f(4) = 5$, et enfin $u_3 = f(5) = 2$.
    check:
      python: |
        f = {0: 1, 1: 4, 2: 5.5, 3: 6, 4: 5, 5: 2, 6: 0}
        print(f[f[f[1]]])
  - id: etang
    section: recurrence
    points: 2
    prompt: |
      Un étang contient 2 000 truites. Chaque année, on en pêche 30 %, puis on en relâche 400. On néglige toute autre variation. Combien y a-t-il de truites après deux ans ?
    right: $1660$
    wrong:
      - choice: $1456$
        mistake: |
          Tu as relâché les truites avant la pêche, et non après.
      - choice: $700$
        mistake: |
          Tu as gardé 30 % des truites, alors qu'il en reste 70 %.
      - choice: $1600$
        mistake: |
          Tu as retiré 600 truites chaque année. La deuxième pêche porte sur 1 800 truites, et non sur 2 000.
    explanation: |
      On modélise par $u_0 = 2000$ et $u_{n+1} = 0,7u_n + 400$. Alors $u_1 = 1800$ et $u_2 = 1260 + 400 = 1660$.
    check:
      value: |
        0,7(0,7 \times 2000 + 400) + 400
  - id: seuil-python
    section: algorithme
    points: 2
    prompt: |
      Qu'affiche ce programme ?
      ```python
      u = 3
      n = 0
      while u < 35:
          u = 2 * u - n
          n = n + 1
      print(n)
      ```
    right: $4$
    wrong:
      - choice: $37$
        mistake: |
          C'est la dernière valeur de `u`. Le programme affiche le rang `n`.
      - choice: $3$
        mistake: |
          Tu as fait un tour de moins. Au rang $3$, `u` vaut 20 : la boucle continue.
      - choice: $5$
        mistake: |
          Tu as compté les termes depuis $u_0$. Le programme compte les tours.
    explanation: |
      Ici $u_0 = 3$ et $u_{n+1} = 2u_n - n$. On obtient $6$, $11$, $20$, puis $u_4 = 37$, premier terme à atteindre $35$.
    check:
      python: ''
  - id: rang-croissance
    section: difference
    points: 2.5
    prompt: |
      Pour tout $n \in \N$, $u_n = 2n^2 - 21n$. Quel est le plus petit rang à partir duquel la suite est croissante ?
    right: $5$
    wrong:
      - choice: $11$
        mistake: |
          C'est le rang à partir duquel les termes sont strictement positifs. Il faut le signe de la différence.
      - choice: $4$
        mistake: |
          Tu as pris l'entier juste avant $4,75$. Pour $n = 4$, la différence vaut $-3$ : la suite descend encore.
      - choice: $6$
        mistake: |
          Tu as arrondi à l'entier supérieur. Le sommet de la parabole est en $5,25$, mais on a déjà $u_6 > u_5$.
    explanation: |
      On trouve $u_{n+1} - u_n = 4n - 19$. Cette différence est positive pour $n \ge 4,75$, c'est-à-dire à partir de $n = 5$.
    check:
      python: |
        u = lambda n: 2*n*n - 21*n
        print(1 + max(n for n in range(200) if u(n+1) < u(n)))
  - id: difference-fraction
    section: autres-differences
    points: 2.5
    prompt: |
      Pour tout $n \in \N$, $u_n = \frac{n + 5}{n + 1}$. Pour étudier le sens de variation, on calcule $u_{n+1} - u_n$. Que trouve-t-on ?
    right: $\frac{-4}{(n + 1)(n + 2)}$
    wrong:
      - choice: $\frac{4}{(n + 1)(n + 2)}$
        mistake: |
          Tu as calculé $u_n - u_{n+1}$.
      - choice: $\frac{1}{n + 1}$
        mistake: |
          Tu as gardé $n + 1$ sous la barre de $u_{n+1}$. Le rang change aussi au dénominateur, qui devient $n + 2$.
      - choice: $\frac{14n + 16}{(n + 1)(n + 2)}$
        mistake: |
          Tu n'as changé que le signe de $n^2$. Le signe moins porte sur les trois termes de $n^2 + 7n + 10$.
    explanation: |
      Sur le dénominateur $(n + 1)(n + 2)$, le numérateur est $(n + 6)(n + 1) - (n + 5)(n + 2) = -4$. La suite est strictement décroissante.
    check:
      value: |
        \frac{n+6}{n+2} - \frac{n+5}{n+1}
  - id: tournoi
    section: motif
    points: 2
    prompt: |
      Dans un championnat, chaque équipe rencontre deux fois chacune des autres. On note $m_n$ le nombre de matchs pour $n$ équipes, avec $n \ge 2$. Que vaut $m_{n+1} - m_n$ ?
    right: $2n$
    wrong:
      - choice: $n$
        mistake: |
          Tu n'as compté que les matchs aller.
      - choice: $2n + 2$
        mistake: |
          Tu as compté $n + 1$ adversaires. La nouvelle équipe ne joue pas contre elle-même.
      - choice: $2n - 2$
        mistake: |
          Tu as compté $n - 1$ adversaires. La nouvelle équipe en a $n$.
    explanation: |
      Une équipe de plus ajoute deux matchs contre chacune des $n$ équipes déjà inscrites : $m_{n+1} = m_n + 2n$.
    check:
      value: |
        (n+1)n - n(n-1)
  - id: sans-limite
    section: limite
    points: 2
    prompt: |
      Ces expressions sont les termes généraux de quatre suites, pour $n \ge 1$. En examinant de grands rangs, laquelle semble ne pas avoir de limite, ni finie ni infinie ?
    right: $(-1)^n + \frac{1}{n}$
    wrong:
      - choice: $\frac{(-1)^n}{n}$
        mistake: |
          Tu as conclu parce que le signe alterne. Les termes se resserrent pourtant autour de $0$.
      - choice: $n + (-1)^n$
        mistake: |
          Tu n'as regardé que les oscillations. Chaque terme vaut au moins $n - 1$ : la suite tend vers $+\infty$.
      - choice: $\frac{1 - 3n}{n}$
        mistake: |
          Ce terme s'écrit $\frac{1}{n} - 3$ et se rapproche de $-3$.
    explanation: |
      Pour $n = 1000$, $(-1)^n + \frac{1}{n}$ vaut $1,001$. Au rang suivant, il est proche de $-1$. Cette alternance ne s'amortit pas.
    unchecked: absence of a limit cannot be checked
  - id: monotonie-recurrente
    section: autres-differences
    points: 2
    prompt: |
      On pose $u_0 = 2$ et, pour tout $n \in \N$, $u_{n+1} = -u_n^2 + 3u_n - 1$. Quelle affirmation est vraie ?
    right: |
      La suite est décroissante.
    wrong:
      - choice: |
          La suite est croissante.
        mistake: |
          Tu as sans doute oublié un signe moins. La différence $u_{n+1} - u_n$ est l'opposé d'un carré : elle n'est jamais strictement positive.
      - choice: |
          La suite est constante.
        mistake: |
          Tu as oublié le premier terme : $u_0 = 2$ et $u_1 = 1$. La suite n'est constante qu'à partir du rang $1$.
      - choice: |
          La suite n'est pas monotone.
        mistake: |
          Tu as étudié les variations du trinôme, ou exigé une baisse stricte. Une suite décroissante peut avoir des termes égaux.
    explanation: |
      Pour tout $n$, $u_{n+1} - u_n = -u_n^2 + 2u_n - 1 = -(u_n - 1)^2$, qui est négatif ou nul. La suite est décroissante.
