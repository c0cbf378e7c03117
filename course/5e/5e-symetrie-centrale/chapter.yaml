title: |
  Demi-tour et symétrie centrale
theme: geometry
order: 3
tools: []
essentials:
  - |
    La **symétrie centrale** de centre $O$ est un **demi-tour** autour de $O$, soit $180°$. Ce n'est pas un pliage.
  - |
    $M'$ est le symétrique de $M$ quand $O$ est le **milieu** de $[MM']$. Seul le centre ne bouge pas.
  - |
    Elle **conserve** les longueurs, les angles, les aires et l'alignement.
  - |
    L'image d'une droite est une droite **parallèle**. Celle d'un cercle est un cercle **de même rayon**.
  - |
    Une figure a un **centre de symétrie** si le demi-tour autour de ce point la ramène sur elle-même. Le cercle, le rectangle et le losange en ont un ; aucun triangle n'en a.
