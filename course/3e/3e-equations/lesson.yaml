- id: regles
  kind: definition
  title: Équation et solutions
  body: |
    Une **équation** est une égalité qui contient un nombre inconnu, désigné par une lettre. Une **solution** est une valeur de l'inconnue qui rend l'égalité vraie. **Résoudre** l'équation, c'est trouver **toutes** ses solutions.
    Par exemple, $-1$ est une solution de $x^2 = 2x + 3$, car les deux membres valent alors 1.
    On ne change pas les solutions d'une équation quand :
    - on ajoute ou on soustrait un même nombre à ses deux membres ;
    - on multiplie ou on divise ses deux membres par un même nombre **non nul**.
  mood: warning
  tutor: |
    La solution de $x + 6 = 0$ n'est pas 6, sinon tu trouverais 12 ! Pense au thermomètre : pour arriver à zéro en gagnant 6 degrés, il faut partir de $-6$.
- id: premier-degre
  kind: method
  title: Résoudre une équation du premier degré
  keywords: [trouver x, isoler x]
  body: |
    Une équation du **premier degré** se ramène à la forme $ax = b$, avec $a$ non nul. Elle a une seule solution, $\frac{b}{a}$.
    Résolvons $2x + 11 = 7x - 4$.
  steps:
    - |
      Regroupe les termes en $x$ dans un membre. Ici, soustrais $7x$ des deux côtés.
      $$-5x + 11 = -4$$
    - |
      Regroupe les nombres dans l'autre membre : soustrais 11.
      $$-5x = -15$$
    - |
      Divise par le nombre qui multiplie $x$, signe compris.
      $$x = \frac{-15}{-5} = 3$$
    - |
      Vérifie : $2 \times 3 + 11 = 17$ et $7 \times 3 - 4 = 17$. Conclus : « La solution de l'équation est 3. »
  tutor: |
    Note dans la marge ce que tu fais aux deux membres : « moins 11 », « divisé par $-5$ ». Rien ne saute par magie par-dessus le signe égal.
- id: parentheses
  kind: example
  title: Avec des parenthèses ou des fractions
  body: |
    On se débarrasse d'abord de ce qui gêne. Résolvons $4(x - 1) = 9 - (2x + 3)$, puis $\frac{x}{2} + 1 = \frac{x}{5}$.
  steps:
    - |
      Dans la première équation, on développe et on réduit chaque membre.
      $$4x - 4 = 9 - 2x - 3$$
      $$4x - 4 = 6 - 2x$$
    - |
      On ajoute $2x$, puis 4 : $6x = 10$. La solution est $\frac{10}{6} = \frac{5}{3}$. On garde cette fraction, qui est la valeur exacte.
    - |
      Dans la seconde, on multiplie **tous les termes** par 10, un multiple commun de 2 et de 5.
      $$5x + 10 = 2x$$
    - |
      On obtient $3x = -10$. La solution est $-\frac{10}{3}$.
    - |
      **Dans un problème.** Tu lis la moitié d'un livre de $x$ pages, puis le cinquième du livre, et il reste 36 pages : $\frac{x}{2} + \frac{x}{5} + 36 = x$. En multipliant par 10, on obtient $7x + 360 = 10x$, donc $x = 120$.
  mood: thinking
  tutor: |
    Quand tu multiplies pour chasser les dénominateurs, tout le monde y passe, même le petit 1 qui n'avait rien demandé.
- id: produit-nul
  kind: definition
  title: Quand un produit est nul
  keywords: [équation produit]
  body: |
    **Propriété.** Si un produit est nul, alors l'un au moins de ses facteurs est nul. Réciproquement, si l'un des facteurs est nul, alors le produit est nul.
    Autrement dit, $A \times B = 0$ signifie : $A = 0$ **ou** $B = 0$.
    Une **équation produit nul** a un produit dans un membre, et 0 dans l'autre.
    - $(x - 1)(x + 4) = 0$ en est une.
    - $(x - 1) + (x + 4) = 0$ n'en est pas une : c'est une somme.
    - $(x - 1)(x + 4) = 12$ non plus : le produit ne vaut pas 0.
    Si le produit ne vaut pas 0, on développe et on essaie de se ramener à un produit nul. Ainsi, $(x - 2)(x + 2) = 32$ devient $x^2 - 4 = 32$, puis $x^2 - 36 = 0$, soit $(x - 6)(x + 6) = 0$. Les solutions sont 6 et $-6$.
  mood: warning
  tutor: |
    Ce pouvoir n'appartient qu'à zéro. Un produit égal à 12 peut être $3 \times 4$, $2 \times 6$ ou $0,5 \times 24$ : rien n'oblige un facteur à valoir 12.
- id: resoudre-produit
  kind: method
  title: Résoudre une équation produit nul
  body: |
    Résolvons $(x + 6)(5x - 2) = 0$.
  steps:
    - |
      Assure-toi qu'il s'agit d'un produit égal à 0, puis cite la propriété : « Un produit est nul lorsque l'un au moins de ses facteurs est nul. »
    - |
      Écris une équation par facteur : $x + 6 = 0$ ou $5x - 2 = 0$.
    - |
      Résous-les. La première donne $x = -6$. La seconde donne $5x = 2$, soit $x = 0,4$.
    - |
      Conclus : « L'équation a deux solutions, $-6$ et 0,4. »
  tutor: |
    Surtout, ne développe pas ! On t'offre une équation déjà coupée en deux morceaux faciles. Développer, ce serait les recoller.
