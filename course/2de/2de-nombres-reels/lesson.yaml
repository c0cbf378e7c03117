- id: ensembles
  kind: definition
  title: Cinq ensembles de nombres
  keywords: [entiers naturels, entiers relatifs, décimaux, rationnels, irrationnels, N Z D Q R]
  body: |
    - $\N$ est l'ensemble des **entiers naturels** : 0, 1, 2, 3…
    - $\Z$ est l'ensemble des **entiers relatifs** : les entiers naturels et leurs opposés.
    - $\D$ est l'ensemble des **décimaux** : les nombres qui peuvent s'écrire $\frac{a}{10^n}$, avec $a$ entier relatif et $n$ entier naturel. Ils ont une écriture avec un nombre fini de chiffres après la virgule.
    - $\Q$ est l'ensemble des **rationnels** : les nombres qui peuvent s'écrire $\frac{a}{b}$, avec $a$ et $b$ entiers relatifs et $b \ne 0$.
    - $\R$ est l'ensemble des **réels** : les abscisses de tous les points d'une droite graduée.
    Un réel qui n'est pas rationnel est dit **irrationnel**. C'est le cas de $\pi$ et de $\sqrt{2}$. On admet que, si un entier naturel n'est pas le carré d'un entier, sa racine carrée est irrationnelle.
    Ainsi, $\sqrt{1 + 9} = \sqrt{10}$ est irrationnel, car 10 est strictement compris entre $3^2$ et $4^2$.
  mood: warning
  tutor: |
    Ta calculatrice affiche quelques 3 pour $\frac{1}{3}$, puis s'arrête faute de place. En réalité, les 3 continuent sans fin : $\frac{1}{3}$ n'est **pas décimal**.
- id: inclusions
  kind: diagram
  title: Appartenance et inclusion
  keywords: [appartient, inclus, ensemble vide]
  body: |
    Le symbole $\in$ se lit « appartient à ». Il relie un **élément** à un ensemble : $-4 \in \Z$, mais $-4 \notin \N$.
    Le symbole $\subset$ se lit « est inclus dans ». Il relie **deux ensembles** : $A \subset B$ signifie que tout élément de $A$ appartient à $B$.
    $$\N \subset \Z \subset \D \subset \Q \subset \R$$
    On peut décrire un ensemble en listant ses éléments entre accolades, comme $\{1 ; 5 ; 8\}$. L'**ensemble vide**, noté $\varnothing$, n'a aucun élément.
  figure: ensembles
  tutor: |
    Quand tu habites Nantes, tu habites aussi en France et en Europe. Pareil pour 7 : il habite dans $\N$, donc dans tous les ensembles qui l'entourent.
- id: classer
  kind: method
  title: Trouver la nature d'un nombre
  body: |
    On cherche le plus petit des cinq ensembles qui contient le nombre.
    **Propriété admise.** Une fraction **irréductible** est un nombre décimal si et seulement si son dénominateur n'a pas d'autre facteur premier que 2 ou 5.
  steps:
    - |
      Simplifie l'écriture. Ainsi $-\sqrt{49} = -7$ est un entier relatif, et $\frac{51}{3} = 17$ est un entier naturel.
    - |
      S'il reste une fraction, rends-la irréductible : $\frac{9}{60} = \frac{3}{20}$ et $\frac{10}{24} = \frac{5}{12}$.
    - |
      Décompose le dénominateur. Comme $20 = 2^2 \times 5$, le nombre $\frac{3}{20}$ est décimal : il vaut 0,15.
    - |
      En revanche, $12 = 2^2 \times 3$ contient le facteur 3. Rédige : « $\frac{5}{12}$ est rationnel, mais il n'est pas décimal. »
  mood: thinking
  tutor: |
    Les nombres adorent se déguiser. Une barre de fraction ou une racine carrée peut cacher un simple entier. Retire le costume avant de décider.
