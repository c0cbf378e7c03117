- id: memes-parts
  stars: 1
  statement: |
    Calcule. Donne chaque résultat sous la forme d'une fraction.
    a. $\frac{4}{11} + \frac{5}{11}$
    b. $\frac{13}{6} - \frac{8}{6}$
    c. $4 \times \frac{2}{9}$
  hint: |
    Lis chaque calcul à voix haute, comme si les onzièmes, les sixièmes et les neuvièmes étaient des objets.
  parts:
    a:
      section: meme-denominateur
      expected: 9/11
      form: fraction
      check: 4/11+5/11
      nudge: Combien de onzièmes as-tu en tout ?
      wrong:
        9/22: 'Les parts gardent leur taille : le dénominateur ne change pas.'
    b:
      expected: 5/6
      form: fraction
      check: 13/6-8/6
      nudge: Tu as 13 sixièmes et tu en enlèves 8.
    c:
      section: fois-un-entier
      expected: 8/9
      form: fraction
      check: 4 \times 2/9
      nudge: Tu prends quatre fois 2 neuvièmes.
      wrong:
        8/36: On ne multiplie que le numérateur.
  solution: |
    La taille des parts ne change pas : on garde le dénominateur.
    a. $\frac{4}{11} + \frac{5}{11} = \frac{4 + 5}{11} = \frac{9}{11}$
    b. $\frac{13}{6} - \frac{8}{6} = \frac{13 - 8}{6} = \frac{5}{6}$
    c. $4 \times \frac{2}{9} = \frac{4 \times 2}{9} = \frac{8}{9}$
- id: quantites
  stars: 1
  statement: |
    Calcule de tête.
    a. Les $\frac{2}{3}$ de 27 km.
    b. Les $\frac{5}{8}$ de 48 L.
    c. 50 % de 70 €.
    d. 10 % de 230 g.
  hint: |
    Commence par une seule part : un tiers, un huitième. Remplace les pourcentages par des fractions simples.
  parts:
    a:
      section: fraction-quantite
      expected: 18
      unit: km
      check: 27/3 \times 2
      nudge: Cherche d'abord un tiers de la distance.
      wrong:
        9: C'est un seul tiers. Il en faut deux.
    b:
      expected: 30
      unit: L
      check: 48/8 \times 5
      nudge: Partage les 48 L en huit parts égales.
      wrong:
        6: C'est un huitième. Prends-en cinq.
    c:
      section: appliquer
      expected: 35
      unit: €
      check: 70 \times 50/100
      nudge: Quelle fraction simple vaut 50 % ?
      wrong:
        20: 50 %, ce n'est pas 50 € de moins.
    d:
      expected: 23
      unit: g
      check: 230 \times 10/100
      nudge: 10 %, c'est un dixième.
      wrong:
        220: Tu as enlevé 10 g. Il faut partager en dix.
  solution: |
    a. $(27 \div 3) \times 2 = 9 \times 2 = 18$, soit 18 km.
    b. $(48 \div 8) \times 5 = 6 \times 5 = 30$, soit 30 L.
    c. 50 %, c'est la moitié : $70 \div 2 = 35$, soit 35 €.
    d. 10 %, c'est un dixième : $230 \div 10 = 23$, soit 23 g.
- id: mosaique
  stars: 1
  statement: |
    Quelle fraction de cette mosaïque est coloriée ? Écris cette proportion en pourcentage.
  figure: mosaique
  hint: |
    Par combien faut-il multiplier le nombre total de carreaux pour obtenir 100 ?
  parts:
    q1:
      section: proportion
      ask: La fraction coloriée
      expected: 8/25
      form: fraction
      check: 8/(5 \times 5)
      nudge: Compte les carreaux coloriés, puis tous les carreaux.
      wrong:
        8/17: Le dénominateur compte tous les carreaux, coloriés ou non.
    q2:
      ask: Le pourcentage
      expected: 32
      unit: '%'
      check: 8/25 \times 100
      nudge: Cherche une fraction égale, de dénominateur 100.
      wrong:
        8: La mosaïque n'a pas 100 carreaux.
  solution: |
    Il y a 8 carreaux coloriés sur 25. Comme $25 \times 4 = 100$, on multiplie par 4 en haut et en bas.
    $$\frac{8}{25} = \frac{8 \times 4}{25 \times 4} = \frac{32}{100}$$
    La partie coloriée représente 32 % de la mosaïque.
