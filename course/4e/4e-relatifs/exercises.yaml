- id: sommes
  stars: 1
  statement: |
    Calcule.
    a. $-13 + (-4)$
    b. $-7,5 + 10$
    c. $6 - 15$
    d. $-2 - (-11)$
  hint: |
    Transforme chaque soustraction en addition, puis regarde si les deux termes ont le même signe.
  answer: |
    $-17$ ; $2,5$ ; $-9$ ; $9$.
  solution: |
    a. Les deux termes sont négatifs : $-13 + (-4) = -17$.
    b. Les signes sont contraires et 10 est le plus éloigné de zéro : $-7,5 + 10 = 2,5$.
    c. On ajoute l'opposé de 15 : $6 + (-15) = -9$.
    d. On ajoute l'opposé de $-11$ : $-2 + 11 = 9$.
- id: produits-quotients
  stars: 1
  statement: |
    Calcule.
    a. $(-9) \times 6$
    b. $(-1,5) \times (-8)$
    c. $63 \div (-7)$
    d. $\frac{-30}{-4}$
  hint: |
    Écris d'abord le signe du résultat, puis calcule avec les distances à zéro.
  answer: |
    $-54$ ; $12$ ; $-9$ ; $7,5$.
  solution: |
    a. Signes contraires, produit négatif : $(-9) \times 6 = -54$.
    b. Même signe, produit positif : $(-1,5) \times (-8) = 12$.
    c. Signes contraires, quotient négatif : $63 \div (-7) = -9$.
    d. Même signe, quotient positif : $\frac{-30}{-4} = 7,5$.
- id: produits-malins
  stars: 1
  statement: |
    Trouve le signe de chaque produit, puis calcule-le sans poser d'opération.
    $$A = (-5) \times (-13) \times (-2)$$
    $$B = (-4) \times 7 \times (-2,5) \times 3$$
  hint: |
    Compte les facteurs négatifs, puis cherche deux distances à zéro dont le produit est 10.
  answer: |
    $A = -130$ et $B = 210$.
  solution: |
    $A$ a trois facteurs négatifs. Comme 3 est impair, $A$ est négatif.
    $$A = -(5 \times 2 \times 13) = -130$$
    $B$ a deux facteurs négatifs. Comme 2 est pair, $B$ est positif.
    $$B = 4 \times 2,5 \times 7 \times 3 = 210$$
- id: pyramide
  stars: 2
  statement: |
    Dans cette pyramide, chaque brique contient le **produit** des deux briques sur lesquelles elle repose. Trouve les nombres $a$, $b$ et $c$.
  figure: pyramide
  hint: |
    Commence par $a$ : par quel nombre faut-il multiplier $-3$ pour obtenir 12 ?
  answer: |
    $a = -4$, $b = -10$ et $c = -120$.
  solution: |
    On sait que $-3 \times a = 12$, donc $a = 12 \div (-3) = -4$.
    La brique $b$ repose sur $a$ et sur 2,5.
    $$b = -4 \times 2,5 = -10$$
    Le sommet repose sur 12 et sur $b$.
    $$c = 12 \times (-10) = -120$$
- id: enchainements
  stars: 2
  statement: |
    Calcule en écrivant les étapes.
    $$A = -6 + 4 \times (-7)$$
    $$B = (3 - 11) \times (-2 - 3)$$
    $$C = \frac{-5^2 + 1}{2 - 8}$$
  hint: |
    Dans $C$, calcule séparément le numérateur et le dénominateur. Sur quel nombre porte le carré ?
  answer: |
    $A = -34$, $B = 40$ et $C = 4$.
  solution: |
    Dans $A$, la multiplication est prioritaire.
    $$A = -6 + (-28) = -34$$
    Dans $B$, on commence par les parenthèses.
    $$B = (-8) \times (-5) = 40$$
    Dans $C$, le carré ne porte que sur 5.
    $$C = \frac{-25 + 1}{-6} = \frac{-24}{-6} = 4$$
