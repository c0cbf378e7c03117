calculator: true
questions:
  - id: passage-au-rang-suivant
    section: rediger
    points: 1.5
    prompt: |
      Une suite vérifie $u_{n+1} = 4u_n - 6n + 2$. Pour un entier $n$, on suppose que $u_n = 3 \times 4^n + 2n$. Quelle expression de $u_{n+1}$ en déduit-on ?
    right: $3 \times 4^{n+1} + 2n + 2$
    wrong:
      - choice: $12^{n+1} + 2n + 2$
        mistake: |
          Tu as transformé $3 \times 4^n$ en $12^n$. L'exposant ne porte que sur 4.
      - choice: $3 \times 4^{n+1} - 4n + 2$
        mistake: |
          Tu n'as pas multiplié $2n$ par 4. Mets l'expression de $u_n$ entre parenthèses.
      - choice: $3 \times 16^n + 2n + 2$
        mistake: |
          Tu as remplacé $4 \times 4^n$ par $16^n$, au lieu de $4^{n+1}$.
    explanation: |
      $$u_{n+1} = 4(3 \times 4^n + 2n) - 6n + 2$$
      $$u_{n+1} = 3 \times 4^{n+1} + 2n + 2$$
      Comme $2n + 2 = 2(n + 1)$, la formule est héréditaire.
    check: 4(3 \times 4^n + 2n) - 6n + 2
  - id: copie-a-corriger
    section: initialisation
    points: 1.5
    prompt: |
      On pose $u_0 = 5$ et $u_{n+1} = 0,2u_n + 3,2$. Inès écrit : « Soit $n \in \N$ tel que $u_n \le 4$. Alors $0,2u_n \le 0,8$, donc $u_{n+1} \le 4$. La suite est donc majorée par 4. » Que penser de sa copie ?
    right: Hérédité juste, conclusion fausse
    wrong:
      - choice: Hérédité juste, conclusion vraie
        mistake: |
          Comme Inès, tu as sauté l'initialisation : $u_0 = 5$ dépasse déjà 4.
      - choice: Hérédité fausse, conclusion fausse
        mistake: |
          Tu as rejeté l'hérédité avec la conclusion. Elle est correcte : elle dit seulement que si $u_n \le 4$, alors $u_{n+1} \le 4$.
      - choice: Hérédité fausse, conclusion vraie
        mistake: |
          Tu as cherché la faute dans l'hérédité, où supposer $u_n \le 4$ est permis. Compare plutôt $u_0$ à 4.
    explanation: |
      Le calcul est juste, car $0,8 + 3,2 = 4$. Mais la propriété n'est pas initialisée : $u_0 = 5$, donc 4 ne majore pas la suite.
  - id: rang-de-depart
    section: principe
    points: 2
    prompt: |
      On note $P(n)$ la propriété $2^n \ge 6n + 1$. On a démontré qu'elle est héréditaire à partir du rang 3. Quel est le plus petit entier $n_0$ tel que $P(n)$ soit vraie pour tout $n \ge n_0$ ?
    right: $5$
    wrong:
      - choice: $0$
        mistake: |
          Tu as initialisé au rang 0, mais l'hérédité ne commence qu'au rang 3. D'ailleurs, $P(1)$ est fausse.
      - choice: $3$
        mistake: |
          Tu as pris le premier rang de l'hérédité sans tester $P(3)$, qui est fausse : $8 < 19$.
      - choice: $4$
        mistake: |
          C'est le dernier rang où la propriété est fausse : $16 < 25$.
    explanation: |
      Il faut initialiser à un rang au moins égal à 3. $P(3)$ et $P(4)$ sont fausses, car $8 < 19$ et $16 < 25$. $P(5)$ est vraie, car $32 \ge 31$. Par récurrence, $P(n)$ est vraie pour tout $n \ge 5$.
    check:
      python: print(max(n for n in range(200) if 2**n < 6*n + 1) + 1)
  - id: sens-sur-la-courbe
    section: escalier
    points: 2
    prompt: |
      La fonction $f$ représentée est croissante sur $[0 ; 7]$, avec $f(2) = 2$ et $f(6) = 6$. On pose $u_0 = 5$ et $u_{n+1} = f(u_n)$. Que peut-on dire de la suite $(u_n)$ ?
    figure: courbe-et-diagonale
    right: Décroissante et minorée par 2
    wrong:
      - choice: Croissante et majorée par 6
        mistake: |
          Tu as donné à la suite le sens de variation de $f$. Or $f(5) < 5$ : le premier pas descend.
      - choice: Décroissante et minorée par 4
        mistake: |
          Tu n'as regardé que les premiers termes. L'escalier continue de descendre : $u_3$ est déjà inférieur à 4.
      - choice: Ni croissante ni décroissante
        mistake: |
          Une fonction croissante conserve l'ordre de deux termes consécutifs : la suite ne change jamais de sens.
    explanation: |
      En 5, la courbe est sous la droite d'équation $y = x$, donc $2 \le u_1 \le u_0 \le 5$. Comme $f$ est croissante, avec $f(2) = 2$ et $f(5) \le 5$, l'encadrement $2 \le u_{n+1} \le u_n \le 5$ est héréditaire. La suite est décroissante et minorée par 2.
  - id: somme-de-fractions
    section: somme
    points: 2
    prompt: |
      Pour $n \ge 1$, on pose $S_n = \frac{1}{1 \times 3} + \frac{1}{3 \times 5} + \dots + \frac{1}{(2n - 1)(2n + 1)}$. Quelle expression est égale à $S_n$ pour tout $n \ge 1$ ?
    right: $\frac{n}{2n + 1}$
    wrong:
      - choice: $\frac{1}{4n^2 - 1}$
        mistake: |
          C'est le dernier terme de la somme, pas la somme entière.
      - choice: $\frac{n}{n + 2}$
        mistake: |
          Tu n'as testé que le rang 1. Au rang 2, cette formule donne $\frac{1}{2}$ au lieu de $\frac{2}{5}$.
      - choice: $\frac{n + 1}{2n + 3}$
        mistake: |
          Le rang est décalé : cette expression est celle de $S_{n+1}$.
    explanation: |
      On calcule $S_1 = \frac{1}{3}$, $S_2 = \frac{2}{5}$ et $S_3 = \frac{3}{7}$, puis on conjecture que $S_n = \frac{n}{2n + 1}$. Si c'est vrai au rang $n$, on ajoute $\frac{1}{(2n + 1)(2n + 3)}$ :
      $$S_{n+1} = \frac{2n^2 + 3n + 1}{(2n + 1)(2n + 3)} = \frac{n + 1}{2n + 3}$$
      En effet, le numérateur vaut $(2n + 1)(n + 1)$. La formule est héréditaire, donc vraie pour tout $n \ge 1$.
    check:
      value: \sum_{k=1}^{n} \frac{1}{(2k - 1)(2k + 1)}
      in: \N \cap [1 ; 30]
  - id: somme-de-liste
    section: python
    points: 2
    prompt: |
      Que renvoie l'appel `mystere(3)` ? On rappelle que `sum(L)` est la somme des éléments de `L`.
      ```python
      def mystere(n):
          u = 4
          L = []
          for k in range(n):
              L.append(u)
              u = 2 * u + k
          return sum(L)
      ```
    right: $29$
    wrong:
      - choice: $61$
        mistake: |
          Tu as rangé `u` dans la liste après l'avoir modifié. Ici, `append` vient d'abord.
      - choice: $65$
        mistake: |
          Tu as additionné quatre termes. Le dernier, 36, est calculé mais n'entre pas dans la liste.
      - choice: $33$
        mistake: |
          Tu as fait commencer `k` à 1, ce qui donne 4, 9 et 20. Il commence à 0.
    explanation: |
      À chaque tour, `u` est rangé dans la liste avant d'être modifié. On range 4, puis $2 \times 4 + 0 = 8$, puis $2 \times 8 + 1 = 17$. La somme vaut $4 + 8 + 17 = 29$.
    check:
      python: print(mystere(3))
  - id: choisir-auxiliaire
    section: auxiliaire
    points: 2
    prompt: |
      Un bassin contient 90 m³ d'eau. Chaque semaine, il en perd 8 %, puis on ajoute 12 m³. On note $u_n$ son volume après $n$ semaines. Pour quel réel $a$ la suite définie par $v_n = u_n - a$ est-elle géométrique ?
    right: $150$
    wrong:
      - choice: $-150$
        mistake: |
          Erreur de signe : on retire $a$, qui est lui-même le volume d'équilibre.
      - choice: $12$
        mistake: |
          Tu as pris l'apport hebdomadaire pour $a$. On aurait alors $v_{n+1} = 0,92v_n + 11,04$.
      - choice: $138$
        mistake: |
          Tu as ajouté les 12 m³ avant la perte, en résolvant $a = 0,92(a + 12)$.
    explanation: |
      On a $u_{n+1} = 0,92u_n + 12$. En remplaçant $u_n$ par $v_n + a$ :
      $$v_{n+1} = 0,92v_n + 12 - 0,08a$$
      Le terme constant disparaît pour $a = \frac{12}{0,08} = 150$.
    check:
      solve: x = (1 - 0,08)x + 12
  - id: emprunt
    section: auxiliaire
    points: 2.5
    prompt: |
      Samir emprunte 6 000 €. Chaque mois, sa dette augmente de 1 %, puis il rembourse 200 €. On note $d_n$ sa dette après $n$ mois. À l'aide de la suite définie par $v_n = d_n - 20000$, calcule $d_{24}$, arrondi à l'euro.
    right: 2 224 €
    wrong:
      - choice: 1 200 €
        mistake: |
          Tu as retiré 24 mensualités sans compter les intérêts.
      - choice: 2 818 €
        mistake: |
          Tu as calculé $6000 \times 1,01^{24} - 4800$, comme si tout était remboursé le dernier jour.
      - choice: 2 400 €
        mistake: |
          Tu as utilisé l'exposant 23. La suite commence au rang 0, donc $v_{24} = v_0 \times 1,01^{24}$.
    explanation: |
      On a $d_{n+1} = 1,01d_n - 200$, donc $v_{n+1} = 1,01d_n - 20200 = 1,01v_n$. Comme $v_0 = -14000$, on obtient $d_n = 20000 - 14000 \times 1,01^n$.
      $$20000 - 14000 \times 1,01^{24} \approx 2224$$
    check:
      python: |
        d = 6000
        for _ in range(24): d = 1.01*d - 200
        print(round(d))
  - id: intervalle-stable
    section: monotonie
    points: 2
    prompt: |
      Une suite vérifie $u_{n+1} = f(u_n)$, avec $f(x) = \frac{6x}{x + 2}$. On sait seulement qu'un terme $u_n$ appartient à $[1 ; 6]$. Quel est le plus petit intervalle qui contient à coup sûr $u_{n+1}$ ?
    right: $[2 ; 4,5]$
    wrong:
      - choice: $[0,75 ; 12]$
        mistake: |
          Tu as encadré séparément le numérateur et le dénominateur, d'où un intervalle trop large. Utilise les variations de $f$.
      - choice: $[1 ; 6]$
        mistake: |
          Tu as repris l'intervalle de départ. Il contient bien $u_{n+1}$, mais $f(1)$ et $f(6)$ en donnent un plus petit.
      - choice: $[2 ; 4]$
        mistake: |
          Tu as pris pour borne la solution 4 de $f(x) = x$. Or $f(6)$ dépasse 4.
    explanation: |
      Sur $[1 ; 6]$, $f'(x) = \frac{12}{(x + 2)^2} > 0$, donc $f$ est croissante. Ainsi $f(1) \le u_{n+1} \le f(6)$, avec $f(1) = 2$ et $f(6) = 4,5$, et ces deux bornes peuvent être atteintes.
    check:
      let:
        - f(x) = \frac{6x}{x + 2}
      test: X_1 = f(1) \land X_2 = f(6)
  - id: auxiliaire-inverse
    section: auxiliaire-quotient
    points: 2.5
    prompt: |
      On pose $u_0 = \frac{1}{4}$ et $u_{n+1} = \frac{2u_n}{1 + u_n}$. On admet que les termes sont strictement positifs et que la suite définie par $v_n = \frac{1}{u_n} - 1$ est géométrique. Quelle est l'expression de $u_n$ ?
    right: $\frac{1}{1 + 3 \times 0,5^n}$
    wrong:
      - choice: $\frac{1}{1 + 3 \times 2^n}$
        mistake: |
          La raison est inversée : en prenant l'inverse de $u_{n+1}$, le 2 passe au dénominateur.
      - choice: $\frac{1}{1 + 4 \times 0,5^n}$
        mistake: |
          Tu as oublié de retirer 1 dans le calcul de $v_0$.
      - choice: $1 + 3 \times 0,5^n$
        mistake: |
          C'est l'expression de $\frac{1}{u_n}$ : il reste à prendre l'inverse.
    explanation: |
      $$v_{n+1} = \frac{1 + u_n}{2u_n} - 1 = \frac{1 - u_n}{2u_n}$$
      Donc $v_{n+1} = 0,5v_n$, avec $v_0 = 4 - 1 = 3$. Ainsi $\frac{1}{u_n} = 1 + 3 \times 0,5^n$, et $u_n$ est l'inverse de ce nombre.
    check:
      test: X(0) = \frac{1}{4} \land X(1) = \frac{2X(0)}{1 + X(0)} \land X(5) = \frac{2X(4)}{1 + X(4)}
