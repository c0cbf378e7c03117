calculator: false
questions:
  - id: etendue-liste
    section: etendue
    prompt: |
      Quelle est l'étendue de cette série de températures, en degrés ?
      $4$ ; $-3$ ; $11$ ; $0$ ; $7$
    right: $14$
    wrong:
      - choice: $8$
        mistake: |
          Tu as calculé $11 - 3$. Or soustraire $-3$ revient à ajouter 3.
      - choice: $3$
        mistake: |
          Tu as pris la dernière valeur moins la première, sans ranger la liste.
      - choice: $11$
        mistake: |
          Tu as donné le maximum, ou pris 0 pour minimum : il y a une valeur négative.
    explanation: |
      $11 - (-3) = 14$.
    check: \max(4 ; -3 ; 11 ; 0 ; 7) - \min(4 ; -3 ; 11 ; 0 ; 7)
  - id: mediane-sept
    section: mediane-liste
    prompt: |
      Quelle est la médiane de la série 15 ; 6 ; 20 ; 2 ; 9 ; 18 ; 7 ?
    right: $9$
    wrong:
      - choice: $2$
        mistake: |
          C'est le milieu de la liste non rangée.
      - choice: $4$
        mistake: |
          C'est le rang de la médiane, pas sa valeur.
      - choice: $11$
        mistake: |
          C'est la moyenne.
    explanation: |
      La série rangée est 2 ; 6 ; 7 ; 9 ; 15 ; 18 ; 20. La quatrième valeur est 9.
    check: \median(15 ; 6 ; 20 ; 2 ; 9 ; 18 ; 7)
  - id: frequence
    section: moyenne
    prompt: |
      Quelle est la fréquence des élèves de 15 ans dans ce groupe ?
      | Âge | 13 | 14 | 15 |
      | Effectif | 2 | 12 | 6 |
    right: 30 %
    wrong:
      - choice: 6 %
        mistake: |
          Tu as donné l'effectif comme un pourcentage. Ces élèves sont 6 sur 20, et non sur 100.
      - choice: 40 %
        mistake: |
          Tu as divisé l'effectif par l'âge.
      - choice: 75 %
        mistake: |
          Tu as divisé la valeur 15, au lieu de son effectif.
    explanation: |
      $\frac{6}{20} = 0,3$.
    check: \frac{6}{2 + 12 + 6}
  - id: moyenne-tableau
    section: moyenne
    prompt: |
      Quel est le score moyen de ces dix flèches ?
      | Points | 2 | 5 | 8 |
      | Flèches | 1 | 4 | 5 |
    right: $6,2$
    wrong:
      - choice: $5$
        mistake: |
          Tu as fait la moyenne des trois scores, sans leurs effectifs.
      - choice: $1,5$
        mistake: |
          Tu as divisé $2 + 5 + 8$ par 10, sans multiplier par les effectifs.
      - choice: $6,5$
        mistake: |
          C'est la médiane.
    explanation: |
      $\frac{2 + 20 + 40}{10} = 6,2$.
    check: \frac{2 \times 1 + 5 \times 4 + 8 \times 5}{1 + 4 + 5}
  - id: etendue-barres
    section: etendue
    prompt: |
      Le diagramme donne le nombre d'heures de sommeil de 21 élèves. Quelle est l'étendue de la série ?
    figure: sommeil
    right: 4 h
    wrong:
      - choice: 7 h
        mistake: |
          Tu as soustrait les hauteurs des barres, qui sont des nombres d'élèves.
      - choice: 5 h
        mistake: |
          Tu as compté les barres.
      - choice: 10 h
        mistake: |
          C'est le maximum. Il faut lui retirer le minimum.
    explanation: |
      Les durées vont de 6 h à 10 h : $10 - 6 = 4$.
    check: \max(6 ; 7 ; 8 ; 9 ; 10) - \min(6 ; 7 ; 8 ; 9 ; 10)
  - id: mediane-barres
    section: mediane-tableau
    prompt: |
      Quelle est la durée médiane de sommeil de ces 21 élèves ?
    figure: sommeil
    right: 9 h
    wrong:
      - choice: 11 h
        mistake: |
          C'est le rang de la médiane. Personne ne dort 11 h.
      - choice: 8 h
        mistake: |
          Tu as pris la barre du milieu, sans tenir compte des effectifs.
      - choice: 4 h
        mistake: |
          Tu as pris la médiane des cinq hauteurs.
    explanation: |
      Les effectifs cumulés sont 1, 4, 8, 16 et 21. La onzième valeur est 9 h.
    check:
      python: print(sorted([6] + [7] * 3 + [8] * 4 + [9] * 8 + [10] * 5)[10])
  - id: lire-histogramme
    section: histogramme
    prompt: |
      D'après cet histogramme, combien de trajets durent strictement moins de 30 min ?
    figure: trajets
    right: $36$
    wrong:
      - choice: $12$
        mistake: |
          Tu n'as lu que la classe de 20 à 30 min.
      - choice: $42$
        mistake: |
          Tu as aussi compté la classe qui commence à 30 min.
      - choice: $6$
        mistake: |
          Ce sont les trajets d'au moins 30 min.
    explanation: |
      On additionne les trois premières classes : $8 + 16 + 12 = 36$.
    check: 8 + 16 + 12
  - id: formule-moyenne
    section: tableur
    prompt: |
      Les cellules B2, C2, D2 et E2 contiennent quatre notes. Quelle formule donne leur moyenne ?
    right: '`=SOMME(B2:E2)/4`'
    wrong:
      - choice: '`=B2+C2+D2+E2/4`'
        mistake: |
          Sans parenthèses, seule la dernière note est divisée par 4.
      - choice: '`=MOYENNE(B2;E2)`'
        mistake: |
          Avec un point-virgule, le tableur ne prend que B2 et E2.
      - choice: '`=MOYENNE(B2:E2)/4`'
        mistake: |
          La fonction MOYENNE divise déjà par 4.
    explanation: |
      On additionne toute la plage, puis on divise par le nombre de notes.
  - id: interpreter
    section: comparer
    prompt: |
      Le prix médian des vélos d'un magasin est 400 €. Que peut-on affirmer ?
    right: Au moins la moitié coûtent 400 € ou moins.
    wrong:
      - choice: Le prix le plus fréquent est de 400 €.
        mistake: |
          Tu as confondu le prix du milieu et le prix le plus courant. Il se peut même qu'aucun vélo ne coûte 400 €.
      - choice: Le plus cher coûte 400 € de plus que le moins cher.
        mistake: |
          Ce serait l'étendue.
      - choice: Le prix moyen des vélos est de 400 €.
        mistake: |
          Tu as confondu médiane et moyenne. Quelques vélos très chers suffisent à faire monter la moyenne, sans changer la médiane.
    explanation: |
      La médiane partage la liste des prix rangés en deux moitiés.
  - id: deux-caisses
    section: reunir
    prompt: |
      Trois melons pèsent en moyenne 800 g. On ajoute un melon de 1 200 g. Quelle est la masse moyenne des quatre melons ?
    right: 900 g
    wrong:
      - choice: 1 000 g
        mistake: |
          Tu as fait la moyenne de 800 et de 1 200, comme s'il n'y avait que deux melons.
      - choice: 500 g
        mistake: |
          Tu as divisé $800 + 1 200$ par 4, comme si les trois melons pesaient 800 g en tout.
      - choice: 1 200 g
        mistake: |
          Tu as divisé la masse totale par 3, alors qu'il y a quatre melons.
    explanation: |
      $\frac{3 \times 800 + 1 200}{4} = 900$.
    check: \mean(800 ; 800 ; 800 ; 1200)
