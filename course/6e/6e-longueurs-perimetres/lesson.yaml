- id: prefixes
  kind: definition
  title: Le mètre et ses préfixes
  keywords: [unités de longueur, gramme, litre, masse, contenance]
  body: |
    L'unité de longueur de référence est le **mètre** (m). Les autres unités se forment avec un **préfixe**.
    | Unité | Symbole | Valeur |
    | kilomètre | km | 1 000 m |
    | hectomètre | hm | 100 m |
    | décamètre | dam | 10 m |
    | mètre | m | 1 m |
    | décimètre | dm | 0,1 m |
    | centimètre | cm | 0,01 m |
    | millimètre | mm | 0,001 m |
    Chaque unité vaut **10 fois** celle de la ligne suivante. Ainsi, 1 m = 10 dm = 100 cm = 1 000 mm. Pour comparer 3 hm et 25 dam, on les écrit en mètres : 300 m, c'est plus que 250 m.
    Les préfixes gardent leur sens avec le **gramme** (g), pour les masses, et le **litre** (L), pour les contenances : 1 kg = 1 000 g et 1 L = 100 cL. Ainsi, 40 cL sont 40 centièmes de litre, soit 0,4 L.
  tutor: |
    Mes repères : une pièce de monnaie a 2 mm d'épaisseur environ. Ton doigt est large d'un bon centimètre. Un très grand pas fait 1 m, et un quart d'heure de marche fait 1 km.
- id: convertir
  kind: method
  title: Changer d'unité
  keywords: [convertir, tableau de conversion]
  body: |
    **Convertir**, c'est écrire la même longueur, la même masse ou la même contenance dans une autre unité.
  figure: unites
  steps:
    - |
      Écris le lien entre les deux unités. Par exemple, 1 km = 1 000 m.
    - |
      Vers une unité **plus petite**, multiplie. Comme $2,4 \times 1000 = 2400$, on a 2,4 km = 2 400 m.
    - |
      Vers une unité **plus grande**, divise. Comme $85 \div 100 = 0,85$, on a 85 cm = 0,85 m.
    - |
      Fais de même avec les masses et les contenances : 1,2 kg = 1 200 g et 33 cL = 0,33 L.
  mood: thinking
  tutor: |
    Pour traverser la cour, une fourmi fait plus de pas qu'un géant. Les unités, c'est pareil : plus elles sont petites, plus il en faut !
- id: perimetre
  kind: diagram
  title: Le périmètre, c'est le tour
  body: |
    Le **périmètre** d'une figure est la longueur de son **contour**.
    Pour un polygone, c'est la somme des longueurs de tous ses côtés, exprimées dans la même unité.
    Si on déplie le contour de ce triangle, on obtient un segment de 12 cm, car $4 + 5 + 3 = 12$. Le périmètre du triangle est 12 cm.
    Avec un compas, on peut ainsi reporter les côtés bout à bout et comparer deux périmètres sans les mesurer.
  figure: contour-deplie
  tutor: |
    Pose une ficelle tout autour de la figure, puis tends-la le long de ta règle. Tu viens de mesurer un périmètre !
- id: polygone
  kind: example
  title: Le périmètre d'un polygone
  body: |
    Calculons le périmètre du quadrilatère $ABCD$.
  figure: cerf-volant
  steps:
    - |
      On lit le codage : $AD = AB$ et $CD = CB$. Deux côtés mesurent 45 cm et deux côtés mesurent 0,8 m.
    - |
      On choisit une seule unité, le centimètre : 0,8 m = 80 cm.
    - |
      On additionne les quatre longueurs.
      $$45 + 80 + 80 + 45 = 250$$
    - |
      Le périmètre de $ABCD$ est **250 cm**, soit 2,5 m.
  mood: warning
  tutor: |
    1 m et 1 cm, ça ne fait ni 2 m ni 2 cm ! Avant d'additionner, j'habille toutes mes longueurs avec la même unité.
- id: carre-rectangle
  kind: definition
  title: Le carré et le rectangle
  keywords: [périmètre du carré, périmètre du rectangle]
  body: |
    Un **carré** a quatre côtés de même longueur $c$. Son périmètre $P$ est donné par la formule :
    $$P = 4 \times c$$
    Un **rectangle** de longueur $L$ et de largeur $\ell$ a pour périmètre :
    $$P = 2 \times (L + \ell)$$
    - Un carré de côté 3 cm a un périmètre de $4 \times 3 = 12$ cm.
    - Un rectangle de 5 cm sur 3 cm a un périmètre de $2 \times (5 + 3) = 16$ cm.
    On peut aussi faire le chemin inverse. Si un carré a un périmètre de 28 cm, son côté mesure $28 \div 4 = 7$ cm.
    Si un rectangle a un périmètre de 30 cm, une longueur et une largeur font ensemble $30 \div 2 = 15$ cm. Avec une longueur de 9 cm, sa largeur est $15 - 9 = 6$ cm.
  figure: carre-rectangle
  tutor: |
    Quand j'ai roulé sur une longueur et une largeur, j'arrive au coin opposé. Je n'ai fait que la moitié du tour ! Voilà d'où vient le « fois 2 ».
