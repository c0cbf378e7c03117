- id: oui-ou-non
  stars: 1
  statement: |
    Dans chaque cas, les deux grandeurs sont-elles proportionnelles ? Justifie.
    a. Le nombre de timbres à 2 € achetés et le prix payé.
    b. L'âge d'un chat et sa masse : il pèse 4 kg à 2 ans et 5 kg à 4 ans.
    c. La longueur du côté d'un carré et son périmètre.
  hint: |
    Demande-toi si l'on multiplie toujours par le même nombre. Que se passe-t-il quand la première grandeur double ?
  parts:
    a:
      section: reconnaitre
      right: Oui, on multiplie toujours par 2.
      nudge: Calcule le prix de 1, de 3, puis de 10 timbres.
      wrong:
        Oui, on ajoute toujours 2 au nombre de timbres.: Dix timbres ne coûtent pas 12 €.
        Non, le prix payé change.: Il change, mais chaque timbre garde le même prix.
    b:
      right: Non, l'âge double mais pas la masse.
      nudge: Que devient l'âge entre les deux pesées ? Et la masse ?
      wrong:
        Oui, les deux augmentent ensemble.: Augmenter ensemble ne suffit pas.
    c:
      right: Oui, on multiplie toujours par 4.
      nudge: Comment calcules-tu le périmètre d'un carré ?
      wrong:
        Non, cela dépend du carré.: Le calcul est le même pour tous les carrés.
  solution: |
    a. On obtient toujours le prix en multipliant le nombre de timbres par 2. Les grandeurs sont proportionnelles.
    b. De 2 ans à 4 ans, l'âge double. Le double de 4 kg est 8 kg, mais le chat pèse 5 kg. Les grandeurs ne sont pas proportionnelles.
    c. On obtient toujours le périmètre en multipliant la longueur du côté par 4. Les grandeurs sont proportionnelles.
- id: compote
  stars: 1
  statement: |
    Pour 6 pots de compote, Maël utilise 900 g de pommes. Quelle masse de pommes lui faut-il :
    a. pour 12 pots ?
    b. pour 2 pots ?
  hint: |
    Compare chaque nombre de pots à 6, avec les mots « fois plus » ou « fois moins ».
  parts:
    a:
      section: multiplier
      expected: 1800
      unit: g
      check: 900 \times 12/6
      nudge: Combien de fois plus de pots y a-t-il ?
      wrong:
        906: Six pots de plus ne demandent pas 6 g de plus.
    b:
      expected: 300
      unit: g
      check: 900 \times 2/6
      nudge: Par combien divises-tu pour passer de 6 pots à 2 pots ?
      wrong:
        450: C'est la masse pour 3 pots.
  solution: |
    La masse de pommes est proportionnelle au nombre de pots.
    a. Pour 2 fois plus de pots, il faut 2 fois plus de pommes : $900 \times 2 = 1800$. Il faut 1 800 g de pommes.
    b. Pour 3 fois moins de pots, il faut 3 fois moins de pommes : $900 \div 3 = 300$. Il faut 300 g de pommes.
- id: briques
  stars: 1
  statement: |
    5 briques identiques pèsent 15 kg. Combien pèsent 8 de ces briques ?
  hint: |
    Cherche d'abord la masse d'une seule brique.
  parts:
    q1:
      section: unite
      expected: 24
      unit: kg
      check: 15/5 \times 8
      nudge: Cherche la masse d'une seule brique.
      wrong:
        18: Trois briques de plus ne pèsent pas 3 kg de plus.
  solution: |
    Les briques sont identiques, donc la masse est proportionnelle à leur nombre.
    Une brique pèse 3 kg, car $15 \div 5 = 3$.
    $$3 \times 8 = 24$$
    8 briques pèsent 24 kg.
