calculator: false
questions:
  - id: lire-abscisse
    section: signe
    prompt: |
      Sur cette droite, chaque unité est partagée en trois parts égales. Quelle est l'abscisse du point M ?
    figure: point-m
    right: $-\frac{4}{3}$
    wrong:
      - choice: $\frac{-4}{-3}$
        mistake: |
          Tu as mis le signe moins en haut et en bas : le quotient devient positif. Or M est à gauche de zéro.
      - choice: $-\frac{3}{4}$
        mistake: |
          Tu as échangé numérateur et dénominateur. L'unité est partagée en 3 : ce nombre doit être au dénominateur.
      - choice: $-\frac{2}{3}$
        mistake: |
          Tu as compté deux tiers depuis $-2$. Une abscisse se compte depuis zéro.
    explanation: |
      Depuis zéro, on recule de quatre graduations, qui valent chacune un tiers. L'abscisse de M est $-\frac{4}{3}$.
    check: -1 - \frac{1}{3}
  - id: inverse-negatif
    section: inverse
    prompt: |
      Quel est l'inverse de $-\frac{5}{8}$ ?
    right: $-\frac{8}{5}$
    wrong:
      - choice: $\frac{5}{8}$
        mistake: |
          Tu as changé le signe : c'est l'opposé, pas l'inverse.
      - choice: $\frac{8}{5}$
        mistake: |
          Tu as bien retourné la fraction, mais un nombre et son inverse ont le même signe.
      - choice: $-\frac{1}{8}$
        mistake: |
          C'est l'inverse de $-8$. Il faut aussi tenir compte du numérateur 5.
    explanation: |
      On échange le numérateur et le dénominateur en gardant le signe. On obtient $-\frac{8}{5}$. Le produit des deux nombres vaut bien 1.
    check:
      solve: -\frac{5}{8} x = 1
  - id: produit-simple
    section: multiplier
    prompt: |
      Multiplie $\frac{3}{7}$ par $-\frac{2}{5}$. Quel est le résultat ?
    right: $-\frac{6}{35}$
    wrong:
      - choice: $\frac{6}{35}$
        mistake: |
          Tu as perdu le signe moins. Un seul facteur est négatif : le produit doit être négatif.
      - choice: $-\frac{15}{14}$
        mistake: |
          Tu as retourné la deuxième fraction. On ne le fait que pour diviser.
      - choice: $\frac{1}{35}$
        mistake: |
          Tu as calculé la somme des fractions, et non leur produit.
    explanation: |
      Les signes sont contraires, donc le produit est négatif. En haut, 3 fois 2 font 6. En bas, 7 fois 5 font 35. On obtient $-\frac{6}{35}$.
    check: \frac{3}{7} \times (-\frac{2}{5})
  - id: plus-petit
    section: comparer
    prompt: |
      Quel est le plus petit de ces quatre nombres ?
    right: $-\frac{4}{5}$
    wrong:
      - choice: $-\frac{7}{10}$
        mistake: |
          Tu as comparé $-7$ et $-4$ sans mettre les fractions au même dénominateur.
      - choice: $-\frac{1}{2}$
        mistake: |
          C'est le nombre négatif le plus proche de zéro : c'est donc le plus grand des trois négatifs.
      - choice: $\frac{1}{10}$
        mistake: |
          Tu as pris le plus proche de zéro. Mais il est positif : il dépasse tous les nombres négatifs.
    explanation: |
      On écrit tout en dixièmes. Le plus petit numérateur est alors $-8$, celui de $-\frac{4}{5}$, qui vaut $\frac{-8}{10}$.
    check:
      pick: smallest
  - id: difference
    section: additionner
    prompt: |
      Calcule $\frac{1}{3} - \frac{4}{5}$.
    right: $-\frac{7}{15}$
    wrong:
      - choice: $\frac{3}{2}$
        mistake: |
          Tu as soustrait les numérateurs, puis les dénominateurs. Il faut d'abord un dénominateur commun.
      - choice: $-\frac{3}{15}$
        mistake: |
          Tu as changé les dénominateurs sans multiplier aussi les numérateurs.
      - choice: $\frac{7}{15}$
        mistake: |
          Tu as calculé $12 - 5$ au lieu de $5 - 12$, qui est négatif.
    explanation: |
      On prend 15 comme dénominateur commun. Le calcul devient $\frac{5}{15} - \frac{12}{15}$, ce qui donne $-\frac{7}{15}$.
    check: \frac{1}{3} - \frac{4}{5}
  - id: reste-de-tarte
    section: fraction-de-fraction
    prompt: |
      Il reste les trois quarts d'une tarte. Hugo mange le sixième de ce reste. Quelle fraction de la tarte entière mange-t-il ?
    figure: tarte
    right: $\frac{1}{8}$
    wrong:
      - choice: $\frac{7}{12}$
        mistake: |
          Tu as soustrait un sixième. Prendre le sixième d'un nombre, c'est le multiplier par $\frac{1}{6}$.
      - choice: $\frac{1}{6}$
        mistake: |
          C'est sa part du reste, pas sa part de la tarte entière.
      - choice: $\frac{1}{24}$
        mistake: |
          Tu as pris le sixième d'un seul quart. Il reste trois quarts de la tarte.
    explanation: |
      Prendre une fraction d'une fraction, c'est multiplier : $\frac{1}{6} \times \frac{3}{4} = \frac{3}{24}$. En simplifiant par 3, on trouve un huitième.
    check: \frac{1}{6} \times \frac{3}{4}
  - id: quotient
    section: diviser
    prompt: |
      Quel est le quotient de $\frac{2}{9}$ par $\frac{5}{7}$ ?
    right: $\frac{14}{45}$
    wrong:
      - choice: $\frac{45}{14}$
        mistake: |
          Tu as inversé la première fraction. C'est le diviseur que l'on inverse.
      - choice: $\frac{10}{63}$
        mistake: |
          Tu as multiplié sans inverser la deuxième fraction.
      - choice: $\frac{63}{10}$
        mistake: |
          Tu as inversé les deux fractions. La première ne change pas.
    explanation: |
      On garde la première fraction et on la multiplie par l'inverse de la deuxième. Le calcul devient $\frac{2}{9} \times \frac{7}{5} = \frac{14}{45}$.
    check: \frac{2}{9} \div \frac{5}{7}
  - id: somme-au-numerateur
    section: simplifier
    prompt: |
      Une fraction a pour numérateur $4 + 6$ et pour dénominateur $4 + 11$. Combien vaut cette fraction ?
    right: $\frac{2}{3}$
    wrong:
      - choice: $\frac{6}{11}$
        mistake: |
          Tu as barré les 4. Ce sont des termes, pas des facteurs : on ne peut pas les supprimer.
      - choice: $\frac{7}{12}$
        mistake: |
          Tu as divisé les 4 par 4, mais pas les autres termes. Calcule d'abord les sommes.
      - choice: $\frac{17}{11}$
        mistake: |
          Tu as calculé $\frac{4}{4} + \frac{6}{11}$. On ne peut pas couper ainsi un dénominateur.
    explanation: |
      On calcule d'abord les deux sommes : la fraction vaut $\frac{10}{15}$. On simplifie ensuite par 5, ce qui donne $\frac{2}{3}$.
    check: \frac{4 + 6}{4 + 11}
  - id: gourdes
    section: diviser
    prompt: |
      Combien de gourdes de deux tiers de litre peut-on remplir avec 12 litres d'eau ?
    right: $18$
    wrong:
      - choice: $8$
        mistake: |
          Tu as pris les deux tiers de 12. Chaque gourde contient moins d'un litre : on en remplit plus de 12.
      - choice: $36$
        mistake: |
          Tu as compté les tiers de litre. Il en faut deux par gourde.
      - choice: $6$
        mistake: |
          Tu as divisé par 2, comme si chaque gourde contenait 2 litres.
    explanation: |
      On divise 12 par deux tiers. Cela revient à multiplier 12 par trois demis. On peut remplir 18 gourdes.
    check: 12 \div \frac{2}{3}
  - id: priorite
    section: enchainer
    prompt: |
      Que vaut $\frac{2}{5} + \frac{3}{5} \times \frac{1}{2}$ ?
    right: $\frac{7}{10}$
    wrong:
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as commencé par l'addition, alors que la multiplication est prioritaire.
      - choice: $\frac{5}{15}$
        mistake: |
          Après le produit, tu as additionné les numérateurs et les dénominateurs.
      - choice: $\frac{8}{5}$
        mistake: |
          Tu as multiplié par 2 au lieu de multiplier par un demi.
    explanation: |
      Le produit passe en premier : il vaut trois dixièmes. On lui ajoute deux cinquièmes, soit quatre dixièmes. On obtient sept dixièmes.
    check: \frac{2}{5} + \frac{3}{5} \times \frac{1}{2}
