- id: regles
  stars: 1
  statement: |
    Les variables $X$ et $Y$ sont indépendantes, avec $E(X) = 4$, $V(X) = 2$, $E(Y) = -1$ et $V(Y) = 7$. Calcule l'espérance et la variance de $X + Y$, puis de $5X - 3$.
  hint: |
    Dans une variance, un coefficient sort au carré.
  parts:
    q1:
      section: linearite
      ask: $E(X + Y)$
      expected: 3
      check: 4 + (-1)
      nudge: L'espérance d'une somme est la somme des espérances.
      wrong:
        5: L'espérance de $Y$ est négative.
    q2:
      section: variance
      ask: $V(X + Y)$
      expected: 9
      check: 2 + 7
      nudge: Quelle règle l'indépendance permet-elle d'appliquer ?
      wrong:
        53: Tu as mis au carré des nombres qui sont déjà des variances.
    q3:
      section: linearite
      ask: $E(5X - 3)$
      expected: 17
      check: 5 \times 4 - 3
      nudge: Fais subir à $E(X)$ les mêmes opérations qu'à $X$.
      wrong:
        20: La constante compte dans une espérance.
    q4:
      section: variance
      ask: $V(5X - 3)$
      expected: 50
      check: 5^2 \times 2
      nudge: Décaler toutes les valeurs change-t-il leur dispersion ? Et les multiplier ?
      wrong:
        10: Le coefficient sort au carré.
        47: Retirer une constante ne change pas la variance.
  solution: |
    Par linéarité, $E(X + Y) = 4 - 1 = 3$. Par indépendance, $V(X + Y) = 2 + 7 = 9$.
    Ensuite, $E(5X - 3) = 5 \times 4 - 3 = 17$ et $V(5X - 3) = 25 \times 2 = 50$.
- id: courriels
  stars: 1
  statement: |
    On envoie $400$ courriels. Chacun est ouvert avec la probabilité $0,2$, indépendamment des autres. Calcule l'espérance et l'écart type du nombre $X$ de courriels ouverts.
  hint: |
    Reconnais d'abord la loi de $X$.
  parts:
    q1:
      section: binomiale
      ask: $E(X)$
      expected: 80
      check: 400 \times 0,2
      nudge: '$X$ compte des succès : repère $n$ et $p$.'
      wrong:
        320: C'est le nombre moyen de courriels non ouverts.
    q2:
      ask: $\sigma(X)$
      expected: 8
      check: \sqrt{400 \times 0,2 \times 0,8}
      nudge: Passe par la variance de la loi binomiale.
      wrong:
        64: "C'est la variance : prends sa racine carrée."
  solution: |
    La variable $X$ compte les succès de $400$ épreuves identiques et indépendantes : elle suit la loi $\mathcal{B}(400 ; 0,2)$.
    Donc $E(X) = 400 \times 0,2 = 80$ et $V(X) = 80 \times 0,8 = 64$, d'où $\sigma(X) = 8$.
- id: baguettes
  stars: 1
  statement: |
    La masse $X$ d'une baguette a pour espérance 250 g et pour écart type 6 g. Majore la probabilité qu'elle s'écarte de 250 g d'au moins 20 g.
  hint: |
    L'inégalité de Bienaymé-Tchebychev utilise la variance.
  parts:
    q1:
      section: tchebychev
      ask: Le majorant donné par l'inégalité de Bienaymé-Tchebychev
      expected: 0,09
      check: \frac{6^2}{20^2}
      nudge: Identifie $\delta$, puis déduis la variance de l'écart type.
      wrong:
        0,015: Tu as mis l'écart type au numérateur, à la place de la variance.
        0,91: Ce nombre minore la probabilité de l'évènement contraire.
  solution: |
    La variance vaut $36$. D'après l'inégalité de Bienaymé-Tchebychev, avec $\delta = 20$ :
    $$P(|X - 250| \ge 20) \le \frac{36}{400}$$
    La probabilité est au plus égale à $0,09$.
