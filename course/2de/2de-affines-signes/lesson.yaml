- id: affine
  kind: diagram
  title: Taux d'accroissement et ordonnée à l'origine
  keywords: [coefficient directeur, pente, fonction linéaire, ax + b]
  body: |
    Une fonction **affine** est définie sur $\R$ par $f(x) = mx + p$, où $m$ et $p$ sont deux réels fixés. Sa courbe est une droite. Si $p = 0$, la fonction est dite **linéaire**.
    - Le nombre $p = f(0)$ est l'**ordonnée à l'origine**.
    - Le nombre $m$ est le **taux d'accroissement**, ou coefficient directeur : quand $x$ augmente de 1, $f(x)$ varie de $m$.
    Pour tous réels $a$ et $b$, on a $f(b) - f(a) = m(b - a)$. Donc, si $a \ne b$ :
    $$m = \frac{f(b) - f(a)}{b - a}$$
    Sur la figure, on lit $p = -1$ et $m = 2$ : $f(x) = 2x - 1$.
  figure: taux
  tutor: |
    Monte dans un taxi. Le compteur affiche déjà une somme : c'est $p$. Ensuite, chaque kilomètre ajoute le même prix : c'est $m$.
- id: determiner
  kind: example
  title: Trouver et interpréter les coefficients
  body: |
    Une bougie mesure 17 cm après 2 h de combustion, et 12,5 cm après 5 h. Tant qu'elle brûle, sa hauteur $h(t)$, en centimètres, est une fonction affine de la durée $t$, en heures. Déterminons-la.
  steps:
    - |
      On divise la variation de hauteur par la durée écoulée.
      $$m = \frac{12,5 - 17}{5 - 2} = -1,5$$
    - |
      Comme $h(2) = 17$, on a $-1,5 \times 2 + p = 17$, donc $p = 20$.
    - |
      Ainsi, $h(t) = -1,5t + 20$. La bougie mesurait 20 cm au départ et perd 1,5 cm par heure.
    - |
      Elle est entièrement consumée quand $-1,5t + 20 = 0$, soit $t = \frac{20}{1,5} = \frac{40}{3}$ : au bout de 13 h 20 min.
  mood: thinking
  tutor: |
    Laisse les unités te guider. Tu veux des centimètres **par** heure ? Alors les centimètres vont en haut de la fraction, et les heures en bas.
- id: variations
  kind: definition
  title: Sens de variation
  keywords: [croissante, décroissante]
  body: |
    **Théorème.** Sur $\R$, la fonction $f : x \mapsto mx + p$ est :
    - **strictement croissante** si $m > 0$ ;
    - **strictement décroissante** si $m < 0$ ;
    - **constante** si $m = 0$.
    **Démonstration.** Soit $a < b$. On a $f(b) - f(a) = m(b - a)$, avec $b - a > 0$. Cette différence a donc le signe de $m$. Si $m > 0$, alors $f(a) < f(b)$. Si $m < 0$, alors $f(a) > f(b)$. Si $m = 0$, les images sont égales.
    **Avec un paramètre.** La fonction $x \mapsto (2k + 8)x + 1$ est strictement décroissante si et seulement si $2k + 8 < 0$, soit $k < -4$.
  figure: variations
  tutor: |
    Cherche le nombre qui multiplie $x$, même s'il n'est pas écrit en premier. Dans $7 - 3x$, c'est $-3$ : ça descend. Le 7 ne fait que placer la droite plus haut.
- id: signe
  kind: diagram
  title: Signe d'une fonction affine
  body: |
    Si $m \ne 0$, l'équation $mx + p = 0$ a une seule solution :
    $$x = -\frac{p}{m}$$
    La fonction change de signe en cette valeur. On le résume dans un **tableau de signes**.
    Si $m > 0$, la droite monte : elle est sous l'axe des abscisses, puis au-dessus.
    ![](signe-croissante)
    Si $m < 0$, la droite descend : elle est au-dessus de l'axe, puis en dessous.
  figure: signe-decroissante
  mood: warning
  tutor: |
    Ce n'est pas toujours « moins, puis plus » ! Un plongeur qui descend est d'abord au-dessus de l'eau, puis en dessous. Retiens : le signe de $m$ se place **à droite** du zéro.
- id: dresser
  kind: method
  title: Dresser le tableau de signes
  body: |
    Étudions le signe de $-4x + 10$.
  figure: signe-exemple
  steps:
    - |
      Résous $-4x + 10 = 0$. Cela donne $-4x = -10$, soit $x = 2,5$.
    - |
      Écris 2,5 sur la ligne des $x$, et un zéro juste en dessous.
    - |
      Justifie : « Le coefficient $-4$ est négatif, donc la fonction est décroissante. » Place un plus à gauche et un moins à droite.
    - |
      Contrôle avec $x = 0$, situé à gauche de 2,5 : on trouve 10, qui est bien positif.
  mood: warning
  tutor: |
    Le zéro n'est pas en $\frac{p}{m}$ : il y a un signe moins devant ! Pour en avoir le cœur net, remplace $x$ par ta valeur. Tu dois tomber sur 0.
