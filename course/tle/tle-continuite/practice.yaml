calculator: true
questions:
  - id: reperer-le-saut
    section: continuite
    prompt: |
      Voici la courbe d'une fonction définie sur $[-1 ; 6]$. En quels réels n'est-elle pas continue ?
    figure: saut-et-pointe
    right: En 3 seulement
    wrong:
      - choice: En 1 et en 3
        mistake: |
          Tu as pris la pointe pour une rupture de la courbe. En 1, la pointe empêche la dérivabilité, mais pas la continuité.
      - choice: En 3 et en 5
        mistake: |
          Tu as compté 5, où la fonction s'annule sans faire aucun saut.
      - choice: En aucun réel
        mistake: |
          Tu as laissé passer le saut en 3. Avoir une image en 3 ne suffit pas : il faut que la limite soit égale à cette image.
    explanation: |
      En 3, la limite à gauche vaut 1 alors que l'image vaut 3. Partout ailleurs, la courbe se trace sans lever le crayon.
    unchecked: read on the figure
  - id: bonne-implication
    section: derivabilite
    prompt: |
      Une fonction $f$ est définie sur $\R$. Quelle affirmation, portant sur le réel 4, est toujours vraie ?
    right: Si $f$ est dérivable, elle est continue
    wrong:
      - choice: Si $f$ est continue, elle est dérivable
        mistake: |
          C'est la réciproque, et elle est fausse : pense à $x \mapsto |x - 4|$.
      - choice: Si $f$ n'est pas dérivable, elle n'est pas continue
        mistake: |
          Une courbe peut avoir une pointe sans avoir de saut.
      - choice: Si $f$ est définie, elle est continue
        mistake: |
          Une fonction peut avoir une image en 4 et y faire un saut.
    explanation: |
      La dérivabilité en un réel entraîne la continuité en ce réel. La fonction $x \mapsto |x - 4|$ montre que la réciproque est fausse.
  - id: ajuster-le-raccord
    section: raccord
    prompt: |
      On pose $f(x) = 2x + k$ si $x < 3$, et $f(x) = x^2 + 1$ si $x \ge 3$. Pour quel réel $k$ la fonction $f$ est-elle continue en 3 ?
    right: $4$
    wrong:
      - choice: $10$
        mistake: |
          C'est $f(3)$. Toute l'expression $2x + k$ doit tendre vers 10, pas $k$ seul.
      - choice: $1$
        mistake: |
          Tu as raccordé les deux formules en 0, alors que le raccord est en 3.
      - choice: $16$
        mistake: |
          Dans $6 + k = 10$, tu as ajouté 6 au lieu de le soustraire.
    explanation: |
      À gauche de 3, la limite est $6 + k$. L'image et la limite à droite valent 10. Il faut $6 + k = 10$, soit $k = 4$.
    check:
      solve: 2 \times 3 + k = 3^2 + 1
  - id: au-moins-une
    section: valeurs-intermediaires
    prompt: |
      Une fonction $f$ est continue sur $[0 ; 5]$, avec $f(0) = 8$ et $f(5) = -1$. Que peut-on affirmer pour l'équation $f(x) = 6$ sur cet intervalle ?
    right: Elle a au moins une solution
    wrong:
      - choice: Elle a exactement une solution
        mistake: |
          Tu as supposé $f$ strictement monotone. Or elle peut passer plusieurs fois par 6.
      - choice: Elle n'a pas de solution
        mistake: |
          Tu as comparé 6 aux bornes 0 et 5. Il faut le comparer aux images.
      - choice: Elle a au plus une solution
        mistake: |
          Tu as supposé $f$ strictement décroissante. Or $f(0) > f(5)$ ne dit pas comment elle varie entre 0 et 5.
    explanation: |
      $f$ est continue et 6 est compris entre $-1$ et 8. Le théorème des valeurs intermédiaires garantit une solution, sans dire si elle est unique.
  - id: localiser
    section: valeurs-intermediaires
    prompt: |
      Dans quel intervalle l'équation $x^3 + x = 20$ a-t-elle une solution ?
    right: $[2 ; 3]$
    wrong:
      - choice: $[10 ; 30]$
        mistake: |
          Tu as pris les images pour bornes. La solution est une valeur de $x$.
      - choice: $[4 ; 6]$
        mistake: |
          Tu as calculé $3x$ à la place de $x^3$.
      - choice: $[-1 ; 1]$
        mistake: |
          Tu as cherché où $x^3 + x$ s'annule, et non où il vaut 20.
    explanation: |
      La fonction $x \mapsto x^3 + x$ est continue. Elle vaut 10 en 2 et 30 en 3. Comme 20 est entre 10 et 30, l'équation a une solution dans $[2 ; 3]$.
    check:
      test: X_1^3 + X_1 \le 20 \land 20 \le X_2^3 + X_2
  - id: nombre-de-solutions
    section: tableau
    prompt: |
      D'après ce tableau de variations, combien de solutions l'équation $f(x) = 4$ a-t-elle sur $[-5 ; 8]$ ?
    figure: tableau-quiz
    right: $2$
    wrong:
      - choice: $3$
        mistake: |
          Tu as compté une solution par flèche, mais la dernière s'arrête à 3.
      - choice: $1$
        mistake: |
          Tu n'as compté que la première flèche. Après avoir dépassé 4 en montant, la fonction repasse par 4 en descendant.
      - choice: $0$
        mistake: |
          Tu as cherché 4 parmi les nombres écrits. Une flèche passe aussi par toutes les valeurs intermédiaires.
    explanation: |
      4 est compris entre $-3$ et 6, puis entre 6 et 1, mais pas entre 1 et 3. Chacune des deux premières flèches donne une solution.
    check:
      python: |
        v = [-3, 6, 1, 3]
        print(sum((a - 4) * (b - 4) < 0 for a, b in zip(v, v[1:])))
  - id: lire-un-balayage
    section: rediger
    prompt: |
      La fonction $f$ est continue et strictement décroissante. Dans quel intervalle se trouve la solution de $f(x) = 1$ ?
      | $x$ | 2,1 | 2,2 | 2,3 | 2,4 |
      | $f(x)$ | 1,7 | 1,2 | 0,6 | $-0,1$ |
    right: $[2,2 ; 2,3]$
    wrong:
      - choice: $[2,3 ; 2,4]$
        mistake: |
          Tu as repéré le changement de signe. Il localise la solution de $f(x) = 0$, pas celle de $f(x) = 1$.
      - choice: $[0,6 ; 1,2]$
        mistake: |
          Tu as donné les images. La solution se lit sur la ligne des $x$.
      - choice: $[2,1 ; 2,2]$
        mistake: |
          Tu as choisi deux images qui dépassent 1 : il en faut une de chaque côté.
    explanation: |
      On a $f(2,2) > 1$ et $f(2,3) < 1$. La solution est donc entre 2,2 et 2,3.
    check:
      python: |
        x = [2.1, 2.2, 2.3, 2.4]
        y = [1.7, 1.2, 0.6, -0.1]
        for k in range(3):
            if y[k] >= 1 >= y[k + 1]:
                print(f"[{x[k]} ; {x[k + 1]}]")
  - id: deux-etapes
    section: dichotomie
    prompt: |
      On cherche par dichotomie la solution de $x^3 - 3 = 0$ dans $[0 ; 4]$. Quel intervalle obtient-on après deux étapes ?
    right: $[1 ; 2]$
    wrong:
      - choice: $[0 ; 2]$
        mistake: |
          C'est l'intervalle après une seule étape.
      - choice: $[0 ; 1]$
        mistake: |
          À la seconde étape, tu as gardé la mauvaise moitié : les images de 0 et de 1 sont toutes deux négatives.
      - choice: $[1 ; 1,5]$
        mistake: |
          Tu as fait trois étapes. Après deux, l'amplitude est divisée par 4.
    explanation: |
      L'image de 0 est négative. Celle de 2 vaut 5, positive : on garde $[0 ; 2]$. Celle de 1 vaut $-2$, négative : on garde $[1 ; 2]$.
    check:
      test: X_1^3 < 3 \land 3 < X_2^3 \land X_2 - X_1 = \frac{4}{2^2}
  - id: points-fixes
    section: point-fixe
    prompt: |
      Quel est l'ensemble des points fixes de la fonction $f$ définie sur $\R$ par $f(x) = x^2 - 2x$ ?
    right: $\{0 ; 3\}$
    wrong:
      - choice: $\{0 ; 2\}$
        mistake: |
          Tu as résolu $f(x) = 0$ au lieu de $f(x) = x$.
      - choice: $\{3\}$
        mistake: |
          En divisant par $x$, tu as perdu la solution 0.
      - choice: $\{0 ; 1\}$
        mistake: |
          Erreur de signe : en retirant $x$ aux deux membres, on obtient $x^2 - 3x$.
    explanation: |
      $x^2 - 2x = x$ équivaut à $x(x - 3) = 0$. Les points fixes sont 0 et 3.
    check:
      solve: x^2 - 2x = x
  - id: limite-admise
    section: limite-de-suite
    prompt: |
      Une suite à termes positifs vérifie $u_{n+1} = \frac{12}{u_n + 1}$. On admet qu'elle converge. Quelle est sa limite ?
    right: $3$
    wrong:
      - choice: $-4$
        mistake: |
          C'est un point fixe, mais une suite positive ne peut pas avoir une limite strictement négative.
      - choice: $0$
        mistake: |
          Tu as calculé la limite de $\frac{12}{n + 1}$. Le dénominateur contient $u_n$, pas $n$.
      - choice: $4$
        mistake: |
          Erreur de signe : l'équation est $\ell^2 + \ell - 12 = 0$, et non $\ell^2 - \ell - 12 = 0$.
    explanation: |
      La fonction $x \mapsto \frac{12}{x + 1}$ est continue sur $[0 ; +\infty[$, donc $\ell(\ell + 1) = 12$. Les solutions sont $-4$ et 3. Comme $\ell \ge 0$, la limite est 3.
    check:
      solve: x = \frac{12}{x + 1}
      in: \R_+
