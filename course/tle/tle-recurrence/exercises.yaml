- id: premiere-formule
  stars: 1
  statement: |
    On pose $u_0 = 4$ et, pour tout $n \in \N$, $u_{n+1} = 2u_n - 3$.
    a. Calcule $u_1$, $u_2$ et $u_3$.
    b. Démontre par récurrence que $u_n = 2^n + 3$ pour tout $n \in \N$.
  hint: |
    Dans l'hérédité, pars de $2u_n - 3$ et remplace $u_n$ grâce à l'hypothèse de récurrence.
  let:
    - f(x) = 2x - 3
  parts:
    a:
      section: rediger
      ask: $u_1$ ; $u_2$ ; $u_3$, dans cet ordre
      expected: 5 ; 7 ; 11
      check: (f(4) ; f(f(4)) ; f(f(f(4))))
      nudge: Chaque terme se calcule à partir du précédent, en partant de $u_0$.
      wrong:
        -1 ; 1 ; 3: Tu as doublé le rang, au lieu du terme précédent.
    b:
      criteria:
        - 'Initialisation : $2^0 + 3 = 4$, qui est $u_0$.'
        - 'Hérédité : si $u_n = 2^n + 3$ pour un $n$ fixé, alors $u_{n+1} = 2(2^n + 3) - 3 = 2^{n+1} + 3$.'
        - On conclut pour tout $n \in \N$.
      nudge: Vérifie le rang 0, puis écris la formule à atteindre au rang $n + 1$.
  solution: |
    a. $u_1 = 2 \times 4 - 3 = 5$, $u_2 = 2 \times 5 - 3 = 7$ et $u_3 = 2 \times 7 - 3 = 11$.
    b. Notons $P(n)$ la propriété $u_n = 2^n + 3$.
    **Initialisation.** $u_0 = 4$ et $2^0 + 3 = 4$, donc $P(0)$ est vraie.
    **Hérédité.** Soit $n \in \N$ tel que $P(n)$ est vraie. Alors :
    $$u_{n+1} = 2(2^n + 3) - 3 = 2^{n+1} + 3$$
    Donc $P(n + 1)$ est vraie.
    **Conclusion.** Par récurrence, $u_n = 2^n + 3$ pour tout $n \in \N$.
- id: majorant
  stars: 1
  statement: |
    On pose $u_0 = 1$ et, pour tout $n \in \N$, $u_{n+1} = \frac{1}{3}u_n + 4$.
    a. Démontre par récurrence que la suite est majorée par 6.
    b. Déduis-en son sens de variation.
  hint: |
    Pars de $u_n \le 6$ et reconstruis $u_{n+1}$, une opération à la fois. Étudie ensuite le signe de $u_{n+1} - u_n$.
  parts:
    a:
      section: bornes
      criteria:
        - 'Initialisation : $u_0 = 1$, donc $u_0 \le 6$.'
        - 'Hérédité : si $u_n \le 6$, alors $\frac{1}{3}u_n \le 2$, puis $u_{n+1} \le 6$.'
        - La conclusion vaut pour tout entier naturel.
      nudge: "Traduis « majorée par 6 » par une inégalité : c'est ta propriété $P(n)$."
    b1:
      section: monotonie
      ask: Le sens de variation
      right: Croissante
      wrong:
        Décroissante: 'Le facteur $\frac{1}{3}$ ne suffit pas à faire baisser les termes : on ajoute aussi 4.'
        Ni l'un ni l'autre: Grâce à la question a, $u_{n+1} - u_n$ garde un signe constant.
      nudge: Compare d'abord $u_1$ à $u_0$.
    b2:
      ask: La justification
      criteria:
        - On calcule $u_{n+1} - u_n = \frac{2}{3}(6 - u_n)$.
        - Cette différence est positive, car $u_n \le 6$.
      nudge: Exprime la différence de deux termes consécutifs à l'aide de $u_n$ seul.
  solution: |
    a. **Initialisation.** $u_0 = 1$, donc $u_0 \le 6$.
    **Hérédité.** Soit $n \in \N$ tel que $u_n \le 6$. En multipliant par $\frac{1}{3}$, positif, on a $\frac{1}{3}u_n \le 2$. En ajoutant 4, on obtient $u_{n+1} \le 6$.
    **Conclusion.** Par récurrence, $u_n \le 6$ pour tout $n \in \N$.
    b. Pour tout $n \in \N$ :
    $$u_{n+1} - u_n = 4 - \frac{2}{3}u_n = \frac{2}{3}(6 - u_n)$$
    Cette différence est positive, car $u_n \le 6$. La suite est croissante.
