calculator: false
questions:
  - id: symetrie-centrale
    section: etudier-parite
    points: 1.5
    prompt: |
      Ces quatre expressions définissent des fonctions sur $\R^*$. Laquelle a une courbe symétrique par rapport à l'origine du repère ?
    right: $\frac{x^2 + 5}{x}$
    wrong:
      - choice: $\frac{x^3 + x}{x^5}$
        mistake: |
          Tu n'as suivi qu'un changement de signe. Le numérateur et le dénominateur changent tous deux de signe avec $x$ : le quotient est pair.
      - choice: $\frac{x + 5}{x}$
        mistake: |
          Tu as pris « non paire » pour « impaire ». Ici, $1$ a pour image $6$ et $-1$ a pour image $-4$.
      - choice: $\frac{1}{x^2} - 1$
        mistake: |
          Tu as confondu les deux symétries. Cette fonction est paire : sa courbe est symétrique par rapport à l'axe des ordonnées.
    explanation: |
      On cherche une fonction impaire. Pour tout $x \ne 0$, $\frac{(-x)^2 + 5}{-x} = -\frac{x^2 + 5}{x}$ : deux réels opposés ont des images opposées.
    check:
      test: X(-2) + X(2) = 0 \land X(-3) + X(3) = 0
  - id: comparer-images
    section: lire-derivee
    points: 1.5
    prompt: |
      Voici la courbe de la **dérivée** $f'$ d'une fonction $f$ définie sur $[-4 ; 2]$. Quelle affirmation est vraie ?
    figure: derivee-controle
    right: $f(-1) < f(0)$
    wrong:
      - choice: $f(-4) < f(-3)$
        mistake: |
          Tu as lu les variations de $f'$ au lieu de son signe. Sur $[-4 ; -3]$, $f'$ est croissante mais négative : $f$ y est décroissante.
      - choice: $f(-3) = f(1)$
        mistake: |
          Ce sont $f'(-3)$ et $f'(1)$ qui sont égaux. Entre ces deux réels, $f$ croît strictement.
      - choice: $f(-1) > f(1)$
        mistake: |
          Tu as pris le maximum de $f'$ pour celui de $f$. La fonction $f$ croît jusqu'en $1$.
    explanation: |
      La dérivée est strictement positive sur $]-3 ; 1[$, donc $f$ est strictement croissante sur $[-3 ; 1]$. Les réels $-1$ et $0$ appartiennent à cet intervalle : leurs images sont dans le même ordre.
    check:
      let:
        - f(x) = -\frac{x^3}{6} - \frac{x^2}{2} + \frac{3x}{2}
      statement: true
  - id: quotient-croissant
    section: avec-quotient
    points: 2
    prompt: |
      Soit $f(x) = \frac{2x + 3}{x^2 + 4}$. Quel est le plus grand intervalle sur lequel $f$ est croissante ?
    right: $[-4 ; 1]$
    wrong:
      - choice: $\left[-\frac{3}{2} ; +\infty\right[$
        mistake: |
          C'est l'intervalle où $f$ est positive. Ses variations dépendent du signe de $f'$.
      - choice: $[1 ; +\infty[$
        mistake: |
          Tu as gardé une zone où la dérivée est négative. Le numérateur de $f'(x)$ commence par $-2x^2$ : il est négatif à l'extérieur de ses racines.
      - choice: $[-1 ; 4]$
        mistake: |
          Tu as trouvé les opposés des racines. Vérifie le terme $-6x$, qui vient de $-2x(2x + 3)$, puis les signes de $-b$ et de $2a$.
    explanation: |
      Le dénominateur de $f'(x)$ est un carré non nul. Son numérateur est $2(x^2 + 4) - 2x(2x + 3) = -2x^2 - 6x + 8$.
      Ce trinôme a pour racines $-4$ et $1$, et il est positif entre elles. Donc $f$ est croissante sur $[-4 ; 1]$.
    check:
      let:
        - f(x) = \frac{2x + 3}{x^2 + 4}
      solve: f'(x) \ge 0
  - id: maximum-racine
    section: extremums
    points: 2
    prompt: |
      Quel est le maximum de $f(x) = 12\sqrt{x} - 2x$ sur $]0 ; +\infty[$ ?
    right: $18$
    wrong:
      - choice: $9$
        mistake: |
          Tu as donné le réel qui annule la dérivée. Le maximum est son image.
      - choice: $0$
        mistake: |
          Tu as calculé $f'(9)$, ou bien $f(36)$ après avoir oublié le 2 dans la dérivée de $\sqrt{x}$.
      - choice: $12\sqrt{3} - 6$
        mistake: |
          Tu as calculé $f(3)$. Or $\sqrt{x} = 3$ donne $x = 9$.
    explanation: |
      On a $f'(x) = \frac{6}{\sqrt{x}} - 2 = \frac{2(3 - \sqrt{x})}{\sqrt{x}}$. Cette dérivée est positive pour $x < 9$ et négative pour $x > 9$. Le maximum est $f(9) = 36 - 18 = 18$.
    check:
      python: print(max(12*(k/10)**0.5 - k/5 for k in range(1, 2001)))
  - id: meilleure-borne
    section: inegalite
    points: 2
    prompt: |
      Quel est le plus petit réel $k$ tel que $4x^3 - x^4 \le k$ pour tout réel $x$ ?
    right: $27$
    wrong:
      - choice: $0$
        mistake: |
          Tu as retenu la mauvaise racine. La dérivée s'annule en $0$, mais sans changer de signe : l'image de $0$ n'est pas un maximum.
      - choice: $3$
        mistake: |
          C'est la valeur de $x$ qui rend l'expression maximale. Le nombre $k$ est le maximum lui-même.
      - choice: $4$
        mistake: |
          Tu as étudié le signe de $x^3(4 - x)$, qui change en $4$. Il faut celui de la dérivée.
    explanation: |
      Le réel cherché est le maximum de $f(x) = 4x^3 - x^4$. La dérivée $f'(x) = 4x^2(3 - x)$ est positive avant $3$ et négative après. Donc $k = f(3) = 108 - 81 = 27$.
    check:
      python: print(max(4*(k/10)**3 - (k/10)**4 for k in range(-200, 201)))
  - id: courbe-au-dessus
    section: position
    points: 2
    prompt: |
      Soit $f(x) = x^3 + 2$ et $g(x) = x^2 + 2x + 2$. Sur quel ensemble la courbe de $f$ est-elle strictement au-dessus de celle de $g$ ?
    right: $]-1 ; 0[ \cup ]2 ; +\infty[$
    wrong:
      - choice: $]-\infty ; -1[ \cup ]2 ; +\infty[$
        mistake: |
          Tu as simplifié par $x$, dont le signe change en $0$. Ce facteur doit figurer dans le tableau de signes.
      - choice: $]-\infty ; -1[ \cup ]0 ; 2[$
        mistake: |
          Tu as comparé les courbes dans le mauvais sens. Sur cet ensemble, $f(x) - g(x) < 0$ : la courbe de $f$ est en dessous.
      - choice: $]-2 ; 0[ \cup ]1 ; +\infty[$
        mistake: |
          Les racines de $x^2 - x - 2$ sont $-1$ et $2$ : tu as pris leurs opposés.
    explanation: |
      On a $f(x) - g(x) = x(x^2 - x - 2) = x(x + 1)(x - 2)$. Ce produit est négatif avant $-1$, positif entre $-1$ et $0$, négatif entre $0$ et $2$, puis positif après $2$.
    check:
      solve: x^3 + 2 > x^2 + 2x + 2
  - id: extremum-impose
    section: chercher-maximum
    points: 2
    prompt: |
      Soit $f(x) = x^3 + ax^2 + 8$, où $a$ est un réel. La fonction $f$ admet un extremum local en $2$. Lequel ?
    right: Un minimum local égal à $4$
    wrong:
      - choice: Un maximum local égal à $4$
        mistake: |
          Tu as inversé les variations. La valeur est juste, mais $f'$ passe en $2$ du négatif au positif : $f$ descend, puis remonte.
      - choice: Un minimum local égal à $0$
        mistake: |
          Tu as écrit $f(2) = 0$. En un extremum local, c'est la dérivée qui s'annule.
      - choice: Un minimum local égal à $-8$
        mistake: |
          Tu as trouvé $a = -6$ en dérivant $ax^2$ en $ax$. Sa dérivée est $2ax$.
    explanation: |
      On a $f'(x) = 3x^2 + 2ax$. La condition $f'(2) = 0$ donne $12 + 4a = 0$, soit $a = -3$.
      Alors $f'(x) = 3x(x - 2)$ est négatif sur $]0 ; 2[$ et positif après $2$. Il s'agit d'un minimum local, égal à $f(2) = 8 - 12 + 8 = 4$.
    check:
      let:
        - f(x) = x^3 - \frac{3 \times 2^2}{2 \times 2} \times x^2 + 8
      claims:
        minimum: f(2) = X \land f(1,9) > X \land f(2,1) > X
        maximum: f(2) = X \land f(1,9) < X \land f(2,1) < X
  - id: benefice-farine
    section: optimiser
    points: 2
    prompt: |
      Un moulin produit chaque jour $x$ tonnes de farine, avec $x \in [0 ; 7]$. Son bénéfice, en dizaines d'euros, est $B(x) = -x^3 + 6x^2 + 15x - 10$. Quel est son bénéfice maximal ?
    right: 900 €
    wrong:
      - choice: 90 €
        mistake: |
          Tu as oublié de convertir. Le maximum de $B$ vaut bien 90, mais il s'exprime en dizaines d'euros.
      - choice: 460 €
        mistake: |
          Tu as pris la production la plus grande, $x = 7$. Or le bénéfice baisse après 5 tonnes.
      - choice: 360 €
        mistake: |
          Tu as calculé $B(2)$. En $2$, c'est la dérivée qui est maximale : le bénéfice continue d'augmenter.
    explanation: |
      On a $B'(x) = -3x^2 + 12x + 15 = -3(x + 1)(x - 5)$. Sur $[0 ; 7]$, $B$ croît jusqu'en $5$, puis décroît.
      Son maximum est $B(5) = -125 + 150 + 75 - 10 = 90$, soit 900 €.
    check:
      python: print(10*max(-(k/10)**3 + 6*(k/10)**2 + 15*(k/10) - 10 for k in range(71)))
  - id: toujours-croissante
    section: signe-derivee
    points: 2.5
    prompt: |
      Soit $f(x) = x^3 + 3x^2 + mx$. Quel est l'ensemble des réels $m$ pour lesquels $f$ est croissante sur $\R$ ?
    right: $[3 ; +\infty[$
    wrong:
      - choice: $]-\infty ; 3]$
        mistake: |
          Tu as demandé $\Delta \ge 0$. Avec deux racines, $f'$ serait strictement négative entre elles.
      - choice: $[0 ; +\infty[$
        mistake: |
          Tu n'as exigé que $f'(0) \ge 0$. Pour $m = 0$, par exemple, $f'(-1) = -3$.
      - choice: $[9 ; +\infty[$
        mistake: |
          Tu as écrit $\Delta = 36 - 4m$, en oubliant le coefficient 3 de $x^2$ dans $f'(x)$.
    explanation: |
      Il faut et il suffit que $f'(x) = 3x^2 + 6x + m$ soit positif ou nul pour tout réel $x$. Comme $3 > 0$, cela équivaut à $\Delta \le 0$, soit $36 - 12m \le 0$, c'est-à-dire $m \ge 3$.
    check:
      solve: 6^2 - 4 \times 3 \times m \le 0
  - id: double-enclos
    section: optimiser
    points: 2.5
    prompt: |
      Une éleveuse clôture un terrain rectangulaire de 300 m² le long d'un mur, et le partage en deux par un grillage perpendiculaire au mur. Le côté du mur n'est pas grillagé. Quelle longueur minimale de grillage lui faut-il en tout ?
    figure: enclos
    right: $60$ m
    wrong:
      - choice: $10$ m
        mistake: |
          C'est la meilleure valeur de $x$. Il reste à calculer la longueur totale de grillage.
      - choice: $20\sqrt{6}$ m
        mistake: |
          Tu as minimisé $2x + \frac{300}{x}$, en oubliant la séparation du milieu.
      - choice: $40\sqrt{3}$ m
        mistake: |
          Tu as supposé le terrain carré. Ce n'est pas le meilleur choix ici, car $x$ compte trois fois et l'autre côté une seule.
    explanation: |
      Le côté parallèle au mur mesure $\frac{300}{x}$. La longueur de grillage est $L(x) = 3x + \frac{300}{x}$, pour $x > 0$.
      Sa dérivée $L'(x) = \frac{3(x^2 - 100)}{x^2}$ est négative avant $10$ et positive après. Le minimum est $L(10) = 30 + 30 = 60$.
    check:
      python: print(min(3*(k/10) + 3000/k for k in range(1, 3001)))
