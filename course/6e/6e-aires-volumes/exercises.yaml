- id: ranger-aires
  stars: 1
  statement: |
    Trouve l'aire de chaque figure, en carreaux. Range ensuite les figures de la plus petite aire à la plus grande.
  figure: trois-figures
  hint: |
    Compte les carreaux entiers, puis regroupe les demi-carreaux deux par deux.
  parts:
    q1:
      section: aire
      ask: Les aires des figures 1, 2 et 3, en carreaux
      expected: 7 ; 8 ; 6
      unchecked: read on the figure
      nudge: Compte les carreaux entiers, puis assemble les demi-carreaux deux par deux.
      wrong:
        7 ; 12 ; 7: Il faut deux demi-carreaux pour faire un carreau.
    q2:
      ask: De la plus petite aire à la plus grande
      order:
        - Figure 3
        - Figure 1
        - Figure 2
      nudge: Compare les nombres de carreaux, pas la hauteur des figures.
  solution: |
    La figure 1 contient 7 carreaux entiers.
    La figure 2 contient 4 carreaux entiers et 8 demi-carreaux, soit $4 + 4 = 8$ carreaux.
    La figure 3 contient 5 carreaux entiers et 2 demi-carreaux, soit $5 + 1 = 6$ carreaux.
    Comme $6 < 7 < 8$, l'ordre est : figure 3, figure 1, figure 2.
- id: photo
  stars: 1
  statement: |
    Calcule l'aire, puis le périmètre :
    a. d'une photo rectangulaire de 15 cm sur 10 cm ;
    b. d'un bac à sable carré de 2,5 m de côté.
  hint: |
    L'aire mesure l'intérieur et le périmètre mesure le tour. Leurs unités sont différentes.
  parts:
    a1:
      section: rectangle
      ask: L'aire
      expected: 150
      unit: cm²
      check: 15 \times 10
      nudge: Imagine la photo couverte de rangées de carrés de 1 cm de côté.
      wrong:
        50: C'est la longueur du tour, pas l'aire.
    a2:
      ask: Le périmètre
      expected: 50
      unit: cm
      check: 2 \times (15+10)
      nudge: Fais le tour de la photo, côté après côté.
      wrong:
        25: Tu n'as compté que deux côtés.
    b1:
      ask: L'aire
      expected: 6,25
      unit: m²
      check: 2,5 \times 2,5
      nudge: Multiplie le côté par lui-même.
      wrong:
        5: Tu as doublé le côté au lieu de le multiplier par lui-même.
    b2:
      ask: Le périmètre
      expected: 10
      unit: m
      check: 4 \times 2,5
      nudge: Le bac a quatre côtés de même longueur.
  solution: |
    a. L'aire de la photo est $15 \times 10 = 150$ cm². Son périmètre est $2 \times (15 + 10) = 50$ cm.
    b. L'aire du bac est $2,5 \times 2,5 = 6,25$ m². Son périmètre est $4 \times 2,5 = 10$ m.
- id: devinettes
  stars: 1
  statement: |
    Quel solide se cache derrière chaque devinette ?
    a. Mes six faces sont des carrés.
    b. Je peux rouler et j'ai deux bases en forme de disque.
    c. J'ai cinq faces : un carré et quatre triangles.
    d. J'ai cinq faces : deux triangles et trois rectangles.
  hint: |
    Pour chacun, demande-toi s'il a une pointe ou deux bases identiques.
  parts:
    a:
      section: solides
      right: Un cube
      nudge: Pense à un dé à jouer.
      wrong:
        Une pyramide: Une pyramide a des faces triangulaires.
        Un carré: Un carré est plat. On cherche un solide.
    b:
      right: Un cylindre
      nudge: Pense à une boîte de conserve.
      wrong:
        Un cône: Le cône n'a qu'une base.
        Une boule: La boule roule, mais elle n'a pas de base.
    c:
      right: Une pyramide
      nudge: Pose le carré à plat et relève les quatre triangles.
      wrong:
        Un prisme droit: Il a au plus deux faces triangulaires.
        Un cône: La base d'un cône est un disque.
    d:
      right: Un prisme droit
      nudge: Les deux triangles sont face à face, comme aux bouts d'une tente.
      wrong:
        Une pyramide: Elle a au moins quatre faces triangulaires.
        Un pavé droit: Il a six faces, toutes rectangulaires.
  solution: |
    a. Six faces carrées : c'est un cube.
    b. Deux bases en forme de disque : c'est un cylindre. Le cône n'en a qu'une.
    c. Le carré est la base, et les quatre triangles se rejoignent en un sommet : c'est une pyramide.
    d. Les deux triangles sont les bases, reliées par des rectangles : c'est un prisme droit.
