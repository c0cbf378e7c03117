- id: reconnaitre
  stars: 1
  statement: |
    La variable $X$ suit-elle une loi binomiale ? Si oui, donne ses paramètres.
    a. On lance $12$ fois un dé équilibré à six faces ; $X$ compte les multiples de $3$.
    b. On tire sans remise $4$ cartes d'un jeu de $32$ ; $X$ compte les as.
    c. On lance une pièce jusqu'à obtenir pile ; $X$ compte les lancers.
  hint: |
    Le nombre d'épreuves est-il fixé ? Sont-elles identiques et indépendantes ?
  parts:
    a1:
      section: justifier
      ask: La loi est-elle binomiale ?
      right: Oui
      wrong:
        Non: 'Le dé a six faces, mais on ne retient que deux issues : multiple de 3 ou non.'
      nudge: Définis un succès, puis regarde si les lancers s'influencent.
    a2:
      section: bernoulli
      ask: Le nombre de lancers, puis la probabilité d'un multiple de 3
      expected: 12 ; 1/3
      check: (12 ; \frac{1}{6} + \frac{1}{6})
      nudge: Dresse la liste des faces qui comptent pour un succès.
      wrong:
        12 ; 1/6: La face 6 est aussi un multiple de 3.
    b:
      section: justifier
      right: 'Non : les tirages sont dépendants'
      wrong:
        'Non : le nombre de tirages varie': On tire toujours quatre cartes.
        Oui, avec $n = 4$ et $p = \frac{1}{8}$: Sans remise, tirer un as rend le suivant moins probable.
        Oui, avec $n = 32$ et $p = \frac{1}{8}$: 32 est la taille du jeu, et elle diminue à chaque tirage.
      nudge: Que contient le jeu au moment du deuxième tirage ?
    c:
      right: 'Non : le nombre de lancers varie'
      wrong:
        'Non : les lancers sont dépendants': La pièce n'a pas de mémoire.
        Oui, avec $n = 2$ et $p = \frac{1}{2}$: 2 est le nombre d'issues d'un lancer, pas le nombre d'épreuves.
      nudge: Peux-tu donner $n$ avant de commencer ?
  solution: |
    a. On répète $12$ épreuves identiques et indépendantes. Le succès, obtenir $3$ ou $6$, a pour probabilité $\frac{1}{3}$. Comme $X$ compte les succès, sa loi est binomiale.
    b. Sans remise, la probabilité de tirer un as dépend des cartes déjà sorties : les épreuves ne sont pas indépendantes.
    c. Le nombre d'épreuves n'est pas fixé, et $X$ ne compte pas les succès.
- id: graines
  stars: 1
  calculator: true
  statement: |
    On sème $5$ graines. Chacune germe avec la probabilité $0,8$, indépendamment des autres. Calcule au millième la probabilité qu'exactement $3$ germent, puis que toutes germent.
  hint: |
    Compte les places possibles des trois succès.
  parts:
    q1:
      section: formule
      ask: Exactement trois germent
      expected: 0,205
      round: 3
      check: \binom{5}{3} \times 0,8^3 \times 0,2^2
      nudge: Multiplie la probabilité d'un chemin à trois succès par le nombre de ces chemins.
      wrong:
        0,020: Tu n'as compté qu'un chemin.
        0,051: Tu as échangé les exposants des succès et des échecs.
    q2:
      ask: Toutes germent
      expected: 0,328
      round: 3
      check: 0,8^5
      nudge: Un seul chemin ne contient aucun échec.
      wrong:
        0,672: C'est la probabilité qu'au moins une graine ne germe pas.
  solution: |
    Le nombre $X$ de graines qui germent suit la loi $\mathcal{B}(5 ; 0,8)$.
    $$P(X = 3) = \binom{5}{3} \times 0,8^3 \times 0,2^2 \approx 0,205$$
    $$P(X = 5) = 0,8^5 \approx 0,328$$
