- id: vocabulaire
  kind: definition
  title: Expérience aléatoire, issue, évènement
  body: |
    Une **expérience aléatoire** est une expérience dont on connaît tous les résultats possibles, sans pouvoir prévoir lequel va arriver. Ces résultats sont ses **issues**.
    Lancer un dé à six faces est une expérience aléatoire. Ses issues sont 1, 2, 3, 4, 5 et 6.
    Un **évènement** est une condition qui peut être réalisée ou non. L'évènement « obtenir plus de 4 » est réalisé par deux issues : 5 et 6.
  tutor: |
    L'issue, c'est ce que le dé te répond. L'évènement, c'est le pari que tu avais fait. Un même pari peut être gagné par plusieurs réponses.
- id: echelle
  kind: diagram
  title: De l'impossible au certain
  body: |
    La **probabilité** d'un évènement est un nombre **entre 0 et 1** qui mesure ses chances de se produire.
    - Un évènement **impossible** n'est réalisé par aucune issue : sa probabilité est 0.
    - Un évènement **certain** est réalisé par toutes les issues : sa probabilité est 1.
    On l'écrit avec une fraction, un nombre décimal ou un pourcentage.
    Avec un dé ordinaire, « obtenir 7 » est impossible, et « obtenir moins de 7 » est certain : les six faces conviennent.
  figure: echelle-chances
  tutor: |
    C'est une jauge, comme celle d'une batterie : de vide à pleine. Si ton calcul dépasse 1, la jauge déborde, et c'est qu'il y a une erreur.
- id: calculer
  kind: method
  title: Calculer une probabilité
  keywords: [équiprobabilité, cas favorables, proba]
  body: |
    Quand toutes les issues ont la même chance d'arriver, on dit qu'elles sont **équiprobables**. Il suffit alors de compter.
    On tire au hasard une lettre du mot ORDINATEUR. Quelle est la probabilité d'obtenir un R ?
  steps:
    - |
      Compte **toutes** les issues équiprobables : le mot a 10 lettres.
    - |
      Compte les issues **favorables**, celles qui réalisent l'évènement : il y a 2 lettres R.
    - |
      Divise le nombre d'issues favorables par le nombre total : $\frac{2}{10} = \frac{1}{5}$, soit 20 %.
    - |
      **Avec un tableau**, le total est la somme de toutes les cases. Parmi ces 20 jetons, la probabilité de tirer un rond bleu est $\frac{3}{20}$.
      | Jetons | Bleus | Verts |
      | Ronds | 3 | 5 |
      | Carrés | 8 | 4 |
  mood: warning
  tutor: |
    Ne divise pas les gagnantes par les perdantes ! Les deux R font aussi partie du mot : c'est 2 sur 10, et non 2 sur 8.
- id: urne
  kind: example
  title: Compter les boules, pas les couleurs
  keywords: [urne, tirage]
  body: |
    On tire une boule au hasard dans ce sac. Quelle est la probabilité qu'elle soit verte ?
  figure: sac
  steps:
    - |
      Les couleurs ne sont pas équiprobables, mais les boules le sont : chacune a la même chance d'être tirée.
    - |
      Il y a $5 + 2 + 1 = 8$ boules, dont 2 vertes.
    - |
      La probabilité est $\frac{2}{8} = \frac{1}{4}$.
    - |
      **Dans l'autre sens.** Un sac de 30 boules donne une verte avec la probabilité $\frac{2}{5}$. Les vertes sont donc les $\frac{2}{5}$ des boules : il y en a $30 \div 5 \times 2 = 12$.
  mood: warning
  tutor: |
    Trois couleurs ne donnent pas une chance sur trois à chacune. Ta main ne choisit pas une couleur : elle attrape une boule.
- id: roue
  kind: diagram
  title: La roue de loterie
  body: |
    Sur une roue équilibrée, plus un secteur est grand, plus il a de chances de sortir. Quand les secteurs sont inégaux, on les redécoupe en **parts égales**.
    Ici, le secteur A occupe 3 parts sur 6, B en occupe 2 et C une seule. Les probabilités de toutes les issues ont pour somme 1.
    $$\frac{3}{6} + \frac{2}{6} + \frac{1}{6} = 1$$
    On peut donc trouver la dernière par soustraction : pour C, c'est $1 - \frac{3}{6} - \frac{2}{6} = \frac{1}{6}$.
    **Avec les angles**, on compare au tour complet. Le secteur B mesure $120°$, d'où la probabilité $\frac{120}{360} = \frac{1}{3}$.
  figure: roue-abc
  tutor: |
    Regarde la roue comme une pizza : la probabilité d'un secteur, c'est la fraction de pizza qu'il représente.
- id: comparer
  kind: example
  title: Où a-t-on le plus de chances ?
  body: |
    Au premier stand, 6 enveloppes sur 30 sont gagnantes. Au second, 3 enveloppes sur 12 le sont. Quel stand choisir ?
  steps:
    - |
      Au premier stand, la probabilité de gagner est $\frac{6}{30} = 0,2$.
    - |
      Au second, elle est $\frac{3}{12} = 0,25$.
    - |
      Il vaut mieux choisir le second stand, même s'il a moins d'enveloppes gagnantes.
    - |
      Pour offrir lui aussi une chance sur 4, le premier stand devrait avoir $6 \times 4 = 24$ enveloppes : ses 6 gagnantes et 18 perdantes.
  mood: thinking
  tutor: |
    Six aiguilles dans une botte de foin sont plus dures à trouver que trois dans une poignée. Regarde toujours la taille du tas.
- id: repeter
  kind: method
  title: Répéter l'expérience
  keywords: [fréquence, effectif]
  body: |
    On lance 50 fois un bouchon. Il peut tomber à l'endroit, à l'envers ou sur le côté, et rien ne dit que ces issues sont équiprobables.
  steps:
    - |
      Note chaque résultat, puis compte l'**effectif** de chaque issue.
    - |
      Divise par le nombre de lancers pour obtenir sa **fréquence**.
      | Position | Effectif | Fréquence |
      | Endroit | 28 | 0,56 |
      | Envers | 15 | 0,3 |
      | Côté | 7 | 0,14 |
    - |
      Recommence : les fréquences changent un peu. Sur un très grand nombre de lancers, elles sont en général proches des probabilités.
    - |
      Tu peux alors **estimer**. Un sac contient 10 jetons. En 2 000 tirages, en remettant le jeton, on obtient 612 fois un rouge : $612 \div 2 000 \approx 0,3$. Il y a sans doute $10 \times 0,3 = 3$ jetons rouges.
  tutor: |
    La probabilité, c'est la météo annoncée. La fréquence, c'est le temps qu'il a fait. Elles se ressemblent, sans être forcément égales.
- id: sans-memoire
  kind: definition
  title: Le hasard n'a pas de mémoire
  body: |
    Quand on relance une pièce équilibrée, **les résultats précédents ne changent rien**. Après quatre « pile » de suite, la probabilité d'obtenir « face » est toujours $\frac{1}{2}$.
    Une chance sur deux ne veut donc pas dire qu'on aura exactement 5 « face » en 10 lancers.
    C'est différent si l'expérience elle-même change, par exemple quand on tire une boule sans la remettre dans le sac. Sur 6 boules, une seule gagne, et 2 perdantes sont déjà sorties ? Il reste 4 boules : la probabilité de gagner passe à $\frac{1}{4}$.
  mood: warning
  tutor: |
    J'ai une mémoire, mais la pièce n'en a pas. Elle ne sait pas qu'elle est « en retard » sur face, et elle ne te doit rien.
