calculator: false
questions:
  - id: chiffre-dixiemes
    section: rangs
    prompt: |
      Quel est le chiffre des dixièmes du nombre 174,92 ?
    right: $9$
    wrong:
      - choice: $7$
        mistake: |
          Tu as confondu dizaines et dixièmes. Les dixièmes sont après la virgule.
      - choice: $2$
        mistake: |
          Tu as pris le chiffre des centièmes. Les dixièmes viennent tout de suite après la virgule.
      - choice: $4$
        mistake: |
          Tu as regardé du mauvais côté de la virgule : 4 est le chiffre des unités.
    explanation: |
      Le chiffre des dixièmes est le premier chiffre après la virgule. Ici, c'est 9.
    check: \lfloor 174,92 \times 10 \rfloor \bmod 10
  - id: en-chiffres
    section: grands-nombres
    prompt: |
      Comment s'écrit en chiffres le nombre « trois millions vingt mille cinq » ?
    right: 3 020 005
    wrong:
      - choice: 3 200 005
        mistake: |
          Tu as écrit deux cent mille. Pour vingt mille, la classe des milliers contient 020.
      - choice: 320 005
        mistake: |
          Il manque un zéro devant 20 : sans lui, le 3 n'est plus dans la classe des millions.
      - choice: 3 020 500
        mistake: |
          Tu as écrit cinq cents à la fin. Pour cinq, la dernière classe contient 005.
    explanation: |
      Après les 3 millions, chaque classe a trois chiffres : zéro, deux, zéro pour les milliers, puis zéro, zéro, cinq pour les unités.
    check: 3 \times 1000000 + 20 \times 1000 + 5
  - id: centiemes-en-decimal
    section: dixiemes-centiemes
    prompt: |
      Quelle est l'écriture décimale de huit centièmes ?
    right: $0,08$
    wrong:
      - choice: $0,8$
        mistake: |
          Ce sont huit dixièmes. Les centièmes sont un rang plus à droite.
      - choice: $800$
        mistake: |
          Ce sont huit centaines. Un centième est bien plus petit qu'une unité.
      - choice: $0,008$
        mistake: |
          Tu as mis deux zéros après la virgule : le 8 se retrouve aux millièmes.
    explanation: |
      Les centièmes sont au deuxième rang après la virgule. Il n'y a ni unité ni dixième : on écrit 0,08.
    check: \frac{8}{100}
  - id: abscisse-k
    section: demi-droite
    prompt: |
      Quelle est l'abscisse du point K sur ce morceau de demi-droite graduée ?
    figure: point-k
    right: $4,7$
    wrong:
      - choice: $4,8$
        mistake: |
          Tu as compté aussi le trait du 4. Compte les intervalles, pas les traits.
      - choice: $5,3$
        mistake: |
          Tu as ajouté les dixièmes au lieu de les retirer. K est 3 dixièmes avant 5, et non après : son abscisse est inférieure à 5.
      - choice: $4,07$
        mistake: |
          Tu as compté en centièmes. L'unité est partagée en 10 : les intervalles sont des dixièmes.
    explanation: |
      De 4 à 5, il y a dix intervalles : chacun vaut un dixième. K est 7 dixièmes après 4, donc son abscisse est 4,7.
    unchecked: read on the figure
  - id: fraction-decimale
    section: ecritures
    prompt: |
      Quelle fraction décimale est égale à 2,45 ?
    right: $\frac{245}{100}$
    wrong:
      - choice: $\frac{245}{10}$
        mistake: |
          Tu as compté en dixièmes. Dans 2,45, le dernier chiffre est au rang des centièmes.
      - choice: $\frac{245}{1000}$
        mistake: |
          Tu as compté les trois chiffres du nombre. Il n'y en a que deux après la virgule.
      - choice: $\frac{45}{100}$
        mistake: |
          Tu as oublié les 2 unités, qui valent 200 centièmes.
    explanation: |
      Deux unités font 200 centièmes. Avec 45 centièmes de plus, on obtient 245 centièmes.
    check: 2 + \frac{4}{10} + \frac{5}{100}
  - id: le-plus-grand
    section: comparer
    prompt: |
      Lequel de ces nombres est le plus grand ?
    right: $5,6$
    wrong:
      - choice: $5,487$
        mistake: |
          Tu as choisi le nombre le plus long. Compare plutôt les chiffres des dixièmes.
      - choice: $5,59$
        mistake: |
          Tu as comparé 59 et 6. Or 6 dixièmes font 60 centièmes, et 60 dépasse 59.
      - choice: $5,09$
        mistake: |
          Le 9 est un grand chiffre, mais il est aux centièmes. Compare d'abord les dixièmes.
    explanation: |
      Les parties entières sont égales, donc on compare les chiffres des dixièmes. Le plus grand est 6 : c'est 5,6 qui l'emporte.
    check:
      pick: largest
  - id: nombre-mixte
    section: ecritures
    prompt: |
      Quelle est l'écriture décimale de $7 + \frac{31}{1000}$ ?
    right: $7,031$
    wrong:
      - choice: $7,31$
        mistake: |
          Tu as écrit 31 centièmes. Le 1 doit arriver au troisième rang après la virgule.
      - choice: $0,038$
        mistake: |
          Tu as ajouté 7 et 31. Mais 7 compte des unités, pas des millièmes.
      - choice: $7,0031$
        mistake: |
          C'est le 3 que tu as placé aux millièmes. Il faut y placer le dernier chiffre, le 1.
    explanation: |
      Les millièmes sont au troisième rang après la virgule, donc 31 millièmes font 0,031. Avec les 7 unités, on obtient 7,031.
    check: 7 + \frac{31}{1000}
  - id: entre-deux
    section: encadrer-intercaler
    prompt: |
      Quel nombre peut-on intercaler entre 9,3 et 9,4 ?
    right: $9,36$
    wrong:
      - choice: C'est impossible
        mistake: |
          Aucun dixième ne se glisse entre les deux, mais tu peux utiliser les centièmes.
      - choice: $9,035$
        mistake: |
          Tu as glissé un zéro avant le 3. Avec 0 dixième, ce nombre est plus petit que 9,3.
      - choice: $9,41$
        mistake: |
          Tu as prolongé le plus grand des deux nombres : 9,41 dépasse 9,4 d'un centième.
    explanation: |
      Après les 9 unités, il faut plus de 30 centièmes, mais moins de 40 centièmes. Le nombre 9,36 convient.
    check:
      test: 9,3 < X \land X < 9,4
  - id: arrondi-dixieme
    section: arrondir
    prompt: |
      Quel est l'arrondi au dixième de 23,58 ?
    right: $23,6$
    wrong:
      - choice: $23,5$
        mistake: |
          Tu as seulement effacé le 8. Or 23,58 est plus proche de 23,6 que de 23,5.
      - choice: $24$
        mistake: |
          C'est l'arrondi à l'unité. Il faut garder un chiffre après la virgule.
      - choice: $20$
        mistake: |
          Tu as arrondi à la dizaine, et non au dixième.
    explanation: |
      Le nombre est entre 23,5 et 23,6. Son chiffre des centièmes est 8, donc on prend le plus grand : 23,6.
    check:
      value: 23,58
      round: 1
  - id: ordre-croissant
    section: ranger
    prompt: |
      Quel rangement dans l'ordre croissant est correct ?
    right: $0,409 < 0,45 < 0,5$
    wrong:
      - choice: $0,5 < 0,45 < 0,409$
        mistake: |
          Tu as rangé 5, 45 et 409 comme des entiers. Ils ne comptent pas des parts de même taille.
      - choice: $0,45 < 0,409 < 0,5$
        mistake: |
          Tu as comparé 45 et 409 comme des entiers. Après les dixièmes, compare les centièmes : 0,409 en a 0, et 0,45 en a 5.
      - choice: $0,409 < 0,5 < 0,45$
        mistake: |
          Tu as comparé 5 et 45. Mais 5 dixièmes font 50 centièmes.
    explanation: |
      En millièmes, ces nombres valent 409, 450 et 500. Le plus petit est donc 0,409, puis vient 0,45, et enfin 0,5.
    check:
      statement: true
