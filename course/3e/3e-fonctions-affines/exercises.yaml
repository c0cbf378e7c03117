- id: trier
  stars: 1
  statement: |
    Pour chaque fonction, dis si elle est affine. Si oui, donne $a$ et $b$, et précise si elle est linéaire.
    a. $f(x) = 8 - 3x$
    b. $g(x) = \frac{x}{4}$
    c. $h(x) = x(x + 2)$
    d. $k(x) = 5(x + 2) - 10$
  hint: |
    Essaie d'écrire chaque expression sous la forme $ax + b$, en développant si nécessaire.
  answer: |
    $f$ est affine non linéaire ; $g$ et $k$ sont linéaires ; $h$ n'est pas affine.
  solution: |
    a. $f(x) = -3x + 8$ : $f$ est affine, avec $a = -3$ et $b = 8$. Elle n'est pas linéaire.
    b. $g(x) = 0,25x$ : $g$ est affine et linéaire, avec $a = 0,25$ et $b = 0$.
    c. $h(x) = x^2 + 2x$. Le terme en $x^2$ ne disparaît pas : $h$ n'est pas affine.
    d. $k(x) = 5x + 10 - 10 = 5x$ : $k$ est affine et linéaire, avec $a = 5$ et $b = 0$.
- id: tissu
  stars: 1
  statement: |
    Le prix d'un tissu est proportionnel à sa longueur : 3 m coûtent 24 €. On note $p(x)$ le prix, en euros, de $x$ mètres.
    a. Donne la nature de la fonction $p$ et l'expression de $p(x)$.
    b. Calcule $p(2,5)$ et interprète le résultat.
    c. Calcule l'antécédent de 52 et interprète-le.
  hint: |
    Commence par le prix d'un mètre.
  answer: |
    a. Linéaire : $p(x) = 8x$. b. 2,5 m coûtent 20 €. c. 52 € paient 6,5 m.
  solution: |
    a. C'est une situation de proportionnalité, donc $p$ est linéaire. Son coefficient est $24 \div 3 = 8$, d'où $p(x) = 8x$.
    b. $p(2,5) = 8 \times 2,5 = 20$ : 2,5 m de tissu coûtent 20 €.
    c. On résout $8x = 52$ : $x = 6,5$. Avec 52 €, on achète 6,5 m de tissu.
- id: tracer-deux-droites
  stars: 1
  statement: |
    Soit $f(x) = 0,5x$ et $g(x) = -x + 3$.
    a. Représente ces deux fonctions dans un même repère.
    b. Lis les coordonnées du point d'intersection, puis vérifie-les par le calcul.
  hint: |
    Calcule deux images par fonction. Pour $f$, un nombre pair donne un point facile à placer.
  answer: |
    Les deux droites se coupent au point $(2 ; 1)$.
  solution: |
    a. La fonction $f$ est linéaire : sa droite passe par l'origine, et par $(4 ; 2)$ car $f(4) = 2$.
    La fonction $g$ est affine : sa droite passe par $(0 ; 3)$ et $(5 ; -2)$, car $g(0) = 3$ et $g(5) = -2$.
    ![](trace-corrige)
    b. On lit $(2 ; 1)$. En effet, $f(2) = 0,5 \times 2 = 1$ et $g(2) = -2 + 3 = 1$ : ce point est sur les deux droites.
- id: lire-trois-droites
  stars: 2
  statement: |
    Les droites $(d_1)$, $(d_2)$ et $(d_3)$ représentent, dans cet ordre, les fonctions affines $f$, $g$ et $h$.
    a. Lis les expressions de $f(x)$, $g(x)$ et $h(x)$.
    b. Le point $P(12 ; -5)$ est-il sur $(d_2)$ ?
  figure: trois-droites
  hint: |
    Lis d'abord l'ordonnée à l'origine, puis va d'un point marqué à l'autre. Un coefficient directeur peut être une fraction.
  answer: |
    a. $f(x) = 3x - 2$ ; $g(x) = -\frac{2}{3}x + 3$ ; $h(x) = -3$. b. Oui.
  solution: |
    a. La droite $(d_1)$ coupe l'axe des ordonnées en $-2$. Quand on avance de 1, elle monte de 3. Donc $f(x) = 3x - 2$.
    La droite $(d_2)$ coupe cet axe en 3. Quand on avance de 3, elle descend de 2. Donc $g(x) = -\frac{2}{3}x + 3$.
    La droite $(d_3)$ est horizontale : $h$ est constante, et $h(x) = -3$.
    b. $g(12) = -\frac{2}{3} \times 12 + 3 = -5$. C'est l'ordonnée de $P$ : ce point est sur $(d_2)$.
