- id: compter
  stars: 1
  statement: |
    Ce solide est un prisme droit. Quelle est la nature de ses bases ? Combien a-t-il de faces, d'arêtes et de sommets ?
  figure: pentagonal
  hint: |
    Cherche les deux faces qui ne sont pas des rectangles.
  parts:
    q1:
      section: prisme
      ask: Les bases
      right: Des pentagones
      nudge: Fais le tour de la face avant en comptant ses côtés.
      wrong:
        Des rectangles: Le solide est posé sur un rectangle, mais c'est une face latérale.
        Des triangles: Tu n'as regardé que le haut de la façade. La base est la façade entière.
        Des hexagones: Un hexagone a six côtés. Recompte ceux de la façade.
    q2:
      ask: Le nombre de faces
      expected: 7
      check: 5 + 2
      nudge: Il y a une face latérale par côté de la façade. Pense aussi à l'avant et à l'arrière.
      wrong:
        5: Tu as oublié les deux bases.
    q3:
      ask: Le nombre d'arêtes
      expected: 15
      check: 3 \times 5
      nudge: Compte celles de devant, celles de derrière, puis celles qui les relient.
      wrong:
        10: Tu as oublié les arêtes qui relient les deux bases.
    q4:
      ask: Le nombre de sommets
      expected: 10
      check: 2 \times 5
      nudge: Chaque sommet appartient à l'une des deux bases, même s'il est caché.
      wrong:
        5: Tu n'as compté que les sommets d'une base.
  solution: |
    Les bases sont les faces avant et arrière : des pentagones, à 5 côtés.
    - Faces : 2 bases et 5 faces latérales, soit 7.
    - Arêtes : 5 par base et 5 entre les bases, soit 15.
    - Sommets : 5 par base, soit 10.
- id: cube-pave
  stars: 1
  statement: |
    Quel solide a le plus grand volume : un cube de 6 cm d'arête, ou un pavé droit de 10 cm sur 7 cm sur 3 cm ?
  hint: |
    Dans les deux cas, multiplie trois longueurs.
  parts:
    q1:
      section: volume-prisme
      ask: Le volume du cube
      expected: 216
      unit: cm³
      check: 6^3
      nudge: Dans un cube, la longueur, la largeur et la hauteur sont égales.
      wrong:
        18: Tu as calculé $6 \times 3$ au lieu de $6 \times 6 \times 6$.
        36: C'est l'aire d'une face.
    q2:
      ask: Le volume du pavé
      expected: 210
      unit: cm³
      check: 10 \times 7 \times 3
      nudge: Compte les cubes de 1 cm d'une couche, puis le nombre de couches.
      wrong:
        20: Tu as additionné les trois dimensions.
    q3:
      ask: Le plus volumineux
      right: Le cube
      nudge: 'Tes deux résultats sont dans la même unité : compare-les.'
      wrong:
        Le pavé: Il est plus long, mais aussi bien plus plat. Ce sont les volumes qu'on compare.
  solution: |
    Volume du cube : $6^3 = 6 \times 6 \times 6 = 216$ cm³.
    Volume du pavé : $10 \times 7 \times 3 = 210$ cm³.
    Le cube a le plus grand volume.
- id: conversions
  stars: 1
  statement: |
    Convertis.
    a. 0,8 m³ en dm³.
    b. 4500 cm³ en L.
    c. 33 cL en cm³.
  hint: |
    Deux ponts relient volumes et contenances : le litre et le millilitre.
  parts:
    a:
      section: unites
      expected: 800
      unit: dm³
      form: decimal
      check: 0,8 \times 10^3
      nudge: Imagine un cube de 10 dm d'arête. Combien de dm³ contient-il ?
      wrong:
        8: Tu as multiplié par 10, comme pour des longueurs.
        80: Tu as multiplié par 100, comme pour des aires.
    b:
      section: litres
      expected: 4,5
      unit: L
      form: decimal
      check: 4500 \div 1000
      nudge: 'Passe d''abord aux dm³ : chacun contient un litre.'
      wrong:
        45: Tu as divisé par 100. Un cm³ est un millilitre, pas un centilitre.
    c:
      expected: 330
      unit: cm³
      form: decimal
      check: 33 \times 10
      nudge: Écris d'abord cette contenance en millilitres.
      wrong:
        33: Tu as pris un centilitre pour un cm³. C'est le millilitre qui vaut 1 cm³.
  solution: |
    a. 1 m³ vaut 1000 dm³, et $0,8 \times 1000 = 800$. On obtient 800 dm³.
    b. $4500 \div 1000 = 4,5$. On obtient 4,5 dm³, soit 4,5 L.
    c. 33 cL font 330 mL, soit 330 cm³.
