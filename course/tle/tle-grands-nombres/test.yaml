calculator: true
questions:
  - id: recette
    section: linearite
    points: 1.5
    prompt: |
      Un musée reçoit $80$ visiteurs, qui paient chacun 6 €. Chacun loue aussi un audioguide à 4 € avec la probabilité $0,35$. Quelle est l'espérance de la recette ?
    right: $592$ €
    wrong:
      - choice: $112$ €
        mistake: |
          Tu as oublié les billets d'entrée.
      - choice: $280$ €
        mistake: |
          Tu as aussi multiplié l'entrée par $0,35$. Seule la location est aléatoire : tous les visiteurs paient l'entrée.
      - choice: $508$ €
        mistake: |
          Tu as ajouté les 28 locations attendues sans les multiplier par leur prix.
    explanation: |
      Le nombre $X$ de locations a pour espérance $80 \times 0,35 = 28$. La recette $480 + 4X$ a pour espérance $480 + 4 \times 28 = 592$ €.
    check:
      value: '80 \times (6 + 4 \times 0,35)'
  - id: combinaison
    section: variance
    points: 2
    prompt: |
      Les variables $X$ et $Y$ sont indépendantes, de lois $\mathcal{B}(50 ; 0,2)$ et $\mathcal{B}(12 ; 0,5)$. Que vaut $V(2X - 3Y)$ ?
    right: $59$
    wrong:
      - choice: $5$
        mistake: |
          Tu as soustrait les variances. Le carré de $-3$ est positif : les deux termes s'ajoutent.
      - choice: $25$
        mistake: |
          Tu as multiplié les variances par 2 et par 3, sans élever ces coefficients au carré.
      - choice: $94$
        mistake: |
          Tu as pris les espérances à la place des variances.
    explanation: |
      On a $V(X) = 8$ et $V(Y) = 3$. Par indépendance, on obtient $4 \times 8 + 9 \times 3 = 59$.
    check:
      value: '2^2 \times 50 \times 0,2 \times 0,8 + (-3)^2 \times 12 \times 0,5 \times 0,5'
  - id: retrouver
    section: binomiale
    points: 2
    prompt: |
      Une variable suit une loi binomiale d'espérance $12$ et d'écart type $3$. Quels sont ses paramètres $(n ; p)$ ?
    right: $(48 ; 0,25)$
    wrong:
      - choice: $(16 ; 0,75)$
        mistake: |
          Tu as pris pour $p$ le quotient de la variance par l'espérance. Il donne $1 - p$.
      - choice: $(24 ; 0,5)$
        mistake: |
          Tu as doublé l'écart type au lieu de l'élever au carré.
      - choice: $(36 ; 0,25)$
        mistake: |
          Pour trouver $n$, tu as divisé la variance par $p$. Il faut diviser l'espérance.
    explanation: |
      On a $np = 12$ et $np(1 - p) = 9$, donc $1 - p = 0,75$. Ainsi $p = 0,25$ et $n = 48$.
    check:
      test: X_1 \times X_2 = 12 \land X_1 \times X_2 \times (1 - X_2) = 3^2
  - id: carton
    section: decomposer
    points: 2
    prompt: |
      Un carton contient $16$ bocaux. La masse de chaque bocal a pour écart type 6 g, celle du carton vide 7 g. Toutes ces masses sont indépendantes. Quel est l'écart type de la masse totale, au gramme près ?
    right: $25$ g
    wrong:
      - choice: $103$ g
        mistake: |
          Tu as additionné les dix-sept écarts types.
      - choice: $31$ g
        mistake: |
          Tu as ajouté les écarts types, 24 g et 7 g. Ce sont les variances qui s'ajoutent.
      - choice: $96$ g
        mistake: |
          Tu as multiplié la masse d'un bocal par $16$, au lieu d'additionner seize masses indépendantes.
    explanation: |
      Les variances s'ajoutent : $16 \times 36 + 49 = 625$. L'écart type est de 25 g.
    check:
      value: \sqrt{16 \times 6^2 + 7^2}
      round: 0
  - id: score-moyen
    section: echantillon
    points: 2
    prompt: |
      Un score vaut $0$, $5$ ou $10$, avec les probabilités respectives $0,4$, $0,4$ et $0,2$. Quelle est la variance de la moyenne d'un échantillon de $50$ scores ?
    right: $0,28$
    wrong:
      - choice: $0,6$
        mistake: |
          Tu as oublié de retirer le carré de l'espérance à la moyenne des carrés.
      - choice: $700$
        mistake: |
          C'est la variance de la somme.
      - choice: $0,0056$
        mistake: |
          Tu as divisé par $50^2$ la variance d'un seul score, et non celle de la somme.
    explanation: |
      Un score a pour espérance $4$ et pour variance $30 - 4^2 = 14$. La moyenne a pour variance $\frac{14}{50} = 0,28$.
    check:
      value: \frac{0,4 \times (0 - m)^2 + 0,4 \times (5 - m)^2 + 0,2 \times (10 - m)^2}{50}
      let:
        - m = 0,4 \times 5 + 0,2 \times 10
  - id: colis
    section: minorer
    points: 2
    prompt: |
      Sur $900$ colis, chacun arrive en retard avec la probabilité $0,1$, indépendamment des autres. On note $X$ le nombre de retards. Quel minorant de $P(60 < X < 120)$ l'inégalité de Bienaymé-Tchebychev donne-t-elle ?
    right: $0,91$
    wrong:
      - choice: $0,09$
        mistake: |
          Tu as majoré la probabilité de l'évènement contraire. Il reste à retrancher ce nombre de 1.
      - choice: $0,9775$
        mistake: |
          Tu as pris pour $\delta$ toute la longueur de l'intervalle, au lieu de sa moitié.
      - choice: $0,99$
        mistake: |
          Tu as utilisé l'écart type $9$ à la place de la variance.
    explanation: |
      On a $E(X) = 90$ et $V(X) = 81$. Avec $\delta = 30$, le minorant est $1 - \frac{81}{900} = 0,91$.
    check:
      value: '1 - \frac{900 \times 0,1 \times 0,9}{(120 - 90)^2}'
  - id: precision
    section: concentration
    points: 2
    prompt: |
      On fait la moyenne de $500$ mesures indépendantes, de même loi, d'espérance $\mu$ et d'écart type $4$. Quel est le plus petit $\delta$ pour lequel l'inégalité de concentration garantit que cette moyenne est à moins de $\delta$ de $\mu$, avec une probabilité d'au moins $0,95$ ?
    right: $0,8$
    wrong:
      - choice: $0,64$
        mistake: |
          C'est $\delta^2$ : il manque la racine carrée.
      - choice: $0,4$
        mistake: |
          Tu as utilisé l'écart type, alors que l'inégalité demande la variance $16$.
      - choice: $0,032$
        mistake: |
          C'est la variance de la moyenne : le risque n'a pas été pris en compte.
    explanation: |
      Il suffit que $\frac{16}{500\delta^2} \le 0,05$, soit $\delta^2 \ge 0,64$. Le plus petit $\delta$ est $0,8$.
    check:
      value: \sqrt{\frac{4^2}{500 \times (1 - 0,95)}}
  - id: enquete
    section: sondage
    points: 2.5
    prompt: |
      On veut estimer une proportion inconnue $p$ à moins de $0,02$ près, avec une probabilité d'au moins $0,9$. À partir de quelle taille d'échantillon l'inégalité de concentration le garantit-elle, quel que soit $p$ ?
    right: $6250$
    wrong:
      - choice: $125$
        mistake: |
          Tu n'as pas élevé la précision au carré.
      - choice: $695$
        mistake: |
          Tu as pris $0,9$ pour le risque. Le risque accepté est $1 - 0,9 = 0,1$.
      - choice: $12500$
        mistake: |
          Tu as majoré $p(1 - p)$ par $0,5$, alors que son maximum est $0,25$.
    explanation: |
      La variance est au plus $0,25$. Il suffit que $\frac{0,25}{n \times 0,02^2} \le 0,1$, soit $n \ge 6250$.
    check:
      value: \frac{0,5 \times (1 - 0,5)}{0,02^2 \times (1 - 0,9)}
  - id: monte-charge
    section: tchebychev
    points: 2.5
    prompt: |
      On charge $25$ sacs de masses indépendantes, chacune d'espérance 40 kg et d'écart type 2 kg. Quel majorant l'inégalité de Bienaymé-Tchebychev donne-t-elle pour la probabilité que la charge atteigne ou dépasse 1 050 kg ?
    right: $0,04$
    wrong:
      - choice: $0,02$
        mistake: |
          Tu as divisé la borne par deux, mais rien ne dit que la loi est symétrique.
      - choice: $1$
        mistake: |
          Tu as additionné les écarts types, ce qui donne 50 kg au lieu de 10 kg.
      - choice: $0,0016$
        mistake: |
          Tu as pris la variance d'un seul sac.
    explanation: |
      La charge $S$ a pour espérance $1000$ et pour variance $100$. Si $S \ge 1050$, alors $|S - 1000| \ge 50$. La probabilité est au plus $\frac{100}{50^2} = 0,04$.
    check:
      value: \frac{25 \times 2^2}{(1050 - 25 \times 40)^2}
  - id: limite
    section: grands-nombres
    points: 1.5
    prompt: |
      À un jeu, le gain algébrique vaut 8 € avec la probabilité $0,1$ et $-1$ € sinon. On note $M_n$ le gain moyen sur $n$ parties indépendantes. Quelle est la limite de $P(M_n \ge 0)$ quand $n$ tend vers $+\infty$ ?
    right: $0$
    wrong:
      - choice: $0,1$
        mistake: |
          C'est la probabilité de gagner une seule partie.
      - choice: $0,5$
        mistake: |
          Tu as supposé le jeu équitable. La moyenne se concentre autour de son espérance, qui n'est pas nulle.
      - choice: $1$
        mistake: |
          Tu as comparé les montants sans leurs probabilités. Les gains sont gros, mais trop rares pour compenser les pertes.
    explanation: |
      L'espérance d'un gain vaut $0,8 - 0,9 = -0,1$. L'évènement $M_n \ge 0$ entraîne $|M_n + 0,1| \ge 0,1$, dont la probabilité tend vers $0$ d'après la loi des grands nombres.
    unchecked: follows from the law of large numbers
