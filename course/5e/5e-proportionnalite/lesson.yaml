- id: coefficient
  kind: definition
  title: Le coefficient de proportionnalité
  keywords: [retour à l'unité, règle de trois, quatrième proportionnelle]
  body: |
    Deux grandeurs sont **proportionnelles** quand on obtient les valeurs de l'une en multipliant celles de l'autre **toujours par le même nombre**, le **coefficient de proportionnalité**.
    | Cerises (kg) | 2 | 3 | 4,5 |
    | Prix (€) | 12 | 18 | 27 |
    Ici, le coefficient est $12 \div 2 = 6$ : c'est le prix d'un kilogramme. Ainsi, 7 kg coûtent $7 \times 6 = 42$ €, et avec 30 € on achète $30 \div 6 = 5$ kg.
    Deux grandeurs qui augmentent ensemble ne sont pas toujours proportionnelles : à 24 ans, on n'est pas deux fois plus grand qu'à 12 ans.
  tutor: |
    Le coefficient répond à la question « combien pour un seul ? ». Quand tu le connais, tu as la clé de toutes les colonnes.
- id: reconnaitre
  kind: method
  title: Reconnaître un tableau de proportionnalité
  body: |
    Le prix de ces tours de manège est-il proportionnel à leur nombre ?
    | Tours | 2 | 4 | 10 |
    | Prix (€) | 5 | 10 | 22 |
  steps:
    - |
      Dans **chaque** colonne, divise le nombre du bas par celui du haut.
    - |
      Compare les quotients : $5 \div 2 = 2,5$, $10 \div 4 = 2,5$, mais $22 \div 10 = 2,2$.
    - |
      Conclus : ils ne sont pas tous égaux, donc le prix n'est pas proportionnel au nombre de tours. Le plus petit quotient donne le tarif le plus avantageux : 2,20 € le tour.
  mood: warning
  tutor: |
    Ne t'arrête pas après deux colonnes ! L'intrus se cache souvent au fond, là où le marchand fait un prix de gros.
- id: graphique
  kind: diagram
  title: La proportionnalité sur un graphique
  body: |
    Pour représenter un tableau, on place un point par colonne : la première ligne donne l'abscisse, la seconde l'ordonnée.
    Les grandeurs sont proportionnelles exactement quand les points sont **alignés avec l'origine** du repère. C'est le cas du graphique 1 seulement.
    Un point bien lisible donne alors le coefficient. Si une telle droite passe par $(4 ; 14)$, il vaut $14 \div 4 = 3,5$. À l'abscisse 20, même hors du dessin, correspond $20 \times 3,5 = 70$.
  figure: trois-graphiques
  mood: warning
  tutor: |
    Une ligne droite ne suffit pas. Pour zéro cerise, tu dois payer zéro euro : si la droite rate l'origine, il y a des frais cachés.
- id: vitesse
  kind: example
  title: Utiliser une vitesse moyenne
  body: |
    Une cycliste parcourt 54 km en 3 h. À la même allure, quelle distance parcourt-elle en 2 h 30 min ? Combien de temps lui faut-il pour 72 km ?
  steps:
    - |
      Le coefficient est la distance parcourue en une heure, sa **vitesse moyenne** : $54 \div 3 = 18$ km/h.
    - |
      Deux heures et demie font 2,5 h. On multiplie par le coefficient : $2,5 \times 18 = 45$ km.
    - |
      Dans l'autre sens, on divise par le coefficient : $72 \div 18 = 4$ h.
      | Durée (h) | 3 | 2,5 | 4 |
      | Distance (km) | 54 | 45 | 72 |
    - |
      **Avec des minutes**, on convertit d'abord en heures. Pour 5 km en 15 min : $15 \div 60 = 0,25$ h, donc la vitesse est $5 \div 0,25 = 20$ km/h.
  tutor: |
    Dans le tableau, le coefficient est un ascenseur : on multiplie pour descendre, on divise pour remonter.
- id: echelle
  kind: method
  title: Utiliser une échelle
  keywords: [carte, plan, maquette]
  body: |
    Sur un plan, les longueurs sont proportionnelles aux longueurs réelles. L'**échelle** est le quotient d'une longueur du plan par la longueur réelle, **dans la même unité**.
    Sur une carte à l'échelle $\frac{1}{50 000}$, un sentier mesure 7 cm. Quelle est sa longueur réelle ?
  steps:
    - |
      Traduis l'échelle : 1 cm sur la carte représente 50 000 cm sur le terrain.
    - |
      Multiplie, en restant en centimètres : $7 \times 50 000 = 350 000$ cm.
    - |
      Convertis à la fin : 350 000 cm font 3 500 m, soit 3,5 km.
    - |
      **Du terrain à la carte**, divise : 2 km font 200 000 cm, et $200 000 \div 50 000 = 4$ cm.
    - |
      **Pour trouver une échelle**, prends une seule unité. Si 5 cm représentent 10 m, soit 1 000 cm, elle vaut $\frac{5}{1 000} = \frac{1}{200}$.
    - |
      **Pour une aire réelle**, calcule d'abord les longueurs réelles. À l'échelle $\frac{1}{200}$, un rectangle de 3 cm sur 2 cm représente 6 m sur 4 m, soit 24 m².
  mood: warning
  tutor: |
    Une échelle ne change jamais d'unité toute seule. Si 1 cm représente 2 km, elle ne vaut pas un demi, sinon ton plan serait large comme la moitié de la ville !
- id: appliquer
  kind: definition
  title: Appliquer un pourcentage
  body: |
    Un chocolat à **70 %** de cacao contient 70 g de cacao pour 100 g de chocolat, et la même proportion dans n'importe quel morceau.
    Prendre 70 % d'une quantité, c'est la multiplier par $\frac{70}{100}$, donc par 0,7. Dans 250 g de ce chocolat, il y a $250 \times 0,7 = 175$ g de cacao.
    Pour **retrouver le tout**, on passe par 1 %. Si 70 % font 175 g, alors 1 % fait $175 \div 70 = 2,5$ g, et 100 % font 250 g.
  figure: tablette
  tutor: |
    De tête, passe par 10 % : il suffit de diviser par 10. Pour 250 g, cela fait 25 g, et 70 %, c'est sept fois plus.
- id: calculer-pourcentage
  kind: example
  title: Comparer deux proportions
  keywords: [calculer un pourcentage]
  body: |
    En 5e A, 15 élèves sur 25 viennent à pied. En 5e B, ils sont 13 sur 20. Dans quelle classe la proportion de piétons est-elle la plus grande ?
  steps:
    - |
      Une **proportion** est le quotient de la partie par le tout. En 5e A : $\frac{15}{25} = \frac{60}{100}$, soit 60 %.
    - |
      En 5e B : $\frac{13}{20} = \frac{65}{100}$, soit 65 %.
    - |
      La proportion est plus grande en 5e B, alors que les piétons y sont moins nombreux.
    - |
      **Pour les deux classes réunies**, on additionne les effectifs, jamais les pourcentages : $\frac{15 + 13}{25 + 20} = \frac{28}{45}$, soit environ 62 %.
  mood: thinking
  tutor: |
    Un pourcentage met tout le monde sur la même ligne de départ : on fait comme si chaque classe avait cent élèves.
- id: remise
  kind: example
  title: Calculer un prix soldé
  keywords: [réduction, remise, soldes, augmentation]
  body: |
    Un sac à 45 € est vendu avec une remise de 20 %. Quel est son nouveau prix ?
  steps:
    - |
      On calcule la remise : $45 \times 0,2 = 9$ €.
    - |
      On la retire du prix de départ : $45 - 9 = 36$ €.
    - |
      Le sac coûte maintenant 36 €.
    - |
      Pour une **hausse** de 20 %, on ajouterait au lieu de retirer : $45 + 9 = 54$ €.
  tutor: |
    Relis la question avant de poser ton stylo. Les 9 €, c'est ce que tu gardes dans ta poche, pas ce que tu donnes à la caisse.
