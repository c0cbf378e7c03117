- id: douze-faces
  stars: 1
  statement: |
    On lance un dé dont les douze faces sont numérotées de 1 à 12. Donne les issues qui réalisent chaque évènement.
    a. « Obtenir un multiple de 4. »
    b. « Obtenir un nombre à deux chiffres. »
    c. « Obtenir 15. » Comment appelle-t-on un tel évènement ?
  hint: |
    Passe en revue les douze faces, une par une.
  parts:
    a:
      section: vocabulaire
      expected: '{4 ; 8 ; 12}'
      check:
        python: print([n for n in range(1, 13) if n % 4 == 0])
      nudge: Récite la table de 4, tant que les nombres sont sur le dé.
      wrong:
        '{1 ; 2 ; 4}': Ce sont les diviseurs de 4, pas ses multiples.
    b:
      expected: '{10 ; 11 ; 12}'
      check:
        python: print([n for n in range(1, 13) if len(str(n)) == 2])
      nudge: À partir de quelle face faut-il un chiffre des dizaines ?
      wrong:
        '{3}': Tu as compté les issues. Écris-les toutes.
    c1:
      ask: Les issues
      right: Aucune
      nudge: Quel est le plus grand nombre écrit sur ce dé ?
      wrong:
        15: Une issue est un résultat possible. Ce dé n'a pas de face 15.
        3 et 5: Ces nombres divisent 15, mais il faut obtenir 15 lui-même.
    c2:
      section: echelle
      ask: Cet évènement est…
      right: impossible
      nudge: Place cet évènement sur l'échelle des chances.
      wrong:
        certain: Un évènement certain se réalise à tous les lancers.
        peu probable: Un évènement peu probable peut quand même arriver.
  solution: |
    a. Les multiples de 4 inscrits sur le dé sont 4, 8 et 12.
    b. Ce sont 10, 11 et 12.
    c. Aucune face ne porte 15 : l'évènement est impossible.
- id: ranger-chances
  stars: 1
  statement: |
    On lance un dé équilibré à six faces. Range ces évènements du moins probable au plus probable.
    - A : « obtenir un nombre pair »
    - B : « obtenir moins de 10 »
    - C : « obtenir 3 »
    - D : « ne pas obtenir 6 »
  hint: |
    Compte les faces qui réalisent chacun d'eux.
  parts:
    q1:
      section: echelle
      order:
        - C
        - A
        - D
        - B
      nudge: Écris les faces favorables à chaque évènement, et commence par la liste la plus courte.
  solution: |
    Les probabilités sont $\frac{3}{6}$ pour A, $\frac{6}{6}$ pour B, $\frac{1}{6}$ pour C et $\frac{5}{6}$ pour D.
    L'ordre est C, A, D, puis B, qui est certain.
- id: bonbons
  stars: 1
  statement: |
    Un sachet contient 7 bonbons à la fraise, 9 au citron et 4 à la menthe. On en prend un au hasard.
    Donne la probabilité qu'il soit à la menthe, sous forme de fraction, puis de pourcentage.
  hint: |
    Combien y a-t-il de bonbons en tout ?
  parts:
    q1:
      section: calculer
      ask: En fraction
      expected: 1/5
      form: fraction
      check: \frac{4}{7 + 9 + 4}
      nudge: Mets les bonbons favorables au numérateur, et tout le sachet au dénominateur.
      wrong:
        1/4: Tu n'as pas divisé par tous les bonbons. Ceux à la menthe comptent dans le total.
        1/3: Tu as compté les parfums, qui n'ont pas le même nombre de bonbons.
    q2:
      ask: En pourcentage
      expected: 20
      unit: '%'
      check: \frac{4}{7 + 9 + 4} \times 100
      nudge: Écris ta fraction avec le dénominateur 100.
      wrong:
        4: Ce serait vrai dans un sachet de 100 bonbons.
  solution: |
    Il y a $7 + 9 + 4 = 20$ bonbons, dont 4 à la menthe.
    La probabilité est $\frac{4}{20} = \frac{1}{5}$, soit 20 %.
