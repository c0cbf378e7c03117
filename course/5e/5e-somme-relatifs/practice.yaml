calculator: false
questions:
  - id: deux-negatifs
    section: meme-signe
    prompt: |
      Combien vaut $-6 + (-8)$ ?
    right: $-14$
    wrong:
      - choice: $14$
        mistake: |
          Tu as fait un plus avec deux moins. Deux pertes ne font pas un gain : le signe moins reste.
      - choice: $-2$
        mistake: |
          Tu as soustrait les valeurs absolues, alors que les deux nombres ont le même signe.
      - choice: $2$
        mistake: |
          Tu as ajouté 8, et non $-8$.
    explanation: |
      On part de $-6$ et on recule encore de 8 : on arrive à $-14$.
    check: -6 + (-8)
  - id: negatif-plus-positif
    section: signes-contraires
    prompt: |
      Combien vaut $-10 + 3$ ?
    right: $-7$
    wrong:
      - choice: $-13$
        mistake: |
          Tu as additionné 10 et 3 en gardant le signe moins. Ce signe ne porte que sur 10 : ajouter 3 rapproche de zéro.
      - choice: $7$
        mistake: |
          C'est le nombre négatif qui a la plus grande valeur absolue : il donne son signe.
      - choice: $13$
        mistake: |
          Tu as oublié le signe du premier nombre.
    explanation: |
      Le négatif l'emporte, de $10 - 3 = 7$. La somme est $-7$.
    check: -10 + 3
  - id: lire-saut
    section: se-deplacer
    prompt: |
      Quel calcul ce saut représente-t-il ?
    figure: saut
    right: $-1 + (-4)$
    wrong:
      - choice: $-1 + 4$
        mistake: |
          Tu as oublié le sens du saut. La flèche va vers la gauche : on ajoute un nombre négatif.
      - choice: $-1 + (-5)$
        mistake: |
          Tu as ajouté le point d'arrivée, $-5$. Compte plutôt les unités du saut.
      - choice: $-5 + 4$
        mistake: |
          Ce serait le saut du retour, de $-5$ vers $-1$.
    explanation: |
      On part de $-1$ et on recule de 4 unités : $-1 + (-4) = -5$.
    check:
      test: X = -5
  - id: petit-moins-grand
    section: soustraire
    prompt: |
      Combien vaut $4 - 11$ ?
    right: $-7$
    wrong:
      - choice: $7$
        mistake: |
          Tu as calculé $11 - 4$. En retirant plus que ce qu'on a, on passe sous zéro.
      - choice: $-15$
        mistake: |
          Tu as reculé depuis $-4$. Le nombre 4 est positif : il compense une partie de la perte.
      - choice: $15$
        mistake: |
          Tu as ajouté 11, au lieu d'ajouter son opposé.
    explanation: |
      $4 - 11 = 4 + (-11) = -7$.
    check: 4 - 11
  - id: moins-moins
    section: soustraire
    prompt: |
      Combien vaut $7 - (-5)$ ?
    right: $12$
    wrong:
      - choice: $2$
        mistake: |
          Tu as retiré 5. Retirer $-5$, c'est ajouter 5.
      - choice: $-12$
        mistake: |
          Tu as changé le signe du premier nombre, et gardé celui du second.
      - choice: $-2$
        mistake: |
          Tu as changé les deux signes. Le premier nombre doit rester 7.
    explanation: |
      On ajoute l'opposé de $-5$ : $7 + 5 = 12$.
    check: 7 - (-5)
  - id: decimaux
    section: signes-contraires
    prompt: |
      Combien vaut $2,4 + (-6,1)$ ?
    right: $-3,7$
    wrong:
      - choice: $-4,3$
        mistake: |
          Dans $6,1 - 2,4$, tu as calculé $4 - 1$ aux dixièmes, en oubliant la retenue.
      - choice: $-8,5$
        mistake: |
          Tu as additionné les valeurs absolues. Les signes sont contraires : elles se soustraient.
      - choice: $3,7$
        mistake: |
          Tu as pris le signe du premier nombre, au lieu du signe du nombre le plus éloigné de zéro.
    explanation: |
      $6,1 - 2,4 = 3,7$, et le négatif l'emporte : la somme est $-3,7$.
    check: 2,4 + (-6,1)
  - id: sans-parentheses
    section: alleger
    prompt: |
      Comment s'écrit $(-2) - (-7) + (-3)$ sans parenthèses ?
    right: $-2 + 7 - 3$
    wrong:
      - choice: $-2 - 7 - 3$
        mistake: |
          Tu as gardé un moins devant 7. Soustraire $-7$, c'est ajouter 7.
      - choice: $-2 + 7 + 3$
        mistake: |
          Tu as perdu le signe de $-3$. L'ajouter, c'est retirer 3.
      - choice: $2 + 7 - 3$
        mistake: |
          Tu as enlevé le signe de $-2$ avec ses parenthèses. Le premier nombre garde son signe.
    explanation: |
      L'expression devient $(-2) + (+7) + (-3)$, c'est-à-dire $-2 + 7 - 3$.
    check: (-2) - (-7) + (-3)
  - id: quatre-termes
    section: enchainer
    prompt: |
      Combien vaut $5 - 9 + 2 - 6$ ?
    right: $-8$
    wrong:
      - choice: $-12$
        mistake: |
          Tu as retiré $9 + 2$, alors que le 2 est ajouté.
      - choice: $0$
        mistake: |
          Tu as remplacé $5 - 9$ par 4, au lieu de $-4$.
      - choice: $8$
        mistake: |
          Tu as perdu le signe à la fin. Les pertes, 15, dépassent les gains, 7 : le résultat est négatif.
    explanation: |
      On regroupe par signe : $5 + 2 - 9 - 6 = 7 - 15 = -8$.
    check: 5 - 9 + 2 - 6
  - id: falaise
    section: ecart
    prompt: |
      Un goéland vole à l'altitude 25 m, à la verticale d'un plongeur situé à $-8$ m. Quelle distance les sépare ?
    right: $33$ m
    wrong:
      - choice: $17$ m
        mistake: |
          Tu as retiré 8, comme si le plongeur était au-dessus de l'eau.
      - choice: $-33$ m
        mistake: |
          Tu as soustrait dans le mauvais ordre. Une distance est positive : on calcule le plus grand moins le plus petit.
      - choice: $25$ m
        mistake: |
          Tu n'as compté que jusqu'à la surface de l'eau.
    explanation: |
      $25 - (-8) = 25 + 8 = 33$.
    check: 25 - (-8)
  - id: degel
    section: variation
    prompt: |
      La température passe de $-12$ °C à $-5$ °C. Quelle est sa variation ?
    right: $+7$ °C
    wrong:
      - choice: $-7$ °C
        mistake: |
          Tu as soustrait dans le mauvais ordre. Il fait moins froid : la variation est positive.
      - choice: $-17$ °C
        mistake: |
          Tu as additionné les deux températures.
      - choice: $+17$ °C
        mistake: |
          Tu as additionné 12 et 5. La température ne traverse pas zéro : les distances à zéro ne s'ajoutent pas.
    explanation: |
      On calcule la valeur finale moins la valeur initiale : $-5 - (-12) = -5 + 12 = 7$.
    check:
      solve: -12 + x = -5
