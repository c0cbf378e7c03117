calculator: false
questions:
  - id: trois-blocs
    section: variables
    prompt: |
      Quel nombre le lutin dit-il ?
    figure: trois-blocs
    right: $30$
    wrong:
      - choice: $18$
        mistake: |
          Tu as triplé l'ancienne valeur, 6. À ce moment du script, $n$ vaut déjà 10.
      - choice: $12$
        mistake: |
          Tu as mis la variable à 4, alors que « ajouter 4 » l'augmente de 4.
      - choice: $40$
        mistake: |
          Tu as ajouté 30 à 10. « Mettre à » remplace la valeur précédente.
    explanation: |
      La variable vaut 6, puis $6 + 4 = 10$, puis $10 \times 3 = 30$.
    check: (6 + 4) \times 3
  - id: stock
    section: repeter
    prompt: |
      Que vaut la variable « stock » à la fin de ce script ?
    figure: reserve
    right: $26$
    wrong:
      - choice: $20$
        mistake: |
          Tu as fait un tour de trop : la boucle en compte 4 en tout.
      - choice: $44$
        mistake: |
          Tu as repris 50 à chaque tour. Chaque tour part du résultat du précédent.
      - choice: $32$
        mistake: |
          Tu as fait un tour de moins. La valeur de départ ne compte pas comme un tour.
    explanation: |
      On retire 6 à quatre reprises : le stock vaut 44, puis 38, puis 32, puis 26.
    check: 50 + 4 \times (-6)
  - id: position
    section: scene
    prompt: |
      Quelles sont les coordonnées du lutin à la fin de ce script ?
    figure: descente
    right: $(-30 ; -30)$
    wrong:
      - choice: $(-80 ; 20)$
        mistake: |
          Tu l'as fait avancer vers la gauche. Dans Scratch, 180 désigne le bas. La gauche correspond à $-90$.
      - choice: $(20 ; 20)$
        mistake: |
          Tu l'as fait avancer vers la droite, sans tenir compte de son orientation.
      - choice: $(-30 ; 70)$
        mistake: |
          Tu l'as fait monter. Le haut correspond à l'orientation 0.
    explanation: |
      Orienté à 180, le lutin regarde vers le bas. Son abscisse reste $-30$ et son ordonnée devient $20 - 50 = -30$.
    check: (-30 ; 20 - 50)
  - id: une-branche
    section: conditions
    prompt: |
      Ce script contient un test. Que dit le lutin ?
    figure: une-branche
    right: $3$
    wrong:
      - choice: $30$
        mistake: |
          Tu as exécuté les deux branches. Après la première, on saute la partie « sinon ».
      - choice: $90$
        mistake: |
          Tu as suivi la branche « sinon », qui ne sert que si la condition est fausse. Or $9 > 5$.
      - choice: $-3$
        mistake: |
          Tu as retiré 6 deux fois. Un bloc « si » n'est pas une boucle.
    explanation: |
      La condition $9 > 5$ est vraie : seule la première branche s'exécute. Le lutin dit $9 - 6 = 3$.
    check:
      python: |
        n = 9
        print(n - 6 if n > 5 else n * 10)
  - id: bond
    section: blocs
    prompt: |
      On clique sur le drapeau vert. De combien de pas le lutin avance-t-il en tout ?
    figure: bond
    right: 85 pas
    wrong:
      - choice: 65 pas
        mistake: |
          Le bloc « bond » contient deux instructions : tu as oublié les 10 pas de la seconde.
      - choice: 75 pas
        mistake: |
          Tu n'as compté les 10 pas qu'une fois. Toute la définition s'exécute à chaque appel.
      - choice: 100 pas
        mistake: |
          Tu as gardé 40 pour le second appel. Le paramètre y vaut 25.
    explanation: |
      Le premier appel fait avancer de $40 + 10 = 50$ pas, le second de $25 + 10 = 35$ pas. Cela fait 85 pas.
    check: (40 + 10) + (25 + 10)
  - id: bonus
    section: evenements
    prompt: |
      On clique sur le drapeau vert, puis deux fois sur le lutin. Que vaut alors la variable « pièces » ?
    figure: bonus
    right: $14$
    wrong:
      - choice: $12$
        mistake: |
          Tu as oublié le troisième script, que le message déclenche.
      - choice: $13$
        mistake: |
          Tu n'as compté le bonus qu'une fois. Le message est envoyé à chaque clic sur le lutin, donc deux fois.
      - choice: $8$
        mistake: |
          Tu as lu chaque script une seule fois. Il y a deux clics sur le lutin.
    explanation: |
      Le drapeau donne 2 pièces. Chaque clic sur le lutin en ajoute 5, puis 1 grâce au message. On obtient $2 + 2 \times 6 = 14$.
    check: 2 + 2 \times (5 + 1)
  - id: angle-polygone
    section: corriger
    prompt: |
      Ce script doit tracer un polygone régulier à 9 côtés. De quel angle le lutin doit-il tourner ?
    figure: polygone
    right: 40°
    wrong:
      - choice: 140°
        mistake: |
          C'est l'angle intérieur du polygone. Le virage est ce qui lui manque pour faire 180°.
      - choice: 20°
        mistake: |
          Tu as partagé 180° en 9. Le lutin ne ferait qu'un demi-tour.
      - choice: 45°
        mistake: |
          Tu as compté 8 virages. Le polygone a 9 sommets, donc 9 virages.
    explanation: |
      En 9 virages égaux, le lutin fait un tour complet. Chacun mesure $360 \div 9 = 40$ degrés.
    check: \frac{360}{9}
  - id: pas-imbriques
    section: imbriquees
    prompt: |
      Quelle distance le lutin parcourt-il avec ce script ?
    figure: pas-imbriques
    right: 135 pas
    wrong:
      - choice: 180 pas
        mistake: |
          Tu as mis le bloc « avancer de 5 pas » dans la petite boucle. Il n'agit que 3 fois.
      - choice: 125 pas
        mistake: |
          Tu n'as compté les 5 pas qu'une fois. Ce bloc agit à chaque tour de la grande boucle.
      - choice: 85 pas
        mistake: |
          Tu as compté $3 + 4$ passages dans la petite boucle, au lieu de $3 \times 4$.
    explanation: |
      Un tour de la grande boucle fait avancer de $4 \times 10 + 5 = 45$ pas. Trois tours font $3 \times 45 = 135$ pas.
    check: 3 \times (4 \times 10 + 5)
  - id: triples
    section: jusqua
    prompt: |
      Que dit le lutin une fois sorti de la boucle ?
    figure: triples
    right: $81$
    wrong:
      - choice: $27$
        mistake: |
          Tu as quitté la boucle trop tôt. 27 ne dépasse pas 30 : la condition est encore fausse, donc la boucle continue.
      - choice: $243$
        mistake: |
          Un tour de trop : dès que $n$ dépasse 30, on sort.
      - choice: $4$
        mistake: |
          C'est le nombre de tours. Le lutin dit la valeur de $n$.
    explanation: |
      La variable vaut 1, puis 3, 9, 27 et 81. C'est la première valeur strictement supérieure à 30 : la boucle s'arrête sur 81.
    check:
      python: |
        n = 1
        while not n > 30:
            n *= 3
        print(n)
  - id: petite-expression
    section: expression
    prompt: |
      On saisit un nombre $x$. Quelle expression donne ce que dit le lutin ?
    figure: petite-expression
    right: $x(x - 4)$
    wrong:
      - choice: $x - 4x$
        mistake: |
          Il manque les parenthèses : c'est tout le contenu de $a$ qui est multiplié par $x$.
      - choice: $(x - 4)^2$
        mistake: |
          Tu as retiré 4 à « réponse » aussi. Seule la variable $a$ a changé : « réponse » vaut toujours $x$.
      - choice: $x^2$
        mistake: |
          Tu as multiplié l'ancienne valeur de $a$. Elle vaut $x - 4$ au moment du produit.
    explanation: |
      La variable $a$ vaut $x$, puis $x - 4$. On la multiplie par la réponse, $x$ : le lutin dit $x(x - 4)$.
    check:
      test: X(7) = (7 + (-4)) \times 7 \land X(2) = (2 + (-4)) \times 2
