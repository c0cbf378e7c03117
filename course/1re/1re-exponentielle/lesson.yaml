- id: definition
  kind: definition
  title: Une fonction égale à sa dérivée
  keywords: [exp, nombre e]
  body: |
    **Théorème (admis).** Il existe une unique fonction $f$ dérivable sur $\R$ telle que $f' = f$ et $f(0) = 1$.
    On l'appelle **fonction exponentielle** et on la note $\exp$. Pour tout réel $x$ :
    $$\exp'(x) = \exp(x)$$
    En chaque point de sa courbe, le coefficient directeur de la tangente est donc égal à l'ordonnée. Au point $A(0 ; 1)$, la tangente a pour équation $y = x + 1$.
    On note $\e$ le nombre $\exp(1)$ : $\e \approx 2,718$.
  figure: courbe-exp
  tutor: |
    Pense à une boule de neige : plus elle est grosse, plus elle grossit vite. Pour l'exponentielle, la vitesse est exactement égale à la taille.
- id: regles
  kind: definition
  title: Règles de calcul
  keywords: [propriétés algébriques, relation fonctionnelle]
  body: |
    On admet que $\exp(a + b) = \exp(a) \times \exp(b)$ pour tous réels $a$ et $b$. C'est la règle des puissances : on note donc $\exp(x) = \e^x$, avec $\e^0 = 1$ et $\e^1 = \e$.
    Pour tous réels $a$ et $b$ et tout entier relatif $n$ :
    $$\e^{a+b} = \e^a \times \e^b$$
    $$\e^{-a} = \frac{1}{\e^a}$$
    $$\e^{a-b} = \frac{\e^a}{\e^b}$$
    $$(\e^a)^n = \e^{na}$$
    **Démonstration de la deuxième.** On a $\e^a \times \e^{-a} = \e^0 = 1$. Donc $\e^a$ n'est pas nul, et son inverse est $\e^{-a}$. La troisième en découle, car $\e^{a-b} = \e^a \times \e^{-b}$. La quatrième est admise.
  mood: warning
  tutor: |
    L'exponentielle change les sommes en produits. Tu as envie d'écrire $\e^a + \e^b$ à la place de $\e^{a+b}$ ? Essaie avec deux zéros : tu obtiens $2$ d'un côté et $1$ de l'autre.
- id: simplifier
  kind: example
  title: Transformer une expression
  body: |
    Pour tout réel $x$, simplifions $A = \frac{(\e^x)^3 \times \e^2}{\e^{x-1}}$, puis factorisons $B = \e^{2x} - 5\e^x$.
  steps:
    - |
      Au numérateur de $A$, on traite la puissance, puis le produit : $(\e^x)^3 \times \e^2 = \e^{3x+2}$.
    - |
      Pour le quotient, on soustrait **tout** l'exposant du dénominateur.
      $$A = \e^{3x + 2 - (x - 1)} = \e^{2x+3}$$
    - |
      L'expression $B$ est une différence : aucune règle ne permet de regrouper les exposants. Mais $\e^{2x} = \e^x \times \e^x$ fait apparaître un facteur commun.
      $$B = \e^x(\e^x - 5)$$
    - |
      Pour développer, les identités remarquables s'appliquent, avec $(\e^x)^2 = \e^{2x}$.
      $$(\e^x - 3)^2 = \e^{2x} - 6\e^x + 9$$
  tutor: |
    Remplace $\e$ par $10$ dans ta tête : tu connais déjà toutes ces règles depuis le collège. Et quand $\e$ est tout seul, son exposant caché est $1$.
- id: signe
  kind: definition
  title: Signe et sens de variation
  body: |
    **Propriété.** Pour tout réel $x$, $\e^x > 0$.
    En effet, $\e^x = \left(\e^{\frac{x}{2}}\right)^2$ est le carré d'un réel non nul.
    **Propriété.** La fonction exponentielle est **strictement croissante** sur $\R$, car sa dérivée, qui est elle-même, est strictement positive.
    Par conséquent, pour tous réels $a$ et $b$ :
    - $\e^a = \e^b$ équivaut à $a = b$ ;
    - $\e^a < \e^b$ équivaut à $a < b$.
    En particulier, $0 < \e^x < 1$ lorsque $x < 0$, et $\e^x > 1$ lorsque $x > 0$.
  mood: warning
  tutor: |
    Un moins dans l'exposant ne rend pas le nombre négatif : $\e^{-x}$ est un inverse, pas un opposé. Même $\e^{-100}$ reste au-dessus de zéro, de très peu.
