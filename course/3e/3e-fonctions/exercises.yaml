- id: traduire
  stars: 1
  statement: |
    Traduis chaque phrase par une égalité de la forme $f(a) = b$.
    a. L'image de 6 par $f$ est $-1$.
    b. 8 est un antécédent de 2 par $f$.
    c. 5 est l'image de 0 par $f$.
    d. La courbe de $f$ passe par le point $M(-4 ; 9)$.
  hint: |
    Dans chaque phrase, cherche le nombre qui entre dans la fonction : c'est lui qui va entre les parenthèses.
  answer: |
    $f(6) = -1$ ; $f(8) = 2$ ; $f(0) = 5$ ; $f(-4) = 9$.
  solution: |
    Dans $f(a) = b$, le nombre $a$ est un antécédent et $b$ est son image.
    a. On part de 6 et on obtient $-1$ : $f(6) = -1$.
    b. L'antécédent est 8 : $f(8) = 2$.
    c. L'image est 5, on est parti de 0 : $f(0) = 5$.
    d. L'ordonnée d'un point de la courbe est l'image de son abscisse : $f(-4) = 9$.
- id: trois-images
  stars: 1
  statement: |
    On considère la fonction $g : x \mapsto 3x^2 - 4$.
    a. Calcule les images de 2, de 0 et de $-2$.
    b. Déduis-en deux antécédents de 8.
  hint: |
    Remplace $x$ par le nombre, et calcule le carré avant de multiplier par 3.
  answer: |
    a. 8 ; $-4$ ; 8. b. $-2$ et 2.
  solution: |
    a. On remplace $x$ par chaque nombre.
    $$g(2) = 3 \times 2^2 - 4 = 8$$
    $$g(0) = 3 \times 0^2 - 4 = -4$$
    $$g(-2) = 3 \times (-2)^2 - 4 = 8$$
    b. Les nombres $-2$ et 2 ont tous deux pour image 8 : ce sont des antécédents de 8 par $g$.
- id: lectures
  stars: 1
  statement: |
    Voici la courbe d'une fonction $h$. Lis sur le graphique :
    a. l'image de 2, puis $h(0)$ ;
    b. les antécédents de 2 ;
    c. les antécédents de $-3$.
  figure: courbe-exercice
  hint: |
    Pour une image, pars de l'axe horizontal. Pour des antécédents, pars de l'axe vertical.
  answer: |
    a. 0 et $-1$. b. $-2$ et 3. c. Il n'y en a aucun.
  solution: |
    a. Le point de la courbe d'abscisse 2 a pour ordonnée 0 : $h(2) = 0$. La courbe coupe l'axe des ordonnées en $-1$ : $h(0) = -1$.
    b. Deux points de la courbe ont pour ordonnée 2. Leurs abscisses, $-2$ et 3, sont les antécédents de 2.
    c. La courbe ne descend pas en dessous de $-2$. Le nombre $-3$ n'a donc aucun antécédent.
- id: programme-fonction
  stars: 2
  statement: |
    La fonction $f$ associe à un nombre le résultat de ce programme : ajouter 6, multiplier par $-2$, puis ajouter 7.
    a. Calcule $f(1)$.
    b. Exprime $f(x)$ sous forme réduite.
    c. Détermine l'antécédent de 12.
    d. Le point $K(-4 ; 3)$ est-il sur la courbe de $f$ ?
  hint: |
    Toute la somme est multipliée par $-2$ : il faut des parenthèses. Pour l'antécédent, écris une équation.
  answer: |
    a. $-7$. b. $f(x) = -2x - 5$. c. $-8,5$. d. Oui.
  solution: |
    a. $f(1) = (1 + 6) \times (-2) + 7 = -7$.
    b. $f(x) = -2(x + 6) + 7 = -2x - 12 + 7 = -2x - 5$.
    c. On résout $-2x - 5 = 12$. On obtient $-2x = 17$, donc $x = -8,5$. L'antécédent de 12 est $-8,5$.
    d. $f(-4) = -2 \times (-4) - 5 = 3$. C'est l'ordonnée de $K$ : ce point est sur la courbe.
