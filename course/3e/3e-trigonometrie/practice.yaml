calculator: true
questions:
  - id: oppose
    section: cotes
    prompt: |
      Le triangle $JEU$ est rectangle en $E$. Quel est le côté opposé à l'angle $\widehat{EJU}$ ?
    figure: q-jeu
    right: $[EU]$
    wrong:
      - choice: $[JE]$
        mistake: |
          Ce côté touche l'angle : c'est le côté adjacent.
      - choice: $[JU]$
        mistake: |
          Ce côté est en face de l'angle droit : c'est l'hypoténuse.
      - choice: Cela dépend des longueurs
        mistake: |
          Seule la position compte : le côté opposé est celui qui ne touche pas l'angle.
    explanation: |
      Le sommet de l'angle est $J$. Le seul côté qui ne passe pas par $J$ est $[EU]$.
  - id: sinus
    section: formules
    prompt: |
      Le triangle $ABC$ est rectangle en $B$, avec $AB = 12$ cm, $BC = 5$ cm et $AC = 13$ cm. Que vaut $\sin \widehat{BAC}$ ?
    figure: q-sinus
    right: $\frac{5}{13}$
    wrong:
      - choice: $\frac{12}{13}$
        mistake: |
          Tu as pris le côté adjacent : c'est le cosinus.
      - choice: $\frac{5}{12}$
        mistake: |
          Tu as divisé par le côté adjacent : c'est la tangente.
      - choice: $\frac{13}{5}$
        mistake: |
          Le quotient est à l'envers : un sinus ne dépasse jamais 1.
    explanation: |
      Le côté opposé à l'angle en $A$ est $[BC]$ et l'hypoténuse est $[AC]$. Donc $\sin \widehat{BAC} = \frac{5}{13}$.
    check: '\sin(\arccos(12/13))'
  - id: troisieme-cote
    section: pythagore
    prompt: |
      L'hypoténuse d'un triangle rectangle mesure 25 cm et un autre côté mesure 7 cm. Combien mesure le troisième côté ?
    right: 24 cm
    wrong:
      - choice: 18 cm
        mistake: |
          Tu as soustrait les longueurs au lieu de leurs carrés.
      - choice: 576 cm
        mistake: |
          C'est le carré de la longueur : il reste à prendre la racine carrée.
      - choice: $\sqrt{674}$ cm
        mistake: |
          Tu as additionné les carrés, alors que tu ne cherches pas l'hypoténuse.
    explanation: |
      D'après le théorème de Pythagore, son carré vaut $25^2 - 7^2 = 576$. Il mesure $\sqrt{576} = 24$ cm.
    check: '\sqrt{25^2 - 7^2}'
  - id: quel-outil
    section: choisir
    prompt: |
      Le triangle $TOP$ est rectangle en $O$. On connaît $\widehat{OTP}$ et $OT$. Quel outil donne $OP$ en un seul calcul ?
    right: La tangente
    wrong:
      - choice: Le sinus
        mistake: |
          Le sinus utilise l'hypoténuse $[TP]$, que l'on ne connaît pas.
      - choice: Le cosinus
        mistake: |
          Le cosinus donnerait l'hypoténuse $TP$, et non $OP$.
      - choice: Le théorème de Pythagore
        mistake: |
          Tu as pensé à l'angle droit, mais il faudrait connaître deux longueurs.
    explanation: |
      Le côté $[OT]$ est adjacent à l'angle et $[OP]$ lui est opposé. C'est la tangente qui les relie.
  - id: adjacent
    section: numerateur
    prompt: |
      Le triangle $MNP$ est rectangle en $M$, avec $NP = 8$ cm et $\widehat{MNP} = 40°$. Calcule $MN$, au millimètre près.
    figure: q-adjacent
    right: 6,1 cm
    wrong:
      - choice: 5,1 cm
        mistake: |
          Tu as utilisé le sinus, alors que $[MN]$ est adjacent à l'angle.
      - choice: 10,4 cm
        mistake: |
          Tu as divisé par le cosinus : ce côté ne peut pas dépasser l'hypoténuse.
      - choice: 6,7 cm
        mistake: |
          Tu as utilisé la tangente, qui ne fait pas intervenir l'hypoténuse.
    explanation: |
      On a $\cos 40° = \frac{MN}{8}$, donc $MN = 8 \times \cos(40°) \approx 6,1$ cm.
    check:
      value: 8 \cos(40°)
      round: 1
  - id: sapin
    section: numerateur
    prompt: |
      L'ombre d'un sapin vertical mesure 14 m sur un sol horizontal. Les rayons du soleil font un angle de $36°$ avec le sol. Quelle est la hauteur du sapin, au dixième de mètre près ?
    right: 10,2 m
    wrong:
      - choice: 8,2 m
        mistake: |
          Tu as utilisé le sinus, mais l'ombre n'est pas l'hypoténuse.
      - choice: 19,3 m
        mistake: |
          Tu as échangé le côté opposé et le côté adjacent.
      - choice: 11,3 m
        mistake: |
          Tu as multiplié par le cosinus, qui n'utilise pas le côté opposé.
    explanation: |
      Le sapin est opposé à l'angle et l'ombre lui est adjacente. Il mesure $14 \times \tan(36°) \approx 10,2$ m.
    check:
      value: 14 \tan(36°)
      round: 1
  - id: hypotenuse
    section: denominateur
    prompt: |
      Le triangle $GHI$ est rectangle en $G$, avec $GI = 6$ cm et $\widehat{GHI} = 25°$. Calcule $HI$, au millimètre près.
    figure: q-hypotenuse
    right: 14,2 cm
    wrong:
      - choice: 2,5 cm
        mistake: |
          Tu as multiplié par le sinus, alors que l'inconnue est au dénominateur.
      - choice: 6,6 cm
        mistake: |
          Tu as utilisé le cosinus, mais $[GI]$ est opposé à l'angle.
      - choice: 12,9 cm
        mistake: |
          Avec la tangente, tu as calculé $GH$.
    explanation: |
      On a $\sin 25° = \frac{6}{HI}$, donc $HI = \frac{6}{\sin(25°)} \approx 14,2$ cm.
    check:
      value: 6/\sin(25°)
      round: 1
  - id: angle-tangente
    section: angle
    prompt: |
      Le triangle $XYZ$ est rectangle en $X$, avec $XY = 10$ cm et $XZ = 7$ cm. Calcule $\widehat{XYZ}$, au dixième de degré près.
    right: $35,0°$
    wrong:
      - choice: $0,7°$
        mistake: |
          C'est la tangente de l'angle, pas sa mesure.
      - choice: $55,0°$
        mistake: |
          Tu as échangé l'opposé et l'adjacent : c'est l'angle en $Z$.
      - choice: $44,4°$
        mistake: |
          Tu as utilisé le sinus, mais $[XY]$ n'est pas l'hypoténuse.
    explanation: |
      On a $\tan \widehat{XYZ} = \frac{XZ}{XY} = 0,7$. La touche `arctan` donne environ $35,0°$.
    check:
      value: \arctan(7/10) \times 180/\pi
      round: 1
  - id: impossible
    section: formules
    prompt: |
      Sacha a calculé les sinus de quatre angles aigus. Quel résultat est forcément faux ?
    right: $\frac{9}{8}$
    wrong:
      - choice: $0,02$
        mistake: |
          Tu l'as trouvé trop petit, mais un sinus peut l'être, quand l'angle est très fermé.
      - choice: $\frac{8}{9}$
        mistake: |
          Tu as mal comparé cette fraction à 1 : comme $8 < 9$, elle est entre 0 et 1.
      - choice: $0,999$
        mistake: |
          Un sinus peut être très proche de 1, quand l'angle est presque droit.
    explanation: |
      Le côté opposé est plus court que l'hypoténuse, donc le sinus est inférieur à 1. Or $\frac{9}{8} > 1$.
    check:
      test: X > 1
  - id: plus-petit-angle
    section: enchainer
    prompt: |
      Les côtés d'un triangle mesurent 9 cm, 40 cm et 41 cm. Combien mesure son plus petit angle, au dixième de degré près ?
    right: $12,7°$
    wrong:
      - choice: $77,3°$
        mistake: |
          C'est l'autre angle aigu : le côté de 9 cm est opposé au plus petit angle.
      - choice: $0,2°$
        mistake: |
          Tu as donné le quotient au lieu de l'angle.
      - choice: $13,0°$
        mistake: |
          Tu as pris 40 cm pour hypoténuse dans le sinus.
    explanation: |
      Comme $9^2 + 40^2 = 41^2$, le triangle est rectangle. Le plus petit angle fait face au côté de 9 cm. Son sinus vaut $\frac{9}{41}$ : il mesure environ $12,7°$.
    check:
      value: \arcsin(9/41) \times 180/\pi
      round: 1
