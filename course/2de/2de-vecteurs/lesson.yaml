- id: vecteur
  kind: definition
  title: De la translation au vecteur
  keywords: [direction, sens, norme, représentant]
  body: |
    Soit $A$ et $B$ deux points distincts. La translation qui transforme $A$ en $B$ fait glisser tous les points de la même façon. Ce déplacement est décrit par le **vecteur** $\vec{AB}$, qui possède :
    - une **direction**, celle de la droite $(AB)$ ;
    - un **sens**, de l'**origine** $A$ vers l'**extrémité** $B$ ;
    - une **norme**, la longueur $AB$, notée $\lVert \vec{AB} \rVert$.
    Deux vecteurs non nuls sont **égaux** lorsqu'ils ont la même direction, le même sens et la même norme : ils définissent la même translation.
    Sur la figure, $\vec{AB} = \vec{CD} = \vec{EF}$. Ce sont trois **représentants** d'un même vecteur, que l'on peut nommer $\vec{u}$.
  figure: representants
  tutor: |
    Un vecteur est une consigne de déplacement : « 4 carreaux à droite, 2 vers le haut ». Elle ne dit pas d'où tu pars. Tu peux donc redessiner la flèche là où elle t'arrange.
- id: egaux-opposes
  kind: diagram
  title: Vecteurs égaux, opposés, vecteur nul
  body: |
    Le **vecteur nul**, noté $\vec{0}$, correspond à la translation qui ne déplace rien : $\vec{AA} = \vec{0}$. Sa norme vaut 0 et il n'a ni direction ni sens.
    L'**opposé** d'un vecteur non nul $\vec{u}$, noté $-\vec{u}$, a la même direction et la même norme que $\vec{u}$, mais le sens contraire. Pour tous points $A$ et $B$ :
    $$\vec{BA} = -\vec{AB}$$
    Les quatre vecteurs de la figure ont la même norme. Pourtant, seul $\vec{v}$ est égal à $\vec{u}$ : le vecteur $\vec{w}$ est son opposé et $\vec{t}$ a une autre direction.
  figure: meme-norme
  mood: warning
  tutor: |
    Marcher 1 km vers le nord ou 1 km vers l'est ne mène pas au même endroit : la même longueur ne suffit pas ! Et l'aller n'est pas le retour. Les longueurs $AB$ et $BA$ sont égales, mais $\vec{AB}$ et $\vec{BA}$ sont opposés.
- id: parallelogramme
  kind: method
  title: Démontrer avec des parallélogrammes
  body: |
    **Propriété admise.** $\vec{AB} = \vec{DC}$ si et seulement si $ABCD$ est un parallélogramme, éventuellement aplati.
    Sur la figure, $ABCD$ et $ABEF$ sont des parallélogrammes. Démontrons que $DCEF$ en est un aussi.
  figure: deux-parallelogrammes
  steps:
    - |
      Traduis la première donnée : « $ABCD$ est un parallélogramme, donc $\vec{AB} = \vec{DC}$. »
    - |
      Traduis la seconde avec le même vecteur : « $ABEF$ est un parallélogramme, donc $\vec{AB} = \vec{FE}$. »
    - |
      Rapproche les deux égalités et conclus : « $\vec{DC} = \vec{FE}$, donc $DCEF$ est un parallélogramme. »
    - |
      Pour aller plus loin, compare des normes. Si $\vec{AC}$ et $\vec{DB}$ avaient la même norme, le parallélogramme $ABCD$ aurait des diagonales de même longueur : ce serait un rectangle.
  mood: warning
  tutor: |
    C'est bien $\vec{DC}$, et non $\vec{CD}$. Quand tu fais le tour d'un parallélogramme, tu parcours deux côtés opposés en sens contraires. Un croquis de cinq secondes évite l'erreur.
