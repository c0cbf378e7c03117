- id: concours
  stars: 1
  statement: |
    À un concours, Salomé obtient 12 à l'écrit (coefficient 5), 16 à l'oral (coefficient 3) et 9 en sport (coefficient 2). Calcule sa moyenne.
  hint: |
    Une note de coefficient 5 compte comme cinq notes identiques.
  answer: |
    12,6.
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
  answer: |
    Médiane : 27 cm ; $Q_1 = 22$ cm ; $Q_3 = 31$ cm ; écart interquartile : 9 cm.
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
  answer: |
    a. 25 ans et 20 ans ; b. environ 30 membres.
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
  answer: |
    Moyenne 15 pour les deux ; écarts types 2 et environ 7,1 : Lou est la plus régulière.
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
  answer: |
    Moyenne : 59 degrés Fahrenheit ; écart type : 9 degrés Fahrenheit.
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
  answer: |
    a. 40 pommes ; b. environ 144 g ; c. $[140 ; 160[$.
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
  answer: |
    a. 16,5 ; b. 4,5.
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
  answer: |
    a. 10 min et 10 min ; b. 50 clients ; c. 11,25 min.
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
  answer: |
    a. 2 800 € et 2 600 € : B compte en proportion plus de techniciens ; b. 18 ingénieurs.
  solution: |
    a. Dans A : $\frac{20 000 + 36 000}{20} = 2 800$ €. Dans B : $\frac{66 000 + 38 000}{40} = 2 600$ €.
    B paie mieux chaque métier, mais les techniciens y pèsent les trois quarts de l'effectif, contre la moitié dans A.
    b. Avec $n$ ingénieurs, on veut :
    $$66 000 + 3 800n = 2 800(30 + n)$$
    Cela donne $1 000n = 18 000$, donc $n = 18$. Il faudrait 18 ingénieurs en tout.
