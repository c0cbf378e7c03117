calculator: false
questions:
  - id: produit-repete
    section: puissance
    prompt: |
      Comment écrit-on le produit de quatre facteurs tous égaux à 7 ?
    right: $7^4$
    wrong:
      - choice: $4^7$
        mistake: |
          Ce serait sept facteurs égaux à 4. L'exposant est le nombre de facteurs.
      - choice: $7 \times 4$
        mistake: |
          C'est la somme de quatre termes égaux à 7, pas leur produit.
      - choice: $7^3$
        mistake: |
          Tu as compté les trois signes de multiplication. Il faut compter les facteurs.
    explanation: |
      Le facteur répété est 7. Il apparaît quatre fois, donc l'exposant est 4. On écrit $7^4$.
    check: 7 \times 7 \times 7 \times 7
  - id: deux-puissance-six
    section: puissance
    prompt: |
      Combien vaut $2^6$ ?
    right: $64$
    wrong:
      - choice: $12$
        mistake: |
          Tu as multiplié 2 par 6. Il faut multiplier six facteurs égaux à 2.
      - choice: $36$
        mistake: |
          Tu as calculé $6^2$ : le nombre et l'exposant sont échangés.
      - choice: $128$
        mistake: |
          Tu as doublé une fois de trop. Le 2 de départ compte déjà comme un facteur.
    explanation: |
      On multiplie six facteurs égaux à 2. On obtient successivement 2, 4, 8, 16, 32, puis 64.
    check: 2^6
  - id: exposant-negatif
    section: puissances-de-dix
    prompt: |
      Quelle est l'écriture décimale de $10^{-3}$ ?
    right: $0,001$
    wrong:
      - choice: $-1000$
        mistake: |
          Le signe moins de l'exposant indique un inverse, pas un nombre négatif.
      - choice: $-30$
        mistake: |
          Tu as multiplié 10 par l'exposant. Une puissance de 10 est toujours positive.
      - choice: $0,0001$
        mistake: |
          Tu as mis trois zéros après la virgule. C'est le 1 qui doit être au troisième rang.
    explanation: |
      $10^{-3}$ est l'inverse du nombre mille, c'est-à-dire un millième. Le 1 est au troisième rang après la virgule.
    check: 10^{-3}
  - id: cube-negatif
    section: priorites
    prompt: |
      Calcule le cube du nombre $-3$.
    right: $-27$
    wrong:
      - choice: $27$
        mistake: |
          Tu as perdu le signe moins : avec trois facteurs négatifs, le produit est négatif.
      - choice: $-9$
        mistake: |
          Tu as calculé le triple de $-3$, et non son cube.
      - choice: $9$
        mistake: |
          C'est le carré de $-3$. Pour le cube, il faut un troisième facteur.
    explanation: |
      On multiplie trois facteurs égaux à $-3$. Les deux premiers donnent 9. Avec le troisième, on obtient $-27$.
    check: (-3)^3
  - id: vers-decimal
    section: ecriture-decimale
    prompt: |
      À quel nombre est égal $4,7 \times 10^3$ ?
    right: $4700$
    wrong:
      - choice: $47000$
        mistake: |
          Tu as écrit trois zéros après 47. Le 4 doit devenir le chiffre des milliers.
      - choice: $141$
        mistake: |
          Tu as multiplié par 30. Or $10^3$ vaut 1 000.
      - choice: $0,0047$
        mistake: |
          Tu as divisé par 1 000. L'exposant est positif : il faut multiplier.
    explanation: |
      On multiplie par mille. Le 4, chiffre des unités, devient le chiffre des milliers. On obtient 4 700.
    check: 4,7 \times 10^3
  - id: prefixe-mega
    section: prefixes
    prompt: |
      Une éolienne a une puissance de 3 mégawatts. Combien cela fait-il de watts ?
    right: $3 \times 10^6$
    wrong:
      - choice: $3 \times 10^3$
        mistake: |
          Ce sont 3 kilowatts. Méga est mille fois plus grand que kilo.
      - choice: $3 \times 10^9$
        mistake: |
          Ce sont 3 gigawatts : giga correspond à un milliard.
      - choice: $3 \times 10^{-6}$
        mistake: |
          Tu as confondu méga, un million, avec micro, un millionième.
    explanation: |
      Le préfixe méga multiplie l'unité par un million. Trois mégawatts font donc trois millions de watts, soit $3 \times 10^6$ watts.
    check: 3 \times 1000000
  - id: grand-nombre
    section: notation-scientifique
    prompt: |
      Un stade accueille 68 000 personnes. Quelle est la notation scientifique de ce nombre ?
    right: $6,8 \times 10^4$
    wrong:
      - choice: $68 \times 10^3$
        mistake: |
          La valeur est bonne, mais 68 dépasse 10 : il faut un seul chiffre avant la virgule.
      - choice: $0,68 \times 10^5$
        mistake: |
          La valeur est bonne, mais le chiffre avant la virgule ne doit pas être 0.
      - choice: $6,8 \times 10^3$
        mistake: |
          Tu as compté les trois zéros. Ce nombre vaut seulement 6 800.
    explanation: |
      On place la virgule après le 6. C'est le chiffre des dizaines de milliers, donc l'exposant est 4. On écrit $6,8 \times 10^4$.
    check:
      value: 68000
      form: scientific
  - id: petit-nombre
    section: ecrire
    prompt: |
      Écris 29 millièmes, c'est-à-dire $0,029$, en notation scientifique.
    right: $2,9 \times 10^{-2}$
    wrong:
      - choice: $29 \times 10^{-3}$
        mistake: |
          C'est bien 29 millièmes, mais le premier facteur doit être inférieur à 10.
      - choice: $2,9 \times 10^2$
        mistake: |
          Tu as oublié le signe de l'exposant : ce nombre vaut 290. Pour un nombre entre 0 et 1, l'exposant est négatif.
      - choice: $2,9 \times 10^{-3}$
        mistake: |
          Tu as compté tous les chiffres après la virgule. Seul le rang du 2 donne l'exposant.
    explanation: |
      Le premier chiffre non nul est 2, au deuxième rang après la virgule. L'exposant est donc $-2$. On écrit $2,9 \times 10^{-2}$.
    check:
      value: 0,029
      form: scientific
  - id: plus-grand
    section: comparer
    prompt: |
      Ces quatre nombres sont en notation scientifique. Lequel est le plus grand ?
    right: $2,1 \times 10^4$
    wrong:
      - choice: $9,8 \times 10^3$
        mistake: |
          Tu as choisi le plus grand premier facteur. Il faut d'abord comparer les exposants.
      - choice: $5 \times 10^{-7}$
        mistake: |
          Tu as comparé les exposants sans leur signe. Avec $-7$, ce nombre est minuscule.
      - choice: $2,05 \times 10^4$
        mistake: |
          Tu as comparé 5 et 1 après la virgule. Or 2,05 est plus petit que 2,10.
    explanation: |
      On cherche le plus grand exposant : c'est 4. Pour départager les deux nombres restants, on remarque que 2,1 dépasse 2,05.
    check:
      pick: largest
  - id: ordre-population
    section: ordre-de-grandeur
    prompt: |
      Une ville compte 98 500 habitants. Quelle puissance de 10 est la plus proche de ce nombre ?
    right: $10^5$
    wrong:
      - choice: $10^4$
        mistake: |
          Tu as gardé l'exposant de $9,85 \times 10^4$. Or 9,85 est presque égal à 10.
      - choice: $10^6$
        mistake: |
          Tu as compté les six chiffres de 100 000. L'exposant compte ses zéros : il y en a cinq.
      - choice: $10^2$
        mistake: |
          Tu as compté les deux zéros de 98 500. Or $10^2$ ne vaut que 100.
    explanation: |
      98 500 vaut presque cent mille, qui s'écrit avec un 1 suivi de cinq zéros. L'ordre de grandeur est $10^5$.
    check:
      test: 98500 \div 2 < X \land X < 98500 \times 2
