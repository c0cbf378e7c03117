title: |
  Rotations et homothéties
theme: geometry
order: 10
tools: []
essentials:
  - |
    Symétries, translations et rotations **conservent** les longueurs, les angles et les aires.
  - |
    Une **rotation** se décrit par un centre, un angle et un sens. Chaque point reste à la même distance du centre.
  - |
    Par l'**homothétie** de centre $O$ et de rapport $k > 0$, l'image $M'$ de $M$ est sur $[OM)$, avec $OM' = k \times OM$.
  - |
    Elle multiplie les **longueurs** par $k$, les **aires** par $k^2$ et les **volumes** par $k^3$. Les angles ne changent pas.
  - |
    Si le rapport est **négatif**, l'image passe de l'autre côté de $O$, et on calcule avec sa distance à zéro : le rapport $-2$ double les longueurs.
