- id: compter
  kind: definition
  title: Calculer une probabilité en comptant
  keywords: [équiprobabilité, cas favorables, proba]
  body: |
    La probabilité d'un évènement $A$ est un nombre entre 0 et 1, noté $P(A)$. C'est la somme des probabilités des issues qui le réalisent.
    Quand les issues sont **équiprobables**, on divise le nombre d'issues favorables par le nombre total d'issues.
    On tire au hasard un jeton parmi quinze, numérotés de 1 à 15. Six portent un nombre premier : 2, 3, 5, 7, 11 et 13. La probabilité d'en obtenir un est $\frac{6}{15} = \frac{2}{5}$.
  tutor: |
    Dans un énoncé, « au hasard », « équilibré » ou « indiscernables au toucher » sont ton permis de compter. Sans l'un de ces mots, méfie-toi.
- id: contraire
  kind: definition
  title: L'évènement contraire
  body: |
    L'**évènement contraire** de $A$, noté $\overline{A}$, est réalisé exactement quand $A$ ne l'est pas.
    $$P(\overline{A}) = 1 - P(A)$$
    La probabilité que le jeton ne porte pas un nombre premier est $1 - \frac{2}{5} = \frac{3}{5}$.
    **Retrouver un effectif.** Dans une tombola, on perd avec la probabilité 0,8, et 9 tickets sont gagnants. Ils représentent $1 - 0,8 = 0,2$ du total : il y a $9 \div 0,2 = 45$ tickets.
    Le contraire de « au moins un » est « aucun ».
  tutor: |
    Pour savoir combien d'élèves sont en classe, ton professeur compte les absents. Fais comme lui : attaque du côté où il y a le moins à compter.
- id: arbre
  kind: diagram
  title: Deux étapes dans un arbre
  keywords: [arbre des possibles, expérience à deux épreuves, pile ou face]
  body: |
    On lance deux fois une pièce équilibrée. Sur un **arbre**, chaque chemin complet est une issue. Il y en a $2 \times 2 = 4$, équiprobables.
    Deux chemins donnent un pile et un face : la probabilité de cet évènement est $\frac{2}{4} = \frac{1}{2}$. Celle d'obtenir deux piles n'est que $\frac{1}{4}$.
  figure: deux-lancers
  mood: warning
  tutor: |
    Pile puis face, et face puis pile, ce sont deux chemins différents. Même si tu lances deux pièces en même temps, imagine que l'une est dorée et l'autre argentée.
- id: tableau
  kind: method
  title: Deux étapes dans un tableau
  keywords: [tableau à double entrée]
  body: |
    On fait tourner une roue à trois secteurs égaux, marqués 1, 2 et 3, et on lance un dé équilibré à quatre faces. Quelle est la probabilité que le produit soit pair ?
  steps:
    - |
      Mets les résultats d'une étape en lignes, ceux de l'autre en colonnes, et remplis chaque case.
      | × | 1 | 2 | 3 | 4 |
      | 1 | 1 | **2** | 3 | **4** |
      | 2 | **2** | **4** | **6** | **8** |
      | 3 | 3 | **6** | 9 | **12** |
    - |
      Compte toutes les cases, qui sont équiprobables : $3 \times 4 = 12$.
    - |
      Compte les cases favorables, puis conclus : la probabilité est $\frac{8}{12} = \frac{2}{3}$.
  tutor: |
    Le 4 apparaît deux fois ? Compte-le deux fois. Ce sont les cases qui ont toutes la même chance, pas les nombres écrits dedans.
- id: deux-des
  kind: example
  title: La somme de deux dés
  body: |
    On lance deux dés équilibrés à six faces. Vaut-il mieux parier sur la somme 7 ou sur la somme 11 ?
  steps:
    - |
      Il y a $6 \times 6 = 36$ couples équiprobables.
    - |
      On compte les cases de chaque somme.
      ![](sommes)
    - |
      La somme 7 a la probabilité $\frac{6}{36}$, et la somme 11 la probabilité $\frac{2}{36}$. Le 7 est trois fois plus probable.
    - |
      Pour « **au moins** 10 », on réunit les cases des sommes 10, 11 et 12. La probabilité est $\frac{3 + 2 + 1}{36} = \frac{1}{6}$.
  mood: warning
  tutor: |
    Il y a onze sommes possibles, mais pas une chance sur onze pour chacune. Six routes mènent à 7, et une seule à 12.
- id: sans-remise
  kind: method
  title: Tirer avec ou sans remise
  body: |
    Un sac contient deux boules rouges et une verte. On en tire une, puis une autre **sans remettre la première**. Quelle est la probabilité d'obtenir les deux rouges ?
  figure: trois-boules
  steps:
    - |
      Donne un nom différent à chaque boule : $R_1$, $R_2$ et $V$.
    - |
      Dresse l'arbre. Au second tirage, la boule déjà sortie manque : il y a $3 \times 2 = 6$ issues. Avec remise, il y en aurait 9.
    - |
      Compte les chemins favorables. Il y en a 2 : la probabilité est $\frac{2}{6} = \frac{1}{3}$.
    - |
      **Avec remise**, la même boule peut ressortir. Chaque tirage offre alors 2 rouges : $2 \times 2 = 4$ chemins conviennent, et la probabilité devient $\frac{4}{9}$.
  tutor: |
    Des jumelles restent deux personnes. Numérote les boules de même couleur, sinon tes branches n'auront pas toutes le même poids.
- id: au-moins-un
  kind: example
  title: Au moins un six
  body: |
    On lance deux dés équilibrés à six faces. Quelle est la probabilité d'obtenir au moins un 6 ?
  steps:
    - |
      Le contraire est « aucun 6 » : chaque dé a alors 5 résultats possibles.
    - |
      Cela fait $5 \times 5 = 25$ couples sur 36.
    - |
      La probabilité cherchée est $1 - \frac{25}{36} = \frac{11}{36}$.
    - |
      **Sans remise**, l'idée est la même. On tire deux cartes parmi six, dont deux as. Sur $6 \times 5 = 30$ tirages, $4 \times 3 = 12$ n'ont aucun as. On obtient au moins un as avec la probabilité $1 - \frac{12}{30} = \frac{3}{5}$.
  mood: thinking
  tutor: |
    Avec les dés, tu attendais 12 sur 36 ? La ligne du 6 et la colonne du 6 se croisent : le double six ne compte qu'une fois.
- id: frequences
  kind: diagram
  title: De la fréquence à la probabilité
  keywords: [simulation, estimer une probabilité]
  body: |
    Quand on répète une expérience un très grand nombre de fois, la **fréquence** d'un évènement se stabilise autour de sa **probabilité**.
    **Estimer un total.** Un sac contient des billes, dont 30 rouges. En 1 000 tirages avec remise, on obtient 150 fois une rouge, soit une fréquence de 0,15. Les rouges forment donc environ 15 % du sac, qui contient à peu près $30 \div 0,15 = 200$ billes.
    Le graphique suit la fréquence de pile pendant 500 lancers simulés d'une pièce équilibrée. On peut ainsi estimer une probabilité inconnue, ou prévoir à peu près un effectif : environ $500 \times \frac{1}{2} = 250$ piles.
  figure: stabilisation
  mood: warning
  tutor: |
    Sept piles sur dix lancers ne prouvent pas que la pièce est truquée. Dix lancers, c'est un sondage auprès de dix personnes : bien trop peu pour conclure.
