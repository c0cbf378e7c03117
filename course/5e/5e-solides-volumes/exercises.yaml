- id: compter
  stars: 1
  statement: |
    Ce solide est un prisme droit. Quelle est la nature de ses bases ? Combien a-t-il de faces, d'arêtes et de sommets ?
  figure: pentagonal
  hint: |
    Cherche les deux faces qui ne sont pas des rectangles.
  answer: |
    Des pentagones ; 7 faces, 15 arêtes et 10 sommets.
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
  answer: |
    Le cube : 216 cm³, contre 210 cm³.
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
  answer: |
    a. 800 dm³. b. 4,5 L. c. 330 cm³.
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
  answer: |
    6 m³, soit 6000 L.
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
  answer: |
    Deux disques de rayon 3,5 cm et un rectangle d'environ 22 cm sur 9 cm ; environ 346 cm³.
  solution: |
    a. Il faut deux disques de rayon 3,5 cm et un rectangle de largeur 9 cm. Sa longueur est le périmètre d'un disque : $2 \times \pi \times 3,5 \approx 22,0$ cm.
    b. Le volume est $\pi \times 3,5^2 \times 9 \approx 346$ cm³.
- id: pizzas
  stars: 2
  calculator: true
  statement: |
    Pour le même prix, on peut avoir une pizza de 36 cm de diamètre ou deux pizzas de 24 cm de diamètre, de même épaisseur. Quel choix donne le plus à manger ?
  hint: |
    Compare des aires, en commençant par trouver les rayons.
  answer: |
    La grande pizza : environ 1018 cm², contre environ 905 cm².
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
  answer: |
    6 minutes.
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
  answer: |
    a. 1,8 dm³. b. 3 cm.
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
  answer: |
    7 bougies ; il reste environ 100 cm³.
  solution: |
    Volume de cire : $20 \times 12 \times 5 = 1200$ cm³.
    Volume d'un moule, de rayon 2,5 cm : $\pi \times 2,5^2 \times 8 = 50\pi$ cm³.
    $1200 \div (50\pi) \approx 7,6$ : on obtient 7 bougies entières.
    Il reste $1200 - 7 \times 50\pi \approx 100$ cm³ de cire.
