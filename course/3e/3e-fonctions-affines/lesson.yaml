- id: lineaire
  kind: definition
  title: Fonction linéaire et proportionnalité
  body: |
    Une **fonction linéaire** est une fonction de la forme $f : x \mapsto ax$, où $a$ est un nombre fixé, appelé son **coefficient**.
    Elle modélise une situation de **proportionnalité** : $a$ est le coefficient de proportionnalité.
    - Des pommes coûtent 3 € le kilo. Le prix de $x$ kg, en euros, est $3x$.
    - À 80 km/h, la distance parcourue en $x$ heures est $80x$ kilomètres.
    - Après une baisse de 30 %, un prix $x$ devient $0,7x$. Un article soldé 28 € coûtait donc $28 \div 0,7 = 40$ €.
    Une seule image suffit pour trouver le coefficient, si ce n'est pas celle de 0. Si $f$ est linéaire et $f(4) = 10$, alors $a = 10 \div 4 = 2,5$ et $f(x) = 2,5x$.
  tutor: |
    Tu connais ces fonctions depuis l'école primaire ! C'est la flèche « fois 3 » au bord d'un tableau de proportionnalité. Elle a simplement reçu un nom.
- id: droite-origine
  kind: diagram
  title: Une droite qui passe par l'origine
  body: |
    Dans un repère, la fonction linéaire $x \mapsto ax$ est représentée par une **droite qui passe par l'origine** et par le point $(1 ; a)$.
    Réciproquement, toute droite non verticale qui passe par l'origine représente une fonction linéaire.
    Sur la figure, $f(x) = 1,5x$ : sa droite passe par $(2 ; 3)$, car $f(2) = 3$. Celle de $g : x \mapsto -2x$ passe par $(1 ; -2)$.
  figure: lineaires
  tutor: |
    Zéro kilo de pommes, zéro euro. Ta règle est donc déjà épinglée à l'origine : un seul autre point, et elle ne peut plus tourner.
- id: affine
  kind: definition
  title: Reconnaître une fonction affine
  body: |
    Une **fonction affine** est une fonction de la forme $f : x \mapsto ax + b$, où $a$ et $b$ sont deux nombres fixés.
    | $f(x)$ | $a$ | $b$ |
    | $4x - 7$ | 4 | $-7$ |
    | $5 - x$ | $-1$ | 5 |
    | $6x$ | 6 | 0 |
    | 9 | 0 | 9 |
    Si $b = 0$, la fonction affine est **linéaire**. Si $a = 0$, elle est **constante**.
    Il faut parfois développer pour reconnaître la forme : $2(x + 3) = 2x + 6$. En revanche, $x \mapsto x^2 + 1$ et $x \mapsto \frac{5}{x}$ ne sont pas affines.
    Une **part fixe** ajoutée à une part proportionnelle donne une fonction affine. Un guide payé 50 €, plus 10 % d'une recette de $x$ euros, gagne $0,1x + 50$ euros.
  mood: warning
  tutor: |
    Affine ne veut pas dire proportionnel ! Un taxi prend 4 € au départ, puis 2 € par kilomètre. Tu paies 14 € pour 5 km, mais 24 € pour 10 km, pas 28 € : le départ ne se paie qu'une fois.
- id: tracer
  kind: method
  title: Tracer la droite d'une fonction affine
  body: |
    Dans un repère, une fonction affine est représentée par une **droite**. Réciproquement, toute droite non verticale représente une fonction affine.
    Représentons $f : x \mapsto -2x + 4$.
  steps:
    - |
      Justifie : « La fonction $f$ est affine, donc sa représentation graphique est une droite. Deux points suffisent. »
    - |
      Choisis deux valeurs de $x$ assez éloignées et calcule leurs images : $f(0) = 4$ et $f(3) = -2$.
    - |
      Place les points $A(0 ; 4)$ et $B(3 ; -2)$, puis trace la droite $(AB)$.
      ![](trace)
    - |
      Contrôle avec une troisième valeur : $f(1) = 2$, et la droite passe bien par $(1 ; 2)$.
  tutor: |
    Deux points sont toujours alignés, même avec une erreur de calcul. Le troisième est mon détecteur d'erreurs : s'il n'est pas sur la droite, je recompte.
