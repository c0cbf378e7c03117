calculator: false
questions:
  - id: reduire-oppose
    section: oppose
    points: 1.5
    prompt: |
      Réduis $A = (3x)^2 - (2x^2 - 5x + 4) - x$.
    right: $7x^2 + 4x - 4$
    wrong:
      - choice: $x^2 + 4x - 4$
        mistake: |
          Tu n'as pas élevé le 3 au carré : $(3x)^2$ vaut $9x^2$, et non $3x^2$.
      - choice: $7x^2 - 6x + 4$
        mistake: |
          Tu n'as changé que le signe de $2x^2$. Le signe moins agit sur les trois termes.
      - choice: $7x^2 + 6x - 4$
        mistake: |
          Tu as aussi changé le signe du dernier terme, $-x$. Il est hors de la parenthèse : il garde son signe.
    explanation: |
      $A = 9x^2 - 2x^2 + 5x - 4 - x = 7x^2 + 4x - 4$.
    check: (3x)^2 - (2x^2 - 5x + 4) - x
  - id: carre-difference
    section: carre
    points: 1.5
    prompt: |
      Développe et réduis $(4x - 5)^2$.
    right: $16x^2 - 40x + 25$
    wrong:
      - choice: $16x^2 - 25$
        mistake: |
          Tu as élevé 5 et $4x$ au carré séparément. Il faut développer $(4x - 5)(4x - 5)$.
      - choice: $4x^2 - 40x + 25$
        mistake: |
          Tu n'as pas élevé le 4 au carré. Le premier produit est $4x \times 4x = 16x^2$.
      - choice: $16x^2 - 40x - 25$
        mistake: |
          Tu as gardé le signe moins devant 25. Le dernier produit, $(-5) \times (-5)$, est positif.
    explanation: |
      $(4x - 5)(4x - 5) = 16x^2 - 20x - 20x + 25 = 16x^2 - 40x + 25$.
    check: (4x - 5)^2
  - id: moins-un-produit
    section: double
    points: 2
    prompt: |
      Quelle est la forme développée et réduite de $B = 4x^2 - (x - 2)(3x + 5)$ ?
    right: $x^2 + x + 10$
    wrong:
      - choice: $x^2 - x - 10$
        mistake: |
          Tu n'as changé que le signe de $3x^2$. Le signe moins porte sur tout le produit développé.
      - choice: $x^2 + 10$
        mistake: |
          Dans le produit, tu as oublié $x \times 5$ et $-2 \times 3x$.
      - choice: $x^2 - 11x - 10$
        mistake: |
          Tu as développé $(x + 2)(3x + 5)$ : le terme $-2$ a perdu son signe.
    explanation: |
      D'abord, $(x - 2)(3x + 5) = 3x^2 + 5x - 6x - 10 = 3x^2 - x - 10$.
      Ensuite, $B = 4x^2 - (3x^2 - x - 10) = x^2 + x + 10$.
    check: 4x^2 - (x - 2)(3x + 5)
  - id: grands-carres
    section: factoriser-carres
    points: 1.5
    prompt: |
      Sans poser de multiplication, calcule $1003^2 - 997^2$.
    right: $12000$
    wrong:
      - choice: $36$
        mistake: |
          Tu as calculé $(1003 - 997)^2$. Ce n'est pas la différence des carrés.
      - choice: $12$
        mistake: |
          Tu as doublé les deux nombres au lieu de les élever au carré.
      - choice: $2006$
        mistake: |
          Tu as additionné 6 et 2000, alors que ce sont les deux facteurs d'un produit.
    explanation: |
      $1003^2 - 997^2 = (1003 - 997)(1003 + 997) = 6 \times 2000 = 12000$.
    check: 1003^2 - 997^2
  - id: parenthese-en-facteur
    section: facteur-commun
    points: 2
    prompt: |
      Factorise $C = (2x + 3)(6x - 1) - (2x + 3)(x - 7)$.
    right: $(2x + 3)(5x + 6)$
    wrong:
      - choice: $(2x + 3)(5x - 8)$
        mistake: |
          Tu as gardé $-7$ en ôtant la parenthèse. Soustraire $x - 7$, c'est ajouter $-x + 7$.
      - choice: $(2x + 3)(7x - 8)$
        mistake: |
          Tu as additionné les deux facteurs restants au lieu de les soustraire.
      - choice: $(2x + 3)^2(5x + 6)$
        mistake: |
          Tu as sorti deux fois le facteur commun. Il ne s'écrit qu'une fois, comme $k$ dans $ka - kb = k(a - b)$.
    explanation: |
      Le facteur commun est $(2x + 3)$. L'autre facteur est $(6x - 1) - (x - 7) = 6x - 1 - x + 7 = 5x + 6$.
      Donc $C = (2x + 3)(5x + 6)$.
    check: (2x + 3)(6x - 1) - (2x + 3)(x - 7)
  - id: programme-produit
    section: factoriser-carres
    points: 2
    prompt: |
      On choisit un nombre $x$. On le triple, on ajoute 2, on élève le résultat au carré, puis on soustrait 36. Quel produit est toujours égal au nombre obtenu ?
    right: $(3x - 4)(3x + 8)$
    wrong:
      - choice: $(3x - 34)(3x + 38)$
        mistake: |
          Tu as pris $b = 36$ dans $a^2 - b^2$. C'est $b^2$ qui vaut 36 : prends $b = 6$.
      - choice: $(3x - 4)(3x + 4)$
        mistake: |
          Tu as seulement changé le signe dans $3x - 4$. Le second facteur s'obtient en ajoutant 6 à $3x + 2$.
      - choice: $3x(3x + 12)$
        mistake: |
          Tu as ajouté 2 avant de tripler, ce qui donne $(3x + 6)^2 - 36$.
    explanation: |
      Le nombre obtenu est $(3x + 2)^2 - 6^2$. C'est une différence de deux carrés.
      $$(3x + 2 - 6)(3x + 2 + 6) = (3x - 4)(3x + 8)$$
    check: (3x + 2)^2 - 36
  - id: aire-cadre
    section: double
    points: 2.5
    prompt: |
      Une photo rectangulaire mesure $x$ cm sur $(x + 4)$ cm. Elle est entourée d'un cadre de 2 cm de large. Quelle est l'aire du cadre seul, en cm² ?
    figure: cadre
    right: $8x + 32$
    wrong:
      - choice: $4x + 12$
        mistake: |
          Tu n'as ajouté que 2 cm à chaque dimension. Le cadre est des deux côtés : il en ajoute 4.
      - choice: $x^2 + 12x + 32$
        mistake: |
          C'est l'aire totale. Il reste à retirer celle de la photo.
      - choice: $16x + 32$
        mistake: |
          En soustrayant $x^2 + 4x$, tu as gardé $+4x$ au lieu d'écrire $-4x$.
    explanation: |
      L'ensemble mesure $x + 4$ sur $x + 8$. Son aire est $(x + 4)(x + 8) = x^2 + 12x + 32$.
      Celle de la photo est $x(x + 4) = x^2 + 4x$. Il reste $x^2 + 12x + 32 - x^2 - 4x = 8x + 32$.
    check: (x + 2 + 2)(x + 4 + 2 + 2) - x \times (x + 4)
  - id: echange-terrain
    section: identite
    points: 2
    prompt: |
      Un maraîcher possède un champ carré de plus de 8 m de côté. On lui propose de l'échanger contre un champ rectangulaire, dont un côté mesure 8 m de plus et l'autre 8 m de moins. Que devient l'aire de son champ ?
    right: Elle diminue de 64 m²
    wrong:
      - choice: Elle reste toujours la même
        mistake: |
          Tu as pensé que « plus 8 » et « moins 8 » se compensent. C'est vrai pour le périmètre, pas pour l'aire.
      - choice: Elle augmente de 64 m²
        mistake: |
          Tu as ajouté 64, mais le produit de 8 par $-8$ est négatif.
      - choice: Elle diminue de 16 m²
        mistake: |
          Tu as pris le double de 8 au lieu de son carré.
    explanation: |
      Soit $x$ le côté du carré, en mètres. Son aire est $x^2$. Celle du rectangle est $(x + 8)(x - 8) = x^2 - 64$ : il y a 64 m² de moins, quelle que soit la valeur de $x$.
    check:
      claims:
        diminue de 64: (30 + 8)(30 - 8) = 30^2 - 64
        la même: (30 + 8)(30 - 8) = 30^2
        augmente de 64: (30 + 8)(30 - 8) = 30^2 + 64
        diminue de 16: (30 + 8)(30 - 8) = 30^2 - 16
  - id: pythagore-litteral
    section: carre
    points: 2.5
    prompt: |
      Le nombre $x$ est strictement supérieur à 1. Le triangle $ABC$ est rectangle en $A$, avec $AC = x - 1$ et $BC = x + 7$. Quelle expression est égale à $AB^2$ ?
    figure: triangle-litteral
    right: $16x + 48$
    wrong:
      - choice: $12x + 50$
        mistake: |
          En soustrayant $x^2 - 2x + 1$, tu n'as changé que le signe du premier terme.
      - choice: $2x^2 + 12x + 50$
        mistake: |
          Tu as additionné les carrés. L'hypoténuse est $[BC]$ : il faut soustraire.
      - choice: $64$
        mistake: |
          Tu as calculé $(BC - AC)^2$ au lieu de $BC^2 - AC^2$.
    explanation: |
      D'après le théorème de Pythagore, $AB^2 = BC^2 - AC^2 = (x + 7)^2 - (x - 1)^2$.
      $$AB^2 = x^2 + 14x + 49 - (x^2 - 2x + 1) = 16x + 48$$
    check: (x + 7)^2 - (x - 1)^2
  - id: toujours-multiple
    section: prouver
    points: 2.5
    prompt: |
      Pour tout entier positif $n$, on calcule $(n + 3)^2 - (n - 3)^2$. De quel nombre le résultat est-il toujours un multiple ?
    right: $12$
    wrong:
      - choice: $18$
        mistake: |
          Tu as remplacé les deux carrés par $n^2 + 9$ et $n^2 - 9$. Il manque les termes en $n$.
      - choice: $24$
        mistake: |
          Cela marche pour $n = 2$ ou $n = 4$, mais des exemples ne prouvent rien : $n = 1$ donne 12.
      - choice: $36$
        mistake: |
          Tu as élevé au carré la différence des deux nombres, qui vaut 6, au lieu de soustraire leurs carrés.
    explanation: |
      On développe : $n^2 + 6n + 9 - (n^2 - 6n + 9) = 12n$. Comme $n$ est entier, le résultat est toujours un multiple de 12.
    check:
      python: print(max(d for d in range(1, 50) if all(((n + 3)**2 - (n - 3)**2) % d == 0 for n in range(60))))
