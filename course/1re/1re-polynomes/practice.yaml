calculator: false
questions:
  - id: developper
    section: definition
    prompt: |
      Quelle est la forme développée de $-2(x - 1)(x + 4)$ ?
    right: $-2x^2 - 6x + 8$
    wrong:
      - choice: $x^2 + 3x - 4$
        mistake: |
          Tu as bien développé les parenthèses, mais le facteur $-2$ a disparu.
      - choice: $-2x^2 + 3x - 4$
        mistake: |
          Seul $x^2$ a été multiplié par $-2$. Ce facteur porte sur les trois termes.
      - choice: $-2x^2 + 8$
        mistake: |
          Il manque les produits croisés $4x$ et $-x$ : deux parenthèses de deux termes donnent quatre produits.
    explanation: |
      On a $(x - 1)(x + 4) = x^2 + 3x - 4$. On multiplie chaque terme par $-2$, ce qui donne $-2x^2 - 6x + 8$.
    check: -2(x - 1)(x + 4)
  - id: lire-racines
    section: racines
    prompt: |
      Quelles sont les racines de la fonction $f$ définie sur $\R$ par $f(x) = 5(x + 6)(x - 2)$ ?
    right: $-6$ et $2$
    wrong:
      - choice: $-2$ et $6$
        mistake: |
          Tu as recopié les nombres des parenthèses. Or $x + 6$ s'annule pour $x = -6$.
      - choice: $-6$, $2$ et $5$
        mistake: |
          Tu as compté le coefficient parmi les racines. Le facteur 5 ne s'annule jamais : il ne donne pas de racine.
      - choice: $-30$ et $10$
        mistake: |
          Tu as multiplié les racines par 5. Ce facteur multiplie les images, mais ne déplace pas les racines.
    explanation: |
      Le produit est nul si et seulement si $x + 6 = 0$ ou $x - 2 = 0$, c'est-à-dire $x = -6$ ou $x = 2$.
    check:
      solve: 5(x + 6)(x - 2) = 0
  - id: lire-sommet
    section: sommet
    prompt: |
      Quelles sont les coordonnées du sommet de la parabole d'équation $y = -(x + 4)^2 + 7$ ?
    right: $(-4 ; 7)$
    wrong:
      - choice: $(4 ; 7)$
        mistake: |
          Tu as recopié le nombre de la parenthèse. Le carré s'annule pour $x = -4$, et non pour $x = 4$.
      - choice: $(-4 ; -7)$
        mistake: |
          Tu as changé aussi le signe de $7$. Le signe moins ne porte que sur le carré : l'ordonnée $7$ se lit telle quelle.
      - choice: $(0 ; -9)$
        mistake: |
          Tu as pris le point d'abscisse $0$. Le sommet est là où le carré s'annule.
    explanation: |
      On écrit $y = -(x - (-4))^2 + 7$. Donc $\alpha = -4$ et $\beta = 7$ : le sommet a pour coordonnées $(-4 ; 7)$.
    check:
      let:
        - f(x) = -(x + 4)^2 + 7
      test: f(X_1 - 1) = f(X_1 + 1) \land f(X_1) = X_2
  - id: nature-extremum
    section: variations
    prompt: |
      Quel est l'extremum de la fonction $f$ définie sur $\R$ par $f(x) = 4(x - 2)^2 - 9$ ?
    right: Un minimum égal à $-9$
    wrong:
      - choice: Un maximum égal à $-9$
        mistake: |
          Tu as inversé le rôle du signe de $a$. Avec $a = 4$, positif, la parabole est tournée vers le haut : son sommet est son point le plus bas.
      - choice: Un minimum égal à $2$
        mistake: |
          Tu as donné l'endroit où le minimum est atteint. Sa valeur est $f(2)$.
      - choice: Un minimum égal à $-36$
        mistake: |
          Tu as multiplié $-9$ par 4. Ce facteur ne porte que sur le carré.
    explanation: |
      Pour tout réel $x$, $4(x - 2)^2 \ge 0$, donc $f(x) \ge -9$. Comme $f(2) = -9$, le minimum de $f$ est $-9$.
    check:
      let:
        - f(x) = 4(x - 2)^2 - 9
      claims:
        minimum: f(2) = X \land f(3) > X
        maximum: f(2) = X \land f(3) < X
  - id: somme-des-racines
    section: somme-produit
    prompt: |
      Le trinôme $2x^2 - 10x + 3$ a deux racines. Quelle est leur somme ?
    right: $5$
    wrong:
      - choice: $-5$
        mistake: |
          Tu as calculé $\frac{b}{a}$. La somme est son opposé, $-\frac{b}{a}$.
      - choice: $10$
        mistake: |
          Tu as donné $-b$. Il reste à le diviser par $a$, qui vaut 2.
      - choice: $\frac{3}{2}$
        mistake: |
          Tu as calculé $\frac{c}{a}$, le produit des racines. Leur somme est $-\frac{b}{a}$.
    explanation: |
      Avec $a = 2$ et $b = -10$, la somme des racines vaut $-\frac{b}{a} = -\frac{-10}{2} = 5$.
    check: \frac{10 - \sqrt{10^2 - 24}}{4} + \frac{10 + \sqrt{10^2 - 24}}{4}
  - id: strictement-positif
    section: signe
    prompt: |
      Quel est l'ensemble des réels $x$ tels que $-3(x - 1)(x - 7) > 0$ ?
    right: $]1 ; 7[$
    wrong:
      - choice: $]-\infty ; 1[ \cup ]7 ; +\infty[$
        mistake: |
          C'est là que $(x - 1)(x - 7)$ est strictement positif. Le facteur $-3$ inverse tous les signes.
      - choice: $]-7 ; -1[$
        mistake: |
          Tu as pris les opposés des racines. Les facteurs $x - 1$ et $x - 7$ s'annulent en $1$ et en $7$.
      - choice: $[1 ; 7]$
        mistake: |
          Tu as inclus $1$ et $7$, où le produit est nul. L'inégalité stricte les exclut.
    explanation: |
      Les racines sont $1$ et $7$, et $a = -3$ est négatif. Le produit est négatif à l'extérieur des racines et strictement positif entre elles, sur $]1 ; 7[$.
    check:
      solve: -3(x - 1)(x - 7) > 0
  - id: autre-racine
    section: somme-produit
    prompt: |
      Le nombre $-1$ est une racine de $4x^2 - 5x - 9$. Quelle est l'autre racine ?
    right: $\frac{9}{4}$
    wrong:
      - choice: $-\frac{9}{4}$
        mistake: |
          C'est le produit des racines. Il faut encore le diviser par la racine connue, $-1$.
      - choice: $9$
        mistake: |
          Le produit des racines est $\frac{c}{a}$, et non $c$ : tu as oublié de diviser par 4.
      - choice: $-\frac{1}{4}$
        mistake: |
          Tu as pris $-\frac{5}{4}$ pour somme des racines. Elle vaut $-\frac{b}{a} = \frac{5}{4}$.
    explanation: |
      Le produit des racines vaut $\frac{c}{a} = -\frac{9}{4}$. Donc $-1 \times x_2 = -\frac{9}{4}$ et $x_2 = \frac{9}{4}$.
    check:
      test: 4X^2 - 5X - 9 = 0 \land X \ne -1
  - id: canonique-simple
    section: forme-canonique
    prompt: |
      Quelle est la forme canonique de $x^2 - 12x + 31$ ?
    right: $(x - 6)^2 - 5$
    wrong:
      - choice: $(x - 6)^2 + 31$
        mistake: |
          Le carré $(x - 6)^2$ apporte 36 en trop : tu as oublié de le retirer.
      - choice: $(x + 6)^2 - 5$
        mistake: |
          Tu as mis le mauvais signe dans le carré. En développant $(x + 6)^2$, on obtient le terme $12x$, alors qu'il faut $-12x$.
      - choice: $(x - 6)^2 + 67$
        mistake: |
          Tu as ajouté 36 au lieu de le retirer : $x^2 - 12x = (x - 6)^2 - 36$.
    explanation: |
      La moitié de 12 est 6, et $x^2 - 12x = (x - 6)^2 - 36$. Comme $-36 + 31 = -5$, la forme canonique est $(x - 6)^2 - 5$.
    check: x^2 - 12x + 31
  - id: racines-et-image
    section: deux-racines
    prompt: |
      Une fonction polynôme du second degré $f$ a pour racines $-2$ et $5$, et $f(0) = 20$. Quelle est l'expression de $f(x)$ ?
    right: $-2(x + 2)(x - 5)$
    wrong:
      - choice: $(x + 2)(x - 5)$
        mistake: |
          Les racines conviennent, mais l'image de 0 vaut $-10$ : il manque le facteur $a$.
      - choice: $-2(x - 2)(x + 5)$
        mistake: |
          Tu as ajouté les racines à $x$ au lieu de les soustraire. La racine $-2$ donne le facteur $x + 2$.
      - choice: $20(x + 2)(x - 5)$
        mistake: |
          Tu as pris $f(0)$ pour $a$. L'image de 0 est le coefficient $c$ ; pour trouver $a$, on résout $-10a = 20$.
    explanation: |
      On écrit $f(x) = a(x + 2)(x - 5)$. Alors $f(0) = -10a$, et $-10a = 20$ donne $a = -2$.
    check:
      test: X(-2) = 0 \land X(5) = 0 \land X(0) = 20
  - id: expression-lue
    section: lire-parabole
    prompt: |
      Cette parabole, de sommet $S$, passe par $A$. Ces deux points ont des coordonnées entières. Quelle fonction représente-t-elle ?
    figure: parabole-s-a
    right: $f(x) = 2(x + 1)^2 - 4$
    wrong:
      - choice: $f(x) = 2(x - 1)^2 - 4$
        mistake: |
          Tu as recopié le signe de l'abscisse du sommet. Le carré doit s'annuler en $-1$ : c'est $(x + 1)^2$.
      - choice: $f(x) = (x + 1)^2 - 4$
        mistake: |
          Tu as supposé $a = 1$, et l'image de 0 serait $-3$. Le point $A$ sert à calculer $a$.
      - choice: $f(x) = -2(x + 1)^2 - 4$
        mistake: |
          Tu as pris l'ordonnée de $A$ pour $a$, ou perdu un signe. La parabole est tournée vers le haut, donc $a$ est positif.
    explanation: |
      Le sommet est $S(-1 ; -4)$, donc $f(x) = a(x + 1)^2 - 4$. Le point $A(0 ; -2)$ donne $a - 4 = -2$, d'où $a = 2$.
    check:
      test: X(-1) = -4 \land X(0) = -2 \land X(-2) = -2
