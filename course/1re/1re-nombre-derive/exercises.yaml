- id: premier-taux
  stars: 1
  statement: |
    Soit $f$ la fonction définie sur $\R$ par $f(x) = 2x^2 - 1$.
    a. Calcule le taux de variation de $f$ entre $1$ et $3$.
    b. Pour $h \ne 0$, simplifie le taux de variation de $f$ entre $1$ et $1 + h$.
    c. Déduis-en $f'(1)$.
  hint: |
    Développe $(1 + h)^2$ avant de multiplier par 2, puis mets $h$ en facteur au numérateur.
  let:
    - f(x) = 2x^2 - 1
  parts:
    a:
      section: taux
      expected: 8
      check: \frac{f(3) - f(1)}{3 - 1}
      nudge: Commence par calculer $f(1)$ et $f(3)$.
      wrong:
        16: C'est l'écart des images. Divise-le par celui des abscisses.
    b:
      section: calculer
      expected: 4 + 2h
      form: expanded
      check: \frac{f(1 + h) - f(1)}{h}
      nudge: Développe $f(1 + h)$, retire $f(1)$, puis divise par $h$.
      wrong:
        2h: Tu as oublié le double produit de $(1 + h)^2$.
        4h + 2h^2: Il reste à diviser par $h$.
    c:
      section: nombre-derive
      expected: 4
      check: f'(1)
      nudge: Fais tendre $h$ vers 0 dans le taux simplifié.
      wrong:
        6: Tu as pris $h = 1$. C'est vers 0 que $h$ tend.
  solution: |
    a. $f(1) = 1$ et $f(3) = 17$. Le taux vaut $\frac{17 - 1}{3 - 1} = 8$.
    b. $f(1 + h) = 2(1 + 2h + h^2) - 1 = 1 + 4h + 2h^2$.
    Le taux vaut $\frac{4h + 2h^2}{h} = 4 + 2h$. Pour $h = 2$, on retrouve bien $8$.
    c. Quand $h$ tend vers $0$, $4 + 2h$ tend vers $4$. Donc $f$ est dérivable en $1$ et $f'(1) = 4$.
- id: trois-tangentes
  stars: 1
  statement: |
    On a tracé la courbe d'une fonction $f$ et ses tangentes en $A$, $B$ et $C$. Les points marqués ont des coordonnées entières.
    Lis $f(-3)$ et $f'(-3)$, puis $f(0)$ et $f'(0)$, puis $f(2)$ et $f'(2)$.
  figure: trois-tangentes
  hint: |
    Une image est l'ordonnée d'un point de la courbe. Un nombre dérivé se calcule avec deux points d'une tangente.
  parts:
    q1:
      section: lire
      ask: $f(-3)$, puis $f'(-3)$
      expected: 1 ; 2
      check: (1 ; \frac{1 - (-1)}{-3 - (-4)})
      nudge: Lis l'ordonnée de $A$, puis rejoins $A$ depuis l'autre point marqué de sa tangente.
      wrong:
        1 ; 1/2: La pente est le déplacement vertical divisé par le déplacement horizontal.
    q2:
      ask: $f(0)$, puis $f'(0)$
      expected: 4 ; 0
      unchecked: read on the figure
      nudge: Quelle est la direction de la tangente en $B$ ?
      wrong:
        4 ; 4: Tu as lu deux fois la hauteur de $B$. Le nombre dérivé est une pente.
    q3:
      ask: $f(2)$, puis $f'(2)$
      expected: 2 ; -3/2
      check: (2 ; \frac{-1 - 2}{4 - 2})
      nudge: Depuis $C$, compte les carreaux jusqu'au point marqué sur sa tangente.
      wrong:
        2 ; 3/2: Cette tangente descend de gauche à droite.
        2 ; -3: Divise la descente par le déplacement horizontal.
  solution: |
    On lit $A(-3 ; 1)$, donc $f(-3) = 1$. La tangente en $A$ passe par le point $(-4 ; -1)$, donc $f'(-3) = \frac{1 - (-1)}{-3 - (-4)} = 2$.
    On lit $B(0 ; 4)$, donc $f(0) = 4$. La tangente en $B$ est horizontale, donc $f'(0) = 0$.
    On lit $C(2 ; 2)$, donc $f(2) = 2$. La tangente en $C$ passe par le point $(4 ; -1)$, donc $f'(2) = \frac{-1 - 2}{4 - 2} = -\frac{3}{2}$.
