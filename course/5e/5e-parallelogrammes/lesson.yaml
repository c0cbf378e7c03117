- id: definition
  kind: definition
  title: Qu'est-ce qu'un parallélogramme ?
  body: |
    Un **parallélogramme** est un quadrilatère dont les côtés opposés sont parallèles deux à deux.
    Dans le parallélogramme $ABCD$, on a $(AB) \parallel (DC)$ et $(AD) \parallel (BC)$. Ses **diagonales** sont $[AC]$ et $[BD]$.
    On nomme les sommets dans l'ordre, en faisant le tour de la figure.
  figure: definition
  tutor: |
    Croise deux rubans bien droits : là où ils se recouvrent, tu vois un parallélogramme. Pour lire son nom, longe le bord sans jamais couper par le milieu.
- id: proprietes
  kind: diagram
  title: Côtés, diagonales et angles
  keywords: [propriétés du parallélogramme, centre de symétrie]
  body: |
    Le point d'intersection des diagonales d'un parallélogramme est son **centre de symétrie**. Par conséquent, dans un parallélogramme :
    - les diagonales se coupent **en leur milieu** ;
    - les côtés opposés ont **la même longueur** ;
    - les angles opposés ont **la même mesure**.
    De plus, comme les côtés opposés sont parallèles, deux angles qui se suivent sont **supplémentaires**.
    **Exemple.** $MNPQ$ est un parallélogramme de centre $I$.
    - Si $MN = 6$ cm et $NP = 4$ cm, son périmètre est $2 \times (6 + 4) = 20$ cm.
    - Si $MP = 9$ cm, alors $IM = 9 \div 2 = 4,5$ cm.
    - Si l'angle en $M$ mesure $55°$, celui en $N$ mesure $180° - 55° = 125°$.
  figure: proprietes
  mood: warning
  tutor: |
    Même milieu ne veut pas dire même longueur ! Écrase un cadre articulé : une diagonale s'allonge pendant que l'autre raccourcit.
- id: construire
  kind: method
  title: Construire le quatrième sommet
  keywords: [tracer un parallélogramme]
  body: |
    On connaît trois points non alignés $A$, $B$ et $C$. On cherche $D$ pour que $ABCD$ soit un parallélogramme.
    Voici la méthode au compas. On peut aussi tracer deux parallèles, ou construire le symétrique de $B$ par rapport au milieu de $[AC]$.
  figure: construire
  steps:
    - |
      Fais un croquis : dans $ABCD$, le sommet $D$ est opposé à $B$.
    - |
      Trace un arc de centre $A$ et de rayon $BC$.
    - |
      Trace un arc de centre $C$ et de rayon $AB$.
    - |
      Place $D$ à l'intersection des arcs, de l'autre côté de $(AC)$ par rapport à $B$. Trace $[AD]$ et $[CD]$.
    - |
      **Sur un quadrillage**, refais à partir de $A$ le trajet qui va de $B$ à $C$. De $B(5 ; 0)$ à $C(7 ; 3)$, on fait 2 pas à droite et 3 vers le haut. Depuis $A(1 ; 0)$, on arrive en $D(3 ; 3)$.
  tutor: |
    Chaque nouveau côté copie celui d'en face. Si ton dessin ressemble à un nœud papillon, vérifie l'ordre des lettres.
- id: reconnaitre
  kind: method
  title: Prouver qu'on a un parallélogramme
  body: |
    Un quadrilatère non croisé est un parallélogramme dès qu'il remplit **une** de ces conditions :
    - ses côtés opposés sont parallèles deux à deux ;
    - ses diagonales ont le même milieu ;
    - ses côtés opposés ont deux à deux la même longueur ;
    - deux côtés opposés sont à la fois parallèles et de même longueur.
    Par exemple, on suppose que $I$ est le milieu de $[EG]$ et de $[FH]$, sans que ces points soient tous alignés.
  steps:
    - |
      Relève les données : « **On sait que** les diagonales $[EG]$ et $[FH]$ de $EFGH$ ont le même milieu. »
    - |
      Cite la propriété : « **Or** un quadrilatère dont les diagonales ont le même milieu est un parallélogramme. »
    - |
      Conclus : « **Donc** $EFGH$ est un parallélogramme. »
  tutor: |
    Ce sont quatre clés pour la même porte. Une seule suffit, et ensuite toutes les propriétés du parallélogramme sont à toi.
- id: particuliers
  kind: diagram
  title: Rectangle, losange et carré
  keywords: [quadrilatères particuliers]
  body: |
    Ces trois quadrilatères sont des parallélogrammes particuliers. Leurs diagonales ont donc le même milieu.
    - Un **rectangle** a quatre angles droits. Ses diagonales ont **la même longueur**.
    - Un **losange** a quatre côtés de même longueur. Ses diagonales sont **perpendiculaires**.
    - Un **carré** est à la fois un rectangle et un losange. Il a toutes leurs propriétés.
    **Exemple.** Dans un rectangle $ABCD$ de centre $O$, on a $OA = OB$ : le triangle $OAB$ est isocèle en $O$. Si $\widehat{OAB} = 35°$, alors $\widehat{AOB} = 180° - 2 \times 35° = 110°$.
  figure: particuliers
  mood: warning
  tutor: |
    Oui, un carré est un rectangle : il a bien quatre angles droits ! Tous les chats sont des félins, mais tous les félins ne sont pas des chats.
