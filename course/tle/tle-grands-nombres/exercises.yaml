- id: regles
  stars: 1
  statement: |
    Les variables $X$ et $Y$ sont indépendantes, avec $E(X) = 4$, $V(X) = 2$, $E(Y) = -1$ et $V(Y) = 7$. Calcule l'espérance et la variance de $X + Y$, puis de $5X - 3$.
  hint: |
    Dans une variance, un coefficient sort au carré.
  answer: |
    $3$ et $9$ pour $X + Y$ ; $17$ et $50$ pour $5X - 3$.
  solution: |
    Par linéarité, $E(X + Y) = 4 - 1 = 3$. Par indépendance, $V(X + Y) = 2 + 7 = 9$.
    Ensuite, $E(5X - 3) = 5 \times 4 - 3 = 17$ et $V(5X - 3) = 25 \times 2 = 50$.
- id: courriels
  stars: 1
  statement: |
    On envoie $400$ courriels. Chacun est ouvert avec la probabilité $0,2$, indépendamment des autres. Calcule l'espérance et l'écart type du nombre $X$ de courriels ouverts.
  hint: |
    Reconnais d'abord la loi de $X$.
  answer: |
    $E(X) = 80$ et $\sigma(X) = 8$.
  solution: |
    La variable $X$ compte les succès de $400$ épreuves identiques et indépendantes : elle suit la loi $\mathcal{B}(400 ; 0,2)$.
    Donc $E(X) = 400 \times 0,2 = 80$ et $V(X) = 80 \times 0,8 = 64$, d'où $\sigma(X) = 8$.
- id: baguettes
  stars: 1
  statement: |
    La masse $X$ d'une baguette a pour espérance 250 g et pour écart type 6 g. Majore la probabilité qu'elle s'écarte de 250 g d'au moins 20 g.
  hint: |
    L'inégalité de Bienaymé-Tchebychev utilise la variance.
  answer: |
    Elle est au plus égale à $0,09$.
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
  answer: |
    $E(X) = 2$, $V(X) = 7$ ; $E(B) = 100$, $V(B) = 700$.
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
  answer: |
    $E(T) = 0$ et $\sigma(T) = 12$.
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
  answer: |
    $E(M) = 8$, $\sigma(M) = 0,3$ ; probabilité d'au moins $0,91$.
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
  answer: |
    a. $40$ et $24$ ; b. $40$ et $0,2$ ; d. $2400$ candidats.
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
  answer: |
    $E(B) = 50000$ €, $\sigma(B) = 7000$ € ; le risque est au plus $0,0196$.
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
  answer: |
    $E(S_n) = 0,2n$, $V(S_n) = 0,96n$ ; la limite vaut $1$ ; $240$ pas suffisent.
  solution: |
    a. Un pas a pour espérance $0,6 - 0,4 = 0,2$. Son carré vaut toujours $1$, donc sa variance est $1 - 0,2^2 = 0,96$. Pour la somme de $n$ pas indépendants, $E(S_n) = 0,2n$ et $V(S_n) = 0,96n$.
    b. Si $S_n \le 0$, alors $|S_n - 0,2n| \ge 0,2n$. L'inégalité de Bienaymé-Tchebychev majore la probabilité par :
    $$\frac{0,96n}{0,04n^2} = \frac{24}{n}$$
    c. Ainsi $1 - \frac{24}{n} \le P(S_n > 0) \le 1$. Par le théorème des gendarmes, la limite vaut $1$. Enfin, $\frac{24}{n} \le 0,1$ dès que $n \ge 240$.
