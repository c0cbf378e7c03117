calculator: true
questions:
  - id: voyage
    section: reperage
    points: 1.5
    prompt: |
      Un navire part du point de latitude $10°$ N et de longitude $20°$ O. Il suit un méridien vers le sud sur $35°$, puis un parallèle vers l'est sur $15°$. Où arrive-t-il ?
    right: $25°$ S et $5°$ O
    wrong:
      - choice: $5°$ S et $15°$ E
        mistake: |
          Tu as échangé les déplacements en latitude et en longitude.
      - choice: $25°$ S et $35°$ O
        mistake: |
          Tu as ajouté les $15°$. En allant vers l'est, le navire se rapproche de Greenwich : sa longitude ouest diminue.
      - choice: $45°$ S et $5°$ O
        mistake: |
          Tu as additionné 10 et 35. Les 10 premiers degrés servent à rejoindre l'équateur : il faut les soustraire.
    explanation: |
      Il descend de $10°$ jusqu'à l'équateur, puis encore de $25°$. Sa longitude ouest devient $20° - 15° = 5°$.
    unchecked: choices carry compass directions
  - id: saladier
    section: volume-boule
    points: 1.5
    prompt: |
      Un saladier est une demi-sphère de 28 cm de diamètre. Quelle est sa contenance, au dixième de litre près ?
    right: 5,7 L
    wrong:
      - choice: 11,5 L
        mistake: |
          C'est le volume de la boule entière.
      - choice: 46,0 L
        mistake: |
          Tu as pris le diamètre pour le rayon.
      - choice: 0,4 L
        mistake: |
          Tu as calculé avec $14^2$ au lieu de $14^3$.
    explanation: |
      Le rayon mesure 14 cm. Le volume est $\frac{2}{3} \times \pi \times 14^3 \approx 5747$ cm³, soit environ 5,7 L.
    check:
      value: \frac{2}{3}\pi \times 1,4^3
      round: 1
  - id: tube
    section: assemblage
    points: 2
    prompt: |
      Trois balles de rayon 3,3 cm sont empilées dans un tube cylindrique. Elles touchent la paroi, le fond et le couvercle. Quel volume reste libre, au centimètre cube près ?
    figure: t-tube
    right: 226 cm³
    wrong:
      - choice: 527 cm³
        mistake: |
          Tu n'as retiré qu'une seule balle.
      - choice: 452 cm³
        mistake: |
          C'est le volume occupé par les balles.
      - choice: 541 cm³
        mistake: |
          Tu as utilisé $r^2$ dans le volume des balles.
    explanation: |
      Le tube a pour hauteur 6 rayons, soit 19,8 cm. Il reste $\pi \times 3,3^2 \times 19,8 - 3 \times \frac{4}{3} \times \pi \times 3,3^3 \approx 226$ cm³.
    check:
      value: \pi \times 3,3^2 \times 6 \times 3,3 - 4\pi \times 3,3^3
      round: 0
  - id: bocal
    section: section-sphere
    points: 2
    prompt: |
      Un bocal est une sphère de rayon 17 cm dont on a retiré le haut par une coupe horizontale, au-dessus du centre. L'ouverture est un cercle de rayon 8 cm. Quelle est la hauteur du bocal ?
    right: 32 cm
    wrong:
      - choice: 15 cm
        mistake: |
          C'est la distance du centre à l'ouverture : il manque la moitié inférieure.
      - choice: 26 cm
        mistake: |
          Tu as calculé $17 - 8$ au lieu d'utiliser le théorème de Pythagore.
      - choice: 2 cm
        mistake: |
          C'est la hauteur de la partie retirée.
    explanation: |
      D'après le théorème de Pythagore, l'ouverture est à $\sqrt{17^2 - 8^2} = 15$ cm du centre. La hauteur est $17 + 15 = 32$ cm.
    check: 17 + \sqrt{17^2 - 8^2}
  - id: rondin
    section: sections
    points: 2
    prompt: |
      Un cylindre a pour rayon 10 cm et pour hauteur 25 cm. On le coupe par un plan parallèle à son axe, à 6 cm de celui-ci. La figure montre sa base. Quelle est l'aire de la section ?
    figure: t-rondin
    right: 400 cm²
    wrong:
      - choice: 200 cm²
        mistake: |
          Tu as pris $AH$ pour largeur, alors que ce n'est que la moitié de $AB$.
      - choice: 500 cm²
        mistake: |
          Tu as pris le diamètre pour largeur, mais le plan ne passe pas par l'axe.
      - choice: 300 cm²
        mistake: |
          Tu as doublé la distance à l'axe au lieu de calculer $AB$.
    explanation: |
      Dans $OHA$ rectangle en $H$, $AH = \sqrt{10^2 - 6^2} = 8$ cm. La section est un rectangle de 16 cm sur 25 cm, d'aire 400 cm².
    check: 2\sqrt{10^2 - 6^2} \times 25
  - id: bronze
    section: agrandir
    points: 2
    prompt: |
      Une statue en bronze plein mesure 1,50 m et pèse 250 kg. On en fait une réduction haute de 30 cm, en bronze plein elle aussi. Quelle est la masse de cette réduction ?
    right: 2 kg
    wrong:
      - choice: 50 kg
        mistake: |
          Tu as multiplié par le rapport. La masse suit le volume, et non la hauteur.
      - choice: 10 kg
        mistake: |
          Tu as multiplié par le carré du rapport, comme pour une aire.
      - choice: 150 kg
        mistake: |
          Tu as multiplié le rapport par 3 au lieu de l'élever au cube.
    explanation: |
      Le rapport est $30 \div 150 = 0,2$. La masse est proportionnelle au volume : elle vaut $250 \times 0,2^3 = 2$ kg.
    check: 250 \times (30/150)^3
  - id: glacier
    section: volume-boule
    points: 2
    prompt: |
      Un bac de glace plein est un pavé droit de 30 cm sur 16 cm sur 10 cm. Combien de boules entières de 5 cm de diamètre peut-on en tirer, sans perte ?
    right: '73'
    wrong:
      - choice: '9'
        mistake: |
          Tu as pris 5 cm pour le rayon.
      - choice: '183'
        mistake: |
          Tu as élevé le rayon au carré, et non au cube.
      - choice: '74'
        mistake: |
          Tu as arrondi par excès : la dernière boule serait incomplète.
    explanation: |
      Le bac contient 4 800 cm³. Une boule a pour volume $\frac{4}{3} \times \pi \times 2,5^3 \approx 65,45$ cm³. Comme $4800 \div 65,45 \approx 73,3$, on fait 73 boules entières.
    check: '\lfloor 30 \times 16 \times 10/(\frac{4}{3}\pi \times 2,5^3) \rfloor'
  - id: meridien
    section: reperage
    points: 2
    prompt: |
      Deux villes sont sur un même méridien, aux latitudes $42°$ N et $12°$ S. On assimile la Terre à une boule de rayon 6 370 km. Quelle distance les sépare le long de ce méridien, à la centaine de kilomètres près ?
    right: 6 000 km
    wrong:
      - choice: 3 300 km
        mistake: |
          Tu as soustrait les latitudes, alors que les villes sont de part et d'autre de l'équateur.
      - choice: 3 000 km
        mistake: |
          Tu as pris $\pi r$ pour la longueur d'un tour complet.
      - choice: 12 000 km
        mistake: |
          Tu as divisé par 180, alors qu'un tour complet fait $360°$.
    explanation: |
      L'angle au centre mesure $42° + 12° = 54°$. La distance est $2 \times \pi \times 6370 \times \frac{54}{360} \approx 6004$ km, soit environ 6 000 km.
    check:
      value: 2\pi \times 6370 \times (42+12)/360
      round: -2
  - id: tronc
    section: section-cone
    points: 2.5
    prompt: |
      Une pyramide a une base carrée de côté 15 cm et une hauteur de 20 cm. On la coupe parallèlement à sa base, à 12 cm au-dessus de celle-ci, et on retire la pointe. Quel volume reste-t-il ?
    figure: t-tronc
    right: 1 404 cm³
    wrong:
      - choice: 1 176 cm³
        mistake: |
          Tu as pris $\frac{12}{20}$ pour rapport, mais la pointe mesure 8 cm de haut.
      - choice: 900 cm³
        mistake: |
          Tu as multiplié le volume par le rapport, et non par son cube.
      - choice: 96 cm³
        mistake: |
          C'est le volume de la pointe retirée.
    explanation: |
      La pyramide a pour volume $\frac{15^2 \times 20}{3} = 1500$ cm³. La pointe en est une réduction de rapport $\frac{8}{20} = 0,4$. Il reste $1500 - 1500 \times 0,4^3 = 1404$ cm³.
    check: 15^2 \times 20/3 \times (1 - ((20-12)/20)^3)
  - id: niveau
    section: assemblage
    points: 2.5
    prompt: |
      On plonge une boule d'acier de rayon 6 cm dans un récipient cylindrique de rayon 8 cm qui contient de l'eau. Elle est entièrement immergée et rien ne déborde. De combien le niveau monte-t-il ?
    right: 4,5 cm
    wrong:
      - choice: 0,75 cm
        mistake: |
          Tu as utilisé $r^2$ dans le volume de la boule.
      - choice: 12 cm
        mistake: |
          C'est le diamètre de la boule, qui n'occupe pas toute la largeur du récipient.
      - choice: 13,5 cm
        mistake: |
          Tu as oublié de diviser par 3 dans le volume de la boule.
    explanation: |
      La boule déplace $\frac{4}{3} \times \pi \times 6^3 = 288\pi$ cm³ d'eau. La base du récipient a une aire de $64\pi$ cm². Le niveau monte de $288 \div 64 = 4,5$ cm.
    check: '(4/3) \times 6^3/8^2'
