- id: operations-directes
  stars: 1
  statement: |
    Détermine la limite de chaque suite, définie pour $n \ge 1$.
    a. $u_n = n^3 + \frac{2}{n}$
    b. $v_n = (4 - n)(n^2 + 1)$
    c. $w_n = \frac{6 + \frac{1}{n}}{\sqrt{n} + 2}$
  hint: |
    Cherche la limite de chaque morceau, puis applique la règle de la somme, du produit ou du quotient.
  parts:
    a:
      section: operations
      expected: +∞
      check: \lim_{x \to +\infty} (x^3 + \frac{2}{x})
      nudge: L'un des termes devient minuscule. Et l'autre ?
      wrong:
        0: C'est la limite de la fraction seule.
    b:
      expected: -∞
      check: \lim_{x \to +\infty} ((4 - x)(x^2 + 1))
      nudge: Donne la limite de chaque facteur, puis applique la règle des signes.
      wrong:
        +∞: Pour $n$ grand, $4 - n$ est négatif.
    c:
      expected: 0
      keys: + ∞
      check: \lim_{x \to +\infty} \frac{6 + \frac{1}{x}}{\sqrt{x} + 2}
      nudge: Le numérateur se stabilise. Que fait le dénominateur ?
      wrong:
        3: Tu as gardé les constantes, mais $\sqrt{n}$ ne tend pas vers 0.
  solution: |
    a. $n^3$ tend vers $+\infty$ et $\frac{2}{n}$ vers 0. Par somme, $u_n$ tend vers $+\infty$.
    b. $4 - n$ tend vers $-\infty$ et $n^2 + 1$ vers $+\infty$. Par produit, $v_n$ tend vers $-\infty$.
    c. Le numérateur tend vers 6 et le dénominateur vers $+\infty$. Par quotient, $w_n$ tend vers 0.
- id: puissances
  stars: 1
  statement: |
    Détermine, si elle existe, la limite de chaque suite.
    a. $u_n = 9 - 4 \times 0,95^n$
    b. $v_n = \frac{5^n}{4^{n+1}}$
    c. $w_n = (-3)^n$
  hint: |
    Fais apparaître une puissance $q^n$, puis situe $q$ par rapport à $-1$ et à 1.
  parts:
    a:
      section: geometriques
      expected: 9
      keys: + ∞
      check: \lim_{x \to +\infty} (9 - 4 \times 0,95^x)
      nudge: La raison est-elle comprise entre $-1$ et 1 ?
      wrong:
        5: Tu as fait tendre $0,95^n$ vers 1. Chaque multiplication par 0,95 le fait diminuer.
    b:
      expected: +∞
      check: \lim_{x \to +\infty} (\frac{1}{4} \times (\frac{5}{4})^x)
      nudge: Écris $4^{n+1} = 4 \times 4^n$, puis regroupe les deux puissances.
      wrong:
        0: "L'exposant $n + 1$ n'apporte qu'un facteur constant : compare plutôt 5 et 4."
        5/4: C'est la raison de la suite, pas sa limite.
    c:
      right: Elle n'a pas de limite
      wrong:
        Elle tend vers $-\infty$: Les termes de rang pair sont positifs.
        Elle tend vers $+\infty$: Les termes de rang impair sont négatifs.
        Elle converge vers 0: 'Une raison inférieure à 1 ne suffit pas : elle doit aussi dépasser $-1$.'
      nudge: Calcule les quatre ou cinq premiers termes.
  solution: |
    a. Comme $-1 < 0,95 < 1$, $0,95^n$ tend vers 0. Donc $u_n$ tend vers 9.
    b. On a $v_n = \frac{1}{4} \times \left(\frac{5}{4}\right)^n$. Comme $\frac{5}{4} > 1$ et $\frac{1}{4} > 0$, $v_n$ tend vers $+\infty$.
    c. Comme $-3 \le -1$, la suite n'a pas de limite : ses termes changent de signe à chaque rang, en s'éloignant de 0.
