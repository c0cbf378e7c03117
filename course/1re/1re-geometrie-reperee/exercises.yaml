- id: droite-normale
  stars: 1
  statement: |
    Dans un repère orthonormé, la droite $d$ passe par $A(3 ; -2)$ et a pour vecteur normal $\vec{n}\coord{4}{5}$.
    a. Détermine une équation de $d$.
    b. Donne un vecteur directeur de $d$.
  hint: |
    Le vecteur fournit deux coefficients. Le point fournit le troisième.
  parts:
    a:
      section: equation-droite
      expected: 4x + 5y - 2 = 0
      check:
        equation: 4(x - 3) + 5(y + 2) = 0
      nudge: Pars de $ax + by + c = 0$, puis écris que $A$ vérifie l'équation.
      wrong:
        4x + 5y + 2 = 0: Tu as isolé $c$ sans changer le signe. Teste ton équation avec $A$.
    b:
      section: normal-directeur
      expected: (-5 ; 4)
      form: collinear
      check:
        test: 4X_1 + 5X_2 = 0
      nudge: Cherche un vecteur non nul dont le produit scalaire avec $\vec{n}$ est nul.
      wrong:
        (5 ; 4): Après l'échange des coordonnées, il reste un signe à changer.
  solution: |
    a. L'équation est de la forme $4x + 5y + c = 0$. Avec $A$, on obtient $12 - 10 + c = 0$, donc $c = -2$. Une équation de $d$ est $4x + 5y - 2 = 0$.
    b. Le vecteur $\coord{-5}{4}$ dirige $d$ : son produit scalaire avec $\vec{n}$ est $-20 + 20 = 0$.
- id: ecrire-cercle
  stars: 1
  statement: |
    Dans un repère orthonormé, un cercle a pour centre $K(-3 ; 2)$ et pour rayon $5$.
    a. Écris une équation de ce cercle.
    b. Situe $E(1 ; -1)$ et $F(0 ; 5)$ par rapport à lui.
  hint: |
    Compare $KE^2$ et $KF^2$ au carré du rayon.
  parts:
    a:
      section: equation-cercle
      expected: (x + 3)² + (y - 2)² = 25
      check:
        equation: (x - (-3))^2 + (y - 2)^2 = 5^2
      nudge: Traduis $KM^2 = r^2$ avec les coordonnées de $M(x ; y)$.
      wrong:
        (x + 3)² + (y - 2)² = 5: Le second membre est le carré du rayon.
        (x - 3)² + (y + 2)² = 25: On soustrait les coordonnées du centre.
    b1:
      ask: Le point $E$
      right: Sur le cercle
      nudge: Remplace $x$ et $y$ par les coordonnées de $E$ dans le premier membre.
      wrong:
        À l'intérieur: "Vérifie l'écart des abscisses : c'est $1 - (-3)$."
        À l'extérieur: Compare $KE^2$ au carré du rayon, pas au rayon.
    b2:
      ask: Le point $F$
      right: À l'intérieur
      nudge: "Calcule $KF^2$ : dépasse-t-il le second membre de l'équation ?"
      wrong:
        Sur le cercle: Il faudrait que $KF^2$ vaille exactement 25.
        À l'extérieur: C'est à 25, et non à 5, qu'on compare $KF^2$.
  solution: |
    a. Une équation est $(x + 3)^2 + (y - 2)^2 = 25$.
    b. Pour $E$ : $4^2 + (-3)^2 = 25$, donc $E$ est sur le cercle. Pour $F$ : $3^2 + 3^2 = 18$ et $18 < 25$, donc $F$ est à l'intérieur.
- id: perpendiculaires
  stars: 1
  statement: |
    Dans un repère orthonormé, les droites d'équations $6x - 4y + 1 = 0$ et $2x + 3y - 7 = 0$ sont-elles perpendiculaires ?
  hint: |
    Lis un vecteur normal à chacune.
  parts:
    q1:
      section: normal-directeur
      ask: Un vecteur normal à la première droite
      expected: (6 ; -4)
      form: collinear
      check:
        test: 4X_1 + 6X_2 = 0
      nudge: Lis les coefficients de $x$ et de $y$, avec leurs signes.
      wrong:
        (4 ; 6): Ce vecteur dirige la droite.
    q2:
      ask: Sont-elles perpendiculaires ?
      right: Oui
      nudge: Calcule le produit scalaire des deux vecteurs normaux.
      wrong:
        Non: 'Reprends le produit scalaire : celui des ordonnées est négatif.'
  solution: |
    Les vecteurs $\coord{6}{-4}$ et $\coord{2}{3}$ sont normaux à ces droites. Leur produit scalaire vaut $12 - 12 = 0$, donc les droites sont perpendiculaires.
