calculator: true
questions:
  - id: frequence-buts
    section: frequences
    points: 1.5
    prompt: |
      Voici le nombre de buts marqués par une équipe lors de ses matchs.
      | Buts | 0 | 1 | 2 | 3 |
      | Matchs | 4 | 7 | 8 | 6 |
      Dans quel pourcentage des matchs a-t-elle marqué au moins 2 buts ?
    right: 56 %
    wrong:
      - choice: 24 %
        mistake: |
          Tu as écarté les matchs à 2 buts, alors que « au moins 2 » les comprend.
      - choice: 76 %
        mistake: |
          Tu as compté les matchs avec au plus 2 buts.
      - choice: 14 %
        mistake: |
          Tu as donné le nombre de matchs. Il faut le diviser par l'effectif total.
    explanation: |
      L'équipe a joué $4 + 7 + 8 + 6 = 25$ matchs, dont $8 + 6 = 14$ avec au moins 2 buts. Or $\frac{14}{25} = 0,56$, soit 56 %.
    check: \frac{8 + 6}{4 + 7 + 8 + 6}
  - id: moyenne-notes
    section: moyenne-diagramme
    points: 2
    prompt: |
      Le diagramme donne les notes d'une classe à un devoir. Quelle est la moyenne de la classe ?
    figure: notes-devoir
    right: $11,4$
    wrong:
      - choice: $12,6$
        mistake: |
          Tu as fait la moyenne des cinq notes obtenues, sans leurs effectifs.
      - choice: $45,6$
        mistake: |
          Tu as divisé par le nombre de barres, au lieu du nombre d'élèves.
      - choice: $10$
        mistake: |
          Tu as donné la médiane, ou la note la plus fréquente. Pour la moyenne, divise le total des points par l'effectif.
    explanation: |
      La somme des notes est $8 \times 4 + 10 \times 7 + 12 \times 5 + 15 \times 2 + 18 \times 2 = 228$.
      Il y a 20 élèves, donc la moyenne est $\frac{228}{20} = 11,4$.
    check: \frac{8 \times 4 + 10 \times 7 + 12 \times 5 + 15 \times 2 + 18 \times 2}{4 + 7 + 5 + 2 + 2}
  - id: mediane-temperatures
    retired: [1]
    section: trouver-mediane
    points: 2
    prompt: |
      Voici huit températures, en degrés Celsius : $-3$ ; $5$ ; $-7$ ; $2$ ; $0$ ; $-4$ ; $8$ ; $-5$. Quelle est leur médiane ?
    right: $-1,5$
    wrong:
      - choice: $1$
        mistake: |
          Tu as utilisé 2 et 0, au milieu de la liste non rangée.
      - choice: $-0,5$
        mistake: |
          Tu as calculé la moyenne des huit températures.
      - choice: $-3,5$
        mistake: |
          Tu as rangé les négatifs à l'envers : $-7$ est le plus petit, et c'est $-3$ qui précède 0.
    explanation: |
      On range la série : $-7$ ; $-5$ ; $-4$ ; $-3$ ; $0$ ; $2$ ; $5$ ; $8$.
      La médiane est la moyenne des 4e et 5e valeurs : $\frac{-3 + 0}{2} = -1,5$.
    check: \median(-3 ; 5 ; -7 ; 2 ; 0 ; -4 ; 8 ; -5)
  - id: mediane-pointures
    section: trouver-mediane
    points: 2
    prompt: |
      Voici les pointures des joueuses d'une équipe. Quelle est la pointure médiane ?
      | Pointure | 36 | 37 | 39 | 42 |
      | Effectif | 4 | 3 | 2 | 2 |
    right: $37$
    wrong:
      - choice: $38$
        mistake: |
          Tu as pris le milieu des quatre pointures, sans les répéter selon leurs effectifs.
      - choice: $36$
        mistake: |
          C'est la pointure la plus fréquente, pas celle du milieu.
      - choice: $39$
        mistake: |
          Tu as pris le milieu entre 36 et 42. La médiane, elle, partage les joueuses en deux groupes.
    explanation: |
      Il y a 11 joueuses, donc la médiane est la 6e pointure dans l'ordre croissant.
      Les quatre premières valent 36 et les trois suivantes valent 37. La médiane est 37.
    check: \median(36 ; 36 ; 36 ; 36 ; 37 ; 37 ; 37 ; 39 ; 39 ; 42 ; 42)
  - id: secteur-inconnu
    section: lire-circulaire
    points: 2.5
    prompt: |
      Ce diagramme donne l'activité choisie par chaque jeune d'un centre de vacances. On sait que 36 jeunes ont choisi la voile. Combien ont choisi le surf ?
    figure: activites
    right: $69$
    wrong:
      - choice: $138$
        mistake: |
          Ton calcul s'arrête à l'angle du secteur. Il reste à le convertir en effectif.
      - choice: $276$
        mistake: |
          Tu as multiplié l'angle par 2. Un jeune correspond à 2° : il faut diviser.
      - choice: $180$
        mistake: |
          C'est le nombre total de jeunes du centre.
    explanation: |
      Le secteur du surf mesure $360 - 72 - 90 - 60 = 138$ degrés.
      36 jeunes correspondent à 72°, donc un jeune correspond à 2°. Ainsi, $138 \div 2 = 69$ jeunes ont choisi le surf.
    check: (360 - 72 - 90 - 60) \times \frac{36}{72}
  - id: angle-dechets
    section: construire-circulaire
    points: 1.5
    prompt: |
      Sur une plage, on a ramassé 42 kg de plastique, 27 kg de verre et 51 kg d'autres déchets. Dans le diagramme circulaire de ces masses, quel est l'angle du plastique ?
    right: $126°$
    wrong:
      - choice: $35°$
        mistake: |
          Tu as donné le pourcentage au lieu de l'angle. Il faut prendre 35 % de 360°.
      - choice: $151,2°$
        mistake: |
          Tu as pris 42 % du disque, alors que le total est de 120 kg, et non de 100 kg.
      - choice: $63°$
        mistake: |
          Tu as multiplié la fréquence par 180° au lieu de 360°.
    explanation: |
      La masse totale est $42 + 27 + 51 = 120$ kg. L'angle du plastique mesure $\frac{42}{120} \times 360 = 126$ degrés.
    check: \frac{42}{42 + 27 + 51} \times 360
  - id: formule-moyenne
    section: tableur
    points: 2
    prompt: |
      Cette feuille récapitule les billets vendus pour un concert. Quelle formule donne le prix moyen d'un billet vendu ?
    figure: feuille-billets
    right: |
      `=C5/B5`
    wrong:
      - choice: |
          `=MOYENNE(A2:A4)`
        mistake: |
          Cette formule fait la moyenne des trois tarifs, sans tenir compte du nombre de billets.
      - choice: |
          `=C5/3`
        mistake: |
          Tu divises la recette par le nombre de tarifs, au lieu du nombre de billets.
      - choice: |
          `=B5/C5`
        mistake: |
          Le quotient est à l'envers : c'est la recette que l'on divise par le nombre de billets.
    explanation: |
      Le prix moyen est la recette totale, en `C5`, divisée par le nombre total de billets, en `B5`.
      On saisit `=C5/B5`, ce qui donne $\frac{760}{100} = 7,6$, soit 7,60 €.
  - id: serie-sur-mesure
    section: moyenne-ou-mediane
    points: 2
    prompt: |
      Quelle série a pour moyenne 10 et pour médiane 8 ?
    right: 13 ; 5 ; 18 ; 8 ; 6
    wrong:
      - choice: 12 ; 4 ; 8 ; 15 ; 11
        mistake: |
          Tu as lu 8 au milieu de la liste sans la ranger. La médiane de cette série est 11.
      - choice: 2 ; 10 ; 13 ; 4 ; 11
        mistake: |
          Tu as échangé les deux nombres : ici, la moyenne est 8 et la médiane est 10.
      - choice: 14 ; 8 ; 3 ; 9 ; 6
        mistake: |
          La médiane est bien 8, mais la somme vaut 40 : la moyenne est 8.
    explanation: |
      La série cherchée, une fois rangée, est 5 ; 6 ; 8 ; 13 ; 18. Sa médiane est 8 et sa moyenne est $\frac{5 + 6 + 8 + 13 + 18}{5} = 10$.
    check:
      test: \mean(X_1 ; X_2 ; X_3 ; X_4 ; X_5) = 10 \land \median(X_1 ; X_2 ; X_3 ; X_4 ; X_5) = 8
  - id: derniere-etape
    section: moyenne-ponderee
    points: 2.5
    prompt: |
      Pendant les cinq premiers jours d'une randonnée, Salomé a marché en moyenne 17 km par jour. Quelle distance doit-elle parcourir le sixième jour pour que sa moyenne passe à 18,5 km par jour ?
    right: 26 km
    wrong:
      - choice: 20 km
        mistake: |
          Tu as compté les 17 km une seule fois, alors qu'ils valent pour cinq jours.
      - choice: 24,5 km
        mistake: |
          Tu as compté l'écart de 1,5 km sur cinq jours seulement, en oubliant le sixième.
      - choice: 9 km
        mistake: |
          C'est ce qu'elle doit parcourir en plus de ses 17 km habituels.
    explanation: |
      Elle a déjà parcouru $5 \times 17 = 85$ km. En six jours, il lui faut $6 \times 18,5 = 111$ km.
      Elle doit donc parcourir $111 - 85 = 26$ km.
    check:
      solve: \frac{5 \times 17 + x}{6} = 18,5
  - id: reunir-deux-groupes
    section: moyenne-ponderee
    points: 2
    prompt: |
      Dans une classe, les 18 demi-pensionnaires ont un trajet moyen de 25 min et les 12 externes un trajet moyen de 10 min. Quelle est la durée moyenne du trajet pour ces 30 élèves ?
    right: 19 min
    wrong:
      - choice: 17,5 min
        mistake: |
          Tu as fait la moyenne des deux moyennes, alors que les groupes n'ont pas le même effectif.
      - choice: 16 min
        mistake: |
          Tu as échangé les effectifs : ce sont les 25 min qui comptent 18 fois.
      - choice: 35 min
        mistake: |
          Tu as additionné les moyennes. Le résultat doit être entre 10 et 25 min.
    explanation: |
      La somme de toutes les durées est $18 \times 25 + 12 \times 10 = 570$ minutes.
      La moyenne est $\frac{570}{30} = 19$ minutes.
    check: \frac{18 \times 25 + 12 \times 10}{18 + 12}
