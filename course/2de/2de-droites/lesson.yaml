- id: directeur
  kind: definition
  title: Vecteur directeur
  body: |
    Dans tout le chapitre, le plan est muni d'un repère orthonormé.
    Un **vecteur directeur** d'une droite $d$ est un vecteur **non nul** qui a la même direction que $d$. Si $A$ et $B$ sont deux points distincts de $d$, alors $\vec{AB}$ en est un.
    Une droite a une infinité de vecteurs directeurs, tous colinéaires. Sur la figure, $\vec{u}(2 ; 1)$ et $\vec{v}(-4 ; -2)$ dirigent tous les deux $d$.
    **Propriété.** La droite passant par $A$ et de vecteur directeur $\vec{u}$ est l'ensemble des points $M$ tels que $\vec{AM}$ et $\vec{u}$ sont colinéaires.
  figure: directeurs
  tutor: |
    Pose une règle sur un point : elle peut encore pivoter. Donne-lui une direction, et elle ne bouge plus. Un point et un vecteur suffisent à fixer une droite.
- id: cartesienne
  kind: definition
  title: Équation cartésienne
  keywords: [équation de droite, ax + by + c = 0]
  body: |
    **Théorème.** Toute droite a une **équation cartésienne** de la forme suivante, où $a$ et $b$ ne sont pas tous les deux nuls :
    $$ax + by + c = 0$$
    Un point appartient à la droite si et seulement si ses coordonnées vérifient cette équation.
    Ainsi, $(3 ; -1)$ est sur la droite $2x + 5y - 1 = 0$, car $2 \times 3 + 5 \times (-1) - 1 = 0$.
    **Démonstration.** Soit $A$ un point de la droite et $\vec{u}(r ; s)$ un vecteur directeur. Le point $M(x ; y)$ est sur la droite si et seulement si $\det(\vec{AM} ; \vec{u}) = 0$, soit :
    $$s(x - x_A) - r(y - y_A) = 0$$
    En développant, on obtient la forme annoncée avec $a = s$ et $b = -r$, non tous deux nuls car $\vec{u} \ne \vec{0}$.
    **Réciproque, admise.** Une telle équation définit toujours une droite, dont un vecteur directeur est $\vec{u}(-b ; a)$.
    En multipliant l'équation par un réel non nul, on obtient une autre équation de la même droite.
  mood: warning
  tutor: |
    Le vecteur $(a ; b)$ ne dirige pas la droite ! Échange les deux nombres et change un signe. Pour $2x + 5y - 1 = 0$, prends $(-5 ; 2)$. Le test : $2 \times (-5) + 5 \times 2 = 0$.
- id: ecrire-cartesienne
  kind: method
  title: Déterminer une équation cartésienne
  body: |
    Cherchons une équation de la droite passant par $A(1 ; -2)$ et $B(4 ; 0)$. Si l'énoncé donne déjà un vecteur directeur, commence à la deuxième étape.
  steps:
    - |
      Calcule un vecteur directeur : $\vec{AB}\coord{3}{2}$.
    - |
      Prends un point $M(x ; y)$ et écris $\vec{AM}\coord{x - 1}{y + 2}$.
    - |
      Rédige : « $M$ appartient à $(AB)$ si et seulement si $\det(\vec{AM} ; \vec{AB}) = 0$. »
      $$2(x - 1) - 3(y + 2) = 0$$
    - |
      Développe et réduis.
      $$2x - 3y - 8 = 0$$
    - |
      Vérifie avec $B$ : $2 \times 4 - 3 \times 0 - 8 = 0$.
  mood: thinking
  tutor: |
    Ton voisin trouve $-4x + 6y + 16 = 0$ ? Vous avez raison tous les deux : son équation est la tienne multipliée par $-2$. C'est pour cela qu'on dit « une » équation cartésienne.
