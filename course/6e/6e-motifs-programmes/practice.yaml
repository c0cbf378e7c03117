calculator: false
questions:
  - id: suivre-programme
    section: programme
    prompt: |
      Choisis le nombre 8. Enlève 3, puis multiplie le résultat par 2. Quel nombre obtiens-tu ?
    right: $10$
    wrong:
      - choice: $13$
        mistake: |
          Tu as multiplié avant d'enlever 3. Les instructions se suivent dans l'ordre.
      - choice: $2$
        mistake: |
          Tu as multiplié 3 par 2. C'est le résultat de la soustraction qu'il faut multiplier.
      - choice: $7$
        mistake: |
          À la fin, tu as ajouté 2 au lieu de multiplier par 2.
    explanation: |
      On suit l'ordre des instructions : $8 - 3 = 5$, puis $5 \times 2 = 10$. On obtient 10.
    check: (8 - 3) \times 2
  - id: lire-schema
    section: schema-en-barres
    prompt: |
      Sur ce schéma, les trois parts marquées d'un point d'interrogation sont égales. Combien vaut une de ces parts ?
    figure: trois-parts
    right: $9$
    wrong:
      - choice: $11$
        mistake: |
          Tu as partagé 33 en trois sans enlever d'abord le morceau qui vaut 6.
      - choice: $27$
        mistake: |
          C'est la valeur des trois parts réunies. Il reste à partager.
      - choice: $13$
        mistake: |
          Tu as ajouté 6 au total, alors qu'il en fait déjà partie.
    explanation: |
      On enlève 6 au total de 33 : il reste 27 pour les trois parts. Une part vaut $27 \div 3 = 9$.
    check:
      solve: 3x + 6 = 33
  - id: etape-suivante
    section: motif
    prompt: |
      Ce motif grandit toujours de la même façon. Combien de carreaux compte l'étape 4 ?
    figure: equerres
    right: 9 carreaux
    wrong:
      - choice: 8 carreaux
        mistake: |
          Tu n'as allongé qu'une branche. Les deux grandissent à chaque étape.
      - choice: 10 carreaux
        mistake: |
          Tu as doublé l'étape 2 : le carreau du coin est alors compté deux fois.
      - choice: 12 carreaux
        mistake: |
          Tu as pris 4 fois l'étape 1. Or on n'ajoute que 2 carreaux par étape.
    explanation: |
      On compte 3 carreaux, puis 5, puis 7. On en ajoute 2 à chaque fois : à l'étape 4, il y en a 9.
    check: 3 + 3 \times 2
  - id: balance-billes
    section: balance
    prompt: |
      Cette balance est en équilibre et les quatre billes sont identiques. Combien pèse une bille ?
    figure: balance-billes
    right: 15 g
    wrong:
      - choice: 20 g
        mistake: |
          Tu as partagé 80 g en quatre, en oubliant la masse de 20 g posée avec les billes.
      - choice: 60 g
        mistake: |
          C'est la masse des quatre billes ensemble.
      - choice: 25 g
        mistake: |
          Tu as ajouté 20 g à droite, au lieu de les enlever des deux côtés.
    explanation: |
      On enlève 20 g de chaque côté : les quatre billes pèsent 60 g. On divise par 4 : une bille pèse 15 g.
    check:
      solve: 4x + 20 = 80
  - id: fois-plus
    section: schema-en-barres
    prompt: |
      Une ferme a 60 volailles, poules et canards. Il y a 4 fois plus de poules que de canards. Combien y a-t-il de canards ?
    right: 12 canards
    wrong:
      - choice: 15 canards
        mistake: |
          Tu as partagé en 4. Avec la part des canards, il y a 5 parts.
      - choice: 48 canards
        mistake: |
          C'est le nombre de poules.
      - choice: 28 canards
        mistake: |
          Tu as compris « 4 poules de plus » au lieu de « 4 fois plus ».
    explanation: |
      Les canards font une part et les poules en font 4. Cela fait 5 parts égales : $60 \div 5 = 12$. Il y a 12 canards.
    check:
      solve: x + 4x = 60
  - id: longueur-boucle
    section: boucle
    prompt: |
      Un lutin exécute ce programme. De combien de pas avance-t-il en tout ?
    figure: script-ligne
    right: 130 pas
    wrong:
      - choice: 50 pas
        mistake: |
          Tu n'as exécuté qu'une fois le bloc placé dans la boucle.
      - choice: 250 pas
        mistake: |
          Tu as répété aussi le dernier bloc, qui est en dehors de la boucle.
      - choice: 100 pas
        mistake: |
          Tu as oublié le bloc placé après la boucle.
    explanation: |
      Dans la boucle, le lutin avance 5 fois de 20 pas, ce qui fait 100 pas. Ensuite, il avance une seule fois de 30 pas. Au total, il avance donc sur 130 pas.
    check: 5 \times 20 + 30
  - id: filles-garcons
    section: total-et-ecart
    prompt: |
      Une classe compte 28 élèves. Il y a 4 filles de plus que de garçons. Combien y a-t-il de garçons ?
    right: 12 garçons
    wrong:
      - choice: 10 garçons
        mistake: |
          Tu as pris la moitié de 28 avant d'enlever 4. Il y aurait alors 18 filles, soit 8 de plus.
      - choice: 16 garçons
        mistake: |
          C'est le nombre de filles, qui sont les plus nombreuses.
      - choice: 24 garçons
        mistake: |
          Tu as seulement enlevé l'écart. Il reste à partager en deux.
    explanation: |
      On enlève d'abord l'écart : $28 - 4 = 24$. Puis on partage en deux parts égales. Il y a 12 garçons et 16 filles.
    check:
      solve: x + (x + 4) = 28
  - id: case-arrivee
    section: deplacer
    prompt: |
      Le robot regarde vers le bas. Il avance d'une case, tourne à sa droite, puis avance de 2 cases. Sur quelle case arrive-t-il ?
    figure: quatre-cases
    right: La case P
    wrong:
      - choice: La case R
        mistake: |
          Tu as pris la droite de l'écran. Le robot regarde vers le bas : sa droite est de l'autre côté.
      - choice: La case S
        mistake: |
          Tu as continué tout droit, sans faire tourner le robot.
      - choice: La case M
        mistake: |
          Tu as fait tourner le robot tout de suite. Il avance d'abord d'une case.
    explanation: |
      Le robot descend d'une case. Sa droite est alors la gauche de l'écran. Il avance de 2 cases de ce côté et arrive sur la case P.
  - id: etape-dix
    section: prevoir
    prompt: |
      Un motif compte 7 jetons à l'étape 1. On ajoute 5 jetons à chaque nouvelle étape. Combien de jetons compte l'étape 10 ?
    right: 52 jetons
    wrong:
      - choice: 57 jetons
        mistake: |
          Tu as fait 10 ajouts. De l'étape 1 à l'étape 10, il n'y en a que 9.
      - choice: 54 jetons
        mistake: |
          Tu as doublé les 27 jetons de l'étape 5. Leur nombre n'est pas proportionnel au numéro de l'étape.
      - choice: 70 jetons
        mistake: |
          Tu as pris 10 fois l'étape 1, alors qu'on ajoute 5 jetons par étape et non 7.
    explanation: |
      De l'étape 1 à l'étape 10, on ajoute 9 fois 5 jetons, soit 45 jetons. Avec les 7 du départ, cela fait 52 jetons.
    check: 7 + (10 - 1) \times 5
  - id: nombre-repetitions
    section: escalier
    prompt: |
      À chaque tour de boucle, un lutin trace une dent, comme celle en orange. Combien de tours faut-il pour tracer toute cette frise ?
    figure: dents
    right: 5 tours
    wrong:
      - choice: 10 tours
        mistake: |
          Tu as compté les segments. Chaque tour de boucle en trace deux.
      - choice: 4 tours
        mistake: |
          Tu as oublié la dent orange, que la boucle trace aussi.
      - choice: 6 tours
        mistake: |
          Tu as compté les points du bas. Il y en a un de plus que de dents.
    explanation: |
      La frise compte 10 segments, et une dent en utilise 2. Le même morceau apparaît donc 5 fois : il faut 5 tours de boucle.
    check: 10 \div 2
