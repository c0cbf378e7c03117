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
  parts:
    a:
      section: vocabulaire
      right: $f(6) = -1$
      nudge: « L'image de… » annonce le nombre qui entre dans la fonction.
      wrong:
        $f(-1) = 6$: Cette égalité donne l'image de $-1$.
    b:
      right: $f(8) = 2$
      nudge: Un antécédent est-il un nombre de départ ou un résultat ?
      wrong:
        $f(2) = 8$: Là, tu fais de 8 une image.
    c:
      right: $f(0) = 5$
      nudge: Redis la phrase en commençant par « L'image de ».
      wrong:
        $f(5) = 0$: Tu as suivi l'ordre des mots. Or 5 est le résultat.
    d:
      section: courbe
      right: $f(-4) = 9$
      nudge: Sur quel axe lit-on les nombres de départ ?
      wrong:
        $f(9) = -4$: Tu as fait entrer l'ordonnée dans la fonction.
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
  parts:
    a1:
      section: calculer-image
      ask: L'image de 2
      expected: 8
      check: 3 \times 2^2 - 4
      nudge: Écris le calcul avec 2 à la place de $x$, et respecte les priorités.
      wrong:
        32: Tu as élevé $3 \times 2$ au carré. Seul $x$ est au carré.
    a2:
      ask: L'image de 0
      expected: -4
      check:
        python: print(3 * 0 ** 2 - 4)
      nudge: Que devient le terme $3x^2$ quand $x$ est nul ?
      wrong:
        -1: Le produit $3 \times 0$ ne vaut pas 3.
    a3:
      ask: L'image de $-2$
      expected: 8
      check: 3 \times (-2)^2 - 4
      nudge: Mets $-2$ entre parenthèses avant de l'élever au carré.
      wrong:
        -16: Le carré de $-2$ est positif.
    b:
      section: vocabulaire
      expected: '{-2 ; 2}'
      check:
        solve: 3x^2 - 4 = 8
      nudge: Relis tes trois calculs. De quels nombres partent ceux qui aboutissent à 8 ?
      wrong:
        '{188}': Tu as calculé l'image de 8.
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
  parts:
    a1:
      section: lire-image
      ask: L'image de 2
      expected: 0
      unchecked: read on the figure
      nudge: Cherche le point de la courbe qui a pour abscisse 2. À quelle hauteur est-il ?
      wrong:
        3: Tu as repéré 2 sur l'axe vertical, et lu un antécédent.
    a2:
      ask: $h(0)$
      expected: -1
      unchecked: read on the figure
      nudge: Regarde où la courbe traverse l'axe des ordonnées.
      wrong:
        2: C'est un antécédent de 0, pas son image.
    b:
      section: lire-antecedents
      expected: '{-2 ; 3}'
      unchecked: read on the figure
      nudge: Pose ta règle à l'horizontale, à la hauteur demandée, et relève chaque point de rencontre.
      wrong:
        '{0}': Tu as lu l'image de 2. Pars de l'axe vertical.
    c:
      expected: ∅
      unchecked: read on the figure
      nudge: Jusqu'à quelle ordonnée la courbe descend-elle ?
      wrong:
        '{4}': C'est $h(-3)$. Ici, $-3$ se repère sur l'axe des ordonnées.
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
  parts:
    a:
      section: programme
      expected: -7
      check: (1 + 6) \times (-2) + 7
      nudge: Pars de 1, et note le résultat de chaque étape.
      wrong:
        -4: Tu n'as multiplié que 6 par $-2$, et non toute la somme.
    b:
      expected: -2x - 5
      form: expanded
      check: (x + 6) \times (-2) + 7
      nudge: Applique le programme à $x$, puis distribue le facteur $-2$.
      wrong:
        -2x + 13: Le 6 aussi est multiplié par $-2$.
        -2x + 19: Le produit $-2 \times 6$ est négatif.
    c:
      expected: -8,5
      check:
        solve: (x + 6) \times (-2) + 7 = 12
      nudge: Résous $f(x) = 12$, ou remonte le programme depuis la fin.
      wrong:
        -29: Tu as fait entrer 12 dans le programme. Il doit en sortir.
        -3,5: Pour faire disparaître $-5$, on ajoute 5 aux deux membres.
    d:
      section: courbe
      right: Oui
      nudge: Calcule l'image de l'abscisse de $K$, et compare-la à son ordonnée.
      wrong:
        Non: Vérifie que tu as calculé $f(-4)$, et non $f(3)$, puis surveille les signes.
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
  parts:
    a1:
      section: lire-image
      ask: $h(0)$
      expected: 5
      unit: m
      unchecked: read on the figure
      nudge: Regarde où la courbe commence, entre les graduations 0 et 10.
      wrong:
        1: Tu as compté un carreau. Combien de mètres représente-t-il ?
    a2:
      ask: Ce que ce nombre représente
      right: La hauteur de la nacelle au départ
      nudge: Dans $h(0)$, que mesure le 0 ? Et que mesure son image ?
      wrong:
        La durée d'un tour de la roue: Une image par $h$ s'exprime en mètres.
        La hauteur du centre de la roue: La fonction suit la nacelle, pas le centre.
    b1:
      section: lire-antecedents
      ask: Les antécédents de 25
      expected: '{2 ; 6}'
      unchecked: read on the figure
      nudge: Suis la ligne située entre les graduations 20 et 30, sur toute la largeur du graphique.
      wrong:
        '{2}': La nacelle repasse à cette hauteur en descendant.
    b2:
      ask: Leur interprétation
      right: Les instants où la nacelle est à 25 m de haut
      nudge: Lis le titre de l'axe sur lequel tu as trouvé ces nombres.
      wrong:
        Les hauteurs de la nacelle au bout de 25 min: Tu as échangé les axes. Ici, 25 est une image.
        Les durées nécessaires pour parcourir 25 m: La fonction donne une hauteur, pas une distance parcourue.
    c:
      expected: 4
      unit: min
      unchecked: read on the figure
      nudge: Repère le début et la fin du morceau de courbe situé au-dessus de 25 m.
      wrong:
        6: C'est l'instant où la mer disparaît. Depuis quand Maëlle la voyait-elle ?
    d:
      section: modeliser
      expected: 40
      unit: m
      check: 45 - 5
      nudge: Le diamètre relie la position la plus basse de la nacelle à la plus haute.
      wrong:
        45: C'est la hauteur du sommet, mais le bas de la roue ne touche pas le sol.
        20: C'est le rayon de la roue.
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
  parts:
    a:
      section: tableau
      ask: Les quatre images, dans l'ordre des vitesses
      expected: 5,4 ; 15 ; 38,4 ; 60
      check: (0,006 \times 30^2 ; 0,006 \times 50^2 ; 0,006 \times 80^2 ; 0,006 \times 100^2)
      nudge: Élève chaque vitesse au carré, puis multiplie par 0,006.
      wrong:
        0,36 ; 0,6 ; 0,96 ; 1,2: Tu as doublé les vitesses au lieu de les élever au carré.
    b1:
      ask: Un antécédent de 15
      expected: 50
      check: \sqrt{15/0,006}
      nudge: Cherche 15 dans la seconde ligne de ton tableau.
      wrong:
        1,35: Tu as calculé $d(15)$, l'image de 15.
    b2:
      ask: Son interprétation
      right: La vitesse pour laquelle on freine sur 15 m
      nudge: Quelle grandeur entre dans la fonction $d$, et laquelle en sort ?
      wrong:
        La distance sur laquelle on freine à 15 km/h: Ce serait l'image de 15.
        La vitesse pour laquelle on freine en 15 s: La fonction $d$ donne une distance, pas une durée.
    c:
      section: modeliser
      right: Non, la distance est multipliée par 4
      nudge: Dans ton tableau, une vitesse est le double d'une autre. Divise leurs images.
      wrong:
        Oui, la distance est multipliée par 2: Il faudrait une situation de proportionnalité. Or la vitesse est au carré.
        Non, la distance augmente toujours de 45 m: C'est vrai de 50 à 100 km/h. Essaie de 30 à 60 km/h.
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
  parts:
    a:
      section: programme
      expected: 16
      check: (6 + 2) \times (6 - 4)
      nudge: Note ce que contiennent les variables $a$ et $b$ quand la réponse est 6.
      wrong:
        32: La variable $b$ se calcule à partir de la réponse, et non de $a$.
    b:
      criteria:
        - Le script donne $f(x) = (x + 2)(x - 4)$.
        - On développe en $x^2 - 4x + 2x - 8$, puis on réduit.
      nudge: Un exemple ne suffit pas. Fais tourner le script avec $x$, puis développe le produit.
    c:
      section: courbe
      right: '`=A2*A2-2*A2-8`'
      nudge: Dans l'expression de $f(x)$, remplace chaque $x$ par la cellule qui le contient.
      wrong:
        '`=B2*B2-2*B2-8`': B2 est la cellule du résultat.
        '`=A2*2-2*A2-8`': Tu as doublé A2 au lieu de l'élever au carré.
        '`=x*x-2*x-8`': Le tableur ne connaît pas $x$. Il lui faut un nom de cellule.
    d:
      section: vocabulaire
      ask: Pour le vérifier, calcule $f(-4)$
      expected: 16
      check: (-4 + 2) \times (-4 - 4)
      nudge: Saisis $-4$ dans le script. Quel est le signe de chaque facteur ?
      wrong:
        0: "Attention aux signes : $-4 - 4$ n'est pas nul, et $-2 \\times (-4)$ est positif."
    e:
      section: programme
      expected: -5,5
      check:
        solve: (x + 2)(x - 4) = x^2 + 3
      nudge: Écris $f(x) = g(x)$ avec la forme développée, puis soustrais $x^2$ aux deux membres.
      wrong:
        2,5: Pour faire disparaître $-8$, on ajoute 8 aux deux membres.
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
  parts:
    a:
      section: modeliser
      ask: Les deux bornes, la plus petite d'abord
      expected: 0 ; 6
      check: (0 ; 12/2)
      nudge: Sur un même côté du carton, combien de carrés découpe-t-on ?
      wrong:
        0 ; 12: Deux carrés doivent tenir sur un côté de 12 cm.
    b:
      criteria:
        - Le fond est un carré de côté $12 - 2x$, et la hauteur vaut $x$.
        - Le volume du pavé droit est l'aire du fond multipliée par la hauteur.
      nudge: Imagine la boîte pliée, et exprime ses trois dimensions avec $x$.
    c1:
      section: lire-antecedents
      ask: Le plus petit antécédent de 100
      expected: 1
      within: 0.1
      unchecked: read on the figure
      nudge: Pars de la graduation demandée sur l'axe vertical, et va jusqu'à la partie montante de la courbe.
    c2:
      ask: Le plus grand, au dixième
      expected: 3,2
      within: 0.15
      unchecked: read on the figure
      nudge: Continue jusqu'à la partie descendante. En abscisse, un carreau vaut 0,5.
    c3:
      ask: Leur signification
      right: Les côtés des carrés à découper pour obtenir 100 cm³
      nudge: Relis ce que désigne $x$ au début de l'énoncé.
      wrong:
        Les côtés du fond d'une boîte qui contient 100 cm³: Le côté du fond vaut $12 - 2x$, et non $x$.
        Les volumes obtenus avec 100 cm² de carton: Les volumes sont les images, sur l'axe vertical.
    d1:
      section: lire-image
      ask: La valeur de $x$
      expected: 2
      unit: cm
      within: 0.1
      unchecked: read on the figure
      nudge: Depuis le sommet de la courbe, descends jusqu'à l'axe horizontal.
      wrong:
        6: C'est la plus grande valeur de $x$, mais le volume y est nul.
    d2:
      section: calculer-image
      ask: Le volume maximal
      expected: 128
      unit: cm³
      check: 2 \times (12 - 2 \times 2)^2
      nudge: Le graphique n'est pas assez précis. Remplace $x$ dans la formule de la question b.
      wrong:
        256: Le carré porte seulement sur la parenthèse.
    e:
      section: lire-antecedents
      right: Non
      nudge: Convertis 15 cL en centimètres cubes, puis compare au volume maximal.
      wrong:
        Oui: Un centilitre vaut 10 cm³. La courbe monte-t-elle assez haut ?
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
  parts:
    a:
      section: calculer-image
      right: Non, le ballon passe à 4,2 m de haut
      nudge: Calcule la hauteur du ballon quand il arrive au niveau de la gardienne.
      wrong:
        Oui, le ballon passe à 1,8 m de haut: Tu n'as calculé que $0,05 \times 6^2$. Il faut le retirer de 6.
        Non, le ballon passe à 5,4 m de haut: Tu as doublé 6 au lieu de l'élever au carré.
        Oui, le ballon passe à 2,408 m de haut: Tu as calculé $h(2,8)$, mais $x$ est une distance au sol.
    b1:
      ask: La hauteur du ballon devant le but
      expected: 1,8
      unit: m
      check: 18 - 0,05 \times 18^2
      nudge: Quelle valeur de $x$ correspond à la ligne de but ? Calcule son image.
      wrong:
        16,2: Le carré de 18 est 324. Multiplie-le par 0,05, puis retire le résultat de 18.
    b2:
      ask: Passe-t-il sous la barre ?
      right: Oui
      nudge: Compare la hauteur que tu viens de trouver à celle du but.
      wrong:
        Non: Le ballon est déjà redescendu. C'est $h(18)$ qu'il faut comparer à 2,44.
    c1:
      section: modeliser
      ask: La vérification
      criteria:
        - On distribue $0,05x$ sur 20 et sur $-x$.
        - Comme $0,05 \times 20 = 1$, on retrouve $x - 0,05x^2$.
      nudge: Pars du produit proposé, et développe-le.
    c2:
      ask: Les antécédents de 0
      expected: '{0 ; 20}'
      check:
        solve: x - 0,05x^2 = 0
      nudge: Cherche ce qui annule le premier facteur, puis ce qui annule la parenthèse.
      wrong:
        '{-20 ; 0}': Remplace $x$ par $-20$ dans la parenthèse. Est-elle nulle ?
    c3:
      ask: Leur interprétation
      right: Les endroits où le ballon est au sol
      nudge: Une image par $h$ est une hauteur. Que veut dire une hauteur nulle ?
      wrong:
        Les instants où le ballon est à l'arrêt: Ici, $x$ n'est pas un temps, et $h(x)$ n'est pas une vitesse.
        Les hauteurs extrêmes du ballon: Les antécédents sont des distances au sol.
    d:
      section: calculer-image
      expected: 5
      unit: m
      check: 20/2 - 0,05 \times (20/2)^2
      nudge: Prends le milieu de tes deux antécédents, puis calcule son image.
      wrong:
        10: C'est la distance parcourue au sol. On demande la hauteur.
  solution: |
    a. $h(6) = 6 - 0,05 \times 36 = 4,2$. Le ballon passe à 4,2 m de haut, au-dessus de 2,80 m : elle ne peut pas l'arrêter.
    b. $h(18) = 18 - 0,05 \times 324 = 1,8$. Le ballon est à 1,8 m de haut, et $1,8 < 2,44$ : il passe sous la barre.
    c. On développe : $0,05x \times 20 - 0,05x \times x = x - 0,05x^2$. C'est bien $h(x)$.
    Ainsi $h(0) = 0 \times 20 = 0$ et $h(20) = 1 \times 0 = 0$. Les nombres 0 et 20 sont des antécédents de 0 : le ballon part du sol et, sans obstacle, y retombe 20 m plus loin.
    d. À mi-chemin, $x = 10$ et $h(10) = 10 - 0,05 \times 100 = 5$. Le ballon monte à 5 m.