- id: somme
  kind: definition
  title: Additionner deux vecteurs
  keywords: [relation de Chasles, règle du parallélogramme, somme de vecteurs]
  body: |
    Enchaîner la translation de vecteur $\vec{u}$ et celle de vecteur $\vec{v}$ donne une translation. Son vecteur est la **somme** $\vec{u} + \vec{v}$.
    **Relation de Chasles.** Pour tous points $A$, $B$ et $C$ :
    $$\vec{AB} + \vec{BC} = \vec{AC}$$
    **Règle du parallélogramme.** Si $ABCD$ est un parallélogramme, alors :
    $$\vec{AB} + \vec{AD} = \vec{AC}$$
    En effet, $\vec{AD} = \vec{BC}$, et l'on retrouve la relation de Chasles.
    Sur une figure, fais toujours ainsi : remplace le second vecteur par un vecteur égal qui part de l'extrémité du premier. Dans le même parallélogramme, $\vec{DC} + \vec{DA} = \vec{DC} + \vec{CB} = \vec{DB}$.
    On admet que, dans une somme, on peut changer l'ordre des vecteurs et les regrouper librement. De plus, $\vec{u} + \vec{0} = \vec{u}$ et $\vec{u} + (-\vec{u}) = \vec{0}$.
  figure: deux-sommes
  mood: warning
  tutor: |
    Les vecteurs s'ajoutent, mais leurs normes en général non ! Fais 4 m vers l'est puis 3 m vers le nord : tu as marché 7 m, et tu n'es qu'à 5 m du départ. Chasles ne vaut qu'avec les flèches.
- id: chasles
  kind: method
  title: Simplifier une somme ou une différence
  keywords: [relation de Chasles, soustraire des vecteurs]
  body: |
    **Soustraire** un vecteur, c'est ajouter son opposé :
    $$\vec{u} - \vec{v} = \vec{u} + (-\vec{v})$$
    Simplifions $\vec{s} = \vec{CD} - \vec{CB} + \vec{AB}$, sans aucune figure.
  steps:
    - |
      Supprime chaque signe moins en échangeant les deux lettres du vecteur.
      $$\vec{s} = \vec{CD} + \vec{BC} + \vec{AB}$$
    - |
      Range les vecteurs pour que l'extrémité de l'un soit l'origine du suivant.
      $$\vec{s} = \vec{AB} + \vec{BC} + \vec{CD}$$
    - |
      Applique la relation de Chasles autant de fois que possible.
      $$\vec{s} = \vec{AC} + \vec{CD} = \vec{AD}$$
    - |
      La relation de Chasles sert aussi à faire disparaître un point. Comme $\vec{MB} = \vec{MA} + \vec{AB}$ et $\vec{MC} = \vec{MA} + \vec{AC}$, en retirant deux fois $\vec{MA}$ à $\vec{MB} + \vec{MC}$, tu obtiens $\vec{AB} + \vec{AC}$, où que soit $M$.
  tutor: |
    Joue aux dominos : deux vecteurs s'assemblent quand la lettre d'arrivée de l'un est la lettre de départ de l'autre. À la fin, il ne reste que les deux bouts de la chaîne.
- id: produit
  kind: definition
  title: Multiplier un vecteur par un réel
  body: |
    Soit $\vec{u}$ un vecteur non nul et $k$ un réel non nul. Le vecteur $k\vec{u}$ a :
    - la même direction que $\vec{u}$ ;
    - le même sens que $\vec{u}$ si $k > 0$, le sens contraire si $k < 0$ ;
    - pour norme $|k| \times \lVert \vec{u} \rVert$.
    Si $k = 0$ ou si $\vec{u} = \vec{0}$, alors $k\vec{u} = \vec{0}$.
    Pour tous réels $k$ et $m$, on admet qu'on peut développer et réduire comme en calcul littéral :
    $$k(\vec{u} + \vec{v}) = k\vec{u} + k\vec{v}$$
    $$k\vec{u} + m\vec{u} = (k + m)\vec{u}$$
    $$k(m\vec{u}) = (km)\vec{u}$$
    **Placer un point.** Si $3\vec{GA} + \vec{GB} = \vec{0}$, on remplace $\vec{GB}$ par $\vec{GA} + \vec{AB}$. Alors $4\vec{GA} + \vec{AB} = \vec{0}$, donc $\vec{AG} = \frac{1}{4}\vec{AB}$. Pour $AB = 12$, on trouve $AG = 3$.
  figure: multiples
  tutor: |
    Le nombre $k$ donne deux ordres. Son signe dit « en avant » ou « demi-tour ». Sa valeur absolue dit par combien multiplier la longueur. Une norme ne devient donc jamais négative.
