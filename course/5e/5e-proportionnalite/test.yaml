calculator: true
questions:
  - id: carburant
    section: coefficient
    points: 1.5
    prompt: |
      Un automobiliste paie 63 € pour 35 L d'essence. Combien de litres aurait-il eus pour 45 € ?
    right: 25 L
    wrong:
      - choice: 17 L
        mistake: |
          Tu as retiré 18 L pour 18 € de moins, mais un litre ne coûte pas 1 €.
      - choice: 81 L
        mistake: |
          Tu as multiplié par le prix d'un litre, au lieu de diviser.
      - choice: 49 L
        mistake: |
          Avec moins d'argent, on a moins d'essence. Tu as inversé 45 et 63.
    explanation: |
      Un litre coûte $63 \div 35 = 1,8$ €. Avec 45 €, on a $45 \div 1,8 = 25$ L.
    check:
      solve: \frac{x}{45} = \frac{35}{63}
  - id: lire-prolonger
    section: graphique
    points: 2
    prompt: |
      Le graphique donne la masse d'un câble selon sa longueur. Quelle est la masse de 30 m de ce câble ?
    figure: cable
    right: 22,5 kg
    wrong:
      - choice: 40 kg
        mistake: |
          Tu as échangé les axes : ce sont 4 m qui pèsent 3 kg.
      - choice: 29 kg
        mistake: |
          Tu as retiré 1, comme de 4 à 3. Il faut multiplier par un coefficient.
      - choice: 90 kg
        mistake: |
          Tu as compté 3 kg par mètre, alors que c'est la masse de 4 m.
    explanation: |
      La droite passe par l'origine et par le point $(4 ; 3)$. Un mètre pèse $3 \div 4 = 0,75$ kg, donc 30 m pèsent 22,5 kg.
    check: 30 \times \frac{6}{8}
  - id: meilleur-prix
    section: reconnaitre
    points: 2
    prompt: |
      Voici les tarifs d'une piscine. Avec le tarif le plus avantageux, à combien revient une entrée ?
      | Entrées | 1 | 5 | 12 | 20 |
      | Prix (€) | 4,50 | 21 | 45 | 78 |
    right: 3,75 €
    wrong:
      - choice: 3,90 €
        mistake: |
          C'est le prix avec la plus grosse carte, qui n'est pas la plus avantageuse.
      - choice: 4,20 €
        mistake: |
          Tu n'as comparé que les deux premiers tarifs.
      - choice: 4,50 €
        mistake: |
          C'est le plus petit prix du tableau, mais il ne donne qu'une entrée.
    explanation: |
      Une entrée revient à 4,50 €, 4,20 €, 3,75 € ou 3,90 €. Le meilleur prix est $45 \div 12 = 3,75$ €.
    check: \min(4,5 ; \frac{21}{5} ; \frac{45}{12} ; \frac{78}{20})
  - id: coureuse
    section: vitesse
    points: 2
    prompt: |
      Une coureuse parcourt 9 km en 45 min. Quelle est sa vitesse moyenne ?
    right: 12 km/h
    wrong:
      - choice: 20 km/h
        mistake: |
          Tu as écrit 0,45 h pour 45 min. Trois quarts d'heure font 0,75 h.
      - choice: 5 km/h
        mistake: |
          Tu as trouvé qu'elle met 5 min par kilomètre : ce n'est pas une vitesse en km/h.
      - choice: 0,2 km/h
        mistake: |
          C'est la distance parcourue en une minute, et non en une heure.
    explanation: |
      Elle parcourt 3 km par quart d'heure, donc $4 \times 3 = 12$ km en une heure.
    check: 9 \div \frac{45}{60}
  - id: trouver-echelle
    section: echelle
    points: 2
    prompt: |
      Un voilier de 12 m est reproduit par une maquette de 30 cm. Quelle est l'échelle de la maquette ?
    right: $\frac{1}{40}$
    wrong:
      - choice: $\frac{12}{30}$
        mistake: |
          Tu as divisé des mètres par des centimètres. Il faut d'abord la même unité.
      - choice: $\frac{1}{400}$
        mistake: |
          Tu as converti 12 m en 12 000 cm, au lieu de 1 200 cm.
      - choice: $40$
        mistake: |
          Tu as écrit le quotient à l'envers. La longueur de la maquette va au numérateur.
    explanation: |
      Le voilier mesure 1 200 cm. L'échelle est $\frac{30}{1 200} = \frac{1}{40}$.
    check: \frac{0,3}{12}
  - id: terrain-plan
    section: echelle
    points: 2.5
    prompt: |
      Voici les dimensions d'un terrain rectangulaire sur un plan à l'échelle $\frac{1}{500}$. Quelle est son aire réelle ?
    figure: plan
    right: 1 000 m²
    wrong:
      - choice: 130 m²
        mistake: |
          Tu as calculé le périmètre réel, en mètres.
      - choice: 200 m²
        mistake: |
          Tu as multiplié l'aire du plan par 5 une seule fois. Les deux dimensions sont agrandies.
      - choice: 20 000 m²
        mistake: |
          Tu as multiplié l'aire du plan par 500, sans convertir. L'échelle s'applique aux longueurs.
    explanation: |
      Un centimètre représente 5 m. Le terrain mesure 40 m sur 25 m, et son aire est $40 \times 25 = 1 000$ m².
    check: \frac{8 \times 500}{100} \times \frac{5 \times 500}{100}
  - id: sucre
    section: calculer-pourcentage
    points: 2
    prompt: |
      Pour une confiture, on mélange 1,3 kg de fruits et 700 g de sucre. Quel pourcentage du mélange le sucre représente-t-il, avant cuisson ?
    right: 35 %
    wrong:
      - choice: 54 %
        mistake: |
          Tu as comparé le sucre aux fruits, et non au mélange entier.
      - choice: 65 %
        mistake: |
          C'est le pourcentage de fruits.
      - choice: 70 %
        mistake: |
          Ce serait vrai si le mélange pesait 1 kg.
    explanation: |
      Le mélange pèse 2 000 g, et $\frac{700}{2 000} = \frac{35}{100}$.
    check: \frac{0,7}{1,3 + 0,7}
  - id: gratuit
    section: remise
    points: 2
    prompt: |
      Un paquet de 750 g de céréales annonce « 12 % en plus, offerts ». Quelle masse contient-il pendant cette offre ?
    right: 840 g
    wrong:
      - choice: 762 g
        mistake: |
          Tu as ajouté 12 g, et non 12 % de la masse.
      - choice: 90 g
        mistake: |
          C'est seulement la masse offerte.
      - choice: 660 g
        mistake: |
          Tu as retiré les 12 %, comme pour une remise.
    explanation: |
      On offre $750 \times 0,12 = 90$ g. Le paquet contient $750 + 90 = 840$ g.
    check: 750 \times \frac{112}{100}
  - id: deux-colleges
    section: calculer-pourcentage
    points: 2
    prompt: |
      Dans un collège de 200 élèves, 80 % mangent à la cantine. Dans un autre, de 600 élèves, ils sont 40 %. Quel pourcentage des 800 élèves mange à la cantine ?
    right: 50 %
    wrong:
      - choice: 60 %
        mistake: |
          Tu as pris le milieu des deux pourcentages, mais le second collège est trois fois plus grand.
      - choice: 120 %
        mistake: |
          Tu as additionné les pourcentages : il y aurait plus d'élèves à la cantine que dans les deux collèges.
      - choice: 15 %
        mistake: |
          Tu as divisé $80 + 40$ par 800, comme si c'étaient des nombres d'élèves.
    explanation: |
      Ils sont $160 + 240 = 400$ à la cantine, sur 800 élèves, soit la moitié.
    check: \frac{200 \times 0,8 + 600 \times 0,4}{800}
  - id: retrouver-total
    section: appliquer
    points: 2
    prompt: |
      Un téléchargement avance régulièrement. Au bout de 6 min, il en est à 15 %. Combien de temps faut-il encore attendre ?
    right: 34 min
    wrong:
      - choice: 40 min
        mistake: |
          C'est la durée totale, mais 6 min sont déjà passées.
      - choice: 85 min
        mistake: |
          Tu as donné le pourcentage restant, mais 1 % ne prend pas une minute.
      - choice: 5,1 min
        mistake: |
          Tu as pris 85 % de 6 min, comme si 6 min étaient la durée totale.
    explanation: |
      Il faut 2 min pour 5 %. Il reste 85 %, soit 17 fois 5 % : $17 \times 2 = 34$ min.
    check:
      solve: \frac{x}{100 - 15} = \frac{6}{15}
