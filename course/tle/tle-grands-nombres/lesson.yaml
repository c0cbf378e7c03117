- id: linearite
  kind: definition
  title: Linéarité de l'espérance
  body: |
    Soit $X$ et $Y$ deux variables aléatoires sur un même univers fini. Leur **somme** $X + Y$ associe à chaque issue la somme de leurs deux valeurs.
    L'espérance, moyenne des valeurs pondérées par leurs probabilités, est **linéaire**. Pour tous réels $a$ et $b$ :
    $$E(X + Y) = E(X) + E(Y)$$
    $$E(aX + b) = aE(X) + b$$
    Aucune hypothèse d'indépendance n'est nécessaire. Par exemple, un dé équilibré à six faces a pour espérance $3,5$, donc la somme de deux dés a pour espérance $7$.
  tutor: |
    Douze minutes de bus en moyenne, puis cinq de marche : dix-sept en moyenne. C'est vrai même si tu cours quand le bus est en retard.
- id: variance
  kind: definition
  title: Variance d'un multiple et d'une somme
  body: |
    La variance $V(X)$ est l'espérance de $(X - E(X))^2$ ; elle vaut aussi $E(X^2) - (E(X))^2$. L'écart type est $\sigma(X) = \sqrt{V(X)}$. Pour tous réels $a$ et $b$ :
    $$V(aX + b) = a^2 V(X)$$
    $$\sigma(aX + b) = |a| \sigma(X)$$
    Deux variables $X$ et $Y$ sont **indépendantes** si, pour toutes valeurs $x$ et $y$, les évènements $X = x$ et $Y = y$ le sont. C'est le cas lorsqu'elles proviennent d'épreuves indépendantes.
    **Si $X$ et $Y$ sont indépendantes**, alors :
    $$V(X + Y) = V(X) + V(Y)$$
    Comme $V(-Y) = V(Y)$, leur différence $X - Y$ a aussi pour variance $V(X) + V(Y)$.
  mood: warning
  tutor: |
    Une variance est faite de carrés, comme une aire. Triple les valeurs : elle est multipliée par neuf, pas par trois. Ajoute une constante : tout se décale, rien ne s'étale.
- id: decomposer
  kind: method
  title: Étudier une somme
  body: |
    La masse $X$ d'un pot vide a pour espérance 200 g et pour écart type 3 g. La masse $Y$ de miel, indépendante de $X$, a pour espérance 500 g et pour écart type 4 g. On étudie la masse $T$ du pot rempli.
  steps:
    - |
      Écris la variable comme une somme : $T = X + Y$.
    - |
      Utilise la linéarité : $E(T) = 200 + 500 = 700$ g.
    - |
      Cite l'indépendance, puis ajoute les **variances** : $V(T) = 3^2 + 4^2 = 25$.
    - |
      Prends la racine carrée à la fin : $\sigma(T) = 5$ g.
  mood: warning
  tutor: |
    Les écarts types ne s'ajoutent pas : trois et quatre donnent cinq, comme chez Pythagore. Un pot un peu lourd compense parfois un peu de miel en moins.
- id: binomiale
  kind: diagram
  title: Espérance et variance de la loi binomiale
  body: |
    **Théorème.** Si $X$ suit la loi $\mathcal{B}(n ; p)$ :
    $$E(X) = np$$
    $$V(X) = np(1 - p)$$
    **Démonstration.** On écrit $X = X_1 + \dots + X_n$, où $X_i$ vaut $1$ si l'épreuve numéro $i$ est un succès, et $0$ sinon. Chaque $X_i$ a pour espérance $p$ et pour variance $p - p^2 = p(1 - p)$. Les espérances s'ajoutent par linéarité, les variances par indépendance.
    Ci-dessous, $n = 16$ et $p = 0,5$ : l'espérance vaut $8$, la variance $4$ et l'écart type $2$. Les barres de $6$ à $10$ sont à au plus un écart type de l'espérance.
  figure: binomiale
  tutor: |
    Chaque épreuve glisse zéro ou un jeton dans une tirelire. L'espérance situe le centre du diagramme ; l'écart type renseigne sur sa largeur.
- id: echantillon
  kind: definition
  title: Somme et moyenne d'un échantillon
  body: |
    Un **échantillon** de taille $n$ de la loi de $X$ est une liste de $n$ variables **indépendantes** qui suivent toutes cette loi. On note $S_n$ leur somme et $M_n = \frac{S_n}{n}$ leur moyenne.
    Si $X$ a pour espérance $\mu$, pour variance $V$ et pour écart type $\sigma$ :
    | Indicateur | Somme | Moyenne |
    | Espérance | $n\mu$ | $\mu$ |
    | Variance | $nV$ | $\frac{V}{n}$ |
    | Écart type | $\sigma\sqrt{n}$ | $\frac{\sigma}{\sqrt{n}}$ |
    En effet, les $n$ variances s'ajoutent dans $S_n$. Diviser ensuite par $n$ divise la variance par $n^2$.
  mood: thinking
  tutor: |
    Lancer dix dés, ce n'est pas multiplier un dé par dix. Dans le premier cas, les hasards se compensent en partie ; dans le second, un seul hasard est amplifié.
