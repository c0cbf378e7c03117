calculator: false
questions:
  - id: entier-cache
    section: classer
    prompt: |
      Lequel de ces nombres appartient à $\N$ ?
    right: $\frac{42}{7}$
    wrong:
      - choice: $-9$
        mistake: |
          C'est un entier, mais il est strictement négatif : il est dans $\Z$, pas dans $\N$.
      - choice: $\sqrt{8}$
        mistake: |
          La racine carrée n'est pas la moitié : $\sqrt{8}$ est strictement compris entre 2 et 3.
      - choice: $4,5$
        mistake: |
          Être positif ne suffit pas : il faut aussi être entier.
    explanation: |
      On simplifie : $\frac{42}{7} = 6$. C'est un entier positif, donc un entier naturel.
    check:
      test: X \ge 0 \land \lfloor X \rfloor = X
  - id: lire-intervalle
    section: intervalles
    prompt: |
      Quel intervalle est représenté ?
    figure: p-lecture
    right: $]-1 ; 4]$
    wrong:
      - choice: $[-1 ; 4[$
        mistake: |
          Tu as inversé les rôles : un crochet tourné vers la partie colorée inclut la borne.
      - choice: $[-1 ; 4]$
        mistake: |
          Tu as inclus les deux bornes. En $-1$, le crochet tourne le dos à la partie colorée : cette borne est exclue.
      - choice: $]-1 ; 4[$
        mistake: |
          Tu as exclu les deux bornes. En 4, le crochet est tourné vers la partie colorée : cette borne est incluse.
    explanation: |
      La borne $-1$ est exclue et la borne 4 est incluse. Ce sont les réels $x$ tels que $-1 < x \le 4$.
    unchecked: read on the figure
  - id: demi-droite
    section: intervalles
    prompt: |
      Quel est l'ensemble des réels $x$ tels que $x \le 6$ ?
    right: $]-\infty ; 6]$
    wrong:
      - choice: $]-\infty ; 6[$
        mistake: |
          Tu as traduit $x < 6$. Le symbole $\le$ accepte l'égalité : 6 doit être inclus.
      - choice: $[6 ; +\infty[$
        mistake: |
          Tu as pris les nombres supérieurs ou égaux à 6.
      - choice: $[0 ; 6]$
        mistake: |
          Tu as oublié les nombres négatifs, qui sont eux aussi inférieurs à 6.
    explanation: |
      On garde 6 et tous les réels situés à sa gauche. Le crochet est fermé en 6, et ouvert du côté de l'infini, comme toujours.
    check:
      solve: x \le 6
  - id: distance
    section: valeur-absolue
    prompt: |
      Quelle est la distance entre les réels $-8$ et 3 ?
    right: $11$
    wrong:
      - choice: $5$
        mistake: |
          Tu as calculé $8 - 3$, comme si les deux nombres étaient du même côté de 0.
      - choice: $-11$
        mistake: |
          Il manque la valeur absolue : une distance n'est jamais négative.
      - choice: $-5$
        mistake: |
          Tu as additionné les deux nombres. Une distance est la valeur absolue de leur différence.
    explanation: |
      La distance vaut $|-8 - 3| = |-11| = 11$ : 8 unités jusqu'à 0, puis 3 de plus.
    check: '|-8 - 3|'
  - id: non-decimal
    section: classer
    prompt: |
      Lequel de ces nombres n'est **pas** décimal ?
    right: $\frac{5}{6}$
    wrong:
      - choice: $\frac{9}{6}$
        mistake: |
          Tu as regardé le dénominateur avant de simplifier : $\frac{9}{6} = \frac{3}{2} = 1,5$.
      - choice: $\frac{3}{8}$
        mistake: |
          Cette division s'arrête : $\frac{3}{8} = 0,375$.
      - choice: $-12$
        mistake: |
          Tu as cru qu'un décimal devait avoir une virgule. Tout entier est décimal.
    explanation: |
      La fraction $\frac{5}{6}$ est irréductible et son dénominateur contient le facteur premier 3. Son écriture décimale ne s'arrête pas.
    check:
      test: \lfloor 1000X \rfloor \ne 1000X
  - id: symboles
    section: inclusions
    prompt: |
      Laquelle de ces affirmations est vraie ?
    right: $\Z \subset \Q$
    wrong:
      - choice: $\Q \subset \D$
        mistake: |
          Tu as lu l'inclusion à l'envers : $\frac{1}{3}$ est rationnel sans être décimal.
      - choice: $\Z \subset \N$
        mistake: |
          Tu as lu l'inclusion à l'envers : $-1$ est dans $\Z$, mais pas dans $\N$.
      - choice: $\pi \in \D$
        mistake: |
          Tu as confondu $\pi$ avec sa valeur approchée 3,14. Le nombre $\pi$ est irrationnel.
    explanation: |
      Tout entier relatif $a$ s'écrit $\frac{a}{1}$ : il est donc rationnel.
    unchecked: inclusions between number sets
  - id: intersection
    section: trouver-inter-union
    prompt: |
      Détermine $[-4 ; 3[ \cap [1 ; 7]$.
    right: $[1 ; 3[$
    wrong:
      - choice: $[-4 ; 7]$
        mistake: |
          C'est la réunion. Le symbole $\cap$ demande la partie commune.
      - choice: $[1 ; 3]$
        mistake: |
          Tu as fermé le crochet de droite. Le nombre 3 n'est pas dans le premier intervalle : il faut l'exclure.
      - choice: $\{1 ; 2\}$
        mistake: |
          Tu n'as gardé que les entiers. Le réel 1,5 est lui aussi dans les deux intervalles.
    explanation: |
      Il faut à la fois $-4 \le x < 3$ et $1 \le x \le 7$, ce qui donne $1 \le x < 3$.
    check: |
      [-4 ; 3[ \cap [1 ; 7]
  - id: reunion
    section: inter-union
    prompt: |
      Détermine $]-5 ; 2] \cup [-1 ; +\infty[$.
    right: $]-5 ; +\infty[$
    wrong:
      - choice: $[-1 ; 2]$
        mistake: |
          Tu as trouvé l'intersection. La réunion garde tout ce qui est dans au moins un intervalle.
      - choice: $[-5 ; +\infty[$
        mistake: |
          Tu as inclus $-5$, qui n'appartient à aucun des deux intervalles.
      - choice: $]-5 ; -1[ \cup ]2 ; +\infty[$
        mistake: |
          Tu as retiré la partie commune, alors qu'elle fait partie de la réunion.
    explanation: |
      Les intervalles se chevauchent. Ensemble, ils couvrent tous les réels strictement supérieurs à $-5$.
    check: |
      ]-5 ; 2] \cup [-1 ; +\infty[
  - id: arrondi
    section: encadrer
    prompt: |
      La calculatrice donne $\sqrt{19} \approx 4,358899$. Quel est l'arrondi de $\sqrt{19}$ à $10^{-3}$ ?
    right: $4,359$
    wrong:
      - choice: $4,358$
        mistake: |
          Tu as coupé l'écriture sans regarder le chiffre suivant, qui est un 8.
      - choice: $4,36$
        mistake: |
          C'est l'arrondi au centième. Il faut trois chiffres après la virgule.
      - choice: $4,3589$
        mistake: |
          Tu as gardé quatre décimales : c'est l'arrondi à $10^{-4}$.
    explanation: |
      On a $4,358 < \sqrt{19} < 4,359$. La quatrième décimale est 8, donc la borne la plus proche est 4,359.
    check:
      value: \sqrt{19}
      round: 3
  - id: rayon
    section: centre-rayon
    prompt: |
      Quel est l'ensemble des réels $x$ tels que $|x - 5| \le 2$ ?
    right: $[3 ; 7]$
    wrong:
      - choice: $[-7 ; -3]$
        mistake: |
          Tu as pris $-5$ pour centre. Le signe moins fait partie de la formule de la distance : le centre est 5.
      - choice: $[-3 ; 7]$
        mistake: |
          Tu as échangé le centre et le rayon.
      - choice: $]-\infty ; 7]$
        mistake: |
          Tu as ignoré les barres. Un nombre trop petit, comme 0, est lui aussi trop loin de 5.
    explanation: |
      La distance entre $x$ et 5 est au plus 2. Les bornes, incluses, sont $5 - 2 = 3$ et $5 + 2 = 7$.
    check:
      solve: '|x - 5| \le 2'
