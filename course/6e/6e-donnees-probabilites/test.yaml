calculator: false
questions:
  - id: filtrer-campings
    section: filtrer
    points: 1.5
    prompt: |
      Une famille cherche un camping avec piscine, à moins de 30 € la nuit. Combien de ces campings conviennent ?
      | Camping | Piscine | Nuit (€) |
      | Les Pins | oui | 28 |
      | Le Lac | non | 19 |
      | La Dune | oui | 30 |
      | Le Moulin | oui | 24 |
      | Les Saules | non | 26 |
      | La Crique | oui | 35 |
      | Le Verger | oui | 41 |
    right: $2$
    wrong:
      - choice: $3$
        mistake: |
          Tu as gardé La Dune, mais 30 € n'est pas « moins de 30 € ».
      - choice: $4$
        mistake: |
          Tu as filtré sur le prix, en oubliant la piscine.
      - choice: $5$
        mistake: |
          Tu as filtré sur la piscine, en oubliant le prix.
    explanation: |
      Cinq campings ont une piscine. Parmi eux, seuls Les Pins (28 €) et Le Moulin (24 €) coûtent moins de 30 €. Deux campings conviennent.
    check:
      python: print(sum(pool and price < 30 for pool, price in [(1, 28), (0, 19), (1, 30), (1, 24), (0, 26), (1, 35), (1, 41)]))
  - id: completer-tableau
    section: recueillir
    points: 2
    prompt: |
      On a interrogé 60 élèves de 6e et de 5e. Chacun mange soit à la cantine, soit à la maison. Deux cases du tableau sont effacées. On sait que 42 élèves mangent à la cantine. Combien d'élèves de 5e mangent à la maison ?
      | Niveau | Cantine | Maison |
      | 6e | 25 | 7 |
      | 5e | ? | ? |
    right: 11 élèves
    wrong:
      - choice: 18 élèves
        mistake: |
          Ce sont tous les élèves qui mangent à la maison, y compris les 7 élèves de 6e.
      - choice: 17 élèves
        mistake: |
          Ce sont les élèves de 5e qui mangent à la cantine.
      - choice: 28 élèves
        mistake: |
          Ce sont tous les élèves de 5e, y compris ceux de la cantine.
    explanation: |
      $60 - 42 = 18$ élèves mangent à la maison. Parmi eux, 7 sont en 6e. Il en reste $18 - 7 = 11$ en 5e.
    check: 60 - 42 - 7
  - id: ecart-barres
    section: barres
    points: 2
    prompt: |
      Ce diagramme donne la masse de déchets triés par un collège en un mois. De combien la masse de papier dépasse-t-elle celle du verre et du métal réunis ?
    figure: dechets
    right: 75 kg
    wrong:
      - choice: 3 kg
        mistake: |
          Tu as donné l'écart en graduations. Chacune vaut 25 kg.
      - choice: 100 kg
        mistake: |
          Tu as retiré le verre, mais pas le métal.
      - choice: 275 kg
        mistake: |
          Tu as additionné les trois masses, alors qu'on cherche un écart.
    explanation: |
      Une graduation vaut $100 \div 4 = 25$ kg. On lit 175 kg de papier, 75 kg de verre et 25 kg de métal. L'écart est $175 - (75 + 25) = 75$ kg.
    check: (7 - (3 + 1)) \times \frac{100}{4}
  - id: total-circulaire
    section: circulaire
    points: 2.5
    prompt: |
      Ce diagramme montre les arbres d'un verger. Il y a 12 cerisiers. Combien y a-t-il de pommiers ?
    figure: verger
    right: 54 pommiers
    wrong:
      - choice: 45 pommiers
        mistake: |
          Tu as donné le pourcentage de pommiers, mais le verger ne compte pas 100 arbres.
      - choice: 120 pommiers
        mistake: |
          C'est le nombre total d'arbres du verger.
      - choice: 66 pommiers
        mistake: |
          C'est le nombre de tous les autres arbres, qui représentent 55 % du verger.
    explanation: |
      Les pommiers représentent $100 - (25 + 20 + 10) = 45$ % des arbres.
      10 % correspondent à 12 arbres, donc 5 % correspondent à 6 arbres. Comme 45 %, c'est 9 fois 5 %, il y a $9 \times 6 = 54$ pommiers.
    check: \frac{12}{10} \times (100 - 25 - 20 - 10)
  - id: maree
    section: courbe
    points: 2
    prompt: |
      Cette courbe donne la hauteur d'eau dans un port. Un voilier ne peut sortir que s'il y a au moins 3 m d'eau. Pendant combien de temps peut-il sortir, entre 6 h et 18 h ?
    figure: maree
    right: 6 h
    wrong:
      - choice: 3 h
        mistake: |
          Tu n'as compté que la montée de l'eau. Quand l'eau redescend, il en reste assez jusqu'à 15 h.
      - choice: 9 h
        mistake: |
          C'est l'heure à laquelle l'eau atteint 3 m. On demande une durée.
      - choice: 12 h
        mistake: |
          C'est la durée de tout le relevé, ou l'heure du sommet de la courbe. Au début et à la fin, il y a moins de 3 m d'eau.
    explanation: |
      La courbe atteint 3 m à 9 h, puis reste au-dessus jusqu'à 15 h. Le voilier peut sortir pendant $15 - 9 = 6$ heures.
    check: 15 - 9
  - id: plus-probable
    section: probabilite
    points: 1.5
    prompt: |
      Voici les probabilités de gagner à quatre jeux. Laquelle donne le plus de chances de gagner ?
    right: $\frac{3}{4}$
    wrong:
      - choice: $0,7$
        mistake: |
          0,7 vaut 70 %. C'est un peu moins que trois quarts, qui valent 75 %.
      - choice: 65 %
        mistake: |
          65 est le plus grand nombre écrit, mais 65 % ne vaut que 0,65.
      - choice: $\frac{9}{20}$
        mistake: |
          9 chances, cela semble beaucoup. Mais sur 20, c'est moins d'une chance sur deux.
    explanation: |
      On écrit tout en pourcentages : $\frac{9}{20}$ vaut 45 %, 0,7 vaut 70 % et $\frac{3}{4}$ vaut 75 %. La plus grande probabilité est $\frac{3}{4}$.
    check:
      pick: largest
  - id: de-vingt
    section: roue
    points: 2
    prompt: |
      On lance un dé équilibré à 20 faces, numérotées de 1 à 20. Quelle est la probabilité d'obtenir un multiple de 5 ?
    right: $0,2$
    wrong:
      - choice: $0,25$
        mistake: |
          Tu as calculé 5 sur 20. Or seules quatre faces portent un multiple de 5.
      - choice: $0,05$
        mistake: |
          Tu n'as compté que la face 5. Les faces 10, 15 et 20 conviennent aussi.
      - choice: $0,5$
        mistake: |
          Tu as compté deux cas, multiple ou non, comme s'ils avaient la même chance. Compte plutôt les multiples.
    explanation: |
      Les issues favorables sont 5, 10, 15 et 20. La probabilité est $\frac{4}{20} = \frac{2}{10} = 0,2$.
    check:
      python: print(sum(n % 5 == 0 for n in range(1, 21)) / 20)
  - id: chocolats
    section: calculer
    points: 2.5
    prompt: |
      Une boîte contient 5 chocolats noirs, 4 au lait et 3 blancs, emballés de la même façon. Nour mange un chocolat noir. Son frère en prend ensuite un au hasard. Quelle est la probabilité qu'il soit noir ?
    right: $\frac{4}{11}$
    wrong:
      - choice: $\frac{5}{12}$
        mistake: |
          Tu as oublié le chocolat mangé par Nour. Le contenu de la boîte a changé.
      - choice: $\frac{4}{12}$
        mistake: |
          Tu as gardé l'ancien total. Il reste bien 4 chocolats noirs, mais le total a aussi diminué de 1.
      - choice: $\frac{4}{7}$
        mistake: |
          Au dénominateur, tu as oublié de compter les chocolats noirs avec les autres.
    explanation: |
      Il reste 4 chocolats noirs, et $4 + 4 + 3 = 11$ chocolats en tout. La probabilité est $\frac{4}{11}$.
    check: \frac{5 - 1}{5 + 4 + 3 - 1}
  - id: sac-mystere
    section: repeter
    points: 2.5
    prompt: |
      Un sac contient 20 billes, rouges ou jaunes. On tire une bille au hasard, on note sa couleur et on la remet. En 1 000 tirages, on obtient 296 fois une bille rouge. Quel est le nombre de billes rouges le plus vraisemblable ?
    right: 6 billes
    wrong:
      - choice: 10 billes
        mistake: |
          Tu as partagé moitié-moitié entre les deux couleurs. On aurait alors obtenu environ 500 fois rouge.
      - choice: 14 billes
        mistake: |
          C'est le nombre le plus vraisemblable de billes jaunes.
      - choice: 3 billes
        mistake: |
          Tu as raisonné sur 10 billes. La proportion est proche de 3 sur 10, mais le sac contient 20 billes et non 10.
    explanation: |
      La proportion observée est $\frac{296}{1000} = 0,296$, proche de 0,3. Sur tant de tirages, elle est sans doute proche de la probabilité. Or $0,3 = \frac{3}{10} = \frac{6}{20}$ : il y a vraisemblablement 6 billes rouges.
    check:
      value: \frac{296}{1000} \times 20
      round: 0
  - id: serie-de-faces
    section: repeter
    points: 1.5
    prompt: |
      Sacha lance 20 fois une pièce équilibrée. Il obtient 14 fois face et 6 fois pile. Quelle est la probabilité d'obtenir pile au lancer suivant ?
    right: 50 %
    wrong:
      - choice: 30 %
        mistake: |
          C'est la proportion de « pile » observée sur ces 20 lancers, pas la probabilité.
      - choice: 70 %
        mistake: |
          Tu as pensé que pile allait rattraper son retard. La pièce ne compense pas les lancers passés.
      - choice: 100 %
        mistake: |
          Tu as pensé que c'était le tour de pile. Même après beaucoup de « face », pile n'est jamais certain.
    explanation: |
      La pièce est équilibrée et les lancers passés ne changent rien. Pile a toujours une chance sur deux de sortir, soit 50 %.
    check: \frac{1}{2}
