calculator: false
questions:
  - id: priorite
    section: calcul
    prompt: |
      Calcule $7 - 2 \times 6$.
    right: $-5$
    wrong:
      - choice: $30$
        mistake: |
          Tu as calculé de gauche à droite, mais la multiplication est prioritaire.
      - choice: $5$
        mistake: |
          Tu as calculé $12 - 7$ au lieu de $7 - 12$.
      - choice: $-19$
        mistake: |
          Tu as ajouté 7 et 12, alors qu'ils sont de signes contraires dans la somme.
    explanation: |
      On commence par le produit : $7 - 12 = -5$.
    check: 7 - 2 \times 6
  - id: point
    section: geometrie
    prompt: |
      Quelles sont les coordonnées du point $K$ ?
    figure: q-repere
    right: $(-2 ; 3)$
    wrong:
      - choice: $(3 ; -2)$
        mistake: |
          Tu as commencé par l'ordonnée.
      - choice: $(2 ; 3)$
        mistake: |
          Tu as oublié le signe de l'abscisse : à gauche de l'origine, elle est négative.
      - choice: $(-2 ; -3)$
        mistake: |
          Tu as mis un signe moins à l'ordonnée : au-dessus de l'origine, elle est positive.
    explanation: |
      On lit $-2$ sur l'axe horizontal, puis 3 sur l'axe vertical.
    unchecked: read on the figure
  - id: tour-rectangle
    section: mesures
    prompt: |
      Quel est le périmètre d'un rectangle de 7 cm sur 4 cm ?
    right: 22 cm
    wrong:
      - choice: 22 cm²
        mistake: |
          Le nombre est bon, mais un périmètre est une longueur : il s'exprime en cm.
      - choice: 28 cm²
        mistake: |
          Tu as calculé l'aire.
      - choice: 11 cm
        mistake: |
          Tu n'as compté que deux côtés sur quatre.
    explanation: |
      On fait le tour : $2 \times (7 + 4) = 22$ cm.
    check:
      value: 2(7+4)
      unit: cm
  - id: solde
    section: pourcentages
    prompt: |
      Un jeu coûte 80 €. Son prix baisse de 25 %. Quel est son nouveau prix ?
    right: 60 €
    wrong:
      - choice: 20 €
        mistake: |
          C'est la remise : il reste à la soustraire.
      - choice: 55 €
        mistake: |
          Tu as retiré 25 € au lieu de 25 %.
      - choice: 100 €
        mistake: |
          Tu as ajouté la remise.
    explanation: |
      Le quart de 80 € est 20 €. Le jeu coûte maintenant $80 - 20 = 60$ €.
    check: 80 \times (1 - 25/100)
  - id: minutes
    section: conversions
    prompt: |
      Combien de minutes y a-t-il dans 1,4 h ?
    right: 84 min
    wrong:
      - choice: 140 min
        mistake: |
          Tu as compté 100 minutes dans une heure.
      - choice: 100 min
        mistake: |
          Tu as lu 1 h 40 min, mais 0,4 h ne fait pas 40 min.
      - choice: 64 min
        mistake: |
          Tu as lu 1,4 h comme 1 h 4 min. Le chiffre 4 désigne des dixièmes d'heure.
    explanation: |
      Un dixième d'heure vaut 6 min. Donc $1,4 \times 60 = 84$ min.
    check: 1,4 \times 60
  - id: somme-fractions
    section: fractions
    prompt: |
      Calcule $\frac{2}{3} + \frac{1}{4}$.
    right: $\frac{11}{12}$
    wrong:
      - choice: $\frac{3}{7}$
        mistake: |
          Tu as additionné les dénominateurs.
      - choice: $\frac{3}{12}$
        mistake: |
          Tu as changé les dénominateurs sans changer les numérateurs.
      - choice: $\frac{2}{12}$
        mistake: |
          Tu as multiplié les deux fractions.
    explanation: |
      On prend 12 pour dénominateur commun : $\frac{8}{12} + \frac{3}{12} = \frac{11}{12}$.
    check: '\frac{2}{3} + \frac{1}{4}'
  - id: mediane
    section: donnees
    prompt: |
      Quelle est la médiane de la série 12 ; 3 ; 20 ; 8 ; 7 ?
    right: $8$
    wrong:
      - choice: $20$
        mistake: |
          Tu as pris la valeur du milieu sans ranger la série.
      - choice: $10$
        mistake: |
          C'est la moyenne.
      - choice: $17$
        mistake: |
          C'est l'étendue.
    explanation: |
      La série rangée est 3 ; 7 ; 8 ; 12 ; 20. La troisième valeur est 8.
    check: '\median(12 ; 3 ; 20 ; 8 ; 7)'
  - id: equation
    section: litteral
    prompt: |
      Quelle est la solution de l'équation $4x - 6 = 14$ ?
    right: $5$
    wrong:
      - choice: $2$
        mistake: |
          Tu as soustrait 6 à 14 au lieu de l'ajouter.
      - choice: $16$
        mistake: |
          Depuis $4x = 20$, tu as soustrait 4 au lieu de diviser.
      - choice: $80$
        mistake: |
          Depuis $4x = 20$, tu as multiplié par 4 au lieu de diviser.
    explanation: |
      On ajoute 6 aux deux membres : $4x = 20$. On divise par 4 : $x = 5$.
    check:
      solve: 4x - 6 = 14
  - id: image
    section: graphique
    prompt: |
      Cette droite représente une fonction $g$. Quelle est l'image de 1 par $g$ ?
    figure: q-droite
    right: $3$
    wrong:
      - choice: $2$
        mistake: |
          Tu as lu l'antécédent de 1, en partant de l'axe vertical.
      - choice: $5$
        mistake: |
          C'est l'image de 0.
      - choice: $2,5$
        mistake: |
          C'est l'abscisse du point où la droite coupe l'axe horizontal.
    explanation: |
      On part de 1 sur l'axe horizontal et on monte jusqu'à la droite. On lit l'ordonnée 3.
    unchecked: read on the figure
  - id: theoreme
    section: geometrie
    prompt: |
      On connaît les trois longueurs d'un triangle et on veut prouver qu'il est rectangle. Qu'utilise-t-on ?
    right: La réciproque de Pythagore
    wrong:
      - choice: Le théorème de Pythagore
        mistake: |
          Il suppose que l'on sait déjà que le triangle est rectangle.
      - choice: La réciproque de Thalès
        mistake: |
          Elle sert à prouver que deux droites sont parallèles.
      - choice: Le cosinus d'un de ses angles
        mistake: |
          La formule du cosinus demande un triangle que l'on sait déjà rectangle.
    explanation: |
      On compare le carré du plus grand côté à la somme des deux autres carrés. S'ils sont égaux, la réciproque du théorème de Pythagore permet de conclure.
