calculator: false
questions:
  - id: formule-taxi
    section: formule
    prompt: |
      Un taxi facture 5 € au départ, puis 2 € par kilomètre. Quel est le prix, en euros, pour $d$ kilomètres ?
    right: $5 + 2d$
    wrong:
      - choice: $7d$
        mistake: |
          Tu as compté les 5 € à chaque kilomètre. Ils ne sont payés qu'une fois.
      - choice: $2 + 5d$
        mistake: |
          Tu as échangé la somme fixe et le prix du kilomètre.
      - choice: $7 + d$
        mistake: |
          Tu as tout additionné. Chaque kilomètre coûte 2 € : il faut multiplier $d$ par 2.
    explanation: |
      Les kilomètres coûtent $2d$ euros. On ajoute une seule fois les 5 € du départ, ce qui donne $5 + 2d$.
    check: d \times 2 + 5
  - id: lire-altitude
    section: lire
    prompt: |
      Ce graphique donne la hauteur d'un drone en fonction du temps. À quelle hauteur est-il après 4 secondes ?
    figure: drone
    right: 6 m
    wrong:
      - choice: 2 m
        mistake: |
          Tu as cherché 4 sur l'axe vertical. Le temps se lit sur l'axe horizontal.
      - choice: 8 m
        mistake: |
          C'est la hauteur maximale, atteinte après 7 secondes.
      - choice: 3 m
        mistake: |
          Tu as compté les carreaux. En hauteur, chacun représente 2 m.
    explanation: |
      On part de 4 sur l'axe du temps et on monte jusqu'à la courbe. Sur l'axe vertical, on lit une hauteur de 6 mètres.
    unchecked: read on the figure
  - id: valeur-finale
    section: variables
    prompt: |
      Quelle est la valeur de la variable « points » à la fin de ce script ?
    figure: points
    right: $7$
    wrong:
      - choice: $17$
        mistake: |
          Tu as tout additionné. « Mettre à 4 » efface l'ancienne valeur.
      - choice: $3$
        mistake: |
          Tu as gardé le dernier nombre. « Ajouter 3 » ne remplace pas la valeur : ce bloc l'augmente de 3.
      - choice: $13$
        mistake: |
          Tu as sauté le bloc qui remplace 10 par 4.
    explanation: |
      La variable vaut d'abord 10. Cette valeur est ensuite remplacée par 4. Enfin, on ajoute 3 : elle vaut 7.
    check:
      python: p = 10; p = 4; p += 3; print(p)
  - id: point-du-graphique
    section: tracer
    prompt: |
      On représente $y = 3x + 1$, avec $x$ en abscisse. Quel point appartient au graphique ?
    right: $(2 ; 7)$
    wrong:
      - choice: $(7 ; 2)$
        mistake: |
          Les coordonnées sont échangées : on écrit $x$ en premier.
      - choice: $(2 ; 9)$
        mistake: |
          Tu as ajouté 1 avant de multiplier par 3.
      - choice: $(0 ; 0)$
        mistake: |
          Tu as pris l'origine, comme pour une proportionnalité. Or, pour $x = 0$, on trouve $y = 1$.
    explanation: |
      Pour $x = 2$, on calcule $3 \times 2 + 1 = 7$. Le point d'abscisse 2 et d'ordonnée 7 appartient au graphique.
    check:
      test: X_2 = 3 X_1 + 1
  - id: formule-proportionnelle
    section: tracer
    prompt: |
      Avec quelle formule la grandeur $y$ est-elle proportionnelle à $x$ ?
    right: $y = 1,5x$
    wrong:
      - choice: $y = x + 1,5$
        mistake: |
          Tu as confondu ajouter toujours le même nombre et multiplier toujours par le même nombre.
      - choice: $y = x^2$
        mistake: |
          Tu as vu une multiplication, mais $x$ est multiplié par lui-même, et non par un nombre fixe.
      - choice: $y = 4x + 1$
        mistake: |
          Le graphique est une droite, mais le terme 1 l'empêche de passer par l'origine.
    explanation: |
      Il y a proportionnalité quand on multiplie toujours par un même nombre, sans rien ajouter. Dans la formule $y = 1,5x$, ce nombre est 1,5.
    check:
      test: X(2) = 2 \times X(1) \land X(3) = 3 \times X(1)
  - id: boucle-simple
    section: boucles
    prompt: |
      Quel nombre le lutin annonce-t-il après avoir exécuté cette boucle ?
    figure: boucle-simple
    right: $22$
    wrong:
      - choice: $7$
        mistake: |
          Tu n'as ajouté 5 qu'une fois. La boucle fait quatre tours.
      - choice: $20$
        mistake: |
          Tu as oublié la valeur de départ, 2.
      - choice: $28$
        mistake: |
          Tu as compté quatre fois le 2 du départ, alors que ce bloc est hors de la boucle.
    explanation: |
      La variable part de 2 et augmente de 5 à chaque tour. Elle vaut 7, puis 12, puis 17, et enfin 22.
    check: 2 + 4 \times 5
  - id: condition-limite
    section: conditions
    prompt: |
      On lance ce script et on saisit le nombre 8. Que dit le lutin ?
    figure: condition
    right: $24$
    wrong:
      - choice: $10$
        mistake: |
          Tu as exécuté la partie « alors ». Or 8 n'est pas strictement inférieur à 8 : la condition est fausse.
      - choice: $30$
        mistake: |
          Tu as exécuté les deux parties. Une seule s'exécute.
      - choice: $8$
        mistake: |
          Tu n'as rien exécuté. Quand la condition est fausse, on exécute la partie « sinon ».
    explanation: |
      Le nombre 8 n'est pas strictement inférieur à 8. On exécute donc la partie « sinon » : $8 \times 3 = 24$.
    check:
      python: n = 8; print(n + 2 if n < 8 else n * 3)
  - id: hexagone
    section: completer
    prompt: |
      Quel nombre manque dans ce script pour tracer un hexagone régulier, qui a six côtés ?
    figure: script-hexagone
    right: $60$
    wrong:
      - choice: $120$
        mistake: |
          C'est l'angle intérieur de l'hexagone. En tournant de 120°, le lutin trace un triangle.
      - choice: $30$
        mistake: |
          Tu as partagé 180°. Le lutin fait un tour complet, soit 360°.
      - choice: $90$
        mistake: |
          Tu as repris le quart de tour, qui fait tracer un carré.
    explanation: |
      Le lutin fait un tour complet en six virages identiques. On calcule $360 \div 6 = 60$. Chaque virage mesure donc 60°.
    check: \frac{360}{6}
  - id: touches
    section: conditions
    prompt: |
      On clique sur le drapeau vert. On appuie trois fois sur la touche A, puis une fois sur la touche B. Que vaut le score ?
    figure: touches
    right: $24$
    wrong:
      - choice: $8$
        mistake: |
          Tu n'as compté qu'un appui sur A. Son script s'exécute à chaque appui, donc trois fois.
      - choice: $14$
        mistake: |
          Tu as ajouté 2, alors que la touche B multiplie le score par 2.
      - choice: $12$
        mistake: |
          Tu as oublié l'appui sur la touche B.
    explanation: |
      Au départ, le score vaut zéro. Les trois appuis sur A le font monter à 12. La touche B le double : il vaut 24.
    check: (0 + 4 + 4 + 4) \times 2
  - id: expression-du-script
    section: suivre
    prompt: |
      On saisit un nombre $n$. Quelle expression donne le résultat annoncé par le lutin ?
    figure: expression
    right: $2(n + 7)$
    wrong:
      - choice: $2n + 7$
        mistake: |
          Tu n'as multiplié que $n$. La multiplication vient après l'addition : elle porte sur toute la somme.
      - choice: $2n$
        mistake: |
          Tu as doublé le nombre saisi, alors que la variable vaut déjà $n + 7$.
      - choice: $n + 9$
        mistake: |
          Tu as lu l'étoile comme une addition. Elle désigne une multiplication par 2.
    explanation: |
      Au départ, la variable vaut $n$. Elle devient $n + 7$. Toute cette somme est ensuite multipliée par 2 : il faut donc des parenthèses.
    check: (n + 7) + (n + 7)
