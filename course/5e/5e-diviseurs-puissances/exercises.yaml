- id: bon-mot
  stars: 1
  statement: |
    Complète chaque phrase par « multiple » ou par « diviseur », en justifiant par un produit.
    a. 8 est un … de 56.
    b. 120 est un … de 15.
    c. 1 est un … de 37.
  hint: |
    Écris une multiplication qui contient les deux nombres. Lequel est le résultat ?
  parts:
    a1:
      section: multiple-diviseur
      ask: Le mot
      right: diviseur
      nudge: Lequel des deux nombres est dans la table de l'autre ?
      wrong:
        multiple: 'Tu as inversé les rôles : c''est 56 qui est dans la table de 8.'
    a2:
      ask: Le produit qui le justifie
      expected: 8 × 7
      form: same
      check: 56
      nudge: Récite la table de 8 jusqu'à l'autre nombre.
    b1:
      ask: Le mot
      right: multiple
      nudge: Dans une multiplication avec 15, le nombre 120 est-il un facteur ou le résultat ?
      wrong:
        diviseur: C'est 15 qui divise 120, et non le contraire.
    b2:
      ask: Le produit qui le justifie
      expected: 15 × 8
      form: same
      check: 120
      nudge: Combien de fois 15 tient-il dans 120 ?
    c1:
      ask: Le mot
      right: diviseur
      nudge: Peut-on ranger 37 objets par paquets de 1 ?
      wrong:
        multiple: Les multiples de 37 sont 0, 37, 74… Le nombre 1 n'y est pas.
    c2:
      ask: Le produit qui le justifie
      expected: 1 × 37
      form: same
      check: 37
      nudge: Par combien faut-il multiplier 1 pour obtenir l'autre nombre ?
  solution: |
    a. $56 = 8 \times 7$, donc 8 est un diviseur de 56.
    b. $120 = 15 \times 8$, donc 120 est un multiple de 15.
    c. $37 = 1 \times 37$, donc 1 est un diviseur de 37.
- id: trier
  stars: 1
  statement: |
    Parmi 450 ; 713 ; 1 236 et 8 505, quels nombres sont divisibles par 2 ? Par 5 ? Par 3 ? Par 9 ?
  hint: |
    Pour chaque nombre, note son dernier chiffre et la somme de ses chiffres.
  parts:
    q1:
      section: criteres
      ask: Par 2
      right:
        - 450
        - 1 236
      nudge: Cherche les chiffres des unités qui sont pairs.
      wrong:
        713: 'Il se termine par 3 : il est impair.'
        8 505: Le 8 est pair, mais seul le dernier chiffre compte.
    q2:
      ask: Par 5
      right:
        - 450
        - 8 505
      nudge: Par quels chiffres se terminent les nombres de la table de 5 ?
      wrong:
        713: Aucun multiple de 5 ne se termine par 3.
        1 236: Il dépasse de 1 le multiple 1 235.
    q3:
      ask: Par 3
      right:
        - 450
        - 1 236
        - 8 505
      nudge: Additionne les chiffres de chaque nombre.
      wrong:
        713: Il se termine par 3, mais la somme de ses chiffres est 11.
    q4:
      ask: Par 9
      right:
        - 450
        - 8 505
      nudge: Quelles sommes de chiffres sont dans la table de 9 ?
      wrong:
        713: Ses chiffres font 11, qui n'est pas dans la table de 9.
        1 236: 'Ses chiffres font 12 : c''est un multiple de 3, pas de 9.'
  solution: |
    Les nombres 450 et 1 236 sont pairs. Les nombres 450 et 8 505 se terminent par 0 ou 5.
    Les sommes des chiffres sont, dans l'ordre, 9, 11, 12 et 18. Donc 450, 1 236 et 8 505 sont divisibles par 3, et seuls 450 et 8 505 le sont par 9.
- id: exposants
  stars: 1
  statement: |
    Écris avec un exposant, puis calcule.
    a. $9 \times 9$
    b. $5 \times 5 \times 5$
    c. $0,2 \times 0,2$
  hint: |
    Compte les facteurs égaux.
  parts:
    a1:
      section: carre
      ask: Avec un exposant
      expected: 9^2
      form: power
      check: 9 \times 9
      nudge: Écris le facteur une seule fois, et mets en exposant le nombre de facteurs.
      wrong:
        2^9: Tu as échangé le facteur et l'exposant.
    a2:
      ask: Le résultat
      expected: 81
      check: 9 \times 9
      nudge: Ce produit est dans la table de 9.
      wrong:
        18: Tu as calculé le double de 9.
    b1:
      section: cube
      ask: Avec un exposant
      expected: 5^3
      form: power
      check: 5 \times 5 \times 5
      nudge: Combien de fois le facteur 5 est-il écrit ?
      wrong:
        5^2: Tu as compté les signes de multiplication. Compte les facteurs.
    b2:
      ask: Le résultat
      expected: 125
      check: 5 \times 5 \times 5
      nudge: Multiplie les deux premiers facteurs, puis le résultat par le dernier.
      wrong:
        15: Tu as additionné les trois 5.
    c1:
      section: carre
      ask: Avec un exposant
      expected: 0,2^2
      form: power
      check: 0,2 \times 0,2
      nudge: Un nombre décimal reçoit un exposant comme un entier.
    c2:
      ask: Le résultat
      expected: 0,04
      check: 0,2 \times 0,2
      nudge: Des dixièmes multipliés par des dixièmes donnent des centièmes.
      wrong:
        0,4: Tu as doublé 0,2, ou mal placé la virgule. Compte les décimales des deux facteurs.
  solution: |
    a. Il y a deux facteurs : $9^2 = 81$.
    b. Il y a trois facteurs : $5^3 = 25 \times 5 = 125$.
    c. Deux dixièmes de deux dixièmes font quatre centièmes : $0,2^2 = 0,04$.