- id: lire-un-programme
  stars: 1
  statement: |
    Cette fonction renvoie les premiers termes d'une suite $(u_n)$ définie sur $\N$.
    ```python
    def termes(n):
        u = 0
        L = [u]
        for k in range(n):
            u = u + 2 * k + 1
            L.append(u)
        return L
    ```
    a. Donne $u_0$ et la relation de récurrence.
    b. Que renvoie `termes(4)` ?
    c. Conjecture l'expression de $u_n$, puis démontre-la.
  hint: |
    Fais un tableau des valeurs de `k` et de `u`, tour après tour. Le premier tour se fait avec `k` égal à 0.
  parts:
    a1:
      section: python
      ask: $u_0$
      expected: 0
      check:
        python: print(termes(3)[0])
      nudge: Regarde la valeur de `u` avant la boucle.
      wrong:
        1: C'est la valeur après le premier tour.
    a2:
      ask: La relation de récurrence
      right: $u_{n+1} = u_n + 2n + 1$
      wrong:
        $u_{n+1} = u_n + 2n + 3$: Quand on calcule $u_{n+1}$, `k` vaut $n$, et non $n + 1$.
        $u_{n+1} = 2n + 1$: C'est seulement ce qu'on ajoute à `u`.
        $u_{n+1} = 2n + 3$: Tu as oublié l'ancien `u`, et décalé `k` d'un rang.
      nudge: Que vaut `k` au tour qui fait passer de $u_0$ à $u_1$ ?
    b:
      ask: Les éléments de la liste, dans l'ordre, sans les crochets
      expected: 0 ; 1 ; 4 ; 9 ; 16
      check:
        python: print(termes(4))
      nudge: La liste contient déjà un terme avant la boucle, et chaque tour en ajoute un.
      wrong:
        0 ; 3 ; 8 ; 15 ; 24: Tu as fait commencer `k` à 1.
    c1:
      section: rediger
      ask: $u_n$ en fonction de $n$
      expected: n²
      check:
        value: \sum_{k=0}^{n-1} (2k + 1)
        in: \N \cap [1 ; 30]
      nudge: 'Écris chaque terme sous son rang : quel lien vois-tu ?'
      wrong:
        2n + 1: C'est l'écart entre deux termes consécutifs.
    c2:
      ask: La démonstration
      criteria:
        - Au rang 0, $u_0 = 0^2$.
        - Si $u_n = n^2$, alors $u_{n+1} = n^2 + 2n + 1 = (n + 1)^2$.
        - On conclut par récurrence.
      nudge: Reporte ta conjecture dans la relation, et cherche une identité remarquable.
  solution: |
    a. On lit $u_0 = 0$ et $u_{n+1} = u_n + 2n + 1$.
    b. On ajoute successivement 1, 3, 5 et 7. La fonction renvoie `[0, 1, 4, 9, 16]`.
    c. On conjecture que $u_n = n^2$. C'est vrai au rang 0, car $0^2 = 0$.
    Soit $n \in \N$ tel que $u_n = n^2$. Alors :
    $$u_{n+1} = n^2 + 2n + 1 = (n + 1)^2$$
    La propriété est héréditaire. Par récurrence, $u_n = n^2$ pour tout $n \in \N$.
