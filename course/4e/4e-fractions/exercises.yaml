- id: ranger
  stars: 1
  statement: |
    Range ces nombres dans l'ordre croissant.
    $-\frac{3}{4}$ ; $\frac{-1}{-2}$ ; $\frac{-7}{8}$ ; $\frac{3}{8}$
  hint: |
    Trouve le signe de chaque nombre, puis écris-les tous en huitièmes.
  parts:
    q1:
      section: comparer
      order:
        - $\frac{-7}{8}$
        - $-\frac{3}{4}$
        - $\frac{3}{8}$
        - $\frac{-1}{-2}$
      nudge: Trouve le signe de chaque nombre, puis écris-les tous en huitièmes.
  solution: |
    On a $-\frac{3}{4} = \frac{-6}{8}$ et $\frac{-1}{-2} = \frac{1}{2} = \frac{4}{8}$.
    Les numérateurs se rangent ainsi : $-7 < -6 < 3 < 4$. Donc :
    $$\frac{-7}{8} < -\frac{3}{4} < \frac{3}{8} < \frac{-1}{-2}$$
- id: sommes
  stars: 1
  statement: |
    Calcule et simplifie si c'est possible.
    a. $\frac{-11}{9} + \frac{5}{9}$
    b. $\frac{2}{5} - \frac{3}{4}$
    c. $-2 + \frac{3}{7}$
  hint: |
    Il faut un même dénominateur. Un entier peut lui aussi s'écrire comme une fraction.
  parts:
    a:
      section: additionner
      expected: -2/3
      form: irreducible
      check: -11/9+5/9
      nudge: 'Le dénominateur est déjà commun : occupe-toi des numérateurs.'
      wrong:
        -16/9: $-11$ et 5 sont de signes contraires.
    b:
      expected: -7/20
      form: irreducible
      check: 2/5-3/4
      nudge: Cherche un multiple commun à 5 et à 4.
      wrong:
        -1: On ne soustrait pas les dénominateurs.
        -1/20: Transforme aussi les numérateurs.
    c:
      expected: -11/7
      form: irreducible
      check: -2+3/7
      nudge: Écris $-2$ en septièmes.
      wrong:
        1/7: $-2$ ne vaut pas $-2$ septièmes.
        -17/7: La fraction ajoutée est positive.
  solution: |
    a. $\frac{-11 + 5}{9} = \frac{-6}{9} = -\frac{2}{3}$
    b. $\frac{2}{5} - \frac{3}{4} = \frac{8}{20} - \frac{15}{20} = -\frac{7}{20}$
    c. $-2 + \frac{3}{7} = \frac{-14}{7} + \frac{3}{7} = -\frac{11}{7}$
- id: produit-quotient
  stars: 1
  statement: |
    Donne chaque résultat sous la forme d'une fraction.
    a. $\frac{-4}{7} \times \frac{-2}{3}$
    b. $\frac{3}{5} \div \frac{7}{2}$
    c. $\frac{-5}{6} \div 4$
  hint: |
    Remplace chaque division par une multiplication par l'inverse du diviseur.
  parts:
    a:
      section: multiplier
      expected: 8/21
      form: fraction
      check: (-4/7) \times (-2/3)
      nudge: Décide du signe, puis multiplie en haut et en bas.
      wrong:
        6/7: Tu as multiplié en croix, comme pour une division.
    b:
      section: diviser
      expected: 6/35
      form: fraction
      check: (3/5)/(7/2)
      nudge: Diviser, c'est multiplier par l'inverse du diviseur.
      wrong:
        21/10: Tu as oublié d'inverser la seconde fraction.
    c:
      expected: -5/24
      form: fraction
      check: (-5/6)/4
      nudge: Quel est l'inverse de 4 ?
      wrong:
        -10/3: Tu as multiplié par 4.
  solution: |
    a. Les deux facteurs sont négatifs, donc le produit est positif : $\frac{4 \times 2}{7 \times 3} = \frac{8}{21}$.
    b. L'inverse de $\frac{7}{2}$ est $\frac{2}{7}$ : on calcule $\frac{3}{5} \times \frac{2}{7} = \frac{6}{35}$.
    c. L'inverse de 4 est $\frac{1}{4}$ : on calcule $\frac{-5}{6} \times \frac{1}{4} = -\frac{5}{24}$.
