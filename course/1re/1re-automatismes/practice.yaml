calculator: false
questions:
  - id: produit-puissances
    section: fractions-puissances
    prompt: |
      À quoi est égal $5^4 \times 5^3$ ?
    right: $5^7$
    wrong:
      - choice: $5^{12}$
        mistake: |
          Tu as multiplié les exposants au lieu de les ajouter.
      - choice: $25^7$
        mistake: |
          Tu as multiplié les bases. La base reste $5$.
      - choice: $5^1$
        mistake: |
          Tu as soustrait les exposants, comme pour un quotient.
    explanation: |
      Quatre facteurs $5$, puis trois autres : $5^4 \times 5^3 = 5^7$.
    check:
      value: |
        5^4 \times 5^3
  - id: difference-fractions
    section: fractions-puissances
    prompt: |
      Que vaut $\frac{3}{4} - \frac{2}{5}$ ?
    right: $\frac{7}{20}$
    wrong:
      - choice: $-1$
        mistake: |
          Tu as soustrait les numérateurs, puis les dénominateurs.
      - choice: $\frac{1}{20}$
        mistake: |
          Tu as gardé $3 - 2$ au numérateur. En changeant de dénominateur, il faut aussi multiplier les numérateurs.
      - choice: $\frac{3}{10}$
        mistake: |
          C'est le produit des deux fractions.
    explanation: |
      On réduit au même dénominateur : $\frac{15}{20} - \frac{8}{20} = \frac{7}{20}$.
    check:
      value: |
        \frac{3}{4} - \frac{2}{5}
  - id: vitesse
    section: unites
    prompt: |
      Lina court 3 km en 15 minutes. Quelle est sa vitesse moyenne ?
    right: |
      12 km/h
    wrong:
      - choice: |
          20 km/h
        mistake: |
          Tu as pris 15 minutes pour 0,15 h, au lieu de 0,25 h.
      - choice: |
          0,2 km/h
        mistake: |
          Tu as divisé 3 par 15 sans convertir. Ce quotient est en kilomètres par minute.
      - choice: |
          5 km/h
        mistake: |
          Tu as divisé la durée par la distance.
    explanation: |
      Une heure compte quatre quarts d'heure : $3 \times 4 = 12$, soit 12 km/h.
    check:
      value: |
        3 \div \frac{15}{60}
  - id: retrouver-tout
    section: proportions
    prompt: |
      Maël a lu 60 pages, soit 20 % de son roman. Combien de pages compte le roman ?
    right: $300$
    wrong:
      - choice: $12$
        mistake: |
          Tu as appliqué le pourcentage à la partie. Il porte sur le roman entier.
      - choice: $72$
        mistake: |
          Tu as augmenté $60$ de 20 %.
      - choice: $240$
        mistake: |
          C'est le nombre de pages qu'il reste à lire.
    explanation: |
      Comme 20 % font un cinquième, le roman compte $5 \times 60 = 300$ pages.
    check:
      solve: |
        0,2x = 60
  - id: deux-baisses
    section: evolutions
    prompt: |
      Un prix baisse de 10 %, puis de 30 %. Quel est le pourcentage de baisse global ?
    right: |
      37 %
    wrong:
      - choice: |
          40 %
        mistake: |
          Tu as additionné les taux, alors que la seconde baisse porte sur un prix déjà réduit.
      - choice: |
          63 %
        mistake: |
          C'est la part du prix qui reste.
      - choice: |
          3 %
        mistake: |
          Tu as multiplié les taux au lieu des coefficients.
    explanation: |
      Le coefficient global est $0,9 \times 0,7 = 0,63$. La baisse vaut $1 - 0,63 = 0,37$, soit 37 %.
    check:
      value: |
        1 - (1 - 0,1)(1 - 0,3)
  - id: developper
    section: algebre
    prompt: |
      Quelle est la forme développée de $(3x - 4)^2$ ?
    right: $9x^2 - 24x + 16$
    wrong:
      - choice: $9x^2 - 16$
        mistake: |
          C'est le développement de $(3x - 4)(3x + 4)$.
      - choice: $9x^2 - 12x + 16$
        mistake: |
          Tu as oublié de doubler le produit dans le terme du milieu.
      - choice: $3x^2 - 24x + 16$
        mistake: |
          Tu n'as élevé que $x$ au carré. Le carré de $3x$ est $9x^2$.
    explanation: |
      On calcule $(3x)^2 - 2 \times 3x \times 4 + 4^2 = 9x^2 - 24x + 16$.
    check:
      value: |
        (3x - 4)^2
  - id: inequation
    section: signes
    prompt: |
      Résous dans $\R$ l'inéquation $7 - 3x \le 1$.
    right: $[2 ; +\infty[$
    wrong:
      - choice: $]-\infty ; 2]$
        mistake: |
          Tu as divisé par $-3$ sans changer le sens de l'inégalité.
      - choice: $[-2 ; +\infty[$
        mistake: |
          Tu as gardé un signe moins sur la borne. Le quotient de $-6$ par $-3$ est positif.
      - choice: $]2 ; +\infty[$
        mistake: |
          Tu as exclu la borne. L'inégalité est large : $2$ est solution.
    explanation: |
      On obtient $-3x \le -6$, puis $x \ge 2$.
    check:
      solve: |
        7 - 3x \le 1
  - id: lire-droite
    section: courbes
    prompt: |
      Quelle est l'équation réduite de la droite $(AB)$ ?
    figure: droite
    right: $y = -\frac{1}{2}x + 3$
    wrong:
      - choice: $y = -2x + 3$
        mistake: |
          Tu as divisé l'écart des abscisses par celui des ordonnées.
      - choice: $y = \frac{1}{2}x + 3$
        mistake: |
          Tu as oublié le signe de la pente. La droite descend : son coefficient directeur est négatif.
      - choice: $y = -\frac{1}{2}x + 6$
        mistake: |
          Tu as lu $6$ sur l'axe horizontal. L'ordonnée à l'origine se lit sur l'axe vertical.
    explanation: |
      De $A(0 ; 3)$ à $B(4 ; 1)$, on avance de $4$ et on descend de $2$. Donc $m = -\frac{1}{2}$, et $p = 3$.
    check:
      equation: |
        (y - 3)(4 - 0) = (1 - 3)(x - 0)
  - id: ecart-interquartile
    section: statistiques
    prompt: |
      Quel est l'écart interquartile de la série résumée par ce diagramme ?
    figure: boite-notes
    right: $10$
    wrong:
      - choice: $16$
        mistake: |
          C'est l'étendue, d'une extrémité à l'autre.
      - choice: $12$
        mistake: |
          C'est la médiane.
      - choice: $6$
        mistake: |
          C'est le premier quartile : il faut le soustraire du troisième.
    explanation: |
      Les bords de la boîte donnent $Q_1 = 6$ et $Q_3 = 16$. L'écart vaut $16 - 6 = 10$.
    check:
      value: |
        16 - 6
  - id: tableau-sachant
    section: probabilites
    prompt: |
      On choisit au hasard un spectateur parmi les abonnés. Quelle est la probabilité qu'il soit mineur ?
      | Public | Abonné | Non abonné |
      | Mineur | 10 | 40 |
      | Majeur | 30 | 20 |
    right: $\frac{1}{4}$
    wrong:
      - choice: $\frac{1}{10}$
        mistake: |
          Tu as divisé par tout le public, et non par les seuls abonnés.
      - choice: $\frac{1}{5}$
        mistake: |
          C'est la proportion d'abonnés parmi les mineurs.
      - choice: $\frac{1}{3}$
        mistake: |
          Tu as divisé par les abonnés majeurs, au lieu de tous les abonnés.
    explanation: |
      Il y a $10 + 30 = 40$ abonnés, dont $10$ mineurs : $\frac{10}{40} = \frac{1}{4}$.
    check:
      value: |
        \frac{10}{10 + 30}
