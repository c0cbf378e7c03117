- id: deux-horloges
  stars: 1
  statement: |
    a. Quelle heure indique l'horloge 1, un matin ?
    b. Quelle heure indique l'horloge 2, un après-midi ?
  figure: deux-horloges
  hint: |
    Commence par la petite aiguille : quel nombre vient-elle de dépasser ?
  answer: |
    a. 7 h 20 ; b. 13 h 55.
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
  answer: |
    a. 250 min ; b. 365 s ; c. 72 h ; d. 700 ans.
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
  answer: |
    À 16 h 20.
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
  answer: |
    Le car bleu, qui fait gagner 7 min.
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
  answer: |
    Zoé, Inès, Yanis, Malo.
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
  answer: |
    À 6 h 52.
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
  answer: |
    a. 1 h 33 min ; b. à 2 h 29, le lendemain.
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
  answer: |
    À 13 h 47.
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
  answer: |
    a. 2 min ; b. 8 h 32 ; c. 45 jours.
  solution: |
    a. $24 \times 5 = 120$. En un jour, elle prend 120 s de retard, soit 2 min.
    b. Deux semaines font 14 jours, et $14 \times 2 = 28$. On recule de 28 min à partir de 9 h : elle indique 8 h 32.
    c. 1,5 h = 90 min, et $90 \div 2 = 45$. Elle aura 1,5 h de retard au bout de 45 jours.
