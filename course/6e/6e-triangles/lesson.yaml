- id: trois-longueurs
  kind: method
  title: Construire avec trois longueurs
  keywords: [tracer un triangle, compas]
  body: |
    Un **triangle** a trois sommets non alignés, trois côtés et trois angles.
    Construisons le triangle $ABC$ tel que $AB = 6$ cm, $AC = 4$ cm et $BC = 5$ cm.
  figure: trois-longueurs
  steps:
    - |
      Fais un croquis à main levée et écris les longueurs dessus.
    - |
      Trace à la règle le plus long côté, $[AB]$.
    - |
      $C$ est à 4 cm de $A$ : trace un arc de centre $A$ et de rayon 4 cm.
    - |
      $C$ est à 5 cm de $B$ : trace un arc de centre $B$ et de rayon 5 cm.
    - |
      Place $C$ là où les arcs se coupent, puis trace $[AC]$ et $[BC]$.
  tutor: |
    Avec la règle seule, tu chercherais $C$ à tâtons. Le compas, lui, essaie toutes les directions d'un coup ! Ne gomme pas tes arcs : ils montrent ta méthode.
- id: triangle-impossible
  kind: diagram
  title: Quand le triangle n'existe pas
  keywords: [inégalité triangulaire, triangle constructible, triangle aplati]
  body: |
    Avec 8 cm, 3 cm et 4 cm, les arcs ne se coupent pas : le triangle est impossible.
    Pour le prévoir, compare **la plus grande longueur** à **la somme des deux autres**.
    - Si elle est plus petite que cette somme, on peut construire le triangle. C'est le cas avec 8 cm, 5 cm et 4 cm, car $8 < 5 + 4$.
    - Si elle est plus grande, c'est impossible. Ici, $8 > 3 + 4$.
    - Si elle est égale à cette somme, les trois points sont alignés. Ce n'est pas un vrai triangle : on parle de triangle **aplati**.
  figure: triangle-impossible
  mood: thinking
  tutor: |
    Imagine un pont qui se lève en deux morceaux. Si, même à plat, ils ne se touchent pas, ils ne pourront jamais former une pointe.
- id: avec-angles
  kind: method
  title: Construire avec des angles
  body: |
    Construisons le triangle $DEF$ tel que $DE = 6$ cm, $\widehat{EDF} = 40°$ et $\widehat{DEF} = 65°$.
    Si l'on connaît plutôt **deux côtés et l'angle entre eux**, on trace cet angle, puis on reporte une longueur sur chacun de ses côtés.
  figure: avec-angles
  steps:
    - |
      Trace le côté connu, $[DE]$.
    - |
      Centre le rapporteur sur $D$ et trace une demi-droite qui fait $40°$ avec $[DE)$.
    - |
      Centre-le sur $E$ et trace, du même côté du segment, une demi-droite qui fait $65°$ avec $[ED)$.
    - |
      Prolonge les deux demi-droites : elles se coupent en $F$.
    - |
      Et si l'on te donne l'angle en $F$, $75°$, au lieu de l'angle en $E$ ? Les trois angles font $180°$, comme tu vas le voir. Calcule d'abord l'angle en $E$ : $180° - (40° + 75°) = 65°$.
  tutor: |
    Deux projecteurs s'allument, l'un en $D$, l'autre en $E$. La vedette $F$ se tient là où leurs rayons se croisent.
- id: somme
  kind: definition
  title: La somme des angles
  body: |
    **Propriété.** Dans tout triangle, la somme des mesures des trois angles est égale à $180°$.
    Pour l'observer, découpe les trois coins d'un triangle en papier et pose-les côte à côte. Ils forment un **angle plat**.
    Un triangle ne peut donc pas avoir deux angles droits, ni deux angles obtus.
  figure: somme
  mood: warning
  tutor: |
    Un grand triangle n'a pas plus de degrés qu'un petit ! Qu'il tienne sur un timbre ou qu'il couvre un stade, le total reste $180°$.
- id: troisieme-angle
  kind: example
  title: Calculer le troisième angle
  body: |
    Dans le triangle $KLM$, on a $\widehat{LKM} = 47°$ et $\widehat{KLM} = 58°$. Calculons $\widehat{KML}$.
  figure: troisieme-angle
  steps:
    - |
      On cite la propriété : dans le triangle $KLM$, la somme des angles vaut $180°$.
    - |
      On additionne les deux angles connus.
      $$47° + 58° = 105°$$
    - |
      On calcule ce qui manque.
      $$\widehat{KML} = 180° - 105° = 75°$$
  tutor: |
    Les trois angles se partagent un sac de 180 bonbons. Deux se sont déjà servis : le dernier prend tout ce qui reste.
