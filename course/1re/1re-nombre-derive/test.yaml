calculator: false
questions:
  - id: ranger-pentes
    section: tangente
    points: 1.5
    prompt: |
      Voici la courbe d'une fonction $f$, dérivable en $-3$, en $0$ et en $2$. Quel rangement est correct ?
    figure: ranger
    right: $f'(0) < f'(2) < f'(-3)$
    wrong:
      - choice: $f'(2) < f'(0) < f'(-3)$
        mistake: |
          Tu as rangé les ordonnées des trois points, donc les images. Il faut ranger les pentes, avec leurs signes.
      - choice: $f'(-3) < f'(0) < f'(2)$
        mistake: |
          Tu as rangé les abscisses. Les pentes ne suivent pas forcément le même ordre.
      - choice: $f'(-3) < f'(2) < f'(0)$
        mistake: |
          Tu as inversé les signes : une pente est positive quand la tangente monte de gauche à droite.
    explanation: |
      En $B$, la tangente descend, donc $f'(0) < 0$. En $C$, elle est horizontale, donc $f'(2) = 0$. En $A$, elle monte, donc $f'(-3) > 0$.
    check:
      let:
        - f(x) = \frac{x^3 - 12x}{8} + 1
      statement: true
  - id: derive-en-negatif
    section: calculer
    points: 1.5
    prompt: |
      Soit $f(x) = -2x^2 + x + 1$. À l'aide d'un taux de variation, calcule $f'(-1)$.
    right: $5$
    wrong:
      - choice: $-2$
        mistake: |
          C'est l'image $f(-1)$, qui n'est que la première étape du calcul.
      - choice: $-3$
        mistake: |
          Tu as perdu le signe du double produit : $(-1 + h)^2 = 1 - 2h + h^2$. Multiplié par $-2$, il devient $4h$.
      - choice: $1$
        mistake: |
          Tu as remplacé $(-1 + h)^2$ par $1 + h^2$, sans le double produit.
    explanation: |
      On a $f(-1) = -2$ et $f(-1 + h) = -2(1 - 2h + h^2) + h = -2 + 5h - 2h^2$. Le taux vaut $5 - 2h$ et tend vers $5$ quand $h$ tend vers $0$.
    check:
      let:
        - f(x) = -2x^2 + x + 1
      value: f'(-1)
  - id: derive-quotient
    section: avec-quotient
    points: 2
    prompt: |
      Soit $f(x) = \frac{6}{x}$ sur $]0 ; +\infty[$. À l'aide d'un taux de variation, calcule $f'(3)$.
    right: $-\frac{2}{3}$
    wrong:
      - choice: $2$
        mistake: |
          Tu as calculé $f(3)$, l'ordonnée du point, et non la pente de la tangente.
      - choice: $\frac{2}{3}$
        mistake: |
          Tu as perdu un signe. Le numérateur est $6 - 2(3 + h) = -2h$ : le signe moins porte sur toute la parenthèse.
      - choice: $-2$
        mistake: |
          Le dénominateur $3 + h$ a disparu en route. Il tend vers $3$.
    explanation: |
      On a $\frac{6}{3 + h} - 2 = \frac{-2h}{3 + h}$. Le taux vaut donc $\frac{-2}{3 + h}$, qui tend vers $-\frac{2}{3}$ quand $h$ tend vers $0$.
    check: \lim_{h \to 0} \frac{\frac{6}{3 + h} - \frac{6}{3}}{h}
  - id: equation-lue
    section: lire
    points: 2
    prompt: |
      La droite $(AB)$ est tangente en $A$ à la courbe tracée. Quelle est l'équation de cette tangente ?
    figure: equation-echelles
    right: $y = -20x + 70$
    wrong:
      - choice: $y = -x + 32$
        mistake: |
          Tu as calculé la pente en carreaux, sans tenir compte des graduations des axes.
      - choice: $y = -20x + 30$
        mistake: |
          La pente est juste, mais tu as écrit $x$ au lieu de $x - 2$ dans la formule.
      - choice: $y = -10x + 50$
        mistake: |
          Tu as compté les carreaux sans lire la graduation. Deux carreaux horizontaux ne font qu'une unité : il faut diviser $-20$ par 1, et non par 2.
    explanation: |
      On lit $A(2 ; 30)$ et $B(3 ; 10)$. La pente vaut $\frac{10 - 30}{3 - 2} = -20$. L'équation est $y = -20(x - 2) + 30$, soit $y = -20x + 70$.
    check:
      equation: y - 30 = \frac{10 - 30}{3 - 2} \times (x - 2)
  - id: tangente-complete
    section: equation
    points: 2
    prompt: |
      Soit $f(x) = x^2 - 5x + 2$. Quelle est l'équation de la tangente à la courbe de $f$ au point d'abscisse $1$ ?
    right: $y = -3x + 1$
    wrong:
      - choice: $y = -3x - 2$
        mistake: |
          Tu as pris $f(1)$ pour ordonnée à l'origine : il manque le $-1$ de $x - 1$.
      - choice: $y = -2x - 1$
        mistake: |
          Les rôles de $f(1) = -2$ et de $f'(1) = -3$ ont été échangés.
      - choice: $y = -3x - 5$
        mistake: |
          Tu as développé $-3(x - 1)$ en $-3x - 3$. On obtient $-3x + 3$.
    explanation: |
      On a $f(1) = -2$ et $f(1 + h) = -2 - 3h + h^2$. Le taux $-3 + h$ tend vers $-3$, donc $f'(1) = -3$.
      L'équation est $y = -3(x - 1) - 2$, soit $y = -3x + 1$.
    check:
      let:
        - f(x) = x^2 - 5x + 2
      equation: y = f'(1) \times (x - 1) + f(1)
  - id: estimer-par-deux-points
    section: approximation
    points: 2
    prompt: |
      La tangente à la courbe de $f$ au point $A(4 ; 3)$ passe par $B(0 ; 5)$. Quelle estimation de $f(3,8)$ l'approximation linéaire en $4$ donne-t-elle ?
    right: $3,1$
    wrong:
      - choice: $2,9$
        mistake: |
          Tu as pris $h = 0,2$. Comme $3,8$ est inférieur à $4$, l'écart est $h = -0,2$.
      - choice: $3,4$
        mistake: |
          Tu as trouvé une pente de $-2$ en divisant l'écart des abscisses par celui des ordonnées.
      - choice: $1,1$
        mistake: |
          Tu as multiplié la pente par $3,8$ au lieu de la multiplier par l'écart $3,8 - 4$.
    explanation: |
      La pente est $f'(4) = \frac{3 - 5}{4 - 0} = -0,5$. Avec $h = -0,2$, l'estimation vaut $3 + (-0,5) \times (-0,2) = 3,1$.
    check: 3 + \frac{3 - 5}{4 - 0} \times (3,8 - 4)
  - id: cout-marginal
    section: interpreter
    points: 2
    prompt: |
      Produire $q$ kilogrammes de chocolat coûte $C(q) = 0,1q^2 + 4q + 500$ euros. Quel est le coût marginal $C'(50)$, en euros par kilogramme ?
    right: $14$
    wrong:
      - choice: $950$
        mistake: |
          C'est $C(50)$, le coût total des 50 kg.
      - choice: $19$
        mistake: |
          Tu as divisé le coût total par 50 : c'est le coût moyen d'un kilogramme.
      - choice: $9$
        mistake: |
          C'est le taux de variation entre $0$ et $50$. Il faut le taux entre $50$ et $50 + h$, puis sa limite.
    explanation: |
      On a $C(50 + h) - C(50) = 0,1(100h + h^2) + 4h = 14h + 0,1h^2$. Le taux vaut $14 + 0,1h$ et tend vers $14$. Un kilogramme de plus coûte environ 14 €.
    check:
      let:
        - f(x) = 0,1x^2 + 4x + 500
      value: f'(50)
  - id: script-pentes
    section: pentes-python
    points: 2
    prompt: |
      Ce script affiche cinq nombres, de plus en plus proches d'un entier. Quel est cet entier ?
      ```python
      def f(x):
          return x**3

      h = 1
      for i in range(5):
          print((f(2+h) - f(2)) / h)
          h = h / 10
      ```
      On donne $(2 + h)^3 = 8 + 12h + 6h^2 + h^3$.
    right: $12$
    wrong:
      - choice: $8$
        mistake: |
          C'est la limite de $f(2 + h)$. Le script affiche des taux de variation, pas des images.
      - choice: $0$
        mistake: |
          Tu n'as regardé que le numérateur, mais le dénominateur tend aussi vers $0$. Simplifie par $h$ avant de conclure.
      - choice: $19$
        mistake: |
          C'est seulement le premier nombre affiché, pour $h = 1$. Ensuite, $h$ diminue.
    explanation: |
      Le script affiche le taux de variation de $f$ entre $2$ et $2 + h$, pour des valeurs de $h$ de plus en plus petites. Ce taux vaut $12 + 6h + h^2$ et tend vers $f'(2) = 12$.
    check: \lim_{h \to 0} \frac{(2 + h)^3 - 2^3}{h}
  - id: tangente-parallele
    section: calculer
    points: 2.5
    prompt: |
      Soit $f(x) = x^2 + 3x$. En quelle abscisse $a$ la tangente à la courbe de $f$ est-elle parallèle à la droite d'équation $y = -5x + 1$ ?
    right: $-4$
    wrong:
      - choice: $-5$
        mistake: |
          C'est la pente voulue, donc la valeur de $f'(a)$. On demande l'abscisse $a$.
      - choice: $-1$
        mistake: |
          Tu as pris l'ordonnée à l'origine 1 pour pente, ou déplacé 3 sans changer son signe dans $2a + 3 = -5$.
      - choice: $-8$
        mistake: |
          Tu as obtenu $f'(a) = a + 3$. Le double produit de $(a + h)^2$ est $2ah$.
    explanation: |
      On a $f(a + h) - f(a) = 2ah + h^2 + 3h$. Le taux vaut $2a + 3 + h$, donc $f'(a) = 2a + 3$.
      Les droites sont parallèles lorsqu'elles ont la même pente : $2a + 3 = -5$, soit $a = -4$.
    check:
      let:
        - f(x) = x^2 + 3x
      test: f'(X) = -5
  - id: retrouver-trinome
    section: equation
    points: 2.5
    prompt: |
      Soit $f(x) = x^2 + bx + c$, où $b$ et $c$ sont des réels. La tangente à sa courbe au point d'abscisse $2$ a pour équation $y = x - 3$. Quelle est l'expression de $f(x)$ ?
    right: $x^2 - 3x + 1$
    wrong:
      - choice: $x^2 + x - 3$
        mistake: |
          Tu as recopié les coefficients de la droite. Cela ne conviendrait que pour une tangente à l'abscisse $0$.
      - choice: $x^2 - 3x - 1$
        mistake: |
          Tu as pris $f(2) = -1$ pour $c$. Or $c$ est $f(0)$.
      - choice: $x^2 - 3x + 3$
        mistake: |
          Tu as écrit $f(2) = 1$. Le nombre 1 est la pente $f'(2)$ ; l'ordonnée du point de contact est $2 - 3$.
    explanation: |
      La tangente donne $f'(2) = 1$ et $f(2) = 2 - 3 = -1$. Le taux entre $2$ et $2 + h$ vaut $4 + b + h$, donc $4 + b = 1$ et $b = -3$.
      Enfin, $f(2) = 4 - 6 + c = -1$ donne $c = 1$.
    check:
      test: X(2) = 2 - 3 \land X'(2) = 1
