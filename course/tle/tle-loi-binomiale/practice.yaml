calculator: true
questions:
  - id: totales
    section: arbres
    prompt: |
      D'après cet arbre, que vaut $P(B)$ ?
    figure: arbre-quiz
    right: $0,38$
    wrong:
      - choice: $0,7$
        mistake: |
          Tu as ajouté les probabilités conditionnelles sans les pondérer.
      - choice: $0,3$
        mistake: |
          Il manque le chemin qui passe par $\overline{A}$.
      - choice: $0,35$
        mistake: |
          Tu as fait une moyenne simple, comme si $A$ et $\overline{A}$ étaient équiprobables.
    explanation: |
      Deux chemins mènent à $B$ : $0,6 \times 0,5 + 0,4 \times 0,2 = 0,38$.
    check:
      value: '0,6 \times 0,5 + 0,4 \times 0,2'
  - id: modele
    section: justifier
    prompt: |
      Une urne contient $3$ boules vertes et $5$ bleues. Quelle variable suit une loi binomiale ?
    right: Le nombre de vertes en 4 tirages avec remise
    wrong:
      - choice: Le nombre de vertes en 4 tirages sans remise
        mistake: |
          Tu n'as pas vérifié l'indépendance. Sans remise, chaque tirage modifie les probabilités du suivant.
      - choice: Le rang de la première verte, avec remise
        mistake: |
          Tu as choisi un rang, et non un nombre de succès. Le nombre d'épreuves n'est alors pas fixé à l'avance.
      - choice: Le nombre de vertes parmi 4 boules prises ensemble
        mistake: |
          Tu as traité les quatre boules comme indépendantes. Un tirage simultané revient à un tirage sans remise.
    explanation: |
      Avec remise, les quatre épreuves sont identiques et indépendantes. Le nombre de vertes compte leurs succès.
  - id: parametres
    section: bernoulli
    prompt: |
      Un élève répond au hasard et indépendamment à $15$ questions. Chacune a $5$ réponses, dont une seule est juste. Quels sont les paramètres $(n ; p)$ de la loi du nombre de réponses **fausses** ?
    right: $(15 ; 0,8)$
    wrong:
      - choice: $(15 ; 0,2)$
        mistake: |
          Tu as pris la probabilité d'une réponse juste. Ici, les succès sont les réponses fausses.
      - choice: $(5 ; 0,8)$
        mistake: |
          Tu as pris pour $n$ le nombre de réponses proposées. Il y a une épreuve par question.
      - choice: $(15 ; 0,5)$
        mistake: |
          Tu as supposé « juste » et « faux » équiprobables. Or 4 réponses sur 5 sont fausses.
    explanation: |
      Il y a $15$ épreuves, et $4$ réponses sur $5$ sont fausses : $p = 0,8$.
    check:
      value: (15 ; 1 - \frac{1}{5})
  - id: un-chemin
    section: bernoulli
    prompt: |
      Une archère touche la cible avec la probabilité $0,9$ à chaque tir, de façon indépendante. Quelle est la probabilité qu'elle réussisse ses deux premiers tirs et rate le troisième ?
    right: $0,081$
    wrong:
      - choice: $0,243$
        mistake: |
          Tu as compté trois chemins. L'ordre étant imposé, un seul convient.
      - choice: $0,81$
        mistake: |
          Il manque la probabilité de l'échec final.
      - choice: $0,009$
        mistake: |
          Tu as compté un succès et deux échecs.
    explanation: |
      On multiplie le long du chemin : $0,9 \times 0,9 \times 0,1 = 0,081$.
    check:
      value: '0,9^2 \times (1 - 0,9)'
  - id: exactement
    section: formule
    prompt: |
      La variable $X$ suit la loi $\mathcal{B}(5 ; 0,3)$. Que vaut $P(X = 2)$, au millième ?
    right: $0,309$
    wrong:
      - choice: $0,031$
        mistake: |
          Tu as oublié le coefficient binomial, qui vaut $10$.
      - choice: $0,132$
        mistake: |
          Les exposants sont échangés : il y a deux succès et trois échecs.
      - choice: $0,837$
        mistake: |
          C'est la probabilité cumulée $P(X \le 2)$.
    explanation: |
      La formule donne $\binom{5}{2} \times 0,3^2 \times 0,7^3 \approx 0,309$.
    check:
      value: \binom{5}{2} \times 0,3^2 \times 0,7^3
      round: 3
  - id: traduire
    section: cumul
    prompt: |
      La variable $X$ suit une loi binomiale, avec $n = 20$ et $p = 0,5$. Quel calcul donne $P(X \ge 8)$ ?
    right: $1 - P(X \le 7)$
    wrong:
      - choice: $1 - P(X \le 8)$
        mistake: |
          Tu retires aussi la valeur $8$, qu'il faut garder.
      - choice: $1 - P(X = 7)$
        mistake: |
          Tu n'as retiré que la valeur $7$. Il faut retirer toutes celles de $0$ à $7$.
      - choice: $P(X \le 8)$
        mistake: |
          Tu as traduit « au plus $8$ », et non « au moins $8$ ».
    explanation: |
      Comme $X$ est entier, le contraire de $X \ge 8$ est $X \le 7$.
    unchecked: the choices are ways of writing a probability
  - id: au-moins
    section: au-moins-un
    prompt: |
      Chacun de $6$ tickets est gagnant avec la probabilité $0,1$, indépendamment des autres. Quelle est, au millième, la probabilité qu'au moins un soit gagnant ?
    right: $0,469$
    wrong:
      - choice: $0,600$
        mistake: |
          Tu as ajouté les six probabilités, alors que plusieurs tickets peuvent gagner ensemble. Passe par l'évènement contraire.
      - choice: $0,531$
        mistake: |
          C'est la probabilité qu'aucun ne gagne.
      - choice: $0,354$
        mistake: |
          C'est la probabilité qu'exactement un ticket gagne.
    explanation: |
      On passe par le contraire, « aucun gagnant » : $1 - 0,9^6 \approx 0,469$.
    check:
      value: '1 - (1 - 0,1)^6'
      round: 3
  - id: sachant
    section: inverser
    prompt: |
      D'après cet arbre, que vaut $P_{\overline{B}}(A)$, au millième ?
    figure: arbre-quiz
    right: $0,484$
    wrong:
      - choice: $0,500$
        mistake: |
          Tu as lu $P_A(\overline{B})$ : la condition est inversée.
      - choice: $0,300$
        mistake: |
          C'est l'intersection : il reste à diviser par $P(\overline{B})$.
      - choice: $0,789$
        mistake: |
          Tu as divisé par $P(B)$ au lieu de $P(\overline{B})$.
    explanation: |
      On a $P(\overline{B}) = 0,3 + 0,32 = 0,62$, donc $P_{\overline{B}}(A) = \frac{0,3}{0,62} \approx 0,484$.
    check:
      value: \frac{0,6 \times 0,5}{0,6 \times 0,5 + 0,4 \times 0,8}
      round: 3
  - id: encadrement
    section: cumul
    prompt: |
      La variable $X$ suit la loi $\mathcal{B}(12 ; 0,5)$. Que vaut $P(4 \le X \le 7)$, au millième ?
    right: $0,733$
    wrong:
      - choice: $0,612$
        mistake: |
          En retirant $P(X \le 4)$, tu perds la valeur $4$.
      - choice: $0,806$
        mistake: |
          Tu as calculé $P(X \le 7)$. Il reste à enlever les valeurs de $0$ à $3$.
      - choice: $0,419$
        mistake: |
          Tu as exclu les deux bornes. Les inégalités sont larges : $4$ et $7$ comptent.
    explanation: |
      On calcule $P(X \le 7) - P(X \le 3)$, soit environ $0,733$.
    check:
      value: \sum_{k=4}^{7} (\binom{12}{k} \times 0,5^{12})
      round: 3
  - id: combien
    section: au-moins-un
    prompt: |
      Combien de fois, au minimum, faut-il lancer un dé équilibré à six faces pour obtenir au moins un six avec une probabilité supérieure à $0,8$ ?
    right: $9$
    wrong:
      - choice: $8$
        mistake: |
          Tu as arrondi le seuil vers le bas. Avec huit lancers, la probabilité n'est que d'environ $0,767$.
      - choice: $5$
        mistake: |
          Tu as ajouté $\frac{1}{6}$ à chaque lancer, comme si les succès étaient incompatibles.
      - choice: $2$
        mistake: |
          Tu as fait passer la probabilité de n'avoir aucun six sous $0,8$. Elle doit passer sous $0,2$.
    explanation: |
      On veut $\left(\frac{5}{6}\right)^n < 0,2$. Cette puissance vaut environ $0,233$ pour $n = 8$ et $0,194$ pour $n = 9$.
    check:
      python: |
        print(next(n for n in range(99) if 1 - (5/6)**n > 0.8))
