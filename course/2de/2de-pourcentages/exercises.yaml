- id: ruches
  stars: 1
  statement: |
    Un apiculteur possède 160 ruches.
    a. Il en installe 56 près d'un champ de lavande. Quelle proportion de ses ruches cela représente-t-il, en pourcentage ?
    b. Il en installe 45 % en forêt. Combien de ruches cela fait-il ?
  hint: |
    Dans les deux cas, le tout est le même. Une question demande la proportion, l'autre la partie.
  answer: |
    a. 35 % ; b. 72 ruches.
  solution: |
    a. La proportion est $\frac{56}{160} = \frac{7}{20} = 0,35$, soit 35 %.
    b. On multiplie le tout par la proportion : $0,45 \times 160 = 72$. Il installe 72 ruches en forêt.
- id: traduire
  stars: 1
  statement: |
    a. Donne le coefficient multiplicateur d'une hausse de 7 %, puis celui d'une baisse de 12,5 %.
    b. Quelle évolution correspond au coefficient 0,96 ? Et au coefficient 3 ?
  hint: |
    Compare chaque coefficient à 1, qui correspond à « rien ne change ».
  answer: |
    a. 1,07 et 0,875 ; b. une baisse de 4 % et une hausse de 200 %.
  solution: |
    a. On calcule $1 + t$ : $1 + 0,07 = 1,07$ et $1 - 0,125 = 0,875$.
    b. On calcule $C - 1$. D'une part $0,96 - 1 = -0,04$ : c'est une baisse de 4 %. D'autre part $3 - 1 = 2$ : c'est une hausse de 200 %.
- id: cigognes
  stars: 1
  statement: |
    Dans une réserve, on comptait 250 cigognes l'an dernier. On en compte 290 cette année.
    Calcule la variation absolue, puis le taux d'évolution du nombre de cigognes.
  hint: |
    Le taux compare l'écart à l'effectif de la première année.
  answer: |
    40 cigognes de plus, soit une hausse de 16 %.
  solution: |
    La variation absolue est $290 - 250 = 40$ cigognes.
    Le taux d'évolution est $\frac{40}{250} = 0,16$. Le nombre de cigognes a augmenté de 16 %.
- id: festival
  stars: 2
  statement: |
    Dans un festival, 60 % des spectateurs ont moins de 25 ans. Parmi ces jeunes, 35 % dorment au camping.
    a. Quel pourcentage des spectateurs les campeurs de moins de 25 ans représentent-ils ?
    b. Ces campeurs sont au nombre de 2 520. Combien le festival accueille-t-il de spectateurs ?
  hint: |
    Les 35 % ne portent pas sur tous les spectateurs. Ramène-les d'abord au public entier.
  answer: |
    a. 21 % ; b. 12 000 spectateurs.
  solution: |
    a. C'est une proportion de proportion : $0,6 \times 0,35 = 0,21$, soit 21 % des spectateurs.
    b. Si $n$ est le nombre de spectateurs, $0,21 \times n = 2 520$. Donc $n = \frac{2 520}{0,21} = 12 000$.
- id: hors-taxe
  stars: 2
  statement: |
    Le prix toutes taxes comprises d'un casque s'obtient en augmentant son prix hors taxe de 20 %. Ce casque est affiché 90 €, toutes taxes comprises.
    Inès affirme : « Le prix hors taxe est 72 €, puisque 20 % de 90 € font 18 €. »
    Montre qu'elle se trompe, puis calcule le prix hors taxe.
  hint: |
    Teste sa réponse en lui appliquant la hausse.
  answer: |
    72 € donneraient 86,40 € ; le prix hors taxe est 75 €.
  solution: |
    Avec 72 € hors taxe, le prix affiché serait $72 \times 1,2 = 86,4$ €, et non 90 €. Inès a pris 20 % du prix d'arrivée, alors que la taxe porte sur le prix de départ.
    Le prix hors taxe $x$ vérifie $1,2x = 90$, donc $x = \frac{90}{1,2} = 75$. Il est de 75 €.
