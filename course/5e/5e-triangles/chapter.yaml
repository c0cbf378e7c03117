title: |
  Triangles : angles, droites et aire
theme: geometry
order: 7
tools: []
essentials:
  - |
    Dans tout triangle, la **somme des angles** est $180°$. S'il est **isocèle**, ses angles à la base sont égaux.
  - |
    Une **médiatrice** est perpendiculaire à un côté en son milieu. Les trois se coupent au centre du **cercle circonscrit** : dans un triangle rectangle, c'est le milieu de l'hypoténuse.
  - |
    Une **hauteur** passe par un sommet, perpendiculairement au côté opposé. Elle peut tomber hors du triangle.
  - |
    Une **médiane** passe par un sommet et le milieu du côté opposé. Elle partage l'aire en deux parts égales.
  - |
    Avec une base $b$ et sa hauteur associée $h$, pense à **diviser par 2** :
    $$\text{Aire} = \frac{b \times h}{2}$$
