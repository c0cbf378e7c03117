title: |
  Orthogonalité et distances dans l'espace
theme: geometry
order: 9
tools: []
essentials:
  - |
    En base **orthonormée**, $\vec{u} \cdot \vec{v} = xx' + yy' + zz'$ et $\lVert \vec{u} \rVert = \sqrt{x^2 + y^2 + z^2}$.
  - |
    Pour un **angle**, fais partir les deux vecteurs du sommet :
    $$\vec{AB} \cdot \vec{AC} = AB \times AC \times \cos \widehat{BAC}$$
  - |
    Deux vecteurs sont **orthogonaux** si leur produit scalaire est nul. Deux droites orthogonales ne sont **perpendiculaires** que si elles se coupent.
  - |
    Un vecteur non nul est **normal** à un plan si et seulement s'il est orthogonal à **deux vecteurs non colinéaires** de ce plan.
  - |
    Le **projeté orthogonal** $H$ de $M$ sur un plan est le point de ce plan le plus proche de $M$. La **distance** de $M$ au plan est $MH$.
  - |
    Le **volume** d'un tétraèdre est le tiers du produit de l'aire d'une base par la distance du sommet opposé au plan de cette base.