- id: reduite
  kind: diagram
  title: Équation réduite et pente
  keywords: [coefficient directeur, ordonnée à l'origine, y = mx + p, y = ax + b]
  body: |
    Une droite **non parallèle à l'axe des ordonnées** a une unique **équation réduite** :
    $$y = mx + p$$
    Le réel $m$ est sa **pente**, ou coefficient directeur, et $p$ son **ordonnée à l'origine**. La droite coupe l'axe des ordonnées en $(0 ; p)$, et le vecteur $(1 ; m)$ la dirige : quand $x$ augmente de 1, $y$ varie de $m$. Si $m = 0$, la droite est horizontale.
    On obtient cette équation en isolant $y$. Ainsi $4x - 2y - 2 = 0$ s'écrit $2y = 4x - 2$, soit $y = 2x - 1$.
    **Sur un graphique**, si une droite passe par $(0 ; 2)$, puis monte de 3 quand on avance de 4, on lit $p = 2$ et $m = \frac{3}{4}$.
    Une droite **parallèle à l'axe des ordonnées** a une équation de la forme $x = k$. Elle est dirigée par $(0 ; 1)$ et n'a pas de pente.
  figure: trois-droites
  mood: warning
  tutor: |
    On voit $x$ et on pense « horizontale » : c'est un piège. Place trois points d'abscisse 2, comme $(2 ; 0)$, $(2 ; 1)$ et $(2 ; 5)$. Ils s'empilent : la droite $x = 2$ est verticale.
- id: pente
  kind: method
  title: Déterminer une équation réduite
  keywords: [calculer le coefficient directeur, calculer la pente]
  body: |
    **Propriété.** Si $x_A \ne x_B$, la pente de la droite $(AB)$ est :
    $$m = \frac{y_B - y_A}{x_B - x_A}$$
    En effet, en soustrayant $y_A = mx_A + p$ de $y_B = mx_B + p$, on obtient $y_B - y_A = m(x_B - x_A)$. De même, une droite dirigée par $(r ; s)$, avec $r \ne 0$, a pour pente $\frac{s}{r}$.
    Cherchons l'équation réduite de la droite passant par $A(1 ; 4)$ et $B(5 ; 1)$.
  figure: pente
  steps:
    - |
      Compare les abscisses. Si elles étaient égales, l'équation serait $x = x_A$. Ici elles diffèrent : on cherche $y = mx + p$.
    - |
      Calcule la pente, si elle n'est pas donnée.
      $$m = \frac{1 - 4}{5 - 1} = -\frac{3}{4}$$
    - |
      Écris que $A$ est sur la droite : $4 = -\frac{3}{4} \times 1 + p$, donc $p = \frac{19}{4}$.
    - |
      Conclus : « $(AB)$ a pour équation réduite $y = -\frac{3}{4}x + \frac{19}{4}$. »
  mood: warning
  tutor: |
    Les $y$ vont en haut de la fraction. Pense à une route : sa pente est le dénivelé divisé par l'avancée. Dans l'autre sens, une route presque plate aurait une pente énorme !
- id: tracer
  kind: method
  title: Tracer une droite
  body: |
    Traçons la droite $d$ d'équation $2x - 3y + 4 = 0$. Il suffit d'en connaître deux points.
  figure: tracer
  steps:
    - |
      Choisis une valeur de $x$ et calcule $y$. Pour $x = 1$, on obtient $6 - 3y = 0$, donc $y = 2$. Place $A(1 ; 2)$.
    - |
      Recommence avec une autre valeur, ou reporte depuis $A$ le vecteur directeur $(-b ; a)$, ici $\vec{u}(3 ; 2)$. Tu obtiens $B(4 ; 4)$.
    - |
      Trace $(AB)$ et contrôle avec un troisième point : $(-2 ; 0)$ vérifie bien l'équation.
    - |
      Avec une équation réduite $y = mx + p$, pars plutôt du point $(0 ; p)$ et reporte le vecteur $(1 ; m)$, ou l'un de ses multiples.
  tutor: |
    Avec $x = 0$, je trouve $y = \frac{4}{3}$ : pénible à placer. Tu as le droit d'essayer plusieurs valeurs, jusqu'à tomber sur un nœud du quadrillage.
- id: alignement
  kind: example
  title: Décider si des points sont alignés
  body: |
    On donne $E(-2 ; -5)$, $F(1 ; 4)$, $G(10 ; 31)$ et $H(-6 ; -16)$. Les points $G$ et $H$ sont-ils alignés avec $E$ et $F$ ?
  steps:
    - |
      La pente de $(EF)$ est $\frac{4 - (-5)}{1 - (-2)} = 3$. Avec $F$, on a $4 = 3 \times 1 + p$, donc $p = 1$. La droite a pour équation $y = 3x + 1$.
    - |
      Pour $G$ : $3 \times 10 + 1 = 31$, ce qui est bien son ordonnée. Donc $E$, $F$ et $G$ sont alignés.
    - |
      Pour $H$ : $3 \times (-6) + 1 = -17$, et non $-16$. Donc $E$, $F$ et $H$ ne sont pas alignés.
  tutor: |
    Une équation de droite fonctionne comme un portique : chaque point présente ses coordonnées. Si l'égalité est vraie, il passe. Pratique quand il y a plusieurs points à tester.
- id: paralleles
  kind: definition
  title: Droites parallèles ou sécantes
  keywords: [position relative, droites confondues]
  body: |
    **Propriétés admises.** Deux droites sont **parallèles** si et seulement si leurs vecteurs directeurs sont colinéaires. Sinon, elles sont **sécantes**.
    - Les droites $y = mx + p$ et $y = m'x + p'$ sont parallèles si et seulement si $m = m'$.
    - Les droites $ax + by + c = 0$ et $a'x + b'y + c' = 0$ sont parallèles si et seulement si $ab' - a'b = 0$.
    Deux droites parallèles sont **confondues** si elles ont un point commun, et **strictement parallèles** sinon.
    **Exemple.** La droite $8x - 2y + 6 = 0$ s'écrit $y = 4x + 3$. Elle a la pente de $y = 4x - 1$, mais pas son ordonnée à l'origine : elles sont strictement parallèles. Elle est parallèle à $kx + y = 0$ lorsque $8 \times 1 - k \times (-2) = 0$, soit $k = -4$.
    Le **système** formé par les équations de deux droites a donc un seul couple solution (sécantes), aucun (strictement parallèles) ou une infinité (confondues).
  figure: positions
  mood: thinking
  tutor: |
    Deux droites qui ne se coupent pas sur ta feuille peuvent se couper très loin. Avec des pentes de 0,33 et de $\frac{1}{3}$, cela finit par arriver. Seul le calcul tranche.
- id: intersection
  kind: method
  title: Calculer une intersection par substitution
  keywords: [système d'équations, point d'intersection]
  body: |
    Le point d'intersection de deux droites sécantes est celui dont les coordonnées vérifient **les deux équations à la fois**.
    Cherchons celui de $d : y = 2x - 3$ et $d' : x + 2y - 9 = 0$.
  figure: intersection
  steps:
    - |
      Vérifie qu'elles sont sécantes : leurs pentes, 2 et $-\frac{1}{2}$, sont différentes.
    - |
      Isole une inconnue dans une équation, puis remplace-la dans l'autre. Ici, $y$ est déjà isolé.
      $$x + 2(2x - 3) - 9 = 0$$
    - |
      Résous : $5x - 15 = 0$, donc $x = 3$.
    - |
      Calcule l'autre coordonnée : $y = 2 \times 3 - 3 = 3$.
    - |
      Vérifie dans l'équation de $d'$ et conclus : « Les droites se coupent en $K(3 ; 3)$. »
    - |
      L'axe des abscisses est la droite $y = 0$. Pour savoir où $d'$ le coupe, remplace $y$ par 0 : tu trouves le point $(9 ; 0)$.
    - |
      **Sans repère dans l'énoncé**, choisis le tien. Dans un rectangle $ABCD$ de 6 sur 3, pose $A(0 ; 0)$, $B(6 ; 0)$ et $D(0 ; 3)$. Alors $(BD)$ a pour équation $y = -0,5x + 3$. Elle coupe en $(2 ; 2)$ la droite $y = x$, qui joint $A$ au milieu de $[DC]$.
  tutor: |
    Quand tu remplaces $y$, emballe son expression dans des parenthèses. Et ne t'arrête pas à $x$ : un point a deux coordonnées.
- id: combinaison
  kind: example
  title: Résoudre un système par combinaison
  keywords: [deux équations à deux inconnues, élimination]
  body: |
    Au foyer du lycée, 2 jus et 3 crêpes coûtent 9 €, tandis que 5 jus et 2 crêpes coûtent 11,50 €. Quel est le prix de chaque produit ?
  steps:
    - |
      On note $x$ le prix d'un jus et $y$ celui d'une crêpe, en euros. On cherche l'intersection de deux droites :
      $$\begin{cases} 2x + 3y = 9 \\ 5x + 2y = 11,5 \end{cases}$$
      Elles sont sécantes, car $2 \times 2 - 5 \times 3 \ne 0$.
    - |
      On multiplie la première équation par 2 et la seconde par 3, pour avoir autant de $y$ dans chacune.
      $$\begin{cases} 4x + 6y = 18 \\ 15x + 6y = 34,5 \end{cases}$$
    - |
      On soustrait la première de la seconde : $11x = 16,5$, donc $x = 1,5$.
    - |
      On reporte : $3 + 3y = 9$, donc $y = 2$. On vérifie : $5 \times 1,5 + 2 \times 2 = 11,5$. Un jus coûte 1,50 € et une crêpe 2 €.
  tutor: |
    Deux commandes avec le même nombre de crêpes : l'écart de prix ne peut venir que des jus. Choisis cette méthode quand isoler une inconnue ferait apparaître des fractions.
