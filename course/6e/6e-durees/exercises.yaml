- id: deux-horloges
  stars: 1
  statement: |
    a. Quelle heure indique l'horloge 1, un matin ?
    b. Quelle heure indique l'horloge 2, un après-midi ?
  figure: deux-horloges
  hint: |
    Commence par la petite aiguille : quel nombre vient-elle de dépasser ?
  parts:
    a:
      section: lire-heure
      expected: 7 h 20
      check:
        value: 7 \times 60+4 \times 5
        unit: min
      nudge: Pour la grande aiguille, chaque nombre du cadran vaut 5 minutes.
      wrong:
        7 h 04: Sur le 4, la grande aiguille a parcouru 4 fois 5 minutes.
    b:
      ask: L'heure, comptée de 0 h à 24 h
      expected: 13 h 55
      check:
        value: (1+12) \times 60+11 \times 5
        unit: min
      nudge: La petite aiguille a-t-elle déjà atteint le 2 ?
      wrong:
        14 h 55: La petite aiguille n'est pas encore sur le 2.
        1 h 55: "C'est l'après-midi : ajoute 12 heures."
  solution: |
    a. La petite aiguille est entre le 7 et le 8. La grande est sur le 4, et $4 \times 5 = 20$. Il est 7 h 20.
    b. La petite aiguille n'a pas encore atteint le 2. La grande est sur le 11, et $11 \times 5 = 55$.
    C'est l'après-midi, donc on ajoute 12 heures : $1 + 12 = 13$. Il est 13 h 55.
- id: conversions
  stars: 1
  statement: |
    Convertis.
    a. 4 h 10 min en minutes.
    b. 6 min 5 s en secondes.
    c. 3 jours en heures.
    d. 7 siècles en années.
  hint: |
    Rappelle-toi ce que valent une heure, une minute, un jour et un siècle, puis multiplie.
  parts:
    a:
      section: vers-petite-unite
      expected: 250
      unit: min
      form: decimal
      check: 4 \times 60+10
      nudge: Convertis les 4 heures, puis ajoute les minutes.
      wrong:
        410: Une heure dure 60 min, pas 100.
    b:
      expected: 365
      unit: s
      form: decimal
      check: 6 \times 60+5
      nudge: Combien de secondes durent 6 minutes ?
      wrong:
        360: Il reste 5 s à ajouter.
    c:
      expected: 72
      unit: h
      form: decimal
      check: 3 \times 24
      nudge: Compte les heures d'un jour entier, nuit comprise.
      wrong:
        36: Un jour dure deux tours de cadran.
    d:
      section: unites
      expected: 700
      unit: années
      check: 7 \times 100
      nudge: Combien d'années dure un siècle ?
      wrong:
        7000: Mille ans, c'est un millénaire.
  solution: |
    a. Une heure dure 60 min : $(4 \times 60) + 10 = 250$. On obtient 250 min.
    b. Une minute dure 60 s : $(6 \times 60) + 5 = 365$. On obtient 365 s.
    c. Un jour dure 24 h : $3 \times 24 = 72$. On obtient 72 h.
    d. Un siècle dure 100 ans : $7 \times 100 = 700$. On obtient 700 ans.
- id: gateau
  stars: 1
  statement: |
    Maël met un gâteau au four à 15 h 35. La cuisson dure trois quarts d'heure. À quelle heure doit-il le sortir ?
  hint: |
    Écris d'abord la durée de cuisson en minutes.
  parts:
    q1:
      section: horaire-fin
      expected: 16 h 20
      check:
        value: 15 \times 60+35+60 \times 3/4
        unit: min
      nudge: Écris la cuisson en minutes, puis avance d'abord jusqu'à l'heure pile.
      wrong:
        15 h 50: Tu n'as ajouté qu'un quart d'heure.
  solution: |
    Un quart d'heure dure 15 min et $3 \times 15 = 45$ : la cuisson dure 45 min.
    15 h 35 min + 45 min = 15 h 80 min
    Or 80 min = 1 h 20 min. Maël doit sortir le gâteau à 16 h 20.
