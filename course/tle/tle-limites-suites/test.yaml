calculator: true
questions:
  - id: quotient-factorise
    section: indetermination
    points: 1.5
    prompt: |
      Quelle est la limite de la suite définie par $u_n = \frac{(2n + 1)^2}{3 - 8n^2}$ ?
    right: $-\frac{1}{2}$
    wrong:
      - choice: $-\frac{1}{4}$
        mistake: |
          Tu as oublié d'élever le 2 au carré : le terme dominant du numérateur est $4n^2$.
      - choice: $\frac{4}{3}$
        mistake: |
          Tu as divisé par 3, le premier terme écrit. Le terme dominant du dénominateur est $-8n^2$, même s'il est écrit en second.
      - choice: $-1$
        mistake: |
          Tu as simplifié deux infinis entre eux. Compare plutôt les termes dominants.
    explanation: |
      On développe, puis on simplifie par $n^2$ :
      $$u_n = \frac{4 + \frac{4}{n} + \frac{1}{n^2}}{\frac{3}{n^2} - 8}$$
      Par quotient, la limite est $\frac{4}{-8} = -\frac{1}{2}$.
    check: \lim_{x \to +\infty} \frac{(2x + 1)^2}{3 - 8x^2}
  - id: quotient-de-puissances
    section: geometriques
    points: 2
    prompt: |
      Détermine la limite de la suite définie par $u_n = \frac{2^n - 5^{n+1}}{3^n + 2 \times 5^n}$.
    right: $-\frac{5}{2}$
    wrong:
      - choice: $-\frac{1}{2}$
        mistake: |
          Un facteur 5 s'est perdu : $5^{n+1} = 5 \times 5^n$.
      - choice: $0$
        mistake: |
          Tu as gardé $2^n$ et $3^n$. Les termes dominants sont les puissances de 5.
      - choice: $-\infty$
        mistake: |
          Tu as fait gagner le numérateur à cause de l'exposant $n + 1$. Celui-ci n'apporte qu'un facteur 5.
    explanation: |
      On divise le numérateur et le dénominateur par $5^n$ :
      $$u_n = \frac{0,4^n - 5}{0,6^n + 2}$$
      Comme $0,4^n$ et $0,6^n$ tendent vers 0, la limite est $-\frac{5}{2}$.
    check:
      python: print(round((2**300 - 5**301) / (3**300 + 2 * 5**300), 9))
  - id: difference-de-fractions
    section: indetermination
    points: 2
    prompt: |
      On pose $u_n = \frac{n^2 + 7n}{n + 3} - n$. Quelle est la limite de cette suite ?
    right: $4$
    wrong:
      - choice: $0$
        mistake: |
          Tu as soustrait deux infinis comme des nombres égaux. Réduis au même dénominateur pour lever l'indétermination.
      - choice: $7$
        mistake: |
          Tu as négligé le 3 du dénominateur. Dans une différence indéterminée, il compte.
      - choice: $10$
        mistake: |
          Tu as ajouté $3n$ au lieu de le retrancher : $-n(n + 3) = -n^2 - 3n$.
    explanation: |
      On réduit au même dénominateur :
      $$u_n = \frac{n^2 + 7n - n(n + 3)}{n + 3} = \frac{4n}{n + 3}$$
      Pour $n \ge 1$, ce quotient vaut $\frac{4}{1 + \frac{3}{n}}$, qui tend vers 4.
    check: \lim_{x \to +\infty} (\frac{x^2 + 7x}{x + 3} - x)
  - id: cosinus-borne
    section: encadrer
    points: 2
    prompt: |
      Pour $n \ge 1$, on pose $u_n = \frac{4n^2 + 3n\cos n}{2n^2 + 1}$. Quelle est la limite de cette suite ?
    right: $2$
    wrong:
      - choice: Elle n'existe pas
        mistake: |
          Tu as conclu parce que $\cos n$ n'a pas de limite. Mais il est borné, et son effet disparaît face à $n^2$.
      - choice: $\frac{7}{2}$
        mistake: |
          Tu as ajouté 4 et 3, alors que $3n\cos n$ n'est pas un terme en $n^2$.
      - choice: $0$
        mistake: |
          C'est la limite de $\frac{\cos n}{n}$, qui n'est qu'un morceau de l'expression.
    explanation: |
      Comme $-1 \le \cos n \le 1$ :
      $$\frac{4n^2 - 3n}{2n^2 + 1} \le u_n \le \frac{4n^2 + 3n}{2n^2 + 1}$$
      En simplifiant par $n^2$, on voit que les deux bornes tendent vers 2. Le théorème des gendarmes conclut.
    check: \lim_{x \to +\infty} \frac{4x^2 + 3x}{2x^2 + 1}
  - id: hypothese-suffisante
    section: comparaison
    points: 2
    prompt: |
      Laquelle de ces hypothèses, vraie pour tout $n$, garantit que $u_n$ tend vers $+\infty$ ?
    right: $u_n \ge 1,01^n - 100$
    wrong:
      - choice: $u_{n+1} > u_n$
        mistake: |
          Tu as cru que croître suffisait. Une suite strictement croissante peut converger, comme $-0,5^n$.
      - choice: $u_n \le n^2 + 100$
        mistake: |
          L'inégalité est dans le mauvais sens : la suite nulle la vérifie.
      - choice: $u_n \ge 100 - 0,99^n$
        mistake: |
          Tu n'as pas vérifié la limite du minorant, qui vaut seulement 100. La suite constante égale à 100 respecte cette inégalité.
    explanation: |
      Comme $1,01 > 1$, $1,01^n - 100$ tend vers $+\infty$. Par comparaison, toute suite qui lui est supérieure tend aussi vers $+\infty$.
    unchecked: the choices are hypotheses on an unknown sequence
  - id: velos-partages
    section: trouver-la-limite
    points: 2
    prompt: |
      Une ville lance un service de 400 vélos. Chaque année, elle en retire 12 %, puis en ajoute 90. La suite qui modélise le nombre de vélos est croissante et majorée par 1 000. Quelle est sa limite ?
    right: $750$
    wrong:
      - choice: $1000$
        mistake: |
          Tu as donné le majorant. Il prouve la convergence, mais ne fournit pas la limite.
      - choice: $660$
        mistake: |
          Tu as appliqué la baisse après l'ajout, en résolvant $\ell = 0,88(\ell + 90)$.
      - choice: $+\infty$
        mistake: |
          Tu as oublié le majorant : une suite majorée ne peut pas tendre vers $+\infty$, même si elle croît.
    explanation: |
      La suite est croissante et majorée, donc converge vers un réel $\ell$. De $u_{n+1} = 0,88u_n + 90$, on tire $\ell = 0,88\ell + 90$, puis $\ell = \frac{90}{0,12} = 750$.
    check:
      solve: x = (1 - 0,12)x + 90
  - id: seuil-temperature
    section: seuil
    points: 2
    prompt: |
      Un plat sort du four à 180 °C. Ce programme calcule sa température minute après minute. Que renvoie `attente(60)` ?
      ```python
      def attente(s):
          n = 0
          t = 180
          while t > s:
              t = 0.8 * t + 4
              n = n + 1
          return n
      ```
    right: $7$
    wrong:
      - choice: $6$
        mistake: |
          Tu as quitté la boucle un tour trop tôt. Après six tours, `t` vaut environ 61,9 : la condition est encore vraie.
      - choice: $5$
        mistake: |
          Tu as oublié d'ajouter 4 à chaque tour.
      - choice: Environ $53,6$
        mistake: |
          C'est la dernière valeur de `t`. La fonction renvoie le compteur `n`.
    explanation: |
      Arrondies au dixième, les valeurs de `t` sont 148 ; 122,4 ; 101,9 ; 85,5 ; 72,4 ; 61,9 ; 53,6. La boucle s'arrête après le septième tour, et la fonction renvoie 7.
    check:
      python: print(attente(60))
  - id: rebonds
    section: somme-geometrique
    points: 2.5
    prompt: |
      Une balle est lâchée de 2 m de haut. À chaque rebond, elle remonte à 60 % de la hauteur précédente, puis retombe. Vers quelle valeur tend la distance totale parcourue, montées et descentes comprises ?
    right: 8 m
    wrong:
      - choice: 5 m
        mistake: |
          Tu n'as compté que les descentes.
      - choice: 10 m
        mistake: |
          Tu as doublé aussi la première chute, qui n'est précédée d'aucune montée.
      - choice: 6 m
        mistake: |
          Il manque les 2 m de la première chute.
    explanation: |
      La première chute mesure 2 m. Le premier aller-retour mesure 2,4 m, et chacun des suivants 0,6 fois le précédent. Après $n$ allers-retours :
      $$D_n = 2 + 2,4 \times \frac{1 - 0,6^n}{0,4}$$
      Comme $0,6^n$ tend vers 0, la limite est $2 + 6 = 8$, en mètres.
    check: 2 + \sum_{k=1}^{90} 2 \times 2 \times 0,6^k
  - id: trier-les-candidats
    section: trouver-la-limite
    points: 2
    prompt: |
      On pose $u_0 = 4$ et $u_{n+1} = \frac{u_n^2 + 10}{7}$. On a démontré que $0 \le u_{n+1} \le u_n$ pour tout $n$. Quelle est la limite de la suite ?
    right: $2$
    wrong:
      - choice: $5$
        mistake: |
          Tu as gardé la mauvaise solution de l'équation : la suite décroît à partir de 4.
      - choice: $0$
        mistake: |
          Tu as pris le minorant 0 pour la limite. Or tous les termes dépassent $\frac{10}{7}$.
      - choice: $-\infty$
        mistake: |
          Tu n'as retenu que la décroissance. La suite est aussi minorée, donc elle converge.
    explanation: |
      Décroissante et minorée, la suite converge vers un réel $\ell \le 4$. En passant à la limite, $7\ell = \ell^2 + 10$. Les solutions sont 2 et 5, donc $\ell = 2$.
    check:
      python: |
        u = 4
        for _ in range(300): u = (u*u + 10) / 7
        print(round(u, 9))
  - id: valeurs-de-la-raison
    section: geometriques
    points: 2
    prompt: |
      Soit $a$ un réel. Pour $n \ge 1$, on pose $u_n = (2a - 3)^n$. Quel est l'ensemble des valeurs de $a$ pour lesquelles cette suite converge ?
    right: $]1 ; 2]$
    wrong:
      - choice: $]1 ; 2[$
        mistake: |
          Tu as écarté la raison 1. Pour $a = 2$, la suite est constante, égale à 1 : elle converge aussi.
      - choice: $[1 ; 2]$
        mistake: |
          Tu as accepté la raison $-1$. Pour $a = 1$, on obtient $(-1)^n$, qui n'a pas de limite.
      - choice: $]-\infty ; 2]$
        mistake: |
          Tu as seulement imposé $2a - 3 \le 1$. La raison doit aussi être strictement supérieure à $-1$.
    explanation: |
      La suite de terme $q^n$ converge si et seulement si $-1 < q \le 1$. Or $-1 < 2a - 3 \le 1$ équivaut à $2 < 2a \le 4$, soit $1 < a \le 2$.
    check:
      solve: -1 < 2x - 3 \land 2x - 3 \le 1
