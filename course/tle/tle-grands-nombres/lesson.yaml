- id: linearite
  kind: definition
  title: Linéarité de l'espérance
  keywords: [somme de variables aléatoires]
  body: |
    Soit $X$ et $Y$ deux variables aléatoires sur un même univers fini. Leur **somme** $X + Y$ associe à chaque issue la somme de leurs deux valeurs.
    L'espérance, moyenne des valeurs pondérées par leurs probabilités, est **linéaire** (propriété admise). Pour tous réels $a$ et $b$ :
    $$E(X + Y) = E(X) + E(Y)$$
    $$E(aX + b) = aE(X) + b$$
    Aucune hypothèse d'indépendance n'est nécessaire. Par exemple, un dé équilibré à six faces a pour espérance $3,5$, donc la somme de deux dés a pour espérance $7$. Si l'on gagne 2 € par point de cette somme après avoir misé 15 €, l'espérance du gain est $2 \times 7 - 15 = -1$ €.
  tutor: |
    Douze minutes de bus en moyenne, puis cinq de marche : dix-sept en moyenne. C'est vrai même si tu cours quand le bus est en retard.
- id: variance
  kind: definition
  title: Variance d'un multiple et d'une somme
  keywords: [écart type, variables indépendantes]
  body: |
    La variance $V(X)$ est l'espérance de $(X - E(X))^2$ ; on admet qu'elle vaut aussi $E(X^2) - (E(X))^2$. L'écart type est $\sigma(X) = \sqrt{V(X)}$. Passer de $X$ à $aX + b$, avec $a$ et $b$ réels, multiplie les écarts à l'espérance par $a$, donc :
    $$V(aX + b) = a^2 V(X)$$
    $$\sigma(aX + b) = |a| \sigma(X)$$
    Deux variables $X$ et $Y$ sont **indépendantes** si, pour toutes valeurs $x$ et $y$, les évènements $X = x$ et $Y = y$ le sont. C'est le cas lorsqu'elles proviennent d'épreuves indépendantes.
    **Si $X$ et $Y$ sont indépendantes**, on admet que :
    $$V(X + Y) = V(X) + V(Y)$$
    Comme $V(-Y) = V(Y)$, leur différence $X - Y$ a aussi pour variance $V(X) + V(Y)$. Avec $V(X) = 2$ et $V(Y) = 5$, on obtient $V(3X - 2Y) = 9 \times 2 + 4 \times 5 = 38$.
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
    **Retrouver les paramètres.** Si $E(X) = 6$ et $V(X) = 4,2$, le quotient donne $1 - p = 0,7$. Donc $p = 0,3$ et $n = 20$.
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
    **Exemple.** Si $X$ vaut 1 avec la probabilité 0,75 et 5 sinon, $\mu = 0,75 + 1,25 = 2$ et $E(X^2) = 0,75 + 6,25 = 7$. Donc $V = 7 - 2^2 = 3$. Pour $n = 60$, $V(S_n) = 180$ et $V(M_n) = 0,05$.
  mood: thinking
  tutor: |
    Lancer dix dés, ce n'est pas multiplier un dé par dix. Dans le premier cas, les hasards se compensent en partie ; dans le second, un seul hasard est amplifié.
- id: tchebychev
  kind: diagram
  title: L'inégalité de Bienaymé-Tchebychev
  body: |
    **Théorème.** Si $X$ a pour espérance $\mu$ et pour variance $V$, alors pour tout réel $\delta > 0$ :
    $$P(|X - \mu| \ge \delta) \le \frac{V}{\delta^2}$$
    **Démonstration.** $V$ est la somme des termes positifs $(x - \mu)^2 P(X = x)$. Gardons seulement ceux où $|x - \mu| \ge \delta$ : chacun vaut au moins $\delta^2 P(X = x)$. Donc $V \ge \delta^2 P(|X - \mu| \ge \delta)$.
    L'évènement $|X - \mu| \ge \delta$ signifie que $X$ tombe dans l'une des deux zones colorées. Par passage au contraire :
    $$P(|X - \mu| < \delta) \ge 1 - \frac{V}{\delta^2}$$
    Si $\sigma > 0$, la probabilité de s'écarter de l'espérance d'au moins $2\sigma$ est donc au plus $\frac{1}{4}$, quelle que soit la loi.
    **D'un seul côté.** Si $\mu = 20$ et $V = 8$, l'évènement $X \ge 30$ entraîne $|X - 20| \ge 10$. Sa probabilité est donc au plus $\frac{8}{10^2} = 0,08$.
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
    - |
      Python permet cette comparaison. Pour $S_n$ de loi $\mathcal{B}(n ; p)$, il calcule $P(|S_n - np| > \sqrt{n})$, que l'inégalité majore par $p(1 - p)$, ici $0,25$.
      ```python
      from math import comb, sqrt
      n, p = 100, 0.5
      s = 0
      for k in range(n + 1):
          if abs(k - n * p) > sqrt(n):
              c = comb(n, k)
              s += c * p**k * (1-p)**(n-k)
      print(round(s, 3))
      ```
      ```output
      0.035
      ```
  mood: warning
  tutor: |
    Tu obtiens une garantie, pas la probabilité exacte. Écris « au moins » ou « au plus », jamais « égale » : la vraie valeur est souvent loin de la borne.
