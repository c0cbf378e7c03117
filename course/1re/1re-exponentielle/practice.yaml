calculator: false
questions:
  - id: produit
    section: regles
    prompt: |
      À quoi est égal $\e^3 \times \e^5$ ?
    right: $\e^8$
    wrong:
      - choice: $\e^{15}$
        mistake: |
          Tu as multiplié les exposants. Dans un produit, ils s'ajoutent.
      - choice: $\e^3 + \e^5$
        mistake: |
          Tu as changé le produit en somme. La somme se fait dans l'exposant, pas entre les exponentielles.
      - choice: $2\e^8$
        mistake: |
          Tu as compté les deux facteurs $\e$ comme dans une somme. Aucun coefficient $2$ n'apparaît.
    explanation: |
      On ajoute les exposants : $\e^3 \times \e^5 = \e^{3+5} = \e^8$.
    check:
      value: |
        \e^3 \times \e^5
  - id: pente-deux
    section: definition
    prompt: |
      Quel est le coefficient directeur de la tangente à la courbe de l'exponentielle au point d'abscisse $2$ ?
    right: $\e^2$
    wrong:
      - choice: $2\e$
        mistake: |
          Tu as appliqué la formule de dérivation de $x^n$, qui ne convient pas ici.
      - choice: $2$
        mistake: |
          Tu as donné l'abscisse du point. La pente est égale à son ordonnée.
      - choice: $1$
        mistake: |
          C'est la pente au point d'abscisse $0$ seulement.
    explanation: |
      L'exponentielle est sa propre dérivée : le nombre dérivé en $2$ est $\e^2$.
    check:
      let:
        - f(x) = \e^x
      value: |
        f'(2)
  - id: encadrer
    section: signe
    prompt: |
      Quelle affirmation est vraie ?
    right: $0 < \e^{-4} < 1$
    wrong:
      - choice: $\e^{-4} < 0$
        mistake: |
          Tu as donné à l'exponentielle le signe de son exposant. Elle est toujours strictement positive.
      - choice: $\e^{-4} > 1$
        mistake: |
          Tu as oublié le signe de l'exposant : il faudrait qu'il soit strictement positif.
      - choice: $\e^{-4} > \e^{-3}$
        mistake: |
          Tu as comparé les exposants sans leurs signes. Comme $-4 < -3$, les images sont rangées dans ce même ordre.
    explanation: |
      Une exponentielle est strictement positive. De plus $-4 < 0$, donc $\e^{-4} < \e^0$.
    check:
      statement: true
  - id: deriver-simple
    section: derivee
    prompt: |
      Quelle est la dérivée de $f(t) = 5\e^{-2t}$ ?
    right: $-10\e^{-2t}$
    wrong:
      - choice: $5\e^{-2t}$
        mistake: |
          Tu as oublié le facteur $-2$ venu de l'exposant.
      - choice: $10\e^{-2t}$
        mistake: |
          Tu as multiplié par $2$. Le facteur est $-2$, avec son signe.
      - choice: $-10t\e^{-2t-1}$
        mistake: |
          Tu as dérivé comme pour une fonction puissance. Ici, l'exposant ne change pas.
    explanation: |
      La dérivée de $\e^{-2t}$ est $-2\e^{-2t}$. On multiplie ensuite par $5$.
    check:
      value: |
        \frac{d}{dt}(5\e^{-2t})
  - id: quotient
    section: simplifier
    prompt: |
      Pour tout réel $x$, à quoi est égal $\frac{\e^{5x}}{\e^{2x-3}}$ ?
    right: $\e^{3x+3}$
    wrong:
      - choice: $\e^{3x-3}$
        mistake: |
          Tu n'as pas changé le signe de $-3$. Il faut soustraire tout l'exposant $2x - 3$, entre parenthèses.
      - choice: $\e^{7x-3}$
        mistake: |
          Tu as ajouté les exposants comme dans un produit.
      - choice: $\e^{5x} - \e^{2x-3}$
        mistake: |
          Ce sont les exposants que l'on soustrait, pas les exponentielles.
    explanation: |
      L'exposant du quotient est $5x - (2x - 3) = 3x + 3$.
    check:
      value: |
        \frac{\e^{5x}}{\e^{2x-3}}
  - id: egal-un
    section: resoudre
    prompt: |
      Résous dans $\R$ l'équation $\e^{3x+12} = 1$.
    right: $\{-4\}$
    wrong:
      - choice: $\left\{-\frac{11}{3}\right\}$
        mistake: |
          Tu as résolu $3x + 12 = 1$. Comme $1 = \e^0$, l'exposant doit valoir $0$.
      - choice: $\{4\}$
        mistake: |
          Tu as déplacé $12$ sans changer son signe. De $3x + 12 = 0$, on tire $3x = -12$.
      - choice: $\{0\}$
        mistake: |
          C'est tout l'exposant qui doit être nul, pas $x$.
    explanation: |
      Comme $1 = \e^0$, l'équation équivaut à $3x + 12 = 0$, soit $x = -4$.
    check:
      solve: |
        \e^{3x+12} = 1
  - id: reconnaitre-courbe
    section: allures
    prompt: |
      Quelle expression peut être celle de la fonction représentée ?
    figure: decroissance
    right: $3\e^{-0,5x}$
    wrong:
      - choice: $3\e^{0,5x}$
        mistake: |
          Tu n'as vérifié que $f(0)$. Avec un coefficient positif dans l'exposant, la courbe monterait.
      - choice: $-3\e^{0,5x}$
        mistake: |
          Tu as placé le signe moins devant l'exponentielle. Cette fonction décroît, mais elle est négative.
      - choice: $\e^{-3x}$
        mistake: |
          Tu as placé $3$ dans l'exposant. Cette fonction vaut $1$ en $0$, alors qu'on lit $3$.
    explanation: |
      On lit $f(0) = 3$, ce qui donne le facteur devant l'exponentielle. La courbe descend : le coefficient de $x$ est négatif.
    check:
      test: |
        X(0) = 3 \land X(1) < 3
  - id: inequation
    section: resoudre
    prompt: |
      Résous dans $\R$ l'inéquation $\e^{-2x} > \e^6$.
    right: $]-\infty ; -3[$
    wrong:
      - choice: $]-3 ; +\infty[$
        mistake: |
          Tu as gardé le sens de l'inégalité. Diviser par $-2$ le change.
      - choice: $]-\infty ; 3[$
        mistake: |
          Tu as perdu un signe : le quotient de $6$ par $-2$ est négatif.
      - choice: $\varnothing$
        mistake: |
          Tu as cru que le signe moins rendait $\e^{-2x}$ négatif ou petit. Ce nombre peut être très grand.
    explanation: |
      L'exponentielle est strictement croissante, donc l'inéquation équivaut à $-2x > 6$, soit $x < -3$.
    check:
      solve: |
        \e^{-2x} > \e^6
  - id: raison
    section: suites
    prompt: |
      Pour tout $n \in \N$, $u_n = 4\e^{3n}$. Quelle est la raison de cette suite géométrique ?
    right: $\e^3$
    wrong:
      - choice: $3$
        mistake: |
          Tu as donné le coefficient de $n$. Ajouter $3$ à l'exposant multiplie le terme par $\e^3$, pas par $3$.
      - choice: $4$
        mistake: |
          C'est le premier terme.
      - choice: $4\e^3$
        mistake: |
          C'est $u_1$ : il reste à diviser par $u_0$.
    explanation: |
      On écrit $u_n = 4 \times (\e^3)^n$ : la raison est $\e^3$.
    check:
      value: |
        \frac{4\e^{3(n+1)}}{4\e^{3n}}
  - id: deriver-produit
    section: etude
    prompt: |
      Quelle est la dérivée de $f(x) = (2x + 5)\e^x$ ?
    right: $(2x + 7)\e^x$
    wrong:
      - choice: $2\e^x$
        mistake: |
          Tu as multiplié les deux dérivées. Utilise $u'v + uv'$.
      - choice: $(2x + 5)\e^x$
        mistake: |
          Il manque le terme $u'v$, ici $2\e^x$.
      - choice: $(-2x - 3)\e^x$
        mistake: |
          Tu as soustrait, comme pour un quotient. Dans la dérivée d'un produit, on additionne $u'v$ et $uv'$.
    explanation: |
      On a $f'(x) = 2\e^x + (2x + 5)\e^x = (2x + 7)\e^x$.
    check:
      value: |
        \frac{d}{dx}((2x+5)\e^x)
