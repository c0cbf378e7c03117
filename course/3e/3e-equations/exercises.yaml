- id: echauffement
  stars: 1
  statement: |
    Résous ces équations.
    a. $3x + 21 = 0$
    b. $9x - 5 = 4x + 25$
    c. $8 - x = 6x + 3$
  hint: |
    Regroupe les termes en $x$ d'un côté et les nombres de l'autre, en agissant toujours sur les deux membres.
  parts:
    a:
      section: premier-degre
      expected: -7
      check: {solve: 3x + 21 = 0}
      nudge: Fais d'abord disparaître le 21, puis occupe-toi du facteur 3.
      wrong:
        -24: $3x$ est un produit. Pour isoler $x$, on divise par 3, on ne soustrait pas 3.
    b:
      expected: 6
      check: {solve: 9x - 5 = 4x + 25}
      nudge: Soustrais $4x$ aux deux membres, puis regroupe les nombres à droite.
      wrong:
        4: Pour faire disparaître $-5$, on ajoute 5 aux deux membres.
        30/13: Pour faire disparaître $4x$, on le soustrait aux deux membres.
    c:
      expected: 5/7
      check: {solve: 8 - x = 6x + 3}
      nudge: Ajoute $x$ aux deux membres. La solution n'est pas forcément un entier.
      wrong:
        1: Pour faire disparaître $-x$, on ajoute $x$ aux deux membres.
  solution: |
    a. On soustrait 21 : $3x = -21$. On divise par 3 : la solution est $-7$.
    b. On soustrait $4x$ et on ajoute 5 : $5x = 30$. La solution est 6.
    c. On ajoute $x$ et on soustrait 3 : $5 = 7x$. La solution est $\frac{5}{7}$.
- id: trois-produits
  stars: 1
  statement: |
    Résous ces équations.
    a. $(x - 8)(x + 2) = 0$
    b. $x(2x + 9) = 0$
    c. $(7 - x)(4x - 1) = 0$
  hint: |
    Cherche ce qui annule chaque facteur. La lettre $x$ toute seule est aussi un facteur.
  parts:
    a:
      section: resoudre-produit
      expected: '{-2 ; 8}'
      check: {solve: (x - 8)(x + 2) = 0}
      nudge: Un produit est nul quand l'un de ses facteurs est nul. Résous deux petites équations.
      wrong:
        '{-8 ; 2}': Tu as recopié les nombres des parenthèses. Cherche ce qui annule chacune.
    b:
      expected: '{-4,5 ; 0}'
      check: {solve: x(2x + 9) = 0}
      nudge: Les deux facteurs sont $x$ et $2x + 9$.
      wrong:
        '{-4,5}': Le facteur $x$ peut être nul, lui aussi.
    c:
      expected: '{0,25 ; 7}'
      check: {solve: (7 - x)(4x - 1) = 0}
      nudge: Résous $7 - x = 0$, puis $4x - 1 = 0$.
      wrong:
        '{-7 ; 0,25}': Remplace $x$ par $-7$ dans $7 - x$. Obtiens-tu 0 ?
        '{4 ; 7}': Dans $4x = 1$, on divise les deux membres par 4.
  solution: |
    Un produit est nul lorsque l'un au moins de ses facteurs est nul.
    a. $x - 8 = 0$ ou $x + 2 = 0$. Les solutions sont 8 et $-2$.
    b. $x = 0$ ou $2x + 9 = 0$, c'est-à-dire $2x = -9$. Les solutions sont 0 et $-4,5$.
    c. $7 - x = 0$ ou $4x - 1 = 0$, c'est-à-dire $4x = 1$. Les solutions sont 7 et 0,25.
