calculator: false
questions:
  - id: evenement-certain
    section: vocabulaire
    prompt: |
      Un sac contient quatre jetons numérotés : le 2, le 4, le 6 et le 8. On tire un jeton. Quel évènement est certain ?
    right: Obtenir un nombre pair
    wrong:
      - choice: Obtenir un nombre impair
        mistake: |
          Aucun jeton ne convient : cet évènement est impossible.
      - choice: Obtenir moins de 8
        mistake: |
          Le jeton 8 ne convient pas : cet évènement est probable, mais pas certain.
      - choice: Obtenir un multiple de 4
        mistake: |
          Tu as confondu nombre pair et multiple de 4 : les jetons 2 et 6 ne conviennent pas.
    explanation: |
      Un évènement certain est réalisé par toutes les issues. Or 2, 4, 6 et 8 sont tous pairs.
  - id: pas-une-probabilite
    section: echelle
    prompt: |
      Lequel de ces nombres ne peut pas être une probabilité ?
    right: $\frac{6}{5}$
    wrong:
      - choice: $0$
        mistake: |
          Tu as écarté 0, qui est la probabilité d'un évènement impossible.
      - choice: $1$
        mistake: |
          Tu as écarté 1, qui est la probabilité d'un évènement certain.
      - choice: 85 %
        mistake: |
          Tu as lu 85. Or 85 % vaut 0,85 : c'est bien un nombre entre 0 et 1.
    explanation: |
      Une probabilité est toujours comprise entre 0 et 1. Or $\frac{6}{5} = 1,2$, ce qui dépasse 1.
    check:
      test: X > 1 \lor X < 0
  - id: bonbon-menthe
    section: calculer
    prompt: |
      Un sachet contient 4 bonbons à la menthe et 7 au citron. On en prend un au hasard. Quelle est la probabilité qu'il soit à la menthe ?
    right: $\frac{4}{11}$
    wrong:
      - choice: $\frac{4}{7}$
        mistake: |
          Tu as divisé par le nombre de bonbons au citron, au lieu du total.
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as donné la même chance aux deux parfums. Il n'y a pas autant de bonbons de chacun.
      - choice: $\frac{11}{4}$
        mistake: |
          Ta fraction est à l'envers : une probabilité ne dépasse jamais 1.
    explanation: |
      Il y a 11 bonbons en tout, dont 4 à la menthe. La probabilité est donc $\frac{4}{11}$.
    check: \frac{4}{4 + 7}
  - id: bus-a-l-heure
    section: contraire
    prompt: |
      La probabilité qu'un bus soit en retard est 0,08. Quelle est la probabilité qu'il ne soit pas en retard ?
    right: $0,92$
    wrong:
      - choice: $0,2$
        mistake: |
          Tu as soustrait 0,8 au lieu de 0,08.
      - choice: $-0,08$
        mistake: |
          Tu as pris l'opposé, mais une probabilité n'est jamais négative. Pour l'évènement contraire, retire-la de 1.
      - choice: $1,08$
        mistake: |
          Tu as ajouté 0,08 à 1. Il faut le soustraire.
    explanation: |
      C'est l'évènement contraire. Sa probabilité est $1 - 0,08 = 0,92$.
    check: 1 - 0,08
  - id: roue-lettres
    section: ecritures
    prompt: |
      Cette roue équilibrée a cinq secteurs identiques. Quelle est la probabilité d'obtenir la lettre A, en pourcentage ?
    figure: roue-lettres
    right: 40 %
    wrong:
      - choice: 2 %
        mistake: |
          Tu as pris le nombre de secteurs pour un pourcentage. Il y a 2 secteurs favorables sur 5, et non sur 100.
      - choice: 25 %
        mistake: |
          Tu as compté une chance par lettre différente. Or A occupe deux secteurs sur cinq.
      - choice: 20 %
        mistake: |
          C'est la probabilité d'un seul secteur. Deux secteurs portent un A.
    explanation: |
      Deux secteurs sur cinq portent la lettre A. La probabilité est $\frac{2}{5} = 0,4$, soit 40 %.
    check: \frac{2}{5}
  - id: dire-le-contraire
    section: contraire
    prompt: |
      On tire un nombre entier de 1 à 12. Quel est le contraire de l'évènement « obtenir plus de 9 » ?
    right: Obtenir 9 ou moins
    wrong:
      - choice: Obtenir moins de 9
        mistake: |
          Tu oublies l'issue 9 : elle ne réalise pas « plus de 9 », donc elle réalise le contraire.
      - choice: Obtenir au moins 9
        mistake: |
          « Au moins 9 » signifie 9 ou plus : 10, 11 et 12 réaliseraient les deux évènements.
      - choice: Obtenir exactement 9
        mistake: |
          Il manque toutes les issues de 1 à 8.
    explanation: |
      « Plus de 9 » est réalisé par 10, 11 et 12. Son contraire regroupe toutes les autres issues, de 1 à 9.
  - id: multiple-de-quatre
    section: calculer
    prompt: |
      On tire au hasard une carte parmi quinze, numérotées de 1 à 15. Quelle est la probabilité d'obtenir un multiple de 4 ?
    right: $\frac{1}{5}$
    wrong:
      - choice: $\frac{4}{15}$
        mistake: |
          Tu as mis 4 au numérateur. Il faut compter les issues favorables : il n'y en a que trois.
      - choice: $\frac{1}{4}$
        mistake: |
          Tu as divisé 3 par les 12 cartes défavorables, ou supposé « une sur quatre » sans compter.
      - choice: $\frac{1}{15}$
        mistake: |
          Tu n'as compté que la carte 4. Il y a aussi 8 et 12.
    explanation: |
      Les issues favorables sont 4, 8 et 12. La probabilité est $\frac{3}{15}$, c'est-à-dire $\frac{1}{5}$.
    check: \frac{\lfloor 15/4 \rfloor}{15}
  - id: issue-manquante
    section: issues-inegales
    prompt: |
      Une équipe gagne avec la probabilité 0,45 et fait match nul avec la probabilité 0,3. Quelle est la probabilité qu'elle perde ?
    right: $0,25$
    wrong:
      - choice: $0,55$
        mistake: |
          C'est la probabilité de ne pas gagner : elle comprend aussi le match nul.
      - choice: $0,75$
        mistake: |
          C'est la probabilité de ne pas perdre. Il reste à la soustraire de 1.
      - choice: $0,52$
        mistake: |
          Tu as ajouté 0,03 au lieu de 0,3 : la somme vaut 0,75, et non 0,48.
    explanation: |
      La somme des trois probabilités vaut 1. Il reste donc $1 - 0,45 - 0,3 = 0,25$ pour la défaite.
    check:
      solve: 0,45 + 0,3 + x = 1
  - id: meilleure-loterie
    section: comparer
    prompt: |
      On tire un billet au hasard. Quelle loterie offre la plus grande probabilité de gagner ?
    right: 3 gagnants sur 10 billets
    wrong:
      - choice: 20 gagnants sur 100 billets
        mistake: |
          Il y a plus de gagnants, mais ils ne font que 20 % des billets.
      - choice: 1 gagnant sur 4 billets
        mistake: |
          Il y a peu de perdants, mais la probabilité de gagner n'est que de 25 %.
      - choice: 11 gagnants sur 50 billets
        mistake: |
          Tu as comparé 11 et 3 sans ramener au même total. 11 sur 50, c'est 22 sur 100 : une autre loterie fait mieux.
    explanation: |
      On compare les proportions. Trois billets sur dix, cela fait 30 %. Les autres loteries donnent 20 %, 22 % et 25 %.
    check:
      test: \frac{X_1}{X_2} = \max(3/10 ; 20/100 ; 1/4 ; 11/50)
  - id: retrouver-effectif
    section: passer-au-contraire
    prompt: |
      Une boîte contient 40 billes. La probabilité de tirer au hasard une bille rouge est $\frac{3}{8}$. Combien de billes ne sont pas rouges ?
    right: $25$
    wrong:
      - choice: $15$
        mistake: |
          C'est le nombre de billes rouges. On demande les autres.
      - choice: $37$
        mistake: |
          Tu as retiré 3 billes rouges en tout. Il y en a 3 pour chaque groupe de 8.
      - choice: $5$
        mistake: |
          Ce serait vrai avec 8 billes. La boîte en contient cinq fois plus.
    explanation: |
      La probabilité de ne pas tirer une bille rouge est $\frac{5}{8}$. Cinq huitièmes de 40 billes, cela fait 25 billes.
    check: 40 \times (1 - \frac{3}{8})
