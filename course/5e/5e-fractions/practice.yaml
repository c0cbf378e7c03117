calculator: false
questions:
  - id: egale
    section: egales
    prompt: |
      Quelle fraction est égale à $\frac{4}{5}$ ?
    right: $\frac{12}{15}$
    wrong:
      - choice: $\frac{4}{15}$
        mistake: |
          Tu n'as multiplié que le dénominateur.
      - choice: $\frac{14}{15}$
        mistake: |
          Tu as ajouté 10 en haut et en bas. Il faut multiplier par un même nombre.
      - choice: $\frac{12}{5}$
        mistake: |
          Tu n'as multiplié que le numérateur : cette fraction est trois fois plus grande.
    explanation: |
      On multiplie en haut et en bas par 3 : $\frac{4}{5} = \frac{12}{15}$.
    check: 4 \div 5
  - id: meme-denominateur
    section: memes-parts
    prompt: |
      Combien vaut $\frac{2}{9} + \frac{5}{9}$ ?
    right: $\frac{7}{9}$
    wrong:
      - choice: $\frac{7}{18}$
        mistake: |
          Tu as additionné les dénominateurs. Des neuvièmes plus des neuvièmes restent des neuvièmes.
      - choice: $\frac{10}{9}$
        mistake: |
          Tu as multiplié les numérateurs.
      - choice: $\frac{7}{81}$
        mistake: |
          Tu as multiplié les dénominateurs, alors qu'ils sont déjà égaux.
    explanation: |
      Deux neuvièmes et cinq neuvièmes font sept neuvièmes.
    check: \frac{2}{9} + \frac{5}{9}
  - id: simplifier-au-maximum
    section: simplifier
    prompt: |
      Simplifie $\frac{24}{36}$ le plus possible.
    right: $\frac{2}{3}$
    wrong:
      - choice: $\frac{6}{9}$
        mistake: |
          Tu as arrêté de simplifier trop tôt. Cette fraction est égale, mais on peut encore la simplifier par 3.
      - choice: $\frac{12}{18}$
        mistake: |
          Ta simplification n'est pas finie : les deux nombres sont encore pairs.
      - choice: $\frac{1}{3}$
        mistake: |
          Tu as divisé le haut par 24 et le bas par 12. Il faut le même diviseur.
    explanation: |
      Les deux nombres sont dans la table de 12 : $\frac{24}{36} = \frac{2 \times 12}{3 \times 12} = \frac{2}{3}$.
    check:
      value: \frac{24}{36}
      form: irreducible
  - id: en-pourcentage
    section: trois-ecritures
    prompt: |
      À quel pourcentage $\frac{3}{20}$ est-il égal ?
    right: 15 %
    wrong:
      - choice: 3 %
        mistake: |
          Tu as remplacé 20 par 100 sans changer le numérateur.
      - choice: 60 %
        mistake: |
          Tu as multiplié 3 par 20, alors qu'on passe de 20 à 100 en multipliant par 5.
      - choice: 3,2 %
        mistake: |
          Tu as lu le trait de fraction comme une virgule. Écris plutôt la fraction sur 100.
    explanation: |
      $\frac{3}{20} = \frac{3 \times 5}{20 \times 5} = \frac{15}{100}$.
    check: 3 \div 20
  - id: la-plus-grande
    section: comparer
    prompt: |
      Quelle est la plus grande de ces fractions ?
    right: $\frac{3}{4}$
    wrong:
      - choice: $\frac{7}{12}$
        mistake: |
          Elle a le plus grand numérateur, mais ses parts sont les plus petites.
      - choice: $\frac{2}{3}$
        mistake: |
          Tu as sans doute comparé sans dénominateur commun. Elle ne fait que huit douzièmes.
      - choice: $\frac{1}{2}$
        mistake: |
          Sa part est la plus grosse, mais il n'y en a qu'une : cela fait six douzièmes.
    explanation: |
      En douzièmes, on compare 9, 7, 8 et 6. La plus grande est $\frac{9}{12} = \frac{3}{4}$.
    check:
      pick: largest
  - id: un-multiple
    section: additionner
    prompt: |
      Combien vaut $\frac{1}{4} + \frac{3}{8}$ ?
    right: $\frac{5}{8}$
    wrong:
      - choice: $\frac{4}{12}$
        mistake: |
          Tu as additionné les numérateurs, puis les dénominateurs.
      - choice: $\frac{4}{8}$
        mistake: |
          Tu as changé le 4 en 8 sans doubler le numérateur.
      - choice: $\frac{5}{16}$
        mistake: |
          La transformation est bonne, mais tu as ensuite additionné les dénominateurs.
    explanation: |
      $\frac{1}{4} + \frac{3}{8} = \frac{2}{8} + \frac{3}{8} = \frac{5}{8}$.
    check: \frac{1}{4} + \frac{3}{8}
  - id: fraction-quantite
    section: probleme
    prompt: |
      Dans un troupeau de 56 chèvres, les $\frac{3}{8}$ sont blanches. Combien y a-t-il de chèvres blanches ?
    right: $21$
    wrong:
      - choice: $7$
        mistake: |
          C'est un seul huitième du troupeau.
      - choice: $35$
        mistake: |
          Ce sont les chèvres qui ne sont pas blanches.
      - choice: $24$
        mistake: |
          Tu as multiplié 3 par 8, sans utiliser la taille du troupeau.
    explanation: |
      Un huitième du troupeau, c'est $56 \div 8 = 7$ chèvres. Trois huitièmes en font 21.
    check: \frac{3}{8} \times 56
  - id: entier-moins
    section: avec-un-entier
    prompt: |
      Combien vaut $4 - \frac{2}{3}$ ?
    right: $\frac{10}{3}$
    wrong:
      - choice: $\frac{2}{3}$
        mistake: |
          Tu as traité 4 comme quatre tiers. Quatre unités font douze tiers.
      - choice: $\frac{14}{3}$
        mistake: |
          Tu as ajouté les deux tiers.
      - choice: $\frac{5}{3}$
        mistake: |
          Pour changer 4 en tiers, tu as calculé $4 + 3$ au lieu de $4 \times 3$.
    explanation: |
      $4 - \frac{2}{3} = \frac{12}{3} - \frac{2}{3} = \frac{10}{3}$.
    check: 4 - \frac{2}{3}
  - id: deux-transformations
    section: additionner
    prompt: |
      Combien vaut $\frac{4}{5} - \frac{1}{3}$ ?
    right: $\frac{7}{15}$
    wrong:
      - choice: $\frac{3}{2}$
        mistake: |
          Tu as soustrait en haut et en bas. Ce résultat dépasse la fraction de départ !
      - choice: $\frac{3}{15}$
        mistake: |
          Tu as soustrait les numérateurs sans les transformer. Ils doivent changer avec les dénominateurs.
      - choice: $\frac{17}{15}$
        mistake: |
          Tu as additionné 12 et 5, au lieu de les soustraire.
    explanation: |
      $\frac{4}{5} - \frac{1}{3} = \frac{12}{15} - \frac{5}{15} = \frac{7}{15}$.
    check: \frac{4}{5} - \frac{1}{3}
  - id: tarte
    section: probleme
    prompt: |
      Jade mange $\frac{1}{4}$ d'une tarte, et son frère $\frac{1}{6}$ de la même tarte. Quelle fraction de la tarte reste-t-il ?
    right: $\frac{7}{12}$
    wrong:
      - choice: $\frac{5}{12}$
        mistake: |
          C'est la part mangée. Il reste à la retirer de la tarte entière.
      - choice: $\frac{8}{10}$
        mistake: |
          Tu as trouvé deux dixièmes mangés, en additionnant les dénominateurs.
      - choice: $\frac{10}{12}$
        mistake: |
          Tu as compté un douzième pour chacun, sans changer les numérateurs.
    explanation: |
      Ils mangent $\frac{3}{12} + \frac{2}{12} = \frac{5}{12}$ de la tarte. Il reste $\frac{12}{12} - \frac{5}{12} = \frac{7}{12}$.
    check: 1 - \frac{1}{4} - \frac{1}{6}