- id: tchebychev
  kind: diagram
  title: L'inégalité de Bienaymé-Tchebychev
  body: |
    **Théorème.** Si $X$ a pour espérance $\mu$ et pour variance $V$, alors pour tout réel $\delta > 0$ :
    $$P(|X - \mu| \ge \delta) \le \frac{V}{\delta^2}$$
    L'évènement $|X - \mu| \ge \delta$ signifie que $X$ tombe dans l'une des deux zones colorées. Par passage au contraire :
    $$P(|X - \mu| < \delta) \ge 1 - \frac{V}{\delta^2}$$
    Si $\sigma > 0$, la probabilité de s'écarter de l'espérance d'au moins $2\sigma$ est donc au plus $\frac{1}{4}$, quelle que soit la loi.
  figure: ecart
  tutor: |
    Une petite variance tient la variable en laisse : les grands écarts restent possibles, mais ils sont forcément rares.
- id: minorer
  kind: example
  title: Minorer une probabilité
  body: |
    On lance $100$ fois une pièce équilibrée et on note $X$ le nombre de piles. Minorer $P(40 < X < 60)$.
  steps:
    - |
      La variable $X$ suit la loi $\mathcal{B}(100 ; 0,5)$, donc $E(X) = 50$ et $V(X) = 25$.
    - |
      L'encadrement s'écrit $|X - 50| < 10$.
    - |
      D'après l'inégalité de Bienaymé-Tchebychev, l'évènement contraire a une probabilité d'au plus $\frac{25}{10^2} = 0,25$.
    - |
      Donc $P(40 < X < 60) \ge 0,75$. Le calcul direct avec la loi binomiale donne environ $0,943$.
  mood: warning
  tutor: |
    Tu obtiens une garantie, pas la probabilité exacte. Écris « au moins » ou « au plus », jamais « égale » : la vraie valeur est souvent loin de la borne.
- id: concentration
  kind: method
  title: Choisir la taille d'un échantillon
  body: |
    Appliquée à la moyenne $M_n$, de variance $\frac{V}{n}$, l'inégalité précédente devient l'**inégalité de concentration**. Pour tout $\delta > 0$ :
    $$P(|M_n - \mu| \ge \delta) \le \frac{V}{n\delta^2}$$
    Des mesures indépendantes et de même loi ont pour écart type $2$. Combien en prendre pour que leur moyenne soit à moins de $0,5$ de $\mu$, avec une probabilité d'au moins $0,95$ ?
  steps:
    - |
      Repère la variance $V = 4$, la précision $\delta = 0,5$ et le risque accepté, $1 - 0,95 = 0,05$.
    - |
      Écris qu'il **suffit** d'avoir :
      $$\frac{4}{n \times 0,5^2} \le 0,05$$
    - |
      Résous : $n \ge \frac{16}{0,05}$, soit $n \ge 320$. Si le quotient n'est pas entier, prends l'entier supérieur.
    - |
      Conclus : « $320$ mesures suffisent. »
  tutor: |
    La précision coûte cher : pour un écart deux fois plus petit, cette inégalité réclame quatre fois plus de mesures.
- id: grands-nombres
  kind: diagram
  title: La loi des grands nombres
  body: |
    **Théorème.** Soit $M_n$ la moyenne d'un échantillon de taille $n$ d'une loi d'espérance $\mu$ et de variance $V$. Pour tout réel $\delta > 0$ :
    $$\lim_{n \to +\infty} P(|M_n - \mu| \ge \delta) = 0$$
    **Démonstration.** Cette probabilité est comprise entre $0$ et $\frac{V}{n\delta^2}$, qui tend vers $0$. Le théorème des gendarmes conclut.
    Pour une loi de Bernoulli, $M_n$ est la **fréquence** des succès : sur un grand échantillon, elle a de fortes chances d'être proche de $p$. Voici deux séries simulées de lancers d'une pièce équilibrée.
  figure: frequences
  mood: thinking
  tutor: |
    Après dix piles, la pièce ne te doit aucune face. Le hasard ne rattrape pas les écarts : il les dilue dans le grand nombre de lancers.
- id: sondage
  kind: example
  title: Estimer une proportion inconnue
  body: |
    On interroge $2000$ personnes pour estimer une proportion $p$ ; leur choix est assimilé à un tirage avec remise. Majorer le risque que la fréquence observée s'écarte de $p$ d'au moins $0,05$.
  steps:
    - |
      La fréquence est la moyenne d'un échantillon d'une loi de Bernoulli, d'espérance $p$ et de variance $p(1 - p)$.
    - |
      Le trinôme $p(1 - p)$ est maximal en $0,5$ : la variance est au plus $0,25$.
    - |
      D'après l'inégalité de concentration, le risque est au plus :
      $$\frac{0,25}{2000 \times 0,05^2} = 0,05$$
  tutor: |
    Tu ne connais pas la variance ? Prends le pire cas, celui du pile ou face. La garantie vaudra pour tous les autres.
