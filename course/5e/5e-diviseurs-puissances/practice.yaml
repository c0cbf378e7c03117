calculator: false
questions:
  - id: un-multiple
    section: multiple-diviseur
    prompt: |
      Lequel de ces nombres est un multiple de 12 ?
    right: $60$
    wrong:
      - choice: $4$
        mistake: |
          C'est un diviseur de 12. Un multiple de 12 est dans la table de 12.
      - choice: $112$
        mistake: |
          Tu as regardé la fin du nombre. Divise plutôt : $112 = 12 \times 9 + 4$.
      - choice: $30$
        mistake: |
          Il est dans la table de 6, mais tombe entre 24 et 36 dans celle de 12.
    explanation: |
      $60 = 12 \times 5$, donc 60 est un multiple de 12.
    check:
      test: X \bmod 12 = 0
  - id: sept-au-carre
    section: carre
    prompt: |
      Combien vaut $7^2$ ?
    right: $49$
    wrong:
      - choice: $14$
        mistake: |
          Tu as calculé le double de 7.
      - choice: $9$
        mistake: |
          Tu as ajouté l'exposant, qui sert seulement à compter les facteurs.
      - choice: $77$
        mistake: |
          Tu as écrit deux 7 côte à côte. Il faut les multiplier.
    explanation: |
      $7^2 = 7 \times 7 = 49$.
    check: 7 \times 7
  - id: par-trois
    section: criteres
    prompt: |
      Lequel de ces nombres est divisible par 3 ?
    right: $417$
    wrong:
      - choice: $523$
        mistake: |
          Tu as regardé le dernier chiffre. C'est la somme des chiffres qui compte.
      - choice: $316$
        mistake: |
          Tu as regardé le dernier chiffre. C'est la somme des chiffres qui compte.
      - choice: $301$
        mistake: |
          C'est 300 qui est divisible par 3. Pour 301, il reste 1.
    explanation: |
      $4 + 1 + 7 = 12$, et 12 est divisible par 3.
    check:
      test: X \bmod 3 = 0
  - id: deux-au-cube
    section: cube
    prompt: |
      Combien vaut $4^3$ ?
    right: $64$
    wrong:
      - choice: $12$
        mistake: |
          Tu as calculé $4 + 4 + 4$. Les trois 4 se multiplient.
      - choice: $16$
        mistake: |
          C'est le carré de 4 : il manque un facteur.
      - choice: $81$
        mistake: |
          Tu as multiplié quatre fois le nombre 3. C'est 4 que l'on répète : l'exposant 3 compte les facteurs.
    explanation: |
      $4^3 = 4 \times 4 \times 4 = 16 \times 4 = 64$.
    check: 4 \times 4 \times 4
  - id: reste-cartes
    section: multiple-diviseur
    prompt: |
      On distribue 52 cartes à 6 joueurs. Chacun en reçoit le même nombre, le plus grand possible. Combien de cartes reste-t-il ?
    right: $4$
    wrong:
      - choice: $8$
        mistake: |
          C'est le quotient : le nombre de cartes de chaque joueur.
      - choice: $10$
        mistake: |
          Tu as arrêté de distribuer trop tôt. Avec 10 cartes, on peut encore faire un tour.
      - choice: $2$
        mistake: |
          C'est le nombre de cartes qui manquent pour faire un tour de plus.
    explanation: |
      $52 = 6 \times 8 + 4$, et 4 est plus petit que 6.
    check: 52 \bmod 6
  - id: compter-diviseurs
    section: tous-les-diviseurs
    prompt: |
      Combien le nombre 20 a-t-il de diviseurs ?
    right: $6$
    wrong:
      - choice: $4$
        mistake: |
          Tu as sans doute oublié 1 et 20.
      - choice: $3$
        mistake: |
          Tu as compté les trois produits égaux à 20. Chacun donne deux diviseurs.
      - choice: $5$
        mistake: |
          Il t'en manque un. Le nombre 20 est un diviseur de lui-même.
    explanation: |
      On obtient 20 avec $1 \times 20$, $2 \times 10$ et $4 \times 5$ : cela fait six diviseurs.
    check:
      python: print(sum(20 % d == 0 for d in range(1, 21)))
  - id: deux-et-neuf
    section: tester
    prompt: |
      Lequel de ces nombres est divisible à la fois par 2 et par 9 ?
    right: $3 456$
    wrong:
      - choice: $2 709$
        mistake: |
          Il est divisible par 9, mais il est impair.
      - choice: $1 932$
        mistake: |
          La somme de ses chiffres est 15 : il est divisible par 3, pas par 9.
      - choice: $2 990$
        mistake: |
          Il est pair, mais la somme de ses chiffres est 20.
    explanation: |
      Il se termine par 6, et la somme de ses chiffres est $3 + 4 + 5 + 6 = 18$.
    check:
      test: X \bmod 18 = 0
  - id: cote-du-carre
    section: dallage
    prompt: |
      Un carré a une aire de 144 cm². Combien mesure son côté ?
    right: 12 cm
    wrong:
      - choice: 72 cm
        mistake: |
          Tu as pris la moitié. On cherche le nombre qui, multiplié par lui-même, donne 144.
      - choice: 36 cm
        mistake: |
          Tu as divisé par 4, comme si 144 était le périmètre.
      - choice: 14 cm
        mistake: |
          Tu as pris les deux premiers chiffres de 144. Or $14 \times 14 = 196$.
    explanation: |
      $12^2 = 144$, donc le côté mesure 12 cm.
    check:
      test: X^2 = 144
  - id: produit-et-carre
    section: priorites
    prompt: |
      Combien vaut $2 \times 5^2$ ?
    right: $50$
    wrong:
      - choice: $100$
        mistake: |
          Tu as multiplié avant d'élever au carré. L'exposant ne porte que sur 5.
      - choice: $20$
        mistake: |
          Tu as remplacé le carré de 5 par son double.
      - choice: $27$
        mistake: |
          Tu as ajouté 2 au carré de 5. Il faut multiplier ce carré par 2.
    explanation: |
      Le carré passe d'abord : $2 \times 25 = 50$.
    check: 2 \times 5 \times 5
  - id: parenthese-au-carre
    section: priorites
    prompt: |
      Combien vaut $10^3 - (4 + 6)^2$ ?
    right: $900$
    wrong:
      - choice: $948$
        mistake: |
          Tu as élevé 4 et 6 au carré séparément. Il faut d'abord calculer la parenthèse.
      - choice: $10$
        mistake: |
          Tu as multiplié par les exposants, et calculé $30 - 20$.
      - choice: $960$
        mistake: |
          Tu n'as élevé que le 6 au carré. L'exposant porte sur toute la parenthèse.
    explanation: |
      $10^3 - 10^2 = 1 000 - 100 = 900$.
    check: 10^3 - (4 + 6)^2
