- id: depouiller
  stars: 1
  statement: |
    Voici le nombre d'œufs trouvés dans seize nids : 3 ; 4 ; 2 ; 4 ; 5 ; 3 ; 4 ; 4 ; 2 ; 3 ; 5 ; 4 ; 3 ; 4 ; 4 ; 4.
    Dresse le tableau des effectifs. Quelle est la valeur la plus fréquente ?
  hint: |
    Prévois une colonne par valeur, et vérifie ton total à la fin.
  parts:
    q1:
      section: effectifs
      ask: Les effectifs des valeurs 2, 3, 4 et 5, dans cet ordre
      expected: 2 ; 4 ; 8 ; 2
      check:
        python: print([[3, 4, 2, 4, 5, 3, 4, 4, 2, 3, 5, 4, 3, 4, 4, 4].count(v) for v in range(2, 6)])
      nudge: Barre chaque nombre quand tu le comptes. Tu dois retrouver seize nids en tout.
      wrong:
        4 ; 12 ; 32 ; 10: Tu as compté les œufs. Un effectif est ici un nombre de nids.
    q2:
      ask: La valeur la plus fréquente
      expected: 4
      check:
        python: v = [3, 4, 2, 4, 5, 3, 4, 4, 2, 3, 5, 4, 3, 4, 4, 4]; print(max(v, key=v.count))
      nudge: Repère le plus grand effectif, puis lis le nombre d'œufs de cette colonne.
      wrong:
        8: C'est son effectif. On demande le nombre d'œufs.
        5: C'est la plus grande valeur, pas celle qui revient le plus.
  solution: |
    | Œufs | 2 | 3 | 4 | 5 |
    | Effectif | 2 | 4 | 8 | 2 |
    On retrouve bien $2 + 4 + 8 + 2 = 16$ nids. La valeur la plus fréquente est 4 œufs.
- id: langues
  stars: 1
  statement: |
    Parmi 40 élèves, 26 étudient l'espagnol, 10 l'allemand et les autres l'italien. Donne la fréquence de chaque langue, en pourcentage.
  hint: |
    Trouve d'abord l'effectif qui manque.
  parts:
    q1:
      section: frequence
      ask: L'espagnol
      expected: 65
      unit: '%'
      check: 26 \div 40 \times 100
      nudge: Divise l'effectif par l'effectif total, puis écris le résultat en centièmes.
      wrong:
        26: 'C''est l''effectif : ces élèves sont 26 sur 40, et non sur 100.'
    q2:
      ask: L'allemand
      expected: 25
      unit: '%'
      check: 10 \div 40 \times 100
      nudge: Quelle fraction simple du groupe ces 10 élèves représentent-ils ?
      wrong:
        4: Tu as divisé le total par l'effectif. C'est l'inverse.
    q3:
      ask: L'italien
      expected: 10
      unit: '%'
      check: (40 - 26 - 10) \div 40 \times 100
      nudge: Compte les élèves qui n'étudient ni l'espagnol ni l'allemand.
      wrong:
        4: C'est le nombre d'élèves. Il reste à le comparer au total.
  solution: |
    Il y a $40 - 26 - 10 = 4$ élèves en italien.
    $\frac{26}{40} = 0,65$, $\frac{10}{40} = 0,25$ et $\frac{4}{40} = 0,1$.
    On vérifie : $65 + 25 + 10 = 100$.
- id: buts
  stars: 1
  statement: |
    En six matchs de handball, Kenzo a marqué 5, 0, 7, 3, 0 et 6 buts. Combien a-t-il marqué de buts par match, en moyenne ?
  hint: |
    Les matchs sans but ont eux aussi été joués.
  parts:
    q1:
      section: calculer-moyenne
      expected: 3,5
      unit: buts
      check: \mean(5 ; 0 ; 7 ; 3 ; 0 ; 6)
      nudge: Partage le total des buts entre tous les matchs. Le résultat peut ne pas être entier.
      wrong:
        5,25: Tu as divisé par 4, en oubliant les deux matchs sans but.
        21: C'est le total des buts. Il reste à le partager.
  solution: |
    Il a marqué $5 + 7 + 3 + 6 = 21$ buts en 6 matchs.
    $21 \div 6 = 3,5$. Sa moyenne est de 3,5 buts par match.