- id: roue
  stars: 2
  statement: |
    Le diagramme donne la loi du gain $X$, en euros, à une roue de kermesse.
    a. Calcule $E(X)$ et $V(X)$.
    b. Une partie coûte 3 €. Calcule l'espérance et la variance du bénéfice $B$ de l'organisateur sur $100$ parties indépendantes.
  figure: gain
  hint: |
    Exprime $B$ à l'aide de la somme des cent gains.
  let:
    - m = 2 \times 0,3 + 7 \times 0,2
    - v = 2^2 \times 0,3 + 7^2 \times 0,2 - m^2
  parts:
    a1:
      section: linearite
      ask: $E(X)$
      expected: 2
      unit: €
      check: m
      nudge: Multiplie chaque gain par la hauteur de sa barre.
      wrong:
        3: Tu as fait la moyenne des trois gains sans leurs probabilités.
    a2:
      section: variance
      ask: $V(X)$
      expected: 7
      check: v
      nudge: Pondère les carrés des écarts à l'espérance, sans oublier le gain nul.
      wrong:
        11: "C'est la moyenne des carrés : retire le carré de l'espérance."
        5: Le gain nul s'écarte lui aussi de l'espérance.
    b1:
      section: echantillon
      ask: $E(B)$
      expected: 100
      unit: €
      check: 100 \times 3 - 100m
      nudge: L'organisateur encaisse les mises et verse les gains.
      wrong:
        200: C'est ce qu'il verse en moyenne, pas ce qu'il garde.
    b2:
      ask: $V(B)$
      expected: 700
      check: 100v
      nudge: Les mises sont fixes. Seule la somme des gains, indépendants, varie.
      wrong:
        70000: Tu as calculé $V(100X)$. Cent parties indépendantes ne sont pas cent fois la même.
  solution: |
    a. $E(X) = 2 \times 0,3 + 7 \times 0,2 = 2$.
    $$V(X) = 0,5 \times 4 + 0,3 \times 0 + 0,2 \times 25 = 7$$
    b. La somme $S$ des gains a pour espérance $200$ et, par indépendance, pour variance $700$.
    Comme $B = 300 - S$, on obtient $E(B) = 100$ € et $V(B) = (-1)^2 \times 700 = 700$.
- id: bareme
  stars: 2
  statement: |
    Nora répond au hasard et indépendamment à $48$ questions à quatre choix, dont un seul est juste. Une bonne réponse rapporte $3$ points, une mauvaise en retire $1$. Calcule l'espérance et l'écart type de son total $T$.
  hint: |
    Exprime $T$ en fonction du seul nombre $X$ de bonnes réponses.
  parts:
    q1:
      section: decomposer
      ask: $E(T)$
      expected: 0
      check: 48 \times (3 \times 0,25 - 0,75)
      nudge: Avec $X$ bonnes réponses, il y en a $48 - X$ mauvaises.
      wrong:
        36: Tu as oublié les points retirés.
    q2:
      section: binomiale
      ask: $\sigma(T)$
      expected: 12
      check: \sqrt{48 \times (3^2 \times 0,25 + 0,75)}
      nudge: 'Réduis $T$ sous la forme $aX + b$ : seul $a$ agit sur la dispersion.'
      wrong:
        144: C'est la variance du total.
        9: "Le coefficient de $X$ n'est pas 3 : une bonne réponse évite aussi une pénalité."
  solution: |
    Le nombre $X$ de bonnes réponses suit la loi $\mathcal{B}(48 ; 0,25)$, d'espérance $12$ et de variance $9$.
    On a $T = 3X - (48 - X)$, soit $T = 4X - 48$.
    Donc $E(T) = 4 \times 12 - 48 = 0$ et $\sigma(T) = 4 \times 3 = 12$.