- id: cercle-ou-non
  stars: 2
  statement: |
    Dans un repère orthonormé, détermine l'ensemble des points vérifiant chaque équation.
    a. $x^2 + y^2 - 10x + 4y + 9 = 0$
    b. $x^2 + y^2 + 2x - 6y + 13 = 0$
  hint: |
    Complète les carrés, puis observe le signe du second membre.
  parts:
    a1:
      section: centre-rayon
      ask: L'équation, une fois les carrés complétés
      expected: (x - 5)² + (y + 2)² = 20
      form: canonical
      check:
        equation: x^2 + y^2 - 10x + 4y + 9 = 0
      nudge: Vois $x^2 - 10x$ comme le début d'un carré, et retire ce que tu ajoutes.
      wrong:
        (x - 5)² + (y + 2)² = 38: En passant à droite, 9 change de signe.
    a2:
      ask: L'ensemble
      right: Le cercle de centre $(5 ; -2)$ et de rayon $2\sqrt{5}$
      nudge: Compare ton équation à $(x - a)^2 + (y - b)^2 = r^2$.
      wrong:
        Le cercle de centre $(-5 ; 2)$ et de rayon $2\sqrt{5}$: Le centre annule les parenthèses.
        Le cercle de centre $(5 ; -2)$ et de rayon $3$: Le rayon ne se lit qu'après avoir complété les carrés.
        Le cercle de centre $(-5 ; 2)$ et de rayon $3$: Tu as recopié les signes, et pris 9 pour le carré du rayon.
    b:
      right: L'ensemble vide
      nudge: Complète les carrés. Leur somme peut-elle valoir le second membre ?
      wrong:
        Un cercle: Il faudrait un second membre strictement positif.
        Un seul point: Il faudrait un second membre nul.
  solution: |
    a. L'équation s'écrit $(x - 5)^2 - 25 + (y + 2)^2 - 4 + 9 = 0$, soit $(x - 5)^2 + (y + 2)^2 = 20$. C'est le cercle de centre $(5 ; -2)$ et de rayon $\sqrt{20} = 2\sqrt{5}$.
    b. On obtient de même $(x + 1)^2 + (y - 3)^2 = -3$. Une somme de carrés est positive : aucun point ne convient.
- id: canalisation
  stars: 2
  statement: |
    Sur un plan muni d'un repère orthonormé d'unité 10 m, une canalisation suit la droite d'équation $3x + 4y - 10 = 0$. Yanis veut y relier sa maison $M(5 ; 5)$ par le tuyau le plus court. Où doit-il se raccorder, et quelle longueur de tuyau faut-il ?
  hint: |
    Le plus court chemin d'un point à une droite est perpendiculaire à cette droite.
  parts:
    q1:
      section: projete
      ask: Le point de raccordement
      expected: (2 ; 1)
      check:
        test: 3X_1 + 4X_2 - 10 = 0 \land 4(X_1 - 5) = 3(X_2 - 5)
      nudge: Pars de $M$, avance de $t$ fois un vecteur normal, et cherche $t$ pour être sur la droite.
      wrong:
        (8 ; 9): "Tu t'éloignes de la canalisation : vérifie le signe de $t$."
    q2:
      ask: La longueur du tuyau
      expected: '50'
      unit: m
      check: 10 \times \frac{3 \times 5 + 4 \times 5 - 10}{\sqrt{3^2 + 4^2}}
      nudge: Calcule la distance de $M$ au raccord, puis pense à l'échelle.
      wrong:
        '5': C'est la longueur en unités du repère. Chacune vaut 10 m.
  solution: |
    Le raccord est le projeté orthogonal $H$ de $M$ sur la droite. Le vecteur $\coord{3}{4}$ est normal à celle-ci, donc $H(5 + 3t ; 5 + 4t)$ pour un réel $t$.
    $H$ est sur la droite : $3(5 + 3t) + 4(5 + 4t) - 10 = 0$, soit $25t + 25 = 0$. Donc $t = -1$ et $H(2 ; 1)$.
    Enfin, $MH = \sqrt{9 + 16} = 5$ unités, soit 50 m.