- id: deux-cars
  stars: 2
  statement: |
    Voici les horaires de deux cars qui vont de la gare au lac.
    | Arrêt | Car bleu | Car vert |
    | Gare | 7 h 48 | 9 h 25 |
    | Lac | 9 h 12 | 10 h 56 |
    Quel car fait le trajet le plus vite ? Combien de minutes fait-il gagner ?
  hint: |
    Calcule chaque durée par bonds, en passant par les heures rondes.
  parts:
    q1:
      section: calculer-duree
      ask: Le car le plus rapide
      right: Le car bleu
      nudge: Calcule chaque durée en passant par les heures rondes.
      wrong:
        Le car vert: Son trajet dépasse une heure et demie. Et l'autre ?
    q2:
      ask: Le temps gagné
      expected: 7
      unit: min
      check: (60+56-25)-(120+12-48)
      nudge: Cherche l'écart entre les deux durées.
      wrong:
        33: 'Les horaires ne se soustraient pas comme des décimaux : une heure fait 60 min.'
  solution: |
    **Car bleu.** Il y a 12 min jusqu'à 8 h, puis 1 h jusqu'à 9 h, puis 12 min. Le trajet dure 1 h 24 min.
    **Car vert.** Il y a 35 min jusqu'à 10 h, puis 56 min. Cela fait 91 min, soit 1 h 31 min.
    Comme $31 - 24 = 7$, le car bleu est le plus rapide : il fait gagner 7 min.
- id: ranger-durees
  stars: 2
  statement: |
    Quatre amis ont terminé le même puzzle. Range-les du plus rapide au plus lent.
    | Prénom | Durée |
    | Inès | 1,4 h |
    | Malo | 1 h 40 min |
    | Yanis | 95 min |
    | Zoé | une heure et quart |
  hint: |
    Écris les quatre durées en minutes. Combien dure un dixième d'heure ?
  parts:
    q1:
      section: heures-decimales
      order:
        - Zoé
        - Inès
        - Yanis
        - Malo
      nudge: Mets tout en minutes. Un dixième d'heure dure 6 min.
  solution: |
    On convertit tout en minutes.
    - Inès : 4 dixièmes d'heure font 24 min, et $60 + 24 = 84$.
    - Malo : $60 + 40 = 100$.
    - Yanis : 95 min.
    - Zoé : $60 + 15 = 75$.
    Comme $75 < 84 < 95 < 100$, l'ordre est Zoé, Inès, Yanis, Malo.
- id: depart-college
  stars: 2
  statement: |
    Aya veut arriver au collège 10 min avant la sonnerie de 8 h 05. Il lui faut 18 min pour s'y rendre et 45 min pour se préparer. À quelle heure doit-elle se lever, au plus tard ?
  hint: |
    Additionne les trois durées, puis recule à partir de la sonnerie.
  parts:
    q1:
      section: horaire-debut
      expected: 6 h 52
      check:
        value: 8 \times 60+5-10-18-45
        unit: min
      nudge: Additionne les trois durées, puis recule depuis la sonnerie.
      wrong:
        7 h 02: Aya veut aussi 10 min d'avance.
  solution: |
    On additionne les durées : $10 + 18 + 45 = 73$. Or 73 min = 1 h 13 min.
    À partir de 8 h 05, on recule de 1 h : 7 h 05. On recule de 5 min : 7 h. On recule encore de 8 min : 6 h 52.
    Aya doit se lever à 6 h 52 au plus tard.
