- id: dictee
  stars: 1
  statement: |
    Écris ces nombres en chiffres.
    a. Sept millions quarante mille six.
    b. Deux milliards trois cents millions cinq mille.
    c. Douze unités et neuf centièmes.
  hint: |
    Pour les entiers, prévois trois cases par classe. Mets un zéro à chaque rang vide.
  parts:
    a:
      section: grands-nombres
      expected: 7 040 006
      check: 7 \times 10^6+40 \times 1000+6
      nudge: Après les millions, chaque classe a trois chiffres.
      wrong:
        7 400 006: Quarante mille s'écrit 040 dans la classe des milliers.
    b:
      expected: 2 300 005 000
      check: 2 \times 10^9+300 \times 10^6+5 \times 1000
      nudge: 'Prépare quatre classes : milliards, millions, milliers et unités.'
      wrong:
        2 300 005: Il manque les trois zéros de la classe des unités.
    c:
      section: dixiemes-centiemes
      expected: 12,09
      form: decimal
      check: 12+9/100
      nudge: À quel rang après la virgule sont les centièmes ?
      wrong:
        12,9: Tu as écrit neuf dixièmes.
  solution: |
    a. On écrit 7 dans la classe des millions, 040 dans celle des milliers et 006 dans celle des unités : 7 040 006.
    b. On écrit 2 dans la classe des milliards, puis 300, puis 005, puis 000 : 2 300 005 000.
    c. Le 9 va au rang des centièmes, le deuxième après la virgule. Il n'y a pas de dixième : 12,09.
- id: chiffre-ou-nombre
  stars: 1
  statement: |
    On s'intéresse au nombre 4 718,259.
    a. Quel est son chiffre des dizaines ? Et celui des dixièmes ?
    b. Quel est le rang du chiffre 9 ?
    c. Quel est son nombre de centaines ?
  hint: |
    Repère le chiffre des unités, puis nomme les rangs en t'éloignant de lui.
  parts:
    a:
      section: rangs
      ask: Le chiffre des dizaines, puis celui des dixièmes
      expected: 1 ; 2
      check:
        python: print([int(4718.259/10)%10,int(4718.259*10)%10])
      nudge: Repère le chiffre des unités, puis regarde ses deux voisins.
      wrong:
        1 ; 5: Les dixièmes sont juste après la virgule.
    b:
      right: Les millièmes
      nudge: Nomme les rangs un à un, à partir de la virgule.
      wrong:
        Les centièmes: Ce rang est celui du 5.
        Les milliers: Les milliers sont à gauche de la virgule.
    c:
      expected: 47
      check: \lfloor 4718,259/100 \rfloor
      nudge: Les milliers contiennent aussi des centaines.
      wrong:
        7: C'est le chiffre des centaines. On demande leur nombre.
  solution: |
    a. Le chiffre des unités est 8. À sa gauche, 1 est le chiffre des dizaines. À sa droite, 2 est le chiffre des dixièmes.
    b. Le 9 est le troisième chiffre après la virgule : c'est le chiffre des millièmes.
    c. Les 4 milliers contiennent 40 centaines. Avec les 7 autres, cela fait 47 centaines.
- id: trois-points
  stars: 1
  statement: |
    Lis l'abscisse des points R, S et T sur ce morceau de demi-droite graduée.
  figure: points-rst
  hint: |
    Compte les petits intervalles entre 7 et 8 pour savoir ce que vaut chacun.
  parts:
    q1:
      section: demi-droite
      ask: Les abscisses de $R$, de $S$, puis de $T$
      expected: 7,4 ; 8,1 ; 8,8
      check: (7+4/10 ; 8+1/10 ; 9-2/10)
      nudge: En combien d'intervalles l'unité est-elle partagée ?
      wrong:
        7,4 ; 8,1 ; 9,2: $T$ est avant 9, pas après.
  solution: |
    L'unité est partagée en 10 : chaque petit intervalle vaut un dixième.
    R est 4 dixièmes après 7 : son abscisse est 7,4.
    S est 1 dixième après 8 : son abscisse est 8,1.
    T est 8 dixièmes après 8 : son abscisse est 8,8.
- id: changer-ecriture
  stars: 2
  statement: |
    a. Écris 14,07 sous la forme d'une fraction décimale, puis d'un nombre mixte.
    b. Donne l'écriture décimale de $\frac{3052}{1000}$.
    c. Donne l'écriture décimale de $9 + \frac{4}{10} + \frac{6}{1000}$.
  hint: |
    Dis chaque nombre à voix haute, avec les mots dixièmes, centièmes ou millièmes.
  parts:
    a1:
      section: ecritures
      ask: La fraction décimale
      expected: 1407/100
      form: fraction
      check: 14+7/100
      nudge: Combien de centièmes ce nombre contient-il en tout ?
      wrong:
        1407/10: Le dernier chiffre est au rang des centièmes.
    a2:
      ask: 'Le nombre mixte : un entier + des centièmes'
      expected: 14 + 7/100
      form: same
      check: 1407/100
      nudge: Sépare la partie entière de ce qui suit la virgule.
      wrong:
        14 + 7/10: Le 7 est au deuxième rang après la virgule.
    b:
      expected: 3,052
      form: decimal
      check: 3052/1000
      nudge: Mille millièmes font une unité.
      wrong:
        3,52: Le 2 doit être au rang des millièmes.
    c:
      expected: 9,406
      form: decimal
      check: 9+4/10+6/1000
      nudge: Place chaque chiffre à son rang. Un rang reste-t-il vide ?
      wrong:
        9,46: "Il n'y a pas de centième : écris un zéro à ce rang."
  solution: |
    a. Le dernier chiffre est au rang des centièmes, donc $14,07 = \frac{1407}{100} = 14 + \frac{7}{100}$.
    b. 3 000 millièmes font 3 unités, et il reste 52 millièmes : $\frac{3052}{1000} = 3,052$.
    c. Il n'y a pas de centième, donc on écrit 0 à ce rang : $9 + \frac{4}{10} + \frac{6}{1000} = 9,406$.