- id: lire-barres
  stars: 2
  statement: |
    Le diagramme donne le nombre d'animaux que possède chaque élève d'une classe.
    a. Combien y a-t-il d'élèves ?
    b. Quelle est la fréquence de ceux qui ont au moins 2 animaux, en pourcentage ?
    c. Combien d'animaux la classe possède-t-elle en tout ?
  figure: animaux
  hint: |
    Traduis chaque barre par une phrase : « tant d'élèves ont tant d'animaux ».
  parts:
    a:
      section: effectifs
      expected: 25
      unit: élèves
      check: 7 + 10 + 5 + 3
      nudge: Chaque élève est compté dans une seule barre. Lis leurs quatre hauteurs.
      wrong:
        18: Tu as oublié les élèves qui n'ont pas d'animal.
        10: Tu n'as lu que la plus haute barre.
    b:
      section: frequence
      expected: 32
      unit: '%'
      check: (5 + 3) \div (7 + 10 + 5 + 3) \times 100
      nudge: « Au moins 2 », c'est 2 ou plus. Compare ces élèves à la classe entière.
      wrong:
        20: Tu n'as compté que ceux qui ont exactement 2 animaux.
        8: C'est leur effectif. Il reste à le diviser par l'effectif total.
    c:
      section: effectifs
      expected: 29
      unit: animaux
      check: 10 \times 1 + 5 \times 2 + 3 \times 3
      nudge: Pour chaque barre, cherche combien d'animaux ces élèves ont ensemble.
      wrong:
        18: Tu as compté les élèves qui ont au moins un animal, mais certains en ont plusieurs.
        6: Tu as additionné les valeurs de l'axe horizontal, sans les effectifs.
  solution: |
    a. $7 + 10 + 5 + 3 = 25$ élèves.
    b. Ils sont $5 + 3 = 8$, et $\frac{8}{25} = \frac{32}{100}$, soit 32 %.
    c. $10 \times 1 + 5 \times 2 + 3 \times 3 = 29$ animaux.
- id: poubelle
  stars: 2
  statement: |
    Une famille pèse ses déchets d'un mois : 18 kg de restes alimentaires, 15 kg de papier, 9 kg de verre et 3 kg de plastique.
    Calcule les angles du diagramme circulaire, puis construis-le.
  hint: |
    Quel angle représente un kilogramme ?
  parts:
    q1:
      section: circulaire
      ask: Les quatre angles, en degrés, dans l'ordre de l'énoncé
      expected: 144 ; 120 ; 72 ; 24
      check:
        python: m = [18, 15, 9, 3]; print([360 * x / sum(m) for x in m])
      nudge: La masse totale occupe tout le disque. Partage 360° entre tous les kilogrammes.
      wrong:
        72 ; 60 ; 36 ; 12: Tu as partagé 180°, qui n'est qu'un demi-disque.
    q2:
      ask: Ton diagramme
      criteria:
        - Les quatre secteurs, de 144°, 120°, 72° et 24°, se suivent et remplissent le disque.
        - Chacun porte le nom de son déchet.
      nudge: Trace un rayon, puis mesure chaque angle à partir du dernier rayon tracé.
  solution: |
    Le total est 45 kg, et $360 \div 45 = 8$ : un kilogramme correspond à 8°.
    On multiplie chaque masse par 8 : 144°, 120°, 72° et 24°. La somme fait bien 360°.
    ![](dechets)
- id: riviere
  stars: 2
  statement: |
    Le graphique donne la hauteur d'une rivière pendant cinq jours.
    a. Entre quels jours consécutifs a-t-elle le plus monté ?
    b. Calcule la moyenne des cinq hauteurs.
    c. Un journal écrit que la hauteur a été multipliée par 5 du lundi au jeudi. Explique son erreur.
  figure: crue
  hint: |
    Regarde à quel nombre commence l'axe vertical.
  parts:
    a:
      section: choisir
      right: De mercredi à jeudi
      nudge: Cherche le segment qui grimpe le plus.
      wrong:
        De mardi à mercredi: Elle ne monte que d'une graduation. Un autre segment est plus raide.
        De jeudi à vendredi: La rivière est haute, mais elle baisse.
        De lundi à mardi: 'Le segment est horizontal : la hauteur ne change pas.'
    b:
      section: calculer-moyenne
      expected: 126
      unit: cm
      check: \mean(110 ; 110 ; 120 ; 150 ; 140)
      nudge: Relève la hauteur de chaque jour, même quand elle se répète.
      wrong:
        130: Tu as compté 110 une seule fois, ou pris le milieu des deux hauteurs extrêmes.
        630: C'est la somme des cinq hauteurs.
    c:
      section: esprit-critique
      right: Il a oublié que l'axe vertical ne part pas de zéro
      nudge: Le point du jeudi paraît cinq fois plus haut que celui du lundi. Lis leurs vraies valeurs.
      wrong:
        Il a lu le point du vendredi à la place de celui du jeudi: Le vendredi non plus, la hauteur n'a même pas doublé.
        Il a confondu les centimètres et les mètres: Changer d'unité ne change pas le nombre par lequel on multiplie.
  solution: |
    a. De mercredi à jeudi, elle monte de 30 cm.
    b. $(110 + 110 + 120 + 150 + 140) \div 5 = 126$ cm.
    c. Le point de jeudi paraît cinq fois plus haut, parce que l'axe commence à 100 cm. En réalité, la hauteur passe de 110 cm à 150 cm : elle n'a même pas doublé.
