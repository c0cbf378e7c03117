- id: etiquettes
  stars: 1
  statement: |
    Donne le coefficient multiplicateur, puis le nouveau prix.
    a. Un billet à 200 € augmente de 3 %.
    b. Des chaussures à 70 € baissent de 40 %.
  hint: |
    Quel pourcentage de l'ancien prix paie-t-on à la fin ?
  parts:
    a1:
      section: coefficient
      ask: Le coefficient
      expected: 1,03
      check: 1 + 3/100
      nudge: Ajoute la hausse aux 100 % du départ, puis écris ce pourcentage en nombre décimal.
      wrong:
        1,3: Ce serait une hausse de 30 %.
        0,03: Ce nombre ne donne que le montant de la hausse.
    a2:
      ask: Le nouveau prix
      expected: 206
      unit: €
      check: 200 \times (1 + 3/100)
      nudge: Multiplie le prix du billet par ton coefficient.
      wrong:
        203: Tu as ajouté 3 €, et non 3 %.
    b1:
      ask: Le coefficient
      expected: 0,6
      check: 1 - 40/100
      nudge: Quelle part du prix reste-t-il après la baisse ?
      wrong:
        0,4: C'est la part retirée, pas celle qui reste.
        1,4: Ce coefficient ferait augmenter le prix.
    b2:
      ask: Le nouveau prix
      expected: 42
      unit: €
      check: 70 \times (1 - 40/100)
      nudge: 'Applique ton coefficient aux 70 € : tu dois trouver moins.'
      wrong:
        28: C'est le montant de la remise.
        30: Tu as retiré 40 €, et non 40 %.
  solution: |
    a. Le coefficient est $1 + 0,03 = 1,03$, et $200 \times 1,03 = 206$ €.
    b. Le coefficient est $1 - 0,4 = 0,6$, et $70 \times 0,6 = 42$ €.
- id: vinaigrette
  stars: 1
  statement: |
    Dans une vinaigrette, le vinaigre et l'huile sont dans le ratio 2 : 5. Quel volume de chacun faut-il pour en préparer 35 cL ?
  hint: |
    Combien de parts la vinaigrette contient-elle en tout ?
  parts:
    q1:
      section: partager
      ask: Le vinaigre
      expected: 10
      unit: cL
      check: 35 \times 2/(2 + 5)
      nudge: Compte toutes les parts, puis cherche le volume d'une seule.
      wrong:
        14: Tu as pris les deux cinquièmes du total. Il y a sept parts en tout.
    q2:
      ask: L'huile
      expected: 25
      unit: cL
      check: 35 \times 5/(2 + 5)
      nudge: L'huile occupe toutes les autres parts du mélange.
      wrong:
        5: C'est le volume d'une seule part.
  solution: |
    Il y a $2 + 5 = 7$ parts, de $35 \div 7 = 5$ cL chacune.
    Il faut 10 cL de vinaigre et 25 cL d'huile.
- id: guepard
  stars: 1
  statement: |
    Un guépard parcourt 150 m en 6 s. Calcule sa vitesse moyenne en m/s, puis en km/h.
  hint: |
    Combien y a-t-il de secondes dans une heure ?
  parts:
    q1:
      section: grandeurs-quotients
      ask: En mètres par seconde
      expected: 25
      unit: m/s
      check: 150/6
      nudge: Quelle distance parcourt-il en une seule seconde ?
      wrong:
        900: Tu as multiplié la distance par la durée.
    q2:
      section: convertir
      ask: En kilomètres par heure
      expected: 90
      unit: km/h
      form: decimal
      check: \frac{150}{6} \times \frac{3600}{1000}
      nudge: Calcule les mètres parcourus en une heure à ce rythme, puis passe aux kilomètres.
      wrong:
        1,5: Tu as compté 60 secondes dans une heure.
  solution: |
    Sa vitesse est $150 \div 6 = 25$ m/s.
    À ce rythme, il ferait $25 \times 3 600 = 90 000$ m en une heure, soit 90 km/h.