- id: tente
  stars: 2
  statement: |
    Cette tente est un prisme droit. Calcule son volume en m³, puis en litres.
  figure: tente
  hint: |
    Le tapis de sol n'est pas une base du prisme.
  parts:
    q1:
      section: calculer
      ask: Le volume en m³
      expected: 6
      unit: m³
      check: 2 \times 1,5 \div 2 \times 4
      nudge: Calcule l'aire du triangle de l'entrée, puis utilise la longueur de la tente.
      wrong:
        12: Tu as oublié de diviser par 2 dans l'aire du triangle.
        1,5: C'est l'aire de l'entrée, en m².
    q2:
      section: litres
      ask: Le volume en litres
      expected: 6000
      unit: L
      form: decimal
      check: 20 \times 15 \div 2 \times 40
      nudge: Un litre, c'est 1 dm³. Combien y en a-t-il dans un mètre cube ?
      wrong:
        600: Tu as multiplié par 100, mais un mètre cube contient 1000 L.
  solution: |
    Les bases sont les triangles. L'aire de l'un d'eux est $2 \times 1,5 \div 2 = 1,5$ m².
    La hauteur du prisme est la longueur de la tente, 4 m.
    $$V = 1,5 \times 4 = 6$$
    Le volume est 6 m³, soit 6000 L.
- id: pot-crayons
  stars: 2
  calculator: true
  statement: |
    Maëlle fabrique un cylindre en carton de 3,5 cm de rayon et de 9 cm de hauteur.
    a. Décris les pièces de son patron, avec leurs dimensions au millimètre près.
    b. Calcule son volume au cm³ près.
  hint: |
    Le rectangle doit faire exactement le tour d'un disque.
  parts:
    a1:
      section: cylindre
      ask: Les pièces du patron
      right: Deux disques de rayon 3,5 cm et un rectangle large de 9 cm
      nudge: Imagine une boîte de conserve dont tu détaches le fond, le couvercle et l'étiquette.
      wrong:
        Deux disques de rayon 7 cm et un rectangle large de 9 cm: 7 cm est le diamètre des disques.
        Deux disques de rayon 9 cm et un rectangle large de 3,5 cm: Tu as échangé le rayon et la hauteur.
        Un disque de rayon 3,5 cm et deux rectangles larges de 9 cm: Un cylindre a deux bases, et un seul rectangle en fait le tour.
    a2:
      ask: La longueur de la pièce qui s'enroule, au millimètre près
      expected: 22,0
      unit: cm
      round: 1
      check: 2 \times \pi \times 3,5
      nudge: Cette longueur est le périmètre d'un cercle de base.
      wrong:
        11: 'Tu as calculé $\pi \times 3,5$ : cela ne fait qu''un demi-tour.'
        38,5: C'est l'aire d'un disque, pas son périmètre.
    b:
      section: volume-cylindre
      expected: 346
      unit: cm³
      round: 0
      check: \pi \times 3,5^2 \times 9
      nudge: Multiplie l'aire d'un disque par la hauteur, et n'arrondis qu'à la fin.
      wrong:
        198: Tu as utilisé le périmètre du disque à la place de son aire.
  solution: |
    a. Il faut deux disques de rayon 3,5 cm et un rectangle de largeur 9 cm. Sa longueur est le périmètre d'un disque : $2 \times \pi \times 3,5 \approx 22,0$ cm.
    b. Le volume est $\pi \times 3,5^2 \times 9 \approx 346$ cm³.
- id: pizzas
  stars: 2
  calculator: true
  statement: |
    Pour le même prix, on peut avoir une pizza de 36 cm de diamètre ou deux pizzas de 24 cm de diamètre, de même épaisseur. Calcule l'aire obtenue dans chaque cas, arrondie au cm², avec la touche $\pi$. Quel choix donne le plus à manger ?
  hint: |
    Compare des aires, en commençant par trouver les rayons.
  parts:
    q1:
      section: disque
      ask: L'aire de la grande pizza, arrondie au cm²
      expected: 1018
      unit: cm²
      round: 0
      check: \pi \times (36 \div 2)^2
      nudge: L'énoncé donne le diamètre, mais la formule demande le rayon.
      wrong:
        4072: Tu as mis le diamètre au carré.
        113: C'est le tour de la pizza, pas son aire.
    q2:
      ask: L'aire des deux petites réunies, arrondie au cm²
      expected: 905
      unit: cm²
      round: 0
      check: 2 \times \pi \times (24 \div 2)^2
      nudge: Calcule l'aire d'une petite pizza, et double-la avant d'arrondir.
      wrong:
        452: Tu n'as compté qu'une pizza.
    q3:
      ask: Le choix le plus copieux
      right: La grande pizza
      nudge: À épaisseur égale, on mange plus quand l'aire est plus grande.
      wrong:
        Les deux petites pizzas: Tu as sans doute additionné les diamètres. Ce sont les aires qui comptent.
        Les deux choix se valent: 'Les deux aires ne sont pas égales : compare-les.'
  solution: |
    La grande a un rayon de 18 cm. Son aire est $\pi \times 18^2 \approx 1018$ cm².
    Les petites ont un rayon de 12 cm. Leur aire totale est $2 \times \pi \times 12^2 \approx 905$ cm².
    La grande pizza donne plus à manger.
