calculator: false
questions:
  - id: chemin
    section: conditionnelles
    prompt: |
      D'après cet arbre, que vaut $P(\overline{A} \cap B)$ ?
    figure: lecture
    right: $0,14$
    wrong:
      - choice: $0,2$
        mistake: |
          C'est $P_{\overline{A}}(B)$, le poids d'une seule branche.
      - choice: $0,9$
        mistake: |
          Tu as additionné les deux probabilités. Le long d'un chemin, on les multiplie.
      - choice: $0,18$
        mistake: |
          Tu as suivi le chemin qui passe par $A$, et non par son contraire.
    explanation: |
      On multiplie le long du chemin : $0,7 \times 0,2 = 0,14$.
    check: (1 - 0,3) \times 0,2
  - id: tableau
    section: conditionnelles
    prompt: |
      On choisit un de ces 50 élèves au hasard. Quelle est la probabilité qu'il soit musicien sachant qu'il est interne ?
      | Élèves | Musicien | Non musicien |
      | Interne | 6 | 14 |
      | Externe | 12 | 18 |
    right: $\frac{3}{10}$
    wrong:
      - choice: $\frac{3}{25}$
        mistake: |
          Tu as divisé par 50 : c'est la probabilité d'être interne et musicien.
      - choice: $\frac{1}{3}$
        mistake: |
          Tu as divisé par les 18 musiciens, ce qui inverse la condition.
      - choice: $\frac{3}{7}$
        mistake: |
          Tu as divisé par les 14 internes non musiciens. Il faut diviser par tous les internes.
    explanation: |
      Il y a 20 internes, dont 6 musiciens : $\frac{6}{20} = \frac{3}{10}$.
    check: \frac{6}{6 + 14}
  - id: totale
    section: appliquer
    prompt: |
      Avec les données de cet arbre, calcule $P(B)$.
    figure: lecture
    right: $0,32$
    wrong:
      - choice: $0,8$
        mistake: |
          Tu as additionné les probabilités conditionnelles sans les pondérer.
      - choice: $0,18$
        mistake: |
          Tu n'as suivi que la branche de $A$. Un second chemin mène à $B$, celui qui passe par $\overline{A}$.
      - choice: $0,4$
        mistake: |
          Tu as fait la moyenne de $0,6$ et $0,2$. Il faut les pondérer par les probabilités de $A$ et de $\overline{A}$.
    explanation: |
      On additionne les probabilités des deux chemins : $0,3 \times 0,6 + 0,7 \times 0,2 = 0,32$.
    check: 0,3 \times 0,6 + 0,7 \times 0,2
  - id: intersection
    section: independance
    prompt: |
      $A$ et $B$ sont indépendants, avec $P(A) = 0,5$ et $P(B) = 0,3$. Que vaut $P(A \cap B)$ ?
    right: $0,15$
    wrong:
      - choice: $0$
        mistake: |
          Ce serait vrai pour des évènements incompatibles.
      - choice: $0,8$
        mistake: |
          Tu as additionné $0,5$ et $0,3$. L'indépendance se traduit par un produit.
      - choice: $0,65$
        mistake: |
          C'est la probabilité de la réunion.
    explanation: |
      Par indépendance, $P(A \cap B) = 0,5 \times 0,3 = 0,15$.
    check: 0,5 \times 0,3
  - id: partition
    section: totales
    prompt: |
      On lance un dé à six faces. Quels évènements forment une partition de l'univers ?
    right: $\{1 ; 6\}$, $\{2\}$ et $\{3 ; 4 ; 5\}$
    wrong:
      - choice: $\{1 ; 2 ; 3\}$ et $\{3 ; 4 ; 5 ; 6\}$
        mistake: |
          Tu as laissé passer un doublon. L'issue 3 apparaît deux fois : ces évènements ne sont pas incompatibles.
      - choice: $\{1 ; 2\}$, $\{3 ; 4\}$ et $\{5\}$
        mistake: |
          Tu n'as pas vérifié que tout l'univers est couvert. L'issue 6 n'est dans aucun de ces évènements.
      - choice: $\{2 ; 4 ; 6\}$, $\{1 ; 3\}$ et $\{5 ; 6\}$
        mistake: |
          Tu as seulement vérifié que toutes les issues y sont. Le 6 est compté deux fois.
    explanation: |
      Dans une partition, chacune des six issues apparaît une fois et une seule.
    unchecked: each choice is a list of sets
  - id: reconnaitre
    section: tester
    prompt: |
      On donne $P(A) = 0,6$, $P(B) = 0,25$ et $P(A \cap B) = 0,15$. Que peut-on dire de $A$ et $B$ ?
    right: Ils sont indépendants
    wrong:
      - choice: Ils sont incompatibles
        mistake: |
          Tu as confondu « incompatibles » et « indépendants » : leur intersection n'est pas vide.
      - choice: Ils sont contraires
        mistake: |
          Les probabilités de deux évènements contraires ont pour somme 1.
      - choice: Ils forment une partition
        mistake: |
          Tu as conclu parce que les trois nombres ont pour somme 1. Or $A$ et $B$ ont des issues communes.
    explanation: |
      $0,6 \times 0,25 = 0,15$ : le produit des probabilités est égal à la probabilité de l'intersection.
    check:
      claims:
        indépendants: 0,6 \times 0,25 = 0,15
        incompatibles: 0,15 = 0
        contraires: 0,6 + 0,25 = 1
        partition: 0,6 + 0,25 = 1 \land 0,15 = 0
  - id: remise
    section: deux-epreuves
    prompt: |
      Un sac contient 2 jetons rouges et 3 bleus. On tire au hasard deux jetons, avec remise. Quelle est la probabilité d'obtenir deux rouges ?
    right: $\frac{4}{25}$
    wrong:
      - choice: $\frac{1}{10}$
        mistake: |
          C'est le résultat sans remise. Ici, le sac ne change pas.
      - choice: $\frac{4}{5}$
        mistake: |
          Tu as calculé $\frac{2}{5} + \frac{2}{5}$. Les deux tirages doivent réussir : on multiplie leurs probabilités.
      - choice: $\frac{1}{4}$
        mistake: |
          Tu as compté un chemin sur quatre, mais les deux couleurs ne sont pas équiprobables.
    explanation: |
      Les tirages sont indépendants : $\frac{2}{5} \times \frac{2}{5} = \frac{4}{25}$.
    check: (\frac{2}{2 + 3})^2
  - id: un-panier
    section: bernoulli
    prompt: |
      Lina réussit chaque lancer franc avec la probabilité $0,6$. Elle en tente trois, indépendants. Quelle est la probabilité qu'elle en réussisse exactement un ?
    right: $0,288$
    wrong:
      - choice: $0,096$
        mistake: |
          Tu n'as compté qu'un chemin. Le succès peut arriver à trois moments.
      - choice: $0,432$
        mistake: |
          C'est la probabilité d'exactement un échec.
      - choice: $0,936$
        mistake: |
          C'est la probabilité d'au moins un succès.
    explanation: |
      Trois chemins ont un succès et deux échecs : $3 \times 0,6 \times 0,4^2 = 0,288$.
    check: \binom{3}{1} \times 0,6 \times 0,4^2
  - id: au-moins-un-pile
    section: quatre-epreuves
    prompt: |
      On lance quatre fois une pièce équilibrée. Quelle est la probabilité d'obtenir au moins une fois pile ?
    right: $\frac{15}{16}$
    wrong:
      - choice: $\frac{1}{16}$
        mistake: |
          C'est la probabilité du contraire : il reste à la retirer de 1.
      - choice: $\frac{1}{4}$
        mistake: |
          Tu as compté les chemins avec exactement un pile.
      - choice: $\frac{4}{5}$
        mistake: |
          Tu as donné la même chance aux cinq cas, de 0 à 4 fois pile. Ce sont les 16 chemins qui sont équiprobables.
    explanation: |
      Un seul des 16 chemins ne contient aucun pile : $1 - \frac{1}{16} = \frac{15}{16}$.
    check: 1 - (\frac{1}{2})^4
  - id: remonter
    section: inverser
    prompt: |
      On donne $P(A) = 0,5$, $P_A(B) = 0,6$ et $P_{\overline{A}}(B) = 0,2$. Que vaut $P_B(A)$ ?
    right: $0,75$
    wrong:
      - choice: $0,6$
        mistake: |
          C'est $P_A(B)$ : on ne peut pas échanger les deux évènements.
      - choice: $0,3$
        mistake: |
          C'est $P(A \cap B)$, qu'il faut encore diviser par $P(B)$.
      - choice: $0,375$
        mistake: |
          Tu as pris $0,6 + 0,2$ pour $P(B)$, sans pondérer.
    explanation: |
      $P(A \cap B) = 0,3$ et $P(B) = 0,3 + 0,1 = 0,4$. Donc $P_B(A) = \frac{0,3}{0,4} = 0,75$.
    check: \frac{0,5 \times 0,6}{0,5 \times 0,6 + 0,5 \times 0,2}
