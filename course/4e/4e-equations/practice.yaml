calculator: false
questions:
  - id: defaire-addition
    section: regles
    prompt: |
      Quelle est la solution de l'équation $x + 8 = 2$ ?
    right: $-6$
    wrong:
      - choice: $10$
        mistake: |
          Tu as ajouté 8 à droite, alors qu'il faut soustraire 8 aux deux membres.
      - choice: $6$
        mistake: |
          Tu as calculé $8 - 2$ au lieu de $2 - 8$.
      - choice: $0,25$
        mistake: |
          Tu as divisé par 8. Ici, 8 est ajouté à $x$ : on le soustrait.
    explanation: |
      On soustrait 8 aux deux membres : $x = 2 - 8 = -6$.
    check:
      solve: x + 8 = 2
  - id: defaire-produit
    section: solution-fraction
    prompt: |
      Résous l'équation $11x = 4$.
    right: $\frac{4}{11}$
    wrong:
      - choice: $\frac{11}{4}$
        mistake: |
          La fraction est à l'envers : on divise par 11, le nombre qui multiplie $x$.
      - choice: $-7$
        mistake: |
          Tu as soustrait 11. Or $11x$ est un produit : il faut diviser.
      - choice: $44$
        mistake: |
          Tu as multiplié 4 par 11. Pour défaire la multiplication, il faut diviser par 11.
    explanation: |
      L'inconnue est multipliée par 11. On divise donc les deux membres par 11, ce qui donne $x = \frac{4}{11}$.
    check:
      solve: 11x = 4
  - id: valeur-des-membres
    section: tester
    prompt: |
      On teste le nombre 4 dans l'équation $3x + 2 = 5x - 6$. Que trouve-t-on ?
    right: 14 à gauche, 14 à droite
    wrong:
      - choice: 36 à gauche, 48 à droite
        mistake: |
          Tu as collé les chiffres. Pour $x = 4$, $3x$ vaut $3 \times 4$, et non 34.
      - choice: 9 à gauche, 3 à droite
        mistake: |
          Tu as lu $3x$ comme $3 + x$ et $5x$ comme $5 + x$. Ce sont des produits.
      - choice: 18 à gauche, $-10$ à droite
        mistake: |
          Tu as calculé $4 + 2$ et $4 - 6$ d'abord. Les multiplications sont prioritaires.
    explanation: |
      À gauche, $3 \times 4 + 2 = 14$. À droite, $5 \times 4 - 6 = 14$. Donc 4 est solution.
    check:
      python: print(f"{3*4+2} à gauche, {5*4-6} à droite")
  - id: premiere-etape
    section: balance
    prompt: |
      Quelle équation a la même solution que $4x + 9 = 29$ ?
    right: $4x = 20$
    wrong:
      - choice: $4x = 29$
        mistake: |
          Tu as retiré 9 à gauche seulement. Il faut aussi le retirer à droite.
      - choice: $4x = 38$
        mistake: |
          Tu as retiré 9 à gauche, mais ajouté 9 à droite.
      - choice: $13x = 29$
        mistake: |
          Tu as réduit $4x + 9$ en $13x$. Le terme 9 ne contient pas $x$ : il reste à part.
    explanation: |
      On soustrait 9 aux deux membres. Il reste $4x$ à gauche, et $29 - 9 = 20$ à droite.
    check:
      equation: 4x + 9 = 29
  - id: deux-operations
    section: deux-etapes
    prompt: |
      Quel nombre est solution de l'équation $5x - 10 = 35$ ?
    right: $9$
    wrong:
      - choice: $5$
        mistake: |
          Tu as soustrait 10 à droite. Pour annuler « moins 10 », on ajoute 10.
      - choice: $7$
        mistake: |
          Tu as effacé $-10$ à gauche sans ajouter 10 à droite.
      - choice: $40$
        mistake: |
          Après $5x = 45$, tu as soustrait 5 au lieu de diviser par 5.
    explanation: |
      On ajoute 10 aux deux membres : $5x = 45$. On les divise ensuite par 5 : $x = 9$.
    check:
      solve: 5x - 10 = 35
  - id: coefficient-negatif
    section: deux-etapes
    prompt: |
      Résous l'équation $-2x + 6 = 14$.
    right: $-4$
    wrong:
      - choice: $4$
        mistake: |
          Le signe moins s'est perdu : on divise 8 par $-2$, et non par 2.
      - choice: $-10$
        mistake: |
          Tu as ajouté 6 à droite au lieu de le soustraire.
      - choice: $10$
        mistake: |
          Après $-2x = 8$, tu as ajouté 2. Or $-2$ multiplie $x$ : on divise par $-2$.
    explanation: |
      On soustrait le nombre 6 aux deux membres : $-2x = 8$. On les divise par $-2$ : $x = -4$.
    check:
      solve: -2x + 6 = 14
  - id: traduire-achat
    section: mise-en-equation
    prompt: |
      Léna paie 17 € pour trois cahiers à $x$ euros chacun et une trousse à 5 €. Quelle équation traduit cet achat ?
    right: $3x + 5 = 17$
    wrong:
      - choice: $3(x + 5) = 17$
        mistake: |
          Tu as aussi multiplié le prix de la trousse par 3. Léna n'en achète qu'une.
      - choice: $5x + 3 = 17$
        mistake: |
          Tu as échangé le nombre de cahiers et le prix de la trousse.
      - choice: $3x = 17 + 5$
        mistake: |
          Tu as ajouté la trousse au total payé. Elle est déjà comprise dans les 17 €.
    explanation: |
      Les trois cahiers coûtent $3x$ euros. Avec la trousse, cela fait $3x + 5$ euros, et ce total vaut 17 euros.
    check:
      equation: x + x + x + 5 = 17
  - id: balance-sacs
    section: deux-membres
    prompt: |
      Quatre sacs et 3 kg équilibrent deux sacs et 15 kg. Tous les sacs sont identiques. Combien pèse un sac ?
    figure: balance-sacs
    right: 6 kg
    wrong:
      - choice: 9 kg
        mistake: |
          Tu as ajouté 3 kg à droite au lieu de les retirer des deux plateaux.
      - choice: 2 kg
        mistake: |
          Tu as divisé 12 par 6, le nombre total de sacs. Il faut retirer deux sacs de chaque plateau.
      - choice: 12 kg
        mistake: |
          C'est la masse de deux sacs. Il reste à diviser par 2.
    explanation: |
      On retire deux sacs et 3 kg de chaque plateau. Deux sacs pèsent alors 12 kg, donc un sac pèse 6 kg.
    check:
      solve: 4x + 3 = 2x + 15
  - id: inconnue-des-deux-cotes
    section: deux-membres
    prompt: |
      Trouve la solution de l'équation $6x + 4 = 2x - 20$.
    right: $-6$
    wrong:
      - choice: $-4$
        mistake: |
          Tu as ajouté 4 à droite : il faut calculer $-20 - 4$.
      - choice: $-3$
        mistake: |
          Tu as obtenu $8x$ en ajoutant $2x$ à gauche. Il faut le soustraire.
      - choice: $-5$
        mistake: |
          Tu as retiré 4 à gauche sans le retirer à droite.
    explanation: |
      On soustrait $2x$, puis 4, aux deux membres : $4x = -24$. On divise par 4 : $x = -6$.
    check:
      solve: 6x + 4 = 2x - 20
  - id: partage-cartes
    section: mise-en-equation
    prompt: |
      Jade a 8 cartes de plus que Tom. À eux deux, ils ont 50 cartes. Combien de cartes Tom a-t-il ?
    right: $21$
    wrong:
      - choice: $29$
        mistake: |
          C'est le nombre de cartes de Jade. Tom en a 8 de moins.
      - choice: $42$
        mistake: |
          Tu as résolu $x + 8 = 50$, en oubliant de compter les cartes de Tom.
      - choice: $17$
        mistake: |
          Tu as partagé 50 en deux, puis retiré 8. Jade aurait alors 33 cartes, soit 16 de plus que Tom.
    explanation: |
      Si Tom a $x$ cartes, Jade en a $x + 8$. Donc $2x + 8 = 50$, puis $2x = 42$. Tom a 21 cartes.
    check:
      solve: x + (x + 8) = 50
