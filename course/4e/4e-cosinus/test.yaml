calculator: true
questions:
  - id: deux-ecritures
    section: cosinus
    points: 1.5
    prompt: |
      Le triangle $EFG$ est rectangle en $E$, et $H$ est le pied de sa hauteur issue de $E$. Quel quotient est égal à $\cos \widehat{EFG}$ ?
    figure: t-hauteur
    right: $\frac{FH}{FE}$
    wrong:
      - choice: $\frac{FE}{FH}$
        mistake: |
          $[FE]$ est le côté adjacent dans $EFG$, mais dans $EFH$ c'est l'hypoténuse.
      - choice: $\frac{EH}{FE}$
        mistake: |
          $[EH]$ est le côté opposé à l'angle de sommet $F$.
      - choice: $\frac{FH}{FG}$
        mistake: |
          Tu as mélangé le côté adjacent d'un triangle et l'hypoténuse de l'autre.
    explanation: |
      L'angle $\widehat{EFG}$ est aussi un angle du triangle $EFH$, rectangle en $H$. Dans ce triangle, l'hypoténuse est $[FE]$ et le côté adjacent est $[FH]$.
    unchecked: read on the figure
  - id: cosinus-donne
    section: calculer-hypotenuse
    points: 1.5
    prompt: |
      Le triangle $TOP$ est rectangle en $O$. On sait que $\cos \widehat{OTP} = 0,6$ et que $TO = 7,2$ cm. Calcule $OP$.
    right: 9,6 cm
    wrong:
      - choice: 12 cm
        mistake: |
          C'est l'hypoténuse $TP$. Il reste à calculer le troisième côté.
      - choice: 4,32 cm
        mistake: |
          Tu as multiplié 7,2 par 0,6, comme si $[TO]$ était l'hypoténuse.
      - choice: 4,8 cm
        mistake: |
          Tu as calculé $12 - 7,2$. Le théorème de Pythagore porte sur les carrés.
    explanation: |
      On a $\frac{TO}{TP} = 0,6$, donc $TP = 7,2 \div 0,6 = 12$ cm. D'après le théorème de Pythagore, $OP = \sqrt{12^2 - 7,2^2} = 9,6$ cm.
    check: \sqrt{(7,2/0,6)^2 - 7,2^2}
  - id: derive
    section: calculer-hypotenuse
    points: 2
    prompt: |
      Nour veut traverser à la nage un fleuve de 80 m de large, de $D$ vers $A$. Le courant la fait dévier de $24°$ et elle arrive en $B$. Quelle distance a-t-elle parcourue **en plus**, arrondie au dixième de mètre ?
    figure: t-fleuve
    right: 7,6 m
    wrong:
      - choice: 87,6 m
        mistake: |
          C'est la distance totale $DB$. Retire les 80 m prévus.
      - choice: 6,9 m
        mistake: |
          Tu as multiplié 80 par le cosinus, alors que $[DB]$ est l'hypoténuse : il faut diviser.
      - choice: 35,6 m
        mistake: |
          C'est la distance $AB$ le long de la rive, et non l'allongement du trajet.
    explanation: |
      Dans le triangle $DAB$ rectangle en $A$, $DB = \frac{80}{\cos(24°)} \approx 87,6$ m. Nour a parcouru environ $87,6 - 80 = 7,6$ m de plus.
    check:
      value: 80 / \cos(24°) - 80
      round: 1
  - id: diagonale-terrain
    section: calculer-angle
    points: 2
    prompt: |
      Un terrain de basket est un rectangle de 28 m sur 15 m. Quel angle sa diagonale fait-elle avec un grand côté ? Arrondis au degré.
    right: $28°$
    wrong:
      - choice: $58°$
        mistake: |
          Tu as pris $\frac{15}{28}$ pour cosinus, mais aucun de ces côtés n'est l'hypoténuse.
      - choice: $62°$
        mistake: |
          C'est l'angle avec un petit côté : tu as pris 15 m pour le côté adjacent.
      - choice: $45°$
        mistake: |
          Tu as partagé l'angle droit en deux angles égaux. La diagonale ne le fait que dans un carré.
    explanation: |
      D'après le théorème de Pythagore, la diagonale mesure $\sqrt{28^2 + 15^2} = \sqrt{1009}$ m. Le cosinus de l'angle vaut $\frac{28}{\sqrt{1009}}$, ce qui donne environ $28°$.
    check:
      value: \arccos(28 / \sqrt{28^2 + 15^2}) \times 180 / \pi
      round: 0
  - id: grande-echelle
    section: tyrolienne
    points: 2
    prompt: |
      La grande échelle des pompiers mesure 24 m et fait un angle de $68°$ avec l'horizontale. Son pied est sur le camion, à 3 m du sol. À quelle hauteur au-dessus du sol arrive son sommet, au dixième de mètre ?
    figure: t-pompiers
    right: 25,3 m
    wrong:
      - choice: 22,3 m
        mistake: |
          Tu as oublié les 3 m du camion.
      - choice: 12,0 m
        mistake: |
          Tu as utilisé $\cos(68°)$, qui donne le côté horizontal et non le côté vertical.
      - choice: 28,9 m
        mistake: |
          Tu as divisé 24 par $\cos(22°)$. L'échelle est l'hypoténuse : il faut multiplier.
    explanation: |
      Le côté vertical est adjacent à l'angle du sommet, qui mesure $90° - 68° = 22°$. La hauteur atteinte est $3 + 24 \times \cos(22°) \approx 25,3$ m.
    check:
      value: 3 + 24 \times \cos(22°)
      round: 1
  - id: base-isocele
    section: toit
    points: 2
    prompt: |
      Le triangle $ISO$ est isocèle en $I$, avec $IS = 8$ cm et $\widehat{ISO} = 50°$. Calcule $SO$, arrondie au millimètre.
    figure: t-isocele
    right: 10,3 cm
    wrong:
      - choice: 12,4 cm
        mistake: |
          Tu as pris $[SO]$ pour une hypoténuse, mais le triangle $ISO$ n'est pas rectangle.
      - choice: 5,1 cm
        mistake: |
          Tu n'as calculé que la moitié de la base.
      - choice: 12,3 cm
        mistake: |
          Tu as utilisé l'angle de $40°$, qui donne la hauteur et non la demi-base.
    explanation: |
      La hauteur issue de $I$ coupe $[SO]$ en son milieu $H$. Dans le triangle $ISH$ rectangle en $H$, $SH = 8 \times \cos(50°)$. Donc $SO = 2 \times 8 \times \cos(50°) \approx 10,3$ cm.
    check:
      value: 2 \times 8 \times \cos(50°)
      round: 1
  - id: panneau-solaire
    section: calculer-adjacent
    points: 2
    prompt: |
      Sur un toit plat de 11 m de long, on aligne l'un derrière l'autre des panneaux solaires de 1,70 m, inclinés de $35°$ sur l'horizontale. Chaque panneau occupe au sol la longueur située sous lui, plus 40 cm de passage. Combien de panneaux, avec leur passage, peut-on installer au maximum ?
    figure: t-panneau
    right: 6 panneaux
    wrong:
      - choice: 5 panneaux
        mistake: |
          Tu as compté 1,70 m au sol, comme si le panneau était posé à plat.
      - choice: 7 panneaux
        mistake: |
          Tu as oublié les 40 cm de passage.
      - choice: 4 panneaux
        mistake: |
          Tu as divisé 1,70 par le cosinus. La longueur au sol est plus courte que le panneau.
    explanation: |
      Un panneau et son passage occupent $1,7 \times \cos(35°) + 0,4 \approx 1,79$ m. Comme $11 \div 1,79 \approx 6,1$, on peut en installer 6.
    check: \lfloor 11 / (1,7 \times \cos(35°) + 0,4) \rfloor
  - id: compas
    section: toit
    points: 2.5
    prompt: |
      Les deux branches d'un compas mesurent 12 cm. On l'ouvre pour tracer un cercle de 9 cm de rayon. Quel est l'angle entre les deux branches, arrondi au degré ?
    right: $44°$
    wrong:
      - choice: $41°$
        mistake: |
          Tu as pris $\frac{9}{12}$ pour cosinus dans un triangle qui n'est pas rectangle.
      - choice: $68°$
        mistake: |
          C'est l'angle entre une branche et la feuille.
      - choice: $22°$
        mistake: |
          C'est l'angle entre une branche et la hauteur du triangle. Il faut le doubler.
    explanation: |
      Le compas forme un triangle isocèle de base 9 cm. Sa hauteur le partage en deux triangles rectangles.
      Un angle à la base a pour cosinus $\frac{4,5}{12}$ et mesure environ $68°$. L'angle entre les branches mesure donc environ $180° - 2 \times 68° = 44°$.
    check:
      value: 180 - 2 \times \arccos(4,5/12) \times 180 / \pi
      round: 0
  - id: deux-triangles
    section: calculer-angle
    points: 2.5
    prompt: |
      Le triangle $ABC$ est rectangle en $B$ et le triangle $ACD$ est rectangle en $C$. On donne $AB = 6$ cm, $\widehat{BAC} = 27°$ et $AD = 9$ cm. Calcule la mesure de $\widehat{CAD}$, arrondie au degré.
    figure: t-deux-triangles
    right: $42°$
    wrong:
      - choice: $48°$
        mistake: |
          Tu as pris $\frac{AB}{AD}$ pour cosinus, ou calculé l'angle en $D$. Le côté adjacent à $\widehat{CAD}$ est $[AC]$.
      - choice: $54°$
        mistake: |
          Tu as multiplié 6 par $\cos(27°)$, alors que $[AC]$ est l'hypoténuse de $ABC$.
      - choice: $69°$
        mistake: |
          C'est l'angle $\widehat{BAD}$ tout entier.
    explanation: |
      Dans $ABC$, $[AC]$ est l'hypoténuse : $AC = \frac{6}{\cos(27°)} \approx 6,734$ cm.
      Dans $ACD$, $[AC]$ est le côté adjacent : $\cos \widehat{CAD} = \frac{AC}{9}$. La calculatrice donne $\widehat{CAD} \approx 42°$.
    check:
      value: \arccos(6 / \cos(27°) / 9) \times 180 / \pi
      round: 0
  - id: duree-montee
    section: calculer-hypotenuse
    points: 2
    prompt: |
      Le câble rectiligne d'un téléphérique fait un angle de $36°$ avec l'horizontale. D'après la carte, la distance horizontale entre les deux gares est de 1,2 km. La cabine avance à 5 m/s. Combien dure la montée, à la seconde près ?
    right: 297 s
    wrong:
      - choice: 240 s
        mistake: |
          Tu as utilisé la distance horizontale. La cabine suit le câble, qui est plus long.
      - choice: 194 s
        mistake: |
          Tu as multiplié par le cosinus, alors que le câble est l'hypoténuse.
      - choice: 408 s
        mistake: |
          Tu as utilisé l'angle de $54°$. Le côté horizontal est adjacent à l'angle de $36°$.
    explanation: |
      Le câble mesure $\frac{1200}{\cos(36°)} \approx 1483$ m. À 5 m/s, la montée dure environ $1483 \div 5 \approx 297$ s, soit presque 5 minutes.
    check:
      value: 1200 / \cos(36°) / 5
      round: 0
