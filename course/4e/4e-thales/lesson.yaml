- id: agrandir-reduire
  kind: definition
  title: Agrandissement et réduction
  keywords: [rapport, coefficient d'agrandissement]
  body: |
    Agrandir ou réduire une figure, c'est multiplier **toutes ses longueurs** par un même nombre $k$ strictement positif, appelé le **rapport**.
    - Si $k > 1$, c'est un **agrandissement**.
    - Si $k < 1$, c'est une **réduction**.
    Pour trouver $k$, on divise une longueur de la nouvelle figure par la longueur correspondante de la figure de départ.
    La forme ne change pas : les **mesures des angles** et le parallélisme sont conservés.
  figure: agrandissement
  tutor: |
    Écarte deux doigts sur une photo : tout grandit, mais le toit de la maison reste aussi pointu. Un zoom change les longueurs, pas les angles.
- id: construire
  kind: method
  title: Agrandir ou réduire une figure
  body: |
    Un triangle $RST$ est tel que $RS = 10$ cm, $RT = 7,5$ cm et $\widehat{SRT} = 50°$. On veut en construire une réduction $R'S'T'$ dans laquelle $R'S' = 4$ cm.
  figure: reduction
  steps:
    - |
      Calcule le rapport : nouvelle longueur divisée par longueur de départ.
      $$k = \frac{4}{10} = 0,4$$
    - |
      Multiplie les autres longueurs par $k$ : $R'T' = 7,5 \times 0,4 = 3$ cm.
    - |
      Garde les angles tels quels : $\widehat{S'R'T'} = 50°$.
    - |
      Trace $[R'S']$, puis l'angle de $50°$ en $R'$ au rapporteur. Place $T'$ à 3 cm de $R'$ et termine le triangle.
  mood: thinking
  tutor: |
    De 10 à 4, tu as envie d'enlever 6 partout ? Essaie avec un côté de 5 cm : il n'en resterait rien ! Un changement de taille, c'est toujours une multiplication.
- id: theoreme
  kind: diagram
  title: Le théorème de Thalès
  keywords: [triangles emboîtés, égalité de Thalès]
  body: |
    **Théorème.** Dans un triangle $ABC$, si $M$ est un point du côté $[AB]$, si $N$ est un point du côté $[AC]$ et si les droites $(MN)$ et $(BC)$ sont **parallèles**, alors :
    $$\frac{AM}{AB} = \frac{AN}{AC} = \frac{MN}{BC}$$
    Les triangles $AMN$ et $ABC$ sont dits **emboîtés**. Leurs longueurs sont proportionnelles : $AMN$ est une réduction de $ABC$.
    | Petit triangle | $AM$ | $AN$ | $MN$ |
    | Grand triangle | $AB$ | $AC$ | $BC$ |
  figure: emboites
  tutor: |
    Pense à deux poupées russes. Les trois côtés de la petite vont en haut des fractions, ceux de la grande en bas. Personne ne change d'étage en route !
- id: calculer-longueur
  kind: method
  title: Calculer une longueur
  body: |
    Dans le triangle $EFG$, le point $I$ est sur $[EF]$, le point $J$ est sur $[EG]$, et $(IJ)$ est parallèle à $(FG)$. On donne $EI = 3$ cm, $EF = 5$ cm et $FG = 7$ cm. On cherche $IJ$.
  figure: methode-longueur
  steps:
    - |
      Écris les conditions : « Dans le triangle $EFG$, $I$ appartient à $[EF]$, $J$ appartient à $[EG]$, et les droites $(IJ)$ et $(FG)$ sont parallèles. »
    - |
      Écris les trois quotients : « D'après le théorème de Thalès : »
      $$\frac{EI}{EF} = \frac{EJ}{EG} = \frac{IJ}{FG}$$
    - |
      Garde le quotient entièrement connu et celui qui contient la longueur cherchée.
      $$\frac{3}{5} = \frac{IJ}{7}$$
    - |
      Utilise un produit en croix, puis conclus.
      $$IJ = \frac{3 \times 7}{5} = 4,2$$
      Le segment $[IJ]$ mesure 4,2 cm.
  mood: warning
  tutor: |
    Pas de parallèles, pas de Thalès ! Deux droites qui ont l'air parallèles ne comptent pas. Il faut que l'énoncé le dise, ou que tu le démontres.
- id: morceau-de-cote
  kind: example
  title: Quand on ne connaît qu'un morceau du côté
  body: |
    Dans le triangle $OUV$, $K$ est sur $[OU]$, $L$ est sur $[OV]$, et $(KL)$ est parallèle à $(UV)$. On donne $OK = 4$ cm, $KU = 6$ cm et $OL = 3$ cm. Calculons $LV$.
  figure: morceau
  steps:
    - |
      Le côté du grand triangle est $[OU]$. Comme $K$ est sur ce segment, $OU = 4 + 6 = 10$ cm.
    - |
      $K$ est sur $[OU]$, $L$ est sur $[OV]$, et $(KL)$ est parallèle à $(UV)$. D'après le théorème de Thalès :
      $$\frac{OK}{OU} = \frac{OL}{OV} = \frac{KL}{UV}$$
    - |
      On a donc $\frac{4}{10} = \frac{3}{OV}$, d'où :
      $$OV = \frac{3 \times 10}{4} = 7,5$$
    - |
      On retire la partie $[OL]$ : $LV = 7,5 - 3 = 4,5$ cm.
    - |
      Parfois, l'inconnue apparaît deux fois. Dans une autre figure du même type, $KU = 2$ cm, $KL = 5$ cm et $UV = 7,5$ cm. On pose $OK = x$, donc $OU = x + 2$.
      $$\frac{x}{x + 2} = \frac{5}{7,5}$$
      Les produits en croix donnent $7,5x = 5x + 10$, puis $2,5x = 10$ : ainsi $OK = 4$ cm.
  mood: warning
  tutor: |
    Le 6 te fait de l'œil, mais $[KU]$ n'est le côté d'aucun des deux triangles. Dans les deux premiers quotients, toutes les longueurs partent du sommet commun.
- id: hauteur-arbre
  kind: example
  title: Mesurer un arbre grâce à son ombre
  body: |
    Anouk plante un bâton vertical $[BC]$ de 1,5 m de façon que son ombre s'arrête au même point $O$ que celle d'un arbre vertical $[PS]$. Le sol est horizontal. Elle mesure $OB = 2$ m et $OP = 12$ m. Quelle est la hauteur de l'arbre ?
  figure: ombre
  steps:
    - |
      Les droites $(BC)$ et $(PS)$ sont toutes deux perpendiculaires à $(OP)$. Elles sont donc parallèles.
    - |
      De plus, $B$ est sur $[OP]$ et $C$ est sur $[OS]$. D'après le théorème de Thalès :
      $$\frac{OB}{OP} = \frac{OC}{OS} = \frac{BC}{PS}$$
    - |
      On a donc $\frac{2}{12} = \frac{1,5}{PS}$, d'où :
      $$PS = \frac{12 \times 1,5}{2} = 9$$
    - |
      L'arbre mesure 9 m de haut.
  tutor: |
    Une ombre 6 fois plus longue, donc un arbre 6 fois plus haut. La légende raconte que Thalès a mesuré ainsi une pyramide d'Égypte, sans y grimper.
- id: reciproque
  kind: definition
  title: Reconnaître des droites parallèles
  keywords: [réciproque de Thalès, contraposée]
  body: |
    On considère un triangle $ABC$, un point $M$ du côté $[AB]$ et un point $N$ du côté $[AC]$, distincts des sommets.
    **Réciproque du théorème de Thalès.** Si $\frac{AM}{AB} = \frac{AN}{AC}$, alors les droites $(MN)$ et $(BC)$ sont parallèles.
    **Si ces deux quotients sont différents**, alors les droites ne sont pas parallèles. En effet, si elles l'étaient, le théorème de Thalès donnerait l'égalité.
    Le quotient $\frac{MN}{BC}$ ne sert pas à démontrer un parallélisme.
    Par exemple, avec $AM = 2$ cm, $AB = 5$ cm et $AC = 15$ cm, les droites sont parallèles lorsque $\frac{AN}{15} = \frac{2}{5}$, c'est-à-dire pour $AN = 6$ cm.
  mood: thinking
  tutor: |
    Deux fourmis partent de $A$, l'une vers $B$, l'autre vers $C$. Si elles ont fait la même fraction de leur trajet, le fil tendu entre elles est parallèle à $(BC)$.
- id: tester-paralleles
  kind: method
  title: Décider si deux droites sont parallèles
  body: |
    Dans le triangle $SAB$, $C$ est sur $[SA]$ et $D$ est sur $[SB]$. On donne $SC = 4$ cm, $SA = 6$ cm, $SD = 5$ cm et $SB = 7,5$ cm. Les droites $(CD)$ et $(AB)$ sont-elles parallèles ?
  figure: methode-paralleles
  steps:
    - |
      Précise la position des points : « $C$ appartient à $[SA]$ et $D$ appartient à $[SB]$. »
    - |
      Calcule **séparément** les deux quotients qui partent du sommet commun.
      $$\frac{SC}{SA} = \frac{4}{6} = \frac{2}{3}$$
      $$\frac{SD}{SB} = \frac{5}{7,5} = \frac{2}{3}$$
    - |
      Compare leurs valeurs exactes. Tu peux aussi comparer les produits en croix : $4 \times 7,5 = 30$ et $6 \times 5 = 30$.
    - |
      Conclus : « Les quotients sont égaux. D'après la réciproque du théorème de Thalès, $(CD)$ et $(AB)$ sont parallèles. »
    - |
      Avec $SB = 8$ cm, tu comparerais $\frac{4}{6}$ et $\frac{5}{8}$. Comme $4 \times 8 = 32$ et $6 \times 5 = 30$, les quotients seraient différents : les droites **ne seraient pas parallèles**.
  mood: warning
  tutor: |
    Méfie-toi des arrondis : $\frac{2}{3}$ et $\frac{7}{10}$ donnent tous les deux 0,7 au dixième, et pourtant ils sont différents. Garde les fractions.
- id: aires-volumes
  kind: diagram
  title: Effet sur les aires et les volumes
  body: |
    Dans un agrandissement ou une réduction de rapport $k$ :
    - les **longueurs**, donc aussi les périmètres, sont multipliées par $k$ ;
    - les **aires** sont multipliées par $k^2$ ;
    - les **volumes** sont multipliés par $k^3$.
    Sur la figure, $k = 2$. Chaque face du grand cube contient $2^2 = 4$ petits carrés, et le grand cube contient $2^3 = 8$ petits cubes.
    Pour retrouver $k$ à partir des aires, on prend une racine carrée. Si une aire passe de 7 cm² à 63 cm², alors $k^2 = \frac{63}{7} = 9$, donc $k = 3$.
  figure: cubes
  mood: warning
  tutor: |
    Une pizza deux fois plus large, c'est quatre fois plus à manger, pas deux ! Pour retenir l'exposant, regarde l'unité : cm² donne $k^2$ et cm³ donne $k^3$.
- id: maquette
  kind: example
  title: Un aquarium en modèle réduit
  keywords: [maquette, échelle]
  body: |
    Un aquarium de 90 cm de long contient 216 L d'eau. Sa vitre avant a une aire de 5400 cm². On fabrique une réduction de cet aquarium, longue de 30 cm. Quelle est l'aire de la petite vitre avant ? Quelle est la contenance du petit aquarium ?
  steps:
    - |
      On calcule le rapport avec les longueurs :
      $$k = \frac{30}{90} = \frac{1}{3}$$
    - |
      Les aires sont multipliées par $k^2 = \frac{1}{9}$. La petite vitre a une aire de $5400 \times \frac{1}{9} = 600$ cm².
    - |
      Les volumes sont multipliés par $k^3 = \frac{1}{27}$. Le petit aquarium contient $216 \times \frac{1}{27} = 8$ L.
  tutor: |
    Seulement 8 L, ça surprend ! Mais il est 3 fois moins long, 3 fois moins large et 3 fois moins haut. On a divisé par 3 trois fois de suite.