- id: miel
  stars: 2
  statement: |
    Le prix du miel est proportionnel à sa masse. Trouve les trois prix manquants sans calculer le prix d'un kilogramme.
    | Masse (kg) | Prix (€) |
    | 3 | 42 |
    | 7 | 98 |
    | 10 | ? |
    | 4 | ? |
    | 5 | ? |
  hint: |
    Comment obtenir 10, puis 4, à partir de 3 et de 7 ? Sers-toi ensuite d'un de tes résultats.
  parts:
    q1:
      section: additionner
      ask: Le prix de 10 kg
      expected: 140
      unit: €
      check: 42+98
      nudge: Fabrique 10 kg avec les deux masses connues.
      wrong:
        101: Ajoute le prix de 3 kg, pas 3 €.
    q2:
      ask: Le prix de 4 kg
      expected: 56
      unit: €
      check: 98-42
      nudge: Regarde l'écart entre les deux premières lignes.
      wrong:
        43: Un kilogramme de plus ne coûte pas 1 €.
    q3:
      section: multiplier
      ask: Le prix de 5 kg
      expected: 70
      unit: €
      check: (42+98)/2
      nudge: Compare 5 kg à 10 kg.
  solution: |
    Comme $3 + 7 = 10$, on additionne les prix : $42 + 98 = 140$. Donc 10 kg coûtent 140 €.
    Comme $7 - 3 = 4$, on soustrait les prix : $98 - 42 = 56$. Donc 4 kg coûtent 56 €.
    5 kg, c'est la moitié de 10 kg : $140 \div 2 = 70$. Donc 5 kg coûtent 70 €.
- id: canoe
  stars: 2
  statement: |
    Voici les tarifs d'un loueur de canoës.
    | Durée (h) | 1 | 2 | 3 | 6 |
    | Prix (€) | 9 | 18 | 27 | 45 |
    a. Le prix est-il proportionnel à la durée ?
    b. Quel prix faudrait-il changer pour qu'il le soit, et par quoi le remplacer ?
  hint: |
    Pars du prix d'une heure et teste chaque colonne, jusqu'à la dernière.
  parts:
    a:
      section: tableau
      right: Non
      nudge: Teste toutes les colonnes avec le prix d'une heure.
      wrong:
        Oui: Une seule colonne différente suffit. Va jusqu'au bout.
    b:
      ask: Le prix à changer, puis le nouveau prix, en euros
      expected: 45 ; 54
      check:
        python: print([v for d,p in [(1,9),(2,18),(3,27),(6,45)] if p!=9*d for v in (p,9*d)])
      nudge: Chaque heure devrait coûter autant que la première.
      wrong:
        45 ; 36: La dernière colonne correspond à 6 h, pas à 4 h.
  solution: |
    a. Une heure coûte 9 €. On a bien $2 \times 9 = 18$ et $3 \times 9 = 27$. Mais $6 \times 9 = 54$, alors que le tarif indique 45 €.
    Le prix n'est donc pas proportionnel à la durée.
    b. Seule la dernière colonne ne convient pas. Il faudrait que 6 h coûtent 54 €.
- id: tresor
  stars: 2
  statement: |
    Sur cette carte, le côté d'un carreau représente 25 m. Un pirate suit le chemin tracé, de sa barque jusqu'au trésor.
    a. Quelle distance parcourt-il ?
    b. Il creuse ensuite un tunnel tout droit, de 150 m. Combien de côtés de carreau ce tunnel mesure-t-il sur la carte ?
  figure: tresor
  hint: |
    Compte les côtés de carreau que suit le chemin. Pour le tunnel, cherche combien de côtés représentent 50 m.
  parts:
    a:
      section: utiliser-echelle
      expected: 300
      unit: m
      check: (3+3+4+2) \times 25
      nudge: Compte les côtés de carreau le long du chemin.
      wrong:
        12: Chaque côté de carreau représente 25 m.
    b:
      expected: 6
      check: 150/25
      nudge: Combien de fois 25 m y a-t-il dans le tunnel ?
      wrong:
        3750: Les 150 m sont déjà la longueur réelle.
  solution: |
    a. Le chemin suit $3 + 3 + 4 + 2 = 12$ côtés de carreau.
    $$12 \times 25 = 300$$
    Le pirate parcourt 300 m.
    b. 50 m sont représentés par 2 côtés de carreau. Or 150 m, c'est 3 fois plus : $2 \times 3 = 6$.
    Sur la carte, le tunnel mesure 6 côtés de carreau.
