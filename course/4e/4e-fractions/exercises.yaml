- id: ranger
  stars: 1
  statement: |
    Range ces nombres dans l'ordre croissant.
    $-\frac{3}{4}$ ; $\frac{-1}{-2}$ ; $\frac{-7}{8}$ ; $\frac{3}{8}$
  hint: |
    Trouve le signe de chaque nombre, puis écris-les tous en huitièmes.
  answer: |
    $\frac{-7}{8} < -\frac{3}{4} < \frac{3}{8} < \frac{-1}{-2}$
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
  answer: |
    $-\frac{2}{3}$ ; $-\frac{7}{20}$ ; $-\frac{11}{7}$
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
  answer: |
    $\frac{8}{21}$ ; $\frac{6}{35}$ ; $-\frac{5}{24}$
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
  answer: |
    $A = -\frac{21}{10}$ et $B = \frac{16}{9}$.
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
  answer: |
    Les $\frac{3}{8}$ de l'orchestre, soit 24 violonistes.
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
  answer: |
    Largeur : $\frac{2}{3}$ m. Périmètre : $\frac{35}{6}$ m.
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
  answer: |
    $A = -\frac{1}{2}$ et $B = -2$, donc $A \times B = 1$.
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
  answer: |
    $\frac{5}{28}$ de la récolte ; 84 kg ; 40 pots.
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
  answer: |
    2 h 24 min.
  solution: |
    En une heure, les deux pompes vident ensemble $\frac{1}{4} + \frac{1}{6} = \frac{3}{12} + \frac{2}{12} = \frac{5}{12}$ du bassin.
    On cherche combien de fois cette fraction est contenue dans un bassin entier.
    $$1 \div \frac{5}{12} = \frac{12}{5} = 2 + \frac{2}{5}$$
    Or $\frac{2}{5}$ d'heure font $\frac{2}{5} \times 60 = 24$ minutes. Il faut 2 h 24 min.
