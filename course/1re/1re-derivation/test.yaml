calculator: false
questions:
  - id: somme-fractions
    section: somme
    points: 1.5
    prompt: |
      Soit $f(x) = \frac{x^4}{2} - \frac{3}{x}$ sur $]0 ; +\infty[$. Quelle est l'expression de $f'(x)$ ?
    right: $2x^3 + \frac{3}{x^2}$
    wrong:
      - choice: $2x^3 - \frac{3}{x^2}$
        mistake: |
          Tu as gardé le signe du second terme. La dérivée de $\frac{1}{x}$ est $-\frac{1}{x^2}$. Multipliée par $-3$, elle devient positive.
      - choice: $4x^3 + \frac{3}{x^2}$
        mistake: |
          Tu as oublié de diviser par 2. Le dénominateur 2 est un coefficient $\frac{1}{2}$ : il ne disparaît pas en dérivant.
      - choice: $2x^3 + \frac{1}{x^2}$
        mistake: |
          Tu as perdu le coefficient 3. Il multiplie $\frac{1}{x}$ et reste dans la dérivée.
    explanation: |
      On écrit $f(x) = \frac{1}{2}x^4 - 3 \times \frac{1}{x}$. Donc $f'(x) = \frac{1}{2} \times 4x^3 - 3 \times \left(-\frac{1}{x^2}\right) = 2x^3 + \frac{3}{x^2}$.
    check: \frac{d}{dx}(\frac{x^4}{2} - \frac{3}{x})
  - id: tangentes-horizontales
    section: tangentes
    points: 1.5
    prompt: |
      Soit $f(x) = 2x^3 + 3x^2 - 36x + 1$. En quelles abscisses sa courbe a-t-elle une tangente horizontale ?
    right: $-3$ et $2$
    wrong:
      - choice: $-2$ et $3$
        mistake: |
          Les formules des racines commencent par $-b$ : les deux signes sont inversés.
      - choice: $-1$ et $0$
        mistake: |
          Tu as résolu $6x^2 + 6x = 0$. Le terme $-36x$ a pour dérivée $-36$, et non $0$.
      - choice: $-18$ et $12$
        mistake: |
          Pour résoudre $6x^2 + 6x - 36 = 0$, tu as divisé par 2 au lieu de $2a = 12$.
    explanation: |
      On a $f'(x) = 6x^2 + 6x - 36 = 6(x^2 + x - 6)$. La tangente est horizontale lorsque $x^2 + x - 6 = 0$. Avec $\Delta = 25$, on trouve $-3$ et $2$.
    check:
      let:
        - f(x) = 2x^3 + 3x^2 - 36x + 1
      test: f'(X_1) = 0 \land f'(X_2) = 0
  - id: produit-racine
    section: produit-exemple
    points: 2
    prompt: |
      Soit $f(x) = (x^2 + 1)\sqrt{x}$. Combien vaut $f'(4)$ ?
    right: $\frac{81}{4}$
    wrong:
      - choice: $2$
        mistake: |
          Tu as multiplié $u'(4) = 8$ par $v'(4) = \frac{1}{4}$. La dérivée d'un produit est une somme de deux termes.
      - choice: $\frac{47}{4}$
        mistake: |
          Tu as soustrait $uv'$ à $u'v$. Pour un produit, on les additionne.
      - choice: $\frac{49}{2}$
        mistake: |
          Tu as dérivé $\sqrt{x}$ en $\frac{1}{\sqrt{x}}$, sans le facteur 2 au dénominateur.
    explanation: |
      Pour $x > 0$, $f'(x) = 2x\sqrt{x} + \frac{x^2 + 1}{2\sqrt{x}}$. Donc $f'(4) = 16 + \frac{17}{4} = \frac{81}{4}$.
    check:
      let:
        - f(x) = (x^2 + 1)\sqrt{x}
      value: f'(4)
  - id: quotient-trinome
    section: quotient
    points: 2
    prompt: |
      Soit $f(x) = \frac{x^2 - 3}{x - 2}$ sur $]2 ; +\infty[$. Quelle est l'expression de $f'(x)$ ?
    right: $\frac{x^2 - 4x + 3}{(x - 2)^2}$
    wrong:
      - choice: $\frac{-x^2 + 4x - 3}{(x - 2)^2}$
        mistake: |
          Les deux produits du numérateur sont inversés : on calcule $u'v - uv'$, dans cet ordre.
      - choice: $\frac{x^2 - 4x - 3}{(x - 2)^2}$
        mistake: |
          Il manquait des parenthèses : $-(x^2 - 3) = -x^2 + 3$.
      - choice: $\frac{3x^2 - 4x - 3}{(x - 2)^2}$
        mistake: |
          Tu as additionné $u'v$ et $uv'$, comme pour un produit.
    explanation: |
      Avec $u(x) = x^2 - 3$ et $v(x) = x - 2$, le numérateur vaut $2x(x - 2) - (x^2 - 3) = x^2 - 4x + 3$. Le dénominateur est $(x - 2)^2$.
    check: \frac{d}{dx}(\frac{x^2 - 3}{x - 2})
  - id: courbe-de-la-derivee
    section: deux-courbes
    points: 2
    prompt: |
      Voici la courbe de la **dérivée** $f'$ d'une fonction $f$. On sait que $f(3) = -1$. Quelle est l'équation de la tangente à la courbe de $f$ au point d'abscisse $3$ ?
    figure: derivee-donnee
    right: $y = 2x - 7$
    wrong:
      - choice: $y = 4x - 13$
        mistake: |
          Tu as mesuré la pente de la courbe tracée. Or cette courbe est celle de $f'$ : le nombre $f'(3)$ s'y lit en ordonnée.
      - choice: $y = -x + 5$
        mistake: |
          Tu as échangé $f(3)$ et $f'(3)$. La valeur lue sur cette courbe est la pente.
      - choice: $y = 2x - 1$
        mistake: |
          Tu as pris $f(3)$ pour l'ordonnée à l'origine. La pente est juste, mais il faut la multiplier par $x - 3$, et non par $x$.
    explanation: |
      La courbe de $f'$ passe par le point $(3 ; 2)$, donc $f'(3) = 2$. La tangente a pour équation $y = 2(x - 3) - 1$, soit $y = 2x - 7$.
    check:
      let:
        - g(x) = x^2 - 2x - 1
      equation: y = g(3) \times (x - 3) - 1
  - id: tangente-inverse
    section: inverse
    points: 2
    prompt: |
      Soit $f(x) = \frac{10}{x^2 + 1}$. Quelle est l'équation de la tangente à sa courbe au point d'abscisse $2$ ?
    right: $y = -1,6x + 5,2$
    wrong:
      - choice: $y = 1,6x - 1,2$
        mistake: |
          Tu as oublié le signe moins dans la dérivée de $\frac{1}{v}$.
      - choice: $y = -0,4x + 2,8$
        mistake: |
          Tu as dérivé en $-\frac{10}{(x^2 + 1)^2}$, sans le facteur $v'(x) = 2x$.
      - choice: $y = -8x + 18$
        mistake: |
          Tu as oublié un carré. Le dénominateur de $f'(2)$ est $5^2$, et non $5$.
    explanation: |
      On a $f'(x) = -\frac{20x}{(x^2 + 1)^2}$, donc $f'(2) = -\frac{40}{25} = -1,6$. Comme $f(2) = 2$, l'équation est $y = -1,6(x - 2) + 2$, soit $y = -1,6x + 5,2$.
    check:
      let:
        - f(x) = \frac{10}{x^2 + 1}
      equation: y = f'(2) \times (x - 2) + f(2)
  - id: medicament
    section: quotient
    points: 2
    prompt: |
      La concentration d'un médicament dans le sang, en mg/L, est $c(t) = \frac{20t}{t^2 + 4}$, où $t$ est le temps en heures depuis la prise. Combien vaut sa vitesse de variation $c'(4)$, en mg/L par heure ?
    right: $-0,6$
    wrong:
      - choice: $0,6$
        mistake: |
          Tu as calculé $uv' - u'v$ au numérateur, ce qui donne l'opposé.
      - choice: $2,5$
        mistake: |
          Tu as divisé $u'(4) = 20$ par $v'(4) = 8$, au lieu d'appliquer la formule du quotient.
      - choice: $-12$
        mistake: |
          Tu as divisé $-240$ par $20$. Le dénominateur doit être au carré : $20^2$.
    explanation: |
      Le numérateur de $c'(t)$ est $20(t^2 + 4) - 20t \times 2t = 80 - 20t^2$. Donc $c'(4) = \frac{80 - 320}{20^2} = -0,6$. À cet instant, la concentration baisse de 0,6 mg/L par heure.
    check:
      let:
        - f(x) = \frac{20x}{x^2 + 4}
      value: f'(4)
  - id: derivable-en-zero
    section: non-derivable
    points: 2
    prompt: |
      Soit $f(x) = x(\sqrt{x} + 2)$ sur $[0 ; +\infty[$. Que peut-on dire de $f$ en $0$ ?
    right: $f'(0) = 2$
    wrong:
      - choice: Elle n'y est pas dérivable
        mistake: |
          Tu as conclu parce que la formule du produit ne s'applique pas en $0$. Cela ne prouve rien : étudie le taux de variation.
      - choice: $f'(0) = 0$
        mistake: |
          C'est $f(0)$ qui vaut $0$. Le nombre dérivé est la limite de $\frac{f(h)}{h}$.
      - choice: Elle n'y est pas définie
        mistake: |
          Tu as confondu « définie » et « dérivable » pour la racine carrée. Comme $\sqrt{0} = 0$, $f(0)$ existe.
    explanation: |
      On a $f(0) = 0$. Pour $h > 0$, le taux vaut $\frac{h(\sqrt{h} + 2)}{h} = \sqrt{h} + 2$. Il tend vers $2$ quand $h$ tend vers $0$ : $f$ est dérivable en $0$ et $f'(0) = 2$.
    check: \lim_{h \to 0^+} \frac{h(\sqrt{h} + 2) - 0}{h}
  - id: quotient-graphique
    section: quotient
    points: 2.5
    prompt: |
      La droite $(AB)$ est tangente en $A$ à la courbe d'une fonction $u$, dérivable sur $\R$. Pour $x > 0$, on pose $g(x) = \frac{u(x)}{x}$. Combien vaut $g'(2)$ ?
    figure: courbe-u
    right: $-1$
    wrong:
      - choice: $1$
        mistake: |
          Le numérateur est à l'envers : il commence par $u'(2) \times 2$.
      - choice: $-\frac{1}{2}$
        mistake: |
          C'est $u'(2)$ divisé par la dérivée de $x$. Un quotient ne se dérive pas étage par étage.
      - choice: $-2$
        mistake: |
          Tu as divisé le numérateur $-4$ par $2$, au lieu de $2^2$.
    explanation: |
      On lit $A(2 ; 3)$ et $B(4 ; 2)$, donc $u(2) = 3$ et $u'(2) = -\frac{1}{2}$.
      Or $g'(x) = \frac{u'(x) \times x - u(x)}{x^2}$, donc $g'(2) = \frac{-1 - 3}{4} = -1$.
    check:
      let:
        - g(x) = \frac{3 - 0,5(x - 2) - 0,4(x - 2)^2}{x}
      value: g'(2)
  - id: deux-coefficients
    section: coefficients
    points: 2.5
    prompt: |
      Pour $x > 0$, on pose $f(x) = ax^2 + \frac{b}{x}$, où $a$ et $b$ sont des réels. La tangente à la courbe de $f$ au point d'abscisse $1$ a pour équation $y = x + 4$. Quel est le couple $(a ; b)$ ?
    right: $(2 ; 3)$
    wrong:
      - choice: $(-4 ; 9)$
        mistake: |
          Tu as dérivé $\frac{b}{x}$ en $\frac{b}{x^2}$, sans le signe moins.
      - choice: $(3 ; 2)$
        mistake: |
          Tu as résolu avec $a - b = 1$, ou échangé $a$ et $b$. Comme $ax^2$ a pour dérivée $2ax$, on a $f'(1) = 2a - b$.
      - choice: $(2 ; -1)$
        mistake: |
          Tu as écrit $f(1) = 1$ et $f'(1) = 5$. La pente est 1 et l'ordonnée du point de contact est 5.
    explanation: |
      La tangente donne $f(1) = 5$ et $f'(1) = 1$. Comme $f'(x) = 2ax - \frac{b}{x^2}$, on obtient $a + b = 5$ et $2a - b = 1$.
      En additionnant, $3a = 6$. Donc $a = 2$ et $b = 3$.
    check:
      test: X_1 + X_2 = 1 + 4 \land 2 \times X_1 - X_2 = 1
