calculator: false
questions:
  - id: maximum
    section: trouver-loi
    points: 1.5
    prompt: |
      On lance deux dés équilibrés à six faces. On note $X$ le plus grand des deux résultats, ou leur valeur commune. Que vaut $P(X = 4)$ ?
    right: $\frac{7}{36}$
    wrong:
      - choice: $\frac{2}{9}$
        mistake: |
          Le double 4 a été compté deux fois.
      - choice: $\frac{4}{9}$
        mistake: |
          C'est $P(X \le 4)$.
      - choice: $\frac{1}{6}$
        mistake: |
          Tu as supposé les six valeurs de $X$ équiprobables, ou bien oublié le double 4.
    explanation: |
      Parmi les 36 couples, 16 vérifient $X \le 4$ et 9 vérifient $X \le 3$. Il en reste 7 pour $X = 4$.
    check:
      python: print(sum(max(a, b) == 4 for a in range(1, 7) for b in range(1, 7)) / 36)
  - id: location
    section: linearite
    points: 1.5
    prompt: |
      Ce diagramme donne la loi de la durée $X$, en heures, d'une location de kayak. Le tarif est de 5 €, plus 10 € par heure. Quelle est l'espérance du prix payé ?
    figure: batons
    right: 34 €
    wrong:
      - choice: 30 €
        mistake: |
          Tu as pris la moyenne simple des durées, 2,5 h.
      - choice: 29 €
        mistake: |
          Il manque la part fixe de 5 €.
      - choice: 35 €
        mistake: |
          Tu as utilisé la durée la plus probable, et non l'espérance.
    explanation: |
      $E(X) = 0,1 + 0,4 + 1,2 + 1,2 = 2,9$. Par linéarité, $E(10X + 5) = 29 + 5 = 34$.
    check: 0,1 \times 15 + 0,2 \times 25 + 0,4 \times 35 + 0,3 \times 45
  - id: kermesse
    section: equitable
    points: 1.5
    prompt: |
      On paie 3 € pour faire tourner cette roue à huit secteurs égaux, et on reçoit la somme indiquée. Quelle est l'espérance du bénéfice de l'organisateur pour 400 parties ?
    figure: kermesse
    right: 200 €
    wrong:
      - choice: 1 000 €
        mistake: |
          C'est la somme qu'il peut s'attendre à verser en lots.
      - choice: 1 200 €
        mistake: |
          C'est le total des mises, avant de payer les lots.
      - choice: 750 €
        mistake: |
          Tu n'as compté que les mises des perdants, sans les pertes sur les autres parties.
    explanation: |
      Le lot moyen vaut $\frac{2}{8} \times 4 + \frac{1}{8} \times 12 = 2,5$ euros. L'organisateur garde en moyenne 0,50 € par partie, soit 200 € pour 400 parties.
    check: 400 \times (3 - \frac{4 + 4 + 12}{8})
  - id: lot-equitable
    section: equitable
    points: 2
    prompt: |
      On mise 2 € et on lance trois pièces équilibrées. On reçoit un lot si elles tombent toutes du même côté, et rien sinon. Quel lot rend le jeu équitable ?
    right: 8 €
    wrong:
      - choice: 16 €
        mistake: |
          Tu as compté une seule chance sur huit. Deux issues sont gagnantes : trois fois pile, et trois fois face.
      - choice: 6 €
        mistake: |
          C'est le gain algébrique du gagnant. Le lot doit aussi couvrir sa mise.
      - choice: 4 €
        mistake: |
          Tu as doublé la mise. Cela ne suffit que si l'on gagne une fois sur deux.
    explanation: |
      On gagne avec la probabilité $\frac{2}{8} = \frac{1}{4}$. Pour un lot de $x$ euros, l'espérance du gain est $\frac{x}{4} - 2$. Elle s'annule pour $x = 8$.
    check:
      solve: \frac{2}{8} \times (x - 2) + \frac{6}{8} \times (-2) = 0
  - id: ecart-type
    section: calculer-variance
    points: 2
    prompt: |
      Voici la loi de $X$. Quel est son écart type ?
      | $x_i$ | $-3$ | $1$ | $3$ |
      | $P(X = x_i)$ | $0,2$ | $0,4$ | $0,4$ |
    right: $\sqrt{4,8}$
    wrong:
      - choice: $\sqrt{5,8}$
        mistake: |
          Tu as oublié de retirer $E(X)^2$.
      - choice: $\sqrt{1,2}$
        mistake: |
          Tu as pris $-9$ pour le carré de $-3$.
      - choice: $4,8$
        mistake: |
          Tu as donné la variance. Il reste à en prendre la racine carrée.
    explanation: |
      $E(X) = -0,6 + 0,4 + 1,2 = 1$ et $E(X^2) = 1,8 + 0,4 + 3,6 = 5,8$. La variance vaut $4,8$.
    check: \sqrt{0,2 \times (-3 - 1)^2 + 0,4 \times (1 - 1)^2 + 0,4 \times (3 - 1)^2}
  - id: carreau
    section: variance
    points: 2
    prompt: |
      Une machine découpe des carrés dont le côté $X$, en cm, a pour espérance $10$ et pour écart type $2$. Quelle est l'espérance de leur aire, en cm² ?
    right: $104$
    wrong:
      - choice: $100$
        mistake: |
          Tu as élevé l'espérance au carré. $E(X^2)$ n'est pas $E(X)^2$ : il manque la variance.
      - choice: $102$
        mistake: |
          Tu as ajouté l'écart type, au lieu de son carré.
      - choice: $96$
        mistake: |
          Tu as calculé $100 - 4$. Pour isoler $E(X^2)$, on ajoute la variance à $E(X)^2$.
    explanation: |
      L'aire est $X^2$. D'après la formule de König-Huygens, $E(X^2) = V(X) + E(X)^2 = 4 + 100 = 104$.
    check:
      solve: x - 10^2 = 2^2
  - id: marge
    section: fluctuation
    points: 2
    prompt: |
      Une variable $X$ a pour espérance $\mu = 50$ et pour variance $36$. On simule des échantillons de taille $n = 144$ et on retient ceux dont la moyenne $m$ vérifie $|m - \mu| \le \frac{2\sigma}{\sqrt{n}}$, où $\sigma$ est l'écart type de $X$. À quel intervalle cela correspond-il pour $m$ ?
    right: $[49 ; 51]$
    wrong:
      - choice: $[44 ; 56]$
        mistake: |
          Tu as utilisé la variance à la place de l'écart type.
      - choice: $[38 ; 62]$
        mistake: |
          Tu as pris $2\sigma$ pour marge. Il faut encore diviser par $\sqrt{n}$.
      - choice: $[49,5 ; 50,5]$
        mistake: |
          Le facteur 2 a disparu.
    explanation: |
      On a $\sigma = 6$ et $\sqrt{144} = 12$. La marge vaut $\frac{12}{12} = 1$, de part et d'autre de $50$.
    check:
      solve: '|m - 50| \le \frac{2\sqrt{36}}{\sqrt{144}}'
  - id: retrouver-loi
    section: esperance
    points: 2.5
    prompt: |
      Voici la loi de $X$, dont l'espérance vaut $1,6$. Que vaut $b$ ?
      | $x_i$ | $-1$ | $2$ | $4$ |
      | $P(X = x_i)$ | $a$ | $0,3$ | $b$ |
    right: $0,34$
    wrong:
      - choice: $0,36$
        mistake: |
          C'est la valeur de $a$.
      - choice: $0,25$
        mistake: |
          Tu as oublié le terme $-a$ dans l'espérance.
      - choice: $0,1$
        mistake: |
          Tu as compté $+a$ dans l'espérance, alors que la valeur est $-1$.
    explanation: |
      La somme des probabilités donne $a = 0,7 - b$. L'espérance donne $-(0,7 - b) + 0,6 + 4b = 1,6$, soit $5b = 1,7$. Donc $b = 0,34$.
    check:
      solve: -(1 - 0,3 - b) + 2 \times 0,3 + 4b = 1,6
  - id: essais
    section: trouver-loi
    points: 2.5
    prompt: |
      Une perchiste a droit à trois essais et s'arrête dès qu'elle réussit. À chaque essai tenté, elle réussit avec la probabilité $0,6$. Quelle est l'espérance du nombre d'essais tentés ?
    right: $1,56$
    wrong:
      - choice: $2$
        mistake: |
          Tu as fait la moyenne simple de 1, 2 et 3. Pondère ces valeurs par leurs probabilités.
      - choice: $1,368$
        mistake: |
          Tu as oublié le cas de trois échecs, qui compte aussi trois essais.
      - choice: $1,8$
        mistake: |
          Ce serait le nombre moyen de réussites si elle sautait toujours trois fois.
    explanation: |
      Elle tente un essai avec la probabilité $0,6$, deux avec $0,4 \times 0,6 = 0,24$ et trois avec $0,4^2 = 0,16$. L'espérance vaut $0,6 + 0,48 + 0,48 = 1,56$.
    check: 1 + 0,4 + 0,4^2
  - id: boulanger
    section: esperance
    points: 2.5
    prompt: |
      Une pâtissière prépare 2 gâteaux, qui lui coûtent 6 € chacun. Elle les vend 15 € pièce, et les invendus sont perdus. Voici la loi du nombre $D$ de gâteaux demandés. Quelle est l'espérance de son bénéfice ?
      | $d$ | $0$ | $1$ | $2$ | $3$ |
      | $P(D = d)$ | $0,1$ | $0,2$ | $0,4$ | $0,3$ |
    right: 12 €
    wrong:
      - choice: 16,50 €
        mistake: |
          Tu as compté toute la demande comme vendue. Même si trois gâteaux sont demandés, elle ne peut en vendre que deux.
      - choice: 24 €
        mistake: |
          C'est la recette moyenne, avant de retirer les coûts.
      - choice: 14,40 €
        mistake: |
          Tu n'as retiré que le coût des gâteaux vendus.
    explanation: |
      Elle vend 0, 1 ou 2 gâteaux, avec les probabilités $0,1$, $0,2$ et $0,7$, soit $1,6$ en moyenne. L'espérance du bénéfice est $15 \times 1,6 - 12 = 12$ euros.
    check: 0,1 \times (-12) + 0,2 \times (15 - 12) + (0,4 + 0,3) \times (30 - 12)
