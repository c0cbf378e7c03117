calculator: false
questions:
  - id: phrase
    section: somme-ou-produit
    points: 1.5
    prompt: |
      Quelle expression est la somme du carré de $x$ et du produit de 3 par la différence $x - 1$ ?
    right: $x^2 + 3(x - 1)$
    wrong:
      - choice: $(x^2 + 3)(x - 1)$
        mistake: |
          Cette expression est un produit. La phrase commence par « la somme » : l'addition se fait en dernier.
      - choice: $x^2 + 3x - 1$
        mistake: |
          Tu as oublié les parenthèses. Sans elles, 3 ne multiplie que $x$, et non toute la différence.
      - choice: $2x + 3(x - 1)$
        mistake: |
          Tu as écrit le double de $x$. Son carré est $x^2$.
    explanation: |
      La somme a deux termes. Le premier est $x^2$. Le second est le produit $3(x - 1)$, où les parenthèses sont indispensables.
    check: x \times x + 3 \times (x - 1)
  - id: trois-familles
    section: reduire
    points: 1.5
    prompt: |
      Réduis $3x^2 - 7x + 2 - 5x^2 + x - 8$.
    right: $-2x^2 - 6x - 6$
    wrong:
      - choice: $-2x^2 - 8x - 6$
        mistake: |
          Pour $-7x + x$, tu as calculé $-7 - 1$ au lieu de $-7 + 1$.
      - choice: $-8x^2 - 6$
        mistake: |
          Tu as regroupé les termes en $x^2$ avec les termes en $x$.
      - choice: $8x^2 - 6x - 6$
        mistake: |
          Le terme $-5x^2$ a perdu son signe moins.
    explanation: |
      On réduit famille par famille : $3x^2 - 5x^2 = -2x^2$, puis $-7x + x = -6x$, et enfin $2 - 8 = -6$.
    check: 3x^2 - 7x + 2 - 5x^2 + x - 8
  - id: developper-lettre
    section: developper
    points: 1.5
    prompt: |
      Développe $-4a(3 - 2a)$.
    right: $8a^2 - 12a$
    wrong:
      - choice: $-8a^2 - 12a$
        mistake: |
          Tu as gardé un signe moins dans le second produit. $-4a$ et $-2a$ portent tous deux un signe moins : leur produit est $8a^2$.
      - choice: $-4a$
        mistake: |
          Tu as trouvé $8a$ pour le second produit. Or $a \times a = a^2$.
      - choice: $-14a$
        mistake: |
          Tu as calculé $-12a - 2a$, sans multiplier le second terme par $-4a$.
    explanation: |
      On multiplie $-4a$ par 3, puis par $-2a$.
      $$-4a(3 - 2a) = -12a + 8a^2 = 8a^2 - 12a$$
    check: -4a \times (3 - 2a)
  - id: deux-produits
    section: parentheses
    points: 2
    prompt: |
      Développe et réduis $5(2x - 3) - 2(4x - 7)$.
    right: $2x - 1$
    wrong:
      - choice: $2x - 29$
        mistake: |
          Tu as multiplié $-7$ par 2. On distribue $-2$, avec son signe : $-2 \times (-7) = 14$.
      - choice: $2x - 10$
        mistake: |
          Tu n'as multiplié que le premier terme de chaque parenthèse.
      - choice: $18x - 29$
        mistake: |
          Tu as ajouté le second produit au lieu de le soustraire.
    explanation: |
      On distribue 5, puis $-2$, et on réduit.
      $$10x - 15 - 8x + 14 = 2x - 1$$
    check: 5(2x - 3) - 2(4x - 7)
  - id: factoriser-un-cache
    section: factoriser
    points: 2
    prompt: |
      Factorise $18x^2 - 6x$.
    right: $6x(3x - 1)$
    wrong:
      - choice: $6x \times 3x$
        mistake: |
          Le second terme a disparu. Comme $6x = 6x \times 1$, il doit rester un 1 dans les parenthèses.
      - choice: $6x(3x - 6)$
        mistake: |
          Le second terme doit lui aussi être divisé par 6. En développant, tu trouverais $-36x$.
      - choice: $6x(12x - 1)$
        mistake: |
          Tu as calculé $18 - 6$ au lieu de $18 \div 6$.
    explanation: |
      Le facteur commun est $6x$.
      $$18x^2 - 6x = 6x \times 3x - 6x \times 1 = 6x(3x - 1)$$
    check:
      value: 18x^2 - 6x
      form: factorised
  - id: cinema
    section: parentheses
    points: 2
    prompt: |
      Une place de cinéma coûte $x$ euros pour un adulte, et 3 € de moins pour un enfant. Une famille achète 2 places adulte et 4 places enfant. Elle paie avec un billet de 100 €.
      Quelle somme, en euros, lui rend-on ?
    right: $112 - 6x$
    wrong:
      - choice: $88 - 6x$
        mistake: |
          En soustrayant $6x - 12$, tu n'as pas changé le signe de $-12$.
      - choice: $103 - 6x$
        mistake: |
          Tu n'as compté la réduction qu'une fois. Elle vaut pour chacun des 4 enfants.
      - choice: $6x - 12$
        mistake: |
          C'est le prix des places, pas la monnaie rendue.
    explanation: |
      Les places coûtent $2x + 4(x - 3) = 6x - 12$ euros. On soustrait ce prix de 100.
      $$100 - (6x - 12) = 100 - 6x + 12 = 112 - 6x$$
    check: 100 - (2x + 4(x - 3))
  - id: aire-coloree
    section: developper
    points: 2.5
    prompt: |
      Dans un rectangle de côtés $x$ et $2x + 5$, on enlève un rectangle de côtés 3 et $x - 2$. Le nombre $x$ est strictement supérieur à 2.
      Quelle expression donne l'aire colorée ?
    figure: rectangle-entaille
    right: $2x^2 + 2x + 6$
    wrong:
      - choice: $2x^2 + 2x - 6$
        mistake: |
          Tu n'as changé que le signe de $3x$. On soustrait $3x - 6$ en entier : le terme $-6$ devient $+6$.
      - choice: $2x^2 + 8x - 6$
        mistake: |
          Tu as ajouté l'aire du petit rectangle au lieu de l'enlever.
      - choice: $2x^2 - 3x + 11$
        mistake: |
          Dans $x(2x + 5)$, tu n'as pas multiplié 5 par $x$.
    explanation: |
      On soustrait l'aire du petit rectangle de celle du grand.
      $$x(2x + 5) - 3(x - 2) = 2x^2 + 5x - 3x + 6 = 2x^2 + 2x + 6$$
    check: x \times (2x + 5) - 3(x - 2)
  - id: programme-equivalent
    section: programmes
    points: 2.5
    prompt: |
      Quel programme en deux étapes donne toujours le même résultat que celui-ci ?
    figure: programme-long
    right: Soustraire 2, puis multiplier par 5
    wrong:
      - choice: Multiplier par 5, puis soustraire 2
        mistake: |
          Tu as inversé les deux étapes, ce qui donne $5x - 2$. Pour obtenir $5(x - 2)$, il faut soustraire d'abord.
      - choice: Multiplier par 5, puis ajouter 2
        mistake: |
          Tu as développé $4(x - 4)$ en $4x - 4$. Le second terme aussi est multiplié par 4.
      - choice: Multiplier par 4, puis soustraire 10
        mistake: |
          Tu as oublié d'ajouter le nombre de départ. Les résultats ne sont égaux que si l'on choisit 0.
    explanation: |
      On appelle $x$ le nombre choisi. On développe, on réduit, puis on factorise.
      $$4(x - 4) + x + 6 = 5x - 10 = 5(x - 2)$$
      Cela revient à soustraire 2, puis à multiplier par 5.
    check:
      python: |
        short = {"Soustraire 2, puis multiplier par 5": lambda x: (x - 2) * 5, "Multiplier par 5, puis soustraire 2": lambda x: 5 * x - 2, "Multiplier par 5, puis ajouter 2": lambda x: 5 * x + 2, "Multiplier par 4, puis soustraire 10": lambda x: 4 * x - 10}
        print(*[name for name, f in short.items() if all(f(x) == (x - 4) * 4 + x + 6 for x in range(5))])
  - id: egalite-toujours-vraie
    section: prouver
    points: 2
    prompt: |
      Ces quatre égalités sont vraies pour $x = 1$. Laquelle est vraie pour tous les nombres $x$ ?
    right: $x(x + 3) - x = x^2 + 2x$
    wrong:
      - choice: $x(x + 3) - x = 3x^2$
        mistake: |
          Tu as regroupé $x^2$ et $2x$, qui doivent rester séparés. Pour $x = 2$, on trouve 8 à gauche et 12 à droite.
      - choice: $x(x + 3) - x = x^2 - x + 3$
        mistake: |
          Le 3 n'a pas été multiplié par $x$. Pour $x = 0$, on trouve 0 à gauche et 3 à droite.
      - choice: $x(x + 3) - x = x^2 + 2$
        mistake: |
          Tu as réduit $3x - x$ en 2, au lieu de $2x$. La valeur 0 est un contre-exemple.
    explanation: |
      Un test ne suffit pas : on développe et on réduit.
      $$x(x + 3) - x = x^2 + 3x - x = x^2 + 2x$$
    check:
      statement: true
  - id: toujours-multiple
    section: factoriser
    points: 2.5
    prompt: |
      On choisit un entier positif $n$. On multiplie l'entier qui le suit par 9, puis on soustrait $2n - 5$ au résultat.
      Le nombre obtenu est **toujours** un multiple de l'un de ces nombres. Lequel ?
    right: $7$
    wrong:
      - choice: $2$
        mistake: |
          Cela marche pour $n = 0$ ou $n = 2$, mais pas toujours : pour $n = 1$, on obtient 21.
      - choice: $3$
        mistake: |
          Cela marche pour $n = 1$, mais un exemple ne prouve rien : pour $n = 2$, on obtient 28.
      - choice: $9$
        mistake: |
          Tu n'as regardé que le produit par 9, avant la soustraction. Pour $n = 1$, le résultat final est 21.
    explanation: |
      L'entier qui suit $n$ est $n + 1$.
      $$9(n + 1) - (2n - 5) = 7n + 14 = 7(n + 2)$$
      Comme $n + 2$ est un entier, le résultat est toujours un multiple de 7.
    check:
      python: print(*[d for d in range(2, 20) if all((9 * (n + 1) - (2 * n - 5)) % d == 0 for n in range(50))])
