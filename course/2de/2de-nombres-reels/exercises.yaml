- id: nature
  stars: 1
  statement: |
    Pour chaque nombre, donne le plus petit des ensembles $\N$, $\Z$, $\D$, $\Q$ et $\R$ qui le contient.
    a. $-\frac{48}{6}$
    b. $\frac{7}{4}$
    c. $\sqrt{121}$
    d. $\frac{4}{9}$
    e. $\sqrt{13}$
  hint: |
    Simplifie chaque écriture avant de choisir.
  answer: |
    a. $\Z$ ; b. $\D$ ; c. $\N$ ; d. $\Q$ ; e. $\R$.
  solution: |
    a. $-\frac{48}{6} = -8$ est un entier strictement négatif : $\Z$.
    b. $\frac{7}{4} = 1,75$ est décimal, sans être entier : $\D$.
    c. $\sqrt{121} = 11$ est un entier naturel : $\N$.
    d. La fraction est irréductible et $9 = 3^2$. Ce rationnel n'est pas décimal : $\Q$.
    e. 13 n'est pas le carré d'un entier, donc $\sqrt{13}$ est irrationnel : $\R$.
- id: traduire
  stars: 1
  statement: |
    Traduis chaque condition par l'appartenance de $x$ à un intervalle.
    a. $-5 \le x < 8$
    b. $x > 2,5$
    c. $-1 \ge x$
  hint: |
    Place les bornes sur une droite, puis demande-toi si chacune est acceptée.
  answer: |
    a. $[-5 ; 8[$ ; b. $]2,5 ; +\infty[$ ; c. $]-\infty ; -1]$.
  solution: |
    a. La borne $-5$ est incluse et la borne 8 est exclue : $x \in [-5 ; 8[$.
    b. Tous les réels strictement supérieurs à 2,5 conviennent : $x \in ]2,5 ; +\infty[$.
    c. La condition se relit $x \le -1$. Donc $x \in ]-\infty ; -1]$.
- id: distances
  stars: 1
  statement: |
    a. Calcule $|3 - 10|$.
    b. Calcule $|-4| - |-9|$.
    c. Calcule la distance entre $-6,5$ et $-2$.
  hint: |
    Calcule d'abord ce qui est entre les barres, comme entre des parenthèses.
  answer: |
    a. 7 ; b. $-5$ ; c. 4,5.
  solution: |
    a. $|3 - 10| = |-7| = 7$.
    b. $|-4| - |-9| = 4 - 9 = -5$. Une différence de deux valeurs absolues peut être négative.
    c. La distance est $|-6,5 - (-2)| = |-4,5| = 4,5$.
- id: deux-intervalles
  stars: 2
  statement: |
    a. Écris les intervalles $I$ et $J$ représentés sur la figure.
    b. Détermine $I \cap J$ et $I \cup J$.
    c. Quels entiers relatifs appartiennent à $I \cap J$ ?
  figure: e-deux-intervalles
  hint: |
    Cherche la zone couverte deux fois, puis la zone couverte au moins une fois.
  answer: |
    $I \cap J = ]-2 ; 1]$ ; $I \cup J = ]-\infty ; 4]$ ; entiers : $-1$, 0 et 1.
  solution: |
    a. On lit $I = ]-\infty ; 1]$ et $J = ]-2 ; 4]$.
    b. La partie commune va de $-2$, qui n'est pas dans $J$, à 1, qui est dans les deux : $I \cap J = ]-2 ; 1]$.
    Ensemble, les intervalles couvrent tous les réels jusqu'à 4 inclus : $I \cup J = ]-\infty ; 4]$.
    c. Comme $-2$ est exclu, il reste $-1$, 0 et 1.
