calculator: false
questions:
  - id: signe-cache
    section: substituer
    prompt: |
      Combien vaut $7x + 2$ pour $x = 3$ ?
    right: $23$
    wrong:
      - choice: $75$
        mistake: |
          Tu as collé le 3 au 7. Entre eux se cache une multiplication.
      - choice: $12$
        mistake: |
          Tu as ajouté 7 et 3, au lieu de les multiplier.
      - choice: $35$
        mistake: |
          Tu as ajouté 2 avant de multiplier.
    explanation: |
      $7 \times 3 + 2 = 21 + 2 = 23$.
    check:
      value: 7x + 2
      let: [x = 3]
  - id: patinoire
    section: formule
    prompt: |
      À la patinoire, on paie 4 € pour les patins, puis 3 € par heure. Quelle expression donne le prix de $h$ heures, en euros ?
    right: $3h + 4$
    wrong:
      - choice: $7h$
        mistake: |
          Tu as additionné 4 et 3 avant de multiplier par $h$. Les patins ne se paient qu'une fois.
      - choice: $4h + 3$
        mistake: |
          Tu as échangé les prix : ce sont les 3 € qui se répètent.
      - choice: $h + 7$
        mistake: |
          Tu as ajouté le nombre d'heures, au lieu de le multiplier par le prix d'une heure.
    explanation: |
      Les heures coûtent $3 \times h$ euros, et on ajoute une seule fois 4 €.
    check: 4 + h + h + h
  - id: addition-inverse
    section: equation
    prompt: |
      Quelle est la solution de l'équation $x + 8 = 24$ ?
    right: $16$
    wrong:
      - choice: $32$
        mistake: |
          Tu as ajouté 8 une seconde fois, au lieu de le retirer.
      - choice: $3$
        mistake: |
          Tu as divisé, alors que 8 a été ajouté.
      - choice: $-16$
        mistake: |
          Tu as calculé $8 - 24$. On part du résultat, 24, pour revenir en arrière.
    explanation: |
      On défait l'addition : $x = 24 - 8 = 16$.
    check:
      solve: x + 8 = 24
  - id: multiplication-inverse
    section: equation
    prompt: |
      Quelle est la solution de l'équation $5x = 20$ ?
    right: $4$
    wrong:
      - choice: $15$
        mistake: |
          Tu as retiré 5, mais $5x$ est un produit.
      - choice: $100$
        mistake: |
          Tu as multiplié par 5, au lieu de diviser.
      - choice: $0,25$
        mistake: |
          Tu as divisé 5 par 20 : la division est à l'envers.
    explanation: |
      On défait la multiplication : $x = 20 \div 5 = 4$.
    check:
      solve: 5x = 20
  - id: reduire-simple
    section: reduire
    prompt: |
      Réduis $4x + 6 + x$.
    right: $5x + 6$
    wrong:
      - choice: $11x$
        mistake: |
          Tu as tout regroupé. Le nombre 6 n'est pas un terme en $x$ : il reste à part.
      - choice: $4x + 7$
        mistake: |
          Tu as compté le $x$ isolé comme le nombre 1. Il vaut $1x$.
      - choice: $4x^2 + 6$
        mistake: |
          Tu as multiplié $4x$ par $x$. Ici, on additionne.
    explanation: |
      Quatre $x$ et encore un $x$ font $5x$. On garde le 6.
    check: 4x + 6 + x
  - id: developper-six
    section: developper
    prompt: |
      Développe $6(x - 2)$.
    right: $6x - 12$
    wrong:
      - choice: $6x - 2$
        mistake: |
          Tu n'as multiplié que $x$. Le facteur 6 multiplie les deux termes.
      - choice: $6x + 12$
        mistake: |
          Tu as changé la soustraction en addition.
      - choice: $6x - 8$
        mistake: |
          Tu as additionné 6 et 2, au lieu de les multiplier.
    explanation: |
      $6(x - 2) = 6 \times x - 6 \times 2 = 6x - 12$.
    check: 6(x - 2)
  - id: factoriser-trois
    section: developper
    prompt: |
      Quel produit est égal à $3x + 15$ pour tout nombre $x$ ?
    right: $3(x + 5)$
    wrong:
      - choice: $3(x + 15)$
        mistake: |
          Tu as oublié de diviser 15 par 3. En développant, tu obtiendrais $3x + 45$.
      - choice: $3(x + 12)$
        mistake: |
          Tu as retiré 3 de 15. Il faut le diviser par 3.
      - choice: $18x$
        mistake: |
          Tu as additionné 3 et 15. On ne peut pas regrouper un terme en $x$ et un nombre seul.
    explanation: |
      $3x + 15 = 3 \times x + 3 \times 5 = 3(x + 5)$.
    check: 3x + 15
  - id: tester
    section: substituer
    prompt: |
      Pour laquelle de ces valeurs de $x$ l'égalité $4x + 1 = x + 10$ est-elle vraie ?
    right: $3$
    wrong:
      - choice: $5$
        mistake: |
          On trouve 21 à gauche et 15 à droite. Tu as peut-être remplacé $4x + 1$ par 5.
      - choice: $2$
        mistake: |
          Tu n'as sans doute pas calculé les deux membres : on trouve 9 à gauche et 12 à droite.
      - choice: $9$
        mistake: |
          On trouve 37 à gauche et 19 à droite. Tu as peut-être calculé $10 - 1$ et oublié les $x$.
    explanation: |
      Pour $x = 3$, on a $4 \times 3 + 1 = 13$ et $3 + 10 = 13$.
    check:
      test: 4X + 1 = X + 10
  - id: mouton-noir
    section: contre-exemple
    prompt: |
      Zoé affirme que $2x + 3 = 5x$ pour tout nombre $x$. Quel calcul prouve qu'elle a tort ?
    right: Pour $x = 2$, on trouve 7 et 10.
    wrong:
      - choice: Pour $x = 1$, on trouve 5 et 5.
        mistake: |
          Ce calcul est juste, mais les résultats sont égaux : il ne contredit pas Zoé.
      - choice: Pour $x = 2$, on trouve 25 et 52.
        mistake: |
          Tu as collé les chiffres, au lieu de multiplier.
      - choice: Pour $x = 0$, on trouve 5 et 0.
        mistake: |
          Tu as compté $2 \times 0$ comme 2. Zéro est bien un contre-exemple, mais $2 \times 0 + 3 = 3$.
    explanation: |
      $2 \times 2 + 3 = 7$ et $5 \times 2 = 10$. Ces résultats sont différents : c'est un contre-exemple.
    check:
      claims:
        7 et 10: 2 \times 2 + 3 = 7 \land 5 \times 2 = 10
        5 et 5: 2 \times 1 + 3 \ne 5 \times 1
        25 et 52: 2 \times 2 + 3 = 25
        5 et 0: 2 \times 0 + 3 = 5
  - id: motif-triangles
    section: formule
    prompt: |
      On continue ce motif. Combien d'allumettes faut-il pour $n$ triangles ?
    figure: triangles
    right: $2n + 1$
    wrong:
      - choice: $3n$
        mistake: |
          Deux triangles voisins partagent une allumette : tu l'as comptée deux fois.
      - choice: $n + 2$
        mistake: |
          Tu as ajouté 2 une seule fois. On ajoute 2 allumettes à chaque nouveau triangle.
      - choice: $2n + 3$
        mistake: |
          Tu as compté 2 allumettes de plus dès le premier triangle. Ta formule lui en donne 5 au lieu de 3.
    explanation: |
      On pose une allumette, puis chaque triangle en demande 2 de plus. On retrouve bien 3, 5, puis 7.
    check: 3 + 2(n - 1)
