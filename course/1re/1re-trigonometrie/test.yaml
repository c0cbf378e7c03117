calculator: false
questions:
  - id: aiguille
    section: convertir
    points: 1.5
    prompt: |
      L'aiguille des minutes d'une horloge mesure 9 cm. Quelle distance, en cm, sa pointe parcourt-elle en 25 minutes ?
    right: $\frac{15\pi}{2}$
    wrong:
      - choice: $\frac{15\pi}{4}$
        mistake: |
          Tu as compté $\pi$ rad pour un tour. En une heure, l'aiguille tourne de $2\pi$ rad.
      - choice: $\frac{5\pi}{6}$
        mistake: |
          C'est l'angle en radians. Il reste à multiplier par le rayon.
      - choice: $\frac{9\pi}{2}$
        mistake: |
          Tu as compté un quart de tour, mais une heure a 60 minutes, pas 100.
    explanation: |
      L'angle vaut $\frac{25}{60} \times 2\pi = \frac{5\pi}{6}$ rad, donc l'arc mesure $9 \times \frac{5\pi}{6} = \frac{15\pi}{2}$ cm.
    check: 9 \times 2\pi \times \frac{25}{60}
  - id: image-lointaine
    section: placer
    points: 1.5
    prompt: |
      Le cercle trigonométrique est partagé en douze arcs égaux. Quel est le point image de $-\frac{22\pi}{3}$ ?
    figure: douziemes
    right: Le point $F$
    wrong:
      - choice: Le point $H$
        mistake: |
          C'est l'image de $\frac{22\pi}{3}$ : tu as tourné dans le sens direct.
      - choice: Le point $K$
        mistake: |
          Tu as ajouté $7\pi$, c'est-à-dire trois tours et demi.
      - choice: Le point $E$
        mistake: |
          Tu as compté 22 arcs de la figure, mais chacun mesure $\frac{\pi}{6}$, et non $\frac{\pi}{3}$.
    explanation: |
      On ajoute quatre tours : $-\frac{22\pi}{3} + 8\pi = \frac{2\pi}{3}$. Cela fait quatre arcs de $\frac{\pi}{6}$ dans le sens direct : on arrive en $F$.
    unchecked: read on the figure
  - id: reel-du-point
    section: calculer
    points: 1.5
    prompt: |
      Lequel de ces réels $x$ vérifie à la fois $\cos x = -\frac{\sqrt{3}}{2}$ et $\sin x = -\frac{1}{2}$ ?
    right: $-\frac{5\pi}{6}$
    wrong:
      - choice: $-\frac{\pi}{6}$
        mistake: |
          Tu n'as vérifié que le sinus. Passer de $x$ à $-x$ ne change pas le cosinus : celui-ci reste positif.
      - choice: $-\frac{2\pi}{3}$
        mistake: |
          Le quart de cercle est le bon, mais les valeurs du cosinus et du sinus sont échangées.
      - choice: $\frac{5\pi}{6}$
        mistake: |
          Tu n'as vérifié que le cosinus. Ce réel a un sinus positif.
    explanation: |
      Le point est diamétralement opposé à l'image de $\frac{\pi}{6}$. Il est donc l'image de $\frac{\pi}{6} - \pi = -\frac{5\pi}{6}$.
    check:
      test: 2\cos(X) + \sqrt{3} = 0 \land 2\sin(X) + 1 = 0
  - id: somme
    section: calculer
    points: 2
    prompt: |
      Calcule $\cos\left(-\frac{\pi}{3}\right) + 3\sin\frac{11\pi}{6} + \cos(5\pi)$.
    right: $-2$
    wrong:
      - choice: $-3$
        mistake: |
          Tu as sorti le signe moins du premier cosinus, alors que $\cos(-x) = \cos x$.
      - choice: $0$
        mistake: |
          Tu as compté $1$ pour $\cos(5\pi)$. Après deux tours et demi, le cosinus vaut $-1$.
      - choice: $1$
        mistake: |
          Tu as pris un sinus positif. Le point image de $\frac{11\pi}{6}$ est sous l'axe des abscisses : son sinus est négatif.
    explanation: |
      $\frac{11\pi}{6}$ a la même image que $-\frac{\pi}{6}$, et $5\pi$ la même que $\pi$. La somme vaut $\frac{1}{2} - \frac{3}{2} - 1 = -2$.
    check: \cos(-\frac{\pi}{3}) + 3\sin(\frac{11\pi}{6}) + \cos(5\pi)
  - id: simplifier
    section: associes
    points: 2
    prompt: |
      Pour tout réel $x$, à quoi est égal $3\cos(-x) + \cos(\pi - x) + \sin\left(\frac{\pi}{2} - x\right)$ ?
    right: $3\cos(x)$
    wrong:
      - choice: $-3\cos(x)$
        mistake: |
          Tu as sorti le signe moins de $\cos(-x)$, qui vaut pourtant $\cos x$.
      - choice: $5\cos(x)$
        mistake: |
          Tu as remplacé $\cos(\pi - x)$ par $\cos x$. Or les deux images ont des abscisses opposées.
      - choice: $2\cos(x) + \sin(x)$
        mistake: |
          Passer de $x$ à $\frac{\pi}{2} - x$ échange le cosinus et le sinus.
    explanation: |
      Terme à terme, on obtient $3\cos x - \cos x + \cos x$, soit $3\cos x$.
    check: 3\cos(-x) + \cos(\pi - x) + \sin(\frac{\pi}{2} - x)
  - id: equation-sinus
    section: calculer
    points: 2
    prompt: |
      Quels sont les réels $x$ de $[0 ; 2\pi]$ tels que $2\sin x + \sqrt{3} = 0$ ?
    right: $\frac{4\pi}{3}$ et $\frac{5\pi}{3}$
    wrong:
      - choice: $\frac{\pi}{3}$ et $\frac{2\pi}{3}$
        mistake: |
          En isolant le sinus, tu as perdu le signe moins.
      - choice: $\frac{7\pi}{6}$ et $\frac{11\pi}{6}$
        mistake: |
          Ces réels ont pour sinus $-\frac{1}{2}$ : tu as confondu $\frac{\pi}{6}$ et $\frac{\pi}{3}$.
      - choice: $\frac{5\pi}{6}$ et $\frac{7\pi}{6}$
        mistake: |
          Tu as cherché des abscisses. Un sinus se lit en ordonnée.
    explanation: |
      On cherche les deux points du cercle d'ordonnée $-\frac{\sqrt{3}}{2}$. Ce sont les images de $\pi + \frac{\pi}{3}$ et de $2\pi - \frac{\pi}{3}$.
    check:
      solve: 2\sin(x) + \sqrt{3} = 0
      in: '[0 ; 2\pi]'
  - id: cinquieme
    section: associes
    points: 2
    prompt: |
      On admet que $\cos\frac{\pi}{5} = \frac{1 + \sqrt{5}}{4}$. Que vaut $\cos\frac{14\pi}{5}$ ?
    right: $\frac{-1 - \sqrt{5}}{4}$
    wrong:
      - choice: $\frac{1 + \sqrt{5}}{4}$
        mistake: |
          Tu as retiré $3\pi$ sans changer le signe, alors que c'est un tour et demi.
      - choice: $\frac{-1 + \sqrt{5}}{4}$
        mistake: |
          Tu n'as changé que le signe de $1$. Pour prendre l'opposé, il faut changer le signe des deux termes du numérateur.
      - choice: $\frac{7 + 7\sqrt{5}}{2}$
        mistake: |
          Tu as multiplié le cosinus par 14. Un cosinus ne dépasse jamais 1.
    explanation: |
      $\frac{14\pi}{5} - 2\pi = \pi - \frac{\pi}{5}$. Le cosinus cherché est donc l'opposé de $\cos\frac{\pi}{5}$.
    check: \cos(\frac{14\pi}{5})
  - id: sinus-associe
    section: sinus-vers-cosinus
    points: 2.5
    prompt: |
      Un réel $x$ de $[-\pi ; 0]$ vérifie $\cos x = -\frac{1}{3}$. Que vaut $\sin(\pi + x)$ ?
    right: $\frac{2\sqrt{2}}{3}$
    wrong:
      - choice: $-\frac{2\sqrt{2}}{3}$
        mistake: |
          C'est $\sin x$. Ajouter $\pi$ change le signe du sinus.
      - choice: $\frac{8}{9}$
        mistake: |
          C'est le carré du sinus : il reste à prendre la racine carrée.
      - choice: $\frac{1}{3}$
        mistake: |
          Tu as calculé $\cos(\pi + x)$.
    explanation: |
      $\sin^2 x = 1 - \frac{1}{9} = \frac{8}{9}$. Sur $[-\pi ; 0]$, le sinus est négatif, donc $\sin x = -\frac{2\sqrt{2}}{3}$. Enfin, $\sin(\pi + x) = -\sin x$.
    check: \sin(\pi - \arccos(-\frac{1}{3}))
  - id: nacelle
    section: triangle-rectangle
    points: 2.5
    prompt: |
      Une roue de rayon 10 m a son centre $O$ à 12 m du sol. Elle fait un tour en 8 min, à vitesse constante, dans le sens direct. Une nacelle part de $D$, à la hauteur de $O$. À quelle hauteur, en mètres, se trouve-t-elle 13 min plus tard ?
    figure: roue
    right: $12 - 5\sqrt{2}$
    wrong:
      - choice: $12 + 5\sqrt{2}$
        mistake: |
          Tu as ajouté l'écart au lieu de le retirer. Après un tour et cinq huitièmes, la nacelle est plus bas que le centre.
      - choice: $12 - \frac{\sqrt{2}}{2}$
        mistake: |
          Tu as raisonné sur un cercle de rayon 1. Il faut multiplier le sinus par 10.
      - choice: $10 - 5\sqrt{2}$
        mistake: |
          Tu as mesuré depuis le bas de la roue, qui est à 2 m du sol.
    explanation: |
      L'angle vaut $\frac{13}{8} \times 2\pi = 2\pi + \frac{5\pi}{4}$. Son sinus est $-\frac{\sqrt{2}}{2}$, donc la hauteur est $12 - 10 \times \frac{\sqrt{2}}{2} = 12 - 5\sqrt{2}$.
    check: 12 + 10\sin(\frac{13}{8} \times 2\pi)
  - id: produit
    section: cos-sin
    points: 2.5
    prompt: |
      Un réel $x$ vérifie $\cos x + \sin x = \frac{1}{2}$. Que vaut $\cos x \times \sin x$ ?
    right: $-\frac{3}{8}$
    wrong:
      - choice: $-\frac{3}{4}$
        mistake: |
          C'est le double produit : il reste à diviser par 2.
      - choice: $-\frac{1}{4}$
        mistake: |
          Tu as élevé au carré le premier membre, mais pas le second.
      - choice: $\frac{1}{8}$
        mistake: |
          Tu as oublié $\cos^2 x + \sin^2 x$, qui vaut 1, dans le développement.
    explanation: |
      On élève au carré. Comme $\cos^2 x + \sin^2 x = 1$, on obtient $1 + 2\cos x \sin x = \frac{1}{4}$. Le produit vaut donc $-\frac{3}{8}$.
    check:
      solve: 1 + 2p = (\frac{1}{2})^2
