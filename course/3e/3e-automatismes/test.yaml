calculator: false
questions:
  - id: substitution
    section: litteral
    points: 1.5
    prompt: |
      Calcule $3x^2 - 5x$ pour $x = -2$.
    right: $22$
    wrong:
      - choice: $2$
        mistake: |
          Tu as retiré 10, alors que $-5 \times (-2) = 10$.
      - choice: $-2$
        mistake: |
          Tu as pris $-4$ pour le carré de $-2$.
      - choice: $46$
        mistake: |
          Tu as élevé $3x$ au carré, alors que seul $x$ l'est.
    explanation: |
      On remplace avec des parenthèses : $3 \times (-2)^2 - 5 \times (-2) = 12 + 10 = 22$.
    check: 3 \times (-2)^2 - 5 \times (-2)
  - id: reste
    section: fractions
    points: 2
    prompt: |
      Idriss a 120 €. Il en dépense le quart, puis les deux tiers de ce qui reste. Combien a-t-il encore ?
    right: 30 €
    wrong:
      - choice: 10 €
        mistake: |
          Tu as pris les deux tiers de 120 €, et non du reste.
      - choice: 60 €
        mistake: |
          C'est le montant de la seconde dépense.
      - choice: 90 €
        mistake: |
          Tu as oublié la seconde dépense.
    explanation: |
      Après la première dépense, il reste 90 €. Il en garde un tiers : $90 \div 3 = 30$ €.
    check: 120 \times (1 - 1/4) \times (1 - 2/3)
  - id: deux-remises
    section: pourcentages
    points: 2
    prompt: |
      Un vélo coûte 300 €. Son prix baisse de 20 %, puis le nouveau prix baisse de 10 %. Quel est le prix final ?
    right: 216 €
    wrong:
      - choice: 210 €
        mistake: |
          Tu as additionné les pourcentages, mais la seconde baisse porte sur 240 €.
      - choice: 84 €
        mistake: |
          C'est la remise totale, pas le prix à payer.
      - choice: 270 €
        mistake: |
          Tu as retiré 20 €, puis 10 €.
    explanation: |
      La première remise est de 60 € : le prix passe à 240 €. La seconde est de 24 € : on paie $240 - 24 = 216$ €.
    check: 300 \times 0,8 \times 0,9
  - id: arrivee
    section: conversions
    points: 2
    prompt: |
      Un car part à 8 h 50 et parcourt 100 km à la vitesse moyenne de 80 km/h. À quelle heure arrive-t-il ?
    right: 10 h 05
    wrong:
      - choice: 10 h 15
        mistake: |
          Tu as lu 1,25 h comme 1 h 25 min.
      - choice: 9 h 38
        mistake: |
          Tu as divisé la vitesse par la distance, ce qui donne 0,8 h.
      - choice: 10 h 10
        mistake: |
          Tu as compté 20 min pour les 20 derniers kilomètres.
    explanation: |
      Il fait 80 km en une heure, puis 20 km en un quart d'heure. Parti à 8 h 50, il arrive 1 h 15 min plus tard, à 10 h 05.
    check:
      value: 8 + 50/60 + 100/80
      unit: h
  - id: perimetre-triangle
    section: mesures
    points: 2
    prompt: |
      Quel est le périmètre de ce triangle rectangle ?
    figure: t-rectangle
    right: 30 cm
    wrong:
      - choice: 30 cm²
        mistake: |
          Tu as choisi une unité d'aire. Un périmètre est une longueur : il s'exprime ici en cm.
      - choice: 26 cm
        mistake: |
          Tu as calculé le troisième côté par $13 - 5$, sans les carrés.
      - choice: 12 cm
        mistake: |
          C'est la longueur du troisième côté seulement.
    explanation: |
      D'après le théorème de Pythagore, le carré du troisième côté vaut $169 - 25 = 144$ : il mesure 12 cm. Le périmètre est $5 + 12 + 13 = 30$ cm.
    check:
      value: 5 + 13 + \sqrt{13^2 - 5^2}
      unit: cm
  - id: angle-exterieur
    section: geometrie
    points: 2
    prompt: |
      Les points $B$, $C$ et $D$ sont alignés. À l'aide du codage, calcule $\widehat{ACD}$.
    figure: t-angle
    right: $110°$
    wrong:
      - choice: $70°$
        mistake: |
          C'est $\widehat{ACB}$ : l'angle cherché est son supplémentaire.
      - choice: $140°$
        mistake: |
          Tu as pris $40°$ pour un angle à la base.
      - choice: $20°$
        mistake: |
          Tu as complété à $90°$, alors qu'un angle plat mesure $180°$.
    explanation: |
      Le triangle est isocèle en $A$, donc $\widehat{ACB} = (180° - 40°) \div 2 = 70°$. Ainsi $\widehat{ACD} = 180° - 70° = 110°$.
    check: 180 - (180 - 40)/2
  - id: livres
    section: donnees
    points: 2
    prompt: |
      Le diagramme indique combien de livres les élèves d'un club ont lus cet été. Quel est le nombre moyen de livres lus par élève ?
    figure: t-livres
    right: $2,1$
    wrong:
      - choice: $2,5$
        mistake: |
          Tu as fait la moyenne de 1, 2, 3 et 4 sans tenir compte des effectifs.
      - choice: $5,25$
        mistake: |
          Tu as divisé par le nombre de barres au lieu du nombre d'élèves.
      - choice: $2$
        mistake: |
          C'est la médiane.
    explanation: |
      Les 10 élèves ont lu $1 \times 3 + 2 \times 4 + 3 \times 2 + 4 \times 1 = 21$ livres. La moyenne est $21 \div 10 = 2,1$.
    check: '(3 + 2 \times 4 + 3 \times 2 + 4)/(3+4+2+1)'
  - id: jetons
    section: donnees
    points: 2
    prompt: |
      Un sac contient 20 jetons numérotés de 1 à 20. On en tire un au hasard. Quelle est la probabilité que son numéro ne soit **pas** un multiple de 3 ?
    right: $0,7$
    wrong:
      - choice: $0,3$
        mistake: |
          C'est la probabilité d'obtenir un multiple de 3.
      - choice: $0,95$
        mistake: |
          Tu n'as écarté que le numéro 3.
      - choice: $\frac{2}{3}$
        mistake: |
          Tu as compté un multiple de 3 pour trois numéros. Cela ne tombe pas juste avec 20 jetons : il y en a 6.
    explanation: |
      Il y a 6 multiples de 3 : 3, 6, 9, 12, 15 et 18. Il reste 14 jetons, et $\frac{14}{20} = 0,7$.
    check: 1 - \lfloor 20/3 \rfloor/20
  - id: deux-membres
    retired: [1]
    section: litteral
    points: 2
    prompt: |
      Quelle est la solution de l'équation $5(x - 2) = 3x + 8$ ?
    right: $9$
    wrong:
      - choice: $5$
        mistake: |
          Tu as oublié de multiplier 2 par 5 en développant.
      - choice: $-1$
        mistake: |
          Tu as soustrait 10 à 8 au lieu de l'ajouter.
      - choice: $2,25$
        mistake: |
          Tu as ajouté $3x$ à $5x$ au lieu de le soustraire.
    explanation: |
      On développe : $5x - 10 = 3x + 8$. Donc $2x = 18$ et $x = 9$.
    check:
      solve: 5(x-2) = 3x + 8
  - id: boucle
    section: programme
    points: 2.5
    prompt: |
      Que dit le lutin à la fin de ce script ?
    figure: t-script
    right: $-5$
    wrong:
      - choice: $-1$
        mistake: |
          Tu n'as fait que deux tours de boucle.
      - choice: $-13$
        mistake: |
          Tu as fait un tour de trop.
      - choice: $13$
        mistake: |
          Tu n'as soustrait 3 qu'une fois, alors que ce bloc est dans la boucle.
    explanation: |
      À chaque tour, on double puis on retire 3. En partant de 2, on obtient 1, puis $-1$, puis $-5$.
    check: '((2 \times 2 - 3) \times 2 - 3) \times 2 - 3'
