- id: echauffement
  stars: 1
  statement: |
    Calcule de tête.
    a. $-8 + 3$
    b. $(-6) \times (-7)$
    c. $0,4 \times 0,5$
    d. $11^2 - 1$
  hint: |
    Décide du signe avant de chercher les chiffres.
  parts:
    a:
      section: calcul
      expected: -5
      check: -8 + 3
      nudge: Pars de $-8$ sur une droite graduée, et avance de 3.
      wrong:
        -11: 'Les signes sont contraires : on soustrait les distances à zéro.'
    b:
      expected: 42
      check: (-6) \times (-7)
      nudge: Compte les facteurs négatifs, puis récite ta table.
      wrong:
        -13: Tu as additionné les deux nombres.
    c:
      expected: 0,2
      check: 0,4 \times 0,5
      nudge: Multiplier par 0,5, c'est prendre la moitié.
      wrong:
        2: Des dixièmes multipliés par des dixièmes donnent des centièmes.
        0,9: C'est la somme, et on demande le produit.
    d:
      expected: 120
      check: 11^2 - 1
      nudge: Le carré passe avant la soustraction.
      wrong:
        21: Tu as doublé 11, au lieu de le multiplier par lui-même.
        100: Tu as soustrait 1 avant d'élever au carré.
  solution: |
    a. Le terme négatif l'emporte : $-8 + 3 = -5$.
    b. Les facteurs ont le même signe : $(-6) \times (-7) = 42$.
    c. Multiplier par 0,5, c'est prendre la moitié : $0,4 \times 0,5 = 0,2$.
    d. Le carré est prioritaire : $121 - 1 = 120$.
- id: unites
  stars: 1
  statement: |
    Convertis.
    a. 3,2 km en mètres.
    b. 75 cL en litres.
    c. 2,25 h en minutes.
    d. 4 m² en décimètres carrés.
  hint: |
    Demande-toi si le nombre doit grandir ou diminuer.
  parts:
    a:
      section: conversions
      expected: 3200
      unit: m
      form: decimal
      check: 3,2 \times 1000
      nudge: Que signifie le préfixe « kilo » ?
      wrong:
        320: Un kilomètre vaut 1 000 m, et non 100 m.
    b:
      expected: 0,75
      unit: L
      form: decimal
      check: 75/100
      nudge: Un centilitre est un centième de litre.
      wrong:
        7,5: Tu as obtenu des décilitres.
    c:
      expected: 135
      unit: min
      form: decimal
      check: 2,25 \times 60
      nudge: Quelle fraction d'heure représente 0,25 h ?
      wrong:
        145: Tu as lu 2 h 25 min. Or 0,25 h est un quart d'heure.
        225: Tu as compté 100 minutes par heure.
    d:
      expected: 400
      unit: dm²
      form: decimal
      check: 4 \times 10^2
      nudge: Imagine un carré d'un mètre de côté, quadrillé en décimètres.
      wrong:
        40: Tu as converti comme une longueur. Pour une aire, chaque unité vaut 100 fois la suivante.
  solution: |
    a. Un kilomètre vaut 1 000 m : $3,2 \times 1000 = 3200$ m.
    b. Un litre vaut 100 cL : $75 \div 100 = 0,75$ L.
    c. Une heure vaut 60 min : $2,25 \times 60 = 135$ min.
    d. Un mètre carré vaut 100 dm² : on obtient 400 dm².
- id: repere
  stars: 1
  statement: |
    Lis les coordonnées de $A$ et de $B$. Donne ensuite celles du symétrique de $A$ par rapport à l'axe des abscisses.
  figure: e-repere
  hint: |
    Commence toujours par l'axe horizontal.
  parts:
    q1:
      section: geometrie
      ask: Le point $A$
      expected: (-3 ; 2)
      unchecked: read on the figure
      nudge: Descends de $A$ jusqu'à l'axe horizontal pour lire son abscisse.
      wrong:
        (3 ; 2): "$A$ est à gauche de l'origine : son abscisse est négative."
    q2:
      ask: Le point $B$
      expected: (2 ; -1)
      unchecked: read on the figure
      nudge: "Pars de l'origine : compte les carreaux à l'horizontale, puis à la verticale."
      wrong:
        (2 ; 1): "$B$ est sous l'axe horizontal : son ordonnée est négative."
    q3:
      ask: Le symétrique de $A$
      expected: (-3 ; -2)
      unchecked: read on the figure
      nudge: Plie la figure le long de l'axe horizontal. Où tombe $A$ ?
      wrong:
        (3 ; 2): Tu as plié le long de l'axe des ordonnées.
        (3 ; -2): C'est le symétrique par rapport à l'origine.
  solution: |
    Depuis l'origine, $A$ est à 3 unités à gauche et 2 en haut : $A(-3 ; 2)$.
    Le point $B$ est à 2 unités à droite et 1 en bas : $B(2 ; -1)$.
    La symétrie garde l'abscisse et change l'ordonnée en son opposé : on obtient $(-3 ; -2)$.
