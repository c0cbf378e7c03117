calculator: false
questions:
  - id: plus-ouvert
    section: degre
    points: 1
    prompt: |
      Lequel de ces angles a la plus grande mesure ?
    figure: plus-ouvert
    right: L'angle 3
    wrong:
      - choice: L'angle 1
        mistake: |
          Tu as choisi les côtés les plus longs, mais cet angle est le moins ouvert.
      - choice: L'angle 2
        mistake: |
          Cet angle est droit. Un angle obtus est plus grand.
      - choice: L'angle 4
        mistake: |
          Son arc est dessiné plus grand, mais cet angle est aigu.
    explanation: |
      Seule l'ouverture compte. Les angles 1 et 4 sont aigus et l'angle 2 est droit. L'angle 3, obtus, est le plus grand.
  - id: paire-adjacente
    section: adjacents
    points: 1.5
    prompt: |
      Les droites $(AD)$ et $(BE)$ se coupent en $O$. Quels angles sont à la fois adjacents et supplémentaires ?
    figure: paire-adjacente
    right: $\widehat{AOC}$ et $\widehat{COD}$
    wrong:
      - choice: $\widehat{AOB}$ et $\widehat{DOE}$
        mistake: |
          Ces angles n'ont pas de côté commun : ils sont opposés par le sommet.
      - choice: $\widehat{AOB}$ et $\widehat{BOC}$
        mistake: |
          Ils sont adjacents, mais ne forment pas un angle plat.
      - choice: $\widehat{AOB}$ et $\widehat{AOC}$
        mistake: |
          Ils ont un côté commun, mais l'un est à l'intérieur de l'autre.
    explanation: |
      $\widehat{AOC}$ et $\widehat{COD}$ ont le même sommet et sont de part et d'autre de leur côté commun $[OC)$. Ensemble, ils forment l'angle plat $\widehat{AOD}$.
    unchecked: read on the figure
  - id: sans-zero
    section: mesurer
    points: 2
    prompt: |
      Aucun côté de l'angle $\widehat{MON}$ ne passe par un zéro du rapporteur. Quelle est sa mesure ?
    figure: sans-zero
    right: $80°$
    wrong:
      - choice: $70°$
        mistake: |
          Tu as lu le nombre sur $[ON)$ comme si l'autre côté passait par zéro.
      - choice: $40°$
        mistake: |
          Tu as calculé $70 - 30$ en mélangeant les deux graduations.
      - choice: $220°$
        mistake: |
          Tu as ajouté 70 et 150. On cherche l'écart entre ces deux nombres.
    explanation: |
      Sur la graduation extérieure, les côtés passent par 70 et par 150. L'angle mesure $150° - 70° = 80°$.
    check: 150° - 70°
  - id: mauvaise-graduation
    section: tracer
    points: 1.5
    prompt: |
      Robin veut tracer un angle de $73°$. Il place bien son rapporteur, mais fait son repère sur le 73 de la mauvaise graduation. Combien mesure l'angle qu'il trace ?
    right: $107°$
    wrong:
      - choice: $17°$
        mistake: |
          Tu as complété à $90°$. Les graduations vont jusqu'à 180.
      - choice: $117°$
        mistake: |
          Tu as oublié la retenue : $117 + 73 = 190$.
      - choice: $73°$
        mistake: |
          Tu as gardé le nombre lu par Robin. Le repère est à $73°$ de l'autre zéro, pas du côté déjà tracé.
    explanation: |
      Le repère est à $73°$ du zéro opposé au côté tracé. Robin obtient donc l'angle supplémentaire : $180° - 73° = 107°$.
    check: 180° - 73°
  - id: tarte
    section: natures
    points: 2
    prompt: |
      On découpe une tarte ronde à partir de son centre. On mange trois parts de $45°$ et une part en angle droit. Quel est l'angle du morceau restant ?
    right: $135°$
    wrong:
      - choice: $225°$
        mistake: |
          C'est l'angle de tout ce qui a été mangé.
      - choice: $45°$
        mistake: |
          Tu as calculé $225° - 180°$. La tarte entière est un angle plein : $360°$.
      - choice: $125°$
        mistake: |
          Tu as compté $100°$ pour l'angle droit au lieu de $90°$.
    explanation: |
      On a mangé $(3 \times 45°) + 90° = 225°$. La tarte entière forme un angle plein, donc il reste $360° - 225° = 135°$.
    check: 360° - 3 \times 45° - 90°
  - id: moitie-de-moitie
    section: utiliser-bissectrice
    points: 2
    prompt: |
      $[OC)$ est la bissectrice de $\widehat{AOB}$ et $[OD)$ est la bissectrice de $\widehat{COB}$. Sachant que $\widehat{AOB} = 128°$, calcule $\widehat{AOD}$.
    figure: moitie-de-moitie
    right: $96°$
    wrong:
      - choice: $32°$
        mistake: |
          C'est la mesure de $\widehat{COD}$. Il faut lui ajouter $\widehat{AOC}$.
      - choice: $64°$
        mistake: |
          C'est la mesure de $\widehat{AOC}$. Il manque $\widehat{COD}$.
      - choice: $160°$
        mistake: |
          Tu as ajouté $32°$ à l'angle entier au lieu de les enlever.
    explanation: |
      $\widehat{AOC}$ et $\widehat{COB}$ mesurent chacun $128° \div 2 = 64°$. Puis $\widehat{COD} = 64° \div 2 = 32°$.
      $$\widehat{AOD} = 64° + 32° = 96°$$
    check: 128°/2 + 128°/4
  - id: quel-alignement
    section: adjacents
    points: 2
    prompt: |
      Trois angles de même sommet sont placés côte à côte. Avec quelles mesures forment-ils un angle plat ?
    right: $47°$ ; $58°$ ; $75°$
    wrong:
      - choice: $24°$ ; $29°$ ; $37°$
        mistake: |
          Leur somme vaut $90°$ : ils forment un angle droit.
      - choice: $56°$ ; $68°$ ; $66°$
        mistake: |
          Leur somme vaut $190°$. Vérifie ta retenue.
      - choice: $95°$ ; $125°$ ; $140°$
        mistake: |
          Leur somme vaut $360°$ : ils forment un angle plein.
    explanation: |
      Un angle plat mesure $180°$, et $47° + 58° + 75° = 180°$.
    check:
      test: X_1 + X_2 + X_3 = 180°
  - id: miroir
    section: calculer
    points: 2.5
    prompt: |
      Un rayon de lumière rebondit en $I$ sur un miroir plat $[MN]$. Les deux angles codés ont la même mesure. Calcule $\widehat{MIS}$.
    figure: miroir
    right: $38°$
    wrong:
      - choice: $76°$
        mistake: |
          C'est la somme des deux angles codés. Il reste à la partager en deux.
      - choice: $52°$
        mistake: |
          Tu as pris la moitié de $104°$, au lieu de la moitié de ce qui reste.
      - choice: $128°$
        mistake: |
          Tu as utilisé $360°$. Le miroir forme un angle plat, de $180°$.
    explanation: |
      L'angle $\widehat{MIN}$ est plat. Pour les deux angles codés, il reste $180° - 104° = 76°$.
      Ils sont égaux, donc $\widehat{MIS} = 76° \div 2 = 38°$.
    check: (180° - 104°)/2
  - id: oppose-et-droit
    section: opposes
    points: 2.5
    prompt: |
      Les droites $(AB)$ et $(CD)$ se coupent en $O$, et l'angle $\widehat{BOE}$ est droit. Calcule $\widehat{DOE}$.
    figure: oppose-et-droit
    right: $124°$
    wrong:
      - choice: $56°$
        mistake: |
          Tu as enlevé $34°$ à l'angle droit : c'est la mesure de $\widehat{COE}$.
      - choice: $146°$
        mistake: |
          Tu as calculé $180° - 34°$ : c'est la mesure de $\widehat{AOD}$, pas celle de $\widehat{DOE}$.
      - choice: $34°$
        mistake: |
          C'est la mesure de $\widehat{DOB}$. Il reste à ajouter l'angle droit.
    explanation: |
      $\widehat{DOB}$ et $\widehat{AOC}$ sont opposés par le sommet, donc $\widehat{DOB} = 34°$.
      $\widehat{DOB}$ et $\widehat{BOE}$ sont adjacents, donc $\widehat{DOE} = 34° + 90° = 124°$.
    check: 180° - (90° - 34°)
  - id: allee
    section: utiliser-bissectrice
    points: 3
    prompt: |
      Dans un parc, deux allées droites $(PR)$ et $(ST)$ se croisent en $K$. Le sentier $[KV)$ est la bissectrice de $\widehat{SKR}$. Calcule $\widehat{VKT}$.
    figure: allee
    right: $114°$
    wrong:
      - choice: $66°$
        mistake: |
          C'est la mesure de $\widehat{VKR}$. Il faut encore ajouter $\widehat{RKT}$.
      - choice: $132°$
        mistake: |
          C'est la mesure de $\widehat{SKR}$, l'angle que la bissectrice partage.
      - choice: $72°$
        mistake: |
          Tu as ajouté à $48°$ sa propre moitié. La bissectrice partage $\widehat{SKR}$, pas $\widehat{PKS}$.
    explanation: |
      $\widehat{PKR}$ est plat, donc $\widehat{SKR} = 180° - 48° = 132°$. Sa moitié est $\widehat{VKR} = 66°$.
      $\widehat{RKT}$ est opposé par le sommet à $\widehat{PKS}$ : il mesure $48°$.
      $$\widehat{VKT} = 66° + 48° = 114°$$
    check: 180° - (180° - 48°)/2
