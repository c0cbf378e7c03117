calculator: false
questions:
  - id: effectif-valeur
    section: effectifs
    prompt: |
      Un dé a donné : 2 ; 5 ; 5 ; 1 ; 6 ; 5 ; 2 ; 4. Quel est l'effectif de la valeur 5 ?
    right: $3$
    wrong:
      - choice: $5$
        mistake: |
          C'est la valeur. Son effectif est le nombre de fois où elle sort.
      - choice: $8$
        mistake: |
          C'est l'effectif total.
      - choice: $15$
        mistake: |
          Tu as additionné les 5, au lieu de les compter.
    explanation: |
      Le 5 est sorti trois fois.
    check:
      python: print([2, 5, 5, 1, 6, 5, 2, 4].count(5))
  - id: total
    section: effectifs
    prompt: |
      Voici l'âge des membres d'une troupe de théâtre. Combien compte-t-elle de membres ?
      | Âge | 11 | 12 | 13 |
      | Effectif | 4 | 9 | 6 |
    right: $19$
    wrong:
      - choice: $36$
        mistake: |
          Tu as additionné les âges. Les personnes se comptent dans la ligne des effectifs.
      - choice: $3$
        mistake: |
          C'est le nombre d'âges différents.
      - choice: $9$
        mistake: |
          Ce sont seulement les membres de 12 ans.
    explanation: |
      On additionne les effectifs : $4 + 9 + 6 = 19$.
    check: 4 + 9 + 6
  - id: au-moins
    section: choisir
    prompt: |
      Le diagramme donne le nombre de paniers réussis par chaque élève. Combien d'élèves en ont réussi au moins 3 ?
    figure: paniers
    right: $10$
    wrong:
      - choice: $6$
        mistake: |
          Tu n'as compté que ceux qui en ont réussi exactement 3.
      - choice: $4$
        mistake: |
          Tu as oublié les élèves à 3 paniers exactement. « Au moins 3 » les comprend.
      - choice: $5$
        mistake: |
          Tu as compté une unité par graduation. Chacune vaut 2 élèves.
    explanation: |
      Six élèves en ont réussi 3, et quatre en ont réussi 4 : $6 + 4 = 10$.
    check: 2 \times (3 + 2)
  - id: frequence-gauchers
    section: frequence
    prompt: |
      Dans un groupe, il y a 5 gauchers et 20 droitiers. Quelle est la fréquence des gauchers ?
    right: $0,2$
    wrong:
      - choice: $0,25$
        mistake: |
          Tu as divisé par le nombre de droitiers, au lieu de l'effectif total.
      - choice: $5$
        mistake: |
          C'est leur effectif. Une fréquence ne dépasse pas 1.
      - choice: $0,05$
        mistake: |
          Ce serait la fréquence dans un groupe de 100 personnes.
    explanation: |
      Le groupe compte 25 personnes, et $\frac{5}{25} = 0,2$.
    check: \frac{5}{5 + 20}
  - id: frequence-manquante
    section: frequence
    prompt: |
      Dans un parking, les fréquences des voitures blanches, grises et noires sont, dans l'ordre : 0,3 ; 0,25 ; 0,2. Quelle est la fréquence des autres couleurs ?
    right: $0,25$
    wrong:
      - choice: $0,75$
        mistake: |
          C'est la somme des trois fréquences connues.
      - choice: $0,7$
        mistake: |
          Tu as additionné 3, 25 et 2 sans aligner les virgules, et trouvé 0,30.
      - choice: $0,15$
        mistake: |
          Tu as prolongé la liste en retirant 0,05. Ce qui compte, c'est la somme.
    explanation: |
      La somme des fréquences vaut 1, donc il reste $1 - 0,75 = 0,25$.
    check:
      solve: 0,3 + 0,25 + 0,2 + x = 1
  - id: quel-diagramme
    section: choisir
    prompt: |
      On pèse un chiot chaque semaine. Quelle représentation montre le mieux sa croissance ?
    right: Des points reliés, semaine après semaine
    wrong:
      - choice: Un diagramme circulaire, avec un secteur par semaine
        mistake: |
          Les masses successives ne sont pas les parts d'un tout.
      - choice: Une seule barre, pour sa masse moyenne
        mistake: |
          La moyenne résume toutes les pesées : on ne voit plus rien grandir.
      - choice: Un tableau des fréquences de chaque masse
        mistake: |
          Les fréquences oublient l'ordre des semaines.
    explanation: |
      Pour suivre une évolution, on met le temps en abscisse et on relie les points.
  - id: angle-vingt
    section: circulaire
    prompt: |
      Dans un diagramme circulaire, quel est l'angle d'un secteur qui représente 20 % du total ?
    right: 72°
    wrong:
      - choice: 20°
        mistake: |
          Tu as recopié le pourcentage en degrés. Le disque entier mesure 360°, et non 100°.
      - choice: 18°
        mistake: |
          Tu as divisé 360 par 20, ce qui donne 5 % du disque.
      - choice: 36°
        mistake: |
          Tu as pris 20 % de 180°, qui n'est qu'un demi-disque.
    explanation: |
      20 %, c'est un cinquième du disque : $360 \div 5 = 72$.
    check: 360 \times \frac{20}{100}
  - id: moyenne-simple
    section: moyenne
    prompt: |
      Quelle est la moyenne de 8, de 15 et de 7 ?
    right: $10$
    wrong:
      - choice: $30$
        mistake: |
          C'est la somme. Il reste à la partager.
      - choice: $15$
        mistake: |
          Tu as divisé par 2, mais il y a trois valeurs.
      - choice: $11$
        mistake: |
          Tu as pris le milieu entre la plus petite et la plus grande valeur, en oubliant 8.
    explanation: |
      $(8 + 15 + 7) \div 3 = 30 \div 3 = 10$.
    check: \mean(8 ; 15 ; 7)
  - id: peche
    section: calculer-moyenne
    prompt: |
      En cinq sorties, un pêcheur a pris 6, 0, 9, 0 et 15 poissons. Quelle est sa moyenne par sortie ?
    right: $6$
    wrong:
      - choice: $10$
        mistake: |
          Tu as divisé par 3, en oubliant les deux sorties sans poisson.
      - choice: $7,5$
        mistake: |
          Tu n'as compté qu'un seul des deux zéros.
      - choice: $18$
        mistake: |
          Sans parenthèses, seul le dernier nombre a été divisé par 5.
    explanation: |
      Il a pris 30 poissons en 5 sorties : $30 \div 5 = 6$.
    check: \mean(6 ; 0 ; 9 ; 0 ; 15)
  - id: lire-secteur
    section: circulaire
    prompt: |
      Ce diagramme représente le sport préféré de 60 élèves. Combien préfèrent la natation ?
    figure: sports
    right: $10$
    wrong:
      - choice: $36$
        mistake: |
          Tu as lu 60° comme 60 %.
      - choice: $6$
        mistake: |
          Tu as trouvé que ce secteur tient 6 fois dans le disque. Il reste à partager les élèves.
      - choice: $20$
        mistake: |
          Tu as comparé 60° à un demi-disque, au lieu du disque entier.
    explanation: |
      Un élève correspond à $360 \div 60 = 6$ degrés. Le secteur de 60° représente 10 élèves.
    check: 60 \times \frac{60}{360}
