calculator: false
questions:
  - id: long-calcul
    section: sans-parentheses
    points: 1.5
    prompt: |
      Combien vaut $50 - 24 \div 4 + 2 \times 3,5$ ?
    right: $51$
    wrong:
      - choice: $37$
        mistake: |
          Tu as additionné 6 et 7 avant de soustraire. Il faut finir de gauche à droite.
      - choice: $29,75$
        mistake: |
          Tu as tout calculé de gauche à droite, sans priorités.
      - choice: $161$
        mistake: |
          Tu as bien commencé par la division, mais gardé la multiplication pour la fin.
    explanation: |
      On fait la division et la multiplication, puis on va de gauche à droite : $50 - 6 + 7 = 51$.
    check: 50 - 24 \div 4 + 2 \times 3,5
  - id: phrase
    section: nommer
    points: 1.5
    prompt: |
      Combien vaut le quotient de la somme de 18 et de 12 par la différence entre 6 et 4 ?
    right: $15$
    wrong:
      - choice: $16$
        mistake: |
          Tu as écrit le calcul sans aucune parenthèse.
      - choice: $1$
        mistake: |
          Tu as divisé par 6 seulement, puis retiré 4. Il faut diviser par toute la différence.
      - choice: $60$
        mistake: |
          Tu as calculé un produit. Un quotient est le résultat d'une division.
    explanation: |
      $(18 + 12) \div (6 - 4) = 30 \div 2 = 15$.
    check: \frac{18 + 12}{6 - 4}
  - id: deux-niveaux
    section: parentheses
    points: 2
    prompt: |
      Combien vaut $100 - (4 + 6 \times (9 - 2,5 \times 2))$ ?
    right: $72$
    wrong:
      - choice: $60$
        mistake: |
          Tu as calculé $4 + 6$ avant de multiplier par 4.
      - choice: $18$
        mistake: |
          Dans la petite parenthèse, tu as soustrait avant de multiplier.
      - choice: $120$
        mistake: |
          Tu as retiré 4, puis ajouté 24. C'est toute la grande parenthèse qui est retirée.
    explanation: |
      La petite parenthèse vaut $9 - 5 = 4$. La grande vaut $4 + 6 \times 4 = 28$. Enfin, $100 - 28 = 72$.
    check: 100 - (4 + 6 \times (9 - 2,5 \times 2))
  - id: placer-parentheses
    section: parentheses
    points: 2
    prompt: |
      Les mêmes nombres et les mêmes signes sont écrits avec des parenthèses différentes. Quel calcul donne 22 ?
    right: $24 - 8 \div (2 + 2)$
    wrong:
      - choice: $(24 - 8) \div 2 + 2$
        mistake: |
          Ce calcul divise 16 par 2, puis ajoute 2 : il donne 10.
      - choice: $24 - (8 \div 2 + 2)$
        mistake: |
          Dans cette parenthèse, la division passe d'abord : on obtient 18.
      - choice: $(24 - 8) \div (2 + 2)$
        mistake: |
          Cette fois, on divise 16 par 4, ce qui donne 4.
    explanation: |
      $24 - 8 \div (2 + 2) = 24 - 8 \div 4 = 24 - 2 = 22$.
    check:
      test: X = 22
  - id: gite
    section: une-expression
    points: 2
    prompt: |
      Cinq amis louent un gîte 3 nuits, à 80 € la nuit, et paient 35 € de ménage pour le séjour. Ils partagent tous les frais. Quelle expression donne la part de chacun ?
    right: $(3 \times 80 + 35) \div 5$
    wrong:
      - choice: $3 \times 80 + 35 \div 5$
        mistake: |
          Ici, seul le ménage est partagé.
      - choice: $3 \times (80 + 35) \div 5$
        mistake: |
          Ici, le ménage est payé chaque nuit.
      - choice: $3 \times 80 \div 5 + 35$
        mistake: |
          Ici, chacun paie le ménage en entier.
    explanation: |
      Les frais s'élèvent à $3 \times 80 + 35 = 275$ €. On divise le tout par 5 : chacun paie 55 €.
    check: \frac{80 + 80 + 80}{5} + \frac{35}{5}
  - id: programme-blocs
    section: une-expression
    points: 2
    prompt: |
      Un programme dit : « Choisis un nombre, ajoute 4, multiplie le résultat par 3, puis retire le double du nombre choisi. » Quelle expression donne le résultat quand on choisit 7 ?
    right: $(7 + 4) \times 3 - 2 \times 7$
    wrong:
      - choice: $7 + 4 \times 3 - 2 \times 7$
        mistake: |
          Sans parenthèses, seul le 4 est multiplié par 3.
      - choice: $((7 + 4) \times 3 - 2) \times 7$
        mistake: |
          Cette expression retire 2, puis multiplie le tout par 7.
      - choice: $(7 + 4) \times (3 - 2) \times 7$
        mistake: |
          Cette expression retire 2 du facteur 3, ce que le programme ne demande pas.
    explanation: |
      L'addition doit passer en premier, d'où les parenthèses. On obtient $33 - 14 = 19$.
    check:
      python: |
        n = 7 + 4
        n = n * 3
        print(n - 2 * 7)
  - id: places-concert
    section: calcul-malin
    points: 2
    prompt: |
      Une place de concert coûte 19,90 €. En remarquant que c'est presque 20 €, calcule le prix de 35 places.
    right: 696,50 €
    wrong:
      - choice: 699,90 €
        mistake: |
          Tu n'as retiré les 10 centimes qu'une fois, au lieu d'une fois par place.
      - choice: 665 €
        mistake: |
          Tu as retiré 1 € par place, au lieu de 0,10 €.
      - choice: 703,50 €
        mistake: |
          Tu as ajouté la correction, alors qu'une place coûte moins de 20 €.
    explanation: |
      $35 \times (20 - 0,1) = 700 - 3,5 = 696,5$.
    check: 35 \times 19,9
  - id: deux-parcelles
    section: distributivite
    points: 2
    prompt: |
      Quelle est l'aire totale de ces deux parcelles rectangulaires ?
    figure: parcelles
    right: 270 m²
    wrong:
      - choice: 540 m²
        mistake: |
          Tu as compté deux fois le côté commun, de 13,5 m.
      - choice: 67 m²
        mistake: |
          Tu as calculé le périmètre du grand rectangle.
      - choice: 175 m²
        mistake: |
          Tu as calculé $13,5 \times 12,4 + 7,6$ : la seconde longueur doit aussi être multipliée.
    explanation: |
      Elles forment un seul rectangle : $13,5 \times (12,4 + 7,6) = 13,5 \times 20 = 270$.
    check: 13,5 \times 12,4 + 13,5 \times 7,6
  - id: prix-au-kilo
    section: diviser-decimal
    points: 2.5
    prompt: |
      Un morceau de fromage de 0,35 kg coûte 8,40 €. Quel est le prix d'un kilogramme ?
    right: 24 €
    wrong:
      - choice: 2,40 €
        mistake: |
          Tu as multiplié 0,35 par 100, mais 8,4 par 10 seulement. Un kilogramme coûte forcément plus que le morceau.
      - choice: 2,94 €
        mistake: |
          Tu as multiplié le prix par la masse.
      - choice: 240 €
        mistake: |
          Tu as multiplié 8,4 par 1 000, mais 0,35 par 100 seulement. Un kilogramme, c'est environ trois morceaux.
    explanation: |
      $8,4 \div 0,35 = 840 \div 35 = 24$.
    check:
      solve: 0,35x = 8,4
  - id: confiture
    section: diviser-decimal
    points: 2.5
    prompt: |
      Avec 6 kg de confiture, Odile remplit d'abord 4 grands pots de 0,75 kg. Elle met tout le reste dans des petits pots de 0,12 kg. Combien de petits pots remplit-elle ?
    right: $25$
    wrong:
      - choice: $50$
        mistake: |
          Tu as réparti les 6 kg, sans retirer les grands pots.
      - choice: $2,5$
        mistake: |
          Tu as divisé 30 par 12. Il faut multiplier les deux nombres par 100.
      - choice: $12,5$
        mistake: |
          Tu as calculé $6 - 4$ avant de multiplier par 0,75.
    explanation: |
      $(6 - 4 \times 0,75) \div 0,12 = 3 \div 0,12 = 300 \div 12 = 25$.
    check:
      solve: 4 \times 0,75 + 0,12x = 6
