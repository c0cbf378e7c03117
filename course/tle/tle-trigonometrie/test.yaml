calculator: false
questions:
  - id: derivee-produit
    section: composees
    points: 1.5
    prompt: |
      Soit $f(x) = \e^{-x}\cos(2x)$ sur $\R$. On écrit $f'(x) = \e^{-x}g(x)$. Que vaut $g(x)$ ?
    right: $-\cos(2x) - 2\sin(2x)$
    wrong:
      - choice: $-\cos(2x) + 2\sin(2x)$
        mistake: |
          Tu as dérivé le cosinus en sinus, sans le signe moins.
      - choice: $-\cos(2x) - \sin(2x)$
        mistake: |
          Tu as dérivé $\cos(2x)$ sans faire sortir le facteur 2.
      - choice: $2\sin(2x)$
        mistake: |
          Tu as multiplié les deux dérivées, au lieu d'appliquer $u'v + uv'$.
    explanation: |
      $f'(x) = -\e^{-x}\cos(2x) + \e^{-x} \times (-2\sin(2x))$. On met ensuite $\e^{-x}$ en facteur.
    check: \e^{x} \times \frac{d}{dx}(\e^{-x}\cos(2x))
  - id: limite
    section: derivees
    points: 1.5
    prompt: |
      Quelle est la limite de $\frac{\sin(6x)}{2x}$ quand $x$ tend vers 0 ?
    right: $3$
    wrong:
      - choice: $1$
        mistake: |
          Tu as appliqué telle quelle la limite de $\frac{\sin t}{t}$. Elle demande le même $t$ en haut et en bas, pas $6x$ et $2x$.
      - choice: $0$
        mistake: |
          Tu as conclu sur le seul numérateur. Le dénominateur tend aussi vers 0 : la forme est indéterminée.
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as fait tendre $\frac{\sin(6x)}{x}$ vers 1, alors que ce quotient tend vers 6.
    explanation: |
      On écrit le quotient $3 \times \frac{\sin(6x)}{6x}$. Comme $t = 6x$ tend vers 0, $\frac{\sin t}{t}$ tend vers 1. La limite est 3.
    check: \lim_{x \to 0} \frac{\sin(6x)}{2x}
  - id: lire-signal
    section: periode
    points: 1.5
    prompt: |
      Cette courbe représente $f(x) = a\cos(bx) + c$, avec $a > 0$ et $b > 0$. Que vaut le triplet $(a ; b ; c)$ ?
    figure: signal
    right: $(2 ; 3 ; 1)$
    wrong:
      - choice: $(3 ; 3 ; 0)$
        mistake: |
          Tu as pris le maximum 3 pour $a$. Le minimum est $-1$ : la courbe n'oscille pas autour de l'axe des abscisses.
      - choice: $(2 ; 6 ; 1)$
        mistake: |
          Tu as mesuré la période d'un maximum au minimum suivant. Ce n'est qu'une demi-période.
      - choice: $(4 ; 3 ; -1)$
        mistake: |
          Tu as pris pour $a$ tout l'écart entre les extremums, et pour $c$ le minimum. Cet écart vaut $2a$, et $c$ se lit à mi-hauteur.
    explanation: |
      On lit $c + a = 3$ et $c - a = -1$, donc $a = 2$ et $c = 1$. Deux maximums consécutifs sont distants de $\frac{2\pi}{3}$, qui est la période $\frac{2\pi}{b}$ : $b = 3$.
    check:
      test: X_1 + X_3 = 3 \land X_3 - X_1 = -1 \land X_1\cos(X_2 \times \frac{\pi}{3}) + X_3 = -1
  - id: equation-double
    section: angle-double
    points: 2
    prompt: |
      Quel est l'ensemble des solutions de $2\cos(2x) = -1$ dans $[0 ; \pi]$ ?
    right: $\{\frac{\pi}{3} ; \frac{2\pi}{3}\}$
    wrong:
      - choice: $\{\frac{\pi}{3}\}$
        mistake: |
          Tu n'as retenu que $2x = \frac{2\pi}{3}$. L'angle $2x$ parcourt un tour entier : il peut aussi valoir $\frac{4\pi}{3}$.
      - choice: $\{\frac{2\pi}{3}\}$
        mistake: |
          Tu as résolu $2\cos x = -1$, sans tenir compte du 2 dans la parenthèse.
      - choice: $\{\frac{5\pi}{12} ; \frac{7\pi}{12}\}$
        mistake: |
          Tu as pris $\frac{5\pi}{6}$ pour angle de cosinus $-\frac{1}{2}$, au lieu de $\frac{2\pi}{3}$.
    explanation: |
      L'angle $t = 2x$ parcourt $[0 ; 2\pi]$. On a $\cos t = -\frac{1}{2}$ pour $t = \frac{2\pi}{3}$ ou $t = \frac{4\pi}{3}$. On divise ces valeurs par 2.
    check:
      solve: 2\cos(2x) = -1
      in: '[0 ; \pi]'
  - id: compter-solutions
    section: equations
    points: 2
    prompt: |
      Combien l'équation $2\sin^2 x + 3\cos x = 3$ a-t-elle de solutions dans $]-\pi ; \pi]$ ?
    right: $3$
    wrong:
      - choice: $2$
        mistake: |
          Tu as compté les valeurs de $\cos x$. L'une d'elles correspond à deux points du cercle.
      - choice: $4$
        mistake: |
          Tu as compté deux solutions par valeur du cosinus. Or $\cos x = 1$ ne donne qu'un point du cercle.
      - choice: $1$
        mistake: |
          Tu n'as gardé que la solution évidente 0. Le trinôme en $\cos x$ a une seconde racine.
    explanation: |
      Avec $\sin^2 x = 1 - \cos^2 x$, l'équation devient $2\cos^2 x - 3\cos x + 1 = 0$. Donc $\cos x = 1$ ou $\cos x = \frac{1}{2}$. Les solutions sont 0, $-\frac{\pi}{3}$ et $\frac{\pi}{3}$.
    check:
      python: |
        from math import sin, cos, radians
        print(sum(abs(2 * sin(radians(d)) ** 2 + 3 * cos(radians(d)) - 3) < 1e-9 for d in range(-179, 181)))
  - id: grande-roue
    section: inequations
    points: 2.5
    prompt: |
      Une grande roue fait un tour en 18 minutes. La hauteur d'une nacelle, en mètres au bout de $t$ minutes, est :
      $$h(t) = 22 - 20\cos\left(\frac{\pi t}{9}\right)$$
      Pendant combien de temps, sur un tour, la nacelle est-elle à 32 m de haut ou plus ?
    right: 6 min
    wrong:
      - choice: 12 min
        mistake: |
          En divisant par $-20$, l'inégalité change de sens. Tu as mesuré le temps passé sous 32 m.
      - choice: 3 min
        mistake: |
          Tu n'as compté que la montée, jusqu'au sommet. La nacelle reste aussi longtemps au-dessus de 32 m en descendant.
      - choice: 4,5 min
        mistake: |
          Tu as pris un quart du tour, car 10 m font un quart du diamètre. Le temps n'est pas proportionnel à la hauteur.
    explanation: |
      Avec $x = \frac{\pi t}{9}$ dans $[0 ; 2\pi]$, $h(t) \ge 32$ équivaut à $\cos x \le -\frac{1}{2}$, soit $\frac{2\pi}{3} \le x \le \frac{4\pi}{3}$. Cela donne $6 \le t \le 12$, donc 6 minutes.
    check:
      python: |
        from math import cos, pi
        print(round(sum(22 - 20 * cos(pi * k / 9000) >= 32 for k in range(18000)) / 1000, 1))
  - id: convexite
    section: inequations
    points: 2
    prompt: |
      Soit $f(x) = x^2 + 4\sin x$ sur $[0 ; 2\pi]$. Quel est le plus grand intervalle sur lequel $f$ est concave ?
    right: $[\frac{\pi}{6} ; \frac{5\pi}{6}]$
    wrong:
      - choice: $[\frac{7\pi}{6} ; \frac{11\pi}{6}]$
        mistake: |
          Tu as trouvé $f''(x) = 2 + 4\sin x$ : la dérivée du cosinus porte un signe moins.
      - choice: $[\frac{\pi}{3} ; \frac{2\pi}{3}]$
        mistake: |
          Tu as confondu $\frac{\pi}{3}$ et $\frac{\pi}{6}$ : c'est en $\frac{\pi}{6}$ que le sinus vaut $\frac{1}{2}$.
      - choice: $[\frac{\pi}{6} ; 2\pi]$
        mistake: |
          Tu as oublié la seconde solution de $\sin x = \frac{1}{2}$ : le sinus repasse ensuite sous cette valeur.
    explanation: |
      $f'(x) = 2x + 4\cos x$ et $f''(x) = 2 - 4\sin x$. On a $f''(x) \le 0$ si et seulement si $\sin x \ge \frac{1}{2}$, c'est-à-dire entre $\frac{\pi}{6}$ et $\frac{5\pi}{6}$.
    check:
      solve: \frac{d}{dx}(\frac{d}{dx}(x^2 + 4\sin(x))) \le 0
      in: '[0 ; 2\pi]'
  - id: equation-differentielle
    section: composees
    points: 2
    prompt: |
      La fonction $x \mapsto a\cos x + b\sin x$ est solution de l'équation $y' + 2y = 5\cos x$. Que vaut le couple $(a ; b)$ ?
    right: $(2 ; 1)$
    wrong:
      - choice: $(\frac{10}{3} ; -\frac{5}{3})$
        mistake: |
          Tu as dérivé le cosinus en sinus, ce qui donne à tort $a + 2b = 0$.
      - choice: $(2 ; -1)$
        mistake: |
          Tu as mis le signe moins sur la dérivée du sinus, au lieu de celle du cosinus.
      - choice: $(\frac{5}{2} ; 0)$
        mistake: |
          Tu as résolu $2y = 5\cos x$, en oubliant le terme $y'$.
    explanation: |
      On obtient $y' + 2y = (2a + b)\cos x + (2b - a)\sin x$. Il faut $2a + b = 5$ et $2b - a = 0$, d'où $a = 2$ et $b = 1$.
    check:
      test: -X_1\sin(x) + X_2\cos(x) + 2(X_1\cos(x) + X_2\sin(x)) = 5\cos(x)
  - id: maximum
    section: etude
    points: 2.5
    prompt: |
      Soit $f(x) = 4\sin^2 x + 4\cos x$ sur $\R$. Quel est le maximum de $f$ ?
    right: $5$
    wrong:
      - choice: $8$
        mistake: |
          Tu as ajouté les maximums des deux termes. Ils ne sont pas atteints pour la même valeur de $x$.
      - choice: $4$
        mistake: |
          C'est $f(0)$. La dérivée s'annule en 0, mais $f$ croît juste après : étudie aussi le second facteur.
      - choice: $1 + 2\sqrt{3}$
        mistake: |
          Tu as résolu $\cos x = \frac{1}{2}$ par $x = \frac{\pi}{6}$, au lieu de $\frac{\pi}{3}$.
    explanation: |
      $f$ est paire et de période $2\pi$. Sur $[0 ; \pi]$, $f'(x) = 4\sin x \times (2\cos x - 1)$ est positif avant $\frac{\pi}{3}$, négatif après. Le maximum est $4 \times \frac{3}{4} + 4 \times \frac{1}{2} = 5$.
    check:
      python: |
        from math import sin, cos, radians
        print(round(max(4 * sin(radians(d)) ** 2 + 4 * cos(radians(d)) for d in range(360)), 6))
  - id: rectangle-demi-cercle
    section: optimisation
    points: 2.5
    prompt: |
      Une vitre rectangulaire $MNPQ$ est inscrite dans un demi-cercle de centre $O$ et de rayon 3 m. On note $x$ la mesure de $\widehat{QOM}$, avec $0 < x < \frac{\pi}{2}$.
      Quelle est l'aire maximale de la vitre, en m² ?
    figure: vitre
    right: $9$
    wrong:
      - choice: $4,5$
        mistake: |
          La largeur $PQ$ vaut deux fois $OQ$ : tu n'as compté que la moitié de la vitre.
      - choice: $18$
        mistake: |
          Tu as remplacé le sinus et le cosinus par 1. Ils ne peuvent pas valoir 1 en même temps.
      - choice: $3$
        mistake: |
          Tu n'as compté le rayon qu'une fois. Il multiplie les deux dimensions, d'où le facteur $3^2$.
    explanation: |
      L'aire est $A(x) = 6\cos x \times 3\sin x$. Sa dérivée $18(\cos^2 x - \sin^2 x) = 18(2\cos^2 x - 1)$ est positive avant $\frac{\pi}{4}$, négative après. Le maximum est $18 \times \frac{\sqrt{2}}{2} \times \frac{\sqrt{2}}{2} = 9$.
    check:
      python: |
        from math import sin, cos, radians
        print(round(max(2 * 3 * cos(radians(d)) * 3 * sin(radians(d)) for d in range(1, 90)), 6))
