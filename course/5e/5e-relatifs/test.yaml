calculator: false
questions:
  - id: fonds-marins
    section: signes
    points: 1.5
    prompt: |
      Un robot sous-marin résiste jusqu'à 250 m sous la surface. Laquelle de ces altitudes peut-il atteindre ?
    right: $-249,5$ m
    wrong:
      - choice: $-250,5$ m
        mistake: |
          C'est un demi-mètre plus bas que sa limite.
      - choice: $-2 500$ m
        mistake: |
          Ce nombre est plus petit que $-250$, mais plus petit veut dire plus profond.
      - choice: $-305$ m
        mistake: |
          Sa valeur absolue dépasse 250 : c'est trop profond.
    explanation: |
      L'altitude doit être supérieure ou égale à $-250$ m. C'est le cas de $-249,5$ m, plus proche de la surface.
    check:
      test: X \ge -250
  - id: balance
    section: oppose
    points: 1.5
    prompt: |
      Quatre élèves estiment la masse d'un cartable. On note leur erreur, négative quand l'estimation est trop basse. Quelle erreur correspond à la meilleure estimation ?
    right: $-0,15$ kg
    wrong:
      - choice: $-1,2$ kg
        mistake: |
          C'est le plus petit nombre, mais la plus grosse erreur.
      - choice: $+0,2$ kg
        mistake: |
          Compare 0,20 et 0,15 : une autre erreur est plus proche de zéro.
      - choice: $+0,9$ kg
        mistake: |
          C'est le plus grand nombre, alors qu'on cherche le plus proche de zéro.
    explanation: |
      La meilleure estimation a l'erreur de plus petite valeur absolue : $0,15 < 0,2 < 0,9 < 1,2$.
    check:
      test: '|X| = \min(|-0,15| ; |-1,2| ; |0,2| ; |0,9|)'
  - id: zoom
    section: placer
    points: 2
    prompt: |
      Quelle est l'abscisse du point N ?
    figure: point-n
    right: $-3,27$
    wrong:
      - choice: $-3,33$
        mistake: |
          Tu as avancé depuis $-3,3$ vers la droite en t'éloignant de zéro, alors qu'on s'en rapproche.
      - choice: $-3,23$
        mistake: |
          Tu as compté les trois graduations depuis le mauvais bout.
      - choice: $-3,9$
        mistake: |
          Tu as compté en dixièmes. Ici, une graduation vaut un centième.
    explanation: |
      Un dixième est partagé en 10 : une graduation vaut 0,01. N est à 7 graduations à gauche de $-3,2$, donc à la distance 3,27 de zéro.
    check: -(3,2 + 7 \times \frac{0,1}{10})
  - id: grande-graduation
    section: droite
    points: 2
    prompt: |
      Sur cette frise, les graduations sont régulières. À quelle année correspond le point F ?
    figure: frise-f
    right: $-450$
    wrong:
      - choice: $-300$
        mistake: |
          Tu as compté 100 ans par graduation, alors que deux graduations font 300 ans.
      - choice: $-900$
        mistake: |
          Tu as compté 300 ans par graduation, mais il y en a deux entre 0 et 300.
      - choice: $450$
        mistake: |
          Tu as oublié le signe moins. F est à gauche de zéro : c'est une année avant notre ère.
    explanation: |
      Une graduation vaut $300 \div 2 = 150$ ans. F est à trois graduations à gauche de zéro, et $3 \times 150 = 450$.
    check: -3 \times \frac{300}{2}
  - id: liquides
    section: ranger
    points: 2
    prompt: |
      Un produit gèle quand la température est inférieure à celle du tableau. Par $-11,5$ °C, combien de ces produits sont gelés ?
      | Produit | Gèle à (°C) |
      | Eau douce | $0$ |
      | Eau de mer | $-1,9$ |
      | Saumure | $-11,45$ |
      | Lave-glace | $-20$ |
      | Antigel | $-11,6$ |
    right: $3$
    wrong:
      - choice: $2$
        mistake: |
          Tu as oublié la saumure, ou compté ceux qui restent liquides. On a bien $-11,5 < -11,45$.
      - choice: $4$
        mistake: |
          Tu as compté un produit de trop. L'antigel tient encore : $-11,5$ est plus grand que $-11,6$.
      - choice: $5$
        mistake: |
          Tu as compté tous les produits. Chacun ne gèle que sous son propre seuil.
    explanation: |
      $-20 < -11,6 < -11,5 < -11,45 < -1,9 < 0$. La température est sous le seuil de la saumure, de l'eau de mer et de l'eau douce.
    check:
      python: print(sum(-11.5 < t for t in [0, -1.9, -11.45, -20, -11.6]))
  - id: intercaler
    section: comparer
    points: 2
    prompt: |
      Quel nombre est strictement compris entre $-0,1$ et $-0,09$ ?
    right: $-0,095$
    wrong:
      - choice: $-0,105$
        mistake: |
          Il est plus loin de zéro que $-0,1$, donc plus petit que les deux.
      - choice: $-0,085$
        mistake: |
          Il est plus près de zéro que $-0,09$, donc plus grand que les deux.
      - choice: $-0,95$
        mistake: |
          Il manque un zéro : ce nombre est proche de $-1$.
    explanation: |
      En millièmes, les valeurs absolues sont 100 et 90. Entre les deux se trouve 95 : $-0,1 < -0,095 < -0,09$.
    check:
      test: -0,1 < X \land X < -0,09
  - id: axes-differents
    section: coordonnees
    points: 2
    prompt: |
      Quelles sont les coordonnées du point T ? Attention aux graduations.
    figure: point-t
    right: $(-1,5 ; -20)$
    wrong:
      - choice: $(-3 ; -2)$
        mistake: |
          Tu as compté les carreaux, sans regarder ce qu'ils valent sur chaque axe.
      - choice: $(-20 ; -1,5)$
        mistake: |
          Tu as écrit l'ordonnée en premier.
      - choice: $(-2,5 ; -20)$
        mistake: |
          Tu as compté la demi-unité du mauvais côté de $-2$ : T est entre $-2$ et $-1$.
    explanation: |
      Un carreau vaut 0,5 en abscisse et 10 en ordonnée. T est à 3 carreaux à gauche de l'origine et à 2 carreaux en dessous.
    check: (-3 \times 0,5 ; -2 \times 10)
  - id: quatrieme-sommet
    section: placer-points
    points: 2.5
    prompt: |
      Dans un repère aux axes perpendiculaires, on donne $E(-3 ; 4)$, $F(5 ; 4)$ et $G(5 ; -2)$. Quelles sont les coordonnées du point H tel que $EFGH$ soit un rectangle ?
    right: $(-3 ; -2)$
    wrong:
      - choice: $(-2 ; -3)$
        mistake: |
          Tu as échangé l'abscisse et l'ordonnée.
      - choice: $(-5 ; -2)$
        mistake: |
          Tu as pris le symétrique de G par rapport à l'axe vertical, mais le rectangle n'est pas centré sur cet axe.
      - choice: $(-3 ; -4)$
        mistake: |
          H est bien sous E, mais il doit être à la même hauteur que G.
    explanation: |
      H est sur la verticale de E, donc son abscisse est $-3$. Il est sur l'horizontale de G, donc son ordonnée est $-2$.
    check: (-3 + 5 - 5 ; 4 + (-2) - 4)
  - id: tresor
    section: placer-points
    points: 2.5
    prompt: |
      Un trésor est caché en un point dont l'abscisse est strictement négative et strictement plus grande que l'ordonnée. Lequel de ces points peut convenir ?
    right: $(-2 ; -6)$
    wrong:
      - choice: $(-6 ; -2)$
        mistake: |
          Tu as comparé 6 et 2 sans leur signe, ou échangé les coordonnées. Ici, l'abscisse est la plus petite : $-6 < -2$.
      - choice: $(-6 ; 2)$
        mistake: |
          Tu as comparé les valeurs absolues. Le nombre $-6$ est plus petit que 2.
      - choice: $(0 ; -6)$
        mistake: |
          Tu as oublié le mot « strictement » : il exclut zéro.
    explanation: |
      L'abscisse $-2$ est strictement négative, et $-2 > -6$.
    check:
      test: X_1 < 0 \land X_1 > X_2
  - id: deux-opposes
    section: oppose
    points: 2
    prompt: |
      Sur une droite graduée, les points A et B ont des abscisses opposées et sont à 9 unités l'un de l'autre. A est à gauche de B. Quelle est l'abscisse de A ?
    right: $-4,5$
    wrong:
      - choice: $-9$
        mistake: |
          Tu as compté les 9 unités à partir de l'origine. Elles séparent A de B : prends-en la moitié.
      - choice: $4,5$
        mistake: |
          C'est l'abscisse de B, le point de droite.
      - choice: $-18$
        mistake: |
          Tu as doublé la distance, au lieu de la partager en deux.
    explanation: |
      L'origine est le milieu de $[AB]$. Chaque point en est à $9 \div 2 = 4,5$ unités, et A est du côté négatif.
    check:
      solve: -x - x = 9
