- id: pepiniere
  stars: 1
  statement: |
    Un pépiniériste classe 120 rosiers. Recopie et complète son tableau, puis donne la fréquence marginale des rosiers grimpants.
    | | Rouge | Blanc | Total |
    | Grimpant | 12 | | 30 |
    | Buisson | | | |
    | Total | | 58 | 120 |
  hint: |
    Commence par une ligne où une seule case est vide.
  parts:
    q1:
      section: tableau-croise
      ask: Les grimpants blancs
      expected: 18
      check: 30 - 12
      nudge: La ligne des grimpants n'a qu'une case vide.
      wrong:
        42: Le total de 30 contient déjà les 12 rouges.
    q2:
      ask: 'Les buissons : rouges, blancs, puis leur total'
      expected: 50 ; 40 ; 90
      check: (120 - 58 - 12 ; 58 - (30 - 12) ; 120 - 30)
      nudge: Complète la colonne des blancs et celle des totaux, puis termine la ligne.
    q3:
      ask: Le total des rouges
      expected: 62
      check: 120 - 58
      nudge: Un rosier qui n'est pas blanc est rouge.
    q4:
      section: frequences
      ask: La fréquence marginale des grimpants
      expected: 0,25
      check: 30/120
      nudge: Une fréquence marginale n'utilise que des totaux.
      wrong:
        0,1: Tu n'as compté que les grimpants rouges.
  solution: |
    Il y a $30 - 12 = 18$ grimpants blancs, donc $58 - 18 = 40$ buissons blancs. Il y a $120 - 30 = 90$ buissons, dont $90 - 40 = 50$ rouges.
    | | Rouge | Blanc | Total |
    | Grimpant | 12 | 18 | 30 |
    | Buisson | 50 | 40 | 90 |
    | Total | 62 | 58 | 120 |
    La fréquence des grimpants est $\frac{30}{120} = 0,25$.
- id: jetons
  stars: 1
  statement: |
    On tire au hasard un jeton parmi douze, numérotés de 1 à 12. On note $A$ l'évènement « le numéro est un multiple de 3 » et $B$ l'évènement « le numéro est au moins 9 ».
    Écris les issues de $A \cap B$ et de $A \cup B$, puis calcule $P(A \cup B)$.
  hint: |
    Écris d'abord la liste des issues de chaque évènement.
  parts:
    q1:
      section: evenements
      ask: Les issues de $A \cap B$
      expected: '{9 ; 12}'
      check:
        python: print([n for n in range(1, 13) if n % 3 == 0 and n >= 9])
      nudge: Garde les numéros qui remplissent les deux conditions.
      wrong:
        '{12}': « Au moins » comprend la valeur limite.
    q2:
      ask: Les issues de $A \cup B$
      expected: '{3 ; 6 ; 9 ; 10 ; 11 ; 12}'
      check:
        python: print([n for n in range(1, 13) if n % 3 == 0 or n >= 9])
      nudge: Cette fois, une seule condition suffit.
      wrong:
        '{3 ; 6 ; 10 ; 11}': Les issues communes font aussi partie de la réunion.
    q3:
      section: formules
      ask: $P(A \cup B)$
      expected: 1/2
      check:
        python: print(sum(n % 3 == 0 or n >= 9 for n in range(1, 13)) / 12)
      nudge: 'Les issues sont équiprobables : compte celles de ta liste.'
      wrong:
        2/3: Tu as compté deux fois les issues communes.
  solution: |
    On a $A = \{3 ; 6 ; 9 ; 12\}$ et $B = \{9 ; 10 ; 11 ; 12\}$.
    Les issues communes forment $A \cap B = \{9 ; 12\}$, et la réunion est $\{3 ; 6 ; 9 ; 10 ; 11 ; 12\}$.
    Les douze issues sont équiprobables, donc $P(A \cup B) = \frac{6}{12} = \frac{1}{2}$.
