calculator: false
questions:
  - id: equation-de-moins-trois
    section: tester
    points: 1.5
    prompt: |
      De quelle équation le nombre $-3$ est-il solution ?
    right: $4 - 2x = x + 13$
    wrong:
      - choice: $4 - 2x = x + 1$
        mistake: |
          Tu as calculé $4 - 6$ à gauche. Or $4 - 2 \times (-3) = 4 + 6 = 10$.
      - choice: $5x - 1 = 2x + 8$
        mistake: |
          Tu as testé 3. Avec $-3$, on trouve $-16$ à gauche et 2 à droite.
      - choice: $7x + 2 = 6$
        mistake: |
          Tu as remplacé $7x$ par $7 - 3$. C'est un produit : $7 \times (-3) = -21$.
    explanation: |
      Pour $x = -3$, on a $4 - 2 \times (-3) = 10$ et $-3 + 13 = 10$. Les deux membres de $4 - 2x = x + 13$ sont donc égaux.
    check:
      let:
        - x = -3
      statement: true
  - id: solution-exacte
    section: solution-fraction
    points: 1.5
    prompt: |
      Quelle est la solution de l'équation $5 - 9x = 12$ ?
    right: $-\frac{7}{9}$
    wrong:
      - choice: $\frac{7}{9}$
        mistake: |
          Tu as divisé par 9. Le signe moins appartient au terme $-9x$ : on divise par $-9$.
      - choice: $-\frac{9}{7}$
        mistake: |
          Tu as divisé $-9$ par 7, alors qu'il faut diviser 7 par $-9$.
      - choice: $-\frac{17}{9}$
        mistake: |
          Tu as ajouté 5 à droite au lieu de le soustraire.
    explanation: |
      On soustrait 5 aux deux membres : $-9x = 7$. On les divise par $-9$ : $x = -\frac{7}{9}$.
    check:
      solve: 5 - 9x = 12
  - id: inconnue-divisee
    section: deux-etapes
    points: 1.5
    prompt: |
      Résous l'équation $\frac{x}{3} - 6 = 9$.
    right: $45$
    wrong:
      - choice: $5$
        mistake: |
          Tu as divisé 15 par 3. Pour défaire une division par 3, on multiplie par 3.
      - choice: $9$
        mistake: |
          Tu as soustrait 6 à droite au lieu de l'ajouter, avant de multiplier par 3.
      - choice: $33$
        mistake: |
          En multipliant tout par 3, tu as oublié le terme $-6$, qui devient $-18$.
    explanation: |
      On ajoute 6 aux deux membres : $\frac{x}{3} = 15$. On les multiplie par 3 : $x = 45$.
      On vérifie : $\frac{45}{3} - 6 = 9$.
    check:
      solve: \frac{x}{3} - 6 = 9
  - id: termes-negatifs
    section: deux-membres
    points: 2
    prompt: |
      Résous l'équation $3x - 7 = 11 - 5x$.
    right: $2,25$
    wrong:
      - choice: $-9$
        mistake: |
          Tu as obtenu $-2x$ à gauche. Pour annuler $-5x$, on ajoute $5x$ aux deux membres.
      - choice: $0,5$
        mistake: |
          Tu as calculé $11 - 7$. Pour annuler $-7$, on ajoute 7 aux deux membres.
      - choice: $-2$
        mistake: |
          Tu as déplacé $-5x$ et $-7$ sans changer leurs signes.
    explanation: |
      On ajoute $5x$ aux deux membres : $8x - 7 = 11$. On ajoute 7 : $8x = 18$. Donc $x = \frac{18}{8} = 2,25$.
    check:
      solve: 3x - 7 = 11 - 5x
  - id: developper-puis-resoudre
    section: parentheses
    points: 2
    prompt: |
      Quelle est la solution de l'équation $5(x - 2) = 3(x + 4)$ ?
    right: $11$
    wrong:
      - choice: $3$
        mistake: |
          Tu as développé en $5x - 2$ et $3x + 4$. Le facteur multiplie les deux termes de la parenthèse.
      - choice: $1$
        mistake: |
          Tu as calculé $12 - 10$, alors qu'il faut ajouter 10 aux deux membres.
      - choice: $2,75$
        mistake: |
          Tu as écrit $8x = 22$ : il faut soustraire $3x$ aux deux membres, et non l'ajouter à gauche.
    explanation: |
      On développe : $5x - 10 = 3x + 12$. On soustrait $3x$ et on ajoute 10 aux deux membres : $2x = 22$. Donc $x = 11$.
      On vérifie : $5 \times 9 = 3 \times 15$.
    check:
      solve: 5(x - 2) = 3(x + 4)
  - id: tarifs-escalade
    section: mise-en-equation
    points: 2
    prompt: |
      Une salle d'escalade propose deux tarifs : 12 € la séance, ou bien une carte à 60 €, puis 8 € la séance. Pour combien de séances les deux tarifs reviennent-ils au même prix ?
    right: $15$
    wrong:
      - choice: $3$
        mistake: |
          Tu as écrit $20x = 60$. Il faut soustraire $8x$ aux deux membres.
      - choice: $5$
        mistake: |
          Tu as résolu $12x = 60$ : avec la carte, on paie encore 8 € par séance.
      - choice: $56$
        mistake: |
          Après $4x = 60$, tu as soustrait 4 au lieu de diviser par 4.
    explanation: |
      Pour $x$ séances, on résout $12x = 60 + 8x$. On obtient $4x = 60$, donc $x = 15$.
      Pour 15 séances, on paie 180 € avec chaque tarif.
    check:
      solve: 12x = 60 + 8x
  - id: angles-triangle
    section: mise-en-equation
    points: 2
    prompt: |
      Dans le triangle $ABC$, l'angle en $B$ mesure le double de l'angle en $A$. L'angle en $C$ mesure 20° de plus que l'angle en $A$. Combien mesure l'angle en $B$ ?
    figure: triangle-angles
    right: $80°$
    wrong:
      - choice: $40°$
        mistake: |
          C'est la valeur de $x$, donc l'angle en $A$. L'angle en $B$ en est le double.
      - choice: $100°$
        mistake: |
          Tu as écrit $4x = 200$ : il faut soustraire 20 à 180, et non l'ajouter.
      - choice: $90°$
        mistake: |
          Tu as écrit $4x = 180$, en retirant 20 à gauche seulement.
    explanation: |
      La somme des angles d'un triangle vaut 180°, donc $x + 2x + x + 20 = 180$. On obtient $4x = 160$, puis $x = 40$.
      L'angle en $B$ mesure $2 \times 40 = 80$ degrés.
    check:
      python: print([2*a for a in range(180) if a + 2*a + a + 20 == 180][0])
  - id: budget-maillots
    section: interpreter
    points: 2.5
    prompt: |
      Un club dispose de 250 € pour faire imprimer des maillots. L'atelier facture 28 € de préparation, puis 12 € par maillot. Combien de maillots le club peut-il commander au maximum ?
    right: $18$
    wrong:
      - choice: $19$
        mistake: |
          Tu as arrondi au-dessus. Or 19 maillots coûtent 256 € avec la préparation : c'est trop.
      - choice: $18,5$
        mistake: |
          C'est la solution de l'équation, mais on ne commande pas un demi-maillot.
      - choice: $23$
        mistake: |
          Tu as ajouté les 28 € au budget au lieu de les en retirer.
    explanation: |
      On résout $12n + 28 = 250$ : $12n = 222$, donc $n = 18,5$.
      Le nombre de maillots est entier et le budget ne doit pas être dépassé. Le club peut en commander 18, pour 244 €.
    check: \lfloor \frac{250 - 28}{12} \rfloor
  - id: potager
    section: mise-en-equation
    points: 2.5
    prompt: |
      La longueur d'un potager rectangulaire dépasse sa largeur de 6 m. Son périmètre est de 40 m. Quelle est son aire ?
    figure: potager
    right: 91 m²
    wrong:
      - choice: 391 m²
        mistake: |
          Tu as résolu $x + x + 6 = 40$. Le périmètre compte deux largeurs et deux longueurs.
      - choice: 247 m²
        mistake: |
          Tu as écrit $4x = 52$ : il faut soustraire 12 aux deux membres.
      - choice: 42 m²
        mistake: |
          Tu as pris 6 m pour la longueur. Elle dépasse la largeur de 6 m : c'est $7 + 6$ mètres.
    explanation: |
      Avec une largeur de $x$ mètres, le périmètre est $2x + 2(x + 6) = 4x + 12$.
      On résout $4x + 12 = 40$ : $4x = 28$, donc $x = 7$. La longueur est 13 m et l'aire vaut $7 \times 13 = 91$ m².
    check:
      python: print([x*(x+6) for x in range(40) if 2*(x + x + 6) == 40][0])
  - id: cadeau-commun
    section: mise-en-equation
    points: 2.5
    prompt: |
      Des amis se cotisent pour un cadeau. Si chacun donne 7 €, il manque 9 €. Si chacun donne 9 €, il y a 15 € de trop. Quel est le prix du cadeau ?
    right: 93 €
    wrong:
      - choice: 12 €
        mistake: |
          Tu as donné le nombre d'amis. Il reste à calculer le prix du cadeau.
      - choice: 84 €
        mistake: |
          C'est la somme réunie quand chacun donne 7 € : il manque encore 9 €.
      - choice: 30 €
        mistake: |
          Tu as trouvé 3 amis avec $2x = 15 - 9$. L'équation donne $2x = 15 + 9$.
    explanation: |
      Avec $x$ amis, le prix s'écrit de deux façons : $7x + 9 = 9x - 15$. On obtient $24 = 2x$, donc $x = 12$.
      Le cadeau coûte $7 \times 12 + 9 = 93$ euros. On vérifie : $9 \times 12 - 15 = 93$.
    check:
      python: print([7*n+9 for n in range(100) if 7*n + 9 == 9*n - 15][0])