- id: conversions
  stars: 2
  statement: |
    Une affiche a une aire de 0,48 m², un plateau une aire de 12 dm² et un torchon une aire de 3 500 cm².
    a. Exprime les trois aires en dm², puis range-les dans l'ordre croissant.
    b. Leur somme dépasse-t-elle 1 m² ?
  hint: |
    Combien de carrés de 1 dm de côté faut-il pour recouvrir un carré de 1 m de côté ?
  parts:
    a1:
      section: convertir
      ask: Les aires de l'affiche, puis du torchon, en dm²
      expected: 48 ; 35
      check: (0,48 \times 100 ; 3500/100)
      nudge: Combien de dm² y a-t-il dans 1 m² ? Et de cm² dans 1 dm² ?
      wrong:
        4,8 ; 350: Chaque unité d'aire vaut 100 fois la suivante, pas 10 fois.
    a2:
      ask: L'ordre croissant
      order:
        - Le plateau
        - Le torchon
        - L'affiche
      nudge: Compare les trois aires dans la même unité, en partant de la plus petite.
    b:
      right: Non
      nudge: Additionne les trois aires en dm².
      wrong:
        Oui: Il faut 100 dm² pour faire 1 m².
  solution: |
    a. Affiche : $0,48 \times 100 = 48$, donc 0,48 m² = 48 dm².
    Torchon : $3500 \div 100 = 35$, donc 3 500 cm² = 35 dm².
    Dans l'ordre croissant : le plateau (12 dm²), le torchon (35 dm²), l'affiche (48 dm²).
    b. La somme est $12 + 35 + 48 = 95$ dm². Or 1 m² = 100 dm² : elle ne dépasse pas 1 m².
- id: lettre-t
  stars: 2
  statement: |
    Cette lettre T est formée de deux rectangles. Calcule son aire.
  figure: lettre-t
  hint: |
    Sépare la barre du haut et le pied. Attention : 9 cm est la hauteur de toute la lettre.
  parts:
    q1:
      section: aire-composee
      expected: 37
      unit: cm²
      check: 8 \times 2+3 \times (9-2)
      nudge: Cherche d'abord la hauteur du pied, sans la barre.
      wrong:
        43: 'Les 9 cm comprennent la barre : le pied est moins haut.'
  solution: |
    La barre du haut a une aire de $8 \times 2 = 16$ cm².
    Le pied a une hauteur de $9 - 2 = 7$ cm. Son aire est $3 \times 7 = 21$ cm².
    $$16 + 21 = 37$$
    L'aire de la lettre est 37 cm².
- id: volume-et-vues
  stars: 2
  statement: |
    Cet assemblage est fait de cubes de 1 cm d'arête, empilés sans trou.
    a. Quel est son volume ?
    b. Dessine sa vue de face et sa vue de dessus. Combien de carrés chacune contient-elle ?
  figure: gradins
  hint: |
    Écris la hauteur de chaque pile. De face, on ne voit que la hauteur de la plus haute pile de chaque colonne.
  parts:
    a:
      section: compter-cubes
      expected: 11
      unit: cm³
      check: 3+3+1+2+2
      nudge: Compte pile par pile, sans oublier les cubes cachés dessous.
    b1:
      section: vues
      ask: Les deux dessins
      criteria:
        - 'De face, on voit trois colonnes : deux hautes à gauche, une basse à droite.'
        - De dessus, on voit deux rangées. Il manque le carré de devant, à droite.
      nudge: Place-toi en pensée devant l'assemblage, puis au-dessus.
    b2:
      ask: Le nombre de carrés de face, puis de dessus
      expected: 7 ; 5
      check: (3+3+1 ; 3+2)
      nudge: De face, seule la plus haute pile de chaque colonne compte. De dessus, chaque pile fait un carré.
      wrong:
        11 ; 5: De face, les cubes de devant en cachent d'autres.
  solution: |
    a. À l'arrière, les piles ont 3, 3 et 1 cubes. À l'avant, elles ont 2 et 2 cubes.
    $$3 + 3 + 1 + 2 + 2 = 11$$
    Le volume est 11 cm³.
    b. De face, on voit des colonnes de 3, 3 et 1 carrés, soit 7 carrés. De dessus, on voit un carré par pile, soit 5 carrés.
    ![](gradins-vues)
