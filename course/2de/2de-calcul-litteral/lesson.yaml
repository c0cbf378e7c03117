- id: puissances
  kind: definition
  title: Calculer avec des puissances
  keywords: [exposant négatif, puissance de puissance]
  body: |
    Soit $a$ un réel non nul et $n$ un entier naturel non nul. Le nombre $a^n$ est le produit de $n$ facteurs égaux à $a$. On pose $a^0 = 1$ et $a^{-n} = \frac{1}{a^n}$.
    **Propriétés admises.** Pour tous réels non nuls $a$ et $b$, et tous entiers relatifs $n$ et $p$ :
    $$a^n \times a^p = a^{n + p}$$
    $$\frac{a^n}{a^p} = a^{n - p}$$
    $$(a^n)^p = a^{np}$$
    $$(ab)^n = a^n b^n$$
    $$\left(\frac{a}{b}\right)^n = \frac{a^n}{b^n}$$
    Par exemple, $\frac{(5^2)^3}{5^{-1}} = 5^{6 + 1} = 5^7$.
    Avec des nombres différents, cherche une base commune : $9^4 \times 27^{-1} = (3^2)^4 \times 3^{-3} = 3^5$.
    Attention aux parenthèses : $(-3)^2 = 9$, mais $-3^2 = -9$.
  tutor: |
    Un trou de mémoire ? Compte les facteurs. Dans $a^2 \times a^3$, il y en a deux, puis trois : cinq en tout. Et un exposant négatif ne change pas le signe, il fait passer à l'inverse.
- id: racines
  kind: definition
  title: La racine carrée
  keywords: [radical]
  body: |
    Pour $a \ge 0$, $\sqrt{a}$ est l'unique réel **positif** dont le carré vaut $a$.
    Pour **tout réel** $a$, on a $\sqrt{a^2} = |a|$, car $|a|$ est positif et a pour carré $a^2$. Ainsi, $\sqrt{(-4)^2} = 4$. De même, $1 - \sqrt{3}$ est négatif, donc $\sqrt{(1 - \sqrt{3})^2} = \sqrt{3} - 1$.
    **Produit.** Pour $a \ge 0$ et $b \ge 0$ :
    $$\sqrt{ab} = \sqrt{a} \times \sqrt{b}$$
    **Démonstration.** Le réel $\sqrt{a} \times \sqrt{b}$ est positif, et son carré vaut $(\sqrt{a})^2 \times (\sqrt{b})^2 = ab$. C'est donc la racine carrée de $ab$.
    **Quotient.** On démontre de même que, pour $a \ge 0$ et $b > 0$ :
    $$\sqrt{\frac{a}{b}} = \frac{\sqrt{a}}{\sqrt{b}}$$
  mood: warning
  tutor: |
    Cela ne marche pas pour les sommes ! Compare : $\sqrt{9 + 16} = 5$, alors que $\sqrt{9} + \sqrt{16} = 7$. Ne coupe jamais une racine sur un signe plus.
- id: simplifier-racines
  kind: method
  title: Simplifier des racines carrées
  body: |
    Écrivons $A = \sqrt{75} - \sqrt{12}$ sous la forme $a\sqrt{b}$, avec $a$ et $b$ entiers naturels et $b$ le plus petit possible.
  steps:
    - |
      Cherche sous chaque racine un facteur qui est un carré : 4, 9, 16, 25, 36… Ici, $75 = 25 \times 3$ et $12 = 4 \times 3$.
    - |
      Utilise la règle du produit.
      $$\sqrt{75} = \sqrt{25} \times \sqrt{3} = 5\sqrt{3}$$
      $$\sqrt{12} = \sqrt{4} \times \sqrt{3} = 2\sqrt{3}$$
    - |
      Regroupe les termes qui portent la même racine.
      $$A = 5\sqrt{3} - 2\sqrt{3} = 3\sqrt{3}$$
  tutor: |
    Traite $\sqrt{3}$ comme une lettre : $5x - 2x$ donne $3x$. Mais $\sqrt{2} + \sqrt{3}$ ne se réduit pas, tout comme $x + y$.
