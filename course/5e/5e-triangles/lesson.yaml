- id: somme
  kind: definition
  title: La somme des angles, démontrée
  keywords: [180 degrés]
  body: |
    Dans tout triangle, la somme des mesures des trois angles est $180°$.
    **Démonstration.** On trace la parallèle à $(BC)$ passant par $A$.
    - Les angles verts sont alternes-internes entre deux parallèles : ils sont égaux.
    - Les angles orange sont égaux pour la même raison.
    - En $A$, les angles vert, violet et orange forment un angle plat. Leur somme est donc $180°$, comme celle des angles du triangle.
    **Exemple.** Si deux angles d'un triangle mesurent $45°$ et $75°$, le troisième mesure $180° - 45° - 75° = 60°$.
  figure: somme
  tutor: |
    Mesurer cent triangles ne dirait rien du cent unième. Cette preuve n'utilise aucune mesure : elle marche pour tous d'un coup !
- id: calcul-angles
  kind: example
  title: Calculer des angles
  keywords: [triangle isocèle, triangle équilatéral]
  body: |
    Dans un triangle isocèle, les angles à la base sont égaux. Dans un triangle équilatéral, chaque angle mesure $60°$. Dans un triangle rectangle, les deux angles aigus font $90°$ ensemble.
    Le triangle $RST$ est isocèle en $R$ et $\widehat{SRT} = 46°$. Calculons $\widehat{RST}$.
  figure: isocele
  steps:
    - |
      La somme des angles vaut $180°$. Il reste $180° - 46° = 134°$ pour les angles en $S$ et en $T$.
    - |
      Le triangle est isocèle en $R$, donc ces deux angles sont égaux.
    - |
      Ainsi, $\widehat{RST} = 134° \div 2 = 67°$.
    - |
      **Si l'on connaît un angle à la base**, on le retire deux fois. Avec $50°$ à la base, le troisième angle mesure $180° - 2 \times 50° = 80°$.
  tutor: |
    « Isocèle en $R$ » te désigne l'angle solitaire. Les jumeaux sont aux deux autres sommets.
- id: construire
  kind: method
  title: Construire quand il manque une donnée
  keywords: [tracer un triangle, inégalité triangulaire]
  body: |
    On peut construire un triangle avec trois côtés (le plus long doit être plus court que les deux autres réunis), avec deux côtés et l'angle entre eux, ou avec un côté et les angles à ses extrémités.
    Construisons $ABC$ avec $AB = 6$ cm, $\widehat{BAC} = 35°$ et $\widehat{ACB} = 85°$.
  figure: construire
  steps:
    - |
      Fais un croquis : l'angle en $C$ ne touche pas le côté connu.
    - |
      Calcule l'angle en $B$ : $180° - 35° - 85° = 60°$.
    - |
      Trace $[AB]$ puis, du même côté, un angle de $35°$ en $A$ et un angle de $60°$ en $B$.
    - |
      Les deux demi-droites se coupent en $C$. Contrôle l'angle de $85°$.
  mood: thinking
  tutor: |
    Trois angles sans aucune longueur ? Tu obtiens la forme, mais pas la taille : il y a une infinité de triangles possibles.
- id: mediatrices
  kind: diagram
  title: Médiatrices et cercle circonscrit
  body: |
    La **médiatrice** d'un côté est la droite perpendiculaire à ce côté en son milieu. Les trois médiatrices sont **concourantes** : elles passent par un même point.
    Ce point est à égale distance des trois sommets. C'est le centre du **cercle circonscrit**, qui passe par ces sommets.
    - Triangle **rectangle** : le centre est le milieu de l'**hypoténuse**, le côté opposé à l'angle droit.
    - Triangle **isocèle** : il est sur l'axe de symétrie.
    - Triangle **équilatéral** : il est au croisement des trois axes.
    - Triangle avec un angle **obtus** : il est à l'extérieur.
    **Exemple.** Si l'hypoténuse d'un triangle rectangle mesure 9 cm, le rayon est $9 \div 2 = 4,5$ cm. Le centre est donc aussi à 4,5 cm du sommet de l'angle droit.
  figure: circonscrit
  tutor: |
    Un triangle rectangle est un demi-rectangle. Or le centre d'un rectangle est à la même distance de tous ses coins, en plein milieu de la diagonale.
