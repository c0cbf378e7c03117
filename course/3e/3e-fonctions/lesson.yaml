- id: fonction
  kind: definition
  title: Une fonction et ses notations
  keywords: [f de x, notion de fonction]
  body: |
    Une **fonction** est un procédé qui, à un nombre, associe un **unique** nombre. On la nomme souvent par une lettre : $f$, $g$, $h$…
    Appelons $f$ la fonction qui, à un nombre $x$, associe son carré augmenté de 1. On peut l'écrire de deux façons :
    - $f : x \mapsto x^2 + 1$, qui se lit « $f$ est la fonction qui à $x$ associe $x^2 + 1$ » ;
    - $f(x) = x^2 + 1$, qui se lit « $f$ de $x$ égale $x^2 + 1$ ».
    Le nombre $x$ est la **variable**. Pour $x = 3$, on obtient $f(3) = 3^2 + 1 = 10$. On note aussi $f : 3 \mapsto 10$.
  mood: warning
  tutor: |
    Dans $f(3)$, il n'y a aucune multiplication ! La lettre $f$ n'est pas un nombre : c'est le nom d'une machine. Les parenthèses sont la fente où je glisse le 3.
- id: vocabulaire
  kind: diagram
  title: Image et antécédent
  body: |
    Lorsque $f(a) = b$, on dit que :
    - $b$ est **l'image** de $a$ par la fonction $f$ ;
    - $a$ est **un antécédent** de $b$ par la fonction $f$.
    Avec $f(x) = x^2 + 1$, l'égalité $f(3) = 10$ signifie que 10 est l'image de 3, et que 3 est un antécédent de 10.
    Un nombre n'a jamais deux images. En revanche, il peut avoir **zéro, un ou plusieurs antécédents**. Ici, $-3$ est un autre antécédent de 10, car $f(-3) = (-3)^2 + 1 = 10$. Et 0 n'en a aucun, car $x^2 + 1$ vaut toujours au moins 1.
  figure: machine
  mood: warning
  tutor: |
    Pour ne pas les échanger, pense à une photo. L'antécédent, c'est toi : tu es là avant, comme dans « antérieur ». L'image, c'est ce qui sort de l'appareil.
- id: calculer-image
  kind: method
  title: Calculer une image
  body: |
    Soit $g$ la fonction définie par $g(x) = 2x^2 - 5x$. Calculons l'image de $-3$ par $g$.
  steps:
    - |
      Traduis la question : l'image de $-3$ est le nombre $g(-3)$.
    - |
      Remplace **chaque** $x$ par $-3$, entre parenthèses, et rétablis les signes de multiplication.
      $$g(-3) = 2 \times (-3)^2 - 5 \times (-3)$$
    - |
      Respecte les priorités : le carré, puis les produits, puis la somme.
      $$g(-3) = 2 \times 9 + 15 = 33$$
    - |
      Conclus : « L'image de $-3$ par la fonction $g$ est 33. »
  tutor: |
    Un nombre négatif ne sort jamais sans son manteau de parenthèses. Avec elles, $(-3)^2 = 9$. Sans elles, $-3^2 = -9$, et tout le calcul s'enrhume.
- id: programme
  kind: example
  title: Du programme de calcul à la formule
  keywords: [calculer un antécédent]
  body: |
    Voici un programme : choisir un nombre, lui soustraire 4, multiplier le résultat par 3, puis ajouter 5.
    On note $p$ la fonction qui associe le résultat au nombre choisi. Cherchons l'expression de $p(x)$, puis un antécédent de 20.
  steps:
    - |
      On applique le programme à $x$ : on obtient $x - 4$, puis $3(x - 4)$, puis $3(x - 4) + 5$.
    - |
      On développe et on réduit : $p(x) = 3x - 12 + 5 = 3x - 7$.
    - |
      Chercher un antécédent de 20, c'est chercher un nombre $x$ tel que $p(x) = 20$. On résout donc l'équation $3x - 7 = 20$.
    - |
      On obtient $3x = 27$, puis $x = 9$. Le nombre 9 est le seul antécédent de 20 par $p$.
    - |
      On vérifie avec le programme : $(9 - 4) \times 3 + 5 = 20$.
  mood: thinking
  tutor: |
    Avant de calculer, je me demande : le nombre qu'on me donne, il entre ou il sort ? S'il entre, je remplace $x$. S'il sort, je mène l'enquête pour retrouver $x$.
- id: tableau
  kind: example
  title: Lire un tableau de valeurs
  body: |
    Un **tableau de valeurs** donne quelques nombres et, sous chacun, son image. Voici celui d'une fonction $h$.
    | $x$ | $-2$ | 0 | 4 | 7 |
    | $h(x)$ | 4 | 7 | $-1$ | 4 |
    Quelle est l'image de 4 ? Quels antécédents de 4 peut-on lire ?
  steps:
    - |
      Pour l'image, on cherche 4 dans la ligne des $x$ et on lit en dessous : $h(4) = -1$.
    - |
      Pour les antécédents, on cherche 4 dans la ligne des $h(x)$. Il y figure deux fois. On lit au-dessus : $-2$ et 7 sont des antécédents de 4.
    - |
      Le tableau ne dit rien des autres nombres : on ne connaît pas $h(1)$, et 4 a peut-être d'autres antécédents.
    - |
      **Une formule proposée** doit convenir à toutes les colonnes. L'expression $x + 7$ donne bien 7 pour $x = 0$, mais 11 pour $x = 4$, au lieu de $-1$ : ce n'est pas $h(x)$.
  tutor: |
    Le tableau est un immeuble à deux niveaux. Pour une image, je descends. Pour un antécédent, je monte.
