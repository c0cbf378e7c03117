title: |
  Équations et inéquations
theme: algebra
order: 6
tools: [equations]
essentials:
  - |
    Un **produit est nul** si et seulement si l'un au moins de ses facteurs est nul. Regroupe tout dans un membre et factorise : diviser par $x$ peut faire perdre la solution 0.
  - |
    L'équation $x^2 = a$ a **deux solutions** si $a > 0$, $-\sqrt{a}$ et $\sqrt{a}$ ; une seule si $a = 0$ ; aucune si $a < 0$.
  - |
    Un **quotient est nul** si et seulement si son numérateur est nul et son dénominateur non nul. Commence par les **valeurs interdites**.
  - |
    Multiplier ou diviser une inégalité par un nombre strictement **négatif change son sens**.
  - |
    On peut **additionner** deux inégalités de même sens, mais pas les soustraire.
  - |
    Pour **comparer** $A$ et $B$, étudie le signe de $A - B$. S'ils sont strictement positifs, tu peux aussi comparer $\frac{A}{B}$ à 1.