- id: frequentation
  stars: 2
  calculator: true
  statement: |
    Le diagramme donne le nombre d'entrées dans un cinéma, en milliers, sur trois années.
    a. Calcule le taux d'évolution de l'année 1 à l'année 2, puis celui de l'année 2 à l'année 3.
    b. Calcule de deux façons le taux d'évolution de l'année 1 à l'année 3.
  figure: cinema
  hint: |
    Pour la seconde question, tu peux repartir des effectifs, ou bien utiliser les deux coefficients multiplicateurs.
  answer: |
    a. $-25$ %, puis $+40$ % ; b. $+5$ %.
  solution: |
    a. $\frac{60 - 80}{80} = -0,25$ : une baisse de 25 %. Puis $\frac{84 - 60}{60} = 0,4$ : une hausse de 40 %.
    b. Avec les effectifs : $\frac{84 - 80}{80} = 0,05$. Avec les coefficients : $0,75 \times 1,4 = 1,05$. Les deux calculs donnent une hausse de 5 %, et non de 15 %.
- id: objectif-dechets
  stars: 3
  calculator: true
  statement: |
    Une commune veut réduire sa masse annuelle de déchets de 30 % en trois ans. Elle obtient une baisse de 8 % la première année, puis de 12 % la deuxième.
    a. Quel est le taux d'évolution global sur ces deux années ?
    b. Quelle baisse doit-elle obtenir la troisième année pour atteindre son objectif ? Arrondis à 0,1 %.
  hint: |
    Appelle $C$ le coefficient de la troisième année, et écris ce que doit valoir le produit des trois coefficients.
  answer: |
    a. $-19,04$ % ; b. une baisse d'environ 13,5 %.
  solution: |
    a. Le coefficient global est $0,92 \times 0,88 = 0,8096$. Comme $0,8096 - 1 = -0,1904$, la masse a baissé de 19,04 %.
    b. Le coefficient $C$ de la troisième année doit vérifier $0,8096 \times C = 0,7$.
    $$C = \frac{0,7}{0,8096} \approx 0,865$$
    Il faut une baisse d'environ 13,5 %. Une baisse de 10 %, qui compléterait la somme des taux, ne suffirait pas.
- id: paquet-reduit
  stars: 3
  statement: |
    Un fabricant de céréales réduit de 20 % la masse de son paquet et augmente de 4 % le prix du paquet.
    a. De quel pourcentage le prix au kilogramme augmente-t-il ?
    b. Avec ce paquet réduit, quelle évolution du prix du paquet aurait limité à 10 % la hausse du prix au kilogramme ?
  hint: |
    Note $P$ le prix et $m$ la masse de l'ancien paquet, puis écris le prix au kilogramme avant et après.
  answer: |
    a. 30 % ; b. une baisse de 12 %.
  solution: |
    a. L'ancien prix au kilogramme est $\frac{P}{m}$. Le nouveau est :
    $$\frac{1,04P}{0,8m} = 1,3 \times \frac{P}{m}$$
    Il augmente de 30 %.
    b. Si le prix du paquet est multiplié par $C$, le prix au kilogramme l'est par $\frac{C}{0,8}$. On veut $\frac{C}{0,8} = 1,1$, soit $C = 0,88$. Il aurait fallu baisser le prix du paquet de 12 %.
- id: hausse-puis-baisse
  stars: 3
  statement: |
    Le cours d'une action augmente d'un taux $t$, avec $0 < t < 1$, puis baisse du même taux.
    a. Démontre que le cours final est toujours strictement inférieur au cours initial.
    b. L'ordre des deux évolutions change-t-il le résultat ?
    c. Le cours a perdu 9 % en tout. Que vaut $t$ ?
  hint: |
    Exprime le coefficient global en fonction de $t$ et reconnais une identité remarquable.
  answer: |
    a. Le coefficient global est $1 - t^2 < 1$ ; b. non ; c. 30 %.
  solution: |
    a. Le coefficient global est $(1 + t)(1 - t) = 1 - t^2$. Comme $t^2 > 0$, il est strictement inférieur à 1 : le cours a baissé.
    b. Non, car on peut échanger les deux facteurs d'un produit.
    c. On résout $1 - t^2 = 0,91$, soit $t^2 = 0,09$. Comme $t$ est positif, $t = 0,3$. Le cours a augmenté de 30 %, puis baissé de 30 %.
