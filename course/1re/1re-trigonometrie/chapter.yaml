title: |
  Cercle trigonométrique
theme: geometry
order: 8
tools: []
essentials:
  - |
    $\pi$ **radians** font $180°$ : un demi-tour. Sur un cercle de rayon $R$, un angle au centre de $\alpha$ radians intercepte un **arc** de longueur $R\alpha$.
  - |
    Deux réels ont le **même point image** si et seulement s'ils diffèrent de $2k\pi$, avec $k$ entier.
  - |
    Le **cosinus** est l'abscisse du point image, le **sinus** son ordonnée. Ils sont entre $-1$ et $1$, et $\cos^2 x + \sin^2 x = 1$.
  - |
    **Valeurs remarquables** : pour $\frac{\pi}{6}$, $\frac{\pi}{4}$ et $\frac{\pi}{3}$, le sinus vaut $\frac{1}{2}$, $\frac{\sqrt{2}}{2}$ et $\frac{\sqrt{3}}{2}$. Le cosinus prend ces valeurs dans l'ordre inverse.
  - |
    **Angles associés** : passer de $x$ à $-x$ change le signe du sinus ; à $\pi - x$, celui du cosinus ; à $\pi + x$, les deux. Passer à $\frac{\pi}{2} - x$ échange cosinus et sinus. Retrouve-le en **dessinant le cercle**.