- id: parts-differentes
  stars: 2
  statement: |
    Calcule en écrivant les étapes.
    a. $\frac{2}{5} + \frac{7}{15}$
    b. $\frac{11}{12} - \frac{1}{2}$
    c. $2 - \frac{3}{7}$
    d. $\frac{3}{4} + \frac{2}{3}$
  hint: |
    Écris les deux nombres avec un même dénominateur, qui se trouve dans les deux tables.
  parts:
    a:
      section: denominateur-multiple
      expected: 13/15
      check: 2/5+7/15
      nudge: Transforme les cinquièmes en quinzièmes.
      wrong:
        9/20: On n'additionne pas les dénominateurs.
    b:
      expected: 5/12
      check: 11/12-1/2
      nudge: Combien de douzièmes font un demi ?
      wrong:
        10/10: Il faut des parts de même taille avant de soustraire.
    c:
      expected: 11/7
      check: 2-3/7
      nudge: Écris les deux unités en septièmes.
      wrong:
        4/7: Tu as pris une seule unité au lieu de deux.
    d:
      section: petits-denominateurs
      expected: 17/12
      check: 3/4+2/3
      nudge: Cherche un nombre qui est dans la table de 4 et dans celle de 3.
      wrong:
        5/7: Des quarts et des tiers ne s'ajoutent pas tels quels.
        5/12: Les numérateurs changent en même temps que les dénominateurs.
  solution: |
    a. 15 est un multiple de 5 : $\frac{2}{5} + \frac{7}{15} = \frac{6}{15} + \frac{7}{15} = \frac{13}{15}$.
    b. 12 est un multiple de 2 : $\frac{11}{12} - \frac{1}{2} = \frac{11}{12} - \frac{6}{12} = \frac{5}{12}$.
    c. Deux unités font 14 septièmes : $2 - \frac{3}{7} = \frac{14}{7} - \frac{3}{7} = \frac{11}{7}$.
    d. 12 est un multiple de 4 et de 3 : $\frac{3}{4} + \frac{2}{3} = \frac{9}{12} + \frac{8}{12} = \frac{17}{12}$.
- id: cocktail
  stars: 2
  statement: |
    Pour une carafe de cocktail de fruits, Élise mélange $\frac{1}{2}$ L de jus d'orange, $\frac{1}{5}$ L de jus d'ananas et $\frac{1}{10}$ L de sirop.
    a. Quelle quantité de cocktail obtient-elle ?
    b. Elle prépare 6 carafes. Peut-elle tout verser dans un saladier de 5 L ?
  hint: |
    Compte tout en dixièmes de litre.
  parts:
    a:
      section: denominateur-multiple
      expected: 8/10
      unit: L
      check: 1/2+1/5+1/10
      nudge: Écris les trois quantités en dixièmes de litre.
      wrong:
        3/17: Ce serait moins que le jus d'orange seul ! Prends un même dénominateur.
    b:
      section: fois-un-entier
      right: Oui
      nudge: Calcule le contenu des 6 carafes.
      wrong:
        Non: Chaque carafe contient moins de 1 L. Compare le total à 50 dixièmes.
  solution: |
    a. On écrit les trois fractions en dixièmes.
    $$\frac{1}{2} + \frac{1}{5} + \frac{1}{10} = \frac{5}{10} + \frac{2}{10} + \frac{1}{10} = \frac{8}{10}$$
    Elle obtient $\frac{8}{10}$ L de cocktail.
    b. On calcule $6 \times \frac{8}{10} = \frac{48}{10} = 4,8$. Comme $4,8 < 5$, tout tient dans le saladier.
- id: trottinette
  stars: 2
  statement: |
    Deux magasins vendent la même trottinette à 80 €. Le premier propose 15 € de réduction. Le second propose 15 % de réduction.
    Dans quel magasin est-elle la moins chère ? Donne les deux nouveaux prix.
  hint: |
    Transforme la réduction du second magasin en euros.
  parts:
    q1:
      section: reduction
      ask: Le prix dans le premier magasin
      expected: 65
      unit: €
      check: 80-15
      nudge: Ici, la réduction est déjà en euros.
    q2:
      ask: Le prix dans le second
      expected: 68
      unit: €
      check: 80-80 \times 15/100
      nudge: Calcule d'abord 15 % de 80 €.
      wrong:
        12: C'est la réduction. Enlève-la au prix.
        65: 15 % de 80 €, ce n'est pas 15 €.
    q3:
      ask: Le magasin le moins cher
      right: Le premier
      nudge: Compare tes deux nouveaux prix.
      wrong:
        Le second: Sa réduction vaut moins de 15 €.
        C'est le même prix: Ce serait vrai pour une trottinette à 100 €.
  solution: |
    Dans le premier magasin, elle coûte 65 €, car $80 - 15 = 65$.
    Dans le second, on calcule d'abord 15 % de 80 €.
    $$\frac{15}{100} \times 80 = (80 \div 100) \times 15 = 12$$
    La réduction est de 12 €. La trottinette coûte 68 €, car $80 - 12 = 68$.
    Elle est moins chère dans le premier magasin.