- id: parts
  stars: 2
  statement: |
    a. Calcule $\frac{5}{6} - \frac{1}{4}$.
    b. Calcule les $\frac{3}{5}$ de 45.
    c. Un abonnement à 40 € augmente de 5 %. Quel est son nouveau prix ?
  hint: |
    Cherche un multiple commun à 6 et à 4. Pour 5 %, passe par 10 %.
  parts:
    a:
      section: fractions
      expected: 7/12
      check: \frac{5}{6} - \frac{1}{4}
      nudge: Mets les deux fractions au même dénominateur avant de soustraire.
      wrong:
        2: Tu as soustrait les numérateurs entre eux, et les dénominateurs entre eux.
        1/3: Tu as changé les dénominateurs sans changer les numérateurs.
    b:
      expected: 27
      check: \frac{3}{5} \times 45
      nudge: Commence par un seul cinquième de 45.
      wrong:
        9: C'est un cinquième. Il en faut trois.
        75: Tu as divisé par 3 et multiplié par 5, au lieu du contraire.
    c:
      section: pourcentages
      expected: 42
      unit: €
      check: 40 \times (1 + 5/100)
      nudge: 'Prends 10 % du prix, puis la moitié de ce résultat : tu auras la hausse.'
      wrong:
        45: Tu as ajouté 5 €, et non 5 %.
        2: C'est la hausse. Ajoute-la à l'ancien prix.
  solution: |
    a. $\frac{5}{6} - \frac{1}{4} = \frac{10}{12} - \frac{3}{12} = \frac{7}{12}$.
    b. Un cinquième de 45 vaut 9, donc trois cinquièmes valent 27.
    c. 10 % de 40 € font 4 €, donc 5 % font 2 €. Le nouveau prix est de 42 €.
- id: lettres
  stars: 2
  statement: |
    On pose $A = 4(x + 3) - x$.
    a. Développe et réduis $A$.
    b. Calcule $A$ pour $x = -5$.
    c. Pour quelle valeur de $x$ a-t-on $A = 33$ ?
  hint: |
    Sers-toi de la forme réduite dans les deux dernières questions.
  parts:
    a:
      section: litteral
      expected: 3x + 12
      form: expanded
      check: 4(x + 3) - x
      nudge: Distribue le 4, puis regroupe les termes en $x$.
      wrong:
        3x + 3: Le 4 multiplie aussi le 3.
        5x + 12: Le dernier $x$ est soustrait, pas ajouté.
    b:
      expected: -3
      check: 4(-5 + 3) - (-5)
      nudge: Remplace $x$ par $(-5)$, avec ses parenthèses, dans ta forme réduite.
      wrong:
        -13: Soustraire $-5$, c'est ajouter 5.
        27: Tu as remplacé $x$ par 5.
    c:
      expected: 7
      check:
        solve: 4(x + 3) - x = 33
      nudge: Écris que ta forme réduite vaut 33, puis isole le terme en $x$.
      wrong:
        15: Tu as ajouté 12 à 33, au lieu de le soustraire.
        21: C'est la valeur de $3x$.
  solution: |
    a. $A = 4x + 12 - x = 3x + 12$.
    b. $3 \times (-5) + 12 = -3$.
    c. L'équation $3x + 12 = 33$ donne $3x = 21$, donc $x = 7$.
