- id: definition
  kind: definition
  title: Reconnaître un polynôme du second degré
  keywords: [trinôme, forme développée]
  body: |
    Une **fonction polynôme du second degré** est une fonction $f$ définie sur $\R$ dont l'expression peut s'écrire
    $$f(x) = ax^2 + bx + c$$
    où $a$, $b$ et $c$ sont des réels, avec $a \ne 0$. Cette écriture est la **forme développée**. On dit aussi que $ax^2 + bx + c$ est un **trinôme**, de **coefficients** $a$, $b$ et $c$.
    - Pour $f(x) = 7 - x^2 + 3x$, on a $a = -1$, $b = 3$ et $c = 7$.
    - Pour $g(x) = 5x^2 - 2$, on a $a = 5$, $b = 0$ et $c = -2$.
    - Pour $k(x) = 3(x + 1)(x - 2)$, on développe : $3(x^2 - x - 2) = 3x^2 - 3x - 6$.
    - La fonction $h$ définie par $h(x) = (x + 1)^2 - x^2$ n'est pas du second degré : en développant, on trouve $h(x) = 2x + 1$.
    La courbe d'une fonction polynôme du second degré s'appelle une **parabole**. Comme $f(0) = c$, elle coupe l'axe des ordonnées au point de coordonnées $(0 ; c)$.
  tutor: |
    Avant de lire les coefficients, je range les termes : les $x^2$, puis les $x$, puis la constante. Chacun déménage avec son signe. Le premier nombre écrit n'est pas toujours $a$ !
- id: racines
  kind: definition
  title: Racines et forme factorisée
  body: |
    Une **racine** de $f$ est un réel $r$ tel que $f(r) = 0$. Les racines sont les abscisses des points communs à la parabole et à l'axe des abscisses.
    **Propriété (admise).** Si la fonction $f : x \mapsto ax^2 + bx + c$, avec $a \ne 0$, a deux racines distinctes $x_1$ et $x_2$, alors pour tout réel $x$ :
    $$f(x) = a(x - x_1)(x - x_2)$$
    C'est la **forme factorisée** de $f$. Inversement, cette forme donne les racines, car un produit est nul si et seulement si l'un de ses facteurs est nul.
    Par exemple, $f(x) = 2(x + 1)(x - 3)$ s'annule lorsque $x + 1 = 0$ ou $x - 3 = 0$ : ses racines sont $-1$ et $3$.
    Il peut n'y avoir qu'une racine, dite **double**, comme $5$ pour $(x - 5)^2$. Il peut aussi n'y en avoir aucune : $x^2 + 4$ ne s'annule jamais.
  figure: racines
  tutor: |
    Devant chaque parenthèse, pose la même question : quel nombre la rend nulle ? Pour $x + 1$, c'est $-1$. Le facteur 2, lui, ne s'annule jamais : il ne fournit aucune racine.
