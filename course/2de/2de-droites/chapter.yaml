title: |
  Droites du plan
theme: geometry
order: 13
tools: [equations]
essentials:
  - |
    Toute droite a une **équation cartésienne** $ax + by + c = 0$, avec $a$ et $b$ non tous deux nuls. Un **vecteur directeur** est $(-b ; a)$, et non $(a ; b)$.
  - |
    Un point est sur la droite si et seulement si ses coordonnées **vérifient l'équation**.
  - |
    Une droite non verticale a une **équation réduite** $y = mx + p$. Avec deux de ses points, sa **pente** est :
    $$m = \frac{y_B - y_A}{x_B - x_A}$$
  - |
    La droite $x = k$ est **verticale** : elle n'a pas de pente.
  - |
    Deux droites sont **parallèles** si et seulement si leurs vecteurs directeurs sont colinéaires : même pente, ou toutes deux verticales.
  - |
    Le **point d'intersection** de deux droites sécantes s'obtient en résolvant un **système**, par substitution ou par combinaison.
