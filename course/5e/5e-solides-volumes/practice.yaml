calculator: true
questions:
  - id: faces-hexagone
    section: prisme
    prompt: |
      Les bases d'un prisme droit ont six côtés chacune. Combien ce prisme a-t-il de faces en tout ?
    right: 8 faces
    wrong:
      - choice: 6 faces
        mistake: |
          Tu n'as compté que les faces latérales.
      - choice: 7 faces
        mistake: |
          Tu n'as compté qu'une base. Un prisme en a deux.
      - choice: 12 faces
        mistake: |
          C'est le nombre de ses sommets.
    explanation: |
      Il a une face latérale par côté de la base, plus les deux bases : $6 + 2 = 8$.
    check:
      value: 6 + 2
  - id: trouver-base
    section: perspective
    prompt: |
      Quelle face est une base de ce prisme droit ?
    figure: couche
    right: $ABC$
    wrong:
      - choice: $ABED$
        mistake: |
          Tu as choisi la face sur laquelle le prisme est posé. C'est une face latérale.
      - choice: $BCFE$
        mistake: |
          Ce rectangle relie les deux triangles : c'est une face latérale.
      - choice: $ACFD$
        mistake: |
          Tu as choisi une face latérale : aucune autre face ne lui est parallèle.
    explanation: |
      Les bases sont les deux faces parallèles et superposables : les triangles $ABC$ et $DEF$.
    unchecked: read on the figure
  - id: cube
    section: volume-prisme
    prompt: |
      Quel est le volume d'un cube de 5 cm d'arête ?
    right: 125 cm³
    wrong:
      - choice: 15 cm³
        mistake: |
          Tu as calculé $5 \times 3$ au lieu de $5 \times 5 \times 5$.
      - choice: 25 cm³
        mistake: |
          Tu as calculé $5 \times 5$, l'aire d'une face. Multiplie encore par 5.
      - choice: 150 cm³
        mistake: |
          Tu as additionné les aires des six faces.
    explanation: |
      On multiplie trois arêtes : $5 \times 5 \times 5 = 125$ cm³.
    check:
      value: 5^3
  - id: quel-solide
    section: patron
    prompt: |
      Quel solide obtient-on en pliant ce patron ?
    figure: quel-solide
    right: Un prisme droit à bases triangulaires
    wrong:
      - choice: Un pavé droit
        mistake: |
          Tu n'as regardé que les rectangles. Un pavé a six faces, toutes rectangulaires.
      - choice: Une pyramide à base rectangulaire
        mistake: |
          Tu as pris un rectangle pour la base. Une telle pyramide aurait quatre triangles et un seul rectangle.
      - choice: Un cylindre de révolution
        mistake: |
          Tu as enroulé la bande au lieu de la plier. Un cylindre aurait deux disques pour bases.
    explanation: |
      Les deux triangles sont les bases. Les trois rectangles se replient pour former les faces latérales d'un prisme droit.
  - id: metres-cubes
    section: unites
    prompt: |
      Combien de litres contient une cuve de 2,6 m³ ?
    right: 2600 L
    wrong:
      - choice: 26 L
        mistake: |
          Tu as multiplié par 10, comme pour passer des mètres aux décimètres.
      - choice: 260 L
        mistake: |
          Tu as multiplié par 100, comme pour des aires.
      - choice: 2,6 L
        mistake: |
          Tu as gardé le même nombre. Un litre vaut un décimètre cube, pas un mètre cube.
    explanation: |
      1 m³ vaut 1000 dm³, soit 1000 L. La cuve contient $2,6 \times 1000 = 2600$ L.
    check:
      value: 2,6 \times 1000
  - id: aire-disque
    section: disque
    prompt: |
      Quelle est l'aire d'un disque de 7 cm de rayon, arrondie au cm² ?
    right: 154 cm²
    wrong:
      - choice: 44 cm²
        mistake: |
          Tu as calculé le périmètre, $2 \times \pi \times 7$. L'aire est $\pi \times 7^2$.
      - choice: 22 cm²
        mistake: |
          Tu as oublié de mettre le rayon au carré.
      - choice: 616 cm²
        mistake: |
          Tu as mis le diamètre au carré.
    explanation: |
      L'aire est $\pi \times 7^2 = 49\pi \approx 154$ cm².
    check:
      value: \pi \times 7^2
      round: 0
  - id: rampe
    section: calculer
    prompt: |
      Quel est le volume de ce prisme droit ?
    figure: rampe
    right: 108 cm³
    wrong:
      - choice: 216 cm³
        mistake: |
          Tu as oublié de diviser par 2 dans l'aire du triangle.
      - choice: 12 cm³
        mistake: |
          Tu as calculé l'aire de la base, sans multiplier par la hauteur.
      - choice: 19 cm³
        mistake: |
          Tu as additionné les trois longueurs.
    explanation: |
      La base est un triangle rectangle d'aire $6 \times 4 \div 2 = 12$ cm². Le volume est $12 \times 9 = 108$ cm³.
    check:
      value: 6 \times 4 \div 2 \times 9
  - id: etiquette
    section: cylindre
    prompt: |
      Voici le patron d'un cylindre de 5 cm de rayon. Quelle est la longueur du rectangle, arrondie au dixième de centimètre ?
    figure: etiquette
    right: 31,4 cm
    wrong:
      - choice: 15,7 cm
        mistake: |
          Tu as calculé $\pi \times 5$, la moitié du tour. Prends le diamètre.
      - choice: 78,5 cm
        mistake: |
          Tu as calculé l'aire du disque. Le rectangle en fait le tour : il faut le périmètre.
      - choice: 10 cm
        mistake: |
          C'est le diamètre. Le rectangle doit faire tout le tour du disque.
    explanation: |
      Cette longueur est le périmètre d'une base : $2 \times \pi \times 5 \approx 31,4$ cm.
    check:
      value: 2 \times \pi \times 5
      round: 1
  - id: brique
    section: litres
    prompt: |
      Une brique de jus est un pavé droit de 10 cm sur 5 cm sur 15 cm. Quelle est sa contenance ?
    right: 0,75 L
    wrong:
      - choice: 7,5 L
        mistake: |
          Tu as divisé par 100. Il y a 1000 cm³ dans un litre.
      - choice: 75 L
        mistake: |
          Tu as divisé par 10, comme pour des longueurs.
      - choice: 750 L
        mistake: |
          Ton résultat est en cm³, donc en millilitres.
    explanation: |
      Le volume est $10 \times 5 \times 15 = 750$ cm³. Cela fait 0,75 dm³, soit 0,75 L.
    check:
      value: 10 \times 5 \times 15 \div 1000
  - id: verre
    section: volume-cylindre
    prompt: |
      Un verre cylindrique a un diamètre de 6 cm et une hauteur de 10 cm. Quel est son volume, arrondi au cm³ ?
    right: 283 cm³
    wrong:
      - choice: 1131 cm³
        mistake: |
          Tu as utilisé le diamètre à la place du rayon.
      - choice: 188 cm³
        mistake: |
          Tu as multiplié la hauteur par le périmètre de la base.
      - choice: 90 cm³
        mistake: |
          Tu as oublié de multiplier par $\pi$.
    explanation: |
      Le rayon mesure 3 cm. Le volume est $\pi \times 3^2 \times 10 \approx 283$ cm³.
    check:
      value: \pi \times (6 \div 2)^2 \times 10
      round: 0
