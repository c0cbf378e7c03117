- id: effectifs
  kind: definition
  title: Valeurs et effectifs
  body: |
    On demande à 20 élèves combien de livres ils ont lus pendant les vacances. Chaque réponse possible est une **valeur**. L'**effectif** d'une valeur est le nombre de fois où elle apparaît.
    | Livres lus | 0 | 1 | 2 | 3 |
    | Effectif | 3 | 8 | 5 | 4 |
    L'**effectif total** est la somme des effectifs : $3 + 8 + 5 + 4 = 20$.
    Le nombre de livres lus en tout est différent : $3 \times 0 + 8 \times 1 + 5 \times 2 + 4 \times 3 = 30$.
    Pour remplir un tel tableau, on parcourt la liste des réponses une seule fois, en barrant chacune dès qu'elle est comptée.
  mood: warning
  tutor: |
    Les deux lignes contiennent des nombres, mais pas les mêmes choses : en haut des livres, en bas des élèves. Lis la colonne en phrase : « 8 élèves ont lu 1 livre ».
- id: frequence
  kind: method
  title: Calculer une fréquence
  body: |
    La **fréquence** d'une valeur est le quotient de son effectif par l'effectif total. Cherchons celle de la réponse « 1 livre ».
  steps:
    - |
      Repère son effectif, 8, et l'effectif total, 20.
    - |
      Écris le quotient sous la forme demandée : fraction, décimal ou pourcentage.
      $$\frac{8}{20} = 0,4 = 40\%$$
    - |
      Contrôle : une fréquence est entre 0 et 1, et la somme de toutes les fréquences vaut 1, soit 100 %. Il reste donc $1 - 0,4 = 0,6$ pour les autres réponses.
  tutor: |
    Huit élèves, est-ce beaucoup ? Dans une classe, oui ; dans tout un collège, non. La fréquence répond à cette question, l'effectif seul ne le peut pas.
- id: choisir
  kind: diagram
  title: Quel diagramme choisir ?
  keywords: [diagramme en barres, diagramme en bâtons]
  body: |
    - Un **diagramme en barres** sert à comparer des effectifs. La hauteur de chaque barre est proportionnelle à l'effectif.
    - Un **diagramme circulaire** montre comment un tout se partage.
    - Un **graphique** fait de points reliés montre une évolution dans le temps.
    Pour tracer un diagramme en barres, on gradue régulièrement l'axe vertical à partir de zéro, et on donne un titre à chaque axe.
    Combien d'élèves ont lu **au moins** 2 livres ? On additionne les hauteurs des barres « 2 » et « 3 » : $5 + 4 = 9$ élèves.
  figure: livres
  tutor: |
    « Qui a le plus ? » : des barres. « Quelle part du gâteau ? » : un disque. « Ça monte ou ça descend ? » : une courbe.
- id: circulaire
  kind: method
  title: Construire un diagramme circulaire
  keywords: [camembert, angle d'un secteur]
  body: |
    L'angle de chaque secteur est **proportionnel à l'effectif**, et le disque entier mesure 360°. Représentons les 24 desserts choisis par une classe : 12 fruits, 6 yaourts, 4 gâteaux et 2 glaces.
  figure: desserts
  steps:
    - |
      Calcule l'angle pour un dessert : $360 \div 24 = 15$, soit 15°.
    - |
      Multiplie chaque effectif par 15 : tu obtiens 180°, 90°, 60° et 30°. Vérifie que la somme fait 360°.
    - |
      Trace un rayon, puis reporte les angles au rapporteur, chacun à partir du rayon précédent. Ajoute une légende.
    - |
      **Avec un pourcentage**, prends cette part de 360° : pour 15 %, l'angle mesure $0,15 \times 360° = 54°$.
    - |
      **Pour lire le diagramme**, divise par l'angle d'un dessert : le secteur de 60° représente $60 \div 15 = 4$ desserts.
  mood: warning
  tutor: |
    Les yaourts font 25 % des desserts, mais leur angle ne mesure pas 25° ! Un tour complet compte 360 degrés, et non 100 : un quart de tour, c'est 90°.
- id: esprit-critique
  kind: example
  title: Ne pas se laisser tromper
  keywords: [graphique trompeur]
  body: |
    Une publicité montre ce diagramme et annonce : « Notre pile dure trois fois plus longtemps ! » Est-ce vrai ?
  figure: piles
  steps:
    - |
      La barre de droite est bien trois fois plus haute. Mais l'axe vertical **ne commence pas à zéro**.
    - |
      On lit les nombres : 50 h pour l'autre pile, 54 h pour celle de la publicité.
    - |
      Elle ne dure que 4 h de plus : la durée est multipliée par $54 \div 50 = 1,08$. Pour durer trois fois plus longtemps, il lui faudrait 150 h.
  mood: thinking
  tutor: |
    Avant de regarder le dessin, mène l'enquête : le titre, les unités, et le premier nombre de chaque axe.
- id: moyenne
  kind: definition
  title: La moyenne
  body: |
    La **moyenne** d'une série est **la somme des valeurs divisée par le nombre de valeurs**. C'est la part de chacun si l'on partageait le total équitablement.
    Quatre amis ont ramassé 2, 7, 3 et 8 coquillages.
    $$(2 + 7 + 3 + 8) \div 4 = 5$$
    Ils en ont ramassé 5 en moyenne, même si aucun n'en a exactement 5. La moyenne est toujours comprise entre la plus petite et la plus grande valeur.
  figure: niveler
  tutor: |
    Ce sont des tas de sable que tu égalises au râteau : ce qui dépasse des grands vient combler les petits.
- id: calculer-moyenne
  kind: example
  title: Une moyenne avec des zéros
  body: |
    Voici la pluie tombée chaque jour d'une semaine, en millimètres : 4 ; 0 ; 9 ; 0 ; 0 ; 2 ; 6. Quelle est la moyenne par jour ?
  steps:
    - |
      On additionne : $4 + 9 + 2 + 6 = 21$ mm.
    - |
      On compte **toutes** les valeurs : il y a 7 jours.
    - |
      On divise : $21 \div 7 = 3$. Il est tombé en moyenne 3 mm de pluie par jour.
    - |
      **Des valeurs négatives** gardent leur signe. Pour $-3$ °C, 0 °C et 9 °C, la somme est 6 et la moyenne $6 \div 3 = 2$ °C.
  mood: warning
  tutor: |
    Un zéro n'ajoute rien à la somme, mais il compte dans le partage. Un jour sans pluie reste un jour de la semaine !
- id: retrouver
  kind: example
  title: Retrouver une valeur grâce à la moyenne
  body: |
    Aux fléchettes, Maya a marqué 14, 9 et 11 points. Combien doit-elle marquer au quatrième lancer pour avoir une moyenne de 13 ?
  steps:
    - |
      Une moyenne de 13 sur 4 lancers demande un total de $4 \times 13 = 52$ points.
    - |
      Elle a déjà $14 + 9 + 11 = 34$ points.
    - |
      Il lui faut $52 - 34 = 18$ points.
    - |
      **Si une valeur change**, on corrige le total. Avec 8 points de plus sur un lancer, il passerait de 52 à 60, et la moyenne à $60 \div 4 = 15$.
  tutor: |
    Derrière chaque moyenne se cache un total. Dès que tu bloques, fais-le sortir de sa cachette avec une multiplication.
