- id: lire-un-tableau
  stars: 1
  statement: |
    Voici le tableau de variations d'une fonction $f$.
    a. Donne ses limites aux bornes de son ensemble de définition.
    b. Déduis-en les équations des asymptotes à sa courbe.
  figure: tableau-exercice
  hint: |
    Lis le bout de chaque flèche. Un extremum atteint en un réel ne donne pas d'asymptote.
  parts:
    a1:
      section: en-l-infini
      ask: En $-\infty$
      expected: 4
      keys: + ∞
      unchecked: read on the table
      nudge: Regarde d'où part la première flèche.
      wrong:
        -∞: C'est $x$ qui tend vers $-\infty$. Lis la ligne de $f$.
    a2:
      section: en-un-reel
      ask: En $-3$, à gauche
      expected: +∞
      unchecked: read on the table
      nudge: Suis la flèche qui arrive sur la double barre.
      wrong:
        -∞: Tu as lu de l'autre côté de la double barre.
    a3:
      ask: En $-3$, à droite
      expected: -∞
      unchecked: read on the table
      nudge: Lis ce qui est écrit juste après la double barre.
      wrong:
        6: C'est la fin de la flèche, en 1. Regarde son début.
    a4:
      section: en-l-infini
      ask: En $+\infty$
      expected: 0
      keys: + ∞
      unchecked: read on the table
      nudge: Va jusqu'au bout de la dernière flèche.
    b:
      section: asymptotes
      right:
        - $y = 4$
        - $x = -3$
        - $y = 0$
      wrong:
        $y = 6$: 6 est un maximum local, atteint en 1, et non une limite en l'infini.
        $x = 4$: "4 est une limite de $f(x)$ : c'est une ordonnée."
        $y = -3$: "$-3$ est une valeur interdite : c'est une abscisse."
      nudge: Une limite finie en l'infini donne une droite horizontale ; une limite infinie en un réel, une verticale.
  solution: |
    a. La limite est 4 en $-\infty$ et 0 en $+\infty$. En $-3$, elle est $+\infty$ à gauche et $-\infty$ à droite.
    b. Les deux limites finies en l'infini donnent deux asymptotes horizontales : $y = 4$ en $-\infty$, et $y = 0$ en $+\infty$.
    Les limites infinies en $-3$ donnent l'asymptote verticale d'équation $x = -3$.
- id: sans-indetermination
  stars: 1
  statement: |
    Détermine la limite de :
    a. $x^3 + \e^x$ en $-\infty$ ;
    b. $\left(\frac{1}{x} - 2\right)\sqrt{x}$ en $+\infty$ ;
    c. $6 + \e^{-2x}$ en $+\infty$.
  hint: |
    Aucune forme n'est indéterminée : pars des limites de référence et nomme l'opération utilisée.
  parts:
    a:
      section: operations
      expected: -∞
      check: \lim_{x \to -\infty} (x^3 + \e^x)
      nudge: Donne la limite de chaque terme, puis additionne.
      wrong:
        0: "C'est une somme, pas un produit : les croissances comparées ne servent pas ici."
    b:
      expected: -∞
      check: \lim_{x \to +\infty} ((\frac{1}{x} - 2)\sqrt{x})
      nudge: Vers quel nombre la parenthèse tend-elle ? Garde bien son signe.
      wrong:
        0: Seul $\frac{1}{x}$ tend vers 0, pas toute la parenthèse.
    c:
      expected: 6
      keys: + ∞
      check: \lim_{x \to +\infty} (6 + \e^{-2x})
      nudge: Commence par la limite de l'exposant.
      wrong:
        7: Tu as remplacé l'exponentielle par 1, sa valeur en 0.
        +∞: "L'exposant est $-2x$ : il ne tend pas vers $+\\infty$."
  solution: |
    a. En $-\infty$, $x^3$ tend vers $-\infty$ et $\e^x$ vers 0. Par somme, la limite est $-\infty$.
    b. En $+\infty$, la parenthèse tend vers $-2$ et $\sqrt{x}$ vers $+\infty$. Par produit, la limite est $-\infty$.
    c. En $+\infty$, $-2x$ tend vers $-\infty$, donc $\e^{-2x}$ tend vers 0 par composition. Par somme, la limite est 6.