- id: buts
  stars: 2
  statement: |
    Une équipe de handball a marqué 24, 30, 21, 27, 21 et 33 buts en six matchs. Calcule la moyenne, la médiane, puis la fréquence des matchs à plus de 25 buts.
  hint: |
    Range les valeurs. L'effectif est pair.
  parts:
    q1:
      section: donnees
      ask: La moyenne
      expected: 26
      unit: buts
      check: \mean(24 ; 30 ; 21 ; 27 ; 21 ; 33)
      nudge: Répartis le total des buts également entre les matchs.
      wrong:
        156: C'est le total. Il reste à diviser.
        27: 'Le score 21 apparaît deux fois : compte bien six matchs.'
    q2:
      ask: La médiane
      expected: 25,5
      unit: buts
      check: \median(24 ; 30 ; 21 ; 27 ; 21 ; 33)
      nudge: Dans la série rangée, repère les deux valeurs du milieu.
      wrong:
        24: Range d'abord la série, puis fais la moyenne des troisième et quatrième valeurs.
    q3:
      ask: La fréquence, en pourcentage
      expected: 50
      unit: '%'
      check:
        python: print(100 * sum(n > 25 for n in (24, 30, 21, 27, 21, 33)) / 6)
      nudge: Compte les matchs à plus de 25 buts, et compare au nombre total de matchs.
      wrong:
        3: C'est un effectif. Quelle part des six matchs représente-t-il ?
  solution: |
    Le total est de 156 buts, donc la moyenne vaut $156 \div 6 = 26$.
    La série rangée est 21 ; 21 ; 24 ; 27 ; 30 ; 33. La médiane vaut $\frac{24 + 27}{2} = 25,5$.
    Trois matchs sur six dépassent 25 buts : la fréquence est de 50 %.
- id: serie-geometrie
  stars: 3
  statement: |
    Série chronométrée : 5 minutes. Le point $M$ est sur $[CA]$ et $N$ est sur $[CB]$. On a $AB = 9$ cm, $AC = 12$ cm et $CM = 4$ cm.
    a. Calcule $BC$.
    b. Donne le périmètre et l'aire de $ABC$.
    c. Calcule $MN$.
    d. Donne $\cos \widehat{ACB}$ sous forme décimale.
  figure: e-triangle
  hint: |
    Les deux angles droits donnent aussi deux droites parallèles.
  parts:
    a:
      section: geometrie
      expected: 15
      unit: cm
      check: \sqrt{9^2 + 12^2}
      nudge: $[BC]$ est l'hypoténuse d'un triangle rectangle dont tu connais deux côtés.
      wrong:
        21: Tu as additionné les longueurs, au lieu de leurs carrés.
        225: C'est $BC^2$. Il reste la racine carrée.
    b1:
      section: mesures
      ask: Le périmètre
      expected: 36
      unit: cm
      check: 9 + 12 + \sqrt{9^2 + 12^2}
      nudge: Fais le tour du grand triangle, avec le résultat de la question a.
      wrong:
        21: Il manque le côté $[BC]$.
    b2:
      ask: L'aire
      expected: 54
      unit: cm²
      check: 9 \times 12 / 2
      nudge: Ce triangle est la moitié d'un rectangle. Lequel ?
      wrong:
        108: C'est l'aire du rectangle entier.
    c:
      section: geometrie
      expected: 3
      unit: cm
      check:
        solve: x/9 = 4/12
      nudge: $(MN)$ et $(AB)$ sont parallèles. Écris les rapports de Thalès en partant de $C$.
      wrong:
        4,5: Tu as divisé $CM$ par $MA$, au lieu de $CA$.
    d:
      expected: 0,8
      form: decimal
      check: \frac{12}{\sqrt{9^2 + 12^2}}
      nudge: Quel côté de l'angle droit touche le sommet $C$ ? Compare-le à l'hypoténuse.
      wrong:
        0,6: "Tu as pris le côté opposé : c'est le sinus."
        0,75: C'est la tangente. Le cosinus utilise l'hypoténuse.
  solution: |
    a. D'après le théorème de Pythagore, $BC^2 = 81 + 144 = 225$, donc $BC = 15$ cm.
    b. Le périmètre est $9 + 12 + 15 = 36$ cm et l'aire $9 \times 12 \div 2 = 54$ cm².
    c. Les droites $(MN)$ et $(AB)$ sont perpendiculaires à $(AC)$, donc parallèles. D'après le théorème de Thalès, $MN = 9 \times \frac{4}{12} = 3$ cm.
    d. $\cos \widehat{ACB} = \frac{12}{15} = 0,8$.
