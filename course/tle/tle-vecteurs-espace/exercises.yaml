- id: sommes-cube
  stars: 1
  statement: |
    Dans le cube $ABCDEFGH$, écris chaque vecteur à l'aide de deux sommets.
    a. $\vec{AB} + \vec{DH}$
    b. $\vec{EF} + \vec{AD} + \vec{GC}$
    c. $\vec{AH} - \vec{BC}$
  figure: cube
  hint: |
    Remplace un vecteur par un vecteur égal qui commence là où le précédent se termine.
  let:
    - A = (0 ; 0 ; 0)
    - B = (1 ; 0 ; 0)
    - C = (1 ; 1 ; 0)
    - D = (0 ; 1 ; 0)
    - E = (0 ; 0 ; 1)
    - F = (1 ; 0 ; 1)
    - G = (1 ; 1 ; 1)
    - H = (0 ; 1 ; 1)
  parts:
    a:
      section: combinaisons
      right: $\vec{AF}$
      check: \vec{AB} + \vec{DH}
      wrong:
        $\vec{AH}$: Tu as gardé les lettres extrêmes, mais les vecteurs ne sont pas bout à bout.
        $\vec{EB}$: Le vecteur $\vec{DH}$ monte.
        $\vec{AG}$: Il faudrait un troisième déplacement, vers le fond.
      nudge: Quel vecteur égal à $\vec{DH}$ part de $B$ ?
    b:
      right: $\vec{EC}$
      check: \vec{EF} + \vec{AD} + \vec{GC}
      wrong:
        $\vec{AG}$: Le vecteur $\vec{GC}$ descend.
        $\vec{EG}$: Il manque le dernier déplacement.
        $\vec{HB}$: Tu as parcouru $\vec{AD}$ à l'envers.
      nudge: Pars de $E$ et suis les trois déplacements le long des arêtes.
    c:
      right: $\vec{AE}$
      check: \vec{AH} - \vec{BC}
      wrong:
        $\vec{EA}$: C'est $\vec{BC} - \vec{AH}$.
        $\vec{BH}$: Tu as retiré $\vec{AB}$ au lieu de $\vec{BC}$.
        $\vec{AB}$: Dans $\vec{AH} + \vec{CB}$, les vecteurs ne sont pas bout à bout.
      nudge: "Soustraire un vecteur, c'est ajouter son opposé : fais-le partir de $H$."
  solution: |
    a. Comme $\vec{DH} = \vec{BF}$, la somme vaut $\vec{AB} + \vec{BF} = \vec{AF}$.
    b. Comme $\vec{AD} = \vec{FG}$, la somme vaut $\vec{EF} + \vec{FG} + \vec{GC} = \vec{EC}$.
    c. On a $-\vec{BC} = \vec{CB} = \vec{HE}$. La différence vaut donc $\vec{AH} + \vec{HE} = \vec{AE}$.
- id: alignement
  stars: 1
  statement: |
    Dans un repère, on donne $A(2 ; -1 ; 3)$, $B(4 ; 0 ; 0)$, $C(-2 ; -3 ; 9)$ et $D(8 ; 2 ; -5)$. Les points $C$ et $D$ appartiennent-ils à la droite $(AB)$ ?
  hint: |
    Compare $\vec{AC}$ puis $\vec{AD}$ à $\vec{AB}$, sur les trois coordonnées.
  parts:
    q1:
      section: droites
      ask: $C$ est-il sur $(AB)$ ?
      right: Oui
      wrong:
        Non: Le coefficient de colinéarité peut être négatif.
      nudge: Cherche un réel $k$ tel que $\vec{AC} = k\vec{AB}$.
    q2:
      ask: $D$ est-il sur $(AB)$ ?
      right: Non
      wrong:
        Oui: Deux coordonnées sont proportionnelles, mais as-tu vérifié la cote ?
      nudge: Un même coefficient doit convenir aux trois coordonnées de $\vec{AD}$.
  solution: |
    On calcule $\vec{AB}\coord{2}{1}{-3}$, $\vec{AC}\coord{-4}{-2}{6}$ et $\vec{AD}\coord{6}{3}{-8}$.
    On a $\vec{AC} = -2\vec{AB}$, donc $C$ appartient à $(AB)$.
    Pour $\vec{AD}$, les deux premières coordonnées imposent le coefficient $3$, mais $3 \times (-3) \ne -8$. Les vecteurs ne sont pas colinéaires : $D$ n'appartient pas à $(AB)$.
