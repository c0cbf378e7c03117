- id: premiers-termes
  stars: 1
  statement: |
    Pour tout $n \in \N$, on pose $u_n = \frac{3n - 2}{n + 1}$.
    Calcule $u_0$, $u_4$ et le dixième terme de la suite.
  hint: |
    La numérotation commence à $0$ : quel est le rang du dixième terme ?
  let:
    - f(x) = \frac{3x - 2}{x + 1}
  parts:
    q1:
      section: vocabulaire
      ask: $u_0$
      expected: -2
      check: f(0)
      nudge: Remplace $n$ par 0, en haut et en bas.
      wrong:
        1/2: C'est $u_1$.
    q2:
      ask: $u_4$
      expected: 2
      check: f(4)
      nudge: Calcule le numérateur et le dénominateur pour $n = 4$, puis divise.
      wrong:
        7/4: C'est le quatrième terme, $u_3$.
    q3:
      ask: Le dixième terme
      expected: 2,5
      check: f(10 - 1)
      nudge: 'Le premier terme est $u_0$, le deuxième $u_1$ : continue.'
      wrong:
        28/11: C'est $u_{10}$, le onzième terme.
  solution: |
    On remplace $n$ par le rang : $u_0 = \frac{-2}{1} = -2$ et $u_4 = \frac{10}{5} = 2$.
    Le premier terme est $u_0$, donc le dixième est $u_9$.
    $$u_9 = \frac{3 \times 9 - 2}{9 + 1} = 2,5$$
- id: deux-definitions
  stars: 1
  statement: |
    Pour tout $n \in \N$, on pose $a_n = 5 - 2n$. On pose aussi $b_0 = 1$ et $b_{n+1} = 5 - 2b_n$.
    Calcule $a_3$ et $b_3$.
  hint: |
    L'une des deux suites t'oblige à calculer tous les termes précédents.
  parts:
    q1:
      section: vocabulaire
      ask: $a_3$
      expected: -1
      check: 5 - 2 \times 3
      nudge: Cette formule donne le terme directement à partir du rang.
      wrong:
        9: La multiplication passe avant la soustraction.
    q2:
      section: recurrence
      ask: $b_3$
      expected: 7
      check: 5 - 2(5 - 2(5 - 2 \times 1))
      nudge: Calcule $b_1$, puis $b_2$, en repartant chaque fois du terme obtenu.
      wrong:
        -1: Tu as donné $b_2$, ou mis le rang à la place du terme précédent.
  solution: |
    La suite $(a_n)$ est explicite : $a_3 = 5 - 2 \times 3 = -1$.
    La suite $(b_n)$ est définie par récurrence.
    $$b_1 = 5 - 2 \times 1 = 3$$
    $$b_2 = 5 - 2 \times 3 = -1$$
    $$b_3 = 5 - 2 \times (-1) = 7$$
- id: lire-nuage
  stars: 1
  statement: |
    Voici les premiers termes d'une suite $(u_n)$.
    a. Lis $u_0$ et $u_1$.
    b. La suite est-elle monotone ?
    c. Conjecture sa limite.
  figure: oscillation
  hint: |
    Le rang se lit en abscisse. Cherche ensuite autour de quelle hauteur les points se resserrent.
  parts:
    a:
      section: representation
      ask: $u_0$, puis $u_1$
      expected: 7 ; 1
      unchecked: read on the figure
      nudge: Le premier point est sur l'axe des ordonnées.
      wrong:
        1 ; 4: Tu as lu $u_1$ et $u_2$.
    b:
      section: variations
      right: Non
      nudge: Les points vont-ils toujours dans le même sens ?
      wrong:
        Oui: Compare $u_0$ à $u_1$, puis $u_1$ à $u_2$.
    c:
      section: limite
      expected: 3
      keys: + ∞
      unchecked: conjectured from the figure
      nudge: Regarde la hauteur des derniers points.
      wrong:
        8: C'est le dernier rang représenté. La limite se lit en ordonnée.
  solution: |
    a. On lit les ordonnées des points d'abscisses $0$ et $1$ : $u_0 = 7$ et $u_1 = 1$.
    b. Comme $u_1 < u_0$, la suite n'est pas croissante. Comme $u_2 = 4$, on a $u_2 > u_1$ : elle n'est pas décroissante. Elle n'est donc pas monotone.
    c. Les points se rapprochent de la droite d'équation $y = 3$. On conjecture que la limite est $3$.
