calculator: false
questions:
  - id: deux-decimaux
    section: soustraire
    points: 1.5
    prompt: |
      Combien vaut $-3,25 - (-8,5)$ ?
    right: $5,25$
    wrong:
      - choice: $-11,75$
        mistake: |
          Tu as ajouté $-8,5$, au lieu de son opposé.
      - choice: $-5,25$
        mistake: |
          Tu as gardé le signe du premier nombre. Après la transformation, c'est le nombre positif qui l'emporte.
      - choice: $11,75$
        mistake: |
          Tu as aussi changé le signe du premier nombre.
    explanation: |
      $-3,25 + 8,5 = 5,25$.
    check: -3,25 - (-8,5)
  - id: nombre-cache
    section: soustraire
    points: 1.5
    prompt: |
      Quel nombre faut-il ajouter à 4,5 pour obtenir $-2$ ?
    right: $-6,5$
    wrong:
      - choice: $-2,5$
        mistake: |
          Tu as calculé l'écart entre 4,5 et 2. Il faut traverser zéro et aller jusqu'à $-2$.
      - choice: $6,5$
        mistake: |
          Ton signe est inversé. La distance est bonne, mais il faut reculer.
      - choice: $2,5$
        mistake: |
          Tu as additionné les deux nombres de l'énoncé.
    explanation: |
      Le nombre cherché est $-2 - 4,5 = -6,5$. On vérifie : $4,5 + (-6,5) = -2$.
    check:
      solve: 4,5 + x = -2
  - id: cinq-termes
    section: alleger
    points: 2
    prompt: |
      Combien vaut $(-7) - (+4) + (+15) - (-6) + (-13)$ ?
    right: $-3$
    wrong:
      - choice: $-15$
        mistake: |
          Tu as retiré 6, alors que soustraire $-6$ revient à ajouter 6.
      - choice: $5$
        mistake: |
          Tu as ajouté 4, alors qu'il est soustrait.
      - choice: $23$
        mistake: |
          Tu as ajouté 13, alors qu'on ajoute $-13$.
    explanation: |
      $-7 - 4 + 15 + 6 - 13 = 21 - 24 = -3$.
    check: (-7) - (+4) + (+15) - (-6) + (-13)
  - id: parentheses-utiles
    section: enchainer
    points: 2
    prompt: |
      Combien vaut $3 - (4 - 9) - (-2 + 8)$ ?
    right: $2$
    wrong:
      - choice: $-8$
        mistake: |
          Tu as retiré 5. La première parenthèse vaut $-5$, et la soustraire revient à ajouter 5.
      - choice: $18$
        mistake: |
          Tu as trouvé $-10$ dans la seconde parenthèse. Elle vaut 6.
      - choice: $0$
        mistake: |
          Tu as ignoré les parenthèses, et calculé $3 - 4 - 9 + 2 + 8$.
    explanation: |
      On calcule d'abord les parenthèses : $3 - (-5) - 6 = 3 + 5 - 6 = 2$.
    check: 3 - (4 - 9) - (-2 + 8)
  - id: distance-ab
    section: ecart
    points: 2
    prompt: |
      Quelle est la distance entre les points A et B ?
    figure: a-et-b
    right: $4,25$
    wrong:
      - choice: $1,25$
        mistake: |
          Tu as soustrait les valeurs absolues, alors que les points sont de part et d'autre de zéro.
      - choice: $4,75$
        mistake: |
          Tu as lu $-3,25$ pour A, mais il est entre $-3$ et $-2$.
      - choice: $17$
        mistake: |
          Tu as compté les petites graduations. Chacune vaut un quart d'unité.
    explanation: |
      On lit $A(-2,75)$ et $B(1,5)$. La distance est $1,5 - (-2,75) = 4,25$.
    check: (1 + \frac{2}{4}) - (-2 - \frac{3}{4})
  - id: jeu-questions
    section: enchainer
    points: 2
    prompt: |
      Dans un jeu, une bonne réponse compte $+5$, une erreur $-3$ et un silence $-1$. Noam donne 2 bonnes réponses, fait 4 erreurs et se tait 3 fois. Quel est son score ?
    right: $-5$
    wrong:
      - choice: $1$
        mistake: |
          Tu as compté les silences comme des gains, ou chaque sorte de réponse une seule fois.
      - choice: $5$
        mistake: |
          Tu as retiré les gains des pertes. Il perd 15 points et n'en gagne que 10 : son score est négatif.
      - choice: $-2$
        mistake: |
          Tu as oublié les trois silences.
    explanation: |
      Il gagne 10 points, en perd 12, puis encore 3 : $10 - 12 - 3 = -5$.
    check: 2 \times 5 - 4 \times 3 - 3 \times 1
  - id: plus-forte-chute
    section: variation
    points: 2
    prompt: |
      Le graphique donne la température à midi pendant cinq jours. Quelle variation correspond à la plus forte baisse d'un jour au suivant ?
    figure: semaine
    right: $-7$ °C
    wrong:
      - choice: $-8$ °C
        mistake: |
          C'est la température la plus basse, pas une variation.
      - choice: $-11$ °C
        mistake: |
          Tu as cumulé la baisse de deux jours. Compare chaque jour au suivant.
      - choice: $-4$ °C
        mistake: |
          C'est la baisse du jour 3 au jour 4, mais celle de la veille est plus forte.
    explanation: |
      Du jour 2 au jour 3, la variation est $-4 - 3 = -7$. Du jour 3 au jour 4, elle n'est que de $-8 - (-4) = -4$.
    check: \min(3 - 1 ; -4 - 3 ; -8 - (-4) ; -2 - (-8))
  - id: sous-marin
    section: variation
    points: 2.5
    prompt: |
      Un sous-marin descend de 85 m, remonte de 130 m, puis descend de 20 m. Il est alors à l'altitude $-160$ m. À quelle altitude était-il au départ ?
    right: $-185$ m
    wrong:
      - choice: $-135$ m
        mistake: |
          Tu as refait les déplacements depuis l'arrivée, au lieu de les annuler.
      - choice: $-395$ m
        mistake: |
          Tu as compté les trois déplacements dans le même sens.
      - choice: $-25$ m
        mistake: |
          Tu n'as annulé que les déplacements, sans partir de l'altitude d'arrivée.
    explanation: |
      Sa variation totale est $-85 + 130 - 20 = 25$. Il était donc 25 m plus bas : $-160 - 25 = -185$.
    check:
      solve: x - 85 + 130 - 20 = -160
  - id: fuseaux
    section: ecart
    points: 2
    prompt: |
      En janvier, le décalage horaire avec Paris est de $-5$ h en Martinique et de $+3$ h à La Réunion. Quelle heure est-il en Martinique quand il est 15 h à La Réunion ?
    right: 7 h
    wrong:
      - choice: 13 h
        mistake: |
          Tu as trouvé 2 h d'écart. Entre $-5$ et $+3$, il y en a 8.
      - choice: 23 h
        mistake: |
          Tu as ajouté les 8 h d'écart. Il est plus tôt en Martinique : retire-les.
      - choice: 10 h
        mistake: |
          Tu as retiré 5 h, comme s'il était 15 h à Paris.
    explanation: |
      À Paris, il est $15 - 3 = 12$ h. En Martinique, il est $12 - 5 = 7$ h.
    check: 15 - (3 - (-5))
  - id: plus-grand-resultat
    section: soustraire
    points: 2.5
    prompt: |
      On choisit deux cartes parmi $-9$ ; $-4$ ; $2$ ; $6$, et on soustrait l'une de l'autre. Quel est le plus petit résultat possible ?
    right: $-15$
    wrong:
      - choice: $-13$
        mistake: |
          C'est la plus petite somme. Soustraire $-4$ ferait au contraire remonter.
      - choice: $4$
        mistake: |
          C'est le plus petit écart. Une différence peut être négative.
      - choice: $-5$
        mistake: |
          Tu as pris les deux cartes négatives. Soustraire un nombre positif fait descendre davantage.
    explanation: |
      On part de la plus petite carte et on retire la plus grande : $-9 - 6 = -15$.
    check:
      python: |
        cards = [-9, -4, 2, 6]
        print(min(a - b for a in cards for b in cards if a != b))
