colis:
  - draw: { a: 120..400 by 20, b: 150..650 by 50 }
    where: a != b
    prompt: |
      Un carton vide pèse <<a>> g. On y range $n$ livres de <<b>> g. Quelle formule donne la masse $m$ du colis, en grammes ?
    right: $m = <<a>> + <<b>>n$
    wrong:
      - choice: $m = <<b>> + <<a>>n$
        mistake: |
          Tu as répété la masse du carton, au lieu de celle d'un livre.
      - choice: $m = <<a + b>>n$
        mistake: |
          Tu as compté un carton pour chaque livre.
      - choice: $m = <<a>> + <<b>> + n$
        mistake: |
          Tu as ajouté le nombre de livres, au lieu de multiplier <<b>> par $n$.
      - choice: $m = <<b>>n$
        mistake: |
          Tu as oublié la masse du carton.
    explanation: |
      Le carton compte une fois, et les livres pèsent $<<b>> \times n$ grammes.
    check: n \times <<b>> + <<a>>
  - draw: { a: 3000..6000 by 500, b: 150..450 by 50 }
    prompt: |
      Un colis plein de livres pèse <<a>> g. On en retire $n$ livres de <<b>> g. Quelle formule donne sa nouvelle masse $m$, en grammes ?
    right: $m = <<a>> - <<b>>n$
    wrong:
      - choice: $m = <<a - b>>n$
        mistake: |
          Tu as retiré un seul livre, puis tout multiplié par $n$.
      - choice: $m = <<a>> + <<b>>n$
        mistake: |
          Tu as ajouté les livres, alors qu'on les retire.
      - choice: $m = <<b>>n - <<a>>$
        mistake: |
          Tu as soustrait dans le mauvais sens : on part de la masse du colis plein.
      - choice: $m = <<b>>n$
        mistake: |
          C'est la masse des livres retirés, pas celle qui reste.
    explanation: |
      Les livres retirés pèsent $<<b>> \times n$ grammes. On les enlève des <<a>> g du départ.
    check: <<a>> - n \times <<b>>
case-vide:
  draw: { a: 2..7, b: 1..9, t: 3..6 }
  prompt: |
    Ce tableau suit la formule $y = <<a>>x + <<b>>$. Quel nombre manque ?
    | $x$ | 1 | <<t>> | <<2 * t>> |
    | $y$ | <<a + b>> | <<a * t + b>> | ? |
  right: $<<2 * a * t + b>>$
  wrong:
    - choice: $<<2 * (a * t + b)>>$
      mistake: |
        Tu as doublé <<a * t + b>>, mais ce n'est pas un tableau de proportionnalité.
    - choice: $<<2 * a * t + b - a>>$
      mistake: |
        Tu as encore ajouté <<a * t - a>>, alors que $x$ n'avance pas régulièrement.
    - choice: $<<a * (2 * t + b)>>$
      mistake: |
        Tu as ajouté <<b>> avant de multiplier.
    - choice: $<<a + 2 * t + b>>$
      mistake: |
        Tu as lu $<<a>>x$ comme $<<a>> + x$. C'est un produit.
    - choice: $<<10 * a + 2 * t + b>>$
      when: t < 5
      mistake: |
        Tu as collé les chiffres <<a>> et <<2 * t>>, au lieu de les multiplier.
  explanation: |
    On remplace $x$ par <<2 * t>> : $<<a>> \times <<2 * t>> + <<b>> = <<2 * a * t + b>>$.
  check: <<a>> \times <<2 * t>> + <<b>>
quel-point:
  cases:
    - x: 4
      y: 9
      fact: Un plant de haricot mesure 9 cm au bout de 4 jours. On représente sa hauteur en fonction du temps
      across: le temps
      up: la hauteur
    - x: 5
      y: 12
      fact: Un sac de 5 kg de pommes coûte 12 €. On représente le prix en fonction de la masse
      across: la masse
      up: le prix
    - x: 8
      y: 6
      fact: Il fait 6 °C à 8 h. On représente la température en fonction de l'heure
      across: l'heure
      up: la température
    - x: 2
      y: 7
      fact: Une marcheuse a parcouru 7 km en 2 h. On représente la distance en fonction de la durée
      across: la durée
      up: la distance
  prompt: |
    <<fact>>. Quel point place-t-on ?
  right: $(<<x>> ; <<y>>)$
  wrong:
    - choice: $(<<y>> ; <<x>>)$
      mistake: |
        Tu as échangé les coordonnées. Ce qui suit « en fonction de » va en abscisse.
    - choice: $(<<x>> ; 0)$
      mistake: |
        Tu as repéré <<across>>, mais il faut ensuite monter pour placer <<up>>.
    - choice: $(<<y>> ; 0)$
      mistake: |
        Tu as placé <<up>> sur l'axe horizontal, et oublié <<across>>.
    - choice: $(0 ; <<y>>)$
      mistake: |
        Tu as repéré <<up>>, mais oublié <<across>>.
  explanation: |
    On met <<across>> en abscisse : <<x>>. Puis on met <<up>> en ordonnée : <<y>>.
