calculator: true
questions:
  - id: deux-groupes
    section: moyenne-ponderee
    points: 1.5
    prompt: |
      Au cross, les 18 élèves d'un groupe ont couru en moyenne 14 min, et les 12 élèves d'un autre groupe 19 min. Quel est le temps moyen des 30 élèves ?
    right: 16 min
    wrong:
      - choice: 16,5 min
        mistake: |
          Tu as fait la moyenne des deux moyennes, alors que les groupes n'ont pas le même effectif.
      - choice: 17 min
        mistake: |
          Tu as échangé les deux effectifs.
      - choice: 1,1 min
        mistake: |
          Tu as divisé $14 + 19$ par 30, sans multiplier chaque moyenne par son effectif.
    explanation: |
      $$\frac{18 \times 14 + 12 \times 19}{30} = \frac{480}{30} = 16$$
    check: \frac{18 \times 14 + 12 \times 19}{18 + 12}
  - id: pointures
    section: quartiles
    points: 2
    prompt: |
      Un magasin a vendu 50 paires de chaussures. Quel est l'écart interquartile des pointures vendues ?
    figure: ventes
    right: $3$
    wrong:
      - choice: $25$
        mistake: |
          Tu as soustrait les rangs 38 et 13, au lieu des pointures qui les occupent.
      - choice: $5$
        mistake: |
          C'est l'étendue de la série.
      - choice: $2$
        mistake: |
          Tu as arrondi 37,5 à 37. Le rang de $Q_3$ est 38, et cette paire est du 41.
    explanation: |
      Les effectifs cumulés sont 5, 14, 26, 37, 46 et 50. Le rang 13 donne $Q_1 = 38$, et le rang 38 donne $Q_3 = 41$. L'écart vaut 3.
    check:
      python: |
        s = [p for p, n in zip(range(37, 43), [5, 9, 12, 11, 9, 4]) for _ in range(n)]
        q = lambda f: min(v for v in s if sum(w <= v for w in s) >= f * len(s))
        print(q(0.75) - q(0.25))
  - id: derniere-note
    section: valeur-extreme
    points: 2
    prompt: |
      Après quatre devoirs de coefficient 1, Yanis a 11 de moyenne. Quelle note doit-il obtenir au dernier devoir, de coefficient 2, pour avoir 13 de moyenne ?
    right: $17$
    wrong:
      - choice: $15$
        mistake: |
          Tu as donné le même poids à l'ancienne moyenne et à la nouvelle note.
      - choice: $21$
        mistake: |
          Tu as compté le dernier devoir avec le coefficient 1.
      - choice: $10,5$
        mistake: |
          Tu as divisé par 5, le nombre de devoirs, au lieu de 6, la somme des coefficients.
    explanation: |
      La note $x$ vérifie $\frac{44 + 2x}{6} = 13$. Donc $2x = 34$, et $x = 17$.
    check:
      solve: \frac{4 \times 11 + 2x}{4 + 2} = 13
  - id: salaires
    section: linearite
    points: 2
    prompt: |
      Dans un atelier, les salaires ont pour moyenne 2 000 € et pour écart type 300 €. Chaque salaire est augmenté de 4 %, puis de 50 €. Que deviennent la moyenne et l'écart type, dans cet ordre ?
    right: 2 130 € et 312 €
    wrong:
      - choice: 2 130 € et 362 €
        mistake: |
          Tu as aussi ajouté 50 € à l'écart type. Les 50 € sont versés à tous : ils ne creusent aucun écart.
      - choice: 2 130 € et 300 €
        mistake: |
          Tu as laissé l'écart type inchangé. La hausse de 4 % profite davantage aux gros salaires : elle agrandit les écarts.
      - choice: 2 132 € et 312 €
        mistake: |
          Tu as ajouté les 50 € avant d'appliquer les 4 %.
    explanation: |
      La moyenne devient $1,04 \times 2 000 + 50 = 2 130$ €. Seule la multiplication agit sur l'écart type : $1,04 \times 300 = 312$ €.
    check: (1,04 \times 2000 + 50 ; 1,04 \times 300)
  - id: deux-villes
    section: comparer
    points: 2
    prompt: |
      Ces diagrammes résument les températures de midi dans deux villes, pendant un an. Quelle affirmation permettent-ils de justifier ?
    figure: villes
    right: Dans A, il fait au plus 18 °C au moins 75 % des jours.
    wrong:
      - choice: La température moyenne est exactement la même dans A et B.
        mistake: |
          Ce sont les médianes qui sont égales. Un diagramme en boîte ne donne pas la moyenne.
      - choice: On a fait davantage de relevés dans B que dans A.
        mistake: |
          Tu as lu la longueur d'une boîte comme un effectif. Elle montre la dispersion.
      - choice: Les températures sont plus homogènes dans B que dans A.
        mistake: |
          L'écart interquartile vaut 16 °C dans B, contre 8 °C dans A : c'est l'inverse.
    explanation: |
      Dans A, le troisième quartile vaut 18 °C. Par définition, au moins 75 % des relevés lui sont inférieurs ou égaux.
  - id: ecart-type-tableau
    section: ecart-type
    points: 2
    prompt: |
      Un contrôle relève le nombre de défauts sur 20 pièces. Quel est l'écart type de la série, arrondi au centième ?
      | Défauts | 0 | 1 | 2 | 4 |
      | Pièces | 9 | 6 | 3 | 2 |
    right: $1,22$
    wrong:
      - choice: $1,50$
        mistake: |
          C'est la variance, dont il faut prendre la racine carrée.
      - choice: $1,48$
        mistake: |
          Tu as saisi les valeurs 0, 1, 2 et 4 sans leurs effectifs.
      - choice: $1,26$
        mistake: |
          Tu as lu l'autre écart type de la calculatrice, qui divise par 19. On divise par l'effectif, 20.
    explanation: |
      La moyenne est $\frac{20}{20} = 1$.
      $$V = \frac{9 \times 1 + 3 \times 1 + 2 \times 9}{20} = 1,5$$
      Donc $\sigma = \sqrt{1,5} \approx 1,22$.
    check:
      value: \sqrt{\frac{6 + 3 \times 4 + 2 \times 16}{20} - (\frac{6 + 6 + 8}{20})^2}
      round: 2
  - id: juge-ecarte
    section: valeur-extreme
    points: 2
    prompt: |
      Sept juges notent un plongeon : la moyenne est 7. On écarte la note la plus basse, 3, et la plus haute, 8,5. Quelle est la moyenne des notes restantes ?
    right: $7,5$
    wrong:
      - choice: $7$
        mistake: |
          C'est la médiane qui ne change pas quand on retire les deux extrêmes. La moyenne, elle, bouge.
      - choice: $9,8$
        mistake: |
          Tu as divisé par 5 sans retirer les deux notes de la somme.
      - choice: $6,25$
        mistake: |
          Tu as divisé par 6, alors qu'il reste cinq notes.
    explanation: |
      La somme des sept notes est 49. Il reste $49 - 3 - 8,5 = 37,5$ pour cinq notes, soit une moyenne de 7,5.
    check: \frac{7 \times 7 - 3 - 8,5}{7 - 2}
  - id: classes-inegales
    section: classes
    points: 2
    prompt: |
      Le tableau donne la surface des 80 logements d'une résidence. À combien estime-t-on leur surface moyenne ?
      | Surface (m²) | Logements |
      | $[20 ; 40[$ | 24 |
      | $[40 ; 60[$ | 36 |
      | $[60 ; 120[$ | 20 |
    right: 54 m²
    wrong:
      - choice: 49 m²
        mistake: |
          Tu as pris 70 comme centre de la dernière classe. Elle est plus large : son centre est 90.
      - choice: 69 m²
        mistake: |
          Tu as utilisé les bornes de droite au lieu des centres.
      - choice: 50 m²
        mistake: |
          C'est le centre de la classe la plus nombreuse, sans les deux autres.
    explanation: |
      Les centres sont 30, 50 et 90.
      $$\frac{720 + 1 800 + 1 800}{80} = 54$$
    check: \frac{24 \times \mean(20 ; 40) + 36 \times \mean(40 ; 60) + 20 \times \mean(60 ; 120)}{80}
  - id: effectif-polygone
    section: frequences-cumulees
    points: 2
    prompt: |
      Ce polygone des fréquences cumulées porte sur la masse de 350 colis. Combien d'entre eux pèsent entre 2 kg et 6 kg ?
    figure: colis
    right: $210$
    wrong:
      - choice: $315$
        mistake: |
          Tu as compté tous les colis de moins de 6 kg, y compris ceux de moins de 2 kg.
      - choice: $60$
        mistake: |
          C'est le pourcentage de colis concernés, pas leur nombre.
      - choice: $140$
        mistake: |
          Tu n'as compté que la classe de 2 kg à 4 kg.
    explanation: |
      Le cumul vaut 30 % à 2 kg et 90 % à 6 kg. Il y a donc 60 % des colis entre les deux : $0,6 \times 350 = 210$.
    check: 350 \times (0,9 - 0,3)
  - id: mediane-interpolee
    section: frequences-cumulees
    points: 2.5
    prompt: |
      Le tableau donne le temps d'écran quotidien de 200 lycéens. En supposant les valeurs régulièrement réparties dans chaque classe, à combien estime-t-on la médiane ?
      | Durée (h) | Lycéens |
      | $[0 ; 2[$ | 40 |
      | $[2 ; 4[$ | 80 |
      | $[4 ; 6[$ | 60 |
      | $[6 ; 8[$ | 20 |
    right: 3,5 h
    wrong:
      - choice: 3 h
        mistake: |
          C'est le centre de la classe médiane. Le cumul n'y est que de 40 %.
      - choice: 3,6 h
        mistake: |
          C'est l'estimation de la moyenne.
      - choice: 2,75 h
        mistake: |
          Tu as ajouté 0,75 h. Il faut les trois quarts de la classe, qui mesure 2 h.
    explanation: |
      Le cumul vaut 20 % à 2 h et 60 % à 4 h. Pour atteindre 50 %, il faut gagner 30 points sur 40, donc parcourir les trois quarts de la classe.
      $$2 + \frac{3}{4} \times 2 = 3,5$$
    check:
      solve: 40 + \frac{80}{2}(x - 2) = \frac{200}{2}
