calculator: false
questions:
  - id: masses-chiens
    section: fois-plus
    points: 1.5
    prompt: |
      Un chiot pèse 6 kg. Sa mère est 4 fois plus lourde que lui. Son père pèse 3 kg de plus que sa mère. Combien pèse le père ?
    right: 27 kg
    wrong:
      - choice: 13 kg
        mistake: |
          Tu as lu « 4 fois plus » comme « 4 de plus ».
      - choice: 72 kg
        mistake: |
          Tu as multiplié par 3. Or « 3 kg de plus » demande d'ajouter 3.
      - choice: 9 kg
        mistake: |
          Tu as sauté la masse de la mère. Le père pèse 3 kg de plus que la mère, et non que le chiot.
    explanation: |
      La mère pèse $6 \times 4 = 24$ kg. Le père pèse donc $24 + 3 = 27$ kg.
    check: 6 \times 4 + 3
  - id: quatre-magasins
    section: reconnaitre
    points: 2
    prompt: |
      Voici les prix, en euros, de 2, 4 et 10 bougies dans quatre magasins. Dans quel magasin le prix est-il proportionnel au nombre de bougies ?
      | Bougies | 2 | 4 | 10 |
      | Lumi | 3 | 5 | 11 |
      | Cirius | 3 | 6 | 14 |
      | Flamme | 5 | 10 | 25 |
      | Mèche | 4 | 8 | 16 |
    right: Flamme
    wrong:
      - choice: Lumi
        mistake: |
          On y ajoute toujours 1 au nombre de bougies. Ce n'est pas multiplier : 4 bougies devraient coûter 6 €.
      - choice: Cirius
        mistake: |
          Tu n'as vérifié que les deux premiers prix. Or 10 bougies devraient coûter $3 \times 5 = 15$ €.
      - choice: Mèche
        mistake: |
          Le prix double à chaque colonne, mais 10 n'est pas le double de 4. Il faudrait 20 € pour 10 bougies.
    explanation: |
      4 bougies doivent coûter 2 fois le prix de 2 bougies, et 10 bougies 5 fois ce prix. Seul le magasin Flamme convient : $5 \times 2 = 10$ et $5 \times 5 = 25$.
    check:
      claims:
        Lumi: 3 \times 2 = 5 \land 3 \times 5 = 11
        Cirius: 3 \times 2 = 6 \land 3 \times 5 = 14
        Flamme: 5 \times 2 = 10 \land 5 \times 5 = 25
        Mèche: 4 \times 2 = 8 \land 4 \times 5 = 16
  - id: ages
    section: reconnaitre
    points: 1.5
    prompt: |
      Le jour de ses 6 ans, Adèle fête aussi les 10 ans de son frère. Quel âge aura son frère le jour des 18 ans d'Adèle ?
    right: 22 ans
    wrong:
      - choice: 30 ans
        mistake: |
          Tu as triplé les deux âges. Ils augmentent ensemble, mais ne sont pas proportionnels.
      - choice: 28 ans
        mistake: |
          Tu as ajouté 18 ans, alors qu'il ne s'écoule que 12 ans.
      - choice: 14 ans
        mistake: |
          Tu as retiré les 4 ans d'écart. Or c'est le frère qui est le plus âgé.
    explanation: |
      Ce n'est pas une situation de proportionnalité : le frère aura toujours 4 ans de plus qu'Adèle. Il aura $18 + 4 = 22$ ans.
    check: 10 + (18 - 6)
  - id: soupe
    section: multiplier
    points: 2
    prompt: |
      Pour 6 personnes, une soupe demande 750 g de potiron. Quelle masse de potiron faut-il pour 15 personnes ?
    right: 1,875 kg
    wrong:
      - choice: 0,759 kg
        mistake: |
          Tu as ajouté 9 g pour 9 personnes de plus. Une personne mange bien plus d'un gramme de potiron.
      - choice: 11,25 kg
        mistake: |
          Tu as multiplié 750 g par 15, comme si la recette était prévue pour une personne.
      - choice: 1,5 kg
        mistake: |
          Tu as seulement doublé la recette, ce qui nourrit 12 personnes. Il en reste 3 à servir.
    explanation: |
      Pour 3 personnes, il faut $750 \div 2 = 375$ g. Pour 15 personnes, il en faut 5 fois plus : $375 \times 5 = 1875$. Il faut 1 875 g, soit 1,875 kg.
    check:
      value: \frac{750}{6} \times 15
      unit: g
  - id: cable
    section: additionner
    points: 2
    prompt: |
      La masse d'un câble est proportionnelle à sa longueur. Quelle est la masse de 25 m de ce câble ?
      | Longueur (m) | 7 | 11 | 25 |
      | Masse (g) | 315 | 495 | ? |
    right: 1 125 g
    wrong:
      - choice: 810 g
        mistake: |
          Tu as additionné les deux masses : cela ne fait que 18 m de câble.
      - choice: 509 g
        mistake: |
          Tu as ajouté 14 à la masse parce que la longueur augmente de 14. Mais 14 m pèsent 630 g.
      - choice: 1 305 g
        mistake: |
          Tu as compté deux fois 11 m et une fois 7 m, ce qui fait 29 m.
    explanation: |
      On remarque que $7 + 7 + 11 = 25$. On additionne les masses correspondantes : $315 + 315 + 495 = 1125$. Le câble pèse 1 125 g.
    check: \frac{315}{7} \times 25
  - id: monnaie
    section: unite
    points: 2
    prompt: |
      Chez le boulanger, 6 chaussons aux pommes coûtent 8,40 €, sans promotion. Malik en achète 11 et paie avec un billet de 20 €. Combien lui rend-on ?
    right: 4,60 €
    wrong:
      - choice: 15,40 €
        mistake: |
          C'est le prix des 11 chaussons. La question porte sur la monnaie rendue.
      - choice: 6,60 €
        mistake: |
          Tu as ajouté 5 € pour 5 chaussons de plus, alors qu'un chausson coûte 1,40 €.
      - choice: 3,20 €
        mistake: |
          En doublant le prix, tu as fait payer 12 chaussons au lieu de 11.
    explanation: |
      Un chausson coûte $8,40 \div 6 = 1,40$ €. Malik paie $1,40 \times 11 = 15,40$ €. On lui rend $20 - 15,40 = 4,60$ €.
    check: 20 - \frac{8,4}{6} \times 11
  - id: imprimante
    section: tableau
    points: 2
    prompt: |
      Une imprimante sort 24 pages en 3 min, à un rythme régulier. Léna cherche la durée nécessaire pour 72 pages. Quel nombre doit-elle écrire à la place du point d'interrogation ?
      | Durée (min) | 3 | ? |
      | Nombre de pages | 24 | 72 |
    right: $9$
    wrong:
      - choice: $51$
        mistake: |
          Tu as ajouté 48 sur les deux lignes. Il faut chercher par combien 24 est multiplié.
      - choice: $576$
        mistake: |
          Tu as trouvé le nombre de pages imprimées en 72 min. Or 72 est sur la ligne des pages.
      - choice: $8$
        mistake: |
          C'est le nombre de pages imprimées en une minute. Il reste à diviser 72 par ce nombre.
    explanation: |
      En une minute, l'imprimante sort $24 \div 3 = 8$ pages. Pour 72 pages, il faut $72 \div 8 = 9$ minutes.
    check: 3 \times \frac{72}{24}
  - id: tour-du-parc
    section: echelle
    points: 2
    prompt: |
      Voici le plan d'un parc rectangulaire, avec son échelle. Quelle distance parcourt-on en faisant une fois le tour du parc ?
    figure: parc
    right: 600 m
    wrong:
      - choice: 1 200 m
        mistake: |
          Tu as compté 60 m par côté de carreau. Le segment de l'échelle en couvre deux.
      - choice: 300 m
        mistake: |
          Tu n'as compté qu'une longueur et une largeur. Cela fait la moitié du tour.
      - choice: 720 m
        mistake: |
          Tu as compté les 24 carreaux de l'intérieur, au lieu des côtés de carreau du contour.
    explanation: |
      Deux côtés de carreau représentent 60 m, donc un côté représente 30 m. Le contour suit $6 + 4 + 6 + 4 = 20$ côtés de carreau. Il mesure $20 \times 30 = 600$ m.
    check: 2 \times (6 + 4) \times \frac{60}{2}
  - id: meilleur-lot
    section: unite
    points: 2.5
    prompt: |
      Un magasin vend les mêmes balles de tennis en quatre lots. Dans quel lot une balle revient-elle le moins cher ?
      | Nombre de balles | 3 | 4 | 6 | 8 |
      | Prix du lot (€) | 4,50 | 5,60 | 7,50 | 10,40 |
    right: Le lot de six
    wrong:
      - choice: Le lot de trois
        mistake: |
          C'est le lot le moins cher, mais il contient peu de balles : chacune revient à 1,50 €.
      - choice: Le lot de quatre
        mistake: |
          Il est plus avantageux que le lot de trois, mais il faut comparer les quatre lots : ici, une balle revient à 1,40 €.
      - choice: Le lot de huit
        mistake: |
          Tu as misé sur le plus gros lot, mais ce n'est pas toujours le plus avantageux. Une balle y revient à 1,30 €.
    explanation: |
      On calcule le prix d'une balle dans chaque lot.
      $$4,50 \div 3 = 1,50$$
      $$5,60 \div 4 = 1,40$$
      $$7,50 \div 6 = 1,25$$
      $$10,40 \div 8 = 1,30$$
      Le plus petit prix est 1,25 €, dans le lot de six.
    check:
      claims:
        trois: \frac{4,5}{3} = \min(\frac{4,5}{3} ; \frac{5,6}{4} ; \frac{7,5}{6} ; \frac{10,4}{8})
        quatre: \frac{5,6}{4} = \min(\frac{4,5}{3} ; \frac{5,6}{4} ; \frac{7,5}{6} ; \frac{10,4}{8})
        six: \frac{7,5}{6} = \min(\frac{4,5}{3} ; \frac{5,6}{4} ; \frac{7,5}{6} ; \frac{10,4}{8})
        huit: \frac{10,4}{8} = \min(\frac{4,5}{3} ; \frac{5,6}{4} ; \frac{7,5}{6} ; \frac{10,4}{8})
  - id: maquette
    section: utiliser-echelle
    points: 2.5
    prompt: |
      Un voilier mesure 18 m de long. Sa maquette, à l'échelle, mesure 45 cm de long. Le mât du vrai voilier mesure 22 m. Combien mesure le mât de la maquette ?
    right: 55 cm
    wrong:
      - choice: 49 cm
        mistake: |
          Tu as ajouté 4 cm pour 4 m de plus. Or 4 m sont représentés par 10 cm.
      - choice: 8,8 cm
        mistake: |
          Tu as utilisé l'échelle à l'envers. Le mât est plus long que le voilier : sur la maquette aussi, il doit dépasser 45 cm.
      - choice: 110 cm
        mistake: |
          Tu as compté 5 cm pour chaque mètre, alors que 5 cm représentent 2 m.
    explanation: |
      2 m, c'est 9 fois moins que 18 m : ils sont représentés par $45 \div 9 = 5$ cm. Et 22 m, c'est 11 fois 2 m. Le mât de la maquette mesure $5 \times 11 = 55$ cm.
    check: \frac{45}{18} \times 22
