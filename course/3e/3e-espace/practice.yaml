calculator: true
questions:
  - id: interieur
    section: sphere-boule
    prompt: |
      Un point $P$ appartient à la boule de centre $O$ et de rayon 8 cm, mais pas à la sphère qui la limite. Quelle peut être la distance $OP$ ?
    right: 5 cm
    wrong:
      - choice: 8 cm
        mistake: |
          Tu as choisi le rayon : à cette distance, le point serait sur la sphère.
      - choice: 16 cm
        mistake: |
          C'est le diamètre : à cette distance du centre, on est hors de la boule.
      - choice: 9 cm
        mistake: |
          Cette distance dépasse le rayon : le point serait à l'extérieur.
    explanation: |
      Le point est à l'intérieur de la sphère, donc $OP < 8$ cm. Seule la distance 5 cm convient.
    check:
      test: X < 8
  - id: coordonnees
    section: reperage
    prompt: |
      Quelles sont la latitude et la longitude du point $P$ ?
    figure: q-carte
    right: $30°$ N et $60°$ O
    wrong:
      - choice: $60°$ N et $30°$ O
        mistake: |
          Tu as échangé les deux mesures : la latitude se lit à partir de l'équateur.
      - choice: $30°$ N et $60°$ E
        mistake: |
          Tu as confondu l'est et l'ouest : le point est à gauche de Greenwich.
      - choice: $30°$ S et $60°$ O
        mistake: |
          Tu as confondu le nord et le sud : le point est au-dessus de l'équateur.
    explanation: |
      Le point est sur le parallèle $30°$ nord et sur le méridien $60°$ ouest.
    unchecked: read on the figure
  - id: buche
    section: sections
    prompt: |
      On fend une bûche cylindrique selon un plan parallèle à son axe. Quelle est la forme de la section ?
    right: Un rectangle
    wrong:
      - choice: Un disque
        mistake: |
          On obtient un disque en coupant parallèlement aux bases.
      - choice: Un demi-disque
        mistake: |
          C'est la forme du bout d'une demi-bûche, pas celle de la surface coupée.
      - choice: Un triangle
        mistake: |
          Tu as pensé à un cône. Un cylindre n'a pas de pointe : la section garde la même largeur.
    explanation: |
      La section a toute la hauteur du cylindre et garde la même largeur de haut en bas : c'est un rectangle.
  - id: volume-exact
    section: volume-boule
    prompt: |
      Quel est le volume exact d'une boule de rayon 9 cm ?
    right: $972\pi$ cm³
    wrong:
      - choice: $108\pi$ cm³
        mistake: |
          Tu as utilisé $r^2$ au lieu de $r^3$.
      - choice: $36\pi$ cm³
        mistake: |
          Tu as calculé $9 \times 3$ au lieu de $9^3$.
      - choice: $2916\pi$ cm³
        mistake: |
          Tu as oublié de diviser par 3.
    explanation: |
      On a $9^3 = 729$, donc $V = \frac{4}{3} \times \pi \times 729 = 972\pi$ cm³.
    check: '\frac{4}{3}\pi \times 9^3'
  - id: litres
    section: formulaire
    prompt: |
      Un aquarium est un pavé droit de 60 cm sur 30 cm sur 40 cm. Quelle est sa contenance ?
    right: 72 L
    wrong:
      - choice: 720 L
        mistake: |
          Tu as divisé par 100, alors qu'un litre vaut 1 000 cm³.
      - choice: 72 000 L
        mistake: |
          Tu as lu des centimètres cubes comme des litres. Il en faut 1 000 pour faire un litre.
      - choice: 24 L
        mistake: |
          Tu as divisé par 3, comme pour une pyramide.
    explanation: |
      Le volume est $60 \times 30 \times 40 = 72000$ cm³, soit 72 dm³, donc 72 L.
    check: 6 \times 3 \times 4
  - id: balle
    section: volume-boule
    prompt: |
      Une balle a un diamètre de 4 cm. Quel est son volume, au dixième de centimètre cube près ?
    right: 33,5 cm³
    wrong:
      - choice: 268,1 cm³
        mistake: |
          Tu as utilisé le diamètre à la place du rayon.
      - choice: 16,8 cm³
        mistake: |
          Tu as élevé le rayon au carré, et non au cube.
      - choice: 25,1 cm³
        mistake: |
          Tu as oublié le facteur $\frac{4}{3}$.
    explanation: |
      Le rayon mesure 2 cm, donc $V = \frac{4}{3} \times \pi \times 2^3 \approx 33,5$ cm³.
    check:
      value: \frac{4}{3}\pi (4/2)^3
      round: 1
  - id: tripler
    section: agrandir
    prompt: |
      Un flacon contient 20 mL. On triple toutes ses dimensions. Combien contient le nouveau flacon ?
    right: 540 mL
    wrong:
      - choice: 60 mL
        mistake: |
          Tu as multiplié le volume par 3, comme une longueur.
      - choice: 180 mL
        mistake: |
          Ce sont les aires qui sont multipliées par 9.
      - choice: 8 000 mL
        mistake: |
          Tu as élevé le volume au cube, au lieu du rapport.
    explanation: |
      Le volume est multiplié par $3^3 = 27$ : on obtient $20 \times 27 = 540$ mL.
    check: 20 \times 3^3
  - id: rayon-section
    section: section-sphere
    prompt: |
      Une sphère de centre $O$ et de rayon 13 cm est coupée par un plan situé à 5 cm de $O$. Quel est le rayon de la section ?
    figure: q-section
    right: 12 cm
    wrong:
      - choice: 8 cm
        mistake: |
          Tu as soustrait les longueurs au lieu de leurs carrés.
      - choice: $\sqrt{194}$ cm
        mistake: |
          Tu as additionné les carrés, mais l'hypoténuse est le rayon de la sphère.
      - choice: 13 cm
        mistake: |
          Tu as gardé le rayon de la sphère, mais le plan ne passe pas par son centre.
    explanation: |
      Dans $OHM$ rectangle en $H$, $HM^2 = 13^2 - 5^2 = 144$. Le rayon de la section est de 12 cm.
    check: '\sqrt{13^2 - 5^2}'
  - id: pyramide-coupee
    section: section-cone
    prompt: |
      Une pyramide de hauteur 12 cm a une base carrée de côté 8 cm. On la coupe parallèlement à sa base, à 3 cm du sommet. Quelle est l'aire de la section ?
    figure: q-pyramide
    right: 4 cm²
    wrong:
      - choice: 16 cm²
        mistake: |
          Tu as multiplié l'aire de la base par le rapport, et non par son carré.
      - choice: 36 cm²
        mistake: |
          Tu as mesuré les 3 cm depuis la base.
      - choice: 1 cm²
        mistake: |
          Tu as multiplié par le cube du rapport, comme pour un volume. Pour une aire, prends son carré.
    explanation: |
      Le rapport est $\frac{3}{12} = \frac{1}{4}$. La section est un carré de côté 2 cm, donc d'aire 4 cm².
    check: '(8 \times 3/12)^2'
  - id: observatoire
    section: assemblage
    prompt: |
      Un observatoire est un cylindre de rayon 5 m et de hauteur 4 m, surmonté d'une demi-boule de même rayon. Quel est son volume, au mètre cube près ?
    figure: q-observatoire
    right: 576 m³
    wrong:
      - choice: 838 m³
        mistake: |
          Tu as compté une boule entière.
      - choice: 367 m³
        mistake: |
          Tu as utilisé $r^2$ au lieu de $r^3$ pour la demi-boule.
      - choice: 314 m³
        mistake: |
          C'est le volume du cylindre seul.
    explanation: |
      On ajoute les deux volumes : $\pi \times 5^2 \times 4 + \frac{2}{3} \times \pi \times 5^3 \approx 576$ m³.
    check:
      value: \pi \times 25 \times 4 + \frac{2}{3}\pi \times 125
      round: 0
