calculator: false
questions:
  - id: signe-facteurs-affines
    section: signe
    points: 1.5
    prompt: |
      Soit $f(x) = (3x - 2)(5 - x)$. Quel est l'ensemble des réels $x$ tels que $f(x) \le 0$ ?
    right: $\left]-\infty ; \frac{2}{3}\right] \cup [5 ; +\infty[$
    wrong:
      - choice: $\left[\frac{2}{3} ; 5\right]$
        mistake: |
          Tu as supposé $a$ positif. Or le terme en $x^2$ est $3x \times (-x) = -3x^2$.
      - choice: $\left]-\infty ; \frac{3}{2}\right] \cup [5 ; +\infty[$
        mistake: |
          L'équation $3x = 2$ a pour solution $\frac{2}{3}$ : tu as inversé la fraction.
      - choice: $]-\infty ; -5] \cup \left[\frac{2}{3} ; +\infty\right[$
        mistake: |
          Tu as pris $-5$ pour racine. Le facteur $5 - x$ s'annule en $5$.
    explanation: |
      On a $f(x) = -3\left(x - \frac{2}{3}\right)(x - 5)$. Comme $a = -3$ est négatif, $f(x)$ est négatif à l'extérieur des racines $\frac{2}{3}$ et $5$. L'inégalité est large, donc les racines sont incluses.
    check:
      solve: (3x - 2)(5 - x) \le 0
  - id: maximum-factorisee
    section: sommet
    points: 1.5
    prompt: |
      Quel est le maximum de la fonction $f$ définie sur $\R$ par $f(x) = -3(x + 1)(x - 5)$ ?
    right: $27$
    wrong:
      - choice: $2$
        mistake: |
          C'est l'abscisse du sommet. Le maximum est son image.
      - choice: $24$
        mistake: |
          Tu as calculé $f(3)$ en prenant la moitié de l'écart entre les racines. Il faut la moitié de leur somme.
      - choice: $15$
        mistake: |
          Tu as calculé $f(0)$, mais le sommet n'est pas sur l'axe des ordonnées.
    explanation: |
      Comme $-3 < 0$, $f$ admet un maximum, atteint au milieu des racines : $\frac{-1 + 5}{2} = 2$. Il vaut $f(2) = -3 \times 3 \times (-3) = 27$.
    check:
      python: print(max(-3*(k/10+1)*(k/10-5) for k in range(-100, 101)))
  - id: canonique-a-negatif
    section: forme-canonique
    points: 2
    prompt: |
      Quelle est la forme canonique de $-2x^2 + 12x - 11$ ?
    right: $-2(x - 3)^2 + 7$
    wrong:
      - choice: $-2(x - 3)^2 - 20$
        mistake: |
          Tu as sorti $-9$ de la parenthèse sans le multiplier par $-2$. Il devient $18$.
      - choice: $-2(x + 3)^2 + 7$
        mistake: |
          Tu as divisé $12x$ par $2$ au lieu de $-2$. En mettant $-2$ en facteur, $12x$ devient $-6x$ : le carré est $(x - 3)^2$.
      - choice: $-2(x - 3)^2 - 29$
        mistake: |
          Erreur de signe en distribuant : $-2 \times (-9) = 18$, et non $-18$.
    explanation: |
      On écrit $-2(x^2 - 6x) - 11$, avec $x^2 - 6x = (x - 3)^2 - 9$. On obtient $-2(x - 3)^2 + 18 - 11$, soit $-2(x - 3)^2 + 7$.
    check: -2x^2 + 12x - 11
  - id: image-hors-cadre
    section: deux-racines
    points: 2
    prompt: |
      Cette parabole de sommet $S$ représente une fonction polynôme du second degré $f$. Les trois points marqués ont des coordonnées entières. Combien vaut $f(5)$ ?
    figure: hors-cadre
    right: $-16$
    wrong:
      - choice: $32$
        mistake: |
          Tu as utilisé $(x + 3)(x - 1)$ sans le facteur $a$. La courbe montre pourtant que $f(5)$ est négatif.
      - choice: $-32$
        mistake: |
          Tu as supposé $a = -1$ parce que la parabole est tournée vers le bas. Le sommet permet de calculer $a$.
      - choice: $-6$
        mistake: |
          Tu as écrit $-\frac{1}{2}(x - 3)(x + 1)$, qui s'annule en $3$ et en $-1$. Les racines sont $-3$ et $1$.
    explanation: |
      Les racines sont $-3$ et $1$, donc $f(x) = a(x + 3)(x - 1)$. Le sommet $S(-1 ; 2)$ donne $-4a = 2$, d'où $a = -\frac{1}{2}$.
      Ainsi, $f(5) = -\frac{1}{2} \times 8 \times 4 = -16$.
    check: \frac{2}{(-1 + 3)(-1 - 1)} \times (5 + 3)(5 - 1)
  - id: tableau-vers-expression
    section: variations
    points: 2
    prompt: |
      Voici le tableau de variations d'une fonction polynôme du second degré $f$. On sait de plus que $f(0) = -3$. Quelle est la forme développée de $f(x)$ ?
    figure: tableau-donne
    right: $-2x^2 - 8x - 3$
    wrong:
      - choice: $-2x^2 + 8x - 3$
        mistake: |
          Tu as développé $-2(x - 2)^2 + 5$, dont le sommet a pour abscisse $2$ au lieu de $-2$.
      - choice: $2x^2 + 8x + 13$
        mistake: |
          Tu as pris $a = 2$. Un coefficient $a$ positif donne un minimum, alors que $f$ a un maximum.
      - choice: $-x^2 - 4x + 1$
        mistake: |
          Tu as choisi $a = -1$ sans utiliser la condition $f(0) = -3$.
    explanation: |
      Le sommet a pour coordonnées $(-2 ; 5)$, donc $f(x) = a(x + 2)^2 + 5$. La condition $f(0) = -3$ donne $4a + 5 = -3$, soit $a = -2$.
      On développe : $f(x) = -2(x^2 + 4x + 4) + 5 = -2x^2 - 8x - 3$.
    check:
      test: X(-2) = 5 \land X(0) = -3 \land X(-4) = -3
  - id: racine-par-symetrie
    section: sommet
    points: 2
    prompt: |
      Une fonction polynôme du second degré $f$ vérifie $f(-1) = f(7)$ et $f(10) = 0$. Quelle est son autre racine ?
    right: $-4$
    wrong:
      - choice: $-10$
        mistake: |
          Tu as pris l'opposé de $10$. L'axe de symétrie n'est pas l'axe des ordonnées : il passe à mi-chemin de $-1$ et $7$.
      - choice: $3$
        mistake: |
          Tu as trouvé l'abscisse du sommet. Il reste à prendre le symétrique de $10$ par rapport à $3$.
      - choice: $-2$
        mistake: |
          Tu as placé l'axe en $4$, moitié de l'écart entre $-1$ et $7$. Il est en $3$, leur moyenne.
    explanation: |
      Les réels $-1$ et $7$ ont la même image, donc $\alpha = \frac{-1 + 7}{2} = 3$. Les racines ont aussi pour moyenne $3$ : leur somme vaut $6$. L'autre racine est $6 - 10 = -4$.
    check:
      solve: \frac{x + 10}{2} = \frac{-1 + 7}{2}
  - id: somme-des-carres
    section: somme-produit
    points: 2
    prompt: |
      Le trinôme $2x^2 - 6x + 1$ a deux racines $x_1$ et $x_2$. En développant $(x_1 + x_2)^2$, calcule $x_1^2 + x_2^2$.
    right: $8$
    wrong:
      - choice: $9$
        mistake: |
          C'est le carré de la somme. Il contient en plus le double produit $2x_1 x_2$.
      - choice: $34$
        mistake: |
          Tu as pris $6$ pour somme et $1$ pour produit, sans diviser par $a = 2$.
      - choice: $10$
        mistake: |
          Tu as ajouté le double produit au carré de la somme, alors qu'il faut le retirer.
    explanation: |
      La somme des racines vaut $3$ et leur produit $\frac{1}{2}$. Or $(x_1 + x_2)^2 = x_1^2 + x_2^2 + 2x_1 x_2$.
      Donc $x_1^2 + x_2^2 = 3^2 - 2 \times \frac{1}{2} = 8$.
    check: (\frac{6 - \sqrt{28}}{4})^2 + (\frac{6 + \sqrt{28}}{4})^2
  - id: valeurs-prises
    section: variations
    points: 2
    prompt: |
      Soit $f(x) = x^2 - 4x + 1$. Quel intervalle $f(x)$ décrit-il lorsque $x$ parcourt $[-1 ; 3]$ ?
    right: $[-3 ; 6]$
    wrong:
      - choice: $[-2 ; 6]$
        mistake: |
          Tu n'as calculé que les images des bornes. Entre elles, $f$ passe par son minimum.
      - choice: $[-3 ; -2]$
        mistake: |
          Tu as pris $f(3)$ pour plus grande valeur. Or $f(-1)$ est plus grand, car $-1$ est plus loin de l'axe de symétrie.
      - choice: $[1 ; 10]$
        mistake: |
          Tu as utilisé $(x - 2)^2 + 1$ : il fallait retirer 4 en complétant le carré.
    explanation: |
      On a $f(x) = (x - 2)^2 - 3$. Sur $[-1 ; 2]$, $f$ décroît de $f(-1) = 6$ à $f(2) = -3$. Sur $[2 ; 3]$, elle croît jusqu'à $f(3) = -2$. Ses valeurs vont donc de $-3$ à $6$.
    check:
      let:
        - f(x) = x^2 - 4x + 1
      test: X_1 = \min(f(-1) ; f(0) ; f(1) ; f(2) ; f(3)) \land X_2 = \max(f(-1) ; f(0) ; f(1) ; f(2) ; f(3))
  - id: recette-theatre
    section: choisir-forme
    points: 2.5
    prompt: |
      Quand la place coûte 16 €, un théâtre accueille 120 spectateurs. Chaque baisse de 1 € attire 20 spectateurs de plus, et la salle est assez grande pour tous. Quelle recette maximale le théâtre peut-il obtenir ?
    right: 2 420 €
    wrong:
      - choice: 1 920 €
        mistake: |
          C'est la recette au prix de départ. Le prix le plus élevé ne donne pas forcément la meilleure recette.
      - choice: 1 700 €
        mistake: |
          Tu as baissé le prix de 11 €, comme si les racines étaient $6$ et $16$. Or $120 + 20x$ s'annule en $-6$.
      - choice: 1 320 €
        mistake: |
          Tu as gardé 120 spectateurs. Le prix de 11 € est le bon, mais il en attire 220.
    explanation: |
      Pour une baisse de $x$ euros, la recette est $R(x) = (16 - x)(120 + 20x)$. Ce trinôme a pour racines $16$ et $-6$, et $a = -20$ est négatif.
      Le maximum est atteint en $\frac{16 - 6}{2} = 5$. Il vaut $11 \times 220 = 2420$ euros.
    check:
      python: print(max((16-x)*(120+20*x) for x in range(17)))
  - id: tunnel
    section: choisir-forme
    points: 2.5
    prompt: |
      L'entrée d'un tunnel est un arc de parabole, large de 8 m au sol et haut de 6 m en son milieu. Un convoi de section rectangulaire, large de 4 m, roule au centre. Pour quelle hauteur $h$ ses coins supérieurs touchent-ils la voûte ?
    figure: tunnel
    right: 4,5 m
    wrong:
      - choice: 3 m
        mistake: |
          Tu as raisonné comme si la voûte descendait en ligne droite, en perdant la moitié de sa hauteur à mi-chemin.
      - choice: 2 m
        mistake: |
          Tu as utilisé $6 - x^2$, donc $a = -1$. Il faut calculer $a$ pour que la voûte touche le sol à 4 m du centre.
      - choice: 1,5 m
        mistake: |
          C'est la hauteur perdue depuis le sommet. Il faut la retirer de 6 m.
    explanation: |
      On place l'origine au sol, au centre. La voûte a pour équation $y = ax^2 + 6$ et passe par le point $(4 ; 0)$, donc $16a + 6 = 0$ et $a = -\frac{3}{8}$.
      Les coins du convoi sont à 2 m du centre : $h = -\frac{3}{8} \times 2^2 + 6 = 4,5$.
    check: \frac{6}{(0 + 4)(0 - 4)} \times (2 + 4)(2 - 4)
