calculator: false
questions:
  - id: sonde
    section: grands-nombres
    points: 1.5
    prompt: |
      Une sonde spatiale a parcouru cinq milliards quatre-vingts millions sept cents kilomètres. Comment s'écrit cette distance en chiffres ?
    right: 5 080 000 700 km
    wrong:
      - choice: 5 080 700 km
        mistake: |
          Tu as sauté la classe des milliers. Même vide, elle doit être écrite, avec trois zéros.
      - choice: 5 800 000 700 km
        mistake: |
          Tu as écrit huit cents millions. Pour quatre-vingts millions, on écrit 080.
      - choice: 5 080 700 000 km
        mistake: |
          Tu as placé 700 dans la classe des milliers, alors que le mot « mille » n'est pas dans l'énoncé.
    explanation: |
      On remplit les quatre classes : 5 pour les milliards, 080 pour les millions, 000 pour les milliers et 700 pour les unités.
    check: 5 \times 1000000000 + 80 \times 1000000 + 700
  - id: boites-de-cent
    section: rangs
    points: 1.5
    prompt: |
      Une usine a fabriqué 2 046 385 trombones. Elle les range par boîtes de 100. Combien de boîtes pleines obtient-elle ?
    right: 20 463 boîtes
    wrong:
      - choice: 3 boîtes
        mistake: |
          C'est le chiffre des centaines. Les milliers et les millions contiennent aussi des centaines.
      - choice: 2 046 boîtes
        mistake: |
          C'est le nombre de milliers : il conviendrait pour des boîtes de 1 000.
      - choice: 20 464 boîtes
        mistake: |
          Tu as compté une boîte qui n'est pas pleine. Les 85 derniers trombones restent à part.
    explanation: |
      On cherche le nombre de centaines. On lit tous les chiffres jusqu'à celui des centaines.
      $$2 046 385 = (20 463 \times 100) + 85$$
      L'usine obtient 20 463 boîtes pleines.
    check: \lfloor 2046385 \div 100 \rfloor
  - id: recomposer
    section: rangs
    points: 2
    prompt: |
      Un nombre est formé de 6 dizaines, de 2 dixièmes et de 5 millièmes. Quel est ce nombre ?
    right: $60,205$
    wrong:
      - choice: $6,205$
        mistake: |
          Il manque le zéro des unités : 6 dizaines font 60.
      - choice: $60,25$
        mistake: |
          Tu as oublié le zéro des centièmes. Sans lui, le 5 n'est plus aux millièmes.
      - choice: $20,605$
        mistake: |
          Tu as échangé les dizaines et les dixièmes.
    explanation: |
      Il n'y a ni unité ni centième : on écrit 0 à ces deux rangs.
      $$60 + \frac{2}{10} + \frac{5}{1000} = 60,205$$
    check: 6 \times 10 + \frac{2}{10} + \frac{5}{1000}
  - id: zoom
    section: demi-droite
    points: 2
    prompt: |
      On a beaucoup agrandi un morceau de demi-droite graduée. Quelle est l'abscisse du point N ?
    figure: point-n
    right: $2,096$
    wrong:
      - choice: $2,15$
        mistake: |
          Tu as avancé de 6 centièmes. Ce nombre dépasse 2,1, alors que N est avant 2,1.
      - choice: $2,96$
        mistake: |
          Le zéro des dixièmes a disparu. Il est indispensable.
      - choice: $2,104$
        mistake: |
          Tu as ajouté les millièmes en reculant. N est 4 millièmes avant 2,1, et non après.
    explanation: |
      De 2,09 à 2,10, il y a un centième, partagé en 10 : chaque intervalle vaut un millième.
      N est 6 millièmes après 2,090. Son abscisse est 2,096.
    check: 2,09 + 6 \times \frac{2,1 - 2,09}{10}
  - id: intrus
    section: ecritures
    points: 2
    prompt: |
      Une seule de ces écritures n'est **pas** égale à 30,6. Laquelle ?
    right: $30 + \frac{6}{100}$
    wrong:
      - choice: $\frac{306}{10}$
        mistake: |
          Tu as oublié que 30 unités font 300 dixièmes. Avec 6 de plus, on a bien 306 dixièmes.
      - choice: $30 + \frac{600}{1000}$
        mistake: |
          Ne te fie pas aux zéros : 600 millièmes font bien 6 dixièmes.
      - choice: $\frac{3060}{100}$
        mistake: |
          Cette fraction vaut 30,60. Le zéro final ne change pas le nombre.
    explanation: |
      Dans 30,6, le 6 compte des dixièmes. Or $30 + \frac{6}{100} = 30,06$ : c'est un autre nombre.
      En revanche, $\frac{306}{10} = \frac{3060}{100} = 30 + \frac{600}{1000} = 30,6$.
    check:
      test: X \ne 30,6
  - id: echanges
    section: dixiemes-centiemes
    points: 2
    prompt: |
      Dans un jeu, Maya gagne 4 jetons d'un point, 23 jetons d'un dixième de point et 15 jetons d'un centième de point. Quel est son score ?
    right: $6,45$
    wrong:
      - choice: $4,2315$
        mistake: |
          Tu as écrit les nombres à la suite. Un rang ne contient qu'un chiffre : il faut faire des échanges.
      - choice: $4,38$
        mistake: |
          Tu as compté les 23 dixièmes comme des centièmes.
      - choice: $7,8$
        mistake: |
          Tu as compté les 15 centièmes comme des dixièmes.
    explanation: |
      23 dixièmes font 2 unités et 3 dixièmes. 15 centièmes font 1 dixième et 5 centièmes.
      En tout, Maya a 6 unités, 4 dixièmes et 5 centièmes : son score est 6,45.
    check: 4 + \frac{23}{10} + \frac{15}{100}
  - id: podium
    section: ranger
    points: 2
    prompt: |
      Voici les temps de cinq nageuses sur 50 m, en secondes : 41,3 ; 41,08 ; 40,97 ; 41,25 et 41,1. Quel est le temps de la nageuse arrivée deuxième ?
    right: 41,08 s
    wrong:
      - choice: 41,25 s
        mistake: |
          C'est le deuxième plus grand temps. Dans une course, c'est le plus petit temps qui gagne.
      - choice: 41,1 s
        mistake: |
          Tu as comparé 1 et 8. Or 1 dixième vaut 10 centièmes, ce qui dépasse 8 centièmes.
      - choice: 40,97 s
        mistake: |
          C'est le temps de la gagnante : sa partie entière est la plus petite.
    explanation: |
      On range les temps dans l'ordre croissant.
      $40,97 < 41,08 < 41,1 < 41,25 < 41,3$
      La deuxième a nagé en 41,08 s.
    check:
      python: print(sorted([41.3, 41.08, 40.97, 41.25, 41.1])[1])
  - id: bille
    section: encadrer-intercaler
    points: 2
    prompt: |
      Une bille d'acier est acceptée si son diamètre est compris entre 7,99 mm et 8,01 mm. Quelle bille est acceptée ?
    right: 8,004 mm
    wrong:
      - choice: 7,909 mm
        mistake: |
          Tu as comparé 909 et 99. En millièmes, il faut comparer 909 et 990 : cette bille est trop petite.
      - choice: 8,1 mm
        mistake: |
          Tu as confondu 8,1 et 8,01 : un dixième vaut dix centièmes. Cette bille est trop grosse.
      - choice: 7,100 mm
        mistake: |
          Tu as compté 99, puis 100, après la virgule. Or 100 centièmes font une unité de plus.
    explanation: |
      On écrit les deux limites avec trois chiffres après la virgule : 7,990 et 8,010.
      Comme $7,990 < 8,004 < 8,010$, la bille de 8,004 mm est acceptée.
    check:
      test: 7,99 < X \land X < 8,01
  - id: prix-carburant
    section: trois-arrondis
    points: 2.5
    prompt: |
      Un litre de carburant coûte $\frac{1796}{1000}$ €. Quel est ce prix, arrondi au centième d'euro ?
    right: 1,80 €
    wrong:
      - choice: 1,79 €
        mistake: |
          Tu as coupé le nombre sans regarder son chiffre des millièmes, qui est 6.
      - choice: 1,70 €
        mistake: |
          Tu as oublié la retenue. Le 9 devient bien 0, mais les 10 centièmes obtenus donnent un dixième de plus.
      - choice: 17,96 €
        mistake: |
          Tu as transformé les millièmes en centièmes. Commence par écrire $\frac{1796}{1000} = 1,796$.
    explanation: |
      On a $\frac{1796}{1000} = 1,796$ et $1,79 < 1,796 < 1,80$.
      Le chiffre des millièmes est 6, donc l'arrondi au centième est 1,80 €.
    check:
      value: \frac{1796}{1000}
      round: 2
  - id: deux-arrondis
    section: arrondir
    points: 2.5
    prompt: |
      L'arrondi à l'unité d'un nombre est 14. Son arrondi au dixième est 14,5. Quel peut être ce nombre ?
    right: $14,46$
    wrong:
      - choice: $14,52$
        mistake: |
          Son arrondi au dixième convient, mais il est plus proche de 15 que de 14.
      - choice: $14,44$
        mistake: |
          Son arrondi à l'unité convient, mais son arrondi au dixième est 14,4.
      - choice: $14,58$
        mistake: |
          Tu as coupé le nombre au lieu de l'arrondir. Ses arrondis sont 15 et 14,6.
    explanation: |
      Le chiffre des dixièmes de 14,46 est 4, donc son arrondi à l'unité est 14.
      Son chiffre des centièmes est 6, donc son arrondi au dixième est 14,5. Les deux conditions sont remplies.
    check:
      test: \lfloor X + 0,5 \rfloor = 14 \land \lfloor 10 \times X + 0,5 \rfloor = 145
