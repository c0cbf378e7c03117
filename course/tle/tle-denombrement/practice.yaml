calculator: false
questions:
  - id: avatar
    section: principes
    prompt: |
      Pour créer un avatar, on choisit un visage parmi 6, une coiffure parmi 5 et une tenue parmi 4. Combien d'avatars peut-on créer ?
    right: $120$
    wrong:
      - choice: $15$
        mistake: |
          Tu as additionné des choix successifs. Chaque visage va avec chaque coiffure : il faut multiplier.
      - choice: $455$
        mistake: |
          Tu as choisi 3 éléments parmi 15, ce qui autoriserait trois coiffures et aucun visage.
      - choice: $720$
        mistake: |
          Tu as multiplié en plus par $3!$. L'ordre dans lequel on fait les réglages ne change pas l'avatar.
    explanation: |
      Un avatar est un triplet formé d'un visage, d'une coiffure et d'une tenue. Il y en a $6 \times 5 \times 4 = 120$.
    check: 6 \times 5 \times 4
  - id: deux-options
    section: principes
    prompt: |
      Dans une classe, 14 élèves font du théâtre et 11 de la musique. Parmi eux, 4 font les deux. Combien font au moins l'une de ces activités ?
    right: $21$
    wrong:
      - choice: $25$
        mistake: |
          Tu as additionné les effectifs. Les deux groupes ne sont pas disjoints : 4 élèves sont comptés deux fois.
      - choice: $17$
        mistake: |
          Tu as compté ceux qui font une seule activité. « Au moins une » inclut ceux qui font les deux.
      - choice: $29$
        mistake: |
          Tu as ajouté les 4 élèves qui font les deux. Ils figurent déjà dans chaque groupe : retire-les une fois.
    explanation: |
      On additionne, puis on retire les élèves comptés deux fois : $14 + 11 - 4 = 21$.
    check: (14 - 4) + (11 - 4) + 4
  - id: grille-de-reponses
    section: k-uplets
    prompt: |
      Un questionnaire compte 5 questions. Pour chacune, on coche une seule réponse parmi 4. De combien de façons peut-on le remplir en entier ?
    right: $1024$
    wrong:
      - choice: $625$
        mistake: |
          Tu as calculé $5^4$. Il y a 5 décisions à 4 choix, donc cinq facteurs 4.
      - choice: $20$
        mistake: |
          C'est le nombre de cases, obtenu en additionnant les choix de chaque question.
      - choice: $120$
        mistake: |
          Tu as calculé $5!$, comme si un choix disparaissait à chaque étape. Chaque question garde ses 4 réponses possibles.
    explanation: |
      Une grille remplie est un 5-uplet d'un ensemble à 4 éléments. Il y en a $4^5 = 1024$.
    check:
      python: |
        from itertools import product
        print(len(list(product('ABCD', repeat=5))))
  - id: playlist
    section: sans-repetition
    prompt: |
      Une playlist contient 5 morceaux différents. Dans combien d'ordres peut-on les écouter, chacun une seule fois ?
    right: $120$
    wrong:
      - choice: $3125$
        mistake: |
          Tu as gardé 5 choix à chaque rang, comme si un même morceau pouvait revenir.
      - choice: $15$
        mistake: |
          Tu as additionné 5, 4, 3, 2 et 1 au lieu de les multiplier.
      - choice: $32$
        mistake: |
          Avec $2^5$, tu as compté les sélections de morceaux, pas leurs ordres de passage.
    explanation: |
      Un ordre d'écoute est une permutation des 5 morceaux. Il y en a $5! = 120$.
    check: 5!
  - id: bureau
    section: sans-repetition
    prompt: |
      Une association de 10 membres attribue trois postes à trois personnes différentes : présidence, trésorerie et secrétariat. Combien de répartitions sont possibles ?
    right: $720$
    wrong:
      - choice: $120$
        mistake: |
          Tu as seulement choisi les trois personnes. Échanger leurs postes donne une autre répartition.
      - choice: $1000$
        mistake: |
          En calculant $10^3$, tu laisses une même personne cumuler plusieurs postes.
      - choice: $27$
        mistake: |
          Tu as additionné 10, 9 et 8. Ces nombres se multiplient, car les choix se suivent.
    explanation: |
      Les postes sont distincts, donc l'ordre compte, sans répétition : $10 \times 9 \times 8 = 720$.
    check: \frac{10!}{(10 - 3)!}
  - id: livres-de-vacances
    section: combinaisons
    prompt: |
      Yanis emporte 3 romans choisis parmi les 11 de son étagère. Combien de choix a-t-il ?
    right: $165$
    wrong:
      - choice: $990$
        mistake: |
          Tu as compté l'ordre, qui ne joue aucun rôle dans une valise.
      - choice: $330$
        mistake: |
          Tu as divisé par 3. Trois romans s'ordonnent de $3! = 6$ façons : il faut diviser par 6.
      - choice: $1331$
        mistake: |
          Ton calcul, $11^3$, tient compte de l'ordre et permet de prendre trois fois le même roman.
    explanation: |
      Un choix est une combinaison de 3 romans parmi 11 : $\binom{11}{3} = \frac{11 \times 10 \times 9}{6} = 165$.
    check: \binom{11}{3}
  - id: garnitures
    section: parties
    prompt: |
      Une crêperie propose 6 garnitures différentes. On en choisit autant que l'on veut, mais au moins une. Combien de crêpes différentes peut-on commander ?
    right: $63$
    wrong:
      - choice: $64$
        mistake: |
          Tu as compté aussi la partie vide, c'est-à-dire la crêpe sans garniture.
      - choice: $35$
        mistake: |
          Tu as pris $6^2$ au lieu de $2^6$ : il y a 6 décisions, à 2 issues chacune.
      - choice: $720$
        mistake: |
          Avec $6!$, tu as ordonné toutes les garnitures au lieu de les sélectionner.
    explanation: |
      Une commande est une partie non vide d'un ensemble à 6 éléments. Il y en a $2^6 - 1 = 63$.
    check: \sum_{k=1}^{6} \binom{6}{k}
  - id: symetrie
    section: calculer
    prompt: |
      Que vaut $\binom{30}{28}$ ?
    right: $435$
    wrong:
      - choice: $870$
        mistake: |
          Tu as oublié de diviser $30 \times 29$ par 2.
      - choice: $420$
        mistake: |
          Tu as calculé $\frac{30 \times 28}{2}$. Les facteurs du numérateur sont consécutifs.
      - choice: $\frac{15}{14}$
        mistake: |
          Tu as lu la fraction $\frac{30}{28}$. Un coefficient binomial est un nombre de parties, donc un entier.
    explanation: |
      Par symétrie, $\binom{30}{28} = \binom{30}{2} = \frac{30 \times 29}{2} = 435$.
    check: \frac{30!}{28! \times 2!}
  - id: relation-de-pascal
    section: pascal
    prompt: |
      À quel coefficient binomial la somme $\binom{12}{4} + \binom{12}{5}$ est-elle égale ?
    right: $\binom{13}{5}$
    wrong:
      - choice: $\binom{13}{4}$
        mistake: |
          Tu as gardé le plus petit des deux nombres du bas. Dans le triangle, la somme s'écrit sous le nombre de droite, donc dans la colonne 5.
      - choice: $\binom{24}{9}$
        mistake: |
          Tu as additionné les nombres du haut, puis ceux du bas. La relation de Pascal mène seulement à la ligne suivante.
      - choice: $\binom{12}{9}$
        mistake: |
          Tu as gardé 12 et ajouté 4 et 5. Dans le triangle de Pascal, la somme se trouve à la ligne suivante.
    explanation: |
      D'après la relation de Pascal, deux coefficients voisins de la ligne 12, en colonnes 4 et 5, ont pour somme celui de la ligne 13, en colonne 5.
    check: \binom{12}{4} + \binom{12}{5}
  - id: jury
    section: contraintes
    prompt: |
      Un jury réunit 2 professeurs choisis parmi 5, et 2 élèves choisis parmi 6. Combien de jurys peut-on former ?
    right: $150$
    wrong:
      - choice: $25$
        mistake: |
          Tu as additionné 10 et 15. Chaque paire de professeurs va avec chaque paire d'élèves : multiplie.
      - choice: $330$
        mistake: |
          Tu as choisi 4 personnes parmi 11, sans imposer la composition du jury.
      - choice: $600$
        mistake: |
          Tu as ordonné les deux professeurs, puis les deux élèves.
    explanation: |
      On choisit les professeurs, puis les élèves : $\binom{5}{2} \times \binom{6}{2} = 10 \times 15 = 150$.
    check: \binom{5}{2} \times \binom{6}{2}