- id: disque
  kind: diagram
  title: Le tour d'un disque et le nombre pi
  body: |
    Le contour d'un disque est un cercle. Le périmètre du disque s'appelle aussi la **longueur du cercle**.
    Quand une roue fait un tour complet, elle avance d'un peu plus de 3 fois son diamètre. Ce « un peu plus de 3 » est le même nombre pour tous les disques. On le note $\pi$, qui se lit « pi ».
    Son écriture décimale ne s'arrête jamais. On utilise souvent $\pi \approx 3,14$.
    Un disque de diamètre $D$ a pour périmètre :
    $$P = \pi \times D$$
    On multiplie toujours par le même nombre : on dit que le périmètre est **proportionnel** au diamètre. Si le diamètre double, le périmètre double aussi.
  figure: roue
  mood: thinking
  tutor: |
    Essaie avec une boîte de conserve et un bout de laine. La laine qui fait le tour traverse trois fois le couvercle, et il en reste un petit bout. Avec une assiette aussi !
- id: calculer-disque
  kind: method
  title: Calculer le périmètre d'un disque
  keywords: [circonférence, longueur du cercle, périmètre du cercle]
  body: |
    Le diamètre est le double du rayon $R$. On peut donc aussi écrire :
    $$P = 2 \times \pi \times R$$
    Calculons le périmètre d'un disque de rayon 4 cm.
  figure: disque-rayon
  steps:
    - |
      Regarde si l'on te donne le rayon ou le diamètre. Ici, c'est le rayon : le diamètre mesure $2 \times 4 = 8$ cm.
    - |
      Écris la formule, puis remplace le diamètre par sa valeur : $P = \pi \times 8$ cm. C'est la **valeur exacte**.
    - |
      Remplace $\pi$ par 3,14 pour obtenir une **valeur approchée**.
      $$3,14 \times 8 = 25,12$$
    - |
      Conclus : « Le périmètre du disque est d'environ 25,1 cm. » C'est bien un peu plus que 3 fois 8 cm.
    - |
      Une roue avance de son périmètre à chaque tour. En 10 tours, une roulette de rayon 4 cm parcourt donc environ $10 \times 25,1 = 251$ cm.
  mood: warning
  tutor: |
    Si tu multiplies $\pi$ par le rayon, tu t'arrêtes au milieu du tour ! Avant de calculer, demande-toi : « Mon segment traverse-t-il tout le disque ? »
- id: figure-composee
  kind: method
  title: Faire le tour d'une figure composée
  body: |
    Cette figure est formée de deux rectangles collés. Cherchons son périmètre.
  figure: figure-en-l
  steps:
    - |
      Choisis un sommet et suis le contour avec ton doigt. Tu passes par six côtés. Le trait en pointillés, à l'intérieur, ne compte pas.
    - |
      Calcule les longueurs qui manquent. Le côté horizontal du creux mesure $7 - 3 = 4$ cm. Son côté vertical mesure $5 - 2 = 3$ cm.
    - |
      Additionne les longueurs dans l'ordre, pour n'en oublier aucune.
      $$7 + 2 + 4 + 3 + 3 + 5 = 24$$
    - |
      Conclus : « Le périmètre de la figure est 24 cm. »
  mood: warning
  tutor: |
    Tu poses une clôture autour d'un jardin : tu n'en mets pas au milieu ! N'additionne donc pas les périmètres des morceaux, tu compterais les traits de l'intérieur.
- id: avec-demi-cercle
  kind: example
  title: Un contour avec un demi-cercle
  body: |
    Une fenêtre est formée d'un rectangle surmonté d'un demi-disque. Calculons son périmètre, en prenant 3,14 pour $\pi$.
  figure: fenetre
  steps:
    - |
      Le contour comprend trois segments et un demi-cercle de diamètre 60 cm.
    - |
      Les trois segments mesurent ensemble $70 + 60 + 70 = 200$ cm.
    - |
      Le cercle entier mesurerait environ $3,14 \times 60 = 188,4$ cm. Le demi-cercle mesure donc environ $188,4 \div 2 = 94,2$ cm.
    - |
      $$200 + 94,2 = 294,2$$
      Le périmètre de la fenêtre est d'environ **294 cm**.
  tutor: |
    Je trie les morceaux en deux tas : les droits et les arrondis. Pour un demi-cercle, je calcule le cercle entier, puis je coupe en 2. Pour un quart de cercle, je coupe en 4.
