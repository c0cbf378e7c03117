title: |
  Thalès, agrandissement et réduction
theme: geometry
order: 10
tools: [cross-multiplication]
essentials:
  - |
    **Théorème de Thalès.** Dans un triangle $ABC$, si $M$ est sur $[AB]$, si $N$ est sur $[AC]$ et si $(MN)$ est **parallèle** à $(BC)$, alors :
    $$\frac{AM}{AB} = \frac{AN}{AC} = \frac{MN}{BC}$$
  - |
    Utilise des **côtés entiers** des deux triangles, jamais les morceaux $MB$ et $NC$.
  - |
    **Réciproque.** Avec $M$ sur $[AB]$ et $N$ sur $[AC]$, distincts des sommets, calcule séparément $\frac{AM}{AB}$ et $\frac{AN}{AC}$, sans arrondir. S'ils sont égaux, $(MN)$ et $(BC)$ sont parallèles. Sinon, elles ne le sont pas.
  - |
    Un **agrandissement** a un rapport $k > 1$ ; pour une **réduction**, $0 < k < 1$. Les angles ne changent pas.
  - |
    Les **longueurs** sont multipliées par $k$, les **aires** par $k^2$ et les **volumes** par $k^3$.
