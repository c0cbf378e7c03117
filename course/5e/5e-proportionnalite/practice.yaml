calculator: false
questions:
  - id: situation
    section: coefficient
    prompt: |
      Dans quel cas les deux grandeurs sont-elles proportionnelles ?
    right: Un nombre de timbres identiques et leur masse
    wrong:
      - choice: L'âge d'un enfant et la pointure de ses chaussures
        mistake: |
          Elles augmentent ensemble, mais la pointure ne double pas quand l'âge double.
      - choice: Le côté d'un carré et son aire
        mistake: |
          Quand le côté double, l'aire est multipliée par 4.
      - choice: Un nombre de pâtes et leur temps de cuisson
        mistake: |
          Deux fois plus de pâtes ne cuisent pas deux fois plus longtemps.
    explanation: |
      Pour obtenir la masse, on multiplie toujours le nombre de timbres par la masse d'un timbre.
  - id: trouver-coefficient
    section: coefficient
    prompt: |
      Par quel nombre multiplie-t-on la première ligne de ce tableau pour obtenir la seconde ?
      | Briques | 4 | 10 |
      | Masse (kg) | 10 | 25 |
    right: $2,5$
    wrong:
      - choice: $6$
        mistake: |
          Tu as soustrait. Un coefficient se trouve par une division.
      - choice: $0,4$
        mistake: |
          Tu as divisé dans le mauvais sens. Ce nombre fait passer de la seconde ligne à la première.
      - choice: $40$
        mistake: |
          Tu as multiplié les deux nombres d'une colonne.
    explanation: |
      $10 \div 4 = 2,5$. Une brique pèse 2,5 kg.
    check:
      test: 4X = 10 \land 10X = 25
  - id: croissants
    section: coefficient
    prompt: |
      Cinq croissants coûtent 6 €. Au même prix l'unité, combien coûtent 8 croissants ?
    right: 9,60 €
    wrong:
      - choice: 9 €
        mistake: |
          Tu as ajouté 3 € pour 3 croissants, mais un croissant coûte plus de 1 €.
      - choice: 48 €
        mistake: |
          Tu as compté 6 € par croissant.
      - choice: 1,20 €
        mistake: |
          C'est le prix d'un seul croissant.
    explanation: |
      Un croissant coûte $6 \div 5 = 1,2$ €, donc huit coûtent $8 \times 1,2 = 9,6$ €.
    check:
      solve: \frac{x}{8} = \frac{6}{5}
  - id: intrus
    section: reconnaitre
    prompt: |
      Une seule valeur de la seconde ligne empêche ce tableau d'être un tableau de proportionnalité. Laquelle ?
      | 2 | 5 | 7 | 12 |
      | 6 | 15 | 21 | 35 |
    right: $35$
    wrong:
      - choice: $6$
        mistake: |
          Cette colonne donne le quotient 3, comme deux autres.
      - choice: $15$
        mistake: |
          On n'ajoute pas le même nombre, mais on multiplie bien par 3.
      - choice: $21$
        mistake: |
          C'est bien $7 \times 3$. Il faut vérifier jusqu'à la dernière colonne.
    explanation: |
      Les trois premières colonnes ont le coefficient 3. Dans la dernière, il faudrait $12 \times 3 = 36$.
    check:
      python: print(*[b for a, b in zip([2, 5, 7, 12], [6, 15, 21, 35]) if b / a != 6 / 2])
  - id: quel-graphique
    section: graphique
    prompt: |
      Quel graphique représente une situation de proportionnalité ?
    figure: quatre-graphiques
    right: Le graphique 3
    wrong:
      - choice: Le graphique 1
        mistake: |
          Les points sont alignés, mais pas avec l'origine.
      - choice: Le graphique 2
        mistake: |
          La ligne part de l'origine, mais elle est courbe.
      - choice: Le graphique 4
        mistake: |
          La ligne part de l'origine, mais elle change de direction.
    explanation: |
      Il faut les deux conditions à la fois : une ligne droite, qui passe par l'origine.
    unchecked: read on the figure
  - id: trente-pour-cent
    section: appliquer
    prompt: |
      Dans un verger de 60 arbres, 30 % sont des poiriers. Combien y a-t-il de poiriers ?
    right: $18$
    wrong:
      - choice: $30$
        mistake: |
          Tu as recopié le pourcentage. Il y aurait 30 poiriers sur 100 arbres, mais le verger en a 60.
      - choice: $2$
        mistake: |
          Tu as divisé 60 par 30. Cela ne marche que pour 10 %.
      - choice: $42$
        mistake: |
          Ce sont les autres arbres.
    explanation: |
      10 % de 60 font 6, donc 30 % font $3 \times 6 = 18$.
    check: 60 \times \frac{30}{100}
  - id: penaltys
    section: calculer-pourcentage
    prompt: |
      Une gardienne arrête 6 tirs sur 25. Quel pourcentage des tirs arrête-t-elle ?
    right: 24 %
    wrong:
      - choice: 6 %
        mistake: |
          Ce serait 6 tirs sur 100.
      - choice: 76 %
        mistake: |
          C'est le pourcentage des tirs qu'elle n'arrête pas.
      - choice: 81 %
        mistake: |
          Tu as ajouté 75 aux deux nombres, au lieu de les multiplier par 4.
    explanation: |
      $\frac{6}{25} = \frac{6 \times 4}{25 \times 4} = \frac{24}{100}$.
    check: 6 \div 25
  - id: train
    section: vitesse
    prompt: |
      Un train roule à 120 km/h de moyenne. Quelle distance parcourt-il en 1 h 30 min ?
    right: 180 km
    wrong:
      - choice: 156 km
        mistake: |
          Tu as écrit 1,3 h pour 1 h 30 min. Une heure et demie s'écrit 1,5 h.
      - choice: 150 km
        mistake: |
          Tu as ajouté 30 km pour 30 min. En une demi-heure, il en fait 60.
      - choice: 80 km
        mistake: |
          Tu as divisé par la durée. En plus d'une heure, il fait plus de 120 km.
    explanation: |
      $120 \times 1,5 = 180$ km.
    check: 120 \times \frac{90}{60}
  - id: casque
    section: remise
    prompt: |
      Un casque à 60 € est soldé avec une remise de 25 %. Quel est son nouveau prix ?
    right: 45 €
    wrong:
      - choice: 35 €
        mistake: |
          Tu as retiré 25 €, et non 25 % du prix.
      - choice: 15 €
        mistake: |
          C'est le montant de la remise.
      - choice: 75 €
        mistake: |
          Tu as ajouté la remise.
    explanation: |
      La remise est le quart de 60 €, soit 15 €. Le casque coûte $60 - 15 = 45$ €.
    check: 60 - \frac{25}{100} \times 60
  - id: carte
    section: echelle
    prompt: |
      Sur une carte à l'échelle $\frac{1}{100 000}$, deux villages sont à 6 cm l'un de l'autre. Quelle est la distance réelle ?
    right: 6 km
    wrong:
      - choice: 600 km
        mistake: |
          Tu as pris les 600 000 cm pour des mètres.
      - choice: 600 m
        mistake: |
          Tu as perdu un zéro en convertissant. Il y a 100 cm dans un mètre, et non 1 000.
      - choice: 60 km
        mistake: |
          Il manque une division par 10 : un kilomètre contient 100 000 cm.
    explanation: |
      $6 \times 100 000 = 600 000$ cm, soit 6 000 m, ou 6 km.
    check:
      value: 6 \times 100000
      unit: cm