- id: positions-cube
  stars: 1
  statement: |
    Dans le cube $ABCDEFGH$, donne en justifiant la position relative :
    a. des droites $(EH)$ et $(BC)$ ;
    b. des droites $(AE)$ et $(BC)$ ;
    c. des plans $(ABG)$ et $(EFG)$.
  figure: cube
  hint: |
    Pour deux droites, cherche s'il existe un plan qui les contient. Pour deux plans, cherche des points communs.
  parts:
    a1:
      section: deux-droites
      ask: La position
      right: Parallèles
      wrong:
        Non coplanaires: Un plan commun n'est pas forcément une face.
        Sécantes: Elles sont dans deux faces opposées.
      nudge: Compare les directions de ces deux arêtes.
    a2:
      ask: La justification
      criteria: 'On a $\vec{EH} = \vec{AD} = \vec{BC}$ : les droites ont un même vecteur directeur.'
      nudge: Passe par une troisième arête, qui partage une face avec chacune.
    b1:
      ask: La position
      right: Non coplanaires
      wrong:
        Parallèles: L'une est verticale, l'autre horizontale.
        Sécantes: $(AE)$ ne touche la face du bas qu'en $A$.
      nudge: Ont-elles la même direction ? Un point commun ?
    b2:
      ask: La justification
      criteria: Le seul plan qui contient $A$, $B$ et $C$ ne contient pas $E$. On peut aussi montrer qu'elles ne sont ni parallèles ni sécantes.
      nudge: Quel plan trois de ces quatre sommets imposent-ils ?
    c1:
      section: droites-plans
      ask: La position
      right: Sécants suivant $(GH)$
      wrong:
        Sécants suivant $(FG)$: Le point $F$ n'est pas dans $(ABG)$.
        Sécants au seul point $G$: Deux plans sécants ont toute une droite en commun.
        Strictement parallèles: Ils contiennent tous deux $G$.
      nudge: Complète le triangle $ABG$ en un rectangle du cube.
    c2:
      ask: La justification
      criteria:
        - Comme $\vec{GH} = -\vec{AB}$, le point $H$ est dans $(ABG)$.
        - Les plans sont distincts et contiennent tous deux $G$ et $H$.
      nudge: Il te faut deux points communs, et un point qui distingue les plans.
  solution: |
    a. On a $\vec{EH} = \vec{AD} = \vec{BC}$ : les droites sont parallèles.
    b. Le seul plan qui contient $A$, $B$ et $C$ est celui de la face du bas. Il ne contient pas $E$ : les droites ne sont pas coplanaires.
    c. Comme $\vec{GH} = -\vec{AB}$, le point $H$ est dans le plan $(ABG)$. Les deux plans contiennent $G$ et $H$, et ils sont distincts car $A$ n'est pas dans $(EFG)$. Ils sont sécants suivant la droite $(GH)$.
- id: milieux-tetraedre
  stars: 2
  statement: |
    Dans un tétraèdre $ABCD$, $I$ est le milieu de $[AB]$ et $J$ celui de $[CD]$.
    a. Démontre que $2\vec{IJ} = \vec{AD} + \vec{BC}$.
    b. Que peut-on en déduire pour les vecteurs $\vec{IJ}$, $\vec{AD}$ et $\vec{BC}$ ? Les droites $(AD)$ et $(BC)$ sont-elles coplanaires ?
  figure: tetraedre
  hint: |
    Décompose $\vec{IJ}$ de deux façons, par $A$ et $D$ puis par $B$ et $C$, et additionne.
  parts:
    a:
      section: decomposer
      criteria:
        - On écrit $\vec{IJ} = \vec{IA} + \vec{AD} + \vec{DJ}$ et $\vec{IJ} = \vec{IB} + \vec{BC} + \vec{CJ}$.
        - Les milieux donnent $\vec{IA} + \vec{IB} = \vec{0}$ et $\vec{DJ} + \vec{CJ} = \vec{0}$ ; on additionne.
      nudge: Trouve un chemin de $I$ à $J$ qui emprunte $[AD]$, et un autre qui emprunte $[BC]$.
    b1:
      section: coplanarite
      ask: Les trois vecteurs
      right: Ils sont coplanaires
      wrong:
        Ils sont colinéaires: Une somme de deux vecteurs n'a pas forcément leur direction.
        Ils forment une base: Dans une base, aucun vecteur n'est une combinaison des deux autres.
      nudge: Isole $\vec{IJ}$ dans l'égalité de la question a.
    b2:
      section: deux-droites
      ask: $(AD)$ et $(BC)$ sont-elles coplanaires ?
      right: Non
      wrong:
        Oui: Tu as étendu aux droites ce qui vaut pour les vecteurs. Le tétraèdre serait aplati.
      nudge: Quels sommets un plan contenant ces deux droites contiendrait-il ?
  solution: |
    a. D'après la relation de Chasles :
    $$\vec{IJ} = \vec{IA} + \vec{AD} + \vec{DJ}$$
    $$\vec{IJ} = \vec{IB} + \vec{BC} + \vec{CJ}$$
    Or $\vec{IA} + \vec{IB} = \vec{0}$ et $\vec{DJ} + \vec{CJ} = \vec{0}$, car $I$ et $J$ sont des milieux. En additionnant, $2\vec{IJ} = \vec{AD} + \vec{BC}$.
    b. Le vecteur $\vec{IJ}$ est une combinaison linéaire de $\vec{AD}$ et $\vec{BC}$ : les trois vecteurs sont coplanaires.
    Pourtant, $(AD)$ et $(BC)$ ne sont pas coplanaires, car les quatre sommets d'un tétraèdre ne le sont pas. Un vecteur peut être tracé depuis n'importe quel point ; une droite a une position fixe.
