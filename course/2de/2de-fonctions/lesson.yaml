- id: vocabulaire
  kind: definition
  title: Fonction et ensemble de définition
  keywords: [domaine de définition, valeur interdite, image, antécédent]
  body: |
    Définir une **fonction** $f$ sur un ensemble $D$ de réels, c'est associer à chaque réel $x$ de $D$ un **unique** réel, noté $f(x)$. On dit que $D$ est l'**ensemble de définition** de $f$.
    Si $f(a) = b$, alors $b$ est **l'image** de $a$, et $a$ est **un antécédent** de $b$.
    Quand $D$ n'est pas donné, on prend tous les réels pour lesquels le calcul est possible.
    - Un dénominateur ne doit pas être nul : $x \mapsto \frac{1}{x - 4}$ est définie sur $\R$ privé de 4, noté $\R \setminus \{4\}$.
    - Sous une racine carrée, il faut un nombre positif ou nul : $x \mapsto \sqrt{x + 2}$ est définie sur $[-2 ; +\infty[$.
    Les conditions se cumulent : $\frac{\sqrt{3 - x}}{x - 3}$ demande $x \le 3$ et $x \ne 3$, donc $x \in ]-\infty ; 3[$.
    Dans un problème, le contexte compte aussi : une longueur n'est pas négative.
  tutor: |
    À chaque heure de la journée, le thermomètre indique une seule température : c'est l'image. Mais il peut faire 15 °C deux fois, ou jamais. Un nombre peut avoir plusieurs antécédents, ou aucun.
- id: calculer
  kind: example
  title: Calculer une image, des antécédents
  body: |
    Soit $f$ définie sur $\R$ par $f(x) = x^2 - 5x + 2$. Calculer l'image de $-3$, puis les antécédents de 2.
  steps:
    - |
      Pour l'image, on remplace $x$ par $-3$, entre parenthèses.
      $$f(-3) = (-3)^2 - 5 \times (-3) + 2$$
      L'image de $-3$ est $9 + 15 + 2 = 26$.
    - |
      Pour les antécédents, on résout l'équation $f(x) = 2$. Elle équivaut à $x^2 - 5x = 0$, soit :
      $$x(x - 5) = 0$$
    - |
      Un produit est nul si et seulement si l'un de ses facteurs est nul. Les antécédents de 2 sont 0 et 5.
  mood: thinking
  tutor: |
    Demande-toi ce que tu connais. Le nombre de départ ? Un calcul suffit. Le résultat ? Il faut remonter, donc résoudre une équation.
- id: courbe
  kind: method
  title: Savoir si un point est sur une courbe
  keywords: [courbe représentative, représentation graphique]
  body: |
    Dans un repère, la **courbe représentative** de $f$, notée $\mathcal{C}_f$, est l'ensemble des points $M(x ; y)$ tels que $x \in D$ et $y = f(x)$.
    Soit $f$ définie sur $[-2 ; 3]$ par $f(x) = 0,5x^2 - 1$. Les points $A(2 ; 1)$ et $B(-1,5 ; 0)$ sont-ils sur sa courbe ?
  figure: point-courbe
  steps:
    - |
      Vérifie que l'abscisse du point est dans l'ensemble de définition. Ici, 2 et $-1,5$ sont bien dans $[-2 ; 3]$.
    - |
      Calcule l'image de l'abscisse : $f(2) = 1$ et $f(-1,5) = 0,125$.
    - |
      Compare avec l'ordonnée et conclus : « $f(2) = 1$, donc $A \in \mathcal{C}_f$. En revanche, $f(-1,5) \ne 0$, donc $B \notin \mathcal{C}_f$. »
    - |
      Un point connu peut aussi donner un coefficient. Si la courbe de $x \mapsto ax^2 + 2$ passe par $(-3 ; 38)$, alors $9a + 2 = 38$, donc $a = 4$.
  tutor: |
    Sur le dessin, $B$ frôle la courbe. Un trait a une épaisseur, alors qu'un calcul n'en a pas : quand tu as la formule, c'est elle qui décide.
- id: resoudre
  kind: method
  title: Résoudre graphiquement une équation, une inéquation
  keywords: [lecture graphique, résolution graphique]
  body: |
    Voici la courbe d'une fonction $f$ définie sur $[-4 ; 5]$. Pour lire une image, on part de l'axe des abscisses et on rejoint la courbe : $f(-1) = 3$.
    Résolvons $f(x) = 2$, puis $f(x) < 2$, avec la précision que permet le graphique.
  figure: resoudre
  steps:
    - |
      Trace la droite horizontale formée des points d'ordonnée 2.
    - |
      Pour $f(x) = 2$, lis les **abscisses** des points où elle rencontre la courbe.
      $$S = \{-2 ; 0 ; 4\}$$
    - |
      Pour $f(x) < 2$, repère les morceaux de courbe strictement en dessous de la droite, puis lis leurs abscisses.
      $$S = [-4 ; -2[ \cup ]0 ; 4[$$
    - |
      Contrôle chaque borne. L'inégalité est stricte, donc $-2$, 0 et 4 sont exclus. Mais $-4$ est inclus, car $f(-4) = -2$ et $-2 < 2$.
  mood: warning
  tutor: |
    L'inconnue est $x$ : les solutions se lisent sur l'axe horizontal, jamais sur l'axe vertical. Aplatis les bons morceaux de courbe sur cet axe : leur trace est ta réponse.
- id: deux-courbes
  kind: diagram
  title: Comparer deux fonctions
  keywords: [position relative, intersection de deux courbes]
  body: |
    Soit $f$ et $g$ deux fonctions définies sur un même ensemble.
    - Les solutions de $f(x) = g(x)$ sont les abscisses des **points d'intersection** de leurs courbes.
    - Les solutions de $f(x) < g(x)$ sont les abscisses des points de $\mathcal{C}_f$ situés **strictement en dessous** de $\mathcal{C}_g$.
    Sur la figure, $f$ et $g$ sont définies sur $[-1 ; 4]$. L'équation $f(x) = g(x)$ a pour solutions 0 et 3, et l'inéquation $f(x) < g(x)$ a pour ensemble de solutions $]0 ; 3[$.
    Pour $f(x) \ge g(x)$, on trouve le reste de l'intervalle : $[-1 ; 0] \cup [3 ; 4]$.
  figure: deux-courbes
  tutor: |
    Fais glisser une règle verticale de gauche à droite. À chaque position, regarde quelle courbe est la plus basse. Ici, le classement change à chaque croisement.
- id: variations
  kind: definition
  title: Fonction croissante, fonction décroissante
  keywords: [sens de variation, monotone]
  body: |
    Soit $f$ une fonction définie sur un intervalle $I$.
    $f$ est **croissante** sur $I$ si, pour tous réels $a$ et $b$ de $I$ tels que $a < b$, on a $f(a) \le f(b)$. Elle **conserve l'ordre**.
    $f$ est **décroissante** sur $I$ si, pour tous réels $a$ et $b$ de $I$ tels que $a < b$, on a $f(a) \ge f(b)$. Elle **inverse l'ordre**.
    Avec des inégalités strictes entre les images, on dit **strictement** croissante ou décroissante. Une fonction est **monotone** sur $I$ si elle est croissante sur $I$, ou décroissante sur $I$.
    **Pour le démontrer**, on étudie le signe de $f(b) - f(a)$. Avec $f(x) = x^2 + 2x$, cette différence se factorise en $(b - a)(a + b + 2)$. Si $-1 \le a < b$, les deux facteurs sont strictement positifs : $f$ est strictement croissante sur $[-1 ; +\infty[$.
  figure: sens
  mood: warning
  tutor: |
    Croissante ne veut pas dire positive ! Un plongeur qui remonte est sous l'eau, et pourtant il monte. Le signe dit où est la courbe par rapport à l'axe. La variation dit où elle va.
- id: tableau
  kind: diagram
  title: De la courbe au tableau de variations
  body: |
    Un **tableau de variations** résume une courbe, lue de gauche à droite.
    ![](courbe-f)
    Sur la première ligne, on place les bornes de l'ensemble de définition et les abscisses où le sens change. En dessous, chaque flèche indique un sens de variation strict, avec les images à ses extrémités.
    Ici, $f$ est croissante sur $[-4 ; -1]$, décroissante sur $[-1 ; 2]$, puis croissante sur $[2 ; 5]$. La plus petite image écrite est $-2$ et la plus grande est 4 : pour tout $x$ de $[-4 ; 5]$, $f(x) \in [-2 ; 4]$.
    Inversement, pour dessiner une courbe à partir d'un tableau, on place les points connus et on les relie en suivant les flèches. Plusieurs courbes conviennent.
  figure: tableau-f
  tutor: |
    C'est le profil d'une étape de montagne : en haut les bornes kilométriques, en bas les altitudes. Pour dire où ça monte, tu cites les kilomètres, donc la ligne des $x$.
- id: comparer
  kind: method
  title: Comparer deux images sans les calculer
  body: |
    On ne connaît la fonction $g$ que par son tableau de variations. Comparons $g(-2)$ et $g(0)$.
  figure: tableau-g
  steps:
    - |
      Range les deux nombres : $-2 < 0$.
    - |
      Cherche un intervalle qui les contient tous les deux et où $g$ est monotone : ici, $[-3 ; 1]$.
    - |
      Conclus : « $g$ est strictement décroissante sur $[-3 ; 1]$, donc $g(-2) > g(0)$. »
    - |
      S'il n'existe pas de tel intervalle, encadre chaque image. Ainsi $g(0)$ est entre $-2$ et 5, et $g(4)$ entre $-2$ et 3 : le tableau ne permet pas de les comparer. En revanche, $g(4) \le 3$ et $g(-3) = 5$, donc $g(4) < g(-3)$.
  mood: thinking
  tutor: |
    Écris tes deux nombres dans la ligne des $x$. Sont-ils au-dessus de la même flèche ? Alors suis-la. Sinon, « on ne peut pas savoir » est parfois la bonne réponse.
- id: extremums
  kind: definition
  title: Maximum et minimum
  keywords: [extremum, balayage]
  body: |
    Soit $f$ une fonction définie sur un intervalle $I$, et $a$ un réel de $I$.
    - $f(a)$ est le **maximum** de $f$ sur $I$ si $f(x) \le f(a)$ pour tout $x$ de $I$.
    - $f(a)$ est le **minimum** de $f$ sur $I$ si $f(x) \ge f(a)$ pour tout $x$ de $I$.
    On dit que cet **extremum** est **atteint en** $a$.
    Un **balayage** essaie des valeurs et garde la meilleure. Parmi les entiers de 0 à 6, c'est 3 qui donne à $x(6 - x)$ sa plus grande valeur, 9 :
    ```python
    a = 0
    for k in range(7):
        if k * (6 - k) > a * (6 - a):
            a = k
    print(a, a * (6 - a))
    ```
    ```output
    3 9
    ```
    Sur la figure, le maximum de $f$ sur $[-4 ; 5]$ est 4, atteint en 5, et son minimum est $-2$, atteint en $-4$. L'intervalle compte : sur $[-4 ; 2]$, le maximum est 3, atteint en $-1$.
  figure: extremums
  mood: warning
  tutor: |
    « Il a fait au plus 31 °C, à 16 h. » Le maximum est 31, pas 16 ! Il répond à « combien ? ». Le nombre où il est atteint répond à « où ? » ou à « quand ? ».
- id: optimiser
  kind: example
  title: Résoudre un problème d'optimisation
  body: |
    Avec 20 m de grillage, on clôture trois côtés d'un enclos rectangulaire adossé à un mur. Quelles dimensions donnent la plus grande aire ?
  figure: enclos
  steps:
    - |
      **Modéliser.** On note $x$ la longueur, en mètres, des côtés perpendiculaires au mur. Le troisième côté mesure $20 - 2x$, donc $x \in ]0 ; 10[$. L'aire, en m², est :
      $$A(x) = x(20 - 2x)$$
    - |
      **Conjecturer.** Sur la courbe, le maximum semble être 50, atteint en 5.
      ![](aire-enclos)
    - |
      **Démontrer.** On étudie le signe de la différence.
      $$50 - A(x) = 2x^2 - 20x + 50$$
      $$50 - A(x) = 2(x - 5)^2$$
      Un carré est positif, donc $A(x) \le 50$ pour tout $x$ de $]0 ; 10[$. De plus, $A(5) = 50$.
    - |
      **Conclure.** L'aire maximale est 50 m², pour un enclos de 5 m sur 10 m.
    - |
      **Pour une recette**, on multiplie le prix par la quantité. À $9 - x$ euros, on vend $30 + 10x$ tartes : $R(x) = (9 - x)(30 + 10x)$. Comme $360 - R(x) = 10(x - 3)^2$, le maximum est 360 €, pour $x = 3$, soit un prix de 6 €.
  tutor: |
    Pour prouver un maximum, il te faut deux choses : un plafond que la fonction ne dépasse jamais, et un endroit où elle le touche. Ici, 60 est aussi un plafond, mais elle ne l'atteint pas.