- id: attente
  stars: 2
  statement: |
    Le temps d'attente à un guichet a pour espérance 8 min et pour écart type 3 min. On note $M$ la moyenne d'un échantillon de $100$ attentes. Calcule $E(M)$ et $\sigma(M)$, puis minore $P(7 < M < 9)$.
  hint: |
    Écris l'encadrement avec une valeur absolue, puis passe au contraire.
  parts:
    q1:
      section: echantillon
      ask: $E(M)$
      expected: 8
      unit: min
      check:
        python: print(sum([8] * 100) / 100)
      nudge: Applique la linéarité à la somme des attentes, divisée par leur nombre.
      wrong:
        800: C'est l'espérance de la somme des attentes.
    q2:
      ask: $\sigma(M)$
      expected: 0,3
      unit: min
      check: \sqrt{\frac{3^2}{100}}
      nudge: Calcule d'abord la variance de la moyenne.
      wrong:
        0,03: L'écart type est divisé par $\sqrt{n}$, pas par $n$.
    q3:
      section: concentration
      ask: Le minorant donné par l'inégalité de concentration
      expected: 0,91
      check: 1 - \frac{3^2}{100 \times (9 - 8)^2}
      nudge: Majore la probabilité que $M$ sorte de l'intervalle.
      wrong:
        0,09: "Tu as majoré la probabilité de sortir de l'intervalle : passe au contraire."
  solution: |
    On a $E(M) = 8$ et $V(M) = \frac{9}{100}$, donc $\sigma(M) = 0,3$.
    L'inégalité de concentration donne $P(|M - 8| \ge 1) \le 0,09$. Par passage au contraire, $P(7 < M < 9) \ge 0,91$.
- id: concours
  stars: 3
  statement: |
    Un concours comporte deux épreuves indépendantes. La note $X$ de la première suit la loi $\mathcal{B}(25 ; 0,8)$ et la note $Y$ de la seconde la loi $\mathcal{B}(20 ; 0,5)$. Le total est $T = X + 2Y$.
    a. Calcule $E(T)$ et $V(T)$.
    b. On note $M$ la moyenne des totaux d'un échantillon de $120$ candidats. Calcule $E(M)$ et $V(M)$.
    c. Justifie que $P(38 < M < 42) \ge 0,95$.
    d. Quelle taille d'échantillon suffit pour que la moyenne soit dans $]39 ; 41[$ avec une probabilité d'au moins $0,99$ ?
  hint: |
    Le coefficient $2$ n'agit pas de la même façon sur l'espérance et sur la variance.
  let:
    - m = 25 \times 0,8 + 2 \times 20 \times 0,5
    - v = 25 \times 0,8 \times 0,2 + 2^2 \times 20 \times 0,5^2
  parts:
    a1:
      section: binomiale
      ask: $E(T)$
      expected: 40
      check: m
      nudge: Calcule la note moyenne de chaque épreuve.
      wrong:
        30: La seconde note compte double.
    a2:
      section: variance
      ask: $V(T)$
      expected: 24
      check: v
      nudge: Trouve $V(X)$ et $V(2Y)$, puis utilise l'indépendance.
      wrong:
        14: Le coefficient de $Y$ doit être élevé au carré.
    b1:
      section: echantillon
      ask: $E(M)$
      expected: 40
      check: m
      nudge: Tous les candidats ont le même total espéré. Qu'en est-il de leur moyenne ?
      wrong:
        4800: C'est l'espérance de la somme des totaux.
    b2:
      ask: $V(M)$
      expected: 0,2
      check: \frac{v}{120}
      nudge: Comment la taille de l'échantillon agit-elle sur la variance de la moyenne ?
      wrong:
        2880: C'est la variance de la somme des totaux.
    c:
      section: minorer
      criteria:
        - Le contraire de $38 < M < 42$ est $|M - 40| \ge 2$.
        - L'inégalité de Bienaymé-Tchebychev majore sa probabilité par $\frac{0,2}{4} = 0,05$.
        - On conclut en passant au contraire.
      nudge: Repère le centre de l'intervalle et sa demi-longueur.
    d:
      section: concentration
      ask: La plus petite taille donnée par l'inégalité de concentration
      expected: 2400
      check: \frac{v}{(41 - m)^2 \times (1 - 0,99)}
      nudge: Écris que $\frac{V(T)}{n\delta^2}$ ne dépasse pas le risque accepté.
      wrong:
        600: "Tu as pris $\\delta = 2$ : c'est la longueur de l'intervalle, pas sa moitié."
  solution: |
    a. On a $E(X) = 20$, $V(X) = 4$, $E(Y) = 10$ et $V(Y) = 5$. Par linéarité, $E(T) = 40$. Par indépendance, $V(T) = 4 + 4 \times 5 = 24$.
    b. $E(M) = 40$ et $V(M) = \frac{24}{120} = 0,2$.
    c. L'inégalité de Bienaymé-Tchebychev majore $P(|M - 40| \ge 2)$ par $\frac{0,2}{4} = 0,05$. Le contraire a donc une probabilité d'au moins $0,95$.
    d. D'après l'inégalité de concentration avec $\delta = 1$, il suffit que $\frac{24}{n} \le 0,01$, soit $n \ge 2400$.
