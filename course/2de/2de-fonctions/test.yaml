calculator: false
questions:
  - id: coefficient-inconnu
    section: courbe
    points: 1.5
    prompt: |
      La courbe de la fonction $f : x \mapsto ax^2 - 3x + 1$ passe par le point $A(-2 ; 15)$. Que vaut le réel $a$ ?
    right: $2$
    wrong:
      - choice: $-2$
        mistake: |
          Tu as écrit $-4a$ pour $a \times (-2)^2$.
      - choice: $5$
        mistake: |
          Tu as perdu un signe en remplaçant $x$. Pour $x = -2$, le terme $-3x$ vaut 6, et non $-6$.
      - choice: $8$
        mistake: |
          Tu as trouvé $4a$. Il reste à diviser par 4.
    explanation: |
      Le point est sur la courbe, donc $f(-2) = 15$. Cela s'écrit $4a + 6 + 1 = 15$, d'où $a = 2$.
    check:
      solve: a \times (-2)^2 - 3 \times (-2) + 1 = 15
  - id: ensemble-definition
    section: vocabulaire
    points: 2
    prompt: |
      Quel est l'ensemble des réels $x$ pour lesquels on peut calculer $\frac{\sqrt{10 - 2x}}{x - 5}$ ?
    right: $]-\infty ; 5[$
    wrong:
      - choice: $]-\infty ; 5]$
        mistake: |
          Tu n'as examiné que la racine. La racine existe pour $x = 5$, mais le dénominateur est alors nul.
      - choice: $]5 ; +\infty[$
        mistake: |
          Tu as divisé $-2x \ge -10$ par $-2$ sans changer le sens. Un diviseur négatif le renverse.
      - choice: $\R \setminus \{5\}$
        mistake: |
          Tu as pensé au dénominateur, mais pas au nombre sous la racine.
    explanation: |
      Il faut $10 - 2x \ge 0$, soit $x \le 5$. Il faut aussi $x - 5 \ne 0$, soit $x \ne 5$. Les deux conditions sont vraies lorsque $x < 5$.
    check:
      solve: \frac{10 - 2x}{(x - 5)^2} \ge 0
  - id: inequation-graphique
    section: resoudre
    points: 2
    prompt: |
      La fonction $f$ est définie sur $[-3 ; 4]$. Résous graphiquement $f(x) > 2$.
    figure: t-vague
    right: $]-2 ; 1[ \cup ]3 ; 4]$
    wrong:
      - choice: $]2 ; 5]$
        mistake: |
          Tu as donné les ordonnées des points qui conviennent, et non leurs abscisses.
      - choice: $[-2 ; 1] \cup [3 ; 4]$
        mistake: |
          Tu as résolu $f(x) \ge 2$. L'inégalité est stricte : les antécédents de 2 ne sont pas solutions.
      - choice: $[-3 ; -2[ \cup ]1 ; 3[$
        mistake: |
          Tu as gardé les morceaux de courbe situés sous la droite horizontale.
    explanation: |
      La courbe coupe la droite horizontale d'ordonnée 2 aux abscisses $-2$, 1 et 3. Elle est strictement au-dessus entre $-2$ et 1, puis après 3. La borne 4 est incluse, car $f(4) = 5$.
    check:
      solve: (x + 2)(x - 1)(x - 3)/6 + 2 > 2
      in: '[-3 ; 4]'
  - id: panneaux-solaires
    section: deux-courbes
    points: 2
    prompt: |
      Entre 8 h et 19 h, on a modélisé la puissance $P$ produite par les panneaux solaires d'une ferme et la puissance $C$ qu'elle consomme. La ferme achète de l'électricité lorsque $P(t) < C(t)$. Sur cette période, pendant combien de temps en achète-t-elle ?
    figure: t-solaire
    right: 5 h
    wrong:
      - choice: 4 h
        mistake: |
          Tu as oublié le début de la matinée, avant le premier croisement.
      - choice: 3 h
        mistake: |
          Tu as calculé l'écart entre les ordonnées des intersections, 5 et 8 : ce sont des puissances.
      - choice: 6 h
        mistake: |
          C'est la durée pendant laquelle la production dépasse la consommation.
    explanation: |
      La courbe de $P$ est sous celle de $C$ sur $[8 ; 9[ \cup ]15 ; 19]$. Cela dure $1 + 4 = 5$ heures.
    check:
      python: print(sum(9 - (t - 13)**2 / 4 < (t + 1) / 2 for t in [8.5 + k for k in range(11)]))
  - id: encadrer-image
    section: tableau
    points: 1.5
    prompt: |
      D'après ce tableau, quel est le plus petit intervalle qui contient $f(x)$ pour tout $x$ de $[0 ; 7]$ ?
    figure: t-tableau
    right: $[-3 ; 5]$
    wrong:
      - choice: $[-3 ; 1]$
        mistake: |
          Tu as seulement pris les images de 0 et de 7. Or $f$ n'est pas monotone entre les deux.
      - choice: $[1 ; 5]$
        mistake: |
          Tu n'as regardé que la dernière flèche, qui correspond à $[3 ; 7]$.
      - choice: $[-3 ; 8]$
        mistake: |
          Tu as lu le tableau entier. La valeur 8 est atteinte en $-4$, qui n'est pas dans $[0 ; 7]$.
    explanation: |
      Sur $[0 ; 7]$, la fonction monte de $-3$ à 5, puis redescend à 1. Son minimum y est $-3$ et son maximum 5.
    check:
      test: X_1 = \min(-3 ; 5 ; 1) \land X_2 = \max(-3 ; 5 ; 1)
  - id: comparaison-certaine
    section: comparer
    points: 2
    prompt: |
      Voici le tableau de variations d'une fonction $g$. Quelle inégalité est certaine ?
    figure: t-tableau-g
    right: $g(-4) < g(6)$
    wrong:
      - choice: $g(0) < g(6)$
        mistake: |
          Tu as gardé l'ordre de 0 et 6, mais le sens change en 4. Ces images peuvent être dans n'importe quel ordre.
      - choice: $g(5) < g(8)$
        mistake: |
          Sur $[4 ; 9]$, $g$ est positive mais décroissante : elle inverse l'ordre.
      - choice: $g(-4) < g(0)$
        mistake: |
          Tu as rangé les images comme $-4$ et 0, mais le sens change en $-1$. On pourrait avoir $g(-4) = 0$ et $g(0) = -4$.
    explanation: |
      On encadre chaque image. Sur $[-6 ; -1]$, $g$ ne dépasse pas 1, donc $g(-4) \le 1$. Sur $[4 ; 9]$, $g$ vaut au moins 2, donc $g(6) \ge 2$. Ainsi $g(-4) < g(6)$.
    unchecked: reasoning on a variation table, with no formula
  - id: balayage
    section: extremums
    points: 2
    prompt: |
      Qu'affiche ce programme ?
      ```python
      def f(x):
          return x * x * (7 - x)

      a = 0
      for k in range(8):
          if f(k) > f(a):
              a = k
      print(a)
      ```
    right: $5$
    wrong:
      - choice: $50$
        mistake: |
          C'est la plus grande image calculée. La variable `a` retient le nombre où elle est atteinte.
      - choice: $7$
        mistake: |
          Tu as donné la dernière valeur de `k`. La variable `a` ne change que si la nouvelle image est plus grande.
      - choice: $6$
        mistake: |
          Tu as comparé chaque image à $f(0)$, alors que `a` évolue au fil de la boucle.
    explanation: |
      Pour $k$ allant de 0 à 7, les images sont 0, 6, 20, 36, 48, 50, 36 et 0. La variable `a` garde l'entier qui donne la plus grande : le programme affiche 5.
    check:
      python: ''
  - id: nature-extremum
    section: optimiser
    points: 2
    prompt: |
      Soit $f$ définie sur $\R$ par $f(x) = -2x^2 - 12x - 11$. En factorisant $f(x) - f(-3)$, que démontre-t-on ?
    right: Le maximum de $f$ est $7$.
    wrong:
      - choice: Le minimum de $f$ est $7$.
        mistake: |
          Tu as cru la différence positive. Le carré est multiplié par $-2$ : la différence est négative, donc $f(x) \le f(-3)$.
      - choice: Le maximum de $f$ est $-3$.
        mistake: |
          Tu as donné l'abscisse au lieu de l'image. Le maximum est atteint en $-3$, mais sa valeur est $f(-3)$.
      - choice: Le maximum de $f$ est $43$.
        mistake: |
          Tu as ajouté 18 au lieu de le retirer. Dans le calcul de $f(-3)$, le terme $-2 \times (-3)^2$ vaut $-18$.
    explanation: |
      On a $f(-3) = -18 + 36 - 11 = 7$. Alors $f(x) - 7 = -2(x^2 + 6x + 9) = -2(x + 3)^2$, qui est négatif ou nul. Donc $f(x) \le 7$ pour tout réel $x$ : le maximum est 7.
  - id: boite
    section: optimiser
    points: 2.5
    prompt: |
      Dans un carton carré de 18 cm de côté, on découpe à chaque coin un carré de côté $x$ cm, puis on replie pour former une boîte sans couvercle.
      ![](t-patron)
      La courbe donne son volume en fonction de $x$ ; le maximum est atteint pour une valeur entière. Calcule le volume maximal.
    figure: t-volume
    right: 432 cm³
    wrong:
      - choice: 3 cm³
        mistake: |
          C'est la valeur de $x$ où le maximum est atteint. Il reste à calculer le volume.
      - choice: 675 cm³
        mistake: |
          Tu n'as retiré $x$ qu'à un bout de chaque côté. Le fond mesure $18 - 2x$.
      - choice: 144 cm³
        mistake: |
          C'est l'aire du fond. Il faut la multiplier par la hauteur.
    explanation: |
      Le fond est un carré de côté $18 - 2x$ et la hauteur est $x$, donc $V(x) = x(18 - 2x)^2$. Le sommet de la courbe a pour abscisse 3, et $V(3) = 3 \times 12^2 = 432$ cm³.
    check:
      python: print(max(x * (18 - 2*x)**2 for x in range(10)))
  - id: prix-billet
    section: optimiser
    points: 2.5
    prompt: |
      À 12 € la place, un cinéma accueille 200 spectateurs. Chaque baisse de 1 € en attire 50 de plus. On note $R(x)$ la recette pour une baisse de $x$ euros, avec $0 \le x \le 12$. En factorisant $3200 - R(x)$, trouve le prix de la place qui rend la recette maximale.
    right: 8 €
    wrong:
      - choice: 4 €
        mistake: |
          C'est la baisse à appliquer, pas le nouveau prix.
      - choice: 3200 €
        mistake: |
          C'est la recette maximale. On demande le prix qui permet de l'atteindre.
      - choice: 16 €
        mistake: |
          Tu as ajouté 4 € au prix. Le nombre $x$ représente une baisse : il se retire du prix de départ.
    explanation: |
      On a $R(x) = (12 - x)(200 + 50x) = 2400 + 400x - 50x^2$. Donc $3200 - R(x) = 50(x - 4)^2$, qui est positif et ne s'annule que pour $x = 4$. Le meilleur prix est $12 - 4 = 8$ €.
    check:
      python: |
        print(max(range(13), key=lambda p: p * (200 + 50 * (12 - p))))