- id: quatre-carres
  stars: 1
  statement: |
    Donne les valeurs exactes des solutions, s'il y en a.
    a. $x^2 = 121$
    b. $x^2 = 6$
    c. $x^2 + 1 = 0$
    d. $5x^2 = 45$
  hint: |
    Isole $x^2$, puis regarde le signe du nombre auquel il est égal.
  parts:
    a:
      section: carre
      expected: '{-11 ; 11}'
      check: {solve: x^2 = 121}
      nudge: Deux nombres opposés ont le même carré.
      wrong:
        '{60,5}': $x^2$ n'est pas le double de $x$. C'est $x \times x$.
    b:
      expected: '{-√6 ; √6}'
      check: {solve: x^2 = 6}
      nudge: 6 n'est pas le carré d'un entier. Garde le symbole de la racine carrée.
    c:
      section: isoler-carre
      expected: ∅
      check: {solve: x^2 + 1 = 0}
      nudge: Isole $x^2$. Quel est toujours le signe d'un carré ?
      wrong:
        '{-1 ; 1}': Teste-les. Leur carré vaut 1, et $1 + 1$ ne fait pas 0.
        '{-1}': Attention, $(-1)^2 = 1$.
    d:
      expected: '{-3 ; 3}'
      check: {solve: 5x^2 = 45}
      nudge: Divise les deux membres par 5 avant de penser à la racine carrée.
      wrong:
        '{9}': C'est la valeur de $x^2$. On cherche $x$.
  solution: |
    a. $121 > 0$ et $\sqrt{121} = 11$ : les solutions sont $-11$ et 11.
    b. $6 > 0$ : les solutions sont $-\sqrt{6}$ et $\sqrt{6}$.
    c. L'équation s'écrit $x^2 = -1$. Un carré est toujours positif ou nul : il n'y a pas de solution.
    d. On divise par 5 : $x^2 = 9$. Les solutions sont $-3$ et 3.
- id: erreur-de-lila
  stars: 2
  statement: |
    Pour résoudre $(x + 2)(x + 5) = 10$, Lila écrit : « $x + 2 = 10$ ou $x + 5 = 10$, donc les solutions sont 8 et 5. »
    a. Teste ses deux réponses. Quelle est son erreur ?
    b. Montre que l'équation peut s'écrire $x^2 + 7x = 0$.
    c. Résous-la.
  hint: |
    Développe le membre de gauche et fais apparaître 0 à droite. Cherche ensuite un facteur commun.
  parts:
    a1:
      section: regles
      ask: La valeur du produit pour 8, puis pour 5
      expected: 130 ; 70
      check: ((8 + 2)(8 + 5) ; (5 + 2)(5 + 5))
      nudge: Remplace $x$ par 8 dans les deux parenthèses, puis recommence avec 5.
    a2:
      section: produit-nul
      ask: Son erreur
      right: Elle raisonne comme si le produit était nul.
      wrong:
        Elle résout mal $x + 2 = 10$.: Cette petite équation a bien 8 pour solution. L'erreur vient avant.
        Elle écrit « ou » à la place de « et ».: Si les deux facteurs valaient 10, leur produit vaudrait 100.
      nudge: Un produit peut-il valoir 10 sans qu'aucun facteur ne vaille 10 ?
    b:
      section: factoriser
      criteria:
        - Le produit développé donne $x^2 + 7x + 10$.
        - On soustrait 10 aux deux membres.
      nudge: Développe le membre de gauche avec la double distributivité.
    c:
      expected: '{-7 ; 0}'
      check: {solve: (x + 2)(x + 5) = 10}
      nudge: Les deux termes de $x^2 + 7x$ ont un facteur commun.
      wrong:
        '{-7}': En divisant par $x$, on perd une solution. Factorise plutôt.
  solution: |
    a. Pour 8, le produit vaut $10 \times 13 = 130$. Pour 5, il vaut $7 \times 10 = 70$. Aucun des deux nombres n'est solution. Lila a utilisé la règle du produit nul pour un produit égal à 10.
    b. On développe : $x^2 + 5x + 2x + 10 = 10$. On réduit et on soustrait 10 : $x^2 + 7x = 0$.
    c. On factorise : $x(x + 7) = 0$. Cette fois, le produit est nul, donc $x = 0$ ou $x + 7 = 0$. Les solutions sont 0 et $-7$.
