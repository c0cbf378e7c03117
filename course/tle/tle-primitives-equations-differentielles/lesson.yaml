- id: vocabulaire
  kind: definition
  title: Quand l'inconnue est une fonction
  keywords: [équation différentielle, équa diff, primitive]
  body: |
    Une **équation différentielle** est une équation dont l'inconnue est une fonction, souvent notée $y$, et où figure sa dérivée $y'$. Une **solution** sur un intervalle $I$ est une fonction dérivable sur $I$ qui vérifie l'égalité pour tout $x$ de $I$.
    Soit $f$ une fonction définie sur $I$. Une **primitive** de $f$ sur $I$ est une solution de l'équation $y' = f$ : c'est une fonction $F$ dérivable sur $I$ telle que, pour tout $x$ de $I$ :
    $$F'(x) = f(x)$$
    Par exemple, $x \mapsto x^3 + 7$ est une primitive de $x \mapsto 3x^2$ sur $\R$.
    Le **signe** de $f$ donne donc les **variations** de $F$ : si $f(x) = x - 4$, toute primitive décroît sur $]-\infty ; 4]$, puis croît.
    **Théorème (admis ici).** Toute fonction continue sur un intervalle admet des primitives sur cet intervalle.
  tutor: |
    Dériver, c'est passer du compteur kilométrique au compteur de vitesse. Chercher une primitive, c'est le trajet inverse : je connais la vitesse à chaque instant et je reconstitue la distance.
