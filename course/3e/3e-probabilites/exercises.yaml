- id: playlist
  stars: 1
  statement: |
    Une liste de lecture contient 12 titres de rap, 10 de rock et 18 de pop. Le lecteur en choisit un au hasard.
    Calcule la probabilité que ce soit du rock, puis celle que ce ne soit pas du rock.
  hint: |
    La seconde probabilité se déduit de la première.
  parts:
    q1:
      section: compter
      ask: Du rock
      expected: 1/4
      check: 10/(12 + 10 + 18)
      nudge: Commence par compter tous les titres de la liste.
      wrong:
        1/3: Compare les titres de rock à tous les titres, et non aux autres titres ou au nombre de styles.
    q2:
      section: contraire
      ask: Pas du rock
      expected: 3/4
      check: (12 + 18)/(12 + 10 + 18)
      nudge: Que vaut la somme des probabilités de deux évènements contraires ?
      wrong:
        2/3: "Les trois styles n'ont pas le même nombre de titres : ils ne sont pas équiprobables."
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
  parts:
    q1:
      section: arbre
      ask: La liste des tenues
      criteria: 'Avec le tee-shirt en premier, on trouve six tenues : bleu-bleu, bleu-noir, noir-bleu, noir-noir, rouge-bleu et rouge-noir.'
      nudge: Choisis un tee-shirt, associe-le à chaque short, puis passe au suivant.
    q2:
      ask: La probabilité d'une seule couleur
      expected: 1/3
      check:
        python: print(sum(a == b for a in 'BNR' for b in 'BN') / 6)
      nudge: Dans ta liste, entoure les tenues où le haut et le bas sont assortis.
      wrong:
        2/5: Tu as additionné les vêtements. Il y a $3 \times 2$ tenues.
        1/6: Il peut être tout en bleu, mais aussi tout en noir.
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
  parts:
    q1:
      section: frequences
      ask: Les trois fréquences, dans l'ordre du tableau
      expected: 0,4 ; 0,69 ; 0,62
      check: (4/10 ; 69/100 ; 1240/2000)
      nudge: Dans chaque colonne, divise les chutes côté beurre par le nombre de chutes.
      wrong:
        0,6 ; 0,31 ; 0,38: Ce sont les fréquences de l'autre côté de la tartine.
    q2:
      ask: L'estimation à retenir
      right: La fréquence sur 2 000 chutes
      wrong:
        La moyenne des trois fréquences: La série de 10 chutes pèserait alors autant que celle de 2 000.
        La fréquence sur 100 chutes: Elle se lit facilement en pourcentage, mais ce n'est pas la plus fiable.
        Une chance sur deux: Rien ne dit que les deux côtés sont équiprobables.
      nudge: Quand une fréquence se stabilise-t-elle ?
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
  parts:
    q1:
      section: tableau
      ask: Le tableau
      criteria:
        - Il a trois lignes pour Ada et trois colonnes pour Bob, ou le contraire.
        - Ses neuf cases donnent trois victoires d'Ada, trois de Bob et trois parties nulles.
      nudge: Croise les choix des deux joueurs, et écris le vainqueur dans chaque case.
    q2:
      ask: La probabilité qu'Ada ne perde pas
      expected: 2/3
      check:
        python: print(sum(a + b not in ('PF', 'FC', 'CP') for a in 'PFC' for b in 'PFC') / 9)
      nudge: Barre les cases où Bob gagne, et compte celles qui restent.
      wrong:
        1/3: Ada ne perd pas quand elle gagne, mais aussi quand la partie est nulle.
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
  parts:
    a:
      section: tableau
      expected: '{12 ; 13 ; 15 ; 17 ; 22 ; 23 ; 25 ; 27 ; 42 ; 43 ; 45 ; 47}'
      check:
        python: print([10 * a + b for a in (1, 2, 4) for b in (2, 3, 5, 7)])
      nudge: Fixe le chiffre des dizaines, et fais défiler tous ceux de la seconde urne.
    b1:
      ask: Un multiple de 3
      expected: 5/12
      check:
        python: print(sum((10 * a + b) % 3 == 0 for a in (1, 2, 4) for b in (2, 3, 5, 7)) / 12)
      nudge: Calcule la somme des chiffres de chaque nombre de ta liste.
      wrong:
        1/4: Finir par 3 ne rend pas un nombre divisible par 3. C'est la somme des chiffres qui compte.
    b2:
      ask: Un nombre premier
      expected: 5/12
      check:
        python: print(sum(all((10 * a + b) % d for d in range(2, 10)) for a in (1, 2, 4) for b in (2, 3, 5, 7)) / 12)
      nudge: Élimine de ta liste les multiples de 2, de 3 et de 5.
      wrong:
        1/2: Tu as sans doute gardé 27, qui vaut $3 \times 9$.
        3/4: Tu as compté tous les impairs. Certains ne sont pas premiers.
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
  parts:
    q1:
      section: sans-remise
      expected: 1/2
      check: 1 - \frac{\binom{3}{2}}{\binom{4}{2}}
      nudge: "Dessine l'arbre : le nom déjà tiré ne figure plus au second niveau. Repère les chemins qui contiennent Léa."
      wrong:
        1/4: Tu n'as compté qu'un des deux tirages.
        7/16: Tu as remis le premier nom en jeu.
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
  parts:
    a1:
      section: deux-des
      ask: La probabilité qu'Inès gagne
      expected: 2/3
      check:
        python: print(sum(abs(a - b) <= 2 for a in range(1, 7) for b in range(1, 7)) / 36)
      nudge: Remplis le tableau des écarts, puis compte les cases d'Inès.
      wrong:
        1/2: Chacun a trois écarts, mais les écarts n'occupent pas tous le même nombre de cases.
    a2:
      ask: Le jeu est-il équitable ?
      right: Non
      wrong:
        Oui: "Avoir autant d'écarts ne suffit pas : il faut autant de cases."
      nudge: Compare les chances d'Inès à celles de Tom.
    b:
      criteria:
        - Les écarts 0, 1, 2, 3, 4 et 5 occupent 6, 10, 8, 6, 4 et 2 cases.
        - 'Chaque joueur reçoit 18 cases en tout : par exemple, les écarts 1 et 2 pour Inès, et les autres pour Tom.'
      nudge: Cherche des écarts qui occupent, ensemble, la moitié du tableau.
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
  parts:
    a:
      section: contraire
      expected: 6
      unit: boules
      check:
        solve: \frac{x}{x + 9} = \frac{2}{5}
      nudge: Combien de cinquièmes de l'urne les boules bleues représentent-elles ?
      wrong:
        15: C'est le nombre total de boules.
        2: "La fraction est simplifiée : son numérateur n'est pas le nombre de boules vertes."
    b:
      expected: 21
      unit: boules
      check:
        solve: \frac{6 + x}{15 + x} = \frac{3}{4}
      nudge: Quelle fraction de la nouvelle urne les bleues formeront-elles ? Déduis-en le nouveau total.
      wrong:
        27: C'est le nombre final de vertes. Certaines étaient déjà dans l'urne.
        36: C'est le nouveau total, bleues comprises.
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
  parts:
    a:
      section: tableau
      expected: 1/6
      check:
        python: print(sum(a == b == 'G' for a in 'GPP' for b in 'GPGP') / 12)
      nudge: Fais une ligne par secteur de la première roue, et une colonne par secteur de la seconde.
      wrong:
        5/6: Tu as additionné les deux probabilités. Il faut G sur les deux roues à la fois.
        3/7: Tu as mis tous les secteurs ensemble. Une issue est un couple de secteurs.
    b:
      section: frequences
      expected: 200
      unit: €
      check: 600 \times 2 - 600 \times \frac{1}{3} \times \frac{2}{4} \times 10
      nudge: Calcule ce que rapportent les mises, puis ce que coûtent les parties gagnées.
      wrong:
        1200: C'est le total des mises. Il faut encore payer les gagnants.
        1000: C'est ce qu'il verse aux gagnants.
  solution: |
    a. Il y a $3 \times 4 = 12$ couples de secteurs équiprobables, dont $1 \times 2 = 2$ sont gagnants. La probabilité est $\frac{1}{6}$.
    b. On attend environ 100 parties gagnées, qui coûtent 1 000 €. Les mises rapportent 1 200 €. Le bénéfice sera proche de 200 €, sans être garanti.
