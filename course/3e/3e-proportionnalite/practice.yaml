calculator: false
questions:
  - id: sept-pour-cent
    section: coefficient
    prompt: |
      Par quel nombre multiplie-t-on un prix pour l'augmenter de 7 % ?
    right: $1,07$
    wrong:
      - choice: $1,7$
        mistake: |
          Tu as écrit 0,7 pour 7 %, au lieu de 0,07. Multiplier par 1,7 correspond à une hausse de 70 %.
      - choice: $0,07$
        mistake: |
          Tu obtiendrais seulement le montant de la hausse.
      - choice: $0,93$
        mistake: |
          Tu as retiré 0,07 de 1, comme pour une baisse. Pour une hausse, on l'ajoute.
    explanation: |
      Le nouveau prix vaut 107 % de l'ancien : on multiplie par 1,07.
    check: 1 + \frac{7}{100}
  - id: lire-baisse
    section: coefficient
    prompt: |
      La surface d'un glacier a été multipliée par 0,62. De quel pourcentage a-t-elle diminué ?
    right: 38 %
    wrong:
      - choice: 62 %
        mistake: |
          C'est la part qui reste, pas celle qui a fondu.
      - choice: 0,38 %
        mistake: |
          Tu as écrit le signe % sans convertir. Le nombre 0,38 représente 38 centièmes, donc 38 %.
      - choice: 48 %
        mistake: |
          Tu as oublié la retenue : 62 et 48 font 110.
    explanation: |
      Il reste 62 % de la surface. Elle a donc perdu $100 - 62 = 38$ %.
    check: 1 - 0,62
  - id: deux-soeurs
    section: partager
    prompt: |
      Deux sœurs partagent 56 € dans le ratio 3 : 4. Quelle somme revient à celle qui reçoit le moins ?
    right: 24 €
    wrong:
      - choice: 42 €
        mistake: |
          Tu as pris les trois quarts du total. Il y a sept parts, et non quatre.
      - choice: 8 €
        mistake: |
          C'est la valeur d'une seule part, et elle en reçoit trois.
      - choice: 32 €
        mistake: |
          C'est ce que reçoit l'autre sœur.
    explanation: |
      Une part vaut $56 \div 7 = 8$ €. Elle reçoit $3 \times 8 = 24$ €.
    check:
      solve: \frac{x}{3} = \frac{56 - x}{4}
  - id: peinture
    section: ratio
    prompt: |
      Un vert s'obtient en mélangeant du bleu et du jaune dans le ratio 2 : 5. On a 20 L de jaune. Combien faut-il de bleu ?
    right: 8 L
    wrong:
      - choice: 50 L
        mistake: |
          Tu as échangé les couleurs : le bleu ne compte que 2 parts.
      - choice: 17 L
        mistake: |
          Tu as gardé un écart de 3, alors qu'il faut garder la proportion.
      - choice: 28 L
        mistake: |
          C'est le volume total du mélange.
    explanation: |
      Les 20 L de jaune font 5 parts de 4 L. Il faut 2 parts de bleu, soit 8 L.
    check:
      solve: \frac{x}{2} = \frac{20}{5}
  - id: adherents
    section: taux
    prompt: |
      Un club passe de 40 à 50 adhérents. De quel pourcentage son effectif a-t-il augmenté ?
    right: 25 %
    wrong:
      - choice: 20 %
        mistake: |
          Tu as divisé l'écart par la valeur d'arrivée.
      - choice: 10 %
        mistake: |
          Tu as pris l'écart pour un pourcentage. Il y a 10 adhérents de plus, mais sur 40, et non sur 100.
      - choice: 125 %
        mistake: |
          Tu as traduit tout le coefficient 1,25 en pourcentage. Les 100 premiers pour cent étaient déjà là.
    explanation: |
      $50 \div 40 = 1,25$ : c'est une hausse de 25 %.
    check:
      solve: 40(1 + x) = 50
  - id: douche
    section: debit
    prompt: |
      Une douche débite 12 L/min. Combien de temps faut-il pour utiliser 90 L ?
    right: 7 min 30 s
    wrong:
      - choice: 7 min 50 s
        mistake: |
          Tu as bien trouvé 7,5 min, mais une demi-minute fait 30 s.
      - choice: 7 min 6 s
        mistake: |
          Tu as pris le reste de la division pour des secondes. Ce sont 6 litres, qui coulent en une demi-minute.
      - choice: 18 h
        mistake: |
          Tu as multiplié le volume par le débit, au lieu de le diviser.
    explanation: |
      $90 \div 12 = 7,5$ min, soit 7 min 30 s.
    check:
      value: \frac{90}{12}
      unit: min
  - id: vent
    section: convertir
    prompt: |
      Le vent souffle à 15 m/s. Quelle est sa vitesse en km/h ?
    right: 54 km/h
    wrong:
      - choice: 4,2 km/h
        mistake: |
          Tu as divisé par 3,6. Le nombre en km/h doit être le plus grand.
      - choice: 0,9 km/h
        mistake: |
          Tu as compté 60 secondes dans une heure, au lieu de 3 600.
      - choice: 0,015 km/h
        mistake: |
          Tu as converti les mètres, mais pas les secondes.
    explanation: |
      En une heure, l'air parcourt $15 \times 3 600 = 54 000$ m, soit 54 km.
    check: \frac{15 \times 60 \times 60}{1000}
  - id: chene
    section: grandeurs-quotients
    prompt: |
      Un bois a une masse volumique de 800 kg/m³. Quelle est la masse d'une poutre de 0,25 m³ ?
    right: 200 kg
    wrong:
      - choice: 3 200 kg
        mistake: |
          Tu as divisé. Un quart de mètre cube pèse moins qu'un mètre cube.
      - choice: 32 kg
        mistake: |
          Tu as divisé par 25.
      - choice: 20 kg
        mistake: |
          La virgule a glissé : tu as multiplié par 0,025.
    explanation: |
      Un mètre cube pèse 800 kg, donc la poutre pèse $800 \times 0,25 = 200$ kg.
    check:
      solve: \frac{x}{0,25} = 800
  - id: avant-soldes
    section: valeur-de-depart
    prompt: |
      Après une remise de 20 %, un jean coûte 48 €. Quel était son prix avant la remise ?
    right: 60 €
    wrong:
      - choice: 57,60 €
        mistake: |
          Tu as ajouté 20 % du prix soldé. La remise portait sur l'ancien prix.
      - choice: 68 €
        mistake: |
          Tu as ajouté 20 €.
      - choice: 40 €
        mistake: |
          Tu as divisé par 1,2, comme après une hausse.
    explanation: |
      Le prix a été multiplié par 0,8. Il valait $48 \div 0,8 = 60$ €.
    check:
      solve: x - 0,2x = 48
  - id: scooter
    section: grandeurs-quotients
    prompt: |
      Un scooter parcourt 14 km en 20 min. Quelle est sa vitesse moyenne ?
    right: 42 km/h
    wrong:
      - choice: 70 km/h
        mistake: |
          Tu as écrit 0,2 h pour 20 min. C'est un tiers d'heure.
      - choice: 0,7 km/h
        mistake: |
          Ce sont des kilomètres par minute.
      - choice: 280 km/h
        mistake: |
          Tu as multiplié la distance par la durée.
    explanation: |
      Une heure contient trois fois 20 min : il parcourrait $3 \times 14 = 42$ km.
    check: 14 \div \frac{20}{60}
