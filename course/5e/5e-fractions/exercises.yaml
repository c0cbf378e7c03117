- id: trous
  stars: 1
  statement: |
    Trouve le nombre manquant.
    a. $\frac{3}{7} = \frac{?}{28}$
    b. $\frac{45}{35} = \frac{9}{?}$
    c. $6 = \frac{?}{4}$
  hint: |
    Cherche par combien on a multiplié ou divisé le nombre que tu connais des deux côtés.
  parts:
    a:
      section: egales
      expected: 12
      check:
        solve: \frac{3}{7} = \frac{x}{28}
      nudge: Par combien multiplie-t-on 7 pour obtenir 28 ?
      wrong:
        24: Tu as ajouté 21 en haut et en bas. Il faut multiplier.
    b:
      expected: 7
      check: 35 \div (45 \div 9)
      nudge: Trouve la division qui mène de 45 à 9, et fais la même en bas.
      wrong:
        5: C'est le nombre par lequel on simplifie. Il reste à diviser 35.
    c:
      section: avec-un-entier
      expected: 24
      check:
        solve: 6 = \frac{x}{4}
      nudge: Combien de quarts y a-t-il dans une unité ?
      wrong:
        10: Tu as ajouté 6 et 4. Chacune des 6 unités contient 4 quarts.
        1,5: Tu as divisé 6 par 4. C'est le nombre cherché qui est divisé par 4.
  solution: |
    a. On multiplie en haut et en bas par 4 : $\frac{3}{7} = \frac{12}{28}$.
    b. On divise en haut et en bas par 5 : $\frac{45}{35} = \frac{9}{7}$.
    c. Chaque unité contient 4 quarts : $6 = \frac{24}{4}$.
- id: premiers-calculs
  stars: 1
  statement: |
    Calcule, et simplifie le résultat le plus possible.
    a. $\frac{5}{12} + \frac{1}{12}$
    b. $\frac{9}{10} - \frac{1}{2}$
    c. $1 + \frac{2}{7}$
  hint: |
    Les parts ont-elles la même taille ? Sinon, il suffit ici de transformer un seul des deux termes.
  parts:
    a:
      section: memes-parts
      expected: 1/2
      form: irreducible
      check: \frac{5}{12} + \frac{1}{12}
      nudge: Compte les douzièmes, puis cherche un diviseur commun.
      wrong:
        1/4: Tu as aussi additionné les dénominateurs.
    b:
      section: additionner
      expected: 2/5
      form: irreducible
      check: \frac{9}{10} - \frac{1}{2}
      nudge: Écris un demi en dixièmes.
      wrong:
        1: Tu as soustrait en haut et en bas.
        4/5: Tu as changé le 2 en 10 sans toucher au numérateur.
    c:
      section: avec-un-entier
      expected: 9/7
      form: irreducible
      check: 1 + \frac{2}{7}
      nudge: Combien de septièmes font une unité ?
      wrong:
        3/7: Tu as compté l'unité comme un seul septième.
  solution: |
    a. $\frac{5}{12} + \frac{1}{12} = \frac{6}{12} = \frac{1}{2}$.
    b. $\frac{9}{10} - \frac{5}{10} = \frac{4}{10} = \frac{2}{5}$.
    c. $\frac{7}{7} + \frac{2}{7} = \frac{9}{7}$.
- id: costumes
  stars: 1
  statement: |
    a. Écris $\frac{9}{25}$ sous forme de pourcentage, puis de nombre décimal.
    b. Écris 60 % sous forme d'une fraction simplifiée le plus possible.
  hint: |
    Dans les deux cas, passe par le dénominateur 100.
  parts:
    a1:
      section: trois-ecritures
      ask: Le pourcentage
      expected: 36
      unit: '%'
      check: 9 \div 25 \times 100
      nudge: Transforme la fraction pour avoir des centièmes.
      wrong:
        9: Tu as remplacé 25 par 100 sans changer le numérateur.
    a2:
      ask: Le nombre décimal
      expected: 0,36
      form: decimal
      check: 9 \div 25
      nudge: Les centièmes occupent le deuxième rang après la virgule.
      wrong:
        9,25: Tu as lu le trait de fraction comme une virgule.
    b:
      expected: 3/5
      form: irreducible
      check: \frac{60}{100}
      nudge: Écris 60 centièmes, puis divise le haut et le bas par un même nombre.
      wrong:
        1/60: Tu as écrit une part sur 60. Ce pourcentage veut dire 60 parts sur 100.
  solution: |
    a. $\frac{9}{25} = \frac{36}{100}$, soit 36 % ou 0,36.
    b. On simplifie par 20 : $\frac{60}{100} = \frac{3}{5}$.
