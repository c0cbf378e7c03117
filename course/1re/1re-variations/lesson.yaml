- id: parite
  kind: definition
  title: Fonctions paires, fonctions impaires
  keywords: [parité, symétrie d'une courbe]
  body: |
    Soit $f$ une fonction définie sur un ensemble $D$ **symétrique par rapport à 0** : pour tout $x$ de $D$, $-x$ appartient aussi à $D$. On se place dans un repère orthogonal.
    - $f$ est **paire** lorsque $f(-x) = f(x)$ pour tout $x$ de $D$. Cela équivaut à dire que sa courbe est symétrique par rapport à l'**axe des ordonnées**.
    - $f$ est **impaire** lorsque $f(-x) = -f(x)$ pour tout $x$ de $D$. Cela équivaut à dire que sa courbe est symétrique par rapport à l'**origine**.
    En effet, le point $(x ; y)$ a pour symétriques $(-x ; y)$ par rapport à cet axe et $(-x ; -y)$ par rapport à l'origine. Ainsi, si $f(3) = 5$, alors $f(-3)$ vaut $5$ pour $f$ paire, et $-5$ pour $f$ impaire.
    Les fonctions carré et valeur absolue sont paires. Les fonctions cube et inverse sont impaires.
  figure: paire-impaire
  tutor: |
    Paire : je plie la feuille le long de l'axe vertical. Impaire : je lui fais faire un demi-tour autour de l'origine. Dans les deux cas, il suffit d'étudier la moitié droite, et l'autre est offerte.
- id: etudier-parite
  kind: method
  title: Étudier la parité d'une fonction
  body: |
    Étudions la parité de $f(x) = x^3 - 5x$ et de $g(x) = x^2 + 3x$, définies sur $\R$.
  steps:
    - |
      Vérifie que l'ensemble de définition est symétrique par rapport à $0$. C'est le cas de $\R$, mais pas de $[0 ; +\infty[$.
    - |
      Calcule $f(-x)$ pour un réel $x$ quelconque : $f(-x) = (-x)^3 - 5(-x) = -x^3 + 5x$.
    - |
      Compare et conclus : « Pour tout réel $x$, $f(-x) = -f(x)$, donc $f$ est impaire. »
    - |
      Pour réfuter, un contre-exemple suffit. On a $g(1) = 4$ et $g(-1) = -2$. Ces images ne sont ni égales ni opposées, donc $g$ n'est **ni paire ni impaire**.
  mood: warning
  tutor: |
    Un entier qui n'est pas pair est impair. Pour les fonctions, c'est faux ! La plupart ne sont ni l'un ni l'autre. Écarter « paire » ne te dispense donc pas de tester « impaire ».
- id: signe-derivee
  kind: definition
  title: Signe de la dérivée et sens de variation
  keywords: [monotonie, fonction croissante, fonction décroissante]
  body: |
    **Théorème (admis).** Soit $f$ une fonction dérivable sur un **intervalle** $I$.
    - $f$ est croissante sur $I$ si et seulement si $f'(x) \ge 0$ pour tout $x$ de $I$.
    - $f$ est décroissante sur $I$ si et seulement si $f'(x) \le 0$ pour tout $x$ de $I$.
    - $f$ est constante sur $I$ si et seulement si $f'(x) = 0$ pour tout $x$ de $I$.
    Si $f'$ est strictement positive sur $I$, sauf peut-être en un nombre fini de réels où elle s'annule, alors $f$ est **strictement** croissante sur $I$. De même, avec $f'$ strictement négative, $f$ est strictement décroissante.
    L'hypothèse « intervalle » compte. La fonction inverse a une dérivée négative, mais elle n'est pas décroissante sur $\R^*$ : l'image de $-1$ est inférieure à celle de $1$.
    **Exemple.** Pour quels réels $k$ la fonction $f : x \mapsto x^3 - 6x^2 + kx$ est-elle croissante sur $\R$ ? Le trinôme $f'(x) = 3x^2 - 12x + k$ doit rester positif ou nul. Comme $3 > 0$, cela équivaut à $\Delta = 144 - 12k \le 0$, soit $k \ge 12$.
  tutor: |
    La dérivée, c'est la pente sous tes pieds. Si elle est positive à chaque pas, tu montes forcément. À condition que le chemin soit d'un seul tenant : voilà pourquoi il faut un intervalle.
- id: lire-derivee
  kind: diagram
  title: Lire les deux courbes ensemble
  body: |
    Voici la courbe d'une fonction $f$ et, en dessous, celle de sa dérivée.
    - Avant $0$ et après $2$, la courbe de $f'$ est **au-dessus** de l'axe des abscisses : celle de $f$ **monte**.
    - Entre $0$ et $2$, la courbe de $f'$ est **en dessous** de l'axe : celle de $f$ **descend**.
    - En $0$ et en $2$, $f'$ s'annule : la courbe de $f$ a une tangente horizontale.
  figure: f-et-derivee
  mood: warning
  tutor: |
    Le signe de $f$ ne dit rien de ses variations. Regarde entre $0$ et $1$ : $f$ est positive, et pourtant elle descend. Un compte en banque peut être bien rempli et se vider ! Seul compte le signe de $f'$.
- id: tableau
  kind: method
  title: Dresser un tableau de variations
  keywords: [étude de fonction]
  body: |
    Étudions les variations de $f(x) = x^3 + 3x^2 - 9x - 2$ sur $\R$.
  steps:
    - |
      Justifie la dérivabilité et dérive. La fonction polynôme $f$ est dérivable sur $\R$, et $f'(x) = 3x^2 + 6x - 9$.
    - |
      Étudie le signe de $f'(x)$. Ce trinôme a pour racines $-3$ et $1$. Comme $3 > 0$, il est négatif entre elles et positif ailleurs.
    - |
      Calcule les images utiles **avec** $f$ : $f(-3) = -27 + 27 + 27 - 2 = 25$ et $f(1) = -7$.
    - |
      Dresse le tableau : une flèche monte sous chaque signe plus et descend sous chaque signe moins.
      ![](tableau-cubique)
    - |
      Conclus : « $f$ est strictement croissante sur $]-\infty ; -3]$ et sur $[1 ; +\infty[$, et strictement décroissante sur $[-3 ; 1]$. »
  tutor: |
    Résoudre $f'(x) = 0$ ne suffit pas : il faut justifier les signes. À la fin, je relis mes flèches. Si l'une descend de $-7$ à $25$, une erreur s'est glissée quelque part.
- id: avec-quotient
  kind: example
  title: Variations d'un quotient
  keywords: [valeur interdite, double barre]
  body: |
    Étudions $f(x) = \frac{x^2 + 3}{x - 1}$, définie et dérivable sur $]-\infty ; 1[$ et sur $]1 ; +\infty[$.
  steps:
    - |
      Le numérateur de la dérivée est $2x(x - 1) - (x^2 + 3)$, donc :
      $$f'(x) = \frac{x^2 - 2x - 3}{(x - 1)^2}$$
    - |
      Pour $x \ne 1$, le dénominateur est strictement positif. Donc $f'(x)$ a le signe de $x^2 - 2x - 3$, qui est négatif entre ses racines $-1$ et $3$, et positif ailleurs.
    - |
      On calcule $f(-1) = \frac{4}{-2} = -2$ et $f(3) = \frac{12}{2} = 6$.
    - |
      La valeur interdite $1$ se marque par une double barre.
      ![](tableau-quotient)
  mood: thinking
  tutor: |
    La double barre est un mur : aucune flèche ne la traverse. On ne dit donc pas que $f$ décroît de $-1$ à $3$. Elle décroît sur $[-1 ; 1[$, puis sur $]1 ; 3]$, séparément.
- id: extremums
  kind: definition
  title: Extremums et dérivée
  keywords: [maximum, minimum, extremum local]
  body: |
    Soit $f$ une fonction définie sur un intervalle $I$ et $a \in I$. Le réel $f(a)$ est le **maximum** de $f$ sur $I$ si $f(x) \le f(a)$ pour tout $x$ de $I$. C'est un **maximum local** si cette inégalité est vraie sur un intervalle ouvert contenant $a$ et inclus dans $I$. On définit de même un minimum. Un **extremum** est un maximum ou un minimum.
    **Propriétés (admises).** Soit $f$ dérivable sur un intervalle **ouvert** contenant $a$.
    - Si $f$ admet un extremum local en $a$, alors $f'(a) = 0$.
    - Si $f'$ s'annule en $a$ **en changeant de signe**, alors $f$ admet un extremum local en $a$ : un maximum si $f'$ passe du positif au négatif, un minimum dans l'autre cas.
    Sur un intervalle fermé, le maximum ou le minimum peut aussi être atteint **à une borne**, sans que la dérivée s'y annule. Il faut donc comparer toutes les valeurs du tableau.
  figure: sommet-ou-palier
  mood: warning
  tutor: |
    $f'(a) = 0$ ne garantit pas un extremum. La fonction cube a une dérivée nulle en $0$, puis elle continue de monter : c'est un palier dans l'escalier, pas le dernier étage. Vérifie que le signe change.
- id: chercher-maximum
  kind: example
  title: Trouver un maximum sur un intervalle fermé
  body: |
    Soit $f(x) = x^3 + kx$ sur $[-2 ; 3]$. On sait que $f$ a un extremum local en $1$. Cherchons le réel $k$, puis le maximum de $f$.
  steps:
    - |
      On a $f'(x) = 3x^2 + k$. L'extremum local impose $f'(1) = 0$, donc $k = -3$.
    - |
      Alors $f'(x) = 3(x + 1)(x - 1)$ est positif, puis négatif, puis positif. Il y a un maximum local $f(-1) = 2$ et un minimum local $f(1) = -2$.
    - |
      Aux bornes, $f(-2) = -2$ et $f(3) = 18$. Le maximum de $f$ sur $[-2 ; 3]$ est donc $18$, atteint en $3$.
  tutor: |
    Le haut d'une colline n'est pas toujours le point culminant de la balade. Regarde aussi le départ et l'arrivée.
- id: optimiser
  kind: method
  title: Résoudre un problème d'optimisation
  body: |
    Dans un carton carré de 12 cm de côté, on découpe un même carré à chaque coin, puis on relève les bords. Quelle découpe donne la boîte de plus grand volume ?
  figure: carton
  steps:
    - |
      **Choisis la variable et son intervalle.** On note $x$ le côté des carrés découpés, en centimètres : $x \in [0 ; 6]$.
    - |
      **Exprime la grandeur à optimiser.** Le volume est $V(x) = x(12 - 2x)^2$, soit $V(x) = 4x^3 - 48x^2 + 144x$.
    - |
      **Dérive et cherche le signe.** On a $V'(x) = 12(x^2 - 8x + 12)$. Ce trinôme a pour racines $2$ et $6$ ; il est négatif entre elles.
    - |
      **Dresse le tableau**, avec $V(2) = 2 \times 8^2 = 128$.
      ![](tableau-volume)
    - |
      **Réponds à la question.** « Le volume est maximal quand on découpe des carrés de 2 cm de côté. Il vaut alors 128 cm³. »
    - |
      Avec deux inconnues, **élimine l'une grâce à la contrainte**. Un rectangle d'aire $49$ a pour côtés $x > 0$ et $\frac{49}{x}$. Son demi-périmètre $p(x) = x + \frac{49}{x}$ a pour dérivée $\frac{x^2 - 49}{x^2}$, du signe de $x - 7$ : il est minimal pour $x = 7$.
  tutor: |
    Relis la question avant de conclure. « Pour quelle découpe ? » se lit sur la première ligne du tableau. « Quel volume ? » se lit au bout de la flèche. Ici, 2 et 128 ne répondent pas à la même question.
- id: inegalite
  kind: method
  title: Démontrer une inégalité
  body: |
    Démontrons que $x^3 \ge 12x - 16$ pour tout réel $x \ge 0$.
  steps:
    - |
      Introduis la différence des deux membres : $d(x) = x^3 - 12x + 16$. Il s'agit de montrer qu'elle est positive sur $[0 ; +\infty[$.
    - |
      Dérive : $d'(x) = 3x^2 - 12 = 3(x - 2)(x + 2)$. Pour $x \ge 0$, $d'(x)$ a le signe de $x - 2$.
    - |
      Déduis-en le minimum de $d$ : il vaut $d(2) = 8 - 24 + 16 = 0$.
      ![](tableau-difference)
    - |
      Conclus : « Le minimum de $d$ sur $[0 ; +\infty[$ est $0$. Donc, pour tout $x \ge 0$, $d(x) \ge 0$, c'est-à-dire $x^3 \ge 12x - 16$. »
  mood: thinking
  tutor: |
    Impossible de tester une infinité de nombres. Alors je cherche le pire cas. Si le point le plus bas de la route n'est pas sous l'eau, aucun autre ne l'est.
- id: position
  kind: example
  title: Comparer deux courbes
  keywords: [position relative]
  body: |
    La courbe de $f$ est au-dessus de celle de $g$ là où $f(x) - g(x) \ge 0$, et en dessous là où $f(x) - g(x) \le 0$. On obtient ce signe en factorisant ou, à défaut, grâce aux variations de la différence.
    Comparons la courbe de $f : x \mapsto x^3 - 2x^2 + x + 1$ à sa tangente $T$ au point d'abscisse $0$.
  figure: courbe-et-tangente
  steps:
    - |
      On a $f'(x) = 3x^2 - 4x + 1$, donc $f'(0) = 1$. Comme $f(0) = 1$, $T$ a pour équation $y = x + 1$.
    - |
      On calcule la différence et on la factorise.
      $$f(x) - (x + 1) = x^2(x - 2)$$
    - |
      Elle s'annule en $0$ et en $2$. Ailleurs, $x^2 > 0$, donc elle a le signe de $x - 2$.
    - |
      La courbe est en dessous de $T$ sur $]-\infty ; 2]$ et au-dessus sur $[2 ; +\infty[$. Elles ont deux points communs, d'abscisses $0$ et $2$.
  tutor: |
    Ne compare pas $f'$ et $g'$ pour savoir qui est au-dessus : le coureur le plus rapide n'est pas toujours en tête. Ce qui compte, c'est l'écart entre les deux, donc $f - g$.
- id: newton
  kind: example
  title: Approcher une solution par la méthode de Newton
  keywords: [Python, algorithme]
  body: |
    La fonction $f : x \mapsto x^3 + x - 1$ est strictement croissante, car $f'(x) = 3x^2 + 1 > 0$. On admet qu'elle s'annule entre $0$ et $1$. Cherchons où.
  steps:
    - |
      On part d'un réel $a$ proche de la solution, et on remplace la courbe par sa tangente. Celle-ci coupe l'axe des abscisses lorsque $f'(a)(x - a) + f(a) = 0$, soit :
      $$x = a - \frac{f(a)}{f'(a)}$$
    - |
      Avec $a = 1$, on obtient $1 - \frac{1}{4} = 0,75$. Puis on recommence à partir de cette valeur.
      ```python
      a = 1
      for k in range(4):
          image = a**3 + a - 1
          pente = 3 * a**2 + 1
          a = a - image / pente
          print(round(a, 6))
      ```
      ```output
      0.75
      0.686047
      0.68234
      0.682328
      ```
    - |
      Les décimales se stabilisent vite : la solution vaut environ $0,6823$.
  tutor: |
    Je glisse sur la tangente jusqu'à l'axe, comme sur un toboggan. Choisis bien le départ : une tangente presque horizontale m'enverrait très loin.
