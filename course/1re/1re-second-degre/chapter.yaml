title: |
  Équations et inéquations du second degré
theme: algebra
order: 3
tools: [quadratic]
essentials:
  - |
    Pour $ax^2 + bx + c$, avec $a \ne 0$, le **discriminant** est $\Delta = b^2 - 4ac$.
  - |
    Si $\Delta > 0$, il y a **deux racines**, $x_1 = \frac{-b - \sqrt{\Delta}}{2a}$ et $x_2 = \frac{-b + \sqrt{\Delta}}{2a}$. Le trinôme se factorise en $a(x - x_1)(x - x_2)$.
  - |
    Si $\Delta = 0$, il y a une **racine double** $x_0 = -\frac{b}{2a}$, et le trinôme s'écrit $a(x - x_0)^2$. Si $\Delta < 0$, il n'y a **aucune racine réelle**.
  - |
    Là où il ne s'annule pas, le trinôme est **du signe de $a$, sauf entre ses racines**. Un discriminant négatif ne signifie donc pas un trinôme négatif.
  - |
    **Regroupe tout dans un membre** avant de lire $a$, $b$ et $c$. Un facteur commun, une identité remarquable ou une **racine évidente** peut t'éviter de calculer $\Delta$.
