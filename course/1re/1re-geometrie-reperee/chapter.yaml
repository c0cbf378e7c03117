title: |
  Géométrie repérée : droites et cercles
theme: geometry
order: 14
tools: [quadratic]
essentials:
  - |
    Dans un repère **orthonormé**, la droite d'équation $ax + by + c = 0$ a pour **vecteur normal** $(a ; b)$ et pour **vecteur directeur** $(-b ; a)$.
  - |
    Hauteur, médiatrice ou tangente : **l'angle droit** donne un vecteur normal, puis un point donne $c$.
  - |
    Le **projeté orthogonal** de $A$ sur $d$ est le point $H$ de $d$ tel que $\vec{AH}$ soit colinéaire à un vecteur normal. La **distance** de $A$ à $d$ est $AH$.
  - |
    Le **cercle** de centre $(a ; b)$ et de rayon $r$ a pour équation :
    $$(x - a)^2 + (y - b)^2 = r^2$$
  - |
    Pour retrouver le centre et le rayon, **complète les carrés**. Les coordonnées du centre annulent les parenthèses ; le second membre, s'il est strictement positif, est le **carré** du rayon.