- id: assurance
  stars: 3
  statement: |
    Un assureur couvre $10000$ vélos. Chacun est volé dans l'année avec la probabilité $0,02$, indépendamment des autres. Un vol coûte 500 € à l'assureur, et chaque client paie 15 €.
    a. Calcule l'espérance et la variance du nombre $X$ de vols.
    b. Exprime le bénéfice $B$ en fonction de $X$, puis calcule $E(B)$ et $\sigma(B)$.
    c. Montre que la probabilité de ne faire aucun bénéfice, $P(B \le 0)$, est inférieure à $0,02$.
  hint: |
    Traduis $B \le 0$ par une condition sur $X$, puis inclus cet évènement dans un évènement du type $|X - \mu| \ge \delta$.
  parts:
    a1:
      section: binomiale
      ask: $E(X)$
      expected: 200
      check: 10000 \times 0,02
      nudge: Chaque vélo est une épreuve de Bernoulli.
    a2:
      ask: $V(X)$
      expected: 196
      check: 10000 \times 0,02 \times 0,98
      nudge: La probabilité qu'un vélo ne soit pas volé intervient aussi.
      wrong:
        14: C'est l'écart type du nombre de vols.
    b1:
      section: decomposer
      ask: $B$ en fonction de $X$
      expected: 150000 - 500x
      check: 10000 \times 15 - 500x
      nudge: Retire le coût des vols au total des cotisations.
      wrong:
        15 - 500x: Tu n'as compté la cotisation que d'un seul client.
    b2:
      ask: $E(B)$
      expected: 50000
      unit: €
      check: 10000 \times (15 - 500 \times 0,02)
      nudge: Dans ton expression de $B$, remplace $X$ par son espérance.
      wrong:
        100000: C'est le coût moyen des vols.
    b3:
      ask: $\sigma(B)$
      expected: 7000
      unit: €
      check: 500\sqrt{10000 \times 0,02 \times 0,98}
      nudge: Utilise $\sigma(aX + b) = |a| \times \sigma(X)$.
      wrong:
        98000: Tu as multiplié la variance de $X$ par 500, au lieu de son écart type.
    c:
      section: tchebychev
      criteria:
        - $B \le 0$ équivaut à $X \ge 300$, qui entraîne $|X - 200| \ge 100$.
        - L'inégalité de Bienaymé-Tchebychev donne le majorant $\frac{196}{100^2} = 0,0196$, inférieur à $0,02$.
      nudge: À partir de combien de vols le bénéfice disparaît-il ? Compare ce nombre à l'espérance.
  solution: |
    a. La variable $X$ suit la loi $\mathcal{B}(10000 ; 0,02)$ : $E(X) = 200$ et $V(X) = 196$.
    b. On a $B = 150000 - 500X$. Donc $E(B) = 50000$ € et $\sigma(B) = 500 \times 14 = 7000$ €.
    c. L'évènement $B \le 0$ équivaut à $X \ge 300$, qui entraîne $|X - 200| \ge 100$. D'après l'inégalité de Bienaymé-Tchebychev, sa probabilité est au plus $\frac{196}{100^2} = 0,0196$, donc inférieure à $0,02$.
