calculator: false
questions:
  - id: prix-des-cerises
    section: quatrieme
    prompt: |
      Des cerises sont vendues au poids, et 2 kg coûtent 12 €. Combien coûtent 3 kg ?
    right: 18 €
    wrong:
      - choice: 13 €
        mistake: |
          Tu as ajouté 1 € pour 1 kg de plus. Or un kilogramme coûte 6 €.
      - choice: 8 €
        mistake: |
          Tu as multiplié 12 par 2, puis divisé par 3 : ce n'est pas la bonne diagonale.
      - choice: 36 €
        mistake: |
          Tu as pris 12 € pour le prix d'un kilogramme. C'est celui de 2 kg : il reste à diviser par 2.
    explanation: |
      Le prix est proportionnel à la masse. On calcule $\frac{12 \times 3}{2} = 18$. Les 3 kg coûtent 18 €.
    check: \frac{12}{2} \times 3
  - id: quel-graphique
    section: graphique
    prompt: |
      Lequel de ces quatre graphiques représente une situation de proportionnalité ?
    figure: quatre-graphiques
    right: Le graphique 3
    wrong:
      - choice: Le graphique 1
        mistake: |
          C'est une droite, mais elle ne passe pas par l'origine.
      - choice: Le graphique 2
        mistake: |
          Ce tracé passe par l'origine, mais il est courbe.
      - choice: Le graphique 4
        mistake: |
          Le tracé part bien de l'origine, mais il change de direction : ses points ne sont pas tous alignés.
    explanation: |
      Il faut une droite qui passe par l'origine du repère. Seul le graphique 3 remplit ces deux conditions.
    unchecked: read on the figure
  - id: debit-fontaine
    section: grandeurs-composees
    prompt: |
      Une fontaine fournit 40 litres d'eau en 8 minutes. Quel est son débit, en litres par minute ?
    right: $5$
    wrong:
      - choice: $320$
        mistake: |
          Tu as multiplié. Un débit est un quotient : le volume divisé par la durée.
      - choice: $0,2$
        mistake: |
          Tu as divisé la durée par le volume : cela donne des minutes par litre.
      - choice: $32$
        mistake: |
          Tu as soustrait les minutes des litres. Un débit s'obtient en divisant.
    explanation: |
      On divise le volume par la durée : $40 \div 8 = 5$. Il coule 5 litres chaque minute.
    check: \frac{40}{8}
  - id: part-des-musiciens
    section: pourcentages
    prompt: |
      Dans un groupe de 20 élèves, 7 jouent d'un instrument. Quel pourcentage du groupe représentent-ils ?
    right: 35 %
    wrong:
      - choice: 7 %
        mistake: |
          Tu as pris l'effectif pour un pourcentage. Ici, c'est 7 sur 20, et non 7 sur 100.
      - choice: 65 %
        mistake: |
          C'est le pourcentage des élèves qui ne jouent pas d'un instrument.
      - choice: 1,4 %
        mistake: |
          Tu as calculé $\frac{7 \times 20}{100}$ au lieu de $\frac{7 \times 100}{20}$.
    explanation: |
      On ramène le total à 100 : $\frac{7}{20} = \frac{35}{100}$. Les musiciens représentent 35 % du groupe.
    check: \frac{7}{20}
  - id: heures-decimales
    section: vitesse
    prompt: |
      Comment s'écrit en heures une durée de 2 h 12 min ?
    right: 2,2 h
    wrong:
      - choice: 2,12 h
        mistake: |
          Tu as recopié les minutes après la virgule. Ce ne sont pas des centièmes d'heure : divise 12 par 60.
      - choice: 1,32 h
        mistake: |
          Tu as divisé 132 minutes par 100. Une heure compte 60 minutes.
      - choice: 2,5 h
        mistake: |
          Tu as écrit 0,5 pour un cinquième d'heure. Un cinquième s'écrit 0,2.
    explanation: |
      Une heure compte 60 minutes, et $12 \div 60 = 0,2$. La durée est donc de 2,2 heures.
    check: 2 + \frac{12}{60}
  - id: distance-sur-carte
    section: echelles
    prompt: |
      Sur une carte à l'échelle $\frac{1}{50 000}$, deux villages sont séparés de 6 cm. Quelle distance les sépare en réalité ?
    right: 3 km
    wrong:
      - choice: 300 km
        mistake: |
          Tu as lu le produit 300 000 en mètres. Il est en centimètres.
      - choice: 30 km
        mistake: |
          Tu as divisé par 10 000 pour convertir. Un kilomètre vaut 100 000 cm.
      - choice: 0,5 km
        mistake: |
          C'est ce que représente 1 cm. Il reste à multiplier par 6.
    explanation: |
      Un centimètre représente 50 000 cm, soit 500 m. Donc 6 cm représentent 3 000 m, soit 3 km.
    check:
      value: 6 \times 50000
      unit: cm
  - id: perles-ratio
    section: ratios
    prompt: |
      Un collier compte 40 perles, blanches ou noires. Les blanches et les noires sont dans le ratio 3 pour 5. Combien de perles sont blanches ?
    right: $15$
    wrong:
      - choice: $24$
        mistake: |
          Tu as pris trois cinquièmes du total. Il y a $3 + 5 = 8$ parts en tout.
      - choice: $25$
        mistake: |
          C'est le nombre de perles noires, qui correspondent à 5 parts.
      - choice: $5$
        mistake: |
          C'est la valeur d'une seule part. Les perles blanches en font 3.
    explanation: |
      Il y a 8 parts en tout, de 5 perles chacune. Les perles blanches font 3 parts, soit 15 perles.
    check: 40 \times \frac{3}{3 + 5}
  - id: energie-radiateur
    section: grandeurs-composees
    prompt: |
      La puissance d'un radiateur vaut 1 500 watts. Il fonctionne pendant 4 heures. Quelle énergie consomme-t-il, en kilowattheures ?
    right: $6$
    wrong:
      - choice: $6 000$
        mistake: |
          Tu as laissé le résultat en wattheures. Un kilowattheure en vaut 1 000.
      - choice: $0,375$
        mistake: |
          Tu as divisé la puissance par la durée. L'énergie est leur produit.
      - choice: $360$
        mistake: |
          Tu as mis la durée en minutes. Pour des kilowattheures, elle reste en heures.
    explanation: |
      La puissance vaut 1,5 kilowatt. On la multiplie par la durée : $1,5 \times 4 = 6$. Le radiateur consomme 6 kilowattheures.
    check: \frac{1500}{1000} \times 4
  - id: distance-ferry
    section: vitesse
    prompt: |
      Un ferry navigue à 30 km/h pendant 1 h 40 min. Quelle distance parcourt-il ?
    right: 50 km
    wrong:
      - choice: 42 km
        mistake: |
          Tu as multiplié par 1,40. Or 40 minutes font deux tiers d'heure, et non 0,40 h.
      - choice: 18 km
        mistake: |
          Tu as divisé la vitesse par la durée au lieu de les multiplier.
      - choice: 3 000 km
        mistake: |
          Tu as multiplié par 100 minutes, alors que la vitesse est en kilomètres par heure.
    explanation: |
      Le ferry parcourt 30 km en 60 minutes, donc 20 km en 40 minutes. Au total, cela fait 50 km.
    check: 30 \times (1 + \frac{40}{60})
  - id: vitesse-trottinette
    section: conversions
    prompt: |
      Une trottinette roule à 5 mètres par seconde. Quelle est sa vitesse en kilomètres par heure ?
    right: $18$
    wrong:
      - choice: $0,3$
        mistake: |
          Tu as multiplié par 60 seulement. Une heure compte 3 600 secondes.
      - choice: $18 000$
        mistake: |
          Ce sont des mètres par heure : il reste à convertir en kilomètres.
      - choice: $0,005$
        mistake: |
          Tu as converti les mètres en kilomètres, mais pas les secondes en heures.
    explanation: |
      Une heure compte 3 600 secondes. En une heure, la trottinette parcourt donc 18 000 mètres, soit 18 kilomètres.
    check: \frac{5 \times 3600}{1000}