- id: serre
  stars: 3
  statement: |
    Cette serre est un prisme droit. Sa façade est un rectangle surmonté d'un triangle, et sa hauteur totale est 3 m.
    Un ventilateur renouvelle 25 m³ d'air par minute. En combien de temps renouvelle-t-il un volume d'air égal à celui de la serre ?
  figure: serre
  hint: |
    La façade est une base. Trouve la hauteur de son triangle.
  parts:
    q1:
      section: calculer
      ask: Le volume de la serre
      expected: 150
      unit: m³
      check: (6 \times 2 + 6 \times (3 - 2) \div 2) \times 10
      nudge: Découpe la façade en un rectangle et un triangle. Le triangle commence en haut des murs.
      wrong:
        180: Tu as compté un pavé de 3 m de haut, ou oublié de diviser par 2 pour le triangle.
        210: Tu as donné 3 m de hauteur au triangle. C'est la hauteur totale.
    q2:
      ask: La durée
      expected: 6
      unit: min
      check: (6 \times 2 + 6 \times (3 - 2) \div 2) \times 10 \div 25
      nudge: Combien de fois 25 m³ tiennent-ils dans la serre ?
      wrong:
        3750: Tu as multiplié le volume par 25, au lieu de le diviser.
  solution: |
    Le triangle a pour hauteur $3 - 2 = 1$ m.
    L'aire de la façade est $6 \times 2 + 6 \times 1 \div 2 = 15$ m².
    Le volume est $15 \times 10 = 150$ m³.
    Comme $150 \div 25 = 6$, il faut 6 minutes.
- id: galet
  stars: 3
  statement: |
    Un aquarium est un pavé droit dont le fond mesure 40 cm sur 25 cm. Quand Idriss y plonge entièrement une pierre, l'eau monte de 1,8 cm, sans déborder.
    a. Quel est le volume de la pierre, en dm³ ?
    b. Il ajoute ensuite 3 L d'eau, toujours sans déborder. De combien le niveau monte-t-il encore ?
  hint: |
    La pierre a le même volume que la tranche d'eau gagnée.
  parts:
    a:
      section: litres
      expected: 1,8
      unit: dm³
      check: 40 \times 25 \times 1,8 \div 1000
      nudge: Entre l'ancien niveau et le nouveau, imagine un pavé très plat. Calcule son volume en cm³, puis convertis.
      wrong:
        1800: Ce résultat est en cm³. Il reste à le convertir.
    b:
      expected: 3
      unit: cm
      check:
        solve: 40 \times 25 \times x = 3000
      nudge: Convertis les litres en cm³, puis utilise l'aire du fond.
      wrong:
        4,8: Tu as ajouté la montée due à la pierre. On demande seulement la nouvelle.
  solution: |
    a. L'aire du fond est $40 \times 25 = 1000$ cm². La tranche d'eau a pour volume $1000 \times 1,8 = 1800$ cm³. La pierre a donc un volume de 1,8 dm³.
    b. 3 L font 3000 cm³. On divise par l'aire du fond : $3000 \div 1000 = 3$. Le niveau monte de 3 cm.
- id: bougies
  stars: 3
  calculator: true
  statement: |
    On fait fondre un pavé de cire de 20 cm sur 12 cm sur 5 cm. On le coule dans des moules cylindriques de 5 cm de diamètre et de 8 cm de hauteur. Combien de bougies entières obtient-on ? Quel volume de cire reste-t-il, au cm³ près ?
  hint: |
    Cherche combien de fois le volume d'un moule tient dans celui du pavé.
  parts:
    q1:
      section: volume-cylindre
      ask: Le nombre de bougies
      expected: 7
      unit: bougies
      check: \lfloor \frac{20 \times 12 \times 5}{\pi \times 2,5^2 \times 8} \rfloor
      nudge: Calcule le volume du pavé, puis celui d'un moule, en partant de son rayon.
      wrong:
        8: Tu as arrondi au-dessus, mais la cire ne suffit pas pour finir la dernière.
        1: Tu as pris le diamètre du moule pour son rayon.
    q2:
      ask: La cire qui reste, calculée avec la touche $\pi$
      expected: 100
      unit: cm³
      round: 0
      check: 20 \times 12 \times 5 - 7 \times \pi \times 2,5^2 \times 8
      nudge: Retire du pavé le volume de toutes les bougies, sans arrondir celui d'un moule.
      wrong:
        1043: Tu n'as retiré qu'une bougie.
        1100: C'est le volume de cire utilisé.
  solution: |
    Volume de cire : $20 \times 12 \times 5 = 1200$ cm³.
    Volume d'un moule, de rayon 2,5 cm : $\pi \times 2,5^2 \times 8 = 50\pi$ cm³.
    $1200 \div (50\pi) \approx 7,6$ : on obtient 7 bougies entières.
    Il reste $1200 - 7 \times 50\pi \approx 100$ cm³ de cire.
