calculator: false
questions:
  - id: calcul-delta
    section: discriminant
    prompt: |
      Quel est le discriminant du trinôme $2x^2 - 3x - 4$ ?
    right: $41$
    wrong:
      - choice: $23$
        mistake: |
          Tu as pris $-9$ pour $b^2$. Or $(-3)^2 = 9$ : un carré est positif.
      - choice: $-23$
        mistake: |
          Le signe de $c$ s'est perdu : $-4 \times 2 \times (-4) = 32$.
      - choice: $17$
        mistake: |
          Tu as calculé $b^2 - ac$, sans le facteur 4 de la formule.
    explanation: |
      Avec $a = 2$, $b = -3$ et $c = -4$, on obtient $\Delta = (-3)^2 - 4 \times 2 \times (-4) = 9 + 32 = 41$.
    check: (-3)^2 - 4 \times 2 \times (-4)
  - id: facteur-commun
    section: raccourcis
    prompt: |
      Quel est l'ensemble des solutions de l'équation $5x^2 = 15x$ ?
    right: $\{0 ; 3\}$
    wrong:
      - choice: $\{3\}$
        mistake: |
          En divisant par $x$, tu as perdu la solution $0$.
      - choice: $\{-3 ; 0\}$
        mistake: |
          Tu as déplacé $15x$ sans changer son signe. Pour annuler le membre de droite, on soustrait $15x$ : on obtient $5x^2 - 15x = 0$.
      - choice: $\{-\sqrt{3} ; \sqrt{3}\}$
        mistake: |
          Tu as résolu $5x^2 = 15$, en oubliant le $x$ du membre de droite.
    explanation: |
      L'équation s'écrit $5x^2 - 15x = 0$, soit $5x(x - 3) = 0$. Ce produit est nul pour $x = 0$ ou $x = 3$.
    check:
      solve: 5x^2 = 15x
  - id: deux-solutions
    section: resoudre
    prompt: |
      Quelles sont les solutions de l'équation $2x^2 - 7x + 3 = 0$ ?
    right: $\frac{1}{2}$ et $3$
    wrong:
      - choice: $1$ et $6$
        mistake: |
          Tu as divisé par 2, alors que le dénominateur est $2a = 4$.
      - choice: $-3$ et $-\frac{1}{2}$
        mistake: |
          Tu as mis $b$ au lieu de $-b$ au numérateur. Comme $b = -7$, il commence par $7$.
      - choice: $-\frac{9}{2}$ et $8$
        mistake: |
          Tu as mis $\Delta = 25$ dans les formules à la place de $\sqrt{\Delta} = 5$.
    explanation: |
      On a $\Delta = 49 - 24 = 25$. Les solutions sont $\frac{7 - 5}{4} = \frac{1}{2}$ et $\frac{7 + 5}{4} = 3$.
    check:
      solve: 2x^2 - 7x + 3 = 0
  - id: delta-nul
    section: solutions
    prompt: |
      Quel est l'ensemble des solutions réelles de l'équation $9x^2 - 6x + 1 = 0$ ?
    right: $\left\{\frac{1}{3}\right\}$
    wrong:
      - choice: $\varnothing$
        mistake: |
          As-tu trouvé $\Delta = -72$ ? Le carré de $-6$ est $36$, donc $\Delta = 0$, ce qui donne une solution.
      - choice: $\{3\}$
        mistake: |
          Tu as divisé $-b$ par 2 seulement. Le dénominateur est $2a = 18$.
      - choice: $\left\{-\frac{1}{3}\right\}$
        mistake: |
          Tu as calculé $\frac{b}{2a}$ : la racine double est son opposé.
    explanation: |
      On a $\Delta = (-6)^2 - 4 \times 9 = 0$. L'unique solution est $\frac{6}{18} = \frac{1}{3}$. On peut aussi reconnaître $(3x - 1)^2$.
    check:
      solve: 9x^2 - 6x + 1 = 0
  - id: lire-a-delta
    section: six-paraboles
    prompt: |
      Cette parabole représente un trinôme $ax^2 + bx + c$, de discriminant $\Delta$. Que peut-on affirmer ?
    figure: sous-axe
    right: $a < 0$ et $\Delta < 0$
    wrong:
      - choice: $a > 0$ et $\Delta < 0$
        mistake: |
          Tu as inversé la règle. La parabole est tournée vers le bas : le trinôme a un maximum, donc $a$ est négatif.
      - choice: $a < 0$ et $\Delta > 0$
        mistake: |
          Tu as peut-être compté le point sur l'axe des ordonnées. Les racines se lisent sur l'axe des abscisses, que la courbe ne touche pas.
      - choice: $a < 0$ et $\Delta = 0$
        mistake: |
          Tu as traduit « aucune racine » par $\Delta = 0$. Dans ce cas, le sommet serait sur l'axe des abscisses.
    explanation: |
      La parabole est tournée vers le bas, donc $a < 0$. Elle n'a aucun point commun avec l'axe des abscisses : le trinôme n'a pas de racine, donc $\Delta < 0$.
    unchecked: read on the figure
  - id: factoriser-trinome
    section: factoriser
    prompt: |
      Quelle est la forme factorisée de $3x^2 + 3x - 18$ ?
    right: $3(x + 3)(x - 2)$
    wrong:
      - choice: $(x + 3)(x - 2)$
        mistake: |
          Les racines sont justes, mais ce produit commence par $x^2$ : il manque le facteur $a = 3$.
      - choice: $3(x - 3)(x + 2)$
        mistake: |
          Tu as écrit « $x$ plus la racine » au lieu de « $x$ moins la racine ». La racine $-3$ donne $x + 3$.
      - choice: $3(x + 9)(x - 6)$
        mistake: |
          Tu as trouvé $-9$ et $6$ en divisant par 2 au lieu de $2a = 6$.
    explanation: |
      On a $\Delta = 9 + 216 = 225$. Les racines sont $\frac{-3 - 15}{6} = -3$ et $\frac{-3 + 15}{6} = 2$. Avec $a = 3$, le trinôme s'écrit $3(x + 3)(x - 2)$.
    check: 3x^2 + 3x - 18
  - id: sans-racine
    section: signe
    prompt: |
      Quel est l'ensemble des solutions réelles de l'inéquation $x^2 - 2x + 6 > 0$ ?
    right: $\R$
    wrong:
      - choice: $\varnothing$
        mistake: |
          Tu as conclu comme pour l'équation. Sans racine, le trinôme garde le signe de $a$, ici positif.
      - choice: $]-\infty ; 1[ \cup ]1 ; +\infty[$
        mistake: |
          Tu as exclu $-\frac{b}{2a} = 1$, qui n'est une racine que si $\Delta = 0$. En $1$, le trinôme vaut $5$.
      - choice: $]1 ; +\infty[$
        mistake: |
          C'est un intervalle où la fonction croît. Or elle peut décroître tout en restant positive.
    explanation: |
      On a $\Delta = 4 - 24 = -20$. Le trinôme ne s'annule jamais et a toujours le signe de $a = 1$. Tous les réels sont solutions.
    check:
      solve: x^2 - 2x + 6 > 0
  - id: inequation-a-negatif
    section: inequation
    prompt: |
      Quel est l'ensemble des solutions de l'inéquation $-x^2 + 2x + 15 \ge 0$ ?
    right: $[-3 ; 5]$
    wrong:
      - choice: $]-\infty ; -3] \cup [5 ; +\infty[$
        mistake: |
          Tu as raisonné comme si $a$ était positif. À l'extérieur des racines, le trinôme a le signe de $a$, qui est ici négatif.
      - choice: $[-5 ; 3]$
        mistake: |
          Tu as divisé par $2$ au lieu de $2a = -2$, ou pris $b$ pour $-b$, ce qui change le signe des racines.
      - choice: $\{-3 ; 5\}$
        mistake: |
          Ce sont les solutions de l'équation. Il reste à chercher où le trinôme est positif.
    explanation: |
      On a $\Delta = 4 + 60 = 64$, et les racines sont $\frac{-2 - 8}{-2} = 5$ et $\frac{-2 + 8}{-2} = -3$. Comme $a < 0$, le trinôme est positif entre ses racines, incluses ici.
    check:
      solve: -x^2 + 2x + 15 \ge 0
  - id: valeurs-exactes
    section: racines-irrationnelles
    prompt: |
      Quelle est la plus grande solution de l'équation $x^2 + 4x = 3$ ?
    right: $-2 + \sqrt{7}$
    wrong:
      - choice: $-1$
        mistake: |
          Tu as pris $c = 3$. Une fois tout regroupé à gauche, on a $c = -3$.
      - choice: $2 + \sqrt{7}$
        mistake: |
          Tu as gardé le signe de $b$. Le numérateur commence par $-b$, donc par $-4$.
      - choice: $-2 + 2\sqrt{7}$
        mistake: |
          Tu n'as divisé que $-4$ par 2. Le terme $2\sqrt{7}$ doit être divisé lui aussi.
    explanation: |
      L'équation s'écrit $x^2 + 4x - 3 = 0$. On a $\Delta = 28$ et $\sqrt{28} = 2\sqrt{7}$. La plus grande solution est $\frac{-4 + 2\sqrt{7}}{2} = -2 + \sqrt{7}$.
    check:
      solve: x^2 + 4x = 3
      in: '[-2 ; 100]'
  - id: potager
    section: probleme
    prompt: |
      Un potager rectangulaire a une aire de 36 m². Sa longueur dépasse sa largeur de 5 m. Quelle est sa largeur ?
    right: 4 m
    wrong:
      - choice: 9 m
        mistake: |
          C'est la longueur du potager : la largeur mesure 5 m de moins.
      - choice: 6,5 m
        mistake: |
          Tu as écrit que le périmètre vaut 36. L'aire est le produit des deux dimensions.
      - choice: 8 m
        mistake: |
          Tu as calculé le numérateur $-5 + 13$, sans le diviser par $2a$.
    explanation: |
      La largeur $x$ vérifie $x(x + 5) = 36$, soit $x^2 + 5x - 36 = 0$. On a $\Delta = 169$, d'où les racines $-9$ et $4$. Une largeur est positive : elle vaut 4 m.
    check:
      solve: x(x + 5) = 36
      in: '[0 ; 36]'