- id: feux
  stars: 1
  statement: |
    Un bus rencontre trois feux indépendants, verts avec les probabilités $0,5$, $0,6$ et $0,8$. Calcule la probabilité que les trois soient verts, puis qu'au moins un le soit.
  hint: |
    Multiplie le long d'un chemin. Pour « au moins un », pense au contraire.
  parts:
    q1:
      section: arbres
      ask: Les trois sont verts
      expected: 0,24
      check: 0,5 \times 0,6 \times 0,8
      nudge: Suis le chemin vert, vert, vert de l'arbre.
      wrong:
        1,9: Tu as additionné. Une probabilité ne dépasse jamais 1.
    q2:
      section: au-moins-un
      ask: Au moins un est vert
      expected: 0,96
      check: 1 - (1 - 0,5)(1 - 0,6)(1 - 0,8)
      nudge: Calcule la probabilité que le bus ne trouve aucun feu vert.
      wrong:
        0,76: Tu as pris le contraire de « tous verts », au lieu de « aucun vert ».
        0,04: C'est la probabilité qu'aucun ne soit vert.
  solution: |
    Par indépendance, les trois sont verts avec la probabilité $0,5 \times 0,6 \times 0,8 = 0,24$.
    Aucun n'est vert avec la probabilité $0,5 \times 0,4 \times 0,2 = 0,04$. Au moins un l'est donc avec la probabilité $1 - 0,04 = 0,96$.
- id: appels
  stars: 2
  calculator: true
  statement: |
    Une association appelle $30$ personnes. Chacune répond avec la probabilité $0,45$, indépendamment des autres. Calcule au millième la probabilité d'obtenir :
    a. moins de $12$ réponses ;
    b. au moins $15$ réponses ;
    c. de $10$ à $16$ réponses, bornes comprises.
  hint: |
    Ramène chaque question à des probabilités de la forme $P(X \le k)$.
  parts:
    a:
      section: cumul
      expected: 0,233
      round: 3
      check: \sum_{k=0}^{11} (\binom{30}{k} \times 0,45^k \times 0,55^{30-k})
      nudge: Quelle est la plus grande valeur permise par « moins de 12 » ?
      wrong:
        0,359: Tu as inclus 12, alors que l'inégalité est stricte.
    b:
      expected: 0,355
      round: 3
      check: \sum_{k=15}^{30} (\binom{30}{k} \times 0,45^k \times 0,55^{30-k})
      nudge: Écris l'évènement contraire sous la forme $X \le k$.
      wrong:
        0,231: En retirant $P(X \le 15)$, tu perds la valeur 15.
        0,645: C'est la probabilité d'au plus 14 réponses.
    c:
      expected: 0,795
      round: 3
      check: \sum_{k=10}^{16} (\binom{30}{k} \times 0,45^k \times 0,55^{30-k})
      nudge: Pars de $P(X \le 16)$ et enlève les valeurs trop petites.
      wrong:
        0,729: Tu as aussi retiré la valeur 10, qui est comprise.
  solution: |
    Le nombre $X$ de réponses suit la loi $\mathcal{B}(30 ; 0,45)$.
    a. « Moins de $12$ » exclut $12$ : $P(X \le 11) \approx 0,233$.
    b. Le contraire est $X \le 14$ : $1 - P(X \le 14) \approx 0,355$.
    c. On retire les valeurs jusqu'à $9$ : $P(X \le 16) - P(X \le 9) \approx 0,795$.
- id: aurore
  stars: 2
  calculator: true
  statement: |
    On suppose qu'une aurore boréale est visible chaque nuit avec la probabilité $0,25$, indépendamment des autres nuits. Combien de nuits Solène doit-elle rester pour en voir au moins une avec une probabilité d'au moins $0,95$ ?
  hint: |
    Exprime en fonction de $n$ la probabilité de n'en voir aucune.
  parts:
    q1:
      section: au-moins-un
      ask: Le nombre minimal de nuits
      expected: 11
      unit: nuits
      check:
        python: print(next(n for n in range(99) if 1 - 0.75**n >= 0.95))
      nudge: Sous quel seuil la probabilité de $n$ nuits sans aurore doit-elle passer ?
      wrong:
        10: 'Tu as arrondi le seuil vers le bas : le risque de ne rien voir dépasse encore $0,05$.'
        4: Tu as additionné les probabilités des nuits.
  solution: |
    En $n$ nuits, elle n'en voit aucune avec la probabilité $0,75^n$. On veut $1 - 0,75^n \ge 0,95$, soit $0,75^n \le 0,05$.
    Cette suite décroît, avec $0,75^{10} \approx 0,056$ et $0,75^{11} \approx 0,042$. Il faut au moins $11$ nuits.
