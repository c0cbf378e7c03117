calculator: false
questions:
  - id: produit-d-abord
    section: sans-parentheses
    prompt: |
      Combien vaut $4 + 5 \times 6$ ?
    right: $34$
    wrong:
      - choice: $54$
        mistake: |
          Tu as calculé de gauche à droite, mais la multiplication passe avant l'addition.
      - choice: $30$
        mistake: |
          C'est le produit seul : il reste à ajouter 4.
      - choice: $15$
        mistake: |
          Tu as tout additionné. Le second signe est une multiplication.
    explanation: |
      $4 + 5 \times 6 = 4 + 30 = 34$.
    check: 4 + 5 \times 6
  - id: moins-puis-plus
    section: gauche-a-droite
    prompt: |
      Combien vaut $17 - 7 + 3$ ?
    right: $13$
    wrong:
      - choice: $7$
        mistake: |
          Tu as commencé par $7 + 3$. L'addition n'est pas prioritaire sur la soustraction.
      - choice: $10$
        mistake: |
          Tu n'as fait que la soustraction.
      - choice: $21$
        mistake: |
          Tu as échangé les deux signes : chacun reste devant son nombre.
    explanation: |
      De gauche à droite : $17 - 7 = 10$, puis $10 + 3 = 13$.
    check: 17 - 7 + 3
  - id: divise-puis-fois
    section: gauche-a-droite
    prompt: |
      Combien vaut $60 \div 5 \times 2$ ?
    right: $24$
    wrong:
      - choice: $6$
        mistake: |
          Tu as commencé par $5 \times 2$. La multiplication n'est pas prioritaire sur la division.
      - choice: $12$
        mistake: |
          Tu n'as fait que la division. Il reste à multiplier par 2.
      - choice: $150$
        mistake: |
          Tu as multiplié par 5 et divisé par 2 : les signes sont échangés.
    explanation: |
      De gauche à droite : $60 \div 5 = 12$, puis $12 \times 2 = 24$.
    check: (60 \div 5) \times 2
  - id: avec-parentheses
    section: parentheses
    prompt: |
      Combien vaut $40 - 3 \times (2 + 8)$ ?
    right: $10$
    wrong:
      - choice: $370$
        mistake: |
          Tu as calculé $40 - 3$ trop tôt. Après les parenthèses, c'est la multiplication qui passe.
      - choice: $42$
        mistake: |
          Tu as calculé comme s'il n'y avait pas de parenthèses.
      - choice: $26$
        mistake: |
          Tu n'as multiplié que le 2. C'est toute la parenthèse qui est multipliée par 3.
    explanation: |
      $40 - 3 \times 10 = 40 - 30 = 10$.
    check: 40 - 3 \times (2 + 8)
  - id: reconnaitre-somme
    section: nommer
    prompt: |
      Laquelle de ces expressions est une somme ?
    right: $2 \times 9 + 4$
    wrong:
      - choice: $2 \times (9 + 4)$
        mistake: |
          L'addition est faite en premier. La dernière opération est une multiplication : c'est un produit.
      - choice: $(2 + 9) \div 4$
        mistake: |
          On termine par la division : c'est un quotient.
      - choice: $20 - (9 + 4)$
        mistake: |
          On termine par la soustraction : c'est une différence.
    explanation: |
      Dans $2 \times 9 + 4$, on multiplie d'abord et on additionne en dernier. Ses termes sont $2 \times 9$ et 4.
    unchecked: the name of an expression
  - id: monnaie
    section: une-expression
    prompt: |
      Lila achète 4 cahiers à 3 € et un stylo à 2 €. Elle paie avec 20 €. Quelle expression donne la monnaie rendue ?
    right: $20 - (4 \times 3 + 2)$
    wrong:
      - choice: $20 - 4 \times 3 + 2$
        mistake: |
          Tu as oublié les parenthèses. Le prix du stylo lui serait rendu au lieu d'être payé.
      - choice: $20 - 4 \times (3 + 2)$
        mistake: |
          Avec ces parenthèses, elle achèterait quatre stylos.
      - choice: $(20 - 4) \times 3 + 2$
        mistake: |
          Tu retires un nombre de cahiers à des euros.
    explanation: |
      Elle dépense $4 \times 3 + 2 = 14$ €. On retire toute cette dépense de 20 € : il reste 6 €.
    check: 20 - 3 - 3 - 3 - 3 - 2
  - id: distribuer
    section: distributivite
    prompt: |
      Quel calcul donne le même résultat que $7 \times 23$ ?
    right: $7 \times 20 + 7 \times 3$
    wrong:
      - choice: $7 \times 20 + 3$
        mistake: |
          Tu n'as multiplié que 20 par 7. Le 3 doit l'être aussi.
      - choice: $7 \times 2 + 7 \times 3$
        mistake: |
          Tu as découpé 23 en 2 et 3. Le chiffre 2 vaut deux dizaines.
      - choice: $7 \times 20 \times 7 \times 3$
        mistake: |
          Tu as multiplié les deux produits. Ils s'additionnent, car 23 est la somme de 20 et de 3.
    explanation: |
      $7 \times (20 + 3) = 140 + 21 = 161$.
    check: 7 \times 23
  - id: facteur-commun
    section: calcul-malin
    prompt: |
      Calcule de tête $26 \times 8 + 26 \times 2$.
    right: $260$
    wrong:
      - choice: $520$
        mistake: |
          Tu as compté deux fois le facteur 26. On a 8 paquets de 26, plus 2 paquets : 10 paquets.
      - choice: $416$
        mistake: |
          Tu as multiplié 8 par 2, au lieu de les additionner.
      - choice: $468$
        mistake: |
          Tu as calculé de gauche à droite, en ajoutant 26 avant la seconde multiplication.
    explanation: |
      $26 \times (8 + 2) = 26 \times 10 = 260$.
    check: 26 \times 8 + 26 \times 2
  - id: par-zero-trois
    section: diviser-decimal
    prompt: |
      Combien vaut $12 \div 0,3$ ?
    right: $40$
    wrong:
      - choice: $4$
        mistake: |
          Tu as multiplié le diviseur par 10, mais pas le dividende.
      - choice: $0,4$
        mistake: |
          Tu as calculé $12 \div 3$, puis divisé par 10. Or le résultat doit dépasser 12.
      - choice: $3,6$
        mistake: |
          Tu as multiplié 12 par 0,3.
    explanation: |
      On multiplie les deux nombres par 10 : $12 \div 0,3 = 120 \div 3 = 40$.
    check: 12 \div 0,3
  - id: emboitees
    section: parentheses
    prompt: |
      Combien vaut $2 \times (20 - (5 + 3) \div 2)$ ?
    right: $32$
    wrong:
      - choice: $12$
        mistake: |
          Dans la grande parenthèse, tu as soustrait avant de diviser.
      - choice: $36$
        mistake: |
          Tu as multiplié 20 par 2 avant d'avoir fini la grande parenthèse.
      - choice: $16$
        mistake: |
          C'est la valeur de la grande parenthèse. Il reste à la multiplier par 2.
    explanation: |
      $2 \times (20 - 8 \div 2) = 2 \times 16 = 32$.
    check: 2 \times (20 - (5 + 3) \div 2)
