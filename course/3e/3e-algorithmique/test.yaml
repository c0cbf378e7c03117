calculator: false
questions:
  - id: deux-sommes
    section: variables
    points: 1.5
    prompt: |
      Que dit le lutin à la fin de ce script ?
    figure: deux-sommes
    right: $55$
    wrong:
      - choice: $20$
        mistake: |
          Pour calculer $b$, tu as gardé l'ancienne valeur de $a$, que le bloc précédent vient de remplacer.
      - choice: $144$
        mistake: |
          Tu as fait quatre tours au lieu de trois.
      - choice: $34$
        mistake: |
          C'est la valeur finale de $a$. Le lutin dit celle de $b$.
    explanation: |
      Au premier tour, $a$ devient $2 + 3 = 5$, puis $b$ devient $5 + 3 = 8$. Au deuxième, on obtient 13 et 21. Au troisième, 34 et 55 : le lutin dit 55.
    check:
      python: |
        a, b = 2, 3
        for _ in range(3):
            a = a + b
            b = a + b
        print(b)
  - id: deux-tests
    section: conditions
    points: 1.5
    prompt: |
      Ce script enchaîne deux tests. Quel nombre le lutin dit-il ?
    figure: deux-tests
    right: $20$
    wrong:
      - choice: $6$
        mistake: |
          Tu as fait le second test avec 14. À ce moment, $n$ vaut 5.
      - choice: $21$
        mistake: |
          Dans le second test, tu as exécuté les deux branches.
      - choice: $5$
        mistake: |
          Tu as sauté le second test. Il est exécuté quel que soit le résultat du premier.
    explanation: |
      Comme $14 > 10$, la variable passe à 5. Le second test utilise cette nouvelle valeur : $5 < 8$, donc elle passe à $5 \times 4 = 20$. La branche « sinon » est ignorée.
    check:
      python: |
        n = 14
        if n > 10:
            n -= 9
        print(n * 4 if n < 8 else n + 1)
  - id: grimpeur
    section: evenements
    points: 1.5
    prompt: |
      Dans un jeu, $h$ est la hauteur d'un grimpeur. On clique sur le drapeau vert, puis on appuie cinq fois sur la touche espace. Que vaut $h$ ?
    figure: grimpeur
    right: $70$
    wrong:
      - choice: $150$
        mistake: |
          Tu as ignoré le message « chute », envoyé dès que $h$ dépasse 70.
      - choice: $-10$
        mistake: |
          Tu as compté une seconde chute. Au cinquième appui, $h$ vaut 70, qui n'est pas strictement supérieur à 70.
      - choice: $10$
        mistake: |
          Tu as arrêté le jeu à la chute, mais les deux derniers appuis comptent aussi.
    explanation: |
      Les trois premiers appuis donnent 30, 60 et 90. Comme $90 > 70$, le message ramène $h$ à 10. Les deux derniers donnent 40, puis 70, sans nouvelle chute.
    check:
      python: |
        h = 0
        for _ in range(5):
            h += 30
            if h > 70:
                h -= 80
        print(h)
  - id: boucle-variable
    section: imbriquees
    points: 2
    prompt: |
      Le nombre de tours de la petite boucle dépend de la variable $k$. Que dit le lutin ?
    figure: boucle-variable
    right: $90$
    wrong:
      - choice: $30$
        mistake: |
          Tu as laissé $k$ à 1, alors qu'il augmente de 2 à chaque tour de la grande boucle.
      - choice: $150$
        mistake: |
          Tu as augmenté $k$ avant la petite boucle. Au premier passage, $k$ vaut encore 1.
      - choice: $160$
        mistake: |
          Tu as ajouté un tour avec $k = 7$. La grande boucle a déjà fait ses trois tours.
    explanation: |
      La petite boucle fait 1 tour, puis 3 tours, puis 5 tours. On ajoute donc 9 fois le nombre 10 : le lutin dit 90.
    check:
      python: |
        n, k = 0, 1
        for _ in range(3):
            for _ in range(k):
                n += 10
            k += 2
        print(n)
  - id: decote
    section: jusqua
    points: 1.5
    prompt: |
      Un ordinateur acheté 1000 € perd chaque année 20 % de sa valeur. Ce script simule cette évolution. Que dit le lutin ?
    figure: decote
    right: $4$
    wrong:
      - choice: $3$
        mistake: |
          Tu as retiré 200 € chaque année. Les 20 % portent sur le nouveau prix : après trois tours, il vaut 512.
      - choice: $5$
        mistake: |
          Tu as compté un tour de trop. Le compteur part de 0 et s'arrête dès que le prix passe sous 500.
      - choice: $409,6$
        mistake: |
          C'est le prix final. Le lutin dit le nombre d'années.
    explanation: |
      Le prix vaut successivement 800, puis 640, puis 512, puis 409,6. Il passe sous 500 au quatrième tour : le lutin dit 4.
    check:
      python: |
        prix, ans = 1000, 0
        while not prix < 500:
            prix *= 0.8
            ans += 1
        print(ans)
  - id: pair-impair
    section: jusqua
    points: 2
    prompt: |
      Le bloc « $n$ modulo 2 » donne le reste de la division euclidienne de $n$ par 2. Que dit le lutin ?
    figure: pair-impair
    right: $7$
    wrong:
      - choice: $8$
        mistake: |
          Tu as compté la valeur de départ, 20, comme un tour.
      - choice: $2$
        mistake: |
          Tu as arrêté la boucle au premier nombre impair. Elle continue jusqu'à ce que $n$ vaille 1.
      - choice: $1$
        mistake: |
          Tu as donné la valeur finale de $n$, ou placé le compteur dans la branche « sinon ». Il augmente à chaque tour.
    explanation: |
      Si $n$ est pair, on le divise par 2 ; sinon, on le triple et on ajoute 1. À partir de 20, on obtient 10, 5, 16, 8, 4, 2 et 1. Cela fait sept tours : le compteur $k$ vaut 7.
    check:
      python: |
        n, k = 20, 0
        while n != 1:
            n = n // 2 if n % 2 == 0 else 3 * n + 1
            k += 1
        print(k)
  - id: produit-variables
    section: expression
    points: 2
    prompt: |
      On saisit un nombre $x$. Quelle est la forme développée et réduite du nombre dit par le lutin ?
    figure: produit-variables
    right: $4x^2 - 8x - 5$
    wrong:
      - choice: $4x^2 + 2x$
        mistake: |
          Tu as gardé l'ancienne valeur de $a$, sans lui ajouter $-5$.
      - choice: $4x^2 - 18x + 20$
        mistake: |
          Tu as modifié $b$ en même temps que $a$. Or $b$ garde la valeur $2x + 1$ calculée plus tôt.
      - choice: $4x^2 - 5$
        mistake: |
          Tu n'as fait que deux produits en développant. Il en faut quatre.
    explanation: |
      La variable $a$ vaut $2x$, puis $b$ vaut $2x + 1$, puis $a$ devient $2x - 5$.
      $$(2x - 5)(2x + 1) = 4x^2 + 2x - 10x - 5 = 4x^2 - 8x - 5$$
    check: (2x + (-5))(2x + 1)
  - id: selon-signe
    section: expression
    points: 2
    prompt: |
      Le lutin a dit 49. Quels sont tous les nombres que l'on a pu saisir ?
    figure: selon-signe
    right: $-7$ et $19$
    wrong:
      - choice: $-7$ ; $7$ et $19$
        mistake: |
          Tu as gardé 7 sans vérifier la condition. 7 est positif : il passe par la branche « sinon » et donne 37.
      - choice: $-7$ et $7$
        mistake: |
          Tu n'as étudié que la première branche, qui ne concerne que les nombres strictement négatifs.
      - choice: $19$ seulement
        mistake: |
          Tu n'as suivi que la branche « sinon ». Un nombre négatif convient aussi, car son carré est positif.
    explanation: |
      Si $x < 0$, on résout $x^2 = 49$ et on ne garde que $-7$. Sinon, on résout $x + 30 = 49$ : on trouve 19, qui est bien positif.
    check:
      python: print(*[x for x in range(-100, 100) if (x * x if x < 0 else x + 30) == 49], sep=" et ")
  - id: espacer-frise
    section: corriger
    points: 2
    prompt: |
      On veut tracer cette frise de cinq carrés régulièrement espacés.
      ![](frise-carres)
      Par quel nombre faut-il remplacer le point d'interrogation ?
    figure: script-frise
    right: $55$
    wrong:
      - choice: $15$
        mistake: |
          C'est l'espace entre deux carrés. Le lutin repart du coin inférieur gauche : il doit aussi longer le carré.
      - choice: $52$
        mistake: |
          Tu as compté cinq espaces. Entre cinq carrés, il n'y en a que quatre.
      - choice: $65$
        mistake: |
          Tu as divisé 260 par 4 sans retirer la largeur du dernier carré.
    explanation: |
      Les carrés occupent $5 \times 40 = 200$ pas. Les quatre espaces se partagent 60 pas, soit 15 pas chacun. D'un carré au suivant, le lutin avance de $40 + 15 = 55$ pas.
    check:
      solve: 4x + 40 = 260
  - id: quel-dessin
    section: blocs
    points: 2
    prompt: |
      Quel dessin ce programme trace-t-il ? Le point orange marque le départ du lutin.
      ![](script-eventail)
    figure: eventails
    right: Le dessin 4
    wrong:
      - choice: Le dessin 1
        mistake: |
          Tu as gardé la valeur 20, alors que $c$ augmente à chaque tour.
      - choice: Le dessin 2
        mistake: |
          Entre deux carrés, tu as fait tourner le lutin vers sa droite.
      - choice: Le dessin 3
        mistake: |
          Tu as oublié le quart de tour qui suit chaque carré.
    explanation: |
      Tourné vers la droite, le lutin trace un carré de côté 20 en haut à droite du départ. Tourné vers le haut, il en trace un de côté 40 en haut à gauche. Tourné vers la gauche, il en trace un de côté 60 en bas à gauche.
    unchecked: read on the figure
  - id: fin-de-spirale
    section: scene
    points: 2
    prompt: |
      En quel point le lutin se trouve-t-il à la fin de ce script ?
    figure: spirale
    right: $(-50 ; 100)$
    wrong:
      - choice: $(-50 ; -140)$
        mistake: |
          Tu l'as fait tourner à gauche. Après le premier virage à droite, il descend.
      - choice: $(10 ; -20)$
        mistake: |
          Tu as laissé $d$ à 20, ce qui trace un carré. Or $d$ double à chaque tour.
      - choice: $(-60 ; 120)$
        mistake: |
          Tu as fait partir le lutin de l'origine. Tes déplacements sont justes : applique-les à son vrai point de départ.
    explanation: |
      Il avance de 20 vers la droite, de 40 vers le bas, de 80 vers la gauche, puis de 160 vers le haut.
      Son abscisse est $10 + 20 - 80 = -50$ et son ordonnée $-20 - 40 + 160 = 100$.
    check: (10 + 20 - 2 \times 2 \times 20 ; -20 - 2 \times 20 + 2^3 \times 20)
