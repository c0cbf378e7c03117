- id: grandeurs-proportionnelles
  kind: definition
  title: Deux grandeurs proportionnelles
  body: |
    Une **grandeur** est ce que l'on peut mesurer ou compter : une masse, un prix, une durée, un nombre d'objets.
    Deux grandeurs sont **proportionnelles** lorsqu'on obtient les valeurs de l'une en multipliant les valeurs de l'autre **toujours par le même nombre**, différent de zéro.
    Des cerises sont vendues 6 € le kilogramme. Pour 2 kg, on paie 12 €. Pour 5 kg, on paie 30 €. On multiplie toujours par 6 : le prix est proportionnel à la masse.
    Dans ce cas, si une grandeur est multipliée par 2, par 3 ou par 10, l'autre l'est aussi.
  tutor: |
    Mon test préféré : « Si j'en prends le double, est-ce que je paie le double ? Et pour le triple ? » Un seul « non », et ce n'est pas proportionnel !
- id: reconnaitre
  kind: method
  title: Reconnaître la proportionnalité
  body: |
    Dans une piscine, 2 entrées coûtent 8 € et 10 entrées coûtent 35 €. Le prix est-il proportionnel au nombre d'entrées ?
  steps:
    - |
      Repère les deux grandeurs. Ici, ce sont le nombre d'entrées et le prix.
    - |
      Cherche ce que l'on obtiendrait s'il y avait proportionnalité. 10 entrées, c'est 5 fois plus que 2 entrées. On paierait donc 5 fois plus.
      $$8 \times 5 = 40$$
    - |
      Compare avec l'énoncé, puis conclus : « On paie 35 € et non 40 €, donc le prix **n'est pas proportionnel** au nombre d'entrées. »
    - |
      Un seul désaccord suffit pour répondre « non ». Pour répondre « oui », il faut vérifier **toutes** les valeurs données.
  mood: warning
  tutor: |
    Grandir ensemble ne suffit pas ! Ta taille augmente avec ton âge. Mais si tu mesures 1,40 m à 10 ans, tu ne mesureras pas 2,80 m à 20 ans. Ouf pour les plafonds !
- id: fois-plus
  kind: diagram
  title: « Fois plus » ou « de plus » ?
  body: |
    Nina a 3 billes.
    - Sami en a **4 de plus** que Nina. On additionne : $3 + 4 = 7$.
    - Lou en a **4 fois plus** que Nina. On multiplie : $3 \times 4 = 12$.
    Dans l'autre sens, Nina en a **4 fois moins** que Lou. On divise : $12 \div 4 = 3$.
    En proportionnalité, on raisonne avec « fois plus » et « fois moins ».
  figure: billes
  mood: warning
  tutor: |
    Un tout petit mot change tout. Dès que tu lis « fois », sors ta photocopieuse : 4 fois plus, c'est 4 paquets identiques, pas 4 billes ajoutées.
- id: multiplier
  kind: method
  title: Multiplier ou diviser les deux grandeurs
  keywords: [recette, linéarité]
  body: |
    Quand deux grandeurs sont proportionnelles, on peut multiplier ou diviser leurs valeurs **par un même nombre**, différent de zéro.
    Il faut 6 œufs pour un gâteau de 8 parts. Combien en faut-il pour 24 parts ?
  steps:
    - |
      Vérifie que la situation est proportionnelle. C'est le cas d'une recette dont les parts gardent la même taille.
    - |
      Cherche combien de fois plus, ou de fois moins, on en veut. Comme $8 \times 3 = 24$, on veut 3 fois plus de parts.
    - |
      Fais la même opération sur l'autre grandeur.
      $$6 \times 3 = 18$$
    - |
      Rédige : « Pour 3 fois plus de parts, il faut 3 fois plus d'œufs, soit 18 œufs. »
      Pour 4 parts, il en faudrait 2 fois moins que pour 8 parts, soit 3 œufs.
    - |
      Tu peux enchaîner deux étapes. Pour 20 parts, passe par 4 parts et leurs 3 œufs. Il en faut 5 fois plus : $3 \times 5 = 15$ œufs.
  mood: warning
  tutor: |
    « 16 parts de plus, donc 16 œufs de plus » ? Surtout pas, tu ferais une omelette ! Ajouter le même nombre aux deux grandeurs abîme la recette.
- id: additionner
  kind: example
  title: Réunir deux quantités connues
  body: |
    Dans une situation de proportionnalité, on peut **additionner** ou **soustraire** deux valeurs d'une grandeur. On fait alors de même avec les deux valeurs qui leur correspondent.
    Un tissu est vendu au mètre. On paie 13,50 € pour 3 m et 22,50 € pour 5 m. Combien coûtent 8 m ? Et 2 m ?
  figure: tissu
  steps:
    - |
      Le prix est proportionnel à la longueur, et $3 + 5 = 8$. On additionne donc le prix de 3 m et le prix de 5 m.
    - |
      $$13,50 + 22,50 = 36$$
      8 m de tissu coûtent **36 €**.
    - |
      Pour 2 m, on remarque que $5 - 3 = 2$. On soustrait les prix.
      $$22,50 - 13,50 = 9$$
      2 m de tissu coûtent **9 €**.
  tutor: |
    Imagine deux achats que tu poses ensemble à la caisse. Les mètres vont avec les mètres, les euros vont avec les euros. On ne les mélange jamais.
