calculator: false
questions:
  - id: neuviemes
    section: meme-denominateur
    prompt: |
      Calcule $\frac{2}{9} + \frac{5}{9}$.
    right: $\frac{7}{9}$
    wrong:
      - choice: $\frac{7}{18}$
        mistake: |
          Tu as aussi additionné les dénominateurs. Les parts restent pourtant des neuvièmes.
      - choice: $\frac{10}{9}$
        mistake: |
          Tu as multiplié les numérateurs au lieu de les additionner.
      - choice: $\frac{3}{9}$
        mistake: |
          C'est la différence entre les deux fractions, pas leur somme.
    explanation: |
      Les parts ont la même taille. Deux neuvièmes plus cinq neuvièmes font sept neuvièmes.
    check: \frac{2}{9} + \frac{5}{9}
  - id: sept-pour-cent
    section: pourcentage
    prompt: |
      Quel nombre est égal à 7 % ?
    right: $0,07$
    wrong:
      - choice: $0,7$
        mistake: |
          Tu as divisé par 10 : ce sont 7 dixièmes, c'est-à-dire 70 %.
      - choice: $\frac{1}{7}$
        mistake: |
          Tu as compris « une part sur 7 ». Or 7 %, c'est 7 parts sur 100.
      - choice: $700$
        mistake: |
          Tu as multiplié par 100. « Pour cent » veut dire « divisé par 100 ».
    explanation: |
      Sept pour cent, c'est la fraction $\frac{7}{100}$. Ce nombre s'écrit 0,07.
    check: \frac{7}{100}
  - id: reste-de-tarte
    section: meme-denominateur
    prompt: |
      On a mangé les trois huitièmes d'une tarte. Quelle fraction de la tarte reste-t-il ?
    right: $\frac{5}{8}$
    wrong:
      - choice: $\frac{2}{8}$
        mistake: |
          Tu as calculé $3 - 1$. La tarte entière vaut 8 huitièmes, et non 1 huitième.
      - choice: $\frac{5}{3}$
        mistake: |
          Tu as comparé les parts restantes aux parts mangées. Ce sont toujours des huitièmes.
      - choice: $\frac{11}{8}$
        mistake: |
          Tu as ajouté les parts mangées à la tarte, au lieu de les enlever.
    explanation: |
      La tarte entière vaut huit huitièmes. On en enlève trois : il reste cinq huitièmes.
    check: 1 - \frac{3}{8}
  - id: cinq-fois
    section: fois-un-entier
    prompt: |
      Combien font $5 \times \frac{3}{4}$ ?
    right: $\frac{15}{4}$
    wrong:
      - choice: $\frac{15}{20}$
        mistake: |
          En multipliant le haut et le bas par 5, tu obtiens une fraction égale à $\frac{3}{4}$.
      - choice: $\frac{3}{20}$
        mistake: |
          Tu as multiplié le dénominateur : les parts sont devenues 5 fois plus petites.
      - choice: $\frac{8}{4}$
        mistake: |
          Tu as ajouté 5 au numérateur au lieu de le multiplier par 5.
    explanation: |
      Cinq fois trois quarts font quinze quarts. On multiplie le numérateur et on garde le dénominateur.
    check: 5 \times \frac{3}{4}
  - id: autocollants
    section: fraction-quantite
    prompt: |
      Nina a 30 autocollants. Elle en donne les deux cinquièmes. Combien en donne-t-elle ?
    right: $12$
    wrong:
      - choice: $6$
        mistake: |
          C'est un seul cinquième. Nina donne deux cinquièmes de ses autocollants.
      - choice: $75$
        mistake: |
          Tu as divisé par 2 et multiplié par 5. C'est le dénominateur qui partage.
      - choice: $18$
        mistake: |
          C'est le nombre d'autocollants qu'elle garde.
    explanation: |
      Un cinquième de 30, c'est 6. Deux cinquièmes, c'est le double : Nina donne 12 autocollants.
    check: \frac{2}{5} \times 30
  - id: tiers-et-sixiemes
    section: denominateur-multiple
    prompt: |
      Que vaut la somme $\frac{2}{3} + \frac{1}{6}$ ?
    right: $\frac{5}{6}$
    wrong:
      - choice: $\frac{3}{9}$
        mistake: |
          Tu as additionné en haut et en bas. Ton résultat est plus petit que $\frac{2}{3}$ !
      - choice: $\frac{3}{6}$
        mistake: |
          En passant aux sixièmes, tu as oublié de doubler le numérateur 2.
      - choice: $\frac{6}{6}$
        mistake: |
          Tu as ajouté 3 en haut et en bas de $\frac{2}{3}$. Pour obtenir une fraction égale, il faut multiplier.
    explanation: |
      Deux tiers valent quatre sixièmes. Avec un sixième de plus, on obtient cinq sixièmes.
    check: \frac{2}{3} + \frac{1}{6}
  - id: graines
    section: proportion
    prompt: |
      Sur 50 graines semées, 38 ont germé. Quel pourcentage des graines a germé ?
    right: 76 %
    wrong:
      - choice: 38 %
        mistake: |
          Tu as gardé le nombre 38, comme s'il y avait 100 graines semées. Il n'y en a que 50.
      - choice: 88 %
        mistake: |
          Tu as ajouté 50 aux deux nombres. Il faut les multiplier par 2.
      - choice: 24 %
        mistake: |
          C'est le pourcentage des graines qui n'ont pas germé.
    explanation: |
      On multiplie les deux nombres par 2. La proportion 38 sur 50 est égale à 76 sur 100, soit 76 %.
    check: \frac{38}{50}
  - id: college-a-pied
    section: appliquer
    prompt: |
      Dans un collège de 600 élèves, 30 % viennent à pied. Combien d'élèves viennent à pied ?
    right: $180$
    wrong:
      - choice: $20$
        mistake: |
          Tu as divisé 600 par 30. Il faut diviser par 100, puis multiplier par 30.
      - choice: $30$
        mistake: |
          C'est 30 élèves pour chaque centaine, et le collège compte 6 centaines d'élèves.
      - choice: $420$
        mistake: |
          Tu as compté les élèves qui ne viennent pas à pied.
    explanation: |
      Un pour cent de 600 élèves, cela fait 6 élèves. Trente pour cent, c'est 30 fois plus : 180 élèves.
    check: \frac{30}{100} \times 600
  - id: demi-moins-cinquieme
    section: petits-denominateurs
    prompt: |
      Calcule la différence $\frac{1}{2} - \frac{1}{5}$.
    right: $\frac{3}{10}$
    wrong:
      - choice: $\frac{1}{3}$
        mistake: |
          Tu as soustrait les dénominateurs. Il faut d'abord obtenir des parts de même taille.
      - choice: $\frac{7}{10}$
        mistake: |
          Les dixièmes sont justes, mais tu les as additionnés.
      - choice: $0$
        mistake: |
          Tu as calculé $1 - 1$ en haut, alors qu'un demi et un cinquième n'ont pas la même taille.
    explanation: |
      Un demi vaut cinq dixièmes, et un cinquième vaut deux dixièmes. La différence est de trois dixièmes.
    check: \frac{1}{2} - \frac{1}{5}
  - id: casque
    section: reduction
    prompt: |
      Un casque coûte 60 €. Son prix baisse de 25 %. Quel est son nouveau prix ?
    right: 45 €
    wrong:
      - choice: 35 €
        mistake: |
          Tu as enlevé 25 €, et non 25 % du prix.
      - choice: 15 €
        mistake: |
          C'est le montant de la réduction. Il reste à l'enlever du prix.
      - choice: 75 €
        mistake: |
          Tu as ajouté les 15 €, alors que le prix baisse.
    explanation: |
      25 %, c'est un quart. Le quart de 60 €, c'est 15 €. On enlève cette réduction : le casque coûte 45 €.
    check: 60 - \frac{25}{100} \times 60