- id: grande-roue
  stars: 2
  statement: |
    Maëlle fait un tour de grande roue. La fonction $h$ donne la hauteur de sa nacelle, en mètres, en fonction du temps écoulé, en minutes.
    a. Lis $h(0)$. Que représente ce nombre ?
    b. Lis les antécédents de 25 et interprète-les.
    c. On voit la mer dès que la nacelle est à 25 m ou plus. Pendant combien de temps Maëlle la voit-elle ?
    d. Quel est le diamètre de la roue ?
  figure: grande-roue
  hint: |
    Un carreau vertical vaut 5 m. Pour le diamètre, compare le point le plus bas et le point le plus haut.
  answer: |
    a. 5 m, la hauteur au départ. b. 2 et 6. c. 4 min. d. 40 m.
  solution: |
    a. On lit $h(0) = 5$ : au départ, la nacelle est à 5 m du sol.
    b. Les antécédents de 25 sont 2 et 6. La nacelle est à 25 m de haut après 2 min, en montant, puis après 6 min, en descendant.
    c. Elle est à 25 m ou plus entre ces deux instants, donc pendant $6 - 2 = 4$ minutes.
    d. La hauteur varie de 5 m à 45 m. Le diamètre de la roue est $45 - 5 = 40$ m.
- id: freinage
  stars: 2
  calculator: true
  statement: |
    Sur route sèche, on modélise la distance de freinage d'une voiture, en mètres, par $d(v) = 0,006v^2$, où $v$ est sa vitesse en km/h.
    a. Dresse le tableau de valeurs de $d$ pour les vitesses 30, 50, 80 et 100.
    b. Donne un antécédent de 15 et interprète-le.
    c. Sacha pense qu'en roulant deux fois plus vite, on freine sur une distance deux fois plus longue. A-t-il raison ?
  hint: |
    La variable s'appelle $v$, mais la méthode ne change pas. Pour Sacha, choisis deux colonnes bien utiles.
  answer: |
    a. 5,4 ; 15 ; 38,4 ; 60. b. 50. c. Non : elle est multipliée par 4.
  solution: |
    a. Par exemple, $d(30) = 0,006 \times 30^2 = 5,4$.
    | $v$ | 30 | 50 | 80 | 100 |
    | $d(v)$ | 5,4 | 15 | 38,4 | 60 |
    b. Comme $d(50) = 15$, le nombre 50 est un antécédent de 15. À 50 km/h, la distance de freinage est de 15 m.
    c. De 50 km/h à 100 km/h, la vitesse double, mais la distance passe de 15 m à 60 m : elle est multipliée par 4. Sacha a tort.
- id: script-et-tableur
  stars: 3
  statement: |
    La fonction $f$ associe au nombre saisi le nombre dit par le lutin.
    a. Calcule $f(6)$.
    b. Montre que $f(x) = x^2 - 2x - 8$.
    c. Dans un tableur, les valeurs de $x$ sont dans la colonne A, à partir de A2. Quelle formule saisir en B2, puis étirer vers le bas, pour obtenir leurs images ?
    d. Vérifie que $-4$ est un antécédent de $f(6)$.
    e. Soit $g : x \mapsto x^2 + 3$. Quel nombre a la même image par $f$ et par $g$ ?
  figure: script-fonction
  hint: |
    Exprime d'abord $a$ et $b$ en fonction de $x$. Dans la dernière équation, un même terme figure dans les deux membres.
  answer: |
    a. 16. c. `=A2*A2-2*A2-8`. d. $f(-4) = 16$. e. $-5,5$.
  solution: |
    a. Avec 6, on a $a = 8$ et $b = 2$. Donc $f(6) = 8 \times 2 = 16$.
    b. Avec $x$, on a $a = x + 2$ et $b = x - 4$.
    $$f(x) = (x + 2)(x - 4) = x^2 - 4x + 2x - 8 = x^2 - 2x - 8$$
    c. On peut saisir `=A2*A2-2*A2-8` ou `=(A2+2)*(A2-4)`.
    d. $f(-4) = (-4 + 2) \times (-4 - 4) = 16$. Donc $-4$ est, comme 6, un antécédent de 16.
    e. On résout $x^2 - 2x - 8 = x^2 + 3$. En soustrayant $x^2$ aux deux membres, il reste $-2x - 8 = 3$. Donc $-2x = 11$ et $x = -5,5$.
    On vérifie : $f(-5,5) = 33,25$ et $g(-5,5) = 33,25$.
