calculator: false
questions:
  - id: asymptote-rationnelle
    section: terme-dominant
    points: 1.5
    prompt: |
      Soit $f$ définie sur $\R$ par $f(x) = \frac{(1 - 3x)(2x + 5)}{2x^2 + 1}$. Quelle est l'équation de l'asymptote à sa courbe en $+\infty$ ?
    right: $y = -3$
    wrong:
      - choice: $x = -3$
        mistake: |
          Tu as échangé $x$ et $y$. Une limite finie en l'infini donne une asymptote horizontale, dont l'équation commence par $y$.
      - choice: $y = 1$
        mistake: |
          Tu as pris les coefficients écrits en premier : $\frac{1 \times 2}{2}$. Dans $1 - 3x$, le coefficient de $x$ est $-3$.
      - choice: $y = 5$
        mistake: |
          Tu as gardé les termes constants, ce qui donne $f(0)$.
    explanation: |
      Le numérateur vaut $-6x^2 - 13x + 5$. En simplifiant par $x^2$, on trouve la limite $\frac{-6}{2} = -3$. L'asymptote a pour équation $y = -3$.
    check:
      equation: y = \frac{-3 \times 2}{2}
  - id: trinome-au-denominateur
    section: denominateur-nul
    points: 2
    prompt: |
      On pose $f(x) = \frac{1 - 2x}{x^2 - x - 2}$. Quelle est la limite de $f(x)$ quand $x$ tend vers 2 avec $x < 2$ ?
    right: $+\infty$
    wrong:
      - choice: $-\infty$
        mistake: |
          Tu n'as compté qu'un signe moins : le numérateur et le dénominateur sont tous deux négatifs.
      - choice: $0$
        mistake: |
          Tu as comparé les degrés, ce qui ne vaut qu'en l'infini.
      - choice: $-1$
        mistake: |
          Tu as laissé de côté le facteur $x - 2$ du dénominateur. Il ne se simplifie pas.
    explanation: |
      Le numérateur tend vers $-3$. Le dénominateur $(x + 1)(x - 2)$ tend vers 0, et il est négatif entre ses racines $-1$ et 2. Par quotient, la limite est $+\infty$.
    check: \lim_{x \to 2^-} \frac{1 - 2x}{x^2 - x - 2}
  - id: reconnaitre-la-fonction
    section: asymptotes
    points: 2
    prompt: |
      La courbe de $f$ est tracée avec ses deux asymptotes. Laquelle de ces expressions peut être celle de $f(x)$ ?
    figure: courbe-a-identifier
    right: $\frac{8 - 2x}{x - 3}$
    wrong:
      - choice: $\frac{3x - 12}{x + 2}$
        mistake: |
          Les asymptotes sont échangées : cette expression donne $x = -2$ et $y = 3$.
      - choice: $\frac{8 - 2x}{x + 3}$
        mistake: |
          Tu as associé $x + 3$ à l'asymptote $x = 3$. Ce dénominateur s'annule en $-3$.
      - choice: $\frac{8 - 2x}{3 - x}$
        mistake: |
          Tu n'as vérifié que l'asymptote verticale. En l'infini, ce quotient tend vers 2 : les deux signes moins se compensent.
    explanation: |
      L'asymptote $x = 3$ demande un dénominateur nul en 3. L'asymptote $y = -2$ demande une limite égale à $-2$ en l'infini. Seule $\frac{8 - 2x}{x - 3}$ remplit les deux conditions.
    check:
      test: '|X(3,000001)| > 1000 \land |X(1000000) + 2| < 0,001'
  - id: deux-exponentielles
    section: croissances-comparees
    points: 2
    prompt: |
      Détermine la limite en $+\infty$ de $\frac{x^3 - 6\e^x}{2\e^x + x^3}$.
    right: $-3$
    wrong:
      - choice: $1$
        mistake: |
          Tu as pris $x^3$ pour terme dominant. En $+\infty$, c'est l'exponentielle qui domine.
      - choice: $-1$
        mistake: |
          Tu as simplifié deux infinis comme des nombres. La forme est indéterminée : factorise par $\e^x$.
      - choice: $-\infty$
        mistake: |
          C'est la limite du numérateur. Le dénominateur contient lui aussi une exponentielle.
    explanation: |
      En simplifiant par $\e^x$, on obtient $\frac{x^3\e^{-x} - 6}{2 + x^3\e^{-x}}$. Par croissances comparées, $x^3\e^{-x}$ tend vers 0. La limite est $\frac{-6}{2} = -3$.
    check: \lim_{x \to +\infty} \frac{x^3 - 6\e^x}{2\e^x + x^3}
  - id: aux-deux-bouts
    section: croissances-comparees
    points: 2
    prompt: |
      Soit $f(x) = (4 - x)\e^x + 1$. Quelles sont ses limites en $-\infty$ et en $+\infty$, dans cet ordre ?
    right: $1$ et $-\infty$
    wrong:
      - choice: $1$ et $+\infty$
        mistake: |
          En $+\infty$, tu as suivi l'exponentielle sans regarder le signe de $4 - x$, qui est négatif.
      - choice: $0$ et $-\infty$
        mistake: |
          En $-\infty$, le produit tend bien vers 0, mais tu as oublié d'ajouter 1.
      - choice: $+\infty$ et $-\infty$
        mistake: |
          En $-\infty$, tu as suivi le facteur $4 - x$. C'est $\e^x$, qui tend vers 0, qui l'emporte.
    explanation: |
      On a $f(x) = 4\e^x - x\e^x + 1$. En $-\infty$, $\e^x$ tend vers 0, et $x\e^x$ aussi par croissances comparées : la limite est 1.
      En $+\infty$, $4 - x$ tend vers $-\infty$ et $\e^x$ vers $+\infty$. Par produit et somme, la limite est $-\infty$.
    unchecked: each choice holds two limits, some infinite
  - id: cuve-de-saumure
    section: en-l-infini
    points: 2
    prompt: |
      Une cuve contient 200 L d'eau et 1 000 g de sel. Chaque minute, on y verse 4 L d'eau contenant 30 g de sel par litre. En supposant la cuve illimitée, vers quelle valeur tend la concentration en sel quand le temps tend vers $+\infty$ ?
    right: 30 g/L
    wrong:
      - choice: 7,5 g/L
        mistake: |
          Tu as compté 30 g de sel par minute. Il arrive 4 litres, donc 120 g.
      - choice: 35 g/L
        mistake: |
          Tu as additionné les deux concentrations. Divise plutôt la masse totale par le volume total.
      - choice: 17,5 g/L
        mistake: |
          C'est la moyenne des deux concentrations. Or l'eau versée finit par occuper presque tout le volume.
    explanation: |
      Après $t$ minutes, la concentration, en g/L, vaut :
      $$C(t) = \frac{1000 + 120t}{200 + 4t}$$
      En simplifiant par $t$, on trouve la limite $\frac{120}{4} = 30$.
    check: \lim_{x \to +\infty} \frac{1000 + 4 \times 30x}{200 + 4x}
  - id: a-partir-du-tableau
    section: denominateur-nul
    points: 2.5
    prompt: |
      La fonction $f$ a ce tableau de variations, où les flèches indiquent une stricte monotonie. Pour $x \ge 0$, on pose $g(x) = \frac{f(x) + 1}{2 - f(x)}$. Quelle est la limite de $g$ en $+\infty$ ?
    figure: tableau-controle
    right: $-\infty$
    wrong:
      - choice: $+\infty$
        mistake: |
          Tu as pris le dénominateur positif. Or $f(x)$ descend vers 2 en restant au-dessus : $2 - f(x)$ est négatif.
      - choice: $-1$
        mistake: |
          Ce serait vrai si $f(x)$ tendait vers l'infini. Ici, $f(x)$ tend vers 2.
      - choice: $-2$
        mistake: |
          Tu as remplacé $f(x)$ par son maximum 5, ce qui donne $g(0)$.
    explanation: |
      En $+\infty$, $f(x)$ tend vers 2 en décroissant, donc $f(x) > 2$. Le numérateur tend vers 3, et $2 - f(x)$ tend vers 0 en restant négatif. Par quotient, la limite est $-\infty$.
    check: \lim_{x \to 2^+} \frac{x + 1}{2 - x}
  - id: ressort-amorti
    section: comparaison
    points: 2
    prompt: |
      La longueur d'un ressort, en cm, après $t$ secondes est $L(t) = 14 - 2\e^{-t} + \frac{6\cos t}{t + 2}$. Quelle est sa limite en $+\infty$ ?
    right: 14 cm
    wrong:
      - choice: 12 cm
        mistake: |
          Tu as remplacé $\e^{-t}$ par 1, sa valeur en 0. En $+\infty$, sa limite est 0.
      - choice: 15 cm
        mistake: |
          C'est $L(0)$, la longueur au départ.
      - choice: Elle n'existe pas
        mistake: |
          Tu as conclu en voyant le cosinus osciller. Il est pourtant divisé par une quantité qui tend vers $+\infty$.
    explanation: |
      Pour $t \ge 0$, la fraction est comprise entre $-\frac{6}{t + 2}$ et $\frac{6}{t + 2}$. D'après le théorème des gendarmes, elle tend vers 0. Comme $\e^{-t}$ tend aussi vers 0, la limite est 14 cm.
    check: \lim_{x \to +\infty} (14 - 2\e^{-x} + \frac{6}{x + 2})
  - id: racine-commune
    section: zero-sur-zero
    points: 2
    prompt: |
      Détermine la limite de $\frac{2x^2 - 5x - 3}{x^2 - 9}$ quand $x$ tend vers 3.
    right: $\frac{7}{6}$
    wrong:
      - choice: $2$
        mistake: |
          C'est la limite en l'infini. En 3, les termes en $x^2$ ne dominent pas.
      - choice: $\frac{7}{12}$
        mistake: |
          En factorisant le numérateur avec ses racines, tu as oublié le coefficient 2.
      - choice: $0$
        mistake: |
          Tu as conclu dès que le numérateur s'annulait. Le dénominateur s'annule aussi en 3 : il faut lever l'indétermination.
    explanation: |
      Pour $x$ proche de 3 et différent de 3 :
      $$\frac{(x - 3)(2x + 1)}{(x - 3)(x + 3)} = \frac{2x + 1}{x + 3}$$
      Ce quotient tend vers $\frac{7}{6}$.
    check: \lim_{x \to 3} \frac{2x^2 - 5x - 3}{x^2 - 9}
  - id: racine-en-moins-l-infini
    section: terme-dominant
    points: 2
    prompt: |
      Pour $x < 0$, on pose $f(x) = \frac{\sqrt{9x^2 + 4}}{x}$. Quelle est la limite de $f$ en $-\infty$ ?
    right: $-3$
    wrong:
      - choice: $3$
        mistake: |
          Tu as remplacé $\sqrt{x^2}$ par $x$. Pour $x$ négatif, cette racine vaut $-x$.
      - choice: $-9$
        mistake: |
          Tu as sorti 9 du radical sans prendre sa racine carrée.
      - choice: $-\infty$
        mistake: |
          Tu as comparé $x^2$ et $x$ en oubliant la racine carrée.
    explanation: |
      Pour $x < 0$, $\sqrt{x^2} = -x$. En factorisant par $x^2$ sous la racine :
      $$f(x) = -\sqrt{9 + \frac{4}{x^2}}$$
      Par composition, la limite est $-\sqrt{9} = -3$.
    check: \lim_{x \to -\infty} \frac{\sqrt{9x^2 + 4}}{x}
