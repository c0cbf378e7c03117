calculator: false
questions:
  - id: tout-simplifier
    section: simplifier
    points: 1.5
    prompt: |
      Pour tout réel $x$, à quoi est égal $\frac{(\e^{x+1})^2 \times \e^{-3x}}{\e^{1-x}}$ ?
    right: $\e$
    wrong:
      - choice: $1$
        mistake: |
          Tu as écrit $2x + 1$ pour l'exposant du carré. Tout l'exposant double : $2x + 2$.
      - choice: $\e^{1-2x}$
        mistake: |
          Tu n'as changé que le signe de $1$. Soustraire $1 - x$ revient à ajouter $x - 1$.
      - choice: $\e^{3-2x}$
        mistake: |
          Tu as ajouté l'exposant du dénominateur.
    explanation: |
      L'exposant final est $2(x + 1) - 3x - (1 - x) = 1$. L'expression vaut $\e$ pour tout $x$.
    check:
      value: |
        \frac{(\e^{x+1})^2 \times \e^{-3x}}{\e^{1-x}}
  - id: carre-somme
    section: simplifier
    points: 1.5
    prompt: |
      Pour tout réel $x$, à quoi est égal $(\e^x + \e^{-x})^2$ ?
    right: $\e^{2x} + \e^{-2x} + 2$
    wrong:
      - choice: $\e^{2x} + \e^{-2x}$
        mistake: |
          Tu as oublié le double produit, ou tu l'as cru nul. Il vaut $2$, car $\e^0 = 1$.
      - choice: $1$
        mistake: |
          Tu as regroupé les exposants d'une somme, comme pour un produit.
      - choice: $\e^{x^2} + \e^{-x^2} + 2$
        mistake: |
          Tu as élevé $x$ au carré. Le carré d'une exponentielle s'obtient en doublant son exposant.
    explanation: |
      Les carrés sont $\e^{2x}$ et $\e^{-2x}$. Le double produit est $2\e^x\e^{-x} = 2$.
    check:
      value: |
        (\e^x + \e^{-x})^2
  - id: equation-carre
    section: resoudre
    points: 2
    prompt: |
      Résous dans $\R$ l'équation $\e^{x^2} = \e^6 \times \e^x$.
    right: $\{-2 ; 3\}$
    wrong:
      - choice: $\{0 ; 6\}$
        mistake: |
          Tu as multiplié les exposants du second membre.
      - choice: $\{3\}$
        mistake: |
          Tu as écarté la solution négative. L'exponentielle est positive, mais $x$ a le droit d'être négatif.
      - choice: $\{6\}$
        mistake: |
          Tu as confondu $\e^{x^2}$ et $(\e^x)^2$.
    explanation: |
      L'équation équivaut à $x^2 = 6 + x$, soit $x^2 - x - 6 = 0$. Le discriminant vaut $25$ ; les racines sont $-2$ et $3$.
    check:
      solve: |
        \e^{x^2} = \e^6 \times \e^x
      in: |
        [-10 ; 10]
  - id: signe-produit
    section: se-ramener
    points: 2
    prompt: |
      Résous dans $\R$ l'inéquation $(4 - x)(\e^x - \e) \ge 0$.
    right: $[1 ; 4]$
    wrong:
      - choice: $]-\infty ; 4]$
        mistake: |
          Tu n'as étudié que le signe de $4 - x$. Le facteur $\e^x - \e$ est une différence : il n'est pas toujours positif.
      - choice: $[0 ; 4]$
        mistake: |
          Tu as annulé le second facteur en $0$. L'égalité $\e^x = \e$ a lieu pour $x = 1$.
      - choice: $]-\infty ; 1] \cup [4 ; +\infty[$
        mistake: |
          Tu as inversé le signe de $4 - x$, qui est positif avant $4$.
    explanation: |
      Le premier facteur est positif pour $x \le 4$, le second pour $x \ge 1$. Ils ne sont jamais strictement négatifs ensemble, donc $S = [1 ; 4]$.
    check:
      solve: |
        (4 - x)(\e^x - \e) \ge 0
  - id: tangente-origine
    section: derivee
    points: 2
    prompt: |
      Soit $f(x) = 3\e^{-2x} + x$. Quelle est l'équation de la tangente à sa courbe au point d'abscisse $0$ ?
    right: $y = -5x + 3$
    wrong:
      - choice: $y = 4x + 3$
        mistake: |
          Le facteur $-2$ manque dans la dérivée.
      - choice: $y = -6x + 3$
        mistake: |
          Tu as oublié le terme $x$, qui a pour dérivée $1$.
      - choice: $y = x$
        mistake: |
          Tu as remplacé $\e^0$ par $0$ au lieu de $1$.
    explanation: |
      On a $f'(x) = -6\e^{-2x} + 1$. Donc $f'(0) = -5$ et $f(0) = 3$.
    check:
      let:
        - f(x) = 3\e^{-2x} + x
      value: |
        f'(0) \times x + f(0)
  - id: lire-coefficient
    section: allures
    points: 2
    prompt: |
      Voici la courbe de $f(t) = C\e^{at}$ et sa tangente en $A$, qui passe par $B$. Que vaut $a$ ?
    figure: tangente-ab
    right: $-0,5$
    wrong:
      - choice: $-2$
        mistake: |
          C'est la pente $f'(0)$, qui vaut $C \times a$ et non $a$.
      - choice: $0,5$
        mistake: |
          Tu as perdu le signe de la pente. La fonction décroît : $a$ est négatif.
      - choice: $4$
        mistake: |
          C'est $C$, la valeur de la fonction en $0$.
    explanation: |
      On lit $C = f(0) = 4$. La droite $(AB)$ a pour pente $-2$, et $f'(0) = Ca$. Donc $a = \frac{-2}{4} = -0,5$.
    check:
      solve: |
        4x = \frac{0 - 4}{2 - 0}
  - id: deriver-quotient
    section: etude
    points: 2
    prompt: |
      Quelle est la dérivée de $f(x) = \frac{\e^x}{\e^x + 3}$ sur $\R$ ?
    right: $\frac{3\e^x}{(\e^x + 3)^2}$
    wrong:
      - choice: $\frac{-3\e^x}{(\e^x + 3)^2}$
        mistake: |
          Tu as calculé $uv' - u'v$. Le numérateur est $u'v - uv'$, dans cet ordre.
      - choice: $1$
        mistake: |
          Tu as divisé les dérivées l'une par l'autre.
      - choice: $\frac{2\e^{2x} + 3\e^x}{(\e^x + 3)^2}$
        mistake: |
          Tu as additionné $u'v$ et $uv'$, comme pour un produit.
    explanation: |
      Le numérateur de la dérivée est $\e^x(\e^x + 3) - \e^x \times \e^x = 3\e^x$.
    check:
      value: |
        \frac{d}{dx}(\frac{\e^x}{\e^x + 3})
  - id: pic-concentration
    section: etude
    points: 2.5
    prompt: |
      La concentration d'un produit dans le sang, en mg/L, est $C(t) = 10t\e^{-0,25t}$ après $t$ heures, avec $t \ge 0$. Quelle est sa valeur maximale, en mg/L ?
    right: $\frac{40}{\e}$
    wrong:
      - choice: $4$
        mistake: |
          C'est l'instant du maximum, et non la concentration.
      - choice: $40\e$
        mistake: |
          Tu as perdu le signe dans l'exponentielle. L'exposant vaut $-1$ : il faut diviser par $\e$.
      - choice: $10\e^{-0,25}$
        mistake: |
          Tu as dérivé avec le facteur $-1$ au lieu de $-0,25$, ce qui place le maximum en $1$.
    explanation: |
      On a $C'(t) = (10 - 2,5t)\e^{-0,25t}$, positif avant $4$ et négatif après. Le maximum est $C(4) = 40\e^{-1}$.
    check:
      value: |
        10 \times \frac{10}{2,5} \times \e^{-0,25 \times \frac{10}{2,5}}
  - id: levures
    section: modele
    points: 2
    prompt: |
      Une population de levures suit le modèle $N(t) = 200\e^{at}$, avec $t$ en heures. Elle compte 600 levures après 2 heures. Combien en compte-t-elle à l'instant $t = 6$ ?
    right: $5400$
    wrong:
      - choice: $1400$
        mistake: |
          Tu as ajouté 400 toutes les deux heures : ce serait un modèle linéaire.
      - choice: $1800$
        mistake: |
          C'est l'effectif à l'instant $t = 4$. Il manque un triplement.
      - choice: $16200$
        mistake: |
          Tu as triplé trois fois à partir de 600, et non de 200.
    explanation: |
      De $N(2) = 600$, on tire $\e^{2a} = 3$. Alors $N(6) = 200 \times (\e^{2a})^3 = 200 \times 27 = 5400$.
    check:
      value: |
        200 \times (\frac{600}{200})^{6/2}
  - id: somme-exponentielles
    section: suites
    points: 2.5
    prompt: |
      Pour tout $n \in \N$, $u_n = \e^{2n}$. Que vaut $u_0 + u_1 + \dots + u_4$ ?
    right: $\frac{\e^{10} - 1}{\e^2 - 1}$
    wrong:
      - choice: $\frac{\e^8 - 1}{\e^2 - 1}$
        mistake: |
          Tu as compté quatre termes. De $u_0$ à $u_4$, il y en a cinq.
      - choice: $\e^{20}$
        mistake: |
          Tu as ajouté les exposants. Cela donne le produit des termes, pas leur somme.
      - choice: $\frac{5(1 + \e^8)}{2}$
        mistake: |
          Tu as pris la formule des suites arithmétiques. Cette suite est géométrique.
    explanation: |
      La suite est géométrique, de raison $\e^2$ et de premier terme $1$. La somme des cinq termes est $\frac{1 - (\e^2)^5}{1 - \e^2} = \frac{\e^{10} - 1}{\e^2 - 1}$.
    check:
      value: |
        1 + \e^2 + \e^4 + \e^6 + \e^8
