- id: echange
  stars: 1
  statement: |
    a. Que valent $a$ et $b$ à la fin de ce script ?
    b. Recommence en partant de 10 pour $a$ et de 4 pour $b$. À quoi semblent servir les trois derniers blocs ?
  figure: echange
  hint: |
    Note les deux valeurs après chaque bloc. Une seule change à la fois.
  parts:
    a:
      section: variables
      ask: La valeur de $a$, puis celle de $b$
      expected: 2 ; 5
      unchecked: the answer repeats the numbers of the figure, so a check looks circular
      nudge: Fais une colonne pour $a$ et une pour $b$. Chaque bloc calcule avec les valeurs de la ligne précédente.
      wrong:
        3 ; 3: Tu as calculé avec les valeurs de départ. Un bloc utilise toujours les valeurs les plus récentes.
        7 ; 5: Il reste le dernier bloc, qui modifie encore $a$.
    b1:
      ask: La valeur finale de $a$, puis celle de $b$
      expected: 4 ; 10
      check:
        python: |-
          a, b = 10, 4
          a = a + b; b = a - b; a = a - b
          print([a, b])
      nudge: "Commence par la somme : c'est elle qui sert dans les deux soustractions."
      wrong:
        6 ; 6: Tu as gardé 10 pour $a$, alors que la somme vient de le remplacer.
    b2:
      ask: Le rôle des trois derniers blocs
      right: Ils échangent les deux valeurs
      wrong:
        Ils rangent les valeurs dans l'ordre croissant: Le script ne compare rien. Essaie en partant de 1 pour $a$ et de 8 pour $b$.
        Ils calculent leur différence: Il y a bien des soustractions, mais la différence des nombres de départ n'est dans aucune variable à la fin.
      nudge: Dans tes deux essais, compare les valeurs du début à celles de la fin.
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
  parts:
    a:
      section: repeter
      expected: 41
      check: ((2 \times 3 - 1) \times 3 - 1) \times 3 - 1
      nudge: À chaque tour, triple d'abord, retire 1 ensuite, et repars de ce résultat.
      wrong:
        14: Tu n'as fait que deux tours.
        53: Tu n'as retiré 1 qu'à la fin, alors que ce bloc est dans la boucle.
    b:
      expected: 53
      check: 2 \times 3^3 - 1
      nudge: Un seul bloc reste dans la boucle. Termine tous les tours avant de passer à l'autre.
      wrong:
        54: Après la boucle, il reste à ajouter $-1$.
        51: Hors de la boucle, le bloc n'agit qu'une fois, et non trois.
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
  parts:
    a:
      section: conditions
      ask: Les trois prix, dans l'ordre des âges
      expected: 4 ; 7 ; 4
      unchecked: the prices are read on the figure
      nudge: Pour chaque âge, teste les deux inégalités. Si aucune n'est vraie, va à « sinon ».
      wrong:
        4 ; 4 ; 4: Tu as accordé le tarif réduit à 12 ans. Or 12 n'est pas strictement inférieur à 12.
        4 ; 7 ; 7: Pour 70 ans, la seconde inégalité est vraie, et cela suffit avec « ou ».
    b:
      right: Tout le monde paierait 7 €
      wrong:
        Tout le monde paierait 4 €: Il faudrait que les deux inégalités soient toujours vraies en même temps.
        De 12 à 64 ans, on paierait 4 €: Tu as retourné les inégalités. Seul le mot qui les relie a changé.
        Rien ne changerait: Avec « et », une seule inégalité vraie ne suffit plus.
      nudge: Cherche un âge qui vérifie les deux inégalités à la fois.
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
  parts:
    a:
      section: jusqua
      right: Elle est doublée
      wrong:
        Elle augmente de 2 m²: Dans Scratch, l'étoile est le signe de la multiplication.
        Elle gagne 1 m²: C'est le compteur de jours qui augmente de 1.
      nudge: Dans la boucle, repère le bloc qui modifie la variable « aire ».
    b1:
      ask: Le nombre dit par le lutin
      expected: 6
      check:
        python: print(next(j for j in range(20) if 3 * 2**j > 100))
      nudge: Écris les aires successives jusqu'à dépasser 100, puis compte les tours.
      wrong:
        192: C'est l'aire finale. Le lutin dit la variable « jours ».
        5: "L'aire vaut alors 96 : elle ne dépasse pas encore 100."
    b2:
      ask: Ce que ce nombre représente
      right: Le nombre de jours pour dépasser 100 m²
      wrong:
        Le dernier jour où l'aire reste sous 100 m²: Quand la boucle s'arrête, le seuil est déjà franchi.
        L'aire couverte au bout de 100 jours: Dans la condition, c'est l'aire qui est comparée à 100.
      nudge: Quelle variable le lutin dit-il, et à quel moment sort-on de la boucle ?
    c1:
      ask: Avec 25 m² au départ
      expected: 3
      check:
        python: print(next(j for j in range(20) if 25 * 2**j > 100))
      nudge: Regarde de près le tour où l'aire tombe pile sur le seuil.
      wrong:
        2: L'aire vaut alors 100, qui n'est pas strictement supérieur à 100.
    c2:
      ask: Avec 150 m² au départ
      expected: 0
      check:
        python: print(next(j for j in range(20) if 150 * 2**j > 100))
      nudge: La condition est-elle déjà vraie quand le script arrive à la boucle ?
      wrong:
        1: Tu as fait un tour avant de tester. Scratch teste la condition d'abord.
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
  parts:
    a:
      section: corriger
      right: Un rectangle
      wrong:
        Un carré: Les deux blocs « avancer » n'ont pas la même longueur.
        Un escalier de cinq marches: Pour une marche, il faudrait tourner une fois de chaque côté.
      nudge: Suis le lutin au crayon, en regardant bien le sens de chaque virage.
    b:
      ask: Coche les deux corrections.
      right:
        - Répéter 4 fois
        - Tourner à droite au second virage
      wrong:
        Répéter 8 fois: Tu as compté les segments. Un tour de boucle en trace déjà deux.
        Tourner à droite au premier virage: Le lutin descendrait, au lieu de monter.
      nudge: Compte les marches du dessin, puis cherche quel virage remet le lutin face à la droite.
    c:
      section: scene
      expected: (60 ; 40)
      check: (-60 + 4 \times 30 ; -40 + 4 \times 20)
      nudge: Calcule le déplacement total vers la droite, puis vers le haut, et ajoute-les à la position de départ.
      wrong:
        (120 ; 80): Tu as fait partir le lutin de l'origine. Relis le bloc « aller à ».
        (90 ; 60): Tu as gardé cinq tours, comme dans le script d'Assia.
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
  parts:
    a:
      section: conditions
      expected: 3
      check:
        python: print(sum(3 if d > 4 else -1 for d in (5, 4, 6, 1, 2)))
      nudge: Sous chaque lancer, note les points gagnés ou perdus.
      wrong:
        7: Tu as compté le 4 comme gagnant. L'inégalité est stricte.
        6: Tu as oublié la branche « sinon », qui retire un point.
    b:
      expected: 1/3
      check:
        python: print(sum(d > 4 for d in range(1, 7)) / 6)
      nudge: Combien de faces du dé rendent la condition vraie ?
      wrong:
        1/2: 'La face 4 ne gagne pas : gagner et perdre ne sont pas équiprobables.'
    c:
      expected: 5
      unit: lancers
      check:
        solve: 3x - (8 - x) = 12
      nudge: Avec $x$ lancers gagnants, il y en a $8 - x$ perdants. Écris le score en fonction de $x$.
      wrong:
        4: Tu as divisé 12 par 3, sans compter les points perdus aux autres lancers.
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
  parts:
    a:
      section: variables
      criteria:
        - La variable $a$ vaut $-2$, puis 4, et $b$ vaut 30.
        - Le lutin dit $4 + 30 = 34$.
      nudge: Remplace « réponse » par 3 dans chaque bloc, de haut en bas.
    b:
      expected: 26
      check: (-1 - 5)^2 + 10 \times (-1)
      nudge: Mets les nombres négatifs entre parenthèses avant de les multiplier.
      wrong:
        -46: Tu as trouvé un carré négatif. Or $(-6) \times (-6) = 36$.
        46: Tu as perdu le signe de $b$, qui vaut $-10$.
    c:
      section: expression
      criteria:
        - On traduit le script par $(x - 5)^2 + 10x$.
        - On développe le carré en $x^2 - 10x + 25$, puis les termes en $x$ s'annulent.
      nudge: Refais le même trajet avec la lettre $x$, puis développe le carré.
    d:
      expected: '{-6 ; 6}'
      check:
        solve: x^2 + 25 = 61
      nudge: Écris une équation avec l'expression de la question c, et isole le carré.
      wrong:
        '{36}': C'est la valeur de $x^2$. On cherche les nombres saisis.
    e:
      right: Non
      wrong:
        Oui: Il faudrait un nombre dont le carré vaut $-5$. En connais-tu ?
      nudge: Quelle est la plus petite valeur possible d'un carré ?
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
  parts:
    a:
      section: blocs
      ask: L'angle aigu, puis l'angle obtus, en degrés
      expected: 45 ; 135
      check: (360/8 ; 180 - 360/8)
      nudge: Partage le tour complet entre les losanges. Deux angles consécutifs d'un losange sont supplémentaires.
      wrong:
        45 ; 315: Tu as complété à 360°. Deux angles consécutifs font ensemble 180°.
    b:
      ask: A, B, puis C
      expected: 45 ; 135 ; 45
      check: (180 - (180 - 360/8) ; 180 - 360/8 ; 360/8)
      nudge: 'Au bout du premier côté, prolonge le trait : le virage se mesure à partir de ce prolongement.'
      wrong:
        135 ; 45 ; 45: Tu as pris les angles du losange. Le lutin tourne de leur supplément.
    c:
      right: Une rotation
      wrong:
        Une translation: Une translation garderait la direction de chaque côté.
        Une symétrie centrale: Un demi-tour autour du centre envoie un losange sur celui d'en face.
      nudge: Que fait le lutin entre deux appels du bloc « losange » ?
    d:
      section: imbriquees
      expected: 1600
      unit: pas
      check: 8 \times 2 \times (50 + 50)
      nudge: Calcule la distance pour un appel du bloc, puis compte les appels.
      wrong:
        800: Tu as oublié le « répéter 2 fois » du bloc « losange ».
        200: C'est le tour d'un seul losange.
    e:
      ask: Le nombre de tours de la grande boucle, puis A, B et C
      expected: 12 ; 30 ; 150 ; 30
      check: (12 ; 360/12 ; 180 - 360/12 ; 360/12)
      nudge: "Recalcule l'angle au centre : les trois virages en dépendent."
      wrong:
        12 ; 45 ; 135 ; 30: 'Les losanges se chevaucheraient : leur forme doit changer aussi.'
        12 ; 150 ; 30 ; 30: Pour A et B, tu as donné les angles du losange au lieu des virages.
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
  parts:
    a1:
      section: jusqua
      ask: Le nombre de carrés
      expected: 5
      check:
        python: print(len(range(20, 101, 20)))
      nudge: Avant chaque tour, compare $c$ à 100.
      wrong:
        4: La boucle tourne encore pour $c = 100$, car l'inégalité est stricte.
    a2:
      ask: Leurs côtés, du plus petit au plus grand
      expected: 20 ; 40 ; 60 ; 80 ; 100
      check:
        python: print(list(range(20, 101, 20)))
      nudge: Note la valeur de $c$ à chaque appel du bloc « carré ».
      wrong:
        40 ; 60 ; 80 ; 100 ; 120: Le carré est tracé avant que $c$ augmente.
    a3:
      section: blocs
      ask: Le croquis
      criteria:
        - Les carrés sont posés côte à côte sur une même horizontale, sans espace.
        - Ils grandissent de gauche à droite.
      nudge: Après un carré, le lutin avance de la longueur de son côté. Où commence le suivant ?
    b1:
      section: jusqua
      ask: La valeur finale de $c$
      expected: 120
      check:
        python: |-
          c = 20
          while not c > 100: c += 20
          print(c)
      nudge: Exécute le dernier tour jusqu'à son dernier bloc.
      wrong:
        100: C'est le côté du dernier carré. Ensuite, $c$ augmente encore.
    b2:
      section: scene
      ask: Les coordonnées du lutin
      expected: (100 ; 0)
      check: (-200 + 20 + 40 + 60 + 80 + 100 ; 0)
      nudge: Un carré ramène le lutin à sa place. Additionne seulement les déplacements qui suivent les carrés.
      wrong:
        (300 ; 0): Il avance bien de 300 pas, mais en partant de l'abscisse $-200$.
    c:
      section: blocs
      expected: 25
      check: 100^2 / 20^2
      nudge: Calcule les deux aires, puis leur quotient.
      wrong:
        5: C'est le côté qui est multiplié par 5, pas l'aire.
    d:
      section: scene
      expected: 6
      unit: carrés
      check:
        python: print(max(n for n in range(20) if -200 + sum(20 * k for k in range(n + 1)) <= 240))
      nudge: 'Prolonge ton tableau : à quelle abscisse finirait chaque nouveau carré ?'
      wrong:
        12: Tu as comparé le côté à 240. C'est l'abscisse atteinte qui compte.
  solution: |
    a. La boucle tourne pour les valeurs 20, 40, 60, 80 et 100 de $c$, car 100 n'est pas strictement supérieur à 100. Le lutin trace cinq carrés, côte à côte.
    ![](carres-corrige)
    b. Le dernier tour fait passer $c$ à 120. Le lutin a avancé vers la droite de $20 + 40 + 60 + 80 + 100 = 300$ pas. Parti de $(-200 ; 0)$, il arrive en $(100 ; 0)$.
    c. Le côté est multiplié par $100 \div 20 = 5$, donc l'aire par $5^2 = 25$.
    d. Un sixième carré, de côté 120, irait jusqu'à l'abscisse 220. Un septième, de côté 140, irait jusqu'à 360, au-delà du bord. On peut tracer six carrés, par exemple en remplaçant 100 par 120.