- id: chorale
  stars: 2
  statement: |
    Pour son concert, une chorale a vendu 90 places : des places adulte à 8 € et des places enfant à 3 €. La recette est de 595 €.
    Combien de places de chaque sorte a-t-elle vendues ?
  hint: |
    Appelle $x$ le nombre de places adulte, puis exprime le nombre de places enfant à l'aide de $x$.
  parts:
    q1:
      section: probleme
      ask: Les places adulte
      expected: 65
      unit: places
      check: {solve: 8x + 3(90 - x) = 595}
      nudge: S'il y a $x$ places adulte, il y a $90 - x$ places enfant. Écris la recette.
    q2:
      ask: Les places enfant
      expected: 25
      unit: places
      check: {solve: 3x + 8(90 - x) = 595}
      nudge: Il y a 90 places en tout.
  solution: |
    Soit $x$ le nombre de places adulte. Il y a $90 - x$ places enfant. On exprime la recette.
    $$8x + 3(90 - x) = 595$$
    $$5x + 270 = 595$$
    Donc $5x = 325$ et $x = 65$. Il reste $90 - 65 = 25$ places enfant.
    On vérifie : $65 \times 8 + 25 \times 3 = 595$. La chorale a vendu 65 places adulte et 25 places enfant.
- id: meme-aire
  stars: 2
  statement: |
    Les longueurs sont en centimètres et $x$ est strictement supérieur à 4.
    a. Pour quelle valeur de $x$ le carré et le rectangle ont-ils la même aire ?
    b. Peuvent-ils avoir le même périmètre ?
  figure: carre-et-rectangle
  hint: |
    Écris l'égalité des aires et développe : les termes en $x^2$ ne resteront pas longtemps.
  parts:
    a:
      section: probleme
      expected: 12
      check: {solve: x^2 = (x + 6)(x - 4)}
      nudge: Développe l'aire du rectangle, puis soustrais $x^2$ aux deux membres.
    b:
      right: Non, jamais
      wrong:
        Oui, pour une seule valeur: Essaie de résoudre l'équation. Que deviennent les termes en $x$ ?
        Oui, toujours: Réduis le périmètre du rectangle, puis compare-le à $4x$.
      nudge: Exprime les deux périmètres en fonction de $x$, puis écris leur égalité.
  solution: |
    a. On écrit l'égalité des aires.
    $$x^2 = (x + 6)(x - 4)$$
    $$x^2 = x^2 + 2x - 24$$
    On soustrait $x^2$ : $0 = 2x - 24$, donc $x = 12$. On vérifie : $12^2 = 144$ et $18 \times 8 = 144$.
    b. Le périmètre du carré est $4x$. Celui du rectangle est $2(x + 6) + 2(x - 4) = 4x + 4$. Il mesure toujours 4 cm de plus : l'équation $4x = 4x + 4$ n'a pas de solution.
