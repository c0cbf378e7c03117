- id: premier-degre
  kind: method
  title: Résoudre une équation du premier degré
  keywords: [trouver x, équation avec des fractions]
  body: |
    **Résoudre** une équation dans $\R$, c'est trouver tous les réels qui rendent l'égalité vraie. On note $S$ leur ensemble.
    On garde les mêmes solutions en ajoutant un même nombre aux deux membres, ou en les multipliant par un même nombre **non nul**. Les équations obtenues sont dites **équivalentes**.
    Résolvons $3(x - 2) = 7x + 4$.
  steps:
    - |
      Développe : $3x - 6 = 7x + 4$.
    - |
      Soustrais $7x$ et ajoute 6 aux deux membres : $-4x = 10$.
    - |
      Divise par $-4$ : $x = -2,5$.
    - |
      Vérifie : les deux membres de départ valent $-13,5$. Conclus : $S = \{-2,5\}$.
    - |
      **Avec des fractions**, multiplie d'abord tout par un dénominateur commun. Multipliée par 12, l'équation $\frac{x}{3} - \frac{x - 1}{4} = 1$ devient $4x - 3(x - 1) = 12$, d'où $x = 9$.
  tutor: |
    Une équation est une balance : tout ce que tu fais à gauche, fais-le à droite. Et si les $x$ disparaissent ? Une égalité fausse signifie aucune solution. Une égalité vraie signifie que tout réel convient.
- id: produit
  kind: method
  title: Se ramener à un produit nul
  keywords: [équation produit nul]
  body: |
    **Propriété admise.** Un produit de réels est nul si et seulement si l'un au moins de ses facteurs est nul.
    Résolvons $2x^2 = 7x$.
  steps:
    - |
      Regroupe tout dans un membre pour avoir 0 dans l'autre : $2x^2 - 7x = 0$.
    - |
      Factorise, avec un facteur commun ou une identité remarquable : $x(2x - 7) = 0$.
    - |
      Cite la propriété, puis écris : $x = 0$ ou $2x - 7 = 0$.
    - |
      Résous chaque équation et conclus : $S = \{0 ; 3,5\}$.
  mood: warning
  tutor: |
    Envie de diviser par $x$ dès le départ ? Tu perdrais la solution 0 ! On ne divise jamais par une expression qui peut être nulle. On la met en facteur.
- id: carre
  kind: definition
  title: L'équation « carré égal à un nombre »
  keywords: [x² = a, équation x carré]
  body: |
    Soit $a$ un réel. L'équation $x^2 = a$ possède :
    - **deux solutions** si $a > 0$, qui sont $-\sqrt{a}$ et $\sqrt{a}$ ;
    - **une seule solution** si $a = 0$, qui est 0 ;
    - **aucune solution** si $a < 0$, car un carré est positif. On écrit $S = \varnothing$.
    **Démonstration pour $a > 0$.** L'équation s'écrit $x^2 - (\sqrt{a})^2 = 0$, ce qui donne un produit nul :
    $$(x - \sqrt{a})(x + \sqrt{a}) = 0$$
    Par exemple, $(x - 1)^2 = 16$ équivaut à $x - 1 = -4$ ou $x - 1 = 4$. Donc $S = \{-3 ; 5\}$.
  mood: thinking
  tutor: |
    Le carré efface le signe : 4 et $-4$ laissent la même empreinte, 16. Quand tu remontes la piste, tu as donc deux suspects.
- id: quotient
  kind: example
  title: Résoudre une équation quotient
  keywords: [valeur interdite, quotient nul]
  body: |
    Un réel qui annule un dénominateur est une **valeur interdite**.
    **Propriété admise.** Un quotient est nul si et seulement si son numérateur est nul et son dénominateur non nul. De plus, pour $B \ne 0$, $\frac{A}{B} = k$ équivaut à $A = kB$.
    Résolvons $\frac{x^2 - 9}{x - 3} = 0$, puis $\frac{x + 7}{x - 3} = 2$.
  steps:
    - |
      Dans les deux équations, le dénominateur s'annule pour $x = 3$. C'est la valeur interdite.
    - |
      Pour $x \ne 3$, la première équivaut à $x^2 = 9$. Parmi $-3$ et 3, on écarte la valeur interdite : $S = \{-3\}$.
    - |
      Pour $x \ne 3$, la seconde équivaut à $x + 7 = 2(x - 3)$, soit $x + 7 = 2x - 6$.
    - |
      On trouve $x = 13$, qui n'est pas interdit : $S = \{13\}$.
    - |
      **Dans un problème.** Un sac contient 10 billes, dont 4 rouges. Combien de rouges ajouter pour en avoir 60 % ? On résout $\frac{4 + n}{10 + n} = 0,6$, soit $4 + n = 6 + 0,6n$ : il en faut 5.
  mood: warning
  tutor: |
    Note les valeurs interdites en premier, et relis cette liste en dernier. Même si ton calcul en fait sortir une, elle n'entre pas dans $S$.