- id: deux-asymptotes
  stars: 1
  statement: |
    Soit $f$ définie sur $]4 ; +\infty[$ par $f(x) = \frac{3x - 14}{x - 4}$. Détermine ses limites en 4 et en $+\infty$, puis interprète-les graphiquement.
  hint: |
    En 4, regarde le signe du numérateur et celui du dénominateur. En $+\infty$, simplifie par $x$.
  parts:
    q1:
      section: denominateur-nul
      ask: La limite en 4
      expected: -∞
      check: \lim_{x \to 4^+} \frac{3x - 14}{x - 4}
      nudge: Calcule le numérateur en 4, puis donne le signe de $x - 4$ sur l'intervalle.
      wrong:
        +∞: Le dénominateur est bien positif, mais le numérateur ne l'est pas.
    q2:
      section: terme-dominant
      ask: La limite en $+\infty$
      expected: 3
      keys: + ∞
      check: \lim_{x \to +\infty} \frac{3x - 14}{x - 4}
      nudge: Mets $x$ en facteur en haut et en bas.
      wrong:
        3,5: Tu as gardé les constantes, qui deviennent négligeables.
    q3:
      section: asymptotes
      ask: Les asymptotes
      right:
        - $x = 4$
        - $y = 3$
      wrong:
        $x = 3$: "Une limite en l'infini est une hauteur : la droite est horizontale."
        $y = 4$: 4 est la valeur interdite, donc une abscisse.
        $y = 0$: Il faudrait pour cela que $f(x)$ tende vers 0 en l'infini.
      nudge: Pour chaque limite, demande-toi si c'est $x$ ou $f(x)$ qui s'approche d'un réel.
  solution: |
    En 4, le numérateur tend vers $-2$. Le dénominateur tend vers 0 en restant positif, car $x > 4$. Par quotient, $f(x)$ tend vers $-\infty$ : la droite d'équation $x = 4$ est asymptote verticale.
    Pour $x > 4$ :
    $$f(x) = \frac{3 - \frac{14}{x}}{1 - \frac{4}{x}}$$
    En $+\infty$, $f(x)$ tend donc vers 3 : la droite d'équation $y = 3$ est asymptote horizontale.
- id: deux-valeurs-interdites
  stars: 2
  statement: |
    Soit $f(x) = \frac{2x^2 - 2}{x^2 - 4x + 3}$, pour $x$ différent de 1 et de 3.
    Étudie les limites de $f$ en 1, en 3 et en l'infini. Combien sa courbe a-t-elle d'asymptotes verticales ?
  hint: |
    Factorise le numérateur et le dénominateur avant tout calcul de limite.
  parts:
    q1:
      section: zero-sur-zero
      ask: La limite en 1
      expected: -2
      keys: + ∞
      check: \lim_{x \to 1} \frac{2x^2 - 2}{x^2 - 4x + 3}
      nudge: "Les deux trinômes s'annulent en 1 : simplifie par leur facteur commun."
      wrong:
        0: "Le dénominateur s'annule aussi : la forme est indéterminée."
        -1: En factorisant le numérateur, tu as oublié son coefficient dominant.
    q2:
      section: denominateur-nul
      ask: La limite en 3, à gauche
      expected: -∞
      check: \lim_{x \to 3^-} \frac{2x^2 - 2}{x^2 - 4x + 3}
      nudge: Dans la fraction simplifiée, quel est le signe de $x - 3$ pour $x < 3$ ?
    q3:
      ask: La limite en 3, à droite
      expected: +∞
      check: \lim_{x \to 3^+} \frac{2x^2 - 2}{x^2 - 4x + 3}
      nudge: "Le numérateur garde la même limite : qu'est-ce qui change pour $x > 3$ ?"
    q4:
      section: terme-dominant
      ask: La limite en $+\infty$, qui est aussi celle en $-\infty$
      expected: 2
      keys: + ∞
      check: \lim_{x \to +\infty} \frac{2x^2 - 2}{x^2 - 4x + 3}
      nudge: Compare les termes de plus haut degré.
      wrong:
        1: 'Deux infinis ne se simplifient pas : leurs coefficients comptent.'
    q5:
      section: asymptotes
      ask: Le nombre d'asymptotes verticales
      expected: 1
      check:
        python: print(sum(abs((2 * x * x - 2) / (x * x - 4 * x + 3)) > 1000 for x in [1.00001, 3.00001]))
      nudge: En quelles valeurs interdites as-tu trouvé une limite infinie ?
      wrong:
        2: Une valeur interdite ne donne pas d'asymptote quand la limite y est finie.
  solution: |
    Pour $x$ différent de 1 et de 3 :
    $$f(x) = \frac{2(x - 1)(x + 1)}{(x - 1)(x - 3)} = \frac{2x + 2}{x - 3}$$
    En 1, $f(x)$ tend vers $\frac{4}{-2} = -2$. La limite est finie : il n'y a pas d'asymptote.
    En 3, le numérateur tend vers 8, et $x - 3$ tend vers 0, négatif à gauche et positif à droite. La limite est $-\infty$ à gauche et $+\infty$ à droite. La droite d'équation $x = 3$ est la seule asymptote verticale.
    En $+\infty$ et en $-\infty$, $f(x) = \frac{2 + \frac{2}{x}}{1 - \frac{3}{x}}$ tend vers 2.
- id: exponentielle-et-puissances
  stars: 2
  statement: |
    Détermine la limite de :
    a. $4x^2 - \e^x$ en $+\infty$ ;
    b. $(x^2 - 3x)\e^x$ en $-\infty$ ;
    c. $\frac{\e^x + x}{3\e^x - 1}$ en $+\infty$.
  hint: |
    Factorise ou développe pour faire apparaître exactement $\frac{x^n}{\e^x}$ ou $x^n \e^x$.
  parts:
    a:
      section: croissances-comparees
      expected: -∞
      check: \lim_{x \to +\infty} (4x^2 - \e^x)
      nudge: Mets $\e^x$ en facteur.
      wrong:
        0: Tu as compensé deux infinis qui ne grandissent pas à la même vitesse.
    b:
      expected: 0
      keys: + ∞
      check: \lim_{x \to -\infty} ((x^2 - 3x)\e^x)
      nudge: 'Développe : chaque terme est une limite du cours.'
      wrong:
        +∞: Tu as suivi le polynôme. C'est l'exponentielle qui l'emporte.
    c:
      expected: 1/3
      keys: + ∞
      check: \lim_{x \to +\infty} \frac{\e^x + x}{3\e^x - 1}
      nudge: Divise le numérateur et le dénominateur par leur terme dominant.
      wrong:
        2/3: Tu as fait tendre $\frac{x}{\e^x}$ vers 1.
  solution: |
    a. $4x^2 - \e^x = \e^x\left(4 \times \frac{x^2}{\e^x} - 1\right)$. Par croissances comparées, la parenthèse tend vers $-1$. Par produit, la limite est $-\infty$.
    b. On développe : $x^2\e^x - 3x\e^x$. Par croissances comparées, chaque terme tend vers 0 en $-\infty$. La limite est 0.
    c. On simplifie par $\e^x$ et on obtient $\frac{1 + x\e^{-x}}{3 - \e^{-x}}$. En $+\infty$, $\e^{-x}$ tend vers 0, et $x\e^{-x}$ aussi par croissances comparées. La limite est $\frac{1}{3}$.
- id: oscillations
  stars: 2
  statement: |
    Détermine la limite en $+\infty$ de :
    a. $f(x) = 1 + \e^{-x}\sin x$ ;
    b. $g(x) = \frac{x}{3 + \cos x}$.
  hint: |
    Encadre le sinus et le cosinus. Passer à l'inverse renverse l'ordre de nombres strictement positifs.
  parts:
    a:
      section: comparaison
      expected: 1
      keys: + ∞
      check: \lim_{x \to +\infty} (1 + \e^{-x})
      nudge: Encadre le sinus, multiplie par $\e^{-x}$, puis pense aux gendarmes.
      wrong:
        0: "C'est la limite du produit seul : il reste le terme constant."
    b:
      expected: +∞
      check: \lim_{x \to +\infty} \frac{x}{3 + 1}
      nudge: Quelle est la plus grande valeur du dénominateur ? Déduis-en un minorant de $g(x)$.
  solution: |
    a. On multiplie $-1 \le \sin x \le 1$ par $\e^{-x}$, strictement positif, puis on ajoute 1 :
    $$1 - \e^{-x} \le f(x) \le 1 + \e^{-x}$$
    Les deux bornes tendent vers 1. D'après le théorème des gendarmes, $f(x)$ tend vers 1.
    b. On a $2 \le 3 + \cos x \le 4$, donc $\frac{1}{3 + \cos x} \ge \frac{1}{4}$. Pour $x > 0$, on en déduit $g(x) \ge \frac{x}{4}$. Par comparaison, $g(x)$ tend vers $+\infty$.
- id: etude-exponentielle
  stars: 3
  statement: |
    Soit $f$ définie sur $\R$ par $f(x) = (2x - 1)\e^{-x} + 3$, de courbe $\mathcal{C}$.
    a. Détermine la limite de $f$ en $-\infty$.
    b. Montre que $\mathcal{C}$ a une asymptote $(d)$ en $+\infty$.
    c. Étudie la position de $\mathcal{C}$ par rapport à $(d)$.
    d. Étudie les variations de $f$ et donne son maximum.
  hint: |
    Une seule des deux limites est indéterminée : développe pour la lever. La position se lit sur le signe d'une différence.
  let:
    - f(x) = (2x - 1)\e^{-x} + 3
  parts:
    a:
      section: operations
      expected: -∞
      check: \lim_{x \to -\infty} ((2x - 1)\e^{-x} + 3)
      nudge: "De ce côté, le produit n'est pas indéterminé : applique la règle des signes."
      wrong:
        3: 'En $-\infty$, $\e^{-x}$ ne tend pas vers 0 : son exposant devient très grand.'
    b1:
      section: asymptotes
      ask: L'équation de $(d)$
      expected: y = 3
      check:
        equation: y = f(100)
      nudge: Cherche la limite de $f$ en $+\infty$.
      wrong:
        y = 0: Le produit tend vers 0, mais il reste la constante.
        x = 3: Une limite finie en l'infini donne une droite horizontale.
    b2:
      section: croissances-comparees
      ask: La justification
      criteria: On développe en $2x\e^{-x} - \e^{-x} + 3$, et $x\e^{-x}$ tend vers 0 par croissances comparées.
      nudge: Développe le produit pour faire apparaître une limite du cours.
    c:
      section: asymptotes
      ask: L'intervalle où $\mathcal{C}$ est strictement au-dessus de $(d)$
      expected: ']0,5 ; +∞['
      check:
        solve: 2x - 1 > 0
      nudge: Retranche à $f(x)$ l'ordonnée de l'asymptote, et étudie le signe du résultat.
      wrong:
        ']-∞ ; 0,5[': 'Là, la différence est négative : la courbe est en dessous.'
    d1:
      ask: Les variations
      right: $f$ croît jusqu'à 1,5, puis décroît
      wrong:
        $f$ décroît jusqu'à $-0,5$, puis croît: Tu as dérivé $\e^{-x}$ sans le signe moins.
        $f$ croît jusqu'à 0,5, puis décroît: Dans $2 - (2x - 1)$, le signe moins porte sur toute la parenthèse.
      nudge: Dérive le produit et mets $\e^{-x}$ en facteur.
    d2:
      ask: La valeur exacte du maximum
      expected: 3 + 2e^(-1,5)
      check: f(\frac{3}{2})
      nudge: Calcule l'image du réel qui annule la dérivée.
      wrong:
        1,5: C'est l'abscisse du maximum.
        2e^(-1,5): Tu as oublié le terme constant de $f$.
  solution: |
    a. En $-\infty$, $2x - 1$ tend vers $-\infty$ et $\e^{-x}$ vers $+\infty$. Par produit et somme, $f(x)$ tend vers $-\infty$.
    b. On développe : $f(x) = 2x\e^{-x} - \e^{-x} + 3$. En $+\infty$, $x\e^{-x}$ tend vers 0 par croissances comparées, et $\e^{-x}$ tend vers 0. La limite est 3 : la droite $(d)$ d'équation $y = 3$ est asymptote.
    c. $f(x) - 3 = (2x - 1)\e^{-x}$ a le signe de $2x - 1$. La courbe est sous $(d)$ pour $x < 0,5$, la coupe en 0,5, et passe au-dessus pour $x > 0,5$.
    d. On dérive le produit :
    $$f'(x) = 2\e^{-x} - (2x - 1)\e^{-x} = (3 - 2x)\e^{-x}$$
    $f'(x)$ a le signe de $3 - 2x$. Donc $f$ est croissante sur $]-\infty ; 1,5]$ et décroissante sur $[1,5 ; +\infty[$. Son maximum est $f(1,5) = 3 + 2\e^{-1,5}$.
- id: bambou
  stars: 3
  statement: |
    La hauteur d'un bambou, en mètres, après $t$ semaines est modélisée pour $t \ge 0$ par :
    $$h(t) = \frac{a\e^{0,5t}}{\e^{0,5t} + b}$$
    Les réels $a$ et $b$ sont strictement positifs. Le bambou mesure 0,5 m au départ, et sa hauteur tend vers 12 m.
    a. Détermine $a$ et $b$.
    b. Montre que $h$ est strictement croissante. Le bambou atteint-il 12 m ?
    c. Détermine la limite en $+\infty$ de la vitesse de croissance $h'(t)$.
  hint: |
    Simplifie d'abord la fraction par $\e^{0,5t}$ : cette écriture sert dans toutes les questions.
  parts:
    a1:
      section: operations
      ask: $a$
      expected: 12
      check:
        solve: \frac{x}{1 + 0} = 12
      nudge: Après avoir simplifié par l'exponentielle, exprime la limite de $h$ à l'aide de $a$.
      wrong:
        0,5: C'est la hauteur de départ, qui dépend aussi de $b$. Utilise d'abord la limite.
    a2:
      ask: $b$
      expected: 23
      check:
        solve: \frac{12}{1 + x} = 0,5
      nudge: Traduis la hauteur de départ par une équation, avec $\e^0 = 1$.
      wrong:
        24: C'est la valeur de $1 + b$.
    b1:
      ask: La croissance de $h$
      criteria: $h'(t) = \frac{138\e^{-0,5t}}{(1 + 23\e^{-0,5t})^2}$, ou une écriture égale, est un quotient de nombres strictement positifs.
      nudge: Dérive l'écriture simplifiée, où $t$ n'apparaît qu'au dénominateur.
    b2:
      section: en-l-infini
      ask: Atteint-il cette hauteur ?
      right: Non
      wrong:
        Oui: Une limite n'est pas toujours atteinte. Le dénominateur $1 + b\e^{-0,5t}$ peut-il valoir 1 ?
      nudge: Essaie de résoudre $h(t) = a$.
    c:
      section: operations
      expected: 0
      keys: + ∞
      check: \lim_{x \to +\infty} \frac{138\e^{-0,5x}}{(1 + 23\e^{-0,5x})^2}
      nudge: Dans $h'(t)$, cherche séparément la limite du numérateur et celle du dénominateur.
      wrong:
        12: C'est la limite de la hauteur, pas celle de la vitesse.
  solution: |
    a. En simplifiant par $\e^{0,5t}$ :
    $$h(t) = \frac{a}{1 + b\e^{-0,5t}}$$
    En $+\infty$, $\e^{-0,5t}$ tend vers 0, donc $h(t)$ tend vers $a$ : ainsi $a = 12$. Puis $h(0) = 0,5$ donne $1 + b = 24$, soit $b = 23$.
    b. Le dénominateur a pour dérivée $-11,5\e^{-0,5t}$, donc :
    $$h'(t) = \frac{138\e^{-0,5t}}{(1 + 23\e^{-0,5t})^2}$$
    Cette dérivée est strictement positive : $h$ est strictement croissante. Comme $1 + 23\e^{-0,5t} > 1$, on a toujours $h(t) < 12$.
    c. Le numérateur de $h'(t)$ tend vers 0 et son dénominateur vers 1. La vitesse de croissance tend vers 0.
- id: quotient-exponentiel
  stars: 3
  statement: |
    Soit $f$ définie pour $x \ne 2$ par $f(x) = \frac{\e^x}{x - 2}$.
    a. Détermine les quatre limites aux bornes de l'ensemble de définition, et précise les asymptotes.
    b. Étudie les variations de $f$.
    c. Déduis-en que $\e^x \ge \e^3(x - 2)$ pour tout $x > 2$.
  hint: |
    En $+\infty$, factorise le dénominateur par $x$. Pour c, utilise le minimum de $f$ sur $]2 ; +\infty[$.
  parts:
    a1:
      section: operations
      ask: La limite en $-\infty$
      expected: 0
      keys: + ∞
      check: \lim_{x \to -\infty} \frac{\e^x}{x - 2}
      nudge: "Ce quotient n'est pas indéterminé : regarde ce que devient son numérateur."
      wrong:
        -∞: C'est la limite du dénominateur seul.
    a2:
      section: denominateur-nul
      ask: En 2, à gauche
      expected: -∞
      check: \lim_{x \to 2^-} \frac{\e^x}{x - 2}
      nudge: Le numérateur tend vers $\e^2$. Par quel genre de nombre le divises-tu, juste avant 2 ?
    a3:
      ask: En 2, à droite
      expected: +∞
      check: \lim_{x \to 2^+} \frac{\e^x}{x - 2}
      nudge: Reprends le signe du dénominateur, cette fois juste après 2.
    a4:
      section: croissances-comparees
      ask: En $+\infty$
      expected: +∞
      check: \lim_{x \to +\infty} \frac{\e^x}{x - 2}
      nudge: Fais apparaître $\frac{\e^x}{x}$.
      wrong:
        1: Tu as simplifié deux infinis qui n'ont pas la même vitesse.
    a5:
      section: asymptotes
      ask: Les asymptotes
      right:
        - $x = 2$
        - $y = 0$
      wrong:
        $y = 2$: "2 est la valeur interdite : c'est une abscisse."
        $x = 0$: La fonction est définie en 0, et sa limite y est finie.
        $y = 1$: Aucune des limites en l'infini ne vaut 1.
      nudge: Parmi tes quatre limites, garde celles qui mêlent un réel et un infini.
    b1:
      ask: $f'(x)$
      expected: (x - 3)e^x/(x - 2)^2
      check: \frac{d}{dx}(\frac{\e^x}{x - 2})
      nudge: Applique la formule du quotient, puis factorise le numérateur.
      wrong:
        (x - 1)e^x/(x - 2)^2: "Le numérateur est $u'v - uv'$ : tu as mis un signe plus."
    b2:
      ask: Le plus grand intervalle où $f$ est croissante
      expected: '[3 ; +∞['
      also:
        - ']3 ; +∞['
      check:
        solve: \frac{(x - 2) - 1}{(x - 2)^2} \ge 0
      nudge: Dans $f'(x)$, un seul facteur peut changer de signe.
      wrong:
        ']2 ; +∞[': C'est là que $f$ est positive. Étudie le signe de $f'$.
    c:
      criteria:
        - Sur $]2 ; +\infty[$, le minimum de $f$ est $f(3) = \e^3$.
        - On multiplie $f(x) \ge \e^3$ par $x - 2$, en précisant qu'il est strictement positif.
      nudge: "Divise l'inégalité demandée par $x - 2$ : que dit-elle de $f$ ?"
  solution: |
    a. En $-\infty$, $\e^x$ tend vers 0 et $x - 2$ vers $-\infty$, donc $f(x)$ tend vers 0. L'axe des abscisses est asymptote en $-\infty$.
    En 2, $\e^x$ tend vers $\e^2 > 0$, et $x - 2$ tend vers 0, négatif à gauche et positif à droite. La limite est $-\infty$ à gauche et $+\infty$ à droite. La droite d'équation $x = 2$ est asymptote.
    Pour $x > 2$, $f(x) = \frac{\e^x}{x} \times \frac{1}{1 - \frac{2}{x}}$. Par croissances comparées et produit, $f(x)$ tend vers $+\infty$ en $+\infty$.
    b. Pour $x \ne 2$ :
    $$f'(x) = \frac{(x - 3)\e^x}{(x - 2)^2}$$
    $f'(x)$ a le signe de $x - 3$. Donc $f$ est décroissante sur $]-\infty ; 2[$ et sur $]2 ; 3]$, puis croissante sur $[3 ; +\infty[$.
    c. Sur $]2 ; +\infty[$, le minimum de $f$ est $f(3) = \e^3$. On multiplie $f(x) \ge \e^3$ par $x - 2$, strictement positif : $\e^x \ge \e^3(x - 2)$.
