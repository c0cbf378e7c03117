- id: lectures
  stars: 1
  statement: |
    Voici la courbe d'une fonction $f$. Lis :
    a. son ensemble de définition ;
    b. l'image de 2 ;
    c. les antécédents de 1.
  figure: e-courbe
  hint: |
    Pour une image, pars de l'axe horizontal. Pour des antécédents, pars de l'axe vertical.
  answer: |
    a. $[-3 ; 6]$ ; b. $-2$ ; c. $-2$ et $4$.
  solution: |
    a. Les abscisses des points de la courbe vont de $-3$ à 6 : $f$ est définie sur $[-3 ; 6]$.
    b. Le point de la courbe d'abscisse 2 a pour ordonnée $-2$, donc $f(2) = -2$.
    c. La droite horizontale d'ordonnée 1 coupe la courbe en deux points, d'abscisses $-2$ et 4. Ce sont les antécédents de 1.
- id: formule
  stars: 1
  statement: |
    Soit $g(x) = \frac{x + 7}{x - 2}$.
    a. Quel est l'ensemble de définition de $g$ ?
    b. Le point $A(-1 ; -2)$ est-il sur sa courbe ?
    c. Détermine l'antécédent de 4.
  hint: |
    Commence par la valeur qui annule le dénominateur. La dernière question demande une équation.
  answer: |
    a. $\R \setminus \{2\}$ ; b. oui ; c. $5$.
  solution: |
    a. Le dénominateur s'annule pour $x = 2$ seulement : $g$ est définie sur $\R \setminus \{2\}$.
    b. $g(-1) = \frac{6}{-3} = -2$, donc $A$ est sur la courbe.
    c. Pour $x \ne 2$, l'équation $g(x) = 4$ équivaut à $x + 7 = 4(x - 2)$, soit $15 = 3x$. L'antécédent de 4 est 5.
- id: dresser-tableau
  stars: 1
  statement: |
    Dresse le tableau de variations de la fonction $f$ représentée ici. Précise son maximum et son minimum.
  figure: e-courbe
  hint: |
    Relève les coordonnées des extrémités de la courbe et des points où elle change de sens.
  answer: |
    Maximum : 4, atteint en $-3$. Minimum : $-3$, atteint en 1.
  solution: |
    La fonction est décroissante sur $[-3 ; 1]$, croissante sur $[1 ; 5]$, puis décroissante sur $[5 ; 6]$.
    ![](e-tableau)
    La plus grande image est 4 : c'est le maximum, atteint en $-3$. La plus petite est $-3$ : c'est le minimum, atteint en 1.
- id: inequations
  stars: 2
  statement: |
    Les fonctions $f$ et $g$ sont définies sur $[-4 ; 4]$. Résous graphiquement :
    a. $f(x) = g(x)$ ;
    b. $f(x) > g(x)$ ;
    c. $g(x) \le 0$.
  figure: e-deux-courbes
  hint: |
    Repère les points d'intersection, puis examine la position des courbes entre deux d'entre eux. N'oublie pas les bords.
  answer: |
    a. $\{-3 ; 1 ; 3\}$ ; b. $]-3 ; 1[ \cup ]3 ; 4]$ ; c. $[-4 ; -1]$.
  solution: |
    a. Les courbes se coupent aux points d'abscisses $-3$, 1 et 3 : $S = \{-3 ; 1 ; 3\}$.
    b. $\mathcal{C}_f$ est strictement au-dessus de $\mathcal{C}_g$ entre $-3$ et 1, puis après 3. On exclut les abscisses des intersections et on garde 4, car $f(4) > g(4)$ : $S = ]-3 ; 1[ \cup ]3 ; 4]$.
    c. $\mathcal{C}_g$ est en dessous de l'axe des abscisses, ou le touche, de $-4$ à $-1$ : $S = [-4 ; -1]$.
- id: vrai-faux
  stars: 2
  statement: |
    Voici le tableau de variations d'une fonction $h$. Chaque affirmation est-elle vraie, fausse, ou impossible à trancher ?
    a. $h(-5) < h(-4)$.
    b. $h$ est positive sur $[-6 ; -2]$.
    c. $h(-3) < h(5)$.
    d. $h(0) < h(5)$.
  figure: e-tableau-h
  hint: |
    Si les deux nombres ne correspondent pas à la même flèche, encadre chacune de leurs images.
  answer: |
    a. Vraie ; b. fausse ; c. vraie ; d. impossible à trancher.
  solution: |
    a. Vraie : $-5 < -4$ et $h$ est strictement croissante sur $[-6 ; -2]$.
    b. Fausse : $h(-6) = -7$. La fonction est croissante sur cet intervalle, mais elle y est négative.
    c. Vraie : $h(-3) < -1$, alors que $h(5) > 2$.
    d. On sait seulement que $h(0)$ est entre $-1$ et 6, et $h(5)$ entre 2 et 6. On pourrait avoir $h(0) = 1$ et $h(5) = 3$, ou bien $h(0) = 5$ et $h(5) = 3$. On ne peut pas trancher.
