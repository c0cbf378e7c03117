calculator: true
questions:
  - id: aretes
    section: prisme
    points: 1.5
    prompt: |
      Un prisme droit a 24 arêtes. Combien a-t-il de faces ?
    right: 10 faces
    wrong:
      - choice: 8 faces
        mistake: |
          Tu as oublié les deux bases.
      - choice: 14 faces
        mistake: |
          Tu as partagé les arêtes entre les deux bases, en oubliant celles qui les relient.
      - choice: 16 faces
        mistake: |
          C'est le nombre de ses sommets.
    explanation: |
      Il y a autant d'arêtes sur chaque base qu'entre les bases : $24 \div 3 = 8$. Le prisme a 8 faces latérales et 2 bases, soit 10 faces.
    check:
      value: 24 \div 3 + 2
  - id: bon-patron
    section: patron
    points: 1.5
    prompt: |
      Quelle figure est le patron d'un prisme droit ?
    figure: patrons
    right: Figure 4
    wrong:
      - choice: Figure 1
        mistake: |
          Les deux triangles sont du même côté : ils se superposent et l'autre bout reste ouvert.
      - choice: Figure 2
        mistake: |
          Il y a quatre rectangles, alors qu'un triangle n'a que trois côtés.
      - choice: Figure 3
        mistake: |
          Il manque un rectangle pour faire le tour des triangles.
    explanation: |
      Il faut trois rectangles, un par côté du triangle, et une base de chaque côté de la bande.
  - id: plus-grand
    section: unites
    points: 1.5
    prompt: |
      Quel est le plus grand de ces volumes ?
    right: 0,04 m³
    wrong:
      - choice: 35 L
        mistake: |
          Cela fait 35 dm³. Or 0,04 m³ vaut 40 dm³, et non 4 dm³.
      - choice: 9000 cm³
        mistake: |
          Tu as choisi le plus grand nombre, sans convertir : cela ne fait que 9 dm³.
      - choice: 800 cL
        mistake: |
          Tu as sans doute divisé par 10 au lieu de 100. Cela fait 8 L, soit 8 dm³.
    explanation: |
      En litres, 0,04 m³ vaut 40 L, 9000 cm³ valent 9 L et 800 cL valent 8 L. Le plus grand est 40 L, devant 35 L.
    check:
      pick: largest
      unit: L
  - id: bassin
    section: disque
    points: 2
    prompt: |
      Un bassin circulaire de 8 m de diamètre est entouré d'une allée de 1 m de large. Quelle est l'aire de l'allée, arrondie au dixième de m² ?
    right: 28,3 m²
    wrong:
      - choice: 78,5 m²
        mistake: |
          Tu n'as pas retiré l'aire du bassin.
      - choice: 6,3 m²
        mistake: |
          Tu as soustrait les périmètres au lieu des aires.
      - choice: 53,4 m²
        mistake: |
          Tu as pris 8 m pour le rayon du bassin.
    explanation: |
      Le bassin a un rayon de 4 m, et le grand disque un rayon de 5 m. L'allée couvre $\pi \times 5^2 - \pi \times 4^2 \approx 28,3$ m².
    check:
      value: \pi \times (4 + 1)^2 - \pi \times 4^2
      round: 1
  - id: piscine
    section: calculer
    points: 2.5
    prompt: |
      Cette piscine est un prisme droit. Son fond descend régulièrement de 1 m à 3 m de profondeur. Quel est son volume ?
    figure: piscine
    right: 100 m³
    wrong:
      - choice: 150 m³
        mistake: |
          Tu as fait comme si elle avait partout 3 m de profondeur.
      - choice: 50 m³
        mistake: |
          Tu n'as compté que la couche de 1 m de profondeur.
      - choice: 125 m³
        mistake: |
          Tu as pris 3 m pour la hauteur du triangle sous le rectangle. Elle n'est que de 2 m.
    explanation: |
      La base est la face avant : un rectangle de $10 \times 1 = 10$ m² et un triangle de $10 \times 2 \div 2 = 10$ m². Le volume est $20 \times 5 = 100$ m³.
    check:
      value: (10 \times 1 + 10 \times (3 - 1) \div 2) \times 5
  - id: recuperateur
    section: volume-cylindre
    points: 2.5
    prompt: |
      Un récupérateur d'eau cylindrique a un diamètre de 60 cm et une hauteur de 1,1 m. Quelle est sa contenance, arrondie au litre ?
    right: 311 L
    wrong:
      - choice: 1244 L
        mistake: |
          Tu as pris le diamètre pour le rayon.
      - choice: 207 L
        mistake: |
          Tu as utilisé le périmètre de la base à la place de son aire.
      - choice: 3 L
        mistake: |
          Tu as multiplié des cm² par 1,1 sans convertir la hauteur.
    explanation: |
      Le rayon mesure 3 dm et la hauteur 11 dm. Le volume est $\pi \times 3^2 \times 11 \approx 311$ dm³, soit environ 311 L.
    check:
      value: \pi \times 30^2 \times 110 \div 1000
      round: 0
  - id: niveau
    section: litres
    points: 2
    prompt: |
      On verse 36 L d'eau dans un aquarium vide, un pavé droit dont le fond mesure 60 cm sur 30 cm. Quelle hauteur l'eau atteint-elle ?
    right: 20 cm
    wrong:
      - choice: 2 cm
        mistake: |
          Tu as converti 36 L en 3600 cm³. Cela fait 36 000 cm³.
      - choice: 50 cm
        mistake: |
          Tu as divisé l'aire du fond par 36.
      - choice: 200 cm
        mistake: |
          Tu as divisé le volume par le périmètre du fond.
    explanation: |
      36 L font 36 000 cm³. L'aire du fond est $60 \times 30 = 1800$ cm². La hauteur d'eau est $36000 \div 1800 = 20$ cm.
    check:
      solve: 60 \times 30 \times x = 36000
  - id: patron-volume
    section: patron
    points: 2
    prompt: |
      On plie ce patron pour former un pavé droit. Quel est son volume ?
    figure: patron-pave
    right: 70 cm³
    wrong:
      - choice: 90 cm³
        mistake: |
          Tu as pris 9 cm pour une arête. C'est la somme de deux arêtes.
      - choice: 118 cm³
        mistake: |
          Tu as calculé l'aire du patron.
      - choice: 35 cm³
        mistake: |
          Tu as calculé l'aire d'une grande face, sans multiplier par la troisième dimension.
    explanation: |
      Les 9 cm couvrent une arête de 2 cm et une autre de $9 - 2 = 7$ cm. Le volume est $7 \times 5 \times 2 = 70$ cm³.
    check:
      value: (9 - 2) \times 5 \times 2
  - id: piece-percee
    section: volume-cylindre
    points: 2.5
    prompt: |
      Un cube de bois de 10 cm d'arête est percé de part en part, perpendiculairement à une face. Le trou est un cylindre de 6 cm de diamètre. Quel volume de bois reste-t-il, arrondi au cm³ ?
    right: 717 cm³
    wrong:
      - choice: 812 cm³
        mistake: |
          Pour le trou, tu as utilisé le périmètre du disque au lieu de son aire.
      - choice: 972 cm³
        mistake: |
          Tu as retiré l'aire du disque sans la multiplier par 10 cm.
      - choice: 1283 cm³
        mistake: |
          Tu as ajouté le volume du trou au lieu de le retirer.
    explanation: |
      Le trou a un rayon de 3 cm et une hauteur de 10 cm. Il reste $10^3 - \pi \times 3^2 \times 10 \approx 717$ cm³.
    check:
      value: 10^3 - \pi \times 3^2 \times 10
      round: 0
  - id: casseroles
    section: volume-cylindre
    points: 2
    prompt: |
      Une petite casserole cylindrique contient 1,5 L. Une grande a la même hauteur, mais un rayon deux fois plus grand. Combien contient-elle ?
    right: 6 L
    wrong:
      - choice: 3 L
        mistake: |
          Tu as seulement doublé la contenance. Le rayon intervient deux fois dans la formule.
      - choice: 12 L
        mistake: |
          Tu as aussi doublé la hauteur.
      - choice: 2,25 L
        mistake: |
          Tu as mis la contenance au carré, au lieu du rayon.
    explanation: |
      Dans $\pi \times r \times r \times h$, deux facteurs sont doublés. Le volume est multiplié par 4 : $1,5 \times 4 = 6$ L.
    check:
      value: 1,5 \times 2^2
