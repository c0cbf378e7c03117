calculator: false
questions:
  - id: randonnee
    section: additionner
    points: 1.5
    prompt: |
      Une randonnée compte trois étapes : 12 km, puis 8,6 km, puis 9,75 km. Quelle est sa longueur totale ?
    right: 30,35 km
    wrong:
      - choice: 29,81 km
        mistake: |
          Tu as ajouté 6 et 75 après la virgule. Or 6 dixièmes font 60 centièmes.
      - choice: 29,35 km
        mistake: |
          Les 13 dixièmes donnent une unité de retenue, que tu as oubliée.
      - choice: 10,73 km
        mistake: |
          Tu as aligné les nombres à droite, comme pour $12 + 86 + 975$.
    explanation: |
      On aligne les unités et on complète avec des zéros.
      $$12,00 + 8,60 + 9,75 = 30,35$$
      La randonnée mesure 30,35 km.
    check: 12 + 8,6 + 9,75
  - id: tailles
    section: soustraire
    points: 1.5
    prompt: |
      Un chêne mesure 21,3 m. Il mesure 4,58 m de plus que le bouleau voisin. Quelle est la hauteur du bouleau ?
    right: 16,72 m
    wrong:
      - choice: 25,88 m
        mistake: |
          Les mots « de plus » t'ont fait additionner. Pourtant, le bouleau est le plus petit des deux arbres.
      - choice: 16,88 m
        mistake: |
          Tu as recopié le 8 des centièmes sans le soustraire. Écris 21,30.
      - choice: 23,28 m
        mistake: |
          Dans chaque colonne, tu as enlevé le petit chiffre du grand. Il faut toujours enlever celui du bas, avec une retenue si besoin.
    explanation: |
      Le bouleau mesure 4,58 m de moins que le chêne : $21,30 - 4,58 = 16,72$.
      On vérifie : $16,72 + 4,58 = 21,3$. Le bouleau mesure 16,72 m.
    check:
      solve: x + 4,58 = 21,3
  - id: ramettes
    section: fois-dix
    points: 2
    prompt: |
      Une feuille de papier a une épaisseur de 0,105 mm. On empile 10 paquets de 100 feuilles, sans leur emballage. Quelle est la hauteur de la pile ?
    right: 105 mm
    wrong:
      - choice: 10,5 mm
        mistake: |
          C'est la hauteur d'un seul paquet de 100 feuilles.
      - choice: 11,55 mm
        mistake: |
          Tu as compté 110 feuilles. Dix paquets de 100 en contiennent 1 000.
      - choice: 0,105 mm
        mistake: |
          Tu as gardé l'épaisseur d'une feuille : écrire des zéros à la fin ne la change pas. Ses chiffres doivent glisser de trois rangs.
    explanation: |
      Il y a $10 \times 100 = 1000$ feuilles. Les chiffres glissent de trois rangs vers la gauche : $0,105 \times 1000 = 105$.
      La pile mesure 105 mm.
    check: 0,105 \times 10 \times 100
  - id: facteur-efface
    section: fois-un-dixieme
    points: 2
    prompt: |
      En multipliant 40,7 par un nombre, Timéo a obtenu 0,407. Par quel nombre a-t-il multiplié ?
    right: $0,01$
    wrong:
      - choice: $100$
        mistake: |
          Tu as pensé à la division par 100. Pour rendre un nombre 100 fois plus petit, on le multiplie par 0,01.
      - choice: $0,001$
        mistake: |
          Tu as compté les trois chiffres après la virgule du résultat. Mais 40,7 en avait déjà un.
      - choice: $0,1$
        mistake: |
          Tu n'as compté qu'un rang au lieu de deux : $40,7 \times 0,1 = 4,07$.
    explanation: |
      Le 4 passe des dizaines aux dixièmes : il glisse de deux rangs vers la droite. Timéo a donc multiplié par un centième : $40,7 \times 0,01 = 0,407$.
    check:
      solve: 40,7x = 0,407
  - id: produit-connu
    section: multiplier
    points: 2
    prompt: |
      On sait que $125 \times 64 = 8000$. Combien vaut $1,25 \times 0,64$ ?
    right: $0,8$
    wrong:
      - choice: $80$
        mistake: |
          Tu n'as gardé que deux chiffres après la virgule, comme dans une addition. Il en faut quatre.
      - choice: $0,0008$
        mistake: |
          Tu as enlevé les zéros de 8 000 avant de placer la virgule. Ils comptent parmi les quatre chiffres.
      - choice: $8$
        mistake: |
          Tu n'as compté que trois chiffres. Comme $0,64 < 1$, le produit doit être inférieur à 1,25.
    explanation: |
      Les deux facteurs ont en tout quatre chiffres après la virgule. On place la virgule, puis on enlève les zéros inutiles.
      $$1,25 \times 0,64 = 0,8000 = 0,8$$
    check: 1,25 \times 0,64
  - id: voyage
    section: ordre-de-grandeur
    points: 2
    prompt: |
      Un collège achète 198 places de théâtre à 9,85 € et paie 495 € de transport. À l'aide d'un ordre de grandeur, retrouve le coût total de la sortie.
    right: 2 445,30 €
    wrong:
      - choice: 1 950,30 €
        mistake: |
          C'est le prix des places, proche de 2 000 €. Il manque le transport.
      - choice: 702,85 €
        mistake: |
          Tu as additionné les trois nombres, alors que le prix d'une place se répète 198 fois.
      - choice: 19 998 €
        mistake: |
          Le prix des places a été compté dix fois trop grand : $200 \times 10 = 2000$, et non 20 000.
    explanation: |
      Il y a environ 200 places à environ 10 €, et près de 500 € de transport.
      $$(200 \times 10) + 500 = 2500$$
      Le seul coût proche de 2 500 € est 2 445,30 €.
    check: 198 \times 9,85 + 495
  - id: saumon
    section: produit-plus-petit
    points: 2
    prompt: |
      Le saumon coûte 24,50 € le kilogramme. Combien coûte un morceau de 0,64 kg ?
    right: 15,68 €
    wrong:
      - choice: 156,80 €
        mistake: |
          Tu as placé la virgule un rang trop à droite. Pour moins d'un kilogramme, on paie moins de 24,50 €.
      - choice: 23,86 €
        mistake: |
          Tu as soustrait la masse du prix. Il faut multiplier le prix d'un kilogramme par la masse.
      - choice: 2,45 €
        mistake: |
          Tu as ajouté 980 et 1 470 sans décaler la deuxième ligne. Le 6 de 64 vaut 60 : cette ligne est 14 700.
    explanation: |
      On calcule $24,5 \times 0,64$. Sans les virgules : $245 \times 64 = 980 + 14700 = 15680$.
      Avec trois chiffres après la virgule, on obtient 15,680. Le morceau coûte 15,68 €.
    check: 24,50 \times 0,64
  - id: deux-parentheses
    section: vocabulaire
    points: 2
    prompt: |
      Calcule le produit de la somme de 4,6 et 2,9 par la différence entre 3 et 1,8.
    right: $9$
    wrong:
      - choice: $8,7$
        mistake: |
          Tu as bien trouvé 7,5 et 1,2, mais tu les as additionnés au lieu de les multiplier.
      - choice: $20,7$
        mistake: |
          Tu as multiplié 7,5 par 3, puis enlevé 1,8. La différence doit être calculée d'abord.
      - choice: $7,1$
        mistake: |
          Tu as multiplié les parties entières entre elles, et les parties décimales entre elles. Calcule plutôt $75 \times 12$, puis place la virgule.
    explanation: |
      La somme et la différence sont les deux facteurs : on les écrit entre parenthèses.
      $$(4,6 + 2,9) \times (3 - 1,8) = 7,5 \times 1,2 = 9$$
    check: (4,6 + 2,9) \times (3 - 1,8)
  - id: cagette
    section: probleme
    points: 2.5
    prompt: |
      Une cagette pleine d'abricots pèse 5,2 kg. Vide, elle pèse 0,45 kg. Les abricots coûtent 3,60 € le kilogramme, et la cagette est offerte. Quel est le prix à payer ?
    right: 17,10 €
    wrong:
      - choice: 18,72 €
        mistake: |
          Tu as fait payer la cagette au prix des abricots : il faut d'abord retirer sa masse.
      - choice: 18,27 €
        mistake: |
          Tu as enlevé 0,45 au prix. Ce sont des kilogrammes : il faut les enlever à la masse.
      - choice: 20,34 €
        mistake: |
          Tu as ajouté la masse de la cagette, déjà comptée dans les 5,2 kg.
    explanation: |
      On cherche la masse des abricots seuls, puis on la multiplie par le prix d'un kilogramme.
      $$(5,2 - 0,45) \times 3,60 = 4,75 \times 3,60 = 17,10$$
      Le prix est 17,10 €.
    check: (5,2 - 0,45) \times 3,60
  - id: ruban
    section: probleme
    points: 2.5
    prompt: |
      Dans un ruban de 10 m, Zoé coupe 6 morceaux de 0,75 m et un morceau de 2,8 m. Quelle longueur de ruban reste-t-il ?
    right: 2,7 m
    wrong:
      - choice: 7,3 m
        mistake: |
          C'est la longueur coupée. Il faut encore l'enlever des 10 m.
      - choice: 6,45 m
        mistake: |
          Tu n'as enlevé qu'un seul des six morceaux de 0,75 m.
      - choice: 8,3 m
        mistake: |
          Tu as calculé $(10 - 4,5) + 2,8$. Le morceau de 2,8 m doit être enlevé, lui aussi.
    explanation: |
      ![](ruban)
      Les six petits morceaux mesurent ensemble 4,5 m, car $6 \times 0,75 = 4,5$.
      $$10 - (4,5 + 2,8) = 10 - 7,3 = 2,7$$
      Il reste 2,7 m de ruban.
    check: 10 - (6 \times 0,75 + 2,8)
