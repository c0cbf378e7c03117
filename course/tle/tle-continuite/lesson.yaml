- id: continuite
  kind: diagram
  title: Fonction continue
  body: |
    Soit $f$ une fonction définie sur un intervalle $I$, et $a$ un réel de $I$. On dit que $f$ est **continue en** $a$ lorsque :
    $$\lim_{x \to a} f(x) = f(a)$$
    Elle est **continue sur** $I$ lorsqu'elle est continue en tout réel de $I$.
    **Propriétés (admises).** Les fonctions polynômes, la racine carrée, la valeur absolue, l'exponentielle, le sinus et le cosinus sont continues sur leur ensemble de définition.
    Une somme, un produit, un quotient ou une composée de fonctions continues est continue sur tout intervalle où elle est définie.
  figure: saut
  tutor: |
    Sur un intervalle, une courbe continue se trace sans lever le crayon. Là où elle saute, le point plein indique la vraie valeur de la fonction ; le point creux n'est pas sur la courbe.
- id: raccord
  kind: method
  title: Étudier la continuité en un raccord
  keywords: [fonction définie par morceaux]
  body: |
    La fonction $f$ suivante est-elle continue sur $\R$ ?
    $$f(x) = \begin{cases} x^2 + 1 & \text{si } x < 2 \\ 9 - 2x & \text{si } x \ge 2 \end{cases}$$
  steps:
    - |
      **Écarte ce qui est simple.** Sur $]-\infty ; 2[$ et sur $]2 ; +\infty[$, $f$ coïncide avec un polynôme : elle y est continue.
    - |
      **Calcule la valeur au raccord**, avec la formule qui inclut 2 : $f(2) = 9 - 4 = 5$.
    - |
      **Calcule la limite de chaque côté.** À gauche, $x^2 + 1$ tend vers 5. À droite, $9 - 2x$ tend vers 5.
    - |
      **Compare les trois nombres.** « Les limites à gauche et à droite sont égales à $f(2)$, donc $f$ est continue en 2. Elle est continue sur $\R$. »
  tutor: |
    Deux équipes creusent un tunnel, chacune de son côté. Peu importe leur pente : il faut qu'elles arrivent à la même hauteur.
- id: derivabilite
  kind: definition
  title: Dérivable, donc continue
  body: |
    **Théorème.** Si $f$ est dérivable en $a$, alors $f$ est continue en $a$. Une fonction dérivable sur un intervalle y est donc continue.
    **Démonstration.** Pour $x \ne a$, notons $\tau(x)$ le taux de variation de $f$ entre $a$ et $x$. Alors :
    $$f(x) = f(a) + (x - a) \times \tau(x)$$
    Quand $x$ tend vers $a$, $x - a$ tend vers 0 et $\tau(x)$ vers le réel $f'(a)$. Donc $f(x)$ tend vers $f(a)$.
    **La réciproque est fausse.** La valeur absolue est continue en 0, mais son taux de variation en 0 vaut $-1$ à gauche et 1 à droite : elle n'y est pas dérivable. La racine carrée est, elle aussi, continue et non dérivable en 0.
    **À un raccord**, compare les taux des deux côtés. Si $g(x) = x^2$ pour $x \le 0$ et $g(x) = 4x$ pour $x > 0$, $g$ est continue en 0. Son taux en 0 vaut $x$ à gauche, qui tend vers 0, et 4 à droite : comme la valeur absolue, elle n'y est pas dérivable.
  figure: valeur-absolue
  mood: warning
  tutor: |
    Continue ne veut pas dire dérivable. Tu traces un V sans lever le crayon, mais sa pointe n'a pas de tangente. Le théorème ne marche que dans un sens.
- id: valeurs-intermediaires
  kind: definition
  title: Le théorème des valeurs intermédiaires
  keywords: [TVI]
  body: |
    **Théorème** (admis). Soit $f$ une fonction **continue** sur $[a ; b]$. Pour tout réel $k$ compris entre $f(a)$ et $f(b)$, l'équation $f(x) = k$ a **au moins une** solution dans $[a ; b]$.
    En particulier, si $f(a)$ et $f(b)$ sont de signes contraires, $f$ s'annule au moins une fois entre $a$ et $b$.
    Le théorème ne donne ni le nombre de solutions, ni leur valeur. Si $k$ n'est pas entre $f(a)$ et $f(b)$, il ne dit rien : il peut y avoir des solutions, ou non.
  figure: valeurs-intermediaires
  mood: thinking
  tutor: |
    Il faisait 4 °C ce matin, il fait 15 °C à midi. À un moment, il a fait exactement 10 °C. Peut-être même plusieurs fois, si un nuage est passé.
- id: unicite
  kind: definition
  title: Le cas strictement monotone
  keywords: [corollaire du TVI, théorème de la bijection]
  body: |
    **Corollaire.** Soit $f$ une fonction **continue** et **strictement monotone** sur $[a ; b]$. Pour tout réel $k$ compris entre $f(a)$ et $f(b)$, l'équation $f(x) = k$ a une **unique** solution dans $[a ; b]$.
    En effet, la continuité fournit une solution. Et deux réels distincts ont des images distinctes, par stricte monotonie : il n'y en a pas d'autre.
    On admet que le résultat s'étend aux intervalles ouverts ou non bornés. On remplace alors l'image d'une borne ouverte par la **limite** en cette borne ; $k$ doit être différent de cette limite.
    Dans un tableau de variations, une flèche oblique signifie, par convention, que la fonction est continue et strictement monotone.
    **Exemple.** La fonction $x \mapsto x^3 - 3x$ croît de $-\infty$ à 2, décroît jusqu'à $-2$, puis croît vers $+\infty$. On applique le corollaire à chacune des trois flèches : $x^3 - 3x = 1$ a exactement trois solutions.
  mood: warning
  tutor: |
    Le mot « unique » se mérite. Un changement de signe prouve seulement qu'il existe une solution. Sans la stricte monotonie, la courbe peut revenir couper l'axe.
- id: rediger
  kind: method
  title: Prouver qu'une solution est unique, puis l'encadrer
  keywords: [TVI, balayage, alpha, encadrement]
  body: |
    Montrons que $x^3 + 2x - 5 = 0$ a une unique solution réelle $\alpha$, et encadrons-la. On pose $f(x) = x^3 + 2x - 5$.
  steps:
    - |
      **Continuité.** « $f$ est une fonction polynôme, donc elle est continue sur $\R$. »
    - |
      **Stricte monotonie.** « $f'(x) = 3x^2 + 2 > 0$, donc $f$ est strictement croissante sur $\R$. »
    - |
      **Valeur intermédiaire.** « Par somme, $f$ tend vers $-\infty$ en $-\infty$ et vers $+\infty$ en $+\infty$, et 0 appartient à $]-\infty ; +\infty[$. »
    - |
      **Conclusion.** « D'après le corollaire du théorème des valeurs intermédiaires, l'équation a une unique solution $\alpha$ dans $\R$. »
    - |
      **Balayage.** Dans la table de la calculatrice, repère le changement de signe, puis divise le pas par 10. Les images sont arrondies au centième.
      | Pas | Image négative | Image positive |
      | 1 | $f(1) = -2$ | $f(2) = 7$ |
      | 0,1 | $f(1,3) \approx -0,20$ | $f(1,4) \approx 0,54$ |
      | 0,01 | $f(1,32) \approx -0,06$ | $f(1,33) \approx 0,01$ |
      Donc $1,32 < \alpha < 1,33$ : c'est un encadrement d'amplitude 0,01.
    - |
      **Pour calculer avec** $\alpha$, utilise son équation plutôt qu'une valeur approchée. Ici, $\alpha^3 = 5 - 2\alpha$, donc $\alpha^3 + 7\alpha = 5 + 5\alpha$, qui est compris entre 11,6 et 11,65.
  tutor: |
    Le correcteur cherche trois choses : continue, strictement monotone, et la valeur située entre les images ou les limites. Je les compte sur mes doigts avant de conclure.
- id: tableau
  kind: example
  title: Compter les solutions et trouver un signe
  body: |
    Voici le tableau de variations d'une fonction $f$. Combien de solutions ont les équations $f(x) = 2$ et $f(x) = 0$ ? Quel est le signe de $f$ ?
  figure: tableau-cours
  steps:
    - |
      Sur $]-\infty ; 0]$, $f$ prend une fois chaque valeur de $]1 ; 4]$. Sur $]0 ; +\infty[$, elle prend une fois chaque valeur de $]-\infty ; 4[$.
    - |
      Le nombre 2 appartient à ces deux intervalles de valeurs : l'équation $f(x) = 2$ a exactement deux solutions.
    - |
      Le nombre 0 n'appartient qu'au second : l'équation $f(x) = 0$ a une unique solution $\alpha$, et $\alpha > 0$.
    - |
      Sur $]-\infty ; 0]$, $f(x) > 1$. Ensuite, $f$ décroît strictement et s'annule en $\alpha$. Donc $f$ est strictement positive sur $]-\infty ; \alpha[$ et strictement négative sur $]\alpha ; +\infty[$.
    - |
      Pour $f(x) = k$, on discute de même selon $k$ : deux solutions si $1 < k < 4$, une seule si $k \le 1$ ou $k = 4$, aucune si $k > 4$.
  mood: thinking
  tutor: |
    Une flèche à la fois, et toujours sur la ligne des images. Attention aux limites : ici, $f$ s'approche de 1 en $-\infty$ sans l'atteindre sur cette flèche.