- id: panneau
  stars: 2
  statement: |
    Dans un repère, un panneau solaire plan repose sur trois supports $A(0 ; 0 ; 1)$, $B(4 ; 1 ; 2)$ et $C(1 ; 3 ; 4)$. On ajoute un quatrième support $D(7 ; -1 ; h)$.
    a. Justifie que $A$, $B$ et $C$ définissent un plan.
    b. Pour quelle valeur de $h$ le point $D$ est-il dans ce plan ?
  hint: |
    Écris $\vec{AD} = a\vec{AB} + b\vec{AC}$. Les deux premières coordonnées suffisent à trouver $a$ et $b$.
  parts:
    a:
      section: plans
      criteria:
        - $\vec{AB}(4 ; 1 ; 1)$ et $\vec{AC}(1 ; 3 ; 3)$ ne sont pas colinéaires.
        - Les trois points ne sont donc pas alignés.
      nudge: Dans quel cas trois points ne définissent-ils pas un plan ?
    b:
      section: coplanarite
      expected: 0
      check:
        python: print(next(1 + a + 3*b for a in range(-9, 9) for b in range(-9, 9) if (4*a + b, a + 3*b) == (7, -1)))
      nudge: Décompose $\vec{AD}$ grâce aux abscisses et aux ordonnées, puis compare les cotes.
      wrong:
        -1: C'est la cote de $\vec{AD}$, qui vaut $h - 1$.
  solution: |
    a. Les vecteurs $\vec{AB}\coord{4}{1}{1}$ et $\vec{AC}\coord{1}{3}{3}$ n'ont pas des coordonnées proportionnelles. Les points ne sont pas alignés : ils définissent un plan.
    b. Le point $D$ est dans $(ABC)$ si et seulement s'il existe $a$ et $b$ tels que :
    $$\begin{cases} 4a + b = 7 \\ a + 3b = -1 \\ a + 3b = h - 1 \end{cases}$$
    Les deux premières lignes donnent $a = 2$ et $b = -1$. La troisième devient $-1 = h - 1$, soit $h = 0$.
