- id: fonction-derivee
  kind: definition
  title: Du nombre dérivé à la fonction dérivée
  body: |
    Une fonction $f$ est **dérivable sur un intervalle** $I$ lorsqu'elle est dérivable en tout réel de $I$. La fonction qui associe à chaque réel $x$ de $I$ le nombre dérivé $f'(x)$ est la **fonction dérivée** de $f$, notée $f'$.
    **Propriété.** La fonction $f : x \mapsto x^2$ est dérivable sur $\R$, et $f'(x) = 2x$.
    **Démonstration.** Soit $a$ un réel et $h \ne 0$. On a $(a + h)^2 - a^2 = 2ah + h^2$, donc :
    $$\frac{f(a + h) - f(a)}{h} = 2a + h$$
    Ce taux tend vers $2a$ quand $h$ tend vers $0$. Ainsi, $f'(a) = 2a$ pour tout réel $a$.
  tutor: |
    Un seul calcul de limite, et voilà toutes les pentes d'un coup ! En $7$ ? C'est $14$. En $-50$ ? C'est $-100$. Dérive d'abord avec la lettre $x$, et remplace seulement ensuite.
- id: deux-courbes
  kind: diagram
  title: La courbe des pentes
  body: |
    En haut, la courbe de la fonction carré et trois tangentes : aux abscisses $-1$, $0$ et $1$, leurs pentes valent $-2$, $0$ et $2$.
    En bas, on reporte chaque pente **en ordonnée**, à la même abscisse. On obtient la courbe de $f'$ : ici, la droite d'équation $y = 2x$.
    Le nombre $f'(a)$ se lit donc de deux façons : comme une **pente** sur la courbe de $f$, ou comme une **ordonnée** sur la courbe de $f'$.
    Ainsi, on lit $f(1) = 1$ en haut et $f'(1) = 2$ en bas : la tangente à l'abscisse $1$ a pour équation $y = 2(x - 1) + 1$.
  figure: carre-et-derivee
  mood: thinking
  tutor: |
    Avant toute lecture, je cherche le nom de la courbe. Si c'est celle de $f'$, les pentes ont déjà été mesurées pour moi : je n'ai aucune tangente à tracer.
- id: usuelles
  kind: definition
  title: Dérivées des fonctions de référence
  keywords: [tableau des dérivées, dérivées usuelles, formules de dérivation]
  body: |
    Dans ce tableau, $k$, $m$ et $p$ sont des réels fixés. La dernière colonne indique où la fonction est dérivable. Les résultats sont démontrés pour le carré et l'inverse, admis pour les autres.
    | $f(x)$ | $f'(x)$ | Pour |
    | $k$ | $0$ | $x \in \R$ |
    | $mx + p$ | $m$ | $x \in \R$ |
    | $x^2$ | $2x$ | $x \in \R$ |
    | $x^3$ | $3x^2$ | $x \in \R$ |
    | $\frac{1}{x}$ | $-\frac{1}{x^2}$ | $x \ne 0$ |
    | $\sqrt{x}$ | $\frac{1}{2\sqrt{x}}$ | $x > 0$ |
    **Démonstration pour la fonction inverse.** Soit $a \ne 0$, et $h \ne 0$ assez proche de $0$ pour que $a + h \ne 0$.
    $$\frac{1}{a + h} - \frac{1}{a} = \frac{-h}{a(a + h)}$$
    Le taux de variation vaut donc $\frac{-1}{a(a + h)}$. Il tend vers $-\frac{1}{a^2}$ quand $h$ tend vers $0$.
    **Exemple.** Pour $f(x) = \sqrt{x}$, le tableau donne $f'(16) = \frac{1}{2\sqrt{16}} = \frac{1}{8}$.
  mood: warning
  tutor: |
    La dérivée de $\frac{1}{x}$ n'est pas $\frac{1}{x^2}$. Pense à l'hyperbole : ses deux branches descendent, donc toutes ses tangentes ont une pente négative. Le signe moins est obligatoire.
