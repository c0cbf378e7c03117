calculator: false
questions:
  - id: phrase-juste
    section: vocabulaire
    prompt: |
      Une fonction $f$ vérifie $f(7) = 2$. Quelle phrase traduit cette égalité ?
    right: L'image de 7 par $f$ est 2
    wrong:
      - choice: L'image de 2 par $f$ est 7
        mistake: |
          Tu as échangé les rôles : 7 entre dans la fonction, et 2 en sort.
      - choice: 2 est un antécédent de 7 par $f$
        mistake: |
          Tu as pris le résultat pour l'antécédent, qui est le nombre entre parenthèses.
      - choice: Le produit de $f$ par 7 vaut 2
        mistake: |
          Tu as lu $f(7)$ comme un produit. Or $f$ est le nom de la fonction.
    explanation: |
      L'égalité se lit « $f$ de 7 égale 2 ». À 7, la fonction associe 2 : l'image de 7 est 2, et 7 est un antécédent de 2.
  - id: calculer-f-de-cinq
    section: fonction
    prompt: |
      Soit $f$ la fonction définie par $f(x) = 4x - 3$. Que vaut $f(5)$ ?
    right: $17$
    wrong:
      - choice: $20x - 15$
        mistake: |
          Tu as multiplié l'expression par 5. Pour obtenir $f(5)$, on remplace $x$ par 5.
      - choice: $2$
        mistake: |
          Tu as cherché l'antécédent de 5. Pour son image, remplace $x$ par 5.
      - choice: $42$
        mistake: |
          Tu as collé les chiffres : $4x$ devient $4 \times 5$, et non 45.
    explanation: |
      On remplace $x$ par 5 : $f(5) = 4 \times 5 - 3 = 17$.
    check: 4 \times 5 - 3
  - id: image-tableau
    section: tableau
    prompt: |
      Voici un tableau de valeurs d'une fonction $g$.
      | $x$ | $-1$ | 2 | 3 | 6 |
      | $g(x)$ | 3 | 5 | 8 | 2 |
      Quelle est l'image de 3 par $g$ ?
    right: $8$
    wrong:
      - choice: $-1$
        mistake: |
          Tu as cherché 3 dans la ligne des images : $-1$ est un antécédent de 3.
      - choice: $6$
        mistake: |
          Tu as lu la valeur de $x$ suivante. L'image se lit juste en dessous de 3.
      - choice: $-1$ et $8$
        mistake: |
          Tu as utilisé les deux 3 du tableau. Un nombre n'a qu'une image : seul compte le 3 de la ligne des $x$.
    explanation: |
      On repère 3 dans la ligne des $x$ et on lit en dessous : $g(3) = 8$.
    check:
      python: print(dict(zip([-1, 2, 3, 6], [3, 5, 8, 2]))[3])
  - id: image-courbe
    section: lire-image
    prompt: |
      D'après ce graphique, quelle est l'image de 2 par la fonction $f$ ?
    figure: courbe-image
    right: $4$
    wrong:
      - choice: $1$
        mistake: |
          Tu as repéré 2 sur l'axe vertical : tu as lu un antécédent de 2.
      - choice: $5$
        mistake: |
          Tu as lu l'ordonnée du point le plus haut. Il faut celle du point d'abscisse 2.
      - choice: $(2 ; 4)$
        mistake: |
          Ce sont les coordonnées du bon point, mais une image est un nombre : son ordonnée.
    explanation: |
      On part de 2 sur l'axe des abscisses et on monte jusqu'à la courbe. Le point atteint a pour ordonnée 4, donc $f(2) = 4$.
    unchecked: read on the figure
  - id: formule-programme
    section: programme
    prompt: |
      À un nombre $x$, la fonction $h$ associe le résultat de ce programme : ajouter 3, puis élever le résultat au carré. Quelle est l'expression de $h(x)$ ?
    right: $(x + 3)^2$
    wrong:
      - choice: $x^2 + 3$
        mistake: |
          Tu as inversé les deux étapes. Cette expression élève au carré d'abord, et ajoute 3 ensuite.
      - choice: $x + 3^2$
        mistake: |
          Sans parenthèses, seul le 3 est élevé au carré.
      - choice: $2(x + 3)$
        mistake: |
          Tu as doublé au lieu d'élever au carré. Il faut multiplier $x + 3$ par lui-même.
    explanation: |
      La première étape donne $x + 3$. On élève toute cette somme au carré : $h(x) = (x + 3)^2$.
    check:
      test: X(1) = (1 + 3)^2 \land X(4) = (4 + 3)^2
  - id: image-negatif
    section: calculer-image
    prompt: |
      Quelle est l'image de $-4$ par la fonction $f : x \mapsto x^2 + 3x$ ?
    right: $4$
    wrong:
      - choice: $-28$
        mistake: |
          Tu as pris $-16$ pour le carré de $-4$. Avec les parenthèses, $(-4)^2 = 16$.
      - choice: $28$
        mistake: |
          Tu as ajouté 12, mais le produit $3 \times (-4)$ est négatif.
      - choice: $15$
        mistake: |
          Faute de parenthèses, $3x$ est devenu $3 - 4$. C'est le produit $3 \times (-4)$.
    explanation: |
      $f(-4) = (-4)^2 + 3 \times (-4) = 16 - 12 = 4$.
    check: (-4)^2 + 3 \times (-4)
  - id: antecedents-courbe
    section: lire-antecedents
    prompt: |
      Lis sur ce graphique tous les antécédents de 2 par la fonction $g$.
    figure: courbe-cloche
    right: $-1$ et $3$
    wrong:
      - choice: $3$ seulement
        mistake: |
          Tu as lu l'image de 2, ou regardé seulement à droite. La courbe atteint aussi la hauteur 2 à gauche de l'axe vertical.
      - choice: $-1$ seulement
        mistake: |
          Il en manque un : en redescendant, la courbe repasse à la hauteur 2.
      - choice: $1$ et $3$
        mistake: |
          Tu as oublié un signe moins. À gauche de l'axe vertical, les abscisses sont négatives.
    explanation: |
      La droite horizontale d'ordonnée 2 coupe la courbe en deux points, d'abscisses $-1$ et 3. Ce sont les antécédents de 2.
    unchecked: read on the figure
  - id: antecedent-calcul
    section: programme
    prompt: |
      Soit $g : x \mapsto 5x + 10$. Quel est l'antécédent de 30 par $g$ ?
    right: $4$
    wrong:
      - choice: $160$
        mistake: |
          Tu as calculé l'image de 30. Ici, 30 est le nombre qui sort de la fonction.
      - choice: $8$
        mistake: |
          Pour annuler « plus 10 », on soustrait 10 : tu l'as ajouté.
      - choice: $-4$
        mistake: |
          Tu as divisé 30 par 5 avant de soustraire 10. On défait d'abord la dernière opération.
    explanation: |
      On cherche $x$ tel que $5x + 10 = 30$. On obtient $5x = 20$, donc $x = 4$.
    check:
      solve: 5x + 10 = 30
  - id: point-sur-courbe
    section: courbe
    prompt: |
      Quel point appartient à la courbe de la fonction $f$ définie par $f(x) = x^2 - 5$ ?
    right: $(3 ; 4)$
    wrong:
      - choice: $(4 ; 3)$
        mistake: |
          Les coordonnées sont échangées : l'image se place en second. Ici, $f(4) = 11$.
      - choice: $(3 ; 1)$
        mistake: |
          Tu as doublé 3 au lieu de l'élever au carré.
      - choice: $(-2 ; -9)$
        mistake: |
          Tu as pris $-4$ pour le carré de $-2$. Il vaut 4, donc $f(-2) = -1$.
    explanation: |
      Un point est sur la courbe si son ordonnée est l'image de son abscisse. Or $f(3) = 3^2 - 5 = 4$ : le point $(3 ; 4)$ convient.
    check:
      test: X_2 = (X_1)^2 - 5
  - id: aire-affiche
    section: modeliser
    prompt: |
      Une affiche rectangulaire a une largeur de $x$ cm. Sa longueur mesure 20 cm de plus. Quelle expression $A(x)$ donne son aire, en cm² ?
    right: $x^2 + 20x$
    wrong:
      - choice: $20x$
        mistake: |
          Tu as pris 20 pour la longueur, qui vaut $x + 20$.
      - choice: $4x + 40$
        mistake: |
          Tu as exprimé le périmètre de l'affiche.
      - choice: $x^2 + 20$
        mistake: |
          En développant $x(x + 20)$, tu as oublié de multiplier 20 par $x$.
    explanation: |
      La longueur est $x + 20$. Donc $A(x) = x(x + 20) = x^2 + 20x$.
    check: x \times (x + 20)
