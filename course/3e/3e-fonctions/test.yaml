calculator: false
questions:
  - id: image-trinome
    section: calculer-image
    points: 1.5
    prompt: |
      La fonction $f$ est définie par $f(x) = -3x^2 - x + 5$. Calcule l'image de $-2$ par $f$.
    right: $-5$
    wrong:
      - choice: $19$
        mistake: |
          Tu as pris $-4$ pour le carré de $-2$. Ce carré vaut 4.
      - choice: $-9$
        mistake: |
          Tu as compté $-2$ pour le terme $-x$. Pour $x = -2$, il vaut $+2$.
      - choice: $43$
        mistake: |
          Tu as multiplié $-3$ par $-2$ avant d'élever au carré. Le carré est prioritaire.
    explanation: |
      $f(-2) = -3 \times (-2)^2 - (-2) + 5 = -12 + 2 + 5 = -5$.
    check: -3 \times (-2)^2 - (-2) + 5
  - id: formule-tableur
    section: courbe
    points: 1.5
    prompt: |
      Dans ce tableur, la ligne 2 doit donner les images des nombres de la ligne 1 par $g : x \mapsto (x - 1)(2x + 5)$.
      | Ligne | A | B | C | D |
      | 1 | $x$ | 3 | 4 | 5 |
      | 2 | $g(x)$ | 22 | 39 | 60 |
      Quelle formule a-t-on saisie en B2, puis étirée vers la droite ?
    right: |
      `=(B1-1)*(2*B1+5)`
    wrong:
      - choice: |
          `=(3-1)*(2*3+5)`
        mistake: |
          Sans nom de cellule, la formule étirée afficherait 22 partout.
      - choice: |
          `=(B2-1)*(2*B2+5)`
        mistake: |
          B2 est la cellule du résultat. La valeur de $x$ se trouve en B1.
      - choice: |
          `=B1-1*2*B1+5`
        mistake: |
          Sans les parenthèses, le tableur ne multiplie plus les deux facteurs : il afficherait 2.
    explanation: |
      On remplace $x$ par le nom de sa cellule, B1, en gardant les parenthèses et en écrivant chaque multiplication : `=(B1-1)*(2*B1+5)`. Une fois la formule étirée, B1 devient C1, puis D1.
    unchecked: spreadsheet formulas
  - id: tous-les-antecedents
    section: lire-antecedents
    points: 2
    prompt: |
      Voici la courbe d'une fonction $f$. Quels sont tous les nombres $x$ tels que $f(x) = -1$ ?
    figure: courbe-vague
    right: $-3$ ; $1$ et $4$
    wrong:
      - choice: $3$ seulement
        mistake: |
          Tu as lu $f(-1)$. Ici, $-1$ est l'image : il se repère sur l'axe vertical.
      - choice: $1$ et $4$
        mistake: |
          Tu as oublié la partie de la courbe située à gauche de l'axe vertical.
      - choice: $1$ seulement
        mistake: |
          Tu as gardé le point le plus proche de l'axe. Un nombre peut avoir plusieurs antécédents.
    explanation: |
      On cherche les antécédents de $-1$. La droite horizontale d'ordonnée $-1$ coupe la courbe en trois points, d'abscisses $-3$, 1 et 4.
    unchecked: read on the figure
  - id: formule-du-tableau
    section: tableau
    points: 2
    prompt: |
      Une seule de ces expressions de $h(x)$ s'accorde avec tout le tableau. Laquelle ?
      | $x$ | $-1$ | 0 | 1 | 3 |
      | $h(x)$ | 1 | $-1$ | 1 | 17 |
    right: $2x^2 - 1$
    wrong:
      - choice: $2x - 1$
        mistake: |
          Elle convient pour 0 et 1, mais donne 5 pour $x = 3$. Il faut tester toutes les colonnes.
      - choice: $(2x)^2 - 1$
        mistake: |
          Avec les parenthèses, le 2 est aussi au carré : pour $x = 1$, on obtient 3.
      - choice: $x^2 - x - 1$
        mistake: |
          Tu n'as testé que les deux premières colonnes : pour $x = 1$, on obtient $-1$.
    explanation: |
      L'expression $2x^2 - 1$ vaut 1 pour $x = -1$ et pour $x = 1$, vaut $-1$ pour $x = 0$, et vaut $2 \times 9 - 1 = 17$ pour $x = 3$. Chacune des autres échoue sur au moins une colonne.
    check:
      test: X(-1) = 1 \land X(0) = -1 \land X(1) = 1 \land X(3) = 17
  - id: duree-serre
    section: lire-antecedents
    points: 2
    prompt: |
      La fonction $T$, représentée ici, donne la température d'une serre selon l'heure. Un ventilateur tourne tant que $T(x)$ dépasse 20. Pendant combien de temps tourne-t-il ce jour-là ?
    figure: serre
    right: 8 h
    wrong:
      - choice: 4 h
        mistake: |
          Tu as compté les carreaux, qui valent 2 h chacun, ou arrêté ta lecture au sommet.
      - choice: 10 h
        mistake: |
          Tu as donné l'heure de la mise en marche. Retire-la de l'heure d'arrêt pour avoir la durée.
      - choice: 16 h
        mistake: |
          C'est la durée pendant laquelle la température est inférieure à 20 °C.
    explanation: |
      Les antécédents de 20 sont 10 et 18. La courbe est au-dessus de 20 entre ces deux heures : le ventilateur tourne pendant $18 - 10 = 8$ heures.
    unchecked: read on the figure
  - id: reconnaitre-courbe
    section: courbe
    points: 2
    prompt: |
      Quelle courbe représente la fonction $f : x \mapsto 2 - x^2$ ?
    figure: quatre-courbes
    right: La courbe 3
    wrong:
      - choice: La courbe 1
        mistake: |
          Elle représente $x \mapsto x^2 - 2$. Or $f(0)$ vaut 2, et non $-2$.
      - choice: La courbe 2
        mistake: |
          Elle convient pour 0 et 1, mais tu as oublié le carré : $f(2)$ vaut $-2$, et non 0.
      - choice: La courbe 4
        mistake: |
          Tu as inclus le signe moins dans le carré. On a $f(1) = 2 - 1 = 1$, et non 3.
    explanation: |
      On calcule quelques images : $f(0) = 2$, $f(1) = 1$ et $f(2) = -2$. Seule la courbe 3 passe par les points $(0 ; 2)$, $(1 ; 1)$ et $(2 ; -2)$.
    check:
      python: |
        curves = [lambda x: x*x - 2, lambda x: 2 - x, lambda x: 2 - x*x, lambda x: 2 + x*x]
        print(*[i + 1 for i, c in enumerate(curves) if all(c(x) == 2 - x**2 for x in range(-2, 3))])
  - id: antecedent-programme
    section: programme
    points: 2.5
    prompt: |
      La fonction $p$ associe à un nombre le résultat de ce programme : ajouter 5, multiplier le résultat par le nombre de départ, puis soustraire le carré du nombre de départ et ajouter 4. Quel est l'antécédent de $-6$ par $p$ ?
    right: $-2$
    wrong:
      - choice: $-26$
        mistake: |
          Tu as appliqué le programme à $-6$ : c'est son image.
      - choice: $-0,4$
        mistake: |
          Dans $5x + 4 = -6$, tu as ajouté 4 à droite au lieu de le soustraire.
      - choice: $-15$
        mistake: |
          Tu as soustrait 5 dans $5x = -10$. Il faut diviser par 5.
    explanation: |
      $p(x) = (x + 5) \times x - x^2 + 4 = 5x + 4$.
      On résout $5x + 4 = -6$ : $5x = -10$, donc $x = -2$.
    check:
      solve: (x + 5) \times x - x^2 + 4 = -6
  - id: deux-antecedents
    section: vocabulaire
    points: 2
    prompt: |
      Soit $g : x \mapsto x^2 - 4x$. On sait que 6 est un antécédent de 12 par $g$. Quel autre nombre est aussi un antécédent de 12 ?
    right: $-2$
    wrong:
      - choice: $-6$
        mistake: |
          Tu as pris l'opposé de 6. Deux nombres opposés ont le même carré, mais le terme $-4x$ change : $g(-6) = 60$.
      - choice: $96$
        mistake: |
          Tu as calculé l'image de 12. On cherche un nombre dont l'image est 12.
      - choice: $2$
        mistake: |
          Tu as calculé $4 + 8$. Or $g(2) = 4 - 8 = -4$.
    explanation: |
      On cherche, parmi les nombres proposés, celui dont l'image est 12 : $g(-2) = (-2)^2 - 4 \times (-2) = 4 + 8 = 12$.
    check:
      test: X^2 - 4X = 12
  - id: aire-terrasse
    section: modeliser
    points: 2
    prompt: |
      $ABCD$ est un rectangle et $M$ est un point de $[AB]$. On note $x$ la longueur $AM$, en mètres. La fonction $S$ associe à $x$ l'aire de la terrasse $MBCD$, en m². Quelle est l'expression de $S(x)$ ?
    figure: terrasse
    right: $60 - 3x$
    wrong:
      - choice: $60 - 6x$
        mistake: |
          Tu as oublié de diviser par 2 : l'aire du triangle $AMD$ est la moitié de $6 \times x$.
      - choice: $3x$
        mistake: |
          C'est l'aire du triangle $AMD$, qu'il faut retirer à celle du rectangle.
      - choice: $30 - 3x$
        mistake: |
          Tu as calculé l'aire d'un triangle de base $10 - x$. La terrasse a quatre côtés.
    explanation: |
      Le rectangle a une aire de $10 \times 6 = 60$ m². Le triangle $AMD$, rectangle en $A$, a pour aire $\frac{6 \times x}{2} = 3x$. Donc $S(x) = 60 - 3x$.
    check: 10 \times 6 - \frac{6x}{2}
  - id: recette-concert
    section: modeliser
    points: 2.5
    prompt: |
      Une salle vend 200 billets quand le billet coûte 12 €. Chaque baisse de 1 € fait vendre 50 billets de plus. La fonction $R$ associe à une baisse de $x$ euros la recette totale, en euros. Que vaut $R(3)$ ?
    right: $3150$
    wrong:
      - choice: $1800$
        mistake: |
          Tu as baissé le prix sans augmenter le nombre de billets vendus.
      - choice: $2250$
        mistake: |
          Tu n'as ajouté que 50 billets. Une baisse de 3 € en fait vendre 3 fois 50 de plus.
      - choice: $4200$
        mistake: |
          Tu as gardé le prix de 12 € : les 350 billets sont vendus 9 € chacun.
    explanation: |
      Le billet coûte $12 - x$ euros et on en vend $200 + 50x$. Donc $R(x) = (12 - x)(200 + 50x)$.
      Ainsi $R(3) = 9 \times 350 = 3150$ : la recette est de 3150 €.
    check: (12 - 3)(200 + 50 \times 3)
