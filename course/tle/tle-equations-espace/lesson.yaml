- id: parametrique
  kind: definition
  title: Représentation paramétrique d'une droite
  keywords: [équation paramétrique, vecteur directeur]
  body: |
    Dans tout le cours, l'espace est muni d'un repère orthonormé.
    Soit $d$ la droite passant par $A$, de vecteur directeur $\vec{u}\coord{a}{b}{c}$. Un point $M(x ; y ; z)$ est sur $d$ si et seulement s'il existe un réel $t$ tel que $\vec{AM} = t\vec{u}$, c'est-à-dire :
    $$\begin{cases} x = x_A + at \\ y = y_A + bt \\ z = z_A + ct \end{cases}$$
    Ce système, où le **paramètre** $t$ décrit $\R$, est une **représentation paramétrique** de $d$. Un autre point ou un autre vecteur directeur en donnent une autre.
    Pour abréger, on dit aussi que $d$ est l'ensemble des points $(x_A + at ; y_A + bt ; z_A + ct)$.
    Par exemple, $x = t - 3$, $y = 2$ et $z = 1 - 4t$ décrivent la droite passant par $(-3 ; 2 ; 1)$ et dirigée par $(1 ; 0 ; -4)$.
  figure: parametre
  mood: warning
  tutor: |
    Vois $t$ comme un chronomètre. Les constantes donnent le point de départ, les coefficients de $t$ donnent la vitesse, donc la direction. Ne les échange pas, surtout dans une ligne écrite $t - 3$.
- id: ecrire-droite
  kind: method
  title: Écrire une droite et tester un point
  body: |
    On donne $A(1 ; -2 ; 3)$ et $B(3 ; -1 ; 0)$. Le point $C(7 ; 1 ; -5)$ est-il sur $(AB)$ ?
  steps:
    - |
      Calcule un vecteur directeur : $\vec{AB}\coord{2}{1}{-3}$.
    - |
      Écris la représentation, avec $t \in \R$.
      $$\begin{cases} x = 1 + 2t \\ y = -2 + t \\ z = 3 - 3t \end{cases}$$
    - |
      Cherche $t$ avec une coordonnée de $C$ : $1 + 2t = 7$ donne $t = 3$.
    - |
      Reporte dans les deux autres lignes : $y = 1$ convient, mais $z = -6$ au lieu de $-5$. Donc $C$ n'est pas sur $(AB)$.
    - |
      Pour reconnaître une autre représentation de $(AB)$, contrôle la direction et un point. Les points $(3 - 4s ; -1 - 2s ; 6s)$ conviennent : le vecteur directeur est $-2\vec{AB}$, et $s = 0$ donne $B$.
  tutor: |
    Un même $t$ doit ouvrir les trois serrures. Deux sur trois, et le point reste dehors.
- id: cartesienne
  kind: definition
  title: Équation cartésienne d'un plan
  keywords: [vecteur normal]
  body: |
    **Théorème.** Un plan de vecteur normal $\vec{n}\coord{a}{b}{c}$ a une **équation cartésienne** de la forme :
    $$ax + by + cz + d = 0$$
    Réciproquement, on admet que si $a$, $b$ et $c$ ne sont pas tous nuls, cette équation est celle d'un plan de vecteur normal $\vec{n}$.
    **Démonstration du sens direct.** Soit $A$ un point du plan. Le point $M(x ; y ; z)$ est dans le plan si et seulement si $\vec{AM} \cdot \vec{n} = 0$. En développant ce produit, on obtient l'équation, avec $d = -ax_A - by_A - cz_A$.
    Un point appartient au plan si et seulement si ses coordonnées vérifient l'équation. Ainsi, le plan d'équation $3x - 2z + 1 = 0$, de vecteur normal $(3 ; 0 ; -2)$, contient le point $(1 ; 5 ; 2)$, car $3 - 4 + 1 = 0$.
  figure: normal
  tutor: |
    Une lettre absente a pour coefficient zéro. Dans l'espace, $x + y = 1$ est un plan, un mur vertical : la cote $z$ y est libre.