- id: isolation
  stars: 2
  calculator: true
  statement: |
    Après des travaux d'isolation, la consommation annuelle d'une famille passe de 12 500 kWh à 9 000 kWh.
    a. De quel pourcentage a-t-elle baissé ?
    b. Chez les voisins, elle a baissé de 35 % et vaut maintenant 9 100 kWh. Combien valait-elle avant ?
  hint: |
    Dans les deux cas, écris : valeur de départ, multipliée par le coefficient, égale valeur d'arrivée.
  parts:
    a:
      section: taux
      expected: 28
      unit: '%'
      check: 100 \times (12500 - 9000)/12500
      nudge: Compare l'énergie économisée à la consommation d'avant les travaux.
      wrong:
        72: C'est la part qui reste, pas la baisse.
    b:
      section: valeur-de-depart
      expected: 14000
      unit: kWh
      check:
        solve: x(1 - 0,35) = 9100
      nudge: Trouve le coefficient de cette baisse, puis fais le chemin à l'envers.
      wrong:
        12285: Tu as ajouté 35 % de la nouvelle consommation. La baisse portait sur l'ancienne.
        26000: Tu as divisé par 0,35, qui est la part économisée.
  solution: |
    a. Le coefficient est $9 000 \div 12 500 = 0,72$ : c'est une baisse de 28 %.
    b. Le coefficient est 0,65. La consommation valait $9 100 \div 0,65 = 14 000$ kWh.
- id: pourboires
  stars: 2
  statement: |
    Trois serveurs partagent leurs pourboires dans le ratio 3 : 4 : 8, selon leurs heures de travail. Le troisième reçoit 60 € de plus que le premier.
    Combien chacun reçoit-il ?
  hint: |
    À combien de parts les 60 € correspondent-ils ?
  parts:
    q1:
      section: partager
      ask: Les trois sommes en euros, du premier au troisième serveur
      expected: 36 ; 48 ; 96
      check: (3 \times 60/(8 - 3) ; 4 \times 60/(8 - 3) ; 8 \times 60/(8 - 3))
      nudge: Combien de parts le troisième a-t-il de plus que le premier ? Déduis-en la valeur d'une part.
      wrong:
        12 ; 16 ; 32: Tu as partagé 60 €. C'est un écart entre deux serveurs, pas le total.
  solution: |
    L'écart est de $8 - 3 = 5$ parts. Une part vaut $60 \div 5 = 12$ €.
    Ils reçoivent $3 \times 12 = 36$ €, $4 \times 12 = 48$ € et $8 \times 12 = 96$ €.
- id: lingot
  stars: 2
  calculator: true
  statement: |
    Ce lingot, en forme de pavé droit, pèse 680 g. La masse volumique de l'or est 19,3 g/cm³.
    Est-il en or pur ? Sinon, combien devrait-il peser ?
  figure: pave
  hint: |
    Calcule son volume, puis la masse d'un centimètre cube.
  parts:
    q1:
      section: grandeurs-quotients
      ask: Est-il en or pur ?
      right: Non
      wrong:
        Oui: 'Divise sa masse par son volume : trouves-tu 19,3 g/cm³ ?'
      nudge: Compare la masse d'un centimètre cube de ce lingot à celle d'un centimètre cube d'or.
    q2:
      ask: La masse d'un lingot d'or pur de cette taille
      expected: 1544
      unit: g
      check: 8 \times 4 \times 2,5 \times 19,3
      nudge: Multiplie les trois dimensions. Chaque centimètre cube d'or pèse 19,3 g.
      wrong:
        80: C'est le volume du lingot, en cm³.
        13124: Tu as multiplié la masse par 19,3, au lieu du volume.
  solution: |
    Son volume est $8 \times 4 \times 2,5 = 80$ cm³, et sa masse volumique $680 \div 80 = 8,5$ g/cm³. Ce n'est pas de l'or pur.
    En or, il pèserait $80 \times 19,3 = 1 544$ g.
- id: radar-troncon
  stars: 3
  calculator: true
  statement: |
    Un radar mesure la vitesse moyenne sur un tronçon de 3,2 km, limité à 80 km/h. Une voiture y entre à 14 h 05 min 50 s et en sort à 14 h 07 min 58 s.
    a. Calcule sa vitesse moyenne en km/h.
    b. La vitesse retenue est la vitesse mesurée, diminuée de 5 km/h. De quel pourcentage dépasse-t-elle la limite ?
    c. Combien de secondes la conductrice a-t-elle gagnées par rapport à un passage à 80 km/h ?
  hint: |
    Exprime la durée en secondes et la distance en mètres.
  parts:
    a:
      section: convertir
      expected: 90
      unit: km/h
      form: decimal
      check: \frac{3,2 \times 3600}{7 \times 60 + 58 - (5 \times 60 + 50)}
      nudge: Trouve la durée du passage en secondes, puis la vitesse en m/s, avant de convertir.
      wrong:
        25: C'est la vitesse en m/s. Il reste à la convertir.
    b:
      section: taux
      expected: 6,25
      unit: '%'
      check: 100 \times (90 - 5 - 80)/80
      nudge: Calcule la vitesse retenue, puis compare son dépassement à la limite.
      wrong:
        12,5: Tu as oublié de retirer les 5 km/h.
        5: C'est le dépassement en km/h, pas en pourcentage.
    c:
      section: grandeurs-quotients
      expected: 16
      unit: s
      check: \frac{3,2}{80} \times 3600 - (2 \times 60 + 8)
      nudge: Combien de temps faut-il pour ce tronçon à 80 km/h ? Convertis en secondes.
      wrong:
        144: C'est la durée du passage à 80 km/h. On demande l'écart.
  solution: |
    a. Le passage dure 128 s. La vitesse est $3 200 \div 128 = 25$ m/s, soit $25 \times 3,6 = 90$ km/h.
    b. La vitesse retenue est 85 km/h, et $85 \div 80 = 1,0625$. Elle dépasse la limite de 6,25 %.
    c. À 80 km/h, il faut $3,2 \div 80 = 0,04$ h, soit 144 s. Elle a gagné 16 s.