- id: antenne
  stars: 2
  statement: |
    Dans un repère orthonormé d'unité 1 km, une antenne placée en $A(2 ; 1)$ émet jusqu'à $\sqrt{13}$ km. Une route suit la droite d'équation $y = 4 - x$. Quelle longueur de route est couverte ?
  figure: antenne
  hint: |
    Cherche les points où la route traverse le bord de la zone couverte.
  parts:
    q1:
      section: intersection
      ask: Les abscisses des deux bouts de la partie couverte
      expected: '{0 ; 5}'
      check:
        solve: (x - 2)^2 + (4 - x - 1)^2 = 13
      nudge: Dans l'équation du cercle, remplace $y$ par $4 - x$.
    q2:
      ask: La longueur exacte
      expected: 5√2
      unit: km
      check: 2\sqrt{13 - \frac{(2 + 1 - 4)^2}{2}}
      nudge: Trouve les ordonnées des deux points, puis leur distance.
      wrong:
        '5': "C'est seulement l'écart des abscisses : la route est oblique."
  solution: |
    Le bord de la zone a pour équation $(x - 2)^2 + (y - 1)^2 = 13$.
    Avec $y = 4 - x$, on obtient $(x - 2)^2 + (3 - x)^2 = 13$, soit $2x^2 - 10x = 0$. Donc $x = 0$ ou $x = 5$.
    La route est couverte entre les points $(0 ; 4)$ et $(5 ; -1)$, sur $\sqrt{25 + 25} = 5\sqrt{2}$ km.
- id: circonscrit
  stars: 3
  statement: |
    Dans un repère orthonormé, on donne $A(-1 ; 1)$, $B(5 ; 1)$ et $C(6 ; 8)$.
    a. Détermine une équation de la médiatrice de $[AB]$, puis de celle de $[AC]$.
    b. Déduis-en une équation du cercle circonscrit au triangle $ABC$.
    c. Montre que ce cercle est tangent à l'axe des abscisses.
  figure: villages
  hint: |
    Le centre du cercle est à la même distance des trois sommets.
  parts:
    a1:
      section: equation-droite
      ask: La médiatrice de $[AB]$
      expected: x = 2
      check:
        equation: (x + 1)^2 + (y - 1)^2 = (x - 5)^2 + (y - 1)^2
      nudge: Le segment est horizontal. Quelle est la direction de sa médiatrice ?
      wrong:
        y = 1: C'est la droite $(AB)$ elle-même.
    a2:
      ask: La médiatrice de $[AC]$
      expected: x + y - 7 = 0
      check:
        equation: (x + 1)^2 + (y - 1)^2 = (x - 6)^2 + (y - 8)^2
      nudge: Prends $\vec{AC}$ pour vecteur normal, et passe par le milieu.
      wrong:
        x + y = 0: Cette perpendiculaire passe par $A$, pas par le milieu.
    b:
      section: equation-cercle
      expected: (x - 2)² + (y - 5)² = 25
      check:
        equation: (x - 2)^2 + (y - 5)^2 = (-1 - 2)^2 + (1 - 5)^2
      nudge: Coupe les deux médiatrices, puis calcule la distance de ce point à un sommet.
      wrong:
        (x - 2)² + (y - 5)² = 5: Tu as écrit le rayon à la place de son carré.
    c1:
      section: intersection
      ask: La preuve
      criteria:
        - Tu remplaces $y$ par 0 dans l'équation du cercle.
        - Tu trouves une seule solution, donc un seul point commun avec l'axe.
      nudge: Compte les points du cercle dont l'ordonnée est nulle.
    c2:
      ask: Le point de contact
      expected: (2 ; 0)
      check: (\frac{-1 + 5}{2} ; 0)
      nudge: Le rayon qui mène à ce point est vertical.
  solution: |
    a. La médiatrice de $[AB]$ passe par $(2 ; 1)$ et a pour vecteur normal $\vec{AB}\coord{6}{0}$ : son équation est $x = 2$. Celle de $[AC]$ passe par $(2,5 ; 4,5)$ et a pour vecteur normal $\vec{AC}\coord{7}{7}$ : une équation est $x + y - 7 = 0$.
    b. Elles se coupent en $\Omega(2 ; 5)$, et $\Omega A^2 = 9 + 16 = 25$. Le cercle a pour équation $(x - 2)^2 + (y - 5)^2 = 25$.
    c. Avec $y = 0$, on obtient $(x - 2)^2 = 0$. L'axe et le cercle ont un seul point commun, $(2 ; 0)$ : ils sont tangents.