- id: base-ou-non
  stars: 2
  statement: |
    Dans une base, on donne $\vec{u}\coord{1}{0}{2}$, $\vec{v}\coord{0}{1}{-1}$, $\vec{w}\coord{2}{3}{1}$ et $\vec{s}\coord{1}{1}{2}$.
    a. Le triplet $(\vec{u}, \vec{v}, \vec{w})$ est-il une base ?
    b. Montre que $(\vec{u}, \vec{v}, \vec{s})$ est une base, puis décompose $\vec{t}\coord{3}{0}{8}$ dans cette base.
  hint: |
    Écris les coordonnées de $a\vec{u} + b\vec{v}$, puis compare-les à celles du troisième vecteur.
  parts:
    a:
      section: bases
      right: Non
      wrong:
        Oui: 'Être deux à deux non colinéaires ne suffit pas : cherche une combinaison.'
      nudge: Peux-tu obtenir $\vec{w}$ à partir de $\vec{u}$ et de $\vec{v}$ ?
    b1:
      ask: C'est une base
      criteria:
        - $\vec{u}$ et $\vec{v}$ ne sont pas colinéaires.
        - '$\vec{s} = a\vec{u} + b\vec{v}$ imposerait $a = b = 1$, donc une cote de 1 au lieu de 2 : les vecteurs ne sont pas coplanaires.'
      nudge: Suppose que $\vec{s}$ est une combinaison des deux autres, et cherche une contradiction.
    b2:
      section: changer-base
      ask: Les coordonnées de $\vec{t}$ dans la base $(\vec{u}, \vec{v}, \vec{s})$
      expected: (1 ; -2 ; 2)
      check:
        test: X_1 + X_3 = 3 \land X_2 + X_3 = 0 \land 2X_1 - X_2 + 2X_3 = 8
      nudge: Écris le système, puis exprime deux coefficients à l'aide de celui de $\vec{s}$.
      wrong:
        (3 ; 0 ; 8): Ce sont ses coordonnées dans la base de départ.
  solution: |
    Les vecteurs $\vec{u}$ et $\vec{v}$ ne sont pas colinéaires, et $a\vec{u} + b\vec{v}$ a pour coordonnées $(a ; b ; 2a - b)$.
    a. Avec $a = 2$ et $b = 3$, on obtient $\vec{w}$. Les trois vecteurs sont coplanaires : ce n'est pas une base.
    b. Pour $\vec{s}$, il faudrait $a = 1$ et $b = 1$, mais alors $2a - b = 1$ et non $2$. Les trois vecteurs ne sont pas coplanaires : ils forment une base.
    L'égalité $\vec{t} = a\vec{u} + b\vec{v} + c\vec{s}$ équivaut à :
    $$\begin{cases} a + c = 3 \\ b + c = 0 \\ 2a - b + 2c = 8 \end{cases}$$
    Avec $a = 3 - c$ et $b = -c$, la dernière ligne donne $6 + c = 8$. Donc $c = 2$, $a = 1$ et $b = -2$.
- id: diagonale
  stars: 3
  statement: |
    Dans le cube $ABCDEFGH$, muni du repère $(A ; \vec{AB}, \vec{AD}, \vec{AE})$, on définit $K$ par $\vec{KB} + \vec{KD} + \vec{KE} = \vec{0}$.
    a. Calcule les coordonnées de $K$ et montre que $A$, $K$ et $G$ sont alignés.
    b. Détermine l'intersection de la droite $(AG)$ et du plan $(BDE)$.
    c. Démontre que les plans $(BDE)$ et $(CFH)$ sont parallèles.
  figure: triangle-bde
  hint: |
    Introduis le point $A$ dans chacun des trois vecteurs. Pour b, recommence avec le point $B$.
  let:
    - A = (0 ; 0 ; 0)
    - B = (1 ; 0 ; 0)
    - C = (1 ; 1 ; 0)
    - D = (0 ; 1 ; 0)
    - E = (0 ; 0 ; 1)
    - F = (1 ; 0 ; 1)
    - G = (1 ; 1 ; 1)
    - H = (0 ; 1 ; 1)
  parts:
    a1:
      section: decomposer
      ask: Les coordonnées de $K$
      expected: (1/3 ; 1/3 ; 1/3)
      check: \frac{1}{3} \times (\vec{AB} + \vec{AD} + \vec{AE})
      nudge: Remplace $\vec{KB}$ par $\vec{KA} + \vec{AB}$, et de même pour les autres.
      wrong:
        (1 ; 1 ; 1): Le vecteur $\vec{KA}$ apparaît trois fois.
    a2:
      section: droites
      ask: L'alignement
      criteria: 'Avec $G(1 ; 1 ; 1)$, on a $\vec{AK} = \frac{1}{3}\vec{AG}$ : ces vecteurs sont colinéaires.'
      nudge: Compare les coordonnées de $\vec{AK}$ et de $\vec{AG}$.
    b:
      section: droites-plans
      right: Le seul point $K$
      wrong:
        L'ensemble vide: La définition de $K$ le place dans le plan $(BDE)$.
        La droite $(AG)$: Le point $A$ n'est pas dans $(BDE)$.
        Le milieu de $[AG]$: Le plan passe plus près de $A$ que de $G$.
      nudge: Essaie d'exprimer $\vec{BK}$ à l'aide de $\vec{BD}$ et $\vec{BE}$.
    c:
      criteria:
        - On a $\vec{BD} = \vec{FH}$ et $\vec{BE} = \vec{CH}$.
        - Les plans sont dirigés par les deux mêmes vecteurs non colinéaires.
      nudge: Cherche dans le triangle $CFH$ des côtés parallèles à ceux de $BDE$.
  solution: |
    a. Par la relation de Chasles, $3\vec{KA} + \vec{AB} + \vec{AD} + \vec{AE} = \vec{0}$. Donc $\vec{AK} = \frac{1}{3}(\vec{AB} + \vec{AD} + \vec{AE})$ : les trois coordonnées de $K$ valent $\frac{1}{3}$.
    Ainsi $\vec{AK} = \frac{1}{3}\vec{AG}$, et les trois points sont alignés.
    b. De même, $3\vec{KB} + \vec{BD} + \vec{BE} = \vec{0}$, donc $\vec{BK} = \frac{1}{3}\vec{BD} + \frac{1}{3}\vec{BE}$ : le point $K$ est dans $(BDE)$.
    La droite $(AG)$ n'est pas incluse dans ce plan, car $A$, $B$, $D$ et $E$ ne sont pas coplanaires. Elle le coupe donc au seul point $K$.
    c. Les vecteurs $\vec{BD}$ et $\vec{FH}$ ont pour coordonnées $(-1 ; 1 ; 0)$ ; $\vec{BE}$ et $\vec{CH}$ ont pour coordonnées $(-1 ; 0 ; 1)$. Les deux plans sont dirigés par les deux mêmes vecteurs non colinéaires : ils sont parallèles.