- id: feu-tricolore
  stars: 1
  statement: |
    Quand on arrive à un carrefour, le feu est vert avec la probabilité 0,55 et orange avec la probabilité 0,05. Sinon, il est rouge.
    Calcule la probabilité qu'il soit rouge, puis celle qu'il ne soit pas vert.
  hint: |
    Que vaut la somme des probabilités de toutes les issues ?
  parts:
    q1:
      section: loi
      ask: Le feu est rouge
      expected: 0,4
      check:
        solve: 0,55 + 0,05 + x = 1
      nudge: Les trois couleurs couvrent tous les cas.
      wrong:
        0,45: Tu as oublié de retirer l'orange.
    q2:
      section: formules
      ask: Le feu n'est pas vert
      expected: 0,45
      check: 1 - 0,55
      nudge: Pense à l'évènement contraire.
      wrong:
        0,4: Un feu orange n'est pas vert non plus.
  solution: |
    La somme des trois probabilités vaut 1. Le feu est rouge avec la probabilité $1 - 0,55 - 0,05 = 0,4$.
    Il n'est pas vert avec la probabilité $1 - 0,55 = 0,45$, qui est aussi $0,4 + 0,05$.
- id: deux-auto-ecoles
  stars: 2
  statement: |
    Voici les résultats de deux auto-écoles.
    | | Reçus | Refusés |
    | Centre | 90 | 60 |
    | Gare | 35 | 15 |
    a. L'auto-école du Centre affiche : « 72 % des reçus viennent de chez nous ! » Est-ce exact ?
    b. Laquelle a le meilleur taux de réussite ?
  hint: |
    Ajoute les marges. Les deux questions n'utilisent pas les mêmes totaux.
  parts:
    a:
      section: frequences
      right: Oui
      wrong:
        Non: L'affiche parle de la part du Centre parmi les reçus, pas de son taux de réussite.
      nudge: "Fais le total de la colonne des reçus : c'est le groupe de référence."
    b1:
      ask: Le taux de réussite du Centre
      expected: 60
      unit: '%'
      check: 90/(90 + 60) \times 100
      nudge: Combien de candidats le Centre a-t-il présentés ?
      wrong:
        72: Tu as divisé par tous les reçus, au lieu des candidats du Centre.
    b2:
      ask: Celle qui a le meilleur taux
      right: La Gare
      wrong:
        Le Centre: Il a plus de reçus, mais aussi trois fois plus de candidats.
      nudge: Fais le même calcul dans la ligne de la Gare.
  solution: |
    a. Parmi les 125 reçus, 90 viennent du Centre : $\frac{90}{125} = 0,72$. C'est exact.
    b. Le taux de réussite se calcule parmi les candidats de chaque auto-école : $\frac{90}{150} = 0,6$ au Centre, et $\frac{35}{50} = 0,7$ à la Gare. Celle de la Gare réussit mieux ; le Centre a seulement davantage de candidats.
- id: deux-defauts
  stars: 2
  statement: |
    Un bol sorti d'un atelier a un défaut de forme avec la probabilité 0,08 et un défaut de couleur avec la probabilité 0,05. Il n'a aucun défaut avec la probabilité 0,9.
    Calcule la probabilité qu'il ait les deux défauts, puis celle qu'il en ait exactement un.
  hint: |
    Quel est le contraire de « aucun défaut » ?
  parts:
    q1:
      section: formules
      ask: Les deux défauts
      expected: 0,03
      check:
        solve: 0,08 + 0,05 - x = 1 - 0,9
      nudge: Trouve la probabilité de la réunion, puis utilise la formule qui la relie à l'intersection.
      wrong:
        0,004: Rien ne permet de multiplier ces deux probabilités.
        0,1: C'est la probabilité d'avoir au moins un défaut.
    q2:
      ask: Exactement un défaut
      expected: 0,07
      check: 2(1 - 0,9) - 0,08 - 0,05
      nudge: Dessine deux ovales qui se chevauchent. Quelle zone de la réunion faut-il écarter ?
      wrong:
        0,1: Tu as gardé les bols qui ont les deux défauts.
  solution: |
    Notons $F$ et $C$ les deux évènements « défaut de forme » et « défaut de couleur ». Alors $P(F \cup C) = 1 - 0,9 = 0,1$.
    $$P(F \cap C) = 0,08 + 0,05 - 0,1 = 0,03$$
    Avoir exactement un défaut, c'est en avoir au moins un sans avoir les deux : $0,1 - 0,03 = 0,07$.
