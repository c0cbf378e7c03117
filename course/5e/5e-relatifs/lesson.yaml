- id: signes
  kind: definition
  title: Des nombres des deux côtés de zéro
  keywords: [nombre négatif, nombre positif]
  body: |
    Un **nombre relatif** peut être positif ou négatif.
    - Un nombre **positif** est supérieur ou égal à 0. On l'écrit avec le signe $+$ ou sans signe : $+4$, c'est 4.
    - Un nombre **négatif** est inférieur ou égal à 0. On l'écrit avec le signe $-$, comme $-3$ ou $-0,5$.
    Zéro est le seul nombre à la fois positif et négatif. Pour l'exclure, on dit **strictement positif** ou **strictement négatif**.
    Les nombres entiers, positifs ou négatifs, comme $-3$, 0 et 4, sont les **entiers relatifs**.
    | Situation | Nombre |
    | 6 °C sous zéro | $-6$ |
    | 120 m sous le niveau de la mer | $-120$ |
    | L'an 52 avant notre ère | $-52$ |
  tutor: |
    Dans un ascenseur, le 2 et le $-2$ sont tous deux à deux étages du rez-de-chaussée. Le signe te dit seulement s'il faut monter ou descendre.
- id: droite
  kind: diagram
  title: La droite graduée
  keywords: [abscisse]
  body: |
    Une **droite graduée** a une origine, un sens et une unité. Chaque point y est repéré par un nombre relatif, son **abscisse**.
    Ici, le point A a pour abscisse $-3$ et le point B a pour abscisse 2. On écrit $A(-3)$ et $B(2)$.
    La droite aide à compter. Entre $-3,5$ et 1,5, on rencontre cinq entiers relatifs, sans oublier zéro : $-3$, $-2$, $-1$, 0 et 1.
    Une graduation ne vaut pas toujours 1. Sur une frise où 4 intervalles séparent 0 de 200, chacun vaut $200 \div 4 = 50$. Trois graduations à gauche de zéro, on lit $-150$.
  figure: premiers-points
  tutor: |
    C'est ta règle graduée, avec un miroir posé sur le zéro. Dans le miroir, on lit 1, 2, 3 en allant vers la gauche, avec un signe moins.
- id: oppose
  kind: definition
  title: Valeur absolue et opposé
  keywords: [distance à zéro]
  body: |
    La **valeur absolue** d'un nombre est sa **distance à zéro**. Elle est toujours positive : celle de $-2,5$ est 2,5, et celle de 7 est 7.
    Deux nombres sont **opposés** quand ils ont la même valeur absolue et des signes contraires. L'opposé de $-2,5$ est 2,5, et l'opposé de 0 est 0.
    Sur une droite graduée, leurs points sont symétriques par rapport à l'origine. S'ils sont à 5 unités l'un de l'autre, chacun est donc à $5 \div 2 = 2,5$ unités de zéro.
  figure: opposes
  tutor: |
    Pour la valeur absolue, j'efface le signe. Pour l'opposé, je le retourne. Sur un nombre négatif, cela revient au même ; sur 7, pas du tout !
- id: placer
  kind: method
  title: Placer un nombre décimal négatif
  body: |
    Plaçons le point M d'abscisse $-2,4$.
  figure: moins-deux-quatre
  steps:
    - |
      Cherche ce que vaut une petite graduation. Ici, l'unité est partagée en 5 : chacune vaut 0,2.
    - |
      Le nombre est négatif : pars de zéro vers la gauche, jusqu'à $-2$.
    - |
      **Continue dans le même sens** de 0,4, soit deux graduations. Le point M est entre $-3$ et $-2$.
    - |
      Pour **lire** une abscisse, compte de la même façon. Un point situé quatre graduations à gauche de $-2$ a pour abscisse $-2,8$, car $4 \times 0,2 = 0,8$.
  mood: warning
  tutor: |
    Ne fais pas demi-tour à la virgule ! Le nombre $-2,4$ est plus loin de zéro que $-2$. Il ne peut donc pas se trouver entre $-2$ et $-1$.
