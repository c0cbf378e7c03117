- id: poser
  stars: 1
  statement: |
    Pose et effectue ces opérations.
    a. $38,6 + 7,85$
    b. $24 + 9,07$
    c. $41,3 - 18,64$
  hint: |
    Aligne les chiffres des unités, puis complète les rangs vides avec des zéros.
  parts:
    a:
      section: additionner
      expected: 46,45
      check: 38,6+7,85
      nudge: Aligne les virgules et complète avec un zéro.
      wrong:
        45,91: 6 dixièmes font 60 centièmes, pas 6.
    b:
      expected: 33,07
      check: 24+9,07
      nudge: Écris 24 avec une virgule et deux zéros.
      wrong:
        9,31: '24 est un entier : son 4 va sous les unités.'
    c:
      section: soustraire
      expected: 22,66
      check: 41,3-18,64
      nudge: Écris 41,30 et pense aux retenues.
      wrong:
        22,74: "Le 4 ne se recopie pas : il faut l'enlever."
  solution: |
    a. On écrit 38,60 et on pense aux retenues : $38,60 + 7,85 = 46,45$.
    b. Le 9 se place sous le 4, car ce sont les chiffres des unités : $24,00 + 9,07 = 33,07$.
    c. On écrit 41,30 pour pouvoir enlever les centièmes : $41,30 - 18,64 = 22,66$.
    On vérifie la différence : $22,66 + 18,64 = 41,3$.
- id: de-tete
  stars: 1
  statement: |
    Calcule de tête.
    a. $6,08 \times 10$
    b. $0,9 \times 1000$
    c. $275 \times 0,1$
    d. $3,4 \times 0,01$
  hint: |
    Demande-toi si le nombre devient plus grand ou plus petit, puis de combien de rangs ses chiffres glissent.
  parts:
    a:
      section: fois-dix
      expected: 60,8
      check: 6,08 \times 10
      nudge: Chaque chiffre prend une valeur dix fois plus grande.
      wrong:
        6,080: Un zéro au bout de la partie décimale ne change rien.
    b:
      expected: 900
      check: 0,9 \times 1000
      nudge: Fais glisser le 9 de trois rangs vers la gauche.
      wrong:
        9000: Le 9 part des dixièmes, pas des unités.
    c:
      section: fois-un-dixieme
      expected: 27,5
      check: 275 \times 0,1
      nudge: Tu prends un dixième de 275.
      wrong:
        2750: Multiplier par 0,1 rend le nombre plus petit.
    d:
      expected: 0,034
      check: 3,4 \times 0,01
      nudge: Multiplier par un centième, c'est diviser par 100.
      wrong:
        0,34: Il faut glisser de deux rangs.
  solution: |
    a. Les chiffres glissent d'un rang vers la gauche : $6,08 \times 10 = 60,8$.
    b. Ils glissent de trois rangs vers la gauche : $0,9 \times 1000 = 900$.
    c. Ils glissent d'un rang vers la droite : $275 \times 0,1 = 27,5$.
    d. Ils glissent de deux rangs vers la droite : $3,4 \times 0,01 = 0,034$.
- id: placer-virgule
  stars: 1
  statement: |
    On sait que $47 \times 36 = 1692$. Sans poser d'opération, donne ces produits.
    a. $4,7 \times 36$
    b. $4,7 \times 3,6$
    c. $0,47 \times 0,36$
  hint: |
    Compte les chiffres après la virgule dans les deux facteurs.
  parts:
    a:
      section: multiplier
      expected: 169,2
      check: 4,7 \times 36
      nudge: 4,7 est dix fois plus petit que 47.
    b:
      expected: 16,92
      check: 4,7 \times 3,6
      nudge: Compte les chiffres après la virgule dans les deux facteurs.
      wrong:
        169,2: Les deux facteurs ont été divisés par 10.
    c:
      expected: 0,1692
      check: 0,47 \times 0,36
      nudge: Chaque facteur a été divisé par 100.
      wrong:
        16,92: Deux chiffres après la virgule dans chaque facteur, cela en fait quatre.
  solution: |
    a. Il y a en tout un chiffre après la virgule : $4,7 \times 36 = 169,2$.
    b. Il y en a deux : $4,7 \times 3,6 = 16,92$.
    c. Il y en a quatre : $0,47 \times 0,36 = 0,1692$.
