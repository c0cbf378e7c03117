title: |
  Fonctions sinus et cosinus
theme: analysis
order: 13
tools: []
essentials:
  - |
    Sinus et cosinus restent entre $-1$ et 1, ont pour **période** $2\pi$, et $\cos^2 x + \sin^2 x = 1$. Le cosinus est **pair**, le sinus **impair**.
  - |
    En $\frac{\pi}{6}$, $\frac{\pi}{4}$ et $\frac{\pi}{3}$, le **sinus** vaut $\frac{1}{2}$, $\frac{\sqrt{2}}{2}$ et $\frac{\sqrt{3}}{2}$. Le **cosinus** prend ces valeurs dans l'ordre inverse.
  - |
    **Dérivées** : $\sin' = \cos$ et $\cos' = -\sin$. Si $u$ est dérivable, $(\sin u)' = u'\cos u$ et $(\cos u)' = -u'\sin u$.
  - |
    **Même cosinus** : $\cos x = \cos \alpha$ équivaut à $x = \alpha + 2k\pi$ ou $x = -\alpha + 2k\pi$, avec $k \in \Z$.
  - |
    **Même sinus** : $\sin x = \sin \alpha$ équivaut à $x = \alpha + 2k\pi$ ou $x = \pi - \alpha + 2k\pi$.
  - |
    Pour une **inéquation**, colorie l'arc sur le cercle, puis lis-le dans l'intervalle demandé.
  - |
    $\cos(2x)$ **n'est pas** $2\cos x$. Pour $\omega > 0$, $x \mapsto \cos(\omega x)$ a pour période $\frac{2\pi}{\omega}$.