- id: ecrire-tangente
  stars: 1
  statement: |
    Une fonction $g$, dérivable en $-2$, vérifie $g(-2) = 5$ et $g'(-2) = -3$. On note $T$ la tangente à sa courbe au point d'abscisse $-2$.
    a. Détermine l'équation réduite de $T$.
    b. Le point $K(1 ; -4)$ appartient-il à $T$ ?
    c. Estime $g(-1,98)$ par approximation linéaire.
  hint: |
    Avec $a = -2$, écris soigneusement $x - a$. Pour l'estimation, cherche $h$ tel que $-2 + h = -1,98$.
  parts:
    a:
      section: equation
      expected: y = -3x - 1
      form: reduced
      check:
        equation: y = -3(x - (-2)) + 5
      nudge: Remplace $a$ par $-2$ dans $y = g'(a)(x - a) + g(a)$.
      wrong:
        y = -3x + 11: Avec $a = -2$, la parenthèse devient $x + 2$.
    b:
      right: Oui
      nudge: Remplace $x$ par l'abscisse de $K$ dans l'équation de $T$.
      wrong:
        Non: Calcule l'ordonnée du point de $T$ d'abscisse 1.
    c:
      section: approximation
      expected: 4,94
      check: 5 - 3 \times (-1,98 + 2)
      nudge: Près de $-2$, la tangente remplace la courbe.
      wrong:
        5,06: "Le nombre $-1,98$ est plus grand que $-2$ : l'écart $h$ est positif."
  solution: |
    a. $T$ a pour équation $y = g'(-2)(x + 2) + g(-2)$, soit $y = -3(x + 2) + 5$, ou encore $y = -3x - 1$.
    b. $-3 \times 1 - 1 = -4$, qui est l'ordonnée de $K$. Donc $K$ appartient à $T$.
    c. On prend $h = 0,02$. Comme $5 - 3 \times 0,02 = 4,94$, on a $g(-1,98) \approx 4,94$.
