calculator: false
questions:
  - id: effectif-total
    section: frequences
    prompt: |
      Ce diagramme donne le nombre d'animaux de chaque élève d'un groupe. Combien d'élèves compte ce groupe ?
    figure: animaux
    right: $18$
    wrong:
      - choice: $4$
        mistake: |
          Tu as compté les barres. Chacune représente plusieurs élèves.
      - choice: $13$
        mistake: |
          Tu as oublié les 5 élèves sans animal : ils font aussi partie du groupe.
      - choice: $6$
        mistake: |
          Tu as additionné les valeurs 0, 1, 2 et 3 au lieu des effectifs.
    explanation: |
      On additionne les effectifs, donnés par les hauteurs des barres : $5 + 7 + 4 + 2 = 18$.
    check: 5 + 7 + 4 + 2
  - id: frequence-gauchers
    section: frequences
    prompt: |
      Parmi 25 escrimeurs, 5 sont gauchers. Quelle est la fréquence des gauchers ?
    right: $0,2$
    wrong:
      - choice: $5$
        mistake: |
          Tu as donné l'effectif des gauchers. Divise-le par l'effectif total pour avoir la fréquence.
      - choice: $0,25$
        mistake: |
          Tu as divisé par les 20 droitiers, et non par l'effectif total.
      - choice: $0,05$
        mistake: |
          Tu as divisé par 100, alors qu'il y a 25 escrimeurs.
    explanation: |
      On divise l'effectif par l'effectif total : $\frac{5}{25} = 0,2$. Cela représente 20 % des escrimeurs.
    check: \frac{5}{25}
  - id: mediane-cinq-nombres
    section: trouver-mediane
    prompt: |
      Quelle est la médiane de la série 12 ; 3 ; 20 ; 7 ; 8 ?
    right: $8$
    wrong:
      - choice: $20$
        mistake: |
          Tu as pris le nombre du milieu sans ranger la série.
      - choice: $10$
        mistake: |
          Tu as calculé la moyenne. La médiane est la valeur du milieu, une fois la série rangée.
      - choice: $3$
        mistake: |
          Tu as donné le rang de la médiane. Il faut la valeur qui occupe ce rang dans la série rangée.
    explanation: |
      On range la série : 3 ; 7 ; 8 ; 12 ; 20. La valeur du milieu est 8.
    check: \median(12 ; 3 ; 20 ; 7 ; 8)
  - id: lire-desserts
    section: lire-circulaire
    prompt: |
      Ce diagramme représente les desserts choisis par 200 élèves. Le secteur des fruits mesure 90°. Combien d'élèves ont choisi un fruit ?
    figure: desserts
    right: $50$
    wrong:
      - choice: $90$
        mistake: |
          Tu as recopié la mesure de l'angle. Cherche quelle part du disque il représente.
      - choice: $180$
        mistake: |
          Tu as pris 90 % des élèves. Le disque entier fait 360°, et non 100°.
      - choice: $25$
        mistake: |
          Tu as donné le pourcentage. Il reste à l'appliquer aux 200 élèves.
    explanation: |
      Un angle de 90° occupe un quart du disque. Un quart de 200 élèves, cela fait 50 élèves.
    check: \frac{90}{360} \times 200
  - id: mediane-six-nombres
    retired: [1]
    section: trouver-mediane
    prompt: |
      Six chiots pèsent 9 ; 2 ; 13 ; 3 ; 4 et 8 kilogrammes. Quelle est leur masse médiane ?
    right: 6 kg
    wrong:
      - choice: 8 kg
        mistake: |
          Tu as utilisé 13 et 3 sans ranger la série, ou gardé une seule des deux valeurs du milieu, 4 et 8.
      - choice: 6,5 kg
        mistake: |
          Tu as calculé la moyenne des six masses.
      - choice: 4 kg
        mistake: |
          Tu n'as gardé que la 3e valeur. L'effectif est pair : on prend la moyenne de la 3e et de la 4e valeur.
    explanation: |
      Une fois la série rangée, les deux valeurs du milieu sont 4 et 8. Leur moyenne est 6 : la médiane est 6 kg.
    check: \median(9 ; 2 ; 13 ; 3 ; 4 ; 8)
  - id: moyenne-flechettes
    section: moyenne-ponderee
    prompt: |
      Aux fléchettes, Noé marque trois fois 10 points et deux fois 20 points. Quel est son score moyen par lancer ?
    right: $14$
    wrong:
      - choice: $15$
        mistake: |
          Tu as fait la moyenne de 10 et de 20 sans tenir compte des effectifs.
      - choice: $35$
        mistake: |
          Tu as divisé le total par 2, alors qu'il y a 5 lancers.
      - choice: $6$
        mistake: |
          Tu as divisé $10 + 20$ par 5. Multiplie d'abord chaque score par son effectif.
    explanation: |
      Noé marque $3 \times 10 + 2 \times 20 = 70$ points. Il a fait 5 lancers. Sa moyenne est $70 \div 5 = 14$.
    check: \mean(10 ; 10 ; 10 ; 20 ; 20)
  - id: formule-somme
    section: tableur
    prompt: |
      Dans cette feuille de calcul, quel nombre donne la formule `=SOMME(B2:B4)` ?
    figure: feuille-buts
    right: $21$
    wrong:
      - choice: $16$
        mistake: |
          Tu as oublié `B3`. Les deux-points signifient « jusqu'à ».
      - choice: $30$
        mistake: |
          Tu as aussi compté `B5`, alors que la formule s'arrête à `B4`.
      - choice: $3$
        mistake: |
          Tu as divisé `B2` par `B4`. Dans un tableur, la division s'écrit avec `/`.
    explanation: |
      La formule additionne les cellules de la colonne B, de la ligne 2 à la ligne 4 : $12 + 5 + 4 = 21$.
    check: 12 + 5 + 4
  - id: angle-secteur
    section: construire-circulaire
    prompt: |
      Sur 60 arbres d'un verger, 10 sont des poiriers. Quel angle les représente dans un diagramme circulaire ?
    right: $60°$
    wrong:
      - choice: $10°$
        mistake: |
          Tu as pris l'effectif pour l'angle. Il lui est seulement proportionnel.
      - choice: $36°$
        mistake: |
          Tu as pris 10 % du disque. Ici, c'est 10 arbres sur 60, et non sur 100.
      - choice: $30°$
        mistake: |
          Tu as pris 180° pour le total. Un disque entier fait 360°.
    explanation: |
      Les poiriers représentent un sixième des arbres. Leur secteur mesure donc un sixième de 360°, soit 60°.
    check: \frac{10}{60} \times 360
  - id: sens-mediane
    section: mediane
    prompt: |
      Dans une course, le temps médian est de 42 minutes. Que peut-on affirmer à coup sûr ?
    right: Au moins la moitié ont mis 42 min ou moins
    wrong:
      - choice: Le temps moyen des coureurs est de 42 min
        mistake: |
          Tu as confondu la médiane et la moyenne, qui peuvent être très différentes.
      - choice: La plupart des coureurs ont mis exactement 42 min
        mistake: |
          Tu as pris la médiane pour un temps fréquent. Elle est seulement au milieu de la série rangée.
      - choice: Le dernier coureur a mis 84 min
        mistake: |
          Tu as pris la médiane pour la moitié du plus grand temps. Elle partage les coureurs, pas la durée.
    explanation: |
      La médiane partage les coureurs en deux groupes de même effectif. Au moins la moitié ont donc mis 42 minutes ou moins.
  - id: valeur-extreme
    section: moyenne-ou-mediane
    prompt: |
      Dans la série 4 ; 6 ; 9 ; 11 ; 15, on remplace 15 par 50. Qu'est-ce qui change ?
    right: La moyenne seulement
    wrong:
      - choice: La médiane seulement
        mistake: |
          Tu as échangé les deux : c'est la moyenne qui dépend de la somme des valeurs.
      - choice: La moyenne et la médiane
        mistake: |
          Tu as fait dépendre la médiane de la plus grande valeur. Celle du milieu est toujours 9.
      - choice: Ni la moyenne ni la médiane
        mistake: |
          Tu n'as regardé que l'effectif, mais la somme augmente : la moyenne aussi.
    explanation: |
      La somme augmente, donc la moyenne passe de 9 à 16. La valeur du milieu reste 9 : la médiane ne change pas.