- id: equipes
  stars: 2
  statement: |
    Un moniteur veut répartir 48 enfants en équipes de même taille, sans laisser personne de côté. Une équipe doit compter de 5 à 15 enfants.
    Écris tous les diviseurs de 48, puis donne toutes les tailles d'équipe possibles.
  hint: |
    Cherche les diviseurs deux par deux.
  parts:
    q1:
      section: tous-les-diviseurs
      ask: Les diviseurs de 48
      expected: '{1 ; 2 ; 3 ; 4 ; 6 ; 8 ; 12 ; 16 ; 24 ; 48}'
      check:
        python: print([d for d in range(1, 49) if 48 % d == 0])
      nudge: Pars de $1 \times 48$, et essaie les entiers dans l'ordre. Note les deux facteurs à chaque fois.
      wrong:
        '{2 ; 3 ; 4 ; 6 ; 8 ; 12 ; 16 ; 24}': Tu as oublié le produit $1 \times 48$.
    q2:
      ask: Les tailles d'équipe possibles
      expected: '{6 ; 8 ; 12}'
      check:
        python: print([d for d in range(5, 16) if 48 % d == 0])
      nudge: Dans ta liste, barre les équipes trop petites ou trop grandes.
      wrong:
        '{4 ; 6 ; 8}': Ce sont les nombres d'équipes. On demande le nombre d'enfants par équipe.
  solution: |
    On obtient 48 avec $1 \times 48$, $2 \times 24$, $3 \times 16$, $4 \times 12$ et $6 \times 8$.
    Parmi ces dix diviseurs, seuls 6, 8 et 12 sont entre 5 et 15. Il peut faire 8 équipes de 6, 6 équipes de 8 ou 4 équipes de 12.
- id: chapeaux
  stars: 2
  statement: |
    Calcule.
    a. $2 + 6^2$
    b. $(2 + 6)^2$
    c. $2 \times 6^2$
    d. $10^3 - 11^2$
  hint: |
    Repère sur quoi porte chaque exposant.
  parts:
    a:
      section: priorites
      expected: 38
      check: 2 + 6^2
      nudge: Le carré passe avant l'addition.
      wrong:
        64: Tu as additionné d'abord. L'exposant ne porte que sur 6.
        14: Tu as pris le double de 6 pour son carré.
    b:
      expected: 64
      check: (2 + 6)^2
      nudge: Calcule la parenthèse, puis multiplie le résultat par lui-même.
      wrong:
        40: Tu as élevé 2 et 6 au carré séparément.
        16: Tu as doublé la parenthèse.
    c:
      expected: 72
      check: 2 \times 6^2
      nudge: Sans parenthèses, l'exposant passe même avant la multiplication.
      wrong:
        144: Tu as élevé $2 \times 6$ au carré.
    d:
      expected: 879
      check: 10^3 - 11^2
      nudge: Calcule chaque puissance à part, avant de soustraire.
      wrong:
        8: Tu as multiplié par les exposants, et calculé $30 - 22$.
  solution: |
    a. $2 + 6^2 = 2 + 36 = 38$.
    b. $(2 + 6)^2 = 8^2 = 64$.
    c. $2 \times 6^2 = 2 \times 36 = 72$.
    d. $10^3 - 11^2 = 1 000 - 121 = 879$.
- id: dans-cent-jours
  stars: 2
  statement: |
    Aujourd'hui, c'est mardi. Quel jour de la semaine sera-t-on dans 200 jours ?
  hint: |
    Au bout d'un nombre entier de semaines, on retombe sur un mardi.
  parts:
    q1:
      section: multiple-diviseur
      right: Samedi
      nudge: Fais la division euclidienne de 200 par 7. Que représente le reste ?
      wrong:
        Mardi: Tu as compté les semaines entières, sans les jours qui restent.
        Vendredi: Tu as peut-être compté aujourd'hui. Dans un jour, on sera mercredi.
        Jeudi: Tu as compté le reste depuis le début de la semaine. Pars du mardi.
        Dimanche: Le premier chiffre après la virgule du quotient n'est pas le reste.
  solution: |
    On fait la division euclidienne de 200 par 7 : $200 = 7 \times 28 + 4$.
    Après 28 semaines, c'est encore mardi. Quatre jours plus tard, c'est samedi.