- id: entrer-dans-la-bande
  stars: 1
  statement: |
    Pour $n \in \N$, on pose $u_n = 2 + \frac{5}{n + 1}$.
    a. Détermine la limite de la suite.
    b. À partir de quel rang tous les termes appartiennent-ils à $]1,99 ; 2,01[$ ?
  hint: |
    Tous les termes dépassent 2 : une seule des deux inégalités demande un calcul.
  parts:
    a:
      section: operations
      expected: 2
      keys: + ∞
      check: \lim_{x \to +\infty} (2 + \frac{5}{x + 1})
      nudge: Que devient la fraction quand son dénominateur grandit ?
      wrong:
        7: C'est le premier terme, $u_0$.
    b:
      section: limite-finie
      expected: 500
      check:
        python: print(next(n for n in range(9999) if 5 * 100 < n + 1))
      nudge: Résous $\frac{5}{n + 1} < 0,01$.
      wrong:
        499: À ce rang, le terme vaut exactement 2,01, et l'intervalle est ouvert.
        501: Le dénominateur est $n + 1$, et non $n$.
  solution: |
    a. $n + 1$ tend vers $+\infty$, donc $\frac{5}{n + 1}$ tend vers 0. Par somme, la suite converge vers 2.
    b. On a toujours $u_n > 1,99$. De plus, $u_n < 2,01$ équivaut à $\frac{5}{n + 1} < 0,01$, donc à $n + 1 > 500$, soit $n > 499$.
    Les termes sont dans l'intervalle à partir du rang 500.
- id: formes-indeterminees
  stars: 2
  statement: |
    Détermine la limite de chaque suite.
    a. $u_n = 10n - n^3$
    b. $v_n = \frac{4n + 1}{n^2 + 3}$
    c. $w_n = 3^n - 7^n$
    d. $t_n = \sqrt{n + 4} - \sqrt{n}$
  hint: |
    Factorise par le terme dominant. Pour d, multiplie et divise par $\sqrt{n + 4} + \sqrt{n}$.
  parts:
    a:
      section: indetermination
      expected: -∞
      check: \lim_{x \to +\infty} (10x - x^3)
      nudge: Mets $n^3$ en facteur.
      wrong:
        +∞: Le coefficient 10 ne compte pas face au degré.
    b:
      expected: 0
      keys: + ∞
      check: \lim_{x \to +\infty} \frac{4x + 1}{x^2 + 3}
      nudge: Factorise le haut par $n$ et le bas par $n^2$, puis simplifie.
      wrong:
        4: 'Les degrés sont différents : il reste un $n$ au dénominateur.'
    c:
      section: geometriques
      expected: -∞
      check: \lim_{x \to +\infty} (7^x((\frac{3}{7})^x - 1))
      nudge: Mets en facteur la puissance qui grandit le plus vite.
      wrong:
        -1: C'est la limite de la parenthèse. Il reste le facteur $7^n$.
    d:
      section: indetermination
      expected: 0
      keys: + ∞
      check: \lim_{x \to +\infty} (\sqrt{x + 4} - \sqrt{x})
      nudge: 'Multiplie et divise par la somme des deux racines : le numérateur se simplifie.'
      wrong:
        2: La racine d'une somme n'est pas la somme des racines.
  solution: |
    a. Pour $n \ge 1$, $u_n = n^3\left(\frac{10}{n^2} - 1\right)$. La parenthèse tend vers $-1$. Par produit, $u_n$ tend vers $-\infty$.
    b. Pour $n \ge 1$, $v_n = \frac{1}{n} \times \frac{4 + \frac{1}{n}}{1 + \frac{3}{n^2}}$. Les facteurs tendent vers 0 et 4, donc $v_n$ tend vers 0.
    c. $w_n = 7^n\left(\left(\frac{3}{7}\right)^n - 1\right)$. Comme $7 > 1$ et $0 < \frac{3}{7} < 1$, les facteurs tendent vers $+\infty$ et $-1$. Donc $w_n$ tend vers $-\infty$.
    d. Grâce à l'identité $(a - b)(a + b) = a^2 - b^2$ :
    $$t_n = \frac{4}{\sqrt{n + 4} + \sqrt{n}}$$
    Le dénominateur dépasse $\sqrt{n}$, donc tend vers $+\infty$. Par quotient, $t_n$ tend vers 0.
- id: deux-encadrements
  stars: 2
  statement: |
    Détermine la limite de chaque suite, définie pour $n \ge 1$.
    a. $u_n = \frac{3n + \sin n}{n + 2}$
    b. $v_n = n\left((-1)^n - 4\right)$
  hint: |
    Encadre le morceau qui oscille. Pour b, une seule inégalité suffit : choisis celle qui permet de conclure.
  parts:
    a:
      section: encadrer
      expected: 3
      keys: + ∞
      check: \lim_{x \to +\infty} \frac{3x + 1}{x + 2}
      nudge: Remplace $\sin n$ par ses deux valeurs extrêmes, et compare les limites obtenues.
      wrong:
        4: Tu as fait tendre $\frac{\sin n}{n}$ vers 1. Ici, $n$ devient très grand.
    b:
      section: comparaison
      expected: -∞
      check: \lim_{x \to +\infty} (x \times (1 - 4))
      nudge: Quelle est la plus grande valeur de la parenthèse ? Déduis-en une majoration de $v_n$.
  solution: |
    a. Comme $-1 \le \sin n \le 1$ et $n + 2 > 0$ :
    $$\frac{3n - 1}{n + 2} \le u_n \le \frac{3n + 1}{n + 2}$$
    En simplifiant par $n$, le membre de gauche s'écrit $\frac{3 - \frac{1}{n}}{1 + \frac{2}{n}}$ et tend vers 3. De même pour celui de droite. D'après le théorème des gendarmes, $(u_n)$ converge vers 3.
    b. On a $(-1)^n - 4 \le -3$ et $n > 0$, donc $v_n \le -3n$. Or $-3n$ tend vers $-\infty$. Par comparaison, $v_n$ tend vers $-\infty$.
- id: vrai-ou-faux
  stars: 2
  statement: |
    Vrai ou faux ? Justifie par une preuve ou un contre-exemple.
    a. Toute suite bornée converge.
    b. Toute suite décroissante à termes positifs converge.
    c. Toute suite décroissante à termes positifs converge vers 0.
    d. Toute suite qui tend vers $+\infty$ est croissante.
  hint: |
    Fabrique tes contre-exemples avec $(-1)^n$ et $\frac{1}{n + 1}$.
  parts:
    a1:
      section: convergence-monotone
      ask: Ta réponse
      right: Faux
      wrong:
        Vrai: Le théorème de convergence demande aussi que la suite soit monotone.
      nudge: Une suite peut-elle osciller sans fin entre deux valeurs ?
    a2:
      ask: La justification
      criteria: Un contre-exemple borné et sans limite, comme $(-1)^n$.
      nudge: Essaie les puissances d'un nombre négatif bien choisi.
    b1:
      ask: Ta réponse
      right: Vrai
      wrong:
        Faux: Des termes positifs ne peuvent pas descendre sans fin.
      nudge: Que t'apprend le mot « positifs » sur un minorant ?
    b2:
      ask: La justification
      criteria: "La suite est décroissante et minorée par 0 : le théorème de convergence monotone s'applique."
      nudge: Nomme le théorème et vérifie ses deux hypothèses.
    c1:
      ask: Ta réponse
      right: Faux
      wrong:
        Vrai: Tu as pris le minorant 0 pour la limite.
      nudge: Une suite décroissante peut-elle rester au-dessus de 1 ?
    c2:
      ask: La justification
      criteria: Un contre-exemple décroissant et positif, de limite non nulle, comme $1 + \frac{1}{n + 1}$.
      nudge: Ajoute une constante à une suite qui décroît vers 0.
    d1:
      section: limite-infinie
      ask: Ta réponse
      right: Faux
      wrong:
        Vrai: La limite dit où vont les termes, pas qu'ils montent à chaque rang.
      nudge: Peut-on aller très loin en reculant un pas sur deux ?
    d2:
      ask: La justification
      criteria: 'Un contre-exemple comme $n + (-1)^n$ : il vaut au moins $n - 1$, mais $u_1 < u_0$.'
      nudge: Ajoute à $n$ un terme qui oscille.
  solution: |
    a. Faux. La suite de terme $(-1)^n$ est bornée par $-1$ et 1, mais n'a pas de limite.
    b. Vrai. Elle est décroissante et minorée par 0, donc elle converge.
    c. Faux. La suite de terme $1 + \frac{1}{n + 1}$ est décroissante et positive, mais converge vers 1.
    d. Faux. Posons $u_n = n + (-1)^n$. Comme $u_n \ge n - 1$, la suite tend vers $+\infty$. Mais $u_0 = 1$ et $u_1 = 0$ : elle n'est pas croissante.
- id: lac
  stars: 3
  calculator: true
  statement: |
    Un lac contient 60 tonnes de nitrates en 2026. Chaque année, 25 % sont évacués, puis 4 tonnes arrivent. On note $u_n$ la masse, en tonnes, l'année $2026 + n$ : $u_{n+1} = 0,75u_n + 4$.
    a. Démontre que $16 \le u_{n+1} \le u_n$ pour tout $n$. Qu'en déduis-tu ?
    b. Montre que $u_n = 16 + 44 \times 0,75^n$, puis détermine la limite.
    c. Complète ce programme, qui cherche le premier rang où la masse est strictement inférieure à 20 tonnes. Quelle est l'année correspondante ?
    ```python
    def seuil():
        n = 0
        u = 60
        while ...:
            u = ...
            n = n + 1
        return n
    ```
    d. Le programme s'arrêterait-il avec un objectif de 15 tonnes ?
  hint: |
    Pour b, étudie $v_n = u_n - 16$. Pour c, la boucle tourne tant que l'objectif n'est pas atteint.
  parts:
    a1:
      section: convergence-monotone
      ask: La démonstration
      criteria:
        - 'Initialisation : $u_0 = 60$ et $u_1 = 49$.'
        - 'Hérédité : on multiplie les trois membres par 0,75, puis on ajoute 4.'
      nudge: Raisonne par récurrence, en reconstruisant le terme suivant opération par opération.
    a2:
      ask: Ce que cet encadrement suffit à prouver
      right: La suite converge, vers un réel $\ell \ge 16$
      wrong:
        La suite converge, vers un réel $\ell < 16$: '16 est un minorant : la limite ne peut pas être en dessous.'
        La suite finit par prendre la valeur 16: Un minorant n'est pas forcément atteint.
      nudge: Lis dans l'encadrement un sens de variation et une borne.
    b1:
      section: geometriques
      ask: L'expression de $u_n$
      criteria: La suite de terme $v_n = u_n - 16$ est géométrique, de raison 0,75 et de premier terme 44. Une récurrence convient aussi.
      nudge: Exprime $u_{n+1} - 16$ à l'aide de $u_n - 16$.
    b2:
      ask: La limite
      expected: 16
      keys: + ∞
      check: \lim_{x \to +\infty} (16 + 44 \times 0,75^x)
      nudge: Que devient $0,75^n$ ?
      wrong:
        60: Tu as fait tendre $0,75^n$ vers 1, sa valeur au rang 0.
    c1:
      section: seuil
      ask: La condition de la boucle
      right: '`u >= 20`'
      wrong:
        '`u < 20`': C'est l'objectif. Avec cette condition, la boucle ne démarre pas.
        '`u > 20`': Une masse de 20 tonnes exactement ne remplit pas encore l'objectif.
        '`u <= 20`': Cette condition est fausse dès le départ, avec 60 tonnes.
      nudge: Écris le contraire de « strictement inférieure à 20 ».
    c2:
      ask: La nouvelle valeur de `u`
      right: '`0.75 * u + 4`'
      wrong:
        '`0.25 * u + 4`': '25 % sont évacués : on calcule ce qui reste.'
        '`0.75 * (u + 4)`': Les 4 tonnes arrivent après l'évacuation.
      nudge: Traduis la relation de récurrence.
    c3:
      ask: L'année
      expected: 2035
      check:
        python: print(2026 + next(n for n in range(99) if 16 + 44 * 0.75**n < 20))
      nudge: Calcule les termes jusqu'à passer sous l'objectif, puis convertis le rang en année.
      wrong:
        9: C'est le rang. Quelle année lui correspond ?
        2034: Cette année-là, il reste environ 20,4 tonnes.
    d:
      right: Non
      wrong:
        Oui: La suite décroît, mais relis son minorant.
      nudge: La masse peut-elle passer sous 15 tonnes ?
  solution: |
    a. $u_0 = 60$ et $u_1 = 49$, donc $16 \le u_1 \le u_0$.
    Soit $n$ tel que $16 \le u_{n+1} \le u_n$. En multipliant par 0,75, puis en ajoutant 4, on obtient $16 \le u_{n+2} \le u_{n+1}$. Par récurrence, la propriété est vraie pour tout $n$.
    La suite est décroissante et minorée par 16, donc elle converge.
    b. Posons $v_n = u_n - 16$. Alors $v_{n+1} = 0,75u_n - 12 = 0,75v_n$, avec $v_0 = 44$. Donc $u_n = 16 + 44 \times 0,75^n$.
    Comme $-1 < 0,75 < 1$, $0,75^n$ tend vers 0 et $u_n$ tend vers 16.
    c. On écrit `while u >= 20:` et `u = 0.75 * u + 4`. Comme $u_8 \approx 20,4$ et $u_9 \approx 19,3$, la fonction renvoie 9 : c'est l'année 2035.
    d. Non. Tous les termes sont supérieurs à 16, donc la condition `u >= 15` reste toujours vraie.
- id: deux-destins
  stars: 3
  statement: |
    Une suite vérifie $u_{n+1} = u_n^2 - 2u_n + 2$, c'est-à-dire $u_{n+1} = (u_n - 1)^2 + 1$.
    a. Vérifie que $u_{n+1} - u_n = (u_n - 1)(u_n - 2)$.
    b. Montre que si la suite converge, sa limite est 1 ou 2.
    c. On prend $u_0 = 1,5$. Démontre que $1 \le u_n \le 2$ pour tout $n$, puis détermine la limite.
    d. On prend $u_0 = 3$ et on admet que $u_n \ge 3$ pour tout $n$. Détermine la limite.
  hint: |
    La question a donne le sens de variation dans les deux cas. Pour d, suppose la suite majorée et cherche une contradiction.
  parts:
    a:
      section: trouver-la-limite
      criteria: Une fois développés, les deux membres valent $u_n^2 - 3u_n + 2$.
      nudge: Calcule chaque membre de son côté.
    b:
      criteria:
        - $u_n$ et $u_{n+1}$ ont la même limite $\ell$.
        - L'égalité de a donne alors $(\ell - 1)(\ell - 2) = 0$.
      nudge: Passe à la limite dans l'égalité de la question a.
    c1:
      section: convergence-monotone
      ask: L'encadrement et la convergence
      criteria:
        - La récurrence part de $u_0 = 1,5$ et utilise $0 \le (u_n - 1)^2 \le 1$.
        - D'après a, la suite décroît. Minorée, elle converge.
      nudge: Pour l'hérédité, choisis l'écriture où $u_n$ n'apparaît qu'une fois.
    c2:
      section: trouver-la-limite
      ask: La limite
      expected: 1
      keys: + ∞
      check:
        solve: x = x^2 - 2x + 2
        in: '[0 ; 1,5]'
      nudge: Le sens de variation permet d'écarter l'un des deux candidats.
      wrong:
        2: La suite part de 1,5. Monte-t-elle ou descend-elle ?
    d:
      expected: +∞
      unchecked: proved by contradiction, from the monotone convergence theorem
      nudge: Si la suite convergeait, sa limite pourrait-elle être l'un des deux candidats ?
      wrong:
        2: 'Tous les termes valent au moins 3 : la limite ne peut pas être plus petite.'
        3: C'est un minorant, et la suite s'en éloigne.
  solution: |
    a. Les deux membres valent $u_n^2 - 3u_n + 2$.
    b. Si $u_n$ tend vers un réel $\ell$, $u_{n+1}$ aussi. En passant à la limite dans a, on obtient $0 = (\ell - 1)(\ell - 2)$. Donc $\ell$ vaut 1 ou 2.
    c. L'encadrement est vrai au rang 0. Soit $n$ tel que $1 \le u_n \le 2$. Alors $0 \le (u_n - 1)^2 \le 1$, donc $1 \le u_{n+1} \le 2$. Par récurrence, il est vrai pour tout $n$.
    Ainsi $u_n - 1 \ge 0$ et $u_n - 2 \le 0$ : d'après a, la suite est décroissante. Minorée par 1, elle converge. Sa limite vérifie $\ell \le 1,5$, donc $\ell = 1$.
    d. Les deux facteurs de a sont positifs : la suite est croissante. Si elle était majorée, elle convergerait vers un réel $\ell \ge 3$, ce que b interdit.
    Elle est donc croissante et non majorée : elle tend vers $+\infty$.
- id: inverses-des-carres
  stars: 3
  statement: |
    Pour $n \ge 1$, on pose :
    $$S_n = 1 + \frac{1}{2^2} + \dots + \frac{1}{n^2}$$
    $$T_n = 1 + \frac{1}{\sqrt{2}} + \dots + \frac{1}{\sqrt{n}}$$
    a. Montre que $(S_n)$ est croissante.
    b. Justifie que $\frac{1}{(n + 1)^2} \le \frac{1}{n} - \frac{1}{n + 1}$, puis démontre que $S_n \le 2 - \frac{1}{n}$ pour tout $n \ge 1$.
    c. La suite $(S_n)$ converge-t-elle ?
    d. Montre que $T_n \ge \sqrt{n}$. Quelle est la limite de $(T_n)$ ?
  hint: |
    Pour b, réduis la différence au même dénominateur, puis raisonne par récurrence. Pour d, compare chaque terme de la somme au plus petit d'entre eux.
  parts:
    a:
      section: convergence-monotone
      criteria: $S_{n+1} - S_n = \frac{1}{(n + 1)^2}$, qui est positif.
      nudge: Quel terme ajoute-t-on pour passer de $S_n$ à $S_{n+1}$ ?
    b:
      criteria:
        - La différence vaut $\frac{1}{n(n + 1)}$, et $n(n + 1) \le (n + 1)^2$.
        - La récurrence commence au rang 1.
        - Pour l'hérédité, on ajoute membre à membre l'hypothèse et la première inégalité.
      nudge: Réduis au même dénominateur, puis compare les dénominateurs. Cette inégalité servira dans l'hérédité.
    c:
      right: Oui, vers un réel au plus égal à 2
      wrong:
        Oui, vers 0, comme son dernier terme: C'est le terme ajouté qui tend vers 0. La somme vaut au moins 1.
        Non, car elle est strictement croissante: 'Une suite croissante peut converger : relis la question b.'
      nudge: Déduis de b un majorant qui ne dépend pas de $n$.
    d1:
      section: comparaison
      ask: L'inégalité
      criteria: Chacun des $n$ termes vaut au moins $\frac{1}{\sqrt{n}}$, et $\frac{n}{\sqrt{n}} = \sqrt{n}$.
      nudge: Combien la somme a-t-elle de termes, et lequel est le plus petit ?
    d2:
      ask: La limite de $(T_n)$
      expected: +∞
      check: \lim_{x \to +\infty} \sqrt{x}
      nudge: Cherche la limite du minorant, puis compare.
      wrong:
        0: C'est la limite du dernier terme, pas celle de la somme.
  solution: |
    a. $S_{n+1} - S_n = \frac{1}{(n + 1)^2} > 0$, donc la suite est croissante.
    b. La différence $\frac{1}{n} - \frac{1}{n + 1}$ vaut $\frac{1}{n(n + 1)}$. Comme $0 < n(n + 1) \le (n + 1)^2$, elle est supérieure à $\frac{1}{(n + 1)^2}$.
    Au rang 1, $S_1 = 1$ et $2 - \frac{1}{1} = 1$. Soit $n \ge 1$ tel que $S_n \le 2 - \frac{1}{n}$. En ajoutant membre à membre l'inégalité précédente :
    $$S_{n+1} \le 2 - \frac{1}{n + 1}$$
    Par récurrence, la majoration est vraie pour tout $n \ge 1$.
    c. La suite est croissante et majorée par 2, donc elle converge. Sa limite est au plus 2, mais rien ne dit qu'elle vaut 2 : elle est en fait proche de 1,645.
    d. Chacun des $n$ termes de $T_n$ est au moins égal à $\frac{1}{\sqrt{n}}$. Donc $T_n \ge \frac{n}{\sqrt{n}}$, soit $T_n \ge \sqrt{n}$. Par comparaison, $T_n$ tend vers $+\infty$.
