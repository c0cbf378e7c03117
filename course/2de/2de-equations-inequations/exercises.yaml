- id: premier-degre
  stars: 1
  statement: |
    Résous dans $\R$.
    a. $9x + 2 = 4x - 13$
    b. $2(3 - x) = x + 1$
  hint: |
    Rassemble les termes en $x$ dans un membre et les nombres dans l'autre.
  answer: |
    a. $S = \{-3\}$ ; b. $S = \{\frac{5}{3}\}$.
  solution: |
    a. On soustrait $4x$ et 2 : $5x = -15$, donc $x = -3$.
    b. On développe : $6 - 2x = x + 1$. Cela équivaut à $5 = 3x$, donc $x = \frac{5}{3}$.
- id: produit-carres
  stars: 1
  statement: |
    Résous dans $\R$.
    a. $(x + 8)(5x - 2) = 0$
    b. $3x^2 = 21$
    c. $x^2 + 4 = 0$
  hint: |
    Ne développe pas le produit. Dans les deux autres équations, isole le carré.
  answer: |
    a. $\{-8 ; 0,4\}$ ; b. $\{-\sqrt{7} ; \sqrt{7}\}$ ; c. $\varnothing$.
  solution: |
    a. Un produit est nul si et seulement si l'un de ses facteurs est nul : $x = -8$ ou $x = 0,4$.
    b. L'équation équivaut à $x^2 = 7$, donc $x = -\sqrt{7}$ ou $x = \sqrt{7}$.
    c. Elle équivaut à $x^2 = -4$. Un carré est positif : il n'y a aucune solution.
- id: inequations
  stars: 1
  statement: |
    Résous dans $\R$ et donne les solutions sous forme d'intervalle.
    a. $4x + 9 > 1$
    b. $7 - 2x \le 15$
  hint: |
    Avant de diviser, regarde le signe du coefficient de $x$.
  answer: |
    a. $]-2 ; +\infty[$ ; b. $[-4 ; +\infty[$.
  solution: |
    a. On obtient $4x > -8$. On divise par 4, qui est positif : $x > -2$. Donc $S = ]-2 ; +\infty[$.
    b. On obtient $-2x \le 8$. On divise par $-2$, ce qui change le sens : $x \ge -4$. Donc $S = [-4 ; +\infty[$.
- id: quotients
  stars: 2
  statement: |
    Résous dans $\R$.
    a. $\frac{x^2 + 5x}{2x + 10} = 0$
    b. $\frac{4x - 1}{x + 2} = 3$
  hint: |
    Commence par chercher ce qui annule chaque dénominateur.
  answer: |
    a. $S = \{0\}$ ; b. $S = \{7\}$.
  solution: |
    a. La valeur interdite est $-5$. Le numérateur $x(x + 5)$ s'annule en 0 et en $-5$. On écarte $-5$ : $S = \{0\}$.
    b. Pour $x \ne -2$, l'équation équivaut à $4x - 1 = 3x + 6$, soit $x = 7$. Cette valeur n'est pas interdite : $S = \{7\}$.
- id: planche
  stars: 2
  statement: |
    La longueur $L$ d'une planche vérifie $199 \le L \le 201$, en centimètres. Oumar y découpe trois étagères de même longueur $x$, avec $59,5 \le x \le 60,5$. On néglige l'épaisseur des traits de scie. Encadre la longueur restante.
  hint: |
    Encadre d'abord $-3x$, puis additionne.
  answer: |
    Entre 17,5 cm et 22,5 cm.
  solution: |
    Il reste $L - 3x$. On multiplie l'encadrement de $x$ par $-3$, ce qui change le sens :
    $$-181,5 \le -3x \le -178,5$$
    On ajoute celui de $L$ :
    $$17,5 \le L - 3x \le 22,5$$
    Il reste entre 17,5 cm et 22,5 cm.
- id: moyenne
  stars: 2
  statement: |
    Léonie a eu 9 et 13 à deux devoirs de coefficient 1. Le prochain, noté sur 20, a pour coefficient 3. Quelles notes lui donnent une moyenne d'au moins 14 ?
  hint: |
    Appelle $x$ la note cherchée. Elle compte trois fois dans la moyenne.
  answer: |
    Les notes de l'intervalle $[16 ; 20]$.
  solution: |
    Soit $x$ la note, entre 0 et 20. La somme des coefficients vaut 5.
    $$\frac{9 + 13 + 3x}{5} \ge 14$$
    On multiplie par 5 : $22 + 3x \ge 70$. Donc $3x \ge 48$, soit $x \ge 16$.
    Léonie doit obtenir au moins 16 sur 20.
- id: perimetres
  stars: 3
  statement: |
    Le segment $[AB]$ mesure 14 cm. Le point $M$ est sur ce segment, distinct de $A$ et de $B$. On pose $AM = x$, en centimètres, et on construit un carré sur $[AM]$ et un triangle équilatéral sur $[MB]$.
    Pour quelles valeurs de $x$ le périmètre du carré est-il au moins le double de celui du triangle ?
  figure: e-segment
  hint: |
    Exprime $MB$ en fonction de $x$, et n'oublie pas les valeurs possibles de $x$.
  answer: |
    $x \in [8,4 ; 14[$
  solution: |
    On a $0 < x < 14$ et $MB = 14 - x$. Les périmètres valent $4x$ et $3(14 - x)$.
    $$4x \ge 6(14 - x)$$
    Cela équivaut à $10x \ge 84$, soit $x \ge 8,4$.
    Avec la contrainte $x < 14$, les valeurs qui conviennent forment l'intervalle $[8,4 ; 14[$.
- id: factoriser-avant
  stars: 3
  statement: |
    Résous dans $\R$.
    a. $(3x - 1)^2 = (x + 5)^2$
    b. $x^3 = 10x$
  hint: |
    Regroupe tout dans un membre, puis factorise sans développer.
  answer: |
    a. $\{-1 ; 3\}$ ; b. $\{-\sqrt{10} ; 0 ; \sqrt{10}\}$.
  solution: |
    a. L'équation s'écrit $(3x - 1)^2 - (x + 5)^2 = 0$. On factorise cette différence de carrés :
    $$(4x + 4)(2x - 6) = 0$$
    L'un des facteurs est nul : $x = -1$ ou $x = 3$.
    b. L'équation s'écrit $x(x^2 - 10) = 0$. Donc $x = 0$ ou $x^2 = 10$. Il y a trois solutions : $-\sqrt{10}$, 0 et $\sqrt{10}$.
- id: somme-inverse
  stars: 3
  statement: |
    Démontre que la somme d'un réel strictement positif et de son inverse vaut toujours au moins 2. Quand y a-t-il égalité ?
  hint: |
    Écris la différence entre cette somme et 2 comme un seul quotient.
  answer: |
    La différence vaut $\frac{(x - 1)^2}{x}$ ; il y a égalité pour $x = 1$ seulement.
  solution: |
    Soit $x > 0$. On réduit la différence au même dénominateur.
    $$x + \frac{1}{x} - 2 = \frac{x^2 - 2x + 1}{x}$$
    Le numérateur est $(x - 1)^2$, qui est positif, et le dénominateur est strictement positif. La différence est donc positive : $x + \frac{1}{x} \ge 2$.
    Elle est nulle si et seulement si $(x - 1)^2 = 0$, c'est-à-dire $x = 1$.
