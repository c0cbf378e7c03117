calculator: false
questions:
  - id: dossard
    section: criteres
    points: 1.5
    prompt: |
      Le numéro de dossard d'Anaïs est un multiple de 5 et de 7, mais il n'est pas divisible par 10. Quel peut être ce numéro ?
    right: $245$
    wrong:
      - choice: $280$
        mistake: |
          C'est un multiple de 5 et de 7, mais il se termine par 0 : il est divisible par 10.
      - choice: $275$
        mistake: |
          Tu as repéré un chiffre au lieu de diviser. Contenir le chiffre 7 ne suffit pas : $275 = (7 \times 39) + 2$.
      - choice: $147$
        mistake: |
          C'est un multiple de 7, mais il ne se termine ni par 0 ni par 5.
    explanation: |
      Un multiple de 5 qui n'est pas divisible par 10 se termine par 5. Il reste à diviser par 7 : $245 = 7 \times 35$, avec un reste nul.
    check:
      test: (X \bmod 5) = 0 \land (X \bmod 7) = 0 \land (X \bmod 10) > 0
  - id: punaises
    section: diviser-par-dix
    points: 1.5
    prompt: |
      Une boîte de 1 000 punaises pèse 465 g. La boîte vide pèse 35 g. Combien pèse une punaise ?
    right: 0,43 g
    wrong:
      - choice: 0,465 g
        mistake: |
          Tu as oublié d'enlever la masse de la boîte.
      - choice: 4,3 g
        mistake: |
          Tu as divisé par 100. Pour 1 000, les chiffres glissent de trois rangs.
      - choice: 0,043 g
        mistake: |
          Le zéro de 430 a disparu trop tôt : tu as divisé 43 par 1 000.
    explanation: |
      Les punaises seules pèsent 430 g, car $465 - 35 = 430$.
      Puis $430 \div 1000 = 0,43$. Une punaise pèse 0,43 g.
    check: (465 - 35) \div 1000
  - id: egalite-piege
    section: division-euclidienne
    points: 2
    prompt: |
      On sait que $410 = (17 \times 23) + 19$. Quels sont le quotient et le reste de la division euclidienne de 410 par 17 ?
    right: Quotient 24, reste 2
    wrong:
      - choice: Quotient 23, reste 19
        mistake: |
          Tu as recopié les nombres de l'égalité sans vérifier le reste. Il doit être plus petit que le diviseur, 17.
      - choice: Quotient 23, reste 2
        mistake: |
          Tu as enlevé 17 au reste sans ajouter 1 au quotient.
      - choice: Quotient 17, reste 19
        mistake: |
          C'est le résultat de la division de 410 par 23.
    explanation: |
      Dans 19, il y a encore une fois 17, et il reste 2. Le quotient augmente donc de 1.
      On obtient $410 = (17 \times 24) + 2$, avec $2 < 17$.
    check: (\lfloor 410 \div 17 \rfloor ; 410 \bmod 17)
  - id: dividende-cache
    section: division-euclidienne
    points: 2
    prompt: |
      Dans une division euclidienne par 13, le quotient est 20 et le reste est le plus grand possible. Quel est le dividende ?
    right: $272$
    wrong:
      - choice: $273$
        mistake: |
          Tu as pris 13 pour reste. Le reste doit être plus petit que le diviseur : 12 au maximum.
      - choice: $269$
        mistake: |
          Tu as pris 9 pour reste. Un reste peut avoir deux chiffres, tant qu'il est inférieur à 13.
      - choice: $279$
        mistake: |
          Tu as pris 19 pour reste. C'est au diviseur, et non au quotient, qu'il doit être inférieur.
    explanation: |
      Le reste est plus petit que 13 : il vaut au maximum 12.
      Le dividende est $(13 \times 20) + 12 = 272$.
    check:
      test: \lfloor X \div 13 \rfloor = 20 \land (X \bmod 13) = 12
  - id: bouteilles
    section: zero-au-quotient
    points: 2
    prompt: |
      Une coopérative range 7 395 bouteilles de jus dans des caisses de 24. Combien de caisses remplit-elle entièrement ?
    right: 308 caisses
    wrong:
      - choice: 38 caisses
        mistake: |
          Dans 19, il y a 0 fois 24 : tu as oublié d'écrire ce zéro au quotient.
      - choice: 309 caisses
        mistake: |
          Tu as compté la caisse incomplète. Les 3 dernières bouteilles ne remplissent pas une caisse.
      - choice: 307 caisses
        mistake: |
          Ton dernier chiffre est trop petit : il resterait 27 bouteilles, assez pour une caisse de plus.
    explanation: |
      ![](division-7395)
      On a $7395 = (24 \times 308) + 3$, avec $3 < 24$. La coopérative remplit 308 caisses.
    check: \lfloor 7395 \div 24 \rfloor
  - id: nombre-de-diviseurs
    section: multiples-diviseurs
    points: 2
    prompt: |
      Combien le nombre 48 a-t-il de diviseurs ?
    right: $10$
    wrong:
      - choice: $8$
        mistake: |
          Il en manque deux. As-tu pensé à 1 et à 48, ou à 3 et à 16 ?
      - choice: $5$
        mistake: |
          Tu as compté les produits égaux à 48. Chacun donne deux diviseurs.
      - choice: $9$
        mistake: |
          Il en manque un. As-tu compté 1, et 48 lui-même ?
    explanation: |
      On cherche tous les produits : $1 \times 48$, $2 \times 24$, $3 \times 16$, $4 \times 12$ et $6 \times 8$.
      Le nombre 48 a donc dix diviseurs : 1, 2, 3, 4, 6, 8, 12, 16, 24 et 48.
    check:
      python: print(sum(1 for d in range(1, 49) if 48 % d == 0))
  - id: arrondi-quotient
    section: division-decimale
    points: 2
    prompt: |
      Un lot de 7 cahiers identiques coûte 12,30 €. À combien revient un cahier ? Arrondis au centième d'euro.
    right: 1,76 €
    wrong:
      - choice: 1,75 €
        mistake: |
          Tu as arrêté la division aux centièmes. Pour arrondir, il faut connaître le chiffre des millièmes.
      - choice: 1,53 €
        mistake: |
          Tu as écrit le reste, 53 dixièmes, après la virgule. Il faut continuer à le partager.
      - choice: 1,80 €
        mistake: |
          C'est l'arrondi au dixième d'euro.
    explanation: |
      On pose la division jusqu'aux millièmes : le quotient commence par 1,757.
      Le chiffre des millièmes est 7, donc $12,3 \div 7 \approx 1,76$. Un cahier revient à environ 1,76 €.
    check:
      value: 12,30 \div 7
      round: 2
  - id: jour-de-la-semaine
    section: interpreter
    points: 2
    prompt: |
      Un navigateur part un lundi à midi. Il arrive exactement 150 jours plus tard. Quel jour de la semaine arrive-t-il ?
    right: Un jeudi
    wrong:
      - choice: Un mercredi
        mistake: |
          Tu as compté le lundi parmi les 3 jours restants. Un jour après lundi, on est déjà mardi.
      - choice: Un lundi
        mistake: |
          Tu n'as compté que les 21 semaines entières. Ici, c'est le reste qui donne la réponse.
      - choice: Un vendredi
        mistake: |
          Tu as lu le 4 du quotient décimal 21,4… comme un reste. Le reste est 3.
    explanation: |
      On a $150 = (7 \times 21) + 3$. Après 21 semaines entières, on est de nouveau lundi.
      On avance encore de 3 jours : mardi, mercredi, jeudi.
    check:
      claims:
        lundi: 150 \bmod 7 = 0
        mercredi: 150 \bmod 7 = 2
        jeudi: 150 \bmod 7 = 3
        vendredi: 150 \bmod 7 = 4
  - id: banquet
    section: interpreter
    points: 2.5
    prompt: |
      Un repas de fête réunit 236 adultes et 87 enfants. On installe le moins possible de tables de 12 places. Combien de places restent libres ?
    right: 1 place
    wrong:
      - choice: 11 places
        mistake: |
          Tu as donné le reste : ce sont les personnes assises à la dernière table. Cherche combien de places y sont libres.
      - choice: 13 places
        mistake: |
          Tu as séparé les adultes et les enfants, ce qui demande une table de trop.
      - choice: 4 places
        mistake: |
          Tu n'as installé que les 236 adultes.
    explanation: |
      Il y a $236 + 87 = 323$ personnes, et $323 = (12 \times 26) + 11$.
      On remplit 26 tables, et 11 personnes s'installent à une table de plus. Comme $12 - 11 = 1$, il reste une place libre.
    check: 12 - ((236 + 87) \bmod 12)
  - id: armoires
    section: division-decimale
    points: 2.5
    prompt: |
      La longueur d'un mur, 7,4 m, est entièrement occupée par une porte large de 0,92 m et par 6 armoires identiques, côte à côte. Quelle est la largeur d'une armoire ?
    right: 1,08 m
    wrong:
      - choice: 1,8 m
        mistake: |
          Dans 4 dixièmes, il y a 0 fois 6 : ce zéro manque à ton quotient.
      - choice: 6,48 m
        mistake: |
          C'est la largeur des six armoires ensemble. Il reste à la partager.
      - choice: 1,48 m
        mistake: |
          Tu as divisé les 6 unités de 6,48, puis recopié les 48 centièmes sans les partager.
    explanation: |
      On enlève la largeur de la porte, puis on partage en 6.
      $$(7,4 - 0,92) \div 6 = 6,48 \div 6 = 1,08$$
      Une armoire mesure 1,08 m de large.
    check: (7,4 - 0,92) \div 6