- id: bonne-forme
  stars: 3
  statement: |
    Soit $f$ la fonction définie par $f(x) = (2x - 1)^2 - 25$.
    a. Montre que $f(x) = 4x^2 - 4x - 24$.
    b. Montre que $f(x) = (2x - 6)(2x + 4)$.
    c. En choisissant la forme la plus pratique, trouve les antécédents de 0, puis ceux de $-24$.
    d. Le nombre $-30$ a-t-il un antécédent par $f$ ?
  hint: |
    Pour chaque équation, cherche la forme qui donne un produit nul, qui fait disparaître un nombre, ou qui isole un carré.
  let:
    - f(x) = (2x - 1)^2 - 25
  parts:
    a:
      section: parentheses
      criteria:
        - Le carré développé donne $4x^2 - 4x + 1$.
        - On réduit avec $1 - 25 = -24$.
      nudge: Écris le carré comme le produit $(2x - 1)(2x - 1)$.
    b:
      section: factoriser
      criteria: On factorise une différence de deux carrés, $(2x - 1 - 5)(2x - 1 + 5)$, ou bien on développe le produit pour retrouver la forme du a.
      nudge: 25 est un carré. Quelle identité remarquable reconnais-tu ?
    c1:
      ask: Les antécédents de 0
      expected: '{-2 ; 3}'
      check: {solve: f(x) = 0}
      nudge: Quelle forme donne une équation produit nul ?
      wrong:
        '{-24}': C'est l'image de 0. On cherche les nombres dont l'image est 0.
    c2:
      ask: Les antécédents de $-24$
      expected: '{0 ; 1}'
      check: {solve: f(x) = -24}
      nudge: Avec la forme développée, $-24$ disparaît des deux membres. Factorise ce qui reste.
    d:
      section: isoler-carre
      right: Non
      wrong:
        Oui: Il faudrait que $(2x - 1)^2$ soit égal à $-5$. Est-ce possible pour un carré ?
      nudge: Pars de la première forme et isole le carré.
  solution: |
    a. $f(x) = 4x^2 - 2x - 2x + 1 - 25 = 4x^2 - 4x - 24$.
    b. C'est une différence de deux carrés.
    $$f(x) = (2x - 1 - 5)(2x - 1 + 5) = (2x - 6)(2x + 4)$$
    c. Avec la forme factorisée, $f(x) = 0$ est une équation produit nul : $2x - 6 = 0$ ou $2x + 4 = 0$. Les antécédents de 0 sont 3 et $-2$.
    Avec la forme développée, $f(x) = -24$ devient $4x^2 - 4x = 0$, soit $4x(x - 1) = 0$. Les antécédents de $-24$ sont 0 et 1.
    d. Avec la forme de départ, $f(x) = -30$ devient $(2x - 1)^2 = -5$. Un carré est toujours positif ou nul : $-30$ n'a pas d'antécédent.
- id: programmes-rivaux
  stars: 3
  statement: |
    **Programme d'Idriss.** Choisir un nombre, lui ajouter 4, multiplier le résultat par le nombre de départ, puis soustraire 5.
    **Programme de Zoé.** Choisir un nombre, lui ajouter 2, puis multiplier le résultat par 4.
    a. Que donne chaque programme avec $-3$ ?
    b. Quel nombre Zoé doit-elle choisir pour obtenir 30 ?
    c. Montre qu'avec $x$, Idriss obtient $(x + 5)(x - 1)$. Quels nombres lui donnent 0 ?
    d. Ils choisissent le même nombre et obtiennent le même résultat. Quelles sont les valeurs exactes possibles de ce nombre ?
  hint: |
    Développe les expressions pour les comparer. À la dernière question, les termes en $x$ s'éliminent.
  let:
    - f(x) = (x + 4)x - 5
    - g(x) = 4(x + 2)
  parts:
    a:
      section: probleme
      ask: Le résultat d'Idriss, puis celui de Zoé
      expected: -8 ; -4
      check: (f(-3) ; g(-3))
      nudge: Fais une étape à la fois, en surveillant les signes des produits.
    b:
      section: premier-degre
      expected: 5,5
      check: {solve: g(x) = 30}
      nudge: Exprime le résultat de Zoé en fonction de $x$, puis écris qu'il vaut 30.
      wrong:
        7: C'est toute la somme $x + 2$ qui est multipliée par 4.
    c1:
      section: parentheses
      ask: L'expression d'Idriss
      criteria:
        - Le programme donne $x(x + 4) - 5 = x^2 + 4x - 5$.
        - Le produit $(x + 5)(x - 1)$ développé donne la même expression.
      nudge: Écris le programme avec $x$, puis développe les deux expressions.
    c2:
      section: resoudre-produit
      ask: Les nombres qui lui donnent 0
      expected: '{-5 ; 1}'
      check: {solve: f(x) = 0}
      nudge: La forme factorisée donne une équation produit nul.
    d:
      section: isoler-carre
      expected: '{-√13 ; √13}'
      check: {solve: f(x) = g(x)}
      nudge: Écris l'égalité des deux formes développées, puis isole $x^2$.
      wrong:
        '{-√3 ; √3}': Pour faire disparaître $-5$, on ajoute 5 aux deux membres.
  solution: |
    a. Idriss obtient $(-3 + 4) \times (-3) - 5 = -8$ et Zoé $(-3 + 2) \times 4 = -4$.
    b. Avec $x$, Zoé obtient $4(x + 2) = 4x + 8$. L'équation $4x + 8 = 30$ donne $4x = 22$ : elle doit choisir 5,5.
    c. Idriss obtient $x(x + 4) - 5 = x^2 + 4x - 5$. Or $(x + 5)(x - 1) = x^2 - x + 5x - 5 = x^2 + 4x - 5$ : c'est la même expression.
    Ce produit est nul lorsque $x + 5 = 0$ ou $x - 1 = 0$, donc pour $-5$ et 1.
    d. On résout $x^2 + 4x - 5 = 4x + 8$. On soustrait $4x$ et on ajoute 5 : $x^2 = 13$. Le nombre choisi est $-\sqrt{13}$ ou $\sqrt{13}$.
