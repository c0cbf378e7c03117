calculator: false
questions:
  - id: dividende
    section: multiple-diviseur
    points: 1.5
    prompt: |
      Un fleuriste fait 14 bouquets de 12 roses. Il lui reste le plus grand nombre possible de roses sans pouvoir faire un autre bouquet. Combien avait-il de roses ?
    right: $179$
    wrong:
      - choice: $180$
        mistake: |
          Tu as pris un reste de 12. Avec 12 roses, il pourrait faire un quinzième bouquet.
      - choice: $168$
        mistake: |
          Tu as oublié les roses qui restent.
      - choice: $181$
        mistake: |
          Tu as pris un reste de 13, juste sous 14. Il doit être plus petit que 12, la taille d'un bouquet.
    explanation: |
      Le plus grand reste possible est 11. Il avait $12 \times 14 + 11 = 179$ roses.
    check:
      python: print(max(n for n in range(300) if n // 12 == 14))
  - id: chiffre-manquant
    section: criteres
    points: 1.5
    prompt: |
      Un nombre de quatre chiffres commence par 457. Quel doit être son chiffre des unités pour qu'il soit divisible par 9 ?
    right: $2$
    wrong:
      - choice: $9$
        mistake: |
          Tu as voulu finir par un 9. Ce n'est pas le dernier chiffre qui compte, mais la somme, qui vaudrait 25.
      - choice: $5$
        mistake: |
          Tu as utilisé le critère de 3. La somme vaudrait 21 : le nombre serait divisible par 3, mais pas par 9.
      - choice: $0$
        mistake: |
          Tu as utilisé le critère de 10. La somme resterait 16.
    explanation: |
      $4 + 5 + 7 = 16$. Il manque 2 pour atteindre 18, le multiple de 9 suivant.
    check:
      test: (4570 + X) \bmod 9 = 0
  - id: collection
    section: tester
    points: 2
    prompt: |
      Hugo peut ranger toutes ses cartes par paquets de 3, ou par paquets de 5, mais pas par paquets de 2 ni de 9. Combien peut-il en avoir ?
    right: $285$
    wrong:
      - choice: $315$
        mistake: |
          La somme de ses chiffres est 9 : il pourrait faire des paquets de 9.
      - choice: $240$
        mistake: |
          Ce nombre est pair : il pourrait faire des paquets de 2.
      - choice: $235$
        mistake: |
          Il contient un 3, mais la somme de ses chiffres est 10.
    explanation: |
      Le nombre 285 se termine par 5, donc il est impair et divisible par 5. La somme de ses chiffres, 15, est divisible par 3, mais pas par 9.
    check:
      test: X \bmod 15 = 0 \land X \bmod 2 > 0 \land X \bmod 9 > 0
  - id: rectangles-possibles
    section: tous-les-diviseurs
    points: 2
    prompt: |
      Avec 36 carreaux, tous utilisés, combien de rectangles pleins différents peut-on former ? Un carré compte comme un rectangle, et un rectangle tourné reste le même.
    right: $5$
    wrong:
      - choice: $9$
        mistake: |
          C'est le nombre de diviseurs de 36. Deux diviseurs associés donnent un seul rectangle.
      - choice: $4$
        mistake: |
          Tu as oublié le carré, ou le rectangle d'une seule rangée.
      - choice: $6$
        mistake: |
          Tu as sans doute compté deux fois le même rectangle, ou cru que 5 divise 36.
    explanation: |
      Ce sont $1 \times 36$, $2 \times 18$, $3 \times 12$, $4 \times 9$ et $6 \times 6$.
    check:
      python: print(sum(a * b == 36 for a in range(1, 37) for b in range(a, 37)))
  - id: collier
    section: multiple-diviseur
    points: 2
    prompt: |
      Un collier répète toujours le même motif de 6 perles, dont une seule est dorée : la quatrième. Laquelle de ces positions est celle d'une perle dorée ?
    right: $100$
    wrong:
      - choice: $96$
        mistake: |
          C'est un multiple de 6 : cette perle termine un motif.
      - choice: $104$
        mistake: |
          Tu as regardé le dernier chiffre au lieu du reste. Ce nombre finit par 4, mais $104 = 6 \times 17 + 2$.
      - choice: $80$
        mistake: |
          C'est un multiple de 4, mais les perles dorées reviennent toutes les 6 perles.
    explanation: |
      $100 = 6 \times 16 + 4$ : après 16 motifs complets, c'est la quatrième perle.
    check:
      test: X \bmod 6 = 4
  - id: expression
    section: priorites
    points: 2
    prompt: |
      Combien vaut $3 \times 2^3 + (12 - 3)^2$ ?
    right: $105$
    wrong:
      - choice: $297$
        mistake: |
          Tu as élevé $3 \times 2$ au cube. L'exposant ne porte que sur 2.
      - choice: $159$
        mistake: |
          Tu as calculé $12^2 - 3^2$, au lieu d'effectuer d'abord la parenthèse.
      - choice: $36$
        mistake: |
          Tu as multiplié par les exposants : $18 + 18$.
    explanation: |
      $3 \times 8 + 9^2 = 24 + 81 = 105$.
    check: 3 \times 2^3 + (12 - 3)^2
  - id: cadre
    section: carre
    points: 2
    prompt: |
      Un cadre est limité par deux carrés. Quelle est l'aire de la partie colorée ?
    figure: cadre
    right: 57 cm²
    wrong:
      - choice: 9 cm²
        mistake: |
          Tu as soustrait les côtés, puis élevé au carré. Ce sont les aires qu'il faut soustraire.
      - choice: 6 cm²
        mistake: |
          Tu as pris les doubles de 11 et de 8, au lieu de leurs carrés.
      - choice: 185 cm²
        mistake: |
          Tu as ajouté l'aire du trou, au lieu de la retirer.
    explanation: |
      $11^2 - 8^2 = 121 - 64 = 57$.
    check: 11 \times 11 - 8 \times 8
  - id: completer-cube
    section: cube
    points: 2.5
    prompt: |
      Sacha a 150 petits cubes identiques. Il construit le plus grand cube plein possible. Combien de petits cubes lui reste-t-il ?
    right: $25$
    wrong:
      - choice: $6$
        mistake: |
          Tu as construit un carré de côté 12, et non un cube.
      - choice: $0$
        mistake: |
          Tu as pris $50^3$ pour $50 \times 3$. Un cube d'arête 50 demande 125 000 petits cubes !
      - choice: $86$
        mistake: |
          Tu as construit un cube d'arête 4, mais il y a de quoi faire plus grand.
    explanation: |
      $5^3 = 125$ convient, et $6^3 = 216$ est trop grand. Il reste $150 - 125 = 25$ petits cubes.
    check:
      python: print(150 - max(n ** 3 for n in range(10) if n ** 3 <= 150))
  - id: agrandir-carre
    section: dallage
    points: 2
    prompt: |
      Une mosaïque carrée compte 81 carreaux. On l'entoure d'une rangée de carreaux identiques, pour former un carré plus grand. Combien de carreaux ajoute-t-on ?
    right: $40$
    wrong:
      - choice: $36$
        mistake: |
          Tu as bordé les quatre côtés, en oubliant les quatre coins.
      - choice: $19$
        mistake: |
          Tu n'as allongé le côté que d'un carreau. Il en gagne un à chaque bout et passe à 11.
      - choice: $121$
        mistake: |
          C'est le nombre total de carreaux du grand carré.
    explanation: |
      Comme $81 = 9^2$, le côté passe de 9 à 11 carreaux. On en ajoute $121 - 81 = 40$.
    check: (\sqrt{81} + 2)^2 - 81
  - id: nombre-mystere
    section: tester
    points: 2.5
    prompt: |
      Je suis le carré d'un entier. Je suis compris entre 50 et 150, je suis pair, et je suis divisible par 3. Qui suis-je ?
    right: $144$
    wrong:
      - choice: $81$
        mistake: |
          C'est un carré divisible par 3, mais il est impair.
      - choice: $100$
        mistake: |
          C'est un carré pair, mais la somme de ses chiffres est 1.
      - choice: $72$
        mistake: |
          C'est le double de 36, mais il tombe entre les carrés 64 et 81.
    explanation: |
      Les carrés entre 50 et 150 sont 64, 81, 100, 121 et 144. Seul 144 est à la fois pair et divisible par 3.
    check:
      python: print(*[n * n for n in range(20) if 50 < n * n < 150 and n * n % 6 == 0])
