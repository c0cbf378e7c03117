- id: echange
  stars: 1
  statement: |
    a. Que valent $a$ et $b$ à la fin de ce script ?
    b. Recommence en partant de 10 pour $a$ et de 4 pour $b$. À quoi semblent servir les trois derniers blocs ?
  figure: echange
  hint: |
    Note les deux valeurs après chaque bloc. Une seule change à la fois.
  answer: |
    a. $a = 2$ et $b = 5$. b. $a = 4$ et $b = 10$ : ils échangent les valeurs.
  solution: |
    a. On suit les trois derniers blocs.
    | Calcul | $a$ | $b$ |
    | $5 + 2$ | 7 | 2 |
    | $7 - 2$ | 7 | 5 |
    | $7 - 5$ | 2 | 5 |
    À la fin, $a$ vaut 2 et $b$ vaut 5.
    b. La variable $a$ passe à 14, puis $b$ à $14 - 4 = 10$, puis $a$ à $14 - 10 = 4$. Les trois derniers blocs échangent les valeurs de $a$ et de $b$.
- id: trois-tours
  stars: 1
  statement: |
    a. Que dit le lutin ?
    b. Que dirait-il si le bloc « ajouter $-1$ à $n$ » était placé juste après la boucle ?
  figure: triple-moins-un
  hint: |
    Écris la valeur de $n$ à la fin de chaque tour. Un bloc hors de la boucle n'agit qu'une fois.
  answer: |
    a. 41. b. 53.
  solution: |
    a. Premier tour : $2 \times 3 - 1 = 5$. Deuxième tour : $5 \times 3 - 1 = 14$. Troisième tour : $14 \times 3 - 1 = 41$. Le lutin dit 41.
    b. La boucle ne ferait plus que tripler $n$ : 6, puis 18, puis 54. On ajouterait ensuite $-1$ une seule fois, et le lutin dirait 53.
- id: musee
  stars: 1
  statement: |
    Ce script donne le prix d'entrée d'un musée, en euros.
    a. Que dit le lutin pour 9 ans, pour 12 ans et pour 70 ans ?
    b. Que se passerait-il si l'on remplaçait « ou » par « et » ?
  figure: musee
  hint: |
    Avec « ou », une seule condition vraie suffit. Les inégalités sont strictes.
  answer: |
    a. 4 ; 7 ; 4. b. Tout le monde paierait 7 €.
  solution: |
    a. Pour 9 ans, $9 < 12$ : le lutin dit 4.
    Pour 12 ans, l'âge n'est ni strictement inférieur à 12, ni supérieur à 64. On exécute la branche « sinon » : il dit 7.
    Pour 70 ans, $70 > 64$ : il dit 4.
    b. Personne n'a à la fois moins de 12 ans et plus de 64 ans. La condition serait toujours fausse, et tout le monde paierait 7 €.
- id: algue
  stars: 2
  statement: |
    Une algue envahit un étang. Ce script simule l'aire qu'elle couvre, en m².
    a. Comment cette aire évolue-t-elle chaque jour ?
    b. Que dit le lutin ? Interprète ce nombre.
    c. Que dirait-il avec une aire de départ de 25 m² ? Et de 150 m² ?
  figure: algue
  hint: |
    Avant chaque tour, demande-toi si l'aire est strictement supérieure à 100.
  answer: |
    a. Elle double. b. 6 : l'aire dépasse 100 m² au bout de 6 jours. c. 3, puis 0.
  solution: |
    a. À chaque tour, un jour passe et l'aire est multipliée par 2.
    b. L'aire vaut successivement 6, 12, 24, 48, 96, puis 192. Il y a six tours : le lutin dit 6. L'algue couvre plus de 100 m² au bout de 6 jours.
    c. À partir de 25, l'aire vaut 50, puis 100, qui n'est pas strictement supérieur à 100, puis 200. Le lutin dit 3.
    À partir de 150, la condition est vraie dès le départ. La boucle ne fait aucun tour : il dit 0.
- id: escalier
  stars: 2
  statement: |
    Assia veut tracer cet escalier à partir du point D. Les longueurs sont en pas.
    ![](escalier)
    a. Quelle figure son script trace-t-il en réalité ?
    b. Corrige ses deux erreurs.
    c. Quelles sont les coordonnées du lutin à la fin du script corrigé ?
  figure: script-escalier
  hint: |
    Trace les deux premiers tours au crayon. Dans quelle direction le lutin doit-il regarder au début de chaque marche ?
  answer: |
    a. Un rectangle. b. Répéter 4 fois ; second virage à droite. c. $(60 ; 40)$.
  solution: |
    a. Le lutin tourne toujours à gauche de 90°. En deux tours, il trace un rectangle de 30 pas sur 20 pas, puis il repasse dessus.
    b. Il y a quatre marches : il faut « répéter 4 fois ». Après être monté, le lutin doit regarder de nouveau vers la droite : le dernier bloc devient « tourner à droite de 90 degrés ».
    c. Son abscisse finale est $-60 + 4 \times 30 = 60$ et son ordonnée $-40 + 4 \times 20 = 40$. Il arrive en $(60 ; 40)$.
