- id: trois-parites
  stars: 1
  statement: |
    Étudie la parité de chaque fonction. Précise la symétrie de sa courbe lorsqu'elle est paire ou impaire.
    a. $f(x) = x^4 - 3x^2$ sur $\R$
    b. $g(x) = 2x + \frac{1}{x}$ sur $\R^*$
    c. $h(x) = x^3 + x^2$ sur $\R$
  hint: |
    Compare d'abord les images de $1$ et de $-1$ pour te faire une idée. Une preuve demande ensuite un calcul avec $-x$ ; une réfutation, un seul exemple.
  parts:
    a1:
      section: etudier-parite
      ask: La fonction $f$ est…
      right: Paire
      nudge: Simplifie $(-x)^4$ et $(-x)^2$.
      wrong:
        Impaire: 'Le coefficient 3 ne compte pas : compare $f(-x)$ et $f(x)$.'
        Ni paire ni impaire: Garde les parenthèses autour de $-x$ dans les puissances.
    a2:
      section: parite
      ask: Sa courbe est symétrique par rapport à…
      right: L'axe des ordonnées
      nudge: Place les points d'abscisses 1 et $-1$ de la courbe de $f$.
      wrong:
        L'origine: Il faudrait que $f(-1)$ et $f(1)$ soient opposés.
        L'axe des abscisses: Un réel aurait alors deux images.
    b1:
      section: etudier-parite
      ask: La fonction $g$ est…
      right: Impaire
      nudge: Que devient chaque terme quand $x$ change de signe ?
      wrong:
        Paire: 'Compare $g(1)$ et $g(-1)$ : ils ne sont pas égaux.'
        Ni paire ni impaire: Sans 0, l'ensemble de définition reste symétrique. Calcule $g(-x)$.
    b2:
      section: parite
      ask: Sa courbe est symétrique par rapport à…
      right: L'origine
      nudge: Où est le milieu des points d'abscisses 1 et $-1$ de la courbe de $g$ ?
      wrong:
        L'axe des ordonnées: Il faudrait que $g(-1)$ et $g(1)$ soient égaux.
        L'axe des abscisses: L'abscisse change de signe, elle aussi.
    c:
      section: etudier-parite
      ask: La fonction $h$ est…
      right: Ni paire ni impaire
      nudge: Calcule $h(1)$ et $h(-1)$.
      wrong:
        Paire: Le terme $x^3$ change de signe avec $x$.
        Impaire: Le terme $x^2$ ne change pas de signe avec $x$.
  solution: |
    Les ensembles $\R$ et $\R^*$ sont symétriques par rapport à $0$.
    a. Pour tout réel $x$, $f(-x) = (-x)^4 - 3(-x)^2 = x^4 - 3x^2$. Donc $f$ est paire : sa courbe est symétrique par rapport à l'axe des ordonnées.
    b. Pour tout $x \ne 0$, $g(-x) = -2x - \frac{1}{x} = -g(x)$. Donc $g$ est impaire : sa courbe est symétrique par rapport à l'origine.
    c. $h(1) = 2$ et $h(-1) = 0$. Ces images ne sont ni égales ni opposées : $h$ n'est ni paire ni impaire.