- id: fraction-croissante
  stars: 2
  statement: |
    Étudie le sens de variation de la suite définie sur $\N$ par $u_n = \frac{2n + 1}{n + 2}$.
  hint: |
    Réduis $u_{n+1} - u_n$ au même dénominateur, sans développer celui-ci.
  parts:
    q1:
      section: difference
      ask: $u_{n+1} - u_n$
      expected: 3/((n + 2)(n + 3))
      check: \frac{2(n + 1) + 1}{n + 3} - \frac{2n + 1}{n + 2}
      nudge: Remplace $n$ par $(n + 1)$ aux deux endroits, puis prends un dénominateur commun.
      wrong:
        1/(n + 2): Tu n'as ajouté 1 qu'au numérateur. C'est le rang qui augmente de 1.
    q2:
      ask: La suite est…
      right: Croissante
      nudge: Quel est le signe de cette différence pour $n \ge 0$ ?
      wrong:
        Décroissante: La différence diminue, mais c'est son signe qui compte.
        Non monotone: Pour $n \ge 0$, aucun facteur de la différence ne change de signe.
  solution: |
    Pour tout $n \in \N$, $u_{n+1} = \frac{2n + 3}{n + 3}$. On prend pour dénominateur commun $(n + 2)(n + 3)$. Le numérateur de la différence est $(2n + 3)(n + 2) - (2n + 1)(n + 3)$, soit $2n^2 + 7n + 6 - (2n^2 + 7n + 3) = 3$.
    $$u_{n+1} - u_n = \frac{3}{(n + 2)(n + 3)}$$
    Comme $n \ge 0$, ce quotient est strictement positif. La suite est strictement croissante.
- id: allumettes
  stars: 2
  statement: |
    On construit une frise de carrés avec des allumettes. Pour $n \ge 1$, $a_n$ est le nombre d'allumettes d'une frise de $n$ carrés.
    a. Donne $a_1$ et exprime $a_{n+1}$ en fonction de $a_n$.
    b. Exprime $a_n$ en fonction de $n$.
    c. Combien de carrés forme-t-on avec 100 allumettes ?
  figure: frise
  hint: |
    Pose d'abord l'allumette de gauche. Combien en faut-il ensuite pour fermer chaque carré ?
  parts:
    a1:
      section: motif
      ask: $a_1$
      expected: 4
      unchecked: counted on the figure
      nudge: Compte les allumettes de la première frise.
    a2:
      ask: La relation de récurrence
      right: $a_{n+1} = a_n + 3$
      nudge: Combien d'allumettes ajoutes-tu pour fermer un carré de plus ?
      wrong:
        $a_{n+1} = a_n + 4$: Un côté du nouveau carré est déjà posé.
        $a_{n+1} = 3a_n$: On ajoute des allumettes, sans tripler la frise.
    b:
      expected: 3n + 1
      check: 4 + 3(n - 1)
      nudge: Mets à part l'allumette de gauche, et compte le reste carré par carré.
      wrong:
        3n + 4: 'Teste ta formule pour $n = 1$ : elle compte un carré de trop.'
        4n: Tu as compté deux fois les côtés communs.
    c:
      expected: 33
      unit: carrés
      check:
        solve: 4 + 3(x - 1) = 100
      nudge: Résous l'équation $a_n = 100$.
      wrong:
        25: Ce serait vrai pour des carrés séparés.
  solution: |
    a. On a $a_1 = 4$. Un nouveau carré partage un côté avec le précédent, donc $a_{n+1} = a_n + 3$.
    b. On pose une allumette à gauche, puis trois pour chacun des $n$ carrés : $a_n = 3n + 1$.
    c. L'équation $3n + 1 = 100$ donne $n = 33$. On forme 33 carrés.
- id: programme-mystere
  stars: 2
  statement: |
    Cette fonction renvoie le terme de rang $n$ d'une suite $(u_n)$.
    ```python
    def terme(n):
        u = 10
        for k in range(n):
            u = u - k * k
        return u
    ```
    a. Définis la suite par récurrence, puis calcule $u_4$.
    b. Étudie son sens de variation.
  hint: |
    Lors du tour qui calcule $u_1$, la variable `k` vaut 0.
  parts:
    a1:
      section: algorithme
      ask: $u_0$
      expected: 10
      unchecked: read in the listing
      nudge: Que renvoie la fonction quand la boucle ne tourne pas ?
    a2:
      ask: La relation de récurrence
      right: $u_{n+1} = u_n - n^2$
      nudge: Que vaut `k` pendant le tour qui calcule $u_{n+1}$ ?
      wrong:
        $u_{n+1} = u_n - (n + 1)^2$: Au premier tour, `k` vaut 0, et non 1.
        $u_{n+1} = u_n - 2n$: '`k * k` est un carré, pas un double.'
    a3:
      ask: $u_4$
      expected: -4
      check:
        python: print(10 - sum(k*k for k in range(4)))
      nudge: Note la valeur de `u` après chaque tour.
      wrong:
        -20: Tu as fait aller `k` de 1 à 4, au lieu de 0 à 3.
    b:
      section: difference
      ask: La suite est…
      right: Décroissante
      nudge: La relation de récurrence donne directement $u_{n+1} - u_n$.
      wrong:
        Croissante: Le carré est positif, mais on le soustrait.
        Non monotone: Deux termes égaux n'empêchent pas une suite d'être monotone.
  solution: |
    a. On a $u_0 = 10$ et, pour tout $n \in \N$, $u_{n+1} = u_n - n^2$.
    Ainsi $u_1 = 10$, $u_2 = 10 - 1 = 9$, $u_3 = 9 - 4 = 5$ et $u_4 = 5 - 9 = -4$.
    b. Pour tout $n$, $u_{n+1} - u_n = -n^2$, qui est négatif ou nul. La suite est décroissante.
