- id: definition
  kind: definition
  title: Du cercle aux fonctions
  keywords: [cercle trigonométrique, valeurs remarquables, trigo]
  body: |
    À tout réel $x$ correspond un point $M$ du cercle trigonométrique, de coordonnées $(\cos x ; \sin x)$. On définit ainsi sur $\R$ les fonctions **cosinus** et **sinus**. Les angles sont en **radians**.
    Pour tout réel $x$, $\cos x$ et $\sin x$ sont compris entre $-1$ et 1. Comme le cercle a pour rayon 1 :
    $$\cos^2 x + \sin^2 x = 1$$
    | $x$ | $\cos x$ | $\sin x$ |
    | $0$ | $1$ | $0$ |
    | $\frac{\pi}{6}$ | $\frac{\sqrt{3}}{2}$ | $\frac{1}{2}$ |
    | $\frac{\pi}{4}$ | $\frac{\sqrt{2}}{2}$ | $\frac{\sqrt{2}}{2}$ |
    | $\frac{\pi}{3}$ | $\frac{1}{2}$ | $\frac{\sqrt{3}}{2}$ |
    | $\frac{\pi}{2}$ | $0$ | $1$ |
    On obtient d'autres valeurs par symétrie : $\cos(\pi - x) = -\cos x$ et $\sin(\pi - x) = \sin x$.
  figure: cercle
  tutor: |
    Imagine une nacelle de grande roue. Le sinus suit sa hauteur, le cosinus sa position de gauche à droite. Tout ce chapitre se retrouve sur ce dessin : refais-le au brouillon.
- id: courbes
  kind: diagram
  title: Parité, période et courbes
  keywords: [sinusoïde, périodicité]
  body: |
    Un tour complet ramène au même point du cercle. Les deux fonctions sont donc **périodiques** de période $2\pi$ : pour tout réel $x$, $\cos(x + 2\pi) = \cos x$ et $\sin(x + 2\pi) = \sin x$. Dans un repère orthogonal, leurs courbes, des **sinusoïdes**, répètent le même motif.
    Les points du cercle associés à $x$ et à $-x$ ont la même abscisse et des ordonnées opposées. Le cosinus est donc **pair** : $\cos(-x) = \cos x$. Sa courbe est symétrique par rapport à l'axe des ordonnées.
    ![](courbe-cosinus)
    Le sinus est **impair** : $\sin(-x) = -\sin x$. Sa courbe est symétrique par rapport à l'origine. En revanche, la fonction $x \mapsto x\sin x$ est paire, car $(-x)\sin(-x) = x\sin x$. Voici la courbe du sinus.
  figure: courbe-sinus
  tutor: |
    Pour les distinguer, regarde en 0 : le cosinus est à son sommet, le sinus traverse l'axe en montant. Comme ils oscillent sans fin, aucun des deux n'a de limite en $+\infty$.
- id: periode
  kind: method
  title: Réduire l'intervalle d'étude
  keywords: [période, amplitude]
  body: |
    Une fonction $f$ définie sur $\R$ est **périodique de période** $T > 0$ si $f(x + T) = f(x)$ pour tout réel $x$. Pour $\omega > 0$, on admet que les fonctions $x \mapsto \cos(\omega x + \varphi)$ et $x \mapsto \sin(\omega x + \varphi)$ ont pour plus petite période $\frac{2\pi}{\omega}$.
    Cherchons sur quel intervalle il suffit d'étudier $f(x) = \cos(2x)$.
  steps:
    - |
      Vérifie la période : $f(x + \pi) = \cos(2x + 2\pi) = f(x)$. Un intervalle de longueur $\pi$ suffit, par exemple $\left[-\frac{\pi}{2} ; \frac{\pi}{2}\right]$.
    - |
      Étudie la parité : $f(-x) = \cos(-2x) = f(x)$, donc $f$ est paire.
    - |
      Conclus : « On étudie $f$ sur $\left[0 ; \frac{\pi}{2}\right]$. On complète la courbe par symétrie par rapport à l'axe des ordonnées, puis par des translations de vecteur $\pi\vec{i}$ ou $-\pi\vec{i}$. »
    - |
      Pour **reconnaître** $a\cos(bx) + c$ sur une courbe, avec $a > 0$ et $b > 0$, lis les extremums et la période. Si elle oscille entre 1 et 9, le milieu donne $c = 5$ et l'écart au milieu $a = 4$. Si deux sommets voisins sont distants de $4\pi$, $\frac{2\pi}{b} = 4\pi$ donne $b = \frac{1}{2}$.
  figure: deux-cosinus
  mood: warning
  tutor: |
    $\cos(2x)$ n'est pas $2\cos x$ : en 0, l'un vaut 1 et l'autre 2. Dans la parenthèse, le 2 fait osciller deux fois plus vite. Devant, il fait osciller deux fois plus haut.
