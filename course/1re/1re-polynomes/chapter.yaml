title: |
  Fonctions polynômes du second degré
theme: functions
order: 2
tools: [quadratic]
essentials:
  - |
    **Forme développée** : $f(x) = ax^2 + bx + c$, avec $a \ne 0$. La courbe est une **parabole**, et $f(0) = c$.
  - |
    **Forme factorisée**, s'il y a des racines : $a(x - x_1)(x - x_2)$. Le trinôme est **du signe de $a$ à l'extérieur des racines**, du signe contraire entre elles.
  - |
    Ces racines ont pour **somme** $-\frac{b}{a}$ et pour **produit** $\frac{c}{a}$.
  - |
    **Forme canonique** : $a(x - \alpha)^2 + \beta$, avec $\alpha = -\frac{b}{2a}$ et $\beta = f(\alpha)$.
  - |
    Le **sommet** est $S(\alpha ; \beta)$ et l'**axe de symétrie** a pour équation $x = \alpha$. Attention, $(x + 2)^2$ donne $\alpha = -2$.
  - |
    Si $a > 0$, $f$ décroît puis croît : $\beta$ est son **minimum**. Si $a < 0$, elle croît puis décroît : c'est son **maximum**.
