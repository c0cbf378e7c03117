calculator: true
questions:
  - id: cerf-volant
    section: phare
    points: 1.5
    prompt: |
      Le fil tendu d'un cerf-volant mesure 45 m et fait un angle de $58°$ avec l'horizontale. Anouk le tient à 1,2 m du sol. À quelle hauteur vole le cerf-volant, au dixième de mètre près ?
    right: 39,4 m
    wrong:
      - choice: 38,2 m
        mistake: |
          Tu as oublié la hauteur de la main.
      - choice: 25,0 m
        mistake: |
          Tu as utilisé le cosinus, alors que la hauteur est opposée à l'angle.
      - choice: 54,3 m
        mistake: |
          Tu as divisé par le sinus au lieu de multiplier.
    explanation: |
      Le fil est l'hypoténuse et la hauteur au-dessus de la main est le côté opposé. Au total : $45 \times \sin(58°) + 1,2 \approx 39,4$ m.
    check:
      value: 45 \sin(58°) + 1,2
      round: 1
  - id: haubans
    section: denominateur
    points: 2
    prompt: |
      Un mât vertical est tenu par trois câbles tendus identiques. Chacun est fixé à 7 m de haut et fait un angle de $62°$ avec le sol horizontal. Quelle est la longueur totale de câble, au dixième de mètre près ?
    right: 23,8 m
    wrong:
      - choice: 18,5 m
        mistake: |
          Tu as multiplié 7 par le sinus : un câble serait plus court que sa hauteur d'attache.
      - choice: 44,7 m
        mistake: |
          Tu as utilisé le cosinus, mais le mât est opposé à l'angle.
      - choice: 7,9 m
        mistake: |
          C'est la longueur d'un seul câble.
    explanation: |
      Un câble de longueur $L$ vérifie $\sin 62° = \frac{7}{L}$. Les trois mesurent $3 \times \frac{7}{\sin(62°)} \approx 23,8$ m.
    check:
      value: 21/\sin(62°)
      round: 1
  - id: piste
    section: angle
    points: 1.5
    prompt: |
      Une piste de ski rectiligne, longue de 1,2 km, descend de 2 150 m à 1 730 m d'altitude. Quel angle fait-elle avec l'horizontale, au dixième de degré près ?
    right: $20,5°$
    wrong:
      - choice: $19,3°$
        mistake: |
          Tu as utilisé la tangente, mais la piste est l'hypoténuse.
      - choice: $69,5°$
        mistake: |
          Avec le cosinus, tu as trouvé l'angle avec la verticale.
      - choice: $0,35°$
        mistake: |
          C'est le sinus de l'angle, pas sa mesure.
    explanation: |
      Le dénivelé, $2150 - 1730 = 420$ m, est opposé à l'angle. Le sinus vaut $\frac{420}{1200} = 0,35$, donc l'angle mesure environ $20,5°$.
    check:
      value: \arcsin((2150-1730)/1200) \times 180/\pi
      round: 1
  - id: pente
    section: angle
    points: 1.5
    prompt: |
      Une route rectiligne a une pente de 24 % : elle s'élève de 24 m pour 100 m parcourus à l'horizontale. Quel angle fait-elle avec l'horizontale, au dixième de degré près ?
    right: $13,5°$
    wrong:
      - choice: $13,9°$
        mistake: |
          Tu as utilisé le sinus : les 100 m sont mesurés à l'horizontale, pas sur la route.
      - choice: $21,6°$
        mistake: |
          Tu as pris 24 % de $90°$ : l'angle n'est pas proportionnel à la pente.
      - choice: $76,5°$
        mistake: |
          Tu as échangé le côté opposé et le côté adjacent.
    explanation: |
      On connaît le côté opposé et le côté adjacent. La tangente vaut $\frac{24}{100}$, donc l'angle mesure environ $13,5°$.
    check:
      value: \arctan(0,24) \times 180/\pi
      round: 1
  - id: terrain
    section: choisir
    points: 2
    prompt: |
      Un terrain $ABC$ est un triangle rectangle en $A$, avec $AC = 18$ m et $\widehat{ABC} = 31°$. Quelle est son aire, au mètre carré près ?
    figure: t-terrain
    right: 270 m²
    wrong:
      - choice: 97 m²
        mistake: |
          Tu as multiplié 18 par la tangente, alors que $AB$ est au dénominateur.
      - choice: 539 m²
        mistake: |
          Tu as oublié de diviser par 2.
      - choice: 315 m²
        mistake: |
          Tu as pris l'hypoténuse $BC$ pour base.
    explanation: |
      On a $\tan 31° = \frac{18}{AB}$, donc $AB = \frac{18}{\tan(31°)} \approx 29,96$ m. L'aire vaut $\frac{AB \times AC}{2}$, soit environ 270 m².
    check:
      value: 9 \times 18/\tan(31°)
      round: 0
  - id: grand-angle
    section: enchainer
    points: 2
    prompt: |
      Un triangle $RST$ est tel que $RS = 6,5$ cm, $ST = 3,3$ cm et $RT = 5,6$ cm. Calcule $\widehat{RST}$, au dixième de degré près.
    right: $59,5°$
    wrong:
      - choice: $30,5°$
        mistake: |
          C'est l'angle en $R$ : tu as échangé l'opposé et l'adjacent.
      - choice: $90,0°$
        mistake: |
          Tu as placé l'angle droit en $S$. Il est en face du plus grand côté, donc en $T$.
      - choice: $40,7°$
        mistake: |
          Tu as pris $\frac{RT}{RS}$ pour la tangente, alors que c'est le sinus.
    explanation: |
      Comme $3,3^2 + 5,6^2 = 6,5^2$, le triangle est rectangle en $T$, d'après la réciproque du théorème de Pythagore. Alors $\cos \widehat{RST} = \frac{3,3}{6,5}$ et $\widehat{RST} \approx 59,5°$.
    check:
      value: \arccos(3,3/6,5) \times 180/\pi
      round: 1
  - id: escabeau
    section: angle
    points: 2
    prompt: |
      Les deux montants d'un escabeau mesurent 2 m chacun. Une fois l'escabeau ouvert, leurs pieds sont écartés de 1,3 m. Quel angle les montants forment-ils entre eux, au degré près ?
    figure: t-escabeau
    right: $38°$
    wrong:
      - choice: $19°$
        mistake: |
          C'est l'angle entre un montant et la hauteur : il faut le doubler.
      - choice: $41°$
        mistake: |
          Tu as pris $\frac{1,3}{2}$ pour sinus, dans un triangle qui n'est pas rectangle.
      - choice: $71°$
        mistake: |
          C'est l'angle entre un montant et le sol.
    explanation: |
      La hauteur partage le triangle isocèle en deux triangles rectangles. Le demi-angle a pour sinus $\frac{0,65}{2}$ et mesure environ $19°$. L'angle cherché mesure environ $38°$.
    check:
      value: 2 \arcsin(0,65/2) \times 180/\pi
      round: 0
  - id: antenne
    section: phare
    points: 2.5
    prompt: |
      Une antenne $[BC]$ prolonge le mur vertical $[AB]$ d'un immeuble. Depuis un point $O$ du sol horizontal, à 30 m de $A$, on mesure $\widehat{AOB} = 35°$ et $\widehat{AOC} = 47°$. Quelle est la hauteur de l'antenne, au dixième de mètre près ?
    figure: t-antenne
    right: 11,2 m
    wrong:
      - choice: 6,4 m
        mistake: |
          Tu as utilisé $\tan 12°$, mais le triangle $OBC$ n'est pas rectangle.
      - choice: 32,2 m
        mistake: |
          C'est $AC$ : il faut retirer la hauteur de l'immeuble.
      - choice: 4,7 m
        mistake: |
          Tu as utilisé des sinus, mais $[OA]$ n'est pas une hypoténuse.
    explanation: |
      Dans les triangles rectangles en $A$, $AC = 30 \times \tan 47°$ et $AB = 30 \times \tan 35°$. Donc $BC = AC - AB$, soit environ 11,2 m.
    check:
      value: 30 \tan(47°) - 30 \tan(35°)
      round: 1
  - id: deux-triangles
    section: denominateur
    points: 2.5
    prompt: |
      Dans le triangle $EFG$, la hauteur issue de $E$ coupe $[FG]$ en $H$. On donne $EF = 10$ cm, $FH = 6$ cm et $\widehat{EGH} = 34°$. Calcule $EG$, au millimètre près.
    figure: t-deux
    right: 14,3 cm
    wrong:
      - choice: 4,5 cm
        mistake: |
          Tu as multiplié $EH$ par le sinus, alors que $EG$ est au dénominateur.
      - choice: 17,9 cm
        mistake: |
          Tu as travaillé dans $EFG$, qui n'est pas rectangle.
      - choice: 9,6 cm
        mistake: |
          Tu as utilisé le cosinus, mais $[EH]$ est opposé à l'angle en $G$.
    explanation: |
      Dans $EFH$, le théorème de Pythagore donne $EH = \sqrt{10^2 - 6^2} = 8$ cm. Dans $EGH$, $\sin 34° = \frac{8}{EG}$, donc $EG \approx 14,3$ cm.
    check:
      value: \sqrt{10^2-6^2}/\sin(34°)
      round: 1
  - id: avion
    section: denominateur
    points: 2.5
    prompt: |
      Un avion monte en ligne droite à 80 m/s, sur une trajectoire qui fait un angle de $14°$ avec l'horizontale. Combien de temps met-il pour s'élever de 1 500 m, à la seconde près ?
    right: 78 s
    wrong:
      - choice: 75 s
        mistake: |
          Avec la tangente, tu as calculé la distance au sol, et non celle que parcourt l'avion.
      - choice: 19 s
        mistake: |
          Tu as divisé 1 500 par 80, comme si l'avion montait à la verticale.
      - choice: 5 s
        mistake: |
          Tu as multiplié 1 500 par le sinus au lieu de diviser.
    explanation: |
      La trajectoire est l'hypoténuse : elle mesure $\frac{1500}{\sin(14°)} \approx 6200$ m. La montée dure environ $6200 \div 80 \approx 78$ s.
    check:
      value: 1500/(80 \sin(14°))
      round: 0
