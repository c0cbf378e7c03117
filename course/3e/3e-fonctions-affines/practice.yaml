calculator: false
questions:
  - id: reconnaitre-lineaire
    section: lineaire
    prompt: |
      Pour quelle expression de $f(x)$ la fonction $f$ modélise-t-elle une situation de proportionnalité ?
    right: $7x$
    wrong:
      - choice: $x + 7$
        mistake: |
          Ajouter toujours 7 n'est pas multiplier toujours par le même nombre.
      - choice: $7x + 1$
        mistake: |
          Cette fonction est affine, mais pas linéaire : l'image de 0 est 1.
      - choice: $7x^2$
        mistake: |
          L'image de 0 est bien 0, mais quand $x$ double, $7x^2$ est multiplié par 4.
    explanation: |
      La proportionnalité se modélise par une fonction linéaire, de la forme $x \mapsto ax$. C'est le cas de $x \mapsto 7x$, avec $a = 7$.
    check:
      test: X(2) = 2 \times X(1) \land X(5) = 5 \times X(1)
  - id: coefficient-directeur
    section: coefficients
    prompt: |
      Quel est le coefficient directeur de la droite qui représente $f : x \mapsto 6 - 5x$ ?
    right: $-5$
    wrong:
      - choice: $6$
        mistake: |
          Tu as pris le nombre écrit en premier : c'est l'ordonnée à l'origine. Cherche celui qui multiplie $x$.
      - choice: $5$
        mistake: |
          Tu as oublié le signe moins, qui fait partie du coefficient.
      - choice: $1$
        mistake: |
          Tu as calculé $6 - 5$. On ne peut pas regrouper 6 et $-5x$.
    explanation: |
      On écrit $f(x) = -5x + 6$. Le coefficient directeur est le nombre qui multiplie $x$ : c'est $-5$.
    check:
      let:
        - f(x) = 6 - 5x
      value: f(1) - f(0)
  - id: lire-ordonnee-origine
    section: coefficients
    prompt: |
      Quelle est l'ordonnée à l'origine de cette droite ?
    figure: droite-origine
    right: $4$
    wrong:
      - choice: $-2$
        mistake: |
          Tu as lu l'endroit où la droite coupe l'axe des abscisses.
      - choice: $2$
        mistake: |
          Tu as lu le coefficient directeur. Regarde plutôt où la droite coupe l'axe des ordonnées.
      - choice: $0$
        mistake: |
          Tu as donné l'ordonnée de l'origine du repère, mais la droite ne passe pas par ce point.
    explanation: |
      La droite coupe l'axe des ordonnées au point $(0 ; 4)$. Son ordonnée à l'origine est donc 4.
    unchecked: read on the figure
  - id: trouver-lineaire
    section: lineaire
    prompt: |
      La fonction $g$ est linéaire et $g(5) = 20$. Quelle est l'expression de $g(x)$ ?
    right: $4x$
    wrong:
      - choice: $x + 15$
        mistake: |
          Tu as ajouté 15 pour passer de 5 à 20. Une fonction linéaire multiplie.
      - choice: $0,25x$
        mistake: |
          Tu as divisé 5 par 20. Il faut diviser l'image par le nombre de départ.
      - choice: $20x$
        mistake: |
          Tu as pris l'image de 5 pour coefficient. Le coefficient est l'image de 1.
    explanation: |
      On a $g(x) = ax$ avec $a \times 5 = 20$. Donc $a = 4$ et $g(x) = 4x$.
    check: \frac{20}{5} \times x
  - id: location-kayak
    section: affine
    prompt: |
      Louer un kayak coûte 9 € d'assurance, plus 4 € par heure. Quelle expression donne le prix, en euros, pour $x$ heures ?
    right: $4x + 9$
    wrong:
      - choice: $9x + 4$
        mistake: |
          Tu as échangé les rôles : c'est le prix d'une heure que l'on multiplie par $x$.
      - choice: $13x$
        mistake: |
          Tu as compté l'assurance à chaque heure. Elle ne se paie qu'une fois.
      - choice: $4(x + 9)$
        mistake: |
          Avec ces parenthèses, l'assurance est multipliée par 4.
    explanation: |
      Les $x$ heures coûtent $4x$ euros. On ajoute une seule fois les 9 € d'assurance : $4x + 9$.
    check:
      test: X(0) = 9 \land X(3) = 9 + 3 \times 4
  - id: point-de-la-droite
    section: tracer
    prompt: |
      Pour tracer la droite qui représente $f : x \mapsto 3x - 5$, on a placé le point $(0 ; -5)$. Quel autre point peut-on placer ?
    right: $(4 ; 7)$
    wrong:
      - choice: $(7 ; 4)$
        mistake: |
          Tu as échangé les coordonnées : l'image se met en second.
      - choice: $(3 ; -5)$
        mistake: |
          Tu as pris les deux coefficients pour les coordonnées d'un point. Or $f(3) = 4$.
      - choice: $(1 ; 3)$
        mistake: |
          Ce point est sur la droite de $x \mapsto 3x$. Tu as oublié de soustraire 5.
    explanation: |
      $f(4) = 3 \times 4 - 5 = 7$, donc la droite passe par le point $(4 ; 7)$.
    check:
      test: X_2 = 3 \times X_1 - 5
  - id: antecedent
    section: antecedent
    prompt: |
      Calcule l'antécédent de 13 par la fonction $h : x \mapsto 2x - 7$.
    right: $10$
    wrong:
      - choice: $19$
        mistake: |
          C'est l'image de 13. Pour un antécédent, on résout une équation.
      - choice: $3$
        mistake: |
          Tu as soustrait 7 à 13, alors qu'il faut l'ajouter.
      - choice: $13,5$
        mistake: |
          Tu as divisé 13 par 2 avant d'ajouter 7 : l'ordre est inversé.
    explanation: |
      On résout $2x - 7 = 13$ : $2x = 20$, donc $x = 10$.
    check:
      solve: 2x - 7 = 13
  - id: lire-pente
    section: lire-expression
    prompt: |
      Quel est le coefficient directeur de la droite $(AB)$ ?
    figure: droite-pente
    right: $\frac{1}{4}$
    wrong:
      - choice: $4$
        mistake: |
          Tu as divisé le déplacement horizontal par le déplacement vertical. C'est l'inverse.
      - choice: $2$
        mistake: |
          Tu as lu l'ordonnée à l'origine.
      - choice: $\frac{3}{4}$
        mistake: |
          Tu as divisé l'ordonnée de $B$ par son abscisse. Cela ne marche que si la droite passe par l'origine.
    explanation: |
      De $A(0 ; 2)$ à $B(4 ; 3)$, on avance de 4 et on monte de 1. Le coefficient directeur est $\frac{1}{4}$.
    check: \frac{3 - 2}{4 - 0}
  - id: lire-expression
    section: lire-expression
    prompt: |
      Cette droite représente une fonction $f$. Quelle est l'expression de $f(x)$ ?
    figure: droite-expression
    right: $-3x + 2$
    wrong:
      - choice: $2x - 3$
        mistake: |
          Les deux coefficients sont échangés : 2 se lit sur l'axe des ordonnées, c'est $b$.
      - choice: $3x + 2$
        mistake: |
          Tu as oublié le signe. La droite descend : son coefficient directeur est négatif.
      - choice: $-\frac{1}{3}x + 2$
        mistake: |
          Tu as renversé le quotient : on descend de 3 en avançant de 1, et non de 1 en avançant de 3.
    explanation: |
      La droite coupe l'axe des ordonnées en 2. Quand $x$ augmente de 1, elle descend de 3. Donc $f(x) = -3x + 2$.
    check:
      test: X(0) = 2 \land X(1) = -1
  - id: tarifs-egaux
    section: tarifs
    prompt: |
      Au cinéma, une place coûte 8 €. Avec une carte à 30 €, elle ne coûte plus que 2 €. Pour combien de places la dépense totale est-elle la même avec ou sans carte ?
    right: 5 places
    wrong:
      - choice: 3 places
        mistake: |
          Tu as additionné $8x$ et $2x$. Il faut soustraire $2x$ aux deux membres.
      - choice: 40 places
        mistake: |
          Tu as donné la dépense commune, en euros. On demande le nombre de places.
      - choice: 4 places
        mistake: |
          Tu as résolu $8x = 32$. Avec la carte, les 2 € se paient à chaque place.
    explanation: |
      Pour $x$ places, on paie $8x$ euros sans carte et $2x + 30$ euros avec. L'équation $8x = 2x + 30$ donne $6x = 30$, donc $x = 5$.
    check:
      solve: 8x = 30 + 2x
