- id: premiers-termes
  stars: 1
  statement: |
    Pour tout $n \in \N$, on pose $u_n = \frac{3n - 2}{n + 1}$.
    Calcule $u_0$, $u_4$ et le dixième terme de la suite.
  hint: |
    La numérotation commence à $0$ : quel est le rang du dixième terme ?
  answer: |
    $u_0 = -2$, $u_4 = 2$ et $u_9 = 2,5$.
  solution: |
    On remplace $n$ par le rang : $u_0 = \frac{-2}{1} = -2$ et $u_4 = \frac{10}{5} = 2$.
    Le premier terme est $u_0$, donc le dixième est $u_9$.
    $$u_9 = \frac{3 \times 9 - 2}{9 + 1} = 2,5$$
- id: deux-definitions
  stars: 1
  statement: |
    Pour tout $n \in \N$, on pose $a_n = 5 - 2n$. On pose aussi $b_0 = 1$ et $b_{n+1} = 5 - 2b_n$.
    Calcule $a_3$ et $b_3$.
  hint: |
    L'une des deux suites t'oblige à calculer tous les termes précédents.
  answer: |
    $a_3 = -1$ et $b_3 = 7$.
  solution: |
    La suite $(a_n)$ est explicite : $a_3 = 5 - 2 \times 3 = -1$.
    La suite $(b_n)$ est définie par récurrence.
    $$b_1 = 5 - 2 \times 1 = 3$$
    $$b_2 = 5 - 2 \times 3 = -1$$
    $$b_3 = 5 - 2 \times (-1) = 7$$
- id: lire-nuage
  stars: 1
  statement: |
    Voici les premiers termes d'une suite $(u_n)$.
    a. Lis $u_0$ et $u_1$.
    b. La suite est-elle monotone ?
    c. Conjecture sa limite.
  figure: oscillation
  hint: |
    Le rang se lit en abscisse. Cherche ensuite autour de quelle hauteur les points se resserrent.
  answer: |
    $u_0 = 7$ et $u_1 = 1$ ; non monotone ; la limite semble être $3$.
  solution: |
    a. On lit les ordonnées des points d'abscisses $0$ et $1$ : $u_0 = 7$ et $u_1 = 1$.
    b. Comme $u_1 < u_0$, la suite n'est pas croissante. Comme $u_2 = 4$, on a $u_2 > u_1$ : elle n'est pas décroissante. Elle n'est donc pas monotone.
    c. Les points se rapprochent de la droite d'équation $y = 3$. On conjecture que la limite est $3$.
- id: fraction-croissante
  stars: 2
  statement: |
    Étudie le sens de variation de la suite définie sur $\N$ par $u_n = \frac{2n + 1}{n + 2}$.
  hint: |
    Réduis $u_{n+1} - u_n$ au même dénominateur, sans développer celui-ci.
  answer: |
    La suite est strictement croissante.
  solution: |
    Pour tout $n \in \N$, $u_{n+1} = \frac{2n + 3}{n + 3}$. On prend pour dénominateur commun $(n + 2)(n + 3)$. Le numérateur de la différence est $(2n + 3)(n + 2) - (2n + 1)(n + 3)$, soit $2n^2 + 7n + 6 - (2n^2 + 7n + 3) = 3$.
    $$u_{n+1} - u_n = \frac{3}{(n + 2)(n + 3)}$$
    Comme $n \ge 0$, ce quotient est strictement positif. La suite est strictement croissante.
- id: allumettes
  stars: 2
  statement: |
    On construit une frise de carrés avec des allumettes. Pour $n \ge 1$, $a_n$ est le nombre d'allumettes d'une frise de $n$ carrés.
    a. Donne $a_1$ et exprime $a_{n+1}$ en fonction de $a_n$.
    b. Exprime $a_n$ en fonction de $n$.
    c. Combien de carrés forme-t-on avec 100 allumettes ?
  figure: frise
  hint: |
    Pose d'abord l'allumette de gauche. Combien en faut-il ensuite pour fermer chaque carré ?
  answer: |
    $a_1 = 4$, $a_{n+1} = a_n + 3$ ; $a_n = 3n + 1$ ; 33 carrés.
  solution: |
    a. On a $a_1 = 4$. Un nouveau carré partage un côté avec le précédent, donc $a_{n+1} = a_n + 3$.
    b. On pose une allumette à gauche, puis trois pour chacun des $n$ carrés : $a_n = 3n + 1$.
    c. L'équation $3n + 1 = 100$ donne $n = 33$. On forme 33 carrés.
- id: programme-mystere
  stars: 2
  statement: |
    Cette fonction renvoie le terme de rang $n$ d'une suite $(u_n)$.
    ```python
    def terme(n):
        u = 10
        for k in range(n):
            u = u - k * k
        return u
    ```
    a. Définis la suite par récurrence, puis calcule $u_4$.
    b. Étudie son sens de variation.
  hint: |
    Lors du tour qui calcule $u_1$, la variable `k` vaut 0.
  answer: |
    $u_0 = 10$, $u_{n+1} = u_n - n^2$ ; $u_4 = -4$ ; décroissante.
  solution: |
    a. On a $u_0 = 10$ et, pour tout $n \in \N$, $u_{n+1} = u_n - n^2$.
    Ainsi $u_1 = 10$, $u_2 = 10 - 1 = 9$, $u_3 = 9 - 4 = 5$ et $u_4 = 5 - 9 = -4$.
    b. Pour tout $n$, $u_{n+1} - u_n = -n^2$, qui est négatif ou nul. La suite est décroissante.