lire-hauteur:
  cases:
    - { up: 3, high: 6, flat: 2, t: 30, rows: 6 }
    - { up: 2, high: 3, flat: 4, t: 50, rows: 3 }
  prompt: |
    À quelle hauteur le drone se trouve-t-il au bout de <<t>> s ?
  drawing: vols
  right: <<10 * rows>> m
  wrong:
    - choice: <<t>> m
      mistake: |
        Tu as recopié le temps. Il faut monter jusqu'à la courbe.
    - choice: <<rows>> m
      mistake: |
        Tu as compté les carreaux. Chacun vaut 10 m.
    - choice: <<t * up / high>> m
      when: t < 10 * high
      mistake: |
        Tu as cherché <<t>> sur l'axe vertical, et tu as lu un temps.
    - choice: <<t * high / up>> m
      when: t > 10 * up
      mistake: |
        Tu as fait comme si le drone montait sans s'arrêter.
  explanation: |
    On part de <<t>> sur l'axe du temps, on monte jusqu'à la courbe, et on lit <<10 * rows>> m à gauche.
  check: <<high>> \times 10 \times \min(1 ; \frac{<<t>>}{10 \times <<up>>})
duree-palier:
  cases:
    - { up: 4, high: 5, flat: 2 }
    - { up: 1, high: 3, flat: 4 }
  drawing: vols
  right: <<10 * flat>> s
  wrong:
    - choice: <<10 * (up + flat)>> s
      mistake: |
        C'est l'instant où il commence à descendre, pas la durée.
    - choice: <<10 * high>> s
      mistake: |
        Tu as lu sa hauteur, sur l'axe vertical.
    - choice: <<10 * up>> s
      mistake: |
        C'est la durée de la montée.
  explanation: |
    La courbe est horizontale de <<10 * up>> s à <<10 * (up + flat)>> s : cela dure $<<10 * (up + flat)>> - <<10 * up>> = <<10 * flat>>$ s.
  check: <<10 * (up + flat)>> - <<10 * up>>
courbe-descend:
  - prompt: |
      Un graphique donne la vitesse d'un vélo en fonction du temps. Que signifie une partie horizontale de la courbe, au-dessus de l'axe du temps ?
    right: Le vélo garde la même allure.
    wrong:
      - choice: Le vélo reste au même endroit.
        mistake: |
          Tu as lu la courbe comme une distance. Ici, c'est la vitesse qui ne change pas, et elle n'est pas nulle.
      - choice: La route est parfaitement plate.
        mistake: |
          Tu as lu la courbe comme un dessin de la route.
      - choice: Le vélo va de plus en plus vite.
        mistake: |
          Tu as suivi la courbe vers la droite : c'est le temps qui augmente, pas la vitesse.
    explanation: |
      Quand la courbe est horizontale, la grandeur en ordonnée ne change pas. Ici, c'est la vitesse.
  - prompt: |
      Un graphique donne la distance entre une cycliste et sa maison, en fonction du temps. Que signifie une partie de la courbe qui descend ?
    right: Elle se rapproche de chez elle.
    wrong:
      - choice: Elle ralentit peu à peu.
        mistake: |
          Tu as lu la courbe comme une vitesse. Ici, c'est une distance qui diminue.
      - choice: Elle descend une côte.
        mistake: |
          Tu as lu la courbe comme un dessin de la route.
      - choice: Elle s'éloigne de chez elle.
        mistake: |
          Tu as suivi la courbe vers la droite : c'est le temps qui augmente, pas la distance.
    explanation: |
      La grandeur en ordonnée est la distance à la maison. Si la courbe descend, cette distance diminue.
  - prompt: |
      Un graphique donne le volume d'eau d'une citerne en fonction du temps. Que signifie une partie de la courbe qui monte, mais de moins en moins vite ?
    right: La citerne se remplit plus lentement.
    wrong:
      - choice: La citerne se vide plus lentement.
        mistake: |
          Tu as compris que le volume baissait. Tant que la courbe monte, il augmente.
      - choice: La citerne se remplit plus rapidement.
        mistake: |
          Tu as regardé la hauteur de la courbe. La rapidité se lit sur sa pente.
      - choice: La citerne se vide plus rapidement.
        mistake: |
          Tu as pris une montée qui faiblit pour une descente.
    explanation: |
      La courbe monte, donc le volume augmente. Elle est de moins en moins raide, donc le remplissage ralentit.
