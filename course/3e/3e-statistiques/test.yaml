calculator: true
questions:
  - id: chronos
    retired: [1]
    section: mediane-liste
    points: 1.5
    prompt: |
      Voici les temps d'une finale de 100 m, en secondes : 11,8 ; 11,25 ; 12,1 ; 11,4 ; 11,62 ; 11,09 ; 11,7 ; 11,5. Quel est le temps médian ?
    right: 11,56 s
    wrong:
      - choice: 11,51 s
        mistake: |
          Tu as pris les deux temps du milieu sans ranger la liste.
      - choice: 11,5 s
        mistake: |
          Tu as gardé le quatrième temps. L'effectif est pair : il faut sa moyenne avec le cinquième.
      - choice: 11,595 s
        mistake: |
          Tu as pris le milieu entre le meilleur et le moins bon temps.
    explanation: |
      Une fois rangés, les quatrième et cinquième temps sont 11,5 s et 11,62 s. Leur moyenne est 11,56 s.
    check: \median(11,8 ; 11,25 ; 12,1 ; 11,4 ; 11,62 ; 11,09 ; 11,7 ; 11,5)
  - id: foyers-moyenne
    section: moyenne
    points: 2
    prompt: |
      Voici le nombre de personnes par logement dans un immeuble. Quelle est la moyenne ?
      | Personnes | 1 | 2 | 3 | 4 | 6 |
      | Logements | 14 | 11 | 7 | 6 | 2 |
    right: $2,325$
    wrong:
      - choice: $3,2$
        mistake: |
          Tu as fait la moyenne de la première ligne, sans les effectifs.
      - choice: $8$
        mistake: |
          Tu as fait la moyenne des effectifs.
      - choice: $18,6$
        mistake: |
          Tu as divisé les 93 personnes par le nombre de colonnes.
    explanation: |
      Il y a $14 + 22 + 21 + 24 + 12 = 93$ personnes dans 40 logements : $93 \div 40 = 2,325$.
    check: \frac{14 + 2 \times 11 + 3 \times 7 + 4 \times 6 + 6 \times 2}{14 + 11 + 7 + 6 + 2}
  - id: mediane-pointures
    retired: [1]
    section: mediane-tableau
    points: 2
    prompt: |
      Une patinoire a loué 60 paires de patins. Quelle est la pointure médiane ?
      | Pointure | 36 | 37 | 38 | 39 | 40 |
      | Paires | 5 | 9 | 16 | 18 | 12 |
    right: $38,5$
    wrong:
      - choice: $30,5$
        mistake: |
          Tu as fait la moyenne des rangs 30 et 31. Il faut lire les pointures de ces rangs.
      - choice: $38$
        mistake: |
          C'est la trentième valeur. La suivante est 39.
      - choice: $39$
        mistake: |
          C'est la pointure la plus demandée.
    explanation: |
      Les effectifs cumulés sont 5, 14, 30, 48 et 60. Les valeurs de rangs 30 et 31 sont 38 et 39 : la médiane est 38,5.
    check:
      python: |
        s = [36] * 5 + [37] * 9 + [38] * 16 + [39] * 18 + [40] * 12
        print((s[29] + s[30]) / 2)
  - id: calibre
    section: histogramme
    points: 2
    prompt: |
      Un œuf est accepté s'il pèse au moins 55 g, mais strictement moins de 70 g. D'après l'histogramme, quel pourcentage des œufs est accepté ?
    figure: oeufs
    right: 80 %
    wrong:
      - choice: 64 %
        mistake: |
          C'est le nombre d'œufs acceptés, sur 80 et non sur 100.
      - choice: 60 %
        mistake: |
          Tu as compté trois classes sur cinq, sans leurs effectifs.
      - choice: 87,5 %
        mistake: |
          Tu as aussi compté la classe qui commence à 70 g.
    explanation: |
      Il y a $20 + 28 + 16 = 64$ œufs acceptés sur 80, et $\frac{64}{80} = 0,8$.
    check: \frac{20 + 28 + 16}{10 + 20 + 28 + 16 + 6}
  - id: classe-mediane
    section: histogramme
    points: 2
    prompt: |
      L'histogramme donne l'âge des 60 membres d'une chorale. Dans quelle classe se trouve l'âge médian ?
    figure: chorale
    right: De 40 à 50 ans
    wrong:
      - choice: De 30 à 40 ans
        mistake: |
          C'est la classe du milieu du dessin, mais seuls 20 membres ont moins de 40 ans.
      - choice: De 50 à 60 ans
        mistake: |
          C'est la classe la plus nombreuse, mais 36 membres sont plus jeunes.
      - choice: De 20 à 30 ans
        mistake: |
          Tu as pris le rang 30 pour un âge.
    explanation: |
      Les effectifs cumulés sont 4, 10, 20, 36 et 60. Les membres de rangs 30 et 31 ont entre 40 et 50 ans.
    check:
      claims:
        20 à 30: 4 + 6 \ge 31
        30 à 40: 4 + 6 < 30 \land 4 + 6 + 10 \ge 31
        40 à 50: 4 + 6 + 10 < 30 \land 4 + 6 + 10 + 16 \ge 31
        50 à 60: 4 + 6 + 10 + 16 < 30
  - id: recopier
    section: tableur
    points: 1.5
    prompt: |
      Les valeurs d'une série sont en ligne 1 et leurs effectifs en ligne 2, de la colonne B à la colonne E. On saisit `=B1*B2` en B3, et on la recopie jusqu'à E3. Quelle formule donne la moyenne de la série ?
    right: '`=SOMME(B3:E3)/SOMME(B2:E2)`'
    wrong:
      - choice: '`=SOMME(B3:E3)/SOMME(B1:E1)`'
        mistake: |
          Tu as divisé par la somme des valeurs. On divise par l'effectif total.
      - choice: '`=MOYENNE(B1:E1)`'
        mistake: |
          Cette formule oublie les effectifs.
      - choice: '`=MOYENNE(B3:E3)`'
        mistake: |
          Cette formule divise par 4, le nombre de colonnes.
    explanation: |
      La ligne 3 contient les produits des valeurs par leurs effectifs. On divise leur somme par l'effectif total.
  - id: javelot
    section: reunir
    points: 2.5
    prompt: |
      Les 30 élèves d'une classe ont lancé le javelot à 18 m en moyenne. Les 12 élèves inscrits en athlétisme l'ont lancé à 21 m en moyenne. Quelle est la moyenne des autres ?
    right: 16 m
    wrong:
      - choice: 15 m
        mistake: |
          Tu as retiré 3 m à la moyenne, comme si les deux groupes avaient le même effectif.
      - choice: 9,6 m
        mistake: |
          Tu as divisé les 288 m par 30, alors qu'ils ne sont que 18.
      - choice: 19,5 m
        mistake: |
          Tu as fait la moyenne de 18 et de 21, mais 18 m est déjà la moyenne de toute la classe.
    explanation: |
      Les autres totalisent $30 \times 18 - 12 \times 21 = 288$ m. Ils sont 18, et $288 \div 18 = 16$.
    check:
      solve: \frac{12 \times 21 + 18x}{30} = 18
  - id: valeur-ajoutee
    section: etendue
    points: 2
    prompt: |
      On ajoute un nombre à la série 8 ; 12 ; 15 ; 21. Son étendue devient 18, et sa médiane diminue. Quel est ce nombre ?
    right: $3$
    wrong:
      - choice: $26$
        mistake: |
          L'étendue serait bien 18, mais la médiane monterait à 15.
      - choice: $18$
        mistake: |
          Tu as ajouté l'étendue elle-même. Ce nombre est entre les extrêmes : elle resterait 13.
      - choice: $5$
        mistake: |
          Tu as donné ce que l'étendue doit gagner. Avec 5 dans la série, elle ne vaudrait que 16.
    explanation: |
      Pour faire baisser la médiane, on ajoute un nouveau minimum : $21 - 18 = 3$. La médiane passe de 13,5 à 12.
    check:
      test: \max(X ; 21) - \min(X ; 8) = 18 \land \median(X ; 8 ; 12 ; 15 ; 21) < \median(8 ; 12 ; 15 ; 21)
  - id: deux-machines
    section: comparer
    points: 2
    prompt: |
      Une machine est bien réglée si la médiane de ses paquets est entre 498 g et 502 g, et si l'étendue ne dépasse pas 10 g. Quelle série de masses, en grammes, vient d'une machine bien réglée ?
    right: 503 ; 496 ; 505 ; 499 ; 501
    wrong:
      - choice: 500 ; 492 ; 501 ; 508 ; 499
        mistake: |
          Tu n'as vérifié que la médiane : l'étendue est de 16 g.
      - choice: 504 ; 503 ; 500 ; 505 ; 497
        mistake: |
          Tu as lu le milieu de la liste sans la ranger : la médiane est 503 g.
      - choice: 495 ; 497 ; 496 ; 504 ; 505
        mistake: |
          La moyenne et l'étendue conviennent, mais la médiane est 497 g.
    explanation: |
      Rangée, la série est 496 ; 499 ; 501 ; 503 ; 505. Sa médiane est 501 g, et son étendue 9 g.
    check:
      test: '|\median(X_1 ; X_2 ; X_3 ; X_4 ; X_5) - 500| \le 2 \land \max(X_1 ; X_2 ; X_3 ; X_4 ; X_5) - \min(X_1 ; X_2 ; X_3 ; X_4 ; X_5) \le 10'
  - id: frequences-moyenne
    section: moyenne
    points: 2.5
    prompt: |
      Dans un cinéma, 45 % des spectateurs paient 6 €, 35 % paient 9 €, et les autres paient 12 €. Quel est le prix moyen d'une place ?
    right: 8,25 €
    wrong:
      - choice: 9 €
        mistake: |
          Tu as fait la moyenne des trois tarifs, sans tenir compte des fréquences.
      - choice: 5,85 €
        mistake: |
          Tu as oublié ceux qui paient 12 €.
      - choice: 2,75 €
        mistake: |
          Tu as encore divisé par 3, alors que les fréquences font déjà le partage.
    explanation: |
      Sur 100 spectateurs, 20 paient 12 €. La recette est $270 + 315 + 240 = 825$ €, soit 8,25 € par place.
    check: 0,45 \times 6 + 0,35 \times 9 + (1 - 0,45 - 0,35) \times 12
