calculator: false
questions:
  - id: plus-petit-premier
    section: nombre-premier
    prompt: |
      Quel est le plus petit nombre premier ?
    right: $2$
    wrong:
      - choice: $1$
        mistake: |
          1 n'a qu'un seul diviseur. Un nombre premier en a exactement deux.
      - choice: $0$
        mistake: |
          0 est divisible par tous les entiers non nuls : il a bien plus de deux diviseurs.
      - choice: $3$
        mistake: |
          3 est premier, mais tu as écarté 2. Il est pair, et pourtant premier.
    explanation: |
      Ni 0 ni 1 ne sont premiers. Le nombre 2 a exactement deux diviseurs, 1 et 2 : c'est le plus petit nombre premier.
    check:
      python: print(min(n for n in range(1, 20) if sum(n % d == 0 for d in range(1, n + 1)) == 2))
  - id: divisible-par-trois
    section: diviseurs
    prompt: |
      Lequel de ces nombres est divisible par 3 ?
    right: $141$
    wrong:
      - choice: $143$
        mistake: |
          Tu as regardé le dernier chiffre, qui ne décide pas. La somme des chiffres est 8, qui n'est pas un multiple de 3.
      - choice: $139$
        mistake: |
          Tu as regardé le dernier chiffre, qui ne décide pas. Ici, la somme des chiffres est 13.
      - choice: $310$
        mistake: |
          Contenir le chiffre 3 ne suffit pas : la somme des chiffres est 4.
    explanation: |
      On additionne les chiffres. Pour 141, on trouve 6, qui est un multiple de 3. Donc 141 est divisible par 3.
    check:
      test: X \bmod 3 = 0
  - id: trouver-premier
    section: reconnaitre
    prompt: |
      Un seul de ces nombres impairs est premier. Lequel ?
    right: $37$
    wrong:
      - choice: $27$
        mistake: |
          27 est impair, mais il est dans la table de 3 : $27 = 3 \times 9$.
      - choice: $35$
        mistake: |
          Tu as oublié le test par 5 : 35 se termine par 5.
      - choice: $39$
        mistake: |
          Tu as oublié le test par 3 : la somme des chiffres de 39 est 12.
    explanation: |
      37 n'est divisible ni par 2, ni par 3, ni par 5, ni par 7. Comme il est inférieur à 100, il est premier.
    check:
      test: \isprime(X)
  - id: trouver-intrus
    section: reconnaitre
    prompt: |
      Parmi ces nombres, lequel **n'est pas** premier ?
    right: $57$
    wrong:
      - choice: $47$
        mistake: |
          Se terminer par 7 ne rend pas divisible par 7. Le nombre 47 est premier.
      - choice: $53$
        mistake: |
          53 se termine par 3, mais la somme de ses chiffres est 8. Il est premier.
      - choice: $59$
        mistake: |
          59 se termine par 9, mais n'est divisible ni par 9 ni par 3. Il est premier.
    explanation: |
      La somme des chiffres de 57 est 12. Il est donc divisible par 3 : $57 = 3 \times 19$.
    check:
      test: \gcd(X ; 210) > 1
  - id: decomposer-soixante
    section: arbre
    prompt: |
      Quelle est la décomposition de 60 en produit de facteurs premiers ?
    right: $2 \times 2 \times 3 \times 5$
    wrong:
      - choice: $3 \times 4 \times 5$
        mistake: |
          Tu as arrêté la décomposition trop tôt : 4 n'est pas premier.
      - choice: $2 \times 3 \times 5$
        mistake: |
          Tu n'as écrit le facteur 2 qu'une fois : ce produit vaut 30. Il le faut deux fois.
      - choice: $1 \times 2 \times 2 \times 3 \times 5$
        mistake: |
          Tu as compté 1 parmi les nombres premiers. Il n'en est pas un, et ne figure jamais dans une décomposition.
    explanation: |
      60, c'est 6 fois 10. Or $6 = 2 \times 3$ et $10 = 2 \times 5$. On réunit ces quatre facteurs premiers.
    check:
      value: 60
      form: primes
  - id: sommet-arbre
    section: arbre
    prompt: |
      Les branches de cet arbre de décomposition se terminent par 2, 7, 3 et 3. Quel nombre est au sommet ?
    figure: arbre-mystere
    right: $126$
    wrong:
      - choice: $15$
        mistake: |
          Tu as additionné les facteurs. Une décomposition est un produit.
      - choice: $42$
        mistake: |
          Tu n'as compté qu'un facteur 3, alors qu'il y en a deux.
      - choice: $84$
        mistake: |
          Tu as remplacé $3 \times 3$ par 6. Ce produit vaut 9.
    explanation: |
      On remonte en multipliant. À gauche, on trouve 14. À droite, on trouve 9. Au sommet, $14 \times 9 = 126$.
    check: 2 \times 7 \times 3 \times 3
  - id: lire-diviseur
    section: partage
    prompt: |
      On sait que $330 = 2 \times 3 \times 5 \times 11$. Lequel de ces nombres est un diviseur de 330 ?
    right: $55$
    wrong:
      - choice: $4$
        mistake: |
          Tu as utilisé deux fois le facteur 2. Il n'y en a qu'un.
      - choice: $16$
        mistake: |
          Tu as additionné 5 et 11. Pour obtenir un diviseur, on multiplie des facteurs.
      - choice: $660$
        mistake: |
          Tu as confondu multiple et diviseur. 660 est le double de 330.
    explanation: |
      Les facteurs 5 et 11 sont dans la décomposition. Leur produit, 55, est donc un diviseur de 330.
    check:
      test: 330 \bmod X = 0
  - id: simplifier-fraction
    section: simplifier
    prompt: |
      Simplifie le plus possible la fraction $\frac{30}{42}$.
    right: $\frac{5}{7}$
    wrong:
      - choice: $\frac{15}{21}$
        mistake: |
          Tu as simplifié par 2, mais il reste un facteur commun : 3.
      - choice: $\frac{10}{14}$
        mistake: |
          Tu as simplifié par 3. On peut encore simplifier par 2.
      - choice: $\frac{5}{6}$
        mistake: |
          Tu as divisé 30 par 6 et 42 par 7. Il faut diviser par le même nombre.
    explanation: |
      $30 = 2 \times 3 \times 5$. De même, $42 = 2 \times 3 \times 7$. On simplifie par 2 et par 3 : il reste $\frac{5}{7}$.
    check:
      value: \frac{30}{42}
      form: irreducible
  - id: fraction-egale
    section: fractions-egales
    prompt: |
      Laquelle de ces fractions est égale à $\frac{22}{55}$ ?
    right: $\frac{14}{35}$
    wrong:
      - choice: $\frac{25}{58}$
        mistake: |
          Tu as ajouté 3 en haut et en bas, ce qui change la valeur. Il faut multiplier ou diviser par un même nombre.
      - choice: $\frac{11}{55}$
        mistake: |
          Seul le numérateur a été divisé par 2 : cette fraction est deux fois plus petite.
      - choice: $\frac{35}{14}$
        mistake: |
          Cette fraction vaut $\frac{5}{2}$ : le numérateur et le dénominateur sont échangés.
    explanation: |
      En simplifiant par 11, on obtient $\frac{2}{5}$. En simplifiant $\frac{14}{35}$ par 7, on obtient aussi $\frac{2}{5}$.
    check: \frac{22}{55}
  - id: sachets
    section: partage
    prompt: |
      Nina répartit 28 caramels et 42 nougats dans des sachets identiques, sans aucun reste. Combien de sachets peut-elle faire au maximum ?
    right: $14$
    wrong:
      - choice: $7$
        mistake: |
          Tu n'as gardé que le facteur commun 7. Les deux nombres ont aussi le facteur 2 en commun.
      - choice: $28$
        mistake: |
          Tu as mis un caramel par sachet. Mais 28 ne divise pas 42 : il resterait des nougats.
      - choice: $84$
        mistake: |
          Tu as cherché un multiple des deux nombres. Pour partager, on cherche un diviseur.
    explanation: |
      Le nombre de sachets divise 28 et 42. Leurs facteurs premiers communs sont 2 et 7. Nina peut faire $2 \times 7 = 14$ sachets.
    check: \gcd(28 ; 42)