- id: fahrenheit
  stars: 2
  calculator: true
  statement: |
    Une température de $x$ degrés Celsius correspond à $F(x) = 1,8x + 32$ degrés Fahrenheit.
    a. Convertis 10 °C et 20 °C. Les deux échelles sont-elles proportionnelles ?
    b. Que représentent les nombres 32 et 1,8 ?
    c. Une recette américaine demande un four à 392 °F. Convertis en degrés Celsius.
    d. À quelle température les deux échelles indiquent-elles le même nombre ?
  hint: |
    Les deux dernières questions se traduisent par des équations. Dans la dernière, l'image de $x$ est $x$ lui-même.
  answer: |
    a. 50 °F et 68 °F ; non. c. 200 °C. d. À $-40$ degrés.
  solution: |
    a. $F(10) = 50$ et $F(20) = 68$. Or 68 n'est pas le double de 50 : il n'y a pas proportionnalité.
    b. $F(0) = 32$ : 0 °C correspond à 32 °F. Une hausse de 1 °C correspond à une hausse de 1,8 °F.
    c. On résout $1,8x + 32 = 392$ : $1,8x = 360$, donc $x = 200$. Il faut un four à 200 °C.
    d. On résout $1,8x + 32 = x$ : $0,8x = -32$, donc $x = -40$. Ainsi, $-40$ °C correspond à $-40$ °F.
- id: maillots
  stars: 2
  statement: |
    Un atelier imprime des maillots. Il facture un prix par maillot, plus des frais fixes. Un club paie 135 € pour 10 maillots, et un autre 300 € pour 25 maillots.
    a. Détermine la fonction affine $f$ qui donne le prix, en euros, de $x$ maillots.
    b. Combien de maillots peut-on commander, au maximum, avec 400 € ?
  hint: |
    Combien le second club paie-t-il en plus, et pour combien de maillots de plus ?
  answer: |
    a. $f(x) = 11x + 25$. b. 34 maillots.
  solution: |
    a. Les 15 maillots supplémentaires coûtent 165 €.
    $$a = \frac{300 - 135}{25 - 10} = 11$$
    Comme $f(10) = 135$, on a $110 + b = 135$, donc $b = 25$. Ainsi $f(x) = 11x + 25$ : 11 € par maillot et 25 € de frais fixes.
    b. L'équation $11x + 25 = 400$ donne $x = \frac{375}{11}$, un peu plus de 34. Le nombre de maillots est entier : $f(34) = 399$ et $f(35) = 410$. On peut en commander 34.
- id: escalade
  stars: 3
  statement: |
    Une salle d'escalade propose trois formules pour un trimestre.
    - A : 10 € la séance.
    - B : une adhésion de 40 €, puis 6 € la séance.
    - C : 160 € pour un accès illimité.
    a. Exprime les prix $A(x)$, $B(x)$ et $C(x)$ de $x$ séances. Lequel est proportionnel à $x$ ?
    b. Associe chaque formule à sa droite.
    c. Malo a 112 €. Quelle formule lui offre le plus de séances ?
    d. Résous $A(x) = B(x)$, puis $B(x) = C(x)$. Déduis-en la formule la moins chère selon le nombre de séances.
  figure: escalade
  hint: |
    Regarde d'où part chaque droite. Pour conclure, suis du doigt la droite la plus basse, de gauche à droite.
  answer: |
    c. B (12 séances). d. A jusqu'à 10 séances, B de 10 à 20, C à partir de 20.
  solution: |
    a. $A(x) = 10x$, $B(x) = 6x + 40$ et $C(x) = 160$. Seule $A$ est linéaire : c'est le seul prix proportionnel à $x$.
    b. La droite $(d_2)$ passe par l'origine : c'est A. La droite $(d_3)$ a pour ordonnée à l'origine 40 : c'est B. La droite $(d_1)$ est horizontale : c'est C.
    c. Avec A, $10x = 112$ donne 11,2, soit 11 séances. Avec B, $6x + 40 = 112$ donne $6x = 72$, soit 12 séances. La formule C dépasse son budget. Malo choisit B.
    d. $10x = 6x + 40$ donne $x = 10$. Et $6x + 40 = 160$ donne $x = 20$.
    D'après le graphique, A est la moins chère pour moins de 10 séances, B de 11 à 19 séances, et C pour plus de 20 séances. Pour 10 séances, A et B se valent ; pour 20 séances, B et C se valent.