- id: derivees
  kind: definition
  title: Dérivées et variations
  keywords: [dérivée de sinus, dérivée de cosinus]
  body: |
    **Théorème (admis).** Les fonctions sinus et cosinus sont dérivables sur $\R$ et :
    $$\sin'(x) = \cos x$$
    $$\cos'(x) = -\sin x$$
    On en déduit leurs variations sur $[0 ; \pi]$.
    ![](variations)
    Le nombre dérivé du sinus en 0 vaut $\cos 0 = 1$, et celui du cosinus vaut 0. Autrement dit :
    $$\lim_{x \to 0} \frac{\sin x}{x} = 1$$
    $$\lim_{x \to 0} \frac{\cos x - 1}{x} = 0$$
    Ainsi, $\frac{\sin(5x)}{x} = 5 \times \frac{\sin(5x)}{5x}$ tend vers 5 quand $x$ tend vers 0.
  mood: warning
  tutor: |
    Le signe moins est pour la dérivée du cosinus. Un doute ? Juste après 0, le cosinus descend alors que le sinus est positif. Sa dérivée ne peut donc pas être $\sin x$.
- id: composees
  kind: method
  title: Dériver une composée, trouver une primitive
  body: |
    Si $u$ est dérivable sur un intervalle $I$, alors $\sin u$ et $\cos u$ le sont aussi. La formule de dérivation d'une composée donne ce tableau.
    | Fonction | Dérivée |
    | $\sin u$ | $u'\cos u$ |
    | $\cos u$ | $-u'\sin u$ |
    | $\sin(ax + b)$ | $a\cos(ax + b)$ |
    | $\cos(ax + b)$ | $-a\sin(ax + b)$ |
    Dérivons $f(x) = 4\cos(3x + 1)$ et $g(x) = \sin^3 x$.
  steps:
    - |
      Repère la fonction intérieure. Dans $f$, c'est $u(x) = 3x + 1$, de dérivée 3.
    - |
      Applique la formule : $f'(x) = -12\sin(3x + 1)$.
    - |
      Dans $g(x) = (\sin x)^3$, la fonction intérieure est le sinus. Utilise la dérivée de $u^3$ : $g'(x) = 3\cos x\sin^2 x$.
    - |
      Pour une primitive, lis le tableau à l'envers. Si $a \ne 0$, $\cos(ax + b)$ a pour primitive $\frac{1}{a}\sin(ax + b)$, et $\sin(ax + b)$ a pour primitive $-\frac{1}{a}\cos(ax + b)$.
    - |
      Pour que $h(x) = a\cos x + b\sin x$ soit solution de $y' + y = 6\cos x$, dérive et regroupe : $h'(x) + h(x) = (a + b)\cos x + (b - a)\sin x$. Il suffit que $a + b = 6$ et $b - a = 0$, soit $a = b = 3$.
  tutor: |
    Retiens la ronde : $\sin$, $\cos$, $-\sin$, $-\cos$, puis on recommence. Un pas en avant pour dériver, un pas en arrière pour une primitive. Il reste à t'occuper du facteur $u'$.