- id: echelle
  stars: 3
  calculator: true
  statement: |
    Dressée à la verticale contre un mur, une échelle en atteint exactement le haut, $D$. On écarte son pied de 1,5 m sur le sol horizontal : son sommet descend alors de 30 cm, jusqu'en $C$.
    On note $x$ la longueur de l'échelle, en mètres.
    a. Exprime $AC$ en fonction de $x$.
    b. Justifie que $x^2 = (x - 0,3)^2 + 2,25$.
    c. Calcule la longueur de l'échelle, puis vérifie ta réponse.
  figure: echelle
  hint: |
    Mets toutes les longueurs en mètres et repère l'hypoténuse. Développe ensuite le carré comme un produit.
  parts:
    a:
      section: probleme
      expected: x - 0,3
      check: x - 30/100
      nudge: Le mur est aussi haut que l'échelle est longue. De combien de mètres le sommet descend-il ?
      wrong:
        x - 30: $x$ est en mètres. Convertis les 30 cm.
    b:
      criteria:
        - Le triangle $ABC$ est rectangle en $A$.
        - Le théorème de Pythagore donne $BC^2 = AC^2 + AB^2$, avec $AB^2 = 1,5^2 = 2,25$.
      nudge: Le mur est vertical et le sol horizontal. Quelle est la nature du triangle $ABC$ ?
    c:
      section: parentheses
      expected: 3,9
      unit: m
      check:
        solve: x^2 = (x - 0,3)^2 + 1,5^2
      nudge: Développe $(x - 0,3)(x - 0,3)$. Les termes en $x^2$ s'éliminent.
      wrong:
        3,6: Vérifie le signe de $(-0,3) \times (-0,3)$, et que tu donnes bien $x$ et non $AC$.
  solution: |
    a. Le mur a la même hauteur que l'échelle, et $CD = 0,3$ m. Donc $AC = x - 0,3$.
    b. Le triangle $ABC$ est rectangle en $A$. D'après le théorème de Pythagore, $BC^2 = AC^2 + AB^2$. Comme $1,5^2 = 2,25$, on obtient $x^2 = (x - 0,3)^2 + 2,25$.
    c. On développe : $(x - 0,3)(x - 0,3) = x^2 - 0,6x + 0,09$.
    $$x^2 = x^2 - 0,6x + 2,34$$
    On soustrait $x^2$ et on ajoute $0,6x$ : $0,6x = 2,34$. Donc $x = 2,34 \div 0,6 = 3,9$.
    On vérifie : $3,6^2 + 1,5^2 = 15,21$ et $3,9^2 = 15,21$. L'échelle mesure 3,9 m.