- id: caracteriser
  kind: definition
  title: Reconnaître un parallélogramme particulier
  body: |
    On vérifie d'abord que le quadrilatère est un **parallélogramme**. Une seule condition de plus suffit alors.
    | S'il a aussi… | c'est un… |
    | un angle droit | rectangle |
    | des diagonales de même longueur | rectangle |
    | deux côtés consécutifs égaux | losange |
    | des diagonales perpendiculaires | losange |
    Deux côtés **consécutifs** sont deux côtés qui se suivent.
    Pour obtenir un **carré**, il faut une condition du rectangle et une condition du losange.
    **Exemple.** Dans un parallélogramme $ABCD$ de centre $O$, $\widehat{OAB} = 25°$ et $\widehat{OBA} = 65°$. Alors $\widehat{AOB} = 180° - 25° - 65° = 90°$. Les diagonales sont perpendiculaires : c'est un losange.
  mood: thinking
  tutor: |
    Ne saute pas la première marche. Un cerf-volant a des diagonales perpendiculaires, et pourtant ce n'est pas toujours un losange.
- id: nature
  kind: example
  title: Justifier la nature d'un quadrilatère
  body: |
    D'après le codage, quelle est la nature de $MNPQ$ ?
  figure: nature
  steps:
    - |
      Le codage indique que $OM = OP$ et $ON = OQ$ : les diagonales ont le même milieu $O$. Donc $MNPQ$ est un parallélogramme.
    - |
      Le codage indique aussi que $(MP) \perp (NQ)$.
    - |
      Or un parallélogramme dont les diagonales sont perpendiculaires est un losange. Donc $MNPQ$ est un losange.
    - |
      Rien n'indique que $MP = NQ$ : on ne peut pas affirmer que c'est un carré.
  tutor: |
    Je pose trois questions aux diagonales : même milieu ? même longueur ? angle droit ? Seuls le codage et l'énoncé ont le droit de répondre.
- id: aire
  kind: definition
  title: L'aire d'un parallélogramme
  body: |
    On choisit un côté comme **base**, de longueur $b$. La **hauteur associée** $h$ est la distance entre ce côté et le côté opposé, mesurée perpendiculairement.
    $$\text{Aire} = b \times h$$
    En effet, en déplaçant le triangle orange, on obtient un rectangle de mêmes base et hauteur.
    Avec $b = 6$ cm et $h = 3$ cm, l'aire est $6 \times 3 = 18$ cm².
    L'autre côté, pris comme base, donne la même aire. S'il mesure 4 cm, sa hauteur associée mesure $18 \div 4 = 4,5$ cm.
  figure: aire
  mood: warning
  tutor: |
    Ne multiplie pas les deux côtés ! Aplatis un cadre articulé : ses côtés ne changent pas, mais son aire fond. C'est la hauteur qui compte.
- id: conversions
  kind: method
  title: Convertir des aires
  keywords: [hectare, mètre carré, unités d'aire]
  body: |
    Un carré de 1 m de côté contient $10 \times 10 = 100$ carrés de 1 dm de côté.
    - 1 m² = 100 dm² = 10 000 cm², et 1 cm² = 100 mm².
    - Un **hectare** (1 ha) vaut 10 000 m², et 1 km² = 100 ha.
    Convertissons 0,45 m² en cm².
  steps:
    - |
      Compte les étapes : de m² à dm², puis de dm² à cm². Il y en a deux.
    - |
      Multiplie par 100 à chaque étape vers une unité plus petite. Dans l'autre sens, divise par 100.
    - |
      $0,45 \times 100 \times 100 = 4500$, donc 0,45 m² = 4500 cm².
    - |
      Dans la même unité, tu peux diviser deux aires : pour couvrir 0,45 m² avec des carreaux de 50 cm², il en faut $4500 \div 50 = 90$.
  tutor: |
    Dix fois plus de carreaux en largeur, dix fois plus en hauteur : voilà pourquoi les aires avancent de 100 en 100.
- id: composee
  kind: example
  title: L'aire d'une figure composée
  body: |
    Cette enseigne est formée d'un parallélogramme et d'un triangle. Calculons son aire en m².
  figure: composee
  steps:
    - |
      On met les longueurs dans la même unité : 80 cm = 0,8 m et 50 cm = 0,5 m.
    - |
      Aire du parallélogramme : $2 \times 0,8 = 1,6$ m².
    - |
      Aire du triangle, de même base : $2 \times 0,5 \div 2 = 0,5$ m².
    - |
      Aire totale : $1,6 + 0,5 = 2,1$ m².
    - |
      **Avec un trou**, on soustrait. Si l'on découpe un carré de 0,3 m de côté, il reste $2,1 - 0,3 \times 0,3 = 2,01$ m².
  tutor: |
    Découpe en morceaux que tu connais, puis additionne. Et s'il y a un trou ? Calcule tout, puis retire le trou.
