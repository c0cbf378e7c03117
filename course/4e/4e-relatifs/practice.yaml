calculator: false
questions:
  - id: somme-negatifs
    section: additionner
    prompt: |
      Calcule la somme de $-7$ et de $-5$.
    right: $-12$
    wrong:
      - choice: $12$
        mistake: |
          Tu as appliqué la règle des signes à une somme. Deux pertes ne font pas un gain.
      - choice: $-2$
        mistake: |
          Tu as soustrait les distances à zéro. On ne le fait que si les signes sont contraires.
      - choice: $35$
        mistake: |
          C'est le produit des deux nombres. Une somme est le résultat d'une addition.
    explanation: |
      Les deux termes sont négatifs. Leur somme est donc négative. On additionne 7 et 5 : la somme vaut $-12$.
    check: -7 + (-5)
  - id: difference
    section: additionner
    prompt: |
      Combien vaut $3 - (-8)$ ?
    right: $11$
    wrong:
      - choice: $-5$
        mistake: |
          Tu as soustrait 8, alors qu'il faut soustraire $-8$.
      - choice: $-11$
        mistake: |
          Tu as changé l'ordre des termes et calculé $-8 - 3$.
      - choice: $5$
        mistake: |
          Tu as calculé $8 - 3$, sans tenir compte du signe de $-8$.
    explanation: |
      Soustraire un nombre, c'est ajouter son opposé. L'opposé de $-8$ est 8, et $3 + 8 = 11$.
    check: 3 - (-8)
  - id: produit-negatifs
    section: multiplier
    prompt: |
      Quel est le produit de $-6$ par $-7$ ?
    right: $42$
    wrong:
      - choice: $-42$
        mistake: |
          Tu as gardé le signe moins. Or le produit de deux nombres négatifs est positif.
      - choice: $-13$
        mistake: |
          Tu as additionné. Un produit est le résultat d'une multiplication.
      - choice: $13$
        mistake: |
          Le signe est bon, mais les distances à zéro se multiplient : tu les as additionnées.
    explanation: |
      Les deux facteurs ont le même signe, donc le produit est positif. Il vaut $6 \times 7 = 42$.
    check: (-6) \times (-7)
  - id: quotient
    section: diviser
    prompt: |
      Calcule le quotient de $-48$ par 8.
    right: $-6$
    wrong:
      - choice: $6$
        mistake: |
          Le signe manque : le quotient de deux nombres de signes contraires est négatif.
      - choice: $-40$
        mistake: |
          Tu as ajouté 8 au lieu de diviser par 8.
      - choice: $-384$
        mistake: |
          Tu as multiplié par 8 au lieu de diviser.
    explanation: |
      Les signes sont contraires, donc le quotient est négatif. On calcule $48 \div 8 = 6$. Le quotient vaut donc $-6$.
    check: -48 \div 8
  - id: somme-quatre-termes
    section: longue-somme
    prompt: |
      Calcule $-9 + 4 - 6 + 1$.
    right: $-10$
    wrong:
      - choice: $-20$
        mistake: |
          Tu as compté tous les termes comme négatifs. Or 4 et 1 sont positifs.
      - choice: $10$
        mistake: |
          Tu as perdu le signe du résultat. Les termes négatifs l'emportent ici : $5 - 15$ est négatif.
      - choice: $-12$
        mistake: |
          Tu as soustrait $6 + 1$. Seul le 6 est précédé d'un signe moins.
    explanation: |
      Les termes positifs donnent 5. Les termes négatifs donnent $-15$. Il reste à calculer $5 - 15 = -10$.
    check: -9 + 4 - 6 + 1
  - id: produit-abscisses
    section: multiplier
    prompt: |
      Sur cette droite graduée, lis les abscisses des points A et B. Quel est leur produit ?
    figure: points-a-b
    right: $-12$
    wrong:
      - choice: $12$
        mistake: |
          Tu as oublié un signe moins. A est à gauche de zéro et B à droite : les signes sont contraires, donc le produit est négatif.
      - choice: $-1$
        mistake: |
          Tu as calculé la somme des abscisses.
      - choice: $7$
        mistake: |
          C'est la distance entre A et B, pas le produit de leurs abscisses.
    explanation: |
      L'abscisse du point A est $-4$ et celle du point B est 3. Les signes sont contraires, donc le produit vaut $-12$.
    check: (-4) \times 3
  - id: trois-facteurs
    section: plusieurs-facteurs
    prompt: |
      Quel est le produit des trois nombres $-2$, $-3$ et $-5$ ?
    right: $-30$
    wrong:
      - choice: $30$
        mistake: |
          Tu as appliqué « même signe, produit positif », qui vaut pour deux facteurs. Le troisième facteur négatif change encore le signe.
      - choice: $-10$
        mistake: |
          Tu as additionné les trois nombres.
      - choice: $1$
        mistake: |
          Tu as multiplié les deux premiers nombres, puis ajouté le dernier au lieu de multiplier.
    explanation: |
      Il y a trois facteurs négatifs. Trois est un nombre impair, donc le produit est négatif. Comme $2 \times 3 \times 5 = 30$, il vaut $-30$.
    check: (-2) \times (-3) \times (-5)
  - id: priorite-produit
    section: priorites
    prompt: |
      Que vaut $5 + 3 \times (-4)$ ?
    right: $-7$
    wrong:
      - choice: $-32$
        mistake: |
          Tu as commencé par $5 + 3$. La multiplication passe avant l'addition.
      - choice: $17$
        mistake: |
          Tu as ajouté 12. Le produit de 3 par $-4$ vaut $-12$.
      - choice: $-17$
        mistake: |
          Tu as additionné les distances à zéro de 5 et de $-12$. Leurs signes sont contraires : elles se soustraient.
    explanation: |
      La multiplication est prioritaire : $3 \times (-4) = -12$. Ensuite, $5 - 12 = -7$.
    check: 5 + 3 \times (-4)
  - id: oppose-carre
    section: carres
    prompt: |
      Combien vaut $-7^2$, écrit sans parenthèses ?
    right: $-49$
    wrong:
      - choice: $49$
        mistake: |
          Tu as calculé $(-7)^2$. Sans parenthèses, le carré ne porte pas sur le signe moins.
      - choice: $-14$
        mistake: |
          Tu as multiplié 7 par 2. Son carré est $7 \times 7$.
      - choice: $14$
        mistake: |
          Tu as doublé 7 au lieu de le multiplier par lui-même, et le signe moins a disparu.
    explanation: |
      Sans parenthèses, le carré ne porte que sur 7. On calcule $7 \times 7 = 49$, puis on prend l'opposé : $-49$.
    check: -(7 \times 7)
  - id: remplacer
    section: substituer
    prompt: |
      Calcule $10 - 4x$ lorsque $x$ vaut $-3$.
    right: $22$
    wrong:
      - choice: $-2$
        mistake: |
          Tu as soustrait 12. Or $4x$ vaut $-12$, et soustraire $-12$ revient à ajouter 12.
      - choice: $-18$
        mistake: |
          Tu as calculé $10 - 4$ en premier, alors que le produit est prioritaire.
      - choice: $3$
        mistake: |
          Tu as calculé $10 - 4 - 3$. L'écriture $4x$ cache une multiplication.
    explanation: |
      Le produit de 4 par $-3$ vaut $-12$. Soustraire $-12$, c'est ajouter 12. On obtient $10 + 12 = 22$.
    check: 10 - 4 \times (-3)
