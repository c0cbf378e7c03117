calculator: false
questions:
  - id: affine-cachee
    section: affine
    points: 1.5
    prompt: |
      La fonction $f$ définie par $f(x) = (x - 3)(x + 5) - x^2$ est affine. Quels sont les nombres $a$ et $b$ tels que $f(x) = ax + b$ ?
    right: $a = 2$ et $b = -15$
    wrong:
      - choice: $a = -15$ et $b = 2$
        mistake: |
          Les rôles sont échangés : $a$ est le nombre qui multiplie $x$.
      - choice: $a = 0$ et $b = -15$
        mistake: |
          En développant, tu as oublié les produits $5x$ et $-3x$.
      - choice: $a = 8$ et $b = 15$
        mistake: |
          Tu as distribué 3 au lieu de $-3$.
    explanation: |
      $f(x) = x^2 + 5x - 3x - 15 - x^2 = 2x - 15$. Donc $a = 2$ et $b = -15$.
    check:
      let:
        - f(x) = (x - 3)(x + 5) - x^2
      test: X_1 = f(1) - f(0) \land X_2 = f(0)
  - id: soldes
    section: lineaire
    points: 1.5
    prompt: |
      Un magasin baisse tous ses prix de 20 %. À chaque prix de départ, en euros, la fonction linéaire $s$ associe le prix soldé. Quel est l'antécédent de 60 par $s$ ?
    right: $75$
    wrong:
      - choice: $48$
        mistake: |
          Tu as calculé l'image de 60. Ici, 60 € est le prix déjà soldé.
      - choice: $72$
        mistake: |
          Tu as augmenté 60 de 20 %. Cela n'annule pas une baisse de 20 % : il faut diviser par 0,8.
      - choice: $300$
        mistake: |
          Tu as pris $s(x) = 0,2x$. C'est le montant de la remise, pas le prix soldé.
    explanation: |
      Baisser de 20 %, c'est multiplier par 0,8 : $s(x) = 0,8x$. L'équation $0,8x = 60$ donne $x = 75$.
    check:
      solve: x - \frac{20}{100} \times x = 60
  - id: choisir-droite
    section: tracer
    points: 1.5
    prompt: |
      Quelle droite représente la fonction $g : x \mapsto \frac{x}{2} - 2$ ?
    figure: quatre-droites
    right: La droite $(d_3)$
    wrong:
      - choice: La droite $(d_1)$
        mistake: |
          Elle représente $x \mapsto -2x + 0,5$ : tu as échangé les deux coefficients.
      - choice: La droite $(d_2)$
        mistake: |
          Tu as lu $\frac{x}{2}$ comme $2x$. Il faut monter de 1 quand on avance de 2.
      - choice: La droite $(d_4)$
        mistake: |
          Son coefficient directeur convient, mais son ordonnée à l'origine est 2, et non $-2$.
    explanation: |
      On a $g(0) = -2$ et $g(4) = 0$. La droite qui passe par $(0 ; -2)$ et $(4 ; 0)$ est $(d_3)$.
    check:
      claims:
        d_1: -2 \times 4 + 0,5 = \frac{4}{2} - 2
        d_2: 2 \times 4 - 2 = \frac{4}{2} - 2
        d_3: 0,5 \times 4 - 2 = \frac{4}{2} - 2
        d_4: 0,5 \times 4 + 2 = \frac{4}{2} - 2
  - id: expression-fraction
    section: lire-expression
    points: 2
    prompt: |
      La droite $(AB)$ représente une fonction affine $h$. Détermine $h(x)$.
    figure: droite-fraction
    right: $-\frac{3}{2}x + 1$
    wrong:
      - choice: $-\frac{2}{3}x + 1$
        mistake: |
          Ta fraction est renversée : la variation des ordonnées va au numérateur.
      - choice: $x - \frac{3}{2}$
        mistake: |
          Tu as interverti le coefficient directeur et l'ordonnée à l'origine.
      - choice: $-\frac{3}{2}x + 4$
        mistake: |
          Tu as pris l'ordonnée de $A$ pour l'ordonnée à l'origine. Or $A$ n'est pas sur l'axe des ordonnées.
    explanation: |
      De $A(-2 ; 4)$ à $B(2 ; -2)$, on avance de 4 et on descend de 6 : $a = \frac{-6}{4} = -\frac{3}{2}$. La droite coupe l'axe des ordonnées en 1, donc $h(x) = -\frac{3}{2}x + 1$.
    check:
      test: X(-2) = 4 \land X(2) = -2
  - id: axe-abscisses
    section: antecedent
    points: 2
    prompt: |
      En quel point la droite qui représente $f : x \mapsto -4x + 10$ coupe-t-elle l'axe des abscisses ?
    right: $(2,5 ; 0)$
    wrong:
      - choice: $(0 ; 10)$
        mistake: |
          C'est le point où elle coupe l'axe des ordonnées : tu as calculé l'image de 0.
      - choice: $(-2,5 ; 0)$
        mistake: |
          Tu as perdu un signe : le quotient de $-10$ par $-4$ est positif.
      - choice: $(0 ; 2,5)$
        mistake: |
          Tu as échangé les coordonnées. 2,5 est un antécédent, donc une abscisse : il s'écrit en premier.
    explanation: |
      Sur l'axe des abscisses, l'ordonnée est nulle. On résout $-4x + 10 = 0$ : $-4x = -10$, donc $x = 2,5$. Le point est $(2,5 ; 0)$.
    check:
      test: X_2 = 0 \land -4 \times X_1 + 10 = 0
  - id: facture-plombiere
    section: lire-expression
    points: 2.5
    prompt: |
      Le prix d'une intervention de plomberie est une fonction affine de sa durée, représentée ici. Une facture s'élève à 280 €. Combien de temps l'intervention a-t-elle duré ?
    figure: plombiere
    right: 8 h
    wrong:
      - choice: 7 h
        mistake: |
          Tu as compté 40 € par heure, comme si le prix était proportionnel à la durée. La droite ne passe pas par l'origine.
      - choice: 4 h
        mistake: |
          Tu as compté 60 € par heure. Le prix augmente de 60 € en 2 h.
      - choice: 9 h 20 min
        mistake: |
          Tu as divisé 280 par 30 sans retirer les 40 € fixes.
    explanation: |
      On lit 40 € pour 0 h et 100 € pour 2 h : chaque heure coûte 30 €. Le prix de $x$ heures est $30x + 40$.
      On résout $30x + 40 = 280$ : $30x = 240$, donc $x = 8$.
    check:
      value: \frac{280 - 40}{(100 - 40) \div 2}
      unit: h
  - id: batterie
    section: deux-valeurs
    points: 2.5
    prompt: |
      L'autonomie restante d'un vélo électrique est une fonction affine de la durée d'une montée. Elle est de 48 km après 10 min, et de 30 km après 25 min. Quelle était l'autonomie au début de la montée ?
    right: 60 km
    wrong:
      - choice: 66 km
        mistake: |
          Tu as ajouté les 18 km perdus en 15 min. Il ne faut remonter que 10 min en arrière.
      - choice: 36 km
        mistake: |
          Tu as retiré 12 km. Au départ, l'autonomie était plus grande qu'après 10 min.
      - choice: 49,2 km
        mistake: |
          Tu n'as ajouté que la perte d'une minute, au lieu de celle de 10 min.
    explanation: |
      Le coefficient directeur est $\frac{30 - 48}{25 - 10} = -1,2$ : on perd 1,2 km d'autonomie par minute.
      On cherche l'ordonnée à l'origine : $-1,2 \times 10 + b = 48$, donc $b = 60$.
    check: 48 - 10 \times \frac{30 - 48}{25 - 10}
  - id: intersection
    section: tarifs
    points: 2
    prompt: |
      Les droites qui représentent $f : x \mapsto 4x - 7$ et $g : x \mapsto -2x + 11$ se coupent. Quelles sont les coordonnées de leur point d'intersection ?
    right: $(3 ; 5)$
    wrong:
      - choice: $(9 ; 29)$
        mistake: |
          Tu as changé $-2x$ de membre sans changer son signe : on obtient $6x$, et non $2x$.
      - choice: $(5 ; 3)$
        mistake: |
          Tu as échangé les coordonnées. La solution de l'équation est l'abscisse du point, et son image est l'ordonnée.
      - choice: $(3 ; 0)$
        mistake: |
          L'abscisse est juste, mais il reste à calculer son image pour obtenir l'ordonnée.
    explanation: |
      On résout $4x - 7 = -2x + 11$ : $6x = 18$, donc $x = 3$. Puis $f(3) = 4 \times 3 - 7 = 5$. Le point est $(3 ; 5)$.
    check:
      test: X_2 = 4 \times X_1 - 7 \land X_2 = -2 \times X_1 + 11
  - id: tirages-photo
    section: tarifs
    points: 2.5
    prompt: |
      Le site A vend ses tirages photo 0,30 € pièce, plus 2 € de port. Le site B les vend 0,20 € pièce, plus 8 € de port. À partir de combien de tirages le site B est-il strictement moins cher ?
    right: 61 tirages
    wrong:
      - choice: 60 tirages
        mistake: |
          Tu as donné le cas d'égalité. Pour 60 tirages, les deux sites demandent 20 € : B n'est pas encore moins cher.
      - choice: 81 tirages
        mistake: |
          Tu as oublié les 2 € de port du site A.
      - choice: 13 tirages
        mistake: |
          Tu as additionné les prix d'un tirage. C'est leur différence, 0,10 €, qui rattrape l'écart de port.
    explanation: |
      Les prix sont égaux quand $0,3x + 2 = 0,2x + 8$, soit $0,1x = 6$ et $x = 60$.
      Ensuite, chaque tirage coûte 0,10 € de moins chez B, qui est donc moins cher à partir de 61 tirages.
    check:
      python: print(next(n for n in range(500) if 20 * n + 800 < 30 * n + 200))
  - id: salaire
    section: antecedent
    points: 2
    prompt: |
      Une vendeuse reçoit chaque mois 1600 €, plus 5 % du montant de ses ventes. Quel montant de ventes lui permet de gagner 2000 € dans le mois ?
    right: 8000 €
    wrong:
      - choice: 800 €
        mistake: |
          Tu as traduit 5 % par 0,5, au lieu de 0,05.
      - choice: 40000 €
        mistake: |
          Tu as oublié la part fixe : son salaire n'est pas proportionnel à ses ventes.
      - choice: 1700 €
        mistake: |
          C'est son salaire pour 2000 € de ventes : tu as calculé une image.
    explanation: |
      Pour $x$ euros de ventes, son salaire est $0,05x + 1600$. On résout $0,05x + 1600 = 2000$ : $0,05x = 400$, donc $x = 8000$.
    check:
      solve: 1600 + \frac{5}{100} \times x = 2000
