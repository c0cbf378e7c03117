- id: aire
  kind: definition
  title: L'aire d'une figure
  body: |
    L'**aire** d'une figure est la mesure de sa **surface**, c'est-à-dire de son intérieur.
    On choisit une **unité d'aire**, par exemple un carreau. Puis on compte combien il en faut pour recouvrir la figure, sans trou ni chevauchement.
    Cette figure contient 8 carreaux entiers et 4 demi-carreaux. Deux demi-carreaux font un carreau : son aire est de **10 carreaux**.
  figure: bateau
  tutor: |
    Je pointe chaque carreau entier pour ne pas le compter deux fois. Ensuite, je range les moitiés par paires, comme des chaussettes !
- id: decouper
  kind: method
  title: Comparer des aires en découpant
  body: |
    Quand on découpe une figure et qu'on assemble tous les morceaux autrement, sans les superposer, **l'aire ne change pas**.
    Comparons les aires de ces deux figures.
  figure: decoupage
  steps:
    - |
      Cherche un morceau qui dépasse et qui pourrait combler un creux. Ici, c'est le triangle orange de la figure 1.
    - |
      Déplace ce morceau, avec des ciseaux ou dans ta tête. Posé à gauche, il transforme la figure 1 en un rectangle identique à la figure 2.
    - |
      Conclus : « Les deux figures ont la même aire, 8 carreaux. »
  mood: thinking
  tutor: |
    Casse une tablette de chocolat et déplace les morceaux. La forme change, mais tu n'as pas gagné une miette. Dommage, j'ai essayé !
- id: aire-et-perimetre
  kind: diagram
  title: Aire ou périmètre ?
  body: |
    Le **périmètre** mesure le contour. L'**aire** mesure l'intérieur.
    Ces deux figures ont le même périmètre : 12 côtés de carreau. Pourtant, le carré a une aire de 9 carreaux et le rectangle une aire de 5 carreaux.
    Deux figures peuvent aussi avoir la même aire et des périmètres différents. Connaître l'un ne suffit donc pas pour connaître l'autre.
  figure: meme-perimetre
  mood: warning
  tutor: |
    Dans un pré, le périmètre, c'est la clôture. L'aire, c'est l'herbe à brouter. Avant de calculer, demande-toi : « Suis-je le poseur de clôture ou le mouton ? »