- id: lancers-francs
  stars: 2
  statement: |
    À l'entraînement, Awa réussit 5 lancers sur 8, Bilal 7 sur 12 et Chloé 4 sur 6. Classe-les du plus adroit au moins adroit.
  hint: |
    Cherche un nombre qui soit à la fois dans les tables de 8, de 12 et de 6.
  parts:
    q1:
      section: comparer
      order:
        - Chloé
        - Awa
        - Bilal
      nudge: Le nombre de paniers ne suffit pas. Écris trois fractions de même dénominateur.
  solution: |
    On choisit le dénominateur 24 : $\frac{5}{8} = \frac{15}{24}$, $\frac{7}{12} = \frac{14}{24}$ et $\frac{4}{6} = \frac{16}{24}$.
    Le classement est donc Chloé, Awa, puis Bilal, qui a pourtant marqué le plus de paniers.
- id: trois-termes
  stars: 2
  statement: |
    Calcule, et simplifie si c'est possible.
    a. $\frac{3}{4} + \frac{2}{5}$
    b. $\frac{7}{6} - \frac{4}{9}$
    c. $2 - \left(\frac{1}{3} + \frac{5}{12}\right)$
  hint: |
    Pour chaque calcul, commence par chercher un petit dénominateur commun.
  parts:
    a:
      section: additionner
      expected: 23/20
      form: irreducible
      check: \frac{3}{4} + \frac{2}{5}
      nudge: Cherche un nombre qui est dans les tables de 4 et de 5.
      wrong:
        5/9: Tu as additionné les numérateurs, puis les dénominateurs.
    b:
      expected: 13/18
      form: irreducible
      check: \frac{7}{6} - \frac{4}{9}
      nudge: Parcours la table de 9 jusqu'à un multiple de 6.
      wrong:
        1/6: Tu as changé les dénominateurs sans transformer les numérateurs.
    c:
      section: avec-un-entier
      expected: 5/4
      form: irreducible
      check: 2 - (\frac{1}{3} + \frac{5}{12})
      nudge: Calcule la parenthèse en douzièmes, puis écris 2 comme une fraction.
      wrong:
        25/12: 'Tu as ignoré les parenthèses : les cinq douzièmes se retirent aussi.'
        3/4: C'est la parenthèse. Il reste à la retirer de 2.
  solution: |
    a. $\frac{15}{20} + \frac{8}{20} = \frac{23}{20}$.
    b. $\frac{21}{18} - \frac{8}{18} = \frac{13}{18}$.
    c. La parenthèse vaut $\frac{4}{12} + \frac{5}{12} = \frac{9}{12} = \frac{3}{4}$. Puis $\frac{8}{4} - \frac{3}{4} = \frac{5}{4}$.
- id: cocktail
  stars: 2
  statement: |
    Une recette mélange $\frac{1}{2}$ L de jus d'orange, $\frac{1}{3}$ L de jus d'ananas et $\frac{1}{5}$ L de limonade. Le mélange tient-il dans une carafe d'un litre ?
  hint: |
    Calcule le volume total, puis compare son numérateur à son dénominateur.
  parts:
    q1:
      section: probleme
      ask: Le volume du mélange, en fraction de litre
      expected: 31/30
      unit: L
      check: \frac{1}{2} + \frac{1}{3} + \frac{1}{5}
      nudge: Il te faut un dénominateur multiple de 2, de 3 et de 5.
      wrong:
        3/10: Tu as additionné les dénominateurs. Cela fait moins que le jus d'orange seul !
    q2:
      section: comparer
      ask: Tient-il dans la carafe ?
      right: Non
      nudge: À quoi vois-tu qu'une fraction dépasse 1 ?
      wrong:
        Oui: Chaque ingrédient tient dans la carafe, mais compare leur total à un litre.
  solution: |
    $$\frac{1}{2} + \frac{1}{3} + \frac{1}{5} = \frac{15 + 10 + 6}{30} = \frac{31}{30}$$
    Le numérateur dépasse le dénominateur : il y a un peu plus d'un litre. La carafe déborde.
