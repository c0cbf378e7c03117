- id: premier-degre
  stars: 1
  statement: |
    Résous dans $\R$.
    a. $9x + 2 = 4x - 13$
    b. $2(3 - x) = x + 1$
  hint: |
    Rassemble les termes en $x$ dans un membre et les nombres dans l'autre.
  parts:
    a:
      section: premier-degre
      expected: '{-3}'
      check:
        solve: 9x + 2 = 4x - 13
      nudge: Retire $4x$ aux deux membres, puis occupe-toi du 2.
      wrong:
        '{-11/5}': Le 2 a changé de membre sans changer de signe.
    b:
      expected: '{5/3}'
      check:
        solve: 2(3 - x) = x + 1
      nudge: Développe le membre de gauche avant de regrouper.
      wrong:
        '{5/2}': Le facteur 2 multiplie aussi $x$.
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
  parts:
    a:
      section: produit
      expected: '{-8 ; 0,4}'
      check:
        solve: (x + 8)(5x - 2) = 0
      nudge: Écris une équation pour chaque facteur.
      wrong:
        '{-8 ; 2}': Après $5x = 2$, il reste à diviser par 5.
        '{-8 ; 2,5}': Tu as divisé 5 par 2, au lieu de 2 par 5.
    b:
      section: carre
      expected: '{-√7 ; √7}'
      check:
        solve: 3x^2 = 21
      nudge: Divise par 3, puis demande-toi combien de réels ont ce carré.
      wrong:
        '{-7 ; 7}': Tu as oublié la racine carrée.
    c:
      expected: ∅
      check:
        solve: x^2 + 4 = 0
      nudge: Isole $x^2$ et regarde le signe de l'autre membre.
      wrong:
        '{-2 ; 2}': Tu as résolu $x^2 = 4$. Le 4 change de signe en changeant de membre.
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
  parts:
    a:
      section: inequation
      expected: ']-2 ; +∞['
      check:
        solve: 4x + 9 > 1
      nudge: Soustrais 9, puis regarde par quel nombre tu divises.
      wrong:
        ']-∞ ; -2[': 'Tu divises par 4, qui est positif : le sens ne change pas.'
    b:
      expected: '[-4 ; +∞['
      check:
        solve: 7 - 2x \le 15
      nudge: Après avoir retiré 7, il reste $-2x$ à gauche. Attention à ce signe.
      wrong:
        ']-∞ ; -4]': Tu as divisé par $-2$ sans changer le sens.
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
  parts:
    a:
      section: quotient
      expected: '{0}'
      check:
        solve: \frac{x^2 + 5x}{2x + 10} = 0
      nudge: Factorise le numérateur, puis compare ses zéros à la valeur interdite.
      wrong:
        '{-5 ; 0}': L'une de ces valeurs annule le dénominateur.
    b:
      expected: '{7}'
      check:
        solve: \frac{4x - 1}{x + 2} = 3
      nudge: Écarte la valeur interdite, puis multiplie les deux membres par $x + 2$.
      wrong:
        '{3}': Dans $3(x + 2)$, le facteur 3 multiplie aussi 2.
        '{1/4}': Tu as annulé le numérateur, mais le quotient doit valoir 3.
  solution: |
    a. La valeur interdite est $-5$. Le numérateur $x(x + 5)$ s'annule en 0 et en $-5$. On écarte $-5$ : $S = \{0\}$.
    b. Pour $x \ne -2$, l'équation équivaut à $4x - 1 = 3x + 6$, soit $x = 7$. Cette valeur n'est pas interdite : $S = \{7\}$.
- id: planche
  stars: 2
  statement: |
    La longueur $L$ d'une planche vérifie $199 \le L \le 201$, en centimètres. Oumar y découpe trois étagères de même longueur $x$, avec $59,5 \le x \le 60,5$. On néglige l'épaisseur des traits de scie. Encadre la longueur restante.
  hint: |
    Encadre d'abord $-3x$, puis additionne.
  parts:
    q1:
      section: encadrements
      ask: Le plus petit intervalle qui contient la longueur restante, en cm
      expected: '[17,5 ; 22,5]'
      check: '[199 - 3 \times 60,5 ; 201 - 3 \times 59,5]'
      nudge: Le reste est le plus court quand la planche est courte et les étagères longues.
      wrong:
        '[19,5 ; 20,5]': On ne soustrait pas deux encadrements membre à membre.
        '[138,5 ; 141,5]': Tu n'as retiré qu'une étagère.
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
  parts:
    q1:
      section: modeliser
      ask: L'intervalle des notes possibles
      expected: '[16 ; 20]'
      check:
        solve: \frac{9 + 13 + 3x}{1 + 1 + 3} \ge 14
        in: '[0 ; 20]'
      nudge: Écris la moyenne avec $x$, en divisant par la somme des coefficients.
      wrong:
        '[20/3 ; 20]': Tu as divisé par le nombre de devoirs, au lieu de la somme des coefficients.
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
  parts:
    q1:
      section: modeliser
      ask: L'intervalle des valeurs de $x$
      expected: '[8,4 ; 14['
      check:
        solve: 4x \ge 2 \times 3(14 - x)
        in: ']0 ; 14['
      nudge: Écris les deux périmètres avec $x$. Lequel faut-il doubler ?
      wrong:
        '[6 ; 14[': Tu as oublié de doubler le périmètre du triangle.
        '[8,4 ; +∞[': Le point $M$ doit rester entre $A$ et $B$.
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
  parts:
    a:
      section: produit
      expected: '{-1 ; 3}'
      check:
        solve: (3x - 1)^2 = (x + 5)^2
      nudge: 'Ramène tout à gauche : tu obtiens une différence de deux carrés.'
      wrong:
        '{3}': Deux nombres opposés ont aussi le même carré.
    b:
      expected: '{-√10 ; 0 ; √10}'
      check:
        solve: x^3 = 10x
      nudge: Soustrais $10x$, puis cherche un facteur commun.
      wrong:
        '{-√10 ; √10}': En divisant par $x$, tu as perdu une solution.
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
  parts:
    q1:
      section: comparer
      ask: La démonstration
      criteria:
        - Pour $x > 0$, on écrit $x + \frac{1}{x} - 2 = \frac{(x - 1)^2}{x}$.
        - 'Le numérateur est un carré et le dénominateur est strictement positif : la différence est positive ou nulle.'
      nudge: Mets les trois termes sur le dénominateur $x$, puis cherche une identité remarquable.
    q2:
      ask: Le réel qui donne l'égalité
      expected: '1'
      check:
        solve: x + x^{-1} = 2
      nudge: La différence est nulle quand son numérateur l'est.
      wrong:
        '0': Zéro n'a pas d'inverse.
  solution: |
    Soit $x > 0$. On réduit la différence au même dénominateur.
    $$x + \frac{1}{x} - 2 = \frac{x^2 - 2x + 1}{x}$$
    Le numérateur est $(x - 1)^2$, qui est positif, et le dénominateur est strictement positif. La différence est donc positive : $x + \frac{1}{x} \ge 2$.
    Elle est nulle si et seulement si $(x - 1)^2 = 0$, c'est-à-dire $x = 1$.
