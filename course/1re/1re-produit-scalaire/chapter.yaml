title: |
  Produit scalaire
theme: geometry
order: 12
tools: []
essentials:
  - |
    Le produit scalaire est un **nombre**. Pour $B$ et $C$ distincts de $A$, $\vec{AB} \cdot \vec{AC} = AB \times AC \times \cos\widehat{BAC}$. Il est négatif si l'angle est obtus.
  - |
    Si $H$ est le **projeté orthogonal** de $C$ sur $(AB)$, alors $\vec{AB} \cdot \vec{AC} = \vec{AB} \cdot \vec{AH}$.
  - |
    Dans un repère **orthonormé**, $\vec{u} \cdot \vec{v} = xx' + yy'$. Deux vecteurs sont **orthogonaux** lorsque leur produit scalaire est nul.
  - |
    On **développe** comme avec des nombres, et $\vec{u} \cdot \vec{u} = \lVert \vec{u} \rVert^2$.
  - |
    **Al-Kashi** : dans un triangle où le côté $a$ est opposé à $\widehat{A}$,
    $$a^2 = b^2 + c^2 - 2bc\cos\widehat{A}$$
  - |
    Les points $M$ tels que $\vec{MA} \cdot \vec{MB} = 0$ forment le **cercle de diamètre** $[AB]$.
