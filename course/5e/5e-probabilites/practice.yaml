calculator: false
questions:
  - id: aleatoire
    section: vocabulaire
    prompt: |
      Laquelle de ces expériences est aléatoire ?
    right: Tirer une carte d'un jeu mélangé
    wrong:
      - choice: Calculer le double de 17
        mistake: |
          Le résultat est toujours 34 : le hasard n'y est pour rien.
      - choice: Regarder quel mois vient juste après mars
        mistake: |
          On connaît la réponse d'avance.
      - choice: Compter les côtés d'un carré
        mistake: |
          Il n'y a qu'un résultat possible.
    explanation: |
      On connaît toutes les cartes possibles, mais on ne peut pas prévoir laquelle sortira.
  - id: issues-favorables
    section: vocabulaire
    prompt: |
      On lance un dé à six faces. Combien d'issues réalisent l'évènement « obtenir au moins 3 » ?
    right: $4$
    wrong:
      - choice: $3$
        mistake: |
          Tu as laissé le 3 de côté. « Au moins 3 » comprend le 3 lui-même.
      - choice: $1$
        mistake: |
          Tu n'as compté que le 3. Les nombres plus grands conviennent aussi.
      - choice: $6$
        mistake: |
          Ce sont toutes les issues, mais 1 et 2 ne réalisent pas l'évènement.
    explanation: |
      Les issues 3, 4, 5 et 6 conviennent.
    check:
      python: print(sum(face >= 3 for face in range(1, 7)))
  - id: pas-une-probabilite
    section: echelle
    prompt: |
      Lequel de ces nombres ne peut pas être une probabilité ?
    right: $\frac{7}{5}$
    wrong:
      - choice: $0$
        mistake: |
          C'est la probabilité d'un évènement impossible.
      - choice: $1$
        mistake: |
          C'est la probabilité d'un évènement certain.
      - choice: 85 %
        mistake: |
          Ce pourcentage vaut 0,85 : il est bien entre 0 et 1.
    explanation: |
      Une probabilité ne dépasse jamais 1, et $\frac{7}{5} = 1,4$.
    check:
      test: X > 1 \lor X < 0
  - id: feutres
    section: calculer
    prompt: |
      Une trousse contient 3 feutres qui marchent et 7 feutres secs. On en prend un au hasard. Quelle est la probabilité qu'il marche ?
    right: $\frac{3}{10}$
    wrong:
      - choice: $\frac{3}{7}$
        mistake: |
          Tu as divisé par le nombre de feutres secs, au lieu du nombre total.
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as donné la même chance aux deux sortes de feutres. Or il n'y en a pas autant de chaque sorte.
      - choice: $\frac{1}{3}$
        mistake: |
          Tu as choisi un feutre parmi ceux qui marchent. Le tirage se fait parmi les dix.
    explanation: |
      Il y a 3 feutres favorables sur $3 + 7 = 10$.
    check: \frac{3}{3 + 7}
  - id: boule-bleue
    section: urne
    prompt: |
      On tire une boule au hasard dans ce sac. Quelle est la probabilité qu'elle soit bleue ?
    figure: autre-sac
    right: $\frac{4}{9}$
    wrong:
      - choice: $\frac{1}{3}$
        mistake: |
          Tu as compté les couleurs, qui n'ont pas le même nombre de boules.
      - choice: $\frac{4}{5}$
        mistake: |
          Tu as oublié les boules bleues dans le total.
      - choice: $\frac{5}{9}$
        mistake: |
          C'est la probabilité qu'elle ne soit pas bleue.
    explanation: |
      Il y a 4 boules bleues parmi 9 boules.
    check: \frac{4}{4 + 3 + 2}
  - id: ananas
    section: calculer
    prompt: |
      On écrit chaque lettre du mot ANANAS sur un papier, et on tire un papier au hasard. Quelle est la probabilité d'obtenir un N ?
    right: $\frac{1}{3}$
    wrong:
      - choice: $\frac{1}{6}$
        mistake: |
          Tu n'as compté qu'un N. Cette lettre est écrite sur deux papiers.
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as divisé les deux N par les quatre autres lettres, ou compté les A.
      - choice: $\frac{1}{26}$
        mistake: |
          Tu as compté les 26 lettres de l'alphabet. On ne tire que parmi les lettres du mot.
    explanation: |
      Deux papiers sur six portent un N : $\frac{2}{6} = \frac{1}{3}$.
    check:
      python: print('ANANAS'.count('N') / len('ANANAS'))
  - id: secteur-b
    section: roue
    prompt: |
      On fait tourner cette roue équilibrée. Quelle est la probabilité qu'elle s'arrête sur B ?
    figure: roue-quarts
    right: 25 %
    wrong:
      - choice: 33 %
        mistake: |
          Tu as donné la même chance à chaque secteur. Or ils n'ont pas tous le même angle.
      - choice: 90 %
        mistake: |
          Tu as pris l'angle pour un pourcentage. Le secteur mesure 90°, mais sur 360°, et non sur 100.
      - choice: 50 %
        mistake: |
          C'est la probabilité de A, qui occupe la moitié de la roue.
    explanation: |
      Le secteur B est un quart de la roue : $\frac{1}{4} = 25\%$.
    check: \frac{90}{360}
  - id: frequence-pile
    section: repeter
    prompt: |
      On lance une pièce équilibrée 20 fois, et on obtient 13 fois pile. Quelle est la fréquence de pile ?
    right: $0,65$
    wrong:
      - choice: $0,5$
        mistake: |
          C'est la probabilité. La fréquence décrit ce qui est vraiment arrivé.
      - choice: $13$
        mistake: |
          C'est l'effectif. Il reste à le diviser par le nombre de lancers.
      - choice: $0,35$
        mistake: |
          C'est la fréquence de face.
    explanation: |
      $\frac{13}{20} = \frac{65}{100} = 0,65$.
    check: 13 \div 20
  - id: six-en-retard
    section: sans-memoire
    prompt: |
      Un dé équilibré à six faces vient d'être lancé cinq fois sans donner de 6. Quelle est la probabilité d'obtenir 6 au lancer suivant ?
    right: $\frac{1}{6}$
    wrong:
      - choice: $1$
        mistake: |
          Tu as cru que le 6 devait enfin sortir. Une chance sur six ne garantit pas un 6 tous les six lancers.
      - choice: $\frac{5}{6}$
        mistake: |
          Tu as compté les cinq échecs comme cinq chances. Ils n'aident pas le lancer suivant.
      - choice: $0$
        mistake: |
          C'est la fréquence du 6 jusqu'ici. Le 6 figure pourtant toujours sur une face du dé.
    explanation: |
      Le dé n'a pas changé : il a toujours une face 6 parmi six faces équiprobables.
    check:
      solve: 6x = 1
  - id: meilleure-tombola
    section: comparer
    prompt: |
      Dans quelle tombola un ticket a-t-il le plus de chances de gagner ?
    right: 4 gagnants sur 16 tickets
    wrong:
      - choice: 20 gagnants sur 100 tickets
        mistake: |
          C'est là qu'il y a le plus de gagnants, mais cela ne fait qu'une chance sur cinq.
      - choice: 1 gagnant sur 6 tickets
        mistake: |
          C'est là qu'il y a le moins de perdants, mais cela ne fait qu'une chance sur six.
      - choice: 5 gagnants sur 50 tickets
        mistake: |
          Il fallait comparer les gagnants au total : cela ne fait qu'une chance sur dix.
    explanation: |
      $\frac{4}{16} = \frac{1}{4}$, qui dépasse $\frac{1}{5}$, $\frac{1}{6}$ et $\frac{1}{10}$.
    check:
      test: \frac{X_1}{X_2} = \max(\frac{4}{16} ; \frac{20}{100} ; \frac{1}{6} ; \frac{5}{50})