- id: simplifier-avant
  stars: 2
  statement: |
    Calcule en simplifiant avant de multiplier.
    $$A = \frac{-27}{35} \times \frac{49}{18}$$
    $$B = \frac{-22}{15} \div \frac{-33}{40}$$
  hint: |
    Décompose chaque nombre pour faire apparaître les mêmes facteurs en haut et en bas.
  parts:
    q1:
      section: simplifier
      ask: $A$, sous la forme d'une fraction simplifiée
      expected: -21/10
      form: irreducible
      check: (-27/35) \times (49/18)
      nudge: Cherche un facteur commun à 27 et 18, puis à 49 et 35.
      wrong:
        -3/10: En simplifiant 49 par 7, il reste un facteur 7.
    q2:
      section: diviser
      ask: $B$, sous la même forme
      expected: 16/9
      form: irreducible
      check: (-22/15)/(-33/40)
      nudge: Transforme d'abord le quotient en produit. Tu simplifieras ensuite.
      wrong:
        121/100: Il faut multiplier par l'inverse de la seconde fraction.
  solution: |
    $A$ est négatif. On simplifie par 9 et par 7.
    $$A = -\frac{9 \times 3 \times 7 \times 7}{7 \times 5 \times 9 \times 2} = -\frac{21}{10}$$
    $B$ est positif. On multiplie par l'inverse, puis on simplifie par 11 et par 5.
    $$B = \frac{22}{15} \times \frac{40}{33} = \frac{2 \times 11 \times 5 \times 8}{3 \times 5 \times 3 \times 11} = \frac{16}{9}$$
- id: orchestre
  stars: 2
  statement: |
    Dans un orchestre, les $\frac{5}{8}$ des musiciens jouent d'un instrument à cordes. Parmi eux, les $\frac{3}{5}$ sont violonistes.
    a. Quelle fraction de l'orchestre les violonistes représentent-ils ?
    b. L'orchestre compte 64 musiciens. Combien y a-t-il de violonistes ?
  hint: |
    « Parmi eux » annonce une fraction d'une fraction.
  parts:
    a:
      section: fraction-de-fraction
      expected: 3/8
      check: 3/5 \times 5/8
      nudge: « Parmi eux » annonce une fraction d'une fraction.
      wrong:
        3/5: C'est leur part parmi les cordes, pas dans tout l'orchestre.
    b:
      expected: 24
      unit: violonistes
      check: 64 \times 5/8 \times 3/5
      nudge: Applique ta fraction à l'orchestre entier.
      wrong:
        40: Ce sont tous les joueurs d'instruments à cordes.
  solution: |
    a. On prend les $\frac{3}{5}$ de $\frac{5}{8}$.
    $$\frac{3}{5} \times \frac{5}{8} = \frac{3}{8}$$
    Les violonistes représentent les $\frac{3}{8}$ de l'orchestre.
    b. $\frac{3}{8} \times 64 = 3 \times 8 = 24$. Il y a 24 violonistes.
- id: rectangle
  stars: 2
  statement: |
    Ce rectangle a une aire de $\frac{3}{2}$ m² et une longueur de $\frac{9}{4}$ m.
    Calcule sa largeur, puis son périmètre, sous forme de fractions.
  figure: rectangle
  hint: |
    L'aire est le produit de la longueur par la largeur. Quelle opération permet de retrouver un facteur ?
  parts:
    q1:
      section: diviser
      ask: La largeur
      expected: 2/3
      unit: m
      form: fraction
      check: (3/2)/(9/4)
      nudge: Quelle opération ferais-tu si l'aire et la longueur étaient entières ?
      wrong:
        27/8: Tu as multiplié l'aire par la longueur.
    q2:
      section: enchainer
      ask: Le périmètre
      expected: 35/6
      unit: m
      form: fraction
      check: 2 \times (9/4+(3/2)/(9/4))
      nudge: Écris la longueur et la largeur en douzièmes.
      wrong:
        35/12: Ce n'est que la moitié du tour.
  solution: |
    On divise l'aire par la longueur.
    $$\frac{3}{2} \div \frac{9}{4} = \frac{3}{2} \times \frac{4}{9} = \frac{2}{3}$$
    La largeur est de $\frac{2}{3}$ m. On double ensuite la somme de la longueur et de la largeur.
    $$2 \times \left(\frac{27}{12} + \frac{8}{12}\right) = 2 \times \frac{35}{12} = \frac{35}{6}$$
    Le périmètre est de $\frac{35}{6}$ m.