- id: equations
  kind: method
  title: Résoudre cos x = a ou sin x = a
  keywords: [équation trigonométrique]
  body: |
    Si $a > 1$ ou $a < -1$, les équations $\cos x = a$ et $\sin x = a$ n'ont pas de solution. Sinon, on cherche un réel $\alpha$ qui convient. On admet ces équivalences, qui se lisent sur le cercle, avec $k$ entier relatif :
    - $\cos x = \cos \alpha$ équivaut à $x = \alpha + 2k\pi$ ou $x = -\alpha + 2k\pi$ ;
    - $\sin x = \sin \alpha$ équivaut à $x = \alpha + 2k\pi$ ou $x = \pi - \alpha + 2k\pi$.
    Résolvons $2\cos x - 1 = 0$, puis $2\sin x - 1 = 0$, dans $[-\pi ; \pi]$.
  figure: deux-equations
  steps:
    - |
      Isole le cosinus et reconnais une valeur remarquable : $\cos x = \frac{1}{2} = \cos\left(\frac{\pi}{3}\right)$.
    - |
      Trace la droite **verticale** d'abscisse $\frac{1}{2}$. Elle coupe le cercle en deux points.
    - |
      Lis les réels de l'intervalle demandé : $S = \left\{-\frac{\pi}{3} ; \frac{\pi}{3}\right\}$. Dans $[0 ; 2\pi]$, les mêmes points donneraient $\frac{\pi}{3}$ et $\frac{5\pi}{3}$.
    - |
      Pour $\sin x = \frac{1}{2}$, trace une droite **horizontale** : $S = \left\{\frac{\pi}{6} ; \frac{5\pi}{6}\right\}$.
    - |
      Avec un carré, ramène-toi à un trinôme. Comme $\cos^2 x = 1 - \sin^2 x$, l'équation $2\cos^2 x = 3\sin x$ s'écrit $2t^2 + 3t - 2 = 0$, où $t = \sin x$. La racine $-2$ est impossible : il reste $\sin x = \frac{1}{2}$.
  mood: warning
  tutor: |
    Le tableau de valeurs et la calculatrice ne donnent qu'une solution. Pourtant, la nacelle passe deux fois à la même hauteur : en montant, puis en descendant. Cherche toujours le second point.
- id: inequations
  kind: method
  title: Résoudre une inéquation sur un tour
  keywords: [inéquation trigonométrique]
  body: |
    Résolvons $\cos x \le \frac{\sqrt{2}}{2}$ dans $[-\pi ; \pi]$.
  figure: arc-inequation
  steps:
    - |
      Résous d'abord l'équation : ses solutions sont $-\frac{\pi}{4}$ et $\frac{\pi}{4}$.
    - |
      Colorie l'arc formé des points d'abscisse inférieure ou égale à $\frac{\sqrt{2}}{2}$ : il est à gauche de la droite verticale.
    - |
      Parcours le cercle dans le sens direct, de $-\pi$ à $\pi$, en notant quand tu es sur l'arc.
      $$S = \left[-\pi ; -\frac{\pi}{4}\right] \cup \left[\frac{\pi}{4} ; \pi\right]$$
    - |
      Adapte la lecture à l'intervalle. Dans $[0 ; 2\pi]$, le même arc se lit d'un seul tenant : $\left[\frac{\pi}{4} ; \frac{7\pi}{4}\right]$. Pour un sinus, colorie au-dessus ou en dessous d'une droite horizontale.
    - |
      Dans un problème, reviens ensuite à la variable. Pour $\cos\left(\frac{\pi t}{4}\right) \le \frac{\sqrt{2}}{2}$ avec $t \in [0 ; 8]$, l'angle parcourt $[0 ; 2\pi]$. Donc $\frac{\pi}{4} \le \frac{\pi t}{4} \le \frac{7\pi}{4}$, soit $1 \le t \le 7$.
  mood: warning
  tutor: |
    Tu ne peux pas effacer $\cos$ comme tu effaces $\ln$ : le cosinus n'est pas croissant sur un tour. Pour contrôler ton arc, teste une valeur. Ici, $\cos 0 = 1$ est trop grand, donc 0 doit être exclu.
