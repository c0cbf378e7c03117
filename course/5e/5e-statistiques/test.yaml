calculator: true
questions:
  - id: frequence-liste
    section: frequence
    points: 1.5
    prompt: |
      Voici les temps de douze nageurs, en secondes : 41 ; 38 ; 45 ; 40 ; 39 ; 44 ; 40 ; 52 ; 37 ; 43 ; 47 ; 42. Quelle est la fréquence des temps strictement inférieurs à 40 s ?
    right: 25 %
    wrong:
      - choice: 3 %
        mistake: |
          Tu as pris l'effectif pour un pourcentage. Il y a 3 nageurs concernés, mais sur 12, et non sur 100.
      - choice: 42 %
        mistake: |
          Tu as compté les deux temps de 40 s, que le mot « strictement » exclut.
      - choice: 75 %
        mistake: |
          C'est la fréquence des autres temps.
    explanation: |
      Seuls 38, 39 et 37 conviennent : $\frac{3}{12} = 0,25$.
    check:
      python: print(sum(t < 40 for t in [41, 38, 45, 40, 39, 44, 40, 52, 37, 43, 47, 42]) / 12)
  - id: moyenne-hiver
    section: calculer-moyenne
    points: 2
    prompt: |
      On relève la température de six matins, en degrés : $5$ ; $-2$ ; $0$ ; $7$ ; $-4$ ; $3$. Quelle est la moyenne ?
    right: $1,5$ °C
    wrong:
      - choice: $3,5$ °C
        mistake: |
          Tu as additionné sans tenir compte des signes.
      - choice: $1,8$ °C
        mistake: |
          Tu as divisé par 5, en oubliant le matin à 0 °C.
      - choice: $9$ °C
        mistake: |
          C'est la somme. Une moyenne ne dépasse pas la plus grande valeur.
    explanation: |
      La somme est $15 - 6 = 9$, et $9 \div 6 = 1,5$.
    check: \mean(5 ; -2 ; 0 ; 7 ; -4 ; 3)
  - id: moyenne-barres
    section: moyenne
    points: 2
    prompt: |
      Le diagramme donne le nombre de visiteurs d'une exposition. Pendant combien de jours ce nombre est-il strictement supérieur à la moyenne ?
    figure: visiteurs
    right: $2$
    wrong:
      - choice: $3$
        mistake: |
          Tu as compté le vendredi, où le nombre de visiteurs est exactement égal à la moyenne.
      - choice: $1$
        mistake: |
          Tu as sans doute divisé le total par 4, en oubliant le jour sans visiteur.
      - choice: $120$
        mistake: |
          C'est la moyenne. Il reste à lui comparer chaque jour.
    explanation: |
      La moyenne est $(80 + 0 + 120 + 260 + 140) \div 5 = 120$. Seuls le samedi et le dimanche la dépassent.
    check:
      python: |
        v = [80, 0, 120, 260, 140]
        print(sum(x > sum(v) / len(v) for x in v))
  - id: total-animaux
    section: effectifs
    points: 2
    prompt: |
      On compte les passagers des voitures qui entrent dans un parc, conducteur compris. Combien de personnes sont entrées ?
      | Passagers | 1 | 2 | 3 | 5 |
      | Voitures | 12 | 20 | 6 | 2 |
    right: $80$
    wrong:
      - choice: $40$
        mistake: |
          C'est le nombre de voitures.
      - choice: $11$
        mistake: |
          Tu as compté une seule voiture de chaque sorte.
      - choice: $51$
        mistake: |
          Tu as additionné les deux lignes, qui ne comptent pas la même chose.
    explanation: |
      $12 \times 1 + 20 \times 2 + 6 \times 3 + 2 \times 5 = 80$.
    check: 12 + 20 \times 2 + 6 \times 3 + 2 \times 5
  - id: angle-sommeil
    section: circulaire
    points: 2
    prompt: |
      Lina représente sa journée de 24 h par un diagramme circulaire. Elle dort 9 h. Quel est l'angle du secteur du sommeil ?
    right: 135°
    wrong:
      - choice: 37,5°
        mistake: |
          C'est la fréquence en pourcentage, pas l'angle.
      - choice: 40°
        mistake: |
          Tu as divisé 360 par 9. C'est par le total, 24, qu'il faut diviser.
      - choice: 225°
        mistake: |
          C'est l'angle du reste de la journée.
    explanation: |
      Une heure correspond à $360 \div 24 = 15$ degrés, et $9 \times 15 = 135$.
    check: \frac{9}{24} \times 360
  - id: secteur-inconnu
    section: circulaire
    points: 2.5
    prompt: |
      Ce diagramme répartit les arbres d'un parc. Il y a 18 bouleaux. Combien y a-t-il de chênes ?
    figure: arbres
    right: $54$
    wrong:
      - choice: $135$
        mistake: |
          C'est l'angle des chênes, en degrés.
      - choice: $144$
        mistake: |
          C'est le nombre total d'arbres.
      - choice: $108$
        mistake: |
          Tu as ajouté 90 arbres pour 90° de plus. Les angles et les effectifs sont proportionnels.
    explanation: |
      L'angle des chênes est $360 - 45 - 80 - 100 = 135$ degrés, soit le triple de celui des bouleaux. Il y a $3 \times 18 = 54$ chênes.
    check: 18 \times \frac{360 - 45 - 80 - 100}{45}
  - id: axe-coupe
    section: esprit-critique
    points: 2
    prompt: |
      D'après ce graphique, par combien le nombre d'abonnés a-t-il été multiplié de janvier à avril ?
    figure: abonnes
    right: $1,2$
    wrong:
      - choice: $3$
        mistake: |
          Tu as comparé les hauteurs des points, mais l'axe ne commence pas à zéro.
      - choice: $100$
        mistake: |
          C'est le nombre d'abonnés gagnés : une différence, pas un coefficient.
      - choice: $4$
        mistake: |
          Tu as compté les mois.
    explanation: |
      On lit 500 abonnés en janvier et 600 en avril : $600 \div 500 = 1,2$.
    check:
      solve: 500x = 600
  - id: comparer-frequences
    section: frequence
    points: 2
    prompt: |
      Dans quel lot la fréquence des pommes abîmées est-elle la plus grande ?
      | Lot | A | B | C | D |
      | Abîmées | 12 | 3 | 9 | 7 |
      | Total | 200 | 40 | 100 | 70 |
    right: Le lot D
    wrong:
      - choice: Le lot A
        mistake: |
          Tu as comparé les effectifs, pas les fréquences. Ces 12 pommes ne font que 6 % du lot.
      - choice: Le lot B
        mistake: |
          Tu as choisi le plus petit lot, mais sa fréquence n'est que de 7,5 %.
      - choice: Le lot C
        mistake: |
          Tu as sans doute jugé 0,09 plus grand que 0,1. Sept pommes sur 70, c'est plus que 9 %.
    explanation: |
      Les fréquences sont 0,06 ; 0,075 ; 0,09 et 0,1. La plus grande est $\frac{7}{70} = 0,1$.
    check:
      claims:
        lot A: \frac{12}{200} > \max(\frac{3}{40} ; \frac{9}{100} ; \frac{7}{70})
        lot B: \frac{3}{40} > \max(\frac{12}{200} ; \frac{9}{100} ; \frac{7}{70})
        lot C: \frac{9}{100} > \max(\frac{12}{200} ; \frac{3}{40} ; \frac{7}{70})
        lot D: \frac{7}{70} > \max(\frac{12}{200} ; \frac{3}{40} ; \frac{9}{100})
  - id: derniere-etape
    section: retrouver
    points: 2
    prompt: |
      Des randonneurs veulent marcher 18 km par jour en moyenne pendant cinq jours. Ils ont fait 21 km, 16 km, 12 km et 19 km. Combien doivent-ils faire le dernier jour ?
    right: 22 km
    wrong:
      - choice: 18 km
        mistake: |
          Tu as recopié la moyenne visée. Cela ne rattrape pas les 4 km de retard.
      - choice: 19 km
        mistake: |
          Tu n'as rattrapé qu'un kilomètre. Ils ont pris 1 km de retard par jour, pendant quatre jours.
      - choice: 17 km
        mistake: |
          C'est la moyenne des quatre premiers jours.
    explanation: |
      Il faut $5 \times 18 = 90$ km en tout. Ils en ont fait 68, donc il en reste 22.
    check:
      solve: \frac{21 + 16 + 12 + 19 + x}{5} = 18
  - id: erreur-de-pesee
    section: retrouver
    points: 2
    prompt: |
      Huit colis pèsent en moyenne 3 kg. On découvre que l'un d'eux a été noté 2 kg alors qu'il pèse 6 kg. Quelle est la vraie moyenne ?
    right: 3,5 kg
    wrong:
      - choice: 7 kg
        mistake: |
          Les 4 kg oubliés s'ajoutent au total, et se partagent entre les huit colis.
      - choice: 3,75 kg
        mistake: |
          Tu as ajouté 6 kg au total, sans retirer les 2 kg déjà comptés.
      - choice: 4,5 kg
        mistake: |
          Tu as fait la moyenne de 3 et de 6, comme s'il n'y avait que deux colis.
    explanation: |
      Le total passe de 24 kg à 28 kg, et $28 \div 8 = 3,5$.
    check: \frac{8 \times 3 - 2 + 6}{8}
