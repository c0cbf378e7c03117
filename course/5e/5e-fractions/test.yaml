calculator: false
questions:
  - id: minutes
    section: simplifier
    points: 1.5
    prompt: |
      Un trajet dure 48 minutes. Quelle fraction d'une heure cela représente-t-il ? Simplifie-la le plus possible.
    right: $\frac{4}{5}$
    wrong:
      - choice: $\frac{12}{25}$
        mistake: |
          Tu as compté 100 minutes dans une heure.
      - choice: $\frac{12}{15}$
        mistake: |
          Tu as arrêté de simplifier trop tôt. La valeur est juste, mais on peut encore simplifier par 3.
      - choice: $\frac{5}{4}$
        mistake: |
          La fraction est à l'envers : 48 minutes font moins d'une heure.
    explanation: |
      Une heure dure 60 minutes, et $\frac{48}{60} = \frac{4 \times 12}{5 \times 12} = \frac{4}{5}$.
    check:
      value: \frac{48}{60}
      form: irreducible
  - id: batteries
    section: trois-ecritures
    points: 1.5
    prompt: |
      Quatre appareils affichent la part de batterie qui leur reste. Lequel est le plus chargé ?
    right: $\frac{18}{25}$
    wrong:
      - choice: 68 %
        mistake: |
          Le nombre 68 paraît grand, mais ce sont des centièmes. Convertis les autres.
      - choice: $0,7$
        mistake: |
          Cela fait 70 %, et un autre appareil fait un peu mieux.
      - choice: $\frac{13}{20}$
        mistake: |
          En multipliant par 5 en haut et en bas, on ne trouve que 65 %.
    explanation: |
      $\frac{18}{25} = \frac{72}{100}$. Cela dépasse 70 %, 68 % et 65 %.
    check:
      pick: largest
  - id: somme-simplifiee
    section: additionner
    points: 2
    prompt: |
      Calcule $\frac{7}{10} + \frac{2}{15}$ et simplifie le plus possible.
    right: $\frac{5}{6}$
    wrong:
      - choice: $\frac{9}{25}$
        mistake: |
          Tu as additionné les numérateurs entre eux et les dénominateurs entre eux.
      - choice: $\frac{3}{10}$
        mistake: |
          Tu as mis 30 au dénominateur sans transformer les numérateurs.
      - choice: $\frac{2}{3}$
        mistake: |
          Tu as échangé les facteurs : 7 doit être multiplié par 3, et 2 par 2.
    explanation: |
      $\frac{21}{30} + \frac{4}{30} = \frac{25}{30} = \frac{5}{6}$.
    check:
      value: \frac{7}{10} + \frac{2}{15}
      form: irreducible
  - id: parentheses
    section: avec-un-entier
    points: 2
    prompt: |
      Combien vaut $3 - \left(\frac{5}{4} - \frac{1}{6}\right)$ ?
    right: $\frac{23}{12}$
    wrong:
      - choice: $\frac{19}{12}$
        mistake: |
          Tu as calculé de gauche à droite, sans les parenthèses.
      - choice: $\frac{13}{12}$
        mistake: |
          C'est la valeur de la parenthèse. Il reste à la retirer de 3.
      - choice: $\frac{32}{12}$
        mistake: |
          Dans la parenthèse, tu as écrit des douzièmes sans changer les numérateurs.
    explanation: |
      La parenthèse vaut $\frac{15}{12} - \frac{2}{12} = \frac{13}{12}$. Puis $\frac{36}{12} - \frac{13}{12} = \frac{23}{12}$.
    check: 3 - (\frac{5}{4} - \frac{1}{6})
  - id: entre-deux
    section: comparer
    points: 2
    prompt: |
      Un bricoleur cherche une mèche plus grosse que $\frac{5}{8}$ de pouce, mais plus fine que $\frac{3}{4}$ de pouce. Quel diamètre, en pouces, convient ?
    right: $\frac{11}{16}$
    wrong:
      - choice: $\frac{9}{16}$
        mistake: |
          Son numérateur dépasse 5, mais cinq huitièmes font dix seizièmes : elle est trop fine.
      - choice: $\frac{13}{16}$
        mistake: |
          Tu n'as vérifié que la première condition. Trois quarts font douze seizièmes : elle est trop grosse.
      - choice: $\frac{4}{8}$
        mistake: |
          Le nombre 4 est entre 3 et 5, mais quatre huitièmes font moins que cinq huitièmes.
    explanation: |
      $\frac{5}{8} = \frac{10}{16}$ et $\frac{3}{4} = \frac{12}{16}$. Entre les deux se trouve $\frac{11}{16}$.
    check:
      test: \frac{5}{8} < X \land X < \frac{3}{4}
  - id: perimetre
    section: additionner
    points: 2
    prompt: |
      Quel est le périmètre de ce rectangle, en mètres ?
    figure: rectangle
    right: $\frac{17}{6}$
    wrong:
      - choice: $\frac{17}{12}$
        mistake: |
          Tu n'as compté qu'une longueur et une largeur.
      - choice: $\frac{10}{14}$
        mistake: |
          Tu as additionné les quatre numérateurs et les quatre dénominateurs.
      - choice: $\frac{10}{12}$
        mistake: |
          Tu as écrit des douzièmes sans changer les numérateurs.
    explanation: |
      Les côtés mesurent $\frac{9}{12}$ m et $\frac{8}{12}$ m. Le tour mesure $\frac{9 + 8 + 9 + 8}{12} = \frac{34}{12} = \frac{17}{6}$ m.
    check: 2 \times (\frac{3}{4} + \frac{2}{3})
  - id: terme-manquant
    section: additionner
    points: 2
    prompt: |
      Un réservoir est rempli aux $\frac{2}{9}$. Après la pluie, il est rempli aux $\frac{5}{6}$. Quelle fraction du réservoir la pluie a-t-elle apportée ?
    right: $\frac{11}{18}$
    wrong:
      - choice: $\frac{19}{18}$
        mistake: |
          Tu as additionné les deux niveaux, alors qu'on cherche leur écart.
      - choice: $\frac{3}{18}$
        mistake: |
          Tu as soustrait les numérateurs sans les transformer.
      - choice: $\frac{14}{18}$
        mistake: |
          C'est la partie qui était vide avant la pluie, mais le réservoir n'est pas plein.
    explanation: |
      $\frac{5}{6} - \frac{2}{9} = \frac{15}{18} - \frac{4}{18} = \frac{11}{18}$.
    check:
      solve: \frac{2}{9} + x = \frac{5}{6}
  - id: election
    section: probleme
    points: 2
    prompt: |
      Lors d'une élection à trois candidats, Inès obtient 35 % des voix et Marius $\frac{2}{5}$ des voix. Les 180 votants ont tous choisi un candidat. Combien de voix le troisième obtient-il ?
    right: $45$
    wrong:
      - choice: $135$
        mistake: |
          C'est le total des voix d'Inès et de Marius.
      - choice: $25$
        mistake: |
          C'est son pourcentage, pas son nombre de voix.
      - choice: $72$
        mistake: |
          C'est le nombre de voix de Marius.
    explanation: |
      Comme $\frac{2}{5} = 40\%$, il reste 25 % des voix, soit un quart : $180 \div 4 = 45$.
    check: 180 \times (1 - \frac{35}{100} - \frac{2}{5})
  - id: triathlon
    section: probleme
    points: 2.5
    prompt: |
      Dans un triathlon, la natation représente $\frac{1}{20}$ de la distance, et le vélo $\frac{3}{4}$. Il reste 6 km à courir. Quelle est la distance totale ?
    right: 30 km
    wrong:
      - choice: 7,5 km
        mistake: |
          Tu as fait correspondre les 6 km à la part de la natation et du vélo.
      - choice: 24 km
        mistake: |
          Tu as pris les 6 km pour un quart du parcours, en oubliant la natation, ou bien tu n'as pas compté la course dans le total.
      - choice: 1,2 km
        mistake: |
          Tu as pris le cinquième de 6 km, alors que ces 6 km sont le cinquième du total.
    explanation: |
      Natation et vélo font $\frac{1}{20} + \frac{15}{20} = \frac{16}{20}$ du parcours. La course en fait $\frac{4}{20} = \frac{1}{5}$. Le total est $5 \times 6 = 30$ km.
    check:
      solve: \frac{x}{20} + \frac{3x}{4} + 6 = x
  - id: deux-peintres
    section: probleme
    points: 2.5
    prompt: |
      En une heure, Sofia peint $\frac{1}{4}$ d'un mur, et Lise $\frac{1}{10}$ du même mur. Elles travaillent ensemble pendant deux heures. Quelle fraction du mur reste-t-il à peindre ?
    right: $\frac{3}{10}$
    wrong:
      - choice: $\frac{13}{20}$
        mistake: |
          C'est ce qui reste au bout d'une heure seulement.
      - choice: $\frac{7}{10}$
        mistake: |
          C'est la partie déjà peinte.
      - choice: $\frac{5}{7}$
        mistake: |
          Tu as trouvé deux quatorzièmes par heure, en additionnant les dénominateurs.
    explanation: |
      En une heure, elles peignent $\frac{5}{20} + \frac{2}{20} = \frac{7}{20}$ du mur, donc $\frac{14}{20}$ en deux heures. Il reste $\frac{6}{20} = \frac{3}{10}$.
    check: 1 - 2 \times (\frac{1}{4} + \frac{1}{10})