- id: resoudre
  kind: method
  title: Résoudre une équation ou une inéquation
  body: |
    Résolvons dans $\R$ l'équation $\e^{2x-6} - 1 = 0$ et l'inéquation $\e^{4-x} \le \e$.
  steps:
    - |
      Écris chaque membre comme une seule exponentielle, grâce à $1 = \e^0$ et $\e = \e^1$. On obtient $\e^{2x-6} = \e^0$ et $\e^{4-x} \le \e^1$.
    - |
      Passe aux exposants en justifiant : « La fonction exponentielle est strictement croissante sur $\R$. » On obtient $2x - 6 = 0$ et $4 - x \le 1$.
    - |
      Résous et conclus. L'équation a pour solution $3$. L'inéquation équivaut à $x \ge 3$, donc $S = [3 ; +\infty[$.
    - |
      Si un membre est négatif ou nul, utilise plutôt le signe : $\e^x = -2$ n'a aucune solution, et $\e^x > -2$ est vraie pour tout réel $x$.
  tutor: |
    L'exponentielle respecte la file d'attente : personne ne double personne. Les exposants sont donc rangés dans le même ordre que leurs images.
- id: se-ramener
  kind: example
  title: Se ramener à un trinôme ou à un produit
  keywords: [changement de variable]
  body: |
    Résolvons dans $\R$ l'équation $\e^{2x} + 4\e^x - 5 = 0$, puis l'inéquation $(x - 2)(\e^x - 1) \le 0$.
  steps:
    - |
      On pose $X = \e^x$. L'équation devient $X^2 + 4X - 5 = 0$, de solutions $1$ et $-5$.
    - |
      On revient à $x$ : $\e^x = 1$ donne $x = 0$, et $\e^x = -5$ est impossible. La seule solution est $0$.
    - |
      Dans l'inéquation, $x - 2 > 0$ équivaut à $x > 2$, et $\e^x - 1 > 0$ équivaut à $\e^x > \e^0$, soit $x > 0$.
    - |
      Les facteurs sont de signes contraires entre $0$ et $2$, et le produit s'annule en ces deux réels. Donc $S = [0 ; 2]$.
  tutor: |
    Le grand $X$ n'est qu'un déguisement. Pense à le retirer à la fin : l'énoncé demande le petit $x$.
- id: derivee
  kind: definition
  title: Dériver avec un coefficient dans l'exposant
  keywords: [dérivée de l'exponentielle]
  body: |
    Soit $a$ un réel. La fonction définie par $f(t) = \e^{at}$ est dérivable sur $\R$, et :
    $$f'(t) = a\e^{at}$$
    | Fonction | Dérivée |
    | $\e^{3t}$ | $3\e^{3t}$ |
    | $\e^{-t}$ | $-\e^{-t}$ |
    | $40\e^{-0,5t}$ | $-20\e^{-0,5t}$ |
    L'exposant ne change pas. La formule de dérivation de $x^n$ ne s'applique pas ici, car la variable est dans l'exposant.
  mood: warning
  tutor: |
    N'oublie pas le facteur $a$ ! Passer de $t$ à $3t$, c'est lire le film en vitesse triple : toutes les vitesses sont multipliées par $3$.
- id: allures
  kind: diagram
  title: Croissance et décroissance exponentielles
  body: |
    Comme $\e^{at} > 0$, la dérivée $a\e^{at}$ a le signe de $a$.
    - Si $a > 0$, la fonction $t \mapsto \e^{at}$ est strictement **croissante** sur $\R$.
    - Si $a < 0$, elle est strictement **décroissante** sur $\R$.
    Toutes ces courbes sont au-dessus de l'axe des abscisses et passent par le point $(0 ; 1)$, où leur tangente a pour coefficient directeur $a$. Deux valeurs opposées de $a$ donnent des courbes symétriques par rapport à l'axe des ordonnées.
    Pour $f(t) = C\e^{at}$, on a $f(0) = C$ et $f'(0) = aC$. Si une telle courbe passe par $(0 ; 5)$ avec une tangente de pente $-10$, alors $C = 5$ et $a = -2$.
  figure: famille
  tutor: |
    Pour un croquis, je place le point de hauteur $1$ sur l'axe vertical. Le signe de $a$ me dit si je monte ou si je descends. Plus $a$ est loin de zéro, plus le départ est raide.
- id: etude
  kind: method
  title: Étudier une fonction avec une exponentielle
  body: |
    Étudions les variations de $f(x) = (x - 3)\e^x$ sur $\R$.
  steps:
    - |
      Reconnais un produit de fonctions dérivables : $u(x) = x - 3$ et $v(x) = \e^x$.
      $$f'(x) = 1 \times \e^x + (x - 3)\e^x$$
    - |
      Mets l'exponentielle en facteur.
      $$f'(x) = (x - 2)\e^x$$
    - |
      Rédige : « Pour tout réel $x$, $\e^x > 0$, donc $f'(x)$ a le signe de $x - 2$. »
    - |
      Dresse le tableau. Le minimum est $f(2) = -\e^2$ : garde cette valeur exacte.
      ![](tableau-produit)
    - |
      Fais de même pour un quotient. Avec $g(x) = \frac{\e^{2x}}{x + 1}$ sur $]-1 ; +\infty[$, le numérateur de la dérivée est $2\e^{2x}(x + 1) - \e^{2x}$.
      $$g'(x) = \frac{(2x + 1)\e^{2x}}{(x + 1)^2}$$
  tutor: |
    Une fois en facteur, l'exponentielle ne pèse plus sur le signe : elle vote toujours plus. C'est l'autre facteur qui décide.
- id: suites
  kind: definition
  title: Le lien avec les suites géométriques
  body: |
    Soit $a$ un réel. La suite définie sur $\N$ par $u_n = \e^{na}$ est **géométrique**, de premier terme $1$ et de raison $\e^a$.
    **Démonstration.** Pour tout $n$, $u_{n+1} = \e^{na + a} = \e^a \times u_n$.
    La formule des sommes géométriques s'applique si $a \ne 0$. Par exemple, $1 + \e^3 + \e^6 + \e^9 = \frac{1 - \e^{12}}{1 - \e^3}$.
    Une grandeur modélisée par $f(t) = C\e^{at}$, avec $C > 0$, vaut $C$ à l'instant $0$. Elle est **multipliée par** $\e^a$ à chaque unité de temps. Sa vitesse d'évolution est proportionnelle à sa valeur : $f'(t) = af(t)$.
    Ci-dessous, les points représentent la suite de terme général $\e^{0,4n}$.
  figure: suite-et-courbe
  mood: thinking
  tutor: |
    La suite géométrique prend une photo par heure. La fonction exponentielle, elle, filme en continu. C'est la même histoire, avec ce qui se passe entre les photos.
- id: modele
  kind: example
  title: Modéliser une décroissance
  body: |
    La masse de caféine dans le corps, en mg, est modélisée par $m(t) = 80\e^{-0,14t}$, où $t \ge 0$ est en heures. On donne $\e^{-0,14} \approx 0,87$ et $\e^{-0,7} \approx 0,5$. Décrivons son évolution.
  steps:
    - |
      Au départ, $m(0) = 80\e^0 = 80$ : le corps contient 80 mg de caféine.
    - |
      On a $m'(t) = -11,2\e^{-0,14t}$, qui est strictement négatif. La masse diminue.
    - |
      Chaque heure, elle est multipliée par $\e^{-0,14}$, soit environ $0,87$ : elle baisse d'environ 13 %.
    - |
      Comme $m(t + 5) = m(t) \times \e^{-0,7}$, elle est à peu près divisée par deux toutes les 5 heures. Il en reste environ 20 mg après 10 heures.
  tutor: |
    Perdre la moitié deux fois, ce n'est pas tout perdre : il reste un quart. Dans ce modèle, des durées égales donnent des pourcentages égaux.
- id: euler
  kind: example
  title: Approcher l'exponentielle par la méthode d'Euler
  keywords: [Python, algorithme, valeur approchée de e]
  body: |
    Construisons des valeurs approchées de l'exponentielle avec sa seule définition : $f' = f$ et $f(0) = 1$.
  steps:
    - |
      Pour un petit pas $h$, $f(a + h) \approx f(a) + hf'(a)$. Comme $f' = f$, avancer d'un pas revient à peu près à multiplier par $1 + h$.
    - |
      On va de $0$ à $1$ en $n$ pas de longueur $\frac{1}{n}$, en gardant les ordonnées.
      ```python
      def euler(n):
          y = 1
          L = [y]
          for k in range(n):
              y = y * (1 + 1 / n)
              L.append(round(y, 2))
          return L

      print(euler(5))
      ```
      ```output
      [1, 1.2, 1.44, 1.73, 2.07, 2.49]
      ```
    - |
      La dernière ordonnée, $\left(1 + \frac{1}{n}\right)^n$, approche $f(1) = \e$, d'autant mieux que $n$ est grand.
      ```python
      for n in [10, 100, 10000]:
          print(round((1 + 1 / n)**n, 3))
      ```
      ```output
      2.594
      2.705
      2.718
      ```
  tutor: |
    Je remplace la courbe par de petits segments, en corrigeant la pente à chaque pas. Plus mes pas sont courts, moins je m'égare.
