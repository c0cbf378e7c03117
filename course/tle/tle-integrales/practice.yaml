calculator: false
questions:
  - id: encadrer-aire
    section: aire
    prompt: |
      Voici la courbe d'une fonction $f$. Quel encadrement de $I = \int_1^5 f(x) \dd x$ est correct ?
    figure: encadrer
    right: $8 \le I \le 12$
    wrong:
      - choice: $2 \le I \le 3$
        mistake: |
          Tu as encadré les valeurs de $f$. Il faut les multiplier par la largeur du domaine.
      - choice: $13 \le I \le 15$
        mistake: |
          Tu as compté l'aire à partir de l'abscisse 0. Le domaine a pour largeur $5 - 1 = 4$, et non 5.
      - choice: $0 \le I \le 4$
        mistake: |
          Tu n'as compté que la partie au-dessus de la hauteur 2. Le domaine descend jusqu'à l'axe des abscisses.
    explanation: |
      Sur $[1 ; 5]$, $f$ reste entre 2 et 3. Le domaine contient un rectangle d'aire $4 \times 2 = 8$ et tient dans un rectangle d'aire $4 \times 3 = 12$.
    unchecked: read on the figure
  - id: polynome
    section: calculer
    prompt: |
      Que vaut $\int_1^2 (6x^2 - 1) \dd x$ ?
    right: $13$
    wrong:
      - choice: $-13$
        mistake: |
          Tu as calculé $F(1) - F(2)$. On commence par la borne du haut.
      - choice: $18$
        mistake: |
          Tu as calculé $f(2) - f(1)$, sans passer par une primitive.
      - choice: $14$
        mistake: |
          C'est $F(2)$ seul : il reste à retrancher $F(1)$.
    explanation: |
      Une primitive est $F(x) = 2x^3 - x$. L'intégrale vaut $F(2) - F(1) = 14 - 1 = 13$.
    check: \int_1^2 (6x^2 - 1) dx
  - id: bilan
    section: signe
    prompt: |
      La courbe de $f$ est le segment ci-dessous. Que vaut $\int_0^6 f(x) \dd x$ ?
    figure: bilan
    right: $-3$
    wrong:
      - choice: $5$
        mistake: |
          C'est l'aire totale. Dans l'intégrale, la partie sous l'axe compte négativement.
      - choice: $3$
        mistake: |
          Tu as soustrait les aires à l'envers. Une intégrale peut être négative : ici, la partie sous l'axe l'emporte.
      - choice: $-6$
        mistake: |
          Tu as oublié de diviser par 2 dans l'aire des triangles.
    explanation: |
      Le triangle au-dessus de l'axe a pour aire $\frac{2 \times 1}{2} = 1$, et celui du dessous $\frac{4 \times 2}{2} = 4$. L'intégrale vaut $1 - 4 = -3$.
    check: \int_0^6 (1 - \frac{x}{2}) dx
  - id: exponentielle
    section: calculer
    prompt: |
      Que vaut $\int_0^1 6\e^{3x} \dd x$ ?
    right: $2\e^3 - 2$
    wrong:
      - choice: $2\e^3$
        mistake: |
          Tu as oublié la borne du bas. La primitive ne s'annule pas en 0, car $\e^0 = 1$.
      - choice: $18\e^3 - 18$
        mistake: |
          Tu as utilisé la dérivée à la place d'une primitive.
      - choice: $2 - 2\e^3$
        mistake: |
          Les bornes sont inversées. La fonction est positive, donc le résultat doit l'être.
    explanation: |
      Une primitive est $F(x) = 2\e^{3x}$. On obtient $F(1) - F(0) = 2\e^3 - 2$.
    check: \int_0^1 6\e^{3x} dx
  - id: linearite
    section: proprietes
    prompt: |
      La fonction $f$ est continue et $\int_1^4 f(x) \dd x = 7$. Que vaut $\int_1^4 (2f(x) - 5) \dd x$ ?
    right: $-1$
    wrong:
      - choice: $9$
        mistake: |
          Tu as retiré 5 sans l'intégrer. Sur un intervalle de longueur 3, cette constante donne 15.
      - choice: $-6$
        mistake: |
          Tu as multiplié 5 par 4, alors que la longueur de $[1 ; 4]$ est 3.
      - choice: $1$
        mistake: |
          Tu as calculé $15 - 14$ au lieu de $14 - 15$. Une intégrale peut être négative.
    explanation: |
      Par linéarité, l'intégrale vaut $2 \times 7 - 5 \times (4 - 1) = -1$.
    check: 2 \times 7 - \int_1^4 5 dx
  - id: chasles
    section: sans-primitive
    prompt: |
      Une fonction continue $f$ vérifie $\int_0^8 f(x) \dd x = 4$ et $\int_0^3 f(x) \dd x = 10$. Que vaut $\int_3^8 f(x) \dd x$ ?
    right: $-6$
    wrong:
      - choice: $6$
        mistake: |
          La soustraction est à l'envers : on retire le morceau de 0 à 3 du total de 0 à 8.
      - choice: $14$
        mistake: |
          Tu as additionné deux intégrales qui partent de 0. La relation de Chasles demande des intervalles qui se suivent.
      - choice: $2,5$
        mistake: |
          Tu as pris $\frac{5}{8}$ du total, comme si $f$ était constante.
    explanation: |
      D'après la relation de Chasles, l'intégrale cherchée $J$ vérifie $10 + J = 4$. Donc $J = -6$.
    check:
      solve: 10 + x = 4
  - id: valeur-moyenne
    section: moyenne
    prompt: |
      Quelle est la valeur moyenne de $f(x) = 3x^2$ sur $[1 ; 3]$ ?
    right: $13$
    wrong:
      - choice: $26$
        mistake: |
          C'est l'intégrale. Il faut encore diviser par la longueur de l'intervalle.
      - choice: $15$
        mistake: |
          Tu as fait la moyenne de $f(1)$ et de $f(3)$, ce qui ignore toutes les autres valeurs.
      - choice: $12$
        mistake: |
          C'est $f(2)$, l'image du milieu de l'intervalle. Ce raccourci convient à une fonction affine, pas ici.
    explanation: |
      L'intégrale vaut $3^3 - 1^3 = 26$. On divise par $3 - 1 = 2$ : la valeur moyenne est 13.
    check: \frac{1}{3 - 1}\int_1^3 3x^2 dx
  - id: deriver-integrale
    section: fonction-integrale
    prompt: |
      Pour tout réel $x$, on pose $F(x) = \int_1^x \sqrt{t^2 + 3} \dd t$. Que vaut $F'(x)$ ?
    right: $\sqrt{x^2 + 3}$
    wrong:
      - choice: $\frac{x}{\sqrt{x^2 + 3}}$
        mistake: |
          Tu as dérivé la fonction intégrée : cela donne $F''(x)$.
      - choice: $\sqrt{x^2 + 3} - 2$
        mistake: |
          Tu as retranché la valeur en 1. La borne fixe n'apporte à $F$ qu'une constante, dont la dérivée est nulle.
      - choice: $0$
        mistake: |
          Tu as traité l'intégrale comme une constante, mais sa borne du haut dépend de $x$.
    explanation: |
      La fonction $t \mapsto \sqrt{t^2 + 3}$ est continue, et $F$ est sa primitive qui s'annule en 1. Donc $F'(x) = \sqrt{x^2 + 3}$.
    unchecked: direct statement of the theorem, with nothing to compute
  - id: aire-entre
    section: entre-courbes
    prompt: |
      Quelle est l'aire, en unités d'aire, du domaine colorié entre la droite d'équation $y = 2x$ et la parabole d'équation $y = x^2$ ?
    figure: droite-parabole
    right: $\frac{4}{3}$
    wrong:
      - choice: $-\frac{4}{3}$
        mistake: |
          Tu as soustrait dans le mauvais ordre, d'où une aire négative. Sur $[0 ; 2]$, c'est la droite qui est au-dessus.
      - choice: $\frac{20}{3}$
        mistake: |
          Tu as additionné les aires sous les deux courbes, au lieu de les soustraire.
      - choice: $\frac{8}{3}$
        mistake: |
          C'est l'aire entre la parabole et l'axe des abscisses.
    explanation: |
      Les courbes se coupent en 0 et en 2, et $2x \ge x^2$ entre les deux. L'aire vaut $\int_0^2 (2x - x^2) \dd x = 4 - \frac{8}{3} = \frac{4}{3}$.
    check: \int_0^2 (2x - x^2) dx
  - id: par-parties
    section: parties
    prompt: |
      À l'aide d'une intégration par parties, calcule $\int_0^2 x\e^x \dd x$.
    right: $\e^2 + 1$
    wrong:
      - choice: $3\e^2 - 1$
        mistake: |
          Tu as ajouté la seconde intégrale, alors que la formule la retranche.
      - choice: $\e^2 - 1$
        mistake: |
          Tu n'as appliqué le signe moins qu'au premier terme : $-(\e^2 - 1) = -\e^2 + 1$.
      - choice: $2\e^2$
        mistake: |
          C'est le crochet seul. Il reste à retrancher l'intégrale de $u'v$.
    explanation: |
      Avec $u(x) = x$ et $v(x) = \e^x$, on obtient $\left[x\e^x\right]_0^2 - \int_0^2 \e^x \dd x$, soit $2\e^2 - (\e^2 - 1) = \e^2 + 1$.
    check: \int_0^2 x\e^x dx