- id: saut-en-longueur
  stars: 2
  statement: |
    Voici les résultats d'un concours de saut en longueur.
    | Élève | Saut (m) |
    | Adèle | 3,09 |
    | Bilal | 3,4 |
    | Chloé | 2,95 |
    | Diego | 3,38 |
    | Éva | 3,1 |
    a. Range ces longueurs dans l'ordre décroissant.
    b. Farid saute à son tour et se classe deuxième, sans égalité. Son saut est mesuré au centième de mètre. Quelle est sa longueur ?
  hint: |
    Écris toutes les longueurs avec deux chiffres après la virgule.
  parts:
    a:
      section: ranger
      order:
        - 3,4 m
        - 3,38 m
        - 3,1 m
        - 3,09 m
        - 2,95 m
      nudge: Écris tout avec deux chiffres après la virgule. Commence par le plus long saut.
    b:
      section: encadrer-intercaler
      expected: 3,39
      unit: m
      check: (3,38+3,4)/2
      nudge: Son saut se glisse entre les deux meilleurs.
      wrong:
        3,41: Avec ce saut, Farid serait premier.
  solution: |
    a. On écrit $3,4 = 3,40$ et $3,1 = 3,10$, puis on compare.
    $$3,4 > 3,38 > 3,1 > 3,09 > 2,95$$
    b. Le saut de Farid est entre 3,38 m et 3,40 m. Le seul nombre possible avec deux chiffres après la virgule est 3,39. Farid a sauté 3,39 m.
- id: citerne
  stars: 2
  statement: |
    Une citerne contient 27,964 L d'eau de pluie.
    a. Encadre ce nombre à l'unité, au dixième, puis au centième.
    b. Donne ses arrondis à l'unité, au dixième, puis au centième.
  hint: |
    Pour choisir entre les deux nombres d'un encadrement, regarde le chiffre du rang suivant. Quel nombre vient un dixième après 27,9 ?
  parts:
    a1:
      section: encadrer-intercaler
      ask: "À l'unité : le plus petit nombre, puis le plus grand"
      expected: 27 ; 28
      also:
        - 27 ; 27,964 ; 28
        - 28 ; 27
      check: (\lfloor 27,964 \rfloor ; \lfloor 27,964 \rfloor+1)
      nudge: Cherche les deux entiers qui se suivent autour de ce nombre.
    a2:
      ask: Au dixième, dans le même ordre
      expected: 27,9 ; 28
      also:
        - 27,9 ; 27,964 ; 28
        - 28 ; 27,9
      check: (\lfloor 279,64 \rfloor/10 ; \lceil 279,64 \rceil/10)
      nudge: Coupe après les dixièmes, puis ajoute un dixième.
      wrong:
        27,9 ; 27,10: Dix dixièmes font une unité de plus.
    a3:
      ask: Au centième, dans le même ordre
      expected: 27,96 ; 27,97
      also:
        - 27,96 ; 27,964 ; 27,97
        - 27,97 ; 27,96
      check: (\lfloor 2796,4 \rfloor/100 ; \lceil 2796,4 \rceil/100)
      nudge: Garde deux chiffres après la virgule, puis passe au centième suivant.
    b:
      section: trois-arrondis
      ask: Les trois arrondis, dans l'ordre
      expected: 28 ; 28 ; 27,96
      check:
        python: print([round(27.964,k) for k in range(3)])
      nudge: Dans chaque encadrement, choisis le nombre le plus proche.
      wrong:
        27 ; 27,9 ; 27,96: Tu as coupé le nombre sans regarder le chiffre suivant.
        28 ; 27,9 ; 27,96: Pour arrondir au dixième, regarde le chiffre des centièmes.
  solution: |
    **À l'unité** : $27 < 27,964 < 28$. Le chiffre des dixièmes est 9, donc l'arrondi est 28.
    **Au dixième** : $27,9 < 27,964 < 28,0$. Le chiffre des centièmes est 6, donc l'arrondi est 28,0, c'est-à-dire 28.
    **Au centième** : $27,96 < 27,964 < 27,97$. Le chiffre des millièmes est 4, donc l'arrondi est 27,96.
