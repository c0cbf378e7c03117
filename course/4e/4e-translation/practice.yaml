calculator: false
questions:
  - id: reconnaitre
    section: conservation
    prompt: |
      Quel drapeau est l'image du drapeau orange par une translation ?
    figure: q-drapeaux
    right: Le drapeau 3
    wrong:
      - choice: Le drapeau 1
        mistake: |
          Il a la tête en bas : il a fait un demi-tour.
      - choice: Le drapeau 2
        mistake: |
          Il flotte de l'autre côté, comme dans un miroir : c'est une symétrie axiale.
      - choice: Le drapeau 4
        mistake: |
          Il est plus grand, alors qu'une translation conserve les longueurs.
    explanation: |
      Une translation fait glisser sans tourner ni déformer. Seul le drapeau 3 garde à la fois la taille et l'orientation du drapeau orange.
    unchecked: read on the figure
  - id: image-du-point
    section: quadrillage
    prompt: |
      Quelle est l'image du point $M$ par la translation qui transforme $A$ en $B$ ?
    figure: q-point
    right: Le point S
    wrong:
      - choice: Le point P
        mistake: |
          Tu as glissé dans le mauvais sens, de $B$ vers $A$.
      - choice: Le point R
        mistake: |
          Tu as fait monter le point au lieu de le faire descendre. Le déplacement vers la droite est juste.
      - choice: Le point T
        mistake: |
          Tu as échangé les deux nombres : c'est 3 carreaux vers la droite et 1 vers le bas.
    explanation: |
      De $A$ vers $B$, on avance de 3 carreaux vers la droite et on descend d'un carreau. Le même trajet mène de $M$ à $S$.
    check:
      claims:
        point S: 6 - 3 = 4 - 1 \land 2 - 3 = 5 - 6
        point P: 0 - 3 = 4 - 1 \land 4 - 3 = 5 - 6
        point R: 6 - 3 = 4 - 1 \land 4 - 3 = 5 - 6
        point T: 4 - 3 = 4 - 1 \land 0 - 3 = 5 - 6
  - id: perimetre-image
    section: utiliser-proprietes
    prompt: |
      Un rectangle de 5 cm sur 3 cm subit une translation de 2 cm. Quel est le périmètre de son image ?
    right: 16 cm
    wrong:
      - choice: 24 cm
        mistake: |
          Tu as allongé chaque côté de 2 cm. Le rectangle se déplace sans grandir.
      - choice: 32 cm
        mistake: |
          Tu as multiplié par 2. Ces 2 cm indiquent seulement de combien la figure glisse.
      - choice: 18 cm
        mistake: |
          Tu as ajouté la longueur du glissement au périmètre.
    explanation: |
      Une translation conserve les longueurs. L'image mesure aussi 5 cm sur 3 cm, donc son périmètre est de 16 cm.
    check: 2 \times (5 + 3)
  - id: nom-parallelogramme
    section: parallelogramme
    prompt: |
      $E$, $F$ et $G$ ne sont pas alignés. La translation qui transforme $E$ en $F$ transforme $G$ en $H$. Quel quadrilatère est un parallélogramme ?
    right: $EFHG$
    wrong:
      - choice: $EFGH$
        mistake: |
          Tu as suivi l'ordre alphabétique, mais ce quadrilatère est croisé. Fais un croquis.
      - choice: $EGFH$
        mistake: |
          Tu as pris les diagonales $[GF]$ et $[HE]$ pour des côtés.
      - choice: $EHFG$
        mistake: |
          Tu as écrit $H$ juste après $E$, alors que ces sommets sont opposés.
    explanation: |
      On fait le tour : de $E$ à $F$ par la première flèche, puis de $H$ à $G$ en remontant la seconde. On lit $EFHG$.
    unchecked: the choices are names of quadrilaterals
  - id: carrelage
    section: frises-pavages
    prompt: |
      Dans ce pavage, une translation transforme le motif 1 en motif 7. Quelle est l'image du motif 8 ?
    figure: pavage-numerote
    right: Le motif 14
    wrong:
      - choice: Le motif 2
        mistake: |
          Tu as fait le trajet à l'envers, du motif 7 vers le motif 1.
      - choice: Le motif 9
        mistake: |
          Tu as avancé d'une colonne, mais tu as oublié de descendre.
      - choice: Le motif 13
        mistake: |
          Tu as descendu une rangée sans avancer vers la droite.
    explanation: |
      Du motif 1 au motif 7, on avance d'une colonne et on descend d'une rangée. Depuis le motif 8, on arrive au motif 14.
    check: 8 + (7 - 1)
  - id: dans-un-repere
    section: quadrillage
    prompt: |
      Une translation déplace les points de 4 unités vers la gauche et de 3 vers le haut. Quelle est l'image du point $K(1 ; 2)$ ?
    right: $(-3 ; 5)$
    wrong:
      - choice: $(5 ; -1)$
        mistake: |
          Tu as fait le glissement contraire : vers la droite et vers le bas.
      - choice: $(5 ; 5)$
        mistake: |
          Tu as ajouté 4 à l'abscisse. Vers la gauche, elle diminue.
      - choice: $(4 ; -2)$
        mistake: |
          Tu as échangé les axes. Le déplacement horizontal modifie la première coordonnée.
    explanation: |
      Vers la gauche, l'abscisse diminue : $1 - 4 = -3$. Vers le haut, l'ordonnée augmente : $2 + 3 = 5$.
    check: (1 - 4 ; 2 + 3)
  - id: ne-suffit-pas
    section: trois-cas
    prompt: |
      Quelle information commune à deux triangles ne suffit pas pour affirmer qu'ils sont égaux ?
    right: Des angles de $50°$, $60°$ et $70°$
    wrong:
      - choice: Des côtés de 5 cm, 6 cm et 7 cm
        mistake: |
          Tu as cru qu'il fallait connaître un angle. Les trois côtés suffisent : c'est un cas d'égalité.
      - choice: Un angle de $50°$ entre des côtés de 6 cm et 7 cm
        mistake: |
          Tu as cru qu'il manquait le troisième côté. Un angle compris entre deux côtés connus suffit.
      - choice: Un côté de 5 cm entre des angles de $60°$ et $70°$
        mistake: |
          Tu as cru qu'une seule longueur était trop peu. Entre deux angles connus, elle suffit.
    explanation: |
      Les angles fixent la forme d'un triangle, mais pas sa taille. Chaque cas d'égalité demande au moins une longueur.
  - id: cinq-glissements
    section: frises-pavages
    prompt: |
      Dans une frise, chaque motif est l'image du précédent par une translation de 6 cm. Quelle longueur de glissement mène du deuxième motif au septième ?
    right: 30 cm
    wrong:
      - choice: 36 cm
        mistake: |
          Tu as compté les six motifs, mais il n'y a que cinq glissements entre eux.
      - choice: 42 cm
        mistake: |
          Tu as multiplié par 7, sans tenir compte du motif de départ.
      - choice: 24 cm
        mistake: |
          Tu n'as compté que les quatre motifs situés entre les deux.
    explanation: |
      Du deuxième motif au septième, on effectue $7 - 2 = 5$ glissements. Cela fait $5 \times 6 = 30$ cm.
    check: (7 - 2) \times 6
  - id: angle-homologue
    section: triangles-egaux
    prompt: |
      Ces deux triangles sont égaux. En utilisant les codages, trouve la mesure de l'angle $\widehat{RST}$.
    figure: q-homologue
    right: $55°$
    wrong:
      - choice: $85°$
        mistake: |
          Tu as pris l'angle en $A$, compris entre les côtés codés d'un trait et de deux traits : son homologue est en $T$.
      - choice: $40°$
        mistake: |
          Tu as associé $S$ à $B$ d'après l'ordre des lettres. Les codages associent $B$ à $R$.
      - choice: $125°$
        mistake: |
          Tu as additionné les deux angles connus sans retirer le résultat de $180°$.
    explanation: |
      L'angle en $S$ fait face au côté codé de deux traits, comme l'angle en $C$. Il mesure donc $180 - 85 - 40 = 55$ degrés.
    check: 180 - 85 - 40
  - id: egalite-manquante
    section: demontrer
    prompt: |
      On sait que $AB = DE$ et $BC = EF$. Quelle égalité permet de conclure que les triangles $ABC$ et $DEF$ sont égaux ?
    right: $\widehat{ABC} = \widehat{DEF}$
    wrong:
      - choice: $\widehat{BAC} = \widehat{EDF}$
        mistake: |
          Tu as pris deux angles qui ne sont pas compris entre les côtés connus.
      - choice: $\widehat{ABC} = \widehat{DFE}$
        mistake: |
          L'angle en $B$ est bien placé, mais celui en $F$ n'est pas entre $[DE]$ et $[EF]$.
      - choice: $AB = BC$
        mistake: |
          Tu as comparé deux côtés du même triangle. Les triangles seraient isocèles, mais leurs troisièmes côtés pourraient être différents.
    explanation: |
      Il faut l'angle compris entre les deux côtés connus. Ces côtés se rejoignent en $B$ dans un triangle, et en $E$ dans l'autre.
    unchecked: a case of congruence to recognise, with no values
