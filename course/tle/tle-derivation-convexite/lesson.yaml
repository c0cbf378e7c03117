- id: composee
  kind: definition
  title: Composer deux fonctions
  keywords: [composition, v rond u]
  body: |
    Soit $u$ une fonction définie sur un intervalle $I$ et $v$ une fonction définie sur un intervalle $J$. On suppose que $u(x) \in J$ pour tout $x$ de $I$.
    La **composée** de $u$ suivie de $v$, notée $v \circ u$ (on lit « $v$ rond $u$ »), est la fonction définie sur $I$ par :
    $$(v \circ u)(x) = v(u(x))$$
    Par exemple, avec $u(x) = x - 4$ et $v(x) = \sqrt{x}$ :
    - $(v \circ u)(x) = \sqrt{x - 4}$, pour $x \ge 4$ ;
    - $(u \circ v)(x) = \sqrt{x} - 4$, pour $x \ge 0$.
    L'ordre compte : en général, $v \circ u$ et $u \circ v$ sont deux fonctions différentes.
  figure: chaine
  tutor: |
    Dans $v(u(x))$, la fonction la plus proche de $x$ agit la première. Pour la trouver, imagine que tu calcules une image à la main : par quelle opération commences-tu ?
- id: derivee-composee
  kind: definition
  title: Dérivée d'une fonction composée
  keywords: [dérivée de exp u, dérivée de racine de u, dérivation en chaîne]
  body: |
    **Théorème (admis).** Si $u$ est dérivable sur $I$, à valeurs dans $J$, et si $v$ est dérivable sur $J$, alors $v \circ u$ est dérivable sur $I$ et :
    $$(v \circ u)'(x) = u'(x) \times v'(u(x))$$
    Voici les cas à connaître, pour une fonction $u$ dérivable sur $I$.
    | Fonction | Dérivée | Condition |
    | $\e^u$ | $u' \e^u$ | aucune |
    | $u^n$ | $n u' u^{n-1}$ | $n$ entier, $n \ge 2$ |
    | $\frac{1}{u^n}$ | $-\frac{n u'}{u^{n+1}}$ | $n$ entier, $n \ge 1$ et $u$ ne s'annule pas |
    | $\sqrt{u}$ | $\frac{u'}{2\sqrt{u}}$ | $u > 0$ sur $I$ |
    En particulier, $x \mapsto v(ax + b)$ a pour dérivée $x \mapsto a \times v'(ax + b)$.
    **Exemple.** Si $u(0) = 2$, $u'(0) = 3$ et $v'(2) = 7$, alors $(v \circ u)'(0) = 3 \times 7 = 21$. On lit $v'$ en $u(0)$, et non en 0.
  mood: thinking
  tutor: |
    Pense à des engrenages. Si la deuxième roue tourne 3 fois plus vite que la première, et la troisième 2 fois plus vite que la deuxième, le rapport final est 6. Dans une chaîne, les taux de variation se multiplient.
- id: deriver
  kind: method
  title: Dériver une fonction composée
  body: |
    Dérivons la fonction $f$ définie sur $\R$ par $f(x) = \sqrt{3x^2 + 1}$.
  steps:
    - |
      Reconnais la forme et nomme la fonction intérieure : $f = \sqrt{u}$, avec $u(x) = 3x^2 + 1$.
    - |
      Justifie : « La fonction $u$ est dérivable et strictement positive sur $\R$, donc $f$ est dérivable sur $\R$. »
    - |
      Calcule à part la dérivée intérieure : $u'(x) = 6x$.
    - |
      Applique la formule, puis simplifie.
      $$f'(x) = \frac{6x}{2\sqrt{3x^2 + 1}} = \frac{3x}{\sqrt{3x^2 + 1}}$$
    - |
      Procède de même pour les autres formes. Si $g(x) = (1 - 2x)^5$, alors $g'(x) = 5 \times (-2)(1 - 2x)^4$, soit $g'(x) = -10(1 - 2x)^4$. Si $h(x) = \e^{x^3}$, alors $h'(x) = 3x^2 \e^{x^3}$.
    - |
      Pour $k(x) = \frac{5}{(x^2 + 3)^3}$, utilise la dérivée de $\frac{1}{u^3}$ et garde le coefficient 5.
      $$k'(x) = 5 \times \frac{-3 \times 2x}{(x^2 + 3)^4} = \frac{-30x}{(x^2 + 3)^4}$$
  mood: warning
  tutor: |
    L'oubli le plus fréquent, c'est le facteur $u'$. La dérivée de $x \mapsto (1 - 2x)^5$ n'est pas $5(1 - 2x)^4$ : il manque $-2$, et même le signe est faux. Écris toujours $u'(x)$ sur une ligne à part.
- id: etude
  kind: method
  title: Mener l'étude complète d'une fonction
  keywords: [tableau de variations]
  body: |
    Étudions la fonction $f$ définie sur $\R$ par $f(x) = (x + 1)\e^{-2x}$.
  steps:
    - |
      **Limite en $-\infty$.** Le facteur $x + 1$ tend vers $-\infty$ et $\e^{-2x}$ tend vers $+\infty$. Par produit, $f(x)$ tend vers $-\infty$.
    - |
      **Limite en $+\infty$.** Lève l'indétermination en développant.
      $$f(x) = \frac{1}{2} \times \frac{2x}{\e^{2x}} + \e^{-2x}$$
      Par croissance comparée, $\frac{2x}{\e^{2x}}$ tend vers 0. Comme $\e^{-2x}$ aussi, $f(x)$ tend vers 0 : l'axe des abscisses est asymptote à la courbe.
    - |
      **Dérivée.** La fonction $f$ est un produit de fonctions dérivables sur $\R$. Dérive, puis factorise.
      $$f'(x) = \e^{-2x} - 2(x + 1)\e^{-2x}$$
      $$f'(x) = (-2x - 1)\e^{-2x}$$
    - |
      **Signe.** Une exponentielle est strictement positive, donc $f'(x)$ a le signe de $-2x - 1$, qui s'annule en $-\frac{1}{2}$.
    - |
      **Tableau.** Reporte les limites et le maximum $f\left(-\frac{1}{2}\right) = \frac{\e}{2}$.
      ![](tableau-etude)
  tutor: |
    On calcule une dérivée pour connaître son signe, alors factorise-la. À la fin, relis ton tableau : une flèche qui descend de 1 vers 5 trahit une erreur.
- id: convexe
  kind: diagram
  title: Fonction convexe, fonction concave
  keywords: [convexité, concavité, corde]
  body: |
    Soit $f$ une fonction définie sur un intervalle $I$. Une **corde** est un segment qui relie deux points $A$ et $B$ de sa courbe ; la droite $(AB)$ est une **sécante**.
    - $f$ est **convexe** sur $I$ si, quels que soient $A$ et $B$, la courbe est **en dessous** de la corde $[AB]$ entre ces deux points.
    - $f$ est **concave** sur $I$ si, quels que soient $A$ et $B$, la courbe est **au-dessus** de la corde $[AB]$ entre ces deux points.
    Les fonctions carré et exponentielle sont convexes sur $\R$. La fonction racine carrée est concave sur $[0 ; +\infty[$. La fonction inverse est concave sur $]-\infty ; 0[$ et convexe sur $]0 ; +\infty[$.
  figure: cordes
  mood: warning
  tutor: |
    Convexe ne veut pas dire croissante ! La fonction $x \mapsto \e^{-x}$ décroît et elle est convexe ; la racine carrée croît et elle est concave. La convexité dit de quel côté la courbe se creuse, pas si elle monte.
- id: derivee-seconde
  kind: definition
  title: Convexité et dérivée seconde
  keywords: [f seconde]
  body: |
    Si $f$ est dérivable sur un intervalle $I$ et si $f'$ l'est aussi, on dit que $f$ est **deux fois dérivable** sur $I$. La dérivée de $f'$ est la **dérivée seconde** de $f$, notée $f''$.
    **Théorème.** Pour une telle fonction, les quatre affirmations suivantes sont équivalentes.
    1. $f$ est convexe sur $I$.
    2. $f'$ est croissante sur $I$.
    3. $f''$ est positive sur $I$.
    4. Sur $I$, la courbe de $f$ est au-dessus de chacune de ses tangentes.
    De même, $f$ est concave sur $I$ si et seulement si $f'$ est décroissante, c'est-à-dire $f''$ négative. La courbe est alors en dessous de chacune de ses tangentes.
    On démontre plus bas que l'affirmation 3 entraîne l'affirmation 4 ; le reste est admis.
    **Exemple.** Pour $g(x) = x^4 + kx^2$, on a $g'(x) = 4x^3 + 2kx$, puis $g''(x) = 12x^2 + 2k$. Ce trinôme reste positif si et seulement si $\Delta = -96k \le 0$ : $g$ est convexe sur $\R$ exactement pour $k \ge 0$.
  figure: pentes
  tutor: |
    Si $f$ est une position, $f'$ est la vitesse et $f''$ l'accélération. Sur la figure, les pentes valent $-2$, puis 0, puis 2 : elles augmentent sans cesse, même pendant la descente.
- id: preuve-tangentes
  kind: example
  title: "Démonstration : la courbe et ses tangentes"
  body: |
    Soit $f$ une fonction deux fois dérivable sur un intervalle $I$, avec $f''$ positive sur $I$. Démontrons que sa courbe est au-dessus de sa tangente en n'importe quel point d'abscisse $a$ de $I$.
  steps:
    - |
      La tangente a pour équation $y = f'(a)(x - a) + f(a)$. On étudie sur $I$ l'écart entre la courbe et cette droite.
      $$d(x) = f(x) - f'(a)(x - a) - f(a)$$
    - |
      Les nombres $f(a)$ et $f'(a)$ sont des constantes, donc $d'(x) = f'(x) - f'(a)$.
    - |
      Comme $f''$ est positive, $f'$ est croissante. Ainsi $d'(x) \le 0$ pour $x \le a$ et $d'(x) \ge 0$ pour $x \ge a$.
    - |
      La fonction $d$ décroît puis croît : son minimum est $d(a) = 0$. Donc $d(x) \ge 0$ pour tout $x$ de $I$, et la courbe est au-dessus de la tangente.
  mood: thinking
  tutor: |
    Retiens l'idée plutôt que les lignes : pour comparer deux courbes, j'étudie leur différence. Si son minimum vaut 0, tout est dit.
- id: inflexion
  kind: definition
  title: Point d'inflexion
  body: |
    Un **point d'inflexion** est un point où la courbe d'une fonction dérivable **traverse sa tangente**. C'est ce qui se produit quand la fonction passe de convexe à concave, ou l'inverse.
    **Propriété (admise).** Soit $f$ deux fois dérivable sur un intervalle $I$ et $a$ un réel de $I$. Si $f''$ s'annule en $a$ **en changeant de signe**, le point de coordonnées $(a ; f(a))$ est un point d'inflexion.
    - Pour $f(x) = x^3$, $f''(x) = 6x$ change de signe en 0 : l'origine est un point d'inflexion.
    - Pour $g(x) = x^4$, $g''(x) = 12x^2$ s'annule en 0 mais reste positive : $g$ est convexe sur $\R$, et sa courbe n'a pas de point d'inflexion.
  figure: cube-quatre
  mood: warning
  tutor: |
    $f''(a) = 0$ ne suffit pas. Sur une route, remettre le guidon droit un instant ne change pas le sens du virage : il faut ensuite tourner de l'autre côté. Vérifie toujours le changement de signe.
- id: etudier-convexite
  kind: example
  title: Étudier la convexité par le calcul
  body: |
    Reprenons la fonction définie sur $\R$ par $f(x) = (x + 1)\e^{-2x}$, de dérivée $f'(x) = (-2x - 1)\e^{-2x}$. Étudions sa convexité.
  steps:
    - |
      On dérive $f'$, qui est un produit de fonctions dérivables.
      $$f''(x) = -2\e^{-2x} - 2(-2x - 1)\e^{-2x}$$
      $$f''(x) = 4x\e^{-2x}$$
    - |
      Comme $4\e^{-2x} > 0$, $f''(x)$ a le signe de $x$. Donc $f$ est concave sur $]-\infty ; 0]$ et convexe sur $[0 ; +\infty[$.
    - |
      $f''$ s'annule en 0 en changeant de signe, et $f(0) = 1$ : le point $A(0 ; 1)$ est un point d'inflexion.
    - |
      Comme $f'(0) = -1$, la tangente $T$ en $A$ a pour équation $y = -x + 1$. La courbe est en dessous de $T$ avant $A$, au-dessus après.
      ![](inflexion-etude)
  tutor: |
    Regarde la descente : elle s'accentue jusqu'en $A$, puis elle s'adoucit. Dans un problème concret, l'inflexion marque souvent l'instant où une évolution est la plus rapide.
- id: lire-derivees
  kind: diagram
  title: Lire la convexité sur la courbe d'une dérivée
  body: |
    Ce que l'on cherche sur un graphique dépend de la fonction qui est tracée.
    | Courbe de | $f$ convexe | Inflexion |
    | $f$ | courbe au-dessus des tangentes | tangente traversée |
    | $f'$ | $f'$ croissante | $f'$ change de sens de variation |
    | $f''$ | $f''$ positive | $f''$ change de signe |
    Ci-dessous, $f'$ décroît jusqu'en 1 puis croît ; $f''$ est négative avant 1 et positive après. Les deux courbes disent la même chose : $f$ est concave sur $[-1 ; 1]$ et convexe sur $[1 ; 3]$, avec un point d'inflexion d'abscisse 1.
    Les zéros de $f'$, ici 0 et 2, renseignent sur les extremums de $f$, pas sur sa convexité.
  figure: deux-derivees
  mood: warning
  tutor: |
    Avant tout, lis le nom de la courbe. Sur celle de $f'$, je regarde si ça monte. Sur celle de $f''$, je regarde si c'est au-dessus de l'axe. Leur forme creuse ou bombée ne me sert pas.
- id: inegalites
  kind: method
  title: Démontrer une inégalité par convexité
  keywords: [position de la courbe et de sa tangente]
  body: |
    Démontrons que $\e^x \ge x + 1$ pour tout réel $x$, puis que $\e^x \le (\e - 1)x + 1$ pour tout $x$ de $[0 ; 1]$.
  steps:
    - |
      Choisis la fonction et justifie sa convexité : $f(x) = \e^x$ vérifie $f''(x) = \e^x > 0$, donc $f$ est convexe sur $\R$.
    - |
      Reconnais une **tangente**. Comme $f(0) = 1$ et $f'(0) = 1$, la tangente au point $A$ d'abscisse 0 a pour équation $y = x + 1$.
    - |
      Conclus : « $f$ est convexe sur $\R$, donc sa courbe est au-dessus de cette tangente : $\e^x \ge x + 1$ pour tout réel $x$. »
    - |
      Pour majorer, utilise une **corde**. Celle qui relie $A(0 ; 1)$ à $B(1 ; \e)$ est portée par la droite d'équation $y = (\e - 1)x + 1$. La courbe est en dessous sur $[0 ; 1]$, d'où la seconde inégalité. En $x = 0,5$, tangente et corde donnent l'encadrement $1,5 \le \e^{0,5} \le \frac{\e + 1}{2}$.
      ![](exp-encadree)
    - |
      Pense aussi au milieu d'une corde. Si $f$ est convexe sur $I$, alors pour tous $a$ et $b$ de $I$ :
      $$f\left(\frac{a + b}{2}\right) \le \frac{f(a) + f(b)}{2}$$
      Pour une fonction concave, toutes ces inégalités changent de sens.
  tutor: |
    Une expression affine dans une inégalité ? Je soupçonne une tangente ou une corde. La tangente sert sur tout l'intervalle de convexité ; la corde, seulement entre ses deux extrémités.