- id: identites
  kind: diagram
  title: Les trois identités remarquables
  keywords: [double produit, différence de deux carrés]
  body: |
    Pour tous réels $a$ et $b$ :
    $$(a + b)^2 = a^2 + 2ab + b^2$$
    $$(a - b)^2 = a^2 - 2ab + b^2$$
    $$(a + b)(a - b) = a^2 - b^2$$
    On les démontre par double distributivité. Par exemple, $(a + b)(a + b) = a^2 + ab + ba + b^2$. Le terme $2ab$ s'appelle le **double produit**.
    Si on allonge de 3 le côté $x$ d'un carré, son aire devient $(x + 3)^2 = x^2 + 6x + 9$ : elle augmente de $6x + 9$.
    Pour $a$ et $b$ strictement positifs, la première identité se voit sur ce carré de côté $a + b$ : les deux rectangles forment le double produit.
  figure: carre
  mood: warning
  tutor: |
    Le carré $(a - b)^2$ n'est pas $a^2 - b^2$ ! Teste avec 5 et 2 : $(5 - 2)^2 = 9$, mais $5^2 - 2^2 = 21$. Dans le carré d'une somme ou d'une différence, pense toujours au double produit.
- id: developper
  kind: example
  title: Développer et réduire
  keywords: [distributivité, développement]
  body: |
    **Développer**, c'est transformer un produit en somme. Développons :
    $$B = (3x - 2)^2 - (x + 4)(x - 4)$$
  steps:
    - |
      Le carré est de la forme $(a - b)^2$, avec $a = 3x$ et $b = 2$. Il vaut $(3x)^2 - 2 \times 3x \times 2 + 2^2$, soit $9x^2 - 12x + 4$.
    - |
      La troisième identité donne $(x + 4)(x - 4) = x^2 - 16$.
    - |
      On soustrait ce résultat en le gardant entre parenthèses.
      $$B = 9x^2 - 12x + 4 - (x^2 - 16)$$
    - |
      On change les deux signes dans la parenthèse, puis on réduit.
      $$B = 8x^2 - 12x + 20$$
  mood: thinking
  tutor: |
    Contrôle express : remplace $x$ par 1 au départ et à l'arrivée. Ici, tu trouves 16 les deux fois. Ce n'est pas une preuve, mais beaucoup d'erreurs s'y font prendre.
- id: factoriser
  kind: method
  title: Factoriser
  keywords: [facteur commun, factorisation]
  body: |
    **Factoriser**, c'est transformer une somme en produit. Essaie ces pistes dans l'ordre.
  steps:
    - |
      Cherche un **facteur commun**. Dans $(x + 1)(2x - 5) + 3(x + 1)$, c'est $x + 1$. On obtient $(x + 1)(2x - 5 + 3)$, soit $(x + 1)(2x - 2)$.
    - |
      Cherche une **différence de deux carrés**. Dans $(x - 1)^2 - 25$, prends $a = x - 1$ et $b = 5$. On obtient $(x - 1 + 5)(x - 1 - 5)$, soit $(x + 4)(x - 6)$.
    - |
      Avec trois termes, cherche **deux carrés et leur double produit**. Dans $4x^2 + 20x + 25$, les carrés sont $(2x)^2$ et $5^2$, et $2 \times 2x \times 5 = 20x$. On obtient $(2x + 5)^2$.
    - |
      Vérifie en développant ton résultat.
  tutor: |
    Ne te précipite pas pour développer : tu effacerais les indices. Une parenthèse écrite deux fois, c'est un facteur commun qui te fait signe.
