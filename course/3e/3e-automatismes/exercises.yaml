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
  answer: |
    $-5$ ; 42 ; 0,2 ; 120.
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
  answer: |
    3 200 m ; 0,75 L ; 135 min ; 400 dm².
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
  answer: |
    $A(-3 ; 2)$, $B(2 ; -1)$ et $(-3 ; -2)$.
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
  answer: |
    $\frac{7}{12}$ ; 27 ; 42 €.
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
  answer: |
    $3x + 12$ ; $-3$ ; $x = 7$.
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
  answer: |
    26 buts ; 25,5 buts ; 50 %.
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
  answer: |
    15 cm ; 36 cm et 54 cm² ; 3 cm ; 0,8.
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
  answer: |
    30 min ; 13 h 15 ; 4 km/h ; 60 %.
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
  answer: |
    $-15$ ; $3x - 12$ ; 4 ; $\frac{1}{3}$.
  solution: |
    a. On obtient $-1 - 4 = -5$, puis $-5 \times 3 = -15$.
    b. Le résultat est $3(x - 4) = 3x - 12$.
    c. L'équation $3x - 12 = 0$ donne $x = 4$.
    d. Seules les faces 5 et 6 donnent un résultat strictement positif. La probabilité est $\frac{2}{6} = \frac{1}{3}$.