- id: remise
  stars: 2
  statement: |
    Un sac contient $2$ jetons rouges et $3$ noirs. On en tire trois, l'un après l'autre. Calcule la probabilité d'obtenir exactement un rouge avec remise, puis sans remise.
  hint: |
    Dans les deux cas, trois chemins conviennent. Leurs probabilités ne se calculent pas de la même façon.
  parts:
    q1:
      section: formule
      ask: Avec remise
      expected: 0,432
      check: 3 \times \frac{2}{5} \times (\frac{3}{5})^2
      nudge: 'Le sac est le même à chaque tirage : quelle loi suit le nombre de rouges ?'
      wrong:
        0,144: Le jeton rouge peut sortir à trois rangs.
    q2:
      section: arbres
      ask: Sans remise
      expected: 0,6
      check: \frac{2 \times \binom{3}{2}}{\binom{5}{3}}
      nudge: Dessine l'arbre en mettant le sac à jour après chaque tirage.
      wrong:
        0,2: C'est la probabilité d'un seul des chemins.
  solution: |
    Avec remise, le nombre de rouges suit la loi $\mathcal{B}(3 ; 0,4)$ : on obtient $3 \times 0,4 \times 0,6^2 = 0,432$.
    Sans remise, les tirages sont dépendants. Le chemin rouge, noir, noir a pour probabilité :
    $$\frac{2}{5} \times \frac{3}{4} \times \frac{2}{3} = 0,2$$
    Les deux autres chemins ont les mêmes numérateurs dans un autre ordre, et les mêmes dénominateurs. Le total vaut $0,6$.
- id: tri
  stars: 3
  calculator: true
  statement: |
    Dans une usine, 5 % des cartes électroniques sont défectueuses. Un test rejette 96 % des cartes défectueuses et 2 % des autres. Arrondis au millième.
    a. Montre qu'une carte est rejetée avec la probabilité $0,067$.
    b. Une carte est rejetée. Quelle est la probabilité qu'elle soit défectueuse ?
    c. On teste $40$ cartes ; leur choix est assimilé à un tirage avec remise. Calcule la probabilité d'au moins $4$ rejets.
    d. Combien de cartes peut-on tester au maximum pour que la probabilité de n'avoir aucun rejet dépasse $0,5$ ?
  hint: |
    Commence par un arbre. Le résultat de la question a devient le paramètre d'une loi binomiale.
  let:
    - p = 0,05 \times 0,96 + 0,95 \times 0,02
  parts:
    a:
      section: arbres
      criteria:
        - 'Deux chemins mènent au rejet : carte défectueuse ou carte saine.'
        - Les probabilités totales donnent $0,05 \times 0,96 + 0,95 \times 0,02 = 0,067$.
      nudge: Place l'état de la carte au premier niveau de l'arbre, et le verdict du test au second.
    b:
      section: inverser
      expected: 0,716
      round: 3
      check: \frac{0,05 \times 0,96}{p}
      nudge: Quelle part des rejets vient du chemin des cartes défectueuses ?
      wrong:
        0,96: 'Tu as inversé la condition : on sait ici que la carte est rejetée.'
        0,048: "C'est l'intersection : divise par la probabilité du rejet."
    c:
      section: cumul
      expected: 0,279
      round: 3
      check: 1 - \sum_{k=0}^{3} (\binom{40}{k} \times p^k \times (1 - p)^{40-k})
      nudge: Donne la loi du nombre de rejets, puis passe par une probabilité cumulée.
      wrong:
        0,721: C'est la probabilité d'au plus trois rejets.
    d:
      section: au-moins-un
      expected: 9
      unit: cartes
      check:
        python: print(max(n for n in range(99) if (1 - 0.067)**n > 0.5))
      nudge: Écris la probabilité de $n$ cartes acceptées, et garde quatre décimales près du seuil.
      wrong:
        10: 'Avec dix cartes, elle vaut environ $0,4998$ : juste sous le seuil.'
  solution: |
    a. Notons $D$ « défectueuse » et $R$ « rejetée ». Par les probabilités totales :
    $$P(R) = 0,05 \times 0,96 + 0,95 \times 0,02 = 0,067$$
    b. $P_R(D) = \frac{0,048}{0,067} \approx 0,716$.
    c. Le nombre $X$ de rejets compte les succès de $40$ épreuves identiques et indépendantes : il suit la loi $\mathcal{B}(40 ; 0,067)$. On obtient $1 - P(X \le 3) \approx 0,279$.
    d. On veut $0,933^n > 0,5$. Cette suite décroît, avec $0,933^9 \approx 0,536$ et $0,933^{10} \approx 0,4998$. Le maximum est de $9$ cartes.
