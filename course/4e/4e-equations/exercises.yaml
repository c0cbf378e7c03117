- id: tester-deux-nombres
  stars: 1
  statement: |
    On considère l'équation $3x - 2 = 5x + 4$.
    a. Le nombre 2 est-il solution ?
    b. Le nombre $-3$ est-il solution ?
  hint: |
    Inutile de résoudre : remplace $x$ et calcule chaque membre de son côté.
  parts:
    a:
      section: tester
      right: Non
      nudge: Remplace $x$ par 2 dans chaque membre, séparément.
      wrong:
        Oui: Le membre de gauche vaut 4. Et celui de droite ?
    b:
      right: Oui
      nudge: Mets $-3$ entre parenthèses à la place de $x$.
      wrong:
        Non: 'Revois les signes : les deux produits sont négatifs.'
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
  parts:
    a:
      section: regles
      expected: -7
      check:
        solve: x+12=5
      nudge: Quelle opération annule « ajouter 12 » ?
      wrong:
        17: Il faut soustraire 12 aux deux membres.
    b:
      section: solution-fraction
      expected: 4/9
      check:
        solve: 9x=4
      nudge: $x$ est multiplié par 9. Garde la valeur exacte.
      wrong:
        -5: '$9x$ est un produit : on divise, on ne soustrait pas.'
    c:
      section: deux-etapes
      expected: 6
      check:
        solve: 4x-7=17
      nudge: Isole d'abord le terme $4x$.
      wrong:
        2,5: Pour faire disparaître $-7$, on ajoute 7.
        24: C'est la valeur de $4x$.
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
  parts:
    q1:
      section: balance
      ask: L'équation
      right: $3x + 50 = 500$
      nudge: Écris la masse posée sur chaque plateau.
      wrong:
        $3(x + 50) = 500$: Il n'y a qu'une masse de 50 g.
        $3x = 500 + 50$: Les 50 g sont du côté des pots.
    q2:
      section: deux-etapes
      ask: La masse d'un pot
      expected: 150
      unit: g
      check:
        solve: 3x+50=500
      nudge: Retire la même masse des deux côtés pour ne garder que les pots.
      wrong:
        450: C'est la masse des trois pots.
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
  parts:
    a:
      section: deux-membres
      expected: 6
      check:
        solve: 9x-4=4x+26
      nudge: Soustrais $4x$ aux deux membres.
      wrong:
        4,4: Le $-4$ s'élimine en ajoutant 4 de chaque côté.
        30/13: Tu as ajouté $4x$ à gauche au lieu de le soustraire.
    b:
      expected: -2/3
      check:
        solve: 5-2x=4x+9
      nudge: Ajoute $2x$ aux deux membres pour regrouper les $x$ à droite.
      wrong:
        -2: En ajoutant $2x$ à $4x$, on obtient $6x$.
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
  parts:
    q1:
      section: tester
      ask: Le membre de gauche, puis celui de droite, pour $x = 5$
      expected: 41 ; 29
      check: (7 \times 5+6 ; 3 \times 5+14)
      nudge: Repars de l'équation de l'énoncé, pas de la copie.
    q2:
      section: regles
      ask: Son erreur
      right: À la ligne 2, il ajoute 6 à droite.
      nudge: À chaque ligne, a-t-il fait la même chose aux deux membres ?
      wrong:
        À la ligne 1, il soustrait $3x$.: "Il le fait des deux côtés : c'est permis."
        À la ligne 3, il divise par 4.: Cette division est juste. L'erreur vient avant.
    q3:
      section: deux-membres
      ask: La bonne solution
      expected: 2
      check:
        solve: 7x+6=3x+14
      nudge: Reprends à partir de sa dernière ligne juste.
      wrong:
        8: Il reste à diviser par 4.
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
  parts:
    q1:
      section: parentheses
      expected: 3,5
      check:
        solve: 3(x+4)=7x-2
      nudge: Écris les deux résultats avec $x$, puis leur égalité.
      wrong:
        1,5: 'Inès multiplie toute la somme par 3 : il faut des parenthèses.'
        22,5: C'est leur résultat, pas le nombre choisi.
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
  parts:
    a:
      section: mise-en-equation
      expected: 3
      unit: ans
      check:
        solve: 45+x=3(13+x)
      nudge: Exprime leurs deux âges dans $x$ années.
      wrong:
        16: C'est l'âge qu'aura Nour.
        2: Le père vieillit lui aussi.
    b1:
      ask: La solution, si $x$ compte les années à partir d'aujourd'hui
      expected: -5
      check:
        solve: 45+x=5(13+x)
      nudge: Reprends ton équation en changeant le triple, puis développe.
      wrong:
        8: Le facteur 5 multiplie aussi les 13 ans.
    b2:
      section: interpreter
      ask: L'interprétation
      right: Cela s'est déjà produit.
      nudge: Que dit le signe de ta solution ?
      wrong:
        Cela se produira plus tard.: Il faudrait une solution positive.
        Cela n'arrive à aucun moment.: Calcule leurs âges pour la valeur trouvée.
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
  parts:
    q1:
      section: mise-en-equation
      expected: 7,5
      unit: cm
      check:
        solve: 6x/2=5(12-x)
      nudge: Pose $AM = x$. Exprime $MB$, puis les deux aires.
      wrong:
        60/11: L'aire d'un triangle demande une division par 2.
        4,5: C'est la distance de $M$ à $B$.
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
  parts:
    a:
      section: interpreter
      criteria:
        - Avec $x$ places adulte, la recette est $8x + 3(120 - x)$.
        - 'Elle vaut 702 pour $x = 68,4$, ce qui est impossible : un nombre de places est entier.'
      nudge: Fais comme s'il avait raison, et cherche le nombre de places adulte.
    b:
      section: mise-en-equation
      ask: Les places adulte, puis les places enfant
      expected: 72 ; 48
      check:
        python: print(*[[x,120-x] for x in range(121) if 8*x+3*(120-x)==720])
      nudge: Garde la même expression de la recette, avec le nouveau total.
  solution: |
    On note $x$ le nombre de places pour adultes. Il y a $120 - x$ places pour enfants. La recette, en euros, est :
    $$8x + 3(120 - x) = 8x + 360 - 3x = 5x + 360$$
    a. L'équation $5x + 360 = 702$ donne $5x = 342$, donc $x = 68,4$. Un nombre de places est entier : cette recette est impossible.
    b. L'équation $5x + 360 = 720$ donne $5x = 360$, donc $x = 72$. Puis $120 - 72 = 48$.
    On vérifie : $8 \times 72 + 3 \times 48 = 720$. On a vendu 72 places pour adultes et 48 places pour enfants.
