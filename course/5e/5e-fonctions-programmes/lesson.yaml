- id: en-fonction-de
  kind: definition
  title: Une grandeur en fonction d'une autre
  body: |
    Un plant de bambou mesure 10 cm, puis grandit de 5 cm par jour. Sa hauteur **dépend** du nombre de jours.
    Exprimer la hauteur $h$ **en fonction du** nombre de jours $j$, c'est écrire une **formule** qui permet de calculer $h$ quand on connaît $j$ :
    $$h = 10 + 5j$$
    Une grandeur peut aussi diminuer. Une bougie de 20 cm qui perd 2 cm par heure a pour longueur $L = 20 - 2t$ au bout de $t$ heures.
  tutor: |
    Pour trouver une formule, écris le calcul pour 2 jours, puis pour 7 jours, sans l'effectuer. Le seul nombre qui change, c'est ta lettre.
- id: tableau
  kind: method
  title: Construire un tableau de valeurs
  body: |
    Un **tableau de valeurs** range plusieurs résultats d'une même formule. Reprenons $h = 10 + 5j$.
  steps:
    - |
      Sur la première ligne, écris les valeurs que tu choisis pour $j$.
    - |
      Remplace $j$ par chacune d'elles. Pour $j = 2$ : $10 + 5 \times 2 = 20$.
    - |
      Écris chaque résultat sous sa valeur, avec les unités en tête de ligne.
      | Jours | 0 | 2 | 4 | 6 |
      | Hauteur (cm) | 10 | 20 | 30 | 40 |
    - |
      Pour **tester une formule**, essaie toutes les colonnes. Ainsi, $10j$ donne bien 20 pour $j = 2$, mais 40 pour $j = 4$ : elle ne convient pas.
    - |
      Pour **comparer deux formules**, calcule-les côte à côte. Un second plant, de hauteur $4 + 7j$, mesure 25 cm à 3 jours, comme le premier. À 4 jours, il l'a dépassé : 32 cm contre 30 cm.
  tutor: |
    Chaque colonne est une photo du bambou, avec sa date. Et ne double pas la hauteur quand les jours doublent : les 10 cm du départ, eux, ne doublent pas.
- id: tracer
  kind: diagram
  title: Du tableau au graphique
  body: |
    Chaque colonne du tableau donne un point. Pour représenter la hauteur **en fonction du** temps, on met le temps **en abscisse** et la hauteur **en ordonnée**.
    La colonne « 4 jours, 30 cm » donne le point $(4 ; 30)$. On relie les points quand les valeurs intermédiaires ont un sens.
    Le point $(3 ; 28)$ est-il sur le graphique ? Non, car pour $j = 3$, la formule donne $10 + 5 \times 3 = 25$.
  figure: bambou
  tutor: |
    Ce qui vient après « en fonction de » se couche sur l'axe horizontal. L'autre grandeur se tient debout.
- id: lire
  kind: method
  title: Lire un graphique dans les deux sens
  keywords: [lecture graphique, courbe]
  body: |
    Voici la température d'un thé en fonction du temps. Au bout de combien de temps est-il à 40 °C ?
  figure: the
  steps:
    - |
      Regarde l'unité de la donnée. Ce sont des degrés : pars de 40 sur l'axe vertical.
    - |
      Rejoins la courbe horizontalement, puis descends jusqu'à l'autre axe.
    - |
      Lis, et réponds avec l'unité : le thé est à 40 °C au bout de 20 min. Si l'on te donne un temps, fais le trajet dans l'autre sens.
    - |
      Pour une **durée**, repère le début et la fin. La courbe est au-dessus de 40 °C de 0 à 20 min : le thé reste à 40 °C ou plus pendant 20 min.
  mood: warning
  tutor: |
    Il y a un 40 sur chaque axe ! L'un parle de minutes, l'autre de degrés. C'est l'unité de la question qui te dit par quelle porte entrer.
- id: interpreter
  kind: example
  title: Raconter un trajet
  body: |
    Ce graphique donne la distance entre Jules et sa maison pendant une promenade, sur une route droite et toute plate. Que s'est-il passé ?
  figure: promenade
  steps:
    - |
      De 0 à 20 min, la courbe monte : Jules s'éloigne, jusqu'à 2 km de chez lui.
    - |
      De 20 à 30 min, elle est horizontale : le temps passe, mais la distance ne change pas. Il fait une pause.
    - |
      De 30 à 40 min, elle redescend à zéro : il rentre. Il refait les 2 km en 10 min, donc plus vite qu'à l'aller.
    - |
      La courbe finit à zéro, mais Jules a bien parcouru $2 + 2 = 4$ km en tout.
  mood: warning
  tutor: |
    Ce n'est pas le dessin d'une colline ! La courbe ne montre pas le paysage : elle montre un nombre qui grandit, puis qui diminue.
- id: coder
  kind: method
  title: Coder une formule avec des blocs
  keywords: [Scratch, algorithme, programme de calcul]
  body: |
    Écrivons un programme qui calcule $10 + 5j$ pour le nombre de jours que l'on tape.
  figure: code-bambou
  steps:
    - |
      Demande le nombre. Le bloc « réponse » contient alors ce qui a été tapé.
    - |
      Construis l'opération prioritaire : 5 fois la réponse. Dans Scratch, l'étoile est le signe de la multiplication.
    - |
      Glisse ce bloc dans celui de l'addition, puis fais dire le résultat. Teste avec une valeur connue : pour 4, tu dois obtenir 30.
  tutor: |
    Chaque bloc vert est une paire de parenthèses. Le plus enfoui est calculé le premier.
- id: prevoir
  kind: example
  title: Prévoir ce qu'un programme affiche
  body: |
    Que dit ce programme quand on tape 6 ?
  figure: code-prevoir
  steps:
    - |
      On repère le bloc le plus intérieur : la réponse, moins 2. Il vaut $6 - 2 = 4$.
    - |
      Ce résultat est multiplié par 7 : le programme dit 28.
    - |
      Pour un nombre $x$ quelconque, il calcule $(x - 2) \times 7$. Sur le papier, il faut écrire les parenthèses.
    - |
      **Et s'il a dit 63 ?** On défait les opérations en partant de la dernière : $63 \div 7 = 9$, puis $9 + 2 = 11$. On avait tapé 11.
  mood: thinking
  tutor: |
    Ouvre les blocs comme des poupées russes, jusqu'à la plus petite. Puis referme-les une à une, en calculant.
- id: repeter
  kind: example
  title: Modifier une boucle
  keywords: [Scratch, répéter, polygone régulier]
  body: |
    Le bloc « répéter » exécute plusieurs fois **les blocs qu'il entoure**. Ce programme trace un carré de 50 pas de côté, puis avance encore de 20 pas. Modifions-le pour obtenir un hexagone régulier.
  figure: code-carre
  steps:
    - |
      Un hexagone a 6 côtés : on remplace 4 par 6 dans le bloc « répéter ».
    - |
      Le lutin doit faire un tour complet en 6 virages égaux : $360 \div 6 = 60$. On remplace 90 par 60.
    - |
      Le dernier bloc est hors de la boucle. Il n'est exécuté qu'une fois : le lutin parcourt $6 \times 50 + 20 = 320$ pas.
    - |
      **Et pour parcourir 470 pas ?** On retire les 20 pas hors de la boucle : il en reste 450. Il faut répéter $450 \div 50 = 9$ fois.
  mood: warning
  tutor: |
    La boucle est une mâchoire : elle ne répète que ce qu'elle tient entre ses dents. Le bloc accroché sous son menton ne passe qu'une fois.