- id: velos
  stars: 3
  statement: |
    Une ville possède 400 vélos en libre-service en 2026. Chaque année, elle retire le quart des vélos, puis en achète 260. On modélise le nombre de vélos en $2026 + n$ par $u_n$.
    a. Exprime $u_{n+1}$ en fonction de $u_n$, puis calcule $u_1$ et $u_2$.
    b. On admet que $u_n < 1040$ pour tout $n$. Démontre que la suite est croissante.
    c. On donne $u_{10} \approx 1004$, $u_{20} \approx 1038$ et $u_{30} \approx 1040$. Conjecture la limite et interprète-la.
  hint: |
    Pour b, exprime $u_{n+1} - u_n$ en fonction de $u_n$ et mets $0,25$ en facteur.
  parts:
    a1:
      section: recurrence
      ask: La relation de récurrence
      right: $u_{n+1} = 0,75u_n + 260$
      nudge: Quelle part des vélos reste-t-il avant l'achat ?
      wrong:
        $u_{n+1} = 0,25u_n + 260$: Le quart est la part retirée, pas celle qui reste.
        $u_{n+1} = 0,75(u_n + 260)$: L'achat a lieu après le retrait.
    a2:
      ask: $u_1$, puis $u_2$
      expected: 560 ; 680
      check: (0,75 \times 400 + 260 ; 0,75(0,75 \times 400 + 260) + 260)
      nudge: Pars de $u_0 = 400$ et applique deux fois la relation.
      wrong:
        560 ; 720: La deuxième année, le quart se calcule sur le nouveau parc.
    b:
      section: autres-differences
      criteria:
        - On obtient $u_{n+1} - u_n = 0,25(1040 - u_n)$.
        - Comme $u_n < 1040$, cette différence est positive pour tout $n$.
      nudge: Remplace $u_{n+1}$ par son expression dans la différence.
    c1:
      section: limite
      ask: La limite conjecturée
      expected: 1040
      keys: + ∞
      check:
        solve: x = 0,75x + 260
      nudge: De quel nombre les trois valeurs données se rapprochent-elles ?
      wrong:
        +∞: 'Une suite croissante ne grandit pas forcément sans fin : relis la question b.'
    c2:
      ask: À long terme, le parc…
      right: Se stabilise
      nudge: Compare la hausse entre les rangs 10 et 20 à la suivante.
      wrong:
        Finit par disparaître: Les achats compensent les retraits.
        Gagne 260 vélos par an: Tu as oublié les vélos retirés.
  solution: |
    a. Il reste les trois quarts des vélos, auxquels on ajoute 260 : $u_{n+1} = 0,75u_n + 260$.
    Donc $u_1 = 300 + 260 = 560$ et $u_2 = 420 + 260 = 680$.
    b. Pour tout $n$, $u_{n+1} - u_n = 260 - 0,25u_n = 0,25(1040 - u_n)$. Comme $u_n < 1040$, cette différence est strictement positive : la suite est strictement croissante.
    c. La limite semble être $1040$. À long terme, le parc devrait se stabiliser vers 1 040 vélos.