- id: tissu
  stars: 2
  statement: |
    Pour coudre un déguisement, Yanis achète 2,8 m de tissu à 6,15 € le mètre.
    a. Donne un ordre de grandeur du prix.
    b. Calcule le prix exact.
  hint: |
    Quelle opération ferais-tu pour un nombre entier de mètres ? C'est la même ici.
  parts:
    a:
      section: ordre-de-grandeur
      expected: 18
      unit: €
      within: 2
      check: \lfloor 2,8+0,5 \rfloor \times \lfloor 6,15+0,5 \rfloor
      nudge: Remplace chaque nombre par l'entier le plus proche.
      wrong:
        12: 2,8 est plus proche de 3 que de 2.
    b:
      section: multiplier
      expected: 17,22
      unit: €
      check: 2,8 \times 6,15
      nudge: Pose le produit sans les virgules, puis place celle du résultat.
      wrong:
        8,95: 'Chaque mètre coûte 6,15 € : il faut multiplier.'
  solution: |
    a. 2,8 est proche de 3, et 6,15 est proche de 6. Comme $3 \times 6 = 18$, le prix est proche de 18 €.
    b. Sans les virgules, $615 \times 28 = 17220$. Il faut trois chiffres après la virgule.
    $$6,15 \times 2,8 = 17,220 = 17,22$$
    Yanis paie 17,22 €, ce qui est bien proche de 18 €.
- id: parentheses
  stars: 2
  statement: |
    Calcule en écrivant les étapes.
    a. $12 - (4,5 + 2,8)$
    b. $(12 - 4,5) + 2,8$
    c. $(1,6 + 0,9) \times (7 - 6,6)$
  hint: |
    Remplace chaque calcul entre parenthèses par son résultat, et recopie le reste.
  parts:
    a:
      section: probleme
      expected: 4,7
      check: 12-(4,5+2,8)
      nudge: Calcule d'abord la somme entre parenthèses.
      wrong:
        10,3: C'est toute la somme qu'on enlève à 12.
    b:
      expected: 10,3
      check: (12-4,5)+2,8
      nudge: Cette fois, la soustraction passe en premier.
      wrong:
        4,7: Les parenthèses ont changé de place.
    c:
      expected: 1
      check: (1,6+0,9) \times (7-6,6)
      nudge: Calcule chaque parenthèse, puis multiplie.
      wrong:
        10: Ce produit a deux chiffres après la virgule, même si ce sont des zéros.
  solution: |
    On commence par les calculs entre parenthèses.
    a. $12 - (4,5 + 2,8) = 12 - 7,3 = 4,7$
    b. $(12 - 4,5) + 2,8 = 7,5 + 2,8 = 10,3$
    c. $(1,6 + 0,9) \times (7 - 6,6) = 2,5 \times 0,4 = 1$
    Les deux premiers calculs montrent que la place des parenthèses peut changer le résultat.
- id: copie-a-corriger
  stars: 2
  statement: |
    Sans faire le calcul exact, explique pourquoi chacun de ces résultats est faux. Corrige-le ensuite.
    a. $\false 48,9 + 3,12 = 8,01$
    b. $\false 35 \times 0,8 = 280$
    c. $\false 9,8 \times 6,1 = 5,978$
  hint: |
    Cherche un ordre de grandeur. Demande-toi aussi si le résultat doit être plus grand ou plus petit que le premier nombre.
  parts:
    a1:
      section: ordre-de-grandeur
      ask: Pourquoi est-ce faux ?
      right: La somme doit dépasser 48,9.
      nudge: Compare le résultat au premier terme.
      wrong:
        La somme doit être un entier.: Une somme de décimaux n'est pas toujours entière.
    a2:
      section: additionner
      ask: Le bon résultat
      expected: 52,02
      check: 48,9+3,12
      nudge: Place les unités sous les unités.
      wrong:
        51,21: 9 dixièmes font 90 centièmes.
    b1:
      section: produit-plus-petit
      ask: Pourquoi est-ce faux ?
      right: Le produit doit être plus petit que 35.
      nudge: Compare 0,8 à 1.
      wrong:
        Le produit doit être entre 35 et 70.: On prend moins d'une fois 35.
    b2:
      ask: Le bon résultat
      expected: 28
      check: 35 \times 0,8
      nudge: Tu prends 35 fois 8 dixièmes.
    c1:
      section: ordre-de-grandeur
      ask: Pourquoi est-ce faux ?
      right: Le produit doit être proche de 60.
      nudge: Arrondis les deux facteurs à l'unité.
      wrong:
        Le produit doit être proche de 16.: C'est l'ordre de grandeur de la somme.
    c2:
      section: multiplier
      ask: Le bon résultat
      expected: 59,78
      check: 9,8 \times 6,1
      nudge: Les chiffres sont bons. Où va la virgule ?
      wrong:
        597,8: Chaque facteur apporte un chiffre après la virgule.
  solution: |
    a. La somme doit être plus grande que 48,9. Les unités étaient mal alignées : $48,90 + 3,12 = 52,02$.
    b. Comme $0,8 < 1$, le produit doit être plus petit que 35. La virgule a été oubliée : $35 \times 0,8 = 28$.
    c. Le produit doit être proche de $10 \times 6 = 60$. La virgule était mal placée : $9,8 \times 6,1 = 59,78$.
