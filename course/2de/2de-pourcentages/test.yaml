calculator: true
questions:
  - id: election
    section: proportion-de-proportion
    points: 1.5
    prompt: |
      Dans une commune de 8 400 inscrits, 65 % ont voté, sans bulletin blanc ni nul. La liste gagnante a obtenu 55 % des voix. Combien de voix a-t-elle recueillies ?
    right: 3 003
    wrong:
      - choice: 4 620
        mistake: |
          Tu as pris 55 % des inscrits, alors que tous n'ont pas voté.
      - choice: 5 460
        mistake: |
          C'est le nombre de votants, toutes listes confondues.
      - choice: 1 617
        mistake: |
          Tu as pris 55 % des 35 % d'inscrits qui n'ont pas voté.
    explanation: |
      Il y a $0,65 \times 8 400 = 5 460$ votants, puis $0,55 \times 5 460 = 3 003$ voix pour cette liste.
    check: 8400 \times 0,65 \times 0,55
  - id: hirondelles
    section: taux
    points: 1.5
    prompt: |
      Le diagramme donne le nombre de nids d'hirondelles comptés dans un village. Quel est le taux d'évolution entre le premier et le troisième comptage, arrondi à 0,1 % ?
    figure: nids
    right: $-27,1$ %
    wrong:
      - choice: $-37,1$ %
        mistake: |
          Tu as divisé par 175, la valeur d'arrivée.
      - choice: $-16,7$ %
        mistake: |
          Tu as pris pour départ le deuxième comptage au lieu du premier.
      - choice: $-72,9$ %
        mistake: |
          Tu as calculé la part des nids qui reste. Pour passer de ce coefficient au taux, retire 1.
    explanation: |
      $t = \frac{175 - 240}{240} \approx -0,271$, soit une baisse d'environ 27,1 %.
    check:
      value: \frac{175 - 240}{240}
      round: 1
  - id: parc-electrique
    section: proportion-de-proportion
    points: 1.5
    prompt: |
      Les camionnettes forment 45 % des véhicules d'une entreprise. Les camionnettes électriques forment 18 % de tous ses véhicules. Quelle est la proportion de modèles électriques parmi les camionnettes ?
    right: 40 %
    wrong:
      - choice: 8,1 %
        mistake: |
          Tu as multiplié, mais les 18 % sont déjà rapportés à l'ensemble des véhicules.
      - choice: 27 %
        mistake: |
          Tu as soustrait les deux pourcentages. Il faut diviser la part des camionnettes électriques par celle des camionnettes.
      - choice: 2,5 %
        mistake: |
          Tu as divisé 45 par 18 : c'est le quotient inverse.
    explanation: |
      La proportion $p$ cherchée vérifie $0,45 \times p = 0,18$, donc $p = \frac{0,18}{0,45} = 0,4$.
    check:
      solve: 0,45x = 0,18
  - id: trois-mois
    section: successives
    points: 2
    prompt: |
      Le prix du cacao augmente de 15 % en janvier, de 8 % en février, puis baisse de 20 % en mars. Quel est son taux d'évolution sur le trimestre ?
    right: $-0,64$ %
    wrong:
      - choice: $+3$ %
        mistake: |
          Tu as additionné les trois taux, qui portent sur trois prix différents.
      - choice: $+4,2$ %
        mistake: |
          Tu as bien trouvé 24,2 % pour les deux hausses, mais tu as ensuite soustrait 20 au lieu de multiplier par 0,8.
      - choice: $-1,6$ %
        mistake: |
          Tu as réuni les deux hausses en une hausse de 23 % avant d'appliquer la baisse.
    explanation: |
      Le coefficient global est $1,15 \times 1,08 \times 0,8 = 0,9936$. Le taux vaut $0,9936 - 1 = -0,0064$, soit une baisse de 0,64 %.
    check: 1,15 \times 1,08 \times 0,8 - 1
  - id: tarif-gaz
    section: reciproque
    points: 2
    prompt: |
      Un fournisseur a augmenté son tarif de 28 %. Quelle baisse, arrondie à 0,1 %, le ramènerait à son niveau initial ?
    right: 21,9 %
    wrong:
      - choice: 28 %
        mistake: |
          Tu as repris le taux de la hausse. Cette baisse porterait sur un tarif plus élevé, et descendrait sous le niveau initial.
      - choice: 78,1 %
        mistake: |
          Tu as donné le coefficient réciproque, 0,781. La baisse est ce qui lui manque pour faire 1.
      - choice: 38,9 %
        mistake: |
          Tu as inversé 0,72, comme si le tarif avait d'abord baissé de 28 %.
    explanation: |
      Le coefficient réciproque est $\frac{1}{1,28} \approx 0,781$, ce qui correspond à une baisse d'environ 21,9 %.
    check:
      value: 1 - \frac{1}{1,28}
      round: 1
  - id: voiture
    section: successives
    points: 2
    prompt: |
      Une voiture perd 25 % de sa valeur la première année, puis 12 % la deuxième. Elle vaut alors 13 860 €. Quel était son prix neuf ?
    right: 21 000 €
    wrong:
      - choice: 22 000 €
        mistake: |
          Tu as remplacé les deux baisses par une seule baisse de 37 %.
      - choice: 19 404 €
        mistake: |
          Tu as appliqué des hausses de 25 % et de 12 %, qui n'annulent pas ces baisses.
      - choice: 15 750 €
        mistake: |
          Tu n'as reculé que d'un an : c'est sa valeur à la fin de la première année.
    explanation: |
      Le coefficient global est $0,75 \times 0,88 = 0,66$. Le prix neuf était $\frac{13 860}{0,66} = 21 000$ €.
    check:
      solve: x \times 0,75 \times 0,88 = 13860
  - id: seconde-demarque
    section: successives
    points: 2
    prompt: |
      Un article soldé à $-30$ % subit une seconde démarque. Au total, son prix a baissé de 44 %. Quel est le taux de la seconde démarque ?
    right: $-20$ %
    wrong:
      - choice: $-14$ %
        mistake: |
          Tu as soustrait les taux. La seconde démarque porte sur le prix déjà soldé.
      - choice: $-25$ %
        mistake: |
          Tu as divisé 0,7 par 0,56 : le quotient est dans le mauvais sens.
      - choice: $-80$ %
        mistake: |
          Tu as pris le coefficient 0,8 pour le taux. Il reste à lui retirer 1.
    explanation: |
      Son coefficient $C$ vérifie $0,7 \times C = 0,56$, donc $C = 0,8$. C'est une baisse de 20 %.
    check:
      solve: 0,7(1 + x) = 1 - 0,44
  - id: cantine-bio
    section: points
    points: 2.5
    prompt: |
      L'an dernier, 25 % des repas d'une cantine étaient végétariens. Cette année, cette part a gagné 5 points, et le nombre total de repas a augmenté de 10 %. De quel pourcentage le nombre de repas végétariens a-t-il augmenté ?
    right: 32 %
    wrong:
      - choice: 15,5 %
        mistake: |
          Tu as pris les 5 points pour une hausse de 5 %. Passer de 25 % à 30 %, c'est multiplier la part par 1,2.
      - choice: 20 %
        mistake: |
          C'est la hausse de la part. Le nombre total de repas a lui aussi augmenté.
      - choice: 8 %
        mistake: |
          Tu as donné la variation absolue, de 25 à 33 pour 100 repas au départ. Il reste à la diviser par 25.
    explanation: |
      Avec $n$ repas l'an dernier, on passe de $0,25n$ repas végétariens à $0,3 \times 1,1n = 0,33n$. Le coefficient est $\frac{0,33}{0,25} = 1,32$, soit une hausse de 32 %.
    check: \frac{(0,25 + 0,05) \times 1,1}{0,25} - 1
  - id: taux-constant
    section: successives
    points: 2.5
    prompt: |
      Le nombre d'adhérents d'un club augmente deux années de suite du même taux. Il passe ainsi de 400 à 576. Quel est ce taux annuel ?
    right: 20 %
    wrong:
      - choice: 22 %
        mistake: |
          Tu as partagé en deux le taux global. Or deux hausses de 22 % multiplient par $1,22^2 = 1,4884$.
      - choice: 44 %
        mistake: |
          C'est le taux global sur les deux années.
      - choice: 88 %
        mistake: |
          Tu as calculé le gain moyen, 88 adhérents par an. Ce nombre n'est pas un pourcentage.
    explanation: |
      Le coefficient annuel $C$ est positif et vérifie $C^2 = \frac{576}{400} = 1,44$. Donc $C = 1,2$ : la hausse est de 20 % par an.
    check:
      test: 400(1 + X)^2 = 576
  - id: pouvoir-achat
    section: reciproque
    points: 2.5
    prompt: |
      Le budget essence de Malik augmente de 5 %, tandis que le prix du litre augmente de 25 %. Quel est le taux d'évolution du nombre de litres qu'il peut acheter ?
    right: $-16$ %
    wrong:
      - choice: $-20$ %
        mistake: |
          Tu as soustrait les taux, ou oublié la hausse du budget.
      - choice: $-21,25$ %
        mistake: |
          Tu as multiplié par 0,75. Diviser par 1,25 revient à multiplier par 0,8.
      - choice: $+31,25$ %
        mistake: |
          Tu as multiplié les deux coefficients. Un litre plus cher fait baisser la quantité achetée.
    explanation: |
      Le nombre de litres est le budget divisé par le prix du litre. Il est donc multiplié par $\frac{1,05}{1,25} = 0,84$ : il baisse de 16 %.
    check: \frac{1,05}{1,25} - 1