- id: rectangle
  kind: method
  title: L'aire du rectangle et du carré
  keywords: [surface, superficie, formule de l'aire]
  body: |
    Un **centimètre carré** (1 cm²) est l'aire d'un carré de 1 cm de côté. De même, 1 dm² et 1 m² sont les aires de carrés de 1 dm et de 1 m de côté.
    L'aire $A$ d'un **rectangle** de longueur $L$ et de largeur $\ell$ est :
    $$A = L \times \ell$$
    L'aire d'un **carré** de côté $c$ est :
    $$A = c \times c$$
    Calculons l'aire d'un rectangle de 5 cm sur 30 mm.
  figure: rectangle-pave
  steps:
    - |
      Écris les deux dimensions dans la **même unité** : 30 mm = 3 cm.
    - |
      Multiplie la longueur par la largeur.
      $$5 \times 3 = 15$$
    - |
      Conclus avec l'unité d'aire qui correspond : « L'aire du rectangle est 15 cm². »
  tutor: |
    Cette formule, c'est un raccourci pour compter. Je vois 3 rangées de 5 petits carrés : pas besoin de les pointer un par un !
- id: convertir
  kind: method
  title: Convertir des aires
  keywords: [conversion, mètre carré, unités d'aire]
  body: |
    Un carré de 1 m de côté contient 10 rangées de 10 carrés de 1 dm de côté. Donc :
    - **1 m² = 100 dm²**, et 1 dm² = 0,01 m² ;
    - de même, **1 dm² = 100 cm²**, et 1 cm² = 0,01 dm².
  figure: metre-carre
  steps:
    - |
      Des m² aux dm², ou des dm² aux cm², **multiplie par 100**. Ainsi, 3,5 m² = 350 dm².
    - |
      Des cm² aux dm², ou des dm² aux m², **divise par 100**. Ainsi, 60 cm² = 0,6 dm².
    - |
      Entre les m² et les cm², fais deux étapes : 2 m² = 200 dm² = 20 000 cm².
    - |
      Dans un problème, convertis avant de calculer. Combien d'étiquettes de 20 cm² pour recouvrir 3 dm², sans perte ? 3 dm² = 300 cm² et $300 \div 20 = 15$ : il en faut 15.
  mood: warning
  tutor: |
    Non, 1 m² ne fait pas 10 dm² ! Avec 10 petits carrés, tu ne remplis que la rangée du bas. Il t'en reste 9 autres à carreler.
- id: aire-composee
  kind: example
  title: L'aire d'une figure composée
  body: |
    Une terrasse est formée d'un rectangle et d'un carré. Calculons son aire.
  figure: terrasse
  steps:
    - |
      Le rectangle mesure 7 m sur 2 m. Son aire est $7 \times 2 = 14$ m².
    - |
      Le carré a des côtés de 3 m. Son aire est $3 \times 3 = 9$ m².
    - |
      On additionne les aires des morceaux : $14 + 9 = 23$. L'aire de la terrasse est **23 m²**.
    - |
      On peut vérifier en partant d'un grand rectangle de 7 m sur 5 m, auquel on enlève un coin de 4 m sur 3 m.
      $$(7 \times 5) - (4 \times 3) = 23$$
  mood: thinking
  tutor: |
    J'ai deux outils : la colle, pour réunir des morceaux, et les ciseaux, pour enlever ce qui est en trop. Je prends celui qui donne le moins de calculs.
- id: solides
  kind: definition
  title: Les solides usuels
  keywords: [cube, pavé droit, prisme, pyramide, cylindre, cône, boule, arêtes]
  body: |
    Les **faces** d'un solide comme le cube sont des polygones. Leurs côtés sont les **arêtes**, qui se rejoignent aux **sommets**.
    - Le **cube** a 6 faces carrées. Le **pavé droit** a 6 faces rectangulaires. Chacun a 12 arêtes et 8 sommets.
    - Le **prisme droit** a deux bases, qui sont des polygones superposables, reliées par des rectangles.
    - La **pyramide** a pour base un polygone. Ses autres faces sont des triangles qui ont un sommet commun.
    - Le **cylindre** a deux bases en forme de disque. Le **cône** en a une seule, et une pointe.
    - La **boule** n'a aucune partie plate.
    Sur un dessin, les arêtes cachées sont en pointillés.
    Comptons les arêtes d'une pyramide dont la base a 5 côtés : 5 bordent la base et 5 montent vers la pointe, soit 10 arêtes.
  figure: solides
  tutor: |
    Ils sont tous dans ta cuisine ! La brique de lait est un pavé droit, la boîte de conserve un cylindre, le cornet de glace un cône, et l'orange presque une boule.
- id: vues
  kind: diagram
  title: Les vues d'un assemblage
  body: |
    Une **vue** est le dessin à plat de ce que l'on voit en se plaçant bien en face d'un côté de l'assemblage.
    - La **vue de face** montre, de gauche à droite, la pile la plus haute de chaque colonne. Une pile de 2 cubes devant une pile de 5 cubes donne 5 carrés, et non 7.
    - La **vue de dessus** montre les cases occupées au sol. L'avant de l'assemblage est en bas du dessin.
    - La **vue de droite** s'obtient en se plaçant à droite. L'avant de l'assemblage est alors à gauche du dessin.
    Une seule vue ne suffit pas pour compter les cubes : certains en cachent d'autres.
  figure: vues
  tutor: |
    Imagine que tu pilotes un petit drone autour des cubes et qu'il prend des photos. D'en haut, une tour de trois cubes ressemble à un seul carré !
- id: volume
  kind: definition
  title: Le volume et le centimètre cube
  body: |
    Le **volume** d'un solide mesure la place qu'il occupe dans l'espace.
    Un **centimètre cube** (1 cm³) est le volume d'un cube de 1 cm d'arête.
    Pour trouver le volume d'un assemblage de ces cubes, on les compte. Pour comparer deux volumes, on compare les nombres de cubes.
    Ces deux solides n'ont pas la même forme, mais chacun est fait de 4 cubes : ils ont le même volume, **4 cm³**.
  figure: meme-volume
  tutor: |
    Des cm pour une ficelle, des cm² pour un autocollant, des cm³ pour de la pâte à modeler. Et 1 cm³, c'est à peu près un tout petit dé.
- id: compter-cubes
  kind: example
  title: Compter tous les cubes
  body: |
    Cet assemblage est fait de cubes de 1 cm d'arête, empilés sans trou. Quel est son volume ?
  figure: empilement
  steps:
    - |
      On compte étage par étage. L'étage du haut contient 1 cube.
    - |
      L'étage du milieu contient 2 rangées de 2 cubes, soit 4 cubes. L'un d'eux est caché sous le cube du haut.
    - |
      L'étage du bas contient 3 rangées de 3 cubes, soit 9 cubes. Quatre d'entre eux sont cachés.
    - |
      $$1 + 4 + 9 = 14$$
      Le volume est **14 cm³**, alors qu'on ne voit que 9 cubes.
  mood: warning
  tutor: |
    Les cubes ne volent pas ! Si tu en vois un au troisième étage, il y en a deux dessous pour le porter, même s'ils jouent à cache-cache.