- id: priorites
  stars: 3
  statement: |
    Montre que $A$ et $B$ sont inverses l'un de l'autre.
    $$A = \frac{2}{3} - \frac{5}{3} \times \frac{7}{10}$$
    $$B = \left(\frac{1}{2} + \frac{1}{3}\right) \div \left(\frac{1}{3} - \frac{3}{4}\right)$$
  hint: |
    Calcule $A$ et $B$ en respectant les priorités. Que doit valoir le produit de deux nombres inverses ?
  parts:
    q1:
      section: enchainer
      ask: $A$
      expected: -1/2
      check: 2/3-5/3 \times 7/10
      nudge: Repère l'opération prioritaire.
      wrong:
        -7/10: Le produit passe avant la soustraction.
    q2:
      ask: $B$
      expected: -2
      check: (1/2+1/3)/(1/3-3/4)
      nudge: Réduis chaque parenthèse à une seule fraction.
      wrong:
        -25/72: Tu as multiplié les parenthèses au lieu de les diviser.
    q3:
      section: inverse
      ask: Pourquoi sont-ils inverses ?
      right: Leur produit vaut 1.
      nudge: Reviens à la définition de deux nombres inverses.
      wrong:
        Leur somme vaut 0.: C'est ce qui définit deux opposés.
        Ils ont le même signe.: C'est vrai, mais cela ne suffit pas.
  solution: |
    Dans $A$, on commence par le produit, que l'on simplifie par 5.
    $$A = \frac{2}{3} - \frac{7}{6} = \frac{4}{6} - \frac{7}{6} = -\frac{1}{2}$$
    Dans $B$, les parenthèses valent $\frac{3}{6} + \frac{2}{6} = \frac{5}{6}$ et $\frac{4}{12} - \frac{9}{12} = -\frac{5}{12}$.
    $$B = \frac{5}{6} \times \left(-\frac{12}{5}\right) = -2$$
    Enfin, $-\frac{1}{2} \times (-2) = 1$ : les nombres $A$ et $B$ sont inverses.
- id: recolte
  stars: 3
  statement: |
    Un apiculteur vend les $\frac{2}{7}$ de son miel au marché, puis les $\frac{3}{4}$ du reste à une épicerie. Il garde les 15 kg restants.
    a. Quelle fraction de sa récolte garde-t-il ?
    b. Quelle est la masse de sa récolte ?
    c. Il verse le miel qu'il garde dans des pots de $\frac{3}{8}$ kg. Combien de pots remplit-il ?
  hint: |
    Cherche la fraction qui reste après le marché. Quelle part de ce reste ne va pas à l'épicerie ?
  parts:
    a:
      section: probleme
      expected: 5/28
      check: (1-2/7) \times (1-3/4)
      nudge: Que reste-t-il après le marché ? Quelle part de ce reste garde-t-il ?
      wrong:
        15/28: C'est la part vendue à l'épicerie.
        1/4: Il garde le quart du reste, pas de la récolte.
    b:
      expected: 84
      unit: kg
      check: 15/((1-2/7) \times (1-3/4))
      nudge: Les 15 kg représentent la fraction trouvée. Cherche la masse d'une seule part.
      wrong:
        60: C'est ce qui reste après le marché.
    c:
      section: diviser
      expected: 40
      unit: pots
      check: 15/(3/8)
      nudge: Combien de fois la masse d'un pot tient-elle dans 15 kg ?
      wrong:
        45/8: 'Un pot contient moins de 1 kg : il y en a donc plus de 15.'
  solution: |
    a. Après le marché, il reste $1 - \frac{2}{7} = \frac{5}{7}$ de la récolte. Il en garde le quart, soit $\frac{1}{4} \times \frac{5}{7} = \frac{5}{28}$ de la récolte.
    b. Ces $\frac{5}{28}$ pèsent 15 kg, donc $\frac{1}{28}$ pèse 3 kg. La récolte pèse $28 \times 3 = 84$ kg.
    c. $15 \div \frac{3}{8} = 15 \times \frac{8}{3} = 40$. Il remplit 40 pots.
- id: deux-pompes
  stars: 3
  statement: |
    Une pompe vide un bassin en 4 heures. Une autre vide le même bassin en 6 heures. Leurs débits sont constants.
    Combien de temps faut-il pour vider le bassin avec les deux pompes à la fois ? Réponds en heures et minutes.
  hint: |
    Quelle fraction du bassin chaque pompe vide-t-elle en une heure ?
  parts:
    q1:
      section: probleme
      expected: 2 h 24 min
      form: same
      check:
        value: 60/(1/4+1/6)
        unit: min
      nudge: Quelle fraction du bassin les deux pompes vident-elles en une heure ?
      wrong:
        5 h 00 min: À deux, elles vont plus vite que la plus rapide.
        2 h 40 min: 0,4 h ne fait pas 40 minutes.
  solution: |
    En une heure, les deux pompes vident ensemble $\frac{1}{4} + \frac{1}{6} = \frac{3}{12} + \frac{2}{12} = \frac{5}{12}$ du bassin.
    On cherche combien de fois cette fraction est contenue dans un bassin entier.
    $$1 \div \frac{5}{12} = \frac{12}{5} = 2 + \frac{2}{5}$$
    Or $\frac{2}{5}$ d'heure font $\frac{2}{5} \times 60 = 24$ minutes. Il faut 2 h 24 min.