- id: barres
  stars: 2
  statement: |
    a. Écris sous forme d'intervalle l'ensemble des réels $x$ tels que $|x + 1| < 6$.
    b. Traduis $x \in [3 ; 12]$ avec une valeur absolue.
    c. Trouve les réels $x$ tels que $|x - 2| = 7$.
  hint: |
    À chaque fois, repère un centre et une distance à ce centre.
  answer: |
    a. $]-7 ; 5[$ ; b. $|x - 7,5| \le 4,5$ ; c. $-5$ et 9.
  solution: |
    a. Le centre est $-1$ et le rayon est 6. L'inégalité est stricte, donc on obtient $]-7 ; 5[$.
    b. Le centre est $\frac{3 + 12}{2} = 7,5$ et le rayon est $\frac{12 - 3}{2} = 4,5$. La condition s'écrit $|x - 7,5| \le 4,5$.
    c. Deux réels sont à la distance 7 du nombre 2 : $2 - 7 = -5$ et $2 + 7 = 9$.
- id: nombre-or
  stars: 2
  calculator: true
  statement: |
    Le nombre d'or est le réel $a = \frac{1 + \sqrt{5}}{2}$.
    a. Encadre $a$ par deux nombres à trois décimales, avec une amplitude de $10^{-3}$.
    b. Donne son arrondi à $10^{-2}$.
    c. Déduis de la première question un encadrement de $-a$.
  hint: |
    À la calculatrice, place tout le numérateur entre parenthèses.
  answer: |
    $1,618 < a < 1,619$ ; $a \approx 1,62$ ; $-1,619 < -a < -1,618$.
  solution: |
    a. La calculatrice donne $\frac{1 + \sqrt{5}}{2} \approx 1,61803$. Donc $1,618 < a < 1,619$.
    b. Le chiffre des millièmes est 8 : on arrondit au-dessus, à 1,62.
    c. Les opposés sont rangés dans l'ordre inverse : $-1,619 < -a < -1,618$.
- id: serre
  stars: 3
  statement: |
    Dans une serre, une orchidée demande une température $t$, en degrés Celsius, telle que $|t - 23| \le 4$. Une fougère demande $|t - 18| \le 3$.
    a. Traduis chaque condition par un intervalle.
    b. Quelles températures conviennent aux deux plantes ?
    c. Le thermostat maintient la température à 0,5 degré près autour de la valeur réglée $c$. Quels réglages garantissent que les deux plantes sont satisfaites ?
  hint: |
    Pour la fin, l'intervalle de centre $c$ et de rayon 0,5 doit tenir tout entier dans celui de la question b.
  answer: |
    a. $[19 ; 27]$ et $[15 ; 21]$ ; b. $[19 ; 21]$ ; c. $c \in [19,5 ; 20,5]$.
  solution: |
    a. Pour l'orchidée, le centre est 23 et le rayon 4 : $[19 ; 27]$. Pour la fougère, le centre est 18 et le rayon 3 : $[15 ; 21]$.
    b. Les deux conditions doivent être vraies : on prend l'intersection, $[19 ; 21]$.
    c. La température varie entre $c - 0,5$ et $c + 0,5$. Il faut donc que $c$ soit au moins 0,5 degré au-dessus de 19, et au moins 0,5 degré en dessous de 21. Les réglages sûrs forment l'intervalle $[19,5 ; 20,5]$.
- id: vrai-faux
  stars: 3
  statement: |
    Vrai ou faux ? Justifie.
    a. Le quotient de deux décimaux non nuls est toujours décimal.
    b. Le produit de deux irrationnels est toujours irrationnel.
    c. Le produit de deux décimaux est toujours décimal.
  hint: |
    Un seul exemple qui échoue suffit à prouver « faux ». Pour prouver « vrai », reviens à la définition avec des lettres.
  answer: |
    a. Faux ; b. faux ; c. vrai.
  solution: |
    a. Faux. Les nombres 0,2 et 0,6 sont décimaux, mais $\frac{0,2}{0,6} = \frac{1}{3}$ ne l'est pas.
    b. Faux. Le nombre $\sqrt{2}$ est irrationnel, mais $\sqrt{2} \times \sqrt{2} = 2$ est entier.
    c. Vrai. Deux décimaux s'écrivent $\frac{a}{10^n}$ et $\frac{b}{10^p}$, avec $a$ et $b$ dans $\Z$, $n$ et $p$ dans $\N$.
    $$\frac{a}{10^n} \times \frac{b}{10^p} = \frac{ab}{10^{n + p}}$$
    Comme $ab$ est un entier relatif et $n + p$ un entier naturel, ce produit est décimal.
- id: antennes
  stars: 3
  statement: |
    Une route droite va du kilomètre 0 au kilomètre 40. Une antenne placée au kilomètre 8 porte jusqu'à 8 km, inclus. Une autre, au kilomètre 34, porte jusqu'à 6 km, inclus.
    a. Écris l'ensemble des positions couvertes.
    b. Écris l'ensemble des positions de la route qui ne sont pas couvertes.
    c. Où placer une troisième antenne pour combler ce vide avec la plus petite portée possible ? Quelle est cette portée ?
  hint: |
    Chaque antenne est le centre d'un intervalle. Dessine-les sur une même droite.
  answer: |
    a. $[0 ; 16] \cup [28 ; 40]$ ; b. $]16 ; 28[$ ; c. au kilomètre 22, portée de 6 km.
  solution: |
    a. La première antenne couvre les positions $x$ telles que $|x - 8| \le 8$, soit $[0 ; 16]$. La seconde couvre $[28 ; 40]$. Une antenne suffit pour capter, donc on prend la réunion : $[0 ; 16] \cup [28 ; 40]$.
    b. Les positions 16 et 28 sont couvertes. Il reste $]16 ; 28[$.
    c. Une antenne couvre une longueur égale au double de sa portée. Pour un vide de 12 km, il faut donc au moins 6 km de portée. Cette portée suffit si l'antenne est au centre, au kilomètre $\frac{16 + 28}{2} = 22$.
