calculator: false
questions:
  - id: reste
    section: division-euclidienne
    prompt: |
      On sait que $100 = 7 \times 13 + 9$. Quel est le reste de la division euclidienne de 100 par 7 ?
    right: $2$
    wrong:
      - choice: $9$
        mistake: |
          Tu as recopié le 9 de l'égalité, mais un reste est plus petit que le diviseur. Dans 9, il y a encore une fois 7.
      - choice: $14$
        mistake: |
          C'est le quotient de cette division.
      - choice: $13$
        mistake: |
          C'est le quotient que l'égalité suggère, et il est trop petit d'une unité.
    explanation: |
      Comme $9 = 7 + 2$, on a $100 = 7 \times 14 + 2$, avec $2 < 7$.
    check: 100 \bmod 7
  - id: par-neuf
    section: criteres
    prompt: |
      Lequel de ces nombres est divisible par 9 ?
    right: $5 274$
    wrong:
      - choice: $2 319$
        mistake: |
          Tu as regardé le dernier chiffre. C'est la somme des chiffres qui compte, et elle vaut 15.
      - choice: $4 062$
        mistake: |
          La somme de ses chiffres, 12, est un multiple de 3, mais pas de 9.
      - choice: $9 091$
        mistake: |
          Il contient des 9, mais la somme de ses chiffres est 19.
    explanation: |
      $5 + 2 + 7 + 4 = 18$, et 18 est un multiple de 9.
    check:
      test: X \bmod 9 = 0
  - id: lequel-premier
    section: premiers
    prompt: |
      Lequel de ces nombres est premier ?
    right: $53$
    wrong:
      - choice: $57$
        mistake: |
          Tu as oublié de tester 3. La somme de ses chiffres est 12 : $57 = 3 \times 19$.
      - choice: $77$
        mistake: |
          Il n'est divisible ni par 2, ni par 3, ni par 5, mais $77 = 7 \times 11$.
      - choice: $1$
        mistake: |
          Il n'a qu'un diviseur, alors qu'un nombre premier en a exactement deux.
    explanation: |
      Le nombre 53 n'est divisible ni par 2, ni par 3, ni par 5, ni par 7. Inutile d'aller plus loin, car $11 \times 11$ dépasse 53.
    check:
      test: \isprime(X)
  - id: decomposition
    section: decomposer
    prompt: |
      Quelle est la décomposition de 180 en produit de facteurs premiers ?
    right: $2^2 \times 3^2 \times 5$
    wrong:
      - choice: $2^2 \times 5 \times 9$
        mistake: |
          Tu as laissé le facteur 9, qui n'est pas premier. Écris-le $3^2$.
      - choice: $2 \times 3^2 \times 10$
        mistake: |
          Ta décomposition n'est pas finie. Le facteur 10 se décompose encore en $2 \times 5$.
      - choice: $2^3 \times 3^2 \times 5$
        mistake: |
          Il y a un facteur 2 de trop : ce produit vaut 360.
    explanation: |
      $180 = 18 \times 10 = 2 \times 3 \times 3 \times 2 \times 5$.
    check:
      value: '180'
      form: primes
  - id: lire-diviseur
    section: premiers
    prompt: |
      On donne $N = 2^3 \times 5 \times 7^2$. Lequel de ces nombres est un diviseur de $N$ ?
    right: $28$
    wrong:
      - choice: $16$
        mistake: |
          Il faudrait quatre facteurs 2, et $N$ n'en a que trois.
      - choice: $21$
        mistake: |
          Tu as pris l'exposant de $2^3$ pour un facteur. Il n'y a pas de facteur 3 dans $N$.
      - choice: $25$
        mistake: |
          Il faudrait deux facteurs 5, et $N$ n'en a qu'un.
    explanation: |
      $28 = 2 \times 2 \times 7$, et tous ces facteurs se trouvent dans $N$.
    check:
      test: (2^3 \times 5 \times 7^2) \bmod X = 0
  - id: simplifier
    section: irreductible
    prompt: |
      Quelle est la forme irréductible de $\frac{84}{126}$ ?
    right: $\frac{2}{3}$
    wrong:
      - choice: $\frac{14}{21}$
        mistake: |
          Tu as simplifié par 6, mais il reste le facteur commun 7.
      - choice: $\frac{6}{9}$
        mistake: |
          Tu as simplifié par 14, mais il reste le facteur commun 3.
      - choice: $\frac{1}{3}$
        mistake: |
          Tu as barré les deux facteurs 2 de 84, alors que 126 n'en a qu'un.
    explanation: |
      $$\frac{84}{126} = \frac{2 \times 2 \times 3 \times 7}{2 \times 3 \times 3 \times 7} = \frac{2}{3}$$
    check:
      value: \frac{84}{126}
      form: irreducible
  - id: plus-grand-diviseur
    section: partage
    prompt: |
      On donne $120 = 2^3 \times 3 \times 5$ et $252 = 2^2 \times 3^2 \times 7$. Quel est leur plus grand diviseur commun ?
    right: $12$
    wrong:
      - choice: $6$
        mistake: |
          Tu n'as pris le facteur 2 qu'une fois. Il figure au moins deux fois dans chacun des nombres.
      - choice: $72$
        mistake: |
          Tu as pris les plus grands exposants. Or 72 ne divise ni 120 ni 252.
      - choice: $2 520$
        mistake: |
          C'est leur plus petit multiple commun. Un diviseur de 120 ne dépasse pas 120.
    explanation: |
      Les deux nombres ont en commun deux facteurs 2 et un facteur 3 : $2^2 \times 3 = 12$.
    check: \gcd(120 ; 252)
  - id: phares
    section: rendez-vous
    prompt: |
      Un phare émet un éclat toutes les 10 s, un autre toutes les 25 s. Ils viennent de briller ensemble. Dans combien de temps recommenceront-ils pour la première fois ?
    right: 50 s
    wrong:
      - choice: 5 s
        mistake: |
          C'est un diviseur commun. Au bout de 5 s, aucun phare n'a brillé de nouveau.
      - choice: 250 s
        mistake: |
          Tu as multiplié 10 par 25. Ils brilleront bien ensemble à ce moment-là, mais ce sera la cinquième fois.
      - choice: 35 s
        mistake: |
          Tu as additionné les durées : 35 n'est un multiple ni de 10 ni de 25.
    explanation: |
      Le second phare brille à 25 s, puis à 50 s, qui est aussi un multiple de 10.
    check: \lcm(10 ; 25)
  - id: rubans
    section: diviseur-ou-multiple
    prompt: |
      On découpe deux rubans, de 72 cm et de 48 cm, en morceaux tous de même longueur, sans chute. Quelle est la plus grande longueur possible pour un morceau ?
    right: 24 cm
    wrong:
      - choice: 144 cm
        mistake: |
          C'est un multiple commun : un morceau ne peut pas être plus long que les rubans.
      - choice: 12 cm
        mistake: |
          Cette longueur convient, mais on peut la doubler.
      - choice: 36 cm
        mistake: |
          Elle convient pour le premier ruban, mais laisse une chute dans le second.
    explanation: |
      $72 = 2^3 \times 3^2$ et $48 = 2^4 \times 3$. Leur plus grand diviseur commun est $2^3 \times 3 = 24$.
    check: \gcd(72 ; 48)
  - id: sachets
    section: partage
    prompt: |
      Avec 60 caramels et 105 nougats, un confiseur prépare le plus possible de sachets identiques, sans reste. Combien de nougats met-il dans chaque sachet ?
    right: $7$
    wrong:
      - choice: $15$
        mistake: |
          C'est le nombre de sachets. Il reste à y répartir les nougats.
      - choice: $4$
        mistake: |
          C'est le nombre de caramels dans un sachet.
      - choice: $21$
        mistake: |
          Tu as fait 5 sachets, alors qu'on peut en faire trois fois plus.
    explanation: |
      $60 = 2^2 \times 3 \times 5$ et $105 = 3 \times 5 \times 7$. Il fait $3 \times 5 = 15$ sachets, avec $105 \div 15 = 7$ nougats dans chacun.
    check: \frac{105}{\gcd(60 ; 105)}
