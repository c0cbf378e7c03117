title: |
  Fractions : comparer, additionner, soustraire
theme: numbers
order: 6
tools: [fractions, percentages]
essentials:
  - |
    Une fraction garde sa valeur si on multiplie ou divise **le numérateur et le dénominateur** par un même nombre non nul. Pour **simplifier**, divise-les par un diviseur commun.
  - |
    Pour **comparer, additionner ou soustraire**, mets d'abord les fractions au **même dénominateur**.
  - |
    Ensuite, calcule avec les numérateurs. **On n'additionne jamais les dénominateurs.**
    $$\frac{1}{2} + \frac{1}{3} = \frac{3}{6} + \frac{2}{6} = \frac{5}{6}$$
  - |
    Un nombre, **trois écritures** : $\frac{1}{4} = 0,25 = 25\%$.
  - |
    Pour prendre les $\frac{4}{15}$ **d'une quantité**, divise-la par 15, puis multiplie par 4.