- id: vitrail
  stars: 3
  statement: |
    Ce vitrail carré a été partagé en coupant toujours une partie en deux moitiés.
    a. Quelle fraction du vitrail est colorée ?
    b. L'aire du vitrail est 96 dm². Quelle est l'aire de la partie blanche ?
  figure: vitrail
  hint: |
    Trouve la fraction que représente chaque morceau, du plus grand au plus petit.
  parts:
    a:
      section: probleme
      expected: 11/16
      check: \frac{1}{2} + \frac{1}{8} + \frac{1}{16}
      nudge: Combien de fois le plus petit carré tient-il dans le vitrail ? Et dans chaque morceau coloré ?
      wrong:
        3/5: Tu as compté les morceaux, mais ils n'ont pas la même taille.
        5/16: C'est la partie blanche.
    b:
      expected: 30
      unit: dm²
      check: 96 \times (\frac{1}{4} + \frac{1}{16})
      nudge: Trouve la fraction qui n'est pas colorée, puis prends cette fraction de 96.
      wrong:
        66: C'est l'aire de la partie colorée.
  solution: |
    a. Les trois morceaux colorés représentent un demi, un huitième et un seizième du carré.
    $$\frac{8}{16} + \frac{2}{16} + \frac{1}{16} = \frac{11}{16}$$
    b. La partie blanche en représente $\frac{5}{16}$. Un seizième vaut $96 \div 16 = 6$ dm², donc son aire est $5 \times 6 = 30$ dm².
- id: tirelire
  stars: 3
  statement: |
    Romane dépense le quart de ses économies pour un jeu, et les $\frac{2}{5}$ de ses économies pour des rollers. Il lui reste 42 €.
    Combien avait-elle au départ ?
  hint: |
    Quelle fraction de ses économies les 42 € représentent-ils ?
  parts:
    q1:
      section: probleme
      expected: 120
      unit: €
      check:
        solve: x - \frac{x}{4} - \frac{2x}{5} = 42
      nudge: Écris les dépenses en vingtièmes. Combien en reste-t-il, et que vaut un vingtième ?
      wrong:
        78: C'est ce qu'elle a dépensé. Elle avait aussi les 42 €.
        63: Tu as trouvé trois neuvièmes dépensés, en additionnant les dénominateurs.
  solution: |
    Elle a dépensé $\frac{5}{20} + \frac{8}{20} = \frac{13}{20}$ de ses économies. Il en reste $\frac{7}{20}$.
    Sept vingtièmes valent 42 €, donc un vingtième vaut 6 €. Elle avait $20 \times 6 = 120$ €.
- id: deux-robinets
  stars: 3
  statement: |
    Seul, un robinet remplit un bassin en 6 h. Seul, un autre le remplit en 12 h.
    a. Quelle fraction du bassin remplissent-ils ensemble en une heure ?
    b. En combien de temps le remplissent-ils ensemble ?
    c. Avec un troisième robinet en plus, il suffit de 3 h. En combien de temps ce robinet remplirait-il seul le bassin ?
  hint: |
    Les durées ne s'additionnent pas. Ce qui s'additionne, c'est ce que chacun verse en une heure.
  parts:
    a:
      section: probleme
      expected: 1/4
      check: \frac{1}{6} + \frac{1}{12}
      nudge: Quelle fraction du bassin chaque robinet remplit-il en une heure ?
      wrong:
        1/18: Tu as additionné les durées. À deux, ils vont plus vite !
        1/9: Tu as additionné les dénominateurs des deux fractions.
    b:
      expected: 4
      unit: h
      check:
        solve: \frac{x}{6} + \frac{x}{12} = 1
      nudge: Combien de fois faut-il la part d'une heure pour faire un bassin entier ?
      wrong:
        9: Tu as pris le milieu des deux durées. Ensemble, ils battent le plus rapide.
        18: Tu as ajouté les durées, alors que les robinets coulent en même temps.
    c:
      expected: 12
      unit: h
      check: 1 \div (\frac{1}{3} - \frac{1}{6} - \frac{1}{12})
      nudge: Compare ce que versent trois robinets en une heure à ce que versent les deux premiers.
      wrong:
        1: C'est le temps gagné. Soustrais des fractions de bassin, pas des durées.
  solution: |
    a. En une heure, ils versent $\frac{1}{6} + \frac{1}{12} = \frac{3}{12} = \frac{1}{4}$ du bassin.
    b. Il faut quatre quarts pour le remplir, donc 4 h.
    c. À trois, ils versent $\frac{1}{3}$ du bassin par heure. Le troisième en verse $\frac{1}{3} - \frac{1}{4} = \frac{1}{12}$ : seul, il mettrait 12 h.