- id: hauteurs
  kind: method
  title: Tracer les hauteurs
  keywords: [orthocentre]
  body: |
    Une **hauteur** est une droite qui passe par un sommet et qui est perpendiculaire à la droite portant le côté opposé.
    Les trois hauteurs sont concourantes en un point appelé **orthocentre**. Dans un triangle rectangle, c'est le sommet de l'angle droit.
    Voici comment tracer la hauteur issue de $A$.
  figure: hauteurs
  steps:
    - |
      Repère le côté opposé, $[BC]$. Prolonge-le si nécessaire.
    - |
      Pose un côté de l'angle droit de l'équerre le long de $(BC)$.
    - |
      Fais-la glisser jusqu'à ce que l'autre côté de l'angle droit passe par $A$.
    - |
      Trace la droite et code l'angle droit. Elle coupe $(BC)$ en $H$, le **pied** de la hauteur.
    - |
      Cet angle droit sert à calculer. Dans le triangle $ABH$, si l'angle en $B$ mesurait $70°$, l'angle en $A$ mesurerait $90° - 70° = 20°$.
  mood: warning
  tutor: |
    Lâche une bille du haut d'une tour penchée : elle tombe à côté de la tour. Une hauteur aussi peut tomber hors du triangle !
- id: aire
  kind: definition
  title: L'aire d'un triangle
  keywords: [surface d'un triangle, base fois hauteur]
  body: |
    On choisit un côté comme **base**, de longueur $b$. La **hauteur associée** $h$ est la distance entre le sommet opposé et le pied de sa hauteur.
    $$\text{Aire} = \frac{b \times h}{2}$$
    Les deux longueurs doivent être dans la même unité. Les trois choix de base donnent la même aire.
    Dans un triangle rectangle, les côtés de l'angle droit servent de base et de hauteur.
    **Exemple.** Avec $b = 9$ cm et $h = 40$ mm, soit 4 cm, l'aire est $9 \times 4 \div 2 = 18$ cm². Pour retrouver la hauteur, on double l'aire, puis on divise par la base : $2 \times 18 \div 9 = 4$ cm.
  figure: aire
  mood: warning
  tutor: |
    Sans le « divisé par 2 », tu calcules tout le rectangle. Regarde : chaque morceau vert a un jumeau blanc. Le triangle n'en occupe que la moitié.
- id: calcul-aire
  kind: example
  title: Choisir les bonnes longueurs
  body: |
    Calculons l'aire du triangle $DEF$.
  figure: calcul-aire
  steps:
    - |
      L'angle droit en $H$ montre que $(DH)$ est la hauteur associée au côté $[EF]$.
    - |
      La base est $EF = 7$ cm et la hauteur est $DH = 4$ cm. La longueur $DE$ ne sert pas.
    - |
      On applique la formule : $\frac{7 \times 4}{2} = 14$.
    - |
      L'aire du triangle $DEF$ est 14 cm².
    - |
      **Une autre base donne la même aire.** Dans un triangle de 14 cm², la hauteur associée à un côté de 5 cm mesure $2 \times 14 \div 5 = 5,6$ cm.
    - |
      **Sur un quadrillage**, si aucun côté ne suit les lignes, on encadre le triangle par un rectangle et on retire les coins. Avec un rectangle de 12 carreaux et trois coins de 2, 3 et 2 carreaux, il reste $12 - 7 = 5$ carreaux.
  tutor: |
    Cherche d'abord le petit carré de l'angle droit : il relie la base à sa hauteur. Et la base s'arrête aux sommets, sans les pointillés.
- id: medianes
  kind: definition
  title: Les médianes partagent l'aire
  body: |
    Une **médiane** est une droite qui passe par un sommet et par le milieu du côté opposé. Pour la tracer, on place ce milieu, puis on le relie au sommet. Les trois médianes sont concourantes.
    Une médiane partage le triangle en **deux triangles de même aire**.
    **Démonstration.** Les triangles $ABM$ et $AMC$ ont des bases égales, car $BM = MC$. Ils ont la même hauteur associée, $AH$. La formule donne donc la même aire.
    Par exemple, si l'aire de $ABC$ est 28 cm², celle de $ABM$ est 14 cm². Une médiane de $ABM$ le partagerait à son tour en deux triangles de 7 cm².
  figure: mediane
  tutor: |
    Un sandwich triangulaire à partager à deux ? Coupe de la pointe au milieu du côté d'en face. Les formes diffèrent, mais personne n'est volé.
- id: distinguer
  kind: diagram
  title: Quatre droites à ne pas confondre
  keywords: [droites remarquables, bissectrice]
  body: |
    Pour reconnaître une droite, lis le **codage** de la figure.
    - **Hauteur** : un sommet et un angle droit.
    - **Médiane** : un sommet et un milieu.
    - **Médiatrice** : un milieu et un angle droit.
    - **Bissectrice** : un angle partagé en deux angles égaux.
    Dans un triangle isocèle, l'axe de symétrie joue ces quatre rôles à la fois.
  figure: quatre-droites
  mood: warning
  tutor: |
    Médiane et médiatrice commencent pareil, car elles passent toutes deux par un milieu. Mais la médiane vise le sommet, et la médiatrice réclame l'équerre.
