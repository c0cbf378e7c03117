calculator: false
questions:
  - id: mot-produit
    section: vocabulaire
    prompt: |
      Quel est le produit de 12 par 4 ?
    right: $48$
    wrong:
      - choice: $16$
        mistake: |
          C'est la somme de 12 et de 4, le résultat d'une addition.
      - choice: $8$
        mistake: |
          Tu as calculé la différence entre 12 et 4.
      - choice: $3$
        mistake: |
          Tu as divisé, alors que le mot « produit » annonce une multiplication.
    explanation: |
      Un produit est le résultat d'une multiplication : $12 \times 4 = 48$.
    check: 12 \times 4
  - id: fois-cent
    section: fois-dix
    prompt: |
      Combien font $7,5 \times 100$ ?
    right: $750$
    wrong:
      - choice: $7,500$
        mistake: |
          Tu as écrit deux zéros à la fin, mais le nombre vaut toujours 7,5. Fais glisser ses chiffres de deux rangs.
      - choice: $700,5$
        mistake: |
          Seule la partie entière a été multipliée. Le 5 doit glisser lui aussi.
      - choice: $75$
        mistake: |
          Les chiffres n'ont glissé que d'un rang : tu as multiplié par 10.
    explanation: |
      Chaque chiffre glisse de deux rangs vers la gauche. Les 7 unités deviennent 7 centaines, et les 5 dixièmes deviennent 5 dizaines. Le résultat est 750.
    check: 7,5 \times 100
  - id: somme
    section: additionner
    prompt: |
      Calcule $3,8 + 2,56$.
    right: $6,36$
    wrong:
      - choice: $5,64$
        mistake: |
          Tu as ajouté 8 et 56. Mais 8 dixièmes font 80 centièmes.
      - choice: $5,36$
        mistake: |
          La retenue est oubliée : 13 dixièmes font 1 unité et 3 dixièmes.
      - choice: $2,94$
        mistake: |
          Tu as aligné les derniers chiffres, comme pour 38 et 256. Il faut aligner les unités.
    explanation: |
      80 centièmes plus 56 centièmes font 136 centièmes, soit 1,36. Avec les 5 unités, on obtient 6,36.
    check: 3,8 + 2,56
  - id: difference
    section: soustraire
    prompt: |
      Une gourde contient 2 litres d'eau. Lina en boit 0,35 litre. Quelle quantité reste-t-il ?
    right: 1,65 L
    wrong:
      - choice: 2,35 L
        mistake: |
          Tu as ajouté 0,35, ou recopié ses chiffres sans les soustraire. Il doit rester moins de 2 L.
      - choice: 1,75 L
        mistake: |
          Il manque une retenue aux dixièmes. Vérifie : $1,75 + 0,35 = 2,10$.
      - choice: 0,33 L
        mistake: |
          Tu as calculé $35 - 2$ sans tenir compte des rangs. Écris plutôt $2,00 - 0,35$.
    explanation: |
      Deux unités font 200 centièmes. On en enlève 35 : il reste 165 centièmes, soit 1,65 litre.
    check: 2 - 0,35
  - id: fois-un-centieme
    section: fois-un-dixieme
    prompt: |
      Que vaut $68 \times 0,01$ ?
    right: $0,68$
    wrong:
      - choice: $6800$
        mistake: |
          Tu as multiplié par 100. Multiplier par un centième rend le nombre 100 fois plus petit.
      - choice: $6,8$
        mistake: |
          Tu as fait glisser les chiffres d'un seul rang, comme pour 0,1. Pour 0,01, il en faut deux.
      - choice: $0,068$
        mistake: |
          Les chiffres ont glissé d'un rang de trop : le 8 doit arriver aux centièmes.
    explanation: |
      On prend 68 fois un centième. Cela fait 68 centièmes, c'est-à-dire 0,68.
    check: 68 \times 0,01
  - id: estimer
    section: ordre-de-grandeur
    prompt: |
      Sans poser l'opération, quel est le meilleur ordre de grandeur de $39,6 \times 4,9$ ?
    right: $200$
    wrong:
      - choice: $45$
        mistake: |
          Tu as estimé la somme des deux nombres, et non leur produit.
      - choice: $120$
        mistake: |
          Tu as pris 30 et 4. Or 39,6 est bien plus proche de 40, et 4,9 de 5.
      - choice: $20 000$
        mistake: |
          Tu as estimé $396 \times 49$, en oubliant les virgules.
    explanation: |
      39,6 est proche de 40, et 4,9 est proche de 5. Le produit est donc proche de $40 \times 5$, soit 200.
    check:
      value: 39,6 \times 4,9
      round: -2
  - id: deux-decimaux
    section: multiplier
    prompt: |
      Calcule de tête $0,3 \times 0,2$.
    right: $0,06$
    wrong:
      - choice: $0,6$
        mistake: |
          Tu n'as gardé qu'un chiffre après la virgule. Chaque facteur en a un : il en faut deux dans le produit.
      - choice: $0,5$
        mistake: |
          Tu as additionné les deux nombres.
      - choice: $6$
        mistake: |
          Tu as calculé $3 \times 2$, mais il reste à placer la virgule.
    explanation: |
      On calcule $3 \times 2 = 6$. Des dixièmes multipliés par des dixièmes donnent des centièmes. Le résultat est 6 centièmes, soit 0,06.
    check: 0,3 \times 0,2
  - id: plus-petit-que
    section: produit-plus-petit
    prompt: |
      Sans les calculer, trouve lequel de ces produits est plus petit que 54.
    right: $54 \times 0,97$
    wrong:
      - choice: $54 \times 1,001$
        mistake: |
          Malgré ses zéros, 1,001 est supérieur à 1 : le produit dépasse 54.
      - choice: $54 \times 1$
        mistake: |
          Multiplier par 1 ne change rien : ce produit est égal à 54.
      - choice: $54 \times 1,5$
        mistake: |
          Tu as confondu avec 0,5. Ici, on prend une fois et demie 54.
    explanation: |
      Pour rendre 54 plus petit, il faut le multiplier par un nombre inférieur à 1. C'est le cas de 0,97.
    check:
      test: X < 54
  - id: prix-tomates
    section: multiplier
    prompt: |
      Les tomates sont vendues 3,40 € le kilogramme. Combien coûtent 2,5 kilogrammes de ces tomates ?
    right: 8,50 €
    wrong:
      - choice: 6,20 €
        mistake: |
          Tu as multiplié 3 par 2, puis 0,4 par 0,5. Or c'est tout le prix qu'il faut multiplier par 2,5.
      - choice: 5,90 €
        mistake: |
          Tu as additionné un prix et une masse. Il faut les multiplier.
      - choice: 85 €
        mistake: |
          La virgule est mal placée : 3 kg coûteraient seulement 10,20 €.
    explanation: |
      On multiplie 3,40 par 2,5. Deux kilogrammes coûtent 6,80 €, et la moitié d'un kilogramme coûte 1,70 €. Le total est 8,50 €.
    check: 3,40 \times 2,5
  - id: bon-calcul
    section: probleme
    prompt: |
      Quatre amis achètent chacun une crêpe à 2,50 € et un jus à 1,20 €. Quel calcul donne la dépense totale ?
    right: $4 \times (2,5 + 1,2)$
    wrong:
      - choice: $(4 \times 2,5) + 1,2$
        mistake: |
          Ce calcul compte quatre crêpes, mais un seul jus.
      - choice: $2,5 + (4 \times 1,2)$
        mistake: |
          Avec ces parenthèses, les amis ont quatre jus et une seule crêpe.
      - choice: $4 + (2,5 + 1,2)$
        mistake: |
          Tu as ajouté 4 au lieu de multiplier par 4. La dépense d'un ami se répète quatre fois.
    explanation: |
      On additionne d'abord, entre parenthèses, le prix d'une crêpe et celui d'un jus. Puis on multiplie cette dépense par 4.
    check: 4 \times 2,5 + 4 \times 1,2