- id: concentration
  kind: method
  title: Choisir la taille d'un échantillon
  keywords: [inégalité de concentration]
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
    - |
      Si la taille est imposée, cherche la précision de la même façon. Pour $n = 2000$, $\frac{4}{2000\delta^2} \le 0,05$ équivaut à $\delta^2 \ge 0,04$, soit $\delta \ge 0,2$.
  tutor: |
    La précision coûte cher : pour un écart deux fois plus petit, cette inégalité réclame quatre fois plus de mesures.
- id: grands-nombres
  kind: diagram
  title: La loi des grands nombres
  keywords: [LGN, loi faible des grands nombres]
  body: |
    **Théorème.** Soit $M_n$ la moyenne d'un échantillon de taille $n$ d'une loi d'espérance $\mu$ et de variance $V$. Pour tout réel $\delta > 0$ :
    $$\lim_{n \to +\infty} P(|M_n - \mu| \ge \delta) = 0$$
    **Démonstration.** Cette probabilité est comprise entre $0$ et $\frac{V}{n\delta^2}$, qui tend vers $0$. Le théorème des gendarmes conclut.
    **Exemple.** Si $\mu = 3$, l'évènement $M_n \ge 3,2$ entraîne $|M_n - 3| \ge 0,2$ : sa probabilité tend vers 0.
    Pour une loi de Bernoulli, $M_n$ est la **fréquence** des succès : sur un grand échantillon, elle a de fortes chances d'être proche de $p$. Voici deux séries simulées de lancers d'une pièce équilibrée.
  figure: frequences
  mood: thinking
  tutor: |
    Après dix piles, la pièce ne te doit aucune face. Le hasard ne rattrape pas les écarts : il les dilue dans le grand nombre de lancers.
- id: sondage
  kind: example
  title: Estimer une proportion inconnue
  keywords: [sondage, fréquence]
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
- id: simuler
  kind: example
  title: Simuler une marche aléatoire et des échantillons
  keywords: [Python, algorithme, simulation]
  body: |
    Un pion part de 0. À chaque pas, il avance ou recule de 1, à pile ou face : c'est une **marche aléatoire**. Un pas a pour espérance $\mu = 0$ et pour écart type $\sigma = 1$.
  steps:
    - |
      Une marche de 100 pas est un échantillon de taille 100. La position finale est la somme des pas. Leur moyenne a pour écart type $\frac{\sigma}{\sqrt{100}} = 0,1$.
    - |
      On simule 500 marches. On affiche l'écart type des 500 moyennes (`pstdev`), puis la proportion de celles qui sont à au plus $k \times 0,1$ de $\mu$.
      ```python
      from random import choice
      from statistics import pstdev

      def marche(n):
          x = 0
          for i in range(n):
              x = x + choice([-1, 1])
          return x

      M = []
      for i in range(500):
          M.append(marche(100) / 100)
      print(round(pstdev(M), 3))
      for k in [1, 2, 3]:
          d = k / 10
          L = [m for m in M if abs(m) <= d]
          print(k, len(L) / 500)
      ```
      ```output
      0.098
      1 0.708
      2 0.98
      3 0.998
      ```
    - |
      Les résultats changent un peu à chaque exécution, mais l'écart type observé reste voisin de $0,1$. Pour $k = 2$, la proportion dépasse nettement $0,75$, le minorant que donne l'inégalité de concentration.
  tutor: |
    Je ne sais pas prévoir où finira un pion. Mais sur cinq cents, je sais à peu près combien resteront près du départ.
