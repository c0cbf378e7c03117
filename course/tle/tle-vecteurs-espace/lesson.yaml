- id: combinaisons
  kind: definition
  title: Vecteurs et combinaisons linéaires
  keywords: [relation de Chasles]
  body: |
    Comme dans le plan, le vecteur $\vec{AB}$ est associé à la translation qui transforme $A$ en $B$. On a $\vec{AB} = \vec{DC}$ si et seulement si $ABCD$ est un parallélogramme, éventuellement aplati.
    On admet que la somme, le produit par un réel et la **relation de Chasles** s'étendent à l'espace :
    $$\vec{AB} + \vec{BC} = \vec{AC}$$
    Une **combinaison linéaire** des vecteurs $\vec{u}$, $\vec{v}$ et $\vec{w}$ est un vecteur de la forme $a\vec{u} + b\vec{v} + c\vec{w}$, où $a$, $b$ et $c$ sont des réels. On définit de même une combinaison linéaire de deux vecteurs.
    Dans le cube ci-dessous, $\vec{BC} = \vec{AD}$ et $\vec{CG} = \vec{AE}$, donc :
    $$\vec{AG} = \vec{AB} + \vec{AD} + \vec{AE}$$
  figure: chemin
  tutor: |
    Pense à un drone qui a trois commandes : à droite, au fond, vers le haut. Les coefficients disent combien il utilise chacune. Un coefficient négatif, c'est la marche arrière.
- id: decomposer
  kind: method
  title: Décomposer un vecteur sur une figure
  body: |
    Dans le cube $ABCDEFGH$, $I$ est le milieu de $[AE]$ et $K$ le centre de la face $BCGF$. On veut écrire $\vec{IK}$ comme combinaison linéaire de $\vec{AB}$, $\vec{AD}$ et $\vec{AE}$.
  figure: milieu-centre
  steps:
    - |
      Choisis un chemin et écris la relation de Chasles.
      $$\vec{IK} = \vec{IA} + \vec{AB} + \vec{BK}$$
    - |
      Remplace chaque morceau à l'aide des vecteurs demandés : $\vec{IA} = -\frac{1}{2}\vec{AE}$ et $\vec{BK} = \frac{1}{2}\vec{BG}$, avec $\vec{BG} = \vec{AD} + \vec{AE}$.
    - |
      Regroupe les termes. Ici, ceux en $\vec{AE}$ s'annulent.
      $$\vec{IK} = \vec{AB} + \frac{1}{2}\vec{AD}$$
  tutor: |
    Tous les chemins mènent au même résultat. Prends donc celui qui suit les arêtes, puis contrôle : $I$ et $K$ sont à la même hauteur, il est normal que $\vec{AE}$ disparaisse.
- id: droites
  kind: definition
  title: Colinéarité et droites
  keywords: [points alignés, vecteurs colinéaires, vecteur directeur]
  body: |
    Deux vecteurs sont **colinéaires** lorsque l'un est le produit de l'autre par un réel. Le vecteur nul est colinéaire à tout vecteur.
    La droite passant par $A$, de **vecteur directeur** $\vec{u}$ non nul, est l'ensemble des points $M$ pour lesquels il existe un réel $t$ tel que :
    $$\vec{AM} = t\vec{u}$$
    On admet, comme dans le plan, les deux critères suivants.
    - Trois points $A$, $B$ et $C$ sont **alignés** si et seulement si $\vec{AB}$ et $\vec{AC}$ sont colinéaires.
    - Deux droites sont **parallèles** si et seulement si leurs vecteurs directeurs sont colinéaires.
    Par exemple, si $\vec{AB} = \vec{u} - 2\vec{v}$ et $\vec{AC} = -3\vec{u} + 6\vec{v}$, alors $\vec{AC} = -3\vec{AB}$ : les trois points sont alignés.
    Avec des coordonnées, définies plus loin, on cherche le coefficient sur une ligne connue. Pour que $\vec{AM}(8 ; y ; z)$ soit colinéaire à $\vec{u}(2 ; -1 ; 5)$, il faut $t = 4$, donc $y = -4$ et $z = 20$.
  tutor: |
    Le point dit où passe la droite, le vecteur dit comment elle est inclinée. Tu peux doubler ce vecteur ou le retourner : la droite ne bouge pas.