- id: marche
  stars: 3
  statement: |
    Un robot part de $0$ sur un axe. À chaque pas, il avance de $1$ avec la probabilité $0,6$ et recule de $1$ sinon. Les pas sont indépendants. On note $S_n$ sa position après $n$ pas, avec $n \ge 1$.
    a. Calcule $E(S_n)$ et $V(S_n)$.
    b. Démontre que $P(S_n \le 0) \le \frac{24}{n}$.
    c. Déduis-en la limite de $P(S_n > 0)$, et un nombre de pas qui garantit $P(S_n > 0) \ge 0,9$.
  hint: |
    Étudie d'abord un seul pas. Si $S_n \le 0$, à quelle distance de son espérance se trouve-t-il au moins ?
  parts:
    a1:
      section: echantillon
      ask: $E(S_n)$
      expected: 0,2n
      check: n \times (0,6 - 0,4)
      nudge: 'Un pas vaut $1$ ou $-1$ : calcule son espérance.'
      wrong:
        0,6n: Tu n'as compté que les pas en avant.
    a2:
      ask: $V(S_n)$
      expected: 0,96n
      check: n \times (1 - (0,6 - 0,4)^2)
      nudge: Que vaut le carré d'un pas ? Déduis-en la variance d'un pas.
      wrong:
        0,24n: C'est la variance du nombre de pas en avant. Un recul vaut $-1$, pas $0$.
    b:
      section: tchebychev
      criteria:
        - Si $S_n \le 0$, alors $|S_n - 0,2n| \ge 0,2n$.
        - Avec $\delta = 0,2n$, l'inégalité de Bienaymé-Tchebychev donne $\frac{0,96n}{0,04n^2} = \frac{24}{n}$.
      nudge: Prends pour $\delta$ la distance entre l'origine et la position moyenne.
    c1:
      section: grands-nombres
      ask: La limite
      expected: 1
      check: \lim_{x \to +\infty} (1 - \frac{24}{x})
      nudge: Encadre $P(S_n > 0)$ à l'aide de la question b.
      wrong:
        0: C'est la limite de $P(S_n \le 0)$.
    c2:
      section: minorer
      ask: Le plus petit nombre de pas que donne la question b
      expected: 240
      check:
        solve: 1 - \frac{24}{n} = 0,9
      nudge: Quel risque acceptes-tu pour $S_n \le 0$ ? Compare-le au majorant.
      wrong:
        27: Tu as comparé $\frac{24}{n}$ à $0,9$, au lieu du risque.
  solution: |
    a. Un pas a pour espérance $0,6 - 0,4 = 0,2$. Son carré vaut toujours $1$, donc sa variance est $1 - 0,2^2 = 0,96$. Pour la somme de $n$ pas indépendants, $E(S_n) = 0,2n$ et $V(S_n) = 0,96n$.
    b. Si $S_n \le 0$, alors $|S_n - 0,2n| \ge 0,2n$. L'inégalité de Bienaymé-Tchebychev majore la probabilité par :
    $$\frac{0,96n}{0,04n^2} = \frac{24}{n}$$
    c. Ainsi $1 - \frac{24}{n} \le P(S_n > 0) \le 1$. Par le théorème des gendarmes, la limite vaut $1$. Enfin, $\frac{24}{n} \le 0,1$ dès que $n \ge 240$.
