calculator: false
questions:
  - id: en-radians
    section: convertir
    prompt: |
      Quelle est la mesure en radians d'un angle de $120°$ ?
    right: $\frac{2\pi}{3}$
    wrong:
      - choice: $\frac{\pi}{3}$
        mistake: |
          Tu as pris $\pi$ pour un tour complet. Il correspond à $180°$.
      - choice: $\frac{3\pi}{2}$
        mistake: |
          La fraction est à l'envers : on divise 120 par 180.
      - choice: $\frac{2}{3}$
        mistake: |
          Il manque le facteur $\pi$ : l'angle vaut les deux tiers de $\pi$ rad.
    explanation: |
      On multiplie par $\frac{\pi}{180}$ : $\frac{120\pi}{180} = \frac{2\pi}{3}$.
    check: 120 \times \frac{\pi}{180}
  - id: en-degres
    section: convertir
    prompt: |
      Un angle mesure $\frac{2\pi}{5}$ rad. Combien mesure-t-il en degrés ?
    right: $72°$
    wrong:
      - choice: $144°$
        mistake: |
          Tu as remplacé $\pi$ par $360°$. Or $\pi$ rad correspond à $180°$.
      - choice: $36°$
        mistake: |
          C'est la mesure de $\frac{\pi}{5}$ rad : il reste à doubler.
      - choice: $450°$
        mistake: |
          Tu as divisé 180 par $\frac{2}{5}$ au lieu de multiplier.
    explanation: |
      On prend les deux cinquièmes d'un angle plat : $\frac{2 \times 180}{5} = 72$.
    check: \frac{2\pi}{5} \times \frac{180}{\pi}
  - id: cos-sixieme
    section: valeurs
    prompt: |
      Que vaut $\cos\frac{\pi}{6}$ ?
    right: $\frac{\sqrt{3}}{2}$
    wrong:
      - choice: $\frac{1}{2}$
        mistake: |
          C'est le cosinus de $\frac{\pi}{3}$. À $\frac{\pi}{6}$, le point est plus à droite.
      - choice: $\frac{\sqrt{2}}{2}$
        mistake: |
          Tu as donné le cosinus de $\frac{\pi}{4}$, au milieu du quart de cercle.
      - choice: $-\frac{1}{6}$
        mistake: |
          Tu as divisé $\cos\pi$ par 6. Le cosinus n'est pas proportionnel à l'angle.
    explanation: |
      Le point image de $\frac{\pi}{6}$ est proche de $I$. Ses coordonnées sont $\left(\frac{\sqrt{3}}{2} ; \frac{1}{2}\right)$, et le cosinus est la première.
    check: \cos(\frac{\pi}{6})
  - id: image-negative
    section: placer
    prompt: |
      Le cercle trigonométrique est partagé en huit arcs égaux. Quel est le point image de $-\frac{3\pi}{4}$ ?
    figure: huitiemes
    right: Le point $C$
    wrong:
      - choice: Le point $B$
        mistake: |
          Tu as tourné dans le sens direct. Le réel est négatif : il faut tourner dans le sens des aiguilles d'une montre.
      - choice: Le point $J$
        mistake: |
          Tu as reculé de trois quarts de tour. Or $\pi$ n'est qu'un demi-tour.
      - choice: Le point $A$
        mistake: |
          Tu as compté les arcs depuis le point de gauche. On part toujours de $I$.
    explanation: |
      Chaque arc mesure $\frac{\pi}{4}$. Depuis $I$, trois arcs dans le sens indirect mènent en $C$.
    unchecked: read on the figure
  - id: arc
    section: radian
    prompt: |
      Sur un cercle de rayon 8 cm, un angle au centre mesure $\frac{3\pi}{4}$ rad. Quelle est la longueur, en cm, de l'arc intercepté ?
    right: $6\pi$
    wrong:
      - choice: $12\pi$
        mistake: |
          Tu as multiplié l'angle par le diamètre, au lieu du rayon.
      - choice: $\frac{3\pi}{4}$
        mistake: |
          Ce serait la longueur sur un cercle de rayon 1.
      - choice: $1080$
        mistake: |
          Tu as multiplié le rayon par 135. La formule demande des radians, pas des degrés.
    explanation: |
      La longueur est le produit du rayon par l'angle en radians : $8 \times \frac{3\pi}{4} = 6\pi$.
    check: 8 \times \frac{3\pi}{4}
  - id: oppose
    section: associes
    prompt: |
      Quelles sont les coordonnées du point image de $-\frac{\pi}{3}$ sur le cercle trigonométrique ?
    right: $\left(\frac{1}{2} ; -\frac{\sqrt{3}}{2}\right)$
    wrong:
      - choice: $\left(-\frac{1}{2} ; -\frac{\sqrt{3}}{2}\right)$
        mistake: |
          Tu as aussi changé le signe du cosinus. Or $\cos(-x) = \cos x$.
      - choice: $\left(\frac{\sqrt{3}}{2} ; -\frac{1}{2}\right)$
        mistake: |
          Tu as utilisé les valeurs de $\frac{\pi}{6}$.
      - choice: $\left(-\frac{1}{2} ; \frac{\sqrt{3}}{2}\right)$
        mistake: |
          Tu as pris le symétrique par rapport au mauvais axe : ce point est l'image de $\pi - \frac{\pi}{3}$.
    explanation: |
      Ce point est le symétrique de l'image de $\frac{\pi}{3}$ par rapport à l'axe des abscisses : même cosinus, sinus opposé.
    check: (\cos(-\frac{\pi}{3}) ; \sin(-\frac{\pi}{3}))
  - id: meme-point
    section: enroulement
    prompt: |
      Lequel de ces réels a le même point image que $\frac{\pi}{5}$ ?
    right: $-\frac{9\pi}{5}$
    wrong:
      - choice: $\frac{6\pi}{5}$
        mistake: |
          Tu as ajouté $\pi$, soit un demi-tour. Il faut des tours entiers.
      - choice: $-\frac{\pi}{5}$
        mistake: |
          Tu as pris l'opposé : son point image a la même abscisse, mais il est sous l'axe.
      - choice: $\frac{3\pi}{5}$
        mistake: |
          Tu as ajouté $2\pi$ au numérateur. Un tour vaut $\frac{10\pi}{5}$.
    explanation: |
      On recule d'un tour : $\frac{\pi}{5} - \frac{10\pi}{5} = -\frac{9\pi}{5}$.
    check:
      test: \cos(X - \frac{\pi}{5}) = 1
  - id: echelle
    section: triangle-rectangle
    prompt: |
      Une échelle de 6 m, appuyée sur un mur vertical, fait un angle de $\frac{\pi}{3}$ rad avec le sol horizontal. À quelle hauteur, en mètres, touche-t-elle le mur ?
    right: $3\sqrt{3}$
    wrong:
      - choice: $3$
        mistake: |
          C'est la distance du pied au mur, donnée par le cosinus.
      - choice: $4\sqrt{3}$
        mistake: |
          Tu as divisé par le sinus : la hauteur dépasserait la longueur de l'échelle.
      - choice: $2\pi$
        mistake: |
          Tu as multiplié la longueur par l'angle, comme pour un arc. Il faut le sinus de cet angle.
    explanation: |
      La hauteur est le côté opposé à l'angle : $6\sin\frac{\pi}{3} = 3\sqrt{3}$.
    check: 6\sin(\frac{\pi}{3})
  - id: dix-sept-sixiemes
    section: calculer
    prompt: |
      Que vaut $\sin\frac{17\pi}{6}$ ?
    right: $\frac{1}{2}$
    wrong:
      - choice: $-\frac{1}{2}$
        mistake: |
          Tu as retiré $3\pi$, qui n'est pas un nombre entier de tours.
      - choice: $\frac{\sqrt{3}}{2}$
        mistake: |
          Tu as pris le sinus de $\frac{\pi}{3}$ pour celui de $\frac{\pi}{6}$. Le signe, lui, est bon.
      - choice: $-\frac{\sqrt{3}}{2}$
        mistake: |
          Tu as lu l'abscisse du point. Le sinus est son ordonnée.
    explanation: |
      On retire un tour : $\frac{17\pi}{6} - 2\pi = \pi - \frac{\pi}{6}$. Le sinus est donc celui de $\frac{\pi}{6}$, soit $\frac{1}{2}$.
    check: \sin(\frac{17\pi}{6})
  - id: cosinus-manquant
    section: sinus-vers-cosinus
    prompt: |
      Un réel $x$ de $[\frac{\pi}{2} ; \pi]$ vérifie $\sin x = 0,6$. Que vaut $\cos x$ ?
    right: $-0,8$
    wrong:
      - choice: $0,8$
        mistake: |
          Tu as gardé la racine positive. Le point image est à gauche de l'axe des ordonnées : le cosinus est négatif.
      - choice: $0,4$
        mistake: |
          Ce sont les carrés du cosinus et du sinus qui ont pour somme 1.
      - choice: $-0,64$
        mistake: |
          Tu as sauté une étape après $1 - 0,36$. $0,64$ est le carré du cosinus : il faut en prendre la racine carrée.
    explanation: |
      $\cos^2 x = 1 - 0,36 = 0,64$. Sur cet intervalle, le cosinus est négatif : il vaut $-0,8$.
    check:
      test: X^2 + 0,6^2 = 1 \land X < 0
