calculator: false
questions:
  - id: rapport-photo
    section: agrandir-reduire
    prompt: |
      Une photo de 20 cm de large est réduite : sa largeur passe à 5 cm. Quel est le rapport de réduction ?
    right: $0,25$
    wrong:
      - choice: $4$
        mistake: |
          Tu as divisé dans le mauvais sens. Le rapport d'une réduction est inférieur à 1.
      - choice: $15$
        mistake: |
          Tu as soustrait les largeurs. Le rapport est un quotient.
      - choice: $0,75$
        mistake: |
          C'est la part de la largeur qui a disparu, et non celle qui reste.
    explanation: |
      On divise la nouvelle longueur par celle de départ : $5 \div 20 = 0,25$. Toutes les longueurs sont multipliées par 0,25.
    check: 5/20
  - id: angle-agrandi
    section: agrandir-reduire
    prompt: |
      Un triangle a un angle de $18°$. On agrandit ce triangle avec le rapport 3. Combien mesure alors cet angle ?
    right: $18°$
    wrong:
      - choice: $54°$
        mistake: |
          Tu as multiplié l'angle par 3, comme une longueur.
      - choice: $162°$
        mistake: |
          Tu as multiplié l'angle par 9, comme une aire.
      - choice: $6°$
        mistake: |
          Tu as divisé l'angle par 3, alors qu'il ne dépend pas de la taille du triangle.
    explanation: |
      Un agrandissement conserve la forme, donc les angles. Les côtés sont trois fois plus longs, mais l'angle mesure toujours $18°$.
    unchecked: a property to recall, with nothing to compute
  - id: quotient-egal
    section: theoreme
    prompt: |
      Sur la figure, les droites $(EF)$ et $(ST)$ sont parallèles. Quel quotient est égal à $\frac{EF}{ST}$ ?
    figure: q-quotient
    right: $\frac{RE}{RS}$
    wrong:
      - choice: $\frac{RE}{ES}$
        mistake: |
          Tu as pris $[ES]$, qui n'est qu'un morceau de côté. Il faut le côté entier $[RS]$.
      - choice: $\frac{RS}{RE}$
        mistake: |
          Tu as mis le grand triangle en haut, alors que $EF$ appartient au petit.
      - choice: $\frac{RE}{RT}$
        mistake: |
          Tu as associé deux côtés qui ne se correspondent pas : $E$ est sur $[RS]$, pas sur $[RT]$.
    explanation: |
      Le petit triangle $REF$ fournit les numérateurs, et le grand triangle $RST$ les dénominateurs. Le côté $[RE]$ correspond au côté $[RS]$.
    unchecked: read on the figure
  - id: condition-manquante
    section: calculer-longueur
    prompt: |
      Dans un triangle $KLM$, $U$ est sur $[KL]$ et $V$ sur $[KM]$. Quelle condition permet d'appliquer le théorème de Thalès ?
    right: $(UV)$ est parallèle à $(LM)$
    wrong:
      - choice: $KLM$ est rectangle en $K$
        mistake: |
          Tu as pris la condition du théorème de Pythagore.
      - choice: $[KU]$ et $[KV]$ ont la même longueur
        mistake: |
          Tu as choisi des longueurs égales. Le petit triangle serait isocèle, mais pas forcément de la même forme que le grand.
      - choice: $U$ est le milieu de $[KL]$
        mistake: |
          Tu as placé $U$ sans rien dire de $V$, qui pourrait être n'importe où sur $[KM]$.
    explanation: |
      Les points sont bien placés sur les côtés. Il manque le parallélisme : sans lui, les deux triangles n'ont pas leurs côtés proportionnels.
  - id: petit-cote
    section: calculer-longueur
    prompt: |
      Sur la figure, $(MN)$ est parallèle à $(BC)$. On a $AM = 4$ cm, $AB = 10$ cm et $BC = 15$ cm. Calcule $MN$.
    figure: q-petit-cote
    right: 6 cm
    wrong:
      - choice: 9 cm
        mistake: |
          Tu as retiré 6 cm, comme de 10 à 4, ou utilisé $MB$ à la place de $AM$. Il faut multiplier 15 par $\frac{4}{10}$.
      - choice: 37,5 cm
        mistake: |
          Tu as inversé un quotient. $[MN]$ doit être plus court que $[BC]$.
      - choice: 10 cm
        mistake: |
          Tu as utilisé le morceau $MB = 6$ cm à la place du côté entier $AB$.
    explanation: |
      D'après le théorème de Thalès, $\frac{4}{10} = \frac{MN}{15}$. On multiplie 4 par 15, puis on divise par 10. On trouve $MN = 6$ cm.
    check:
      solve: 4/10 = x/15
  - id: aire-logo
    section: aires-volumes
    prompt: |
      Un logo a une aire de 6 cm². On l'agrandit avec le rapport 5. Quelle est sa nouvelle aire ?
    right: 150 cm²
    wrong:
      - choice: 30 cm²
        mistake: |
          Tu as multiplié par 5. Ce sont les longueurs qui sont multipliées par 5, pas l'aire.
      - choice: 60 cm²
        mistake: |
          Tu as multiplié par 10, mais le carré de 5 est 25.
      - choice: 750 cm²
        mistake: |
          Tu as utilisé le cube du rapport, qui sert pour les volumes.
    explanation: |
      Les aires sont multipliées par le carré du rapport, ici 25. La nouvelle aire est $6 \times 25 = 150$ cm².
    check: 6 \times 5^2
  - id: grand-cote
    section: morceau-de-cote
    prompt: |
      Sur la figure, $(GH)$ est parallèle à $(EF)$. On a $DG = 2$ cm, $GE = 6$ cm et $GH = 3$ cm. Calcule $EF$.
    figure: q-grand-cote
    right: 12 cm
    wrong:
      - choice: 9 cm
        mistake: |
          Tu as pris 6 cm pour le côté du grand triangle, ou ajouté 6 cm à $GH$. Le rapport se calcule avec $DE = 8$ cm.
      - choice: 4 cm
        mistake: |
          C'est le rapport d'agrandissement. Il reste à multiplier $GH$ par ce nombre.
      - choice: 0,75 cm
        mistake: |
          Tu as réduit $[GH]$ au lieu de l'agrandir.
    explanation: |
      Dans le grand triangle, le côté $[DE]$ mesure $2 + 6 = 8$ cm, soit 4 fois $DG$. D'après le théorème de Thalès, la longueur $EF$ vaut $4 \times 3 = 12$ cm.
    check:
      solve: 2x = 3(2 + 6)
  - id: volume-bougie
    section: maquette
    prompt: |
      Une bougie a un volume de 240 cm³. On en fait une réduction de rapport $\frac{1}{2}$. Quel est le volume de la petite bougie ?
    right: 30 cm³
    wrong:
      - choice: 120 cm³
        mistake: |
          Tu as divisé une seule fois par 2, comme pour une longueur.
      - choice: 60 cm³
        mistake: |
          Tu as divisé par 4, comme pour une aire.
      - choice: 40 cm³
        mistake: |
          Tu as divisé par 6, mais le cube de 2 est 8.
    explanation: |
      Le volume est multiplié par le cube du rapport, c'est-à-dire par un huitième. On obtient $240 \div 8 = 30$ cm³.
    check: 240 \times (1/2)^3
  - id: placer-le-point
    section: reciproque
    prompt: |
      Sur ce schéma, $OI = 6$ cm, $OA = 8$ cm et $OB = 12$ cm. Quelle longueur $OJ$ rend $(IJ)$ parallèle à $(AB)$ ?
    figure: q-placer
    right: 9 cm
    wrong:
      - choice: 10 cm
        mistake: |
          Tu as retiré 2 cm sur chaque côté. Il faut des quotients égaux, pas des écarts égaux.
      - choice: 6 cm
        mistake: |
          Tu as pris $OJ = OI$. Cela ne conviendrait que si $OA$ et $OB$ étaient égales.
      - choice: 4 cm
        mistake: |
          Tu as multiplié 6 par 8 au lieu de 6 par 12 dans le produit en croix.
    explanation: |
      La longueur $OI$ vaut les trois quarts de $OA$. Si $OJ$ vaut les trois quarts de 12 cm, soit 9 cm, la réciproque du théorème de Thalès s'applique.
    check:
      solve: 6/8 = x/12
  - id: rapport-depuis-aires
    section: aires-volumes
    prompt: |
      On agrandit un dessin : son aire passe de 5 cm² à 80 cm². Par combien ses longueurs sont-elles multipliées ?
    right: Par 4
    wrong:
      - choice: Par 16
        mistake: |
          C'est l'aire qui est multipliée par 16. Ce nombre est le carré du rapport.
      - choice: Par 8
        mistake: |
          Tu as pris la moitié de 16 au lieu de sa racine carrée.
      - choice: Par 256
        mistake: |
          Tu as élevé 16 au carré, alors que 16 est déjà le carré du rapport.
    explanation: |
      L'aire est multipliée par $80 \div 5 = 16$. Le rapport est le nombre positif dont le carré vaut 16 : c'est 4.
    check: \sqrt{80/5}