- id: fractions
  kind: example
  title: Les expressions fractionnaires
  keywords: [même dénominateur, simplifier un quotient]
  body: |
    Un quotient n'existe que si son dénominateur n'est pas nul. Les règles sont celles des fractions : on simplifie par un **facteur** commun non nul, et on additionne avec un même dénominateur.
    Simplifions $C = \frac{x^2 + 5x}{2x}$, puis écrivons $D = 3 - \frac{x - 1}{x + 2}$ comme un seul quotient.
  steps:
    - |
      Pour $x \ne 0$, on factorise le numérateur de $C$, puis on simplifie par $x$.
      $$C = \frac{x(x + 5)}{2x} = \frac{x + 5}{2}$$
    - |
      Pour $x \ne -2$, on réduit $D$ au même dénominateur.
      $$D = \frac{3(x + 2) - (x - 1)}{x + 2}$$
    - |
      Le signe moins porte sur tout $x - 1$ : le numérateur vaut $3x + 6 - x + 1$.
      $$D = \frac{2x + 7}{x + 2}$$
    - |
      Avec deux dénominateurs différents, on prend leur produit. Pour $x \ne 0$ et $x \ne -1$ :
      $$\frac{4}{x} - \frac{3}{x + 1} = \frac{4(x + 1) - 3x}{x(x + 1)} = \frac{x + 4}{x(x + 1)}$$
  mood: warning
  tutor: |
    Dans $\frac{x + 2}{x}$, ne barre pas les $x$ ! En haut, $x$ est ajouté, pas multiplié. Pour $x = 10$, ce quotient vaut 1,2 : ni 2, ni 3.
- id: isoler
  kind: method
  title: Isoler une variable dans une formule
  keywords: [exprimer en fonction de, transformer une formule]
  body: |
    Le volume d'un cône de rayon $r > 0$ et de hauteur $h > 0$ est $V = \frac{\pi r^2 h}{3}$. Exprimons $r$ en fonction de $V$ et de $h$.
  steps:
    - |
      Repère ce que subit $r$ : il est élevé au carré, multiplié par $\pi h$, puis divisé par 3.
    - |
      Défais la dernière opération : multiplie les deux membres par 3.
      $$3V = \pi r^2 h$$
    - |
      Divise par $\pi h$, qui n'est pas nul.
      $$r^2 = \frac{3V}{\pi h}$$
    - |
      Comme $r$ est positif, prends la racine carrée.
      $$r = \sqrt{\frac{3V}{\pi h}}$$
    - |
      **Si la lettre est au dénominateur**, forme un seul quotient avant de passer à l'inverse. Pour $y > 0$, l'égalité $\frac{1}{x} = \frac{1}{y} + 2$ devient $\frac{1}{x} = \frac{1 + 2y}{y}$, d'où $x = \frac{y}{1 + 2y}$.
  tutor: |
    Le matin, tu mets tes chaussettes, puis tes chaussures. Le soir, tu les enlèves dans l'ordre inverse. Fais pareil avec les opérations qui habillent ta lettre.
- id: choisir
  kind: example
  title: Choisir la bonne forme
  body: |
    On pose $E = (x - 3)^2 - 4$. En développant, $E = x^2 - 6x + 5$. En factorisant, $E = (x - 1)(x - 5)$. Chaque forme a son utilité.
  steps:
    - |
      **Que vaut $E$ pour $x = \sqrt{2}$ ?** La forme développée donne aussitôt $2 - 6\sqrt{2} + 5 = 7 - 6\sqrt{2}$.
    - |
      **Quand $E$ est-il nul ?** On prend la forme factorisée. Un produit est nul si et seulement si l'un de ses facteurs est nul : $x = 1$ ou $x = 5$.
    - |
      **Quelle est sa plus petite valeur ?** On prend la forme de départ. Un carré est positif, donc $E \ge -4$. La valeur $-4$ est atteinte pour $x = 3$.
  mood: thinking
  tutor: |
    Trois formes, trois outils dans la même boîte. Lis la question avant de choisir : on ne plante pas un clou avec un tournevis.
