- id: schema-en-barres
  kind: diagram
  title: Dessiner un nombre inconnu
  body: |
    Dans un **schéma en barres**, chaque quantité est représentée par une barre, même si on ne connaît pas encore sa valeur. Des quantités égales ont des barres de même longueur.
    Un livre coûte **3 fois plus** cher qu'un magazine. Ensemble, ils coûtent 20 €.
    On dessine une part pour le magazine et trois parts pour le livre. Le total contient donc **4 parts égales**.
    $$20 \div 4 = 5$$
    Le magazine coûte 5 €, et le livre coûte $3 \times 5 = 15$ €.
  figure: livre-magazine
  tutor: |
    Tu ne connais pas un nombre ? Mets-le dans une boîte avec un point d'interrogation. Ensuite, compte les boîtes : elles cachent toutes la même chose.
- id: total-et-ecart
  kind: method
  title: Partager quand il y a un écart
  body: |
    Ava et Léon ont ramassé 38 coquillages en tout. Léon en a **6 de plus** qu'Ava. Combien chacun en a-t-il ?
  figure: coquillages
  steps:
    - |
      Dessine la petite quantité. Pour la grande, recopie la même barre et ajoute l'écart.
    - |
      **Enlève l'écart** au total : $38 - 6 = 32$. Il reste deux parts égales.
    - |
      Partage ce qui reste : $32 \div 2 = 16$. C'est la petite quantité.
    - |
      Ajoute l'écart pour trouver la grande : $16 + 6 = 22$.
    - |
      Vérifie le total : $16 + 22 = 38$. Conclus : « Ava a 16 coquillages et Léon en a 22. »
  mood: warning
  tutor: |
    Ne coupe pas le total en deux tout de suite : les parts ne sont pas égales ! Léon met d'abord ses 6 coquillages en plus dans sa poche. Après seulement, on partage.
- id: balance
  kind: example
  title: Raisonner avec une balance
  body: |
    Une balance est **en équilibre** quand ses deux plateaux portent la même masse. Elle le reste si on enlève **la même chose des deux côtés**.
    Sur cette balance en équilibre, les boîtes sont identiques. Combien pèse une boîte ?
  figure: balance-boites
  steps:
    - |
      On enlève une boîte de chaque côté. Il reste 2 boîtes et 50 g à gauche, et 290 g à droite.
    - |
      On enlève 50 g de chaque côté. Les 2 boîtes pèsent $290 - 50 = 240$ g.
    - |
      On partage : $240 \div 2 = 120$. Une boîte pèse **120 g**.
    - |
      On vérifie. À gauche : $(3 \times 120) + 50 = 410$ g. À droite : $120 + 290 = 410$ g.
    - |
      La même idée sert pour des prix. Une gomme et 2 stylos coûtent 7 € ; une gomme et 5 stylos coûtent 16 €. Les 3 stylos en plus coûtent $16 - 7 = 9$ €, soit 3 € chacun. La gomme coûte donc $7 - (2 \times 3) = 1$ €.
  mood: thinking
  tutor: |
    Pense à la balançoire à bascule du parc. Si quelqu'un descend d'un seul côté, boum ! Ce que tu enlèves à gauche, enlève-le aussi à droite.
- id: motif
  kind: definition
  title: Un motif qui grandit
  keywords: [pattern, suite de figures, motif évolutif]
  body: |
    Un **motif évolutif** est une suite de figures, construites étape après étape en suivant toujours la même **règle**.
    Pour le décrire, on dit comment il commence et ce qui change d'une étape à la suivante.
    Ici, l'étape 1 compte 4 allumettes. À chaque nouvelle étape, on **ajoute 3 allumettes** pour fermer un carré de plus.
    | Étape | 1 | 2 | 3 | 4 |
    | Allumettes | 4 | 7 | 10 | 13 |
    À quelle étape y a-t-il 25 allumettes ? On en a ajouté $25 - 4 = 21$, soit $21 \div 3 = 7$ ajouts après l'étape 1. C'est l'étape 8.
  figure: allumettes
  tutor: |
    Joue au jeu des différences entre deux étapes voisines. Colorie ce qui est nouveau : la règle te saute aux yeux.
- id: prevoir
  kind: method
  title: Prévoir une étape lointaine
  body: |
    Reprenons les carrés d'allumettes : 4 allumettes à l'étape 1, puis 3 de plus à chaque étape. Combien en faut-il à l'étape 10 ?
  steps:
    - |
      Vérifie sur les premières étapes que l'on ajoute toujours le même nombre. Ici, c'est 3.
    - |
      Compte les ajouts. De l'étape 1 à l'étape 10, il y en a **9**, et non 10.
    - |
      Pars de l'étape 1 et fais tous les ajouts d'un coup.
      $$4 + (9 \times 3) = 31$$
    - |
      Contrôle avec une autre façon de voir : une allumette tout à gauche, puis 3 pour chacun des 10 carrés.
      $$1 + (10 \times 3) = 31$$
      Conclus : « À l'étape 10, il faut 31 allumettes. »
  mood: warning
  tutor: |
    L'étape 5 a 16 allumettes, donc l'étape 10 en a 32 ? Raté, c'est 31 ! En doublant, tu comptes deux fois l'allumette du départ. Ce motif n'est pas proportionnel.
