calculator: false
questions:
  - id: formule-reservoir
    section: formule
    points: 1.5
    prompt: |
      Le réservoir d'une voiture contient 45 L de carburant. Elle consomme 6 L pour 100 km. Quelle expression donne le volume restant, en litres, après $d$ kilomètres, tant que le réservoir n'est pas vide ?
    right: $45 - 0,06d$
    wrong:
      - choice: $45 - 6d$
        mistake: |
          Tu as retiré 6 L à chaque kilomètre. C'est la consommation pour 100 km.
      - choice: $0,06d$
        mistake: |
          C'est le volume consommé. Il faut le retirer des 45 L.
      - choice: $45 + 0,06d$
        mistake: |
          Tu as ajouté le volume consommé, alors que le réservoir se vide.
    explanation: |
      Pour 1 km, la voiture consomme $6 \div 100 = 0,06$ L. Pour $d$ km, elle consomme $0,06d$ litres. Il en reste $45 - 0,06d$.
    check: 45 - \frac{6}{100} \times d
  - id: duree-maree
    section: lire
    points: 1.5
    prompt: |
      Le graphique donne la hauteur d'eau dans un port, de minuit à midi. Un voilier ne peut sortir que s'il y a au moins 4 m d'eau. Pendant combien de temps peut-il sortir, sur cette période ?
    figure: maree
    right: 6 h
    wrong:
      - choice: 2 h
        mistake: |
          Tu as lu l'heure à partir de laquelle il peut sortir. La durée va de cette heure à l'heure de fin.
      - choice: 8 h
        mistake: |
          Tu as donné l'heure de fin. Il faut en retirer l'heure de début.
      - choice: 3 h
        mistake: |
          Tu as compté jusqu'à la marée haute seulement. En redescendant, l'eau reste un moment au-dessus de 4 m.
    explanation: |
      La courbe atteint 4 m à 2 h et reste au-dessus jusqu'à 8 h. Le voilier peut sortir pendant $8 - 2 = 6$ heures.
    unchecked: read on the figure
  - id: prolonger-ressort
    section: tracer
    points: 2
    prompt: |
      Le graphique donne la longueur d'un ressort en fonction de la masse suspendue. On admet que le tracé reste une droite jusqu'à 10 kg. Quelle est la longueur du ressort pour 8 kg ?
    figure: ressort
    right: 18 cm
    wrong:
      - choice: 24 cm
        mistake: |
          Tu as doublé la longueur lue pour 4 kg, ou tu lui as ajouté tout l'allongement. Pars de la longueur à vide, 6 cm.
      - choice: 12 cm
        mistake: |
          C'est l'allongement du ressort. Il faut y ajouter sa longueur à vide.
      - choice: 30 cm
        mistake: |
          Tu as compté 3 cm par kilogramme. C'est l'allongement pour 2 kg.
    explanation: |
      À vide, le ressort mesure 6 cm. Pour 4 kg, il mesure 12 cm : il s'allonge de 1,5 cm par kilogramme.
      Pour une masse de $m$ kg, sa longueur est $6 + 1,5m$. Pour 8 kg : $6 + 1,5 \times 8 = 18$ cm.
    check: 6 + \frac{12 - 6}{4} \times 8
  - id: variables-croisees
    section: boucles
    points: 2
    prompt: |
      Que dit le lutin à la fin de ce script ?
    figure: variables-croisees
    right: $15$
    wrong:
      - choice: $9$
        mistake: |
          Tu as ajouté 3 à chaque tour, mais la variable $k$ augmente.
      - choice: $21$
        mistake: |
          Tu as augmenté $k$ avant de l'ajouter au total. Respecte l'ordre des blocs.
      - choice: $7$
        mistake: |
          Tu as lu « mettre total à $k$ ». « Ajouter » conserve ce qui est déjà dans le total.
    explanation: |
      Au premier tour, le total vaut 3, puis $k$ passe à 5. Au deuxième, le total vaut 8, puis $k$ passe à 7. Au troisième, le total vaut $8 + 7 = 15$.
    check:
      python: |
        total, k = 0, 3
        for _ in range(3):
            total += k
            k += 2
        print(total)
  - id: nombre-saisi
    section: suivre
    points: 2.5
    prompt: |
      Le lutin a dit 6. Quel nombre avait-on saisi ?
    figure: nombre-saisi
    right: $4$
    wrong:
      - choice: $14$
        mistake: |
          C'est ce que dit le lutin quand on saisit 6. Ici, 6 est le résultat.
      - choice: $-1$
        mistake: |
          Dans $4n - 10 = 6$, tu as soustrait 10 à droite au lieu de l'ajouter.
      - choice: $11,5$
        mistake: |
          Tu as divisé par 4 avant d'ajouter 10. On défait d'abord la dernière opération.
    explanation: |
      Si l'on saisit $n$, la variable vaut $3n$, puis $3n - 10$, puis $3n - 10 + n = 4n - 10$.
      On résout $4n - 10 = 6$ : $4n = 16$, donc $n = 4$.
    check:
      solve: 3n - 10 + n = 6
  - id: tirelire
    section: boucles
    points: 2
    prompt: |
      Ce script simule une tirelire que l'on remplit chaque semaine. Que dit le lutin ?
    figure: tirelire
    right: $6$
    wrong:
      - choice: $5$
        mistake: |
          Tu as arrêté la boucle à 60. Cette somme n'est pas strictement supérieure à 60 : la boucle continue.
      - choice: $68$
        mistake: |
          C'est la valeur finale de « somme ». Le lutin dit celle de « semaines ».
      - choice: $8$
        mistake: |
          Tu as compté à partir de 0, alors que la tirelire contient déjà 20.
    explanation: |
      La somme prend les valeurs 28, 36, 44, 52, 60, puis 68. Elle dépasse 60 pour la première fois au sixième tour : le lutin dit 6.
    check:
      python: |
        somme, semaines = 20, 0
        while not somme > 60:
            somme += 8
            semaines += 1
        print(semaines)
  - id: appuis-et-condition
    section: conditions
    points: 2
    prompt: |
      On clique sur le drapeau vert, puis on appuie quatre fois sur la touche espace. Que vaut alors la variable $n$ ?
    figure: appuis
    right: $10$
    wrong:
      - choice: $48$
        mistake: |
          Tu as doublé quatre fois. La condition est testée de nouveau à chaque appui.
      - choice: $6$
        mistake: |
          Tu n'as exécuté le script qu'une fois, ou tu as repris la valeur 3 à chaque appui.
      - choice: $5$
        mistake: |
          C'est la valeur après trois appuis. Il en reste un.
    explanation: |
      Au départ, $n$ vaut 3. Les deux premiers appuis le doublent : 6, puis 12.
      Comme $12 > 10$, le troisième appui retire 7 : $n$ vaut 5. Le quatrième le double : $n$ vaut 10.
    check:
      python: |
        n = 3
        for _ in range(4):
            n = n - 7 if n > 10 else n * 2
        print(n)
  - id: polygone-inconnu
    section: angle-exterieur
    points: 2
    prompt: |
      Un lutin trace un polygone régulier en répétant « avancer, puis tourner ». Chaque angle intérieur du polygone mesure 135°. Combien de répétitions faut-il, au minimum, et de quel angle doit-il tourner ?
    right: 8 fois, de 45°
    wrong:
      - choice: 8 fois, de 135°
        mistake: |
          Tu fais tourner le lutin de l'angle intérieur : il tracerait une étoile.
      - choice: 4 fois, de 45°
        mistake: |
          Tu as partagé 180°. Quatre virages de 45° ne font qu'un demi-tour : la figure reste ouverte.
      - choice: 6 fois, de 60°
        mistake: |
          Tu as repris le script de l'hexagone régulier, dont les angles mesurent 120°.
    explanation: |
      À chaque sommet, le lutin tourne de $180 - 135 = 45$ degrés. Pour faire un tour complet, il faut $360 \div 45 = 8$ répétitions.
    check:
      test: X_2 = 180 - 135 \land X_1 \times X_2 = 360
  - id: frise-de-triangles
    section: completer
    points: 2.5
    prompt: |
      Le script doit tracer cette frise de triangles équilatéraux. Le lutin part de D, tourné vers la droite. Que valent A et B ?
      ![](frise)
    figure: script-frise
    right: A vaut 120 et B vaut 60
    wrong:
      - choice: A vaut 60 et B vaut 60
        mistake: |
          Tu as pris l'angle intérieur du triangle. Le lutin doit tourner de 120°.
      - choice: A vaut 120 et B vaut 20
        mistake: |
          Tu n'as compté que l'écart. Après un triangle, le lutin est revenu à son sommet de départ : il doit aussi parcourir la base.
      - choice: A vaut 120 et B vaut 40
        mistake: |
          Tu n'as compté que la base, et les triangles se toucheraient : il faut ajouter l'écart de 20 pas.
    explanation: |
      Pour un triangle équilatéral, le lutin tourne de $360 \div 3 = 120$ degrés.
      Il se retrouve au sommet de gauche, tourné vers la droite. Il doit avancer de $40 + 20 = 60$ pas pour atteindre le triangle suivant.
    check: (\frac{360}{3} ; 40 + 20)
  - id: longueur-du-trace
    section: completer
    points: 2
    prompt: |
      Ce script trace des carrés de plus en plus grands. Quel est le périmètre du dernier carré tracé ?
    figure: script-carres
    right: 300 pas
    wrong:
      - choice: 360 pas
        mistake: |
          Tu as utilisé la valeur finale de la variable, 90. Ce dernier ajout a lieu après le dernier tracé.
      - choice: 75 pas
        mistake: |
          C'est le côté du dernier carré. Son périmètre est quatre fois plus grand.
      - choice: 60 pas
        mistake: |
          Tu as pris un côté de 15 pas : « ajouter 15 » augmente le côté, sans le remplacer.
    explanation: |
      Les quatre carrés ont pour côtés 30, 45, 60 et 75 pas. Le dernier a pour périmètre $4 \times 75 = 300$ pas.
    check:
      python: |
        cote = 30
        for _ in range(4):
            perimetre = 4 * cote
            cote += 15
        print(perimetre)
