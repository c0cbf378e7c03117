calculator: false
questions:
  - id: effectif
    section: recueillir
    prompt: |
      On demande leur pointure à huit enfants. Ils répondent 36 ; 35 ; 36 ; 38 ; 37 ; 36 ; 35 ; 38. Quel est l'effectif de la pointure 36 ?
    right: $3$
    wrong:
      - choice: $8$
        mistake: |
          C'est l'effectif total. On ne compte ici que les enfants qui chaussent du 36.
      - choice: $4$
        mistake: |
          Tu as compté le nombre de pointures différentes.
      - choice: $108$
        mistake: |
          Tu as additionné les 36. Il faut seulement compter combien de fois ce nombre apparaît.
    explanation: |
      L'effectif est le nombre de fois où la réponse apparaît. La pointure 36 apparaît 3 fois dans la liste.
    check:
      python: print([36, 35, 36, 38, 37, 36, 35, 38].count(36))
  - id: certain
    section: probabilite
    prompt: |
      Un bocal contient seulement 5 bonbons, tous à la menthe. On en prend un au hasard. Quelle est la probabilité qu'il soit à la menthe ?
    right: $1$
    wrong:
      - choice: $5$
        mistake: |
          C'est le nombre de bonbons. Une probabilité ne dépasse jamais 1.
      - choice: $\frac{1}{5}$
        mistake: |
          C'est la probabilité de prendre un bonbon précis. Ici, les cinq conviennent.
      - choice: $0$
        mistake: |
          Tu as confondu certain et impossible. Un évènement certain a pour probabilité 1.
    explanation: |
      Il y a 5 chances sur 5 de prendre un bonbon à la menthe. L'évènement est certain : sa probabilité est 1.
    check: \frac{5}{5}
  - id: lire-barre
    section: barres
    prompt: |
      D'après ce diagramme, combien de crêpes ont été vendues samedi ?
    figure: crepes
    right: 70 crêpes
    wrong:
      - choice: 52 crêpes
        mistake: |
          Tu as compté 1 par graduation au-dessus de 50. Chacune vaut 10.
      - choice: 7 crêpes
        mistake: |
          Tu as compté les graduations. Regarde sur l'axe combien de crêpes vaut chacune.
      - choice: 90 crêpes
        mistake: |
          Tu as lu la barre du dimanche.
    explanation: |
      Entre 0 et 50, il y a 5 intervalles, qui valent chacun 10. La barre du samedi dépasse 50 de 2 graduations : on lit 70 crêpes.
    check: 50 + 2 \times \frac{50}{5}
  - id: filtrer-scores
    section: filtrer
    prompt: |
      Six élèves ont marqué 12, 9, 15, 10, 7 et 11 points. Combien d'élèves ont marqué au moins 10 points ?
    right: 4 élèves
    wrong:
      - choice: 3 élèves
        mistake: |
          Tu as écarté l'élève qui a 10 points. « Au moins 10 » veut dire « 10 ou plus ».
      - choice: 2 élèves
        mistake: |
          Tu as lu « moins de 10 » à la place de « au moins 10 ».
      - choice: 1 élève
        mistake: |
          Tu n'as gardé que celui qui a exactement 10 points.
    explanation: |
      « Au moins 10 » veut dire « 10 ou plus ». On garde les scores 12, 15, 10 et 11. Cela fait 4 élèves.
    check:
      python: print(sum(p >= 10 for p in [12, 9, 15, 10, 7, 11]))
  - id: lire-courbe
    section: courbe
    prompt: |
      Cette courbe montre la croissance d'un plant de haricot. Au bout de combien de jours mesure-t-il 8 cm ?
    figure: haricot
    right: 6 jours
    wrong:
      - choice: 14 jours
        mistake: |
          Tu as pris 8 sur l'axe des jours et tu as lu une hauteur. Les 8 cm se cherchent sur l'axe vertical.
      - choice: 3 jours
        mistake: |
          Tu as compté 3 graduations sur l'axe horizontal, mais chacune vaut 2 jours.
      - choice: 10 jours
        mistake: |
          C'est le dernier jour de l'expérience. Le plant mesure alors 16 cm.
    explanation: |
      On part de 8 sur l'axe vertical. On va horizontalement jusqu'à la courbe, puis on descend. On lit 6 jours.
    unchecked: read on the figure
  - id: lire-secteur
    section: circulaire
    prompt: |
      On a demandé à 60 élèves leur sport préféré. D'après ce diagramme, combien ont choisi le judo ?
    figure: sports
    right: 15 élèves
    wrong:
      - choice: 25 élèves
        mistake: |
          Tu as donné le pourcentage au lieu du nombre d'élèves. Applique-le au total des élèves interrogés.
      - choice: 20 élèves
        mistake: |
          Tu as divisé par 3 parce qu'il y a trois sports. Mais les secteurs ne sont pas égaux.
      - choice: 35 élèves
        mistake: |
          Tu as enlevé 25 à 60, au lieu de prendre 25 % de 60.
    explanation: |
      Le judo occupe 25 % du disque, c'est-à-dire un quart. On calcule $60 \div 4 = 15$. Il a été choisi par 15 élèves.
    check: \frac{25}{100} \times 60
  - id: trousse
    section: calculer
    prompt: |
      Une trousse contient 2 feutres verts et 7 feutres noirs. On en prend un au hasard. Quelle est la probabilité qu'il soit vert ?
    right: $\frac{2}{9}$
    wrong:
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as donné la même chance aux deux couleurs. Compte les feutres, pas les couleurs.
      - choice: $\frac{2}{7}$
        mistake: |
          Tu as mis seulement les noirs au dénominateur. Il y faut tous les feutres.
      - choice: $\frac{7}{9}$
        mistake: |
          C'est la probabilité de prendre un feutre noir.
    explanation: |
      En tout, la trousse contient 9 feutres, et 2 sont verts. On a donc 2 chances sur 9 : la probabilité est $\frac{2}{9}$.
    check: \frac{2}{2 + 7}
  - id: roue-lots
    section: roue
    prompt: |
      Cette roue équilibrée a des secteurs identiques. Quelle est la probabilité qu'elle s'arrête sur la lettre A ?
    figure: roue-lettres
    right: 40 %
    wrong:
      - choice: 2 %
        mistake: |
          Tu as pris le nombre de secteurs pour un pourcentage. Il y a 2 secteurs favorables sur 5, et non 2 sur 100.
      - choice: 25 %
        mistake: |
          Tu as compté quatre lettres différentes. Mais le A occupe deux secteurs.
      - choice: 20 %
        mistake: |
          C'est la probabilité d'un seul secteur. Deux secteurs portent un A.
    explanation: |
      2 secteurs sur 5 portent la lettre A. Chaque secteur représente un cinquième, soit 20 %. La probabilité est donc 40 %.
    check: \frac{2}{5}
  - id: sans-memoire
    section: repeter
    prompt: |
      Avec un dé équilibré à six faces, Lina vient d'obtenir trois fois de suite le 6. Quelle est la probabilité d'obtenir 6 au lancer suivant ?
    right: $\frac{1}{6}$
    wrong:
      - choice: $0$
        mistake: |
          Tu as cru le 6 « épuisé ». Il est toujours sur une face du dé.
      - choice: $1$
        mistake: |
          Tu as pensé que la série allait continuer. Trois réussites de suite ne rendent pas la suivante certaine.
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as compté deux cas : 6 ou autre chose. Mais « autre chose » occupe cinq faces sur six.
    explanation: |
      Le dé ne se souvient pas des lancers précédents. Une face sur six porte le 6 : la probabilité reste $\frac{1}{6}$.
    check:
      python: print(sum(face == 6 for face in range(1, 7)) / 6)
  - id: prevoir
    section: repeter
    prompt: |
      On lance 600 fois un dé équilibré à six faces. Environ combien de fois peut-on s'attendre à obtenir 5 ?
    right: Environ 100 fois
    wrong:
      - choice: Environ 300 fois
        mistake: |
          Ce serait une chance sur deux. Or le 5 n'occupe qu'une face sur six.
      - choice: Environ 120 fois
        mistake: |
          Tu as divisé par 5, le numéro de la face, au lieu de diviser par le nombre de faces.
      - choice: Environ 500 fois
        mistake: |
          Tu as pris 5 chances sur 6. Une seule face porte le 5.
    explanation: |
      Pour obtenir 5, on a une chance sur six. On s'attend donc à environ un sixième des 600 lancers, soit environ 100 fois.
    check: 600 \times \frac{1}{6}