- id: somme-des-carres
  stars: 2
  statement: |
    Pour $n \ge 1$, on pose $S_n = 1^2 + 2^2 + \dots + n^2$.
    a. Démontre que $S_n = \frac{n(n + 1)(2n + 1)}{6}$ pour tout $n \ge 1$.
    b. Un primeur empile des oranges en pyramide. Les étages sont des carrés de 12 oranges de côté, puis 11, et ainsi de suite jusqu'à 1. Combien lui faut-il d'oranges ?
  hint: |
    Écris $S_{n+1}$ à l'aide de $S_n$, puis factorise par $n + 1$. Développe à part l'expression que tu veux atteindre.
  parts:
    a:
      section: somme
      criteria:
        - Au rang 1, les deux membres valent 1.
        - Dans l'hérédité, on écrit $S_{n+1} = S_n + (n + 1)^2$ et on factorise par $n + 1$.
        - Comme $2n^2 + 7n + 6 = (n + 2)(2n + 3)$, on obtient la formule au rang $n + 1$, puis on conclut.
      nudge: Quel terme faut-il ajouter à $S_n$ pour obtenir $S_{n+1}$ ?
    b:
      expected: 650
      unit: oranges
      check: \sum_{k=1}^{12} k^2
      nudge: "Chaque étage contient un carré d'oranges : reconnais une somme $S_n$."
      wrong:
        78: Tu as additionné les côtés, et non leurs carrés.
        3900: Il reste à diviser par 6.
  solution: |
    a. **Initialisation.** $S_1 = 1$ et $\frac{1 \times 2 \times 3}{6} = 1$.
    **Hérédité.** Soit $n \ge 1$ tel que la formule est vraie au rang $n$. Comme $S_{n+1} = S_n + (n + 1)^2$ :
    $$S_{n+1} = (n + 1) \times \frac{n(2n + 1) + 6(n + 1)}{6}$$
    Le numérateur vaut $2n^2 + 7n + 6$, tout comme $(n + 2)(2n + 3)$. Donc :
    $$S_{n+1} = \frac{(n + 1)(n + 2)(2n + 3)}{6}$$
    C'est la formule au rang $n + 1$. Par récurrence, elle est vraie pour tout $n \ge 1$.
    b. Il faut $\frac{12 \times 13 \times 25}{6} = 650$ oranges.
- id: conjecturer
  stars: 2
  statement: |
    On pose $u_0 = 1$ et, pour tout $n \in \N$, $u_{n+1} = \frac{u_n}{1 + 2u_n}$. On admet que tous les termes sont strictement positifs.
    a. Calcule $u_1$, $u_2$ et $u_3$ sous forme de fractions.
    b. Conjecture l'expression de $u_n$ en fonction de $n$, puis démontre-la.
  hint: |
    Observe les dénominateurs. Dans l'hérédité, réduis d'abord $1 + 2u_n$ à une seule fraction.
  let:
    - f(x) = \frac{x}{1 + 2x}
  parts:
    a:
      section: rediger
      ask: $u_1$ ; $u_2$ ; $u_3$, dans cet ordre
      expected: 1/3 ; 1/5 ; 1/7
      check: (f(1) ; f(f(1)) ; f(f(f(1))))
      nudge: Calcule le dénominateur à part, puis multiplie par son inverse.
      wrong:
        1/3 ; 2/5 ; 3/7: Tu as remplacé $u_n$ par un rang, au lieu du terme précédent.
    b1:
      ask: $u_n$ en fonction de $n$
      expected: 1/(2n + 1)
      check:
        test: X(0) = 1 \land X(1) = f(X(0)) \land X(6) = f(X(5))
      nudge: De combien les dénominateurs augmentent-ils ? Teste ta formule au rang 0.
      wrong:
        1/(2n - 1): 'Le rang est décalé : la suite commence à $n = 0$.'
    b2:
      ask: La démonstration
      criteria:
        - La formule donne 1 au rang 0.
        - Si $u_n = \frac{1}{2n + 1}$, alors $1 + 2u_n = \frac{2n + 3}{2n + 1}$, d'où $u_{n+1} = \frac{1}{2n + 3}$.
        - On reconnaît la formule au rang $n + 1$ et on conclut.
      nudge: Remplace $u_n$ par ta formule, au numérateur comme au dénominateur.
  solution: |
    a. $u_1 = \frac{1}{3}$, $u_2 = \frac{1}{3} \times \frac{3}{5} = \frac{1}{5}$ et $u_3 = \frac{1}{5} \times \frac{5}{7} = \frac{1}{7}$.
    b. On conjecture que $u_n = \frac{1}{2n + 1}$.
    **Initialisation.** $\frac{1}{2 \times 0 + 1} = 1$, qui est bien $u_0$.
    **Hérédité.** Soit $n \in \N$ tel que $u_n = \frac{1}{2n + 1}$. Alors $1 + 2u_n = \frac{2n + 3}{2n + 1}$, d'où :
    $$u_{n+1} = \frac{1}{2n + 1} \times \frac{2n + 1}{2n + 3} = \frac{1}{2n + 3}$$
    Comme $2n + 3 = 2(n + 1) + 1$, la formule est vraie au rang $n + 1$.
    **Conclusion.** Par récurrence, elle est vraie pour tout $n \in \N$.