- id: particuliers
  kind: definition
  title: Les triangles particuliers
  keywords: [isocèle, équilatéral, triangle rectangle, nature d'un triangle]
  body: |
    Un triangle **rectangle** a un angle droit. Ses deux angles aigus font $90°$ à eux deux : si l'un mesure $20°$, l'autre mesure $90° - 20° = 70°$.
    Un triangle **isocèle** a deux côtés de même longueur. Ils partent du **sommet principal**, et le troisième côté est la **base**. Ses deux **angles à la base** sont égaux.
    Un triangle **équilatéral** a trois côtés de même longueur. Ses trois angles sont égaux : chacun mesure $180° \div 3 = 60°$.
    Dans l'autre sens, un triangle qui a deux angles égaux est isocèle. S'il en a trois, il est équilatéral.
    Par exemple, avec $100°$ en $A$ et $40°$ en $B$, il reste $180° - 140° = 40°$ en $C$. Les angles en $B$ et en $C$ sont égaux : le triangle est isocèle en $A$.
  figure: particuliers
  tutor: |
    Le petit mot « en » t'indique où regarder. « Rectangle en $A$ » : l'angle droit est en $A$. « Isocèle en $A$ » : les deux côtés jumeaux partent de $A$.
- id: angles-isocele
  kind: example
  title: Les angles d'un triangle isocèle
  body: |
    Ces deux triangles isocèles ont chacun un angle de $50°$, mais pas au même endroit. Calculons leurs autres angles.
  figure: deux-isoceles
  steps:
    - |
      $ABC$ est isocèle en $A$ : l'angle de $50°$ est au **sommet principal**. Pour les deux autres, il reste $180° - 50° = 130°$.
    - |
      Les angles à la base sont égaux. Les angles en $B$ et en $C$ mesurent chacun $130° \div 2 = 65°$.
    - |
      $RST$ est isocèle en $R$ : l'angle de $50°$ est **à la base**. L'angle en $T$ mesure donc aussi $50°$.
    - |
      Il reste l'angle au sommet principal.
      $$\widehat{SRT} = 180° - (2 \times 50°) = 80°$$
  mood: warning
  tutor: |
    Ne confonds pas la tête et les pieds ! La tête est entre les deux côtés égaux. Seuls les deux pieds ont forcément le même angle, même si le triangle est couché.
- id: circonscrit
  kind: method
  title: Tracer le cercle circonscrit
  keywords: [médiatrices concourantes]
  body: |
    **Propriété.** Les trois médiatrices des côtés d'un triangle passent par un même point : elles sont **concourantes**.
    Ce point est à la même distance des trois sommets. C'est le centre du **cercle circonscrit**, le cercle qui passe par les trois sommets.
  figure: circonscrit
  steps:
    - |
      Trace la médiatrice de $[AB]$, puis celle de $[BC]$. Elles se coupent en $O$.
    - |
      Justifie : $O$ est sur ces deux médiatrices, donc $OA = OB$ et $OB = OC$.
    - |
      Ainsi $OA = OC$, donc $O$ est aussi sur la médiatrice de $[AC]$.
    - |
      Trace le cercle de centre $O$ qui passe par $A$. Il passe aussi par $B$ et par $C$.
  tutor: |
    Deux médiatrices suffisent pour trouver le centre. La troisième est ta contrôleuse : si elle rate le rendez-vous, un tracé est à reprendre.
- id: position-centre
  kind: diagram
  title: Où se trouve le centre ?
  body: |
    La position du centre du cercle circonscrit dépend des angles du triangle.
    - Avec **trois angles aigus**, il est à l'intérieur.
    - Avec **un angle droit**, il est au milieu du plus long côté.
    - Avec **un angle obtus**, il est à l'extérieur.
    Un triangle a des angles de $25°$ et de $40°$ ? Le troisième mesure $180° - 65° = 115°$. Il est obtus, donc le centre est à l'extérieur.
  figure: position-centre
  mood: warning
  tutor: |
    Tes médiatrices se croisent hors du triangle ? Ne gomme rien ! Le centre n'est pas toujours dedans. Laisse de la place autour de ta figure pour les prolonger.
