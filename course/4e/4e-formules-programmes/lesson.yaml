- id: formule
  kind: method
  title: Écrire une formule
  keywords: [en fonction de]
  body: |
    Exprimer une grandeur **en fonction** d'une autre, c'est écrire une formule qui permet de calculer la première quand on connaît la seconde.
    Un arrosoir contient déjà 4 L d'eau. Un robinet y verse 2 L par minute. Exprimons le volume d'eau en fonction de la durée, tant que l'arrosoir n'est pas plein.
  steps:
    - |
      Nomme les grandeurs et précise leurs unités : $t$ est la durée en minutes, $V$ le volume en litres.
    - |
      Écris le calcul sur des exemples. Après 1 min, il y a $4 + 2 \times 1$ litres ; après 3 min, $4 + 2 \times 3$ litres.
    - |
      Remplace le nombre qui change par sa lettre : $V = 4 + 2t$.
    - |
      Utilise la formule. Pour $t = 2,5$, on obtient $V = 4 + 2 \times 2,5 = 9$ : l'arrosoir contient 9 L.
    - |
      Si la grandeur diminue régulièrement, soustrais. Un seau contient 12 L et perd 3 L toutes les 10 min, soit 0,3 L par minute : $V = 12 - 0,3t$, tant qu'il reste de l'eau.
  tutor: |
    J'écris deux ou trois calculs l'un sous l'autre, sans les effectuer. Puis je joue au jeu des différences : le seul nombre qui bouge, c'est ma lettre !
- id: tracer
  kind: method
  title: Tracer le graphique d'une formule
  keywords: [tableau de valeurs, représentation graphique]
  body: |
    Représentons le volume $V = 4 + 2t$ en fonction de la durée $t$, de 0 à 4 minutes.
  steps:
    - |
      Dresse un **tableau de valeurs**.
      | $t$ (min) | 0 | 1 | 2 | 3 | 4 |
      | $V$ (L) | 4 | 6 | 8 | 10 | 12 |
    - |
      Trace deux axes gradués régulièrement : la durée en **abscisse** (axe horizontal), le volume en **ordonnée** (axe vertical).
    - |
      Place un point par colonne : $(0 ; 4)$, $(1 ; 6)$, et ainsi de suite.
    - |
      Relie les points si les valeurs intermédiaires ont un sens. C'est le cas ici, car l'eau coule sans interruption.
      ![](arrosoir)
    - |
      Une droite permet aussi de retrouver la formule. Lis la valeur de départ, 4 L, puis la hausse en 1 min, 2 L. Si rien ne change, tu peux prévoir qu'à 5 min il y aura $4 + 2 \times 5 = 14$ L.
  mood: warning
  tutor: |
    Une formule ne donne pas toujours une proportionnalité ! Ici, 6 L après 1 min, mais pas 12 L après 2 min. Les 4 L du départ empêchent la droite de passer par l'origine.
- id: lire
  kind: diagram
  title: Lire un graphique dans les deux sens
  body: |
    Ce graphique donne l'aire $A$ d'un carré en fonction de son côté $c$. La formule est $A = c^2$.
    **Quelle est l'aire pour un côté de 2 cm ?** On part de 2 sur l'axe horizontal, on monte jusqu'à la courbe, puis on lit sur l'axe vertical : 4 cm².
    **Quel côté donne une aire de 12 cm² ?** On part de 12 sur l'axe vertical, on rejoint la courbe, puis on descend : environ 3,5 cm.
    Le tracé n'est pas une droite : l'aire n'est pas proportionnelle au côté.
  figure: aire-carre
  mood: thinking
  tutor: |
    Regarde l'unité du nombre qu'on te donne : elle t'indique sur quel axe poser le doigt. Et souviens-toi qu'une lecture donne souvent une valeur approchée.
- id: variables
  kind: definition
  title: Les variables d'un programme
  keywords: [Scratch, algorithme, mettre à, ajouter à]
  body: |
    Dans un programme, une **variable** porte un nom et garde en mémoire une valeur, qui peut changer. Les blocs s'exécutent l'un après l'autre, de haut en bas.
    - « **Mettre** score **à** 5 » remplace l'ancienne valeur par 5.
    - « **Ajouter** 3 **à** score » augmente de 3 la valeur actuelle.
    Dans ce script, la variable vaut 5, puis 8, puis 2. Le lutin dit 2.
  figure: mettre-ajouter
  mood: warning
  tutor: |
    Une variable est une ardoise. « Mettre à » efface tout avant d'écrire. « Ajouter à » repart de ce qui est déjà écrit. Confonds-les, et ton score s'envole ou disparaît !