- id: fausse-promotion
  stars: 3
  statement: |
    En novembre, un magasin augmente le prix d'une console de 25 %. En décembre, il annonce une remise de 30 % sur ce nouveau prix, et la vend 280 €.
    a. Quel était le prix d'octobre ?
    b. Quelle est la vraie remise, en pourcentage, par rapport à octobre ?
  hint: |
    Remonte le temps un mois après l'autre, avec les coefficients.
  parts:
    a:
      section: valeur-de-depart
      expected: 320
      unit: €
      check:
        solve: x \times 1,25 \times 0,7 = 280
      nudge: Retrouve d'abord le prix de novembre, en divisant par le coefficient de la remise.
      wrong:
        400: C'est le prix de novembre. Remonte encore d'un mois.
        300: Tu as retiré 25 % du prix de novembre. Pour annuler la hausse, on divise par 1,25.
    b:
      section: taux
      expected: 12,5
      unit: '%'
      check: 100 \times (1 - 1,25 \times 0,7)
      nudge: Par quel coefficient passe-t-on directement d'octobre à décembre ?
      wrong:
        5: Tu as soustrait deux pourcentages qui ne portent pas sur le même prix.
        40: C'est la remise en euros.
  solution: |
    a. En novembre, elle coûtait $280 \div 0,7 = 400$ €. En octobre, elle coûtait $400 \div 1,25 = 320$ €.
    b. $280 \div 320 = 0,875$ : la vraie remise est de 12,5 %, et non de 30 %, ni de 5 %.
- id: fuite
  stars: 3
  calculator: true
  statement: |
    Un robinet fuit et remplit un verre de 15 cL en 2 min 30 s. L'eau coûte 4,50 € le mètre cube.
    a. Calcule le débit de la fuite en litres par heure.
    b. Quel volume est perdu en 365 jours, en mètres cubes ?
    c. La réparation coûte 60 €. Au bout de combien de jours entiers l'eau perdue aura-t-elle coûté plus cher que la réparation ?
  hint: |
    Combien de verres la fuite remplit-elle en une heure ?
  parts:
    a:
      section: debit
      expected: 3,6
      unit: L/h
      check: 0,15 \times 60/2,5
      nudge: Écris la durée en minutes et le volume en litres, puis passe à une heure.
      wrong:
        360: Ce sont des centilitres par heure.
        0,06: Ce sont des litres par minute.
    b:
      section: convertir
      ask: Le volume, sans arrondir
      expected: 31,536
      unit: m³
      form: decimal
      check: \frac{0,15 \times 60}{2,5} \times 24 \times 365/1000
      nudge: Passe d'une heure à un jour, puis à l'année. Un mètre cube contient 1 000 L.
      wrong:
        31536: Ce sont des litres.
        1,314: Tu n'as compté qu'une heure de fuite par jour.
    c:
      section: debit
      expected: 155
      unit: jours
      check:
        python: print(next(j for j in range(999) if j * 24 * 0.15 * 60 / 2.5 / 1000 * 4.5 > 60))
      nudge: Calcule, sans arrondir, le prix de l'eau perdue en un jour.
      wrong:
        154: Ce jour-là, l'eau perdue n'a pas encore tout à fait coûté 60 €.
  solution: |
    a. En une heure, elle remplit $60 \div 2,5 = 24$ verres, soit $24 \times 0,15 = 3,6$ L.
    b. Elle perd $3,6 \times 24 = 86,4$ L par jour, donc $86,4 \times 365 = 31 536$ L, soit 31,536 m³.
    c. Un jour de fuite coûte $0,0864 \times 4,5 = 0,3888$ €. Or $60 \div 0,3888 \approx 154,3$ : il faut 155 jours.
