title: |
  Pyramides, cônes et repérage dans l'espace
theme: measures
order: 14
tools: [units, pythagoras]
essentials:
  - |
    Une **pyramide** a pour base un polygone, et ses faces latérales sont des triangles. Un **cône** a pour base un disque.
  - |
    La **hauteur** part du sommet, perpendiculairement à la base. Ne la confonds pas avec une **génératrice** ou une arête en pente. Si la hauteur manque, pense à Pythagore.
  - |
    **Volume**, avec $B$ l'aire de la base et $h$ la hauteur :
    $$V = \frac{B \times h}{3}$$
    Pour un cône, $B = \pi \times r^2$, où $r$ est le **rayon**. Et 1 dm³ = 1 L.
  - |
    Le **patron** d'une pyramide comprend la base et un triangle par côté. Celui d'un cône comprend un disque et un secteur de disque.
  - |
    Dans un pavé, un point a trois coordonnées : **abscisse**, **ordonnée**, **altitude**, dans cet ordre.