- id: programme
  kind: example
  title: Suivre des instructions
  keywords: [programme de calcul, algorithme]
  body: |
    Une **instruction** est un ordre précis. Un **programme** est une suite d'instructions, que l'on exécute **dans l'ordre**.
    Voici un programme de calcul :
    1. Choisis un nombre.
    2. Ajoute 4.
    3. Multiplie le résultat par 3.
    Que donne-t-il si on choisit 6 ? Et quel nombre faut-il choisir pour obtenir 27 ?
  steps:
    - |
      Avec 6, on calcule $6 + 4 = 10$, puis $10 \times 3 = 30$. Le programme donne **30**.
    - |
      L'ordre compte. En multipliant d'abord, on aurait trouvé $(6 \times 3) + 4 = 22$.
    - |
      Pour obtenir 27, on remonte le programme **depuis la fin**, avec les opérations contraires : $27 \div 3 = 9$, puis $9 - 4 = 5$. Il faut choisir **5**.
  tutor: |
    Le matin, tu mets tes chaussettes, puis tes chaussures. Le soir, tu défais tout en commençant par la fin. Un programme se remonte de la même façon !
- id: deplacer
  kind: method
  title: Programmer un déplacement
  body: |
    Sur un quadrillage, un robot comprend deux sortes d'instructions.
    - **Avancer** : il se déplace tout droit, dans la direction où il regarde.
    - **Tourner à gauche** ou **à droite** : il pivote d'un quart de tour, sans changer de case.
    Écrivons un programme pour suivre ce chemin jusqu'à la case $A$.
  figure: trajet
  steps:
    - |
      Repère où regarde le robot. Ici, sa pointe est vers le bas. Écris : « Avance de 2 cases. »
    - |
      Au virage, mets-toi **à sa place**. Il regarde vers le bas et doit partir vers la droite de l'écran : pour lui, c'est sa gauche. Écris : « Tourne à gauche. »
    - |
      Compte les cases sans compter celle où il se trouve. Écris : « Avance de 3 cases. »
    - |
      Termine de la même façon : « Tourne à gauche. Avance de 1 case. » Puis teste ton programme avec le doigt.
  mood: warning
  tutor: |
    Parole de robot : ma gauche n'est pas toujours la gauche de l'écran ! Quand je descends, gauche et droite sont inversées. Tourne ton cahier pour regarder dans le même sens que moi.
- id: boucle
  kind: definition
  title: Le bloc « répéter »
  keywords: [Scratch, boucle, lutin]
  body: |
    Une **boucle** fait exécuter plusieurs fois les mêmes instructions. Dans Scratch, c'est le bloc **répéter**.
    Seuls les blocs placés **à l'intérieur** de la boucle sont répétés. Ceux qui sont avant ou après ne sont exécutés qu'une fois.
    Le personnage, appelé **lutin**, laisse une trace quand son stylo est en position d'écriture. Ici, il avance de 50 pas, tourne d'un quart de tour à droite, et fait cela 4 fois en tout. Il trace un **carré** de 50 pas de côté.
    Il parcourt $4 \times 50 = 200$ pas. Avec un bloc « avancer de 15 pas » après la boucle, il en ferait 215. Pour retrouver le nombre de tours à partir de ce total, on calcule $(215 - 15) \div 50 = 4$.
  figure: script-carre
  tutor: |
    Une boucle, c'est le refrain d'une chanson. On l'écrit une seule fois, et on note à côté combien de fois il faut le chanter.
- id: escalier
  kind: example
  title: Écrire une boucle
  body: |
    Programmons le tracé de cet escalier. Au départ, le lutin est au point $D$ et regarde vers la droite de l'écran.
  figure: escalier
  steps:
    - |
      On cherche le morceau qui se répète : une marche, en orange. Il y en a 3.
    - |
      Pour une marche, le lutin avance de 40 pas, tourne à gauche de 90°, puis avance de 20 pas.
    - |
      Il regarde alors vers le haut. Il doit encore tourner à droite de 90° pour être prêt à tracer la marche suivante.
    - |
      On place ces quatre instructions dans une boucle.
      ![](script-escalier)
      Le tracé mesure $3 \times (40 + 20) = 180$ pas.
  mood: thinking
  tutor: |
    À la fin de mon premier tour de boucle, je fais une pause. Est-ce que je regarde dans la bonne direction pour recommencer ? Sinon, il me manque un « tourner ».