- id: dichotomie
  kind: example
  title: Encadrer par dichotomie
  keywords: [Python, algorithme]
  body: |
    Reprenons $f(x) = x^3 + 2x - 5$, avec $f(1) < 0$ et $f(2) > 0$. La **dichotomie** coupe l'intervalle en deux et garde la moitié où $f$ change de signe.
  steps:
    - |
      $f(1,5) > 0$ : on garde $[1 ; 1,5]$. Puis $f(1,25) < 0$ : on garde $[1,25 ; 1,5]$. Puis $f(1,375) > 0$ : on garde $[1,25 ; 1,375]$.
      ![](dichotomie)
    - |
      En Python, le signe du produit `f(a) * f(m)` indique si le changement de signe a lieu dans la moitié gauche. On s'arrête quand l'amplitude ne dépasse plus `p`.
      ```python
      def f(x):
          return x**3 + 2*x - 5

      def dicho(a, b, p):
          while b - a > p:
              m = (a + b) / 2
              if f(a) * f(m) <= 0:
                  b = m
              else:
                  a = m
          return a, b

      print(dicho(1, 2, 0.1))
      ```
      ```output
      (1.3125, 1.375)
      ```
    - |
      Après $n$ étapes, l'amplitude de départ est divisée par $2^n$. Comme $2^{10} = 1024$, dix étapes la divisent par plus de mille.
  tutor: |
    C'est la meilleure stratégie au jeu du « plus grand, plus petit » : viser le milieu. Chaque essai élimine la moitié des possibilités.
