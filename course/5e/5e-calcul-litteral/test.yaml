calculator: false
questions:
  - id: avec-un-carre
    section: substituer
    points: 1.5
    prompt: |
      Combien vaut $2x^2 - 3x$ pour $x = 5$ ?
    right: $35$
    wrong:
      - choice: $85$
        mistake: |
          Tu as élevé $2 \times 5$ au carré. L'exposant ne porte que sur $x$.
      - choice: $5$
        mistake: |
          Tu as remplacé le carré de 5 par son double.
      - choice: $15$
        mistake: |
          Tu as lu $3x$ comme le nombre 35.
    explanation: |
      $2 \times 5^2 - 3 \times 5 = 50 - 15 = 35$.
    check:
      value: 2x^2 - 3x
      let: [x = 5]
  - id: solution-negative
    section: equation
    points: 1.5
    prompt: |
      Quelle est la solution de l'équation $x + 7,5 = 2$ ?
    right: $-5,5$
    wrong:
      - choice: $5,5$
        mistake: |
          Tu as calculé $7,5 - 2$. Avec ce nombre, la somme vaudrait 13.
      - choice: $9,5$
        mistake: |
          Tu as ajouté 7,5, au lieu de le retirer.
      - choice: $-9,5$
        mistake: |
          Tu as changé le signe de 2 : avec ce nombre, la somme vaudrait $-2$.
    explanation: |
      $x = 2 - 7,5 = -5,5$.
    check:
      solve: x + 7,5 = 2
  - id: solution-fraction
    section: equation
    points: 1.5
    prompt: |
      Quelle est la solution exacte de l'équation $3x = 7$ ?
    right: $\frac{7}{3}$
    wrong:
      - choice: $\frac{3}{7}$
        mistake: |
          Tu as divisé à l'envers. C'est 7 que l'on divise par 3.
      - choice: $2,33$
        mistake: |
          C'est une valeur approchée : $3 \times 2,33 = 6,99$.
      - choice: $4$
        mistake: |
          Tu as retiré 3, au lieu de diviser par 3.
    explanation: |
      Le nombre qui, multiplié par 3, donne 7 est le quotient $\frac{7}{3}$.
    check:
      solve: 3x = 7
  - id: developper-reduire
    section: reduire
    points: 2
    prompt: |
      Développe et réduis $3(2x + 5) + 4(x - 1)$.
    right: $10x + 11$
    wrong:
      - choice: $10x + 4$
        mistake: |
          Tu n'as multiplié que le premier terme de chaque parenthèse.
      - choice: $10x + 19$
        mistake: |
          Tu as ajouté 4 au lieu de le retirer. Le second produit donne $4x - 4$.
      - choice: $21x$
        mistake: |
          Tu as regroupé $10x$ et 11, qui doivent rester séparés.
    explanation: |
      $6x + 15 + 4x - 4 = 10x + 11$.
    check: 3(2x + 5) + 4(x - 1)
  - id: perimetre-rectangle
    section: reduire
    points: 2
    prompt: |
      Quelle expression donne le périmètre de ce rectangle ?
    figure: rectangle-x
    right: $2x + 14$
    wrong:
      - choice: $x + 7$
        mistake: |
          Tu n'as fait que la moitié du tour.
      - choice: $3x + 12$
        mistake: |
          C'est l'aire du rectangle.
      - choice: $2x + 10$
        mistake: |
          En doublant $x + 4$, tu as oublié de doubler le 4.
    explanation: |
      $2(x + 4) + 2 \times 3 = 2x + 8 + 6 = 2x + 14$.
    check: (x + 4) + 3 + (x + 4) + 3
  - id: factoriser-douze
    section: developper
    points: 2
    prompt: |
      Quelle est une écriture factorisée de $12x - 4$ ?
    right: $4(3x - 1)$
    wrong:
      - choice: $4 \times 3x - 4$
        mistake: |
          Tu as fait apparaître le facteur commun sans le mettre devant des parenthèses. L'expression est égale, mais ce n'est pas un produit.
      - choice: $4(3x - 4)$
        mistake: |
          Tu n'as divisé que le premier terme par 4. Le second doit l'être aussi.
      - choice: $4(8x - 0)$
        mistake: |
          Tu as retiré 4 à chaque nombre, au lieu de le diviser par 4.
    explanation: |
      $12x - 4 = 4 \times 3x - 4 \times 1 = 4(3x - 1)$.
    check:
      value: 12x - 4
      form: factorised
  - id: programme-constant
    section: prouver
    points: 2.5
    prompt: |
      On choisit un nombre $x$, on lui ajoute 3, on multiplie le résultat par 4, puis on retire le triple de $x$. Qu'obtient-on, quel que soit $x$ ?
    right: $x + 12$
    wrong:
      - choice: $x + 3$
        mistake: |
          Tu n'as multiplié que $x$ par 4. Le 3 doit l'être aussi.
      - choice: $4x + 9$
        mistake: |
          Tu as retiré 3, et non $3x$.
      - choice: $13$
        mistake: |
          C'est le résultat pour $x = 1$ seulement. Retirer $3x$ de $4x$ laisse $x$, et non 1.
    explanation: |
      $4(x + 3) - 3x = 4x + 12 - 3x = x + 12$.
    check: (x + 3) \times 4 - 3x
  - id: croix
    section: formule
    points: 2.5
    prompt: |
      On continue ce motif. Combien de carreaux la croix de l'étape 30 compte-t-elle ?
    figure: croix
    right: $121$
    wrong:
      - choice: $130$
        mistake: |
          Tu as multiplié l'étape 3 par 10 : le carreau du centre est compté dix fois.
      - choice: $120$
        mistake: |
          Tu as compté les quatre branches, sans le centre.
      - choice: $150$
        mistake: |
          Tu as multiplié l'étape 1 par 30, mais chaque étape n'ajoute que 4 carreaux.
    explanation: |
      À l'étape $n$, il y a quatre branches de $n$ carreaux et un centre, soit $4n + 1$. Pour $n = 30$, cela fait 121.
    check: 5 + 29 \times 4
  - id: billes
    section: modeliser
    points: 2.5
    prompt: |
      Léo a deux fois plus de billes que Mia, et Nils trois fois plus que Mia. À eux trois, ils ont 90 billes. Combien Léo en a-t-il ?
    right: $30$
    wrong:
      - choice: $15$
        mistake: |
          C'est le nombre de billes de Mia.
      - choice: $36$
        mistake: |
          Tu as résolu $5x = 90$, en oubliant les billes de Mia.
      - choice: $45$
        mistake: |
          C'est le nombre de billes de Nils.
    explanation: |
      Si Mia a $x$ billes, $x + 2x + 3x = 90$, soit $6x = 90$. Donc $x = 15$, et Léo a 30 billes.
    check:
      solve: \frac{x}{2} + x + \frac{3x}{2} = 90
  - id: toujours-vraie
    section: contre-exemple
    points: 2
    prompt: |
      Ces quatre égalités sont vraies pour $x = 1$. Laquelle est vraie pour tout nombre $x$ ?
    right: $5x - x = 4x$
    wrong:
      - choice: $5x - x = 4$
        mistake: |
          Tu as effacé les $x$ en soustrayant. Pour $x = 2$, on trouve 8 à gauche, et non 4.
      - choice: $3 + 4x = 7x$
        mistake: |
          Tu as regroupé un nombre seul et un terme en $x$. Pour $x = 2$, on trouve 11 et 14.
      - choice: $x + x = 2x^2$
        mistake: |
          Tu as fait apparaître un carré dans une addition. Pour $x = 3$, on trouve 6 et 18.
    explanation: |
      On factorise : $5x - 1x = (5 - 1)x = 4x$. Ce calcul ne dépend pas de la valeur de $x$.
    check:
      statement: true
