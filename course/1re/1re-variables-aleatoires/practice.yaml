calculator: false
questions:
  - id: probabilite-manquante
    section: variable
    prompt: |
      Voici la loi de $X$. Que vaut $p$ ?
      | $x_i$ | $-1$ | $2$ | $5$ |
      | $P(X = x_i)$ | $0,25$ | $p$ | $0,15$ |
    right: $0,6$
    wrong:
      - choice: $0,4$
        mistake: |
          C'est la somme des deux autres probabilités : retire-la de 1.
      - choice: $0,2$
        mistake: |
          Tu as fait la moyenne des deux probabilités voisines. C'est la somme des trois qui doit valoir 1.
      - choice: $\frac{1}{3}$
        mistake: |
          Tu as supposé les trois valeurs équiprobables.
    explanation: |
      La somme des probabilités vaut 1, donc $p = 1 - 0,25 - 0,15 = 0,6$.
    check:
      solve: 0,25 + p + 0,15 = 1
  - id: cumul
    section: lire-loi
    prompt: |
      Ce diagramme donne la loi de $X$. Que vaut $P(X \le 3)$ ?
    figure: batons
    right: $0,7$
    wrong:
      - choice: $0,4$
        mistake: |
          Tu n'as lu que $P(X = 3)$.
      - choice: $0,3$
        mistake: |
          Tu as calculé $P(X < 3)$. L'inégalité est large : la valeur 3 compte aussi.
      - choice: $0,75$
        mistake: |
          Tu as compté trois valeurs sur quatre. Or elles n'ont pas la même probabilité.
    explanation: |
      On additionne les bâtons de 1, 2 et 3 : $0,1 + 0,2 + 0,4 = 0,7$.
    check: 0,1 + 0,2 + 0,4
  - id: valeurs-gain
    section: trouver-loi
    prompt: |
      Un ticket coûte 3 €. Il rapporte 0 €, 5 € ou 20 €. Quelles sont les valeurs du gain algébrique ?
    right: $\{-3 ; 2 ; 17\}$
    wrong:
      - choice: $\{0 ; 5 ; 20\}$
        mistake: |
          Ce sont les sommes reçues, avant de retirer le prix du ticket.
      - choice: $\{-3 ; 5 ; 20\}$
        mistake: |
          Tu n'as retiré les 3 € qu'en cas de perte. Le ticket se paie aussi quand il est gagnant.
      - choice: $\{0 ; 2 ; 17\}$
        mistake: |
          Tu as remplacé la perte par 0. Un gain algébrique peut être négatif : sans lot, on perd 3 €.
    explanation: |
      On retire 3 à chaque somme reçue, ce qui donne $-3$, $2$ et $17$.
    check: \{0 - 3 ; 5 - 3 ; 20 - 3\}
  - id: esperance
    section: esperance
    prompt: |
      Voici la loi de $X$. Quelle est son espérance ?
      | $x_i$ | $-2$ | $1$ | $10$ |
      | $P(X = x_i)$ | $0,5$ | $0,3$ | $0,2$ |
    right: $1,3$
    wrong:
      - choice: $3$
        mistake: |
          C'est la moyenne simple des valeurs, sans leurs probabilités.
      - choice: $3,3$
        mistake: |
          Tu as perdu le signe du premier produit, qui est négatif.
      - choice: $\frac{13}{30}$
        mistake: |
          Tu as divisé par 3 à la fin. C'est inutile : les probabilités ont déjà pour somme 1.
    explanation: |
      $E(X) = -2 \times 0,5 + 1 \times 0,3 + 10 \times 0,2 = 1,3$.
    check: -2 \times 0,5 + 0,3 + 10 \times 0,2
  - id: affine
    section: linearite
    prompt: |
      On sait que $E(X) = 4$. Que vaut $E(3X - 5)$ ?
    right: $7$
    wrong:
      - choice: $12$
        mistake: |
          Tu as oublié la constante. Retirer 5 à toutes les valeurs retire aussi 5 à l'espérance.
      - choice: $-3$
        mistake: |
          Tu as retiré 5 avant de multiplier par 3.
      - choice: $31$
        mistake: |
          Tu as élevé le coefficient 3 au carré. Dans une espérance, il reste tel quel.
    explanation: |
      Par linéarité, $E(3X - 5) = 3 \times 4 - 5 = 7$.
    check: 3 \times 4 - 5
  - id: somme-des
    section: trouver-loi
    prompt: |
      On lance deux dés équilibrés à quatre faces, numérotées de 1 à 4. On note $S$ la somme obtenue. Que vaut $P(S = 5)$ ?
    right: $\frac{1}{4}$
    wrong:
      - choice: $\frac{1}{7}$
        mistake: |
          Tu as supposé les sept sommes équiprobables. Compte plutôt les couples.
      - choice: $\frac{1}{8}$
        mistake: |
          Tu as compté les cas favorables sans leur ordre. Les couples $(1 ; 4)$ et $(4 ; 1)$ sont deux issues différentes.
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as divisé par $4 + 4$. Il y a $4 \times 4$ couples possibles.
    explanation: |
      Parmi les 16 couples équiprobables, quatre donnent 5 : $(1 ; 4)$, $(2 ; 3)$, $(3 ; 2)$ et $(4 ; 1)$.
    check:
      python: print(sum(a + b == 5 for a in range(1, 5) for b in range(1, 5)) / 16)
  - id: konig
    section: variance
    prompt: |
      On donne $E(X) = 3$ et $E(X^2) = 25$. Que vaut l'écart type de $X$ ?
    right: $4$
    wrong:
      - choice: $16$
        mistake: |
          C'est la variance. L'écart type est sa racine carrée.
      - choice: $\sqrt{22}$
        mistake: |
          Tu as calculé $25 - 3$. Il faut retirer le carré de l'espérance, soit 9.
      - choice: $2$
        mistake: |
          Tu as calculé $\sqrt{25} - \sqrt{9}$. La racine carrée d'une différence n'est pas la différence des racines carrées.
    explanation: |
      $V(X) = 25 - 3^2 = 16$, donc $\sigma(X) = 4$.
    check: \sqrt{25 - 3^2}
  - id: gain-moyen
    section: equitable
    prompt: |
      On paie 2 € pour jouer. On reçoit 15 € avec la probabilité $0,1$, et rien sinon. Quelle est l'espérance du gain algébrique, en euros ?
    right: $-0,5$
    wrong:
      - choice: $1,5$
        mistake: |
          La mise n'a pas été retirée.
      - choice: $-0,3$
        mistake: |
          Tu n'as retiré la mise qu'en cas de perte.
      - choice: $5,5$
        mistake: |
          Tu as fait la moyenne de $13$ et de $-2$ sans les pondérer.
    explanation: |
      On reçoit en moyenne $0,1 \times 15 = 1,5$ euro. Une fois la mise retirée, il reste $-0,5$ : le jeu est défavorable.
    check: 0,1 \times (15 - 2) + 0,9 \times (-2)
  - id: variance
    section: calculer-variance
    prompt: |
      $X$ vaut $0$ avec la probabilité $\frac{2}{3}$ et $6$ avec la probabilité $\frac{1}{3}$. Quelle est sa variance ?
    right: $8$
    wrong:
      - choice: $12$
        mistake: |
          C'est $E(X^2)$ : il reste à retirer $E(X)^2$.
      - choice: $0$
        mistake: |
          Tu as pris $E(X^2)$ égal à $E(X)^2$. Une variance nulle voudrait dire que $X$ ne varie pas.
      - choice: $10$
        mistake: |
          Tu as retiré $E(X)$ sans l'élever au carré.
    explanation: |
      $E(X) = 2$ et $E(X^2) = \frac{36}{3} = 12$, donc $V(X) = 12 - 4 = 8$.
    check: \frac{2}{3} \times (0 - 2)^2 + \frac{1}{3} \times (6 - 2)^2
  - id: simulation
    section: simuler
    prompt: |
      On calcule la moyenne des résultats de 100 000 appels à cette fonction. De quel nombre devrait-elle être proche ?
      ```python
      from random import random

      def score():
          if random() < 0.25:
              return 10
          return 2
      ```
    right: $4$
    wrong:
      - choice: $6$
        mistake: |
          Tu as fait la moyenne simple de 10 et 2. Ils ne sortent pas aussi souvent l'un que l'autre.
      - choice: $8$
        mistake: |
          Tu as échangé les probabilités : c'est 10 qui sort une fois sur quatre.
      - choice: $2,5$
        mistake: |
          Il manque la contribution de la valeur 2.
    explanation: |
      La moyenne d'un grand échantillon est en général proche de l'espérance : $0,25 \times 10 + 0,75 \times 2 = 4$.
    check:
      python: print(round(sum(score() for i in range(100000)) / 100000, 1))