- id: coefficients
  kind: diagram
  title: Ce que disent les deux coefficients
  keywords: [coefficient directeur, ordonnée à l'origine, pente]
  body: |
    Considérons la droite qui représente $f : x \mapsto ax + b$.
    Le nombre $b$ est son **ordonnée à l'origine**. Comme $f(0) = b$, la droite coupe l'axe des ordonnées au point $(0 ; b)$.
    Le nombre $a$ est son **coefficient directeur**. Quand $x$ augmente de 1, $f(x)$ varie de $a$. De gauche à droite, la droite monte si $a > 0$, descend si $a < 0$, et reste horizontale si $a = 0$.
    Dans un problème, $b$ est la **valeur de départ** et $a$ la **variation par unité** : un prix par heure, un débit par minute…
    La figure représente $f(x) = 2x + 1$.
  figure: escalier
  mood: warning
  tutor: |
    Ne les échange pas : $b$ est ton palier de départ, $a$ la hauteur de chaque marche. Et ne te fie pas à l'ordre : dans $1 + 2x$, le coefficient directeur est toujours 2, celui qui multiplie $x$.
- id: lire-expression
  kind: method
  title: Lire l'expression sur un graphique
  keywords: [coefficient directeur, pente, équation de droite]
  body: |
    Cette droite représente une fonction affine $g$. Cherchons l'expression de $g(x)$.
  figure: lire-pente
  steps:
    - |
      Lis $b$ à l'endroit où la droite coupe l'axe des ordonnées : $b = 4$.
    - |
      Choisis deux points de la droite faciles à lire, ici $M(2 ; 3)$ et $N(6 ; 1)$. De $M$ à $N$, l'abscisse augmente de 4 et l'ordonnée diminue de 2. Sers-toi des graduations : un carreau ne vaut pas toujours 1.
    - |
      Divise la variation des ordonnées par celle des abscisses.
      $$a = \frac{-2}{4} = -0,5$$
    - |
      Conclus : $g(x) = -0,5x + 4$. Vérifie avec un point : $-0,5 \times 6 + 4 = 1$.
  mood: warning
  tutor: |
    Le déplacement vertical va en haut de la fraction. À l'envers, tu trouverais $-2$ : une piste noire, alors que cette droite descend en pente douce.
- id: antecedent
  kind: method
  title: Calculer un antécédent
  body: |
    Si $a$ n'est pas nul, tout nombre a **un seul antécédent** par la fonction $x \mapsto ax + b$. On le trouve en résolvant une équation.
    Cherchons l'antécédent de 11 par $h : x \mapsto -4x + 5$.
  steps:
    - |
      Traduis : « On cherche le nombre $x$ tel que $h(x) = 11$. »
      $$-4x + 5 = 11$$
    - |
      Résous l'équation.
      $$-4x = 6$$
      $$x = \frac{6}{-4} = -1,5$$
    - |
      Vérifie en calculant l'image : $-4 \times (-1,5) + 5 = 11$.
    - |
      Conclus : « L'antécédent de 11 par $h$ est $-1,5$. »
    - |
      Pour savoir où la droite **coupe l'axe des abscisses**, cherche l'antécédent de 0. Ici, $-4x + 5 = 0$ donne $x = 1,25$ : c'est au point $(1,25 ; 0)$.
  mood: thinking
  tutor: |
    « Combien vais-je payer ? », c'est une image. « Que puis-je avoir avec 11 € ? », c'est un antécédent : le résultat est connu, alors je pose une équation.
- id: deux-valeurs
  kind: example
  title: Retrouver et interpréter les coefficients
  keywords: [déterminer une fonction affine, trouver a et b]
  body: |
    La hauteur d'une bougie, en centimètres, est une fonction affine $h$ de la durée de combustion $x$, en heures. Elle mesure 17 cm au bout de 2 h, et 11 cm au bout de 6 h. Quelle est l'expression de $h(x)$ ?
  steps:
    - |
      Entre les deux mesures, il s'écoule 4 h et la bougie perd 6 cm.
      $$a = \frac{11 - 17}{6 - 2} = -1,5$$
      Elle raccourcit de 1,5 cm par heure.
    - |
      On sait donc que $h(x) = -1,5x + b$. Comme $h(2) = 17$, on a $-3 + b = 17$, d'où $b = 20$. La bougie neuve mesurait 20 cm.
    - |
      Ainsi, $h(x) = -1,5x + 20$ tant que la bougie brûle. On vérifie : $-1,5 \times 6 + 20 = 11$.
  tutor: |
    Je cherche d'abord ce qui se passe en une heure. Puis je rembobine le film jusqu'à l'instant zéro : c'est là que se cache $b$.
- id: tarifs
  kind: example
  title: Comparer deux tarifs
  keywords: [point d'intersection, abonnement, forfait]
  body: |
    Une patinoire propose deux tarifs. **Tarif A** : 5 € l'entrée. **Tarif B** : une carte annuelle à 18 €, puis 2 € l'entrée. Lequel choisir ?
  steps:
    - |
      Pour $x$ entrées dans l'année, les prix en euros sont $A(x) = 5x$ et $B(x) = 2x + 18$. La fonction $A$ est linéaire ; la fonction $B$ est affine, mais pas linéaire.
    - |
      On trace les deux droites. Pour un nombre d'entrées donné, le tarif le moins cher est celui dont la droite est **en dessous**.
      ![](patinoire)
    - |
      Au point d'intersection, les prix sont égaux. On résout $5x = 2x + 18$ : $3x = 18$, donc $x = 6$. Les deux tarifs coûtent alors $5 \times 6 = 30$ € : les droites se coupent en $(6 ; 30)$.
    - |
      Le tarif A est moins cher de 1 à 5 entrées. Pour 6 entrées, les deux se valent. Le tarif B est moins cher à partir de 7 entrées.
  mood: thinking
  tutor: |
    Chaque entrée avec la carte te fait gagner 3 €. Au bout de six, elle est remboursée. Attention aux mots « moins cher » : à six, il y a seulement égalité.