- id: voyage-a-velo
  stars: 3
  statement: |
    Une famille parcourt 180 km à vélo en trois jours. Elle fait $\frac{1}{3}$ du trajet le premier jour et $\frac{2}{5}$ du trajet le deuxième jour.
    a. Quelle fraction du trajet reste-t-il pour le troisième jour ?
    b. Calcule la distance parcourue chaque jour, puis vérifie le total.
  hint: |
    Cherche un nombre qui est dans la table de 3 et dans celle de 5. Le trajet entier correspond à 1.
  parts:
    a:
      section: petits-denominateurs
      expected: 4/15
      check: 1-1/3-2/5
      nudge: Additionne les deux premiers jours, en quinzièmes.
      wrong:
        11/15: C'est la part déjà parcourue.
    b:
      section: fraction-quantite
      ask: Les distances des trois jours, dans l'ordre, en km
      expected: 60 ; 72 ; 48
      check: (180/3 ; 180 \times 2/5 ; 180 \times (1-1/3-2/5))
      nudge: Chaque fraction porte sur les 180 km.
      wrong:
        60 ; 48 ; 72: Le deuxième jour, on prend deux cinquièmes du trajet entier, pas du reste.
  solution: |
    a. On calcule la fraction parcourue en deux jours, puis on l'enlève au trajet entier.
    $$\frac{1}{3} + \frac{2}{5} = \frac{5}{15} + \frac{6}{15} = \frac{11}{15}$$
    $$1 - \frac{11}{15} = \frac{15}{15} - \frac{11}{15} = \frac{4}{15}$$
    Il reste $\frac{4}{15}$ du trajet.
    b. Premier jour : $180 \div 3 = 60$, soit 60 km.
    Deuxième jour : $(180 \div 5) \times 2 = 72$, soit 72 km.
    Troisième jour : $(180 \div 15) \times 4 = 48$, soit 48 km.
    On vérifie : $60 + 72 + 48 = 180$.
- id: gardiennes
  stars: 3
  statement: |
    Au handball, Assia a arrêté 14 tirs sur 20. Bérénice en a arrêté 18 sur 30.
    a. Calcule le pourcentage de tirs arrêtés par chacune. Qui a la meilleure proportion d'arrêts ?
    b. Quel pourcentage de tous ces tirs ont-elles arrêté à elles deux ?
  hint: |
    Pour Bérénice, passe d'abord par des dixièmes. Pour la seconde question, repars des nombres de tirs.
  parts:
    a1:
      section: proportion
      ask: Le pourcentage d'Assia
      expected: 70
      unit: '%'
      check: 14/20 \times 100
      nudge: Par combien multiplier 20 pour obtenir 100 ?
    a2:
      ask: Celui de Bérénice
      expected: 60
      unit: '%'
      check: 18/30 \times 100
      nudge: Passe d'abord par des dixièmes.
    a3:
      ask: La meilleure proportion
      right: Assia
      nudge: Qui arrêterait le plus de tirs sur 100 ?
      wrong:
        Bérénice: Elle a arrêté plus de tirs, mais elle en a reçu bien plus.
    b:
      expected: 64
      unit: '%'
      check: (14+18)/(20+30) \times 100
      nudge: Compte tous les arrêts, puis tous les tirs.
      wrong:
        65: "Elles n'ont pas reçu le même nombre de tirs : repars des nombres d'arrêts."
        130: On ne peut pas arrêter plus de 100 % des tirs.
  solution: |
    a. Pour Assia : $\frac{14}{20} = \frac{70}{100}$, soit 70 %.
    Pour Bérénice : $\frac{18}{30} = \frac{6}{10} = \frac{60}{100}$, soit 60 %.
    Assia a arrêté moins de tirs, mais elle a la meilleure proportion d'arrêts.
    b. Elles ont arrêté $14 + 18 = 32$ tirs, sur un total de $20 + 30 = 50$ tirs.
    $$\frac{32}{50} = \frac{64}{100}$$
    Elles ont arrêté 64 % des tirs.
- id: tirelire
  stars: 3
  statement: |
    Malo a 120 € dans sa tirelire. Il en dépense 25 % pour un jeu. Ensuite, il dépense les $\frac{2}{5}$ **de ce qui reste** pour un ballon.
    a. Combien coûte le jeu ? Et le ballon ?
    b. Quel pourcentage de ses 120 € lui reste-t-il à la fin ?
  hint: |
    La fraction ne s'applique pas aux 120 €. Pour la seconde question, écris une fraction, puis divise son numérateur et son dénominateur par 6.
  parts:
    a1:
      section: appliquer
      ask: Le prix du jeu
      expected: 30
      unit: €
      check: 120 \times 25/100
      nudge: 25 %, c'est un quart.
    a2:
      section: fraction-quantite
      ask: Le prix du ballon
      expected: 36
      unit: €
      check: (120-120/4) \times 2/5
      nudge: Combien reste-t-il à Malo après le jeu ?
      wrong:
        48: La fraction porte sur ce qui reste, pas sur les 120 €.
    b:
      section: proportion
      expected: 45
      unit: '%'
      check: (120-120/4) \times (1-2/5)/120 \times 100
      nudge: Écris la somme restante sur 120, puis passe par des vingtièmes.
      wrong:
        54: C'est le reste en euros. Quelle part des 120 € fait-il ?
  solution: |
    a. 25 %, c'est un quart : $120 \div 4 = 30$. Le jeu coûte 30 €, et il reste 90 €.
    On prend les deux cinquièmes de 90 € : $(90 \div 5) \times 2 = 36$. Le ballon coûte 36 €.
    b. Il reste 54 €, car $90 - 36 = 54$.
    $$\frac{54}{120} = \frac{9}{20} = \frac{45}{100}$$
    Il reste à Malo 45 % de son argent.