- id: depuis-la-derivee
  stars: 1
  statement: |
    Une fonction $f$ est dérivable sur $[-4 ; 4]$. Voici la courbe de sa **dérivée** $f'$.
    a. Lis le signe de $f'(x)$, puis donne les variations de $f$.
    b. En quels réels de $]-4 ; 4[$ la fonction $f$ admet-elle un extremum local ?
    c. Compare $f(1)$ et $f(2)$.
  figure: derivee-exercice
  hint: |
    Ne regarde pas si cette courbe monte ou descend, mais de quel côté de l'axe des abscisses elle se trouve.
  parts:
    a1:
      section: lire-derivee
      ask: L'ensemble où $f'(x) < 0$
      expected: ']-2 ; 3['
      unchecked: read on the figure
      nudge: Repère la partie de la courbe située sous l'axe des abscisses.
      wrong:
        '[-4 ; 0,5[': C'est là que $f'$ décroît. On cherche son signe.
    a2:
      ask: De gauche à droite, $f$…
      right: Croît, décroît, puis croît
      nudge: Traduis chaque signe de $f'$ par un sens de variation.
      wrong:
        Décroît, puis croît: Ce sont les variations de $f'$.
        Décroît, croît, puis décroît: Une dérivée positive donne une fonction croissante.
    b:
      section: extremums
      expected: '{-2 ; 3}'
      unchecked: read on the figure
      nudge: Cherche où la dérivée change de signe.
      wrong:
        '{0,5}': C'est là que $f'$ a son minimum, pas $f$.
    c:
      section: signe-derivee
      right: $f(1) > f(2)$
      nudge: Quel est le signe de $f'$ entre 1 et 2 ?
      wrong:
        $f(1) < f(2)$: Tu as comparé $f'(1)$ et $f'(2)$.
        $f(1) = f(2)$: La dérivée ne s'annule pas entre ces deux réels.
  solution: |
    a. $f'$ est strictement positive sur $[-4 ; -2[$ et sur $]3 ; 4]$, strictement négative sur $]-2 ; 3[$, et nulle en $-2$ et en $3$.
    Donc $f$ est strictement croissante sur $[-4 ; -2]$, strictement décroissante sur $[-2 ; 3]$ et strictement croissante sur $[3 ; 4]$.
    b. En $-2$, $f'$ passe du positif au négatif : $f$ admet un maximum local. En $3$, $f'$ passe du négatif au positif : $f$ admet un minimum local.
    c. Les réels $1$ et $2$ sont dans $[-2 ; 3]$, où $f$ est strictement décroissante. Donc $f(1) > f(2)$.
- id: cubique-bornee
  stars: 1
  statement: |
    Soit $f(x) = -x^3 + 12x + 1$ sur $[-3 ; 5]$.
    Dresse le tableau de variations de $f$, puis donne son maximum et son minimum sur cet intervalle.
  hint: |
    Factorise la dérivée. Calcule aussi les images des bornes avant de conclure.
  parts:
    q1:
      section: tableau
      ask: Le tableau de variations
      criteria:
        - La dérivée $f'(x) = -3(x - 2)(x + 2)$ est positive entre $-2$ et $2$, négative ailleurs.
        - $f$ décroît de $-8$ à $-15$, croît jusqu'à $17$, puis décroît jusqu'à $-64$.
      nudge: Cherche les racines de $f'$, puis son signe.
    q2:
      section: extremums
      ask: Le maximum
      expected: 17
      check:
        python: print(max(-(k/10)**3 + 12*k/10 + 1 for k in range(-30, 51)))
      nudge: Compare les valeurs placées en haut des flèches.
      wrong:
        2: C'est le réel où le maximum est atteint.
    q3:
      ask: Le minimum
      expected: -64
      check:
        python: print(min(-(k/10)**3 + 12*k/10 + 1 for k in range(-30, 51)))
      nudge: Les images des bornes comptent aussi.
      wrong:
        -15: Ce minimum n'est que local.
  solution: |
    La fonction polynôme $f$ est dérivable, et $f'(x) = -3x^2 + 12 = -3(x - 2)(x + 2)$.
    Comme $-3 < 0$, ce trinôme est positif entre ses racines $-2$ et $2$, et négatif ailleurs.
    On calcule $f(-3) = -8$, $f(-2) = -15$, $f(2) = 17$ et $f(5) = -64$.
    ![](tableau-borne)
    Le maximum est $17$, atteint en $2$. Le minimum est $-64$, atteint à la borne $5$ : la valeur $-15$ n'est qu'un minimum local.
- id: fausse-alerte
  stars: 2
  statement: |
    Soit $f(x) = 3x^4 - 4x^3 + 2$ sur $\R$.
    a. Calcule et factorise $f'(x)$, puis dresse le tableau de variations de $f$.
    b. Inès affirme : « La dérivée s'annule deux fois, donc $f$ a deux extremums locaux. » Qu'en penses-tu ?
    c. L'équation $f(x) = 0$ a-t-elle des solutions ?
  hint: |
    Un facteur au carré s'annule sans changer de signe. Pour l'équation, regarde la plus petite valeur de $f$.
  parts:
    a1:
      section: tableau
      ask: $f'(x)$ sous forme factorisée
      expected: 12x^2(x - 1)
      form: factorised
      check: \frac{d}{dx}(3x^4 - 4x^3 + 2)
      nudge: Dérive, puis sors la plus grande puissance de $x$ commune aux deux termes.
      wrong:
        x^2(3x - 4): Tu as diminué les exposants sans les faire passer devant.
    a2:
      ask: Le tableau de variations
      criteria:
        - La dérivée s'annule en $0$ et en $1$ ; ailleurs, elle a le signe de $x - 1$.
        - $f$ décroît sur $]-\infty ; 1]$ jusqu'à $f(1) = 1$, puis croît.
      nudge: Prévois une ligne de signes pour chaque facteur.
    b:
      section: extremums
      ask: La fonction $f$ a…
      right: Un seul extremum local
      nudge: À chaque zéro de $f'$, regarde si le signe change.
      wrong:
        Deux extremums locaux: 'Une dérivée nulle ne suffit pas : compare son signe avant et après 0.'
        Trois extremums locaux: Il faudrait que $f'$ change trois fois de signe.
    c:
      section: inegalite
      right: Non
      nudge: Compare à 0 la plus petite valeur de $f$.
      wrong:
        Oui: C'est $f'$ qui s'annule. Regarde les valeurs de $f$ dans le tableau.
  solution: |
    a. $f'(x) = 12x^3 - 12x^2 = 12x^2(x - 1)$. La dérivée s'annule en $0$ et en $1$. Ailleurs, elle a le signe de $x - 1$.
    ![](tableau-palier)
    b. Inès se trompe. En $0$, $f'$ s'annule sans changer de signe : $f$ est strictement décroissante sur tout l'intervalle $]-\infty ; 1]$. Le seul extremum est le minimum $f(1) = 1$.
    c. Pour tout réel $x$, $f(x) \ge 1$. L'équation $f(x) = 0$ n'a donc aucune solution.