- id: suivre
  kind: example
  title: Suivre un programme de calcul
  body: |
    Le bloc « réponse » contient le nombre saisi, et le signe `*` désigne la multiplication. Que dit le lutin si l'on saisit 6 ? Et pour un nombre $n$ quelconque ?
  figure: programme-calcul
  steps:
    - |
      La variable $x$ reçoit la réponse : elle vaut 6.
    - |
      On lui ajoute $-2$ : elle vaut 4.
    - |
      On calcule $4 \times 5$ avec sa valeur actuelle, puis on range le résultat dans $x$. Le lutin dit 20.
    - |
      Avec un nombre $n$, la variable vaut $n$, puis $n - 2$, puis $5(n - 2)$. Le programme calcule donc $5(n - 2)$.
    - |
      Pour retrouver le nombre saisi, on résout une équation. Si le lutin dit 35, alors $5(n - 2) = 35$, donc $n - 2 = 7$ : on a saisi 9.
  tutor: |
    Fais comme moi : sois un robot ! Un bloc à la fois, et note la nouvelle valeur après chacun. Seule la dernière valeur écrite sert pour la suite.
- id: boucles
  kind: example
  title: Répéter avec une boucle
  keywords: [Scratch, répéter jusqu'à]
  body: |
    Une **boucle** répète les blocs placés à l'intérieur. « Répéter 3 fois » fixe le nombre de tours. « Répéter jusqu'à ce que » teste une condition avant chaque tour et s'arrête dès qu'elle est vraie.
    Que dit le lutin à la fin de ce script ?
  figure: deux-boucles
  steps:
    - |
      Au départ, $n$ vaut 1.
    - |
      La première boucle double $n$ trois fois : $n$ vaut 2, puis 4, puis 8.
    - |
      Comme 8 ne dépasse pas 20, on entre dans la seconde boucle : $n$ vaut 14, puis 20.
    - |
      20 n'est pas strictement supérieur à 20 : on fait encore un tour, et $n$ vaut 26. La condition est vraie, la boucle s'arrête. Le lutin dit 26.
  tutor: |
    La boucle ressemble à une mâchoire : seul ce qu'elle tient entre ses dents est répété. Le bloc accroché en dessous attend la fin et ne joue qu'une fois.
- id: conditions
  kind: definition
  title: Évènements et conditions
  keywords: [si alors sinon, instruction conditionnelle]
  body: |
    Un **évènement** déclenche un script : un clic sur le drapeau vert, un appui sur une touche… Un programme peut contenir plusieurs scripts, qui partagent leurs variables.
    Le bloc « **si** … **alors** … **sinon** » teste une **condition**. Si elle est vraie, seule la première partie s'exécute. Si elle est fausse, seule la partie « sinon » s'exécute.
    Ici, le drapeau vert donne 3 vies. Chaque appui sur la touche espace en retire une. Le lutin dit « Encore ! » aux deux premiers appuis, puis « Perdu ! » au troisième.
  figure: vies
  tutor: |
    L'évènement, c'est la sonnette : tant que personne n'appuie, le script dort. La condition, c'est un aiguillage : le train prend une voie ou l'autre, jamais les deux.
- id: angle-exterieur
  kind: diagram
  title: De combien le lutin tourne-t-il ?
  keywords: [polygone régulier, angle extérieur]
  body: |
    Le bloc « tourner » fait pivoter le lutin **par rapport à la direction qu'il suivait**. Pour dessiner un angle de 60°, il doit tourner de $180 - 60 = 120$ degrés.
    En traçant un **polygone régulier**, dont les côtés sont de même longueur et les angles de même mesure, le lutin fait un tour complet, soit 360°.
    Pour $n$ côtés, il tourne donc de $\frac{360}{n}$ degrés à chaque sommet : 120° pour un triangle équilatéral, 90° pour un carré.
    Si chaque angle du polygone mesure 140°, le lutin tourne de $180 - 140 = 40$ degrés. Il lui faut $360 \div 40 = 9$ répétitions.
  figure: virage
  mood: warning
  tutor: |
    Tourner de 60° ne trace pas un triangle équilatéral ! Lève-toi et marche le long d'un triangle : à chaque coin, tu fais un grand virage, bien plus qu'un quart de tour.
- id: completer
  kind: method
  title: Compléter un programme de dessin
  body: |
    On veut tracer ce pentagone régulier, dont les côtés mesurent 70 pas. Le lutin part du point D, tourné vers la droite.
  figure: pentagone
  steps:
    - |
      Repère le motif qui se répète : tracer un côté, puis tourner. Il revient 5 fois.
    - |
      Suis le trajet du doigt pour trouver le sens : ici, le lutin tourne vers sa gauche.
    - |
      Calcule l'angle du virage : $360 \div 5 = 72$ degrés.
    - |
      Baisse le stylo avant la boucle, puis place le motif à l'intérieur.
      ![](script-pentagone)
  tutor: |
    La gauche et la droite sont celles du lutin, pas les tiennes. Fais rouler ta gomme sur le dessin comme une petite voiture : tu verras de quel côté elle braque.
