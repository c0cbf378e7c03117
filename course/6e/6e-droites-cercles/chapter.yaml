title: |
  Droites, distances et cercles
theme: geometry
order: 2
tools: []
essentials:
  - |
    $(AB)$ est une **droite**, $[AB)$ une **demi-droite** d'origine $A$, $[AB]$ un **segment** et $AB$ sa **longueur**.
  - |
    Le **milieu** $I$ de $[AB]$ est **sur le segment**, avec $IA = IB$.
  - |
    Si deux droites sont perpendiculaires à une même droite, alors elles sont **parallèles**.
  - |
    Si deux droites sont parallèles, toute **perpendiculaire** à l'une est perpendiculaire à l'autre.
  - |
    Un **cercle** est formé de tous les points situés à une même distance de son centre : le **rayon**. Le **disque** contient aussi l'intérieur.
  - |
    Une **corde** joint deux points du cercle. Un **diamètre** est une corde qui passe par le centre : il mesure le double du rayon.
  - |
    Fie-toi au **codage** et à l'énoncé, jamais à l'allure du dessin.
