calculator: true
questions:
  - id: nommer-adjacent
    section: cote-adjacent
    prompt: |
      Dans le triangle $GHK$, rectangle en $K$, quel est le côté adjacent à l'angle $\widehat{KGH}$ ?
    figure: q-adjacent
    right: $[GK]$
    wrong:
      - choice: $[GH]$
        mistake: |
          Ce côté touche bien l'angle, mais c'est l'hypoténuse du triangle $GHK$.
      - choice: $[HK]$
        mistake: |
          Ce côté ne touche pas $G$ : c'est le côté opposé à l'angle.
      - choice: $[GP]$
        mistake: |
          Tu as prolongé jusqu'à $P$, qui n'est pas un sommet du triangle $GHK$.
    explanation: |
      Le côté adjacent relie le sommet de l'angle, $G$, au sommet de l'angle droit, $K$. C'est donc $[GK]$.
    unchecked: read on the figure
  - id: lire-cosinus
    section: cosinus
    prompt: |
      Le triangle $UVW$ est rectangle en $V$. D'après la figure, combien vaut le cosinus de l'angle $\widehat{VUW}$ ?
    figure: q-lire
    right: $\frac{12}{13}$
    wrong:
      - choice: $\frac{13}{12}$
        mistake: |
          Ta fraction est renversée : l'hypoténuse va au dénominateur.
      - choice: $\frac{5}{13}$
        mistake: |
          Tu as pris le côté opposé. Ce quotient est le cosinus de l'autre angle aigu.
      - choice: $\frac{5}{12}$
        mistake: |
          Tu as utilisé les deux côtés de l'angle droit, sans l'hypoténuse.
    explanation: |
      Le côté adjacent $[UV]$ mesure 12 cm et l'hypoténuse $[UW]$ mesure 13 cm. On divise 12 par 13.
    check: 12 / \sqrt{12^2 + 5^2}
  - id: valeur-impossible
    section: cosinus
    prompt: |
      Lequel de ces nombres ne peut pas être le cosinus d'un angle aigu ?
    right: $\frac{9}{7}$
    wrong:
      - choice: $\frac{7}{9}$
        mistake: |
          Tu as écarté une fraction, mais celle-ci est comprise entre 0 et 1.
      - choice: $0,02$
        mistake: |
          Tu as écarté ce nombre très petit. C'est le cosinus d'un angle proche de $90°$.
      - choice: $0,999$
        mistake: |
          Tu as pris ce nombre pour 1, mais il lui reste inférieur. C'est le cosinus d'un angle très fermé.
    explanation: |
      Le côté adjacent est plus court que l'hypoténuse, donc le cosinus est inférieur à 1. Or $\frac{9}{7}$ dépasse 1.
    check:
      test: X > 1
  - id: touche-arccos
    section: calculatrice
    prompt: |
      Le cosinus d'un angle aigu vaut 0,4. Quelle est la mesure de cet angle, arrondie au degré ?
    right: $66°$
    wrong:
      - choice: $1°$
        mistake: |
          Tu as appuyé sur `cos` au lieu de `arccos`, ou ta calculatrice n'est pas en degrés.
      - choice: $36°$
        mistake: |
          Tu as multiplié $90°$ par 0,4. L'angle et son cosinus ne sont pas proportionnels.
      - choice: $40°$
        mistake: |
          Tu as lu l'angle dans les chiffres du cosinus : il faut la touche `arccos`.
    explanation: |
      On connaît le cosinus et on cherche l'angle : on utilise la touche arc cosinus, en mode degrés. On obtient environ $66°$.
    check:
      value: \arccos(0,4) \times 180 / \pi
      round: 0
  - id: sans-angle-droit
    section: toit
    prompt: |
      Dans un triangle $ABC$, Hugo écrit $\cos \widehat{BAC} = \frac{AB}{AC}$. Quelle information lui en donne le droit ?
    right: $ABC$ est rectangle en $B$
    wrong:
      - choice: $ABC$ est rectangle en $C$
        mistake: |
          Tu as pris $[AB]$ pour l'hypoténuse, alors qu'elle est au dénominateur.
      - choice: $ABC$ est isocèle en $A$
        mistake: |
          Tu as choisi deux côtés égaux, mais ils ne remplacent pas un angle droit. Le quotient vaudrait d'ailleurs 1.
      - choice: $[AC]$ est le plus grand côté
        mistake: |
          Tu as pris le plus grand côté pour une hypoténuse. Ce n'est vrai que si le triangle est rectangle.
    explanation: |
      La formule demande un triangle rectangle dont l'hypoténuse, au dénominateur, est $[AC]$. L'angle droit doit donc être en $B$.
  - id: adjacent-dix
    section: calculer-adjacent
    prompt: |
      Le triangle $PIN$ est rectangle en $I$, avec $PN = 10$ cm et $\widehat{IPN} = 32°$. Calcule $PI$, arrondie au millimètre.
    figure: q-dix
    right: 8,5 cm
    wrong:
      - choice: 11,8 cm
        mistake: |
          Tu as divisé par le cosinus. Ton résultat dépasse l'hypoténuse, ce qui est impossible.
      - choice: 5,3 cm
        mistake: |
          C'est la longueur $IN$, celle du côté opposé à l'angle de $32°$.
      - choice: 0,8 cm
        mistake: |
          Tu as donné le cosinus seul, sans le multiplier par l'hypoténuse.
    explanation: |
      $[PI]$ est le côté adjacent. On multiplie l'hypoténuse par le cosinus : $10 \times \cos(32°) \approx 8,5$ cm.
    check:
      value: 10 \times \cos(32°)
      round: 1
  - id: hypotenuse-cinq
    section: calculer-hypotenuse
    prompt: |
      Le triangle $BEC$ est rectangle en $E$, avec $BE = 5$ cm et $\widehat{EBC} = 63°$. Calcule $BC$, arrondie au millimètre.
    figure: q-cinq
    right: 11,0 cm
    wrong:
      - choice: 2,3 cm
        mistake: |
          Tu as multiplié par le cosinus. L'hypoténuse doit pourtant dépasser 5 cm.
      - choice: 5,6 cm
        mistake: |
          Tu as utilisé l'angle de $27°$, auquel $[BE]$ n'est pas adjacent.
      - choice: 0,1 cm
        mistake: |
          Tu as divisé le cosinus par 5, au lieu de diviser 5 par le cosinus.
    explanation: |
      On cherche l'hypoténuse. On divise donc le côté adjacent par le cosinus : $5 \div \cos(63°) \approx 11,0$ cm.
    check:
      value: 5 / \cos(63°)
      round: 1
  - id: angle-deux-longueurs
    section: calculer-angle
    prompt: |
      Le triangle $JAZ$ est rectangle en $A$, avec $JA = 9$ cm et $JZ = 11$ cm. Combien mesure $\widehat{AJZ}$, au degré près ?
    right: $35°$
    wrong:
      - choice: $55°$
        mistake: |
          C'est l'autre angle aigu. Le côté $[JA]$ est adjacent à l'angle de sommet $J$.
      - choice: $0,82°$
        mistake: |
          Tu n'as calculé que le cosinus. Il reste à retrouver l'angle avec `arccos`.
      - choice: $74°$
        mistake: |
          Tu as multiplié le cosinus par $90°$, comme s'il y avait proportionnalité.
    explanation: |
      Le cosinus de l'angle vaut $\frac{JA}{JZ}$, soit $\frac{9}{11}$. La touche arc cosinus donne environ $35°$.
    check:
      value: \arccos(9/11) \times 180 / \pi
      round: 0
  - id: planche
    section: calculer-angle
    prompt: |
      Une planche de 2 m est appuyée contre un mur, son pied à 50 cm du mur. Quel angle fait-elle avec le sol, au degré près ?
    figure: q-planche
    right: $76°$
    wrong:
      - choice: $88°$
        mistake: |
          Tu as divisé 2 par 50, sans convertir et dans le mauvais sens.
      - choice: $14°$
        mistake: |
          C'est l'angle entre la planche et le mur.
      - choice: $60°$
        mistake: |
          Tu as pris 0,5 pour le cosinus, sans diviser par la longueur de la planche.
    explanation: |
      Le côté adjacent mesure 0,5 m et l'hypoténuse 2 m. Le cosinus vaut 0,25, donc l'angle mesure environ $76°$.
    check:
      value: \arccos(50/200) \times 180 / \pi
      round: 0
  - id: escalator
    section: tyrolienne
    prompt: |
      Un escalator de 14 m fait un angle de $30°$ avec l'horizontale. De quelle hauteur fait-il monter ?
    figure: q-escalator
    right: 7 m
    wrong:
      - choice: Environ 12,1 m
        mistake: |
          Tu as calculé le côté horizontal. La hauteur n'est pas adjacente à l'angle de $30°$.
      - choice: 28 m
        mistake: |
          L'angle de $60°$ est le bon, mais tu as divisé par son cosinus au lieu de multiplier.
      - choice: Environ 16,2 m
        mistake: |
          Tu as traité l'escalator comme le côté adjacent, alors que c'est l'hypoténuse.
    explanation: |
      L'autre angle aigu mesure $60°$, et le côté vertical lui est adjacent. La hauteur vaut $14 \times \cos(60°) = 7$ m.
    check: 14 \times \cos(60°)
