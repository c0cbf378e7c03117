- id: fractions-puissances
  kind: definition
  title: Fractions et puissances
  keywords: [calcul mental, QCM du bac, épreuve anticipée]
  body: |
    L'épreuve anticipée se passe **sans calculatrice** et commence par un QCM d'automatismes. Ce chapitre en rassemble les réflexes.
    **Fractions.** Pour additionner, réduis au même dénominateur : $\frac{1}{4} + \frac{1}{6} = \frac{3}{12} + \frac{2}{12} = \frac{5}{12}$. Pour diviser, multiplie par l'inverse et simplifie avant de calculer : $\frac{4}{9} \div \frac{2}{3} = \frac{4}{9} \times \frac{3}{2} = \frac{2}{3}$.
    Dans une formule, calcule à part le haut et le bas. Pour $x = -\frac{1}{3}$, le quotient $\frac{1 + x}{x^2}$ vaut $\frac{2}{3} \div \frac{1}{9} = 6$.
    **Puissances (règles admises).** Pour $a$ et $b$ non nuls, $m$ et $n$ entiers relatifs :
    - $a^m \times a^n = a^{m+n}$ et $\frac{a^m}{a^n} = a^{m-n}$ ;
    - $(a^m)^n = a^{mn}$ et $(ab)^n = a^n b^n$ ;
    - $a^0 = 1$ et $a^{-n} = \frac{1}{a^n}$.
    Ramène tout à la même base : $\frac{9^3 \times 3}{3^{-4}} = \frac{3^6 \times 3^1}{3^{-4}} = 3^{11}$.
  mood: warning
  tutor: |
    Dans un produit, ne multiplie pas les exposants ! Avec $10^2 \times 10^3$, tu poses deux zéros, puis trois autres : cinq zéros, pas six.
- id: unites
  kind: example
  title: Unités et ordres de grandeur
  keywords: [conversions, écriture scientifique, vitesse moyenne]
  body: |
    Retiens que 1 m² vaut $10^4$ cm², que 1 m³ vaut 1 000 L et que 1 m/s vaut 3,6 km/h.
    Une pompe débite 4,9 L par seconde pendant 2 h 45 min. Estimons le volume pompé, en m³.
  steps:
    - |
      On convertit la durée. Comme 45 min font trois quarts d'heure, elle vaut 2,75 h, soit $2,75 \times 3600 = 9900$ secondes.
    - |
      On arrondit pour calculer de tête : environ $5$ litres par seconde pendant $10^4$ secondes.
    - |
      Le volume est proche de $5 \times 10^4$ litres. C'est une **écriture scientifique** : $a \times 10^n$, avec $1 \le a < 10$ et $n$ entier.
    - |
      On divise par $1000$ : la pompe a débité environ 50 m³.
    - |
      **Une vitesse** est une distance divisée par une durée. Pour 6 km en 20 min, soit un tiers d'heure, on trouve $6 \div \frac{1}{3} = 18$ km/h.
    - |
      **Dans un produit**, on regroupe les puissances de 10. Ainsi, $6 \times 10^5$ grains de $5 \times 10^{-2}$ g pèsent $30 \times 10^3$ g, soit $3 \times 10^4$ g, ou 30 kg.
  tutor: |
    Dans un QCM, je regarde d'abord si les réponses sont éloignées les unes des autres. Si oui, un calcul arrondi suffit, et je garde mon temps pour la suite.
- id: proportions
  kind: method
  title: Calculer avec des proportions
  keywords: [pourcentages]
  body: |
    Une proportion est le quotient d'une **partie** par le **tout**. Dans un lycée, 30 % des élèves sont en première, soit 240 élèves. Parmi eux, 25 % sont internes.
  steps:
    - |
      Repère le tout de chaque pourcentage : le lycée pour 30 %, les élèves de première pour 25 %.
    - |
      Pour trouver une partie, **multiplie** : il y a $0,25 \times 240 = 60$ internes en première.
    - |
      Pour retrouver le tout, **divise** : le lycée compte $\frac{240}{0,3} = 800$ élèves.
    - |
      Pour une proportion de proportion, multiplie les deux : $0,25 \times 0,3 = 0,075$. Les internes de première représentent 7,5 % du lycée. À l'inverse, $\frac{0,075}{0,3} = 0,25$ redonne leur part parmi les élèves de première.
  mood: warning
  tutor: |
    Ici, calculer 30 % de 240 n'aurait aucun sens : 240 est déjà la part du gâteau. Demande-toi toujours « pour cent de quoi ? » avant de multiplier.