- id: section-pyramide
  stars: 3
  statement: |
    La base $ABCD$ de la pyramide $SABCD$ est un parallélogramme, et $I$ est le milieu de $[SC]$. On se place dans le repère $(A ; \vec{AB}, \vec{AD}, \vec{AS})$.
    a. Donne les coordonnées de $C$ et de $I$.
    b. Soit $L$ le point tel que $\vec{SL} = \frac{3}{4}\vec{SB}$. Calcule ses coordonnées.
    c. Le plan $(AIL)$ coupe l'arête $[SD]$ en un point $M$. Trouve le réel $k$ tel que $\vec{SM} = k\vec{SD}$.
  figure: pyramide
  hint: |
    Exprime les coordonnées de $M$ en fonction de $k$, puis écris que $\vec{AM}$ est une combinaison linéaire de $\vec{AI}$ et $\vec{AL}$.
  let:
    - A = (0 ; 0 ; 0)
    - B = (1 ; 0 ; 0)
    - D = (0 ; 1 ; 0)
    - S = (0 ; 0 ; 1)
  parts:
    a1:
      section: bases
      ask: Le point $C$
      expected: (1 ; 1 ; 0)
      check: \vec{AB} + \vec{AD}
      nudge: Applique la règle du parallélogramme à la base.
    a2:
      ask: Le point $I$
      expected: (0,5 ; 0,5 ; 0,5)
      check:
        test: 2X_1 = B_1 + D_1 + S_1 \land 2X_2 = B_2 + D_2 + S_2 \land 2X_3 = B_3 + D_3 + S_3
      nudge: Lis les coordonnées de $S$ dans ce repère, puis prends un milieu.
      wrong:
        (0,5 ; 0,5 ; -0,5): Ce sont les coordonnées de $\vec{SI}$.
    b:
      section: decomposer
      expected: (0,75 ; 0 ; 0,25)
      check: \vec{AS} + \frac{3}{4}\vec{SB}
      nudge: Va de l'origine à $L$ en passant par $S$.
      wrong:
        (0,75 ; 0 ; -0,75): "C'est $\\vec{SL}$ : ajoute les coordonnées de $S$."
    c:
      section: coplanarite
      expected: 3/5
      check:
        solve: k - \frac{k}{3} = 1 - k
      nudge: Décompose $\vec{AM}$ à l'aide de $\vec{AI}$ et de $\vec{AL}$. Les deux premières équations donnent les coefficients en fonction de $k$.
      wrong:
        3/4: Rien n'oblige $M$ à partager son arête comme $L$.
        2/5: C'est la cote de $M$, soit $1 - k$.
  solution: |
    a. Comme $\vec{AC} = \vec{AB} + \vec{AD}$, on a $C(1 ; 1 ; 0)$. Avec $S(0 ; 0 ; 1)$, on obtient $I(0,5 ; 0,5 ; 0,5)$.
    b. Le vecteur $\vec{SB}$ a pour coordonnées $(1 ; 0 ; -1)$, d'où $L(0,75 ; 0 ; 0,25)$.
    c. De même, $M(0 ; k ; 1 - k)$. Le plan $(AIL)$ est dirigé par $2\vec{AI}$ et $4\vec{AL}$, non colinéaires, de coordonnées $(1 ; 1 ; 1)$ et $(3 ; 0 ; 1)$. Il contient $M$ si et seulement s'il existe $a$ et $b$ tels que :
    $$\begin{cases} a + 3b = 0 \\ a = k \\ a + b = 1 - k \end{cases}$$
    On a $a = k$ et $b = -\frac{k}{3}$. La dernière ligne donne $\frac{2k}{3} = 1 - k$, soit $k = \frac{3}{5}$.