- id: deux-clubs
  stars: 3
  statement: |
    Ces diagrammes montrent la part des filles dans deux clubs. Le club de judo compte 120 membres, celui d'escrime 36.
    Tom affirme : « Il y a plus de filles à l'escrime qu'au judo. » A-t-il raison ?
  figure: clubs
  hint: |
    Transforme chaque angle en fraction du disque, puis en nombre de filles.
  parts:
    q1:
      section: circulaire
      ask: Le nombre de filles au judo
      expected: 30
      check: 120 \times 90 \div 360
      nudge: Quelle fraction du disque un angle droit occupe-t-il ?
      wrong:
        90: Tu as recopié l'angle des filles, ou compté les garçons.
    q2:
      ask: Le nombre de filles à l'escrime
      expected: 24
      check: 36 \times 240 \div 360
      nudge: Dans ce club, combien de degrés représentent un membre ?
      wrong:
        12: C'est le nombre de garçons.
        80: Tu as utilisé l'effectif du club de judo.
    q3:
      section: esprit-critique
      ask: Tom a-t-il raison ?
      right: Non
      nudge: Tom parle du nombre de filles, et non de leur part dans le club.
      wrong:
        Oui: Tu as comparé les secteurs, mais les deux clubs n'ont pas le même effectif.
  solution: |
    Au judo, les filles représentent $\frac{90}{360} = \frac{1}{4}$ des membres, soit 30 filles.
    À l'escrime, elles en représentent $\frac{240}{360} = \frac{2}{3}$, soit 24 filles.
    Tom a tort : leur fréquence est plus grande à l'escrime, mais leur effectif y est plus petit.
- id: nouveau-joueur
  stars: 3
  statement: |
    Les cinq joueuses d'une équipe mesurent en moyenne 160 cm.
    a. Une sixième joueuse arrive, et la moyenne passe à 162 cm. Combien mesure-t-elle ?
    b. Peut-on affirmer qu'elle est la plus grande de l'équipe ?
  hint: |
    Compare la somme des tailles avant et après. Pour la seconde question, essaie d'inventer cinq tailles.
  parts:
    a:
      section: retrouver
      expected: 172
      unit: cm
      check:
        solve: (5 \times 160 + x) \div 6 = 162
      nudge: Calcule la somme des cinq tailles, puis celle des six.
      wrong:
        164: Tu as fait comme s'il n'y avait que deux joueuses.
        170: Tu as compté 2 cm de plus pour cinq joueuses, mais elles sont six.
    b:
      section: moyenne
      right: Non
      nudge: Imagine quatre joueuses de 155 cm. Combien mesurerait la cinquième ?
      wrong:
        Oui: Elle dépasse la moyenne, mais une autre joueuse peut la dépasser davantage.
  solution: |
    a. La somme passe de $5 \times 160 = 800$ cm à $6 \times 162 = 972$ cm. Elle mesure 172 cm.
    b. Non. Les cinq autres pourraient mesurer 155, 155, 155, 155 et 180 cm : leur moyenne est bien 160 cm.
- id: tableau-tache
  stars: 3
  statement: |
    Des cases de ce tableau ont été effacées. Il décrit le moyen de transport de tous les élèves d'un niveau. Retrouve l'effectif total, puis les quatre cases.
    | Moyen | Effectif | Fréquence |
    | Bus | 36 | 30 % |
    | À pied | ? | 45 % |
    | Vélo | 18 | ? |
    | Voiture | ? | ? |
  hint: |
    La ligne complète te dit combien d'élèves représentent 10 %.
  parts:
    q1:
      section: frequence
      ask: L'effectif total
      expected: 120
      unit: élèves
      check:
        solve: 0,3x = 36
      nudge: Sur la ligne du bus, cherche combien d'élèves font 10 %.
      wrong:
        10,8: Tu as pris 30 % de 36. Ce sont les 36 élèves qui font 30 % du total.
    q2:
      ask: L'effectif « à pied »
      expected: 54
      unit: élèves
      check: 36 \div 30 \times 45
      nudge: Applique la fréquence de cette ligne à l'effectif total.
      wrong:
        45: Tu as recopié la fréquence, mais il n'y a pas 100 élèves.
    q3:
      ask: La fréquence « vélo »
      expected: 15
      unit: '%'
      check: 30 \times 18 \div 36
      nudge: 'Compare l''effectif du vélo à celui du bus : les fréquences suivent.'
      wrong:
        50: Tu as divisé par l'effectif du bus, au lieu de l'effectif total.
    q4:
      section: effectifs
      ask: L'effectif « voiture »
      expected: 12
      unit: élèves
      check: 36 \div 0,3 - 36 - 36 \div 30 \times 45 - 18
      nudge: Retire du total les élèves des trois autres lignes.
      wrong:
        66: Tu as oublié de retirer ceux qui viennent à pied.
    q5:
      section: frequence
      ask: La fréquence « voiture »
      expected: 10
      unit: '%'
      check: 100 - 30 - 45 - 30 \times 18 \div 36
      nudge: Que vaut la somme des quatre fréquences ?
      wrong:
        25: Tu as oublié de retirer la fréquence du vélo.
  solution: |
    Si 30 % font 36 élèves, alors 10 % en font 12, et l'effectif total est 120.
    À pied : $120 \times 0,45 = 54$ élèves. À vélo : $\frac{18}{120} = 0,15$, soit 15 %.
    En voiture, il reste $120 - 36 - 54 - 18 = 12$ élèves, soit 10 %.
