title: |
  Vecteurs et coordonnées
theme: geometry
order: 9
tools: [pythagoras]
essentials:
  - |
    **Arrivée moins départ** : $\vec{AB}$ a pour coordonnées $(x_B - x_A ; y_B - y_A)$.
  - |
    Égalité, somme et produit par un réel se traitent **coordonnée par coordonnée**.
  - |
    Le **milieu** $M$ de $[AB]$ s'obtient par des moyennes : $x_M = \frac{x_A + x_B}{2}$ et $y_M = \frac{y_A + y_B}{2}$.
  - |
    Dans un repère **orthonormé**, la **norme** de $\vec{u}(x ; y)$ est $\sqrt{x^2 + y^2}$. La distance $AB$ est la norme de $\vec{AB}$.
  - |
    $\vec{u}(x ; y)$ et $\vec{v}(x' ; y')$ sont **colinéaires** si et seulement si leur **déterminant** $xy' - yx'$ est nul.
  - |
    Teste $\vec{AB}$ et $\vec{AC}$ pour savoir si $A$, $B$ et $C$ sont **alignés** ; teste $\vec{AB}$ et $\vec{CD}$ pour savoir si $(AB)$ et $(CD)$ sont **parallèles**.