- id: comparer
  kind: definition
  title: Comparer deux nombres relatifs
  body: |
    Sur une droite graduée orientée vers la droite, **le plus petit nombre est le plus à gauche**.
    - Un nombre strictement négatif est plus petit que tout nombre positif : $-50 < 1$.
    - De deux nombres positifs, le plus petit a la plus petite valeur absolue : $2 < 7$.
    - De deux nombres négatifs, le plus petit a **la plus grande** valeur absolue : $-7 < -2$.
    Pour trouver un nombre **entre** $-0,7$ et $-0,6$, on ajoute une décimale : $-0,70 < -0,64 < -0,60$.
  figure: deux-froids
  mood: warning
  tutor: |
    Le 7 de $-7$ a l'air gros, mais c'est un gros froid ! Par $-7$ °C, il fait moins chaud que par $-2$ °C. En cas de doute, pense au thermomètre.
- id: ranger
  kind: example
  title: Ranger une liste
  keywords: [ordre croissant, ordre décroissant]
  body: |
    Rangeons dans l'ordre croissant : $1,5$ ; $-3,2$ ; $0,8$ ; $-3,15$ ; $-0,9$.
  steps:
    - |
      On sépare les négatifs, $-3,2$, $-3,15$ et $-0,9$, des positifs, 1,5 et 0,8.
    - |
      On compare les valeurs absolues des négatifs : $3,20 > 3,15 > 0,9$. Les négatifs se rangent dans l'ordre contraire.
    - |
      On écrit les négatifs, puis les positifs.
      $$-3,2 < -3,15 < -0,9 < 0,8 < 1,5$$
  tutor: |
    Imagine des plongeurs et des oiseaux, et remonte depuis le fond. Tu croises d'abord le plongeur le plus profond, et tu finis par l'oiseau le plus haut.
- id: coordonnees
  kind: method
  title: Lire les coordonnées d'un point
  keywords: [abscisse, ordonnée, repérage dans le plan]
  body: |
    Un **repère** du plan est formé de deux droites graduées de même origine, ici perpendiculaires. Un point y est repéré par deux nombres, ses **coordonnées**.
    Regarde d'abord ce que vaut un carreau sur chaque axe. S'il vaut 5, trois carreaux sous l'origine se lisent $-15$.
  figure: lire-p
  steps:
    - |
      Depuis le point, rejoins verticalement l'axe horizontal. Tu lis l'**abscisse** : $-3$.
    - |
      Depuis le point, rejoins horizontalement l'axe vertical. Tu lis l'**ordonnée** : 2.
    - |
      Écris l'abscisse, un point-virgule, puis l'ordonnée : $P(-3 ; 2)$.
  mood: warning
  tutor: |
    L'ordre compte : $(-3 ; 2)$ et $(2 ; -3)$ sont deux points différents. Fais comme un avion : il roule d'abord sur la piste, et seulement ensuite il change d'altitude.
- id: placer-points
  kind: example
  title: Placer des points dans un repère
  body: |
    Plaçons les points $E(2 ; -3)$, $F(-4 ; 0)$ et $G(0 ; 2)$.
  steps:
    - |
      Pour E, on part de l'origine : 2 unités vers la droite, puis 3 vers le bas.
    - |
      Pour F : 4 unités vers la gauche, sans monter ni descendre. Son ordonnée est nulle, donc il est sur l'axe des abscisses.
    - |
      Pour G : aucun pas de côté, puis 2 unités vers le haut. Son abscisse est nulle, donc il est sur l'axe des ordonnées.
      ![](trois-points)
    - |
      Deux points d'une même verticale ont la même abscisse ; sur une même horizontale, ils ont la même ordonnée. Le point situé à la verticale de F et à la hauteur de E est donc $(-4 ; -3)$.
  mood: thinking
  tutor: |
    Un zéro n'est pas une coordonnée qui manque. C'est un ordre comme un autre : « dans cette direction, ne bouge pas ».
