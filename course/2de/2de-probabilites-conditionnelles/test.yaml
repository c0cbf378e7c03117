calculator: true
questions:
  - id: retourner-phrase
    section: traduire
    points: 1.5
    prompt: |
      Dans un club, 30 % des membres sont mineurs, et 12 % des membres sont des mineurs qui font de la compétition. On choisit un mineur au hasard. Quelle est la probabilité qu'il ne fasse pas de compétition ?
    right: $0,6$
    wrong:
      - choice: $0,88$
        mistake: |
          Tu as lu « 12 % des mineurs », alors que ce pourcentage porte sur tous les membres.
      - choice: $0,18$
        mistake: |
          C'est la part, parmi tous les membres, des mineurs qui ne font pas de compétition. Il reste à la rapporter aux 30 %.
      - choice: $0,4$
        mistake: |
          C'est la probabilité qu'il fasse de la compétition.
    explanation: |
      Un mineur fait de la compétition avec la probabilité $\frac{0,12}{0,3} = 0,4$. Le contraire a pour probabilité 0,6.
    check: \frac{0,3 - 0,12}{0,3}
  - id: trois-ateliers
    section: dans-un-tableau
    points: 2
    prompt: |
      Voici la production de trois ateliers. On prend au hasard une lampe qui ne vient pas de l'atelier 1. Quelle est la probabilité qu'elle soit défectueuse ?
      | Atelier | 1 | 2 | 3 |
      | Conformes | 490 | 288 | 182 |
      | Défectueuses | 10 | 12 | 18 |
    right: $0,06$
    wrong:
      - choice: $0,03$
        mistake: |
          Tu as divisé par les 1 000 lampes, atelier 1 compris.
      - choice: $0,75$
        mistake: |
          C'est la probabilité de ne pas venir de l'atelier 1, sachant que la lampe est défectueuse.
      - choice: $0,13$
        mistake: |
          Tu as additionné les taux des ateliers 2 et 3, qui ne portent pas sur le même total.
    explanation: |
      Les ateliers 2 et 3 produisent 500 lampes, dont 30 défectueuses : $\frac{30}{500} = 0,06$.
    check: \frac{12 + 18}{288 + 182 + 12 + 18}
  - id: trois-branches
    section: arbre
    points: 1.5
    prompt: |
      Un voyageur vient en train ($T$), en car ($C$) ou en voiture ($V$). $R$ est l'évènement « il est en retard ». Que vaut $P(V \cap \overline{R})$ ?
    figure: transports
    right: $0,28$
    wrong:
      - choice: $0,07$
        mistake: |
          C'est la probabilité de venir en voiture et d'être en retard.
      - choice: $0,8$
        mistake: |
          C'est la probabilité d'être à l'heure sachant qu'on vient en voiture.
      - choice: $0,44$
        mistake: |
          Pour $P(V)$, tu n'as retiré que le train. Il y a trois branches au premier nœud.
    explanation: |
      $P(V) = 1 - 0,45 - 0,2 = 0,35$, et $P_V(\overline{R}) = 0,8$. Le chemin a pour probabilité $0,35 \times 0,8 = 0,28$.
    check: (1 - 0,45 - 0,2)(1 - 0,2)
  - id: remonter-le-chemin
    section: chemin
    points: 2
    prompt: |
      Sur un site, 25 % des visiteurs qui remplissent un panier finissent par payer. La probabilité qu'un visiteur remplisse un panier et paie est 0,03. Quelle est la probabilité qu'un visiteur remplisse un panier ?
    right: $0,12$
    wrong:
      - choice: $0,0075$
        mistake: |
          Tu as multiplié, mais 0,03 est déjà la probabilité du chemin entier.
      - choice: $0,22$
        mistake: |
          Tu as soustrait, comme si les probabilités s'ajoutaient le long d'un chemin.
      - choice: $0,04$
        mistake: |
          Tu as divisé par 0,75, la branche de ceux qui ne paient pas.
    explanation: |
      La probabilité $p$ cherchée vérifie $p \times 0,25 = 0,03$, donc $p = 0,12$.
    check:
      solve: 0,25x = 0,03
  - id: somme-sachant
    section: sachant-que
    points: 2
    prompt: |
      On lance deux dés équilibrés à six faces. Sachant que la somme vaut au moins 10, quelle est la probabilité d'avoir obtenu un double ?
    right: $\frac{1}{3}$
    wrong:
      - choice: $\frac{1}{18}$
        mistake: |
          Tu as divisé par 36 : c'est la probabilité de l'intersection.
      - choice: $\frac{1}{6}$
        mistake: |
          C'est la probabilité d'un double quand on ne sait rien de la somme.
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as compté une seule fois 4 et 6, puis 5 et 6, qui s'obtiennent chacun dans deux ordres.
    explanation: |
      Six couples donnent au moins 10 : trois pour 10, deux pour 11, un pour 12. Deux d'entre eux sont des doubles : $\frac{2}{6} = \frac{1}{3}$.
    check:
      python: |
        kept = [(a, b) for a in range(1, 7) for b in range(1, 7) if a + b >= 10]
        print(sum(a == b for a, b in kept) / len(kept))
  - id: tombola
    section: sans-remise
    points: 2
    prompt: |
      Une enveloppe contient 10 tickets, dont 3 gagnants. Léon en tire deux au hasard, sans remise. Quelle est la probabilité qu'il ait au moins un ticket gagnant ?
    right: $\frac{8}{15}$
    wrong:
      - choice: $\frac{7}{15}$
        mistake: |
          C'est la probabilité de n'avoir aucun ticket gagnant.
      - choice: $\frac{51}{100}$
        mistake: |
          Tu as raisonné comme si le premier ticket était remis dans l'enveloppe.
      - choice: $\frac{3}{5}$
        mistake: |
          Tu as doublé $\frac{3}{10}$ : le cas de deux tickets gagnants est compté deux fois.
    explanation: |
      Les deux tickets perdent avec la probabilité $\frac{7}{10} \times \frac{6}{9} = \frac{7}{15}$. Le contraire a pour probabilité $\frac{8}{15}$.
    check: 1 - \frac{\binom{7}{2}}{\binom{10}{2}}
  - id: faux-positifs
    section: tests
    points: 2
    prompt: |
      On teste 5 000 vaches, dont 4 % sont infectées. Le test a une sensibilité de 85 % et une spécificité de 97 %. Combien de faux positifs peut-on attendre ?
    right: $144$
    wrong:
      - choice: $30$
        mistake: |
          Ce sont les faux négatifs : des vaches infectées que le test rate.
      - choice: $150$
        mistake: |
          Tu as pris 3 % de tout le troupeau. Un faux positif est forcément une vache saine.
      - choice: $720$
        mistake: |
          Tu as utilisé la sensibilité, qui ne concerne que les vaches infectées.
    explanation: |
      Il y a 4 800 vaches saines, et le test se trompe pour 3 % d'entre elles : $0,03 \times 4 800 = 144$.
    check: 5000 \times (1 - 0,04) \times (1 - 0,97)
  - id: correspondances
    section: construire
    points: 2
    prompt: |
      Pour finir un jeu, il faut franchir trois niveaux à la suite. Ada franchit le premier avec la probabilité 0,9. Si elle y parvient, elle franchit le deuxième avec la probabilité 0,6, et, dans ce cas, le troisième avec la probabilité 0,25. Quelle est la probabilité qu'elle atteigne le troisième niveau et y échoue ?
    right: $0,405$
    wrong:
      - choice: $0,135$
        mistake: |
          C'est la probabilité qu'elle finisse le jeu.
      - choice: $0,865$
        mistake: |
          C'est la probabilité qu'elle échoue quelque part, y compris aux deux premiers niveaux.
      - choice: $0,75$
        mistake: |
          C'est la probabilité d'échouer sachant qu'elle a atteint ce niveau.
    explanation: |
      Le chemin passe par deux réussites, puis un échec : $0,9 \times 0,6 \times 0,75 = 0,405$.
    check: 0,9 \times 0,6 \times (1 - 0,25)
  - id: filtre-photos
    section: inverser
    points: 2.5
    prompt: |
      Sur 2 000 photos d'un piège photographique, 5 % montrent un lynx. Un logiciel signale 96 % des photos de lynx et, par erreur, 8 % des autres. Une photo est signalée. Quelle est la probabilité, arrondie au centième, qu'elle montre un lynx ?
    right: $0,39$
    wrong:
      - choice: $0,96$
        mistake: |
          C'est la probabilité d'être signalée sachant que la photo montre un lynx.
      - choice: $0,05$
        mistake: |
          Tu as repris les 5 % de l'énoncé, ou divisé par les 2 000 photos. Il faut se limiter aux photos signalées.
      - choice: $0,63$
        mistake: |
          Tu as divisé par les seules fausses alertes, au lieu de toutes les photos signalées.
    explanation: |
      Le logiciel signale 96 des 100 photos de lynx et 152 des 1 900 autres, soit 248 photos. On obtient $\frac{96}{248} \approx 0,39$.
    check:
      value: \frac{0,05 \times 0,96}{0,05 \times 0,96 + 0,95 \times 0,08}
      round: 2
  - id: deux-conditions
    section: chemin
    points: 2.5
    prompt: |
      Dans un lycée, 40 % des élèves lisent des mangas et 25 % dessinent. Parmi les lecteurs de mangas, 45 % dessinent. On choisit au hasard un élève qui dessine. Quelle est la probabilité qu'il lise des mangas ?
    right: $0,72$
    wrong:
      - choice: $0,45$
        mistake: |
          Tu as confondu les deux sens du conditionnement.
      - choice: $0,18$
        mistake: |
          C'est la probabilité de l'intersection. Il reste à la rapporter aux élèves qui dessinent.
      - choice: $0,625$
        mistake: |
          Tu as divisé 0,25 par 0,4, comme si tous les dessinateurs lisaient des mangas.
    explanation: |
      Un élève lit des mangas et dessine avec la probabilité $0,4 \times 0,45 = 0,18$. Sachant qu'il dessine : $\frac{0,18}{0,25} = 0,72$.
    check:
      solve: 0,25x = 0,4 \times 0,45