- id: puissances
  kind: definition
  title: Dériver une puissance
  body: |
    **Propriété (admise).** Soit $n$ un entier relatif non nul et $f(x) = x^n$. La fonction $f$ est dérivable sur $\R$ si $n > 0$, et sur chacun des intervalles $]-\infty ; 0[$ et $]0 ; +\infty[$ si $n < 0$. Sa dérivée est donnée par :
    $$f'(x) = nx^{n - 1}$$
    Pour $n = 1$, cette formule se lit $f'(x) = 1$.
    - Si $f(x) = x^5$, alors $f'(x) = 5x^4$.
    - Si $g(x) = \frac{1}{x^3}$, on écrit $g(x) = x^{-3}$. Alors $g'(x) = -3x^{-4} = -\frac{3}{x^4}$.
  mood: warning
  tutor: |
    L'exposant saute devant, puis il perd 1. Avec un exposant négatif, pense au thermomètre : un degré de moins que $-3$, c'est $-4$, pas $-2$.
- id: somme
  kind: method
  title: Dériver une somme terme à terme
  keywords: [dérivée d'un polynôme]
  body: |
    **Propriété (admise).** Si $u$ et $v$ sont dérivables sur un intervalle $I$ et si $k$ est un réel, alors $u + v$ et $ku$ sont dérivables sur $I$, et :
    $$(u + v)' = u' + v'$$
    $$(ku)' = ku'$$
    En particulier, toute fonction polynôme est dérivable sur $\R$.
    Dérivons $f(x) = 2x^3 - \frac{x^2}{4} + \frac{5}{x} + 7$ sur $]0 ; +\infty[$.
  steps:
    - |
      Justifie : « $f$ est dérivable sur $]0 ; +\infty[$ comme somme de fonctions dérivables sur cet intervalle. »
    - |
      Fais apparaître les coefficients : $\frac{x^2}{4} = \frac{1}{4}x^2$ et $\frac{5}{x} = 5 \times \frac{1}{x}$.
    - |
      Dérive chaque terme en gardant son coefficient. On obtient $2 \times 3x^2$, puis $-\frac{1}{4} \times 2x$, puis $5 \times \left(-\frac{1}{x^2}\right)$, et enfin $0$.
    - |
      Simplifie et conclus : pour tout $x > 0$,
      $$f'(x) = 6x^2 - \frac{x}{2} - \frac{5}{x^2}$$
  tutor: |
    Une constante ajoutée disparaît : soulever une courbe ne change pas ses pentes. Une constante qui multiplie reste : étirer une courbe en hauteur étire aussi ses pentes.
- id: produit
  kind: definition
  title: Dérivée d'un produit
  keywords: [uv, u fois v]
  body: |
    **Propriété.** Si $u$ et $v$ sont dérivables sur un intervalle $I$, alors $uv$ est dérivable sur $I$, et :
    $$(uv)' = u'v + uv'$$
    **Démonstration.** Soit $a$ et $b = a + h$ dans $I$, avec $h \ne 0$. En retranchant puis en ajoutant $u(a)v(b)$, la différence $u(b)v(b) - u(a)v(a)$ devient la somme de $(u(b) - u(a))v(b)$ et de $u(a)(v(b) - v(a))$.
    Le taux de variation de $uv$ est donc la somme de ces deux termes :
    $$\frac{u(a + h) - u(a)}{h} \times v(a + h)$$
    $$u(a) \times \frac{v(a + h) - v(a)}{h}$$
    Quand $h$ tend vers $0$, les quotients tendent vers $u'(a)$ et $v'(a)$, et on admet que $v(a + h)$ tend vers $v(a)$. Le taux tend donc vers $u'(a)v(a) + u(a)v'(a)$.
    La figure l'illustre : quand les côtés $u$ et $v$ d'un rectangle grandissent un peu, son aire gagne deux bandes et un coin négligeable.
  figure: rectangle-produit
  mood: warning
  tutor: |
    La dérivée d'un produit n'est pas $u'v'$. Essaie avec $x \times x$ : tu trouverais $1 \times 1$, au lieu de $2x$. Chaque facteur est dérivé à son tour, pendant que l'autre attend.
- id: produit-exemple
  kind: example
  title: Un produit avec une racine carrée
  body: |
    Dérivons $f(x) = (2x - 6)\sqrt{x}$ sur $]0 ; +\infty[$.
  steps:
    - |
      On pose $u(x) = 2x - 6$ et $v(x) = \sqrt{x}$. Ces fonctions sont dérivables sur $]0 ; +\infty[$, donc leur produit aussi.
    - |
      On a $u'(x) = 2$ et $v'(x) = \frac{1}{2\sqrt{x}}$.
    - |
      On applique la formule du produit.
      $$f'(x) = 2\sqrt{x} + \frac{2x - 6}{2\sqrt{x}}$$
    - |
      On met au même dénominateur, sachant que $2\sqrt{x} \times 2\sqrt{x} = 4x$.
      $$f'(x) = \frac{6x - 6}{2\sqrt{x}}$$
      Ainsi, $f'(x) = \frac{3(x - 1)}{\sqrt{x}}$ pour tout $x > 0$.
  tutor: |
    Comme en cuisine, je prépare mes quatre ingrédients avant de commencer : $u$, $v$, $u'$ et $v'$, écrits en carré sur le brouillon. Il ne reste qu'à multiplier en diagonale et à additionner.
- id: inverse
  kind: definition
  title: Dérivée d'un inverse et d'un quotient
  keywords: [u sur v]
  body: |
    **Propriété.** Soit $u$ et $v$ deux fonctions dérivables sur un intervalle $I$. Si $v$ **ne s'annule pas** sur $I$, alors $\frac{1}{v}$ et $\frac{u}{v}$ sont dérivables sur $I$, et :
    $$\left(\frac{1}{v}\right)' = -\frac{v'}{v^2}$$
    $$\left(\frac{u}{v}\right)' = \frac{u'v - uv'}{v^2}$$
    La première formule est admise. La seconde s'en déduit en dérivant le produit $u \times \frac{1}{v}$.
    **Exemple.** Soit $f(x) = \frac{1}{x^2 + 5}$. La fonction $v : x \mapsto x^2 + 5$ est dérivable sur $\R$ et ne s'y annule pas. Comme $v'(x) = 2x$ :
    $$f'(x) = -\frac{2x}{(x^2 + 5)^2}$$
  mood: warning
  tutor: |
    Dans un quotient, l'ordre compte : $uv' - u'v$ donne l'opposé du bon résultat. Je commence toujours par dériver le haut. Un doute ? Avec $v = 1$, ta formule doit redonner $u'$.
- id: quotient
  kind: method
  title: Dériver un quotient
  body: |
    Dérivons $f(x) = \frac{x^2 + 1}{2x - 4}$ sur $]2 ; +\infty[$.
  steps:
    - |
      Nomme le numérateur et le dénominateur : $u(x) = x^2 + 1$ et $v(x) = 2x - 4$. Donc $u'(x) = 2x$ et $v'(x) = 2$.
    - |
      Justifie : « $u$ et $v$ sont dérivables sur $]2 ; +\infty[$ et $v$ ne s'y annule pas, donc $f$ y est dérivable. »
    - |
      Écris $u'v - uv'$ avec des parenthèses.
      $$2x(2x - 4) - (x^2 + 1) \times 2$$
    - |
      Développe ce numérateur : $4x^2 - 8x - 2x^2 - 2$. Le signe moins porte sur tout le second produit.
    - |
      Réduis et divise par $v^2$, sans développer ce carré.
      $$f'(x) = \frac{2x^2 - 8x - 2}{(2x - 4)^2}$$
    - |
      La formule sert aussi avec de simples valeurs, données ou lues sur un graphique. Si deux autres fonctions vérifient $u(3) = 4$, $u'(3) = 5$, $v(3) = 2$ et $v'(3) = 1$ :
      $$\left(\frac{u}{v}\right)'(3) = \frac{5 \times 2 - 4 \times 1}{2^2} = 1,5$$
  tutor: |
    Laisse le dénominateur dans son emballage. Sous forme de carré, on voit tout de suite qu'il est positif. Cela te servira quand il faudra étudier le signe de $f'$.
- id: non-derivable
  kind: diagram
  title: Deux fonctions non dérivables en 0
  keywords: [valeur absolue, racine carrée, dérivabilité, point anguleux]
  body: |
    **La racine carrée** est définie en $0$. Pour $h > 0$, son taux de variation entre $0$ et $h$ vaut :
    $$\frac{\sqrt{h}}{h} = \frac{1}{\sqrt{h}}$$
    Il vaut $10$ pour $h = 0,01$ et $100$ pour $h = 0,0001$. Il devient aussi grand que l'on veut et ne tend vers aucun réel : la fonction n'est pas dérivable en $0$. Sa courbe a une tangente verticale à l'origine.
    **La valeur absolue** a pour taux $\frac{|h|}{h}$ entre $0$ et $h$. Il vaut $1$ si $h > 0$ et $-1$ si $h < 0$ : il n'a pas de limite en $0$. La fonction n'est pas dérivable en $0$, où sa courbe forme un angle. Ailleurs, sa dérivée vaut $-1$ sur $]-\infty ; 0[$ et $1$ sur $]0 ; +\infty[$.
    Les formules du produit et du quotient ne disent rien là où un facteur n'est pas dérivable. En un tel réel, on revient au taux de variation. Pour $f(x) = 5x\sqrt{x}$, le taux entre $0$ et $h > 0$ vaut $5\sqrt{h}$, qui tend vers $0$ : $f$ est dérivable en $0$ et $f'(0) = 0$.
  figure: racine-et-absolue
  mood: thinking
  tutor: |
    Zoome à l'origine. La racine carrée devient un mur, et un mur n'a pas de coefficient directeur. La valeur absolue reste un V, quel que soit le zoom. Être définie ne suffit donc pas pour être dérivable.
- id: tangentes
  kind: example
  title: Chercher des tangentes avec la dérivée
  keywords: [tangente horizontale, tangente parallèle à une droite]
  body: |
    Soit $f(x) = x^3 - 3x + 1$. Cette fonction polynôme est dérivable sur $\R$, et $f'(x) = 3x^2 - 3$.
  figure: tangentes-cubique
  steps:
    - |
      **Tangente à l'abscisse 0.** On a $f(0) = 1$ et $f'(0) = -3$. Cette tangente $T$ a pour équation $y = -3x + 1$.
    - |
      **Tangentes horizontales.** On résout $f'(x) = 0$, soit $x^2 = 1$. Elles se trouvent aux abscisses $-1$ et $1$.
    - |
      **Tangentes parallèles à la droite d'équation** $y = 9x$. On résout $f'(x) = 9$, soit $x^2 = 4$. Elles se trouvent aux abscisses $-2$ et $2$.
  tutor: |
    La dérivée fonctionne dans les deux sens. On te donne l'endroit : tu calcules une image par $f'$. On te donne la pente : tu résous une équation pour retrouver l'endroit.
- id: coefficients
  kind: example
  title: Retrouver des coefficients avec une tangente
  body: |
    Soit $f(x) = ax^3 + bx$. La tangente à sa courbe au point d'abscisse $1$ a pour équation $y = 7x - 4$. Cherchons les réels $a$ et $b$.
  steps:
    - |
      Le point de contact est sur la tangente : $f(1) = 7 - 4 = 3$. Donc $a + b = 3$.
    - |
      La pente donne $f'(1) = 7$. Comme $f'(x) = 3ax^2 + b$, on a $3a + b = 7$.
    - |
      Par soustraction, $2a = 4$. Ainsi $a = 2$ et $b = 1$.
  tutor: |
    Une tangente te livre deux indices : un point et une pente. C'est juste ce qu'il faut pour démasquer deux inconnues.
