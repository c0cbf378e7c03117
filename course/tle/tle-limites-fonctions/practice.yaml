calculator: false
questions:
  - id: reference-exponentielle
    section: reference
    prompt: |
      Quelle est la limite de $\e^x + 4$ quand $x$ tend vers $-\infty$ ?
    right: $4$
    wrong:
      - choice: $-\infty$
        mistake: |
          Tu as donné la limite de l'exposant. L'exponentielle, toujours positive, tend vers 0.
      - choice: $5$
        mistake: |
          Tu as remplacé $\e^x$ par 1, qui est sa valeur en 0.
      - choice: $+\infty$
        mistake: |
          C'est la limite en $+\infty$. Ici, $x$ part de l'autre côté.
    explanation: |
      En $-\infty$, $\e^x$ tend vers 0. Par somme, la limite est 4.
    check: \lim_{x \to -\infty} (\e^x + 4)
  - id: lire-a-droite
    section: en-un-reel
    prompt: |
      D'après la courbe et ses asymptotes, quelle est la limite de $f(x)$ quand $x$ tend vers $-1$ avec $x > -1$ ?
    figure: lecture-limites
    right: $-\infty$
    wrong:
      - choice: $+\infty$
        mistake: |
          Tu as suivi la branche de gauche, celle où $x < -1$.
      - choice: $3$
        mistake: |
          Tu as regardé tout à droite du graphique : 3 est la limite en $+\infty$.
      - choice: $-1$
        mistake: |
          C'est $x$ qui tend vers $-1$. On demande ce que devient l'ordonnée.
    explanation: |
      On suit la branche de droite en se rapprochant de la verticale d'équation $x = -1$. Elle descend sans fin : la limite est $-\infty$.
    unchecked: read on the figure
  - id: asymptotes-du-tableau
    section: asymptotes
    prompt: |
      D'après ce tableau de variations, quelles droites sont asymptotes à la courbe de $f$ ?
    figure: tableau-quiz
    right: $x = 2$ et $y = 5$
    wrong:
      - choice: $x = 5$ et $y = 2$
        mistake: |
          Tu as échangé les deux types : 2 est une valeur de $x$, et 5 une limite de $f(x)$.
      - choice: $x = 2$ et $y = -4$
        mistake: |
          Tu as pris le minimum local $-4$, atteint en 7, pour une limite en l'infini.
      - choice: $x = 7$ et $y = 5$
        mistake: |
          Tu as placé l'asymptote au minimum, en 7, où la limite est finie. Cherche la double barre.
    explanation: |
      En 2, les limites sont infinies : la droite d'équation $x = 2$ est asymptote verticale. En $-\infty$, la limite est 5 : la droite d'équation $y = 5$ est asymptote horizontale.
    unchecked: read on the table
  - id: polynome
    section: terme-dominant
    prompt: |
      Détermine la limite en $-\infty$ de $-2x^3 - 9x^2 + 1$.
    right: $+\infty$
    wrong:
      - choice: $-\infty$
        mistake: |
          Tu as perdu un signe dans $-2x^3$. En $-\infty$, $x^3$ est négatif : multiplié par $-2$, il devient positif.
      - choice: $1$
        mistake: |
          Tu as fait se compenser deux infinis opposés. Cette forme est indéterminée : factorise par $x^3$.
      - choice: $-2$
        mistake: |
          C'est le coefficient dominant. Il faut encore le multiplier par $x^3$.
    explanation: |
      Pour $x \ne 0$, l'expression vaut $x^3\left(-2 - \frac{9}{x} + \frac{1}{x^3}\right)$. Les facteurs tendent vers $-\infty$ et $-2$, donc le produit tend vers $+\infty$.
    check: \lim_{x \to -\infty} (-2x^3 - 9x^2 + 1)
  - id: degres-differents
    section: terme-dominant
    prompt: |
      Vers quoi tend $\frac{8x + 3}{2x^2 + 1}$ quand $x$ tend vers $+\infty$ ?
    right: $0$
    wrong:
      - choice: $4$
        mistake: |
          Tu as divisé les coefficients sans regarder les degrés : il reste un $x$ au dénominateur.
      - choice: $1$
        mistake: |
          Tu as simplifié un infini par un autre. Deux quantités qui tendent vers l'infini n'y vont pas forcément à la même vitesse.
      - choice: $3$
        mistake: |
          C'est la valeur en 0. En l'infini, les constantes deviennent négligeables.
    explanation: |
      Pour $x > 0$, le quotient vaut $\frac{1}{x} \times \frac{8 + \frac{3}{x}}{2 + \frac{1}{x^2}}$. Les facteurs tendent vers 0 et 4, donc la limite est 0.
    check: \lim_{x \to +\infty} \frac{8x + 3}{2x^2 + 1}
  - id: signe-du-zero
    section: denominateur-nul
    prompt: |
      Quelle est la limite de $\frac{x + 2}{5 - x}$ quand $x$ tend vers 5 avec $x > 5$ ?
    right: $-\infty$
    wrong:
      - choice: $+\infty$
        mistake: |
          Tu as oublié le signe du dénominateur : pour $x > 5$, $5 - x$ est négatif.
      - choice: $0$
        mistake: |
          Tu as donné la limite du dénominateur. Diviser par un nombre proche de 0 donne un résultat très éloigné de 0.
      - choice: $-1$
        mistake: |
          Tu as fait le quotient des termes dominants. Il donne la limite en l'infini, pas en 5.
    explanation: |
      Le numérateur tend vers 7. Le dénominateur tend vers 0 en restant négatif. Par quotient, la limite est $-\infty$.
    check: \lim_{x \to 5^+} \frac{x + 2}{5 - x}
  - id: enchainer
    section: operations
    prompt: |
      Pour $x > 0$, on pose $f(x) = 3\e^{\frac{2}{x}}$. Quelle est la limite de $f$ en $+\infty$ ?
    right: $3$
    wrong:
      - choice: $0$
        mistake: |
          C'est l'exposant qui tend vers 0. Or $\e^0 = 1$.
      - choice: $+\infty$
        mistake: |
          Tu as fait tendre l'exposant vers $+\infty$. Comme $x$ est au dénominateur, il tend vers 0.
      - choice: $1$
        mistake: |
          L'exponentielle tend bien vers 1, mais tu as oublié le facteur 3.
    explanation: |
      $\frac{2}{x}$ tend vers 0, et $\e^X$ tend vers 1 quand $X$ tend vers 0. Par composition et produit, la limite est 3.
    check: \lim_{x \to +\infty} (3\e^{\frac{2}{x}})
  - id: qui-l-emporte
    section: croissances-comparees
    prompt: |
      Détermine la limite en $+\infty$ de $2 + \frac{x^5}{\e^x}$.
    right: $2$
    wrong:
      - choice: $+\infty$
        mistake: |
          Tu as fait gagner $x^5$. Cette puissance dépasse $\e^x$ un moment, mais l'exponentielle finit par l'emporter.
      - choice: $3$
        mistake: |
          Tu as remplacé un quotient de deux infinis par 1.
      - choice: $0$
        mistake: |
          C'est la limite de la fraction seule : ajoute 2.
    explanation: |
      Par croissances comparées, $\frac{\e^x}{x^5}$ tend vers $+\infty$, donc son inverse tend vers 0. Par somme, la limite est 2.
    check: \lim_{x \to +\infty} (2 + \frac{x^5}{\e^x})
  - id: entre-deux-fonctions
    section: comparaison
    prompt: |
      Pour tout $x \ge 1$, on a $\frac{5x - 2}{x} \le f(x) \le 5 + \e^{-x}$. Quelle est la limite de $f$ en $+\infty$ ?
    right: $5$
    wrong:
      - choice: $3$
        mistake: |
          Tu as barré $x$ dans une somme. En réalité, $\frac{5x - 2}{x}$ vaut $5 - \frac{2}{x}$.
      - choice: $+\infty$
        mistake: |
          Tu as confondu $\e^{-x}$ et $\e^x$. En $+\infty$, $\e^{-x}$ tend vers 0 : la borne de droite a une limite finie.
      - choice: On ne peut pas savoir
        mistake: |
          Tu n'as pas pensé au théorème des gendarmes. Les deux bornes ont la même limite : cela suffit.
    explanation: |
      La borne de gauche vaut $5 - \frac{2}{x}$ et tend vers 5. Celle de droite tend aussi vers 5. D'après le théorème des gendarmes, $f(x)$ tend vers 5.
    check: \lim_{x \to +\infty} \frac{5x - 2}{x}
  - id: simplifier-d-abord
    section: zero-sur-zero
    prompt: |
      Quelle est la limite de $\frac{x^2 - 16}{x - 4}$ quand $x$ tend vers 4 ?
    right: $8$
    wrong:
      - choice: $0$
        mistake: |
          Tu n'as regardé que le numérateur. Le dénominateur tend aussi vers 0 : la forme est indéterminée.
      - choice: $1$
        mistake: |
          Tu as simplifié « 0 sur 0 » en 1, mais cette forme est indéterminée. Factorise.
      - choice: $+\infty$
        mistake: |
          Tu n'as regardé que le dénominateur. Le numérateur tend lui aussi vers 0.
    explanation: |
      Comme $x^2 - 16 = (x - 4)(x + 4)$, le quotient vaut $x + 4$ pour $x \ne 4$. Il tend vers 8.
    check: \lim_{x \to 4} \frac{x^2 - 16}{x - 4}