- id: impaire-bornee
  stars: 2
  statement: |
    Soit $f(x) = \frac{4x}{x^2 + 1}$ sur $\R$.
    a. Montre que $f$ est impaire.
    b. Étudie ses variations sur $[0 ; +\infty[$.
    c. Déduis-en que $-2 \le f(x) \le 2$ pour tout réel $x$.
  hint: |
    Sur $[0 ; +\infty[$, trouve le maximum de $f$ et son signe. La symétrie s'occupe des réels négatifs.
  let:
    - f(x) = \frac{4x}{x^2 + 1}
  parts:
    a:
      section: etudier-parite
      criteria: Pour tout réel $x$, $(-x)^2 = x^2$, donc $f(-x) = \frac{-4x}{x^2 + 1} = -f(x)$.
      nudge: Remplace $x$ par $-x$ au numérateur et au dénominateur.
    b1:
      section: avec-quotient
      ask: $f'(x)$
      expected: (4 - 4x^2)/(x^2 + 1)^2
      check: f'(x)
      nudge: Pose $u(x) = 4x$ et $v(x) = x^2 + 1$.
      wrong:
        (12x^2 + 4)/(x^2 + 1)^2: Tu as additionné $u'v$ et $uv'$.
    b2:
      ask: Sur $[0 ; +\infty[$, la fonction $f$…
      right: Croît jusqu'en 1, puis décroît
      nudge: Factorise le numérateur de la dérivée.
      wrong:
        Décroît jusqu'en 1, puis croît: Vérifie le signe de $f'(0)$.
        Croît jusqu'en 2, puis décroît: Ne confonds pas le maximum et le réel où il est atteint.
    c:
      section: inegalite
      criteria:
        - Pour $x \ge 0$, $f(x)$ est positif et ne dépasse pas le maximum $f(1) = 2$.
        - Comme $f$ est impaire, $-2 \le f(x) \le 0$ pour $x \le 0$.
      nudge: Encadre d'abord $f(x)$ pour $x$ positif, puis utilise la question a.
  solution: |
    a. Pour tout réel $x$, $f(-x) = \frac{-4x}{(-x)^2 + 1} = -f(x)$. Donc $f$ est impaire.
    b. $f$ est dérivable sur $\R$, comme quotient de polynômes dont le dénominateur ne s'annule pas. Le numérateur de $f'(x)$ est $4(x^2 + 1) - 8x^2 = 4 - 4x^2$.
    $$f'(x) = \frac{4(1 - x)(1 + x)}{(x^2 + 1)^2}$$
    Pour $x \ge 0$, $f'(x)$ a le signe de $1 - x$. Donc $f$ est croissante sur $[0 ; 1]$ et décroissante sur $[1 ; +\infty[$, avec $f(1) = 2$.
    c. Si $x \ge 0$, le quotient $f(x)$ est positif et ne dépasse pas son maximum : $0 \le f(x) \le 2$.
    Si $x \le 0$, alors $f(x) = -f(-x)$ avec $-x \ge 0$, donc $-2 \le f(x) \le 0$. L'encadrement est vrai dans les deux cas.
- id: racine-sous-droite
  stars: 2
  statement: |
    Démontre que, pour tout réel $x > 0$ :
    $$\sqrt{x} \le \frac{x}{4} + 1$$
    Précise le cas d'égalité et interprète le résultat graphiquement.
  hint: |
    Étudie les variations de la différence des deux membres. Mets sa dérivée au dénominateur $4\sqrt{x}$.
  parts:
    q1:
      section: inegalite
      ask: La démonstration
      criteria:
        - La différence $d(x) = \frac{x}{4} + 1 - \sqrt{x}$ a une dérivée du signe de $\sqrt{x} - 2$.
        - Son minimum est $d(4) = 0$, donc $d(x) \ge 0$.
      nudge: Montre que le minimum de la différence des deux membres est positif ou nul.
    q2:
      ask: La valeur de $x$ qui donne l'égalité
      expected: 4
      check:
        test: \sqrt{X} = \frac{X}{4} + 1
      nudge: Où la différence atteint-elle son minimum ?
      wrong:
        2: C'est la valeur de $\sqrt{x}$.
    q3:
      section: position
      ask: Par rapport à la droite $y = \frac{x}{4} + 1$, la courbe de la racine carrée…
      right: Reste en dessous et la touche
      nudge: Chaque membre de l'inégalité est l'ordonnée d'un point d'abscisse $x$.
      wrong:
        Reste au-dessus et la touche: La racine carrée est le plus petit des deux membres.
        La traverse en un point: La différence s'annule sans changer de signe.
  solution: |
    On pose $d(x) = \frac{x}{4} + 1 - \sqrt{x}$. Cette fonction est dérivable sur $]0 ; +\infty[$.
    $$d'(x) = \frac{1}{4} - \frac{1}{2\sqrt{x}} = \frac{\sqrt{x} - 2}{4\sqrt{x}}$$
    Le dénominateur est positif, et $\sqrt{x} > 2$ équivaut à $x > 4$. Donc $d$ est strictement décroissante sur $]0 ; 4]$ et strictement croissante sur $[4 ; +\infty[$.
    Son minimum est $d(4) = 1 + 1 - 2 = 0$. Ainsi, $d(x) \ge 0$ pour tout $x > 0$, avec égalité seulement pour $x = 4$.
    La courbe de la racine carrée est donc en dessous de la droite d'équation $y = \frac{x}{4} + 1$, qui est sa tangente au point d'abscisse $4$.
- id: citerne
  stars: 3
  statement: |
    Une citerne sans couvercle a la forme d'un pavé droit à base carrée, de côté $x$ mètres et de hauteur $h$ mètres. Elle doit contenir 32 m³. On recouvre le fond et les quatre parois d'un enduit à 25 € le mètre carré.
    a. Exprime $h$ en fonction de $x$. Montre que l'aire à enduire est $S(x) = x^2 + \frac{128}{x}$, pour $x > 0$.
    b. Montre que $S'(x) = \frac{2(x^3 - 64)}{x^2}$, puis étudie les variations de $S$.
    c. Quelles dimensions rendent le coût minimal ? Un budget de 1 150 € peut-il suffire ?
  figure: citerne
  hint: |
    Le volume imposé permet d'éliminer $h$. Pour le signe de $x^3 - 64$, utilise la croissance de la fonction cube.
  parts:
    a1:
      section: optimiser
      ask: $h$ en fonction de $x$
      expected: 32/x^2
      check: \frac{32}{x \times x}
      nudge: Le volume est l'aire de la base multipliée par la hauteur.
      wrong:
        32/x: La base est un carré de côté $x$.
    a2:
      ask: L'aire à enduire
      criteria: Le fond a pour aire $x^2$, et chacune des quatre parois $xh = \frac{32}{x}$.
      nudge: Compte les faces à enduire, puis remplace $h$.
    b1:
      ask: Le calcul de $S'(x)$
      criteria: On obtient $S'(x) = 2x - \frac{128}{x^2}$, que l'on réduit au dénominateur $x^2$.
      nudge: Dérive terme à terme avant de réduire.
    b2:
      ask: Sur $]0 ; +\infty[$, la fonction $S$…
      right: Décroît, puis croît
      nudge: Quel réel a pour cube 64 ? Regarde le signe de part et d'autre.
      wrong:
        Croît, puis décroît: Teste le signe de $S'(1)$.
        Croît toujours: La fonction cube croît, mais c'est le signe de $x^3 - 64$ qui compte.
    c1:
      ask: $x$, puis $h$, en mètres
      expected: 4 ; 2
      check:
        test: X_1^3 = 64 \land X_1^2 \times X_2 = 32
      nudge: Le coût est minimal quand l'aire l'est.
      wrong:
        8 ; 0,5: Tu as résolu $x^2 = 64$, au lieu de $x^3 = 64$.
    c2:
      ask: Le budget peut-il suffire ?
      right: Non
      nudge: Multiplie l'aire minimale par le prix du mètre carré.
      wrong:
        Oui: As-tu compté le fond et les quatre parois ?
  solution: |
    a. $x^2 h = 32$, donc $h = \frac{32}{x^2}$. Le fond a pour aire $x^2$ et chaque paroi $xh = \frac{32}{x}$. D'où $S(x) = x^2 + \frac{128}{x}$.
    b. $S$ est dérivable sur $]0 ; +\infty[$, et $S'(x) = 2x - \frac{128}{x^2} = \frac{2(x^3 - 64)}{x^2}$.
    Comme $x^2 > 0$, $S'(x)$ a le signe de $x^3 - 64$. La fonction cube est strictement croissante et $4^3 = 64$ : cette différence est négative pour $x < 4$ et positive pour $x > 4$.
    Donc $S$ est décroissante sur $]0 ; 4]$ et croissante sur $[4 ; +\infty[$.
    c. L'aire est minimale pour $x = 4$, et alors $h = 2$. Elle vaut $S(4) = 16 + 32 = 48$ m².
    Le coût minimal est $48 \times 25 = 1200$ euros. Quelles que soient les dimensions, 1 150 € ne suffisent pas.
- id: baie-vitree
  stars: 3
  statement: |
    La façade d'un hangar est limitée par le sol et par la courbe de $f : x \mapsto 12 - x^2$, l'unité étant le mètre. On y perce une baie rectangulaire $MNPQ$ : $M$ et $Q$ sont au sol, $N$ et $P$ sur la courbe. On note $x$ l'abscisse de $M$, avec $0 < x < 2\sqrt{3}$.
    a. Étudie la parité de $f$ et justifie que $MQ = 2x$.
    b. Exprime l'aire $A(x)$ de la baie et étudie ses variations.
    c. Donne les dimensions de la baie d'aire maximale.
    d. Cette baie a-t-elle aussi le plus grand périmètre ?
  figure: baie
  hint: |
    La hauteur de la baie est l'ordonnée de $N$. Le périmètre est une autre fonction de $x$, à étudier à part.
  parts:
    a:
      section: parite
      criteria:
        - 'Pour tout réel $x$, $f(-x) = f(x)$ : $f$ est paire.'
        - $P$ est donc le symétrique de $N$, et $Q$ a pour abscisse $-x$, d'où $MQ = 2x$.
      nudge: 'Les points $N$ et $P$ sont à la même hauteur : que dire de leurs abscisses ?'
    b1:
      section: optimiser
      ask: $A(x)$
      expected: 24x - 2x^3
      check: 2x(12 - x^2)
      nudge: Multiplie la largeur $MQ$ par l'ordonnée de $N$.
      wrong:
        12x - x^3: Tu n'as compté que la moitié droite de la baie.
    b2:
      ask: Les variations de $A$
      criteria:
        - La dérivée $A'(x) = 6(2 - x)(2 + x)$ a le signe de $2 - x$.
        - $A$ croît sur $]0 ; 2]$, puis décroît sur $[2 ; 2\sqrt{3}[$.
      nudge: Dérive l'aire, puis reconnais une différence de deux carrés.
    c:
      ask: La largeur, puis la hauteur, en mètres
      expected: 4 ; 8
      check:
        python: |-
          x = max((k/10 for k in range(35)), key=lambda x: 2*x*(12 - x*x))
          print([2*x, 12 - x*x])
      nudge: Calcule $MQ$ et $MN$ pour la meilleure valeur de $x$.
      wrong:
        2 ; 8: La largeur est $2x$, et non $x$.
    d:
      right: Non
      nudge: Exprime le périmètre avec $x$ et cherche où sa dérivée s'annule.
      wrong:
        Oui: Compare les périmètres obtenus pour $x = 1$ et pour $x = 2$.
  solution: |
    a. Pour tout réel $x$, $f(-x) = 12 - x^2 = f(x)$ : $f$ est paire. Le point $P$, seul autre point de la parabole à la hauteur de $N$, est donc son symétrique par rapport à l'axe des ordonnées. Ainsi, $Q$ a pour abscisse $-x$ et $MQ = 2x$.
    b. $A(x) = 2x(12 - x^2) = 24x - 2x^3$, donc $A'(x) = 24 - 6x^2 = 6(2 - x)(2 + x)$.
    Comme $x > 0$, $A'(x)$ a le signe de $2 - x$. La fonction $A$ est croissante sur $]0 ; 2]$ et décroissante sur $[2 ; 2\sqrt{3}[$.
    c. L'aire est maximale pour $x = 2$. La baie mesure alors 4 m de large et $f(2) = 8$ m de haut, soit 32 m².
    d. Le périmètre est $p(x) = 4x + 2(12 - x^2)$. Sa dérivée $p'(x) = 4 - 4x$ est positive avant $1$ et négative après.
    Le périmètre maximal est $p(1) = 26$ m, alors que $p(2) = 24$ m. La réponse est non.
- id: fonction-auxiliaire
  stars: 3
  statement: |
    Sur $]0 ; +\infty[$, on considère $f(x) = x^2$ et $g(x) = 3 - \frac{2}{x}$. On pose aussi $p(x) = x^3 - 3x + 2$.
    a. Étudie les variations de $p$ sur $]0 ; +\infty[$ et déduis-en son signe.
    b. Montre que $f(x) - g(x) = \frac{p(x)}{x}$, puis compare les positions des deux courbes.
    c. Montre qu'en leur point commun, elles ont la même tangente $T$.
    d. Montre que $T$ reste entre les deux courbes sur $]0 ; +\infty[$.
  hint: |
    Un minimum nul donne un signe. À la dernière question, calcule deux différences et cherche une identité remarquable dans chacune.
  let:
    - g(x) = 3 - \frac{2}{x}
  parts:
    a1:
      section: tableau
      ask: Les variations de $p$
      criteria:
        - Pour $x > 0$, $p'(x) = 3(x - 1)(x + 1)$ a le signe de $x - 1$.
        - $p$ décroît sur $]0 ; 1]$, puis croît.
      nudge: Factorise $p'(x)$, en te limitant aux réels positifs.
    a2:
      section: inegalite
      ask: La fonction $p$ est…
      right: Positive, et nulle en un seul réel
      nudge: Calcule le minimum de $p$.
      wrong:
        Négative, puis positive: C'est le signe de $p'$.
        Toujours strictement positive: Calcule $p(1)$.
    b1:
      section: position
      ask: L'égalité
      criteria: On écrit $f(x) - g(x) = x^2 - 3 + \frac{2}{x}$, puis on réduit au dénominateur $x$.
      nudge: Le signe moins porte sur les deux termes de $g(x)$.
    b2:
      ask: Par rapport à celle de $g$, la courbe de $f$ est…
      right: Toujours au-dessus
      nudge: Tu connais le signe de $p(x)$ et celui de $x$.
      wrong:
        Toujours en dessous: Il faudrait que $f(x) - g(x)$ soit négatif.
        En dessous, puis au-dessus: Les courbes se touchent, mais $p$ ne change pas de signe.
    c1:
      ask: La preuve
      criteria:
        - Le point commun a pour abscisse 1, avec $f(1) = g(1) = 1$.
        - "Les pentes y sont égales : $f'(1) = g'(1) = 2$."
      nudge: Compare les deux nombres dérivés là où $p$ s'annule.
    c2:
      ask: L'équation de $T$
      expected: y = 2x - 1
      check:
        equation: y = g'(1) \times (x - 1) + g(1)
      nudge: Utilise le point commun et la pente commune.
      wrong:
        y = 2x + 1: Tu as pris l'ordonnée du point de contact pour ordonnée à l'origine.
    d:
      criteria:
        - On a $f(x) - (2x - 1) = (x - 1)^2$, qui est positif.
        - On a $2x - 1 - g(x) = \frac{2(x - 1)^2}{x}$, positif pour $x > 0$.
      nudge: Compare $T$ à chaque courbe par une différence, et fais apparaître un carré.
  solution: |
    a. $p'(x) = 3(x - 1)(x + 1)$ a le signe de $x - 1$ pour $x > 0$. Donc $p$ est strictement décroissante sur $]0 ; 1]$ et strictement croissante sur $[1 ; +\infty[$.
    Son minimum est $p(1) = 0$ : $p$ est positive et ne s'annule qu'en $1$.
    b. $f(x) - g(x) = x^2 - 3 + \frac{2}{x} = \frac{p(x)}{x}$. Comme $x > 0$, cette différence est positive.
    La courbe de $f$ est au-dessus de celle de $g$. Leur seul point commun a pour coordonnées $(1 ; 1)$.
    c. $f'(x) = 2x$ et $g'(x) = \frac{2}{x^2}$, donc $f'(1) = g'(1) = 2$. Les deux tangentes ont pour équation $y = 2(x - 1) + 1$, soit $y = 2x - 1$.
    d. D'une part, $f(x) - (2x - 1) = (x - 1)^2$, qui est positif. D'autre part :
    $$2x - 1 - g(x) = \frac{2(x - 1)^2}{x}$$
    Ce quotient est positif pour $x > 0$. Donc $g(x) \le 2x - 1 \le f(x)$.
    ![](tangente-entre)