- id: angle-double
  kind: example
  title: Une équation en 2x
  body: |
    Résolvons $\sin(2x) = \frac{\sqrt{3}}{2}$ dans $[-\pi ; \pi]$.
  steps:
    - |
      On pose $t = 2x$. Quand $x$ parcourt $[-\pi ; \pi]$, $t$ parcourt $[-2\pi ; 2\pi]$, soit deux tours.
    - |
      Dans $[0 ; 2\pi]$, $\sin t = \frac{\sqrt{3}}{2}$ pour $t = \frac{\pi}{3}$ et $t = \frac{2\pi}{3}$.
    - |
      En retranchant $2\pi$, on obtient les solutions du tour précédent : $-\frac{5\pi}{3}$ et $-\frac{4\pi}{3}$.
    - |
      On divise ces quatre valeurs par 2.
      $$S = \left\{-\frac{5\pi}{6} ; -\frac{2\pi}{3} ; \frac{\pi}{6} ; \frac{\pi}{3}\right\}$$
  mood: thinking
  tutor: |
    Deux fois plus d'oscillations, donc deux fois plus de solutions. Je cherche toutes les valeurs de l'angle $2x$, et je ne divise par 2 qu'à la fin.
- id: etude
  kind: example
  title: Étudier une fonction trigonométrique
  body: |
    Étudions la fonction $f$ définie sur $\R$ par $f(x) = \cos^2 x + \cos x$.
  steps:
    - |
      Comme le cosinus, $f$ est paire et de période $2\pi$. On l'étudie sur $[0 ; \pi]$.
    - |
      On dérive, puis on factorise.
      $$f'(x) = -2\sin x\cos x - \sin x$$
      $$f'(x) = -\sin x \times (2\cos x + 1)$$
    - |
      Sur $]0 ; \pi[$, $-\sin x < 0$. Le cosinus y est strictement décroissant, donc $2\cos x + 1$ est positif avant $\frac{2\pi}{3}$ et négatif après.
    - |
      On calcule $f(0) = 2$, $f\left(\frac{2\pi}{3}\right) = -\frac{1}{4}$ et $f(\pi) = 0$.
      ![](tableau-etude)
    - |
      Par parité et périodicité, le maximum de $f$ sur $\R$ est 2 et son minimum est $-\frac{1}{4}$.
  tutor: |
    Rien de neuf dans le plan : dériver, factoriser, étudier chaque facteur. Seul l'outil change : le signe d'un facteur se lit sur le cercle.
- id: optimisation
  kind: example
  title: Chercher le meilleur angle
  body: |
    On fabrique une gouttière avec trois bandes de zinc de 1 dm de large. Les deux bords sont relevés d'un même angle $x$ de $\left[0 ; \frac{\pi}{2}\right]$. Quel angle donne la section d'aire maximale ?
  figure: gouttiere
  steps:
    - |
      La section est un trapèze de hauteur $\sin x$ et de bases 1 et $1 + 2\cos x$. Son aire, en dm², est :
      $$A(x) = (1 + \cos x)\sin x$$
    - |
      On dérive le produit, puis on remplace $\sin^2 x$ par $1 - \cos^2 x$.
      $$A'(x) = -\sin^2 x + \cos x + \cos^2 x$$
      $$A'(x) = 2\cos^2 x + \cos x - 1$$
    - |
      Le trinôme $2t^2 + t - 1$ a pour racines $-1$ et $\frac{1}{2}$.
      $$A'(x) = (\cos x + 1)(2\cos x - 1)$$
    - |
      Le premier facteur est strictement positif sur l'intervalle. Le second est positif avant $\frac{\pi}{3}$, négatif après.
    - |
      L'aire est maximale pour $x = \frac{\pi}{3}$, soit $60°$. Elle vaut alors $\frac{3\sqrt{3}}{4} \approx 1,3$ dm².
  mood: thinking
  tutor: |
    Quand $\sin^2 x$ et $\cos x$ se mélangent, la relation $\cos^2 x + \sin^2 x = 1$ ramène tout au cosinus. Il ne reste alors qu'un trinôme déguisé.