- id: jeu-de-de
  stars: 2
  statement: |
    Dans ce jeu, chaque clic sur le lutin simule le lancer d'un dé équilibré. Une partie commence par un clic sur le drapeau vert.
    a. Ugo obtient 5, 4, 6, 1 et 2. Quel est son score ?
    b. Quelle est la probabilité de gagner des points lors d'un lancer ?
    c. Après 8 lancers, Jade a 12 points. Combien de ses lancers étaient gagnants ?
  figure: jeu-de-de
  hint: |
    Le 4 est-il gagnant ? Pour Jade, appelle $x$ le nombre de lancers gagnants et exprime le nombre des autres.
  answer: |
    a. 3. b. $\frac{1}{3}$. c. 5 lancers.
  solution: |
    a. Seuls 5 et 6 sont strictement supérieurs à 4. Le score vaut $3 - 1 + 3 - 1 - 1 = 3$.
    b. Deux issues sur six sont gagnantes : la probabilité est $\frac{2}{6} = \frac{1}{3}$.
    c. Avec $x$ lancers gagnants, il y a $8 - x$ lancers perdants. On résout $3x - (8 - x) = 12$, soit $4x - 8 = 12$. Donc $x = 5$ : cinq lancers étaient gagnants.
- id: carre-cache
  stars: 3
  statement: |
    a. Vérifie que le lutin dit 34 quand on saisit 3.
    b. Que dit-il quand on saisit $-1$ ?
    c. On saisit un nombre $x$. Montre que le lutin dit $x^2 + 25$.
    d. Quels nombres peut-on saisir pour qu'il dise 61 ?
    e. Peut-il dire 20 ?
  figure: carre-cache
  hint: |
    Écris le contenu de $a$ et de $b$ en fonction de $x$ après chaque bloc. Les deux dernières questions sont des équations.
  answer: |
    b. 26. d. $-6$ et 6. e. Non.
  solution: |
    a. La variable $a$ vaut $-2$, puis 4. La variable $b$ vaut 30. Le lutin dit $4 + 30 = 34$.
    b. La variable $a$ vaut $-6$, puis 36. La variable $b$ vaut $-10$. Le lutin dit $36 - 10 = 26$.
    c. La variable $a$ vaut $x - 5$, puis $(x - 5)^2$. On lui ajoute $b$, qui vaut $10x$.
    $$(x - 5)(x - 5) + 10x = x^2 - 5x - 5x + 25 + 10x = x^2 + 25$$
    d. L'équation $x^2 + 25 = 61$ donne $x^2 = 36$. On peut saisir $-6$ ou 6.
    e. L'équation $x^2 + 25 = 20$ donne $x^2 = -5$. Un carré est toujours positif ou nul : le lutin ne peut pas dire 20.
- id: rosace
  stars: 3
  statement: |
    Cette rosace est formée de huit losanges identiques. Le lutin part du centre, tourné vers la droite, et commence par le losange coloré.
    ![](rosace)
    a. Calcule les angles d'un losange.
    b. Par quels nombres faut-il remplacer A, B et C ?
    c. Quelle transformation fait passer d'un losange au suivant ?
    d. Quelle distance le lutin parcourt-il en tout ?
    e. Que faut-il modifier pour obtenir une rosace du même type à douze losanges ?
  figure: script-rosace
  hint: |
    Les huit angles au centre font un tour complet. À chaque sommet, le virage et l'angle du losange font ensemble 180°.
  answer: |
    a. 45° et 135°. b. 45, 135 et 45. c. Une rotation de 45°. d. 1600 pas. e. 12 tours, avec 30, 150 et 30.
  solution: |
    a. Au centre, chaque angle mesure $360 \div 8 = 45$ degrés. Deux angles consécutifs d'un losange ont pour somme 180° : ses angles mesurent 45° et 135°.
    b. Au bout du premier côté, l'angle du losange mesure 135° : A vaut $180 - 135 = 45$. À la pointe, il mesure 45° : B vaut $180 - 45 = 135$.
    Le losange fini, le lutin est au centre, dans sa direction de départ. Il pivote de 45° pour le suivant : C vaut 45.
    c. C'est la rotation de 45° autour du centre de la rosace, dans le sens inverse des aiguilles d'une montre.
    d. Il trace 8 losanges de 4 côtés : $8 \times 4 \times 50 = 1600$ pas.
    e. L'angle au centre devient $360 \div 12 = 30$ degrés. On répète 12 fois au lieu de 8, avec 30 pour A et pour C, et 150 pour B.
- id: carres-croissants
  stars: 3
  statement: |
    a. Combien de carrés ce programme trace-t-il ? Donne leurs côtés et fais un croquis.
    b. À la fin, que vaut $c$ et quelles sont les coordonnées du lutin ?
    c. Par combien l'aire du premier carré est-elle multipliée pour donner celle du dernier ?
    d. Le bord droit de la scène a pour abscisse 240. En changeant le nombre 100, combien de carrés peut-on tracer au maximum sans dépasser ce bord ?
  figure: carres-croissants
  hint: |
    Fais un tableau avec, pour chaque tour, le côté du carré et l'abscisse du lutin une fois qu'il a avancé.
  answer: |
    a. 5 carrés. b. 120 et $(100 ; 0)$. c. Par 25. d. 6 carrés.
  solution: |
    a. La boucle tourne pour les valeurs 20, 40, 60, 80 et 100 de $c$, car 100 n'est pas strictement supérieur à 100. Le lutin trace cinq carrés, côte à côte.
    ![](carres-corrige)
    b. Le dernier tour fait passer $c$ à 120. Le lutin a avancé vers la droite de $20 + 40 + 60 + 80 + 100 = 300$ pas. Parti de $(-200 ; 0)$, il arrive en $(100 ; 0)$.
    c. Le côté est multiplié par $100 \div 20 = 5$, donc l'aire par $5^2 = 25$.
    d. Un sixième carré, de côté 120, irait jusqu'à l'abscisse 220. Un septième, de côté 140, irait jusqu'à 360, au-delà du bord. On peut tracer six carrés, par exemple en remplaçant 100 par 120.