- id: trois-lettres
  stars: 2
  statement: |
    On donne $a = -6$, $b = 2$ et $c = -5$. Calcule :
    a. $a - bc$
    b. $a^2 + 3c$
    c. $\frac{a - b}{c + 1}$
  hint: |
    Remets les signes $\times$, puis écris chaque valeur négative entre parenthèses.
  answer: |
    $4$ ; $21$ ; $2$.
  solution: |
    a. $-6 - 2 \times (-5) = -6 + 10 = 4$
    b. $(-6)^2 + 3 \times (-5) = 36 - 15 = 21$
    c. $\frac{-6 - 2}{-5 + 1} = \frac{-8}{-4} = 2$
- id: concours
  stars: 3
  statement: |
    Un concours compte 20 questions. Une bonne réponse vaut 3 points, une mauvaise $-2$ points et une absence de réponse $-1$ point.
    a. Maëlle donne 7 bonnes réponses et 11 mauvaises. Calcule son score.
    b. Quel est le plus petit score possible ?
    c. Idriss répond à toutes les questions et obtient $-10$ points. Combien a-t-il de bonnes réponses ?
  hint: |
    Pour Idriss, pars du plus petit score. Combien gagne-t-on en remplaçant une mauvaise réponse par une bonne ?
  answer: |
    $-3$ points ; $-40$ points ; 6 bonnes réponses.
  solution: |
    a. Maëlle laisse $20 - 7 - 11 = 2$ questions sans réponse. Son score est de $-3$ points, car :
    $$7 \times 3 + 11 \times (-2) + 2 \times (-1) = 21 - 22 - 2 = -3$$
    b. Avec 20 mauvaises réponses, on obtient $20 \times (-2) = -40$ points.
    c. Remplacer une mauvaise réponse par une bonne fait gagner $3 - (-2) = 5$ points. Idriss a $-10 - (-40) = 30$ points de plus que le plus petit score. Il a donc $30 \div 5 = 6$ bonnes réponses.
    On vérifie : $6 \times 3 + 14 \times (-2) = -10$.
- id: programme
  stars: 3
  statement: |
    Voici un programme de calcul.
    - Choisir un nombre.
    - Lui soustraire 5.
    - Multiplier le résultat par $-4$.
    - Ajouter $-6$.
    a. Écris en une seule expression le calcul obtenu en choisissant $-2$, puis effectue-le.
    b. Quel nombre faut-il choisir pour obtenir 50 ?
  hint: |
    Pour retrouver le nombre de départ, remonte le programme depuis la fin, en annulant chaque opération.
  answer: |
    On obtient 22 ; il faut choisir $-9$.
  solution: |
    a. La soustraction se fait en premier : il faut des parenthèses.
    $$(-2 - 5) \times (-4) + (-6) = 28 - 6 = 22$$
    b. On remonte le programme. On soustrait $-6$, on divise par $-4$, puis on ajoute 5.
    $$50 - (-6) = 56$$
    $$56 \div (-4) = -14$$
    $$-14 + 5 = -9$$
    Il faut choisir $-9$. On vérifie : $(-9 - 5) \times (-4) - 6 = 50$.
- id: enquete-signes
  stars: 3
  statement: |
    Les nombres $a$, $b$ et $c$ sont non nuls. On sait que :
    - le produit $ab$ est négatif ;
    - le produit $abc$ est positif ;
    - le quotient $\frac{a}{c}$ est positif.
    Trouve le signe de chacun de ces trois nombres, en justifiant.
  hint: |
    Regarde $abc$ comme le produit de deux facteurs : $ab$ et $c$.
  answer: |
    $a$ et $c$ sont négatifs, $b$ est positif.
  solution: |
    Le produit de $ab$ par $c$ est positif, donc $ab$ et $c$ ont le même signe. Or $ab$ est négatif, donc **$c$ est négatif**.
    Le quotient de $a$ par $c$ est positif, donc $a$ et $c$ ont le même signe : **$a$ est négatif**.
    Enfin, $ab$ est négatif, donc $a$ et $b$ sont de signes contraires : **$b$ est positif**.
