title: |
  Équations
theme: algebra
order: 7
tools: [equations]
essentials:
  - |
    On garde les mêmes solutions en ajoutant un même nombre aux **deux membres**, ou en les multipliant ou divisant par un même nombre **non nul**.
  - |
    **Premier degré** : développe, regroupe les $x$ d'un côté et les nombres de l'autre, puis divise.
  - |
    **Produit nul** : $A \times B = 0$ signifie $A = 0$ ou $B = 0$. Cela ne marche qu'avec zéro. Pour t'y ramener, factorise, sans diviser par $x$.
  - |
    L'équation $x^2 = a$ a **deux solutions** si $a > 0$ : $-\sqrt{a}$ et $\sqrt{a}$. Elle n'a que la solution 0 si $a = 0$, et aucune si $a < 0$.
  - |
    Dans un **problème** : choisis l'inconnue, traduis, résous, vérifie dans l'énoncé, puis conclus.