que-dit-il:
  cases:
    - { a: 6, k: 4, t: 3 }
    - { a: 2, k: 5, t: 7 }
  prompt: |
    Que dit ce programme quand on tape <<t>> ?
  drawing: codes-somme-produit
  right: $<<(t + a) * k>>$
  wrong:
    - choice: $<<t + a * k>>$
      mistake: |
        Tu as multiplié d'abord. Mais l'addition est dans le bloc intérieur : elle passe avant.
    - choice: $<<t + a>>$
      mistake: |
        Tu n'as fait que l'addition. Il reste à multiplier par <<k>>.
    - choice: $<<t + a + k>>$
      mistake: |
        Tu as tout additionné. L'étoile est une multiplication.
  explanation: |
    On commence par le bloc intérieur : $(<<t>> + <<a>>) \times <<k>> = <<(t + a) * k>>$.
  check: (<<t>> + <<a>>) \times <<k>>
quelle-formule:
  - cases:
      - { says: 'le bloc « réponse moins 4 », fois 3', block: (((réponse) - (4)) * (3)) }
    drawing: codes
    right: $3(x - 4)$
    wrong:
      - choice: $3x - 4$
        mistake: |
          Tu as oublié les parenthèses : tout le bloc intérieur est multiplié par 3.
      - choice: $3(4 - x)$
        mistake: |
          Tu as soustrait dans le mauvais sens : on retire 4 de la réponse.
      - choice: $x - 12$
        mistake: |
          Tu as commencé par $4 \times 3$, alors que le bloc intérieur est la soustraction.
    explanation: |
      Le bloc intérieur calcule $x - 4$. Le bloc extérieur multiplie ce résultat par 3.
    check: (x - 4) + (x - 4) + (x - 4)
  - cases:
      - { says: 7 plus le bloc « réponse fois réponse », block: ((7) + ((réponse) * (réponse))) }
    drawing: codes
    right: $7 + x^2$
    wrong:
      - choice: $7 + 2x$
        mistake: |
          Tu as doublé la réponse, alors qu'elle est multipliée par elle-même.
      - choice: $(7 + x)x$
        mistake: |
          Tu as commencé par l'addition, alors que le bloc intérieur est la multiplication.
      - choice: $(7 + x)^2$
        mistake: |
          Tu as élevé toute la somme au carré. Le 7 est hors du bloc intérieur.
    explanation: |
      Le bloc intérieur calcule $x \times x$, c'est-à-dire $x^2$. Le bloc extérieur ajoute ce résultat à 7.
    check:
      test: X(1) = 7 + 1 \times 1 \land X(3) = 7 + 3 \times 3 \land X(5) = 7 + 5 \times 5
hors-boucle:
  cases:
    - { n: 3, a: 25, b: 10 }
    - { n: 6, a: 20, b: 15 }
  drawing: codes-ligne
  right: $<<n * a + b>>$
  wrong:
    - choice: $<<a + b>>$
      mistake: |
        Tu n'as fait qu'un passage dans la boucle.
    - choice: $<<n * (a + b)>>$
      mistake: |
        Tu as répété aussi le dernier bloc, qui est hors de la boucle.
    - choice: $<<n * a>>$
      mistake: |
        Tu as oublié le dernier bloc, après la boucle.
    - choice: $<<a + n * b>>$
      mistake: |
        Tu as répété le mauvais bloc.
  explanation: |
    La boucle fait avancer de $<<n>> \times <<a>> = <<n * a>>$ pas, puis le dernier bloc de <<b>> pas.
  check:
    python: print(sum(<<a>> for turn in range(<<n>>)) + <<b>>)
octogone:
  cases:
    - { n: 3 }
    - { n: 10 }
  prompt: |
    Quel angle faut-il écrire dans la case vide pour tracer un polygone régulier à <<n>> côtés ?
  drawing: codes-polygone
  right: <<360 / n>>°
  wrong:
    - choice: <<180 - 360 / n>>°
      mistake: |
        C'est l'angle à l'intérieur du polygone, et non celui dont le lutin tourne.
    - choice: 90°
      mistake: |
        Tu as gardé l'angle du carré, qui convient pour 4 côtés.
    - choice: <<n>>°
      mistake: |
        Tu as recopié le nombre de côtés.
    - choice: <<180 / n>>°
      when: n > 3
      mistake: |
        Tu as partagé un demi-tour : le polygone resterait ouvert.
  explanation: |
    Les <<n>> virages font un tour complet : $360 \div <<n>> = <<360 / n>>$.
  check:
    solve: <<n>>x = 360
