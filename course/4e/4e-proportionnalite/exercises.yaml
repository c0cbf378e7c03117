- id: peinture-mur
  stars: 1
  statement: |
    Avec 4 L de peinture, on couvre 34 m² de mur. L'aire couverte est proportionnelle au volume de peinture.
    a. Quelle aire couvre-t-on avec 6 L ?
    b. Quel volume faut-il pour couvrir 85 m² ?
  hint: |
    Fais un tableau : une ligne pour les litres, une ligne pour les mètres carrés.
  parts:
    a:
      section: quatrieme
      expected: 51
      unit: m²
      check: 34 \times 6/4
      nudge: Range les volumes et les aires dans un tableau.
      wrong:
        36: Deux litres de plus couvrent bien plus que 2 m².
    b:
      expected: 10
      unit: L
      check: 4 \times 85/34
      nudge: Cette fois, l'inconnue est un volume. Écris les produits en croix.
      wrong:
        722,5: Tu as calculé l'aire couverte par 85 L.
  solution: |
    | Volume (L) | 4 | 6 | $y$ |
    | Aire (m²) | 34 | $x$ | 85 |
    a. Les produits en croix sont égaux, donc $x = \frac{34 \times 6}{4} = 51$. On couvre 51 m².
    b. De même, $y = \frac{4 \times 85}{34} = 10$. Il faut 10 L de peinture.
- id: location-kayak
  stars: 1
  statement: |
    Le graphique donne le prix de la location d'un kayak chez deux loueurs, A et B.
    a. Chez quel loueur le prix est-il proportionnel à la durée ? Justifie.
    b. Chez ce loueur, combien coûteraient 7 h de location ?
  figure: loueurs
  hint: |
    Être une droite ne suffit pas : regarde d'où part chaque tracé.
  parts:
    a:
      section: graphique
      right: B, car sa droite passe par l'origine.
      nudge: Regarde le prix de chaque loueur pour une durée nulle.
      wrong:
        A, car sa droite monte moins vite.: La pente ne dit rien de la proportionnalité.
        Les deux, car leurs tracés sont des droites.: Être une droite ne suffit pas.
    b:
      expected: 42
      unit: €
      check: 12/2 \times 7
      nudge: Lis un point précis de cette droite et déduis-en le prix d'une heure.
      wrong:
        84: 12 €, c'est le prix de 2 h.
        30: C'est le prix chez l'autre loueur.
  solution: |
    a. Le tracé B est une droite qui passe par l'origine : le prix est proportionnel à la durée. La droite A ne passe pas par l'origine.
    b. On lit que 2 h coûtent 12 € chez B, soit 6 € par heure. Pour 7 h, on paierait $7 \times 6 = 42$ euros.
- id: vinaigrette
  stars: 1
  statement: |
    Dans une vinaigrette, le vinaigre et l'huile sont dans le ratio $1 : 3$. Quel volume de chaque ingrédient faut-il pour préparer 24 cL de vinaigrette ?
  hint: |
    Combien de parts égales y a-t-il en tout ?
  parts:
    q1:
      section: ratios
      ask: Le vinaigre
      expected: 6
      unit: cL
      check: 24/(1+3)
      nudge: Combien de parts le mélange compte-t-il en tout ?
      wrong:
        8: Une part de vinaigre et trois d'huile font quatre parts.
    q2:
      ask: L'huile
      expected: 18
      unit: cL
      check: 24 \times 3/(1+3)
      nudge: Tu connais le volume d'une part. Combien en faut-il pour l'huile ?
      wrong:
        72: Les 24 cL sont le mélange entier, pas une part.
  solution: |
    Il y a $1 + 3 = 4$ parts. Une part vaut $24 \div 4 = 6$ centilitres.
    Il faut 6 cL de vinaigre et $3 \times 6 = 18$ centilitres d'huile. On vérifie : $6 + 18 = 24$.