- id: plus-grand-terme
  stars: 3
  statement: |
    Pour tout entier $n \ge 1$, on pose $u_n = \frac{n^2}{2^n}$.
    a. Calcule $u_1$, $u_2$ et $u_3$. Sacha en déduit que la suite est croissante. Qu'en penses-tu ?
    b. Démontre que $u_{n+1} - u_n = \frac{-n^2 + 2n + 1}{2^{n+1}}$.
    c. Déduis-en le plus grand terme de la suite.
  hint: |
    Utilise $2^{n+1} = 2 \times 2^n$, puis étudie le signe du trinôme obtenu.
  parts:
    a1:
      section: vocabulaire
      ask: $u_1$, $u_2$, puis $u_3$
      expected: 1/2 ; 1 ; 9/8
      check: (\frac{1^2}{2^1} ; \frac{2^2}{2^2} ; \frac{3^2}{2^3})
      nudge: En haut, $n$ est la base ; en bas, il est l'exposant.
      wrong:
        1/2 ; 1 ; 3/2: Tu as calculé $2 \times 3$ à la place de $2^3$.
    a2:
      section: variations
      ask: Sacha a-t-il raison ?
      right: Non
      nudge: Calcule un terme de plus.
      wrong:
        Oui: 'Trois termes ne prouvent rien : compare $u_4$ à $u_3$.'
    b:
      section: difference
      criteria:
        - On écrit $u_n = \frac{2n^2}{2^{n+1}}$.
        - Le numérateur de la différence est $(n + 1)^2 - 2n^2 = -n^2 + 2n + 1$.
      nudge: Mets $u_n$ au même dénominateur que $u_{n+1}$.
    c:
      ask: La valeur du plus grand terme
      expected: 9/8
      check:
        python: print(max(n*n / 2**n for n in range(1, 60)))
      nudge: Pour quels entiers le numérateur de la différence est-il positif ?
      wrong:
        3: C'est le rang du plus grand terme.
        1: 'La différence est encore positive pour $n = 2$ : le terme suivant est plus grand.'
  solution: |
    a. On trouve $u_1 = \frac{1}{2}$, $u_2 = 1$ et $u_3 = \frac{9}{8}$. Mais $u_4 = \frac{16}{16} = 1$, donc $u_4 < u_3$ : Sacha a tort.
    b. Comme $u_n = \frac{2n^2}{2^{n+1}}$, la différence a pour dénominateur $2^{n+1}$ et pour numérateur $(n + 1)^2 - 2n^2 = -n^2 + 2n + 1$.
    c. Ce trinôme a pour discriminant $8$ et pour racines $1 - \sqrt{2}$ et $1 + \sqrt{2}$. Il est positif entre elles, et $2 < 1 + \sqrt{2} < 3$.
    La différence est donc strictement positive pour $n = 1$ et $n = 2$, puis strictement négative pour $n \ge 3$. Le plus grand terme est $u_3 = \frac{9}{8}$.
- id: marches
  stars: 3
  statement: |
    Inès monte un escalier en franchissant, à chaque pas, une ou deux marches. Pour $n \ge 1$, on note $m_n$ le nombre de façons de monter $n$ marches.
    a. Détermine $m_1$, $m_2$ et $m_3$.
    b. Justifie que $m_{n+2} = m_{n+1} + m_n$.
    c. Calcule $m_8$, puis démontre que la suite est strictement croissante.
  hint: |
    Classe les façons de monter selon la longueur du dernier pas.
  parts:
    a:
      section: motif
      ask: $m_1$, $m_2$, puis $m_3$
      expected: 1 ; 2 ; 3
      check:
        python: |-
          from itertools import product
          print([sum(sum(p) == n for k in range(5) for p in product((1, 2), repeat=k)) for n in range(1, 4)])
      nudge: Écris toutes les successions de pas possibles.
      wrong:
        1 ; 2 ; 2: "L'ordre des pas compte : $1 + 2$ et $2 + 1$ sont deux façons."
    b:
      section: suites-celebres
      criteria:
        - Le dernier pas part de la marche $n + 1$ ou de la marche $n$.
        - "Ces deux cas s'excluent et comptent $m_{n+1}$ et $m_n$ façons : on les additionne."
      nudge: Où Inès peut-elle se trouver juste avant son dernier pas ?
    c1:
      ask: $m_8$
      expected: 34
      check:
        python: |-
          a, b = 1, 2
          for k in range(7): a, b = b, a + b
          print(a)
      nudge: Additionne les deux derniers termes, en notant les rangs.
      wrong:
        21: C'est $m_7$.
        55: C'est $m_9$.
    c2:
      section: difference
      ask: La stricte croissance
      criteria:
        - Pour $n \ge 1$, $m_{n+2} - m_{n+1} = m_n$, qui est strictement positif.
        - On vérifie à part que $m_2 > m_1$.
      nudge: Tire de la question b la différence de deux termes consécutifs.
  solution: |
    a. On a $m_1 = 1$. Deux marches se montent par $1 + 1$ ou $2$, donc $m_2 = 2$. Trois marches se montent par $1 + 1 + 1$, $1 + 2$ ou $2 + 1$, donc $m_3 = 3$.
    b. Le dernier pas vers la marche $n + 2$ part soit de la marche $n + 1$, atteinte de $m_{n+1}$ façons, soit de la marche $n$, atteinte de $m_n$ façons. Ces cas s'excluent : on additionne.
    c. Les termes suivants sont $5$, $8$, $13$, $21$ et $m_8 = 34$.
    Pour tout $n \ge 1$, $m_{n+2} - m_{n+1} = m_n$, qui est strictement positif car il existe au moins une façon de monter. De plus $m_2 > m_1$. La suite est strictement croissante.
