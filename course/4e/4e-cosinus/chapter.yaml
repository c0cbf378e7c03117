title: |
  Cosinus d'un angle aigu
theme: geometry
order: 12
tools: [pythagoras, cross-multiplication]
essentials:
  - |
    Dans un triangle rectangle, un angle aigu est formé par l'**hypoténuse** et par son **côté adjacent**.
  - |
    Son **cosinus** est la longueur du côté adjacent divisée par celle de l'hypoténuse. Si $ABC$ est **rectangle en** $A$ :
    $$\cos \widehat{ABC} = \frac{AB}{BC}$$
  - |
    Ce nombre n'a pas d'unité. Il est strictement compris **entre 0 et 1**.
  - |
    Pour le côté adjacent, **multiplie** l'hypoténuse par le cosinus. Pour l'hypoténuse, **divise** le côté adjacent par le cosinus.
  - |
    Pour un angle, calcule son cosinus, puis utilise **arccos**. La calculatrice doit être en **degrés**.
  - |
    Le côté cherché est en face de l'angle ? Passe à **l'autre angle aigu** : leur somme vaut $90°$.