- id: kermesse
  stars: 2
  statement: |
    Cette roue équilibrée est partagée en huit secteurs égaux, qui indiquent un nombre de points.
    a. Quelles sont les issues, si l'on note le nombre de points ? Sont-elles équiprobables ?
    b. Quelle est la probabilité de marquer au moins 5 points ?
  figure: roue-points
  hint: |
    Un même nombre peut occuper plusieurs secteurs.
  parts:
    a1:
      section: vocabulaire
      ask: Les issues
      expected: '{0 ; 2 ; 5 ; 10}'
      check:
        python: print(sorted(set([0, 5, 2, 0, 10, 2, 0, 5])))
      nudge: Fais le tour de la roue, et note chaque nombre une seule fois.
      wrong:
        '{2 ; 5 ; 10}': Ne marquer aucun point est aussi une issue.
    a2:
      section: roue
      ask: Sont-elles équiprobables ?
      right: Non
      nudge: Compte les secteurs qui portent chaque nombre.
      wrong:
        Oui: Les secteurs sont égaux, mais certains nombres en occupent plusieurs.
    b:
      expected: 3/8
      check:
        python: print(sum(n >= 5 for n in [0, 5, 2, 0, 10, 2, 0, 5]) / 8)
      nudge: « Au moins 5 », c'est 5 ou davantage. Combien de secteurs conviennent ?
      wrong:
        1/8: Tu as oublié les secteurs marqués 5.
        1/2: Tu as compté deux issues sur quatre. Compte plutôt les secteurs.
  solution: |
    a. Les issues sont 0, 2, 5 et 10. Le 0 occupe trois secteurs et le 10 un seul : elles ne sont pas équiprobables.
    b. Deux secteurs portent 5, et un porte 10. La probabilité est $\frac{3}{8}$.
- id: delegue
  stars: 2
  statement: |
    On tire au sort un élève de cette classe.
    | | Externe | Cantine |
    | Filles | 4 | 10 |
    | Garçons | 6 | 5 |
    Calcule la probabilité que ce soit une fille, puis celle que ce soit un garçon externe. Donne des pourcentages.
  hint: |
    Chaque élève figure dans une seule case.
  parts:
    q1:
      section: calculer
      ask: Une fille
      expected: 56
      unit: '%'
      check: \frac{4 + 10}{4 + 10 + 6 + 5} \times 100
      nudge: Compte toutes les filles, puis toute la classe.
      wrong:
        14: C'est le nombre de filles. La classe n'a pas 100 élèves.
        50: Il n'y a pas autant de filles que de garçons.
    q2:
      ask: Un garçon externe
      expected: 24
      unit: '%'
      check: \frac{6}{4 + 10 + 6 + 5} \times 100
      nudge: Une seule case convient. Compare-la à la classe entière.
      wrong:
        60: Tu as divisé par les externes seulement.
  solution: |
    La classe compte $4 + 10 + 6 + 5 = 25$ élèves.
    Il y a 14 filles : $\frac{14}{25} = \frac{56}{100}$, soit 56 %. Il y a 6 garçons externes : $\frac{6}{25} = \frac{24}{100}$, soit 24 %.
- id: gobelet
  stars: 2
  statement: |
    Trois élèves lancent le même gobelet et comptent les fois où il retombe couché.
    | Élève | Lancers | Couché |
    | Ali | 20 | 19 |
    | Bao | 80 | 62 |
    | Cléa | 100 | 79 |
    Calcule la fréquence obtenue par Ali, puis la fréquence sur l'ensemble des lancers. Laquelle renseigne le mieux sur la probabilité ?
  hint: |
    Pour réunir les résultats, additionne des effectifs, pas des fréquences.
  parts:
    q1:
      section: repeter
      ask: La fréquence d'Ali
      expected: 0,95
      check: 19 \div 20
      nudge: Sur la ligne d'Ali, divise les gobelets couchés par les lancers.
      wrong:
        19: C'est l'effectif. Une fréquence est entre 0 et 1.
    q2:
      ask: La fréquence sur l'ensemble des lancers
      expected: 0,8
      check: \frac{19 + 62 + 79}{20 + 80 + 100}
      nudge: Fais le total de chaque colonne avant de diviser.
      wrong:
        2,515: Tu as additionné les trois fréquences.
        160: C'est l'effectif de l'issue « couché ». Il reste à le diviser par le nombre total de lancers.
    q3:
      ask: Laquelle renseigne le mieux ?
      right: Celle de l'ensemble
      nudge: Quand le hasard fait-il le moins varier une fréquence ?
      wrong:
        Celle d'Ali: Sur 20 lancers seulement, le hasard peut beaucoup écarter la fréquence de la probabilité.
  solution: |
    Pour Ali : $\frac{19}{20} = 0,95$.
    En tout, le gobelet est retombé couché 160 fois sur 200 : $\frac{160}{200} = 0,8$.
    La fréquence sur 200 lancers est la plus fiable.
