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
  parts:
    a:
      section: vocabulaire
      expected: '[-3 ; 6]'
      unchecked: read on the figure
      nudge: Repère les deux extrémités de la courbe et lis leurs abscisses.
      wrong:
        '[-3 ; 4]': Tu as lu les ordonnées extrêmes.
    b:
      section: courbe
      expected: '-2'
      unchecked: read on the figure
      nudge: Depuis 2 sur l'axe horizontal, rejoins la courbe à la verticale.
      wrong:
        '6': C'est un antécédent de 2, pas son image.
    c:
      section: resoudre
      expected: '{-2 ; 4}'
      unchecked: read on the figure
      nudge: Trace la droite horizontale d'ordonnée 1 sur toute la largeur.
      wrong:
        '{-3}': C'est l'image de 1.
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
  let:
    - g(x) = \frac{x + 7}{x - 2}
  parts:
    a:
      section: vocabulaire
      expected: ℝ \ {2}
      check:
        solve: (x - 2)^2 > 0
      nudge: Quelle valeur de $x$ obligerait à diviser par zéro ?
      wrong:
        ℝ \ {-7}: Le numérateur a le droit d'être nul.
    b:
      section: courbe
      right: Oui
      wrong:
        Non: Recalcule le dénominateur pour $x = -1$, puis le quotient.
      nudge: Compare $g(-1)$ à l'ordonnée de $A$.
    c:
      section: calculer
      expected: '5'
      check:
        solve: g(x) = 4
      nudge: Pose $g(x) = 4$, puis multiplie par le dénominateur.
      wrong:
        '3': Dans $4(x - 2)$, le 4 multiplie aussi le 2.
        5,5: C'est l'image de 4.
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
  parts:
    q1:
      section: tableau
      ask: Le tableau de variations
      criteria:
        - La ligne de $x$ porte $-3$, 1, 5 et 6.
        - Les flèches descendent, montent, puis descendent.
        - À leurs extrémités figurent les images 4, $-3$, 3 et 2.
      nudge: 'Suis la courbe de gauche à droite : chaque changement de sens demande une nouvelle flèche.'
    q2:
      section: extremums
      ask: Le maximum
      expected: '4'
      unchecked: read on the figure
      nudge: Cherche le point le plus haut, extrémités comprises.
      wrong:
        '3': C'est le sommet de la bosse, mais la courbe commence plus haut.
        '-3': C'est le nombre où le maximum est atteint.
    q3:
      ask: Le minimum
      expected: '-3'
      unchecked: read on the figure
      nudge: Lis l'ordonnée du point le plus bas.
      wrong:
        '1': C'est l'abscisse de ce point. Un minimum est une image.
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
  parts:
    a:
      section: deux-courbes
      expected: '{-3 ; 1 ; 3}'
      unchecked: read on the figure
      nudge: Compte les points communs aux deux courbes, puis rejoins l'axe horizontal.
      wrong:
        '{-1 ; 1 ; 2}': Ce sont les ordonnées des points d'intersection.
    b:
      expected: ']-3 ; 1[ ∪ ]3 ; 4]'
      unchecked: read on the figure
      nudge: Repère tous les morceaux où la courbe de $f$ est au-dessus, jusqu'au bord droit.
      wrong:
        ']-3 ; 1[': La courbe de $f$ repasse au-dessus plus loin.
        '[-4 ; -3[ ∪ ]1 ; 3[': Là, c'est la courbe de $g$ qui est au-dessus.
    c:
      section: resoudre
      expected: '[-4 ; -1]'
      unchecked: read on the figure
      nudge: Compare cette fois la courbe de $g$ à l'axe des abscisses.
      wrong:
        '[-4 ; 0]': Tu as regardé le signe de $x$, pas celui de $g(x)$.
        ']-∞ ; -1]': La fonction n'est définie qu'à partir de $-4$.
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
  parts:
    a:
      section: comparer
      right: Vraie
      wrong:
        Fausse: Range d'abord $-5$ et $-4$. Une fonction croissante garde cet ordre.
        Impossible à trancher: 'Pas besoin des valeurs : les deux nombres sont sous la même flèche.'
      nudge: Quel est le sens de variation de $h$ entre $-5$ et $-4$ ?
    b:
      right: Fausse
      wrong:
        Vraie: Tu confonds « croissante » et « positive ».
        Impossible à trancher: 'Le tableau donne $h(-6)$ : cela suffit.'
      nudge: Lis les images des deux bornes de l'intervalle.
    c:
      right: Vraie
      wrong:
        Fausse: Quel est le signe de chacune de ces images ?
        Impossible à trancher: Le sens change entre les deux, mais leurs encadrements ne se chevauchent pas.
      nudge: Encadre $h(-3)$ à l'aide de $h(-2)$, puis $h(5)$ à l'aide de $h(8)$.
    d:
      right: Impossible à trancher
      wrong:
        Vraie: Rien n'interdit $h(0) = 5$ et $h(5) = 3$.
        Fausse: Rien n'interdit $h(0) = 1$ et $h(5) = 3$.
      nudge: Les encadrements de $h(0)$ et de $h(5)$ ont-ils des valeurs communes ?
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
  let:
    - f(x) = x^2 + 8x + 11
  parts:
    a1:
      section: calculer
      ask: $f(-4)$
      expected: '-5'
      check: f(-4)
      nudge: Mets $-4$ entre parenthèses avant de l'élever au carré.
      wrong:
        '-37': Le carré de $-4$ est positif.
    a2:
      section: optimiser
      ask: La forme factorisée de $f(x) - f(-4)$
      expected: (x + 4)²
      form: factorised
      check: f(x) - f(-4)
      nudge: Réduis la différence, puis cherche deux carrés et un double produit.
      wrong:
        (x - 4)²: Le double produit est précédé d'un plus.
    b:
      right: Un minimum, égal à $f(-4)$
      wrong:
        Un maximum, égal à $f(-4)$: Si la différence est positive, lequel de $f(x)$ et de $f(-4)$ est le plus grand ?
        Un minimum, égal à $-4$: C'est le nombre où il est atteint, pas sa valeur.
        Un maximum, égal à $-4$: 'Calcule $f(0)$ : il dépasse déjà cette valeur.'
      nudge: Déduis de ta factorisation le signe de $f(x) - f(-4)$.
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
  parts:
    a1:
      section: vocabulaire
      ask: L'intervalle, $M$ pouvant être en $A$ ou en $B$
      expected: '[0 ; 8]'
      unchecked: the positions of a point on a side
      nudge: Fais glisser $M$ d'un bout à l'autre de $[AB]$.
      wrong:
        '[0 ; 4]': Le point $M$ peut dépasser le milieu du côté.
    a2:
      section: optimiser
      ask: La démonstration de la formule
      criteria:
        - Chaque triangle rectangle a pour aire $\frac{x(8 - x)}{2}$.
        - On retire les quatre triangles à 64, puis on développe $64 - 2x(8 - x)$.
      nudge: Exprime avec $x$ les côtés de l'angle droit du triangle $MBN$.
    b1:
      ask: Le minimum de $S$
      expected: '32'
      unit: cm²
      check:
        python: print(min(2*x*x - 16*x + 64 for x in range(9)))
      nudge: Calcule $S(x)$ pour les entiers de 0 à 8.
      wrong:
        '4': C'est la valeur de $x$. On demande l'aire.
    b2:
      ask: La démonstration de la conjecture
      criteria:
        - 'On factorise : $S(x) - 32 = 2(x - 4)^2$, qui est positif ou nul.'
        - On précise que la valeur 32 est atteinte pour $x = 4$.
      nudge: Retire à $S(x)$ ton minimum supposé, puis mets 2 en facteur.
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
  let:
    - f(x) = \frac{x^2 + 3x + 36}{x}
  parts:
    a1:
      section: calculer
      ask: $f(4)$, $f(6)$ et $f(9)$, dans cet ordre
      expected: 16 ; 15 ; 16
      check: (f(4) ; f(6) ; f(9))
      nudge: Calcule le coût total, puis partage-le entre les tonnes produites.
      wrong:
        64 ; 90 ; 144: Ce sont les coûts totaux. Il reste à diviser par $x$.
    a2:
      section: variations
      ask: Est-elle monotone ?
      right: Non
      wrong:
        Oui, croissante: Compare $f(4)$ et $f(6)$.
        Oui, décroissante: Compare $f(6)$ et $f(9)$.
      nudge: Tes trois images évoluent-elles toujours dans le même sens ?
    b:
      section: optimiser
      criteria:
        - 'On réduit au même dénominateur : le numérateur est $x^2 + 3x + 36 - 15x$.'
        - On reconnaît $x^2 - 12x + 36 = (x - 6)^2$.
      nudge: Remplace 15 par $\frac{15x}{x}$, puis réduis le numérateur.
    c:
      expected: '6'
      unit: t
      check:
        python: 'print(min(range(1, 21), key=lambda x: (x*x + 3*x + 36) / x))'
      nudge: Quel est le signe du quotient de la question b ? Quand est-il nul ?
      wrong:
        '15': C'est le coût moyen minimal. On demande la production.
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
  let:
    - f(x) = x^2 - 6x
  parts:
    a:
      section: variations
      criteria:
        - On écrit $f(b) - f(a) = b^2 - a^2 - 6(b - a)$.
        - On utilise $b^2 - a^2 = (b - a)(b + a)$ pour mettre $b - a$ en facteur, ou on développe le produit donné.
      nudge: Regroupe d'un côté les carrés, de l'autre les termes qui ont le facteur 6.
    b1:
      ask: Sur $[0 ; 3]$
      right: Décroissante, car $a + b - 6 < 0$
      wrong:
        Croissante, car $b - a > 0$: Le second facteur compte aussi.
        Décroissante, car $b - a < 0$: On a supposé $a < b$.
        Croissante, car $a + b - 6 > 0$: Essaie $a = 1$ et $b = 2$.
      nudge: Si $a < b \le 3$, jusqu'où la somme $a + b$ peut-elle aller ?
    b2:
      ask: Sur $[3 ; 7]$
      right: Croissante, car $a + b - 6 > 0$
      wrong:
        Décroissante, car $a + b - 6 < 0$: Essaie $a = 4$ et $b = 5$.
        Décroissante, car $b - a < 0$: Le plus grand des deux réels est $b$.
        Croissante, car $f(7) > 0$: Le signe d'une image ne dit rien des variations.
      nudge: Trouve le signe de chaque facteur lorsque $3 \le a < b$.
    c1:
      section: extremums
      ask: Le minimum
      expected: '-9'
      check:
        python: print(min(x*x - 6*x for x in range(8)))
      nudge: Calcule l'image du nombre où le sens de variation change.
      wrong:
        '3': C'est là que le minimum est atteint. Calcule son image.
    c2:
      ask: Le maximum
      expected: '7'
      check:
        python: print(max(x*x - 6*x for x in range(8)))
      nudge: Compare les images des deux extrémités de l'intervalle.
      wrong:
        '0': La fonction remonte plus haut que son point de départ.
  solution: |
    a. $f(b) - f(a) = b^2 - a^2 - 6(b - a)$. Or $b^2 - a^2 = (b - a)(b + a)$ : on met $b - a$ en facteur et on obtient $(b - a)(a + b - 6)$.
    b. Le facteur $b - a$ est strictement positif.
    Si $a < b \le 3$, alors $a + b < 6$, donc $f(b) - f(a) < 0$ : $f$ est strictement décroissante sur $[0 ; 3]$.
    Si $3 \le a < b$, alors $a + b > 6$, donc $f(b) - f(a) > 0$ : $f$ est strictement croissante sur $[3 ; 7]$.
    c. On calcule $f(0) = 0$, $f(3) = -9$ et $f(7) = 7$. Le minimum est $-9$, atteint en 3. Le maximum est 7, atteint en 7.
