- id: oui-ou-non
  stars: 1
  statement: |
    Dans chaque cas, les deux grandeurs sont-elles proportionnelles ? Justifie.
    a. Le nombre de timbres à 2 € achetés et le prix payé.
    b. L'âge d'un chat et sa masse : il pèse 4 kg à 2 ans et 5 kg à 4 ans.
    c. La longueur du côté d'un carré et son périmètre.
  hint: |
    Demande-toi si l'on multiplie toujours par le même nombre. Que se passe-t-il quand la première grandeur double ?
  answer: |
    a. Oui ; b. non ; c. oui.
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
  answer: |
    1 800 g pour 12 pots et 300 g pour 2 pots.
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
  answer: |
    24 kg.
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
  answer: |
    140 € pour 10 kg, 56 € pour 4 kg et 70 € pour 5 kg.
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
  answer: |
    Non : il faudrait remplacer 45 € par 54 €.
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
  answer: |
    a. 300 m ; b. 6 côtés de carreau.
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
  answer: |
    a. Non, il manque 1 L de jaune ; b. 14 L de bleu et 21 L de jaune.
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
  answer: |
    32 gaufres.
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
  answer: |
    a. 3 km ; b. 10,5 cm.
  solution: |
    a. 4 cm représentent 12 km, et $12 \div 4 = 3$. Sur la carte de Zoé, 1 cm représente 3 km.
    b. La route mesure en réalité 21 km, car $7 \times 3 = 21$.
    Sur la carte de Karim, on cherche combien de fois il y a 2 km dans 21 km.
    $$21 \div 2 = 10,5$$
    La route y mesure 10,5 cm.