- id: unite
  kind: method
  title: Passer par l'unité
  keywords: [règle de trois, retour à l'unité, prix unitaire]
  body: |
    Parfois, aucun lien simple n'apparaît entre les nombres. On cherche alors la valeur pour **une seule unité** : c'est le **retour à l'unité**.
    4 cahiers identiques coûtent 10 €. Combien coûtent 7 de ces cahiers, sans promotion ?
  steps:
    - |
      Divise pour trouver la valeur d'une unité. Un cahier coûte 4 fois moins que 4 cahiers.
      $$10 \div 4 = 2,5$$
    - |
      Multiplie par la quantité demandée. 7 cahiers coûtent 7 fois plus qu'un cahier.
      $$2,5 \times 7 = 17,5$$
    - |
      Conclus avec l'unité : « 7 cahiers coûtent 17,50 €. »
    - |
      Contrôle : 7 cahiers, c'est un peu moins que le double de 4 cahiers. On trouve bien un peu moins de 20 €.
    - |
      L'unité sert aussi à comparer des offres. Dans un lot de 5 cahiers à 12 €, un cahier revient à $12 \div 5 = 2,40$ €. C'est moins cher que 2,50 €.
  mood: thinking
  tutor: |
    C'est comme un ascenseur : je descends à l'étage 1, puis je monte à l'étage que je veux. Pour savoir quoi diviser, je me dis : « Je partage les euros entre les cahiers. »
- id: tableau
  kind: definition
  title: Le tableau de proportionnalité
  body: |
    Un **tableau de proportionnalité** présente les valeurs de deux grandeurs proportionnelles.
    - Chaque ligne porte le **nom d'une grandeur** et son **unité**.
    - Chaque colonne contient deux valeurs qui vont ensemble.
    Un robinet verse 8 L d'eau par minute.
    | Durée (min) | 1 | 3 | 6 | 9 |
    | Volume (L) | 8 | 24 | 48 | 72 |
    On retrouve toutes les méthodes dans ce tableau. Pour 9 min, on peut :
    - partir d'une minute : $8 \times 9 = 72$ ;
    - tripler le volume versé en 3 min : $24 \times 3 = 72$ ;
    - réunir 3 min et 6 min : $24 + 48 = 72$.
  tutor: |
    Un tableau, c'est une commode : une grandeur par tiroir, et une étiquette sur chaque tiroir. Mais ranger des nombres ne les rend pas proportionnels. Vérifie d'abord !
- id: echelle
  kind: diagram
  title: L'échelle d'un plan
  body: |
    Sur un plan ou une carte **à l'échelle**, les longueurs dessinées sont proportionnelles aux longueurs réelles.
    L'échelle peut être donnée par une phrase, comme « 1 cm représente 50 m », ou par un petit segment.
    Sur ce plan, le côté d'un carreau représente 50 m. Le chemin de l'école au stade suit 6 côtés de carreau.
    $$6 \times 50 = 300$$
    En réalité, ce chemin mesure 300 m.
  figure: plan-stade
  tutor: |
    Un plan, c'est le monde vu par un oiseau très haut dans le ciel. Tout a rétréci de la même façon : une rue deux fois plus longue reste deux fois plus longue.
- id: utiliser-echelle
  kind: example
  title: De la carte au terrain, et retour
  keywords: [échelle, maquette, distance réelle]
  body: |
    Sur une carte, 1 cm représente 4 km. Deux villages y sont séparés par 3,5 cm. Quelle est leur distance réelle ? Et combien mesure, sur la carte, un canal de 36 km ?
  steps:
    - |
      Chaque centimètre de la carte représente 4 km.
      $$3,5 \times 4 = 14$$
      Les villages sont à **14 km** l'un de l'autre.
    - |
      Pour le canal, on cherche combien de fois il y a 4 km dans 36 km.
      $$36 \div 4 = 9$$
      Sur la carte, le canal mesure **9 cm**.
    - |
      On peut ranger les résultats dans un tableau.
      | Carte (cm) | 1 | 3,5 | 9 |
      | Réalité (km) | 4 | 14 | 36 |
    - |
      Si l'échelle n'est pas donnée, on cherche d'abord ce que représente 1 cm. Une tour de 60 m mesure 20 cm sur une maquette : 1 cm représente $60 \div 20 = 3$ m.
  mood: thinking
  tutor: |
    À la fin, je regarde toujours si ma réponse est raisonnable. Un trait de 144 cm sur ma carte ? Il dépasserait de la table : j'ai dû multiplier au lieu de diviser.