- id: plans
  kind: definition
  title: Plans et vecteurs coplanaires
  keywords: [coplanarité]
  body: |
    Soit $\vec{u}$ et $\vec{v}$ deux vecteurs **non colinéaires**. Le plan passant par $A$ et **dirigé** par $\vec{u}$ et $\vec{v}$ est l'ensemble des points $M$ pour lesquels il existe deux réels $a$ et $b$ tels que :
    $$\vec{AM} = a\vec{u} + b\vec{v}$$
    Trois points non alignés $A$, $B$ et $C$ définissent donc un plan, noté $(ABC)$, dirigé par $\vec{AB}$ et $\vec{AC}$.
    Des points sont **coplanaires** s'ils sont dans un même plan. Trois vecteurs sont **coplanaires** si, tracés à partir d'un même point, ils tiennent dans un même plan.
    **Propriété (admise).** Lorsque $\vec{u}$ et $\vec{v}$ ne sont pas colinéaires, $\vec{u}$, $\vec{v}$ et $\vec{w}$ sont coplanaires si et seulement si $\vec{w}$ est une combinaison linéaire de $\vec{u}$ et $\vec{v}$.
  figure: plan
  mood: thinking
  tutor: |
    Un tabouret à trois pieds n'est jamais bancal : trois points sont toujours dans un même plan. La question ne se pose qu'à partir du quatrième.
