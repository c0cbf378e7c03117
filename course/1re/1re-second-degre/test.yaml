calculator: false
questions:
  - id: produit-non-nul
    section: resoudre
    points: 1.5
    prompt: |
      Quelles sont les solutions de l'équation $(2x - 1)(x + 3) = 4$ ?
    right: $-\frac{7}{2}$ et $1$
    wrong:
      - choice: $-3$ et $\frac{1}{2}$
        mistake: |
          Tu as annulé chaque facteur. Or le produit doit valoir 4 : développe et ramène à zéro.
      - choice: $1$ et $\frac{5}{2}$
        mistake: |
          Tu as égalé chaque facteur à 4. Ce raisonnement ne vaut que pour un produit nul.
      - choice: $-7$ et $2$
        mistake: |
          Le discriminant est juste, mais tu as divisé par 2 au lieu de $2a = 4$.
    explanation: |
      On développe et on regroupe : $2x^2 + 5x - 7 = 0$. Alors $\Delta = 25 + 56 = 81$, et les solutions sont $\frac{-5 - 9}{4} = -\frac{7}{2}$ et $\frac{-5 + 9}{4} = 1$.
    check:
      solve: (2x - 1)(x + 3) = 4
  - id: toujours-positif
    section: signe
    points: 1.5
    prompt: |
      Lequel de ces trinômes est strictement positif pour tout réel $x$ ?
    right: $2x^2 - 5x + 4$
    wrong:
      - choice: $-x^2 + 2x - 3$
        mistake: |
          Tu n'as regardé que le discriminant, $-8$. Ce trinôme garde un signe constant, mais c'est celui de $a = -1$.
      - choice: $x^2 - 5x + 4$
        mistake: |
          Tu as pris le signe du discriminant pour celui du trinôme. Ce trinôme a deux racines, entre lesquelles il est négatif.
      - choice: $4x^2 - 4x + 1$
        mistake: |
          Tu as négligé le mot « strictement ». Ce trinôme s'annule en $\frac{1}{2}$.
    explanation: |
      Il faut à la fois $\Delta < 0$ et $a > 0$. Pour $2x^2 - 5x + 4$, on a bien $\Delta = 25 - 32 = -7$ et $a = 2$.
    check:
      test: X(0) > 0 \land (\frac{X(1) - X(-1)}{2})^2 - 2 \times (X(1) + X(-1) - 2 \times X(0)) \times X(0) < 0
  - id: factoriser-entiers
    section: factoriser
    points: 2
    prompt: |
      Quelle expression est égale à $-6x^2 + x + 2$ pour tout réel $x$ ?
    right: $(2x + 1)(2 - 3x)$
    wrong:
      - choice: $\left(x + \frac{1}{2}\right)\left(x - \frac{2}{3}\right)$
        mistake: |
          Ce produit a les bonnes racines, mais il manque le facteur $a = -6$.
      - choice: $(2x + 1)(3x - 2)$
        mistake: |
          Tu as distribué $6$ au lieu de $-6$ : ce produit est l'opposé du trinôme.
      - choice: $(1 - 2x)(3x + 2)$
        mistake: |
          Ce produit s'annule en $\frac{1}{2}$ et en $-\frac{2}{3}$. Tu as divisé par $12$ au lieu de $2a = -12$, ou pris $b$ pour $-b$.
    explanation: |
      On a $\Delta = 1 + 48 = 49$. Les racines sont $\frac{-1 - 7}{-12} = \frac{2}{3}$ et $\frac{-1 + 7}{-12} = -\frac{1}{2}$.
      Le trinôme vaut $-6\left(x + \frac{1}{2}\right)\left(x - \frac{2}{3}\right)$. On distribue $2$ dans la première parenthèse et $-3$ dans la seconde : $(2x + 1)(2 - 3x)$.
    check: -6x^2 + x + 2
  - id: inequation-deux-membres
    section: inequation
    points: 2
    prompt: |
      Quel est l'ensemble des solutions de l'inéquation $2x^2 + 3 > 7(x + 1)$ ?
    right: $\left]-\infty ; -\frac{1}{2}\right[ \cup ]4 ; +\infty[$
    wrong:
      - choice: $\left]-\frac{1}{2} ; 4\right[$
        mistake: |
          Tu as gardé la zone entre les racines. Avec $a = 2$, le trinôme est négatif entre ses racines, et positif à l'extérieur.
      - choice: $]-\infty ; -1[ \cup ]8 ; +\infty[$
        mistake: |
          Ces bornes viennent d'une division par 2. Le dénominateur est $2a = 4$.
      - choice: $\R$
        mistake: |
          Tu as sans doute trouvé $\Delta = -17$ en prenant $-49$ pour $b^2$. Or $(-7)^2 = 49$.
    explanation: |
      L'inéquation équivaut à $2x^2 - 7x - 4 > 0$. On a $\Delta = 49 + 32 = 81$, d'où les racines $-\frac{1}{2}$ et $4$. Comme $a > 0$, le trinôme est strictement positif à l'extérieur des racines.
    check:
      solve: 2x^2 + 3 > 7(x + 1)
  - id: bicarree
    section: se-ramener
    points: 2
    prompt: |
      Quel est l'ensemble des solutions réelles de l'équation $x^4 - 7x^2 - 18 = 0$ ?
    right: $\{-3 ; 3\}$
    wrong:
      - choice: $\{-2 ; 9\}$
        mistake: |
          Ce sont les valeurs trouvées pour $X = x^2$. Il faut ensuite revenir à $x$.
      - choice: $\{3\}$
        mistake: |
          Tu as oublié $-3$. L'équation $x^2 = 9$ a aussi une solution négative.
      - choice: $\{-3 ; -\sqrt{2} ; \sqrt{2} ; 3\}$
        mistake: |
          Tu as résolu $x^2 = 2$ au lieu de $x^2 = -2$. Cette dernière équation n'a aucune solution réelle.
    explanation: |
      Avec $X = x^2$, on résout $X^2 - 7X - 18 = 0$. On a $\Delta = 121$, donc $X = -2$ ou $X = 9$. Seule l'équation $x^2 = 9$ a des solutions : $-3$ et $3$.
    check:
      solve: x^4 - 7x^2 - 18 = 0
  - id: parabole-sous-droite
    section: inequation
    points: 2
    prompt: |
      La parabole $\mathcal{P}$ a pour équation $y = x^2 - 2x - 1$ et la droite $d$ a pour équation $y = 2x - 3$. Quel est l'ensemble des abscisses des points de $\mathcal{P}$ situés strictement en dessous de $d$ ?
    figure: sous-la-droite
    right: $]2 - \sqrt{2} ; 2 + \sqrt{2}[$
    wrong:
      - choice: $]1 - \sqrt{2} ; 1 + \sqrt{2}[$
        mistake: |
          Tu as comparé la parabole à l'axe des abscisses, et non à la droite $d$.
      - choice: $]-2 ; 2[$
        mistake: |
          Tu as additionné les deux expressions. Pour les comparer, on étudie leur différence.
      - choice: $]2 - 2\sqrt{2} ; 2 + 2\sqrt{2}[$
        mistake: |
          Tu n'as divisé que le 4. Dans $\frac{4 + 2\sqrt{2}}{2}$, le dénominateur divise les deux termes du numérateur.
    explanation: |
      On résout $x^2 - 2x - 1 < 2x - 3$, soit $x^2 - 4x + 2 < 0$. On a $\Delta = 8$ et $\sqrt{8} = 2\sqrt{2}$, d'où les racines $2 - \sqrt{2}$ et $2 + \sqrt{2}$. Comme $a > 0$, le trinôme est strictement négatif entre elles.
    check:
      solve: x^2 - 2x - 1 < 2x - 3
  - id: quotient-positif
    section: signe
    points: 2
    prompt: |
      Quel est l'ensemble des solutions de l'inéquation $\frac{x^2 - 3x - 4}{2 - x} \ge 0$ ?
    right: $]-\infty ; -1] \cup ]2 ; 4]$
    wrong:
      - choice: $]-\infty ; -1] \cup [4 ; +\infty[$
        mistake: |
          Tu n'as étudié que le numérateur. Le dénominateur change de signe en $2$.
      - choice: $[-1 ; 2[ \cup [4 ; +\infty[$
        mistake: |
          Tu as pris le signe de $x - 2$. Or $2 - x$ est positif avant $2$ et négatif après.
      - choice: $]-\infty ; -1] \cup [2 ; 4]$
        mistake: |
          Tu as gardé la valeur interdite. Le nombre $2$ annule le dénominateur : il ne peut pas être solution.
    explanation: |
      Le numérateur a pour racines $-1$ et $4$ : il est négatif entre elles, positif ailleurs. Le dénominateur est strictement positif pour $x < 2$ et strictement négatif pour $x > 2$.
      Le quotient est positif quand les deux ont le même signe : pour $x \le -1$, et pour $2 < x \le 4$.
    check:
      solve: \frac{x^2 - 3x - 4}{2 - x} \ge 0
  - id: margelle
    section: probleme
    points: 2
    prompt: |
      Un bassin rectangulaire de 8 m sur 6 m est entouré d'une allée de largeur constante. L'allée seule a une aire de 72 m². Quelle est sa largeur ?
    figure: bassin
    right: $2$ m
    wrong:
      - choice: $4$ m
        mistake: |
          Tu as ajouté $x$ une seule fois à chaque dimension. L'allée borde le bassin des deux côtés.
      - choice: $\frac{18}{7}$ m
        mistake: |
          Tu as résolu $28x = 72$, en oubliant les quatre carrés des coins.
      - choice: $9$ m
        mistake: |
          Tu as changé le signe de la racine $-9$. Une largeur négative s'écarte : garde l'autre racine.
    explanation: |
      Avec une largeur $x$, l'aire de l'allée est $(8 + 2x)(6 + 2x) - 48 = 4x^2 + 28x$. Elle vaut $72$ lorsque $x^2 + 7x - 18 = 0$.
      On a $\Delta = 121$, d'où les racines $-9$ et $2$. L'allée mesure 2 m de large.
    check:
      solve: (8 + 2x)(6 + 2x) - 8 \times 6 = 72
      in: '[0 ; 100]'
  - id: parametre
    section: solutions
    points: 2.5
    prompt: |
      Pour quelles valeurs du réel $m$ l'équation $x^2 + mx + m + 3 = 0$, d'inconnue $x$, n'a-t-elle aucune solution réelle ?
    right: $m \in ]-2 ; 6[$
    wrong:
      - choice: $m \in [-2 ; 6]$
        mistake: |
          Tu as résolu $\Delta \le 0$. Pour $m = -2$ ou $m = 6$, le discriminant est nul : l'équation a alors une solution.
      - choice: $m \in ]1 ; 3[$
        mistake: |
          Tu as écrit $\Delta = m^2 - 4m + 3$. Le facteur $-4$ multiplie tout le coefficient $c = m + 3$.
      - choice: $m \in ]-\infty ; -2[ \cup ]6 ; +\infty[$
        mistake: |
          Tu as résolu $\Delta > 0$. Pour ces valeurs, l'équation a deux solutions.
    explanation: |
      Le discriminant est $\Delta = m^2 - 4(m + 3) = m^2 - 4m - 12$. Ce trinôme en $m$ a pour discriminant $64$ et pour racines $-2$ et $6$. Il est strictement négatif entre elles.
    check:
      solve: m^2 - 4(m + 3) < 0
  - id: course-nature
    section: se-ramener
    points: 2.5
    prompt: |
      Maëlle court 36 km à vitesse constante. En allant 3 km/h plus vite, elle aurait mis une heure de moins. À quelle vitesse a-t-elle couru ? On donne $21^2 = 441$.
    right: 9 km/h
    wrong:
      - choice: 12 km/h
        mistake: |
          C'est la vitesse qui lui aurait fait gagner une heure. Elle a couru 3 km/h moins vite.
      - choice: 18 km/h
        mistake: |
          Tu n'as calculé que le numérateur $-3 + 21$. Divise-le par $2a = 2$.
      - choice: 4 km/h
        mistake: |
          Tu as donné la durée de sa course, 4 heures. On demande sa vitesse.
    explanation: |
      À la vitesse $v$, la durée est $\frac{36}{v}$, donc $\frac{36}{v} - \frac{36}{v + 3} = 1$. En multipliant par $v(v + 3)$, on obtient $108 = v^2 + 3v$.
      Le trinôme $v^2 + 3v - 108$ a pour discriminant $441$ et pour racines $-12$ et $9$. Maëlle a couru à 9 km/h.
    check:
      solve: \frac{36}{v} - \frac{36}{v + 3} = 1
      in: '[1 ; 100]'
