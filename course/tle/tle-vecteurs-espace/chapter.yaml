title: |
  Vecteurs, droites et plans de l'espace
theme: geometry
order: 3
tools: []
essentials:
  - |
    Deux vecteurs sont **colinéaires** si l'un est le produit de l'autre par un réel. C'est l'outil pour prouver un **alignement** ou le parallélisme de deux droites.
  - |
    Si $\vec{u}$ et $\vec{v}$ ne sont pas colinéaires, $\vec{u}$, $\vec{v}$ et $\vec{w}$ sont **coplanaires** si et seulement s'il existe des réels $a$ et $b$ tels que $\vec{w} = a\vec{u} + b\vec{v}$. Résous deux équations, puis **teste la troisième**.
  - |
    Trois vecteurs non coplanaires forment une **base** : tout vecteur s'y décompose de façon unique.
  - |
    **Deux droites** sont parallèles, sécantes ou non coplanaires. Sans point commun, elles ne sont pas forcément parallèles.
  - |
    Une droite est **parallèle à un plan** si l'un de ses vecteurs directeurs est coplanaire avec deux vecteurs qui dirigent ce plan. Sinon, elle le coupe en un point.
  - |
    **Deux plans** sont parallèles ou se coupent suivant une droite.
