- id: operations-directes
  stars: 1
  statement: |
    Détermine la limite de chaque suite, définie pour $n \ge 1$.
    a. $u_n = n^3 + \frac{2}{n}$
    b. $v_n = (4 - n)(n^2 + 1)$
    c. $w_n = \frac{6 + \frac{1}{n}}{\sqrt{n} + 2}$
  hint: |
    Cherche la limite de chaque morceau, puis applique la règle de la somme, du produit ou du quotient.
  answer: |
    a. $+\infty$ ; b. $-\infty$ ; c. $0$.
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
  answer: |
    a. $9$ ; b. $+\infty$ ; c. pas de limite.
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
  answer: |
    La limite est 2 ; à partir du rang 500.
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
  answer: |
    a. $-\infty$ ; b. $0$ ; c. $-\infty$ ; d. $0$.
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
  answer: |
    a. $3$ ; b. $-\infty$.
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
  answer: |
    Seule l'affirmation b est vraie.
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
  answer: |
    La limite est 16 ; la masse passe sous 20 t en 2035, mais jamais sous 15 t.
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
  answer: |
    Pour $u_0 = 1,5$, la limite est 1 ; pour $u_0 = 3$, elle est $+\infty$.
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
  answer: |
    $(S_n)$ converge vers un réel au plus égal à 2 ; $T_n$ tend vers $+\infty$.
  solution: |
    a. $S_{n+1} - S_n = \frac{1}{(n + 1)^2} > 0$, donc la suite est croissante.
    b. La différence $\frac{1}{n} - \frac{1}{n + 1}$ vaut $\frac{1}{n(n + 1)}$. Comme $0 < n(n + 1) \le (n + 1)^2$, elle est supérieure à $\frac{1}{(n + 1)^2}$.
    Au rang 1, $S_1 = 1$ et $2 - \frac{1}{1} = 1$. Soit $n \ge 1$ tel que $S_n \le 2 - \frac{1}{n}$. En ajoutant membre à membre l'inégalité précédente :
    $$S_{n+1} \le 2 - \frac{1}{n + 1}$$
    Par récurrence, la majoration est vraie pour tout $n \ge 1$.
    c. La suite est croissante et majorée par 2, donc elle converge. Sa limite est au plus 2, mais rien ne dit qu'elle vaut 2 : elle est en fait proche de 1,645.
    d. Chacun des $n$ termes de $T_n$ est au moins égal à $\frac{1}{\sqrt{n}}$. Donc $T_n \ge \frac{n}{\sqrt{n}}$, soit $T_n \ge \sqrt{n}$. Par comparaison, $T_n$ tend vers $+\infty$.
