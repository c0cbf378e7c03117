- id: poser
  stars: 1
  statement: |
    Pose et effectue ces opérations.
    a. $38,6 + 7,85$
    b. $24 + 9,07$
    c. $41,3 - 18,64$
  hint: |
    Aligne les chiffres des unités, puis complète les rangs vides avec des zéros.
  answer: |
    a. 46,45 ; b. 33,07 ; c. 22,66.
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
  answer: |
    a. 60,8 ; b. 900 ; c. 27,5 ; d. 0,034.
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
  answer: |
    a. 169,2 ; b. 16,92 ; c. 0,1692.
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
  answer: |
    a. Environ 18 € ; b. 17,22 €.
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
  answer: |
    a. 4,7 ; b. 10,3 ; c. 1.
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
  answer: |
    Les bons résultats sont : a. 52,02 ; b. 28 ; c. 59,78.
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
  answer: |
    a. 11,10 € ; b. oui, et il lui restera 0,05 €.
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
  answer: |
    a. 6,25 € ; b. à partir de 12 entrées.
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
  answer: |
    a. 3,04 m ; b. 73,12 m.
  solution: |
    a. Avec 4 planches, il y a 3 raccords. Chacun fait perdre 0,12 m.
    $$(4 \times 0,85) - (3 \times 0,12) = 3,40 - 0,36 = 3,04$$
    L'assemblage mesure 3,04 m.
    b. Avec 100 planches, il y a 99 raccords.
    $$(100 \times 0,85) - (99 \times 0,12) = 85 - 11,88 = 73,12$$
    L'assemblage mesurerait 73,12 m.