- id: prouver-minimum
  stars: 2
  statement: |
    Soit $f$ définie sur $\R$ par $f(x) = x^2 + 8x + 11$.
    a. Calcule $f(-4)$, puis factorise $f(x) - f(-4)$.
    b. Déduis-en que $f$ admet un extremum, et précise-le.
  hint: |
    Une identité remarquable apparaît. Que sais-tu du signe du résultat ?
  answer: |
    Le minimum de $f$ est $-5$, atteint en $-4$.
  solution: |
    a. $f(-4) = 16 - 32 + 11 = -5$. Pour tout réel $x$ :
    $$f(x) - f(-4) = x^2 + 8x + 16$$
    On reconnaît $(x + 4)^2$.
    b. Un carré est positif, donc $f(x) \ge f(-4)$ pour tout réel $x$. La fonction admet un minimum sur $\R$, égal à $-5$ et atteint en $-4$.
- id: carre-inscrit
  stars: 3
  statement: |
    $ABCD$ est un carré de côté 8 cm. On place $M$, $N$, $P$ et $Q$ sur ses côtés, avec $AM = BN = CP = DQ = x$ cm. On note $S(x)$ l'aire de $MNPQ$, en cm².
    a. Sur quel intervalle $S$ est-elle définie ? Démontre que $S(x) = 2x^2 - 16x + 64$.
    b. À l'aide d'un tableau de valeurs, conjecture le minimum de $S$, puis démontre ta conjecture.
  figure: e-carre
  hint: |
    Retire quatre triangles rectangles au grand carré. Pour la preuve, factorise la différence entre $S(x)$ et le minimum supposé.
  answer: |
    Sur $[0 ; 8]$, l'aire minimale est 32 cm², pour $x = 4$.
  solution: |
    a. $M$ est sur $[AB]$, donc $x \in [0 ; 8]$. Chacun des quatre triangles a pour aire $\frac{x(8 - x)}{2}$.
    $$S(x) = 64 - 2x(8 - x)$$
    En développant, $S(x) = 2x^2 - 16x + 64$.
    b. Le tableau suggère un minimum de 32, atteint en 4.
    | $x$ | 2 | 3 | 4 | 5 |
    | $S(x)$ | 40 | 34 | 32 | 34 |
    Or $S(x) - 32 = 2(x^2 - 8x + 16) = 2(x - 4)^2$, qui est positif. Donc $S(x) \ge 32$, et $S(4) = 32$. L'aire est minimale lorsque $M$ est le milieu de $[AB]$.
- id: cout-moyen
  stars: 3
  statement: |
    Un atelier fabrique entre 1 et 20 tonnes de savon par mois. Pour $x$ tonnes, le coût total, en milliers d'euros, est $x^2 + 3x + 36$. On note $f(x)$ le coût moyen d'une tonne, c'est-à-dire le coût total divisé par $x$.
    a. Calcule $f(4)$, $f(6)$ et $f(9)$. La fonction $f$ est-elle monotone sur $[1 ; 20]$ ?
    b. Démontre que $f(x) - 15 = \frac{(x - 6)^2}{x}$.
    c. Quelle production rend le coût moyen minimal ?
  hint: |
    Pour la question b, écris 15 avec le dénominateur $x$. Étudie ensuite le signe du quotient.
  answer: |
    6 tonnes, pour un coût moyen de 15 000 € par tonne.
  solution: |
    a. $f(4) = \frac{64}{4} = 16$, $f(6) = \frac{90}{6} = 15$ et $f(9) = \frac{144}{9} = 16$.
    Comme $f(4) > f(6)$, $f$ n'est pas croissante. Comme $f(6) < f(9)$, elle n'est pas décroissante. Elle n'est donc pas monotone sur $[1 ; 20]$.
    b. On réduit au même dénominateur :
    $$f(x) - 15 = \frac{x^2 + 3x + 36 - 15x}{x}$$
    Le numérateur vaut $x^2 - 12x + 36 = (x - 6)^2$.
    c. Sur $[1 ; 20]$, $x > 0$ et $(x - 6)^2 \ge 0$, donc $f(x) \ge 15$, avec égalité seulement pour $x = 6$. Le coût moyen est minimal pour 6 tonnes : il vaut 15 000 € par tonne.
- id: prouver-variations
  stars: 3
  statement: |
    Soit $f$ définie sur $[0 ; 7]$ par $f(x) = x^2 - 6x$, et deux réels $a < b$ de cet intervalle.
    a. Démontre que $f(b) - f(a) = (b - a)(a + b - 6)$.
    b. Déduis-en le sens de variation de $f$ sur $[0 ; 3]$, puis sur $[3 ; 7]$.
    c. Donne les extremums de $f$.
  hint: |
    Factorise $b^2 - a^2$. Ensuite, compare $a + b$ à 6 selon l'intervalle où se trouvent $a$ et $b$.
  answer: |
    Décroissante sur $[0 ; 3]$, croissante sur $[3 ; 7]$ ; minimum $-9$, maximum 7.
  solution: |
    a. $f(b) - f(a) = b^2 - a^2 - 6(b - a)$. Or $b^2 - a^2 = (b - a)(b + a)$ : on met $b - a$ en facteur et on obtient $(b - a)(a + b - 6)$.
    b. Le facteur $b - a$ est strictement positif.
    Si $a < b \le 3$, alors $a + b < 6$, donc $f(b) - f(a) < 0$ : $f$ est strictement décroissante sur $[0 ; 3]$.
    Si $3 \le a < b$, alors $a + b > 6$, donc $f(b) - f(a) > 0$ : $f$ est strictement croissante sur $[3 ; 7]$.
    c. On calcule $f(0) = 0$, $f(3) = -9$ et $f(7) = 7$. Le minimum est $-9$, atteint en 3. Le maximum est 7, atteint en 7.
