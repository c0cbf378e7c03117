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
  parts:
    a:
      section: classer
      right: $\Z$
      wrong:
        $\N$: N'oublie pas le signe moins.
        $\D$: Ce quotient a-t-il vraiment des chiffres après la virgule ?
        $\Q$: Tu as jugé sur l'écriture, sans faire la division.
        $\R$: Tous ces nombres sont réels. On veut le plus petit ensemble.
      nudge: Divise 48 par 6, puis tiens compte du signe.
    b:
      right: $\D$
      wrong:
        $\N$: Être positif ne suffit pas pour être un entier naturel.
        $\Z$: 7 n'est pas un multiple de 4.
        $\Q$: C'est bien un rationnel, mais sa division s'arrête.
        $\R$: Un quotient d'entiers tient dans un ensemble plus petit.
      nudge: Pose la division de 7 par 4. Se termine-t-elle ?
    c:
      right: $\N$
      wrong:
        $\Z$: Cet entier est-il négatif ?
        $\D$: "Calcule la racine : a-t-elle besoin d'une virgule ?"
        $\Q$: Ce nombre s'écrit même sans fraction.
        $\R$: Une racine carrée n'est pas toujours irrationnelle.
      nudge: Cherche 121 dans la liste des carrés.
    d:
      right: $\Q$
      wrong:
        $\N$: Ce nombre est strictement entre 0 et 1.
        $\Z$: Un quotient d'entiers n'est pas toujours entier.
        $\D$: 0,44 n'en est qu'une valeur approchée.
        $\R$: Des décimales sans fin ne suffisent pas à faire un irrationnel.
      nudge: La fraction est irréductible. Quels facteurs premiers a son dénominateur ?
    e:
      right: $\R$
      wrong:
        $\N$: C'est 13 qui est entier, pas sa racine.
        $\Z$: Ce nombre est strictement entre 3 et 4.
        $\D$: La calculatrice n'affiche qu'une valeur approchée.
        $\Q$: La racine d'un entier naturel est soit entière, soit irrationnelle.
      nudge: 13 est-il le carré d'un entier ?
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
  parts:
    a:
      section: intervalles
      expected: '[-5 ; 8['
      unchecked: the interval only rewrites the condition
      nudge: Regarde, borne par borne, si l'égalité est permise.
      wrong:
        ']-5 ; 8]': Le crochet est fermé du côté de l'inégalité large.
    b:
      expected: ']2,5 ; +∞['
      check:
        solve: x > 2,5
      nudge: Rien ne limite $x$ vers la droite. Quel symbole le dit ?
      wrong:
        '[3 ; +∞[': "Le réel $x$ n'est pas forcément entier : 2,6 convient."
    c:
      expected: ']-∞ ; -1]'
      check:
        solve: -1 \ge x
      nudge: Relis l'inégalité en commençant par $x$.
      wrong:
        '[-1 ; +∞[': Ici, c'est $-1$ qui est le plus grand des deux.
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
  parts:
    a:
      section: valeur-absolue
      expected: '7'
      check: '|3 - 10|'
      nudge: Fais la soustraction, puis prends la distance du résultat à zéro.
      wrong:
        '13': Les barres ne changent pas la soustraction en addition.
    b:
      expected: '-5'
      check: '|-4| - |-9|'
      nudge: Remplace chaque valeur absolue par sa valeur, puis soustrais.
      wrong:
        '5': 'La soustraction est hors des barres : son résultat peut être négatif.'
        '13': Le signe moins entre les deux valeurs absolues reste.
    c:
      expected: 4,5
      check: '|-6,5 - (-2)|'
      nudge: Place les deux nombres sur une droite. Sont-ils du même côté de zéro ?
      wrong:
        8,5: Tu as ajouté leurs distances à zéro, alors qu'ils ont le même signe.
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
  parts:
    a1:
      section: intervalles
      ask: $I$
      expected: ']-∞ ; 1]'
      unchecked: read on the figure
      nudge: La partie $I$ a-t-elle un crochet à gauche ?
      wrong:
        '[-7 ; 1]': Sans crochet, la partie continue au-delà du dessin.
    a2:
      ask: $J$
      expected: ']-2 ; 4]'
      unchecked: read on the figure
      nudge: Un crochet tourné vers la partie colorée inclut sa borne.
    b1:
      section: trouver-inter-union
      ask: $I \cap J$
      expected: ']-2 ; 1]'
      check: ']-\infty ; 1] \cap ]-2 ; 4]'
      nudge: Repère où les deux couleurs sont présentes en même temps.
      wrong:
        ']-∞ ; 4]': C'est la réunion. On demande la partie commune.
    b2:
      ask: $I \cup J$
      expected: ']-∞ ; 4]'
      unchecked: read on the figure
      nudge: Garde tout ce qui porte au moins une couleur.
      wrong:
        ']-2 ; 1]': C'est l'intersection. Ici, un seul des deux intervalles suffit.
    c:
      expected: '{-1 ; 0 ; 1}'
      check:
        python: print([k for k in range(-9, 9) if k <= 1 and -2 < k <= 4])
      nudge: Parcours les graduations de la partie commune, en examinant ses deux bornes.
      wrong:
        '{-2 ; -1 ; 0 ; 1}': Le nombre $-2$ n'est pas dans $J$.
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
  parts:
    a:
      section: centre-rayon
      expected: ']-7 ; 5['
      check:
        solve: '|x + 1| < 6'
      nudge: Écris $x + 1$ comme une différence pour trouver le centre.
      wrong:
        ']-5 ; 7[': Tu as pris 1 pour centre. Or $x + 1 = x - (-1)$.
    b:
      ask: On écrit $|x - c| \le r$. Donne $c$, puis $r$
      expected: 7,5 ; 4,5
      check: (\frac{3 + 12}{2} ; \frac{12 - 3}{2})
      nudge: Trouve le milieu de l'intervalle, puis sa distance à une borne.
      wrong:
        7,5 ; 9: Tu as pris la longueur de l'intervalle pour son rayon.
    c:
      section: valeur-absolue
      expected: '{-5 ; 9}'
      check:
        solve: '|x - 2| = 7'
      nudge: Pars de 2 et parcours 7 unités, dans un sens puis dans l'autre.
      wrong:
        '{-9 ; 9}': Les solutions sont symétriques par rapport à 2, pas à 0.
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
  parts:
    a:
      section: encadrer
      ask: Les deux bornes, la plus petite d'abord
      expected: 1,618 ; 1,619
      check: (\frac{\lfloor 500(1 + \sqrt{5}) \rfloor}{1000} ; \frac{\lfloor 500(1 + \sqrt{5}) \rfloor + 1}{1000})
      nudge: Coupe l'affichage après trois décimales, puis ajoute un millième.
      wrong:
        2,118 ; 2,119: Sans parenthèses, la calculatrice ne divise que la racine par 2.
    b:
      expected: 1,62
      round: 2
      check: \frac{1 + \sqrt{5}}{2}
      nudge: C'est le chiffre des millièmes qui décide.
      wrong:
        1,61: Tu as coupé l'écriture sans regarder le chiffre suivant.
    c:
      ask: Les deux bornes, la plus petite d'abord
      expected: -1,619 ; -1,618
      check: (\frac{\lfloor -500(1 + \sqrt{5}) \rfloor}{1000} ; \frac{\lfloor -500(1 + \sqrt{5}) \rfloor + 1}{1000})
      nudge: Prends l'opposé de chaque borne, puis place-les sur une droite.
      wrong:
        -1,618 ; -1,619: Les opposés sont rangés dans l'ordre inverse.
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
  parts:
    a1:
      section: centre-rayon
      ask: Pour l'orchidée
      expected: '[19 ; 27]'
      check:
        solve: '|t - 23| \le 4'
      nudge: La température peut s'écarter de 23 dans les deux sens.
      wrong:
        '[23 ; 27]': Elle peut aussi descendre sous le centre.
    a2:
      ask: Pour la fougère
      expected: '[15 ; 21]'
      check:
        solve: '|t - 18| \le 3'
      nudge: Retire le rayon au centre, puis ajoute-le.
      wrong:
        '[16,5 ; 19,5]': Le nombre 3 est le rayon, pas la longueur de l'intervalle.
    b:
      section: trouver-inter-union
      expected: '[19 ; 21]'
      check: '[23 - 4 ; 23 + 4] \cap [18 - 3 ; 18 + 3]'
      nudge: Dessine les deux intervalles l'un sous l'autre.
      wrong:
        '[15 ; 27]': Ces températures conviennent à au moins une plante, pas toujours aux deux.
    c:
      section: centre-rayon
      ask: L'intervalle des valeurs de $c$
      expected: '[19,5 ; 20,5]'
      check: '[23 - 4 + 0,5 ; 18 + 3 - 0,5]'
      nudge: Il faut que $c - 0,5$ et $c + 0,5$ conviennent tous les deux.
      wrong:
        '[18,5 ; 21,5]': L'imprécision du thermostat réduit le choix, elle ne l'élargit pas.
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
  parts:
    a:
      section: classer
      right: Faux, à cause de $\frac{0,2}{0,6}$
      wrong:
        Faux, à cause de $\frac{0,3}{0,6}$: 'Ce quotient vaut 0,5 : il est décimal.'
        Vrai, comme le montre $\frac{0,6}{0,2}$: Un exemple ne prouve pas un « toujours ».
      nudge: Cherche une division qui ne s'arrête jamais.
    b:
      right: Faux, à cause de $\sqrt{2} \times \sqrt{2}$
      wrong:
        Faux, à cause de $\sqrt{4} \times \sqrt{9}$: Ces deux facteurs ne sont pas irrationnels.
        Vrai, comme le montre $\sqrt{2} \times \sqrt{3}$: Ce cas fonctionne, mais il ne dit rien des autres.
      nudge: Un contre-exemple aurait deux facteurs irrationnels et un résultat rationnel.
    c1:
      section: ensembles
      ask: Vrai ou faux ?
      right: Vrai
      wrong:
        Faux: Quand tu poses une multiplication de décimaux, peut-elle ne jamais finir ?
      nudge: Compte les chiffres après la virgule dans quelques produits.
    c2:
      ask: La justification
      criteria:
        - Les deux décimaux sont écrits $\frac{a}{10^n}$ et $\frac{b}{10^p}$, avec $a$ et $b$ entiers, $n$ et $p$ entiers naturels.
        - Leur produit $\frac{ab}{10^{n + p}}$ est un entier divisé par une puissance de 10.
      nudge: Écris chaque décimal comme une fraction dont le dénominateur est une puissance de 10.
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
  parts:
    a:
      section: inter-union
      expected: '[0 ; 16] ∪ [28 ; 40]'
      check: '[8 - 8 ; 8 + 8] \cup [34 - 6 ; 34 + 6]'
      nudge: Écris un intervalle par antenne. Une seule suffit pour capter.
      wrong:
        '[8 ; 16] ∪ [34 ; 40]': Une antenne porte des deux côtés.
    b:
      section: intervalles
      expected: ']16 ; 28['
      check: '[0 ; 40] \setminus ([8 - 8 ; 8 + 8] \cup [34 - 6 ; 34 + 6])'
      nudge: Regarde le vide entre les deux zones. Ses bornes captent-elles ?
      wrong:
        '[16 ; 28]': Les deux bornes sont couvertes.
    c1:
      section: centre-rayon
      ask: Sa position
      expected: '22'
      unit: km
      check: \frac{(8 + 8) + (34 - 6)}{2}
      nudge: L'antenne doit être aussi près d'un bord du vide que de l'autre.
      wrong:
        '21': C'est le milieu des deux antennes, mais leurs portées diffèrent.
    c2:
      ask: Sa portée
      expected: '6'
      unit: km
      check: \frac{(34 - 6) - (8 + 8)}{2}
      nudge: Mesure la distance entre cette antenne et un bord du vide.
      wrong:
        '12': C'est la longueur du vide. L'antenne en couvre une moitié de chaque côté.
  solution: |
    a. La première antenne couvre les positions $x$ telles que $|x - 8| \le 8$, soit $[0 ; 16]$. La seconde couvre $[28 ; 40]$. Une antenne suffit pour capter, donc on prend la réunion : $[0 ; 16] \cup [28 ; 40]$.
    b. Les positions 16 et 28 sont couvertes. Il reste $]16 ; 28[$.
    c. Une antenne couvre une longueur égale au double de sa portée. Pour un vide de 12 km, il faut donc au moins 6 km de portée. Cette portée suffit si l'antenne est au centre, au kilomètre $\frac{16 + 28}{2} = 22$.
