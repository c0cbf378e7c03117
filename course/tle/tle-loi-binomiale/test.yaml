calculator: true
questions:
  - id: branche
    section: arbres
    points: 1.5
    prompt: |
      Dans la situation décrite par cet arbre, $P(B) = 0,43$. Que vaut $x$ ?
    figure: arbre-inconnu
    right: $0,25$
    wrong:
      - choice: $0,15$
        mistake: |
          C'est $P(\overline{A} \cap B)$ : il reste à diviser par $0,6$.
      - choice: $0,3$
        mistake: |
          Tu as complété à $1$ les deux branches qui mènent à $B$. Cela ne vaut que pour des branches issues d'un même nœud.
      - choice: $0,375$
        mistake: |
          Tu as divisé par $P(A)$ au lieu de $P(\overline{A})$.
    explanation: |
      Les probabilités totales donnent $0,28 + 0,6x = 0,43$, d'où $x = 0,25$.
    check:
      solve: '0,4 \times 0,7 + 0,6x = 0,43'
  - id: fraude
    section: inverser
    points: 2
    prompt: |
      Une banque estime que 1 % des paiements sont frauduleux. Elle bloque 90 % des paiements frauduleux et 3 % des autres. Quelle est, au millième, la probabilité qu'un paiement bloqué soit frauduleux ?
    right: $0,233$
    wrong:
      - choice: $0,900$
        mistake: |
          C'est la probabilité qu'un paiement soit bloqué sachant qu'il est frauduleux.
      - choice: $0,009$
        mistake: |
          Tu as arrêté le calcul à l'intersection des deux évènements.
      - choice: $0,303$
        mistake: |
          Tu as divisé par les seuls paiements bloqués à tort. Il faut tous les paiements bloqués, frauduleux compris.
    explanation: |
      Un paiement est bloqué avec la probabilité $0,009 + 0,0297 = 0,0387$. On obtient $\frac{0,009}{0,0387} \approx 0,233$.
    check:
      value: \frac{0,01 \times 0,9}{0,01 \times 0,9 + 0,99 \times 0,03}
      round: 3
  - id: ateliers
    section: calculer
    points: 2
    prompt: |
      Un atelier fournit 60 % des vases, dont 5 % sont fêlés ; un autre fournit le reste, dont 17,5 % sont fêlés. On prélève $12$ vases, ce que l'on assimile à un tirage avec remise. Quelle est, au millième, la probabilité qu'exactement deux soient fêlés ?
    right: $0,230$
    wrong:
      - choice: $0,003$
        mistake: |
          Il manque les $66$ façons de placer les deux vases fêlés.
      - choice: $0,261$
        mistake: |
          Tu as ajouté les deux taux sans les pondérer.
      - choice: $0,889$
        mistake: |
          C'est la probabilité d'au plus deux vases fêlés.
    explanation: |
      Un vase est fêlé avec la probabilité $0,6 \times 0,05 + 0,4 \times 0,175 = 0,1$. Puis $\binom{12}{2} \times 0,1^2 \times 0,9^{10} \approx 0,230$.
    check:
      value: \binom{12}{2} \times p^2 \times (1 - p)^{10}
      let:
        - p = 0,6 \times 0,05 + 0,4 \times 0,175
      round: 3
  - id: examen
    section: cumul
    points: 2
    prompt: |
      Un examen compte $20$ questions. Yanis réussit chacune avec la probabilité $0,8$, de façon indépendante. Il est reçu s'il commet au plus $3$ erreurs. Quelle est, au millième, la probabilité qu'il soit reçu ?
    right: $0,411$
    wrong:
      - choice: $0,206$
        mistake: |
          Avec $1 - P(X \le 17)$, tu exclus le cas de $17$ bonnes réponses.
      - choice: $0,205$
        mistake: |
          Tu as compté exactement trois erreurs. Yanis est aussi reçu s'il en commet moins.
      - choice: $0,589$
        mistake: |
          C'est la probabilité qu'il échoue.
    explanation: |
      Le nombre $X$ de bonnes réponses suit la loi $\mathcal{B}(20 ; 0,8)$. On calcule $P(X \ge 17) = 1 - P(X \le 16)$, soit environ $0,411$.
    check:
      value: \sum_{k=0}^{3} (\binom{20}{k} \times 0,2^k \times 0,8^{20-k})
      round: 3
  - id: sans-remise
    section: justifier
    points: 1.5
    prompt: |
      Une boîte contient $10$ ampoules, dont $3$ grillées. On en tire $3$ sans remise. Quelle est la probabilité qu'exactement une soit grillée ?
    right: $0,525$
    wrong:
      - choice: $0,441$
        mistake: |
          Tu as utilisé la loi binomiale, alors que les tirages sont dépendants.
      - choice: $0,175$
        mistake: |
          Tu n'as suivi qu'un chemin de l'arbre. L'ampoule grillée peut sortir à trois rangs différents.
      - choice: $0,378$
        mistake: |
          Tu as gardé $10$ à chaque dénominateur. Sans remise, ils diminuent aussi : $10$, puis $9$, puis $8$.
    explanation: |
      Trois chemins conviennent, de même probabilité : $3 \times \frac{3}{10} \times \frac{7}{9} \times \frac{6}{8} = 0,525$.
    check:
      value: \frac{3 \times \binom{7}{2}}{\binom{10}{3}}
  - id: detecteurs
    section: au-moins-un
    points: 2
    prompt: |
      Des détecteurs indépendants repèrent chacun une fuite avec la probabilité $0,6$. Combien en faut-il, au minimum, pour que la fuite soit repérée avec une probabilité d'au moins $0,999$ ?
    right: $8$
    wrong:
      - choice: $7$
        mistake: |
          Tu as pris le dernier entier avant le seuil. Avec sept détecteurs, le risque de tout manquer dépasse encore $0,001$.
      - choice: $14$
        mistake: |
          Tu as pris $0,6$ pour la probabilité d'échec d'un détecteur, qui vaut $0,4$.
      - choice: $2$
        mistake: |
          Tu as additionné les probabilités de détection. Cherche plutôt la probabilité que tous les détecteurs échouent.
    explanation: |
      On veut $0,4^n \le 0,001$. Cette suite décroît, avec $0,4^7 \approx 0,0016$ et $0,4^8 \approx 0,0007$.
    check:
      python: |
        print(next(n for n in range(99) if 1 - 0.4**n >= 0.999))
  - id: bornes
    section: seuil
    points: 2.5
    prompt: |
      Chacun des $50$ salariés d'une entreprise a besoin d'une borne de recharge avec la probabilité $0,2$, indépendamment des autres. Combien de bornes faut-il, au minimum, pour que le risque d'en manquer soit inférieur à $0,05$ ?
    right: $15$
    wrong:
      - choice: $10$
        mistake: |
          C'est 20 % de l'effectif, mais la demande dépasse souvent ce nombre.
      - choice: $14$
        mistake: |
          Tu as pris la probabilité cumulée la plus proche de $0,95$. Avec $14$ bornes, le risque est encore d'environ $0,061$.
      - choice: $16$
        mistake: |
          Tu as compté un manque dès que la demande $X$ égale le nombre $k$ de bornes. Il n'en manque que si $X > k$.
    explanation: |
      La demande $X$ suit la loi $\mathcal{B}(50 ; 0,2)$. On a $P(X \le 14) \approx 0,939$ et $P(X \le 15) \approx 0,969$ : le seuil $0,95$ est franchi à $15$.
    check:
      python: |
        from math import comb
        print(next(k for k in range(51) if sum(comb(50, i) * 0.2**i * 0.8**(50-i) for i in range(k+1, 51)) < 0.05))
  - id: programme
    section: cumul
    points: 2
    prompt: |
      Quel nombre ce programme affiche-t-il ?
      ```python
      from math import comb
      s = 0
      for k in range(3):
          s = s + comb(4, k) * 0.5**4
      print(1 - s)
      ```
    right: $0,3125$
    wrong:
      - choice: $0,0625$
        mistake: |
          Tu as mené la boucle jusqu'à $k = 3$. Avec `range(3)`, elle s'arrête à $k = 2$.
      - choice: $0,6875$
        mistake: |
          C'est la valeur de `s`, or on affiche `1 - s`.
      - choice: $0,375$
        mistake: |
          Tu as fait commencer la boucle à $k = 1$, au lieu de $k = 0$.
    explanation: |
      Pour $X$ de loi $\mathcal{B}(4 ; 0,5)$, la boucle calcule $P(X \le 2)$. Le programme affiche $1 - \frac{1 + 4 + 6}{16} = 0,3125$.
    check:
      python: ''
  - id: conditionnelle
    section: cumul
    points: 2.5
    prompt: |
      Un lot contient $8$ clés USB, chacune défectueuse avec la probabilité $0,15$, indépendamment des autres. Sachant qu'au moins une est défectueuse, quelle est, au millième, la probabilité qu'au moins deux le soient ?
    right: $0,471$
    wrong:
      - choice: $0,343$
        mistake: |
          Tu n'as pas tenu compte de la condition.
      - choice: $0,679$
        mistake: |
          Tu as mis une clé de côté, mais on ne sait pas laquelle est défectueuse.
      - choice: $0,327$
        mistake: |
          Au numérateur, tu as pris exactement deux clés défectueuses.
    explanation: |
      Le nombre $X$ de clés défectueuses suit la loi $\mathcal{B}(8 ; 0,15)$. Comme $X \ge 2$ entraîne $X \ge 1$, on divise $P(X \ge 2) \approx 0,3428$ par $P(X \ge 1) \approx 0,7275$. On obtient environ $0,471$.
    check:
      value: \frac{1 - 0,85^8 - 8 \times 0,15 \times 0,85^7}{1 - 0,85^8}
      round: 3
  - id: match
    section: formule
    points: 2
    prompt: |
      Inès gagne chaque manche avec la probabilité $0,6$, de façon indépendante. Le match s'arrête dès qu'une des deux joueuses a gagné trois manches. Quelle est la probabilité qu'Inès gagne en exactement quatre manches ?
    right: $0,2592$
    wrong:
      - choice: $0,3456$
        mistake: |
          Tu as compté le chemin qui commence par trois victoires, où le match s'arrête plus tôt.
      - choice: $0,0864$
        mistake: |
          Tu n'as compté qu'un déroulement du match. La manche perdue peut occuper trois places.
      - choice: $0,432$
        mistake: |
          Tu as calculé la probabilité de deux victoires en trois manches. Il reste à Inès à gagner la quatrième.
    explanation: |
      Elle gagne deux des trois premières manches, puis la quatrième : $\binom{3}{2} \times 0,6^2 \times 0,4 \times 0,6 = 0,2592$.
    check:
      value: (\binom{4}{3} - 1) \times 0,6^3 \times 0,4