- id: ordre
  kind: diagram
  title: Inégalités et opérations
  keywords: [changer le sens d'une inégalité]
  body: |
    Soit $a$, $b$, $c$ et $d$ des réels, avec $a < b$.
    - **Ajouter** un même réel conserve le sens : $a + c < b + c$.
    - **Multiplier** ou diviser par $c > 0$ conserve le sens : $ac < bc$.
    - **Multiplier** ou diviser par $c < 0$ **change le sens** : $ac > bc$.
    - On peut **additionner** deux inégalités de même sens : si de plus $c < d$, alors $a + c < b + d$.
    Ces règles sont admises. Elles restent vraies avec des inégalités larges.
    Sur la figure, $a < b$. Après multiplication par $-1$, on voit que $-a > -b$.
  figure: opposes
  tutor: |
    Multiplier par $-1$, c'est regarder la droite dans un miroir placé en 0. Celui qui était le plus à droite se retrouve le plus à gauche.
- id: encadrements
  kind: example
  title: Calculer avec des encadrements
  body: |
    On sait que $1 \le x \le 4$ et $2 \le y \le 3$. Encadrons $2x - 5y$.
  steps:
    - |
      On multiplie le premier encadrement par 2, qui est positif : $2 \le 2x \le 8$.
    - |
      On multiplie le second par $-5$, qui est négatif : $-10 \ge -5y \ge -15$.
    - |
      On le réécrit dans l'ordre croissant : $-15 \le -5y \le -10$.
    - |
      On additionne les deux encadrements, membre à membre.
      $$-13 \le 2x - 5y \le -2$$
  mood: warning
  tutor: |
    Ne soustrais jamais deux inégalités. Il te reste le moins d'argent quand tu as reçu le minimum et dépensé le **maximum**. Pour soustraire, ajoute l'opposé.
- id: inequation
  kind: method
  title: Résoudre une inéquation
  body: |
    Une **inéquation** est une inégalité qui contient une inconnue. La résoudre, c'est trouver tous les réels qui la rendent vraie. Résolvons $2x - 1 \ge 5x + 8$.
  figure: solutions
  steps:
    - |
      Soustrais $5x$ et ajoute 1 aux deux membres. Le sens ne change pas : $-3x \ge 9$.
    - |
      Divise par $-3$, en justifiant : « Comme $-3 < 0$, le sens change. »
      $$x \le -3$$
    - |
      Conclus par un intervalle : $S = ]-\infty ; -3]$.
    - |
      Contrôle avec une valeur de $S$. Pour $x = -4$, on a bien $-9 \ge -12$.
  mood: warning
  tutor: |
    Au moment de diviser, arrête-toi une seconde. Le nombre **par lequel** tu divises est négatif ? Retourne l'inégalité. Le signe de l'autre membre n'y change rien.
- id: modeliser
  kind: example
  title: Modéliser par une inéquation
  keywords: [mise en inéquation, comparer des tarifs]
  body: |
    Une salle d'escalade propose l'entrée à 12 €, ou une carte à 50 € qui met l'entrée à 8 €. À partir de combien d'entrées la carte est-elle plus avantageuse ?
  steps:
    - |
      Soit $n$ le nombre d'entrées : c'est un entier naturel.
    - |
      En euros, on paie $12n$ sans la carte et $50 + 8n$ avec elle. On cherche quand :
      $$50 + 8n < 12n$$
    - |
      Cela équivaut à $50 < 4n$, soit $n > 12,5$.
    - |
      Comme $n$ est entier, la carte est plus avantageuse à partir de 13 entrées.
  tutor: |
    Garde ce petit dictionnaire : « au moins » se traduit par $\ge$, « au plus » par $\le$. À la fin, reviens à la vraie vie : personne n'achète une demi-entrée.
- id: comparer
  kind: method
  title: Comparer deux quantités
  body: |
    Pour comparer deux réels $A$ et $B$, on dispose de deux tests.
    - **La différence** : $A \ge B$ équivaut à $A - B \ge 0$.
    - **Le quotient**, si $A$ et $B$ sont **strictement positifs** : $A \ge B$ équivaut à $\frac{A}{B} \ge 1$.
  steps:
    - |
      Avec des sommes, choisis la différence. Pour $A = x^2 + 9$ et $B = 6x$, on trouve $A - B = (x - 3)^2$.
    - |
      Étudie son signe. Un carré est positif, donc $A \ge B$ pour tout réel $x$. Parfois, le signe dépend de $x$ : comme $(x + 1)^2 - x(x + 4) = 1 - 2x$, on a $(x + 1)^2 > x(x + 4)$ seulement pour $x < 0,5$.
    - |
      Avec des produits ou des puissances, choisis le quotient. Pour $C = 5 \times 3^{10}$ et $D = 3^{12}$, on trouve $\frac{C}{D} = \frac{5}{9}$.
    - |
      Compare-le à 1. Comme $\frac{5}{9} < 1$ et $D > 0$, on conclut que $C < D$.
  mood: thinking
  tutor: |
    La différence répond à « combien de plus ? », et son repère est 0. Le quotient répond à « combien de fois plus ? », et son repère est 1.