- id: puissance-et-carre
  stars: 2
  statement: |
    On note $P(n)$ la propriété $2^n \ge n^2$.
    a. Teste-la pour $n$ allant de 0 à 4.
    b. Montre que $2n^2 \ge (n + 1)^2$ pour tout entier $n \ge 3$.
    c. Démontre que $P(n)$ est vraie à partir d'un rang que tu préciseras.
  hint: |
    Pour b, calcule la différence et fais apparaître $(n - 1)^2$. Pour c, initialise à un rang où l'hérédité fonctionne aussi.
  parts:
    a:
      section: initialisation
      ask: Coche les propriétés vraies
      right:
        - $P(0)$
        - $P(1)$
        - $P(2)$
        - $P(4)$
      wrong:
        $P(3)$: Compare $2^3$ et $3^2$.
      nudge: Calcule les deux membres à chaque rang. L'égalité est permise.
    b:
      criteria:
        - La différence $2n^2 - (n + 1)^2$ vaut $(n - 1)^2 - 2$.
        - 'Pour $n \ge 3$, $(n - 1)^2 \ge 4$ : elle est positive.'
      nudge: Passe tout dans un membre et étudie le signe du trinôme.
    c1:
      ask: Le plus petit rang à partir duquel elle est toujours vraie
      expected: 4
      check:
        python: print(max(n for n in range(99) if 2**n < n**2) + 1)
      nudge: Il faut un rang où la propriété est vraie, et où la question b s'applique.
      wrong:
        0: La propriété est vraie au rang 0, mais elle échoue un peu plus loin.
        3: L'hérédité commence là, mais $P(3)$ est fausse.
    c2:
      ask: La démonstration
      criteria:
        - On initialise au rang 4.
        - Si $2^n \ge n^2$ pour un $n \ge 4$, alors $2^{n+1} \ge 2n^2 \ge (n + 1)^2$, d'après b.
        - On conclut pour tout $n \ge 4$.
      nudge: Multiplie l'hypothèse de récurrence par 2.
  solution: |
    a. $1 \ge 0$, $2 \ge 1$ et $4 \ge 4$ : $P(0)$, $P(1)$ et $P(2)$ sont vraies. $P(3)$ est fausse, car $8 < 9$. $P(4)$ est vraie, car $2^4 = 4^2$.
    b. $2n^2 - (n + 1)^2 = (n - 1)^2 - 2$. Pour $n \ge 3$, on a $(n - 1)^2 \ge 4$, donc cette différence est positive.
    c. **Initialisation.** $P(4)$ est vraie.
    **Hérédité.** Soit $n \ge 4$ tel que $2^n \ge n^2$. En multipliant par 2, puis en utilisant b :
    $$2^{n+1} \ge 2n^2 \ge (n + 1)^2$$
    **Conclusion.** Par récurrence, $2^n \ge n^2$ pour tout entier $n \ge 4$.
    Initialiser au rang 0 ne conviendrait pas : la propriété ne se transmet pas du rang 2 au rang 3.
