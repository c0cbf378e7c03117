- id: tester-deux-nombres
  stars: 1
  statement: |
    On considère l'équation $3x - 2 = 5x + 4$.
    a. Le nombre 2 est-il solution ?
    b. Le nombre $-3$ est-il solution ?
  hint: |
    Inutile de résoudre : remplace $x$ et calcule chaque membre de son côté.
  answer: |
    a. Non. b. Oui.
  solution: |
    a. À gauche : $3 \times 2 - 2 = 4$. À droite : $5 \times 2 + 4 = 14$. Les résultats sont différents, donc 2 n'est pas solution.
    b. À gauche : $3 \times (-3) - 2 = -11$. À droite : $5 \times (-3) + 4 = -11$. Les résultats sont égaux, donc $-3$ est solution.
- id: trois-equations
  stars: 1
  statement: |
    Résous ces équations.
    a. $x + 12 = 5$
    b. $9x = 4$
    c. $4x - 7 = 17$
  hint: |
    Repère les opérations que subit $x$, puis défais-les dans les deux membres, en commençant par la dernière.
  answer: |
    a. $-7$ ; b. $\frac{4}{9}$ ; c. $6$.
  solution: |
    a. On soustrait 12 aux deux membres : $x = 5 - 12 = -7$. La solution est $-7$.
    b. On divise les deux membres par 9 : $x = \frac{4}{9}$. La solution est $\frac{4}{9}$.
    c. On ajoute 7 aux deux membres : $4x = 24$. On les divise par 4 : $x = 6$. On vérifie : $4 \times 6 - 7 = 17$. La solution est 6.
- id: pots-de-miel
  stars: 1
  statement: |
    Cette balance est en équilibre. Les trois pots de miel ont la même masse, notée $x$, en grammes.
    Écris une équation, puis trouve la masse d'un pot.
  figure: balance-pots
  hint: |
    Exprime la masse totale de chaque plateau. Que peux-tu retirer des deux côtés ?
  answer: |
    $3x + 50 = 500$ ; un pot pèse 150 g.
  solution: |
    Les deux plateaux portent la même masse, donc $3x + 50 = 500$.
    On soustrait 50 aux deux membres : $3x = 450$. On les divise par 3 : $x = 150$.
    On vérifie : $3 \times 150 + 50 = 500$. Un pot pèse 150 g.
- id: regrouper
  stars: 2
  statement: |
    Résous ces équations.
    a. $9x - 4 = 4x + 26$
    b. $5 - 2x = 4x + 9$
  hint: |
    Commence par faire disparaître le terme en $x$ de l'un des deux membres.
  answer: |
    a. $6$ ; b. $-\frac{2}{3}$.
  solution: |
    a. On soustrait $4x$ aux deux membres : $5x - 4 = 26$. On ajoute 4 : $5x = 30$. On divise par 5 : $x = 6$.
    On vérifie : $9 \times 6 - 4 = 50$ et $4 \times 6 + 26 = 50$. La solution est 6.
    b. On ajoute $2x$ aux deux membres : $5 = 6x + 9$. On soustrait 9 : $-4 = 6x$. On divise par 6 :
    $$x = \frac{-4}{6} = -\frac{2}{3}$$
    Pour cette valeur, les deux membres valent $\frac{19}{3}$. La solution est $-\frac{2}{3}$.
- id: copie-de-malo
  stars: 2
  statement: |
    Malo résout l'équation $7x + 6 = 3x + 14$. Voici sa copie.
    1. $4x + 6 = 14$
    2. $4x = 20$
    3. $x = 5$
    Montre que 5 n'est pas solution. Trouve ensuite son erreur et corrige-la.
  hint: |
    Pour chaque ligne, demande-toi quelle opération a été faite à gauche, puis à droite.
  answer: |
    L'erreur est à la ligne 2 ; la solution est 2.
  solution: |
    Pour $x = 5$, on obtient $7 \times 5 + 6 = 41$ à gauche et $3 \times 5 + 14 = 29$ à droite. Donc 5 n'est pas solution.
    La ligne 1 est juste : Malo a soustrait $3x$ aux deux membres.
    À la ligne 2, il a soustrait 6 à gauche, mais il a ajouté 6 à droite. Il fallait écrire $4x = 14 - 6$, soit $4x = 8$, d'où $x = 2$.
    On vérifie : $7 \times 2 + 6 = 20$ et $3 \times 2 + 14 = 20$. La solution est 2.
