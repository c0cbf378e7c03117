- id: etiquettes
  stars: 1
  statement: |
    Donne le coefficient multiplicateur, puis le nouveau prix.
    a. Un billet à 200 € augmente de 3 %.
    b. Des chaussures à 70 € baissent de 40 %.
  hint: |
    Quel pourcentage de l'ancien prix paie-t-on à la fin ?
  answer: |
    a. 1,03 et 206 € ; b. 0,6 et 42 €.
  solution: |
    a. Le coefficient est $1 + 0,03 = 1,03$, et $200 \times 1,03 = 206$ €.
    b. Le coefficient est $1 - 0,4 = 0,6$, et $70 \times 0,6 = 42$ €.
- id: vinaigrette
  stars: 1
  statement: |
    Dans une vinaigrette, le vinaigre et l'huile sont dans le ratio 2 : 5. Quel volume de chacun faut-il pour en préparer 35 cL ?
  hint: |
    Combien de parts la vinaigrette contient-elle en tout ?
  answer: |
    10 cL de vinaigre et 25 cL d'huile.
  solution: |
    Il y a $2 + 5 = 7$ parts, de $35 \div 7 = 5$ cL chacune.
    Il faut 10 cL de vinaigre et 25 cL d'huile.
- id: guepard
  stars: 1
  statement: |
    Un guépard parcourt 150 m en 6 s. Calcule sa vitesse moyenne en m/s, puis en km/h.
  hint: |
    Combien y a-t-il de secondes dans une heure ?
  answer: |
    25 m/s, soit 90 km/h.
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
  answer: |
    a. 28 % ; b. 14 000 kWh.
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
  answer: |
    36 €, 48 € et 96 €.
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
  answer: |
    Non : sa masse volumique est 8,5 g/cm³. En or, il pèserait 1 544 g.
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
  answer: |
    a. 90 km/h ; b. 6,25 % ; c. 16 s.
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
  answer: |
    a. 320 € ; b. 12,5 %.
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
  answer: |
    a. 3,6 L/h ; b. 31,536 m³ ; c. 155 jours.
  solution: |
    a. En une heure, elle remplit $60 \div 2,5 = 24$ verres, soit $24 \times 0,15 = 3,6$ L.
    b. Elle perd $3,6 \times 24 = 86,4$ L par jour, donc $86,4 \times 365 = 31 536$ L, soit 31,536 m³.
    c. Un jour de fuite coûte $0,0864 \times 4,5 = 0,3888$ €. Or $60 \div 0,3888 \approx 154,3$ : il faut 155 jours.
