calculator: false
questions:
  - id: colis
    section: en-fonction-de
    prompt: |
      Un carton vide pèse 200 g. On y range $n$ livres de 350 g. Quelle formule donne la masse $m$ du colis, en grammes ?
    right: $m = 200 + 350n$
    wrong:
      - choice: $m = 550n$
        mistake: |
          Tu comptes un carton pour chaque livre.
      - choice: $m = 350 + 200n$
        mistake: |
          C'est la masse d'un livre qui se répète, pas celle du carton.
      - choice: $m = 200 + 350 + n$
        mistake: |
          Tu as ajouté le nombre de livres. Pour $n$ livres, on multiplie 350 par $n$.
    explanation: |
      Le carton compte une fois, et les livres pèsent $350 \times n$ grammes.
    check: n \times 350 + 200
  - id: case-vide
    section: tableau
    prompt: |
      Ce tableau suit la formule $y = 3x + 2$. Quel nombre manque ?
      | $x$ | 1 | 4 | 8 |
      | $y$ | 5 | 14 | ? |
    right: $26$
    wrong:
      - choice: $28$
        mistake: |
          Tu as doublé 14, mais ce n'est pas un tableau de proportionnalité.
      - choice: $23$
        mistake: |
          Tu as encore ajouté 9, alors que $x$ n'avance pas régulièrement.
      - choice: $30$
        mistake: |
          Tu as ajouté 2 avant de multiplier.
    explanation: |
      $3 \times 8 + 2 = 26$.
    check:
      value: 3x + 2
      let: [x = 8]
  - id: quel-point
    section: tracer
    prompt: |
      À 3 mois, un chiot pèse 2 kg. On représente sa masse en fonction de son âge. Quel point place-t-on ?
    right: $(3 ; 2)$
    wrong:
      - choice: $(2 ; 3)$
        mistake: |
          Tu as échangé les coordonnées. L'âge vient après « en fonction de » : il va en abscisse.
      - choice: $(3 ; 0)$
        mistake: |
          Tu as repéré l'âge, mais il faut ensuite monter jusqu'à la masse.
      - choice: $(0 ; 2)$
        mistake: |
          Tu as oublié l'âge. Ce point voudrait dire qu'il pesait 2 kg à la naissance.
    explanation: |
      L'âge, 3, est l'abscisse. La masse, 2, est l'ordonnée.
    unchecked: a matter of convention
  - id: lire-hauteur
    section: lire
    prompt: |
      À quelle hauteur le drone se trouve-t-il au bout de 20 s ?
    figure: drone
    right: 40 m
    wrong:
      - choice: 10 m
        mistake: |
          Tu as cherché 20 sur l'axe vertical, et tu as lu un temps.
      - choice: 20 m
        mistake: |
          Tu as recopié le temps. Il faut monter jusqu'à la courbe.
      - choice: 4 m
        mistake: |
          Tu as compté les carreaux. Chacun vaut 10 m.
    explanation: |
      On part de 20 sur l'axe du temps, on monte jusqu'à la courbe, et on lit 40 m à gauche.
    check: 4 \times 10
  - id: duree-palier
    section: interpreter
    prompt: |
      Pendant combien de temps le drone reste-t-il à la même hauteur ?
    figure: drone
    right: 30 s
    wrong:
      - choice: 50 s
        mistake: |
          C'est l'instant où il commence à descendre, pas la durée.
      - choice: 40 s
        mistake: |
          Tu as lu sa hauteur, sur l'axe vertical.
      - choice: 20 s
        mistake: |
          C'est la durée de la montée.
    explanation: |
      La courbe est horizontale de 20 s à 50 s : cela dure $50 - 20 = 30$ s.
    check: 50 - 20
  - id: courbe-descend
    section: interpreter
    prompt: |
      Un graphique donne la vitesse d'un vélo en fonction du temps. Que signifie une partie de la courbe qui descend ?
    right: Le vélo ralentit.
    wrong:
      - choice: La route descend.
        mistake: |
          Tu as lu la courbe comme un dessin de la route. Elle donne seulement la vitesse.
      - choice: Le vélo fait demi-tour.
        mistake: |
          Tu as lu la courbe comme une distance. Elle dit seulement à quelle vitesse roule le vélo.
      - choice: Le vélo est arrêté.
        mistake: |
          Tu as confondu une vitesse qui baisse et une vitesse nulle. À l'arrêt, la courbe serait sur l'axe horizontal.
    explanation: |
      La grandeur en ordonnée est la vitesse. Si la courbe descend, c'est la vitesse qui diminue.
  - id: que-dit-il
    section: prevoir
    prompt: |
      Que dit ce programme quand on tape 4 ?
    figure: code-somme-produit
    right: $27$
    wrong:
      - choice: $19$
        mistake: |
          Tu as multiplié d'abord. Mais l'addition est dans le bloc intérieur : elle passe avant.
      - choice: $9$
        mistake: |
          Tu n'as fait que l'addition. Il reste à multiplier par 3.
      - choice: $12$
        mistake: |
          Tu as tout additionné. L'étoile est une multiplication.
    explanation: |
      $(4 + 5) \times 3 = 27$.
    check: (4 + 5) \times 3
  - id: quelle-formule
    section: coder
    prompt: |
      On tape un nombre $x$. Quelle expression ce programme calcule-t-il ?
    figure: code-difference
    right: $20 - 2x$
    wrong:
      - choice: $(20 - 2)x$
        mistake: |
          Tu as commencé par la soustraction. Le bloc intérieur est la multiplication.
      - choice: $2x - 20$
        mistake: |
          Tu as écrit la soustraction à l'envers. La multiplication se fait d'abord, mais son résultat est retiré de 20.
      - choice: $20 - x^2$
        mistake: |
          Tu as confondu double et carré. La réponse est multipliée par 2, et non par elle-même.
    explanation: |
      Le bloc intérieur calcule $2 \times x$. Le bloc extérieur retire ce résultat de 20.
    check: 20 - (x + x)
  - id: hors-boucle
    section: repeter
    prompt: |
      De combien de pas le lutin avance-t-il en tout ?
    figure: code-ligne
    right: $70$
    wrong:
      - choice: $160$
        mistake: |
          Tu as répété aussi le dernier bloc, qui est hors de la boucle.
      - choice: $40$
        mistake: |
          Tu n'as fait qu'un passage dans la boucle, ou oublié le dernier bloc.
      - choice: $130$
        mistake: |
          Tu as répété le mauvais bloc.
    explanation: |
      La boucle fait avancer de $4 \times 10 = 40$ pas, puis le dernier bloc de 30 pas.
    check:
      python: print(sum(10 for turn in range(4)) + 30)
  - id: octogone
    section: repeter
    prompt: |
      Quel angle faut-il écrire dans la case vide pour tracer un polygone régulier à 8 côtés ?
    figure: code-octogone
    right: 45°
    wrong:
      - choice: 90°
        mistake: |
          Tu as gardé l'angle du carré : le lutin tracerait deux fois le même carré.
      - choice: 8°
        mistake: |
          Tu as recopié le nombre de côtés. Huit virages de 8° ne font pas un tour complet.
      - choice: 22,5°
        mistake: |
          Tu as partagé un demi-tour : le polygone resterait ouvert.
    explanation: |
      Les 8 virages font un tour complet : $360 \div 8 = 45$.
    check:
      solve: 8x = 360
