calculator: false
questions:
  - id: horloge-avance
    section: lire-heure
    points: 1.5
    prompt: |
      Un après-midi, Sacha regarde cette horloge. Son bus passe dans 25 minutes. À quelle heure passe-t-il ?
    figure: horloge-bus
    right: 15 h 15
    wrong:
      - choice: 16 h 15
        mistake: |
          Tu as lu 15 h 50, mais la petite aiguille n'a pas encore atteint le 3.
      - choice: 14 h 35
        mistake: |
          Tu as lu 14 h 10. La grande aiguille sur le 10 indique 50 minutes.
      - choice: 14 h 25
        mistake: |
          Tu as enlevé les 25 minutes au lieu de les ajouter.
    explanation: |
      L'horloge indique 14 h 50. Dans 10 min, il sera 15 h. Il reste 15 min à ajouter : le bus passe à 15 h 15.
    check:
      value: 14 \times 60 + 50 + 25
      unit: min
  - id: age-dolmen
    section: unites
    points: 1
    prompt: |
      Un dolmen a été construit il y a 5 millénaires et 12 siècles. Quel est son âge ?
    right: 6 200 ans
    wrong:
      - choice: 5 120 ans
        mistake: |
          Tu as compté 10 ans par siècle au lieu de 100.
      - choice: 1 700 ans
        mistake: |
          Tu as compté les millénaires comme des siècles.
      - choice: 5 012 ans
        mistake: |
          Tu as ajouté 12 ans, et non 12 siècles.
    explanation: |
      5 millénaires font 5 000 ans et 12 siècles font 1 200 ans. En tout, $5000 + 1200 = 6200$.
    check: 5 \times 1000 + 12 \times 100
  - id: course-secondes
    section: vers-petite-unite
    points: 2
    prompt: |
      Nour termine une course en 1 h 4 min 20 s. Quel est son temps en secondes ?
    right: 3 860 s
    wrong:
      - choice: 320 s
        mistake: |
          Tu as compté 60 s pour une heure. Elle dure 60 min, soit 3 600 s.
      - choice: 10 420 s
        mistake: |
          Tu as converti avec 100 au lieu de 60.
      - choice: 3 624 s
        mistake: |
          Tu as oublié de convertir les 4 minutes en secondes.
    explanation: |
      1 h = 3 600 s et 4 min = 240 s.
      $$3600 + 240 + 20 = 3860$$
    check: 3600 + 4 \times 60 + 20
  - id: voilier
    section: vers-grande-unite
    points: 1.5
    prompt: |
      Un voilier a navigué pendant 137 heures. Quelle est cette durée en jours et heures ?
    right: 5 jours et 17 heures
    wrong:
      - choice: 2 jours et 17 heures
        mistake: |
          Tu as divisé par 60, alors qu'un jour compte 24 heures.
      - choice: 11 jours et 5 heures
        mistake: |
          Tu as divisé par 12. En un jour, la petite aiguille fait deux tours : 24 heures.
      - choice: 13 jours et 7 heures
        mistake: |
          Tu as fait des paquets de 10 heures au lieu de 24.
    explanation: |
      On fait la division euclidienne par 24.
      $$137 = (24 \times 5) + 17$$
      Le voilier a navigué 5 jours et 17 heures.
    check: (\lfloor 137/24 \rfloor ; 137 \bmod 24)
  - id: lave-linge
    section: heures-decimales
    points: 2
    prompt: |
      Un lave-linge démarre à 10 h 15. Son programme dure 1,4 h. À quelle heure s'arrête-t-il ?
    right: 11 h 39
    wrong:
      - choice: 11 h 55
        mistake: |
          Tu as lu 1,4 h comme 1 h 40 min. Un dixième d'heure dure 6 min, pas 10.
      - choice: 11 h 19
        mistake: |
          Tu as lu 1,4 h comme 1 h 4 min. Le 4 compte des dixièmes d'heure.
      - choice: 11 h 30
        mistake: |
          Tu as confondu 4 dixièmes d'heure avec un quart d'heure.
    explanation: |
      4 dixièmes d'heure font 24 min, car $4 \times 6 = 24$.
      10 h 15 min + 1 h 24 min = 11 h 39 min
    check:
      value: 10 \times 60 + 15 + 1,4 \times 60
      unit: min
  - id: piano
    section: fractions-heure
    points: 2
    prompt: |
      Élias joue du piano trois quarts d'heure par jour, pendant 5 jours. Combien de temps joue-t-il en tout ?
    right: 3 h 45 min
    wrong:
      - choice: 6 h 15 min
        mistake: |
          Tu as compté 25 min par quart d'heure, donc 75 min par jour.
      - choice: 2 h 25 min
        mistake: |
          Tu as fait des heures de 100 min. Une heure n'en contient que 60.
      - choice: 1 h 15 min
        mistake: |
          Tu n'as compté qu'un quart d'heure par jour au lieu de trois.
    explanation: |
      Trois quarts d'heure font 45 min, et $5 \times 45 = 225$.
      Comme $225 = (60 \times 3) + 45$, il joue 3 h 45 min.
    check:
      value: 5 \times \frac{3}{4}
      unit: h
  - id: relais
    section: horaire-fin
    points: 2
    prompt: |
      Trois nageuses se relaient. Elles mettent 1 min 48 s, 2 min 5 s et 1 min 52 s. Quel est le temps total de l'équipe ?
    right: 5 min 45 s
    wrong:
      - choice: 5 min 5 s
        mistake: |
          Dans 105 s, tu as échangé 100 s contre une minute. La retenue se fait à 60.
      - choice: 4 min 45 s
        mistake: |
          Tu as enlevé 60 s sans ajouter la minute qu'elles forment.
      - choice: 6 min 30 s
        mistake: |
          Tu as lu 2 min 50 s à la place de 2 min 5 s.
    explanation: |
      Pour les minutes : $1 + 2 + 1 = 4$. Pour les secondes : $48 + 5 + 52 = 105$.
      Or 105 s = 1 min 45 s. Le temps total est 5 min 45 s.
    check:
      value: (60 + 48) + (120 + 5) + (60 + 52)
      unit: s
  - id: correspondance
    section: calculer-duree
    points: 2.5
    prompt: |
      Jade prend deux trains pour aller chez sa tante.
      | Train | Départ | Arrivée |
      | Premier | 7 h 52 | 9 h 18 |
      | Second | 9 h 41 | 11 h 27 |
      Combien de temps roule-t-elle, sans compter l'attente entre les deux trains ?
    right: 3 h 12 min
    wrong:
      - choice: 3 h 35 min
        mistake: |
          C'est la durée de tout le voyage : il faut enlever les 23 min d'attente.
      - choice: 4 h 48 min
        mistake: |
          Tu as soustrait les minutes à l'envers, avec $52 - 18$ et $41 - 27$.
      - choice: 2 h 12 min
        mistake: |
          Dans 2 h 72 min, tu as enlevé 60 min sans ajouter l'heure qu'elles forment.
    explanation: |
      Premier train : 8 min + 1 h + 18 min = 1 h 26 min.
      Second train : 19 min + 1 h + 27 min = 1 h 46 min.
      En tout, elle roule 2 h 72 min, soit 3 h 12 min.
    check:
      value: (9 \times 60 + 18) - (7 \times 60 + 52) + (11 \times 60 + 27) - (9 \times 60 + 41)
      unit: min
  - id: boulanger
    section: horaire-debut
    points: 2.5
    prompt: |
      Une boulangère veut sortir ses pains du four à 6 h 10. Il faut, à la suite, un quart d'heure de pétrissage, 2,5 h de repos et 35 min de cuisson. À quelle heure doit-elle commencer ?
    right: 2 h 50
    wrong:
      - choice: 2 h 30
        mistake: |
          Tu as lu 2,5 h comme 2 h 50 min. C'est 2 h 30 min.
      - choice: 2 h 40
        mistake: |
          Tu as compté 25 min pour le quart d'heure au lieu de 15.
      - choice: 3 h 10
        mistake: |
          Pour enlever 3 h 20 min, tu as calculé $20 - 10$ : c'est à l'envers.
    explanation: |
      15 min + 2 h 30 min + 35 min = 2 h 80 min, soit 3 h 20 min.
      À partir de 6 h 10, on recule de 3 h, ce qui donne 3 h 10, puis de 20 min, ce qui donne 2 h 50.
    check:
      value: 6 \times 60 + 10 - (60/4 + 2,5 \times 60 + 35)
      unit: min
  - id: nuit-des-etoiles
    section: horaire-fin
    points: 3
    prompt: |
      Un club d'astronomie organise 4 observations de 50 min chacune, avec une pause d'un quart d'heure entre deux observations. La première commence à 21 h 40. À quelle heure la dernière se termine-t-elle, dans la nuit ?
    right: 1 h 45
    wrong:
      - choice: 2 h 00
        mistake: |
          Tu as compté 4 pauses. Entre 4 observations, il n'y en a que 3.
      - choice: 1 h 00
        mistake: |
          Tu as oublié les pauses.
      - choice: 2 h 15
        mistake: |
          Tu as compté 25 min par pause. Un quart d'heure dure 15 min.
    explanation: |
      Il y a 4 observations et 3 pauses.
      $$(4 \times 50) + (3 \times 15) = 245$$
      Or 245 min = 4 h 5 min. On arrive à 25 h 45 min, c'est-à-dire à 1 h 45 le lendemain.
    check:
      value: 21 \times 60 + 40 + 4 \times 50 + 3 \times 15 - 24 \times 60
      unit: min