- id: trois-lancers
  stars: 2
  statement: |
    On lance trois fois une pièce équilibrée. Tom affirme : « On peut obtenir 0, 1, 2 ou 3 fois pile, donc la probabilité d'avoir exactement deux piles est $\frac{1}{4}$. »
    Corrige son raisonnement, puis calcule la probabilité d'obtenir au moins un pile.
  hint: |
    Écris toutes les suites possibles de trois résultats, en tenant compte de l'ordre.
  parts:
    q1:
      section: denombrer
      ask: L'erreur de Tom
      right: Ses quatre cas ne sont pas équiprobables.
      wrong:
        Il a oublié un nombre de piles possible.: En trois lancers, on obtient bien de 0 à 3 piles.
        Il n'aurait pas dû compter le cas sans pile.: Obtenir trois fois face est possible.
      nudge: De combien de façons obtient-on trois piles ? Et un seul ?
    q2:
      ask: La probabilité d'exactement deux piles
      expected: 3/8
      check: \binom{3}{2}/2^3
      nudge: Dessine un arbre à trois niveaux et compte les chemins favorables.
      wrong:
        1/8: Le côté face peut sortir à n'importe lequel des lancers.
    q3:
      section: formules
      ask: La probabilité d'au moins un pile
      expected: 7/8
      check: 1 - (1/2)^3
      nudge: Quels chemins ne contiennent aucun pile ?
      wrong:
        3/4: Tu as repris les quatre cas de Tom.
        3/8: C'est la probabilité d'exactement un pile.
  solution: |
    Les issues équiprobables sont les huit suites PPP, PPF, PFP, PFF, FPP, FPF, FFP et FFF.
    Trois d'entre elles contiennent exactement deux piles : la probabilité est $\frac{3}{8}$.
    Le contraire de « au moins un pile » est FFF, donc la probabilité cherchée est $1 - \frac{1}{8} = \frac{7}{8}$.
- id: traversee
  stars: 3
  calculator: true
  statement: |
    Un ferry transporte 800 passagers, dont 35 % voyagent avec une voiture. Parmi ces derniers, 75 % ont réservé une cabine. En tout, 340 passagers ont une cabine.
    a. Dresse le tableau croisé des effectifs.
    b. On choisit un passager au hasard. Calcule la probabilité qu'il ait une voiture ou une cabine.
    c. Quelle est la fréquence des passagers avec cabine parmi ceux qui n'ont pas de voiture ?
  hint: |
    Transforme chaque pourcentage en effectif, en regardant bien sur quel groupe il porte.
  parts:
    a1:
      section: tableau-croise
      ask: 'Avec voiture : les effectifs avec cabine, puis sans'
      expected: 210 ; 70
      check: (800 \times 0,35 \times 0,75 ; 800 \times 0,35 \times 0,25)
      nudge: Compte d'abord les passagers qui ont une voiture.
      wrong:
        600 ; 200: Les 75 % ne portent pas sur tous les passagers.
    a2:
      ask: 'Sans voiture : les effectifs avec cabine, puis sans'
      expected: 130 ; 390
      check: (340 - 800 \times 0,35 \times 0,75 ; 800 - 340 - 800 \times 0,35 \times 0,25)
      nudge: Place 340 et 800 dans les marges, puis procède par différences.
      wrong:
        340 ; 180: Les 340 comprennent aussi des passagers avec voiture.
    b:
      section: formules
      ask: La valeur exacte
      expected: 0,5125
      check: 0,35 + 340/800 - 0,35 \times 0,75
      nudge: Trois des quatre cases du tableau conviennent.
      wrong:
        0,775: Tu as compté deux fois ceux qui ont une voiture et une cabine.
    c:
      section: frequences
      expected: 0,25
      check: (340 - 800 \times 0,35 \times 0,75)/(800 \times 0,65)
      nudge: Reste dans la ligne des passagers sans voiture.
      wrong:
        0,1625: Tu as divisé par tous les passagers.
  solution: |
    a. Il y a $0,35 \times 800 = 280$ passagers avec voiture, dont $0,75 \times 280 = 210$ en cabine.
    | | Cabine | Sans | Total |
    | Voiture | 210 | 70 | 280 |
    | Sans | 130 | 390 | 520 |
    | Total | 340 | 460 | 800 |
    b. $\frac{280 + 340 - 210}{800} = 0,5125$.
    c. On se limite aux 520 passagers sans voiture : $\frac{130}{520} = 0,25$.
