calculator: false
questions:
  - id: puissances-melees
    section: puissances
    points: 2
    prompt: |
      Écris $\frac{8^3 \times 2^{-4}}{4^{-2}}$ comme une puissance de 2.
    right: $2^9$
    wrong:
      - choice: $2^1$
        mistake: |
          Diviser par $2^{-4}$ ajoute 4 à l'exposant. Tu as retiré 4.
      - choice: $2^6$
        mistake: |
          Dans $(2^3)^3$, tu as additionné les exposants au lieu de les multiplier.
      - choice: $2^7$
        mistake: |
          Tu as traité $4^{-2}$ comme $2^{-2}$, alors qu'il vaut $2^{-4}$.
    explanation: |
      On a $8^3 = 2^9$ et $4^{-2} = 2^{-4}$. Le facteur $2^{-4}$ se simplifie : il reste $2^9$.
    check: \frac{8^3 \times 2^{-4}}{4^{-2}}
  - id: somme-racines
    section: simplifier-racines
    points: 2
    prompt: |
      Simplifie $\sqrt{98} - 2\sqrt{18} + \sqrt{8}$.
    right: $3\sqrt{2}$
    wrong:
      - choice: $6\sqrt{2}$
        mistake: |
          Tu as oublié le facteur 2 devant $\sqrt{18}$.
      - choice: $35\sqrt{2}$
        mistake: |
          Tu as sorti 49, 9 et 4 sans prendre leurs racines carrées.
      - choice: $\sqrt{70}$
        mistake: |
          Tu as tout regroupé sous une racine. C'est impossible pour une somme.
    explanation: |
      L'expression vaut $7\sqrt{2} - 6\sqrt{2} + 2\sqrt{2} = 3\sqrt{2}$.
    check: \sqrt{98} - 2\sqrt{18} + \sqrt{8}
  - id: racine-carre
    section: racines
    points: 1.5
    prompt: |
      Que vaut $\sqrt{(2 - \sqrt{7})^2}$ ?
    right: $\sqrt{7} - 2$
    wrong:
      - choice: $2 - \sqrt{7}$
        mistake: |
          Tu as effacé la racine et le carré sans regarder le signe : ce nombre est strictement négatif.
      - choice: $2 + \sqrt{7}$
        mistake: |
          Tu n'as changé que le signe de $\sqrt{7}$. Pour prendre l'opposé d'une différence, il faut changer les deux signes.
      - choice: $\sqrt{11}$
        mistake: |
          Tu as développé le carré en oubliant le double produit.
    explanation: |
      Le nombre vaut $|2 - \sqrt{7}|$. Comme $\sqrt{7} > 2$, la différence est négative : on prend son opposé.
    check: \sqrt{(2 - \sqrt{7})^2}
  - id: developper-difference
    section: developper
    points: 2
    prompt: |
      Développe et réduis $(2x + 1)^2 - (x - 5)^2$.
    right: $3x^2 + 14x - 24$
    wrong:
      - choice: $3x^2 - 6x + 26$
        mistake: |
          Tu n'as soustrait que $x^2$. Le signe moins doit changer les trois termes du second carré.
      - choice: $3x^2 + 4x + 26$
        mistake: |
          Tu as remplacé $(x - 5)^2$ par $x^2 - 25$.
      - choice: $x^2 + 14x - 24$
        mistake: |
          Tu as écrit $2x^2$ pour le carré de $2x$. Il vaut $4x^2$.
    explanation: |
      On obtient $4x^2 + 4x + 1 - (x^2 - 10x + 25)$, puis $3x^2 + 14x - 24$.
    check: (2x + 1)^2 - (x - 5)^2
  - id: facteur-cache
    section: factoriser
    points: 2.5
    prompt: |
      Factorise $9x^2 - 6x + 1 - (3x - 1)(x + 4)$.
    right: $(3x - 1)(2x - 5)$
    wrong:
      - choice: $(3x - 1)(2x + 3)$
        mistake: |
          Tu as ajouté 4 en ôtant la parenthèse. Soustraire $x + 4$, c'est soustraire $x$ et aussi 4.
      - choice: $(3x - 1)(-x - 3)$
        mistake: |
          Tu as remplacé le carré par 1 dans le crochet. Quand on met $3x - 1$ en facteur dans son carré, il reste $3x - 1$.
      - choice: $(3x - 1)(4x + 3)$
        mistake: |
          Tu as additionné $x + 4$ au lieu de le soustraire.
    explanation: |
      Les trois premiers termes forment $(3x - 1)^2$. On obtient $(3x - 1)(3x - 1 - x - 4)$, soit $(3x - 1)(2x - 5)$.
    check: 9x^2 - 6x + 1 - (3x - 1)(x + 4)
  - id: allee
    section: identites
    points: 2
    prompt: |
      Un bassin carré de côté $x$ mètres est entouré d'une allée de 2 m de large. Quelle est l'aire de l'allée, en m² ?
    figure: t-allee
    right: $8x + 16$
    wrong:
      - choice: $4x + 4$
        mistake: |
          Tu n'as compté la largeur qu'une fois. L'allée ajoute 2 m de chaque côté : le grand carré a pour côté $x + 4$.
      - choice: $16$
        mistake: |
          Tu as oublié le double produit dans $(x + 4)^2$.
      - choice: $x^2 + 8x + 16$
        mistake: |
          C'est l'aire totale. Il faut retirer celle du bassin.
    explanation: |
      L'aire de l'allée est $(x + 4)^2 - x^2$, soit $x^2 + 8x + 16 - x^2 = 8x + 16$.
    check: (x + 2 + 2)^2 - x^2
  - id: difference-quotients
    section: fractions
    points: 2
    prompt: |
      Pour $x \ne 0$ et $x \ne 3$, écris $\frac{5}{x} - \frac{2}{x - 3}$ comme un seul quotient.
    right: $\frac{3x - 15}{x(x - 3)}$
    wrong:
      - choice: $\frac{3x - 3}{x(x - 3)}$
        mistake: |
          Tu as développé $5(x - 3)$ en $5x - 3$. Le facteur 5 multiplie aussi 3.
      - choice: $\frac{3}{x(x - 3)}$
        mistake: |
          Tu as changé les dénominateurs sans multiplier les numérateurs.
      - choice: $\frac{3x + 6}{x(x - 3)}$
        mistake: |
          Tu as multiplié chaque numérateur par son propre dénominateur, et non par l'autre.
    explanation: |
      Avec le dénominateur commun $x(x - 3)$, le numérateur est $5(x - 3) - 2x = 3x - 15$.
    check: \frac{5}{x} - \frac{2}{x - 3}
  - id: simplifier-identites
    section: fractions
    points: 2
    prompt: |
      Pour $x \ne -6$, simplifie $\frac{x^2 - 36}{x^2 + 12x + 36}$.
    right: $\frac{x - 6}{x + 6}$
    wrong:
      - choice: $\frac{-36}{12x + 36}$
        mistake: |
          Tu as barré les $x^2$, qui sont des termes et non des facteurs.
      - choice: $\frac{x + 6}{x - 6}$
        mistake: |
          Tu as reconnu $(x - 6)^2$ sous la barre. Le double produit est précédé d'un plus : le dénominateur est $(x + 6)^2$.
      - choice: $x - 6$
        mistake: |
          Tu as barré les deux facteurs $x + 6$ du dénominateur. Un seul se simplifie.
    explanation: |
      Le numérateur est $(x - 6)(x + 6)$ et le dénominateur $(x + 6)^2$. On simplifie par $x + 6$.
    check: \frac{x^2 - 36}{x^2 + 12x + 36}
  - id: resistances
    section: isoler
    points: 2.5
    prompt: |
      Deux résistances $a$ et $b$, strictement positives et montées en dérivation, équivalent à une résistance $r$ telle que $\frac{1}{r} = \frac{1}{a} + \frac{1}{b}$. Exprime $r$.
    right: $\frac{ab}{a + b}$
    wrong:
      - choice: $a + b$
        mistake: |
          L'inverse d'une somme n'est pas la somme des inverses.
      - choice: $\frac{a + b}{ab}$
        mistake: |
          C'est $\frac{1}{r}$ : il reste à prendre l'inverse.
      - choice: $\frac{a + b}{2}$
        mistake: |
          Avant d'inverser, tu as additionné les numérateurs et les dénominateurs.
    explanation: |
      On réduit au même dénominateur : $\frac{1}{r} = \frac{a + b}{ab}$. Puis on prend l'inverse des deux membres.
    check: \frac{1}{\frac{1}{a} + \frac{1}{b}}
  - id: forme-adaptee
    section: choisir
    points: 1.5
    prompt: |
      On pose $A = x^2 - 10x + 21$. On a aussi $A = (x - 5)^2 - 4$ et $A = (x - 3)(x - 7)$. Que vaut $A$ pour $x = 5 - \sqrt{3}$ ?
    right: $-1$
    wrong:
      - choice: $-7$
        mistake: |
          Tu as gardé le signe moins en élevant au carré. Le carré de $-\sqrt{3}$ est 3, et non $-3$.
      - choice: $5$
        mistake: |
          Tu as élevé 3 au carré, sans sa racine. Le carré de $\sqrt{3}$ est 3, et non 9.
      - choice: $-1 + 10\sqrt{3}$
        mistake: |
          Dans la forme développée, tu as oublié le double produit de $(5 - \sqrt{3})^2$.
    explanation: |
      La forme $(x - 5)^2 - 4$ est la plus rapide : $(-\sqrt{3})^2 - 4 = 3 - 4 = -1$.
    check: (5 - \sqrt{3})^2 - 10(5 - \sqrt{3}) + 21
