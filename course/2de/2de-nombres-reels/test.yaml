calculator: false
questions:
  - id: nature-somme
    section: classer
    points: 1.5
    prompt: |
      Quel est le plus petit des ensembles proposés qui contient $\frac{2}{3} + \frac{1}{12}$ ?
    right: $\D$
    wrong:
      - choice: $\Q$
        mistake: |
          Tu as conclu sans simplifier : le facteur 3 du dénominateur disparaît.
      - choice: $\Z$
        mistake: |
          Le numérateur 9 n'est pas un multiple de 12 : la somme n'est pas entière.
      - choice: $\R$
        mistake: |
          Tu as choisi l'ensemble le plus grand. Cette somme est bien un réel, mais un ensemble plus petit la contient.
    explanation: |
      On calcule $\frac{8}{12} + \frac{1}{12} = \frac{9}{12} = \frac{3}{4} = 0,75$. C'est un décimal non entier.
    unchecked: the checker does not know the decimals or the rationals
  - id: irrationnel
    section: ensembles
    points: 1.5
    prompt: |
      Lequel de ces nombres est irrationnel ?
    right: $\sqrt{4 + 16}$
    wrong:
      - choice: $\sqrt{9 + 16}$
        mistake: |
          Tu as conclu en voyant la racine, sans calculer dessous : $\sqrt{25} = 5$ est entier.
      - choice: $\frac{6\pi}{4\pi}$
        mistake: |
          Tu as conclu avant de simplifier. Le facteur $\pi$ se simplifie : il reste 1,5.
      - choice: $\frac{22}{7}$
        mistake: |
          Tu as confondu « non décimal » et « irrationnel ». Un quotient d'entiers est rationnel.
    explanation: |
      On a $\sqrt{4 + 16} = \sqrt{20}$. Comme 20 est strictement compris entre $4^2$ et $5^2$, ce n'est pas le carré d'un entier : sa racine carrée est irrationnelle.
    unchecked: irrationality cannot be tested numerically
  - id: sans-barres
    section: valeur-absolue
    points: 2
    prompt: |
      Quelle est la valeur exacte de $|3 - \pi| + |5 - \pi|$ ?
    right: $2$
    wrong:
      - choice: $8 - 2\pi$
        mistake: |
          Tu as retiré les barres sans voir que $3 - \pi$ est négatif.
      - choice: $8 + 2\pi$
        mistake: |
          Tu as changé chaque signe moins en signe plus. Cherche plutôt le signe de chaque différence.
      - choice: $2\pi - 8$
        mistake: |
          Tu as pris l'opposé des deux différences, mais $5 - \pi$ est déjà positif.
    explanation: |
      Comme $3 < \pi < 5$, on a $|3 - \pi| = \pi - 3$ et $|5 - \pi| = 5 - \pi$. La somme vaut $\pi - 3 + 5 - \pi = 2$.
    check: '|3 - \pi| + |5 - \pi|'
  - id: figure-distance
    section: centre-rayon
    points: 2
    prompt: |
      Quelle condition décrit exactement l'intervalle représenté ?
    figure: t-lecture
    right: $|x + 3| \le 4$
    wrong:
      - choice: $|x - 3| \le 4$
        mistake: |
          Tu as recopié le signe du centre. La distance à $-3$ s'écrit $|x - (-3)|$.
      - choice: $|x + 3| \le 8$
        mistake: |
          Tu as pris la longueur de l'intervalle. Le rayon en est la moitié.
      - choice: $|x - 4| \le 3$
        mistake: |
          Tu as mis le rayon 4 à la place du centre. Le centre est la moyenne des bornes.
    explanation: |
      On lit $[-7 ; 1]$. Le centre est $\frac{-7 + 1}{2} = -3$ et le rayon est $1 - (-3) = 4$. La condition est $|x + 3| \le 4$.
    unchecked: read on the figure
  - id: trois-intervalles
    section: trouver-inter-union
    points: 2.5
    prompt: |
      On pose $I = ]-\infty ; -1]$, $J = ]2 ; 9]$ et $K = [-3 ; 5[$. Détermine $(I \cup J) \cap K$.
    right: $[-3 ; -1] \cup ]2 ; 5[$
    wrong:
      - choice: $[-3 ; 5[$
        mistake: |
          Tu as échangé les symboles et calculé $(I \cap J) \cup K$.
      - choice: $[-3 ; -1] \cup [2 ; 5]$
        mistake: |
          Tu as fermé tous les crochets. Le nombre 2 n'est ni dans $I$ ni dans $J$, et 5 n'est pas dans $K$ : ils sont exclus.
      - choice: $\varnothing$
        mistake: |
          Tu as cherché les réels communs aux trois intervalles. Être dans $I$ ou dans $J$ suffit, avec $K$.
    explanation: |
      On cherche les éléments de $K$ qui sont dans $I$ ou dans $J$. Ceux de $I$ forment $[-3 ; -1]$ et ceux de $J$ forment $]2 ; 5[$. On réunit ces deux morceaux.
    check: |
      (]-\infty ; -1] \cup ]2 ; 9]) \cap [-3 ; 5[
  - id: usinage
    section: centre-rayon
    points: 2
    prompt: |
      Un axe de vélo est accepté si son diamètre $d$, en millimètres, vérifie $|d - 12| \le 0,05$. Lequel de ces diamètres est accepté ?
    right: 11,96 mm
    wrong:
      - choice: 12,4 mm
        mistake: |
          Tu as lu 0,5 au lieu de 0,05. L'écart permis est de 5 centièmes.
      - choice: 11,94 mm
        mistake: |
          Tu as oublié la valeur absolue : ce diamètre est trop petit, à 0,06 mm de la cible.
      - choice: 12,051 mm
        mistake: |
          Tu as arrondi avant de comparer. L'écart de 0,051 mm dépasse 0,05 mm.
    explanation: |
      Les diamètres acceptés forment l'intervalle $[11,95 ; 12,05]$, qui contient 11,96.
    check:
      test: '|X - 12| \le 0,05'
  - id: encadrer-negatif
    section: encadrer
    points: 2
    prompt: |
      On donne $\sqrt{11} \approx 3,3166$. Quel est un encadrement d'amplitude $10^{-2}$ du réel $x = 1 - \sqrt{11}$ ?
    right: $-2,32 < x < -2,31$
    wrong:
      - choice: $-2,31 < x < -2,30$
        mistake: |
          Tu as tronqué comme pour un nombre positif. Le nombre $-2,3166$ est plus petit que $-2,31$ : il est plus loin de 0.
      - choice: $-2,4 < x < -2,3$
        mistake: |
          Tu as encadré au dixième. Cet encadrement est vrai, mais son amplitude est $10^{-1}$.
      - choice: $2,31 < x < 2,32$
        mistake: |
          Tu as encadré $\sqrt{11} - 1$, l'opposé de $x$.
    explanation: |
      On a $1 - \sqrt{11} \approx -2,3166$. Ce nombre est entre $-2,32$ et $-2,31$, dont l'écart est bien 0,01.
    check:
      test: X_1 < 1 - \sqrt{11} \land 1 - \sqrt{11} < X_2 \land X_2 - X_1 < 0,011
  - id: compter-entiers
    section: centre-rayon
    points: 2
    prompt: |
      Combien d'entiers relatifs $k$ vérifient $|k + 2| < 5$ ?
    right: $9$
    wrong:
      - choice: $11$
        mistake: |
          Tu as compté $-7$ et 3, alors que l'inégalité est stricte.
      - choice: $3$
        mistake: |
          Tu n'as compté que les entiers naturels 0, 1 et 2.
      - choice: $10$
        mistake: |
          C'est la longueur de l'intervalle, pas le nombre d'entiers qu'il contient.
    explanation: |
      La condition signifie $k \in ]-7 ; 3[$. Les entiers vont de $-6$ à 2 : six strictement négatifs, puis 0, 1 et 2. Il y en a 9.
    check:
      python: print(sum(abs(k + 2) < 5 for k in range(-50, 50)))
  - id: balance
    section: precision
    points: 2
    prompt: |
      Une balance affiche la masse arrondie au dixième de kilogramme, en arrondissant au-dessus à partir du chiffre 5. Pour une valise, elle affiche 18,4 kg. Quel est l'ensemble des masses possibles, en kilogrammes ?
    right: $[18,35 ; 18,45[$
    wrong:
      - choice: $[18,4 ; 18,5[$
        mistake: |
          Ce serait vrai si la balance coupait les chiffres. Or 18,48 s'arrondit à 18,5.
      - choice: $[18,3 ; 18,5]$
        mistake: |
          Tu as pris un dixième entier de chaque côté. L'erreur d'arrondi ne dépasse pas un demi-dixième, soit 0,05 kg.
      - choice: $]18,35 ; 18,45]$
        mistake: |
          Les crochets sont inversés : 18,35 s'arrondit à 18,4, et 18,45 à 18,5.
    explanation: |
      La masse est à 0,05 kg au plus de 18,4 kg. La borne 18,35 s'arrondit à 18,4 : elle est incluse. La borne 18,45 s'arrondit à 18,5 : elle est exclue.
    check: |
      [18,4 - 0,05 ; 18,4 + 0,05[
  - id: aquarium
    section: trouver-inter-union
    points: 2.5
    prompt: |
      Dans un aquarium, une espèce demande une température $t$, en degrés Celsius, telle que $|t - 24| \le 3$. Une autre demande $|t - 28| < 2$. Quelles températures conviennent aux deux espèces ?
    right: $]26 ; 27]$
    wrong:
      - choice: $[21 ; 30[$
        mistake: |
          C'est la réunion : ces températures conviennent à au moins une espèce.
      - choice: $[26 ; 27]$
        mistake: |
          Tu as gardé les deux bornes. La seconde inégalité est stricte : 26 ne convient pas.
      - choice: $[24 ; 28]$
        mistake: |
          Tu as pris les températures entre les deux centres, sans utiliser les rayons.
    explanation: |
      La première condition donne $[21 ; 27]$ et la seconde $]26 ; 30[$. Leur intersection est $]26 ; 27]$.
    check: |
      [24 - 3 ; 24 + 3] \cap ]28 - 2 ; 28 + 2[