- id: aire-symetrique
  stars: 3
  statement: |
    Dans un repère orthonormé, on donne $A(-2 ; 0)$, $B(4 ; 3)$ et $C(0 ; 6)$.
    a. Vérifie que $(AB)$ a pour équation $x - 2y + 2 = 0$.
    b. Calcule les coordonnées du projeté orthogonal $H$ de $C$ sur $(AB)$.
    c. Déduis-en l'aire du triangle $ABC$.
    d. Donne une équation du cercle de centre $C$ tangent à $(AB)$.
  hint: |
    La longueur $CH$ sert deux fois : comme hauteur, puis comme rayon.
  parts:
    a:
      section: equation-droite
      criteria:
        - Tu montres que les coordonnées de $A$, puis celles de $B$, vérifient l'équation.
        - 'Tu conclus : une seule droite passe par ces deux points distincts.'
      nudge: Combien de points suffit-il de tester pour reconnaître une droite ?
    b:
      section: projete
      expected: (2 ; 2)
      check:
        test: X_1 - 2X_2 + 2 = 0 \land 6X_1 + 3(X_2 - 6) = 0
      nudge: Écris que $\vec{CH}$ est colinéaire à un vecteur normal de $(AB)$.
      wrong:
        (0 ; 1): Tu as rejoint la droite verticalement, et non à angle droit.
    c:
      expected: '15'
      check: \frac{(4 + 2) \times 6 - 3 \times (0 + 2)}{2}
      nudge: Prends $[AB]$ pour base, et garde les racines carrées jusqu'au bout.
      wrong:
        '30': Il reste à diviser par 2 le produit de la base par la hauteur.
    d:
      section: tangente
      expected: x² + (y - 6)² = 20
      check:
        equation: x^2 + (y - 6)^2 = \frac{(0 - 2 \times 6 + 2)^2}{1 + 2^2}
      nudge: En quel point ce cercle touche-t-il $(AB)$ ? Déduis-en son rayon.
      wrong:
        x² + (y - 6)² = 40: Ce cercle passe par $A$ et recoupe la droite.
  solution: |
    a. On a $-2 - 0 + 2 = 0$ et $4 - 6 + 2 = 0$ : les points distincts $A$ et $B$ vérifient cette équation de droite.
    b. Le vecteur $\coord{1}{-2}$ est normal à $(AB)$, donc $H(t ; 6 - 2t)$ pour un réel $t$. Alors $t - 2(6 - 2t) + 2 = 0$, d'où $t = 2$ et $H(2 ; 2)$.
    c. $AB = \sqrt{45} = 3\sqrt{5}$ et $CH = \sqrt{20} = 2\sqrt{5}$. L'aire vaut $\frac{3\sqrt{5} \times 2\sqrt{5}}{2} = 15$.
    d. Ce cercle touche $(AB)$ en $H$, donc son rayon est $CH$. Une équation est $x^2 + (y - 6)^2 = 20$.
- id: deux-fois-plus-loin
  stars: 3
  statement: |
    Dans un repère orthonormé, on donne $A(-3 ; 0)$ et $B(3 ; 0)$. On étudie les points $M(x ; y)$ tels que $MA = 2MB$.
    a. Montre que cette condition équivaut à $x^2 + y^2 - 10x + 9 = 0$.
    b. Précise la nature de cet ensemble.
    c. Quelle est la plus grande aire possible du triangle $MAB$ ?
  hint: |
    Compare les carrés des distances. Pour l'aire, prends $[AB]$ comme base.
  parts:
    a:
      section: equation-cercle
      criteria:
        - Les distances étant positives, tu remplaces la condition par $MA^2 = 4MB^2$.
        - Tu écris ces carrés avec $x$ et $y$, tu développes, puis tu divises par 3.
      nudge: Élève les deux membres au carré, facteur 2 compris.
    b:
      section: centre-rayon
      right: Le cercle de centre $(5 ; 0)$ et de rayon $4$
      nudge: Complète le carré qui commence par $x^2 - 10x$.
      wrong:
        Le cercle de centre $(-5 ; 0)$ et de rayon $4$: Tu as recopié le signe de la parenthèse.
        Le cercle de centre $(5 ; 0)$ et de rayon $3$: La constante 9 n'est pas le carré du rayon.
        Le cercle de centre $(-5 ; 0)$ et de rayon $3$: Tu as lu le centre et le rayon sans compléter le carré.
    c:
      expected: '12'
      check: \frac{(3 + 3) \times \sqrt{5^2 - 9}}{2}
      nudge: Quel point de l'ensemble est le plus loin de l'axe des abscisses ?
      wrong:
        '24': La hauteur est au plus le rayon, et l'aire est la moitié de son produit par la base.
  solution: |
    a. Les distances sont positives, donc la condition équivaut à $MA^2 = 4MB^2$, soit $(x + 3)^2 + y^2 = 4(x - 3)^2 + 4y^2$. On développe : $3x^2 + 3y^2 - 30x + 27 = 0$. Il reste à diviser par $3$.
    b. L'équation s'écrit $(x - 5)^2 + y^2 = 16$ : c'est le cercle de centre $(5 ; 0)$ et de rayon $4$.
    c. La base $AB$ vaut $6$ et la hauteur vaut $|y|$. Sur le cercle, $|y| \le 4$, avec égalité en $(5 ; 4)$ et en $(5 ; -4)$. L'aire maximale est $\frac{6 \times 4}{2} = 12$.