- id: peinture-verte
  stars: 3
  statement: |
    Inès obtient un beau vert en mélangeant 4 L de peinture bleue et 6 L de peinture jaune. Pour en avoir davantage, Tom ajoute 2 L de chaque couleur à ce mélange.
    a. Tom obtient-il le même vert qu'Inès ? Justifie.
    b. Quelle quantité de bleu et de jaune faut-il pour préparer 35 L du vert d'Inès ?
  hint: |
    Cherche combien de jaune va avec 2 L de bleu dans le mélange d'Inès. Combien de vert obtient-on alors ?
  parts:
    a:
      section: reconnaitre
      right: Non, son vert est plus bleu.
      nudge: Chez Inès, combien de jaune va avec 2 L de bleu ?
      wrong:
        Oui, il ajoute autant de chaque couleur.: Le mélange d'Inès ne contient pas autant de chaque couleur.
        Non, son vert est plus jaune.: Pour 2 L de bleu, il fallait 3 L de jaune.
    b:
      section: multiplier
      ask: Le bleu, puis le jaune, en litres
      expected: 14 ; 21
      check: (35 \times 4/(4+6) ; 35 \times 6/(4+6))
      nudge: Cherche d'abord la recette de 5 L de vert.
      wrong:
        16,5 ; 18,5: Ajouter autant de chaque couleur change le vert.
  solution: |
    a. En divisant les quantités d'Inès par 2, on voit qu'il faut 3 L de jaune pour 2 L de bleu.
    Tom a ajouté 2 L de bleu, mais seulement 2 L de jaune au lieu de 3 L. Il n'obtient pas le même vert : le sien est plus bleu.
    b. Avec 2 L de bleu et 3 L de jaune, on obtient 5 L de vert. Comme $5 \times 7 = 35$, il en faut 7 fois plus.
    $$2 \times 7 = 14$$
    $$3 \times 7 = 21$$
    Il faut 14 L de bleu et 21 L de jaune. On vérifie : $14 + 21 = 35$.
- id: gaufres
  stars: 3
  statement: |
    Pour 8 gaufres, il faut 200 g de farine, 2 œufs et 30 cL de lait. Yanis a 1 kg de farine, 9 œufs et 1,2 L de lait.
    Combien de gaufres peut-il préparer au maximum en respectant la recette ?
  hint: |
    Convertis, puis cherche combien de gaufres chaque ingrédient permet de faire. Lequel manquera en premier ?
  parts:
    q1:
      section: multiplier
      expected: 32
      unit: gaufres
      check: 8 \times \min(1000/200 ; 9/2 ; 120/30)
      nudge: Pour chaque ingrédient, cherche combien de gaufres il permet.
      wrong:
        40: Il y a assez de farine, mais le reste ?
        36: Les œufs suffisent. Vérifie le lait.
  solution: |
    **Farine.** 1 kg = 1 000 g, soit 5 fois 200 g. Cela permet de faire $8 \times 5 = 40$ gaufres.
    **Œufs.** Un œuf permet de faire $8 \div 2 = 4$ gaufres, donc 9 œufs permettent d'en faire $4 \times 9 = 36$.
    **Lait.** 1,2 L = 120 cL, soit 4 fois 30 cL. Cela permet de faire $8 \times 4 = 32$ gaufres.
    Le lait manque en premier : Yanis peut préparer 32 gaufres au maximum.
- id: deux-cartes
  stars: 3
  statement: |
    Sur la carte de Zoé, un lac long de 12 km mesure 4 cm. Sur la carte de Karim, 1 cm représente 2 km.
    a. Quelle distance réelle 1 cm représente-t-il sur la carte de Zoé ?
    b. Une route mesure 7 cm sur la carte de Zoé. Combien mesure-t-elle sur celle de Karim ?
  hint: |
    Pour passer d'une carte à l'autre, calcule la longueur réelle de la route.
  parts:
    a:
      section: echelle
      expected: 3
      unit: km
      check: 12/4
      nudge: Partage la longueur du lac entre ses 4 cm.
      wrong:
        48: 1 cm représente moins que le lac entier.
    b:
      section: utiliser-echelle
      expected: 10,5
      unit: cm
      check: 7 \times (12/4)/2
      nudge: Passe par la longueur réelle de la route.
      wrong:
        21: C'est la longueur réelle, en kilomètres.
        14: Les 7 cm sont mesurés sur la carte de Zoé.
  solution: |
    a. 4 cm représentent 12 km, et $12 \div 4 = 3$. Sur la carte de Zoé, 1 cm représente 3 km.
    b. La route mesure en réalité 21 km, car $7 \times 3 = 21$.
    Sur la carte de Karim, on cherche combien de fois il y a 2 km dans 21 km.
    $$21 \div 2 = 10,5$$
    La route y mesure 10,5 cm.
