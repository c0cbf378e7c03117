calculator: false
questions:
  - id: toujours
    section: proprietes
    prompt: |
      Que peut-on affirmer sur les diagonales de n'importe quel parallélogramme ?
    right: Elles ont le même milieu
    wrong:
      - choice: Elles ont la même longueur
        mistake: |
          Ce n'est vrai que si le parallélogramme est un rectangle.
      - choice: Elles sont perpendiculaires
        mistake: |
          Ce n'est vrai que si le parallélogramme est un losange.
      - choice: Elles sont parallèles
        mistake: |
          Ce sont les côtés opposés qui sont parallèles. Les diagonales se coupent.
    explanation: |
      Les diagonales se coupent au centre de symétrie du parallélogramme, qui est le milieu de chacune.
  - id: perimetre
    section: proprietes
    prompt: |
      Deux côtés consécutifs d'un parallélogramme mesurent 8 cm et 3,5 cm. Quel est son périmètre ?
    right: 23 cm
    wrong:
      - choice: 11,5 cm
        mistake: |
          Tu n'as compté que deux côtés sur quatre.
      - choice: 28 cm
        mistake: |
          Tu as multiplié les longueurs au lieu de faire le tour.
      - choice: 32 cm
        mistake: |
          Tu as compté quatre côtés de 8 cm, comme pour un losange.
    explanation: |
      Les côtés opposés sont égaux : le périmètre vaut $2 \times (8 + 3,5) = 23$ cm.
    check:
      value: 2 \times (8 + 3,5)
  - id: demi-diagonale
    section: proprietes
    prompt: |
      $ABCD$ est un parallélogramme de centre $O$, avec $AC = 11$ cm et $BD = 7$ cm. Combien mesure $[OB]$ ?
    right: 3,5 cm
    wrong:
      - choice: 5,5 cm
        mistake: |
          C'est $OA$. Les deux diagonales n'ont pas la même longueur.
      - choice: 7 cm
        mistake: |
          C'est la diagonale entière.
      - choice: 14 cm
        mistake: |
          Tu as doublé la diagonale au lieu d'en prendre la moitié.
    explanation: |
      $O$ est le milieu de la diagonale $[BD]$, donc $OB = 7 \div 2 = 3,5$ cm.
    check:
      value: 7 \div 2
  - id: famille
    section: particuliers
    prompt: |
      Quelle phrase est vraie ?
    right: Tout carré est un rectangle
    wrong:
      - choice: Tout rectangle est un carré
        mistake: |
          Tu as retourné la propriété. Un rectangle de 5 cm sur 2 cm n'est pas un carré.
      - choice: Aucun carré n'est un losange
        mistake: |
          Tu as cru qu'une figure n'avait qu'un nom. Un carré a quatre côtés égaux : c'est aussi un losange.
      - choice: Tout losange est un rectangle
        mistake: |
          Tu as pensé au carré, qui est un cas particulier. Un losange n'a pas forcément d'angle droit.
    explanation: |
      Un rectangle est un quadrilatère à quatre angles droits. C'est le cas de tous les carrés.
  - id: angle-voisin
    section: proprietes
    prompt: |
      $EFGH$ est un parallélogramme. Combien mesure $\widehat{EFG}$ ?
    figure: angle-voisin
    right: $116°$
    wrong:
      - choice: $64°$
        mistake: |
          C'est l'angle opposé, en $G$, qui mesure $64°$.
      - choice: $26°$
        mistake: |
          Tu as retiré l'angle donné de $90°$. Deux angles consécutifs font $180°$ ensemble.
      - choice: $296°$
        mistake: |
          Tu as complété à $360°$ au lieu de $180°$.
    explanation: |
      Deux angles consécutifs d'un parallélogramme sont supplémentaires : $180° - 64° = 116°$.
    check:
      value: 180 - 64
  - id: aire-lue
    section: aire
    prompt: |
      Quelle est l'aire de ce parallélogramme ?
    figure: aire-lue
    right: 54 cm²
    wrong:
      - choice: 63 cm²
        mistake: |
          Tu as multiplié les deux côtés. Il faut la hauteur.
      - choice: 27 cm²
        mistake: |
          Tu as divisé par 2, comme pour un triangle. Ici, la base fois la hauteur suffit.
      - choice: 32 cm²
        mistake: |
          Tu as calculé le périmètre.
    explanation: |
      La base mesure 9 cm et la hauteur associée 6 cm. L'aire est $9 \times 6 = 54$ cm².
    check:
      value: 9 \times 6
  - id: convertir
    section: conversions
    prompt: |
      Combien y a-t-il de centimètres carrés dans 3,2 m² ?
    right: 32 000 cm²
    wrong:
      - choice: 320 cm²
        mistake: |
          Tu as converti comme des longueurs.
      - choice: 3200 cm²
        mistake: |
          Tu as multiplié par 1000. Il faut multiplier deux fois par 100, donc par 10 000.
      - choice: 0,00032 cm²
        mistake: |
          Tu as divisé. Avec une unité plus petite, le nombre grandit.
    explanation: |
      Un mètre carré contient 10 000 cm², et $3,2 \times 10000 = 32000$.
    check:
      value: 3,2 \times 100 \times 100
  - id: codage
    section: nature
    prompt: |
      D'après le codage, quelle est la nature la plus précise de $RSTU$ ?
    figure: codage
    right: Un rectangle
    wrong:
      - choice: Un losange
        mistake: |
          Tu as vu quatre longueurs égales, mais ce sont des demi-diagonales, pas des côtés.
      - choice: Un carré
        mistake: |
          Tu as supposé les diagonales perpendiculaires, mais aucun angle droit n'est codé.
      - choice: Un parallélogramme quelconque
        mistake: |
          On sait davantage : les quatre demi-diagonales sont égales.
    explanation: |
      Les diagonales ont le même milieu : c'est un parallélogramme. Elles ont aussi la même longueur : c'est un rectangle.
  - id: sommet-repere
    section: construire
    prompt: |
      $ABCD$ doit être un parallélogramme. Quelles sont les coordonnées de $D$ ?
    figure: repere
    right: $(2 ; 4)$
    wrong:
      - choice: $(10 ; 4)$
        mistake: |
          Tu as construit $ABDC$ : l'ordre des sommets n'est pas respecté.
      - choice: $(4 ; 2)$
        mistake: |
          Tu as échangé l'abscisse et l'ordonnée.
      - choice: $(1 ; 4)$
        mistake: |
          Tu as placé $D$ à la verticale de $A$, alors que $[BC]$ est penché.
    explanation: |
      De $B$ à $C$, on va de 1 vers la droite et de 3 vers le haut. Depuis $A(1 ; 1)$, ce trajet mène à $D(2 ; 4)$.
    check:
      value: (1 + 6 - 5 ; 1 + 4 - 1)
  - id: base-inconnue
    section: aire
    prompt: |
      Un parallélogramme a une aire de 42 cm² et une hauteur de 6 cm. Combien mesure la base associée ?
    right: 7 cm
    wrong:
      - choice: 14 cm
        mistake: |
          Tu as doublé l'aire, comme pour un triangle.
      - choice: 36 cm
        mistake: |
          Tu as soustrait la hauteur au lieu de diviser.
      - choice: 252 cm
        mistake: |
          Tu as multiplié l'aire par la hauteur.
    explanation: |
      La base multipliée par 6 donne 42. Elle mesure $42 \div 6 = 7$ cm.
    check:
      solve: 6x = 42