- id: bases
  kind: definition
  title: Bases, repères et coordonnées
  keywords: [coordonnées d'un vecteur, milieu]
  body: |
    Trois vecteurs **non coplanaires** $\vec{i}$, $\vec{j}$ et $\vec{k}$ forment une **base** de l'espace. On admet que tout vecteur s'écrit alors de façon **unique** $x\vec{i} + y\vec{j} + z\vec{k}$ : les réels $x$, $y$ et $z$ sont ses coordonnées.
    Avec une origine $O$, on obtient un **repère**. Les coordonnées de $M$ sont celles de $\vec{OM}$ : abscisse, ordonnée et **cote**.
    $$\vec{AB}\coord{x_B - x_A}{y_B - y_A}{z_B - z_A}$$
    Les combinaisons linéaires se calculent coordonnée par coordonnée. Les coordonnées du milieu de $[AB]$ sont les moyennes de celles de $A$ et de $B$.
    **Exemple.** Avec $M(1 ; 4 ; 0)$, $N(3 ; 1 ; 5)$ et $P(6 ; 2 ; 2)$, on a $\vec{MN}(2 ; -3 ; 5)$ et $\vec{NP}(3 ; 1 ; -3)$. Le vecteur $2\vec{MN} - \vec{NP}$ a pour coordonnées $(1 ; -7 ; 13)$. Et $MNPQ$ est un parallélogramme lorsque $\vec{MQ} = \vec{NP}$, soit pour $Q(4 ; 5 ; -3)$.
    Dans le repère $(A ; \vec{AB}, \vec{AD}, \vec{AE})$ du cube, on a $C(1 ; 1 ; 0)$, $H(0 ; 1 ; 1)$ et $G(1 ; 1 ; 1)$.
  figure: cube
  mood: warning
  tutor: |
    « Deux à deux non colinéaires » ne suffit pas pour une base. Regarde $\vec{AB}$, $\vec{AD}$ et $\vec{AC}$ : trois directions différentes, mais aucune ne décolle du sol.
- id: coplanarite
  kind: method
  title: Prouver que quatre points sont coplanaires
  body: |
    Dans un repère, on donne $A(1 ; 0 ; 2)$, $B(2 ; 1 ; 1)$, $C(1 ; 2 ; 3)$ et $D(4 ; 1 ; -2)$. Sont-ils coplanaires ?
  steps:
    - |
      Calcule trois vecteurs de même origine : $\vec{AB}\coord{1}{1}{-1}$, $\vec{AC}\coord{0}{2}{1}$ et $\vec{AD}\coord{3}{1}{-4}$.
    - |
      Vérifie que deux d'entre eux ne sont pas colinéaires. Les coordonnées de $\vec{AB}$ et de $\vec{AC}$ ne sont pas proportionnelles : le plan $(ABC)$ existe.
    - |
      Traduis $\vec{AD} = a\vec{AB} + b\vec{AC}$ par un système.
      $$\begin{cases} a = 3 \\ a + 2b = 1 \\ -a + b = -4 \end{cases}$$
    - |
      Résous avec deux équations : $a = 3$ et $b = -1$. **Teste la troisième** : $-3 - 1 = -4$, elle est vérifiée.
    - |
      Conclus : « $\vec{AD} = 3\vec{AB} - \vec{AC}$, donc $A$, $B$, $C$ et $D$ sont coplanaires. » Si le test avait échoué, ils ne le seraient pas.
    - |
      Si une coordonnée est inconnue, la troisième équation la fournit. Pour $E(3 ; 4 ; h)$, les deux premières donnent $a = 2$ et $b = 1$. Le point $E$ est dans le plan lorsque $h - 2 = -a + b$, soit $h = 1$.
  tutor: |
    Deux équations proposent des candidats, la troisième rend le verdict. Sans elle, tu n'as encore rien prouvé.
- id: changer-base
  kind: example
  title: Décomposer un vecteur dans une nouvelle base
  body: |
    Dans une base de l'espace, on donne $\vec{u}\coord{1}{1}{0}$, $\vec{v}\coord{0}{1}{1}$, $\vec{w}\coord{1}{0}{1}$ et $\vec{t}\coord{5}{1}{2}$. Montrer que $(\vec{u}, \vec{v}, \vec{w})$ est une base, puis y décomposer $\vec{t}$.
  steps:
    - |
      Les vecteurs $\vec{u}$ et $\vec{v}$ ne sont pas colinéaires. L'égalité $\vec{w} = a\vec{u} + b\vec{v}$ imposerait $a = 1$, $a + b = 0$ et $b = 1$, ce qui est impossible. Les trois vecteurs ne sont pas coplanaires : ils forment une base.
    - |
      L'égalité $\vec{t} = a\vec{u} + b\vec{v} + c\vec{w}$ équivaut à :
      $$\begin{cases} a + c = 5 \\ a + b = 1 \\ b + c = 2 \end{cases}$$
    - |
      On reporte $c = 5 - a$ et $b = 1 - a$ dans la dernière ligne : $6 - 2a = 2$. Donc $a = 2$, $b = -1$ et $c = 3$.
    - |
      Finalement, $\vec{t} = 2\vec{u} - \vec{v} + 3\vec{w}$.
  tutor: |
    Le vecteur $\vec{t}$ n'a pas changé : tu le décris seulement avec d'autres briques. Recalcule $2\vec{u} - \vec{v} + 3\vec{w}$ pour t'en assurer, c'est l'affaire de dix secondes.
- id: deux-droites
  kind: diagram
  title: Positions relatives de deux droites
  keywords: [droites non coplanaires, droites sécantes]
  body: |
    On admet que deux droites de l'espace sont dans l'un de ces trois cas.
    | Position | Vecteurs directeurs | Points communs |
    | Parallèles | colinéaires | aucun, ou tous |
    | Sécantes | non colinéaires | un seul |
    | Non coplanaires | non colinéaires | aucun |
    Deux droites parallèles ou sécantes sont **coplanaires** : un même plan les contient. Ainsi, $(AB)$ et $(CD)$ sont coplanaires si et seulement si les quatre points $A$, $B$, $C$ et $D$ le sont.
    **Exemple.** Dans un cube $ABCDEFGH$, le point $F$ n'est pas dans le plan $(BCD)$. Les points $B$, $F$, $D$ et $C$ ne sont donc pas coplanaires, et les droites $(BF)$ et $(DC)$ non plus.
  figure: deux-droites
  mood: warning
  tutor: |
    Une route et le pont qui l'enjambe ne se rencontrent pas, sans être parallèles. Et méfie-toi du dessin : $(BF)$ et $(DC)$ s'y croisent, alors que l'une est devant et l'autre au fond.
- id: droites-plans
  kind: diagram
  title: Une droite et un plan, deux plans
  keywords: [théorème du toit, position relative, plans parallèles, section d'un cube]
  body: |
    Les propriétés de cette section sont admises. Soit $d$ une droite de vecteur directeur $\vec{w}$ et $P$ un plan dirigé par $\vec{u}$ et $\vec{v}$.
    - Si $\vec{u}$, $\vec{v}$ et $\vec{w}$ sont coplanaires, $d$ est **parallèle** à $P$ : elle y est incluse, ou bien elle n'a aucun point commun avec lui (elle lui est strictement parallèle).
    - Sinon, $d$ et $P$ sont **sécants** en un point.
    Deux plans sont **parallèles** si et seulement si deux vecteurs non colinéaires de l'un dirigent aussi l'autre. Sinon, ils sont **sécants** et leur intersection est une **droite**.
    Deux propriétés servent à construire des sections.
    - Un plan qui coupe deux plans parallèles les coupe suivant deux droites parallèles.
    - **Théorème du toit.** Si deux plans sécants contiennent respectivement deux droites parallèles, leur intersection est parallèle à ces droites.
    **Exemples**, dans un cube $ABCDEFGH$. Les plans distincts $(BDH)$ et $(ABC)$ contiennent tous deux $B$ et $D$ : ils se coupent suivant $(BD)$. Les plans $(EAD)$ et $(EBC)$ contiennent les parallèles $(AD)$ et $(BC)$ : ils se coupent suivant la parallèle à $(AD)$ passant par $E$, qui est $(EH)$.
  figure: droite-plan
  tutor: |
    Un plan n'a pas de bord. Deux plans ne peuvent donc pas se toucher en un seul point : dès qu'ils en partagent un, ils partagent au moins une droite, comme deux pages d'un livre.
- id: parallele-plan
  kind: example
  title: Montrer qu'une droite est parallèle à un plan
  body: |
    Dans le cube $ABCDEFGH$, $I$ et $J$ sont les milieux de $[AD]$ et de $[DH]$. Quelle est la position de la droite $(IJ)$ par rapport au plan $(BEG)$ ?
  figure: plan-beg
  steps:
    - |
      Dans le repère $(A ; \vec{AB}, \vec{AD}, \vec{AE})$, on a $I(0 ; 0,5 ; 0)$ et $J(0 ; 1 ; 0,5)$, d'où $\vec{IJ}\coord{0}{0,5}{0,5}$.
    - |
      Le plan est dirigé par $\vec{BE}\coord{-1}{0}{1}$ et $\vec{BG}\coord{0}{1}{1}$. Comme $\vec{IJ} = 0\vec{BE} + 0,5\vec{BG}$, la droite est parallèle au plan.
    - |
      Y est-elle incluse ? L'égalité $\vec{BI} = a\vec{BE} + b\vec{BG}$ imposerait $-a = -1$, $b = 0,5$ et $a + b = 0$, ce qui est impossible. Donc $I$ n'est pas dans le plan.
    - |
      La droite $(IJ)$ est strictement parallèle au plan $(BEG)$.
  mood: thinking
  tutor: |
    Pose toujours les deux questions dans cet ordre. La direction d'abord : parallèle ou non ? Un point ensuite : dedans ou dehors ?
