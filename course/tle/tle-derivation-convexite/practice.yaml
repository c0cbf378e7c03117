calculator: false
questions:
  - id: composer
    section: composee
    prompt: |
      Pour tout réel $x$, on pose $u(x) = 2x + 5$ et $v(x) = x^2$. Que vaut $(v \circ u)(x)$ ?
    right: $(2x + 5)^2$
    wrong:
      - choice: $2x^2 + 5$
        mistake: |
          C'est $u(v(x))$ : tu as appliqué les fonctions dans l'ordre inverse.
      - choice: $x^2(2x + 5)$
        mistake: |
          Le rond n'est pas une multiplication : tu as calculé $v(x) \times u(x)$.
      - choice: $4x^2 + 25$
        mistake: |
          L'ordre est bon, mais tu as développé le carré sans son double produit.
    explanation: |
      On applique d'abord $u$, puis on élève le résultat au carré : $v(u(x)) = (2x + 5)^2$.
    check:
      value: v(u(x))
      let:
        - u(x) = 2x + 5
        - v(x) = x^2
  - id: derivee-exponentielle
    section: derivee-composee
    prompt: |
      Soit $f(x) = \e^{x^2 + 4x}$ sur $\R$. Que vaut $f'(x)$ ?
    right: $(2x + 4)\e^{x^2 + 4x}$
    wrong:
      - choice: $\e^{x^2 + 4x}$
        mistake: |
          Il manque la dérivée de l'exposant : $(\e^u)' = u'\e^u$.
      - choice: $\e^{2x + 4}$
        mistake: |
          Tu as remplacé l'exposant par sa dérivée. Il ne change pas : sa dérivée vient en facteur.
      - choice: $(x^2 + 4x)\e^{x^2 + 4x}$
        mistake: |
          Tu as multiplié par $u(x)$ au lieu de $u'(x)$.
    explanation: |
      $f = \e^u$ avec $u(x) = x^2 + 4x$ et $u'(x) = 2x + 4$. Donc $f'(x) = (2x + 4)\e^{x^2 + 4x}$.
    check: \frac{d}{dx}(\e^{x^2 + 4x})
  - id: derivee-puissance
    section: deriver
    prompt: |
      Soit $f(x) = (7 - 3x)^4$ sur $\R$. Que vaut $f'(x)$ ?
    right: $-12(7 - 3x)^3$
    wrong:
      - choice: $4(7 - 3x)^3$
        mistake: |
          La dérivée intérieure, $u'(x) = -3$, a été oubliée.
      - choice: $12(7 - 3x)^3$
        mistake: |
          Un signe s'est perdu : la dérivée de $7 - 3x$ est $-3$.
      - choice: $-12(7 - 3x)^4$
        mistake: |
          Tu as gardé l'exposant 4. En dérivant une puissance, l'exposant diminue de 1.
    explanation: |
      Avec $u(x) = 7 - 3x$, on a $(u^4)' = 4u'u^3$, soit $4 \times (-3)(7 - 3x)^3 = -12(7 - 3x)^3$.
    check: \frac{d}{dx}((7 - 3x)^4)
  - id: allure
    section: convexe
    prompt: |
      Laquelle de ces courbes représente une fonction décroissante et convexe ?
    figure: quatre-allures
    right: La courbe 3
    wrong:
      - choice: La courbe 1
        mistake: |
          Tu as confondu convexe et concave. Cette fonction décroît, mais sa courbe est au-dessus de ses cordes : elle est concave.
      - choice: La courbe 2
        mistake: |
          Cette fonction est bien convexe, mais elle est croissante.
      - choice: La courbe 4
        mistake: |
          Tu as inversé les deux critères : cette fonction est croissante et concave.
    explanation: |
      Les courbes 1 et 3 descendent. Parmi elles, seule la courbe 3 reste en dessous de ses cordes : la fonction est convexe.
    unchecked: read on the figure
  - id: calcul-seconde
    section: derivee-seconde
    prompt: |
      Soit $f(x) = x^3 + \e^{-3x}$ sur $\R$. Que vaut $f''(x)$ ?
    right: $6x + 9\e^{-3x}$
    wrong:
      - choice: $3x^2 - 3\e^{-3x}$
        mistake: |
          C'est $f'(x)$ : il reste à dériver une seconde fois.
      - choice: $6x - 3\e^{-3x}$
        mistake: |
          Tu n'as fait sortir le facteur $-3$ qu'une fois. Il apparaît à chacune des deux dérivations.
      - choice: $6x - 9\e^{-3x}$
        mistake: |
          Tu as gardé un signe moins à la seconde dérivation. Or $(-3) \times (-3) = 9$.
    explanation: |
      On obtient $f'(x) = 3x^2 - 3\e^{-3x}$, puis $f''(x) = 6x + 9\e^{-3x}$.
    check: \frac{d}{dx}(\frac{d}{dx}(x^3 + \e^{-3x}))
  - id: pente-racine
    section: deriver
    prompt: |
      Soit $f(x) = \sqrt{x^2 + 16}$ sur $\R$. Quel est le coefficient directeur de la tangente à sa courbe au point d'abscisse 3 ?
    right: $\frac{3}{5}$
    wrong:
      - choice: $\frac{1}{10}$
        mistake: |
          Tu as calculé $\frac{1}{2\sqrt{u}}$, sans le facteur $u'(3) = 6$.
      - choice: $\frac{6}{5}$
        mistake: |
          Le 2 du dénominateur manque : $(\sqrt{u})' = \frac{u'}{2\sqrt{u}}$.
      - choice: $5$
        mistake: |
          C'est $f(3)$, l'ordonnée du point. Le coefficient directeur est $f'(3)$.
    explanation: |
      $f'(x) = \frac{2x}{2\sqrt{x^2 + 16}}$, donc $f'(3) = \frac{3}{\sqrt{25}} = \frac{3}{5}$.
    check:
      value: f'(3)
      let:
        - f(x) = \sqrt{x^2 + 16}
  - id: intervalle-convexe
    section: etudier-convexite
    prompt: |
      Soit $f(x) = x^3 + 9x^2 - 2$ sur $\R$. Quel est le plus grand intervalle sur lequel $f$ est convexe ?
    right: $[-3 ; +\infty[$
    wrong:
      - choice: $]-\infty ; -3]$
        mistake: |
          Tu as gardé le côté où $f''$ est négative : $f$ y est concave.
      - choice: $[0 ; +\infty[$
        mistake: |
          C'est un intervalle où $f$ croît. La convexité dépend du signe de $f''$, et elle commence avant 0.
      - choice: $[3 ; +\infty[$
        mistake: |
          Tu as changé 18 de membre sans changer son signe : $6x + 18 \ge 0$ donne $x \ge -3$.
    explanation: |
      $f'(x) = 3x^2 + 18x$ et $f''(x) = 6x + 18$. La dérivée seconde est positive si et seulement si $x \ge -3$.
    check:
      solve: \frac{d}{dx}(\frac{d}{dx}(x^3 + 9x^2 - 2)) \ge 0
  - id: courbe-derivee
    section: lire-derivees
    prompt: |
      Voici la courbe de la **dérivée** $f'$ d'une fonction $f$ définie sur $[-2 ; 4]$. Sur lequel de ces intervalles $f$ est-elle convexe ?
    figure: quiz-derivee
    right: $[-2 ; 1]$
    wrong:
      - choice: $[-1 ; 3]$
        mistake: |
          Tu as regardé où $f'$ est positive, donc où $f$ croît. Pour la convexité, cherche où $f'$ monte.
      - choice: $[1 ; 4]$
        mistake: |
          Tu as retenu l'intervalle où $f'$ décroît : $f$ y est concave.
      - choice: $[3 ; 4]$
        mistake: |
          Tu as regardé où $f'$ est négative, donc où $f$ décroît. Comme $f'$ y descend, $f$ y est concave.
    explanation: |
      $f$ est convexe là où $f'$ est croissante. La courbe de $f'$ monte sur $[-2 ; 1]$, puis descend.
    unchecked: read on the figure
  - id: zeros-seconde
    section: inflexion
    prompt: |
      Une fonction $f$ vérifie $f''(x) = (x + 1)(x - 4)^2$ pour tout réel $x$. Pour quelle ou quelles valeurs de $x$ sa courbe a-t-elle un point d'inflexion ?
    right: $-1$
    wrong:
      - choice: $-1$ et $4$
        mistake: |
          Tu as gardé tous les zéros de $f''$. En 4, elle ne change pas de signe : un carré reste positif.
      - choice: $4$
        mistake: |
          C'est le contraire : le facteur au carré ne change pas de signe, alors que $x + 1$ en change.
      - choice: $1$
        mistake: |
          Tu as perdu un signe en résolvant $x + 1 = 0$ : la solution est $-1$.
    explanation: |
      Comme $(x - 4)^2 \ge 0$, $f''(x)$ est négatif avant $-1$ et positif après. Le seul changement de signe a lieu en $-1$.
    check:
      python: |
        s = lambda x: (x + 1) * (x - 4) ** 2
        print(*[a for a in range(-9, 10) if s(a - 0.1) * s(a + 0.1) < 0])
  - id: majorer-racine
    section: inegalites
    prompt: |
      La fonction racine carrée est concave sur $]0 ; +\infty[$. Quelle inégalité, vraie pour tout $x > 0$, obtient-on avec sa tangente au point d'abscisse 4 ?
    right: $\sqrt{x} \le \frac{x}{4} + 1$
    wrong:
      - choice: $\sqrt{x} \ge \frac{x}{4} + 1$
        mistake: |
          Tu as placé la courbe au-dessus de sa tangente. Pour une fonction concave, elle est en dessous.
      - choice: $\sqrt{x} \le \frac{x}{2}$
        mistake: |
          Tu as pris $\frac{1}{\sqrt{4}}$ pour pente. La dérivée de la racine carrée est $\frac{1}{2\sqrt{x}}$.
      - choice: $\sqrt{x} \le \frac{x}{4} - 1$
        mistake: |
          Dans l'équation de la tangente, il manque le terme $f(4) = 2$.
    explanation: |
      Avec $f(4) = 2$ et $f'(4) = \frac{1}{4}$, la tangente a pour équation $y = \frac{1}{4}(x - 4) + 2$, soit $y = \frac{x}{4} + 1$. Par concavité, la courbe est en dessous.
    check:
      statement: true
      in: '[0 ; 50]'
