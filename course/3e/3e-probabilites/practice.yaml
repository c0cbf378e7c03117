calculator: false
questions:
  - id: figures-cartes
    section: compter
    prompt: |
      Un jeu de 32 cartes contient 4 rois, 4 dames et 4 valets, appelés figures. On tire une carte au hasard. Quelle est la probabilité d'obtenir une figure ?
    right: $\frac{3}{8}$
    wrong:
      - choice: $\frac{3}{32}$
        mistake: |
          Tu as compté les trois sortes de figures. Il y a quatre cartes de chaque sorte.
      - choice: $\frac{3}{5}$
        mistake: |
          Tu as divisé par les 20 autres cartes.
      - choice: $\frac{1}{8}$
        mistake: |
          Tu n'as compté qu'une sorte de figure.
    explanation: |
      Il y a 12 figures : $\frac{12}{32} = \frac{3}{8}$.
    check: \frac{4 + 4 + 4}{32}
  - id: train
    section: contraire
    prompt: |
      La probabilité qu'un train soit en retard est 0,08. Quelle est la probabilité qu'il ne le soit pas ?
    right: $0,92$
    wrong:
      - choice: $0,2$
        mistake: |
          Tu as retiré 0,8, et non 0,08.
      - choice: $0,02$
        mistake: |
          Tu as complété à 0,1. Le total doit faire 1.
      - choice: $-0,08$
        mistake: |
          Tu as pris l'opposé, mais une probabilité n'est jamais négative. Pour l'évènement contraire, retire-la de 1.
    explanation: |
      $1 - 0,08 = 0,92$.
    check:
      solve: x + 0,08 = 1
  - id: menus
    section: arbre
    prompt: |
      Un menu se compose d'un plat parmi 4 et d'un dessert parmi 3. Combien y a-t-il de menus différents ?
    right: $12$
    wrong:
      - choice: $7$
        mistake: |
          Tu as additionné, mais chaque plat peut aller avec chaque dessert.
      - choice: $3$
        mistake: |
          Tu as associé chaque dessert à un seul plat.
      - choice: $24$
        mistake: |
          Tu as compté chaque menu deux fois, dans les deux ordres.
    explanation: |
      L'arbre a 4 branches, qui se divisent chacune en 3 : $4 \times 3 = 12$.
    check:
      python: print(len([(a, b) for a in range(4) for b in range(3)]))
  - id: deux-carrefours
    section: arbre
    prompt: |
      À deux carrefours de suite, un robot tourne au hasard à gauche ou à droite. Quelle est la probabilité qu'il tourne une fois de chaque côté ?
    right: $\frac{1}{2}$
    wrong:
      - choice: $\frac{1}{3}$
        mistake: |
          Tu as compté « gauche puis droite » et « droite puis gauche » comme une seule issue.
      - choice: $\frac{1}{4}$
        mistake: |
          Tu n'as compté qu'un des deux ordres possibles.
      - choice: $\frac{3}{4}$
        mistake: |
          C'est la probabilité de tourner au moins une fois à gauche.
    explanation: |
      Les issues sont GG, GD, DG et DD. Deux sur quatre conviennent.
    check:
      python: print(sum(a != b for a in 'GD' for b in 'GD') / 4)
  - id: piece-et-de
    section: tableau
    prompt: |
      On lance une pièce et un dé à six faces, tous deux équilibrés. Quelle est la probabilité d'obtenir pile et un multiple de 3 ?
    right: $\frac{1}{6}$
    wrong:
      - choice: $\frac{5}{6}$
        mistake: |
          Tu as additionné deux probabilités. Exiger les deux résultats rend l'évènement plus rare.
      - choice: $\frac{1}{12}$
        mistake: |
          Tu n'as compté qu'un multiple de 3. Il y en a deux sur le dé : 3 et 6.
      - choice: $\frac{3}{8}$
        mistake: |
          Tu as additionné les faces. Il y a $2 \times 6$ issues, et non $2 + 6$.
    explanation: |
      Sur 12 issues équiprobables, deux conviennent : pile et 3, pile et 6. Or $\frac{2}{12} = \frac{1}{6}$.
    check:
      python: print(sum(c == 'P' and d % 3 == 0 for c in 'PF' for d in range(1, 7)) / 12)
  - id: somme-cinq
    section: deux-des
    prompt: |
      On lance deux dés équilibrés à six faces. Quelle est la probabilité que la somme vaille 5 ?
    right: $\frac{1}{9}$
    wrong:
      - choice: $\frac{1}{11}$
        mistake: |
          Tu as compté une somme sur onze, mais elles ne sont pas équiprobables.
      - choice: $\frac{1}{18}$
        mistake: |
          Tu n'as compté qu'un ordre. Chacune des deux décompositions de 5 s'obtient dans deux ordres.
      - choice: $\frac{1}{3}$
        mistake: |
          Tu as divisé par 12, alors qu'il y a 36 couples.
    explanation: |
      Quatre couples conviennent : $(1 ; 4)$, $(2 ; 3)$, $(3 ; 2)$ et $(4 ; 1)$. Or $\frac{4}{36} = \frac{1}{9}$.
    check:
      python: print(sum(a + b == 5 for a in range(1, 7) for b in range(1, 7)) / 36)
  - id: dix-lancers
    section: frequences
    prompt: |
      On lance 10 fois un dé équilibré à quatre faces, et le 1 sort 6 fois. Quelle est la probabilité d'obtenir 1 au lancer suivant ?
    right: $0,25$
    wrong:
      - choice: $0,6$
        mistake: |
          C'est la fréquence observée sur dix lancers. Elle ne change pas le dé.
      - choice: $0,4$
        mistake: |
          C'est la fréquence observée des autres faces. Le dé ne cherche pas à compenser les lancers précédents.
      - choice: $0,1$
        mistake: |
          Tu as divisé par le nombre de lancers, au lieu du nombre de faces.
    explanation: |
      Le dé est équilibré : chacune de ses quatre faces garde la probabilité $\frac{1}{4}$.
    check:
      solve: 4x = 1
  - id: prevoir
    section: frequences
    prompt: |
      Une roue fait gagner avec la probabilité $\frac{3}{20}$. Sur 4 000 parties, combien environ peut-on s'attendre à en gagner ?
    right: $600$
    wrong:
      - choice: $200$
        mistake: |
          Tu as pris un seul vingtième des parties.
      - choice: $120$
        mistake: |
          Tu as pris 3 %, alors que trois vingtièmes font 15 %.
      - choice: $3 400$
        mistake: |
          C'est à peu près le nombre de parties perdues.
    explanation: |
      La fréquence sera proche de la probabilité : $4 000 \times \frac{3}{20} = 600$.
    check: 4000 \times 0,15
  - id: deux-bonbons
    section: sans-remise
    prompt: |
      Une boîte contient deux caramels et deux nougats. On mange un bonbon au hasard, puis un autre. Quelle est la probabilité de manger les deux caramels ?
    right: $\frac{1}{6}$
    wrong:
      - choice: $\frac{1}{4}$
        mistake: |
          Tu as fait comme si le premier bonbon était remis dans la boîte.
      - choice: $\frac{1}{2}$
        mistake: |
          C'est la probabilité pour le premier bonbon seulement.
      - choice: $\frac{1}{12}$
        mistake: |
          Tu n'as compté qu'un ordre de tirage. Les deux caramels peuvent sortir dans deux ordres.
    explanation: |
      Il y a $4 \times 3 = 12$ issues, dont 2 favorables : $\frac{2}{12} = \frac{1}{6}$.
    check: \frac{1}{\binom{4}{2}}
  - id: deux-questions
    section: au-moins-un
    prompt: |
      Un candidat répond au hasard à deux questions, qui ont chacune une seule bonne réponse sur quatre. Quelle est la probabilité qu'il ait au moins une bonne réponse ?
    right: $\frac{7}{16}$
    wrong:
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as compté deux fois le cas où les deux réponses sont bonnes.
      - choice: $\frac{9}{16}$
        mistake: |
          C'est la probabilité de n'en avoir aucune.
      - choice: $\frac{15}{16}$
        mistake: |
          Tu as pris « deux bonnes » pour le contraire de « au moins une bonne ». Ce contraire est « aucune bonne ».
    explanation: |
      Sur 16 issues, $3 \times 3 = 9$ n'ont aucune bonne réponse. Il reste $\frac{7}{16}$.
    check:
      python: print(sum(a == 0 or b == 0 for a in range(4) for b in range(4)) / 16)