- id: intervalles
  kind: diagram
  title: Les intervalles
  keywords: [crochets, ouvert, fermé, infini]
  body: |
    Soit $a$ et $b$ deux réels tels que $a < b$. L'**intervalle** $[a ; b]$ est l'ensemble de **tous les réels** compris entre $a$ et $b$, ces deux **bornes** incluses. Pour exclure une borne, on tourne son crochet vers l'extérieur : on dit qu'il est **ouvert**.
    | Réels $x$ tels que | Intervalle |
    | $a \le x \le b$ | $[a ; b]$ |
    | $a < x < b$ | $]a ; b[$ |
    | $a \le x < b$ | $[a ; b[$ |
    | $a < x \le b$ | $]a ; b]$ |
    | $x \ge a$ | $[a ; +\infty[$ |
    | $x > a$ | $]a ; +\infty[$ |
    | $x \le b$ | $]-\infty ; b]$ |
    | $x < b$ | $]-\infty ; b[$ |
    Le symbole $\infty$ se lit « l'infini ». La figure représente $[-2 ; 3[$, qui contient $-2$ et 2,999, mais pas 3.
  figure: intervalle
  mood: warning
  tutor: |
    Un crochet est une main : tournée vers l'intérieur, elle attrape la borne. Mais l'infini n'est pas un nombre, personne ne l'attrape ! De son côté, le crochet est **toujours ouvert**.
- id: inter-union
  kind: definition
  title: Intersection et réunion
  keywords: [union, inter]
  body: |
    L'**intersection** $I \cap J$, lue « $I$ inter $J$ », est l'ensemble des nombres qui appartiennent à $I$ **et** à $J$.
    La **réunion** $I \cup J$, lue « $I$ union $J$ », est l'ensemble des nombres qui appartiennent à $I$ **ou** à $J$, c'est-à-dire à au moins l'un des deux.
    Une intersection peut être vide : $[0 ; 1] \cap [4 ; 6] = \varnothing$.
    Une réunion n'est pas toujours un intervalle : $[0 ; 1] \cup [4 ; 6]$ reste en deux morceaux.
  mood: warning
  tutor: |
    Ne les échange pas ! Le symbole $\cup$ ressemble au U de « union » : c'est un grand saladier où l'on verse tout. Avec $\cap$, on ne garde que la partie commune.
- id: trouver-inter-union
  kind: method
  title: Déterminer une intersection ou une réunion
  body: |
    Prenons $I = [-3 ; 2]$ et $J = ]0 ; 5[$.
  figure: inter-union
  steps:
    - |
      Représente les deux intervalles sur une même droite, avec deux couleurs.
    - |
      Pour l'intersection, repère la zone qui porte les deux couleurs : de 0 à 2.
    - |
      Examine les bornes. Le nombre 0 n'est pas dans $J$ : il est exclu. Le nombre 2 est dans les deux intervalles : il est inclus.
      $$I \cap J = ]0 ; 2]$$
    - |
      Pour la réunion, garde tout ce qui porte au moins une couleur.
      $$I \cup J = [-3 ; 5[$$
    - |
      Avec trois ensembles, commence par la parenthèse. Pour $K = [4 ; 8]$, on obtient $(I \cup J) \cap K = [4 ; 5[$.
  tutor: |
    Pose à chaque borne deux questions : « Es-tu dans $I$ ? Es-tu dans $J$ ? » Il faut deux oui pour entrer dans l'intersection. Un seul suffit pour la réunion.
- id: valeur-absolue
  kind: definition
  title: Valeur absolue et distance
  body: |
    La **valeur absolue** d'un réel $x$, notée $|x|$, est la distance entre $x$ et 0 sur une droite graduée.
    - Si $x \ge 0$, alors $|x| = x$. Par exemple, $|6| = 6$.
    - Si $x < 0$, alors $|x| = -x$. Par exemple, $|-2,5| = 2,5$.
    Pour retirer les barres, cherche donc le signe. Comme $1 - \sqrt{2}$ est négatif, $|1 - \sqrt{2}| = \sqrt{2} - 1$.
    La **distance entre deux réels** $a$ et $b$ est $|a - b|$, qui est aussi égal à $|b - a|$. Entre $-3$ et 5, elle vaut :
    $$|-3 - 5| = |-8| = 8$$
    **Propriété.** Pour $r > 0$, la condition $|x - a| \le r$ équivaut à $x \in [a - r ; a + r]$. On dit que cet intervalle a pour **centre** $a$ et pour **rayon** $r$. Avec $|x - a| < r$, les bornes sont exclues.
  mood: thinking
  tutor: |
    Traduis les barres en français. Pour $|x - 4|$, dis « la distance entre $x$ et 4 ». Et $|x + 4|$ ? C'est $|x - (-4)|$, la distance entre $x$ et $-4$.
- id: centre-rayon
  kind: example
  title: De la distance à l'intervalle, et retour
  keywords: [inéquation avec valeur absolue, centre et rayon]
  body: |
    Quels réels vérifient $|x - 4| \le 3$ ? Et comment décrire $[-6 ; 2]$ avec une valeur absolue ?
  figure: centre-rayon
  steps:
    - |
      La condition $|x - 4| \le 3$ signifie que la distance entre $x$ et 4 ne dépasse pas 3.
    - |
      Les bornes sont $4 - 3 = 1$ et $4 + 3 = 7$. L'ensemble cherché est $[1 ; 7]$. Ces deux bornes sont les solutions de $|x - 4| = 3$ ; avec $|x - 4| < 3$, on les exclurait.
    - |
      Le centre de $[-6 ; 2]$ est la moyenne des bornes : $\frac{-6 + 2}{2} = -2$.
    - |
      Son rayon est la moitié de sa longueur : $\frac{2 - (-6)}{2} = 4$.
    - |
      Ainsi, $x \in [-6 ; 2]$ équivaut à $|x - (-2)| \le 4$, soit $|x + 2| \le 4$.
  tutor: |
    Imagine une chèvre attachée à un piquet, le long d'un chemin. Le piquet, c'est le centre. La corde, c'est le rayon. Tout ce qu'elle peut brouter, c'est l'intervalle.
- id: encadrer
  kind: definition
  title: Encadrer et arrondir
  keywords: [valeur approchée, amplitude, encadrement]
  body: |
    **Encadrer** un réel $x$, c'est donner deux nombres $a$ et $b$ tels que $a \le x \le b$. La différence $b - a$ est l'**amplitude** de l'encadrement.
    La calculatrice donne $\sqrt{7} \approx 2,64575$. Voici un encadrement d'amplitude $10^{-2}$, c'est-à-dire 0,01 :
    $$2,64 < \sqrt{7} < 2,65$$
    L'**arrondi** à $10^{-2}$ est le nombre à deux décimales le plus proche, ici 2,65. Pour le trouver, on regarde le chiffre suivant : à partir de 5, on arrondit au-dessus.
    Pour les opposés, l'ordre s'inverse :
    $$-2,65 < -\sqrt{7} < -2,64$$
    En ajoutant 2 à chaque membre, on garde l'ordre et l'amplitude :
    $$-0,65 < 2 - \sqrt{7} < -0,64$$
  mood: warning
  tutor: |
    Avec les négatifs, pense au thermomètre : à $-2,65$ degrés, il fait plus froid qu'à $-2,64$ degrés. Le plus petit nombre s'écrit toujours en premier.
- id: precision
  kind: example
  title: Choisir une précision adaptée
  body: |
    Une table ronde a un diamètre de 1,30 m. Maëlle veut coller un ruban sur tout son bord. Le ruban se vend au centimètre. Quelle longueur doit-elle demander ?
  steps:
    - |
      La valeur exacte du périmètre est $1,3\pi$ m.
    - |
      La calculatrice donne $1,3\pi \approx 4,08407$. Ces chiffres vont jusqu'au centième de millimètre : c'est trop précis pour un ruban.
    - |
      On encadre au centimètre, donc au centième de mètre : $4,08 < 1,3\pi < 4,09$.
    - |
      L'arrondi est 4,08 m, mais ce ruban serait trop court. Maëlle doit demander au moins 4,09 m.
    - |
      Et si 1,30 m était déjà un arrondi au centimètre ? Le vrai diamètre serait à un demi-centimètre près, dans $[1,295 ; 1,305[$. La borne 1,305 est exclue, car elle s'arrondit à 1,31.
  mood: thinking
  tutor: |
    Garde la valeur exacte jusqu'au bout du calcul. Ensuite, c'est la situation qui choisit la précision, pas la taille de ton écran.
