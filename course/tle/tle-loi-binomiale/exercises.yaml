- id: reconnaitre
  stars: 1
  statement: |
    La variable $X$ suit-elle une loi binomiale ? Si oui, donne ses paramètres.
    a. On lance $12$ fois un dé équilibré à six faces ; $X$ compte les multiples de $3$.
    b. On tire sans remise $4$ cartes d'un jeu de $32$ ; $X$ compte les as.
    c. On lance une pièce jusqu'à obtenir pile ; $X$ compte les lancers.
  hint: |
    Le nombre d'épreuves est-il fixé ? Sont-elles identiques et indépendantes ?
  answer: |
    a. Oui, $n = 12$ et $p = \frac{1}{3}$ ; b. non ; c. non.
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
  answer: |
    Environ $0,205$ et $0,328$.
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
  answer: |
    $0,24$ et $0,96$.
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
  answer: |
    a. $0,233$ ; b. $0,355$ ; c. $0,795$.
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
  answer: |
    Au moins $11$ nuits.
  solution: |
    En $n$ nuits, elle n'en voit aucune avec la probabilité $0,75^n$. On veut $1 - 0,75^n \ge 0,95$, soit $0,75^n \le 0,05$.
    Cette suite décroît, avec $0,75^{10} \approx 0,056$ et $0,75^{11} \approx 0,042$. Il faut au moins $11$ nuits.
- id: remise
  stars: 2
  statement: |
    Un sac contient $2$ jetons rouges et $3$ noirs. On en tire trois, l'un après l'autre. Calcule la probabilité d'obtenir exactement un rouge avec remise, puis sans remise.
  hint: |
    Dans les deux cas, trois chemins conviennent. Leurs probabilités ne se calculent pas de la même façon.
  answer: |
    $0,432$ avec remise ; $0,6$ sans remise.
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
  answer: |
    b. $0,716$ ; c. $0,279$ ; d. $9$ cartes.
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
  answer: |
    b. Environ $0,143$ ; c. $106$ billets.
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
  answer: |
    $f(0,1) = 0,028$ ; le procédé est plus fiable pour $0 < p < 0,5$.
  solution: |
    a. Le nombre $X$ d'erreurs suit la loi $\mathcal{B}(3 ; p)$. Donc $P(X \ge 2) = 3p^2(1 - p) + p^3$, soit $3p^2 - 2p^3$. Pour $p = 0,1$, on obtient $0,03 - 0,002 = 0,028$.
    b. On veut $p - f(p) > 0$. Or :
    $$p - f(p) = p(1 - p)(1 - 2p)$$
    Les deux premiers facteurs sont strictement positifs. La condition équivaut donc à $p < 0,5$.