- id: evolutions
  kind: method
  title: Enchaîner et annuler des évolutions
  keywords: [coefficient multiplicateur, évolutions successives, taux réciproque]
  body: |
    Le **taux d'évolution** d'une valeur initiale $V_I > 0$ à une valeur finale $V_F$ est $t = \frac{V_F - V_I}{V_I}$. Le **coefficient multiplicateur** est $1 + t$.
    Un prix augmente de 60 %, puis baisse de 50 %. Cherchons l'évolution globale, puis celle qui l'annule.
  steps:
    - |
      Traduis chaque évolution par son coefficient : $1,6$, puis $0,5$.
    - |
      **Multiplie** les coefficients : $1,6 \times 0,5 = 0,8$.
    - |
      Retire $1$ pour obtenir le taux global : $0,8 - 1 = -0,2$, soit une baisse de 20 %.
    - |
      Pour l'évolution **réciproque**, prends l'inverse : $\frac{1}{0,8} = 1,25$. Il faut une hausse de 25 % pour revenir au départ.
  mood: warning
  tutor: |
    Les taux ne s'additionnent pas : tu aurais annoncé une hausse de 10 % ! Teste avec 100 € : le prix monte à 160 €, puis tombe à 80 €.
- id: algebre
  kind: example
  title: Développer, factoriser, isoler
  keywords: [identités remarquables, calcul littéral]
  body: |
    Trois identités, démontrées en seconde, se lisent dans les deux sens.
    $$(a + b)^2 = a^2 + 2ab + b^2$$
    $$(a - b)^2 = a^2 - 2ab + b^2$$
    $$(a + b)(a - b) = a^2 - b^2$$
    Transformons $A = (2x - 1)^2 - 9$, puis isolons $h$ dans $V = \frac{Bh}{3}$, avec $B \ne 0$.
  steps:
    - |
      **Développer.** On a $A = 4x^2 - 4x + 1 - 9 = 4x^2 - 4x - 8$.
    - |
      **Factoriser.** On reconnaît une différence de carrés : $A = (2x - 1 - 3)(2x - 1 + 3)$, soit $A = (2x - 4)(2x + 2)$.
    - |
      **Contrôler.** Pour $x = 3$, les trois écritures donnent $16$.
    - |
      **Isoler.** On multiplie les deux membres par $3$ : $3V = Bh$. Puis on divise par $B$ : $h = \frac{3V}{B}$.
  tutor: |
    Isoler une lettre, c'est déballer un cadeau : j'enlève d'abord la dernière couche posée, avec l'opération inverse, et des deux côtés à la fois.
- id: signes
  kind: method
  title: Résoudre et trouver un signe
  keywords: [tableau de signes, inéquation, produit nul]
  body: |
    Un produit est nul si et seulement si l'un de ses facteurs est nul. Pour $a > 0$, l'équation $x^2 = a$ a deux solutions : $\sqrt{a}$ et $-\sqrt{a}$.
    Résolvons l'inéquation $(x + 1)(6 - 2x) > 0$.
  steps:
    - |
      Cherche où chaque facteur s'annule : en $-1$ et en $3$.
    - |
      Trouve le signe de chacun. Diviser par un nombre négatif **change le sens** d'une inégalité : $-2x > -6$ équivaut à $x < 3$.
    - |
      Applique la règle des signes dans un tableau.
      ![](signes-produit)
    - |
      Lis la dernière ligne. L'inégalité est stricte, donc $S = ]-1 ; 3[$.
    - |
      Si tu n'as pas de produit, factorise d'abord. L'inéquation $(x + 2)^2 - 9 \le 0$ devient $(x - 1)(x + 5) \le 0$, et son tableau donne $[-5 ; 1]$.
  tutor: |
    Pour vérifier mon tableau, j'y glisse un espion : $x = 0$. Le produit vaut $6$, donc la colonne qui contient zéro doit porter un plus.
