title: |
  Théorème de Thalès et triangles semblables
theme: geometry
order: 3
tools: [cross-multiplication]
essentials:
  - |
    **Thalès.** Si $(BM)$ et $(CN)$ sont sécantes en $A$ et si $(MN) \parallel (BC)$, alors :
    $$\frac{AM}{AB} = \frac{AN}{AC} = \frac{MN}{BC}$$
  - |
    Triangles emboîtés ou papillon : n'utilise que leurs **côtés entiers**.
  - |
    **Réciproque.** Si les deux premiers quotients sont égaux, et si $A$, $M$, $B$ et $A$, $N$, $C$ sont alignés **dans le même ordre**, alors $(MN) \parallel (BC)$.
  - |
    Si ces quotients diffèrent, les droites ne sont pas parallèles. Compare par les **produits en croix**, sans arrondir.
  - |
    Deux triangles sont **semblables** s'ils ont deux angles deux à deux égaux, ou des côtés proportionnels. Avec un rapport $k$, l'aire est multipliée par $k^2$.
