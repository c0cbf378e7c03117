title: |
  Triangle rectangle et trigonométrie
theme: geometry
order: 6
tools: [pythagoras, cross-multiplication]
essentials:
  - |
    **Pythagore** : si $ABC$ est rectangle en $A$, alors $BC^2 = AB^2 + AC^2$. Sa réciproque sert à prouver l'angle droit.
  - |
    Pour un angle aigu $a$ d'un **triangle rectangle**, retiens CAH, SOH, TOA.
    $$\cos a = \frac{\text{adjacent}}{\text{hypoténuse}}$$
    $$\sin a = \frac{\text{opposé}}{\text{hypoténuse}}$$
    $$\tan a = \frac{\text{opposé}}{\text{adjacent}}$$
  - |
    **Marque ton angle**, puis choisis la formule qui contient les deux côtés en jeu.
  - |
    Si la **longueur** cherchée est au numérateur, multiplie. Si elle est au dénominateur, divise.
  - |
    Pour un **angle**, utilise `arccos`, `arcsin` ou `arctan`, avec la calculatrice en degrés. N'arrondis qu'à la fin.