- id: colinearite
  kind: definition
  title: Vecteurs colinéaires
  keywords: [colinéarité, points alignés, droites parallèles]
  body: |
    Deux vecteurs sont **colinéaires** lorsque l'un est le produit de l'autre par un réel. Pour deux vecteurs non nuls, cela signifie qu'ils ont la même direction. Le vecteur nul est colinéaire à tout vecteur.
    Pour trouver ce réel, divise les normes, puis regarde le sens. Si $\vec{u}$ et $\vec{v}$ sont de sens contraires et de normes 4 et 3, alors $\vec{v} = -\frac{3}{4}\vec{u}$. Ou bien factorise : $4\vec{a} - 12\vec{b} = 4(\vec{a} - 3\vec{b})$ est colinéaire à $\vec{a} - 3\vec{b}$.
    **Parallélisme (admis).** Deux droites $(AB)$ et $(CD)$ sont parallèles si et seulement si $\vec{AB}$ et $\vec{CD}$ sont colinéaires.
    **Alignement (admis).** Trois points $A$, $B$ et $C$ sont alignés si et seulement si $\vec{AB}$ et $\vec{AC}$ sont colinéaires.
    **Lien avec Thalès.** Dans un triangle $ABC$, si $\vec{AM} = k\vec{AB}$ et $\vec{AN} = k\vec{AC}$, alors $\vec{MN} = k\vec{BC}$. En effet :
    $$\vec{MN} = \vec{MA} + \vec{AN} = k(\vec{BA} + \vec{AC})$$
    Pour $k \ne 0$, les droites $(MN)$ et $(BC)$ sont donc parallèles, et $MN = |k| \times BC$.
  figure: thales
  mood: thinking
  tutor: |
    Deux trains sur des voies droites et parallèles ont des déplacements colinéaires. Même si l'un va trois fois plus loin. Même s'ils se croisent en sens inverse.
- id: milieu
  kind: definition
  title: Caractériser un milieu
  body: |
    On admet que $I$ est le **milieu** de $[AB]$ si et seulement si l'une de ces égalités est vraie. Les autres le sont alors aussi.
    $$\vec{AI} = \vec{IB}$$
    $$\vec{IA} + \vec{IB} = \vec{0}$$
    $$\vec{AI} = \frac{1}{2}\vec{AB}$$
    **Conséquence.** Si $I$ est le milieu de $[AB]$, alors pour tout point $M$ :
    $$\vec{MA} + \vec{MB} = 2\vec{MI}$$
    **Démonstration.** Par la relation de Chasles, $\vec{MA} = \vec{MI} + \vec{IA}$ et $\vec{MB} = \vec{MI} + \vec{IB}$. On additionne, et $\vec{IA} + \vec{IB}$ s'annule.
    Si $MA = MB = 10$ et $\widehat{AMB} = 80°$, le triangle $MIA$ est rectangle en $I$, avec un angle de 40° en $M$. La norme de $\vec{MA} + \vec{MB}$ est alors $2MI = 20\cos 40°$, soit environ 15,3.
  figure: milieu
  mood: thinking
  tutor: |
    Sans les flèches, $IA = IB$ place seulement $I$ sur la médiatrice de $[AB]$. Avec les flèches, $\vec{AI} = \vec{IB}$ donne d'un coup l'alignement et l'égalité des longueurs.