- id: mur
  stars: 3
  statement: |
    Un mur rectangulaire mesure 6 m de long et 2,5 m de haut. Il est percé d'une porte de 2 m sur 90 cm et d'une fenêtre carrée de 1 m de côté.
    Salomé veut passer deux couches de peinture sur ce mur. Un pot permet de couvrir 10 m². Combien de pots doit-elle acheter ?
  hint: |
    On ne peint ni la porte ni la fenêtre. Mets toutes les longueurs en mètres.
  parts:
    q1:
      section: aire-composee
      expected: 3
      unit: pots
      check: \lceil 2 \times (6 \times 2,5-2 \times 0,9-1)/10 \rceil
      nudge: Enlève la porte et la fenêtre à l'aire du mur. Pense ensuite aux deux couches.
      wrong:
        2: Deux pots couvrent 20 m². Est-ce assez pour deux couches ?
        2,44: On n'achète que des pots entiers.
  solution: |
    Le mur entier a une aire de $6 \times 2,5 = 15$ m².
    Comme 90 cm = 0,9 m, la porte a une aire de $2 \times 0,9 = 1,8$ m². La fenêtre a une aire de 1 m².
    L'aire à peindre est $15 - (1,8 + 1) = 12,2$ m².
    Avec deux couches, il faut couvrir $2 \times 12,2 = 24,4$ m².
    Deux pots ne couvrent que 20 m² ; trois pots couvrent 30 m². Salomé doit acheter 3 pots.
- id: enclos
  stars: 3
  statement: |
    Avec exactement 20 m de grillage, Élias veut fermer un enclos rectangulaire pour ses poules. Chaque côté doit mesurer un nombre entier de mètres.
    Trouve tous les enclos possibles. Lequel offre le plus de place ?
  hint: |
    Combien font ensemble une longueur et une largeur ? Essaie les largeurs dans l'ordre. Un carré est un rectangle particulier.
  parts:
    q1:
      section: aire-et-perimetre
      ask: Les largeurs possibles, en mètres (la largeur ne dépasse pas la longueur)
      expected: '{1 ; 2 ; 3 ; 4 ; 5}'
      check:
        python: print([l for l in range(1,20) if l<=20/2-l])
      nudge: Une longueur et une largeur utilisent la moitié du grillage.
      wrong:
        '{1 ; 2 ; 3 ; 4}': Un carré est aussi un rectangle.
    q2:
      ask: La longueur et la largeur du plus grand enclos, en mètres
      expected: 5 ; 5
      check:
        python: print(max(([l,20//2-l] for l in range(1,10)),key=lambda c:c[0]*c[1]))
      nudge: La place offerte, c'est l'aire. Calcule-la pour chaque enclos.
      wrong:
        6 ; 4: Cet enclos offre 24 m². On peut faire mieux.
  solution: |
    Une longueur et une largeur font la moitié du périmètre, soit 10 m.
    | Largeur (m) | Longueur (m) | Aire (m²) |
    | 1 | 9 | 9 |
    | 2 | 8 | 16 |
    | 3 | 7 | 21 |
    | 4 | 6 | 24 |
    | 5 | 5 | 25 |
    Les cinq enclos ont le même périmètre, mais pas la même aire. Le carré de 5 m de côté offre le plus de place : 25 m².
- id: cube-peint
  stars: 3
  statement: |
    Ce grand cube plein est fait de petits cubes de 1 cm d'arête. On peint ses six faces, puis on le démonte.
    a. Quel est le volume du grand cube ?
    b. Quelle aire a-t-on peinte ?
    c. Combien de petits cubes n'ont reçu aucune peinture ?
  figure: grand-cube
  hint: |
    Compte les cubes d'un étage. Pour la dernière question, imagine que tu épluches le cube de tous les côtés.
  parts:
    a:
      section: volume
      expected: 64
      unit: cm³
      check: 4 \times 4 \times 4
      nudge: Compte les cubes d'un étage, puis les étages.
      wrong:
        16: C'est le volume d'un seul étage.
    b:
      section: rectangle
      expected: 96
      unit: cm²
      check: 6 \times 4 \times 4
      nudge: Commence par l'aire d'une face.
      wrong:
        48: Les trois faces cachées sont peintes aussi.
    c:
      section: compter-cubes
      expected: 8
      unit: cubes
      check: (4-2)^3
      nudge: Retire en pensée toute la couche extérieure.
      wrong:
        16: Les étages du haut et du bas sont peints aussi.
  solution: |
    a. Un étage contient $4 \times 4 = 16$ cubes. Il y a 4 étages, soit $4 \times 16 = 64$ cubes. Le volume est 64 cm³.
    b. Chaque face est un carré de 4 cm de côté, donc d'aire 16 cm². On a peint $6 \times 16 = 96$ cm².
    c. Tous les cubes des étages du haut et du bas ont reçu de la peinture. Dans chacun des 2 autres étages, seuls les 4 cubes du centre sont protégés.
    $$2 \times 4 = 8$$
    8 petits cubes n'ont reçu aucune peinture.