- id: signe
  kind: method
  title: Lire le signe sur la forme factorisée
  body: |
    **Propriété.** Si $f(x) = a(x - x_1)(x - x_2)$ avec $a \ne 0$ et $x_1 < x_2$, alors $f(x)$ est **du signe de** $a$ à l'extérieur des racines, et du signe contraire entre les racines.
    En effet, les deux parenthèses ont le même signe si $x < x_1$ ou si $x > x_2$, et des signes contraires si $x_1 < x < x_2$.
    Étudions le signe de $f(x) = -2(x + 3)(x - 4)$.
  steps:
    - |
      Trouve les racines et range-les dans l'ordre croissant : $-3$, puis $4$.
    - |
      Dresse un tableau avec une ligne par facteur, sans oublier $-2$, puis applique la règle des signes.
      ![](signe-produit)
    - |
      Contrôle avec une valeur simple : $f(0) = -2 \times 3 \times (-4) = 24$, qui est bien positif.
    - |
      Conclus : « $f(x)$ est strictement positif sur $]-3 ; 4[$, nul en $-3$ et en $4$, strictement négatif ailleurs. »
    - |
      Si $x$ a un coefficient dans les parenthèses, calcule d'abord $a$. Pour $(2x - 1)(3 - x)$, le terme en $x^2$ est $-2x^2$. Ce produit est donc positif entre ses racines $\frac{1}{2}$ et $3$, et négatif à l'extérieur.
  mood: warning
  tutor: |
    Le petit facteur placé devant a le dernier mot. Oublie le $-2$, et tous les signes de ta dernière ligne sont faux. Un test avec $x = 0$ te le signale en cinq secondes.
- id: somme-produit
  kind: definition
  title: Somme et produit des racines
  keywords: [racine évidente]
  body: |
    **Propriété.** Si le trinôme $ax^2 + bx + c$ a pour racines $x_1$ et $x_2$, distinctes ou confondues, alors :
    $$x_1 + x_2 = -\frac{b}{a}$$
    $$x_1 x_2 = \frac{c}{a}$$
    **Démonstration.** Notons $S$ la somme et $P$ le produit des racines. En développant $a(x - x_1)(x - x_2)$, on obtient $ax^2 - aSx + aP$. La forme développée étant unique, $b = -aS$ et $c = aP$. Il reste à diviser par $a$.
    **Trouver la seconde racine.** Le trinôme $3x^2 + 4x - 7$ s'annule en $1$, car $3 + 4 - 7 = 0$. Le produit des racines vaut $-\frac{7}{3}$, donc l'autre racine est $-\frac{7}{3}$.
    **Trouver deux nombres.** Deux réels ont pour somme $S$ et pour produit $P$ si et seulement si ce sont les racines de $x^2 - Sx + P$, car $(x - u)(x - v) = x^2 - (u + v)x + uv$. Ainsi, les racines de $x^2 - 9x + 20$ sont $4$ et $5$, de somme $9$ et de produit $20$.
    **Sans calculer les racines.** Comme $(x_1 + x_2)^2 = x_1^2 + x_2^2 + 2x_1 x_2$, la somme de leurs carrés est $S^2 - 2P$. Pour les deux racines de $x^2 - 5x + 2$, elle vaut $25 - 4 = 21$.
  mood: thinking
  tutor: |
    Une racine connue dénonce toujours l'autre. J'essaie donc $1$, $-1$, $2$ et $-2$ avant tout calcul. Retiens que le signe moins est dans la somme, pas dans le produit.
- id: deux-racines
  kind: method
  title: Trouver un polynôme à partir de ses racines
  body: |
    Les fonctions polynômes du second degré qui s'annulent en deux réels distincts $x_1$ et $x_2$ sont les fonctions $x \mapsto a(x - x_1)(x - x_2)$, où $a$ est un réel non nul. Il y en a une infinité : il faut une information de plus pour fixer $a$.
    Cherchons celle qui s'annule en $1$ et en $5$ et dont la courbe passe par $A(2 ; 3)$.
  figure: famille
  steps:
    - |
      Écris la forme factorisée en gardant $a$ inconnu : $f(x) = a(x - 1)(x - 5)$.
    - |
      Traduis l'information restante : la courbe passe par $A$, donc $f(2) = 3$.
      $$a(2 - 1)(2 - 5) = 3$$
    - |
      Résous : $-3a = 3$, donc $a = -1$.
    - |
      Conclus : « Pour tout réel $x$, $f(x) = -(x - 1)(x - 5)$. » En développant, $f(x) = -x^2 + 6x - 5$.
  mood: warning
  tutor: |
    Les deux racines sont deux punaises : beaucoup de paraboles s'y accrochent. Écrire $(x - 1)(x - 5)$ sans le facteur $a$, c'est décider que $a = 1$ sans aucune raison.
- id: forme-canonique
  kind: method
  title: Compléter le carré
  keywords: [forme canonique, alpha, bêta]
  body: |
    **Propriété (admise).** Pour toute fonction polynôme du second degré $f : x \mapsto ax^2 + bx + c$, il existe deux réels $\alpha$ et $\beta$ tels que, pour tout réel $x$ :
    $$f(x) = a(x - \alpha)^2 + \beta$$
    C'est la **forme canonique** de $f$. On l'obtient en reconnaissant le début d'une identité remarquable :
    $$x^2 + 2kx = (x + k)^2 - k^2$$
    Mettons $f(x) = 2x^2 + 12x + 13$ sous forme canonique.
  steps:
    - |
      Mets $a$ en facteur dans les deux premiers termes.
      $$f(x) = 2(x^2 + 6x) + 13$$
    - |
      Prends la moitié du coefficient de $x$, ici $3$. Comme $(x + 3)^2 = x^2 + 6x + 9$, il faut retirer $9$.
      $$x^2 + 6x = (x + 3)^2 - 9$$
    - |
      Remplace, puis distribue le facteur $2$.
      $$f(x) = 2(x + 3)^2 - 18 + 13$$
    - |
      Réduis : $f(x) = 2(x + 3)^2 - 5$. Ici, $\alpha = -3$ et $\beta = -5$.
    - |
      Contrôle avec $x = 0$ : $2 \times 3^2 - 5 = 13$, qui est bien le coefficient $c$.
  tutor: |
    J'emprunte 9 pour fabriquer un carré, puis je le rends aussitôt. Comme l'emprunt se fait dans une parenthèse multipliée par 2, c'est 18 que je rends à la sortie.
- id: sommet
  kind: diagram
  title: Sommet et axe de symétrie
  keywords: ["-b/2a", sommet de la parabole]
  body: |
    Dans un repère orthogonal, la parabole d'équation $y = a(x - \alpha)^2 + \beta$ a pour **sommet** le point $S(\alpha ; \beta)$ et pour **axe de symétrie** la droite d'équation $x = \alpha$. En effet, pour tout réel $h$, les nombres $\alpha - h$ et $\alpha + h$ ont la même image, $ah^2 + \beta$.
    On trouve $\alpha$ avec n'importe quelle forme, puis on calcule $\beta = f(\alpha)$.
    - Forme canonique : $\alpha$ est la valeur qui annule le carré.
    - Forme factorisée : $\alpha = \frac{x_1 + x_2}{2}$. Plus généralement, $\alpha$ est la moyenne de deux réels distincts qui ont la même image.
    - Forme développée : $\alpha = -\frac{b}{2a}$, car le coefficient de $x$ dans $a(x - \alpha)^2 + \beta$ est $b = -2a\alpha$.
    Pour $f(x) = 2(x - 1)(x - 7)$, on trouve $\alpha = 4$, puis $\beta = f(4) = -18$. Et si un trinôme $g$ vérifie $g(0) = g(2)$, alors $\alpha = 1$ : s'il s'annule en $4$, il s'annule aussi, par symétrie, en $-2$.
    La parabole tracée a pour équation $y = (x + 2)^2 - 1$. Son sommet est $S(-2 ; -1)$, et $-2$ est bien la moyenne des racines $-3$ et $-1$.
  figure: sommet-axe
  mood: warning
  tutor: |
    Tu vois $(x + 2)^2$ et tu as envie de placer le sommet en $2$ ? Regarde le dessin : il est à gauche ! Le sommet se trouve là où le carré vaut zéro, donc en $-2$.
- id: variations
  kind: definition
  title: Variations et extremum
  keywords: [tableau de variations, maximum, minimum]
  body: |
    Soit $f(x) = a(x - \alpha)^2 + \beta$, avec $a \ne 0$.
    **Si** $a > 0$, la parabole est tournée vers le haut. La fonction $f$ est strictement décroissante sur $]-\infty ; \alpha]$ et strictement croissante sur $[\alpha ; +\infty[$. Elle admet un **minimum** $\beta$, atteint en $\alpha$.
    ![](variations-positif)
    **Si** $a < 0$, la parabole est tournée vers le bas. La fonction $f$ est strictement croissante sur $]-\infty ; \alpha]$ et strictement décroissante sur $[\alpha ; +\infty[$. Elle admet un **maximum** $\beta$, atteint en $\alpha$.
    ![](variations-negatif)
    **Démonstration du minimum.** Un carré est positif. Si $a > 0$, on a donc $a(x - \alpha)^2 \ge 0$, puis $f(x) \ge \beta$ pour tout réel $x$. De plus, $f(\alpha) = \beta$.
    **Démonstration des variations.** Si $\alpha \le u < v$, alors $(u - \alpha)^2 < (v - \alpha)^2$. Multiplier par $a$ conserve cet ordre si $a > 0$ et l'inverse sinon ; ajouter $\beta$ n'y change rien. On raisonne de même avant $\alpha$.
    **Sur un intervalle**, regarde les bornes et le sommet. Sur $[0 ; 4]$, $(x - 1)^2 + 2$ descend de $3$ à $2$, puis monte jusqu'à $11$ : il décrit $[2 ; 11]$.
    **À partir d'un tableau** qui donne un minimum $2$ atteint en $1$, écris $f(x) = a(x - 1)^2 + 2$. Si de plus $f(0) = 5$, alors $a + 2 = 5$, donc $a = 3$.
  mood: warning
  tutor: |
    « Positif » ne veut pas dire « maximum ». Avec $a > 0$, la parabole a la forme d'un bol : une bille y roule jusqu'au fond, c'est un minimum. En cas de doute, dessine la fonction carré.
- id: lire-parabole
  kind: example
  title: Retrouver l'expression d'une parabole
  body: |
    Déterminons la fonction polynôme du second degré $f$ représentée ici. Le point $S$ est le sommet de la parabole.
  figure: lire-parabole
  steps:
    - |
      Les racines ne se lisent pas exactement, mais le sommet, si : $S(2 ; 3)$. On choisit donc la forme canonique.
      $$f(x) = a(x - 2)^2 + 3$$
    - |
      La courbe passe par $A(0 ; 1)$, donc $f(0) = 1$, c'est-à-dire $4a + 3 = 1$.
    - |
      On en tire $a = -\frac{1}{2}$. Ce nombre est négatif, ce qui s'accorde avec une parabole tournée vers le bas.
    - |
      Pour tout réel $x$, $f(x) = -\frac{1}{2}(x - 2)^2 + 3$.
  mood: thinking
  tutor: |
    Je commence par chercher ce qui tombe pile sur le quadrillage. Le sommet ? Forme canonique. Les deux racines ? Forme factorisée. Un autre point me donne ensuite $a$.
- id: choisir-forme
  kind: example
  title: Choisir la forme la plus adaptée
  keywords: [optimisation, recette maximale]
  body: |
    Une balle est lancée d'une terrasse. Jusqu'à ce qu'elle touche le sol, sa hauteur en mètres après $t$ secondes est $h(t)$. On dispose de trois formes, dont on vérifie l'égalité en développant :
    $$h(t) = -5t^2 + 10t + 15$$
    $$h(t) = -5(t + 1)(t - 3)$$
    $$h(t) = -5(t - 1)^2 + 20$$
  steps:
    - |
      **De quelle hauteur part la balle ?** La forme développée donne $h(0) = 15$. Elle part de 15 m.
    - |
      **Quand touche-t-elle le sol ?** La forme factorisée donne les racines $-1$ et $3$. Comme $t \ge 0$, elle touche le sol après 3 s.
    - |
      **Jusqu'où monte-t-elle ?** On lit la forme canonique. Comme $-5 < 0$, $h$ admet un maximum : 20 m, atteint après 1 s.
    - |
      **Quand repasse-t-elle à 15 m ?** Avec la forme développée, les constantes s'éliminent : $h(t) = 15$ équivaut à $-5t(t - 2) = 0$. Elle y repasse après 2 s.
    - |
      **Sans formule dans l'énoncé**, on écrit celle que les données fournissent. Un magasin loue 30 vélos à 10 €, et un de moins à chaque hausse de 1 €. Pour $x$ hausses, sa recette est $(10 + x)(30 - x)$, de racines $-10$ et $30$. Elle est maximale à mi-chemin, pour $x = 10$, et vaut alors 400 €.
    - |
      **Une arche** parabolique large de 6 m et haute de 4,5 m a pour sommet $(0 ; 4,5)$ si l'origine est au sol, en son milieu. Elle a pour équation $y = ax^2 + 4,5$ et passe par $(3 ; 0)$, donc $a = -0,5$. À 1 m du milieu, elle est haute de 4 m.
  tutor: |
    Trois formes, trois outils dans la même boîte. Si ton calcul s'allonge, ne force pas : tu tiens sans doute le mauvais outil. La bonne forme répond en une ou deux lignes.
