- id: concours
  stars: 1
  statement: |
    À un concours, Salomé obtient 12 à l'écrit (coefficient 5), 16 à l'oral (coefficient 3) et 9 en sport (coefficient 2). Calcule sa moyenne.
  hint: |
    Une note de coefficient 5 compte comme cinq notes identiques.
  parts:
    q1:
      section: moyenne-ponderee
      expected: 12,6
      check: (5 \times 12 + 3 \times 16 + 2 \times 9)/(5 + 3 + 2)
      nudge: Multiplie chaque note par son coefficient avant d'additionner.
      wrong:
        42: On divise par la somme des coefficients, pas par le nombre d'épreuves.
  solution: |
    La somme des coefficients est $5 + 3 + 2 = 10$.
    $$\frac{5 \times 12 + 3 \times 16 + 2 \times 9}{10} = \frac{126}{10} = 12,6$$
    Sa moyenne est 12,6.
- id: truites
  stars: 1
  statement: |
    Voici la longueur, en centimètres, de onze truites : 24 ; 31 ; 19 ; 27 ; 35 ; 22 ; 28 ; 26 ; 40 ; 21 ; 30.
    Détermine la médiane, les quartiles et l'écart interquartile.
  hint: |
    Rien ne se lit avant d'avoir rangé la série.
  parts:
    q1:
      section: quartiles
      ask: La médiane
      expected: 27
      unit: cm
      check: \median(24 ; 31 ; 19 ; 27 ; 35 ; 22 ; 28 ; 26 ; 40 ; 21 ; 30)
      nudge: Dans la série rangée, cherche la valeur qui en laisse autant de chaque côté.
      wrong:
        22: Tu as pris le milieu de la liste sans la ranger.
    q2:
      ask: $Q_1$, puis $Q_3$, en cm
      expected: 22 ; 31
      check:
        python: |-
          s = sorted([24, 31, 19, 27, 35, 22, 28, 26, 40, 21, 30])
          print((s[11 // 4], s[33 // 4]))
      nudge: Prends le quart, puis les trois quarts de l'effectif, et arrondis ces rangs au-dessus.
      wrong:
        3 ; 9: Ce sont les rangs. Lis les longueurs qui les occupent.
        22 ; 30: Le rang 8,25 s'arrondit au-dessus.
    q3:
      ask: L'écart interquartile
      expected: 9
      unit: cm
      check:
        python: |-
          s = sorted([24, 31, 19, 27, 35, 22, 28, 26, 40, 21, 30])
          print(s[33 // 4] - s[11 // 4])
      nudge: Mesure la distance entre tes deux quartiles.
      wrong:
        21: C'est l'étendue de la série.
  solution: |
    La série rangée est : 19 ; 21 ; 22 ; 24 ; 26 ; 27 ; 28 ; 30 ; 31 ; 35 ; 40.
    L'effectif est impair : la médiane est la sixième valeur, 27 cm.
    Comme $\frac{11}{4} = 2,75$, $Q_1$ est la troisième valeur, 22 cm. Comme $\frac{33}{4} = 8,25$, $Q_3$ est la neuvième, 31 cm.
    L'écart interquartile est $31 - 22 = 9$ cm.
- id: ages-club
  stars: 1
  statement: |
    Ce diagramme en boîte résume l'âge des 120 membres d'un club d'escalade.
    a. Lis la médiane, puis calcule l'écart interquartile.
    b. Environ combien de membres ont plus de 40 ans ?
  figure: escalade
  hint: |
    Repère à quel indicateur correspond l'âge de 40 ans.
  parts:
    a1:
      section: boite
      ask: La médiane
      expected: 25
      unit: ans
      unchecked: read on the figure
      nudge: Repère le trait à l'intérieur de la boîte.
      wrong:
        30: La médiane n'est pas forcément au milieu de la boîte.
    a2:
      ask: L'écart interquartile
      expected: 20
      unit: ans
      check: 40 - 20
      nudge: Lis les deux bords de la boîte.
      wrong:
        50: C'est l'étendue, moustaches comprises.
    b:
      expected: 30
      unit: membres
      check: 120 \times (1 - 0,75)
      nudge: Quelle part de l'effectif se trouve au-delà du troisième quartile ?
      wrong:
        90: Ce sont les membres qui ont au plus 40 ans.
        25: C'est un pourcentage. Applique-le aux 120 membres.
  solution: |
    a. Le trait intérieur donne la médiane, 25 ans. La boîte va de 20 à 40 ans : l'écart interquartile est de 20 ans.
    b. Comme $Q_3 = 40$, environ un quart des membres a plus de 40 ans, soit $\frac{120}{4} = 30$ membres.
- id: deux-basketteuses
  stars: 2
  calculator: true
  statement: |
    Voici les points marqués par deux basketteuses en cinq matchs.
    | Lou | 12 | 14 | 15 | 16 | 18 |
    | Maé | 5 | 10 | 15 | 20 | 25 |
    Calcule la moyenne et l'écart type de chaque série, arrondi au dixième si besoin. Qui est la plus régulière ?
  hint: |
    Pour chaque joueuse, écris les cinq écarts à sa moyenne, puis leurs carrés.
  parts:
    q1:
      section: ecart-type
      ask: La moyenne de Lou, puis celle de Maé
      expected: 15 ; 15
      check: (\mean(12 ; 14 ; 15 ; 16 ; 18) ; \mean(5 ; 10 ; 15 ; 20 ; 25))
      nudge: Répartis le total de chaque joueuse sur ses cinq matchs.
    q2:
      ask: L'écart type de Lou
      expected: 2
      check: \sqrt{\mean(12^2 ; 14^2 ; 15^2 ; 16^2 ; 18^2) - \mean(12 ; 14 ; 15 ; 16 ; 18)^2}
      nudge: "Calcule d'abord la variance : la moyenne des carrés des écarts."
      wrong:
        4: C'est la variance. Prends sa racine carrée.
    q3:
      ask: L'écart type de Maé
      expected: 7,1
      round: 1
      check: \sqrt{\mean(5^2 ; 10^2 ; 15^2 ; 20^2 ; 25^2) - \mean(5 ; 10 ; 15 ; 20 ; 25)^2}
      nudge: Ses écarts à la moyenne vont de $-10$ à 10. Élève chacun au carré.
      wrong:
        7,9: Tu as divisé par 4. On divise par l'effectif, 5.
    q4:
      section: comparer
      ask: La plus régulière
      right: Lou
      wrong:
        Maé: Ses scores vont de 5 en 5, mais ils s'éloignent beaucoup de sa moyenne.
      nudge: Être régulière, c'est rester proche de sa moyenne. Quel indicateur le mesure ?
  solution: |
    Chacune a marqué 75 points, soit 15 points en moyenne.
    Pour Lou : $V = \frac{9 + 1 + 0 + 1 + 9}{5} = 4$, donc $\sigma = 2$.
    Pour Maé : $V = \frac{100 + 25 + 0 + 25 + 100}{5} = 50$, donc $\sigma = \sqrt{50} \approx 7,1$.
    À moyenne égale, Lou a le plus petit écart type : elle est la plus régulière.
- id: fahrenheit
  stars: 2
  statement: |
    En avril, les températures d'une ville ont pour moyenne 15 °C et pour écart type 5 °C. On les convertit en degrés Fahrenheit par la formule $F = 1,8C + 32$.
    Donne la moyenne et l'écart type des températures converties.
  hint: |
    Sépare la conversion en deux étapes, et demande-toi laquelle modifie les écarts.
  parts:
    q1:
      section: linearite
      ask: La moyenne, en degrés Fahrenheit
      expected: 59
      check: 1,8 \times 15 + 32
      nudge: La moyenne subit les mêmes opérations que chaque valeur.
      wrong:
        27: L'ajout de 32 déplace aussi la moyenne.
    q2:
      ask: L'écart type, en degrés Fahrenheit
      expected: 9
      check: 1,8 \times 5
      nudge: Convertis deux températures distantes de 5 °C. Que devient leur écart ?
      wrong:
        41: Ajouter 32 à toutes les valeurs ne change pas leurs écarts.
  solution: |
    Par linéarité, la moyenne devient $1,8 \times 15 + 32 = 59$.
    La multiplication par 1,8 multiplie l'écart type par 1,8, et l'ajout de 32 ne le change pas. Il vaut $1,8 \times 5 = 9$.
- id: pommes
  stars: 2
  calculator: true
  statement: |
    L'histogramme donne la masse des pommes d'un cageot.
    a. Combien le cageot contient-il de pommes ?
    b. Estime leur masse moyenne.
    c. Dans quelle classe se trouve la médiane ?
  figure: cageot
  hint: |
    Pour la moyenne, une seule valeur doit représenter chaque classe. Pour la médiane, cumule les effectifs.
  parts:
    a:
      section: classes
      expected: 40
      unit: pommes
      check: 4 + 12 + 16 + 8
      nudge: La hauteur de chaque rectangle donne l'effectif de sa classe.
      wrong:
        16: C'est l'effectif d'une seule classe.
    b:
      expected: 144
      unit: g
      check: (4 \times 110 + 12 \times 130 + 16 \times 150 + 8 \times 170)/40
      nudge: Donne à chaque pomme la masse du centre de sa classe.
      wrong:
        140: Tu as fait la moyenne des centres sans leurs effectifs.
    c:
      section: frequences-cumulees
      right: $[140 ; 160[$
      wrong:
        $[120 ; 140[$: À la fin de cette classe, le cumul n'est que de 16 pommes.
        $[100 ; 120[$: Elle ne contient que les 4 pommes les plus légères.
        $[160 ; 180[$: La moitié de l'effectif est dépassée avant cette classe.
      nudge: Dans quelle classe le cumul franchit-il la moitié de l'effectif ?
  solution: |
    a. $4 + 12 + 16 + 8 = 40$ pommes.
    b. Avec les centres des classes :
    $$4 \times 110 + 12 \times 130 + 16 \times 150 + 8 \times 170 = 5 760$$
    La masse moyenne est estimée à $\frac{5 760}{40} = 144$ g.
    c. Les effectifs cumulés sont 4, 16, 32 et 40. Les valeurs de rangs 20 et 21 sont dans la classe $[140 ; 160[$, qui contient donc la médiane.
- id: copie-oubliee
  stars: 3
  statement: |
    La moyenne de 24 copies est 11,5.
    a. Le professeur retrouve une vingt-cinquième copie, et la moyenne passe à 11,7. Quelle est la note de cette copie ?
    b. Il retire ensuite la plus basse des 25 notes, et la moyenne passe à 12. Quelle était cette note ?
  hint: |
    Une moyenne et un effectif te donnent la somme des notes. Suis cette somme.
  parts:
    a:
      section: valeur-extreme
      expected: 16,5
      check:
        solve: (24 \times 11,5 + x)/25 = 11,7
      nudge: Compare le total des points avant et après cette copie.
      wrong:
        11,9: L'ancienne moyenne pèse 24 copies, pas une seule.
    b:
      expected: 4,5
      check:
        solve: (25 \times 11,7 - x)/24 = 12
      nudge: Combien de notes reste-t-il, et quel est leur total ?
      wrong:
        7,5: La moyenne de 12 porte sur 24 notes, et non sur 25.
  solution: |
    a. La somme passe de $24 \times 11,5 = 276$ à $25 \times 11,7 = 292,5$. La copie retrouvée vaut $292,5 - 276 = 16,5$.
    b. Il reste 24 notes, de somme $24 \times 12 = 288$. La note retirée était $292,5 - 288 = 4,5$.
- id: attente-guichet
  stars: 3
  statement: |
    Voici le polygone des fréquences cumulées du temps d'attente de 200 clients à un guichet.
    a. Estime la médiane et l'écart interquartile.
    b. Combien de clients ont attendu entre 10 et 15 minutes ?
    c. Estime le temps d'attente moyen.
  figure: guichet
  hint: |
    La fréquence d'une classe est la hauteur dont le polygone monte sur cette classe.
  parts:
    a1:
      section: frequences-cumulees
      ask: La médiane
      expected: 10
      unit: min
      within: 0.5
      unchecked: read on the figure
      nudge: Pars de 50 % sur l'axe vertical et rejoins le polygone.
      wrong:
        15: C'est le milieu de l'axe horizontal, pas celui de l'effectif.
    a2:
      ask: L'écart interquartile
      expected: 10
      unit: min
      within: 0.5
      check: 15 - 5
      nudge: Lis les durées pour lesquelles le cumul atteint 25 % et 75 %.
      wrong:
        50: Tu as soustrait les pourcentages, au lieu des durées.
    b:
      expected: 50
      unit: clients
      check: 200 \times (0,75 - 0,5)
      nudge: De combien le cumul monte-t-il entre ces deux durées ?
      wrong:
        25: C'est le pourcentage des clients concernés.
        150: Tu as aussi compté ceux qui ont attendu moins de 10 minutes.
    c:
      section: classes
      ask: En minutes, sans arrondir
      expected: 11,25
      unit: min
      check: \mean((0 + 5)/2 ; (5 + 10)/2 ; (10 + 15)/2 ; (15 + 30)/2)
      nudge: Chaque segment du polygone donne une classe. Utilise son centre et sa fréquence.
      wrong:
        10: 'La dernière classe est plus large : elle tire la moyenne au-dessus de la médiane.'
  solution: |
    a. Les ordonnées 25 %, 50 % et 75 % correspondent à 5, 10 et 15 min. La médiane est estimée à 10 min, et l'écart interquartile à $15 - 5 = 10$ min.
    b. Entre 10 et 15 min, le cumul passe de 50 % à 75 %. Cela représente $0,25 \times 200 = 50$ clients.
    c. Les classes $[0 ; 5[$, $[5 ; 10[$, $[10 ; 15[$ et $[15 ; 30[$ contiennent chacune 25 % des clients. Avec leurs centres :
    $$\frac{2,5 + 7,5 + 12,5 + 22,5}{4} = 11,25$$
    On estime l'attente moyenne à 11,25 min : les longues attentes la tirent au-dessus de la médiane.
- id: paradoxe-salaires
  stars: 3
  calculator: true
  statement: |
    L'entreprise A emploie 10 techniciens payés en moyenne 2 000 € et 10 ingénieurs payés en moyenne 3 600 €. L'entreprise B emploie 30 techniciens payés en moyenne 2 200 € et 10 ingénieurs payés en moyenne 3 800 €.
    a. Calcule le salaire moyen dans chaque entreprise, puis explique ce résultat surprenant.
    b. Combien d'ingénieurs, au même salaire moyen, B devrait-elle employer pour que son salaire moyen égale celui de A ?
  hint: |
    Regarde le poids de chaque métier dans chaque entreprise. Pour finir, appelle $n$ le nombre d'ingénieurs et écris une équation.
  parts:
    a1:
      section: moyenne-ponderee
      ask: Le salaire moyen dans A, puis dans B, en euros
      expected: 2800 ; 2600
      check: ((10 \times 2000 + 10 \times 3600)/20 ; (30 \times 2200 + 10 \times 3800)/40)
      nudge: Pour chaque entreprise, divise le total des salaires par le nombre de salariés.
      wrong:
        2800 ; 3000: Dans B, les deux métiers n'ont pas le même effectif.
    a2:
      ask: L'explication
      right: La part des techniciens est plus grande dans B.
      wrong:
        Le nombre total de salariés est plus grand dans B.: Doubler tous les effectifs ne changerait pas une moyenne.
        L'écart entre les métiers est plus grand dans B.: Il vaut 1 600 € dans les deux entreprises.
      nudge: Quel salaire pèse le plus dans la moyenne de B ? Et dans celle de A ?
    b:
      ask: Le nombre total d'ingénieurs
      expected: 18
      check:
        solve: 30 \times 2200 + 3800x = (2000 + 3600)/2 \times (30 + x)
      nudge: Avec $n$ ingénieurs, l'effectif devient $30 + n$. Écris le total des salaires de deux façons.
      wrong:
        8: C'est le nombre d'ingénieurs à embaucher. Ajoute ceux qui sont déjà là.
  solution: |
    a. Dans A : $\frac{20 000 + 36 000}{20} = 2 800$ €. Dans B : $\frac{66 000 + 38 000}{40} = 2 600$ €.
    B paie mieux chaque métier, mais les techniciens y pèsent les trois quarts de l'effectif, contre la moitié dans A.
    b. Avec $n$ ingénieurs, on veut :
    $$66 000 + 3 800n = 2 800(30 + n)$$
    Cela donne $1 000n = 18 000$, donc $n = 18$. Il faudrait 18 ingénieurs en tout.
