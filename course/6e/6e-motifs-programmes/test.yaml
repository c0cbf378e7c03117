calculator: false
questions:
  - id: remonter
    section: programme
    points: 1.5
    prompt: |
      Iris choisit un nombre. Elle lui ajoute 6, puis multiplie le résultat par 4. Elle obtient 72. Quel nombre a-t-elle choisi ?
    right: $12$
    wrong:
      - choice: $16,5$
        mistake: |
          Tu as enlevé 6 avant de diviser. On défait d'abord la dernière instruction.
      - choice: $312$
        mistake: |
          Tu as appliqué le programme à 72, qui est le résultat et non le nombre choisi.
      - choice: $24$
        mistake: |
          Après la division, tu as ajouté 6. Pour défaire « ajouter 6 », on enlève 6.
    explanation: |
      On remonte depuis la fin : $72 \div 4 = 18$, puis $18 - 6 = 12$. On vérifie : $(12 + 6) \times 4 = 72$.
    check:
      solve: 4(x + 6) = 72
  - id: planche
    section: total-et-ecart
    points: 2
    prompt: |
      On scie une planche de 2,40 m en deux morceaux. L'un mesure 50 cm de plus que l'autre. Combien mesure le plus long ?
    right: 145 cm
    wrong:
      - choice: 170 cm
        mistake: |
          Tu as coupé en deux, puis ajouté 50 cm. L'autre morceau mesurerait 70 cm, soit 100 cm de moins.
      - choice: 95 cm
        mistake: |
          C'est la longueur du morceau le plus court.
      - choice: 190 cm
        mistake: |
          Tu as enlevé l'écart, mais il reste à partager en deux, puis à rajouter l'écart au plus long.
    explanation: |
      2,40 m = 240 cm. On enlève l'écart : $240 - 50 = 190$. Le morceau court mesure $190 \div 2 = 95$ cm. Le plus long mesure $95 + 50 = 145$ cm.
    check:
      solve: x + (x - 50) = 240
  - id: cirque
    section: schema-en-barres
    points: 2.5
    prompt: |
      Au cirque, une place d'adulte coûte 2 fois plus cher qu'une place d'enfant. Pour 2 adultes et 3 enfants, on paie 70 €. Combien coûte une place d'adulte ?
    right: 20 €
    wrong:
      - choice: 14 €
        mistake: |
          Tu as partagé entre 5 personnes, comme si toutes payaient le même prix.
      - choice: 10 €
        mistake: |
          C'est le prix d'une part, donc d'une place d'enfant.
      - choice: 28 €
        mistake: |
          Tu as partagé en 5 parts, puis doublé. Or chaque adulte compte pour 2 parts : il y en a 7 en tout.
    explanation: |
      Un enfant compte pour une part et un adulte pour deux. Il y a $(2 \times 2) + 3 = 7$ parts. Une part vaut $70 \div 7 = 10$ €. Une place d'adulte coûte $2 \times 10 = 20$ €.
    check:
      solve: 2x + 3 \times \frac{x}{2} = 70
  - id: balance-deux-cotes
    section: balance
    points: 2
    prompt: |
      Cette balance est en équilibre. Tous les cubes marqués d'un point d'interrogation ont la même masse. Combien pèse un cube ?
    figure: balance-cubes
    right: 80 g
    wrong:
      - choice: 60 g
        mistake: |
          Tu as partagé 240 g entre 4 cubes. Il faut d'abord enlever un cube de chaque côté.
      - choice: 48 g
        mistake: |
          Tu as partagé 240 g entre les 5 cubes, alors qu'ils ne sont pas sur le même plateau.
      - choice: 100 g
        mistake: |
          Tu as enlevé les 60 g à gauche, mais pas à droite.
    explanation: |
      On enlève un cube et 60 g de chaque côté. Il reste 3 cubes à gauche et $300 - 60 = 240$ g à droite. Un cube pèse $240 \div 3 = 80$ g.
    check:
      solve: 4x + 60 = x + 300
  - id: deux-commandes
    section: balance
    points: 2
    prompt: |
      Au café, 2 jus et 3 cookies coûtent 12 €. Aux mêmes tarifs, 2 jus et 5 cookies coûtent 15 €. Combien coûte un jus ?
    right: 3,75 €
    wrong:
      - choice: 1,50 €
        mistake: |
          C'est le prix d'un cookie. Il sert à trouver celui d'un jus.
      - choice: 7,50 €
        mistake: |
          C'est le prix des deux jus ensemble.
      - choice: 2,40 €
        mistake: |
          Tu as partagé 12 € entre 5 articles, comme si un jus et un cookie avaient le même prix.
    explanation: |
      La seconde commande contient 2 cookies de plus et coûte 3 € de plus. Un cookie coûte donc 1,50 €.
      Dans la première, les 2 jus coûtent $12 - (3 \times 1,50) = 7,50$ €. Un jus coûte $7,50 \div 2 = 3,75$ €.
    check:
      solve: 2x + 3 \times \frac{15 - 12}{5 - 3} = 12
  - id: maisons
    section: prevoir
    points: 2
    prompt: |
      On construit une rangée de maisons en allumettes, toujours de la même façon. Combien d'allumettes faut-il à l'étape 30 ?
    figure: maisons
    right: 121 allumettes
    wrong:
      - choice: 130 allumettes
        mistake: |
          Tu as pris 10 fois l'étape 3. Le nombre d'allumettes n'est pas proportionnel au numéro de l'étape.
      - choice: 150 allumettes
        mistake: |
          Tu as compté 5 allumettes par maison, mais deux maisons voisines partagent un mur.
      - choice: 125 allumettes
        mistake: |
          Tu as fait 30 ajouts à partir de l'étape 1. Il n'y en a que 29.
    explanation: |
      Les étapes comptent 5, 9, puis 13 allumettes : on en ajoute 4 à chaque fois. Jusqu'à l'étape 30, il y a 29 ajouts.
      $$5 + (29 \times 4) = 121$$
    check: 5 + (30 - 1) \times 4
  - id: retrouver-etape
    section: motif
    points: 2.5
    prompt: |
      On entoure de dalles grises une rangée de dalles bleues, comme sur le dessin. Avec exactement 46 dalles grises, combien de dalles bleues entoure-t-on ?
    figure: bassins
    right: 20 dalles bleues
    wrong:
      - choice: 23 dalles bleues
        mistake: |
          Tu as divisé par 2 sans enlever les 6 dalles grises des deux bouts.
      - choice: 19 dalles bleues
        mistake: |
          Tu as compté les 19 ajouts, en oubliant la dalle bleue de l'étape 1.
      - choice: 40 dalles bleues
        mistake: |
          Tu as enlevé les bouts, sans diviser ensuite par 2. Chaque dalle bleue a une grise au-dessus et une au-dessous.
    explanation: |
      Il y a toujours 3 dalles grises à chaque bout, soit 6. Les $46 - 6 = 40$ autres vont par deux, au-dessus et au-dessous de chaque dalle bleue. On entoure $40 \div 2 = 20$ dalles bleues.
    check:
      solve: 3(x + 2) - x = 46
  - id: virages
    section: deplacer
    points: 1.5
    prompt: |
      Le robot suit le chemin tracé jusqu'à la case $A$. De quel côté tourne-t-il à chacun des trois virages, dans l'ordre ?
    figure: virages
    right: Gauche, droite, droite
    wrong:
      - choice: Droite, droite, gauche
        mistake: |
          Quand le robot descend, tu as utilisé la droite et la gauche de l'écran. Pour lui, elles sont inversées.
      - choice: Droite, gauche, gauche
        mistake: |
          Tu as inversé les trois virages. Tourne l'écran pour regarder dans le même sens que le robot.
      - choice: Gauche, gauche, droite
        mistake: |
          Tu as inversé le deuxième virage. Le robot y regarde vers la droite de l'écran : le bas est à sa droite.
    explanation: |
      Le robot descend, puis part vers la droite de l'écran : il tourne à sa gauche. Il repart vers le bas : il tourne à sa droite. Enfin, il part vers la gauche de l'écran : il tourne encore à sa droite.
  - id: quel-trace
    section: escalier
    points: 2
    prompt: |
      Le lutin part du point $D$ en regardant vers la droite de l'écran. Il exécute ce programme.
      ![](script-descente)
      Quel tracé obtient-il ?
    figure: traces
    right: Le tracé 2
    wrong:
      - choice: Le tracé 1
        mistake: |
          Tu as inversé les virages. Quand le lutin regarde vers la droite de l'écran, sa droite est vers le bas.
      - choice: Le tracé 3
        mistake: |
          Tu as tourné à droite à chaque fois. Le second virage de la boucle est à gauche.
      - choice: Le tracé 4
        mistake: |
          Tu as échangé les longueurs. Le premier segment, horizontal, est le plus court.
    explanation: |
      À chaque tour, le lutin trace 20 pas vers la droite de l'écran, puis 40 pas vers le bas, et reprend sa direction de départ. En deux tours, il descend deux marches hautes et étroites : c'est le tracé 2.
    unchecked: read on the figure
  - id: completer-boucle
    section: boucle
    points: 2
    prompt: |
      Avec ce programme, le lutin doit parcourir 360 pas en tout. Quel nombre faut-il écrire à la place du point d'interrogation ?
    figure: script-a-completer
    right: $10$
    wrong:
      - choice: $12$
        mistake: |
          Tu as oublié les 60 pas parcourus avant la boucle.
      - choice: $4$
        mistake: |
          Tu as compté 90 pas par tour. Le bloc de 60 pas est hors de la boucle : il n'est pas répété.
      - choice: $15$
        mistake: |
          Tu n'as compté que 20 pas par tour. La boucle contient deux blocs « avancer ».
    explanation: |
      Après les 60 premiers pas, il reste $360 - 60 = 300$ pas. Chaque tour de boucle fait parcourir $20 + 10 = 30$ pas, car tourner ne fait pas avancer. Il faut $300 \div 30 = 10$ tours.
    check:
      solve: 60 + x(20 + 10) = 360