- id: percer-base
  stars: 3
  statement: |
    Dans un tétraèdre $ABCD$, $M$ est le milieu de $[AB]$ et $\vec{AN} = \frac{3}{4}\vec{AC}$. On utilise le repère $(A ; \vec{AB}, \vec{AC}, \vec{AD})$.
    a. Justifie que les droites $(MN)$ et $(BC)$ sont sécantes.
    b. Montre que leur point commun est le point $P$ tel que $\vec{BP} = \frac{3}{2}\vec{BC}$.
    c. Détermine l'intersection des plans $(MND)$ et $(BCD)$.
    d. Les droites $(MN)$ et $(CD)$ sont-elles sécantes ?
  figure: tetraedre-secante
  hint: |
    Deux droites coplanaires et non parallèles sont sécantes. Pour deux plans distincts, il suffit de trouver deux points communs.
  parts:
    a:
      section: deux-droites
      criteria:
        - Les deux droites sont dans le plan $(ABC)$.
        - $\vec{MN}(-0,5 ; 0,75 ; 0)$ et $\vec{BC}(-1 ; 1 ; 0)$ ne sont pas colinéaires.
      nudge: "Dans l'espace, « non parallèles » ne suffit pas : trouve d'abord une face commune."
    b:
      section: droites
      criteria:
        - Le point $P$ est sur $(BC)$, avec $P(-0,5 ; 1,5 ; 0)$.
        - Comme $\vec{MP} = 2\vec{MN}$, il est aussi sur $(MN)$.
      nudge: Calcule les coordonnées de $P$, puis teste son alignement avec $M$ et $N$.
    c:
      section: droites-plans
      right: La droite $(DP)$
      wrong:
        La droite $(DN)$: Le point $N$ n'est pas dans $(BCD)$.
        La droite $(BC)$: Elle ne rencontre $(MND)$ qu'en un point.
        Le seul point $D$: Deux plans ne se coupent jamais en un seul point.
      nudge: Un point commun se lit dans les noms des plans. Cherches-en un second.
    d:
      section: deux-droites
      right: Non
      wrong:
        Oui: Leurs tracés se croisent, mais $(CD)$ ne rencontre le plan $(ABC)$ qu'en $C$.
      nudge: Les points $M$, $N$, $C$ et $D$ peuvent-ils être coplanaires ?
  solution: |
    a. Les deux droites sont dans le plan $(ABC)$. Les vecteurs $\vec{MN}\coord{-0,5}{0,75}{0}$ et $\vec{BC}\coord{-1}{1}{0}$ ne sont pas colinéaires : elles sont sécantes.
    b. Le point $P$ est sur $(BC)$ et a pour coordonnées $(-0,5 ; 1,5 ; 0)$. Le vecteur $\vec{MP}$ a pour coordonnées $(-1 ; 1,5 ; 0)$, donc $\vec{MP} = 2\vec{MN}$ : $P$ est aussi sur $(MN)$.
    c. Les deux plans sont distincts, car $M$ n'est pas dans $(BCD)$. Ils contiennent $D$ et $P$, donc ils se coupent suivant $(DP)$.
    d. Les points $M$, $N$ et $C$ ne sont pas alignés : le seul plan qui les contient est $(ABC)$, et il ne contient pas $D$. Les droites $(MN)$ et $(CD)$ ne sont pas coplanaires, donc pas sécantes.
