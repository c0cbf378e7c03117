calculator: false
questions:
  - id: bouquets
    section: paquets
    prompt: |
      Un fleuriste a 38 roses. Combien de bouquets complets de 7 roses peut-il faire ?
    right: 5 bouquets
    wrong:
      - choice: 6 bouquets
        mistake: |
          Tu as compté le bouquet incomplet. Pour le finir, il faudrait 42 roses en tout.
      - choice: 3 bouquets
        mistake: |
          Tu as donné le reste, le nombre de roses en trop. Le nombre de bouquets est le quotient.
      - choice: 31 bouquets
        mistake: |
          Tu as enlevé 7 une seule fois. Cherche combien de fois 7 est contenu dans 38.
    explanation: |
      Avec 5 bouquets, il utilise 35 roses. Il en reste 3 : ce n'est pas assez pour un bouquet de plus.
    check: \lfloor 38 \div 7 \rfloor
  - id: divisible-par-cinq
    section: criteres
    prompt: |
      Lequel de ces nombres est divisible par 5 ?
    right: $730$
    wrong:
      - choice: $552$
        mistake: |
          Tu as repéré des 5, mais seul le chiffre des unités compte.
      - choice: $401$
        mistake: |
          Tu as additionné les chiffres. Pour 5, regarde seulement celui des unités.
      - choice: $508$
        mistake: |
          Son 5 et son 0 ne sont pas au rang des unités : il se termine par 8.
    explanation: |
      Un nombre entier est divisible par 5 quand il se termine par 0 ou par 5. C'est le cas de 730.
    check:
      test: X \bmod 5 = 0
  - id: par-cent
    section: diviser-par-dix
    prompt: |
      Combien font $37,2 \div 100$ ?
    right: $0,372$
    wrong:
      - choice: $3720$
        mistake: |
          Les chiffres ont glissé dans le mauvais sens : tu as multiplié par 100.
      - choice: $3,72$
        mistake: |
          Tu as divisé par 10. Pour 100, il faut glisser de deux rangs.
      - choice: $0,0372$
        mistake: |
          Tu as fait glisser les chiffres d'un rang de trop. Compte les zéros du diviseur, pas tous ses chiffres.
    explanation: |
      Chaque chiffre glisse de deux rangs vers la droite. Les 7 unités deviennent 7 centièmes : on obtient 0,372.
    check: 37,2 \div 100
  - id: quotient-et-reste
    section: division-euclidienne
    prompt: |
      Quels sont le quotient et le reste de la division euclidienne de 61 par 8 ?
    right: Quotient 7, reste 5
    wrong:
      - choice: Quotient 6, reste 13
        mistake: |
          Tu as arrêté la division trop tôt. Le reste dépasse le diviseur : dans 13, il y a encore une fois 8.
      - choice: Quotient 8, reste 3
        mistake: |
          Tu as dépassé 61 avec $8 \times 8 = 64$. Le nombre 3 est ce qui manque, pas ce qui reste.
      - choice: Quotient 5, reste 7
        mistake: |
          Les deux mots sont échangés. Le quotient dit combien de fois 8 est contenu dans 61.
    explanation: |
      Dans 61, il y a 7 fois 8, ce qui fait 56. Il reste 5, qui est bien plus petit que 8.
    check: (\lfloor 61 \div 8 \rfloor ; 61 \bmod 8)
  - id: un-diviseur
    section: multiples-diviseurs
    prompt: |
      Lequel de ces nombres est un diviseur de 28 ?
    right: $7$
    wrong:
      - choice: $56$
        mistake: |
          56 est un multiple de 28 : tu as confondu les deux mots.
      - choice: $8$
        mistake: |
          28 se termine par 8, mais il n'est pas dans la table de 8 : il reste 4.
      - choice: $6$
        mistake: |
          Il ne suffit pas que les deux nombres soient pairs. La table de 6 passe de 24 à 30.
    explanation: |
      On a $7 \times 4 = 28$. La division de 28 par 7 a pour reste zéro, donc 7 est un diviseur de 28.
    check:
      test: 28 \bmod X = 0
  - id: partage-euros
    section: division-decimale
    prompt: |
      Cinq amis se partagent équitablement 32 €, sans rien laisser. Combien reçoit chacun ?
    right: 6,40 €
    wrong:
      - choice: 6,20 €
        mistake: |
          Tu as écrit le reste, 2, après la virgule. Ces 2 € doivent être partagés en 5.
      - choice: 6 €
        mistake: |
          Tu as arrêté le partage aux euros entiers. Il resterait 2 €, que l'on peut encore partager.
      - choice: 6,04 €
        mistake: |
          Tu as mis un zéro de trop après la virgule : 20 dixièmes partagés en 5 donnent 4 dixièmes, et non 4 centièmes.
    explanation: |
      Chacun reçoit 6 €, et il reste 2 €. Ces 200 centimes, partagés en cinq, donnent 40 centimes de plus : chacun a 6,40 €.
    check: 32 \div 5
  - id: zero-au-milieu
    section: zero-au-quotient
    prompt: |
      Calcule $1228 \div 4$.
    right: $307$
    wrong:
      - choice: $37$
        mistake: |
          Quand tu abaisses le 2, il y a 0 fois 4 : ce zéro s'écrit au quotient.
      - choice: $370$
        mistake: |
          Le zéro est mal placé. Il vient des dizaines, pas des unités.
      - choice: $302$
        mistake: |
          Tu as perdu les 2 dizaines. Avec le 8, elles forment 28 unités à partager.
    explanation: |
      On partage 1 200 en quatre : cela donne 300. On partage 28 en quatre : cela donne 7. Le quotient est 307.
    check: 1228 \div 4
  - id: tentes
    section: interpreter
    prompt: |
      Un camp accueille 50 enfants. Chaque tente a 8 places. Combien faut-il de tentes, au minimum ?
    right: 7 tentes
    wrong:
      - choice: 6 tentes
        mistake: |
          Tu as oublié le reste. Six tentes n'offrent que 48 places : deux enfants dormiraient dehors.
      - choice: 6,25 tentes
        mistake: |
          Tu as continué la division après la virgule. On ne monte pas un morceau de tente : la réponse est un nombre entier.
      - choice: 8 tentes
        mistake: |
          Tu as ajouté le reste au quotient. Les deux derniers enfants tiennent dans une seule tente.
    explanation: |
      La division euclidienne de 50 par 8 a pour quotient 6 et pour reste 2. Les deux derniers enfants ont besoin d'une tente de plus : il en faut 7.
    check: \lfloor (50 + 7) \div 8 \rfloor
  - id: reste-par-quatorze
    section: poser
    prompt: |
      Pose la division euclidienne de 375 par 14. Quel est son reste ?
    right: $11$
    wrong:
      - choice: $26$
        mistake: |
          Tu as donné le quotient. Le reste se lit tout en bas, sous le dividende.
      - choice: $25$
        mistake: |
          Dans 25, il y a encore une fois 14 : ton quotient est trop petit.
      - choice: $9$
        mistake: |
          C'est le reste de la première étape. Il faut encore abaisser le 5.
    explanation: |
      Dans 37, il y a 2 fois 14, reste 9. On abaisse le 5. Dans 95, il y a 6 fois 14, et il reste 11.
    check: 375 \bmod 14
  - id: corde
    section: division-decimale
    prompt: |
      On coupe une corde de 18,3 mètres en 6 morceaux de même longueur. Combien mesure un morceau ?
    right: 3,05 m
    wrong:
      - choice: 3,5 m
        mistake: |
          Il manque un zéro : dans 3 dixièmes, il y a 0 fois 6.
      - choice: 3,3 m
        mistake: |
          Tu as divisé 18, puis recopié les 3 dixièmes sans les partager.
      - choice: 30,5 m
        mistake: |
          La virgule est mal placée : un morceau ne peut pas être plus long que la corde.
    explanation: |
      18 divisé par 6 donne 3. Les 3 dixièmes font 30 centièmes, soit 5 centièmes par morceau. Un morceau mesure 3,05 mètres.
    check: 18,3 \div 6
