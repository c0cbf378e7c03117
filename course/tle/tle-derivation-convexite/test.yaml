calculator: false
questions:
  - id: tableau-valeurs
    section: derivee-composee
    points: 1.5
    prompt: |
      Les fonctions $u$ et $v$ sont dérivables sur $\R$. On connaît les valeurs suivantes.
      | $x$ | $u(x)$ | $u'(x)$ | $v(x)$ | $v'(x)$ |
      | $1$ | $3$ | $-2$ | $1$ | $4$ |
      | $3$ | $0$ | $6$ | $7$ | $5$ |
      Que vaut $(v \circ u)'(1)$ ?
    right: $-10$
    wrong:
      - choice: $5$
        mistake: |
          C'est $v'(u(1))$ seul : il faut encore multiplier par $u'(1)$.
      - choice: $-8$
        mistake: |
          Tu as calculé $u'(1) \times v'(1)$, alors que $v'$ s'évalue en $u(1) = 3$.
      - choice: $10$
        mistake: |
          Tu as dérivé le produit $uv$ en 1, et non la composée.
    explanation: |
      $(v \circ u)'(1) = u'(1) \times v'(u(1))$. Comme $u(1) = 3$ et $v'(3) = 5$, on obtient $-2 \times 5 = -10$.
    check:
      value: h'(1)
      let:
        - h(x) = 7 + 5((3 - 2(x - 1)) - 3)
  - id: produit-compose
    section: deriver
    points: 1.5
    prompt: |
      Soit $f(x) = x\e^{1 - x^2}$ sur $\R$. Que vaut $f'(x)$ ?
    right: $(1 - 2x^2)\e^{1 - x^2}$
    wrong:
      - choice: $(1 + x)\e^{1 - x^2}$
        mistake: |
          En dérivant l'exponentielle, tu as oublié le facteur $-2x$.
      - choice: $-2x\e^{1 - x^2}$
        mistake: |
          Tu as multiplié les deux dérivées. Celle d'un produit est $u'v + uv'$.
      - choice: $(1 + 2x^2)\e^{1 - x^2}$
        mistake: |
          La dérivée de $1 - x^2$ est $-2x$ : le signe moins a disparu.
    explanation: |
      On dérive un produit : $f'(x) = 1 \times \e^{1 - x^2} + x \times (-2x)\e^{1 - x^2}$. Il reste à factoriser par l'exponentielle.
    check: \frac{d}{dx}(x\e^{1 - x^2})
  - id: tangente-inverse
    section: deriver
    points: 2
    prompt: |
      Soit $f(x) = \frac{8}{(x^2 + 1)^2}$ sur $\R$. Quelle est l'équation de la tangente à sa courbe au point d'abscisse 1 ?
    right: $y = -4x + 6$
    wrong:
      - choice: $y = -2x + 4$
        mistake: |
          Tu as oublié la dérivée intérieure $2x$, d'où une pente de $-2$ au lieu de $-4$.
      - choice: $y = 4x - 2$
        mistake: |
          La dérivée de $\frac{1}{u^2}$ est $-\frac{2u'}{u^3}$ : tu as perdu le signe moins.
      - choice: $y = -4x + 2$
        mistake: |
          Ta pente est juste, mais tu l'as multipliée par $x$ au lieu de $x - 1$.
    explanation: |
      $f'(x) = -\frac{8 \times 2 \times 2x}{(x^2 + 1)^3}$, donc $f'(1) = -\frac{32}{8} = -4$. Avec $f(1) = 2$, la tangente a pour équation $y = -4(x - 1) + 2$, soit $y = -4x + 6$.
    check:
      equation: y = f'(1)(x - 1) + f(1)
      let:
        - f(x) = \frac{8}{(x^2 + 1)^2}
  - id: courbe-seconde
    section: lire-derivees
    points: 1.5
    prompt: |
      Voici la courbe de la **dérivée seconde** $f''$ d'une fonction $f$ définie sur $[-3 ; 3]$. Quelle affirmation est vraie ?
    figure: test-seconde
    right: $f'$ est croissante sur $[-2 ; 3]$
    wrong:
      - choice: $f$ est concave sur $[-1 ; 1]$
        mistake: |
          Tu as lu les variations de $f''$ au lieu de son signe. Elle y reste positive, donc $f$ est convexe.
      - choice: $f$ change de convexité en $1$
        mistake: |
          Tu as pris un zéro de $f''$ pour une inflexion. En 1, $f''$ s'annule sans changer de signe : $f$ reste convexe.
      - choice: $f'$ a un maximum en $-2$
        mistake: |
          Tu as inversé les variations de $f'$. $f''$ passe du négatif au positif en $-2$ : $f'$ y atteint un minimum.
    explanation: |
      La courbe de $f''$ est sous l'axe avant $-2$, puis au-dessus ou sur l'axe. Donc $f'$ décroît sur $[-3 ; -2]$ et croît sur $[-2 ; 3]$. La convexité ne change qu'en $-2$.
    unchecked: read on the figure
  - id: concentration
    section: etude
    points: 2
    prompt: |
      La concentration d'un médicament dans le sang, en mg/L, $t$ heures après la prise, est $f(t) = 3t^2\e^{-0,5t}$ pour $t \ge 0$. Quelle est la concentration maximale, en mg/L ?
    right: $48\e^{-2}$
    wrong:
      - choice: $4$
        mistake: |
          C'est l'instant du maximum, en heures. Il reste à calculer son image.
      - choice: $12\e^{-1}$
        mistake: |
          Tu as dérivé $\e^{-0,5t}$ en $-\e^{-0,5t}$, ce qui place à tort le maximum en 2.
      - choice: $24\e^{-2}$
        mistake: |
          Dans le calcul de $f(4)$, tu as doublé 4 au lieu de l'élever au carré.
    explanation: |
      $f'(t) = (6t - 1,5t^2)\e^{-0,5t} = 1,5t(4 - t)\e^{-0,5t}$. La fonction croît sur $[0 ; 4]$, puis décroît. Son maximum est $f(4) = 48\e^{-2}$.
    check:
      test: \left|X - \max(f(3,9) ; f(4) ; f(4,1))\right| < 0,001
      let:
        - f(t) = 3t^2\e^{-0,5t}
  - id: concavite-exponentielle
    section: etudier-convexite
    points: 2.5
    prompt: |
      Soit $f(x) = (x^2 - 4x + 5)\e^x$ sur $\R$. Quel est l'ensemble des réels $x$ tels que $f''(x) \le 0$, sur lequel $f$ est concave ?
    right: $[-1 ; 1]$
    wrong:
      - choice: $\{1\}$
        mistake: |
          Tu as résolu $f'(x) \le 0$. Il faut dériver une seconde fois.
      - choice: $]-\infty ; -1] \cup [1 ; +\infty[$
        mistake: |
          Tu as inversé le signe du trinôme. À l'extérieur de ses racines, $x^2 - 1$ est positif : $f$ y est convexe.
      - choice: $]-\infty ; 1]$
        mistake: |
          Tu as dérivé $f'(x) = (x - 1)^2\e^x$ facteur par facteur, ce qui donne à tort $2(x - 1)\e^x$.
    explanation: |
      $f'(x) = (x^2 - 2x + 1)\e^x$, puis $f''(x) = (x^2 - 1)\e^x$. Cette expression a le signe de $x^2 - 1$, négatif entre $-1$ et 1.
    check:
      solve: \frac{d}{dx}(\frac{d}{dx}((x^2 - 4x + 5)\e^x)) \le 0
      in: '[-30 ; 30]'
  - id: inflexion-degre-cinq
    section: inflexion
    points: 2
    prompt: |
      Soit $f(x) = 3x^5 - 10x^4 + 40x$ sur $\R$. Sa courbe a un seul point d'inflexion. Quelles sont ses coordonnées ?
    right: $(2 ; 16)$
    wrong:
      - choice: $(0 ; 0)$
        mistake: |
          Tu as conclu dès que $f''(0) = 0$. Or le facteur $x^2$ ne change pas de signe en 0.
      - choice: $(2 ; 0)$
        mistake: |
          Tu as pris $f''(2)$ pour ordonnée, au lieu de $f(2)$.
      - choice: $(2 ; -40)$
        mistake: |
          Tu as calculé $f'(2)$, la pente de la tangente. L'ordonnée est $f(2)$.
    explanation: |
      $f''(x) = 60x^3 - 120x^2 = 60x^2(x - 2)$ ne change de signe qu'en 2. L'ordonnée est $f(2) = 96 - 160 + 80 = 16$.
    check:
      test: g'(X_1 - 0,1) \times g'(X_1 + 0,1) < 0 \land X_2 = f(X_1)
      let:
        - f(x) = 3x^5 - 10x^4 + 40x
        - g(x) = 15x^4 - 40x^3 + 40
  - id: cout-marginal
    section: etudier-convexite
    points: 2
    prompt: |
      Le coût de production de $x$ tonnes de farine, en euros, est $C(x) = x^3 - 24x^2 + 300x + 500$ pour $x \in [0 ; 20]$. Le coût marginal est $C'(x)$.
      Que vaut le coût marginal, en euros par tonne, à l'abscisse du point d'inflexion de la courbe de $C$ ?
    right: $108$
    wrong:
      - choice: $8$
        mistake: |
          C'est l'abscisse du point d'inflexion. On demande $C'(8)$.
      - choice: $1876$
        mistake: |
          Tu as calculé le coût total $C(8)$, et non le coût marginal.
      - choice: $0$
        mistake: |
          C'est $C''$ qui s'annule au point d'inflexion. La tangente n'y est pas forcément horizontale.
    explanation: |
      $C'(x) = 3x^2 - 48x + 300$ et $C''(x) = 6x - 48$, qui change de signe en 8. Le coût marginal y est minimal : $C'(8) = 192 - 384 + 300 = 108$.
    check:
      python: print(min(3*x*x - 48*x + 300 for x in range(21)))
  - id: encadrer-image
    section: inegalites
    points: 2.5
    prompt: |
      Une fonction $f$ est dérivable et convexe sur $\R$. On sait que $f(1) = 3$, $f'(1) = -2$ et $f(5) = 11$.
      En utilisant une tangente et une corde, quel encadrement de $f(2)$ peut-on garantir ?
    right: $1 \le f(2) \le 5$
    wrong:
      - choice: $3 \le f(2) \le 11$
        mistake: |
          Tu as supposé $f$ croissante. Elle est convexe, et commence même par décroître puisque $f'(1) < 0$.
      - choice: $5 \le f(2) \le 11$
        mistake: |
          Tu as tiré un minorant de la corde. Elle donne un majorant : la courbe d'une fonction convexe passe en dessous.
      - choice: $-1 \le f(2) \le 1$
        mistake: |
          Tu as placé la courbe sous sa tangente. Pour une fonction convexe, la tangente donne un minorant.
    explanation: |
      La tangente en 1 a pour équation $y = -2(x - 1) + 3$, donc $f(2) \ge 1$. La corde a pour pente $\frac{11 - 3}{5 - 1} = 2$ et pour équation $y = 2(x - 1) + 3$ sur $[1 ; 5]$, donc $f(2) \le 5$.
    unchecked: bounds deduced for every convex function, from a tangent and a chord
  - id: parametre
    section: derivee-seconde
    points: 2.5
    prompt: |
      Soit $m$ un réel et $f(x) = x^4 + 2mx^3 + 6x^2$. Pour quelles valeurs de $m$ la fonction $f$ est-elle convexe sur $\R$ tout entier ?
    right: $m \in [-2 ; 2]$
    wrong:
      - choice: $m \in ]-2 ; 2[$
        mistake: |
          Tu as exclu les bornes. Pour $m = 2$ ou $m = -2$, $f''$ s'annule une fois sans changer de signe : $f$ reste convexe.
      - choice: $m \in ]-\infty ; 2]$
        mistake: |
          De $m^2 \le 4$, tu n'as tiré que $m \le 2$. Il faut aussi $m \ge -2$.
      - choice: $m \in [-4 ; 4]$
        mistake: |
          Tu as oublié la racine carrée : de $m^2 \le 4$, on tire $-2 \le m \le 2$.
    explanation: |
      $f''(x) = 12x^2 + 12mx + 12 = 12(x^2 + mx + 1)$. Ce trinôme est positif sur $\R$ si et seulement si son discriminant $m^2 - 4$ est négatif ou nul, soit $-2 \le m \le 2$.
    check:
      solve: (12m)^2 - 4 \times 12 \times 12 \le 0