- id: courbe
  kind: method
  title: De la formule à la courbe
  keywords: [représentation graphique, courbe représentative, tableur]
  body: |
    Dans un repère, la **courbe représentative** d'une fonction $k$, notée $\mathcal{C}_k$, est formée de tous les points de coordonnées $(x ; k(x))$.
    Traçons celle de $k : x \mapsto x^2 - 2x$, pour $x$ compris entre $-1$ et 3.
  steps:
    - |
      Calcule plusieurs images.
      | $x$ | $-1$ | 0 | 1 | 2 | 3 |
      | $k(x)$ | 3 | 0 | $-1$ | 0 | 3 |
    - |
      Un tableur peut le faire pour toi. Si les valeurs de $x$ sont dans la ligne 1 à partir de B1, saisis `=B1*B1-2*B1` en B2, puis étire cette formule vers la droite.
    - |
      Place un point par colonne : le nombre $x$ en **abscisse**, son image en **ordonnée**. Relie-les à main levée.
      ![](points-courbe)
    - |
      Pour savoir si un point est sur la courbe, calcule l'image de son abscisse. Comme $k(2,5) = 1,25$, le point $(2,5 ; 1,25)$ est sur la courbe, mais pas le point $(2,5 ; 1)$.
  tutor: |
    Range ta règle : entre deux points, il y en a une infinité d'autres, pas forcément alignés. Si tu hésites sur la forme, calcule une image de plus.
- id: lire-image
  kind: diagram
  title: Lire une image sur un graphique
  keywords: [lecture graphique]
  body: |
    Voici la courbe d'une fonction $u$. Pour lire l'image de $-1$ :
    1. on repère $-1$ sur l'**axe des abscisses** ;
    2. on rejoint la courbe verticalement ;
    3. on lit l'**ordonnée** du point atteint.
    On lit $u(-1) = 3$. De même, $u(0) = 2$ et $u(2) = -1$. En général, une lecture graphique ne donne qu'une valeur approchée.
  figure: lire-image
  tutor: |
    Tu marches sur l'axe horizontal jusqu'à ton nombre, puis tu prends l'ascenseur jusqu'à la courbe. L'image, c'est l'étage où tu arrives. Et il y a des sous-sols !
- id: lire-antecedents
  kind: diagram
  title: Lire des antécédents sur un graphique
  body: |
    Pour lire les antécédents de 1 par la fonction $u$ représentée ici :
    1. on repère 1 sur l'**axe des ordonnées** ;
    2. on trace la droite horizontale qui passe par cette graduation ;
    3. on lit l'**abscisse** de chaque point où elle rencontre la courbe.
    Le nombre 1 a trois antécédents : $-2$, 1 et 3. Le nombre 5 n'en a aucun, car la courbe ne monte pas aussi haut.
    Entre les antécédents $-2$ et 1, la courbe est au-dessus de la droite : $u(x)$ **dépasse** 1. Si $x$ était un temps en heures, cela durerait $1 - (-2) = 3$ h.
  figure: lire-antecedents
  mood: warning
  tutor: |
    Ne t'arrête pas au premier antécédent trouvé, il a peut-être des frères. Pose ta règle à l'horizontale et regarde toute la largeur du dessin, à gauche comme à droite.
- id: modeliser
  kind: method
  title: Modéliser une situation
  keywords: [maximum, en fonction de x]
  body: |
    Avec 12 m de grillage, on ferme les trois côtés d'un enclos rectangulaire adossé à un mur. Comment obtenir la plus grande aire ?
  figure: enclos
  steps:
    - |
      Choisis la variable et précise ses valeurs possibles. Soit $x$ la longueur, en mètres, d'un côté qui touche le mur : $x$ est compris entre 0 et 6.
    - |
      Exprime la grandeur étudiée en fonction de $x$. Le troisième côté mesure $12 - 2x$, donc l'aire, en m², est $A(x) = x(12 - 2x)$.
    - |
      Calcule des images et trace la courbe. Par exemple, $A(1) = 10$ : pour $x = 1$, l'enclos a une aire de 10 m².
      ![](aire-enclos)
    - |
      Reviens à la question : « D'après le graphique, l'aire est maximale pour $x = 3$. L'enclos mesure alors 3 m sur 6 m, soit 18 m². »
  mood: thinking
  tutor: |
    Le point le plus haut donne deux renseignements. Son ordonnée répond à « combien, au maximum ? ». Son abscisse répond à « pour quelle valeur ? ». Relis bien la question.