- id: marche
  stars: 3
  statement: |
    Au marché, Salomé achète 1,5 kg de poires à 3,20 € le kilogramme et 0,35 kg de fromage à 18 € le kilogramme. Elle a 15 € en poche.
    a. Écris en un seul calcul, avec des parenthèses, le prix de ses achats. Calcule-le.
    b. Peut-elle encore acheter 3 kiwis à 0,65 € l'un et une salade à 1,90 € ?
  hint: |
    Chaque prix est un produit. Compare ensuite l'argent qui reste avec le prix des nouveaux achats.
  parts:
    a1:
      section: probleme
      ask: Le calcul
      criteria: 'On additionne deux produits : $(1,5 \times 3,20) + (0,35 \times 18)$.'
      nudge: Écris une parenthèse pour les poires et une pour le fromage.
    a2:
      ask: Le prix
      expected: 11,10
      unit: €
      check: 1,5 \times 3,2+0,35 \times 18
      nudge: Calcule le prix de chaque achat avant d'additionner.
      wrong:
        21,2: Ce serait le prix d'un kilogramme de chaque.
    b:
      right: Oui
      nudge: Compare ce qui lui reste au prix des nouveaux achats.
      wrong:
        Non: "Calcule au centime près : c'est serré !"
  solution: |
    a. On additionne le prix des poires et celui du fromage.
    $$(1,5 \times 3,20) + (0,35 \times 18) = 4,80 + 6,30 = 11,10$$
    Ses achats coûtent 11,10 €.
    b. Il lui reste 3,90 €, car $15 - 11,10 = 3,90$.
    $$(3 \times 0,65) + 1,90 = 1,95 + 1,90 = 3,85$$
    Comme $3,85 < 3,90$, elle peut acheter les kiwis et la salade.
- id: piscine
  stars: 3
  statement: |
    À la piscine, une entrée coûte 4,30 €. Avec une carte annuelle à 18,50 €, l'entrée ne coûte plus que 2,65 €.
    a. Hugo prévoit d'y aller 15 fois dans l'année. Combien économise-t-il avec la carte ?
    b. À partir de combien d'entrées la carte est-elle avantageuse ?
  hint: |
    La carte ne se paie qu'une fois. Pour la seconde question, cherche l'économie faite sur chaque entrée, puis fais des essais.
  parts:
    a:
      section: probleme
      expected: 6,25
      unit: €
      check: 15 \times 4,3-(18,5+15 \times 2,65)
      nudge: Calcule sa dépense sans la carte, puis avec.
      wrong:
        24,75: Hugo doit aussi payer la carte.
    b:
      expected: 12
      unit: entrées
      check: \lceil 18,5/(4,3-2,65) \rceil
      nudge: Combien gagne-t-on à chaque entrée ? Il faut rembourser la carte.
      wrong:
        11: Avec 11 entrées, la carte n'est pas tout à fait remboursée.
  solution: |
    a. Sans la carte, Hugo paie 64,50 €, car $15 \times 4,30 = 64,50$. Avec la carte, il paie 58,25 €.
    $$18,50 + (15 \times 2,65) = 18,50 + 39,75 = 58,25$$
    Il économise 6,25 €, car $64,50 - 58,25 = 6,25$.
    b. Chaque entrée coûte 1,65 € de moins, car $4,30 - 2,65 = 1,65$. Ces économies doivent dépasser le prix de la carte, 18,50 €.
    Or $11 \times 1,65 = 18,15$ et $12 \times 1,65 = 19,80$. La carte est avantageuse à partir de 12 entrées.
- id: bordure
  stars: 3
  statement: |
    Pour border une allée, Nora assemble en ligne 4 planches de 0,85 m. À chaque raccord, deux planches se chevauchent sur 0,12 m, comme sur le schéma.
    a. Quelle est la longueur totale de l'assemblage ?
    b. Quelle serait-elle avec 100 planches ?
  figure: planches
  hint: |
    Compte les raccords. À chacun d'eux, quelle longueur est comptée deux fois ?
  parts:
    a:
      section: probleme
      expected: 3,04
      unit: m
      check: 4 \times 0,85-3 \times 0,12
      nudge: 'Compte les raccords : chacun fait perdre de la longueur.'
      wrong:
        2,92: Quatre planches ne font que trois raccords.
        3,4: Les planches se chevauchent.
    b:
      expected: 73,12
      unit: m
      check: 100 \times 0,85-99 \times 0,12
      nudge: Y a-t-il autant de raccords que de planches ?
      wrong:
        73: Il y a un raccord de moins que de planches.
        76: Il faut aussi raccorder les groupes de quatre planches.
  solution: |
    a. Avec 4 planches, il y a 3 raccords. Chacun fait perdre 0,12 m.
    $$(4 \times 0,85) - (3 \times 0,12) = 3,40 - 0,36 = 3,04$$
    L'assemblage mesure 3,04 m.
    b. Avec 100 planches, il y a 99 raccords.
    $$(100 \times 0,85) - (99 \times 0,12) = 85 - 11,88 = 73,12$$
    L'assemblage mesurerait 73,12 m.
