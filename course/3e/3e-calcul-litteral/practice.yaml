calculator: false
questions:
  - id: carre-produit
    section: vocabulaire
    prompt: |
      Écris $(4x)^2$ sans parenthèses.
    right: $16x^2$
    wrong:
      - choice: $4x^2$
        mistake: |
          Tu n'as élevé que $x$ au carré. Le carré porte aussi sur le 4.
      - choice: $8x$
        mistake: |
          Tu as doublé $4x$ au lieu de le multiplier par lui-même.
      - choice: $16x$
        mistake: |
          Le 4 est bien au carré, mais il manque $x \times x = x^2$.
    explanation: |
      $(4x)^2 = 4x \times 4x = 4 \times 4 \times x \times x = 16x^2$.
    check: (4x)^2
  - id: oppose-difference
    section: oppose
    prompt: |
      Quel est l'opposé de $3x - 8$ ?
    right: $-3x + 8$
    wrong:
      - choice: $-3x - 8$
        mistake: |
          Seul le premier terme a changé de signe. L'opposé de $-8$ est $+8$.
      - choice: $3x + 8$
        mistake: |
          Tu n'as changé que le signe de $-8$. Il faut aussi prendre l'opposé du terme $3x$.
      - choice: $\frac{1}{3x - 8}$
        mistake: |
          Tu as confondu l'opposé et l'inverse.
    explanation: |
      On change le signe de chaque terme : $-(3x - 8) = -3x + 8$. La somme des deux expressions vaut bien 0.
    check: -(3x - 8)
  - id: facteur-negatif
    section: distributivite
    prompt: |
      Développe $-2x(x - 6)$.
    right: $-2x^2 + 12x$
    wrong:
      - choice: $-2x^2 - 12x$
        mistake: |
          Tu as gardé le signe moins dans le produit de $-2x$ par $-6$. Moins par moins donne plus.
      - choice: $-2x^2 - 6$
        mistake: |
          Tu n'as multiplié que le premier terme par $-2x$.
      - choice: $-2x^2 + 12$
        mistake: |
          La lettre s'est perdue dans le second produit : on multiplie $-6$ par $-2x$, pas par $-2$.
    explanation: |
      On calcule deux produits : $-2x \times x = -2x^2$ et $-2x \times (-6) = 12x$. Leur somme est $-2x^2 + 12x$.
    check: -2x \times (x - 6)
  - id: aire-parcelle
    section: quatre-rectangles
    prompt: |
      Quelle expression donne l'aire du grand rectangle, formé des quatre morceaux ?
    figure: parcelle
    right: $x^2 + 7x + 6$
    wrong:
      - choice: $x^2 + 6$
        mistake: |
          Il manque les deux morceaux orange, d'aires $6x$ et $x$.
      - choice: $4x + 14$
        mistake: |
          Tu as calculé le périmètre. Pour l'aire, multiplie la longueur par la largeur.
      - choice: $x^2 + 7x + 7$
        mistake: |
          Tu as additionné les côtés 6 et 1. L'aire de ce morceau est leur produit.
    explanation: |
      Les côtés mesurent $x + 6$ et $x + 1$. L'aire vaut $(x + 6)(x + 1) = x^2 + x + 6x + 6 = x^2 + 7x + 6$.
    check: (x + 6)(x + 1)
  - id: sortir-facteur
    section: facteur-commun
    prompt: |
      Quelle est une forme factorisée de $14x^2 + 21x$ ?
    right: $7x(2x + 3)$
    wrong:
      - choice: $7x(2x + 21)$
        mistake: |
          Tu n'as pas divisé 21 par 7. Le second terme aussi contient le facteur 7 : $21x = 7x \times 3$.
      - choice: $7x(2x + 3x)$
        mistake: |
          Tu as laissé un $x$ de trop. Une fois $7x$ mis en facteur, il ne reste que 3 dans le terme $21x$.
      - choice: $7x(7x + 14)$
        mistake: |
          Tu as soustrait 7 à 14 et à 21, au lieu de les diviser par 7.
    explanation: |
      Le facteur commun est $7x$ : $14x^2 + 21x = 7x \times 2x + 7x \times 3 = 7x(2x + 3)$.
    check: 14x^2 + 21x
  - id: raccourci
    section: identite
    prompt: |
      Développe et réduis $(x - 9)(x + 9)$.
    right: $x^2 - 81$
    wrong:
      - choice: $x^2 + 81$
        mistake: |
          Tu as additionné les deux carrés. Le produit de $-9$ par 9 est négatif.
      - choice: $x^2 - 18$
        mistake: |
          Tu as doublé 9. Son carré est $9 \times 9$.
      - choice: $x^2 - 18x - 81$
        mistake: |
          Tu as compté deux fois $-9x$. Les termes du milieu sont $+9x$ et $-9x$ : ils s'annulent.
    explanation: |
      On applique $(a - b)(a + b) = a^2 - b^2$ avec $a = x$ et $b = 9$ : on obtient $x^2 - 81$.
    check: (x - 9)(x + 9)
  - id: quatre-produits
    section: double
    prompt: |
      Quelle est la forme développée et réduite de $(2x - 5)(x + 3)$ ?
    right: $2x^2 + x - 15$
    wrong:
      - choice: $2x^2 - 15$
        mistake: |
          Tu n'as calculé que deux produits sur quatre. Il manque $2x \times 3$ et $-5 \times x$.
      - choice: $2x^2 + 11x + 15$
        mistake: |
          Tu as distribué 5 au lieu de $-5$. Chaque terme garde son signe.
      - choice: $2x^2 + x - 2$
        mistake: |
          Pour le dernier terme, tu as additionné $-5$ et 3 au lieu de les multiplier.
    explanation: |
      $(2x - 5)(x + 3) = 2x^2 + 6x - 5x - 15 = 2x^2 + x - 15$.
    check: (2x - 5)(x + 3)
  - id: carre-somme
    section: carre
    prompt: |
      Un carré a pour côté $x + 7$. Quelle expression donne son aire ?
    right: $x^2 + 14x + 49$
    wrong:
      - choice: $x^2 + 49$
        mistake: |
          Tu as seulement élevé chaque terme au carré. Il manque deux produits égaux à $7x$.
      - choice: $x^2 + 7x + 49$
        mistake: |
          Tu n'as compté qu'un produit $7x$. Il apparaît deux fois dans le développement.
      - choice: $x^2 + 14x + 14$
        mistake: |
          Tu as calculé $7 + 7$ pour le dernier terme. C'est le produit $7 \times 7$.
    explanation: |
      L'aire vaut $(x + 7)(x + 7) = x^2 + 7x + 7x + 49 = x^2 + 14x + 49$.
    check: (x + 7)^2
  - id: deux-carres
    section: factoriser-carres
    prompt: |
      Factorise $25x^2 - 16$.
    right: $(5x - 4)(5x + 4)$
    wrong:
      - choice: $(25x - 4)(25x + 4)$
        mistake: |
          Tu as gardé 25 sans en prendre la racine. $25x^2$ est le carré de $5x$.
      - choice: $(5x - 8)(5x + 8)$
        mistake: |
          Tu as pris la moitié de 16. Il faut le nombre dont le carré est 16.
      - choice: $(5x - 4)^2$
        mistake: |
          Tu as confondu différence de carrés et carré d'une différence. L'un des deux facteurs est une somme.
    explanation: |
      $25x^2 - 16 = (5x)^2 - 4^2 = (5x - 4)(5x + 4)$.
    check: 25x^2 - 16
  - id: trois-pairs
    section: prouver
    prompt: |
      On additionne trois nombres pairs consécutifs. Le plus petit est $2n$, où $n$ est un entier. Quelle expression donne leur somme ?
    right: $6(n + 1)$
    wrong:
      - choice: $3(2n + 1)$
        mistake: |
          Tu as ajouté $2n$, $2n + 1$ et $2n + 2$. Les nombres pairs vont de 2 en 2.
      - choice: $6(n + 6)$
        mistake: |
          Tu n'as divisé que le premier terme de $6n + 6$ par 6. Le second laisse 1.
      - choice: $12n$
        mistake: |
          Tu as regroupé $6n$ et 6, qui ne sont pas de même nature.
    explanation: |
      $2n + (2n + 2) + (2n + 4) = 6n + 6 = 6(n + 1)$. Cela prouve que cette somme est toujours un multiple de 6.
    check: 2n + (2n + 2) + (2n + 4)