- id: deux-cuves
  stars: 3
  statement: |
    On vide une cuve pendant qu'on en remplit une autre, à débits constants. Le graphique donne leurs volumes d'eau pendant 30 minutes.
    a. Quelle droite correspond à la cuve que l'on vide ?
    b. Détermine les fonctions $f$ et $g$ représentées par $(d_1)$ et $(d_2)$. Interprète leurs coefficients directeurs.
    c. Calcule l'instant où les cuves contiennent autant d'eau, et ce volume.
    d. À quel instant la première cuve ne contient-elle plus que le quart de son volume de départ ? Réponds en minutes et secondes.
  figure: cuves
  hint: |
    Lis les volumes à 0 min et à 30 min. Attention : un carreau ne vaut pas 1, et une minute compte 60 secondes.
  answer: |
    b. $f(x) = -30x + 900$ ; $g(x) = 20x + 100$. c. 16 min ; 420 L. d. 22 min 30 s.
  solution: |
    a. C'est $(d_1)$, car elle descend.
    b. La première cuve contient 900 L au départ et perd 900 L en 30 min, soit 30 L par minute : $f(x) = -30x + 900$.
    La seconde contient 100 L au départ et gagne 600 L en 30 min, soit 20 L par minute : $g(x) = 20x + 100$.
    c. On résout $-30x + 900 = 20x + 100$ : $800 = 50x$, donc $x = 16$. Au bout de 16 min, chaque cuve contient $20 \times 16 + 100 = 420$ L.
    d. Le quart de 900 L est 225 L. On résout $-30x + 900 = 225$ : $-30x = -675$, donc $x = 22,5$. Une demi-minute vaut 30 s : c'est au bout de 22 min 30 s.
- id: partage-jardin
  stars: 3
  statement: |
    Le jardin rectangulaire $ABCD$ est partagé en une pelouse $AMCD$ et un massif $MBC$. Le point $M$ est sur $[AB]$ et $AM = x$, en mètres.
    a. Montre que l'aire du massif, en m², est $m(x) = -2,5x + 30$.
    b. Exprime l'aire $p(x)$ de la pelouse. Est-elle proportionnelle à $x$ ?
    c. Où placer $M$ pour que l'aire de la pelouse soit le double de celle du massif ?
    d. La pelouse coûte 4 € le m² et le massif 10 € le m². Où placer $M$ pour dépenser exactement 300 € ?
  figure: cloison
  hint: |
    Exprime d'abord $MB$. La pelouse occupe tout ce que le massif laisse dans le rectangle.
  answer: |
    b. $p(x) = 2,5x + 30$ ; non. c. À 4 m de $A$. d. À 8 m de $A$.
  solution: |
    a. Le triangle $MBC$ est rectangle en $B$, avec $MB = 12 - x$ et $BC = 5$.
    $$m(x) = \frac{5(12 - x)}{2} = -2,5x + 30$$
    b. Le jardin a une aire de 60 m². Donc $p(x) = 60 - (-2,5x + 30) = 2,5x + 30$. La fonction $p$ est affine mais pas linéaire : cette aire n'est pas proportionnelle à $x$.
    c. On résout $2,5x + 30 = 2(-2,5x + 30)$, soit $2,5x + 30 = -5x + 60$. Donc $7,5x = 30$ et $x = 4$. Avec $M$ à 4 m de $A$, les aires valent 40 m² et 20 m².
    d. La dépense, en euros, est $4(2,5x + 30) + 10(-2,5x + 30) = -15x + 420$.
    On résout $-15x + 420 = 300$ : $-15x = -120$, donc $x = 8$. Il faut placer $M$ à 8 m de $A$.