- id: newton-secante
  kind: example
  title: Les méthodes de Newton et de la sécante
  keywords: [Python, algorithme]
  body: |
    Pour approcher plus vite la solution de $x^3 + 2x - 5 = 0$, on remplace la courbe par une droite, on cherche où celle-ci coupe l'axe des abscisses, et on recommence.
  steps:
    - |
      **Newton** utilise la tangente au point d'abscisse $x$. Si $f'(x) \ne 0$, elle coupe l'axe en $x - \frac{f(x)}{f'(x)}$.
      ```python
      x = 2
      for k in range(5):
          y = x**3 + 2*x - 5
          x = x - y / (3 * x**2 + 2)
      print(round(x, 6))
      ```
      ```output
      1.328269
      ```
    - |
      **La sécante** se passe de la dérivée : on prend la pente entre les deux derniers points.
      ```python
      def f(x):
          return x**3 + 2*x - 5

      a, b = 1, 2
      for k in range(6):
          pente = (f(b) - f(a)) / (b - a)
          a, b = b, b - f(b) / pente
      print(round(b, 6))
      ```
      ```output
      1.328269
      ```
    - |
      Cinq ou six tours donnent ici six décimales. La dichotomie en demanderait une vingtaine.
  tutor: |
    La vitesse a un prix : mal démarrées, ces méthodes peuvent s'éloigner de la solution. La dichotomie, elle, ne la laisse jamais sortir de son intervalle.
- id: point-fixe
  kind: definition
  title: Suites et points fixes
  body: |
    **Propriété (admise).** Si une suite $(u_n)$ d'éléments d'un intervalle $I$ converge vers un réel $\ell$ de $I$, et si $f$ est continue sur $I$, alors $f(u_n)$ tend vers $f(\ell)$.
    **Théorème du point fixe.** Si, de plus, $u_{n+1} = f(u_n)$ pour tout $n$, alors :
    $$f(\ell) = \ell$$
    En effet, $u_{n+1}$ tend à la fois vers $\ell$ et vers $f(\ell)$, et la limite est unique. Une solution de $f(x) = x$ s'appelle un **point fixe** de $f$.
    **Contre-exemple à retenir.** La fonction $x \mapsto 2x - 1$ a pour point fixe 1. Pourtant, avec $u_0 = 2$, la relation $u_{n+1} = 2u_n - 1$ donne 2, 3, 5, 9, 17… Cette suite est croissante et part de 2 : elle ne peut pas converger vers 1, sa seule limite finie possible. Elle tend donc vers $+\infty$.
  mood: warning
  tutor: |
    Trouver un point fixe ne prouve pas que la suite converge. L'équation donne la liste des arrivées possibles. Il faut d'abord montrer que la suite arrive quelque part.
- id: limite-de-suite
  kind: method
  title: Trouver la limite d'une suite récurrente
  body: |
    On pose $u_0 = 0$ et $u_{n+1} = f(u_n)$, avec $f(x) = \sqrt{3x + 4}$. Déterminons la limite de la suite.
  figure: point-fixe
  steps:
    - |
      **Encadre par récurrence.** On a $u_1 = 2$, donc $0 \le u_0 \le u_1 \le 4$. Comme $f$ est croissante, avec $f(0) = 2$ et $f(4) = 4$, l'encadrement $0 \le u_n \le u_{n+1} \le 4$ est héréditaire.
    - |
      **Prouve la convergence.** « La suite est croissante et majorée, donc elle converge vers un réel $\ell$ de $[0 ; 4]$. »
    - |
      **Cite la continuité.** « $f$ est continue sur $[0 ; 4]$, donc $f(\ell) = \ell$. »
    - |
      **Résous et trie.** L'égalité $\sqrt{3\ell + 4} = \ell$ entraîne $\ell^2 - 3\ell - 4 = 0$, donc $\ell = -1$ ou $\ell = 4$. Comme $\ell \ge 0$, la suite converge vers 4.
  tutor: |
    Sur le dessin, l'escalier vient se coincer entre la courbe et la droite. Il ne peut s'arrêter que là où elles se rencontrent : au point fixe.
