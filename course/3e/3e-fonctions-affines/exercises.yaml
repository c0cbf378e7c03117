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
  parts:
    a:
      section: affine
      right: Affine non linéaire, $a = -3$ et $b = 8$
      nudge: Écris le terme en $x$ en premier, avec son signe. Reste-t-il un terme constant ?
      wrong:
        Affine non linéaire, $a = 8$ et $b = -3$: Tu as suivi l'ordre de l'écriture, mais 8 ne multiplie pas $x$.
        Affine et linéaire, $a = 5$ et $b = 0$: On ne peut pas regrouper 8 et $-3x$.
        Pas affine: L'ordre des deux termes ne compte pas.
    b:
      section: lineaire
      right: Affine et linéaire, $a = 0,25$ et $b = 0$
      nudge: Peux-tu remplacer cette division par une multiplication ?
      wrong:
        Affine et linéaire, $a = 4$ et $b = 0$: Avec ces nombres, on multiplierait $x$ par 4.
        Affine non linéaire, $a = 1$ et $b = 4$: Ce serait $x + 4$. Ici, rien n'est ajouté.
        Pas affine: On divise par 4, et non par $x$.
    c:
      section: affine
      right: Pas affine
      nudge: Développe le produit, et regarde chacun des termes obtenus.
      wrong:
        Affine et linéaire, $a = 4$ et $b = 0$: Le produit $x \times x$ ne vaut pas $2x$.
        Affine non linéaire, $a = 1$ et $b = 2$: Tu n'as regardé que la parenthèse. Elle est multipliée par $x$.
    d:
      right: Affine et linéaire, $a = 5$ et $b = 0$
      nudge: Lis les deux nombres sur la forme réduite, et non sur celle de l'énoncé.
      wrong:
        Affine non linéaire, $a = 5$ et $b = -10$: La parenthèse apporte aussi un terme constant.
        Affine non linéaire, $a = 5$ et $b = -8$: Le 2 aussi est multiplié par 5.
        Pas affine: Les parenthèses disparaissent en développant, sans créer de carré.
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
  parts:
    a1:
      section: lineaire
      ask: La nature de $p$
      right: Linéaire
      nudge: Quel type de fonction traduit le mot « proportionnel » ?
      wrong:
        Constante: Le prix change avec la longueur.
        Affine non linéaire: Il n'y a pas de frais fixes.
    a2:
      ask: $p(x)$
      expected: 8x
      check: \frac{24}{3} \times x
      nudge: Le coefficient est le prix d'un seul mètre.
      wrong:
        24x: Les 24 € paient 3 m de tissu.
    b1:
      ask: $p(2,5)$
      expected: 20
      check: 24/3 \times 2,5
      nudge: Remplace $x$ par 2,5 dans ton expression.
      wrong:
        60: Tu as compté 24 € le mètre.
    b2:
      ask: Ce que ce résultat représente
      right: Le prix de 2,5 m de tissu
      nudge: Le nombre entre parenthèses est une valeur de $x$. Que mesure $x$ ?
      wrong:
        La longueur obtenue pour 2,50 €: Ce serait l'antécédent de 2,5.
    c1:
      section: antecedent
      ask: L'antécédent de 52
      expected: 6,5
      check:
        solve: \frac{24}{3} \times x = 52
      nudge: Écris l'équation $p(x) = 52$.
      wrong:
        416: Tu as calculé l'image de 52.
    c2:
      ask: Ce que cet antécédent représente
      right: La longueur obtenue pour 52 €
      nudge: Cette fois, 52 sort de la fonction. Dans quelle unité ?
      wrong:
        Le prix de 52 m de tissu: Ce serait $p(52)$.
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
  parts:
    a:
      section: tracer
      criteria:
        - La droite de $f$ passe par l'origine et par $(4 ; 2)$.
        - La droite de $g$ passe par $(0 ; 3)$ et par $(3 ; 0)$.
      nudge: Deux points suffisent pour chaque droite. Prends-les assez éloignés.
    b1:
      section: tarifs
      ask: Le point d'intersection
      expected: (2 ; 1)
      check:
        test: X_2 = 0,5 \times X_1 \land X_2 = -X_1 + 3
      nudge: Depuis le croisement, rejoins l'axe horizontal, puis l'axe vertical.
      wrong:
        (3 ; 0): Là, la droite de $g$ coupe l'axe des abscisses.
    b2:
      ask: La vérification
      criteria: 'On calcule séparément $f(2)$ et $g(2)$ : les deux images valent 1.'
      nudge: L'abscisse que tu as lue doit avoir la même image par les deux fonctions.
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
  parts:
    a1:
      section: lire-expression
      ask: $f(x)$
      expected: 3x - 2
      check:
        test: X(0) = -2 \land X(1) = 1
      nudge: Pars du point où $(d_1)$ coupe l'axe vertical. Avance d'un carreau, et compte la montée.
      wrong:
        -2x + 3: Tu as échangé le coefficient directeur et l'ordonnée à l'origine.
    a2:
      ask: $g(x)$
      expected: -(2/3)x + 3
      check:
        test: X(0) = 3 \land X(3) = 1
      nudge: Entre les deux points marqués de $(d_2)$, divise le déplacement vertical par le déplacement horizontal.
      wrong:
        -(3/2)x + 3: Ton quotient est renversé.
        (2/3)x + 3: Cette droite descend. Quel est le signe de son coefficient directeur ?
    a3:
      ask: $h(x)$
      expected: -3
      keys: x
      unchecked: read on the figure
      nudge: Compare les ordonnées de plusieurs points de $(d_3)$.
    b:
      section: tracer
      right: Oui
      nudge: Le point sort du graphique. Calcule plutôt $g(12)$.
      wrong:
        Non: 'Garde le coefficient directeur en fraction : un arrondi fausse le test.'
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
  parts:
    a1:
      section: affine
      ask: Les deux températures en °F, dans l'ordre
      expected: 50 ; 68
      check: (1,8 \times 10 + 32 ; 1,8 \times 20 + 32)
      nudge: Ce sont les images de 10 et de 20 par $F$.
      wrong:
        50 ; 100: Tu as doublé le premier résultat. Reprends la formule pour 20 °C.
    a2:
      ask: Sont-elles proportionnelles ?
      right: Non
      nudge: La température en degrés Celsius a doublé. Et l'autre ?
      wrong:
        Oui: Il faudrait seulement multiplier par un nombre. Ici, on ajoute aussi 32.
    b1:
      section: coefficients
      ask: Le nombre 32
      right: La température en °F qui correspond à 0 °C
      nudge: Pour quelle valeur de $x$ ne reste-t-il que 32 dans la formule ?
      wrong:
        La température en °C qui correspond à 0 °F: Ce serait l'antécédent de 0.
        La hausse en °F pour une hausse de 1 °C: Le nombre 32 ne multiplie pas $x$.
    b2:
      ask: Le nombre 1,8
      right: La hausse en °F pour une hausse de 1 °C
      nudge: Compare $F(10)$ et $F(11)$.
      wrong:
        La hausse en °C pour une hausse de 1 °F: C'est $x$ qui augmente de 1, et $x$ est en degrés Celsius.
        La température en °F qui correspond à 1 °C: Pour $F(1)$, il faut encore ajouter 32.
    c:
      section: antecedent
      ask: En degrés Celsius
      expected: 200
      check:
        solve: 1,8x + 32 = 392
      nudge: Tu connais le résultat de la formule. Cherche son antécédent.
      wrong:
        737,6: Tu as converti 392 °C en degrés Fahrenheit.
        360: Il reste à diviser par 1,8.
    d:
      expected: -40
      check:
        solve: 1,8x + 32 = x
      nudge: Écris $F(x) = x$, puis regroupe les termes en $x$.
      wrong:
        0: À 0 °C, l'autre échelle indique 32.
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
  parts:
    a:
      section: deux-valeurs
      ask: $f(x)$
      expected: 11x + 25
      check:
        test: X(10) = 135 \land X(25) = 300
      nudge: L'écart entre les deux factures ne paie que des maillots. Déduis-en le prix de l'un, puis les frais fixes.
      wrong:
        13,5x: Le prix n'est pas proportionnel au nombre de maillots.
        11x + 135: Les 135 € comprennent déjà 10 maillots.
    b:
      section: antecedent
      expected: 34
      unit: maillots
      check: \lfloor 10 + (400 - 135) \times (25 - 10)/(300 - 135) \rfloor
      nudge: Résous $f(x) = 400$, puis demande-toi dans quel sens arrondir.
      wrong:
        36: Tu as oublié de payer les frais fixes.
        35: 'Calcule cette facture : elle dépasse 400 €.'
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
  parts:
    a1:
      section: tarifs
      ask: $A(x)$
      expected: 10x
      check:
        test: X(0) = 0 \land X(3) = 3 \times 10
      nudge: Calcule le prix de 3 séances, puis refais la même opération avec $x$.
      wrong:
        x + 10: Les 10 € se paient à chaque séance.
    a2:
      ask: $B(x)$
      expected: 6x + 40
      check:
        test: X(0) = 40 \land X(3) = 40 + 3 \times 6
      nudge: Sépare ce qui se paie une fois de ce qui se paie à chaque venue.
      wrong:
        46x: L'adhésion ne se paie qu'une fois.
    a3:
      ask: $C(x)$
      expected: 160
      keys: x
      unchecked: given by the statement
      nudge: Avec l'accès illimité, une séance de plus change-t-elle le prix ?
    a4:
      section: lineaire
      ask: Le prix proportionnel à $x$
      right: $A(x)$
      nudge: Quel prix double quand le nombre de séances double ?
      wrong:
        $B(x)$: Sans aucune séance, on paie déjà l'adhésion.
        $C(x)$: Ce prix est constant, pas proportionnel.
    b:
      section: coefficients
      ask: 'Range les droites : celle de A, celle de B, puis celle de C'
      order:
        - $(d_2)$
        - $(d_3)$
        - $(d_1)$
      nudge: Calcule chaque prix pour zéro séance, et retrouve-le sur l'axe vertical.
    c:
      section: antecedent
      right: La formule B
      nudge: Pour chaque formule, cherche combien de séances entières tiennent dans 112 €.
      wrong:
        La formule A: Elle offre 11 séances. Une autre fait mieux.
        La formule C: Malo n'a pas de quoi la payer.
    d1:
      section: tarifs
      ask: La solution de $A(x) = B(x)$
      expected: 10
      check:
        solve: 10x = 40 + 6x
      nudge: Regroupe les termes en $x$ dans le membre de gauche.
      wrong:
        2,5: Tu as ajouté $6x$ au lieu de le soustraire.
    d2:
      ask: La solution de $B(x) = C(x)$
      expected: 20
      check:
        solve: 40 + 6x = 160
      nudge: Retire l'adhésion des deux membres avant de diviser.
      wrong:
        120: C'est la valeur de $6x$.
    d3:
      ask: Range les formules dans l'ordre où elles sont les moins chères, quand le nombre de séances augmente
      order:
        - La formule A
        - La formule B
        - La formule C
      nudge: Tes deux solutions coupent le graphique en trois zones. Dans chacune, cherche la droite la plus basse.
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
  parts:
    a:
      section: coefficients
      right: $(d_1)$
      nudge: Quand on vide une cuve, comment son volume évolue-t-il de gauche à droite ?
      wrong:
        $(d_2)$: Cette cuve est presque vide au départ, mais son volume augmente.
    b1:
      section: lire-expression
      ask: $f(x)$
      expected: -30x + 900
      check:
        test: X(0) = 900 \land X(30) = 0
      nudge: Lis le volume de départ, puis partage la perte totale entre toutes les minutes.
      wrong:
        30x + 900: Avec ce coefficient, le volume augmenterait.
    b2:
      ask: $g(x)$
      expected: 20x + 100
      check:
        test: X(0) = 100 \land X(30) = 700
      nudge: Cette cuve n'est pas vide au départ. Combien de litres gagne-t-elle en tout ?
      wrong:
        x + 100: Tu as compté des carreaux. Lis les graduations des deux axes.
    b3:
      section: coefficients
      ask: Ce que donnent les coefficients directeurs
      right: Les litres gagnés ou perdus chaque minute
      nudge: Tu as divisé deux grandeurs pour les obtenir. Lesquelles ?
      wrong:
        Les litres contenus au départ: Ce sont les ordonnées à l'origine.
        Les minutes nécessaires pour gagner ou perdre un litre: Tu as renversé le quotient.
    c1:
      section: tarifs
      ask: L'instant
      expected: 16
      unit: min
      check:
        solve: 900 - 30x = 100 + 20x
      nudge: Écris que les deux volumes sont égaux, et résous cette équation.
      wrong:
        80: Pour éliminer $-30x$, on ajoute $30x$ aux deux membres.
        15: Le graphique ne donne qu'une valeur approchée. Fais le calcul.
    c2:
      ask: Le volume de chaque cuve
      expected: 420
      unit: L
      check: 100 + 20 \times (900 - 100)/(30 + 20)
      nudge: Calcule l'image de cet instant par $f$ ou par $g$.
      wrong:
        320: Tu as oublié l'eau présente au départ dans la seconde cuve.
    d:
      section: antecedent
      expected: 22 min 30 s
      form: same
      check: (900 - 900/4)/30
      nudge: Calcule le volume qui reste, puis cherche son antécédent par $f$.
      wrong:
        7 min 30 s: À cet instant, la cuve a perdu un quart de son eau. Il lui en reste les trois quarts.
        22 min 50 s: Une demi-minute ne fait pas 50 secondes.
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
  parts:
    a:
      section: affine
      criteria:
        - Le triangle $MBC$ est rectangle en $B$, avec $MB = 12 - x$ et $BC = 5$.
        - Son aire est $\frac{5(12 - x)}{2}$, que l'on développe.
      nudge: Quels sont les côtés de l'angle droit du massif ? L'un d'eux dépend de $x$.
    b1:
      ask: $p(x)$
      expected: 2,5x + 30
      check: 12 \times 5 - (-2,5x + 30)
      nudge: Retire l'aire du massif, entre parenthèses, de celle du rectangle.
      wrong:
        -2,5x + 30: Le signe moins devant la parenthèse change aussi le terme en $x$.
        5x: La pelouse n'est pas un rectangle.
    b2:
      section: lineaire
      ask: Est-elle proportionnelle à $x$ ?
      right: Non
      nudge: Reste-t-il de la pelouse quand $M$ est en $A$ ?
      wrong:
        Oui: Elle augmente avec $x$, mais cela ne suffit pas. Calcule $p(0)$.
    c:
      section: antecedent
      ask: La longueur $AM$
      expected: 4
      unit: m
      check:
        solve: 60 - (-2,5x + 30) = 2(-2,5x + 30)
      nudge: Traduis « le double » par une équation entre $p(x)$ et $m(x)$.
      wrong:
        0: Le facteur 2 multiplie les deux termes de $m(x)$.
    d:
      ask: La longueur $AM$
      expected: 8
      unit: m
      check:
        solve: 4(60 - (-2,5x + 30)) + 10(-2,5x + 30) = 300
      nudge: Multiplie chaque aire par son prix, puis additionne pour exprimer la dépense.
  solution: |
    a. Le triangle $MBC$ est rectangle en $B$, avec $MB = 12 - x$ et $BC = 5$.
    $$m(x) = \frac{5(12 - x)}{2} = -2,5x + 30$$
    b. Le jardin a une aire de 60 m². Donc $p(x) = 60 - (-2,5x + 30) = 2,5x + 30$. La fonction $p$ est affine mais pas linéaire : cette aire n'est pas proportionnelle à $x$.
    c. On résout $2,5x + 30 = 2(-2,5x + 30)$, soit $2,5x + 30 = -5x + 60$. Donc $7,5x = 30$ et $x = 4$. Avec $M$ à 4 m de $A$, les aires valent 40 m² et 20 m².
    d. La dépense, en euros, est $4(2,5x + 30) + 10(-2,5x + 30) = -15x + 420$.
    On résout $-15x + 420 = 300$ : $-15x = -120$, donc $x = 8$. Il faut placer $M$ à 8 m de $A$.
