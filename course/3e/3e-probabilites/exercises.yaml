- id: playlist
  stars: 1
  statement: |
    Une liste de lecture contient 12 titres de rap, 10 de rock et 18 de pop. Le lecteur en choisit un au hasard.
    Calcule la probabilité que ce soit du rock, puis celle que ce ne soit pas du rock.
  hint: |
    La seconde probabilité se déduit de la première.
  answer: |
    $\frac{1}{4}$ et $\frac{3}{4}$.
  solution: |
    Il y a 40 titres équiprobables. La probabilité du rock est $\frac{10}{40} = \frac{1}{4}$.
    Celle de l'évènement contraire est $1 - \frac{1}{4} = \frac{3}{4}$.
- id: tenues
  stars: 1
  statement: |
    Sam prend au hasard un tee-shirt parmi trois (bleu, noir, rouge) et un short parmi deux (bleu, noir).
    Écris toutes les tenues possibles. Quelle est la probabilité qu'il soit habillé d'une seule couleur ?
  hint: |
    Un arbre avec trois branches, puis deux, évite les oublis.
  answer: |
    6 tenues ; $\frac{1}{3}$.
  solution: |
    En notant d'abord le tee-shirt, les tenues sont BB, BN, NB, NN, RB et RN.
    Deux de ces six issues équiprobables conviennent : $\frac{2}{6} = \frac{1}{3}$.
- id: tartine
  stars: 1
  statement: |
    Un robot fait tomber une tartine de la table. Il compte les chutes côté beurre.
    | Chutes | 10 | 100 | 2 000 |
    | Côté beurre | 4 | 69 | 1 240 |
    Calcule les trois fréquences. Quelle estimation de la probabilité retiens-tu ?
  hint: |
    Les trois fréquences ne méritent pas la même confiance.
  answer: |
    0,4 ; 0,69 ; 0,62. On retient 0,62.
  solution: |
    $\frac{4}{10} = 0,4$, $\frac{69}{100} = 0,69$ et $\frac{1 240}{2 000} = 0,62$.
    On retient la fréquence obtenue sur le plus grand nombre de chutes : la probabilité est proche de 0,62.
- id: chifoumi
  stars: 2
  statement: |
    Ada et Bob jouent à pierre-feuille-ciseaux, chacun au hasard. La pierre bat les ciseaux, qui battent la feuille, qui bat la pierre.
    À l'aide d'un tableau, calcule la probabilité qu'Ada ne perde pas.
  hint: |
    Ne pas perdre, ce n'est pas seulement gagner.
  answer: |
    $\frac{2}{3}$.
  solution: |
    On met le choix d'Ada en lignes, et le vainqueur dans les cases.
    | | P | F | C |
    | P | nul | Bob | Ada |
    | F | Ada | nul | Bob |
    | C | Bob | Ada | nul |
    Ada perd dans 3 cas sur 9. Elle ne perd pas avec la probabilité $1 - \frac{3}{9} = \frac{2}{3}$.
- id: deux-urnes
  stars: 2
  statement: |
    Une urne contient les chiffres 1, 2 et 4, et une autre les chiffres 2, 3, 5 et 7. On tire au hasard le chiffre des dizaines dans la première, et celui des unités dans la seconde.
    a. Écris tous les nombres que l'on peut former.
    b. Quelle est la probabilité d'obtenir un multiple de 3 ? Et un nombre premier ?
  hint: |
    Range les nombres dans un tableau à trois lignes, puis utilise les critères de divisibilité.
  answer: |
    a. 12 nombres ; b. $\frac{5}{12}$ dans les deux cas.
  solution: |
    | | 2 | 3 | 5 | 7 |
    | 1 | 12 | 13 | 15 | 17 |
    | 2 | 22 | 23 | 25 | 27 |
    | 4 | 42 | 43 | 45 | 47 |
    Les multiples de 3 sont 12, 15, 27, 42 et 45. Les nombres premiers sont 13, 17, 23, 43 et 47. Chaque évènement a la probabilité $\frac{5}{12}$.
- id: corvee
  stars: 2
  statement: |
    Pour la vaisselle, on tire au sort deux noms, sans remise, parmi Léa, Max, Noé et Zia.
    Quelle est la probabilité que Léa soit désignée ?
  hint: |
    Elle peut sortir au premier tirage ou au second.
  answer: |
    $\frac{1}{2}$.
  solution: |
    Il y a 4 choix pour le premier nom, puis 3 pour le second : 12 issues équiprobables.
    Léa sort en premier dans 3 issues, et en second dans 3 autres. La probabilité est $\frac{6}{12} = \frac{1}{2}$.
- id: ecart-des
  stars: 3
  statement: |
    On lance deux dés équilibrés à six faces, et on calcule l'écart entre les deux nombres. Inès gagne si cet écart vaut 0, 1 ou 2. Tom gagne s'il vaut 3, 4 ou 5.
    a. Le jeu est-il équitable ?
    b. Propose un partage équitable des six écarts possibles.
  hint: |
    Compte, dans un tableau de 36 cases, combien de fois apparaît chaque écart.
  answer: |
    a. Non : Inès gagne avec la probabilité $\frac{2}{3}$ ; b. par exemple 1 et 2 pour Inès, le reste pour Tom.
  solution: |
    | Écart | 0 | 1 | 2 | 3 | 4 | 5 |
    | Cases | 6 | 10 | 8 | 6 | 4 | 2 |
    a. Inès gagne dans $6 + 10 + 8 = 24$ cas sur 36, soit avec la probabilité $\frac{2}{3}$. Le jeu n'est pas équitable.
    b. Il faut 18 cases chacun. On peut donner à Inès les écarts 1 et 2, car $10 + 8 = 18$.
- id: ajouter-vertes
  stars: 3
  statement: |
    Une urne contient 9 boules bleues et des boules vertes. La probabilité de tirer au hasard une verte est $\frac{2}{5}$.
    a. Combien y a-t-il de boules vertes ?
    b. Combien faut-il en ajouter pour que cette probabilité devienne $\frac{3}{4}$ ?
  hint: |
    Le nombre de boules bleues ne change pas : raisonne sur l'évènement contraire.
  answer: |
    a. 6 ; b. 21.
  solution: |
    a. Les 9 bleues représentent les $\frac{3}{5}$ de l'urne. Il y a donc 15 boules, dont 6 vertes.
    b. Les 9 bleues doivent représenter le quart de l'urne, qui contiendra 36 boules. Il faut en ajouter $36 - 15 = 21$.
- id: stand
  stars: 3
  statement: |
    À un stand, on paie 2 € pour faire tourner ces deux roues équilibrées, chacune partagée en secteurs égaux. On reçoit 10 € si les deux roues s'arrêtent sur G, et rien sinon.
    a. Quelle est la probabilité de gagner ?
    b. Quel bénéfice l'organisateur peut-il espérer sur 600 parties ?
  figure: deux-roues
  hint: |
    Numérote les secteurs qui portent la même lettre. Estime ensuite le nombre de parties gagnées.
  answer: |
    a. $\frac{1}{6}$ ; b. environ 200 €.
  solution: |
    a. Il y a $3 \times 4 = 12$ couples de secteurs équiprobables, dont $1 \times 2 = 2$ sont gagnants. La probabilité est $\frac{1}{6}$.
    b. On attend environ 100 parties gagnées, qui coûtent 1 000 €. Les mises rapportent 1 200 €. Le bénéfice sera proche de 200 €, sans être garanti.