- id: deux-remises
  stars: 2
  calculator: true
  statement: |
    Un casque à 80 € est soldé avec 35 % de remise. Une enceinte passe de 120 € à 84 €.
    a. Quel est le prix soldé du casque ?
    b. Quel article a le plus fort pourcentage de remise ?
  hint: |
    Pour l'enceinte, calcule la remise en euros, puis compare-la au prix de départ.
  parts:
    a:
      section: pourcentages
      expected: 52
      unit: €
      check: 80-80 \times 35/100
      nudge: Calcule le montant de la remise, en euros.
      wrong:
        28: C'est la remise, pas le prix payé.
        45: Tu as enlevé 35 € au lieu de 35 %.
    b:
      right: Le casque
      nudge: Compare la baisse de l'enceinte à son prix de départ.
      wrong:
        L'enceinte: Sa remise est plus grande en euros. Et en pourcentage de 120 € ?
  solution: |
    a. La remise est de $80 \times \frac{35}{100} = 28$ euros. Le casque coûte $80 - 28 = 52$ euros.
    b. La remise sur l'enceinte est de $120 - 84 = 36$ euros. Or $\frac{36}{120} = 0,3$, soit 30 %.
    Le casque a le plus fort pourcentage de remise, même si sa remise en euros est plus petite.
- id: maquette-voilier
  stars: 2
  calculator: true
  statement: |
    Un voilier mesure 18 m de long. Sa maquette mesure 45 cm de long.
    a. Quelle est l'échelle de la maquette ?
    b. Le mât de la maquette mesure 55 cm. Quelle est la hauteur du vrai mât, en mètres ?
  hint: |
    Exprime les deux longueurs du bateau dans la même unité.
  parts:
    a:
      section: echelles
      ask: L'échelle, sous la forme d'une fraction
      expected: 1/40
      check: 45/(18 \times 100)
      nudge: Mets les deux longueurs dans la même unité.
      wrong:
        18/45: Tu compares des mètres à des centimètres.
        40: L'échelle divise la longueur de la maquette par la longueur réelle.
    b:
      expected: 22
      unit: m
      check: 55 \times 18/45
      nudge: Le mât est réduit autant de fois que la coque.
      wrong:
        2200: Ce sont des centimètres.
  solution: |
    a. 18 m font 1 800 cm. L'échelle est $\frac{45}{1 800} = \frac{1}{40}$.
    b. Les longueurs réelles sont 40 fois plus grandes : $55 \times 40 = 2 200$. Le vrai mât mesure 2 200 cm, soit 22 m.
- id: train-regional
  stars: 2
  calculator: true
  statement: |
    Un train part à 8 h 50 et arrive à 10 h 14, après un trajet de 126 km.
    Calcule sa vitesse moyenne en km/h, puis en m/s.
  hint: |
    Trouve la durée en minutes, puis convertis-la en heures.
  parts:
    q1:
      section: vitesse
      ask: En km/h
      expected: 90
      unit: km/h
      form: decimal
      check: 126/((10 \times 60+14-8 \times 60-50)/60)
      nudge: Calcule la durée en minutes, puis convertis-la en heures.
      wrong:
        1,5: Ce sont des kilomètres par minute.
    q2:
      section: conversions
      ask: En m/s
      expected: 25
      unit: m/s
      form: decimal
      check: 126000/(84 \times 60)
      nudge: Combien de mètres le train parcourt-il en 3 600 secondes ?
      wrong:
        324: Tu as multiplié par 3,6 au lieu de diviser.
        1500: Ce sont des mètres par minute.
  solution: |
    Le trajet dure 1 h 24 min, soit 84 min. En heures : $\frac{84}{60} = 1,4$.
    $$v = \frac{126}{1,4} = 90$$
    La vitesse moyenne est de 90 km/h, c'est-à-dire 90 000 m en 3 600 s.
    Comme $\frac{90 000}{3 600} = 25$, cela fait 25 m/s.