- id: velos
  stars: 3
  statement: |
    Une ville possède 400 vélos en libre-service en 2026. Chaque année, elle retire le quart des vélos, puis en achète 260. On modélise le nombre de vélos en $2026 + n$ par $u_n$.
    a. Exprime $u_{n+1}$ en fonction de $u_n$, puis calcule $u_1$ et $u_2$.
    b. On admet que $u_n < 1040$ pour tout $n$. Démontre que la suite est croissante.
    c. On donne $u_{10} \approx 1004$, $u_{20} \approx 1038$ et $u_{30} \approx 1040$. Conjecture la limite et interprète-la.
  hint: |
    Pour b, exprime $u_{n+1} - u_n$ en fonction de $u_n$ et mets $0,25$ en facteur.
  answer: |
    $u_{n+1} = 0,75u_n + 260$ ; $u_1 = 560$, $u_2 = 680$ ; limite conjecturée : $1040$.
  solution: |
    a. Il reste les trois quarts des vélos, auxquels on ajoute 260 : $u_{n+1} = 0,75u_n + 260$.
    Donc $u_1 = 300 + 260 = 560$ et $u_2 = 420 + 260 = 680$.
    b. Pour tout $n$, $u_{n+1} - u_n = 260 - 0,25u_n = 0,25(1040 - u_n)$. Comme $u_n < 1040$, cette différence est strictement positive : la suite est strictement croissante.
    c. La limite semble être $1040$. À long terme, le parc devrait se stabiliser vers 1 040 vélos.
- id: plus-grand-terme
  stars: 3
  statement: |
    Pour tout entier $n \ge 1$, on pose $u_n = \frac{n^2}{2^n}$.
    a. Calcule $u_1$, $u_2$ et $u_3$. Sacha en déduit que la suite est croissante. Qu'en penses-tu ?
    b. Démontre que $u_{n+1} - u_n = \frac{-n^2 + 2n + 1}{2^{n+1}}$.
    c. Déduis-en le plus grand terme de la suite.
  hint: |
    Utilise $2^{n+1} = 2 \times 2^n$, puis étudie le signe du trinôme obtenu.
  answer: |
    Sacha a tort ; le plus grand terme est $u_3 = \frac{9}{8}$.
  solution: |
    a. On trouve $u_1 = \frac{1}{2}$, $u_2 = 1$ et $u_3 = \frac{9}{8}$. Mais $u_4 = \frac{16}{16} = 1$, donc $u_4 < u_3$ : Sacha a tort.
    b. Comme $u_n = \frac{2n^2}{2^{n+1}}$, la différence a pour dénominateur $2^{n+1}$ et pour numérateur $(n + 1)^2 - 2n^2 = -n^2 + 2n + 1$.
    c. Ce trinôme a pour discriminant $8$ et pour racines $1 - \sqrt{2}$ et $1 + \sqrt{2}$. Il est positif entre elles, et $2 < 1 + \sqrt{2} < 3$.
    La différence est donc strictement positive pour $n = 1$ et $n = 2$, puis strictement négative pour $n \ge 3$. Le plus grand terme est $u_3 = \frac{9}{8}$.
- id: marches
  stars: 3
  statement: |
    Inès monte un escalier en franchissant, à chaque pas, une ou deux marches. Pour $n \ge 1$, on note $m_n$ le nombre de façons de monter $n$ marches.
    a. Détermine $m_1$, $m_2$ et $m_3$.
    b. Justifie que $m_{n+2} = m_{n+1} + m_n$.
    c. Calcule $m_8$, puis démontre que la suite est strictement croissante.
  hint: |
    Classe les façons de monter selon la longueur du dernier pas.
  answer: |
    $m_1 = 1$, $m_2 = 2$, $m_3 = 3$ et $m_8 = 34$.
  solution: |
    a. On a $m_1 = 1$. Deux marches se montent par $1 + 1$ ou $2$, donc $m_2 = 2$. Trois marches se montent par $1 + 1 + 1$, $1 + 2$ ou $2 + 1$, donc $m_3 = 3$.
    b. Le dernier pas vers la marche $n + 2$ part soit de la marche $n + 1$, atteinte de $m_{n+1}$ façons, soit de la marche $n$, atteinte de $m_n$ façons. Ces cas s'excluent : on additionne.
    c. Les termes suivants sont $5$, $8$, $13$, $21$ et $m_8 = 34$.
    Pour tout $n \ge 1$, $m_{n+2} - m_{n+1} = m_n$, qui est strictement positif car il existe au moins une façon de monter. De plus $m_2 > m_1$. La suite est strictement croissante.
