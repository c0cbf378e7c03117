calculator: true
questions:
  - id: loyer
    section: coefficient
    points: 1.5
    prompt: |
      Un loyer de 640 € par mois augmente de 2,5 %. Combien paie-t-on alors sur douze mois ?
    right: 7 872 €
    wrong:
      - choice: 9 600 €
        mistake: |
          Tu as multiplié par 1,25, ce qui correspond à 25 %.
      - choice: 7 710 €
        mistake: |
          Tu as ajouté 2,50 € par mois.
      - choice: 7 696 €
        mistake: |
          Tu n'as compté la hausse que sur un seul mois.
    explanation: |
      Le loyer passe à $640 \times 1,025 = 656$ €, et $12 \times 656 = 7 872$ €.
    check: 12 \times (640 + 640 \times \frac{2,5}{100})
  - id: tortues
    section: taux
    points: 2
    prompt: |
      Le diagramme donne le nombre de nids de tortues comptés sur une plage, avant et après sa protection. Quel est le pourcentage d'augmentation ?
    figure: nids
    right: 37,5 %
    wrong:
      - choice: 27,3 %
        mistake: |
          Tu as divisé l'écart par 176, la valeur d'arrivée.
      - choice: 48 %
        mistake: |
          C'est l'écart, en nombre de nids.
      - choice: 72,7 %
        mistake: |
          Tu as divisé la valeur de départ par la valeur d'arrivée.
    explanation: |
      $176 \div 128 = 1,375$ : c'est une hausse de 37,5 %.
    check: \frac{176 - 128}{128}
  - id: pain
    section: valeur-de-depart
    points: 2
    prompt: |
      À la cuisson, une pâte à pain perd 16 % de sa masse. Quelle masse de pâte faut-il pour obtenir un pain de 420 g ?
    right: 500 g
    wrong:
      - choice: 487,2 g
        mistake: |
          Tu as ajouté 16 % de la masse du pain cuit.
      - choice: 352,8 g
        mistake: |
          Tu as appliqué la perte au pain déjà cuit.
      - choice: 2 625 g
        mistake: |
          Tu as divisé par 0,16, qui est la part perdue.
    explanation: |
      La masse est multipliée par 0,84. Il faut $420 \div 0,84 = 500$ g de pâte.
    check:
      solve: x(1 - 0,16) = 420
  - id: deux-baisses
    section: coefficient
    points: 2
    prompt: |
      Un vélo à 450 € est soldé de 20 %. À la caisse, on retire encore 10 % du prix soldé. Quelle est la remise totale, en pourcentage du prix de départ ?
    right: 28 %
    wrong:
      - choice: 30 %
        mistake: |
          Tu as additionné deux pourcentages qui ne portent pas sur le même prix.
      - choice: 72 %
        mistake: |
          C'est la part du prix qui reste à payer.
      - choice: 22 %
        mistake: |
          Tu as pris 10 % de la première remise, au lieu de 10 % du prix soldé.
    explanation: |
      Le prix est multiplié par $0,8 \times 0,9 = 0,72$. Il a baissé de 28 %.
    check: \frac{450 - 450 \times 0,8 \times 0,9}{450}
  - id: angles-ratio
    section: partager
    points: 2
    prompt: |
      Les trois angles d'un triangle sont dans le ratio 2 : 3 : 7. Combien mesure le plus grand ?
    right: 105°
    wrong:
      - choice: 210°
        mistake: |
          Tu as partagé 360°. La somme des angles d'un triangle est 180°.
      - choice: 15°
        mistake: |
          C'est la valeur d'une part.
      - choice: 70°
        mistake: |
          Tu as compté 10° par part. La somme ne ferait alors que 120°.
    explanation: |
      Il y a 12 parts de $180 \div 12 = 15$ degrés. Le plus grand angle en compte 7, soit 105°.
    check: \frac{7}{2 + 3 + 7} \times 180
  - id: sirop
    section: ratio
    points: 2
    prompt: |
      Une boisson mélange du sirop et de l'eau dans le ratio 1 : 7. On en a préparé 2,4 L. Combien d'eau faut-il ajouter pour passer au ratio 1 : 9 ?
    right: 0,6 L
    wrong:
      - choice: 2 L
        mistake: |
          Tu as compté un litre par part. Il faut bien ajouter 2 parts, mais chacune vaut 0,3 L.
      - choice: 2,7 L
        mistake: |
          C'est toute l'eau de la nouvelle boisson, celle du départ comprise.
      - choice: 0,3 L
        mistake: |
          C'est une seule part, et il en faut deux de plus.
    explanation: |
      La boisson compte 8 parts de $2,4 \div 8 = 0,3$ L. On ajoute 2 parts d'eau, soit 0,6 L.
    check:
      solve: 2,4 \times \frac{7}{8} + x = 9 \times \frac{2,4}{8}
  - id: piscine
    section: debit
    points: 2.5
    prompt: |
      On remplit aux trois quarts ce bassin, en forme de pavé droit, avec un tuyau qui débite 50 L/min. Combien de temps faut-il ?
    figure: bassin
    right: 7 h 12 min
    wrong:
      - choice: 7 h 20 min
        mistake: |
          Tu as trouvé 7,2 h, mais 0,2 h fait 12 min.
      - choice: 9 h 36 min
        mistake: |
          Tu as rempli le bassin à ras bord.
      - choice: 4 h 32 min
        mistake: |
          Tu as trouvé 432 min, puis compté 100 min dans une heure.
    explanation: |
      Il faut $6 \times 4 \times 1,2 \times 0,75 = 21,6$ m³, soit 21 600 L. Cela prend $21 600 \div 50 = 432$ min, soit 7 h 12 min.
    check:
      value: \frac{6 \times 4 \times 1,2 \times 1000 \times \frac{3}{4}}{50}
      unit: min
  - id: aluminium
    section: convertir
    points: 2
    prompt: |
      La masse volumique de l'aluminium est 2,7 g/cm³. Quelle est la masse d'un mètre cube d'aluminium ?
    right: 2 700 kg
    wrong:
      - choice: 2,7 kg
        mistake: |
          C'est la masse de 1 000 cm³, donc d'un seul décimètre cube.
      - choice: 0,27 kg
        mistake: |
          Tu as compté 100 cm³ dans un mètre cube, comme pour des longueurs.
      - choice: 27 kg
        mistake: |
          Tu as compté 10 000 cm³ dans un mètre cube, comme pour des aires.
    explanation: |
      Un mètre cube contient 1 000 000 cm³. Il pèse 2 700 000 g, soit 2 700 kg.
    check:
      value: 2,7 \times 100^3
      unit: g
  - id: reaction
    section: convertir
    points: 1.5
    prompt: |
      Un automobiliste roule à 126 km/h et regarde son téléphone pendant 2 s. Quelle distance parcourt-il pendant ce temps ?
    right: 70 m
    wrong:
      - choice: 252 m
        mistake: |
          Tu as pris les km/h pour des m/s.
      - choice: 907,2 m
        mistake: |
          Tu as multiplié par 3,6, au lieu de diviser.
      - choice: 35 m
        mistake: |
          C'est la distance parcourue en une seule seconde.
    explanation: |
      $126 \div 3,6 = 35$ m/s. En 2 s, il parcourt 70 m.
    check: \frac{126000}{3600} \times 2
  - id: col
    section: grandeurs-quotients
    points: 2.5
    prompt: |
      Une cycliste monte un col de 12 km à 12 km/h, puis le redescend aussitôt à 48 km/h. Quelle est sa vitesse moyenne sur l'aller-retour ?
    right: 19,2 km/h
    wrong:
      - choice: 30 km/h
        mistake: |
          Tu as fait la moyenne des deux vitesses, mais elle monte bien plus longtemps qu'elle ne descend.
      - choice: 9,6 km/h
        mistake: |
          Tu as divisé 12 km par la durée totale. L'aller-retour fait 24 km.
      - choice: 20,9 km/h
        mistake: |
          Tu as écrit 1,15 h pour 1 h 15 min.
    explanation: |
      La montée dure 1 h et la descente 0,25 h. Sa vitesse moyenne est $24 \div 1,25 = 19,2$ km/h.
    check: \frac{12 + 12}{\frac{12}{12} + \frac{12}{48}}