- id: remplir-bassin
  stars: 3
  calculator: true
  statement: |
    Un bassin a la forme d'un pavé droit de 4 m de long, 2,5 m de large et 90 cm de profondeur. On le remplit à 80 % avec un tuyau au débit constant, qui remplit un seau de 10 L en 24 s.
    On ouvre le robinet à 9 h 30. À quelle heure faut-il le fermer ?
  hint: |
    Cherche d'un côté le volume d'eau en litres, de l'autre le débit en litres par minute.
  parts:
    q1:
      section: grandeurs-composees
      expected: 14 h 18
      check:
        value: 9 \times 60+30+4 \times 2,5 \times 0,9 \times 1000 \times 0,8/10 \times 24/60
        unit: min
      nudge: Calcule les litres à verser, puis le débit en litres par minute.
      wrong:
        15 h 30: On ne remplit le bassin qu'à 80 %.
        4 h 48: C'est la durée du remplissage.
  solution: |
    Le volume du bassin est $4 \times 2,5 \times 0,9 = 9$ m³, soit 9 000 L.
    Il faut verser $9 000 \times \frac{80}{100} = 7 200$ litres.
    En 60 s, le tuyau fournit $\frac{10 \times 60}{24} = 25$ litres : son débit est de 25 L/min.
    Le remplissage dure $7 200 \div 25 = 288$ minutes. Or $288 = 4 \times 60 + 48$ : cela fait 4 h 48 min.
    Il faut fermer le robinet 4 h 48 min après 9 h 30, soit à 14 h 18.
- id: aller-retour-col
  stars: 3
  calculator: true
  statement: |
    Maëlle monte un col de 12 km à vélo, à 10 km/h de moyenne. Elle redescend aussitôt par la même route, à 40 km/h de moyenne.
    Elle annonce une vitesse moyenne de 25 km/h sur l'aller-retour. A-t-elle raison ?
  hint: |
    Reviens à la définition : il te faut la distance totale et la durée totale.
  parts:
    q1:
      section: vitesse
      ask: Sa vitesse moyenne sur l'aller-retour
      expected: 16
      unit: km/h
      check: 24/(12/10+12/40)
      nudge: Il te faut la distance totale et la durée totale.
      wrong:
        25: Elle roule bien plus longtemps en montée qu'en descente.
        8: La distance compte l'aller et le retour.
    q2:
      ask: A-t-elle raison ?
      right: Non
      nudge: Compare ton résultat à son annonce.
      wrong:
        Oui: Une vitesse moyenne n'est pas, en général, la moyenne des vitesses.
  solution: |
    La montée dure $\frac{12}{10} = 1,2$ h et la descente $\frac{12}{40} = 0,3$ h.
    Maëlle parcourt donc 24 km en 1,5 h.
    $$v = \frac{24}{1,5} = 16$$
    Sa vitesse moyenne est de 16 km/h : elle a tort. Elle roule bien plus longtemps à 10 km/h qu'à 40 km/h.
- id: ampoules
  stars: 3
  calculator: true
  statement: |
    Une lampe reste allumée 2 h 30 min par jour. On remplace son ampoule de 60 W par une ampoule de 10 W, achetée 4 €. L'énergie consommée est le produit de la puissance par la durée, et 1 kWh coûte 0,20 €.
    a. Quelle énergie économise-t-on chaque jour, en kWh ?
    b. En combien de jours cette économie rembourse-t-elle l'ampoule ?
  hint: |
    Pour obtenir des kWh, il faut une puissance en kilowatts et une durée en heures.
  parts:
    a:
      section: grandeurs-composees
      expected: 0,125
      unit: kWh
      check: (60-10)/1000 \times 2,5
      nudge: Écris la puissance économisée en kilowatts et la durée en heures.
      wrong:
        125: Ce sont des wattheures.
        0,115: 2 h 30 min font 2,5 h, pas 2,3 h.
    b:
      expected: 160
      unit: jours
      check: 4/((60-10)/1000 \times 2,5 \times 0,2)
      nudge: Combien d'euros économise-t-on en un jour ?
      wrong:
        32: Convertis d'abord les kWh économisés en euros.
        20: On économise bien moins de 1 kWh par jour.
  solution: |
    a. La puissance baisse de $60 - 10 = 50$ watts, soit 0,05 kW. La lampe est allumée 2,5 h par jour.
    On économise chaque jour $0,05 \times 2,5 = 0,125$ kWh.
    b. Cela représente $0,125 \times 0,20 = 0,025$ euro par jour.
    Comme $4 \div 0,025 = 160$, l'ampoule est remboursée en 160 jours.
