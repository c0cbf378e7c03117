calculator: false
questions:
  - id: cartes-fois-plus
    section: fois-plus
    prompt: |
      Jade a 15 cartes. Hugo en a 3 fois plus. Combien de cartes Hugo a-t-il ?
    right: 45 cartes
    wrong:
      - choice: 18 cartes
        mistake: |
          Tu as calculé « 3 de plus ». Avec « 3 fois plus », on multiplie.
      - choice: 5 cartes
        mistake: |
          Tu as divisé, comme pour « fois moins ». Or Hugo a plus de cartes que Jade.
      - choice: 12 cartes
        mistake: |
          Tu as enlevé 3 : cela fait « 3 de moins », pas « 3 fois plus ».
    explanation: |
      Pour en avoir 3 fois plus, on multiplie par 3 : $15 \times 3 = 45$. Hugo a 45 cartes.
    check: 15 \times 3
  - id: quelles-grandeurs
    section: grandeurs-proportionnelles
    prompt: |
      Dans quel cas les deux grandeurs sont-elles proportionnelles ?
    right: Le nombre de vélos et le nombre de leurs roues
    wrong:
      - choice: L'âge d'un enfant et sa pointure
        mistake: |
          Les deux augmentent, mais un enfant deux fois plus âgé n'a pas une pointure deux fois plus grande.
      - choice: La durée d'un match et le nombre de buts marqués
        mistake: |
          Jouer deux fois plus longtemps ne fait pas forcément marquer deux fois plus de buts.
      - choice: L'âge d'une fille et l'âge de son père
        mistake: |
          Ils prennent chacun un an par an. Mais quand l'âge de la fille double, celui du père ne double pas.
    explanation: |
      Chaque vélo a 2 roues. On multiplie donc toujours le nombre de vélos par le même nombre, qui est 2, pour obtenir le nombre de roues.
  - id: oranges
    section: multiplier
    prompt: |
      Il faut 5 oranges pour remplir 2 verres de jus. Combien en faut-il pour remplir 8 verres ?
    right: 20 oranges
    wrong:
      - choice: 11 oranges
        mistake: |
          Tu as ajouté 6 oranges pour 6 verres de plus. Mais une orange ne suffit pas à remplir un verre.
      - choice: 40 oranges
        mistake: |
          Tu as compté 5 oranges par verre, alors qu'elles en remplissent 2.
      - choice: 9 oranges
        mistake: |
          Il y a bien 4 fois plus de verres, mais tu as ajouté 4 au lieu de multiplier par 4.
    explanation: |
      8 verres, c'est 4 fois plus que 2 verres. Il faut donc 4 fois plus d'oranges : $5 \times 4 = 20$.
    check: 5 \times \frac{8}{2}
  - id: riz
    section: multiplier
    prompt: |
      Une recette prévoit 600 g de riz pour 12 personnes. Quelle masse de riz faut-il pour 4 personnes ?
    right: 200 g
    wrong:
      - choice: 150 g
        mistake: |
          Tu as divisé par 4. Or, pour passer de 12 personnes à 4, on divise par 3.
      - choice: 592 g
        mistake: |
          Tu as retiré 8 g pour 8 personnes de moins. Il faut chercher combien de fois moins il y a de personnes.
      - choice: 1 800 g
        mistake: |
          Tu as multiplié par 3, alors qu'il y a moins de personnes à nourrir.
    explanation: |
      Il y a 3 fois moins de personnes, donc il faut 3 fois moins de riz : $600 \div 3 = 200$. Il en faut 200 g.
    check: \frac{600}{12} \times 4
  - id: corde
    section: additionner
    prompt: |
      Une corde est vendue au mètre : 4 m coûtent 6 € et 10 m coûtent 15 €. Combien coûtent 14 m ?
    right: 21 €
    wrong:
      - choice: 19 €
        mistake: |
          Tu as ajouté 4 € pour 4 m de plus. Or ces 4 m coûtent 6 €.
      - choice: 90 €
        mistake: |
          Tu as multiplié les deux prix. Quand on réunit deux achats, on additionne leurs prix.
      - choice: 84 €
        mistake: |
          Tu as compté 6 € par mètre, mais c'est le prix de 4 m.
    explanation: |
      14 m, c'est 4 m plus 10 m. On additionne les deux prix : $6 + 15 = 21$. La corde coûte 21 €.
    check: \frac{6}{4} \times 14
  - id: ballons
    section: unite
    prompt: |
      3 ballons identiques coûtent 21 €. Combien coûtent 5 de ces ballons, sans promotion ?
    right: 35 €
    wrong:
      - choice: 23 €
        mistake: |
          Tu as ajouté 2 € pour deux ballons de plus. Cherche d'abord le prix d'un ballon.
      - choice: 105 €
        mistake: |
          Tu as pris 21 € pour le prix d'un seul ballon.
      - choice: 7 €
        mistake: |
          C'est le prix d'un ballon. Il reste à le multiplier par 5.
    explanation: |
      Un ballon coûte 21 divisé par 3, soit 7 €. Pour 5 ballons, on calcule $7 \times 5 = 35$. Ils coûtent 35 €.
    check: \frac{21}{3} \times 5
  - id: phare
    section: echelle
    prompt: |
      Sur ce plan, le côté d'un carreau représente 200 m. Quelle est la longueur réelle du chemin entre le port et le phare ?
    figure: phare
    right: 1 400 m
    wrong:
      - choice: 207 m
        mistake: |
          Tu as additionné 7 et 200. Chacun des 7 côtés de carreau représente 200 m.
      - choice: 1 000 m
        mistake: |
          Tu n'as compté que la partie horizontale du chemin. Il reste 2 côtés de carreau.
      - choice: 140 m
        mistake: |
          Un zéro s'est perdu : tu as multiplié 7 par 20 et non par 200.
    explanation: |
      Le chemin suit 7 côtés de carreau, et chacun représente 200 m. On calcule $7 \times 200 = 1400$. Il mesure 1 400 m.
    check: (5 + 2) \times 200
  - id: manege
    section: reconnaitre
    prompt: |
      2 tours de manège coûtent 5 €. Quel prix pour 6 tours serait proportionnel à ce tarif ?
    right: 15 €
    wrong:
      - choice: 9 €
        mistake: |
          Tu as ajouté autant d'euros que de tours. Cherche plutôt par combien le nombre de tours est multiplié.
      - choice: 30 €
        mistake: |
          Tu as fait payer 5 € chaque tour, alors que c'est le prix de 2 tours.
      - choice: 8 €
        mistake: |
          Tu as ajouté 3 €. Avec 3 fois plus de tours, le prix est multiplié par 3.
    explanation: |
      S'il y a proportionnalité, 3 fois plus de tours coûtent 3 fois plus cher : $5 \times 3 = 15$. Le prix serait de 15 €.
    check: 5 \times \frac{6}{2}
  - id: plan-couloir
    section: utiliser-echelle
    prompt: |
      Sur un plan, 1 cm représente 5 m. Un couloir mesure 40 m en réalité. Combien mesure-t-il sur le plan ?
    right: 8 cm
    wrong:
      - choice: 200 cm
        mistake: |
          Tu as multiplié par 5, comme pour passer du plan à la réalité. Ici, on va dans l'autre sens.
      - choice: 36 cm
        mistake: |
          Tu as enlevé 4, comme pour passer de 5 à 1. Avec une échelle, on multiplie ou on divise.
      - choice: 40 cm
        mistake: |
          Tu as gardé 40, comme si 1 cm représentait 1 m. Ici, il représente 5 m.
    explanation: |
      On cherche combien de fois il y a 5 m dans 40 m : $40 \div 5 = 8$. Sur le plan, le couloir mesure 8 cm.
    check: 40 \div 5
  - id: escargot
    section: tableau
    prompt: |
      Un escargot parcourt 26 cm en 4 minutes. À la même allure, quelle distance parcourt-il en 9 minutes ?
    figure: escargot
    right: 58,5 cm
    wrong:
      - choice: 31 cm
        mistake: |
          Tu as ajouté 5 aux deux grandeurs. En une minute, l'escargot avance de bien plus d'un centimètre.
      - choice: 234 cm
        mistake: |
          Tu as compté 26 cm par minute. C'est la distance parcourue en 4 minutes.
      - choice: 54 cm
        mistake: |
          Tu as arrêté la division de 26 par 4 à 6. Il faut la poursuivre après la virgule.
    explanation: |
      En une minute, il parcourt 26 divisé par 4, soit 6,5 cm. En 9 minutes, il parcourt 9 fois plus, soit 58,5 cm.
    check: \frac{26}{4} \times 9