- id: deux-programmes
  stars: 2
  statement: |
    Inès et Basile choisissent le même nombre. Inès lui ajoute 4, puis multiplie le résultat par 3. Basile le multiplie par 7, puis soustrait 2.
    Ils obtiennent le même résultat. Quel nombre ont-ils choisi ?
  hint: |
    Note $x$ le nombre choisi. Le calcul d'Inès s'écrit avec des parenthèses.
  answer: |
    Ils ont choisi 3,5.
  solution: |
    On note $x$ le nombre choisi. Inès obtient $3(x + 4)$ et Basile obtient $7x - 2$.
    $$3(x + 4) = 7x - 2$$
    $$3x + 12 = 7x - 2$$
    On soustrait $3x$, puis on ajoute 2 aux deux membres : $14 = 4x$. Donc $x = \frac{14}{4} = 3,5$.
    On vérifie : $3 \times (3,5 + 4) = 22,5$ et $7 \times 3,5 - 2 = 22,5$. Ils ont choisi 3,5.
- id: ages
  stars: 3
  statement: |
    Aujourd'hui, Nour a 13 ans et son père a 45 ans.
    a. Dans combien d'années l'âge du père sera-t-il le triple de celui de Nour ?
    b. Nour se demande quand l'âge de son père vaut cinq fois le sien. Résous l'équation correspondante et interprète sa solution.
  hint: |
    Dans $x$ années, ils auront vieilli de $x$ ans tous les deux.
  answer: |
    a. Dans 3 ans. b. La solution est $-5$ : c'était il y a 5 ans.
  solution: |
    Dans $x$ années, Nour aura $13 + x$ ans et son père $45 + x$ ans.
    a. On résout $45 + x = 3(13 + x)$, soit $45 + x = 39 + 3x$. On obtient $6 = 2x$, donc $x = 3$.
    Dans 3 ans, ils auront 16 ans et 48 ans, et $3 \times 16 = 48$.
    b. On résout $45 + x = 5(13 + x)$, soit $45 + x = 65 + 5x$. On obtient $-20 = 4x$, donc $x = -5$.
    La solution est négative : cela s'est produit il y a 5 ans. Ils avaient 8 ans et 40 ans, et $5 \times 8 = 40$.
- id: aires-egales
  stars: 3
  statement: |
    Le point $M$ appartient au segment $[AB]$, qui mesure 12 cm. Le triangle $AMC$ est rectangle en $A$ et $MBDE$ est un rectangle. On a $AC = 6$ cm et $BD = 5$ cm.
    À quelle distance de $A$ faut-il placer $M$ pour que le triangle et le rectangle aient la même aire ?
  figure: point-mobile
  hint: |
    Pose $AM = x$, puis exprime $MB$ en fonction de $x$.
  answer: |
    $AM = 7,5$ cm.
  solution: |
    On note $x$ la longueur $AM$, en cm. Alors $MB = 12 - x$.
    L'aire du triangle, en cm², est $\frac{6 \times x}{2} = 3x$. Celle du rectangle est $5(12 - x) = 60 - 5x$.
    On résout $3x = 60 - 5x$. On ajoute $5x$ aux deux membres : $8x = 60$. Donc $x = \frac{60}{8} = 7,5$.
    Cette valeur est bien comprise entre 0 et 12. On vérifie : $3 \times 7,5 = 22,5$ et $5 \times 4,5 = 22,5$.
    Il faut placer $M$ à 7,5 cm de $A$.
- id: caisse-spectacle
  stars: 3
  statement: |
    Pour le spectacle du collège, une place coûte 8 € pour un adulte et 3 € pour un enfant. On a vendu 120 places.
    a. Le trésorier annonce une recette de 702 €. Montre qu'il se trompe.
    b. Il recompte et trouve 720 €. Combien de places de chaque sorte a-t-on vendues ?
  hint: |
    S'il y a $x$ places pour adultes, combien y a-t-il de places pour enfants ?
  answer: |
    a. Il y aurait 68,4 adultes. b. 72 places pour adultes et 48 pour enfants.
  solution: |
    On note $x$ le nombre de places pour adultes. Il y a $120 - x$ places pour enfants. La recette, en euros, est :
    $$8x + 3(120 - x) = 8x + 360 - 3x = 5x + 360$$
    a. L'équation $5x + 360 = 702$ donne $5x = 342$, donc $x = 68,4$. Un nombre de places est entier : cette recette est impossible.
    b. L'équation $5x + 360 = 720$ donne $5x = 360$, donc $x = 72$. Puis $120 - 72 = 48$.
    On vérifie : $8 \times 72 + 3 \times 48 = 720$. On a vendu 72 places pour adultes et 48 places pour enfants.