- id: surreservation
  stars: 3
  calculator: true
  statement: |
    Un ferry a $100$ places. Chaque acheteur d'un billet se présente avec la probabilité $0,9$, indépendamment des autres. La compagnie vend $n$ billets.
    a. Donne la loi du nombre $X$ de personnes présentes.
    b. Pour $n = 108$, calcule au millième la probabilité qu'il manque des places.
    c. Combien de billets peut-elle vendre au maximum pour que ce risque reste inférieur à $0,05$ ?
    d. Critique l'hypothèse d'indépendance.
  hint: |
    Il manque des places lorsque $X > 100$. Ce risque augmente avec $n$.
  parts:
    a:
      section: justifier
      right: $\mathcal{B}(n ; 0,9)$
      wrong:
        $\mathcal{B}(100 ; 0,9)$: Il y a une épreuve par billet, pas par place.
        $\mathcal{B}(n ; 0,1)$: C'est la loi du nombre d'absents.
        $\mathcal{B}(100 ; 0,1)$: Tu as compté les absents, parmi cent acheteurs seulement.
      nudge: Qu'est-ce qu'une épreuve ici, et qu'est-ce qu'un succès ?
    b:
      section: surreservation
      expected: 0,143
      round: 3
      check: \sum_{k=101}^{108} (\binom{108}{k} \times 0,9^k \times 0,1^{108-k})
      nudge: Le contraire est que tous les présents puissent embarquer.
      wrong:
        0,857: C'est la probabilité que les places suffisent.
    c:
      expected: 106
      unit: billets
      check:
        python: |
          from math import comb
          print(max(n for n in range(100, 120) if sum(comb(n, k) * 0.9**k * 0.1**(n-k) for k in range(101, n+1)) < 0.05))
      nudge: Refais le calcul du risque en diminuant $n$ d'un billet à la fois.
      wrong:
        107: C'est la première valeur pour laquelle le risque dépasse le seuil.
        111: Tu as rempli le ferry en moyenne, sans tenir compte des fluctuations.
    d:
      section: justifier
      criteria:
        - 'Un exemple montre que des acheteurs viennent ou renoncent ensemble : famille, groupe, tempête.'
        - La loi binomiale n'est donc qu'une approximation.
      nudge: Les passagers d'un ferry voyagent-ils tous seuls ?
  solution: |
    a. On compte les succès de $n$ épreuves identiques et indépendantes : $X$ suit la loi $\mathcal{B}(n ; 0,9)$.
    b. Le risque vaut $1 - P(X \le 100) \approx 0,143$.
    c. Le risque augmente avec $n$. Il vaut environ $0,040$ pour $n = 106$ et $0,081$ pour $n = 107$. La compagnie peut vendre $106$ billets.
    d. Les membres d'une famille viennent ou renoncent souvent ensemble : le modèle n'est qu'une approximation.
- id: majorite
  stars: 3
  statement: |
    Un canal de communication transmet un chiffre, $0$ ou $1$, avec une probabilité d'erreur $p$, où $0 < p < 1$. On envoie trois fois le même chiffre, de façon indépendante, et on retient le résultat majoritaire.
    a. Montre que la probabilité de retenir le mauvais chiffre est $f(p) = 3p^2 - 2p^3$. Calcule $f(0,1)$.
    b. Pour quelles valeurs de $p$ ce procédé est-il plus fiable qu'un seul envoi ?
  hint: |
    La majorité se trompe s'il y a deux ou trois erreurs. Factorise ensuite $p - f(p)$.
  parts:
    a1:
      section: formule
      ask: La formule de $f(p)$
      criteria:
        - Le nombre d'erreurs suit la loi $\mathcal{B}(3 ; p)$.
        - 'On se trompe avec deux ou trois erreurs : $3p^2(1 - p) + p^3 = 3p^2 - 2p^3$.'
      nudge: Combien d'envois faux faut-il pour renverser la majorité ?
    a2:
      ask: $f(0,1)$
      expected: 0,028
      check: 3 \times 0,1^2 - 2 \times 0,1^3
      nudge: Calcule les puissances avant de multiplier.
      wrong:
        0,027: C'est la probabilité de deux erreurs exactement.
    b:
      ask: L'intervalle des valeurs de $p$
      expected: ']0 ; 0,5['
      check:
        solve: 3p^2 - 2p^3 < p
        in: ']0 ; 1['
      nudge: 'Résous $f(p) < p$ : mets $p$ en facteur, puis étudie le signe du trinôme.'
      wrong:
        ']0,5 ; 1[': Là, le procédé se trompe plus souvent qu'un seul envoi.
  solution: |
    a. Le nombre $X$ d'erreurs suit la loi $\mathcal{B}(3 ; p)$. Donc $P(X \ge 2) = 3p^2(1 - p) + p^3$, soit $3p^2 - 2p^3$. Pour $p = 0,1$, on obtient $0,03 - 0,002 = 0,028$.
    b. On veut $p - f(p) > 0$. Or :
    $$p - f(p) = p(1 - p)(1 - 2p)$$
    Les deux premiers facteurs sont strictement positifs. La condition équivaut donc à $p < 0,5$.
