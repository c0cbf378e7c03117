calculator: false
questions:
  - id: fraction-etagee
    section: fractions-puissances
    points: 1.5
    prompt: |
      On pose $F = \frac{a + b}{ab}$. Que vaut $F$ pour $a = \frac{2}{3}$ et $b = -\frac{1}{4}$ ?
    right: $-\frac{5}{2}$
    wrong:
      - choice: $\frac{5}{2}$
        mistake: |
          Tu as perdu un signe : le produit $ab$ est négatif.
      - choice: $-\frac{5}{72}$
        mistake: |
          Tu as multiplié par $ab$ au lieu de diviser.
      - choice: $-\frac{11}{2}$
        mistake: |
          Tu as ajouté $\frac{1}{4}$. Le numérateur est $\frac{2}{3} - \frac{1}{4}$, car $b$ est négatif.
    explanation: |
      On a $a + b = \frac{5}{12}$ et $ab = -\frac{1}{6}$. Donc $F = \frac{5}{12} \times (-6) = -\frac{5}{2}$.
    check:
      let:
        - a = \frac{2}{3}
        - b = -\frac{1}{4}
      value: |
        \frac{a + b}{a \times b}
  - id: feuilles
    section: unites
    points: 2
    prompt: |
      Une feuille a une épaisseur de $8 \times 10^{-2}$ mm. Quelle est la hauteur d'une pile de $2,5 \times 10^4$ feuilles ?
    right: |
      2 m
    wrong:
      - choice: |
          20 m
        mistake: |
          Tu as divisé par $100$ pour convertir, alors qu'un mètre compte 1 000 mm.
      - choice: |
          20 cm
        mistake: |
          Tu as perdu un facteur 10. Le produit $8 \times 2,5$ vaut $20$, et non $2$.
      - choice: |
          2 km
        mistake: |
          Tu as lu le produit $2000$ en mètres. Il est en millimètres.
    explanation: |
      On calcule $8 \times 2,5 \times 10^{-2+4} = 2000$. La pile mesure 2 000 mm, soit 2 m.
    check:
      value: |
        8 \times 10^{-2} \times 2,5 \times 10^4
      unit: mm
  - id: part-de-part
    section: proportions
    points: 2
    prompt: |
      Dans une forêt, 40 % des arbres sont des conifères. Les sapins, qui sont des conifères, représentent 10 % des arbres de la forêt. Quel pourcentage des conifères représentent-ils ?
    right: |
      25 %
    wrong:
      - choice: |
          4 %
        mistake: |
          Tu as appliqué les 10 % aux conifères, alors qu'ils portent sur toute la forêt.
      - choice: |
          30 %
        mistake: |
          C'est la part des autres conifères dans la forêt.
      - choice: |
          75 %
        mistake: |
          C'est la part des conifères qui ne sont pas des sapins.
    explanation: |
      Sur 100 arbres, il y a 40 conifères, dont 10 sapins : $\frac{10}{40} = 0,25$, soit 25 %.
    check:
      solve: |
        0,4x = 0,1
  - id: annuler-hausses
    section: evolutions
    points: 2.5
    prompt: |
      Le prix du cacao augmente de 25 %, puis de 60 %. Quel pourcentage de baisse le ramène à sa valeur initiale ?
    right: |
      50 %
    wrong:
      - choice: |
          85 %
        mistake: |
          Tu as additionné les taux, puis cru que la même baisse les annulait.
      - choice: |
          100 %
        mistake: |
          C'est la hausse globale. Une baisse de 100 % donnerait un prix nul.
      - choice: |
          15 %
        mistake: |
          Tu as multiplié les taux au lieu des coefficients.
    explanation: |
      Le prix est multiplié par $1,25 \times 1,6 = 2$. Il faut donc le multiplier par $\frac{1}{2}$ : c'est une baisse de 50 %.
    check:
      solve: |
        1,25 \times 1,6 \times (1 - x) = 1
  - id: isoler-base
    section: algebre
    points: 2
    prompt: |
      L'aire d'un trapèze est $S = \frac{(a + b)h}{2}$, avec $h > 0$. Quelle expression donne $b$ ?
    right: $\frac{2S}{h} - a$
    wrong:
      - choice: $\frac{2S - a}{h}$
        mistake: |
          Tu as retiré $a$ trop tôt. Le facteur $h$ multiplie aussi $a$ : divise par $h$ avant de soustraire.
      - choice: $\frac{S}{2h} - a$
        mistake: |
          Tu as divisé $S$ par $2$. Pour annuler une division par $2$, on multiplie par $2$.
      - choice: $\frac{2S}{h} + a$
        mistake: |
          Tu as déplacé $a$ sans changer son signe. Pour isoler $b$ dans $a + b$, on soustrait $a$.
    explanation: |
      On obtient $2S = (a + b)h$, puis $a + b = \frac{2S}{h}$, et on soustrait $a$.
    check:
      let:
        - S = \frac{(a + b) \times h}{2}
      value: |
        b
  - id: factoriser-signe
    section: signes
    points: 2.5
    prompt: |
      Résous dans $\R$ l'inéquation $(x - 1)^2 - 16 < 0$.
    right: $]-3 ; 5[$
    wrong:
      - choice: $]-\infty ; 5[$
        mistake: |
          Tu n'as résolu que $x - 1 < 4$. Il faut aussi $x - 1 > -4$.
      - choice: $]-5 ; 3[$
        mistake: |
          Tu as pris les opposés des racines. Les facteurs $x - 5$ et $x + 3$ s'annulent en $5$ et en $-3$.
      - choice: $]-\infty ; -3[ \cup ]5 ; +\infty[$
        mistake: |
          C'est là que le produit est strictement positif.
    explanation: |
      L'inéquation s'écrit $(x - 5)(x + 3) < 0$. Les facteurs sont de signes contraires lorsque $-3 < x < 5$.
    check:
      solve: |
        (x - 1)^2 - 16 < 0
  - id: courbe-inequation
    section: courbes
    points: 1.5
    prompt: |
      Les fonctions $f$ et $g$ sont définies sur $[-3 ; 3]$. Résous graphiquement $f(x) \le g(x)$.
    figure: deux-courbes
    right: $[-2 ; 1]$
    wrong:
      - choice: $[-3 ; 0]$
        mistake: |
          Tu as lu les ordonnées des points d'intersection.
      - choice: $[-2 ; 2]$
        mistake: |
          Tu as résolu $f(x) \le 0$.
      - choice: $[-3 ; -2] \cup [1 ; 3]$
        mistake: |
          C'est là que la courbe de $f$ est au-dessus de celle de $g$.
    explanation: |
      Les courbes se coupent aux abscisses $-2$ et $1$. Entre ces valeurs, celle de $f$ est en dessous de celle de $g$.
    check:
      solve: |
        x^2 - 4 \le -x - 2
  - id: moyenne-diagramme
    section: statistiques
    points: 2
    prompt: |
      Ce diagramme donne le nombre de livres lus pendant l'été par des élèves. Quelle est la moyenne de la série ?
    figure: livres
    right: $2,2$
    wrong:
      - choice: $2,5$
        mistake: |
          Tu as fait la moyenne de $1$, $2$, $3$ et $4$ sans les effectifs.
      - choice: $5$
        mistake: |
          C'est la moyenne des hauteurs des barres.
      - choice: $2$
        mistake: |
          C'est la médiane.
    explanation: |
      Les 20 élèves ont lu $8 + 8 + 12 + 16 = 44$ livres. La moyenne est $\frac{44}{20} = 2,2$.
    check:
      value: |
        \frac{1 \times 8 + 2 \times 4 + 3 \times 4 + 4 \times 4}{8 + 4 + 4 + 4}
  - id: arbre-incomplet
    section: probabilites
    points: 2
    prompt: |
      Voici un arbre de probabilités incomplet. Que vaut $P(\overline{A} \cap B)$ ?
    figure: arbre-incomplet
    right: $0,32$
    wrong:
      - choice: $0,4$
        mistake: |
          C'est la probabilité de $B$ sachant $\overline{A}$ : il reste à la multiplier par $P(\overline{A})$.
      - choice: $0,48$
        mistake: |
          Tu as suivi le chemin qui mène à $\overline{B}$.
      - choice: $0,46$
        mistake: |
          C'est $P(B)$, qui réunit deux chemins.
    explanation: |
      On complète : $P(\overline{A}) = 0,8$ et $P_{\overline{A}}(B) = 0,4$. Le chemin a pour probabilité $0,8 \times 0,4 = 0,32$.
    check:
      value: |
        (1 - 0,2)(1 - 0,6)
  - id: bases-differentes
    section: fractions-puissances
    points: 2
    prompt: |
      À quoi est égal $\frac{4^5 \times 2^3}{2^{-2}}$ ?
    right: $2^{15}$
    wrong:
      - choice: $2^{11}$
        mistake: |
          Tu as calculé $13 - 2$. Diviser par $2^{-2}$ ajoute $2$ à l'exposant.
      - choice: $2^{32}$
        mistake: |
          Au numérateur, tu as multiplié les exposants $10$ et $3$.
      - choice: $2^{10}$
        mistake: |
          Tu as remplacé $4^5$ par $2^5$, au lieu de $2^{10}$.
    explanation: |
      Comme $4^5 = 2^{10}$, l'exposant final est $10 + 3 - (-2) = 15$.
    check:
      value: |
        \frac{4^5 \times 2^3}{2^{-2}}