- id: verifier
  kind: method
  title: Vérifier une solution ou une primitive
  body: |
    Vérifions que la fonction $g$ définie sur $\R$ par $g(x) = x\e^{3x}$ est solution de l'équation $y' - 3y = \e^{3x}$.
  steps:
    - |
      Justifie que $g$ est dérivable, comme produit de fonctions dérivables, et calcule sa dérivée.
      $$g'(x) = \e^{3x} + 3x\e^{3x}$$
    - |
      Calcule un seul membre, en remplaçant $y$ par $g(x)$ et $y'$ par $g'(x)$.
      $$g'(x) - 3g(x) = \e^{3x} + 3x\e^{3x} - 3x\e^{3x}$$
    - |
      Conclus : « Pour tout réel $x$, $g'(x) - 3g(x) = \e^{3x}$, donc $g$ est solution. »
    - |
      Pour une primitive proposée, il suffit de la dériver. Sur $]0 ; +\infty[$, $F(x) = x\ln x - x$ donne $F'(x) = \ln x + 1 - 1 = \ln x$ : $F$ est une primitive de $\ln$.
  tutor: |
    Quand l'énoncé te fournit la fonction, tu n'as rien à résoudre : dérive et remplace. Mais l'égalité doit tenir pour tout $x$. Un essai en 0 ne prouve pas qu'elle est vraie partout.
- id: identifier
  kind: example
  title: Trouver les coefficients d'une forme donnée
  keywords: [identification]
  body: |
    Cherchons une primitive de $f(x) = (2x + 9)\e^x$ de la forme $F(x) = (ax + b)\e^x$.
  steps:
    - |
      On dérive, puis on factorise : $F'(x) = (ax + a + b)\e^x$.
    - |
      Pour avoir $F' = f$, il suffit que $a = 2$ et $a + b = 9$.
    - |
      Donc $b = 7$ et $F(x) = (2x + 7)\e^x$.
  tutor: |
    Je trie comme du courrier : les termes en $x$ d'un côté, les constantes de l'autre. Chaque pile me donne une équation.
- id: constante
  kind: diagram
  title: Des primitives à une constante près
  body: |
    **Propriété.** Si $F$ est une primitive de $f$ sur un **intervalle** $I$, les primitives de $f$ sur $I$ sont les fonctions $x \mapsto F(x) + C$, où $C$ est un réel.
    **Démonstration.** Ces fonctions ont bien pour dérivée $f$. Réciproquement, si $G$ est une primitive de $f$, alors $(G - F)' = f - f = 0$ sur l'intervalle $I$, donc $G - F$ est constante.
    Pour $x_0$ dans $I$ et $y_0$ réel, il existe donc **une seule** primitive qui prend la valeur $y_0$ en $x_0$.
    La figure montre trois primitives $x \mapsto \frac{x^2}{2} + C$ de $x \mapsto x$. Celle dont la courbe passe par $A(2 ; 3)$ vérifie $2 + C = 3$, soit $C = 1$.
  figure: famille-primitives
  mood: thinking
  tutor: |
    Fais glisser une courbe vers le haut : ses pentes ne changent pas. La dérivée ignore donc l'altitude de départ. Pour la retrouver, il me faut un point.
- id: usuelles
  kind: definition
  title: Primitives des fonctions de référence
  keywords: [tableau des primitives, primitives usuelles]
  body: |
    On lit le tableau des dérivées à l'envers.
    | $f(x)$ | $F(x)$ | Intervalle |
    | $k$ | $kx$ | $\R$ |
    | $x^n$, $n \in \N$ | $\frac{x^{n+1}}{n + 1}$ | $\R$ |
    | $\frac{1}{x}$ | $\ln x$ | $]0 ; +\infty[$ |
    | $\frac{1}{x^2}$ | $-\frac{1}{x}$ | sans 0 |
    | $\frac{1}{\sqrt{x}}$ | $2\sqrt{x}$ | $]0 ; +\infty[$ |
    | $\e^x$ | $\e^x$ | $\R$ |
    La formule pour $x^n$ reste vraie pour un entier $n \le -2$, sur un intervalle qui ne contient pas 0.
    Si $F$ et $G$ sont des primitives de $f$ et $g$, alors $F + G$ est une primitive de $f + g$, et $kF$ une primitive de $kf$ pour tout réel $k$.
    Ainsi, $x \mapsto 8x^3 - 5x + 2$ a pour primitive $x \mapsto 2x^4 - \frac{5}{2}x^2 + 2x$.
  mood: warning
  tutor: |
    Ta main a l'habitude de dériver : devant $x^3$, elle écrit $3x^2$. Ici, on va dans l'autre sens, vers $\frac{x^4}{4}$. Dérive toujours ta réponse : tu dois retomber sur la fonction de départ.
- id: composees
  kind: method
  title: Reconnaître une forme composée
  keywords: [primitive d'une composée, u prime sur u]
  body: |
    Si $u$ et $v$ sont dérivables et si $v \circ u$ est définie sur $I$, alors $u' \times (v' \circ u)$ a pour primitive $v \circ u$. En particulier :
    | Fonction | Primitive | Condition |
    | $u'\e^u$ | $\e^u$ | aucune |
    | $u'u^n$ | $\frac{u^{n+1}}{n + 1}$ | $n \in \N$ |
    | $\frac{u'}{u}$ | $\ln u$ | $u > 0$ |
    | $\frac{u'}{u^2}$ | $-\frac{1}{u}$ | $u$ ne s'annule pas |
    | $\frac{u'}{\sqrt{u}}$ | $2\sqrt{u}$ | $u > 0$ |
    Cherchons une primitive sur $\R$ de $f(x) = x(x^2 + 4)^3$.
  steps:
    - |
      Repère la fonction intérieure et dérive-la : $u(x) = x^2 + 4$ et $u'(x) = 2x$.
    - |
      Fais apparaître $u'$, en compensant par un facteur **constant**.
      $$f(x) = \frac{1}{2} \times 2x(x^2 + 4)^3$$
    - |
      Applique la formule de $u'u^3$.
      $$F(x) = \frac{1}{2} \times \frac{(x^2 + 4)^4}{4} = \frac{(x^2 + 4)^4}{8}$$
    - |
      Vérifie en dérivant : $F'(x) = \frac{4 \times 2x(x^2 + 4)^3}{8} = f(x)$. De la même façon, pour $a \ne 0$, $x \mapsto \e^{ax}$ a pour primitive $x \mapsto \frac{1}{a}\e^{ax}$.
    - |
      Le facteur $u'$ peut se cacher dans un quotient. Sur $]0 ; +\infty[$, $\frac{(\ln x)^3}{x}$ s'écrit $u'u^3$ avec $u = \ln$ : une primitive est $\frac{(\ln x)^4}{4}$.
  mood: warning
  tutor: |
    Un produit ne se traite pas facteur par facteur. Essaie avec $x \times x$ : tu obtiendrais $\frac{x^2}{2} \times \frac{x^2}{2}$, dont la dérivée est $x^3$, pas $x^2$. Développe, ou cherche un $u'$.
- id: homogene
  kind: definition
  title: L'équation y' = ay
  keywords: [équation homogène, équa diff]
  body: |
    **Théorème.** Soit $a$ un réel. Les solutions sur $\R$ de $y' = ay$ sont les fonctions :
    $$x \mapsto C\e^{ax}, \quad C \in \R$$
    **Démonstration.** Une telle fonction a pour dérivée $x \mapsto aC\e^{ax}$ : elle est solution. Réciproquement, soit $f$ une solution et $h(x) = f(x)\e^{-ax}$. Alors :
    $$h'(x) = (f'(x) - af(x))\e^{-ax} = 0$$
    Donc $h$ est une constante $C$, et $f(x) = C\e^{ax}$.
    **Exemple.** Si une solution vérifie $f(0) = 4$ et $f(2) = 12$, alors $C = 4$ et $\e^{2a} = 3$, donc $a = \frac{\ln 3}{2}$.
    D'après le théorème, la somme de deux solutions est encore une solution, de même que le produit d'une solution par un réel. La figure montre quelques solutions selon le signe de $a$.
  figure: allures
  tutor: |
    $y' = ay$ dit que la vitesse d'évolution est proportionnelle à la quantité. Deux fois plus de bactéries, deux fois plus de divisions. Et $C$ se lit facilement : c'est la valeur en 0.
- id: affine
  kind: diagram
  title: L'équation y' = ay + b
  keywords: [solution constante, équa diff]
  body: |
    Soit $a$ et $b$ deux réels, avec $a \ne 0$. L'équation $y' = ay + b$ a une seule **solution constante** : sa valeur $k$ vérifie $0 = ak + b$, donc $k = -\frac{b}{a}$.
    **Théorème.** Les solutions sur $\R$ de $y' = ay + b$ sont les fonctions :
    $$x \mapsto C\e^{ax} - \frac{b}{a}, \quad C \in \R$$
    **Démonstration.** Comme $b = -ak$, l'équation s'écrit $(y - k)' = a(y - k)$. Elle signifie donc que $y - k$ est de la forme $x \mapsto C\e^{ax}$.
    Pour tous réels $x_0$ et $y_0$, une seule solution vérifie la **condition initiale** $y(x_0) = y_0$, car celle-ci fixe $C$.
    Si $a < 0$, toutes les solutions tendent vers $-\frac{b}{a}$ en $+\infty$.
    **Retrouver l'équation.** Si une solution tend vers 5 en $+\infty$, alors $0 = 5a + b$. Si elle vaut 2 en 0 avec une pente de 9, alors $9 = 2a + b$. D'où $a = -3$ et $b = 15$.
    Voici des solutions $x \mapsto C\e^{-x} + 2$ de $y' = -y + 2$.
  figure: equilibre
  mood: warning
  tutor: |
    C'est $-\frac{b}{a}$, pas $\frac{b}{a}$. Plutôt que de parier sur le signe, je remplace $y'$ par 0 et je résous. Pour $y' = 2y + 6$, l'équation $0 = 2k + 6$ me donne $k = -3$.
- id: condition-initiale
  kind: method
  title: Résoudre avec une condition initiale
  body: |
    Déterminons la solution $f$ de l'équation $2y' + 6y = 12$ telle que $f(0) = 7$.
  steps:
    - |
      Isole $y'$ pour lire $a$ et $b$ : $y' = -3y + 6$, donc $a = -3$ et $b = 6$.
    - |
      Cherche la solution constante : $0 = -3k + 6$ donne $k = 2$.
    - |
      Écris la forme générale : « Il existe un réel $C$ tel que $f(x) = C\e^{-3x} + 2$ pour tout $x$. »
    - |
      Utilise la condition : $f(0) = C + 2 = 7$, donc $C = 5$.
    - |
      Conclus.
      $$f(x) = 5\e^{-3x} + 2$$
  mood: warning
  tutor: |
    La condition initiale s'utilise en dernier, sur la solution complète. Ici, $C$ ne vaut pas 7 : la constante 2 fournit déjà une partie de la valeur de départ.
- id: refroidissement
  kind: example
  title: Modéliser un refroidissement
  body: |
    Un thé à 90 °C est posé dans une pièce à 20 °C. Sa température $f(t)$, en degrés Celsius au bout de $t$ minutes, est solution de $y' = -0,1(y - 20)$. Quand atteint-elle 55 °C ?
  steps:
    - |
      On développe : $y' = -0,1y + 2$. La solution constante vaut 20, donc $f(t) = C\e^{-0,1t} + 20$.
    - |
      Comme $f(0) = 90$, on a $C = 70$.
      $$f(t) = 70\e^{-0,1t} + 20$$
    - |
      $f(t) = 55$ équivaut à $\e^{-0,1t} = \frac{1}{2}$, soit $-0,1t = -\ln 2$.
    - |
      On trouve $t = 10\ln 2 \approx 6,9$ : il faut attendre près de 7 minutes. À long terme, $f(t)$ tend vers 20, la température de la pièce.
      ![](the)
  tutor: |
    Lis l'équation comme une phrase : plus le thé est chaud par rapport à la pièce, plus il refroidit vite. Si ta formule l'emmène vers $-20$ degrés, le bon sens te signale une erreur de signe.
- id: second-membre
  kind: example
  title: L'équation y' = ay + f
  keywords: [solution particulière, second membre]
  body: |
    **Théorème.** Soit $a$ un réel et $f$ une fonction définie sur un intervalle $I$. Si $p$ est une **solution particulière** de $y' = ay + f$ sur $I$, les solutions sont les fonctions :
    $$x \mapsto C\e^{ax} + p(x), \quad C \in \R$$
    On admet ce résultat dans le cas général. Démontrons-le pour l'équation $(E)$ : $y' = 2y - 4x$, avec $p(x) = 2x + 1$.
  steps:
    - |
      On vérifie que $p$ est solution : $p'(x) = 2$ et $2p(x) - 4x = 4x + 2 - 4x = 2$.
    - |
      Une fonction dérivable $g$ est solution de $(E)$ si et seulement si $g'(x) = 2g(x) - 4x$ pour tout $x$. En soustrayant $p'(x) = 2p(x) - 4x$, cela équivaut à :
      $$(g - p)' = 2(g - p)$$
    - |
      Autrement dit, $g - p$ est solution de $y' = 2y$ : il existe un réel $C$ tel que $g(x) - p(x) = C\e^{2x}$.
    - |
      Les solutions de $(E)$ sont les fonctions $x \mapsto C\e^{2x} + 2x + 1$. Celle qui s'annule en 0 vérifie $C + 1 = 0$, soit $C = -1$.
    - |
      Si $p$ n'est pas donnée, on la cherche sous la forme indiquée, ici $p(x) = mx + q$. L'équation devient $m = (2m - 4)x + 2q$ pour tout $x$. Donc $2m - 4 = 0$ et $m = 2q$, soit $m = 2$ et $q = 1$.
  mood: thinking
  tutor: |
    C'est toujours le même plan : une solution connue, plus toutes celles de $y' = ay$. Pour $y' = ay + b$, la solution connue était simplement une constante.
- id: euler
  kind: example
  title: Approcher une solution par la méthode d'Euler
  keywords: [Python, algorithme]
  body: |
    Une équation différentielle donne la pente en chaque point. Depuis la condition initiale, on avance par petits pas $h$ en suivant la tangente :
    $$y(x + h) \approx y(x) + h \times y'(x)$$
  steps:
    - |
      Pour le thé, $y' = -0,1y + 2$ et $y(0) = 90$. Cent pas de 0,1 minute donnent la température après 10 minutes. La valeur exacte est $70\e^{-1} + 20 \approx 45,75$.
      ```python
      y, h = 90, 0.1
      for k in range(100):
          y = y + h * (-0.1 * y + 2)
      print(round(y, 2))
      ```
      ```output
      45.62
      ```
    - |
      Pour $y' = f$, la pente dépend de $x$, qu'il faut faire avancer aussi. Approchons $F(1)$, où $F$ est la primitive de $x \mapsto \e^{-x^2}$ nulle en 0.
      ```python
      from math import exp
      x, y, h = 0, 0, 0.001
      for k in range(1000):
          y = y + h * exp(-x**2)
          x = x + h
      print(round(y, 3))
      ```
      ```output
      0.747
      ```
  tutor: |
    Aucune formule du cours ne donne cette primitive, et j'obtiens pourtant sa valeur approchée. Pour plus de précision, je raccourcis le pas.