- id: traitement
  stars: 3
  calculator: true
  statement: |
    Une patiente reçoit 10 mg d'un médicament. Chaque jour, son organisme élimine 40 % de la quantité présente, puis elle reçoit 8 mg. On note $u_n$ la quantité présente, en mg, juste après la prise du jour $n$ ; ainsi $u_0 = 10$.
    a. Justifie que $u_{n+1} = 0,6u_n + 8$.
    b. Démontre que $u_n \le u_{n+1} < 20$ pour tout $n \in \N$, et interprète.
    c. Montre que la suite définie par $v_n = u_n - 20$ est géométrique. Déduis-en $u_n$ en fonction de $n$.
    d. Calcule la moyenne des sept quantités $u_0$, $u_1$, …, $u_6$, à 0,1 mg près.
  hint: |
    Pour d, sépare la somme en deux : sept termes constants et sept termes d'une suite géométrique.
  parts:
    a:
      section: auxiliaire
      criteria:
        - Après élimination de 40 %, il reste $0,6u_n$.
        - La prise suivante ajoute 8 mg.
      nudge: Quelle part du médicament reste juste avant la nouvelle prise ?
    b:
      section: monotonie
      criteria:
        - 'Au rang 0 : $10 \le 14 < 20$.'
        - "On multiplie l'encadrement par 0,6, positif, puis on ajoute 8 : $u_{n+1} \\le u_{n+2} < 20$."
        - La quantité augmente d'une prise à l'autre, sans atteindre 20 mg.
      nudge: Prends l'encadrement entier pour hypothèse de récurrence.
    c1:
      section: auxiliaire
      ask: La suite $(v_n)$ est géométrique
      criteria:
        - Pour tout $n$, $v_{n+1} = 0,6u_n - 12 = 0,6v_n$.
        - La raison est 0,6 et $v_0 = -10$.
      nudge: Pars de $v_{n+1} = u_{n+1} - 20$, puis factorise.
    c2:
      ask: $u_n$ en fonction de $n$
      expected: 20 - 10×0,6^n
      check:
        test: X(0) = 10 \land X(1) = 0,6X(0) + 8 \land X(5) = 0,6X(4) + 8
      nudge: Écris $v_n$ avec son premier terme et sa raison, puis reviens à $u_n$.
      wrong:
        20 + 10×0,6^n: Le premier terme de $(v_n)$ est $u_0 - 20$, qui est négatif.
        -10×0,6^n: C'est l'expression de $v_n$.
    d:
      section: somme
      expected: 16,5
      unit: mg
      round: 1
      check: \frac{\sum_{k=0}^{6} (20 + (10 - 20) \times 0,6^k)}{7}
      nudge: Calcule la somme des puissances de la raison, des exposants 0 à 6.
      wrong:
        115,7: "C'est la somme : il reste à diviser."
        19,3: Tu as divisé par 6. Du rang 0 au rang 6, il y a sept termes.
  solution: |
    a. Il reste 60 % de $u_n$, auxquels s'ajoutent 8 mg : $u_{n+1} = 0,6u_n + 8$.
    b. **Initialisation.** $u_0 = 10$ et $u_1 = 14$, donc $u_0 \le u_1 < 20$.
    **Hérédité.** Soit $n \in \N$ tel que $u_n \le u_{n+1} < 20$. On multiplie par 0,6, strictement positif, puis on ajoute 8 : $u_{n+1} \le u_{n+2} < 20$.
    Par récurrence, la propriété est vraie pour tout $n$. La quantité augmente d'une prise à l'autre, sans jamais atteindre 20 mg.
    c. Pour tout $n \in \N$ :
    $$v_{n+1} = 0,6u_n - 12 = 0,6v_n$$
    La suite $(v_n)$ est géométrique de raison 0,6, avec $v_0 = -10$. Donc $u_n = 20 - 10 \times 0,6^n$.
    d. La somme des sept termes vaut :
    $$7 \times 20 - 10 \times \frac{1 - 0,6^7}{1 - 0,6} \approx 115,7$$
    En divisant par 7, on trouve une moyenne d'environ 16,5 mg.
