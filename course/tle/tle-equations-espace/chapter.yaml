title: |
  Représentations paramétriques et équations de plans
theme: geometry
order: 11
tools: []
essentials:
  - |
    La droite passant par $A$ et dirigée par $\vec{u}(a ; b ; c)$ a pour **représentation paramétrique**, avec $t \in \R$ :
    $$\begin{cases} x = x_A + at \\ y = y_A + bt \\ z = z_A + ct \end{cases}$$
  - |
    En repère orthonormé, un plan de **vecteur normal** $\vec{n}(a ; b ; c)$ a une **équation cartésienne** $ax + by + cz + d = 0$. Un point du plan donne $d$.
  - |
    Si $\vec{u} \cdot \vec{n} = 0$, la droite est **parallèle** au plan. Si $\vec{u}$ et $\vec{n}$ sont colinéaires, elle lui est **orthogonale**.
  - |
    Pour couper **une droite et un plan**, reporte $x$, $y$ et $z$ dans l'équation du plan et trouve $t$.
  - |
    Pour **deux droites**, prends deux paramètres différents et vérifie la troisième équation.
  - |
    Le **projeté orthogonal** de $M$ sur un plan est le point où la droite passant par $M$ et dirigée par $\vec{n}$ coupe ce plan.
