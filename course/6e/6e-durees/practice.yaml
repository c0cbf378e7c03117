calculator: false
questions:
  - id: horloge-matin
    section: lire-heure
    prompt: |
      C'est le matin. Quelle heure indique cette horloge ?
    figure: horloge-matin
    right: 9 h 35
    wrong:
      - choice: 10 h 35
        mistake: |
          Tu as lu une heure de trop. La petite aiguille n'a pas encore atteint le 10 : on lit le nombre qu'elle a dépassé.
      - choice: 9 h 07
        mistake: |
          Tu as lu le 7 comme 7 minutes. La grande aiguille y indique 7 fois 5 minutes.
      - choice: 7 h 48
        mistake: |
          Tu as échangé les aiguilles : c'est la petite qui donne les heures.
    explanation: |
      La petite aiguille est entre le 9 et le 10. La grande est sur le 7, ce qui fait 35 minutes. Il est 9 h 35.
    unchecked: read on the figure
  - id: siecles
    section: unites
    prompt: |
      Un olivier est âgé de 4 siècles. Combien d'années cela fait-il ?
    right: 400 ans
    wrong:
      - choice: 40 ans
        mistake: |
          Tu as compté 4 décennies. Un siècle dure 100 ans, et non 10.
      - choice: 4 000 ans
        mistake: |
          Tu as confondu siècle et millénaire. Un siècle dure 100 ans.
      - choice: 240 ans
        mistake: |
          Tu as multiplié par 60, comme pour des heures. Les siècles se comptent par 100 ans.
    explanation: |
      Un siècle dure 100 ans, et $4 \times 100 = 400$. L'olivier a 400 ans.
    check: 4 \times 100
  - id: heure-et-quart
    section: fractions-heure
    prompt: |
      Un cours de danse dure deux heures et quart. Combien de minutes cela fait-il ?
    right: 135 min
    wrong:
      - choice: 145 min
        mistake: |
          Tu as compté 25 min pour le quart d'heure. Le quart de 60 est 15.
      - choice: 215 min
        mistake: |
          Tu as compté 100 min par heure au lieu de 60.
      - choice: 124 min
        mistake: |
          Tu as compté 4 min pour le quart d'heure. Il faut partager 60 min en 4.
    explanation: |
      Deux heures font 120 minutes et un quart d'heure fait 15 minutes. En tout, $120 + 15 = 135$.
    check: (2 + \frac{1}{4}) \times 60
  - id: chanson
    section: vers-petite-unite
    prompt: |
      Une chanson dure 3 minutes et 40 secondes. Quelle est sa durée en secondes ?
    right: 220 s
    wrong:
      - choice: 340 s
        mistake: |
          Tu as compté 100 secondes par minute, au lieu de 60.
      - choice: 180 s
        mistake: |
          Tu as converti les 3 minutes, mais tu as oublié les 40 secondes.
      - choice: 43 s
        mistake: |
          Tu as ajouté 3 et 40 sans convertir les minutes en secondes.
    explanation: |
      Trois minutes font 180 secondes, car $3 \times 60 = 180$. Avec les 40 secondes restantes, cela fait 220 secondes.
    check: 3 \times 60 + 40
  - id: film-minutes
    section: vers-grande-unite
    prompt: |
      Un film dure 152 minutes. Quelle est sa durée en heures et minutes ?
    right: 2 h 32 min
    wrong:
      - choice: 1 h 52 min
        mistake: |
          Tu as fait un paquet de 100 minutes. Une heure n'en contient que 60.
      - choice: 2 h 52 min
        mistake: |
          Tu as enlevé 100 minutes pour les 2 heures. Elles en prennent 120.
      - choice: 15 h 2 min
        mistake: |
          Tu as fait des paquets de 10 minutes au lieu de 60.
    explanation: |
      Deux heures font 120 minutes. On calcule $152 - 120 = 32$ : il reste 32 minutes. Le film dure 2 h 32 min.
    check:
      value: 152
      unit: min
  - id: trajet-decimal
    section: heures-decimales
    prompt: |
      Une traversée en bateau dure 3,5 heures. Combien cela fait-il d'heures et de minutes ?
    right: 3 h 30 min
    wrong:
      - choice: 3 h 50 min
        mistake: |
          Tu as pris la moitié de 100. La moitié d'une heure, c'est 30 minutes.
      - choice: 3 h 5 min
        mistake: |
          Tu as lu la partie décimale comme des minutes. Or une heure entière en compte 60 : multiplie cette partie par 60.
      - choice: 5 h 50 min
        mistake: |
          Tu as changé 3,5 h en 350 min, comme si une heure durait 100 minutes.
    explanation: |
      3,5 heures, ce sont trois heures et une demi-heure. Une demi-heure dure 30 minutes : la traversée dure 3 h 30 min.
    check:
      value: 3,5
      unit: h
  - id: fin-entrainement
    section: horaire-fin
    prompt: |
      L'entraînement de Noam commence à 17 h 50 et dure 1 h 25 min. À quelle heure se termine-t-il ?
    right: 19 h 15
    wrong:
      - choice: 18 h 15
        mistake: |
          Il manque une heure : celle de la durée, ou celle que forment 60 minutes.
      - choice: 16 h 25
        mistake: |
          Tu as reculé dans le temps. Pour trouver la fin, on ajoute la durée.
      - choice: 18 h 50
        mistake: |
          Tu as ajouté l'heure, mais pas les 25 minutes.
    explanation: |
      Une heure plus tard, il est 18 h 50. Dix minutes de plus mènent à 19 h. Encore 15 minutes, et il est 19 h 15.
    check:
      value: 17 \times 60 + 50 + 60 + 25
      unit: min
  - id: duree-visite
    section: calculer-duree
    prompt: |
      Une classe entre au musée à 9 h 45 et en sort à 12 h 10. Combien de temps dure la visite ?
    right: 2 h 25 min
    wrong:
      - choice: 3 h 35 min
        mistake: |
          Tu as calculé $12 - 9$ puis $45 - 10$ : la soustraction des minutes est à l'envers.
      - choice: 3 h 25 min
        mistake: |
          Tu as compté 3 heures entières, de 9 h à 12 h. Après le premier bond, il est déjà 10 h : il n'en reste que 2.
      - choice: 2 h 55 min
        mistake: |
          Tu as ajouté les minutes de l'heure d'entrée. De 9 h 45 à 10 h, il y a 15 minutes, et non 45.
    explanation: |
      Il y a 15 minutes jusqu'à 10 h, puis 2 heures jusqu'à midi, puis 10 minutes. En tout, cela fait 2 h 25 min.
    check:
      value: (12 \times 60 + 10) - (9 \times 60 + 45)
      unit: min
  - id: debut-concert
    section: horaire-debut
    prompt: |
      Un concert se termine à 22 h 15. Il a duré 1 h 40 min. À quelle heure a-t-il commencé ?
    right: 20 h 35
    wrong:
      - choice: 21 h 25
        mistake: |
          Tu as calculé $40 - 15$ pour les minutes, alors qu'il faut enlever 40 minutes.
      - choice: 23 h 55
        mistake: |
          Tu as ajouté la durée. Pour retrouver le début, il faut reculer.
      - choice: 21 h 35
        mistake: |
          Tu as reculé de 40 minutes, mais il reste une heure à enlever.
    explanation: |
      On recule d'une heure : 21 h 15. Puis de 15 minutes : 21 h. Puis encore de 25 minutes : 20 h 35.
    check:
      value: (22 \times 60 + 15) - (60 + 40)
      unit: min
  - id: nuit-sommeil
    section: calculer-duree
    prompt: |
      Lila s'endort à 21 h 20 et se réveille le lendemain à 6 h 50. Combien de temps a-t-elle dormi ?
    right: 9 h 30 min
    wrong:
      - choice: 14 h 30 min
        mistake: |
          Tu as calculé la durée de 6 h 50 à 21 h 20 : c'est la journée, pas la nuit.
      - choice: 10 h 30 min
        mistake: |
          Tu as compté une heure de trop. De 21 h 20 à minuit, il y a 2 h 40 min, et non 3 h 40 min.
      - choice: 8 h 30 min
        mistake: |
          Dans 8 h 90 min, tu as enlevé 60 minutes sans ajouter l'heure de retenue.
    explanation: |
      Jusqu'à minuit, elle dort 2 h 40 min. On ajoute 6 h 50 min : cela fait 8 h 90 min, soit 9 h 30 min.
    check:
      value: (30 \times 60 + 50) - (21 \times 60 + 20)
      unit: min
