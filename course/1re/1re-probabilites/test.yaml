calculator: false
questions:
  - id: transporteurs
    section: appliquer
    points: 1.5
    prompt: |
      Une boutique confie 60 % de ses colis à un transporteur, 30 % à un deuxième et le reste à un troisième. Leurs taux de retard sont, dans l'ordre, 5 %, 10 % et 30 %. Quelle est la probabilité qu'un colis pris au hasard soit en retard ?
    right: $0,09$
    wrong:
      - choice: $0,45$
        mistake: |
          Tu as additionné les trois taux sans les pondérer.
      - choice: $0,15$
        mistake: |
          Tu as fait la moyenne simple des trois taux. Or les transporteurs n'ont pas la même part des colis.
      - choice: $0,06$
        mistake: |
          Il manque le troisième transporteur, qui livre 10 % des colis.
    explanation: |
      Les transporteurs forment une partition : $0,6 \times 0,05 + 0,3 \times 0,1 + 0,1 \times 0,3 = 0,09$.
    check: 0,6 \times 0,05 + 0,3 \times 0,1 + (1 - 0,6 - 0,3) \times 0,3
  - id: deux-defauts
    section: independance
    points: 1.5
    prompt: |
      Un bol peut avoir un défaut de forme, avec la probabilité $0,1$, et un défaut de couleur, avec la probabilité $0,3$. Ces défauts sont indépendants. Quelle est la probabilité qu'il ait au moins un défaut ?
    right: $0,37$
    wrong:
      - choice: $0,4$
        mistake: |
          Tu as traité les défauts comme incompatibles. Un bol peut avoir les deux.
      - choice: $0,03$
        mistake: |
          C'est la probabilité d'avoir les deux défauts.
      - choice: $0,34$
        mistake: |
          Tu as écarté les bols qui ont les deux défauts.
    explanation: |
      Le bol est sans défaut avec la probabilité $0,9 \times 0,7 = 0,63$. Le contraire a pour probabilité $0,37$.
    check: 0,1 + 0,3 - 0,1 \times 0,3
  - id: sans-remise
    section: appliquer
    points: 1.5
    prompt: |
      Un tiroir contient 4 chaussettes noires et 2 blanches. On en tire deux au hasard, sans remise. Quelle est la probabilité qu'elles soient de la même couleur ?
    right: $\frac{7}{15}$
    wrong:
      - choice: $\frac{5}{9}$
        mistake: |
          Tu as calculé comme avec remise. Au second tirage, il ne reste que 5 chaussettes.
      - choice: $\frac{2}{5}$
        mistake: |
          Tu n'as compté que la paire noire.
      - choice: $\frac{4}{5}$
        mistake: |
          Tu as additionné $\frac{3}{5}$ et $\frac{1}{5}$ sans tenir compte du premier tirage.
    explanation: |
      Deux noires ou deux blanches : $\frac{4}{6} \times \frac{3}{5} + \frac{2}{6} \times \frac{1}{5} = \frac{7}{15}$.
    check: \frac{\binom{4}{2} + \binom{2}{2}}{\binom{6}{2}}
  - id: branche-inconnue
    section: appliquer
    points: 2
    prompt: |
      Dans la situation décrite par cet arbre, on sait que $P(B) = 0,5$. Que vaut $x$ ?
    figure: inconnue
    right: $0,3$
    wrong:
      - choice: $0,18$
        mistake: |
          C'est $P(\overline{A} \cap B)$. Il reste à diviser par $P(\overline{A})$.
      - choice: $0,2$
        mistake: |
          Tu as calculé $1 - 0,8$. Les branches $0,8$ et $x$ ne partent pas du même nœud : rien n'impose une somme de 1.
      - choice: $0,45$
        mistake: |
          Tu as divisé par $P(A)$, au lieu de $P(\overline{A}) = 0,6$.
    explanation: |
      Les probabilités totales donnent $0,32 + 0,6x = 0,5$. Donc $x = \frac{0,18}{0,6} = 0,3$.
    check:
      solve: 0,4 \times 0,8 + (1 - 0,4)x = 0,5
  - id: depistage
    section: inverser
    points: 2
    prompt: |
      Une maladie touche 10 % des arbres d'une forêt. Un test est positif pour 80 % des arbres malades et 20 % des arbres sains. Un arbre pris au hasard a un test positif. Quelle est la probabilité qu'il soit malade ?
    right: $\frac{4}{13}$
    wrong:
      - choice: $\frac{4}{5}$
        mistake: |
          C'est la probabilité d'un test positif sachant que l'arbre est malade.
      - choice: $\frac{2}{25}$
        mistake: |
          C'est la probabilité de « malade et positif », sans tenir compte de ce que l'on sait.
      - choice: $\frac{4}{9}$
        mistake: |
          Tu as divisé par les seuls faux positifs, au lieu de tous les positifs.
    explanation: |
      Le test est positif avec la probabilité $0,1 \times 0,8 + 0,9 \times 0,2 = 0,26$. On obtient $\frac{0,08}{0,26} = \frac{4}{13}$.
    check: \frac{0,1 \times 0,8}{0,1 \times 0,8 + 0,9 \times 0,2}
  - id: effectif-manquant
    section: tester
    points: 2
    prompt: |
      On choisit une personne au hasard dans ce groupe. Pour quel effectif $x$ les évènements $A$ et $B$ sont-ils indépendants ?
      | Effectifs | $B$ | $\overline{B}$ |
      | $A$ | 12 | 18 |
      | $\overline{A}$ | 20 | $x$ |
    right: $30$
    wrong:
      - choice: $26$
        mistake: |
          Tu as gardé le même écart entre les colonnes. Il faut garder la même proportion.
      - choice: $10$
        mistake: |
          Tu as rendu égaux les totaux des lignes, ce que l'indépendance n'exige pas.
      - choice: $50$
        mistake: |
          C'est le total de la ligne $\overline{A}$ : il faut en retirer 20.
    explanation: |
      Il faut $P(B) = P_A(B) = \frac{12}{30} = 0,4$. Ainsi $\frac{32}{50 + x} = 0,4$, d'où $50 + x = 80$ et $x = 30$.
    check:
      solve: 12(50 + x) = (12 + 18)(12 + 20)
  - id: qcm
    section: quatre-epreuves
    points: 2
    prompt: |
      Un questionnaire compte quatre questions. Chacune propose trois réponses, dont une seule est juste. Malo répond au hasard, de façon indépendante. Quelle est la probabilité qu'il ait au moins trois réponses justes ?
    right: $\frac{1}{9}$
    wrong:
      - choice: $\frac{8}{81}$
        mistake: |
          Il manque le cas où les quatre réponses sont justes.
      - choice: $\frac{1}{27}$
        mistake: |
          Tu n'as compté qu'un chemin à trois succès. L'erreur peut occuper quatre places.
      - choice: $\frac{5}{16}$
        mistake: |
          Tu as compté 5 chemins sur 16. Ils ne sont pas équiprobables : calcule la probabilité de chacun.
    explanation: |
      Quatre chemins ont trois succès, chacun de probabilité $\frac{2}{81}$. Un chemin en a quatre, de probabilité $\frac{1}{81}$. Le total est $\frac{9}{81} = \frac{1}{9}$.
    check: \binom{4}{3} \times (\frac{1}{3})^3 \times \frac{2}{3} + (\frac{1}{3})^4
  - id: archers
    section: deux-epreuves
    points: 2.5
    prompt: |
      Jade et Karim tirent chacun une flèche, de façon indépendante. Jade touche la cible avec la probabilité $0,8$, Karim avec la probabilité $0,6$. Une seule flèche a touché la cible. Quelle est la probabilité que ce soit celle de Jade ?
    right: $\frac{8}{11}$
    wrong:
      - choice: $\frac{4}{7}$
        mistake: |
          Tu as divisé $0,8$ par $0,8 + 0,6$, sans tenir compte de l'échec de l'autre archer.
      - choice: $\frac{8}{25}$
        mistake: |
          C'est la probabilité que Jade touche seule, avant de connaître le résultat.
      - choice: $\frac{20}{23}$
        mistake: |
          Tu as conditionné par « au moins une flèche », au lieu de « une seule ».
    explanation: |
      Jade touche seule avec la probabilité $0,8 \times 0,4 = 0,32$, et Karim seul avec $0,2 \times 0,6 = 0,12$. On obtient $\frac{0,32}{0,44} = \frac{8}{11}$.
    check: \frac{0,8 \times 0,4}{0,8 \times 0,4 + 0,2 \times 0,6}
  - id: deux-essais
    section: bernoulli
    points: 2.5
    prompt: |
      On répète deux fois, de façon indépendante, une épreuve dont le succès a pour probabilité $p$. La probabilité d'au moins un succès est $0,64$. Que vaut $p$ ?
    right: $0,4$
    wrong:
      - choice: $0,32$
        mistake: |
          Tu as résolu $2p = 0,64$, comme si les deux succès étaient incompatibles.
      - choice: $0,8$
        mistake: |
          Tu as résolu $p^2 = 0,64$. Or $p^2$ est la probabilité de deux succès, pas d'au moins un.
      - choice: $0,6$
        mistake: |
          C'est $1 - p$, la probabilité d'un échec.
    explanation: |
      Deux échecs ont pour probabilité $(1 - p)^2 = 0,36$. Comme $1 - p \ge 0$, on a $1 - p = 0,6$, donc $p = 0,4$.
    check:
      solve: p^2 + 2p \times (1 - p) = 0,64
      in: '[0 ; 1]'
  - id: piece-truquee
    section: appliquer
    points: 2.5
    prompt: |
      Une boîte contient trois pièces équilibrées et une pièce qui donne toujours pile. On en prend une au hasard et on la lance deux fois. Quelle est la probabilité d'obtenir deux fois pile ?
    right: $\frac{7}{16}$
    wrong:
      - choice: $\frac{25}{64}$
        mistake: |
          Tu as élevé $\frac{5}{8}$ au carré, comme si l'on choisissait de nouveau la pièce avant le second lancer.
      - choice: $\frac{5}{8}$
        mistake: |
          C'est la probabilité d'obtenir pile en un seul lancer.
      - choice: $\frac{3}{16}$
        mistake: |
          Il manque le chemin de la pièce truquée.
    explanation: |
      Deux fois pile a pour probabilité $\frac{1}{4}$ avec une pièce équilibrée, et $1$ avec l'autre. Les probabilités totales donnent $\frac{3}{4} \times \frac{1}{4} + \frac{1}{4} \times 1 = \frac{7}{16}$.
    check: \frac{3}{4} \times (\frac{1}{2})^2 + \frac{1}{4}