- id: tangente-quotient
  stars: 2
  statement: |
    Soit $f$ la fonction définie sur $]-1 ; +\infty[$ par $f(x) = \frac{4}{x + 1}$.
    a. À l'aide d'un taux de variation, montre que $f$ est dérivable en $1$ et calcule $f'(1)$.
    b. Détermine l'équation de la tangente au point d'abscisse $1$, puis le point où elle coupe l'axe des abscisses.
  hint: |
    Mets $f(1 + h) - f(1)$ au dénominateur $2 + h$ avant de diviser par $h$.
  let:
    - f(x) = \frac{4}{x + 1}
  parts:
    a1:
      section: avec-quotient
      ask: La dérivabilité en 1
      criteria:
        - Le taux entre $1$ et $1 + h$ se simplifie en $\frac{-2}{2 + h}$.
        - Il tend vers un réel quand $h$ tend vers $0$.
      nudge: Réduis $\frac{4}{2 + h} - 2$ au même dénominateur.
    a2:
      ask: $f'(1)$
      expected: -1
      check: f'(1)
      nudge: Que devient le dénominateur du taux quand $h$ tend vers 0 ?
      wrong:
        2: C'est l'image $f(1)$.
    b1:
      section: equation
      ask: L'équation de la tangente
      expected: y = -x + 3
      check:
        equation: y = f'(1) \times (x - 1) + f(1)
      nudge: Tu connais la pente ; il te faut aussi $f(1)$.
      wrong:
        y = -x + 2: Tu as pris $f(1)$ pour ordonnée à l'origine.
    b2:
      ask: Le point sur l'axe des abscisses
      expected: (3 ; 0)
      check: (1 - \frac{f(1)}{f'(1)} ; 0)
      nudge: Sur cet axe, l'ordonnée est nulle.
      wrong:
        (0 ; 3): Ce point est sur l'axe des ordonnées.
  solution: |
    a. On a $f(1) = 2$. Pour $h \ne 0$ et $h > -2$ :
    $$\frac{4}{2 + h} - 2 = \frac{-2h}{2 + h}$$
    Le taux de variation vaut donc $\frac{-2}{2 + h}$. Il tend vers $-1$ quand $h$ tend vers $0$ : $f$ est dérivable en $1$ et $f'(1) = -1$.
    b. La tangente a pour équation $y = -(x - 1) + 2$, soit $y = -x + 3$.
    On a $y = 0$ pour $x = 3$ : elle coupe l'axe des abscisses au point de coordonnées $(3 ; 0)$.
- id: racine-de-neuf
  stars: 2
  statement: |
    Soit $f$ la fonction racine carrée et $h$ un réel non nul tel que $h > -9$.
    a. Développe $(\sqrt{9 + h} - 3)(\sqrt{9 + h} + 3)$.
    b. Déduis-en que le taux de variation de $f$ entre $9$ et $9 + h$ vaut $\frac{1}{\sqrt{9 + h} + 3}$, puis donne $f'(9)$.
    c. Estime $\sqrt{9,06}$ et $\sqrt{8,88}$ par approximation linéaire.
  hint: |
    Multiplie le numérateur et le dénominateur du taux par $\sqrt{9 + h} + 3$.
  parts:
    a:
      section: avec-racine
      expected: h
      form: expanded
      check: (\sqrt{9 + h} - 3)(\sqrt{9 + h} + 3)
      nudge: Reconnais le produit d'une différence par une somme.
      wrong:
        h + 6: Tu as retiré 3 au lieu de son carré.
    b1:
      ask: Le taux de variation
      criteria:
        - On multiplie le numérateur et le dénominateur de $\frac{\sqrt{9 + h} - 3}{h}$ par $\sqrt{9 + h} + 3$.
        - Le numérateur devient $h$, par lequel on simplifie.
      nudge: Fais apparaître au numérateur le produit de la question a.
    b2:
      ask: $f'(9)$
      expected: 1/6
      check: \lim_{h \to 0} \frac{\sqrt{9 + h} - 3}{h}
      nudge: Vers quoi tend $\sqrt{9 + h}$ ?
      wrong:
        1/3: 'Le dénominateur a deux termes : tu en as oublié un.'
    c1:
      section: approximation
      ask: $\sqrt{9,06}$
      expected: 3,01
      check: 3 + \frac{9,06 - 9}{6}
      nudge: Utilise $f(9) + f'(9) \times h$.
      wrong:
        3,06: Tu as ajouté $h$ sans le multiplier par $f'(9)$.
    c2:
      ask: $\sqrt{8,88}$
      expected: 2,98
      check: 3 + \frac{8,88 - 9}{6}
      nudge: Calcule d'abord l'écart $8,88 - 9$.
      wrong:
        3,02: Cette fois, l'écart $h$ est négatif.
  solution: |
    a. C'est une identité remarquable : le produit vaut $(9 + h) - 9 = h$.
    b. Le taux est $\frac{\sqrt{9 + h} - 3}{h}$. En multipliant ses deux termes par $\sqrt{9 + h} + 3$, on obtient :
    $$\frac{h}{h(\sqrt{9 + h} + 3)} = \frac{1}{\sqrt{9 + h} + 3}$$
    Quand $h$ tend vers $0$, le dénominateur tend vers $6$. Donc $f'(9) = \frac{1}{6}$.
    c. Pour $h$ proche de $0$, $\sqrt{9 + h} \approx 3 + \frac{h}{6}$.
    Avec $h = 0,06$, on trouve $\sqrt{9,06} \approx 3,01$. Avec $h = -0,12$, on trouve $\sqrt{8,88} \approx 2,98$.
- id: atelier-selles
  stars: 2
  statement: |
    Pour un atelier, fabriquer $q$ selles de vélo coûte $C(q) = 0,5q^2 + 10q + 300$ euros.
    a. Calcule le coût marginal $C'(20)$ à l'aide d'un taux de variation.
    b. Compare-le au coût exact de la 21e selle.
    c. L'atelier a déjà produit 20 selles. Un client en demande une de plus, au prix de 33 €. Faut-il accepter, alors qu'une selle a coûté en moyenne 35 € jusque-là ?
  hint: |
    Le coût de la 21e selle est $C(21) - C(20)$ : c'est le taux de variation pour une valeur particulière de $h$.
  let:
    - f(x) = 0,5x^2 + 10x + 300
  parts:
    a:
      section: interpreter
      ask: $C'(20)$
      expected: 30
      unit: €
      check: f'(20)
      nudge: Développe $C(20 + h) - C(20)$, puis divise par $h$.
      wrong:
        700: C'est le coût total des 20 selles.
        35: C'est le coût moyen d'une selle.
    b1:
      ask: Le coût exact de la 21e selle
      expected: 30,5
      unit: €
      check: f(21) - f(20)
      nudge: Compare le coût de 21 selles à celui de 20 selles.
      wrong:
        730,5: C'est le coût des 21 selles ensemble.
    b2:
      ask: Par rapport à ce coût, le coût marginal est…
      right: Un peu plus petit
      nudge: Calcule la différence de tes deux résultats.
      wrong:
        Exactement égal: L'un est le taux pour $h = 1$, l'autre sa limite en 0.
        Un peu plus grand: Le taux diminue quand $h$ passe de 1 à 0.
    c:
      right: Oui
      nudge: Quels frais cette selle ajoute-t-elle vraiment ?
      wrong:
        Non: Le coût moyen comprend des frais fixes, déjà payés dans tous les cas.
  solution: |
    a. $C(20) = 200 + 200 + 300 = 700$. En développant, $C(20 + h) = 700 + 30h + 0,5h^2$.
    Pour $h \ne 0$, le taux de variation vaut $30 + 0,5h$. Il tend vers $30$, donc $C'(20) = 30$.
    b. Avec $h = 1$, on obtient $C(21) - C(20) = 30,5$. La 21e selle coûte 30,50 € : le coût marginal en est une bonne approximation.
    c. Cette vente rapporte 33 € et n'ajoute que 30,50 € de frais : l'atelier gagne 2,50 € en acceptant. Le coût moyen inclut les 300 € de frais fixes, qui sont dus dans tous les cas.
- id: freinage
  stars: 3
  statement: |
    Une voiture freine à partir de l'instant $t = 0$. Pour $t \in [0 ; 5]$, elle parcourt $d(t) = 20t - 2t^2$ mètres en $t$ secondes.
    a. Calcule sa vitesse moyenne entre les instants $0$ et $5$.
    b. Soit $a \in [0 ; 5]$. À l'aide d'un taux de variation, montre que $d'(a) = 20 - 4a$.
    c. Donne sa vitesse au début du freinage, en km/h, et vérifie qu'elle s'arrête à $t = 5$.
    d. Un panneau se trouve à 42 m du début du freinage. À quelle vitesse la voiture passe-t-elle devant lui ?
  hint: |
    Pour la dernière question, trouve d'abord l'instant du passage en résolvant une équation du second degré. On rappelle que 1 m/s vaut 3,6 km/h.
  let:
    - f(x) = 20x - 2x^2
  parts:
    a:
      section: taux
      expected: 10
      unit: m/s
      check: \frac{f(5) - f(0)}{5}
      nudge: Divise la distance parcourue par la durée.
      wrong:
        50: C'est la distance de freinage, en mètres.
    b:
      section: calculer
      criteria:
        - On obtient $d(a + h) - d(a) = 20h - 4ah - 2h^2$.
        - Le taux $20 - 4a - 2h$ tend vers $20 - 4a$ quand $h$ tend vers $0$.
      nudge: Développe $d(a + h)$ en traitant $a$ comme un nombre.
    c1:
      section: interpreter
      ask: La vitesse au début du freinage
      expected: 72
      unit: km/h
      check: 3,6 \times f'(0)
      nudge: Calcule $d'(0)$, puis convertis.
      wrong:
        20: Cette vitesse est en mètres par seconde.
    c2:
      ask: La vitesse à $t = 5$
      expected: 0
      unit: m/s
      check: f'(5)
      nudge: Prends $a = 5$ dans la formule de la question b.
    d:
      expected: 8
      unit: m/s
      check: f'(\frac{20 - \sqrt{20^2 - 8 \times 42}}{4})
      nudge: Résous $d(t) = 42$ dans $[0 ; 5]$, puis utilise $d'$.
      wrong:
        14: C'est la vitesse moyenne jusqu'au panneau.
        3: C'est l'instant du passage, en secondes.
  solution: |
    a. $d(0) = 0$ et $d(5) = 50$. La vitesse moyenne est $\frac{50 - 0}{5 - 0} = 10$ m/s.
    b. $d(a + h) = 20a + 20h - 2a^2 - 4ah - 2h^2$, donc $d(a + h) - d(a) = 20h - 4ah - 2h^2$.
    Pour $h \ne 0$, le taux vaut $20 - 4a - 2h$. Il tend vers $20 - 4a$ quand $h$ tend vers $0$, donc $d'(a) = 20 - 4a$.
    c. $d'(0) = 20$ : la voiture roule à 20 m/s, soit 72 km/h. De plus, $d'(5) = 0$ : sa vitesse est nulle à $t = 5$.
    d. $d(t) = 42$ équivaut à $t^2 - 10t + 21 = 0$. On a $\Delta = 16$, d'où les racines $3$ et $7$. Seule $3$ appartient à $[0 ; 5]$.
    $d'(3) = 20 - 12 = 8$. La voiture passe devant le panneau à 8 m/s, soit 28,8 km/h.
- id: tangentes-issues
  stars: 3
  statement: |
    On note $\mathcal{C}$ la courbe de la fonction $f$ définie sur $\R$ par $f(x) = x^2 + 1$. On cherche les tangentes à $\mathcal{C}$ qui passent par $P(1 ; -2)$.
    a. Soit $a$ un réel. Montre que $f'(a) = 2a$.
    b. Montre que la tangente au point d'abscisse $a$ a pour équation $y = 2ax - a^2 + 1$.
    c. Détermine les équations des tangentes qui passent par $P$.
    d. Existe-t-il une tangente qui passe par $Q(0 ; 3)$ ?
  figure: point-exterieur
  hint: |
    Un point appartient à une droite quand ses coordonnées vérifient son équation. L'inconnue devient alors $a$.
  let:
    - f(x) = x^2 + 1
  parts:
    a:
      section: calculer
      criteria: Le taux entre $a$ et $a + h$ vaut $2a + h$, qui tend vers $2a$ quand $h$ tend vers $0$.
      nudge: Simplifie $\frac{f(a + h) - f(a)}{h}$.
    b:
      section: equation
      criteria: On part de $y = 2a(x - a) + a^2 + 1$, puis on développe et on réduit.
      nudge: Écris la formule de la tangente avec $f(a) = a^2 + 1$.
    c1:
      ask: La tangente de pente négative
      expected: y = -2x
      check:
        equation: y + 2 = f'(1 - \sqrt{4}) \times (x - 1)
      nudge: Remplace $x$ et $y$ par les coordonnées de $P$, puis résous en $a$.
      wrong:
        y = -2x + 2: 'Attention à $-a^2$ : le carré se calcule avant le signe moins.'
    c2:
      ask: La tangente de pente positive
      expected: y = 6x - 8
      check:
        equation: y + 2 = f'(1 + \sqrt{4}) \times (x - 1)
      nudge: Reporte la valeur positive de $a$ dans l'équation de la question b.
      wrong:
        y = 2x: C'est la tangente à l'abscisse 1. Or $P$ n'est pas sur la courbe.
    d:
      right: Non
      nudge: Quelle équation en $a$ obtiens-tu avec les coordonnées de $Q$ ?
      wrong:
        Oui: Il faudrait $a^2 = -2$.
  solution: |
    a. Pour $h \ne 0$, $f(a + h) - f(a) = 2ah + h^2$. Le taux vaut $2a + h$ et tend vers $2a$ quand $h$ tend vers $0$.
    b. L'équation est $y = 2a(x - a) + a^2 + 1$, soit $y = 2ax - a^2 + 1$.
    c. Cette tangente passe par $P$ si et seulement si $-2 = 2a - a^2 + 1$, soit $a^2 - 2a - 3 = 0$.
    On a $\Delta = 16$, donc $a = -1$ ou $a = 3$. Les deux tangentes ont pour équations $y = -2x$ et $y = 6x - 8$.
    ![](deux-tangentes)
    d. Il faudrait $3 = -a^2 + 1$, soit $a^2 = -2$. C'est impossible : aucune tangente ne passe par $Q$.
- id: triangle-hyperbole
  stars: 3
  statement: |
    Dans un repère orthonormé d'origine $O$, $M$ est le point d'abscisse $a > 0$ de la courbe de $f : x \mapsto \frac{2}{x}$. La tangente en $M$ coupe l'axe des abscisses en $P$ et l'axe des ordonnées en $Q$.
    a. À l'aide d'un taux de variation, montre que $f'(a) = -\frac{2}{a^2}$.
    b. Écris l'équation de la tangente, puis les coordonnées de $P$ et de $Q$.
    c. Montre que $M$ est le milieu de $[PQ]$.
    d. L'aire du triangle $OPQ$ dépend-elle de $a$ ?
  figure: hyperbole
  hint: |
    Traite $a$ comme un nombre fixé. Le point $P$ a une ordonnée nulle et le point $Q$ une abscisse nulle.
  parts:
    a:
      section: avec-quotient
      criteria:
        - La différence des images vaut $\frac{-2h}{a(a + h)}$.
        - Le taux $\frac{-2}{a(a + h)}$ tend vers $-\frac{2}{a^2}$ quand $h$ tend vers $0$.
      nudge: Prends $a(a + h)$ pour dénominateur commun.
    b1:
      section: equation
      ask: Le membre de droite de $y = \dots$
      expected: -2x/a^2 + 4/a
      check: -\frac{2}{a^2} \times (x - a) + \frac{2}{a}
      nudge: Le point $M$ a pour ordonnée $\frac{2}{a}$, et la question a donne la pente.
      wrong:
        -2x/a^2 + 2/a: Tu as écrit $x$ à la place de $x - a$.
    b2:
      ask: L'abscisse de $P$
      expected: 2a
      check: a + \frac{2}{a} \div \frac{2}{a^2}
      nudge: Résous $y = 0$ dans l'équation de la tangente.
    b3:
      ask: L'ordonnée de $Q$
      expected: 4/a
      check: -\frac{2}{a^2} \times (0 - a) + \frac{2}{a}
      nudge: Cherche l'ordonnée à l'origine de la tangente.
      wrong:
        2/a: C'est l'ordonnée de $M$.
    c:
      criteria: 'Les moyennes des coordonnées de $P$ et de $Q$ sont $a$ et $\frac{2}{a}$ : ce sont les coordonnées de $M$.'
      nudge: Applique la formule du milieu à $P$ et à $Q$.
    d1:
      ask: L'aire de $OPQ$, simplifiée
      expected: 4
      keys: a
      check: \frac{1}{2} \times (a + \frac{2}{a} \div \frac{2}{a^2}) \times (-\frac{2}{a^2} \times (0 - a) + \frac{2}{a})
      nudge: Le triangle est rectangle en $O$.
      wrong:
        8: C'est l'aire du rectangle de côtés $OP$ et $OQ$.
    d2:
      ask: Dépend-elle de $a$ ?
      right: Non
      nudge: La lettre $a$ figure-t-elle encore dans ton résultat simplifié ?
      wrong:
        Oui: Quand $OP$ double, $OQ$ est divisé par 2.
  solution: |
    a. Pour $h \ne 0$ tel que $a + h > 0$ :
    $$\frac{2}{a + h} - \frac{2}{a} = \frac{-2h}{a(a + h)}$$
    Le taux vaut $\frac{-2}{a(a + h)}$. Il tend vers $-\frac{2}{a^2}$ quand $h$ tend vers $0$.
    b. La tangente a pour équation $y = -\frac{2}{a^2}(x - a) + \frac{2}{a}$, soit :
    $$y = -\frac{2}{a^2}x + \frac{4}{a}$$
    Pour $x = 0$, on obtient $Q\left(0 ; \frac{4}{a}\right)$. Pour $y = 0$, on obtient $x = \frac{4}{a} \times \frac{a^2}{2} = 2a$, d'où $P(2a ; 0)$.
    c. Le milieu de $[PQ]$ a pour coordonnées $\left(a ; \frac{2}{a}\right)$ : ce sont celles de $M$.
    d. Le triangle est rectangle en $O$. Son aire vaut $\frac{1}{2} \times 2a \times \frac{4}{a} = 4$. Elle ne dépend pas de $a$.
