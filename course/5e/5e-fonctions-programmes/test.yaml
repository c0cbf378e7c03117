calculator: false
questions:
  - id: carte-cantine
    section: en-fonction-de
    points: 1.5
    prompt: |
      Une carte de cantine contient 60 €. Chaque repas en retire 4 €, et chaque fois on prend aussi un goûter à 1 €. Quelle formule donne la somme $s$ qui reste après $n$ repas ?
    right: $s = 60 - 5n$
    wrong:
      - choice: $s = 55n$
        mistake: |
          Tu as calculé $60 - 5$ avant de multiplier par $n$. Les 60 € ne sont versés qu'une fois.
      - choice: $s = 59 - 4n$
        mistake: |
          Tu n'as retiré le goûter qu'une seule fois.
      - choice: $s = 60 - 3n$
        mistake: |
          Tu as ajouté le prix du goûter à la carte, au lieu de le retirer.
    explanation: |
      Chaque passage coûte $4 + 1 = 5$ €. On retire donc $5n$ de 60.
    check: 60 - 4n - n
  - id: formule-du-tableau
    section: tableau
    points: 2
    prompt: |
      Quelle formule convient pour toutes les colonnes de ce tableau ?
      | $x$ | 1 | 2 | 5 |
      | $y$ | 4 | 7 | 16 |
    right: $y = 3x + 1$
    wrong:
      - choice: $y = 4x$
        mistake: |
          Tu n'as testé que la première colonne. Cette formule donne 8 pour la deuxième.
      - choice: $y = x + 3$
        mistake: |
          Tu n'as testé que la première colonne : elle donne 5 pour la deuxième.
      - choice: $y = x^2 + 3$
        mistake: |
          Tu n'as pas testé la troisième colonne : cette formule y donne 28.
    explanation: |
      $3 \times 1 + 1 = 4$, $3 \times 2 + 1 = 7$ et $3 \times 5 + 1 = 16$.
    check:
      test: X(1) = 4 \land X(2) = 7 \land X(5) = 16
  - id: maree
    section: lire
    points: 2
    prompt: |
      Un voilier ne peut entrer au port que s'il y a au moins 4 m d'eau. Entre 0 h et 12 h, pendant combien de temps peut-il entrer ?
    figure: port
    right: 6 h
    wrong:
      - choice: 9 h
        mistake: |
          C'est l'heure à laquelle il ne peut plus entrer, pas la durée.
      - choice: 3 h
        mistake: |
          Tu n'as compté que jusqu'à la marée haute. Il reste assez d'eau pendant une partie de la descente.
      - choice: 4 h
        mistake: |
          Tu as lu la hauteur d'eau comme une durée.
    explanation: |
      De 3 h à 9 h, il y a au moins 4 m d'eau. Cela dure $9 - 3 = 6$ h.
    check: 9 - 3
  - id: aller-retour
    section: interpreter
    points: 2.5
    prompt: |
      Lucie roule sur une route droite. Le graphique donne sa distance à la maison. Combien de kilomètres a-t-elle parcourus en tout ?
    figure: oubli
    right: 10 km
    wrong:
      - choice: 6 km
        mistake: |
          C'est sa distance finale à la maison. Elle a aussi fait un aller-retour.
      - choice: 8 km
        mistake: |
          Tu as oublié le retour : quand la courbe descend, Lucie roule aussi.
      - choice: 50 km
        mistake: |
          Tu as lu la durée du trajet, sur l'axe horizontal.
    explanation: |
      Elle s'éloigne de 2 km, revient chez elle, attend, puis repart à 6 km : $2 + 2 + 6 = 10$.
    check: '|2 - 0| + |0 - 2| + |6 - 0|'
  - id: point-sur-courbe
    section: tracer
    points: 2
    prompt: |
      On représente $y$ en fonction de $x$, avec $y = x^2 + 1$. Lequel de ces points est sur la courbe ?
    right: $(3 ; 10)$
    wrong:
      - choice: $(10 ; 3)$
        mistake: |
          Tu as échangé l'abscisse et l'ordonnée.
      - choice: $(3 ; 7)$
        mistake: |
          Tu as doublé 3, au lieu de l'élever au carré.
      - choice: $(3 ; 16)$
        mistake: |
          Tu as ajouté 1 avant d'élever au carré.
    explanation: |
      Pour $x = 3$, on trouve $y = 3^2 + 1 = 10$.
    check:
      test: X_2 = X_1^2 + 1
  - id: trois-blocs
    section: prevoir
    points: 2
    prompt: |
      Que dit ce programme quand on tape 7 ?
    figure: code-trois-blocs
    right: $45$
    wrong:
      - choice: $19$
        mistake: |
          Tu as calculé $7 + 2 \times 7 - 2$, sans tenir compte des deux blocs intérieurs.
      - choice: $61$
        mistake: |
          Tu as retiré 2 après la multiplication. Cette soustraction est dans un bloc intérieur.
      - choice: $14$
        mistake: |
          Tu as additionné les deux blocs, au lieu de les multiplier.
    explanation: |
      $(7 + 2) \times (7 - 2) = 9 \times 5 = 45$.
    check: (7 + 2) \times (7 - 2)
  - id: nombre-tape
    section: prevoir
    points: 2
    prompt: |
      Ce programme a dit 36. Quel nombre avait-on tapé ?
    figure: code-somme-produit
    right: $7$
    wrong:
      - choice: $123$
        mistake: |
          C'est ce qu'il dit quand on tape 36.
      - choice: $12$
        mistake: |
          Tu as défait la multiplication, mais pas l'addition.
      - choice: $17$
        mistake: |
          Tu as ajouté 5 après la division. Pour remonter le programme, il faut le retirer.
    explanation: |
      On remonte le calcul : $36 \div 3 = 12$, puis $12 - 5 = 7$.
    check:
      solve: (x + 5) \times 3 = 36
  - id: rectangle-code
    section: repeter
    points: 2
    prompt: |
      Quelle longueur totale ce programme trace-t-il ?
    figure: code-rectangle
    right: 265 pas
    wrong:
      - choice: 290 pas
        mistake: |
          Tu as répété le premier déplacement, qui est avant la boucle.
      - choice: 145 pas
        mistake: |
          Tu n'as fait qu'un passage dans la boucle.
      - choice: 625 pas
        mistake: |
          Tu as ajouté les angles. Tourner ne trace rien.
    explanation: |
      Le lutin avance une fois de 25 pas, puis deux fois de $80 + 40$ pas : $25 + 2 \times 120 = 265$.
    check:
      python: print(25 + sum(80 + 40 for turn in range(2)))
  - id: combien-de-fois
    section: repeter
    points: 2
    prompt: |
      Quel nombre faut-il écrire dans la case vide pour que le lutin avance de 200 pas en tout ?
    figure: code-a-regler
    right: $6$
    wrong:
      - choice: $8$
        mistake: |
          Tu as oublié les 50 pas faits après la boucle.
      - choice: $10$
        mistake: |
          Tu as compté 15 pas par passage dans la boucle. Il y en a 25.
      - choice: $150$
        mistake: |
          C'est le nombre de pas à faire dans la boucle, pas le nombre de passages.
    explanation: |
      La boucle doit faire $200 - 50 = 150$ pas, à raison de 25 par passage : $150 \div 25 = 6$.
    check:
      solve: x(15 + 10) + 50 = 200
  - id: deux-tarifs
    section: tableau
    points: 2
    prompt: |
      Au bowling, le tarif A est de 6 € par partie. Le tarif B est de 10 € pour la carte, puis 4 € par partie. À partir de combien de parties le tarif B est-il strictement moins cher ?
    right: $6$
    wrong:
      - choice: $5$
        mistake: |
          Tu as trouvé le moment de l'égalité. Pour 5 parties, les deux tarifs coûtent 30 € : B n'est pas encore moins cher.
      - choice: $1$
        mistake: |
          Tu as comparé 4 € et 6 €, en oubliant la carte.
      - choice: $3$
        mistake: |
          Tu as sans doute divisé 10 par 4. La carte se rembourse grâce aux 2 € économisés par partie.
    explanation: |
      On dresse un tableau de valeurs.
      | Parties | 4 | 5 | 6 |
      | A (€) | 24 | 30 | 36 |
      | B (€) | 26 | 30 | 34 |
    check:
      python: print(min(n for n in range(50) if 10 + 4 * n < 6 * n))