- id: ecrire-plan
  kind: method
  title: Trouver une équation de plan
  keywords: [plan parallèle, plan passant par trois points]
  body: |
    On cherche une équation du plan $(ABC)$, avec $A(1 ; 0 ; 2)$, $B(2 ; 2 ; 2)$ et $C(1 ; 3 ; 3)$.
  steps:
    - |
      Trouve un vecteur normal $(a ; b ; c)$. Il est orthogonal à $\vec{AB}(1 ; 2 ; 0)$ et à $\vec{AC}(0 ; 3 ; 1)$, non colinéaires : $a + 2b = 0$ et $3b + c = 0$. Avec $b = -1$, on obtient $(2 ; -1 ; 3)$.
    - |
      Écris le début de l'équation : $2x - y + 3z + d = 0$.
    - |
      Remplace par les coordonnées de $A$ : $2 + 6 + d = 0$, donc $d = -8$.
    - |
      Conclus : « $(ABC)$ a pour équation $2x - y + 3z - 8 = 0$. » Contrôle avec $B$ : $4 - 2 + 6 - 8 = 0$.
    - |
      Parfois, le vecteur normal se lit dans l'énoncé. Le plan **orthogonal à** $(AB)$ passant par $C$ a pour vecteur normal $\vec{AB}$, d'où $x + 2y - 7 = 0$. Le plan **parallèle à** $(ABC)$ passant par l'origine garde le vecteur normal de $(ABC)$, d'où $2x - y + 3z = 0$.
  tutor: |
    Le vecteur normal règle l'inclinaison ; $d$ fait coulisser le plan jusqu'au point voulu. Deux plans parallèles peuvent donc s'écrire avec les mêmes $a$, $b$ et $c$.
- id: positions
  kind: diagram
  title: Position d'une droite et d'un plan
  keywords: [position relative]
  body: |
    Soit une droite de vecteur directeur $\vec{u}$ et un plan de vecteur normal $\vec{n}$. On admet les critères suivants.
    | Vecteurs | La droite est |
    | $\vec{u} \cdot \vec{n} = 0$ | parallèle au plan |
    | $\vec{u} \cdot \vec{n} \ne 0$ | sécante au plan |
    | $\vec{u}$ et $\vec{n}$ colinéaires | orthogonale au plan |
    Dans le premier cas, on teste un point de la droite : s'il est dans le plan, elle y est incluse ; sinon, elle lui est strictement parallèle. Le troisième cas est un cas particulier du deuxième.
    **Exemple.** Pour $\vec{u}(1 ; 1 ; 3)$ et le plan d'équation $2x + y - z = 5$, $\vec{u} \cdot \vec{n} = 2 + 1 - 3 = 0$. L'origine n'est pas dans le plan : la droite passant par l'origine et dirigée par $\vec{u}$ lui est strictement parallèle.
  figure: positions
  mood: warning
  tutor: |
    Le vecteur normal est un clou planté dans une table. Un crayon à angle droit avec le clou est couché : un produit nul signifie « parallèle au plan », pas « perpendiculaire ».
- id: droite-plan
  kind: example
  title: Intersection d'une droite et d'un plan
  body: |
    Déterminer l'intersection du plan d'équation $x + 2y - z - 7 = 0$ et de la droite formée des points $(1 + t ; 2t ; 2 + t)$, où $t \in \R$.
  steps:
    - |
      On reporte les trois expressions dans l'équation du plan.
      $$(1 + t) + 4t - (2 + t) - 7 = 0$$
    - |
      Il reste $4t - 8 = 0$, donc $t = 2$.
    - |
      On remplace $t$ par $2$ : la droite coupe le plan au point $(3 ; 4 ; 4)$.
  mood: thinking
  tutor: |
    Si $t$ disparaît, lis ce qui reste. Une égalité impossible : aucun point commun. Une égalité toujours vraie : la droite entière est dans le plan.
- id: deux-droites
  kind: example
  title: Intersection de deux droites
  keywords: [droites sécantes, droites non coplanaires]
  body: |
    La droite $d$ est formée des points $(1 + t ; 2 - t ; 2t)$ et la droite $d'$ des points $(4 + t ; 2 + 2t ; 3 - t)$, où $t \in \R$. Sont-elles sécantes ?
  steps:
    - |
      Leurs vecteurs directeurs $(1 ; -1 ; 2)$ et $(1 ; 2 ; -1)$ ne sont pas colinéaires : elles sont sécantes ou non coplanaires.
    - |
      On renomme $s$ le paramètre de $d'$, puis on égale les coordonnées.
      $$\begin{cases} 1 + t = 4 + s \\ 2 - t = 2 + 2s \\ 2t = 3 - s \end{cases}$$
    - |
      Les deux premières lignes donnent $t = 3 + s$ et $t = -2s$, d'où $s = -1$ et $t = 2$.
    - |
      La troisième est vérifiée : $2 \times 2 = 3 + 1$. Les droites se coupent en $(3 ; 0 ; 4)$. Si elle ne l'était pas, elles seraient non coplanaires.
  mood: warning
  tutor: |
    Deux routes se croisent même si les voitures n'y passent pas à la même heure. Donne à chaque droite son paramètre : avec un seul $t$, tu aurais raté ce point.