- id: deux-taches
  stars: 3
  statement: |
    Un nombre de quatre chiffres a 6 pour chiffre des milliers et 2 pour chiffre des dizaines. Il est divisible par 5 et par 9.
    Trouve tous les nombres possibles.
  hint: |
    Il n'y a que deux possibilités pour le chiffre des unités. Étudie-les l'une après l'autre.
  parts:
    q1:
      section: tester
      expected: '{6120 ; 6525}'
      check:
        python: print([n for n in range(6000, 7000) if n // 10 % 10 == 2 and n % 45 == 0])
      nudge: Choisis les unités avec le critère de 5, puis les centaines avec celui de 9.
      wrong:
        '{6120}': Un multiple de 5 peut aussi se terminer par 5.
        '{6525}': Un multiple de 5 peut aussi se terminer par 0.
  solution: |
    Le nombre est divisible par 5 : il se termine par 0 ou par 5.
    S'il se termine par 0, les chiffres connus ont pour somme 8. Il faut 1 pour arriver à 9 : c'est 6 120.
    S'il se termine par 5, ils ont pour somme 13. Il faut 5 pour arriver à 18 : c'est 6 525.
- id: cube-peint
  stars: 3
  statement: |
    Ce grand cube plein est fait de petits cubes. On le trempe dans la peinture.
    a. Combien contient-il de petits cubes ?
    b. Combien d'entre eux ne reçoivent aucune peinture ?
    c. Combien ont exactement une face peinte ?
  figure: cube-de-quatre
  hint: |
    Imagine qu'on épluche le grand cube : quelle forme reste-t-il à l'intérieur ?
  parts:
    a:
      section: cube
      expected: 64
      check: 4^3
      nudge: Compte les cubes d'un étage, puis les étages.
      wrong:
        96: Tu as compté les petits carrés des six faces, pas les cubes.
        48: Tu as compté les petits carrés visibles. Le cube est plein.
    b:
      expected: 8
      check: (4 - 2)^3
      nudge: Retire une couche sur chaque face. Quelle est l'arête du cube qui reste ?
      wrong:
        27: Tu n'as raccourci l'arête que d'un côté. Elle perd un cube à chaque bout.
    c:
      expected: 24
      check: 6 \times (4 - 2)^2
      nudge: Sur une face, repère les cubes qui ne touchent aucune arête.
      wrong:
        12: Tu n'as compté que les trois faces visibles.
        56: Tu as compté tous les cubes peints, même sur plusieurs faces.
  solution: |
    a. Son arête mesure 4 petits cubes : il y en a $4^3 = 64$.
    b. En retirant une couche de chaque côté, il reste un cube d'arête 2, soit $2^3 = 8$ petits cubes.
    c. Ce sont ceux du centre de chaque face. Ils forment un carré de côté 2 sur chacune des six faces : $6 \times 2^2 = 24$.
- id: somme-impairs
  stars: 3
  statement: |
    a. Calcule $1 + 3$, puis $1 + 3 + 5$, puis $1 + 3 + 5 + 7$. Que remarques-tu ?
    b. Explique ta remarque à l'aide de la figure.
    c. Déduis-en la somme de tous les nombres impairs de 1 à 23.
  figure: equerres
  hint: |
    Compte les carreaux de chaque couleur. Pour finir, cherche combien il y a de nombres impairs de 1 à 23.
  parts:
    a1:
      section: carre
      ask: Les trois sommes, dans l'ordre
      expected: 4 ; 9 ; 16
      check: (1 + 3 ; 1 + 3 + 5 ; 1 + 3 + 5 + 7)
      nudge: Chaque somme reprend la précédente, avec un terme de plus.
    a2:
      ask: Ces trois résultats sont tous des…
      right: carrés d'entiers
      nudge: Essaie d'écrire chaque résultat comme un produit.
      wrong:
        cubes d'entiers: Les premiers cubes sont 1, 8 et 27.
        nombres impairs: Les termes sont impairs, mais regarde ta première somme.
    b:
      criteria:
        - Les équerres comptent 1, 3, 5, puis 7 carreaux.
        - Chaque équerre complète un carré dont le côté a un carreau de plus.
      nudge: Ajoute les couleurs une à une. Quelle forme obtiens-tu à chaque fois ?
    c:
      expected: 144
      check:
        python: print(sum(range(1, 24, 2)))
      nudge: Le nombre de termes de la somme donne le côté du carré.
      wrong:
        529: Tu as élevé le dernier terme au carré, au lieu du nombre de termes.
        121: 'Il te manque un terme : cette somme s''arrête à 21.'
  solution: |
    a. On trouve $4 = 2^2$, $9 = 3^2$ et $16 = 4^2$.
    b. Les équerres comptent 1, 3, 5, puis 7 carreaux. Chacune a deux carreaux de plus que la précédente, et complète un carré plus grand d'une unité.
    c. De 1 à 24, un nombre sur deux est impair : il y en a 12. Leur somme est $12^2 = 144$.