- id: courbes
  kind: diagram
  title: Lire une courbe et une droite
  keywords: [coefficient directeur, équation réduite, lecture graphique]
  body: |
    Un point $(x ; y)$ est sur la courbe de $f$ si et seulement si $y = f(x)$.
    - Une **image** se lit en ordonnée : ici, $f(1) = 4$.
    - Les **antécédents** se lisent en abscisse : $f(x) = 3$ a pour solutions $0$ et $2$.
    - La fonction est **positive** quand sa courbe est au-dessus de l'axe des abscisses : ici sur $[-1 ; 3]$. Elle est **croissante** quand sa courbe monte : ici jusqu'à $x = 1$.
    Une droite non verticale a une équation $y = mx + p$, où $p$ est l'ordonnée à l'origine. Avec deux de ses points :
    $$m = \frac{y_B - y_A}{x_B - x_A}$$
    Avec $A(-1 ; 0)$ et $B(2 ; 3)$, on trouve $m = 1$. On lit $p = 1$, donc $(AB)$ a pour équation $y = x + 1$.
    Pour résoudre $f(x) \ge x + 1$, on lit les abscisses des points où la courbe est au-dessus de cette droite ou la touche : de $A$ à $B$, soit $[-1 ; 2]$.
  figure: courbe-droite
  tutor: |
    Le coefficient directeur répond à une seule question : si j'avance de $1$, de combien je monte ? Lis bien les graduations, car un carreau ne vaut pas toujours une unité.
- id: statistiques
  kind: diagram
  title: Lire des données statistiques
  keywords: [moyenne, médiane, quartiles, boîte à moustaches]
  body: |
    Ce diagramme donne les buts marqués par une équipe lors de 10 matchs.
    ![](buts)
    - La **moyenne** tient compte des effectifs : $\frac{0 + 4 + 2 + 6 + 4}{10} = 1,6$ but par match.
    - La **médiane** partage la série ordonnée en deux. Les 5e et 6e valeurs sont égales à $1$ : elle vaut $1$.
    - Les **quartiles** $Q_1$ et $Q_3$ sont les plus petites valeurs telles qu'au moins 25 %, et au moins 75 %, des données leur soient inférieures ou égales. Ce sont ici la 3e et la 8e : $Q_1 = 1$ et $Q_3 = 3$.
    L'**écart interquartile** $Q_3 - Q_1$ et l'**écart type** mesurent la dispersion.
    Un **diagramme en boîte** montre cinq nombres. Voici celui d'une autre série : minimum $4$, $Q_1 = 8$, médiane $10$, $Q_3 = 14$ et maximum $18$.
  figure: boite
  tutor: |
    Une longue moustache ne contient pas plus de monde : les valeurs y sont seulement plus étalées. Et ne cherche pas la moyenne sur une boîte, elle n'y figure pas.
- id: probabilites
  kind: example
  title: Probabilités dans un tableau ou un arbre
  body: |
    On choisit au hasard l'un de ces 50 élèves. On note $F$ l'évènement « c'est une fille » et $V$ « l'élève vient à vélo ».
    | Élèves | Vélo | Autre | Total |
    | Filles | 6 | 14 | 20 |
    | Garçons | 15 | 15 | 30 |
    | Total | 21 | 29 | 50 |
  steps:
    - |
      Pour « fille **et** à vélo », on divise par l'effectif total : $P(F \cap V) = \frac{6}{50} = 0,12$.
    - |
      Pour « à vélo **sachant** que c'est une fille », on divise par l'effectif des filles : $P_F(V) = \frac{6}{20} = 0,3$. À l'inverse, $P_V(F) = \frac{6}{21}$.
    - |
      Sur un arbre, le second niveau porte les probabilités conditionnelles. Les probabilités des branches issues d'un même nœud ont pour somme $1$.
      ![](arbre-velo)
    - |
      On multiplie le long d'un chemin, et on additionne les chemins qui conviennent : $P(V) = 0,4 \times 0,3 + 0,6 \times 0,5 = 0,42$.
  mood: thinking
  tutor: |
    Quand je lis « sachant que » ou « parmi », je cache le reste du tableau avec ma main. Le total encore visible devient mon dénominateur.
