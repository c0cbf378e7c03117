- id: taux
  kind: definition
  title: Taux de variation et sécante
  keywords: [taux d'accroissement]
  body: |
    Soit $f$ une fonction définie sur un intervalle $I$, et $a$ et $b$ deux réels distincts de $I$. Le **taux de variation** de $f$ entre $a$ et $b$ est le quotient :
    $$\frac{f(b) - f(a)}{b - a}$$
    C'est le coefficient directeur, ou **pente**, de la droite passant par les points $A$ et $B$ de la courbe d'abscisses $a$ et $b$. Cette droite est une **sécante** à la courbe.
    Pour la fonction carré, le taux de variation entre $1$ et $3$ vaut $\frac{9 - 1}{3 - 1} = 4$.
  figure: secante
  tutor: |
    Imagine un sentier de montagne. Le taux de variation, c'est le dénivelé divisé par la distance horizontale. Il résume le trajet de $A$ à $B$, sans rien dire des bosses entre les deux.
- id: nombre-derive
  kind: definition
  title: Le nombre dérivé
  keywords: [dérivabilité, limite du taux d'accroissement]
  body: |
    Pour étudier $f$ tout près de $a$, on prend $b = a + h$ dans $I$, avec $h \ne 0$. Le taux de variation devient :
    $$\frac{f(a + h) - f(a)}{h}$$
    Si ce taux se rapproche aussi près que l'on veut d'un nombre réel quand $h$ se rapproche de $0$, on dit que $f$ est **dérivable** en $a$. Ce réel est le **nombre dérivé** de $f$ en $a$, noté $f'(a)$. On écrit :
    $$f'(a) = \lim_{h \to 0} \frac{f(a + h) - f(a)}{h}$$
    Pour la fonction carré et $a = 1$, le taux vaut $\frac{(1 + h)^2 - 1}{h} = 2 + h$.
    | $h$ | $0,1$ | $0,01$ | $-0,01$ | $-0,1$ |
    | Taux | $2,1$ | $2,01$ | $1,99$ | $1,9$ |
    Quand $h$ tend vers $0$, ce taux tend vers $2$. Donc $f'(1) = 2$.
  mood: thinking
  tutor: |
    Pourquoi ne pas prendre $h = 0$ tout de suite ? Parce qu'on diviserait par zéro. Alors je ruse : je simplifie d'abord par $h$, et seulement ensuite je regarde vers quoi le résultat se dirige.
- id: calculer
  kind: method
  title: Calculer un nombre dérivé
  body: |
    Soit $f(x) = x^2 - 3x$. Montrons que $f$ est dérivable en $4$ et calculons $f'(4)$.
  steps:
    - |
      Calcule $f(a)$ : ici, $f(4) = 16 - 12 = 4$.
    - |
      Calcule $f(a + h)$ en remplaçant **chaque** $x$ par $4 + h$, entre parenthèses.
      $$f(4 + h) = (4 + h)^2 - 3(4 + h)$$
      $$f(4 + h) = h^2 + 5h + 4$$
    - |
      Forme le taux pour $h \ne 0$, puis simplifie par $h$.
      $$\frac{f(4 + h) - f(4)}{h} = \frac{h^2 + 5h}{h}$$
      Il vaut donc $h + 5$.
    - |
      Conclus : « Quand $h$ tend vers $0$, $h + 5$ tend vers $5$. Donc $f$ est dérivable en $4$ et $f'(4) = 5$. »
    - |
      Si l'abscisse est inconnue, garde la lettre $a$ : le même calcul donne le taux $2a - 3 + h$, donc $f'(a) = 2a - 3$. Pour savoir où la pente vaut $9$, résous $2a - 3 = 9$ : c'est en $a = 6$.
  tutor: |
    Avec un polynôme, tous les termes sans $h$ doivent disparaître du numérateur. S'il t'en reste un, inutile d'aller plus loin : relis ton développement, et surtout le double produit.
- id: avec-quotient
  kind: example
  title: Un nombre dérivé de la fonction inverse
  body: |
    Soit $f(x) = \frac{1}{x}$ sur $]0 ; +\infty[$. Calculons $f'(2)$. On prend $h \ne 0$ tel que $2 + h > 0$.
  steps:
    - |
      On écrit la différence $f(2 + h) - f(2)$ avec un seul dénominateur.
      $$\frac{1}{2 + h} - \frac{1}{2} = \frac{2 - (2 + h)}{2(2 + h)}$$
    - |
      Le numérateur vaut $-h$. On divise par $h$.
      $$\frac{f(2 + h) - f(2)}{h} = \frac{-1}{2(2 + h)}$$
    - |
      Quand $h$ tend vers $0$, le dénominateur tend vers $4$. Donc $f$ est dérivable en $2$ et $f'(2) = -\frac{1}{4}$.
  tutor: |
    Les fractions à trois étages donnent le vertige. Je traite donc le numérateur seul, dans son coin. Quand $h$ y apparaît en facteur, la division se fait en un geste.
- id: avec-racine
  kind: example
  title: Un nombre dérivé de la racine carrée
  keywords: [quantité conjuguée]
  body: |
    Soit $f(x) = \sqrt{x}$. Calculons $f'(1)$, avec $h \ne 0$ et $h > -1$.
  steps:
    - |
      Le numérateur du taux est $\sqrt{1 + h} - 1$. Multiplié par $\sqrt{1 + h} + 1$, il donne $(1 + h) - 1 = h$.
    - |
      On multiplie donc en haut et en bas par cette somme, puis on simplifie par $h$.
      $$\frac{\sqrt{1 + h} - 1}{h} = \frac{1}{\sqrt{1 + h} + 1}$$
    - |
      Quand $h$ tend vers $0$, le dénominateur tend vers $2$. Donc $f'(1) = \frac{1}{2}$.
  tutor: |
    Ici, $h$ est enfermé sous la racine. L'identité $(a - b)(a + b) = a^2 - b^2$ est la clé qui le fait sortir.
- id: tangente
  kind: diagram
  title: Des sécantes à la tangente
  body: |
    Le point $A$ de la courbe, d'abscisse $a$, est fixe. Le point $M$, d'abscisse $a + h$, se rapproche de $A$ quand $h$ tend vers $0$. Si $f$ est dérivable en $a$, la pente de la sécante $(AM)$ tend vers $f'(a)$.
    **Définition.** Si $f$ est dérivable en $a$, la **tangente** à sa courbe au point d'abscisse $a$ est la droite qui passe par $A(a ; f(a))$ et qui a pour coefficient directeur $f'(a)$.
    En particulier, la tangente est horizontale si et seulement si $f'(a) = 0$. Une tangente peut traverser la courbe ou la recouper plus loin.
    Si la tangente monte de gauche à droite, $f'(a) > 0$ ; si elle descend, $f'(a) < 0$.
    Le point $A$ est à la fois sur la courbe et sur la tangente. Par exemple, une tangente d'équation $y = 3x + 1$ à l'abscisse $2$ donne $f(2) = 3 \times 2 + 1 = 7$.
  figure: secantes-tangente
  mood: warning
  tutor: |
    Une apostrophe change tout. $f(a)$ est une altitude : à quelle hauteur suis-je ? $f'(a)$ est une pente : est-ce que ça grimpe ? Au sommet d'une colline, l'altitude est grande et la pente est nulle.
- id: pentes-python
  kind: example
  title: Les pentes des sécantes avec Python
  keywords: [algorithme]
  body: |
    Pour $f(x) = x^2 - 3x$, dressons la liste des pentes des sécantes entre les abscisses $4$ et $4 + h$.
  steps:
    - |
      L'écart `h` vaut d'abord cinq pas, puis il diminue d'un pas à chaque tour.
      ```python
      def f(x):
          return x**2 - 3*x

      def pentes(a, pas):
          L = []
          for k in range(5):
              h = (5 - k) * pas
              t = (f(a + h) - f(a)) / h
              L.append(round(t, 4))
          return L

      print(pentes(4, 0.01))
      ```
      ```output
      [5.05, 5.04, 5.03, 5.02, 5.01]
      ```
    - |
      Les pentes se rapprochent de $5$ : on retrouve $f'(4)$, la pente de la tangente.
  tutor: |
    Ma boucle s'arrête un pas avant $h = 0$ : moi non plus, je ne sais pas diviser par zéro. La liste suggère la limite, le calcul la prouve.
- id: lire
  kind: method
  title: Lire un nombre dérivé sur un graphique
  keywords: [coefficient directeur, pente, lecture graphique]
  body: |
    La droite $T$ est la tangente à la courbe de $f$ au point $A$. Lisons $f(2)$ et $f'(2)$.
  figure: lire-echelles
  steps:
    - |
      Regarde les graduations : un carreau vaut $1$ en abscisse, mais $10$ en ordonnée.
    - |
      Lis les coordonnées du point de contact : $A(2 ; 20)$. Donc $f(2) = 20$.
    - |
      Cherche un second point **de la tangente** sur un nœud du quadrillage : $B(4 ; 50)$.
    - |
      Calcule la pente avec les coordonnées.
      $$f'(2) = \frac{50 - 20}{4 - 2} = 15$$
    - |
      Contrôle le signe : la tangente monte de gauche à droite, donc sa pente est positive.
  mood: warning
  tutor: |
    Trois carreaux vers le haut pour deux vers la droite, donc $1,5$ ? Non ! Ici, trois carreaux de haut valent 30. Lis les nombres sur les axes au lieu de compter les carreaux.
- id: tracer
  kind: method
  title: Tracer une tangente
  body: |
    On sait que $f(1) = 3$ et $f'(1) = -\frac{2}{3}$. Traçons la tangente au point d'abscisse $1$.
  figure: tracer
  steps:
    - |
      Place le point de contact $A(1 ; 3)$.
    - |
      Traduis la pente : quand l'abscisse augmente de $3$, l'ordonnée diminue de $2$. Tu arrives en $B(4 ; 1)$.
    - |
      Trace la droite $(AB)$. Près de $A$, elle doit presque se confondre avec la courbe.
  tutor: |
    Une pente fractionnaire est un itinéraire. Le dénominateur dit de combien avancer, le numérateur de combien monter ou descendre. Pour une pente entière, j'avance simplement de 1.
- id: equation
  kind: definition
  title: Équation de la tangente
  body: |
    **Propriété.** Si $f$ est dérivable en $a$, la tangente à sa courbe au point d'abscisse $a$ a pour équation :
    $$y = f'(a)(x - a) + f(a)$$
    **Démonstration.** Sa pente est $f'(a)$, donc son équation s'écrit $y = f'(a)x + p$. Elle passe par $A(a ; f(a))$, donc $p = f(a) - f'(a) \times a$. On remplace $p$, puis on met $f'(a)$ en facteur.
    **Exemple.** Pour $f(x) = x^2 - 3x$, on a trouvé $f(4) = 4$ et $f'(4) = 5$. La tangente au point d'abscisse $4$ a pour équation $y = 5(x - 4) + 4$, soit :
    $$y = 5x - 16$$
    **Dans l'autre sens.** Si la tangente à la courbe de $g$ à l'abscisse $5$ a pour équation $y = 2x - 3$, sa pente donne $g'(5) = 2$, et le point de contact $g(5) = 2 \times 5 - 3 = 7$.
  mood: warning
  tutor: |
    C'est $x - a$ dans la parenthèse, pas $x$ tout seul. La droite $y = 5x + 4$ a la bonne pente, mais elle rate le point de contact. Remplace $x$ par $a$ dans ta réponse : tu dois retrouver $f(a)$.
- id: interpreter
  kind: example
  title: Vitesse instantanée et coût marginal
  body: |
    Un taux de variation mesure une évolution **moyenne**. Le nombre dérivé mesure une évolution **instantanée**.
  steps:
    - |
      **Une vitesse moyenne.** Une pierre lâchée d'une falaise parcourt $d(t) = 5t^2$ mètres en $t$ secondes. Entre les instants $2$ et $2 + h$, sa vitesse moyenne en m/s est :
      $$\frac{5(2 + h)^2 - 20}{h} = 20 + 5h$$
    - |
      **Une vitesse instantanée.** Quand $h$ tend vers $0$, on obtient $d'(2) = 20$. À l'instant $t = 2$, la pierre tombe à 20 m/s.
    - |
      **Un coût marginal.** Fabriquer $q$ lampes coûte $C(q) = q^2 + 400$ euros. Le taux de variation entre $30$ et $30 + h$ vaut $60 + h$, donc $C'(30) = 60$. C'est le **coût marginal** pour 30 lampes.
    - |
      Il donne une valeur approchée du coût d'une lampe de plus : environ 60 €. Le coût exact de la 31e lampe est $C(31) - C(30) = 61$ euros.
  tutor: |
    Sur un trajet, la moyenne se calcule à l'arrivée. Le compteur, lui, affiche le nombre dérivé. Pour l'unité, je divise celle des ordonnées par celle des abscisses : des mètres par seconde, des euros par lampe.
- id: approximation
  kind: example
  title: Approcher une image grâce à la tangente
  keywords: [approximation affine, approximation linéaire]
  body: |
    Près du point de contact, la courbe est très proche de sa tangente. Si $f$ est dérivable en $a$ et si $h$ est proche de $0$, on a l'**approximation linéaire** :
    $$f(a + h) \approx f(a) + f'(a) \times h$$
    Estimons $\frac{1}{2,04}$ sans poser de division.
  steps:
    - |
      On choisit $f(x) = \frac{1}{x}$ et un réel voisin dont l'image est simple : $a = 2$. L'écart est $h = 0,04$.
    - |
      On connaît $f(2) = 0,5$, et on a calculé $f'(2) = -0,25$.
    - |
      L'approximation donne $0,5 - 0,25 \times 0,04 = 0,49$.
    - |
      Donc $\frac{1}{2,04} \approx 0,49$. La division donnerait environ $0,4902$ : l'erreur est inférieure à un millième.
  mood: thinking
  tutor: |
    La Terre est ronde, mais ta rue paraît plate. De même, une courbe vue de très près ressemble à sa tangente. Cela ne vaut que dans le voisinage : avec un grand $h$, l'estimation peut être très mauvaise.
