calculator: false
questions:
  - id: case-manquante
    section: tableau-croise
    prompt: |
      Combien d'adultes ont choisi le canoë ?
      | | Canoë | Voile | Total |
      | Enfants | 14 | | 40 |
      | Adultes | | | |
      | Total | 45 | | 90 |
    right: $31$
    wrong:
      - choice: $26$
        mistake: |
          C'est le nombre d'enfants inscrits à la voile.
      - choice: $50$
        mistake: |
          C'est le nombre total d'adultes, voile comprise.
      - choice: $59$
        mistake: |
          Tu as ajouté 14 à 45, alors que ce total contient déjà les 14 enfants.
    explanation: |
      Dans la colonne du canoë, on retire les enfants du total : $45 - 14 = 31$.
    check:
      solve: 14 + x = 45
  - id: marginale
    section: frequences
    prompt: |
      Quelle est la fréquence marginale des livres de poche ?
      | | Poche | Relié |
      | Romans | 30 | 10 |
      | Essais | 5 | 5 |
    right: $0,7$
    wrong:
      - choice: $0,6$
        mistake: |
          Tu n'as compté que les romans de poche.
      - choice: $0,75$
        mistake: |
          C'est la fréquence des livres de poche parmi les romans.
      - choice: $0,8$
        mistake: |
          Tu as pris le total de la première ligne : c'est la fréquence des romans.
    explanation: |
      Il y a $30 + 5 = 35$ livres de poche sur 50 livres : $\frac{35}{50} = 0,7$.
    check: \frac{30 + 5}{30 + 10 + 5 + 5}
  - id: parmi
    section: frequences
    prompt: |
      Parmi les trains du soir, quelle est la fréquence des retards ?
      | | Retard | À l'heure | Total |
      | Matin | 4 | 56 | 60 |
      | Soir | 6 | 34 | 40 |
      | Total | 10 | 90 | 100 |
    right: 15 %
    wrong:
      - choice: 6 %
        mistake: |
          Tu as divisé par tous les trains, et non par ceux du soir.
      - choice: 60 %
        mistake: |
          C'est la fréquence des trains du soir parmi les trains en retard.
      - choice: 10 %
        mistake: |
          C'est la fréquence marginale des retards, matin et soir confondus.
    explanation: |
      On reste dans la ligne du soir : $\frac{6}{40} = 0,15$.
    check: \frac{6}{6 + 34}
  - id: traduire
    section: evenements
    prompt: |
      On tire une carte. $R$ est l'évènement « c'est un roi » et $C$ l'évènement « c'est un cœur ». Comment s'écrit « c'est un cœur qui n'est pas un roi » ?
    right: $C \cap \overline{R}$
    wrong:
      - choice: $C \cup \overline{R}$
        mistake: |
          Tu as mis « ou » à la place de « et ». Avec une réunion, une seule condition suffit : le 7 de pique conviendrait.
      - choice: $\overline{C} \cap R$
        mistake: |
          La barre est sur la mauvaise lettre : c'est un roi qui n'est pas un cœur.
      - choice: $\overline{C \cap R}$
        mistake: |
          Tu as nié toute l'intersection. Cet évènement contient toutes les cartes sauf le roi de cœur.
    explanation: |
      La carte doit être un cœur **et** ne **pas** être un roi : c'est l'intersection de $C$ et de $\overline{R}$.
    unchecked: a translation of words into set notation
  - id: cardinal-venn
    section: evenements
    prompt: |
      Le diagramme donne le nombre d'issues de chaque zone. Que vaut $\mathrm{Card}(A \cup B)$ ?
    figure: zones
    right: $19$
    wrong:
      - choice: $23$
        mistake: |
          Tu as compté deux fois les 4 issues communes.
      - choice: $15$
        mistake: |
          Tu as écarté les issues communes, qui font pourtant partie de la réunion.
      - choice: $4$
        mistake: |
          C'est le cardinal de l'intersection.
    explanation: |
      La réunion regroupe les trois zones intérieures : $9 + 4 + 6 = 19$.
    check: (9 + 4) + (4 + 6) - 4
  - id: filtre-playlist
    section: filtrer
    prompt: |
      Combien de titres le filtre « (NON rap) ET (durée inférieure à 4 min) » garde-t-il ?
      | Titre | Style | Durée (min) |
      | A | rap | 3 |
      | B | rock | 5 |
      | C | jazz | 2 |
      | D | rap | 6 |
      | E | rock | 3 |
    right: $2$
    wrong:
      - choice: $4$
        mistake: |
          Tu as gardé les titres qui remplissent au moins un critère : ce serait un OU.
      - choice: $1$
        mistake: |
          Tu as oublié le NON, et gardé le seul rap court.
      - choice: $3$
        mistake: |
          Tu n'as appliqué qu'un des deux critères.
    explanation: |
      Les titres B, C et E ne sont pas du rap. Parmi eux, seuls C et E durent moins de 4 min.
    check:
      python: print(sum(s != 'rap' and d < 4 for s, d in [('rap', 3), ('rock', 5), ('jazz', 2), ('rap', 6), ('rock', 3)]))
  - id: roue-inegale
    section: loi
    prompt: |
      Voici la loi d'une roue de loterie. Quelle est la probabilité de gagner au moins 5 € ?
      | Gain (€) | 0 | 2 | 5 | 20 |
      | Probabilité | 0,6 | 0,25 | 0,1 | 0,05 |
    right: $0,15$
    wrong:
      - choice: $0,5$
        mistake: |
          Tu as compté deux gains sur quatre, mais ils ne sont pas équiprobables.
      - choice: $0,05$
        mistake: |
          Tu n'as compté que le gain de 20 €. « Au moins 5 € » comprend le gain de 5 €.
      - choice: $0,95$
        mistake: |
          C'est la probabilité de gagner au plus 5 €.
    explanation: |
      On additionne les probabilités des issues 5 € et 20 € : $0,1 + 0,05 = 0,15$.
    check: 1 - 0,6 - 0,25
  - id: reunion
    section: formules
    prompt: |
      On sait que $P(A) = 0,5$, $P(B) = 0,4$ et $P(A \cap B) = 0,3$. Que vaut $P(A \cup B)$ ?
    right: $0,6$
    wrong:
      - choice: $0,9$
        mistake: |
          Tu as additionné sans retirer l'intersection. Elle est alors comptée deux fois.
      - choice: $1,2$
        mistake: |
          Tu as ajouté l'intersection au lieu de la retirer. Une probabilité ne dépasse pas 1.
      - choice: $0,2$
        mistake: |
          Tu as multiplié les deux probabilités.
    explanation: |
      $P(A \cup B) = 0,5 + 0,4 - 0,3 = 0,6$.
    check: (0,5 - 0,3) + 0,3 + (0,4 - 0,3)
  - id: somme-dix
    section: denombrer
    prompt: |
      On lance deux dés équilibrés à six faces. Quelle est la probabilité que la somme vaille 10 ?
    right: $\frac{1}{12}$
    wrong:
      - choice: $\frac{1}{11}$
        mistake: |
          Tu as donné la même chance aux onze sommes. Compte plutôt les couples, qui sont équiprobables.
      - choice: $\frac{1}{18}$
        mistake: |
          Tu as compté une seule fois 4 et 6, qui s'obtiennent dans deux ordres.
      - choice: $\frac{1}{9}$
        mistake: |
          Tu as compté deux fois le double 5, qui n'occupe qu'une case.
    explanation: |
      Trois couples sur 36 conviennent : $(4 ; 6)$, $(5 ; 5)$ et $(6 ; 4)$. La probabilité est $\frac{3}{36} = \frac{1}{12}$.
    check:
      python: print(sum(a + b == 10 for a in range(1, 7) for b in range(1, 7)) / 36)
  - id: punaise
    section: grands-nombres
    prompt: |
      On lance une punaise. Elle tombe pointe en l'air 8 fois sur les 10 premiers lancers, et 3 100 fois sur l'ensemble des 5 000 lancers. Quelle est la meilleure estimation de la probabilité de cette position ?
    right: $0,62$
    wrong:
      - choice: $0,8$
        mistake: |
          Tu n'as utilisé que les dix premiers lancers. Sur si peu, la fréquence fluctue trop.
      - choice: $0,5$
        mistake: |
          Tu as supposé les deux positions équiprobables. Appuie-toi sur la fréquence observée.
      - choice: $0,71$
        mistake: |
          Tu as donné autant de poids à 10 lancers qu'à 5 000.
    explanation: |
      On retient la fréquence sur le plus grand nombre de lancers : $\frac{3 100}{5 000} = 0,62$.
    check: \frac{3100}{5000}
