title: |
  Théorème de Pythagore et racine carrée
theme: geometry
order: 2
tools: [pythagoras]
essentials:
  - |
    La **racine carrée** d'un nombre positif $a$ est le nombre positif dont le carré est $a$ : $\sqrt{49} = 7$. Apprends les carrés jusqu'à $12^2 = 144$.
  - |
    L'**hypoténuse** est le côté opposé à l'angle droit. C'est le plus long.
  - |
    **Théorème de Pythagore.** Si $ABC$ est rectangle en $A$, alors :
    $$BC^2 = AB^2 + AC^2$$
  - |
    Pour l'hypoténuse, **additionne** les carrés. Pour un autre côté, **soustrais**. Termine par la racine carrée.
  - |
    Pour savoir si un triangle est rectangle, calcule **séparément** le carré du plus grand côté et la somme des carrés des deux autres. S'ils sont égaux, il est rectangle, d'après la **réciproque**. Sinon, il ne l'est pas.
