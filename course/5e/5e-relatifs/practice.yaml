calculator: false
questions:
  - id: epave
    section: signes
    prompt: |
      Une épave repose à 45 m sous la surface de la mer. Une mouette vole à 10 m au-dessus de la surface. Quelles sont leurs altitudes, dans cet ordre ?
    right: $-45$ m et $10$ m
    wrong:
      - choice: $45$ m et $10$ m
        mistake: |
          Tu as oublié le signe moins : l'épave volerait plus haut que la mouette !
      - choice: $45$ m et $-10$ m
        mistake: |
          Tu as échangé les signes : c'est sous la surface que l'altitude est négative.
      - choice: $-45$ m et $55$ m
        mistake: |
          Tu as mesuré la hauteur de la mouette depuis l'épave. Le zéro est à la surface.
    explanation: |
      La surface est à l'altitude 0. En dessous, les altitudes sont négatives ; au-dessus, elles sont positives.
    check: (0 - 45 ; 0 + 10)
  - id: oppose-absolue
    section: oppose
    prompt: |
      Quels sont, dans cet ordre, l'opposé et la valeur absolue de 3,8 ?
    right: $-3,8$ et $3,8$
    wrong:
      - choice: $-3,8$ et $-3,8$
        mistake: |
          Tu as mis un signe moins à la valeur absolue aussi. C'est une distance : elle ne peut pas être strictement négative.
      - choice: $3,8$ et $-3,8$
        mistake: |
          Tu as échangé les deux mots. C'est l'opposé qui change le signe.
      - choice: $8,3$ et $3,8$
        mistake: |
          Tu as retourné les chiffres. Pour l'opposé, seul le signe change.
    explanation: |
      L'opposé est de l'autre côté de zéro : c'est $-3,8$. La valeur absolue est la distance à zéro : c'est 3,8.
    check: (0 - 3,8 ; |3,8|)
  - id: zero
    section: signes
    prompt: |
      Combien de nombres de cette liste sont strictement négatifs ?
      $-4$ ; $0$ ; $2,5$ ; $-0,1$ ; $+7$ ; $-30$
    right: $3$
    wrong:
      - choice: $4$
        mistake: |
          Tu as compté zéro. Il est négatif, mais le mot « strictement » l'exclut.
      - choice: $2$
        mistake: |
          Tu as sans doute oublié $-0,1$ : il est tout près de zéro, mais en dessous.
      - choice: $5$
        mistake: |
          Tu as compté tous les nombres différents de zéro, même les positifs.
    explanation: |
      Les nombres strictement inférieurs à zéro sont $-4$, $-0,1$ et $-30$.
    check:
      python: print(sum(x < 0 for x in [-4, 0, 2.5, -0.1, 7, -30]))
  - id: plus-froid
    section: comparer
    prompt: |
      Laquelle de ces températures est la plus basse ?
    right: $-13$ °C
    wrong:
      - choice: $-4$ °C
        mistake: |
          Tu as comparé les négatifs sans leur signe. Le plus petit est le plus éloigné de zéro.
      - choice: $0$ °C
        mistake: |
          Tu as pris zéro pour le plus petit des nombres. Le thermomètre descend encore sous zéro.
      - choice: $-9,5$ °C
        mistake: |
          Compare les parties entières des valeurs absolues : 13 est plus loin de zéro que 9,5.
    explanation: |
      $-13 < -9,5 < -4 < 0$ : il fait le plus froid à $-13$ °C.
    check:
      pick: smallest
  - id: lire-k
    section: placer
    prompt: |
      Quelle est l'abscisse du point K ?
    figure: point-k
    right: $-1,6$
    wrong:
      - choice: $-2,4$
        mistake: |
          Tu as compté depuis $-2$ vers la droite. Mais en allant à droite, on se rapproche de zéro.
      - choice: $-1,3$
        mistake: |
          Tu as compté 0,1 par graduation. L'unité est partagée en 5 : chacune vaut 0,2.
      - choice: $1,6$
        mistake: |
          Tu as oublié le signe moins. La distance est bonne, mais K est à gauche de zéro.
    explanation: |
      K est à trois graduations de 0,2 à gauche de $-1$. Sa distance à zéro est 1,6, et son abscisse est négative.
    check: -(1 + 3 \times \frac{1}{5})
  - id: encadrer
    section: placer
    prompt: |
      Quel encadrement est vrai ?
    right: $-6 < -5,3 < -5$
    wrong:
      - choice: $-5 < -5,3 < -4$
        mistake: |
          Tu as placé $-5,3$ à droite de $-5$. Il est plus loin de zéro, donc à sa gauche.
      - choice: $-5 < -5,3 < -6$
        mistake: |
          Ce sont les bons entiers, mais dans le mauvais ordre : $-6$ est le plus petit.
      - choice: $-5,2 < -5,3 < -5,4$
        mistake: |
          Tu as rangé les valeurs absolues. Pour des négatifs, l'ordre s'inverse.
    explanation: |
      En allant de zéro vers la gauche, on rencontre $-5$, puis $-5,3$, puis $-6$.
    check:
      statement: true
  - id: lire-m
    section: coordonnees
    prompt: |
      Quelles sont les coordonnées du point M ?
    figure: point-m
    right: $(-2 ; 3)$
    wrong:
      - choice: $(3 ; -2)$
        mistake: |
          Tu as commencé par l'axe vertical. L'abscisse s'écrit en premier.
      - choice: $(2 ; 3)$
        mistake: |
          Tu as perdu le signe de l'abscisse. M est à gauche de l'axe vertical : elle est négative.
      - choice: $(-2 ; -3)$
        mistake: |
          Tu as mis un signe moins de trop. M est au-dessus de l'axe horizontal : son ordonnée est positive.
    explanation: |
      Depuis l'origine, on va 2 unités à gauche, puis 3 unités vers le haut.
    unchecked: read on the figure
  - id: sur-un-axe
    section: placer-points
    prompt: |
      Lequel de ces points est sur l'axe des ordonnées ?
    right: $(0 ; -5)$
    wrong:
      - choice: $(-5 ; 0)$
        mistake: |
          Tu as confondu les deux axes. Ce point ne monte ni ne descend : il est sur l'axe des abscisses.
      - choice: $(-5 ; -5)$
        mistake: |
          Avoir deux coordonnées égales ne met pas sur un axe : ce point est en bas à gauche.
      - choice: $(1 ; -5)$
        mistake: |
          Ce point est à une unité à droite de l'axe vertical.
    explanation: |
      Pour rester sur l'axe vertical, on ne fait aucun pas de côté : l'abscisse est nulle.
    check:
      test: X_1 = 0
  - id: ordre-croissant
    section: ranger
    prompt: |
      Quel rangement est juste ?
    right: $-2,5 < -2,45 < -2,05$
    wrong:
      - choice: $-2,05 < -2,45 < -2,5$
        mistake: |
          C'est l'ordre des valeurs absolues : il faut l'inverser.
      - choice: $-2,45 < -2,5 < -2,05$
        mistake: |
          Tu as comparé 45 et 5. Écris 2,50 : il est plus loin de zéro que 2,45.
      - choice: $-2,5 < -2,05 < -2,45$
        mistake: |
          Tu as rangé les deux derniers comme des positifs. Le nombre $-2,05$ est le plus proche de zéro : c'est le plus grand des trois.
    explanation: |
      Les valeurs absolues vérifient $2,50 > 2,45 > 2,05$. Les nombres négatifs sont dans l'ordre contraire.
    check:
      statement: true
  - id: combien-entiers
    section: droite
    prompt: |
      Combien y a-t-il d'entiers relatifs compris entre $-4,5$ et $2,5$ ?
    right: $7$
    wrong:
      - choice: $6$
        mistake: |
          Tu as sans doute oublié zéro, qui est un entier.
      - choice: $8$
        mistake: |
          Tu as compté un entier de trop : $-5$ et 3 sont en dehors.
      - choice: $2$
        mistake: |
          Tu as compté entre 2,5 et 4,5, sans tenir compte du signe.
    explanation: |
      Ce sont $-4$, $-3$, $-2$, $-1$, 0, 1 et 2.
    check:
      python: print(sum(-4.5 < n < 2.5 for n in range(-10, 10)))
