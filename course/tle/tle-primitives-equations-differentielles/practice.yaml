calculator: false
questions:
  - id: polynome
    section: usuelles
    prompt: |
      Quelle expression définit une primitive sur $\R$ de $f(x) = 12x^3 - 6x$ ?
    right: $3x^4 - 3x^2$
    wrong:
      - choice: $36x^2 - 6$
        mistake: |
          Tu as dérivé $f$. On cherche au contraire une fonction dont $f$ est la dérivée.
      - choice: $12x^4 - 6x^2$
        mistake: |
          Tu as augmenté les exposants sans diviser chaque terme par son nouvel exposant.
      - choice: $4x^4 - 6x^2$
        mistake: |
          Tu as divisé par les anciens exposants, 3 et 1, au lieu des nouveaux, 4 et 2.
    explanation: |
      Une primitive est $12 \times \frac{x^4}{4} - 6 \times \frac{x^2}{2} = 3x^4 - 3x^2$. En la dérivant, on retrouve $f(x)$.
    check:
      test: X'(x) = 12x^3 - 6x
  - id: inverse-carre
    section: usuelles
    prompt: |
      Quelle expression définit une primitive sur $]0 ; +\infty[$ de $f(x) = \frac{5}{x^2}$ ?
    right: $-\frac{5}{x}$
    wrong:
      - choice: $\frac{5}{x}$
        mistake: |
          Tu as oublié le signe moins : la dérivée de ta fonction est $-\frac{5}{x^2}$.
      - choice: $-\frac{10}{x^3}$
        mistake: |
          Tu as dérivé $f$ au lieu d'en chercher une primitive.
      - choice: $5\ln(x^2)$
        mistake: |
          Un inverse ne donne pas toujours un logarithme. La dérivée de cette fonction est $\frac{10}{x}$.
    explanation: |
      La dérivée de $\frac{1}{x}$ est $-\frac{1}{x^2}$. Celle de $-\frac{5}{x}$ est donc $\frac{5}{x^2}$.
    check:
      test: X'(x) = \frac{5}{x^2}
  - id: solutions-homogene
    section: homogene
    prompt: |
      Laquelle de ces expressions définit une solution de l'équation $y' + 7y = 0$ ?
    right: $2\e^{-7x}$
    wrong:
      - choice: $2\e^{7x}$
        mistake: |
          Tu as lu $a = 7$ sans isoler $y'$. L'équation devient $y' = -7y$, donc $a = -7$.
      - choice: $\e^{-7x} + 2$
        mistake: |
          Tu as ajouté la constante, comme pour une primitive. Ici, elle multiplie l'exponentielle.
      - choice: $-7\e^{x}$
        mistake: |
          Tu as placé le coefficient $a$ devant l'exponentielle. Il va dans l'exposant.
    explanation: |
      L'équation s'écrit $y' = -7y$. Ses solutions sont les fonctions $x \mapsto C\e^{-7x}$, ici avec $C = 2$.
    check:
      test: X'(x) = -7X(x)
  - id: solution-constante
    section: affine
    prompt: |
      Quelle est la valeur de la solution constante de l'équation $y' = 4y + 20$ ?
    right: $-5$
    wrong:
      - choice: $5$
        mistake: |
          Tu as pris $\frac{b}{a}$. Avec 5, le membre de droite vaut 40, et non 0.
      - choice: $-\frac{1}{5}$
        mistake: |
          Le quotient est inversé : c'est $-\frac{b}{a}$, pas $-\frac{a}{b}$.
      - choice: $0$
        mistake: |
          C'est la dérivée d'une constante qui vaut 0, pas forcément la constante elle-même.
    explanation: |
      Une fonction constante égale à $k$ a une dérivée nulle. On résout $0 = 4k + 20$, d'où $k = -5$.
    check:
      solve: 0 = 4x + 20
  - id: primitive-fixee
    section: constante
    prompt: |
      Quelle est la primitive $F$ de $f(x) = 8\e^{4x}$ sur $\R$ telle que $F(0) = 7$ ?
    right: $F(x) = 2\e^{4x} + 5$
    wrong:
      - choice: $F(x) = 2\e^{4x} + 7$
        mistake: |
          Tu as pris 7 pour constante. Comme $\e^0 = 1$, le premier terme vaut déjà 2 en 0 : ta fonction y vaut 9.
      - choice: $F(x) = 32\e^{4x} - 25$
        mistake: |
          Tu as multiplié par 4, comme pour dériver. Pour une primitive, on divise par 4.
      - choice: $F(x) = 8\e^{4x} - 1$
        mistake: |
          Tu as gardé le coefficient 8. Divise-le par 4, pour compenser le facteur qui apparaît en dérivant.
    explanation: |
      Les primitives s'écrivent $2\e^{4x} + C$. La condition $F(0) = 2 + C = 7$ donne $C = 5$.
    check:
      test: X'(x) = 8\e^{4x} \land X(0) = 7
  - id: sens-primitive
    section: vocabulaire
    prompt: |
      Voici la courbe d'une fonction $f$ définie sur $[-2 ; 4]$. On note $F$ une primitive de $f$. Sur lequel de ces intervalles $F$ est-elle décroissante ?
    figure: signe-f
    right: $[-1 ; 3]$
    wrong:
      - choice: $[-2 ; 1]$
        mistake: |
          C'est $f$ qui décroît sur cet intervalle. Les variations de $F$ dépendent du signe de $f$.
      - choice: $[3 ; 4]$
        mistake: |
          Tu as inversé la règle : ici, $f$ est positive, donc $F$ est croissante.
      - choice: $[-2 ; -1]$
        mistake: |
          Tu as lu les variations de $f$ au lieu de son signe. La courbe reste ici au-dessus de l'axe : $F$ croît.
    explanation: |
      Comme $F' = f$, la fonction $F$ décroît là où $f$ est négative, c'est-à-dire sur $[-1 ; 3]$.
    unchecked: read on the figure
  - id: forme-logarithme
    section: composees
    prompt: |
      Quelle expression définit une primitive sur $\R$ de $f(x) = \frac{x}{x^2 + 9}$ ?
    right: $\frac{1}{2}\ln(x^2 + 9)$
    wrong:
      - choice: $\ln(x^2 + 9)$
        mistake: |
          Tu as oublié le facteur $\frac{1}{2}$ : la dérivée de ta fonction a pour numérateur $2x$.
      - choice: $2\ln(x^2 + 9)$
        mistake: |
          Pour compenser le 2 de $u'(x) = 2x$, tu as multiplié par 2 au lieu de diviser.
      - choice: $\frac{x^2}{2}\ln(x^2 + 9)$
        mistake: |
          Tu as traité séparément $x$ et l'inverse. Le $x$ du numérateur fait partie de $u'$.
    explanation: |
      Avec $u(x) = x^2 + 9 > 0$, on a $f = \frac{1}{2} \times \frac{u'}{u}$. Une primitive est $\frac{1}{2}\ln u$.
    check:
      test: X'(x) = \frac{x}{x^2 + 9}
  - id: produit
    section: verifier
    prompt: |
      Laquelle de ces expressions définit une primitive sur $\R$ de $f(x) = 4x\e^x$ ?
    right: $(4x - 4)\e^x$
    wrong:
      - choice: $2x^2\e^x$
        mistake: |
          Tu as pris une primitive de chaque facteur. La dérivée de ce produit est $(2x^2 + 4x)\e^x$.
      - choice: $(4x + 4)\e^x$
        mistake: |
          C'est $f'(x)$. Il fallait dériver les propositions, pas la fonction $f$.
      - choice: $4x\e^x$
        mistake: |
          Tu as traité $4x$ comme une constante. Dérive ce produit : tu ne retrouves pas $f$.
    explanation: |
      On dérive les propositions. La dérivée de $(4x - 4)\e^x$ est $4\e^x + (4x - 4)\e^x = 4x\e^x$, soit $f(x)$.
    check:
      test: X'(x) = 4x\e^x
  - id: cauchy
    section: condition-initiale
    prompt: |
      Quelle est la solution $f$ de l'équation $y' = -2y + 8$ telle que $f(0) = 1$ ?
    right: $f(x) = 4 - 3\e^{-2x}$
    wrong:
      - choice: $f(x) = 5\e^{-2x} - 4$
        mistake: |
          Tu as pris $\frac{b}{a} = -4$ pour solution constante, au lieu de $-\frac{b}{a} = 4$.
      - choice: $f(x) = \e^{-2x} + 4$
        mistake: |
          Tu as pris $C = f(0)$. Il faut résoudre $C + 4 = 1$.
      - choice: $f(x) = 8 - 7\e^{-2x}$
        mistake: |
          Tu as ajouté $b = 8$ tel quel. La solution constante $k$ vérifie $0 = -2k + 8$.
    explanation: |
      La solution constante vaut 4, donc $f(x) = C\e^{-2x} + 4$. Puis $f(0) = C + 4 = 1$ donne $C = -3$.
    check:
      test: X'(x) = -2X(x) + 8 \land X(0) = 1
  - id: particuliere-donnee
    section: second-membre
    prompt: |
      La fonction $p : x \mapsto x - 1$ est une solution de l'équation $y' = -y + x$. Quelle est la solution qui vaut 3 en 0 ?
    right: $4\e^{-x} + x - 1$
    wrong:
      - choice: $3\e^{-x} + x - 1$
        mistake: |
          Tu as oublié $p(0) = -1$ en calculant la constante : cette fonction vaut 2 en 0.
      - choice: $x + 3$
        mistake: |
          Tu as ajouté une constante à $p$. Il faut lui ajouter une solution de $y' = -y$.
      - choice: $3\e^{-x} + x$
        mistake: |
          Tu as utilisé $-\frac{b}{a}$ avec $b = x$. Cette formule exige que $b$ soit constant.
    explanation: |
      Les solutions s'écrivent $C\e^{-x} + x - 1$. En 0, on obtient $C - 1 = 3$, donc $C = 4$.
    check:
      test: X'(x) + X(x) = x \land X(0) = 3