- id: serie-randonnee
  stars: 3
  statement: |
    Série chronométrée : 5 minutes. Le graphique donne la distance parcourue par Salomé, partie à 9 h 45.
    a. Combien de minutes dure sa pause ?
    b. À quelle heure arrive-t-elle ?
    c. Quelle est sa vitesse avant la pause ?
    d. Quel pourcentage du trajet a-t-elle fait avant la pause ?
  figure: e-randonnee
  hint: |
    Un carreau horizontal représente une demi-heure.
  parts:
    a:
      section: graphique
      expected: 30
      unit: min
      check: (2 - 1,5) \times 60
      nudge: Pendant la pause, la distance ne change pas. Lis la durée de ce palier.
      wrong:
        50: Tu as lu 0,5 h comme 50 min.
    b:
      section: conversions
      expected: 13 h 15
      check: 9 + 45/60 + 3,5
      nudge: Lis la durée totale, convertis-la en heures et minutes, puis ajoute-la à l'heure du départ.
      wrong:
        13 h 35: 3,5 h font 3 h 30 min, et non 3 h 50 min.
        12 h 15: 'Tu as oublié la retenue : 45 min et 30 min dépassent une heure.'
    c:
      expected: 4
      unit: km/h
      check: 6/1,5
      nudge: Lis la distance et la durée au début du palier.
      wrong:
        6: C'est la distance, mais elle a mis plus d'une heure à la parcourir.
        9: Tu as multiplié la distance par la durée.
    d:
      section: pourcentages
      expected: 60
      unit: '%'
      check: 100 \times 6/10
      nudge: Compare la distance lue à la pause à la distance totale.
      wrong:
        40: C'est la part du trajet faite après la pause.
  solution: |
    a. La distance ne change pas entre 1,5 h et 2 h : la pause dure 30 min.
    b. La sortie dure 3,5 h, soit 3 h 30 min. Trois heures mènent à 12 h 45, et 30 min de plus à 13 h 15.
    c. Elle parcourt 6 km en 1,5 h : $6 \div 1,5 = 4$ km/h.
    d. Elle a fait 6 km sur 10, soit 60 %.
- id: serie-script
  stars: 3
  statement: |
    Série chronométrée : 5 minutes.
    a. Que dit le lutin si on choisit $-1$ ?
    b. Exprime le résultat en fonction du nombre choisi $x$, sous forme réduite.
    c. Quel nombre faut-il choisir pour obtenir 0 ?
    d. On choisit le nombre en lançant un dé équilibré à 6 faces. Quelle est la probabilité d'obtenir un résultat strictement positif ?
  figure: e-script
  hint: |
    La soustraction a lieu avant la multiplication : il faudra des parenthèses.
  parts:
    a:
      section: programme
      expected: -15
      check: (-1 - 4) \times 3
      nudge: Note la valeur de $r$ après chacun des deux blocs « mettre ».
      wrong:
        -13: Tu as multiplié 4 par 3 d'abord. Le script commence par soustraire.
        -9: $-1 - 4$ vaut $-5$, et non $-3$.
    b:
      section: litteral
      ask: Le résultat, développé et réduit
      expected: 3x - 12
      form: expanded
      check: (x - 4) \times 3
      nudge: Écris le premier contenu de $r$ entre parenthèses, puis distribue.
      wrong:
        3x - 4: Le 3 multiplie toute la différence.
        x - 12: 'Il manque les parenthèses : $x$ aussi est multiplié par 3.'
    c:
      expected: 4
      check:
        solve: 3x - 12 = 0
      nudge: Remonte le script à l'envers, à partir du résultat.
      wrong:
        -12: C'est le résultat quand on choisit 0.
    d:
      section: donnees
      expected: 1/3
      check:
        python: print(sum(3 * (d - 4) > 0 for d in range(1, 7)) / 6)
      nudge: Trouve le signe du résultat pour chaque face du dé.
      wrong:
        1/2: La face 4 donne 0, qui n'est pas strictement positif.
  solution: |
    a. On obtient $-1 - 4 = -5$, puis $-5 \times 3 = -15$.
    b. Le résultat est $3(x - 4) = 3x - 12$.
    c. L'équation $3x - 12 = 0$ donne $x = 4$.
    d. Seules les faces 5 et 6 donnent un résultat strictement positif. La probabilité est $\frac{2}{6} = \frac{1}{3}$.