- id: homographique
  stars: 3
  statement: |
    Soit $f$ définie sur $[0 ; +\infty[$ par $f(x) = \frac{4x + 2}{x + 3}$. On pose $u_0 = 5$ et $u_{n+1} = f(u_n)$.
    a. Montre que $f$ est strictement croissante.
    b. Démontre que $2 < u_{n+1} \le u_n$ pour tout $n \in \N$.
    c. On pose $v_n = \frac{u_n - 2}{u_n + 1}$. Montre que $(v_n)$ est géométrique.
    d. Déduis-en $u_n$ en fonction de $n$.
  hint: |
    Pour c, écris séparément $u_{n+1} - 2$ et $u_{n+1} + 1$ sous forme de fractions, puis fais leur quotient.
  let:
    - f(x) = \frac{4x + 2}{x + 3}
    - g(x) = \frac{x - 2}{x + 1}
  parts:
    a:
      section: monotonie
      criteria: On trouve $f'(x) = \frac{10}{(x + 3)^2}$, strictement positif sur $[0 ; +\infty[$.
      nudge: Dérive le quotient et réduis son numérateur.
    b:
      criteria:
        - 'Au rang 0 : $u_1 = 2,75$, donc $2 < u_1 \le u_0$.'
        - On applique $f$, strictement croissante, à l'encadrement supposé.
        - Comme $f(2) = 2$, on obtient $2 < u_{n+2} \le u_{n+1}$, et on conclut.
      nudge: Que devient un encadrement quand on lui applique $f$ ?
    c1:
      section: auxiliaire-quotient
      ask: La raison de $(v_n)$
      expected: 0,4
      check: \frac{g(f(5))}{g(5)}
      nudge: Calcule $v_0$ et $v_1$ pour la conjecturer.
      wrong:
        0,5: C'est le premier terme $v_0$.
    c2:
      ask: La démonstration
      criteria:
        - $u_{n+1} - 2 = \frac{2(u_n - 2)}{u_n + 3}$ et $u_{n+1} + 1 = \frac{5(u_n + 1)}{u_n + 3}$.
        - Par quotient, $v_{n+1} = 0,4v_n$ pour tout $n$.
      nudge: 'Dans $v_{n+1}$, remplace $u_{n+1}$ par $f(u_n)$ : les dénominateurs se simplifient.'
    d:
      expected: (4 + 0,4^n)/(2 - 0,4^n)
      check:
        test: X(0) = 5 \land X(1) = f(X(0)) \land X(4) = f(X(3))
      nudge: Multiplie la définition de $v_n$ par $u_n + 1$, puis regroupe les termes en $u_n$.
      wrong:
        0,5×0,4^n: "C'est $v_n$ : il reste à isoler $u_n$."
  solution: |
    a. Pour $x \ge 0$, le numérateur de $f'(x)$ est $4(x + 3) - (4x + 2)$, donc $f'(x) = \frac{10}{(x + 3)^2} > 0$. La fonction $f$ est strictement croissante.
    b. **Initialisation.** $u_1 = \frac{22}{8} = 2,75$, donc $2 < u_1 \le u_0$.
    **Hérédité.** Soit $n \in \N$ tel que $2 < u_{n+1} \le u_n$. Par stricte croissance de $f$, on a $f(2) < u_{n+2} \le u_{n+1}$. Or $f(2) = 2$ : la propriété est vraie au rang $n + 1$.
    Par récurrence, elle est vraie pour tout $n$. La suite est décroissante, bien que $f$ soit croissante.
    c. On réduit au même dénominateur :
    $$u_{n+1} - 2 = \frac{2(u_n - 2)}{u_n + 3}$$
    $$u_{n+1} + 1 = \frac{5(u_n + 1)}{u_n + 3}$$
    Par quotient, $v_{n+1} = 0,4v_n$. La suite est géométrique de raison 0,4, avec $v_0 = 0,5$. Donc $v_n = 0,5 \times 0,4^n$.
    d. De $v_n(u_n + 1) = u_n - 2$, on tire $u_n(1 - v_n) = 2 + v_n$. Comme $v_n \le 0,5$, on peut diviser par $1 - v_n$ :
    $$u_n = \frac{2 + v_n}{1 - v_n} = \frac{4 + 0,4^n}{2 - 0,4^n}$$
- id: rang-dans-la-relation
  stars: 3
  statement: |
    On pose $u_0 = 2$ et, pour tout $n \in \N$, $u_{n+1} = 3u_n - 2n + 1$.
    a. Démontre que $u_n \ge n$ pour tout $n \in \N$.
    b. Déduis-en que la suite est croissante. Est-elle majorée ?
    c. Montre que la suite définie par $v_n = u_n - n$ est géométrique, puis exprime $u_n$ en fonction de $n$.
    d. Écris une fonction Python `somme(n)` qui renvoie $u_0 + u_1 + \dots + u_n$.
  hint: |
    Attention : $v_{n+1}$ s'obtient en retirant $n + 1$, et non $n$, à $u_{n+1}$.
  parts:
    a:
      section: bornes
      criteria:
        - 'Au rang 0 : $2 \ge 0$.'
        - Si $u_n \ge n$, alors $u_{n+1} \ge 3n - 2n + 1$, soit $u_{n+1} \ge n + 1$.
        - La propriété est donc vraie pour tout $n$.
      nudge: Triple l'inégalité supposée, puis ajoute ce qui manque pour former $u_{n+1}$.
    b1:
      section: monotonie
      ask: La suite est croissante
      criteria: On a $u_{n+1} - u_n = 2(u_n - n) + 1$, positif d'après a.
      nudge: Fais apparaître $u_n - n$ dans la différence de deux termes consécutifs.
    b2:
      section: bornes
      ask: Est-elle majorée ?
      right: Non
      wrong:
        Oui: Un majorant devrait dépasser tous les entiers, puisque $u_n \ge n$.
      nudge: Que dit la question a quand $n$ devient très grand ?
    c1:
      section: auxiliaire
      ask: La suite $(v_n)$ est géométrique
      criteria:
        - $v_{n+1} = u_{n+1} - (n + 1) = 3(u_n - n)$.
        - La raison est 3 et $v_0 = 2$.
      nudge: Dans la définition de $v_n$, remplace chaque $n$ par $n + 1$.
    c2:
      ask: $u_n$ en fonction de $n$
      expected: 2×3^n + n
      check:
        test: X(0) = 2 \land X(1) = 3X(0) + 1 \land X(5) = 3X(4) - 2 \times 4 + 1
      nudge: Donne le terme général de $(v_n)$, puis isole $u_n$ dans sa définition.
      wrong:
        2×3^n - n: De $v_n = u_n - n$, on tire $u_n = v_n + n$.
        6^n + n: L'exposant ne porte que sur la raison.
    d:
      section: python
      criteria:
        - Le terme `u` et la somme `s` partent de 2.
        - Une boucle `for k in range(n)` fait `u = 3 * u - 2 * k + 1`, puis `s = s + u`. On peut aussi additionner les termes donnés par la question c.
        - 'La somme est renvoyée après la boucle : `somme(2)` donne 29.'
      nudge: 'Prévois deux variables : le terme en cours et le total déjà accumulé.'
  solution: |
    a. **Initialisation.** $u_0 = 2$, donc $u_0 \ge 0$.
    **Hérédité.** Soit $n \in \N$ tel que $u_n \ge n$. Alors $3u_n - 2n + 1 \ge 3n - 2n + 1$, c'est-à-dire $u_{n+1} \ge n + 1$.
    Par récurrence, $u_n \ge n$ pour tout $n \in \N$.
    b. $u_{n+1} - u_n = 2(u_n - n) + 1$, qui est positif d'après a : la suite est croissante.
    Soit $M$ un réel. Pour un entier naturel $n > M$, on a $u_n \ge n > M$. Aucun réel ne majore donc la suite.
    c. Pour tout $n \in \N$ :
    $$v_{n+1} = 3u_n - 2n + 1 - (n + 1)$$
    $$v_{n+1} = 3(u_n - n) = 3v_n$$
    La suite $(v_n)$ est géométrique de raison 3, avec $v_0 = 2$. Donc $u_n = 2 \times 3^n + n$.
    d. On ajoute chaque nouveau terme à une variable `s`.
    ```python
    def somme(n):
        u = 2
        s = u
        for k in range(n):
            u = 3 * u - 2 * k + 1
            s = s + u
        return s
    ```
    Par exemple, `somme(2)` renvoie $2 + 7 + 20 = 29$.