- id: systemes
  kind: method
  title: 'Résoudre un système : deux plans, une base'
  keywords: [intersection de deux plans]
  body: |
    Deux plans dont les vecteurs normaux ne sont pas colinéaires se coupent suivant une droite. Cherchons-la pour $x + y - z = 3$ et $x - y - 3z = 1$.
    Les systèmes servent aussi pour les **bases** : on admet que $(\vec{u}, \vec{v}, \vec{w})$ en est une si et seulement si $a\vec{u} + b\vec{v} + c\vec{w} = \vec{0}$ impose $a = b = c = 0$. Pour y décomposer un vecteur, on résout le même système avec ce vecteur à la place de $\vec{0}$.
  steps:
    - |
      Choisis une coordonnée comme paramètre, par exemple $z = t$. Il reste $x + y = 3 + t$ et $x - y = 1 + 3t$.
    - |
      Additionne, puis soustrais les équations : $x = 2 + 2t$ et $y = 1 - t$.
    - |
      Conclus : l'intersection est la droite passant par $(2 ; 1 ; 0)$, de vecteur directeur $(2 ; -1 ; 1)$.
    - |
      **Pour une base**, teste par exemple $\vec{u}(1 ; 0 ; 1)$, $\vec{v}(0 ; 1 ; 2)$ et $\vec{w}(1 ; 1 ; m)$. Le système s'écrit $a + c = 0$, $b + c = 0$ et $a + 2b + mc = 0$.
    - |
      Reporte $a = b = -c$ dans la dernière équation : $(m - 3)c = 0$. Si $m \ne 3$, alors $a = b = c = 0$ : c'est une base. Si $m = 3$, $\vec{w} = \vec{u} + \vec{v}$ : ce n'en est pas une.
  tutor: |
    Trois inconnues, deux contraintes : il te reste une liberté, le paramètre. Si ton choix bloque, c'est que cette coordonnée est constante sur la droite : prends-en une autre.
- id: projete-plan
  kind: method
  title: Projeter un point sur un plan
  keywords: [projeté orthogonal, distance d'un point à un plan, symétrique]
  body: |
    On cherche le projeté orthogonal $H$ de $M(5 ; 0 ; 4)$ sur le plan d'équation $2x - y + 2z = 0$.
  figure: projete-plan
  steps:
    - |
      Lis un vecteur normal : $\vec{n}(2 ; -1 ; 2)$. La droite passant par $M$ et dirigée par $\vec{n}$ est formée des points $(5 + 2t ; -t ; 4 + 2t)$.
    - |
      Reporte dans l'équation du plan : $18 + 9t = 0$, donc $t = -2$.
    - |
      Conclus : $H(1 ; 2 ; 0)$. La distance de $M$ au plan est $MH = \sqrt{16 + 4 + 16} = 6$.
    - |
      Pour le **symétrique** $M'$ de $M$ par rapport au plan, écris $\vec{MM'} = 2\vec{MH}$. Avec $t = -4$, tu obtiens $M'(-3 ; 4 ; -4)$.
  tutor: |
    Tu descends de $M$ le long du vecteur normal, jusqu'à toucher le plan. Double le paramètre et tu arrives au symétrique de $M$, de l'autre côté du miroir.
- id: projete-droite
  kind: example
  title: Projeter un point sur une droite
  keywords: [projeté orthogonal, distance d'un point à une droite]
  body: |
    Déterminer le projeté orthogonal $K$ de $M(4 ; 3 ; 1)$ sur la droite $d$ formée des points $(t ; 1 + t ; -2 + t)$.
  figure: projete-droite
  steps:
    - |
      Le point $K$ est sur $d$, donc $\vec{MK}$ a pour coordonnées $(t - 4 ; t - 2 ; t - 3)$ pour un certain réel $t$.
    - |
      Ce vecteur est orthogonal au vecteur directeur $\vec{u}(1 ; 1 ; 1)$ : $3t - 9 = 0$, donc $t = 3$.
    - |
      On obtient $K(3 ; 4 ; 1)$. La distance de $M$ à $d$ est $MK = \sqrt{2}$.
  tutor: |
    Fais glisser $K$ comme une perle sur un fil. Le produit scalaire s'annule au moment précis où elle passe au plus près de $M$.