- id: satellite
  stars: 3
  statement: |
    Un satellite fait un tour de la Terre en 5 580 s.
    a. Écris cette durée en heures et minutes.
    b. Il commence un tour à 21 h 50. À quelle heure aura-t-il fait 3 tours ?
  hint: |
    Passe des secondes aux minutes, puis des minutes aux heures. Pour la suite, attention à minuit.
  parts:
    a:
      section: vers-grande-unite
      expected: 1 h 33 min
      form: same
      check:
        value: 5580/60
        unit: min
      nudge: Fais des paquets de 60 secondes, puis de 60 minutes.
      wrong:
        1 h 55 min: 1,55 h ne veut pas dire 1 h 55 min.
    b:
      section: horaire-fin
      expected: 2 h 29
      check:
        value: 21 \times 60+50+3 \times 5580/60-24 \times 60
        unit: min
      nudge: Calcule la durée des trois tours. Attention, on passe minuit.
      wrong:
        23 h 23: C'est la fin du premier tour.
  solution: |
    a. $5580 = 60 \times 93$, donc un tour dure 93 min, soit 1 h 33 min.
    b. Trois tours durent 3 h 99 min, soit 4 h 39 min.
    21 h 50 min + 4 h 39 min = 25 h 89 min = 26 h 29 min
    Un jour dure 24 h et $26 - 24 = 2$. Le satellite aura fait 3 tours à 2 h 29, le lendemain.
- id: tournoi
  stars: 3
  statement: |
    Un tournoi de handball compte 8 matchs d'un quart d'heure, joués l'un après l'autre. Il y a 4 min de pause entre deux matchs. Le dernier match doit se terminer à 16 h 15.
    À quelle heure le premier match doit-il commencer ?
  hint: |
    Fais un schéma pour compter les pauses : y en a-t-il autant que de matchs ?
  parts:
    q1:
      section: horaire-debut
      expected: 13 h 47
      check:
        value: 16 \times 60+15-8 \times 15-7 \times 4
        unit: min
      nudge: Dessine les matchs à la suite pour compter les pauses.
      wrong:
        13 h 43: Il n'y a pas de pause après le dernier match.
        14 h 15: Tu as oublié les pauses.
  solution: |
    Entre 8 matchs, il y a 7 pauses.
    $$(8 \times 15) + (7 \times 4) = 148$$
    Le tournoi dure 148 min, soit 2 h 28 min.
    On écrit 16 h 15 min = 15 h 75 min. On calcule $15 - 2 = 13$ et $75 - 28 = 47$.
    Le premier match doit commencer à 13 h 47.
- id: montre-retarde
  stars: 3
  statement: |
    La vieille montre de Papi Léon prend 5 s de retard par heure. Il la met à l'heure un lundi à 9 h.
    a. Combien de minutes de retard prend-elle en un jour ?
    b. Quelle heure indique-t-elle deux semaines plus tard, le lundi à 9 h ?
    c. Au bout de combien de jours aura-t-elle 1,5 h de retard ?
  hint: |
    Calcule le retard en secondes pour 24 heures. Une montre qui retarde indique un horaire déjà passé.
  parts:
    a:
      section: vers-grande-unite
      expected: 2
      unit: min
      check: 24 \times 5/60
      nudge: Calcule d'abord le retard d'une journée en secondes.
      wrong:
        120: Ce sont des secondes. Convertis-les.
    b:
      section: horaire-debut
      expected: 8 h 32
      check:
        value: 9 \times 60-14 \times 24 \times 5/60
        unit: min
      nudge: Calcule le retard pris en 14 jours.
      wrong:
        9 h 28: Une montre qui retarde n'est pas encore arrivée à 9 h.
    c:
      section: heures-decimales
      expected: 45
      unit: jours
      check: 1,5 \times 3600/(24 \times 5)
      nudge: Écris 1,5 h en minutes.
      wrong:
        55: 1,5 h, c'est une heure et demie, pas 1 h 50 min.
  solution: |
    a. $24 \times 5 = 120$. En un jour, elle prend 120 s de retard, soit 2 min.
    b. Deux semaines font 14 jours, et $14 \times 2 = 28$. On recule de 28 min à partir de 9 h : elle indique 8 h 32.
    c. 1,5 h = 90 min, et $90 \div 2 = 45$. Elle aura 1,5 h de retard au bout de 45 jours.