- id: boite-carton
  stars: 3
  calculator: true
  statement: |
    Dans un carton carré de 12 cm de côté, on découpe à chaque coin un carré de côté $x$ cm. En pliant, on obtient une boîte sans couvercle, de volume $V(x)$ en cm³.
    ![](patron)
    a. Entre quelles valeurs $x$ peut-il varier ?
    b. Justifie que $V(x) = x(12 - 2x)^2$.
    c. Sur la courbe de $V$, lis les antécédents de 100. Que signifient-ils ?
    d. Lis la valeur de $x$ qui rend le volume maximal, puis calcule ce volume.
    e. Peut-on fabriquer ainsi une boîte de 15 cL ?
  figure: volume-boite
  hint: |
    Le fond de la boîte est le carré en pointillés. Souviens-toi que 1 mL occupe 1 cm³.
  answer: |
    a. Entre 0 et 6. c. 1 et environ 3,2. d. $x = 2$ ; 128 cm³. e. Non.
  solution: |
    a. On retire deux fois $x$ à un côté de 12 cm : $x$ est compris entre 0 et 6.
    b. La boîte est un pavé droit de hauteur $x$, dont le fond est un carré de côté $12 - 2x$. Donc $V(x) = x(12 - 2x)^2$.
    c. On lit deux antécédents : 1 et environ 3,2. En découpant des carrés de 1 cm ou d'environ 3,2 cm de côté, on obtient une boîte de 100 cm³.
    d. Le point le plus haut de la courbe a pour abscisse 2.
    $$V(2) = 2 \times (12 - 4)^2 = 128$$
    Le volume maximal est 128 cm³.
    e. 15 cL valent 150 mL, soit 150 cm³. C'est plus que le maximum : 150 n'a pas d'antécédent par $V$, et cette boîte est impossible à fabriquer.
- id: lob
  stars: 3
  calculator: true
  statement: |
    Une footballeuse tente un lob. Quand le ballon a avancé de $x$ mètres, sa hauteur en mètres est $h(x) = x - 0,05x^2$, jusqu'à ce qu'il retombe au sol. On assimile le ballon à un point.
    a. La gardienne est à 6 m de la joueuse et peut toucher le ballon jusqu'à 2,80 m de haut. Peut-elle l'arrêter ?
    b. Le but, haut de 2,44 m, est à 18 m de la joueuse. Le ballon passe-t-il sous la barre ?
    c. Vérifie que $h(x) = 0,05x(20 - x)$. Déduis-en deux antécédents de 0 et interprète-les.
    d. Le ballon est au plus haut à mi-chemin entre ces deux positions. Quelle est alors sa hauteur ?
  hint: |
    Les distances au sol sont des valeurs de $x$, les hauteurs sont des images. En c, cherche comment rendre un facteur nul.
  answer: |
    a. Non (4,2 m). b. Oui (1,8 m). c. 0 et 20. d. 5 m.
  solution: |
    a. $h(6) = 6 - 0,05 \times 36 = 4,2$. Le ballon passe à 4,2 m de haut, au-dessus de 2,80 m : elle ne peut pas l'arrêter.
    b. $h(18) = 18 - 0,05 \times 324 = 1,8$. Le ballon est à 1,8 m de haut, et $1,8 < 2,44$ : il passe sous la barre.
    c. On développe : $0,05x \times 20 - 0,05x \times x = x - 0,05x^2$. C'est bien $h(x)$.
    Ainsi $h(0) = 0 \times 20 = 0$ et $h(20) = 1 \times 0 = 0$. Les nombres 0 et 20 sont des antécédents de 0 : le ballon part du sol et, sans obstacle, y retombe 20 m plus loin.
    d. À mi-chemin, $x = 10$ et $h(10) = 10 - 0,05 \times 100 = 5$. Le ballon monte à 5 m.
