- id: bon-mot
  stars: 1
  statement: |
    Complète chaque phrase par « multiple » ou par « diviseur », en justifiant par un produit.
    a. 8 est un … de 56.
    b. 120 est un … de 15.
    c. 1 est un … de 37.
  hint: |
    Écris une multiplication qui contient les deux nombres. Lequel est le résultat ?
  answer: |
    a. diviseur ; b. multiple ; c. diviseur.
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
  answer: |
    Par 2 : 450 et 1 236 ; par 5 : 450 et 8 505 ; par 3 : tous sauf 713 ; par 9 : 450 et 8 505.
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
  answer: |
    a. $9^2 = 81$ ; b. $5^3 = 125$ ; c. $0,2^2 = 0,04$.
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
  answer: |
    1, 2, 3, 4, 6, 8, 12, 16, 24 et 48 ; des équipes de 6, de 8 ou de 12.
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
  answer: |
    a. 38 ; b. 64 ; c. 72 ; d. 879.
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
  answer: |
    Un samedi.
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
  answer: |
    6 120 et 6 525.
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
  answer: |
    a. 64 ; b. 8 ; c. 24.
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
  answer: |
    a. 4, 9 et 16 sont des carrés ; b. chaque équerre agrandit le carré d'une unité ; c. 144.
  solution: |
    a. On trouve $4 = 2^2$, $9 = 3^2$ et $16 = 4^2$.
    b. Les équerres comptent 1, 3, 5, puis 7 carreaux. Chacune a deux carreaux de plus que la précédente, et complète un carré plus grand d'une unité.
    c. De 1 à 24, un nombre sur deux est impair : il y en a 12. Leur somme est $12^2 = 144$.