- id: de-proportionnel
  stars: 3
  statement: |
    Un dé à six faces est truqué : la probabilité de chaque face est proportionnelle à son numéro.
    a. Détermine la loi de probabilité.
    b. Calcule la probabilité d'obtenir un nombre pair ou strictement supérieur à 4.
    c. On lance ce dé 4 200 fois. Environ combien de 6 peut-on attendre ?
  hint: |
    Appelle $p$ la probabilité du 1, et exprime les cinq autres en fonction de $p$.
  parts:
    a:
      section: loi
      ask: Les probabilités exactes des faces 1 à 6, dans l'ordre
      expected: 1/21 ; 2/21 ; 1/7 ; 4/21 ; 5/21 ; 2/7
      check:
        test: X_1 + X_2 + X_3 + X_4 + X_5 + X_6 = 1 \land X_2 = 2X_1 \land X_3 = 3X_1 \land X_4 = 4X_1 \land X_5 = 5X_1 \land X_6 = 6X_1
      nudge: Additionne $p$, $2p$, et ainsi de suite jusqu'à $6p$. Que doit valoir ce total ?
    b:
      section: formules
      ask: La valeur exacte
      expected: 17/21
      check: (2 + 4 + 5 + 6)/(1 + 2 + 3 + 4 + 5 + 6)
      nudge: Liste les faces qui conviennent, puis additionne leurs probabilités.
      wrong:
        2/3: Les faces de ce dé ne sont pas équiprobables.
        23/21: Tu as compté deux fois le 6.
    c:
      section: grands-nombres
      expected: 1200
      check: 4200 \times 6/(1 + 2 + 3 + 4 + 5 + 6)
      nudge: Sur tant de lancers, la fréquence du 6 est proche de sa probabilité.
      wrong:
        700: Ce serait le cas avec un dé équilibré.
  solution: |
    a. Les probabilités sont $p$, $2p$, …, $6p$. Leur somme $21p$ vaut 1, donc la face $k$ a la probabilité $\frac{k}{21}$.
    b. Les issues favorables sont 2, 4, 5 et 6 : $\frac{2 + 4 + 5 + 6}{21} = \frac{17}{21}$.
    c. D'après la loi des grands nombres, la fréquence du 6 sera sans doute proche de $\frac{6}{21}$. On attend environ $4 200 \times \frac{6}{21} = 1 200$ fois le 6.
- id: encadrer-intersection
  stars: 3
  statement: |
    Dans un lycée, 70 % des élèves ont un vélo et 55 % ont une carte de bus. On choisit un élève au hasard, et on note $V$ et $B$ les évènements correspondants.
    a. Démontre que $V$ et $B$ ne sont pas incompatibles.
    b. Quelles sont la plus petite et la plus grande valeur possibles de $P(V \cap B)$ ?
  hint: |
    Une probabilité ne dépasse jamais 1, même celle d'une réunion.
  parts:
    a:
      section: formules
      criteria:
        - S'ils étaient incompatibles, on aurait $P(V \cup B) = 0,7 + 0,55 = 1,25$.
        - C'est impossible, car une probabilité ne dépasse pas 1.
      nudge: Suppose-les incompatibles, et calcule la probabilité de leur réunion.
    b1:
      ask: La plus petite valeur
      expected: 0,25
      check: 0,7 + 0,55 - 1
      nudge: L'intersection est la plus petite quand la réunion est la plus grande.
      wrong:
        0: Tu viens de montrer qu'ils ne sont pas incompatibles.
    b2:
      ask: La plus grande valeur
      expected: 0,55
      check: \min(70/100 ; 55/100)
      nudge: Imagine l'un des groupes entièrement contenu dans l'autre.
      wrong:
        0,7: L'intersection est aussi contenue dans $B$.
  solution: |
    a. S'ils l'étaient, on aurait $P(V \cup B) = 0,7 + 0,55 = 1,25$, ce qui est impossible.
    b. On a $P(V \cap B) = 1,25 - P(V \cup B)$. Comme $P(V \cup B) \le 1$, il vient $P(V \cap B) \ge 0,25$ : c'est le cas où chacun a au moins l'un des deux.
    Par ailleurs, $V \cap B$ est inclus dans $B$, donc $P(V \cap B) \le 0,55$ : c'est le cas où tous les abonnés au bus ont un vélo.