- id: produit
  kind: method
  title: Signe d'un produit
  keywords: [inéquation produit, règle des signes]
  body: |
    Étudions le signe de $P(x) = (2x + 4)(3 - x)$.
  figure: produit
  steps:
    - |
      Cherche où chaque facteur s'annule : en $-2$ et en 3. Range ces valeurs dans l'**ordre croissant**.
    - |
      Remplis une ligne par facteur. Le coefficient de $x$ est 2 dans le premier et $-1$ dans le second.
    - |
      Applique la règle des signes dans chaque colonne : deux signes identiques donnent plus, deux signes contraires donnent moins.
    - |
      Reporte les zéros sur la dernière ligne : le produit est nul dès qu'un facteur l'est.
    - |
      Si un facteur est donné par sa droite, lis sa ligne sur le graphique. Ainsi, une droite qui descend et coupe l'axe des abscisses en 3 donne plus avant 3, et moins après.
  tutor: |
    Remplis en lignes, conclus en colonnes. Avec trois facteurs ou plus, compte les signes moins : s'ils sont en nombre impair, le produit est négatif.
- id: inequation
  kind: example
  title: Lire les solutions dans le tableau
  body: |
    Avec $P(x) = (2x + 4)(3 - x)$, résolvons $P(x) > 0$, puis $P(x) \le 0$.
  figure: produit
  steps:
    - |
      Pour $P(x) > 0$, on cherche le signe plus sur la dernière ligne, puis on remonte à la ligne des $x$.
    - |
      L'inégalité est stricte, donc les valeurs qui annulent $P(x)$ sont exclues : $S = ]-2 ; 3[$.
    - |
      Pour $P(x) \le 0$, on garde les deux colonnes marquées d'un moins, ainsi que les zéros.
      $$S = ]-\infty ; -2] \cup [3 ; +\infty[$$
    - |
      **Dans un problème.** Un objet coûte 4 € à fabriquer. Au prix de $x$ euros, on en vend $80 - 5x$. Le bénéfice est $(x - 4)(80 - 5x)$. Son tableau donne lui aussi moins, plus, moins : on gagne de l'argent pour $x \in ]4 ; 16[$.
  mood: thinking
  tutor: |
    La ligne du bas te dit où regarder. La ligne du haut te donne la réponse, car ce sont des valeurs de $x$ que tu cherches.
- id: quotient
  kind: example
  title: Signe d'un quotient
  keywords: [inéquation quotient, valeur interdite, double barre]
  body: |
    Un quotient suit la même règle des signes qu'un produit. Mais il n'existe pas quand son dénominateur est nul : on marque cette valeur interdite par une **double barre**.
    Résolvons $Q(x) \le 0$, où $Q(x) = \frac{x - 4}{x + 1}$.
  figure: quotient
  steps:
    - |
      Le numérateur s'annule en 4. Le dénominateur s'annule en $-1$ : c'est la valeur interdite.
    - |
      Dans le tableau, le quotient est négatif entre $-1$ et 4.
    - |
      On inclut 4, où le quotient est nul. On exclut $-1$, où il n'existe pas : $S = ]-1 ; 4]$.
    - |
      Si un carré apparaît, on factorise d'abord. Ainsi, $\frac{x^2 - 25}{x + 1}$ demande trois lignes : $x - 5$, $x + 5$ et $x + 1$. Ce quotient est positif ou nul sur $[-5 ; -1[ \cup [5 ; +\infty[$.
  mood: warning
  tutor: |
    La double barre est un mur : on s'en approche, on ne le touche pas. Le crochet y reste **ouvert**, même avec $\le$ ou $\ge$.
- id: ramener
  kind: method
  title: Se ramener à une étude de signe
  body: |
    Un tableau de signes ne compare qu'à 0. Résolvons $\frac{6}{x} \ge 2$, pour $x \ne 0$.
  figure: ramener
  steps:
    - |
      Regroupe tout dans un membre : $\frac{6}{x} - 2 \ge 0$.
    - |
      Fais apparaître un produit en factorisant, ou un quotient en réduisant au même dénominateur. Ici, on obtient $Q(x) \ge 0$ avec :
      $$Q(x) = \frac{6 - 2x}{x}$$
    - |
      Dresse le tableau de signes, puis conclus : $S = ]0 ; 3]$.
    - |
      **Avec un facteur commun.** L'inéquation $(x + 1)^2 < 3(x + 1)$ devient $(x + 1)^2 - 3(x + 1) < 0$, puis $(x + 1)(x - 2) < 0$. Son tableau donne $S = ]-1 ; 2[$.
  mood: warning
  tutor: |
    Ne multiplie pas les deux membres par $x$. Tu ne connais pas son signe, donc tu ne sais pas s'il faut retourner l'inégalité.