- id: decomposer
  kind: method
  title: Écrire un vecteur à l'aide de deux autres
  keywords: [décomposer un vecteur, combinaison linéaire]
  body: |
    **Propriété admise.** Si $\vec{u}$ et $\vec{v}$ ne sont pas colinéaires, tout vecteur du plan s'écrit d'une seule façon $a\vec{u} + b\vec{v}$, avec $a$ et $b$ réels.
    Dans un triangle $ABC$, le point $P$ vérifie $\vec{BP} = \frac{1}{4}\vec{BC}$. Exprimons $\vec{AP}$ en fonction de $\vec{AB}$ et $\vec{AC}$.
  figure: decomposition
  steps:
    - |
      Cherche un chemin de $A$ à $P$ qui utilise la donnée : passe par $B$.
      $$\vec{AP} = \vec{AB} + \frac{1}{4}\vec{BC}$$
    - |
      Décompose le vecteur qui ne convient pas encore.
      $$\vec{BC} = \vec{BA} + \vec{AC} = -\vec{AB} + \vec{AC}$$
    - |
      Remplace, développe, puis réduis.
      $$\vec{AP} = \vec{AB} - \frac{1}{4}\vec{AB} + \frac{1}{4}\vec{AC}$$
      $$\vec{AP} = \frac{3}{4}\vec{AB} + \frac{1}{4}\vec{AC}$$
  tutor: |
    Ici, Chasles sert à l'envers : tu ajoutes une escale au lieu d'en supprimer une. Choisis un point dont l'énoncé te dit quelque chose.
- id: alignement
  kind: example
  title: Démontrer un alignement
  body: |
    $ABCD$ est un parallélogramme. Les points $E$ et $F$ sont définis par $\vec{AE} = \frac{1}{2}\vec{AB}$ et $\vec{AF} = -\vec{AD}$. Démontrer que $C$, $E$ et $F$ sont alignés.
  figure: alignement
  steps:
    - |
      On décompose $\vec{FE}$ en passant par $A$, avec $\vec{FA} = \vec{AD}$.
      $$\vec{FE} = \vec{AD} + \frac{1}{2}\vec{AB}$$
    - |
      On décompose $\vec{FC}$ en passant par $A$ puis par $D$. Comme $ABCD$ est un parallélogramme, $\vec{DC} = \vec{AB}$.
      $$\vec{FC} = \vec{FA} + \vec{AD} + \vec{DC}$$
      $$\vec{FC} = 2\vec{AD} + \vec{AB}$$
    - |
      On constate que $\vec{FC} = 2\vec{FE}$. Ces vecteurs sont colinéaires, donc $C$, $E$ et $F$ sont alignés. Plus précisément, $E$ est le milieu de $[FC]$.
    - |
      **Avec une inconnue.** Pour quel réel $k$ le point $G$ tel que $\vec{FG} = 6\vec{AD} + k\vec{AB}$ est-il sur $(FC)$ ? Les coefficients de $\vec{AD}$ imposent $\vec{FG} = 3\vec{FC}$, donc $k = 3$.
  tutor: |
    Pour comparer deux vecteurs, traduis-les dans la même langue : ici, celle de $\vec{AB}$ et $\vec{AD}$. Il reste à regarder si les coefficients sont proportionnels.
- id: norme-somme
  kind: example
  title: Calculer la norme d'une somme
  keywords: [résultante, vecteur vitesse]
  body: |
    Un drone vole cap au nord à 15 m/s par rapport à l'air. Le vent souffle vers l'est à 8 m/s. Le vecteur vitesse du drone par rapport au sol est la somme de ces deux vecteurs vitesse. Calculer sa norme, puis l'angle dont le drone est dévié, au degré près.
  figure: drone
  steps:
    - |
      On place les vecteurs bout à bout : $\vec{AB}$ pour le drone, $\vec{BC}$ pour le vent. Leur somme est $\vec{AC}$.
    - |
      Le triangle $ABC$ est rectangle en $B$. D'après le théorème de Pythagore :
      $$AC^2 = 15^2 + 8^2 = 289$$
      Donc $AC = 17$ : le drone avance à 17 m/s par rapport au sol.
    - |
      Dans ce même triangle rectangle :
      $$\tan \widehat{BAC} = \frac{BC}{AB} = \frac{8}{15}$$
      La calculatrice donne $\widehat{BAC} \approx 28°$ : le drone est dévié d'environ 28° vers l'est.
  mood: warning
  tutor: |
    Tu attendais $15 + 8 = 23$ ? Il faudrait un vent exactement dans le dos. Dessine toujours la somme avant de calculer sa norme.
