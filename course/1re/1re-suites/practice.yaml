calculator: false
questions:
  - id: terme-explicite
    section: vocabulaire
    prompt: |
      Pour tout $n \in \N$, $u_n = 2n^2 - 5$. Que vaut $u_3$ ?
    right: $13$
    wrong:
      - choice: $31$
        mistake: |
          Tu as calculé $(2 \times 3)^2$. Le carré porte sur $n$ seulement.
      - choice: $7$
        mistake: |
          Tu as doublé $3$ au lieu de l'élever au carré.
      - choice: $3$
        mistake: |
          C'est le troisième terme, $u_2$. On demande le terme de rang $3$.
    explanation: |
      On remplace $n$ par $3$ : $u_3 = 2 \times 9 - 5 = 13$.
    check:
      value: |
        2 \times 3^2 - 5
  - id: lecture-terme
    section: representation
    prompt: |
      Voici les premiers termes d'une suite $(u_n)$. Que vaut $u_2$ ?
    figure: lecture
    right: $5$
    wrong:
      - choice: $4$
        mistake: |
          Tu as cherché le rang du terme égal à $2$. Le rang se lit en abscisse.
      - choice: $3$
        mistake: |
          Tu as lu le deuxième point. Il représente $u_1$, car les rangs commencent à $0$.
      - choice: $6$
        mistake: |
          Tu as lu un rang trop loin : c'est $u_3$.
    explanation: |
      Le point d'abscisse $2$ a pour ordonnée $5$, donc $u_2 = 5$.
    unchecked: read on the figure
  - id: deux-pas
    section: recurrence
    prompt: |
      On pose $u_0 = 3$ et, pour tout $n \in \N$, $u_{n+1} = 4u_n - 5$. Que vaut $u_2$ ?
    right: $23$
    wrong:
      - choice: $3$
        mistake: |
          Tu as calculé $4 \times 2 - 5$ : c'est le terme précédent qu'il faut multiplier, pas le rang.
      - choice: $7$
        mistake: |
          Tu as arrêté le calcul à $u_1$.
      - choice: $87$
        mistake: |
          Tu as appliqué la relation trois fois : c'est $u_3$.
    explanation: |
      On calcule $u_1 = 4 \times 3 - 5 = 7$, puis $u_2 = 4 \times 7 - 5 = 23$.
    check:
      value: |
        4(4 \times 3 - 5) - 5
  - id: rang-suivant
    section: terme-suivant
    prompt: |
      Pour tout $n \in \N$, $u_n = 5n - 2$. Quelle est l'expression de $u_{n+1}$ ?
    right: $5n + 3$
    wrong:
      - choice: $5n - 1$
        mistake: |
          C'est $u_n + 1$ : tu as ajouté $1$ au terme et non au rang.
      - choice: $5n + 5$
        mistake: |
          Le $-2$ de la formule a disparu en route.
      - choice: $5n - 7$
        mistake: |
          C'est le terme précédent, $u_{n-1}$.
    explanation: |
      On remplace $n$ par $(n + 1)$ : $u_{n+1} = 5(n + 1) - 2 = 5n + 3$.
    check:
      value: |
        5(n+1) - 2
  - id: boucle
    section: algorithme
    prompt: |
      Qu'affiche ce programme ?
      ```python
      u = 1
      for k in range(3):
          u = 2 * u + 3
      print(u)
      ```
    right: $29$
    wrong:
      - choice: $13$
        mistake: |
          Tu n'as fait que deux tours. Il y en a trois : `k` vaut 0, 1, puis 2.
      - choice: $61$
        mistake: |
          Tu as fait quatre tours. Dans `range(3)`, la valeur 3 est exclue.
      - choice: $7$
        mistake: |
          Tu as doublé le compteur `k` au lieu du terme `u`.
    explanation: |
      La variable `u` prend successivement les valeurs $5$, $13$ et $29$.
    check:
      python: ''
  - id: motif-croix
    section: motif
    prompt: |
      Le motif 1 compte 5 carreaux. À chaque étape, on allonge chaque branche d'un carreau. Combien de carreaux compte le motif 10 ?
    figure: croix
    right: $41$
    wrong:
      - choice: $50$
        mistake: |
          Tu as multiplié le motif 1 par $10$, mais il n'y a qu'un carreau central.
      - choice: $40$
        mistake: |
          Il manque le carreau central.
      - choice: $45$
        mistake: |
          Tu as compté dix étapes. Du motif 1 au motif 10, il y en a neuf.
    explanation: |
      Le motif $n$ a quatre branches de $n$ carreaux et un centre, soit $4n + 1$ carreaux. Pour $n = 10$, on trouve $41$.
    check:
      python: |
        print(5 + sum(4 for k in range(1, 10)))
  - id: limite-simple
    section: limite
    prompt: |
      Pour tout $n \ge 1$, $u_n = 5 - \frac{2}{n}$. En calculant $u_{10}$, $u_{100}$ et $u_{1000}$, quelle limite conjectures-tu ?
    right: $5$
    wrong:
      - choice: $0$
        mistake: |
          C'est la limite de $\frac{2}{n}$ seul.
      - choice: $3$
        mistake: |
          C'est le premier terme. La limite concerne les grands rangs.
      - choice: $+\infty$
        mistake: |
          Tu as cru qu'une suite croissante tend toujours vers $+\infty$. Celle-ci reste inférieure à $5$.
    explanation: |
      On trouve $4,8$, puis $4,98$, puis $4,998$. Les termes semblent tendre vers $5$.
    check:
      value: |
        \lim_{x \to +\infty} (5 - \frac{2}{x})
  - id: trois-termes
    section: variations
    prompt: |
      On sait seulement qu'une suite vérifie $u_0 = 2$, $u_1 = 6$ et $u_2 = 7$. Que peut-on affirmer ?
    right: |
      Elle n'est pas décroissante.
    wrong:
      - choice: |
          Elle est croissante.
        mistake: |
          Tu as conclu à partir de trois termes. Rien n'empêche $u_3$ d'être plus petit que $u_2$.
      - choice: |
          Elle n'est pas monotone.
        mistake: |
          Tu as confondu « monotone » et « à écarts égaux ». La suite pourrait très bien continuer à monter.
      - choice: |
          Tous ses termes sont positifs.
        mistake: |
          Tu as généralisé trop vite. Trois termes ne renseignent pas sur le signe des suivants.
    explanation: |
      L'inégalité $u_1 > u_0$ suffit à exclure la décroissance. Pour prouver la croissance, il faudrait comparer $u_{n+1}$ et $u_n$ pour tout $n$.
  - id: calcul-difference
    section: difference
    prompt: |
      Pour tout $n \in \N$, $u_n = n^2 + 4n$. Que vaut $u_{n+1} - u_n$ ?
    right: $2n + 5$
    wrong:
      - choice: $1$
        mistake: |
          Tu as remplacé $u_{n+1}$ par $u_n + 1$.
      - choice: $5$
        mistake: |
          Le double produit manque dans le développement de $(n + 1)^2$.
      - choice: $10n + 5$
        mistake: |
          Tu n'as soustrait que $n^2$. Le signe moins porte sur tout $u_n$, donc aussi sur $4n$.
    explanation: |
      On a $u_{n+1} = (n + 1)^2 + 4(n + 1) = n^2 + 6n + 5$. En retirant $n^2 + 4n$, il reste $2n + 5$.
    check:
      value: |
        (n+1)^2 + 4(n+1) - (n^2 + 4n)
  - id: calcul-quotient
    section: quotient-fonction
    prompt: |
      Pour tout $n \in \N$, $u_n = \frac{2^n}{5^{n+1}}$. Que vaut $\frac{u_{n+1}}{u_n}$ ?
    right: $\frac{2}{5}$
    wrong:
      - choice: $\frac{5}{2}$
        mistake: |
          Tu as divisé $u_n$ par $u_{n+1}$.
      - choice: $2$
        mistake: |
          Tu n'as changé de rang qu'au numérateur. L'exposant du dénominateur augmente lui aussi : il devient $n + 2$.
      - choice: $\frac{2}{25}$
        mistake: |
          C'est $u_1$ : il reste à le diviser par $u_0$.
    explanation: |
      D'un rang au suivant, le numérateur est multiplié par $2$ et le dénominateur par $5$. Le quotient vaut $\frac{2}{5}$ : cette suite à termes strictement positifs est décroissante.
    check:
      value: |
        \frac{2^{n+1}}{5^{n+2}} \times \frac{5^{n+1}}{2^n}