- id: factoriser
  kind: example
  title: Factoriser pour résoudre
  body: |
    Quand un terme en $x^2$ ne disparaît pas, on essaie d'obtenir 0 dans un membre, puis de factoriser l'autre.
    Résolvons $3x^2 = 12x$, puis $(x - 2)^2 - 9 = 0$.
  steps:
    - |
      On soustrait $12x$ aux deux membres : $3x^2 - 12x = 0$. Le facteur commun est $3x$.
      $$3x(x - 4) = 0$$
    - |
      Donc $3x = 0$ ou $x - 4 = 0$. Les solutions sont 0 et 4.
    - |
      Dans la seconde équation, on reconnaît une différence de deux carrés, car $9 = 3^2$.
      $$(x - 2 - 3)(x - 2 + 3) = 0$$
      $$(x - 5)(x + 1) = 0$$
    - |
      Donc $x - 5 = 0$ ou $x + 1 = 0$. Les solutions sont 5 et $-1$.
    - |
      **Une parenthèse** peut aussi être le facteur commun. Ainsi, $x(x + 1) - 7(x + 1) = 0$ s'écrit $(x + 1)(x - 7) = 0$ : les solutions sont $-1$ et 7.
  mood: warning
  tutor: |
    C'est tentant de tout diviser par $x$. Mais $x$ vaut peut-être 0, et on ne divise jamais par 0. Tu perdrais une solution en route.
- id: carre
  kind: definition
  title: Les équations où l'on connaît le carré
  keywords: [équation carrée, x au carré, racine carrée]
  body: |
    Le nombre de solutions de l'équation $x^2 = a$ dépend du signe de $a$.
    - Si $a > 0$, il y a **deux solutions** opposées : $-\sqrt{a}$ et $\sqrt{a}$.
    - Si $a = 0$, il y a **une seule solution** : 0.
    - Si $a < 0$, il n'y a **aucune solution**, car un carré n'est jamais strictement négatif.
    Par exemple, $x^2 = 49$ s'écrit $x^2 - 7^2 = 0$, soit $(x + 7)(x - 7) = 0$. Ses solutions sont $-7$ et 7.
    Celles de $x^2 = 10$ sont $-\sqrt{10}$ et $\sqrt{10}$ : ce sont leurs valeurs exactes.
  mood: warning
  tutor: |
    Pour $\sqrt{49}$, ta calculatrice affiche seulement 7, car une racine carrée est positive. À toi de penser à son reflet : $(-7) \times (-7)$ fait aussi 49.
- id: voir-solutions
  kind: diagram
  title: Voir les trois cas sur une courbe
  body: |
    Résoudre $x^2 = a$, c'est chercher les antécédents de $a$ par la fonction $x \mapsto x^2$, dont voici la courbe.
    - À la hauteur 4, on rencontre la courbe deux fois : $x^2 = 4$ a pour solutions $-2$ et 2.
    - À la hauteur 0, on la touche une seule fois : $x^2 = 0$ a pour seule solution 0.
    - À la hauteur $-2$, on passe en dessous : $x^2 = -2$ n'a pas de solution.
  figure: trois-cas
  mood: thinking
  tutor: |
    Imagine un vase que tu remplis. La surface de l'eau touche la paroi à gauche et à droite. Tout au fond, il ne reste qu'un point. Et sous le vase, plus rien.
- id: isoler-carre
  kind: example
  title: Isoler le carré
  body: |
    Résolvons $2x^2 - 7 = 33$, puis $x^2 + 20 = 4$.
  steps:
    - |
      Dans la première équation, on ajoute 7 aux deux membres : $2x^2 = 40$.
    - |
      On divise par 2 : $x^2 = 20$.
    - |
      Comme $20 > 0$, il y a deux solutions : $-\sqrt{20}$ et $\sqrt{20}$. Si l'énoncé demande un arrondi au dixième, on donne $-4,5$ et 4,5.
    - |
      Dans la seconde, on soustrait 20 : $x^2 = -16$. Aucun nombre n'a pour carré $-16$ : l'équation n'a pas de solution.
  tutor: |
    Traite $x^2$ comme un paquet fermé. Dégage d'abord tout ce qui l'entoure. La racine carrée ne sert qu'à la fin, pour ouvrir le paquet.
- id: probleme
  kind: method
  title: Mettre un problème en équation
  keywords: [mise en équation]
  body: |
    On allonge de 3 m chaque côté d'un potager carré. Son aire augmente alors de 51 m². Combien mesurait son côté ?
  figure: carre-agrandi
  steps:
    - |
      **Choisis l'inconnue.** Soit $x$ le côté de départ, en mètres. C'est un nombre strictement positif.
    - |
      **Traduis l'énoncé**, en écrivant une même quantité de deux façons. La nouvelle aire vaut $(x + 3)^2$, mais aussi $x^2 + 51$.
      $$(x + 3)(x + 3) = x^2 + 51$$
    - |
      **Résous.** On développe, puis on soustrait $x^2$ aux deux membres.
      $$x^2 + 6x + 9 = x^2 + 51$$
      Il reste $6x + 9 = 51$, donc $6x = 42$ et $x = 7$.
    - |
      **Vérifie dans l'énoncé** : l'aire passe de 49 m² à 100 m², et $100 - 49 = 51$.
    - |
      **Conclus** : « Le côté du potager mesurait 7 m. »
  mood: thinking
  tutor: |
    L'équation ne connaît pas l'histoire. Si elle te propose une longueur de $-7$ m ou 2,5 élèves, c'est à toi d'écarter cette solution, en disant pourquoi.
