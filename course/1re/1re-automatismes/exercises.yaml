- id: calculs-de-tete
  stars: 1
  statement: |
    Donne $A$ sous forme de fraction irréductible et $B$ en écriture scientifique.
    $$A = \frac{5}{6} - \frac{2}{3} \times \frac{1}{2}$$
    $$B = 4 \times 10^5 \times 3 \times 10^{-8}$$
  hint: |
    Le produit est prioritaire dans $A$. Dans $B$, regroupe les puissances de $10$.
  answer: |
    $A = \frac{1}{2}$ et $B = 1,2 \times 10^{-2}$.
  solution: |
    On calcule d'abord le produit.
    $$A = \frac{5}{6} - \frac{2}{6} = \frac{1}{2}$$
    On ajoute les exposants, puis on ajuste l'écriture.
    $$B = 12 \times 10^{-3} = 1,2 \times 10^{-2}$$
- id: chorale
  stars: 1
  statement: |
    Une chorale compte 18 ténors, qui représentent 15 % de ses membres. Les sopranos en représentent 35 %. Combien y a-t-il de membres ? De sopranos ?
  hint: |
    Commence par chercher combien de personnes représentent 5 %.
  answer: |
    120 membres, dont 42 sopranos.
  solution: |
    On retrouve le tout en divisant la partie par sa proportion : $\frac{18}{0,15} = 120$. La chorale a 120 membres.
    Elle compte $0,35 \times 120 = 42$ sopranos.
- id: conversions
  stars: 1
  statement: |
    a. Convertis 1 h 24 min en heures.
    b. Convertis 90 km/h en m/s.
    c. Convertis 0,3 m² en cm².
  hint: |
    Six minutes font un dixième d'heure, et une heure compte 3 600 secondes.
  answer: |
    1,4 h ; 25 m/s ; 3 000 cm².
  solution: |
    a. Comme $\frac{24}{60} = 0,4$, la durée est 1,4 h.
    b. On parcourt 90 000 m en 3 600 s : $\frac{90000}{3600} = 25$, soit 25 m/s.
    c. Un mètre carré vaut $100 \times 100$ centimètres carrés. Donc $0,3 \times 10^4 = 3000$, soit 3 000 cm².
- id: fahrenheit
  stars: 2
  statement: |
    Une température $C$ en degrés Celsius s'exprime en degrés Fahrenheit par $F = \frac{9}{5}C + 32$.
    a. Exprime $C$ en fonction de $F$, puis calcule $C$ pour $F = 77$.
    b. Pour quelle température les deux nombres sont-ils égaux ?
  hint: |
    Défais d'abord l'addition, puis la multiplication.
  answer: |
    $C = \frac{5}{9}(F - 32)$ ; 25 °C ; $-40$ degrés.
  solution: |
    a. On a $F - 32 = \frac{9}{5}C$, donc $C = \frac{5}{9}(F - 32)$. Pour $F = 77$, $C = \frac{5}{9} \times 45 = 25$.
    b. L'équation $C = \frac{9}{5}C + 32$ équivaut à $-\frac{4}{5}C = 32$, soit $C = -40$.
- id: deux-lignes
  stars: 2
  statement: |
    Voici les temps de trajet, en minutes, relevés sur deux lignes de bus.
    a. Lis la médiane et calcule l'écart interquartile de chaque série.
    b. Quelle ligne est la plus régulière ?
    c. Pour laquelle peux-tu affirmer qu'au moins 75 % des trajets durent 30 minutes ou moins ?
  figure: bus
  hint: |
    Les bords de la boîte sont les quartiles.
  answer: |
    a. Médianes : 25 et 20 min ; écarts : 10 et 20 min ; b. et c. la ligne A.
  solution: |
    a. Pour A, la médiane est 25 min et l'écart interquartile vaut $30 - 20 = 10$ minutes. Pour B, la médiane est 20 min et l'écart vaut $35 - 15 = 20$ minutes.
    b. La ligne A est la plus régulière : son écart interquartile et son étendue sont plus petits.
    c. C'est la ligne A, car son troisième quartile vaut $30$.