- id: coffre
  stars: 3
  statement: |
    Le code d'un coffre est un nombre qui a trois chiffres après la virgule.
    - Son nombre de dixièmes est 364.
    - Son chiffre des millièmes est égal à son chiffre des dizaines.
    - Son arrondi au centième est 36,48.
    Quel est ce code ?
  hint: |
    Le premier indice donne tous les chiffres jusqu'aux dixièmes. Utilise l'arrondi en dernier.
  parts:
    q1:
      section: rangs
      expected: 36,483
      check:
        python: print(*[n/1000 for n in range(36400,36500) if n%10==n//10000 and (n+5)//10==3648])
      nudge: "Écris 364 dixièmes avec une virgule : c'est le début du code."
      wrong:
        36,484: Tu as recopié le chiffre des dixièmes, pas celui des dizaines.
  solution: |
    364 dixièmes font 36,4 : le code commence par 36,4.
    Son chiffre des dizaines est 3, donc son chiffre des millièmes est 3.
    Avec un 3 aux millièmes, arrondir au centième ne modifie pas le chiffre des centièmes. Ce chiffre est donc 8.
    Le code est 36,483.
- id: quatre-cartes
  stars: 3
  statement: |
    Tu as quatre cartes chiffres, 0, 4, 5 et 9, et une carte virgule. Tu dois utiliser chaque carte une fois, avec un seul chiffre avant la virgule.
    a. Quel est le plus petit nombre que tu peux former ?
    b. Trouve tous les nombres possibles entre 4,5 et 5,1, et range-les dans l'ordre croissant.
    c. Lequel est le plus proche de 5 ?
  hint: |
    Fais la liste des nombres qui commencent par 4, puis de ceux qui commencent par 5. Mesure les écarts en millièmes.
  parts:
    a:
      section: comparer
      expected: 0,459
      check:
        python: print(min(n for n in range(10000) if set('%04d'%n)==set('0459'))/1000)
      nudge: Mets les petits chiffres aux rangs qui valent le plus.
      wrong:
        4,059: Le zéro peut se placer avant la virgule.
    b:
      section: ranger
      expected: 4,509 ; 4,590 ; 4,905 ; 4,950 ; 5,049 ; 5,094
      check:
        python: print([n/1000 for n in range(4500,5100) if set(str(n))==set('0459')])
      nudge: Essaie 4 aux unités, puis 5. Quels dixièmes sont alors possibles ?
      wrong:
        4,509 ; 4,905 ; 5,049 ; 5,094: La carte 0 peut aussi être la dernière.
    c:
      section: comparer
      expected: 5,049
      check:
        python: print(min((n for n in range(4500,5100) if set(str(n))==set('0459')),key=lambda n:abs(n-5000))/1000)
      nudge: Compte en millièmes l'écart entre 5 et ses deux voisins.
      wrong:
        4,95: Il est à 50 millièmes de 5. Regarde de l'autre côté.
  solution: |
    a. On place les plus petits chiffres aux rangs qui valent le plus : 0,459.
    b. Avec 4 unités, le chiffre des dixièmes doit être 5 ou 9. Avec 5 unités, il doit être 0. On trouve six nombres.
    $4,509 < 4,590 < 4,905 < 4,950 < 5,049 < 5,094$
    c. Les deux voisins de 5 sont 4,950 et 5,049. Le premier est à 50 millièmes de 5, le second à 49 millièmes. Le plus proche est 5,049.
- id: balance
  stars: 3
  statement: |
    Une balance affiche les masses arrondies au dixième de kilogramme. Pour la valise de Sacha, elle affiche 18,0 kg. On suppose que sa masse exacte, en kilogrammes, s'écrit avec deux chiffres après la virgule.
    a. Quelle est la plus petite masse possible ? Et la plus grande ?
    b. Sacha affirme : « Ma valise ne dépasse pas 18 kg, c'est sûr. » A-t-il raison ?
  hint: |
    Dessine une graduation de 17,9 à 18,1, de centième en centième. Quels nombres s'arrondissent à 18,0 ?
  parts:
    a1:
      section: arrondir
      ask: La plus petite masse
      expected: 17,95
      unit: kg
      check: 18-0,1/2
      nudge: Descends de centième en centième tant que l'arrondi reste le même.
      wrong:
        17,5: La balance arrondit au dixième, pas à l'unité.
    a2:
      ask: La plus grande
      expected: 18,04
      unit: kg
      check: 18+0,1/2-0,01
      nudge: À partir de quelle masse la balance afficherait-elle 18,1 ?
      wrong:
        18,05: Cette masse s'arrondit déjà à 18,1.
    b:
      right: Non
      nudge: Compare la plus grande masse possible à 18 kg.
      wrong:
        Oui: La balance n'affiche qu'un arrondi.
  solution: |
    a. L'arrondi au dixième de 17,94 est 17,9, mais celui de 17,95 est 18,0. La plus petite masse est 17,95 kg.
    L'arrondi au dixième de 18,04 est 18,0, mais celui de 18,05 est 18,1. La plus grande masse est 18,04 kg.
    b. Sacha a tort : sa valise peut peser 18,03 kg, par exemple, et $18,03 > 18$.