- id: ajouter-boules
  stars: 3
  statement: |
    Une urne contient 4 boules rouges et 6 boules blanches.
    a. Combien de boules rouges faut-il ajouter pour avoir une chance sur deux de tirer une rouge ?
    b. En repartant de l'urne du début, combien de boules blanches faut-il ajouter pour n'avoir qu'une chance sur cinq de tirer une rouge ?
  hint: |
    Chaque boule ajoutée change aussi le total. Une chance sur cinq, c'est cinq fois plus de boules que de rouges.
  parts:
    a:
      section: urne
      expected: 2
      check:
        solve: \frac{4 + x}{4 + 6 + x} = \frac{1}{2}
      nudge: Avec une chance sur deux, que peux-tu dire des nombres de rouges et de blanches ?
      wrong:
        1: Tu as visé 5 rouges sur 10, mais le total augmente aussi.
        6: C'est le nombre de rouges à la fin. Il y en a déjà 4.
    b:
      expected: 10
      check:
        solve: \frac{4}{4 + 6 + x} = \frac{1}{5}
      nudge: Les 4 rouges doivent faire le cinquième de l'urne. Cherche le nouveau total.
      wrong:
        20: C'est le total des boules à la fin.
        14: Tu as oublié les rouges dans le total.
  solution: |
    a. Il faut autant de rouges que de blanches, donc 2 rouges de plus : $\frac{6}{12} = \frac{1}{2}$.
    b. Avec 4 rouges, il faut $5 \times 4 = 20$ boules en tout. On ajoute 10 blanches.
- id: jeu-equitable
  stars: 3
  statement: |
    On tire au hasard un ticket parmi trente, numérotés de 1 à 30. Eva gagne si le numéro est un multiple de 3. Sam gagne si le numéro contient le chiffre 2.
    a. Qui a le plus de chances de gagner ?
    b. Quelle est la probabilité que personne ne gagne ?
  hint: |
    Écris les deux listes. Certains numéros font gagner les deux joueurs.
  parts:
    a:
      section: comparer
      right: Sam
      nudge: Écris les numéros de chacun. Le chiffre 2 peut être aux unités ou aux dizaines.
      wrong:
        Eva: As-tu compté pour Sam tous les numéros de 20 à 29 ?
        Ils ont autant de chances: Pour Sam, pense aussi aux numéros plus petits que 20.
    b:
      section: calculer
      expected: 2/5
      check:
        python: print(sum(n % 3 > 0 and '2' not in str(n) for n in range(1, 31)) / 30)
      nudge: Écris les trente numéros, et barre ceux qui font gagner quelqu'un.
      wrong:
        4/15: Tu as retiré deux fois les numéros qui font gagner les deux joueurs.
        3/5: C'est la probabilité qu'au moins un joueur gagne.
  solution: |
    a. Eva gagne avec 10 numéros. Sam gagne avec 2, 12 et les dix numéros de 20 à 29, soit 12 numéros.
    b. Les numéros 12, 21, 24 et 27 sont dans les deux listes. Il y a donc $10 + 12 - 4 = 18$ numéros gagnants, et 12 perdants : $\frac{12}{30} = \frac{2}{5}$.
- id: construire-roue
  stars: 3
  statement: |
    On veut fabriquer une roue équilibrée à trois secteurs. On doit gagner une peluche avec la probabilité $\frac{1}{12}$, un porte-clés avec la probabilité $\frac{1}{4}$, et perdre le reste du temps.
    a. Quelle est la probabilité de perdre ?
    b. Calcule l'angle de chaque secteur.
    c. Environ combien de peluches faut-il prévoir pour 600 parties ?
  hint: |
    Écris toutes les probabilités en douzièmes.
  parts:
    a:
      section: roue
      expected: 2/3
      check: 1 - \frac{1}{12} - \frac{1}{4}
      nudge: Que vaut la somme des probabilités des trois secteurs ?
      wrong:
        1/3: C'est la probabilité de gagner un lot.
        7/8: Tu as additionné les dénominateurs des deux fractions.
    b:
      ask: 'En degrés, dans l''ordre : peluche, porte-clés, perdu'
      expected: 30 ; 90 ; 240
      check: (360 \div 12 ; 360 \div 4 ; 360 \times (1 - \frac{1}{12} - \frac{1}{4}))
      nudge: Chaque secteur occupe sa fraction du tour complet.
      wrong:
        15 ; 45 ; 120: Tu as partagé 180°, qui ne font qu'un demi-tour.
    c:
      section: repeter
      expected: 50
      unit: peluches
      check: 600 \div 12
      nudge: Sur beaucoup de parties, la fréquence est proche de la probabilité.
      wrong:
        150: C'est le nombre de porte-clés à prévoir.
  solution: |
    a. $1 - \frac{1}{12} - \frac{3}{12} = \frac{8}{12} = \frac{2}{3}$.
    b. Un douzième de tour mesure 30°. Les angles sont 30°, 90° et 240°.
    c. On s'attend à environ $600 \div 12 = 50$ peluches. Le hasard peut en demander un peu plus ou un peu moins.