- id: droite-deux-points
  stars: 2
  statement: |
    Détermine l'équation réduite de la droite passant par $A(-2 ; 7)$ et $B(4 ; -2)$. Le point $C(10 ; -11)$ lui appartient-il ?
  hint: |
    Calcule le coefficient directeur, puis utilise les coordonnées d'un point.
  answer: |
    $y = -1,5x + 4$ ; oui.
  solution: |
    Le coefficient directeur est $m = \frac{-2 - 7}{4 - (-2)} = -1,5$.
    Avec $A$, on obtient $7 = 3 + p$, donc $p = 4$. L'équation est $y = -1,5x + 4$.
    Comme $-1,5 \times 10 + 4 = -11$, le point $C$ est sur la droite.
- id: festival
  stars: 3
  statement: |
    La fréquentation d'un festival a augmenté de 25 %, puis baissé de 40 %. Elle est maintenant de 9 000 personnes.
    a. Calcule le taux global et la fréquentation initiale.
    b. Quelle hausse, arrondie à un nombre entier de pour cent, ramènerait à la fréquentation initiale ?
    c. Deux hausses successives de 15 % suffiraient-elles ?
  hint: |
    Travaille avec les coefficients multiplicateurs, écrits en fractions si cela t'aide.
  answer: |
    Baisse de 25 %, 12 000 personnes ; environ 33 % ; non.
  solution: |
    a. Le coefficient global est $1,25 \times 0,6 = 0,75$ : c'est une baisse de 25 %. Il y avait $\frac{9000}{0,75} = 12000$ personnes.
    b. Le coefficient réciproque est $\frac{4}{3} \approx 1,33$, soit une hausse d'environ 33 %.
    c. Deux hausses de 15 % multiplient par $1,15^2 = 1,3225$. Comme $1,3225 < \frac{4}{3}$, elles ne suffisent pas.
- id: bonne-forme
  stars: 3
  statement: |
    Pour tout réel $x$, on pose $f(x) = (x - 2)^2 - (2x + 1)^2$.
    a. Développe, puis factorise $f(x)$.
    b. Résous $f(x) = 3$.
    c. Résous $f(x) \ge 0$.
  hint: |
    Pour chaque question, choisis la forme qui simplifie le plus le travail.
  answer: |
    a. $-3x^2 - 8x + 3 = (-x - 3)(3x - 1)$ ; b. $\left\{-\frac{8}{3} ; 0\right\}$ ; c. $\left[-3 ; \frac{1}{3}\right]$.
  solution: |
    a. On développe : $f(x) = x^2 - 4x + 4 - (4x^2 + 4x + 1) = -3x^2 - 8x + 3$.
    Avec la différence de deux carrés, $f(x) = (-x - 3)(3x - 1)$.
    b. Avec la forme développée, l'équation devient $-x(3x + 8) = 0$. Ses solutions sont $0$ et $-\frac{8}{3}$.
    c. Le facteur $-x - 3$ est positif pour $x \le -3$, et $3x - 1$ pour $x \ge \frac{1}{3}$. Entre ces deux valeurs, ils sont tous deux négatifs ; ailleurs, ils sont de signes contraires. Donc $S = \left[-3 ; \frac{1}{3}\right]$.
- id: reparateur
  stars: 3
  statement: |
    Un atelier reçoit 200 téléphones, dont 30 % sont sous garantie. Il répare 90 % de ceux-ci et la moitié des autres. On choisit un téléphone au hasard. On note $G$ « il est sous garantie » et $R$ « il est réparé ».
    a. Dresse le tableau croisé des effectifs.
    b. Calcule $P(G \cap R)$ et $P(R)$.
    c. Un téléphone réparé a-t-il plus d'une chance sur deux d'être sous garantie ?
  hint: |
    Les 90 % portent sur les téléphones sous garantie seulement.
  answer: |
    $P(G \cap R) = 0,27$ ; $P(R) = 0,62$ ; non, $P_R(G) = \frac{27}{62}$.
  solution: |
    a. Il y a $0,3 \times 200 = 60$ téléphones sous garantie, dont $0,9 \times 60 = 54$ sont réparés.
    | Effectifs | $R$ | $\overline{R}$ | Total |
    | $G$ | 54 | 6 | 60 |
    | $\overline{G}$ | 70 | 70 | 140 |
    | Total | 124 | 76 | 200 |
    b. On a $P(G \cap R) = \frac{54}{200} = 0,27$ et $P(R) = \frac{124}{200} = 0,62$.
    c. Non : $P_R(G) = \frac{54}{124} = \frac{27}{62}$, et $27$ est inférieur à la moitié de $62$.
