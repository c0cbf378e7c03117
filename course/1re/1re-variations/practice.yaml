calculator: false
questions:
  - id: point-symetrique
    section: parite
    prompt: |
      La courbe d'une fonction impaire passe par le point de coordonnées $(2 ; -7)$. Par quel autre point passe-t-elle forcément ?
    right: $(-2 ; 7)$
    wrong:
      - choice: $(-2 ; -7)$
        mistake: |
          Tu as utilisé la symétrie d'une fonction paire. Pour une fonction impaire, les deux coordonnées changent de signe.
      - choice: $(2 ; 7)$
        mistake: |
          Tu n'as changé que le signe de l'ordonnée. Le réel $2$ ne peut pas avoir deux images.
      - choice: $(-7 ; 2)$
        mistake: |
          La symétrie par rapport à l'origine change les signes des coordonnées, sans les échanger.
    explanation: |
      La fonction $f$ est impaire, donc $f(-2) = -f(2) = 7$. Sa courbe passe par le point $(-2 ; 7)$.
    check:
      test: X_1 + 2 = 0 \land X_2 + (-7) = 0
  - id: reconnaitre-paire
    section: etudier-parite
    prompt: |
      Laquelle de ces expressions définit une fonction paire sur $\R$ ?
    right: $3x^2 - 1$
    wrong:
      - choice: $2x + 4$
        mistake: |
          Tu as regardé la parité des coefficients. Compare plutôt les images : $6$ pour $1$, mais $2$ pour $-1$.
      - choice: $(x - 1)^2$
        mistake: |
          Tu as conclu en voyant un carré. L'axe de cette parabole est la droite $x = 1$, et non l'axe des ordonnées.
      - choice: $x^3 - 2x$
        mistake: |
          Tu as confondu paire et impaire. En remplaçant $x$ par $-x$, on obtient l'opposé : cette fonction est impaire.
    explanation: |
      Pour tout réel $x$, $3(-x)^2 - 1 = 3x^2 - 1$. Deux réels opposés ont donc toujours la même image.
    check:
      test: X(-1) = X(1) \land X(-3) = X(3)
  - id: cube-decale
    section: etudier-parite
    prompt: |
      Que peut-on dire de la fonction $f$ définie sur $\R$ par $f(x) = x^3 + 4$ ?
    right: Elle n'est ni paire ni impaire
    wrong:
      - choice: Elle est impaire
        mistake: |
          Tu n'as regardé que le cube, ou pris « non paire » pour « impaire ». Ici, $f(-1) = 3$ n'est pas l'opposé de $f(1) = 5$.
      - choice: Elle est paire
        mistake: |
          Tu as pris $x^3$ pour le cube de $-x$. C'est $-x^3$ : $f(-1)$ et $f(1)$ sont différents.
      - choice: Elle est à la fois paire et impaire
        mistake: |
          Tu as cumulé les symétries des deux termes. Seule la fonction nulle a les deux.
    explanation: |
      On a $f(1) = 5$ et $f(-1) = 3$. Ces images ne sont pas égales, donc $f$ n'est pas paire. Elles ne sont pas opposées, donc $f$ n'est pas impaire.
    check:
      let:
        - f(x) = x^3 + 4
      claims:
        ni paire ni impaire: f(-1) \ne f(1) \land f(-1) + f(1) \ne 0
        est impaire: f(-1) + f(1) = 0
        est paire: f(-1) = f(1)
        à la fois: f(-1) = f(1) \land f(-1) + f(1) = 0
  - id: signe-lu
    section: lire-derivee
    prompt: |
      Voici la courbe d'une fonction $f$ dérivable sur $[-3 ; 4]$. Quel est l'ensemble des réels $x$ tels que $f'(x) \le 0$ ?
    figure: courbe-f
    right: $[-2 ; 2]$
    wrong:
      - choice: $[0 ; 3]$
        mistake: |
          Tu as lu le signe de $f$. Celui de $f'$ dépend du sens de variation.
      - choice: $[-3 ; -2] \cup [2 ; 4]$
        mistake: |
          Tu as inversé la règle. Là, la courbe monte : la dérivée y est positive.
      - choice: $[-1 ; 3]$
        mistake: |
          Tu as lu les ordonnées du creux et du sommet. Les valeurs de $x$ se lisent en abscisse.
    explanation: |
      La dérivée est négative là où $f$ est décroissante. La courbe descend du point d'abscisse $-2$ au point d'abscisse $2$.
    unchecked: read on the figure
  - id: derivee-factorisee
    section: signe-derivee
    prompt: |
      Une fonction $f$ a pour dérivée $f'(x) = (x + 2)(5 - x)$ sur $\R$. Quel est le plus grand intervalle sur lequel $f$ est croissante ?
    right: $[-2 ; 5]$
    wrong:
      - choice: $[5 ; +\infty[$
        mistake: |
          Tu as inversé le signe d'un facteur. Pour $x > 5$, le facteur $5 - x$ est négatif : la dérivée aussi, donc $f$ décroît.
      - choice: $\left]-\infty ; \frac{3}{2}\right]$
        mistake: |
          C'est l'intervalle où $f'$ est croissante. Il faut celui où $f'$ est positive.
      - choice: $[-5 ; 2]$
        mistake: |
          Les facteurs s'annulent en $-2$ et en $5$ : tu as inversé les signes.
    explanation: |
      Le trinôme $f'(x)$ a pour racines $-2$ et $5$, et son coefficient de $x^2$ vaut $-1$. Il est positif entre ses racines, donc $f$ est croissante sur $[-2 ; 5]$.
    check:
      solve: (x + 2)(5 - x) \ge 0
  - id: cubique-decroit
    section: tableau
    prompt: |
      Soit $f(x) = x^3 - 27x$. Quel est le plus grand intervalle sur lequel $f$ est décroissante ?
    right: $[-3 ; 3]$
    wrong:
      - choice: $[0 ; 3\sqrt{3}]$
        mistake: |
          Tu as étudié le signe de $f(x)$. C'est celui de $f'(x)$ qui donne les variations.
      - choice: $[-9 ; 9]$
        mistake: |
          Tu as oublié la racine carrée. L'équation $x^2 = 9$ a pour solutions $-3$ et $3$.
      - choice: $]-\infty ; -3]$
        mistake: |
          Tu as inversé les signes de la dérivée. À l'extérieur de ses racines, $3x^2 - 27$ est positif : $f$ y est croissante.
    explanation: |
      On a $f'(x) = 3x^2 - 27 = 3(x - 3)(x + 3)$. Ce trinôme est négatif entre ses racines, donc $f$ est décroissante sur $[-3 ; 3]$.
    check:
      let:
        - f(x) = x^3 - 27x
      solve: f'(x) \le 0
  - id: vrai-extremum
    section: extremums
    prompt: |
      Une fonction $f$ a pour dérivée $f'(x) = (x - 1)^2(x + 4)$ sur $\R$. Où admet-elle un extremum local ?
    right: En $-4$ seulement
    wrong:
      - choice: En $-4$ et en $1$
        mistake: |
          Tu as gardé toutes les racines de $f'$. En $1$, la dérivée s'annule sans changer de signe : il n'y a pas d'extremum.
      - choice: En $1$ seulement
        mistake: |
          Tu as pris le minimum de $(x - 1)^2$ pour celui de $f$. Or $f$ croît avant et après $1$.
      - choice: En $4$ seulement
        mistake: |
          Tu as repéré le bon facteur, mais $x + 4$ s'annule en $-4$.
    explanation: |
      Le carré $(x - 1)^2$ est positif, donc $f'(x)$ a le signe de $x + 4$. La dérivée ne change de signe qu'en $-4$, où $f$ admet un minimum.
  - id: minimum-positif
    section: inegalite
    prompt: |
      Deux fonctions $f$ et $g$ sont définies sur $\R$. Voici le tableau de variations de $d = f - g$. Que peut-on affirmer ?
    figure: tableau-ecart
    right: Pour tout réel $x$, $f(x) > g(x)$
    wrong:
      - choice: Pour $x < -1$, $f(x) < g(x)$
        mistake: |
          Tu as confondu « décroissante » et « négative ». Sur cet intervalle, $d$ reste supérieure à 2.
      - choice: Les deux courbes se coupent en $x = -1$
        mistake: |
          Tu as pris le minimum de $d$ pour un zéro. Or $d(-1) = 2$ : l'écart n'est pas nul.
      - choice: Pour tout réel $x$, $f(x) < g(x)$
        mistake: |
          Tu as inversé la conclusion : $f(x) - g(x) > 0$ signifie que $f(x)$ est le plus grand.
    explanation: |
      Le minimum de $d$ est $2$. Pour tout réel $x$, on a donc $f(x) - g(x) \ge 2$, d'où $f(x) > g(x)$.
  - id: minimum-somme
    section: avec-quotient
    prompt: |
      Quel est le minimum de $f(x) = x + \frac{25}{x}$ sur $]0 ; +\infty[$ ?
    right: $10$
    wrong:
      - choice: $5$
        mistake: |
          Tu as donné l'abscisse du minimum. Sa valeur est $f(5)$.
      - choice: $26$
        mistake: |
          Tu as calculé $f(25)$ ou $f(1)$. La dérivée s'annule pour $x^2 = 25$, donc pour $x = 5$.
      - choice: $0$
        mistake: |
          Tu as remplacé $x$ par $5$ dans $f'$. Les extremums se calculent avec $f$.
    explanation: |
      On a $f'(x) = 1 - \frac{25}{x^2} = \frac{x^2 - 25}{x^2}$. Cette dérivée est négative sur $]0 ; 5]$ et positive ensuite. Le minimum est $f(5) = 5 + 5 = 10$.
    check:
      python: print(min(k/10 + 250/k for k in range(1, 1001)))
  - id: maximum-a-la-borne
    section: chercher-maximum
    prompt: |
      Quel est le maximum de $f(x) = x^3 - 6x^2 + 5$ sur $[-1 ; 7]$ ?
    right: $54$
    wrong:
      - choice: $5$
        mistake: |
          Tu as retenu le maximum local $f(0) = 5$. Il faut le comparer aux images des bornes.
      - choice: $7$
        mistake: |
          C'est le réel en lequel le maximum est atteint, pas sa valeur.
      - choice: $-27$
        mistake: |
          Tu as pris le mauvais extremum. En $4$, la dérivée passe du négatif au positif : $f(4)$ est un minimum.
    explanation: |
      On a $f'(x) = 3x(x - 4)$. Donc $f$ croît sur $[-1 ; 0]$, décroît sur $[0 ; 4]$ et croît sur $[4 ; 7]$.
      On compare $f(0) = 5$ et $f(7) = 49 \times (7 - 6) + 5 = 54$. Le maximum est $54$.
    check:
      python: print(max((k/10)**3 - 6*(k/10)**2 + 5 for k in range(-10, 71)))
